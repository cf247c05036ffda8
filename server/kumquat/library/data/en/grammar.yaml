- headword: and
  reading: ænd
  frequency_level: 1
  senses:
    - sense_key: addition
      pos: conjunction
      definitions:
        en: Joins words or ideas that belong together.
        zh: 用来连接并列的词语或句子。
        vi: Dùng để nối các từ hoặc các ý ngang hàng với nhau.
      equivalents: {zh: [和, 与, 而且], vi: [và, với]}
      examples:
        - en: We need eggs and milk.
          zh: 我们需要鸡蛋和牛奶。
          vi: Nhà mình cần trứng và sữa.
        - en: The kids came home wet and hungry.
          zh: 孩子们回到家时浑身湿透，而且饿坏了。
          vi: Bọn trẻ về nhà, người ướt sũng và bụng đói meo.
    - sense_key: sequence
      pos: conjunction
      definitions:
        en: Shows that one action follows or results from another.
        zh: 表示一个动作接着另一个动作发生，或是它的结果。
        vi: Cho biết một việc xảy ra tiếp sau hoặc là kết quả của việc khác.
      equivalents: {zh: [然后, 就], vi: [rồi]}
      examples:
        - en: He grabbed his keys and left.
          zh: 他抓起钥匙就走了。
          vi: Anh ấy vơ lấy chìa khóa rồi đi.
  relations:
    collocation: [and so on]
    related: [or, but, also]
- headword: or
  reading: ɔr
  frequency_level: 1
  senses:
    - sense_key: alternative
      pos: conjunction
      definitions:
        en: Joins different choices or possibilities.
        zh: 用来连接不同的选择或可能。
        vi: Dùng để nối các lựa chọn hay khả năng khác nhau.
      equivalents: {zh: [或者, 还是], vi: [hoặc, hay]}
      examples:
        - en: Do you want rice or noodles?
          zh: 你要米饭还是面条？
          vi: Bạn muốn ăn cơm hay mì?
        - en: You can call me or send an email.
          zh: 你可以给我打电话或者发邮件。
          vi: Anh có thể gọi điện hoặc gửi email cho tôi.
    - sense_key: otherwise
      pos: conjunction
      definitions:
        en: Introduces the bad result of not doing something.
        zh: 引出不做某事会带来的不好的结果。
        vi: Nêu hậu quả sẽ xảy ra nếu không làm một việc.
      equivalents: {zh: [否则, 不然], vi: [nếu không, kẻo]}
      examples:
        - en: Hurry up, or we'll miss the bus.
          zh: 快点儿，不然我们就赶不上公交车了。
          vi: Nhanh lên, kẻo mình lỡ xe buýt mất.
  relations:
    collocation: [or so]
    related: [and, either]
- headword: but
  reading: bʌt
  frequency_level: 1
  senses:
    - sense_key: contrast
      pos: conjunction
      definitions:
        en: Introduces an idea that goes against the one before it.
        zh: 表示转折，引出与前面相对的意思。
        vi: Dùng để nêu một ý trái với ý vừa nói.
      equivalents: {zh: [但是, 可是], vi: [nhưng]}
      examples:
        - en: The room is small but clean.
          zh: 房间不大，但是很干净。
          vi: Phòng nhỏ nhưng sạch sẽ.
        - en: I knocked twice, but nobody answered.
          zh: 我敲了两次门，可是没人应。
          vi: Tôi gõ cửa hai lần nhưng không ai trả lời.
    - sense_key: except
      pos: preposition
      definitions:
        en: Leaves someone or something out, after words like "nothing" or "everyone".
        zh: 用在表示全部或全无的词后面，表示不包括某人或某物。
        vi: Đứng sau từ chỉ tất cả hoặc không có gì, để loại ra một người hay vật.
      equivalents: {zh: [除了], vi: [trừ, ngoài]}
      examples:
        - en: My son eats nothing but bread.
          zh: 我儿子除了面包什么都不吃。
          vi: Con trai tôi chẳng ăn gì ngoài bánh mì.
  relations:
    synonym: [however]
    related: [although, except]
- headword: because
  reading: bɪˈkɔz
  frequency_level: 1
  senses:
    - sense_key: reason
      pos: conjunction
      definitions:
        en: Introduces the reason for something.
        zh: 用来引出事情的原因。
        vi: Dùng để nêu lý do của một việc.
      equivalents: {zh: [因为], vi: [vì, bởi vì]}
      examples:
        - en: She stayed home because her baby was sick.
          zh: 因为孩子病了，她留在了家里。
          vi: Chị ấy ở nhà vì con bị ốm.
        - en: I'm only asking because I'm worried about you.
          zh: 我只是因为担心你才问的。
          vi: Mẹ hỏi chỉ vì mẹ lo cho con thôi.
  relations:
    collocation: [because of]
    synonym: [since]
    related: [so, why]
- headword: so
  reading: soʊ
  frequency_level: 1
  senses:
    - sense_key: result
      pos: conjunction
      definitions:
        en: Introduces the result of what was just said.
        zh: 引出前面所说的情况带来的结果。
        vi: Dùng để nêu kết quả của điều vừa nói.
      equivalents: {zh: [所以, 因此], vi: [nên, vì vậy]}
      examples:
        - en: It was raining, so we took a taxi.
          zh: 当时在下雨，所以我们打了车。
          vi: Trời mưa nên chúng tôi đi taxi.
        - en: My phone died, so I couldn't call you.
          zh: 我的手机没电了，所以没法给你打电话。
          vi: Điện thoại hết pin nên anh không gọi cho em được.
    - sense_key: degree
      pos: adverb
      definitions:
        en: To a very great degree.
        zh: 表示程度很高。
        vi: Chỉ mức độ rất cao.
      equivalents: {zh: [这么, 那么, 真], vi: [quá, đến thế]}
      examples:
        - en: Your hands are so cold!
          zh: 你的手真凉！
          vi: Tay em lạnh quá!
    - sense_key: purpose
      pos: conjunction
      definitions:
        en: Introduces the purpose of an action.
        zh: 引出做某事的目的。
        vi: Dùng để nêu mục đích của một hành động.
      equivalents: {zh: [以便, 好让], vi: [để]}
      examples:
        - en: Move over a little so Grandma can sit down.
          zh: 往旁边挪一点儿，好让奶奶坐下。
          vi: Con xích qua một chút để bà ngồi.
    - sense_key: substitute
      pos: adverb
      definitions:
        en: Stands for something just mentioned, to avoid repeating it.
        zh: 代替刚提到的内容，避免重复。
        vi: Thay cho điều vừa nhắc tới để khỏi lặp lại.
      equivalents: {zh: [这样, 如此], vi: [vậy, thế]}
      examples:
        - en: Do you really think so?
          zh: 你真的这样想吗？
          vi: Bạn nghĩ vậy thật à?
    - sense_key: likewise
      pos: adverb
      definitions:
        en: Says that what is true of one person is true of another too.
        zh: 表示前面说的情况也适用于另一方。
        vi: Cho biết điều vừa nói cũng đúng với người khác.
      equivalents: {zh: [也], vi: [cũng vậy, cũng thế]}
      examples:
        - en: My sister is left-handed, and so am I.
          zh: 我姐姐是左撇子，我也是。
          vi: Chị tôi thuận tay trái, tôi cũng vậy.
    - sense_key: opener
      pos: interjection
      definitions:
        en: Starts a question or moves the conversation to a new topic.
        zh: 用来引出问题或转入新的话题。
        vi: Dùng để mở đầu câu hỏi hoặc chuyển sang chuyện khác.
      equivalents: {zh: [那么, 那], vi: [thế, vậy]}
      examples:
        - en: So, what did the doctor say?
          zh: 那医生是怎么说的？
          vi: Thế bác sĩ bảo sao?
  relations:
    collocation: [so that, so far]
    related: [because, very]
- headword: if
  reading: ɪf
  frequency_level: 1
  senses:
    - sense_key: condition
      pos: conjunction
      definitions:
        en: Introduces a condition or an imagined situation.
        zh: 引出条件或假设的情况。
        vi: Dùng để nêu điều kiện hoặc một tình huống giả định.
      equivalents: {zh: [如果, 要是], vi: [nếu]}
      examples:
        - en: Call me if you get lost.
          zh: 要是迷路了就给我打电话。
          vi: Nếu bị lạc thì gọi cho mình nhé.
        - en: If I were you, I'd take the job.
          zh: 如果我是你，我就接受这份工作。
          vi: Nếu là cậu, tớ sẽ nhận công việc đó.
    - sense_key: whether
      pos: conjunction
      definitions:
        en: Introduces an indirect yes-or-no question.
        zh: 引出间接的是非问句。
        vi: Mở đầu một câu hỏi gián tiếp dạng có hay không.
      equivalents: {zh: [是否, 是不是], vi: [liệu, xem]}
      examples:
        - en: Ask him if he's coming to dinner.
          zh: 问问他来不来吃晚饭。
          vi: Hỏi xem anh ấy có đến ăn tối không.
  relations:
    collocation: [even if, as if]
    related: [whether, when]
- headword: although
  reading: ɔlˈðoʊ
  frequency_level: 2
  senses:
    - sense_key: concession
      pos: conjunction
      definitions:
        en: Introduces a fact that makes the main statement surprising.
        zh: 先承认一个事实，再说出与预料不同的情况。
        vi: Nêu một sự thật khiến điều nói ở vế chính trở nên bất ngờ.
      equivalents: {zh: [虽然, 尽管], vi: [mặc dù, tuy]}
      examples:
        - en: Although he's eighty, he swims every day.
          zh: 他虽然八十岁了，但每天都游泳。
          vi: Mặc dù đã tám mươi tuổi, ngày nào ông cũng đi bơi.
  relations:
    synonym: [even though]
    related: [but, however]
- headword: while
  reading: waɪl
  frequency_level: 2
  senses:
    - sense_key: same_time
      pos: conjunction
      definitions:
        en: During the time that something else is happening.
        zh: 表示在另一件事进行的同时。
        vi: Chỉ khoảng thời gian một việc khác đang diễn ra.
      equivalents: {zh: [当, 趁], vi: [trong khi, trong lúc]}
      examples:
        - en: Someone called while you were in the shower.
          zh: 你洗澡的时候有人来过电话。
          vi: Trong lúc anh tắm có người gọi điện đấy.
    - sense_key: period
      pos: noun
      definitions:
        en: A period of time, usually a fairly short one.
        zh: 一段时间，多指不太长的。
        vi: Một khoảng thời gian, thường không dài lắm.
      equivalents: {zh: [一会儿, 一段时间], vi: [một lúc, một lát]}
      examples:
        - en: Let's sit in the shade for a while.
          zh: 我们在阴凉处坐一会儿吧。
          vi: Mình ngồi trong bóng râm một lát đi.
    - sense_key: contrast
      pos: conjunction
      definitions:
        en: Compares two facts that are different.
        zh: 用来对比两种不同的情况。
        vi: Dùng để đối chiếu hai sự việc khác nhau.
      equivalents: {zh: [而], vi: [còn, trong khi]}
      examples:
        - en: Tom loves parties, while his brother prefers to stay home.
          zh: 汤姆喜欢聚会，而他弟弟更爱待在家里。
          vi: Tom mê tiệc tùng, còn em trai cậu ấy thì thích ở nhà hơn.
  relations:
    related: [during, when]
- headword: than
  reading: ðæn
  frequency_level: 1
  senses:
    - sense_key: comparison
      pos: conjunction
      definitions:
        en: Introduces the second part of a comparison.
        zh: 用来引出比较的对象。
        vi: Đứng trước đối tượng được đem ra so sánh.
      equivalents: {zh: [比], vi: [hơn, so với]}
      examples:
        - en: The test was easier than I expected.
          zh: 考试比我预想的容易。
          vi: Bài kiểm tra dễ hơn tôi tưởng.
        - en: You're taller than your dad now!
          zh: 你现在比你爸爸还高了！
          vi: Giờ cháu cao hơn cả bố rồi!
    - sense_key: amount
      pos: preposition
      definitions:
        en: Follows "more" or "less" to say that an amount is above or below a number.
        zh: 用在数量前，表示超过或不到这个数。
        vi: Đứng trước một con số để nói số lượng ở trên hay dưới mức đó.
      equivalents: {zh: [于], vi: [hơn]}
      examples:
        - en: We waited more than an hour.
          zh: 我们等了一个多小时。
          vi: Chúng tôi đã đợi hơn một tiếng.
  relations:
    collocation: [rather than]
    related: [more, less, as]
