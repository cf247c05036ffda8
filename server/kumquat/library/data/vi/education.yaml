- headword: trường
  frequency_level: 1
  senses:
    - sense_key: school
      pos: noun
      classifier: ngôi
      definitions:
        vi: Nơi tổ chức việc dạy và học cho học sinh, sinh viên.
        zh: 专门进行教学的机构。
        en: A place where pupils or students are taught.
      equivalents: {zh: [学校], en: [school]}
      examples:
        - vi: Ở trường hôm nay có gì vui không con?
          zh: 今天在学校有什么开心的事吗？
          en: Did anything fun happen at school today?
        - vi: Các em phải qua suối mới đến được trường.
          zh: 孩子们得过一条小溪才能到学校。
          en: The children have to cross a stream to get to school.
  relations:
    collocation: [trường học, sân trường, ra trường]
    related: [lớp, đại học]
- headword: đại học
  frequency_level: 2
  senses:
    - sense_key: university
      pos: noun
      definitions:
        vi: Bậc học sau trung học, hoặc trường đào tạo ở bậc ấy.
        zh: 中学之后的教育阶段，也指实施这种教育的学校。
        en: The level of study after high school, or an institution that offers it.
      equivalents: {zh: [大学], en: [university, college]}
      examples:
        - vi: Chị là người đầu tiên trong họ vào đại học.
          zh: 她是家族里第一个上大学的人。
          en: She was the first in her family to go to university.
  relations:
    collocation: [thi đại học]
    related: [sinh viên, trường]
- headword: lớp
  frequency_level: 1
  senses:
    - sense_key: class
      pos: noun
      definitions:
        vi: Nhóm người học chung với nhau, hoặc phòng nơi họ học.
        zh: 在一起学习的一群人，也指他们上课的地方。
        en: A group who study together, or the room where they meet.
      equivalents: {zh: [班, 教室], en: [class, classroom]}
      examples:
        - vi: Hôm nay lớp mình vắng ba bạn.
          zh: 今天我们班有三个同学缺席。
          en: Three people are absent from our class today.
        - vi: Tôi vừa đăng ký một lớp nấu ăn.
          zh: 我刚报了一个烹饪班。
          en: I've just signed up for a cooking class.
    - sense_key: grade
      pos: noun
      definitions:
        vi: Mỗi năm học trong chương trình phổ thông, từ một đến mười hai.
        zh: 中小学按学年分的级别，从一到十二。
        en: One of the twelve yearly levels of schooling.
      equivalents: {zh: [年级], en: [grade]}
      examples:
        - vi: Sang năm cháu lên lớp sáu.
          zh: 明年孩子就升六年级了。
          en: Next year she moves up to sixth grade.
    - sense_key: layer
      pos: noun
      definitions:
        vi: Phần vật chất trải đều, phủ lên hoặc nằm giữa những phần khác.
        zh: 均匀覆盖在表面或夹在中间的一片物质。
        en: An even spread of material on or between other things.
      equivalents: {zh: [层], en: [layer]}
      examples:
        - vi: Cây đàn piano phủ một lớp bụi dày.
          zh: 钢琴上落了厚厚的一层灰。
          en: The piano is covered in a thick layer of dust.
    - sense_key: generation
      pos: noun
      definitions:
        vi: Những người cùng lứa tuổi hoặc cùng một thời.
        zh: 年龄相近或属于同一时期的一批人。
        en: People of about the same age or from the same period.
      equivalents: {zh: [代, 辈], en: [generation]}
      examples:
        - vi: Lớp trẻ trong làng giờ ít ai theo nghề gốm.
          zh: 村里的年轻一代现在很少有人做陶器了。
          en: Few of the younger generation in the village go into pottery now.
  relations:
    collocation: [lớp học, bạn cùng lớp, lớp trưởng]
    related: [trường, học sinh]
- headword: thư viện
  frequency_level: 2
  senses:
    - sense_key: library
      pos: noun
      definitions:
        vi: Nơi lưu giữ sách báo cho mọi người đọc và mượn.
        zh: 收藏书报供人阅读、借阅的地方。
        en: A place that keeps books for people to read and borrow.
      equivalents: {zh: [图书馆], en: [library]}
      examples:
        - vi: Mùa thi, thư viện không còn một chỗ trống.
          zh: 考试季，图书馆一个空位都没有。
          en: During exams there isn't a free seat in the library.
  relations:
    collocation: [thẻ thư viện]
    related: [sách, mượn]
- headword: học sinh
  frequency_level: 1
  senses:
    - sense_key: pupil
      pos: noun
      definitions:
        vi: Người đang học ở trường phổ thông.
        zh: 在中小学读书的人。
        en: Someone who attends elementary or secondary school.
      equivalents: {zh: [学生], en: [pupil, student]}
      examples:
        - vi: Trống vừa điểm, học sinh ùa ra khỏi lớp.
          zh: 鼓声一响，学生们就涌出了教室。
          en: As soon as the drum sounded, the pupils poured out of class.
        - vi: Thầy nhớ tên từng học sinh cũ.
          zh: 老师记得每一个教过的学生的名字。
          en: He remembers the name of every former pupil.
  relations:
    collocation: [học sinh giỏi, học sinh tiểu học, du học sinh]
    related: [sinh viên, giáo viên]
- headword: thầy
  frequency_level: 2
  senses:
    - sense_key: male_teacher
      pos: noun
      classifier: người
      definitions:
        vi: Người đàn ông dạy mình học, cũng dùng để xưng hô.
        zh: 教自己的男性，也用作称呼和自称。
        en: A man who teaches you, also used as a form of address.
      equivalents: {zh: [老师], en: [teacher, sir]}
      examples:
        - vi: Thầy giảng lại phần cuối được không ạ?
          zh: 老师，您能把最后一部分再讲一遍吗？
          en: Could you go over the last part again, sir?
    - sense_key: monk
      pos: noun
      definitions:
        vi: Từ gọi kính trọng một nhà sư.
        zh: 对僧人的尊称。
        en: A respectful title for a Buddhist monk.
      equivalents: {zh: [师父, 法师], en: [master, monk]}
      examples:
        - vi: Các thầy trong chùa tụng kinh từ mờ sáng.
          zh: 寺里的师父们天蒙蒙亮就开始诵经。
          en: The monks at the pagoda begin chanting at first light.
  relations:
    collocation: [thầy cô]
    synonym: [thầy giáo]
    related: [cô]
- headword: thầy giáo
  frequency_level: 2
  senses:
    - sense_key: male_teacher
      pos: noun
      definitions:
        vi: Người đàn ông làm nghề dạy học.
        zh: 从事教学工作的男性。
        en: A man whose job is teaching.
      equivalents: {zh: [男老师, 老师], en: [teacher]}
      examples:
        - vi: Một thầy giáo trẻ tình nguyện ra đảo dạy chữ.
          zh: 一位年轻的男老师自愿去岛上教书。
          en: A young teacher volunteered to teach on the island.
  relations:
    collocation: [thầy giáo chủ nhiệm]
    related: [cô giáo, giáo viên, thầy]
- headword: cô giáo
  frequency_level: 2
  senses:
    - sense_key: female_teacher
      pos: noun
      definitions:
        vi: Người phụ nữ làm nghề dạy học.
        zh: 从事教学工作的女性。
        en: A woman whose job is teaching.
      equivalents: {zh: [女老师, 老师], en: [teacher]}
      examples:
        - vi: Mẹ ơi, cô giáo khen con viết đẹp!
          zh: 妈妈，老师夸我字写得好！
          en: Mom, my teacher praised my handwriting!
  relations:
    collocation: [cô giáo mầm non]
    related: [thầy giáo, giáo viên, cô]
- headword: dạy
  frequency_level: 2
  senses:
    - sense_key: teach
      pos: verb
      definitions:
        vi: Truyền kiến thức hoặc kỹ năng cho người khác.
        zh: 把知识或技能传给别人。
        en: To pass knowledge or a skill on to someone.
      equivalents: {zh: [教], en: [teach]}
      examples:
        - vi: Cậu dạy tớ bơi đi, tớ sẽ khao kem.
          zh: 你教我游泳吧，我请你吃冰淇淋。
          en: Teach me to swim and I'll buy you ice cream.
    - sense_key: bring_up
      pos: verb
      definitions:
        vi: Chỉ bảo cho ai biết điều phải trái và cách cư xử.
        zh: 指点别人明白是非、懂得做人。
        en: To guide someone in right conduct and manners.
      equivalents: {zh: [教育, 教导], en: [bring up, raise]}
      examples:
        - vi: Mỗi nhà có một cách dạy con.
          zh: 每家都有自己教育孩子的方式。
          en: Every family has its own way of raising children.
  relations:
    collocation: [dạy kèm]
    related: [học, giáo viên]
- headword: thi
  frequency_level: 2
  senses:
    - sense_key: take_exam
      pos: verb
      definitions:
        vi: Làm bài chính thức để được đánh giá trình độ.
        zh: 正式作答，接受对水平的评定。
        en: To be formally tested on what you know.
      equivalents: {zh: [考试, 考], en: [take an exam]}
      examples:
        - vi: Học kỳ này bọn mình phải thi sáu môn.
          zh: 这学期我们要考六门。
          en: We have to take exams in six subjects this semester.
    - sense_key: compete
      pos: verb
      definitions:
        vi: Đọ tài, đọ sức xem ai hơn.
        zh: 较量本领，看谁更强。
        en: To try to do better than others in a contest.
      equivalents: {zh: [比赛, 比], en: [compete, race]}
      examples:
        - vi: Thi xem ai chạy đến cổng trước nhé!
          zh: 比一比谁先跑到大门口！
          en: Race you to the gate!
  relations:
    collocation: [thi đại học, ôn thi]
    related: [kiểm tra, điểm]
- headword: điểm
  frequency_level: 2
  senses:
    - sense_key: score
      pos: noun
      definitions:
        vi: Con số đánh giá kết quả học tập hoặc thi đấu.
        zh: 表示学习或比赛成绩的数字。
        en: A number that rates a result in study or a contest.
      equivalents: {zh: [分, 分数], en: [score, grade, point]}
      examples:
        - vi: Tiếc quá, em chỉ thiếu nửa điểm là đỗ.
          zh: 太可惜了，我只差半分就考上了。
          en: What a shame, I missed passing by just half a point.
    - sense_key: feature
      pos: noun
      definitions:
        vi: Một mặt hay một chi tiết của người hoặc vấn đề.
        zh: 人或问题的某个方面。
        en: One aspect or detail of a person or matter.
      equivalents: {zh: [点, 方面], en: [point, aspect]}
      examples:
        - vi: Hai chúng tôi có nhiều điểm chung.
          zh: 我们俩有很多共同点。
          en: The two of us have a lot in common.
    - sense_key: location
      pos: noun
      definitions:
        vi: Một nơi cụ thể dành cho một hoạt động nào đó.
        zh: 用于某种活动的具体地方。
        en: A particular place used for some purpose.
      equivalents: {zh: [地点, 点], en: [spot, point]}
      examples:
        - vi: Điểm đón khách nằm ngay trước nhà hát.
          zh: 上车地点就在剧院前面。
          en: The pickup point is right in front of the theater.
    - sense_key: dot
      pos: noun
      definitions:
        vi: Chấm rất nhỏ mà mắt nhìn thấy, hoặc chấm đánh dấu vị trí trên hình vẽ.
        zh: 很小的圆形痕迹，也指图形上标出的位置。
        en: A tiny round spot, or a position marked on a diagram.
      equivalents: {zh: [点, 圆点], en: [dot, point]}
      examples:
        - vi: Con nối các điểm này lại xem ra hình gì nào.
          zh: 你把这些点连起来，看看是什么图案。
          en: Connect these dots and see what picture you get.
  relations:
    collocation: [chấm điểm, điểm yếu]
    related: [thi, kết quả]
- headword: bài tập
  frequency_level: 2
  senses:
    - sense_key: study_exercise
      pos: noun
      definitions:
        vi: Bài ra cho người học làm để vận dụng điều đã học.
        zh: 为运用所学知识而布置的题目。
        en: A task set for learners to apply what they have studied.
      equivalents: {zh: [练习, 作业], en: [exercise, homework]}
      examples:
        - vi: Bài tập này đến bố cũng chịu, không giải được.
          zh: 这道练习题连爸爸都做不出来。
          en: Even Dad can't solve this exercise.
    - sense_key: physical_exercise
      pos: noun
      definitions:
        vi: Chuỗi động tác để rèn luyện cơ thể.
        zh: 用来锻炼身体的一组动作。
        en: A series of movements for training the body.
      equivalents: {zh: [训练动作, 练习], en: [exercise]}
      examples:
        - vi: Có bài tập nào giúp giảm mỏi vai không?
          zh: 有什么练习能缓解肩膀酸痛吗？
          en: Is there an exercise that eases stiff shoulders?
  relations:
    collocation: [bài tập về nhà]
    related: [bài, luyện tập]
