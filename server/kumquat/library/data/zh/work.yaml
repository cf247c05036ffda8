- headword: 工作
  traditional: 工作
  reading: gōng zuò
  sino_vietnamese: công tác
  frequency_level: 1
  senses:
    - sense_key: job
      pos: noun
      classifier: 份
      definitions:
        zh: 为了挣钱而做的事，也指要完成的任务。
        vi: Việc làm để kiếm tiền; cũng chỉ nhiệm vụ cần hoàn thành.
        en: What someone does to earn money, or the tasks to be done.
      equivalents: {vi: [công việc, việc làm], en: [job, work]}
      examples:
        - zh: 这份工作需要经常出差。
          reading: Zhè fèn gōngzuò xūyào jīngcháng chūchāi.
          vi: Công việc này phải đi công tác thường xuyên.
          en: This job involves a lot of business travel.
        - zh: 今晚只聊天，不谈工作。
          reading: Jīnwǎn zhǐ liáotiān, bù tán gōngzuò.
          vi: Tối nay chỉ tán gẫu, không bàn công việc.
          en: Tonight we just chat; no talking about work.
    - sense_key: work
      pos: verb
      definitions:
        zh: 用体力或脑力做职业上的事。
        vi: Dùng sức lực hay trí óc vào việc thuộc nghề của mình.
        en: To do a job with one's body or mind.
      equivalents: {vi: [làm việc], en: [work]}
      examples:
        - zh: 我姐在一家鞋厂工作。
          reading: Wǒ jiě zài yī jiā xiéchǎng gōngzuò.
          vi: Chị tôi làm việc ở một nhà máy giày.
          en: My sister works at a shoe factory.
  relations:
    collocation: [找工作, 工作经验, 努力工作, 工作日]
    related: [上班, 休息]
- headword: 上班
  traditional: 上班
  reading: shàng bān
  sino_vietnamese: thượng ban
  frequency_level: 2
  senses:
    - sense_key: go_to_work
      pos: verb
      definitions:
        zh: 按规定的时间到单位工作。
        vi: Đến cơ quan làm việc theo giờ quy định.
        en: To go to or be at one's job.
      equivalents: {vi: [đi làm], en: [go to work]}
      examples:
        - zh: 第一天上班，穿什么合适？
          reading: Dì-yī tiān shàngbān, chuān shénme héshì?
          vi: Ngày đầu đi làm mặc gì cho hợp nhỉ?
          en: What should I wear on my first day at work?
  relations:
    collocation: [上班族]
    antonym: [下班]
    related: [工作]
- headword: 下班
  traditional: 下班
  reading: xià bān
  sino_vietnamese: hạ ban
  frequency_level: 2
  senses:
    - sense_key: get_off_work
      pos: verb
      definitions:
        zh: 结束一天的工作。
        vi: Kết thúc ngày làm việc.
        en: To finish the working day.
      equivalents: {vi: [tan làm, tan ca], en: [get off work]}
      examples:
        - zh: 会计已经下班了，您明天再来吧。
          reading: Kuàijì yǐjīng xiàbān le, nín míngtiān zài lái ba.
          vi: Kế toán tan làm rồi, mai anh quay lại nhé.
          en: The accountant has left for the day; please come back tomorrow.
  relations:
    collocation: [准时下班]
    antonym: [上班]
- headword: 公司
  traditional: 公司
  reading: gōng sī
  sino_vietnamese: công ty
  frequency_level: 1
  senses:
    - sense_key: company
      pos: noun
      classifier: 家
      definitions:
        zh: 靠生产、买卖或服务来赚钱的组织。
        vi: Tổ chức kiếm lợi nhuận bằng sản xuất, buôn bán hay dịch vụ.
        en: An organization that earns money from goods or services.
      equivalents: {vi: [công ty], en: [company, firm]}
      examples:
        - zh: 我们公司在海防有一家工厂。
          reading: Wǒmen gōngsī zài Hǎifáng yǒu yī jiā gōngchǎng.
          vi: Công ty chúng tôi có một nhà máy ở Hải Phòng.
          en: Our company has a factory in Hai Phong.
        - zh: 机票钱是公司出还是自己出？
          reading: Jīpiào qián shì gōngsī chū háishi zìjǐ chū?
          vi: Tiền vé máy bay công ty trả hay mình tự trả?
          en: Does the company pay for the flight, or do I?
  relations:
    collocation: [开公司, 贸易公司, 航空公司]
    related: [老板, 同事, 办公室]
- headword: 办公室
  traditional: 辦公室
  reading: bàn gōng shì
  sino_vietnamese: biện công thất
  frequency_level: 2
  senses:
    - sense_key: office
      pos: noun
      classifier: 间
      definitions:
        zh: 放着桌子和电脑、用来工作的房间。
        vi: Căn phòng có bàn ghế, máy tính để làm việc.
        en: A room where people work at desks.
      equivalents: {vi: [văn phòng], en: [office]}
      examples:
        - zh: 办公室的空调开得太冷了。
          reading: Bàngōngshì de kōngtiáo kāi de tài lěng le.
          vi: Điều hòa ở văn phòng bật lạnh quá.
          en: The air conditioning in the office is too cold.
  relations:
    collocation: [坐办公室]
    related: [公司, 上班]
- headword: 同事
  traditional: 同事
  reading: tóng shì
  sino_vietnamese: đồng sự
  frequency_level: 2
  senses:
    - sense_key: colleague
      pos: noun
      classifier: 位
      definitions:
        zh: 在同一个单位工作的人。
        vi: Người làm cùng một cơ quan.
        en: A person who works at the same place.
      equivalents: {vi: [đồng nghiệp], en: [colleague, coworker]}
      examples:
        - zh: 我休假期间，有事请找我同事。
          reading: Wǒ xiūjià qījiān, yǒu shì qǐng zhǎo wǒ tóngshì.
          vi: Trong thời gian tôi nghỉ phép, có việc xin liên hệ đồng nghiệp của tôi.
          en: While I'm on vacation, please contact my colleague.
  relations:
    collocation: [新同事]
    related: [公司, 同学]
- headword: 老板
  traditional: 老闆
  reading: lǎo bǎn
  sino_vietnamese: lão bản
  frequency_level: 2
  senses:
    - sense_key: boss
      pos: noun
      classifier: 个
      definitions:
        zh: 雇人工作、在公司里做主的人。
        vi: Người thuê nhân viên và có quyền quyết định trong công ty.
        en: The person who employs others and is in charge.
      equivalents: {vi: [sếp, ông chủ], en: [boss]}
      examples:
        - zh: 这个价格我得问问老板。
          reading: Zhège jiàgé wǒ děi wènwen lǎobǎn.
          vi: Giá này tôi phải hỏi sếp đã.
          en: I'll have to ask my boss about that price.
    - sense_key: shopkeeper
      pos: noun
      classifier: 个
      definitions:
        zh: 商店或小摊的主人，也用来称呼他们。
        vi: Chủ cửa hàng hay quầy hàng; cũng dùng để gọi họ.
        en: The owner of a shop or stall, also used to address them.
      equivalents: {vi: [chủ quán, chủ tiệm], en: [shopkeeper, owner]}
      examples:
        - zh: 面馆老板记得每个老顾客的口味。
          reading: Miànguǎn lǎobǎn jìde měi ge lǎo gùkè de kǒuwèi.
          vi: Chủ quán mì nhớ khẩu vị của từng khách quen.
          en: The noodle shop owner remembers what every regular likes.
  relations:
    collocation: [当老板]
    related: [经理, 公司]
- headword: 经理
  traditional: 經理
  reading: jīng lǐ
  sino_vietnamese: kinh lý
  frequency_level: 2
  senses:
    - sense_key: manager
      pos: noun
      classifier: 位
      definitions:
        zh: 负责管理公司、商店或一个部门的人。
        vi: Người điều hành một công ty, cửa hàng hay bộ phận.
        en: A person who runs a business or department.
      equivalents: {vi: [giám đốc, quản lý], en: [manager]}
      examples:
        - zh: 房间太脏了，请叫你们经理来。
          reading: Fángjiān tài zāng le, qǐng jiào nǐmen jīnglǐ lái.
          vi: Phòng bẩn quá, làm ơn gọi quản lý tới đây.
          en: The room is filthy; please get your manager.
  relations:
    collocation: [销售经理]
    related: [老板, 公司]
- headword: 工人
  traditional: 工人
  reading: gōng rén
  sino_vietnamese: công nhân
  frequency_level: 2
  senses:
    - sense_key: worker
      pos: noun
      classifier: 个
      definitions:
        zh: 在工厂或工地做体力活的人。
        vi: Người lao động chân tay ở nhà máy hay công trường.
        en: A person who does manual labor in a factory or on a site.
      equivalents: {vi: [công nhân], en: [worker]}
      examples:
        - zh: 工人们连夜把路修好了。
          reading: Gōngrénmen liányè bǎ lù xiūhǎo le.
          vi: Công nhân đã sửa xong đường ngay trong đêm.
          en: The workers repaired the road overnight.
  relations:
    collocation: [建筑工人]
    related: [工作, 工资]
- headword: 服务员
  traditional: 服務員
  reading: fú wù yuán
  sino_vietnamese: phục vụ viên
  frequency_level: 2
  senses:
    - sense_key: server
      pos: noun
      classifier: 个
      definitions:
        zh: 在饭馆、酒店里接待客人的工作人员。
        vi: Nhân viên tiếp và giúp khách ở nhà hàng, khách sạn.
        en: A person who looks after customers in a restaurant or hotel.
      equivalents: {vi: [nhân viên phục vụ], en: [waiter, waitress, server]}
      examples:
        - zh: 服务员，麻烦拿点儿纸巾。
          reading: Fúwùyuán, máfan ná diǎnr zhǐjīn.
          vi: Em ơi, cho anh xin ít khăn giấy.
          en: Waiter, could you bring some napkins?
  relations:
    collocation: [叫服务员]
    related: [饭馆, 客人]
- headword: 司机
  traditional: 司機
  reading: sī jī
  sino_vietnamese: tư cơ
  frequency_level: 2
  senses:
    - sense_key: driver
      pos: noun
      classifier: 位
      definitions:
        zh: 开汽车或火车的人。
        vi: Người điều khiển ô tô hoặc tàu hỏa.
        en: A person who operates a car, bus, truck or train.
      equivalents: {vi: [tài xế, lái xe], en: [driver]}
      examples:
        - zh: 把这个地址给司机看就行。
          reading: Bǎ zhège dìzhǐ gěi sījī kàn jiù xíng.
          vi: Đưa địa chỉ này cho tài xế xem là được.
          en: Just show the driver this address.
  relations:
    collocation: [卡车司机]
    related: [开车, 出租车]
- headword: 警察
  traditional: 警察
  reading: jǐng chá
  sino_vietnamese: cảnh sát
  frequency_level: 2
  senses:
    - sense_key: police
      pos: noun
      classifier: 名
      definitions:
        zh: 维护社会安全、抓违法的人的工作人员。
        vi: Người giữ gìn trật tự và bắt những ai phạm pháp.
        en: A person whose job is keeping order and catching lawbreakers.
      equivalents: {vi: [cảnh sát, công an], en: [police, police officer]}
      examples:
        - zh: 警察把迷路的孩子送回了家。
          reading: Jǐngchá bǎ mílù de háizi sònghuíle jiā.
          vi: Cảnh sát đã đưa em bé bị lạc về nhà.
          en: The police took the lost child home.
  relations:
    collocation: [交通警察]
    related: [安全]
- headword: 会议
  traditional: 會議
  reading: huì yì
  sino_vietnamese: hội nghị
  frequency_level: 2
  senses:
    - sense_key: meeting
      pos: noun
      classifier: 场
      definitions:
        zh: 一些人聚在一起正式讨论事情的活动。
        vi: Buổi nhiều người tập hợp để chính thức bàn công việc.
        en: An event at which people gather to discuss matters formally.
      equivalents: {vi: [cuộc họp, hội nghị], en: [meeting, conference]}
      examples:
        - zh: 客户还没到，会议推迟半小时。
          reading: Kèhù hái méi dào, huìyì tuīchí bàn xiǎoshí.
          vi: Khách hàng chưa tới, cuộc họp lùi nửa tiếng.
          en: The client isn't here yet, so the meeting is delayed half an hour.
  relations:
    collocation: [会议室, 参加会议]
    related: [开会]
- headword: 开会
  traditional: 開會
  reading: kāi huì
  sino_vietnamese: khai hội
  frequency_level: 2
  senses:
    - sense_key: hold_meeting
      pos: verb
      definitions:
        zh: 聚在一起商量事情或听报告。
        vi: Tập hợp lại để bàn việc hoặc nghe báo cáo.
        en: To gather to discuss business or hear reports.
      equivalents: {vi: [họp], en: [have a meeting]}
      examples:
        - zh: 开会时请把手机调成静音。
          reading: Kāihuì shí qǐng bǎ shǒujī tiáo chéng jìngyīn.
          vi: Khi họp xin để điện thoại ở chế độ im lặng.
          en: Please silence your phones during the meeting.
  relations:
    collocation: [开会讨论]
    related: [会议]
- headword: 请假
  traditional: 請假
  reading: qǐng jià
  sino_vietnamese: thỉnh giá
  frequency_level: 2
  senses:
    - sense_key: ask_for_leave
      pos: verb
      definitions:
        zh: 因为有事或生病，请求暂时不上班或不上学。
        vi: Đề nghị được tạm vắng ở chỗ làm hay trường vì bận hoặc ốm.
        en: To request time away from work or school.
      equivalents: {vi: [xin nghỉ, xin nghỉ phép], en: [ask for leave, take time off]}
      examples:
        - zh: 妹妹结婚，我想请假回老家。
          reading: Mèimei jiéhūn, wǒ xiǎng qǐngjià huí lǎojiā.
          vi: Em gái cưới, tôi muốn xin nghỉ để về quê.
          en: My sister is getting married, so I'd like time off to go home.
  relations:
    collocation: [请假条]
    related: [放假, 假期]
