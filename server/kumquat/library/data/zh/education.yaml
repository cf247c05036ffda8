- headword: 学校
  traditional: 學校
  reading: xué xiào
  sino_vietnamese: học hiệu
  frequency_level: 1
  senses:
    - sense_key: school
      pos: noun
      classifier: 所
      definitions:
        zh: 老师教课、学生学习的地方。
        vi: Nơi giáo viên giảng dạy và học sinh đến học.
        en: A place where teachers teach and students learn.
      equivalents: {vi: [trường, trường học], en: [school]}
      examples:
        - zh: 我们学校有一个很大的操场。
          reading: Wǒmen xuéxiào yǒu yī ge hěn dà de cāochǎng.
          vi: Trường chúng tôi có một sân thể thao rất rộng.
          en: Our school has a very large sports field.
        - zh: 今天在学校过得开心吗？
          reading: Jīntiān zài xuéxiào guò de kāixīn ma?
          vi: Hôm nay ở trường có vui không con?
          en: Did you have a good day at school?
  relations:
    collocation: [去学校, 国际学校, 语言学校]
    related: [学生, 老师, 教室]
- headword: 大学
  traditional: 大學
  reading: dà xué
  sino_vietnamese: đại học
  frequency_level: 2
  senses:
    - sense_key: university
      pos: noun
      classifier: 所
      definitions:
        zh: 高中毕业以后学习专业知识的学校。
        vi: Trường đào tạo chuyên ngành sau bậc phổ thông.
        en: A school for specialized study after high school.
      equivalents: {vi: [đại học, trường đại học], en: [university, college]}
      examples:
        - zh: 你在大学学的是什么专业？
          reading: Nǐ zài dàxué xué de shì shénme zhuānyè?
          vi: Ở đại học bạn học ngành gì?
          en: What was your major in college?
  relations:
    collocation: [考大学, 读大学]
    related: [大学生, 中学]
- headword: 中学
  traditional: 中學
  reading: zhōng xué
  sino_vietnamese: trung học
  frequency_level: 2
  senses:
    - sense_key: secondary_school
      pos: noun
      classifier: 所
      definitions:
        zh: 小学和大学之间的学校，分初中和高中。
        vi: Bậc học giữa tiểu học và đại học, gồm cấp hai và cấp ba.
        en: A school between elementary school and college.
      equivalents: {vi: [trung học, trường trung học], en: [middle school, high school, secondary school]}
      examples:
        - zh: 这所中学不让学生带手机。
          reading: Zhè suǒ zhōngxué bù ràng xuésheng dài shǒujī.
          vi: Trường trung học này không cho học sinh mang điện thoại.
          en: This high school doesn't let students bring phones.
  relations:
    collocation: [中学生]
    related: [小学, 大学]
- headword: 小学
  traditional: 小學
  reading: xiǎo xué
  sino_vietnamese: tiểu học
  frequency_level: 2
  senses:
    - sense_key: elementary_school
      pos: noun
      classifier: 所
      definitions:
        zh: 孩子从六岁左右开始上的学校。
        vi: Bậc học trẻ em bắt đầu từ khoảng sáu tuổi.
        en: The school that children start at about age six.
      equivalents: {vi: [tiểu học, trường tiểu học], en: [elementary school, primary school]}
      examples:
        - zh: 山里那所小学只有三十个孩子。
          reading: Shān li nà suǒ xiǎoxué zhǐ yǒu sānshí ge háizi.
          vi: Trường tiểu học trên núi ấy chỉ có ba mươi em.
          en: That elementary school in the mountains has only thirty children.
  relations:
    collocation: [小学生]
    related: [中学, 学校]
- headword: 教室
  traditional: 教室
  reading: jiào shì
  sino_vietnamese: giáo thất
  frequency_level: 2
  senses:
    - sense_key: classroom
      pos: noun
      classifier: 间
      definitions:
        zh: 学校里上课用的房间。
        vi: Căn phòng trong trường dùng để dạy và học.
        en: A room in a school where lessons are held.
      equivalents: {vi: [phòng học, lớp học], en: [classroom]}
      examples:
        - zh: 开学第一天我就走错了教室。
          reading: Kāixué dì-yī tiān wǒ jiù zǒucuò le jiàoshì.
          vi: Ngay ngày đầu năm học tôi đã vào nhầm phòng.
          en: I walked into the wrong classroom on the very first day of school.
  relations:
    collocation: [音乐教室]
    related: [学校, 上课]
- headword: 图书馆
  traditional: 圖書館
  reading: tú shū guǎn
  sino_vietnamese: đồ thư quán
  frequency_level: 2
  senses:
    - sense_key: library
      pos: noun
      classifier: 个
      definitions:
        zh: 收藏很多书，供人阅读和借走的地方。
        vi: Nơi lưu giữ nhiều sách cho mọi người đọc và mượn.
        en: A place that keeps books for people to read and borrow.
      equivalents: {vi: [thư viện], en: [library]}
      examples:
        - zh: 一到期末，图书馆就找不到座位。
          reading: Yī dào qīmò, túshūguǎn jiù zhǎo bu dào zuòwèi.
          vi: Cứ đến cuối kỳ là thư viện không còn chỗ ngồi.
          en: At the end of term you can't find a seat in the library.
  relations:
    collocation: [公共图书馆]
    related: [书, 借, 书店]
- headword: 同学
  traditional: 同學
  reading: tóng xué
  sino_vietnamese: đồng học
  frequency_level: 1
  senses:
    - sense_key: classmate
      pos: noun
      classifier: 个
      definitions:
        zh: 和自己在同一个班或学校学习的人。
        vi: Người học cùng lớp hoặc cùng trường với mình.
        en: A person who studies in the same class or school as you.
      equivalents: {vi: [bạn học, bạn cùng lớp], en: [classmate, schoolmate]}
      examples:
        - zh: 我借了同学的笔记来抄。
          reading: Wǒ jiè le tóngxué de bǐjì lái chāo.
          vi: Tôi mượn vở của bạn cùng lớp để chép bài.
          en: I borrowed a classmate's notes to copy.
        - zh: 没想到新老板是我的高中同学。
          reading: Méi xiǎngdào xīn lǎobǎn shì wǒ de gāozhōng tóngxué.
          vi: Không ngờ sếp mới lại là bạn học cấp ba của tôi.
          en: I never expected the new boss to be my high school classmate.
    - sense_key: student_address
      pos: noun
      classifier: 位
      definitions:
        zh: 对学生的称呼。
        vi: Tiếng dùng để gọi học sinh, sinh viên.
        en: A way to address a student.
      equivalents: {vi: [em, bạn], en: [student]}
      examples:
        - zh: 同学，请问食堂在哪边？
          reading: Tóngxué, qǐngwèn shítáng zài nǎ biān?
          vi: Bạn ơi, cho hỏi nhà ăn ở phía nào?
          en: Excuse me, which way is the cafeteria?
  relations:
    collocation: [老同学, 同班同学, 同学聚会]
    related: [学生, 同事]
- headword: 大学生
  traditional: 大學生
  reading: dà xué shēng
  sino_vietnamese: đại học sinh
  frequency_level: 2
  senses:
    - sense_key: college_student
      pos: noun
      classifier: 个
      definitions:
        zh: 正在大学读书的人。
        vi: Người đang theo học bậc đại học.
        en: A person studying at a university.
      equivalents: {vi: [sinh viên], en: [college student, undergraduate]}
      examples:
        - zh: 不少大学生利用暑假去实习。
          reading: Bù shǎo dàxuéshēng lìyòng shǔjià qù shíxí.
          vi: Nhiều sinh viên tranh thủ kỳ nghỉ hè để đi thực tập.
          en: Many college students use the summer to do internships.
  relations:
    collocation: [在校大学生]
    related: [大学, 学生]
- headword: 留学生
  traditional: 留學生
  reading: liú xué shēng
  sino_vietnamese: lưu học sinh
  frequency_level: 2
  senses:
    - sense_key: international_student
      pos: noun
      classifier: 个
      definitions:
        zh: 到别的国家去读书的学生。
        vi: Người sang nước khác để theo học.
        en: A person who goes to another country to study.
      equivalents: {vi: [du học sinh, lưu học sinh], en: [international student]}
      examples:
        - zh: 留学生也可以申请奖学金。
          reading: Liúxuéshēng yě kěyǐ shēnqǐng jiǎngxuéjīn.
          vi: Du học sinh cũng có thể xin học bổng.
          en: International students can apply for scholarships too.
  relations:
    collocation: [留学生宿舍]
    related: [学生, 外国]
- headword: 班
  traditional: 班
  reading: bān
  sino_vietnamese: ban
  frequency_level: 2
  senses:
    - sense_key: class_group
      pos: noun
      classifier: 个
      definitions:
        zh: 编在一起上课的一组学生。
        vi: Nhóm học sinh được xếp học chung.
        en: A group of students who are taught together.
      equivalents: {vi: [lớp], en: [class]}
      examples:
        - zh: 我们班女生比男生多。
          reading: Wǒmen bān nǚshēng bǐ nánshēng duō.
          vi: Lớp tôi nữ nhiều hơn nam.
          en: There are more girls than boys in our class.
    - sense_key: work_shift
      pos: noun
      classifier: 个
      definitions:
        zh: 一天里规定要工作的一段时间。
        vi: Khoảng thời gian làm việc được phân trong ngày.
        en: A set period of work in a day.
      equivalents: {vi: [ca, ca làm], en: [shift]}
      examples:
        - zh: 明天我有事，能跟你换个班吗？
          reading: Míngtiān wǒ yǒu shì, néng gēn nǐ huàn ge bān ma?
          vi: Mai em có việc, đổi ca với chị được không?
          en: I'm busy tomorrow. Could I swap shifts with you?
    - sense_key: departure_classifier
      pos: classifier
      definitions:
        zh: 用于按时间表开出的车、船、飞机。
        vi: Lượng từ dùng cho xe, tàu, máy bay chạy theo lịch.
        en: Used to count scheduled runs of buses, trains, boats and planes.
      equivalents: {vi: [chuyến], en: [departure, run]}
      examples:
        - zh: 去岛上的船一天只有两班。
          reading: Qù dǎo shang de chuán yī tiān zhǐ yǒu liǎng bān.
          vi: Tàu ra đảo mỗi ngày chỉ có hai chuyến.
          en: There are only two boats a day to the island.
  relations:
    collocation: [同班同学, 班长]
    related: [年级, 上班]
- headword: 年级
  traditional: 年級
  reading: nián jí
  sino_vietnamese: niên cấp
  frequency_level: 2
  senses:
    - sense_key: school_year
      pos: noun
      classifier: 个
      definitions:
        zh: 学校按学生上了几年学分出的级别。
        vi: Bậc được chia theo số năm học sinh đã học.
        en: A level at school based on the number of years studied.
      equivalents: {vi: [lớp, khối, năm], en: [grade, year]}
      examples:
        - zh: 这里的孩子从三年级开始学英语。
          reading: Zhèlǐ de háizi cóng sān niánjí kāishǐ xué Yīngyǔ.
          vi: Trẻ em ở đây học tiếng Anh từ lớp ba.
          en: Children here start English in third grade.
  relations:
    collocation: [一年级]
    related: [班]
- headword: 课
  traditional: 課
  reading: kè
  sino_vietnamese: khóa
  frequency_level: 2
  senses:
    - sense_key: class_session
      pos: noun
      classifier: 节
      definitions:
        zh: 老师教学生的一段时间。
        vi: Khoảng thời gian giáo viên giảng cho học sinh.
        en: A period in which a teacher teaches students.
      equivalents: {vi: [tiết học, buổi học], en: [class, lesson]}
      examples:
        - zh: 下午没课，去逛街吧。
          reading: Xiàwǔ méi kè, qù guàngjiē ba.
          vi: Chiều không có tiết, đi dạo phố đi.
          en: There's no class this afternoon, so let's go shopping.
    - sense_key: course
      pos: noun
      classifier: 门
      definitions:
        zh: 学校里教的一个科目。
        vi: Một lĩnh vực được dạy trong trường.
        en: One subject taught at a school.
      equivalents: {vi: [môn học], en: [course, subject]}
      examples:
        - zh: 你最喜欢哪门课？
          reading: Nǐ zuì xǐhuan nǎ mén kè?
          vi: Em thích môn học nào nhất?
          en: Which subject do you like best?
    - sense_key: textbook_unit
      pos: noun
      definitions:
        zh: 课本里的一个部分。
        vi: Một phần trong sách giáo khoa.
        en: One unit of a textbook.
      equivalents: {vi: [bài, bài học], en: [lesson]}
      examples:
        - zh: 第八课的语法有点儿难。
          reading: Dì-bā kè de yǔfǎ yǒudiǎnr nán.
          vi: Ngữ pháp bài tám hơi khó.
          en: The grammar in lesson eight is a bit hard.
  relations:
    collocation: [数学课, 上课, 下课]
    related: [节, 老师]
- headword: 上课
  traditional: 上課
  reading: shàng kè
  sino_vietnamese: thượng khóa
  frequency_level: 2
  senses:
    - sense_key: attend_class
      pos: verb
      definitions:
        zh: 学生听老师讲课，也指一节课开始。
        vi: Nghe giáo viên giảng bài; cũng chỉ lúc tiết học bắt đầu.
        en: To be in a lesson as a student, or for a lesson to begin.
      equivalents: {vi: [vào học, lên lớp], en: [attend class, go to class]}
      examples:
        - zh: 还有两分钟就上课了，快跑！
          reading: Hái yǒu liǎng fēnzhōng jiù shàngkè le, kuài pǎo!
          vi: Còn hai phút nữa là vào học rồi, chạy mau!
          en: Class starts in two minutes. Run!
    - sense_key: teach_class
      pos: verb
      definitions:
        zh: 老师给学生讲课。
        vi: Giảng bài cho học sinh.
        en: To give a lesson as a teacher.
      equivalents: {vi: [dạy, đứng lớp], en: [teach]}
      examples:
        - zh: 王老师发着烧还来给我们上课。
          reading: Wáng lǎoshī fā zhe shāo hái lái gěi wǒmen shàngkè.
          vi: Thầy Vương đang sốt mà vẫn đến dạy chúng tôi.
          en: Mr. Wang came to teach us even though he had a fever.
  relations:
    collocation: [上课时间]
    antonym: [下课]
- headword: 下课
  traditional: 下課
  reading: xià kè
  sino_vietnamese: hạ khóa
  frequency_level: 2
  senses:
    - sense_key: finish_class
      pos: verb
      definitions:
        zh: 一节课结束。
        vi: Kết thúc một tiết hay một buổi học.
        en: To come to the end of a lesson.
      equivalents: {vi: [tan học, hết tiết], en: [finish class, get out of class]}
      examples:
        - zh: 你几点下课？我去接你。
          reading: Nǐ jǐ diǎn xiàkè? Wǒ qù jiē nǐ.
          vi: Mấy giờ em tan học? Anh đến đón.
          en: What time do you get out of class? I'll pick you up.
  relations:
    collocation: [下课铃]
    antonym: [上课]
- headword: 上学
  traditional: 上學
  reading: shàng xué
  sino_vietnamese: thượng học
  frequency_level: 2
  senses:
    - sense_key: go_to_school
      pos: verb
      definitions:
        zh: 到学校去学习。
        vi: Đến trường để học.
        en: To attend a school as a student.
      equivalents: {vi: [đi học, đến trường], en: [go to school]}
      examples:
        - zh: 姐弟俩每天一起走路上学。
          reading: Jiě dì liǎ měi tiān yīqǐ zǒulù shàngxué.
          vi: Hai chị em ngày nào cũng cùng đi bộ đến trường.
          en: The girl and her little brother walk to school together every day.
  relations:
    collocation: [上学路上]
    related: [学校, 上课]
- headword: 学
  traditional: 學
  reading: xué
  sino_vietnamese: học
  frequency_level: 1
  senses:
    - sense_key: learn
      pos: verb
      definitions:
        zh: 花时间得到某种知识或本领。
        vi: Bỏ công để có được kiến thức hay kỹ năng nào đó.
        en: To spend time gaining a particular knowledge or skill.
      equivalents: {vi: [học], en: [learn, study]}
      examples:
        - zh: 这道菜是跟我婆婆学的。
          reading: Zhè dào cài shì gēn wǒ pópo xué de.
          vi: Món này tôi học của mẹ chồng.
          en: I learned this dish from my mother-in-law.
        - zh: 三十岁学吉他晚不晚？
          reading: Sānshí suì xué jítā wǎn bu wǎn?
          vi: Ba mươi tuổi học ghi ta có muộn không?
          en: Is thirty too late to learn the guitar?
    - sense_key: imitate
      pos: verb
      definitions:
        zh: 照着别人的声音或样子做。
        vi: Làm theo giọng hay điệu bộ của người khác.
        en: To copy the way someone sounds or acts.
      equivalents: {vi: [bắt chước, nhại], en: [imitate, mimic]}
      examples:
        - zh: 这只鹦鹉会学人说话。
          reading: Zhè zhī yīngwǔ huì xué rén shuōhuà.
          vi: Con vẹt này biết bắt chước tiếng người.
          en: This parrot can imitate human speech.
  relations:
    collocation: [学会, 学英语, 学做饭]
    synonym: [学习]
    antonym: [教]
