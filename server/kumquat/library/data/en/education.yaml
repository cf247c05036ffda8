- headword: school
  reading: skul
  frequency_level: 1
  senses:
    - sense_key: institution
      pos: noun
      definitions:
        en: A place where people, especially children, go to be taught.
        zh: 专门进行教育的场所。
        vi: Nơi người ta, nhất là trẻ em, đến để học.
      equivalents: {zh: [学校], vi: [trường, trường học]}
      examples:
        - en: The village is building a new school.
          zh: 村里正在建一所新学校。
          vi: Làng đang xây một ngôi trường mới.
        - en: Does your school have a uniform?
          zh: 你们学校有校服吗？
          vi: Trường bạn có đồng phục không?
    - sense_key: class_time
      pos: noun
      definitions:
        en: The time when children are having lessons.
        zh: 学生在校学习的时间。
        vi: Thời gian học sinh lên lớp.
      equivalents: {zh: [上课, 上学], vi: [buổi học, giờ học]}
      examples:
        - en: There's no school today because of the snow.
          zh: 因为下雪，今天不上课。
          vi: Hôm nay được nghỉ học vì có tuyết.
  relations:
    collocation: [go to school, high school, after school]
    related: [student, teacher, university]
- headword: university
  reading: ˌjunəˈvɝsəti
  frequency_level: 2
  senses:
    - sense_key: institution
      pos: noun
      definitions:
        en: A place where adults study for degrees and do research.
        zh: 授予学位并从事研究的高等学校。
        vi: Cơ sở giáo dục bậc cao, cấp bằng và làm nghiên cứu.
      equivalents: {zh: [大学], vi: [đại học, trường đại học]}
      examples:
        - en: She applied to four universities.
          zh: 她申请了四所大学。
          vi: Cô ấy nộp hồ sơ vào bốn trường đại học.
  relations:
    collocation: [university degree]
    synonym: [college]
    related: [school]
- headword: college
  reading: ˈkɑlɪdʒ
  frequency_level: 2
  senses:
    - sense_key: higher_education
      pos: noun
      definitions:
        en: A place to study after high school; in the US, the everyday word for university.
        zh: 高中毕业后就读的学校，在美国常泛指大学。
        vi: Nơi học tiếp sau trung học; ở Mỹ thường dùng để gọi chung bậc đại học.
      equivalents: {zh: [大学, 学院], vi: [đại học, cao đẳng]}
      examples:
        - en: He waited tables to pay for college.
          zh: 他靠当服务员挣大学学费。
          vi: Anh ấy làm bồi bàn để có tiền học đại học.
  relations:
    collocation: [college student]
    synonym: [university]
- headword: class
  reading: klæs
  frequency_level: 2
  senses:
    - sense_key: lesson
      pos: noun
      definitions:
        en: A period of time when students are taught.
        zh: 老师给学生讲授的一段时间。
        vi: Khoảng thời gian học sinh được giảng dạy.
      equivalents: {zh: [课], vi: [tiết học, buổi học]}
      examples:
        - en: I have three classes this afternoon.
          zh: 我今天下午有三节课。
          vi: Chiều nay tôi có ba tiết học.
    - sense_key: student_group
      pos: noun
      definitions:
        en: A group of students who are taught together.
        zh: 在一起上课的一群学生。
        vi: Nhóm học sinh học chung với nhau.
      equivalents: {zh: [班, 班级], vi: [lớp]}
      examples:
        - en: She's the youngest in her class.
          zh: 她是班里年纪最小的。
          vi: Cô bé nhỏ tuổi nhất lớp.
    - sense_key: service_level
      pos: noun
      definitions:
        en: A level of comfort and price on a plane or train.
        zh: 飞机或火车上按条件和票价分的级别。
        vi: Mức tiện nghi và giá vé trên máy bay hay tàu.
      equivalents: {zh: [舱, 等级], vi: [hạng]}
      examples:
        - en: We always fly economy class.
          zh: 我们总是坐经济舱。
          vi: Chúng tôi luôn bay hạng phổ thông.
    - sense_key: social_rank
      pos: noun
      definitions:
        en: A group of people in society with a similar income and position.
        zh: 社会上收入和地位相近的一群人。
        vi: Nhóm người có thu nhập và địa vị tương tự nhau trong xã hội.
      equivalents: {zh: [阶层, 阶级], vi: [tầng lớp, giai cấp]}
      examples:
        - en: Even the middle class can't afford homes here.
          zh: 这里的房子连中产阶层都买不起。
          vi: Nhà ở đây đến tầng lớp trung lưu cũng không mua nổi.
  relations:
    collocation: [take a class, skip class]
    synonym: [lesson]
    related: [classroom]
- headword: classroom
  reading: ˈklæsˌrum
  frequency_level: 2
  senses:
    - sense_key: teaching_room
      pos: noun
      definitions:
        en: A room where lessons take place.
        zh: 上课用的房间。
        vi: Căn phòng nơi diễn ra các giờ dạy.
      equivalents: {zh: [教室], vi: [phòng học, lớp học]}
      examples:
        - en: The classroom went quiet when the principal walked in.
          zh: 校长一进来，教室里就安静了。
          vi: Thầy hiệu trưởng vừa bước vào, cả phòng học im phăng phắc.
  relations:
    collocation: [classroom rules]
    related: [class, school]
- headword: library
  reading: ˈlaɪˌbrɛri
  frequency_level: 2
  senses:
    - sense_key: book_collection
      pos: noun
      definitions:
        en: A place where you can read and borrow books.
        zh: 供人看书、借书的地方。
        vi: Nơi để đọc và mượn sách.
      equivalents: {zh: [图书馆], vi: [thư viện]}
      examples:
        - en: It's hard to find a seat in the library before exams.
          zh: 考试前图书馆里很难找到座位。
          vi: Trước kỳ thi rất khó tìm chỗ ngồi trong thư viện.
  relations:
    collocation: [library card]
    related: [book, borrow]
- headword: lesson
  reading: ˈlɛsən
  frequency_level: 2
  senses:
    - sense_key: teaching_unit
      pos: noun
      definitions:
        en: One period of teaching, or one section of a textbook.
        zh: 一次教学，或课本里的一个单元。
        vi: Một lần dạy, hoặc một phần trong sách giáo khoa.
      equivalents: {zh: [课], vi: [buổi học, bài học]}
      examples:
        - en: My first guitar lesson is on Thursday.
          zh: 我的第一节吉他课在星期四。
          vi: Buổi học ghi-ta đầu tiên của tôi là vào thứ Năm.
    - sense_key: experience
      pos: noun
      definitions:
        en: Something useful that a bad experience teaches you.
        zh: 从错误或挫折中得到的认识。
        vi: Điều có ích rút ra từ một trải nghiệm không hay.
      equivalents: {zh: [教训], vi: [bài học]}
      examples:
        - en: Losing all my photos was a painful lesson.
          zh: 照片全丢了，这是个惨痛的教训。
          vi: Lần mất hết ảnh ấy là một bài học nhớ đời với tôi.
  relations:
    collocation: [driving lesson]
    synonym: [class]
    related: [course]
- headword: course
  reading: kɔrs
  frequency_level: 2
  senses:
    - sense_key: lesson_series
      pos: noun
      definitions:
        en: A series of lessons on one subject.
        zh: 围绕一个科目安排的一系列课。
        vi: Một loạt buổi học về cùng một môn.
      equivalents: {zh: [课程], vi: [khóa học]}
      examples:
        - en: The beginners' course lasts ten weeks.
          zh: 初级课程为期十周。
          vi: Khóa học cho người mới kéo dài mười tuần.
    - sense_key: meal_part
      pos: noun
      definitions:
        en: One of the parts of a meal that are served in turn.
        zh: 一顿饭中按顺序上的一部分。
        vi: Một trong các phần được dọn lần lượt trong bữa ăn.
      equivalents: {zh: [一道菜], vi: [món]}
      examples:
        - en: For the main course, I'll have the fish.
          zh: 主菜我要鱼。
          vi: Món chính thì tôi chọn cá.
    - sense_key: sports_ground
      pos: noun
      definitions:
        en: An area of land or water used for golf or a race.
        zh: 打高尔夫球或进行竞速比赛的场地。
        vi: Khu vực dùng để chơi gôn hoặc tổ chức cuộc đua.
      equivalents: {zh: [球场, 赛道], vi: [sân, đường đua]}
      examples:
        - en: The resort has its own golf course.
          zh: 这个度假村有自己的高尔夫球场。
          vi: Khu nghỉ dưỡng này có sân gôn riêng.
    - sense_key: route
      pos: noun
      definitions:
        en: The direction in which a ship or plane travels.
        zh: 船或飞机行进的方向。
        vi: Đường mà tàu thủy hay máy bay đi theo.
      equivalents: {zh: [航向, 路线], vi: [hướng đi, lộ trình]}
      examples:
        - en: The ship changed course to avoid the storm.
          zh: 船为了避开风暴改变了航向。
          vi: Con tàu đổi hướng đi để tránh bão.
  relations:
    collocation: [online course]
    related: [lesson, subject]
- headword: teach
  reading: titʃ
  frequency_level: 2
  senses:
    - sense_key: instruct
      pos: verb
      definitions:
        en: To help someone learn a subject or skill.
        zh: 把知识或技能传给别人。
        vi: Truyền kiến thức hay kỹ năng cho người khác.
      equivalents: {zh: [教], vi: [dạy]}
      examples:
        - en: Can you teach me a few words of Chinese?
          zh: 你能教我几句中文吗？
          vi: Bạn dạy tôi vài câu tiếng Trung được không?
  relations:
    collocation: [teach English]
    related: [teacher, learn]
- headword: test
  reading: tɛst
  frequency_level: 2
  senses:
    - sense_key: knowledge_check
      pos: noun
      definitions:
        en: A set of questions or tasks that measures what you know.
        zh: 用题目或任务考查学习情况的活动。
        vi: Bộ câu hỏi hay bài tập để đánh giá kiến thức.
      equivalents: {zh: [测验, 考试], vi: [bài kiểm tra]}
      examples:
        - en: Will this chapter be on the test?
          zh: 这一章测验会考吗？
          vi: Chương này có trong bài kiểm tra không ạ?
    - sense_key: medical_check
      pos: noun
      definitions:
        en: A medical check on part of your body.
        zh: 对身体某方面做的医学查验。
        vi: Việc kiểm tra y tế đối với một phần cơ thể.
      equivalents: {zh: [检查, 化验], vi: [xét nghiệm]}
      examples:
        - en: The blood test showed that I'm low on iron.
          zh: 血液检查显示我缺铁。
          vi: Xét nghiệm máu cho thấy tôi bị thiếu sắt.
    - sense_key: try_out
      pos: verb
      definitions:
        en: To use something in order to see whether it works.
        zh: 用一用，看看是否正常。
        vi: Đem dùng để xem có hoạt động tốt không.
      equivalents: {zh: [测试, 试], vi: [thử, kiểm tra]}
      examples:
        - en: Test the brakes before you ride off.
          zh: 骑走之前先试试刹车。
          vi: Thử phanh trước rồi hãy đạp đi.
    - sense_key: assess_knowledge
      pos: verb
      definitions:
        en: To ask someone questions to find out how much they know.
        zh: 通过提问了解别人掌握了多少知识。
        vi: Đặt câu hỏi để biết ai đó nắm kiến thức đến đâu.
      equivalents: {zh: [考, 测验], vi: [kiểm tra]}
      examples:
        - en: Can you test me on this week's vocabulary?
          zh: 你能考考我这周的单词吗？
          vi: Cậu kiểm tra từ vựng tuần này giúp tớ được không?
  relations:
    collocation: [take a test]
    synonym: [exam]
- headword: exam
  reading: ɪɡˈzæm
  frequency_level: 2
  senses:
    - sense_key: formal_test
      pos: noun
      definitions:
        en: An important formal test of knowledge or skill.
        zh: 对知识或技能的正式考查。
        vi: Đợt đánh giá chính thức về kiến thức hay kỹ năng.
      equivalents: {zh: [考试], vi: [kỳ thi, bài thi]}
      examples:
        - en: No phones are allowed during the exam.
          zh: 考试期间不准使用手机。
          vi: Trong giờ thi không được dùng điện thoại.
  relations:
    collocation: [pass an exam, final exam]
    synonym: [test]
- headword: homework
  reading: ˈhoʊmˌwɝk
  frequency_level: 2
  senses:
    - sense_key: assignment
      pos: noun
      definitions:
        en: Work that a teacher gives students to do after class.
        zh: 老师布置给学生课后完成的功课。
        vi: Bài giáo viên giao cho học sinh làm ngoài giờ lên lớp.
      equivalents: {zh: [作业], vi: [bài tập về nhà]}
      examples:
        - en: Hand in your homework by Friday.
          zh: 星期五之前把作业交上来。
          vi: Các em nộp bài tập về nhà trước thứ Sáu nhé.
  relations:
    collocation: [do homework]
    related: [exercise, study]
- headword: practice
  reading: ˈpræktɪs
  frequency_level: 2
  senses:
    - sense_key: train
      pos: verb
      definitions:
        en: To do something again and again to get better at it.
        zh: 为了更熟练而反复做。
        vi: Làm đi làm lại cho thành thạo.
      equivalents: {zh: [练习, 练], vi: [luyện tập, tập]}
      examples:
        - en: I practice my tones on the way to work.
          zh: 我在上班路上练习声调。
          vi: Tôi luyện thanh điệu trên đường đi làm.
    - sense_key: training
      pos: noun
      definitions:
        en: Regular activity, or a regular meeting, for improving a skill.
        zh: 为提高技能而定期进行的活动。
        vi: Hoạt động đều đặn nhằm nâng cao kỹ năng.
      equivalents: {zh: [练习, 训练], vi: [buổi tập, sự luyện tập]}
      examples:
        - en: Basketball practice was canceled today.
          zh: 今天的篮球训练取消了。
          vi: Buổi tập bóng rổ hôm nay bị hủy.
  relations:
    collocation: [out of practice]
    related: [exercise, repeat]
