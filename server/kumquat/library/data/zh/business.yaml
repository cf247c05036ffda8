- headword: 客户
  traditional: 客戶
  reading: kè hù
  sino_vietnamese: khách hộ
  frequency_level: 3
  senses:
    - sense_key: client
      pos: noun
      classifier: 位
      definitions:
        zh: 跟公司有业务来往的人或单位。
        vi: Cá nhân hoặc đơn vị mua hàng hay dùng dịch vụ của một công ty.
        en: A person or organization that a company does business for.
      equivalents: {vi: [khách hàng], en: [client, customer]}
      examples:
        - zh: 我们最大的客户是一家日本汽车厂。
          reading: Wǒmen zuì dà de kèhù shì yī jiā Rìběn qìchēchǎng.
          vi: Khách hàng lớn nhất của chúng tôi là một hãng ô tô Nhật.
          en: Our biggest client is a Japanese carmaker.
  relations:
    collocation: [见客户]
    synonym: [顾客]
- headword: 顾客
  traditional: 顧客
  reading: gù kè
  sino_vietnamese: cố khách
  frequency_level: 3
  senses:
    - sense_key: customer
      pos: noun
      classifier: 位
      definitions:
        zh: 到商店、饭馆等地方消费的人。
        vi: Người đến cửa hàng, quán xá để mua sắm hay ăn uống.
        en: A person who buys something at a store or restaurant.
      equivalents: {vi: [khách hàng, khách], en: [customer, shopper]}
      examples:
        - zh: 各位顾客，本店还有十分钟就要关门了。
          reading: Gèwèi gùkè, běn diàn hái yǒu shí fēnzhōng jiù yào guānmén le.
          vi: Thưa quý khách, cửa hàng sẽ đóng cửa sau mười phút nữa.
          en: Attention, shoppers. The store will close in ten minutes.
  relations:
    collocation: [老顾客]
    synonym: [客户, 客人]
- headword: 合同
  traditional: 合同
  reading: hé tong
  sino_vietnamese: hợp đồng
  frequency_level: 3
  senses:
    - sense_key: contract
      pos: noun
      classifier: 份
      definitions:
        zh: 写明双方权利和责任的正式文件。
        vi: Văn bản chính thức ghi rõ quyền và nghĩa vụ của các bên.
        en: A formal document setting out what each side has agreed to do.
      equivalents: {vi: [hợp đồng], en: [contract]}
      examples:
        - zh: 我的合同明年三月到期。
          reading: Wǒ de hétong míngnián sānyuè dàoqī.
          vi: Hợp đồng của tôi đến tháng Ba năm sau là hết hạn.
          en: My contract expires next March.
  relations:
    collocation: [签合同]
    related: [文件, 合作]
- headword: 项目
  traditional: 項目
  reading: xiàng mù
  sino_vietnamese: hạng mục
  frequency_level: 3
  senses:
    - sense_key: project
      pos: noun
      classifier: 个
      definitions:
        zh: 有明确目标、需要一段时间完成的工作。
        vi: Công việc có mục tiêu rõ ràng, thực hiện trong một khoảng thời gian.
        en: A planned piece of work with a goal that takes time to reach.
      equivalents: {vi: [dự án], en: [project]}
      examples:
        - zh: 因为缺钱，这个项目停了半年。
          reading: Yīnwèi quē qián, zhège xiàngmù tíngle bàn nián.
          vi: Vì thiếu vốn, dự án này bị dừng nửa năm.
          en: The project was halted for six months for lack of money.
    - sense_key: item
      pos: noun
      classifier: 个
      definitions:
        zh: 比赛、检查或服务中分出的一类。
        vi: Từng phần được chia ra trong thi đấu, kiểm tra hay dịch vụ.
        en: One of the separate parts of a competition, checkup or service.
      equivalents: {vi: [hạng mục, nội dung], en: [item, event]}
      examples:
        - zh: 运动会你报了哪些项目？
          reading: Yùndònghuì nǐ bàole nǎxiē xiàngmù?
          vi: Hội thao cậu đăng ký thi những nội dung nào?
          en: Which events did you sign up for at the sports meet?
  relations:
    collocation: [项目经理]
    related: [任务, 计划]
- headword: 任务
  traditional: 任務
  reading: rèn wu
  sino_vietnamese: nhiệm vụ
  frequency_level: 3
  senses:
    - sense_key: task
      pos: noun
      classifier: 项
      definitions:
        zh: 交给某人、必须做好的事。
        vi: Việc được giao cho ai đó và phải làm cho xong.
        en: A piece of work that someone is given to do.
      equivalents: {vi: [nhiệm vụ], en: [task, assignment, mission]}
      examples:
        - zh: 你今天的任务是把仓库里的货点清楚。
          reading: Nǐ jīntiān de rènwu shì bǎ cāngkù li de huò diǎn qīngchu.
          vi: Nhiệm vụ của cậu hôm nay là kiểm đếm hết hàng trong kho.
          en: Your task today is to count the stock in the warehouse.
  relations:
    collocation: [完成任务]
    related: [工作, 项目]
- headword: 报告
  traditional: 報告
  reading: bào gào
  sino_vietnamese: báo cáo
  frequency_level: 3
  senses:
    - sense_key: report_document
      pos: noun
      classifier: 份
      definitions:
        zh: 正式说明情况或结果的文章或讲话。
        vi: Văn bản hoặc bài nói trình bày chính thức tình hình hay kết quả.
        en: A formal written or spoken account of a situation or result.
      equivalents: {vi: [báo cáo, bản báo cáo], en: [report, presentation]}
      examples:
        - zh: 这份报告里的数字是从哪儿来的？
          reading: Zhè fèn bàogào li de shùzì shì cóng nǎr lái de?
          vi: Số liệu trong bản báo cáo này lấy từ đâu vậy?
          en: Where did the figures in this report come from?
    - sense_key: report_to
      pos: verb
      definitions:
        zh: 把情况正式告诉上级或有关的人。
        vi: Chính thức cho cấp trên hay người có trách nhiệm biết sự việc.
        en: To tell someone in charge what has happened.
      equivalents: {vi: [báo cáo, báo], en: [report]}
      examples:
        - zh: 机器出了故障，要立刻向组长报告。
          reading: Jīqì chūle gùzhàng, yào lìkè xiàng zǔzhǎng bàogào.
          vi: Máy gặp sự cố thì phải báo ngay cho tổ trưởng.
          en: If a machine breaks down, report it to the team leader at once.
  relations:
    collocation: [写报告]
    related: [文件, 通知]
- headword: 文件
  traditional: 文件
  reading: wén jiàn
  sino_vietnamese: văn kiện
  frequency_level: 3
  senses:
    - sense_key: document
      pos: noun
      classifier: 份
      definitions:
        zh: 工作中使用的正式书面材料。
        vi: Giấy tờ chính thức dùng trong công việc.
        en: An official paper used in business or government.
      equivalents: {vi: [tài liệu, văn bản], en: [document, papers]}
      examples:
        - zh: 重要文件都锁在这个柜子里。
          reading: Zhòngyào wénjiàn dōu suǒ zài zhège guìzi li.
          vi: Tài liệu quan trọng đều được khóa trong tủ này.
          en: All the important documents are locked in this cabinet.
    - sense_key: computer_file
      pos: noun
      classifier: 个
      definitions:
        zh: 电脑或手机里用一个名字保存的一组数据。
        vi: Khối dữ liệu lưu dưới một cái tên trong máy tính hay điện thoại.
        en: A set of data stored under one name on a device.
      equivalents: {vi: [tệp, tập tin], en: [file]}
      examples:
        - zh: 文件太大，邮件发不出去。
          reading: Wénjiàn tài dà, yóujiàn fā bu chūqù.
          vi: Tệp nặng quá, không gửi email được.
          en: The file is too big to send by email.
  relations:
    collocation: [文件夹]
    related: [材料, 合同]
- headword: 材料
  traditional: 材料
  reading: cái liào
  sino_vietnamese: tài liệu
  frequency_level: 3
  senses:
    - sense_key: material
      pos: noun
      classifier: 种
      definitions:
        zh: 用来做成别的东西的物品。
        vi: Thứ dùng để làm ra đồ vật hay món ăn.
        en: What something is made from.
      equivalents: {vi: [vật liệu, nguyên liệu], en: [material, ingredient]}
      examples:
        - zh: 这种材料又轻又防水，适合做帐篷。
          reading: Zhè zhǒng cáiliào yòu qīng yòu fángshuǐ, shìhé zuò zhàngpeng.
          vi: Loại vật liệu này vừa nhẹ vừa chống nước, rất hợp làm lều.
          en: This material is light and waterproof, which makes it good for tents.
    - sense_key: paperwork
      pos: noun
      classifier: 份
      definitions:
        zh: 办事或学习需要的文字资料。
        vi: Giấy tờ, văn bản cần cho thủ tục hoặc việc học.
        en: The papers needed for an application or for study.
      equivalents: {vi: [hồ sơ, tài liệu], en: [documents, paperwork]}
      examples:
        - zh: 办结婚登记要带哪些材料？
          reading: Bàn jiéhūn dēngjì yào dài nǎxiē cáiliào?
          vi: Hồ sơ đăng ký kết hôn cần mang những gì?
          en: What documents do we need to bring to register our marriage?
  relations:
    collocation: [申请材料]
    related: [文件]
- headword: 部门
  traditional: 部門
  reading: bù mén
  sino_vietnamese: bộ môn
  frequency_level: 3
  senses:
    - sense_key: department
      pos: noun
      classifier: 个
      definitions:
        zh: 公司或政府里负责某一类工作的单位。
        vi: Đơn vị lo một mảng công việc trong công ty hay chính quyền.
        en: A part of a company or government that handles one kind of work.
      equivalents: {vi: [bộ phận, phòng ban], en: [department]}
      examples:
        - zh: 她下个月要调到别的部门去。
          reading: Tā xià ge yuè yào diào dào bié de bùmén qù.
          vi: Tháng sau chị ấy chuyển sang bộ phận khác.
          en: She's transferring to another department next month.
  relations:
    collocation: [销售部门]
    related: [公司, 办公室]
- headword: 领导
  traditional: 領導
  reading: lǐng dǎo
  sino_vietnamese: lãnh đạo
  frequency_level: 3
  senses:
    - sense_key: boss
      pos: noun
      classifier: 位
      definitions:
        zh: 单位里带领大家、做决定的人。
        vi: Người đứng đầu và ra quyết định trong một cơ quan.
        en: A person who directs others in an organization.
      equivalents: {vi: [lãnh đạo, sếp], en: [leader, boss]}
      examples:
        - zh: 这事我做不了主，得问问领导。
          reading: Zhè shì wǒ zuò bu liǎo zhǔ, děi wènwen lǐngdǎo.
          vi: Việc này tôi không tự quyết được, phải hỏi sếp đã.
          en: That's not my decision to make. I'll have to ask my boss.
    - sense_key: lead
      pos: verb
      definitions:
        zh: 带着一群人朝一个目标前进。
        vi: Đưa một tập thể đi tới mục tiêu chung.
        en: To guide a group of people toward a goal.
      equivalents: {vi: [lãnh đạo, dẫn dắt], en: [lead]}
      examples:
        - zh: 她领导着一个三十人的团队。
          reading: Tā lǐngdǎozhe yī ge sānshí rén de tuánduì.
          vi: Chị ấy đang dẫn dắt một nhóm ba mươi người.
          en: She leads a team of thirty.
  relations:
    collocation: [领导能力]
    related: [老板, 经理, 员工]
- headword: 员工
  traditional: 員工
  reading: yuán gōng
  sino_vietnamese: viên công
  frequency_level: 3
  senses:
    - sense_key: employee
      pos: noun
      classifier: 名
      definitions:
        zh: 在公司或单位里工作、领工资的人。
        vi: Người làm việc hưởng lương ở một công ty hay cơ quan.
        en: A person who is paid to work for an organization.
      equivalents: {vi: [nhân viên], en: [employee, staff]}
      examples:
        - zh: 工厂每天派车接送员工。
          reading: Gōngchǎng měi tiān pài chē jiēsòng yuángōng.
          vi: Nhà máy ngày nào cũng có xe đưa đón nhân viên.
          en: The factory runs a daily shuttle for its employees.
  relations:
    collocation: [员工食堂, 员工培训]
    related: [同事, 工人, 老板]
