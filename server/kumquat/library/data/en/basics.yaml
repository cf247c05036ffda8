- headword: I
  reading: aɪ
  frequency_level: 1
  senses:
    - sense_key: speaker
      pos: pronoun
      definitions:
        en: Used by the speaker for himself or herself as the subject of a verb.
        zh: 说话人称自己，用作主语。
        vi: Từ người nói dùng để chỉ chính mình khi làm chủ ngữ.
      equivalents: {zh: [我], vi: [tôi, mình]}
      examples:
        - en: I live near the station.
          zh: 我住在车站附近。
          vi: Tôi sống gần nhà ga.
        - en: My sister and I share a room.
          zh: 我和姐姐住一个房间。
          vi: Tôi và chị gái ở chung một phòng.
  relations:
    collocation: [I see]
    related: [you, we]
- headword: you
  reading: ju
  frequency_level: 1
  senses:
    - sense_key: listener
      pos: pronoun
      definitions:
        en: The person or people being spoken to.
        zh: 称听话的一方，可以是一个人或几个人。
        vi: Từ chỉ một hay nhiều người đang nghe mình nói.
      equivalents: {zh: [你, 你们, 您], vi: [bạn, các bạn]}
      examples:
        - en: Are you hungry yet?
          zh: 你饿了吗？
          vi: Bạn đói chưa?
        - en: I'll call you after work.
          zh: 我下班后给你打电话。
          vi: Tan làm mình sẽ gọi cho bạn.
    - sense_key: people_in_general
      pos: pronoun
      definitions:
        en: Used to mean anyone at all.
        zh: 泛指任何人。
        vi: Dùng để chỉ chung bất kỳ ai.
      equivalents: {zh: [人们], vi: [người ta]}
      examples:
        - en: You can't live without water.
          zh: 没有水，人就活不了。
          vi: Người ta không thể sống thiếu nước.
  relations:
    collocation: [thank you]
    related: [I, we]
- headword: he
  reading: hi
  frequency_level: 1
  senses:
    - sense_key: male_subject
      pos: pronoun
      definitions:
        en: Used as the subject for a man or boy already mentioned.
        zh: 指前面提到的男性，用作主语。
        vi: Từ chỉ người nam đã được nhắc đến, dùng làm chủ ngữ.
      equivalents: {zh: [他], vi: [anh ấy, ông ấy, cậu ấy]}
      examples:
        - en: Ask my brother. He knows the way.
          zh: 问我哥哥吧，他认识路。
          vi: Hỏi anh tôi đi, anh ấy biết đường.
        - en: Does he still work at the hospital?
          zh: 他还在医院工作吗？
          vi: Anh ấy còn làm ở bệnh viện không?
  relations:
    related: [she]
- headword: she
  reading: ʃi
  frequency_level: 1
  senses:
    - sense_key: female_subject
      pos: pronoun
      definitions:
        en: Used as the subject for a woman or girl already mentioned.
        zh: 指前面提到的女性，用作主语。
        vi: Từ chỉ người nữ đã được nhắc đến, dùng làm chủ ngữ.
      equivalents: {zh: [她], vi: [cô ấy, chị ấy, bà ấy]}
      examples:
        - en: She speaks three languages.
          zh: 她会说三种语言。
          vi: Cô ấy nói được ba thứ tiếng.
        - en: I called my aunt, but she didn't answer.
          zh: 我给姑姑打了电话，可是她没接。
          vi: Tôi gọi cho cô tôi nhưng cô không nghe máy.
  relations:
    related: [he]
- headword: we
  reading: wi
  frequency_level: 1
  senses:
    - sense_key: speaker_and_others
      pos: pronoun
      definitions:
        en: Used as the subject for the speaker together with other people.
        zh: 指包括说话人在内的几个人，用作主语。
        vi: Từ chỉ người nói cùng những người khác, dùng làm chủ ngữ.
      equivalents: {zh: [我们, 咱们], vi: [chúng tôi, chúng ta]}
      examples:
        - en: We moved here last spring.
          zh: 我们是去年春天搬来的。
          vi: Chúng tôi chuyển đến đây mùa xuân năm ngoái.
        - en: Where should we meet?
          zh: 咱们在哪儿见面？
          vi: Chúng ta gặp nhau ở đâu nhỉ?
  relations:
    related: [I, you]
- headword: be
  reading: bi
  frequency_level: 1
  senses:
    - sense_key: identity
      pos: verb
      definitions:
        en: Used to say who or what someone is, or what they are like.
        zh: 用来说明人或事物的身份、性质或状态。
        vi: Dùng để nói ai hay cái gì là gì, hoặc như thế nào.
      equivalents: {zh: [是, 当], vi: [là, làm]}
      examples:
        - en: My daughter wants to be a doctor.
          zh: 我女儿想当医生。
          vi: Con gái tôi muốn làm bác sĩ.
        - en: They are our new neighbors.
          zh: 他们是我们的新邻居。
          vi: Họ là hàng xóm mới của chúng tôi.
    - sense_key: location
      pos: verb
      definitions:
        en: Used to say where someone or something is.
        zh: 表示人或东西所处的位置。
        vi: Dùng để nói vị trí của người hay vật.
      equivalents: {zh: [在], vi: [ở]}
      examples:
        - en: I'll be in the office until six.
          zh: 我六点以前都在办公室。
          vi: Tôi sẽ ở văn phòng đến sáu giờ.
    - sense_key: exist
      pos: verb
      definitions:
        en: Used after "there" to say that something exists.
        zh: 用在 there 后面，表示存在。
        vi: Dùng sau "there" để nói cái gì đó tồn tại.
      equivalents: {zh: [有], vi: [có]}
      examples:
        - en: There must be an easier way.
          zh: 肯定有更简单的办法。
          vi: Chắc chắn phải có cách dễ hơn.
    - sense_key: continuous
      pos: auxiliary
      definitions:
        en: Used with an -ing form for an action in progress.
        zh: 与现在分词连用，表示动作进行中。
        vi: Đi với động từ đuôi -ing để chỉ hành động đang diễn ra.
      equivalents: {zh: [正在], vi: [đang]}
      examples:
        - en: The kids must be sleeping by now.
          zh: 孩子们这会儿一定正在睡觉。
          vi: Giờ này chắc bọn trẻ đang ngủ.
    - sense_key: passive
      pos: auxiliary
      definitions:
        en: Used with a past participle when something is done to the subject.
        zh: 与过去分词连用，构成被动语态。
        vi: Đi với quá khứ phân từ để tạo câu bị động.
      equivalents: {zh: [被], vi: [bị, được]}
      examples:
        - en: Lock your bike or it might be stolen.
          zh: 把自行车锁好，不然可能会被偷。
          vi: Khóa xe đạp lại kẻo bị lấy trộm đấy.
    - sense_key: age_or_price
      pos: verb
      definitions:
        en: Used to give an age, a price or the time.
        zh: 用来说明年龄、价格或时间。
        vi: Dùng để nói tuổi, giá cả hay giờ giấc.
      equivalents: {zh: [是], vi: [là]}
      examples:
        - en: The tickets are twelve dollars each.
          zh: 票价是每张十二美元。
          vi: Giá mỗi vé là mười hai đô la.
  relations:
    collocation: [be good at, be able to, be going to]
    related: [have, do]
- headword: have
  reading: hæv
  frequency_level: 1
  senses:
    - sense_key: possess
      pos: verb
      definitions:
        en: To own something, or to count it as part of you or your life.
        zh: 表示某人或某物属于自己。
        vi: Sở hữu cái gì, hoặc cái đó thuộc về mình.
      equivalents: {zh: [有], vi: [có]}
      examples:
        - en: We have two children and a dog.
          zh: 我们有两个孩子和一条狗。
          vi: Chúng tôi có hai đứa con và một con chó.
        - en: Do you have a pen I could borrow?
          zh: 你有笔可以借我用一下吗？
          vi: Bạn có bút không, cho mình mượn với?
    - sense_key: eat_or_drink
      pos: verb
      definitions:
        en: To eat or drink something.
        zh: 进食或饮用。
        vi: Dùng đồ ăn hay thức uống.
      equivalents: {zh: [吃, 喝], vi: [ăn, uống]}
      examples:
        - en: I usually have noodles for breakfast.
          zh: 我早饭一般吃面条。
          vi: Bữa sáng tôi thường ăn mì.
    - sense_key: suffer
      pos: verb
      definitions:
        en: To suffer from an illness or pain.
        zh: 患上某种病或感到疼痛。
        vi: Mắc một chứng bệnh hay cơn đau.
      equivalents: {zh: [得, 患], vi: [bị]}
      examples:
        - en: Both boys have the flu.
          zh: 两个男孩都得了流感。
          vi: Cả hai cậu bé đều bị cúm.
    - sense_key: experience
      pos: verb
      definitions:
        en: To take part in an event or go through an experience.
        zh: 进行某项活动或经历某件事。
        vi: Tham gia một hoạt động hoặc trải qua một việc.
      equivalents: {zh: [举行, 度过, 经历], vi: [tổ chức, trải qua]}
      examples:
        - en: We're having a barbecue on Saturday.
          zh: 我们星期六要办一场烧烤聚会。
          vi: Thứ Bảy này nhà mình tổ chức tiệc nướng.
    - sense_key: perfect
      pos: auxiliary
      definitions:
        en: Used with a past participle for something done before now.
        zh: 与过去分词连用，表示到现在为止发生过的事。
        vi: Đi với quá khứ phân từ để nói việc xảy ra trước hiện tại.
      equivalents: {zh: [已经, 过], vi: [đã, rồi]}
      examples:
        - en: The guests have already left.
          zh: 客人已经走了。
          vi: Khách đã về rồi.
    - sense_key: causative
      pos: verb
      definitions:
        en: To arrange for someone else to do something for you.
        zh: 安排别人替自己做某事。
        vi: Thu xếp để người khác làm một việc cho mình.
      equivalents: {zh: [请, 让], vi: [nhờ, thuê]}
      examples:
        - en: We had the air conditioner fixed yesterday.
          zh: 我们昨天请人把空调修好了。
          vi: Hôm qua chúng tôi đã thuê người sửa điều hòa.
  relations:
    collocation: [have a look, have fun, have a drink]
    related: [be, take]
- headword: do
  reading: du
  frequency_level: 1
  senses:
    - sense_key: perform
      pos: verb
      definitions:
        en: To carry out an action or a job.
        zh: 进行某种活动或工作。
        vi: Thực hiện một hành động hay công việc.
      equivalents: {zh: [做, 干], vi: [làm]}
      examples:
        - en: What are you doing this weekend?
          zh: 你这个周末做什么？
          vi: Cuối tuần này bạn làm gì?
        - en: There's a lot to do before the party.
          zh: 聚会之前有很多事要做。
          vi: Có nhiều việc phải làm trước bữa tiệc.
    - sense_key: question_or_negative
      pos: auxiliary
      definitions:
        en: Used before another verb to form a question or a negative.
        zh: 放在别的动词前，构成疑问句或否定句。
        vi: Đứng trước động từ khác để tạo câu hỏi hoặc câu phủ định.
      equivalents: {zh: [], vi: []}
      examples:
        - en: Do your parents speak English?
          zh: 你父母会说英语吗？
          vi: Bố mẹ bạn có nói được tiếng Anh không?
    - sense_key: verb_substitute
      pos: auxiliary
      definitions:
        en: Used in place of an earlier verb to avoid repeating it.
        zh: 代替前面出现过的动词，避免重复。
        vi: Dùng thay cho động từ đã nói trước đó để khỏi lặp lại.
      equivalents: {zh: [], vi: []}
      examples:
        - en: My wife earns more than I do.
          zh: 我妻子挣得比我多。
          vi: Vợ tôi kiếm được nhiều tiền hơn tôi.
    - sense_key: progress
      pos: verb
      definitions:
        en: Used to ask or say how well someone's life or work is going.
        zh: 用来询问或说明某人生活、工作的情况好不好。
        vi: Dùng để hỏi hoặc nói cuộc sống, công việc của ai đang ra sao.
      equivalents: {zh: [过得, 表现], vi: [tiến triển]}
      examples:
        - en: How is your son doing at his new school?
          zh: 你儿子在新学校过得怎么样？
          vi: Con trai chị học ở trường mới thế nào rồi?
    - sense_key: emphasis
      pos: auxiliary
      definitions:
        en: Used before a verb to stress that something is true.
        zh: 用在动词前，强调事情是真的。
        vi: Đứng trước động từ để nhấn mạnh điều mình nói là đúng.
      equivalents: {zh: [确实, 的确], vi: [thật sự, quả thật]}
      examples:
        - en: But I did lock the car, I promise!
          zh: 可我确实锁车了，我保证！
          vi: Nhưng em khóa xe rồi thật mà, em thề đấy!
    - sense_key: be_enough
      pos: verb
      definitions:
        en: To be enough or acceptable.
        zh: 足够用或可以接受。
        vi: Đủ dùng hoặc chấp nhận được.
      equivalents: {zh: [行, 够], vi: [được, đủ]}
      examples:
        - en: Any kind of paper will do.
          zh: 什么纸都行。
          vi: Giấy loại nào cũng được.
  relations:
    collocation: [do well, do the dishes, do homework]
    related: [be, have]
- headword: not
  reading: nɑt
  frequency_level: 1
  senses:
    - sense_key: negation
      pos: adverb
      definitions:
        en: Used to make a word or sentence negative.
        zh: 用来否定一个词或句子。
        vi: Dùng để phủ định một từ hay một câu.
      equivalents: {zh: [不, 没], vi: [không, chẳng]}
      examples:
        - en: That's not my coat.
          zh: 那不是我的外套。
          vi: Đó không phải áo khoác của tôi.
        - en: The letter did not arrive on time.
          zh: 信没有按时寄到。
          vi: Lá thư không đến đúng hạn.
  relations:
    collocation: [not bad]
    related: [no]
- headword: yes
  reading: jɛs
  frequency_level: 1
  senses:
    - sense_key: agreement
      pos: interjection
      definitions:
        en: Used to agree, to accept, or to say that something is true.
        zh: 表示同意、接受或肯定的回答。
        vi: Lời đáp tỏ ý đồng tình, chấp nhận hoặc xác nhận.
      equivalents: {zh: [是, 对, 好], vi: [vâng, dạ, có]}
      examples:
        - en: Yes, this bus goes to the airport.
          zh: 对，这趟公交车去机场。
          vi: Vâng, xe buýt này đi sân bay.
        - en: More tea? Yes, please.
          zh: 再来点儿茶吗？好，谢谢。
          vi: Thêm trà nhé? Vâng, cho tôi xin.
  relations:
    antonym: [no]
- headword: no
  reading: noʊ
  frequency_level: 1
  senses:
    - sense_key: refusal
      pos: interjection
      definitions:
        en: Used to refuse, to disagree, or to say that something is untrue.
        zh: 表示拒绝、反对或否定的回答。
        vi: Lời đáp tỏ ý từ chối, phản đối hoặc phủ nhận.
      equivalents: {zh: [不, 不是], vi: [không]}
      examples:
        - en: No, thanks, I'm full.
          zh: 不用了，谢谢，我吃饱了。
          vi: Không, cảm ơn, tôi no rồi.
        - en: No, the meeting is on Friday.
          zh: 不是，会议在星期五。
          vi: Không, cuộc họp vào thứ Sáu cơ.
    - sense_key: not_any
      pos: determiner
      definitions:
        en: Used before a noun to mean not one or not any.
        zh: 用在名词前，表示一个或一点儿也不存在。
        vi: Đứng trước danh từ để nói hoàn toàn thiếu vắng thứ đó.
      equivalents: {zh: [没有], vi: [không có]}
      examples:
        - en: There's no milk in the fridge.
          zh: 冰箱里没有牛奶。
          vi: Trong tủ lạnh không có sữa.
  relations:
    collocation: [say no]
    antonym: [yes]
    related: [not]
- headword: good
  reading: ɡʊd
  frequency_level: 1
  senses:
    - sense_key: high_quality
      pos: adjective
      definitions:
        en: Of high quality, or pleasant.
        zh: 质量高的或让人满意的。
        vi: Có chất lượng cao hoặc làm người ta hài lòng.
      equivalents: {zh: [好], vi: [tốt, hay, ngon]}
      examples:
        - en: Good shoes last for years.
          zh: 好鞋能穿很多年。
          vi: Giày tốt thì đi được nhiều năm.
        - en: Is there a good restaurant near here?
          zh: 这附近有好吃的饭馆吗？
          vi: Gần đây có nhà hàng nào ngon không?
    - sense_key: skilled
      pos: adjective
      definitions:
        en: Able to do something well.
        zh: 在某方面能力强的。
        vi: Có khả năng làm tốt một việc.
      equivalents: {zh: [擅长, 优秀], vi: [giỏi]}
      examples:
        - en: Your father is a really good cook.
          zh: 你爸爸真会做菜。
          vi: Bố bạn nấu ăn giỏi thật.
    - sense_key: beneficial
      pos: adjective
      definitions:
        en: Helping someone's health or having a useful effect.
        zh: 对健康有帮助或能带来好处的。
        vi: Giúp ích cho sức khỏe hoặc đem lại tác dụng tích cực.
      equivalents: {zh: [有益, 有好处], vi: [tốt, có lợi]}
      examples:
        - en: Swimming is good for your back.
          zh: 游泳对腰背有好处。
          vi: Bơi lội tốt cho lưng.
    - sense_key: kind
      pos: adjective
      definitions:
        en: Kind and honest in the way you treat people.
        zh: 待人友善、正直的。
        vi: Đối xử với người khác nhân hậu và ngay thẳng.
      equivalents: {zh: [善良, 好心], vi: [tốt bụng, tử tế]}
      examples:
        - en: It was good of you to drive me home.
          zh: 你开车送我回家，真是太好心了。
          vi: Anh đưa tôi về tận nhà, thật tốt bụng quá.
    - sense_key: well_behaved
      pos: adjective
      definitions:
        en: Behaving well and causing no trouble.
        zh: 守规矩、不惹麻烦的。
        vi: Biết nghe lời, không gây rắc rối.
      equivalents: {zh: [乖, 听话], vi: [ngoan]}
      examples:
        - en: Be good while Mom is at work.
          zh: 妈妈上班的时候你要乖。
          vi: Mẹ đi làm, con ở nhà ngoan nhé.
  relations:
    collocation: [be good at, good friend, good luck]
    antonym: [bad]