- headword: question
  reading: ˈkwɛstʃən
  frequency_level: 1
  senses:
    - sense_key: inquiry
      pos: noun
      definitions:
        en: Something you say or write in order to get an answer.
        zh: 要求别人回答的话或题目。
        vi: Điều nói hay viết ra để được trả lời.
      equivalents: {zh: [问题, 题], vi: [câu hỏi]}
      examples:
        - en: That's a good question. Let me think.
          zh: 这个问题问得好，让我想想。
          vi: Câu hỏi hay đấy, để tôi nghĩ xem.
        - en: I ran out of time on the last two questions.
          zh: 最后两道题我没时间做了。
          vi: Tôi không kịp làm hai câu hỏi cuối.
    - sense_key: issue
      pos: noun
      definitions:
        en: A matter that needs to be thought about or decided.
        zh: 需要考虑或解决的事情。
        vi: Việc cần được cân nhắc hay giải quyết.
      equivalents: {zh: [问题], vi: [vấn đề]}
      examples:
        - en: It's not a question of money.
          zh: 这不是钱的问题。
          vi: Đây không phải là vấn đề tiền bạc.
  relations:
    collocation: [ask a question, answer a question, question mark]
    antonym: [answer]
    related: [ask, problem]
- headword: ask
  reading: æsk
  frequency_level: 1
  senses:
    - sense_key: inquire
      pos: verb
      definitions:
        en: To say something in order to get information.
        zh: 提出问题，请人回答。
        vi: Nói ra điều muốn biết để được trả lời.
      equivalents: {zh: [问], vi: [hỏi]}
      examples:
        - en: Let's ask that police officer the way.
          zh: 我们去问问那位警察怎么走吧。
          vi: Mình hỏi đường anh cảnh sát kia đi.
        - en: She asked me where I was from.
          zh: 她问我是哪里人。
          vi: Cô ấy hỏi tôi quê ở đâu.
    - sense_key: request
      pos: verb
      definitions:
        en: To tell someone that you would like them to do something.
        zh: 表示希望别人做某事。
        vi: Ngỏ ý muốn ai làm việc gì.
      equivalents: {zh: [请, 要求], vi: [nhờ, yêu cầu]}
      examples:
        - en: We asked the driver to slow down.
          zh: 我们请司机开慢一点儿。
          vi: Chúng tôi nhờ tài xế chạy chậm lại.
    - sense_key: invite
      pos: verb
      definitions:
        en: To invite someone to go somewhere or come to an event.
        zh: 请别人一起去某处或来参加活动。
        vi: Ngỏ lời muốn ai cùng đi đâu hoặc đến dự một dịp nào đó.
      equivalents: {zh: [邀请, 约], vi: [mời, rủ]}
      examples:
        - en: Our new neighbors have asked us to dinner.
          zh: 新邻居邀请我们去吃晚饭。
          vi: Hàng xóm mới mời nhà mình sang ăn tối.
  relations:
    collocation: [ask a question, ask for, ask around]
    antonym: [answer]
- headword: answer
  reading: ˈænsɚ
  frequency_level: 1
  senses:
    - sense_key: reply
      pos: verb
      definitions:
        en: To speak or write back to someone who has asked you something.
        zh: 对别人的提问或来信作出回应。
        vi: Nói hay viết để đáp lại điều được hỏi.
      equivalents: {zh: [回答, 答复], vi: [trả lời]}
      examples:
        - en: He thought for a moment before he answered.
          zh: 他想了一会儿才回答。
          vi: Anh ấy nghĩ một lúc rồi mới trả lời.
        - en: Why haven't you answered my email?
          zh: 你怎么还没回复我的邮件？
          vi: Sao bạn chưa trả lời email của tôi?
    - sense_key: response
      pos: noun
      definitions:
        en: What is said or written in reply, or the solution to a problem.
        zh: 回应的内容，或题目的解答。
        vi: Nội dung đáp lại, hoặc lời giải của một bài.
      equivalents: {zh: [答案, 回答], vi: [câu trả lời, đáp án]}
      examples:
        - en: I'll give you my answer by Monday.
          zh: 我星期一之前给你答复。
          vi: Trước thứ Hai tôi sẽ cho anh câu trả lời.
    - sense_key: respond_to_ring
      pos: verb
      definitions:
        en: To pick up the phone or open the door when someone calls.
        zh: 电话响或有人敲门时去应。
        vi: Đáp lại khi có chuông điện thoại hay có người gọi cửa.
      equivalents: {zh: [接, 应门], vi: [nghe máy, ra mở cửa]}
      examples:
        - en: I knocked twice, and a little girl answered.
          zh: 我敲了两下门，一个小女孩来应门。
          vi: Tôi gõ hai lần thì một bé gái ra mở cửa.
  relations:
    collocation: [answer a question, correct answer, answer sheet]
    antonym: [ask, question]
- headword: understand
  reading: ˌʌndɚˈstænd
  frequency_level: 1
  senses:
    - sense_key: comprehend
      pos: verb
      definitions:
        en: To know what something means or how it works.
        zh: 知道意思或道理。
        vi: Nắm được ý nghĩa hay cách vận hành của điều gì.
      equivalents: {zh: [懂, 明白], vi: [hiểu]}
      examples:
        - en: I don't understand this part of the form.
          zh: 表格的这一部分我看不懂。
          vi: Tôi không hiểu phần này của tờ khai.
        - en: She understands Cantonese but can't speak it.
          zh: 她听得懂粤语，但是不会说。
          vi: Cô ấy hiểu tiếng Quảng Đông nhưng không nói được.
    - sense_key: empathize
      pos: verb
      definitions:
        en: To know how someone feels and why they act as they do.
        zh: 能体会别人的感受和做法。
        vi: Biết và chia sẻ được tâm trạng, cách cư xử của ai.
      equivalents: {zh: [理解, 体谅], vi: [thông cảm, hiểu]}
      examples:
        - en: If you can't come, we'll understand.
          zh: 你要是来不了，我们也能理解。
          vi: Nếu bạn không đến được, chúng tôi cũng thông cảm.
  relations:
    collocation: [easy to understand, understand each other, fully understand]
    related: [know, explain]
- headword: mean
  reading: min
  frequency_level: 1
  senses:
    - sense_key: signify
      pos: verb
      definitions:
        en: To stand for or express a certain idea.
        zh: 表达或代表某种含义。
        vi: Biểu thị một nội dung nào đó.
      equivalents: {zh: [意思是, 表示], vi: [có nghĩa là]}
      examples:
        - en: What does this character mean?
          zh: 这个字是什么意思？
          vi: Chữ này có nghĩa là gì?
        - en: A red flag means no swimming.
          zh: 红旗表示禁止游泳。
          vi: Cờ đỏ có nghĩa là cấm bơi.
    - sense_key: refer_to
      pos: verb
      definitions:
        en: To have a certain person, thing or idea in mind when you speak.
        zh: 说话时心里所指的是某个人、某样东西或某个意思。
        vi: Muốn nhắc đến một người, một vật hay một ý nào đó khi nói.
      equivalents: {zh: [指, 是说], vi: [muốn nói, ý là]}
      examples:
        - en: Do you mean the tall guy by the door?
          zh: 你是说门口那个高个子吗？
          vi: Ý bạn là cái anh cao cao đứng cạnh cửa à?
    - sense_key: intend
      pos: verb
      definitions:
        en: To have something as your purpose.
        zh: 心里有做某事的想法。
        vi: Có chủ ý làm việc gì.
      equivalents: {zh: [打算, 有意], vi: [định, cố ý]}
      examples:
        - en: I meant to call you, but I forgot.
          zh: 我本来打算给你打电话，结果忘了。
          vi: Tôi định gọi cho bạn mà quên mất.
    - sense_key: be_important
      pos: verb
      definitions:
        en: To have value or importance to someone.
        zh: 对某人来说很重要。
        vi: Có giá trị hay tầm quan trọng đối với ai.
      equivalents: {zh: [有意义], vi: [có ý nghĩa]}
      examples:
        - en: Your support means a lot to us.
          zh: 你的支持对我们意义重大。
          vi: Sự ủng hộ của bạn rất có ý nghĩa với chúng tôi.
    - sense_key: unkind
      pos: adjective
      definitions:
        en: Treating others in an unkind way.
        zh: 待人不友善的。
        vi: Đối xử không tốt với người khác.
      equivalents: {zh: [刻薄, 凶], vi: [xấu tính]}
      examples:
        - en: That was a mean thing to say.
          zh: 那样说话太刻薄了。
          vi: Nói thế là xấu tính lắm đấy.
  relations:
    collocation: [I mean, mean well, what do you mean]
    related: [meaning]
- headword: meaning
  reading: ˈminɪŋ
  frequency_level: 2
  senses:
    - sense_key: sense
      pos: noun
      definitions:
        en: The idea that a word, sign or action expresses.
        zh: 词语、符号或动作所表达的内容。
        vi: Nội dung mà một từ, ký hiệu hay hành động biểu thị.
      equivalents: {zh: [意思, 含义], vi: [nghĩa]}
      examples:
        - en: If you change the tone, you change the meaning.
          zh: 声调变了，意思也就变了。
          vi: Đổi thanh điệu là đổi cả nghĩa.
    - sense_key: significance
      pos: noun
      definitions:
        en: The value or purpose that something has.
        zh: 事物的价值或作用。
        vi: Giá trị hay mục đích của điều gì.
      equivalents: {zh: [意义], vi: [ý nghĩa]}
      examples:
        - en: Teaching gave her life new meaning.
          zh: 教书让她的人生有了新的意义。
          vi: Việc dạy học đem lại ý nghĩa mới cho cuộc đời bà.
  relations:
    collocation: [double meaning]
    related: [mean, word]
- headword: word
  reading: wɝd
  frequency_level: 1
  senses:
    - sense_key: language_unit
      pos: noun
      definitions:
        en: A single unit of language that has a meaning.
        zh: 语言中有意义、能独立使用的单位。
        vi: Đơn vị ngôn ngữ có nghĩa, dùng để đặt câu.
      equivalents: {zh: [词, 单词], vi: [từ]}
      examples:
        - en: How do you pronounce this word?
          zh: 这个单词怎么读？
          vi: Từ này phát âm thế nào?
        - en: Describe your hometown in fifty words.
          zh: 用五十个词描述你的家乡。
          vi: Hãy tả quê em bằng năm mươi từ.
    - sense_key: brief_talk
      pos: noun
      definitions:
        en: A short talk with someone, or a short remark.
        zh: 简短的交谈或几句话。
        vi: Cuộc trao đổi ngắn hoặc đôi ba câu nói.
      equivalents: {zh: [话, 几句话], vi: [lời, vài lời]}
      examples:
        - en: Could I have a word with you after class?
          zh: 下课后我能跟你说几句话吗？
          vi: Hết giờ học mình nói với bạn vài lời được không?
    - sense_key: promise
      pos: noun
      definitions:
        en: A promise that you make to someone.
        zh: 答应别人的话。
        vi: Điều mình đã cam kết với ai.
      equivalents: {zh: [诺言, 保证], vi: [lời hứa]}
      examples:
        - en: He kept his word and paid me back.
          zh: 他遵守诺言，把钱还给了我。
          vi: Anh ấy giữ lời hứa và trả lại tiền cho tôi.
  relations:
    collocation: [new word, in other words, word for word]
    related: [sentence, letter]
- headword: sentence
  reading: ˈsɛntəns
  frequency_level: 2
  senses:
    - sense_key: grammar_unit
      pos: noun
      definitions:
        en: A group of words that expresses a complete thought.
        zh: 由词组成、能表达完整意思的语言单位。
        vi: Nhóm từ diễn đạt một ý trọn vẹn.
      equivalents: {zh: [句子], vi: [câu]}
      examples:
        - en: Does this sentence sound natural?
          zh: 这个句子听起来自然吗？
          vi: Câu này nghe có tự nhiên không?
    - sense_key: punishment
      pos: noun
      definitions:
        en: The punishment that a court gives.
        zh: 法院给予的惩罚。
        vi: Hình phạt do tòa tuyên.
      equivalents: {zh: [刑罚, 判决], vi: [bản án, án]}
      examples:
        - en: The thief received a two-year sentence.
          zh: 小偷被判了两年刑。
          vi: Tên trộm lĩnh án hai năm.
  relations:
    collocation: [make a sentence]
    related: [word]
- headword: letter
  reading: ˈlɛtɚ
  frequency_level: 2
  senses:
    - sense_key: written_message
      pos: noun
      definitions:
        en: A written message that is sent in an envelope.
        zh: 写好后装进信封寄给别人的文字。
        vi: Lời viết ra giấy, bỏ phong bì gửi cho ai.
      equivalents: {zh: [信], vi: [thư, lá thư]}
      examples:
        - en: A letter came for you this morning.
          zh: 今天早上来了一封你的信。
          vi: Sáng nay có một lá thư gửi cho bạn.
    - sense_key: alphabet_character
      pos: noun
      definitions:
        en: One of the signs of an alphabet, such as A or B.
        zh: 拼音文字中最小的书写单位。
        vi: Ký hiệu dùng để ghép thành từ, như A hay B.
      equivalents: {zh: [字母], vi: [chữ cái]}
      examples:
        - en: The first letter of "knife" is silent.
          zh: knife 的第一个字母不发音。
          vi: Chữ cái đầu của từ "knife" không được phát âm.
  relations:
    collocation: [capital letter]
    related: [write, spell, email]
- headword: dictionary
  reading: ˈdɪkʃəˌnɛri
  frequency_level: 2
  senses:
    - sense_key: reference_work
      pos: noun
      definitions:
        en: A book or app that explains or translates words.
        zh: 解释或翻译词语的书或应用。
        vi: Sách hay ứng dụng giải nghĩa hoặc dịch từ ngữ.
      equivalents: {zh: [词典, 字典], vi: [từ điển]}
      examples:
        - en: I read the whole story without a dictionary.
          zh: 我没查词典就读完了整个故事。
          vi: Tôi đọc hết câu chuyện mà không cần từ điển.
  relations:
    collocation: [use a dictionary]
    related: [word, meaning, look up]
