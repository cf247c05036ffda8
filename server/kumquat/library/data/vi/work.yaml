- headword: việc
  frequency_level: 1
  senses:
    - sense_key: task
      pos: noun
      definitions:
        vi: Điều cần làm và phải bỏ công sức ra.
        zh: 需要花力气去做的事。
        en: Something that has to be done and takes effort.
      equivalents: {zh: [事, 活儿], en: [work, task]}
      examples:
        - vi: Hôm nay nhiều việc quá, chắc tôi phải ở lại muộn.
          zh: 今天活儿太多，我恐怕得晚点儿走。
          en: There's so much work today that I'll probably have to stay late.
        - vi: Em nhờ anh một việc được không?
          zh: 我能请你帮忙办件事吗？
          en: Could I ask you to do something for me?
    - sense_key: job
      pos: noun
      definitions:
        vi: Chỗ làm thường xuyên để kiếm tiền.
        zh: 用来挣钱的固定职位。
        en: A regular position that earns you money.
      equivalents: {zh: [工作], en: [job]}
      examples:
        - vi: Chưa tốt nghiệp mà em gái tôi đã có việc rồi.
          zh: 我妹妹还没毕业就已经有工作了。
          en: My sister hasn't even graduated and she already has a job.
    - sense_key: matter
      pos: noun
      definitions:
        vi: Chuyện xảy ra hoặc điều cần được quan tâm.
        zh: 发生的或需要关心的情况。
        en: Something that has happened or needs attention.
      equivalents: {zh: [事情], en: [matter, affair]}
      examples:
        - vi: Đây là việc riêng của họ, mình đừng xen vào.
          zh: 这是人家的私事，我们别插手。
          en: This is their private matter, so let's stay out of it.
    - sense_key: nominalizer
      pos: classifier
      definitions:
        vi: Đứng trước động từ để biến hành động thành danh từ.
        zh: 用在动词前，把动作变成名词。
        en: Placed before a verb to turn the action into a noun.
      equivalents: {zh: [], en: []}
      examples:
        - vi: Việc học ngoại ngữ đòi hỏi sự kiên trì.
          zh: 学外语需要坚持。
          en: Learning a foreign language takes persistence.
  relations:
    collocation: [xin việc, nghỉ việc, tìm việc, làm việc]
    synonym: [công việc, chuyện]
    related: [sự]
- headword: công việc
  frequency_level: 2
  senses:
    - sense_key: job
      pos: noun
      definitions:
        vi: Những gì một người làm hằng ngày theo nghề hoặc trách nhiệm của mình.
        zh: 一个人因职业或职责而每天要做的事。
        en: What a person does each day as an occupation or duty.
      equivalents: {zh: [工作], en: [job, work]}
      examples:
        - vi: Tôi thích công việc này vì được gặp nhiều người.
          zh: 我喜欢这份工作，因为能见到很多人。
          en: I like this job because I get to meet a lot of people.
  relations:
    collocation: [công việc ổn định]
    synonym: [việc]
    related: [nghề]
- headword: làm việc
  frequency_level: 1
  senses:
    - sense_key: work
      pos: verb
      definitions:
        vi: Dùng sức hoặc trí óc để hoàn thành nhiệm vụ, thường để kiếm sống.
        zh: 用体力或脑力完成任务，多为了谋生。
        en: To use your body or mind on tasks, usually to earn a living.
      equivalents: {zh: [工作, 干活], en: [work]}
      examples:
        - vi: Các con nói khẽ thôi, bố đang làm việc.
          zh: 孩子们小声点儿，爸爸在工作。
          en: Keep your voices down, kids. Dad is working.
        - vi: Chị làm việc ở đây được mấy năm rồi?
          zh: 你在这儿工作几年了？
          en: How many years have you worked here?
    - sense_key: meet_officially
      pos: verb
      definitions:
        vi: Gặp ai một cách chính thức để bàn hoặc xử lý chuyện gì.
        zh: 正式跟某人见面商谈或处理事务。
        en: To meet someone formally to discuss or settle business.
      equivalents: {zh: [洽谈, 会谈], en: [meet with]}
      examples:
        - vi: Luật sư sẽ làm việc với bên bảo hiểm về khoản bồi thường.
          zh: 律师将就赔偿问题跟保险公司洽谈。
          en: The lawyer will meet with the insurer about the compensation.
  relations:
    collocation: [giờ làm việc, làm việc nhóm, làm việc chăm chỉ]
    antonym: [nghỉ ngơi]
    related: [công việc, làm]
- headword: nghề
  frequency_level: 2
  senses:
    - sense_key: occupation
      pos: noun
      definitions:
        vi: Loại công việc cần kỹ năng riêng mà một người làm lâu dài để sống.
        zh: 一个人长期从事、需要专门技能的谋生工作。
        en: A kind of skilled work that a person does for a living.
      equivalents: {zh: [职业, 行当], en: [occupation, profession, trade]}
      examples:
        - vi: Nhà ông ấy ba đời theo nghề gốm.
          zh: 他家三代都干制陶这一行。
          en: His family has been in the pottery trade for three generations.
  relations:
    collocation: [làm nghề gì]
    related: [công việc, việc]
- headword: công ty
  frequency_level: 1
  senses:
    - sense_key: company
      pos: noun
      definitions:
        vi: Tổ chức sản xuất, buôn bán hoặc làm dịch vụ để kiếm lời.
        zh: 通过生产、销售或提供服务来赚钱的组织。
        en: An organization that makes or sells goods or services for profit.
      equivalents: {zh: [公司], en: [company, firm]}
      examples:
        - vi: Công ty chúng tôi xuất khẩu hạt điều sang châu Âu.
          zh: 我们公司向欧洲出口腰果。
          en: Our company exports cashews to Europe.
        - vi: Tiền vé máy bay do công ty trả hay mình tự lo?
          zh: 机票钱是公司出还是自己付？
          en: Does the company pay for the flight, or do we?
  relations:
    collocation: [mở công ty, công ty du lịch, công ty nước ngoài]
    related: [văn phòng, nhân viên, giám đốc]
- headword: văn phòng
  frequency_level: 2
  senses:
    - sense_key: office
      pos: noun
      definitions:
        vi: Nơi nhân viên ngồi làm việc giấy tờ hoặc làm trên máy tính.
        zh: 员工处理文件或用电脑工作的地方。
        en: A place where staff work at desks with papers or computers.
      equivalents: {zh: [办公室], en: [office]}
      examples:
        - vi: Văn phòng bật máy lạnh mạnh đến mức tôi phải mặc áo len.
          zh: 办公室空调开得太冷，我都得穿毛衣。
          en: The office air conditioning is so strong that I have to wear a sweater.
  relations:
    collocation: [nhân viên văn phòng]
    related: [công ty, phòng]
- headword: nhân viên
  frequency_level: 2
  senses:
    - sense_key: employee
      pos: noun
      definitions:
        vi: Người làm việc và nhận lương ở một công ty hoặc cơ quan.
        zh: 在公司或机构里工作并领工资的人。
        en: A person who is paid to work for a business or organization.
      equivalents: {zh: [员工, 职员], en: [employee, staff]}
      examples:
        - vi: Không tìm thấy hàng thì chị hỏi nhân viên mặc áo xanh nhé.
          zh: 找不到商品的话，可以问穿蓝衣服的员工。
          en: If you can't find something, ask an employee in a blue shirt.
  relations:
    collocation: [nhân viên văn phòng]
    related: [đồng nghiệp, giám đốc]
- headword: đồng nghiệp
  frequency_level: 2
  senses:
    - sense_key: colleague
      pos: noun
      definitions:
        vi: Người làm cùng một nơi hoặc cùng một nghề với mình.
        zh: 跟自己在同一个单位或同一行业工作的人。
        en: Someone who works in the same place or profession as you.
      equivalents: {zh: [同事], en: [colleague, coworker]}
      examples:
        - vi: Xe hỏng nên tôi đi nhờ một đồng nghiệp về nhà.
          zh: 车坏了，我就搭同事的车回家。
          en: My bike broke down, so I got a ride home with a coworker.
  relations:
    collocation: [đồng nghiệp cũ]
    related: [nhân viên, bạn bè]
- headword: giám đốc
  frequency_level: 2
  senses:
    - sense_key: director
      pos: noun
      classifier: vị
      definitions:
        vi: Người đứng đầu và điều hành một công ty hoặc cơ quan.
        zh: 领导并管理公司或机构的人。
        en: The person who heads and runs a company or institution.
      equivalents: {zh: [经理, 总监], en: [director, manager]}
      examples:
        - vi: Khoản chi này phải chờ giám đốc duyệt.
          zh: 这笔开支得等经理批准。
          en: This expense has to wait for the director's approval.
  relations:
    collocation: [tổng giám đốc]
    related: [công ty, nhân viên]
- headword: công nhân
  frequency_level: 2
  senses:
    - sense_key: worker
      pos: noun
      definitions:
        vi: Người lao động chân tay ăn lương trong nhà máy hoặc ở công trường.
        zh: 在工厂或工地从事体力劳动、领取工资的人。
        en: A person paid to do manual work in a factory or on a building site.
      equivalents: {zh: [工人], en: [worker]}
      examples:
        - vi: Xưởng may đang tuyển thêm năm mươi công nhân.
          zh: 制衣厂正在增招五十名工人。
          en: The garment factory is hiring fifty more workers.
  relations:
    collocation: [công nhân xây dựng]
    related: [nông dân, kỹ sư]
- headword: nông dân
  frequency_level: 2
  senses:
    - sense_key: farmer
      pos: noun
      definitions:
        vi: Người sống bằng nghề trồng trọt hoặc chăn nuôi.
        zh: 靠种地或养殖为生的人。
        en: A person who makes a living by growing crops or raising animals.
      equivalents: {zh: [农民], en: [farmer]}
      examples:
        - vi: Nông dân tranh thủ gặt lúa trước khi bão vào.
          zh: 农民赶在台风登陆前抢收稻子。
          en: Farmers are rushing to harvest the rice before the storm hits.
  relations:
    collocation: [bà con nông dân]
    related: [nông thôn, lúa, công nhân]
- headword: kỹ sư
  frequency_level: 2
  senses:
    - sense_key: engineer
      pos: noun
      definitions:
        vi: Người có bằng kỹ thuật, làm nghề thiết kế máy móc, công trình hoặc hệ thống.
        zh: 受过技术教育、设计机器、工程或系统的人。
        en: A person trained to design machines, structures or systems.
      equivalents: {zh: [工程师], en: [engineer]}
      examples:
        - vi: Các kỹ sư đang kiểm tra vết nứt trên thân đập.
          zh: 工程师们正在检查大坝上的裂缝。
          en: Engineers are inspecting a crack in the dam.
  relations:
    collocation: [kỹ sư phần mềm]
    related: [máy, nghề]
- headword: tài xế
  frequency_level: 2
  senses:
    - sense_key: driver
      pos: noun
      definitions:
        vi: Người điều khiển xe, nhất là người làm nghề chở khách hoặc chở hàng.
        zh: 开车的人，多指以载客或运货为职业的人。
        en: A person who drives a vehicle, especially as a job.
      equivalents: {zh: [司机], en: [driver]}
      examples:
        - vi: Tài xế sẽ cầm bảng tên đón anh ở cửa ra.
          zh: 司机会举着姓名牌在出口接您。
          en: The driver will meet you at the exit with a name sign.
  relations:
    collocation: [tài xế taxi]
    related: [lái, xe]
- headword: công an
  frequency_level: 2
  senses:
    - sense_key: police
      pos: noun
      definitions:
        vi: Lực lượng nhà nước giữ trật tự và chống tội phạm, hoặc người thuộc lực lượng đó.
        zh: 维持治安、打击犯罪的国家机关，也指其中的人员。
        en: The state force that keeps order and fights crime, or a member of it.
      equivalents: {zh: [警察, 公安], en: [police, police officer]}
      examples:
        - vi: Chú công an dắt bà cụ qua đường.
          zh: 警察扶着老奶奶过马路。
          en: The police officer helped the old lady across the street.
  relations:
    collocation: [báo công an]
    related: [an toàn, bắt]