- headword: as
  reading: æz
  frequency_level: 1
  senses:
    - sense_key: role
      pos: preposition
      definitions:
        en: Shows the job, role or use of someone or something.
        zh: 表示人的身份或事物的用途。
        vi: Chỉ nghề nghiệp, vai trò của người hoặc công dụng của vật.
      equivalents: {zh: [作为, 当作], vi: [làm, với tư cách]}
      examples:
        - en: She works as a nurse in Da Nang.
          zh: 她在岘港当护士。
          vi: Cô ấy làm y tá ở Đà Nẵng.
        - en: I used my jacket as a pillow.
          zh: 我把外套当作枕头用。
          vi: Tôi lấy áo khoác làm gối.
    - sense_key: equal_degree
      pos: adverb
      definitions:
        en: Shows that two people or things are equal in some way.
        zh: 表示两者在某方面程度相同。
        vi: Cho biết hai người hay hai vật ngang nhau về một mặt nào đó.
      equivalents: {zh: [一样], vi: [bằng, như]}
      examples:
        - en: Their kitchen is as big as my apartment.
          zh: 他们家的厨房跟我的公寓一样大。
          vi: Bếp nhà họ rộng bằng cả căn hộ của tôi.
    - sense_key: manner
      pos: conjunction
      definitions:
        en: In the way that someone says, does or expects.
        zh: 表示与所说、所做或所料的一致。
        vi: Theo đúng cách ai đó nói, làm hoặc dự tính.
      equivalents: {zh: [按照, 正如], vi: [như, theo]}
      examples:
        - en: Just do as the doctor says.
          zh: 按照医生说的做就行了。
          vi: Cứ làm theo lời bác sĩ dặn.
    - sense_key: same_time
      pos: conjunction
      definitions:
        en: At the moment when something else is happening.
        zh: 表示两件事同时发生。
        vi: Chỉ hai việc xảy ra cùng một lúc.
      equivalents: {zh: [正当, 随着], vi: [khi, lúc]}
      examples:
        - en: The phone rang as I was leaving.
          zh: 我正要出门的时候，电话响了。
          vi: Điện thoại reo đúng lúc tôi đang ra khỏi nhà.
    - sense_key: reason
      pos: conjunction
      definitions:
        en: Introduces a reason, often one that is already known.
        zh: 引出原因，多是已经知道的。
        vi: Nêu lý do, thường là điều đã biết.
      equivalents: {zh: [由于, 因为], vi: [vì, do]}
      examples:
        - en: As it was getting dark, we turned back.
          zh: 由于天快黑了，我们就往回走了。
          vi: Vì trời sắp tối nên chúng tôi quay về.
  relations:
    collocation: [as soon as, as long as, as if]
    related: [like, than]
- headword: until
  reading: ənˈtɪl
  frequency_level: 2
  senses:
    - sense_key: up_to_time
      pos: preposition
      definitions:
        en: Shows the time when something stops.
        zh: 表示某种情况持续到某个时间为止。
        vi: Chỉ thời điểm mà một việc kéo dài tới đó thì dừng.
      equivalents: {zh: [直到, 到], vi: [đến, cho đến]}
      examples:
        - en: The pharmacy is open until ten.
          zh: 药店一直开到十点。
          vi: Hiệu thuốc mở cửa đến mười giờ.
    - sense_key: up_to_event
      pos: conjunction
      definitions:
        en: Introduces the event that ends an action or a situation.
        zh: 引出使某个动作或状态结束的事情。
        vi: Nêu sự việc làm chấm dứt một hành động hay trạng thái.
      equivalents: {zh: [直到], vi: [cho đến khi]}
      examples:
        - en: I didn't know until you told me.
          zh: 直到你告诉我，我才知道。
          vi: Mãi đến khi bạn nói tôi mới biết.
  relations:
    related: [since, before]
- headword: since
  reading: sɪns
  frequency_level: 2
  senses:
    - sense_key: from_time
      pos: preposition
      definitions:
        en: From a time in the past up to now.
        zh: 表示从过去某个时间一直到现在。
        vi: Tính từ một thời điểm trong quá khứ đến nay.
      equivalents: {zh: [自从, 从], vi: [từ, kể từ]}
      examples:
        - en: I haven't eaten since breakfast.
          zh: 从早饭到现在我还没吃过东西。
          vi: Từ bữa sáng đến giờ tôi chưa ăn gì.
    - sense_key: from_event
      pos: conjunction
      definitions:
        en: Introduces the past event that a present situation started from.
        zh: 引出过去的一件事，表示从那时一直到现在。
        vi: Nêu một việc đã qua, tính từ lúc đó đến nay.
      equivalents: {zh: [自从], vi: [từ khi, kể từ khi]}
      examples:
        - en: The house has been quiet since the kids moved out.
          zh: 自从孩子们搬出去，家里就一直很安静。
          vi: Từ khi các con ra ở riêng, nhà cửa vắng lặng hẳn.
    - sense_key: reason
      pos: conjunction
      definitions:
        en: Introduces a reason that the listener already knows.
        zh: 引出对方已经知道的理由。
        vi: Nêu một lý do mà người nghe đã biết.
      equivalents: {zh: [既然, 因为], vi: [vì, bởi vì]}
      examples:
        - en: Since you're up, could you get me some water?
          zh: 既然你站起来了，能帮我倒点儿水吗？
          vi: Anh đã đứng dậy rồi thì lấy giúp em cốc nước nhé?
  relations:
    synonym: [because]
    related: [until, for]
- headword: of
  reading: ʌv
  frequency_level: 1
  senses:
    - sense_key: belonging
      pos: preposition
      definitions:
        en: Shows that something belongs to or is part of something else.
        zh: 表示所属关系或部分与整体的关系。
        vi: Chỉ quan hệ sở hữu hoặc quan hệ giữa bộ phận và toàn thể.
      equivalents: {zh: [的], vi: [của]}
      examples:
        - en: I forgot the name of the hotel.
          zh: 我忘了那家酒店的名字。
          vi: Tôi quên mất tên của khách sạn rồi.
        - en: Lan is an old friend of mine.
          zh: 小兰是我的老朋友。
          vi: Lan là bạn cũ của tôi.
    - sense_key: quantity
      pos: preposition
      definitions:
        en: Links an amount or a container to what is measured.
        zh: 用在数量或容器与所计量的东西之间。
        vi: Nối từ chỉ số lượng hoặc vật chứa với thứ được đo đếm.
      equivalents: {zh: [], vi: []}
      examples:
        - en: Two bottles of water, please.
          zh: 请给我两瓶水。
          vi: Cho tôi hai chai nước.
    - sense_key: among
      pos: preposition
      definitions:
        en: Shows the group that someone or something is taken from.
        zh: 表示某人或某物属于哪个范围。
        vi: Chỉ nhóm mà một người hay một vật nằm trong đó.
      equivalents: {zh: [之中, 当中], vi: [trong số]}
      examples:
        - en: Only one of us can drive.
          zh: 我们当中只有一个人会开车。
          vi: Trong số chúng tôi chỉ có một người biết lái xe.
    - sense_key: material
      pos: preposition
      definitions:
        en: Shows what material something is made from.
        zh: 表示制作某物所用的材料。
        vi: Chỉ chất liệu làm nên một vật.
      equivalents: {zh: [用, 由], vi: [bằng]}
      examples:
        - en: These chopsticks are made of bamboo.
          zh: 这些筷子是用竹子做的。
          vi: Đũa này làm bằng tre.
  relations:
    collocation: [because of, instead of]
    related: [from]
- headword: to
  reading: tu
  frequency_level: 1
  senses:
    - sense_key: destination
      pos: preposition
      definitions:
        en: Shows where someone or something is going.
        zh: 表示移动的方向或目的地。
        vi: Chỉ hướng hoặc đích của sự di chuyển.
      equivalents: {zh: [到, 往, 向], vi: [đến, tới]}
      examples:
        - en: Does this path lead to the beach?
          zh: 这条小路通往海滩吗？
          vi: Lối này có dẫn đến bãi biển không?
        - en: They moved to Hanoi last year.
          zh: 他们去年搬到了河内。
          vi: Năm ngoái họ chuyển đến Hà Nội.
    - sense_key: receiver
      pos: preposition
      definitions:
        en: Shows who receives something or is affected by it.
        zh: 引出接受某物或动作的对象。
        vi: Chỉ người nhận một vật hoặc đối tượng của hành động.
      equivalents: {zh: [给, 对], vi: [cho, với]}
      examples:
        - en: Give this note to your teacher.
          zh: 把这张纸条交给你的老师。
          vi: Con đưa tờ giấy này cho cô giáo nhé.
    - sense_key: infinitive
      pos: particle
      definitions:
        en: Stands before the basic form of a verb, often after another verb.
        zh: 用在动词原形前，构成不定式。
        vi: Đứng trước động từ nguyên mẫu, thường theo sau một động từ khác.
      equivalents: {zh: [], vi: []}
      examples:
        - en: Don't forget to lock the door.
          zh: 别忘了锁门。
          vi: Đừng quên khóa cửa nhé.
    - sense_key: purpose
      pos: particle
      definitions:
        en: Stands before a verb to say why something is done.
        zh: 用在动词前，说明做某事的目的。
        vi: Đứng trước động từ để nêu mục đích của một việc.
      equivalents: {zh: [为了], vi: [để]}
      examples:
        - en: He walks everywhere to save money.
          zh: 为了省钱，他去哪儿都走路。
          vi: Anh ấy đi đâu cũng đi bộ để tiết kiệm tiền.
    - sense_key: range_end
      pos: preposition
      definitions:
        en: Shows where a period or a range ends.
        zh: 表示一段时间或一个范围的终点。
        vi: Chỉ điểm kết thúc của một khoảng thời gian hay phạm vi.
      equivalents: {zh: [到, 至], vi: [đến]}
      examples:
        - en: Our lunch break is from twelve to one.
          zh: 我们的午休时间是十二点到一点。
          vi: Chúng tôi nghỉ trưa từ mười hai giờ đến một giờ.
    - sense_key: before_hour
      pos: preposition
      definitions:
        en: Tells how many minutes are left before an hour.
        zh: 说钟点时，表示离整点还有多少分钟。
        vi: Khi nói giờ, cho biết còn bao nhiêu phút nữa là tròn giờ.
      equivalents: {zh: [差], vi: [kém]}
      examples:
        - en: It's already ten to eight.
          zh: 已经差十分八点了。
          vi: Đã tám giờ kém mười rồi.
  relations:
    collocation: [in order to, used to]
    antonym: [from]
    related: [into]