- headword: kiểm tra
  frequency_level: 2
  senses:
    - sense_key: check
      pos: verb
      definitions:
        vi: Xem xét kỹ để biết một thứ có đúng, có ổn không.
        zh: 仔细查看，了解是否正确或正常。
        en: To look closely to see whether something is right or working.
      equivalents: {zh: [检查], en: [check, inspect]}
      examples:
        - vi: Nhớ kiểm tra phanh trước khi xuống đèo.
          zh: 下山之前记得检查刹车。
          en: Remember to check the brakes before going down the pass.
    - sense_key: test
      pos: verb
      definitions:
        vi: Cho làm hoặc làm bài ở lớp để đánh giá việc học.
        zh: 在课堂上通过答题来考查学习情况。
        en: To give or take a classroom test.
      equivalents: {zh: [测验], en: [test, quiz]}
      examples:
        - vi: Đầu giờ cô sẽ kiểm tra từ mới.
          zh: 一上课老师就要测验生词。
          en: I'll quiz you on the new words at the start of class.
  relations:
    collocation: [bài kiểm tra]
    related: [thi, xem lại]
- headword: ôn
  frequency_level: 3
  senses:
    - sense_key: review
      pos: verb
      definitions:
        vi: Học lại điều đã học cho nhớ kỹ.
        zh: 把学过的再学一遍，以便记牢。
        en: To go over what you have learned so as to remember it.
      equivalents: {zh: [复习], en: [review]}
      examples:
        - vi: Tôi tranh thủ ôn từ vựng lúc chờ xe.
          zh: 我利用等车的时间复习单词。
          en: I review vocabulary while waiting for the bus.
    - sense_key: reminisce
      pos: verb
      definitions:
        vi: Cùng nhắc lại những chuyện đã qua.
        zh: 一起回忆过去的事。
        en: To talk over things from the past.
      equivalents: {zh: [重温, 回忆], en: [reminisce, recall]}
      examples:
        - vi: Hai ông bạn già ngồi ôn chuyện ngày xưa.
          zh: 两位老朋友坐着回忆往事。
          en: The two old friends sat reminiscing about the old days.
  relations:
    collocation: [ôn thi]
    related: [học, nhớ]
- headword: luyện tập
  frequency_level: 3
  senses:
    - sense_key: practice
      pos: verb
      definitions:
        vi: Làm đi làm lại để ngày càng thành thạo.
        zh: 反复去做，使自己越来越熟练。
        en: To do something repeatedly in order to get better at it.
      equivalents: {zh: [练习, 训练], en: [practice, train]}
      examples:
        - vi: Dàn hợp xướng đã luyện tập ba tháng cho đêm nay.
          zh: 合唱团为今晚练习了三个月。
          en: The choir practiced for three months for tonight.
  relations:
    collocation: [luyện tập thường xuyên]
    synonym: [tập]
    related: [ôn]
- headword: câu
  frequency_level: 2
  senses:
    - sense_key: sentence
      pos: noun
      definitions:
        vi: Một chuỗi từ diễn đạt trọn một ý.
        zh: 表达一个完整意思的一串词。
        en: A group of words that expresses a complete thought.
      equivalents: {zh: [句子, 句], en: [sentence]}
      examples:
        - vi: Câu này nói thế nào cho tự nhiên hơn?
          zh: 这句话怎么说才更自然？
          en: How can I make this sentence sound more natural?
    - sense_key: test_item
      pos: noun
      definitions:
        vi: Mỗi mục phải trả lời trong một bài tập hay đề thi.
        zh: 练习或试卷中要回答的每一项。
        en: One of the items to be answered in an exercise or exam.
      equivalents: {zh: [题], en: [question, item]}
      examples:
        - vi: Câu cuối cậu ra đáp số bao nhiêu?
          zh: 最后一题你算出来是多少？
          en: What did you get for the last question?
    - sense_key: angle
      pos: verb
      definitions:
        vi: Bắt cá, tôm bằng lưỡi móc có gắn mồi.
        zh: 用带饵的钩捕鱼虾。
        en: To catch fish or other water animals with a baited hook.
      equivalents: {zh: [钓], en: [fish, catch]}
      examples:
        - vi: Đêm nay mình theo thuyền đi câu mực.
          zh: 今晚咱们跟船去钓鱿鱼。
          en: Tonight we're going out on a boat to fish for squid.
  relations:
    collocation: [đặt câu, câu hỏi, câu trả lời, câu cá]
    related: [từ, ngữ pháp]
- headword: câu hỏi
  frequency_level: 2
  senses:
    - sense_key: question
      pos: noun
      definitions:
        vi: Câu nói hoặc viết ra để người khác trả lời.
        zh: 提出来要求别人回答的话。
        en: Something said or written in order to get an answer.
      equivalents: {zh: [问题], en: [question]}
      examples:
        - vi: Còn ai có câu hỏi gì nữa không?
          zh: 还有谁有问题吗？
          en: Does anyone have any more questions?
  relations:
    collocation: [trả lời câu hỏi]
    antonym: [câu trả lời]
    related: [hỏi]
- headword: hỏi
  frequency_level: 1
  senses:
    - sense_key: ask
      pos: verb
      definitions:
        vi: Nói ra điều mình muốn biết để người khác cho hay.
        zh: 说出想知道的事，请别人告诉自己。
        en: To say what you want to know so that someone will tell you.
      equivalents: {zh: [问], en: [ask]}
      examples:
        - vi: Nên hỏi giá trước khi lên xe.
          zh: 上车之前最好先问价钱。
          en: You should ask the price before getting in.
        - vi: Bé hỏi mẹ vì sao biển lại mặn.
          zh: 孩子问妈妈海水为什么是咸的。
          en: The child asked her mother why the sea is salty.
    - sense_key: dipping_tone
      pos: noun
      definitions:
        vi: Tên một thanh điệu của tiếng Việt, có dấu hình móc câu, như trong “cả”.
        zh: 越南语声调之一，符号像小钩，如“cả”。
        en: The Vietnamese tone marked with a small hook, as in “cả”.
      equivalents: {zh: [问声], en: [dipping tone]}
      examples:
        - vi: Chữ này viết dấu hỏi hay dấu ngã?
          zh: 这个字标问声还是跌声？
          en: Is this word written with the hook or the tilde?
  relations:
    collocation: [hỏi đường, hỏi thăm, câu hỏi]
    antonym: [trả lời]
- headword: trả lời
  frequency_level: 1
  senses:
    - sense_key: answer
      pos: verb
      definitions:
        vi: Nói hoặc viết đáp lại câu hỏi, lời gọi hay thư của người khác.
        zh: 对别人的提问、呼叫或来信作出回应。
        en: To speak or write back in response to a question, call or message.
      equivalents: {zh: [回答, 回复], en: [answer, reply]}
      examples:
        - vi: Em trả lời bằng tiếng Anh có được không ạ?
          zh: 我可以用英语回答吗？
          en: May I answer in English?
        - vi: Tôi gửi thư cả tuần rồi mà họ chưa trả lời.
          zh: 信发出去一个星期了，他们还没回复。
          en: I wrote a week ago and they still haven't replied.
  relations:
    collocation: [câu trả lời, trả lời câu hỏi, trả lời đúng]
    antonym: [hỏi]
- headword: hiểu
  frequency_level: 1
  senses:
    - sense_key: understand
      pos: verb
      definitions:
        vi: Nắm được ý nghĩa hoặc lý lẽ của điều gì.
        zh: 明白某事的意思或道理。
        en: To grasp the meaning of or reason for something.
      equivalents: {zh: [懂, 明白], en: [understand]}
      examples:
        - vi: À, bây giờ thì tôi hiểu rồi.
          zh: 哦，现在我明白了。
          en: Ah, now I understand.
        - vi: Không có phụ đề, tôi chỉ hiểu được một nửa.
          zh: 没有字幕，我只能听懂一半。
          en: Without subtitles I understand only half of it.
    - sense_key: empathize
      pos: verb
      definitions:
        vi: Biết rõ tính nết, tâm trạng của ai và thông cảm với họ.
        zh: 了解某人的性格或心情，并能体谅。
        en: To know and sympathize with how someone thinks and feels.
      equivalents: {zh: [理解, 了解], en: [understand]}
      examples:
        - vi: Có con rồi mới hiểu lòng cha mẹ.
          zh: 有了孩子才理解父母的心。
          en: You understand your parents only once you have children.
  relations:
    collocation: [dễ hiểu, khó hiểu, hiểu lầm]
    related: [biết, giải thích]
- headword: nghĩa
  frequency_level: 2
  senses:
    - sense_key: meaning
      pos: noun
      definitions:
        vi: Nội dung mà một từ, một câu hay một ký hiệu diễn đạt.
        zh: 词、句子或符号所表达的内容。
        en: What a word, sentence or sign expresses.
      equivalents: {zh: [意思, 含义], en: [meaning, sense]}
      examples:
        - vi: Chỉ đổi cái dấu là nghĩa đã khác hẳn.
          zh: 只要换个声调，意思就完全不同了。
          en: Just change the tone mark and the meaning is completely different.
  relations:
    collocation: [nghĩa là]
    related: [từ, từ điển]
- headword: chữ
  frequency_level: 2
  senses:
    - sense_key: written_sign
      pos: noun
      definitions:
        vi: Ký hiệu viết ra để ghi một âm hay một tiếng.
        zh: 记录语音或词的书写符号。
        en: A written sign that stands for a sound or a syllable.
      equivalents: {zh: [字, 字母], en: [letter, character]}
      examples:
        - vi: Tên riêng phải viết hoa chữ đầu.
          zh: 专有名词的第一个字母要大写。
          en: The first letter of a name must be capitalized.
    - sense_key: word
      pos: noun
      definitions:
        vi: Một tiếng hay một từ, theo cách gọi thông thường.
        zh: 通俗地指一个音节或一个词。
        en: A syllable or word, in everyday usage.
      equivalents: {zh: [字, 词], en: [word]}
      examples:
        - vi: Bài luận không được dài quá năm trăm chữ.
          zh: 作文不能超过五百字。
          en: The essay must not exceed five hundred words.
    - sense_key: script
      pos: noun
      definitions:
        vi: Hệ thống ký hiệu dùng để viết một ngôn ngữ.
        zh: 用来书写某种语言的整套符号。
        en: The set of signs in which a language is written.
      equivalents: {zh: [文字], en: [script, writing]}
      examples:
        - vi: Thực đơn viết toàn chữ Thái, tôi không đọc được.
          zh: 菜单上全是泰文，我看不懂。
          en: The menu is all in Thai script, and I can't read it.
    - sense_key: handwriting
      pos: noun
      definitions:
        vi: Nét viết riêng của một người.
        zh: 一个人写字的样子。
        en: The way a particular person writes.
      equivalents: {zh: [字迹], en: [handwriting]}
      examples:
        - vi: Nhìn phong bì là tôi nhận ra ngay chữ của bố.
          zh: 一看信封，我就认出了爸爸的字迹。
          en: I recognized Dad's handwriting as soon as I saw the envelope.
  relations:
    collocation: [chữ cái, chữ Hán]
    related: [viết, từ]
- headword: từ điển
  frequency_level: 2
  senses:
    - sense_key: dictionary
      pos: noun
      classifier: cuốn
      definitions:
        vi: Sách hoặc ứng dụng tập hợp các từ và cho biết nghĩa của chúng.
        zh: 收集词语并加以解释的书或应用。
        en: A book or app that lists words and gives their meanings.
      equivalents: {zh: [词典], en: [dictionary]}
      examples:
        - vi: Đây là tiếng lóng nên từ điển chưa có đâu.
          zh: 这是俚语，所以词典里还没有。
          en: It's slang, so it isn't in the dictionary yet.
  relations:
    collocation: [tra từ điển]
    related: [từ, nghĩa]
