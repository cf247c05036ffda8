- headword: work
  reading: wɝk
  frequency_level: 1
  senses:
    - sense_key: do_job
      pos: verb
      definitions:
        en: To do a job or a task, usually to earn money.
        zh: 从事体力或脑力劳动，多为了挣钱。
        vi: Bỏ công sức vào một nghề hay nhiệm vụ, thường để kiếm tiền.
      equivalents: {zh: [工作, 上班], vi: [làm việc, làm]}
      examples:
        - en: My mother works in a shoe factory.
          zh: 我妈妈在一家鞋厂工作。
          vi: Mẹ tôi làm việc ở một nhà máy giày.
        - en: Are you working tomorrow?
          zh: 你明天上班吗？
          vi: Mai anh có đi làm không?
    - sense_key: tasks
      pos: noun
      definitions:
        en: The tasks that you have to do, or a paid job in general.
        zh: 需要完成的事务，也泛指职业。
        vi: Những nhiệm vụ phải hoàn thành, hoặc nghề nghiệp nói chung.
      equivalents: {zh: [工作, 活儿], vi: [công việc, việc]}
      examples:
        - en: There's always work to do on a farm.
          zh: 农场里总有干不完的活儿。
          vi: Ở nông trại lúc nào cũng có việc để làm.
    - sense_key: workplace
      pos: noun
      definitions:
        en: The place where you do your job.
        zh: 一个人上班的地方。
        vi: Nơi một người đến làm việc hằng ngày.
      equivalents: {zh: [单位, 公司], vi: [chỗ làm, cơ quan]}
      examples:
        - en: I left my umbrella at work.
          zh: 我把伞落在单位了。
          vi: Tôi để quên ô ở chỗ làm rồi.
    - sense_key: function
      pos: verb
      definitions:
        en: Of a machine, to do what it is made to do.
        zh: 指机器等正常发挥功能。
        vi: Nói về máy móc thực hiện đúng chức năng của nó.
      equivalents: {zh: [运转, 能用], vi: [hoạt động, chạy]}
      examples:
        - en: This old radio still works!
          zh: 这台旧收音机还能用呢！
          vi: Cái đài cũ này vẫn còn chạy này!
    - sense_key: be_effective
      pos: verb
      definitions:
        en: To have the result that you hoped for.
        zh: 产生所希望的结果。
        vi: Đem lại kết quả như mong muốn.
      equivalents: {zh: [有效, 管用], vi: [có tác dụng, hiệu quả]}
      examples:
        - en: Crying doesn't work on Grandma.
          zh: 在奶奶面前哭可不管用。
          vi: Với bà thì khóc lóc chẳng có tác dụng đâu.
    - sense_key: artistic_creation
      pos: noun
      definitions:
        en: A book, a painting or a piece of music that someone created.
        zh: 创作出来的书、画或乐曲等。
        vi: Cuốn sách, bức tranh hay bản nhạc do ai đó sáng tác.
      equivalents: {zh: [作品], vi: [tác phẩm]}
      examples:
        - en: The gallery shows works by young artists.
          zh: 这家画廊展出年轻艺术家的作品。
          vi: Phòng tranh trưng bày tác phẩm của các họa sĩ trẻ.
  relations:
    collocation: [go to work, work from home, work out, work experience]
    synonym: [job]
    antonym: [rest]
    related: [worker, office]
- headword: job
  reading: dʒɑb
  frequency_level: 1
  senses:
    - sense_key: employment
      pos: noun
      definitions:
        en: The regular work that a person does to earn money.
        zh: 一个人为挣钱而固定从事的职业。
        vi: Nghề hay vị trí mà một người làm đều đặn để kiếm tiền.
      equivalents: {zh: [工作], vi: [công việc, việc làm]}
      examples:
        - en: Guess what, I got the job!
          zh: 你猜怎么着，我得到那份工作了！
          vi: Biết gì chưa, mình được nhận vào làm rồi!
        - en: He quit his job to look after his mother.
          zh: 他为了照顾母亲辞掉了工作。
          vi: Anh ấy bỏ việc để chăm sóc mẹ.
    - sense_key: task
      pos: noun
      definitions:
        en: A task or a duty that someone has to take care of.
        zh: 某人负责完成的一件事。
        vi: Phần việc mà ai đó có trách nhiệm làm.
      equivalents: {zh: [任务, 职责], vi: [nhiệm vụ, việc]}
      examples:
        - en: It's your job to take out the trash.
          zh: 倒垃圾是你的任务。
          vi: Đổ rác là nhiệm vụ của con đấy.
  relations:
    collocation: [job interview, part-time job, good job]
    synonym: [work]
    related: [boss, company]
- headword: office
  reading: ˈɔfɪs
  frequency_level: 2
  senses:
    - sense_key: workplace
      pos: noun
      definitions:
        en: A room or a building where people work at desks.
        zh: 人们坐在桌前处理工作的房间或场所。
        vi: Căn phòng hay tòa nhà nơi mọi người ngồi bàn giấy làm việc.
      equivalents: {zh: [办公室], vi: [văn phòng]}
      examples:
        - en: The air conditioning in our office is freezing.
          zh: 我们办公室的空调冷得要命。
          vi: Điều hòa ở văn phòng tôi lạnh buốt.
    - sense_key: service_point
      pos: noun
      definitions:
        en: A place where the public goes for a certain service.
        zh: 向公众提供某项服务的地方。
        vi: Nơi người dân đến để dùng một dịch vụ nào đó.
      equivalents: {zh: [处, 办事处], vi: [phòng, quầy]}
      examples:
        - en: The ticket office is next to the main gate.
          zh: 售票处在大门旁边。
          vi: Phòng vé ở cạnh cổng chính.
  relations:
    collocation: [office worker, post office]
    related: [desk, company]
- headword: company
  reading: ˈkʌmpəni
  frequency_level: 2
  senses:
    - sense_key: firm
      pos: noun
      definitions:
        en: An organization that makes money by selling goods or services.
        zh: 靠出售商品或服务赚钱的组织。
        vi: Tổ chức kiếm lợi nhuận bằng cách bán hàng hóa hoặc dịch vụ.
      equivalents: {zh: [公司], vi: [công ty]}
      examples:
        - en: Their company exports cashews to Europe.
          zh: 他们公司向欧洲出口腰果。
          vi: Công ty họ xuất khẩu hạt điều sang châu Âu.
    - sense_key: companionship
      pos: noun
      definitions:
        en: The state of having someone with you so that you are not alone.
        zh: 有人在身边、不孤单的状态。
        vi: Việc có người ở bên để không phải một mình.
      equivalents: {zh: [陪伴], vi: [sự bầu bạn]}
      examples:
        - en: I'll keep you company until your bus comes.
          zh: 我陪你等到公交车来。
          vi: Mình sẽ ngồi với bạn đến khi xe buýt tới.
  relations:
    collocation: [insurance company]
    synonym: [business]
    related: [office, manager]
- headword: business
  reading: ˈbɪznɪs
  frequency_level: 2
  senses:
    - sense_key: trade
      pos: noun
      definitions:
        en: The activity of buying and selling in order to make money.
        zh: 以赚钱为目的的买卖活动。
        vi: Hoạt động mua bán nhằm kiếm lời.
      equivalents: {zh: [生意, 商业], vi: [kinh doanh, việc làm ăn]}
      examples:
        - en: Business is slow when it rains.
          zh: 一下雨生意就不好。
          vi: Trời mưa là buôn bán ế ẩm.
    - sense_key: enterprise
      pos: noun
      definitions:
        en: A store, a factory or another organization that sells things.
        zh: 商店、工厂等从事经营的单位。
        vi: Cửa hàng, nhà máy hay tổ chức có hoạt động mua bán.
      equivalents: {zh: [企业, 商家], vi: [doanh nghiệp, cơ sở kinh doanh]}
      examples:
        - en: The bank lends money to small businesses.
          zh: 这家银行向小企业发放贷款。
          vi: Ngân hàng này cho các doanh nghiệp nhỏ vay vốn.
    - sense_key: work_duties
      pos: noun
      definitions:
        en: The things you do for your job, especially when you travel for it.
        zh: 因工作而要办的事，多指需要外出办理的。
        vi: Việc phải làm cho cơ quan, nhất là khi phải đi xa.
      equivalents: {zh: [公事, 公务], vi: [công tác, công việc]}
      examples:
        - en: My wife is in Shanghai on business this week.
          zh: 我太太这周在上海出差。
          vi: Tuần này vợ tôi đi công tác ở Thượng Hải.
    - sense_key: personal_concern
      pos: noun
      definitions:
        en: Something that concerns one person and not others.
        zh: 只跟某人自己有关的事情。
        vi: Điều chỉ liên quan đến riêng một người.
      equivalents: {zh: [事, 私事], vi: [chuyện riêng, việc]}
      examples:
        - en: How I spend my money is my business.
          zh: 钱怎么花是我自己的事。
          vi: Tiêu tiền thế nào là chuyện riêng của tôi.
  relations:
    collocation: [start a business, business hours]
    synonym: [company]
    related: [sell, customer]
- headword: boss
  reading: bɔs
  frequency_level: 2
  senses:
    - sense_key: supervisor
      pos: noun
      definitions:
        en: The person who is in charge of you at work.
        zh: 在工作中雇用你或管你的人。
        vi: Người thuê hoặc quản lý mình ở nơi làm việc.
      equivalents: {zh: [老板, 上司], vi: [sếp, ông chủ, bà chủ]}
      examples:
        - en: I'm going to ask my boss for a raise.
          zh: 我打算跟老板提加薪。
          vi: Tôi định xin sếp tăng lương.
  relations:
    collocation: [former boss]
    synonym: [manager]
    related: [worker]
- headword: manager
  reading: ˈmænɪdʒɚ
  frequency_level: 2
  senses:
    - sense_key: person_in_charge
      pos: noun
      definitions:
        en: A person whose job is to run a store, a department or a team.
        zh: 负责商店、部门或团队运作的人。
        vi: Người điều hành một cửa hàng, một bộ phận hay một nhóm.
      equivalents: {zh: [经理, 主管], vi: [quản lý, giám đốc]}
      examples:
        - en: Only the manager can approve a refund.
          zh: 只有经理才能批准退款。
          vi: Phải có quản lý duyệt thì mới hoàn tiền được ạ.
  relations:
    collocation: [project manager]
    synonym: [boss]
    related: [company, team]
- headword: worker
  reading: ˈwɝkɚ
  frequency_level: 2
  senses:
    - sense_key: employee
      pos: noun
      definitions:
        en: A person who is paid to do a job and is not a manager.
        zh: 受雇做事、不担任管理职务的人。
        vi: Người làm thuê hưởng lương, không giữ chức quản lý.
      equivalents: {zh: [工人, 员工], vi: [công nhân, người lao động, nhân viên]}
      examples:
        - en: The workers are asking for shorter shifts.
          zh: 工人们要求缩短每班的时间。
          vi: Công nhân đang đề nghị rút ngắn ca làm.
  relations:
    collocation: [office worker]
    related: [work, boss]
- headword: farmer
  reading: ˈfɑrmɚ
  frequency_level: 2
  senses:
    - sense_key: agricultural_worker
      pos: noun
      definitions:
        en: A person who grows crops or raises animals for a living.
        zh: 以种庄稼或养牲畜为生的人。
        vi: Người sống bằng nghề trồng trọt hoặc chăn nuôi.
      equivalents: {zh: [农民, 农场主], vi: [nông dân]}
      examples:
        - en: After two dry months, the farmers are praying for rain.
          zh: 旱了两个月，农民们都盼着下雨。
          vi: Sau hai tháng hạn, nông dân đang mong mưa từng ngày.
  relations:
    collocation: [rice farmer]
    related: [farm, field, grow]
- headword: driver
  reading: ˈdraɪvɚ
  frequency_level: 2
  senses:
    - sense_key: vehicle_operator
      pos: noun
      definitions:
        en: A person who controls a car, a bus or a truck, often as a job.
        zh: 驾驶汽车等车辆的人。
        vi: Người điều khiển ô tô, xe buýt hay xe tải.
      equivalents: {zh: [司机, 驾驶员], vi: [tài xế, người lái xe]}
      examples:
        - en: Ask the driver to drop us at the corner.
          zh: 请司机在路口让我们下车。
          vi: Bảo tài xế cho mình xuống ở góc đường nhé.
  relations:
    collocation: [truck driver]
    related: [drive, car, taxi]
- headword: police
  reading: pəˈlis
  frequency_level: 2
  senses:
    - sense_key: law_enforcement
      pos: noun
      definitions:
        en: The people whose job is to catch criminals and keep public order.
        zh: 负责抓捕罪犯、维持社会秩序的人员。
        vi: Lực lượng có nhiệm vụ bắt tội phạm và giữ trật tự xã hội.
      equivalents: {zh: [警察, 警方], vi: [cảnh sát, công an]}
      examples:
        - en: The police have found my stolen motorcycle.
          zh: 警察找到了我被偷的摩托车。
          vi: Công an đã tìm được chiếc xe máy bị mất cắp của tôi.
  relations:
    collocation: [call the police]
    related: [safe, report]