- headword: 加班
  traditional: 加班
  reading: jiā bān
  sino_vietnamese: gia ban
  frequency_level: 3
  senses:
    - sense_key: work_overtime
      pos: verb
      definitions:
        zh: 在规定的上班时间以外工作。
        vi: Làm việc ngoài thời gian quy định.
        en: To work beyond one's normal hours.
      equivalents: {vi: [tăng ca, làm thêm giờ], en: [work overtime]}
      examples:
        - zh: 年底订单多，全厂都在加班。
          reading: Niándǐ dìngdān duō, quán chǎng dōu zài jiābān.
          vi: Cuối năm nhiều đơn hàng, cả nhà máy đều phải tăng ca.
          en: With so many year-end orders, the whole factory is working overtime.
  relations:
    collocation: [加班费]
    related: [上班, 下班]
- headword: 出差
  traditional: 出差
  reading: chū chāi
  sino_vietnamese: xuất sai
  frequency_level: 3
  senses:
    - sense_key: travel_on_business
      pos: verb
      definitions:
        zh: 被单位派到外地办事。
        vi: Được cơ quan cử đến nơi khác làm việc ít ngày.
        en: To go to another place for a short time for one's job.
      equivalents: {vi: [đi công tác], en: [go on a business trip]}
      examples:
        - zh: 她常去西安出差，却从没看过兵马俑。
          reading: Tā cháng qù Xī'ān chūchāi, què cóng méi kànguo Bīngmǎyǒng.
          vi: Chị ấy hay đi công tác Tây An mà chưa lần nào xem đội quân đất nung.
          en: She often goes to Xi'an on business but has never seen the Terracotta Army.
  relations:
    collocation: [出差费用]
    related: [工作, 旅行]
- headword: 面试
  traditional: 面試
  reading: miàn shì
  sino_vietnamese: diện thí
  frequency_level: 3
  senses:
    - sense_key: interview_session
      pos: noun
      classifier: 场
      definitions:
        zh: 招人或招生时当面问答的考试。
        vi: Buổi hỏi đáp trực tiếp để tuyển nhân viên hay tuyển sinh.
        en: A meeting at which an applicant is asked questions.
      equivalents: {vi: [buổi phỏng vấn], en: [interview]}
      examples:
        - zh: 为了明天的面试，他借了一套西装。
          reading: Wèile míngtiān de miànshì, tā jièle yī tào xīzhuāng.
          vi: Cậu ấy mượn một bộ com lê cho buổi phỏng vấn ngày mai.
          en: He borrowed a suit for tomorrow's interview.
    - sense_key: interview_applicant
      pos: verb
      definitions:
        zh: 当面考查申请的人，或接受这种考查。
        vi: Hỏi trực tiếp để đánh giá ứng viên, hoặc dự buổi hỏi đáp ấy.
        en: To question an applicant, or to be questioned as one.
      equivalents: {vi: [phỏng vấn], en: [interview]}
      examples:
        - zh: 经理一上午面试了八个人。
          reading: Jīnglǐ yī shàngwǔ miànshìle bā ge rén.
          vi: Trong một buổi sáng, giám đốc phỏng vấn tám người.
          en: The manager interviewed eight people in one morning.
  relations:
    collocation: [参加面试]
    related: [招聘, 考试]
- headword: 招聘
  traditional: 招聘
  reading: zhāo pìn
  sino_vietnamese: chiêu sính
  frequency_level: 3
  senses:
    - sense_key: recruit
      pos: verb
      definitions:
        zh: 公开找人来工作。
        vi: Công khai tìm người vào làm việc.
        en: To look publicly for people to fill jobs.
      equivalents: {vi: [tuyển dụng, tuyển], en: [recruit, hire]}
      examples:
        - zh: 我们正在招聘会说越南语的会计。
          reading: Wǒmen zhèngzài zhāopìn huì shuō Yuènányǔ de kuàijì.
          vi: Chúng tôi đang tuyển kế toán biết tiếng Việt.
          en: We're hiring an accountant who speaks Vietnamese.
  relations:
    collocation: [招聘广告]
    related: [面试, 员工]
- headword: 辞职
  traditional: 辭職
  reading: cí zhí
  sino_vietnamese: từ chức
  frequency_level: 3
  senses:
    - sense_key: resign
      pos: verb
      definitions:
        zh: 自己提出不再做现在的工作。
        vi: Tự xin thôi công việc hay chức vụ đang làm.
        en: To leave one's job by choice.
      equivalents: {vi: [nghỉ việc, từ chức], en: [resign, quit]}
      examples:
        - zh: 她辞职回老家开了一家花店。
          reading: Tā cízhí huí lǎojiā kāile yī jiā huādiàn.
          vi: Cô ấy nghỉ việc, về quê mở một tiệm hoa.
          en: She quit her job and opened a flower shop in her hometown.
  relations:
    collocation: [辞职信]
    related: [退休, 工作]
- headword: 退休
  traditional: 退休
  reading: tuì xiū
  sino_vietnamese: thoái hưu
  frequency_level: 3
  senses:
    - sense_key: retire
      pos: verb
      definitions:
        zh: 到了一定年龄，不再上班。
        vi: Thôi đi làm khi đã đến tuổi.
        en: To stop working on reaching a certain age.
      equivalents: {vi: [nghỉ hưu, về hưu], en: [retire]}
      examples:
        - zh: 我妈退休以后比上班时还忙。
          reading: Wǒ mā tuìxiū yǐhòu bǐ shàngbān shí hái máng.
          vi: Mẹ tôi nghỉ hưu rồi còn bận hơn hồi đi làm.
          en: My mom has been busier since she retired than when she worked.
  relations:
    collocation: [退休金]
    related: [辞职, 老人]
- headword: 申请
  traditional: 申請
  reading: shēn qǐng
  sino_vietnamese: thân thỉnh
  frequency_level: 3
  senses:
    - sense_key: apply_for
      pos: verb
      definitions:
        zh: 向学校、单位等正式提出请求。
        vi: Chính thức đề nghị trường học hay cơ quan chấp thuận điều gì.
        en: To ask an institution formally for something.
      equivalents: {vi: [xin, nộp đơn], en: [apply for, apply]}
      examples:
        - zh: 这个发明你申请专利了没有？
          reading: Zhège fāmíng nǐ shēnqǐng zhuānlì le méiyǒu?
          vi: Phát minh này anh đã nộp đơn xin cấp bằng sáng chế chưa?
          en: Have you applied for a patent on this invention?
    - sense_key: application
      pos: noun
      classifier: 份
      definitions:
        zh: 正式提出的请求，多是书面的。
        vi: Lời đề nghị chính thức, thường bằng văn bản.
        en: A formal request, usually in writing.
      equivalents: {vi: [đơn, đơn xin], en: [application]}
      examples:
        - zh: 你换宿舍的申请批下来了。
          reading: Nǐ huàn sùshè de shēnqǐng pī xiàlai le.
          vi: Đơn xin đổi phòng ký túc xá của em được duyệt rồi.
          en: Your application to change dorms has been approved.
  relations:
    collocation: [申请材料]
    related: [填, 签证]
- headword: 负责
  traditional: 負責
  reading: fù zé
  sino_vietnamese: phụ trách
  frequency_level: 3
  senses:
    - sense_key: be_in_charge
      pos: verb
      definitions:
        zh: 把某项工作当作自己应做的事来管。
        vi: Đảm nhận một phần việc.
        en: To have something as one's job or duty.
      equivalents: {vi: [phụ trách], en: [be in charge of, handle]}
      examples:
        - zh: 南方市场现在由谁负责？
          reading: Nánfāng shìchǎng xiànzài yóu shéi fùzé?
          vi: Thị trường miền Nam hiện do ai phụ trách?
          en: Who's in charge of the southern market now?
    - sense_key: take_responsibility
      pos: verb
      definitions:
        zh: 承担事情的后果。
        vi: Gánh lấy hậu quả của một việc.
        en: To accept the consequences of something.
      equivalents: {vi: [chịu trách nhiệm], en: [take responsibility]}
      examples:
        - zh: 照我说的做，出了事我负责。
          reading: Zhào wǒ shuō de zuò, chūle shì wǒ fùzé.
          vi: Cứ làm theo lời tôi, có chuyện gì tôi chịu trách nhiệm.
          en: Do as I say, and I'll take responsibility if anything goes wrong.
    - sense_key: conscientious
      pos: adjective
      definitions:
        zh: 对该做的事很认真，让人放心。
        vi: Làm việc đến nơi đến chốn, khiến người khác yên tâm.
        en: Careful and dependable in one's duties.
      equivalents: {vi: [có trách nhiệm, tận tâm], en: [responsible, conscientious]}
      examples:
        - zh: 那位护士很负责，夜里来看了我三次。
          reading: Nà wèi hùshi hěn fùzé, yèli lái kànle wǒ sān cì.
          vi: Cô y tá ấy rất tận tâm, trong đêm vào xem tôi ba lần.
          en: That nurse was very conscientious and checked on me three times in the night.
  relations:
    collocation: [负责人]
    related: [管理, 任务]
- headword: 管理
  traditional: 管理
  reading: guǎn lǐ
  sino_vietnamese: quản lý
  frequency_level: 3
  senses:
    - sense_key: manage
      pos: verb
      definitions:
        zh: 安排和照看人、钱或事务，使一切正常进行。
        vi: Sắp xếp, trông coi con người, tiền bạc hay công việc cho trôi chảy.
        en: To organize people, money or affairs so that they run well.
      equivalents: {vi: [quản lý], en: [manage, run]}
      examples:
        - zh: 父亲把饭店交给女儿管理了。
          reading: Fùqīn bǎ fàndiàn jiāo gěi nǚ'ér guǎnlǐ le.
          vi: Người cha đã giao nhà hàng cho con gái quản lý.
          en: The father handed the restaurant over to his daughter to run.
  relations:
    collocation: [时间管理]
    synonym: [管]
    related: [经理, 负责]
- headword: 处理
  traditional: 處理
  reading: chǔ lǐ
  sino_vietnamese: xử lý
  frequency_level: 3
  senses:
    - sense_key: deal_with
      pos: verb
      definitions:
        zh: 采取办法把事情办好或把问题解决。
        vi: Tìm cách làm cho công việc hay vấn đề được ổn thỏa.
        en: To take the action that a matter or problem needs.
      equivalents: {vi: [xử lý, giải quyết], en: [handle, deal with]}
      examples:
        - zh: 您的投诉我们会在三天内处理。
          reading: Nín de tóusù wǒmen huì zài sān tiān nèi chǔlǐ.
          vi: Chúng tôi sẽ xử lý khiếu nại của quý khách trong vòng ba ngày.
          en: We'll deal with your complaint within three days.
    - sense_key: dispose_of
      pos: verb
      definitions:
        zh: 把不需要的东西扔掉或低价卖掉。
        vi: Bỏ đi hoặc bán rẻ những thứ không cần nữa.
        en: To throw away or sell cheaply what is no longer needed.
      equivalents: {vi: [thanh lý], en: [get rid of, sell off]}
      examples:
        - zh: 回国前，这些旧家具都得处理掉。
          reading: Huí guó qián, zhèxiē jiù jiājù dōu děi chǔlǐ diào.
          vi: Trước khi về nước phải thanh lý hết chỗ đồ đạc cũ này.
          en: I have to get rid of all this old furniture before I move back home.
  relations:
    collocation: [处理问题]
    synonym: [解决, 办]