- headword: ngôn ngữ
  frequency_level: 3
  senses:
    - sense_key: language
      pos: noun
      definitions:
        vi: Hệ thống từ và quy tắc mà một cộng đồng dùng để giao tiếp.
        zh: 一个群体用来交流的词汇和规则系统。
        en: The system of words and rules a community uses to communicate.
      equivalents: {zh: [语言], en: [language]}
      examples:
        - vi: Con họ từ nhỏ đã nói được hai ngôn ngữ.
          zh: 他们的孩子从小就会说两种语言。
          en: Their children have spoken two languages since they were little.
  relations:
    collocation: [ngôn ngữ ký hiệu]
    synonym: [tiếng]
- headword: tiếng
  frequency_level: 1
  senses:
    - sense_key: language
      pos: noun
      classifier: thứ
      definitions:
        vi: Ngôn ngữ của một nước, một dân tộc hay một vùng.
        zh: 某个国家、民族或地区的语言。
        en: The speech of a country, people or region.
      equivalents: {zh: [语, 语言], en: [language]}
      examples:
        - vi: Ở nhà, hai vợ chồng nói tiếng gì với nhau?
          zh: 你们夫妻俩在家说什么语言？
          en: What language do you two speak at home?
        - vi: Không biết tiếng nên tôi phải ra hiệu bằng tay.
          zh: 因为语言不通，我只好用手比画。
          en: I didn't know the language, so I had to gesture.
    - sense_key: sound
      pos: noun
      definitions:
        vi: Âm thanh do người, con vật hay đồ vật phát ra.
        zh: 人、动物或物体发出的响动。
        en: Something heard from a person, animal or object.
      equivalents: {zh: [声音, 声], en: [sound, noise, voice]}
      examples:
        - vi: Tôi thích nghe tiếng mưa rơi trên mái.
          zh: 我喜欢听雨落在屋顶上的声音。
          en: I love the sound of rain on the roof.
    - sense_key: hour
      pos: noun
      definitions:
        vi: Khoảng thời gian sáu mươi phút, dùng khi nói việc kéo dài bao lâu.
        zh: 六十分钟，用来说时间的长短。
        en: Sixty minutes, used when saying how long something lasts.
      equivalents: {zh: [小时, 钟头], en: [hour]}
      examples:
        - vi: Bay từ Hà Nội vào Sài Gòn mất hai tiếng.
          zh: 从河内飞到西贡要两个小时。
          en: Flying from Hanoi to Saigon takes two hours.
    - sense_key: word
      pos: noun
      definitions:
        vi: Một âm tiết, hoặc một lời ngắn nói với ai.
        zh: 一个音节，也指对人说的一句简短的话。
        en: A syllable, or something brief said to someone.
      equivalents: {zh: [声, 音节], en: [word, syllable]}
      examples:
        - vi: Con đi đâu cũng phải nói với mẹ một tiếng chứ.
          zh: 你去哪儿总得跟妈妈说一声啊。
          en: Don't go off anywhere without a word to me.
  relations:
    collocation: [tiếng Việt, tiếng Trung, tiếng mẹ đẻ]
    synonym: [ngôn ngữ, giờ]
    related: [giọng]
- headword: tiếng Trung
  frequency_level: 2
  senses:
    - sense_key: chinese_language
      pos: noun
      definitions:
        vi: Ngôn ngữ chính của Trung Quốc, viết bằng chữ Hán.
        zh: 中国的主要语言，用汉字书写。
        en: The main language of China, written in Chinese characters.
      equivalents: {zh: [中文, 汉语], en: [Chinese]}
      examples:
        - vi: Nhiều từ tiếng Trung nghe na ná tiếng Việt.
          zh: 很多中文词听起来跟越南语有点儿像。
          en: Many Chinese words sound a bit like Vietnamese.
  relations:
    collocation: [tiếng Trung giản thể]
    related: [Trung Quốc, chữ Hán, tiếng Việt]
- headword: ngữ pháp
  frequency_level: 3
  senses:
    - sense_key: grammar
      pos: noun
      definitions:
        vi: Các quy tắc ghép từ thành câu của một ngôn ngữ.
        zh: 一种语言组词成句的规则。
        en: The rules by which a language puts words into sentences.
      equivalents: {zh: [语法], en: [grammar]}
      examples:
        - vi: Nam vững ngữ pháp nhưng lại ngại nói.
          zh: 阿南语法很扎实，却不敢开口。
          en: Nam's grammar is solid, but he's shy about speaking.
  relations:
    collocation: [lỗi ngữ pháp]
    related: [câu, ngôn ngữ]
- headword: phát âm
  frequency_level: 3
  senses:
    - sense_key: pronounce
      pos: verb
      definitions:
        vi: Dùng môi, lưỡi tạo ra các âm của một ngôn ngữ.
        zh: 用唇舌发出语言中的音。
        en: To make the sounds of a language with your lips and tongue.
      equivalents: {zh: [发音], en: [pronounce]}
      examples:
        - vi: Người nước ngoài thấy họ Nguyễn rất khó phát âm.
          zh: 外国人觉得越南语的“阮”这个姓很难发音。
          en: Foreigners find the name Nguyen very hard to pronounce.
    - sense_key: pronunciation
      pos: noun
      definitions:
        vi: Cách một người nói ra các âm và các từ.
        zh: 一个人读出语音和词的方式。
        en: The way someone says sounds and words.
      equivalents: {zh: [发音], en: [pronunciation]}
      examples:
        - vi: Phát âm của em tiến bộ nhiều rồi đấy.
          zh: 你的发音进步多了。
          en: Your pronunciation has improved a lot.
  relations:
    collocation: [phát âm chuẩn]
    related: [đọc, giọng]
- headword: dịch
  frequency_level: 2
  senses:
    - sense_key: translate
      pos: verb
      definitions:
        vi: Diễn đạt lại nội dung bằng một ngôn ngữ khác.
        zh: 用另一种语言表达同样的内容。
        en: To express the same content in another language.
      equivalents: {zh: [翻译], en: [translate, interpret]}
      examples:
        - vi: Bác sĩ vừa nói gì, bạn dịch giúp tôi với.
          zh: 医生刚才说什么，请帮我翻译一下。
          en: Could you translate what the doctor just said?
    - sense_key: epidemic
      pos: noun
      classifier: đợt
      definitions:
        vi: Tình trạng một bệnh lây lan nhanh và rộng.
        zh: 疾病迅速、大范围传播的情况。
        en: The rapid, wide spread of a disease.
      equivalents: {zh: [疫情, 流行病], en: [epidemic, outbreak]}
      examples:
        - vi: Đang có dịch cúm, ra đường nhớ đeo khẩu trang.
          zh: 现在流感正流行，出门记得戴口罩。
          en: There's a flu outbreak, so wear a mask when you go out.
    - sense_key: shift
      pos: verb
      definitions:
        vi: Đổi vị trí một khoảng ngắn.
        zh: 稍微移动位置。
        en: To move a short distance.
      equivalents: {zh: [挪], en: [shift, move over]}
      examples:
        - vi: Ngồi dịch vào cho chị ngồi với.
          zh: 往里挪一挪，让我也坐下。
          en: Move over so I can sit down too.
  relations:
    collocation: [dịch sang]
    related: [ngôn ngữ, nghĩa]
- headword: ví dụ
  frequency_level: 2
  senses:
    - sense_key: example
      pos: noun
      definitions:
        vi: Trường hợp cụ thể nêu ra để làm rõ một điều.
        zh: 为说明问题而举出的具体事例。
        en: A specific case given to make something clear.
      equivalents: {zh: [例子], en: [example]}
      examples:
        - vi: Xem ví dụ xong là em biết cách làm ngay.
          zh: 看完例子，我马上就知道怎么做了。
          en: Once I saw the example, I knew just how to do it.
    - sense_key: for_example
      pos: conjunction
      definitions:
        vi: Từ dẫn ra một trường hợp minh họa cho điều vừa nói.
        zh: 引出用来说明前文的事例。
        en: Introduces a case that illustrates what was just said.
      equivalents: {zh: [比如, 例如], en: [for example]}
      examples:
        - vi: Mua gì nhẹ thôi, ví dụ trà hay hạt điều.
          zh: 买点儿轻的就行，比如茶叶或者腰果。
          en: Just buy something light, for example tea or cashews.
  relations:
    collocation: [lấy ví dụ]
    related: [giải thích, như]
- headword: bút
  frequency_level: 2
  senses:
    - sense_key: pen
      pos: noun
      classifier: cây
      definitions:
        vi: Đồ dùng cầm tay để viết hoặc vẽ.
        zh: 拿在手里写字、画画的工具。
        en: A handheld tool for writing or drawing.
      equivalents: {zh: [笔], en: [pen]}
      examples:
        - vi: Hợp đồng phải ký bằng bút mực xanh.
          zh: 合同要用蓝色的笔签字。
          en: The contract must be signed with a blue pen.
  relations:
    collocation: [bút bi, bút chì]
    related: [viết, giấy]
- headword: bút chì
  frequency_level: 3
  senses:
    - sense_key: pencil
      pos: noun
      classifier: cây
      definitions:
        vi: Loại bút có ruột than, nét viết có thể tẩy đi.
        zh: 用石墨做笔芯、字迹可以擦掉的笔。
        en: A writing tool with a graphite core whose marks can be erased.
      equivalents: {zh: [铅笔], en: [pencil]}
      examples:
        - vi: Cứ phác bằng bút chì trước, sai còn tẩy được.
          zh: 先用铅笔打草稿，错了还能擦。
          en: Sketch in pencil first so you can erase mistakes.
  relations:
    collocation: [gọt bút chì]
    related: [bút, vẽ]
- headword: giấy
  frequency_level: 2
  senses:
    - sense_key: paper
      pos: noun
      classifier: tờ
      definitions:
        vi: Vật liệu mỏng dùng để viết, in, gói hoặc lau.
        zh: 用来写字、印刷、包装或擦拭的薄片。
        en: Thin material used for writing, printing, wrapping or wiping.
      equivalents: {zh: [纸], en: [paper]}
      examples:
        - vi: Máy in lại kẹt giấy rồi.
          zh: 打印机又卡纸了。
          en: The printer has another paper jam.
    - sense_key: document
      pos: noun
      classifier: tờ
      definitions:
        vi: Văn bản dùng để chứng nhận hoặc thông báo một việc.
        zh: 用来证明或通知某事的文件。
        en: A written record that certifies or announces something.
      equivalents: {zh: [证明, 通知书], en: [certificate, note]}
      examples:
        - vi: Nghỉ quá ba ngày thì cần giấy của bác sĩ.
          zh: 请假超过三天需要医生的证明。
          en: You need a doctor's note for more than three days off.
  relations:
    collocation: [giấy tờ, khăn giấy]
    related: [tờ, bút]
- headword: vở
  frequency_level: 3
  senses:
    - sense_key: notebook
      pos: noun
      classifier: quyển
      definitions:
        vi: Tập giấy đóng lại để người học ghi bài và làm bài.
        zh: 装订起来供学生记笔记、写作业的纸本。
        en: Blank pages bound together for schoolwork.
      equivalents: {zh: [本子, 练习本], en: [notebook]}
      examples:
        - vi: Hôm qua tớ nghỉ, cho tớ mượn vở chép bài nhé.
          zh: 我昨天没来，借你的本子抄一下笔记吧。
          en: I was out yesterday; can I borrow your notebook to copy the notes?
    - sense_key: play_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm các tác phẩm sân khấu.
        zh: 用于戏剧作品的量词。
        en: The classifier for works performed on stage.
      equivalents: {zh: [出, 部], en: [play]}
      examples:
        - vi: Vở kịch kết thúc trong tiếng vỗ tay.
          zh: 这出话剧在掌声中落幕。
          en: The play ended to applause.
  relations:
    collocation: [sách vở]
    related: [sách, quyển]