- headword: waiter
  reading: ˈweɪtɚ
  frequency_level: 3
  senses:
    - sense_key: restaurant_server
      pos: noun
      definitions:
        en: A person, usually a man, who takes orders and brings food in a restaurant.
        zh: 在餐厅里为顾客点菜、上菜的人，多指男性。
        vi: Người ghi món và bưng đồ ăn cho khách trong nhà hàng, thường là nam.
      equivalents: {zh: [服务员], vi: [người phục vụ, bồi bàn]}
      examples:
        - en: The waiter suggested the steamed fish.
          zh: 服务员推荐了清蒸鱼。
          vi: Anh phục vụ gợi ý món cá hấp.
  relations:
    collocation: [tip the waiter]
    related: [restaurant, menu, order]
- headword: engineer
  reading: ˌɛndʒəˈnɪr
  frequency_level: 3
  senses:
    - sense_key: technical_professional
      pos: noun
      definitions:
        en: A person trained to design or build machines, roads or systems.
        zh: 受过专业训练，设计或建造机器、道路、系统等的人。
        vi: Người được đào tạo để thiết kế, chế tạo máy móc, công trình hay hệ thống.
      equivalents: {zh: [工程师], vi: [kỹ sư]}
      examples:
        - en: Engineers inspect the bridge twice a year.
          zh: 工程师每年对这座桥检查两次。
          vi: Các kỹ sư kiểm tra cây cầu mỗi năm hai lần.
  relations:
    collocation: [software engineer]
    related: [machine, build]
- headword: meeting
  reading: ˈmitɪŋ
  frequency_level: 2
  senses:
    - sense_key: organized_discussion
      pos: noun
      definitions:
        en: An event where people come together to discuss or decide things.
        zh: 人们聚在一起商量或决定事情的活动。
        vi: Dịp mọi người tập trung lại để bàn bạc hoặc quyết định công việc.
      equivalents: {zh: [会议, 会], vi: [cuộc họp]}
      examples:
        - en: She's in a meeting. Can I take a message?
          zh: 她正在开会，需要我转告吗？
          vi: Chị ấy đang họp, anh có nhắn gì không ạ?
    - sense_key: encounter
      pos: noun
      definitions:
        en: An occasion when two people see each other and talk.
        zh: 两个人碰到一起并交谈的一次经历。
        vi: Dịp hai người gặp nhau và trò chuyện.
      equivalents: {zh: [见面, 相遇], vi: [cuộc gặp, lần gặp]}
      examples:
        - en: At our first meeting, I thought he was rude.
          zh: 第一次见面时，我觉得他很没礼貌。
          vi: Lần gặp đầu tiên, tôi tưởng anh ấy là người bất lịch sự.
  relations:
    collocation: [meeting room]
    related: [meet, office]
- headword: busy
  reading: ˈbɪzi
  frequency_level: 2
  senses:
    - sense_key: occupied
      pos: adjective
      definitions:
        en: Having a lot to do and little free time.
        zh: 要做的事很多，没有空闲的。
        vi: Có nhiều việc phải làm, ít thời gian rảnh.
      equivalents: {zh: [忙], vi: [bận, bận rộn]}
      examples:
        - en: If you're busy, I can come back after lunch.
          zh: 你要是忙，我可以午饭后再来。
          vi: Nếu chị bận thì sau bữa trưa em quay lại.
    - sense_key: crowded
      pos: adjective
      definitions:
        en: Full of people, vehicles or activity.
        zh: 人多、车多或活动多的。
        vi: Có nhiều người, xe cộ hoặc hoạt động.
      equivalents: {zh: [繁忙, 热闹], vi: [đông đúc, nhộn nhịp]}
      examples:
        - en: It's noisy living on such a busy street.
          zh: 住在这么热闹的街上很吵。
          vi: Sống ở con phố đông đúc thế này ồn lắm.
    - sense_key: line_in_use
      pos: adjective
      definitions:
        en: Of a phone line, already being used for another call.
        zh: 指电话正在通话中，打不进去。
        vi: Nói về đường dây điện thoại đang có cuộc gọi khác.
      equivalents: {zh: [占线], vi: [máy bận]}
      examples:
        - en: I keep calling the clinic, but the line is busy.
          zh: 我一直给诊所打电话，可总是占线。
          vi: Tôi gọi phòng khám mãi mà máy cứ bận.
  relations:
    collocation: [busy with]
    antonym: [free, quiet]
- headword: free
  reading: fri
  frequency_level: 2
  senses:
    - sense_key: no_cost
      pos: adjective
      definitions:
        en: Not costing any money.
        zh: 不用付钱的。
        vi: Không phải trả tiền.
      equivalents: {zh: [免费], vi: [miễn phí]}
      examples:
        - en: Entry is free for children under six.
          zh: 六岁以下儿童免费入场。
          vi: Trẻ dưới sáu tuổi được vào cửa miễn phí.
    - sense_key: not_busy
      pos: adjective
      definitions:
        en: Having no work or plans at a certain time.
        zh: 某段时间没有工作或安排的。
        vi: Không vướng công việc hay kế hoạch vào một lúc nào đó.
      equivalents: {zh: [有空, 空闲], vi: [rảnh]}
      examples:
        - en: I'm free anytime after four.
          zh: 我四点以后都有空。
          vi: Sau bốn giờ thì lúc nào mình cũng rảnh.
    - sense_key: unrestricted
      pos: adjective
      definitions:
        en: Able to do what you want or go where you want.
        zh: 不受限制，可以按自己的意愿行动的。
        vi: Được làm điều mình muốn, không bị ràng buộc.
      equivalents: {zh: [自由], vi: [tự do]}
      examples:
        - en: Students are free to choose their own topics.
          zh: 学生可以自由选择题目。
          vi: Sinh viên được tự do chọn đề tài.
    - sense_key: unoccupied
      pos: adjective
      definitions:
        en: Not being used by anyone.
        zh: 没有人在使用的。
        vi: Hiện không có ai sử dụng.
      equivalents: {zh: [空, 空着], vi: [trống]}
      examples:
        - en: Quick, there's a free table in the corner.
          zh: 快，角落里有张空桌子。
          vi: Nhanh lên, trong góc có một bàn trống kìa.
  relations:
    collocation: [for free]
    antonym: [busy]
    related: [cheap, empty]
- headword: plan
  reading: plæn
  frequency_level: 2
  senses:
    - sense_key: arrangement
      pos: noun
      definitions:
        en: Something you have decided to do and how you will do it.
        zh: 事先想好的要做的事和做法。
        vi: Điều định làm và cách làm đã được tính trước.
      equivalents: {zh: [计划, 安排], vi: [kế hoạch]}
      examples:
        - en: The plan is to leave at five and beat the traffic.
          zh: 我们的计划是五点出发，避开堵车。
          vi: Kế hoạch là xuất phát lúc năm giờ để tránh tắc đường.
    - sense_key: intend
      pos: verb
      definitions:
        en: To intend to do something, or to decide ahead how to do it.
        zh: 准备做某事，或事先考虑怎么做。
        vi: Có ý làm một việc hoặc tính trước cách làm.
      equivalents: {zh: [打算, 计划], vi: [định, dự định, lên kế hoạch]}
      examples:
        - en: How long do you plan to stay in Vietnam?
          zh: 你打算在越南待多久？
          vi: Anh định ở Việt Nam bao lâu?
  relations:
    collocation: [make plans]
    related: [prepare, decide, project]
- headword: prepare
  reading: prɪˈpɛr
  frequency_level: 2
  senses:
    - sense_key: make_ready
      pos: verb
      definitions:
        en: To get something or yourself ready for what is coming.
        zh: 为将要做的事预先做好安排。
        vi: Làm sẵn những gì cần thiết cho một việc sắp tới.
      equivalents: {zh: [准备], vi: [chuẩn bị]}
      examples:
        - en: Each student must prepare a short speech.
          zh: 每个学生都要准备一段简短的演讲。
          vi: Mỗi học sinh phải chuẩn bị một bài nói ngắn.
    - sense_key: make_food
      pos: verb
      definitions:
        en: To wash, cut and cook food for a meal.
        zh: 把食材洗切并做成饭菜。
        vi: Rửa, thái và nấu nguyên liệu thành món ăn.
      equivalents: {zh: [做, 烹制], vi: [chế biến]}
      examples:
        - en: The chef prepares the duck right at your table.
          zh: 鸭子由厨师在客人桌边现场烹制。
          vi: Đầu bếp chế biến món vịt ngay tại bàn của khách.
  relations:
    collocation: [prepare for]
    related: [ready, plan]
- headword: decide
  reading: dɪˈsaɪd
  frequency_level: 2
  senses:
    - sense_key: make_choice
      pos: verb
      definitions:
        en: To choose what to do after thinking about it.
        zh: 经过考虑后拿定主意。
        vi: Chọn điều sẽ làm sau khi cân nhắc.
      equivalents: {zh: [决定], vi: [quyết định]}
      examples:
        - en: We've decided to sell the car.
          zh: 我们决定把车卖了。
          vi: Chúng tôi đã quyết định bán xe.
  relations:
    collocation: [decide on]
    synonym: [choose]
    related: [plan]
- headword: problem
  reading: ˈprɑbləm
  frequency_level: 1
  senses:
    - sense_key: difficulty
      pos: noun
      definitions:
        en: A situation that causes trouble and needs to be dealt with.
        zh: 造成困难、需要解决的情况。
        vi: Tình huống gây khó khăn và cần được giải quyết.
      equivalents: {zh: [问题, 麻烦], vi: [vấn đề, trục trặc]}
      examples:
        - en: There's a problem with my credit card.
          zh: 我的信用卡出了点儿问题。
          vi: Thẻ tín dụng của tôi đang gặp trục trặc.
        - en: Our biggest problem is finding good staff.
          zh: 我们最大的问题是招不到好员工。
          vi: Vấn đề lớn nhất của chúng tôi là tìm được nhân viên giỏi.
    - sense_key: exercise
      pos: noun
      definitions:
        en: A question that you answer by using math or careful thinking.
        zh: 需要通过计算或思考来解答的题目。
        vi: Câu hỏi phải dùng tính toán hay suy luận để giải.
      equivalents: {zh: [题, 习题], vi: [bài toán]}
      examples:
        - en: Nobody got the last problem right.
          zh: 最后一道题没有人做对。
          vi: Không ai làm đúng bài toán cuối.
  relations:
    collocation: [no problem, solve a problem, technical problem]
    related: [question, difficult, fix]
- headword: chance
  reading: tʃæns
  frequency_level: 2
  senses:
    - sense_key: opportunity
      pos: noun
      definitions:
        en: A time when it is possible to do something you want to do.
        zh: 正好可以做想做的事的时候。
        vi: Lúc thuận lợi để làm điều mình muốn.
      equivalents: {zh: [机会], vi: [cơ hội, dịp]}
      examples:
        - en: Give me a chance to explain.
          zh: 给我一个解释的机会。
          vi: Hãy cho anh một cơ hội để giải thích.
    - sense_key: probability
      pos: noun
      definitions:
        en: How likely it is that something will happen.
        zh: 某事有多大可能会发生。
        vi: Mức độ mà một việc có thể xảy ra.
      equivalents: {zh: [可能性, 概率], vi: [khả năng]}
      examples:
        - en: There's a good chance of snow tonight.
          zh: 今晚下雪的可能性很大。
          vi: Nhiều khả năng đêm nay sẽ có tuyết.
  relations:
    collocation: [by chance, last chance]
    related: [lucky, possible]
- headword: experience
  reading: ɪkˈspɪriəns
  frequency_level: 2
  senses:
    - sense_key: practical_knowledge
      pos: noun
      definitions:
        en: Knowledge and skill that you get from doing something.
        zh: 从实际做事中得到的知识和技能。
        vi: Hiểu biết và kỹ năng có được nhờ đã làm thực tế.
      equivalents: {zh: [经验], vi: [kinh nghiệm]}
      examples:
        - en: Do you have any experience with small children?
          zh: 你有照顾小孩子的经验吗？
          vi: Em có kinh nghiệm trông trẻ nhỏ không?
    - sense_key: lived_event
      pos: noun
      definitions:
        en: Something that happens to you and affects how you feel.
        zh: 亲身遇到并留下感受的事。
        vi: Việc xảy đến với mình và để lại cảm xúc.
      equivalents: {zh: [经历, 体验], vi: [trải nghiệm]}
      examples:
        - en: Sleeping in a cave was an amazing experience.
          zh: 在山洞里过夜是一次奇妙的经历。
          vi: Ngủ trong hang là một trải nghiệm tuyệt vời.
    - sense_key: undergo
      pos: verb
      definitions:
        en: To live through or feel something yourself.
        zh: 亲身遇到或感受某事。
        vi: Tự mình sống qua hoặc cảm nhận một điều.
      equivalents: {zh: [体验, 经历], vi: [trải nghiệm, trải qua]}
      examples:
        - en: Visitors can experience village life for a day.
          zh: 游客可以体验一天的乡村生活。
          vi: Du khách có thể trải nghiệm cuộc sống làng quê trong một ngày.
  relations:
    collocation: [work experience]
    related: [learn, practice]