- headword: họp
  frequency_level: 2
  senses:
    - sense_key: hold_meeting
      pos: verb
      definitions:
        vi: Tụ lại một nơi để cùng bàn công việc.
        zh: 聚在一起商量事情。
        en: To come together to discuss business.
      equivalents: {zh: [开会], en: [have a meeting, meet]}
      examples:
        - vi: Chúng tôi họp ba tiếng mà chẳng quyết được gì.
          zh: 我们开了三个小时的会，什么也没定下来。
          en: We met for three hours and didn't decide anything.
    - sense_key: market_gathers
      pos: verb
      definitions:
        vi: Nói về chợ, có người tụ về mua bán.
        zh: 指集市上人们聚集起来做买卖。
        en: Of a market, to take place as buyers and sellers gather.
      equivalents: {zh: [开市], en: [be held, gather]}
      examples:
        - vi: Chợ Bắc Hà chỉ họp vào sáng Chủ nhật.
          zh: 北河集市只在星期天上午开市。
          en: Bac Ha market is held only on Sunday mornings.
  relations:
    collocation: [cuộc họp]
    related: [bàn, ý kiến]
- headword: lương
  frequency_level: 2
  senses:
    - sense_key: salary
      pos: noun
      definitions:
        vi: Tiền trả đều đặn cho người làm việc.
        zh: 定期付给工作者的报酬。
        en: Money paid regularly to someone for their work.
      equivalents: {zh: [工资, 薪水], en: [salary, wage, pay]}
      examples:
        - vi: Chỗ mới lương cao hơn nhưng xa nhà.
          zh: 新单位工资更高，可是离家远。
          en: The new place offers a higher salary, but it's far from home.
  relations:
    collocation: [tăng lương, nhận lương]
    related: [tiền, công việc]
- headword: bận
  frequency_level: 2
  senses:
    - sense_key: busy
      pos: adjective
      definitions:
        vi: Đang có việc phải làm nên không thể làm việc khác.
        zh: 有事要做，顾不上别的。
        en: Having things to do and no time for anything else.
      equivalents: {zh: [忙], en: [busy]}
      examples:
        - vi: Dù bận đến mấy, tối nào anh ấy cũng gọi về cho mẹ.
          zh: 不管多忙，他每晚都给妈妈打电话。
          en: However busy he is, he calls his mother every night.
    - sense_key: wear
      pos: verb
      definitions:
        vi: (Miền Nam) Mang quần áo trên người.
        zh: （南方）把衣服套在身上。
        en: (Southern) To have clothes on.
      equivalents: {zh: [穿], en: [wear]}
      examples:
        - vi: Ngoại chỉ thích bận áo bà ba cho mát.
          zh: 外婆图凉快，只爱穿南方的传统布衫。
          en: Grandma only likes to wear her traditional blouse because it's cool.
  relations:
    collocation: [bận rộn]
    antonym: [rảnh]
    related: [mặc]
- headword: rảnh
  frequency_level: 2
  senses:
    - sense_key: free
      pos: adjective
      definitions:
        vi: Không có việc gì phải làm vào lúc đó.
        zh: 当时没有非做不可的事。
        en: Having nothing that you must do at the time.
      equivalents: {zh: [有空, 闲], en: [free, available]}
      examples:
        - vi: Chiều mai cậu có rảnh đi chọn kính với tớ không?
          zh: 明天下午你有空陪我去挑眼镜吗？
          en: Are you free tomorrow afternoon to help me choose glasses?
  relations:
    collocation: [thời gian rảnh]
    antonym: [bận]
- headword: cách
  frequency_level: 1
  senses:
    - sense_key: way
      pos: noun
      definitions:
        vi: Phương pháp hoặc các bước để làm một việc.
        zh: 做一件事的途径或步骤。
        en: The steps or means by which something is done.
      equivalents: {zh: [方法, 办法], en: [way, method]}
      examples:
        - vi: Có cách nào tẩy vết mực này không?
          zh: 有什么办法能去掉这块墨迹吗？
          en: Is there any way to get this ink stain out?
        - vi: Cách tốt nhất để nhớ từ là dùng nó.
          zh: 记住一个词最好的方法就是去用它。
          en: The best way to remember a word is to use it.
    - sense_key: be_apart
      pos: verb
      definitions:
        vi: Ở xa một nơi hoặc một thời điểm một khoảng nào đó.
        zh: 跟某个地点或时间之间有一段距离。
        en: To be a certain distance or time from something.
      equivalents: {zh: [离, 相隔], en: [be away from, apart]}
      examples:
        - vi: Nhà tôi cách biển chỉ hai trăm mét.
          zh: 我家离海边只有两百米。
          en: My house is only two hundred meters from the sea.
    - sense_key: manner
      pos: noun
      definitions:
        vi: Dùng trong “một cách” trước tính từ để tả hành động diễn ra thế nào.
        zh: 以“một cách”的形式用在形容词前，说明动作怎样进行。
        en: Used in “một cách” before an adjective to say how an action is done.
      equivalents: {zh: [地], en: [manner]}
      examples:
        - vi: Cô bé trả lời giám khảo một cách tự tin.
          zh: 小姑娘自信地回答了评委的问题。
          en: The girl answered the judges confidently.
  relations:
    collocation: [tìm cách, bằng cách, cách dùng, cách đây]
    related: [thế nào, khoảng cách]
- headword: kế hoạch
  frequency_level: 2
  senses:
    - sense_key: plan
      pos: noun
      classifier: bản
      definitions:
        vi: Những việc dự định làm, được sắp xếp trước theo thứ tự và thời gian.
        zh: 事先按步骤和时间安排好的打算。
        en: A set of intended steps worked out in advance.
      equivalents: {zh: [计划], en: [plan]}
      examples:
        - vi: Trận mưa làm hỏng kế hoạch cắm trại của cả lớp.
          zh: 一场雨打乱了全班的露营计划。
          en: The rain ruined our class's camping plans.
  relations:
    collocation: [lập kế hoạch]
    related: [định, chuẩn bị, lịch]
- headword: chuẩn bị
  frequency_level: 2
  senses:
    - sense_key: prepare
      pos: verb
      definitions:
        vi: Làm trước những gì cần thiết để sẵn sàng cho một việc.
        zh: 事先把需要的东西或事情弄好。
        en: To do what is needed beforehand so as to be ready.
      equivalents: {zh: [准备], en: [prepare, get ready]}
      examples:
        - vi: Họ mất nửa năm để chuẩn bị cho đám cưới.
          zh: 他们花了半年准备婚礼。
          en: They spent six months preparing for the wedding.
    - sense_key: about_to
      pos: verb
      definitions:
        vi: Đứng trước động từ khác, cho biết việc đó sắp xảy ra.
        zh: 用在别的动词前，表示事情就要发生。
        en: Placed before another verb to show that it will happen very soon.
      equivalents: {zh: [正要, 即将], en: [be about to]}
      examples:
        - vi: Tàu chuẩn bị vào ga, xin quý khách kiểm tra hành lý.
          zh: 列车即将进站，请各位旅客检查行李。
          en: The train is about to arrive. Please check your luggage.
  relations:
    collocation: [chuẩn bị sẵn]
    related: [kế hoạch, sắp]
- headword: quyết định
  frequency_level: 2
  senses:
    - sense_key: decide
      pos: verb
      definitions:
        vi: Chọn dứt khoát sẽ làm gì sau khi đã suy nghĩ.
        zh: 经过考虑后拿定主意。
        en: To make a firm choice after thinking.
      equivalents: {zh: [决定], en: [decide]}
      examples:
        - vi: Sau nhiều đêm suy nghĩ, họ quyết định bán căn nhà.
          zh: 考虑了好几个晚上，他们决定把房子卖掉。
          en: After many nights of thought, they decided to sell the house.
    - sense_key: decision
      pos: noun
      definitions:
        vi: Điều đã được chọn và sẽ làm theo.
        zh: 已经定下来要照着做的事。
        en: A choice that has been made.
      equivalents: {zh: [决定], en: [decision]}
      examples:
        - vi: Mẹ tôn trọng quyết định của con.
          zh: 妈妈尊重你的决定。
          en: I respect your decision, dear.
    - sense_key: determine
      pos: verb
      definitions:
        vi: Là nguyên nhân chính làm nên một kết quả.
        zh: 成为造成某种结果的主要因素。
        en: To be the main thing that shapes a result.
      equivalents: {zh: [决定], en: [determine]}
      examples:
        - vi: Nước dùng quyết định bát phở có ngon hay không.
          zh: 汤底决定了一碗河粉好不好吃。
          en: The broth determines whether a bowl of pho is any good.
  relations:
    collocation: [đưa ra quyết định]
    related: [chọn, định]
- headword: giải quyết
  frequency_level: 2
  senses:
    - sense_key: solve
      pos: verb
      definitions:
        vi: Làm cho một khó khăn hoặc một việc tồn đọng được xong xuôi.
        zh: 处理困难或积压的事，使它有结果。
        en: To deal with a difficulty or pending matter so that it is settled.
      equivalents: {zh: [解决, 处理], en: [solve, resolve, handle]}
      examples:
        - vi: Khiếu nại của tôi gửi cả tháng rồi mà chưa ai giải quyết.
          zh: 我的投诉交上去一个月了，还没有人处理。
          en: I sent my complaint a month ago, and nobody has resolved it.
  relations:
    collocation: [giải quyết vấn đề]
    related: [vấn đề, khó khăn]
- headword: vấn đề
  frequency_level: 2
  senses:
    - sense_key: problem
      pos: noun
      definitions:
        vi: Điều khó khăn hoặc trục trặc cần được xử lý.
        zh: 需要处理的困难或毛病。
        en: A difficulty or fault that needs to be dealt with.
      equivalents: {zh: [问题], en: [problem]}
      examples:
        - vi: Phanh xe có vấn đề, anh đừng đi vội.
          zh: 刹车有问题，你先别急着走。
          en: There's a problem with the brakes, so don't set off yet.
    - sense_key: issue
      pos: noun
      definitions:
        vi: Điều được đưa ra để xem xét và bàn bạc.
        zh: 提出来研究和讨论的事项。
        en: A subject that is brought up for thought or discussion.
      equivalents: {zh: [议题, 问题], en: [issue, matter]}
      examples:
        - vi: Vấn đề giá cả xin để cuối buổi hãy bàn.
          zh: 价格问题请留到最后再谈。
          en: Let's leave the issue of price until the end.
  relations:
    collocation: [giải quyết vấn đề]
    related: [khó khăn, chuyện]
- headword: thành công
  frequency_level: 2
  senses:
    - sense_key: succeed
      pos: verb
      definitions:
        vi: Đạt được kết quả mình mong muốn.
        zh: 得到了想要的结果。
        en: To achieve the result that you wanted.
      equivalents: {zh: [成功], en: [succeed, successful]}
      examples:
        - vi: Gia đình yên tâm, ca mổ đã thành công.
          zh: 家属请放心，手术成功了。
          en: You can all relax. The operation was successful.
    - sense_key: success
      pos: noun
      definitions:
        vi: Kết quả tốt có được sau khi cố gắng.
        zh: 经过努力取得的好结果。
        en: A good result that comes from effort.
      equivalents: {zh: [成功], en: [success]}
      examples:
        - vi: Thành công này là nhờ công sức của cả nhóm.
          zh: 这次成功靠的是全组人的努力。
          en: We owe this success to the whole team's effort.
  relations:
    collocation: [thành công tốt đẹp]
    related: [kết quả, thắng, cố gắng]
- headword: cơ hội
  frequency_level: 2
  senses:
    - sense_key: opportunity
      pos: noun
      definitions:
        vi: Dịp thuận lợi để làm điều mình muốn.
        zh: 适合做想做之事的时机。
        en: A favorable moment for doing something that you want to do.
      equivalents: {zh: [机会], en: [opportunity, chance]}
      examples:
        - vi: Ở với chủ nhà người Việt, tôi có nhiều cơ hội luyện nói.
          zh: 跟越南房东住在一起，我有很多练口语的机会。
          en: Living with a Vietnamese host gives me lots of chances to practice speaking.
  relations:
    collocation: [bỏ lỡ cơ hội]
    related: [may mắn, thành công]
- headword: kinh nghiệm
  frequency_level: 2
  senses:
    - sense_key: experience
      pos: noun
      definitions:
        vi: Hiểu biết có được nhờ đã từng làm hoặc từng trải qua.
        zh: 因为做过或经历过而得到的知识。
        en: Knowledge gained from having done or lived through things.
      equivalents: {zh: [经验], en: [experience]}
      examples:
        - vi: Em mới ra trường nên chưa có nhiều kinh nghiệm.
          zh: 我刚毕业，还没有多少经验。
          en: I've just graduated, so I don't have much experience yet.
  relations:
    collocation: [rút kinh nghiệm]
    related: [kiến thức]