- headword: language
  reading: ˈlæŋɡwɪdʒ
  frequency_level: 2
  senses:
    - sense_key: communication_system
      pos: noun
      definitions:
        en: The words and grammar that a group of people use to communicate.
        zh: 一群人用来交流的词汇和语法系统。
        vi: Hệ thống từ và ngữ pháp mà một cộng đồng dùng để giao tiếp.
      equivalents: {zh: [语言], vi: [ngôn ngữ, tiếng]}
      examples:
        - en: The menu is printed in four languages.
          zh: 菜单上印有四种语言。
          vi: Thực đơn được in bằng bốn thứ tiếng.
  relations:
    collocation: [second language]
    related: [speak, word]
- headword: English
  reading: ˈɪŋɡlɪʃ
  frequency_level: 2
  senses:
    - sense_key: language
      pos: noun
      definitions:
        en: The main language of the US, Britain and many other countries.
        zh: 美国、英国等许多国家使用的主要语言。
        vi: Ngôn ngữ chính ở Mỹ, Anh và nhiều nước khác.
      equivalents: {zh: [英语, 英文], vi: [tiếng Anh]}
      examples:
        - en: We use English at work.
          zh: 我们工作时用英语。
          vi: Ở chỗ làm chúng tôi dùng tiếng Anh.
    - sense_key: of_england
      pos: adjective
      definitions:
        en: From England or connected with it.
        zh: 来自英格兰或与之有关的。
        vi: Đến từ hoặc liên quan đến nước Anh.
      equivalents: {zh: [英格兰的], vi: [Anh, thuộc nước Anh]}
      examples:
        - en: The movie was filmed in an English village.
          zh: 这部电影是在英格兰的一个村庄拍的。
          vi: Bộ phim được quay ở một ngôi làng nước Anh.
  relations:
    collocation: [teach English, English teacher]
    related: [language, America]
- headword: Chinese
  reading: tʃaɪˈniz
  frequency_level: 2
  senses:
    - sense_key: language
      pos: noun
      definitions:
        en: The main language of China, written in characters.
        zh: 中国的主要语言，用汉字书写。
        vi: Ngôn ngữ chính của Trung Quốc, viết bằng chữ Hán.
      equivalents: {zh: [中文, 汉语], vi: [tiếng Trung, tiếng Hoa]}
      examples:
        - en: Your Chinese has improved so much!
          zh: 你的中文进步真大！
          vi: Tiếng Trung của bạn tiến bộ nhiều quá!
    - sense_key: of_china
      pos: adjective
      definitions:
        en: From China or connected with its people.
        zh: 来自中国或与中国人有关的。
        vi: Đến từ Trung Quốc hoặc liên quan đến người dân nước này.
      equivalents: {zh: [中国的], vi: [Trung Quốc, Trung Hoa]}
      examples:
        - en: A Chinese friend showed me how to make dumplings.
          zh: 一位中国朋友教我包饺子。
          vi: Một người bạn Trung Quốc chỉ tôi cách gói sủi cảo.
    - sense_key: people
      pos: noun
      definitions:
        en: The people of China as a group, usually after "the".
        zh: 对中国人民的总称，前面通常加 the。
        vi: Cách gọi chung người dân Trung Quốc, thường đứng sau "the".
      equivalents: {zh: [中国人], vi: [người Trung Quốc]}
      examples:
        - en: The Chinese invented paper about two thousand years ago.
          zh: 中国人大约在两千年前发明了纸。
          vi: Người Trung Quốc phát minh ra giấy cách đây khoảng hai nghìn năm.
  relations:
    collocation: [Chinese character]
    related: [China, language]
- headword: Vietnamese
  reading: viˌɛtnəˈmiz
  frequency_level: 2
  senses:
    - sense_key: language
      pos: noun
      definitions:
        en: The national language of Vietnam.
        zh: 越南全国通用的语言。
        vi: Ngôn ngữ quốc gia của Việt Nam.
      equivalents: {zh: [越南语], vi: [tiếng Việt]}
      examples:
        - en: He ordered the whole meal in Vietnamese.
          zh: 整顿饭他都是用越南语点的。
          vi: Anh ấy gọi cả bữa ăn bằng tiếng Việt.
    - sense_key: of_vietnam
      pos: adjective
      definitions:
        en: From Vietnam or connected with its people.
        zh: 来自越南或与越南人有关的。
        vi: Đến từ Việt Nam hoặc liên quan đến người Việt.
      equivalents: {zh: [越南的], vi: [Việt Nam, Việt]}
      examples:
        - en: Many Vietnamese families live in this neighborhood.
          zh: 这一带住着很多越南家庭。
          vi: Khu này có nhiều gia đình Việt Nam sinh sống.
    - sense_key: people
      pos: noun
      definitions:
        en: The people of Vietnam as a group.
        zh: 对越南人民的总称。
        vi: Cách gọi chung người dân Việt Nam.
      equivalents: {zh: [越南人], vi: [người Việt, người Việt Nam]}
      examples:
        - en: For most Vietnamese, Tet means going home.
          zh: 对大多数越南人来说，过年就意味着回家。
          vi: Với phần lớn người Việt, Tết là dịp về nhà.
  relations:
    collocation: [speak Vietnamese]
    related: [Vietnam, language]
- headword: spell
  reading: spɛl
  frequency_level: 2
  senses:
    - sense_key: give_letters
      pos: verb
      definitions:
        en: To say or write the letters of a word in order.
        zh: 按顺序说出或写出一个词的字母。
        vi: Đọc hay viết lần lượt các chữ cái của một từ.
      equivalents: {zh: [拼写, 拼], vi: [đánh vần]}
      examples:
        - en: Could you spell the street name for me?
          zh: 能帮我拼一下街道的名字吗？
          vi: Anh đánh vần tên phố giúp tôi được không?
    - sense_key: magic_words
      pos: noun
      definitions:
        en: Words that are believed to have magic power.
        zh: 被认为有魔力的话。
        vi: Lời được cho là có phép màu.
      equivalents: {zh: [咒语], vi: [thần chú, bùa chú]}
      examples:
        - en: The witch's spell turned him into a frog.
          zh: 女巫的咒语把他变成了青蛙。
          vi: Câu thần chú của mụ phù thủy biến chàng thành ếch.
  relations:
    collocation: [spell out]
    related: [letter, write]
- headword: repeat
  reading: rɪˈpit
  frequency_level: 2
  senses:
    - sense_key: say_or_do_again
      pos: verb
      definitions:
        en: To say or do something again.
        zh: 再说一遍或再做一次。
        vi: Nói hay làm thêm một lần nữa.
      equivalents: {zh: [重复], vi: [nhắc lại, lặp lại]}
      examples:
        - en: Would you mind repeating the last part?
          zh: 麻烦您把最后一部分重复一下好吗？
          vi: Phiền chị nhắc lại đoạn cuối được không?
  relations:
    collocation: [repeat after me]
    related: [again, practice]
- headword: explain
  reading: ɪkˈspleɪn
  frequency_level: 2
  senses:
    - sense_key: make_clear
      pos: verb
      definitions:
        en: To give details or reasons so that someone understands.
        zh: 讲清内容或原因，让人明白。
        vi: Nói rõ nội dung hay lý do để người khác hiểu.
      equivalents: {zh: [解释, 说明], vi: [giải thích]}
      examples:
        - en: The nurse explained how to use the eye drops.
          zh: 护士说明了眼药水的用法。
          vi: Y tá giải thích cách dùng thuốc nhỏ mắt.
  relations:
    collocation: [explain in detail]
    related: [understand, teach]
- headword: example
  reading: ɪɡˈzæmpəl
  frequency_level: 2
  senses:
    - sense_key: illustration
      pos: noun
      definitions:
        en: One case that is used to show what you mean.
        zh: 用来帮助说明的具体事物。
        vi: Trường hợp cụ thể nêu ra để minh họa.
      equivalents: {zh: [例子], vi: [ví dụ]}
      examples:
        - en: I'm not sure I follow. Can you give an example?
          zh: 我没太听懂，你能举个例子吗？
          vi: Tôi chưa hiểu lắm, bạn cho một ví dụ được không?
    - sense_key: role_model
      pos: noun
      definitions:
        en: A person or way of behaving that others may copy.
        zh: 可供别人效仿的人或行为。
        vi: Người hay cách cư xử để người khác noi theo.
      equivalents: {zh: [榜样], vi: [tấm gương]}
      examples:
        - en: Try to set a good example for your little brother.
          zh: 你要给弟弟做个好榜样。
          vi: Con hãy làm gương tốt cho em nhé.
  relations:
    collocation: [for example]
    related: [explain, such as]
- headword: pen
  reading: pɛn
  frequency_level: 2
  senses:
    - sense_key: writing_tool
      pos: noun
      definitions:
        en: A tool for writing with ink.
        zh: 用墨水写字的工具。
        vi: Dụng cụ để viết bằng mực.
      equivalents: {zh: [笔, 钢笔], vi: [bút, bút mực]}
      examples:
        - en: My pen leaked in my pocket.
          zh: 我的笔在口袋里漏墨了。
          vi: Cây bút chảy mực trong túi tôi.
  relations:
    collocation: [ballpoint pen]
    related: [pencil, write]
- headword: pencil
  reading: ˈpɛnsəl
  frequency_level: 2
  senses:
    - sense_key: writing_tool
      pos: noun
      definitions:
        en: A wooden writing tool whose marks can be erased.
        zh: 写出的字能用橡皮擦掉的笔。
        vi: Loại bút thân gỗ, nét viết có thể tẩy được.
      equivalents: {zh: [铅笔], vi: [bút chì]}
      examples:
        - en: Draw it lightly in pencil first.
          zh: 先用铅笔轻轻地画出来。
          vi: Vẽ nhẹ bằng bút chì trước đã.
  relations:
    collocation: [pencil case]
    related: [pen, draw]
- headword: paper
  reading: ˈpeɪpɚ
  frequency_level: 2
  senses:
    - sense_key: material
      pos: noun
      definitions:
        en: Thin material used for writing, printing or wrapping.
        zh: 用来写字、印刷或包东西的薄片。
        vi: Vật liệu mỏng dùng để viết, in hay gói đồ.
      equivalents: {zh: [纸], vi: [giấy]}
      examples:
        - en: She wrapped the gift in red paper.
          zh: 她用红纸把礼物包了起来。
          vi: Cô ấy gói quà bằng giấy đỏ.
    - sense_key: essay
      pos: noun
      definitions:
        en: A piece of writing on a subject by a student or researcher.
        zh: 学生或研究者就某个题目写的文章。
        vi: Bài viết về một đề tài của sinh viên hay nhà nghiên cứu.
      equivalents: {zh: [论文], vi: [bài luận]}
      examples:
        - en: My history paper is due tomorrow.
          zh: 我的历史论文明天要交。
          vi: Mai là hạn nộp bài luận lịch sử của tôi.
    - sense_key: newspaper
      pos: noun
      definitions:
        en: A short word for a newspaper.
        zh: 刊登新闻的定期出版物。
        vi: Ấn phẩm ra định kỳ để đăng tin tức.
      equivalents: {zh: [报纸], vi: [báo]}
      examples:
        - en: Your photo is in today's paper!
          zh: 你的照片登在今天的报纸上了！
          vi: Ảnh của bạn lên báo hôm nay đấy!
  relations:
    collocation: [piece of paper]
    related: [page, pen]
- headword: page
  reading: peɪdʒ
  frequency_level: 2
  senses:
    - sense_key: sheet_side
      pos: noun
      definitions:
        en: One side of a sheet in a book, or one screen of a website.
        zh: 书里一张纸的一面，或网站的一个界面。
        vi: Một mặt giấy trong sách, hoặc một phần hiển thị của website.
      equivalents: {zh: [页, 页面], vi: [trang]}
      examples:
        - en: I read twenty pages every night.
          zh: 我每天晚上看二十页。
          vi: Mỗi tối tôi đọc hai mươi trang.
  relations:
    collocation: [turn the page]
    related: [book, paper]
- headword: note
  reading: noʊt
  frequency_level: 2
  senses:
    - sense_key: written_record
      pos: noun
      definitions:
        en: Something you write down to help you remember.
        zh: 为帮助记忆而写下的内容。
        vi: Điều viết lại để khỏi quên.
      equivalents: {zh: [笔记], vi: [ghi chú, bài ghi]}
      examples:
        - en: Can I copy your notes from yesterday?
          zh: 我能抄一下你昨天的笔记吗？
          vi: Cho mình chép bài ghi hôm qua của bạn nhé?
    - sense_key: short_message
      pos: noun
      definitions:
        en: A short informal written message.
        zh: 写给别人的简短留言。
        vi: Vài dòng ngắn viết để nhắn ai.
      equivalents: {zh: [便条, 字条], vi: [giấy nhắn, lời nhắn]}
      examples:
        - en: Someone stuck a note on my windshield.
          zh: 有人在我的挡风玻璃上贴了张字条。
          vi: Ai đó dán mẩu giấy nhắn lên kính xe tôi.
    - sense_key: musical_sound
      pos: noun
      definitions:
        en: A single musical sound, or the sign for it.
        zh: 音乐中的单个声音或表示它的符号。
        vi: Một âm trong bản nhạc, hoặc ký hiệu ghi âm đó.
      equivalents: {zh: [音, 音符], vi: [nốt nhạc, nốt]}
      examples:
        - en: I can't sing the high notes.
          zh: 高音我唱不上去。
          vi: Tôi không hát được các nốt cao.
    - sense_key: take_notice
      pos: verb
      definitions:
        en: To pay attention to a fact and remember it.
        zh: 留心某个情况并记住。
        vi: Để tâm đến một thông tin và ghi nhớ.
      equivalents: {zh: [注意, 留意], vi: [lưu ý, chú ý]}
      examples:
        - en: Please note that the pool is closed on Mondays.
          zh: 请注意，游泳池每周一不开放。
          vi: Xin lưu ý, bể bơi đóng cửa vào thứ Hai hằng tuần.
    - sense_key: banknote
      pos: noun
      definitions:
        en: (British) A piece of paper money.
        zh: （英式）纸做的钱。
        vi: (Anh) Tiền được in trên giấy.
      equivalents: {zh: [纸币, 钞票], vi: [tờ tiền, tiền giấy]}
      examples:
        - en: Can you change a twenty-pound note?
          zh: 二十英镑的纸币你能换开吗？
          vi: Anh đổi giúp tôi tờ hai mươi bảng ra tiền lẻ được không?
  relations:
    collocation: [take notes]
    related: [write, message]
