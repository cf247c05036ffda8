- headword: client
  reading: ˈklaɪənt
  frequency_level: 3
  senses:
    - sense_key: service_customer
      pos: noun
      definitions:
        en: A person or company that pays a professional for work or advice.
        zh: 付钱请专业人士办事或提供意见的个人或公司。
        vi: Người hay công ty trả tiền để được làm dịch vụ hoặc tư vấn chuyên môn.
      equivalents: {zh: [客户], vi: [khách hàng]}
      examples:
        - en: The client wants the logo bigger again.
          zh: 客户又要求把标志放大。
          vi: Khách hàng lại muốn logo to hơn nữa.
  relations:
    collocation: [meet a client]
    synonym: [customer]
- headword: colleague
  reading: ˈkɑliɡ
  frequency_level: 3
  senses:
    - sense_key: coworker
      pos: noun
      definitions:
        en: A person who works in the same place as you.
        zh: 和自己在同一个单位工作的人。
        vi: Người làm việc cùng một nơi với mình.
      equivalents: {zh: [同事], vi: [đồng nghiệp]}
      examples:
        - en: My colleagues chipped in to buy me a crib.
          zh: 同事们凑钱给我买了一张婴儿床。
          vi: Các đồng nghiệp góp tiền mua tặng tôi một cái cũi cho em bé.
  relations:
    collocation: [former colleague]
    related: [staff, team, boss]
- headword: staff
  reading: stæf
  frequency_level: 2
  senses:
    - sense_key: employees
      pos: noun
      definitions:
        en: All the people who work for a business or organization.
        zh: 在一家企业或机构工作的全体人员。
        vi: Toàn bộ những người làm việc cho một doanh nghiệp hay tổ chức.
      equivalents: {zh: [员工, 工作人员], vi: [nhân viên, đội ngũ nhân viên]}
      examples:
        - en: The kitchen staff eat together before the restaurant opens.
          zh: 餐厅开门前，后厨的员工会一起吃饭。
          vi: Nhân viên bếp ăn cùng nhau trước giờ nhà hàng mở cửa.
  relations:
    collocation: [staff only]
    related: [worker, colleague, manager]
- headword: contract
  reading: ˈkɑnˌtrækt
  frequency_level: 3
  senses:
    - sense_key: agreement
      pos: noun
      definitions:
        en: A written agreement that both sides must follow by law.
        zh: 双方依法必须遵守的书面约定。
        vi: Bản thỏa thuận mà các bên phải tuân theo trước pháp luật.
      equivalents: {zh: [合同], vi: [hợp đồng]}
      examples:
        - en: My teaching contract ends in May.
          zh: 我的教学合同五月到期。
          vi: Hợp đồng giảng dạy của tôi hết hạn vào tháng Năm.
  relations:
    collocation: [sign a contract]
    related: [document, agree, law]
- headword: interview
  reading: ˈɪntɚˌvju
  frequency_level: 2
  senses:
    - sense_key: selection_meeting
      pos: noun
      definitions:
        en: A meeting where you answer questions to get a job, a visa or a place at a school.
        zh: 为求职、申请签证或入学而当面回答问题的考查。
        vi: Buổi gặp để trả lời câu hỏi khi xin việc, xin thị thực hay xin học.
      equivalents: {zh: [面试], vi: [buổi phỏng vấn]}
      examples:
        - en: Half of the interview was in English.
          zh: 面试有一半是用英语进行的。
          vi: Một nửa buổi phỏng vấn diễn ra bằng tiếng Anh.
    - sense_key: media_talk
      pos: noun
      definitions:
        en: A conversation in which a reporter asks someone questions.
        zh: 记者向某人提问的谈话。
        vi: Cuộc trò chuyện trong đó nhà báo đặt câu hỏi cho ai đó.
      equivalents: {zh: [采访, 访谈], vi: [cuộc phỏng vấn]}
      examples:
        - en: The author rarely gives interviews.
          zh: 这位作家很少接受采访。
          vi: Nhà văn này hiếm khi trả lời phỏng vấn.
    - sense_key: ask_questions
      pos: verb
      definitions:
        en: To ask someone questions for a job, a news story or research.
        zh: 为招聘、报道或研究而向某人提问。
        vi: Đặt câu hỏi cho ai để tuyển dụng, viết bài hay nghiên cứu.
      equivalents: {zh: [采访, 面试], vi: [phỏng vấn]}
      examples:
        - en: I interviewed my grandfather for a history project.
          zh: 为了做历史作业，我采访了爷爷。
          vi: Tôi phỏng vấn ông nội để làm bài tập lịch sử.
  relations:
    collocation: [job interview]
    related: [apply, hire, question]
- headword: career
  reading: kəˈrɪr
  frequency_level: 3
  senses:
    - sense_key: working_life
      pos: noun
      definitions:
        en: The work that a person does and advances in over many years.
        zh: 一个人多年从事并不断发展的工作。
        vi: Con đường công việc mà một người theo đuổi và tiến lên qua nhiều năm.
      equivalents: {zh: [事业, 职业生涯], vi: [sự nghiệp]}
      examples:
        - en: She began her career as a radio announcer.
          zh: 她的职业生涯是从当电台播音员开始的。
          vi: Bà khởi đầu sự nghiệp bằng nghề phát thanh viên.
  relations:
    collocation: [change careers]
    related: [job, work]
- headword: salary
  reading: ˈsæləri
  frequency_level: 3
  senses:
    - sense_key: regular_pay
      pos: noun
      definitions:
        en: The fixed amount of money that you are paid each month or year for your job.
        zh: 按月或按年领取的固定工作报酬。
        vi: Khoản tiền cố định được trả theo tháng hay năm cho công việc.
      equivalents: {zh: [工资, 薪水], vi: [lương]}
      examples:
        - en: He sends a third of his salary home to his parents.
          zh: 他把三分之一的工资寄回家给父母。
          vi: Anh ấy gửi một phần ba tiền lương về quê cho bố mẹ.
  relations:
    collocation: [starting salary]
    synonym: [pay]
    related: [earn]
- headword: earn
  reading: ɝn
  frequency_level: 2
  senses:
    - sense_key: get_money
      pos: verb
      definitions:
        en: To get money by working.
        zh: 通过工作得到钱。
        vi: Có được tiền nhờ làm việc.
      equivalents: {zh: [挣, 赚], vi: [kiếm, kiếm được]}
      examples:
        - en: Delivery drivers earn more on rainy days.
          zh: 外卖骑手下雨天挣得更多。
          vi: Ngày mưa, tài xế giao hàng kiếm được nhiều hơn.
    - sense_key: deserve
      pos: verb
      definitions:
        en: To get something good because your effort deserves it.
        zh: 靠自己的努力得到应得的东西。
        vi: Nhận được điều tốt một cách xứng đáng nhờ nỗ lực.
      equivalents: {zh: [赢得], vi: [giành được, xứng đáng có]}
      examples:
        - en: The new captain quickly earned the crew's respect.
          zh: 新船长很快就赢得了船员们的尊重。
          vi: Thuyền trưởng mới nhanh chóng giành được sự nể trọng của thủy thủ đoàn.
  relations:
    collocation: [earn a living]
    antonym: [spend]
    related: [salary, make money]
- headword: hire
  reading: ˈhaɪɚ
  frequency_level: 3
  senses:
    - sense_key: employ
      pos: verb
      definitions:
        en: To give someone a job, or pay someone to do a piece of work.
        zh: 录用某人，或花钱请人做事。
        vi: Nhận ai vào làm, hoặc trả tiền để ai làm một việc.
      equivalents: {zh: [雇用, 聘请], vi: [thuê, tuyển]}
      examples:
        - en: The farm hires fifty extra workers at harvest time.
          zh: 收获时节，农场会多雇五十名工人。
          vi: Vào vụ thu hoạch, nông trại thuê thêm năm mươi nhân công.
    - sense_key: rent
      pos: verb
      definitions:
        en: (British) To pay to use something for a short time.
        zh: （英式）付钱短期使用某物。
        vi: (Anh) Trả tiền để dùng thứ gì trong thời gian ngắn.
      equivalents: {zh: [租, 租用], vi: [thuê]}
      examples:
        - en: You can hire a rowing boat by the hour.
          zh: 小船可以按小时租。
          vi: Bạn có thể thuê thuyền chèo theo giờ.
  relations:
    collocation: [hire a lawyer]
    related: [job, interview, staff]
- headword: quit
  reading: kwɪt
  frequency_level: 3
  senses:
    - sense_key: leave_job
      pos: verb
      definitions:
        en: To leave a job or school by your own choice.
        zh: 自己决定离开工作岗位或学校。
        vi: Tự quyết định rời bỏ công việc hay trường học.
      equivalents: {zh: [辞职, 退出], vi: [nghỉ việc, bỏ]}
      examples:
        - en: Hoa quit her bank job to open a flower shop.
          zh: 阿花辞掉银行的工作，开了一家花店。
          vi: Hoa nghỉ việc ở ngân hàng để mở tiệm hoa.
    - sense_key: stop_doing
      pos: verb
      definitions:
        en: To stop doing something, especially something bad or annoying.
        zh: 不再做某事，多指不好或惹人烦的事。
        vi: Không làm việc gì nữa, nhất là việc xấu hay gây khó chịu.
      equivalents: {zh: [停止, 戒], vi: [thôi, bỏ]}
      examples:
        - en: Quit teasing your little brother!
          zh: 别再逗你弟弟了！
          vi: Thôi đừng trêu em nữa!
  relations:
    collocation: [quit smoking]
    synonym: [give up, stop]
    related: [retire]
- headword: retire
  reading: rɪˈtaɪɚ
  frequency_level: 3
  senses:
    - sense_key: end_working_life
      pos: verb
      definitions:
        en: To stop working for good, usually because of your age.
        zh: 通常因为到了一定年龄而不再工作。
        vi: Thôi làm việc hẳn, thường là vì đã đến tuổi.
      equivalents: {zh: [退休], vi: [nghỉ hưu, về hưu]}
      examples:
        - en: When I retire, I'm going to grow orchids.
          zh: 等我退休了，我要去养兰花。
          vi: Khi nào về hưu, tôi sẽ trồng phong lan.
    - sense_key: leave_sport
      pos: verb
      definitions:
        en: To stop playing a sport as a profession.
        zh: 运动员结束职业生涯。
        vi: Thôi thi đấu thể thao chuyên nghiệp.
      equivalents: {zh: [退役], vi: [giải nghệ]}
      examples:
        - en: A knee injury forced the goalkeeper to retire.
          zh: 膝伤迫使这名守门员退役了。
          vi: Chấn thương đầu gối buộc thủ môn này phải giải nghệ.
  relations:
    collocation: [retire early]
    related: [quit, career, old age]