- headword: in
  reading: ɪn
  frequency_level: 1
  senses:
    - sense_key: inside
      pos: preposition
      definitions:
        en: Inside a container, a room or an area.
        zh: 表示处于某个容器、空间或地区之内。
        vi: Chỉ vị trí bên trong một vật chứa, một căn phòng hay một vùng.
      equivalents: {zh: [在, 里], vi: [trong, ở]}
      examples:
        - en: Your lunch is in the fridge.
          zh: 你的午饭在冰箱里。
          vi: Bữa trưa của con ở trong tủ lạnh đấy.
        - en: I grew up in Shanghai.
          zh: 我是在上海长大的。
          vi: Tôi lớn lên ở Thượng Hải.
    - sense_key: period
      pos: preposition
      definitions:
        en: Comes before a year, a season, a month or a part of the day.
        zh: 用在年份、季节、月份或一天中的时段前。
        vi: Đứng trước năm, mùa, tháng hoặc buổi trong ngày.
      equivalents: {zh: [在], vi: [vào]}
      examples:
        - en: My parents met in 1990.
          zh: 我父母是在1990年认识的。
          vi: Bố mẹ tôi quen nhau vào năm 1990.
    - sense_key: after_period
      pos: preposition
      definitions:
        en: Tells how much time will pass before something happens.
        zh: 表示再过多长时间某事就会发生。
        vi: Cho biết bao lâu nữa thì một việc sẽ xảy ra.
      equivalents: {zh: [后, 以后], vi: [nữa, sau]}
      examples:
        - en: Dinner will be ready in ten minutes.
          zh: 晚饭十分钟后就好。
          vi: Mười phút nữa là có cơm tối.
    - sense_key: medium
      pos: preposition
      definitions:
        en: Shows the language or material that is used.
        zh: 表示所用的语言或材料。
        vi: Chỉ ngôn ngữ hoặc chất liệu được sử dụng.
      equivalents: {zh: [用], vi: [bằng]}
      examples:
        - en: Can I answer in Vietnamese?
          zh: 我可以用越南语回答吗？
          vi: Em trả lời bằng tiếng Việt được không ạ?
    - sense_key: wearing
      pos: preposition
      definitions:
        en: Wearing certain clothes or a certain color.
        zh: 表示穿着某种衣服或某种颜色。
        vi: Chỉ trang phục hay màu áo quần của ai đó.
      equivalents: {zh: [穿着], vi: [mặc]}
      examples:
        - en: Who's the woman in the green dress?
          zh: 那个穿着绿裙子的女士是谁？
          vi: Người phụ nữ mặc váy xanh lá kia là ai thế?
    - sense_key: inward
      pos: adverb
      definitions:
        en: From the outside to the inside.
        zh: 表示从外面到里面。
        vi: Chỉ hướng từ bên ngoài đến bên trong.
      equivalents: {zh: [进, 进来], vi: [vào]}
      examples:
        - en: Open the curtains and let the sunshine in.
          zh: 把窗帘拉开，让阳光照进来。
          vi: Kéo rèm ra cho nắng vào đi.
  relations:
    collocation: [in order to]
    antonym: [out]
    related: [at, on, inside]
- headword: at
  reading: æt
  frequency_level: 1
  senses:
    - sense_key: location
      pos: preposition
      definitions:
        en: Shows the exact place where someone is or something happens.
        zh: 表示人所在或事情发生的具体地点。
        vi: Chỉ địa điểm cụ thể nơi ai đó có mặt hoặc sự việc diễn ra.
      equivalents: {zh: [在], vi: [ở, tại]}
      examples:
        - en: Meet me at the bus stop.
          zh: 在公交车站跟我碰面吧。
          vi: Gặp mình ở trạm xe buýt nhé.
        - en: Dad's still at work.
          zh: 爸爸还在单位。
          vi: Bố vẫn đang ở chỗ làm.
    - sense_key: time_point
      pos: preposition
      definitions:
        en: Shows the exact time or age when something happens.
        zh: 表示事情发生的具体时刻或年龄。
        vi: Chỉ giờ giấc hoặc độ tuổi khi sự việc xảy ra.
      equivalents: {zh: [在, 于], vi: [lúc, vào lúc]}
      examples:
        - en: The movie starts at seven thirty.
          zh: 电影七点半开始。
          vi: Phim bắt đầu lúc bảy rưỡi.
    - sense_key: target
      pos: preposition
      definitions:
        en: Shows who or what an action is directed toward.
        zh: 表示动作所朝向的对象。
        vi: Chỉ đối tượng mà hành động hướng tới.
      equivalents: {zh: [朝, 对], vi: [vào, về phía]}
      examples:
        - en: Please don't shout at me.
          zh: 请别对我大喊大叫。
          vi: Xin đừng quát vào mặt tôi.
    - sense_key: skill_area
      pos: preposition
      definitions:
        en: Names the activity that someone does well or badly.
        zh: 引出某人擅长或不擅长的方面。
        vi: Nêu lĩnh vực mà ai đó giỏi hoặc kém.
      equivalents: {zh: [在], vi: [về]}
      examples:
        - en: I'm terrible at remembering names.
          zh: 我特别不擅长记名字。
          vi: Tôi rất kém về khoản nhớ tên.
    - sense_key: rate
      pos: preposition
      definitions:
        en: Shows a speed, a price or a temperature.
        zh: 表示速度、价格或温度。
        vi: Chỉ tốc độ, mức giá hoặc nhiệt độ.
      equivalents: {zh: [以], vi: [với, ở mức]}
      examples:
        - en: The truck was moving at full speed.
          zh: 卡车当时正以最快的速度行驶。
          vi: Lúc đó chiếc xe tải đang chạy với tốc độ tối đa.
  relations:
    related: [in, on]
- headword: for
  reading: fɔr
  frequency_level: 1
  senses:
    - sense_key: beneficiary
      pos: preposition
      definitions:
        en: Shows who is meant to get something or be helped by it.
        zh: 引出得到某物或受到帮助的人。
        vi: Chỉ người được nhận một thứ hoặc được giúp đỡ.
      equivalents: {zh: [给, 为], vi: [cho, dành cho]}
      examples:
        - en: These flowers are for you.
          zh: 这些花是给你的。
          vi: Bó hoa này dành cho em.
        - en: Grandma made a sweater for the baby.
          zh: 奶奶给宝宝织了一件毛衣。
          vi: Bà đan một chiếc áo len cho em bé.
    - sense_key: purpose
      pos: preposition
      definitions:
        en: Shows the purpose or use of something.
        zh: 表示目的或用途。
        vi: Chỉ mục đích hoặc công dụng.
      equivalents: {zh: [用来, 为了], vi: [để]}
      examples:
        - en: This knife is for cutting fruit.
          zh: 这把刀是用来切水果的。
          vi: Con dao này dùng để cắt trái cây.
    - sense_key: duration
      pos: preposition
      definitions:
        en: Shows how long or how far something continues.
        zh: 表示持续的时间或经过的距离。
        vi: Cho biết một việc kéo dài bao lâu hoặc bao xa.
      equivalents: {zh: [长达], vi: [trong, suốt]}
      examples:
        - en: We talked for three hours.
          zh: 我们聊了三个小时。
          vi: Chúng tôi nói chuyện suốt ba tiếng.
    - sense_key: reason
      pos: preposition
      definitions:
        en: Shows the reason for a feeling or an action.
        zh: 表示产生某种感情或行为的原因。
        vi: Chỉ lý do của một cảm xúc hay hành động.
      equivalents: {zh: [因为, 为], vi: [vì]}
      examples:
        - en: He apologized for being late.
          zh: 他为迟到道了歉。
          vi: Anh ấy xin lỗi vì đến muộn.
    - sense_key: price
      pos: preposition
      definitions:
        en: Shows a price or what is given in exchange.
        zh: 表示价钱或用来交换的东西。
        vi: Chỉ giá tiền hoặc thứ được đem ra trao đổi.
      equivalents: {zh: [以], vi: [với giá]}
      examples:
        - en: She sold her bike for fifty dollars.
          zh: 她以五十美元的价格卖掉了自行车。
          vi: Cô ấy bán chiếc xe đạp với giá năm mươi đô la.
    - sense_key: destination
      pos: preposition
      definitions:
        en: Shows the place that a person or a vehicle is going to.
        zh: 表示人或交通工具要去的地方。
        vi: Chỉ nơi mà một người hay phương tiện sẽ tới.
      equivalents: {zh: [往, 去], vi: [đi]}
      examples:
        - en: We leave for Singapore in the morning.
          zh: 我们明天一早动身去新加坡。
          vi: Sáng mai chúng tôi lên đường đi Singapore.
    - sense_key: support
      pos: preposition
      definitions:
        en: In support of a person or an idea.
        zh: 表示赞同某人或某个主张。
        vi: Chỉ sự tán thành một người hay một ý kiến.
      equivalents: {zh: [支持, 赞成], vi: [ủng hộ]}
      examples:
        - en: Most parents are for the new rule.
          zh: 大多数家长都赞成这项新规定。
          vi: Phần lớn phụ huynh ủng hộ quy định mới.
  relations:
    antonym: [against]
    related: [to, since]
- headword: from
  reading: frʌm
  frequency_level: 1
  senses:
    - sense_key: starting_point
      pos: preposition
      definitions:
        en: Shows the place or time where something starts.
        zh: 表示地点或时间的起点。
        vi: Chỉ điểm bắt đầu về không gian hoặc thời gian.
      equivalents: {zh: [从], vi: [từ]}
      examples:
        - en: We walked home from the station.
          zh: 我们从车站走回了家。
          vi: Chúng tôi đi bộ từ ga về nhà.
        - en: Breakfast is served from six o'clock.
          zh: 早餐从六点开始供应。
          vi: Bữa sáng được phục vụ từ sáu giờ.
    - sense_key: origin
      pos: preposition
      definitions:
        en: Shows someone's home or the source of something.
        zh: 表示人的家乡或事物的来源。
        vi: Chỉ quê quán của một người hoặc nguồn gốc của một vật.
      equivalents: {zh: [来自], vi: [đến từ, từ]}
      examples:
        - en: Our new teacher is from Canada.
          zh: 我们的新老师来自加拿大。
          vi: Thầy giáo mới của chúng tôi đến từ Canada.
    - sense_key: distance
      pos: preposition
      definitions:
        en: Shows the point that a distance is measured against.
        zh: 表示与某处之间的距离。
        vi: Chỉ khoảng cách so với một nơi.
      equivalents: {zh: [离], vi: [cách]}
      examples:
        - en: The beach is two miles from here.
          zh: 海滩离这儿两英里。
          vi: Bãi biển cách đây hai dặm.
    - sense_key: material
      pos: preposition
      definitions:
        en: Shows what was used to produce something.
        zh: 表示制成某物的原料。
        vi: Chỉ nguyên liệu dùng để làm ra một thứ.
      equivalents: {zh: [由, 用], vi: [từ]}
      examples:
        - en: Tofu is made from soybeans.
          zh: 豆腐是用黄豆做的。
          vi: Đậu phụ được làm từ đậu nành.
    - sense_key: prevention
      pos: preposition
      definitions:
        en: Names what is stopped, avoided or kept away.
        zh: 引出被阻止、避免或隔开的事物。
        vi: Nêu điều bị ngăn lại hoặc cần tránh.
      equivalents: {zh: [免受], vi: [khỏi]}
      examples:
        - en: A hat will protect your face from the sun.
          zh: 帽子能让脸免受日晒。
          vi: Đội mũ sẽ giúp bảo vệ da mặt khỏi nắng.
  relations:
    collocation: [from now on]
    antonym: [to]
    related: [since]
- headword: with
  reading: wɪð
  frequency_level: 1
  senses:
    - sense_key: together
      pos: preposition
      definitions:
        en: Shows that people or things are together or act together.
        zh: 表示人或事物在一起或共同做某事。
        vi: Cho biết người hay vật ở cạnh nhau hoặc cùng làm một việc.
      equivalents: {zh: [跟, 和], vi: [với, cùng]}
      examples:
        - en: Do you still live with your parents?
          zh: 你还跟父母一起住吗？
          vi: Bạn vẫn sống với bố mẹ à?
        - en: Come with me, I'll show you the way.
          zh: 跟我来，我给你带路。
          vi: Đi cùng tôi, tôi chỉ đường cho.
    - sense_key: instrument
      pos: preposition
      definitions:
        en: Shows the tool or thing that is used to do something.
        zh: 表示做事所用的工具或东西。
        vi: Chỉ dụng cụ hoặc thứ được dùng để làm một việc.
      equivalents: {zh: [用], vi: [bằng]}
      examples:
        - en: Wash your hands with soap.
          zh: 用肥皂洗手。
          vi: Hãy rửa tay bằng xà phòng.
    - sense_key: having
      pos: preposition
      definitions:
        en: Having or including a certain feature.
        zh: 表示具有某种特征或附带某物。
        vi: Cho biết người hay vật mang một đặc điểm hoặc kèm theo thứ gì.
      equivalents: {zh: [带, 有], vi: [có]}
      examples:
        - en: I'd like a room with a balcony.
          zh: 我想要一间带阳台的房间。
          vi: Tôi muốn một phòng có ban công.
    - sense_key: concerning
      pos: preposition
      definitions:
        en: Shows who or what a feeling, a problem or an action concerns.
        zh: 引出某种感情、问题或行为所涉及的对象。
        vi: Chỉ đối tượng mà một cảm xúc, vấn đề hay hành động liên quan tới.
      equivalents: {zh: [对], vi: [với, đối với]}
      examples:
        - en: Please be patient with the new staff.
          zh: 请对新员工耐心一点儿。
          vi: Mong anh chị kiên nhẫn với nhân viên mới.
  relations:
    antonym: [without]
    related: [together]