- headword: bad
  reading: bæd
  frequency_level: 1
  senses:
    - sense_key: poor_quality
      pos: adjective
      definitions:
        en: Unpleasant, or of low quality.
        zh: 让人不满意的或质量低的。
        vi: Gây khó chịu hoặc có chất lượng kém.
      equivalents: {zh: [坏, 差, 不好], vi: [xấu, tệ, dở]}
      examples:
        - en: We stayed in because of the bad weather.
          zh: 因为天气不好，我们没出门。
          vi: Vì thời tiết xấu nên chúng tôi ở nhà.
        - en: The movie was so bad that we left early.
          zh: 电影太差了，我们提前走了。
          vi: Phim dở quá nên chúng tôi về sớm.
    - sense_key: harmful
      pos: adjective
      definitions:
        en: Likely to cause harm.
        zh: 会带来损害的。
        vi: Dễ gây tổn hại.
      equivalents: {zh: [有害], vi: [có hại]}
      examples:
        - en: Too much sugar is bad for your teeth.
          zh: 吃太多糖对牙齿有害。
          vi: Ăn nhiều đường quá có hại cho răng.
    - sense_key: severe
      pos: adjective
      definitions:
        en: Serious, when talking about a pain or problem.
        zh: 形容病痛或问题程度深。
        vi: Ở mức trầm trọng, nói về cơn đau hay sự cố.
      equivalents: {zh: [严重, 厉害], vi: [nặng]}
      examples:
        - en: Her cough gets bad at night.
          zh: 她夜里咳嗽得很厉害。
          vi: Về đêm cô ấy ho nặng hơn.
    - sense_key: unskilled
      pos: adjective
      definitions:
        en: Not able to do something well.
        zh: 在某方面能力弱的。
        vi: Không có khả năng làm tốt một việc.
      equivalents: {zh: [不擅长, 差], vi: [kém, dở]}
      examples:
        - en: I've always been bad at spelling.
          zh: 我一直不擅长拼写。
          vi: Xưa nay tôi vẫn kém chính tả.
    - sense_key: immoral
      pos: adjective
      definitions:
        en: Doing things that are wrong or unkind.
        zh: 品行不好或不守规矩的。
        vi: Hay làm điều sai trái hoặc không biết nghe lời.
      equivalents: {zh: [坏], vi: [xấu, hư]}
      examples:
        - en: He lied, but that doesn't make him a bad person.
          zh: 他是撒了谎，但这不代表他是坏人。
          vi: Anh ấy nói dối thật, nhưng không vì thế mà là người xấu.
  relations:
    collocation: [not bad, go bad, bad luck]
    antonym: [good]
- headword: big
  reading: bɪɡ
  frequency_level: 1
  senses:
    - sense_key: large
      pos: adjective
      definitions:
        en: More than usual in size or amount.
        zh: 体积或数量超过一般的。
        vi: Có kích thước hay số lượng hơn mức bình thường.
      equivalents: {zh: [大], vi: [to, lớn]}
      examples:
        - en: This box is too big for the car.
          zh: 这个箱子太大，车里放不下。
          vi: Cái thùng này to quá, không cho vừa vào xe.
        - en: She grew up in a big family.
          zh: 她在一个大家庭里长大。
          vi: Cô ấy lớn lên trong một gia đình đông người.
    - sense_key: important
      pos: adjective
      definitions:
        en: Important or serious.
        zh: 重要的、影响深的。
        vi: Quan trọng, có nhiều ảnh hưởng.
      equivalents: {zh: [重大], vi: [lớn, trọng đại]}
      examples:
        - en: Moving abroad is a big decision.
          zh: 搬到国外是一个重大的决定。
          vi: Ra nước ngoài sống là một quyết định lớn.
  relations:
    collocation: [big deal, big brother, big city]
    antonym: [small]
- headword: small
  reading: smɔl
  frequency_level: 1
  senses:
    - sense_key: little_size
      pos: adjective
      definitions:
        en: Less than usual in size or amount.
        zh: 体积或数量不及一般的。
        vi: Có kích thước hay số lượng dưới mức bình thường.
      equivalents: {zh: [小], vi: [nhỏ, bé]}
      examples:
        - en: Our kitchen is small but bright.
          zh: 我们的厨房虽然小，但是很亮。
          vi: Bếp nhà tôi nhỏ nhưng sáng sủa.
        - en: Just a small bowl of rice for me.
          zh: 给我一小碗米饭就行。
          vi: Cho tôi một bát cơm nhỏ thôi.
    - sense_key: minor
      pos: adjective
      definitions:
        en: Not important or serious.
        zh: 不重要的、不严重的。
        vi: Không quan trọng hay nghiêm trọng.
      equivalents: {zh: [小, 轻微], vi: [nhỏ, vặt]}
      examples:
        - en: You only made a few small mistakes.
          zh: 你只犯了几个小错误。
          vi: Em chỉ mắc vài lỗi nhỏ thôi.
  relations:
    collocation: [small talk, small town, small change]
    antonym: [big]
- headword: run
  reading: rʌn
  frequency_level: 1
  senses:
    - sense_key: move_fast
      pos: verb
      definitions:
        en: To move on your feet faster than when you walk.
        zh: 用比走更快的速度迈步前进。
        vi: Di chuyển bằng chân nhanh hơn đi bộ.
      equivalents: {zh: [跑, 跑步], vi: [chạy]}
      examples:
        - en: I run in the park every morning.
          zh: 我每天早上在公园跑步。
          vi: Sáng nào tôi cũng chạy bộ trong công viên.
        - en: She ran to catch the last bus.
          zh: 她跑着去赶末班车。
          vi: Cô ấy chạy cho kịp chuyến xe buýt cuối.
    - sense_key: manage
      pos: verb
      definitions:
        en: To be in charge of a business or activity.
        zh: 负责一家企业或一项活动。
        vi: Phụ trách một cơ sở kinh doanh hay một hoạt động.
      equivalents: {zh: [经营, 管理], vi: [điều hành, quản lý]}
      examples:
        - en: His parents run a hotel by the sea.
          zh: 他父母在海边经营一家酒店。
          vi: Bố mẹ anh ấy điều hành một khách sạn ven biển.
    - sense_key: operate
      pos: verb
      definitions:
        en: To be working, when talking about a machine or program.
        zh: 机器或程序处于工作状态。
        vi: Ở trạng thái làm việc, nói về máy móc hay chương trình.
      equivalents: {zh: [运行, 运转], vi: [chạy, hoạt động]}
      examples:
        - en: The app runs slowly on my old phone.
          zh: 这个应用在我的旧手机上运行得很慢。
          vi: Ứng dụng này chạy chậm trên điện thoại cũ của tôi.
    - sense_key: flow
      pos: verb
      definitions:
        en: To move in a stream, as a liquid does.
        zh: 液体不断地移动。
        vi: Di chuyển thành dòng, nói về chất lỏng.
      equivalents: {zh: [流], vi: [chảy]}
      examples:
        - en: Sweat was running down his face.
          zh: 汗顺着他的脸往下流。
          vi: Mồ hôi chảy ròng ròng trên mặt anh ấy.
    - sense_key: travel_route
      pos: verb
      definitions:
        en: To travel along a route at set times, as a bus or train does.
        zh: 公交车、火车按固定的时间和路线往来。
        vi: Đi theo tuyến và giờ cố định, nói về tàu xe.
      equivalents: {zh: [开, 行驶], vi: [chạy]}
      examples:
        - en: Do the trains run after midnight?
          zh: 半夜十二点以后火车还开吗？
          vi: Sau nửa đêm tàu còn chạy không?
    - sense_key: act_of_running
      pos: noun
      definitions:
        en: A period of running for exercise or sport.
        zh: 为锻炼或比赛而跑的一段路程。
        vi: Một lượt chạy để tập luyện hay thi đấu.
      equivalents: {zh: [跑步], vi: [buổi chạy]}
      examples:
        - en: My legs hurt after yesterday's run.
          zh: 昨天跑步以后我的腿很疼。
          vi: Sau buổi chạy hôm qua, chân tôi đau nhức.
  relations:
    collocation: [run out, run away, go for a run]
    related: [walk]
- headword: walk
  reading: wɔk
  frequency_level: 1
  senses:
    - sense_key: go_on_foot
      pos: verb
      definitions:
        en: To move by putting one foot in front of the other.
        zh: 两脚交替向前移动。
        vi: Di chuyển bằng cách bước từng bước.
      equivalents: {zh: [走, 走路], vi: [đi bộ]}
      examples:
        - en: The children walk to school together.
          zh: 孩子们一起走路上学。
          vi: Bọn trẻ cùng nhau đi bộ đến trường.
        - en: Could you walk a little more slowly?
          zh: 你能走慢一点儿吗？
          vi: Bạn đi chậm lại một chút được không?
    - sense_key: trip_on_foot
      pos: noun
      definitions:
        en: A trip on foot, often for pleasure.
        zh: 步行的一段路，常为了放松。
        vi: Một lượt đi bộ, thường để thư giãn.
      equivalents: {zh: [散步, 步行], vi: [đi dạo]}
      examples:
        - en: How about a walk around the lake?
          zh: 去湖边散散步怎么样？
          vi: Mình đi dạo quanh hồ nhé?
    - sense_key: exercise_dog
      pos: verb
      definitions:
        en: To take a dog outside for exercise.
        zh: 带狗到外面活动。
        vi: Đưa chó ra ngoài cho nó vận động.
      equivalents: {zh: [遛], vi: [dắt đi dạo]}
      examples:
        - en: Whose turn is it to walk the dog?
          zh: 该谁去遛狗了？
          vi: Đến lượt ai dắt chó đi dạo đây?
  relations:
    collocation: [take a walk, walk home, walk away]
    related: [run, go]
- headword: bank
  reading: bæŋk
  frequency_level: 2
  senses:
    - sense_key: money_business
      pos: noun
      definitions:
        en: A business where people keep, take out and borrow money.
        zh: 供人存钱、取钱和借钱的机构。
        vi: Nơi người ta gửi tiền, rút tiền và vay tiền.
      equivalents: {zh: [银行], vi: [ngân hàng]}
      examples:
        - en: I need to stop at the bank to get some cash.
          zh: 我得去银行取点儿现金。
          vi: Tôi cần ghé ngân hàng rút ít tiền mặt.
    - sense_key: river_side
      pos: noun
      definitions:
        en: The land along the side of a river.
        zh: 河流两边的陆地。
        vi: Dải đất dọc theo hai bên sông.
      equivalents: {zh: [河岸, 岸], vi: [bờ sông, bờ]}
      examples:
        - en: An old man was fishing on the bank of the river.
          zh: 一位老人在河岸上钓鱼。
          vi: Một ông cụ đang câu cá trên bờ sông.
  relations:
    collocation: [bank account]
    related: [money]
- headword: money
  reading: ˈmʌni
  frequency_level: 1
  senses:
    - sense_key: currency
      pos: noun
      definitions:
        en: What people earn and use to pay for things.
        zh: 人们挣来并用于买东西的货币。
        vi: Thứ người ta kiếm được và dùng để mua bán.
      equivalents: {zh: [钱], vi: [tiền]}
      examples:
        - en: I don't have enough money for a taxi.
          zh: 我的钱不够打车。
          vi: Tôi không đủ tiền đi taxi.
        - en: How much money should we bring?
          zh: 我们应该带多少钱？
          vi: Chúng ta nên mang theo bao nhiêu tiền?
  relations:
    collocation: [make money, save money, spend money]
    related: [bank, buy]
- headword: buy
  reading: baɪ
  frequency_level: 1
  senses:
    - sense_key: purchase
      pos: verb
      definitions:
        en: To get something by paying for it.
        zh: 用钱换东西。
        vi: Trả tiền để có được thứ gì.
      equivalents: {zh: [买], vi: [mua]}
      examples:
        - en: Where can I buy a train ticket?
          zh: 在哪儿可以买火车票？
          vi: Tôi có thể mua vé tàu ở đâu?
        - en: He bought his mother some flowers.
          zh: 他给妈妈买了些花。
          vi: Anh ấy mua hoa tặng mẹ.
  relations:
    collocation: [buy a house, buy time, buy online]
    antonym: [sell]
    related: [money]
- headword: sell
  reading: sɛl
  frequency_level: 2
  senses:
    - sense_key: give_for_money
      pos: verb
      definitions:
        en: To give something to someone in return for money.
        zh: 拿东西换钱。
        vi: Đưa hàng cho người khác để lấy tiền.
      equivalents: {zh: [卖], vi: [bán]}
      examples:
        - en: Do you sell stamps here?
          zh: 你们这儿卖邮票吗？
          vi: Ở đây có bán tem không?
    - sense_key: be_bought
      pos: verb
      definitions:
        en: To be bought in a certain amount or at a certain price.
        zh: 商品以某种数量或价格被人买走。
        vi: Được người ta mua với số lượng hay mức giá nào đó.
      equivalents: {zh: [卖, 销售], vi: [bán được, bán chạy]}
      examples:
        - en: Raincoats sell well at this time of year.
          zh: 每年这个时候雨衣都卖得很好。
          vi: Mùa này áo mưa bán rất chạy.
  relations:
    collocation: [sell out]
    antonym: [buy]
- headword: eat
  reading: it
  frequency_level: 1
  senses:
    - sense_key: take_food
      pos: verb
      definitions:
        en: To put food in your mouth and swallow it.
        zh: 把食物放进嘴里咽下去。
        vi: Cho thức ăn vào miệng rồi nuốt.
      equivalents: {zh: [吃], vi: [ăn]}
      examples:
        - en: My sister doesn't eat meat.
          zh: 我妹妹不吃肉。
          vi: Em gái tôi không ăn thịt.
        - en: Who ate the last piece of cake?
          zh: 谁把最后一块蛋糕吃了？
          vi: Ai ăn mất miếng bánh cuối cùng rồi?
    - sense_key: have_meal
      pos: verb
      definitions:
        en: To have a meal.
        zh: 用餐。
        vi: Dùng bữa.
      equivalents: {zh: [吃饭], vi: [ăn cơm]}
      examples:
        - en: Wash your hands, it's time to eat.
          zh: 去洗手，该吃饭了。
          vi: Rửa tay đi, đến giờ ăn cơm rồi.
  relations:
    collocation: [eat out, eat up, eat well]
    related: [drink, food]
- headword: drink
  reading: drɪŋk
  frequency_level: 1
  senses:
    - sense_key: take_liquid
      pos: verb
      definitions:
        en: To take liquid into your mouth and swallow it.
        zh: 把液体咽下去。
        vi: Đưa chất lỏng vào miệng rồi nuốt.
      equivalents: {zh: [喝], vi: [uống]}
      examples:
        - en: Drink your tea before it gets cold.
          zh: 趁热把茶喝了吧。
          vi: Uống trà đi kẻo nguội.
        - en: I never drink coffee at night.
          zh: 我晚上从来不喝咖啡。
          vi: Tôi không bao giờ uống cà phê buổi tối.
    - sense_key: beverage
      pos: noun
      definitions:
        en: A liquid for people to swallow, such as juice or tea.
        zh: 果汁、茶等供人喝的液体。
        vi: Chất lỏng để uống, như nước ép hay trà.
      equivalents: {zh: [饮料], vi: [đồ uống, thức uống]}
      examples:
        - en: The meal comes with a free drink.
          zh: 这份套餐送一杯饮料。
          vi: Suất ăn này được tặng kèm đồ uống.
    - sense_key: take_alcohol
      pos: verb
      definitions:
        en: To have beer, wine or other alcohol.
        zh: 饮用含酒精的饮品。
        vi: Dùng đồ uống có cồn.
      equivalents: {zh: [喝酒], vi: [uống rượu, nhậu]}
      examples:
        - en: I can't drink tonight because I'm driving.
          zh: 我今晚要开车，不能喝酒。
          vi: Tối nay tôi lái xe nên không uống rượu được.
  relations:
    collocation: [drink water, have a drink, soft drink]
    related: [eat, water]
- headword: water
  reading: ˈwɔtɚ
  frequency_level: 1
  senses:
    - sense_key: liquid
      pos: noun
      definitions:
        en: The clear liquid that falls as rain and that people drink.
        zh: 无色无味、可以喝的液体。
        vi: Chất lỏng trong suốt, không mùi vị, dùng để uống.
      equivalents: {zh: [水], vi: [nước]}
      examples:
        - en: Could I have a glass of water?
          zh: 可以给我一杯水吗？
          vi: Cho tôi xin một cốc nước được không?
        - en: The water is too cold for swimming.
          zh: 水太凉了，不能游泳。
          vi: Nước lạnh quá, không bơi được.
    - sense_key: pour_on_plants
      pos: verb
      definitions:
        en: To wet the soil so that plants can grow.
        zh: 把水洒在植物或土上。
        vi: Cho nước vào đất để cây lớn.
      equivalents: {zh: [浇, 浇水], vi: [tưới]}
      examples:
        - en: Please water my plants while I'm away.
          zh: 我不在的时候请帮我浇花。
          vi: Lúc tôi đi vắng, nhờ bạn tưới cây giúp nhé.
  relations:
    collocation: [drink water, tap water, bottled water]
    related: [drink]
- headword: food
  reading: fud
  frequency_level: 1
  senses:
    - sense_key: things_to_eat
      pos: noun
      definitions:
        en: The things that people and animals eat.
        zh: 人和动物吃的东西。
        vi: Những thứ người và động vật ăn.
      equivalents: {zh: [食物, 菜], vi: [thức ăn, đồ ăn, món ăn]}
      examples:
        - en: We brought enough food for three days.
          zh: 我们带了够吃三天的食物。
          vi: Chúng tôi mang đủ thức ăn cho ba ngày.
        - en: Have you ever tried Vietnamese food?
          zh: 你吃过越南菜吗？
          vi: Bạn đã bao giờ thử món ăn Việt Nam chưa?
  relations:
    collocation: [fast food, street food, cat food]
    related: [eat, drink]