- headword: bảng
  frequency_level: 3
  senses:
    - sense_key: board
      pos: noun
      classifier: cái
      definitions:
        vi: Tấm phẳng để viết hoặc dán thông tin cho nhiều người xem.
        zh: 供书写或张贴信息给众人看的平板。
        en: A flat surface on which information is written or posted for people to see.
      equivalents: {zh: [黑板, 牌子], en: [board, blackboard]}
      examples:
        - vi: Em bị cận nên không nhìn rõ chữ trên bảng.
          zh: 我近视，看不清黑板上的字。
          en: I'm nearsighted and can't read the board.
    - sense_key: table
      pos: noun
      definitions:
        vi: Bản kê thông tin xếp theo hàng và cột.
        zh: 按行列排出的信息清单。
        en: Information set out in rows and columns.
      equivalents: {zh: [表, 表格], en: [table, list]}
      examples:
        - vi: Anh gửi cho tôi bảng giá mới nhất nhé.
          zh: 请把最新的价目表发给我。
          en: Please send me the latest price list.
    - sense_key: pound
      pos: noun
      definitions:
        vi: Đơn vị tiền của nước Anh và một số nước khác.
        zh: 英国等国家的货币单位。
        en: The unit of money of Britain and some other countries.
      equivalents: {zh: [英镑, 镑], en: [pound]}
      examples:
        - vi: Ở Luân Đôn, một bát phở giá tới mười lăm bảng.
          zh: 在伦敦，一碗河粉要十五英镑。
          en: In London, a bowl of pho costs as much as fifteen pounds.
  relations:
    collocation: [lau bảng]
    related: [lớp]
- headword: cặp
  frequency_level: 3
  senses:
    - sense_key: schoolbag
      pos: noun
      classifier: cái
      definitions:
        vi: Túi có ngăn để đựng sách vở, tài liệu khi đi học, đi làm.
        zh: 上学或上班时装书本、文件的包。
        en: A bag with compartments for books or papers.
      equivalents: {zh: [书包, 公文包], en: [schoolbag, briefcase]}
      examples:
        - vi: Cặp của con đựng gì mà nặng thế?
          zh: 你的书包里装了什么，这么沉？
          en: What's in your schoolbag that makes it so heavy?
    - sense_key: couple
      pos: classifier
      definitions:
        vi: Từ chỉ hai người hoặc hai vật đi cùng nhau.
        zh: 用于配成一组的两个人或物。
        en: The classifier for two people or things that go together.
      equivalents: {zh: [对], en: [pair, couple]}
      examples:
        - vi: Bây giờ các em luyện hội thoại theo cặp.
          zh: 现在大家两人一对练习对话。
          en: Now practice the dialogue in pairs.
  relations:
    collocation: [cặp sách]
    related: [túi, đôi]
- headword: môn
  frequency_level: 2
  senses:
    - sense_key: subject
      pos: noun
      definitions:
        vi: Một lĩnh vực kiến thức được dạy ở trường.
        zh: 学校里教的某一门知识。
        en: An area of knowledge taught in school.
      equivalents: {zh: [科目, 门], en: [subject, course]}
      examples:
        - vi: Hồi đi học, anh sợ nhất môn nào?
          zh: 上学的时候，你最怕哪一科？
          en: Which subject did you dread most in school?
    - sense_key: sport
      pos: noun
      definitions:
        vi: Một loại hình thể thao hoặc nghệ thuật.
        zh: 体育或艺术的某个项目。
        en: One particular sport or art.
      equivalents: {zh: [项目, 项], en: [sport, discipline]}
      examples:
        - vi: Cô ấy giành huy chương vàng môn bắn súng.
          zh: 她夺得了射击项目的金牌。
          en: She won the gold medal in shooting.
  relations:
    collocation: [môn toán]
    related: [học, thể thao]
- headword: toán
  frequency_level: 2
  senses:
    - sense_key: mathematics
      pos: noun
      definitions:
        vi: Môn học về các con số, phép tính và hình.
        zh: 研究数、运算和图形的学科。
        en: The study of numbers, calculation and shapes.
      equivalents: {zh: [数学], en: [math, mathematics]}
      examples:
        - vi: Cậu giỏi toán, chia tiền giúp cả bàn đi.
          zh: 你数学好，帮大家算算每人多少钱吧。
          en: You're good at math, so split the bill for us.
  relations:
    collocation: [môn toán]
    related: [số, tính]
- headword: lịch sử
  frequency_level: 2
  senses:
    - sense_key: history
      pos: noun
      definitions:
        vi: Những việc đã xảy ra trong quá khứ, hoặc môn học về những việc ấy.
        zh: 过去发生的事，也指研究这些事的学科。
        en: The events of the past, or the study of them.
      equivalents: {zh: [历史], en: [history]}
      examples:
        - vi: Thăng Long có hơn một nghìn năm lịch sử.
          zh: 升龙有一千多年的历史。
          en: Thang Long has over a thousand years of history.
  relations:
    collocation: [di tích lịch sử]
    related: [quá khứ, văn hóa]
- headword: văn hóa
  frequency_level: 2
  senses:
    - sense_key: culture
      pos: noun
      classifier: nền
      definitions:
        vi: Lối sống, phong tục và nghệ thuật của một cộng đồng.
        zh: 一个群体的生活方式、风俗和艺术。
        en: The way of life, customs and arts of a community.
      equivalents: {zh: [文化], en: [culture]}
      examples:
        - vi: Muốn hiểu văn hóa một nơi, hãy ra chợ.
          zh: 想了解一个地方的文化，就去逛市场。
          en: To understand a place's culture, go to its market.
    - sense_key: good_manners
      pos: noun
      definitions:
        vi: Cách cư xử đúng mực, thể hiện sự có giáo dục.
        zh: 得体、显得受过教育的举止。
        en: Proper behavior that shows a good upbringing.
      equivalents: {zh: [教养, 素质], en: [manners]}
      examples:
        - vi: Chen hàng như thế thật thiếu văn hóa.
          zh: 这样插队真没素质。
          en: Cutting in line like that is really bad manners.
  relations:
    collocation: [sốc văn hóa]
    related: [lịch sử, nghệ thuật]
- headword: khoa học
  frequency_level: 3
  senses:
    - sense_key: science
      pos: noun
      definitions:
        vi: Hiểu biết có hệ thống về thế giới, dựa trên quan sát và thí nghiệm.
        zh: 通过观察和实验得到的关于世界的系统知识。
        en: Systematic knowledge of the world based on observation and experiment.
      equivalents: {zh: [科学], en: [science]}
      examples:
        - vi: Khoa học vẫn chưa biết rõ vì sao ta nằm mơ.
          zh: 科学还没弄清楚人为什么会做梦。
          en: Science still doesn't know exactly why we dream.
    - sense_key: methodical
      pos: adjective
      definitions:
        vi: Hợp lý và có phương pháp.
        zh: 合理而有方法。
        en: Sensible and well organized.
      equivalents: {zh: [科学, 合理], en: [methodical, scientific]}
      examples:
        - vi: Chị ấy sắp xếp thời gian rất khoa học.
          zh: 她把时间安排得很科学。
          en: She is very methodical about organizing her time.
  relations:
    collocation: [nhà khoa học]
    related: [kiến thức, toán]
- headword: kiến thức
  frequency_level: 3
  senses:
    - sense_key: knowledge
      pos: noun
      definitions:
        vi: Những điều biết được nhờ học tập hoặc trải nghiệm.
        zh: 通过学习或经历而知道的东西。
        en: What you know through study or experience.
      equivalents: {zh: [知识], en: [knowledge]}
      examples:
        - vi: Đi làm rồi mới thấy kiến thức ở trường là chưa đủ.
          zh: 工作以后才发现，学校里的知识还不够。
          en: Once you start work, you find that knowledge from school isn't enough.
  relations:
    collocation: [kiến thức cơ bản]
    related: [biết, kinh nghiệm]
- headword: tốt nghiệp
  frequency_level: 3
  senses:
    - sense_key: graduate
      pos: verb
      definitions:
        vi: Học xong một bậc học và được cấp bằng.
        zh: 完成一个阶段的学业并取得文凭。
        en: To complete a course of study and receive a diploma.
      equivalents: {zh: [毕业], en: [graduate]}
      examples:
        - vi: Anh ấy tốt nghiệp ngành luật nhưng lại làm đầu bếp.
          zh: 他是法律专业毕业的，却当了厨师。
          en: He graduated in law but became a chef.
  relations:
    collocation: [lễ tốt nghiệp]
    synonym: [ra trường]
    related: [đại học]
- headword: giải thích
  frequency_level: 2
  senses:
    - sense_key: explain
      pos: verb
      definitions:
        vi: Nói rõ ý nghĩa hoặc nguyên nhân cho người khác hiểu.
        zh: 说明意思或原因，让别人明白。
        en: To make a meaning or cause clear to someone.
      equivalents: {zh: [解释], en: [explain]}
      examples:
        - vi: Khoan giận đã, nghe anh giải thích.
          zh: 先别生气，听我解释。
          en: Don't get angry yet; let me explain.
  relations:
    collocation: [lời giải thích]
    related: [hiểu, lý do]
- headword: trang
  frequency_level: 2
  senses:
    - sense_key: page
      pos: noun
      definitions:
        vi: Một mặt của tờ giấy trong sách, báo, vở.
        zh: 书报、本子中一张纸的一面。
        en: One side of a sheet in a book, newspaper or notebook.
      equivalents: {zh: [页], en: [page]}
      examples:
        - vi: Đáp án nằm ở trang cuối cùng.
          zh: 答案在最后一页。
          en: The answers are on the last page.
    - sense_key: website
      pos: noun
      definitions:
        vi: Nơi đăng thông tin của một người hay tổ chức trên mạng.
        zh: 个人或机构在网上发布信息的地方。
        en: A place online where a person or organization posts information.
      equivalents: {zh: [网页, 网站], en: [page, site]}
      examples:
        - vi: Trang đặt vé bị sập vì quá đông người vào.
          zh: 订票网站因为访问的人太多而崩溃了。
          en: The booking site crashed because too many people were on it.
  relations:
    collocation: [trang bìa]
    related: [sách, tờ]
- headword: đúng
  frequency_level: 1
  senses:
    - sense_key: correct
      pos: adjective
      definitions:
        vi: Hợp với sự thật, lẽ phải hoặc yêu cầu.
        zh: 符合事实、道理或要求。
        en: Agreeing with the facts, with reason or with what is required.
      equivalents: {zh: [对, 正确], en: [right, correct]}
      examples:
        - vi: Mẹ nói đúng, lẽ ra con nên mang áo ấm.
          zh: 妈妈说得对，我本该带件厚衣服的。
          en: You were right, Mom; I should have brought a warm coat.
        - vi: Mình có đi đúng đường không nhỉ?
          zh: 咱们走的路对不对啊？
          en: Are we going the right way?
    - sense_key: exactly
      pos: adverb
      definitions:
        vi: Vừa khớp một con số hay thời điểm, không hơn không kém.
        zh: 恰好是某个数目或时间，不多不少。
        en: Matching a number or time, no more and no less.
      equivalents: {zh: [正好, 整], en: [exactly, sharp]}
      examples:
        - vi: Đúng tám giờ xe sẽ khởi hành.
          zh: 八点整发车。
          en: The bus leaves at eight sharp.
    - sense_key: truly
      pos: adverb
      definitions:
        vi: Thường đi với “là”, nhấn mạnh rằng sự thật quả như vậy.
        zh: 常跟“là”连用，强调事实的确如此。
        en: Usually with “là”, stresses that something really is so.
      equivalents: {zh: [真是, 确实], en: [really, indeed]}
      examples:
        - vi: Cơm mẹ nấu đúng là ngon nhất.
          zh: 妈妈做的饭确实是最好吃的。
          en: Mom's cooking really is the best.
  relations:
    collocation: [đúng rồi, đúng giờ, trả lời đúng]
    antonym: [sai]
- headword: sai
  frequency_level: 2
  senses:
    - sense_key: wrong
      pos: adjective
      definitions:
        vi: Không hợp với sự thật, lẽ phải hoặc quy tắc.
        zh: 不符合事实、道理或规则。
        en: Not agreeing with the facts, with reason or with the rules.
      equivalents: {zh: [错, 错误], en: [wrong, incorrect]}
      examples:
        - vi: Nhập sai mã ba lần là thẻ bị khóa.
          zh: 密码输错三次，卡就会被锁。
          en: Enter the wrong code three times and the card is blocked.
    - sense_key: send_on_errand
      pos: verb
      definitions:
        vi: Bảo người dưới đi làm việc gì cho mình.
        zh: 叫晚辈或下属替自己办事。
        en: To tell a junior to do a task for you.
      equivalents: {zh: [使唤, 差遣], en: [send, order]}
      examples:
        - vi: Bà sai tôi ra đầu ngõ mua chai giấm.
          zh: 奶奶叫我去巷口买瓶醋。
          en: Grandma sent me up the lane for a bottle of vinegar.
  relations:
    collocation: [sai chính tả]
    antonym: [đúng]
    related: [lỗi]