- headword: 讨论
  traditional: 討論
  reading: tǎo lùn
  sino_vietnamese: thảo luận
  frequency_level: 3
  senses:
    - sense_key: discuss
      pos: verb
      definitions:
        zh: 几个人就一个问题说出各自的看法。
        vi: Nhiều người cùng nêu ý kiến về một vấn đề.
        en: To exchange views on a subject.
      equivalents: {vi: [thảo luận, bàn luận], en: [discuss]}
      examples:
        - zh: 大家讨论了一下午，还是没有结果。
          reading: Dàjiā tǎolùnle yī xiàwǔ, háishi méiyǒu jiéguǒ.
          vi: Mọi người thảo luận cả buổi chiều mà vẫn chưa đi đến đâu.
          en: We discussed it all afternoon and still got nowhere.
  relations:
    collocation: [开会讨论, 小组讨论]
    synonym: [商量]
- headword: 商量
  traditional: 商量
  reading: shāng liang
  sino_vietnamese: thương lượng
  frequency_level: 3
  senses:
    - sense_key: talk_over
      pos: verb
      definitions:
        zh: 为了一起做决定而交换意见。
        vi: Trao đổi với nhau để cùng đi đến quyết định.
        en: To speak with someone in order to decide something together.
      equivalents: {vi: [bàn bạc, bàn], en: [talk over, consult]}
      examples:
        - zh: 买车这么大的事，你怎么不跟我商量？
          reading: Mǎi chē zhème dà de shì, nǐ zěnme bù gēn wǒ shāngliang?
          vi: Chuyện lớn như mua xe mà sao anh không bàn với em?
          en: How could you buy a car without talking it over with me?
  relations:
    collocation: [好商量]
    synonym: [讨论]
    related: [决定]
- headword: 合作
  traditional: 合作
  reading: hé zuò
  sino_vietnamese: hợp tác
  frequency_level: 3
  senses:
    - sense_key: cooperate
      pos: verb
      definitions:
        zh: 为了同一个目的一起做事。
        vi: Chung sức làm việc vì cùng một mục đích.
        en: To act together for a shared purpose.
      equivalents: {vi: [hợp tác], en: [cooperate, work together]}
      examples:
        - zh: 我们跟这家工厂合作十年了。
          reading: Wǒmen gēn zhè jiā gōngchǎng hézuò shí nián le.
          vi: Chúng tôi hợp tác với nhà máy này đã mười năm.
          en: We've worked with this factory for ten years.
  relations:
    collocation: [合作愉快]
    related: [合同, 共同]
- headword: 签
  traditional: 簽
  reading: qiān
  sino_vietnamese: thiêm
  frequency_level: 3
  senses:
    - sense_key: sign
      pos: verb
      definitions:
        zh: 在文件上写下自己的名字，表示同意或负责。
        vi: Tự tay ghi tên mình lên giấy tờ để xác nhận.
        en: To write one's name on a document to confirm it.
      equivalents: {vi: [ký], en: [sign]}
      examples:
        - zh: 请在右下角签上您的名字。
          reading: Qǐng zài yòuxiàjiǎo qiānshàng nín de míngzi.
          vi: Mời chị ký tên vào góc dưới bên phải.
          en: Please sign your name in the bottom right corner.
  relations:
    collocation: [签字, 签合同]
    related: [名字, 填]
- headword: 填
  traditional: 填
  reading: tián
  sino_vietnamese: điền
  frequency_level: 3
  senses:
    - sense_key: fill_in_form
      pos: verb
      definitions:
        zh: 在表格或空白处写上需要的内容。
        vi: Ghi thông tin cần thiết vào chỗ trống.
        en: To write the required information in a blank space.
      equivalents: {vi: [điền], en: [fill in, fill out]}
      examples:
        - zh: 这一栏填家庭地址还是公司地址？
          reading: Zhè yī lán tián jiātíng dìzhǐ háishi gōngsī dìzhǐ?
          vi: Ô này điền địa chỉ nhà hay địa chỉ công ty?
          en: Do I fill in my home or work address here?
    - sense_key: fill_hole
      pos: verb
      definitions:
        zh: 用东西把坑或空的地方塞满。
        vi: Cho đất hay vật gì vào chỗ trũng, chỗ rỗng cho đầy.
        en: To put something into a hole until it is full.
      equivalents: {vi: [lấp], en: [fill]}
      examples:
        - zh: 门口那个坑终于填平了。
          reading: Ménkǒu nàge kēng zhōngyú tiánpíng le.
          vi: Cái hố trước cửa cuối cùng cũng được lấp rồi.
          en: The hole outside our door has finally been filled.
  relations:
    collocation: [填表]
    related: [写, 申请]
- headword: 打印
  traditional: 打印
  reading: dǎ yìn
  sino_vietnamese: đả ấn
  frequency_level: 3
  senses:
    - sense_key: print
      pos: verb
      definitions:
        zh: 用机器把电脑里的文字或图片印到纸上。
        vi: Dùng máy đưa chữ hay hình từ máy tính ra giấy.
        en: To put text or pictures from a computer onto paper.
      equivalents: {vi: [in], en: [print]}
      examples:
        - zh: 电子票不用打印，出示手机就行。
          reading: Diànzǐpiào bùyòng dǎyìn, chūshì shǒujī jiù xíng.
          vi: Vé điện tử không cần in, đưa điện thoại ra là được.
          en: You don't need to print an e-ticket. Just show your phone.
  relations:
    collocation: [打印机]
    related: [复印, 纸]
- headword: 复印
  traditional: 複印
  reading: fù yìn
  sino_vietnamese: phức ấn
  frequency_level: 3
  senses:
    - sense_key: photocopy
      pos: verb
      definitions:
        zh: 用机器照着原件印出相同的一份。
        vi: Dùng máy tạo ra bản giống hệt giấy tờ gốc.
        en: To make a duplicate of a page with a machine.
      equivalents: {vi: [phô tô, sao chụp], en: [photocopy, copy]}
      examples:
        - zh: 你的笔记能借我复印一下吗？
          reading: Nǐ de bǐjì néng jiè wǒ fùyìn yīxià ma?
          vi: Cho tớ mượn vở ghi của cậu đi phô tô được không?
          en: Can I borrow your notes to photocopy them?
  relations:
    collocation: [复印件]
    related: [打印, 文件]
- headword: 交
  traditional: 交
  reading: jiāo
  sino_vietnamese: giao
  frequency_level: 2
  senses:
    - sense_key: hand_in
      pos: verb
      definitions:
        zh: 把东西给负责接收的人。
        vi: Đưa thứ gì cho người có trách nhiệm nhận.
        en: To give something to the person who is meant to receive it.
      equivalents: {vi: [nộp, giao], en: [hand in, hand over, submit]}
      examples:
        - zh: 时间到了，请把试卷交上来。
          reading: Shíjiān dào le, qǐng bǎ shìjuàn jiāo shànglai.
          vi: Hết giờ rồi, các em nộp bài lên đây.
          en: Time's up. Please hand in your tests.
    - sense_key: pay_fee
      pos: verb
      definitions:
        zh: 按规定付费用。
        vi: Trả một khoản tiền theo quy định.
        en: To give money that is due.
      equivalents: {vi: [đóng, nộp], en: [pay]}
      examples:
        - zh: 下学期的学费你交了没有？
          reading: Xià xuéqī de xuéfèi nǐ jiāole méiyǒu?
          vi: Học phí kỳ sau cậu đóng chưa?
          en: Have you paid next semester's tuition?
    - sense_key: befriend
      pos: verb
      definitions:
        zh: 跟人来往，成为朋友。
        vi: Qua lại với ai và trở thành bạn.
        en: To get to know someone as a friend.
      equivalents: {vi: [kết bạn, kết giao], en: [make friends]}
      examples:
        - zh: 他在球场上交了不少朋友。
          reading: Tā zài qiúchǎng shang jiāole bùshǎo péngyou.
          vi: Anh ấy kết bạn được với khá nhiều người ở sân bóng.
          en: He's made quite a few friends on the court.
  relations:
    collocation: [交给, 交朋友, 交税]
    antonym: [收]
    related: [付]
- headword: 收入
  traditional: 收入
  reading: shōu rù
  sino_vietnamese: thu nhập
  frequency_level: 3
  senses:
    - sense_key: income
      pos: noun
      classifier: 笔
      definitions:
        zh: 通过工作或经营得到的钱。
        vi: Tiền có được nhờ làm việc hay kinh doanh.
        en: Money received from work or business.
      equivalents: {vi: [thu nhập], en: [income, earnings]}
      examples:
        - zh: 房租占了我收入的三分之一。
          reading: Fángzū zhànle wǒ shōurù de sān fēn zhī yī.
          vi: Tiền nhà chiếm một phần ba thu nhập của tôi.
          en: Rent takes up a third of my income.
  relations:
    collocation: [收入稳定]
    related: [工资, 奖金, 赚]
- headword: 奖金
  traditional: 獎金
  reading: jiǎng jīn
  sino_vietnamese: tưởng kim
  frequency_level: 3
  senses:
    - sense_key: bonus
      pos: noun
      classifier: 笔
      definitions:
        zh: 因为工作出色或比赛获胜而得到的钱。
        vi: Khoản tiền nhận được do làm việc tốt hoặc thắng cuộc thi.
        en: Money given for good work or for winning a contest.
      equivalents: {vi: [tiền thưởng], en: [bonus, prize money]}
      examples:
        - zh: 他把比赛的奖金全捐给了母校。
          reading: Tā bǎ bǐsài de jiǎngjīn quán juān gěile mǔxiào.
          vi: Anh ấy tặng hết tiền thưởng cuộc thi cho trường cũ.
          en: He donated all his prize money to his old school.
  relations:
    collocation: [年终奖金]
    related: [工资, 收入]
- headword: 赚
  traditional: 賺
  reading: zhuàn
  sino_vietnamese: trám
  frequency_level: 3
  senses:
    - sense_key: earn
      pos: verb
      definitions:
        zh: 靠做买卖或工作得到钱。
        vi: Có được tiền nhờ buôn bán hay làm việc.
        en: To get money through trade or work.
      equivalents: {vi: [kiếm, lãi], en: [earn, make a profit]}
      examples:
        - zh: 卖一杯咖啡，我们只赚两块钱。
          reading: Mài yī bēi kāfēi, wǒmen zhǐ zhuàn liǎng kuài qián.
          vi: Bán một cốc cà phê chúng tôi chỉ lãi hai tệ.
          en: We only make two yuan on a cup of coffee.
  relations:
    collocation: [赚钱]
    related: [收入, 生意]
- headword: 省
  traditional: 省
  reading: shěng
  sino_vietnamese: tỉnh
  frequency_level: 3
  senses:
    - sense_key: economize
      pos: verb
      definitions:
        zh: 少用钱、时间或力气。
        vi: Dùng ít tiền bạc, thời gian hay công sức hơn.
        en: To use less money, time or effort.
      equivalents: {vi: [tiết kiệm], en: [save]}
      examples:
        - zh: 双面打印能省一半的纸。
          reading: Shuāngmiàn dǎyìn néng shěng yībàn de zhǐ.
          vi: In hai mặt thì tiết kiệm được một nửa số giấy.
          en: Printing on both sides saves half the paper.
    - sense_key: province
      pos: noun
      classifier: 个
      definitions:
        zh: 国家下面最大的一级行政区。
        vi: Đơn vị hành chính lớn nhất dưới cấp quốc gia.
        en: One of the main regions that a country is divided into.
      equivalents: {vi: [tỉnh], en: [province]}
      examples:
        - zh: 昆明在哪个省？
          reading: Kūnmíng zài nǎge shěng?
          vi: Côn Minh thuộc tỉnh nào?
          en: Which province is Kunming in?
    - sense_key: omit
      pos: verb
      definitions:
        zh: 去掉某个部分或步骤。
        vi: Không làm một phần hay một bước nào đó.
        en: To leave out a part or step.
      equivalents: {vi: [bỏ qua, lược bỏ], en: [skip, omit]}
      examples:
        - zh: 游泳前要热身，这一步不能省。
          reading: Yóuyǒng qián yào rèshēn, zhè yī bù bù néng shěng.
          vi: Trước khi bơi phải khởi động, bước này không bỏ qua được.
          en: Warming up before you swim is a step you can't skip.
  relations:
    collocation: [省钱]
    antonym: [浪费]