- headword: without
  reading: wɪˈðaʊt
  frequency_level: 2
  senses:
    - sense_key: lacking
      pos: preposition
      definitions:
        en: Not having or using something, or not together with someone.
        zh: 表示缺少某物或某人不在身边。
        vi: Chỉ việc thiếu một thứ hoặc vắng một người.
      equivalents: {zh: [没有], vi: [không có, thiếu]}
      examples:
        - en: I can't read without my glasses.
          zh: 没有眼镜我就看不了书。
          vi: Không có kính thì tôi không đọc được.
    - sense_key: not_doing
      pos: preposition
      definitions:
        en: Shows that an expected action does not happen.
        zh: 表示没有做本来会做的动作。
        vi: Cho biết một hành động lẽ ra có nhưng đã không xảy ra.
      equivalents: {zh: [不, 没], vi: [mà không]}
      examples:
        - en: She left without saying goodbye.
          zh: 她没道别就走了。
          vi: Cô ấy bỏ đi mà không chào một câu.
  relations:
    antonym: [with]
- headword: by
  reading: baɪ
  frequency_level: 1
  senses:
    - sense_key: means
      pos: preposition
      definitions:
        en: Shows how something is done or how someone travels.
        zh: 表示做事的方法或所用的交通工具。
        vi: Chỉ cách thức làm một việc hoặc phương tiện đi lại.
      equivalents: {zh: [通过, 乘, 用], vi: [bằng, bằng cách]}
      examples:
        - en: Can I pay by card?
          zh: 可以用银行卡付款吗？
          vi: Tôi trả bằng thẻ được không?
        - en: He learned English by watching cartoons.
          zh: 他通过看动画片学会了英语。
          vi: Cậu ấy học tiếng Anh bằng cách xem phim hoạt hình.
    - sense_key: agent
      pos: preposition
      definitions:
        en: Shows who or what did or made something.
        zh: 引出做动作的人或事物，或作品的作者。
        vi: Chỉ người hay vật thực hiện hành động hoặc tạo ra tác phẩm.
      equivalents: {zh: [被, 由], vi: [bởi, do]}
      examples:
        - en: This house was built by my grandfather.
          zh: 这座房子是我爷爷盖的。
          vi: Ngôi nhà này do ông tôi xây.
    - sense_key: beside
      pos: preposition
      definitions:
        en: Very near or at the side of something.
        zh: 表示紧挨着某物或在它附近。
        vi: Chỉ vị trí rất gần hoặc sát một vật.
      equivalents: {zh: [旁边, 靠近], vi: [cạnh, bên]}
      examples:
        - en: Can we sit by the window?
          zh: 我们可以坐在窗户旁边吗？
          vi: Chúng tôi ngồi cạnh cửa sổ được không?
    - sense_key: deadline
      pos: preposition
      definitions:
        en: Not later than a certain time.
        zh: 表示不晚于某个时间。
        vi: Không muộn hơn một thời điểm nào đó.
      equivalents: {zh: [之前], vi: [trước, chậm nhất]}
      examples:
        - en: I need your answer by Friday.
          zh: 请最晚周五给我答复。
          vi: Chậm nhất là thứ Sáu tôi cần câu trả lời của anh.
    - sense_key: difference
      pos: preposition
      definitions:
        en: Shows the size of a change or a difference.
        zh: 表示变化或相差的数量。
        vi: Chỉ mức thay đổi hoặc mức chênh lệch.
      equivalents: {zh: [], vi: []}
      examples:
        - en: Our rent went up by ten percent.
          zh: 我们的房租涨了百分之十。
          vi: Tiền thuê nhà của chúng tôi tăng mười phần trăm.
  relations:
    collocation: [by the way]
    related: [with, near, until]
- headword: about
  reading: əˈbaʊt
  frequency_level: 1
  senses:
    - sense_key: topic
      pos: preposition
      definitions:
        en: Introduces the subject that someone talks, writes or thinks of.
        zh: 引出谈论、写作或思考的内容。
        vi: Nêu chủ đề được nói, viết hoặc nghĩ tới.
      equivalents: {zh: [关于], vi: [về]}
      examples:
        - en: Tell me about your family.
          zh: 跟我说说你的家人吧。
          vi: Kể cho mình nghe về gia đình bạn đi.
        - en: She's writing a book about street food.
          zh: 她在写一本关于街头小吃的书。
          vi: Chị ấy đang viết một cuốn sách về ẩm thực đường phố.
    - sense_key: approximately
      pos: adverb
      definitions:
        en: A little more or less than a number or an amount.
        zh: 表示与某个数量相差不多。
        vi: Chỉ con số gần đúng, có thể hơn hoặc kém một chút.
      equivalents: {zh: [大约, 左右], vi: [khoảng, chừng]}
      examples:
        - en: The walk takes about twenty minutes.
          zh: 走过去大约要二十分钟。
          vi: Đi bộ mất khoảng hai mươi phút.
  relations:
    collocation: [about to]
    synonym: [around]
- headword: into
  reading: ˈɪntu
  frequency_level: 2
  senses:
    - sense_key: to_inside
      pos: preposition
      definitions:
        en: Shows movement to the inside of something.
        zh: 表示移动到某物的里面。
        vi: Chỉ sự di chuyển đến bên trong một vật.
      equivalents: {zh: [进, 进入], vi: [vào, vào trong]}
      examples:
        - en: A bird flew into the classroom.
          zh: 一只鸟飞进了教室。
          vi: Một con chim bay vào lớp học.
    - sense_key: change
      pos: preposition
      definitions:
        en: Shows what something becomes after a change.
        zh: 表示变化以后的状态或结果。
        vi: Chỉ kết quả sau một sự biến đổi.
      equivalents: {zh: [成], vi: [thành]}
      examples:
        - en: They turned the garage into a bedroom.
          zh: 他们把车库改成了卧室。
          vi: Họ sửa nhà để xe thành phòng ngủ.
    - sense_key: interested
      pos: preposition
      definitions:
        en: (Informal) Very interested in something.
        zh: （口语）对某事很感兴趣。
        vi: (Khẩu ngữ) Rất hứng thú với một thứ.
      equivalents: {zh: [迷上, 喜欢], vi: [mê]}
      examples:
        - en: My daughter is really into dinosaurs.
          zh: 我女儿迷上了恐龙。
          vi: Con gái tôi mê khủng long lắm.
  relations:
    related: [in, to, inside]
- headword: through
  reading: θru
  frequency_level: 2
  senses:
    - sense_key: end_to_end
      pos: preposition
      definitions:
        en: In at one side of something and out at the other.
        zh: 表示从一边进去，从另一边出来。
        vi: Chỉ việc đi vào ở phía này và ra ở phía kia.
      equivalents: {zh: [穿过, 通过], vi: [qua, xuyên qua]}
      examples:
        - en: The train went through a long tunnel.
          zh: 火车穿过了一条长长的隧道。
          vi: Đoàn tàu chạy qua một đường hầm dài.
    - sense_key: whole_period
      pos: preposition
      definitions:
        en: From the beginning of a period or an event to its end.
        zh: 表示从一段时间或一件事的开始到结束。
        vi: Từ đầu đến cuối một khoảng thời gian hay sự việc.
      equivalents: {zh: [从头到尾], vi: [suốt]}
      examples:
        - en: He slept through the whole movie.
          zh: 整场电影他从头睡到尾。
          vi: Anh ấy ngủ suốt cả bộ phim.
    - sense_key: means
      pos: preposition
      definitions:
        en: With the help of a person or a method.
        zh: 表示借助某人或某种方法。
        vi: Nhờ vào một người hoặc một cách thức nào đó.
      equivalents: {zh: [通过], vi: [thông qua, nhờ]}
      examples:
        - en: I found this job through a friend.
          zh: 我是通过朋友找到这份工作的。
          vi: Tôi tìm được việc này nhờ một người bạn.
  relations:
    related: [across, during]
- headword: during
  reading: ˈdʊrɪŋ
  frequency_level: 2
  senses:
    - sense_key: within_period
      pos: preposition
      definitions:
        en: All through a period or an event, or at some point in it.
        zh: 表示在某段时间里或某事进行的过程中。
        vi: Chỉ việc xảy ra suốt hoặc vào một lúc nào đó của một khoảng thời gian.
      equivalents: {zh: [期间], vi: [trong, trong suốt]}
      examples:
        - en: No talking during the exam.
          zh: 考试期间不许说话。
          vi: Không được nói chuyện trong giờ thi.
  relations:
    related: [while, through]
- headword: against
  reading: əˈɡɛnst
  frequency_level: 2
  senses:
    - sense_key: opposed
      pos: preposition
      definitions:
        en: Not agreeing with a plan, an idea or a rule.
        zh: 表示不赞成某个计划、主张或不符合规定。
        vi: Không tán thành một kế hoạch, ý kiến hoặc không theo quy định.
      equivalents: {zh: [反对, 违反], vi: [phản đối, chống lại, trái với]}
      examples:
        - en: Her parents were against the marriage.
          zh: 她父母反对这门婚事。
          vi: Bố mẹ cô ấy phản đối cuộc hôn nhân này.
    - sense_key: competing
      pos: preposition
      definitions:
        en: Shows the other side in a game or a fight.
        zh: 引出比赛或争斗中的对手。
        vi: Chỉ đối thủ trong một trận đấu hay cuộc chiến.
      equivalents: {zh: [对, 对抗], vi: [đấu với]}
      examples:
        - en: Vietnam plays against Thailand tonight.
          zh: 今晚越南队对泰国队。
          vi: Tối nay Việt Nam đấu với Thái Lan.
    - sense_key: touching
      pos: preposition
      definitions:
        en: Touching or pressing on a surface.
        zh: 表示紧贴或倚着某个表面。
        vi: Chạm hoặc tì vào một bề mặt.
      equivalents: {zh: [靠, 靠着], vi: [dựa vào, sát]}
      examples:
        - en: Lean the ladder against the wall.
          zh: 把梯子靠在墙上。
          vi: Dựng cái thang dựa vào tường đi.
  relations:
    antonym: [for]
- headword: like
  reading: laɪk
  frequency_level: 1
  senses:
    - sense_key: enjoy
      pos: verb
      definitions:
        en: To enjoy something or think that someone is nice.
        zh: 对人或事物有好感或感兴趣。
        vi: Có cảm tình với ai hoặc thấy hứng thú với điều gì.
      equivalents: {zh: [喜欢], vi: [thích]}
      examples:
        - en: Do you like spicy food?
          zh: 你喜欢吃辣的吗？
          vi: Bạn có thích ăn cay không?
        - en: My dad likes working in the garden.
          zh: 我爸爸喜欢在园子里干活儿。
          vi: Bố tôi thích làm vườn.
    - sense_key: similar
      pos: preposition
      definitions:
        en: Similar to someone or something, or in the same way.
        zh: 表示与某人或某物相似，或方式相同。
        vi: Tương tự một người, một vật hoặc theo cùng một cách.
      equivalents: {zh: [像], vi: [giống, như]}
      examples:
        - en: Hold the chopsticks like this.
          zh: 像这样拿筷子。
          vi: Cầm đũa như thế này nhé.
    - sense_key: example
      pos: preposition
      definitions:
        en: Introduces one or more examples.
        zh: 用来举出例子。
        vi: Dùng để đưa ra ví dụ.
      equivalents: {zh: [比如], vi: [như, chẳng hạn]}
      examples:
        - en: Bring something warm, like a sweater.
          zh: 带件暖和的衣服，比如毛衣。
          vi: Nhớ mang đồ ấm, như áo len chẳng hạn.
    - sense_key: description
      pos: preposition
      definitions:
        en: Used with "what" to ask for a description of someone or something.
        zh: 与 what 连用，请对方描述某人或某物。
        vi: Đi với "what" để hỏi một người hay một vật có đặc điểm gì.
      equivalents: {zh: [怎么样, 什么样], vi: [thế nào, ra sao]}
      examples:
        - en: What's your new roommate like?
          zh: 你的新室友人怎么样？
          vi: Bạn cùng phòng mới của cậu là người thế nào?
  relations:
    collocation: [would like, feel like, look like]
    synonym: [enjoy]
    antonym: [hate]
    related: [love, as]