- headword: cố gắng
  frequency_level: 2
  senses:
    - sense_key: try_hard
      pos: verb
      definitions:
        vi: Bỏ ra nhiều sức hơn bình thường để làm được việc gì.
        zh: 为了做成某事而付出比平时更多的力量。
        en: To put in more effort than usual to get something done.
      equivalents: {zh: [努力, 尽量], en: [try, make an effort]}
      examples:
        - vi: Bố sẽ cố gắng về kịp để xem con biểu diễn.
          zh: 爸爸会尽量赶回来看你表演。
          en: I'll try to get back in time to see you perform.
    - sense_key: effort
      pos: noun
      definitions:
        vi: Công sức đã bỏ ra để đạt mục đích.
        zh: 为达到目的而付出的心力。
        en: The work put into reaching a goal.
      equivalents: {zh: [努力], en: [effort]}
      examples:
        - vi: Mọi cố gắng của chị ấy cuối cùng đã được đền đáp.
          zh: 她所有的努力终于得到了回报。
          en: All her efforts have finally paid off.
  relations:
    collocation: [cố gắng hết sức]
    related: [chăm chỉ, thử]
- headword: chăm chỉ
  frequency_level: 2
  senses:
    - sense_key: hardworking
      pos: adjective
      definitions:
        vi: Chịu khó học hoặc làm một cách đều đặn.
        zh: 肯下功夫，一直认真学习或工作。
        en: Putting steady effort into work or study.
      equivalents: {zh: [勤奋, 用功], en: [hardworking, diligent]}
      examples:
        - vi: Nó không thông minh nhất lớp nhưng chăm chỉ nhất.
          zh: 他不是班里最聪明的，却是最用功的。
          en: He isn't the smartest in the class, but he's the most hardworking.
  relations:
    collocation: [làm việc chăm chỉ]
    antonym: [lười]
    related: [cố gắng]
- headword: tham gia
  frequency_level: 2
  senses:
    - sense_key: take_part
      pos: verb
      definitions:
        vi: Góp mặt và góp sức vào một hoạt động hoặc tổ chức chung.
        zh: 加入某项活动或某个组织。
        en: To be one of the people involved in an activity or group.
      equivalents: {zh: [参加, 参与], en: [take part, join, participate]}
      examples:
        - vi: Ai muốn tham gia giải chạy thì ghi tên vào đây.
          zh: 想参加跑步比赛的人在这儿写上名字。
          en: Anyone who wants to take part in the race should sign up here.
  relations:
    collocation: [đăng ký tham gia]
    related: [hoạt động, tổ chức]
- headword: yêu cầu
  frequency_level: 2
  senses:
    - sense_key: request
      pos: verb
      definitions:
        vi: Nói ra điều mình muốn người khác làm, khi mình có quyền đòi hỏi.
        zh: 凭自己的权利提出要别人做某事。
        en: To tell someone to do something that you have a right to expect.
      equivalents: {zh: [要求], en: [request, require, ask]}
      examples:
        - vi: Bảo vệ yêu cầu chúng tôi xuất trình giấy tờ.
          zh: 保安要求我们出示证件。
          en: The guard asked us to show our papers.
    - sense_key: requirement
      pos: noun
      definitions:
        vi: Điều được đòi hỏi hoặc mức cần phải đạt.
        zh: 提出的条件或必须达到的标准。
        en: Something that is asked for, or a standard that must be met.
      equivalents: {zh: [要求], en: [requirement, request]}
      examples:
        - vi: Tấm ảnh này không đạt yêu cầu làm hộ chiếu.
          zh: 这张照片不符合办护照的要求。
          en: This photo doesn't meet the requirements for a passport.
  relations:
    collocation: [theo yêu cầu]
    related: [xin, nhờ, cần]
- headword: liên lạc
  frequency_level: 2
  senses:
    - sense_key: contact
      pos: verb
      definitions:
        vi: Trao đổi tin với ai qua điện thoại, thư hoặc tin nhắn.
        zh: 通过电话、信件或消息跟别人互通情况。
        en: To exchange word with someone by phone, letter or message.
      equivalents: {zh: [联系, 联络], en: [contact, get in touch]}
      examples:
        - vi: Tìm thấy hành lý, chúng tôi sẽ liên lạc với chị ngay.
          zh: 找到行李后，我们会马上跟您联系。
          en: We'll contact you as soon as we find your luggage.
  relations:
    collocation: [giữ liên lạc]
    related: [gọi, tin nhắn]
- headword: máy
  frequency_level: 2
  senses:
    - sense_key: machine
      pos: noun
      classifier: cái
      definitions:
        vi: Vật gồm nhiều bộ phận, chạy bằng điện hoặc xăng dầu để làm thay sức người.
        zh: 由许多部件组成、靠电或燃料运转来代替人力的装置。
        en: A powered device with many parts that does work for people.
      equivalents: {zh: [机器], en: [machine]}
      examples:
        - vi: Cái máy này nuốt mất thẻ của tôi rồi.
          zh: 这台机器把我的卡吞了。
          en: This machine has swallowed my card.
    - sense_key: phone
      pos: noun
      classifier: cái
      definitions:
        vi: Cách gọi tắt điện thoại hoặc máy tính khi nói chuyện.
        zh: 口语中对电话或电脑的简称。
        en: A short way to refer to a phone or computer in conversation.
      equivalents: {zh: [电话, 手机], en: [phone, device]}
      examples:
        - vi: Vào rạp rồi, cậu tắt máy đi.
          zh: 进电影院了，把手机关了吧。
          en: We're in the theater now, so turn off your phone.
    - sense_key: engine
      pos: noun
      definitions:
        vi: Bộ phận tạo ra lực làm cho xe hoặc tàu chạy.
        zh: 产生动力使车船行驶的部件。
        en: The part that produces the power to move a vehicle.
      equivalents: {zh: [发动机], en: [engine, motor]}
      examples:
        - vi: Đi qua chỗ ngập, xe tôi bị nước vào máy.
          zh: 经过积水的路段，我的车发动机进水了。
          en: Water got into my engine when I rode through the flood.
  relations:
    collocation: [nghe máy, máy ảnh, máy tính, chết máy]
    related: [điện, điện thoại]
- headword: máy tính
  frequency_level: 2
  senses:
    - sense_key: computer
      pos: noun
      classifier: chiếc
      definitions:
        vi: Máy điện tử dùng để lưu, xử lý thông tin và vào mạng.
        zh: 用来存储、处理信息和上网的电子设备。
        en: An electronic machine for storing and processing information and going online.
      equivalents: {zh: [电脑, 计算机], en: [computer]}
      examples:
        - vi: Chiếc máy tính cũ này khởi động mất năm phút.
          zh: 这台旧电脑开机要五分钟。
          en: This old computer takes five minutes to start up.
    - sense_key: calculator
      pos: noun
      classifier: cái
      definitions:
        vi: Máy nhỏ cầm tay dùng để cộng, trừ, nhân, chia.
        zh: 用来做加减乘除的小型手持工具。
        en: A small handheld device for doing arithmetic.
      equivalents: {zh: [计算器], en: [calculator]}
      examples:
        - vi: Bà bán hàng bấm giá lên máy tính cho ông khách Tây xem.
          zh: 摊主把价钱按在计算器上给外国客人看。
          en: The vendor typed the price on a calculator to show the foreign customer.
  relations:
    collocation: [máy tính xách tay]
    related: [mạng, điện thoại]
- headword: điện thoại
  frequency_level: 1
  senses:
    - sense_key: phone
      pos: noun
      classifier: chiếc
      definitions:
        vi: Máy dùng để nói chuyện hoặc nhắn tin với người ở xa.
        zh: 用来跟远处的人通话或发消息的设备。
        en: A device for talking or sending messages to someone far away.
      equivalents: {zh: [电话, 手机], en: [phone, telephone]}
      examples:
        - vi: Chết rồi, tôi để quên điện thoại trên taxi!
          zh: 糟了，我把手机落在出租车上了！
          en: Oh no, I left my phone in the taxi!
        - vi: Điện thoại của ai đang reo thế?
          zh: 谁的电话在响？
          en: Whose phone is ringing?
    - sense_key: phone_call
      pos: noun
      classifier: cuộc
      definitions:
        vi: Một lần nói chuyện qua máy với người ở xa.
        zh: 通过电话进行的一次交谈。
        en: One conversation held over the telephone.
      equivalents: {zh: [电话], en: [call, phone call]}
      examples:
        - vi: Chị Thu ơi, có điện thoại của khách hàng.
          zh: 秋姐，有客户的电话。
          en: Thu, there's a call from a customer.
  relations:
    collocation: [gọi điện thoại, điện thoại di động, sạc điện thoại, số điện thoại]
    related: [máy, tin nhắn]
- headword: gọi
  frequency_level: 1
  senses:
    - sense_key: call_out
      pos: verb
      definitions:
        vi: Cất tiếng để ai đó nghe thấy mà đáp lại hoặc đi tới.
        zh: 出声让别人听见后回应或过来。
        en: To speak up so that someone answers or comes.
      equivalents: {zh: [叫, 喊], en: [call]}
      examples:
        - vi: Con lên gác gọi bố xuống ăn cơm.
          zh: 你上楼叫爸爸下来吃饭。
          en: Go upstairs and call Dad down to dinner.
        - vi: Tớ gọi mấy lần mà cậu chẳng quay lại.
          zh: 我喊了好几声，你都没回头。
          en: I called out several times, but you never turned around.
    - sense_key: phone
      pos: verb
      definitions:
        vi: Dùng điện thoại để nói chuyện với ai.
        zh: 用电话跟别人通话。
        en: To use a telephone to reach someone.
      equivalents: {zh: [打电话], en: [call, phone]}
      examples:
        - vi: Xin lỗi, anh gọi nhầm số rồi.
          zh: 对不起，您打错电话了。
          en: Sorry, you've called the wrong number.
    - sense_key: name
      pos: verb
      definitions:
        vi: Dùng một tên hoặc một từ xưng hô để chỉ người hay vật.
        zh: 用某个名字或称谓来指人或物。
        en: To use a certain name or form of address for a person or thing.
      equivalents: {zh: [叫, 称呼], en: [call, name]}
      examples:
        - vi: Cháu nên gọi cô ấy bằng cô hay bằng chị?
          zh: 我应该叫她阿姨还是姐姐？
          en: Should I call her aunt or older sister?
    - sense_key: order
      pos: verb
      definitions:
        vi: Bảo người ta mang đồ ăn, đồ uống hoặc đưa xe đến.
        zh: 让人送来饭菜、饮料或派车来。
        en: To ask for food, drink or a ride to be brought to you.
      equivalents: {zh: [点, 叫], en: [order]}
      examples:
        - vi: Có hai người mà gọi nhiều thế, ăn sao hết?
          zh: 才两个人就点这么多，怎么吃得完？
          en: You ordered all that for two people? How will we finish it?
  relations:
    collocation: [gọi điện thoại, gọi lại, gọi là, gọi món]
    related: [liên lạc, tên, ơi]
- headword: mạng
  frequency_level: 2
  senses:
    - sense_key: internet
      pos: noun
      definitions:
        vi: Hệ thống nối máy tính và điện thoại với nhau để trao đổi thông tin.
        zh: 把电脑和手机连接起来交换信息的系统。
        en: The system that links computers and phones so that they can share information.
      equivalents: {zh: [网络, 网], en: [internet, network]}
      examples:
        - vi: Mạng chậm quá, hình cứ bị đứng.
          zh: 网太慢了，画面老是卡住。
          en: The internet is so slow that the picture keeps freezing.
    - sense_key: life
      pos: noun
      definitions:
        vi: Sự sống của một người, khi nói đến việc còn hay mất.
        zh: 人的生命，多在说到生死时用。
        en: A person's life, when it may be saved or lost.
      equivalents: {zh: [命, 性命], en: [life]}
      examples:
        - vi: Chính bác lái đò đã cứu mạng tôi.
          zh: 正是那位船夫救了我的命。
          en: It was the boatman who saved my life.
    - sense_key: web
      pos: noun
      definitions:
        vi: Vật mỏng gồm nhiều sợi đan thưa vào nhau.
        zh: 由细丝稀疏交织成的薄东西。
        en: A thin mesh of loosely crossed threads.
      equivalents: {zh: [网], en: [web, net]}
      examples:
        - vi: Trần nhà kho đầy mạng nhện.
          zh: 仓库的天花板上全是蜘蛛网。
          en: The storeroom ceiling is covered in spider webs.
  relations:
    collocation: [lên mạng, mạng xã hội]
    related: [máy tính, mật khẩu]