- headword: lỗi
  frequency_level: 2
  senses:
    - sense_key: mistake
      pos: noun
      definitions:
        vi: Chỗ làm không đúng quy tắc hay yêu cầu.
        zh: 不合规则或要求的地方。
        en: Something done incorrectly.
      equivalents: {zh: [错误], en: [mistake, error]}
      examples:
        - vi: Người mới học rất hay mắc lỗi này.
          zh: 初学者常犯这个错误。
          en: Beginners often make this mistake.
    - sense_key: fault
      pos: noun
      definitions:
        vi: Trách nhiệm về một việc không hay đã xảy ra.
        zh: 对发生的坏事应负的责任。
        en: Responsibility for something bad that has happened.
      equivalents: {zh: [过错], en: [fault]}
      examples:
        - vi: Đừng buồn, không phải lỗi của em đâu.
          zh: 别难过，这不是你的错。
          en: Don't feel bad; it isn't your fault.
    - sense_key: defect
      pos: noun
      definitions:
        vi: Trục trặc làm sản phẩm hay máy móc không hoạt động bình thường.
        zh: 使产品或机器不能正常使用的毛病。
        en: A flaw that keeps a product or machine from working properly.
      equivalents: {zh: [故障, 缺陷], en: [defect, bug]}
      examples:
        - vi: Màn hình bị lỗi nên cửa hàng đổi cho tôi máy mới.
          zh: 屏幕有故障，所以店里给我换了台新的。
          en: The screen had a defect, so the store gave me a new phone.
  relations:
    collocation: [lỗi ngữ pháp, xin lỗi]
    related: [sai, sửa]
- headword: khó
  frequency_level: 1
  senses:
    - sense_key: difficult
      pos: adjective
      definitions:
        vi: Phải cố gắng nhiều mới làm được hoặc hiểu được.
        zh: 要费很大力气才能做到或弄懂。
        en: Needing a lot of effort to do or understand.
      equivalents: {zh: [难], en: [difficult, hard]}
      examples:
        - vi: Đề năm nay khó hơn năm ngoái.
          zh: 今年的试题比去年难。
          en: This year's exam was harder than last year's.
        - vi: Nhà trong hẻm sâu nên hơi khó tìm.
          zh: 房子在巷子深处，有点儿难找。
          en: The house is deep in an alley, so it's a bit hard to find.
    - sense_key: strict
      pos: adjective
      definitions:
        vi: Đòi hỏi cao, không dễ bằng lòng với người khác.
        zh: 要求高，不容易对人满意。
        en: Demanding and not easily satisfied.
      equivalents: {zh: [严格, 挑剔], en: [strict, demanding]}
      examples:
        - vi: Ba em khó lắm, chín giờ là phải về rồi.
          zh: 我爸管得很严，九点就得回家。
          en: My dad is very strict; I have to be home by nine.
  relations:
    collocation: [khó hiểu, khó nói, khó tính]
    antonym: [dễ]
    related: [khó khăn]
- headword: dễ
  frequency_level: 1
  senses:
    - sense_key: easy
      pos: adjective
      definitions:
        vi: Không cần cố gắng nhiều cũng làm được hoặc hiểu được.
        zh: 不用费多大力气就能做到或弄懂。
        en: Needing little effort to do or understand.
      equivalents: {zh: [容易], en: [easy]}
      examples:
        - vi: Món này dễ lắm, mười phút là xong.
          zh: 这道菜很容易，十分钟就好。
          en: This dish is really easy and takes just ten minutes.
        - vi: Nói thì dễ, làm mới khó.
          zh: 说起来容易，做起来难。
          en: It's easier said than done.
    - sense_key: prone
      pos: adverb
      definitions:
        vi: Có nhiều khả năng xảy ra hoặc bị như thế.
        zh: 发生某种情况的可能性大。
        en: With a high chance of happening.
      equivalents: {zh: [容易], en: [easily, likely]}
      examples:
        - vi: Trời nóng, thức ăn rất dễ hỏng.
          zh: 天热，食物很容易坏。
          en: Food spoils easily in hot weather.
  relations:
    collocation: [dễ hiểu, dễ nhớ, dễ chịu]
    antonym: [khó]
    related: [đơn giản]
- headword: trường học
  frequency_level: 3
  senses:
    - sense_key: schools
      pos: phrase
      definitions:
        vi: Nơi dạy và học, nói một cách khái quát.
        zh: 泛指进行教学的场所。
        en: A place of teaching, spoken of in general.
      equivalents: {zh: [学校], en: [school]}
      examples:
        - vi: Gần trường học, tài xế phải giảm tốc độ.
          zh: 在学校附近，司机必须减速。
          en: Drivers must slow down near schools.
  relations: {related: [trường, học]}
- headword: sân trường
  frequency_level: 4
  senses:
    - sense_key: schoolyard
      pos: phrase
      definitions:
        vi: Khoảng sân trong trường, nơi học sinh chơi và tập trung.
        zh: 学校里供学生玩耍、集合的场地。
        en: The open area of a school where pupils play and assemble.
      equivalents: {zh: [校园, 操场], en: [schoolyard]}
      examples:
        - vi: Hè đến, hoa phượng nở đỏ rực sân trường.
          zh: 夏天到了，凤凰花开得满校园火红。
          en: When summer comes, flame trees turn the schoolyard red.
  relations: {related: [sân, trường]}
- headword: ra trường
  frequency_level: 3
  senses:
    - sense_key: finish_school
      pos: phrase
      definitions:
        vi: Học xong và rời trường, thường nói về đại học.
        zh: 学完离开学校，多指大学。
        en: To finish your studies and leave, usually said of college.
      equivalents: {zh: [毕业], en: [graduate, finish school]}
      examples:
        - vi: Công ty có nhận người mới ra trường không?
          zh: 贵公司招刚毕业的人吗？
          en: Does the company hire people who have just graduated?
  relations: {related: [ra, trường, tốt nghiệp]}
- headword: thi đại học
  frequency_level: 3
  senses:
    - sense_key: take_entrance_exam
      pos: phrase
      definitions:
        vi: Dự kỳ thi để được nhận vào trường đại học.
        zh: 参加升入大学的考试。
        en: To take the exam for admission to a university.
      equivalents: {zh: [考大学, 高考], en: [take the university entrance exam]}
      examples:
        - vi: Con thi đại học mà bố mẹ còn lo hơn con.
          zh: 孩子考大学，父母比孩子还紧张。
          en: It's the child who's taking the university entrance exam, but the parents are even more nervous.
  relations: {related: [thi, đại học]}
- headword: ôn thi
  frequency_level: 3
  senses:
    - sense_key: study_for_exam
      pos: phrase
      definitions:
        vi: Học lại bài để chuẩn bị cho một kỳ thi.
        zh: 为准备考试而温习功课。
        en: To go over your lessons before an exam.
      equivalents: {zh: [备考], en: [study for an exam]}
      examples:
        - vi: Các cậu đi chơi đi, tớ còn bận ôn thi.
          zh: 你们去玩吧，我还忙着备考呢。
          en: You go and have fun; I'm busy studying for exams.
  relations: {related: [ôn, thi]}
- headword: lớp học
  frequency_level: 3
  senses:
    - sense_key: classroom
      pos: phrase
      definitions:
        vi: Phòng hoặc nơi một nhóm người cùng học.
        zh: 一群人一起上课的房间或场所。
        en: The room or setting in which a group is taught.
      equivalents: {zh: [教室, 课堂], en: [classroom, class]}
      examples:
        - vi: Thầy vừa bước vào, lớp học im phăng phắc.
          zh: 老师一进来，教室里就鸦雀无声了。
          en: The classroom fell silent the moment the teacher walked in.
  relations: {related: [lớp, học]}
- headword: bạn cùng lớp
  frequency_level: 3
  senses:
    - sense_key: classmate
      pos: phrase
      definitions:
        vi: Người học chung một lớp với mình.
        zh: 跟自己在同一个班学习的人。
        en: Someone in the same class as you.
      equivalents: {zh: [同学, 同班同学], en: [classmate]}
      examples:
        - vi: Không ngờ sếp mới lại là bạn cùng lớp ngày xưa.
          zh: 没想到新领导竟是我以前的同班同学。
          en: I never expected my new boss to be an old classmate.
  relations: {related: [bạn, cùng, lớp]}
- headword: lớp trưởng
  frequency_level: 4
  senses:
    - sense_key: class_monitor
      pos: phrase
      definitions:
        vi: Học sinh được chọn đứng đầu và giúp quản lý lớp.
        zh: 被选出来协助管理班级的学生。
        en: The pupil chosen to lead and help run a class.
      equivalents: {zh: [班长], en: [class monitor, class president]}
      examples:
        - vi: Lớp trưởng thu bài rồi mang lên cho cô nhé.
          zh: 班长把作业收齐交给我。
          en: Class monitor, collect the papers and bring them to me.
  relations: {related: [lớp]}
- headword: thẻ thư viện
  frequency_level: 4
  senses:
    - sense_key: library_card
      pos: phrase
      definitions:
        vi: Tấm thẻ cho phép vào đọc và mượn sách.
        zh: 凭以入馆阅览、借书的证件。
        en: A card that lets you use a library and borrow books.
      equivalents: {zh: [借书证], en: [library card]}
      examples:
        - vi: Mỗi thẻ thư viện mượn được tối đa năm cuốn.
          zh: 每张借书证最多能借五本书。
          en: You can borrow up to five books on one library card.
  relations: {related: [thẻ, thư viện]}
- headword: học sinh giỏi
  frequency_level: 4
  senses:
    - sense_key: top_student
      pos: phrase
      definitions:
        vi: Học sinh có kết quả học tập cao, cũng là một danh hiệu ở trường.
        zh: 成绩优秀的学生，也是学校里的一种称号。
        en: A pupil with high grades, also a title awarded by schools.
      equivalents: {zh: [优等生], en: [top student, honor student]}
      examples:
        - vi: Đạt danh hiệu học sinh giỏi, Bình được ông thưởng xe đạp.
          zh: 阿平评上了优等生，爷爷奖给他一辆自行车。
          en: Binh was named an honor student, and his grandfather rewarded him with a bike.
  relations: {related: [học sinh, giỏi]}
- headword: học sinh tiểu học
  frequency_level: 4
  senses:
    - sense_key: elementary_pupil
      pos: phrase
      definitions:
        vi: Trẻ em đang học từ lớp một đến lớp năm.
        zh: 在小学读书的孩子，在越南是一至五年级。
        en: A child in grades one to five.
      equivalents: {zh: [小学生], en: [elementary school student]}
      examples:
        - vi: Thành phố mở lớp bơi miễn phí cho học sinh tiểu học.
          zh: 市里为小学生开设了免费游泳班。
          en: The city runs free swimming classes for elementary school students.
  relations: {related: [học sinh, tiểu học]}
- headword: du học sinh
  frequency_level: 3
  senses:
    - sense_key: student_abroad
      pos: phrase
      definitions:
        vi: Người đi học ở nước ngoài.
        zh: 在外国求学的人。
        en: Someone who studies in another country.
      equivalents: {zh: [留学生], en: [international student]}
      examples:
        - vi: Đêm giao thừa, du học sinh tụ tập nấu món quê nhà.
          zh: 除夕夜，留学生们聚在一起做家乡菜。
          en: On Lunar New Year's Eve the international students gather to cook food from home.
  relations: {related: [học sinh, nước ngoài]}
- headword: thầy cô
  frequency_level: 3
  senses:
    - sense_key: teachers
      pos: phrase
      definitions:
        vi: Các thầy giáo và cô giáo, gọi chung một cách kính trọng.
        zh: 对男女老师尊敬的合称。
        en: A respectful term for male and female teachers together.
      equivalents: {zh: [老师们, 师长], en: [teachers]}
      examples:
        - vi: Ngày Nhà giáo, chúng tôi mang hoa đến tặng thầy cô.
          zh: 教师节那天，我们带着花去送给老师们。
          en: On Teachers' Day we bring flowers to our teachers.
  relations: {related: [thầy, cô]}
- headword: thầy giáo chủ nhiệm
  frequency_level: 4
  senses:
    - sense_key: homeroom_teacher
      pos: phrase
      definitions:
        vi: Thầy giáo phụ trách chung mọi việc của một lớp.
        zh: 全面负责一个班级的男老师。
        en: The male teacher in overall charge of a class.
      equivalents: {zh: [班主任], en: [homeroom teacher]}
      examples:
        - vi: Thầy giáo chủ nhiệm muốn gặp phụ huynh của em.
          zh: 班主任想见你的家长。
          en: Your homeroom teacher wants to see your parents.
  relations: {related: [thầy giáo]}