- headword: 教
  traditional: 教
  reading: jiāo
  sino_vietnamese: giáo
  frequency_level: 2
  senses:
    - sense_key: teach
      pos: verb
      definitions:
        zh: 把知识或本领传给别人。
        vi: Truyền kiến thức hay kỹ năng cho người khác.
        en: To pass knowledge or a skill on to someone.
      equivalents: {vi: [dạy, chỉ], en: [teach]}
      examples:
        - zh: 你能教我包春卷吗？
          reading: Nǐ néng jiāo wǒ bāo chūnjuǎn ma?
          vi: Bạn dạy mình gói nem được không?
          en: Can you teach me to wrap spring rolls?
    - sense_key: religion
      pos: noun
      reading: jiào
      definitions:
        zh: 对神或佛的一套信仰和规矩。
        vi: Hệ thống niềm tin và lễ nghi hướng về thần, Phật.
        en: A system of belief and worship.
      equivalents: {vi: [đạo, tôn giáo], en: [religion]}
      examples:
        - zh: 我们家只有奶奶信教。
          reading: Wǒmen jiā zhǐyǒu nǎinai xìn jiào.
          vi: Nhà tôi chỉ có bà nội theo đạo.
          en: Grandma is the only one in our family who follows a religion.
  relations:
    collocation: [教书]
    antonym: [学]
    related: [老师]
- headword: 考试
  traditional: 考試
  reading: kǎo shì
  sino_vietnamese: khảo thí
  frequency_level: 2
  senses:
    - sense_key: exam
      pos: noun
      classifier: 次
      definitions:
        zh: 用题目检查知识或能力的活动。
        vi: Hoạt động dùng câu hỏi để đánh giá kiến thức, năng lực.
        en: A set of questions or tasks that checks knowledge or ability.
      equivalents: {vi: [kỳ thi, bài thi, bài kiểm tra], en: [exam, test]}
      examples:
        - zh: 这次考试有听力也有写作。
          reading: Zhè cì kǎoshì yǒu tīnglì yě yǒu xiězuò.
          vi: Kỳ thi này có cả phần nghe lẫn phần viết.
          en: This exam includes both listening and writing.
    - sense_key: take_exam
      pos: verb
      definitions:
        zh: 回答题目，接受对自己水平的检查。
        vi: Làm bài để được đánh giá trình độ.
        en: To answer questions so that your level can be judged.
      equivalents: {vi: [thi], en: [take an exam]}
      examples:
        - zh: 他们正在考试，请不要进去。
          reading: Tāmen zhèngzài kǎoshì, qǐng bùyào jìnqu.
          vi: Các em ấy đang thi, xin đừng vào.
          en: They're taking an exam, so please don't go in.
  relations:
    collocation: [期末考试, 考试成绩]
    related: [成绩, 复习]
- headword: 成绩
  traditional: 成績
  reading: chéng jì
  sino_vietnamese: thành tích
  frequency_level: 2
  senses:
    - sense_key: grades
      pos: noun
      definitions:
        zh: 学习或考试得到的分数和结果。
        vi: Điểm số và kết quả đạt được khi học, khi thi.
        en: The marks earned in schoolwork or an exam.
      equivalents: {vi: [điểm, kết quả học tập], en: [grade, score, result]}
      examples:
        - zh: 这学期他的成绩进步很大。
          reading: Zhè xuéqī tā de chéngjì jìnbù hěn dà.
          vi: Học kỳ này kết quả học tập của em ấy tiến bộ nhiều.
          en: His grades have improved a lot this semester.
    - sense_key: achievement
      pos: noun
      definitions:
        zh: 工作或比赛中得到的好结果。
        vi: Kết quả tốt đạt được trong công việc hay thi đấu.
        en: A good result in work or competition.
      equivalents: {vi: [thành tích], en: [achievement]}
      examples:
        - zh: 公司有今天的成绩，全靠大家。
          reading: Gōngsī yǒu jīntiān de chéngjì, quán kào dàjiā.
          vi: Công ty có được thành tích hôm nay là nhờ tất cả mọi người.
          en: The company owes its achievements to all of you.
  relations:
    collocation: [考试成绩]
    related: [考试, 结果]
- headword: 作业
  traditional: 作業
  reading: zuò yè
  sino_vietnamese: tác nghiệp
  frequency_level: 2
  senses:
    - sense_key: homework
      pos: noun
      classifier: 份
      definitions:
        zh: 老师让学生课后完成的练习。
        vi: Phần bài giáo viên giao cho học sinh làm sau giờ học.
        en: Work that a teacher gives students to do after class.
      equivalents: {vi: [bài tập, bài tập về nhà], en: [homework, assignment]}
      examples:
        - zh: 作业最晚星期五交。
          reading: Zuòyè zuì wǎn xīngqīwǔ jiāo.
          vi: Bài tập nộp chậm nhất vào thứ Sáu.
          en: The homework is due by Friday at the latest.
  relations:
    collocation: [做作业]
    related: [练习, 题]
- headword: 练习
  traditional: 練習
  reading: liàn xí
  sino_vietnamese: luyện tập
  frequency_level: 2
  senses:
    - sense_key: practice
      pos: verb
      definitions:
        zh: 为了做得更好而反复去做。
        vi: Làm đi làm lại cho thành thạo.
        en: To do something repeatedly in order to improve.
      equivalents: {vi: [luyện tập, luyện, tập], en: [practice]}
      examples:
        - zh: 她每天跟着录音练习发音。
          reading: Tā měi tiān gēn zhe lùyīn liànxí fāyīn.
          vi: Ngày nào cô ấy cũng luyện phát âm theo bản ghi âm.
          en: She practices pronunciation with a recording every day.
    - sense_key: exercise
      pos: noun
      classifier: 个
      definitions:
        zh: 为了记牢学过的内容而做的题目。
        vi: Câu hỏi, bài làm giúp nắm chắc điều đã học.
        en: A task done to strengthen what has been learned.
      equivalents: {vi: [bài tập, bài luyện], en: [exercise]}
      examples:
        - zh: 这些练习的答案在书的最后。
          reading: Zhèxiē liànxí de dá'àn zài shū de zuìhòu.
          vi: Đáp án của các bài tập này ở cuối sách.
          en: The answers to these exercises are at the back of the book.
  relations:
    collocation: [练习口语]
    related: [复习, 作业]
- headword: 复习
  traditional: 複習
  reading: fù xí
  sino_vietnamese: phức tập
  frequency_level: 2
  senses:
    - sense_key: review
      pos: verb
      definitions:
        zh: 把学过的东西再学一遍。
        vi: Xem lại những gì đã học cho nhớ.
        en: To go over what you have already studied.
      equivalents: {vi: [ôn tập, ôn], en: [review, revise]}
      examples:
        - zh: 学过的东西不复习，很快就会忘。
          reading: Xué guo de dōngxi bù fùxí, hěn kuài jiù huì wàng.
          vi: Học rồi mà không ôn thì sẽ quên rất nhanh.
          en: If you don't review what you've learned, you'll soon forget it.
  relations:
    collocation: [复习生词]
    related: [练习, 考试]
- headword: 问题
  traditional: 問題
  reading: wèn tí
  sino_vietnamese: vấn đề
  frequency_level: 1
  senses:
    - sense_key: question
      pos: noun
      classifier: 个
      definitions:
        zh: 要别人回答的话。
        vi: Điều nêu ra để người khác trả lời.
        en: Something asked that calls for an answer.
      equivalents: {vi: [câu hỏi], en: [question]}
      examples:
        - zh: 这个问题问得好！
          reading: Zhège wèntí wèn de hǎo!
          vi: Câu hỏi này hay đấy!
          en: That's a good question!
        - zh: 孩子的问题常常把我难住。
          reading: Háizi de wèntí chángcháng bǎ wǒ nánzhù.
          vi: Câu hỏi của con nhiều khi làm tôi bí.
          en: My child's questions often stump me.
    - sense_key: problem
      pos: noun
      classifier: 个
      definitions:
        zh: 需要解决的困难或毛病。
        vi: Khó khăn hay trục trặc cần được giải quyết.
        en: A difficulty or fault that needs to be dealt with.
      equivalents: {vi: [vấn đề, trục trặc], en: [problem, issue, trouble]}
      examples:
        - zh: 刹车好像有点儿问题。
          reading: Shāchē hǎoxiàng yǒu diǎnr wèntí.
          vi: Hình như phanh xe có vấn đề.
          en: There seems to be a problem with the brakes.
  relations:
    collocation: [没问题, 问问题, 回答问题, 发现问题]
    related: [题, 解决]
- headword: 题
  traditional: 題
  reading: tí
  sino_vietnamese: đề
  frequency_level: 2
  senses:
    - sense_key: test_item
      pos: noun
      classifier: 道
      definitions:
        zh: 考试或练习里要求解答的一项。
        vi: Một mục phải giải trong bài thi hay bài tập.
        en: One item to be answered in a test or exercise.
      equivalents: {vi: [câu hỏi, bài, đề], en: [question, problem]}
      examples:
        - zh: 最后一道题全班没人做对。
          reading: Zuìhòu yī dào tí quán bān méi rén zuòduì.
          vi: Câu cuối cùng cả lớp không ai làm đúng.
          en: Nobody in the class got the last question right.
  relations:
    collocation: [选择题]
    related: [问题, 考试]
- headword: 问
  traditional: 問
  reading: wèn
  sino_vietnamese: vấn
  frequency_level: 1
  senses:
    - sense_key: ask
      pos: verb
      definitions:
        zh: 请别人告诉自己不知道的事。
        vi: Đề nghị người khác cho biết điều mình chưa rõ.
        en: To request information from someone.
      equivalents: {vi: [hỏi], en: [ask]}
      examples:
        - zh: 别问我，我也是刚来的。
          reading: Bié wèn wǒ, wǒ yě shì gāng lái de.
          vi: Đừng hỏi tôi, tôi cũng vừa mới tới.
          en: Don't ask me. I just got here too.
        - zh: 房东问我们还要不要续租。
          reading: Fángdōng wèn wǒmen hái yào bu yào xùzū.
          vi: Chủ nhà hỏi chúng tôi có thuê tiếp không.
          en: The landlord asked whether we want to renew the lease.
  relations:
    collocation: [问路, 问问题, 问一下]
    antonym: [回答]
    related: [请问]
- headword: 回答
  traditional: 回答
  reading: huí dá
  sino_vietnamese: hồi đáp
  frequency_level: 2
  senses:
    - sense_key: answer
      pos: verb
      definitions:
        zh: 别人问了以后，说出他想知道的内容。
        vi: Nói ra điều người hỏi muốn biết.
        en: To say something in response to a question.
      equivalents: {vi: [trả lời, đáp], en: [answer, reply]}
      examples:
        - zh: 你不用马上回答，先考虑考虑。
          reading: Nǐ bùyòng mǎshàng huídá, xiān kǎolǜ kǎolǜ.
          vi: Em không cần trả lời ngay, cứ suy nghĩ đã.
          en: You don't have to answer right away. Think it over first.
    - sense_key: response
      pos: noun
      classifier: 个
      definitions:
        zh: 对问题说出的话。
        vi: Lời đáp lại một câu hỏi.
        en: What is said in response to a question.
      equivalents: {vi: [câu trả lời], en: [answer, reply]}
      examples:
        - zh: 他的回答把大家都逗笑了。
          reading: Tā de huídá bǎ dàjiā dōu dòuxiào le.
          vi: Câu trả lời của cậu ấy làm mọi người bật cười.
          en: His answer made everyone laugh.
  relations:
    collocation: [回答问题]
    antonym: [问]
- headword: 懂
  traditional: 懂
  reading: dǒng
  sino_vietnamese: đổng
  frequency_level: 1
  senses:
    - sense_key: understand
      pos: verb
      definitions:
        zh: 知道话的意思或事情的道理。
        vi: Nắm được ý nghĩa của lời nói hay lẽ của sự việc.
        en: To know what something means or why it is so.
      equivalents: {vi: [hiểu], en: [understand]}
      examples:
        - zh: 你一画图，我就懂了。
          reading: Nǐ yī huà tú, wǒ jiù dǒng le.
          vi: Bạn vẽ hình ra là mình hiểu ngay.
          en: I understood as soon as you drew a picture.
        - zh: 我懂你现在的心情。
          reading: Wǒ dǒng nǐ xiànzài de xīnqíng.
          vi: Chị hiểu tâm trạng của em lúc này.
          en: I understand how you feel right now.
    - sense_key: know_about
      pos: verb
      definitions:
        zh: 在某个方面有知识。
        vi: Có kiến thức về một lĩnh vực.
        en: To have knowledge of a field.
      equivalents: {vi: [biết, rành, am hiểu], en: [know, know about]}
      examples:
        - zh: 你们谁懂电脑？来帮我看看。
          reading: Nǐmen shéi dǒng diànnǎo? Lái bāng wǒ kànkan.
          vi: Có ai rành máy tính không? Xem giúp tôi với.
          en: Do any of you know about computers? Come take a look for me.
  relations:
    collocation: [听懂, 听不懂, 看懂]
    synonym: [明白]
    related: [知道]
- headword: 明白
  traditional: 明白
  reading: míng bai
  sino_vietnamese: minh bạch
  frequency_level: 2
  senses:
    - sense_key: understand
      pos: verb
      definitions:
        zh: 清楚地知道是怎么回事。
        vi: Biết rõ sự việc là thế nào.
        en: To see clearly how things are.
      equivalents: {vi: [hiểu, hiểu ra], en: [understand, realize]}
      examples:
        - zh: 有了孩子，我才明白父母有多辛苦。
          reading: Yǒu le háizi, wǒ cái míngbai fùmǔ yǒu duō xīnkǔ.
          vi: Có con rồi tôi mới hiểu cha mẹ vất vả nhường nào.
          en: Only after having a child did I realize how hard my parents worked.
    - sense_key: clear
      pos: adjective
      definitions:
        zh: 意思清楚，容易让人懂。
        vi: Có ý rành mạch, dễ nắm bắt.
        en: Plain and easy to follow.
      equivalents: {vi: [rõ, rõ ràng], en: [clear]}
      examples:
        - zh: 合同上写得很明白，不能养宠物。
          reading: Hétong shang xiě de hěn míngbai, bù néng yǎng chǒngwù.
          vi: Hợp đồng ghi rất rõ là không được nuôi thú cưng.
          en: The contract states clearly that pets aren't allowed.
  relations:
    collocation: [弄明白]
    synonym: [懂, 清楚]
- headword: 意思
  traditional: 意思
  reading: yì si
  sino_vietnamese: ý tứ
  frequency_level: 1
  senses:
    - sense_key: meaning
      pos: noun
      classifier: 个
      definitions:
        zh: 字、词或话所表示的内容。
        vi: Nội dung mà chữ, từ hay câu nói biểu đạt.
        en: What a word, sign or remark expresses.
      equivalents: {vi: [nghĩa, ý nghĩa], en: [meaning]}
      examples:
        - zh: 声调不同，意思就不同。
          reading: Shēngdiào bùtóng, yìsi jiù bùtóng.
          vi: Thanh điệu khác thì nghĩa cũng khác.
          en: A different tone gives a different meaning.
        - zh: 这个标志的意思是不能拍照。
          reading: Zhège biāozhì de yìsi shì bù néng pāizhào.
          vi: Biển báo này có nghĩa là không được chụp ảnh.
          en: This sign means no photos.
    - sense_key: intention
      pos: noun
      definitions:
        zh: 一个人的想法或愿望。
        vi: Điều một người nghĩ hoặc muốn.
        en: What a person thinks or wants.
      equivalents: {vi: [ý, ý kiến], en: [opinion, wish, intention]}
      examples:
        - zh: 转学的事还得问问孩子自己的意思。
          reading: Zhuǎnxué de shì hái děi wènwen háizi zìjǐ de yìsi.
          vi: Chuyện chuyển trường còn phải hỏi ý con đã.
          en: We still need to ask the child's own wishes about changing schools.
    - sense_key: interest
      pos: noun
      definitions:
        zh: 让人觉得好玩的地方。
        vi: Điều làm người ta thấy hứng thú.
        en: The quality that makes something enjoyable.
      equivalents: {vi: [thú vị, cái hay], en: [fun, interest]}
      examples:
        - zh: 你不去的话，聚会就没意思了。
          reading: Nǐ bù qù dehuà, jùhuì jiù méi yìsi le.
          vi: Cậu không đi thì buổi tụ tập chẳng còn gì vui.
          en: The party will be no fun if you don't go.
  relations:
    collocation: [什么意思, 没意思, 我的意思是, 有意思]
    related: [词, 懂]