- headword: go
  reading: ɡoʊ
  frequency_level: 1
  senses:
    - sense_key: move_to
      pos: verb
      definitions:
        en: To move or travel to another place.
        zh: 从这里到别的地方。
        vi: Di chuyển đến một nơi khác.
      equivalents: {zh: [去], vi: [đi]}
      examples:
        - en: Let's go to the beach on Sunday.
          zh: 我们星期天去海边吧。
          vi: Chủ nhật mình đi biển đi.
        - en: Mom went to the market early.
          zh: 妈妈一早就去市场了。
          vi: Mẹ đi chợ từ sớm rồi.
    - sense_key: depart
      pos: verb
      definitions:
        en: To leave the place where you are.
        zh: 离开所在的地方。
        vi: Rời khỏi nơi mình đang ở.
      equivalents: {zh: [走], vi: [đi, về]}
      examples:
        - en: It's late, I really must go.
          zh: 不早了，我真得走了。
          vi: Muộn rồi, tôi phải về thôi.
    - sense_key: do_activity
      pos: verb
      definitions:
        en: Used with an -ing form for an activity that you leave home to do.
        zh: 与动词的 -ing 形式连用，表示外出进行某项活动。
        vi: Đi với động từ đuôi -ing để nói việc ra ngoài tham gia một hoạt động.
      equivalents: {zh: [去], vi: [đi]}
      examples:
        - en: We went hiking with the kids.
          zh: 我们带孩子们去徒步了。
          vi: Chúng tôi đi leo núi cùng bọn trẻ.
    - sense_key: progress
      pos: verb
      definitions:
        en: To happen or develop in a certain way.
        zh: 事情以某种方式发展。
        vi: Xảy ra hay tiến triển theo một cách nào đó.
      equivalents: {zh: [进行, 进展], vi: [diễn ra]}
      examples:
        - en: How did your interview go?
          zh: 你的面试进行得怎么样？
          vi: Buổi phỏng vấn của bạn diễn ra thế nào?
    - sense_key: become
      pos: verb
      definitions:
        en: To change to another state, often a worse one.
        zh: 成为另一种状态，多指变差。
        vi: Chuyển sang trạng thái khác, thường là xấu đi.
      equivalents: {zh: [变], vi: [trở nên]}
      examples:
        - en: Dad's hair is going gray.
          zh: 爸爸的头发渐渐变白了。
          vi: Tóc bố đang bạc dần.
    - sense_key: belong
      pos: verb
      definitions:
        en: To have a usual or correct place somewhere.
        zh: 东西通常或应该摆在某处。
        vi: Có chỗ quen thuộc hay đúng vị trí ở một nơi, nói về đồ vật.
      equivalents: {zh: [放], vi: [để, đặt]}
      examples:
        - en: Where do these plates go?
          zh: 这些盘子放哪儿？
          vi: Mấy cái đĩa này để ở đâu?
  relations:
    collocation: [go home, go bad, go for a run]
    antonym: [come]
    related: [leave]
- headword: come
  reading: kʌm
  frequency_level: 1
  senses:
    - sense_key: move_toward
      pos: verb
      definitions:
        en: To move toward the speaker, or to arrive.
        zh: 从别处到说话人这里。
        vi: Di chuyển về phía người nói, hoặc tới nơi.
      equivalents: {zh: [来], vi: [đến, tới, lại]}
      examples:
        - en: Come here and look at this!
          zh: 快来看看这个！
          vi: Lại đây xem cái này đi!
        - en: The bus came ten minutes late.
          zh: 公交车晚来了十分钟。
          vi: Xe buýt đến muộn mười phút.
    - sense_key: accompany
      pos: verb
      definitions:
        en: To go somewhere together with the speaker or listener.
        zh: 跟说话人或听话人同行。
        vi: Đi đâu đó với người nói hoặc người nghe.
      equivalents: {zh: [一起去], vi: [đi cùng]}
      examples:
        - en: We're going swimming. Do you want to come?
          zh: 我们去游泳，你想一起去吗？
          vi: Bọn mình đi bơi đây, bạn đi cùng không?
    - sense_key: be_available
      pos: verb
      definitions:
        en: To be sold in a certain color or size, or with something included.
        zh: 商品以某种颜色、尺寸出售，或附带某物。
        vi: Được bán với màu, cỡ nào đó hoặc kèm theo thứ gì.
      equivalents: {zh: [有, 附带], vi: [có, kèm theo]}
      examples:
        - en: Do these boots come in a bigger size?
          zh: 这款靴子有大一号的吗？
          vi: Đôi bốt này có cỡ lớn hơn không?
  relations:
    collocation: [come in, come from, come true]
    antonym: [go, leave]
- headword: see
  reading: si
  frequency_level: 1
  senses:
    - sense_key: notice_with_eyes
      pos: verb
      definitions:
        en: To notice something with your eyes.
        zh: 用眼睛察觉到。
        vi: Nhận biết bằng mắt.
      equivalents: {zh: [看见, 看到], vi: [thấy, nhìn thấy]}
      examples:
        - en: You can see the sea from our window.
          zh: 从我们的窗户能看见大海。
          vi: Từ cửa sổ nhà tôi có thể nhìn thấy biển.
        - en: Has anyone seen my keys?
          zh: 有人看到我的钥匙了吗？
          vi: Có ai thấy chìa khóa của tôi không?
    - sense_key: meet
      pos: verb
      definitions:
        en: To meet or visit someone.
        zh: 跟某人会面或去拜访。
        vi: Gặp mặt hoặc đến thăm ai.
      equivalents: {zh: [见, 看望], vi: [gặp, thăm]}
      examples:
        - en: I'm seeing an old classmate tonight.
          zh: 我今晚要见一个老同学。
          vi: Tối nay tôi đi gặp một người bạn học cũ.
    - sense_key: understand
      pos: verb
      definitions:
        en: To understand what is meant or why something is so.
        zh: 理解意思或原因。
        vi: Nắm được ý nghĩa hay lý do.
      equivalents: {zh: [明白], vi: [hiểu]}
      examples:
        - en: Do you see what I mean?
          zh: 你明白我的意思吗？
          vi: Bạn hiểu ý tôi chứ?
    - sense_key: watch
      pos: verb
      definitions:
        en: To watch a movie, show or game.
        zh: 观赏电影、演出或比赛。
        vi: Theo dõi một bộ phim, buổi diễn hay trận đấu.
      equivalents: {zh: [看], vi: [xem]}
      examples:
        - en: Which movie did you see?
          zh: 你们看了哪部电影？
          vi: Các bạn đã xem phim nào?
    - sense_key: find_out
      pos: verb
      definitions:
        en: To find something out by looking, asking or waiting.
        zh: 通过查看、询问或等待来弄清情况。
        vi: Tìm hiểu điều gì bằng cách nhìn, hỏi hay chờ đợi.
      equivalents: {zh: [看看], vi: [xem, xem thử]}
      examples:
        - en: I'll see if there's a table free.
          zh: 我去看看有没有空桌。
          vi: Để tôi xem còn bàn trống không.
  relations:
    collocation: [see you tomorrow, see off, I see]
    related: [saw, hear]
- headword: saw
  reading: sɔ
  frequency_level: 3
  senses:
    - sense_key: cutting_tool
      pos: noun
      definitions:
        en: A tool with a row of sharp teeth for cutting wood or metal.
        zh: 带一排尖齿、用来切断木头或金属的工具。
        vi: Dụng cụ có hàng răng sắc để cắt gỗ hay kim loại.
      equivalents: {zh: [锯子, 锯], vi: [cái cưa, cưa]}
      examples:
        - en: You'll need a saw for that thick branch.
          zh: 那根树枝很粗，得用锯子。
          vi: Cành cây to thế kia thì phải dùng cưa.
    - sense_key: cut_with_saw
      pos: verb
      definitions:
        en: To cut by moving a toothed blade back and forth.
        zh: 来回拉动带齿的工具把东西切开。
        vi: Cắt bằng cách kéo qua kéo lại lưỡi có răng.
      equivalents: {zh: [锯], vi: [cưa]}
      examples:
        - en: Help me saw this board in half.
          zh: 帮我把这块木板锯成两半。
          vi: Giúp tôi cưa đôi tấm ván này với.
    - sense_key: past_of_see
      pos: verb
      definitions:
        en: The past tense of "see".
        zh: 动词 see 的过去式。
        vi: Dạng quá khứ của động từ "see".
      equivalents: {zh: [看见了], vi: [đã thấy]}
      examples:
        - en: I saw your brother at the market yesterday.
          zh: 我昨天在市场看见了你哥哥。
          vi: Hôm qua tôi thấy anh trai bạn ở chợ.
  relations:
    collocation: [power saw]
    related: [see, cut]
- headword: hear
  reading: hɪr
  frequency_level: 1
  senses:
    - sense_key: notice_sound
      pos: verb
      definitions:
        en: To notice a sound with your ears.
        zh: 用耳朵察觉到声音。
        vi: Nhận biết âm thanh bằng tai.
      equivalents: {zh: [听见, 听到], vi: [nghe, nghe thấy]}
      examples:
        - en: Can you hear me now?
          zh: 现在能听见我说话吗？
          vi: Giờ bạn nghe thấy tôi nói chưa?
        - en: We heard a strange noise upstairs.
          zh: 我们听到楼上有奇怪的声音。
          vi: Chúng tôi nghe thấy tiếng động lạ trên gác.
    - sense_key: be_told
      pos: verb
      definitions:
        en: To be told a piece of news.
        zh: 从别人那里得到消息。
        vi: Biết tin qua lời người khác.
      equivalents: {zh: [听说], vi: [nghe nói]}
      examples:
        - en: I hear you're getting married!
          zh: 听说你要结婚了！
          vi: Nghe nói bạn sắp cưới!
  relations:
    collocation: [hear from, hear of, hear about]
    related: [see, say]
- headword: say
  reading: seɪ
  frequency_level: 1
  senses:
    - sense_key: speak_words
      pos: verb
      definitions:
        en: To express something in spoken words.
        zh: 用话表达意思。
        vi: Diễn đạt điều gì bằng lời.
      equivalents: {zh: [说], vi: [nói, bảo]}
      examples:
        - en: How do you say this in Chinese?
          zh: 这个用中文怎么说？
          vi: Cái này tiếng Trung nói thế nào?
        - en: The doctor said I should rest.
          zh: 医生说我应该休息。
          vi: Bác sĩ bảo tôi nên nghỉ ngơi.
    - sense_key: show_information
      pos: verb
      definitions:
        en: To give information in writing or numbers.
        zh: 用文字或数字表明。
        vi: Cho biết thông tin bằng chữ hay số.
      equivalents: {zh: [写着, 显示], vi: [ghi, chỉ]}
      examples:
        - en: The sign says the store opens at nine.
          zh: 牌子上写着商店九点开门。
          vi: Tấm biển ghi cửa hàng mở cửa lúc chín giờ.
  relations:
    collocation: [say hello, say goodbye, say no]
    related: [hear, write]
- headword: read
  reading: rid
  frequency_level: 1
  senses:
    - sense_key: understand_writing
      pos: verb
      definitions:
        en: To look at written words and understand them.
        zh: 看文字并理解意思。
        vi: Nhìn chữ viết và hiểu nội dung.
      equivalents: {zh: [读, 看, 阅读], vi: [đọc]}
      examples:
        - en: I like to read on the train.
          zh: 我喜欢在火车上看书。
          vi: Tôi thích đọc sách trên tàu.
        - en: Read the question carefully before you answer.
          zh: 回答之前先仔细读题。
          vi: Hãy đọc kỹ câu hỏi trước khi trả lời.
    - sense_key: speak_writing
      pos: verb
      definitions:
        en: To speak written words so that others can listen.
        zh: 照着文字说出来给别人听。
        vi: Phát thành tiếng những chữ đã viết cho người khác nghe.
      equivalents: {zh: [念, 朗读], vi: [đọc]}
      examples:
        - en: Grandma, will you read me a story?
          zh: 奶奶，给我念个故事好吗？
          vi: Bà ơi, bà đọc truyện cho cháu nghe nhé?
  relations:
    collocation: [read a book, read aloud, read and write]
    related: [write, book]
- headword: write
  reading: raɪt
  frequency_level: 1
  senses:
    - sense_key: form_words
      pos: verb
      definitions:
        en: To make letters or words with a pen or pencil.
        zh: 用笔在纸上留下文字。
        vi: Dùng bút tạo ra chữ.
      equivalents: {zh: [写], vi: [viết]}
      examples:
        - en: Write your name at the top of the page.
          zh: 把名字写在这一页的最上面。
          vi: Hãy viết tên em ở đầu trang.
        - en: My son writes with his left hand.
          zh: 我儿子用左手写字。
          vi: Con trai tôi viết bằng tay trái.
    - sense_key: compose
      pos: verb
      definitions:
        en: To create a book, song or other work.
        zh: 创造出书、歌曲等作品。
        vi: Tạo ra sách, bài hát hay tác phẩm khác.
      equivalents: {zh: [写, 创作], vi: [viết, sáng tác]}
      examples:
        - en: She wrote this song for her father.
          zh: 这首歌是她为父亲写的。
          vi: Cô ấy sáng tác bài hát này tặng cha.
    - sense_key: send_letter
      pos: verb
      definitions:
        en: To send someone a letter or email.
        zh: 给别人寄信或发邮件。
        vi: Gửi thư hay email cho ai.
      equivalents: {zh: [写信], vi: [viết thư]}
      examples:
        - en: Promise you'll write to me.
          zh: 答应我，一定要给我写信。
          vi: Hứa là sẽ viết thư cho mình nhé.
  relations:
    collocation: [write down, write back, read and write]
    related: [read]
- headword: book
  reading: bʊk
  frequency_level: 1
  senses:
    - sense_key: printed_work
      pos: noun
      definitions:
        en: A set of printed pages held together in a cover.
        zh: 装订成册、供人阅读的作品。
        vi: Tập giấy in chữ, đóng lại và có bìa.
      equivalents: {zh: [书], vi: [sách]}
      examples:
        - en: I borrowed this book from the library.
          zh: 这本书是我从图书馆借的。
          vi: Tôi mượn quyển sách này ở thư viện.
        - en: Open your books to page twelve.
          zh: 把书翻到第十二页。
          vi: Các em mở sách trang mười hai.
    - sense_key: reserve
      pos: verb
      definitions:
        en: To arrange to have a room, seat or ticket at a later time.
        zh: 提前约好房间、座位或票。
        vi: Đăng ký trước để giữ phòng, chỗ ngồi hay vé.
      equivalents: {zh: [预订, 订], vi: [đặt, đặt trước]}
      examples:
        - en: Have you booked the hotel yet?
          zh: 你订好酒店了吗？
          vi: Bạn đặt khách sạn chưa?
  relations:
    collocation: [read a book, book a table, comic book]
    related: [read, write]
- headword: study
  reading: ˈstʌdi
  frequency_level: 1
  senses:
    - sense_key: learn_subject
      pos: verb
      definitions:
        en: To spend time learning a subject from books or classes.
        zh: 花时间通过看书、上课获得知识。
        vi: Dành thời gian tiếp thu một môn qua sách vở hay trên lớp.
      equivalents: {zh: [学习, 学], vi: [học, học tập]}
      examples:
        - en: I study Chinese for an hour every day.
          zh: 我每天学习一个小时中文。
          vi: Mỗi ngày tôi học tiếng Trung một tiếng.
        - en: What did you study in college?
          zh: 你大学学的是什么？
          vi: Hồi đại học bạn học ngành gì?
    - sense_key: research
      pos: noun
      definitions:
        en: A piece of work done to find out facts about something.
        zh: 为了弄清某个问题而做的考察。
        vi: Công trình nhằm tìm hiểu kỹ một vấn đề.
      equivalents: {zh: [研究], vi: [nghiên cứu]}
      examples:
        - en: The university is doing a study on sleep.
          zh: 这所大学正在做一项关于睡眠的研究。
          vi: Trường đại học đang làm một nghiên cứu về giấc ngủ.
    - sense_key: room
      pos: noun
      definitions:
        en: A room at home for reading and working.
        zh: 家里用来看书、办公的房间。
        vi: Căn phòng trong nhà để đọc sách và làm việc.
      equivalents: {zh: [书房], vi: [phòng làm việc]}
      examples:
        - en: The printer is in Dad's study.
          zh: 打印机在爸爸的书房里。
          vi: Máy in ở trong phòng làm việc của bố.
  relations:
    collocation: [study abroad, study hard, study for]
    synonym: [learn]
    related: [student]
- headword: learn
  reading: lɝn
  frequency_level: 1
  senses:
    - sense_key: gain_skill
      pos: verb
      definitions:
        en: To gain new knowledge or a new skill.
        zh: 获得新的知识或技能。
        vi: Có được kiến thức hay kỹ năng mới.
      equivalents: {zh: [学, 学习, 学会], vi: [học]}
      examples:
        - en: I want to learn to swim this summer.
          zh: 今年夏天我想学游泳。
          vi: Hè này tôi muốn học bơi.
        - en: Children learn languages quickly.
          zh: 小孩子学语言很快。
          vi: Trẻ con học ngôn ngữ rất nhanh.
    - sense_key: find_out
      pos: verb
      definitions:
        en: To find out a fact or piece of news.
        zh: 了解到某个事实或消息。
        vi: Biết được một sự việc hay tin tức.
      equivalents: {zh: [得知], vi: [được biết, hay tin]}
      examples:
        - en: We later learned that the flight was canceled.
          zh: 我们后来得知航班取消了。
          vi: Sau đó chúng tôi mới hay tin chuyến bay bị hủy.
  relations:
    collocation: [learn by heart, learn from, learn about]
    synonym: [study]
    related: [teacher]
- headword: student
  reading: ˈstudənt
  frequency_level: 1
  senses:
    - sense_key: learner
      pos: noun
      definitions:
        en: A person who takes classes at a school or college.
        zh: 在学校读书的人。
        vi: Người đang theo học ở một trường.
      equivalents: {zh: [学生], vi: [học sinh, sinh viên]}
      examples:
        - en: Our class has thirty students.
          zh: 我们班有三十个学生。
          vi: Lớp tôi có ba mươi học sinh.
        - en: Tickets are cheaper if you're a student.
          zh: 学生买票更便宜。
          vi: Nếu là sinh viên thì mua vé rẻ hơn.
  relations:
    collocation: [college student, exchange student, student teacher]
    related: [teacher, study]
- headword: teacher
  reading: ˈtitʃɚ
  frequency_level: 1
  senses:
    - sense_key: educator
      pos: noun
      definitions:
        en: A person whose job is to help others learn.
        zh: 以教学为职业的人。
        vi: Người làm nghề dạy học.
      equivalents: {zh: [老师, 教师], vi: [giáo viên, thầy giáo, cô giáo]}
      examples:
        - en: The teacher gave us no homework today.
          zh: 老师今天没给我们留作业。
          vi: Hôm nay cô giáo không giao bài tập về nhà.
        - en: He worked as a teacher for twenty years.
          zh: 他当了二十年老师。
          vi: Ông ấy làm giáo viên suốt hai mươi năm.
  relations:
    collocation: [English teacher, homeroom teacher, student teacher]
    related: [student, learn]
- headword: friend
  reading: frɛnd
  frequency_level: 1
  senses:
    - sense_key: companion
      pos: noun
      definitions:
        en: Someone you know well and like spending time with.
        zh: 彼此熟悉、有交情的人。
        vi: Người mình quen thân và quý mến.
      equivalents: {zh: [朋友], vi: [bạn, bạn bè]}
      examples:
        - en: I'm staying with a friend in Hanoi.
          zh: 我住在河内的一个朋友家。
          vi: Tôi đang ở nhờ nhà một người bạn ở Hà Nội.
        - en: How long have you two been friends?
          zh: 你们俩做朋友多久了？
          vi: Hai bạn chơi với nhau bao lâu rồi?
  relations:
    collocation: [best friend, make friends, good friend]
    related: [person]