- headword: before
  reading: bɪˈfɔr
  frequency_level: 1
  senses:
    - sense_key: earlier_than
      pos: preposition
      definitions:
        en: Earlier than a time or an event.
        zh: 表示早于某个时间或某件事。
        vi: Sớm hơn một thời điểm hay một sự việc.
      equivalents: {zh: [之前, 以前], vi: [trước]}
      examples:
        - en: Take one pill before each meal.
          zh: 每顿饭之前吃一片药。
          vi: Uống một viên trước mỗi bữa ăn.
        - en: The market is packed just before the New Year.
          zh: 过年前市场里挤满了人。
          vi: Ngay trước Tết, chợ đông nghịt người.
    - sense_key: earlier_than_action
      pos: conjunction
      definitions:
        en: Introduces the later of two actions.
        zh: 引出两个动作中后发生的那个。
        vi: Mở đầu vế nói về việc xảy ra sau trong hai việc.
      equivalents: {zh: [之前], vi: [trước khi]}
      examples:
        - en: Close the windows before you go out.
          zh: 出门之前把窗户关上。
          vi: Đóng cửa sổ trước khi ra ngoài nhé.
    - sense_key: previously
      pos: adverb
      definitions:
        en: At some earlier time.
        zh: 在过去的某个时候。
        vi: Vào một lúc nào đó đã qua.
      equivalents: {zh: [以前], vi: [trước đây]}
      examples:
        - en: Have we met before?
          zh: 我们以前见过吗？
          vi: Trước đây chúng ta gặp nhau chưa nhỉ?
  relations:
    antonym: [after]
    related: [ago, until]
- headword: after
  reading: ˈæftɚ
  frequency_level: 1
  senses:
    - sense_key: later_than
      pos: preposition
      definitions:
        en: Later than something, or next in order.
        zh: 表示时间或顺序在某事的后面。
        vi: Muộn hơn một việc hoặc đứng kế tiếp theo thứ tự.
      equivalents: {zh: [之后, 以后], vi: [sau]}
      examples:
        - en: Let's get coffee after class.
          zh: 下课以后我们去喝咖啡吧。
          vi: Sau giờ học mình đi uống cà phê nhé.
        - en: There are no buses after midnight.
          zh: 半夜十二点之后就没有公交车了。
          vi: Sau nửa đêm thì không còn xe buýt.
    - sense_key: later_than_action
      pos: conjunction
      definitions:
        en: Introduces the earlier of two actions.
        zh: 引出两个动作中先发生的那个。
        vi: Mở đầu vế nói về việc xảy ra trước trong hai việc.
      equivalents: {zh: [之后], vi: [sau khi]}
      examples:
        - en: I felt better after I talked to her.
          zh: 跟她聊过之后，我心里好受多了。
          vi: Sau khi nói chuyện với chị ấy, tôi thấy nhẹ lòng hơn.
    - sense_key: pursuing
      pos: preposition
      definitions:
        en: Following someone or something in order to catch them.
        zh: 表示跟在后面追赶。
        vi: Đi phía sau để đuổi kịp ai hay vật gì.
      equivalents: {zh: [追着, 跟着], vi: [theo]}
      examples:
        - en: The dog ran after the ball.
          zh: 狗追着球跑。
          vi: Con chó chạy theo quả bóng.
  relations:
    collocation: [after all, look after]
    antonym: [before]
    related: [later]
- headword: can
  reading: kæn
  frequency_level: 1
  senses:
    - sense_key: ability
      pos: auxiliary
      definitions:
        en: Shows that someone is able to do something or that it is possible.
        zh: 表示有能力或有条件做某事。
        vi: Cho biết ai đó có khả năng hoặc điều kiện làm một việc.
      equivalents: {zh: [能, 会], vi: [có thể, biết]}
      examples:
        - en: My nephew can already ride a bike.
          zh: 我侄子已经会骑自行车了。
          vi: Cháu trai tôi đã biết đi xe đạp rồi.
        - en: I can finish the report by noon.
          zh: 我中午之前能写完报告。
          vi: Tôi có thể làm xong báo cáo trước buổi trưa.
    - sense_key: permission
      pos: auxiliary
      definitions:
        en: Asks for or gives permission, or makes a request.
        zh: 用来请求或给予许可，或请人帮忙。
        vi: Dùng để xin phép, cho phép hoặc nhờ ai làm gì.
      equivalents: {zh: [可以], vi: [được, có thể]}
      examples:
        - en: Can I park here?
          zh: 我可以在这儿停车吗？
          vi: Tôi đỗ xe ở đây được không?
    - sense_key: container
      pos: noun
      definitions:
        en: A closed metal container for food or drink.
        zh: 装食品或饮料的密封金属容器。
        vi: Đồ đựng kín bằng kim loại để chứa thức ăn hay đồ uống.
      equivalents: {zh: [罐, 罐头], vi: [lon, hộp]}
      examples:
        - en: He opened a can of beer.
          zh: 他开了一罐啤酒。
          vi: Anh ấy mở một lon bia.
  relations:
    related: [could, may, bottle]
- headword: could
  reading: kʊd
  frequency_level: 1
  senses:
    - sense_key: polite_request
      pos: auxiliary
      definitions:
        en: Asks for something or for permission in a polite way.
        zh: 用来客气地提出请求或征求许可。
        vi: Dùng để nhờ hoặc xin phép một cách lịch sự.
      equivalents: {zh: [能, 可以], vi: [có thể]}
      examples:
        - en: Could you speak a little louder?
          zh: 您能说大声一点儿吗？
          vi: Anh có thể nói to hơn một chút được không ạ?
        - en: Could I borrow your charger?
          zh: 我可以借一下你的充电器吗？
          vi: Cho mình mượn cục sạc của bạn được không?
    - sense_key: past_ability
      pos: auxiliary
      definitions:
        en: Shows what someone was able to do in the past.
        zh: 表示过去有能力做某事。
        vi: Cho biết khả năng làm một việc trong quá khứ.
      equivalents: {zh: [能, 会], vi: [có thể, biết]}
      examples:
        - en: When I was younger, I could run for hours.
          zh: 我年轻的时候能一连跑好几个小时。
          vi: Hồi trẻ tôi có thể chạy hàng tiếng liền.
    - sense_key: possibility
      pos: auxiliary
      definitions:
        en: Shows that something is possible, or suggests it.
        zh: 表示有某种可能，或用来提建议。
        vi: Nêu một khả năng hoặc đưa ra gợi ý.
      equivalents: {zh: [可能, 可以], vi: [có thể]}
      examples:
        - en: The repair could take a week.
          zh: 修理可能要一个星期。
          vi: Việc sửa chữa có thể mất một tuần.
    - sense_key: conditional
      pos: auxiliary
      definitions:
        en: Shows what someone would be able to do if things were different.
        zh: 表示在假设的情况下能够做某事。
        vi: Cho biết điều sẽ làm được trong một tình huống giả định.
      equivalents: {zh: [就能, 就可以], vi: [có thể]}
      examples:
        - en: If we had a yard, we could get a dog.
          zh: 要是有个院子，我们就能养狗了。
          vi: Giá mà nhà có sân thì mình có thể nuôi một con chó.
  relations:
    related: [can, might, would]
- headword: will
  reading: wɪl
  frequency_level: 1
  senses:
    - sense_key: future
      pos: auxiliary
      definitions:
        en: Comes before a verb to talk about the future.
        zh: 用在动词前，表示将来的事。
        vi: Đứng trước động từ để nói về việc trong tương lai.
      equivalents: {zh: [会, 将], vi: [sẽ]}
      examples:
        - en: Your package will arrive tomorrow.
          zh: 您的包裹明天会送到。
          vi: Ngày mai gói hàng của chị sẽ tới.
        - en: I think you will love this song.
          zh: 我觉得你会很喜欢这首歌的。
          vi: Mình nghĩ bạn sẽ rất thích bài hát này.
    - sense_key: willingness
      pos: auxiliary
      definitions:
        en: Asks or says whether someone agrees to do something.
        zh: 询问或表示某人是否乐意做某事。
        vi: Dùng để hỏi hoặc nói ai đó có sẵn lòng làm một việc không.
      equivalents: {zh: [愿意, 肯], vi: [chịu, đồng ý]}
      examples:
        - en: Will you marry me?
          zh: 你愿意嫁给我吗？
          vi: Em đồng ý lấy anh nhé?
    - sense_key: determination
      pos: noun
      definitions:
        en: The strength of mind to do what you have decided.
        zh: 坚持实现自己决定的精神力量。
        vi: Sức mạnh tinh thần để làm bằng được điều đã quyết.
      equivalents: {zh: [意志], vi: [ý chí]}
      examples:
        - en: It takes a strong will to quit smoking.
          zh: 戒烟需要坚强的意志。
          vi: Muốn bỏ thuốc lá phải có ý chí mạnh mẽ.
    - sense_key: testament
      pos: noun
      definitions:
        en: A document that says who gets your property after you die.
        zh: 说明本人去世后财产归谁的文件。
        vi: Văn bản ghi rõ ai được hưởng tài sản sau khi một người qua đời.
      equivalents: {zh: [遗嘱], vi: [di chúc]}
      examples:
        - en: Grandpa left her the house in his will.
          zh: 爷爷在遗嘱里把房子留给了她。
          vi: Trong di chúc, ông để lại ngôi nhà cho cô ấy.
  relations:
    related: [would, shall, future]
- headword: would
  reading: wʊd
  frequency_level: 1
  senses:
    - sense_key: hypothetical
      pos: auxiliary
      definitions:
        en: Shows the result of a situation that is only imagined.
        zh: 表示在假设的情况下出现的结果。
        vi: Nêu kết quả của một tình huống giả định.
      equivalents: {zh: [会, 就会], vi: [sẽ]}
      examples:
        - en: I would travel more if I had the time.
          zh: 要是有时间，我就会多出去旅行。
          vi: Nếu có thời gian, tôi sẽ đi du lịch nhiều hơn.
        - en: What would you do with a million dollars?
          zh: 要是有一百万美元，你会做什么？
          vi: Nếu có một triệu đô la, bạn sẽ làm gì?
    - sense_key: polite_request
      pos: auxiliary
      definitions:
        en: Makes a request or an offer sound polite.
        zh: 使请求或邀请的语气更客气。
        vi: Làm cho lời nhờ hay lời mời lịch sự hơn.
      equivalents: {zh: [可以, 愿意], vi: [vui lòng, làm ơn]}
      examples:
        - en: Would you hold the door for me?
          zh: 可以帮我扶一下门吗？
          vi: Anh làm ơn giữ cửa giúp tôi được không?
    - sense_key: future_in_past
      pos: auxiliary
      definitions:
        en: Replaces "will" when you report past words or thoughts.
        zh: 转述过去的话或想法时，表示当时还没发生的事。
        vi: Chỉ việc khi đó chưa xảy ra, lúc thuật lại lời nói hay ý nghĩ trong quá khứ.
      equivalents: {zh: [会, 将], vi: [sẽ]}
      examples:
        - en: He said he would call back.
          zh: 他说过会回电话的。
          vi: Anh ấy bảo sẽ gọi lại.
    - sense_key: past_habit
      pos: auxiliary
      definitions:
        en: Describes something that often happened in the past.
        zh: 表示过去经常发生的事。
        vi: Diễn tả việc hay xảy ra trong quá khứ.
      equivalents: {zh: [总会, 常常], vi: [thường]}
      examples:
        - en: On summer nights, Grandma would tell us stories.
          zh: 夏天的晚上，奶奶总会给我们讲故事。
          vi: Những đêm hè, bà thường kể chuyện cho chúng tôi nghe.
  relations:
    collocation: [would like, would rather]
    related: [will, could]