- headword: 字
  traditional: 字
  reading: zì
  sino_vietnamese: tự
  frequency_level: 1
  senses:
    - sense_key: character
      pos: noun
      classifier: 个
      definitions:
        zh: 用来记录语言的书写符号。
        vi: Ký hiệu viết dùng để ghi lại tiếng nói.
        en: A written symbol that records language.
      equivalents: {vi: [chữ], en: [character, word]}
      examples:
        - zh: 这两个字长得太像了。
          reading: Zhè liǎng ge zì zhǎng de tài xiàng le.
          vi: Hai chữ này trông giống nhau quá.
          en: These two characters look so alike.
        - zh: 作文不能少于三百字。
          reading: Zuòwén bù néng shǎo yú sānbǎi zì.
          vi: Bài văn không được dưới ba trăm chữ.
          en: The essay must be at least three hundred characters long.
    - sense_key: handwriting
      pos: noun
      definitions:
        zh: 某个人手写的文字的样子。
        vi: Dáng chữ viết tay của một người.
        en: The way a person's writing looks.
      equivalents: {vi: [nét chữ, chữ viết], en: [handwriting]}
      examples:
        - zh: 我一看就知道这是爸爸的字。
          reading: Wǒ yī kàn jiù zhīdào zhè shì bàba de zì.
          vi: Nhìn qua là tôi biết đây là nét chữ của bố.
          en: I knew at a glance that it was Dad's handwriting.
  relations:
    collocation: [写字, 打字, 签字]
    related: [汉字, 词]
- headword: 汉字
  traditional: 漢字
  reading: Hàn zì
  sino_vietnamese: Hán tự
  frequency_level: 2
  senses:
    - sense_key: chinese_character
      pos: noun
      classifier: 个
      definitions:
        zh: 书写汉语用的文字。
        vi: Hệ chữ dùng để viết tiếng Trung.
        en: The symbols used to write Chinese.
      equivalents: {vi: [chữ Hán, Hán tự], en: [Chinese character]}
      examples:
        - zh: 越南的很多古庙门口都刻着汉字。
          reading: Yuènán de hěn duō gǔ miào ménkǒu dōu kè zhe Hànzì.
          vi: Nhiều ngôi đền cổ ở Việt Nam có khắc chữ Hán trước cổng.
          en: Many old temples in Vietnam have Chinese characters carved at the gate.
  relations:
    collocation: [常用汉字]
    related: [字, 汉语]
- headword: 词
  traditional: 詞
  reading: cí
  sino_vietnamese: từ
  frequency_level: 2
  senses:
    - sense_key: word
      pos: noun
      classifier: 个
      definitions:
        zh: 句子里能单独使用、有意义的最小单位。
        vi: Đơn vị nhỏ nhất có nghĩa và dùng độc lập được trong câu.
        en: The smallest meaningful unit that can be used by itself in a sentence.
      equivalents: {vi: [từ], en: [word]}
      examples:
        - zh: 这个词太正式了，聊天时很少用。
          reading: Zhège cí tài zhèngshì le, liáotiān shí hěn shǎo yòng.
          vi: Từ này trang trọng quá, lúc trò chuyện ít khi dùng.
          en: This word is very formal and rarely used in conversation.
    - sense_key: lyrics
      pos: noun
      definitions:
        zh: 歌曲或戏剧里唱的、说的话。
        vi: Phần lời trong bài hát hay vở kịch.
        en: The words sung in a song or spoken in a play.
      equivalents: {vi: [lời, ca từ], en: [lyrics, lines]}
      examples:
        - zh: 这首歌的词是她自己写的。
          reading: Zhè shǒu gē de cí shì tā zìjǐ xiě de.
          vi: Lời bài hát này do chính cô ấy viết.
          en: She wrote the lyrics to this song herself.
  relations:
    collocation: [复习生词, 背单词]
    related: [字, 句子, 词典]
- headword: 句子
  traditional: 句子
  reading: jù zi
  sino_vietnamese: cú tử
  frequency_level: 2
  senses:
    - sense_key: sentence
      pos: noun
      classifier: 个
      definitions:
        zh: 由词组成、能表达完整意思的话。
        vi: Chuỗi từ diễn đạt một ý trọn vẹn.
        en: A group of words that expresses a complete thought.
      equivalents: {vi: [câu], en: [sentence]}
      examples:
        - zh: 这个句子少了一个动词。
          reading: Zhège jùzi shǎo le yī ge dòngcí.
          vi: Câu này thiếu một động từ.
          en: This sentence is missing a verb.
  relations:
    collocation: [翻译句子]
    related: [句, 词]
- headword: 词典
  traditional: 詞典
  reading: cí diǎn
  sino_vietnamese: từ điển
  frequency_level: 2
  senses:
    - sense_key: dictionary
      pos: noun
      classifier: 本
      definitions:
        zh: 说明词的读音、意思和用法的书或软件。
        vi: Sách hoặc phần mềm cho biết cách đọc, nghĩa và cách dùng của từ.
        en: A book or app that gives the sound, meaning and use of words.
      equivalents: {vi: [từ điển], en: [dictionary]}
      examples:
        - zh: 这本词典的例句很实用。
          reading: Zhè běn cídiǎn de lìjù hěn shíyòng.
          vi: Câu ví dụ trong cuốn từ điển này rất thiết thực.
          en: The example sentences in this dictionary are very practical.
  relations:
    collocation: [查词典]
    related: [词, 意思]
- headword: 语言
  traditional: 語言
  reading: yǔ yán
  sino_vietnamese: ngữ ngôn
  frequency_level: 2
  senses:
    - sense_key: language
      pos: noun
      classifier: 种
      definitions:
        zh: 人们用来交流的一套声音、词和语法。
        vi: Hệ thống âm, từ và ngữ pháp mà con người dùng để giao tiếp.
        en: A system of sounds, words and grammar that people use to communicate.
      equivalents: {vi: [ngôn ngữ, tiếng], en: [language]}
      examples:
        - zh: 学语言不能怕说错。
          reading: Xué yǔyán bù néng pà shuōcuò.
          vi: Học ngôn ngữ thì đừng sợ nói sai.
          en: When learning a language, you can't be afraid of making mistakes.
  relations:
    collocation: [语言学校]
    related: [汉语, 英语, 越南语]
- headword: 汉语
  traditional: 漢語
  reading: Hàn yǔ
  sino_vietnamese: Hán ngữ
  frequency_level: 1
  senses:
    - sense_key: chinese_language
      pos: noun
      definitions:
        zh: 汉族的语言，是中国使用最广的语言。
        vi: Ngôn ngữ của người Hán, được dùng rộng rãi nhất ở Trung Quốc.
        en: The language of the Han people, the most widely used in China.
      equivalents: {vi: [tiếng Trung, tiếng Hán, tiếng Hoa], en: [Chinese, Mandarin]}
      examples:
        - zh: 汉语和越南语都有声调。
          reading: Hànyǔ hé Yuènányǔ dōu yǒu shēngdiào.
          vi: Tiếng Trung và tiếng Việt đều có thanh điệu.
          en: Chinese and Vietnamese both have tones.
        - zh: 才学了半年，她就能用汉语点菜了。
          reading: Cái xué le bàn nián, tā jiù néng yòng Hànyǔ diǎn cài le.
          vi: Mới học nửa năm mà cô ấy đã gọi món bằng tiếng Trung được rồi.
          en: After only six months, she can already order food in Chinese.
  relations:
    collocation: [说汉语, 学习汉语, 汉语老师, 汉语水平]
    synonym: [中文]
    related: [汉字]
- headword: 中文
  traditional: 中文
  reading: Zhōng wén
  sino_vietnamese: Trung văn
  frequency_level: 2
  senses:
    - sense_key: chinese_language
      pos: noun
      definitions:
        zh: 中国的语言文字，一般指汉语和汉字。
        vi: Tiếng nói và chữ viết của Trung Quốc.
        en: The Chinese language, both written and spoken.
      equivalents: {vi: [tiếng Trung, tiếng Hoa], en: [Chinese]}
      examples:
        - zh: 我把手机的语言改成中文了。
          reading: Wǒ bǎ shǒujī de yǔyán gǎichéng Zhōngwén le.
          vi: Tôi đã đổi ngôn ngữ điện thoại sang tiếng Trung.
          en: I switched my phone's language to Chinese.
  relations:
    collocation: [中文名字, 中文字幕]
    synonym: [汉语]
- headword: 英语
  traditional: 英語
  reading: Yīng yǔ
  sino_vietnamese: Anh ngữ
  frequency_level: 2
  senses:
    - sense_key: english_language
      pos: noun
      definitions:
        zh: 英国、美国等地使用的语言，也常用于国际交流。
        vi: Ngôn ngữ của Anh, Mỹ và nhiều nước, phổ biến trong giao tiếp quốc tế.
        en: The language of Britain, the United States and many other countries.
      equivalents: {vi: [tiếng Anh], en: [English]}
      examples:
        - zh: 明天的面试全程用英语。
          reading: Míngtiān de miànshì quánchéng yòng Yīngyǔ.
          vi: Buổi phỏng vấn ngày mai hoàn toàn bằng tiếng Anh.
          en: Tomorrow's interview will be entirely in English.
  relations:
    collocation: [学英语]
    related: [英国, 语言]
- headword: 越南语
  traditional: 越南語
  reading: Yuè nán yǔ
  sino_vietnamese: Việt Nam ngữ
  frequency_level: 3
  senses:
    - sense_key: vietnamese_language
      pos: noun
      definitions:
        zh: 越南的官方语言，现在用拉丁字母书写。
        vi: Ngôn ngữ chính thức của Việt Nam, nay viết bằng chữ quốc ngữ.
        en: The official language of Vietnam, now written in the Latin alphabet.
      equivalents: {vi: [tiếng Việt], en: [Vietnamese]}
      examples:
        - zh: 越南语里有不少词来自汉语。
          reading: Yuènányǔ li yǒu bù shǎo cí láizì Hànyǔ.
          vi: Trong tiếng Việt có khá nhiều từ gốc Hán.
          en: Quite a few Vietnamese words come from Chinese.
  relations:
    collocation: [越南语翻译]
    related: [越南, 语言]
- headword: 笔
  traditional: 筆
  reading: bǐ
  sino_vietnamese: bút
  frequency_level: 2
  senses:
    - sense_key: pen
      pos: noun
      classifier: 支
      definitions:
        zh: 写字或画画用的工具。
        vi: Dụng cụ để viết hoặc vẽ.
        en: Any tool held in the hand for writing or drawing.
      equivalents: {vi: [bút, cây viết], en: [pen]}
      examples:
        - zh: 这支笔写不出字了。
          reading: Zhè zhī bǐ xiě bu chū zì le.
          vi: Cây bút này viết không ra mực nữa.
          en: This pen has stopped writing.
    - sense_key: sum_classifier
      pos: classifier
      definitions:
        zh: 用于钱或生意。
        vi: Lượng từ dùng cho món tiền hay vụ làm ăn.
        en: Used to count sums of money and business deals.
      equivalents: {vi: [khoản, món], en: [sum]}
      examples:
        - zh: 这笔钱是留着交学费的。
          reading: Zhè bǐ qián shì liú zhe jiāo xuéfèi de.
          vi: Khoản tiền này để dành đóng học phí.
          en: This sum is set aside for tuition.
    - sense_key: stroke
      pos: classifier
      definitions:
        zh: 用来数汉字里的点、横、竖等。
        vi: Đơn vị đếm các chấm, ngang, sổ trong chữ Hán.
        en: Used to count the separate marks that form a character.
      equivalents: {vi: [nét], en: [stroke]}
      examples:
        - zh: 这个字你少写了一笔。
          reading: Zhège zì nǐ shǎo xiě le yī bǐ.
          vi: Chữ này em viết thiếu một nét.
          en: You left a stroke out of this character.
  relations:
    collocation: [圆珠笔]
    related: [铅笔, 写]
- headword: 铅笔
  traditional: 鉛筆
  reading: qiān bǐ
  sino_vietnamese: duyên bút
  frequency_level: 2
  senses:
    - sense_key: pencil
      pos: noun
      classifier: 支
      definitions:
        zh: 写出的字可以用橡皮擦掉的笔。
        vi: Loại bút có ruột than chì, viết rồi tẩy được.
        en: A writing tool whose marks can be erased.
      equivalents: {vi: [bút chì], en: [pencil]}
      examples:
        - zh: 先用铅笔画，画错了还能改。
          reading: Xiān yòng qiānbǐ huà, huàcuò le hái néng gǎi.
          vi: Vẽ bằng bút chì trước, sai còn sửa được.
          en: Draw it in pencil first so you can fix mistakes.
  relations:
    collocation: [削铅笔]
    related: [笔]
- headword: 纸
  traditional: 紙
  reading: zhǐ
  sino_vietnamese: chỉ
  frequency_level: 2
  senses:
    - sense_key: paper
      pos: noun
      classifier: 张
      definitions:
        zh: 用来写字、印刷、包东西或擦东西的薄片。
        vi: Vật liệu mỏng dùng để viết, in, gói hay lau.
        en: Thin material used for writing, printing, wrapping or wiping.
      equivalents: {vi: [giấy], en: [paper]}
      examples:
        - zh: 爷爷用一张纸给我折了只小船。
          reading: Yéye yòng yī zhāng zhǐ gěi wǒ zhé le zhī xiǎo chuán.
          vi: Ông lấy một tờ giấy gấp cho tôi chiếc thuyền nhỏ.
          en: Grandpa folded me a little boat from a sheet of paper.
  relations:
    collocation: [卫生纸, 纸盒子]
    related: [笔, 本子]
- headword: 本子
  traditional: 本子
  reading: běn zi
  sino_vietnamese: bản tử
  frequency_level: 2
  senses:
    - sense_key: notebook
      pos: noun
      classifier: 个
      definitions:
        zh: 把空白的纸订在一起，用来写字的东西。
        vi: Xấp giấy trắng đóng lại để ghi chép.
        en: Blank pages bound together for writing in.
      equivalents: {vi: [vở, sổ], en: [notebook]}
      examples:
        - zh: 他把每天花的钱都记在本子上。
          reading: Tā bǎ měi tiān huā de qián dōu jì zài běnzi shang.
          vi: Ông ấy ghi hết tiền tiêu hằng ngày vào sổ.
          en: He records everything he spends each day in a notebook.
  relations:
    collocation: [小本子]
    related: [纸, 书]
- headword: 书包
  traditional: 書包
  reading: shū bāo
  sino_vietnamese: thư bao
  frequency_level: 2
  senses:
    - sense_key: schoolbag
      pos: noun
      classifier: 个
      definitions:
        zh: 学生用来装书和文具的包。
        vi: Túi học sinh dùng để đựng sách vở, bút thước.
        en: A bag in which students carry books and supplies.
      equivalents: {vi: [cặp sách, cặp], en: [schoolbag, backpack]}
      examples:
        - zh: 现在孩子的书包怎么这么重？
          reading: Xiànzài háizi de shūbāo zěnme zhème zhòng?
          vi: Sao cặp sách của trẻ con bây giờ nặng thế?
          en: Why are kids' schoolbags so heavy these days?
  relations:
    collocation: [收拾书包]
    related: [包, 书]
- headword: 数学
  traditional: 數學
  reading: shù xué
  sino_vietnamese: số học
  frequency_level: 2
  senses:
    - sense_key: mathematics
      pos: noun
      definitions:
        zh: 研究数量、图形和计算的学科。
        vi: Môn khoa học về số, hình và phép tính.
        en: The study of numbers, shapes and calculation.
      equivalents: {vi: [toán, toán học], en: [math, mathematics]}
      examples:
        - zh: 你数学好，算算每人该付多少。
          reading: Nǐ shùxué hǎo, suànsuan měi rén gāi fù duōshao.
          vi: Cậu giỏi toán, tính xem mỗi người phải trả bao nhiêu.
          en: You're good at math, so work out what each of us owes.
  relations:
    collocation: [数学课]
    related: [数字, 算]