- headword: person
  reading: ˈpɝsən
  frequency_level: 1
  senses:
    - sense_key: human
      pos: noun
      definitions:
        en: A man, woman or child.
        zh: 一个男人、女人或孩子。
        vi: Một cá nhân, dù là đàn ông, phụ nữ hay trẻ em.
      equivalents: {zh: [人], vi: [người]}
      examples:
        - en: She's the kindest person I know.
          zh: 她是我认识的最善良的人。
          vi: Cô ấy là người tốt bụng nhất mà tôi biết.
        - en: Only one person can go in at a time.
          zh: 一次只能进一个人。
          vi: Mỗi lần chỉ được vào một người.
  relations:
    collocation: [in person, per person, morning person]
    related: [friend]
- headword: house
  reading: haʊs
  frequency_level: 1
  senses:
    - sense_key: building
      pos: noun
      definitions:
        en: A building made for people, usually one family, to live in.
        zh: 供人居住的建筑，通常住一家人。
        vi: Công trình xây để ở, thường cho một gia đình.
      equivalents: {zh: [房子], vi: [nhà, ngôi nhà]}
      examples:
        - en: They live in an old house by the river.
          zh: 他们住在河边的一座老房子里。
          vi: Họ sống trong một ngôi nhà cũ bên sông.
        - en: Our house is the one with the blue door.
          zh: 有蓝色大门的那座房子就是我们家。
          vi: Nhà tôi là căn có cửa màu xanh.
  relations:
    collocation: [buy a house, clean the house, on the house]
    related: [home]
- headword: home
  reading: hoʊm
  frequency_level: 1
  senses:
    - sense_key: living_place
      pos: noun
      definitions:
        en: The place where you live and feel you belong.
        zh: 自己居住、有归属感的地方。
        vi: Nơi mình sống và cảm thấy gắn bó.
      equivalents: {zh: [家], vi: [nhà, tổ ấm]}
      examples:
        - en: Welcome to our new home!
          zh: 欢迎来我们的新家！
          vi: Chào mừng đến nhà mới của chúng tôi!
        - en: Her office is a long way from home.
          zh: 她的办公室离家很远。
          vi: Văn phòng của chị ấy cách nhà rất xa.
    - sense_key: to_home
      pos: adverb
      definitions:
        en: To or at the place where you live.
        zh: 往或在自己住的地方。
        vi: Về hoặc ở nơi mình sống.
      equivalents: {zh: [回家, 到家], vi: [về nhà]}
      examples:
        - en: Text me when you get home.
          zh: 到家了给我发个消息。
          vi: Về đến nhà thì nhắn cho mình nhé.
  relations:
    collocation: [go home, at home, leave home, walk home]
    related: [house]
- headword: today
  reading: təˈdeɪ
  frequency_level: 1
  senses:
    - sense_key: this_day
      pos: adverb
      definitions:
        en: On the day that is happening now.
        zh: 在说话时的这一天。
        vi: Vào ngày hiện tại, lúc đang nói.
      equivalents: {zh: [今天], vi: [hôm nay]}
      examples:
        - en: You look happy today.
          zh: 你今天看起来很高兴。
          vi: Hôm nay trông bạn vui thế.
        - en: Is the museum open today?
          zh: 博物馆今天开门吗？
          vi: Hôm nay bảo tàng có mở cửa không?
    - sense_key: nowadays
      pos: adverb
      definitions:
        en: In the present period of history.
        zh: 在目前这个时代。
        vi: Trong thời đại hiện tại.
      equivalents: {zh: [如今, 现在], vi: [ngày nay]}
      examples:
        - en: Few people write letters by hand today.
          zh: 如今很少有人手写信了。
          vi: Ngày nay ít người còn viết thư tay.
  relations:
    related: [tomorrow]
- headword: tomorrow
  reading: təˈmɑroʊ
  frequency_level: 1
  senses:
    - sense_key: next_day
      pos: adverb
      definitions:
        en: On the day after today.
        zh: 在今天的下一天。
        vi: Vào ngày liền sau hôm nay.
      equivalents: {zh: [明天], vi: [ngày mai, mai]}
      examples:
        - en: It's going to rain tomorrow.
          zh: 明天会下雨。
          vi: Ngày mai trời sẽ mưa.
        - en: Can we finish this tomorrow?
          zh: 剩下的我们明天再做行吗？
          vi: Để mai mình làm nốt được không?
  relations:
    collocation: [see you tomorrow]
    related: [today]
- headword: hello
  reading: həˈloʊ
  frequency_level: 1
  senses:
    - sense_key: greeting
      pos: interjection
      definitions:
        en: Said when you meet someone.
        zh: 见面时打招呼的话。
        vi: Lời nói khi gặp ai đó.
      equivalents: {zh: [你好], vi: [xin chào, chào]}
      examples:
        - en: Hello, it's nice to meet you.
          zh: 你好，很高兴认识你。
          vi: Xin chào, rất vui được gặp bạn.
        - en: Hello, everyone, please sit down.
          zh: 大家好，请坐。
          vi: Chào mọi người, mời ngồi.
    - sense_key: on_phone
      pos: interjection
      definitions:
        en: Said when you answer or begin a phone call.
        zh: 接打电话时开头说的话。
        vi: Lời mở đầu khi nghe hay gọi điện thoại.
      equivalents: {zh: [喂], vi: [a lô]}
      examples:
        - en: Hello? Who's calling, please?
          zh: 喂？请问是哪位？
          vi: A lô? Ai gọi đấy ạ?
  relations:
    collocation: [say hello]
    antonym: [goodbye]
- headword: goodbye
  reading: ɡʊdˈbaɪ
  frequency_level: 2
  senses:
    - sense_key: farewell
      pos: interjection
      definitions:
        en: Said when you or another person is leaving.
        zh: 分别时说的话。
        vi: Lời nói lúc chia tay.
      equivalents: {zh: [再见], vi: [tạm biệt]}
      examples:
        - en: Goodbye, and have a safe trip!
          zh: 再见，一路平安！
          vi: Tạm biệt, chúc bạn thượng lộ bình an!
  relations:
    collocation: [say goodbye]
    antonym: [hello]
- headword: thank you
  reading: ˈθæŋk ju
  frequency_level: 1
  senses:
    - sense_key: gratitude
      pos: interjection
      definitions:
        en: Said to show that you are grateful for something.
        zh: 向别人表示感激的话。
        vi: Lời nói để tỏ lòng biết ơn.
      equivalents: {zh: [谢谢], vi: [cảm ơn]}
      examples:
        - en: Thank you for waiting for me.
          zh: 谢谢你等我。
          vi: Cảm ơn bạn đã đợi tôi.
        - en: What a lovely gift, thank you!
          zh: 这礼物真漂亮，谢谢！
          vi: Món quà đẹp quá, cảm ơn nhé!
  relations:
    related: [hello, goodbye]
- headword: mouse
  reading: maʊs
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A small furry animal with a pointed nose and a long thin tail.
        zh: 嘴尖、尾巴细长的小动物。
        vi: Con vật nhỏ có lông, mõm nhọn, đuôi dài.
      equivalents: {zh: [老鼠], vi: [chuột]}
      examples:
        - en: A mouse just ran under the fridge!
          zh: 一只老鼠刚跑到冰箱底下去了！
          vi: Có con chuột vừa chạy vào gầm tủ lạnh!
    - sense_key: computer_device
      pos: noun
      definitions:
        en: A device you move by hand to point at things on a computer screen.
        zh: 用手移动来控制电脑光标的设备。
        vi: Thiết bị cầm tay để điều khiển con trỏ máy tính.
      equivalents: {zh: [鼠标], vi: [chuột, chuột máy tính]}
      examples:
        - en: Use the mouse to drag the file here.
          zh: 用鼠标把文件拖到这里。
          vi: Dùng chuột kéo tệp vào đây.
  relations:
    collocation: [wireless mouse]
    related: [cat]
- headword: cat
  reading: kæt
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A small furry animal that is kept as a pet and catches mice.
        zh: 会捉老鼠、常被当作宠物的小动物。
        vi: Con vật nhỏ nuôi trong nhà, hay bắt chuột.
      equivalents: {zh: [猫], vi: [mèo]}
      examples:
        - en: The cat is asleep on my chair again.
          zh: 猫又在我的椅子上睡着了。
          vi: Con mèo lại nằm ngủ trên ghế của tôi rồi.
  relations:
    collocation: [cat food]
    related: [mouse]
- headword: give
  reading: ɡɪv
  frequency_level: 1
  senses:
    - sense_key: hand_over
      pos: verb
      definitions:
        en: To hand something to someone or let them have it.
        zh: 使别人得到某样东西。
        vi: Trao thứ gì để người khác có được nó.
      equivalents: {zh: [给], vi: [cho, đưa]}
      examples:
        - en: Give me your bag, I'll carry it.
          zh: 把包给我，我来拿。
          vi: Đưa túi đây, tôi xách cho.
        - en: Can you give us five more minutes?
          zh: 能再给我们五分钟吗？
          vi: Cho chúng tôi thêm năm phút được không?
    - sense_key: as_gift
      pos: verb
      definitions:
        en: To let someone have something as a present.
        zh: 把东西当作礼物交给别人。
        vi: Trao thứ gì cho ai làm quà.
      equivalents: {zh: [送], vi: [tặng, biếu]}
      examples:
        - en: My wife gave me this watch for my birthday.
          zh: 这块手表是妻子送我的生日礼物。
          vi: Vợ tôi tặng tôi chiếc đồng hồ này nhân dịp sinh nhật.
    - sense_key: perform_action
      pos: verb
      definitions:
        en: Used with a noun such as "push" or "talk" to mean doing that action.
        zh: 与表示动作的名词连用，表示做这个动作。
        vi: Đi với danh từ chỉ hành động để nói làm hành động đó.
      equivalents: {zh: [做], vi: [thực hiện]}
      examples:
        - en: She's giving a talk at our school.
          zh: 她要在我们学校做一场演讲。
          vi: Bà ấy sẽ có buổi nói chuyện ở trường tôi.
  relations:
    collocation: [give up, give back, give away]
    antonym: [take]
- headword: give up
  reading: ɡɪv ˈʌp
  frequency_level: 2
  senses:
    - sense_key: stop_trying
      pos: verb
      definitions:
        en: To stop trying because something is too hard.
        zh: 因为太难而不再努力。
        vi: Thôi không cố gắng nữa vì quá khó.
      equivalents: {zh: [放弃], vi: [bỏ cuộc, từ bỏ]}
      examples:
        - en: Don't give up, you're almost there!
          zh: 别放弃，你就快成功了！
          vi: Đừng bỏ cuộc, bạn sắp làm được rồi!
    - sense_key: quit_habit
      pos: verb
      definitions:
        en: To stop doing something that was a habit.
        zh: 改掉某种习惯。
        vi: Ngừng hẳn một thói quen.
      equivalents: {zh: [戒], vi: [bỏ, cai]}
      examples:
        - en: My father gave up smoking last year.
          zh: 我爸爸去年戒烟了。
          vi: Bố tôi bỏ thuốc lá từ năm ngoái.
  relations:
    collocation: [give up hope]
    related: [give]
- headword: take
  reading: teɪk
  frequency_level: 1
  senses:
    - sense_key: carry_along
      pos: verb
      definitions:
        en: To move something or someone with you to another place.
        zh: 让人或东西随自己到别处。
        vi: Đem vật hay dẫn người cùng mình đến nơi khác.
      equivalents: {zh: [带], vi: [mang, đem, đưa]}
      examples:
        - en: Take an umbrella in case it rains.
          zh: 带把伞吧，万一下雨呢。
          vi: Mang ô theo phòng khi trời mưa.
        - en: He took the kids to the zoo.
          zh: 他带孩子们去了动物园。
          vi: Anh ấy đưa bọn trẻ đi sở thú.
    - sense_key: get_hold
      pos: verb
      definitions:
        en: To get hold of something or remove it from its place.
        zh: 用手取或把东西取走。
        vi: Cầm vật gì hoặc đem nó khỏi chỗ cũ.
      equivalents: {zh: [拿, 取], vi: [lấy, cầm]}
      examples:
        - en: Someone has taken my pen.
          zh: 有人拿走了我的笔。
          vi: Ai đó lấy mất bút của tôi rồi.
    - sense_key: need_time
      pos: verb
      definitions:
        en: To need a certain amount of time.
        zh: 需要一定的时间。
        vi: Cần một khoảng thời gian nhất định.
      equivalents: {zh: [花, 需要], vi: [mất, tốn]}
      examples:
        - en: The trip takes about two hours.
          zh: 路上大约要花两个小时。
          vi: Chuyến đi mất khoảng hai tiếng.
    - sense_key: use_transport
      pos: verb
      definitions:
        en: To travel by bus, train, taxi or plane.
        zh: 使用某种交通工具出行。
        vi: Dùng một phương tiện để di chuyển.
      equivalents: {zh: [坐, 乘], vi: [đi, bắt]}
      examples:
        - en: It's faster to take the subway.
          zh: 坐地铁更快。
          vi: Đi tàu điện ngầm nhanh hơn.
    - sense_key: use_medicine
      pos: verb
      definitions:
        en: To swallow medicine.
        zh: 把药吞下去。
        vi: Đưa thuốc vào cơ thể qua miệng.
      equivalents: {zh: [吃, 服用], vi: [uống]}
      examples:
        - en: Take this medicine after meals.
          zh: 这个药饭后吃。
          vi: Thuốc này uống sau bữa ăn.
    - sense_key: perform_action
      pos: verb
      definitions:
        en: Used with a noun such as "shower" or "break" to mean doing that action.
        zh: 与表示动作的名词连用，表示做这个动作。
        vi: Đi với danh từ chỉ hành động để nói làm hành động đó.
      equivalents: {zh: [做, 进行], vi: [làm, thực hiện]}
      examples:
        - en: Take a deep breath and relax.
          zh: 做个深呼吸，放松一下。
          vi: Hít một hơi thật sâu rồi thả lỏng nào.
    - sense_key: class_or_exam
      pos: verb
      definitions:
        en: To study a subject in a class, or to do an exam.
        zh: 学习某门课程或应考。
        vi: Theo một khóa học hoặc làm một bài thi.
      equivalents: {zh: [上, 参加], vi: [học, thi]}
      examples:
        - en: I'm taking the entrance exam in June.
          zh: 我六月要参加入学考试。
          vi: Tháng Sáu em sẽ thi đầu vào.
    - sense_key: accept
      pos: verb
      definitions:
        en: To accept what is offered.
        zh: 收下或同意别人提供的东西。
        vi: Đồng ý lấy thứ người khác đưa ra.
      equivalents: {zh: [接受, 收], vi: [nhận]}
      examples:
        - en: She decided to take the job.
          zh: 她决定接受这份工作。
          vi: Cô ấy quyết định nhận công việc đó.
  relations:
    collocation: [take a walk, take care, take a photo]
    antonym: [give]
- headword: leave
  reading: liv
  frequency_level: 1
  senses:
    - sense_key: go_away
      pos: verb
      definitions:
        en: To go away from a place or person.
        zh: 从某个地方或某人身边走开。
        vi: Đi khỏi một nơi hay một người.
      equivalents: {zh: [离开, 走], vi: [rời, rời khỏi, đi]}
      examples:
        - en: What time do you leave the office?
          zh: 你几点离开办公室？
          vi: Mấy giờ bạn rời văn phòng?
        - en: He left without saying a word.
          zh: 他一句话没说就走了。
          vi: Anh ấy bỏ đi mà không nói một lời.
    - sense_key: let_remain
      pos: verb
      definitions:
        en: To let something stay in a place or state.
        zh: 让东西待在某处或保持某种状态。
        vi: Cho vật gì ở yên một chỗ hay giữ nguyên trạng thái.
      equivalents: {zh: [留, 放], vi: [để, để lại]}
      examples:
        - en: You can leave your luggage here.
          zh: 你可以把行李放在这儿。
          vi: Anh có thể để hành lý ở đây.
    - sense_key: forget_item
      pos: verb
      definitions:
        en: To forget to bring something with you.
        zh: 忘了把东西带走。
        vi: Quên không mang thứ gì theo.
      equivalents: {zh: [忘, 落下], vi: [để quên]}
      examples:
        - en: I left my phone in the taxi.
          zh: 我把手机忘在出租车上了。
          vi: Tôi để quên điện thoại trên taxi.
    - sense_key: time_off
      pos: noun
      definitions:
        en: Time when you are allowed to be away from work.
        zh: 得到批准不用上班的时间。
        vi: Thời gian được cho nghỉ làm.
      equivalents: {zh: [假, 休假], vi: [nghỉ phép]}
      examples:
        - en: Our manager is on leave until Monday.
          zh: 我们经理休假到星期一。
          vi: Quản lý của chúng tôi nghỉ phép đến thứ Hai.
  relations:
    collocation: [leave home, leave a message, leave behind]
    antonym: [come]
    related: [go, left]
- headword: left
  reading: lɛft
  frequency_level: 2
  senses:
    - sense_key: side
      pos: adjective
      definitions:
        en: On the side that is west when you face north.
        zh: 面向北时靠西的一边。
        vi: Ở phía tây khi ta quay mặt về hướng bắc.
      equivalents: {zh: [左, 左边], vi: [trái, bên trái]}
      examples:
        - en: There's something in my left eye.
          zh: 我的左眼里进了东西。
          vi: Có cái gì bay vào mắt trái của tôi.
    - sense_key: direction
      pos: adverb
      definitions:
        en: Toward the side opposite the right.
        zh: 朝着与右相反的一边。
        vi: Về phía ngược với bên phải.
      equivalents: {zh: [向左, 往左], vi: [sang trái]}
      examples:
        - en: Swipe left to see the next photo.
          zh: 往左滑就能看下一张照片。
          vi: Vuốt sang trái để xem ảnh tiếp theo.
    - sense_key: left_side
      pos: noun
      definitions:
        en: The side or direction that is opposite the right.
        zh: 与右相对的那一侧。
        vi: Phía đối lập với bên phải.
      equivalents: {zh: [左边, 左侧], vi: [bên trái]}
      examples:
        - en: The man on the left is my uncle.
          zh: 左边那个男的是我叔叔。
          vi: Người đứng bên trái là chú tôi.
    - sense_key: remaining
      pos: adjective
      definitions:
        en: Still there after the rest has gone or been used.
        zh: 其余的没有了以后仍然存在的。
        vi: Vẫn còn sau khi phần khác đã hết.
      equivalents: {zh: [剩, 剩下], vi: [còn lại, còn]}
      examples:
        - en: Is there any rice left?
          zh: 还有剩下的米饭吗？
          vi: Còn chút cơm nào không?
    - sense_key: past_of_leave
      pos: verb
      definitions:
        en: The past tense and past participle of "leave".
        zh: 动词 leave 的过去式和过去分词。
        vi: Dạng quá khứ và quá khứ phân từ của "leave".
      equivalents: {zh: [离开了], vi: [đã rời đi]}
      examples:
        - en: The train left five minutes ago.
          zh: 火车五分钟前就开走了。
          vi: Tàu đã rời ga năm phút trước.
  relations:
    collocation: [turn left]
    antonym: [right]
    related: [leave]