- headword: thư
  frequency_level: 2
  senses:
    - sense_key: letter
      pos: noun
      classifier: lá
      definitions:
        vi: Lời viết trên giấy hoặc trên máy để gửi cho người khác.
        zh: 写在纸上或电脑上寄给别人的话。
        en: A written message sent to someone on paper or electronically.
      equivalents: {zh: [信], en: [letter, mail]}
      examples:
        - vi: Bà vẫn giữ những lá thư ông viết hồi trẻ.
          zh: 奶奶还保存着爷爷年轻时写的信。
          en: Grandma still keeps the letters Grandpa wrote when he was young.
  relations:
    collocation: [gửi thư]
    related: [bưu điện, tin nhắn]
- headword: tin nhắn
  frequency_level: 2
  senses:
    - sense_key: message
      pos: noun
      definitions:
        vi: Đoạn chữ hoặc lời nói ngắn gửi qua điện thoại hay qua mạng.
        zh: 通过手机或网络发送的简短文字或语音。
        en: A short piece of text or speech sent by phone or online.
      equivalents: {zh: [短信, 消息], en: [message, text]}
      examples:
        - vi: Nó đọc tin nhắn rồi mà không trả lời.
          zh: 他看了消息却不回。
          en: He read my message but didn't reply.
  relations:
    collocation: [gửi tin nhắn]
    related: [điện thoại, thư]
- headword: gửi
  frequency_level: 2
  senses:
    - sense_key: send
      pos: verb
      definitions:
        vi: Chuyển đến người khác qua bưu điện, qua mạng hoặc nhờ ai mang hộ.
        zh: 通过邮局、网络或托人把东西送到别人那里。
        en: To have something carried to another person by mail, online or by hand.
      equivalents: {zh: [寄, 发], en: [send]}
      examples:
        - vi: Mẹ vừa gửi từ quê lên một thùng bưởi.
          zh: 妈妈刚从老家寄来一箱柚子。
          en: Mom just sent a box of pomelos from back home.
    - sense_key: leave_in_care
      pos: verb
      definitions:
        vi: Giao cho người khác giữ hoặc trông giúp một thời gian.
        zh: 交给别人暂时保管或照看。
        en: To hand something over to be kept or looked after for a time.
      equivalents: {zh: [寄存, 存], en: [leave, deposit]}
      examples:
        - vi: Vào chợ thì gửi xe ở đâu hả chú?
          zh: 叔叔，进市场的话车存在哪儿？
          en: Where can I leave my bike while I'm in the market?
    - sense_key: give_politely
      pos: verb
      definitions:
        vi: Cách nói lịch sự khi đưa tiền hoặc đồ cho người khác.
        zh: 把钱或东西交给别人时的客气说法。
        en: A polite word used when handing someone money or an item.
      equivalents: {zh: [给, 付], en: [give, pay]}
      examples:
        - vi: Em gửi chị tiền thừa ạ.
          zh: 这是找给您的钱。
          en: Here's your change, ma'am.
  relations:
    collocation: [gửi thư, gửi tin nhắn]
    antonym: [nhận]
    related: [chuyển]
- headword: nhận
  frequency_level: 2
  senses:
    - sense_key: receive
      pos: verb
      definitions:
        vi: Lấy về thứ được đưa hoặc gửi cho mình.
        zh: 拿到别人给的或寄来的东西。
        en: To get something that is given or sent to you.
      equivalents: {zh: [收, 领], en: [receive, get]}
      examples:
        - vi: Em đi vắng, chị nhận giúp em gói hàng nhé.
          zh: 我不在家，麻烦你帮我收一下包裹。
          en: I'll be out, so could you take in my package for me?
    - sense_key: accept
      pos: verb
      definitions:
        vi: Đồng ý lấy, làm hoặc cho ai vào.
        zh: 同意收下、承担或录用。
        en: To agree to take something or someone on.
      equivalents: {zh: [接受, 录取], en: [accept]}
      examples:
        - vi: Con trai tôi vừa được nhận vào trường y.
          zh: 我儿子刚被医学院录取。
          en: My son has just been accepted to medical school.
    - sense_key: admit
      pos: verb
      definitions:
        vi: Đồng ý rằng một điều là đúng hoặc là do mình làm.
        zh: 承认某事属实或是自己做的。
        en: To agree that something is true or was your doing.
      equivalents: {zh: [承认, 认], en: [admit]}
      examples:
        - vi: Làm sai thì phải dám nhận lỗi.
          zh: 做错了就要敢于认错。
          en: If you make a mistake, have the courage to admit it.
    - sense_key: recognize
      pos: verb
      definitions:
        vi: Biết được là ai hoặc là gì nhờ dấu hiệu quen, thường đi với “ra”.
        zh: 根据熟悉的特征分辨出人或事物，常跟“ra”连用。
        en: To know a person or thing by familiar signs, usually with “ra”.
      equivalents: {zh: [认出], en: [recognize]}
      examples:
        - vi: Đi xa hai năm mà con chó vẫn nhận ra tôi.
          zh: 我离家两年，狗还能认出我。
          en: The dog still recognized me after two years away.
  relations:
    collocation: [nhận lương]
    antonym: [gửi, cho]
- headword: tin tức
  frequency_level: 2
  senses:
    - sense_key: news
      pos: noun
      definitions:
        vi: Những điều được cho biết về các việc mới xảy ra.
        zh: 关于最近发生的事情的报道或消息。
        en: Reports of things that have recently happened.
      equivalents: {zh: [新闻, 消息], en: [news]}
      examples:
        - vi: Trên đường đi làm, tôi nghe tin tức qua đài.
          zh: 上班路上我用收音机听新闻。
          en: I listen to the news on the radio on my way to work.
  relations:
    collocation: [theo dõi tin tức]
    synonym: [tin]
    related: [báo, thông tin]
- headword: thông tin
  frequency_level: 2
  senses:
    - sense_key: information
      pos: noun
      definitions:
        vi: Những điều giúp ta biết về một người, một vật hoặc một việc.
        zh: 能让人了解某人、某物或某事的内容。
        en: Facts that tell you about a person, thing or event.
      equivalents: {zh: [信息, 资料], en: [information]}
      examples:
        - vi: Em có thể tìm thông tin về học bổng ở đâu ạ?
          zh: 请问在哪儿能查到奖学金的信息？
          en: Where can I find information about scholarships?
  relations:
    collocation: [thông tin cá nhân]
    related: [tin tức, kiến thức]
- headword: báo
  frequency_level: 2
  senses:
    - sense_key: newspaper
      pos: noun
      classifier: tờ
      definitions:
        vi: Ấn phẩm hoặc trang mạng đăng tin và bài viết theo định kỳ.
        zh: 定期刊登新闻和文章的出版物或网站。
        en: A regular publication, in print or online, that carries news and articles.
      equivalents: {zh: [报纸], en: [newspaper]}
      examples:
        - vi: Quán của cô Sáu vừa được lên báo đấy.
          zh: 六姨的小店刚上了报纸呢。
          en: Aunt Sau's eatery has just been in the newspaper.
    - sense_key: notify
      pos: verb
      definitions:
        vi: Cho ai biết một việc đã hoặc sắp xảy ra.
        zh: 让别人知道已经或将要发生的事。
        en: To let someone know that something has happened or will happen.
      equivalents: {zh: [通知, 告诉], en: [notify, inform, report]}
      examples:
        - vi: Muốn trả nhà thì phải báo trước một tháng.
          zh: 想退租得提前一个月通知。
          en: You have to notify us a month before moving out.
    - sense_key: leopard
      pos: noun
      classifier: con
      definitions:
        vi: Thú dữ họ mèo, lông thường có đốm, leo trèo giỏi.
        zh: 身上多有斑点、善于爬树的猫科猛兽。
        en: A large wild cat that usually has spots and climbs well.
      equivalents: {zh: [豹], en: [leopard, panther]}
      examples:
        - vi: Con báo nằm im trên cành cây rình mồi.
          zh: 豹子一动不动地趴在树枝上等候猎物。
          en: The leopard lay still on a branch, watching for prey.
  relations:
    collocation: [đọc báo, báo công an]
    related: [tin tức, cho biết]
- headword: mật khẩu
  frequency_level: 3
  senses:
    - sense_key: password
      pos: noun
      definitions:
        vi: Dãy chữ và số bí mật dùng để mở máy hoặc vào tài khoản.
        zh: 用来解锁设备或登录账户的一串保密字符。
        en: A secret string of characters that unlocks a device or account.
      equivalents: {zh: [密码], en: [password]}
      examples:
        - vi: Mật khẩu wifi in ở cuối hóa đơn ạ.
          zh: 无线网密码印在小票的最下面。
          en: The Wi-Fi password is printed at the bottom of your receipt.
  relations:
    collocation: [đổi mật khẩu]
    related: [mạng, máy tính]
- headword: ảnh
  frequency_level: 2
  senses:
    - sense_key: photo
      pos: noun
      classifier: tấm
      definitions:
        vi: (Miền Bắc) Hình người hoặc cảnh vật được ghi lại bằng máy.
        zh: （北方）用相机记录下来的人或景物的图像。
        en: (Northern) An image of a person or scene made with a camera.
      equivalents: {zh: [照片], en: [photo, picture]}
      examples:
        - vi: Đố cậu tìm được tớ trong tấm ảnh lớp này.
          zh: 你猜这张班级照片里哪个是我。
          en: See if you can find me in this class photo.
    - sense_key: he
      pos: pronoun
      definitions:
        vi: (Miền Nam) Dạng nói gọn của “anh ấy”.
        zh: （南方）“anh ấy”的口语缩略形式。
        en: (Southern) A spoken short form of “anh ấy”.
      equivalents: {zh: [他], en: [he, him]}
      examples:
        - vi: Chị kiếm anh Hai hả? Ảnh mới ra ruộng rồi.
          zh: 你找我大哥啊？他刚下田去了。
          en: Looking for my big brother? He just went out to the fields.
  relations:
    collocation: [máy ảnh, ảnh thẻ]
    synonym: [hình, anh ấy]
    related: [chụp]
- headword: hình
  frequency_level: 2
  senses:
    - sense_key: picture
      pos: noun
      definitions:
        vi: Thứ được vẽ, in hoặc chiếu lên để cho thấy người hay vật.
        zh: 画出、印出或显示出来的人或物的样子。
        en: A drawn, printed or displayed likeness of a person or thing.
      equivalents: {zh: [图, 图片], en: [picture, image]}
      examples:
        - vi: Các em hãy nối từ với hình phù hợp.
          zh: 请把词语和相应的图片连起来。
          en: Match each word to the right picture.
    - sense_key: photo
      pos: noun
      classifier: tấm
      definitions:
        vi: (Miền Nam) Ảnh được chụp bằng máy.
        zh: （南方）用相机拍下来的图像。
        en: (Southern) An image taken with a camera.
      equivalents: {zh: [照片], en: [photo]}
      examples:
        - vi: Hình cưới của ba má treo ngay phòng khách.
          zh: 爸妈的结婚照就挂在客厅里。
          en: My parents' wedding photo hangs right in the living room.
    - sense_key: shape
      pos: noun
      definitions:
        vi: Dáng do các đường viền bên ngoài của một vật tạo nên.
        zh: 物体外部轮廓构成的样子。
        en: The form made by the outline of something.
      equivalents: {zh: [形状, 形], en: [shape]}
      examples:
        - vi: Trên bản đồ, Việt Nam có hình chữ S.
          zh: 在地图上，越南的形状像字母S。
          en: On the map, Vietnam has the shape of the letter S.
  relations:
    collocation: [màn hình]
    synonym: [ảnh]
    related: [tranh, vẽ]