- headword: cô giáo mầm non
  frequency_level: 4
  senses:
    - sense_key: preschool_teacher
      pos: phrase
      definitions:
        vi: Cô giáo chăm sóc và dạy trẻ dưới sáu tuổi.
        zh: 照顾、教育六岁以下孩子的女老师。
        en: A woman who cares for and teaches children under six.
      equivalents: {zh: [幼儿园老师], en: [preschool teacher]}
      examples:
        - vi: Làm cô giáo mầm non thì phải biết cả hát lẫn múa.
          zh: 当幼儿园老师得能歌善舞。
          en: A preschool teacher has to be able to both sing and dance.
  relations: {related: [cô giáo]}
- headword: dạy kèm
  frequency_level: 4
  senses:
    - sense_key: tutor
      pos: phrase
      definitions:
        vi: Dạy riêng cho một hoặc vài người ngoài giờ ở trường.
        zh: 在课外单独教一个或几个学生。
        en: To teach one or a few learners privately outside school.
      equivalents: {zh: [辅导, 做家教], en: [tutor]}
      examples:
        - vi: Tôi dạy kèm hai bé hàng xóm để có thêm thu nhập.
          zh: 我给邻居家的两个孩子做家教，挣点儿外快。
          en: I tutor two neighborhood kids for extra income.
  relations: {related: [dạy]}
- headword: chấm điểm
  frequency_level: 4
  senses:
    - sense_key: assign_score
      pos: phrase
      definitions:
        vi: Đánh giá một bài làm hay phần thi bằng con số.
        zh: 用分数评定作业或表现。
        en: To rate a piece of work or a performance with a number.
      equivalents: {zh: [打分, 评分], en: [grade, score]}
      examples:
        - vi: Ban giám khảo chấm điểm rất công bằng.
          zh: 评委打分很公正。
          en: The judges scored very fairly.
  relations: {related: [điểm]}
- headword: bài tập về nhà
  frequency_level: 3
  senses:
    - sense_key: homework
      pos: phrase
      definitions:
        vi: Bài giáo viên giao để làm sau giờ học.
        zh: 老师布置的课后完成的功课。
        en: Work a teacher sets to be done after class.
      equivalents: {zh: [家庭作业], en: [homework]}
      examples:
        - vi: Hoan hô, cuối tuần này không có bài tập về nhà!
          zh: 太好了，这个周末没有家庭作业！
          en: Hooray, no homework this weekend!
  relations: {related: [bài tập, về, nhà]}
- headword: bài kiểm tra
  frequency_level: 3
  senses:
    - sense_key: test_paper
      pos: phrase
      definitions:
        vi: Bài làm ở lớp để đánh giá người học nắm bài đến đâu.
        zh: 用来考查学习情况的课堂试卷。
        en: A set of questions used in class to measure learning.
      equivalents: {zh: [测验, 试卷], en: [test, quiz]}
      examples:
        - vi: Nó giấu bài kiểm tra bị điểm kém dưới gối.
          zh: 他把没考好的试卷藏在枕头底下。
          en: He hid the test he'd done badly on under his pillow.
  relations: {related: [bài, kiểm tra]}
- headword: luyện tập thường xuyên
  frequency_level: 4
  senses:
    - sense_key: practice_regularly
      pos: phrase
      definitions:
        vi: Tập đều đặn, không bỏ dở lâu ngày.
        zh: 坚持练，不长时间中断。
        en: To keep training without long gaps.
      equivalents: {zh: [经常练习], en: [practice regularly]}
      examples:
        - vi: Ngoại ngữ mà không luyện tập thường xuyên thì mau quên lắm.
          zh: 外语不经常练习，很快就会忘。
          en: You soon forget a language if you don't practice regularly.
  relations: {related: [luyện tập, thường]}
- headword: đặt câu
  frequency_level: 4
  senses:
    - sense_key: make_sentence
      pos: phrase
      definitions:
        vi: Tự nghĩ ra một câu có dùng từ hay mẫu cho sẵn.
        zh: 用给定的词或句式组成句子。
        en: To compose a sentence using a given word or pattern.
      equivalents: {zh: [造句], en: [make a sentence]}
      examples:
        - vi: Em hãy đặt câu với từ vừa học.
          zh: 请用刚学的词造句。
          en: Make a sentence with the word you've just learned.
  relations: {related: [đặt, câu]}
- headword: câu trả lời
  frequency_level: 3
  senses:
    - sense_key: an_answer
      pos: phrase
      definitions:
        vi: Điều nói hoặc viết ra để đáp lại một câu hỏi.
        zh: 针对问题说出或写出的内容。
        en: What is said or written in response to a question.
      equivalents: {zh: [回答, 答案], en: [answer]}
      examples:
        - vi: Tôi cần câu trả lời của anh trước thứ Hai.
          zh: 我需要你在星期一之前给我答复。
          en: I need your answer before Monday.
  relations: {related: [câu, trả lời]}
- headword: trả lời câu hỏi
  frequency_level: 3
  senses:
    - sense_key: answer_question
      pos: phrase
      definitions:
        vi: Đáp lại điều mà người khác hỏi.
        zh: 对别人所问的作出说明。
        en: To respond to what someone has asked.
      equivalents: {zh: [回答问题], en: [answer a question]}
      examples:
        - vi: Nghe đoạn hội thoại rồi trả lời câu hỏi bên dưới.
          zh: 听对话，然后回答下面的问题。
          en: Listen to the dialogue, then answer the question below.
  relations: {related: [trả lời, câu hỏi]}
- headword: trả lời đúng
  frequency_level: 4
  senses:
    - sense_key: answer_correctly
      pos: phrase
      definitions:
        vi: Đưa ra đáp án chính xác.
        zh: 给出正确的答案。
        en: To give the right response.
      equivalents: {zh: [答对], en: [answer correctly]}
      examples:
        - vi: Đội nào trả lời đúng trước sẽ được quà.
          zh: 哪个队先答对，就能得到奖品。
          en: The first team to answer correctly gets a prize.
  relations: {related: [trả lời, đúng]}
- headword: hỏi đường
  frequency_level: 3
  senses:
    - sense_key: ask_directions
      pos: phrase
      definitions:
        vi: Nhờ người khác chỉ cách đi đến một nơi.
        zh: 请别人指点去某处怎么走。
        en: To ask someone how to get to a place.
      equivalents: {zh: [问路], en: [ask for directions]}
      examples:
        - vi: Bố thà đi lạc còn hơn dừng lại hỏi đường.
          zh: 爸爸宁可迷路也不肯停下来问路。
          en: Dad would rather get lost than stop and ask for directions.
  relations: {related: [hỏi, đường]}
- headword: dễ hiểu
  frequency_level: 3
  senses:
    - sense_key: easy_to_understand
      pos: phrase
      definitions:
        vi: Rõ ràng, nghe hoặc đọc là nắm được ngay.
        zh: 清楚明了，一听或一看就懂。
        en: Clear enough to grasp at once.
      equivalents: {zh: [易懂, 好懂], en: [easy to understand]}
      examples:
        - vi: Có hình minh họa nên hướng dẫn rất dễ hiểu.
          zh: 因为有插图，说明书很好懂。
          en: The pictures make the instructions easy to understand.
  relations: {related: [dễ, hiểu]}
- headword: khó hiểu
  frequency_level: 3
  senses:
    - sense_key: hard_to_understand
      pos: phrase
      definitions:
        vi: Không rõ ràng, khiến người ta không nắm được ý hay lý do.
        zh: 让人弄不清意思或原因。
        en: Unclear in meaning or motive.
      equivalents: {zh: [难懂, 费解], en: [confusing, hard to understand]}
      examples:
        - vi: Mấy hôm nay thái độ của anh ấy thật khó hiểu.
          zh: 这几天他的态度真让人费解。
          en: His attitude these past few days has been really confusing.
  relations: {related: [khó, hiểu]}
- headword: hiểu lầm
  frequency_level: 3
  senses:
    - sense_key: misunderstand
      pos: phrase
      definitions:
        vi: Hiểu không đúng lời nói hay ý định của người khác.
        zh: 错误地理解别人的话或用意。
        en: To take someone's words or intentions the wrong way.
      equivalents: {zh: [误会], en: [misunderstand]}
      examples:
        - vi: Chị hiểu lầm rồi, bọn em chỉ là bạn thôi.
          zh: 你误会了，我们只是朋友。
          en: You've misunderstood; we're just friends.
  relations: {related: [hiểu]}
- headword: nghĩa là
  frequency_level: 3
  senses:
    - sense_key: mean
      pos: phrase
      definitions:
        vi: Cụm từ dẫn ra nội dung mà một từ hay dấu hiệu biểu thị.
        zh: 引出某个词或标志所表示的内容。
        en: Introduces what a word or sign stands for.
      equivalents: {zh: [意思是, 意味着], en: [mean]}
      examples:
        - vi: Đèn nhấp nháy nghĩa là pin sắp hết.
          zh: 灯一闪一闪的，意思是快没电了。
          en: A blinking light means the battery is running low.
  relations: {related: [nghĩa, là]}
- headword: chữ cái
  frequency_level: 3
  senses:
    - sense_key: alphabet_letter
      pos: phrase
      definitions:
        vi: Mỗi ký hiệu như a, b, c dùng để ghép thành từ.
        zh: 拼音文字中用来拼写词的单个符号。
        en: One of the signs, such as a, b or c, that spell words.
      equivalents: {zh: [字母], en: [letter]}
      examples:
        - vi: Bé đã thuộc hết hai mươi chín chữ cái.
          zh: 孩子已经把二十九个字母全记住了。
          en: The child already knows all twenty-nine letters.
  relations: {related: [chữ]}
- headword: chữ Hán
  frequency_level: 3
  senses:
    - sense_key: chinese_character
      pos: phrase
      definitions:
        vi: Loại chữ viết của tiếng Trung, xưa cũng dùng ở Việt Nam.
        zh: 记录汉语的文字，古代越南也曾使用。
        en: The script of Chinese, once also used in Vietnam.
      equivalents: {zh: [汉字], en: [Chinese character]}
      examples:
        - vi: Ông đọc được những chữ Hán khắc trên cổng chùa.
          zh: 爷爷认得刻在寺门上的汉字。
          en: Grandpa can read the Chinese characters carved on the pagoda gate.
  relations: {related: [chữ, tiếng Trung]}
- headword: tra từ điển
  frequency_level: 3
  senses:
    - sense_key: consult_dictionary
      pos: phrase
      definitions:
        vi: Tìm một từ trong từ điển để biết nghĩa hay cách dùng.
        zh: 在词典里找某个词的意思或用法。
        en: To find a word in a dictionary to learn its meaning or use.
      equivalents: {zh: [查词典], en: [look up, consult a dictionary]}
      examples:
        - vi: Thử đoán nghĩa trước rồi hãy tra từ điển.
          zh: 先试着猜猜意思，再查词典。
          en: Try guessing the meaning before you look it up.
  relations: {related: [từ điển]}
- headword: ngôn ngữ ký hiệu
  frequency_level: 4
  senses:
    - sense_key: sign_language
      pos: phrase
      definitions:
        vi: Ngôn ngữ dùng cử động của tay và nét mặt thay cho tiếng nói.
        zh: 用手势和表情代替语音的语言。
        en: A language that uses the hands and face instead of the voice.
      equivalents: {zh: [手语], en: [sign language]}
      examples:
        - vi: Nhân viên quán này trò chuyện bằng ngôn ngữ ký hiệu.
          zh: 这家店的员工用手语交流。
          en: The staff at this café talk in sign language.
  relations: {related: [ngôn ngữ]}
- headword: tiếng Trung giản thể
  frequency_level: 4
  senses:
    - sense_key: simplified_chinese
      pos: phrase
      definitions:
        vi: Tiếng Trung viết bằng dạng chữ đã được giảm bớt nét.
        zh: 用笔画经过简化的汉字书写的中文。
        en: Chinese written with the forms of characters that have fewer strokes.
      equivalents: {zh: [简体中文], en: [Simplified Chinese]}
      examples:
        - vi: Tài liệu gửi đi Thượng Hải cần có bản tiếng Trung giản thể.
          zh: 发往上海的资料需要有简体中文版。
          en: The documents for Shanghai need a Simplified Chinese version.
  relations: {related: [tiếng Trung]}
