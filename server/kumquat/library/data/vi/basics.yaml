- headword: tôi
  frequency_level: 1
  senses:
    - sense_key: first_person
      pos: pronoun
      definitions:
        vi: Từ người nói dùng để chỉ mình, mang sắc thái trung tính hoặc trang trọng.
        zh: 说话人的自称，语气中性或较正式。
        en: The neutral or formal way for speakers to refer to themselves.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Tôi sống ở Hà Nội được hai năm rồi.
          zh: 我在河内住了两年了。
          en: I have lived in Hanoi for two years.
        - vi: Cho tôi một ly cà phê đen.
          zh: 给我一杯黑咖啡。
          en: I'll have a black coffee.
  relations:
    related: [bạn, anh, chị, em]
- headword: bạn
  frequency_level: 1
  senses:
    - sense_key: you
      pos: pronoun
      definitions:
        vi: Từ dùng để gọi người nghe trạc tuổi mình một cách lịch sự, thân thiện.
        zh: 对年龄相近的人礼貌而友好的称呼。
        en: A polite, friendly way to address someone of about your own age.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Bạn tên là gì?
          zh: 你叫什么名字？
          en: What is your name?
        - vi: Để mình xách giúp bạn nhé.
          zh: 我来帮你提吧。
          en: Let me carry that for you.
    - sense_key: friend
      pos: noun
      classifier: người
      definitions:
        vi: Người mình quen thân và quý mến, không phải họ hàng.
        zh: 彼此熟悉、有交情的人。
        en: A person outside your family whom you know well and like.
      equivalents: {zh: [朋友], en: [friend]}
      examples:
        - vi: Tối nay tôi đi ăn với mấy người bạn cũ.
          zh: 今晚我跟几个老朋友去吃饭。
          en: I'm eating out with some old friends tonight.
  relations:
    collocation: [bạn tốt, làm bạn, chào bạn]
    related: [tôi]
- headword: anh
  frequency_level: 1
  senses:
    - sense_key: you_older_male
      pos: pronoun
      definitions:
        vi: Từ gọi người nam hơn mình vài tuổi, hoặc gọi chồng, bạn trai.
        zh: 称呼比自己稍大的男性，也用来称呼丈夫或男朋友。
        en: Used to address a slightly older man, or a husband or boyfriend.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Anh uống trà hay cà phê ạ?
          zh: 您喝茶还是咖啡？
          en: Would you like tea or coffee?
        - vi: Mấy giờ anh tan làm?
          zh: 你几点下班？
          en: What time do you get off work?
    - sense_key: older_brother
      pos: noun
      classifier: người
      definitions:
        vi: Người con trai cùng cha mẹ và sinh trước mình.
        zh: 同父母而比自己年长的男子。
        en: A male sibling born before you.
      equivalents: {zh: [哥哥], en: [older brother]}
      examples:
        - vi: Anh tôi hơn tôi ba tuổi.
          zh: 我哥哥比我大三岁。
          en: My brother is three years older than me.
    - sense_key: self_older_male
      pos: pronoun
      definitions:
        vi: Từ người nam tự xưng với người ít tuổi hơn, hoặc với vợ, bạn gái.
        zh: 男性对比自己小的人或对妻子、女朋友的自称。
        en: Used by a man for himself when speaking to someone younger, or to his wife or girlfriend.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Em cứ ở đó, anh đến ngay.
          zh: 你就待在那儿，我马上到。
          en: Stay where you are, I'll be right there.
  relations:
    related: [chị, em]
- headword: chị
  frequency_level: 1
  senses:
    - sense_key: you_older_female
      pos: pronoun
      definitions:
        vi: Từ gọi người nữ hơn mình vài tuổi, hoặc gọi lịch sự một phụ nữ còn trẻ.
        zh: 称呼比自己稍大的女性，也是对年轻女性的礼貌称呼。
        en: Used to address a slightly older woman, or any youngish woman politely.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Chị có cần túi không ạ?
          zh: 您需要袋子吗？
          en: Do you need a bag?
        - vi: Em gửi tài liệu cho chị rồi đấy.
          zh: 我已经把资料发给你了。
          en: I've sent you the documents.
    - sense_key: older_sister
      pos: noun
      classifier: người
      definitions:
        vi: Người con gái cùng cha mẹ và sinh trước mình.
        zh: 同父母而比自己年长的女子。
        en: A female sibling born before you.
      equivalents: {zh: [姐姐], en: [older sister]}
      examples:
        - vi: Chị tôi vừa sinh con đầu lòng.
          zh: 我姐姐刚生了第一个孩子。
          en: My older sister has just had her first baby.
    - sense_key: self_older_female
      pos: pronoun
      definitions:
        vi: Từ người nữ tự xưng với người kém mình vài tuổi.
        zh: 女性对比自己稍小的人的自称。
        en: Used by a woman for herself when speaking to someone a little younger.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Chỗ nào chưa hiểu thì em cứ hỏi chị.
          zh: 哪里不懂，你尽管问我。
          en: Just ask me if there's anything you don't understand.
  relations:
    related: [anh, em]
- headword: em
  frequency_level: 1
  senses:
    - sense_key: you_younger
      pos: pronoun
      definitions:
        vi: Từ gọi người kém mình vài tuổi, học trò, hoặc vợ, bạn gái.
        zh: 称呼比自己稍小的人、学生，或妻子、女朋友。
        en: Used to address someone a little younger, a pupil, or a wife or girlfriend.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Em học lớp mấy rồi?
          zh: 你上几年级了？
          en: What grade are you in now?
        - vi: Anh nhớ em lắm.
          zh: 我很想你。
          en: I miss you so much.
    - sense_key: self_younger
      pos: pronoun
      definitions:
        vi: Từ tự xưng với người hơn mình vài tuổi, thầy cô, hoặc chồng, bạn trai.
        zh: 对比自己稍大的人、老师，或丈夫、男朋友的自称。
        en: Used for yourself when speaking to someone a little older, a teacher, or a husband or boyfriend.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Thưa cô, em quên mang vở ạ.
          zh: 老师，我忘带本子了。
          en: I forgot my notebook, ma'am.
    - sense_key: younger_sibling
      pos: noun
      classifier: đứa
      definitions:
        vi: Người cùng cha mẹ và sinh sau mình.
        zh: 同父母而比自己年纪小的人。
        en: A brother or sister born after you.
      equivalents: {zh: [弟弟, 妹妹], en: [younger brother, younger sister]}
      examples:
        - vi: Lan phải ở nhà trông hai đứa em.
          zh: 阿兰得在家照看弟弟和妹妹。
          en: Lan has to stay home and look after her two younger siblings.
  relations:
    related: [anh, chị]
- headword: là
  frequency_level: 1
  senses:
    - sense_key: be
      pos: verb
      definitions:
        vi: Từ nối chủ ngữ với danh từ cho biết đó là ai hay cái gì.
        zh: 连接主语和名词，说明身份或类别。
        en: Links a subject to a noun that says who or what it is.
      equivalents: {zh: [是], en: [be]}
      examples:
        - vi: Mẹ tôi là y tá ở bệnh viện tỉnh.
          zh: 我妈妈是省医院的护士。
          en: My mother is a nurse at the provincial hospital.
        - vi: Ai là chủ chiếc xe này?
          zh: 谁是这辆车的车主？
          en: Who is the owner of this bike?
    - sense_key: that
      pos: conjunction
      definitions:
        vi: Từ đứng sau động từ nói, nghĩ để dẫn ra nội dung.
        zh: 用在表示说或想的动词后，引出内容。
        en: Introduces what is said or thought.
      equivalents: {zh: [], en: [that]}
      examples:
        - vi: Tôi nghĩ là trời sắp mưa.
          zh: 我觉得快下雨了。
          en: I think that it's about to rain.
    - sense_key: then
      pos: conjunction
      definitions:
        vi: Từ cho biết việc sau xảy ra ngay khi có việc trước.
        zh: 表示后一件事紧跟着前一件事发生。
        en: Shows that one thing follows as soon as another happens.
      equivalents: {zh: [就], en: [then]}
      examples:
        - vi: Cứ lên xe là nó ngủ.
          zh: 他一上车就睡觉。
          en: He falls asleep as soon as he gets in the car.
    - sense_key: iron
      pos: verb
      definitions:
        vi: (Miền Bắc) Làm phẳng quần áo bằng dụng cụ nóng.
        zh: （北方）用熨斗把衣服烫平。
        en: (Northern) To smooth clothes with heat.
      equivalents: {zh: [熨], en: [iron]}
      examples:
        - vi: Anh là giúp em cái áo sơ mi với.
          zh: 帮我熨一下衬衫吧。
          en: Could you iron my shirt for me?
  relations:
    collocation: [tức là, hay là, rất là]
    related: [có]
- headword: có
  frequency_level: 1
  senses:
    - sense_key: have
      pos: verb
      definitions:
        vi: Sở hữu hoặc đang mang theo một thứ gì.
        zh: 拥有或带着某样东西。
        en: To own something or be provided with it.
      equivalents: {zh: [有], en: [have]}
      examples:
        - vi: Vợ chồng tôi có hai con gái.
          zh: 我们夫妻俩有两个女儿。
          en: My wife and I have two daughters.
        - vi: Ai có bút cho mình mượn với?
          zh: 谁有笔借我用一下？
          en: Does anyone have a pen I can borrow?
    - sense_key: exist
      pos: verb
      definitions:
        vi: Tồn tại ở một nơi hay một lúc nào đó.
        zh: 存在于某处或某时。
        en: To exist in some place or at some time.
      equivalents: {zh: [有], en: [there is, there are]}
      examples:
        - vi: Đầu ngõ có một hiệu thuốc.
          zh: 巷口有一家药店。
          en: There is a pharmacy at the top of the lane.
    - sense_key: question_marker
      pos: particle
      definitions:
        vi: Từ đi cùng “không” ở cuối câu để tạo câu hỏi.
        zh: 与句末的“không”搭配，构成是非问句。
        en: Pairs with a final “không” to make a yes-or-no question.
      equivalents: {zh: [是否], en: [do]}
      examples:
        - vi: Món này có cay không?
          zh: 这道菜辣不辣？
          en: Is this dish spicy?
    - sense_key: affirmative_reply
      pos: interjection
      definitions:
        vi: Lời đáp khẳng định cho câu hỏi kết thúc bằng “không”.
        zh: 对是非问句的肯定回答。
        en: The positive answer to a question that ends in “không”.
      equivalents: {zh: [是, 对], en: [yes]}
      examples:
        - vi: Có, tôi vẫn nhớ anh chứ!
          zh: 是啊，我当然还记得你！
          en: Yes, of course I remember you!
    - sense_key: only
      pos: particle
      definitions:
        vi: Từ đứng trước số lượng để nhấn mạnh rằng như thế là ít.
        zh: 用在数量前，强调数量少。
        en: Goes before an amount to stress how small it is.
      equivalents: {zh: [才, 只], en: [only, just]}
      examples:
        - vi: Đêm qua tôi ngủ có ba tiếng.
          zh: 昨晚我才睡了三个小时。
          en: I slept only three hours last night.
  relations:
    collocation: [không có, có mặt, có ích]
    antonym: [không]
- headword: không
  frequency_level: 1
  senses:
    - sense_key: not
      pos: adverb
      definitions:
        vi: Từ đặt trước động từ, tính từ để phủ định, hoặc dùng riêng để từ chối.
        zh: 用在动词、形容词前表示否定，也可单独回答。
        en: Makes a verb or adjective negative, or stands alone as a negative answer.
      equivalents: {zh: [不, 没], en: [not, no]}
      examples:
        - vi: Tôi không ăn được hải sản.
          zh: 我不能吃海鲜。
          en: I can't eat seafood.
        - vi: Không, chỗ đó không xa đâu.
          zh: 不，那儿并不远。
          en: No, it's not far at all.
    - sense_key: question_particle
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để hỏi điều gì đúng hay sai.
        zh: 用在句末，表示疑问。
        en: Ends a sentence to turn it into a yes-or-no question.
      equivalents: {zh: [吗], en: []}
      examples:
        - vi: Dạo này bác khỏe không?
          zh: 您最近身体好吗？
          en: Have you been well lately?
    - sense_key: zero
      pos: numeral
      definitions:
        vi: Số 0, đứng trước số một.
        zh: 数字0，比一小一。
        en: The number 0.
      equivalents: {zh: [零], en: [zero]}
      examples:
        - vi: Đêm qua Sa Pa xuống dưới không độ.
          zh: 昨晚沙坝的气温降到了零度以下。
          en: It fell below zero in Sa Pa last night.
    - sense_key: empty
      pos: adjective
      definitions:
        vi: Trống, hoặc chẳng có gì kèm theo.
        zh: 里面没有东西，或不附带别的。
        en: With nothing inside or nothing added.
      equivalents: {zh: [空], en: [empty, plain]}
      examples:
        - vi: Đến chơi mà đi tay không thì ngại quá.
          zh: 空着手去做客太不好意思了。
          en: I'd feel awkward turning up empty-handed.
  relations:
    collocation: [không có]
    antonym: [có]
- headword: rất
  frequency_level: 1
  senses:
    - sense_key: very
      pos: adverb
      definitions:
        vi: Từ đặt trước tính từ hoặc động từ chỉ cảm xúc để nói mức độ cao.
        zh: 用在形容词或心理动词前，表示程度高。
        en: Goes before an adjective or a verb of feeling to show a high degree.
      equivalents: {zh: [很, 非常], en: [very]}
      examples:
        - vi: Rất vui được gặp chị.
          zh: 很高兴见到你。
          en: I'm very glad to meet you.
        - vi: Bọn trẻ rất thích tắm biển.
          zh: 孩子们非常喜欢在海里玩水。
          en: The kids really like swimming in the sea.
  relations:
    collocation: [rất là]
    related: [nhiều]
- headword: tốt
  frequency_level: 1
  senses:
    - sense_key: good
      pos: adjective
      definitions:
        vi: Có chất lượng cao hoặc đem lại lợi ích.
        zh: 质量高或有益处。
        en: Of high quality, or bringing benefit.
      equivalents: {zh: [好], en: [good]}
      examples:
        - vi: Đôi giày này tốt thật, đi ba năm chưa hỏng.
          zh: 这双鞋真好，穿了三年还没坏。
          en: These shoes are really good; they've lasted three years.
        - vi: Ngủ sớm tốt cho sức khỏe.
          zh: 早睡对身体好。
          en: Going to bed early is good for your health.
    - sense_key: kind
      pos: adjective
      definitions:
        vi: Hay quan tâm, giúp đỡ người khác.
        zh: 待人友善，乐于助人。
        en: Caring and helpful toward others.
      equivalents: {zh: [好, 善良], en: [kind, nice]}
      examples:
        - vi: Bà chủ nhà rất tốt với chúng tôi.
          zh: 房东太太对我们很好。
          en: The landlady is very kind to us.
    - sense_key: well
      pos: adverb
      definitions:
        vi: Một cách đạt yêu cầu, có kết quả cao.
        zh: 做得令人满意。
        en: In a successful or satisfying way.
      equivalents: {zh: [好], en: [well]}
      examples:
        - vi: Cái quạt cũ vẫn chạy tốt.
          zh: 那台旧电扇还转得好好的。
          en: The old fan still works well.
  relations:
    collocation: [người tốt, bạn tốt, tốt bụng]
    antonym: [xấu]
- headword: xấu
  frequency_level: 2
  senses:
    - sense_key: ugly
      pos: adjective
      definitions:
        vi: Có vẻ ngoài khó coi, không ưa nhìn.
        zh: 外表不好看。
        en: Unpleasant to look at.
      equivalents: {zh: [丑, 难看], en: [ugly]}
      examples:
        - vi: Ảnh này xấu quá, chụp lại đi.
          zh: 这张照片太难看了，重拍吧。
          en: This photo is so ugly; take it again.
    - sense_key: bad
      pos: adjective
      definitions:
        vi: Có hại, đáng chê hoặc không thuận lợi.
        zh: 有害的、不道德的或不利的。
        en: Harmful, wrong or unfavorable.
      equivalents: {zh: [坏, 差], en: [bad]}
      examples:
        - vi: Chuyến bay bị hoãn vì thời tiết xấu.
          zh: 航班因天气不好延误了。
          en: The flight was delayed by bad weather.
  relations:
    collocation: [nói xấu]
    antonym: [tốt]