- headword: 历史
  traditional: 歷史
  reading: lì shǐ
  sino_vietnamese: lịch sử
  frequency_level: 2
  senses:
    - sense_key: history
      pos: noun
      classifier: 段
      definitions:
        zh: 过去发生的事，也指研究这些事的学科。
        vi: Những gì đã diễn ra trong quá khứ; cũng là môn học về chúng.
        en: Events of the past, or the study of them.
      equivalents: {vi: [lịch sử], en: [history]}
      examples:
        - zh: 导游给我们讲了长城的历史。
          reading: Dǎoyóu gěi wǒmen jiǎng le Chángchéng de lìshǐ.
          vi: Hướng dẫn viên kể cho chúng tôi nghe lịch sử Vạn Lý Trường Thành.
          en: The guide told us the history of the Great Wall.
  relations:
    collocation: [历史悠久]
    related: [文化, 过去]
- headword: 文化
  traditional: 文化
  reading: wén huà
  sino_vietnamese: văn hóa
  frequency_level: 2
  senses:
    - sense_key: culture
      pos: noun
      classifier: 种
      definitions:
        zh: 一个群体共有的思想、艺术和生活习惯。
        vi: Tư tưởng, nghệ thuật và nếp sống chung của một cộng đồng.
        en: The ideas, arts and customs shared by a group of people.
      equivalents: {vi: [văn hóa], en: [culture]}
      examples:
        - zh: 想了解一个地方的文化，就去逛逛菜市场。
          reading: Xiǎng liǎojiě yī ge dìfang de wénhuà, jiù qù guàngguang càishìchǎng.
          vi: Muốn hiểu văn hóa một vùng thì cứ đi dạo chợ.
          en: To get to know a place's culture, take a walk through its food market.
    - sense_key: schooling
      pos: noun
      definitions:
        zh: 通过上学得到的读写能力和知识。
        vi: Khả năng đọc viết và hiểu biết có được nhờ đi học.
        en: The literacy and knowledge gained at school.
      equivalents: {vi: [học vấn, học thức], en: [education]}
      examples:
        - zh: 奶奶没什么文化，却很懂道理。
          reading: Nǎinai méi shénme wénhuà, què hěn dǒng dàolǐ.
          vi: Bà nội ít học nhưng rất hiểu lẽ đời.
          en: Grandma had little education, but she is very wise.
  relations:
    collocation: [传统文化]
    related: [历史, 语言]
- headword: 知识
  traditional: 知識
  reading: zhī shi
  sino_vietnamese: tri thức
  frequency_level: 2
  senses:
    - sense_key: knowledge
      pos: noun
      definitions:
        zh: 从学习或经验中知道的东西。
        vi: Những điều biết được nhờ học tập hay trải nghiệm.
        en: What is known through study or experience.
      equivalents: {vi: [kiến thức, tri thức], en: [knowledge]}
      examples:
        - zh: 光有书本上的知识是不够的。
          reading: Guāng yǒu shūběn shang de zhīshi shì bù gòu de.
          vi: Chỉ có kiến thức sách vở thôi thì chưa đủ.
          en: Knowledge from books alone isn't enough.
  relations:
    collocation: [基础知识]
    related: [学习, 经验]
- headword: 水平
  traditional: 水平
  reading: shuǐ píng
  sino_vietnamese: thủy bình
  frequency_level: 2
  senses:
    - sense_key: level
      pos: noun
      definitions:
        zh: 能力或质量达到的高度。
        vi: Mức mà năng lực hay chất lượng đạt tới.
        en: The degree of skill or quality reached.
      equivalents: {vi: [trình độ, mức], en: [level, standard]}
      examples:
        - zh: 两个队水平差不多，很难说谁会赢。
          reading: Liǎng ge duì shuǐpíng chàbuduō, hěn nán shuō shéi huì yíng.
          vi: Hai đội trình độ ngang nhau, khó nói bên nào thắng.
          en: The two teams are at about the same level, so it's hard to say who'll win.
  relations:
    collocation: [汉语水平]
    related: [提高, 成绩]
- headword: 毕业
  traditional: 畢業
  reading: bì yè
  sino_vietnamese: tất nghiệp
  frequency_level: 2
  senses:
    - sense_key: graduate
      pos: verb
      definitions:
        zh: 学完学校规定的全部课程，结束学习。
        vi: Hoàn thành toàn bộ chương trình học của một trường.
        en: To complete all the studies that a school requires.
      equivalents: {vi: [tốt nghiệp, ra trường], en: [graduate]}
      examples:
        - zh: 论文写不完，我今年就不能毕业。
          reading: Lùnwén xiě bu wán, wǒ jīnnián jiù bù néng bìyè.
          vi: Không viết xong luận văn thì năm nay tôi không tốt nghiệp được.
          en: If I don't finish my thesis, I can't graduate this year.
  relations:
    collocation: [毕业典礼]
    related: [大学, 上学]
- headword: 去学校
  traditional: 去學校
  reading: qù xué xiào
  sino_vietnamese: khứ học hiệu
  frequency_level: 4
  senses:
    - sense_key: go_to_school_site
      pos: phrase
      definitions:
        zh: 到学校那个地方，不一定是为了上课。
        vi: Đi tới ngôi trường, không nhất thiết để học.
        en: To travel to a school, whether or not for lessons.
      equivalents: {vi: [đến trường], en: [go to the school]}
      examples:
        - zh: 爸爸请了假，去学校开家长会。
          reading: Bàba qǐng le jià, qù xuéxiào kāi jiāzhǎnghuì.
          vi: Bố xin nghỉ để đến trường họp phụ huynh.
          en: Dad took time off to go to the school for a parents' meeting.
  relations:
    related: [去, 学校]
- headword: 国际学校
  traditional: 國際學校
  reading: guó jì xué xiào
  sino_vietnamese: quốc tế học hiệu
  frequency_level: 4
  senses:
    - sense_key: international_school
      pos: phrase
      definitions:
        zh: 用外国课程教各国学生的学校。
        vi: Trường dạy chương trình nước ngoài cho học sinh nhiều quốc tịch.
        en: A school that teaches a foreign curriculum to students from many countries.
      equivalents: {vi: [trường quốc tế], en: [international school]}
      examples:
        - zh: 国际学校的学费可不便宜。
          reading: Guójì xuéxiào de xuéfèi kě bù piányi.
          vi: Học phí trường quốc tế không hề rẻ.
          en: Tuition at an international school is anything but cheap.
  relations:
    related: [学校]
- headword: 语言学校
  traditional: 語言學校
  reading: yǔ yán xué xiào
  sino_vietnamese: ngữ ngôn học hiệu
  frequency_level: 4
  senses:
    - sense_key: language_school
      pos: phrase
      definitions:
        zh: 专门教外语的学校。
        vi: Trường chuyên dạy tiếng nước ngoài.
        en: A school that teaches only foreign languages.
      equivalents: {vi: [trường ngoại ngữ, trường tiếng], en: [language school]}
      examples:
        - zh: 他打算先上一年语言学校，再申请大学。
          reading: Tā dǎsuàn xiān shàng yī nián yǔyán xuéxiào, zài shēnqǐng dàxué.
          vi: Cậu ấy định học trường tiếng một năm rồi mới nộp hồ sơ đại học.
          en: He plans to spend a year at a language school before applying to college.
  relations:
    related: [语言, 学校]
- headword: 考大学
  traditional: 考大學
  reading: kǎo dà xué
  sino_vietnamese: khảo đại học
  frequency_level: 4
  senses:
    - sense_key: take_entrance_exam
      pos: phrase
      definitions:
        zh: 参加考试，争取进入大学。
        vi: Dự kỳ tuyển sinh để vào đại học.
        en: To sit the exams for admission to a university.
      equivalents: {vi: [thi đại học], en: [take college entrance exams]}
      examples:
        - zh: 表妹明年考大学，压力很大。
          reading: Biǎomèi míngnián kǎo dàxué, yālì hěn dà.
          vi: Em họ tôi sang năm thi đại học nên áp lực lắm.
          en: My cousin takes her college entrance exams next year and is under a lot of pressure.
  relations:
    related: [大学, 考试]
- headword: 音乐教室
  traditional: 音樂教室
  reading: yīn yuè jiào shì
  sino_vietnamese: âm nhạc giáo thất
  frequency_level: 4
  senses:
    - sense_key: music_room
      pos: phrase
      definitions:
        zh: 学校里上音乐课的房间。
        vi: Căn phòng trong trường dành cho giờ học nhạc.
        en: The room in a school where music is taught.
      equivalents: {vi: [phòng học nhạc], en: [music room]}
      examples:
        - zh: 合唱队放学后在音乐教室排练。
          reading: Héchàngduì fàngxué hòu zài yīnyuè jiàoshì páiliàn.
          vi: Đội hợp xướng tập ở phòng học nhạc sau giờ học.
          en: The choir rehearses in the music room after school.
  relations:
    related: [音乐, 教室]
- headword: 公共图书馆
  traditional: 公共圖書館
  reading: gōng gòng tú shū guǎn
  sino_vietnamese: công cộng đồ thư quán
  frequency_level: 4
  senses:
    - sense_key: public_library
      pos: phrase
      definitions:
        zh: 对所有人开放的图书馆。
        vi: Thư viện mở cửa cho tất cả mọi người.
        en: A library that anyone may use.
      equivalents: {vi: [thư viện công cộng], en: [public library]}
      examples:
        - zh: 在公共图书馆借书不用花钱。
          reading: Zài gōnggòng túshūguǎn jiè shū bùyòng huā qián.
          vi: Mượn sách ở thư viện công cộng không mất tiền.
          en: It costs nothing to borrow books from the public library.
  relations:
    related: [图书馆]
- headword: 老同学
  traditional: 老同學
  reading: lǎo tóng xué
  sino_vietnamese: lão đồng học
  frequency_level: 3
  senses:
    - sense_key: former_classmate
      pos: phrase
      definitions:
        zh: 很久以前一起上过学的人。
        vi: Người từng học chung với mình ngày trước.
        en: Someone you went to school with long ago.
      equivalents: {vi: [bạn học cũ], en: [old classmate]}
      examples:
        - zh: 老同学，你怎么一点儿都没变！
          reading: Lǎo tóngxué, nǐ zěnme yīdiǎnr dōu méi biàn!
          vi: Ông bạn học cũ, sao ông chẳng thay đổi chút nào thế!
          en: Hey, old friend, you haven't changed a bit since school!
  relations:
    related: [老, 同学]
- headword: 同班同学
  traditional: 同班同學
  reading: tóng bān tóng xué
  sino_vietnamese: đồng ban đồng học
  frequency_level: 4
  senses:
    - sense_key: same_class_student
      pos: phrase
      definitions:
        zh: 和自己在一个班里学习的人。
        vi: Người học chung một lớp với mình.
        en: A student in the very same class as you.
      equivalents: {vi: [bạn cùng lớp], en: [classmate]}
      examples:
        - zh: 我和她做了六年同班同学。
          reading: Wǒ hé tā zuò le liù nián tóngbān tóngxué.
          vi: Tôi và cô ấy là bạn cùng lớp suốt sáu năm.
          en: She and I were classmates for six years.
  relations:
    related: [班, 同学]
- headword: 同学聚会
  traditional: 同學聚會
  reading: tóng xué jù huì
  sino_vietnamese: đồng học tụ hội
  frequency_level: 4
  senses:
    - sense_key: class_reunion
      pos: phrase
      definitions:
        zh: 以前的同学约在一起见面的活动。
        vi: Buổi gặp mặt của những người từng học chung.
        en: A gathering of people who were at school together.
      equivalents: {vi: [họp lớp], en: [class reunion]}
      examples:
        - zh: 这次同学聚会，连班主任都来了。
          reading: Zhè cì tóngxué jùhuì, lián bānzhǔrèn dōu lái le.
          vi: Lần họp lớp này có cả cô chủ nhiệm đến dự.
          en: Even our homeroom teacher came to this class reunion.
  relations:
    related: [同学]
- headword: 在校大学生
  traditional: 在校大學生
  reading: zài xiào dà xué shēng
  sino_vietnamese: tại hiệu đại học sinh
  frequency_level: 4
  senses:
    - sense_key: enrolled_student
      pos: phrase
      definitions:
        zh: 还没有毕业的大学生。
        vi: Sinh viên chưa ra trường.
        en: A university student who has not yet graduated.
      equivalents: {vi: [sinh viên đang theo học], en: [current college student]}
      examples:
        - zh: 这份兼职只招在校大学生。
          reading: Zhè fèn jiānzhí zhǐ zhāo zàixiào dàxuéshēng.
          vi: Việc làm thêm này chỉ tuyển sinh viên đang theo học.
          en: This part-time job is open only to current college students.
  relations:
    related: [大学生]
- headword: 留学生宿舍
  traditional: 留學生宿舍
  reading: liú xué shēng sù shè
  sino_vietnamese: lưu học sinh túc xá
  frequency_level: 4
  senses:
    - sense_key: international_dormitory
      pos: phrase
      definitions:
        zh: 学校给外国学生住的楼。
        vi: Khu nhà của trường dành cho sinh viên nước ngoài.
        en: Campus housing for students from abroad.
      equivalents: {vi: [ký túc xá du học sinh], en: [international student dorm]}
      examples:
        - zh: 留学生宿舍每层都有公用厨房。
          reading: Liúxuéshēng sùshè měi céng dōu yǒu gōngyòng chúfáng.
          vi: Ký túc xá du học sinh tầng nào cũng có bếp chung.
          en: The international student dorm has a shared kitchen on every floor.
  relations:
    related: [留学生]
- headword: 班长
  traditional: 班長
  reading: bān zhǎng
  sino_vietnamese: ban trưởng
  frequency_level: 3
  senses:
    - sense_key: class_leader
      pos: phrase
      definitions:
        zh: 帮老师管理班里事情的学生。
        vi: Học sinh giúp giáo viên quản lý công việc của lớp.
        en: The student who helps the teacher organize a class.
      equivalents: {vi: [lớp trưởng], en: [class monitor, class president]}
      examples:
        - zh: 大家都选她当班长。
          reading: Dàjiā dōu xuǎn tā dāng bānzhǎng.
          vi: Mọi người đều bầu bạn ấy làm lớp trưởng.
          en: Everyone voted for her as class president.
  relations:
    related: [班]
- headword: 一年级
  traditional: 一年級
  reading: yī nián jí
  sino_vietnamese: nhất niên cấp
  frequency_level: 3
  senses:
    - sense_key: first_grade
      pos: phrase
      definitions:
        zh: 在一所学校学习的头一年。
        vi: Năm học đầu tiên của một cấp học.
        en: The first year of study at a school.
      equivalents: {vi: [lớp một, năm nhất], en: [first grade, first year]}
      examples:
        - zh: 一年级的孩子先学拼音。
          reading: Yī niánjí de háizi xiān xué pīnyīn.
          vi: Trẻ lớp một học bính âm trước tiên.
          en: First graders start by learning pinyin.
  relations:
    related: [一, 年级]
- headword: 数学课
  traditional: 數學課
  reading: shù xué kè
  sino_vietnamese: số học khóa
  frequency_level: 4
  senses:
    - sense_key: math_class
      pos: phrase
      definitions:
        zh: 学习计算和图形的课。
        vi: Giờ học về phép tính và hình.
        en: A lesson about numbers and shapes.
      equivalents: {vi: [giờ toán, tiết toán], en: [math class]}
      examples:
        - zh: 他在数学课上偷偷看漫画。
          reading: Tā zài shùxué kè shang tōutōu kàn mànhuà.
          vi: Cậu ta lén đọc truyện tranh trong giờ toán.
          en: He was secretly reading comics in math class.
  relations:
    related: [数学, 课]
- headword: 上课时间
  traditional: 上課時間
  reading: shàng kè shí jiān
  sino_vietnamese: thượng khóa thời gian
  frequency_level: 4
  senses:
    - sense_key: class_time
      pos: phrase
      definitions:
        zh: 课开始或正在进行的时间。
        vi: Lúc tiết học bắt đầu hoặc đang diễn ra.
        en: The time when a lesson starts or is in progress.
      equivalents: {vi: [giờ học], en: [class time]}
      examples:
        - zh: 从下周起，上课时间改为八点半。
          reading: Cóng xià zhōu qǐ, shàngkè shíjiān gǎiwéi bā diǎn bàn.
          vi: Từ tuần sau, giờ học đổi thành tám rưỡi.
          en: Starting next week, class time changes to eight thirty.
  relations:
    related: [上课, 时间]