- headword: success
  reading: səkˈsɛs
  frequency_level: 2
  senses:
    - sense_key: achievement
      pos: noun
      definitions:
        en: The fact of reaching a goal that you worked for.
        zh: 经过努力达到了目标。
        vi: Việc đạt được mục tiêu mà mình đã cố gắng.
      equivalents: {zh: [成功], vi: [thành công]}
      examples:
        - en: She owes her success to her first teacher.
          zh: 她把自己的成功归功于启蒙老师。
          vi: Cô ấy có được thành công là nhờ người thầy đầu tiên.
    - sense_key: successful_thing
      pos: noun
      definitions:
        en: An event or a product that turns out very well.
        zh: 效果很好、很受欢迎的活动或产品。
        vi: Sự kiện hay sản phẩm đạt kết quả rất tốt.
      equivalents: {zh: [成功], vi: [thành công]}
      examples:
        - en: The school play was a huge success.
          zh: 学校的话剧演出大获成功。
          vi: Vở kịch của trường thành công rực rỡ.
  relations:
    collocation: [key to success]
    related: [win, result]
- headword: join
  reading: dʒɔɪn
  frequency_level: 2
  senses:
    - sense_key: become_member
      pos: verb
      definitions:
        en: To become a member of a group or a company.
        zh: 成为某个团体或公司的一员。
        vi: Trở thành thành viên của một nhóm hay công ty.
      equivalents: {zh: [加入, 参加], vi: [gia nhập, tham gia]}
      examples:
        - en: Minh joined the company right after college.
          zh: 阿明大学一毕业就加入了这家公司。
          vi: Minh gia nhập công ty ngay sau khi ra trường.
    - sense_key: accompany
      pos: verb
      definitions:
        en: To go and do something together with other people.
        zh: 去和别人一块儿做某事。
        vi: Đến làm một việc chung với người khác.
      equivalents: {zh: [一起, 加入], vi: [cùng, tham gia]}
      examples:
        - en: Would you like to join us for lunch?
          zh: 要不要跟我们一起吃午饭？
          vi: Chị đi ăn trưa cùng bọn em không?
    - sense_key: connect
      pos: verb
      definitions:
        en: To connect two things to each other.
        zh: 使两样东西连在一起。
        vi: Làm cho hai vật gắn liền với nhau.
      equivalents: {zh: [连接], vi: [nối]}
      examples:
        - en: A long bridge joins the two islands.
          zh: 一座长桥连接着两个岛。
          vi: Một cây cầu dài nối hai hòn đảo.
  relations:
    collocation: [join in]
    antonym: [leave]
    related: [team, club]
- headword: computer
  reading: kəmˈpjutɚ
  frequency_level: 2
  senses:
    - sense_key: device
      pos: noun
      definitions:
        en: An electronic machine that stores information and runs programs.
        zh: 能储存信息、运行程序的电子设备。
        vi: Thiết bị điện tử dùng để lưu thông tin và chạy các chương trình.
      equivalents: {zh: [电脑, 计算机], vi: [máy tính, máy vi tính]}
      examples:
        - en: Have you tried restarting the computer?
          zh: 你试过重启电脑吗？
          vi: Bạn thử khởi động lại máy tính chưa?
  relations:
    collocation: [computer screen]
    related: [internet, mouse, machine]
- headword: phone
  reading: foʊn
  frequency_level: 1
  senses:
    - sense_key: device
      pos: noun
      definitions:
        en: A device for talking or sending messages to someone in another place.
        zh: 用来和别处的人通话或发消息的设备。
        vi: Thiết bị dùng để nói chuyện hoặc nhắn tin với người ở nơi khác.
      equivalents: {zh: [电话, 手机], vi: [điện thoại]}
      examples:
        - en: Whose phone is ringing?
          zh: 谁的手机在响？
          vi: Điện thoại của ai đang reo thế?
        - en: No phones at the dinner table, please.
          zh: 吃饭的时候请不要玩手机。
          vi: Đang ăn cơm thì không dùng điện thoại nhé.
    - sense_key: make_call
      pos: verb
      definitions:
        en: To use a phone to speak to someone.
        zh: 用电话和某人联系。
        vi: Dùng điện thoại để liên lạc với ai.
      equivalents: {zh: [打电话], vi: [gọi điện]}
      examples:
        - en: I phoned the airline about my lost bag.
          zh: 我给航空公司打电话询问丢失的行李。
          vi: Tôi đã gọi điện cho hãng bay để hỏi về chiếc túi bị thất lạc.
  relations:
    collocation: [phone number, cell phone, phone call]
    related: [call, message]
- headword: call
  reading: kɔl
  frequency_level: 1
  senses:
    - sense_key: telephone
      pos: verb
      definitions:
        en: To contact someone by phone.
        zh: 拨号和某人通话。
        vi: Liên lạc với ai qua điện thoại.
      equivalents: {zh: [打电话], vi: [gọi, gọi điện]}
      examples:
        - en: Who's calling at this hour?
          zh: 这个时候谁还打电话来？
          vi: Giờ này còn ai gọi điện thế nhỉ?
        - en: Call the restaurant and ask if they deliver.
          zh: 给餐厅打个电话，问问送不送外卖。
          vi: Gọi cho nhà hàng hỏi xem họ có giao tận nơi không.
    - sense_key: name
      pos: verb
      definitions:
        en: To use a certain name for someone or something.
        zh: 用某个名字来指人或事物。
        vi: Dùng một cái tên để chỉ người hay vật.
      equivalents: {zh: [叫, 称呼], vi: [gọi, gọi là]}
      examples:
        - en: My name is Elizabeth, but everyone calls me Liz.
          zh: 我的名字是伊丽莎白，不过大家都叫我莉兹。
          vi: Tôi tên là Elizabeth, nhưng mọi người đều gọi tôi là Liz.
    - sense_key: summon
      pos: verb
      definitions:
        en: To ask a person or a service to come to you.
        zh: 让某人或某项服务到自己这里来。
        vi: Yêu cầu một người hay một dịch vụ đến chỗ mình.
      equivalents: {zh: [叫], vi: [gọi, kêu]}
      examples:
        - en: Somebody call an ambulance!
          zh: 快叫救护车！
          vi: Ai gọi xe cấp cứu giúp với!
    - sense_key: shout
      pos: verb
      definitions:
        en: To say something loudly to get attention.
        zh: 大声说出来，引起别人注意。
        vi: Cất tiếng to để người khác chú ý.
      equivalents: {zh: [喊, 叫], vi: [gọi, kêu]}
      examples:
        - en: Stand up when I call your name.
          zh: 我叫到谁的名字，谁就站起来。
          vi: Cô gọi đến tên ai thì người đó đứng lên nhé.
    - sense_key: phone_conversation
      pos: noun
      definitions:
        en: An act of speaking to someone by phone, or of trying to.
        zh: 一次通话或来电。
        vi: Một lần liên lạc qua điện thoại.
      equivalents: {zh: [电话, 通话], vi: [cuộc gọi]}
      examples:
        - en: I have six missed calls from Mom.
          zh: 我有六个未接电话，都是妈妈打来的。
          vi: Tôi có sáu cuộc gọi nhỡ của mẹ.
  relations:
    collocation: [call back, phone call, video call, call the police]
    synonym: [phone]
    related: [name]
- headword: internet
  reading: ˈɪntɚˌnɛt
  frequency_level: 2
  senses:
    - sense_key: global_network
      pos: noun
      definitions:
        en: The system that connects computers and phones all over the world.
        zh: 把全世界的电脑和手机连接起来的系统。
        vi: Hệ thống kết nối máy tính và điện thoại trên toàn thế giới.
      equivalents: {zh: [互联网, 网络], vi: [mạng, internet]}
      examples:
        - en: I found this recipe on the internet.
          zh: 这个菜谱是我在网上找到的。
          vi: Mình tìm được công thức này trên mạng.
  relations:
    collocation: [internet connection]
    related: [website, computer, email]
- headword: website
  reading: ˈwɛbˌsaɪt
  frequency_level: 2
  senses:
    - sense_key: web_pages
      pos: noun
      definitions:
        en: A set of pages on the internet that share one address.
        zh: 互联网上同一个网址下的一组页面。
        vi: Tập hợp các trang trên mạng có chung một địa chỉ.
      equivalents: {zh: [网站], vi: [trang web]}
      examples:
        - en: Their website says they close at nine.
          zh: 他们的网站上说九点关门。
          vi: Trang web của họ ghi là chín giờ đóng cửa.
  relations:
    collocation: [official website]
    related: [internet, page]
- headword: email
  reading: ˈiˌmeɪl
  frequency_level: 2
  senses:
    - sense_key: electronic_mail
      pos: noun
      definitions:
        en: A written message sent over the internet, or the system for sending it.
        zh: 通过互联网收发的信件，也指这种通信方式。
        vi: Thư gửi qua mạng, hoặc hệ thống dùng để gửi loại thư ấy.
      equivalents: {zh: [电子邮件, 邮件], vi: [email, thư điện tử]}
      examples:
        - en: Your email went to my spam folder.
          zh: 你的邮件进了我的垃圾箱。
          vi: Email của anh bị rơi vào mục thư rác.
    - sense_key: send_mail
      pos: verb
      definitions:
        en: To send someone a written message or a file over the internet.
        zh: 用电子邮件发送消息或文件。
        vi: Chuyển lời nhắn hay tệp bằng thư điện tử.
      equivalents: {zh: [发邮件], vi: [gửi email]}
      examples:
        - en: We'll email you the tickets within an hour.
          zh: 我们会在一小时内把票发到您的邮箱。
          vi: Chúng tôi sẽ gửi vé qua email cho chị trong vòng một giờ.
  relations:
    collocation: [email address, send an email]
    related: [message, letter]
- headword: message
  reading: ˈmɛsɪdʒ
  frequency_level: 2
  senses:
    - sense_key: communication
      pos: noun
      definitions:
        en: A short piece of information that you send or leave for someone.
        zh: 发给或留给别人的简短的话。
        vi: Vài lời ngắn gửi đi hoặc để lại cho ai đó.
      equivalents: {zh: [消息, 信息, 留言], vi: [tin nhắn, lời nhắn]}
      examples:
        - en: He read my message but didn't reply.
          zh: 他看了我的消息，却没有回复。
          vi: Anh ấy đọc tin nhắn của tôi rồi mà không trả lời.
    - sense_key: send_text
      pos: verb
      definitions:
        en: To send someone a short text from a phone or a computer.
        zh: 用手机或电脑给别人发简短的文字。
        vi: Gửi vài dòng cho ai bằng điện thoại hay máy tính.
      equivalents: {zh: [发消息, 发信息], vi: [nhắn tin]}
      examples:
        - en: Message me when you land.
          zh: 落地以后给我发个消息。
          vi: Hạ cánh thì nhắn tin cho mình nhé.
    - sense_key: main_idea
      pos: noun
      definitions:
        en: The main idea that a story or a speech wants people to understand.
        zh: 故事或讲话想让人明白的主要意思。
        vi: Ý chính mà một câu chuyện hay bài nói muốn gửi gắm.
      equivalents: {zh: [主旨, 寓意], vi: [thông điệp]}
      examples:
        - en: The film's message is that family comes first.
          zh: 这部电影的主旨是家人最重要。
          vi: Thông điệp của bộ phim là gia đình luôn trên hết.
  relations:
    collocation: [text message, leave a message]
    related: [email, send, note]
- headword: send
  reading: sɛnd
  frequency_level: 2
  senses:
    - sense_key: transmit
      pos: verb
      definitions:
        en: To make something go to another person by mail, phone or computer.
        zh: 通过邮递、手机或电脑把东西传给别人。
        vi: Chuyển một thứ tới người khác qua bưu điện, điện thoại hay máy tính.
      equivalents: {zh: [发, 寄, 发送], vi: [gửi]}
      examples:
        - en: She sends money to her parents every month.
          zh: 她每个月都给父母寄钱。
          vi: Tháng nào chị ấy cũng gửi tiền về cho bố mẹ.
    - sense_key: dispatch_person
      pos: verb
      definitions:
        en: To tell or arrange for someone to go somewhere.
        zh: 吩咐或安排某人到某处去。
        vi: Bảo hoặc sắp xếp cho ai đi đến một nơi.
      equivalents: {zh: [派, 送], vi: [cử, cho đi]}
      examples:
        - en: Could you send someone to look at our shower?
          zh: 能派个人来看看我们的淋浴器吗？
          vi: Anh cử người lên xem giúp cái vòi sen phòng tôi được không?
  relations:
    collocation: [send an email]
    antonym: [receive]
    related: [message, letter]