- headword: shall
  reading: ʃæl
  frequency_level: 3
  senses:
    - sense_key: suggestion
      pos: auxiliary
      definitions:
        en: Makes a suggestion or an offer in questions with "I" or "we".
        zh: 用于第一人称问句，表示提议或主动帮忙。
        vi: Dùng trong câu hỏi ngôi thứ nhất để gợi ý hoặc đề nghị giúp.
      equivalents: {zh: [要不要, 好吗], vi: [nhé, chứ]}
      examples:
        - en: Shall we start?
          zh: 我们开始好吗？
          vi: Chúng ta bắt đầu nhé?
    - sense_key: formal_future
      pos: auxiliary
      definitions:
        en: (Formal) Says that something will or must happen.
        zh: （正式）表示某事将要或必须发生。
        vi: (Trang trọng) Cho biết một việc sẽ hoặc bắt buộc phải xảy ra.
      equivalents: {zh: [将, 应当], vi: [sẽ, phải]}
      examples:
        - en: We shall never forget your kindness.
          zh: 我们将永远记得您的恩情。
          vi: Chúng tôi sẽ không bao giờ quên lòng tốt của ông.
  relations:
    related: [will, should]
- headword: should
  reading: ʃʊd
  frequency_level: 1
  senses:
    - sense_key: advice
      pos: auxiliary
      definitions:
        en: Says or asks what the right or best thing to do is.
        zh: 表示或询问怎样做才对、才好。
        vi: Dùng để khuyên hoặc hỏi xem làm thế nào là đúng, là tốt.
      equivalents: {zh: [应该], vi: [nên]}
      examples:
        - en: You should get more sleep.
          zh: 你应该多睡一点儿。
          vi: Bạn nên ngủ nhiều hơn.
        - en: What should I wear to the wedding?
          zh: 参加婚礼我应该穿什么？
          vi: Mình nên mặc gì đi đám cưới nhỉ?
    - sense_key: expectation
      pos: auxiliary
      definitions:
        en: Shows that you expect something to happen or be true.
        zh: 表示按常理推测会是这样。
        vi: Cho biết người nói đoán một việc sẽ xảy ra theo lẽ thường.
      equivalents: {zh: [应该, 按理说], vi: [chắc là]}
      examples:
        - en: They should be home by now.
          zh: 他们这会儿应该到家了。
          vi: Giờ này chắc là họ về đến nhà rồi.
  relations:
    related: [must, have to]
- headword: may
  reading: meɪ
  frequency_level: 2
  senses:
    - sense_key: possibility
      pos: auxiliary
      definitions:
        en: Shows that something is possible but not certain.
        zh: 表示某事有发生的机会，但不确定。
        vi: Cho biết một việc có khả năng xảy ra nhưng chưa chắc.
      equivalents: {zh: [可能, 也许], vi: [có thể, có lẽ]}
      examples:
        - en: This medicine may make you sleepy.
          zh: 这种药可能会让人犯困。
          vi: Thuốc này có thể gây buồn ngủ.
    - sense_key: permission
      pos: auxiliary
      definitions:
        en: Asks for or gives permission in a formal way.
        zh: 用来比较正式地请求或给予许可。
        vi: Dùng để xin phép hoặc cho phép một cách trang trọng.
      equivalents: {zh: [可以], vi: [được phép, xin phép]}
      examples:
        - en: May I leave early today?
          zh: 我今天可以早点儿走吗？
          vi: Hôm nay em xin phép về sớm được không ạ?
    - sense_key: wish
      pos: auxiliary
      definitions:
        en: (Formal) Begins a sentence that expresses a wish for someone.
        zh: （正式）用在句首，表示祝愿。
        vi: (Trang trọng) Đứng đầu câu để bày tỏ lời cầu chúc.
      equivalents: {zh: [祝, 愿], vi: [chúc, cầu mong]}
      examples:
        - en: May you both have a long and happy life together.
          zh: 祝你们白头偕老，幸福美满。
          vi: Chúc hai bạn trăm năm hạnh phúc.
  relations:
    synonym: [might]
    related: [can, maybe]
- headword: might
  reading: maɪt
  frequency_level: 2
  senses:
    - sense_key: possibility
      pos: auxiliary
      definitions:
        en: Shows that there is some chance of something, often a small one.
        zh: 表示不太有把握的推测。
        vi: Nêu một phỏng đoán mà người nói không chắc lắm.
      equivalents: {zh: [可能, 说不定], vi: [có thể, có khi]}
      examples:
        - en: Keep the receipt. You might need it.
          zh: 把收据留着，说不定用得上。
          vi: Giữ hóa đơn lại đi, có khi lại cần đấy.
  relations:
    synonym: [may]
    related: [could, perhaps]
- headword: must
  reading: mʌst
  frequency_level: 2
  senses:
    - sense_key: obligation
      pos: auxiliary
      definitions:
        en: Says that something is necessary; with "not", that it is forbidden.
        zh: 表示一定要做；否定式表示禁止。
        vi: Chỉ việc bắt buộc làm; dạng phủ định chỉ việc bị cấm.
      equivalents: {zh: [必须], vi: [phải]}
      examples:
        - en: All passengers must wear seat belts.
          zh: 所有乘客都必须系安全带。
          vi: Mọi hành khách đều phải thắt dây an toàn.
    - sense_key: deduction
      pos: auxiliary
      definitions:
        en: Shows that you feel almost sure something is true.
        zh: 表示很有把握的推测。
        vi: Nêu một suy đoán mà người nói gần như chắc chắn.
      equivalents: {zh: [一定, 肯定], vi: [chắc hẳn]}
      examples:
        - en: You must be tired after that long flight.
          zh: 坐了那么久的飞机，你一定累了。
          vi: Bay lâu như vậy chắc hẳn chị mệt lắm.
  relations:
    synonym: [have to]
    related: [should, need]
- headword: have to
  reading: ˈhæf tu
  frequency_level: 2
  senses:
    - sense_key: necessity
      pos: auxiliary
      definitions:
        en: Says that a rule or a situation makes something necessary; in the negative, that it is not needed.
        zh: 表示因规定或客观情况而需要做；否定式表示不必。
        vi: Chỉ việc cần làm do quy định hay hoàn cảnh; dạng phủ định nghĩa là không cần.
      equivalents: {zh: [得, 不得不, 必须], vi: [phải, cần phải]}
      examples:
        - en: Sorry, I have to pick up my son now.
          zh: 不好意思，我现在得去接儿子了。
          vi: Xin lỗi, giờ tôi phải đi đón con trai.
  relations:
    synonym: [must]
    related: [need]
- headword: let
  reading: lɛt
  frequency_level: 2
  senses:
    - sense_key: allow
      pos: verb
      definitions:
        en: To allow someone to do something or allow something to happen.
        zh: 同意某人做某事，或不阻止某事发生。
        vi: Đồng ý cho ai làm gì hoặc không ngăn một việc xảy ra.
      equivalents: {zh: [让, 允许], vi: [cho, để, cho phép]}
      examples:
        - en: My parents won't let me get a dog.
          zh: 我爸妈不让我养狗。
          vi: Bố mẹ không cho mình nuôi chó.
    - sense_key: offer_or_suggestion
      pos: verb
      definitions:
        en: Offers help in "let me", or suggests doing something together in "let's".
        zh: 用来主动提出帮忙，或提议一起做某事。
        vi: Dùng để đề nghị giúp hoặc rủ cùng làm một việc.
      equivalents: {zh: [让, 吧], vi: [để, hãy]}
      examples:
        - en: Let me carry that for you.
          zh: 让我来帮您拿吧。
          vi: Để cháu xách giúp bác.
  relations:
    collocation: [let go, let me know]
    synonym: [allow]
- headword: there
  reading: ðɛr
  frequency_level: 1
  senses:
    - sense_key: that_location
      pos: adverb
      definitions:
        en: In or to a place away from the speaker.
        zh: 指离说话人较远或刚提到的地方。
        vi: Chỉ nơi ở xa người nói hoặc vừa được nhắc tới.
      equivalents: {zh: [那里, 那儿], vi: [ở đó, đó, đằng kia]}
      examples:
        - en: Just put the boxes there.
          zh: 把箱子放在那儿就行。
          vi: Cứ để mấy cái thùng ở đó.
        - en: Hue is lovely. Have you been there?
          zh: 顺化很美，你去过那里吗？
          vi: Huế đẹp lắm, bạn đến đó bao giờ chưa?
    - sense_key: existence
      pos: pronoun
      definitions:
        en: Comes before "be" to say that something exists or happens.
        zh: 用在 be 前面，表示某物存在或某事发生。
        vi: Đi với động từ "be" để nói một thứ tồn tại hoặc xảy ra.
      equivalents: {zh: [有], vi: [có]}
      examples:
        - en: There are two banks on this street.
          zh: 这条街上有两家银行。
          vi: Trên phố này có hai ngân hàng.
  relations:
    collocation: [over there]
    antonym: [here]
    related: [where]
- headword: here
  reading: hɪr
  frequency_level: 1
  senses:
    - sense_key: this_location
      pos: adverb
      definitions:
        en: In or to the place where the speaker is.
        zh: 指说话人所在的地方。
        vi: Chỉ nơi người nói đang có mặt.
      equivalents: {zh: [这里, 这儿], vi: [ở đây, đây]}
      examples:
        - en: How long have you lived here?
          zh: 你在这里住了多久了？
          vi: Anh sống ở đây bao lâu rồi?
        - en: The Wi-Fi is better here than upstairs.
          zh: 这儿的无线网比楼上的好。
          vi: Wi-Fi ở đây mạnh hơn trên lầu.
    - sense_key: presenting
      pos: adverb
      definitions:
        en: Said when you hand something over or show it.
        zh: 把东西递给别人或让别人看时说的话。
        vi: Dùng khi đưa hoặc chỉ cho ai một thứ.
      equivalents: {zh: [给, 这是], vi: [đây]}
      examples:
        - en: Here is your room key.
          zh: 这是您的房间钥匙。
          vi: Chìa khóa phòng của anh đây ạ.
  relations:
    collocation: [here you are]
    antonym: [there]
- headword: then
  reading: ðɛn
  frequency_level: 1
  senses:
    - sense_key: next
      pos: adverb
      definitions:
        en: Introduces the next thing that happens.
        zh: 引出接下来发生的事。
        vi: Dùng để nêu việc xảy ra tiếp theo.
      equivalents: {zh: [然后, 接着], vi: [rồi, sau đó]}
      examples:
        - en: Boil the water, then add the noodles.
          zh: 把水烧开，然后下面条。
          vi: Đun sôi nước rồi cho mì vào.
        - en: We had dinner and then walked along the river.
          zh: 我们吃了晚饭，然后沿着河边散步。
          vi: Chúng tôi ăn tối, sau đó đi dạo dọc bờ sông.
    - sense_key: that_time
      pos: adverb
      definitions:
        en: At a particular time in the past or the future.
        zh: 指过去或将来的某个时候。
        vi: Chỉ một thời điểm nào đó trong quá khứ hoặc tương lai.
      equivalents: {zh: [那时, 当时], vi: [lúc đó, hồi đó]}
      examples:
        - en: Nobody had a cell phone then.
          zh: 那时谁都没有手机。
          vi: Hồi đó chưa ai có điện thoại di động.
    - sense_key: consequence
      pos: adverb
      definitions:
        en: Introduces what follows from something just said.
        zh: 根据前面的话引出结论或建议。
        vi: Nêu kết luận hay gợi ý rút ra từ điều vừa nói.
      equivalents: {zh: [那么, 那就], vi: [vậy thì, thì]}
      examples:
        - en: If you don't like it, then don't buy it.
          zh: 要是不喜欢，那就别买。
          vi: Nếu không thích thì đừng mua.
  relations:
    related: [next, now, later]
- headword: however
  reading: haʊˈɛvɚ
  frequency_level: 2
  senses:
    - sense_key: contrast
      pos: adverb
      definitions:
        en: Adds a statement that contrasts with the previous sentence.
        zh: 表示转折，引出与上一句相对的内容。
        vi: Dùng để nêu một ý tương phản với câu trước.
      equivalents: {zh: [然而, 不过], vi: [tuy nhiên]}
      examples:
        - en: The museum is free. However, you need to book ahead.
          zh: 博物馆是免费的，不过需要提前预约。
          vi: Bảo tàng miễn phí. Tuy nhiên, bạn cần đăng ký trước.
    - sense_key: any_degree
      pos: adverb
      definitions:
        en: Shows that the degree of something makes no difference.
        zh: 表示程度再高，结果也不变。
        vi: Cho biết ở mức độ nào thì kết quả cũng không đổi.
      equivalents: {zh: [无论, 不管], vi: [dù, cho dù]}
      examples:
        - en: However busy she is, she calls her mom every day.
          zh: 不管多忙，她每天都给妈妈打电话。
          vi: Dù bận đến đâu, ngày nào cô ấy cũng gọi cho mẹ.
  relations:
    synonym: [but]
    related: [although]