- headword: subject
  reading: ˈsʌbdʒɪkt
  frequency_level: 2
  senses:
    - sense_key: field_of_study
      pos: noun
      definitions:
        en: An area of knowledge that is studied at school.
        zh: 学校里按知识领域分的门类。
        vi: Một lĩnh vực kiến thức được dạy ở trường.
      equivalents: {zh: [科目, 学科], vi: [môn học, môn]}
      examples:
        - en: Geography was my weakest subject.
          zh: 地理是我最弱的科目。
          vi: Địa lý là môn tôi học yếu nhất.
    - sense_key: topic
      pos: noun
      definitions:
        en: The thing that is being talked or written about.
        zh: 谈话或文章所围绕的内容。
        vi: Điều đang được nói hay viết đến.
      equivalents: {zh: [话题, 主题], vi: [chủ đề]}
      examples:
        - en: Whenever I mention money, he changes the subject.
          zh: 我一提钱，他就转移话题。
          vi: Hễ tôi nhắc đến tiền là anh ta đổi chủ đề.
    - sense_key: grammar_role
      pos: noun
      definitions:
        en: The part of a sentence that names who or what does the action.
        zh: 句子中表示动作发出者的成分。
        vi: Thành phần câu nêu người hay vật thực hiện hành động.
      equivalents: {zh: [主语], vi: [chủ ngữ]}
      examples:
        - en: The subject usually comes before the verb.
          zh: 主语通常在动词前面。
          vi: Chủ ngữ thường đứng trước động từ.
  relations:
    collocation: [favorite subject]
    related: [math, history, science]
- headword: math
  reading: mæθ
  frequency_level: 2
  senses:
    - sense_key: mathematics
      pos: noun
      definitions:
        en: The study of numbers, amounts and shapes.
        zh: 研究数、量和图形的学科。
        vi: Môn nghiên cứu về số, lượng và hình.
      equivalents: {zh: [数学], vi: [toán, toán học]}
      examples:
        - en: My neighbor helps my son with math.
          zh: 邻居帮我儿子辅导数学。
          vi: Anh hàng xóm kèm toán cho con trai tôi.
  relations:
    collocation: [math problem]
    related: [number, subject]
- headword: history
  reading: ˈhɪstəri
  frequency_level: 2
  senses:
    - sense_key: past_events
      pos: noun
      definitions:
        en: The events of the past, or the study of them.
        zh: 过去发生的事，也指研究这些事的学科。
        vi: Những sự kiện đã qua, hoặc môn nghiên cứu về chúng.
      equivalents: {zh: [历史], vi: [lịch sử]}
      examples:
        - en: It was the worst flood in the city's history.
          zh: 那是这座城市历史上最严重的一次洪水。
          vi: Đó là trận lụt nặng nhất trong lịch sử thành phố.
  relations:
    collocation: [long history]
    related: [past, museum]
- headword: science
  reading: ˈsaɪəns
  frequency_level: 2
  senses:
    - sense_key: study_of_nature
      pos: noun
      definitions:
        en: The study of how the world works, based on observing and testing.
        zh: 通过观察和实验研究世界规律的学问。
        vi: Việc tìm hiểu quy luật của thế giới bằng quan sát và thí nghiệm.
      equivalents: {zh: [科学], vi: [khoa học]}
      examples:
        - en: Science still can't fully explain why we dream.
          zh: 科学还不能完全解释人为什么做梦。
          vi: Khoa học vẫn chưa giải thích hết được vì sao ta nằm mơ.
  relations:
    collocation: [science fiction]
    related: [math, nature]
- headword: art
  reading: ɑrt
  frequency_level: 2
  senses:
    - sense_key: creative_work
      pos: noun
      definitions:
        en: Paintings, drawings and other works made to be beautiful or express ideas.
        zh: 绘画等表现美和思想的创作及作品。
        vi: Tranh, tượng và những sáng tạo nhằm thể hiện cái đẹp hay tư tưởng.
      equivalents: {zh: [艺术, 美术], vi: [nghệ thuật, mỹ thuật]}
      examples:
        - en: The café walls are covered with local art.
          zh: 咖啡馆的墙上挂满了本地的艺术作品。
          vi: Tường quán cà phê treo đầy tác phẩm nghệ thuật địa phương.
  relations:
    collocation: [work of art]
    related: [paint, draw, museum]
- headword: mistake
  reading: mɪˈsteɪk
  frequency_level: 2
  senses:
    - sense_key: error
      pos: noun
      definitions:
        en: Something done, said or written wrongly.
        zh: 做得、说得或写得不对的地方。
        vi: Điều làm, nói hay viết không đúng.
      equivalents: {zh: [错误, 错], vi: [lỗi, sai lầm]}
      examples:
        - en: I think there's a mistake in our bill.
          zh: 我们的账单好像有错。
          vi: Hình như hóa đơn của chúng tôi có chỗ sai.
  relations:
    collocation: [make a mistake, by mistake]
    related: [wrong, correct]
- headword: correct
  reading: kəˈrɛkt
  frequency_level: 2
  senses:
    - sense_key: accurate
      pos: adjective
      definitions:
        en: Having no mistakes.
        zh: 没有差错的。
        vi: Không có sai sót.
      equivalents: {zh: [正确, 对], vi: [đúng, chính xác]}
      examples:
        - en: Please check that your address is correct.
          zh: 请确认您的地址是否正确。
          vi: Vui lòng kiểm tra xem địa chỉ đã đúng chưa.
    - sense_key: fix_error
      pos: verb
      definitions:
        en: To point out a mistake or make it right.
        zh: 指出错误或把错的改成对的。
        vi: Chỉ ra chỗ sai hoặc làm cho đúng lại.
      equivalents: {zh: [纠正, 改正], vi: [sửa]}
      examples:
        - en: Feel free to correct my pronunciation.
          zh: 请随时纠正我的发音。
          vi: Bạn cứ thoải mái sửa phát âm cho tôi nhé.
  relations:
    collocation: [correct answer]
    synonym: [right]
    antonym: [wrong]
- headword: wrong
  reading: rɔŋ
  frequency_level: 2
  senses:
    - sense_key: incorrect
      pos: adjective
      definitions:
        en: Not correct, or not the one you intended.
        zh: 不正确的，或不是本来要的那个。
        vi: Không đúng, hoặc không phải cái mình định chọn.
      equivalents: {zh: [错, 错误], vi: [sai, nhầm]}
      examples:
        - en: We got on the wrong train.
          zh: 我们上错火车了。
          vi: Chúng ta lên nhầm tàu rồi.
    - sense_key: faulty
      pos: adjective
      definitions:
        en: Causing a problem, or not working as it should.
        zh: 出了毛病或情况不正常。
        vi: Đang trục trặc hoặc không bình thường.
      equivalents: {zh: [有问题, 不对劲], vi: [không ổn, có vấn đề]}
      examples:
        - en: Something is wrong with the air conditioner.
          zh: 空调有问题。
          vi: Máy lạnh có vấn đề rồi.
    - sense_key: immoral
      pos: adjective
      definitions:
        en: Not honest or fair.
        zh: 不合道德的。
        vi: Trái với đạo đức, lẽ phải.
      equivalents: {zh: [不对, 不道德], vi: [sai trái]}
      examples:
        - en: You know it's wrong to cheat.
          zh: 你知道作弊是不对的。
          vi: Em biết gian lận là sai mà.
  relations:
    collocation: [go wrong, wrong number]
    antonym: [right, correct]
- headword: easy
  reading: ˈizi
  frequency_level: 1
  senses:
    - sense_key: not_difficult
      pos: adjective
      definitions:
        en: Needing little effort or skill.
        zh: 做起来不费力的。
        vi: Không đòi hỏi nhiều công sức hay kỹ năng.
      equivalents: {zh: [容易, 简单], vi: [dễ, dễ dàng]}
      examples:
        - en: Our house is easy to find.
          zh: 我们家很容易找。
          vi: Nhà chúng tôi dễ tìm lắm.
        - en: Start with the easy questions.
          zh: 从简单的题做起。
          vi: Hãy bắt đầu từ những câu dễ.
  relations:
    collocation: [easy to understand, take it easy, easy to use]
    synonym: [simple]
    antonym: [difficult, hard]
- headword: difficult
  reading: ˈdɪfɪkəlt
  frequency_level: 2
  senses:
    - sense_key: not_easy
      pos: adjective
      definitions:
        en: Needing a lot of effort or skill.
        zh: 做起来很费力的。
        vi: Đòi hỏi nhiều công sức hay kỹ năng.
      equivalents: {zh: [难, 困难], vi: [khó, khó khăn]}
      examples:
        - en: I find listening more difficult than reading.
          zh: 我觉得听力比阅读难。
          vi: Tôi thấy nghe khó hơn đọc.
    - sense_key: hard_to_please
      pos: adjective
      definitions:
        en: Hard to please or get along with.
        zh: 不容易满足或不好打交道的。
        vi: Không dễ làm vừa lòng hay hòa hợp.
      equivalents: {zh: [难相处, 难缠], vi: [khó tính]}
      examples:
        - en: She stays calm even with difficult customers.
          zh: 即使碰到难缠的顾客，她也很冷静。
          vi: Gặp khách khó tính cô ấy vẫn bình tĩnh.
  relations:
    collocation: [difficult decision]
    synonym: [hard]
    antonym: [easy]
- headword: hard
  reading: hɑrd
  frequency_level: 1
  senses:
    - sense_key: difficult
      pos: adjective
      definitions:
        en: Not easy to do, understand or bear.
        zh: 不容易做到、弄懂或承受的。
        vi: Không dễ làm, dễ hiểu hay dễ chịu đựng.
      equivalents: {zh: [难, 艰难], vi: [khó, vất vả]}
      examples:
        - en: His handwriting is hard to read.
          zh: 他的字很难认。
          vi: Chữ anh ấy khó đọc lắm.
        - en: My first year abroad was really hard.
          zh: 我在国外的第一年真的很艰难。
          vi: Năm đầu ở nước ngoài của tôi thật vất vả.
    - sense_key: firm
      pos: adjective
      definitions:
        en: Firm, and not easy to bend, cut or press.
        zh: 坚固，不容易变形的。
        vi: Rắn chắc, khó uốn, cắt hay ấn.
      equivalents: {zh: [硬], vi: [cứng]}
      examples:
        - en: These peaches are still hard.
          zh: 这些桃子还很硬。
          vi: Mấy quả đào này vẫn còn cứng.
    - sense_key: with_effort
      pos: adverb
      definitions:
        en: With a lot of effort or force.
        zh: 花很大的功夫或力气。
        vi: Với nhiều cố gắng hay sức lực.
      equivalents: {zh: [努力, 用力], vi: [chăm chỉ, mạnh]}
      examples:
        - en: You have to press the button quite hard.
          zh: 这个按钮得用力按。
          vi: Phải ấn nút này khá mạnh mới được.
  relations:
    collocation: [study hard, hard to say, have a hard time]
    synonym: [difficult]
    antonym: [easy, soft]
- headword: idea
  reading: aɪˈdiə
  frequency_level: 2
  senses:
    - sense_key: suggestion
      pos: noun
      definitions:
        en: A thought or plan about what to do.
        zh: 关于怎么做的念头或办法。
        vi: Điều nghĩ ra về việc nên làm.
      equivalents: {zh: [主意, 想法], vi: [ý tưởng, ý kiến]}
      examples:
        - en: Whose idea was it to come by boat?
          zh: 坐船来是谁的主意？
          vi: Đi thuyền đến đây là ý của ai thế?
    - sense_key: understanding
      pos: noun
      definitions:
        en: A general understanding of something.
        zh: 对事物大致的认识。
        vi: Sự hiểu biết đại khái về điều gì.
      equivalents: {zh: [概念, 了解], vi: [hình dung, khái niệm]}
      examples:
        - en: This photo gives you an idea of the size.
          zh: 看了这张照片，你就对大小有个概念了。
          vi: Tấm ảnh này giúp bạn hình dung được kích thước.
  relations:
    collocation: [good idea, no idea]
    related: [think, plan]
- headword: list
  reading: lɪst
  frequency_level: 2
  senses:
    - sense_key: series_of_items
      pos: noun
      definitions:
        en: A set of names or things written one after another.
        zh: 一项一项写下来的名字或事物。
        vi: Bản ghi lần lượt tên người hay sự vật.
      equivalents: {zh: [清单, 名单], vi: [danh sách]}
      examples:
        - en: I'm sorry, your name isn't on the list.
          zh: 抱歉，名单上没有您的名字。
          vi: Xin lỗi, tên anh không có trong danh sách.
    - sense_key: enumerate
      pos: verb
      definitions:
        en: To write or say things one after another.
        zh: 一项一项地写出或说出。
        vi: Viết hay kể ra từng thứ một.
      equivalents: {zh: [列出], vi: [liệt kê]}
      examples:
        - en: The label lists all the ingredients.
          zh: 标签上列出了所有成分。
          vi: Nhãn có liệt kê tất cả thành phần.
  relations:
    collocation: [make a list]
    related: [note, write]