- headword: 工资
  traditional: 工資
  reading: gōng zī
  sino_vietnamese: công tư
  frequency_level: 2
  senses:
    - sense_key: wages
      pos: noun
      definitions:
        zh: 因为工作而定期得到的钱。
        vi: Khoản tiền nhận định kỳ nhờ làm việc.
        en: Money received regularly for doing a job.
      equivalents: {vi: [lương, tiền lương], en: [salary, wages, pay]}
      examples:
        - zh: 他一半的工资都寄给了家里。
          reading: Tā yībàn de gōngzī dōu jì gěi le jiā li.
          vi: Anh ấy gửi một nửa tiền lương về nhà.
          en: He sends half his salary home.
  relations:
    collocation: [发工资]
    related: [钱, 工作]
- headword: 忙
  traditional: 忙
  reading: máng
  sino_vietnamese: mang
  frequency_level: 1
  senses:
    - sense_key: busy
      pos: adjective
      definitions:
        zh: 要做的事很多，没有空。
        vi: Có nhiều việc phải làm, không rảnh.
        en: Having a lot to do and no free time.
      equivalents: {vi: [bận], en: [busy]}
      examples:
        - zh: 你要是忙，我晚点儿再打。
          reading: Nǐ yàoshi máng, wǒ wǎn diǎnr zài dǎ.
          vi: Nếu bạn bận thì lát nữa mình gọi lại.
          en: If you're busy, I'll call back later.
        - zh: 情人节是花店最忙的一天。
          reading: Qíngrénjié shì huādiàn zuì máng de yī tiān.
          vi: Lễ Tình nhân là ngày tiệm hoa bận nhất.
          en: Valentine's Day is the florist's busiest day.
    - sense_key: be_busy_with
      pos: verb
      definitions:
        zh: 把时间和精力用在某件事上。
        vi: Dồn thời gian và sức lực vào một việc.
        en: To spend one's time and energy on something.
      equivalents: {vi: [bận, lo], en: [be busy with]}
      examples:
        - zh: 他们最近在忙婚礼的事。
          reading: Tāmen zuìjìn zài máng hūnlǐ de shì.
          vi: Dạo này họ đang lo chuyện đám cưới.
          en: They've been busy with the wedding lately.
  relations:
    collocation: [忙不过来, 大忙人, 忙来忙去]
    related: [累, 帮忙, 空]
- headword: 事
  traditional: 事
  reading: shì
  sino_vietnamese: sự
  frequency_level: 1
  senses:
    - sense_key: matter
      pos: noun
      classifier: 件
      definitions:
        zh: 生活中发生的情况或需要做的活动。
        vi: Điều xảy ra hoặc cần làm trong cuộc sống.
        en: Something that happens or needs to be done.
      equivalents: {vi: [việc, chuyện], en: [matter, thing]}
      examples:
        - zh: 这么晚找我，有什么事？
          reading: Zhème wǎn zhǎo wǒ, yǒu shénme shì?
          vi: Muộn thế này còn tìm tôi, có việc gì vậy?
          en: What do you need me for so late?
        - zh: 有件事我一直没告诉你。
          reading: Yǒu jiàn shì wǒ yīzhí méi gàosu nǐ.
          vi: Có một chuyện anh vẫn chưa nói với em.
          en: There's one thing I've never told you.
    - sense_key: trouble
      pos: noun
      definitions:
        zh: 意外或麻烦。
        vi: Tai nạn hoặc điều rắc rối.
        en: An accident or a problem.
      equivalents: {vi: [chuyện, sự cố], en: [trouble, accident]}
      examples:
        - zh: 开这么快，早晚要出事。
          reading: Kāi zhème kuài, zǎowǎn yào chū shì.
          vi: Lái nhanh thế này, sớm muộn cũng xảy ra chuyện.
          en: Driving this fast, you'll have an accident sooner or later.
  relations:
    collocation: [有事, 没事, 怎么回事]
    synonym: [事情]
- headword: 事情
  traditional: 事情
  reading: shì qing
  sino_vietnamese: sự tình
  frequency_level: 2
  senses:
    - sense_key: affair
      pos: noun
      classifier: 件
      definitions:
        zh: 人们遇到的情况或要处理的问题。
        vi: Tình huống gặp phải hay vấn đề cần xử lý.
        en: A situation that arises or has to be dealt with.
      equivalents: {vi: [sự việc, chuyện], en: [matter, thing]}
      examples:
        - zh: 事情没有你想的那么严重。
          reading: Shìqing méiyǒu nǐ xiǎng de nàme yánzhòng.
          vi: Sự việc không nghiêm trọng như bạn nghĩ đâu.
          en: Things aren't as serious as you think.
  relations:
    collocation: [办事情]
    synonym: [事]
    related: [情况]
- headword: 办
  traditional: 辦
  reading: bàn
  sino_vietnamese: biện
  frequency_level: 2
  senses:
    - sense_key: handle
      pos: verb
      definitions:
        zh: 处理事情，或按手续申请证件等。
        vi: Xử lý công việc hoặc xin cấp giấy tờ theo thủ tục.
        en: To deal with a matter or apply for a document.
      equivalents: {vi: [làm, giải quyết], en: [handle, apply for]}
      examples:
        - zh: 外国人办电话卡要带护照。
          reading: Wàiguórén bàn diànhuàkǎ yào dài hùzhào.
          vi: Người nước ngoài làm sim điện thoại phải mang hộ chiếu.
          en: Foreigners need a passport to get a SIM card.
    - sense_key: organize
      pos: verb
      definitions:
        zh: 组织一个活动，或建立学校、工厂等。
        vi: Đứng ra tổ chức sự kiện hoặc lập trường học, nhà máy.
        en: To put on an event or set up an institution.
      equivalents: {vi: [tổ chức, mở], en: [hold, set up]}
      examples:
        - zh: 他们想在海边办婚礼。
          reading: Tāmen xiǎng zài hǎibiān bàn hūnlǐ.
          vi: Họ muốn tổ chức đám cưới bên bờ biển.
          en: They want to hold their wedding by the sea.
  relations:
    collocation: [办手续, 办事情]
    related: [做, 怎么办]
- headword: 办法
  traditional: 辦法
  reading: bàn fǎ
  sino_vietnamese: biện pháp
  frequency_level: 2
  senses:
    - sense_key: solution
      pos: noun
      classifier: 个
      definitions:
        zh: 解决某个具体问题的做法。
        vi: Cách xử lý một vấn đề cụ thể.
        en: A means of dealing with a particular problem.
      equivalents: {vi: [cách, biện pháp], en: [way, solution]}
      examples:
        - zh: 有什么办法能去掉这块咖啡印？
          reading: Yǒu shénme bànfǎ néng qùdiào zhè kuài kāfēi yìn?
          vi: Có cách nào tẩy được vết cà phê này không?
          en: Is there any way to get this coffee stain out?
  relations:
    collocation: [想办法, 没办法]
    synonym: [方法]
- headword: 方法
  traditional: 方法
  reading: fāng fǎ
  sino_vietnamese: phương pháp
  frequency_level: 2
  senses:
    - sense_key: method
      pos: noun
      classifier: 种
      definitions:
        zh: 做某一类事情时用的方式和步骤。
        vi: Cách thức và các bước để làm một loại công việc.
        en: An orderly way of doing a kind of task.
      equivalents: {vi: [phương pháp, cách], en: [method, way]}
      examples:
        - zh: 这家人还在用传统的方法做酱油。
          reading: Zhè jiā rén hái zài yòng chuántǒng de fāngfǎ zuò jiàngyóu.
          vi: Gia đình này vẫn làm nước tương theo phương pháp truyền thống.
          en: This family still makes soy sauce by the traditional method.
  relations:
    collocation: [学习方法]
    synonym: [办法]
- headword: 计划
  traditional: 計劃
  reading: jì huà
  sino_vietnamese: kế hoạch
  frequency_level: 2
  senses:
    - sense_key: plan
      pos: noun
      classifier: 个
      definitions:
        zh: 事先想好的做事内容和步骤。
        vi: Nội dung và các bước đã nghĩ sẵn trước khi làm.
        en: A set of steps worked out in advance.
      equivalents: {vi: [kế hoạch], en: [plan]}
      examples:
        - zh: 一场台风打乱了我们的计划。
          reading: Yī cháng táifēng dǎluànle wǒmen de jìhuà.
          vi: Một cơn bão đã làm đảo lộn kế hoạch của chúng tôi.
          en: A typhoon upset our plans.
    - sense_key: intend
      pos: verb
      definitions:
        zh: 事先安排好将要做某事。
        vi: Sắp xếp trước việc sẽ làm.
        en: To arrange to do something in the future.
      equivalents: {vi: [dự định, lên kế hoạch], en: [plan]}
      examples:
        - zh: 工厂计划再招五十个人。
          reading: Gōngchǎng jìhuà zài zhāo wǔshí ge rén.
          vi: Nhà máy dự định tuyển thêm năm mươi người.
          en: The factory plans to hire fifty more people.
  relations:
    collocation: [按计划]
    synonym: [打算]
    related: [准备]
- headword: 准备
  traditional: 準備
  reading: zhǔn bèi
  sino_vietnamese: chuẩn bị
  frequency_level: 1
  senses:
    - sense_key: prepare
      pos: verb
      definitions:
        zh: 事先把需要的东西或事情安排好。
        vi: Sắp sẵn từ trước những gì cần thiết.
        en: To get things ready beforehand.
      equivalents: {vi: [chuẩn bị], en: [prepare, get ready]}
      examples:
        - zh: 申请签证要准备哪些材料？
          reading: Shēnqǐng qiānzhèng yào zhǔnbèi nǎxiē cáiliào?
          vi: Xin thị thực cần chuẩn bị những giấy tờ gì?
          en: What documents do I need to prepare for the visa?
        - zh: 为了这次面试，她准备了很久。
          reading: Wèile zhè cì miànshì, tā zhǔnbèile hěn jiǔ.
          vi: Cô ấy đã chuẩn bị rất lâu cho buổi phỏng vấn này.
          en: She spent a long time preparing for this interview.
    - sense_key: intend
      pos: verb
      definitions:
        zh: 打算做，或马上就要做。
        vi: Có ý định làm hoặc sắp sửa làm.
        en: To mean to do something or be on the point of doing it.
      equivalents: {vi: [định, sắp], en: [intend, be about to]}
      examples:
        - zh: 我正准备出门，电话就响了。
          reading: Wǒ zhèng zhǔnbèi chūmén, diànhuà jiù xiǎng le.
          vi: Tôi đang định ra ngoài thì điện thoại reo.
          en: I was about to go out when the phone rang.
  relations:
    collocation: [准备好, 做准备, 心理准备]
    related: [计划, 打算]
- headword: 决定
  traditional: 決定
  reading: jué dìng
  sino_vietnamese: quyết định
  frequency_level: 2
  senses:
    - sense_key: decide
      pos: verb
      definitions:
        zh: 想过以后确定要怎么做。
        vi: Chọn hẳn một cách làm sau khi suy nghĩ.
        en: To settle on what to do after thinking.
      equivalents: {vi: [quyết định], en: [decide]}
      examples:
        - zh: 我们决定租离学校近的那套。
          reading: Wǒmen juédìng zū lí xuéxiào jìn de nà tào.
          vi: Chúng tôi quyết định thuê căn gần trường.
          en: We decided to rent the one near the school.
    - sense_key: decision
      pos: noun
      classifier: 个
      definitions:
        zh: 考虑以后定下来的事。
        vi: Điều đã được chốt sau khi cân nhắc.
        en: A choice that has been made.
      equivalents: {vi: [quyết định], en: [decision]}
      examples:
        - zh: 不管怎样，我都支持你的决定。
          reading: Bùguǎn zěnyàng, wǒ dōu zhīchí nǐ de juédìng.
          vi: Dù thế nào mẹ cũng ủng hộ quyết định của con.
          en: Whatever happens, I support your decision.
    - sense_key: determine
      pos: verb
      definitions:
        zh: 一件事使另一件事有某种结果。
        vi: Là yếu tố làm cho một việc khác có kết quả thế này hay thế kia.
        en: To be the thing that controls how something else turns out.
      equivalents: {vi: [quyết định], en: [determine]}
      examples:
        - zh: 房子的位置决定了它的价格。
          reading: Fángzi de wèizhi juédìngle tā de jiàgé.
          vi: Vị trí của ngôi nhà quyết định giá của nó.
          en: A home's location determines its price.
  relations:
    collocation: [做决定]
    related: [选择, 计划]
- headword: 解决
  traditional: 解決
  reading: jiě jué
  sino_vietnamese: giải quyết
  frequency_level: 2
  senses:
    - sense_key: solve
      pos: verb
      definitions:
        zh: 把问题或困难处理好。
        vi: Xử lý ổn thỏa một vấn đề hay khó khăn.
        en: To deal successfully with a problem.
      equivalents: {vi: [giải quyết], en: [solve, settle]}
      examples:
        - zh: 网络的毛病重启一下就解决了。
          reading: Wǎngluò de máobìng chóngqǐ yīxià jiù jiějué le.
          vi: Lỗi mạng chỉ cần khởi động lại là giải quyết xong.
          en: A restart solved the network trouble.
  relations:
    collocation: [解决问题]
    related: [办法, 问题]