- headword: receive
  reading: rɪˈsiv
  frequency_level: 2
  senses:
    - sense_key: get_delivery
      pos: verb
      definitions:
        en: To get something that is given or sent to you.
        zh: 得到别人给的或寄来的东西。
        vi: Có được thứ mà người khác trao hoặc gửi cho mình.
      equivalents: {zh: [收到, 得到], vi: [nhận, nhận được]}
      examples:
        - en: You will receive a six-digit code on your phone.
          zh: 您的手机会收到一个六位数的验证码。
          vi: Bạn sẽ nhận được mã sáu chữ số trên điện thoại.
  relations:
    collocation: [receive payment]
    synonym: [get]
    antonym: [send, give]
- headword: news
  reading: nuz
  frequency_level: 2
  senses:
    - sense_key: recent_information
      pos: noun
      definitions:
        en: Information about something that happened recently.
        zh: 关于最近发生的事的情况。
        vi: Điều được báo cho biết về việc mới xảy ra.
      equivalents: {zh: [消息], vi: [tin, tin tức]}
      examples:
        - en: Any news about your scholarship?
          zh: 你的奖学金有消息了吗？
          vi: Có tin gì về học bổng của cậu chưa?
    - sense_key: media_report
      pos: noun
      definitions:
        en: Reports of recent events on television, on the radio or online.
        zh: 电视、广播或网络上对最近事件的报道。
        vi: Phần tường thuật các sự kiện mới trên ti vi, đài hoặc mạng.
      equivalents: {zh: [新闻], vi: [thời sự, bản tin]}
      examples:
        - en: Our village was on the news!
          zh: 我们村上新闻了！
          vi: Làng mình được lên thời sự đấy!
  relations:
    collocation: [good news]
    related: [newspaper, information, report]
- headword: newspaper
  reading: ˈnuzˌpeɪpɚ
  frequency_level: 2
  senses:
    - sense_key: publication
      pos: noun
      definitions:
        en: Large printed sheets with news, sold every day or every week.
        zh: 每天或每周发行的、刊登新闻的印刷品。
        vi: Ấn phẩm khổ lớn đăng tin tức, ra hằng ngày hoặc hằng tuần.
      equivalents: {zh: [报纸], vi: [báo, tờ báo]}
      examples:
        - en: Grandpa fell asleep with a newspaper over his face.
          zh: 爷爷脸上盖着报纸睡着了。
          vi: Ông úp tờ báo lên mặt rồi ngủ thiếp đi.
  relations:
    collocation: [local newspaper]
    related: [news, magazine]
- headword: information
  reading: ˌɪnfɚˈmeɪʃən
  frequency_level: 2
  senses:
    - sense_key: facts
      pos: noun
      definitions:
        en: Facts or details that tell you about someone or something.
        zh: 能让人了解某人或某事的事实和细节。
        vi: Những dữ kiện, chi tiết giúp ta biết về một người hay một việc.
      equivalents: {zh: [信息, 资料], vi: [thông tin]}
      examples:
        - en: Where can I get information about visas?
          zh: 在哪儿可以查到有关签证的信息？
          vi: Tôi có thể tìm thông tin về thị thực ở đâu?
  relations:
    collocation: [personal information]
    related: [news, fact]
- headword: password
  reading: ˈpæsˌwɝd
  frequency_level: 3
  senses:
    - sense_key: secret_code
      pos: noun
      definitions:
        en: A secret set of letters or numbers that lets you use an account or a device.
        zh: 进入账户或设备时要输入的一串保密字符。
        vi: Dãy ký tự bí mật dùng để vào một tài khoản hay thiết bị.
      equivalents: {zh: [密码], vi: [mật khẩu]}
      examples:
        - en: The Wi-Fi password is printed on your receipt.
          zh: 无线网密码印在您的小票上。
          vi: Mật khẩu Wi-Fi được in trên hóa đơn ạ.
  relations:
    collocation: [strong password]
    related: [computer, key]
- headword: photo
  reading: ˈfoʊtoʊ
  frequency_level: 2
  senses:
    - sense_key: photograph
      pos: noun
      definitions:
        en: A picture made with a camera or a phone.
        zh: 用相机或手机拍下的图像。
        vi: Hình được chụp bằng máy ảnh hoặc điện thoại.
      equivalents: {zh: [照片], vi: [ảnh, hình]}
      examples:
        - en: He keeps a photo of his daughter in his wallet.
          zh: 他钱包里放着一张女儿的照片。
          vi: Anh ấy để một tấm ảnh con gái trong ví.
  relations:
    collocation: [take a photo]
    synonym: [picture]
    related: [camera, video]
- headword: video
  reading: ˈvɪdioʊ
  frequency_level: 2
  senses:
    - sense_key: recording
      pos: noun
      definitions:
        en: A recording of moving pictures, usually with sound.
        zh: 录下来的活动画面，通常带有声音。
        vi: Đoạn hình ảnh chuyển động được ghi lại, thường có âm thanh.
      equivalents: {zh: [视频, 录像], vi: [video, đoạn phim]}
      examples:
        - en: Her cooking videos get millions of views.
          zh: 她的做菜视频有几百万的播放量。
          vi: Các video nấu ăn của cô ấy có hàng triệu lượt xem.
  relations:
    collocation: [video call, record a video]
    related: [photo, movie]
- headword: record
  reading: rɪˈkɔrd
  frequency_level: 2
  senses:
    - sense_key: capture_media
      pos: verb
      definitions:
        en: To store sound or moving pictures so that they can be played later.
        zh: 把声音或画面保存下来，以便以后播放。
        vi: Lưu lại âm thanh hay hình ảnh để phát lại sau.
      equivalents: {zh: [录, 录音, 录制], vi: [ghi âm, ghi hình, thu]}
      examples:
        - en: Record yourself speaking and listen for mistakes.
          zh: 把自己说的话录下来，听听哪里有错。
          vi: Hãy tự ghi âm lúc mình nói rồi nghe lại để tìm lỗi.
    - sense_key: write_down
      pos: verb
      definitions:
        en: To write down facts or numbers so that they can be checked later.
        zh: 把事实或数字写下来，供以后查看。
        vi: Viết lại sự việc hay số liệu để sau này tra cứu.
      equivalents: {zh: [记录, 记下], vi: [ghi lại, ghi chép]}
      examples:
        - en: The nurse records his temperature every four hours.
          zh: 护士每四个小时记录一次他的体温。
          vi: Cứ bốn tiếng y tá lại ghi nhiệt độ của anh ấy một lần.
    - sense_key: stored_information
      pos: noun
      reading: ˈrɛkɚd
      definitions:
        en: Information that is written down and kept for later use.
        zh: 写下来留着以后查看的资料。
        vi: Thông tin được viết ra và lưu giữ để dùng về sau.
      equivalents: {zh: [记录, 档案], vi: [hồ sơ, bản ghi chép]}
      examples:
        - en: According to our records, you paid in June.
          zh: 根据我们的记录，您是六月付的款。
          vi: Theo hồ sơ của chúng tôi, anh đã thanh toán hồi tháng Sáu.
    - sense_key: best_result
      pos: noun
      reading: ˈrɛkɚd
      definitions:
        en: The best result that anyone has ever reached, especially in a sport.
        zh: 至今为止最好的成绩，多用于体育。
        vi: Thành tích cao nhất từ trước đến nay, nhất là trong thể thao.
      equivalents: {zh: [纪录], vi: [kỷ lục]}
      examples:
        - en: A sixteen-year-old swimmer broke the national record.
          zh: 一名十六岁的游泳选手打破了全国纪录。
          vi: Một vận động viên bơi mười sáu tuổi đã phá kỷ lục quốc gia.
    - sense_key: music_disc
      pos: noun
      reading: ˈrɛkɚd
      definitions:
        en: A flat, round piece of black plastic that stores music.
        zh: 存有音乐的黑色塑料圆盘。
        vi: Tấm nhựa tròn, dẹt, màu đen dùng để lưu nhạc.
      equivalents: {zh: [唱片], vi: [đĩa than, đĩa hát]}
      examples:
        - en: My uncle collects old jazz records.
          zh: 我舅舅收藏老爵士乐唱片。
          vi: Cậu tôi sưu tầm đĩa than nhạc jazz xưa.
  relations:
    collocation: [record a video]
    related: [video, note, music]
- headword: machine
  reading: məˈʃin
  frequency_level: 2
  senses:
    - sense_key: equipment
      pos: noun
      definitions:
        en: A piece of equipment with moving parts that uses power to do a job.
        zh: 由零件组成、靠动力完成某种工作的装置。
        vi: Thiết bị gồm nhiều bộ phận, dùng năng lượng để làm một công việc.
      equivalents: {zh: [机器], vi: [máy, máy móc]}
      examples:
        - en: This machine only takes coins.
          zh: 这台机器只收硬币。
          vi: Máy này chỉ nhận tiền xu.
  relations:
    collocation: [washing machine]
    related: [computer, engineer]
- headword: screen
  reading: skrin
  frequency_level: 2
  senses:
    - sense_key: display
      pos: noun
      definitions:
        en: The flat surface where a phone, a computer or a movie theater shows pictures.
        zh: 手机、电脑或电影院里显示画面的平面。
        vi: Bề mặt phẳng hiển thị hình ảnh của điện thoại, máy tính hay rạp phim.
      equivalents: {zh: [屏幕, 银幕], vi: [màn hình]}
      examples:
        - en: How much is it to replace a cracked screen?
          zh: 屏幕裂了，换一块要多少钱？
          vi: Thay màn hình bị nứt hết bao nhiêu tiền?
  relations:
    collocation: [computer screen]
    related: [phone, television]
- headword: check
  reading: tʃɛk
  frequency_level: 2
  senses:
    - sense_key: inspect
      pos: verb
      definitions:
        en: To look at something to make sure it is correct or safe.
        zh: 仔细看某物，确认没有错误或问题。
        vi: Xem xét một thứ để chắc rằng nó đúng hoặc an toàn.
      equivalents: {zh: [检查, 核对], vi: [kiểm tra]}
      examples:
        - en: Always check the brakes before you rent a bike.
          zh: 租自行车之前一定要检查刹车。
          vi: Trước khi thuê xe đạp, nhớ kiểm tra phanh.
    - sense_key: look_up
      pos: verb
      definitions:
        en: To look somewhere or ask someone in order to get information.
        zh: 为了解情况而去看或去问。
        vi: Tìm đọc hoặc hỏi để biết thông tin.
      equivalents: {zh: [查, 查看], vi: [xem, tra]}
      examples:
        - en: Hold on, I'll check my calendar.
          zh: 稍等，我查一下日程。
          vi: Đợi chút, để tôi xem lịch đã.
    - sense_key: mark_box
      pos: verb
      definitions:
        en: To put a small mark next to something to choose it or show that it is done.
        zh: 在某一项旁边做记号，表示选中或已完成。
        vi: Ghi một dấu nhỏ cạnh một mục để chọn hoặc cho biết đã làm xong.
      equivalents: {zh: [打钩, 勾选], vi: [đánh dấu, tích]}
      examples:
        - en: I accidentally checked the wrong box on the visa form.
          zh: 我不小心在签证表上勾错了一项。
          vi: Tôi lỡ đánh dấu nhầm ô trên đơn xin thị thực.
    - sense_key: restaurant_bill
      pos: noun
      definitions:
        en: The paper that shows what you must pay in a restaurant.
        zh: 餐厅里写明应付金额的单子。
        vi: Tờ giấy ghi số tiền phải trả ở nhà hàng.
      equivalents: {zh: [账单], vi: [hóa đơn]}
      examples:
        - en: My uncles always fight over the check.
          zh: 我的几个叔叔总是抢着买单。
          vi: Mấy chú tôi lần nào cũng tranh nhau trả hóa đơn.
    - sense_key: bank_check
      pos: noun
      definitions:
        en: A signed form that tells a bank to pay someone.
        zh: 签名后可让银行向某人付款的票据。
        vi: Tờ phiếu có chữ ký, yêu cầu ngân hàng trả tiền cho một người.
      equivalents: {zh: [支票], vi: [séc, ngân phiếu]}
      examples:
        - en: Our landlord still wants to be paid by check.
          zh: 我们的房东还是要求用支票付款。
          vi: Chủ nhà của chúng tôi vẫn muốn được trả bằng séc.
  relations:
    collocation: [double-check]
    related: [test, bill, sure]