- headword: lớn
  frequency_level: 1
  senses:
    - sense_key: big
      pos: adjective
      definitions:
        vi: Có kích thước, số lượng hoặc mức độ hơn bình thường.
        zh: 体积、数量或程度超过一般。
        en: Above the usual size, amount or degree.
      equivalents: {zh: [大], en: [big, large]}
      examples:
        - vi: Sống ở thành phố lớn tốn kém lắm.
          zh: 在大城市生活开销很大。
          en: Living in a big city costs a lot.
        - vi: Có cỡ nào lớn hơn không em?
          zh: 有再大一点儿的尺码吗？
          en: Do you have a larger size?
    - sense_key: grow
      pos: verb
      definitions:
        vi: Phát triển dần về cơ thể và tuổi tác.
        zh: 身体和年龄逐渐增长。
        en: To get bigger and older.
      equivalents: {zh: [长大], en: [grow, grow up]}
      examples:
        - vi: Thằng bé lớn nhanh quá!
          zh: 这孩子长得真快！
          en: The boy is growing so fast!
    - sense_key: loud
      pos: adjective
      definitions:
        vi: Có âm thanh mạnh, nghe rõ từ xa.
        zh: 声音响，远处也听得见。
        en: Making a lot of sound.
      equivalents: {zh: [大声], en: [loud]}
      examples:
        - vi: Khuya rồi, đừng mở nhạc lớn như vậy.
          zh: 夜深了，音乐别开那么大声。
          en: It's late; don't play the music so loud.
  relations:
    collocation: [đường lớn, lớn lên, lớn tuổi]
    antonym: [nhỏ]
- headword: nhỏ
  frequency_level: 1
  senses:
    - sense_key: small
      pos: adjective
      definitions:
        vi: Có kích thước, số lượng hoặc mức độ dưới mức bình thường.
        zh: 体积、数量或程度不及一般。
        en: Below the usual size, amount or degree.
      equivalents: {zh: [小], en: [small, little]}
      examples:
        - vi: Căn phòng hơi nhỏ nhưng sáng sủa.
          zh: 房间有点儿小，不过很亮堂。
          en: The room is a bit small but bright.
        - vi: Mình có món quà nhỏ tặng bạn.
          zh: 我有个小礼物送给你。
          en: I have a little present for you.
    - sense_key: young
      pos: adjective
      definitions:
        vi: Còn ít tuổi, chưa trưởng thành.
        zh: 年纪不大，还没成年。
        en: Still a child.
      equivalents: {zh: [小, 年幼], en: [young]}
      examples:
        - vi: Con còn nhỏ, chưa uống cà phê được.
          zh: 你还小，不能喝咖啡。
          en: You're too young to drink coffee.
    - sense_key: quiet
      pos: adjective
      definitions:
        vi: Có âm thanh yếu, khó nghe thấy.
        zh: 声音低，不容易听见。
        en: Making little sound.
      equivalents: {zh: [小声], en: [quiet, soft]}
      examples:
        - vi: Tiếng ti vi nhỏ quá, bà không nghe rõ.
          zh: 电视声音太小了，奶奶听不清。
          en: The TV is too quiet for Grandma to hear.
    - sense_key: drip
      pos: verb
      definitions:
        vi: Rơi hoặc cho rơi xuống từng giọt.
        zh: 液体一点一点落下，或使其落下。
        en: To fall or let fall in drops.
      equivalents: {zh: [滴], en: [drip]}
      examples:
        - vi: Nhớ nhỏ hai giọt vào mỗi mắt nhé.
          zh: 记得每只眼睛滴两滴。
          en: Remember to put two drops in each eye.
  relations:
    collocation: [nói nhỏ, hồi nhỏ, nhỏ xíu]
    antonym: [lớn]
- headword: nhiều
  frequency_level: 1
  senses:
    - sense_key: many
      pos: adjective
      definitions:
        vi: Có số lượng lớn.
        zh: 数量大。
        en: Large in number or amount.
      equivalents: {zh: [多, 很多], en: [many, much]}
      examples:
        - vi: Phố này có nhiều quán ăn ngon.
          zh: 这条街上有很多好吃的馆子。
          en: This street has many good places to eat.
        - vi: Tuần này nhiều việc quá!
          zh: 这周事情太多了！
          en: There's so much to do this week!
    - sense_key: a_lot
      pos: adverb
      definitions:
        vi: Ở mức độ cao hoặc một cách thường xuyên.
        zh: 程度深或次数多。
        en: To a great degree, or often.
      equivalents: {zh: [多], en: [a lot, much]}
      examples:
        - vi: Uống thuốc xong tôi đỡ hơn nhiều.
          zh: 吃了药我好多了。
          en: I felt a lot better after taking the medicine.
  relations:
    collocation: [nhiều tiền, nói nhiều, cảm ơn nhiều]
    antonym: [ít]
- headword: ít
  frequency_level: 1
  senses:
    - sense_key: few
      pos: adjective
      definitions:
        vi: Có số lượng nhỏ.
        zh: 数量小。
        en: Small in number or amount.
      equivalents: {zh: [少], en: [few, little]}
      examples:
        - vi: Trời mưa nên quán ít khách.
          zh: 下雨了，所以店里客人少。
          en: It's raining, so the café has few customers.
        - vi: Sao con ăn ít thế?
          zh: 你怎么吃得这么少？
          en: Why are you eating so little?
    - sense_key: a_little
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để chỉ một lượng nhỏ, không xác định.
        zh: 用在名词前，表示不确定的少量。
        en: Goes before a noun to mean a small, unspecified amount.
      equivalents: {zh: [一点儿, 一些], en: [a little, some]}
      examples:
        - vi: Mẹ gửi cho con ít bánh quê đấy.
          zh: 妈妈给你寄了一些老家的点心。
          en: I've sent you some cakes from home, dear.
    - sense_key: seldom
      pos: adverb
      definitions:
        vi: Không thường xuyên làm việc gì.
        zh: 不经常做某事。
        en: Not often.
      equivalents: {zh: [很少], en: [seldom, rarely]}
      examples:
        - vi: Từ khi ra trường, chúng tôi ít gặp nhau.
          zh: 毕业以后我们很少见面。
          en: We have rarely met since graduation.
  relations:
    collocation: [ít nói, ít nhất, ít đường]
    antonym: [nhiều]
- headword: ăn
  frequency_level: 1
  senses:
    - sense_key: eat
      pos: verb
      definitions:
        vi: Cho thức ăn vào miệng, nhai rồi nuốt.
        zh: 把食物放进嘴里嚼碎咽下。
        en: To put food in your mouth, chew it and swallow it.
      equivalents: {zh: [吃], en: [eat]}
      examples:
        - vi: Trưa nay mình ăn bún chả nhé?
          zh: 今天中午咱们吃烤肉米线吧？
          en: Shall we eat bun cha for lunch today?
        - vi: Con mèo bỏ ăn hai hôm rồi.
          zh: 猫已经两天不吃东西了。
          en: The cat hasn't eaten for two days.
    - sense_key: celebrate
      pos: verb
      definitions:
        vi: Dự tiệc hoặc sum họp nhân một dịp lễ, dịp vui.
        zh: 在节日或喜庆场合聚餐庆祝。
        en: To mark a festival or happy event with a feast.
      equivalents: {zh: [过, 庆祝], en: [celebrate]}
      examples:
        - vi: Năm nay cả nhà ăn Tết ở quê ngoại.
          zh: 今年全家在外婆家过年。
          en: This year we're celebrating Tet in my mother's hometown.
    - sense_key: consume
      pos: verb
      definitions:
        vi: Tiêu tốn nhiên liệu khi hoạt động, nói về máy móc, xe cộ.
        zh: 机器、车辆运转时消耗燃料。
        en: Of a machine or vehicle, to use up fuel.
      equivalents: {zh: [耗], en: [consume, use]}
      examples:
        - vi: Chiếc xe cũ này ăn xăng lắm.
          zh: 这辆旧车很耗油。
          en: This old car uses a lot of gas.
    - sense_key: earn
      pos: verb
      definitions:
        vi: Nhận được một khoản tiền từ công việc hay việc buôn bán.
        zh: 从工作或买卖中得到收入。
        en: To receive money from a job or a deal.
      equivalents: {zh: [拿, 赚], en: [earn]}
      examples:
        - vi: Người môi giới ăn hai phần trăm hoa hồng.
          zh: 中介拿百分之二的佣金。
          en: The agent earns a two percent commission.
    - sense_key: capture
      pos: verb
      definitions:
        vi: Thắng hoặc lấy được quân của đối phương trong trò chơi.
        zh: 在棋牌游戏中获胜或除掉对方的棋子。
        en: To win, or take an opponent's piece, in a game.
      equivalents: {zh: [吃, 赢], en: [capture, win]}
      examples:
        - vi: Đi nước đó là tôi ăn con mã đấy.
          zh: 你走那一步，我可就吃你的马了。
          en: Make that move and I'll capture your knight.
    - sense_key: match
      pos: verb
      definitions:
        vi: Hợp hoặc khớp với một thứ khác.
        zh: 跟别的东西相配或吻合。
        en: To fit or go well with something else.
      equivalents: {zh: [搭配], en: [match]}
      examples:
        - vi: Màu rèm không ăn với màu tường.
          zh: 窗帘的颜色跟墙不搭。
          en: The curtains don't match the walls.
  relations:
    collocation: [ăn cơm, ăn sáng, bàn ăn, ăn uống]
    related: [uống, cơm]
- headword: uống
  frequency_level: 1
  senses:
    - sense_key: drink
      pos: verb
      definitions:
        vi: Đưa chất lỏng vào miệng rồi nuốt.
        zh: 把液体咽下去。
        en: To take liquid into your mouth and swallow it.
      equivalents: {zh: [喝], en: [drink]}
      examples:
        - vi: Ông tôi sáng nào cũng uống trà.
          zh: 我爷爷每天早上都喝茶。
          en: My grandfather drinks tea every morning.
        - vi: Đã uống bia thì đừng lái xe.
          zh: 喝了啤酒就别开车。
          en: Don't drive if you've been drinking beer.
    - sense_key: take_medicine
      pos: verb
      definitions:
        vi: Nuốt thuốc để chữa hoặc phòng bệnh.
        zh: 把药吞下去。
        en: To swallow medicine.
      equivalents: {zh: [吃, 服用], en: [take]}
      examples:
        - vi: Thuốc này uống sau bữa ăn.
          zh: 这种药饭后吃。
          en: Take this medicine after meals.
  relations:
    collocation: [uống nước, ăn uống, đồ uống]
    related: [ăn, nước]
- headword: cơm
  frequency_level: 1
  senses:
    - sense_key: cooked_rice
      pos: noun
      definitions:
        vi: Gạo đã nấu chín, món chính trong bữa ăn hằng ngày.
        zh: 煮熟的大米，是日常的主食。
        en: Rice that has been cooked, the staple of daily meals.
      equivalents: {zh: [米饭], en: [rice]}
      examples:
        - vi: Cho em thêm một bát cơm ạ.
          zh: 请再给我一碗米饭。
          en: Another bowl of rice, please.
        - vi: Cơm chín rồi, rút điện ra đi.
          zh: 米饭熟了，把插头拔了吧。
          en: The rice is done, so unplug the cooker.
    - sense_key: meal
      pos: noun
      classifier: bữa
      definitions:
        vi: Các món làm thành một bữa ăn chính.
        zh: 一顿正餐的饭菜。
        en: The food that makes up lunch or dinner.
      equivalents: {zh: [饭], en: [meal]}
      examples:
        - vi: Hôm nào tôi mời anh một bữa cơm nhé.
          zh: 改天我请你吃顿饭吧。
          en: Let me treat you to a meal sometime.
  relations:
    collocation: [ăn cơm, nấu cơm, cơm nhà]
    related: [ăn]
- headword: nước
  frequency_level: 1
  senses:
    - sense_key: water
      pos: noun
      definitions:
        vi: Chất lỏng trong suốt có ở sông, hồ, biển, dùng để uống và tắm rửa.
        zh: 江河湖海中透明的液体，可以饮用、洗东西。
        en: The clear liquid of rivers and rain, used for drinking and washing.
      equivalents: {zh: [水], en: [water]}
      examples:
        - vi: Nước sôi rồi, pha trà đi con.
          zh: 水开了，去泡茶吧。
          en: The water's boiling; go and make the tea.
        - vi: Cả khu bị mất nước từ sáng.
          zh: 整个小区从早上就停水了。
          en: The whole neighborhood has had no water since morning.
    - sense_key: country
      pos: noun
      definitions:
        vi: Vùng lãnh thổ có dân cư và chính quyền riêng.
        zh: 有自己的领土、人民和政府的地方。
        en: A land with its own people and government.
      equivalents: {zh: [国家], en: [country]}
      examples:
        - vi: Chị là người nước nào?
          zh: 你是哪国人？
          en: Which country are you from?
    - sense_key: drink
      pos: noun
      definitions:
        vi: Đồ để uống nói chung, như trà, cà phê hay sinh tố.
        zh: 泛指茶、咖啡、果昔等喝的东西。
        en: Anything to drink, such as tea, coffee or a smoothie.
      equivalents: {zh: [饮料], en: [drink]}
      examples:
        - vi: Anh chị dùng nước gì ạ?
          zh: 请问两位喝什么饮料？
          en: What drinks would you like?
    - sense_key: juice
      pos: noun
      definitions:
        vi: Chất lỏng ép hoặc nấu ra từ hoa quả, thức ăn.
        zh: 从水果或食物中榨出、煮出的液体。
        en: Liquid pressed or cooked out of fruit or other food.
      equivalents: {zh: [汁, 汤], en: [juice, broth]}
      examples:
        - vi: Mẹ vắt cho con cốc nước cam nhé.
          zh: 妈妈给你榨杯橙汁吧。
          en: I'll squeeze you a glass of orange juice, dear.
  relations:
    collocation: [uống nước, nước muối, về nước]
    related: [uống]
- headword: đường
  frequency_level: 1
  senses:
    - sense_key: road
      pos: noun
      classifier: con
      definitions:
        vi: Lối cho người và xe đi từ nơi này đến nơi khác.
        zh: 供人和车通行的地方。
        en: A way along which people and vehicles travel.
      equivalents: {zh: [路, 马路], en: [road, street, way]}
      examples:
        - vi: Con đường này dẫn thẳng ra biển.
          zh: 这条路一直通到海边。
          en: This road leads straight to the sea.
        - vi: Bác có biết đường ra ga không ạ?
          zh: 您知道去火车站的路吗？
          en: Do you know the way to the station?
    - sense_key: sugar
      pos: noun
      definitions:
        vi: Chất có vị ngọt, thường làm từ mía.
        zh: 有甜味的调味品，多用甘蔗制成。
        en: A sweet substance, usually made from cane.
      equivalents: {zh: [糖], en: [sugar]}
      examples:
        - vi: Nước chanh chua quá, thêm thìa đường đi.
          zh: 柠檬水太酸了，加勺糖吧。
          en: The limeade is too sour; add a spoonful of sugar.
    - sense_key: line
      pos: noun
      definitions:
        vi: Nét dài và mảnh trên một bề mặt.
        zh: 表面上细长的痕迹。
        en: A long, thin mark on a surface.
      equivalents: {zh: [线], en: [line]}
      examples:
        - vi: Các em dùng thước kẻ một đường thẳng.
          zh: 同学们，用尺子画一条直线。
          en: Use your rulers to draw a straight line.
  relations:
    collocation: [đường phố, đường lớn, ít đường]
    related: [đi, muối]
- headword: ngân hàng
  frequency_level: 2
  senses:
    - sense_key: bank
      pos: noun
      definitions:
        vi: Nơi nhận giữ tiền, chuyển tiền và cho vay.
        zh: 办理存款、转账和贷款的机构。
        en: A business that keeps, transfers and lends money.
      equivalents: {zh: [银行], en: [bank]}
      examples:
        - vi: Thứ Bảy ngân hàng có làm việc không?
          zh: 星期六银行营业吗？
          en: Is the bank open on Saturdays?
  relations:
    collocation: [tài khoản ngân hàng]
    related: [tiền, rút tiền]
- headword: tiền
  frequency_level: 1
  senses:
    - sense_key: money
      pos: noun
      definitions:
        vi: Thứ dùng để mua hàng và trả công, thường bằng giấy hoặc kim loại.
        zh: 用来买东西、付报酬的货币。
        en: The bills and coins used to pay for things.
      equivalents: {zh: [钱], en: [money]}
      examples:
        - vi: Tôi đang để dành tiền mua xe máy.
          zh: 我正在攒钱买摩托车。
          en: I'm saving money for a motorbike.
        - vi: Tất cả hết bao nhiêu tiền?
          zh: 一共多少钱？
          en: How much is it altogether?
    - sense_key: fee
      pos: noun
      definitions:
        vi: Khoản phải trả cho một dịch vụ hay một thứ đã dùng.
        zh: 为某项服务或消费支付的款项。
        en: The amount charged for a service or for something used.
      equivalents: {zh: [费, 费用], en: [fee, bill]}
      examples:
        - vi: Mùa hè tiền điện tăng gấp đôi.
          zh: 夏天电费翻了一倍。
          en: The electricity bill doubles in summer.
  relations:
    collocation: [rút tiền, nhiều tiền, tiền nhà, tiền thối]
    related: [ngân hàng, mua]