- headword: 下课铃
  traditional: 下課鈴
  reading: xià kè líng
  sino_vietnamese: hạ khóa linh
  frequency_level: 4
  senses:
    - sense_key: dismissal_bell
      pos: phrase
      definitions:
        zh: 表示一节课结束的铃声。
        vi: Hồi chuông báo tiết học kết thúc.
        en: The bell that signals the end of a lesson.
      equivalents: {vi: [chuông hết giờ], en: [dismissal bell]}
      examples:
        - zh: 下课铃一响，大家就往食堂跑。
          reading: Xiàkè líng yī xiǎng, dàjiā jiù wǎng shítáng pǎo.
          vi: Chuông hết giờ vừa reo, mọi người đã chạy ùa xuống nhà ăn.
          en: The moment the bell rang, everyone ran for the cafeteria.
  relations:
    related: [下课]
- headword: 上学路上
  traditional: 上學路上
  reading: shàng xué lù shang
  sino_vietnamese: thượng học lộ thượng
  frequency_level: 4
  senses:
    - sense_key: on_way_to_school
      pos: phrase
      definitions:
        zh: 从家去学校的途中。
        vi: Trong lúc đi từ nhà tới trường.
        en: During the trip from home to school.
      equivalents: {vi: [trên đường đi học], en: [on the way to school]}
      examples:
        - zh: 女儿在上学路上捡到一只小猫。
          reading: Nǚ'ér zài shàngxué lù shang jiǎndào yī zhī xiǎo māo.
          vi: Con gái tôi nhặt được một chú mèo con trên đường đi học.
          en: My daughter found a kitten on the way to school.
  relations:
    related: [上学, 路]
- headword: 学会
  traditional: 學會
  reading: xué huì
  sino_vietnamese: học hội
  frequency_level: 3
  senses:
    - sense_key: master
      pos: phrase
      definitions:
        zh: 通过学习，变得能做某事。
        vi: Nhờ học mà làm được việc gì.
        en: To become able to do something through learning.
      equivalents: {vi: [học được, biết], en: [learn, master]}
      examples:
        - zh: 爷爷终于学会用手机付钱了。
          reading: Yéye zhōngyú xuéhuì yòng shǒujī fù qián le.
          vi: Cuối cùng ông nội cũng học được cách trả tiền bằng điện thoại.
          en: Grandpa has finally learned to pay with his phone.
  relations:
    related: [学, 会]
- headword: 学英语
  traditional: 學英語
  reading: xué Yīng yǔ
  sino_vietnamese: học Anh ngữ
  frequency_level: 4
  senses:
    - sense_key: learn_english
      pos: phrase
      definitions:
        zh: 练习听、说、读、写英文。
        vi: Luyện nghe, nói, đọc, viết tiếng Anh.
        en: To work at understanding and using English.
      equivalents: {vi: [học tiếng Anh], en: [learn English]}
      examples:
        - zh: 他是靠看电影学英语的。
          reading: Tā shì kào kàn diànyǐng xué Yīngyǔ de.
          vi: Anh ấy học tiếng Anh bằng cách xem phim.
          en: He learned English by watching movies.
  relations:
    related: [学, 英语]
- headword: 教书
  traditional: 教書
  reading: jiāo shū
  sino_vietnamese: giáo thư
  frequency_level: 3
  senses:
    - sense_key: teach_school
      pos: phrase
      definitions:
        zh: 在学校做教学生的工作。
        vi: Làm công việc giảng dạy ở trường.
        en: To work as a teacher at a school.
      equivalents: {vi: [dạy học], en: [teach]}
      examples:
        - zh: 她在这个小镇教书三十年了。
          reading: Tā zài zhège xiǎo zhèn jiāoshū sānshí nián le.
          vi: Cô đã dạy học ở thị trấn này ba mươi năm.
          en: She has been teaching in this town for thirty years.
  relations:
    related: [教, 书]
- headword: 期末考试
  traditional: 期末考試
  reading: qī mò kǎo shì
  sino_vietnamese: kỳ mạt khảo thí
  frequency_level: 3
  senses:
    - sense_key: final_exam
      pos: phrase
      definitions:
        zh: 一个学期结束时举行的考试。
        vi: Kỳ thi tổ chức khi học kỳ kết thúc.
        en: The exam held at the end of a semester.
      equivalents: {vi: [thi cuối kỳ], en: [final exam]}
      examples:
        - zh: 等期末考试结束，我要好好玩几天。
          reading: Děng qīmò kǎoshì jiéshù, wǒ yào hǎohǎo wán jǐ tiān.
          vi: Thi cuối kỳ xong tôi phải chơi cho đã mấy ngày.
          en: Once finals are over, I'm going to enjoy myself for a few days.
  relations:
    related: [考试]
- headword: 考试成绩
  traditional: 考試成績
  reading: kǎo shì chéng jì
  sino_vietnamese: khảo thí thành tích
  frequency_level: 4
  senses:
    - sense_key: exam_results
      pos: phrase
      definitions:
        zh: 在考试中得到的分数。
        vi: Số điểm đạt được trong kỳ thi.
        en: The score earned on an exam.
      equivalents: {vi: [điểm thi, kết quả thi], en: [exam results, test score]}
      examples:
        - zh: 考试成绩可以在网上查。
          reading: Kǎoshì chéngjì kěyǐ zài wǎng shàng chá.
          vi: Có thể tra điểm thi trên mạng.
          en: You can check your exam results online.
  relations:
    related: [考试, 成绩]
- headword: 做作业
  traditional: 做作業
  reading: zuò zuò yè
  sino_vietnamese: tố tác nghiệp
  frequency_level: 3
  senses:
    - sense_key: do_homework
      pos: phrase
      definitions:
        zh: 完成老师布置的练习。
        vi: Hoàn thành phần bài giáo viên giao.
        en: To complete the work a teacher has assigned.
      equivalents: {vi: [làm bài tập], en: [do homework]}
      examples:
        - zh: 陪孩子做作业真需要耐心。
          reading: Péi háizi zuò zuòyè zhēn xūyào nàixīn.
          vi: Kèm con làm bài tập đúng là phải kiên nhẫn.
          en: Helping a child do homework really takes patience.
  relations:
    related: [做, 作业]
- headword: 练习口语
  traditional: 練習口語
  reading: liàn xí kǒu yǔ
  sino_vietnamese: luyện tập khẩu ngữ
  frequency_level: 4
  senses:
    - sense_key: practice_speaking
      pos: phrase
      definitions:
        zh: 多开口说，提高用外语交谈的能力。
        vi: Nói nhiều để nâng khả năng giao tiếp bằng ngoại ngữ.
        en: To talk in a foreign language in order to get better at it.
      equivalents: {vi: [luyện nói], en: [practice speaking]}
      examples:
        - zh: 跟出租车司机聊天也能练习口语。
          reading: Gēn chūzūchē sījī liáotiān yě néng liànxí kǒuyǔ.
          vi: Trò chuyện với tài xế taxi cũng là dịp luyện nói.
          en: Chatting with taxi drivers is another way to practice speaking.
  relations:
    related: [练习, 口语]
- headword: 复习生词
  traditional: 複習生詞
  reading: fù xí shēng cí
  sino_vietnamese: phức tập sinh từ
  frequency_level: 4
  senses:
    - sense_key: review_vocabulary
      pos: phrase
      definitions:
        zh: 把新学的词再看一看、记一记。
        vi: Xem lại để nhớ những từ vừa học.
        en: To go over recently learned words.
      equivalents: {vi: [ôn từ mới], en: [review vocabulary]}
      examples:
        - zh: 我常在等车的时候复习生词。
          reading: Wǒ cháng zài děng chē de shíhou fùxí shēngcí.
          vi: Tôi hay ôn từ mới trong lúc đợi xe.
          en: I often review vocabulary while waiting for the bus.
  relations:
    related: [复习, 词, 生词]
- headword: 没问题
  traditional: 沒問題
  reading: méi wèn tí
  sino_vietnamese: một vấn đề
  frequency_level: 3
  senses:
    - sense_key: no_problem
      pos: phrase
      definitions:
        zh: 表示可以做到，或者一切正常。
        vi: Cho biết có thể làm được hoặc mọi thứ đều ổn.
        en: Says that something can be done or that all is well.
      equivalents: {vi: [không thành vấn đề, không vấn đề gì], en: [no problem]}
      examples:
        - zh: 没问题，这件事交给我吧。
          reading: Méi wèntí, zhè jiàn shì jiāo gěi wǒ ba.
          vi: Không thành vấn đề, việc này cứ để tôi lo.
          en: No problem, leave it to me.
  relations:
    related: [没, 问题]
- headword: 问问题
  traditional: 問問題
  reading: wèn wèn tí
  sino_vietnamese: vấn vấn đề
  frequency_level: 3
  senses:
    - sense_key: ask_questions
      pos: phrase
      definitions:
        zh: 说出自己不明白的事，请别人解答。
        vi: Nêu điều mình chưa hiểu để người khác giải đáp.
        en: To raise something you want explained.
      equivalents: {vi: [đặt câu hỏi], en: [ask a question]}
      examples:
        - zh: 他太害羞，从来不敢在课上问问题。
          reading: Tā tài hàixiū, cónglái bù gǎn zài kè shang wèn wèntí.
          vi: Cậu ấy nhút nhát quá, chưa bao giờ dám đặt câu hỏi trong lớp.
          en: He's so shy that he never dares ask questions in class.
  relations:
    related: [问, 问题]
- headword: 回答问题
  traditional: 回答問題
  reading: huí dá wèn tí
  sino_vietnamese: hồi đáp vấn đề
  frequency_level: 3
  senses:
    - sense_key: answer_questions
      pos: phrase
      definitions:
        zh: 对别人问的事给出答案。
        vi: Đưa ra lời đáp cho điều được hỏi.
        en: To respond to what has been asked.
      equivalents: {vi: [trả lời câu hỏi], en: [answer a question]}
      examples:
        - zh: 请先听对话，然后回答问题。
          reading: Qǐng xiān tīng duìhuà, ránhòu huídá wèntí.
          vi: Hãy nghe đoạn hội thoại rồi trả lời câu hỏi.
          en: Listen to the dialogue, then answer the questions.
  relations:
    related: [回答, 问题]
- headword: 选择题
  traditional: 選擇題
  reading: xuǎn zé tí
  sino_vietnamese: tuyển trạch đề
  frequency_level: 4
  senses:
    - sense_key: multiple_choice
      pos: phrase
      definitions:
        zh: 要从几个答案里挑出正确答案的题。
        vi: Dạng câu hỏi phải chọn đáp án đúng trong số cho sẵn.
        en: A test item in which you pick the right answer from several.
      equivalents: {vi: [câu trắc nghiệm], en: [multiple-choice question]}
      examples:
        - zh: 有三道选择题我是猜的。
          reading: Yǒu sān dào xuǎnzétí wǒ shì cāi de.
          vi: Có ba câu trắc nghiệm tôi khoanh bừa.
          en: I guessed on three of the multiple-choice questions.
  relations:
    related: [选择, 题]
- headword: 问路
  traditional: 問路
  reading: wèn lù
  sino_vietnamese: vấn lộ
  frequency_level: 3
  senses:
    - sense_key: ask_directions
      pos: phrase
      definitions:
        zh: 请别人告诉自己该怎么走。
        vi: Nhờ người khác chỉ cách đi tới một nơi.
        en: To ask someone how to get to a place.
      equivalents: {vi: [hỏi đường], en: [ask for directions]}
      examples:
        - zh: 刚才有个游客向我问路。
          reading: Gāngcái yǒu ge yóukè xiàng wǒ wèn lù.
          vi: Lúc nãy có một du khách hỏi đường tôi.
          en: A tourist just asked me for directions.
  relations:
    related: [问, 路]
- headword: 问一下
  traditional: 問一下
  reading: wèn yī xià
  sino_vietnamese: vấn nhất hạ
  frequency_level: 3
  senses:
    - sense_key: ask_briefly
      pos: phrase
      definitions:
        zh: 简单地问，语气比较客气。
        vi: Hỏi ngắn gọn với giọng nhẹ nhàng, lịch sự.
        en: To ask something quickly and politely.
      equivalents: {vi: [hỏi một chút], en: [ask, check]}
      examples:
        - zh: 我想问一下，早餐几点结束？
          reading: Wǒ xiǎng wèn yīxià, zǎocān jǐ diǎn jiéshù?
          vi: Cho tôi hỏi một chút, mấy giờ hết phục vụ bữa sáng?
          en: I just wanted to ask what time breakfast ends.
  relations:
    related: [问, 一下]
- headword: 听不懂
  traditional: 聽不懂
  reading: tīng bu dǒng
  sino_vietnamese: thính bất đổng
  frequency_level: 3
  senses:
    - sense_key: cannot_follow_speech
      pos: phrase
      definitions:
        zh: 听到了，但是不明白意思。
        vi: Nghe thấy nhưng không nắm được ý.
        en: To hear something without grasping its meaning.
      equivalents: {vi: [nghe không hiểu], en: [cannot understand]}
      examples:
        - zh: 他们一说方言，我就听不懂了。
          reading: Tāmen yī shuō fāngyán, wǒ jiù tīng bu dǒng le.
          vi: Họ cứ nói tiếng địa phương là tôi nghe không hiểu.
          en: As soon as they switch to dialect, I can't understand them.
  relations:
    related: [听, 懂]
- headword: 看懂
  traditional: 看懂
  reading: kàn dǒng
  sino_vietnamese: khán đổng
  frequency_level: 3
  senses:
    - sense_key: understand_by_sight
      pos: phrase
      definitions:
        zh: 读了或看了以后明白内容。
        vi: Đọc hoặc xem rồi nắm được nội dung.
        en: To grasp something that you read or watch.
      equivalents: {vi: [đọc hiểu, xem hiểu], en: [understand]}
      examples:
        - zh: 电影的结尾你看懂了吗？
          reading: Diànyǐng de jiéwěi nǐ kàndǒng le ma?
          vi: Cậu có hiểu đoạn kết của phim không?
          en: Did you understand the ending of the movie?
  relations:
    related: [看, 懂]
- headword: 弄明白
  traditional: 弄明白
  reading: nòng míng bai
  sino_vietnamese: lộng minh bạch
  frequency_level: 4
  senses:
    - sense_key: figure_out
      pos: phrase
      definitions:
        zh: 花力气把不懂的事想清楚。
        vi: Bỏ công để hiểu rõ điều còn mơ hồ.
        en: To come to understand something through effort.
      equivalents: {vi: [hiểu ra, làm rõ], en: [figure out]}
      examples:
        - zh: 玩了三局，我才弄明白规则。
          reading: Wán le sān jú, wǒ cái nòng míngbai guīzé.
          vi: Chơi ba ván tôi mới hiểu ra luật.
          en: It took me three rounds to figure out the rules.
  relations:
    related: [明白]
- headword: 什么意思
  traditional: 什麼意思
  reading: shén me yì si
  sino_vietnamese: thập ma ý tứ
  frequency_level: 3
  senses:
    - sense_key: what_meaning
      pos: phrase
      definitions:
        zh: 用来问一个词或一句话表示什么。
        vi: Dùng để hỏi một từ hay một câu muốn nói điều gì.
        en: Used to ask what a word or remark is meant to convey.
      equivalents: {vi: [nghĩa là gì, ý gì], en: [what does it mean]}
      examples:
        - zh: 她只回了一个笑脸，是什么意思？
          reading: Tā zhǐ huí le yī ge xiàoliǎn, shì shénme yìsi?
          vi: Cô ấy chỉ nhắn lại một cái mặt cười, thế nghĩa là gì?
          en: She replied with just a smiley. What does that mean?
  relations:
    related: [什么, 意思]
- headword: 没意思
  traditional: 沒意思
  reading: méi yì si
  sino_vietnamese: một ý tứ
  frequency_level: 3
  senses:
    - sense_key: boring
      pos: phrase
      definitions:
        zh: 不好玩，让人没有兴趣。
        vi: Không có gì hay, không gây hứng thú.
        en: Giving no enjoyment or interest.
      equivalents: {vi: [chán, nhạt nhẽo], en: [boring, no fun]}
      examples:
        - zh: 每次都是你赢，真没意思。
          reading: Měi cì dōu shì nǐ yíng, zhēn méi yìsi.
          vi: Lần nào cũng là cậu thắng, chán thật.
          en: You win every time. It's no fun.
  relations:
    related: [没, 意思, 无聊]
- headword: 我的意思是
  traditional: 我的意思是
  reading: wǒ de yì si shì
  sino_vietnamese: ngã đích ý tứ thị
  frequency_level: 4
  senses:
    - sense_key: clarification
      pos: phrase
      definitions:
        zh: 用来进一步说明自己真正想说的话。
        vi: Dùng để giải thích thêm điều mình thật sự muốn nói.
        en: Used to explain what you are really trying to say.
      equivalents: {vi: [ý tôi là], en: [I mean]}
      examples:
        - zh: 不是不去，我的意思是晚一点儿去。
          reading: Bù shì bù qù, wǒ de yìsi shì wǎn yīdiǎnr qù.
          vi: Không phải là không đi, ý tôi là đi muộn hơn một chút.
          en: I'm not saying we skip it. I mean we go a little later.
  relations:
    related: [我, 意思, 是]