- headword: sign
  reading: saɪn
  frequency_level: 2
  senses:
    - sense_key: write_name
      pos: verb
      definitions:
        en: To write your name on a document to show that you agree or that it is yours.
        zh: 在文件上写下自己的名字，表示同意或负责。
        vi: Viết tên mình lên giấy tờ để xác nhận hoặc tỏ ý đồng ý.
      equivalents: {zh: [签名, 签字, 签], vi: [ký, ký tên]}
      examples:
        - en: Please sign at the bottom of each page.
          zh: 请在每一页的下方签名。
          vi: Anh vui lòng ký vào cuối mỗi trang.
    - sense_key: notice
      pos: noun
      definitions:
        en: A board with words or pictures that gives information or a warning.
        zh: 用文字或图案给出提示或警告的板子。
        vi: Tấm bảng có chữ hoặc hình để chỉ dẫn hay cảnh báo.
      equivalents: {zh: [牌子, 标志], vi: [biển báo, biển hiệu]}
      examples:
        - en: The sign says to take off your shoes.
          zh: 牌子上写着要脱鞋。
          vi: Tấm biển ghi là phải cởi giày.
    - sense_key: indication
      pos: noun
      definitions:
        en: Something that shows that a thing exists or may happen.
        zh: 表明某种情况存在或将要出现的现象。
        vi: Điều cho thấy một việc đang có hoặc sắp xảy ra.
      equivalents: {zh: [迹象, 征兆], vi: [dấu hiệu]}
      examples:
        - en: She's eating again, and that's a good sign.
          zh: 她又能吃东西了，这是个好迹象。
          vi: Bà ăn được trở lại rồi, đó là dấu hiệu tốt.
  relations:
    collocation: [sign up]
    related: [name, write]
- headword: report
  reading: rɪˈpɔrt
  frequency_level: 2
  senses:
    - sense_key: account
      pos: noun
      definitions:
        en: A written or spoken description of a situation or an event.
        zh: 对某种情况或事件的书面或口头说明。
        vi: Bản viết hoặc bài nói trình bày một tình hình hay sự việc.
      equivalents: {zh: [报告, 报道], vi: [báo cáo, bản tin]}
      examples:
        - en: The sales report is on your desk.
          zh: 销售报告放在您桌上了。
          vi: Báo cáo doanh số em để trên bàn chị rồi ạ.
    - sense_key: notify_authority
      pos: verb
      definitions:
        en: To tell the people in charge about a problem or a crime.
        zh: 把问题或违法的事告诉负责的人。
        vi: Cho người có trách nhiệm biết về một sự cố hay vụ phạm pháp.
      equivalents: {zh: [报告, 反映, 举报], vi: [báo, trình báo]}
      examples:
        - en: Did you report the leak to the landlord?
          zh: 漏水的事你跟房东反映了吗？
          vi: Cậu báo cho chủ nhà vụ rò nước chưa?
    - sense_key: give_news
      pos: verb
      definitions:
        en: To give the public news about an event.
        zh: 通过媒体把事件告诉公众。
        vi: Thông tin cho công chúng về một sự kiện.
      equivalents: {zh: [报道], vi: [đưa tin]}
      examples:
        - en: Every channel is reporting on the floods.
          zh: 每个频道都在报道洪灾。
          vi: Kênh nào cũng đang đưa tin về lũ lụt.
  relations:
    collocation: [write a report]
    related: [news, information]
- headword: project
  reading: ˈprɑdʒɛkt
  frequency_level: 2
  senses:
    - sense_key: planned_work
      pos: noun
      definitions:
        en: A large piece of planned work with a clear goal.
        zh: 有明确目标、按计划进行的一项较大的工作。
        vi: Công việc lớn có mục tiêu rõ ràng và được làm theo kế hoạch.
      equivalents: {zh: [项目, 工程], vi: [dự án]}
      examples:
        - en: The subway project is two years behind schedule.
          zh: 地铁项目比原计划晚了两年。
          vi: Dự án tàu điện ngầm chậm tiến độ hai năm.
    - sense_key: school_assignment
      pos: noun
      definitions:
        en: A school task in which students study one topic over some time.
        zh: 学生花一段时间研究某个主题的作业。
        vi: Bài làm ở trường mà học sinh tìm hiểu một chủ đề trong một thời gian.
      equivalents: {zh: [课题, 专题作业], vi: [bài tập lớn, đề tài]}
      examples:
        - en: For our science project, we built a model volcano.
          zh: 科学课的专题作业，我们做的是一个火山模型。
          vi: Bọn em làm mô hình núi lửa cho đề tài khoa học.
  relations:
    collocation: [project manager]
    related: [plan, team]
- headword: team
  reading: tim
  frequency_level: 2
  senses:
    - sense_key: sports_side
      pos: noun
      definitions:
        en: A group of players on the same side in a game.
        zh: 比赛中属于同一方的一组选手。
        vi: Nhóm người chơi cùng một bên trong trận đấu.
      equivalents: {zh: [队, 球队], vi: [đội]}
      examples:
        - en: Which team are you cheering for?
          zh: 你支持哪个队？
          vi: Cậu cổ vũ đội nào?
    - sense_key: work_group
      pos: noun
      definitions:
        en: A group of people who work together on the same task.
        zh: 为同一项任务一起工作的一群人。
        vi: Những người cùng làm chung một nhiệm vụ.
      equivalents: {zh: [团队, 小组], vi: [nhóm, đội ngũ]}
      examples:
        - en: She leads a team of eight designers.
          zh: 她带领着一个由八名设计师组成的团队。
          vi: Chị ấy dẫn dắt một nhóm tám nhà thiết kế.
  relations:
    collocation: [team member]
    synonym: [group]
    related: [player, project]
- headword: fix
  reading: fɪks
  frequency_level: 2
  senses:
    - sense_key: repair
      pos: verb
      definitions:
        en: To make something that is broken or wrong right again.
        zh: 使坏了或出错的东西恢复正常。
        vi: Làm cho thứ bị hỏng hay bị sai trở lại bình thường.
      equivalents: {zh: [修, 修理, 解决], vi: [sửa, khắc phục]}
      examples:
        - en: The man on the corner fixed my bike in five minutes.
          zh: 街角那位师傅五分钟就修好了我的自行车。
          vi: Bác thợ ở góc phố sửa xong xe đạp cho tôi trong năm phút.
    - sense_key: attach
      pos: verb
      definitions:
        en: To attach something firmly so that it cannot move.
        zh: 把东西装牢，使它不能移动。
        vi: Làm cho một vật dính chắc, không xê dịch được.
      equivalents: {zh: [固定], vi: [gắn, cố định]}
      examples:
        - en: The benches are fixed to the floor.
          zh: 这些长椅是固定在地上的。
          vi: Mấy cái ghế dài được gắn chặt xuống sàn.
    - sense_key: set
      pos: verb
      definitions:
        en: To decide on an exact date, price or amount.
        zh: 把日期、价格或数量定下来。
        vi: Quyết định dứt khoát ngày giờ, giá cả hay số lượng.
      equivalents: {zh: [确定, 定], vi: [ấn định, định]}
      examples:
        - en: The organizers fixed the entry fee at ten dollars per team.
          zh: 主办方把报名费定为每队十美元。
          vi: Ban tổ chức ấn định phí tham dự là mười đô la mỗi đội.
    - sense_key: prepare
      pos: verb
      definitions:
        en: To make a meal or a drink; used in informal American English.
        zh: 准备饭菜或饮料，多用于美式口语。
        vi: Chuẩn bị món ăn hay đồ uống, hay dùng trong văn nói ở Mỹ.
      equivalents: {zh: [做, 弄], vi: [làm, nấu, pha]}
      examples:
        - en: Sit down and let me fix you a sandwich.
          zh: 坐吧，我给你做个三明治。
          vi: Con ngồi đi, để mẹ làm cho cái bánh mì kẹp.
  relations:
    collocation: [quick fix]
    antonym: [break]
    related: [problem, machine]
- headword: print
  reading: prɪnt
  frequency_level: 3
  senses:
    - sense_key: produce_on_paper
      pos: verb
      definitions:
        en: To put words or pictures on paper or cloth with a machine.
        zh: 用机器把文字或图案留在纸或布上。
        vi: Dùng máy đưa chữ hay hình lên giấy hoặc vải.
      equivalents: {zh: [打印, 印刷, 印], vi: [in]}
      examples:
        - en: Print on both sides to save paper.
          zh: 请双面打印，节约用纸。
          vi: In hai mặt cho đỡ tốn giấy nhé.
    - sense_key: printed_text
      pos: noun
      definitions:
        en: The letters on the page of a book or a document.
        zh: 书页或文件上印出来的文字。
        vi: Chữ được in trên trang sách hay giấy tờ.
      equivalents: {zh: [印刷字体, 字], vi: [chữ in]}
      examples:
        - en: The print on this label is too small to read.
          zh: 这个标签上的字太小了，看不清。
          vi: Chữ in trên nhãn này nhỏ quá, không đọc nổi.
  relations:
    collocation: [print out]
    related: [paper, computer]
- headword: ready
  reading: ˈrɛdi
  frequency_level: 2
  senses:
    - sense_key: prepared
      pos: adjective
      definitions:
        en: Prepared and able to start doing something.
        zh: 已做好安排，随时可以开始的。
        vi: Đã chuẩn bị đầy đủ, có thể bắt đầu ngay.
      equivalents: {zh: [准备好], vi: [sẵn sàng]}
      examples:
        - en: I don't think I'm ready for the driving test.
          zh: 我觉得自己还没准备好考驾照。
          vi: Em thấy mình chưa sẵn sàng thi bằng lái.
    - sense_key: finished
      pos: adjective
      definitions:
        en: Finished and able to be used or eaten.
        zh: 已经完成，可以使用或食用的。
        vi: Đã hoàn tất, có thể dùng hoặc ăn được.
      equivalents: {zh: [好, 做好], vi: [xong]}
      examples:
        - en: When will my new glasses be ready?
          zh: 我的新眼镜什么时候能做好？
          vi: Khi nào kính mới của tôi làm xong?
  relations:
    collocation: [get ready]
    related: [prepare, finish]
- headword: go to work
  reading: ɡoʊ tə ˈwɝk
  frequency_level: 3
  senses:
    - sense_key: commute
      pos: phrase
      definitions:
        en: To travel to the place where you do your job.
        zh: 到工作的地方去。
        vi: Đến nơi mình làm việc.
      equivalents: {zh: [上班, 去上班], vi: [đi làm]}
      examples:
        - en: Dad goes to work before we wake up.
          zh: 我们还没醒，爸爸就去上班了。
          vi: Bố đi làm từ lúc chúng tôi chưa dậy.
  relations:
    related: [go, work]
- headword: work from home
  reading: wɝk frəm ˈhoʊm
  frequency_level: 4
  senses:
    - sense_key: remote_work
      pos: phrase
      definitions:
        en: To do your job where you live and not at an office.
        zh: 不去办公室，在自己住的地方工作。
        vi: Làm công việc ở nơi mình sống thay vì đến văn phòng.
      equivalents: {zh: [在家办公], vi: [làm việc tại nhà]}
      examples:
        - en: It isn't easy to work from home with a toddler.
          zh: 家里有个刚会走路的孩子，在家办公可不容易。
          vi: Có con nhỏ thì làm việc tại nhà chẳng dễ chút nào.
  relations:
    related: [work, home]
- headword: work out
  reading: wɝk ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: exercise
      pos: phrase
      definitions:
        en: To do physical exercise to become fit or strong.
        zh: 通过运动使身体强壮。
        vi: Vận động để cơ thể khỏe và săn chắc.
      equivalents: {zh: [健身, 锻炼], vi: [tập thể dục, tập gym]}
      examples:
        - en: He works out for an hour before class.
          zh: 他上课前要健身一个小时。
          vi: Cậu ấy tập gym một tiếng trước giờ học.
    - sense_key: end_well
      pos: phrase
      definitions:
        en: To develop or end in a good way.
        zh: 事情朝好的方向发展或有好结果。
        vi: Diễn ra hoặc kết thúc một cách tốt đẹp.
      equivalents: {zh: [顺利, 成功], vi: [ổn thỏa, suôn sẻ]}
      examples:
        - en: I hope things work out for you in Canada.
          zh: 希望你在加拿大一切顺利。
          vi: Mong là mọi việc của bạn ở Canada đều suôn sẻ.
  relations:
    related: [work, out]
- headword: work experience
  reading: ˈwɝk ɪkˌspɪriəns
  frequency_level: 4
  senses:
    - sense_key: job_history
      pos: phrase
      definitions:
        en: The jobs you have had and the skills you gained in them.
        zh: 做过的工作以及从中获得的技能。
        vi: Những việc từng làm và kỹ năng tích lũy được từ đó.
      equivalents: {zh: [工作经验, 工作经历], vi: [kinh nghiệm làm việc]}
      examples:
        - en: List your most recent work experience first.
          zh: 把最近的工作经历写在最前面。
          vi: Hãy ghi kinh nghiệm làm việc gần nhất lên đầu.
  relations:
    related: [work, experience]