- headword: mua
  frequency_level: 1
  senses:
    - sense_key: buy
      pos: verb
      definitions:
        vi: Trả tiền để có được một thứ gì.
        zh: 用钱换东西。
        en: To get something by paying for it.
      equivalents: {zh: [买], en: [buy]}
      examples:
        - vi: Trên đường về nhớ mua trứng nhé.
          zh: 回来的路上记得买鸡蛋。
          en: Remember to buy eggs on your way home.
        - vi: Cái áo này cậu mua ở đâu thế?
          zh: 这件衣服你在哪儿买的？
          en: Where did you buy this shirt?
  relations:
    collocation: [mua bán, mua nhà, người mua]
    antonym: [bán]
    related: [tiền]
- headword: bán
  frequency_level: 1
  senses:
    - sense_key: sell
      pos: verb
      definitions:
        vi: Đưa hàng cho người khác để lấy tiền.
        zh: 用东西换钱。
        en: To give something in exchange for money.
      equivalents: {zh: [卖], en: [sell]}
      examples:
        - vi: Ở đây có bán áo mưa không?
          zh: 这儿卖雨衣吗？
          en: Do you sell raincoats here?
        - vi: Chú tôi bán xe để lấy vốn mở quán.
          zh: 我叔叔卖了车，筹钱开店。
          en: My uncle sold his car to raise money for a café.
  relations:
    collocation: [mua bán, người bán, bán chạy]
    antonym: [mua]
- headword: bàn
  frequency_level: 1
  senses:
    - sense_key: table
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có mặt phẳng và chân, để bày đồ, ăn uống hay làm việc.
        zh: 有平面和腿的家具，用来放东西、吃饭或工作。
        en: A piece of furniture with a flat top and legs, for eating or working at.
      equivalents: {zh: [桌子], en: [table, desk]}
      examples:
        - vi: Chìa khóa ở trên bàn kìa.
          zh: 钥匙就在桌子上呢。
          en: The keys are right there on the table.
        - vi: Còn bàn nào gần cửa sổ không em?
          zh: 还有靠窗的桌子吗？
          en: Is there a table left near the window?
    - sense_key: discuss
      pos: verb
      definitions:
        vi: Trao đổi ý kiến về một việc để cùng quyết định.
        zh: 就某件事交换意见。
        en: To talk something over in order to decide.
      equivalents: {zh: [商量, 讨论], en: [discuss]}
      examples:
        - vi: Việc này tôi phải bàn với vợ đã.
          zh: 这件事我得先跟妻子商量。
          en: I need to discuss this with my wife first.
    - sense_key: goal
      pos: noun
      definitions:
        vi: Lần đưa được bóng vào lưới đối phương.
        zh: 把球踢进对方球门的得分。
        en: A point scored by getting the ball into the net.
      equivalents: {zh: [进球], en: [goal]}
      examples:
        - vi: Cậu ấy ghi hai bàn trong hiệp một.
          zh: 他上半场进了两个球。
          en: He scored two goals in the first half.
  relations:
    collocation: [bàn ăn, bàn học, bàn ghế]
    related: [ghế]
- headword: ghế
  frequency_level: 2
  senses:
    - sense_key: chair
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng để ngồi, có chân và thường có lưng tựa.
        zh: 供人坐的家具，多有靠背。
        en: Something made for sitting on, often with a back.
      equivalents: {zh: [椅子, 座位], en: [chair, seat]}
      examples:
        - vi: Lấy thêm cái ghế cho bác ngồi đi con.
          zh: 再去搬把椅子给伯伯坐。
          en: Go and get another chair for your uncle.
  relations:
    collocation: [bàn ghế]
    related: [bàn]
- headword: đi
  frequency_level: 1
  senses:
    - sense_key: go
      pos: verb
      definitions:
        vi: Rời chỗ đang ở để đến nơi khác.
        zh: 离开所在的地方到别处。
        en: To leave where you are for somewhere else.
      equivalents: {zh: [去, 走], en: [go, leave]}
      examples:
        - vi: Chị đi đâu mà vội thế?
          zh: 你这么急着去哪儿？
          en: Where are you going in such a hurry?
        - vi: Tuần sau tôi đi Đà Nẵng.
          zh: 我下周去岘港。
          en: I'm going to Da Nang next week.
    - sense_key: travel_by
      pos: verb
      definitions:
        vi: Di chuyển bằng một phương tiện nào đó.
        zh: 使用某种交通工具出行。
        en: To travel by some means of transport.
      equivalents: {zh: [坐, 骑], en: [take, ride]}
      examples:
        - vi: Mưa thế này thì mình đi taxi thôi.
          zh: 雨这么大，咱们坐出租车吧。
          en: In this rain we'd better take a taxi.
    - sense_key: walk
      pos: verb
      definitions:
        vi: Di chuyển bằng từng bước chân.
        zh: 用脚一步一步移动。
        en: To move on foot, step by step.
      equivalents: {zh: [走, 走路], en: [walk]}
      examples:
        - vi: Bé mới mười tháng đã biết đi.
          zh: 宝宝才十个月就会走路了。
          en: The baby could walk at only ten months.
    - sense_key: urging
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để giục hoặc rủ ai làm gì.
        zh: 用在句末，表示催促或建议。
        en: Ends a sentence to urge or invite someone to act.
      equivalents: {zh: [吧], en: [go ahead]}
      examples:
        - vi: Ăn đi kẻo nguội!
          zh: 快吃吧，不然就凉了！
          en: Go ahead and eat before it gets cold!
    - sense_key: wear
      pos: verb
      definitions:
        vi: (Miền Bắc) Mang giày, dép hoặc tất vào chân.
        zh: （北方）把鞋袜套在脚上。
        en: (Northern) To have shoes or socks on your feet.
      equivalents: {zh: [穿], en: [wear, put on]}
      examples:
        - vi: Sàn lạnh lắm, con đi tất vào.
          zh: 地板很凉，把袜子穿上。
          en: The floor is cold, so put on your socks.
    - sense_key: away
      pos: adverb
      definitions:
        vi: Từ đứng sau động từ, tính từ để chỉ sự rời xa, mất hoặc giảm bớt.
        zh: 用在动词、形容词后，表示离开、消失或减少。
        en: Follows a verb or adjective to show removal, loss or decline.
      equivalents: {zh: [掉, 走], en: [away, off]}
      examples:
        - vi: Con chim bay đi mất rồi.
          zh: 鸟已经飞走了。
          en: The bird has flown away.
  relations:
    collocation: [đi học, đi làm, đi về]
    antonym: [về]
    related: [đến]
- headword: đến
  frequency_level: 1
  senses:
    - sense_key: arrive
      pos: verb
      definitions:
        vi: Có mặt ở một nơi sau khi di chuyển.
        zh: 从别处来到某个地方。
        en: To reach a place after traveling.
      equivalents: {zh: [到, 来], en: [arrive, come]}
      examples:
        - vi: Tàu đến Huế lúc sáu giờ sáng.
          zh: 火车早上六点到顺化。
          en: The train arrives in Hue at six in the morning.
        - vi: Chủ nhật đến nhà mình chơi nhé!
          zh: 星期天来我家玩吧！
          en: Come over to my place on Sunday!
    - sense_key: until
      pos: preposition
      definitions:
        vi: Từ chỉ điểm cuối về thời gian, nơi chốn hoặc số lượng.
        zh: 表示时间、地点或数量的终点。
        en: Marks the end point of a time, distance or range.
      equivalents: {zh: [到], en: [to, until]}
      examples:
        - vi: Quán mở đến nửa đêm.
          zh: 这家店一直开到半夜。
          en: The place is open until midnight.
    - sense_key: concerning
      pos: preposition
      definitions:
        vi: Từ dẫn ra đối tượng mà lời nói, ý nghĩ hay tác động hướng vào.
        zh: 引出言语、思想或影响所涉及的对象。
        en: Introduces what a thought, remark or effect is directed at.
      equivalents: {zh: [到, 对], en: [about, of]}
      examples:
        - vi: Anh phải nghĩ đến các con chứ.
          zh: 你得想想孩子们啊。
          en: You have to think of the children.
    - sense_key: as_much_as
      pos: particle
      definitions:
        vi: Từ đứng trước số lượng để nhấn mạnh rằng như thế là nhiều.
        zh: 用在数量前，强调数量多。
        en: Goes before an amount to stress how large it is.
      equivalents: {zh: [足足, 多达], en: [as much as, as many as]}
      examples:
        - vi: Đám cưới ấy có đến năm trăm khách.
          zh: 那场婚礼的客人多达五百位。
          en: There were as many as five hundred guests at that wedding.
  relations:
    collocation: [đến nơi, đến từ, nói đến]
    related: [đi, về]
- headword: về
  frequency_level: 1
  senses:
    - sense_key: return
      pos: verb
      definitions:
        vi: Trở lại nhà, quê hoặc nơi mình đã rời đi.
        zh: 回到家里、家乡或原来的地方。
        en: To go back home or to where you started.
      equivalents: {zh: [回, 回来, 回去], en: [return, go back, come back]}
      examples:
        - vi: Bao giờ bố về hả mẹ?
          zh: 妈妈，爸爸什么时候回来？
          en: When is Dad coming back, Mom?
        - vi: Mệt rồi, mình về khách sạn thôi.
          zh: 累了，咱们回酒店吧。
          en: I'm tired; let's go back to the hotel.
    - sense_key: about
      pos: preposition
      definitions:
        vi: Từ dẫn ra chủ đề được nói đến.
        zh: 引出所涉及的话题。
        en: Introduces the topic of something.
      equivalents: {zh: [关于], en: [about]}
      examples:
        - vi: Tôi đang tìm sách về lịch sử Việt Nam.
          zh: 我在找关于越南历史的书。
          en: I'm looking for books about Vietnamese history.
    - sense_key: toward
      pos: preposition
      definitions:
        vi: Từ chỉ hướng của chuyển động hoặc cái nhìn.
        zh: 表示移动或视线的方向。
        en: Shows the direction of a movement or a look.
      equivalents: {zh: [向, 往], en: [toward]}
      examples:
        - vi: Cơn bão đang di chuyển về phía bắc.
          zh: 台风正在向北移动。
          en: The storm is moving toward the north.
  relations:
    collocation: [về nhà, về nước, đi về]
    antonym: [đi]
    related: [đến]
- headword: xem
  frequency_level: 1
  senses:
    - sense_key: watch
      pos: verb
      definitions:
        vi: Nhìn một cách chú ý để biết hoặc để thưởng thức.
        zh: 用眼睛了解或欣赏。
        en: To look at something to learn about it or enjoy it.
      equivalents: {zh: [看], en: [watch, see, look]}
      examples:
        - vi: Bố tôi thức khuya xem bóng đá.
          zh: 我爸爸熬夜看足球。
          en: My dad stays up late to watch soccer.
        - vi: Cho tôi xem cái màu xanh kia.
          zh: 给我看看那个蓝色的。
          en: Let me see that blue one.
    - sense_key: try_and_see
      pos: particle
      definitions:
        vi: Từ đặt sau động từ để gợi ý làm thử cho biết kết quả.
        zh: 用在动词后，表示试一试。
        en: Follows a verb to suggest trying something to find out.
      equivalents: {zh: [看, 看看], en: [see, try]}
      examples:
        - vi: Anh nếm xem đã vừa chưa.
          zh: 你尝尝看咸淡合不合适。
          en: Taste it and see if the seasoning is right.
    - sense_key: regard
      pos: verb
      definitions:
        vi: Nghĩ về ai hay việc gì theo một cách nào đó.
        zh: 把人或事当作某种样子。
        en: To think of someone or something in a certain way.
      equivalents: {zh: [看作, 当作], en: [regard, consider]}
      examples:
        - vi: Bà ấy xem tôi như con trong nhà.
          zh: 她把我当作自家的孩子。
          en: She regards me as one of her own children.
  relations:
    collocation: [xem phim, xem lại, người xem]
    related: [nghe, đọc]
- headword: nghe
  frequency_level: 1
  senses:
    - sense_key: listen
      pos: verb
      definitions:
        vi: Nhận biết hoặc chú ý đến âm thanh bằng tai.
        zh: 用耳朵接收声音。
        en: To take in sound with your ears.
      equivalents: {zh: [听], en: [listen, hear]}
      examples:
        - vi: A lô, anh có nghe rõ không?
          zh: 喂，你听得清楚吗？
          en: Hello, can you hear me clearly?
        - vi: Bà vừa nhặt rau vừa nghe đài.
          zh: 奶奶一边择菜一边听广播。
          en: Grandma listens to the radio while trimming vegetables.
    - sense_key: heed
      pos: verb
      definitions:
        vi: Cho là đúng và làm theo lời người khác.
        zh: 接受别人的话并照着做。
        en: To accept what someone says and act on it.
      equivalents: {zh: [听, 听从], en: [obey, listen]}
      examples:
        - vi: Tôi khuyên mãi mà nó không nghe.
          zh: 我劝了半天，他就是不听。
          en: I kept advising him, but he wouldn't listen.
    - sense_key: sound
      pos: verb
      definitions:
        vi: Gây một ấn tượng nào đó khi được nói ra hoặc phát ra.
        zh: 让人听了有某种感觉。
        en: To give a certain impression when heard.
      equivalents: {zh: [听起来], en: [sound]}
      examples:
        - vi: Kế hoạch đó nghe hay đấy.
          zh: 那个计划听起来不错。
          en: That plan sounds good.
    - sense_key: answer_call
      pos: verb
      definitions:
        vi: Nhận một cuộc gọi điện thoại.
        zh: 接通打来的电话。
        en: To take a phone call.
      equivalents: {zh: [接, 接听], en: [answer, pick up]}
      examples:
        - vi: Số lạ gọi thì tôi không nghe đâu.
          zh: 陌生号码打来的电话我是不接的。
          en: I don't answer calls from unknown numbers.
  relations:
    collocation: [nghe nói, nghe lời, tai nghe]
    related: [nói, tai]
- headword: nói
  frequency_level: 1
  senses:
    - sense_key: say
      pos: verb
      definitions:
        vi: Dùng lời để diễn đạt ý của mình.
        zh: 用话表达意思。
        en: To express something aloud in words.
      equivalents: {zh: [说], en: [say, talk, tell]}
      examples:
        - vi: Chị nói chậm một chút được không?
          zh: 你能说慢一点儿吗？
          en: Could you talk a little more slowly?
        - vi: Bác sĩ nói tôi cần nghỉ vài hôm.
          zh: 医生说我需要休息几天。
          en: The doctor says I need a few days off.
    - sense_key: speak_language
      pos: verb
      definitions:
        vi: Dùng được một thứ tiếng hay một giọng khi trò chuyện.
        zh: 用某种语言或口音交谈。
        en: To use a particular language or accent.
      equivalents: {zh: [说, 讲], en: [speak]}
      examples:
        - vi: Cô hướng dẫn viên nói được ba thứ tiếng.
          zh: 那位导游会说三种语言。
          en: The tour guide speaks three languages.
  relations:
    collocation: [nói tiếng Việt, nói nhỏ, nói nhiều, nói đến]
    related: [nghe, viết]
- headword: đọc
  frequency_level: 1
  senses:
    - sense_key: read
      pos: verb
      definitions:
        vi: Nhìn chữ viết và hiểu nội dung.
        zh: 看文字并理解内容。
        en: To look at written words and understand them.
      equivalents: {zh: [读, 看], en: [read]}
      examples:
        - vi: Cậu đọc tin nhắn của tớ chưa?
          zh: 你看我的消息了吗？
          en: Have you read my message?
        - vi: Hãy đọc kỹ hợp đồng trước khi ký.
          zh: 签字前请仔细阅读合同。
          en: Read the contract carefully before you sign.
    - sense_key: say_aloud
      pos: verb
      definitions:
        vi: Phát ra thành tiếng các chữ hay con số.
        zh: 把文字或数字念出声来。
        en: To say written words or numbers aloud.
      equivalents: {zh: [念, 读], en: [pronounce, read out]}
      examples:
        - vi: Tên của anh đọc thế nào?
          zh: 你的名字怎么念？
          en: How do you pronounce your name?
  relations:
    collocation: [đọc sách, bạn đọc, đọc hiểu]
    related: [viết, sách]
- headword: viết
  frequency_level: 1
  senses:
    - sense_key: write
      pos: verb
      definitions:
        vi: Tạo ra chữ trên giấy hay màn hình, hoặc soạn thành bài.
        zh: 在纸上或屏幕上留下文字，也指创作文章。
        en: To put words on paper or a screen, or compose a text.
      equivalents: {zh: [写], en: [write]}
      examples:
        - vi: Anh viết địa chỉ vào đây giúp em.
          zh: 请把地址写在这儿。
          en: Please write your address here.
        - vi: Tối nào Mai cũng viết nhật ký.
          zh: 阿梅每天晚上都写日记。
          en: Mai writes in her diary every night.
    - sense_key: pen
      pos: noun
      classifier: cây
      definitions:
        vi: (Miền Nam) Đồ dùng cầm tay để ghi chữ.
        zh: （南方）写字用的工具。
        en: (Southern) A tool held in the hand for writing.
      equivalents: {zh: [笔], en: [pen]}
      examples:
        - vi: Cây viết này hết mực rồi.
          zh: 这支笔没墨水了。
          en: This pen has run out of ink.
  relations:
    collocation: [viết tay, viết sách, viết tắt]
    related: [đọc]