- headword: 写字
  traditional: 寫字
  reading: xiě zì
  sino_vietnamese: tả tự
  frequency_level: 3
  senses:
    - sense_key: write_by_hand
      pos: phrase
      definitions:
        zh: 用笔把文字写出来。
        vi: Dùng bút ghi chữ lên giấy hay lên bảng.
        en: To form characters with a pen or brush.
      equivalents: {vi: [viết chữ], en: [write]}
      examples:
        - zh: 我弟弟用左手写字。
          reading: Wǒ dìdi yòng zuǒshǒu xiě zì.
          vi: Em trai tôi viết chữ bằng tay trái.
          en: My younger brother writes with his left hand.
  relations:
    related: [写, 字]
- headword: 签字
  traditional: 簽字
  reading: qiān zì
  sino_vietnamese: thiêm tự
  frequency_level: 3
  senses:
    - sense_key: sign
      pos: phrase
      definitions:
        zh: 在文件上写自己的名字，表示同意或负责。
        vi: Ghi tên mình lên giấy tờ để xác nhận hoặc chịu trách nhiệm.
        en: To write your name on a document to approve it.
      equivalents: {vi: [ký tên, ký], en: [sign]}
      examples:
        - zh: 看清楚每一条再签字。
          reading: Kàn qīngchu měi yī tiáo zài qiānzì.
          vi: Đọc kỹ từng điều khoản rồi hãy ký.
          en: Read every clause carefully before you sign.
  relations:
    related: [字, 名字]
- headword: 常用汉字
  traditional: 常用漢字
  reading: cháng yòng Hàn zì
  sino_vietnamese: thường dụng Hán tự
  frequency_level: 4
  senses:
    - sense_key: common_characters
      pos: phrase
      definitions:
        zh: 日常读写中经常出现的汉字。
        vi: Những chữ Hán hay gặp khi đọc viết hằng ngày.
        en: The characters met most often in everyday reading and writing.
      equivalents: {vi: [chữ Hán thông dụng], en: [common Chinese characters]}
      examples:
        - zh: 认识三千个常用汉字，看报纸就不难了。
          reading: Rènshi sānqiān ge chángyòng Hànzì, kàn bàozhǐ jiù bù nán le.
          vi: Biết ba nghìn chữ Hán thông dụng thì đọc báo không còn khó nữa.
          en: Once you know three thousand common characters, reading a newspaper isn't hard.
  relations:
    related: [汉字, 用]
- headword: 翻译句子
  traditional: 翻譯句子
  reading: fān yì jù zi
  sino_vietnamese: phiên dịch cú tử
  frequency_level: 4
  senses:
    - sense_key: translate_sentences
      pos: phrase
      definitions:
        zh: 用另一种语言说出或写出句子的意思。
        vi: Chuyển ý của một câu sang ngôn ngữ khác.
        en: To put a sentence into another language.
      equivalents: {vi: [dịch câu], en: [translate a sentence]}
      examples:
        - zh: 翻译句子不能只看每个词的意思。
          reading: Fānyì jùzi bù néng zhǐ kàn měi ge cí de yìsi.
          vi: Dịch câu thì không thể chỉ dựa vào nghĩa từng từ.
          en: You can't translate a sentence just by looking at each word's meaning.
  relations:
    related: [句子]
- headword: 查词典
  traditional: 查詞典
  reading: chá cí diǎn
  sino_vietnamese: tra từ điển
  frequency_level: 3
  senses:
    - sense_key: consult_dictionary
      pos: phrase
      definitions:
        zh: 在词典里找一个词的读音或意思。
        vi: Tìm cách đọc hay nghĩa của một từ trong từ điển.
        en: To look for a word's sound or meaning in a dictionary.
      equivalents: {vi: [tra từ điển], en: [look up, consult a dictionary]}
      examples:
        - zh: 遇到生词先猜一猜，别急着查词典。
          reading: Yùdào shēngcí xiān cāi yi cāi, bié jí zhe chá cídiǎn.
          vi: Gặp từ mới hãy đoán trước, đừng vội tra từ điển.
          en: When you meet a new word, guess first before rushing to the dictionary.
  relations:
    related: [词典]
- headword: 说汉语
  traditional: 說漢語
  reading: shuō Hàn yǔ
  sino_vietnamese: thuyết Hán ngữ
  frequency_level: 3
  senses:
    - sense_key: speak_chinese
      pos: phrase
      definitions:
        zh: 用中文跟人交谈。
        vi: Dùng tiếng Trung để trò chuyện.
        en: To talk in the Chinese language.
      equivalents: {vi: [nói tiếng Trung], en: [speak Chinese]}
      examples:
        - zh: 我和同屋约好每天晚上只说汉语。
          reading: Wǒ hé tóngwū yuēhǎo měi tiān wǎnshang zhǐ shuō Hànyǔ.
          vi: Tôi và bạn cùng phòng giao hẹn tối nào cũng chỉ nói tiếng Trung.
          en: My roommate and I agreed to speak only Chinese in the evenings.
  relations:
    related: [说, 汉语]
- headword: 汉语水平
  traditional: 漢語水平
  reading: Hàn yǔ shuǐ píng
  sino_vietnamese: Hán ngữ thủy bình
  frequency_level: 3
  senses:
    - sense_key: chinese_proficiency
      pos: phrase
      definitions:
        zh: 一个人使用汉语的能力高低。
        vi: Mức thành thạo tiếng Trung của một người.
        en: How well a person can use Chinese.
      equivalents: {vi: [trình độ tiếng Trung], en: [Chinese proficiency]}
      examples:
        - zh: 学校按汉语水平给新生分班。
          reading: Xuéxiào àn Hànyǔ shuǐpíng gěi xīnshēng fēn bān.
          vi: Trường xếp lớp cho học viên mới theo trình độ tiếng Trung.
          en: The school places new students by their level of Chinese.
  relations:
    related: [汉语, 水平]
- headword: 中文字幕
  traditional: 中文字幕
  reading: Zhōng wén zì mù
  sino_vietnamese: Trung văn tự mạc
  frequency_level: 4
  senses:
    - sense_key: chinese_subtitles
      pos: phrase
      definitions:
        zh: 屏幕下方用汉字显示的对话。
        vi: Lời thoại hiện bằng chữ Hán ở dưới màn hình.
        en: Dialogue shown in Chinese characters at the bottom of a screen.
      equivalents: {vi: [phụ đề tiếng Trung], en: [Chinese subtitles]}
      examples:
        - zh: 演员说得太快，幸好有中文字幕。
          reading: Yǎnyuán shuō de tài kuài, xìnghǎo yǒu Zhōngwén zìmù.
          vi: Diễn viên nói nhanh quá, may mà có phụ đề tiếng Trung.
          en: The actors talk too fast, but luckily there are Chinese subtitles.
  relations:
    related: [中文, 字]
- headword: 越南语翻译
  traditional: 越南語翻譯
  reading: Yuè nán yǔ fān yì
  sino_vietnamese: Việt Nam ngữ phiên dịch
  frequency_level: 4
  senses:
    - sense_key: vietnamese_interpreter
      pos: phrase
      definitions:
        zh: 在越南语和别的语言之间做翻译的人。
        vi: Người chuyển ngữ giữa tiếng Việt và một ngôn ngữ khác.
        en: A person who translates between Vietnamese and another language.
      equivalents: {vi: [phiên dịch tiếng Việt], en: [Vietnamese interpreter]}
      examples:
        - zh: 这家工厂正在招越南语翻译。
          reading: Zhè jiā gōngchǎng zhèngzài zhāo Yuènányǔ fānyì.
          vi: Nhà máy này đang tuyển phiên dịch tiếng Việt.
          en: This factory is hiring a Vietnamese interpreter.
  relations:
    related: [越南语]
- headword: 圆珠笔
  traditional: 圓珠筆
  reading: yuán zhū bǐ
  sino_vietnamese: viên châu bút
  frequency_level: 4
  senses:
    - sense_key: ballpoint_pen
      pos: phrase
      definitions:
        zh: 笔尖有一个小圆球的笔。
        vi: Loại bút có viên bi nhỏ ở đầu ngòi.
        en: A pen with a tiny rolling ball at its tip.
      equivalents: {vi: [bút bi], en: [ballpoint pen]}
      examples:
        - zh: 圆珠笔漏油，把我的口袋染蓝了。
          reading: Yuánzhūbǐ lòu yóu, bǎ wǒ de kǒudai rǎn lán le.
          vi: Bút bi chảy mực làm xanh cả túi áo tôi.
          en: The ballpoint leaked and turned my pocket blue.
  relations:
    related: [圆, 笔]
- headword: 削铅笔
  traditional: 削鉛筆
  reading: xiāo qiān bǐ
  sino_vietnamese: tước duyên bút
  frequency_level: 4
  senses:
    - sense_key: sharpen_pencil
      pos: phrase
      definitions:
        zh: 把铅笔的头弄尖。
        vi: Làm nhọn đầu bút chì.
        en: To give a pencil a fine point.
      equivalents: {vi: [gọt bút chì], en: [sharpen a pencil]}
      examples:
        - zh: 美术老师喜欢用小刀削铅笔。
          reading: Měishù lǎoshī xǐhuan yòng xiǎodāo xiāo qiānbǐ.
          vi: Thầy mỹ thuật thích gọt bút chì bằng dao con.
          en: The art teacher likes to sharpen pencils with a small knife.
  relations:
    related: [铅笔]
- headword: 卫生纸
  traditional: 衛生紙
  reading: wèi shēng zhǐ
  sino_vietnamese: vệ sinh chỉ
  frequency_level: 3
  senses:
    - sense_key: toilet_paper
      pos: phrase
      definitions:
        zh: 上厕所时用的软纸。
        vi: Loại giấy mềm dùng khi đi vệ sinh.
        en: Soft paper used in the bathroom.
      equivalents: {vi: [giấy vệ sinh], en: [toilet paper]}
      examples:
        - zh: 有些公共厕所不提供卫生纸。
          reading: Yǒuxiē gōnggòng cèsuǒ bù tígōng wèishēngzhǐ.
          vi: Một số nhà vệ sinh công cộng không có sẵn giấy vệ sinh.
          en: Some public restrooms don't provide toilet paper.
  relations:
    related: [纸, 厕所]
- headword: 小本子
  traditional: 小本子
  reading: xiǎo běn zi
  sino_vietnamese: tiểu bản tử
  frequency_level: 4
  senses:
    - sense_key: pocket_notebook
      pos: phrase
      definitions:
        zh: 可以随身带着记东西的本子。
        vi: Cuốn sổ nhỏ mang theo người để ghi chép.
        en: A notebook small enough to carry everywhere.
      equivalents: {vi: [sổ tay], en: [pocket notebook]}
      examples:
        - zh: 记者从口袋里掏出一个小本子。
          reading: Jìzhě cóng kǒudai li tāochū yī ge xiǎo běnzi.
          vi: Anh phóng viên rút trong túi ra một cuốn sổ tay.
          en: The reporter pulled a small notebook from his pocket.
  relations:
    related: [小, 本子]
- headword: 收拾书包
  traditional: 收拾書包
  reading: shōu shi shū bāo
  sino_vietnamese: thu thập thư bao
  frequency_level: 4
  senses:
    - sense_key: pack_schoolbag
      pos: phrase
      definitions:
        zh: 把要带的书和文具放进书包。
        vi: Xếp sách vở, đồ dùng cần mang vào cặp.
        en: To put the books and supplies you need into your schoolbag.
      equivalents: {vi: [soạn cặp], en: [pack a schoolbag]}
      examples:
        - zh: 还没下课呢，别急着收拾书包。
          reading: Hái méi xiàkè ne, bié jí zhe shōushi shūbāo.
          vi: Chưa hết giờ đâu, đừng vội cất sách vở vào cặp.
          en: Class isn't over yet, so don't start packing your bags.
  relations:
    related: [书包]
- headword: 历史悠久
  traditional: 歷史悠久
  reading: lì shǐ yōu jiǔ
  sino_vietnamese: lịch sử du cửu
  frequency_level: 4
  senses:
    - sense_key: long_history
      pos: phrase
      definitions:
        zh: 已经存在了非常多年。
        vi: Đã tồn tại qua rất nhiều năm tháng.
        en: Having existed for a great many years.
      equivalents: {vi: [lịch sử lâu đời], en: [have a long history]}
      examples:
        - zh: 会安是一座历史悠久的港口城市。
          reading: Huì'ān shì yī zuò lìshǐ yōujiǔ de gǎngkǒu chéngshì.
          vi: Hội An là một phố cảng có lịch sử lâu đời.
          en: Hoi An is a port town with a long history.
  relations:
    related: [历史, 久]
- headword: 传统文化
  traditional: 傳統文化
  reading: chuán tǒng wén huà
  sino_vietnamese: truyền thống văn hóa
  frequency_level: 3
  senses:
    - sense_key: traditional_culture
      pos: phrase
      definitions:
        zh: 一代一代传下来的思想、艺术和风俗。
        vi: Tư tưởng, nghệ thuật và phong tục truyền từ đời này sang đời khác.
        en: Ideas, arts and customs handed down through generations.
      equivalents: {vi: [văn hóa truyền thống], en: [traditional culture]}
      examples:
        - zh: 学了京剧以后，他迷上了传统文化。
          reading: Xué le jīngjù yǐhòu, tā míshang le chuántǒng wénhuà.
          vi: Học Kinh kịch xong, anh ấy đâm mê văn hóa truyền thống.
          en: After taking up Peking opera, he became fascinated with traditional culture.
  relations:
    related: [文化]
- headword: 基础知识
  traditional: 基礎知識
  reading: jī chǔ zhī shi
  sino_vietnamese: cơ sở tri thức
  frequency_level: 4
  senses:
    - sense_key: basic_knowledge
      pos: phrase
      definitions:
        zh: 学一样东西时最先要掌握的内容。
        vi: Những điều phải nắm đầu tiên khi học một lĩnh vực.
        en: The first things that must be learned in a subject.
      equivalents: {vi: [kiến thức cơ bản], en: [basics, fundamentals]}
      examples:
        - zh: 每个司机都该懂点儿急救的基础知识。
          reading: Měi ge sījī dōu gāi dǒng diǎnr jíjiù de jīchǔ zhīshi.
          vi: Tài xế nào cũng nên có chút kiến thức cơ bản về sơ cứu.
          en: Every driver should know the basics of first aid.
  relations:
    related: [知识]
- headword: 毕业典礼
  traditional: 畢業典禮
  reading: bì yè diǎn lǐ
  sino_vietnamese: tất nghiệp điển lễ
  frequency_level: 4
  senses:
    - sense_key: graduation_ceremony
      pos: phrase
      definitions:
        zh: 学校为完成学业的学生举行的仪式。
        vi: Buổi lễ nhà trường tổ chức cho những người đã học xong.
        en: The event that a school holds for students who have completed their studies.
      equivalents: {vi: [lễ tốt nghiệp], en: [graduation ceremony, commencement]}
      examples:
        - zh: 父母坐了一夜火车来参加我的毕业典礼。
          reading: Fùmǔ zuò le yī yè huǒchē lái cānjiā wǒ de bìyè diǎnlǐ.
          vi: Bố mẹ đi tàu suốt đêm để đến dự lễ tốt nghiệp của tôi.
          en: My parents rode the train all night to attend my graduation.
  relations:
    related: [毕业]
- headword: 错误
  traditional: 錯誤
  reading: cuò wù
  sino_vietnamese: thác ngộ
  frequency_level: 3
  senses:
    - sense_key: mistake
      pos: noun
      classifier: 个
      definitions:
        zh: 做得、说得或写得不对的地方。
        vi: Chỗ làm, nói hoặc viết không đúng.
        en: Something done, said or written incorrectly.
      equivalents: {vi: [lỗi, sai lầm], en: [mistake, error]}
      examples:
        - zh: 这篇作文写得不错，只有两个小错误。
          reading: Zhè piān zuòwén xiě de bùcuò, zhǐ yǒu liǎng ge xiǎo cuòwù.
          vi: Bài văn này viết khá lắm, chỉ có hai lỗi nhỏ.
          en: This essay is well written, with just two small mistakes.
    - sense_key: incorrect
      pos: adjective
      definitions:
        zh: 不正确，和事实不一样。
        vi: Không đúng, không khớp với sự thật.
        en: Not correct or not matching the facts.
      equivalents: {vi: [sai], en: [wrong, incorrect]}
      examples:
        - zh: 密码错误，请重新输入。
          reading: Mìmǎ cuòwù, qǐng chóngxīn shūrù.
          vi: Mật khẩu sai, vui lòng nhập lại.
          en: Incorrect password. Please enter it again.
  relations:
    collocation: [犯错误]
    antonym: [正确]
    related: [错]
