- headword: I'm
  reading: aɪm
  frequency_level: 2
  senses:
    - sense_key: i_am
      pos: auxiliary
      definitions:
        en: Short for "I am", used to say who you are, how you feel or what you are doing.
        zh: I am 的缩写，用来说自己的身份、状态或正在做的事。
        vi: Dạng rút gọn của "I am", dùng để nói mình là ai, thấy thế nào hay đang làm gì.
      equivalents: {zh: [我是, 我在], vi: [tôi là, tôi đang]}
      examples:
        - en: I'm your new neighbor from across the hall.
          zh: 我是你对门新搬来的邻居。
          vi: Tôi là hàng xóm mới ở căn đối diện.
  relations:
    collocation: [I'm afraid not]
    related: [I, be]
- headword: I've
  reading: aɪv
  frequency_level: 2
  senses:
    - sense_key: i_have
      pos: auxiliary
      definitions:
        en: Short for "I have", used before a past participle to say what you have done.
        zh: I have 的缩写，后接过去分词，表示自己已经做了或做过某事。
        vi: Dạng rút gọn của "I have", đứng trước quá khứ phân từ để nói việc mình đã làm.
      equivalents: {zh: [我已经], vi: [tôi đã]}
      examples:
        - en: I've read this page three times and still don't get it.
          zh: 这一页我已经看了三遍，还是没看懂。
          vi: Tôi đã đọc trang này ba lần mà vẫn chưa hiểu.
    - sense_key: have_got
      pos: auxiliary
      definitions:
        en: Short for "I have", used before "got" to say what you own or have with you.
        zh: I have 的缩写，用在 got 前，表示自己拥有或带着某物。
        vi: Dạng rút gọn của "I have", đứng trước "got" để nói thứ mình sở hữu hay đang mang theo.
      equivalents: {zh: [我有], vi: [tôi có]}
      examples:
        - en: I've got a spare raincoat if you need one.
          zh: 你要是需要，我还有一件备用的雨衣。
          vi: Nếu cậu cần thì tớ có dư một cái áo mưa đây.
  relations:
    collocation: [I've got to go]
    related: [I, have, haven't]
- headword: I'll
  reading: aɪl
  frequency_level: 2
  senses:
    - sense_key: i_will
      pos: auxiliary
      definitions:
        en: Short for "I will", used for your decisions, offers and promises.
        zh: I will 的缩写，用来表示自己的决定、提议或承诺。
        vi: Dạng rút gọn của "I will", dùng khi quyết định, đề nghị hay hứa làm gì.
      equivalents: {zh: [我会], vi: [tôi sẽ]}
      examples:
        - en: You wash the vegetables, and I'll start the rice.
          zh: 你洗菜，我来煮饭。
          vi: Em rửa rau đi, để anh cắm cơm.
  relations:
    collocation: [I'll take it]
    related: [I, will, won't]
- headword: I'd
  reading: aɪd
  frequency_level: 2
  senses:
    - sense_key: i_would
      pos: auxiliary
      definitions:
        en: Short for "I would", used before a base verb for wishes and imagined situations.
        zh: I would 的缩写，后接动词原形，表示愿望或假设。
        vi: Dạng rút gọn của "I would", đứng trước động từ nguyên mẫu để nói mong muốn hay giả định.
      equivalents: {zh: [我会, 我想], vi: [tôi sẽ, tôi muốn]}
      examples:
        - en: I'd get a dog if my apartment were bigger.
          zh: 要是房子再大一点儿，我就会养条狗。
          vi: Nếu căn hộ rộng hơn thì tôi sẽ nuôi một con chó.
    - sense_key: i_had
      pos: auxiliary
      definitions:
        en: Short for "I had", used before a past participle or "better".
        zh: I had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "I had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [我已经, 我最好], vi: [tôi đã, tôi nên]}
      examples:
        - en: At the checkout, I realized I'd brought the wrong card.
          zh: 到了收银台，我才发现带错了卡。
          vi: Ra đến quầy tính tiền tôi mới biết mình đã mang nhầm thẻ.
  relations:
    collocation: [I'd rather not]
    related: [I, would, have]
- headword: you're
  reading: jʊr
  frequency_level: 2
  senses:
    - sense_key: you_are
      pos: auxiliary
      definitions:
        en: Short for "you are", used to describe the listener or what the listener is doing.
        zh: you are 的缩写，用来说对方的身份、状态或正在做的事。
        vi: Dạng rút gọn của "you are", dùng để nói người nghe là ai, thế nào hay đang làm gì.
      equivalents: {zh: [你是, 你们是, 你在], vi: [bạn là, bạn đang]}
      examples:
        - en: Ouch, you're standing on my foot!
          zh: 哎哟，你踩着我的脚了！
          vi: Ái, cậu đang giẫm lên chân tớ đấy!
  relations:
    collocation: [you're welcome, you're kidding]
    related: [you, be, your]
- headword: you've
  reading: juv
  frequency_level: 2
  senses:
    - sense_key: you_have
      pos: auxiliary
      definitions:
        en: Short for "you have", used before a past participle to say what the listener has done.
        zh: you have 的缩写，后接过去分词，表示对方已经做了某事。
        vi: Dạng rút gọn của "you have", đứng trước quá khứ phân từ để nói việc người nghe đã làm.
      equivalents: {zh: [你已经, 你们已经], vi: [bạn đã]}
      examples:
        - en: Wow, you've grown so much since last summer!
          zh: 哇，你比去年夏天长高了好多！
          vi: Chà, cháu lớn hơn hè năm ngoái nhiều quá!
    - sense_key: have_got
      pos: auxiliary
      definitions:
        en: Short for "you have", used before "got" to say what the listener has.
        zh: you have 的缩写，用在 got 前，表示对方拥有某物或身上有某物。
        vi: Dạng rút gọn của "you have", đứng trước "got" để nói thứ người nghe đang có.
      equivalents: {zh: [你有, 你们有], vi: [bạn có]}
      examples:
        - en: You've got a lovely garden!
          zh: 你家的花园真漂亮！
          vi: Nhà bác có khu vườn đẹp quá!
  relations:
    related: [you, have]
- headword: you'll
  reading: jul
  frequency_level: 2
  senses:
    - sense_key: you_will
      pos: auxiliary
      definitions:
        en: Short for "you will", used to tell the listener what to expect.
        zh: you will 的缩写，用来告诉对方将会发生什么。
        vi: Dạng rút gọn của "you will", dùng để cho người nghe biết điều gì sẽ xảy ra.
      equivalents: {zh: [你会, 你们会], vi: [bạn sẽ]}
      examples:
        - en: Walk past the temple and you'll see a blue gate.
          zh: 过了那座庙，你就会看到一扇蓝色的大门。
          vi: Đi qua ngôi chùa là bạn sẽ thấy một cái cổng màu xanh.
  relations:
    related: [you, will]
- headword: you'd
  reading: jud
  frequency_level: 3
  senses:
    - sense_key: you_would
      pos: auxiliary
      definitions:
        en: Short for "you would", used before a base verb to imagine what the listener might do or want.
        zh: you would 的缩写，后接动词原形，设想对方会怎样或想要什么。
        vi: Dạng rút gọn của "you would", đứng trước động từ nguyên mẫu để giả định về người nghe.
      equivalents: {zh: [你会], vi: [bạn sẽ]}
      examples:
        - en: I think you'd make a great teacher.
          zh: 我觉得你要是当老师，一定会很出色。
          vi: Mình nghĩ cậu mà làm giáo viên thì sẽ giỏi lắm.
    - sense_key: you_had
      pos: auxiliary
      definitions:
        en: Short for "you had", used before a past participle or "better".
        zh: you had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "you had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [你已经, 你最好], vi: [bạn đã, bạn nên]}
      examples:
        - en: Oh, I thought you'd gone home!
          zh: 咦，我还以为你已经回家了呢！
          vi: Ơ, em cứ tưởng chị đã về rồi!
  relations:
    related: [you, would, had better]
- headword: he's
  reading: hiz
  frequency_level: 2
  senses:
    - sense_key: he_is
      pos: auxiliary
      definitions:
        en: Short for "he is", used to describe a man or boy or what he is doing.
        zh: he is 的缩写，用来说某位男性的身份、状态或正在做的事。
        vi: Dạng rút gọn của "he is", dùng để nói một người nam là ai, thế nào hay đang làm gì.
      equivalents: {zh: [他是, 他在], vi: [anh ấy là, anh ấy đang]}
      examples:
        - en: Dad can't talk now because he's driving.
          zh: 爸爸在开车，现在不方便接电话。
          vi: Bố đang lái xe nên không nghe máy được.
    - sense_key: he_has
      pos: auxiliary
      definitions:
        en: Short for "he has", used before a past participle.
        zh: he has 的缩写，后接过去分词。
        vi: Dạng rút gọn của "he has", đứng trước quá khứ phân từ.
      equivalents: {zh: [他已经], vi: [anh ấy đã]}
      examples:
        - en: He's sold noodles on this corner for twenty years.
          zh: 他已经在这个街角卖了二十年面了。
          vi: Bác ấy đã bán mì ở góc phố này hai mươi năm rồi.
    - sense_key: has_got
      pos: auxiliary
      definitions:
        en: Short for "he has", used before "got" to say what a man or boy has.
        zh: he has 的缩写，用在 got 前，表示某位男性拥有某物或有某种情况。
        vi: Dạng rút gọn của "he has", đứng trước "got" để nói thứ một người nam đang có.
      equivalents: {zh: [他有], vi: [anh ấy có]}
      examples:
        - en: Long can't join us because he's got an exam tomorrow.
          zh: 阿龙明天有考试，不能跟我们一起去。
          vi: Long không đi cùng được vì mai cậu ấy có bài thi.
  relations:
    related: [he, be, have, she's]
- headword: he'll
  reading: hil
  frequency_level: 3
  senses:
    - sense_key: he_will
      pos: auxiliary
      definitions:
        en: Short for "he will", used to say what a man or boy is going to do.
        zh: he will 的缩写，表示某位男性将会做某事。
        vi: Dạng rút gọn của "he will", dùng để nói việc một người nam sẽ làm.
      equivalents: {zh: [他会], vi: [anh ấy sẽ]}
      examples:
        - en: Ask Grandpa about fishing and he'll talk for hours.
          zh: 一跟爷爷聊起钓鱼，他就会说上好几个小时。
          vi: Cứ hỏi ông chuyện câu cá là ông sẽ kể hàng giờ.
  relations:
    related: [he, will, she'll]
- headword: he'd
  reading: hid
  frequency_level: 3
  senses:
    - sense_key: he_would
      pos: auxiliary
      definitions:
        en: Short for "he would", used before a base verb for imagined or reported actions.
        zh: he would 的缩写，后接动词原形，用于假设或转述。
        vi: Dạng rút gọn của "he would", đứng trước động từ nguyên mẫu khi giả định hay thuật lại lời nói.
      equivalents: {zh: [他会], vi: [anh ấy sẽ]}
      examples:
        - en: The plumber said he'd be here by ten.
          zh: 水管工说他十点前会到。
          vi: Anh thợ sửa ống nước bảo sẽ đến trước mười giờ.
    - sense_key: he_had
      pos: auxiliary
      definitions:
        en: Short for "he had", used before a past participle or "better".
        zh: he had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "he had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [他已经, 他最好], vi: [anh ấy đã, anh ấy nên]}
      examples:
        - en: Nam only ordered tea because he'd already eaten.
          zh: 阿南已经吃过了，所以只点了杯茶。
          vi: Nam chỉ gọi trà vì anh ấy đã ăn rồi.
  relations:
    related: [he, would, have]
- headword: she's
  reading: ʃiz
  frequency_level: 2
  senses:
    - sense_key: she_is
      pos: auxiliary
      definitions:
        en: Short for "she is", used to describe a woman or girl or what she is doing.
        zh: she is 的缩写，用来说某位女性的身份、状态或正在做的事。
        vi: Dạng rút gọn của "she is", dùng để nói một người nữ là ai, thế nào hay đang làm gì.
      equivalents: {zh: [她是, 她在], vi: [cô ấy là, cô ấy đang]}
      examples:
        - en: She's the only vet on the island.
          zh: 她是岛上唯一的兽医。
          vi: Cô ấy là bác sĩ thú y duy nhất trên đảo.
    - sense_key: she_has
      pos: auxiliary
      definitions:
        en: Short for "she has", used before a past participle.
        zh: she has 的缩写，后接过去分词。
        vi: Dạng rút gọn của "she has", đứng trước quá khứ phân từ.
      equivalents: {zh: [她已经], vi: [cô ấy đã]}
      examples:
        - en: Mom says she's saved you some soup.
          zh: 妈妈说她给你留了点儿汤。
          vi: Mẹ bảo đã để phần canh cho anh rồi.
    - sense_key: has_got
      pos: auxiliary
      definitions:
        en: Short for "she has", used before "got" to say what a woman or girl has.
        zh: she has 的缩写，用在 got 前，表示某位女性拥有某物或有某种情况。
        vi: Dạng rút gọn của "she has", đứng trước "got" để nói thứ một người nữ đang có.
      equivalents: {zh: [她有], vi: [cô ấy có]}
      examples:
        - en: She's got dimples, just like her dad.
          zh: 她有酒窝，跟她爸爸一样。
          vi: Con bé có lúm đồng tiền giống hệt bố.
  relations:
    related: [she, be, have, he's]
- headword: she'll
  reading: ʃil
  frequency_level: 3
  senses:
    - sense_key: she_will
      pos: auxiliary
      definitions:
        en: Short for "she will", used to say what a woman or girl is going to do.
        zh: she will 的缩写，表示某位女性将会做某事。
        vi: Dạng rút gọn của "she will", dùng để nói việc một người nữ sẽ làm.
      equivalents: {zh: [她会], vi: [cô ấy sẽ]}
      examples:
        - en: Do you think she'll like this scarf?
          zh: 你觉得她会喜欢这条围巾吗？
          vi: Cậu nghĩ cô ấy có thích chiếc khăn này không?
  relations:
    related: [she, will, he'll]
- headword: she'd
  reading: ʃid
  frequency_level: 3
  senses:
    - sense_key: she_would
      pos: auxiliary
      definitions:
        en: Short for "she would", used before a base verb for imagined or reported actions.
        zh: she would 的缩写，后接动词原形，用于假设或转述。
        vi: Dạng rút gọn của "she would", đứng trước động từ nguyên mẫu khi giả định hay thuật lại lời nói.
      equivalents: {zh: [她会], vi: [cô ấy sẽ]}
      examples:
        - en: If we let her, she'd watch cartoons all day.
          zh: 要是我们不管，她会看一整天动画片。
          vi: Nếu chúng tôi cho phép thì con bé sẽ xem hoạt hình cả ngày.
    - sense_key: she_had
      pos: auxiliary
      definitions:
        en: Short for "she had", used before a past participle or "better".
        zh: she had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "she had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [她已经, 她最好], vi: [cô ấy đã, cô ấy nên]}
      examples:
        - en: By the age of thirty, she'd written four novels.
          zh: 到三十岁时，她已经写了四部小说。
          vi: Đến năm ba mươi tuổi, cô ấy đã viết bốn cuốn tiểu thuyết.
  relations:
    related: [she, would, have]
- headword: it's
  reading: ɪts
  frequency_level: 2
  senses:
    - sense_key: it_is
      pos: auxiliary
      definitions:
        en: Short for "it is", used to talk about a thing, a situation, the time or the weather.
        zh: it is 的缩写，用来说事物、情况、时间或天气。
        vi: Dạng rút gọn của "it is", dùng để nói về sự vật, tình huống, giờ giấc hay thời tiết.
      equivalents: {zh: [它是, 这是], vi: [nó là, đó là]}
      examples:
        - en: It's too windy to play badminton outside.
          zh: 风太大了，没法在外面打羽毛球。
          vi: Gió to quá, không đánh cầu lông ngoài trời được.
    - sense_key: it_has
      pos: auxiliary
      definitions:
        en: Short for "it has", used before a past participle such as "been".
        zh: it has 的缩写，后接 been 等过去分词。
        vi: Dạng rút gọn của "it has", đứng trước quá khứ phân từ như "been".
      equivalents: {zh: [它已经, 已经], vi: [nó đã, đã]}
      examples:
        - en: It's been ages since we sang karaoke together.
          zh: 我们已经好久没一起唱卡拉OK了。
          vi: Đã lâu lắm rồi bọn mình không đi hát karaoke với nhau.
    - sense_key: has_got
      pos: auxiliary
      definitions:
        en: Short for "it has", used before "got" to name a part or feature of a thing or animal.
        zh: it has 的缩写，用在 got 前，表示事物或动物带有某个部分或特点。
        vi: Dạng rút gọn của "it has", đứng trước "got" để nêu một bộ phận hay đặc điểm của đồ vật, con vật.
      equivalents: {zh: [它有], vi: [nó có]}
      examples:
        - en: Don't use that bucket. It's got a hole in it.
          zh: 别用那个桶，它有个洞。
          vi: Đừng dùng cái xô đó. Nó có lỗ thủng đấy.
  relations:
    collocation: [it's up to you]
    related: [it, be, its]
- headword: it'll
  reading: ˈɪtəl
  frequency_level: 3
  senses:
    - sense_key: it_will
      pos: auxiliary
      definitions:
        en: Short for "it will", used to say how a thing or situation is going to be.
        zh: it will 的缩写，表示某事物或情况将会怎样。
        vi: Dạng rút gọn của "it will", dùng để nói một vật hay một việc sẽ ra sao.
      equivalents: {zh: [它会, 将会], vi: [nó sẽ, sẽ]}
      examples:
        - en: Don't wash that sweater in hot water, or it'll shrink.
          zh: 那件毛衣别用热水洗，不然会缩水。
          vi: Đừng giặt cái áo len đó bằng nước nóng, nó sẽ co lại đấy.
  relations:
    related: [it, will]
- headword: we're
  reading: wɪr
  frequency_level: 2
  senses:
    - sense_key: we_are
      pos: auxiliary
      definitions:
        en: Short for "we are", used to describe your group or what it is doing.
        zh: we are 的缩写，用来说自己一方的身份、状态或正在做的事。
        vi: Dạng rút gọn của "we are", dùng để nói nhóm mình là ai, thế nào hay đang làm gì.
      equivalents: {zh: [我们是, 我们在], vi: [chúng tôi là, chúng ta là, chúng tôi đang]}
      examples:
        - en: We're sitting upstairs, next to the balcony.
          zh: 我们坐在楼上，靠阳台那边。
          vi: Bọn mình đang ngồi trên tầng, cạnh ban công.
  relations:
    related: [we, be]
- headword: we've
  reading: wiv
  frequency_level: 2
  senses:
    - sense_key: we_have
      pos: auxiliary
      definitions:
        en: Short for "we have", used before a past participle to say what your group has done.
        zh: we have 的缩写，后接过去分词，表示自己一方已经做了某事。
        vi: Dạng rút gọn của "we have", đứng trước quá khứ phân từ để nói việc nhóm mình đã làm.
      equivalents: {zh: [我们已经], vi: [chúng tôi đã, chúng ta đã]}
      examples:
        - en: I think we've passed this fountain twice already.
          zh: 这个喷泉我们好像已经路过两次了。
          vi: Hình như mình đã đi qua đài phun nước này hai lần rồi.
    - sense_key: have_got
      pos: auxiliary
      definitions:
        en: Short for "we have", used before "got" to say what your group has.
        zh: we have 的缩写，用在 got 前，表示自己一方拥有某物。
        vi: Dạng rút gọn của "we have", đứng trước "got" để nói thứ nhóm mình đang có.
      equivalents: {zh: [我们有], vi: [chúng tôi có, chúng ta có]}
      examples:
        - en: We've got enough players for two teams now.
          zh: 现在我们的人够分成两队了。
          vi: Giờ mình có đủ người để chia hai đội rồi.
  relations:
    related: [we, have]
- headword: we'll
  reading: wil
  frequency_level: 2
  senses:
    - sense_key: we_will
      pos: auxiliary
      definitions:
        en: Short for "we will", used for your group's plans and promises.
        zh: we will 的缩写，表示自己一方的打算或承诺。
        vi: Dạng rút gọn của "we will", dùng để nói dự định hay lời hứa của nhóm mình.
      equivalents: {zh: [我们会], vi: [chúng tôi sẽ, chúng ta sẽ]}
      examples:
        - en: We'll text you when your glasses are ready.
          zh: 眼镜配好后我们会发短信通知您。
          vi: Khi nào kính xong, bên em sẽ nhắn tin cho chị.
  relations:
    collocation: [we'll see]
    related: [we, will]
- headword: we'd
  reading: wid
  frequency_level: 3
  senses:
    - sense_key: we_would
      pos: auxiliary
      definitions:
        en: Short for "we would", used before a base verb for wishes and imagined situations.
        zh: we would 的缩写，后接动词原形，表示愿望或假设。
        vi: Dạng rút gọn của "we would", đứng trước động từ nguyên mẫu để nói mong muốn hay giả định.
      equivalents: {zh: [我们会, 我们想], vi: [chúng tôi sẽ, chúng tôi muốn]}
      examples:
        - en: We'd like to stay one more night, if possible.
          zh: 可以的话，我们想再住一晚。
          vi: Nếu được, chúng tôi muốn ở thêm một đêm.
    - sense_key: we_had
      pos: auxiliary
      definitions:
        en: Short for "we had", used before a past participle or "better".
        zh: we had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "we had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [我们已经, 我们最好], vi: [chúng tôi đã, chúng ta nên]}
      examples:
        - en: We'd just put up the tent when the storm hit.
          zh: 我们刚搭好帐篷，暴风雨就来了。
          vi: Chúng tôi vừa dựng lều xong thì cơn giông ập đến.
  relations:
    related: [we, would, have]
- headword: they're
  reading: ðɛr
  frequency_level: 2
  senses:
    - sense_key: they_are
      pos: auxiliary
      definitions:
        en: Short for "they are", used to describe other people or things.
        zh: they are 的缩写，用来说另一些人或事物的身份、状态或动作。
        vi: Dạng rút gọn của "they are", dùng để nói những người hay vật khác là gì, thế nào hay đang làm gì.
      equivalents: {zh: [他们是, 它们是, 他们在], vi: [họ là, họ đang]}
      examples:
        - en: Take some of these plums while they're still fresh.
          zh: 这些李子趁新鲜拿点儿去吧。
          vi: Mận đang còn tươi, chị lấy một ít về đi.
  relations:
    related: [they, be, their]
- headword: they've
  reading: ðeɪv
  frequency_level: 3
  senses:
    - sense_key: they_have
      pos: auxiliary
      definitions:
        en: Short for "they have", used before a past participle to say what others have done.
        zh: they have 的缩写，后接过去分词，表示另一些人已经做了某事。
        vi: Dạng rút gọn của "they have", đứng trước quá khứ phân từ để nói việc những người khác đã làm.
      equivalents: {zh: [他们已经], vi: [họ đã]}
      examples:
        - en: They've changed our boarding gate again.
          zh: 他们又把我们的登机口改了。
          vi: Họ lại đổi cửa lên máy bay của mình rồi.
    - sense_key: have_got
      pos: auxiliary
      definitions:
        en: Short for "they have", used before "got" to say what other people have.
        zh: they have 的缩写，用在 got 前，表示另一些人拥有某物。
        vi: Dạng rút gọn của "they have", đứng trước "got" để nói thứ những người khác đang có.
      equivalents: {zh: [他们有], vi: [họ có]}
      examples:
        - en: Let's watch the game at their place, since they've got a projector.
          zh: 去他们家看比赛吧，他们有投影仪。
          vi: Sang nhà họ xem trận đấu đi, họ có máy chiếu mà.
  relations:
    related: [they, have]
- headword: they'll
  reading: ðeɪl
  frequency_level: 3
  senses:
    - sense_key: they_will
      pos: auxiliary
      definitions:
        en: Short for "they will", used to say what other people or things are going to do.
        zh: they will 的缩写，表示另一些人或事物将会怎样。
        vi: Dạng rút gọn của "they will", dùng để nói những người hay vật khác sẽ làm gì.
      equivalents: {zh: [他们会, 它们会], vi: [họ sẽ, chúng sẽ]}
      examples:
        - en: Show your student ID and they'll let you in free.
          zh: 出示学生证，他们就会让你免费进去。
          vi: Cứ đưa thẻ sinh viên ra là họ sẽ cho vào miễn phí.
  relations:
    related: [they, will]
- headword: they'd
  reading: ðeɪd
  frequency_level: 3
  senses:
    - sense_key: they_would
      pos: auxiliary
      definitions:
        en: Short for "they would", used before a base verb for imagined or reported actions.
        zh: they would 的缩写，后接动词原形，用于假设或转述。
        vi: Dạng rút gọn của "they would", đứng trước động từ nguyên mẫu khi giả định hay thuật lại lời nói.
      equivalents: {zh: [他们会], vi: [họ sẽ]}
      examples:
        - en: They'd get more customers with a bigger sign.
          zh: 招牌要是大一点儿，他们的客人会更多。
          vi: Biển hiệu mà to hơn thì họ sẽ đông khách hơn.
    - sense_key: they_had
      pos: auxiliary
      definitions:
        en: Short for "they had", used before a past participle or "better".
        zh: they had 的缩写，用在过去分词或 better 前。
        vi: Dạng rút gọn của "they had", đứng trước quá khứ phân từ hoặc "better".
      equivalents: {zh: [他们已经, 他们最好], vi: [họ đã, họ nên]}
      examples:
        - en: The boys admitted they'd hidden my slippers.
          zh: 那几个男孩承认是他们把我的拖鞋藏起来了。
          vi: Mấy cậu bé thú nhận là đã giấu dép của tôi.
  relations:
    related: [they, would, have]
- headword: that's
  reading: ðæts
  frequency_level: 2
  senses:
    - sense_key: that_is
      pos: auxiliary
      definitions:
        en: Short for "that is", used to point something out or comment on what was said.
        zh: that is 的缩写，用来指出某人某物，或评论刚说的事。
        vi: Dạng rút gọn của "that is", dùng để chỉ người, vật hoặc nhận xét điều vừa nghe.
      equivalents: {zh: [那是], vi: [đó là, kia là]}
      examples:
        - en: That's the school where my parents met.
          zh: 那就是我父母当年相识的学校。
          vi: Kia là ngôi trường nơi bố mẹ tôi quen nhau.
    - sense_key: that_has
      pos: auxiliary
      definitions:
        en: Short for "that has", used before a past participle.
        zh: that has 的缩写，后接过去分词。
        vi: Dạng rút gọn của "that has", đứng trước quá khứ phân từ.
      equivalents: {zh: [那已经], vi: [điều đó đã]}
      examples:
        - en: That's happened to me a few times too.
          zh: 那种事我也遇到过几次。
          vi: Chuyện đó tôi cũng đã gặp vài lần rồi.
  relations:
    collocation: [that's why, that's all, that's it]
    related: [that, be]
- headword: there's
  reading: ðɛrz
  frequency_level: 2
  senses:
    - sense_key: there_is
      pos: auxiliary
      definitions:
        en: Short for "there is", used to say that something exists or is in a place.
        zh: there is 的缩写，表示某处存在某人或某物。
        vi: Dạng rút gọn của "there is", dùng để nói ở đâu đó tồn tại người hay vật gì.
      equivalents: {zh: [有], vi: [có]}
      examples:
        - en: There's a gecko behind the curtain!
          zh: 窗帘后面有只壁虎！
          vi: Có con thạch sùng sau rèm kìa!
    - sense_key: there_has
      pos: auxiliary
      definitions:
        en: Short for "there has", used before "been" to say that something has happened.
        zh: there has 的缩写，用在 been 前，表示发生了某事。
        vi: Dạng rút gọn của "there has", đứng trước "been" để nói một việc đã xảy ra.
      equivalents: {zh: [有了, 发生了], vi: [đã có]}
      examples:
        - en: I'm afraid there's been a mix-up with your booking.
          zh: 不好意思，您的预订出了点儿差错。
          vi: Rất tiếc là đã có nhầm lẫn trong việc đặt chỗ của anh.
  relations:
    collocation: [there's no point]
    related: [there, be, here's]
- headword: here's
  reading: hɪrz
  frequency_level: 2
  senses:
    - sense_key: here_is
      pos: auxiliary
      definitions:
        en: Short for "here is", used when giving, showing or introducing something.
        zh: here is 的缩写，在递给别人东西、展示或介绍时使用。
        vi: Dạng rút gọn của "here is", dùng khi đưa, cho xem hay giới thiệu thứ gì.
      equivalents: {zh: [这是], vi: [đây là]}
      examples:
        - en: Here's the charger you lent me yesterday.
          zh: 这是你昨天借给我的充电器。
          vi: Đây là cục sạc hôm qua cậu cho tớ mượn.
  relations:
    collocation: [here's the thing]
    related: [here, be, there's]
- headword: what's
  reading: wʌts
  frequency_level: 2
  senses:
    - sense_key: what_is
      pos: auxiliary
      definitions:
        en: Short for "what is", used to ask for information about something.
        zh: what is 的缩写，用来询问某事物的情况。
        vi: Dạng rút gọn của "what is", dùng để hỏi thông tin về sự vật, sự việc.
      equivalents: {zh: [是什么], vi: [là gì]}
      examples:
        - en: What's that purple fruit next to the mangoes?
          zh: 芒果旁边那种紫色的水果是什么？
          vi: Quả màu tím cạnh chỗ xoài kia là quả gì vậy?
    - sense_key: what_has
      pos: auxiliary
      definitions:
        en: Short for "what has", used in questions with a past participle.
        zh: what has 的缩写，用于带过去分词的问句。
        vi: Dạng rút gọn của "what has", dùng trong câu hỏi có quá khứ phân từ.
      equivalents: {zh: [什么], vi: [cái gì, điều gì đã]}
      examples:
        - en: What's the puppy done to my shoes?
          zh: 小狗把我的鞋弄成什么样了？
          vi: Con cún đã làm gì đôi giày của tôi thế này?
  relations:
    collocation: [what's up, what's wrong]
    related: [what, be]
- headword: who's
  reading: huz
  frequency_level: 2
  senses:
    - sense_key: who_is
      pos: auxiliary
      definitions:
        en: Short for "who is", used to ask about or identify a person.
        zh: who is 的缩写，用来询问或指明是哪个人。
        vi: Dạng rút gọn của "who is", dùng để hỏi hoặc xác định một người.
      equivalents: {zh: [是谁, 谁在], vi: [là ai, ai đang]}
      examples:
        - en: Who's playing the drums at this hour?
          zh: 都这个点了，谁在打鼓？
          vi: Giờ này mà ai còn đánh trống thế?
    - sense_key: who_has
      pos: auxiliary
      definitions:
        en: Short for "who has", used before a past participle.
        zh: who has 的缩写，后接过去分词。
        vi: Dạng rút gọn của "who has", đứng trước quá khứ phân từ.
      equivalents: {zh: [谁已经], vi: [ai đã]}
      examples:
        - en: Who's been using my shampoo?
          zh: 最近是谁在用我的洗发水？
          vi: Dạo này ai dùng dầu gội của chị đấy?
  relations:
    collocation: [who's calling]
    related: [who, be, whose]
- headword: where's
  reading: wɛrz
  frequency_level: 2
  senses:
    - sense_key: where_is
      pos: auxiliary
      definitions:
        en: Short for "where is", or sometimes "where has", used to ask about a place.
        zh: where is 的缩写，有时也代表 where has，用来询问位置。
        vi: Dạng rút gọn của "where is", đôi khi là "where has", dùng để hỏi nơi chốn.
      equivalents: {zh: [在哪里], vi: [ở đâu]}
      examples:
        - en: Where's the lid for this jar?
          zh: 这个罐子的盖子在哪儿？
          vi: Nắp của cái lọ này ở đâu nhỉ?
  relations:
    related: [where, be]
- headword: how's
  reading: haʊz
  frequency_level: 2
  senses:
    - sense_key: how_is
      pos: auxiliary
      definitions:
        en: Short for "how is", or sometimes "how has", used to ask about the state of someone or something.
        zh: how is 的缩写，有时也代表 how has，用来询问人或事的状况。
        vi: Dạng rút gọn của "how is", đôi khi là "how has", dùng để hỏi thăm tình hình.
      equivalents: {zh: [怎么样], vi: [thế nào, ra sao]}
      examples:
        - en: How's your ankle after the fall?
          zh: 摔了那一跤，你的脚踝怎么样了？
          vi: Sau cú ngã, mắt cá chân của cậu thế nào rồi?
  relations:
    collocation: [how's it going]
    related: [how, be]
- headword: let's
  reading: lɛts
  frequency_level: 2
  senses:
    - sense_key: let_us
      pos: auxiliary
      definitions:
        en: Short for "let us", used before a base verb to suggest doing something together.
        zh: let us 的缩写，后接动词原形，用来提议一起做某事。
        vi: Dạng rút gọn của "let us", đứng trước động từ nguyên mẫu để rủ cùng làm gì.
      equivalents: {zh: [让我们, 咱们], vi: [chúng ta hãy, hãy cùng]}
      examples:
        - en: Let's find some shade and sit for a while.
          zh: 咱们找个阴凉的地方坐一会儿吧。
          vi: Mình tìm chỗ nào râm ngồi một lát đi.
  relations:
    collocation: [let's go, let's see]
    related: [let, us, shall]
- headword: isn't
  reading: ˈɪzənt
  frequency_level: 2
  senses:
    - sense_key: is_not
      pos: auxiliary
      definitions:
        en: Short for "is not", used with he, she, it or a singular noun.
        zh: is not 的缩写，与 he、she、it 或单数名词连用。
        vi: Dạng rút gọn của "is not", đi với he, she, it hoặc danh từ số ít.
      equivalents: {zh: [不是, 不], vi: [không phải, không]}
      examples:
        - en: Sorry, but this isn't the drink I ordered.
          zh: 不好意思，这不是我点的饮料。
          vi: Xin lỗi, đây không phải đồ uống tôi gọi.
    - sense_key: question_tag
      pos: auxiliary
      definitions:
        en: Short for "is not" in a question added to a statement to invite agreement.
        zh: is not 的缩写，用在句末的附加问句中，希望对方认同。
        vi: Dạng rút gọn của "is not" trong câu hỏi đuôi, dùng để tìm sự đồng tình.
      equivalents: {zh: [是不是, 对吧], vi: [phải không, nhỉ]}
      examples:
        - en: The lake is peaceful at dawn, isn't it?
          zh: 黎明时的湖真宁静，对吧？
          vi: Mặt hồ lúc bình minh yên bình quá nhỉ?
  relations:
    related: [be, not, aren't]
- headword: aren't
  reading: ɑrnt
  frequency_level: 2
  senses:
    - sense_key: are_not
      pos: auxiliary
      definitions:
        en: Short for "are not", used with you, we, they or a plural noun.
        zh: are not 的缩写，与 you、we、they 或复数名词连用。
        vi: Dạng rút gọn của "are not", đi với you, we, they hoặc danh từ số nhiều.
      equivalents: {zh: [不是, 不], vi: [không phải, không]}
      examples:
        - en: These boots aren't waterproof after all.
          zh: 这双靴子原来并不防水。
          vi: Hóa ra đôi bốt này không chống nước.
    - sense_key: question_tag
      pos: auxiliary
      definitions:
        en: Short for "are not" in a question added to a statement to check that it is true.
        zh: are not 的缩写，用在句末的附加问句中，向对方确认所说的情况。
        vi: Dạng rút gọn của "are not" trong câu hỏi đuôi, dùng để xác nhận điều vừa nói.
      equivalents: {zh: [是不是, 对吧], vi: [phải không, đúng không]}
      examples:
        - en: You're Hoa's brother, aren't you?
          zh: 你是阿花的哥哥，对吧？
          vi: Anh là anh trai của Hoa, phải không?
    - sense_key: am_not
      pos: auxiliary
      definitions:
        en: Short for "am not", used only before "I" in questions.
        zh: 作为 am not 的缩写，只用在问句中的 I 前面。
        vi: Dạng rút gọn thay cho "am not", chỉ đứng trước "I" trong câu hỏi.
      equivalents: {zh: [不是吗, 对吧], vi: [phải không]}
      examples:
        - en: I'm on the guest list, aren't I?
          zh: 宾客名单上有我，对吧？
          vi: Tôi có tên trong danh sách khách mời, phải không?
  relations:
    related: [be, not, isn't]
- headword: wasn't
  reading: ˈwʌzənt
  frequency_level: 2
  senses:
    - sense_key: was_not
      pos: auxiliary
      definitions:
        en: Short for "was not", used about the past with I, he, she, it or a singular noun.
        zh: was not 的缩写，与 I、he、she、it 或单数名词连用，否定过去的情况。
        vi: Dạng rút gọn của "was not", đi với I, he, she, it hoặc danh từ số ít khi nói về quá khứ.
      equivalents: {zh: [不是, 没], vi: [đã không, không phải]}
      examples:
        - en: That crack wasn't there when we moved in.
          zh: 我们搬进来的时候还没有那道裂缝。
          vi: Hồi chúng tôi dọn đến thì không có vết nứt đó.
  relations:
    related: [be, not, weren't]
- headword: weren't
  reading: wɝnt
  frequency_level: 2
  senses:
    - sense_key: were_not
      pos: auxiliary
      definitions:
        en: Short for "were not", used about the past with you, we, they or a plural noun.
        zh: were not 的缩写，与 you、we、they 或复数名词连用，否定过去的情况。
        vi: Dạng rút gọn của "were not", đi với you, we, they hoặc danh từ số nhiều khi nói về quá khứ.
      equivalents: {zh: [不是, 没], vi: [đã không, không phải]}
      examples:
        - en: Why weren't you at choir practice last night?
          zh: 昨晚合唱排练你怎么没来？
          vi: Sao tối qua cậu không đến buổi tập của dàn hợp xướng?
    - sense_key: unreal_condition
      pos: auxiliary
      definitions:
        en: Short for "were not", used with any subject after "if" or "wish" to imagine things being different.
        zh: were not 的缩写，用在 if 或 wish 后，可与任何主语连用，表示与事实相反的假设。
        vi: Dạng rút gọn của "were not", đi với mọi chủ ngữ sau "if" hoặc "wish" để giả định điều trái thực tế.
      equivalents: {zh: [不是, 没], vi: [không, không phải]}
      examples:
        - en: I wish the airport weren't so far away.
          zh: 机场要是没这么远就好了。
          vi: Giá mà sân bay không xa đến thế.
  relations:
    related: [be, not, wasn't]
- headword: don't
  reading: doʊnt
  frequency_level: 2
  senses:
    - sense_key: do_not
      pos: auxiliary
      definitions:
        en: Short for "do not", used to make a present verb negative with I, you, we or they.
        zh: do not 的缩写，与 I、you、we、they 连用，构成一般现在时的否定。
        vi: Dạng rút gọn của "do not", đi với I, you, we, they để phủ định động từ ở thì hiện tại.
      equivalents: {zh: [不], vi: [không]}
      examples:
        - en: We don't wear shoes indoors in my family.
          zh: 我们家在屋里不穿鞋。
          vi: Gia đình tôi không đi giày trong nhà.
    - sense_key: negative_command
      pos: auxiliary
      definitions:
        en: Short for "do not", used at the start of a sentence to tell someone not to do something.
        zh: do not 的缩写，用在句首，劝阻或禁止别人做某事。
        vi: Dạng rút gọn của "do not", đứng đầu câu để ngăn ai làm việc gì.
      equivalents: {zh: [别, 不要], vi: [đừng]}
      examples:
        - en: Don't lean out over the railing!
          zh: 别把身子探到栏杆外面！
          vi: Đừng nhoài người ra ngoài lan can!
    - sense_key: question_tag
      pos: auxiliary
      definitions:
        en: Short for "do not" in a question added to a present statement to check that it is true.
        zh: do not 的缩写，用在一般现在时句子末尾的附加问句中，向对方求证。
        vi: Dạng rút gọn của "do not" trong câu hỏi đuôi ở thì hiện tại, dùng để xác nhận điều vừa nói.
      equivalents: {zh: [是不是, 对吧], vi: [phải không, đúng không]}
      examples:
        - en: You play the guitar, don't you?
          zh: 你会弹吉他，对吧？
          vi: Cậu biết chơi ghi ta, đúng không?
  relations:
    collocation: [don't worry, I don't know]
    related: [do, not, doesn't]
- headword: doesn't
  reading: ˈdʌzənt
  frequency_level: 2
  senses:
    - sense_key: does_not
      pos: auxiliary
      definitions:
        en: Short for "does not", used to make a present verb negative with he, she, it or a singular noun.
        zh: does not 的缩写，主语是第三人称单数时构成一般现在时的否定。
        vi: Dạng rút gọn của "does not", dùng để phủ định ở thì hiện tại với chủ ngữ ngôi thứ ba số ít.
      equivalents: {zh: [不], vi: [không]}
      examples:
        - en: The ferry doesn't run in thick fog.
          zh: 大雾天渡轮不开。
          vi: Sương mù dày thì phà không chạy.
    - sense_key: question_tag
      pos: auxiliary
      definitions:
        en: Short for "does not" in a question with he, she or it, added to a statement to invite agreement.
        zh: does not 的缩写，与 he、she、it 一起构成句末的附加问句，希望对方认同。
        vi: Dạng rút gọn của "does not" trong câu hỏi đuôi với he, she, it, dùng để tìm sự đồng tình.
      equivalents: {zh: [是不是, 对吧], vi: [phải không, nhỉ]}
      examples:
        - en: That cloud looks like a rabbit, doesn't it?
          zh: 那朵云像只兔子，对吧？
          vi: Đám mây kia trông giống con thỏ nhỉ?
  relations:
    collocation: [it doesn't matter]
    related: [do, not, don't]
- headword: didn't
  reading: ˈdɪdənt
  frequency_level: 2
  senses:
    - sense_key: did_not
      pos: auxiliary
      definitions:
        en: Short for "did not", used before a base verb to say that something did not happen.
        zh: did not 的缩写，后接动词原形，表示过去没有发生某事。
        vi: Dạng rút gọn của "did not", đứng trước động từ nguyên mẫu để phủ định việc trong quá khứ.
      equivalents: {zh: [没, 没有], vi: [đã không, không]}
      examples:
        - en: The seeds I planted in April didn't come up.
          zh: 我四月种下的种子没发芽。
          vi: Chỗ hạt tôi gieo hồi tháng Tư không nảy mầm.
    - sense_key: question_tag
      pos: auxiliary
      definitions:
        en: Short for "did not" in a question added to a statement to check that something happened.
        zh: did not 的缩写，用在句末的附加问句中，确认某事是否发生过。
        vi: Dạng rút gọn của "did not" trong câu hỏi đuôi, dùng để xác nhận một việc đã xảy ra.
      equivalents: {zh: [是不是, 对吧], vi: [phải không, đúng không]}
      examples:
        - en: You ate my pudding, didn't you?
          zh: 你把我的布丁吃了，是不是？
          vi: Em ăn mất bánh pudding của chị rồi, đúng không?
  relations:
    related: [do, not, don't]
- headword: haven't
  reading: ˈhævənt
  frequency_level: 2
  senses:
    - sense_key: have_not
      pos: auxiliary
      definitions:
        en: Short for "have not", used before a past participle for something not done up to now.
        zh: have not 的缩写，后接过去分词，表示到现在还没做某事。
        vi: Dạng rút gọn của "have not", đứng trước quá khứ phân từ để nói việc đến giờ vẫn chưa làm.
      equivalents: {zh: [还没, 没有], vi: [chưa]}
      examples:
        - en: We haven't picked a name for the kitten yet.
          zh: 我们还没给小猫起好名字。
          vi: Nhà mình vẫn chưa chọn được tên cho con mèo con.
  relations:
    related: [have, not, hasn't, yet]
- headword: hasn't
  reading: ˈhæzənt
  frequency_level: 2
  senses:
    - sense_key: has_not
      pos: auxiliary
      definitions:
        en: Short for "has not", used before a past participle with he, she, it or a singular noun.
        zh: has not 的缩写，用于第三人称单数主语，后接过去分词。
        vi: Dạng rút gọn của "has not", đi với chủ ngữ ngôi thứ ba số ít và đứng trước quá khứ phân từ.
      equivalents: {zh: [还没, 没有], vi: [chưa]}
      examples:
        - en: The landlord still hasn't returned our deposit.
          zh: 房东到现在还没退我们押金。
          vi: Chủ nhà vẫn chưa trả lại tiền cọc cho chúng tôi.
  relations:
    related: [have, not, haven't]
- headword: hadn't
  reading: ˈhædənt
  frequency_level: 3
  senses:
    - sense_key: had_not
      pos: auxiliary
      definitions:
        en: Short for "had not", used for something not done before a time in the past.
        zh: had not 的缩写，表示在过去某个时间之前还没做某事。
        vi: Dạng rút gọn của "had not", dùng để nói việc chưa xảy ra trước một thời điểm trong quá khứ.
      equivalents: {zh: [还没, 没有], vi: [chưa, đã không]}
      examples:
        - en: Before the wedding, I hadn't worn a tie in years.
          zh: 那场婚礼之前，我已经好多年没打过领带了。
          vi: Trước đám cưới đó, đã nhiều năm tôi không đeo cà vạt.
    - sense_key: unreal_past
      pos: auxiliary
      definitions:
        en: Short for "had not", used after "if" or "wish" to imagine a different past.
        zh: had not 的缩写，用在 if 或 wish 后，假设过去的某事没有发生。
        vi: Dạng rút gọn của "had not", dùng sau "if" hoặc "wish" để giả định một việc đã không xảy ra.
      equivalents: {zh: [没有, 当初没], vi: [đã không]}
      examples:
        - en: I wish I hadn't cut my hair so short.
          zh: 要是当初没把头发剪这么短就好了。
          vi: Giá mà mình đã không cắt tóc ngắn thế này.
  relations:
    related: [have, not, haven't]
- headword: can't
  reading: kænt
  frequency_level: 2
  senses:
    - sense_key: not_able
      pos: auxiliary
      definitions:
        en: Short for "cannot", used to say that someone is not able to do something.
        zh: cannot 的缩写，表示没有能力或办法做某事。
        vi: Dạng rút gọn của "cannot", dùng để nói không có khả năng làm việc gì.
      equivalents: {zh: [不能, 不会], vi: [không thể]}
      examples:
        - en: I can't get this knot undone.
          zh: 这个结我解不开。
          vi: Tôi không gỡ được cái nút thắt này.
    - sense_key: not_allowed
      pos: auxiliary
      definitions:
        en: Short for "cannot", used to say that something is not permitted.
        zh: cannot 的缩写，表示不允许做某事。
        vi: Dạng rút gọn của "cannot", dùng để nói một việc bị cấm.
      equivalents: {zh: [不可以, 不能], vi: [không được]}
      examples:
        - en: You can't bring durian into the hotel.
          zh: 榴莲不可以带进酒店。
          vi: Anh không được mang sầu riêng vào khách sạn.
    - sense_key: surely_not
      pos: auxiliary
      definitions:
        en: Short for "cannot", used when you feel sure that something is not true.
        zh: cannot 的缩写，表示断定某事不是真的。
        vi: Dạng rút gọn của "cannot", dùng khi tin chắc điều gì là không đúng.
      equivalents: {zh: [不可能], vi: [không thể nào]}
      examples:
        - en: Ninety dollars for two coffees can't be right.
          zh: 两杯咖啡九十美元，这不可能吧。
          vi: Hai ly cà phê không thể nào tới chín mươi đô được.
  relations:
    collocation: [can't wait, can't stand, can't help]
    synonym: [cannot]
    antonym: [can]
- headword: cannot
  reading: ˈkænɑt
  frequency_level: 2
  senses:
    - sense_key: can_not
      pos: auxiliary
      definitions:
        en: The words "can" and "not" written as one, more formal than "can't", for what is impossible or not allowed.
        zh: can 和 not 的合写形式，比 can't 正式，表示做不到或不允许。
        vi: Dạng viết liền của "can" và "not", trang trọng hơn "can't", chỉ việc không làm được hoặc không được phép.
      equivalents: {zh: [不能, 无法], vi: [không thể, không được]}
      examples:
        - en: Deleted photos cannot be recovered after thirty days.
          zh: 照片删除三十天后将无法恢复。
          vi: Ảnh đã xóa quá ba mươi ngày thì không thể khôi phục.
  relations:
    synonym: [can't]
    antonym: [can]
- headword: couldn't
  reading: ˈkʊdənt
  frequency_level: 2
  senses:
    - sense_key: was_not_able
      pos: auxiliary
      definitions:
        en: Short for "could not", used to say that something was not possible in the past.
        zh: could not 的缩写，表示过去做不到某事。
        vi: Dạng rút gọn của "could not", dùng để nói việc không làm được trong quá khứ.
      equivalents: {zh: [没能, 不能], vi: [đã không thể, không thể]}
      examples:
        - en: The movers couldn't get the piano through the door.
          zh: 搬家工人没能把钢琴搬进门。
          vi: Thợ chuyển nhà không đưa được cây đàn piano qua cửa.
    - sense_key: would_not_be_able
      pos: auxiliary
      definitions:
        en: Short for "could not", used to say that an imagined thing would be impossible.
        zh: could not 的缩写，表示设想中的事不可能做到。
        vi: Dạng rút gọn của "could not", dùng để nói một việc giả định là không làm nổi.
      equivalents: {zh: [不可能, 没法], vi: [không thể nào]}
      examples:
        - en: I couldn't work nights the way you do.
          zh: 我可没法像你那样上夜班。
          vi: Tôi thì không thể nào làm đêm như anh được.
  relations:
    antonym: [could]
    related: [can't]
- headword: won't
  reading: woʊnt
  frequency_level: 2
  senses:
    - sense_key: will_not
      pos: auxiliary
      definitions:
        en: Short for "will not", used to say that something is not going to happen.
        zh: will not 的缩写，表示某事将来不会发生。
        vi: Dạng rút gọn của "will not", dùng để nói một việc sẽ không xảy ra.
      equivalents: {zh: [不会], vi: [sẽ không]}
      examples:
        - en: This paint won't fade in the sun.
          zh: 这种漆晒了也不会褪色。
          vi: Loại sơn này phơi nắng cũng sẽ không bạc màu.
    - sense_key: refuses
      pos: auxiliary
      definitions:
        en: Short for "will not", used when a person refuses to act or a thing fails to work.
        zh: will not 的缩写，表示人不愿做某事，或东西怎么也不起作用。
        vi: Dạng rút gọn của "will not", dùng khi ai đó từ chối làm hoặc đồ vật mãi không hoạt động.
      equivalents: {zh: [不肯], vi: [không chịu]}
      examples:
        - en: My son won't eat anything green.
          zh: 只要是绿色的东西，我儿子都不肯吃。
          vi: Cứ món gì màu xanh là con trai tôi không chịu ăn.
  relations:
    antonym: [will]
    related: [wouldn't]
- headword: wouldn't
  reading: ˈwʊdənt
  frequency_level: 2
  senses:
    - sense_key: would_not
      pos: auxiliary
      definitions:
        en: Short for "would not", used for imagined situations and gentle advice.
        zh: would not 的缩写，用于假设或委婉的劝告。
        vi: Dạng rút gọn của "would not", dùng khi giả định hoặc khuyên một cách nhẹ nhàng.
      equivalents: {zh: [不会], vi: [sẽ không]}
      examples:
        - en: I wouldn't swim in that canal if I were you.
          zh: 换了我，我可不会在那条运河里游泳。
          vi: Nếu là cậu, tớ sẽ không bơi ở con kênh đó đâu.
    - sense_key: refused
      pos: auxiliary
      definitions:
        en: Short for "would not", used when a person refused to act or a thing failed to work.
        zh: would not 的缩写，表示过去某人不愿做某事，或东西怎么也不起作用。
        vi: Dạng rút gọn của "would not", dùng khi ai đó đã từ chối làm hoặc đồ vật mãi không hoạt động.
      equivalents: {zh: [不肯], vi: [không chịu]}
      examples:
        - en: The man who fixed my chain wouldn't take any money.
          zh: 帮我修车链的师傅怎么也不肯收钱。
          vi: Bác sửa xích xe cho tôi nhất định không chịu lấy tiền.
  relations:
    collocation: [wouldn't mind]
    antonym: [would]
    related: [won't]
- headword: shouldn't
  reading: ˈʃʊdənt
  frequency_level: 2
  senses:
    - sense_key: should_not
      pos: auxiliary
      definitions:
        en: Short for "should not", used to say that something is wrong or a bad idea.
        zh: should not 的缩写，表示做某事不对或不合适。
        vi: Dạng rút gọn của "should not", dùng để nói một việc là sai hoặc không hay.
      equivalents: {zh: [不应该, 不该], vi: [không nên]}
      examples:
        - en: You shouldn't stand under a tree in a thunderstorm.
          zh: 雷雨天不应该站在树下。
          vi: Không nên đứng dưới gốc cây khi có giông sét.
    - sense_key: not_expected
      pos: auxiliary
      definitions:
        en: Short for "should not", used to say that something is unlikely.
        zh: should not 的缩写，表示估计某事不会发生。
        vi: Dạng rút gọn của "should not", dùng khi đoán một việc khó xảy ra.
      equivalents: {zh: [应该不会], vi: [chắc không]}
      examples:
        - en: Parking shouldn't be a problem this early.
          zh: 这么早，停车应该不成问题。
          vi: Sớm thế này thì chắc không khó tìm chỗ đỗ xe đâu.
  relations:
    antonym: [should]
    related: [should've]
- headword: could've
  reading: ˈkʊdəv
  frequency_level: 3
  senses:
    - sense_key: could_have
      pos: auxiliary
      definitions:
        en: Short for "could have", used for something that was possible but did not happen.
        zh: could have 的缩写，表示某事本来有可能，但没有发生。
        vi: Dạng rút gọn của "could have", dùng để nói việc có thể xảy ra nhưng đã không xảy ra.
      equivalents: {zh: [本来可以], vi: [lẽ ra có thể, đã có thể]}
      examples:
        - en: With five more minutes, we could've tied the game.
          zh: 再多五分钟，我们本来可以扳平比分的。
          vi: Thêm năm phút nữa là đội mình đã có thể gỡ hòa rồi.
    - sense_key: past_guess
      pos: auxiliary
      definitions:
        en: Short for "could have", used to guess what happened.
        zh: could have 的缩写，用来推测过去发生的事。
        vi: Dạng rút gọn của "could have", dùng để phỏng đoán việc đã xảy ra.
      equivalents: {zh: [可能], vi: [có thể đã]}
      examples:
        - en: Your earring could've fallen behind the bed.
          zh: 你的耳环可能掉到床后面了。
          vi: Có thể chiếc khuyên tai của em đã rơi ra sau giường.
  relations:
    related: [could, have, would've]
- headword: should've
  reading: ˈʃʊdəv
  frequency_level: 3
  senses:
    - sense_key: should_have
      pos: auxiliary
      definitions:
        en: Short for "should have", used for something that was right or expected but did not happen.
        zh: should have 的缩写，表示该做的事没做，或该发生的事没发生。
        vi: Dạng rút gọn của "should have", dùng để nói việc nên làm hay phải xảy ra nhưng đã không xảy ra.
      equivalents: {zh: [本来应该, 早该], vi: [lẽ ra nên, đáng lẽ phải]}
      examples:
        - en: We should've brought mosquito spray.
          zh: 我们真该带驱蚊水来的。
          vi: Lẽ ra mình nên mang theo thuốc xịt muỗi.
  relations:
    related: [should, have, could've]
- headword: would've
  reading: ˈwʊdəv
  frequency_level: 3
  senses:
    - sense_key: would_have
      pos: auxiliary
      definitions:
        en: Short for "would have", used for the imagined result of a different past.
        zh: would have 的缩写，表示假如过去情况不同，就会有的结果。
        vi: Dạng rút gọn của "would have", dùng để nói kết quả giả định nếu quá khứ khác đi.
      equivalents: {zh: [本来会, 就会], vi: [thì đã, hẳn đã]}
      examples:
        - en: If I'd known you were in town, I would've invited you.
          zh: 早知道你也在城里，我就请你来了。
          vi: Biết cậu đang ở đây thì tớ đã mời cậu rồi.
  relations:
    related: [would, have, should've]
- headword: I'm afraid not
  reading: aɪm əˈfreɪd nɑt
  frequency_level: 4
  senses:
    - sense_key: polite_no
      pos: phrase
      definitions:
        en: A polite way to answer no when the answer may disappoint.
        zh: 答案可能让对方失望时，礼貌地表示否定。
        vi: Cách trả lời phủ định lịch sự khi câu trả lời có thể làm người hỏi thất vọng.
      equivalents: {zh: [恐怕不行, 恐怕没有], vi: [e là không, tiếc là không]}
      examples:
        - en: A room for tonight? I'm afraid not.
          zh: 今晚的房间？恐怕没有了。
          vi: Phòng cho tối nay ạ? Tiếc là không còn nữa.
  relations:
    related: [I'm, afraid, not]
- headword: I've got to go
  reading: aɪv ˈɡɑt tə ˈɡoʊ
  frequency_level: 3
  senses:
    - sense_key: must_leave
      pos: phrase
      definitions:
        en: Said when you need to leave or end a conversation.
        zh: 需要离开或结束谈话时说的话。
        vi: Câu nói khi cần rời đi hoặc dừng cuộc trò chuyện.
      equivalents: {zh: [我得走了], vi: [tôi phải đi đây]}
      examples:
        - en: My taxi's outside, so I've got to go.
          zh: 出租车在外面等着，我得走了。
          vi: Taxi tới cửa rồi, tôi phải đi đây.
  relations:
    related: [I've, go, have to]
- headword: I'll take it
  reading: aɪl ˈteɪk ɪt
  frequency_level: 4
  senses:
    - sense_key: decide_to_buy
      pos: phrase
      definitions:
        en: Said when you decide to buy, rent or accept something.
        zh: 决定买下、租下或接受某物时说的话。
        vi: Câu nói khi quyết định mua, thuê hay nhận một thứ.
      equivalents: {zh: [我要了], vi: [tôi lấy cái này]}
      examples:
        - en: If you throw in the case, I'll take it.
          zh: 你要是送个保护套，我就要了。
          vi: Nếu tặng kèm cái ốp thì tôi lấy luôn.
  relations:
    related: [I'll, take]
- headword: I'd rather not
  reading: aɪd ˈræðɚ nɑt
  frequency_level: 4
  senses:
    - sense_key: polite_refusal
      pos: phrase
      definitions:
        en: A polite way to say that you do not want to do something.
        zh: 委婉地表示自己不愿意做某事。
        vi: Cách nói lịch sự rằng mình không muốn làm việc gì.
      equivalents: {zh: [我不太想, 还是不了], vi: [tôi không muốn lắm, tôi xin thôi]}
      examples:
        - en: I'd rather not discuss politics at dinner.
          zh: 吃饭的时候我不太想谈政治。
          vi: Tôi không muốn bàn chuyện chính trị trong bữa tối cho lắm.
  relations:
    related: [I'd, rather, not]
- headword: you're kidding
  reading: jʊr ˈkɪdɪŋ
  frequency_level: 3
  senses:
    - sense_key: disbelief
      pos: phrase
      definitions:
        en: Said when news is so surprising that you can hardly believe it.
        zh: 听到令人吃惊、难以相信的事时说的话。
        vi: Câu nói khi nghe tin bất ngờ đến mức khó tin.
      equivalents: {zh: [开玩笑吧, 不会吧], vi: [đùa à, thật không đấy]}
      examples:
        - en: She's having triplets? You're kidding!
          zh: 她怀了三胞胎？不会吧！
          vi: Chị ấy sắp sinh ba á? Cậu đùa à!
  relations:
    related: [you're, joke]
- headword: it's up to you
  reading: ɪts ˈʌp tə ˈju
  frequency_level: 3
  senses:
    - sense_key: your_decision
      pos: phrase
      definitions:
        en: Said to let the other person make the decision.
        zh: 让对方来做决定时说的话。
        vi: Câu nói để nhường quyền quyết định cho người kia.
      equivalents: {zh: [你决定, 随你], vi: [tùy bạn]}
      examples:
        - en: It's up to you whether we hike or take the cable car.
          zh: 是爬上去还是坐缆车，你决定吧。
          vi: Leo bộ hay đi cáp treo là tùy em.
  relations:
    related: [it's, up to, decide]
- headword: we'll see
  reading: wil ˈsi
  frequency_level: 3
  senses:
    - sense_key: decide_later
      pos: phrase
      definitions:
        en: Said when you do not want to decide or promise yet.
        zh: 暂时不想做决定或答应时说的话。
        vi: Câu nói khi chưa muốn quyết định hay hứa hẹn.
      equivalents: {zh: [再说吧, 再看吧], vi: [để xem đã]}
      examples:
        - en: You might get a skateboard for your birthday, but we'll see.
          zh: 你过生日也许会收到一块滑板，不过到时候再说吧。
          vi: Sinh nhật có thể con sẽ được tặng ván trượt, nhưng để xem đã.
  relations:
    related: [we'll, see]
- headword: that's it
  reading: ðæts ˈɪt
  frequency_level: 3
  senses:
    - sense_key: finished
      pos: phrase
      definitions:
        en: Said when something is finished and nothing more is needed.
        zh: 表示事情到此结束，不需要再做别的。
        vi: Câu nói khi việc đã xong, không cần gì thêm.
      equivalents: {zh: [就这样, 就行了], vi: [thế là xong, vậy thôi]}
      examples:
        - en: Scan the code, tap once, and that's it.
          zh: 扫一下码，点一下，就行了。
          vi: Quét mã, bấm một cái, thế là xong.
    - sense_key: correct
      pos: phrase
      definitions:
        en: Said when someone does or says exactly the right thing.
        zh: 别人做对或说对时表示肯定。
        vi: Câu nói khi ai đó làm đúng hoặc nói trúng.
      equivalents: {zh: [对了, 就是这样], vi: [đúng rồi]}
      examples:
        - en: That's it! Keep pedaling!
          zh: 对，就是这样！接着蹬！
          vi: Đúng rồi! Cứ đạp tiếp đi con!
  relations:
    related: [that's, it]
- headword: there's no point
  reading: ðɛrz noʊ ˈpɔɪnt
  frequency_level: 4
  senses:
    - sense_key: useless
      pos: phrase
      definitions:
        en: Used to say that doing something would achieve nothing.
        zh: 表示做某事不会有任何效果。
        vi: Dùng để nói làm việc gì đó cũng chẳng được gì.
      equivalents: {zh: [没有意义, 没用], vi: [chẳng ích gì, vô ích]}
      examples:
        - en: There's no point washing the car right before it rains.
          zh: 马上要下雨了，洗车也是白洗。
          vi: Trời sắp mưa thì rửa xe cũng chẳng ích gì.
  relations:
    related: [there's, point]
- headword: here's the thing
  reading: ˈhɪrz ðə ˈθɪŋ
  frequency_level: 4
  senses:
    - sense_key: introduce_problem
      pos: phrase
      definitions:
        en: Said just before explaining the main point or problem.
        zh: 准备说出关键或难处时用的开场白。
        vi: Câu mở lời trước khi nói ra điểm chính hay chỗ khó.
      equivalents: {zh: [是这样的, 问题是], vi: [chuyện là thế này, vấn đề là]}
      examples:
        - en: "The apartment is lovely, but here's the thing: they don't allow cats."
          zh: 房子是很好，可问题是不让养猫。
          vi: Căn hộ thì đẹp, nhưng vấn đề là họ không cho nuôi mèo.
  relations:
    related: [here's, thing]
- headword: what's up
  reading: wʌts ˈʌp
  frequency_level: 3
  senses:
    - sense_key: casual_greeting
      pos: phrase
      definitions:
        en: A casual way to greet a friend or ask what is happening.
        zh: 朋友之间随意打招呼或问有什么事的说法。
        vi: Cách thân mật để chào bạn bè hoặc hỏi có chuyện gì.
      equivalents: {zh: [什么事, 最近怎么样], vi: [có chuyện gì thế, dạo này sao rồi]}
      examples:
        - en: Hey, I just saw your missed call. What's up?
          zh: 嘿，刚看到你的未接来电。什么事？
          vi: Này, tớ vừa thấy cuộc gọi nhỡ của cậu. Có chuyện gì thế?
  relations:
    related: [what's, up]
- headword: what's wrong
  reading: wʌts ˈrɔŋ
  frequency_level: 3
  senses:
    - sense_key: ask_problem
      pos: phrase
      definitions:
        en: Used to ask why someone is unhappy or why something does not work.
        zh: 用来问某人为什么不舒服、不开心，或东西出了什么毛病。
        vi: Dùng để hỏi vì sao ai đó không vui hoặc đồ vật bị trục trặc gì.
      equivalents: {zh: [怎么了], vi: [sao thế, bị làm sao]}
      examples:
        - en: What's wrong? You haven't said a word all evening.
          zh: 怎么了？你一晚上都没说话。
          vi: Em sao thế? Cả tối chẳng nói câu nào.
  relations:
    related: [what's, wrong]
- headword: who's calling
  reading: huz ˈkɔlɪŋ
  frequency_level: 4
  senses:
    - sense_key: ask_caller
      pos: phrase
      definitions:
        en: Used on the phone to ask for the caller's name.
        zh: 接电话时询问对方身份的说法。
        vi: Câu dùng khi nghe điện thoại để hỏi tên người gọi.
      equivalents: {zh: [您是哪位], vi: [ai gọi đấy ạ]}
      examples:
        - en: Dr. Lin is with a patient. May I ask who's calling?
          zh: 林医生正在看病人。请问您是哪位？
          vi: Bác sĩ Lâm đang khám bệnh. Cho hỏi ai gọi đấy ạ?
  relations:
    related: [who's, call]
- headword: how's it going
  reading: haʊz ɪt ˈɡoʊɪŋ
  frequency_level: 3
  senses:
    - sense_key: ask_progress
      pos: phrase
      definitions:
        en: A friendly way to ask about someone's life or progress.
        zh: 随意地询问别人的近况或事情的进展。
        vi: Cách thân mật để hỏi thăm cuộc sống hay tiến triển công việc của ai.
      equivalents: {zh: [最近怎么样, 还顺利吗], vi: [dạo này thế nào, ổn cả chứ]}
      examples:
        - en: Hi, Minh! How's it going at the bakery?
          zh: 嗨，阿明！面包店那边还顺利吗？
          vi: Chào Minh! Tiệm bánh dạo này thế nào?
  relations:
    synonym: [how are you]
    related: [how's, go]
- headword: let's go
  reading: lɛts ˈɡoʊ
  frequency_level: 3
  senses:
    - sense_key: start_moving
      pos: phrase
      definitions:
        en: Said to get others to leave or start with you.
        zh: 招呼别人一起出发或开始时说的话。
        vi: Câu giục mọi người cùng đi hoặc cùng bắt đầu.
      equivalents: {zh: [走吧], vi: [đi thôi, đi nào]}
      examples:
        - en: Grab your helmet and let's go!
          zh: 拿上头盔，咱们走吧！
          vi: Lấy mũ bảo hiểm rồi đi thôi!
  relations:
    related: [let's, go]
- headword: let's see
  reading: lɛts ˈsi
  frequency_level: 3
  senses:
    - sense_key: thinking
      pos: phrase
      definitions:
        en: Said while you think, count or check something.
        zh: 一边思考、计算或查看，一边说的话。
        vi: Câu nói trong lúc đang nghĩ, tính hay kiểm tra điều gì.
      equivalents: {zh: [我想想, 看看], vi: [để xem nào]}
      examples:
        - en: Let's see. With the twins, we'll need eight chairs.
          zh: 我想想，算上那对双胞胎，得要八把椅子。
          vi: Để xem nào, tính cả hai bé sinh đôi thì cần tám cái ghế.
  relations:
    related: [let's, see]
- headword: don't worry
  reading: doʊnt ˈwɝi
  frequency_level: 3
  senses:
    - sense_key: reassure
      pos: phrase
      definitions:
        en: Said to help someone feel calm about a problem.
        zh: 安慰别人、让人放心时说的话。
        vi: Câu nói để trấn an ai đó.
      equivalents: {zh: [别担心, 放心], vi: [đừng lo, yên tâm]}
      examples:
        - en: Don't worry, that stain will wash out.
          zh: 别担心，那块污渍洗得掉。
          vi: Đừng lo, vết bẩn đó giặt là sạch thôi.
  relations:
    related: [don't, worry]
- headword: I don't know
  reading: aɪ doʊnt ˈnoʊ
  frequency_level: 3
  senses:
    - sense_key: no_answer
      pos: phrase
      definitions:
        en: Said when you do not have the answer or are not sure.
        zh: 答不上来或拿不准时说的话。
        vi: Câu nói khi không có câu trả lời hoặc không chắc chắn.
      equivalents: {zh: [我不知道], vi: [tôi không biết]}
      examples:
        - en: I don't know who left these flowers on my desk.
          zh: 我不知道是谁把这些花放在我桌上的。
          vi: Tôi không biết ai để bó hoa này trên bàn mình.
  relations:
    synonym: [no idea]
    related: [don't, know]
- headword: can't stand
  reading: kænt ˈstænd
  frequency_level: 3
  senses:
    - sense_key: dislike
      pos: phrase
      definitions:
        en: To dislike someone or something very strongly.
        zh: 对某人或某事非常反感，无法忍受。
        vi: Rất ghét, rất khó chịu với ai hay điều gì.
      equivalents: {zh: [受不了], vi: [không chịu nổi]}
      examples:
        - en: My wife can't stand my snoring.
          zh: 我太太受不了我打呼噜。
          vi: Vợ tôi không chịu nổi tiếng ngáy của tôi.
  relations:
    synonym: [hate]
    related: [can't, stand]
- headword: can't help
  reading: kænt ˈhɛlp
  frequency_level: 3
  senses:
    - sense_key: unable_to_stop
      pos: phrase
      definitions:
        en: To be unable to stop yourself from doing or feeling something.
        zh: 控制不住自己的某种行为或感受。
        vi: Không ngăn được mình làm hay cảm thấy điều gì.
      equivalents: {zh: [忍不住], vi: [không nhịn được, không kìm được]}
      examples:
        - en: I can't help giggling when Dad tries to rap.
          zh: 爸爸一学说唱，我就忍不住想笑。
          vi: Cứ thấy bố tập đọc rap là tôi không nhịn được cười.
  relations:
    related: [can't, help]
- headword: wouldn't mind
  reading: ˈwʊdənt ˈmaɪnd
  frequency_level: 4
  senses:
    - sense_key: mild_wish
      pos: phrase
      definitions:
        en: A gentle way to say that you would like or accept something.
        zh: 委婉地表示想要或愿意接受某事物。
        vi: Cách nói nhẹ nhàng rằng mình muốn hoặc sẵn lòng nhận điều gì.
      equivalents: {zh: [不介意, 倒是想], vi: [không ngại, cũng muốn]}
      examples:
        - en: I wouldn't mind a nap after that lunch.
          zh: 吃完这顿午饭，我倒是想眯一会儿。
          vi: Ăn trưa xong, tôi cũng muốn chợp mắt một lát.
  relations:
    related: [wouldn't, mind]