- headword: sách
  frequency_level: 1
  senses:
    - sense_key: book
      pos: noun
      classifier: quyển
      definitions:
        vi: Tập giấy in chữ, đóng lại với nhau để đọc.
        zh: 装订成册、供人阅读的著作。
        en: Printed pages bound together for reading.
      equivalents: {zh: [书], en: [book]}
      examples:
        - vi: Quyển sách này hay đến mức tôi quên cả ngủ.
          zh: 这本书好看得让我忘了睡觉。
          en: This book was so good that I forgot to sleep.
        - vi: Cả lớp mở sách ra nào.
          zh: 同学们，把书打开。
          en: Open your books, everyone.
  relations:
    collocation: [đọc sách, nhà sách, viết sách]
    related: [đọc, học]
- headword: học
  frequency_level: 1
  senses:
    - sense_key: learn
      pos: verb
      definitions:
        vi: Tiếp thu kiến thức hoặc luyện một kỹ năng.
        zh: 获得知识或练习技能。
        en: To gain knowledge or a skill.
      equivalents: {zh: [学, 学习], en: [learn, study]}
      examples:
        - vi: Mỗi ngày tôi học mười từ mới.
          zh: 我每天学十个生词。
          en: I learn ten new words a day.
        - vi: Chị học nấu món này từ ai thế?
          zh: 这道菜你是跟谁学的？
          en: Who did you learn to cook this from?
    - sense_key: attend
      pos: verb
      definitions:
        vi: Là học sinh, sinh viên của một lớp hay một trường.
        zh: 在某个班级或学校读书。
        en: To be a student in a class or school.
      equivalents: {zh: [上学, 就读], en: [attend, study]}
      examples:
        - vi: Hai đứa từng học cùng trường cấp ba.
          zh: 他们俩上过同一所高中。
          en: The two of them attended the same high school.
  relations:
    collocation: [đi học, học tiếng Việt, bàn học]
    related: [sinh viên, giáo viên]
- headword: sinh viên
  frequency_level: 2
  senses:
    - sense_key: university_student
      pos: noun
      definitions:
        vi: Người đang học ở trường đại học hoặc cao đẳng.
        zh: 在高等学校读书的人。
        en: Someone who studies at a university or college.
      equivalents: {zh: [大学生, 学生], en: [student]}
      examples:
        - vi: Nhiều sinh viên đi làm thêm vào buổi tối.
          zh: 很多大学生晚上去打工。
          en: Many students work part-time in the evening.
  relations:
    collocation: [thẻ sinh viên]
    related: [giáo viên, học]
- headword: giáo viên
  frequency_level: 2
  senses:
    - sense_key: teacher
      pos: noun
      definitions:
        vi: Người làm nghề dạy học.
        zh: 以教书为职业的人。
        en: Someone whose job is to teach.
      equivalents: {zh: [老师, 教师], en: [teacher]}
      examples:
        - vi: Các trường vùng núi đang thiếu giáo viên.
          zh: 山区的学校正缺老师。
          en: Schools in the mountains are short of teachers.
  relations:
    collocation: [giáo viên tiếng Anh]
    related: [sinh viên, học]
- headword: người
  frequency_level: 1
  senses:
    - sense_key: person
      pos: noun
      definitions:
        vi: Một cá nhân, dù là đàn ông, phụ nữ hay trẻ em.
        zh: 男女老少中的任何一个个体。
        en: A man, woman or child.
      equivalents: {zh: [人], en: [person, people]}
      examples:
        - vi: Đoàn mình có mấy người ạ?
          zh: 请问你们一共几个人？
          en: How many people are in your group?
        - vi: Có người tìm anh ở ngoài cổng.
          zh: 大门外有人找你。
          en: There's someone asking for you at the gate.
    - sense_key: person_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước danh từ chỉ người khi đếm hoặc chỉ rõ.
        zh: 用在指人的名词前的量词。
        en: The classifier for counting or pointing out people.
      equivalents: {zh: [个, 位], en: []}
      examples:
        - vi: Ông bà tôi có năm người con.
          zh: 我爷爷奶奶有五个孩子。
          en: My grandparents have five children.
    - sense_key: body
      pos: noun
      definitions:
        vi: Toàn bộ thân thể của một ai đó.
        zh: 人的整个身躯。
        en: Someone's whole physical frame.
      equivalents: {zh: [身体, 身上], en: [body]}
      examples:
        - vi: Leo núi về, tôi đau khắp người.
          zh: 爬山回来，我浑身都疼。
          en: My whole body ached after the climb.
  relations:
    collocation: [người tốt, người mua, người bán, người xem]
    related: [bạn]
- headword: nhà
  frequency_level: 1
  senses:
    - sense_key: house
      pos: noun
      classifier: ngôi
      definitions:
        vi: Công trình có mái và tường, nơi người ta sống.
        zh: 有屋顶和墙、供人居住的地方。
        en: A building where people live.
      equivalents: {zh: [房子, 家], en: [house, home]}
      examples:
        - vi: Ngôi nhà này do ông tôi xây.
          zh: 这座房子是我爷爷盖的。
          en: My grandfather built this house.
        - vi: Chiều nay chị có ở nhà không?
          zh: 今天下午你在家吗？
          en: Will you be home this afternoon?
    - sense_key: family
      pos: noun
      definitions:
        vi: Những người thân sống chung với nhau.
        zh: 生活在一起的亲人。
        en: The relatives who live together.
      equivalents: {zh: [家, 家庭], en: [family]}
      examples:
        - vi: Cả nhà đang đợi con đấy.
          zh: 全家都在等你呢。
          en: The whole family is waiting for you.
    - sense_key: specialist
      pos: noun
      definitions:
        vi: Từ đặt trước tên một lĩnh vực để chỉ người chuyên làm việc đó.
        zh: 用在领域名称前，指专门从事这方面工作的人。
        en: Goes before the name of a field to mean a person who works in it.
      equivalents: {zh: [家], en: [specialist]}
      examples:
        - vi: Con bé mơ ước trở thành nhà khoa học.
          zh: 小姑娘梦想成为科学家。
          en: The girl dreams of becoming a scientist.
    - sense_key: spouse
      pos: noun
      definitions:
        vi: Từ người đứng tuổi dùng để nhắc đến vợ hoặc chồng mình, thường đi với “tôi”.
        zh: 年纪较大的人对别人称自己的配偶，常与“tôi”连用。
        en: Used by older speakers to mention their husband or wife, usually with “tôi”.
      equivalents: {zh: [爱人, 老伴], en: [spouse, husband, wife]}
      examples:
        - vi: Nhà tôi đi chợ rồi, lát nữa bà ấy mới về.
          zh: 我老伴买菜去了，过一会儿才回来。
          en: My wife has gone to the market and won't be back for a bit.
  relations:
    collocation: [về nhà, mua nhà, tiền nhà, nhà sách]
    related: [người]
- headword: hôm nay
  frequency_level: 1
  senses:
    - sense_key: today
      pos: noun
      definitions:
        vi: Ngày đang diễn ra, vào lúc đang nói.
        zh: 说话时的这一天。
        en: The day on which you are speaking.
      equivalents: {zh: [今天], en: [today]}
      examples:
        - vi: Hôm nay là thứ mấy nhỉ?
          zh: 今天星期几来着？
          en: What day is it today?
        - vi: Bài học hôm nay dừng ở đây.
          zh: 今天的课就上到这里。
          en: That's all for today's lesson.
  relations:
    collocation: [ngày hôm nay, từ hôm nay, đến hôm nay]
    related: [ngày mai]
- headword: ngày mai
  frequency_level: 1
  senses:
    - sense_key: tomorrow
      pos: noun
      definitions:
        vi: Ngày liền sau hôm nay.
        zh: 今天的下一天。
        en: The day after today.
      equivalents: {zh: [明天], en: [tomorrow]}
      examples:
        - vi: Ngủ sớm đi, ngày mai còn phải thi.
          zh: 早点儿睡吧，明天还要考试。
          en: Get to bed early; you have an exam tomorrow.
        - vi: Dời cuộc họp sang ngày mai được không?
          zh: 会议能改到明天吗？
          en: Can we move the meeting to tomorrow?
  relations:
    collocation: [sáng ngày mai, trong ngày mai, ngày mai gặp lại]
    related: [hôm nay]
- headword: chào
  frequency_level: 1
  senses:
    - sense_key: hello
      pos: interjection
      definitions:
        vi: Lời nói khi gặp ai, thường kèm từ xưng hô.
        zh: 见面时的问候语，后面常加称呼。
        en: Said on meeting someone, usually followed by a form of address.
      equivalents: {zh: [你好], en: [hello, hi]}
      examples:
        - vi: Chào anh, lâu quá không gặp!
          zh: 你好，好久不见！
          en: Hi, it's been a long time!
        - vi: Chào các em, cô tên là Hương.
          zh: 同学们好，我叫阿香。
          en: Hello, class, my name is Huong.
    - sense_key: greet
      pos: verb
      definitions:
        vi: Dùng lời nói hoặc cử chỉ tỏ sự tôn trọng, thân thiện khi gặp nhau.
        zh: 见面时用言语或动作致意。
        en: To acknowledge someone politely with words or a gesture.
      equivalents: {zh: [打招呼, 问好], en: [greet]}
      examples:
        - vi: Con đã chào ông bà chưa?
          zh: 你跟爷爷奶奶问好了吗？
          en: Have you greeted your grandparents?
    - sense_key: goodbye
      pos: interjection
      definitions:
        vi: Lời nói khi chia tay, thường kèm từ xưng hô.
        zh: 分别时说的话，后面常加称呼。
        en: Said on parting, usually followed by a form of address.
      equivalents: {zh: [再见], en: [goodbye, bye]}
      examples:
        - vi: Thôi, chào chị nhé, em về đây.
          zh: 那就再见了，我先走了。
          en: Well, goodbye, I'm off now.
  relations:
    collocation: [chào bạn, chào hỏi]
    related: [cảm ơn, xin lỗi]
- headword: cảm ơn
  frequency_level: 1
  senses:
    - sense_key: thanks
      pos: interjection
      definitions:
        vi: Lời nói khi được ai giúp đỡ, mời hoặc cho thứ gì.
        zh: 得到帮助或好意时说的客气话。
        en: Said when someone helps you or offers you something.
      equivalents: {zh: [谢谢], en: [thank you, thanks]}
      examples:
        - vi: Cảm ơn anh đã ra đón em.
          zh: 谢谢你来接我。
          en: Thank you for coming to pick me up.
        - vi: Cảm ơn, tôi no rồi.
          zh: 谢谢，我吃饱了。
          en: Thanks, but I'm full.
    - sense_key: thank
      pos: verb
      definitions:
        vi: Tỏ lòng biết ơn với người đã làm điều tốt cho mình.
        zh: 向对自己好的人表示谢意。
        en: To tell someone that you are grateful.
      equivalents: {zh: [感谢], en: [thank]}
      examples:
        - vi: Gia đình đến tận nơi để cảm ơn bác sĩ.
          zh: 家属专程上门感谢医生。
          en: The family came in person to thank the doctor.
  relations:
    collocation: [cảm ơn nhiều, lời cảm ơn]
    related: [xin lỗi, chào]
- headword: xin lỗi
  frequency_level: 1
  senses:
    - sense_key: sorry
      pos: interjection
      definitions:
        vi: Lời nói khi mình làm sai hoặc làm phiền người khác.
        zh: 做错事或给人添麻烦时说的话。
        en: Said when you have done something wrong or caused trouble.
      equivalents: {zh: [对不起], en: [sorry]}
      examples:
        - vi: Xin lỗi, tôi lỡ giẫm vào chân anh.
          zh: 对不起，我不小心踩到你的脚了。
          en: Sorry, I didn't mean to step on your foot.
        - vi: Xin lỗi vì đã để chị chờ lâu.
          zh: 对不起，让你久等了。
          en: Sorry to have kept you waiting.
    - sense_key: excuse_me
      pos: interjection
      definitions:
        vi: Lời mở đầu lịch sự khi hỏi hoặc nhờ người lạ.
        zh: 向陌生人询问或请求时的礼貌用语。
        en: A polite way to get a stranger's attention.
      equivalents: {zh: [请问, 不好意思], en: [excuse me]}
      examples:
        - vi: Xin lỗi, ghế này có ai ngồi chưa?
          zh: 请问，这个座位有人吗？
          en: Excuse me, is this seat taken?
    - sense_key: apologize
      pos: verb
      definitions:
        vi: Nhận mình sai và mong được bỏ qua.
        zh: 承认过错，请求原谅。
        en: To admit a fault and ask to be forgiven.
      equivalents: {zh: [道歉], en: [apologize]}
      examples:
        - vi: Nó biết mình sai mà không chịu xin lỗi.
          zh: 他知道自己错了，却不肯道歉。
          en: He knows he was wrong but won't apologize.
  relations:
    collocation: [lời xin lỗi]
    related: [cảm ơn]
- headword: tiếng Việt
  frequency_level: 1
  senses:
    - sense_key: vietnamese_language
      pos: noun
      definitions:
        vi: Ngôn ngữ chính thức của Việt Nam.
        zh: 越南的官方语言。
        en: The official language of Vietnam.
      equivalents: {zh: [越南语], en: [Vietnamese]}
      examples:
        - vi: Tiếng Việt có sáu thanh điệu.
          zh: 越南语有六个声调。
          en: Vietnamese has six tones.
        - vi: Quả này tiếng Việt gọi là gì?
          zh: 这种水果用越南语怎么说？
          en: What is this fruit called in Vietnamese?
  relations:
    collocation: [học tiếng Việt, nói tiếng Việt, bằng tiếng Việt]
    related: [tiếng Anh]
- headword: tiếng Anh
  frequency_level: 2
  senses:
    - sense_key: english_language
      pos: noun
      definitions:
        vi: Ngôn ngữ chính của Anh, Mỹ, Úc và nhiều nước khác.
        zh: 英国、美国、澳大利亚等国使用的主要语言。
        en: The main language of Britain, the United States, Australia and many other countries.
      equivalents: {zh: [英语], en: [English]}
      examples:
        - vi: Quán có thực đơn tiếng Anh không?
          zh: 你们店有英文菜单吗？
          en: Do you have a menu in English?
  relations:
    collocation: [giáo viên tiếng Anh]
    related: [tiếng Việt]
- headword: hòa bình
  frequency_level: 3
  senses:
    - sense_key: peace
      pos: noun
      definitions:
        vi: Tình trạng yên ổn, không có chiến tranh.
        zh: 没有战争的安定状态。
        en: A state in which there is no war.
      equivalents: {zh: [和平], en: [peace]}
      examples:
        - vi: Người dân hai nước đều mong muốn hòa bình.
          zh: 两国人民都渴望和平。
          en: The people of both countries long for peace.
    - sense_key: peaceful
      pos: adjective
      definitions:
        vi: Không dùng đến vũ lực.
        zh: 不使用武力的。
        en: Done without the use of force.
      equivalents: {zh: [和平], en: [peaceful]}
      examples:
        - vi: Hai bên đang tìm một giải pháp hòa bình.
          zh: 双方正在寻求和平的解决办法。
          en: The two sides are seeking a peaceful solution.
  relations:
    collocation: [sống trong hòa bình]
    antonym: [chiến tranh]
- headword: chiến tranh
  frequency_level: 3
  senses:
    - sense_key: war
      pos: noun
      classifier: cuộc
      definitions:
        vi: Cuộc xung đột bằng vũ khí giữa các nước hoặc các phe.
        zh: 国家或集团之间的武装冲突。
        en: Armed fighting between countries or groups.
      equivalents: {zh: [战争], en: [war]}
      examples:
        - vi: Cây cầu này từng bị phá hủy trong chiến tranh.
          zh: 这座桥曾在战争中被毁。
          en: This bridge was once destroyed in the war.
  relations:
    collocation: [chiến tranh thế giới]
    antonym: [hòa bình]
- headword: lý do
  frequency_level: 2
  senses:
    - sense_key: reason
      pos: noun
      definitions:
        vi: Điều giải thích vì sao một việc xảy ra hay được làm.
        zh: 说明为什么这样做或这样发生的道理。
        en: Something that explains why a thing happens or is done.
      equivalents: {zh: [理由, 原因], en: [reason]}
      examples:
        - vi: Chị ấy nghỉ việc vì lý do sức khỏe.
          zh: 她因为健康原因辞职了。
          en: She left her job for health reasons.
  relations:
    collocation: [lý do tại sao]
    related: [tại sao]