- headword: 完成
  traditional: 完成
  reading: wán chéng
  sino_vietnamese: hoàn thành
  frequency_level: 2
  senses:
    - sense_key: complete
      pos: verb
      definitions:
        zh: 把该做的事全部做好。
        vi: Làm xong trọn vẹn việc phải làm.
        en: To do all of a piece of work.
      equivalents: {vi: [hoàn thành], en: [complete, finish]}
      examples:
        - zh: 这幅画他用了三年才完成。
          reading: Zhè fú huà tā yòngle sān nián cái wánchéng.
          vi: Bức tranh này ông ấy mất ba năm mới hoàn thành.
          en: It took him three years to complete this painting.
  relations:
    collocation: [完成任务]
    related: [完, 结束]
- headword: 成功
  traditional: 成功
  reading: chéng gōng
  sino_vietnamese: thành công
  frequency_level: 2
  senses:
    - sense_key: succeed
      pos: verb
      definitions:
        zh: 得到了想要的结果。
        vi: Đạt được kết quả mong muốn.
        en: To get the result that one was aiming for.
      equivalents: {vi: [thành công], en: [succeed]}
      examples:
        - zh: 付款没成功，换张卡试试。
          reading: Fùkuǎn méi chénggōng, huàn zhāng kǎ shìshi.
          vi: Thanh toán không thành công, anh thử thẻ khác xem.
          en: The payment didn't go through; try another card.
    - sense_key: successful
      pos: adjective
      definitions:
        zh: 结果很好，让人满意。
        vi: Có kết quả tốt, khiến người ta hài lòng.
        en: Turning out well.
      equivalents: {vi: [thành công], en: [successful]}
      examples:
        - zh: 孩子们的演出很成功。
          reading: Háizimen de yǎnchū hěn chénggōng.
          vi: Buổi biểu diễn của các em rất thành công.
          en: The children's show was very successful.
    - sense_key: success
      pos: noun
      definitions:
        zh: 努力以后得到的好结果。
        vi: Kết quả tốt đẹp đạt được sau khi cố gắng.
        en: A good result reached through effort.
      equivalents: {vi: [thành công], en: [success]}
      examples:
        - zh: 她的成功离不开家人的支持。
          reading: Tā de chénggōng lí bu kāi jiārén de zhīchí.
          vi: Chị ấy có được thành công một phần lớn là nhờ gia đình ủng hộ.
          en: She owes much of her success to her family's support.
  relations:
    collocation: [祝你成功]
    related: [努力, 赢]
- headword: 机会
  traditional: 機會
  reading: jī huì
  sino_vietnamese: cơ hội
  frequency_level: 2
  senses:
    - sense_key: opportunity
      pos: noun
      classifier: 个
      definitions:
        zh: 正好可以做某件事的时候。
        vi: Dịp thuận lợi để làm một việc.
        en: A time when it becomes possible to do something.
      equivalents: {vi: [cơ hội, dịp], en: [chance, opportunity]}
      examples:
        - zh: 我平时没什么机会说中文。
          reading: Wǒ píngshí méi shénme jīhuì shuō Zhōngwén.
          vi: Bình thường tôi chẳng có mấy cơ hội nói tiếng Trung.
          en: I don't normally get much chance to speak Chinese.
  relations:
    collocation: [抓住机会]
    related: [可能, 成功]
- headword: 经验
  traditional: 經驗
  reading: jīng yàn
  sino_vietnamese: kinh nghiệm
  frequency_level: 3
  senses:
    - sense_key: experience
      pos: noun
      definitions:
        zh: 从做过的事情中得到的知识和技能。
        vi: Hiểu biết và kỹ năng rút ra từ những việc đã làm.
        en: Knowledge and skill gained by doing things.
      equivalents: {vi: [kinh nghiệm], en: [experience]}
      examples:
        - zh: 带孩子的事问大姐，她最有经验。
          reading: Dài háizi de shì wèn dàjiě, tā zuì yǒu jīngyàn.
          vi: Chuyện chăm con cứ hỏi chị cả, chị ấy nhiều kinh nghiệm nhất.
          en: Ask our eldest sister about childcare; she has the most experience.
  relations:
    collocation: [工作经验]
    related: [知识, 水平]
- headword: 努力
  traditional: 努力
  reading: nǔ lì
  sino_vietnamese: nỗ lực
  frequency_level: 2
  senses:
    - sense_key: try_hard
      pos: verb
      definitions:
        zh: 尽量用出自己的力量去做。
        vi: Đem hết sức mình ra để làm.
        en: To put as much energy as one can into something.
      equivalents: {vi: [cố gắng, nỗ lực], en: [try hard, work hard]}
      examples:
        - zh: 我努力忍着，没笑出来。
          reading: Wǒ nǔlì rěnzhe, méi xiào chūlai.
          vi: Tôi cố gắng nhịn để không bật cười.
          en: I tried hard not to laugh.
    - sense_key: hardworking
      pos: adjective
      definitions:
        zh: 学习或工作时肯花时间和力气。
        vi: Chịu bỏ nhiều thời gian, công sức khi học hay làm việc.
        en: Willing to give a lot of time and energy to study or work.
      equivalents: {vi: [chăm chỉ, chịu khó], en: [hardworking, diligent]}
      examples:
        - zh: 新来的实习生很努力，就是有点儿粗心。
          reading: Xīn lái de shíxíshēng hěn nǔlì, jiùshì yǒudiǎnr cūxīn.
          vi: Bạn thực tập sinh mới rất chịu khó, mỗi tội hơi ẩu.
          en: The new intern is hardworking, just a little careless.
    - sense_key: effort
      pos: noun
      definitions:
        zh: 为了目标而付出的时间和精力。
        vi: Thời gian và công sức bỏ ra vì một mục tiêu.
        en: The time and energy spent on a goal.
      equivalents: {vi: [sự cố gắng, công sức], en: [effort]}
      examples:
        - zh: 大家的努力没有白费。
          reading: Dàjiā de nǔlì méiyǒu báifèi.
          vi: Công sức của mọi người đã không uổng phí.
          en: Everyone's effort has paid off.
  relations:
    collocation: [努力工作]
    related: [认真, 成功]
- headword: 认真
  traditional: 認真
  reading: rèn zhēn
  sino_vietnamese: nhận chân
  frequency_level: 2
  senses:
    - sense_key: conscientious
      pos: adjective
      definitions:
        zh: 做事很用心，不马虎。
        vi: Làm việc hết lòng, không qua loa.
        en: Doing things with full care and attention.
      equivalents: {vi: [chăm chú, cẩn thận], en: [careful, conscientious]}
      examples:
        - zh: 她的笔记记得特别认真。
          reading: Tā de bǐjì jì de tèbié rènzhēn.
          vi: Cô ấy ghi chép rất cẩn thận.
          en: She takes very careful notes.
    - sense_key: serious
      pos: adjective
      definitions:
        zh: 真的这样想，不是开玩笑。
        vi: Thật sự nghĩ như vậy, không đùa.
        en: Meaning what one says.
      equivalents: {vi: [nghiêm túc], en: [serious]}
      examples:
        - zh: 骑车去西藏？你是认真的吗？
          reading: Qí chē qù Xīzàng? Nǐ shì rènzhēn de ma?
          vi: Đạp xe đi Tây Tạng á? Cậu nghiêm túc đấy chứ?
          en: Cycle to Tibet? Are you serious?
  relations:
    collocation: [认真考虑]
    related: [努力, 小心]
- headword: 参加
  traditional: 參加
  reading: cān jiā
  sino_vietnamese: tham gia
  frequency_level: 2
  senses:
    - sense_key: take_part
      pos: verb
      definitions:
        zh: 加入某个活动或组织。
        vi: Góp mặt vào một hoạt động hay tổ chức.
        en: To be one of the people in an event or group.
      equivalents: {vi: [tham gia, dự], en: [take part, attend, join]}
      examples:
        - zh: 今年有三万人参加马拉松。
          reading: Jīnnián yǒu sānwàn rén cānjiā mǎlāsōng.
          vi: Năm nay có ba mươi nghìn người tham gia giải marathon.
          en: Thirty thousand people are taking part in the marathon this year.
  relations:
    collocation: [参加会议]
    related: [活动, 比赛]
- headword: 要求
  traditional: 要求
  reading: yāo qiú
  sino_vietnamese: yêu cầu
  frequency_level: 2
  senses:
    - sense_key: demand
      pos: verb
      definitions:
        zh: 明确地提出希望别人做到的事。
        vi: Nêu rõ điều muốn người khác phải làm.
        en: To say firmly what someone should do.
      equivalents: {vi: [yêu cầu, đòi], en: [require, demand]}
      examples:
        - zh: 客户要求我们提前交货。
          reading: Kèhù yāoqiú wǒmen tíqián jiāohuò.
          vi: Khách hàng yêu cầu chúng ta giao hàng sớm.
          en: The client is demanding early delivery.
    - sense_key: requirement
      pos: noun
      classifier: 个
      definitions:
        zh: 需要达到的条件或标准。
        vi: Điều kiện hay tiêu chuẩn cần đáp ứng.
        en: A condition or standard to be met.
      equivalents: {vi: [yêu cầu], en: [requirement, request]}
      examples:
        - zh: 我对房子只有一个要求，就是安静。
          reading: Wǒ duì fángzi zhǐ yǒu yī ge yāoqiú, jiù shì ānjìng.
          vi: Về nhà cửa tôi chỉ có một yêu cầu là yên tĩnh.
          en: My only requirement for a home is that it be quiet.
  relations:
    collocation: [符合要求]
    related: [需要, 让]
- headword: 联系
  traditional: 聯繫
  reading: lián xì
  sino_vietnamese: liên hệ
  frequency_level: 2
  senses:
    - sense_key: contact
      pos: verb
      definitions:
        zh: 用电话、消息等找某人。
        vi: Tìm đến ai qua điện thoại hay tin nhắn.
        en: To reach someone by phone or message.
      equivalents: {vi: [liên lạc, liên hệ], en: [contact, get in touch]}
      examples:
        - zh: 行李找到后，我们会联系您。
          reading: Xíngli zhǎodào hòu, wǒmen huì liánxì nín.
          vi: Khi tìm thấy hành lý, chúng tôi sẽ liên hệ với chị.
          en: We'll contact you once your luggage is found.
    - sense_key: connection
      pos: noun
      definitions:
        zh: 人或事情之间的关系。
        vi: Mối ràng buộc giữa người hay sự việc.
        en: A link between people or events.
      equivalents: {vi: [mối liên hệ], en: [connection, link]}
      examples:
        - zh: 语言和文化有很深的联系。
          reading: Yǔyán hé wénhuà yǒu hěn shēn de liánxì.
          vi: Ngôn ngữ và văn hóa có mối liên hệ sâu sắc.
          en: There is a deep connection between language and culture.
  relations:
    collocation: [保持联系]
    related: [打电话, 关系]
- headword: 电脑
  traditional: 電腦
  reading: diàn nǎo
  sino_vietnamese: điện não
  frequency_level: 1
  senses:
    - sense_key: computer
      pos: noun
      classifier: 台
      definitions:
        zh: 能保存和处理信息的电子机器。
        vi: Thiết bị điện tử lưu trữ và xử lý thông tin.
        en: An electronic machine that stores and processes information.
      equivalents: {vi: [máy tính], en: [computer]}
      examples:
        - zh: 文件还没保存，电脑就死机了。
          reading: Wénjiàn hái méi bǎocún, diànnǎo jiù sǐjī le.
          vi: Chưa kịp lưu tệp thì máy tính đã treo.
          en: The computer froze before I saved the file.
        - zh: 这台电脑能打汉字吗？
          reading: Zhè tái diànnǎo néng dǎ Hànzì ma?
          vi: Máy tính này gõ được chữ Hán không?
          en: Can you type Chinese characters on this computer?
  relations:
    collocation: [笔记本电脑, 平板电脑, 修电脑]
    related: [手机, 上网]
- headword: 手机
  traditional: 手機
  reading: shǒu jī
  sino_vietnamese: thủ cơ
  frequency_level: 1
  senses:
    - sense_key: cell_phone
      pos: noun
      classifier: 部
      definitions:
        zh: 可以随身带着的电话。
        vi: Loại điện thoại mang theo người được.
        en: A telephone that can be carried anywhere.
      equivalents: {vi: [điện thoại di động, điện thoại], en: [cell phone, phone]}
      examples:
        - zh: 我把手机忘在出租车上了。
          reading: Wǒ bǎ shǒujī wàng zài chūzūchē shang le.
          vi: Tôi để quên điện thoại trên taxi rồi.
          en: I left my phone in the taxi.
        - zh: 山里手机没有信号。
          reading: Shān li shǒujī méiyǒu xìnhào.
          vi: Trên núi điện thoại không có sóng.
          en: There's no cell phone signal in the mountains.
  relations:
    collocation: [玩手机, 手机号, 智能手机]
    related: [电话, 短信]