- headword: 存
  traditional: 存
  reading: cún
  sino_vietnamese: tồn
  frequency_level: 3
  senses:
    - sense_key: deposit_money
      pos: verb
      definitions:
        zh: 把钱放进银行或留着不花。
        vi: Đưa tiền vào ngân hàng hoặc giữ lại không tiêu.
        en: To put money in a bank or keep it for later.
      equivalents: {vi: [gửi, để dành], en: [deposit, save]}
      examples:
        - zh: 你好，我想往这张卡里存五千块。
          reading: Nǐ hǎo, wǒ xiǎng wǎng zhè zhāng kǎ li cún wǔqiān kuài.
          vi: Chào chị, tôi muốn gửi năm nghìn tệ vào thẻ này.
          en: Hello, I'd like to deposit five thousand yuan into this account.
    - sense_key: store_belongings
      pos: verb
      definitions:
        zh: 把东西暂时放在某处请人保管。
        vi: Để đồ tạm ở một nơi nhờ giữ hộ.
        en: To leave something somewhere for safekeeping.
      equivalents: {vi: [gửi], en: [store, check]}
      examples:
        - zh: 退房以后，行李可以存在前台。
          reading: Tuìfáng yǐhòu, xíngli kěyǐ cún zài qiántái.
          vi: Trả phòng xong có thể gửi hành lý ở quầy lễ tân.
          en: You can store your luggage at the front desk after checking out.
    - sense_key: save_data
      pos: verb
      definitions:
        zh: 把信息保留在手机或电脑里。
        vi: Giữ thông tin lại trong điện thoại hay máy tính.
        en: To keep information on a phone or computer.
      equivalents: {vi: [lưu], en: [save]}
      examples:
        - zh: 婚礼的视频都存在这个硬盘里。
          reading: Hūnlǐ de shìpín dōu cún zài zhège yìngpán li.
          vi: Video đám cưới đều lưu trong ổ cứng này.
          en: All the wedding videos are saved on this hard drive.
  relations:
    collocation: [存钱]
    antonym: [取]
    related: [银行]
- headword: 涨
  traditional: 漲
  reading: zhǎng
  sino_vietnamese: trướng
  frequency_level: 3
  senses:
    - sense_key: rise_in_price
      pos: verb
      definitions:
        zh: 价格、工资等变高。
        vi: Giá cả, tiền lương trở nên cao hơn.
        en: Of prices or pay, to become higher.
      equivalents: {vi: [tăng, lên], en: [rise, go up]}
      examples:
        - zh: 我的工资三年没涨过了。
          reading: Wǒ de gōngzī sān nián méi zhǎngguo le.
          vi: Lương tôi ba năm nay chưa tăng lần nào.
          en: My pay hasn't gone up in three years.
    - sense_key: water_rise
      pos: verb
      definitions:
        zh: 河水或海水的水面升高。
        vi: Mực nước sông, nước biển cao lên.
        en: Of a river or the sea, to reach a higher level.
      equivalents: {vi: [dâng], en: [rise]}
      examples:
        - zh: 一夜大雨，河水涨了一米多。
          reading: Yī yè dàyǔ, héshuǐ zhǎngle yī mǐ duō.
          vi: Sau một đêm mưa to, nước sông dâng hơn một mét.
          en: The river rose more than a meter after a night of heavy rain.
  relations:
    collocation: [涨价]
    antonym: [降]
    related: [价格]
- headword: 降
  traditional: 降
  reading: jiàng
  sino_vietnamese: giáng
  frequency_level: 3
  senses:
    - sense_key: drop
      pos: verb
      definitions:
        zh: 从高变低，或使它变低。
        vi: Từ mức cao xuống mức thấp, hoặc làm cho thấp đi.
        en: To go or bring something to a lower level.
      equivalents: {vi: [giảm, hạ], en: [drop, fall, lower]}
      examples:
        - zh: 少吃盐以后，他的血压降了不少。
          reading: Shǎo chī yán yǐhòu, tā de xuèyā jiàngle bùshǎo.
          vi: Từ khi ăn nhạt, huyết áp của ông ấy giảm hẳn.
          en: His blood pressure has dropped quite a bit since he cut down on salt.
  relations:
    collocation: [降价]
    antonym: [涨, 提高]
- headword: 发票
  traditional: 發票
  reading: fā piào
  sino_vietnamese: phát phiếu
  frequency_level: 3
  senses:
    - sense_key: tax_receipt
      pos: noun
      classifier: 张
      definitions:
        zh: 卖方开出的正式收款凭证，可以用来报销。
        vi: Chứng từ chính thức do bên bán cấp, ghi số tiền đã thanh toán.
        en: An official record of a sale, used for tax and expense claims.
      equivalents: {vi: [hóa đơn], en: [invoice, receipt]}
      examples:
        - zh: 打车的发票丢了，会计不给报销。
          reading: Dǎchē de fāpiào diū le, kuàijì bù gěi bàoxiāo.
          vi: Tôi làm mất hóa đơn taxi nên kế toán không thanh toán cho.
          en: I lost the taxi receipt, so the accountant won't reimburse me.
  relations:
    collocation: [开发票]
    related: [票, 支付]
- headword: 退
  traditional: 退
  reading: tuì
  sino_vietnamese: thoái
  frequency_level: 3
  senses:
    - sense_key: return_purchase
      pos: verb
      definitions:
        zh: 把买的东西或收的钱还回去。
        vi: Đưa lại món hàng đã mua hoặc số tiền đã nhận.
        en: To give back goods that were bought or money that was paid.
      equivalents: {vi: [trả lại, hoàn], en: [return, refund]}
      examples:
        - zh: 演出取消了，票可以退吗？
          reading: Yǎnchū qǔxiāo le, piào kěyǐ tuì ma?
          vi: Buổi diễn bị hủy rồi, vé có trả lại được không?
          en: The show was canceled. Can I get a refund on my ticket?
    - sense_key: move_back
      pos: verb
      definitions:
        zh: 向后移动。
        vi: Dịch chuyển về phía sau.
        en: To go backward.
      equivalents: {vi: [lùi], en: [step back, retreat]}
      examples:
        - zh: 列车进站，请退到黄线后面。
          reading: Lièchē jìn zhàn, qǐng tuì dào huángxiàn hòumiàn.
          vi: Tàu đang vào ga, xin lùi về sau vạch vàng.
          en: The train is arriving. Please step back behind the yellow line.
    - sense_key: withdraw
      pos: verb
      definitions:
        zh: 离开团体或不再参加活动。
        vi: Ra khỏi một nhóm hay thôi tham gia một hoạt động.
        en: To stop being part of a group or activity.
      equivalents: {vi: [rời, rút], en: [leave, withdraw]}
      examples:
        - zh: 那个群广告太多，我已经退了。
          reading: Nàge qún guǎnggào tài duō, wǒ yǐjīng tuì le.
          vi: Nhóm đó nhiều quảng cáo quá, tôi rời rồi.
          en: That group chat had too many ads, so I left.
    - sense_key: subside
      pos: verb
      definitions:
        zh: 高烧、洪水等慢慢下去。
        vi: Cơn sốt hay nước lũ giảm dần.
        en: Of a fever or flood, to go down.
      equivalents: {vi: [hạ, rút], en: [subside, go down]}
      examples:
        - zh: 天快亮时，孩子的烧才退。
          reading: Tiān kuài liàng shí, háizi de shāo cái tuì.
          vi: Gần sáng cháu bé mới hạ sốt.
          en: The child's fever didn't go down until almost dawn.
  relations:
    collocation: [退货]
    antonym: [进]
    related: [换]
- headword: 卡
  traditional: 卡
  reading: kǎ
  sino_vietnamese: tạp
  frequency_level: 2
  senses:
    - sense_key: card
      pos: noun
      classifier: 张
      definitions:
        zh: 用来付钱、进门或证明身份的小硬片。
        vi: Miếng nhựa nhỏ dùng để trả tiền, ra vào hay xác nhận danh tính.
        en: A small piece of plastic used for payment, entry or identification.
      equivalents: {vi: [thẻ], en: [card]}
      examples:
        - zh: 我的卡被取款机吞了。
          reading: Wǒ de kǎ bèi qǔkuǎnjī tūn le.
          vi: Thẻ của tôi bị máy rút tiền nuốt mất rồi.
          en: The ATM swallowed my card.
    - sense_key: laggy
      pos: adjective
      definitions:
        zh: 口语里指电脑、网络等反应慢，常常停住。
        vi: (Khẩu ngữ) Máy hay mạng chạy chậm, hay bị khựng lại.
        en: (Informal) Of a device or connection, slow and often freezing.
      equivalents: {vi: [giật, đơ], en: [laggy, slow]}
      examples:
        - zh: 你那边太卡了，画面一动不动。
          reading: Nǐ nàbiān tài kǎ le, huàmiàn yī dòng bù dòng.
          vi: Mạng bên cậu giật quá, hình đứng im luôn.
          en: Your connection is so laggy that the picture has frozen.
    - sense_key: get_stuck
      pos: verb
      reading: qiǎ
      definitions:
        zh: 夹在中间，不能活动。
        vi: Bị giữ chặt ở giữa, không nhúc nhích được.
        en: To be wedged in and unable to move.
      equivalents: {vi: [kẹt, mắc], en: [get stuck, jam]}
      examples:
        - zh: 有根鱼刺卡在我嗓子里了。
          reading: Yǒu gēn yúcì qiǎ zài wǒ sǎngzi li le.
          vi: Có cái xương cá mắc trong họng tôi.
          en: I've got a fish bone stuck in my throat.
  relations:
    collocation: [银行卡, 刷卡]
    related: [信用卡, 现金]
- headword: 零钱
  traditional: 零錢
  reading: líng qián
  sino_vietnamese: linh tiền
  frequency_level: 3
  senses:
    - sense_key: small_change
      pos: noun
      definitions:
        zh: 面值小的纸币和硬币。
        vi: Tiền giấy và tiền xu mệnh giá nhỏ.
        en: Coins and bills of low value.
      equivalents: {vi: [tiền lẻ], en: [change, small change]}
      examples:
        - zh: 一百的我找不开，您有零钱吗？
          reading: Yībǎi de wǒ zhǎo bu kāi, nín yǒu língqián ma?
          vi: Tờ một trăm tôi không đủ tiền trả lại, bác có tiền lẻ không?
          en: I can't break a hundred. Do you have anything smaller?
  relations:
    collocation: [换零钱]
    related: [钱, 现金]
- headword: 人民币
  traditional: 人民幣
  reading: rén mín bì
  sino_vietnamese: nhân dân tệ
  frequency_level: 3
  senses:
    - sense_key: renminbi
      pos: noun
      definitions:
        zh: 中国的货币，基本单位是元。
        vi: Đồng tiền của Trung Quốc.
        en: The currency of China.
      equivalents: {vi: [nhân dân tệ], en: [renminbi, yuan]}
      examples:
        - zh: 五十万越南盾合多少人民币？
          reading: Wǔshí wàn Yuènándùn hé duōshao rénmínbì?
          vi: Năm trăm nghìn đồng là bao nhiêu nhân dân tệ?
          en: How much is five hundred thousand dong in renminbi?
  relations:
    collocation: [人民币汇率]
    related: [元, 块, 钱]
- headword: 支付
  traditional: 支付
  reading: zhī fù
  sino_vietnamese: chi phó
  frequency_level: 3
  senses:
    - sense_key: make_payment
      pos: verb
      definitions:
        zh: 给出应付的钱，比“付”正式。
        vi: Trả khoản tiền phải trả; trang trọng hơn 付.
        en: To give money that is owed; more formal than 付.
      equivalents: {vi: [thanh toán, chi trả], en: [pay]}
      examples:
        - zh: 请在十五分钟内支付，否则订单会被取消。
          reading: Qǐng zài shíwǔ fēnzhōng nèi zhīfù, fǒuzé dìngdān huì bèi qǔxiāo.
          vi: Vui lòng thanh toán trong mười lăm phút, nếu không đơn hàng sẽ bị hủy.
          en: Please pay within fifteen minutes, or your order will be canceled.
  relations:
    collocation: [扫码支付]
    synonym: [付]
    related: [转账]