- headword: tại sao
  frequency_level: 1
  senses:
    - sense_key: why
      pos: adverb
      definitions:
        vi: Từ dùng để hỏi nguyên nhân, thường đứng đầu câu.
        zh: 用来询问原因，多放在句首。
        en: Asks for a reason, usually at the start of a question.
      equivalents: {zh: [为什么], en: [why]}
      examples:
        - vi: Tại sao bạn chọn nghề này?
          zh: 你为什么选择这个职业？
          en: Why did you choose this profession?
        - vi: Tôi không hiểu tại sao máy lại tự tắt.
          zh: 我不明白机器为什么会自动关机。
          en: I don't understand why the machine turned itself off.
  relations:
    collocation: [lý do tại sao]
    related: [lý do]
- headword: tai
  frequency_level: 2
  senses:
    - sense_key: ear
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận ở hai bên đầu, dùng để nghe.
        zh: 长在头两侧、用来听声音的器官。
        en: The part on each side of the head that you hear with.
      equivalents: {zh: [耳朵], en: [ear]}
      examples:
        - vi: Mỗi lần máy bay hạ cánh, tôi lại đau tai.
          zh: 每次飞机降落，我的耳朵都会疼。
          en: My ears hurt whenever the plane lands.
  relations:
    collocation: [tai nghe]
    related: [nghe]
- headword: tay
  frequency_level: 1
  senses:
    - sense_key: hand
      pos: noun
      definitions:
        vi: Bộ phận cơ thể từ vai đến các ngón, dùng để cầm nắm.
        zh: 从肩膀到手指、用来拿东西的身体部分。
        en: The limb from shoulder to fingers, or its end that holds things.
      equivalents: {zh: [手, 胳膊], en: [hand, arm]}
      examples:
        - vi: Ai biết câu trả lời thì giơ tay lên.
          zh: 谁知道答案就举手。
          en: Raise your hand if you know the answer.
        - vi: Nó ngã xe đạp, bị gãy tay.
          zh: 他骑自行车摔了，胳膊骨折了。
          en: He fell off his bike and broke his arm.
    - sense_key: sleeve
      pos: noun
      definitions:
        vi: Phần của áo dùng để che cánh tay.
        zh: 衣服套在胳膊上的部分。
        en: The part of a garment that covers the arm.
      equivalents: {zh: [袖子], en: [sleeve]}
      examples:
        - vi: Vào rừng nên mặc áo dài tay.
          zh: 进森林最好穿长袖。
          en: You should wear long sleeves in the forest.
    - sense_key: skilled_person
      pos: noun
      definitions:
        vi: Người giỏi hoặc chuyên về một hoạt động nào đó.
        zh: 擅长或专门从事某项活动的人。
        en: A person who practices or is good at some activity.
      equivalents: {zh: [手, 能手], en: [player, expert]}
      examples:
        - vi: Ban nhạc đang tìm một tay trống mới.
          zh: 乐队正在找一名新鼓手。
          en: The band is looking for a new drummer.
  relations:
    collocation: [bàn tay, viết tay, tay chân]
    related: [chân]
- headword: chân
  frequency_level: 2
  senses:
    - sense_key: leg
      pos: noun
      definitions:
        vi: Bộ phận cơ thể dùng để đứng và đi.
        zh: 用来站立和行走的身体部分。
        en: The limb used for standing and walking, or its lowest part.
      equivalents: {zh: [脚, 腿], en: [leg, foot]}
      examples:
        - vi: Đứng cả ngày mỏi chân quá.
          zh: 站了一整天，腿好酸。
          en: My legs are so tired from standing all day.
    - sense_key: base
      pos: noun
      definitions:
        vi: Phần dưới cùng hoặc phần đỡ của một vật.
        zh: 物体最下面或起支撑作用的部分。
        en: The bottom or supporting part of something.
      equivalents: {zh: [脚, 底部], en: [foot, base]}
      examples:
        - vi: Làng tôi nằm ngay dưới chân núi.
          zh: 我们村就在山脚下。
          en: My village lies right at the foot of the mountain.
  relations:
    collocation: [tay chân]
    related: [tay, đi]
- headword: đánh
  frequency_level: 2
  senses:
    - sense_key: hit
      pos: verb
      definitions:
        vi: Dùng tay hoặc vật gì tác động mạnh để làm đau.
        zh: 用手或东西击打，使对方疼痛。
        en: To strike with the hand or an object so as to hurt.
      equivalents: {zh: [打], en: [hit, beat]}
      examples:
        - vi: Con không được đánh em!
          zh: 不许打弟弟！
          en: You must not hit your little brother!
    - sense_key: play_game
      pos: verb
      definitions:
        vi: Chơi cờ, bài hoặc môn thể thao dùng tay, dùng vợt.
        zh: 下棋、打牌或进行用手、用拍的运动。
        en: To play cards, a board game or a racket sport.
      equivalents: {zh: [打, 下], en: [play]}
      examples:
        - vi: Chiều nay đi đánh cầu lông không?
          zh: 今天下午去打羽毛球吗？
          en: Want to play badminton this afternoon?
    - sense_key: play_instrument
      pos: verb
      definitions:
        vi: Gõ hoặc gảy cho nhạc cụ phát ra tiếng.
        zh: 敲击或弹拨乐器。
        en: To sound an instrument by striking or plucking it.
      equivalents: {zh: [弹, 敲], en: [play, beat]}
      examples:
        - vi: Chị ấy vừa hát vừa đánh ghi ta.
          zh: 她一边唱歌一边弹吉他。
          en: She sings while playing the guitar.
    - sense_key: polish
      pos: verb
      definitions:
        vi: Chà xát cho sạch hoặc cho bóng.
        zh: 通过摩擦使干净或发亮。
        en: To rub something until it is clean or shiny.
      equivalents: {zh: [刷, 擦], en: [brush, polish]}
      examples:
        - vi: Anh ấy đánh giày thật bóng để đi phỏng vấn.
          zh: 他把皮鞋擦得锃亮去面试。
          en: He polished his shoes for the interview.
    - sense_key: type
      pos: verb
      definitions:
        vi: Gõ phím để tạo ra chữ.
        zh: 按键输入文字。
        en: To enter text by pressing keys.
      equivalents: {zh: [打, 打字], en: [type]}
      examples:
        - vi: Họ đánh sai tên tôi trên vé.
          zh: 他们把票上我的名字打错了。
          en: They typed my name wrong on the ticket.
    - sense_key: whisk
      pos: verb
      definitions:
        vi: Khuấy mạnh và nhanh cho đều.
        zh: 用力快速搅拌均匀。
        en: To stir hard and fast until mixed.
      equivalents: {zh: [打, 搅拌], en: [whisk, beat]}
      examples:
        - vi: Đánh trứng với chút muối rồi đổ vào chảo.
          zh: 鸡蛋加点儿盐打散，再倒进锅里。
          en: Whisk the eggs with a little salt and pour them into the pan.
    - sense_key: attack
      pos: verb
      definitions:
        vi: Dùng quân đội và vũ khí để chống lại đối phương.
        zh: 用军队和武器对付敌方。
        en: To use troops and weapons against an enemy.
      equivalents: {zh: [攻打, 打], en: [attack, fight]}
      examples:
        - vi: Truyện kể về một cậu bé cưỡi ngựa sắt đi đánh giặc.
          zh: 故事讲的是一个男孩骑着铁马去打敌人。
          en: The story is about a boy who rides an iron horse to fight the invaders.
    - sense_key: catch_fish
      pos: verb
      definitions:
        vi: Bắt cá, tôm bằng lưới.
        zh: 用网捉鱼虾。
        en: To take fish or shrimp with a net.
      equivalents: {zh: [捕, 打], en: [catch, fish]}
      examples:
        - vi: Biển động nên không ai ra khơi đánh cá.
          zh: 海上风浪大，没有人出海捕鱼。
          en: The sea is rough, so nobody is going out to fish.
    - sense_key: by_accident
      pos: verb
      definitions:
        vi: Từ đứng trước “rơi”, “mất”, “vỡ” để chỉ việc xảy ra do sơ ý.
        zh: 用在“rơi”“mất”“vỡ”等前面，表示不小心造成某种结果。
        en: Goes before verbs such as “rơi” or “mất” to show a careless accident.
      equivalents: {zh: [弄], en: [let, cause]}
      examples:
        - vi: Chị ơi, chị đánh rơi ví này!
          zh: 大姐，你的钱包掉了！
          en: Excuse me, you dropped your wallet!
  relations:
    collocation: [đánh răng, đánh nhau]
    related: [tay]
- headword: làm
  frequency_level: 1
  senses:
    - sense_key: do
      pos: verb
      definitions:
        vi: Thực hiện một việc hay một hành động.
        zh: 进行某件事或某个动作。
        en: To carry out a task or an action.
      equivalents: {zh: [做, 干], en: [do]}
      examples:
        - vi: Cậu đang làm gì đấy?
          zh: 你在干什么呢？
          en: What are you doing?
        - vi: Cứ để đó, lát nữa tôi làm.
          zh: 先放那儿，我一会儿做。
          en: Just leave it; I'll do it later.
    - sense_key: make
      pos: verb
      definitions:
        vi: Dùng công sức và vật liệu để tạo ra thứ gì.
        zh: 用材料制成东西。
        en: To produce something from materials.
      equivalents: {zh: [做, 制作], en: [make]}
      examples:
        - vi: Cái giỏ này làm bằng tre.
          zh: 这个篮子是用竹子做的。
          en: This basket is made of bamboo.
    - sense_key: work
      pos: verb
      definitions:
        vi: Có công việc ở một nơi hoặc theo một nghề.
        zh: 在某处任职或从事某种职业。
        en: To have a job somewhere or in some trade.
      equivalents: {zh: [工作], en: [work]}
      examples:
        - vi: Chồng tôi làm ở một nhà máy giày.
          zh: 我丈夫在一家鞋厂工作。
          en: My husband works at a shoe factory.
    - sense_key: cause
      pos: verb
      definitions:
        vi: Gây ra một trạng thái hay một kết quả.
        zh: 引起某种状态或结果。
        en: To bring about a state or result.
      equivalents: {zh: [让, 使], en: [make, cause]}
      examples:
        - vi: Bộ phim làm cả rạp bật khóc.
          zh: 这部电影让全场观众都哭了。
          en: The movie made the whole theater cry.
    - sense_key: take_role
      pos: verb
      definitions:
        vi: Giữ một vai trò hay một tư cách nào đó.
        zh: 担任某种角色或具有某种身份。
        en: To take on a role or position.
      equivalents: {zh: [当, 做], en: [be, become]}
      examples:
        - vi: Anh sắp được làm bố rồi!
          zh: 你快要当爸爸了！
          en: You're going to be a father!
    - sense_key: get_document
      pos: verb
      definitions:
        vi: Tiến hành thủ tục để có một loại giấy tờ.
        zh: 办理手续以取得某种证件。
        en: To go through the steps needed to obtain a document.
      equivalents: {zh: [办, 办理], en: [get, apply for]}
      examples:
        - vi: Làm thẻ thư viện có mất phí không ạ?
          zh: 办借书证要收费吗？
          en: Is there a fee to get a library card?
  relations:
    collocation: [đi làm, làm ăn, làm bạn]
    related: [học]
- headword: thơm
  frequency_level: 2
  senses:
    - sense_key: fragrant
      pos: adjective
      definitions:
        vi: Có mùi dễ chịu, khiến người ta thích ngửi.
        zh: 气味好闻。
        en: Having a pleasant smell.
      equivalents: {zh: [香], en: [fragrant]}
      examples:
        - vi: Mẹ nấu gì mà thơm thế?
          zh: 妈，你做什么呢，这么香？
          en: What are you cooking that smells so good, Mom?
    - sense_key: pineapple
      pos: noun
      classifier: trái
      definitions:
        vi: (Miền Nam) Quả có vỏ nhiều mắt, ruột vàng, vị chua ngọt.
        zh: （南方）外皮粗糙、果肉黄色的酸甜水果。
        en: (Southern) A rough-skinned tropical fruit with sweet, tangy yellow flesh.
      equivalents: {zh: [菠萝], en: [pineapple]}
      examples:
        - vi: Má mua trái thơm về nấu canh chua.
          zh: 妈妈买了个菠萝回来煮酸汤。
          en: Mom bought a pineapple to make sour soup.
    - sense_key: kiss
      pos: verb
      definitions:
        vi: (Miền Bắc) Hôn nhẹ lên má, thường nói với trẻ em.
        zh: （北方）轻轻亲脸颊，多用于孩子。
        en: (Northern) To give a light kiss on the cheek, said mostly with children.
      equivalents: {zh: [亲], en: [kiss]}
      examples:
        - vi: Lại đây thơm bà một cái nào.
          zh: 过来亲奶奶一下。
          en: Come here and give Grandma a kiss.
  relations:
    collocation: [mùi thơm]
    antonym: [thối, thúi]
- headword: thúi
  frequency_level: 4
  senses:
    - sense_key: stinky
      pos: adjective
      definitions:
        vi: (Miền Nam) Có mùi rất khó chịu.
        zh: （南方）气味很难闻。
        en: (Southern) Having a very bad smell.
      equivalents: {zh: [臭], en: [stinky, smelly]}
      examples:
        - vi: Thùng rác thúi quá, đem đổ đi con.
          zh: 垃圾桶太臭了，快去倒了。
          en: The trash is so smelly; go and take it out.
    - sense_key: rotten
      pos: adjective
      definitions:
        vi: (Miền Nam) Bị hư, mềm nát và không ăn được nữa.
        zh: （南方）腐坏了，不能再吃。
        en: (Southern) Decayed and no longer fit to eat.
      equivalents: {zh: [烂, 腐烂], en: [rotten]}
      examples:
        - vi: Mấy trái xoài để lâu thúi hết trơn rồi.
          zh: 那几个芒果放太久，全烂了。
          en: The mangoes sat so long that they've all gone rotten.
  relations:
    collocation: [thúi hoắc]
    synonym: [thối]
    antonym: [thơm]
- headword: thối
  frequency_level: 3
  senses:
    - sense_key: stinky
      pos: adjective
      definitions:
        vi: Có mùi rất khó ngửi, như mùi thức ăn hỏng.
        zh: 气味难闻，像东西坏了一样。
        en: Smelling very bad, like spoiled food.
      equivalents: {zh: [臭], en: [stinky, smelly]}
      examples:
        - vi: Người khen sầu riêng thơm, người lại chê thối.
          zh: 榴莲有人说香，有人嫌臭。
          en: Some people find durian fragrant, and others find it stinky.
    - sense_key: rotten
      pos: adjective
      definitions:
        vi: Bị phân hủy, mềm nát ra.
        zh: 腐坏变质。
        en: Gone soft and bad through decay.
      equivalents: {zh: [烂, 腐烂], en: [rotten]}
      examples:
        - vi: Tưới nhiều quá là cây thối rễ đấy.
          zh: 水浇多了，根会烂的。
          en: Water it too much and the roots will rot.
    - sense_key: give_change
      pos: verb
      definitions:
        vi: (Miền Nam) Trả lại phần tiền thừa cho người mua.
        zh: （南方）把多收的钱退给顾客。
        en: (Southern) To hand back the extra money a buyer has paid.
      equivalents: {zh: [找钱], en: [give change]}
      examples:
        - vi: Chờ chút, cô thối lại con năm ngàn.
          zh: 等一下，我找你五千盾。
          en: Hold on, I'll give you five thousand in change.
  relations:
    collocation: [tiền thối]
    synonym: [thúi]
    antonym: [thơm]
- headword: muối
  frequency_level: 2
  senses:
    - sense_key: salt
      pos: noun
      definitions:
        vi: Chất màu trắng, vị mặn, lấy từ nước biển, dùng để nêm thức ăn.
        zh: 白色、有咸味的调味品，多从海水中取得。
        en: A white seasoning, often taken from seawater.
      equivalents: {zh: [盐], en: [salt]}
      examples:
        - vi: Canh hơi nhạt, cho thêm tí muối nhé.
          zh: 汤有点儿淡，再放点儿盐吧。
          en: The soup is a bit bland, so add a pinch of salt.
    - sense_key: pickle
      pos: verb
      definitions:
        vi: Ướp hoặc ngâm mặn thức ăn để giữ được lâu hay làm cho chua.
        zh: 用盐浸渍食物，使其耐放或变酸。
        en: To preserve or sour food in salt or brine.
      equivalents: {zh: [腌], en: [pickle, salt]}
      examples:
        - vi: Gần Tết, bà lại muối một vại hành.
          zh: 快过年了，奶奶又腌了一坛葱头。
          en: As Tet nears, Grandma pickles another jar of onions.
  relations:
    collocation: [nước muối]
    related: [đường]