- headword: job interview
  reading: ˈdʒɑb ˌɪntɚvju
  frequency_level: 3
  senses:
    - sense_key: hiring_meeting
      pos: phrase
      definitions:
        en: A meeting where an employer asks you questions before deciding to hire you.
        zh: 用人单位在决定是否录用前当面提问的会谈。
        vi: Buổi nhà tuyển dụng đặt câu hỏi trước khi quyết định nhận người.
      equivalents: {zh: [面试, 求职面试], vi: [phỏng vấn xin việc]}
      examples:
        - en: Can I borrow a tie for my job interview?
          zh: 我要去面试，能借条领带吗？
          vi: Cho em mượn cái cà vạt để đi phỏng vấn xin việc nhé?
  relations:
    related: [job]
- headword: part-time job
  reading: ˌpɑrt taɪm ˈdʒɑb
  frequency_level: 3
  senses:
    - sense_key: reduced_hours_job
      pos: phrase
      definitions:
        en: A job that you do for only some hours or days of the week.
        zh: 每周只做几个小时或几天的工作。
        vi: Công việc chỉ làm vài giờ hoặc vài ngày trong tuần.
      equivalents: {zh: [兼职], vi: [việc làm thêm, việc bán thời gian]}
      examples:
        - en: Her part-time job pays just enough for rent.
          zh: 她做兼职挣的钱刚够交房租。
          vi: Tiền từ việc làm thêm của cô ấy chỉ vừa đủ trả tiền nhà.
  relations:
    related: [part, time, job]
- headword: good job
  reading: ɡʊd ˈdʒɑb
  frequency_level: 3
  senses:
    - sense_key: praise
      pos: phrase
      definitions:
        en: Tells someone that they did something well.
        zh: 夸别人事情办得出色时说的话。
        vi: Câu khen người vừa hoàn thành tốt một việc.
      equivalents: {zh: [做得好], vi: [làm tốt lắm]}
      examples:
        - en: Good job, everyone, the client loved it!
          zh: 大家做得好，客户非常满意！
          vi: Mọi người làm tốt lắm, khách hàng rất ưng!
  relations:
    related: [good, job]
- headword: office worker
  reading: ˈɔfɪs ˌwɝkɚ
  frequency_level: 4
  senses:
    - sense_key: desk_employee
      pos: phrase
      definitions:
        en: A person who works at a desk for a company or an organization.
        zh: 在公司或机构里坐办公室的人。
        vi: Người làm công việc bàn giấy ở công ty hay cơ quan.
      equivalents: {zh: [上班族, 白领], vi: [nhân viên văn phòng, dân văn phòng]}
      examples:
        - en: At lunchtime, these food stalls are full of office workers.
          zh: 午饭时间，这些小吃摊上全是上班族。
          vi: Giờ trưa, mấy hàng ăn này đông kín dân văn phòng.
  relations:
    related: [office, worker]
- headword: insurance company
  reading: ɪnˈʃʊrəns ˌkʌmpəni
  frequency_level: 4
  senses:
    - sense_key: insurer
      pos: phrase
      definitions:
        en: A business that takes regular payments and pays you if something bad happens.
        zh: 定期收取费用、在客户遭受损失时给予赔偿的企业。
        vi: Doanh nghiệp thu phí định kỳ và bồi thường khi khách hàng gặp rủi ro.
      equivalents: {zh: [保险公司], vi: [công ty bảo hiểm]}
      examples:
        - en: The insurance company wants photos of the damage.
          zh: 保险公司要受损情况的照片。
          vi: Công ty bảo hiểm yêu cầu ảnh chụp chỗ hư hại.
  relations:
    related: [company]
- headword: start a business
  reading: stɑrt ə ˈbɪznɪs
  frequency_level: 3
  senses:
    - sense_key: found_company
      pos: phrase
      definitions:
        en: To create your own company or store.
        zh: 开办自己的公司或商店。
        vi: Tự mở công ty hoặc cửa hàng của mình.
      equivalents: {zh: [创业], vi: [khởi nghiệp]}
      examples:
        - en: The two sisters started a business in their kitchen.
          zh: 姐妹俩是在自家厨房里创业的。
          vi: Hai chị em khởi nghiệp ngay trong gian bếp nhà mình.
  relations:
    related: [start, business]
- headword: former boss
  reading: ˌfɔrmɚ ˈbɔs
  frequency_level: 4
  senses:
    - sense_key: previous_supervisor
      pos: phrase
      definitions:
        en: A person that you worked for in the past.
        zh: 过去雇用过你或管过你的人。
        vi: Người từng thuê hoặc quản lý mình trước đây.
      equivalents: {zh: [前老板, 前上司], vi: [sếp cũ]}
      examples:
        - en: My former boss wrote me a great recommendation.
          zh: 我的前老板给我写了一封很好的推荐信。
          vi: Sếp cũ viết cho tôi một lá thư giới thiệu rất tốt.
  relations:
    related: [boss]
- headword: project manager
  reading: ˈprɑdʒɛkt ˌmænɪdʒɚ
  frequency_level: 4
  senses:
    - sense_key: job_title
      pos: phrase
      definitions:
        en: The person responsible for a project's people, money and schedule.
        zh: 负责一个项目的人员、经费和进度的人。
        vi: Người chịu trách nhiệm về nhân sự, kinh phí và tiến độ của dự án.
      equivalents: {zh: [项目经理], vi: [quản lý dự án]}
      examples:
        - en: Talk to the project manager if you need more time.
          zh: 如果需要更多时间，就去跟项目经理说。
          vi: Nếu cần thêm thời gian thì trao đổi với quản lý dự án nhé.
  relations:
    related: [project, manager]
- headword: rice farmer
  reading: ˈraɪs ˌfɑrmɚ
  frequency_level: 4
  senses:
    - sense_key: occupation
      pos: phrase
      definitions:
        en: A person who makes a living by growing rice.
        zh: 靠种水稻为生的人。
        vi: Người sống bằng nghề làm ruộng lúa.
      equivalents: {zh: [稻农], vi: [nông dân trồng lúa]}
      examples:
        - en: Salt water is a growing worry for rice farmers.
          zh: 咸水入侵越来越让稻农发愁。
          vi: Nước mặn ngày càng khiến nông dân trồng lúa lo lắng.
  relations:
    related: [rice, farmer]
- headword: truck driver
  reading: ˈtrʌk ˌdraɪvɚ
  frequency_level: 4
  senses:
    - sense_key: occupation
      pos: phrase
      definitions:
        en: A person whose job is to carry goods in a large vehicle.
        zh: 以开大型车辆运货为职业的人。
        vi: Người làm nghề lái xe lớn chở hàng.
      equivalents: {zh: [卡车司机, 货车司机], vi: [tài xế xe tải]}
      examples:
        - en: Truck drivers know the best places to eat along the highway.
          zh: 公路沿线哪儿最好吃，卡车司机最清楚。
          vi: Tài xế xe tải biết rõ những quán ngon nhất dọc quốc lộ.
  relations:
    related: [driver]
- headword: call the police
  reading: kɔl ðə pəˈlis
  frequency_level: 3
  senses:
    - sense_key: report_emergency
      pos: phrase
      definitions:
        en: To phone the police and ask them to come.
        zh: 打电话请警察来处理。
        vi: Gọi điện đề nghị cảnh sát đến giải quyết.
      equivalents: {zh: [报警], vi: [gọi cảnh sát, báo công an]}
      examples:
        - en: A neighbor heard glass breaking and called the police.
          zh: 邻居听到玻璃碎了的声音就报了警。
          vi: Một người hàng xóm nghe tiếng kính vỡ nên đã báo công an.
  relations:
    related: [call, police]
- headword: tip the waiter
  reading: tɪp ðə ˈweɪtɚ
  frequency_level: 4
  senses:
    - sense_key: give_gratuity
      pos: phrase
      definitions:
        en: To give extra money to the person who served your meal.
        zh: 在餐费之外另给服务员一些钱表示感谢。
        vi: Cho người phục vụ một ít tiền ngoài tiền ăn để cảm ơn.
      equivalents: {zh: [给服务员小费], vi: [boa cho người phục vụ]}
      examples:
        - en: In the United States, you're expected to tip the waiter.
          zh: 在美国，一般都要给服务员小费。
          vi: Ở Mỹ, khách thường phải boa cho người phục vụ.
  relations:
    related: [waiter, restaurant]
- headword: software engineer
  reading: ˈsɔftwɛr ˌɛndʒəˌnɪr
  frequency_level: 4
  senses:
    - sense_key: occupation
      pos: phrase
      definitions:
        en: A person who designs and writes computer programs.
        zh: 设计和编写电脑程序的人。
        vi: Người thiết kế và viết chương trình máy tính.
      equivalents: {zh: [软件工程师], vi: [kỹ sư phần mềm]}
      examples:
        - en: I'm a software engineer, so my relatives all ask me to fix their printers.
          zh: 我是软件工程师，所以亲戚们都找我修打印机。
          vi: Tôi là kỹ sư phần mềm nên họ hàng ai cũng nhờ sửa máy in.
  relations:
    related: [engineer, computer]
- headword: meeting room
  reading: ˈmitɪŋ rum
  frequency_level: 3
  senses:
    - sense_key: office_room
      pos: phrase
      definitions:
        en: A room in an office where groups sit and discuss work.
        zh: 办公场所里供大家一起商量事情的房间。
        vi: Căn phòng ở nơi làm việc để mọi người ngồi bàn công việc.
      equivalents: {zh: [会议室], vi: [phòng họp]}
      examples:
        - en: Who booked the big meeting room for the whole day?
          zh: 谁把大会议室订了一整天？
          vi: Ai đặt phòng họp lớn nguyên cả ngày thế?
  relations:
    related: [meeting, room]
- headword: busy with
  reading: ˈbɪzi wɪð
  frequency_level: 3
  senses:
    - sense_key: occupied_by
      pos: phrase
      definitions:
        en: Giving most of your time to a certain thing.
        zh: 把大部分时间花在某件事上。
        vi: Dành phần lớn thời gian cho một việc nào đó.
      equivalents: {zh: [忙于, 忙着], vi: [bận, bận rộn với]}
      examples:
        - en: The whole village is busy with the harvest.
          zh: 全村人都在忙着收庄稼。
          vi: Cả làng đang bận rộn với vụ gặt.
  relations:
    related: [busy, with]
- headword: for free
  reading: fɚ ˈfri
  frequency_level: 3
  senses:
    - sense_key: without_payment
      pos: phrase
      definitions:
        en: Without any money being paid.
        zh: 不收钱或不花钱。
        vi: Không lấy tiền hoặc không mất tiền.
      equivalents: {zh: [免费], vi: [miễn phí]}
      examples:
        - en: A retired teacher tutors the children for free.
          zh: 一位退休教师免费给孩子们补课。
          vi: Một cô giáo về hưu dạy kèm miễn phí cho bọn trẻ.
  relations:
    related: [for, free]
- headword: make plans
  reading: meɪk ˈplænz
  frequency_level: 3
  senses:
    - sense_key: arrange
      pos: phrase
      definitions:
        en: To decide and arrange what you will do later.
        zh: 事先定下以后要做的事。
        vi: Định và sắp xếp trước những việc sẽ làm.
      equivalents: {zh: [做计划, 安排], vi: [lên kế hoạch]}
      examples:
        - en: Don't make plans for Sunday, we're visiting Grandma.
          zh: 星期天别安排别的事，我们要去看奶奶。
          vi: Chủ nhật đừng lên kế hoạch gì nhé, nhà mình về thăm bà.
  relations:
    related: [make, plan]
- headword: prepare for
  reading: prɪˈpɛr fɔr
  frequency_level: 3
  senses:
    - sense_key: get_ready_for
      pos: phrase
      definitions:
        en: To do what is needed before a coming event.
        zh: 在某事到来之前把该做的做好。
        vi: Làm những việc cần thiết trước một sự kiện sắp đến.
      equivalents: {zh: [准备, 做准备], vi: [chuẩn bị cho]}
      examples:
        - en: Towns along the coast are preparing for the typhoon.
          zh: 沿海城镇正在为台风的到来做准备。
          vi: Các thị trấn ven biển đang chuẩn bị ứng phó với bão.
  relations:
    related: [prepare, for]
- headword: decide on
  reading: dɪˈsaɪd ɑn
  frequency_level: 4
  senses:
    - sense_key: select
      pos: phrase
      definitions:
        en: To pick one thing after considering several.
        zh: 考虑几个选项之后确定一个。
        vi: Chọn lấy một trong nhiều phương án sau khi cân nhắc.
      equivalents: {zh: [选定, 定下], vi: [chọn, chốt]}
      examples:
        - en: They still can't decide on a name for the baby.
          zh: 他们还是定不下宝宝的名字。
          vi: Họ vẫn chưa chọn được tên cho em bé.
  relations:
    related: [decide, on]