- headword: right
  reading: raɪt
  frequency_level: 1
  senses:
    - sense_key: correct
      pos: adjective
      definitions:
        en: Agreeing with the facts and free of mistakes.
        zh: 符合事实，没有错误。
        vi: Hợp với sự thật, không sai.
      equivalents: {zh: [对, 正确], vi: [đúng]}
      examples:
        - en: You were right about the traffic.
          zh: 你说得对，路上真的很堵。
          vi: Bạn nói đúng, đường tắc thật.
        - en: Only two students got the right answer.
          zh: 只有两个学生答对了。
          vi: Chỉ có hai học sinh trả lời đúng.
    - sense_key: side
      pos: adjective
      definitions:
        en: On the side that is east when you face north.
        zh: 面向北时靠东的一边。
        vi: Ở phía đông khi ta quay mặt về hướng bắc.
      equivalents: {zh: [右, 右边], vi: [phải, bên phải]}
      examples:
        - en: Slowly lift your right arm.
          zh: 慢慢抬起你的右臂。
          vi: Từ từ nâng cánh tay phải lên.
    - sense_key: direction
      pos: adverb
      definitions:
        en: Toward the side opposite the left.
        zh: 朝着与左相反的一边。
        vi: Về phía ngược với bên trái.
      equivalents: {zh: [向右, 往右], vi: [sang phải]}
      examples:
        - en: The road bends right after the bridge.
          zh: 过了桥，路就往右拐了。
          vi: Qua cầu là con đường ngoặt sang phải.
    - sense_key: right_side
      pos: noun
      definitions:
        en: The side or direction that is opposite the left.
        zh: 与左相对的那一侧。
        vi: Phía đối lập với bên trái.
      equivalents: {zh: [右边, 右侧], vi: [bên phải]}
      examples:
        - en: In Vietnam, people drive on the right.
          zh: 在越南，车辆靠右侧行驶。
          vi: Ở Việt Nam, xe cộ đi bên phải.
    - sense_key: suitable
      pos: adjective
      definitions:
        en: Best for a certain person or situation.
        zh: 最符合某人或某种情况的需要的。
        vi: Đáp ứng tốt nhất nhu cầu của một người hay một hoàn cảnh.
      equivalents: {zh: [合适, 适合], vi: [phù hợp, thích hợp]}
      examples:
        - en: This job isn't right for me.
          zh: 这份工作不适合我。
          vi: Công việc này không phù hợp với tôi.
    - sense_key: exactly
      pos: adverb
      definitions:
        en: Exactly in a place or at a time.
        zh: 恰好在某个位置或时间。
        vi: Chính xác ở một chỗ hay một lúc.
      equivalents: {zh: [就, 正好], vi: [ngay]}
      examples:
        - en: The bus stop is right outside the hotel.
          zh: 公交车站就在酒店外面。
          vi: Trạm xe buýt ở ngay ngoài khách sạn.
    - sense_key: confirmation
      pos: interjection
      definitions:
        en: Said to agree, or to check that what you said is true.
        zh: 表示同意，或向对方确认自己说得没错。
        vi: Lời tỏ ý đồng tình, hoặc hỏi lại cho chắc điều vừa nói.
      equivalents: {zh: [对, 对吧], vi: [đúng rồi, phải không]}
      examples:
        - en: You're Anna's brother, right?
          zh: 你是安娜的哥哥，对吧？
          vi: Anh là anh trai của Anna, phải không?
    - sense_key: entitlement
      pos: noun
      definitions:
        en: Something that law or fairness allows you to do or have.
        zh: 依法或按理可以做某事、得到某物的资格。
        vi: Điều mà luật pháp hay lẽ phải cho phép làm hoặc hưởng.
      equivalents: {zh: [权利], vi: [quyền]}
      examples:
        - en: Every child has the right to go to school.
          zh: 每个孩子都有上学的权利。
          vi: Mọi trẻ em đều có quyền đi học.
  relations:
    collocation: [turn right, all right, right now]
    antonym: [left]
    related: [true]
- headword: true
  reading: tru
  frequency_level: 2
  senses:
    - sense_key: factual
      pos: adjective
      definitions:
        en: Based on facts and not made up.
        zh: 符合事实、不是编造的。
        vi: Có trong thực tế, không bịa đặt.
      equivalents: {zh: [真, 真实], vi: [thật, đúng]}
      examples:
        - en: Is it true that you're moving away?
          zh: 你要搬走了，是真的吗？
          vi: Có thật là bạn sắp chuyển đi không?
    - sense_key: genuine
      pos: adjective
      definitions:
        en: Having all the qualities that such a thing should have.
        zh: 名副其实的。
        vi: Xứng đáng với tên gọi của nó.
      equivalents: {zh: [真正], vi: [thật sự, đích thực]}
      examples:
        - en: A true friend tells you when you're wrong.
          zh: 真正的朋友会指出你的错误。
          vi: Người bạn thật sự sẽ nói cho ta biết khi ta sai.
  relations:
    collocation: [come true]
    antonym: [false]
    related: [right]
- headword: false
  reading: fɔls
  frequency_level: 2
  senses:
    - sense_key: untrue
      pos: adjective
      definitions:
        en: Not agreeing with the facts.
        zh: 不符合事实的。
        vi: Không hợp với sự thật.
      equivalents: {zh: [错误, 虚假], vi: [sai]}
      examples:
        - en: There's a lot of false information online.
          zh: 网上有很多虚假信息。
          vi: Trên mạng có rất nhiều thông tin sai.
    - sense_key: not_genuine
      pos: adjective
      definitions:
        en: Made to look like the real thing.
        zh: 仿照真的做出来的。
        vi: Được làm cho giống đồ thật.
      equivalents: {zh: [假], vi: [giả]}
      examples:
        - en: Grandpa can't find his false teeth.
          zh: 爷爷找不到他的假牙了。
          vi: Ông không tìm thấy hàm răng giả đâu.
  relations:
    collocation: [false alarm]
    antonym: [true]
- headword: on
  reading: ɑn
  frequency_level: 1
  senses:
    - sense_key: surface
      pos: preposition
      definitions:
        en: Touching or resting against a surface.
        zh: 表示处在物体的表面。
        vi: Chỉ vị trí tiếp xúc với bề mặt của vật.
      equivalents: {zh: [上, 上面], vi: [trên]}
      examples:
        - en: Your glasses are on the table.
          zh: 你的眼镜在桌子上。
          vi: Kính của bạn ở trên bàn.
        - en: Let's hang the picture on this wall.
          zh: 我们把画挂在这面墙上吧。
          vi: Mình treo tranh lên bức tường này đi.
    - sense_key: day
      pos: preposition
      definitions:
        en: Used before a day or date to say when.
        zh: 用在星期或日期前，表示时间。
        vi: Đứng trước thứ hoặc ngày để chỉ thời gian.
      equivalents: {zh: [在], vi: [vào]}
      examples:
        - en: Classes start on Monday.
          zh: 星期一开始上课。
          vi: Lớp học bắt đầu vào thứ Hai.
    - sense_key: operating
      pos: adverb
      definitions:
        en: Working, when talking about a light or machine.
        zh: 灯或机器处于工作状态。
        vi: Đang hoạt động, nói về đèn hay máy.
      equivalents: {zh: [开, 开着], vi: [bật, mở]}
      examples:
        - en: Who left the television on?
          zh: 谁没关电视？
          vi: Ai bật ti vi rồi để đấy thế?
    - sense_key: topic
      pos: preposition
      definitions:
        en: Used to name the subject of something.
        zh: 引出所涉及的主题。
        vi: Dùng để nêu chủ đề của cái gì.
      equivalents: {zh: [关于], vi: [về]}
      examples:
        - en: I'm looking for a book on Chinese history.
          zh: 我在找一本关于中国历史的书。
          vi: Tôi đang tìm một cuốn sách về lịch sử Trung Quốc.
    - sense_key: by_means_of
      pos: preposition
      definitions:
        en: Used to name the device or service being used.
        zh: 引出所使用的设备或媒介。
        vi: Dùng để nêu thiết bị hay phương tiện được sử dụng.
      equivalents: {zh: [用, 通过], vi: [qua, trên]}
      examples:
        - en: We talked on the phone for an hour.
          zh: 我们在电话里聊了一个小时。
          vi: Chúng tôi nói chuyện qua điện thoại cả tiếng.
    - sense_key: aboard
      pos: preposition
      definitions:
        en: Traveling in a bus, train, plane or ship.
        zh: 表示在公交车、火车、飞机或船里。
        vi: Chỉ việc đang đi xe buýt, tàu hay máy bay.
      equivalents: {zh: [上], vi: [trên]}
      examples:
        - en: It was so crowded on the subway this morning.
          zh: 今天早上地铁上太挤了。
          vi: Sáng nay trên tàu điện ngầm đông quá.
    - sense_key: worn
      pos: adverb
      definitions:
        en: Being worn, when talking about clothes.
        zh: 表示衣物穿戴在身上。
        vi: Đang ở trên người, nói về quần áo, giày mũ.
      equivalents: {zh: [穿着, 戴着], vi: [mặc, đội, đeo]}
      examples:
        - en: Keep your coat on. It's cold in here.
          zh: 外套就穿着吧，这里面冷。
          vi: Cứ mặc áo khoác đi, trong này lạnh lắm.
  relations:
    collocation: [on the house]
    antonym: [off]
- headword: off
  reading: ɔf
  frequency_level: 2
  senses:
    - sense_key: not_operating
      pos: adverb
      definitions:
        en: Not working or not in use, when talking about a light or machine.
        zh: 灯或机器处于停止状态。
        vi: Đang ngừng hoạt động, nói về đèn hay máy.
      equivalents: {zh: [关, 关着], vi: [tắt]}
      examples:
        - en: Make sure all the lights are off.
          zh: 看看灯是不是都关了。
          vi: Nhớ kiểm tra xem đèn đã tắt hết chưa.
    - sense_key: away_from
      pos: preposition
      definitions:
        en: Down or away from a place or surface.
        zh: 表示从某处或某个表面脱离。
        vi: Chỉ sự rời ra từ một chỗ hay một bề mặt.
      equivalents: {zh: [离开, 下], vi: [khỏi]}
      examples:
        - en: Get your feet off the sofa.
          zh: 把脚从沙发上放下来。
          vi: Bỏ chân xuống khỏi ghế sofa đi.
    - sense_key: removed
      pos: adverb
      definitions:
        en: No longer worn or attached.
        zh: 表示不再穿戴着或不再连在一起。
        vi: Không còn ở trên người hay gắn vào vật nữa.
      equivalents: {zh: [掉, 下来], vi: [ra, rời ra]}
      examples:
        - en: A button came off in the wash.
          zh: 洗衣服的时候掉了一颗扣子。
          vi: Lúc giặt, một cái cúc bị bung ra.
    - sense_key: not_at_work
      pos: adverb
      definitions:
        en: Free from work or school.
        zh: 不用上班或上学。
        vi: Không phải đi làm hay đi học.
      equivalents: {zh: [休息, 放假], vi: [nghỉ]}
      examples:
        - en: I have Friday off this week.
          zh: 我这个星期五休息。
          vi: Tuần này tôi được nghỉ thứ Sáu.
    - sense_key: discounted
      pos: adverb
      definitions:
        en: Taken away from the usual price.
        zh: 从原价中扣除。
        vi: Được bớt đi so với giá thường.
      equivalents: {zh: [减价, 打折], vi: [giảm giá]}
      examples:
        - en: All coats are twenty percent off.
          zh: 所有外套一律打八折。
          vi: Tất cả áo khoác đều giảm giá hai mươi phần trăm.
    - sense_key: departing
      pos: adverb
      definitions:
        en: Leaving for another place.
        zh: 表示动身到别处去。
        vi: Chỉ việc rời chỗ này để đến nơi khác.
      equivalents: {zh: [走, 出发], vi: [đi, lên đường]}
      examples:
        - en: I'm off to the gym. See you later!
          zh: 我去健身房了，回头见！
          vi: Anh đi tập đây, lát gặp nhé!
  relations:
    collocation: [cut off, see off]
    antonym: [on]
- headword: cut
  reading: kʌt
  frequency_level: 2
  senses:
    - sense_key: divide
      pos: verb
      definitions:
        en: To divide or shorten something with a knife or scissors.
        zh: 用刀或剪子把东西分开或弄短。
        vi: Dùng dao hay kéo làm đứt hoặc làm ngắn vật gì.
      equivalents: {zh: [切, 剪], vi: [cắt, thái]}
      examples:
        - en: Cut the cake into eight pieces.
          zh: 把蛋糕切成八块。
          vi: Cắt bánh thành tám miếng nhé.
    - sense_key: injure
      pos: verb
      definitions:
        en: To hurt a part of your body on something sharp.
        zh: 身体某处被锋利的东西弄伤。
        vi: Bị vật sắc làm rách da thịt.
      equivalents: {zh: [割伤, 划破], vi: [làm đứt, cứa]}
      examples:
        - en: He cut his foot on a shell.
          zh: 他的脚被贝壳划破了。
          vi: Cậu ấy bị vỏ sò cứa vào chân.
    - sense_key: reduce
      pos: verb
      definitions:
        en: To make an amount smaller.
        zh: 使数量变少。
        vi: Làm cho số lượng ít đi.
      equivalents: {zh: [削减, 减少], vi: [cắt giảm]}
      examples:
        - en: The company needs to cut costs.
          zh: 公司需要削减成本。
          vi: Công ty cần cắt giảm chi phí.
    - sense_key: wound
      pos: noun
      definitions:
        en: An opening in the skin made by something sharp.
        zh: 皮肤被锋利的东西划破的地方。
        vi: Chỗ da bị vật sắc làm rách.
      equivalents: {zh: [伤口], vi: [vết cắt, vết đứt]}
      examples:
        - en: The cut on my finger is still bleeding.
          zh: 我手指上的伤口还在流血。
          vi: Vết đứt ở ngón tay tôi vẫn còn chảy máu.
  relations:
    collocation: [cut off]
    related: [saw]
- headword: I see
  reading: aɪ ˈsi
  frequency_level: 3
  senses:
    - sense_key: understood
      pos: phrase
      definitions:
        en: Said to show that you understand what you were told.
        zh: 表示听懂了对方的话。
        vi: Lời nói tỏ ý đã nắm được điều vừa nghe.
      equivalents: {zh: [我明白了, 原来如此], vi: [tôi hiểu rồi, ra vậy]}
      examples:
        - en: Oh, I see, we pay first.
          zh: 哦，我明白了，要先付钱。
          vi: À, tôi hiểu rồi, phải trả tiền trước.
  relations: {related: [I, see]}
- headword: be good at
  reading: bi ˈɡʊd æt
  frequency_level: 3
  senses:
    - sense_key: skilled
      pos: phrase
      definitions:
        en: To do a certain thing well.
        zh: 某件事做得好。
        vi: Làm tốt một việc nào đó.
      equivalents: {zh: [擅长], vi: [giỏi]}
      examples:
        - en: You need to be good at math for this job.
          zh: 做这份工作需要擅长数学。
          vi: Muốn làm việc này thì phải giỏi toán.
  relations: {related: [be, good]}
- headword: be able to
  reading: bi ˈeɪbəl tu
  frequency_level: 3
  senses:
    - sense_key: can
      pos: phrase
      definitions:
        en: To have the skill or chance to do something.
        zh: 有能力或有机会做某事。
        vi: Có khả năng hay điều kiện làm việc gì.
      equivalents: {zh: [能, 能够], vi: [có thể]}
      examples:
        - en: Will you be able to come on Saturday?
          zh: 你星期六能来吗？
          vi: Thứ Bảy bạn có thể đến được không?
  relations: {related: [be, able]}
- headword: be going to
  reading: bi ˈɡoʊɪŋ tu
  frequency_level: 3
  senses:
    - sense_key: future
      pos: phrase
      definitions:
        en: Used before a verb for a plan or something expected soon.
        zh: 用在动词前，表示计划或即将发生的事。
        vi: Đứng trước động từ để nói dự định hay việc sắp xảy ra.
      equivalents: {zh: [打算, 将要], vi: [sẽ, sắp, định]}
      examples:
        - en: We are going to paint the kitchen.
          zh: 我们打算把厨房刷一下。
          vi: Chúng tôi định sơn lại nhà bếp.
  relations: {related: [be, go]}
- headword: have a look
  reading: hæv ə ˈlʊk
  frequency_level: 3
  senses:
    - sense_key: look_briefly
      pos: phrase
      definitions:
        en: To look at or check something quickly.
        zh: 简单地查看。
        vi: Nhìn hoặc kiểm tra nhanh cái gì.
      equivalents: {zh: [看一下], vi: [xem qua, xem thử]}
      examples:
        - en: Could you have a look at my computer?
          zh: 你能帮我看一下电脑吗？
          vi: Bạn xem thử máy tính giúp tôi được không?
  relations: {related: [have]}
- headword: have fun
  reading: hæv ˈfʌn
  frequency_level: 3
  senses:
    - sense_key: enjoy
      pos: phrase
      definitions:
        en: To enjoy what you are doing.
        zh: 从正在做的事中得到快乐。
        vi: Thấy thích thú với việc đang làm.
      equivalents: {zh: [玩得开心], vi: [chơi vui, vui chơi]}
      examples:
        - en: Have fun at the party!
          zh: 祝你在聚会上玩得开心！
          vi: Đi dự tiệc vui nhé!
  relations: {related: [have]}
- headword: have a drink
  reading: hæv ə ˈdrɪŋk
  frequency_level: 3
  senses:
    - sense_key: drink_something
      pos: phrase
      definitions:
        en: To drink a glass of something, often alcohol.
        zh: 喝点儿东西，多指酒。
        vi: Uống chút gì đó, thường là bia rượu.
      equivalents: {zh: [喝一杯], vi: [uống một ly]}
      examples:
        - en: Let's have a drink after work.
          zh: 下班后去喝一杯吧。
          vi: Tan làm mình đi uống một ly nhé.
  relations: {related: [have, drink]}