- headword: hẹn
  frequency_level: 2
  senses:
    - sense_key: arrange_to_meet
      pos: verb
      definitions:
        vi: Thỏa thuận trước với ai về lúc gặp nhau hoặc làm việc gì.
        zh: 事先跟别人说好见面或做事的时间。
        en: To agree with someone on a time to meet or do something.
      equivalents: {zh: [约, 约定], en: [arrange to meet, make an appointment]}
      examples:
        - vi: Chủ nhà hẹn tôi năm giờ đến xem phòng.
          zh: 房东约我五点去看房。
          en: The landlord arranged for me to see the room at five.
    - sense_key: appointment
      pos: noun
      classifier: cuộc
      definitions:
        vi: Lần gặp đã được định trước.
        zh: 事先说好的会面。
        en: A meeting that has been fixed in advance.
      equivalents: {zh: [约会, 预约], en: [appointment, date]}
      examples:
        - vi: Tiếc quá, tối nay mình có hẹn rồi.
          zh: 真不巧，我今晚已经有约了。
          en: What a shame, I'm already meeting someone tonight.
  relations:
    collocation: [lịch hẹn, hẹn gặp lại]
    related: [gặp, hứa]
- headword: ký
  frequency_level: 2
  senses:
    - sense_key: sign
      pos: verb
      definitions:
        vi: Tự tay viết tên mình vào giấy tờ để xác nhận.
        zh: 亲手在文件上写下名字，表示确认。
        en: To write your name on a document to confirm it.
      equivalents: {zh: [签, 签字], en: [sign]}
      examples:
        - vi: Chưa đọc hết thì đừng ký gì cả.
          zh: 没看完之前什么都别签。
          en: Don't sign anything until you've read it all.
    - sense_key: kilogram
      pos: noun
      definitions:
        vi: (Miền Nam) Đơn vị đo khối lượng bằng một nghìn gam.
        zh: （南方）重量单位，等于一千克。
        en: (Southern) A unit of weight equal to a thousand grams.
      equivalents: {zh: [公斤], en: [kilo, kilogram]}
      examples:
        - vi: Dì cân cho con hai ký chôm chôm nha.
          zh: 阿姨，给我称两公斤红毛丹。
          en: Two kilos of rambutans, please.
  relations:
    collocation: [ký tên]
    synonym: [cân]
    related: [viết]
- headword: ý kiến
  frequency_level: 2
  senses:
    - sense_key: opinion
      pos: noun
      definitions:
        vi: Điều một người nghĩ và nói ra về một việc.
        zh: 一个人对某件事的想法或主张。
        en: What a person thinks and says about something.
      equivalents: {zh: [意见, 看法], en: [opinion, idea]}
      examples:
        - vi: Nếu không ai có ý kiến khác thì ta dừng ở đây.
          zh: 如果大家没有别的意见，就到这里吧。
          en: If nobody has a different opinion, we'll stop here.
  relations:
    collocation: [hỏi ý kiến]
    related: [nghĩ, đồng ý]
- headword: xin việc
  frequency_level: 3
  senses:
    - sense_key: apply_for_job
      pos: phrase
      definitions:
        vi: Nộp hồ sơ để được nhận vào làm ở một nơi.
        zh: 提交材料，希望被某个单位录用。
        en: To ask an employer formally to hire you.
      equivalents: {zh: [求职, 应聘], en: [apply for a job]}
      examples:
        - vi: Chị đọc giúp em lá đơn xin việc này với.
          zh: 请帮我看看这封求职信。
          en: Could you read over this job application for me?
  relations:
    related: [xin, việc]
- headword: nghỉ việc
  frequency_level: 3
  senses:
    - sense_key: quit_job
      pos: phrase
      definitions:
        vi: Thôi hẳn, không làm ở chỗ cũ nữa.
        zh: 不再在原来的单位工作。
        en: To stop working for an employer for good.
      equivalents: {zh: [辞职, 离职], en: [quit, resign]}
      examples:
        - vi: Anh ấy nghỉ việc để đạp xe xuyên Việt.
          zh: 他辞职去骑车穿越越南了。
          en: He quit his job to cycle the length of Vietnam.
  relations:
    related: [nghỉ, việc]
- headword: tìm việc
  frequency_level: 3
  senses:
    - sense_key: look_for_job
      pos: phrase
      definitions:
        vi: Kiếm một chỗ làm phù hợp với mình.
        zh: 寻找适合自己的职位。
        en: To search for suitable employment.
      equivalents: {zh: [找工作], en: [look for a job]}
      examples:
        - vi: Biết tiếng Trung thì tìm việc ở Bắc Ninh khá dễ.
          zh: 会中文的话，在北宁找工作挺容易的。
          en: If you know Chinese, it's fairly easy to find a job in Bac Ninh.
  relations:
    related: [tìm, việc]
- headword: công việc ổn định
  frequency_level: 4
  senses:
    - sense_key: steady_job
      pos: phrase
      definitions:
        vi: Chỗ làm lâu dài, có thu nhập đều.
        zh: 能长期做、收入固定的职位。
        en: Long-term employment with a regular income.
      equivalents: {zh: [稳定的工作], en: [steady job]}
      examples:
        - vi: Hai đứa đợi có công việc ổn định rồi mới cưới.
          zh: 两个人打算有了稳定的工作再结婚。
          en: They're waiting until they have steady jobs to get married.
  relations:
    related: [công việc, ổn]
- headword: giờ làm việc
  frequency_level: 3
  senses:
    - sense_key: working_hours
      pos: phrase
      definitions:
        vi: Khoảng thời gian trong ngày mà một nơi mở cửa hoặc một người phải làm.
        zh: 一天中机构开门或员工上班的时间段。
        en: The part of the day when a place is open or a person is on the job.
      equivalents: {zh: [工作时间, 办公时间], en: [working hours, office hours]}
      examples:
        - vi: Ngoài giờ làm việc, tôi không đọc thư của công ty.
          zh: 工作时间以外，我不看公司的邮件。
          en: I don't read company email outside working hours.
  relations:
    related: [giờ, làm việc]
- headword: làm việc nhóm
  frequency_level: 4
  senses:
    - sense_key: teamwork
      pos: phrase
      definitions:
        vi: Cùng vài người chia nhau và phối hợp làm một nhiệm vụ.
        zh: 几个人分工配合完成一项任务。
        en: To share a task with several people and do it together.
      equivalents: {zh: [团队合作], en: [teamwork, work in a team]}
      examples:
        - vi: Chơi bóng rổ giúp bọn trẻ học cách làm việc nhóm.
          zh: 打篮球能让孩子们学会团队合作。
          en: Playing basketball teaches kids teamwork.
  relations:
    related: [làm việc, nhóm]
- headword: làm việc chăm chỉ
  frequency_level: 3
  senses:
    - sense_key: work_hard
      pos: phrase
      definitions:
        vi: Dồn nhiều công sức vào công việc một cách bền bỉ.
        zh: 坚持把很多精力放在工作上。
        en: To put a lot of steady effort into your job.
      equivalents: {zh: [努力工作], en: [work hard]}
      examples:
        - vi: Sau mười năm làm việc chăm chỉ, họ đã trả hết nợ.
          zh: 努力工作了十年，他们还清了债。
          en: After ten years of working hard, they paid off their debts.
  relations:
    related: [làm việc, chăm chỉ]
- headword: làm nghề gì
  frequency_level: 3
  senses:
    - sense_key: what_occupation
      pos: phrase
      definitions:
        vi: Dùng để hỏi một người kiếm sống bằng công việc nào.
        zh: 用来询问别人的职业。
        en: Used to ask how someone earns a living.
      equivalents: {zh: [做什么工作], en: [what do you do]}
      examples:
        - vi: Lớn lên cháu muốn làm nghề gì?
          zh: 你长大以后想做什么工作？
          en: What do you want to do when you grow up?
  relations:
    related: [làm, nghề, gì]
- headword: mở công ty
  frequency_level: 3
  senses:
    - sense_key: start_company
      pos: phrase
      definitions:
        vi: Lập ra một doanh nghiệp của mình.
        zh: 创办自己的企业。
        en: To set up a business of your own.
      equivalents: {zh: [开公司], en: [start a company]}
      examples:
        - vi: Ba người bạn góp vốn mở công ty thiết kế.
          zh: 三个朋友合伙开了一家设计公司。
          en: Three friends pooled their money to start a design company.
  relations:
    related: [mở, công ty]
- headword: công ty du lịch
  frequency_level: 3
  senses:
    - sense_key: travel_agency
      pos: phrase
      definitions:
        vi: Doanh nghiệp tổ chức các chuyến đi chơi cho khách.
        zh: 为顾客安排旅行的企业。
        en: A business that arranges trips for customers.
      equivalents: {zh: [旅行社], en: [travel agency]}
      examples:
        - vi: Thị thực và khách sạn đã có công ty du lịch lo.
          zh: 签证和酒店都由旅行社负责。
          en: The travel agency is taking care of the visas and hotels.
  relations:
    related: [công ty, du lịch]
- headword: công ty nước ngoài
  frequency_level: 4
  senses:
    - sense_key: foreign_company
      pos: phrase
      definitions:
        vi: Doanh nghiệp có chủ hoặc vốn từ nước khác.
        zh: 老板或资金来自别国的企业。
        en: A business that is owned or funded from another country.
      equivalents: {zh: [外企, 外国公司], en: [foreign company]}
      examples:
        - vi: Nhiều công ty nước ngoài đặt nhà máy ở Bình Dương.
          zh: 很多外企把工厂设在平阳。
          en: Many foreign companies have factories in Binh Duong.
  relations:
    related: [công ty, nước ngoài]
- headword: nhân viên văn phòng
  frequency_level: 3
  senses:
    - sense_key: office_worker
      pos: phrase
      definitions:
        vi: Người làm công việc bàn giấy ở một công ty.
        zh: 在公司里坐着处理事务的人。
        en: A person who does a desk job for a company.
      equivalents: {zh: [上班族, 白领], en: [office worker]}
      examples:
        - vi: Khách của quán cơm này chủ yếu là nhân viên văn phòng.
          zh: 这家饭馆的客人主要是上班族。
          en: Most of this diner's customers are office workers.
  relations:
    related: [nhân viên, văn phòng]
- headword: đồng nghiệp cũ
  frequency_level: 4
  senses:
    - sense_key: former_colleague
      pos: phrase
      definitions:
        vi: Người trước đây từng làm cùng chỗ với mình.
        zh: 过去跟自己在一起工作的人。
        en: Someone you used to work with.
      equivalents: {zh: [老同事, 前同事], en: [former colleague]}
      examples:
        - vi: Về hưu rồi, mẹ vẫn hay đi chơi với đồng nghiệp cũ.
          zh: 退休以后，妈妈还常跟老同事出去玩。
          en: Mom is retired but still often goes out with her former colleagues.
  relations:
    related: [đồng nghiệp, cũ]
- headword: tổng giám đốc
  frequency_level: 4
  senses:
    - sense_key: general_director
      pos: phrase
      definitions:
        vi: Người điều hành cao nhất của một công ty lớn.
        zh: 大公司里职位最高的管理者。
        en: The top executive of a large company.
      equivalents: {zh: [总经理], en: [general director, chief executive]}
      examples:
        - vi: Bà ấy đi lên từ thợ may, nay là tổng giám đốc.
          zh: 她从缝纫工做起，如今是总经理。
          en: She started as a seamstress and is now the chief executive.
  relations:
    related: [giám đốc]
- headword: công nhân xây dựng
  frequency_level: 4
  senses:
    - sense_key: construction_worker
      pos: phrase
      definitions:
        vi: Người lao động làm nhà, cầu hoặc đường ở công trường.
        zh: 在工地上盖房、造桥或修路的劳动者。
        en: A laborer who builds houses, bridges or roads.
      equivalents: {zh: [建筑工人], en: [construction worker]}
      examples:
        - vi: Để tránh nắng, công nhân xây dựng vào ca từ năm giờ sáng.
          zh: 为了避开烈日，建筑工人早上五点就开工。
          en: To avoid the sun, the construction workers start at five in the morning.
  relations:
    related: [công nhân, xây]
- headword: bà con nông dân
  frequency_level: 4
  senses:
    - sense_key: farming_folk
      pos: phrase
      definitions:
        vi: Cách gọi thân mật chung cho những người làm ruộng.
        zh: 对种地的人们的亲切称呼。
        en: A warm way to refer to farmers as a group.
      equivalents: {zh: [农民朋友, 乡亲们], en: [farmers]}
      examples:
        - vi: Thanh long được giá, bà con nông dân ai cũng mừng.
          zh: 火龙果卖上了好价钱，乡亲们个个都高兴。
          en: Dragon fruit is fetching a good price, and the farmers are all delighted.
  relations:
    related: [nông dân]