- headword: no problem
  reading: noʊ ˈprɑbləm
  frequency_level: 3
  senses:
    - sense_key: reassurance
      pos: phrase
      definitions:
        en: A friendly answer to a request, a thank-you or an apology.
        zh: 对请求、感谢或道歉的爽快回答。
        vi: Câu đáp thân thiện trước lời nhờ, lời cảm ơn hay xin lỗi.
      equivalents: {zh: [没问题, 没事], vi: [không vấn đề gì, không sao]}
      examples:
        - en: No problem, I can drive you to the station.
          zh: 没问题，我可以开车送你去车站。
          vi: Không vấn đề gì, để mình chở bạn ra ga.
  relations:
    related: [no, problem]
- headword: solve a problem
  reading: sɑlv ə ˈprɑbləm
  frequency_level: 3
  senses:
    - sense_key: find_solution
      pos: phrase
      definitions:
        en: To find a way to end a difficulty.
        zh: 找到消除困难的办法。
        vi: Tìm ra cách chấm dứt một khó khăn.
      equivalents: {zh: [解决问题], vi: [giải quyết vấn đề]}
      examples:
        - en: You can't solve a problem by ignoring it.
          zh: 不理不睬是解决不了问题的。
          vi: Làm ngơ thì không giải quyết được vấn đề đâu.
  relations:
    related: [problem, answer]
- headword: technical problem
  reading: ˌtɛknɪkəl ˈprɑbləm
  frequency_level: 4
  senses:
    - sense_key: equipment_failure
      pos: phrase
      definitions:
        en: A fault in a machine or a computer system.
        zh: 机器或电脑系统出的毛病。
        vi: Trục trặc ở máy móc hoặc hệ thống máy tính.
      equivalents: {zh: [技术问题, 技术故障], vi: [sự cố kỹ thuật]}
      examples:
        - en: A technical problem stopped the cable car for an hour.
          zh: 缆车因技术故障停运了一个小时。
          vi: Sự cố kỹ thuật khiến cáp treo ngừng chạy một tiếng.
  relations:
    related: [problem, machine]
- headword: by chance
  reading: baɪ ˈtʃæns
  frequency_level: 3
  senses:
    - sense_key: unplanned
      pos: phrase
      definitions:
        en: Without being planned or expected.
        zh: 事先没有安排，也没有料到。
        vi: Không hề sắp đặt hay đoán trước.
      equivalents: {zh: [偶然, 碰巧], vi: [tình cờ]}
      examples:
        - en: We discovered this little beach by chance.
          zh: 这片小海滩是我们偶然发现的。
          vi: Chúng tôi tình cờ phát hiện ra bãi biển nhỏ này.
  relations:
    related: [by, chance]
- headword: key to success
  reading: ki tə səkˈsɛs
  frequency_level: 4
  senses:
    - sense_key: deciding_factor
      pos: phrase
      definitions:
        en: The thing that matters most for reaching a goal.
        zh: 达到目标所需的最重要的因素。
        vi: Yếu tố quan trọng nhất để đạt mục tiêu.
      equivalents: {zh: [成功的关键], vi: [chìa khóa thành công]}
      examples:
        - en: For a small cafe, location is the key to success.
          zh: 对小咖啡馆来说，地段是成功的关键。
          vi: Với một quán cà phê nhỏ, vị trí là chìa khóa thành công.
  relations:
    related: [key, success]
- headword: join in
  reading: dʒɔɪn ˈɪn
  frequency_level: 3
  senses:
    - sense_key: participate
      pos: phrase
      definitions:
        en: To start doing something that others are already doing.
        zh: 跟着做别人正在做的事。
        vi: Bắt đầu cùng làm việc mà người khác đang làm.
      equivalents: {zh: [加入, 参与], vi: [tham gia, hòa theo]}
      examples:
        - en: One fan began to sing, and the whole stadium joined in.
          zh: 一个球迷起了个头，全场都跟着唱了起来。
          vi: Một cổ động viên cất tiếng hát, rồi cả sân hòa theo.
  relations:
    related: [join, in]
- headword: computer screen
  reading: kəmˈpjutɚ skrin
  frequency_level: 4
  senses:
    - sense_key: monitor
      pos: phrase
      definitions:
        en: The part of a computer that shows text and pictures.
        zh: 电脑上显示文字和图像的部分。
        vi: Bộ phận của máy tính dùng để hiện chữ và hình.
      equivalents: {zh: [电脑屏幕], vi: [màn hình máy tính]}
      examples:
        - en: Staring at a computer screen dries out my eyes.
          zh: 一直盯着电脑屏幕，我的眼睛会发干。
          vi: Nhìn màn hình máy tính lâu làm tôi khô mắt.
  relations:
    related: [computer, screen]
- headword: phone number
  reading: ˈfoʊn ˌnʌmbɚ
  frequency_level: 3
  senses:
    - sense_key: contact_digits
      pos: phrase
      definitions:
        en: The digits that you enter to call a certain person.
        zh: 给某人打电话时要拨的一串数字。
        vi: Dãy số cần bấm để gọi cho một người.
      equivalents: {zh: [电话号码], vi: [số điện thoại]}
      examples:
        - en: Our phone number is on the dog's collar.
          zh: 狗的项圈上有我们的电话号码。
          vi: Số điện thoại nhà tôi có ghi trên vòng cổ con chó.
  relations:
    related: [phone, number]
- headword: cell phone
  reading: ˈsɛl foʊn
  frequency_level: 3
  senses:
    - sense_key: mobile_device
      pos: phrase
      definitions:
        en: A small wireless phone that you carry with you.
        zh: 可以随身携带的小型无线电话。
        vi: Điện thoại nhỏ không dây, có thể mang theo người.
      equivalents: {zh: [手机], vi: [điện thoại di động]}
      examples:
        - en: Is ten too young for a cell phone?
          zh: 十岁就用手机是不是太早了？
          vi: Mười tuổi mà dùng điện thoại di động thì có sớm quá không?
  relations:
    related: [phone]
- headword: phone call
  reading: ˈfoʊn kɔl
  frequency_level: 3
  senses:
    - sense_key: conversation
      pos: phrase
      definitions:
        en: One conversation over the phone.
        zh: 通过电话进行的一次交谈。
        vi: Một lần nói chuyện qua điện thoại.
      equivalents: {zh: [电话, 通话], vi: [cuộc điện thoại, cuộc gọi]}
      examples:
        - en: She stepped outside to make a phone call.
          zh: 她到外面打电话去了。
          vi: Cô ấy ra ngoài gọi một cuộc điện thoại.
  relations:
    related: [phone, call]
- headword: call back
  reading: kɔl ˈbæk
  frequency_level: 3
  senses:
    - sense_key: return_call
      pos: phrase
      definitions:
        en: To phone someone again, or to phone someone who phoned you.
        zh: 再打一次电话，或给来过电话的人打过去。
        vi: Gọi thêm lần nữa, hoặc gọi cho người đã gọi mình.
      equivalents: {zh: [回电话, 再打来], vi: [gọi lại]}
      examples:
        - en: He's at lunch, so could you call back at two?
          zh: 他去吃午饭了，您两点再打来好吗？
          vi: Anh ấy đi ăn trưa rồi, hai giờ chị gọi lại được không ạ?
  relations:
    related: [call, back]
- headword: video call
  reading: ˈvɪdioʊ kɔl
  frequency_level: 3
  senses:
    - sense_key: call_with_picture
      pos: phrase
      definitions:
        en: A call in which people can see each other on a screen.
        zh: 双方能在屏幕上看到彼此的通话。
        vi: Cuộc gọi mà hai bên nhìn thấy nhau qua màn hình.
      equivalents: {zh: [视频通话], vi: [cuộc gọi video]}
      examples:
        - en: Grandma first saw the baby on a video call.
          zh: 奶奶是在视频通话里第一次见到宝宝的。
          vi: Bà nhìn thấy cháu lần đầu qua một cuộc gọi video.
  relations:
    related: [video, call]
- headword: internet connection
  reading: ˈɪntɚnɛt kəˌnɛkʃən
  frequency_level: 4
  senses:
    - sense_key: network_access
      pos: phrase
      definitions:
        en: The link that lets a device use the internet.
        zh: 让设备能够上网的线路或信号。
        vi: Đường truyền giúp một thiết bị vào được mạng.
      equivalents: {zh: [网络连接], vi: [kết nối mạng]}
      examples:
        - en: This map works without an internet connection.
          zh: 这个地图没有网络连接也能用。
          vi: Bản đồ này không cần kết nối mạng vẫn dùng được.
  relations:
    related: [internet]
- headword: official website
  reading: əˌfɪʃəl ˈwɛbˌsaɪt
  frequency_level: 4
  senses:
    - sense_key: authorized_site
      pos: phrase
      definitions:
        en: The website that an organization runs itself.
        zh: 由某个机构自己开设和管理的网站。
        vi: Trang web do chính một tổ chức lập ra và quản lý.
      equivalents: {zh: [官网, 官方网站], vi: [trang web chính thức]}
      examples:
        - en: To avoid fake tickets, buy from the official website.
          zh: 为了避免买到假票，请在官网购买。
          vi: Để tránh vé giả, hãy mua trên trang web chính thức.
  relations:
    related: [website]
- headword: email address
  reading: ˈimeɪl əˌdrɛs
  frequency_level: 3
  senses:
    - sense_key: mailbox_name
      pos: phrase
      definitions:
        en: The letters and symbols that you type to send someone an email.
        zh: 给某人发电子邮件时要填写的一串字符。
        vi: Dãy ký tự cần nhập để gửi thư điện tử cho một người.
      equivalents: {zh: [邮箱地址, 电子邮箱], vi: [địa chỉ email]}
      examples:
        - en: I made this silly email address when I was twelve.
          zh: 这个傻乎乎的邮箱地址是我十二岁时起的。
          vi: Mình tạo cái địa chỉ email ngớ ngẩn này hồi mười hai tuổi.
  relations:
    related: [email, address]
- headword: send an email
  reading: sɛnd ən ˈiˌmeɪl
  frequency_level: 3
  senses:
    - sense_key: transmit_mail
      pos: phrase
      definitions:
        en: To write a message and deliver it to someone's email address.
        zh: 写好信件并传到对方的电子邮箱。
        vi: Viết thư và chuyển đến hộp thư điện tử của ai đó.
      equivalents: {zh: [发邮件], vi: [gửi email]}
      examples:
        - en: I accidentally sent an email to the entire company.
          zh: 我不小心给全公司的人都发了邮件。
          vi: Tôi lỡ tay gửi email cho cả công ty.
  relations:
    related: [send, email]
- headword: text message
  reading: ˈtɛkst ˌmɛsɪdʒ
  frequency_level: 3
  senses:
    - sense_key: sms
      pos: phrase
      definitions:
        en: A short written message sent from one phone to another.
        zh: 手机之间发送的简短文字。
        vi: Đoạn chữ ngắn gửi từ điện thoại này sang điện thoại khác.
      equivalents: {zh: [短信], vi: [tin nhắn]}
      examples:
        - en: That text message about a prize is a scam.
          zh: 那条说你中奖的短信是骗人的。
          vi: Tin nhắn báo trúng thưởng đó là lừa đảo đấy.
  relations:
    related: [message, phone]
- headword: receive payment
  reading: rɪˌsiv ˈpeɪmənt
  frequency_level: 4
  senses:
    - sense_key: get_paid
      pos: phrase
      definitions:
        en: To get the money that is owed for goods or work.
        zh: 拿到别人为商品或服务付的钱。
        vi: Có được khoản tiền người khác trả cho hàng hóa hay dịch vụ.
      equivalents: {zh: [收款, 收到付款], vi: [nhận thanh toán, nhận được tiền]}
      examples:
        - en: We ship the goods once we receive payment.
          zh: 我们收到付款后就发货。
          vi: Nhận được tiền là chúng tôi gửi hàng ngay.
  relations:
    related: [receive, pay]
- headword: good news
  reading: ɡʊd ˈnuz
  frequency_level: 3
  senses:
    - sense_key: welcome_information
      pos: phrase
      definitions:
        en: New information that makes someone happy.
        zh: 让人听了高兴的消息。
        vi: Điều mới được báo khiến người nghe mừng.
      equivalents: {zh: [好消息], vi: [tin vui, tin tốt]}
      examples:
        - en: Good news, they found your suitcase!
          zh: 好消息，你的箱子找到了！
          vi: Tin vui đây, họ tìm thấy va li của cậu rồi!
  relations:
    related: [good, news]