- headword: do well
  reading: du ˈwɛl
  frequency_level: 3
  senses:
    - sense_key: succeed
      pos: phrase
      definitions:
        en: To get good results.
        zh: 取得好的成绩。
        vi: Đạt kết quả cao.
      equivalents: {zh: [做得好, 表现好], vi: [làm tốt]}
      examples:
        - en: I'm sure you'll do well on the test.
          zh: 我相信你一定能考好。
          vi: Mình tin là bạn sẽ làm bài tốt.
  relations: {related: [do]}
- headword: do the dishes
  reading: du ðə ˈdɪʃɪz
  frequency_level: 3
  senses:
    - sense_key: wash_dishes
      pos: phrase
      definitions:
        en: To wash the plates and bowls after a meal.
        zh: 饭后把餐具洗干净。
        vi: Làm sạch bát đĩa sau bữa ăn.
      equivalents: {zh: [洗碗], vi: [rửa bát, rửa chén]}
      examples:
        - en: You cooked, so I'll do the dishes.
          zh: 饭是你做的，碗就我来洗吧。
          vi: Em nấu rồi thì để anh rửa bát.
  relations: {related: [do]}
- headword: do homework
  reading: du ˈhoʊmwɝk
  frequency_level: 3
  senses:
    - sense_key: complete_schoolwork
      pos: phrase
      definitions:
        en: To work on what a teacher gave you to finish after class.
        zh: 完成老师布置的课后任务。
        vi: Hoàn thành bài giáo viên giao sau giờ học.
      equivalents: {zh: [做作业], vi: [làm bài tập]}
      examples:
        - en: It's too noisy to do homework in here.
          zh: 这里太吵了，没法做作业。
          vi: Ở đây ồn quá, không làm bài tập được.
  relations: {related: [do]}
- headword: not bad
  reading: nɑt ˈbæd
  frequency_level: 3
  senses:
    - sense_key: fairly_good
      pos: phrase
      definitions:
        en: Fairly good, or better than expected.
        zh: 还算好，或比预想的好。
        vi: Khá tốt, hoặc hơn mong đợi.
      equivalents: {zh: [不错], vi: [không tệ, khá]}
      examples:
        - en: That's not bad for a first try.
          zh: 第一次就做成这样，不错了。
          vi: Lần đầu mà được thế là không tệ đâu.
  relations: {related: [not, bad]}
- headword: good friend
  reading: ɡʊd ˈfrɛnd
  frequency_level: 3
  senses:
    - sense_key: close_friend
      pos: phrase
      definitions:
        en: Someone you are close to and trust.
        zh: 关系亲近、值得信任的人。
        vi: Người gần gũi mà mình tin cậy.
      equivalents: {zh: [好朋友], vi: [bạn tốt, bạn thân]}
      examples:
        - en: The owner is a good friend of my father's.
          zh: 老板是我爸爸的好朋友。
          vi: Ông chủ là bạn thân của bố tôi.
  relations: {related: [good, friend]}
- headword: good luck
  reading: ɡʊd ˈlʌk
  frequency_level: 3
  senses:
    - sense_key: wish_success
      pos: phrase
      definitions:
        en: Said to wish someone success.
        zh: 祝愿别人顺利的话。
        vi: Lời chúc ai đó thành công.
      equivalents: {zh: [祝你好运], vi: [chúc may mắn]}
      examples:
        - en: Good luck on your driving test!
          zh: 祝你考驾照顺利！
          vi: Chúc bạn thi bằng lái may mắn nhé!
  relations: {related: [good, bad luck]}
- headword: go bad
  reading: ɡoʊ ˈbæd
  frequency_level: 3
  senses:
    - sense_key: spoil
      pos: phrase
      definitions:
        en: To become too old to eat or drink safely.
        zh: 食物放久了不能再吃。
        vi: Để lâu đến mức không ăn uống được nữa.
      equivalents: {zh: [变质, 变坏], vi: [hỏng, thiu]}
      examples:
        - en: The fish will go bad in this heat.
          zh: 天这么热，鱼会变质的。
          vi: Trời nóng thế này cá sẽ hỏng mất.
  relations: {related: [go, bad]}
- headword: bad luck
  reading: bæd ˈlʌk
  frequency_level: 3
  senses:
    - sense_key: misfortune
      pos: phrase
      definitions:
        en: Unpleasant things that happen by chance.
        zh: 碰巧遇上的不顺利的事。
        vi: Điều không hay tình cờ xảy đến.
      equivalents: {zh: [倒霉, 坏运气], vi: [xui, vận rủi]}
      examples:
        - en: It was just bad luck that it rained all week.
          zh: 下了一个星期的雨，真是倒霉。
          vi: Mưa suốt cả tuần, đúng là xui.
  relations: {related: [bad, good luck]}
- headword: big deal
  reading: bɪɡ ˈdil
  frequency_level: 3
  senses:
    - sense_key: important_matter
      pos: phrase
      definitions:
        en: Something that matters a lot; often used in the negative.
        zh: 很要紧的事，常用于否定句。
        vi: Việc rất quan trọng, hay dùng trong câu phủ định.
      equivalents: {zh: [大事], vi: [chuyện lớn]}
      examples:
        - en: It's only a cup. It's no big deal.
          zh: 一个杯子而已，不是什么大事。
          vi: Có cái cốc thôi mà, không phải chuyện lớn đâu.
  relations: {related: [big]}
- headword: big brother
  reading: bɪɡ ˈbrʌðɚ
  frequency_level: 3
  senses:
    - sense_key: older_brother
      pos: phrase
      definitions:
        en: A brother who is older than you.
        zh: 同父母而比自己年纪大的男子。
        vi: Người con trai cùng cha mẹ và lớn tuổi hơn mình.
      equivalents: {zh: [哥哥], vi: [anh trai]}
      examples:
        - en: My big brother taught me to ride a bike.
          zh: 是哥哥教我骑自行车的。
          vi: Anh trai tôi đã dạy tôi đi xe đạp.
  relations: {related: [big]}
- headword: big city
  reading: bɪɡ ˈsɪti
  frequency_level: 3
  senses:
    - sense_key: metropolis
      pos: phrase
      definitions:
        en: A large, busy place where a great many people live.
        zh: 人口多、很繁华的都市。
        vi: Đô thị đông dân và nhộn nhịp.
      equivalents: {zh: [大城市], vi: [thành phố lớn]}
      examples:
        - en: Rent is always higher in a big city.
          zh: 大城市的房租总是更贵。
          vi: Ở thành phố lớn tiền thuê nhà bao giờ cũng cao hơn.
  relations: {related: [big, small town]}
- headword: small talk
  reading: ˈsmɔl tɔk
  frequency_level: 4
  senses:
    - sense_key: light_conversation
      pos: phrase
      definitions:
        en: Polite conversation about unimportant things.
        zh: 出于礼貌谈些无关紧要的事。
        vi: Cuộc trò chuyện lịch sự về những việc không quan trọng.
      equivalents: {zh: [闲聊, 寒暄], vi: [chuyện xã giao, chuyện phiếm]}
      examples:
        - en: We made small talk while waiting for the elevator.
          zh: 等电梯的时候我们闲聊了几句。
          vi: Chúng tôi nói vài câu xã giao trong lúc chờ thang máy.
  relations: {related: [small]}
- headword: small town
  reading: smɔl ˈtaʊn
  frequency_level: 3
  senses:
    - sense_key: little_town
      pos: phrase
      definitions:
        en: A town where not many people live.
        zh: 人口不多的城镇。
        vi: Nơi phố xá có ít dân cư.
      equivalents: {zh: [小镇], vi: [thị trấn nhỏ]}
      examples:
        - en: News travels fast in a small town.
          zh: 在小镇上，消息传得很快。
          vi: Ở thị trấn nhỏ, tin tức lan rất nhanh.
  relations: {related: [small, big city]}
- headword: small change
  reading: smɔl ˈtʃeɪndʒ
  frequency_level: 4
  senses:
    - sense_key: coins
      pos: phrase
      definitions:
        en: Coins of low value.
        zh: 面值小的硬币。
        vi: Những đồng tiền mệnh giá thấp.
      equivalents: {zh: [零钱], vi: [tiền lẻ]}
      examples:
        - en: Keep some small change for the bus.
          zh: 留点儿零钱坐公交车。
          vi: Giữ ít tiền lẻ để đi xe buýt nhé.
  relations: {related: [small, money]}
- headword: run out
  reading: rʌn ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: use_up
      pos: phrase
      definitions:
        en: To use all of something, or to be all used.
        zh: 东西一点儿也不剩。
        vi: Không còn lại chút nào vì đã dùng cả.
      equivalents: {zh: [用完], vi: [hết, dùng hết]}
      examples:
        - en: We've run out of salt.
          zh: 我们的盐用完了。
          vi: Nhà mình hết muối rồi.
  relations: {related: [run]}
- headword: run away
  reading: rʌn əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: flee
      pos: phrase
      definitions:
        en: To leave quickly in order to escape.
        zh: 为了躲避而迅速离开。
        vi: Rời đi thật nhanh để thoát thân.
      equivalents: {zh: [逃跑, 跑掉], vi: [bỏ chạy, chạy trốn]}
      examples:
        - en: Shut the gate or the dog will run away.
          zh: 把大门关上，不然狗会跑掉。
          vi: Đóng cổng lại kẻo con chó chạy mất.
  relations: {related: [run]}
- headword: go for a run
  reading: ɡoʊ fɚ ə ˈrʌn
  frequency_level: 3
  senses:
    - sense_key: jog
      pos: phrase
      definitions:
        en: To go outside and run for exercise.
        zh: 到外面跑一跑来锻炼身体。
        vi: Ra ngoài chạy để rèn luyện sức khỏe.
      equivalents: {zh: [去跑步], vi: [đi chạy bộ]}
      examples:
        - en: I go for a run when I feel stressed.
          zh: 压力大的时候我就去跑步。
          vi: Mỗi khi căng thẳng tôi lại đi chạy bộ.
  relations: {related: [go, run]}
- headword: take a walk
  reading: teɪk ə ˈwɔk
  frequency_level: 3
  senses:
    - sense_key: stroll
      pos: phrase
      definitions:
        en: To walk around for pleasure.
        zh: 为了放松随便走走。
        vi: Đi thong thả cho thư thái.
      equivalents: {zh: [散步], vi: [đi dạo]}
      examples:
        - en: My grandparents take a walk after dinner.
          zh: 我爷爷奶奶晚饭后会去散步。
          vi: Ông bà tôi thường đi dạo sau bữa tối.
  relations: {related: [take, walk]}
- headword: walk home
  reading: wɔk ˈhoʊm
  frequency_level: 3
  senses:
    - sense_key: return_on_foot
      pos: phrase
      definitions:
        en: To go back on foot to where you live.
        zh: 步行回到住的地方。
        vi: Trở về chỗ ở mà không dùng xe.
      equivalents: {zh: [走回家], vi: [đi bộ về nhà]}
      examples:
        - en: We missed the bus and had to walk home.
          zh: 我们没赶上公交车，只好走回家。
          vi: Chúng tôi lỡ xe buýt nên phải đi bộ về nhà.
  relations: {related: [walk, home]}
- headword: walk away
  reading: wɔk əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: leave_situation
      pos: phrase
      definitions:
        en: To leave a person or situation instead of staying to deal with it.
        zh: 不再理会，转身离去。
        vi: Rời khỏi một người hay tình huống thay vì ở lại giải quyết.
      equivalents: {zh: [走开], vi: [bỏ đi]}
      examples:
        - en: Don't walk away while I'm talking to you.
          zh: 我跟你说话呢，别走开。
          vi: Mẹ đang nói chuyện với con, đừng có bỏ đi.
  relations: {related: [walk]}
- headword: bank account
  reading: ˈbæŋk əˌkaʊnt
  frequency_level: 3
  senses:
    - sense_key: account
      pos: phrase
      definitions:
        en: An arrangement for keeping your money at a bank.
        zh: 在银行开设、用来存取钱的户头。
        vi: Hình thức ngân hàng ghi nhận và quản lý tiền gửi của một khách hàng.
      equivalents: {zh: [银行账户], vi: [tài khoản ngân hàng]}
      examples:
        - en: You need a passport to open a bank account.
          zh: 开银行账户需要护照。
          vi: Bạn cần hộ chiếu để mở tài khoản ngân hàng.
  relations: {related: [bank]}
- headword: make money
  reading: meɪk ˈmʌni
  frequency_level: 3
  senses:
    - sense_key: earn
      pos: phrase
      definitions:
        en: To get an income from work or business.
        zh: 通过工作或生意得到收入。
        vi: Có thu nhập nhờ làm việc hay kinh doanh.
      equivalents: {zh: [赚钱, 挣钱], vi: [kiếm tiền]}
      examples:
        - en: It's hard to make money as an artist.
          zh: 当艺术家很难赚钱。
          vi: Làm nghệ sĩ thì khó kiếm tiền.
  relations: {related: [money]}
- headword: save money
  reading: seɪv ˈmʌni
  frequency_level: 3
  senses:
    - sense_key: economize
      pos: phrase
      definitions:
        en: To spend less, or to keep what you earn for later.
        zh: 少花钱，或把钱留到以后用。
        vi: Tiêu ít đi hoặc giữ tiền lại để dùng sau.
      equivalents: {zh: [省钱, 存钱], vi: [tiết kiệm tiền, để dành tiền]}
      examples:
        - en: I bring my own lunch to save money.
          zh: 为了省钱，我自己带午饭。
          vi: Tôi tự mang cơm trưa để tiết kiệm tiền.
  relations: {related: [money, spend money]}
- headword: spend money
  reading: spɛnd ˈmʌni
  frequency_level: 3
  senses:
    - sense_key: pay_out
      pos: phrase
      definitions:
        en: To pay for goods or services.
        zh: 为商品或服务付款。
        vi: Chi trả cho hàng hóa hay dịch vụ.
      equivalents: {zh: [花钱], vi: [tiêu tiền]}
      examples:
        - en: She'd rather spend money on travel than on clothes.
          zh: 比起买衣服，她更愿意花钱旅行。
          vi: Cô ấy thích tiêu tiền vào du lịch hơn là quần áo.
  relations: {related: [money, save money]}
- headword: buy a house
  reading: baɪ ə ˈhaʊs
  frequency_level: 3
  senses:
    - sense_key: purchase_home
      pos: phrase
      definitions:
        en: To pay to become the owner of a home.
        zh: 花钱成为一处住房的主人。
        vi: Trả tiền để làm chủ một chỗ ở.
      equivalents: {zh: [买房], vi: [mua nhà]}
      examples:
        - en: They saved for ten years to buy a house.
          zh: 他们为了买房攒了十年钱。
          vi: Họ dành dụm mười năm để mua nhà.
  relations: {related: [buy, house]}
- headword: buy time
  reading: baɪ ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: delay
      pos: phrase
      definitions:
        en: To delay something so that you have longer to get ready.
        zh: 设法拖延，好让自己多做准备。
        vi: Tìm cách trì hoãn để kịp chuẩn bị.
      equivalents: {zh: [争取时间, 拖延时间], vi: [câu giờ, kéo dài thời gian]}
      examples:
        - en: He repeated the question to buy time.
          zh: 他把问题重复了一遍来拖延时间。
          vi: Anh ta nhắc lại câu hỏi để câu giờ.
  relations: {related: [buy]}
- headword: buy online
  reading: baɪ ɑnˈlaɪn
  frequency_level: 3
  senses:
    - sense_key: internet_purchase
      pos: phrase
      definitions:
        en: To order and pay for something on the internet.
        zh: 通过互联网下单付款。
        vi: Đặt hàng và trả tiền qua internet.
      equivalents: {zh: [网购], vi: [mua trên mạng]}
      examples:
        - en: It's often cheaper to buy online.
          zh: 网购往往更便宜。
          vi: Mua trên mạng thường rẻ hơn.
  relations: {related: [buy]}
- headword: sell out
  reading: sɛl ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: all_sold
      pos: phrase
      definitions:
        en: To be bought until none is left.
        zh: 商品全部被买走。
        vi: Được mua đến không còn cái nào.
      equivalents: {zh: [卖完, 卖光], vi: [bán hết, cháy hàng]}
      examples:
        - en: Train tickets sell out fast before the holidays.
          zh: 假期前火车票很快就会卖完。
          vi: Trước kỳ nghỉ, vé tàu bán hết rất nhanh.
  relations: {related: [sell]}
- headword: eat out
  reading: it ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: dine_at_restaurant
      pos: phrase
      definitions:
        en: To have a meal at a restaurant instead of at home.
        zh: 不在家吃，去饭馆用餐。
        vi: Dùng bữa ở hàng quán thay vì ở nhà.
      equivalents: {zh: [出去吃, 下馆子], vi: [ăn ngoài, ăn tiệm]}
      examples:
        - en: I'm too tired to cook, so let's eat out.
          zh: 我累得不想做饭，咱们出去吃吧。
          vi: Em mệt quá không nấu nổi, mình đi ăn ngoài đi.
  relations: {related: [eat]}
- headword: eat up
  reading: it ˈʌp
  frequency_level: 4
  senses:
    - sense_key: finish_food
      pos: phrase
      definitions:
        en: To finish all of your food.
        zh: 把食物吃得一点儿不剩。
        vi: Ăn không để thừa chút nào.
      equivalents: {zh: [吃完, 吃光], vi: [ăn hết]}
      examples:
        - en: Eat up, the school bus is coming!
          zh: 快吃完，校车要来了！
          vi: Ăn hết đi con, xe đưa đón sắp đến rồi!
  relations: {related: [eat]}
- headword: eat well
  reading: it ˈwɛl
  frequency_level: 4
  senses:
    - sense_key: healthy_diet
      pos: phrase
      definitions:
        en: To have enough good, healthy food.
        zh: 饮食充足又有营养。
        vi: Có bữa ăn đủ lượng và đủ chất.
      equivalents: {zh: [吃好], vi: [ăn uống đầy đủ]}
      examples:
        - en: Remember to eat well during your exams.
          zh: 考试期间记得要吃好。
          vi: Trong đợt thi nhớ ăn uống đầy đủ nhé.
  relations: {related: [eat]}
- headword: drink water
  reading: drɪŋk ˈwɔtɚ
  frequency_level: 3
  senses:
    - sense_key: hydrate
      pos: phrase
      definitions:
        en: To take in water so that you are not thirsty.
        zh: 饮水解渴。
        vi: Đưa nước vào cơ thể cho hết khát.
      equivalents: {zh: [喝水], vi: [uống nước]}
      examples:
        - en: The runners stopped to drink water.
          zh: 跑步的人停下来喝水。
          vi: Những người chạy bộ dừng lại uống nước.
  relations: {related: [drink, water]}