- headword: 转账
  traditional: 轉帳
  reading: zhuǎn zhàng
  sino_vietnamese: chuyển trướng
  frequency_level: 3
  senses:
    - sense_key: transfer_money
      pos: verb
      definitions:
        zh: 把钱从一个账户转到另一个账户。
        vi: Đưa tiền từ tài khoản này sang tài khoản khác.
        en: To move money from one account to another.
      equivalents: {vi: [chuyển khoản], en: [transfer money]}
      examples:
        - zh: 陌生人打电话让你转账，多半是骗子。
          reading: Mòshēngrén dǎ diànhuà ràng nǐ zhuǎnzhàng, duōbàn shì piànzi.
          vi: Người lạ gọi điện bảo chuyển khoản thì phần nhiều là lừa đảo.
          en: A stranger who calls asking you to transfer money is most likely a scammer.
  relations:
    collocation: [银行转账]
    related: [支付, 银行]
- headword: 快递
  traditional: 快遞
  reading: kuài dì
  sino_vietnamese: khoái đệ
  frequency_level: 3
  senses:
    - sense_key: parcel
      pos: noun
      classifier: 个
      definitions:
        zh: 由送货公司送上门的包裹。
        vi: Gói hàng do hãng vận chuyển giao đến.
        en: A parcel brought by a delivery company.
      equivalents: {vi: [bưu kiện, kiện hàng], en: [package, delivery]}
      examples:
        - zh: 门口有你三个快递，你又买什么了？
          reading: Ménkǒu yǒu nǐ sān ge kuàidì, nǐ yòu mǎi shénme le?
          vi: Ngoài cửa có ba kiện hàng của em kìa, lại mua gì nữa thế?
          en: There are three packages for you at the door. What did you buy this time?
    - sense_key: courier_service
      pos: noun
      definitions:
        zh: 把物品很快送到收件人手里的服务。
        vi: Dịch vụ đưa hàng đến tay người nhận trong thời gian ngắn.
        en: A service that gets items to people quickly.
      equivalents: {vi: [chuyển phát nhanh], en: [express delivery, courier]}
      examples:
        - zh: 用快递寄的话，后天就能到广州。
          reading: Yòng kuàidì jì dehuà, hòutiān jiù néng dào Guǎngzhōu.
          vi: Gửi chuyển phát nhanh thì ngày kia là đến Quảng Châu.
          en: If you send it by courier, it'll reach Guangzhou the day after tomorrow.
  relations:
    collocation: [寄快递, 快递员]
    related: [寄, 邮局]
- headword: 订
  traditional: 訂
  reading: dìng
  sino_vietnamese: đính
  frequency_level: 3
  senses:
    - sense_key: book
      pos: verb
      definitions:
        zh: 事先约好要买的东西或要用的位子。
        vi: Hẹn trước để mua hàng hay giữ chỗ.
        en: To arrange in advance to have a seat, room or product.
      equivalents: {vi: [đặt], en: [book, reserve, order]}
      examples:
        - zh: 我订了一张靠窗的桌子，姓陈。
          reading: Wǒ dìngle yī zhāng kào chuāng de zhuōzi, xìng Chén.
          vi: Tôi họ Trần, đã đặt một bàn cạnh cửa sổ.
          en: I booked a table by the window under the name Chen.
    - sense_key: subscribe
      pos: verb
      definitions:
        zh: 先付钱，定期收到报纸、杂志等。
        vi: Trả tiền trước để nhận báo, tạp chí đều đặn.
        en: To pay to receive something regularly.
      equivalents: {vi: [đặt mua dài hạn], en: [subscribe]}
      examples:
        - zh: 这份晚报爷爷订了二十年。
          reading: Zhè fèn wǎnbào yéye dìngle èrshí nián.
          vi: Tờ báo chiều này ông nội đặt mua đã hai mươi năm.
          en: Grandpa has subscribed to this evening paper for twenty years.
  relations:
    collocation: [订房间, 订票]
    related: [预约, 取消]
- headword: 质量
  traditional: 質量
  reading: zhì liàng
  sino_vietnamese: chất lượng
  frequency_level: 3
  senses:
    - sense_key: quality
      pos: noun
      definitions:
        zh: 产品或工作好坏的程度。
        vi: Mức độ tốt hay kém của sản phẩm hoặc công việc.
        en: How good or bad a product or piece of work is.
      equivalents: {vi: [chất lượng], en: [quality]}
      examples:
        - zh: 这双鞋质量真好，穿了五年都没坏。
          reading: Zhè shuāng xié zhìliàng zhēn hǎo, chuānle wǔ nián dōu méi huài.
          vi: Đôi giày này chất lượng tốt thật, đi năm năm vẫn chưa hỏng.
          en: These shoes are such good quality that they've lasted five years.
  relations:
    collocation: [质量问题]
    related: [合格, 标准]
- headword: 生意
  traditional: 生意
  reading: shēng yi
  sino_vietnamese: sinh ý
  frequency_level: 3
  senses:
    - sense_key: business
      pos: noun
      classifier: 笔
      definitions:
        zh: 为了赚钱而进行的买卖。
        vi: Hoạt động mua bán để kiếm lời.
        en: Buying and selling done for profit.
      equivalents: {vi: [việc làm ăn, việc buôn bán], en: [business, trade]}
      examples:
        - zh: 地铁一通，我们店的生意好多了。
          reading: Dìtiě yī tōng, wǒmen diàn de shēngyi hǎo duō le.
          vi: Từ khi có tàu điện ngầm, cửa hàng tôi buôn bán khá hẳn lên.
          en: Business at our shop has been much better since the subway opened.
  relations:
    collocation: [做生意, 生意兴隆]
    related: [赚, 顾客]
- headword: 广告
  traditional: 廣告
  reading: guǎng gào
  sino_vietnamese: quảng cáo
  frequency_level: 3
  senses:
    - sense_key: advertisement
      pos: noun
      classifier: 条
      definitions:
        zh: 向大众介绍商品或服务的文字、图片或视频。
        vi: Bài viết, hình ảnh hay đoạn phim giới thiệu hàng hóa, dịch vụ với công chúng.
        en: A notice, picture or video that promotes a product or service.
      equivalents: {vi: [quảng cáo], en: [advertisement, ad, commercial]}
      examples:
        - zh: 广告里的汉堡比这个大多了。
          reading: Guǎnggào li de hànbǎo bǐ zhège dà duō le.
          vi: Bánh hamburger trong quảng cáo to hơn cái này nhiều.
          en: The burger in the ad was a lot bigger than this one.
  relations:
    collocation: [招聘广告]
    related: [电视, 生意]
- headword: 保险
  traditional: 保險
  reading: bǎo xiǎn
  sino_vietnamese: bảo hiểm
  frequency_level: 3
  senses:
    - sense_key: insurance
      pos: noun
      classifier: 份
      definitions:
        zh: 平时交钱、出事时得到赔偿的一种保障。
        vi: Hình thức đóng phí để được bồi thường khi gặp rủi ro.
        en: An arrangement in which one pays a fee and is repaid for any loss.
      equivalents: {vi: [bảo hiểm], en: [insurance]}
      examples:
        - zh: 幸好车买了保险，修理费不用自己出。
          reading: Xìnghǎo chē mǎile bǎoxiǎn, xiūlǐfèi bùyòng zìjǐ chū.
          vi: May mà xe có mua bảo hiểm nên không phải tự trả tiền sửa.
          en: Luckily the car has insurance, so I don't have to pay for the repairs.
    - sense_key: safe
      pos: adjective
      definitions:
        zh: 可靠，不容易出问题。
        vi: Đáng tin, khó xảy ra trục trặc.
        en: Unlikely to go wrong.
      equivalents: {vi: [chắc ăn, an toàn], en: [safe]}
      examples:
        - zh: 还是定两个闹钟比较保险。
          reading: Háishi dìng liǎng ge nàozhōng bǐjiào bǎoxiǎn.
          vi: Cứ đặt hai cái báo thức cho chắc ăn.
          en: It's safer to set two alarms.
  relations:
    collocation: [医疗保险]
    related: [安全, 合同]
- headword: 浪费
  traditional: 浪費
  reading: làng fèi
  sino_vietnamese: lãng phí
  frequency_level: 3
  senses:
    - sense_key: waste
      pos: verb
      definitions:
        zh: 把钱、时间或东西用得过多或用在没用的地方。
        vi: Dùng tiền bạc, thời gian hay đồ vật quá mức hoặc vô ích.
        en: To use more of something than needed, or use it to no purpose.
      equivalents: {vi: [lãng phí, phí], en: [waste]}
      examples:
        - zh: 吃多少拿多少，不要浪费。
          reading: Chī duōshao ná duōshao, bùyào làngfèi.
          vi: Ăn bao nhiêu lấy bấy nhiêu, đừng lãng phí.
          en: Take only what you'll eat so that nothing is wasted.
  relations:
    collocation: [浪费时间]
    antonym: [省]
- headword: 见客户
  traditional: 見客戶
  reading: jiàn kè hù
  sino_vietnamese: kiến khách hộ
  frequency_level: 4
  senses:
    - sense_key: meet_client
      pos: phrase
      definitions:
        zh: 为了谈业务跟客户会面。
        vi: Gặp mặt khách để bàn công việc.
        en: To see a client in person to talk business.
      equivalents: {vi: [gặp khách hàng], en: [meet a client]}
      examples:
        - zh: 你打算穿着拖鞋去见客户？
          reading: Nǐ dǎsuàn chuānzhe tuōxié qù jiàn kèhù?
          vi: Cậu định đi dép lê đến gặp khách hàng à?
          en: Are you planning to meet the client in flip-flops?
  relations: {related: [见, 客户]}
- headword: 老顾客
  traditional: 老顧客
  reading: lǎo gù kè
  sino_vietnamese: lão cố khách
  frequency_level: 4
  senses:
    - sense_key: regular_customer
      pos: phrase
      definitions:
        zh: 长期常来同一家店的人。
        vi: Người lâu nay vẫn hay đến một cửa hàng.
        en: Someone who has long been coming to the same shop.
      equivalents: {vi: [khách quen], en: [regular customer]}
      examples:
        - zh: 您是老顾客了，给您打个九折。
          reading: Nín shì lǎo gùkè le, gěi nín dǎ ge jiǔ zhé.
          vi: Chị là khách quen nên em giảm cho chị mười phần trăm.
          en: Since you're a regular, I'll give you ten percent off.
  relations: {related: [老, 顾客]}
- headword: 签合同
  traditional: 簽合同
  reading: qiān hé tong
  sino_vietnamese: thiêm hợp đồng
  frequency_level: 3
  senses:
    - sense_key: sign_contract
      pos: phrase
      definitions:
        zh: 双方在合同上写下名字，使它生效。
        vi: Các bên đặt chữ ký để thỏa thuận có hiệu lực.
        en: To make an agreement binding by putting one's name to it.
      equivalents: {vi: [ký hợp đồng], en: [sign a contract]}
      examples:
        - zh: 签合同之前，最好请律师看一看。
          reading: Qiān hétong zhīqián, zuìhǎo qǐng lǜshī kàn yī kàn.
          vi: Trước khi ký hợp đồng, tốt nhất nên nhờ luật sư xem qua.
          en: You'd better have a lawyer look it over before you sign the contract.
  relations: {related: [签, 合同]}
- headword: 项目经理
  traditional: 項目經理
  reading: xiàng mù jīng lǐ
  sino_vietnamese: hạng mục kinh lý
  frequency_level: 4
  senses:
    - sense_key: project_manager
      pos: phrase
      definitions:
        zh: 负责一个项目的进度、人员和费用的人。
        vi: Người lo tiến độ, nhân sự và chi phí của một dự án.
        en: The person responsible for a project's schedule, staff and costs.
      equivalents: {vi: [quản lý dự án], en: [project manager]}
      examples:
        - zh: 项目经理天天来催进度。
          reading: Xiàngmù jīnglǐ tiāntiān lái cuī jìndù.
          vi: Quản lý dự án ngày nào cũng đến giục tiến độ.
          en: The project manager comes by every day to hurry us along.
  relations: {related: [项目, 经理]}