- headword: lỗi ngữ pháp
  frequency_level: 4
  senses:
    - sense_key: grammar_mistake
      pos: phrase
      definitions:
        vi: Chỗ dùng từ, đặt câu không đúng quy tắc.
        zh: 用词造句不合规则的地方。
        en: A place where a sentence breaks the rules of the language.
      equivalents: {zh: [语法错误], en: [grammar mistake]}
      examples:
        - vi: Chị soát giúp em xem thư có lỗi ngữ pháp không.
          zh: 帮我看看这封信有没有语法错误。
          en: Could you check my letter for grammar mistakes?
  relations: {related: [lỗi, ngữ pháp]}
- headword: phát âm chuẩn
  frequency_level: 4
  senses:
    - sense_key: pronounce_accurately
      pos: phrase
      definitions:
        vi: Nói các âm và thanh điệu thật chính xác.
        zh: 把音和声调读得很准确。
        en: To say sounds and tones exactly right.
      equivalents: {zh: [发音标准], en: [pronounce correctly]}
      examples:
        - vi: Anh phát âm chuẩn thế, tôi cứ tưởng là người Việt.
          zh: 你发音这么标准，我还以为你是越南人。
          en: You pronounce everything so well that I thought you were Vietnamese.
  relations: {related: [phát âm]}
- headword: dịch sang
  frequency_level: 3
  senses:
    - sense_key: translate_into
      pos: phrase
      definitions:
        vi: Chuyển nội dung thành thứ tiếng được nêu ngay sau đó.
        zh: 把内容转换成后面所说的那种语言。
        en: To put content into the language named next.
      equivalents: {zh: [翻译成], en: [translate into]}
      examples:
        - vi: Truyện Kiều đã được dịch sang nhiều thứ tiếng.
          zh: 《金云翘传》已被翻译成多种语言。
          en: The Tale of Kieu has been translated into many languages.
  relations: {related: [dịch, sang]}
- headword: lấy ví dụ
  frequency_level: 4
  senses:
    - sense_key: give_example
      pos: phrase
      definitions:
        vi: Nêu một trường hợp cụ thể để minh họa.
        zh: 提出具体的事例来说明。
        en: To offer a specific case as an illustration.
      equivalents: {zh: [举例], en: [give an example]}
      examples:
        - vi: Nghe hơi chung chung, anh lấy ví dụ đi.
          zh: 听起来有点儿笼统，你举个例子吧。
          en: That sounds a bit vague; give an example.
  relations: {related: [lấy, ví dụ]}
- headword: bút bi
  frequency_level: 4
  senses:
    - sense_key: ballpoint
      pos: phrase
      definitions:
        vi: Loại bút có viên bi nhỏ ở đầu để dẫn mực.
        zh: 笔尖装有小圆珠来出墨的笔。
        en: A pen with a tiny ball at the tip that spreads the ink.
      equivalents: {zh: [圆珠笔], en: [ballpoint pen]}
      examples:
        - vi: Đừng bấm bút bi tanh tách nữa được không?
          zh: 别再咔嗒咔嗒地按圆珠笔了，行吗？
          en: Could you stop clicking that ballpoint pen?
  relations: {related: [bút]}
- headword: gọt bút chì
  frequency_level: 4
  senses:
    - sense_key: sharpen_pencil
      pos: phrase
      definitions:
        vi: Cắt bớt vỏ gỗ để đầu bút chì nhọn ra.
        zh: 削去木皮，使铅笔头变尖。
        en: To shave the wood from a pencil to give it a point.
      equivalents: {zh: [削铅笔], en: [sharpen a pencil]}
      examples:
        - vi: Họa sĩ thường gọt bút chì bằng dao.
          zh: 画家常用小刀削铅笔。
          en: Artists often sharpen their pencils with a knife.
    - sense_key: pencil_sharpener
      pos: phrase
      definitions:
        vi: Dụng cụ nhỏ có lưỡi dao để làm nhọn bút chì.
        zh: 带刀片、用来把铅笔削尖的小文具。
        en: A small tool with a blade for putting a point on pencils.
      equivalents: {zh: [卷笔刀], en: [pencil sharpener]}
      examples:
        - vi: Cái gọt bút chì hình con gấu này là của ai?
          zh: 这个小熊卷笔刀是谁的？
          en: Whose is this bear-shaped pencil sharpener?
  relations: {related: [bút chì]}
- headword: giấy tờ
  frequency_level: 3
  senses:
    - sense_key: official_papers
      pos: phrase
      definitions:
        vi: Các loại giấy chứng nhận danh tính hoặc quyền lợi, nói chung.
        zh: 泛指证明身份或权利的文件。
        en: Documents that prove identity or rights.
      equivalents: {zh: [证件, 文件], en: [papers, documents]}
      examples:
        - vi: Mất tiền không sao, mất giấy tờ mới phiền.
          zh: 丢了钱不要紧，丢了证件才麻烦。
          en: Losing money is no big deal; losing your papers is the real trouble.
  relations: {related: [giấy, tờ]}
- headword: sách vở
  frequency_level: 3
  senses:
    - sense_key: schoolbooks
      pos: phrase
      definitions:
        vi: Sách và vở dùng cho việc học, nói chung.
        zh: 学习用的书和本子的总称。
        en: The books and notebooks used for study.
      equivalents: {zh: [书本], en: [books, schoolbooks]}
      examples:
        - vi: Lớp tôi quyên góp sách vở cho các bạn vùng lũ.
          zh: 我们班给洪灾地区的同学捐了书本。
          en: Our class collected schoolbooks for children in the flooded areas.
  relations: {related: [sách, vở]}
- headword: lau bảng
  frequency_level: 4
  senses:
    - sense_key: erase_board
      pos: phrase
      definitions:
        vi: Xóa sạch chữ đã viết trên bảng.
        zh: 把黑板上写的字擦掉。
        en: To wipe the writing off a classroom board.
      equivalents: {zh: [擦黑板], en: [erase the board]}
      examples:
        - vi: Khoan lau bảng, tớ chưa chép xong!
          zh: 先别擦黑板，我还没抄完！
          en: Don't erase the board yet; I haven't finished copying!
  relations: {related: [bảng]}
- headword: cặp sách
  frequency_level: 4
  senses:
    - sense_key: schoolbag
      pos: phrase
      definitions:
        vi: Cái cặp học sinh mang đến trường.
        zh: 学生上学时背的包。
        en: The bag a pupil carries to school.
      equivalents: {zh: [书包], en: [schoolbag]}
      examples:
        - vi: Bé thích cái cặp sách mới đến mức ôm đi ngủ.
          zh: 孩子太喜欢新书包了，睡觉都抱着。
          en: She loves her new schoolbag so much that she takes it to bed.
  relations: {related: [cặp, sách]}
- headword: môn toán
  frequency_level: 3
  senses:
    - sense_key: math_subject
      pos: phrase
      definitions:
        vi: Toán, với tư cách là một môn học ở trường.
        zh: 作为学校科目的数学。
        en: Mathematics as a school subject.
      equivalents: {zh: [数学, 数学课], en: [math]}
      examples:
        - vi: Nhờ cô Lan mà tôi hết ghét môn toán.
          zh: 多亏兰老师，我不再讨厌数学了。
          en: Thanks to Ms. Lan, I stopped hating math.
  relations: {related: [môn, toán]}
- headword: di tích lịch sử
  frequency_level: 4
  senses:
    - sense_key: historic_site
      pos: phrase
      definitions:
        vi: Công trình hoặc địa điểm xưa còn lại, gắn với những việc quan trọng.
        zh: 与重要往事有关、保留至今的建筑或地点。
        en: A surviving building or place linked to important past events.
      equivalents: {zh: [历史遗迹, 古迹], en: [historic site]}
      examples:
        - vi: Ngôi đình này đã được công nhận là di tích lịch sử.
          zh: 这座村亭已被认定为历史遗迹。
          en: This communal house has been recognized as a historic site.
  relations: {related: [lịch sử]}
- headword: sốc văn hóa
  frequency_level: 4
  senses:
    - sense_key: culture_shock
      pos: phrase
      definitions:
        vi: Cảm giác bối rối khi mới sống ở nơi có phong tục rất khác.
        zh: 初到风俗很不同的地方时产生的不适应感。
        en: The confusion felt on first living among very different customs.
      equivalents: {zh: [文化冲击], en: [culture shock]}
      examples:
        - vi: Hồi mới sang Đức, chị có bị sốc văn hóa không?
          zh: 刚到德国时，你感受到文化冲击了吗？
          en: Did you have culture shock when you first went to Germany?
  relations: {related: [văn hóa]}
- headword: nhà khoa học
  frequency_level: 3
  senses:
    - sense_key: scientist
      pos: phrase
      definitions:
        vi: Người chuyên làm công việc nghiên cứu.
        zh: 专门从事科学研究的人。
        en: Someone whose work is scientific research.
      equivalents: {zh: [科学家], en: [scientist]}
      examples:
        - vi: Các nhà khoa học vừa tìm ra một loài ếch mới.
          zh: 科学家们刚发现了一种新的青蛙。
          en: Scientists have just discovered a new species of frog.
  relations: {related: [nhà, khoa học]}
- headword: kiến thức cơ bản
  frequency_level: 4
  senses:
    - sense_key: basic_knowledge
      pos: phrase
      definitions:
        vi: Những điều đầu tiên và cần nhất phải biết về một lĩnh vực.
        zh: 某个领域最初步、最必要的知识。
        en: The first and most necessary things to know in a field.
      equivalents: {zh: [基础知识], en: [basic knowledge, basics]}
      examples:
        - vi: Khóa học cung cấp kiến thức cơ bản về sơ cứu.
          zh: 这门课讲授急救的基础知识。
          en: The course covers the basics of first aid.
  relations: {related: [kiến thức, cơ bản]}
- headword: lễ tốt nghiệp
  frequency_level: 4
  senses:
    - sense_key: graduation_ceremony
      pos: phrase
      definitions:
        vi: Buổi lễ trao bằng cho những người đã học xong.
        zh: 给完成学业的人颁发文凭的仪式。
        en: The event at which diplomas are awarded.
      equivalents: {zh: [毕业典礼], en: [graduation ceremony]}
      examples:
        - vi: Mẹ may áo dài mới để dự lễ tốt nghiệp của tôi.
          zh: 妈妈做了一件新奥黛来参加我的毕业典礼。
          en: Mom had a new ao dai made for my graduation ceremony.
  relations: {related: [tốt nghiệp]}
- headword: lời giải thích
  frequency_level: 4
  senses:
    - sense_key: explanation
      pos: phrase
      definitions:
        vi: Điều nói ra để làm rõ nguyên nhân hay ý nghĩa.
        zh: 用来说明原因或意思的话。
        en: Something said to make a cause or meaning clear.
      equivalents: {zh: [解释], en: [explanation]}
      examples:
        - vi: Họ hủy đơn hàng mà không có một lời giải thích.
          zh: 他们取消了订单，连一句解释都没有。
          en: They canceled the order without a word of explanation.
  relations: {related: [giải thích]}
- headword: trang bìa
  frequency_level: 4
  senses:
    - sense_key: cover_page
      pos: phrase
      definitions:
        vi: Trang ngoài cùng của sách, tạp chí hay tài liệu.
        zh: 书刊或文件最外面的一页。
        en: The outermost page of a book, magazine or document.
      equivalents: {zh: [封面], en: [cover]}
      examples:
        - vi: Ảnh làng tôi được lên trang bìa tạp chí du lịch.
          zh: 我们村的照片登上了旅游杂志的封面。
          en: A photo of my village made the cover of a travel magazine.
  relations: {related: [trang]}