- headword: 电话
  traditional: 電話
  reading: diàn huà
  sino_vietnamese: điện thoại
  frequency_level: 1
  senses:
    - sense_key: telephone
      pos: noun
      classifier: 部
      definitions:
        zh: 用来跟远处的人说话的机器。
        vi: Thiết bị dùng để nói chuyện với người ở xa.
        en: A device for speaking to someone far away.
      equivalents: {vi: [điện thoại], en: [telephone, phone]}
      examples:
        - zh: 房间里的电话可以直接打到前台。
          reading: Fángjiān li de diànhuà kěyǐ zhíjiē dǎ dào qiántái.
          vi: Điện thoại trong phòng gọi thẳng được xuống lễ tân.
          en: The phone in the room connects directly to the front desk.
        - zh: 能借用一下你们的电话吗？
          reading: Néng jièyòng yīxià nǐmen de diànhuà ma?
          vi: Cho tôi dùng nhờ điện thoại một chút được không?
          en: May I use your telephone?
    - sense_key: call
      pos: noun
      classifier: 个
      definitions:
        zh: 通过电话进行的一次谈话。
        vi: Một lần nói chuyện qua máy điện thoại.
        en: One conversation held by phone.
      equivalents: {vi: [cuộc gọi], en: [phone call, call]}
      examples:
        - zh: 我在等一个很重要的电话。
          reading: Wǒ zài děng yī ge hěn zhòngyào de diànhuà.
          vi: Tôi đang chờ một cuộc gọi rất quan trọng.
          en: I'm waiting for a very important call.
    - sense_key: phone_number
      pos: noun
      classifier: 个
      definitions:
        zh: 给某人打电话时要拨的号码。
        vi: Dãy số cần bấm để gọi cho một người.
        en: The digits dialed to call someone.
      equivalents: {vi: [số điện thoại], en: [phone number]}
      examples:
        - zh: 你有房东的电话吗？
          reading: Nǐ yǒu fángdōng de diànhuà ma?
          vi: Cậu có số điện thoại của chủ nhà không?
          en: Do you have the landlord's phone number?
  relations:
    collocation: [打电话, 接电话, 挂电话]
    related: [手机, 号码]
- headword: 打电话
  traditional: 打電話
  reading: dǎ diàn huà
  sino_vietnamese: đả điện thoại
  frequency_level: 2
  senses:
    - sense_key: make_call
      pos: verb
      definitions:
        zh: 拨号码，用电话跟人说话。
        vi: Bấm số và nói chuyện với ai qua máy.
        en: To dial a number and speak to someone.
      equivalents: {vi: [gọi điện], en: [call, make a phone call]}
      examples:
        - zh: 外婆不会打字，有事就打电话。
          reading: Wàipó bù huì dǎzì, yǒu shì jiù dǎ diànhuà.
          vi: Bà ngoại không biết gõ chữ, có việc là gọi điện.
          en: Grandma can't type, so she calls when she needs something.
  relations:
    collocation: [打电话报警]
    related: [电话, 联系, 喂]
- headword: 上网
  traditional: 上網
  reading: shàng wǎng
  sino_vietnamese: thượng võng
  frequency_level: 2
  senses:
    - sense_key: go_online
      pos: verb
      definitions:
        zh: 用电脑或手机连接互联网。
        vi: Dùng máy tính hay điện thoại kết nối Internet.
        en: To use the internet.
      equivalents: {vi: [lên mạng, vào mạng], en: [go online]}
      examples:
        - zh: 现在有些飞机上也能上网。
          reading: Xiànzài yǒuxiē fēijī shang yě néng shàngwǎng.
          vi: Bây giờ trên một số máy bay cũng vào mạng được.
          en: You can go online on some planes now.
  relations:
    collocation: [上网查]
    related: [网站, 电脑]
- headword: 网站
  traditional: 網站
  reading: wǎng zhàn
  sino_vietnamese: võng trạm
  frequency_level: 3
  senses:
    - sense_key: website
      pos: noun
      classifier: 个
      definitions:
        zh: 互联网上同一个地址下的一组网页。
        vi: Tập hợp các trang có chung một địa chỉ trên Internet.
        en: A set of pages at one address on the internet.
      equivalents: {vi: [trang web], en: [website]}
      examples:
        - zh: 抢票的人太多，网站打不开了。
          reading: Qiǎng piào de rén tài duō, wǎngzhàn dǎ bu kāi le.
          vi: Người săn vé đông quá, trang web không mở được nữa.
          en: So many people want tickets that the website won't load.
  relations:
    collocation: [官方网站]
    related: [上网]
- headword: 电子邮件
  traditional: 電子郵件
  reading: diàn zǐ yóu jiàn
  sino_vietnamese: điện tử bưu kiện
  frequency_level: 3
  senses:
    - sense_key: email
      pos: noun
      classifier: 封
      definitions:
        zh: 通过网络收发的信。
        vi: Thư được gửi và nhận qua mạng.
        en: A letter sent over the internet.
      equivalents: {vi: [email, thư điện tử], en: [email]}
      examples:
        - zh: 休假回来，有两百封电子邮件等着我。
          reading: Xiūjià huílai, yǒu liǎngbǎi fēng diànzǐ yóujiàn děngzhe wǒ.
          vi: Nghỉ phép về, có hai trăm email đang chờ tôi.
          en: I came back from vacation to two hundred emails.
  relations:
    collocation: [发电子邮件]
    related: [短信, 电脑]
- headword: 短信
  traditional: 短信
  reading: duǎn xìn
  sino_vietnamese: đoản tín
  frequency_level: 3
  senses:
    - sense_key: text_message
      pos: noun
      classifier: 条
      definitions:
        zh: 发到手机号码上的简短文字。
        vi: Đoạn chữ ngắn gửi tới một số điện thoại.
        en: A short piece of writing sent to a phone number.
      equivalents: {vi: [tin nhắn], en: [text message, text]}
      examples:
        - zh: 说你中奖的短信都是骗人的。
          reading: Shuō nǐ zhòngjiǎng de duǎnxìn dōu shì piàn rén de.
          vi: Tin nhắn báo trúng thưởng toàn là lừa đảo.
          en: Texts saying you've won a prize are all scams.
  relations:
    collocation: [发短信]
    related: [消息, 手机]
- headword: 发
  traditional: 發
  reading: fā
  sino_vietnamese: phát
  frequency_level: 2
  senses:
    - sense_key: send
      pos: verb
      definitions:
        zh: 把消息、文件或货物送出去。
        vi: Chuyển tin, tệp hay hàng hóa đi.
        en: To make a message, file or shipment go to someone.
      equivalents: {vi: [gửi], en: [send]}
      examples:
        - zh: 把你的位置发给我。
          reading: Bǎ nǐ de wèizhi fā gěi wǒ.
          vi: Gửi vị trí của bạn cho mình.
          en: Send me your location.
    - sense_key: hand_out
      pos: verb
      definitions:
        zh: 把东西分给每一个人。
        vi: Chia đồ cho từng người.
        en: To give something to each person.
      equivalents: {vi: [phát], en: [hand out, issue]}
      examples:
        - zh: 导游正在发房卡。
          reading: Dǎoyóu zhèngzài fā fángkǎ.
          vi: Hướng dẫn viên đang phát thẻ phòng.
          en: The guide is handing out the room keys.
    - sense_key: become
      pos: verb
      definitions:
        zh: 显出某种颜色、状态或产生某种感觉。
        vi: Chuyển sang một màu sắc, trạng thái hay cảm giác nào đó.
        en: To take on a color, state or sensation.
      equivalents: {vi: [ngả, trở nên], en: [turn, become]}
      examples:
        - zh: 这件白衬衫放久了，有点儿发黄。
          reading: Zhè jiàn bái chènshān fàng jiǔ le, yǒudiǎnr fā huáng.
          vi: Chiếc sơ mi trắng này để lâu nên hơi ngả vàng.
          en: This white shirt has turned a bit yellow with age.
    - sense_key: hair
      pos: noun
      reading: fà
      traditional: 髮
      definitions:
        zh: 人头上长的毛，多跟别的字一起用。
        vi: Lông mọc trên đầu người; thường ghép với chữ khác.
        en: What grows on the head, mostly in compounds.
      equivalents: {vi: [tóc], en: [hair]}
      examples:
        - zh: 她把留了五年的长发剪了。
          reading: Tā bǎ liúle wǔ nián de cháng fà jiǎn le.
          vi: Cô ấy cắt mái tóc dài đã nuôi năm năm.
          en: She cut off the long hair she had grown for five years.
  relations:
    collocation: [发短信, 发电子邮件, 发工资]
    antonym: [收]
    related: [寄, 头发]
- headword: 消息
  traditional: 消息
  reading: xiāo xi
  sino_vietnamese: tiêu tức
  frequency_level: 2
  senses:
    - sense_key: news
      pos: noun
      classifier: 个
      definitions:
        zh: 关于某人或某事的新情况。
        vi: Thông tin mới về một người hay một việc.
        en: New information about someone or something.
      equivalents: {vi: [tin, tin tức], en: [news]}
      examples:
        - zh: 面试过去一周了，还没有消息。
          reading: Miànshì guòqu yī zhōu le, hái méiyǒu xiāoxi.
          vi: Phỏng vấn đã một tuần mà vẫn chưa có tin gì.
          en: It's been a week since the interview and there's no news.
    - sense_key: message
      pos: noun
      classifier: 条
      definitions:
        zh: 用聊天软件发给别人的文字或语音。
        vi: Chữ hay lời nói gửi qua ứng dụng trò chuyện.
        en: Text or voice sent through a chat app.
      equivalents: {vi: [tin nhắn], en: [message]}
      examples:
        - zh: 抱歉，刚看到你的消息。
          reading: Bàoqiàn, gāng kàndào nǐ de xiāoxi.
          vi: Xin lỗi, mình vừa mới thấy tin nhắn của bạn.
          en: Sorry, I only just saw your message.
  relations:
    collocation: [好消息]
    related: [新闻, 短信]
- headword: 新闻
  traditional: 新聞
  reading: xīn wén
  sino_vietnamese: tân văn
  frequency_level: 2
  senses:
    - sense_key: news_report
      pos: noun
      classifier: 条
      definitions:
        zh: 报纸、电视等报道的最近发生的事。
        vi: Những việc mới xảy ra được báo đài đưa lại.
        en: Recent events as reported by the media.
      equivalents: {vi: [tin tức, thời sự], en: [news]}
      examples:
        - zh: 快看，咱们村上新闻了！
          reading: Kuài kàn, zánmen cūn shàng xīnwén le!
          vi: Xem này, làng mình lên thời sự rồi!
          en: Look, our village is on the news!
  relations:
    collocation: [看新闻]
    related: [报纸, 消息]
- headword: 报纸
  traditional: 報紙
  reading: bào zhǐ
  sino_vietnamese: báo chỉ
  frequency_level: 2
  senses:
    - sense_key: newspaper
      pos: noun
      classifier: 份
      definitions:
        zh: 每天或每周出版的、印着新闻的大张纸。
        vi: Ấn phẩm khổ lớn in tin tức, ra hằng ngày hoặc hằng tuần.
        en: Large printed sheets of news published daily or weekly.
      equivalents: {vi: [báo, tờ báo], en: [newspaper]}
      examples:
        - zh: 搬家时用报纸把碗包好。
          reading: Bānjiā shí yòng bàozhǐ bǎ wǎn bāohǎo.
          vi: Khi chuyển nhà hãy lấy báo bọc bát lại.
          en: Wrap the bowls in newspaper when you move.
  relations:
    collocation: [看报纸]
    related: [新闻, 纸]
- headword: 密码
  traditional: 密碼
  reading: mì mǎ
  sino_vietnamese: mật mã
  frequency_level: 2
  senses:
    - sense_key: password
      pos: noun
      classifier: 个
      definitions:
        zh: 用来打开账户或锁的一串保密的数字或字母。
        vi: Dãy số hay chữ bí mật dùng để mở tài khoản hoặc ổ khóa.
        en: A secret string of numbers or letters that gives access.
      equivalents: {vi: [mật khẩu], en: [password, PIN]}
      examples:
        - zh: 别用生日当密码。
          reading: Bié yòng shēngrì dàng mìmǎ.
          vi: Đừng lấy ngày sinh làm mật khẩu.
          en: Don't use your birthday as a password.
  relations:
    collocation: [输入密码]
    related: [号码, 安全]
- headword: 照片
  traditional: 照片
  reading: zhào piàn
  sino_vietnamese: chiếu phiến
  frequency_level: 2
  senses:
    - sense_key: photo
      pos: noun
      classifier: 张
      definitions:
        zh: 用相机或手机拍下来的图像。
        vi: Hình được chụp bằng máy ảnh hay điện thoại.
        en: An image taken with a camera or phone.
      equivalents: {vi: [ảnh, hình], en: [photo, picture]}
      examples:
        - zh: 房间跟照片上完全不一样。
          reading: Fángjiān gēn zhàopiàn shang wánquán bù yīyàng.
          vi: Căn phòng khác hẳn trong ảnh.
          en: The room looks nothing like the photos.
  relations:
    collocation: [老照片]
    related: [拍, 视频]
- headword: 视频
  traditional: 視頻
  reading: shì pín
  sino_vietnamese: thị tần
  frequency_level: 2
  senses:
    - sense_key: video
      pos: noun
      classifier: 段
      definitions:
        zh: 录下来的、可以播放的活动画面。
        vi: Đoạn hình ảnh chuyển động được ghi lại để xem.
        en: A recording of moving pictures.
      equivalents: {vi: [video], en: [video]}
      examples:
        - zh: 我是跟着视频学会打领带的。
          reading: Wǒ shì gēnzhe shìpín xuéhuì dǎ lǐngdài de.
          vi: Tôi học thắt cà vạt theo video đấy.
          en: I learned to tie a tie from a video.
    - sense_key: video_chat
      pos: verb
      definitions:
        zh: 通过网络看着对方说话。
        vi: Nói chuyện qua mạng mà nhìn thấy nhau.
        en: To talk online while seeing each other.
      equivalents: {vi: [gọi video], en: [video chat]}
      examples:
        - zh: 他出差时每晚都跟女儿视频。
          reading: Tā chūchāi shí měi wǎn dōu gēn nǚ'ér shìpín.
          vi: Đi công tác, tối nào anh ấy cũng gọi video cho con gái.
          en: On business trips he video chats with his daughter every night.
  relations:
    collocation: [短视频]
    related: [照片, 电影]