- headword: rule
  reading: rul
  frequency_level: 2
  senses:
    - sense_key: regulation
      pos: noun
      definitions:
        en: A statement of what you must or must not do.
        zh: 规定必须做或不许做什么的条文。
        vi: Điều đặt ra về việc phải làm hay không được làm.
      equivalents: {zh: [规则, 规定], vi: [quy tắc, quy định, luật]}
      examples:
        - en: Touching the net is against the rules.
          zh: 触网算犯规。
          vi: Chạm lưới là phạm luật.
    - sense_key: govern
      pos: verb
      definitions:
        en: To have power over a country.
        zh: 掌握并管理一个国家。
        vi: Nắm quyền đối với một đất nước.
      equivalents: {zh: [统治], vi: [cai trị, trị vì]}
      examples:
        - en: The queen ruled for sixty years.
          zh: 这位女王统治了六十年。
          vi: Nữ hoàng trị vì suốt sáu mươi năm.
  relations:
    collocation: [follow the rules, classroom rules]
    related: [allow, must]
- headword: go to school
  reading: ɡoʊ tə ˈskul
  frequency_level: 3
  senses:
    - sense_key: attend_school
      pos: phrase
      definitions:
        en: To attend classes as a student.
        zh: 到学校去读书。
        vi: Đến trường để dự các giờ học.
      equivalents: {zh: [上学], vi: [đi học]}
      examples:
        - en: Children on the island go to school by boat.
          zh: 岛上的孩子坐船上学。
          vi: Trẻ em trên đảo đi học bằng thuyền.
  relations: {related: [go, school]}
- headword: high school
  reading: ˈhaɪ skul
  frequency_level: 3
  senses:
    - sense_key: secondary_school
      pos: phrase
      definitions:
        en: A school for students from about fourteen to eighteen.
        zh: 大约十四到十八岁的学生就读的学校。
        vi: Trường dành cho học sinh khoảng mười bốn đến mười tám tuổi.
      equivalents: {zh: [高中], vi: [trung học phổ thông, cấp ba]}
      examples:
        - en: I haven't played chess since high school.
          zh: 高中毕业后我就没下过棋。
          vi: Từ hồi cấp ba đến giờ tôi chưa chơi lại cờ.
  relations: {related: [high, school]}
- headword: after school
  reading: ˈæftɚ ˈskul
  frequency_level: 3
  senses:
    - sense_key: after_classes
      pos: phrase
      definitions:
        en: When the day's classes are over.
        zh: 一天的课结束以后。
        vi: Khi các tiết học trong ngày đã kết thúc.
      equivalents: {zh: [放学后], vi: [sau giờ học]}
      examples:
        - en: Come straight home after school.
          zh: 放学后直接回家。
          vi: Tan học là về thẳng nhà nhé.
  relations: {related: [after, school]}
- headword: university degree
  reading: ˌjunəˈvɝsəti dɪˈɡri
  frequency_level: 4
  senses:
    - sense_key: qualification
      pos: phrase
      definitions:
        en: The qualification you earn by completing university studies.
        zh: 完成大学学业后获得的资格。
        vi: Văn bằng nhận được khi học xong bậc đại học.
      equivalents: {zh: [大学学位], vi: [bằng đại học]}
      examples:
        - en: Not every good job requires a university degree.
          zh: 不是所有好工作都要求大学学位。
          vi: Không phải công việc tốt nào cũng đòi hỏi bằng đại học.
  relations: {related: [university, degree]}
- headword: take a class
  reading: teɪk ə ˈklæs
  frequency_level: 3
  senses:
    - sense_key: enroll
      pos: phrase
      definitions:
        en: To attend lessons in a subject.
        zh: 参加某个科目的学习。
        vi: Tham gia các buổi dạy về một môn.
      equivalents: {zh: [上课, 选课], vi: [theo học một lớp]}
      examples:
        - en: I'd like to take a class in photography.
          zh: 我想上一门摄影课。
          vi: Tôi muốn theo học một lớp nhiếp ảnh.
  relations: {related: [take, class]}
- headword: skip class
  reading: skɪp ˈklæs
  frequency_level: 4
  senses:
    - sense_key: be_truant
      pos: phrase
      definitions:
        en: To stay away from a lesson without permission.
        zh: 没有请假就不去上课。
        vi: Không đến lớp mà không xin phép.
      equivalents: {zh: [逃课], vi: [trốn học, cúp học]}
      examples:
        - en: If you skip class again, I'm calling your parents.
          zh: 你再逃课，我就给你家长打电话。
          vi: Em mà còn trốn học nữa là cô gọi cho bố mẹ đấy.
  relations: {related: [class]}
- headword: classroom rules
  reading: ˈklæsˌrum rulz
  frequency_level: 4
  senses:
    - sense_key: class_regulations
      pos: phrase
      definitions:
        en: What students must and must not do during lessons.
        zh: 学生上课时必须遵守的规定。
        vi: Những điều học sinh phải tuân theo trong giờ học.
      equivalents: {zh: [课堂纪律, 班规], vi: [nội quy lớp học]}
      examples:
        - en: The children wrote the classroom rules themselves.
          zh: 班规是孩子们自己写的。
          vi: Các em tự viết nội quy lớp học.
  relations: {related: [classroom, rule]}
- headword: library card
  reading: ˈlaɪˌbrɛri kɑrd
  frequency_level: 4
  senses:
    - sense_key: borrowing_card
      pos: phrase
      definitions:
        en: A card that lets you borrow from a library.
        zh: 在图书馆借书用的凭证。
        vi: Tấm thẻ cho phép mượn sách.
      equivalents: {zh: [借书证], vi: [thẻ thư viện]}
      examples:
        - en: My library card expired last month.
          zh: 我的借书证上个月过期了。
          vi: Thẻ thư viện của tôi hết hạn từ tháng trước.
  relations: {related: [library, card]}
- headword: driving lesson
  reading: ˈdraɪvɪŋ ˌlɛsən
  frequency_level: 4
  senses:
    - sense_key: driver_training
      pos: phrase
      definitions:
        en: A period of learning to drive with an instructor.
        zh: 跟教练学开车的一次课。
        vi: Một lần tập điều khiển ô tô với giáo viên.
      equivalents: {zh: [驾驶课], vi: [buổi học lái xe]}
      examples:
        - en: We practiced parking in today's driving lesson.
          zh: 今天的驾驶课我们练了停车。
          vi: Buổi học lái xe hôm nay chúng tôi tập đỗ xe.
  relations: {related: [drive, lesson]}
- headword: online course
  reading: ˈɑnˌlaɪn ˈkɔrs
  frequency_level: 4
  senses:
    - sense_key: internet_lessons
      pos: phrase
      definitions:
        en: A series of lessons that you follow on the internet.
        zh: 通过互联网学习的一系列课。
        vi: Loạt bài học được dạy qua internet.
      equivalents: {zh: [网课, 在线课程], vi: [khóa học trực tuyến]}
      examples:
        - en: She learned accounting through an online course.
          zh: 她通过网课学会了会计。
          vi: Cô ấy học kế toán qua một khóa học trực tuyến.
  relations: {related: [course, internet]}
- headword: teach English
  reading: titʃ ˈɪŋɡlɪʃ
  frequency_level: 3
  senses:
    - sense_key: give_english_lessons
      pos: phrase
      definitions:
        en: To give lessons in the English language.
        zh: 给别人上英语课。
        vi: Đứng lớp môn tiếng Anh.
      equivalents: {zh: [教英语], vi: [dạy tiếng Anh]}
      examples:
        - en: He moved to Chengdu to teach English.
          zh: 他搬到成都去教英语了。
          vi: Anh ấy chuyển đến Thành Đô để dạy tiếng Anh.
  relations: {related: [teach, English]}
- headword: take a test
  reading: teɪk ə ˈtɛst
  frequency_level: 3
  senses:
    - sense_key: sit_test
      pos: phrase
      definitions:
        en: To answer questions that measure what you know.
        zh: 答题接受考查。
        vi: Trả lời các câu hỏi để được đánh giá.
      equivalents: {zh: [参加考试, 参加测试], vi: [làm bài kiểm tra]}
      examples:
        - en: New students take a test to find their level.
          zh: 新生要参加测试来确定水平。
          vi: Học viên mới làm bài kiểm tra để xếp trình độ.
  relations: {related: [take, test]}
- headword: pass an exam
  reading: pæs ən ɪɡˈzæm
  frequency_level: 3
  senses:
    - sense_key: succeed_in_exam
      pos: phrase
      definitions:
        en: To get a high enough score in a formal test.
        zh: 考试成绩达到合格标准。
        vi: Đạt đủ điểm yêu cầu trong kỳ thi.
      equivalents: {zh: [通过考试], vi: [thi đỗ, thi đậu]}
      examples:
        - en: Tour guides must pass an exam to get a license.
          zh: 导游必须通过考试才能拿到执照。
          vi: Hướng dẫn viên phải thi đỗ mới được cấp thẻ hành nghề.
  relations: {related: [pass, exam]}
- headword: final exam
  reading: ˈfaɪnəl ɪɡˈzæm
  frequency_level: 3
  senses:
    - sense_key: end_of_term_exam
      pos: phrase
      definitions:
        en: The big test at the end of a course.
        zh: 一门课结束时举行的考试。
        vi: Bài thi khi kết thúc một môn học.
      equivalents: {zh: [期末考试], vi: [thi cuối kỳ]}
      examples:
        - en: The final exam is worth half of your grade.
          zh: 期末考试占总成绩的一半。
          vi: Bài thi cuối kỳ chiếm một nửa số điểm.
  relations: {related: [exam]}
- headword: out of practice
  reading: aʊt əv ˈpræktɪs
  frequency_level: 4
  senses:
    - sense_key: unpracticed
      pos: phrase
      definitions:
        en: Worse at something because you have not done it lately.
        zh: 因为很久没做而不再熟练。
        vi: Không còn thạo vì đã lâu không làm.
      equivalents: {zh: [生疏], vi: [lâu không tập, lụt nghề]}
      examples:
        - en: I can play the violin, but I'm out of practice.
          zh: 我会拉小提琴，不过已经生疏了。
          vi: Tôi biết chơi vĩ cầm, nhưng lâu rồi không tập.
  relations: {related: [practice]}
- headword: ask a question
  reading: æsk ə ˈkwɛstʃən
  frequency_level: 3
  senses:
    - sense_key: inquire
      pos: phrase
      definitions:
        en: To say what you want to know so that someone can tell you.
        zh: 把想知道的事说出来请人解答。
        vi: Nêu điều mình muốn biết để người khác giải đáp.
      equivalents: {zh: [提问, 问问题], vi: [đặt câu hỏi]}
      examples:
        - en: Raise your hand to ask a question.
          zh: 提问请举手。
          vi: Muốn đặt câu hỏi thì giơ tay nhé.
  relations: {related: [ask, question]}
- headword: answer a question
  reading: ˈænsɚ ə ˈkwɛstʃən
  frequency_level: 3
  senses:
    - sense_key: respond
      pos: phrase
      definitions:
        en: To give the information someone has asked for.
        zh: 对别人的提问作出解答。
        vi: Đưa ra thông tin mà người khác hỏi.
      equivalents: {zh: [回答问题], vi: [trả lời câu hỏi]}
      examples:
        - en: You win a point each time you answer a question.
          zh: 每回答一个问题就得一分。
          vi: Mỗi lần trả lời được một câu hỏi, bạn có một điểm.
  relations: {related: [answer, question]}
- headword: question mark
  reading: ˈkwɛstʃən mɑrk
  frequency_level: 4
  senses:
    - sense_key: punctuation
      pos: phrase
      definitions:
        en: The sign written at the end of a question.
        zh: 写在疑问句末尾的标点。
        vi: Dấu câu đặt ở cuối câu nghi vấn.
      equivalents: {zh: [问号], vi: [dấu chấm hỏi]}
      examples:
        - en: His only reply was a question mark.
          zh: 他只回了一个问号。
          vi: Anh ấy chỉ nhắn lại một dấu chấm hỏi.
  relations: {related: [question]}
- headword: ask for
  reading: ˈæsk fɔr
  frequency_level: 3
  senses:
    - sense_key: request
      pos: phrase
      definitions:
        en: To say that you want to be given something.
        zh: 表示希望得到某样东西。
        vi: Ngỏ ý muốn được cho thứ gì.
      equivalents: {zh: [要, 请求], vi: [xin, yêu cầu]}
      examples:
        - en: Don't be afraid to ask for help.
          zh: 别不敢开口请人帮忙。
          vi: Đừng ngại nhờ người khác giúp.
  relations: {related: [ask]}
- headword: ask around
  reading: æsk əˈraʊnd
  frequency_level: 4
  senses:
    - sense_key: inquire_widely
      pos: phrase
      definitions:
        en: To put the same question to several different people.
        zh: 向好几个人询问同一件事。
        vi: Hỏi nhiều người khác nhau về cùng một việc.
      equivalents: {zh: [四处打听], vi: [hỏi quanh, dò hỏi]}
      examples:
        - en: I don't know a good dentist, but I'll ask around.
          zh: 我不认识好牙医，不过可以帮你打听打听。
          vi: Tôi không biết nha sĩ nào giỏi, nhưng để tôi hỏi quanh xem.
  relations: {related: [ask, around]}
- headword: correct answer
  reading: kəˈrɛkt ˈænsɚ
  frequency_level: 3
  senses:
    - sense_key: right_solution
      pos: phrase
      definitions:
        en: The reply to a question that has no mistake in it.
        zh: 一道题没有差错的解答。
        vi: Lời giải không sai của một câu hỏi.
      equivalents: {zh: [正确答案], vi: [đáp án đúng]}
      examples:
        - en: Listen and circle the correct answer.
          zh: 听录音，圈出正确答案。
          vi: Nghe và khoanh tròn đáp án đúng.
  relations: {related: [correct, answer]}