- headword: kỹ sư phần mềm
  frequency_level: 4
  senses:
    - sense_key: software_engineer
      pos: phrase
      definitions:
        vi: Người làm nghề thiết kế và viết chương trình máy tính.
        zh: 以设计和编写电脑程序为职业的人。
        en: A person whose job is designing and writing computer programs.
      equivalents: {zh: [软件工程师], en: [software engineer]}
      examples:
        - vi: Biết tôi là kỹ sư phần mềm, họ hàng toàn nhờ sửa máy in.
          zh: 知道我是软件工程师，亲戚们总找我修打印机。
          en: Since I'm a software engineer, my relatives keep asking me to fix their printers.
  relations:
    related: [kỹ sư, máy tính, phần mềm]
- headword: tài xế taxi
  frequency_level: 3
  senses:
    - sense_key: taxi_driver
      pos: phrase
      definitions:
        vi: Người lái ô tô chở khách và tính tiền theo quãng đường.
        zh: 开车载客、按里程收费的人。
        en: A person who drives passengers for a fare based on distance.
      equivalents: {zh: [出租车司机], en: [taxi driver]}
      examples:
        - vi: Muốn biết quán nào ngon thì cứ hỏi tài xế taxi.
          zh: 想知道哪家店好吃，问出租车司机就行。
          en: If you want to know where to eat, just ask a taxi driver.
  relations:
    related: [tài xế, taxi]
- headword: báo công an
  frequency_level: 3
  senses:
    - sense_key: report_to_police
      pos: phrase
      definitions:
        vi: Cho cảnh sát biết có tội phạm hoặc sự cố.
        zh: 把案件或紧急情况告诉警察。
        en: To tell the authorities about a crime or an incident.
      equivalents: {zh: [报警], en: [call the police, report to the police]}
      examples:
        - vi: Thấy khóa bị cạy, chủ tiệm lập tức báo công an.
          zh: 发现锁被撬了，店主立刻报了警。
          en: Seeing that the lock had been forced, the shop owner called the police at once.
  relations:
    related: [báo, công an]
- headword: cuộc họp
  frequency_level: 3
  senses:
    - sense_key: meeting
      pos: phrase
      definitions:
        vi: Một lần nhiều người gặp nhau để bàn công việc.
        zh: 许多人聚在一起商量事情的一次活动。
        en: An occasion when people gather to discuss business.
      equivalents: {zh: [会议], en: [meeting]}
      examples:
        - vi: Ai sẽ ghi biên bản cuộc họp hôm nay?
          zh: 今天的会议谁来做记录？
          en: Who's taking the minutes at today's meeting?
  relations:
    related: [cuộc, họp]
- headword: tăng lương
  frequency_level: 3
  senses:
    - sense_key: pay_raise
      pos: phrase
      definitions:
        vi: Trả cho người làm nhiều tiền hơn trước.
        zh: 付给员工比以前更多的报酬。
        en: To pay a worker more than before.
      equivalents: {zh: [加薪, 涨工资], en: [give a raise, pay raise]}
      examples:
        - vi: Tớ vừa được tăng lương, tối nay tớ khao!
          zh: 我刚涨了工资，今晚我请客！
          en: I just got a raise, so tonight is my treat!
  relations:
    related: [tăng, lương]
- headword: nhận lương
  frequency_level: 3
  senses:
    - sense_key: get_paid
      pos: phrase
      definitions:
        vi: Được trả tiền công theo kỳ.
        zh: 按期拿到工作的报酬。
        en: To be given your regular wages.
      equivalents: {zh: [领工资], en: [get paid]}
      examples:
        - vi: Mùng mười nhận lương, em sẽ trả chị ngay.
          zh: 十号领了工资，我马上还你。
          en: I get paid on the tenth, and I'll pay you back right away.
  relations:
    related: [nhận, lương]
- headword: bận rộn
  frequency_level: 3
  senses:
    - sense_key: hectic
      pos: phrase
      definitions:
        vi: Có nhiều việc nối tiếp nhau, ít khi được nghỉ.
        zh: 事情一件接一件，很少能休息。
        en: Full of one task after another, with little rest.
      equivalents: {zh: [忙碌, 繁忙], en: [busy, hectic]}
      examples:
        - vi: Giáp Tết là lúc làng hoa bận rộn nhất.
          zh: 临近春节是花村最忙碌的时候。
          en: The weeks before Tet are the flower village's busiest time.
  relations:
    related: [bận]
- headword: tìm cách
  frequency_level: 3
  senses:
    - sense_key: find_a_way
      pos: phrase
      definitions:
        vi: Cố nghĩ xem làm thế nào để đạt được điều gì.
        zh: 努力思考怎样才能做成某事。
        en: To try to work out how something can be done.
      equivalents: {zh: [想办法, 设法], en: [find a way, try]}
      examples:
        - vi: Con mèo đang tìm cách mở tủ thức ăn.
          zh: 那只猫正在想办法打开食品柜。
          en: The cat is trying to find a way into the food cupboard.
  relations:
    related: [tìm, cách]
- headword: bằng cách
  frequency_level: 3
  senses:
    - sense_key: by_doing
      pos: phrase
      definitions:
        vi: Dẫn ra việc được làm để đạt một kết quả.
        zh: 引出为达到某个结果而采用的做法。
        en: Introduces the action used to achieve a result.
      equivalents: {zh: [通过], en: [by, by means of]}
      examples:
        - vi: Tôi tiết kiệm tiền bằng cách tự mang cơm đi làm.
          zh: 我通过自己带饭上班来省钱。
          en: I save money by bringing my own lunch to work.
  relations:
    related: [bằng, cách]
- headword: cách dùng
  frequency_level: 3
  senses:
    - sense_key: usage
      pos: phrase
      definitions:
        vi: Phương pháp sử dụng đúng một đồ vật hoặc một từ.
        zh: 正确使用某样东西或某个词的方式。
        en: The proper way to use an object or a word.
      equivalents: {zh: [用法], en: [usage, how to use]}
      examples:
        - vi: Hai từ này nghĩa giống nhau nhưng cách dùng khác nhau.
          zh: 这两个词意思一样，用法却不同。
          en: These two words mean the same thing but differ in usage.
  relations:
    related: [cách, dùng]
- headword: cách đây
  frequency_level: 3
  senses:
    - sense_key: ago
      pos: phrase
      definitions:
        vi: Tính lùi từ bây giờ về trước một khoảng thời gian.
        zh: 从现在往前推算一段时间。
        en: Counting back a length of time from now.
      equivalents: {zh: [以前, 距今], en: [ago]}
      examples:
        - vi: Cây khế này ông trồng cách đây ba mươi năm.
          zh: 这棵杨桃树是爷爷三十年以前种的。
          en: Grandpa planted this star fruit tree thirty years ago.
    - sense_key: from_here
      pos: phrase
      definitions:
        vi: Ở xa chỗ này một quãng nào đó.
        zh: 跟这个地方相隔一段距离。
        en: At a certain distance from this place.
      equivalents: {zh: [离这里], en: [from here]}
      examples:
        - vi: Thác nước cách đây chừng bốn cây số.
          zh: 瀑布离这里大约四公里。
          en: The waterfall is about four kilometers from here.
  relations:
    related: [cách, đây]
- headword: lập kế hoạch
  frequency_level: 3
  senses:
    - sense_key: make_plan
      pos: phrase
      definitions:
        vi: Vạch ra trước các bước và thời gian cho một việc.
        zh: 事先定出做某事的步骤和时间。
        en: To work out the steps and timing of something in advance.
      equivalents: {zh: [制订计划], en: [make a plan, plan]}
      examples:
        - vi: Còn hai tháng nữa là thi, em nên lập kế hoạch ôn tập.
          zh: 还有两个月就考试了，你应该制订复习计划。
          en: With the exam two months away, you should make a study plan.
  relations:
    related: [kế hoạch]
- headword: chuẩn bị sẵn
  frequency_level: 3
  senses:
    - sense_key: have_ready
      pos: phrase
      definitions:
        vi: Lo xong từ trước để lúc cần là có ngay.
        zh: 提前弄好，需要时马上能用。
        en: To get something set beforehand so that it is there when needed.
      equivalents: {zh: [准备好], en: [have ready]}
      examples:
        - vi: Lên xe buýt, bạn nên chuẩn bị sẵn tiền lẻ.
          zh: 坐公交车最好准备好零钱。
          en: Have some small change ready when you board the bus.
  relations:
    related: [chuẩn bị]
- headword: đưa ra quyết định
  frequency_level: 4
  senses:
    - sense_key: make_decision
      pos: phrase
      definitions:
        vi: Chính thức chọn một hướng sau khi cân nhắc.
        zh: 经过权衡后正式选定做法。
        en: To settle formally on a course after weighing it up.
      equivalents: {zh: [做出决定], en: [make a decision]}
      examples:
        - vi: Trọng tài xem lại băng hình rồi mới đưa ra quyết định.
          zh: 裁判看了回放才做出决定。
          en: The referee watched the replay before making a decision.
  relations:
    related: [đưa, quyết định]
- headword: giải quyết vấn đề
  frequency_level: 3
  senses:
    - sense_key: solve_problem
      pos: phrase
      definitions:
        vi: Tìm ra và thực hiện cách gỡ một khó khăn.
        zh: 找到办法消除困难。
        en: To find and apply the answer to a difficulty.
      equivalents: {zh: [解决问题], en: [solve a problem]}
      examples:
        - vi: Đổ lỗi cho nhau không giúp giải quyết vấn đề.
          zh: 互相指责无助于解决问题。
          en: Blaming each other won't help solve the problem.
  relations:
    related: [giải quyết, vấn đề]
- headword: thành công tốt đẹp
  frequency_level: 4
  senses:
    - sense_key: great_success
      pos: phrase
      definitions:
        vi: Lời trang trọng nói một sự kiện đạt kết quả trọn vẹn.
        zh: 正式用语，指活动取得了完满的结果。
        en: A formal way to say that an event went entirely well.
      equivalents: {zh: [圆满成功], en: [be a great success]}
      examples:
        - vi: Xin chúc hội nghị thành công tốt đẹp.
          zh: 预祝大会圆满成功。
          en: I wish the conference every success.
  relations:
    related: [thành công, tốt]
- headword: bỏ lỡ cơ hội
  frequency_level: 4
  senses:
    - sense_key: miss_opportunity
      pos: phrase
      definitions:
        vi: Để một dịp tốt trôi qua mà không tận dụng.
        zh: 让好时机白白过去。
        en: To let a good chance pass without using it.
      equivalents: {zh: [错过机会], en: [miss an opportunity]}
      examples:
        - vi: Chỉ vì nộp hồ sơ chậm một ngày mà tôi bỏ lỡ cơ hội du học.
          zh: 就因为晚交了一天材料，我错过了留学的机会。
          en: I missed the opportunity to study abroad by applying one day late.
  relations:
    related: [bỏ, cơ hội]
- headword: rút kinh nghiệm
  frequency_level: 3
  senses:
    - sense_key: learn_from_experience
      pos: phrase
      definitions:
        vi: Học từ việc đã qua để lần sau làm tốt hơn.
        zh: 从做过的事中学习，以便下次做得更好。
        en: To draw a lesson from what happened so as to do better next time.
      equivalents: {zh: [吸取教训, 总结经验], en: [learn from experience]}
      examples:
        - vi: Rút kinh nghiệm lần trước, tôi ra sân bay sớm ba tiếng.
          zh: 吸取了上次的教训，我提前三个小时去机场。
          en: Having learned from last time, I left for the airport three hours early.
  relations:
    related: [kinh nghiệm]
- headword: cố gắng hết sức
  frequency_level: 3
  senses:
    - sense_key: do_utmost
      pos: phrase
      definitions:
        vi: Dùng toàn bộ khả năng mình có để làm một việc.
        zh: 拿出自己全部的力量去做。
        en: To put everything you have into something.
      equivalents: {zh: [尽全力, 尽力], en: [do your best]}
      examples:
        - vi: Thua cũng không sao, các em đã cố gắng hết sức rồi.
          zh: 输了也没关系，你们已经尽力了。
          en: It's all right to lose. You did your best.
  relations:
    related: [cố gắng, hết, sức]