- headword: soft drink
  reading: ˈsɔft drɪŋk
  frequency_level: 3
  senses:
    - sense_key: soda
      pos: phrase
      definitions:
        en: A cold sweet drink without alcohol, often with bubbles.
        zh: 不含酒精的甜味冷饮，多带气泡。
        vi: Đồ uống lạnh có vị ngọt, không cồn, thường có ga.
      equivalents: {zh: [汽水, 软饮料], vi: [nước ngọt]}
      examples:
        - en: Would you like a beer or a soft drink?
          zh: 你要啤酒还是汽水？
          vi: Anh dùng bia hay nước ngọt ạ?
  relations: {related: [drink]}
- headword: tap water
  reading: ˈtæp ˌwɔtɚ
  frequency_level: 3
  senses:
    - sense_key: piped_water
      pos: phrase
      definitions:
        en: Water that comes into a building through pipes.
        zh: 通过管道送到屋里的水。
        vi: Nước được dẫn vào nhà qua đường ống.
      equivalents: {zh: [自来水], vi: [nước máy]}
      examples:
        - en: Boil the tap water before you drink it.
          zh: 自来水要烧开了再喝。
          vi: Nước máy phải đun sôi rồi mới uống.
  relations: {related: [water]}
- headword: bottled water
  reading: ˈbɑtəld ˈwɔtɚ
  frequency_level: 3
  senses:
    - sense_key: water_in_bottles
      pos: phrase
      definitions:
        en: Drinking water that is sold in bottles.
        zh: 装在瓶子里出售的饮用水。
        vi: Nước uống được bán theo chai.
      equivalents: {zh: [瓶装水], vi: [nước đóng chai]}
      examples:
        - en: Is the bottled water in the room free?
          zh: 房间里的瓶装水是免费的吗？
          vi: Nước đóng chai trong phòng có miễn phí không?
  relations: {related: [water]}
- headword: fast food
  reading: fæst ˈfud
  frequency_level: 3
  senses:
    - sense_key: quick_meals
      pos: phrase
      definitions:
        en: Meals such as burgers that are made and served quickly.
        zh: 汉堡等很快就能做好的饭食。
        vi: Các món làm sẵn và phục vụ ngay, như bánh kẹp hay gà rán.
      equivalents: {zh: [快餐], vi: [đồ ăn nhanh]}
      examples:
        - en: He lived on fast food in college.
          zh: 他上大学时天天吃快餐。
          vi: Hồi đại học anh ấy toàn ăn đồ ăn nhanh.
  relations: {related: [food]}
- headword: street food
  reading: ˈstrit fud
  frequency_level: 3
  senses:
    - sense_key: stall_food
      pos: phrase
      definitions:
        en: Dishes cooked and sold at outdoor stalls.
        zh: 在路边摊上现做现卖的食物。
        vi: Các món nấu và bán ở hàng quán vỉa hè.
      equivalents: {zh: [街头小吃], vi: [đồ ăn đường phố]}
      examples:
        - en: Saigon is famous for its street food.
          zh: 西贡以街头小吃出名。
          vi: Sài Gòn nổi tiếng với đồ ăn đường phố.
  relations: {related: [food]}
- headword: cat food
  reading: ˈkæt fud
  frequency_level: 4
  senses:
    - sense_key: pet_food
      pos: phrase
      definitions:
        en: Food that is made for pet cats.
        zh: 专门给猫吃的食品。
        vi: Loại thực phẩm làm riêng để nuôi mèo.
      equivalents: {zh: [猫粮], vi: [thức ăn cho mèo]}
      examples:
        - en: The dog keeps stealing the cat food.
          zh: 狗老是偷吃猫粮。
          vi: Con chó cứ ăn vụng thức ăn của mèo.
  relations: {related: [cat, food]}
- headword: go home
  reading: ɡoʊ ˈhoʊm
  frequency_level: 3
  senses:
    - sense_key: return_home
      pos: phrase
      definitions:
        en: To return to where you live.
        zh: 回到自己住的地方。
        vi: Trở lại nơi mình ở.
      equivalents: {zh: [回家], vi: [về nhà]}
      examples:
        - en: You have a fever, so go home and rest.
          zh: 你发烧了，回家休息吧。
          vi: Bạn sốt rồi, về nhà nghỉ đi.
  relations: {related: [go, home]}
- headword: come in
  reading: kʌm ˈɪn
  frequency_level: 3
  senses:
    - sense_key: enter
      pos: phrase
      definitions:
        en: To enter the room or building where the speaker is.
        zh: 从外面到说话人所在的屋里。
        vi: Bước từ bên ngoài vào nơi người nói đang có mặt.
      equivalents: {zh: [进来], vi: [vào, đi vào]}
      examples:
        - en: Come in, the door's open.
          zh: 进来吧，门开着呢。
          vi: Vào đi, cửa mở đấy.
  relations: {related: [come]}
- headword: come from
  reading: ˈkʌm frʌm
  frequency_level: 3
  senses:
    - sense_key: originate
      pos: phrase
      definitions:
        en: To have been born, grown or made in a place.
        zh: 在某地出生或出产。
        vi: Có quê quán hay nguồn gốc ở một nơi.
      equivalents: {zh: [来自], vi: [đến từ]}
      examples:
        - en: Most of our students come from Asia.
          zh: 我们的学生大多来自亚洲。
          vi: Phần lớn sinh viên của chúng tôi đến từ châu Á.
  relations: {related: [come]}
- headword: come true
  reading: kʌm ˈtru
  frequency_level: 3
  senses:
    - sense_key: be_realized
      pos: phrase
      definitions:
        en: To really happen after being hoped for.
        zh: 愿望变成事实。
        vi: Xảy ra đúng như điều từng mong ước.
      equivalents: {zh: [实现, 成真], vi: [thành hiện thực]}
      examples:
        - en: May all your wishes come true!
          zh: 愿你所有的愿望都能实现！
          vi: Chúc mọi điều ước của bạn thành hiện thực!
  relations: {related: [come, true]}
- headword: see you tomorrow
  reading: si ju təˈmɑroʊ
  frequency_level: 3
  senses:
    - sense_key: parting
      pos: phrase
      definitions:
        en: Said when leaving someone you will meet the next day.
        zh: 跟第二天还会见面的人告别时说的话。
        vi: Lời chào người mà hôm sau mình sẽ gặp lại.
      equivalents: {zh: [明天见], vi: [mai gặp lại]}
      examples:
        - en: That's my bus, see you tomorrow!
          zh: 我的车来了，明天见！
          vi: Xe buýt của mình đến rồi, mai gặp lại nhé!
  relations: {related: [see, you, tomorrow]}
- headword: see off
  reading: si ˈɔf
  frequency_level: 4
  senses:
    - sense_key: accompany_departure
      pos: phrase
      definitions:
        en: To go with someone to say goodbye as they start a trip.
        zh: 到别人出发的地方跟他告别。
        vi: Đến nơi ai đó khởi hành để chào tạm biệt.
      equivalents: {zh: [送行, 送], vi: [tiễn]}
      examples:
        - en: We went to the airport to see off our guests.
          zh: 我们去机场给客人送行。
          vi: Chúng tôi ra sân bay tiễn khách.
  relations: {related: [see, off]}
- headword: power saw
  reading: ˈpaʊɚ sɔ
  frequency_level: 4
  senses:
    - sense_key: electric_saw
      pos: phrase
      definitions:
        en: A saw that is driven by a motor.
        zh: 由马达带动的锯。
        vi: Loại cưa chạy bằng động cơ.
      equivalents: {zh: [电锯], vi: [cưa máy]}
      examples:
        - en: Protect your eyes when you use a power saw.
          zh: 用电锯的时候要保护好眼睛。
          vi: Khi dùng cưa máy phải bảo vệ mắt.
  relations: {related: [saw]}
- headword: hear from
  reading: ˈhɪr frʌm
  frequency_level: 3
  senses:
    - sense_key: receive_news
      pos: phrase
      definitions:
        en: To get a call, letter or message from someone.
        zh: 接到某人的电话、来信或信息。
        vi: Được ai đó gọi điện, gửi thư hay nhắn tin.
      equivalents: {zh: [收到消息], vi: [nhận được tin]}
      examples:
        - en: Do you ever hear from your old roommate?
          zh: 你还有以前那个室友的消息吗？
          vi: Bạn có nhận được tin gì của bạn cùng phòng cũ không?
  relations: {related: [hear]}
- headword: hear of
  reading: ˈhɪr ʌv
  frequency_level: 3
  senses:
    - sense_key: know_exists
      pos: phrase
      definitions:
        en: To know that someone or something exists.
        zh: 知道有某个人或某样事物。
        vi: Biết là có một người hay một thứ như vậy.
      equivalents: {zh: [听说过], vi: [nghe nói đến]}
      examples:
        - en: I've never heard of that singer.
          zh: 我从来没听说过那个歌手。
          vi: Tôi chưa từng nghe nói đến ca sĩ đó.
  relations: {related: [hear]}
- headword: hear about
  reading: ˈhɪr əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: learn_news
      pos: phrase
      definitions:
        en: To be told news of an event.
        zh: 从别人那里知道某件事。
        vi: Được người khác cho biết một sự việc.
      equivalents: {zh: [听说, 得知], vi: [nghe tin]}
      examples:
        - en: Did you hear about the fire downtown?
          zh: 市中心着火的事你听说了吗？
          vi: Bạn nghe tin vụ cháy ở trung tâm chưa?
  relations: {related: [hear]}
- headword: say hello
  reading: seɪ həˈloʊ
  frequency_level: 3
  senses:
    - sense_key: greet
      pos: phrase
      definitions:
        en: To greet someone or pass on a greeting.
        zh: 向人问候或转达问候。
        vi: Cất lời hỏi thăm hoặc chuyển lời hỏi thăm đến ai.
      equivalents: {zh: [打招呼, 问好], vi: [chào, gửi lời chào]}
      examples:
        - en: Say hello to your parents for me.
          zh: 替我向你父母问好。
          vi: Cho mình gửi lời chào bố mẹ bạn nhé.
  relations: {related: [say, hello]}
- headword: say goodbye
  reading: seɪ ɡʊdˈbaɪ
  frequency_level: 3
  senses:
    - sense_key: take_leave
      pos: phrase
      definitions:
        en: To speak to someone for the last time before parting.
        zh: 分开前跟人打招呼。
        vi: Nói lời chào trước khi chia tay.
      equivalents: {zh: [告别, 道别], vi: [chào tạm biệt]}
      examples:
        - en: The whole class came to say goodbye.
          zh: 全班同学都来道别了。
          vi: Cả lớp đã đến chào tạm biệt.
  relations: {related: [say, goodbye]}
- headword: say no
  reading: seɪ ˈnoʊ
  frequency_level: 3
  senses:
    - sense_key: refuse
      pos: phrase
      definitions:
        en: To refuse an offer or request.
        zh: 不接受别人的提议或请求。
        vi: Không nhận một lời mời hay yêu cầu.
      equivalents: {zh: [拒绝], vi: [từ chối]}
      examples:
        - en: It's hard to say no to my grandmother.
          zh: 我很难拒绝奶奶。
          vi: Thật khó mà từ chối bà tôi.
  relations: {related: [say, no]}
- headword: read a book
  reading: rid ə ˈbʊk
  frequency_level: 3
  senses:
    - sense_key: reading
      pos: phrase
      definitions:
        en: To spend time going through the pages of a book.
        zh: 阅读书里的内容。
        vi: Dành thời gian xem nội dung một cuốn sách.
      equivalents: {zh: [看书, 读书], vi: [đọc sách]}
      examples:
        - en: Put your phone down and read a book.
          zh: 放下手机，看看书吧。
          vi: Bỏ điện thoại xuống mà đọc sách đi.
  relations: {related: [read, book]}
- headword: read aloud
  reading: rid əˈlaʊd
  frequency_level: 4
  senses:
    - sense_key: read_out
      pos: phrase
      definitions:
        en: To say written words so that they can be heard.
        zh: 出声地念。
        vi: Đọc sao cho người khác nghe được.
      equivalents: {zh: [朗读], vi: [đọc to, đọc thành tiếng]}
      examples:
        - en: He's too shy to read aloud in class.
          zh: 他太害羞，不敢在课上朗读。
          vi: Cậu ấy nhút nhát quá, không dám đọc to trước lớp.
  relations: {related: [read]}
- headword: read and write
  reading: ˈrid ənd ˈraɪt
  frequency_level: 3
  senses:
    - sense_key: literacy
      pos: phrase
      definitions:
        en: To understand and use the written form of a language.
        zh: 看懂并使用一种语言的文字。
        vi: Hiểu và dùng được chữ của một ngôn ngữ.
      equivalents: {zh: [读写], vi: [đọc và viết]}
      examples:
        - en: She could read and write at the age of five.
          zh: 她五岁就会读书写字了。
          vi: Mới năm tuổi cô bé đã biết đọc biết viết.
  relations: {related: [read, write]}
- headword: write down
  reading: raɪt ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: note
      pos: phrase
      definitions:
        en: To put something on paper so that you remember it.
        zh: 为了不忘记而写在纸上。
        vi: Viết ra giấy để khỏi quên.
      equivalents: {zh: [写下, 记下], vi: [ghi lại]}
      examples:
        - en: Let me write down the address.
          zh: 让我把地址记下来。
          vi: Để tôi ghi lại địa chỉ.
  relations: {related: [write]}
- headword: write back
  reading: raɪt ˈbæk
  frequency_level: 3
  senses:
    - sense_key: reply
      pos: phrase
      definitions:
        en: To answer a letter or message.
        zh: 答复别人的来信或消息。
        vi: Viết để đáp lại thư hay tin nhắn.
      equivalents: {zh: [回信], vi: [hồi âm, trả lời thư]}
      examples:
        - en: Sorry it took me so long to write back.
          zh: 抱歉，这么久才回信。
          vi: Xin lỗi vì lâu thế tôi mới hồi âm.
  relations: {related: [write]}
- headword: book a table
  reading: bʊk ə ˈteɪbəl
  frequency_level: 3
  senses:
    - sense_key: reserve_table
      pos: phrase
      definitions:
        en: To ask a restaurant to keep seats for you.
        zh: 请餐厅提前留好座位。
        vi: Báo trước để nhà hàng giữ chỗ cho mình.
      equivalents: {zh: [订位, 订桌], vi: [đặt bàn]}
      examples:
        - en: I'd like to book a table for four.
          zh: 我想订一张四个人的桌子。
          vi: Tôi muốn đặt bàn cho bốn người.
  relations: {related: [book]}
- headword: comic book
  reading: ˈkɑmɪk bʊk
  frequency_level: 4
  senses:
    - sense_key: comic
      pos: phrase
      definitions:
        en: A thin book that tells a story in drawings.
        zh: 用图画讲故事的书。
        vi: Loại sách kể chuyện bằng hình vẽ.
      equivalents: {zh: [漫画书], vi: [truyện tranh]}
      examples:
        - en: He hid a comic book under his pillow.
          zh: 他在枕头下藏了一本漫画书。
          vi: Cậu bé giấu một cuốn truyện tranh dưới gối.
  relations: {related: [book]}
- headword: study abroad
  reading: ˈstʌdi əˈbrɔd
  frequency_level: 3
  senses:
    - sense_key: study_overseas
      pos: phrase
      definitions:
        en: To go to school or college in another country.
        zh: 到别的国家上学。
        vi: Sang nước khác để đi học.
      equivalents: {zh: [留学], vi: [du học]}
      examples:
        - en: She won a scholarship to study abroad.
          zh: 她拿到了留学奖学金。
          vi: Cô ấy giành được học bổng đi du học.
  relations: {related: [study]}
- headword: study hard
  reading: ˈstʌdi ˈhɑrd
  frequency_level: 3
  senses:
    - sense_key: study_diligently
      pos: phrase
      definitions:
        en: To put a lot of effort into learning.
        zh: 在功课上下很大功夫。
        vi: Bỏ nhiều công sức vào việc học.
      equivalents: {zh: [努力学习, 用功], vi: [học chăm chỉ]}
      examples:
        - en: You'll have to study hard to get into medical school.
          zh: 想考上医学院就得努力学习。
          vi: Muốn đỗ trường y thì em phải học chăm chỉ.
  relations: {related: [study]}
- headword: study for
  reading: ˈstʌdi fɔr
  frequency_level: 3
  senses:
    - sense_key: prepare_exam
      pos: phrase
      definitions:
        en: To go over what you have learned before a test.
        zh: 考试前温习学过的内容。
        vi: Xem lại kiến thức trước kỳ thi.
      equivalents: {zh: [复习, 备考], vi: [ôn thi]}
      examples:
        - en: I stayed up late to study for the history exam.
          zh: 为了历史考试，我熬夜复习。
          vi: Tôi thức khuya để ôn thi môn sử.
  relations: {related: [study]}
- headword: learn by heart
  reading: lɝn baɪ ˈhɑrt
  frequency_level: 4
  senses:
    - sense_key: memorize
      pos: phrase
      definitions:
        en: To learn something so well that you can say it from memory.
        zh: 记得很熟，不看也能说出来。
        vi: Nhớ kỹ đến mức không nhìn cũng đọc lại được.
      equivalents: {zh: [背, 背熟], vi: [học thuộc lòng]}
      examples:
        - en: We have two poems to learn by heart.
          zh: 我们有两首诗要背。
          vi: Chúng tôi phải học thuộc lòng hai bài thơ.
  relations: {related: [learn]}
- headword: learn from
  reading: ˈlɝn frʌm
  frequency_level: 3
  senses:
    - sense_key: draw_lesson
      pos: phrase
      definitions:
        en: To become wiser because of a person or an experience.
        zh: 从别人或经历中得到经验。
        vi: Hiểu biết thêm nhờ một người hay một trải nghiệm.
      equivalents: {zh: [吸取教训, 借鉴], vi: [học hỏi, rút kinh nghiệm]}
      examples:
        - en: Good players learn from their mistakes.
          zh: 好球员会从错误中吸取教训。
          vi: Cầu thủ giỏi biết rút kinh nghiệm từ sai lầm.
  relations: {related: [learn]}
- headword: learn about
  reading: ˈlɝn əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: get_knowledge
      pos: phrase
      definitions:
        en: To get information on a subject.
        zh: 获得某方面的知识。
        vi: Thu nhận kiến thức về một chủ đề.
      equivalents: {zh: [了解], vi: [tìm hiểu]}
      examples:
        - en: Visitors come here to learn about tea.
          zh: 游客来这里了解茶文化。
          vi: Du khách đến đây để tìm hiểu về trà.
  relations: {related: [learn]}