- headword: answer sheet
  reading: ˈænsɚ ʃit
  frequency_level: 4
  senses:
    - sense_key: exam_form
      pos: phrase
      definitions:
        en: The paper on which you mark your answers in a test.
        zh: 考试时用来填写答案的纸。
        vi: Tờ giấy để ghi đáp án khi làm bài thi.
      equivalents: {zh: [答题卡, 答题纸], vi: [phiếu trả lời]}
      examples:
        - en: I forgot to put my name on the answer sheet!
          zh: 我忘了在答题卡上写名字！
          vi: Mình quên ghi tên vào phiếu trả lời rồi!
  relations: {related: [answer, exam]}
- headword: easy to understand
  reading: ˈizi tu ˌʌndɚˈstænd
  frequency_level: 3
  senses:
    - sense_key: clear
      pos: phrase
      definitions:
        en: Clear enough to follow without effort.
        zh: 很清楚，不费力就能明白。
        vi: Rõ ràng, không phải cố cũng nắm được.
      equivalents: {zh: [易懂, 好懂], vi: [dễ hiểu]}
      examples:
        - en: The pictures make the instructions easy to understand.
          zh: 有了图片，说明书就很好懂。
          vi: Nhờ có hình nên bản hướng dẫn rất dễ hiểu.
  relations: {related: [easy, understand]}
- headword: understand each other
  reading: ˌʌndɚˈstænd itʃ ˈʌðɚ
  frequency_level: 4
  senses:
    - sense_key: mutual_understanding
      pos: phrase
      definitions:
        en: Of two people, to know what the other means or feels.
        zh: 双方都明白对方的意思或感受。
        vi: Bên này biết được ý và tâm trạng của bên kia.
      equivalents: {zh: [互相理解], vi: [hiểu nhau]}
      examples:
        - en: With a few gestures, we managed to understand each other.
          zh: 靠着几个手势，我们总算明白了彼此的意思。
          vi: Nhờ vài cử chỉ, chúng tôi cũng hiểu được nhau.
  relations: {related: [understand, each other]}
- headword: fully understand
  reading: ˈfʊli ˌʌndɚˈstænd
  frequency_level: 4
  senses:
    - sense_key: comprehend_completely
      pos: phrase
      definitions:
        en: To be clear about every part of something.
        zh: 每一部分都弄得很清楚。
        vi: Nắm được mọi phần của một vấn đề.
      equivalents: {zh: [完全理解], vi: [hiểu rõ, hiểu hết]}
      examples:
        - en: Don't sign until you fully understand the contract.
          zh: 没有完全理解合同之前不要签字。
          vi: Đừng ký khi chưa hiểu rõ hợp đồng.
  relations: {related: [understand]}
- headword: I mean
  reading: aɪ ˈmin
  frequency_level: 3
  senses:
    - sense_key: clarification
      pos: phrase
      definitions:
        en: Said to explain or correct what you have just said.
        zh: 用来解释或更正自己刚说的话。
        vi: Dùng để nói rõ hay sửa lại điều mình vừa nói.
      equivalents: {zh: [我是说], vi: [ý tôi là]}
      examples:
        - en: See you on Tuesday, I mean Wednesday.
          zh: 星期二见，不对，我是说星期三。
          vi: Hẹn gặp thứ Ba nhé, à ý tôi là thứ Tư.
  relations: {related: [mean]}
- headword: mean well
  reading: min ˈwɛl
  frequency_level: 4
  senses:
    - sense_key: good_intentions
      pos: phrase
      definitions:
        en: To want to help, even if the result is not helpful.
        zh: 本想帮忙，即使效果不好。
        vi: Thật lòng muốn giúp, dù kết quả không như ý.
      equivalents: {zh: [出于好意], vi: [có ý tốt]}
      examples:
        - en: My parents mean well, but they worry too much.
          zh: 我父母是出于好意，就是太爱操心了。
          vi: Bố mẹ tôi có ý tốt, nhưng hay lo quá.
  relations: {related: [mean, well]}
- headword: what do you mean
  reading: ˈwʌt də ju ˈmin
  frequency_level: 3
  senses:
    - sense_key: request_clarification
      pos: phrase
      definitions:
        en: Said when you are confused or surprised by someone's words.
        zh: 没听懂或对别人的话感到意外时说的话。
        vi: Câu hỏi khi chưa hiểu hay ngạc nhiên trước lời ai nói.
      equivalents: {zh: [你是什么意思], vi: [ý bạn là sao]}
      examples:
        - en: What do you mean, the tickets are gone?
          zh: 票没了？你这是什么意思？
          vi: Ý bạn là sao, hết vé rồi á?
  relations: {related: [what, mean]}
- headword: double meaning
  reading: ˈdʌbəl ˈminɪŋ
  frequency_level: 4
  senses:
    - sense_key: ambiguity
      pos: phrase
      definitions:
        en: Two ways in which the same words can be understood.
        zh: 同一句话可以有的两种理解。
        vi: Hai cách hiểu của cùng một lời.
      equivalents: {zh: [双重含义, 双关], vi: [hai nghĩa, nghĩa kép]}
      examples:
        - en: The title of the song has a double meaning.
          zh: 这首歌的歌名有双重含义。
          vi: Tên bài hát này mang hai nghĩa.
  relations: {related: [meaning]}
- headword: new word
  reading: nu ˈwɝd
  frequency_level: 3
  senses:
    - sense_key: unfamiliar_word
      pos: phrase
      definitions:
        en: A word that you have not learned before.
        zh: 以前没学过的词。
        vi: Từ mà trước đây mình chưa học.
      equivalents: {zh: [生词], vi: [từ mới]}
      examples:
        - en: I make a flashcard for every new word.
          zh: 每个生词我都做一张卡片。
          vi: Mỗi từ mới tôi đều làm một tấm thẻ học.
  relations: {related: [new, word]}
- headword: in other words
  reading: ɪn ˈʌðɚ wɝdz
  frequency_level: 3
  senses:
    - sense_key: restatement
      pos: phrase
      definitions:
        en: Used before saying the same thing more simply.
        zh: 用来引出同一意思更简单的说法。
        vi: Dùng trước khi diễn đạt lại cùng một ý cho dễ hiểu hơn.
      equivalents: {zh: [换句话说], vi: [nói cách khác]}
      examples:
        - en: The last bus has gone; in other words, we're walking.
          zh: 末班车走了，换句话说，我们得走路了。
          vi: Chuyến xe cuối đi rồi, nói cách khác là mình phải đi bộ.
  relations: {related: [other, word]}
- headword: word for word
  reading: ˈwɝd fɚ ˈwɝd
  frequency_level: 4
  senses:
    - sense_key: literally
      pos: phrase
      definitions:
        en: Following the original exactly, one word at a time.
        zh: 一个词一个词地完全照着原文。
        vi: Theo sát nguyên văn, không sai một từ.
      equivalents: {zh: [逐字, 一字不差], vi: [từng chữ một]}
      examples:
        - en: You can't translate a joke word for word.
          zh: 笑话不能逐字翻译。
          vi: Không thể dịch truyện cười từng chữ một được.
  relations: {related: [word]}
- headword: make a sentence
  reading: meɪk ə ˈsɛntəns
  frequency_level: 4
  senses:
    - sense_key: compose_sentence
      pos: phrase
      definitions:
        en: To put words together into a complete thought.
        zh: 把词组织成意思完整的话。
        vi: Ghép các từ thành một ý trọn vẹn.
      equivalents: {zh: [造句], vi: [đặt câu]}
      examples:
        - en: Who can make a sentence with this verb?
          zh: 谁能用这个动词造句？
          vi: Em nào đặt câu được với động từ này?
  relations: {related: [make, sentence]}
- headword: capital letter
  reading: ˈkæpɪtəl ˈlɛtɚ
  frequency_level: 4
  senses:
    - sense_key: uppercase
      pos: phrase
      definitions:
        en: The large form of a letter, such as A rather than a.
        zh: 字母较大的那种写法，如 A。
        vi: Dạng lớn của chữ cái, như A chứ không phải a.
      equivalents: {zh: [大写字母], vi: [chữ hoa]}
      examples:
        - en: Names of countries begin with a capital letter.
          zh: 国名以大写字母开头。
          vi: Tên các nước bắt đầu bằng chữ hoa.
  relations: {related: [letter, capital]}
- headword: use a dictionary
  reading: juz ə ˈdɪkʃəˌnɛri
  frequency_level: 4
  senses:
    - sense_key: consult_dictionary
      pos: phrase
      definitions:
        en: To check words in a reference book or app.
        zh: 在工具书或应用里找词语的意思。
        vi: Tìm nghĩa của từ trong sách hay ứng dụng tra cứu.
      equivalents: {zh: [查词典], vi: [tra từ điển]}
      examples:
        - en: Are we allowed to use a dictionary?
          zh: 我们可以查词典吗？
          vi: Chúng em có được tra từ điển không ạ?
  relations: {related: [use, dictionary]}
- headword: look up
  reading: lʊk ˈʌp
  frequency_level: 3
  senses:
    - sense_key: search_reference
      pos: phrase
      definitions:
        en: To search for a fact in a book or online.
        zh: 在书里或网上找信息。
        vi: Tìm thông tin trong sách hay trên mạng.
      equivalents: {zh: [查, 查找], vi: [tra, tra cứu]}
      examples:
        - en: I'll look up the train times on my phone.
          zh: 我用手机查一下火车时刻。
          vi: Để tôi tra giờ tàu trên điện thoại.
    - sense_key: raise_eyes
      pos: phrase
      definitions:
        en: To raise your eyes.
        zh: 把视线移向上方。
        vi: Đưa mắt lên phía trên.
      equivalents: {zh: [抬头看], vi: [ngước nhìn]}
      examples:
        - en: The clerk didn't even look up from her screen.
          zh: 那个职员盯着屏幕，连头都没抬。
          vi: Cô nhân viên cứ dán mắt vào màn hình, chẳng buồn ngước lên.
  relations: {related: [look, dictionary]}
- headword: second language
  reading: ˈsɛkənd ˈlæŋɡwɪdʒ
  frequency_level: 4
  senses:
    - sense_key: additional_language
      pos: phrase
      definitions:
        en: A language you learn after the one you grew up with.
        zh: 在母语之后学会的语言。
        vi: Thứ tiếng học được sau tiếng mẹ đẻ.
      equivalents: {zh: [第二语言], vi: [ngôn ngữ thứ hai]}
      examples:
        - en: Working all day in a second language is tiring.
          zh: 整天用第二语言工作很累。
          vi: Làm việc cả ngày bằng ngôn ngữ thứ hai rất mệt.
  relations: {related: [second, language]}
- headword: Chinese character
  reading: ˈtʃaɪniz ˈkɛrəktɚ
  frequency_level: 3
  senses:
    - sense_key: hanzi
      pos: phrase
      definitions:
        en: One of the signs used to write Chinese.
        zh: 记录汉语的书写符号。
        vi: Ký tự dùng để viết tiếng Trung.
      equivalents: {zh: [汉字], vi: [chữ Hán]}
      examples:
        - en: This Chinese character looks like a tree.
          zh: 这个汉字看起来像一棵树。
          vi: Chữ Hán này trông giống một cái cây.
  relations: {related: [Chinese]}
- headword: speak Vietnamese
  reading: spik viˌɛtnəˈmiz
  frequency_level: 4
  senses:
    - sense_key: use_vietnamese
      pos: phrase
      definitions:
        en: To talk in the language of Vietnam.
        zh: 用越南的语言交谈。
        vi: Trò chuyện bằng ngôn ngữ của người Việt.
      equivalents: {zh: [说越南语], vi: [nói tiếng Việt]}
      examples:
        - en: The kids speak Vietnamese with their grandparents.
          zh: 孩子们跟爷爷奶奶说越南语。
          vi: Bọn trẻ nói tiếng Việt với ông bà.
  relations: {related: [speak, Vietnamese]}
- headword: spell out
  reading: spɛl ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: state_clearly
      pos: phrase
      definitions:
        en: To explain something fully so that nothing is left to guess.
        zh: 讲得清清楚楚，不用别人猜。
        vi: Trình bày đầy đủ để không ai phải đoán.
      equivalents: {zh: [讲清楚, 详细说明], vi: [nói rõ, nêu rõ]}
      examples:
        - en: The lease should spell out who pays for repairs.
          zh: 租约应该写清楚维修费由谁出。
          vi: Hợp đồng thuê cần nêu rõ ai trả tiền sửa chữa.
  relations: {related: [spell, explain]}
- headword: repeat after me
  reading: rɪˈpit ˌæftɚ ˈmi
  frequency_level: 4
  senses:
    - sense_key: classroom_instruction
      pos: phrase
      definitions:
        en: Said to ask others to copy the words you say.
        zh: 让别人照着自己的话再说一遍。
        vi: Lời bảo người khác nói lại đúng như mình.
      equivalents: {zh: [跟我读], vi: [nhắc lại theo tôi]}
      examples:
        - en: Watch my mouth and repeat after me.
          zh: 看着我的口型，跟我读。
          vi: Các em nhìn khẩu hình rồi nhắc lại theo cô nhé.
  relations: {related: [repeat]}
- headword: explain in detail
  reading: ɪkˈspleɪn ɪn ˈditeɪl
  frequency_level: 4
  senses:
    - sense_key: elaborate
      pos: phrase
      definitions:
        en: To make something clear by covering every small point.
        zh: 把各个细节都讲明白。
        vi: Làm rõ bằng cách nói đến từng điểm nhỏ.
      equivalents: {zh: [详细解释], vi: [giải thích chi tiết]}
      examples:
        - en: I'll explain in detail when we meet.
          zh: 见面时我再详细解释。
          vi: Khi gặp tôi sẽ giải thích chi tiết.
  relations: {related: [explain]}