- headword: đúng rồi
  frequency_level: 3
  senses:
    - sense_key: that_is_right
      pos: phrase
      definitions:
        vi: Lời xác nhận điều người khác vừa nói hay vừa làm.
        zh: 肯定对方刚说的话或刚做的事。
        en: Confirms what someone has just said or done.
      equivalents: {zh: [对, 没错], en: [that's right]}
      examples:
        - vi: Đúng rồi, chính là cái túi đó!
          zh: 没错，就是那个包！
          en: That's right, that's the very bag!
  relations: {related: [đúng, rồi]}
- headword: sai chính tả
  frequency_level: 4
  senses:
    - sense_key: misspelled
      pos: phrase
      definitions:
        vi: Viết không đúng chữ cái hoặc dấu của một từ.
        zh: 把词的字母或符号写错。
        en: Written with the wrong letters or marks.
      equivalents: {zh: [拼写错误], en: [misspelled]}
      examples:
        - vi: Biển hiệu treo lên rồi mới thấy sai chính tả.
          zh: 招牌挂上去以后才发现有拼写错误。
          en: Only after the sign went up did they notice it was misspelled.
  relations: {related: [sai]}
- headword: khó nói
  frequency_level: 3
  senses:
    - sense_key: hard_to_say
      pos: phrase
      definitions:
        vi: Không dễ khẳng định, hoặc ngại nói ra.
        zh: 不容易断定，或不便说出口。
        en: Not easy to be sure of, or awkward to bring up.
      equivalents: {zh: [难说, 不好说], en: [hard to say]}
      examples:
        - vi: Đội nào thắng thì còn khó nói lắm.
          zh: 哪个队会赢还很难说。
          en: It's still hard to say which team will win.
  relations: {related: [khó, nói]}
- headword: khó tính
  frequency_level: 3
  senses:
    - sense_key: hard_to_please
      pos: phrase
      definitions:
        vi: Hay đòi hỏi, ít khi vừa ý.
        zh: 要求多，很少满意。
        en: Demanding by nature and rarely satisfied.
      equivalents: {zh: [挑剔, 难伺候], en: [hard to please, fussy]}
      examples:
        - vi: Đến vị khách khó tính nhất cũng phải khen.
          zh: 连最挑剔的客人都不得不夸。
          en: Even the fussiest customer had to praise it.
  relations: {related: [khó, tính]}
- headword: dễ nhớ
  frequency_level: 4
  senses:
    - sense_key: easy_to_remember
      pos: phrase
      definitions:
        vi: Không cần cố gắng cũng giữ được trong đầu.
        zh: 不费力就能记住。
        en: Staying in the mind without effort.
      equivalents: {zh: [好记], en: [easy to remember]}
      examples:
        - vi: Tên cửa hàng nên ngắn và dễ nhớ.
          zh: 店名应该又短又好记。
          en: A shop's name should be short and easy to remember.
  relations: {related: [dễ, nhớ]}
- headword: dễ chịu
  frequency_level: 3
  senses:
    - sense_key: pleasant
      pos: phrase
      definitions:
        vi: Làm cho người ta thấy thoải mái, nhẹ nhõm.
        zh: 让人感到舒适、轻松。
        en: Making you feel comfortable and at ease.
      equivalents: {zh: [舒服, 宜人], en: [pleasant, comfortable]}
      examples:
        - vi: Ngâm chân nước ấm thật là dễ chịu.
          zh: 用温水泡脚真舒服。
          en: Soaking your feet in warm water is so pleasant.
  relations: {related: [dễ, khó chịu]}
- headword: tiểu học
  frequency_level: 3
  senses:
    - sense_key: elementary_school
      pos: noun
      definitions:
        vi: Bậc học đầu tiên của phổ thông, ở Việt Nam gồm lớp một đến lớp năm.
        zh: 基础教育的第一阶段，在越南是一到五年级。
        en: The first stage of schooling, grades one to five in Vietnam.
      equivalents: {zh: [小学], en: [elementary school, primary school]}
      examples:
        - vi: Hai đứa tôi chơi với nhau từ hồi tiểu học.
          zh: 我们俩从小学起就是好朋友。
          en: The two of us have been friends since elementary school.
  relations:
    collocation: [học sinh tiểu học]
    related: [trung học, trường]
- headword: trung học
  frequency_level: 3
  senses:
    - sense_key: secondary_school
      pos: noun
      definitions:
        vi: Bậc học sau tiểu học và trước đại học, từ lớp sáu đến lớp mười hai.
        zh: 小学之后、大学之前的阶段，从六年级到十二年级。
        en: The stage between elementary school and college, grades six to twelve.
      equivalents: {zh: [中学], en: [secondary school, high school]}
      examples:
        - vi: Bố tôi dạy toán ở một trường trung học gần nhà.
          zh: 我爸爸在家附近的一所中学教数学。
          en: My father teaches math at a secondary school near our house.
  relations:
    collocation: [trung học phổ thông]
    related: [tiểu học, đại học]
- headword: ký túc xá
  frequency_level: 3
  senses:
    - sense_key: dormitory
      pos: noun
      definitions:
        vi: Khu nhà của trường cho sinh viên ở chung.
        zh: 学校里供学生合住的楼。
        en: A school's building where students share rooms.
      equivalents: {zh: [宿舍], en: [dormitory, dorm]}
      examples:
        - vi: Về nhanh lên, mười một giờ là ký túc xá đóng cổng.
          zh: 快回去吧，宿舍十一点就关门了。
          en: Hurry back. The dorm locks its gate at eleven.
  relations:
    collocation: [ở ký túc xá]
    related: [sinh viên, đại học]
- headword: tiết
  frequency_level: 3
  senses:
    - sense_key: class_period
      pos: noun
      definitions:
        vi: Khoảng thời gian của một giờ học, thường là bốn mươi lăm phút.
        zh: 一堂课的时间，一般是四十五分钟。
        en: The length of one lesson, usually forty-five minutes.
      equivalents: {zh: [节, 课时], en: [period, class]}
      examples:
        - vi: Sáng nay lớp em có hai tiết toán liền.
          zh: 今天上午我们班连着上两节数学课。
          en: We have two periods of math in a row this morning.
    - sense_key: secrete
      pos: verb
      definitions:
        vi: Nói về cơ thể hoặc cây cối, tạo ra và đưa chất lỏng ra ngoài.
        zh: 身体或植物产生并排出液体。
        en: To make and release a liquid, as a body or a plant does.
      equivalents: {zh: [分泌], en: [secrete, produce]}
      examples:
        - vi: Trời nóng là da mặt tôi tiết nhiều dầu hơn.
          zh: 天一热，我脸上分泌的油脂就更多了。
          en: My face produces more oil in hot weather.
    - sense_key: animal_blood
      pos: noun
      definitions:
        vi: Máu của gà, vịt, lợn dùng làm thức ăn.
        zh: 用来做菜的鸡、鸭、猪的血。
        en: The blood of poultry or pigs used as food.
      equivalents: {zh: [血], en: [blood]}
      examples:
        - vi: Cho cháu một bát bún bò, đừng cho tiết nhé.
          zh: 给我来一碗牛肉米线，不要放猪血。
          en: One bowl of beef noodle soup, please, without the blood cubes.
  relations:
    collocation: [tiết học]
    related: [môn, giờ]
- headword: dấu
  frequency_level: 3
  senses:
    - sense_key: written_mark
      pos: noun
      definitions:
        vi: Ký hiệu viết kèm chữ để chỉ thanh điệu, cách đọc hoặc chỗ ngắt câu.
        zh: 和字母写在一起，表示声调、读音或停顿的符号。
        en: A written sign that shows a tone, a sound or a break in a sentence.
      equivalents: {zh: [声调符号, 符号], en: [tone mark, accent, punctuation mark]}
      examples:
        - vi: Cậu nhắn tin không có dấu, tớ đọc mãi mới hiểu.
          zh: 你发的短信没有声调符号，我看了半天才懂。
          en: You texted without tone marks, and it took me ages to understand.
    - sense_key: trace
      pos: noun
      definitions:
        vi: Vết để lại hoặc được vạch ra để nhận biết.
        zh: 留下的痕迹，或为了辨认而做的记号。
        en: A trace left behind, or a sign made to identify something.
      equivalents: {zh: [痕迹, 记号], en: [mark, trace]}
      examples:
        - vi: Trên cát còn nguyên dấu chân của bọn trẻ.
          zh: 沙滩上还留着孩子们的脚印。
          en: The children's footprints are still there in the sand.
    - sense_key: seal
      pos: noun
      classifier: con
      definitions:
        vi: Hình in bằng mực lên giấy tờ để xác nhận, hoặc vật dùng để in hình đó.
        zh: 盖在文件上表示确认的印记，也指盖印的工具。
        en: An inked design that makes a paper official, or the tool that prints it.
      equivalents: {zh: [印章, 章], en: [stamp, seal]}
      examples:
        - vi: Giấy này phải có dấu của trường mới hợp lệ.
          zh: 这份证明要有学校的章才有效。
          en: This paper isn't valid without the school's stamp.
  relations:
    collocation: [dấu hỏi]
    related: [chữ, phát âm]
- headword: trung học phổ thông
  frequency_level: 4
  senses:
    - sense_key: high_school
      pos: phrase
      definitions:
        vi: Ba năm học từ lớp mười đến lớp mười hai, còn gọi là cấp ba.
        zh: 十年级到十二年级的三年。
        en: The three school years from tenth to twelfth grade.
      equivalents: {zh: [高中], en: [high school]}
      examples:
        - vi: Tốt nghiệp trung học phổ thông xong, anh ấy đi học nghề.
          zh: 高中毕业后，他去学了一门手艺。
          en: After finishing high school he went to learn a trade.
  relations:
    related: [trung học]
- headword: ở ký túc xá
  frequency_level: 4
  senses:
    - sense_key: live_in_dorm
      pos: phrase
      definitions:
        vi: Sống trong khu nhà dành cho sinh viên của trường.
        zh: 住在学校给学生安排的房间里。
        en: To live in a school's student housing.
      equivalents: {zh: [住宿舍], en: [live in a dorm]}
      examples:
        - vi: Năm đầu em ở ký túc xá cho đỡ tốn tiền.
          zh: 第一年我住宿舍，好省点儿钱。
          en: I'm living in the dorm my first year to save money.
  relations:
    related: [ở, ký túc xá]
- headword: tiết học
  frequency_level: 3
  senses:
    - sense_key: lesson
      pos: phrase
      definitions:
        vi: Một giờ dạy và học trên lớp.
        zh: 课堂上的一段教学时间。
        en: One session of teaching in a classroom.
      equivalents: {zh: [课, 一节课], en: [lesson, class]}
      examples:
        - vi: Tiết học vừa bắt đầu thì mất điện.
          zh: 刚开始上课就停电了。
          en: The lesson had just started when the power went out.
  relations:
    related: [tiết, học]
- headword: dấu hỏi
  frequency_level: 4
  senses:
    - sense_key: hook_tone_mark
      pos: phrase
      definitions:
        vi: Dấu hình móc nhỏ đặt trên nguyên âm, như trong chữ "phở".
        zh: 写在元音上方的小钩形声调符号。
        en: The small hook written above a vowel to mark the dipping tone.
      equivalents: {zh: [问声符号], en: [hook above]}
      examples:
        - vi: Chữ "nghỉ" trong "nghỉ ngơi" viết dấu hỏi hay dấu ngã?
          zh: 表示“休息”的那个字标问声还是跌声？
          en: Is the word for "rest" written with the hook or the tilde?
    - sense_key: question_mark
      pos: phrase
      definitions:
        vi: Dấu đặt ở cuối câu hỏi.
        zh: 写在问句末尾的标点。
        en: The sign written at the end of a question.
      equivalents: {zh: [问号], en: [question mark]}
      examples:
        - vi: Chỗ nào chưa hiểu thì em đánh dấu hỏi bên lề.
          zh: 哪里不懂，就在旁边打个问号。
          en: Put a question mark in the margin wherever you don't understand.
  relations:
    related: [dấu, hỏi]
- headword: học kỳ
  frequency_level: 3
  senses:
    - sense_key: semester
      pos: noun
      definitions:
        vi: Một phần của năm học, thường là một nửa; cũng viết là “học kì”.
        zh: 一个学年中的一段，通常是半个学年。
        en: One part of a school year, usually half of it.
      equivalents: {zh: [学期], en: [semester, term]}
      examples:
        - vi: Học kỳ vừa rồi điểm cao nên em được học bổng.
          zh: 上个学期成绩好，所以我拿到了奖学金。
          en: My grades were high last semester, so I got a scholarship.
  relations:
    collocation: [thi học kỳ]
    related: [học, trường, môn]
- headword: thi học kỳ
  frequency_level: 4
  senses:
    - sense_key: take_finals
      pos: phrase
      definitions:
        vi: Làm bài thi các môn vào cuối mỗi học kỳ.
        zh: 在学期结束时参加各科的考试。
        en: To take the tests that end a school term.
      equivalents: {zh: [期末考试], en: [take final exams]}
      examples:
        - vi: Tuần sau thi học kỳ rồi mà con vẫn ngồi chơi điện tử à?
          zh: 下周就期末考试了，你还在打游戏？
          en: Your finals are next week and you're still playing video games?
  relations:
    related: [thi, học kỳ]