- headword: college student
  reading: ˈkɑlɪdʒ ˌstudənt
  frequency_level: 3
  senses:
    - sense_key: undergraduate
      pos: phrase
      definitions:
        en: A person who is studying for a degree after high school.
        zh: 在高等学校读书的人。
        vi: Người đang học đại học hay cao đẳng.
      equivalents: {zh: [大学生], vi: [sinh viên]}
      examples:
        - en: We rent the upstairs room to a college student.
          zh: 我们把楼上的房间租给了一个大学生。
          vi: Chúng tôi cho một sinh viên thuê phòng trên gác.
  relations: {related: [student]}
- headword: exchange student
  reading: ɪksˈtʃeɪndʒ ˌstudənt
  frequency_level: 4
  senses:
    - sense_key: visiting_student
      pos: phrase
      definitions:
        en: A student who spends some time at a partner school abroad.
        zh: 到国外合作学校学习一段时间的学生。
        vi: Người sang học một thời gian ở trường đối tác nước ngoài.
      equivalents: {zh: [交换生], vi: [sinh viên trao đổi]}
      examples:
        - en: I spent a year in Beijing as an exchange student.
          zh: 我在北京当过一年交换生。
          vi: Tôi từng là sinh viên trao đổi ở Bắc Kinh một năm.
  relations: {related: [student]}
- headword: student teacher
  reading: ˈstudənt ˈtitʃɚ
  frequency_level: 4
  senses:
    - sense_key: trainee_teacher
      pos: phrase
      definitions:
        en: Someone who teaches classes as part of their training.
        zh: 还在受训、到学校练习教课的人。
        vi: Người đứng lớp để tập dạy trong thời gian học nghề.
      equivalents: {zh: [实习老师], vi: [giáo sinh, giáo viên thực tập]}
      examples:
        - en: We have a student teacher for math this month.
          zh: 这个月由一位实习老师给我们上数学课。
          vi: Tháng này một giáo viên thực tập dạy toán lớp tôi.
  relations: {related: [student, teacher]}
- headword: English teacher
  reading: ˈɪŋɡlɪʃ ˌtitʃɚ
  frequency_level: 3
  senses:
    - sense_key: teacher_of_english
      pos: phrase
      definitions:
        en: A person whose job is to give English lessons.
        zh: 教英语课的人。
        vi: Người dạy môn tiếng Anh.
      equivalents: {zh: [英语老师], vi: [giáo viên tiếng Anh]}
      examples:
        - en: Our English teacher plays songs in class.
          zh: 我们的英语老师会在课上放歌。
          vi: Giáo viên tiếng Anh của chúng tôi hay mở nhạc trong giờ học.
  relations: {related: [teacher]}
- headword: homeroom teacher
  reading: ˈhoʊmrum ˌtitʃɚ
  frequency_level: 4
  senses:
    - sense_key: class_teacher
      pos: phrase
      definitions:
        en: The teacher who is responsible for one class of students.
        zh: 负责管理一个班的老师。
        vi: Thầy cô phụ trách chung một lớp.
      equivalents: {zh: [班主任], vi: [giáo viên chủ nhiệm]}
      examples:
        - en: Tell your homeroom teacher if you'll be absent.
          zh: 不能来上课的话要告诉班主任。
          vi: Nếu nghỉ học thì phải báo giáo viên chủ nhiệm.
  relations: {related: [teacher]}
- headword: best friend
  reading: bɛst ˈfrɛnd
  frequency_level: 3
  senses:
    - sense_key: closest_friend
      pos: phrase
      definitions:
        en: The friend you are closest to.
        zh: 跟自己关系最亲密的朋友。
        vi: Người bạn gần gũi với mình hơn cả.
      equivalents: {zh: [最好的朋友], vi: [bạn thân nhất]}
      examples:
        - en: I tell my best friend everything.
          zh: 我什么事都跟最好的朋友说。
          vi: Chuyện gì tôi cũng kể với đứa bạn thân nhất.
  relations: {related: [friend]}
- headword: make friends
  reading: meɪk ˈfrɛndz
  frequency_level: 3
  senses:
    - sense_key: befriend
      pos: phrase
      definitions:
        en: To get to know people and become close to them.
        zh: 认识别人并建立友谊。
        vi: Làm quen rồi trở nên thân với người khác.
      equivalents: {zh: [交朋友], vi: [kết bạn]}
      examples:
        - en: Joining a club is a good way to make friends.
          zh: 参加俱乐部是交朋友的好办法。
          vi: Tham gia câu lạc bộ là cách hay để kết bạn.
  relations: {related: [friend]}
- headword: in person
  reading: ɪn ˈpɝsən
  frequency_level: 3
  senses:
    - sense_key: physically_present
      pos: phrase
      definitions:
        en: By being there yourself, not by phone or message.
        zh: 本人到场，而不是通过电话或消息。
        vi: Tự mình có mặt, không qua điện thoại hay tin nhắn.
      equivalents: {zh: [亲自, 当面], vi: [trực tiếp, đích thân]}
      examples:
        - en: I wanted to thank you in person.
          zh: 我想当面谢谢你。
          vi: Tôi muốn trực tiếp cảm ơn anh.
  relations: {related: [person]}
- headword: per person
  reading: pɚ ˈpɝsən
  frequency_level: 3
  senses:
    - sense_key: for_each
      pos: phrase
      definitions:
        en: For each one of the people in a group.
        zh: 按一个人计算。
        vi: Tính theo từng người một.
      equivalents: {zh: [每人], vi: [mỗi người]}
      examples:
        - en: The tour costs forty dollars per person.
          zh: 这个旅行团每人四十美元。
          vi: Chuyến tham quan giá bốn mươi đô la mỗi người.
  relations: {related: [person]}
- headword: morning person
  reading: ˈmɔrnɪŋ ˌpɝsən
  frequency_level: 4
  senses:
    - sense_key: early_riser
      pos: phrase
      definitions:
        en: Someone who has the most energy early in the day.
        zh: 早上精神特别好的人。
        vi: Người thấy khỏe khoắn nhất vào buổi sáng.
      equivalents: {zh: [爱早起的人], vi: [người quen dậy sớm]}
      examples:
        - en: Don't call before nine, I'm not a morning person.
          zh: 九点以前别打电话，我不爱早起。
          vi: Đừng gọi trước chín giờ, tôi không quen dậy sớm.
  relations: {related: [person]}
- headword: clean the house
  reading: klin ðə ˈhaʊs
  frequency_level: 3
  senses:
    - sense_key: do_cleaning
      pos: phrase
      definitions:
        en: To remove the dirt and mess from your home.
        zh: 把家里收拾干净。
        vi: Làm cho chỗ ở sạch sẽ, gọn gàng.
      equivalents: {zh: [打扫屋子], vi: [dọn nhà, dọn dẹp nhà cửa]}
      examples:
        - en: We always clean the house before the New Year.
          zh: 过年前我们总要打扫屋子。
          vi: Trước Tết nhà tôi bao giờ cũng dọn dẹp nhà cửa.
  relations: {related: [house]}
- headword: on the house
  reading: ɑn ðə ˈhaʊs
  frequency_level: 4
  senses:
    - sense_key: free_of_charge
      pos: phrase
      definitions:
        en: Given to a customer for free by a restaurant or bar.
        zh: 由餐厅或酒吧送给顾客，不收钱。
        vi: Được nhà hàng hay quán tặng khách, không tính tiền.
      equivalents: {zh: [店家赠送, 免费], vi: [quán mời, miễn phí]}
      examples:
        - en: Sorry for the wait, dessert is on the house.
          zh: 抱歉让您久等了，甜点由本店赠送。
          vi: Xin lỗi đã để quý khách đợi, món tráng miệng quán xin mời ạ.
  relations: {related: [on, house]}
- headword: at home
  reading: æt ˈhoʊm
  frequency_level: 3
  senses:
    - sense_key: in_own_home
      pos: phrase
      definitions:
        en: In the place where you live.
        zh: 在自己住的地方。
        vi: Tại nơi mình sống.
      equivalents: {zh: [在家], vi: [ở nhà]}
      examples:
        - en: Which language do you speak at home?
          zh: 你在家说哪种语言？
          vi: Ở nhà bạn nói tiếng gì?
  relations: {related: [home]}
- headword: leave home
  reading: liv ˈhoʊm
  frequency_level: 3
  senses:
    - sense_key: depart_home
      pos: phrase
      definitions:
        en: To go out of your home, or to stop living with your parents.
        zh: 从家里出去，或不再跟父母同住。
        vi: Ra khỏi nhà, hoặc thôi sống cùng cha mẹ.
      equivalents: {zh: [离开家, 出门], vi: [rời nhà, xa nhà]}
      examples:
        - en: Many young people leave home to find work.
          zh: 很多年轻人离开家去找工作。
          vi: Nhiều người trẻ xa nhà để tìm việc làm.
  relations: {related: [leave, home]}
- headword: wireless mouse
  reading: ˈwaɪɚləs ˈmaʊs
  frequency_level: 4
  senses:
    - sense_key: cordless_device
      pos: phrase
      definitions:
        en: A computer mouse that works without a cable.
        zh: 不用连线就能使用的鼠标。
        vi: Chuột máy tính dùng được mà không cần cắm dây.
      equivalents: {zh: [无线鼠标], vi: [chuột không dây]}
      examples:
        - en: My wireless mouse needs a new battery.
          zh: 我的无线鼠标该换电池了。
          vi: Con chuột không dây của tôi cần thay pin.
  relations: {related: [mouse]}
- headword: give back
  reading: ɡɪv ˈbæk
  frequency_level: 3
  senses:
    - sense_key: return_item
      pos: phrase
      definitions:
        en: To return something to its owner.
        zh: 把东西交回给原来的主人。
        vi: Đưa vật gì về lại cho chủ của nó.
      equivalents: {zh: [还, 归还], vi: [trả lại]}
      examples:
        - en: When will he give back the money he borrowed?
          zh: 他借的钱什么时候还？
          vi: Bao giờ anh ta mới trả lại số tiền đã vay?
  relations: {related: [give]}
- headword: give away
  reading: ɡɪv əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: donate
      pos: phrase
      definitions:
        en: To let others have something of yours for free.
        zh: 把自己的东西免费给别人。
        vi: Để người khác lấy đồ của mình mà không lấy tiền.
      equivalents: {zh: [送人, 赠送], vi: [cho đi, đem cho]}
      examples:
        - en: We give away the clothes our kids no longer wear.
          zh: 我们把孩子不穿的衣服送人。
          vi: Quần áo bọn trẻ không mặc nữa thì chúng tôi đem cho.
  relations: {related: [give]}
- headword: give up hope
  reading: ɡɪv ʌp ˈhoʊp
  frequency_level: 4
  senses:
    - sense_key: despair
      pos: phrase
      definitions:
        en: To stop believing that something good can happen.
        zh: 不再相信会有好的结果。
        vi: Không còn tin điều tốt đẹp sẽ đến.
      equivalents: {zh: [放弃希望], vi: [từ bỏ hy vọng]}
      examples:
        - en: The doctors told us not to give up hope.
          zh: 医生让我们不要放弃希望。
          vi: Các bác sĩ khuyên chúng tôi đừng từ bỏ hy vọng.
  relations: {related: [give up]}
- headword: take care
  reading: teɪk ˈkɛr
  frequency_level: 3
  senses:
    - sense_key: parting_wish
      pos: phrase
      definitions:
        en: Said when parting to wish someone well.
        zh: 分别时希望对方平安健康的话。
        vi: Lời dặn lúc chia tay, mong người kia mạnh khỏe.
      equivalents: {zh: [保重], vi: [giữ gìn sức khỏe, bảo trọng]}
      examples:
        - en: Take care, and call us when you land.
          zh: 保重，下了飞机给我们打电话。
          vi: Giữ gìn sức khỏe nhé, xuống máy bay thì gọi về.
    - sense_key: look_after
      pos: phrase
      definitions:
        en: Used with "of" to mean looking after someone or something.
        zh: 与 of 连用，表示照料人或事物。
        vi: Đi với "of" để nói việc trông nom ai hay cái gì.
      equivalents: {zh: [照顾], vi: [chăm sóc]}
      examples:
        - en: Who will take care of the baby?
          zh: 谁来照顾宝宝？
          vi: Ai sẽ chăm sóc em bé?
  relations: {related: [take]}
- headword: take a photo
  reading: teɪk ə ˈfoʊtoʊ
  frequency_level: 3
  senses:
    - sense_key: photograph
      pos: phrase
      definitions:
        en: To make a picture with a camera or phone.
        zh: 用相机或手机留下影像。
        vi: Ghi lại hình bằng máy ảnh hay điện thoại.
      equivalents: {zh: [拍照, 照相], vi: [chụp ảnh, chụp hình]}
      examples:
        - en: Would you take a photo of us?
          zh: 能帮我们拍张照吗？
          vi: Bạn chụp giúp chúng tôi một tấm ảnh được không?
  relations: {related: [take]}
- headword: leave a message
  reading: liv ə ˈmɛsɪdʒ
  frequency_level: 3
  senses:
    - sense_key: leave_word
      pos: phrase
      definitions:
        en: To record or pass on words for someone who is not there.
        zh: 给不在的人留下要说的话。
        vi: Gửi lại điều muốn nói cho người đang vắng mặt.
      equivalents: {zh: [留言], vi: [để lại lời nhắn]}
      examples:
        - en: Please leave a message after the beep.
          zh: 请在提示音后留言。
          vi: Xin vui lòng để lại lời nhắn sau tiếng bíp.
  relations: {related: [leave]}
- headword: leave behind
  reading: liv bɪˈhaɪnd
  frequency_level: 4
  senses:
    - sense_key: not_take
      pos: phrase
      definitions:
        en: To go away without taking someone or something.
        zh: 离开时没有把人或东西带走。
        vi: Đi mà không mang người hay vật nào đó theo.
      equivalents: {zh: [留下, 丢下], vi: [bỏ lại]}
      examples:
        - en: We had to leave behind most of our furniture.
          zh: 我们只好把大部分家具留下。
          vi: Chúng tôi đành bỏ lại phần lớn đồ đạc.
  relations: {related: [leave]}
- headword: turn left
  reading: tɝn ˈlɛft
  frequency_level: 3
  senses:
    - sense_key: go_left
      pos: phrase
      definitions:
        en: To change direction toward your left side.
        zh: 改变方向，朝左边走。
        vi: Đổi hướng đi sang phía tay trái.
      equivalents: {zh: [左转, 往左拐], vi: [rẽ trái, quẹo trái]}
      examples:
        - en: Turn left at the second traffic light.
          zh: 在第二个红绿灯左转。
          vi: Đến đèn giao thông thứ hai thì rẽ trái.
  relations: {related: [left, turn right]}
- headword: turn right
  reading: tɝn ˈraɪt
  frequency_level: 3
  senses:
    - sense_key: go_right
      pos: phrase
      definitions:
        en: To change direction toward your right side.
        zh: 改变方向，朝右边走。
        vi: Đổi hướng đi sang phía tay phải.
      equivalents: {zh: [右转, 往右拐], vi: [rẽ phải, quẹo phải]}
      examples:
        - en: Cars can't turn right here.
          zh: 汽车不能在这里右转。
          vi: Ô tô không được rẽ phải ở đây.
  relations: {related: [right, turn left]}
- headword: all right
  reading: ɔl ˈraɪt
  frequency_level: 3
  senses:
    - sense_key: unharmed
      pos: phrase
      definitions:
        en: Safe, well or good enough.
        zh: 平安无事或还过得去。
        vi: Bình an hoặc ở mức chấp nhận được.
      equivalents: {zh: [没事, 还行], vi: [ổn, không sao]}
      examples:
        - en: That was a bad fall. Are you all right?
          zh: 这一跤摔得不轻，你没事吧？
          vi: Ngã đau thế, bạn có sao không?
    - sense_key: agreement
      pos: phrase
      definitions:
        en: Said to agree to a suggestion or request.
        zh: 表示答应别人的建议或请求。
        vi: Lời nói tỏ ý chấp thuận một đề nghị.
      equivalents: {zh: [好吧], vi: [được rồi]}
      examples:
        - en: All right, you can have one more cookie.
          zh: 好吧，你可以再吃一块饼干。
          vi: Được rồi, con được ăn thêm một cái bánh quy.
  relations: {related: [right]}
- headword: right now
  reading: raɪt ˈnaʊ
  frequency_level: 3
  senses:
    - sense_key: this_moment
      pos: phrase
      definitions:
        en: At this very moment.
        zh: 就在说话的这一刻。
        vi: Đúng vào lúc đang nói.
      equivalents: {zh: [现在, 马上], vi: [ngay bây giờ, lúc này]}
      examples:
        - en: I can't talk right now, I'm driving.
          zh: 我现在不方便说话，正在开车。
          vi: Lúc này tôi không nói chuyện được, tôi đang lái xe.
  relations: {related: [right]}
- headword: false alarm
  reading: fɔls əˈlɑrm
  frequency_level: 4
  senses:
    - sense_key: mistaken_warning
      pos: phrase
      definitions:
        en: A warning about a danger that turns out not to exist.
        zh: 发出了警告，其实并没有危险。
        vi: Lời cảnh báo về mối nguy hóa ra không có thật.
      equivalents: {zh: [虚惊, 误报], vi: [báo động giả]}
      examples:
        - en: We all ran outside, but it was a false alarm.
          zh: 我们都跑了出去，结果是虚惊一场。
          vi: Chúng tôi chạy hết ra ngoài, hóa ra chỉ là báo động giả.
  relations: {related: [false]}
- headword: cut off
  reading: kʌt ˈɔf
  frequency_level: 3
  senses:
    - sense_key: remove_by_cutting
      pos: phrase
      definitions:
        en: To remove a part with a knife or scissors.
        zh: 用刀或剪子去掉一部分。
        vi: Dùng dao hay kéo lấy đi một phần.
      equivalents: {zh: [切掉, 剪掉], vi: [cắt bỏ]}
      examples:
        - en: Cut off the fat before you cook the meat.
          zh: 做肉之前先把肥的部分切掉。
          vi: Cắt bỏ phần mỡ trước khi nấu thịt.
    - sense_key: stop_supply
      pos: phrase
      definitions:
        en: To stop a supply or connection.
        zh: 使供应或联系中断。
        vi: Làm ngừng nguồn cung cấp hay kết nối.
      equivalents: {zh: [切断], vi: [cắt, ngắt]}
      examples:
        - en: They'll cut off the power if we don't pay.
          zh: 再不交费，他们就要断电了。
          vi: Nếu mình không trả tiền thì họ sẽ cắt điện.
  relations: {related: [cut, off]}