- headword: either
  reading: ˈiðɚ
  frequency_level: 2
  senses:
    - sense_key: negative_also
      pos: adverb
      definitions:
        en: Ends a negative sentence to say that it is true as well.
        zh: 用在否定句末，表示情况相同。
        vi: Đứng cuối câu phủ định để nói điều đó cũng đúng.
      equivalents: {zh: [也], vi: [cũng]}
      examples:
        - en: I don't know the password either.
          zh: 我也不知道密码。
          vi: Tôi cũng không biết mật khẩu.
    - sense_key: choice
      pos: conjunction
      definitions:
        en: Used with "or" to present two choices.
        zh: 与 or 连用，列出两个选择，表示只取其一。
        vi: Đi với "or" để nêu hai lựa chọn.
      equivalents: {zh: [要么, 或者], vi: [hoặc]}
      examples:
        - en: We can either cook or eat out.
          zh: 我们要么自己做，要么出去吃。
          vi: Hoặc là mình tự nấu, hoặc là ra ngoài ăn.
    - sense_key: any_of_two
      pos: determiner
      definitions:
        en: One or the other of two, when it does not matter which.
        zh: 指两个当中随便哪一个。
        vi: Bất kỳ cái nào trong hai cái.
      equivalents: {zh: [任何一个], vi: [một trong hai]}
      examples:
        - en: Either day is fine with me.
          zh: 这两天里哪天我都行。
          vi: Trong hai ngày đó, ngày nào với tôi cũng được.
  relations:
    related: [neither, or, both]
- headword: neither
  reading: ˈniðɚ
  frequency_level: 3
  senses:
    - sense_key: none_of_two
      pos: determiner
      definitions:
        en: Not one and not the other of two.
        zh: 对两个人或事物都加以否定。
        vi: Phủ định cả hai người hoặc hai vật.
      equivalents: {zh: [都不], vi: [cả hai đều không]}
      examples:
        - en: Neither key opens this door.
          zh: 两把钥匙都打不开这扇门。
          vi: Cả hai chìa đều không mở được cửa này.
    - sense_key: also_not
      pos: adverb
      definitions:
        en: Says that a negative statement is true of someone else too.
        zh: 表示前面否定的情况也适用于另一方。
        vi: Cho biết điều phủ định vừa nói cũng đúng với người khác.
      equivalents: {zh: [也不], vi: [cũng không]}
      examples:
        - en: My wife doesn't drive, and neither do I.
          zh: 我妻子不开车，我也不开。
          vi: Vợ tôi không lái xe, và tôi cũng không.
    - sense_key: correlative
      pos: conjunction
      definitions:
        en: Used with "nor" to say that two things are both untrue.
        zh: 与 nor 连用，同时否定两种情况。
        vi: Đi với "nor" để phủ định cùng lúc hai điều.
      equivalents: {zh: [既不], vi: [không]}
      examples:
        - en: The weather in October is neither hot nor cold.
          zh: 十月的天气既不热也不冷。
          vi: Thời tiết tháng Mười không nóng cũng không lạnh.
  relations:
    antonym: [both]
    related: [either]
- headword: whether
  reading: ˈwɛðɚ
  frequency_level: 3
  senses:
    - sense_key: uncertainty
      pos: conjunction
      definitions:
        en: Introduces a doubt or a choice between possibilities.
        zh: 引出还不确定的情况或选择。
        vi: Dùng để nêu điều chưa chắc hoặc còn phải chọn.
      equivalents: {zh: [是否], vi: [liệu, hay không]}
      examples:
        - en: She hasn't decided whether to study abroad.
          zh: 她还没决定是否出国留学。
          vi: Cô ấy chưa quyết định có đi du học hay không.
    - sense_key: regardless
      pos: conjunction
      definitions:
        en: Says that something is true in both of two cases.
        zh: 表示在两种情况下结果都一样。
        vi: Cho biết trong cả hai trường hợp kết quả đều như nhau.
      equivalents: {zh: [不管, 无论], vi: [dù]}
      examples:
        - en: You're going to the dentist whether you like it or not.
          zh: 不管你愿不愿意，都得去看牙医。
          vi: Dù muốn hay không, con cũng phải đi khám răng.
  relations:
    synonym: [if]
- headword: except
  reading: ɪkˈsɛpt
  frequency_level: 2
  senses:
    - sense_key: excluding
      pos: preposition
      definitions:
        en: Names the only person or thing that is not included.
        zh: 指出不包括在内的人或事物。
        vi: Nêu người hay vật duy nhất không được tính vào.
      equivalents: {zh: [除了], vi: [trừ, ngoại trừ]}
      examples:
        - en: We're open every day except Monday.
          zh: 除了星期一，我们每天都营业。
          vi: Chúng tôi mở cửa hằng ngày, trừ thứ Hai.
  relations:
    related: [but, without]
- headword: instead
  reading: ɪnˈstɛd
  frequency_level: 2
  senses:
    - sense_key: replacement
      pos: adverb
      definitions:
        en: In the place of something that was just mentioned.
        zh: 表示用别的来替换前面提到的事物。
        vi: Chỉ việc lấy thứ khác thế chỗ cho thứ vừa nhắc tới.
      equivalents: {zh: [代替, 改为], vi: [thay vào đó]}
      examples:
        - en: The pool was closed, so we went to the park instead.
          zh: 游泳池没开，我们就改去公园了。
          vi: Bể bơi đóng cửa nên chúng tôi chuyển sang đi công viên.
  relations:
    collocation: [instead of]
    related: [rather than]
- headword: per
  reading: pɝ
  frequency_level: 3
  senses:
    - sense_key: for_each
      pos: preposition
      definitions:
        en: Gives a price, a speed or an amount for one unit.
        zh: 表示按一个单位计算的价格、速度或数量。
        vi: Chỉ giá, tốc độ hoặc số lượng tính theo một đơn vị.
      equivalents: {zh: [每], vi: [mỗi, trên]}
      examples:
        - en: The room costs forty dollars per night.
          zh: 这个房间每晚四十美元。
          vi: Phòng này giá bốn mươi đô la mỗi đêm.
  relations:
    related: [each, every]
- headword: and so on
  reading: ænd ˈsoʊ ɑn
  frequency_level: 3
  senses:
    - sense_key: et_cetera
      pos: phrase
      definitions:
        en: Ends a list to show that there are more things of the same kind.
        zh: 用在列举之后，表示还有同类的事物。
        vi: Đặt cuối phần liệt kê để nói còn những thứ tương tự.
      equivalents: {zh: [等等], vi: [vân vân]}
      examples:
        - en: The form asks for your name, age, address and so on.
          zh: 表格上要填姓名、年龄、地址等等。
          vi: Tờ khai yêu cầu ghi tên, tuổi, địa chỉ, vân vân.
  relations:
    related: [and, so, on]
- headword: or so
  reading: ɔr ˈsoʊ
  frequency_level: 3
  senses:
    - sense_key: approximately
      pos: phrase
      definitions:
        en: Follows an amount to show that it is not exact.
        zh: 用在数量后，表示是个大概的数。
        vi: Đứng sau số lượng để nói đó chỉ là ước chừng.
      equivalents: {zh: [左右], vi: [khoảng, chừng]}
      examples:
        - en: The paint will dry in an hour or so.
          zh: 油漆一个小时左右就会干。
          vi: Chừng một tiếng nữa là sơn khô.
  relations:
    related: [or, so]
- headword: because of
  reading: bɪˈkɔz əv
  frequency_level: 3
  senses:
    - sense_key: cause
      pos: phrase
      definitions:
        en: Comes before a noun that names the cause of something.
        zh: 用在名词前，说明事情的原因。
        vi: Đứng trước danh từ để nêu nguyên nhân của sự việc.
      equivalents: {zh: [因为, 由于], vi: [vì, do]}
      examples:
        - en: Our flight was delayed because of fog.
          zh: 由于有雾，我们的航班延误了。
          vi: Chuyến bay của chúng tôi bị hoãn do sương mù.
  relations:
    related: [because, of]
- headword: so that
  reading: ˈsoʊ ðæt
  frequency_level: 3
  senses:
    - sense_key: purpose
      pos: phrase
      definitions:
        en: Introduces what an action is meant to make possible.
        zh: 引出做某事想要达到的效果。
        vi: Nêu điều mà một hành động nhằm đạt được.
      equivalents: {zh: [以便, 好让], vi: [để, để cho]}
      examples:
        - en: Leave your number so that we can contact you.
          zh: 请留下电话号码，以便我们联系您。
          vi: Anh để lại số điện thoại để chúng tôi tiện liên lạc nhé.
  relations:
    related: [so, that]
- headword: so far
  reading: soʊ ˈfɑr
  frequency_level: 3
  senses:
    - sense_key: until_now
      pos: phrase
      definitions:
        en: From the beginning up to the present moment.
        zh: 从开始到说话的这个时候。
        vi: Tính từ lúc bắt đầu tới thời điểm đang nói.
      equivalents: {zh: [到目前为止], vi: [cho đến nay, đến giờ]}
      examples:
        - en: Only five people have replied so far.
          zh: 到目前为止只有五个人回复了。
          vi: Đến giờ mới có năm người trả lời.
  relations:
    related: [so, far]
- headword: even if
  reading: ˈivən ɪf
  frequency_level: 3
  senses:
    - sense_key: concession
      pos: phrase
      definitions:
        en: Says that a possible situation will not change the result.
        zh: 表示假设的情况出现了，结果也不变。
        vi: Cho biết tình huống giả định có xảy ra thì kết quả vẫn không đổi.
      equivalents: {zh: [即使, 就算], vi: [cho dù, ngay cả khi]}
      examples:
        - en: We'll play even if it rains.
          zh: 就算下雨，我们也照样比赛。
          vi: Cho dù trời mưa, chúng tôi vẫn thi đấu.
  relations:
    related: [even, if]
- headword: even though
  reading: ˈivən ðoʊ
  frequency_level: 3
  senses:
    - sense_key: concession
      pos: phrase
      definitions:
        en: Stresses that a real fact does not change the result.
        zh: 强调某个事实没有改变结果。
        vi: Nhấn mạnh rằng một sự thật không làm thay đổi kết quả.
      equivalents: {zh: [尽管, 虽然], vi: [mặc dù]}
      examples:
        - en: She went to work even though she had a fever.
          zh: 尽管发着烧，她还是去上班了。
          vi: Chị ấy vẫn đi làm mặc dù đang sốt.
  relations:
    related: [even, although]
- headword: as if
  reading: æz ˈɪf
  frequency_level: 3
  senses:
    - sense_key: seemingly
      pos: phrase
      definitions:
        en: Describes how something seems, whether it is true or not.
        zh: 表示看起来是某种样子，但未必是真的。
        vi: Diễn tả vẻ bề ngoài của sự việc, chưa chắc đã đúng.
      equivalents: {zh: [好像, 仿佛], vi: [như thể, cứ như]}
      examples:
        - en: He acted as if nothing had happened.
          zh: 他表现得好像什么都没发生过。
          vi: Anh ta làm như thể chưa có chuyện gì xảy ra.
  relations:
    related: [as, if]
- headword: as soon as
  reading: əz ˈsun əz
  frequency_level: 3
  senses:
    - sense_key: immediately_after
      pos: phrase
      definitions:
        en: Says that one thing happens immediately after another.
        zh: 表示一件事紧接着另一件事发生。
        vi: Cho biết một việc xảy ra liền sau một việc khác.
      equivalents: {zh: [一旦], vi: [ngay khi]}
      examples:
        - en: Text me as soon as you land.
          zh: 你一落地就给我发消息。
          vi: Xuống máy bay là nhắn cho mẹ ngay nhé.
  relations:
    related: [as, soon]