- headword: apply
  reading: əˈplaɪ
  frequency_level: 2
  senses:
    - sense_key: request
      pos: verb
      definitions:
        en: To ask formally, usually in writing, for a job, a place or permission.
        zh: 正式提出请求，以获得工作、名额或许可。
        vi: Chính thức đề nghị, thường bằng đơn từ, để có việc làm, chỗ học hay giấy phép.
      equivalents: {zh: [申请], vi: [nộp đơn, ứng tuyển]}
      examples:
        - en: I applied to five colleges and got into two.
          zh: 我申请了五所大学，被两所录取了。
          vi: Tôi nộp đơn vào năm trường đại học và đỗ hai trường.
    - sense_key: be_relevant
      pos: verb
      definitions:
        en: To be true for, or have an effect on, a person or situation.
        zh: 对某人或某种情况有效。
        vi: Có hiệu lực đối với một người hay một trường hợp.
      equivalents: {zh: [适用], vi: [áp dụng]}
      examples:
        - en: The helmet law applies to passengers too.
          zh: 戴头盔的规定对乘客也适用。
          vi: Quy định đội mũ bảo hiểm áp dụng cho cả người ngồi sau.
    - sense_key: put_to_use
      pos: verb
      definitions:
        en: To use knowledge or a method in a real situation.
        zh: 把知识或方法用到实际中。
        vi: Đem kiến thức hay phương pháp dùng vào thực tế.
      equivalents: {zh: [运用, 应用], vi: [vận dụng]}
      examples:
        - en: The internship let me apply what I learned in class.
          zh: 实习让我有机会运用课上学到的知识。
          vi: Kỳ thực tập giúp tôi vận dụng những gì đã học trên lớp.
    - sense_key: spread_on
      pos: verb
      definitions:
        en: To spread something such as cream or paint on a surface.
        zh: 把药膏、油漆等抹在表面上。
        vi: Phết kem, sơn hay thứ tương tự lên bề mặt.
      equivalents: {zh: [涂, 涂抹], vi: [bôi, thoa]}
      examples:
        - en: Apply sunscreen twenty minutes before swimming.
          zh: 游泳前二十分钟涂好防晒霜。
          vi: Thoa kem chống nắng hai mươi phút trước khi bơi.
  relations:
    collocation: [apply for]
    related: [form, interview, use]
- headword: manage
  reading: ˈmænɪdʒ
  frequency_level: 2
  senses:
    - sense_key: succeed
      pos: verb
      definitions:
        en: To succeed in doing or dealing with something difficult.
        zh: 想办法做成或处理好困难的事。
        vi: Tìm được cách làm xong hay đối phó với việc khó.
      equivalents: {zh: [设法做到, 应付], vi: [xoay xở, làm được]}
      examples:
        - en: How did you manage to get tickets for the final?
          zh: 你是怎么弄到决赛门票的？
          vi: Cậu xoay xở thế nào mà có được vé trận chung kết vậy?
    - sense_key: be_in_charge
      pos: verb
      definitions:
        en: To control and organize a business, a team, time or money.
        zh: 负责并安排企业、团队、时间或金钱。
        vi: Điều hành, sắp xếp một doanh nghiệp, đội nhóm, thời gian hay tiền bạc.
      equivalents: {zh: [管理, 经营], vi: [quản lý]}
      examples:
        - en: My aunt manages a small hotel in Hue.
          zh: 我姑姑在顺化管理一家小酒店。
          vi: Cô tôi quản lý một khách sạn nhỏ ở Huế.
  relations:
    collocation: [manage money]
    related: [manager, in charge]
- headword: shift
  reading: ʃɪft
  frequency_level: 3
  senses:
    - sense_key: work_period
      pos: noun
      definitions:
        en: One of the set periods that people work in a place that stays open for long hours.
        zh: 轮流工作时每批人上班的固定时段。
        vi: Khoảng thời gian làm việc cố định ở nơi mọi người thay phiên nhau.
      equivalents: {zh: [班, 班次], vi: [ca, ca làm]}
      examples:
        - en: Could you swap shifts with me on Saturday?
          zh: 星期六你能跟我换个班吗？
          vi: Thứ Bảy cậu đổi ca cho tớ được không?
    - sense_key: move
      pos: verb
      definitions:
        en: To move a little, or change from one position or direction to another.
        zh: 稍微挪动，或改变位置、方向。
        vi: Dời đi một chút, hoặc đổi vị trí hay hướng.
      equivalents: {zh: [移动, 转变], vi: [xê dịch, chuyển]}
      examples:
        - en: The boxes shifted when the van turned the corner.
          zh: 货车转弯时，箱子移了位。
          vi: Mấy thùng hàng bị xê dịch khi xe ôm cua.
  relations:
    collocation: [night shift]
    related: [schedule, work, move]
- headword: schedule
  reading: ˈskɛdʒul
  frequency_level: 2
  senses:
    - sense_key: plan
      pos: noun
      definitions:
        en: A plan of what must be done and when.
        zh: 对什么时间做什么事的安排。
        vi: Bản sắp xếp việc gì làm vào lúc nào.
      equivalents: {zh: [日程, 时间安排], vi: [lịch, lịch trình]}
      examples:
        - en: My schedule is packed until Wednesday.
          zh: 星期三之前我的日程都排满了。
          vi: Lịch của tôi kín đến tận thứ Tư.
    - sense_key: timetable
      pos: noun
      definitions:
        en: A list of the times of buses, trains or classes.
        zh: 列出班车、列车或课程时间的表。
        vi: Bảng ghi giờ tàu xe chạy hoặc giờ học.
      equivalents: {zh: [时刻表, 课程表], vi: [bảng giờ, thời khóa biểu]}
      examples:
        - en: According to the schedule, the last boat leaves at six.
          zh: 按时刻表，末班船六点开。
          vi: Theo bảng giờ thì chuyến tàu cuối rời bến lúc sáu giờ.
    - sense_key: set_time
      pos: verb
      definitions:
        en: To arrange for something to happen at a certain time.
        zh: 把某事定在某个时间进行。
        vi: Định thời gian cho một việc diễn ra.
      equivalents: {zh: [安排], vi: [lên lịch, xếp lịch]}
      examples:
        - en: The operation is scheduled for tomorrow morning.
          zh: 手术安排在明天上午。
          vi: Ca mổ được xếp lịch vào sáng mai.
  relations:
    collocation: [behind schedule]
    related: [plan, deadline, appointment]
- headword: deadline
  reading: ˈdɛdˌlaɪn
  frequency_level: 3
  senses:
    - sense_key: time_limit
      pos: noun
      definitions:
        en: The time by which something must be finished or handed in.
        zh: 某事必须完成或提交的最晚时间。
        vi: Thời điểm muộn nhất phải làm xong hoặc nộp thứ gì.
      equivalents: {zh: [截止日期, 最后期限], vi: [hạn chót, thời hạn]}
      examples:
        - en: The professor moved the essay deadline to Monday.
          zh: 教授把论文的截止日期改到了星期一。
          vi: Giáo sư dời hạn chót nộp bài luận sang thứ Hai.
  relations:
    collocation: [meet the deadline]
    related: [schedule, finish]
- headword: appointment
  reading: əˈpɔɪntmənt
  frequency_level: 3
  senses:
    - sense_key: arranged_meeting
      pos: noun
      definitions:
        en: An arrangement to see someone such as a doctor at a set time.
        zh: 事先定好时间与医生等人见面的安排。
        vi: Việc định trước giờ để gặp ai đó, như bác sĩ.
      equivalents: {zh: [预约], vi: [cuộc hẹn, lịch hẹn]}
      examples:
        - en: My appointment was at two, and it's almost three now.
          zh: 我预约的是两点，现在都快三点了。
          vi: Tôi có hẹn lúc hai giờ mà giờ đã gần ba giờ rồi.
  relations:
    collocation: [make an appointment]
    related: [meeting, schedule]
- headword: cancel
  reading: ˈkænsəl
  frequency_level: 3
  senses:
    - sense_key: call_off
      pos: verb
      definitions:
        en: To say that something planned or ordered will not happen or is no longer wanted.
        zh: 使原定的活动不再进行，或不再要已订的东西。
        vi: Bỏ một việc đã định hoặc thôi không lấy thứ đã đặt.
      equivalents: {zh: [取消], vi: [hủy]}
      examples:
        - en: They canceled the fireworks because of the wind.
          zh: 因为风大，烟花表演取消了。
          vi: Người ta hủy buổi bắn pháo hoa vì gió lớn.
  relations:
    collocation: [cancel an order]
    related: [delay, put off]
- headword: delay
  reading: dɪˈleɪ
  frequency_level: 3
  senses:
    - sense_key: make_late
      pos: verb
      definitions:
        en: To make something happen later than planned.
        zh: 使事情比原定的时间晚发生。
        vi: Làm cho việc gì diễn ra muộn hơn dự định.
      equivalents: {zh: [推迟, 延误], vi: [hoãn, làm chậm]}
      examples:
        - en: Snow delayed our train by three hours.
          zh: 大雪使我们的火车延误了三个小时。
          vi: Tuyết rơi làm chuyến tàu của chúng tôi chậm ba tiếng.
    - sense_key: waiting_time
      pos: noun
      definitions:
        en: Extra time that you must wait because something is late.
        zh: 事情没有按时进行而多出来的等待。
        vi: Khoảng thời gian phải chờ thêm vì việc gì bị muộn.
      equivalents: {zh: [延误, 耽搁], vi: [sự chậm trễ]}
      examples:
        - en: After a short delay, the ceremony began.
          zh: 耽搁了一小会儿之后，典礼开始了。
          vi: Buổi lễ bị trễ một lúc rồi mới bắt đầu.
  relations:
    collocation: [without delay]
    synonym: [put off]
    related: [late, cancel]