- headword: bạn tốt
  frequency_level: 3
  senses:
    - sense_key: good_friend
      pos: phrase
      definitions:
        vi: Người bạn chân thành, luôn sẵn lòng giúp mình.
        zh: 真诚、愿意帮助自己的朋友。
        en: A sincere friend who is ready to help.
      equivalents: {zh: [好朋友], en: [good friend]}
      examples:
        - vi: Lúc khó khăn mới biết ai là bạn tốt.
          zh: 遇到困难才知道谁是好朋友。
          en: Hard times show you who your good friends are.
  relations: {related: [bạn, tốt]}
- headword: làm bạn
  frequency_level: 3
  senses:
    - sense_key: be_friends
      pos: phrase
      definitions:
        vi: Bắt đầu hoặc giữ quan hệ bạn bè với ai.
        zh: 跟某人建立或保持朋友关系。
        en: To start or keep a friendship with someone.
      equivalents: {zh: [做朋友], en: [be friends, make friends]}
      examples:
        - vi: Chia tay rồi nhưng họ vẫn làm bạn.
          zh: 虽然分手了，他们还是朋友。
          en: They broke up but are still friends.
  relations: {related: [làm, bạn]}
- headword: chào bạn
  frequency_level: 3
  senses:
    - sense_key: hello_peer
      pos: phrase
      definitions:
        vi: Lời chào thân thiện với người trạc tuổi mình.
        zh: 对同龄人友好的问候。
        en: A friendly greeting to someone of your own age.
      equivalents: {zh: [你好], en: [hello, hi]}
      examples:
        - vi: Chào bạn, mình mới chuyển đến lớp này.
          zh: 你好，我刚转到这个班。
          en: Hi, I've just transferred to this class.
  relations: {related: [chào, bạn]}
- headword: chào hỏi
  frequency_level: 3
  senses:
    - sense_key: exchange_greetings
      pos: phrase
      definitions:
        vi: Chào và hỏi thăm vài câu khi gặp nhau.
        zh: 见面时问好并寒暄几句。
        en: To say hello and a few polite words on meeting.
      equivalents: {zh: [打招呼, 问候], en: [greet]}
      examples:
        - vi: Cô dâu chú rể đi từng bàn chào hỏi khách.
          zh: 新郎新娘挨桌跟客人打招呼。
          en: The bride and groom went from table to table greeting guests.
  relations: {related: [chào]}
- headword: tức là
  frequency_level: 3
  senses:
    - sense_key: that_is
      pos: phrase
      definitions:
        vi: Cụm từ dẫn ra lời giải thích cho điều vừa nói.
        zh: 引出对前面的话的解释。
        en: Introduces an explanation of what was just said.
      equivalents: {zh: [也就是, 即], en: [that is, in other words]}
      examples:
        - vi: Ngày kia, tức là thứ Sáu, hàng sẽ về.
          zh: 后天，也就是星期五，货就到了。
          en: The goods arrive the day after tomorrow, that is, on Friday.
  relations: {related: [là]}
- headword: hay là
  frequency_level: 3
  senses:
    - sense_key: how_about
      pos: phrase
      definitions:
        vi: Cụm từ mở đầu một lời gợi ý.
        zh: 用来提出建议。
        en: Opens a suggestion.
      equivalents: {zh: [要不], en: [how about]}
      examples:
        - vi: Quán đông quá, hay là mình mua mang về?
          zh: 店里人太多了，要不咱们打包吧？
          en: It's so crowded here; how about getting takeout?
    - sense_key: or
      pos: phrase
      definitions:
        vi: Cụm từ nối hai khả năng để chọn một.
        zh: 连接两种可能，表示从中选一。
        en: Joins two possibilities, only one of which holds.
      equivalents: {zh: [还是, 或者], en: [or]}
      examples:
        - vi: Anh quên thật hay là giả vờ quên?
          zh: 你是真忘了还是装忘了？
          en: Did you really forget, or are you just pretending?
  relations: {related: [là]}
- headword: rất là
  frequency_level: 3
  senses:
    - sense_key: really
      pos: phrase
      definitions:
        vi: Cách nói nhấn mạnh của “rất” trong khẩu ngữ.
        zh: 口语中“rất”的强调说法。
        en: A spoken, more emphatic form of “rất”.
      equivalents: {zh: [非常, 特别], en: [really, very]}
      examples:
        - vi: Người dân ở đó rất là hiếu khách.
          zh: 那里的人特别好客。
          en: The people there are really hospitable.
  relations: {related: [rất, là]}
- headword: không có
  frequency_level: 3
  senses:
    - sense_key: not_have
      pos: phrase
      definitions:
        vi: Không sở hữu hoặc không tồn tại.
        zh: 不拥有或不存在。
        en: To lack something, or not to exist.
      equivalents: {zh: [没有], en: [not have, there is no]}
      examples:
        - vi: Trên đảo không có sóng điện thoại.
          zh: 岛上没有手机信号。
          en: There is no phone signal on the island.
  relations: {related: [không, có]}
- headword: có mặt
  frequency_level: 3
  senses:
    - sense_key: be_present
      pos: phrase
      definitions:
        vi: Ở tại nơi một việc diễn ra.
        zh: 身在事情发生的地方。
        en: To be at the place where something happens.
      equivalents: {zh: [在场, 到场], en: [be present]}
      examples:
        - vi: Thí sinh phải có mặt trước bảy giờ.
          zh: 考生必须七点以前到场。
          en: Candidates must be present before seven.
  relations: {related: [có]}
- headword: có ích
  frequency_level: 3
  senses:
    - sense_key: useful
      pos: phrase
      definitions:
        vi: Đem lại điều tốt hoặc giúp được việc.
        zh: 能带来好处或帮助。
        en: Bringing some benefit or help.
      equivalents: {zh: [有用, 有益], en: [useful, helpful]}
      examples:
        - vi: Lời khuyên của chị có ích cho em lắm.
          zh: 你的建议对我很有用。
          en: Your advice was very useful to me.
  relations: {related: [có]}
- headword: người tốt
  frequency_level: 3
  senses:
    - sense_key: good_person
      pos: phrase
      definitions:
        vi: Người sống tử tế và trung thực.
        zh: 善良正直的人。
        en: Someone who is decent and honest.
      equivalents: {zh: [好人], en: [good person]}
      examples:
        - vi: May mà gặp người tốt nên tôi tìm lại được túi.
          zh: 幸好遇到好人，我的包找回来了。
          en: Luckily I came across a good person and got my bag back.
  relations: {related: [người, tốt]}
- headword: tốt bụng
  frequency_level: 3
  senses:
    - sense_key: kindhearted
      pos: phrase
      definitions:
        vi: Hay thương và sẵn lòng giúp người khác.
        zh: 心肠好，乐意帮助人。
        en: Warm by nature and glad to help others.
      equivalents: {zh: [好心, 善良], en: [kind, kindhearted]}
      examples:
        - vi: Một bác tài tốt bụng đã cho tôi đi nhờ.
          zh: 一位好心的司机让我搭了车。
          en: A kind driver gave me a ride.
  relations: {related: [tốt]}
- headword: nói xấu
  frequency_level: 3
  senses:
    - sense_key: speak_ill
      pos: phrase
      definitions:
        vi: Nói điều không hay về người vắng mặt.
        zh: 在背后说别人不好的话。
        en: To say unkind things about someone who is not there.
      equivalents: {zh: [说坏话], en: [badmouth, speak ill of]}
      examples:
        - vi: Đừng nói xấu đồng nghiệp sau lưng.
          zh: 别在背后说同事的坏话。
          en: Don't badmouth your coworkers behind their backs.
  relations: {related: [nói, xấu]}
- headword: đường lớn
  frequency_level: 3
  senses:
    - sense_key: main_road
      pos: phrase
      definitions:
        vi: Con đường rộng, có nhiều xe qua lại.
        zh: 宽阔、车辆多的道路。
        en: A wide road that carries a lot of traffic.
      equivalents: {zh: [大路], en: [main road]}
      examples:
        - vi: Ra đường lớn dễ bắt taxi hơn.
          zh: 到大路上更容易打车。
          en: It's easier to get a taxi on the main road.
  relations: {related: [đường, lớn]}
- headword: đường phố
  frequency_level: 3
  senses:
    - sense_key: city_streets
      pos: phrase
      definitions:
        vi: Đường trong thành phố, hai bên có nhà cửa.
        zh: 城市里两旁有房屋的道路。
        en: The roads of a town, lined with buildings.
      equivalents: {zh: [街道], en: [street]}
      examples:
        - vi: Sáng mùng một Tết, đường phố vắng tanh.
          zh: 大年初一早上，街道上空荡荡的。
          en: The streets are deserted on the first morning of Tet.
  relations: {related: [đường]}
- headword: lớn lên
  frequency_level: 3
  senses:
    - sense_key: grow_up
      pos: phrase
      definitions:
        vi: Dần dần từ trẻ con trở thành người trưởng thành.
        zh: 从孩子逐渐变成大人。
        en: To change gradually from a child into an adult.
      equivalents: {zh: [长大], en: [grow up]}
      examples:
        - vi: Tôi lớn lên ở một làng chài.
          zh: 我是在一个渔村长大的。
          en: I grew up in a fishing village.
  relations: {related: [lớn]}
- headword: lớn tuổi
  frequency_level: 3
  senses:
    - sense_key: elderly
      pos: phrase
      definitions:
        vi: Đã nhiều tuổi, là cách nói lịch sự thay cho “già”.
        zh: 年纪大，是“老”的礼貌说法。
        en: Advanced in years, a polite way of saying old.
      equivalents: {zh: [年长, 上年纪], en: [elderly, older]}
      examples:
        - vi: Xin nhường ghế cho hành khách lớn tuổi.
          zh: 请给年长的乘客让座。
          en: Please give up your seat to elderly passengers.
  relations: {related: [lớn]}
- headword: nói nhỏ
  frequency_level: 3
  senses:
    - sense_key: speak_softly
      pos: phrase
      definitions:
        vi: Nói khẽ để ít người nghe thấy.
        zh: 压低声音说话。
        en: To talk in a low voice.
      equivalents: {zh: [小声说], en: [speak softly, whisper]}
      examples:
        - vi: Nói nhỏ thôi, em bé đang ngủ.
          zh: 小声点儿，宝宝在睡觉。
          en: Speak softly; the baby is asleep.
  relations: {related: [nói, nhỏ]}
- headword: hồi nhỏ
  frequency_level: 3
  senses:
    - sense_key: in_childhood
      pos: phrase
      definitions:
        vi: Khoảng thời gian khi còn là trẻ con.
        zh: 还是孩子的那段时间。
        en: The time when someone was a child.
      equivalents: {zh: [小时候], en: [as a child]}
      examples:
        - vi: Hồi nhỏ tôi sợ bóng tối lắm.
          zh: 我小时候很怕黑。
          en: As a child I was terrified of the dark.
  relations: {related: [nhỏ]}
- headword: nhỏ xíu
  frequency_level: 4
  senses:
    - sense_key: tiny
      pos: phrase
      definitions:
        vi: Rất nhỏ, thường dùng trong khẩu ngữ.
        zh: 非常小，多用于口语。
        en: Very small indeed, in everyday speech.
      equivalents: {zh: [极小, 小小的], en: [tiny]}
      examples:
        - vi: Chữ trên nhãn nhỏ xíu, ai mà đọc được!
          zh: 标签上的字那么小，谁看得清啊！
          en: The print on the label is tiny; who could read it?
  relations: {related: [nhỏ]}
- headword: nhiều tiền
  frequency_level: 3
  senses:
    - sense_key: much_money
      pos: phrase
      definitions:
        vi: Có hoặc tốn một khoản tiền lớn.
        zh: 拥有或花费大笔的钱。
        en: Having or costing a large sum.
      equivalents: {zh: [很多钱, 有钱], en: [a lot of money]}
      examples:
        - vi: Sửa mái nhà có tốn nhiều tiền không?
          zh: 修屋顶要花很多钱吗？
          en: Does it cost a lot of money to fix the roof?
  relations: {related: [nhiều, tiền]}
- headword: nói nhiều
  frequency_level: 3
  senses:
    - sense_key: talk_a_lot
      pos: phrase
      definitions:
        vi: Nói liên tục hoặc nói quá mức cần thiết.
        zh: 说个不停，或说得过多。
        en: To talk constantly or more than is needed.
      equivalents: {zh: [话多], en: [talkative, talk a lot]}
      examples:
        - vi: Hễ hồi hộp là tôi lại nói nhiều.
          zh: 我一紧张话就多。
          en: I talk a lot whenever I'm nervous.
  relations: {related: [nói, nhiều]}
- headword: cảm ơn nhiều
  frequency_level: 3
  senses:
    - sense_key: thanks_a_lot
      pos: phrase
      definitions:
        vi: Lời cảm ơn nhấn mạnh và thân mật.
        zh: 加重语气、比较亲切的道谢。
        en: A warm, emphatic way of giving thanks.
      equivalents: {zh: [多谢, 非常感谢], en: [thanks a lot]}
      examples:
        - vi: Mình nhận được sách rồi, cảm ơn nhiều nhé!
          zh: 书我收到了，多谢啦！
          en: I got the book, thanks a lot!
  relations: {related: [cảm ơn, nhiều]}
- headword: lời cảm ơn
  frequency_level: 3
  senses:
    - sense_key: words_of_thanks
      pos: phrase
      definitions:
        vi: Điều nói hoặc viết ra để tỏ lòng biết ơn.
        zh: 表示感激的话。
        en: Something said or written to show gratitude.
      equivalents: {zh: [谢意, 感谢的话], en: [thanks]}
      examples:
        - vi: Cho tôi gửi lời cảm ơn đến bố mẹ bạn.
          zh: 请代我向你父母表示谢意。
          en: Please pass on my thanks to your parents.
  relations: {related: [cảm ơn]}
- headword: lời xin lỗi
  frequency_level: 3
  senses:
    - sense_key: apology
      pos: phrase
      definitions:
        vi: Điều nói hoặc viết ra để nhận mình sai.
        zh: 表示认错的话。
        en: Something said or written to admit a fault.
      equivalents: {zh: [道歉], en: [apology]}
      examples:
        - vi: Anh còn nợ em một lời xin lỗi.
          zh: 我还欠你一句道歉。
          en: I still owe you an apology.
  relations: {related: [xin lỗi]}
- headword: ít nói
  frequency_level: 3
  senses:
    - sense_key: reserved
      pos: phrase
      definitions:
        vi: Có tính trầm, không hay trò chuyện.
        zh: 性格安静，不爱说话。
        en: Not inclined to talk much.
      equivalents: {zh: [话少, 寡言], en: [quiet, reserved]}
      examples:
        - vi: Bố tôi ít nói nhưng rất thương con.
          zh: 我爸爸话少，但很疼孩子。
          en: My father is quiet, but he loves his children dearly.
  relations: {related: [ít, nói]}
- headword: ít nhất
  frequency_level: 3
  senses:
    - sense_key: at_least
      pos: phrase
      definitions:
        vi: Không dưới một số lượng hay mức nào đó.
        zh: 不低于某个数量或程度。
        en: Not less than a certain amount.
      equivalents: {zh: [至少], en: [at least]}
      examples:
        - vi: Mật khẩu phải có ít nhất tám ký tự.
          zh: 密码至少要有八个字符。
          en: The password must have at least eight characters.
  relations: {related: [ít]}
- headword: ít đường
  frequency_level: 3
  senses:
    - sense_key: low_sugar
      pos: phrase
      definitions:
        vi: Được pha hoặc chế biến bớt ngọt.
        zh: 放的糖比平常少。
        en: Made with less sugar than usual.
      equivalents: {zh: [少糖, 低糖], en: [less sugar, low-sugar]}
      examples:
        - vi: Một trà sữa ít đường, không đá nhé.
          zh: 一杯奶茶，少糖去冰。
          en: One milk tea with less sugar and no ice, please.
  relations: {related: [ít, đường]}
- headword: ăn cơm
  frequency_level: 3
  senses:
    - sense_key: have_meal
      pos: phrase
      definitions:
        vi: Ăn bữa chính trong ngày, thường là bữa trưa hoặc tối.
        zh: 吃正餐，多指午饭或晚饭。
        en: To eat a main meal, usually lunch or dinner.
      equivalents: {zh: [吃饭], en: [eat, have a meal]}
      examples:
        - vi: Cháu ở lại ăn cơm với cô chú nhé.
          zh: 你留下来跟我们一起吃饭吧。
          en: Do stay and have a meal with us.
  relations: {related: [ăn, cơm]}
- headword: ăn sáng
  frequency_level: 3
  senses:
    - sense_key: have_breakfast
      pos: phrase
      definitions:
        vi: Ăn bữa đầu tiên trong ngày.
        zh: 吃一天中的第一顿饭。
        en: To eat the first meal of the day.
      equivalents: {zh: [吃早饭], en: [have breakfast]}
      examples:
        - vi: Dậy muộn nên tôi chưa kịp ăn sáng.
          zh: 起晚了，我还没来得及吃早饭。
          en: I got up late and haven't had time for breakfast.
  relations: {related: [ăn]}