- headword: 找工作
  traditional: 找工作
  reading: zhǎo gōng zuò
  sino_vietnamese: trảo công tác
  frequency_level: 3
  senses:
    - sense_key: look_for_job
      pos: phrase
      definitions:
        zh: 想办法让某个单位雇用自己。
        vi: Tìm cách để được một nơi tuyển dụng.
        en: To try to get hired.
      equivalents: {vi: [tìm việc], en: [look for a job]}
      examples:
        - zh: 会两门外语，找工作容易得多。
          reading: Huì liǎng mén wàiyǔ, zhǎo gōngzuò róngyì de duō.
          vi: Biết hai ngoại ngữ thì tìm việc dễ hơn nhiều.
          en: Finding a job is much easier with two foreign languages.
  relations: {related: [找, 工作]}
- headword: 工作经验
  traditional: 工作經驗
  reading: gōng zuò jīng yàn
  sino_vietnamese: công tác kinh nghiệm
  frequency_level: 3
  senses:
    - sense_key: work_experience
      pos: phrase
      definitions:
        zh: 在以前的职位上积累的本领。
        vi: Những gì tích lũy được từ các vị trí đã làm.
        en: The skills gained in earlier jobs.
      equivalents: {vi: [kinh nghiệm làm việc], en: [work experience]}
      examples:
        - zh: 这个职位要求三年以上工作经验。
          reading: Zhège zhíwèi yāoqiú sān nián yǐshàng gōngzuò jīngyàn.
          vi: Vị trí này yêu cầu từ ba năm kinh nghiệm làm việc trở lên.
          en: This position requires at least three years of work experience.
  relations: {related: [工作, 经验]}
- headword: 努力工作
  traditional: 努力工作
  reading: nǔ lì gōng zuò
  sino_vietnamese: nỗ lực công tác
  frequency_level: 3
  senses:
    - sense_key: work_hard
      pos: phrase
      definitions:
        zh: 在工作上花很多心思和力气。
        vi: Dồn nhiều tâm sức vào việc làm.
        en: To put a lot of effort into one's job.
      equivalents: {vi: [làm việc chăm chỉ], en: [work hard]}
      examples:
        - zh: 父母努力工作，供我们上了大学。
          reading: Fùmǔ nǔlì gōngzuò, gōng wǒmen shàngle dàxué.
          vi: Bố mẹ làm việc chăm chỉ để nuôi chúng tôi học đại học.
          en: Our parents worked hard to put us through college.
  relations: {related: [努力, 工作]}
- headword: 上班族
  traditional: 上班族
  reading: shàng bān zú
  sino_vietnamese: thượng ban tộc
  frequency_level: 4
  senses:
    - sense_key: office_workers
      pos: phrase
      definitions:
        zh: 每天按时去单位工作的那一类人。
        vi: Những người ngày ngày đi làm theo giờ cố định.
        en: People who go to a regular job every day.
      equivalents: {vi: [dân công sở], en: [office worker]}
      examples:
        - zh: 早餐摊前排满了上班族。
          reading: Zǎocāntān qián páimǎnle shàngbānzú.
          vi: Trước hàng ăn sáng toàn dân công sở xếp hàng.
          en: Office workers are lined up at the breakfast stall.
  relations: {related: [上班]}
- headword: 准时下班
  traditional: 準時下班
  reading: zhǔn shí xià bān
  sino_vietnamese: chuẩn thời hạ ban
  frequency_level: 4
  senses:
    - sense_key: leave_on_time
      pos: phrase
      definitions:
        zh: 到了规定的时间就结束工作，不加班。
        vi: Hết giờ là nghỉ, không làm thêm.
        en: To stop work at the set hour without overtime.
      equivalents: {vi: [tan làm đúng giờ], en: [leave work on time]}
      examples:
        - zh: 今天有约会，我必须准时下班。
          reading: Jīntiān yǒu yuēhuì, wǒ bìxū zhǔnshí xiàbān.
          vi: Hôm nay có hẹn, tôi phải tan làm đúng giờ.
          en: I have a date today, so I must leave work on time.
  relations: {related: [下班]}
- headword: 开公司
  traditional: 開公司
  reading: kāi gōng sī
  sino_vietnamese: khai công ty
  frequency_level: 4
  senses:
    - sense_key: start_company
      pos: phrase
      definitions:
        zh: 自己建立并经营一家企业。
        vi: Tự thành lập và điều hành một doanh nghiệp.
        en: To set up and run one's own business.
      equivalents: {vi: [mở công ty], en: [start a company]}
      examples:
        - zh: 他辞了职，跟两个同学一起开公司。
          reading: Tā cíle zhí, gēn liǎng ge tóngxué yīqǐ kāi gōngsī.
          vi: Anh ấy nghỉ việc, cùng hai người bạn học mở công ty.
          en: He quit to start a company with two classmates.
  relations: {related: [开, 公司]}
- headword: 贸易公司
  traditional: 貿易公司
  reading: mào yì gōng sī
  sino_vietnamese: mậu dịch công ty
  frequency_level: 4
  senses:
    - sense_key: trading_company
      pos: phrase
      definitions:
        zh: 主要做商品买卖和进出口的企业。
        vi: Doanh nghiệp chuyên mua bán và xuất nhập khẩu hàng hóa.
        en: A business that buys, sells, imports and exports goods.
      equivalents: {vi: [công ty thương mại], en: [trading company]}
      examples:
        - zh: 这家贸易公司专门进口越南大米。
          reading: Zhè jiā màoyì gōngsī zhuānmén jìnkǒu Yuènán dàmǐ.
          vi: Công ty thương mại này chuyên nhập khẩu gạo Việt Nam.
          en: This trading company specializes in importing Vietnamese rice.
  relations: {related: [公司]}
- headword: 航空公司
  traditional: 航空公司
  reading: háng kōng gōng sī
  sino_vietnamese: hàng không công ty
  frequency_level: 3
  senses:
    - sense_key: airline
      pos: phrase
      definitions:
        zh: 用飞机运送旅客和货物的企业。
        vi: Doanh nghiệp chở khách và hàng bằng máy bay.
        en: A business that carries people and goods by plane.
      equivalents: {vi: [hãng hàng không], en: [airline]}
      examples:
        - zh: 航班取消后，航空公司安排了酒店。
          reading: Hángbān qǔxiāo hòu, hángkōng gōngsī ānpáile jiǔdiàn.
          vi: Sau khi hủy chuyến, hãng hàng không đã bố trí khách sạn.
          en: The airline arranged a hotel after the flight was canceled.
  relations: {related: [公司, 飞机]}
- headword: 坐办公室
  traditional: 坐辦公室
  reading: zuò bàn gōng shì
  sino_vietnamese: tọa biện công thất
  frequency_level: 4
  senses:
    - sense_key: have_desk_job
      pos: phrase
      definitions:
        zh: 做整天坐在桌子前的工作。
        vi: Làm loại công việc ngồi bàn giấy cả ngày.
        en: To do work that keeps one at a desk all day.
      equivalents: {vi: [làm văn phòng], en: [have a desk job]}
      examples:
        - zh: 我宁可种地，也不想坐办公室。
          reading: Wǒ nìngkě zhòng dì, yě bù xiǎng zuò bàngōngshì.
          vi: Tôi thà làm ruộng còn hơn ngồi văn phòng.
          en: I'd rather farm than have a desk job.
  relations: {related: [坐, 办公室]}
- headword: 新同事
  traditional: 新同事
  reading: xīn tóng shì
  sino_vietnamese: tân đồng sự
  frequency_level: 4
  senses:
    - sense_key: new_colleague
      pos: phrase
      definitions:
        zh: 刚开始跟自己一起工作的人。
        vi: Người vừa bắt đầu làm cùng chỗ với mình.
        en: Someone who has just begun working at the same place.
      equivalents: {vi: [đồng nghiệp mới], en: [new colleague]}
      examples:
        - zh: 小李，你带新同事熟悉一下环境。
          reading: Xiǎo Lǐ, nǐ dài xīn tóngshì shúxi yīxià huánjìng.
          vi: Lý này, em dẫn đồng nghiệp mới đi làm quen chỗ làm nhé.
          en: Li, please show our new colleague around.
  relations: {related: [新, 同事]}
- headword: 当老板
  traditional: 當老闆
  reading: dāng lǎo bǎn
  sino_vietnamese: đương lão bản
  frequency_level: 4
  senses:
    - sense_key: be_boss
      pos: phrase
      definitions:
        zh: 拥有自己的生意，不给别人打工。
        vi: Có cơ sở kinh doanh riêng, không đi làm thuê.
        en: To own a business instead of working for others.
      equivalents: {vi: [làm chủ], en: [be the boss]}
      examples:
        - zh: 自己当老板比打工还累。
          reading: Zìjǐ dāng lǎobǎn bǐ dǎgōng hái lèi.
          vi: Tự làm chủ còn mệt hơn đi làm thuê.
          en: Being your own boss is even more tiring than being an employee.
  relations: {related: [当, 老板]}
- headword: 销售经理
  traditional: 銷售經理
  reading: xiāo shòu jīng lǐ
  sino_vietnamese: tiêu thụ kinh lý
  frequency_level: 4
  senses:
    - sense_key: sales_manager
      pos: phrase
      definitions:
        zh: 在公司里带领团队卖产品的负责人。
        vi: Người phụ trách việc bán sản phẩm của công ty.
        en: The person in charge of selling a company's products.
      equivalents: {vi: [trưởng phòng kinh doanh], en: [sales manager]}
      examples:
        - zh: 我们的销售经理会把报价发给您。
          reading: Wǒmen de xiāoshòu jīnglǐ huì bǎ bàojià fā gěi nín.
          vi: Trưởng phòng kinh doanh bên tôi sẽ gửi báo giá cho anh.
          en: Our sales manager will send you a quote.
  relations: {related: [经理, 卖]}
- headword: 建筑工人
  traditional: 建築工人
  reading: jiàn zhù gōng rén
  sino_vietnamese: kiến trúc công nhân
  frequency_level: 4
  senses:
    - sense_key: construction_worker
      pos: phrase
      definitions:
        zh: 在工地上盖房子、修桥的人。
        vi: Người làm nhà, làm cầu ở công trường.
        en: A person who puts up buildings and bridges.
      equivalents: {vi: [công nhân xây dựng], en: [construction worker]}
      examples:
        - zh: 几个建筑工人坐在树下吃盒饭。
          reading: Jǐ ge jiànzhù gōngrén zuò zài shù xià chī héfàn.
          vi: Mấy công nhân xây dựng ngồi dưới gốc cây ăn cơm hộp.
          en: A few construction workers sat under a tree eating boxed lunches.
  relations: {related: [工人]}
- headword: 叫服务员
  traditional: 叫服務員
  reading: jiào fú wù yuán
  sino_vietnamese: khiếu phục vụ viên
  frequency_level: 4
  senses:
    - sense_key: call_server
      pos: phrase
      definitions:
        zh: 请饭馆或酒店的工作人员过来。
        vi: Ra hiệu mời nhân viên nhà hàng hay khách sạn tới.
        en: To ask restaurant or hotel staff to come over.
      equivalents: {vi: [gọi phục vụ], en: [call the waiter]}
      examples:
        - zh: 菜剩了不少，叫服务员打包吧。
          reading: Cài shèngle bù shǎo, jiào fúwùyuán dǎbāo ba.
          vi: Đồ ăn còn nhiều, gọi phục vụ gói mang về đi.
          en: There's a lot left; let's have the waiter box it up.
  relations: {related: [叫, 服务员]}
- headword: 卡车司机
  traditional: 卡車司機
  reading: kǎ chē sī jī
  sino_vietnamese: tạp xa tư cơ
  frequency_level: 4
  senses:
    - sense_key: truck_driver
      pos: phrase
      definitions:
        zh: 开大车运货的人。
        vi: Người lái xe lớn chở hàng.
        en: A person who hauls goods by road.
      equivalents: {vi: [tài xế xe tải], en: [truck driver]}
      examples:
        - zh: 跑长途的卡车司机常常睡在车上。
          reading: Pǎo chángtú de kǎchē sījī chángcháng shuì zài chē shang.
          vi: Tài xế xe tải đường dài thường ngủ ngay trên xe.
          en: Long-haul truck drivers often sleep in their cabs.
  relations: {related: [车, 司机]}
- headword: 交通警察
  traditional: 交通警察
  reading: jiāo tōng jǐng chá
  sino_vietnamese: giao thông cảnh sát
  frequency_level: 4
  senses:
    - sense_key: traffic_police
      pos: phrase
      definitions:
        zh: 在路上管理车辆和行人的警察。
        vi: Lực lượng giữ trật tự xe cộ và người đi đường.
        en: An officer who controls vehicles and pedestrians.
      equivalents: {vi: [cảnh sát giao thông], en: [traffic police]}
      examples:
        - zh: 红绿灯坏了，交通警察在路口指挥。
          reading: Hónglǜdēng huài le, jiāotōng jǐngchá zài lùkǒu zhǐhuī.
          vi: Đèn tín hiệu hỏng, cảnh sát giao thông đang điều khiển ở ngã tư.
          en: The lights are out, so traffic police are directing the intersection.
  relations: {related: [警察, 路]}
- headword: 会议室
  traditional: 會議室
  reading: huì yì shì
  sino_vietnamese: hội nghị thất
  frequency_level: 3
  senses:
    - sense_key: meeting_room
      pos: phrase
      definitions:
        zh: 专门用来开会的房间。
        vi: Căn phòng dành riêng để bàn công việc.
        en: A room set aside for group discussions.
      equivalents: {vi: [phòng họp], en: [meeting room]}
      examples:
        - zh: 三楼的会议室被人订了。
          reading: Sān lóu de huìyìshì bèi rén dìng le.
          vi: Phòng họp tầng ba có người đặt rồi.
          en: The third-floor meeting room is already booked.
  relations: {related: [会议]}