- headword: 例子
  traditional: 例子
  reading: lì zi
  sino_vietnamese: lệ tử
  frequency_level: 3
  senses:
    - sense_key: example
      pos: noun
      classifier: 个
      definitions:
        zh: 用来帮助说明道理或用法的具体事物。
        vi: Trường hợp cụ thể nêu ra để làm rõ một ý hoặc một cách dùng.
        en: A particular case given to make an idea or a usage clear.
      equivalents: {vi: [ví dụ], en: [example]}
      examples:
        - zh: 看了书上的例子，我才明白这个词怎么用。
          reading: Kànle shū shang de lìzi, wǒ cái míngbai zhège cí zěnme yòng.
          vi: Xem ví dụ trong sách xong tôi mới hiểu từ này dùng thế nào.
          en: I only understood how to use the word after reading the example in the book.
  relations:
    collocation: [举个例子]
    related: [比如, 句子]
- headword: 页
  traditional: 頁
  reading: yè
  sino_vietnamese: hiệt
  frequency_level: 3
  senses:
    - sense_key: page
      pos: classifier
      definitions:
        zh: 书或本子里一张纸的一面。
        vi: Một mặt của tờ giấy trong sách hoặc vở.
        en: One side of a sheet in a book or notebook.
      equivalents: {vi: [trang], en: [page]}
      examples:
        - zh: 请大家把书翻到第三十页。
          reading: Qǐng dàjiā bǎ shū fāndào dì-sānshí yè.
          vi: Cả lớp mở sách trang ba mươi.
          en: Everyone, please turn to page thirty.
  relations:
    related: [书, 张, 纸]
- headword: 语法
  traditional: 語法
  reading: yǔ fǎ
  sino_vietnamese: ngữ pháp
  frequency_level: 3
  senses:
    - sense_key: grammar
      pos: noun
      definitions:
        zh: 一种语言里把词组成句子的规则。
        vi: Các quy tắc ghép từ thành câu của một ngôn ngữ.
        en: The rules by which a language puts words together into sentences.
      equivalents: {vi: [ngữ pháp], en: [grammar]}
      examples:
        - zh: 这句话语法没问题，可是中国人不这么说。
          reading: Zhè jù huà yǔfǎ méi wèntí, kěshì Zhōngguórén bù zhème shuō.
          vi: Câu này không sai ngữ pháp, nhưng người Trung Quốc không nói thế.
          en: The grammar of this sentence is fine, but Chinese people don't say it that way.
  relations:
    collocation: [语法错误]
    related: [句子, 语言, 发音]
- headword: 发音
  traditional: 發音
  reading: fā yīn
  sino_vietnamese: phát âm
  frequency_level: 3
  senses:
    - sense_key: pronunciation
      pos: noun
      definitions:
        zh: 一个字、一个词读出来的声音，或一个人读它们的方式。
        vi: Âm của một chữ, một từ, hoặc cách một người đọc chúng.
        en: The sound of a word, or the way a person says words.
      equivalents: {vi: [phát âm, cách phát âm], en: [pronunciation]}
      examples:
        - zh: “四”和“十”的发音我总是分不清。
          reading: “Sì” hé “shí” de fāyīn wǒ zǒngshì fēn bu qīng.
          vi: Tôi cứ lẫn cách phát âm của số bốn và số mười trong tiếng Trung.
          en: I always mix up the pronunciation of "four" and "ten" in Chinese.
    - sense_key: pronounce
      pos: verb
      definitions:
        zh: 用嘴发出语言的声音。
        vi: Dùng miệng tạo ra âm của lời nói.
        en: To make the sounds of a language.
      equivalents: {vi: [phát âm], en: [pronounce]}
      examples:
        - zh: 注意看老师是怎么发音的。
          reading: Zhùyì kàn lǎoshī shì zěnme fāyīn de.
          vi: Chú ý xem cô giáo phát âm thế nào nhé.
          en: Watch closely how the teacher pronounces it.
  relations:
    collocation: [发音准确]
    related: [拼音, 读, 语法]
- headword: 拼音
  traditional: 拼音
  reading: pīn yīn
  sino_vietnamese: bính âm
  frequency_level: 3
  senses:
    - sense_key: pinyin
      pos: noun
      definitions:
        zh: 用拉丁字母写出汉字读音的方法。
        vi: Cách ghi âm đọc của chữ Hán bằng chữ cái La-tinh.
        en: The system that spells the sounds of Chinese characters in Latin letters.
      equivalents: {vi: [bính âm, phiên âm], en: [pinyin]}
      examples:
        - zh: 这个字我不认识，你能帮我写一下拼音吗？
          reading: Zhège zì wǒ bù rènshi, nǐ néng bāng wǒ xiě yīxià pīnyīn ma?
          vi: Chữ này tôi không biết, bạn viết phiên âm giúp tôi được không?
          en: I don't know this character. Could you write the pinyin for me?
  relations:
    collocation: [拼音输入法]
    related: [汉字, 发音]
- headword: 生词
  traditional: 生詞
  reading: shēng cí
  sino_vietnamese: sinh từ
  frequency_level: 3
  senses:
    - sense_key: new_word
      pos: noun
      classifier: 个
      definitions:
        zh: 还没学过或不认识的词。
        vi: Từ chưa học hoặc chưa biết nghĩa.
        en: A word that a learner has not met before.
      equivalents: {vi: [từ mới], en: [new word]}
      examples:
        - zh: 这篇文章生词太多，我看不懂。
          reading: Zhè piān wénzhāng shēngcí tài duō, wǒ kàn bu dǒng.
          vi: Bài này nhiều từ mới quá, tôi đọc không hiểu.
          en: This article has too many new words for me to understand.
  relations:
    collocation: [复习生词]
    related: [词, 词典, 课本]
- headword: 课本
  traditional: 課本
  reading: kè běn
  sino_vietnamese: khóa bản
  frequency_level: 3
  senses:
    - sense_key: textbook
      pos: noun
      classifier: 本
      definitions:
        zh: 学生上课用的书。
        vi: Sách học sinh dùng để học một môn trên lớp.
        en: A book that students use for a course.
      equivalents: {vi: [sách giáo khoa, giáo trình], en: [textbook]}
      examples:
        - zh: 我忘带课本了，能跟你一起看吗？
          reading: Wǒ wàng dài kèběn le, néng gēn nǐ yīqǐ kàn ma?
          vi: Tớ quên mang sách giáo khoa rồi, cho tớ xem chung được không?
          en: I forgot my textbook. Can I share yours?
  relations:
    collocation: [合上课本]
    related: [书, 课]
- headword: 黑板
  traditional: 黑板
  reading: hēi bǎn
  sino_vietnamese: hắc bản
  frequency_level: 3
  senses:
    - sense_key: blackboard
      pos: noun
      classifier: 块
      definitions:
        zh: 教室里用粉笔在上面写字的大板子。
        vi: Tấm phẳng lớn treo trong lớp học để viết bằng phấn.
        en: A large dark surface in a classroom for writing on with chalk.
      equivalents: {vi: [bảng, bảng đen], en: [blackboard]}
      examples:
        - zh: 我坐在最后一排，看不清黑板上的字。
          reading: Wǒ zuò zài zuìhòu yī pái, kàn bu qīng hēibǎn shang de zì.
          vi: Em ngồi bàn cuối nên không nhìn rõ chữ trên bảng.
          en: I sit in the back row and can't make out the writing on the blackboard.
  relations:
    collocation: [擦黑板]
    related: [教室, 老师]
- headword: 笔记本
  traditional: 筆記本
  reading: bǐ jì běn
  sino_vietnamese: bút ký bản
  frequency_level: 3
  senses:
    - sense_key: notebook
      pos: noun
      classifier: 个
      definitions:
        zh: 用来记东西的本子。
        vi: Tập giấy đóng lại dùng để ghi chép.
        en: A book of blank pages for writing things down.
      equivalents: {vi: [sổ tay, vở], en: [notebook]}
      examples:
        - zh: 她把生词都抄在一个小笔记本上。
          reading: Tā bǎ shēngcí dōu chāo zài yī ge xiǎo bǐjìběn shang.
          vi: Cô ấy chép hết từ mới vào một cuốn sổ tay nhỏ.
          en: She copies all the new words into a little notebook.
    - sense_key: laptop
      pos: noun
      classifier: 台
      definitions:
        zh: 可以合起来随身带的电脑。
        vi: Máy tính gập lại được để mang theo người.
        en: A computer that folds shut for carrying.
      equivalents: {vi: [máy tính xách tay], en: [laptop]}
      examples:
        - zh: 我的笔记本快没电了，这儿有插座吗？
          reading: Wǒ de bǐjìběn kuài méi diàn le, zhèr yǒu chāzuò ma?
          vi: Máy tính của tôi sắp hết pin, ở đây có ổ cắm không?
          en: My laptop is about to die. Is there an outlet here?
  relations:
    collocation: [笔记本电脑]
    synonym: [本子]
    related: [电脑]
- headword: 校长
  traditional: 校長
  reading: xiào zhǎng
  sino_vietnamese: hiệu trưởng
  frequency_level: 3
  senses:
    - sense_key: principal
      pos: noun
      classifier: 位
      definitions:
        zh: 领导和管理一所学校的人。
        vi: Người đứng đầu một trường học.
        en: The person in charge of a school or university.
      equivalents: {vi: [hiệu trưởng], en: [principal, president]}
      examples:
        - zh: 校长每天早上都站在门口跟学生问好。
          reading: Xiàozhǎng měi tiān zǎoshang dōu zhàn zài ménkǒu gēn xuésheng wènhǎo.
          vi: Sáng nào thầy hiệu trưởng cũng đứng ở cổng chào học sinh.
          en: The principal stands at the gate every morning to greet the students.
  relations:
    collocation: [副校长]
    related: [学校, 老师]
- headword: 高中
  traditional: 高中
  reading: gāo zhōng
  sino_vietnamese: cao trung
  frequency_level: 3
  senses:
    - sense_key: high_school
      pos: noun
      classifier: 所
      definitions:
        zh: 初中以后、大学以前的学校，一般读三年。
        vi: Bậc học sau trung học cơ sở và trước đại học, thường kéo dài ba năm.
        en: The school between middle school and college, usually lasting three years.
      equivalents: {vi: [trung học phổ thông, cấp ba], en: [high school]}
      examples:
        - zh: 她上高中的时候就开始学汉语了。
          reading: Tā shàng gāozhōng de shíhou jiù kāishǐ xué Hànyǔ le.
          vi: Cô ấy học tiếng Trung từ hồi cấp ba.
          en: She started learning Chinese back in high school.
  relations:
    collocation: [高中同学]
    related: [中学, 大学]
- headword: 英文
  traditional: 英文
  reading: Yīng wén
  sino_vietnamese: Anh văn
  frequency_level: 2
  senses:
    - sense_key: english
      pos: noun
      definitions:
        zh: 英国、美国等国家使用的语言，常指它的文字。
        vi: Ngôn ngữ dùng ở Anh, Mỹ và nhiều nước khác, thường nói về dạng viết.
        en: The language of Britain, the United States and other countries, often in its written form.
      equivalents: {vi: [tiếng Anh], en: [English]}
      examples:
        - zh: 请问，你们有英文菜单吗？
          reading: Qǐngwèn, nǐmen yǒu Yīngwén càidān ma?
          vi: Cho hỏi, quán có thực đơn tiếng Anh không?
          en: Excuse me, do you have a menu in English?
  relations:
    collocation: [英文名字]
    synonym: [英语]
    related: [中文]
- headword: 犯错误
  traditional: 犯錯誤
  reading: fàn cuò wù
  sino_vietnamese: phạm thác ngộ
  frequency_level: 4
  senses:
    - sense_key: make_mistake
      pos: phrase
      definitions:
        zh: 做了不对的事。
        vi: Làm điều không đúng.
        en: To do something wrong.
      equivalents: {vi: [mắc lỗi, phạm sai lầm], en: [make a mistake]}
      examples:
        - zh: 学外语别怕犯错误，多说就好了。
          reading: Xué wàiyǔ bié pà fàn cuòwù, duō shuō jiù hǎo le.
          vi: Học ngoại ngữ đừng sợ mắc lỗi, cứ nói nhiều là được.
          en: Don't be afraid of making mistakes in a new language. Just keep talking.
  relations:
    related: [错误]
- headword: 语法错误
  traditional: 語法錯誤
  reading: yǔ fǎ cuò wù
  sino_vietnamese: ngữ pháp thác ngộ
  frequency_level: 4
  senses:
    - sense_key: grammar_mistake
      pos: phrase
      definitions:
        zh: 句子里不符合语言规则的地方。
        vi: Chỗ trong câu không đúng quy tắc của ngôn ngữ.
        en: A part of a sentence that breaks the rules of the language.
      equivalents: {vi: [lỗi ngữ pháp], en: [grammar mistake]}
      examples:
        - zh: 帮我看看这封邮件有没有语法错误。
          reading: Bāng wǒ kànkan zhè fēng yóujiàn yǒu méiyǒu yǔfǎ cuòwù.
          vi: Xem giúp tôi thư này có lỗi ngữ pháp nào không.
          en: Could you check this email for grammar mistakes?
  relations:
    related: [语法, 错误]
- headword: 拼音输入法
  traditional: 拼音輸入法
  reading: pīn yīn shū rù fǎ
  sino_vietnamese: bính âm thâu nhập pháp
  frequency_level: 5
  senses:
    - sense_key: pinyin_input
      pos: phrase
      definitions:
        zh: 在手机或电脑上打拼音来选汉字的工具。
        vi: Công cụ gõ phiên âm rồi chọn chữ Hán trên điện thoại hoặc máy tính.
        en: A tool for typing Chinese characters by spelling their sounds.
      equivalents: {vi: [bộ gõ bính âm], en: [pinyin input method]}
      examples:
        - zh: 用惯了拼音输入法，好多字都不会写了。
          reading: Yòngguànle pīnyīn shūrùfǎ, hǎoduō zì dōu bù huì xiě le.
          vi: Quen dùng bộ gõ bính âm rồi, nhiều chữ tôi quên cả cách viết.
          en: I'm so used to typing in pinyin that I've forgotten how to write a lot of characters.
  relations:
    related: [拼音]
- headword: 合上课本
  traditional: 合上課本
  reading: hé shàng kè běn
  sino_vietnamese: hợp thượng khóa bản
  frequency_level: 5
  senses:
    - sense_key: close_textbook
      pos: phrase
      definitions:
        zh: 把打开的课本合拢。
        vi: Gập cuốn sách học đang mở lại.
        en: To shut a schoolbook that is lying open.
      equivalents: {vi: [gấp sách lại], en: [close the textbook]}
      examples:
        - zh: 请合上课本，我们现在听写。
          reading: Qǐng héshàng kèběn, wǒmen xiànzài tīngxiě.
          vi: Các em gấp sách lại, bây giờ chúng ta viết chính tả.
          en: Close your textbooks, please. It's time for dictation.
  relations:
    related: [课本]
- headword: 擦黑板
  traditional: 擦黑板
  reading: cā hēi bǎn
  sino_vietnamese: sát hắc bản
  frequency_level: 4
  senses:
    - sense_key: erase_board
      pos: phrase
      definitions:
        zh: 把黑板上的粉笔字去掉。
        vi: Làm sạch chữ phấn trên bảng.
        en: To wipe the chalk off a blackboard.
      equivalents: {vi: [lau bảng, xóa bảng], en: [erase the blackboard]}
      examples:
        - zh: 先别擦黑板，我还没抄完呢。
          reading: Xiān bié cā hēibǎn, wǒ hái méi chāowán ne.
          vi: Khoan hãy xóa bảng, tớ chưa chép xong.
          en: Don't erase the board yet. I haven't finished copying.
  relations:
    related: [擦, 黑板]
- headword: 副校长
  traditional: 副校長
  reading: fù xiào zhǎng
  sino_vietnamese: phó hiệu trưởng
  frequency_level: 4
  senses:
    - sense_key: vice_principal
      pos: phrase
      definitions:
        zh: 帮助校长管理学校的人。
        vi: Người giúp hiệu trưởng điều hành nhà trường.
        en: The person second in charge of a school.
      equivalents: {vi: [phó hiệu trưởng, hiệu phó], en: [vice principal]}
      examples:
        - zh: 转学的事得找副校长签字。
          reading: Zhuǎnxué de shì děi zhǎo fùxiàozhǎng qiānzì.
          vi: Việc chuyển trường phải xin chữ ký của phó hiệu trưởng.
          en: You need the vice principal's signature to transfer schools.
  relations:
    related: [校长]