- headword: for example
  reading: fɚ ɪɡˈzæmpəl
  frequency_level: 3
  senses:
    - sense_key: introduce_example
      pos: phrase
      definitions:
        en: Used to introduce one case that shows what you mean.
        zh: 用来引出一个具体的事例。
        vi: Dùng để nêu một trường hợp minh họa.
      equivalents: {zh: [例如, 比如], vi: [ví dụ, chẳng hạn]}
      examples:
        - en: Some animals, for example bats, sleep during the day.
          zh: 有些动物，例如蝙蝠，白天睡觉。
          vi: Một số loài vật, ví dụ như dơi, ngủ vào ban ngày.
  relations: {related: [example]}
- headword: ballpoint pen
  reading: ˈbɔlˌpɔɪnt ˈpɛn
  frequency_level: 4
  senses:
    - sense_key: pen_type
      pos: phrase
      definitions:
        en: A pen with a tiny ball at the tip that rolls ink onto paper.
        zh: 靠笔尖的小珠滚动出墨的笔。
        vi: Loại bút có viên bi nhỏ ở đầu để lăn mực ra giấy.
      equivalents: {zh: [圆珠笔], vi: [bút bi]}
      examples:
        - en: Sign both copies with a blue ballpoint pen.
          zh: 两份都用蓝色圆珠笔签字。
          vi: Ký cả hai bản bằng bút bi xanh.
  relations: {related: [pen]}
- headword: pencil case
  reading: ˈpɛnsəl keɪs
  frequency_level: 4
  senses:
    - sense_key: stationery_holder
      pos: phrase
      definitions:
        en: A small bag or box for pens and pencils.
        zh: 装笔等文具的小袋子或小盒子。
        vi: Túi hay hộp nhỏ để đựng đồ viết.
      equivalents: {zh: [笔袋, 铅笔盒], vi: [hộp bút]}
      examples:
        - en: There should be an eraser in my pencil case.
          zh: 我的笔袋里应该有块橡皮。
          vi: Trong hộp bút của mình chắc có cục tẩy đấy.
  relations: {related: [pencil]}
- headword: turn the page
  reading: tɝn ðə ˈpeɪdʒ
  frequency_level: 4
  senses:
    - sense_key: next_page
      pos: phrase
      definitions:
        en: To move a sheet in a book so that you see the next one.
        zh: 把书的一张掀过去，看下一面。
        vi: Giở tờ sách để xem mặt tiếp theo.
      equivalents: {zh: [翻页], vi: [lật trang]}
      examples:
        - en: Don't turn the page yet. I'm still reading.
          zh: 先别翻页，我还没看完。
          vi: Khoan lật trang, mình chưa đọc xong.
  relations: {related: [turn, page]}
- headword: take notes
  reading: teɪk ˈnoʊts
  frequency_level: 3
  senses:
    - sense_key: record_points
      pos: phrase
      definitions:
        en: To write down the main points as you listen or read.
        zh: 在听讲或阅读时把要点写下来。
        vi: Viết lại ý chính trong lúc nghe hay đọc.
      equivalents: {zh: [记笔记], vi: [ghi chép]}
      examples:
        - en: The professor talks too fast for me to take notes.
          zh: 教授讲得太快，我来不及记笔记。
          vi: Giáo sư giảng nhanh quá, tôi không kịp ghi chép.
  relations: {related: [take, note]}
- headword: favorite subject
  reading: ˈfeɪvrɪt ˈsʌbdʒɪkt
  frequency_level: 4
  senses:
    - sense_key: preferred_subject
      pos: phrase
      definitions:
        en: The thing you most enjoy studying at school.
        zh: 在学校里最爱上的那门课。
        vi: Môn mình thích học nhất ở trường.
      equivalents: {zh: [最喜欢的科目], vi: [môn học yêu thích]}
      examples:
        - en: A great teacher made chemistry my favorite subject.
          zh: 一位好老师让化学成了我最喜欢的科目。
          vi: Nhờ một người thầy giỏi mà hóa học trở thành môn học yêu thích của tôi.
  relations: {related: [favorite, subject]}
- headword: math problem
  reading: ˈmæθ ˌprɑbləm
  frequency_level: 4
  senses:
    - sense_key: exercise
      pos: phrase
      definitions:
        en: A question that you solve by calculating or reasoning with numbers.
        zh: 需要通过计算或推理来解答的题目。
        vi: Câu hỏi phải giải bằng tính toán hay suy luận.
      equivalents: {zh: [数学题], vi: [bài toán]}
      examples:
        - en: Even Dad couldn't solve this math problem.
          zh: 这道数学题连爸爸都不会做。
          vi: Bài toán này đến bố cũng không giải được.
  relations: {related: [math, problem]}
- headword: long history
  reading: lɔŋ ˈhɪstəri
  frequency_level: 4
  senses:
    - sense_key: ancient_past
      pos: phrase
      definitions:
        en: A past that goes back very many years.
        zh: 延续了很多年的过去。
        vi: Quá khứ trải qua rất nhiều năm.
      equivalents: {zh: [悠久的历史], vi: [lịch sử lâu đời]}
      examples:
        - en: Silk weaving has a long history in this region.
          zh: 丝织在这个地区有悠久的历史。
          vi: Nghề dệt lụa ở vùng này có lịch sử lâu đời.
  relations: {related: [long, history]}
- headword: science fiction
  reading: ˈsaɪəns ˈfɪkʃən
  frequency_level: 4
  senses:
    - sense_key: genre
      pos: phrase
      definitions:
        en: Stories about imagined technology, space travel or the future.
        zh: 描写想象中的技术、太空或未来的作品。
        vi: Thể loại truyện về công nghệ, vũ trụ hay tương lai tưởng tượng.
      equivalents: {zh: [科幻, 科幻小说], vi: [khoa học viễn tưởng]}
      examples:
        - en: Video calls once seemed like science fiction.
          zh: 视频通话以前就像科幻小说里的事。
          vi: Gọi video từng có vẻ như chuyện khoa học viễn tưởng.
  relations: {related: [science, story]}
- headword: work of art
  reading: ˈwɝk əv ˈɑrt
  frequency_level: 4
  senses:
    - sense_key: artwork
      pos: phrase
      definitions:
        en: A painting, statue or other thing made with great skill and beauty.
        zh: 绘画、雕塑等精心创作的美的东西。
        vi: Bức tranh, pho tượng hay vật được làm rất khéo và đẹp.
      equivalents: {zh: [艺术品], vi: [tác phẩm nghệ thuật]}
      examples:
        - en: Their wedding cake was a real work of art.
          zh: 他们的婚礼蛋糕简直是一件艺术品。
          vi: Bánh cưới của họ đúng là một tác phẩm nghệ thuật.
  relations: {related: [work, art]}
- headword: make a mistake
  reading: meɪk ə mɪˈsteɪk
  frequency_level: 3
  senses:
    - sense_key: err
      pos: phrase
      definitions:
        en: To do or say something incorrectly.
        zh: 把事情做错或把话说错。
        vi: Làm hay nói điều gì không đúng.
      equivalents: {zh: [犯错, 出错], vi: [mắc lỗi]}
      examples:
        - en: If you make a mistake, just keep playing.
          zh: 要是出错了，接着弹就行。
          vi: Nếu mắc lỗi thì em cứ đàn tiếp.
  relations: {related: [make, mistake]}
- headword: by mistake
  reading: baɪ mɪˈsteɪk
  frequency_level: 3
  senses:
    - sense_key: accidentally
      pos: phrase
      definitions:
        en: Without meaning to, because you were confused or careless.
        zh: 因为弄混或粗心而无意中做了。
        vi: Không cố ý, do lẫn lộn hay sơ suất.
      equivalents: {zh: [误, 不小心], vi: [nhầm, do sơ ý]}
      examples:
        - en: I took your umbrella by mistake.
          zh: 我误拿了你的伞。
          vi: Tôi cầm nhầm ô của bạn.
  relations: {related: [mistake]}
- headword: go wrong
  reading: ɡoʊ ˈrɔŋ
  frequency_level: 3
  senses:
    - sense_key: fail
      pos: phrase
      definitions:
        en: To develop a problem instead of going as planned.
        zh: 没有按计划进行，发生了差错。
        vi: Gặp sự cố, không diễn ra như dự định.
      equivalents: {zh: [出问题, 出错], vi: [trục trặc]}
      examples:
        - en: Call this number if things go wrong.
          zh: 要是出了问题就打这个号码。
          vi: Nếu có trục trặc gì thì gọi số này.
  relations: {related: [go, wrong]}
- headword: take it easy
  reading: teɪk ɪt ˈizi
  frequency_level: 3
  senses:
    - sense_key: relax
      pos: phrase
      definitions:
        en: To relax and avoid doing or worrying too much.
        zh: 放松下来，不要太累或太着急。
        vi: Thư giãn, không làm hay lo quá sức.
      equivalents: {zh: [放轻松, 别太累], vi: [thong thả, nghỉ ngơi]}
      examples:
        - en: You should take it easy for a week after the operation.
          zh: 手术后一个星期你都别太累。
          vi: Sau ca mổ anh nên nghỉ ngơi thong thả một tuần.
  relations: {related: [take, easy]}
- headword: easy to use
  reading: ˈizi tə ˈjuz
  frequency_level: 3
  senses:
    - sense_key: user_friendly
      pos: phrase
      definitions:
        en: Simple to operate without much learning.
        zh: 不用怎么学就会操作。
        vi: Không cần học nhiều cũng thao tác được.
      equivalents: {zh: [好用, 易用], vi: [dễ dùng]}
      examples:
        - en: Grandma wants a phone that's easy to use.
          zh: 奶奶想要一部好用的手机。
          vi: Bà muốn một chiếc điện thoại dễ dùng.
  relations: {related: [easy, use]}
- headword: difficult decision
  reading: ˈdɪfɪkəlt dɪˈsɪʒən
  frequency_level: 4
  senses:
    - sense_key: hard_choice
      pos: phrase
      definitions:
        en: A choice that is not easy to make.
        zh: 很不容易做出的选择。
        vi: Sự lựa chọn không dễ đưa ra.
      equivalents: {zh: [艰难的决定], vi: [quyết định khó khăn]}
      examples:
        - en: Selling the family farm was a difficult decision.
          zh: 卖掉家里的农场是个艰难的决定。
          vi: Bán trang trại của gia đình là một quyết định khó khăn.
  relations: {related: [difficult, decide]}
- headword: hard to say
  reading: ˈhɑrd tə ˈseɪ
  frequency_level: 3
  senses:
    - sense_key: uncertain
      pos: phrase
      definitions:
        en: Not possible to judge with confidence.
        zh: 没有把握作出判断。
        vi: Không thể đoán chắc được.
      equivalents: {zh: [难说, 不好说], vi: [khó nói]}
      examples:
        - en: It's hard to say how long the repairs will take.
          zh: 要修多久还不好说。
          vi: Khó nói được là sửa mất bao lâu.
  relations: {related: [hard, say]}
- headword: have a hard time
  reading: hæv ə hɑrd ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: struggle
      pos: phrase
      definitions:
        en: To find something difficult to do.
        zh: 做某事时感到吃力。
        vi: Thấy chật vật khi làm việc gì.
      equivalents: {zh: [有困难, 费劲], vi: [gặp khó khăn]}
      examples:
        - en: I have a hard time remembering names.
          zh: 我记人名很费劲。
          vi: Tôi thấy nhớ tên người khác khó lắm.
  relations: {related: [hard, time]}
- headword: good idea
  reading: ɡʊd aɪˈdiə
  frequency_level: 3
  senses:
    - sense_key: sensible_plan
      pos: phrase
      definitions:
        en: A sensible plan or suggestion.
        zh: 合理的打算或建议。
        vi: Một dự định hay đề xuất hợp lý.
      equivalents: {zh: [好主意], vi: [ý hay]}
      examples:
        - en: A picnic sounds like a good idea.
          zh: 去野餐听起来是个好主意。
          vi: Đi dã ngoại à, ý hay đấy.
  relations: {related: [good, idea]}
- headword: no idea
  reading: ˈnoʊ aɪˈdiə
  frequency_level: 3
  senses:
    - sense_key: no_knowledge
      pos: phrase
      definitions:
        en: Used to stress that you do not know something.
        zh: 强调自己一点儿也不了解。
        vi: Dùng để nhấn mạnh mình không hề hay biết.
      equivalents: {zh: [完全不知道], vi: [không hề biết, chịu]}
      examples:
        - en: I had no idea you could sing!
          zh: 我完全不知道你会唱歌！
          vi: Mình không hề biết là bạn hát được đấy!
  relations: {related: [no, idea]}
- headword: make a list
  reading: meɪk ə ˈlɪst
  frequency_level: 3
  senses:
    - sense_key: itemize
      pos: phrase
      definitions:
        en: To write down a number of things one below another.
        zh: 把一些事项逐条写下来。
        vi: Ghi lần lượt các mục ra giấy.
      equivalents: {zh: [列清单], vi: [lập danh sách]}
      examples:
        - en: Let's make a list of what to pack.
          zh: 我们把要带的东西列个清单吧。
          vi: Mình lập danh sách những thứ cần mang theo nhé.
  relations: {related: [make, list]}
- headword: follow the rules
  reading: ˈfɑloʊ ðə ˈrulz
  frequency_level: 3
  senses:
    - sense_key: comply
      pos: phrase
      definitions:
        en: To do what is required and avoid what is forbidden.
        zh: 按照规定做事。
        vi: Làm đúng những điều đã đặt ra.
      equivalents: {zh: [遵守规则], vi: [tuân thủ quy định]}
      examples:
        - en: Roads are safer when all drivers follow the rules.
          zh: 司机都遵守规则，道路就更安全。
          vi: Đường sá an toàn hơn khi mọi tài xế tuân thủ quy định.
  relations: {related: [follow, rule]}
- headword: notebook
  reading: ˈnoʊtˌbʊk
  frequency_level: 3
  senses:
    - sense_key: writing_book
      pos: noun
      definitions:
        en: A book of blank or lined pages for writing in.
        zh: 由空白页或横线页订成、用来写字的册子。
        vi: Tập giấy trắng hoặc có dòng kẻ dùng để ghi chép.
      equivalents: {zh: [笔记本, 本子], vi: [vở, sổ tay]}
      examples:
        - en: I keep a separate notebook for each subject.
          zh: 我每门课都单独用一个笔记本。
          vi: Mỗi môn tôi dùng một quyển vở riêng.
  relations:
    collocation: [spiral notebook]
    related: [note, pen, page]