- headword: 写报告
  traditional: 寫報告
  reading: xiě bào gào
  sino_vietnamese: tả báo cáo
  frequency_level: 4
  senses:
    - sense_key: write_report
      pos: phrase
      definitions:
        zh: 把情况或结果整理成正式的文章。
        vi: Trình bày tình hình hay kết quả thành văn bản.
        en: To set out facts or results in a formal document.
      equivalents: {vi: [viết báo cáo], en: [write a report]}
      examples:
        - zh: 做实验只用了一天，写报告却花了一周。
          reading: Zuò shíyàn zhǐ yòngle yī tiān, xiě bàogào què huāle yī zhōu.
          vi: Làm thí nghiệm chỉ mất một ngày mà viết báo cáo mất cả tuần.
          en: The experiment took only a day, but writing the report took a week.
  relations: {related: [写, 报告]}
- headword: 文件夹
  traditional: 文件夾
  reading: wén jiàn jiā
  sino_vietnamese: văn kiện giáp
  frequency_level: 4
  senses:
    - sense_key: folder
      pos: phrase
      definitions:
        zh: 放文件的夹子，也指电脑里分类存放文件的地方。
        vi: Bìa đựng giấy tờ, hoặc nơi chứa các tệp trong máy tính.
        en: A cover for holding papers, or a place for files on a computer.
      equivalents: {vi: [thư mục, bìa hồ sơ], en: [folder]}
      examples:
        - zh: 我把照片按年份放进了不同的文件夹。
          reading: Wǒ bǎ zhàopiàn àn niánfèn fàngjìnle bùtóng de wénjiànjiā.
          vi: Tôi đã chia ảnh vào các thư mục theo từng năm.
          en: I sorted the photos into folders by year.
  relations: {related: [文件]}
- headword: 申请材料
  traditional: 申請材料
  reading: shēn qǐng cái liào
  sino_vietnamese: thân thỉnh tài liệu
  frequency_level: 4
  senses:
    - sense_key: application_documents
      pos: phrase
      definitions:
        zh: 提出申请时要交的表格和证明。
        vi: Đơn và các giấy tờ phải nộp kèm khi xin xét duyệt.
        en: The forms and certificates that an applicant must hand in.
      equivalents: {vi: [hồ sơ đăng ký], en: [application documents]}
      examples:
        - zh: 所有申请材料都要翻译成中文。
          reading: Suǒyǒu shēnqǐng cáiliào dōu yào fānyì chéng Zhōngwén.
          vi: Toàn bộ hồ sơ đăng ký phải được dịch sang tiếng Trung.
          en: All application documents must be translated into Chinese.
  relations: {related: [申请, 材料]}
- headword: 销售部门
  traditional: 銷售部門
  reading: xiāo shòu bù mén
  sino_vietnamese: tiêu thụ bộ môn
  frequency_level: 4
  senses:
    - sense_key: sales_department
      pos: phrase
      definitions:
        zh: 公司里负责卖产品的部门。
        vi: Đơn vị trong công ty lo việc đưa sản phẩm đến người mua.
        en: The part of a company that sells its products.
      equivalents: {vi: [bộ phận bán hàng, phòng kinh doanh], en: [sales department]}
      examples:
        - zh: 想问价格的话，我帮您转到销售部门。
          reading: Xiǎng wèn jiàgé dehuà, wǒ bāng nín zhuǎn dào xiāoshòu bùmén.
          vi: Nếu anh muốn hỏi giá, em xin chuyển máy sang phòng kinh doanh.
          en: If it's about pricing, I'll put you through to the sales department.
  relations: {related: [部门, 卖]}
- headword: 领导能力
  traditional: 領導能力
  reading: lǐng dǎo néng lì
  sino_vietnamese: lãnh đạo năng lực
  frequency_level: 4
  senses:
    - sense_key: leadership
      pos: phrase
      definitions:
        zh: 带领别人把事情做好的本领。
        vi: Tài dẫn dắt người khác làm tốt công việc.
        en: The ability to guide others to do a job well.
      equivalents: {vi: [năng lực lãnh đạo], en: [leadership]}
      examples:
        - zh: 当队长锻炼了我的领导能力。
          reading: Dāng duìzhǎng duànliànle wǒ de lǐngdǎo nénglì.
          vi: Làm đội trưởng giúp tôi rèn năng lực lãnh đạo.
          en: Being team captain built up my leadership skills.
  relations: {related: [领导, 能力]}
- headword: 员工培训
  traditional: 員工培訓
  reading: yuán gōng péi xùn
  sino_vietnamese: viên công bồi huấn
  frequency_level: 4
  senses:
    - sense_key: staff_training
      pos: phrase
      definitions:
        zh: 公司为了教工作技能而安排的课程。
        vi: Khóa học do công ty tổ chức để dạy kỹ năng làm việc.
        en: Classes a company arranges to teach job skills.
      equivalents: {vi: [đào tạo nhân viên], en: [staff training]}
      examples:
        - zh: 本店周三上午进行员工培训，暂停营业。
          reading: Běn diàn zhōusān shàngwǔ jìnxíng yuángōng péixùn, zàntíng yíngyè.
          vi: Sáng thứ Tư cửa hàng tạm nghỉ để đào tạo nhân viên.
          en: The store will be closed Wednesday morning for staff training.
  relations: {related: [员工]}
- headword: 加班费
  traditional: 加班費
  reading: jiā bān fèi
  sino_vietnamese: gia ban phí
  frequency_level: 4
  senses:
    - sense_key: overtime_pay
      pos: phrase
      definitions:
        zh: 因为超时工作而多得的钱。
        vi: Khoản được trả thêm cho thời gian làm ngoài giờ.
        en: Extra money earned for working extra hours.
      equivalents: {vi: [tiền tăng ca], en: [overtime pay]}
      examples:
        - zh: 周末来上班有加班费吗？
          reading: Zhōumò lái shàngbān yǒu jiābānfèi ma?
          vi: Cuối tuần đi làm có được tiền tăng ca không?
          en: Do we get overtime pay for coming in on weekends?
  relations: {related: [加班, 工资]}
- headword: 出差费用
  traditional: 出差費用
  reading: chū chāi fèi yòng
  sino_vietnamese: xuất sai phí dụng
  frequency_level: 4
  senses:
    - sense_key: travel_expenses
      pos: phrase
      definitions:
        zh: 因工作去外地时花在交通、吃住上的钱。
        vi: Tiền đi lại, ăn ở khi được cử đi làm việc nơi khác.
        en: Money spent on transport, meals and hotels on a work trip.
      equivalents: {vi: [công tác phí], en: [travel expenses]}
      examples:
        - zh: 上个月的出差费用还没报销呢。
          reading: Shàng ge yuè de chūchāi fèiyòng hái méi bàoxiāo ne.
          vi: Công tác phí tháng trước vẫn chưa được thanh toán.
          en: Last month's travel expenses still haven't been reimbursed.
  relations: {related: [出差]}
- headword: 参加面试
  traditional: 參加面試
  reading: cān jiā miàn shì
  sino_vietnamese: tham gia diện thí
  frequency_level: 4
  senses:
    - sense_key: attend_interview
      pos: phrase
      definitions:
        zh: 作为申请人去接受当面考查。
        vi: Đến trả lời trực tiếp với tư cách ứng viên.
        en: To go and be questioned as an applicant.
      equivalents: {vi: [dự phỏng vấn], en: [attend an interview]}
      examples:
        - zh: 笔试前十名才有机会参加面试。
          reading: Bǐshì qián shí míng cái yǒu jīhuì cānjiā miànshì.
          vi: Chỉ mười người đứng đầu vòng thi viết mới được dự phỏng vấn.
          en: Only the top ten on the written test get an interview.
  relations: {related: [参加, 面试]}
- headword: 招聘广告
  traditional: 招聘廣告
  reading: zhāo pìn guǎng gào
  sino_vietnamese: chiêu sính quảng cáo
  frequency_level: 4
  senses:
    - sense_key: job_ad
      pos: phrase
      definitions:
        zh: 公开说明要找什么人来工作的信息。
        vi: Thông báo công khai về vị trí đang cần người làm.
        en: A public notice that a position is open.
      equivalents: {vi: [tin tuyển dụng], en: [job ad]}
      examples:
        - zh: 招聘广告上写着包吃包住。
          reading: Zhāopìn guǎnggào shang xiězhe bāo chī bāo zhù.
          vi: Tin tuyển dụng ghi là bao ăn ở.
          en: The job ad says room and board are included.
  relations: {related: [招聘, 广告]}
- headword: 辞职信
  traditional: 辭職信
  reading: cí zhí xìn
  sino_vietnamese: từ chức tín
  frequency_level: 4
  senses:
    - sense_key: resignation_letter
      pos: phrase
      definitions:
        zh: 告诉单位自己要离开的书面通知。
        vi: Văn bản báo cho nơi làm việc biết mình sẽ thôi làm.
        en: A written notice that one is leaving a job.
      equivalents: {vi: [đơn xin nghỉ việc], en: [resignation letter]}
      examples:
        - zh: 辞职信写好了，可我一直不敢交。
          reading: Cízhíxìn xiěhǎo le, kě wǒ yīzhí bù gǎn jiāo.
          vi: Đơn xin nghỉ việc viết xong rồi mà tôi mãi không dám nộp.
          en: My resignation letter is written, but I haven't dared hand it in.
  relations: {related: [辞职, 信]}
- headword: 退休金
  traditional: 退休金
  reading: tuì xiū jīn
  sino_vietnamese: thoái hưu kim
  frequency_level: 4
  senses:
    - sense_key: pension
      pos: phrase
      definitions:
        zh: 年老不再工作以后定期领到的钱。
        vi: Khoản tiền nhận đều đặn sau khi hết tuổi làm việc.
        en: Money paid regularly to someone who has retired.
      equivalents: {vi: [lương hưu], en: [pension]}
      examples:
        - zh: 外公每月十号去银行领退休金。
          reading: Wàigōng měi yuè shí hào qù yínháng lǐng tuìxiūjīn.
          vi: Cứ mùng mười hằng tháng là ông ngoại ra ngân hàng lĩnh lương hưu.
          en: Grandpa collects his pension at the bank on the tenth of every month.
  relations: {related: [退休]}
- headword: 负责人
  traditional: 負責人
  reading: fù zé rén
  sino_vietnamese: phụ trách nhân
  frequency_level: 3
  senses:
    - sense_key: person_in_charge
      pos: phrase
      definitions:
        zh: 主管某个单位或某项工作的人。
        vi: Người đứng đầu một đơn vị hay một phần việc.
        en: The one who runs a place or a piece of work.
      equivalents: {vi: [người phụ trách], en: [person in charge]}
      examples:
        - zh: 我想跟你们这儿的负责人谈谈。
          reading: Wǒ xiǎng gēn nǐmen zhèr de fùzérén tántan.
          vi: Tôi muốn nói chuyện với người phụ trách ở đây.
          en: I'd like to speak to the person in charge here.
  relations: {related: [负责, 人]}
- headword: 时间管理
  traditional: 時間管理
  reading: shí jiān guǎn lǐ
  sino_vietnamese: thời gian quản lý
  frequency_level: 4
  senses:
    - sense_key: time_management
      pos: phrase
      definitions:
        zh: 合理安排什么时候做什么事。
        vi: Việc sắp xếp hợp lý lúc nào làm gì.
        en: Planning one's hours so that they are used well.
      equivalents: {vi: [quản lý thời gian], en: [time management]}
      examples:
        - zh: 一边打工一边读书，时间管理特别重要。
          reading: Yībiān dǎgōng yībiān dúshū, shíjiān guǎnlǐ tèbié zhòngyào.
          vi: Vừa học vừa làm thì quản lý thời gian là cực kỳ quan trọng.
          en: Time management really matters when you work while you study.
  relations: {related: [时间, 管理]}