- headword: as long as
  reading: əz ˈlɔŋ əz
  frequency_level: 3
  senses:
    - sense_key: condition
      pos: phrase
      definitions:
        en: Introduces the one condition that has to be met.
        zh: 引出唯一需要满足的条件。
        vi: Nêu điều kiện duy nhất cần được đáp ứng.
      equivalents: {zh: [只要], vi: [miễn là, chỉ cần]}
      examples:
        - en: Any hotel will do as long as it's clean.
          zh: 只要干净，哪家酒店都行。
          vi: Khách sạn nào cũng được, miễn là sạch sẽ.
  relations:
    related: [as, long]
- headword: rather than
  reading: ˈræðɚ ðæn
  frequency_level: 3
  senses:
    - sense_key: preference
      pos: phrase
      definitions:
        en: Introduces the choice that is not taken.
        zh: 引出比较之后不选的那一项。
        vi: Nêu phương án không được chọn.
      equivalents: {zh: [而不是, 与其], vi: [thay vì, hơn là]}
      examples:
        - en: Let's walk rather than wait for the bus.
          zh: 与其等公交车，不如我们走过去吧。
          vi: Thay vì đợi xe buýt, mình đi bộ đi.
  relations:
    related: [than, instead]
- headword: in order to
  reading: ɪn ˈɔrdɚ tu
  frequency_level: 3
  senses:
    - sense_key: purpose
      pos: phrase
      definitions:
        en: Comes before a verb to state an aim clearly.
        zh: 用在动词前，明确说出目的。
        vi: Đứng trước động từ để nói rõ mục đích.
      equivalents: {zh: [为了], vi: [để, nhằm]}
      examples:
        - en: She took a second job in order to pay for college.
          zh: 为了交大学学费，她又找了一份工作。
          vi: Cô ấy làm thêm một việc nữa để trả học phí đại học.
  relations:
    related: [in, order, to]
- headword: used to
  reading: ˈjust tu
  frequency_level: 3
  senses:
    - sense_key: past_habit
      pos: phrase
      definitions:
        en: Describes something that was true in the past but is not now.
        zh: 表示过去如此，现在不再这样。
        vi: Diễn tả điều đúng trong quá khứ nhưng nay không còn nữa.
      equivalents: {zh: [以前, 曾经], vi: [từng, trước đây]}
      examples:
        - en: This cafe used to be a bookstore.
          zh: 这家咖啡馆以前是书店。
          vi: Quán cà phê này từng là một hiệu sách.
    - sense_key: accustomed
      pos: phrase
      definitions:
        en: So familiar with something that it no longer feels strange.
        zh: 对某事已经熟悉，不再觉得陌生或困难。
        vi: Đã thích nghi với một điều nên không còn thấy lạ.
      equivalents: {zh: [习惯], vi: [quen với]}
      examples:
        - en: I'm not used to the heat yet.
          zh: 我还不习惯这么热的天气。
          vi: Tôi vẫn chưa quen với cái nóng.
  relations:
    related: [use, to]
- headword: from now on
  reading: frəm naʊ ˈɑn
  frequency_level: 3
  senses:
    - sense_key: henceforth
      pos: phrase
      definitions:
        en: Starting at this moment and continuing in the future.
        zh: 从说话的时候开始，一直到将来。
        vi: Bắt đầu từ lúc này và tiếp tục về sau.
      equivalents: {zh: [从现在起, 今后], vi: [từ nay, từ giờ trở đi]}
      examples:
        - en: From now on, we speak only English in class.
          zh: 从现在起，我们上课只说英语。
          vi: Từ giờ trở đi, trong lớp chúng ta chỉ nói tiếng Anh.
  relations:
    related: [from, now, on]
- headword: by the way
  reading: baɪ ðə ˈweɪ
  frequency_level: 3
  senses:
    - sense_key: incidentally
      pos: phrase
      definitions:
        en: Introduces something new that you have just thought of.
        zh: 用来引出刚想到的另一个话题。
        vi: Dùng để chuyển sang một chuyện vừa chợt nhớ ra.
      equivalents: {zh: [对了, 顺便说一下], vi: [à mà, nhân tiện]}
      examples:
        - en: By the way, your sister called.
          zh: 对了，你姐姐来过电话。
          vi: À mà chị cậu có gọi điện đấy.
  relations:
    related: [by, way]
- headword: about to
  reading: əˈbaʊt tu
  frequency_level: 3
  senses:
    - sense_key: imminent
      pos: phrase
      definitions:
        en: Going to do something in a very short time.
        zh: 表示某个动作很快就要发生。
        vi: Chỉ một việc sẽ xảy ra ngay sau đó.
      equivalents: {zh: [正要, 即将], vi: [sắp, đang định]}
      examples:
        - en: I was just about to call you!
          zh: 我正要给你打电话呢！
          vi: Mình đang định gọi cho cậu đây!
  relations:
    related: [about, to]
- headword: would like
  reading: wʊd ˈlaɪk
  frequency_level: 3
  senses:
    - sense_key: polite_want
      pos: phrase
      definitions:
        en: Says politely what someone wants.
        zh: 客气地说出某人的需要或愿望。
        vi: Cách lịch sự để nói ai đó cần hay mong điều gì.
      equivalents: {zh: [想, 想要], vi: [muốn]}
      examples:
        - en: We would like to stay one more night.
          zh: 我们想再住一晚。
          vi: Chúng tôi muốn ở thêm một đêm nữa.
  relations:
    related: [would, like]
- headword: would rather
  reading: wʊd ˈræðɚ
  frequency_level: 3
  senses:
    - sense_key: prefer
      pos: phrase
      definitions:
        en: Says which of two actions someone prefers.
        zh: 表示比较之后更想做某事。
        vi: Cho biết ai đó ưng làm việc này hơn việc kia.
      equivalents: {zh: [宁愿], vi: [thà, thích hơn]}
      examples:
        - en: He would rather get lost than ask for directions.
          zh: 他宁愿迷路也不肯问路。
          vi: Anh ấy thà bị lạc còn hơn hỏi đường.
  relations:
    related: [would, prefer]
- headword: feel like
  reading: ˈfil laɪk
  frequency_level: 3
  senses:
    - sense_key: want
      pos: phrase
      definitions:
        en: To want to have or do something at the moment.
        zh: 一时有想要某物或做某事的念头。
        vi: Đang có hứng làm một việc hoặc muốn một thứ.
      equivalents: {zh: [想], vi: [muốn, thèm]}
      examples:
        - en: I don't feel like cooking tonight.
          zh: 我今晚不想做饭。
          vi: Tối nay em chẳng muốn nấu cơm.
    - sense_key: seem
      pos: phrase
      definitions:
        en: To give you the same feeling as something else.
        zh: 给人的感受与别的事物相似。
        vi: Đem lại cảm nhận giống một thứ khác.
      equivalents: {zh: [感觉像], vi: [cảm giác như]}
      examples:
        - en: This city is starting to feel like home.
          zh: 这座城市渐渐让我有了家的感觉。
          vi: Thành phố này dần cho tôi cảm giác như ở nhà.
  relations:
    related: [feel, like]
- headword: look like
  reading: ˈlʊk laɪk
  frequency_level: 3
  senses:
    - sense_key: resemble
      pos: phrase
      definitions:
        en: To have a similar appearance to someone or something.
        zh: 外表与某人或某物相似。
        vi: Có vẻ ngoài tương tự một người hay một vật.
      equivalents: {zh: [看起来像, 长得像], vi: [trông giống]}
      examples:
        - en: You look like your mother in this photo.
          zh: 这张照片里你看起来像你妈妈。
          vi: Trong ảnh này trông cháu giống mẹ ghê.
    - sense_key: seem_likely
      pos: phrase
      definitions:
        en: To seem likely to happen or to be true.
        zh: 从迹象上看很可能会这样。
        vi: Có dấu hiệu cho thấy một việc dễ xảy ra hoặc là đúng.
      equivalents: {zh: [看样子, 好像], vi: [có vẻ, hình như]}
      examples:
        - en: It looks like we'll have to wait.
          zh: 看样子我们得等一等了。
          vi: Có vẻ mình phải đợi rồi.
  relations:
    related: [look, like]
- headword: after all
  reading: ˌæftɚ ˈɔl
  frequency_level: 3
  senses:
    - sense_key: reminder
      pos: phrase
      definitions:
        en: Adds a reason that should not be forgotten.
        zh: 用来强调不该忽略的理由。
        vi: Dùng để nhắc một lý do không nên bỏ qua.
      equivalents: {zh: [毕竟], vi: [dù sao, suy cho cùng]}
      examples:
        - en: Don't be hard on him. He's only six, after all.
          zh: 别对他太严了，他毕竟才六岁。
          vi: Đừng khắt khe quá, dù sao thằng bé cũng mới sáu tuổi.
    - sense_key: unexpected_outcome
      pos: phrase
      definitions:
        en: Shows that the result differs from what was expected.
        zh: 表示结果与原先预料的不同。
        vi: Cho biết kết quả khác với điều đã dự đoán.
      equivalents: {zh: [终究, 最后还是], vi: [rốt cuộc]}
      examples:
        - en: It didn't snow after all.
          zh: 最后还是没下雪。
          vi: Rốt cuộc trời chẳng có tuyết.
  relations:
    related: [after, all]
- headword: let go
  reading: lɛt ˈɡoʊ
  frequency_level: 3
  senses:
    - sense_key: release
      pos: phrase
      definitions:
        en: To stop holding someone or something.
        zh: 不再抓着某人或某物。
        vi: Thôi không nắm giữ ai hay vật gì nữa.
      equivalents: {zh: [放开, 松手], vi: [buông, buông tay]}
      examples:
        - en: Hold the rope and don't let go!
          zh: 抓住绳子，别松手！
          vi: Nắm lấy sợi dây, đừng buông tay!
  relations:
    related: [let, go]
- headword: let me know
  reading: lɛt mi ˈnoʊ
  frequency_level: 3
  senses:
    - sense_key: inform_me
      pos: phrase
      definitions:
        en: Asks someone to give you news or an answer later.
        zh: 请对方之后把情况或答复说给自己。
        vi: Dùng để dặn ai đó thông tin lại cho mình sau.
      equivalents: {zh: [告诉我], vi: [cho tôi biết, báo cho tôi]}
      examples:
        - en: Let me know when you're ready to leave.
          zh: 准备好出发了就告诉我。
          vi: Khi nào đi được thì báo cho tôi nhé.
  relations:
    related: [let, me, know]
- headword: over there
  reading: ˌoʊvɚ ˈðɛr
  frequency_level: 3
  senses:
    - sense_key: visible_distance
      pos: phrase
      definitions:
        en: In a place some distance away that you can point to.
        zh: 指有一段距离、可以指给人看的地方。
        vi: Chỉ một nơi hơi xa mà ta có thể chỉ tay tới.
      equivalents: {zh: [那边], vi: [đằng kia]}
      examples:
        - en: The elevator is over there, on your left.
          zh: 电梯在那边，您的左手边。
          vi: Thang máy ở đằng kia, bên tay trái chị.
  relations:
    related: [over, there]
- headword: here you are
  reading: hɪr ju ˈɑr
  frequency_level: 3
  senses:
    - sense_key: handing_over
      pos: phrase
      definitions:
        en: Said as you give someone what they asked for.
        zh: 把对方要的东西递过去时说的话。
        vi: Câu nói khi đưa cho ai thứ họ cần.
      equivalents: {zh: [给你], vi: [của bạn đây]}
      examples:
        - en: Here you are, one iced coffee.
          zh: 给您，一杯冰咖啡。
          vi: Cà phê đá của anh đây ạ.
  relations:
    related: [here, you]
- headword: instead of
  reading: ɪnˈstɛd əv
  frequency_level: 3
  senses:
    - sense_key: replacement
      pos: phrase
      definitions:
        en: Names the thing or action that is replaced by another.
        zh: 引出被替换掉的事物或做法。
        vi: Nêu thứ hoặc việc bị thế bằng cái khác.
      equivalents: {zh: [代替, 而不是], vi: [thay vì, thay cho]}
      examples:
        - en: Try using honey instead of sugar.
          zh: 试试用蜂蜜代替糖。
          vi: Thử dùng mật ong thay cho đường xem.
  relations:
    related: [instead, of]