- headword: classmate
  reading: ˈklæsˌmeɪt
  frequency_level: 3
  senses:
    - sense_key: fellow_student
      pos: noun
      definitions:
        en: Someone who is in the same class as you at school.
        zh: 和自己在同一个班上学的人。
        vi: Người học cùng lớp với mình.
      equivalents: {zh: [同学], vi: [bạn cùng lớp, bạn học]}
      examples:
        - en: If you miss a lesson, borrow a classmate's notes.
          zh: 要是缺了课，就借同学的笔记看看。
          vi: Nếu nghỉ buổi nào thì mượn vở của bạn cùng lớp nhé.
  relations:
    collocation: [former classmate]
    related: [class, student, friend]
- headword: grade
  reading: ɡreɪd
  frequency_level: 2
  senses:
    - sense_key: school_year
      pos: noun
      definitions:
        en: One of the yearly stages of school, in American English.
        zh: 美式英语中指学校里按年划分的阶段。
        vi: Trong tiếng Anh Mỹ, mỗi bậc kéo dài một năm ở trường phổ thông.
      equivalents: {zh: [年级], vi: [lớp]}
      examples:
        - en: My daughter starts second grade in the fall.
          zh: 我女儿秋天上二年级。
          vi: Mùa thu này con gái tôi lên lớp hai.
    - sense_key: mark
      pos: noun
      definitions:
        en: A letter or number that shows how good a student's work is.
        zh: 表示学生学得怎么样的字母或数字。
        vi: Chữ cái hoặc con số cho biết bài của học sinh tốt đến đâu.
      equivalents: {zh: [成绩, 分数], vi: [điểm]}
      examples:
        - en: What grade did you get on the history test?
          zh: 你历史考试得了多少分？
          vi: Bài kiểm tra sử cậu được mấy điểm?
    - sense_key: assess
      pos: verb
      definitions:
        en: To read a student's work and give it a mark.
        zh: 看学生的作业或试卷并给分。
        vi: Đọc bài của học sinh rồi cho điểm.
      equivalents: {zh: [批改, 打分], vi: [chấm, chấm điểm]}
      examples:
        - en: I have forty essays to grade this weekend.
          zh: 这个周末我有四十篇作文要批改。
          vi: Cuối tuần này tôi phải chấm bốn mươi bài luận.
    - sense_key: quality
      pos: noun
      definitions:
        en: A rank that shows the quality of a product or material.
        zh: 按质量给产品或材料分出的级别。
        vi: Bậc xếp theo chất lượng của sản phẩm hoặc vật liệu.
      equivalents: {zh: [等级], vi: [loại, hạng]}
      examples:
        - en: The top grade of tea costs three times as much as the regular kind.
          zh: 最高等级的茶叶，价钱是普通茶的三倍。
          vi: Trà loại ngon nhất đắt gấp ba loại thường.
  relations:
    collocation: [get good grades]
    related: [class, test, level]
- headword: level
  reading: ˈlɛvəl
  frequency_level: 2
  senses:
    - sense_key: standard
      pos: noun
      definitions:
        en: How advanced someone's skill is, or how hard something is.
        zh: 能力的高低，或事情的难易。
        vi: Mức cao thấp của năng lực hoặc mức khó của một việc.
      equivalents: {zh: [水平, 级别], vi: [trình độ, cấp độ]}
      examples:
        - en: Take this short test so we can find a class at your level.
          zh: 做一下这个小测验，我们好找适合你水平的班。
          vi: Bạn làm bài kiểm tra ngắn này để chúng tôi xếp lớp đúng trình độ.
    - sense_key: height_or_amount
      pos: noun
      definitions:
        en: The height or amount that something has reached.
        zh: 某事物达到的高度或数量。
        vi: Độ cao hoặc lượng mà một thứ đạt tới.
      equivalents: {zh: [高度, 程度], vi: [mức, mực]}
      examples:
        - en: The water level rose a meter overnight.
          zh: 水位一夜之间涨了一米。
          vi: Mực nước dâng thêm một mét chỉ sau một đêm.
    - sense_key: floor
      pos: noun
      definitions:
        en: One floor of a large building.
        zh: 大型建筑里的一层。
        vi: Một tầng của tòa nhà lớn.
      equivalents: {zh: [层], vi: [tầng]}
      examples:
        - en: We parked on level three.
          zh: 我们把车停在了三层。
          vi: Chúng tôi đỗ xe ở tầng ba.
    - sense_key: flat
      pos: adjective
      definitions:
        en: Flat, with no part higher than another.
        zh: 平的，没有高低差别。
        vi: Phẳng, không chỗ nào cao hơn chỗ nào.
      equivalents: {zh: [平, 平坦], vi: [bằng phẳng]}
      examples:
        - en: Find some level ground for the tent.
          zh: 找块平地搭帐篷吧。
          vi: Tìm chỗ đất bằng phẳng để dựng lều đi.
  relations:
    collocation: [sea level]
    related: [skill, grade]
- headword: translate
  reading: ˈtrænzˌleɪt
  frequency_level: 3
  senses:
    - sense_key: change_language
      pos: verb
      definitions:
        en: To put speech or writing into another language.
        zh: 把话或文字换成另一种语言。
        vi: Chuyển lời nói hoặc chữ viết sang một ngôn ngữ khác.
      equivalents: {zh: [翻译], vi: [dịch]}
      examples:
        - en: Could you translate this sign for me?
          zh: 你能帮我翻译一下这块牌子吗？
          vi: Bạn dịch giúp tôi tấm biển này được không?
  relations:
    collocation: [translate into]
    related: [language, meaning, dictionary]
- headword: pronounce
  reading: prəˈnaʊns
  frequency_level: 3
  senses:
    - sense_key: say_sounds
      pos: verb
      definitions:
        en: To make the sounds of a word or letter.
        zh: 发出一个词或字母的音。
        vi: Đọc thành tiếng một từ hoặc một chữ cái.
      equivalents: {zh: [发音, 读], vi: [phát âm, đọc]}
      examples:
        - en: How do you pronounce your last name?
          zh: 你的姓怎么读？
          vi: Họ của bạn phát âm thế nào?
    - sense_key: declare
      pos: verb
      definitions:
        en: To state something officially.
        zh: 正式地说出某个决定或结论。
        vi: Chính thức nói ra một điều.
      equivalents: {zh: [宣布], vi: [tuyên bố]}
      examples:
        - en: I now pronounce you husband and wife.
          zh: 我现在宣布你们结为夫妻。
          vi: Tôi tuyên bố từ nay hai người là vợ chồng.
  relations:
    collocation: [hard to pronounce]
    related: [say, spell, sound]
- headword: grammar
  reading: ˈɡræmɚ
  frequency_level: 3
  senses:
    - sense_key: language_rules
      pos: noun
      definitions:
        en: The rules for changing words and joining them into sentences.
        zh: 词形变化和组词成句的规则。
        vi: Các quy tắc biến đổi từ và ghép từ thành câu.
      equivalents: {zh: [语法], vi: [ngữ pháp]}
      examples:
        - en: Her grammar isn't perfect, but everyone understands her.
          zh: 她的语法不算完美，但大家都听得懂。
          vi: Ngữ pháp của cô ấy chưa chuẩn hẳn nhưng ai cũng hiểu.
  relations:
    collocation: [grammar rule]
    related: [sentence, language]
- headword: fail
  reading: feɪl
  frequency_level: 2
  senses:
    - sense_key: not_pass
      pos: verb
      definitions:
        en: To get too low a result in a test or course.
        zh: 考试或课程的成绩没达到要求。
        vi: Có kết quả quá thấp trong một kỳ thi hoặc môn học.
      equivalents: {zh: [不及格, 没通过], vi: [trượt, rớt]}
      examples:
        - en: I failed my driving test twice.
          zh: 我驾照考试两次都没通过。
          vi: Tôi thi bằng lái trượt hai lần.
    - sense_key: not_succeed
      pos: verb
      definitions:
        en: To try without success, or not do what is expected.
        zh: 努力了却没成功，或没做到该做的事。
        vi: Cố gắng mà không thành, hoặc không làm được điều cần làm.
      equivalents: {zh: [失败, 没能], vi: [thất bại]}
      examples:
        - en: His first business failed, but he tried again.
          zh: 他第一次创业失败了，但后来又试了一次。
          vi: Lần kinh doanh đầu tiên thất bại nhưng anh ấy đã làm lại.
    - sense_key: stop_working
      pos: verb
      definitions:
        en: To stop working, as a machine or a part of the body can.
        zh: 机器或身体器官不再起作用。
        vi: "Nói về máy móc hoặc bộ phận cơ thể: không hoạt động nữa."
      equivalents: {zh: [失灵, 出故障], vi: [hỏng]}
      examples:
        - en: The brakes failed on the way down the hill.
          zh: 下坡的时候刹车失灵了。
          vi: Đang xuống dốc thì phanh bị hỏng.
  relations:
    collocation: [fail an exam]
    antonym: [pass]
    related: [test, success]
- headword: spiral notebook
  reading: ˈspaɪrəl ˈnoʊtˌbʊk
  frequency_level: 5
  senses:
    - sense_key: wire_bound_book
      pos: phrase
      definitions:
        en: A notebook whose pages are held together by a coil of wire.
        zh: 用螺旋形金属圈装订的本子。
        vi: Sổ có các trang được giữ bằng một vòng dây xoắn.
      equivalents: {zh: [线圈本], vi: [sổ lò xo]}
      examples:
        - en: He tore a page out of his spiral notebook and drew us a map.
          zh: 他从线圈本上撕下一页，给我们画了张地图。
          vi: Anh ấy xé một trang trong cuốn sổ lò xo rồi vẽ bản đồ cho chúng tôi.
  relations:
    related: [notebook]
- headword: former classmate
  reading: ˈfɔrmɚ ˈklæsˌmeɪt
  frequency_level: 4
  senses:
    - sense_key: past_fellow_student
      pos: phrase
      definitions:
        en: Someone who was in your class in the past.
        zh: 过去和自己同班的人。
        vi: Người trước đây học cùng lớp với mình.
      equivalents: {zh: [老同学], vi: [bạn học cũ]}
      examples:
        - en: I heard about the job from a former classmate.
          zh: 这份工作我是从一个老同学那儿听说的。
          vi: Tôi biết đến công việc này qua một người bạn học cũ.
  relations:
    related: [classmate]
- headword: get good grades
  reading: ˈɡɛt ˈɡʊd ˈɡreɪdz
  frequency_level: 4
  senses:
    - sense_key: do_well_at_school
      pos: phrase
      definitions:
        en: To receive high marks for schoolwork.
        zh: 在学习上得到高分。
        vi: Đạt kết quả cao trong học tập.
      equivalents: {zh: [取得好成绩], vi: [được điểm cao]}
      examples:
        - en: She gets good grades without seeming to study.
          zh: 她看起来不怎么学习，成绩却很好。
          vi: Cô bé có vẻ chẳng học mấy mà vẫn được điểm cao.
  relations:
    related: [get, good, grade]
- headword: translate into
  reading: ˈtrænzˌleɪt ˌɪntu
  frequency_level: 4
  senses:
    - sense_key: render_in_language
      pos: phrase
      definitions:
        en: To express a text in the language that is named next.
        zh: 用后面所说的那种语言把内容表达出来。
        vi: Diễn đạt một văn bản bằng thứ tiếng được nêu ngay sau đó.
      equivalents: {zh: [翻译成], vi: [dịch sang]}
      examples:
        - en: Her novel has been translated into twelve languages.
          zh: 她的小说已经被翻译成十二种语言。
          vi: Tiểu thuyết của bà đã được dịch sang mười hai thứ tiếng.
  relations:
    related: [translate, into]
- headword: hard to pronounce
  reading: ˈhɑrd tə prəˈnaʊns
  frequency_level: 4
  senses:
    - sense_key: difficult_to_say
      pos: phrase
      definitions:
        en: Having sounds that are difficult to say correctly.
        zh: 含有不容易读准的音。
        vi: Có những âm không dễ đọc cho đúng.
      equivalents: {zh: [难发音, 拗口], vi: [khó phát âm]}
      examples:
        - en: I find the word "sixth" really hard to pronounce.
          zh: 我觉得“sixth”这个词的音特别难发。
          vi: Tôi thấy từ "sixth" rất khó phát âm.
  relations:
    related: [hard, pronounce]
- headword: grammar rule
  reading: ˈɡræmɚ ˌrul
  frequency_level: 4
  senses:
    - sense_key: language_rule
      pos: phrase
      definitions:
        en: A statement of how words must be formed or ordered.
        zh: 说明词该怎样变化或排列的一条规定。
        vi: Điều quy định từ phải biến đổi hoặc sắp xếp thế nào.
      equivalents: {zh: [语法规则], vi: [quy tắc ngữ pháp]}
      examples:
        - en: Why does every grammar rule have an exception?
          zh: 为什么每条语法规则都有例外？
          vi: Sao quy tắc ngữ pháp nào cũng có ngoại lệ thế?
  relations:
    related: [grammar, rule]
- headword: fail an exam
  reading: ˈfeɪl ən ɪɡˈzæm
  frequency_level: 4
  senses:
    - sense_key: not_pass_exam
      pos: phrase
      definitions:
        en: To score below the passing mark in an exam.
        zh: 考试分数低于及格线。
        vi: Có điểm thi thấp hơn mức đỗ.
      equivalents: {zh: [考试不及格], vi: [thi trượt]}
      examples:
        - en: If you fail an exam, you can take it again in August.
          zh: 考试不及格的话，可以八月份补考。
          vi: Nếu thi trượt, em có thể thi lại vào tháng Tám.
  relations:
    related: [fail, exam]