- headword: available
  reading: əˈveɪləbəl
  frequency_level: 2
  senses:
    - sense_key: obtainable
      pos: adjective
      definitions:
        en: Ready to be bought, used or found.
        zh: 可以买到、使用或找到的。
        vi: Có thể mua, dùng hay tìm được ngay.
      equivalents: {zh: [可用的, 有货], vi: [có sẵn, còn]}
      examples:
        - en: Is this backpack available in black?
          zh: 这款背包有黑色的吗？
          vi: Ba lô này có sẵn màu đen không?
    - sense_key: not_busy
      pos: adjective
      definitions:
        en: Having time to talk, meet or work.
        zh: 有时间交谈、见面或工作的。
        vi: Có thời gian để nói chuyện, gặp gỡ hay làm việc.
      equivalents: {zh: [有空], vi: [rảnh]}
      examples:
        - en: Our interpreter is only available in the mornings.
          zh: 我们的翻译只有上午有空。
          vi: Phiên dịch viên của chúng tôi chỉ rảnh buổi sáng.
  relations:
    collocation: [widely available]
    synonym: [free]
    antonym: [busy]
- headword: form
  reading: fɔrm
  frequency_level: 2
  senses:
    - sense_key: document
      pos: noun
      definitions:
        en: A document with spaces where you write information.
        zh: 留有空格供人填写信息的文件。
        vi: Giấy tờ có chỗ trống để điền thông tin.
      equivalents: {zh: [表格], vi: [mẫu đơn, tờ khai]}
      examples:
        - en: I wrote my name in the wrong box. May I have a new form?
          zh: 我把名字填错格了，能再给我一张表吗？
          vi: Tôi ghi tên nhầm ô rồi. Cho tôi xin tờ khai khác được không?
    - sense_key: kind
      pos: noun
      definitions:
        en: One type of something, or one way in which it appears.
        zh: 事物的一种类型或表现出来的样子。
        vi: Một loại hay một cách biểu hiện của sự vật.
      equivalents: {zh: [形式, 方式], vi: [hình thức, dạng]}
      examples:
        - en: Water puppetry is a very old form of theater.
          zh: 水上木偶戏是一种非常古老的戏剧形式。
          vi: Múa rối nước là một hình thức sân khấu rất lâu đời.
    - sense_key: word_form
      pos: noun
      definitions:
        en: One of the ways a word is written or said to show tense, number or other grammar.
        zh: 一个词为表示时态、单复数等而变成的某种写法或读法。
        vi: Một trong những cách viết hay đọc của một từ để thể hiện thì, số hoặc ý nghĩa ngữ pháp khác.
      equivalents: {zh: [形式, 词形], vi: [dạng]}
      examples:
        - en: What's the plural form of "mouse"?
          zh: mouse 的复数形式是什么？
          vi: Dạng số nhiều của "mouse" là gì?
    - sense_key: create
      pos: verb
      definitions:
        en: To start to exist, or to make something by bringing parts or people together.
        zh: 逐渐产生，或把各部分、一些人合成一个整体。
        vi: Bắt đầu xuất hiện, hoặc hợp các phần, các cá nhân lại thành một.
      equivalents: {zh: [形成, 组成], vi: [hình thành, lập]}
      examples:
        - en: The four classmates formed a band.
          zh: 四个同班同学组了一支乐队。
          vi: Bốn người bạn cùng lớp lập một ban nhạc.
  relations:
    collocation: [application form]
    related: [document, fill out, type]
- headword: document
  reading: ˈdɑkjəmənt
  frequency_level: 3
  senses:
    - sense_key: official_paper
      pos: noun
      definitions:
        en: A paper that gives official information or proof.
        zh: 记载正式信息或用作证明的书面材料。
        vi: Văn bản ghi thông tin chính thức hoặc dùng làm bằng chứng.
      equivalents: {zh: [文件, 证件], vi: [giấy tờ, tài liệu]}
      examples:
        - en: What documents do we need to register our marriage?
          zh: 登记结婚需要哪些证件？
          vi: Đăng ký kết hôn cần những giấy tờ gì?
    - sense_key: text_file
      pos: noun
      definitions:
        en: A piece of writing stored on a computer.
        zh: 保存在电脑里的文字材料。
        vi: Bài viết được lưu trên máy tính.
      equivalents: {zh: [文档], vi: [tài liệu, văn bản]}
      examples:
        - en: Three people are editing this document at once.
          zh: 有三个人在同时编辑这个文档。
          vi: Có ba người đang cùng lúc sửa tài liệu này.
  relations:
    collocation: [original document]
    related: [file, paper, form]
- headword: file
  reading: faɪl
  frequency_level: 3
  senses:
    - sense_key: computer_data
      pos: noun
      definitions:
        en: A set of data stored under one name on a computer.
        zh: 电脑里以一个名称保存的一组数据。
        vi: Tập dữ liệu được lưu dưới một cái tên trong máy tính.
      equivalents: {zh: [文件], vi: [tệp, tập tin]}
      examples:
        - en: The video file is too big to send by email.
          zh: 这个视频文件太大，没法用邮件发。
          vi: Tệp video này nặng quá, không gửi qua email được.
    - sense_key: records
      pos: noun
      definitions:
        en: A collection of papers or information about one person or subject.
        zh: 关于某人或某事的一套资料。
        vi: Tập giấy tờ, thông tin về một người hay một vụ việc.
      equivalents: {zh: [档案], vi: [hồ sơ]}
      examples:
        - en: Your file says you're allergic to penicillin.
          zh: 您的档案上写着对青霉素过敏。
          vi: Hồ sơ của anh ghi là anh dị ứng với penicillin.
    - sense_key: submit
      pos: verb
      definitions:
        en: To hand in a report or request officially.
        zh: 把报告或申请正式交给有关部门。
        vi: Chính thức gửi báo cáo hay đơn từ cho cơ quan có trách nhiệm.
      equivalents: {zh: [提交, 申报], vi: [nộp, đệ đơn]}
      examples:
        - en: The tenants filed a complaint with the city.
          zh: 租户们向市政府提交了投诉信。
          vi: Những người thuê nhà đã nộp đơn khiếu nại lên thành phố.
  relations:
    collocation: [attach a file]
    related: [document, computer]
- headword: copy
  reading: ˈkɑpi
  frequency_level: 2
  senses:
    - sense_key: duplicate
      pos: noun
      definitions:
        en: Something made to be exactly like another thing.
        zh: 照原样做出来的东西。
        vi: Thứ được làm giống hệt bản gốc.
      equivalents: {zh: [副本, 复印件, 复制品], vi: [bản sao]}
      examples:
        - en: The painting in the lobby is only a copy.
          zh: 大厅里那幅画只是复制品。
          vi: Bức tranh ở sảnh chỉ là bản sao.
    - sense_key: make_duplicate
      pos: verb
      definitions:
        en: To make another text, file or picture that is the same as the first.
        zh: 照原样再做出一份文字、文件或图片。
        vi: Tạo thêm một bản giống hệt của văn bản, tệp hay hình ảnh.
      equivalents: {zh: [复制, 抄写], vi: [sao chép, chép]}
      examples:
        - en: Copy the link and paste it into the chat.
          zh: 复制链接，粘贴到聊天框里。
          vi: Sao chép đường dẫn rồi dán vào khung trò chuyện.
    - sense_key: imitate
      pos: verb
      definitions:
        en: To do what someone else does, or use their work as your own.
        zh: 学别人的样子做，或把别人的成果当成自己的。
        vi: Làm theo người khác, hoặc lấy bài của họ làm của mình.
      equivalents: {zh: [模仿, 抄袭], vi: [bắt chước, chép bài]}
      examples:
        - en: My niece copies everything her big sister does.
          zh: 我的小侄女什么都学她姐姐。
          vi: Cháu gái tôi thấy chị làm gì cũng bắt chước.
    - sense_key: single_book
      pos: noun
      definitions:
        en: One book or newspaper out of the many that were printed.
        zh: 印出来的许多书报中的一本或一份。
        vi: Một cuốn sách hay tờ báo trong số nhiều bản được in.
      equivalents: {zh: [册, 份], vi: [bản, cuốn]}
      examples:
        - en: Her first cookbook sold a million copies.
          zh: 她的第一本食谱卖了一百万册。
          vi: Cuốn sách nấu ăn đầu tay của bà bán được một triệu bản.
  relations:
    collocation: [make a copy]
    related: [print, document]
- headword: printer
  reading: ˈprɪntɚ
  frequency_level: 3
  senses:
    - sense_key: machine
      pos: noun
      definitions:
        en: A machine that puts text or pictures from a computer onto paper.
        zh: 把电脑里的文字或图片印到纸上的机器。
        vi: Thiết bị đưa chữ hay hình từ máy tính lên giấy.
      equivalents: {zh: [打印机], vi: [máy in]}
      examples:
        - en: Why does the printer always jam when I'm in a rush?
          zh: 为什么我一着急，打印机就卡纸？
          vi: Sao cứ lúc tôi vội là máy in lại kẹt giấy nhỉ?
  relations:
    collocation: [color printer]
    related: [print, paper, computer]
- headword: download
  reading: ˈdaʊnˌloʊd
  frequency_level: 3
  senses:
    - sense_key: get_data
      pos: verb
      definitions:
        en: To copy something from the internet onto your phone or computer.
        zh: 把网上的内容复制到自己的手机或电脑里。
        vi: Chép dữ liệu từ trên mạng vào điện thoại hay máy tính của mình.
      equivalents: {zh: [下载], vi: [tải xuống, tải về]}
      examples:
        - en: I downloaded two movies to watch on the plane.
          zh: 我下载了两部电影，准备在飞机上看。
          vi: Tôi tải về hai bộ phim để xem trên máy bay.
    - sense_key: transfer
      pos: noun
      definitions:
        en: The act of copying something from the internet, or the file that is copied.
        zh: 从网上复制内容的过程，或复制下来的文件。
        vi: Việc chép dữ liệu từ mạng về máy, hoặc tệp được chép về.
      equivalents: {zh: [下载, 下载的文件], vi: [lượt tải, bản tải về]}
      examples:
        - en: The download stopped at ninety-nine percent.
          zh: 下载到百分之九十九就停了。
          vi: Tải đến chín mươi chín phần trăm thì dừng.
  relations:
    collocation: [download an app]
    related: [internet, file]
- headword: app
  reading: æp
  frequency_level: 2
  senses:
    - sense_key: program
      pos: noun
      definitions:
        en: A program that you use on a phone, tablet or computer.
        zh: 在手机、平板或电脑上使用的程序。
        vi: Chương trình dùng trên điện thoại, máy tính bảng hay máy tính.
      equivalents: {zh: [应用, 应用程序], vi: [ứng dụng]}
      examples:
        - en: The app says our driver is two minutes away.
          zh: 应用上显示司机还有两分钟就到。
          vi: Ứng dụng báo hai phút nữa tài xế tới.
  relations:
    collocation: [download an app]
    related: [phone, website]