- headword: đăng ký tham gia
  frequency_level: 4
  senses:
    - sense_key: sign_up
      pos: phrase
      definitions:
        vi: Ghi tên để được dự một hoạt động.
        zh: 登记姓名以便加入某项活动。
        en: To put your name down for an activity.
      equivalents: {zh: [报名参加], en: [sign up]}
      examples:
        - vi: Đã có hơn hai trăm người đăng ký tham gia hiến máu.
          zh: 已经有两百多人报名参加献血。
          en: More than two hundred people have signed up to give blood.
  relations:
    related: [tham gia]
- headword: theo yêu cầu
  frequency_level: 4
  senses:
    - sense_key: on_request
      pos: phrase
      definitions:
        vi: Đúng như điều người khác đặt ra hoặc đòi hỏi.
        zh: 依照别人提出的条件。
        en: In the way that someone has asked for.
      equivalents: {zh: [按要求], en: [on request, as requested]}
      examples:
        - vi: Tiệm nhận may áo dài theo yêu cầu của khách.
          zh: 本店可按顾客的要求定做奥黛。
          en: The shop tailors ao dai to order.
  relations:
    related: [theo, yêu cầu]
- headword: giữ liên lạc
  frequency_level: 3
  senses:
    - sense_key: keep_in_touch
      pos: phrase
      definitions:
        vi: Tiếp tục gọi hoặc nhắn cho nhau dù ở xa.
        zh: 虽然不在一起，仍然互通消息。
        en: To go on calling or writing to each other while apart.
      equivalents: {zh: [保持联系], en: [keep in touch]}
      examples:
        - vi: Về nước rồi vẫn phải giữ liên lạc đấy nhé!
          zh: 回国以后也要保持联系啊！
          en: Do keep in touch after you go back home!
  relations:
    related: [giữ, liên lạc]
- headword: nghe máy
  frequency_level: 3
  senses:
    - sense_key: answer_phone
      pos: phrase
      definitions:
        vi: Trả lời khi có người gọi điện đến.
        zh: 有人来电时应答。
        en: To respond when someone calls you.
      equivalents: {zh: [接电话], en: [answer the phone, pick up]}
      examples:
        - vi: Thấy số lạ là tôi không nghe máy.
          zh: 看到陌生号码，我就不接电话。
          en: I don't pick up when I see an unknown number.
  relations:
    related: [nghe, máy]
- headword: máy ảnh
  frequency_level: 3
  senses:
    - sense_key: camera
      pos: phrase
      definitions:
        vi: Máy có ống kính, dùng để chụp người và cảnh.
        zh: 带镜头、用来拍摄人和景物的器材。
        en: A device with a lens for taking photographs.
      equivalents: {zh: [相机, 照相机], en: [camera]}
      examples:
        - vi: Mọi người nhìn vào máy ảnh và cười lên nào!
          zh: 大家看相机，笑一个！
          en: Everyone look at the camera and smile!
  relations:
    related: [máy, ảnh]
- headword: máy tính xách tay
  frequency_level: 3
  senses:
    - sense_key: laptop
      pos: phrase
      definitions:
        vi: Máy tính mỏng, gập lại được, dễ mang theo người.
        zh: 可以合起来随身携带的轻薄电脑。
        en: A thin computer that folds shut and is easy to carry.
      equivalents: {zh: [笔记本电脑], en: [laptop]}
      examples:
        - vi: Xin lấy máy tính xách tay ra và đặt vào khay riêng.
          zh: 请把笔记本电脑拿出来，单独放在托盘里。
          en: Please take out your laptop and put it in a separate tray.
  relations:
    related: [máy tính]
- headword: gọi điện thoại
  frequency_level: 3
  senses:
    - sense_key: make_call
      pos: phrase
      definitions:
        vi: Bấm số để nói chuyện với người ở nơi khác.
        zh: 拨号跟别处的人通话。
        en: To dial a number in order to talk to someone elsewhere.
      equivalents: {zh: [打电话], en: [make a phone call, phone]}
      examples:
        - vi: Nhắn tin lâu quá, mình gọi điện thoại cho nhanh đi.
          zh: 发消息太慢了，我们还是打电话吧。
          en: Texting takes too long. A phone call will be quicker.
  relations:
    related: [gọi, điện thoại]
- headword: điện thoại di động
  frequency_level: 3
  senses:
    - sense_key: mobile_phone
      pos: phrase
      definitions:
        vi: Điện thoại không dây có thể mang đi khắp nơi.
        zh: 可以随身带到各处的无线电话。
        en: A wireless telephone that you can carry anywhere.
      equivalents: {zh: [手机, 移动电话], en: [cell phone, mobile phone]}
      examples:
        - vi: Thí sinh không được mang điện thoại di động vào phòng thi.
          zh: 考生不得把手机带进考场。
          en: Candidates may not bring cell phones into the exam room.
  relations:
    related: [điện thoại]
- headword: sạc điện thoại
  frequency_level: 3
  senses:
    - sense_key: charge_phone
      pos: phrase
      definitions:
        vi: Cắm máy vào nguồn điện cho đầy pin.
        zh: 把手机接上电源，补充电量。
        en: To plug a phone in so that its battery fills up.
      equivalents: {zh: [给手机充电], en: [charge a phone]}
      examples:
        - vi: Trên tàu có ổ cắm để sạc điện thoại không?
          zh: 火车上有给手机充电的插座吗？
          en: Are there outlets on the train for charging phones?
  relations:
    related: [điện thoại, hết pin]
- headword: gọi lại
  frequency_level: 3
  senses:
    - sense_key: call_back
      pos: phrase
      definitions:
        vi: Gọi điện cho người vừa gọi mình, hoặc gọi thêm lần nữa.
        zh: 给刚来过电话的人回电，或再打一次。
        en: To phone someone who tried to reach you, or to phone again.
      equivalents: {zh: [回电话, 再打], en: [call back]}
      examples:
        - vi: Chị nhắn anh ấy gọi lại cho tôi trước năm giờ nhé.
          zh: 请转告他五点以前给我回电话。
          en: Please ask him to call me back before five.
  relations:
    related: [gọi, lại]
- headword: gọi là
  frequency_level: 3
  senses:
    - sense_key: be_called
      pos: phrase
      definitions:
        vi: Dùng để nêu tên của một người hoặc một vật.
        zh: 用来说出人或事物的名称。
        en: Used to give the name of a person or thing.
      equivalents: {zh: [叫作, 叫], en: [be called]}
      examples:
        - vi: Em gái của mẹ thì gọi là dì.
          zh: 妈妈的妹妹叫作姨。
          en: Your mother's younger sister is called your aunt.
  relations:
    related: [gọi, là]
- headword: lên mạng
  frequency_level: 3
  senses:
    - sense_key: go_online
      pos: phrase
      definitions:
        vi: Dùng máy tính hoặc điện thoại để vào Internet.
        zh: 用电脑或手机连接互联网。
        en: To use a computer or phone to get on the internet.
      equivalents: {zh: [上网], en: [go online]}
      examples:
        - vi: Để em lên mạng xem còn vé không.
          zh: 我上网看看还有没有票。
          en: Let me go online and see if there are any tickets left.
  relations:
    related: [lên, mạng]
- headword: mạng xã hội
  frequency_level: 3
  senses:
    - sense_key: social_media
      pos: phrase
      definitions:
        vi: Trang hoặc ứng dụng để mọi người kết bạn và chia sẻ bài, ảnh.
        zh: 供人们交友、分享文字和照片的网站或应用。
        en: Sites and apps where people connect and share posts and photos.
      equivalents: {zh: [社交网络, 社交媒体], en: [social media, social network]}
      examples:
        - vi: Vợ chồng tôi không đăng ảnh con lên mạng xã hội.
          zh: 我们夫妻俩不把孩子的照片发到社交媒体上。
          en: We don't post photos of our child on social media.
  relations:
    related: [mạng, xã hội]
- headword: gửi thư
  frequency_level: 3
  senses:
    - sense_key: send_letter
      pos: phrase
      definitions:
        vi: Chuyển thư đến người nhận qua bưu điện hoặc qua mạng.
        zh: 通过邮局或网络把信送给收信人。
        en: To have a letter delivered by post or electronically.
      equivalents: {zh: [寄信], en: [send a letter, mail]}
      examples:
        - vi: Gửi thư sang Pháp phải dán mấy con tem?
          zh: 寄信到法国要贴几张邮票？
          en: How many stamps do I need to send a letter to France?
  relations:
    related: [gửi, thư]
- headword: gửi tin nhắn
  frequency_level: 3
  senses:
    - sense_key: send_message
      pos: phrase
      definitions:
        vi: Viết vài dòng rồi chuyển đến máy của người khác.
        zh: 写几句话传到别人的手机上。
        en: To write a few lines and have them go to another person's phone.
      equivalents: {zh: [发短信, 发消息], en: [send a message, text]}
      examples:
        - vi: Ngân hàng sẽ gửi tin nhắn mỗi khi có giao dịch.
          zh: 每有一笔交易，银行都会发短信。
          en: The bank sends a message whenever there's a transaction.
  relations:
    related: [gửi, tin nhắn]
- headword: theo dõi tin tức
  frequency_level: 4
  senses:
    - sense_key: follow_news
      pos: phrase
      definitions:
        vi: Xem hoặc đọc liên tục để biết những việc mới xảy ra.
        zh: 不断地看或读，了解最新发生的事。
        en: To keep watching or reading so as to know the latest events.
      equivalents: {zh: [关注新闻], en: [follow the news]}
      examples:
        - vi: Cả đêm chúng tôi theo dõi tin tức về trận lũ ở quê.
          zh: 我们整夜都在关注老家洪水的新闻。
          en: We followed the news about the flood back home all night.
  relations:
    related: [tin tức]
- headword: thông tin cá nhân
  frequency_level: 4
  senses:
    - sense_key: personal_information
      pos: phrase
      definitions:
        vi: Những điều riêng về một người, như tên, ngày sinh và địa chỉ.
        zh: 姓名、生日、住址等有关某个人的资料。
        en: Details about a person, such as name, birth date and address.
      equivalents: {zh: [个人信息], en: [personal information]}
      examples:
        - vi: Đừng cung cấp thông tin cá nhân cho người lạ qua điện thoại.
          zh: 不要在电话里向陌生人提供个人信息。
          en: Don't give personal information to strangers over the phone.
  relations:
    related: [thông tin]
- headword: đọc báo
  frequency_level: 3
  senses:
    - sense_key: read_newspaper
      pos: phrase
      definitions:
        vi: Xem các tin và bài viết trên báo giấy hoặc báo mạng.
        zh: 阅读报纸或新闻网站上的文章。
        en: To go through news articles in print or online.
      equivalents: {zh: [看报, 读报], en: [read the newspaper]}
      examples:
        - vi: Mắt ông kém rồi nên tôi đọc báo cho ông nghe.
          zh: 爷爷眼睛不好了，所以我读报给他听。
          en: Grandpa's eyesight is poor now, so I read the newspaper to him.
  relations:
    related: [đọc, báo]
- headword: ảnh thẻ
  frequency_level: 4
  senses:
    - sense_key: id_photo
      pos: phrase
      definitions:
        vi: Ảnh nhỏ chụp thẳng mặt, dùng để dán vào giấy tờ.
        zh: 贴在证件上的正面小照片。
        en: A small front-facing portrait for official documents.
      equivalents: {zh: [证件照], en: [ID photo, passport photo]}
      examples:
        - vi: Hồ sơ còn thiếu hai tấm ảnh thẻ nền trắng.
          zh: 材料里还差两张白底证件照。
          en: Your application still needs two ID photos with a white background.
  relations:
    related: [ảnh, thẻ]
- headword: màn hình
  frequency_level: 3
  senses:
    - sense_key: screen
      pos: phrase
      definitions:
        vi: Mặt phẳng hiện chữ và ảnh của ti vi, máy tính hoặc điện thoại.
        zh: 电视、电脑或手机上显示文字和图像的平面。
        en: The flat part of a television, computer or phone that shows words and pictures.
      equivalents: {zh: [屏幕], en: [screen, display]}
      examples:
        - vi: Máy rơi có một lần mà màn hình đã nứt.
          zh: 手机才摔了一次，屏幕就裂了。
          en: I dropped the phone just once and the screen cracked.
  relations:
    related: [hình, máy tính]