- headword: 参加会议
  traditional: 參加會議
  reading: cān jiā huì yì
  sino_vietnamese: tham gia hội nghị
  frequency_level: 3
  senses:
    - sense_key: attend_meeting
      pos: phrase
      definitions:
        zh: 到场或上线跟别人一起开会。
        vi: Có mặt trực tiếp hoặc trực tuyến trong một buổi họp.
        en: To be present at a meeting in person or online.
      equivalents: {vi: [dự họp], en: [attend a meeting]}
      examples:
        - zh: 参加会议的人请在这里签名。
          reading: Cānjiā huìyì de rén qǐng zài zhèlǐ qiānmíng.
          vi: Những ai dự họp xin ký tên vào đây.
          en: Those attending the meeting, please sign here.
  relations: {related: [参加, 会议]}
- headword: 开会讨论
  traditional: 開會討論
  reading: kāi huì tǎo lùn
  sino_vietnamese: khai hội thảo luận
  frequency_level: 4
  senses:
    - sense_key: meet_to_discuss
      pos: phrase
      definitions:
        zh: 把人召集起来交换意见。
        vi: Tập hợp mọi người để trao đổi ý kiến.
        en: To gather people to exchange views on a matter.
      equivalents: {vi: [họp bàn], en: [meet to discuss]}
      examples:
        - zh: 邻居们开会讨论要不要装电梯。
          reading: Línjūmen kāihuì tǎolùn yào bu yào zhuāng diàntī.
          vi: Hàng xóm họp bàn xem có nên lắp thang máy không.
          en: The neighbors met to discuss whether to install an elevator.
  relations: {related: [开会]}
- headword: 请假条
  traditional: 請假條
  reading: qǐng jià tiáo
  sino_vietnamese: thỉnh giá điều
  frequency_level: 4
  senses:
    - sense_key: leave_note
      pos: phrase
      definitions:
        zh: 写明不能来的原因和时间的便条。
        vi: Tờ giấy ghi lý do và thời gian xin vắng mặt.
        en: A short letter giving the reason and dates of an absence.
      equivalents: {vi: [đơn xin nghỉ], en: [leave request, absence note]}
      examples:
        - zh: 请假条上得有家长的签字。
          reading: Qǐngjiàtiáo shang děi yǒu jiāzhǎng de qiānzì.
          vi: Đơn xin nghỉ phải có chữ ký của phụ huynh.
          en: The absence note needs a parent's signature.
  relations: {related: [请假, 条]}
- headword: 发工资
  traditional: 發工資
  reading: fā gōng zī
  sino_vietnamese: phát công tư
  frequency_level: 3
  senses:
    - sense_key: pay_wages
      pos: phrase
      definitions:
        zh: 单位把员工该得的钱付给他们。
        vi: Cơ quan thanh toán tiền công cho nhân viên.
        en: To give employees the money they have earned.
      equivalents: {vi: [trả lương, phát lương], en: [pay wages, get paid]}
      examples:
        - zh: 等发工资了，我就把钱还你。
          reading: Děng fā gōngzī le, wǒ jiù bǎ qián huán nǐ.
          vi: Đợi có lương tớ trả tiền cậu ngay.
          en: I'll pay you back as soon as I get paid.
  relations: {related: [发, 工资]}
- headword: 忙不过来
  traditional: 忙不過來
  reading: máng bu guò lái
  sino_vietnamese: mang bất quá lai
  frequency_level: 4
  senses:
    - sense_key: swamped
      pos: phrase
      definitions:
        zh: 事情太多，人手或时间不够。
        vi: Việc quá nhiều, không đủ người hay thời gian.
        en: To have more to do than one can manage.
      equivalents: {vi: [làm không xuể], en: [be swamped]}
      examples:
        - zh: 店里客人太多，我一个人忙不过来。
          reading: Diàn li kèrén tài duō, wǒ yī ge rén máng bu guòlái.
          vi: Quán đông khách quá, một mình tôi làm không xuể.
          en: The shop is so full that I can't cope on my own.
  relations: {related: [忙, 过来]}
- headword: 大忙人
  traditional: 大忙人
  reading: dà máng rén
  sino_vietnamese: đại mang nhân
  frequency_level: 4
  senses:
    - sense_key: busy_person
      pos: phrase
      definitions:
        zh: 开玩笑地称呼总是没有空的人。
        vi: Cách gọi đùa người chẳng lúc nào rảnh.
        en: A teasing name for someone who is never free.
      equivalents: {vi: [người bận rộn], en: [busy person]}
      examples:
        - zh: 你这个大忙人，约你一次真难。
          reading: Nǐ zhège dà mángrén, yuē nǐ yī cì zhēn nán.
          vi: Đúng là người bận rộn, hẹn được cậu một lần khó thật.
          en: You're such a busy person; it's so hard to pin you down.
  relations: {related: [忙, 人]}
- headword: 忙来忙去
  traditional: 忙來忙去
  reading: máng lái máng qù
  sino_vietnamese: mang lai mang khứ
  frequency_level: 4
  senses:
    - sense_key: bustle
      pos: phrase
      definitions:
        zh: 不停地做这做那。
        vi: Làm hết việc này đến việc khác không ngơi tay.
        en: To keep hurrying from one task to another.
      equivalents: {vi: [tất bật], en: [rush around]}
      examples:
        - zh: 妈，别忙来忙去了，坐下一起吃。
          reading: Mā, bié máng lái máng qù le, zuòxia yīqǐ chī.
          vi: Mẹ đừng tất bật nữa, ngồi xuống ăn cùng cả nhà đi.
          en: Mom, stop rushing around; sit down and eat with us.
  relations: {related: [忙, 来, 去]}
- headword: 有事
  traditional: 有事
  reading: yǒu shì
  sino_vietnamese: hữu sự
  frequency_level: 3
  senses:
    - sense_key: be_occupied
      pos: phrase
      definitions:
        zh: 有需要处理的事情。
        vi: Đang có chuyện cần giải quyết.
        en: To have something that needs attention.
      equivalents: {vi: [có việc, bận], en: [have something to do]}
      examples:
        - zh: 家里临时有事，我去不了了。
          reading: Jiā li línshí yǒu shì, wǒ qù bu liǎo le.
          vi: Nhà có việc đột xuất, tôi không đi được nữa.
          en: Something has come up at home, so I can't make it.
  relations: {related: [有, 事]}