- headword: ăn uống
  frequency_level: 3
  senses:
    - sense_key: eat_and_drink
      pos: phrase
      definitions:
        vi: Việc ăn và uống nói chung.
        zh: 泛指吃东西和喝东西。
        en: Eating and drinking in general.
      equivalents: {zh: [饮食, 吃喝], en: [eat and drink, diet]}
      examples:
        - vi: Vui lòng không ăn uống trong thư viện.
          zh: 请勿在图书馆内饮食。
          en: Please do not eat or drink in the library.
  relations: {related: [ăn, uống]}
- headword: bàn ăn
  frequency_level: 3
  senses:
    - sense_key: dining_table
      pos: phrase
      definitions:
        vi: Cái bàn để mọi người ngồi dùng bữa.
        zh: 吃饭用的桌子。
        en: A table at which meals are eaten.
      equivalents: {zh: [餐桌], en: [dining table]}
      examples:
        - vi: Bếp chật nên không kê được bàn ăn.
          zh: 厨房太窄，放不下餐桌。
          en: The kitchen is too cramped for a dining table.
  relations: {related: [bàn, ăn]}
- headword: bàn học
  frequency_level: 3
  senses:
    - sense_key: study_desk
      pos: phrase
      definitions:
        vi: Cái bàn để ngồi đọc sách, làm bài.
        zh: 看书、写作业用的桌子。
        en: A table for reading and doing schoolwork.
      equivalents: {zh: [书桌], en: [desk]}
      examples:
        - vi: Bàn học của con bừa bộn quá đấy!
          zh: 你的书桌也太乱了！
          en: Your desk is such a mess!
  relations: {related: [bàn, học]}
- headword: bàn ghế
  frequency_level: 3
  senses:
    - sense_key: tables_and_chairs
      pos: phrase
      definitions:
        vi: Bàn và ghế nói chung.
        zh: 桌子和椅子的总称。
        en: Tables and chairs taken together.
      equivalents: {zh: [桌椅], en: [tables and chairs, furniture]}
      examples:
        - vi: Chủ quán bày bàn ghế ra vỉa hè.
          zh: 店主把桌椅摆到了人行道上。
          en: The owner set tables and chairs out on the sidewalk.
  relations: {related: [bàn, ghế]}
- headword: uống nước
  frequency_level: 3
  senses:
    - sense_key: drink_water
      pos: phrase
      definitions:
        vi: Uống nước lọc hoặc một thứ đồ giải khát.
        zh: 喝水或其他饮料。
        en: To drink water or some other refreshment.
      equivalents: {zh: [喝水], en: [drink water, have a drink]}
      examples:
        - vi: Mời bác vào nhà uống nước ạ.
          zh: 请您进屋喝杯水。
          en: Please come in and have something to drink.
  relations: {related: [uống, nước]}
- headword: đồ uống
  frequency_level: 3
  senses:
    - sense_key: beverage
      pos: phrase
      definitions:
        vi: Các thứ để uống như trà, cà phê, nước ngọt.
        zh: 茶、咖啡、汽水等供人喝的东西。
        en: Things to drink, such as tea, coffee or soda.
      equivalents: {zh: [饮料], en: [drink, beverage]}
      examples:
        - vi: Giá này chưa bao gồm đồ uống.
          zh: 这个价格不含饮料。
          en: This price does not include drinks.
  relations: {related: [uống]}
- headword: nấu cơm
  frequency_level: 3
  senses:
    - sense_key: cook_meal
      pos: phrase
      definitions:
        vi: Nấu gạo cho chín, hoặc chuẩn bị cả bữa ăn.
        zh: 把米煮熟，也指准备一顿饭。
        en: To cook rice, or to prepare a whole meal.
      equivalents: {zh: [做饭, 煮饭], en: [cook, cook rice]}
      examples:
        - vi: Anh nấu cơm thì em rửa bát.
          zh: 你做饭，我就洗碗。
          en: If you cook, I'll do the dishes.
  relations: {related: [cơm]}
- headword: cơm nhà
  frequency_level: 4
  senses:
    - sense_key: home_cooking
      pos: phrase
      definitions:
        vi: Bữa ăn do người trong gia đình nấu.
        zh: 家里人做的饭菜。
        en: Meals cooked by the family at home.
      equivalents: {zh: [家常饭], en: [home cooking]}
      examples:
        - vi: Đi công tác cả tháng, tôi thèm cơm nhà quá.
          zh: 出差一个月，我真想吃家里的饭。
          en: After a month away on business, I'm craving home cooking.
  relations: {related: [cơm, nhà]}
- headword: nước muối
  frequency_level: 4
  senses:
    - sense_key: salt_water
      pos: phrase
      definitions:
        vi: Nước có pha muối, dùng để rửa, ngâm hoặc súc miệng.
        zh: 加了盐的水，用来清洗、浸泡或漱口。
        en: Water with salt in it, used for rinsing or soaking.
      equivalents: {zh: [盐水], en: [salt water, saline]}
      examples:
        - vi: Đau họng thì thử súc miệng bằng nước muối.
          zh: 嗓子疼就试试用盐水漱口。
          en: If your throat hurts, try gargling with salt water.
  relations: {related: [nước, muối]}
- headword: về nước
  frequency_level: 3
  senses:
    - sense_key: return_to_country
      pos: phrase
      definitions:
        vi: Từ nước ngoài trở lại đất nước của mình.
        zh: 从国外回到自己的国家。
        en: To go back to your own country from abroad.
      equivalents: {zh: [回国], en: [return home]}
      examples:
        - vi: Học xong bạn định ở lại hay về nước?
          zh: 毕业后你打算留下还是回国？
          en: Will you stay or return home after your studies?
  relations: {related: [về, nước]}
- headword: về nhà
  frequency_level: 3
  senses:
    - sense_key: go_home
      pos: phrase
      definitions:
        vi: Trở lại nơi mình đang sống.
        zh: 回到自己住的地方。
        en: To go back to where you live.
      equivalents: {zh: [回家], en: [go home]}
      examples:
        - vi: Tan học là con phải về nhà ngay nhé.
          zh: 一放学你就得马上回家啊。
          en: Come straight home after school, all right?
  relations: {related: [về, nhà]}
- headword: tài khoản ngân hàng
  frequency_level: 3
  senses:
    - sense_key: bank_account
      pos: phrase
      definitions:
        vi: Tài khoản mở ở ngân hàng để gửi, nhận và chuyển tiền.
        zh: 在银行开设、用来存取和转账的户头。
        en: An arrangement with a bank for keeping and moving your money.
      equivalents: {zh: [银行账户], en: [bank account]}
      examples:
        - vi: Mở tài khoản ngân hàng cần giấy tờ gì?
          zh: 开银行账户需要什么证件？
          en: What documents do I need to open a bank account?
  relations: {related: [ngân hàng]}
- headword: rút tiền
  frequency_level: 3
  senses:
    - sense_key: withdraw_money
      pos: phrase
      definitions:
        vi: Lấy tiền ra khỏi tài khoản.
        zh: 从账户里把钱拿出来。
        en: To take money out of an account.
      equivalents: {zh: [取钱], en: [withdraw money]}
      examples:
        - vi: Đợi tôi ghé rút tiền một lát.
          zh: 等我一下，我顺路去取点儿钱。
          en: Wait a moment while I stop to withdraw some money.
  relations: {related: [tiền, ngân hàng]}
- headword: tiền nhà
  frequency_level: 3
  senses:
    - sense_key: rent
      pos: phrase
      definitions:
        vi: Khoản trả định kỳ để thuê chỗ ở.
        zh: 租住房屋定期交的钱。
        en: The regular payment for a rented home.
      equivalents: {zh: [房租], en: [rent]}
      examples:
        - vi: Tiền nhà chiếm gần nửa lương của tôi.
          zh: 房租占了我将近一半的工资。
          en: Rent takes almost half of my salary.
  relations: {related: [tiền, nhà]}
- headword: tiền thối
  frequency_level: 4
  senses:
    - sense_key: change
      pos: phrase
      definitions:
        vi: (Miền Nam) Phần tiền thừa người bán trả lại.
        zh: （南方）卖方退回的多付的钱。
        en: (Southern) The money handed back when you pay more than the price.
      equivalents: {zh: [找零], en: [change]}
      examples:
        - vi: Anh ơi, anh quên lấy tiền thối nè!
          zh: 先生，找您的钱忘拿了！
          en: Sir, you forgot your change!
  relations: {related: [tiền, thối]}
- headword: mua bán
  frequency_level: 3
  senses:
    - sense_key: trade
      pos: phrase
      definitions:
        vi: Việc mua và bán hàng hóa nói chung.
        zh: 泛指买进和卖出货物。
        en: Buying and selling goods in general.
      equivalents: {zh: [买卖], en: [trade, buy and sell]}
      examples:
        - vi: Ở chợ nổi, người ta mua bán ngay trên thuyền.
          zh: 在水上市场，人们就在船上做买卖。
          en: At the floating market, people trade right on their boats.
  relations: {related: [mua, bán]}
- headword: mua nhà
  frequency_level: 3
  senses:
    - sense_key: buy_home
      pos: phrase
      definitions:
        vi: Trả tiền để sở hữu một chỗ ở.
        zh: 花钱购置住房。
        en: To pay to own a place to live.
      equivalents: {zh: [买房], en: [buy a house]}
      examples:
        - vi: Họ phải vay ngân hàng mới đủ tiền mua nhà.
          zh: 他们得向银行贷款才买得起房。
          en: They needed a bank loan to buy a house.
  relations: {related: [mua, nhà]}
- headword: người mua
  frequency_level: 3
  senses:
    - sense_key: buyer
      pos: phrase
      definitions:
        vi: Người trả tiền để lấy hàng.
        zh: 付钱购买东西的人。
        en: The person who pays for goods.
      equivalents: {zh: [买家, 买方], en: [buyer]}
      examples:
        - vi: Phí vận chuyển do người mua trả.
          zh: 运费由买家承担。
          en: The buyer pays for shipping.
  relations: {related: [người, mua]}
- headword: người bán
  frequency_level: 3
  senses:
    - sense_key: seller
      pos: phrase
      definitions:
        vi: Người đưa hàng ra để lấy tiền.
        zh: 出售东西的人。
        en: The person who offers goods for money.
      equivalents: {zh: [卖家, 卖方], en: [seller]}
      examples:
        - vi: Hàng bị lỗi thì cứ nhắn cho người bán.
          zh: 东西有问题就给卖家发消息。
          en: If the item is faulty, just message the seller.
  relations: {related: [người, bán]}
- headword: bán chạy
  frequency_level: 3
  senses:
    - sense_key: sell_well
      pos: phrase
      definitions:
        vi: Được nhiều người mua, hết hàng nhanh.
        zh: 买的人多，卖得快。
        en: To be bought quickly by many people.
      equivalents: {zh: [畅销], en: [sell well, best-selling]}
      examples:
        - vi: Trời càng nóng, kem càng bán chạy.
          zh: 天越热，冰淇淋越好卖。
          en: The hotter it gets, the better ice cream sells.
  relations: {related: [bán]}
- headword: đi học
  frequency_level: 3
  senses:
    - sense_key: go_to_school
      pos: phrase
      definitions:
        vi: Đến trường hoặc đến lớp để học.
        zh: 到学校或课堂去学习。
        en: To go to a school or class for lessons.
      equivalents: {zh: [上学], en: [go to school]}
      examples:
        - vi: Cháu bị sốt nên hôm nay không đi học được.
          zh: 孩子发烧了，今天不能去上学。
          en: She has a fever and can't go to school today.
  relations: {related: [đi, học]}
- headword: đi làm
  frequency_level: 3
  senses:
    - sense_key: go_to_work
      pos: phrase
      definitions:
        vi: Đến nơi làm việc, hoặc có việc làm.
        zh: 到工作的地方去，也指有工作。
        en: To go to your workplace, or to have a job.
      equivalents: {zh: [上班], en: [go to work]}
      examples:
        - vi: Chủ nhật mà anh cũng phải đi làm à?
          zh: 星期天你也得上班吗？
          en: You have to go to work even on Sunday?
  relations: {related: [đi, làm]}
- headword: đi về
  frequency_level: 3
  senses:
    - sense_key: head_back
      pos: phrase
      definitions:
        vi: Rời một nơi để trở lại nhà.
        zh: 离开某处回家。
        en: To leave a place and set off for home.
      equivalents: {zh: [回去], en: [go back, go home]}
      examples:
        - vi: Khách khứa đi về hết cả rồi.
          zh: 客人们都回去了。
          en: The guests have all gone home.
  relations: {related: [đi, về]}
- headword: đến nơi
  frequency_level: 3
  senses:
    - sense_key: get_there
      pos: phrase
      definitions:
        vi: Tới được chỗ mình định đi.
        zh: 到达要去的地方。
        en: To reach the place you were heading for.
      equivalents: {zh: [到达], en: [arrive, get there]}
      examples:
        - vi: Đến nơi thì gọi cho mẹ nhé.
          zh: 到了就给妈妈打个电话。
          en: Call me when you get there, dear.
  relations: {related: [đến]}
- headword: đến từ
  frequency_level: 3
  senses:
    - sense_key: come_from
      pos: phrase
      definitions:
        vi: Có quê quán hoặc nguồn gốc ở một nơi.
        zh: 家乡或来源在某个地方。
        en: To have a place as your home or origin.
      equivalents: {zh: [来自], en: [come from]}
      examples:
        - vi: Học viên lớp tôi đến từ bảy nước.
          zh: 我们班的学员来自七个国家。
          en: The students in my class come from seven countries.
  relations: {related: [đến]}
- headword: nói đến
  frequency_level: 3
  senses:
    - sense_key: mention
      pos: phrase
      definitions:
        vi: Nhắc tới một người hay một việc khi trò chuyện.
        zh: 谈话中提起某人或某事。
        en: To bring up a person or subject.
      equivalents: {zh: [说到, 提到], en: [mention, speak of]}
      examples:
        - vi: Nói đến Hà Nội là tôi nhớ món phở.
          zh: 一说到河内，我就想起河粉。
          en: Mention Hanoi and I think of pho.
  relations: {related: [nói, đến]}
- headword: xem phim
  frequency_level: 3
  senses:
    - sense_key: watch_movie
      pos: phrase
      definitions:
        vi: Thưởng thức một bộ phim ở rạp hoặc trên màn hình.
        zh: 在影院或屏幕上观看影片。
        en: To watch a film at a theater or on a screen.
      equivalents: {zh: [看电影], en: [watch a movie]}
      examples:
        - vi: Lần đầu hẹn hò, chúng tôi đi xem phim.
          zh: 第一次约会，我们去看了电影。
          en: We went to watch a movie on our first date.
  relations: {related: [xem]}
- headword: xem lại
  frequency_level: 3
  senses:
    - sense_key: look_again
      pos: phrase
      definitions:
        vi: Xem thêm lần nữa, thường để kiểm tra.
        zh: 再看一遍，多为了检查。
        en: To look at something again, often to check it.
      equivalents: {zh: [再看, 检查], en: [review, check]}
      examples:
        - vi: Em xem lại hóa đơn giúp chị, hình như tính nhầm.
          zh: 麻烦再看一下账单，好像算错了。
          en: Could you check the bill again? I think there's a mistake.
  relations: {related: [xem]}
- headword: người xem
  frequency_level: 3
  senses:
    - sense_key: viewer
      pos: phrase
      definitions:
        vi: Người theo dõi một bộ phim, chương trình hay trận đấu.
        zh: 观看影片、节目或比赛的人。
        en: Someone watching a film, show or match.
      equivalents: {zh: [观众], en: [viewer, audience]}
      examples:
        - vi: Đoạn kết khiến người xem bất ngờ.
          zh: 结局让观众很意外。
          en: The ending took viewers by surprise.
  relations: {related: [người, xem]}
- headword: nghe nói
  frequency_level: 3
  senses:
    - sense_key: hearsay
      pos: phrase
      definitions:
        vi: Biết được qua lời người khác, chưa chắc chắn.
        zh: 从别人那里得知，还不确定。
        en: To have learned something from what others say.
      equivalents: {zh: [听说], en: [hear, reportedly]}
      examples:
        - vi: Nghe nói chị sắp chuyển vào Sài Gòn à?
          zh: 听说你要搬去西贡了？
          en: I hear you're moving to Saigon?
  relations: {related: [nghe, nói]}
- headword: nghe lời
  frequency_level: 3
  senses:
    - sense_key: obey
      pos: phrase
      definitions:
        vi: Làm theo điều người khác dạy bảo hay khuyên.
        zh: 照别人的教导或劝告去做。
        en: To do as someone tells or advises you.
      equivalents: {zh: [听话], en: [obey, take advice]}
      examples:
        - vi: Nghe lời bác sĩ, ông đã bỏ thuốc lá.
          zh: 爷爷听了医生的话，把烟戒了。
          en: Grandpa took the doctor's advice and quit smoking.
  relations: {related: [nghe]}