- headword: 处理问题
  traditional: 處理問題
  reading: chǔ lǐ wèn tí
  sino_vietnamese: xử lý vấn đề
  frequency_level: 4
  senses:
    - sense_key: handle_problem
      pos: phrase
      definitions:
        zh: 对出现的麻烦采取办法。
        vi: Có biện pháp trước rắc rối nảy sinh.
        en: To take action on a difficulty that has come up.
      equivalents: {vi: [xử lý vấn đề], en: [handle a problem]}
      examples:
        - zh: 发脾气可不是处理问题的办法。
          reading: Fā píqi kě bù shì chǔlǐ wèntí de bànfǎ.
          vi: Nổi nóng đâu phải là cách xử lý vấn đề.
          en: Losing your temper is no way to handle a problem.
  relations: {related: [处理, 问题]}
- headword: 小组讨论
  traditional: 小組討論
  reading: xiǎo zǔ tǎo lùn
  sino_vietnamese: tiểu tổ thảo luận
  frequency_level: 4
  senses:
    - sense_key: group_discussion
      pos: phrase
      definitions:
        zh: 几个人分成一组交换看法。
        vi: Việc vài người họp lại để trao đổi ý kiến.
        en: An exchange of views among a few people.
      equivalents: {vi: [thảo luận nhóm], en: [group discussion]}
      examples:
        - zh: 小组讨论结束后，每组派一个人发言。
          reading: Xiǎozǔ tǎolùn jiéshù hòu, měi zǔ pài yī ge rén fāyán.
          vi: Thảo luận nhóm xong, mỗi nhóm cử một người phát biểu.
          en: After the group discussion, one person from each group will speak.
  relations: {related: [讨论]}
- headword: 好商量
  traditional: 好商量
  reading: hǎo shāng liang
  sino_vietnamese: hảo thương lượng
  frequency_level: 4
  senses:
    - sense_key: negotiable
      pos: phrase
      definitions:
        zh: 表示条件可以再谈，容易谈成。
        vi: Ý nói điều kiện còn bàn được, không khó thống nhất.
        en: Said when terms are flexible and easy to agree on.
      equivalents: {vi: [dễ thương lượng], en: [negotiable]}
      examples:
        - zh: 只要您买得多，价钱好商量。
          reading: Zhǐyào nín mǎi de duō, jiàqian hǎo shāngliang.
          vi: Anh cứ lấy nhiều thì giá cả dễ thương lượng thôi.
          en: As long as you buy in bulk, the price is negotiable.
  relations: {related: [好, 商量]}
- headword: 合作愉快
  traditional: 合作愉快
  reading: hé zuò yú kuài
  sino_vietnamese: hợp tác du khoái
  frequency_level: 4
  senses:
    - sense_key: good_partnership_wish
      pos: phrase
      definitions:
        zh: 谈成生意时祝双方共事顺利的话。
        vi: Lời chúc đôi bên làm việc suôn sẻ khi vừa đạt thỏa thuận.
        en: Said on closing a deal to wish both sides well.
      equivalents: {vi: [hợp tác tốt đẹp, hợp tác vui vẻ], en: [pleasure doing business]}
      examples:
        - zh: 那就这么定了，祝我们合作愉快！
          reading: Nà jiù zhème dìng le, zhù wǒmen hézuò yúkuài!
          vi: Vậy chốt thế nhé, chúc đôi bên hợp tác tốt đẹp!
          en: That's settled, then. Here's to a good partnership!
  relations: {related: [合作, 愉快]}
- headword: 填表
  traditional: 填表
  reading: tián biǎo
  sino_vietnamese: điền biểu
  frequency_level: 3
  senses:
    - sense_key: fill_out_form
      pos: phrase
      definitions:
        zh: 在表格里写上姓名等信息。
        vi: Ghi họ tên và các thông tin vào tờ khai.
        en: To write one's details on a printed sheet.
      equivalents: {vi: [điền đơn, điền biểu mẫu], en: [fill out a form]}
      examples:
        - zh: 第一次来看病的，请先到那边填表。
          reading: Dì-yī cì lái kànbìng de, qǐng xiān dào nàbiān tián biǎo.
          vi: Ai đến khám lần đầu thì mời sang bên kia điền phiếu trước.
          en: If this is your first visit, please fill out a form over there first.
  relations: {related: [填]}
- headword: 打印机
  traditional: 打印機
  reading: dǎ yìn jī
  sino_vietnamese: đả ấn cơ
  frequency_level: 3
  senses:
    - sense_key: printer
      pos: phrase
      definitions:
        zh: 把电脑里的内容印到纸上的机器。
        vi: Thiết bị đưa nội dung từ máy tính ra giấy.
        en: A machine that puts computer documents on paper.
      equivalents: {vi: [máy in], en: [printer]}
      examples:
        - zh: 这台打印机只能打黑白的。
          reading: Zhè tái dǎyìnjī zhǐ néng dǎ hēibái de.
          vi: Máy in này chỉ in được đen trắng.
          en: This printer only does black and white.
  relations: {related: [打印]}
- headword: 复印件
  traditional: 複印件
  reading: fù yìn jiàn
  sino_vietnamese: phức ấn kiện
  frequency_level: 4
  senses:
    - sense_key: photocopied_page
      pos: phrase
      definitions:
        zh: 照着原件用机器印出来的那一份。
        vi: Bản do máy chụp lại từ giấy tờ gốc.
        en: A machine-made duplicate of an original document.
      equivalents: {vi: [bản phô tô, bản sao], en: [photocopy, copy]}
      examples:
        - zh: 原件您拿回去，我们只留复印件。
          reading: Yuánjiàn nín ná huíqu, wǒmen zhǐ liú fùyìnjiàn.
          vi: Bản gốc anh cầm về, chúng tôi chỉ giữ bản phô tô.
          en: You can take the original back. We only keep the copy.
  relations: {related: [复印, 件]}
- headword: 交税
  traditional: 交稅
  reading: jiāo shuì
  sino_vietnamese: giao thuế
  frequency_level: 4
  senses:
    - sense_key: pay_tax
      pos: phrase
      definitions:
        zh: 按法律规定把一部分钱交给国家。
        vi: Đóng cho nhà nước khoản tiền mà luật quy định.
        en: To give the government the money that the law requires.
      equivalents: {vi: [nộp thuế], en: [pay tax]}
      examples:
        - zh: 带三瓶酒入境需要交税吗？
          reading: Dài sān píng jiǔ rùjìng xūyào jiāo shuì ma?
          vi: Mang ba chai rượu khi nhập cảnh có phải nộp thuế không?
          en: Do I have to pay tax to bring three bottles of liquor into the country?
  relations: {related: [交]}
- headword: 收入稳定
  traditional: 收入穩定
  reading: shōu rù wěn dìng
  sino_vietnamese: thu nhập ổn định
  frequency_level: 4
  senses:
    - sense_key: steady_income
      pos: phrase
      definitions:
        zh: 每个月都能得到差不多的钱。
        vi: Tháng nào cũng kiếm được một khoản đều đặn.
        en: To earn about the same amount reliably each month.
      equivalents: {vi: [thu nhập ổn định], en: [have a steady income]}
      examples:
        - zh: 银行更愿意贷款给收入稳定的人。
          reading: Yínháng gèng yuànyì dàikuǎn gěi shōurù wěndìng de rén.
          vi: Ngân hàng thích cho người có thu nhập ổn định vay hơn.
          en: Banks prefer to lend to people with a steady income.
  relations: {related: [收入]}
- headword: 年终奖金
  traditional: 年終獎金
  reading: nián zhōng jiǎng jīn
  sino_vietnamese: niên chung tưởng kim
  frequency_level: 4
  senses:
    - sense_key: year_end_bonus
      pos: phrase
      definitions:
        zh: 一年结束时公司在工资以外发的钱。
        vi: Khoản công ty trả thêm ngoài lương khi hết năm.
        en: Money a company gives on top of pay when the year closes.
      equivalents: {vi: [thưởng cuối năm, thưởng Tết], en: [year-end bonus]}
      examples:
        - zh: 等发了年终奖金，我就带爸妈去旅游。
          reading: Děng fāle niánzhōng jiǎngjīn, wǒ jiù dài bàmā qù lǚyóu.
          vi: Đợi có thưởng cuối năm, tôi sẽ đưa bố mẹ đi du lịch.
          en: Once I get my year-end bonus, I'm taking my parents on a trip.
  relations: {related: [年, 奖金]}
- headword: 赚钱
  traditional: 賺錢
  reading: zhuàn qián
  sino_vietnamese: trám tiền
  frequency_level: 3
  senses:
    - sense_key: make_money
      pos: phrase
      definitions:
        zh: 通过工作或买卖获得收入。
        vi: Tạo ra thu nhập bằng lao động hay buôn bán.
        en: To bring in an income or a profit.
      equivalents: {vi: [kiếm tiền], en: [make money, earn money]}
      examples:
        - zh: 哥哥十八岁就开始赚钱养家了。
          reading: Gēge shíbā suì jiù kāishǐ zhuànqián yǎngjiā le.
          vi: Anh tôi mười tám tuổi đã đi kiếm tiền nuôi gia đình.
          en: My brother started earning money to support the family at eighteen.
  relations: {related: [赚, 钱]}
- headword: 省钱
  traditional: 省錢
  reading: shěng qián
  sino_vietnamese: tỉnh tiền
  frequency_level: 3
  senses:
    - sense_key: spend_less
      pos: phrase
      definitions:
        zh: 想办法少花钱。
        vi: Tìm cách chi tiêu ít đi.
        en: To find ways of spending less.
      equivalents: {vi: [tiết kiệm tiền, đỡ tốn tiền], en: [save money]}
      examples:
        - zh: 为了省钱，他连头发都自己剪。
          reading: Wèile shěng qián, tā lián tóufa dōu zìjǐ jiǎn.
          vi: Để đỡ tốn tiền, đến tóc anh ấy cũng tự cắt.
          en: He even cuts his own hair to save money.
  relations: {related: [省, 钱]}
- headword: 存钱
  traditional: 存錢
  reading: cún qián
  sino_vietnamese: tồn tiền
  frequency_level: 3
  senses:
    - sense_key: save_up
      pos: phrase
      definitions:
        zh: 把钱攒起来或放进银行。
        vi: Dành dụm tiền hoặc đưa tiền vào ngân hàng.
        en: To put money aside or into a bank.
      equivalents: {vi: [để dành tiền, gửi tiền], en: [save up, deposit money]}
      examples:
        - zh: 妹妹在存钱买吉他。
          reading: Mèimei zài cún qián mǎi jítā.
          vi: Em gái tôi đang để dành tiền mua đàn ghi ta.
          en: My little sister is saving up for a guitar.
  relations: {related: [存, 钱]}
- headword: 涨价
  traditional: 漲價
  reading: zhǎng jià
  sino_vietnamese: trướng giá
  frequency_level: 3
  senses:
    - sense_key: price_increase
      pos: phrase
      definitions:
        zh: 东西变得比以前贵。
        vi: Hàng hóa trở nên đắt hơn trước.
        en: To become more expensive than before.
      equivalents: {vi: [tăng giá, lên giá], en: [go up in price, raise prices]}
      examples:
        - zh: 听说汽油明天又要涨价。
          reading: Tīngshuō qìyóu míngtiān yòu yào zhǎngjià.
          vi: Nghe nói mai xăng lại tăng giá.
          en: I hear gas is going up again tomorrow.
  relations: {related: [涨, 价格]}
- headword: 降价
  traditional: 降價
  reading: jiàng jià
  sino_vietnamese: giáng giá
  frequency_level: 3
  senses:
    - sense_key: price_decrease
      pos: phrase
      definitions:
        zh: 东西卖得比以前便宜。
        vi: Hàng hóa được bán rẻ hơn trước.
        en: To be sold more cheaply than before.
      equivalents: {vi: [giảm giá, hạ giá], en: [drop in price, cut prices]}
      examples:
        - zh: 新款一出，旧款就会降价。
          reading: Xīnkuǎn yī chū, jiùkuǎn jiù huì jiàngjià.
          vi: Mẫu mới ra là mẫu cũ sẽ giảm giá.
          en: The old model will drop in price once the new one is out.
  relations: {related: [降, 价格]}