- headword: 没事
  traditional: 沒事
  reading: méi shì
  sino_vietnamese: một sự
  frequency_level: 3
  senses:
    - sense_key: all_right
      pos: phrase
      definitions:
        zh: 没有问题，不用担心。
        vi: Không có vấn đề gì, không cần lo.
        en: Says that there is no harm or cause for worry.
      equivalents: {vi: [không sao], en: [it's okay, all right]}
      examples:
        - zh: 摔疼了吧？你没事吧？
          reading: Shuāiténg le ba? Nǐ méi shì ba?
          vi: Ngã có đau không? Bạn không sao chứ?
          en: That fall must have hurt. Are you all right?
    - sense_key: free
      pos: phrase
      definitions:
        zh: 没有要做的事，很闲。
        vi: Không có gì phải làm.
        en: To have nothing to do.
      equivalents: {vi: [rảnh], en: [be free]}
      examples:
        - zh: 爷爷没事就去楼下下棋。
          reading: Yéye méi shì jiù qù lóu xià xià qí.
          vi: Cứ rảnh là ông xuống dưới nhà đánh cờ.
          en: Whenever he's free, Grandpa goes downstairs to play chess.
  relations: {related: [没, 事, 没关系]}
- headword: 怎么回事
  traditional: 怎麼回事
  reading: zěn me huí shì
  sino_vietnamese: chẩm ma hồi sự
  frequency_level: 3
  senses:
    - sense_key: what_happened
      pos: phrase
      definitions:
        zh: 遇到奇怪的情况时问原因。
        vi: Câu hỏi nguyên do khi gặp điều bất thường.
        en: Asks for an explanation of something odd.
      equivalents: {vi: [chuyện gì vậy, sao thế], en: [what's going on]}
      examples:
        - zh: 地上全是水，怎么回事？
          reading: Dì shang quán shì shuǐ, zěnme huí shì?
          vi: Sàn nhà toàn nước, chuyện gì vậy?
          en: There's water all over the floor. What's going on?
  relations: {related: [怎么, 回, 事]}
- headword: 办事情
  traditional: 辦事情
  reading: bàn shì qing
  sino_vietnamese: biện sự tình
  frequency_level: 4
  senses:
    - sense_key: run_errands
      pos: phrase
      definitions:
        zh: 去处理需要做的事。
        vi: Đi lo những việc cần giải quyết.
        en: To see to things that need doing.
      equivalents: {vi: [lo công việc], en: [run errands]}
      examples:
        - zh: 我进城办事情，顺便来看看你。
          reading: Wǒ jìn chéng bàn shìqing, shùnbiàn lái kànkan nǐ.
          vi: Bác lên thành phố lo công việc, tiện ghé thăm cháu.
          en: I came to town to run errands and thought I'd drop by.
  relations: {related: [办, 事情]}
- headword: 办手续
  traditional: 辦手續
  reading: bàn shǒu xù
  sino_vietnamese: biện thủ tục
  frequency_level: 3
  senses:
    - sense_key: do_paperwork
      pos: phrase
      definitions:
        zh: 按规定填表、交材料等。
        vi: Điền đơn, nộp giấy tờ theo quy định.
        en: To fill in the forms and take the steps that rules require.
      equivalents: {vi: [làm thủ tục], en: [do the paperwork]}
      examples:
        - zh: 住院要先去一楼办手续。
          reading: Zhùyuàn yào xiān qù yī lóu bàn shǒuxù.
          vi: Nhập viện phải xuống tầng một làm thủ tục trước.
          en: To be admitted, first do the paperwork on the first floor.
  relations: {related: [办]}
- headword: 想办法
  traditional: 想辦法
  reading: xiǎng bàn fǎ
  sino_vietnamese: tưởng biện pháp
  frequency_level: 3
  senses:
    - sense_key: find_way
      pos: phrase
      definitions:
        zh: 思考怎样解决困难。
        vi: Suy nghĩ xem gỡ khó khăn thế nào.
        en: To think about how to get around a difficulty.
      equivalents: {vi: [nghĩ cách, tìm cách], en: [find a way]}
      examples:
        - zh: 学费你别担心，我来想办法。
          reading: Xuéfèi nǐ bié dānxīn, wǒ lái xiǎng bànfǎ.
          vi: Học phí con đừng lo, để bố nghĩ cách.
          en: Don't worry about the tuition; I'll find a way.
  relations: {related: [想, 办法]}
- headword: 没办法
  traditional: 沒辦法
  reading: méi bàn fǎ
  sino_vietnamese: một biện pháp
  frequency_level: 3
  senses:
    - sense_key: no_choice
      pos: phrase
      definitions:
        zh: 表示情况改变不了，只能接受。
        vi: Tỏ ý không thể thay đổi tình thế, đành chấp nhận.
        en: Says that nothing can be done about a situation.
      equivalents: {vi: [hết cách, đành chịu], en: [it can't be helped]}
      examples:
        - zh: 没办法，只剩站票了。
          reading: Méi bànfǎ, zhǐ shèng zhànpiào le.
          vi: Đành chịu thôi, chỉ còn vé đứng.
          en: It can't be helped; only standing tickets are left.
  relations: {related: [没, 办法]}
- headword: 按计划
  traditional: 按計劃
  reading: àn jì huà
  sino_vietnamese: án kế hoạch
  frequency_level: 4
  senses:
    - sense_key: as_planned
      pos: phrase
      definitions:
        zh: 照着事先安排好的去做。
        vi: Làm đúng như đã sắp xếp từ trước.
        en: In the way that was arranged beforehand.
      equivalents: {vi: [theo kế hoạch], en: [as planned]}
      examples:
        - zh: 不管下不下雨，我们都按计划出发。
          reading: Bùguǎn xià bu xiàyǔ, wǒmen dōu àn jìhuà chūfā.
          vi: Dù mưa hay không, chúng ta vẫn xuất phát theo kế hoạch.
          en: Rain or shine, we leave as planned.
  relations: {related: [计划]}
- headword: 准备好
  traditional: 準備好
  reading: zhǔn bèi hǎo
  sino_vietnamese: chuẩn bị hảo
  frequency_level: 3
  senses:
    - sense_key: be_ready
      pos: phrase
      definitions:
        zh: 该安排的都安排完了，可以开始。
        vi: Mọi thứ đã sắp xếp xong, có thể bắt đầu.
        en: To have everything in place to begin.
      equivalents: {vi: [sẵn sàng, chuẩn bị xong], en: [be ready]}
      examples:
        - zh: 准备好了吗？一、二、三，笑！
          reading: Zhǔnbèi hǎo le ma? Yī, èr, sān, xiào!
          vi: Sẵn sàng chưa? Một, hai, ba, cười nào!
          en: Ready? One, two, three, smile!
  relations: {related: [准备, 好]}
- headword: 做准备
  traditional: 做準備
  reading: zuò zhǔn bèi
  sino_vietnamese: tố chuẩn bị
  frequency_level: 3
  senses:
    - sense_key: make_preparations
      pos: phrase
      definitions:
        zh: 为将要发生的事提前行动。
        vi: Hành động trước cho một việc sắp diễn ra.
        en: To take steps ahead of a coming event.
      equivalents: {vi: [chuẩn bị], en: [make preparations]}
      examples:
        - zh: 松鼠已经在为过冬做准备了。
          reading: Sōngshǔ yǐjīng zài wèi guòdōng zuò zhǔnbèi le.
          vi: Lũ sóc đã bắt đầu chuẩn bị cho mùa đông.
          en: The squirrels are already making preparations for winter.
  relations: {related: [做, 准备]}
- headword: 心理准备
  traditional: 心理準備
  reading: xīn lǐ zhǔn bèi
  sino_vietnamese: tâm lý chuẩn bị
  frequency_level: 4
  senses:
    - sense_key: mental_readiness
      pos: phrase
      definitions:
        zh: 事先想到可能有困难，到时不会吃惊。
        vi: Việc lường trước khó khăn để khỏi bị bất ngờ.
        en: Expecting a difficulty so that it comes as no shock.
      equivalents: {vi: [chuẩn bị tâm lý], en: [mental preparation]}
      examples:
        - zh: 修车费不便宜，你要有心理准备。
          reading: Xiūchē fèi bù piányi, nǐ yào yǒu xīnlǐ zhǔnbèi.
          vi: Tiền sửa xe không rẻ đâu, anh nên chuẩn bị tâm lý.
          en: The repair won't be cheap, so brace yourself.
  relations: {related: [心, 准备]}
- headword: 做决定
  traditional: 做決定
  reading: zuò jué dìng
  sino_vietnamese: tố quyết định
  frequency_level: 3
  senses:
    - sense_key: make_decision
      pos: phrase
      definitions:
        zh: 在几种选择里定下一种。
        vi: Chốt một trong các lựa chọn.
        en: To settle on one of several choices.
      equivalents: {vi: [ra quyết định], en: [make a decision]}
      examples:
        - zh: 生气的时候最好别做决定。
          reading: Shēngqì de shíhou zuìhǎo bié zuò juédìng.
          vi: Lúc đang giận tốt nhất đừng ra quyết định.
          en: It's best not to make decisions when you're angry.
  relations: {related: [做, 决定]}
- headword: 解决问题
  traditional: 解決問題
  reading: jiě jué wèn tí
  sino_vietnamese: giải quyết vấn đề
  frequency_level: 3
  senses:
    - sense_key: solve_problem
      pos: phrase
      definitions:
        zh: 找到办法，使麻烦不再存在。
        vi: Tìm ra cách để rắc rối không còn nữa.
        en: To find a way to end a difficulty.
      equivalents: {vi: [giải quyết vấn đề], en: [solve a problem]}
      examples:
        - zh: 光抱怨不能解决问题。
          reading: Guāng bàoyuàn bù néng jiějué wèntí.
          vi: Chỉ than phiền thì không giải quyết được vấn đề.
          en: Complaining alone won't solve the problem.
  relations: {related: [解决, 问题]}
- headword: 完成任务
  traditional: 完成任務
  reading: wán chéng rèn wu
  sino_vietnamese: hoàn thành nhiệm vụ
  frequency_level: 3
  senses:
    - sense_key: complete_task
      pos: phrase
      definitions:
        zh: 把交给自己的事做完。
        vi: Làm xong việc được giao.
        en: To finish the work that one was given.
      equivalents: {vi: [hoàn thành nhiệm vụ], en: [complete a task]}
      examples:
        - zh: 哪个组先完成任务，哪个组先休息。
          reading: Nǎge zǔ xiān wánchéng rènwu, nǎge zǔ xiān xiūxi.
          vi: Nhóm nào hoàn thành nhiệm vụ trước thì được nghỉ trước.
          en: Whichever group completes the task first rests first.
  relations: {related: [完成]}
- headword: 祝你成功
  traditional: 祝你成功
  reading: zhù nǐ chéng gōng
  sino_vietnamese: chúc nhĩ thành công
  frequency_level: 4
  senses:
    - sense_key: wish_success
      pos: phrase
      definitions:
        zh: 希望对方达到目标的祝福。
        vi: Lời mong người nghe đạt được mục tiêu.
        en: A wish that someone will reach their goal.
      equivalents: {vi: [chúc bạn thành công], en: [good luck]}
      examples:
        - zh: 新店明天开业，祝你成功！
          reading: Xīn diàn míngtiān kāiyè, zhù nǐ chénggōng!
          vi: Mai cửa hàng mới khai trương, chúc bạn thành công!
          en: Your new shop opens tomorrow. Good luck!
  relations: {related: [祝, 你, 成功]}
- headword: 抓住机会
  traditional: 抓住機會
  reading: zhuā zhù jī huì
  sino_vietnamese: trảo trú cơ hội
  frequency_level: 4
  senses:
    - sense_key: seize_chance
      pos: phrase
      definitions:
        zh: 好时机一出现就马上利用。
        vi: Tận dụng ngay khi dịp tốt xuất hiện.
        en: To act as soon as a good moment comes.
      equivalents: {vi: [nắm bắt cơ hội], en: [seize the opportunity]}
      examples:
        - zh: 最后一分钟，他抓住机会进了一个球。
          reading: Zuìhòu yī fēnzhōng, tā zhuāzhù jīhuì jìnle yī ge qiú.
          vi: Phút cuối, anh ấy chớp cơ hội ghi một bàn.
          en: In the last minute he seized his chance and scored.
  relations: {related: [机会]}
- headword: 认真考虑
  traditional: 認真考慮
  reading: rèn zhēn kǎo lǜ
  sino_vietnamese: nhận chân khảo lự
  frequency_level: 4
  senses:
    - sense_key: consider_seriously
      pos: phrase
      definitions:
        zh: 仔细地想一件事的各个方面。
        vi: Nghĩ cẩn thận về mọi mặt của một việc.
        en: To think carefully about every side of a matter.
      equivalents: {vi: [cân nhắc kỹ], en: [consider seriously]}
      examples:
        - zh: 您的建议我们会认真考虑。
          reading: Nín de jiànyì wǒmen huì rènzhēn kǎolǜ.
          vi: Chúng tôi sẽ cân nhắc kỹ đề xuất của ông.
          en: We will seriously consider your suggestion.
  relations: {related: [认真, 想]}
- headword: 符合要求
  traditional: 符合要求
  reading: fú hé yāo qiú
  sino_vietnamese: phù hợp yêu cầu
  frequency_level: 4
  senses:
    - sense_key: meet_requirements
      pos: phrase
      definitions:
        zh: 跟规定的条件一致。
        vi: Đúng với các điều kiện đã đặt ra.
        en: To match the conditions that were set.
      equivalents: {vi: [đạt yêu cầu], en: [meet the requirements]}
      examples:
        - zh: 这张证件照不符合要求，得重拍。
          reading: Zhè zhāng zhèngjiànzhào bù fúhé yāoqiú, děi chóng pāi.
          vi: Tấm ảnh thẻ này không đạt yêu cầu, phải chụp lại.
          en: This ID photo doesn't meet the requirements and must be retaken.
  relations: {related: [要求]}
- headword: 保持联系
  traditional: 保持聯繫
  reading: bǎo chí lián xì
  sino_vietnamese: bảo trì liên hệ
  frequency_level: 3
  senses:
    - sense_key: keep_in_touch
      pos: phrase
      definitions:
        zh: 分开以后还经常通消息。
        vi: Vẫn thường xuyên hỏi han nhau khi đã ở xa.
        en: To go on calling or writing after parting.
      equivalents: {vi: [giữ liên lạc], en: [keep in touch]}
      examples:
        - zh: 回国以后咱们也要保持联系。
          reading: Huí guó yǐhòu zánmen yě yào bǎochí liánxì.
          vi: Về nước rồi chúng mình vẫn giữ liên lạc nhé.
          en: Let's keep in touch after you go back home.
  relations: {related: [联系]}
- headword: 笔记本电脑
  traditional: 筆記本電腦
  reading: bǐ jì běn diàn nǎo
  sino_vietnamese: bút ký bản điện não
  frequency_level: 3
  senses:
    - sense_key: laptop
      pos: phrase
      definitions:
        zh: 可以合起来带走的电脑。
        vi: Loại máy tính gập lại và mang đi được.
        en: A computer that folds shut for carrying.
      equivalents: {vi: [máy tính xách tay], en: [laptop]}
      examples:
        - zh: 过安检时请把笔记本电脑拿出来。
          reading: Guò ānjiǎn shí qǐng bǎ bǐjìběn diànnǎo ná chūlai.
          vi: Khi qua cửa an ninh xin lấy máy tính xách tay ra.
          en: Please take out your laptop at security.
  relations: {related: [电脑, 笔记本]}
- headword: 平板电脑
  traditional: 平板電腦
  reading: píng bǎn diàn nǎo
  sino_vietnamese: bình bản điện não
  frequency_level: 4
  senses:
    - sense_key: tablet
      pos: phrase
      definitions:
        zh: 只有一块屏幕、用手指操作的薄电脑。
        vi: Thiết bị mỏng chỉ có một màn hình, điều khiển bằng ngón tay.
        en: A thin computer that is all screen and works by touch.
      equivalents: {vi: [máy tính bảng], en: [tablet]}
      examples:
        - zh: 这些插图都是用平板电脑画的。
          reading: Zhèxiē chātú dōu shì yòng píngbǎn diànnǎo huà de.
          vi: Những hình minh họa này đều vẽ bằng máy tính bảng.
          en: These illustrations were all drawn on a tablet.
  relations: {related: [电脑]}
- headword: 修电脑
  traditional: 修電腦
  reading: xiū diàn nǎo
  sino_vietnamese: tu điện não
  frequency_level: 4
  senses:
    - sense_key: fix_computer
      pos: phrase
      definitions:
        zh: 使坏了的电脑重新能用。
        vi: Làm cho máy tính hỏng chạy lại được.
        en: To get a broken computer working again.
      equivalents: {vi: [sửa máy tính], en: [fix a computer]}
      examples:
        - zh: 听说我是程序员，亲戚都来找我修电脑。
          reading: Tīngshuō wǒ shì chéngxùyuán, qīnqi dōu lái zhǎo wǒ xiū diànnǎo.
          vi: Nghe tôi là lập trình viên, họ hàng đều đến nhờ sửa máy tính.
          en: Ever since they heard I'm a programmer, all my relatives have been asking me to fix their computers.
  relations: {related: [电脑]}
- headword: 玩手机
  traditional: 玩手機
  reading: wán shǒu jī
  sino_vietnamese: ngoạn thủ cơ
  frequency_level: 3
  senses:
    - sense_key: be_on_phone
      pos: phrase
      definitions:
        zh: 用手机看视频、打游戏等来打发时间。
        vi: Dùng điện thoại xem video, chơi game để giết thời gian.
        en: To pass time with videos, games or chat on a phone.
      equivalents: {vi: [lướt điện thoại, nghịch điện thoại], en: [play on your phone]}
      examples:
        - zh: 好不容易聚一次，别都低头玩手机。
          reading: Hǎo bù róngyì jù yī cì, bié dōu dītóu wán shǒujī.
          vi: Mãi mới tụ họp được một lần, đừng ai cắm mặt vào điện thoại.
          en: We hardly ever get together, so don't all sit on your phones.
  relations: {related: [玩, 手机]}
- headword: 手机号
  traditional: 手機號
  reading: shǒu jī hào
  sino_vietnamese: thủ cơ hiệu
  frequency_level: 3
  senses:
    - sense_key: cell_number
      pos: phrase
      definitions:
        zh: 打给某部手机时要拨的一串数字。
        vi: Dãy số cần bấm để gọi tới một máy di động.
        en: The digits dialed to reach a cell phone.
      equivalents: {vi: [số điện thoại di động], en: [cell phone number]}
      examples:
        - zh: 留个手机号吧，货到了通知您。
          reading: Liú ge shǒujīhào ba, huò dàole tōngzhī nín.
          vi: Chị để lại số điện thoại nhé, hàng về em sẽ báo.
          en: Leave your cell number and we'll let you know when it's in.
  relations: {related: [手机, 号]}
- headword: 智能手机
  traditional: 智能手機
  reading: zhì néng shǒu jī
  sino_vietnamese: trí năng thủ cơ
  frequency_level: 4
  senses:
    - sense_key: smartphone
      pos: phrase
      definitions:
        zh: 能上网、能安装各种软件的手机。
        vi: Loại điện thoại vào mạng và cài ứng dụng được.
        en: A phone that goes online and runs apps.
      equivalents: {vi: [điện thoại thông minh], en: [smartphone]}
      examples:
        - zh: 社区开了课，教老人用智能手机。
          reading: Shèqū kāile kè, jiāo lǎorén yòng zhìnéng shǒujī.
          vi: Khu dân cư mở lớp dạy người già dùng điện thoại thông minh.
          en: The community runs a class teaching seniors to use smartphones.
  relations: {related: [手机]}
- headword: 接电话
  traditional: 接電話
  reading: jiē diàn huà
  sino_vietnamese: tiếp điện thoại
  frequency_level: 3
  senses:
    - sense_key: answer_phone
      pos: phrase
      definitions:
        zh: 电话响了以后拿起来说话。
        vi: Nhấc máy trả lời khi có người gọi tới.
        en: To pick up when someone calls.
      equivalents: {vi: [nghe máy, nghe điện thoại], en: [answer the phone]}
      examples:
        - zh: 我手上都是面粉，你帮我接电话。
          reading: Wǒ shǒu shang dōu shì miànfěn, nǐ bāng wǒ jiē diànhuà.
          vi: Tay mẹ dính đầy bột, con nghe máy giúp mẹ.
          en: My hands are covered in flour; answer the phone for me.
  relations: {related: [接, 电话]}
- headword: 挂电话
  traditional: 掛電話
  reading: guà diàn huà
  sino_vietnamese: quải điện thoại
  frequency_level: 3
  senses:
    - sense_key: hang_up
      pos: phrase
      definitions:
        zh: 结束一次通话。
        vi: Kết thúc một cuộc gọi.
        en: To end a call.
      equivalents: {vi: [cúp máy], en: [hang up]}
      examples:
        - zh: 先别挂电话，你爸还有话说。
          reading: Xiān bié guà diànhuà, nǐ bà hái yǒu huà shuō.
          vi: Khoan cúp máy, bố con còn muốn nói mấy câu.
          en: Don't hang up yet; your dad has something to say.
  relations: {related: [电话]}
- headword: 打电话报警
  traditional: 打電話報警
  reading: dǎ diàn huà bào jǐng
  sino_vietnamese: đả điện thoại báo cảnh
  frequency_level: 4
  senses:
    - sense_key: call_police
      pos: phrase
      definitions:
        zh: 用电话把紧急情况告诉警察。
        vi: Dùng điện thoại báo tình huống khẩn cấp cho công an.
        en: To report an emergency to the police by phone.
      equivalents: {vi: [gọi cảnh sát], en: [call the police]}
      examples:
        - zh: 发现门被撬了，她立刻打电话报警。
          reading: Fāxiàn mén bèi qiào le, tā lìkè dǎ diànhuà bàojǐng.
          vi: Thấy cửa bị cạy, chị ấy lập tức gọi cảnh sát.
          en: Finding the door forced, she called the police at once.
  relations: {related: [打电话, 警察]}
- headword: 上网查
  traditional: 上網查
  reading: shàng wǎng chá
  sino_vietnamese: thượng võng tra
  frequency_level: 4
  senses:
    - sense_key: look_up_online
      pos: phrase
      definitions:
        zh: 在互联网上找需要的信息。
        vi: Tìm thông tin cần biết trên Internet.
        en: To search the internet for information.
      equivalents: {vi: [tra trên mạng], en: [look up online]}
      examples:
        - zh: 我上网查一下今天的汇率。
          reading: Wǒ shàngwǎng chá yīxià jīntiān de huìlǜ.
          vi: Để tôi lên mạng tra tỷ giá hôm nay.
          en: I'll look up today's exchange rate online.
  relations: {related: [上网]}
- headword: 官方网站
  traditional: 官方網站
  reading: guān fāng wǎng zhàn
  sino_vietnamese: quan phương võng trạm
  frequency_level: 4
  senses:
    - sense_key: official_website
      pos: phrase
      definitions:
        zh: 由某个单位自己建立和管理的网站。
        vi: Trang mạng do chính một tổ chức lập và quản lý.
        en: The site that an organization itself runs.
      equivalents: {vi: [trang web chính thức], en: [official website]}
      examples:
        - zh: 录取名单已经在学校的官方网站上公布了。
          reading: Lùqǔ míngdān yǐjīng zài xuéxiào de guānfāng wǎngzhàn shang gōngbù le.
          vi: Danh sách trúng tuyển đã được công bố trên trang web chính thức của trường.
          en: The admissions list is now on the school's official website.
  relations: {related: [网站]}
- headword: 发电子邮件
  traditional: 發電子郵件
  reading: fā diàn zǐ yóu jiàn
  sino_vietnamese: phát điện tử bưu kiện
  frequency_level: 4
  senses:
    - sense_key: send_email
      pos: phrase
      definitions:
        zh: 通过网络把信送到别人的邮箱。
        vi: Chuyển thư qua mạng tới hộp thư của người khác.
        en: To deliver a message to someone's online inbox.
      equivalents: {vi: [gửi email], en: [send an email]}
      examples:
        - zh: 给教授发电子邮件，开头怎么称呼？
          reading: Gěi jiàoshòu fā diànzǐ yóujiàn, kāitóu zěnme chēnghu?
          vi: Gửi email cho giáo sư thì mở đầu xưng hô thế nào?
          en: How do I address a professor when I send an email?
  relations: {related: [发, 电子邮件]}
- headword: 发短信
  traditional: 發短信
  reading: fā duǎn xìn
  sino_vietnamese: phát đoản tín
  frequency_level: 3
  senses:
    - sense_key: send_text
      pos: phrase
      definitions:
        zh: 用手机给别人送去简短的文字。
        vi: Dùng điện thoại gửi vài dòng chữ cho ai.
        en: To write a short message to someone's phone.
      equivalents: {vi: [nhắn tin], en: [text, send a text]}
      examples:
        - zh: 每次刷卡，银行都会给我发短信。
          reading: Měi cì shuākǎ, yínháng dōu huì gěi wǒ fā duǎnxìn.
          vi: Mỗi lần quẹt thẻ, ngân hàng đều nhắn tin cho tôi.
          en: The bank texts me every time I use my card.
  relations: {related: [发, 短信]}
- headword: 好消息
  traditional: 好消息
  reading: hǎo xiāo xi
  sino_vietnamese: hảo tiêu tức
  frequency_level: 3
  senses:
    - sense_key: good_news
      pos: phrase
      definitions:
        zh: 让人听了高兴的新情况。
        vi: Điều mới biết khiến người nghe mừng.
        en: New information that makes people glad.
      equivalents: {vi: [tin vui, tin tốt], en: [good news]}
      examples:
        - zh: 告诉你一个好消息，我拿到奖学金了！
          reading: Gàosu nǐ yī ge hǎo xiāoxi, wǒ nádào jiǎngxuéjīn le!
          vi: Báo cậu một tin vui, tớ được học bổng rồi!
          en: I have good news. I got the scholarship!
  relations: {related: [好, 消息]}
- headword: 看新闻
  traditional: 看新聞
  reading: kàn xīn wén
  sino_vietnamese: khán tân văn
  frequency_level: 3
  senses:
    - sense_key: follow_news
      pos: phrase
      definitions:
        zh: 从电视或网上了解最近发生的事。
        vi: Theo dõi những việc mới xảy ra qua ti vi hay mạng.
        en: To learn of recent events on TV or online.
      equivalents: {vi: [xem tin tức], en: [watch the news, read the news]}
      examples:
        - zh: 你没看新闻吗？大桥封了。
          reading: Nǐ méi kàn xīnwén ma? Dàqiáo fēng le.
          vi: Anh không xem tin tức à? Cầu bị cấm rồi.
          en: Didn't you watch the news? The bridge is closed.
  relations: {related: [看, 新闻]}
- headword: 看报纸
  traditional: 看報紙
  reading: kàn bào zhǐ
  sino_vietnamese: khán báo chỉ
  frequency_level: 3
  senses:
    - sense_key: read_newspaper
      pos: phrase
      definitions:
        zh: 阅读报上的新闻和文章。
        vi: Xem tin và bài in trên tờ báo.
        en: To go through the printed news.
      equivalents: {vi: [đọc báo], en: [read the newspaper]}
      examples:
        - zh: 外公看报纸得用放大镜。
          reading: Wàigōng kàn bàozhǐ děi yòng fàngdàjìng.
          vi: Ông ngoại đọc báo phải dùng kính lúp.
          en: Grandpa needs a magnifying glass to read the newspaper.
  relations: {related: [看, 报纸]}
- headword: 输入密码
  traditional: 輸入密碼
  reading: shū rù mì mǎ
  sino_vietnamese: thâu nhập mật mã
  frequency_level: 3
  senses:
    - sense_key: enter_password
      pos: phrase
      definitions:
        zh: 在键盘或屏幕上打出密码。
        vi: Gõ dãy ký tự bí mật trên bàn phím hay màn hình.
        en: To type a secret code on a keypad or screen.
      equivalents: {vi: [nhập mật khẩu], en: [enter a password]}
      examples:
        - zh: 请输入密码，然后按确认键。
          reading: Qǐng shūrù mìmǎ, ránhòu àn quèrèn jiàn.
          vi: Xin nhập mật khẩu rồi bấm phím xác nhận.
          en: Please enter your password and press Confirm.
  relations: {related: [密码]}
- headword: 老照片
  traditional: 老照片
  reading: lǎo zhào piàn
  sino_vietnamese: lão chiếu phiến
  frequency_level: 4
  senses:
    - sense_key: old_photo
      pos: phrase
      definitions:
        zh: 很多年以前拍的照片。
        vi: Tấm hình chụp từ nhiều năm trước.
        en: A picture taken many years ago.
      equivalents: {vi: [ảnh cũ], en: [old photo]}
      examples:
        - zh: 整理抽屉时，我翻出一张爸妈的老照片。
          reading: Zhěnglǐ chōuti shí, wǒ fānchū yī zhāng bà mā de lǎo zhàopiàn.
          vi: Lúc dọn ngăn kéo, tôi tìm thấy một tấm ảnh cũ của bố mẹ.
          en: Tidying a drawer, I came across an old photo of my parents.
  relations: {related: [老, 照片]}
- headword: 短视频
  traditional: 短視頻
  reading: duǎn shì pín
  sino_vietnamese: đoản thị tần
  frequency_level: 3
  senses:
    - sense_key: short_video
      pos: phrase
      definitions:
        zh: 网上只有几秒到几分钟长的视频。
        vi: Đoạn phim trên mạng chỉ dài vài giây đến vài phút.
        en: An online clip lasting seconds or a few minutes.
      equivalents: {vi: [video ngắn], en: [short video]}
      examples:
        - zh: 不少农民靠短视频卖水果。
          reading: Bù shǎo nóngmín kào duǎn shìpín mài shuǐguǒ.
          vi: Không ít nông dân bán trái cây nhờ video ngắn.
          en: Quite a few farmers sell their fruit through short videos.
  relations: {related: [短, 视频]}
- headword: 农民
  traditional: 農民
  reading: nóng mín
  sino_vietnamese: nông dân
  frequency_level: 3
  senses:
    - sense_key: farmer
      pos: noun
      classifier: 个
      definitions:
        zh: 在农村靠种地生活的人。
        vi: Người sống ở nông thôn bằng nghề trồng trọt.
        en: A person who makes a living by working the land.
      equivalents: {vi: [nông dân], en: [farmer]}
      examples:
        - zh: 我父母都是农民，种了一辈子水稻。
          reading: Wǒ fùmǔ dōu shì nóngmín, zhòngle yībèizi shuǐdào.
          vi: Bố mẹ tôi đều là nông dân, cả đời trồng lúa.
          en: My parents are farmers who have grown rice all their lives.
  relations:
    collocation: [农民工]
    related: [农村, 工人]
- headword: 机器
  traditional: 機器
  reading: jī qì
  sino_vietnamese: cơ khí
  frequency_level: 3
  senses:
    - sense_key: machine
      pos: noun
      classifier: 台
      definitions:
        zh: 用电等动力来代替人工作的装置。
        vi: Thiết bị chạy bằng điện hoặc động cơ để làm việc thay người.
        en: A powered device that does work for people.
      equivalents: {vi: [máy, máy móc], en: [machine]}
      examples:
        - zh: 这台机器不收现金，只能扫码。
          reading: Zhè tái jīqì bù shōu xiànjīn, zhǐ néng sǎo mǎ.
          vi: Máy này không nhận tiền mặt, chỉ quét mã được thôi.
          en: This machine doesn't take cash. You have to scan the code.
  relations:
    collocation: [机器人]
    related: [电脑, 修]
- headword: 农民工
  traditional: 農民工
  reading: nóng mín gōng
  sino_vietnamese: nông dân công
  frequency_level: 4
  senses:
    - sense_key: migrant_worker
      pos: phrase
      definitions:
        zh: 从农村到城市打工的人。
        vi: Người từ nông thôn lên thành phố làm thuê.
        en: A person from the countryside who takes a job in a city.
      equivalents: {vi: [lao động nhập cư], en: [migrant worker]}
      examples:
        - zh: 春节前，火车站里全是回家的农民工。
          reading: Chūnjié qián, huǒchēzhàn li quán shì huí jiā de nóngmíngōng.
          vi: Trước Tết, nhà ga toàn là lao động nhập cư về quê.
          en: Before the Spring Festival, the station is full of migrant workers going home.
  relations:
    related: [农民, 工人]
- headword: 机器人
  traditional: 機器人
  reading: jī qì rén
  sino_vietnamese: cơ khí nhân
  frequency_level: 4
  senses:
    - sense_key: robot
      pos: phrase
      definitions:
        zh: 能自动做事的机器，有的样子像人。
        vi: Máy tự động làm việc, có loại mang hình dáng con người.
        en: A machine that acts on its own, sometimes shaped like a person.
      equivalents: {vi: [người máy, rô bốt], en: [robot]}
      examples:
        - zh: 这家餐厅用机器人送菜。
          reading: Zhè jiā cāntīng yòng jīqìrén sòng cài.
          vi: Nhà hàng này dùng người máy để bưng món.
          en: This restaurant uses robots to bring the food.
  relations:
    related: [机器, 人]
- headword: 工厂
  traditional: 工廠
  reading: gōng chǎng
  sino_vietnamese: công xưởng
  frequency_level: 3
  senses:
    - sense_key: factory
      pos: noun
      classifier: 家
      definitions:
        zh: 用机器大量生产东西的地方。
        vi: Nơi dùng máy móc sản xuất hàng hóa với số lượng lớn.
        en: A place where machines are used to make goods in large numbers.
      equivalents: {vi: [nhà máy, xưởng], en: [factory, plant]}
      examples:
        - zh: 这家工厂做的鞋大多卖到欧洲。
          reading: Zhè jiā gōngchǎng zuò de xié dàduō màidào Ōuzhōu.
          vi: Giày của nhà máy này phần lớn bán sang châu Âu.
          en: Most of the shoes this factory makes are sold to Europe.
  relations:
    collocation: [参观工厂]
    related: [工人, 机器, 公司]