- headword: 高中同学
  traditional: 高中同學
  reading: gāo zhōng tóng xué
  sino_vietnamese: cao trung đồng học
  frequency_level: 4
  senses:
    - sense_key: high_school_classmate
      pos: phrase
      definitions:
        zh: 高中时在一起上学的人。
        vi: Người học cùng mình thời trung học phổ thông.
        en: Someone one went to high school with.
      equivalents: {vi: [bạn cấp ba], en: [high school classmate]}
      examples:
        - zh: 没想到新来的经理是我高中同学。
          reading: Méi xiǎngdào xīn lái de jīnglǐ shì wǒ gāozhōng tóngxué.
          vi: Không ngờ giám đốc mới lại là bạn cấp ba của tôi.
          en: The new manager turned out to be a high school classmate of mine.
  relations:
    related: [高中, 同学]
- headword: 英文名字
  traditional: 英文名字
  reading: Yīng wén míng zi
  sino_vietnamese: Anh văn danh tự
  frequency_level: 4
  senses:
    - sense_key: english_name
      pos: phrase
      definitions:
        zh: 说英语时用的名字。
        vi: Tên dùng khi giao tiếp bằng tiếng Anh.
        en: The name that a person or thing goes by in English.
      equivalents: {vi: [tên tiếng Anh], en: [English name]}
      examples:
        - zh: 我的英文名字是小学老师给我起的。
          reading: Wǒ de Yīngwén míngzi shì xiǎoxué lǎoshī gěi wǒ qǐ de.
          vi: Tên tiếng Anh của tôi là do cô giáo tiểu học đặt cho.
          en: My elementary school teacher gave me my English name.
  relations:
    related: [英文, 名字]
- headword: 体育
  traditional: 體育
  reading: tǐ yù
  sino_vietnamese: thể dục
  frequency_level: 3
  senses:
    - sense_key: sports
      pos: noun
      definitions:
        zh: 各种锻炼身体的运动和比赛。
        vi: Các môn vận động và thi đấu nói chung.
        en: Physical games and competitions in general.
      equivalents: {vi: [thể thao], en: [sport]}
      examples:
        - zh: 我爸看电视只看体育频道。
          reading: Wǒ bà kàn diànshì zhǐ kàn tǐyù píndào.
          vi: Bố tôi bật ti vi lên là chỉ xem kênh thể thao.
          en: The only thing my dad watches on TV is the sports channel.
    - sense_key: physical_education
      pos: noun
      definitions:
        zh: 学校里教学生运动、锻炼身体的课程。
        vi: Môn học rèn luyện thân thể ở trường.
        en: The school subject in which students exercise and play games.
      equivalents: {vi: [thể dục], en: [physical education]}
      examples:
        - zh: 他别的课都好，就是体育不及格。
          reading: Tā bié de kè dōu hǎo, jiùshì tǐyù bù jígé.
          vi: Các môn khác cậu ấy đều giỏi, chỉ trượt mỗi thể dục.
          en: He does well in every other subject, but he's failing PE.
  relations:
    collocation: [体育记者]
    related: [运动, 锻炼, 比赛]
- headword: 学期
  traditional: 學期
  reading: xué qī
  sino_vietnamese: học kỳ
  frequency_level: 3
  senses:
    - sense_key: semester
      pos: noun
      classifier: 个
      definitions:
        zh: 一个学年分成的阶段，一般一年有两个。
        vi: Một phần của năm học, thường mỗi năm có hai phần.
        en: One of the parts, usually two, into which a school year is divided.
      equivalents: {vi: [học kỳ], en: [semester, term]}
      examples:
        - zh: 这个学期我选了六门课，忙死了。
          reading: Zhège xuéqī wǒ xuǎnle liù mén kè, máng sǐ le.
          vi: Học kỳ này tôi đăng ký sáu môn, bận chết đi được.
          en: I'm taking six courses this semester and I'm swamped.
  relations:
    collocation: [下学期]
    related: [年级, 期末考试, 暑假]
- headword: 课文
  traditional: 課文
  reading: kè wén
  sino_vietnamese: khóa văn
  frequency_level: 3
  senses:
    - sense_key: lesson_text
      pos: noun
      classifier: 篇
      definitions:
        zh: 课本里每一课要学的文章或对话。
        vi: Đoạn văn hoặc hội thoại của mỗi bài trong sách giáo khoa.
        en: The passage or dialogue that a textbook lesson is built on.
      equivalents: {vi: [bài khóa, bài đọc], en: [text]}
      examples:
        - zh: 今天的课文讲的是怎么在饭馆点菜。
          reading: Jīntiān de kèwén jiǎng de shì zěnme zài fànguǎn diǎn cài.
          vi: Bài khóa hôm nay nói về cách gọi món ở nhà hàng.
          en: Today's text is about how to order in a restaurant.
  relations:
    collocation: [背课文]
    related: [课本, 生词, 课]
- headword: 外语
  traditional: 外語
  reading: wài yǔ
  sino_vietnamese: ngoại ngữ
  frequency_level: 3
  senses:
    - sense_key: foreign_language
      pos: noun
      classifier: 门
      definitions:
        zh: 别的国家的语言。
        vi: Tiếng của nước khác.
        en: The language of another country.
      equivalents: {vi: [ngoại ngữ, tiếng nước ngoài], en: [foreign language]}
      examples:
        - zh: 除了英语，你还会什么外语？
          reading: Chúle Yīngyǔ, nǐ hái huì shénme wàiyǔ?
          vi: Ngoài tiếng Anh, bạn còn biết ngoại ngữ nào nữa?
          en: What foreign languages do you speak besides English?
  relations:
    collocation: [学外语]
    related: [语言, 外国, 英语]
- headword: 男生
  traditional: 男生
  reading: nán shēng
  sino_vietnamese: nam sinh
  frequency_level: 3
  senses:
    - sense_key: male_student
      pos: noun
      classifier: 个
      definitions:
        zh: 男性学生。
        vi: Học sinh hoặc sinh viên nam.
        en: A boy or man who is at school or college.
      equivalents: {vi: [nam sinh], en: [male student, schoolboy]}
      examples:
        - zh: 我们班只有五个男生，刚够打篮球。
          reading: Wǒmen bān zhǐ yǒu wǔ ge nánshēng, gāng gòu dǎ lánqiú.
          vi: Lớp tôi chỉ có năm nam sinh, vừa đủ một đội bóng rổ.
          en: There are only five boys in our class, just enough for a basketball team.
    - sense_key: young_man
      pos: noun
      classifier: 个
      definitions:
        zh: 口语里指年轻的男子。
        vi: Trong khẩu ngữ, chỉ người nam còn trẻ.
        en: In casual speech, any young man.
      equivalents: {vi: [con trai, chàng trai], en: [guy, boy]}
      examples:
        - zh: 她喜欢会做饭的男生。
          reading: Tā xǐhuan huì zuò fàn de nánshēng.
          vi: Cô ấy thích con trai biết nấu ăn.
          en: She likes guys who can cook.
  relations:
    collocation: [男生宿舍]
    antonym: [女生]
    related: [男孩, 学生]
- headword: 女生
  traditional: 女生
  reading: nǚ shēng
  sino_vietnamese: nữ sinh
  frequency_level: 3
  senses:
    - sense_key: female_student
      pos: noun
      classifier: 个
      definitions:
        zh: 女性学生。
        vi: Học sinh hoặc sinh viên nữ.
        en: A girl or woman who is at school or college.
      equivalents: {vi: [nữ sinh], en: [female student, schoolgirl]}
      examples:
        - zh: 这几年学计算机的女生越来越多。
          reading: Zhè jǐ nián xué jìsuànjī de nǚshēng yuè lái yuè duō.
          vi: Mấy năm nay ngày càng nhiều nữ sinh học ngành máy tính.
          en: More and more female students have taken up computer science in recent years.
    - sense_key: young_woman
      pos: noun
      classifier: 个
      definitions:
        zh: 口语里指年轻的女子。
        vi: Trong khẩu ngữ, chỉ người nữ còn trẻ.
        en: In casual speech, any young woman.
      equivalents: {vi: [cô gái, con gái], en: [girl, young woman]}
      examples:
        - zh: 刚才跟你打招呼的那个女生是谁？
          reading: Gāngcái gēn nǐ dǎ zhāohu de nàge nǚshēng shì shéi?
          vi: Cô gái vừa chào cậu là ai thế?
          en: Who was that girl who just said hi to you?
  relations:
    collocation: [小女生]
    antonym: [男生]
    related: [女孩, 姑娘, 学生]
- headword: 答案
  traditional: 答案
  reading: dá àn
  sino_vietnamese: đáp án
  frequency_level: 3
  senses:
    - sense_key: answer
      pos: noun
      classifier: 个
      definitions:
        zh: 对问题或题目做出的解答。
        vi: Lời giải cho một câu hỏi hay bài tập.
        en: The solution to a question or exercise.
      equivalents: {vi: [đáp án, câu trả lời], en: [answer]}
      examples:
        - zh: 这道题咱俩的答案怎么不一样？
          reading: Zhè dào tí zán liǎ de dá'àn zěnme bù yīyàng?
          vi: Sao bài này đáp án của hai đứa mình lại khác nhau nhỉ?
          en: How come you and I got different answers to this question?
  relations:
    collocation: [正确答案, 标准答案, 找到答案]
    related: [问题, 回答]
- headword: 口语
  traditional: 口語
  reading: kǒu yǔ
  sino_vietnamese: khẩu ngữ
  frequency_level: 3
  senses:
    - sense_key: spoken_language
      pos: noun
      definitions:
        zh: 说话时用的语言，也指说一种语言的能力。
        vi: Ngôn ngữ dùng khi nói chuyện; cũng chỉ khả năng nói một thứ tiếng.
        en: Language as people talk it, or a learner's skill at talking.
      equivalents: {vi: [khẩu ngữ, văn nói, kỹ năng nói], en: [spoken language, speaking]}
      examples:
        - zh: 我阅读还行，就是口语不太好。
          reading: Wǒ yuèdú hái xíng, jiùshì kǒuyǔ bù tài hǎo.
          vi: Tôi đọc thì tạm được, chỉ có kỹ năng nói là chưa tốt.
          en: My reading is okay, but my speaking isn't very good.
  relations:
    collocation: [练习口语]
    related: [发音, 说话, 外语]
- headword: 暑假
  traditional: 暑假
  reading: shǔ jià
  sino_vietnamese: thử giá
  frequency_level: 3
  senses:
    - sense_key: summer_vacation
      pos: noun
      classifier: 个
      definitions:
        zh: 学校夏天放的长假。
        vi: Đợt nghỉ dài của trường học vào mùa hè.
        en: The long break that schools take in summer.
      equivalents: {vi: [kỳ nghỉ hè], en: [summer vacation]}
      examples:
        - zh: 小时候，我的暑假都是在外婆家过的。
          reading: Xiǎoshíhou, wǒ de shǔjià dōu shì zài wàipó jiā guò de.
          vi: Hồi nhỏ, kỳ nghỉ hè nào tôi cũng ở nhà bà ngoại.
          en: As a child I spent every summer vacation at my grandma's.
  relations:
    collocation: [放暑假]
    related: [假期, 夏天, 学期]
- headword: 下学期
  traditional: 下學期
  reading: xià xué qī
  sino_vietnamese: hạ học kỳ
  frequency_level: 4
  senses:
    - sense_key: next_semester
      pos: phrase
      definitions:
        zh: 这个学期之后的学期，也指一个学年的后一半。
        vi: Học kỳ tiếp theo học kỳ này; cũng chỉ nửa sau của năm học.
        en: The term after this one; also the latter half of a school year.
      equivalents: {vi: [học kỳ sau, học kỳ hai], en: [next semester, second semester]}
      examples:
        - zh: 王老师，下学期还是您教我们吗？
          reading: Wáng lǎoshī, xià xuéqī háishi nín jiāo wǒmen ma?
          vi: Cô Vương ơi, học kỳ sau cô vẫn dạy chúng em chứ ạ?
          en: Ms. Wang, will you still be teaching us next semester?
  relations:
    related: [下, 学期]
- headword: 背课文
  traditional: 背課文
  reading: bèi kè wén
  sino_vietnamese: bối khóa văn
  frequency_level: 4
  senses:
    - sense_key: memorize_text
      pos: phrase
      definitions:
        zh: 把课文记住，不看书说出来。
        vi: Ghi nhớ bài đọc rồi đọc lại mà không nhìn sách.
        en: To learn a textbook passage and say it without looking.
      equivalents: {vi: [học thuộc bài khóa, đọc thuộc bài khóa], en: [memorize a text, recite a text]}
      examples:
        - zh: 我最怕被老师叫起来背课文。
          reading: Wǒ zuì pà bèi lǎoshī jiào qilai bèi kèwén.
          vi: Tôi sợ nhất là bị thầy gọi đứng lên đọc thuộc bài khóa.
          en: What I dread most is being called on to recite the text.
  relations:
    related: [背, 课文]
- headword: 学外语
  traditional: 學外語
  reading: xué wài yǔ
  sino_vietnamese: học ngoại ngữ
  frequency_level: 4
  senses:
    - sense_key: learn_foreign_language
      pos: phrase
      definitions:
        zh: 学习别的国家的语言。
        vi: Học tiếng của một nước khác.
        en: To study the language of another country.
      equivalents: {vi: [học ngoại ngữ], en: [learn a foreign language]}
      examples:
        - zh: 有了翻译软件，还有必要学外语吗？
          reading: Yǒule fānyì ruǎnjiàn, hái yǒu bìyào xué wàiyǔ ma?
          vi: Có phần mềm dịch rồi thì còn cần học ngoại ngữ nữa không?
          en: Now that we have translation apps, do we still need to learn foreign languages?
  relations:
    related: [学, 外语]
- headword: 男生宿舍
  traditional: 男生宿舍
  reading: nán shēng sù shè
  sino_vietnamese: nam sinh túc xá
  frequency_level: 4
  senses:
    - sense_key: mens_dormitory
      pos: phrase
      definitions:
        zh: 学校里给男学生住的楼或房间。
        vi: Khu nhà ở của trường dành cho học sinh, sinh viên nam.
        en: The building or rooms where a school's male students live.
      equivalents: {vi: [ký túc xá nam], en: [men's dormitory]}
      examples:
        - zh: 一有球赛，男生宿舍就特别吵。
          reading: Yī yǒu qiúsài, nánshēng sùshè jiù tèbié chǎo.
          vi: Hễ có trận bóng là ký túc xá nam lại ầm ĩ.
          en: The men's dorm gets really loud whenever there's a game on.
  relations:
    related: [男生, 宿舍]
- headword: 小女生
  traditional: 小女生
  reading: xiǎo nǚ shēng
  sino_vietnamese: tiểu nữ sinh
  frequency_level: 4
  senses:
    - sense_key: young_girl
      pos: phrase
      definitions:
        zh: 年纪小、还不太成熟的女孩。
        vi: Cô gái còn ít tuổi, chưa trưởng thành.
        en: A girl who is not yet grown up.
      equivalents: {vi: [cô bé], en: [young girl]}
      examples:
        - zh: 当年那个爱哭的小女生，现在当上医生了。
          reading: Dāngnián nàge ài kū de xiǎo nǚshēng, xiànzài dāngshang yīshēng le.
          vi: Cô bé hay khóc nhè năm nào giờ đã thành bác sĩ.
          en: The young girl who used to cry so easily is a doctor now.
  relations:
    related: [小, 女生]
- headword: 放暑假
  traditional: 放暑假
  reading: fàng shǔ jià
  sino_vietnamese: phóng thử giá
  frequency_level: 4
  senses:
    - sense_key: break_for_summer
      pos: phrase
      definitions:
        zh: 学校在夏天停课，让学生休息。
        vi: Trường ngừng dạy vào mùa hè cho học sinh nghỉ.
        en: To stop classes for the summer.
      equivalents: {vi: [nghỉ hè], en: [start summer vacation]}
      examples:
        - zh: 等孩子放暑假，我们带他去看海。
          reading: Děng háizi fàng shǔjià, wǒmen dài tā qù kàn hǎi.
          vi: Đợi con nghỉ hè, chúng mình đưa con đi biển.
          en: When our son starts summer vacation, we'll take him to see the ocean.
  relations:
    related: [放假, 暑假]