- headword: local newspaper
  reading: ˌloʊkəl ˈnuzˌpeɪpɚ
  frequency_level: 4
  senses:
    - sense_key: regional_publication
      pos: phrase
      definitions:
        en: A newspaper that covers one town or area.
        zh: 主要报道某个城镇或地区的报纸。
        vi: Tờ báo chuyên đưa tin về một tỉnh thành hay một vùng.
      equivalents: {zh: [当地报纸], vi: [báo địa phương]}
      examples:
        - en: Her first poem appeared in the local newspaper.
          zh: 她的第一首诗登在了当地报纸上。
          vi: Bài thơ đầu tay của cô được đăng trên báo địa phương.
  relations:
    related: [newspaper]
- headword: personal information
  reading: ˌpɝsənəl ˌɪnfɚˈmeɪʃən
  frequency_level: 3
  senses:
    - sense_key: private_details
      pos: phrase
      definitions:
        en: Facts about one person, such as their name, age and address.
        zh: 关于某个人的姓名、年龄、住址等资料。
        vi: Dữ liệu về một người như họ tên, tuổi và địa chỉ.
      equivalents: {zh: [个人信息], vi: [thông tin cá nhân]}
      examples:
        - en: Why does this game need my personal information?
          zh: 这个游戏为什么要我的个人信息？
          vi: Sao trò chơi này lại cần thông tin cá nhân của tôi?
  relations:
    related: [person, information]
- headword: strong password
  reading: strɔŋ ˈpæsˌwɝd
  frequency_level: 4
  senses:
    - sense_key: secure_code
      pos: phrase
      definitions:
        en: A password that is very hard for others to guess.
        zh: 别人很难猜到的密码。
        vi: Mật khẩu mà người khác rất khó đoán ra.
      equivalents: {zh: [强密码], vi: [mật khẩu mạnh]}
      examples:
        - en: Your birthday is not a strong password.
          zh: 你的生日可算不上强密码。
          vi: Ngày sinh của bạn không phải là mật khẩu mạnh đâu.
  relations:
    related: [strong, password]
- headword: record a video
  reading: rɪˌkɔrd ə ˈvɪdioʊ
  frequency_level: 4
  senses:
    - sense_key: film
      pos: phrase
      definitions:
        en: To capture moving pictures with a camera or a phone.
        zh: 用相机或手机拍下活动的画面。
        vi: Dùng máy quay hay điện thoại ghi lại hình ảnh chuyển động.
      equivalents: {zh: [录视频, 拍视频], vi: [quay video]}
      examples:
        - en: The class recorded a video to thank their teacher.
          zh: 全班录了一段视频感谢老师。
          vi: Cả lớp quay một video để cảm ơn cô giáo.
  relations:
    related: [record, video]
- headword: washing machine
  reading: ˈwɑʃɪŋ məˌʃin
  frequency_level: 3
  senses:
    - sense_key: appliance
      pos: phrase
      definitions:
        en: A machine that cleans clothes with water and soap.
        zh: 用水和洗涤剂把衣服洗干净的电器。
        vi: Thiết bị làm sạch quần áo bằng nước và xà phòng.
      equivalents: {zh: [洗衣机], vi: [máy giặt]}
      examples:
        - en: My earphones went through the washing machine.
          zh: 我的耳机被放进洗衣机里洗了。
          vi: Tôi lỡ cho cả tai nghe vào máy giặt mất rồi.
  relations:
    related: [wash, machine]
- headword: double-check
  reading: ˌdʌbəl ˈtʃɛk
  frequency_level: 4
  senses:
    - sense_key: verify_again
      pos: phrase
      definitions:
        en: To look at something a second time to be completely sure.
        zh: 为了万无一失而再看一遍。
        vi: Xem thêm lần thứ hai cho thật chắc.
      equivalents: {zh: [再核对, 复查], vi: [kiểm tra lại]}
      examples:
        - en: Double-check the account number before you transfer the money.
          zh: 转账之前再核对一下账号。
          vi: Kiểm tra lại số tài khoản rồi hãy chuyển tiền.
  relations:
    related: [check, twice]
- headword: sign up
  reading: saɪn ˈʌp
  frequency_level: 3
  senses:
    - sense_key: register
      pos: phrase
      definitions:
        en: To give your name in order to join a class, an event or a service.
        zh: 登记姓名，以便参加课程、活动或使用服务。
        vi: Ghi tên để tham gia một lớp học, sự kiện hay dịch vụ.
      equivalents: {zh: [报名, 注册], vi: [đăng ký]}
      examples:
        - en: Thirty people signed up for the yoga class.
          zh: 有三十个人报名参加瑜伽课。
          vi: Có ba mươi người đăng ký lớp yoga.
  relations:
    related: [sign, join]
- headword: write a report
  reading: raɪt ə rɪˈpɔrt
  frequency_level: 4
  senses:
    - sense_key: produce_document
      pos: phrase
      definitions:
        en: To describe work or events in a formal document.
        zh: 把工作或事件的情况整理成正式文件。
        vi: Trình bày công việc hay sự việc thành văn bản chính thức.
      equivalents: {zh: [写报告], vi: [viết báo cáo]}
      examples:
        - en: Interns must write a report in their final week.
          zh: 实习生必须在最后一周写一份报告。
          vi: Thực tập sinh phải viết báo cáo vào tuần cuối.
  relations:
    related: [write, report]
- headword: team member
  reading: ˈtim ˌmɛmbɚ
  frequency_level: 4
  senses:
    - sense_key: group_participant
      pos: phrase
      definitions:
        en: One of the people who work or play in a team.
        zh: 在一个团队里工作或比赛的人。
        vi: Một người trong nhóm làm việc hay đội thi đấu.
      equivalents: {zh: [团队成员, 队员], vi: [thành viên nhóm]}
      examples:
        - en: Everyone, please welcome our newest team member.
          zh: 请大家欢迎我们团队的新成员。
          vi: Mọi người cùng chào đón thành viên mới của nhóm nào.
  relations:
    related: [team, member]
- headword: quick fix
  reading: kwɪk ˈfɪks
  frequency_level: 4
  senses:
    - sense_key: temporary_solution
      pos: phrase
      definitions:
        en: A fast, easy solution that will not last long.
        zh: 见效快但不能持久的解决办法。
        vi: Cách xử lý nhanh gọn nhưng không bền.
      equivalents: {zh: [权宜之计, 临时办法], vi: [giải pháp tạm thời]}
      examples:
        - en: Taping the pipe is only a quick fix.
          zh: 用胶带缠水管只是个临时办法。
          vi: Quấn băng keo vào ống chỉ là giải pháp tạm thời thôi.
  relations:
    related: [quick, fix]
- headword: print out
  reading: prɪnt ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: make_paper_copy
      pos: phrase
      definitions:
        en: To make a paper copy of something from a computer or a phone.
        zh: 把电脑或手机里的内容印到纸上。
        vi: Tạo bản giấy của nội dung trong máy tính hay điện thoại.
      equivalents: {zh: [打印出来], vi: [in ra]}
      examples:
        - en: Do I need to print out my boarding pass?
          zh: 我需要把登机牌打印出来吗？
          vi: Tôi có cần in thẻ lên máy bay ra không?
  relations:
    related: [print, out]
- headword: get ready
  reading: ɡɛt ˈrɛdi
  frequency_level: 3
  senses:
    - sense_key: prepare_oneself
      pos: phrase
      definitions:
        en: To do what you need to do before going out or starting something.
        zh: 在出门或开始做事之前收拾妥当。
        vi: Làm những việc cần thiết trước khi ra ngoài hay bắt đầu một việc.
      equivalents: {zh: [做准备, 收拾好], vi: [chuẩn bị, sửa soạn]}
      examples:
        - en: It takes my brother an hour to get ready.
          zh: 我弟弟出门前要收拾一个小时。
          vi: Em trai tôi sửa soạn mất cả tiếng đồng hồ.
  relations:
    related: [get, ready]
- headword: telephone
  reading: ˈtɛləˌfoʊn
  frequency_level: 3
  senses:
    - sense_key: device
      pos: noun
      definitions:
        en: A device or system for talking to someone who is far away.
        zh: 用来和远处的人通话的设备或系统。
        vi: Thiết bị hoặc hệ thống để nói chuyện với người ở xa.
      equivalents: {zh: [电话], vi: [điện thoại]}
      examples:
        - en: You can book a table online or by telephone.
          zh: 您可以在网上或打电话订位。
          vi: Quý khách có thể đặt bàn qua mạng hoặc qua điện thoại.
    - sense_key: call
      pos: verb
      definitions:
        en: In formal use, to call someone by phone.
        zh: 给某人打电话的正式说法。
        vi: Cách nói trang trọng về việc gọi cho ai đó.
      equivalents: {zh: [打电话, 致电], vi: [gọi điện]}
      examples:
        - en: Please telephone the clinic if you cannot come.
          zh: 如果不能前来，请致电诊所。
          vi: Nếu không đến được, xin gọi điện cho phòng khám.
  relations:
    collocation: [telephone number]
    synonym: [phone]
    related: [call]
- headword: lawyer
  reading: ˈlɔɪɚ
  frequency_level: 3
  senses:
    - sense_key: legal_adviser
      pos: noun
      definitions:
        en: A person whose job is to advise people about the law and speak for them in court.
        zh: 提供法律意见、在法庭上替人辩护的专业人员。
        vi: Người làm nghề tư vấn pháp luật và bào chữa trước tòa.
      equivalents: {zh: [律师], vi: [luật sư]}
      examples:
        - en: Don't sign anything until you've talked to a lawyer.
          zh: 在咨询律师之前，什么都别签。
          vi: Chưa hỏi luật sư thì anh đừng ký gì cả.
  relations:
    collocation: [hire a lawyer]
    related: [law, contract]
- headword: factory
  reading: ˈfæktəri
  frequency_level: 3
  senses:
    - sense_key: production_building
      pos: noun
      definitions:
        en: A building where goods are made in large numbers with machines.
        zh: 用机器大量生产商品的地方。
        vi: Nơi dùng máy móc để sản xuất hàng hóa với số lượng lớn.
      equivalents: {zh: [工厂], vi: [nhà máy, xưởng]}
      examples:
        - en: Half the town works at the shoe factory.
          zh: 镇上一半的人都在那家鞋厂上班。
          vi: Một nửa dân thị trấn làm việc ở nhà máy giày.
  relations:
    collocation: [factory worker]
    related: [machine, product]
- headword: telephone number
  reading: ˈtɛləˌfoʊn ˌnʌmbɚ
  frequency_level: 3
  senses:
    - sense_key: number_to_call
      pos: phrase
      definitions:
        en: The digits that you dial to reach a particular phone.
        zh: 拨通某部电话要按的一串数字。
        vi: Dãy số cần bấm để gọi đến một máy điện thoại.
      equivalents: {zh: [电话号码], vi: [số điện thoại]}
      examples:
        - en: Write your telephone number on the luggage tag.
          zh: 把你的电话号码写在行李牌上。
          vi: Hãy ghi số điện thoại của bạn lên thẻ hành lý.
  relations:
    related: [telephone, number]
- headword: factory worker
  reading: ˈfæktəri ˌwɝkɚ
  frequency_level: 4
  senses:
    - sense_key: production_employee
      pos: phrase
      definitions:
        en: A person employed to make goods in a factory.
        zh: 在工厂里做产品的人。
        vi: Người làm ra hàng hóa trong nhà máy.
      equivalents: {zh: [工人], vi: [công nhân]}
      examples:
        - en: Many factory workers only go home once a year.
          zh: 很多工人一年只回一次家。
          vi: Nhiều công nhân mỗi năm chỉ về quê một lần.
  relations:
    related: [factory, worker]
- headword: laptop
  reading: ˈlæpˌtɑp
  frequency_level: 3
  senses:
    - sense_key: portable_computer
      pos: noun
      definitions:
        en: A computer that folds shut and is light enough to carry around.
        zh: 可以合上、方便随身携带的电脑。
        vi: Loại máy tính gập lại được, gọn nhẹ để mang theo.
      equivalents: {zh: [笔记本电脑], vi: [máy tính xách tay, laptop]}
      examples:
        - en: I spilled tea on my laptop and now it won't start.
          zh: 我把茶洒在笔记本电脑上，现在开不了机了。
          vi: Tôi làm đổ trà lên laptop, giờ máy không lên nữa.
  relations:
    collocation: [laptop charger]
    related: [computer, screen]
- headword: laptop charger
  reading: ˈlæpˌtɑp ˌtʃɑrdʒɚ
  frequency_level: 4
  senses:
    - sense_key: power_adapter
      pos: phrase
      definitions:
        en: The cable and adapter that power a portable computer.
        zh: 给笔记本电脑供电的线和适配器。
        vi: Bộ dây và cục nguồn cấp điện cho máy tính xách tay.
      equivalents: {zh: [电脑充电器], vi: [sạc laptop]}
      examples:
        - en: Did anyone find a laptop charger in the meeting room?
          zh: 有人在会议室捡到一个电脑充电器吗？
          vi: Có ai thấy cái sạc laptop trong phòng họp không?
  relations:
    related: [laptop, charge]