- headword: tai nghe
  frequency_level: 3
  senses:
    - sense_key: headphones
      pos: phrase
      definitions:
        vi: Thiết bị đeo vào tai để nghe âm thanh một mình.
        zh: 戴在耳朵上听声音的设备。
        en: A device worn on the ears for listening privately.
      equivalents: {zh: [耳机], en: [headphones, earphones]}
      examples:
        - vi: Nó đeo tai nghe nên gọi mãi không thưa.
          zh: 他戴着耳机，怎么叫都不应。
          en: He had headphones on and never answered when I called.
  relations: {related: [tai, nghe]}
- headword: đọc sách
  frequency_level: 3
  senses:
    - sense_key: read_books
      pos: phrase
      definitions:
        vi: Đọc các cuốn sách để học hoặc giải trí.
        zh: 为学习或消遣而阅读书籍。
        en: To spend time with a book for study or pleasure.
      equivalents: {zh: [看书, 读书], en: [read, read a book]}
      examples:
        - vi: Đọc sách trên xe làm tôi chóng mặt.
          zh: 在车上看书让我头晕。
          en: Reading in the car makes me dizzy.
  relations: {related: [đọc, sách]}
- headword: bạn đọc
  frequency_level: 4
  senses:
    - sense_key: reader
      pos: phrase
      definitions:
        vi: Cách gọi thân mật người đọc sách báo.
        zh: 对阅读书报的人的亲切称呼。
        en: A friendly term for someone who reads a book or newspaper.
      equivalents: {zh: [读者], en: [reader]}
      examples:
        - vi: Tòa soạn nhận được hàng trăm thư của bạn đọc.
          zh: 编辑部收到了几百封读者来信。
          en: The paper received hundreds of letters from readers.
  relations: {related: [bạn, đọc]}
- headword: đọc hiểu
  frequency_level: 4
  senses:
    - sense_key: reading_comprehension
      pos: phrase
      definitions:
        vi: Kỹ năng đọc và nắm được nội dung một bài viết.
        zh: 读懂文章内容的能力。
        en: The skill of understanding a written text.
      equivalents: {zh: [阅读理解], en: [reading comprehension]}
      examples:
        - vi: Phần đọc hiểu dài quá, tớ làm không kịp.
          zh: 阅读理解太长了，我没做完。
          en: The reading comprehension section was too long for me to finish.
  relations: {related: [đọc]}
- headword: viết tay
  frequency_level: 4
  senses:
    - sense_key: handwritten
      pos: phrase
      definitions:
        vi: Viết bằng bút, không đánh máy.
        zh: 用笔写，不是打印的。
        en: Written with a pen rather than typed.
      equivalents: {zh: [手写], en: [handwritten, write by hand]}
      examples:
        - vi: Đơn này viết tay có được không ạ?
          zh: 这份申请可以手写吗？
          en: Can this application be handwritten?
  relations: {related: [viết, tay]}
- headword: viết sách
  frequency_level: 4
  senses:
    - sense_key: write_book
      pos: phrase
      definitions:
        vi: Soạn nội dung để in thành sách.
        zh: 撰写内容以便出版成书。
        en: To compose a work to be published as a book.
      equivalents: {zh: [写书], en: [write a book]}
      examples:
        - vi: Về hưu rồi, thầy dành thời gian viết sách.
          zh: 退休以后，老师把时间都用来写书。
          en: Now retired, our teacher spends his time writing books.
  relations: {related: [viết, sách]}
- headword: viết tắt
  frequency_level: 4
  senses:
    - sense_key: abbreviate
      pos: phrase
      definitions:
        vi: Viết bớt chữ cái đi cho ngắn.
        zh: 省去部分字母，写得简短。
        en: To shorten a word by leaving out letters.
      equivalents: {zh: [缩写], en: [abbreviate]}
      examples:
        - vi: Xin ghi đầy đủ họ tên, không viết tắt.
          zh: 请填写全名，不要缩写。
          en: Please give your full name and do not abbreviate it.
  relations: {related: [viết]}
- headword: nhà sách
  frequency_level: 3
  senses:
    - sense_key: bookstore
      pos: phrase
      definitions:
        vi: Cửa hàng bán sách và đồ dùng học tập.
        zh: 卖书和文具的商店。
        en: A store that sells books and stationery.
      equivalents: {zh: [书店], en: [bookstore]}
      examples:
        - vi: Sắp khai giảng nên nhà sách đông nghịt.
          zh: 快开学了，书店里挤满了人。
          en: With school about to start, the bookstore is packed.
  relations: {related: [nhà, sách]}
- headword: học tiếng Việt
  frequency_level: 3
  senses:
    - sense_key: learn_vietnamese
      pos: phrase
      definitions:
        vi: Luyện nghe, nói, đọc, viết ngôn ngữ của người Việt.
        zh: 练习越南语的听说读写。
        en: To work on understanding and using Vietnamese.
      equivalents: {zh: [学越南语], en: [learn Vietnamese]}
      examples:
        - vi: Anh ấy học tiếng Việt để trò chuyện với mẹ vợ.
          zh: 他学越南语是为了跟岳母聊天。
          en: He is learning Vietnamese so he can chat with his mother-in-law.
  relations: {related: [học, tiếng Việt]}
- headword: nói tiếng Việt
  frequency_level: 3
  senses:
    - sense_key: speak_vietnamese
      pos: phrase
      definitions:
        vi: Dùng tiếng Việt khi trò chuyện.
        zh: 用越南语交谈。
        en: To use Vietnamese in conversation.
      equivalents: {zh: [说越南语], en: [speak Vietnamese]}
      examples:
        - vi: Cứ nói tiếng Việt với tôi, tôi muốn luyện tập.
          zh: 就跟我说越南语吧，我想练习一下。
          en: Just speak Vietnamese with me; I want to practice.
  relations: {related: [nói, tiếng Việt]}
- headword: bằng tiếng Việt
  frequency_level: 3
  senses:
    - sense_key: in_vietnamese
      pos: phrase
      definitions:
        vi: Dùng tiếng Việt làm ngôn ngữ để nói hay viết điều gì.
        zh: 以越南语来表达。
        en: Using Vietnamese as the language of expression.
      equivalents: {zh: [用越南语], en: [in Vietnamese]}
      examples:
        - vi: Lần đầu tiên tôi gọi món được bằng tiếng Việt!
          zh: 这是我第一次成功地用越南语点菜！
          en: For the first time I managed to order in Vietnamese!
  relations: {related: [tiếng Việt]}
- headword: thẻ sinh viên
  frequency_level: 4
  senses:
    - sense_key: student_card
      pos: phrase
      definitions:
        vi: Tấm thẻ chứng nhận một người đang học đại học, cao đẳng.
        zh: 证明大学生身份的证件。
        en: A card showing that you attend a university or college.
      equivalents: {zh: [学生证], en: [student card]}
      examples:
        - vi: Có thẻ sinh viên thì được giảm nửa giá vé.
          zh: 有学生证的话，票价减半。
          en: Tickets are half price with a student card.
  relations: {related: [sinh viên]}
- headword: giáo viên tiếng Anh
  frequency_level: 4
  senses:
    - sense_key: english_teacher
      pos: phrase
      definitions:
        vi: Người làm nghề dạy tiếng Anh.
        zh: 以教英语为职业的人。
        en: Someone whose job is teaching English.
      equivalents: {zh: [英语老师], en: [English teacher]}
      examples:
        - vi: Trung tâm cần tuyển hai giáo viên tiếng Anh.
          zh: 培训中心要招两名英语老师。
          en: The center is hiring two English teachers.
  relations: {related: [giáo viên, tiếng Anh]}
- headword: ngày hôm nay
  frequency_level: 3
  senses:
    - sense_key: this_day
      pos: phrase
      definitions:
        vi: Cách nói nhấn mạnh hoặc trang trọng của “hôm nay”.
        zh: 对“今天”的强调或正式说法。
        en: An emphatic or formal way of saying today.
      equivalents: {zh: [今天, 今日], en: [today, this day]}
      examples:
        - vi: Em sẽ nhớ mãi ngày hôm nay.
          zh: 我会永远记住今天。
          en: I will always remember this day.
  relations: {related: [hôm nay]}
- headword: từ hôm nay
  frequency_level: 3
  senses:
    - sense_key: from_today
      pos: phrase
      definitions:
        vi: Bắt đầu vào hôm nay và tiếp tục về sau.
        zh: 以今天为起点往后。
        en: Beginning today and continuing afterward.
      equivalents: {zh: [从今天起], en: [from today, starting today]}
      examples:
        - vi: Từ hôm nay tôi sẽ bỏ nước ngọt.
          zh: 从今天起，我不喝汽水了。
          en: Starting today, I'm giving up soda.
  relations: {related: [hôm nay]}
- headword: đến hôm nay
  frequency_level: 4
  senses:
    - sense_key: until_today
      pos: phrase
      definitions:
        vi: Tính từ trước cho tới ngày đang nói.
        zh: 从以前一直算到今天。
        en: Counting from some earlier time up to the present day.
      equivalents: {zh: [到今天], en: [until today, as of today]}
      examples:
        - vi: Đến hôm nay tôi vẫn chưa nhận được hàng.
          zh: 到今天我还没收到货。
          en: As of today I still haven't received my order.
  relations: {related: [đến, hôm nay]}
- headword: sáng ngày mai
  frequency_level: 3
  senses:
    - sense_key: tomorrow_morning
      pos: phrase
      definitions:
        vi: Buổi sáng của ngày liền sau hôm nay.
        zh: 今天的下一天的上午。
        en: The morning of the day after today.
      equivalents: {zh: [明天早上, 明天上午], en: [tomorrow morning]}
      examples:
        - vi: Kết quả xét nghiệm sẽ có vào sáng ngày mai.
          zh: 化验结果明天上午出来。
          en: The test results will be ready tomorrow morning.
  relations: {related: [ngày mai]}
- headword: trong ngày mai
  frequency_level: 4
  senses:
    - sense_key: by_tomorrow
      pos: phrase
      definitions:
        vi: Vào một lúc nào đó trước khi ngày mai kết thúc.
        zh: 在明天结束以前。
        en: At some point before tomorrow is over.
      equivalents: {zh: [明天之内], en: [by tomorrow, sometime tomorrow]}
      examples:
        - vi: Thợ hứa sẽ sửa xong trong ngày mai.
          zh: 师傅答应明天之内修好。
          en: The repairman promised to finish by the end of tomorrow.
  relations: {related: [ngày mai]}
- headword: ngày mai gặp lại
  frequency_level: 4
  senses:
    - sense_key: see_you_tomorrow
      pos: phrase
      definitions:
        vi: Lời chia tay với người mà hôm sau mình sẽ gặp.
        zh: 跟第二天还会见面的人告别时说的话。
        en: Said on parting from someone you will meet the next day.
      equivalents: {zh: [明天见], en: [see you tomorrow]}
      examples:
        - vi: Xe buýt tới rồi, ngày mai gặp lại nhé!
          zh: 公交车来了，明天见！
          en: Here's my bus, see you tomorrow!
  relations: {related: [ngày mai]}
- headword: sống trong hòa bình
  frequency_level: 4
  senses:
    - sense_key: live_in_peace
      pos: phrase
      definitions:
        vi: Có cuộc sống yên ổn, không phải chịu chiến tranh.
        zh: 过着没有战争的安定生活。
        en: To lead a life free from war.
      equivalents: {zh: [和平生活], en: [live in peace]}
      examples:
        - vi: Trẻ em nào cũng có quyền sống trong hòa bình.
          zh: 每个孩子都有权生活在和平之中。
          en: Every child has the right to live in peace.
  relations: {related: [hòa bình]}
- headword: chiến tranh thế giới
  frequency_level: 4
  senses:
    - sense_key: world_war
      pos: phrase
      definitions:
        vi: Cuộc chiến có nhiều nước ở nhiều châu lục tham gia.
        zh: 多个大洲的许多国家参加的战争。
        en: A war involving many countries on several continents.
      equivalents: {zh: [世界大战], en: [world war]}
      examples:
        - vi: Chiến tranh thế giới thứ hai kết thúc năm 1945.
          zh: 第二次世界大战于一九四五年结束。
          en: The Second World War ended in 1945.
  relations: {related: [chiến tranh]}
- headword: lý do tại sao
  frequency_level: 3
  senses:
    - sense_key: reason_why
      pos: phrase
      definitions:
        vi: Cụm từ dẫn ra sự việc đang được giải thích nguyên nhân.
        zh: 引出正在说明原因的那件事。
        en: Introduces the fact whose cause is being explained.
      equivalents: {zh: [原因], en: [the reason why]}
      examples:
        - vi: Đó là lý do tại sao tôi luôn mang theo ô.
          zh: 这就是我总带着伞的原因。
          en: That's the reason why I always carry an umbrella.
  relations: {related: [lý do, tại sao]}
- headword: bàn tay
  frequency_level: 3
  senses:
    - sense_key: hand
      pos: phrase
      definitions:
        vi: Phần cuối của tay, từ cổ tay đến các ngón.
        zh: 从手腕到指尖的部分。
        en: The end of the arm, from wrist to fingertips.
      equivalents: {zh: [手, 手掌], en: [hand]}
      examples:
        - vi: Con mèo con nằm gọn trong bàn tay tôi.
          zh: 小猫正好能躺在我的手掌里。
          en: The kitten fits snugly in my hand.
  relations: {related: [tay]}
- headword: tay chân
  frequency_level: 3
  senses:
    - sense_key: limbs
      pos: phrase
      definitions:
        vi: Tay và chân nói chung.
        zh: 手和脚的总称。
        en: The arms and legs, or hands and feet, together.
      equivalents: {zh: [手脚, 四肢], en: [hands and feet, limbs]}
      examples:
        - vi: Nghịch cát xong, tay chân đứa nào cũng bẩn.
          zh: 玩完沙子，个个手脚都脏了。
          en: After playing in the sand, they all had dirty hands and feet.
  relations: {related: [tay, chân]}
- headword: đánh răng
  frequency_level: 3
  senses:
    - sense_key: brush_teeth
      pos: phrase
      definitions:
        vi: Làm sạch răng bằng bàn chải.
        zh: 用牙刷清洁牙齿。
        en: To clean the teeth with a brush.
      equivalents: {zh: [刷牙], en: [brush teeth]}
      examples:
        - vi: Đánh răng rồi thì không ăn kẹo nữa.
          zh: 刷了牙就不能再吃糖了。
          en: No more candy once you've brushed your teeth.
  relations: {related: [đánh]}
- headword: đánh nhau
  frequency_level: 3
  senses:
    - sense_key: fight
      pos: phrase
      definitions:
        vi: Dùng sức đánh qua đánh lại với người khác.
        zh: 互相动手殴打。
        en: To hit and struggle with one another.
      equivalents: {zh: [打架], en: [fight]}
      examples:
        - vi: Hai anh em lại đánh nhau vì tranh đồ chơi.
          zh: 兄弟俩又为抢玩具打架了。
          en: The two brothers are fighting over a toy again.
  relations: {related: [đánh]}
- headword: làm ăn
  frequency_level: 3
  senses:
    - sense_key: do_business
      pos: phrase
      definitions:
        vi: Làm việc hoặc buôn bán để kiếm sống.
        zh: 靠工作或做买卖谋生。
        en: To work or trade for a living.
      equivalents: {zh: [做生意, 谋生], en: [do business, make a living]}
      examples:
        - vi: Dạo này anh làm ăn thế nào?
          zh: 你最近生意怎么样？
          en: How's business these days?
  relations: {related: [làm, ăn]}
- headword: mùi thơm
  frequency_level: 3
  senses:
    - sense_key: aroma
      pos: phrase
      definitions:
        vi: Mùi dễ chịu của hoa, thức ăn hay nước hoa.
        zh: 花、食物等好闻的气味。
        en: The pleasant smell of flowers, food or perfume.
      equivalents: {zh: [香味], en: [aroma, fragrance]}
      examples:
        - vi: Mùi thơm của bánh mì bay khắp phố.
          zh: 面包的香味飘满了整条街。
          en: The aroma of bread drifted down the whole street.
  relations: {related: [thơm]}
- headword: thúi hoắc
  frequency_level: 4
  senses:
    - sense_key: reeking
      pos: phrase
      definitions:
        vi: (Miền Nam) Bốc mùi hôi rất nồng.
        zh: （南方）臭味非常浓。
        en: (Southern) Giving off a very strong, foul smell.
      equivalents: {zh: [臭烘烘], en: [reeking, stinking]}
      examples:
        - vi: Đôi vớ của ai mà thúi hoắc vậy?
          zh: 谁的袜子这么臭烘烘的？
          en: Whose stinking socks are these?
  relations: {related: [thúi]}