- headword: online
  reading: ˌɑnˈlaɪn
  frequency_level: 2
  senses:
    - sense_key: by_internet
      pos: adverb
      definitions:
        en: On or by means of the internet.
        zh: 在互联网上，或通过互联网。
        vi: Ở trên hoặc thông qua mạng internet.
      equivalents: {zh: [在网上], vi: [trên mạng, qua mạng]}
      examples:
        - en: My sister and her husband met online.
          zh: 我姐姐和姐夫是在网上认识的。
          vi: Chị tôi và anh rể quen nhau qua mạng.
    - sense_key: connected
      pos: adjective
      definitions:
        en: Connected to the internet, or provided through it.
        zh: 连着互联网的，或通过互联网提供的。
        vi: Đang kết nối với internet, hoặc được cung cấp qua internet.
      equivalents: {zh: [在线, 线上], vi: [trực tuyến]}
      examples:
        - en: She runs an online store from her bedroom.
          zh: 她在自己的卧室里经营一家网店。
          vi: Cô ấy điều hành một cửa hàng trực tuyến ngay trong phòng ngủ.
  relations:
    collocation: [online banking, buy online, online course]
    related: [internet, website]
- headword: text
  reading: tɛkst
  frequency_level: 2
  senses:
    - sense_key: phone_message
      pos: noun
      definitions:
        en: A short written message sent from one phone to another.
        zh: 用手机发送的简短文字信息。
        vi: Đoạn chữ ngắn gửi từ điện thoại này sang điện thoại khác.
      equivalents: {zh: [短信], vi: [tin nhắn]}
      examples:
        - en: Oops, I sent that text to my boss by mistake.
          zh: 糟了，我把那条短信错发给老板了。
          vi: Thôi chết, tôi gửi nhầm tin nhắn đó cho sếp rồi.
    - sense_key: send_message
      pos: verb
      definitions:
        en: To send someone a written message by phone.
        zh: 用手机给人发送文字信息。
        vi: Dùng điện thoại gửi vài dòng chữ cho ai.
      equivalents: {zh: [发短信], vi: [nhắn tin]}
      examples:
        - en: He was texting and walked straight into a pole.
          zh: 他边走边发短信，一头撞上了电线杆。
          vi: Cậu ta mải nhắn tin nên đâm sầm vào cột điện.
    - sense_key: written_words
      pos: noun
      definitions:
        en: Written words, or a piece of writing that you read or study.
        zh: 写出来的字句，或供阅读、学习的文章。
        vi: Phần chữ viết, hoặc một bài để đọc hay học.
      equivalents: {zh: [文字, 文本, 课文], vi: [văn bản, bài đọc]}
      examples:
        - en: Underline all the verbs in the text.
          zh: 在课文里所有的动词下面画线。
          vi: Gạch chân tất cả các động từ trong bài đọc.
  relations:
    collocation: [text message, text back]
    synonym: [message]
    related: [write]
- headword: account
  reading: əˈkaʊnt
  frequency_level: 2
  senses:
    - sense_key: bank
      pos: noun
      definitions:
        en: An arrangement with a bank to keep your money there.
        zh: 在银行开立的、用来存取钱款的户头。
        vi: Hồ sơ mở tại ngân hàng để gửi, rút và chuyển tiền.
      equivalents: {zh: [账户], vi: [tài khoản]}
      examples:
        - en: The money should reach your account by Friday.
          zh: 钱应该会在星期五之前到您的账户。
          vi: Chậm nhất thứ Sáu tiền sẽ vào tài khoản của chị.
    - sense_key: login
      pos: noun
      definitions:
        en: The name, password and details that let you use a website or app.
        zh: 使用网站或应用所需的用户名、密码等个人资料。
        vi: Tên, mật khẩu và thông tin để sử dụng một trang web hay ứng dụng.
      equivalents: {zh: [账号], vi: [tài khoản]}
      examples:
        - en: I deleted my account because I was spending too much time on it.
          zh: 我在那上面花的时间太多，就把账号注销了。
          vi: Tôi xóa tài khoản vì tốn quá nhiều thời gian vào đó.
    - sense_key: description
      pos: noun
      definitions:
        en: A spoken or written description of what happened.
        zh: 对事情经过的口头或书面说明。
        vi: Lời nói hay bài viết thuật lại việc đã xảy ra.
      equivalents: {zh: [叙述, 说法], vi: [lời kể, bản tường thuật]}
      examples:
        - en: The two drivers gave very different accounts of the crash.
          zh: 两名司机对这起事故的说法大不相同。
          vi: Lời kể của hai tài xế về vụ va chạm khác hẳn nhau.
  relations:
    collocation: [bank account, open an account, take into account]
    related: [bank, password]
- headword: receipt
  reading: rɪˈsit
  frequency_level: 3
  senses:
    - sense_key: proof_of_payment
      pos: noun
      definitions:
        en: A paper or message that shows what you have paid for.
        zh: 证明已经付款的单据。
        vi: Giấy hay thông báo xác nhận mình đã trả tiền.
      equivalents: {zh: [收据, 小票], vi: [hóa đơn, biên lai]}
      examples:
        - en: The receipt shows three beers, but we only had two.
          zh: 小票上写着三瓶啤酒，可我们只喝了两瓶。
          vi: Hóa đơn ghi ba chai bia, nhưng chúng tôi chỉ uống hai.
  relations:
    collocation: [keep the receipt]
    related: [bill, refund, pay]
- headword: refund
  reading: ˈriˌfʌnd
  frequency_level: 3
  senses:
    - sense_key: money_back
      pos: noun
      definitions:
        en: Money that is given back to you when you return or cancel something.
        zh: 退货或取消服务后还给顾客的钱。
        vi: Khoản tiền được trả lại khi trả hàng hay hủy dịch vụ.
      equivalents: {zh: [退款], vi: [tiền hoàn lại]}
      examples:
        - en: Would you like an exchange or a refund?
          zh: 您想换货还是退款？
          vi: Chị muốn đổi hàng hay lấy lại tiền ạ?
    - sense_key: give_money_back
      pos: verb
      reading: rɪˈfʌnd
      definitions:
        en: To give someone back the money that they paid.
        zh: 把别人付过的钱还回去。
        vi: Trả lại cho ai số tiền họ đã thanh toán.
      equivalents: {zh: [退还, 退款], vi: [hoàn tiền, hoàn lại]}
      examples:
        - en: The seller agreed to refund the shipping cost.
          zh: 卖家同意退还运费。
          vi: Người bán đồng ý hoàn lại phí vận chuyển.
  relations:
    collocation: [full refund]
    related: [receipt, return, pay back]
- headword: discount
  reading: ˈdɪsˌkaʊnt
  frequency_level: 3
  senses:
    - sense_key: price_cut
      pos: noun
      definitions:
        en: An amount taken off the usual price.
        zh: 从原价里减去的部分。
        vi: Phần tiền được bớt so với giá thường.
      equivalents: {zh: [折扣, 优惠], vi: [giảm giá, chiết khấu]}
      examples:
        - en: Do I get a discount if I buy a dozen?
          zh: 买一打有折扣吗？
          vi: Tôi mua cả tá thì có được giảm giá không?
  relations:
    collocation: [student discount]
    related: [sale, price, cheap]
- headword: sale
  reading: seɪl
  frequency_level: 2
  senses:
    - sense_key: low_price_period
      pos: noun
      definitions:
        en: A time when a store sells things for less than usual.
        zh: 商店以低于平时的价格卖东西的活动。
        vi: Dịp cửa hàng bán rẻ hơn bình thường.
      equivalents: {zh: [促销, 特卖], vi: [đợt giảm giá]}
      examples:
        - en: I'm waiting for the year-end sale to buy a fridge.
          zh: 我打算等年底促销再买冰箱。
          vi: Tôi đợi đợt giảm giá cuối năm rồi mới mua tủ lạnh.
    - sense_key: selling
      pos: noun
      definitions:
        en: The act of giving something to someone in exchange for money.
        zh: 拿东西换钱的行为。
        vi: Việc đổi hàng hóa lấy tiền.
      equivalents: {zh: [出售, 销售], vi: [việc bán]}
      examples:
        - en: The sale of alcohol to minors is illegal.
          zh: 向未成年人出售酒类是违法的。
          vi: Việc bán rượu bia cho người chưa thành niên là phạm pháp.
    - sense_key: amount_sold
      pos: noun
      definitions:
        en: In the plural, the amount that a business sells.
        zh: 用复数时，指企业卖出商品的数量或金额。
        vi: Ở số nhiều, chỉ lượng hàng mà doanh nghiệp bán được.
      equivalents: {zh: [销量, 销售额], vi: [doanh số]}
      examples:
        - en: Sales of electric bikes keep rising.
          zh: 电动自行车的销量在持续上升。
          vi: Doanh số xe đạp điện liên tục tăng.
  relations:
    collocation: [on sale, for sale]
    related: [sell, discount]
- headword: tax
  reading: tæks
  frequency_level: 2
  senses:
    - sense_key: government_payment
      pos: noun
      definitions:
        en: Money that people and businesses must pay to the government.
        zh: 个人和企业必须向政府缴纳的钱。
        vi: Khoản tiền người dân và doanh nghiệp phải nộp cho nhà nước.
      equivalents: {zh: [税], vi: [thuế]}
      examples:
        - en: With tax, that comes to twenty-one dollars.
          zh: 加上税一共二十一美元。
          vi: Tính cả thuế là hai mươi mốt đô la.
  relations:
    collocation: [income tax]
    related: [fee, government]
- headword: fee
  reading: fi
  frequency_level: 3
  senses:
    - sense_key: payment
      pos: noun
      definitions:
        en: Money paid for a service, or to enter or join something.
        zh: 为得到服务、进入场所或参加活动而付的钱。
        vi: Tiền trả cho một dịch vụ, hoặc để vào cửa hay tham gia việc gì.
      equivalents: {zh: [费, 费用], vi: [phí, lệ phí]}
      examples:
        - en: My bank charges a fee for transfers abroad.
          zh: 我开户的那家银行办理境外转账要收手续费。
          vi: Ngân hàng tôi dùng có thu phí khi chuyển tiền ra nước ngoài.
  relations:
    collocation: [entrance fee]
    synonym: [charge]
    related: [cost, price]