- headword: lịch hẹn
  frequency_level: 3
  senses:
    - sense_key: appointment
      pos: phrase
      definitions:
        vi: Ngày giờ đã đặt trước để gặp ai hoặc dùng một dịch vụ.
        zh: 为见面或接受服务而事先订好的时间。
        en: A date and time booked to see someone or use a service.
      equivalents: {zh: [预约], en: [appointment]}
      examples:
        - vi: Tôi gọi để xác nhận lịch hẹn sáng mai.
          zh: 我打电话是想确认明天上午的预约。
          en: I'm calling to confirm tomorrow morning's appointment.
  relations:
    related: [lịch, hẹn]
- headword: đổi mật khẩu
  frequency_level: 4
  senses:
    - sense_key: change_password
      pos: phrase
      definitions:
        vi: Đặt dãy ký tự bí mật mới thay cho dãy cũ.
        zh: 设置新的保密字符来代替旧的。
        en: To set a new secret code in place of the old one.
      equivalents: {zh: [修改密码], en: [change a password]}
      examples:
        - vi: Có người lạ vào tài khoản của cậu, đổi mật khẩu ngay đi.
          zh: 有陌生人登录了你的账户，快修改密码。
          en: A stranger has logged in to your account. Change your password now.
  relations:
    related: [đổi, mật khẩu]
- headword: ký tên
  frequency_level: 3
  senses:
    - sense_key: sign_name
      pos: phrase
      definitions:
        vi: Viết chữ ký của mình lên giấy tờ.
        zh: 在文件上亲笔写下自己的姓名。
        en: To put your signature on a document.
      equivalents: {zh: [签名], en: [sign]}
      examples:
        - vi: Anh ký tên vào góc dưới là xong ạ.
          zh: 您在下面的角上签名就可以了。
          en: Just sign in the bottom corner and you're done.
  relations:
    related: [ký, tên]
- headword: hỏi ý kiến
  frequency_level: 3
  senses:
    - sense_key: consult
      pos: phrase
      definitions:
        vi: Tìm hiểu xem người khác nghĩ gì trước khi mình quyết định.
        zh: 做决定之前先了解别人的想法。
        en: To find out what someone thinks before you decide.
      equivalents: {zh: [征求意见], en: [consult, ask for an opinion]}
      examples:
        - vi: Sao anh mua xe mà không hỏi ý kiến em?
          zh: 你买车怎么不征求一下我的意见？
          en: Why did you buy a car without consulting me?
  relations:
    related: [hỏi, ý kiến]
- headword: cảnh sát
  frequency_level: 3
  senses:
    - sense_key: police
      pos: noun
      definitions:
        vi: Lực lượng giữ trật tự và chống tội phạm, hoặc người thuộc lực lượng đó.
        zh: 维持秩序、打击犯罪的队伍或其中的人员。
        en: The force that keeps order and fights crime, or one of its members.
      equivalents: {zh: [警察], en: [police, police officer]}
      examples:
        - vi: Anh không đi ngay là tôi gọi cảnh sát đấy.
          zh: 你再不走，我就叫警察了。
          en: If you don't leave right now, I'm calling the police.
  relations:
    collocation: [cảnh sát giao thông]
    synonym: [công an]
    related: [trộm]
- headword: nhóm
  frequency_level: 2
  senses:
    - sense_key: group
      pos: noun
      definitions:
        vi: Một số người hoặc vật được gộp lại với nhau.
        zh: 合在一起的若干人或事物。
        en: A number of people or things put together.
      equivalents: {zh: [组, 小组, 群], en: [group, team]}
      examples:
        - vi: Cả lớp chia thành bốn nhóm, mỗi nhóm năm người.
          zh: 全班分成四组，每组五个人。
          en: The class splits into four groups of five.
    - sense_key: kindle
      pos: verb
      definitions:
        vi: Làm cho lửa bén vào củi hoặc than.
        zh: 使柴或炭烧起来。
        en: To get wood or coal burning.
      equivalents: {zh: [生火], en: [light, kindle]}
      examples:
        - vi: Bà dậy từ năm giờ để nhóm bếp than.
          zh: 奶奶五点就起来生煤炉。
          en: Grandma gets up at five to light the coal stove.
  relations:
    collocation: [làm việc nhóm, thảo luận nhóm, nhóm lửa]
    related: [đội, lớp]
- headword: cảnh sát giao thông
  frequency_level: 3
  senses:
    - sense_key: traffic_police
      pos: phrase
      definitions:
        vi: Người điều khiển xe cộ và xử phạt vi phạm trên đường.
        zh: 在路上指挥车辆、处罚违章的警察。
        en: Officers who direct vehicles and fine drivers who break the rules.
      equivalents: {zh: [交警], en: [traffic police]}
      examples:
        - vi: Nó quên đội mũ bảo hiểm nên bị cảnh sát giao thông chặn lại.
          zh: 他忘了戴头盔，被交警拦住了。
          en: He forgot his helmet and got stopped by the traffic police.
  relations:
    related: [cảnh sát, giao thông]
- headword: email
  frequency_level: 3
  senses:
    - sense_key: message
      pos: noun
      classifier: cái
      definitions:
        vi: Thư gửi và nhận qua mạng; còn gọi là thư điện tử.
        zh: 通过网络收发的信件。
        en: A letter sent and received over the internet.
      equivalents: {zh: [电子邮件, 邮件], en: [email]}
      examples:
        - vi: Nghỉ có hai hôm mà tôi có cả trăm email chưa đọc.
          zh: 才休了两天假，我就有上百封邮件没看。
          en: I was only off for two days and I have a hundred unread emails.
    - sense_key: address
      pos: noun
      definitions:
        vi: Địa chỉ dùng để nhận thư qua mạng.
        zh: 用来接收电子邮件的地址。
        en: The address at which someone gets electronic mail.
      equivalents: {zh: [邮箱], en: [email address]}
      examples:
        - vi: Chị cho em xin email để gửi hóa đơn ạ.
          zh: 请给我您的邮箱，我好把发票发过去。
          en: Could I have your email address so I can send the invoice?
  relations:
    collocation: [gửi email]
    related: [thư, tin nhắn, mạng]
- headword: video
  frequency_level: 3
  senses:
    - sense_key: video
      pos: noun
      classifier: đoạn
      definitions:
        vi: Hình ảnh chuyển động, thường kèm âm thanh, được ghi lại hoặc truyền đi.
        zh: 录制或传送的活动影像，通常带有声音。
        en: Moving pictures, usually with sound, that are recorded or streamed.
      equivalents: {zh: [视频], en: [video]}
      examples:
        - vi: Món này tôi xem video trên mạng rồi làm theo thôi.
          zh: 这道菜我就是照着网上的视频做的。
          en: I just followed an online video to make this dish.
  relations:
    collocation: [quay video, gọi video]
    related: [phim, ảnh]
- headword: công nghệ
  frequency_level: 3
  senses:
    - sense_key: technology
      pos: noun
      definitions:
        vi: Các phương pháp và thiết bị đưa khoa học vào sản xuất, đời sống.
        zh: 把科学用于生产和生活的方法与设备。
        en: Methods and equipment that put science to practical use.
      equivalents: {zh: [技术, 科技], en: [technology]}
      examples:
        - vi: Bố tôi không rành công nghệ nên cái gì cũng gọi con hỏi.
          zh: 我爸不太懂科技产品，什么都要打电话问孩子。
          en: My dad isn't good with technology, so he calls his kids about everything.
  relations:
    collocation: [công nghệ thông tin, xe ôm công nghệ]
    related: [khoa học, máy tính, hiện đại]
- headword: đầu bếp
  frequency_level: 3
  senses:
    - sense_key: chef
      pos: noun
      classifier: người
      definitions:
        vi: Người làm nghề nấu ăn.
        zh: 以做菜为职业的人。
        en: A person who prepares food for a living.
      equivalents: {zh: [厨师], en: [chef, cook]}
      examples:
        - vi: Từ ngày đổi đầu bếp, quán này không còn ngon như trước.
          zh: 自从换了厨师，这家店就没以前好吃了。
          en: This place hasn't been as good since they changed chefs.
  relations:
    collocation: [đầu bếp chuyên nghiệp]
    related: [bếp, nấu, nhà hàng]
- headword: nhiệm vụ
  frequency_level: 3
  senses:
    - sense_key: task
      pos: noun
      definitions:
        vi: Việc được giao và phải làm.
        zh: 分配给某人、必须去做的事。
        en: A piece of work that someone is given and must do.
      equivalents: {zh: [任务], en: [task, duty]}
      examples:
        - vi: Vợ tôi nấu cơm, còn nhiệm vụ của tôi là rửa bát.
          zh: 我妻子做饭，我的任务是洗碗。
          en: My wife cooks, and my job is to do the dishes.
  relations:
    collocation: [hoàn thành nhiệm vụ]
    related: [công việc, trách nhiệm]
- headword: phần mềm
  frequency_level: 3
  senses:
    - sense_key: software
      pos: noun
      definitions:
        vi: Chương trình chạy trên máy tính hoặc điện thoại.
        zh: 在电脑或手机上运行的程序。
        en: The programs that run on a computer or phone.
      equivalents: {zh: [软件], en: [software]}
      examples:
        - vi: Bạn chỉnh ảnh bằng phần mềm gì mà đẹp thế?
          zh: 你用什么软件修的图，这么好看？
          en: These photos look great. What software did you edit them with?
  relations:
    collocation: [kỹ sư phần mềm]
    related: [ứng dụng, máy tính, công nghệ]
- headword: gửi email
  frequency_level: 3
  senses:
    - sense_key: send_email
      pos: phrase
      definitions:
        vi: Chuyển thư cho ai qua mạng.
        zh: 通过网络把信发给别人。
        en: To write to someone by electronic mail.
      equivalents: {zh: [发邮件], en: [send an email]}
      examples:
        - vi: Chết rồi, tôi gửi email mà quên đính kèm báo cáo.
          zh: 糟了，我发邮件时忘了附上报告。
          en: Oh no, I sent the email without attaching the report.
  relations:
    related: [gửi, email]
- headword: quay video
  frequency_level: 3
  senses:
    - sense_key: record_video
      pos: phrase
      definitions:
        vi: Ghi lại hình ảnh chuyển động bằng điện thoại hoặc máy quay.
        zh: 用手机或摄像机录下活动的画面。
        en: To capture moving pictures with a phone or camera.
      equivalents: {zh: [拍视频, 录像], en: [record a video]}
      examples:
        - vi: Con biết đi rồi kìa, anh quay video nhanh lên!
          zh: 孩子会走路了，你快拍视频！
          en: Look, the baby's walking! Quick, take a video!
  relations:
    related: [quay, video]
- headword: gọi video
  frequency_level: 3
  senses:
    - sense_key: video_call
      pos: phrase
      definitions:
        vi: Nói chuyện qua mạng mà hai bên nhìn thấy nhau.
        zh: 通过网络通话，双方能看见彼此。
        en: To talk online while seeing each other on screen.
      equivalents: {zh: [视频通话, 视频聊天], en: [video call]}
      examples:
        - vi: Tối nào bà cũng gọi video để được nhìn cháu.
          zh: 奶奶每天晚上都打视频电话，就为了看看孙子。
          en: Grandma video calls every evening just to see her grandchild.
  relations:
    related: [gọi, video]
- headword: công nghệ thông tin
  frequency_level: 4
  senses:
    - sense_key: information_technology
      pos: phrase
      definitions:
        vi: Ngành dùng máy tính và mạng để lưu trữ, xử lý dữ liệu.
        zh: 用计算机和网络存储、处理数据的领域。
        en: The field that uses computers and networks to store and process data.
      equivalents: {zh: [信息技术], en: [information technology]}
      examples:
        - vi: Biết tôi học công nghệ thông tin, cả xóm nhờ tôi sửa máy tính.
          zh: 知道我学信息技术，街坊们都找我修电脑。
          en: Since they heard I study IT, all the neighbors ask me to fix their computers.
  relations:
    related: [công nghệ, thông tin]
- headword: đầu bếp chuyên nghiệp
  frequency_level: 5
  senses:
    - sense_key: professional_chef
      pos: phrase
      definitions:
        vi: Người nấu ăn được đào tạo bài bản và sống bằng nghề đó.
        zh: 受过正规训练、靠做菜为生的人。
        en: A trained cook who makes a career of it.
      equivalents: {zh: [专业厨师], en: [professional chef]}
      examples:
        - vi: Anh thái hành nhanh như đầu bếp chuyên nghiệp ấy!
          zh: 你切葱快得像专业厨师一样！
          en: You chop scallions as fast as a professional chef!
  relations:
    related: [đầu bếp, nghề]