- headword: 开发票
  traditional: 開發票
  reading: kāi fā piào
  sino_vietnamese: khai phát phiếu
  frequency_level: 4
  senses:
    - sense_key: issue_invoice
      pos: phrase
      definitions:
        zh: 卖方给买方出正式的收款凭证。
        vi: Bên bán lập chứng từ thanh toán chính thức cho bên mua.
        en: To give a buyer an official record of payment.
      equivalents: {vi: [xuất hóa đơn], en: [issue an invoice]}
      examples:
        - zh: 开发票需要提供公司的全名。
          reading: Kāi fāpiào xūyào tígōng gōngsī de quánmíng.
          vi: Muốn xuất hóa đơn thì cần cung cấp tên đầy đủ của công ty.
          en: We need your company's full name to issue an invoice.
  relations: {related: [开, 发票]}
- headword: 退货
  traditional: 退貨
  reading: tuì huò
  sino_vietnamese: thoái hóa
  frequency_level: 3
  senses:
    - sense_key: return_goods
      pos: phrase
      definitions:
        zh: 把买的商品还给卖家，拿回钱。
        vi: Gửi lại món đã mua cho người bán để lấy lại tiền.
        en: To send a purchase back and get one's money again.
      equivalents: {vi: [trả hàng], en: [return an item]}
      examples:
        - zh: 剪了标签就不能退货了。
          reading: Jiǎnle biāoqiān jiù bù néng tuìhuò le.
          vi: Đã cắt mác thì không trả hàng được nữa.
          en: You can't return it once the tag has been cut off.
  relations: {related: [退]}
- headword: 刷卡
  traditional: 刷卡
  reading: shuā kǎ
  sino_vietnamese: loát tạp
  frequency_level: 3
  senses:
    - sense_key: swipe_card
      pos: phrase
      definitions:
        zh: 让机器读卡，用来付钱或进门。
        vi: Cho máy đọc thẻ để trả tiền hoặc ra vào.
        en: To have a machine read a card for payment or entry.
      equivalents: {vi: [quẹt thẻ], en: [swipe a card, pay by card]}
      examples:
        - zh: 这部电梯要刷卡才能按楼层。
          reading: Zhè bù diàntī yào shuākǎ cái néng àn lóucéng.
          vi: Thang máy này phải quẹt thẻ mới bấm được tầng.
          en: You have to swipe your card in this elevator before choosing a floor.
  relations: {related: [卡]}
- headword: 换零钱
  traditional: 換零錢
  reading: huàn líng qián
  sino_vietnamese: hoán linh tiền
  frequency_level: 4
  senses:
    - sense_key: get_change
      pos: phrase
      definitions:
        zh: 把大面值的钱换成小面值的。
        vi: Đưa tờ mệnh giá lớn để lấy các tờ mệnh giá nhỏ.
        en: To swap a large bill for smaller ones or coins.
      equivalents: {vi: [đổi tiền lẻ], en: [get change, break a bill]}
      examples:
        - zh: 洗衣机只收硬币，我去楼下换零钱。
          reading: Xǐyījī zhǐ shōu yìngbì, wǒ qù lóuxià huàn língqián.
          vi: Máy giặt chỉ nhận tiền xu, tớ xuống dưới đổi tiền lẻ đây.
          en: The washer only takes coins, so I'm going downstairs to get change.
  relations: {related: [换, 零钱]}
- headword: 人民币汇率
  traditional: 人民幣匯率
  reading: rén mín bì huì lǜ
  sino_vietnamese: nhân dân tệ hối suất
  frequency_level: 4
  senses:
    - sense_key: yuan_exchange_rate
      pos: phrase
      definitions:
        zh: 人民币跟别国货币兑换的比例。
        vi: Mức quy đổi giữa tiền Trung Quốc và tiền nước khác.
        en: The value of China's currency in another currency.
      equivalents: {vi: [tỷ giá nhân dân tệ], en: [yuan exchange rate]}
      examples:
        - zh: 姐姐从中国进货，每天都要看人民币汇率。
          reading: Jiějie cóng Zhōngguó jìnhuò, měi tiān dōu yào kàn rénmínbì huìlǜ.
          vi: Chị tôi nhập hàng từ Trung Quốc nên ngày nào cũng xem tỷ giá nhân dân tệ.
          en: My sister imports from China, so she checks the yuan exchange rate daily.
  relations: {related: [人民币]}
- headword: 扫码支付
  traditional: 掃碼支付
  reading: sǎo mǎ zhī fù
  sino_vietnamese: tảo mã chi phó
  frequency_level: 4
  senses:
    - sense_key: scan_to_pay
      pos: phrase
      definitions:
        zh: 用手机扫二维码来付钱。
        vi: Trả tiền bằng cách cho điện thoại đọc mã QR.
        en: To pay by reading a QR code with a phone.
      equivalents: {vi: [quét mã thanh toán], en: [scan to pay]}
      examples:
        - zh: 现在连路边摊都能扫码支付。
          reading: Xiànzài lián lùbiāntān dōu néng sǎomǎ zhīfù.
          vi: Bây giờ đến quán vỉa hè cũng quét mã thanh toán được.
          en: These days you can scan to pay even at street stalls.
  relations: {related: [支付, 手机]}
- headword: 银行转账
  traditional: 銀行轉帳
  reading: yín háng zhuǎn zhàng
  sino_vietnamese: ngân hàng chuyển trướng
  frequency_level: 4
  senses:
    - sense_key: bank_transfer
      pos: phrase
      definitions:
        zh: 通过银行把钱打到别人账户的付款方式。
        vi: Cách trả tiền thẳng vào tài khoản người nhận qua ngân hàng.
        en: A payment sent straight from one bank account to another.
      equivalents: {vi: [chuyển khoản ngân hàng], en: [bank transfer]}
      examples:
        - zh: 押金只接受银行转账，不收现金。
          reading: Yājīn zhǐ jiēshòu yínháng zhuǎnzhàng, bù shōu xiànjīn.
          vi: Tiền cọc chỉ nhận qua chuyển khoản ngân hàng, không nhận tiền mặt.
          en: The deposit must be paid by bank transfer, not in cash.
  relations: {related: [银行, 转账]}
- headword: 快递员
  traditional: 快遞員
  reading: kuài dì yuán
  sino_vietnamese: khoái đệ viên
  frequency_level: 4
  senses:
    - sense_key: courier
      pos: phrase
      definitions:
        zh: 以收送包裹为工作的人。
        vi: Người làm nghề nhận và đưa bưu kiện.
        en: A person whose job is to collect and deliver packages.
      equivalents: {vi: [nhân viên giao hàng], en: [courier, delivery driver]}
      examples:
        - zh: 快递员找不到我们这栋楼。
          reading: Kuàidìyuán zhǎo bu dào wǒmen zhè dòng lóu.
          vi: Anh giao hàng không tìm được tòa nhà của chúng tôi.
          en: The courier can't find our building.
  relations: {related: [快递]}
- headword: 订票
  traditional: 訂票
  reading: dìng piào
  sino_vietnamese: đính phiếu
  frequency_level: 3
  senses:
    - sense_key: book_tickets
      pos: phrase
      definitions:
        zh: 提前买好车票、机票或门票。
        vi: Mua hoặc giữ trước vé tàu xe, máy bay hay vé vào cửa.
        en: To reserve tickets in advance.
      equivalents: {vi: [đặt vé], en: [book a ticket]}
      examples:
        - zh: 春节想回家，得早点儿订票。
          reading: Chūnjié xiǎng huí jiā, děi zǎo diǎnr dìng piào.
          vi: Muốn về quê ăn Tết thì phải đặt vé sớm.
          en: If you want to go home for Lunar New Year, book your ticket early.
  relations: {related: [订, 票]}
- headword: 质量问题
  traditional: 質量問題
  reading: zhì liàng wèn tí
  sino_vietnamese: chất lượng vấn đề
  frequency_level: 4
  senses:
    - sense_key: defect
      pos: phrase
      definitions:
        zh: 产品因为做得不好而有的毛病。
        vi: Khuyết điểm của sản phẩm do làm không đạt.
        en: A fault caused by the way a product was made.
      equivalents: {vi: [lỗi chất lượng], en: [defect, quality problem]}
      examples:
        - zh: 这批玩具有质量问题，全部被召回了。
          reading: Zhè pī wánjù yǒu zhìliàng wèntí, quánbù bèi zhàohuí le.
          vi: Lô đồ chơi này có lỗi chất lượng nên bị thu hồi toàn bộ.
          en: This whole batch of toys was recalled because of a defect.
  relations: {related: [质量, 问题]}
- headword: 生意兴隆
  traditional: 生意興隆
  reading: shēng yi xīng lóng
  sino_vietnamese: sinh ý hưng long
  frequency_level: 4
  senses:
    - sense_key: thriving_business
      pos: phrase
      definitions:
        zh: 买卖很好，常用来祝福开店的人。
        vi: Buôn bán đắt khách; hay dùng để chúc người kinh doanh.
        en: To have plenty of trade; often said as a wish to shop owners.
      equivalents: {vi: [làm ăn phát đạt, buôn may bán đắt], en: [business is booming]}
      examples:
        - zh: 新店开张，祝你生意兴隆！
          reading: Xīn diàn kāizhāng, zhù nǐ shēngyi xīnglóng!
          vi: Mừng khai trương, chúc anh làm ăn phát đạt!
          en: Congratulations on the new shop, and may business boom!
  relations: {related: [生意, 祝]}
- headword: 医疗保险
  traditional: 醫療保險
  reading: yī liáo bǎo xiǎn
  sino_vietnamese: y liệu bảo hiểm
  frequency_level: 4
  senses:
    - sense_key: health_insurance
      pos: phrase
      definitions:
        zh: 帮助支付看病费用的保险。
        vi: Loại bảo hiểm chi trả tiền khám chữa bệnh.
        en: Insurance that helps pay for medical care.
      equivalents: {vi: [bảo hiểm y tế], en: [health insurance]}
      examples:
        - zh: 我的医疗保险不包括看牙。
          reading: Wǒ de yīliáo bǎoxiǎn bù bāokuò kàn yá.
          vi: Bảo hiểm y tế của tôi không chi trả tiền khám răng.
          en: My health insurance doesn't cover dental care.
  relations: {related: [保险, 医院]}
- headword: 服务
  traditional: 服務
  reading: fú wù
  sino_vietnamese: phục vụ
  frequency_level: 3
  senses:
    - sense_key: service
      pos: noun
      definitions:
        zh: 为顾客或大家提供的帮助和照顾。
        vi: Sự giúp đỡ, chăm sóc dành cho khách hàng hoặc công chúng.
        en: Help and attention given to customers or the public.
      equivalents: {vi: [dịch vụ, sự phục vụ], en: [service]}
      examples:
        - zh: 这家酒店房间不大，但是服务很好。
          reading: Zhè jiā jiǔdiàn fángjiān bù dà, dànshì fúwù hěn hǎo.
          vi: Khách sạn này phòng không rộng nhưng dịch vụ rất tốt.
          en: The rooms at this hotel are small, but the service is very good.
    - sense_key: serve
      pos: verb
      definitions:
        zh: 为别人做事，满足他们的需要。
        vi: Làm việc để đáp ứng nhu cầu của người khác.
        en: To work to meet other people's needs.
      equivalents: {vi: [phục vụ], en: [serve]}
      examples:
        - zh: 您好，很高兴为您服务。
          reading: Nín hǎo, hěn gāoxìng wèi nín fúwù.
          vi: Xin chào, rất hân hạnh được phục vụ quý khách.
          en: Hello, it's a pleasure to serve you.
  relations:
    collocation: [服务态度]
    related: [服务员, 顾客]