- headword: insurance
  reading: ɪnˈʃʊrəns
  frequency_level: 3
  senses:
    - sense_key: protection
      pos: noun
      definitions:
        en: An arrangement in which you pay a company, and it pays your costs if something bad happens.
        zh: 向公司缴费，出事时由它赔付损失的一种保障。
        vi: Hình thức đóng tiền cho một công ty để được chi trả khi gặp rủi ro.
      equivalents: {zh: [保险], vi: [bảo hiểm]}
      examples:
        - en: Luckily, our insurance paid for the new roof.
          zh: 幸好换屋顶的钱是保险赔的。
          vi: May mà bảo hiểm trả tiền làm lại mái nhà cho chúng tôi.
  relations:
    collocation: [travel insurance, health insurance, insurance company]
    related: [accident, protect]
- headword: afford
  reading: əˈfɔrd
  frequency_level: 3
  senses:
    - sense_key: have_enough_money
      pos: verb
      definitions:
        en: To have enough money for something, usually used with "can" or "can't".
        zh: 有足够的钱买某物或做某事，常与 can 或 can't 连用。
        vi: Có đủ khả năng chi trả, thường đi với "can" hoặc "can't".
      equivalents: {zh: [买得起, 负担得起], vi: [đủ tiền, kham nổi]}
      examples:
        - en: How can a student afford a car like that?
          zh: 一个学生怎么买得起那样的车？
          vi: Sinh viên mà sao đủ tiền mua chiếc xe như thế nhỉ?
    - sense_key: risk
      pos: verb
      definitions:
        en: To be able to let something happen without serious harm.
        zh: 能承受某事发生而不至于有严重后果。
        vi: Có thể để việc gì xảy ra mà không bị thiệt hại nặng.
      equivalents: {zh: [承受得起, 经得起], vi: [chịu nổi, kham nổi]}
      examples:
        - en: The team can't afford to lose another match.
          zh: 这支球队再也输不起了。
          vi: Đội bóng không được phép để thua thêm trận nào nữa.
  relations:
    collocation: [can't afford]
    related: [expensive, pay]
- headword: owe
  reading: oʊ
  frequency_level: 3
  senses:
    - sense_key: be_in_debt
      pos: verb
      definitions:
        en: To have to pay money back to someone.
        zh: 有钱还没有还给或付给别人。
        vi: Có khoản tiền còn phải trả cho ai.
      equivalents: {zh: [欠], vi: [nợ]}
      examples:
        - en: How much do I owe you for the groceries?
          zh: 买菜的钱我该给你多少？
          vi: Tớ còn nợ cậu bao nhiêu tiền đi chợ?
    - sense_key: feel_obliged
      pos: verb
      definitions:
        en: To feel that you should give someone thanks, help or an apology.
        zh: 觉得应该向某人道谢、回报或道歉。
        vi: Thấy mình cần cảm ơn, đền đáp hay xin lỗi ai.
      equivalents: {zh: [欠, 亏欠], vi: [nợ, mang ơn]}
      examples:
        - en: You were right, and I owe you an apology.
          zh: 你是对的，我该向你道歉。
          vi: Cậu nói đúng, tớ nợ cậu một lời xin lỗi.
  relations:
    collocation: [I owe you one]
    related: [borrow, lend, pay back]
- headword: waste
  reading: weɪst
  frequency_level: 2
  senses:
    - sense_key: use_badly
      pos: verb
      definitions:
        en: To use more of something than you need, or use it for nothing useful.
        zh: 用得超过需要，或用在没有价值的地方。
        vi: Dùng quá mức cần thiết hoặc dùng vào việc vô ích.
      equivalents: {zh: [浪费], vi: [lãng phí, phí]}
      examples:
        - en: People waste a lot of food at buffets.
          zh: 人们吃自助餐时会浪费很多食物。
          vi: Đi ăn tiệc tự chọn, người ta lãng phí rất nhiều thức ăn.
    - sense_key: poor_use
      pos: noun
      definitions:
        en: A bad use of something valuable.
        zh: 有价值的东西没有得到好好利用的情况。
        vi: Việc dùng thứ có giá trị một cách uổng phí.
      equivalents: {zh: [浪费], vi: [sự lãng phí]}
      examples:
        - en: You only wore that dress once? What a waste!
          zh: 那条裙子你只穿过一次？太浪费了！
          vi: Cái váy đó cậu mặc có một lần thôi á? Phí thế!
    - sense_key: unwanted_material
      pos: noun
      definitions:
        en: Material that is left over and thrown away.
        zh: 剩下来要丢掉的东西。
        vi: Những thứ thừa ra và bị bỏ đi.
      equivalents: {zh: [废物, 废料], vi: [chất thải, rác thải]}
      examples:
        - en: The factory was fined for dumping waste in the river.
          zh: 这家工厂因为往河里倾倒废料被罚了款。
          vi: Nhà máy bị phạt vì đổ chất thải ra sông.
  relations:
    collocation: [waste of time]
    antonym: [save]
    related: [trash]
- headword: deliver
  reading: dɪˈlɪvɚ
  frequency_level: 3
  senses:
    - sense_key: bring_goods
      pos: verb
      definitions:
        en: To take goods or mail to the person they are for.
        zh: 把货物或邮件带到收件人那里。
        vi: Mang hàng hóa hay thư từ đến cho người nhận.
      equivalents: {zh: [送, 配送], vi: [giao, giao hàng]}
      examples:
        - en: They're delivering the mattress between two and four.
          zh: 床垫两点到四点之间送到。
          vi: Người ta sẽ giao nệm trong khoảng từ hai đến bốn giờ.
    - sense_key: give_speech
      pos: verb
      definitions:
        en: To give a formal talk to an audience.
        zh: 当众作正式的讲话。
        vi: Nói một bài trang trọng trước nhiều người.
      equivalents: {zh: [发表], vi: [phát biểu, trình bày]}
      examples:
        - en: She delivered the whole speech without notes.
          zh: 她全程脱稿发表了演讲。
          vi: Cô ấy trình bày cả bài phát biểu mà không cần nhìn giấy.
  relations:
    collocation: [deliver a package]
    related: [send, bring, receive]
- headword: package
  reading: ˈpækɪdʒ
  frequency_level: 3
  senses:
    - sense_key: parcel
      pos: noun
      definitions:
        en: Something wrapped or boxed so that it can be sent.
        zh: 包好或装箱以便寄送的东西。
        vi: Đồ được gói hoặc đóng hộp để gửi đi.
      equivalents: {zh: [包裹], vi: [gói hàng, bưu kiện]}
      examples:
        - en: Mom mailed me a package full of dried fruit.
          zh: 妈妈给我寄了一个装满果干的包裹。
          vi: Mẹ gửi cho tôi một bưu kiện đầy trái cây sấy.
    - sense_key: container
      pos: noun
      definitions:
        en: The bag or box that a product is sold in.
        zh: 商品出售时外面的袋子或盒子。
        vi: Túi hay hộp đựng sản phẩm khi bán.
      equivalents: {zh: [包装, 包], vi: [bao bì, gói]}
      examples:
        - en: The cooking time is on the back of the package.
          zh: 包装背面写着要煮多久。
          vi: Thời gian nấu có ghi ở mặt sau bao bì.
    - sense_key: bundle
      pos: noun
      definitions:
        en: A set of services sold together for one price.
        zh: 按一个总价一起出售的一组服务。
        vi: Nhiều dịch vụ được bán chung với một mức giá.
      equivalents: {zh: [套餐], vi: [gói dịch vụ]}
      examples:
        - en: The honeymoon package includes flights and three nights by the sea.
          zh: 蜜月套餐包含机票和三晚海边住宿。
          vi: Gói trăng mật gồm vé máy bay và ba đêm nghỉ bên biển.
  relations:
    collocation: [deliver a package]
    related: [box, pack, post office]
- headword: service
  reading: ˈsɝvəs
  frequency_level: 2
  senses:
    - sense_key: customer_help
      pos: noun
      definitions:
        en: The help that staff give to customers.
        zh: 工作人员对顾客的接待和帮助。
        vi: Việc nhân viên tiếp đón và giúp đỡ khách.
      equivalents: {zh: [服务], vi: [sự phục vụ, phục vụ]}
      examples:
        - en: The noodles were great, but the service was slow.
          zh: 面很好吃，就是服务太慢。
          vi: Mì thì ngon nhưng phục vụ chậm quá.
    - sense_key: provided_work
      pos: noun
      definitions:
        en: Work or a system that a business or government provides to meet a need.
        zh: 企业或政府为满足某种需要而提供的业务。
        vi: Công việc hay hệ thống do doanh nghiệp hoặc nhà nước cung cấp để đáp ứng một nhu cầu.
      equivalents: {zh: [服务, 业务], vi: [dịch vụ]}
      examples:
        - en: Does the hotel have an airport pickup service?
          zh: 酒店有接机服务吗？
          vi: Khách sạn có dịch vụ đón ở sân bay không?
    - sense_key: transport
      pos: noun
      definitions:
        en: Buses, trains or boats that run regularly on a route.
        zh: 在固定线路上定时运行的车或船。
        vi: Các chuyến xe, tàu chạy đều đặn trên một tuyến đường.
      equivalents: {zh: [班次, 客运服务], vi: [tuyến, chuyến]}
      examples:
        - en: There's no bus service to the village on Sundays.
          zh: 星期天没有去那个村子的班车。
          vi: Chủ nhật không có chuyến xe buýt nào về làng.
    - sense_key: phone_signal
      pos: noun
      definitions:
        en: The signal that lets a cell phone make calls.
        zh: 手机通话所需要的网络连接。
        vi: Kết nối mạng để điện thoại di động gọi được.
      equivalents: {zh: [信号], vi: [sóng]}
      examples:
        - en: My phone had no service inside the cave.
          zh: 我的手机在山洞里没有信号。
          vi: Trong hang điện thoại của tôi không có sóng.
  relations:
    collocation: [room service, customer service]
    related: [serve, product]
- headword: product
  reading: ˈprɑdəkt
  frequency_level: 2
  senses:
    - sense_key: goods
      pos: noun
      definitions:
        en: Something that is made or grown to be sold.
        zh: 为了出售而制造或种植出来的东西。
        vi: Thứ được làm ra hay nuôi trồng để bán.
      equivalents: {zh: [产品], vi: [sản phẩm]}
      examples:
        - en: Bamboo straws are our most popular product.
          zh: 竹吸管是我们最受欢迎的产品。
          vi: Ống hút tre là sản phẩm được ưa chuộng nhất của chúng tôi.
  relations:
    collocation: [dairy products]
    related: [service, quality, sell]
- headword: quality
  reading: ˈkwɑləti
  frequency_level: 2
  senses:
    - sense_key: standard
      pos: noun
      definitions:
        en: How good or bad something is.
        zh: 事物好坏的程度。
        vi: Mức độ tốt hay kém của một thứ.
      equivalents: {zh: [质量, 品质], vi: [chất lượng]}
      examples:
        - en: These earphones have good sound quality for the price.
          zh: 就这个价钱来说，这副耳机的音质不错。
          vi: Với giá đó thì chất lượng âm thanh của tai nghe này khá tốt.
    - sense_key: trait
      pos: noun
      definitions:
        en: A part of someone's character, especially a good one.
        zh: 人的性格特点，多指好的方面。
        vi: Một nét trong tính cách con người, nhất là nét tốt.
      equivalents: {zh: [品质, 优点], vi: [phẩm chất, đức tính]}
      examples:
        - en: What qualities do you look for in a friend?
          zh: 你交朋友看重哪些品质？
          vi: Khi kết bạn, cậu coi trọng những đức tính nào?
  relations:
    collocation: [high quality, quality of life]
    related: [product, good]
- headword: meet a client
  reading: ˈmit ə ˈklaɪənt
  frequency_level: 4
  senses:
    - sense_key: business_visit
      pos: phrase
      definitions:
        en: To see someone who pays for your services in order to talk about work.
        zh: 与购买自己服务的人见面谈业务。
        vi: Gặp người dùng dịch vụ của mình để bàn công việc.
      equivalents: {zh: [见客户], vi: [gặp khách hàng]}
      examples:
        - en: Huong has gone out to meet a client and will be back at four.
          zh: 阿香出去见客户了，四点回来。
          vi: Chị Hương đi gặp khách hàng rồi, bốn giờ mới về.
  relations:
    related: [meet, client]
- headword: former colleague
  reading: ˈfɔrmɚ ˈkɑliɡ
  frequency_level: 4
  senses:
    - sense_key: past_coworker
      pos: phrase
      definitions:
        en: Someone you used to work with.
        zh: 以前和自己一起工作过的人。
        vi: Người trước đây từng làm việc cùng mình.
      equivalents: {zh: [前同事, 老同事], vi: [đồng nghiệp cũ]}
      examples:
        - en: I heard about this opening from a former colleague.
          zh: 这个职位空缺我是从一位前同事那儿听说的。
          vi: Tôi biết chỗ này đang tuyển người qua một đồng nghiệp cũ.
  relations:
    related: [colleague]
- headword: staff only
  reading: ˈstæf ˈoʊnli
  frequency_level: 4
  senses:
    - sense_key: no_public_entry
      pos: phrase
      definitions:
        en: Used on signs to say that only employees may enter or use something.
        zh: 标牌用语，表示只有工作人员可以进入或使用。
        vi: Dòng chữ trên biển báo cho biết chỉ người làm ở đó mới được vào hay sử dụng.
      equivalents: {zh: [员工专用, 闲人免进], vi: [chỉ dành cho nhân viên]}
      examples:
        - en: Sorry, sir, the area behind that door is staff only.
          zh: 对不起，先生，那扇门后面是员工专用区域。
          vi: Xin lỗi anh, khu vực sau cánh cửa đó chỉ dành cho nhân viên.
  relations:
    related: [staff, only]
- headword: sign a contract
  reading: ˈsaɪn ə ˈkɑnˌtrækt
  frequency_level: 3
  senses:
    - sense_key: agree_legally
      pos: phrase
      definitions:
        en: To write your name on a legal agreement to accept it.
        zh: 在有法律效力的协议上写下名字，表示接受。
        vi: Ghi tên mình vào bản thỏa thuận pháp lý để chấp nhận nó.
      equivalents: {zh: [签合同], vi: [ký hợp đồng]}
      examples:
        - en: At seventeen, he signed a contract with a Japanese club.
          zh: 他十七岁就和一家日本俱乐部签了合同。
          vi: Mười bảy tuổi, cậu ấy đã ký hợp đồng với một câu lạc bộ Nhật Bản.
  relations:
    related: [sign, contract]
- headword: change careers
  reading: ˈtʃeɪndʒ kəˈrɪrz
  frequency_level: 4
  senses:
    - sense_key: new_profession
      pos: phrase
      definitions:
        en: To start doing a completely different kind of work.
        zh: 改做另一个行业的工作。
        vi: Bắt đầu làm một loại công việc khác hẳn.
      equivalents: {zh: [转行], vi: [đổi nghề, chuyển nghề]}
      examples:
        - en: Is forty-five too old to change careers?
          zh: 四十五岁再转行是不是太晚了？
          vi: Bốn mươi lăm tuổi mới đổi nghề thì có muộn quá không?
  relations:
    related: [change, career]
- headword: starting salary
  reading: ˈstɑrtɪŋ ˈsæləri
  frequency_level: 4
  senses:
    - sense_key: initial_pay
      pos: phrase
      definitions:
        en: The pay that you get when you first begin a job.
        zh: 刚开始做一份工作时拿到的工资。
        vi: Mức tiền được trả khi mới vào làm.
      equivalents: {zh: [起薪], vi: [lương khởi điểm]}
      examples:
        - en: The starting salary is low, but housing is provided.
          zh: 起薪不高，不过包住。
          vi: Lương khởi điểm thấp nhưng được bao chỗ ở.
  relations:
    related: [start, salary]
- headword: earn a living
  reading: ˈɝn ə ˈlɪvɪŋ
  frequency_level: 3
  senses:
    - sense_key: support_yourself
      pos: phrase
      definitions:
        en: To get enough money from work to pay for what you need.
        zh: 靠工作得到维持生活的钱。
        vi: Làm việc để có tiền trang trải cuộc sống.
      equivalents: {zh: [谋生], vi: [kiếm sống]}
      examples:
        - en: Most families here earn a living making pottery.
          zh: 这里的大多数人家靠做陶器谋生。
          vi: Phần lớn các gia đình ở đây kiếm sống bằng nghề gốm.
  relations:
    related: [earn, live]
- headword: hire a lawyer
  reading: ˈhaɪɚ ə ˈlɔjɚ
  frequency_level: 4
  senses:
    - sense_key: get_legal_help
      pos: phrase
      definitions:
        en: To pay a legal expert to advise you or speak for you.
        zh: 花钱请法律专业人士提供意见或代理事务。
        vi: Trả tiền để chuyên gia pháp luật tư vấn hay đại diện cho mình.
      equivalents: {zh: [请律师], vi: [thuê luật sư]}
      examples:
        - en: The workers hired a lawyer to get their unpaid wages.
          zh: 工人们请了律师来讨回被拖欠的工资。
          vi: Công nhân thuê luật sư để đòi số lương bị nợ.
  relations:
    related: [hire, law, lawyer]
- headword: retire early
  reading: rɪˈtaɪɚ ˈɝli
  frequency_level: 4
  senses:
    - sense_key: stop_work_sooner
      pos: phrase
      definitions:
        en: To end your working life before the usual age.
        zh: 不到通常的年龄就不再工作。
        vi: Thôi làm việc hẳn khi chưa đến tuổi thông thường.
      equivalents: {zh: [提前退休], vi: [nghỉ hưu sớm]}
      examples:
        - en: They save every cent so that they can retire early.
          zh: 他们省吃俭用，就为了能提前退休。
          vi: Họ dành dụm từng đồng để được nghỉ hưu sớm.
  relations:
    related: [retire, early]
- headword: apply for
  reading: əˈplaɪ fɔr
  frequency_level: 3
  senses:
    - sense_key: request_formally
      pos: phrase
      definitions:
        en: To send a formal request for something such as a job or a loan.
        zh: 为得到工作、贷款等而正式提出请求。
        vi: Gửi đề nghị chính thức để có được việc làm, khoản vay hay thứ tương tự.
      equivalents: {zh: [申请], vi: [nộp đơn xin, xin]}
      examples:
        - en: With grades like yours, you should apply for a scholarship.
          zh: 你成绩这么好，应该去申请奖学金。
          vi: Điểm cao thế này thì em nên xin học bổng.
  relations:
    related: [apply, ask for]
- headword: manage money
  reading: ˈmænɪdʒ ˈmʌni
  frequency_level: 4
  senses:
    - sense_key: budget
      pos: phrase
      definitions:
        en: To plan and control what you spend and save.
        zh: 有计划地安排支出和储蓄。
        vi: Tính toán và kiểm soát việc chi tiêu, tiết kiệm.
      equivalents: {zh: [理财, 管钱], vi: [quản lý tiền bạc]}
      examples:
        - en: A weekly allowance teaches kids to manage money.
          zh: 每周给零花钱能教孩子学会理财。
          vi: Cho tiền tiêu vặt hằng tuần giúp trẻ học cách quản lý tiền bạc.
  relations:
    related: [manage, money]
- headword: night shift
  reading: ˈnaɪt ʃɪft
  frequency_level: 3
  senses:
    - sense_key: overnight_work
      pos: phrase
      definitions:
        en: A work period that runs through the night.
        zh: 在夜间工作的时段。
        vi: Phiên làm việc kéo dài qua đêm.
      equivalents: {zh: [夜班], vi: [ca đêm]}
      examples:
        - en: Keep your voice down. Mom just got home from the night shift.
          zh: 小点儿声，妈妈刚下夜班回来。
          vi: Nói nhỏ thôi, mẹ vừa đi làm ca đêm về.
  relations:
    related: [night, shift]
- headword: behind schedule
  reading: bɪˈhaɪnd ˈskɛdʒul
  frequency_level: 4
  senses:
    - sense_key: later_than_planned
      pos: phrase
      definitions:
        en: Making slower progress than was planned.
        zh: 进展比原定计划慢。
        vi: Tiến triển chậm hơn so với kế hoạch.
      equivalents: {zh: [进度落后], vi: [chậm tiến độ]}
      examples:
        - en: The new subway is two years behind schedule.
          zh: 新地铁的进度比计划晚了两年。
          vi: Tuyến tàu điện ngầm mới chậm tiến độ hai năm.
  relations:
    antonym: [on time]
    related: [behind, schedule]
- headword: meet the deadline
  reading: ˈmit ðə ˈdɛdˌlaɪn
  frequency_level: 4
  senses:
    - sense_key: finish_in_time
      pos: phrase
      definitions:
        en: To finish work by the time it is due.
        zh: 在规定的时间之前把工作做完。
        vi: Làm xong việc trước thời điểm phải nộp.
      equivalents: {zh: [按期完成], vi: [kịp hạn, xong đúng hạn]}
      examples:
        - en: The translators worked all weekend to meet the deadline.
          zh: 为了按期交稿，译者们整个周末都在加班。
          vi: Nhóm dịch làm suốt cuối tuần cho kịp hạn.
  relations:
    related: [meet, deadline]
- headword: make an appointment
  reading: ˈmeɪk ən əˈpɔɪntmənt
  frequency_level: 3
  senses:
    - sense_key: arrange_visit
      pos: phrase
      definitions:
        en: To agree on a time to see a doctor or other professional.
        zh: 和医生等专业人士事先定好见面的时间。
        vi: Thống nhất trước giờ gặp bác sĩ hay người làm dịch vụ.
      equivalents: {zh: [预约], vi: [đặt lịch hẹn, hẹn trước]}
      examples:
        - en: Do I need to make an appointment for a haircut?
          zh: 理发需要预约吗？
          vi: Cắt tóc có cần hẹn trước không?
  relations:
    related: [make, appointment]
- headword: cancel an order
  reading: ˈkænsəl ən ˈɔrdɚ
  frequency_level: 4
  senses:
    - sense_key: withdraw_purchase
      pos: phrase
      definitions:
        en: To tell a seller that you no longer want what you asked for.
        zh: 告诉卖家自己不再要已经订购的东西。
        vi: Báo cho người bán là mình không lấy món đã đặt nữa.
      equivalents: {zh: [取消订单], vi: [hủy đơn hàng]}
      examples:
        - en: You can't cancel an order once it has shipped.
          zh: 一旦发货，订单就不能取消了。
          vi: Hàng đã gửi đi thì không hủy đơn được nữa.
  relations:
    related: [cancel, order]
- headword: without delay
  reading: wɪˈðaʊt dɪˈleɪ
  frequency_level: 4
  senses:
    - sense_key: immediately
      pos: phrase
      definitions:
        en: A formal way to say that something is done at once.
        zh: 较正式的说法，表示马上去做，一点儿也不耽搁。
        vi: Cách nói trang trọng rằng việc gì được làm ngay, không chần chừ.
      equivalents: {zh: [立即], vi: [ngay lập tức, không chậm trễ]}
      examples:
        - en: Report a stolen card to your bank without delay.
          zh: 银行卡被盗后请立即向银行挂失。
          vi: Nếu bị mất cắp thẻ, hãy báo cho ngân hàng ngay lập tức.
  relations:
    synonym: [right away]
    related: [without, delay]
- headword: widely available
  reading: ˈwaɪdli əˈveɪləbəl
  frequency_level: 4
  senses:
    - sense_key: easy_to_find
      pos: phrase
      definitions:
        en: Easy to buy or get in many places.
        zh: 在很多地方都容易买到或得到。
        vi: Dễ mua, dễ tìm ở nhiều nơi.
      equivalents: {zh: [到处都有, 很普及], vi: [có ở khắp nơi, phổ biến]}
      examples:
        - en: Dragon fruit is now widely available in Europe.
          zh: 如今在欧洲到处都能买到火龙果。
          vi: Thanh long giờ được bán khắp nơi ở châu Âu.
  relations:
    related: [available, wide]
- headword: application form
  reading: ˌæpləˈkeɪʃən fɔrm
  frequency_level: 4
  senses:
    - sense_key: request_document
      pos: phrase
      definitions:
        en: A document that you fill out to ask for a job, a place or a permit.
        zh: 求职、报名或办证时需要填写的表。
        vi: Giấy phải điền khi xin việc, xin học hay xin giấy phép.
      equivalents: {zh: [申请表], vi: [đơn đăng ký, đơn xin]}
      examples:
        - en: Glue a recent photo to the application form.
          zh: 请在申请表上贴一张近照。
          vi: Dán một tấm ảnh mới chụp vào đơn đăng ký.
  relations:
    related: [apply, form]
- headword: original document
  reading: əˈrɪdʒənəl ˈdɑkjəmənt
  frequency_level: 4
  senses:
    - sense_key: not_a_copy
      pos: phrase
      definitions:
        en: The real official paper, and not a copy of it.
        zh: 正式文件本身，而不是它的复印件。
        vi: Chính giấy tờ được cấp, không phải bản sao.
      equivalents: {zh: [原件], vi: [bản gốc, giấy tờ gốc]}
      examples:
        - en: A photo isn't enough, because the embassy has to see the original document.
          zh: 只有照片不行，大使馆必须看原件。
          vi: Ảnh chụp thì không được, vì đại sứ quán cần xem bản gốc.
  relations:
    antonym: [copy]
    related: [document]
- headword: attach a file
  reading: əˈtætʃ ə ˈfaɪl
  frequency_level: 4
  senses:
    - sense_key: add_to_message
      pos: phrase
      definitions:
        en: To add a document or picture to an email so that they are sent together.
        zh: 把文档或图片加到邮件里一起发送。
        vi: Thêm tài liệu hay hình ảnh vào email để gửi cùng.
      equivalents: {zh: [添加附件], vi: [đính kèm tệp]}
      examples:
        - en: Tap the paper clip to attach a file.
          zh: 点一下回形针图标就能添加附件。
          vi: Chạm vào hình cái kẹp giấy để đính kèm tệp.
  relations:
    related: [file, email]
- headword: make a copy
  reading: ˈmeɪk ə ˈkɑpi
  frequency_level: 3
  senses:
    - sense_key: duplicate
      pos: phrase
      definitions:
        en: To produce a second paper, file or key that is the same as the first.
        zh: 照原样再做出一份文件或一把钥匙等。
        vi: Làm thêm một bản giấy tờ, tệp hay chìa khóa giống hệt bản đầu.
      equivalents: {zh: [复印, 复制一份], vi: [sao một bản, phô tô]}
      examples:
        - en: Can I borrow your lecture notes and make a copy?
          zh: 我能借你的课堂笔记去复印一份吗？
          vi: Cho tớ mượn vở ghi bài đi phô tô được không?
  relations:
    related: [make, copy]
- headword: color printer
  reading: ˈkʌlɚ ˈprɪntɚ
  frequency_level: 4
  senses:
    - sense_key: prints_colors
      pos: phrase
      definitions:
        en: A printer that can print in many colors, not only black.
        zh: 不只能印黑色、还能印多种颜色的打印机。
        vi: Loại máy in có thể in nhiều màu chứ không chỉ màu đen.
      equivalents: {zh: [彩色打印机], vi: [máy in màu]}
      examples:
        - en: Use the color printer for the pages with charts.
          zh: 有图表的那几页用彩色打印机打。
          vi: Những trang có biểu đồ thì dùng máy in màu nhé.
  relations:
    related: [color, printer]
- headword: download an app
  reading: ˈdaʊnˌloʊd ən ˈæp
  frequency_level: 4
  senses:
    - sense_key: get_program
      pos: phrase
      definitions:
        en: To get a program from the internet and put it on your phone.
        zh: 从网上获取程序并装到手机里。
        vi: Lấy một chương trình trên mạng về cài vào điện thoại.
      equivalents: {zh: [下载应用], vi: [tải ứng dụng]}
      examples:
        - en: Why should I have to download an app just to see the menu?
          zh: 看个菜单为什么还得下载应用？
          vi: Chỉ xem thực đơn thôi mà sao cũng phải tải ứng dụng?
  relations:
    related: [download, app]
- headword: online banking
  reading: ˈɑnˌlaɪn ˈbæŋkɪŋ
  frequency_level: 4
  senses:
    - sense_key: internet_bank_service
      pos: phrase
      definitions:
        en: A service that lets you use your bank account over the internet.
        zh: 通过互联网办理银行业务的服务。
        vi: Dịch vụ cho phép dùng tài khoản ngân hàng qua internet.
      equivalents: {zh: [网上银行], vi: [ngân hàng trực tuyến]}
      examples:
        - en: My grandfather doesn't trust online banking.
          zh: 我爷爷信不过网上银行。
          vi: Ông tôi không tin tưởng ngân hàng trực tuyến.
  relations:
    related: [online, bank]
- headword: text back
  reading: tɛkst ˈbæk
  frequency_level: 4
  senses:
    - sense_key: answer_message
      pos: phrase
      definitions:
        en: To answer a phone message with one of your own.
        zh: 收到短信后再发一条作答。
        vi: Gửi tin để đáp lại tin vừa nhận.
      equivalents: {zh: [回短信, 回消息], vi: [nhắn lại]}
      examples:
        - en: It's been two days, and she still hasn't texted back.
          zh: 都两天了，她还没回消息。
          vi: Hai ngày rồi mà cô ấy vẫn chưa nhắn lại.
  relations:
    related: [text, back, reply]
- headword: take into account
  reading: ˈteɪk ˈɪntu əˈkaʊnt
  frequency_level: 4
  senses:
    - sense_key: consider
      pos: phrase
      definitions:
        en: To remember a fact when you plan or judge something.
        zh: 做计划或判断时想到某个因素。
        vi: Lưu ý đến một yếu tố khi lên kế hoạch hay đánh giá.
      equivalents: {zh: [考虑到], vi: [tính đến]}
      examples:
        - en: We forgot to take into account the time difference.
          zh: 我们忘了把时差考虑进去。
          vi: Chúng tôi quên tính đến chênh lệch múi giờ.
  relations:
    related: [account, keep in mind]
- headword: keep the receipt
  reading: ˈkip ðə rɪˈsit
  frequency_level: 4
  senses:
    - sense_key: save_proof
      pos: phrase
      definitions:
        en: To save your proof of payment in case you need it later.
        zh: 把付款凭证留着，以备以后使用。
        vi: Cất giấy xác nhận đã trả tiền để phòng khi cần đến.
      equivalents: {zh: [保留收据, 留好小票], vi: [giữ hóa đơn]}
      examples:
        - en: Take a taxi and keep the receipt so the company can pay you back.
          zh: 打车去吧，留好收据，公司好给你报销。
          vi: Em cứ đi taxi rồi giữ hóa đơn để công ty thanh toán lại.
  relations:
    related: [keep, receipt]
- headword: full refund
  reading: ˈfʊl ˈriˌfʌnd
  frequency_level: 4
  senses:
    - sense_key: all_money_back
      pos: phrase
      definitions:
        en: The return of all the money that you paid.
        zh: 把所付的钱一分不少地还回来。
        vi: Việc trả lại đủ số tiền đã thanh toán.
      equivalents: {zh: [全额退款], vi: [hoàn tiền toàn bộ]}
      examples:
        - en: If you don't see any whales, you get a full refund.
          zh: 如果没看到鲸鱼，可以全额退款。
          vi: Nếu không thấy con cá voi nào, quý khách sẽ được hoàn lại toàn bộ tiền.
  relations:
    related: [full, refund]
- headword: student discount
  reading: ˈstudənt ˈdɪsˌkaʊnt
  frequency_level: 4
  senses:
    - sense_key: lower_student_price
      pos: phrase
      definitions:
        en: A lower price offered to people who are in school or college.
        zh: 给在校学生的较低价格。
        vi: Mức giá thấp hơn dành cho người đang đi học.
      equivalents: {zh: [学生优惠], vi: [ưu đãi sinh viên]}
      examples:
        - en: The thing I'll miss most after graduating is the student discount.
          zh: 毕业后我最舍不得的就是学生优惠。
          vi: Ra trường rồi, thứ tôi tiếc nhất sẽ là ưu đãi sinh viên.
  relations:
    related: [student, discount]
- headword: on sale
  reading: ɑn ˈseɪl
  frequency_level: 3
  senses:
    - sense_key: reduced
      pos: phrase
      definitions:
        en: Being sold for less than the usual price.
        zh: 正以低于平时的价格出售。
        vi: Đang được bán rẻ hơn giá thường.
      equivalents: {zh: [打折, 特价], vi: [đang giảm giá]}
      examples:
        - en: Diapers were on sale, so I bought six packs.
          zh: 纸尿裤在打折，我就买了六包。
          vi: Bỉm đang giảm giá nên tôi mua luôn sáu bịch.
    - sense_key: released
      pos: phrase
      definitions:
        en: Ready for the public to buy.
        zh: 已经开始向公众出售。
        vi: Đã được đưa ra cho mọi người mua.
      equivalents: {zh: [发售, 开售], vi: [mở bán]}
      examples:
        - en: Train tickets for the New Year go on sale tomorrow.
          zh: 春节的火车票明天开售。
          vi: Ngày mai mở bán vé tàu Tết.
  relations:
    related: [sale, discount]
- headword: for sale
  reading: fɚ ˈseɪl
  frequency_level: 3
  senses:
    - sense_key: offered
      pos: phrase
      definitions:
        en: Offered by its owner to anyone who wants to buy it.
        zh: 物主愿意把它卖给想买的人。
        vi: Được chủ đưa ra cho ai muốn mua.
      equivalents: {zh: [出售, 待售], vi: [để bán, rao bán]}
      examples:
        - en: Are those lanterns for sale or just for decoration?
          zh: 那些灯笼是卖的，还是只是装饰？
          vi: Mấy chiếc đèn lồng kia để bán hay chỉ để trang trí thôi?
  relations:
    related: [sale, sell]
- headword: income tax
  reading: ˈɪnˌkʌm tæks
  frequency_level: 4
  senses:
    - sense_key: tax_on_earnings
      pos: phrase
      definitions:
        en: The part of what you earn that must be paid to the government.
        zh: 收入中必须缴纳给政府的部分。
        vi: Phần tiền kiếm được phải nộp cho nhà nước.
      equivalents: {zh: [所得税], vi: [thuế thu nhập]}
      examples:
        - en: Income tax is taken out of your pay automatically.
          zh: 所得税会从工资里自动扣除。
          vi: Thuế thu nhập được trừ thẳng vào lương.
  relations:
    related: [tax, salary]
- headword: entrance fee
  reading: ˈɛntrəns fi
  frequency_level: 4
  senses:
    - sense_key: admission_price
      pos: phrase
      definitions:
        en: The money that you pay to go into a place.
        zh: 进入某个场所要付的钱。
        vi: Số tiền phải trả để vào một nơi.
      equivalents: {zh: [门票, 入场费], vi: [phí vào cửa]}
      examples:
        - en: The entrance fee helps pay for repairs to the old citadel.
          zh: 门票收入有一部分用于修缮古城。
          vi: Phí vào cửa góp phần trang trải việc tu sửa thành cổ.
  relations:
    related: [entrance, fee, ticket]
- headword: travel insurance
  reading: ˈtrævəl ɪnˌʃʊrəns
  frequency_level: 4
  senses:
    - sense_key: trip_protection
      pos: phrase
      definitions:
        en: Insurance that pays if you get sick or lose things on a trip.
        zh: 对旅途中生病、丢失物品等给予赔付的保险。
        vi: Loại bảo hiểm chi trả khi bị ốm hay mất đồ trong chuyến đi.
      equivalents: {zh: [旅行保险], vi: [bảo hiểm du lịch]}
      examples:
        - en: Does your travel insurance cover scuba diving?
          zh: 你的旅行保险保潜水吗？
          vi: Bảo hiểm du lịch của cậu có chi trả cho tai nạn khi lặn biển không?
  relations:
    related: [travel, insurance]
- headword: can't afford
  reading: kænt əˈfɔrd
  frequency_level: 3
  senses:
    - sense_key: too_costly
      pos: phrase
      definitions:
        en: To not have enough money for something.
        zh: 没有足够的钱买某物或做某事。
        vi: Không có khả năng chi trả cho thứ gì.
      equivalents: {zh: [买不起, 负担不起], vi: [không đủ tiền, không kham nổi]}
      examples:
        - en: We can't afford a big wedding, so we're only inviting family.
          zh: 我们办不起大型婚礼，所以只请家里人。
          vi: Bọn mình không đủ tiền làm đám cưới to nên chỉ mời người nhà.
  relations:
    related: [can't, afford]
- headword: I owe you one
  reading: aɪ ˈoʊ ju wʌn
  frequency_level: 4
  senses:
    - sense_key: grateful
      pos: phrase
      definitions:
        en: Said to thank someone and show that you will return the favor.
        zh: 感谢别人帮忙，并表示以后会回报。
        vi: Lời cảm ơn kèm ý sẽ có dịp đáp lại.
      equivalents: {zh: [我欠你个人情], vi: [tôi nợ bạn một lần]}
      examples:
        - en: Thanks for feeding my fish all week. I owe you one!
          zh: 谢谢你帮我喂了一个星期的鱼，我欠你个人情！
          vi: Cảm ơn cậu đã cho cá ăn giúp cả tuần. Tớ nợ cậu một lần nhé!
  relations:
    related: [owe, thank you]
- headword: waste of time
  reading: ˈweɪst əv ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: useless_activity
      pos: phrase
      definitions:
        en: Something that takes time and brings no useful result.
        zh: 花了时间却没有收获的事。
        vi: Việc tốn thì giờ mà không đem lại gì.
      equivalents: {zh: [浪费时间], vi: [phí thời gian]}
      examples:
        - en: Arguing with the referee is a waste of time.
          zh: 跟裁判争论是浪费时间。
          vi: Cãi trọng tài chỉ phí thời gian.
  relations:
    related: [waste, time]
- headword: deliver a package
  reading: dɪˈlɪvɚ ə ˈpækɪdʒ
  frequency_level: 4
  senses:
    - sense_key: bring_parcel
      pos: phrase
      definitions:
        en: To bring a boxed or wrapped item to the address it was sent to.
        zh: 把寄送的物品带到收件地址。
        vi: Mang món đồ đã đóng gói đến địa chỉ người nhận.
      equivalents: {zh: [送包裹, 送快递], vi: [giao hàng, giao bưu kiện]}
      examples:
        - en: Someone tried to deliver a package while I was in the shower.
          zh: 我洗澡的时候有人来送过快递。
          vi: Có người đến giao hàng đúng lúc tôi đang tắm.
  relations:
    related: [deliver, package]
- headword: room service
  reading: ˈrum ˌsɝvəs
  frequency_level: 4
  senses:
    - sense_key: hotel_meals
      pos: phrase
      definitions:
        en: A hotel service that brings food and drinks to your room.
        zh: 酒店把餐食和饮料送到客人房间的服务。
        vi: Dịch vụ của khách sạn mang đồ ăn, thức uống đến tận phòng cho khách.
      equivalents: {zh: [客房送餐], vi: [dịch vụ ăn tại phòng]}
      examples:
        - en: We were too tired to go out, so we ordered room service.
          zh: 我们累得不想出门，就叫了客房送餐。
          vi: Mệt quá không muốn ra ngoài nên chúng tôi gọi đồ ăn lên phòng.
  relations:
    related: [room, service, hotel]
- headword: dairy products
  reading: ˈdɛri ˌprɑdəkts
  frequency_level: 4
  senses:
    - sense_key: milk_foods
      pos: phrase
      definitions:
        en: Milk and the foods made from it, such as cheese and butter.
        zh: 奶以及奶酪、黄油等用奶做的食品。
        vi: Sữa và các món làm từ sữa, như phô mai và bơ.
      equivalents: {zh: [乳制品], vi: [sản phẩm từ sữa]}
      examples:
        - en: Dairy products give me a stomachache.
          zh: 我吃乳制品会肚子疼。
          vi: Tôi cứ ăn đồ làm từ sữa là đau bụng.
  relations:
    related: [product, milk, cheese]
- headword: quality of life
  reading: ˈkwɑləti əv ˈlaɪf
  frequency_level: 4
  senses:
    - sense_key: wellbeing
      pos: phrase
      definitions:
        en: How healthy, comfortable and happy a person's daily life is.
        zh: 一个人日常生活健康、舒适和幸福的程度。
        vi: Mức độ khỏe mạnh, thoải mái và hạnh phúc trong đời sống hằng ngày.
      equivalents: {zh: [生活质量], vi: [chất lượng cuộc sống]}
      examples:
        - en: A hearing aid has greatly improved Grandpa's quality of life.
          zh: 助听器大大提高了爷爷的生活质量。
          vi: Máy trợ thính đã giúp chất lượng cuộc sống của ông tốt lên nhiều.
  relations:
    related: [quality, life]
