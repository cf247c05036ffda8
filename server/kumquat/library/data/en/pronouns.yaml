- headword: it
  reading: ɪt
  frequency_level: 1
  senses:
    - sense_key: thing_mentioned
      pos: pronoun
      definitions:
        en: Used for a thing, animal or situation already mentioned.
        zh: 指前面提到的东西、动物或事情。
        vi: Từ chỉ đồ vật, con vật hay sự việc đã được nhắc đến.
      equivalents: {zh: [它], vi: [nó]}
      examples:
        - en: I bought a new lamp, but it doesn't work.
          zh: 我买了一盏新台灯，可是它不亮。
          vi: Tôi mới mua cái đèn mà nó không sáng.
        - en: That bird is hurt, so don't touch it.
          zh: 那只鸟受伤了，别碰它。
          vi: Con chim ấy bị thương, đừng chạm vào nó.
    - sense_key: empty_subject
      pos: pronoun
      definitions:
        en: Used as the subject when talking about weather, time or distance.
        zh: 谈论天气、时间或距离时充当主语，没有实际意义。
        vi: Làm chủ ngữ giả khi nói về thời tiết, giờ giấc hay khoảng cách.
      equivalents: {zh: [], vi: []}
      examples:
        - en: It gets dark early in winter.
          zh: 冬天天黑得早。
          vi: Mùa đông trời tối sớm.
    - sense_key: anticipatory_subject
      pos: pronoun
      definitions:
        en: Used as the subject when the real subject comes later in the sentence.
        zh: 作形式主语，真正的主语放在句子后面。
        vi: Làm chủ ngữ giả khi chủ ngữ thật đứng ở phần sau của câu.
      equivalents: {zh: [], vi: []}
      examples:
        - en: It isn't easy to park around here.
          zh: 在这附近停车不容易。
          vi: Quanh đây không dễ tìm chỗ đỗ xe.
  relations:
    collocation: [it depends]
    related: [its, they]
- headword: they
  reading: ðeɪ
  frequency_level: 1
  senses:
    - sense_key: plural_subject
      pos: pronoun
      definitions:
        en: Used as the subject for people or things already mentioned.
        zh: 指前面提到的多个人或事物，用作主语。
        vi: Từ chỉ những người hay vật đã nhắc đến, dùng làm chủ ngữ.
      equivalents: {zh: [他们, 她们, 它们], vi: [họ, chúng]}
      examples:
        - en: My parents said they would be late.
          zh: 我父母说他们会晚点儿到。
          vi: Bố mẹ tôi bảo sẽ đến muộn.
        - en: Do they know we're here?
          zh: 他们知道我们在这儿吗？
          vi: Họ có biết chúng ta ở đây không?
    - sense_key: singular_unspecified
      pos: pronoun
      definitions:
        en: Used for one person without saying male or female.
        zh: 指一个人，但不表明性别。
        vi: Dùng để chỉ một người mà không nêu giới tính.
      equivalents: {zh: [他, 她], vi: [người đó, họ]}
      examples:
        - en: If someone calls, ask what they want.
          zh: 要是有人打电话来，问问他有什么事。
          vi: Nếu có ai gọi thì hỏi xem họ cần gì.
  relations:
    related: [them, their, we]
- headword: me
  reading: mi
  frequency_level: 1
  senses:
    - sense_key: speaker_object
      pos: pronoun
      definitions:
        en: The form of "I" used after a verb or preposition.
        zh: 说话人称自己，用在动词或介词后。
        vi: Dạng của "I" đứng sau động từ hoặc giới từ.
      equivalents: {zh: [我], vi: [tôi, mình]}
      examples:
        - en: Please send me the photos.
          zh: 请把照片发给我。
          vi: Gửi ảnh cho mình nhé.
        - en: Is this package for me?
          zh: 这个包裹是给我的吗？
          vi: Gói hàng này gửi cho tôi à?
  relations:
    collocation: [me too]
    related: [I, my, myself]
- headword: him
  reading: hɪm
  frequency_level: 1
  senses:
    - sense_key: male_object
      pos: pronoun
      definitions:
        en: The form of "he" used after a verb or preposition.
        zh: 指提到过的男性，用在动词或介词后。
        vi: Dạng của "he" đứng sau động từ hoặc giới từ.
      equivalents: {zh: [他], vi: [anh ấy, ông ấy, cậu ấy]}
      examples:
        - en: Your dad is sleeping, so don't wake him.
          zh: 你爸爸在睡觉，别吵醒他。
          vi: Bố đang ngủ, con đừng đánh thức bố.
        - en: I went to school with him.
          zh: 我跟他以前是同学。
          vi: Tôi từng học cùng trường với anh ấy.
  relations:
    related: [he, his, her]
- headword: her
  reading: hɝ
  frequency_level: 1
  senses:
    - sense_key: female_object
      pos: pronoun
      definitions:
        en: The form of "she" used after a verb or preposition.
        zh: 指提到过的女性，用在动词或介词后。
        vi: Dạng của "she" đứng sau động từ hoặc giới từ.
      equivalents: {zh: [她], vi: [cô ấy, chị ấy, bà ấy]}
      examples:
        - en: Tell her I'm on my way.
          zh: 告诉她我在路上了。
          vi: Bảo cô ấy là tôi đang trên đường tới.
        - en: Who's that sitting next to her?
          zh: 坐在她旁边的是谁？
          vi: Ai đang ngồi cạnh chị ấy thế?
    - sense_key: female_possessive
      pos: determiner
      definitions:
        en: Belonging to a woman or girl already mentioned.
        zh: 表示属于前面提到的女性。
        vi: Thuộc về người nữ đã được nhắc đến.
      equivalents: {zh: [她的], vi: [của cô ấy, của chị ấy]}
      examples:
        - en: Her English is better than mine.
          zh: 她的英语比我好。
          vi: Cô ấy giỏi tiếng Anh hơn tôi.
  relations:
    related: [she, him, his]
- headword: us
  reading: ʌs
  frequency_level: 1
  senses:
    - sense_key: group_object
      pos: pronoun
      definitions:
        en: The form of "we" used after a verb or preposition.
        zh: 指包括说话人在内的几个人，用在动词或介词后。
        vi: Dạng của "we" đứng sau động từ hoặc giới từ.
      equivalents: {zh: [我们, 咱们], vi: [chúng tôi, chúng ta]}
      examples:
        - en: Come and have lunch with us.
          zh: 来跟我们一起吃午饭吧。
          vi: Lại đây ăn trưa với chúng tôi đi.
        - en: The guide showed us the old palace.
          zh: 导游带我们参观了古老的宫殿。
          vi: Hướng dẫn viên dẫn chúng tôi đi xem cung điện cổ.
  relations:
    collocation: [both of us]
    related: [we, our, them]
- headword: them
  reading: ðɛm
  frequency_level: 1
  senses:
    - sense_key: plural_object
      pos: pronoun
      definitions:
        en: The form of "they" used after a verb or preposition.
        zh: 指提到过的多个人或事物，用在动词或介词后。
        vi: Dạng của "they" đứng sau động từ hoặc giới từ.
      equivalents: {zh: [他们, 她们, 它们], vi: [họ, chúng]}
      examples:
        - en: The neighbors are nice, so let's invite them.
          zh: 邻居们人很好，咱们请他们来吧。
          vi: Hàng xóm dễ mến lắm, mình mời họ sang đi.
        - en: Your shoes are wet, so leave them outside.
          zh: 你的鞋湿了，放在外面吧。
          vi: Giày con ướt rồi, để ở ngoài đi.
  relations:
    related: [they, their, us]
- headword: my
  reading: maɪ
  frequency_level: 1
  senses:
    - sense_key: speaker_possessive
      pos: determiner
      definitions:
        en: Used before a noun for something that belongs to the speaker.
        zh: 用在名词前，表示属于说话人。
        vi: Đứng trước danh từ để chỉ thứ thuộc về người nói.
      equivalents: {zh: [我的], vi: [của tôi]}
      examples:
        - en: I can't find my wallet.
          zh: 我找不到我的钱包了。
          vi: Tôi không tìm thấy ví của mình.
        - en: My hometown is famous for its oranges.
          zh: 我的家乡以橙子出名。
          vi: Quê tôi có cam ngon nổi tiếng.
  relations:
    collocation: [my pleasure]
    related: [I, mine, your]
- headword: your
  reading: jʊr
  frequency_level: 1
  senses:
    - sense_key: listener_possessive
      pos: determiner
      definitions:
        en: Used before a noun for something that belongs to the listener.
        zh: 用在名词前，表示属于听话的一方。
        vi: Đứng trước danh từ để chỉ thứ thuộc về người nghe.
      equivalents: {zh: [你的, 你们的], vi: [của bạn, của các bạn]}
      examples:
        - en: Your phone is ringing.
          zh: 你的手机响了。
          vi: Điện thoại của bạn đang reo kìa.
        - en: May I see your ticket, please?
          zh: 可以看一下您的票吗？
          vi: Cho tôi xem vé của anh được không ạ?
  relations:
    related: [you, yours, my]
- headword: his
  reading: hɪz
  frequency_level: 1
  senses:
    - sense_key: male_possessive
      pos: determiner
      definitions:
        en: Belonging to a man or boy already mentioned.
        zh: 表示属于前面提到的男性。
        vi: Thuộc về người nam đã được nhắc đến.
      equivalents: {zh: [他的], vi: [của anh ấy, của ông ấy]}
      examples:
        - en: I know his face but not his name.
          zh: 我认得他的脸，但不知道他的名字。
          vi: Tôi biết mặt nhưng không biết tên anh ấy.
        - en: His car broke down on the bridge.
          zh: 他的车在桥上抛锚了。
          vi: Xe của ông ấy bị chết máy trên cầu.
    - sense_key: standalone_possessive
      pos: pronoun
      definitions:
        en: The one or ones that belong to him.
        zh: 单独使用，指属于他的东西。
        vi: Đứng một mình, chỉ thứ thuộc về người nam đó.
      equivalents: {zh: [他的], vi: [của anh ấy]}
      examples:
        - en: The idea was his, not mine.
          zh: 主意是他的，不是我的。
          vi: Ý tưởng là của anh ấy, không phải của tôi.
  relations:
    related: [he, him, her]
- headword: its
  reading: ɪts
  frequency_level: 2
  senses:
    - sense_key: thing_possessive
      pos: determiner
      definitions:
        en: Belonging to a thing or animal already mentioned.
        zh: 表示属于前面提到的事物或动物。
        vi: Thuộc về đồ vật hay con vật đã được nhắc đến.
      equivalents: {zh: [它的], vi: [của nó]}
      examples:
        - en: The puppy is chasing its tail.
          zh: 小狗在追自己的尾巴。
          vi: Con cún đang đuổi theo cái đuôi của nó.
  relations:
    related: [it, their]
- headword: our
  reading: ˈaʊɚ
  frequency_level: 1
  senses:
    - sense_key: group_possessive
      pos: determiner
      definitions:
        en: Belonging to the speaker and one or more other people.
        zh: 表示属于说话人一方的几个人。
        vi: Thuộc về người nói cùng những người khác.
      equivalents: {zh: [我们的], vi: [của chúng tôi, của chúng ta]}
      examples:
        - en: Our flight leaves at noon.
          zh: 我们的航班中午起飞。
          vi: Chuyến bay của chúng ta cất cánh lúc mười hai giờ trưa.
        - en: We grow tomatoes in our garden.
          zh: 我们在自家园子里种西红柿。
          vi: Chúng tôi trồng cà chua trong vườn nhà.
  relations:
    related: [we, us, their]
- headword: their
  reading: ðɛr
  frequency_level: 1
  senses:
    - sense_key: plural_possessive
      pos: determiner
      definitions:
        en: Belonging to people or things already mentioned.
        zh: 表示属于前面提到的多个人或事物。
        vi: Thuộc về những người hay vật đã được nhắc đến.
      equivalents: {zh: [他们的, 她们的, 它们的], vi: [của họ, của chúng]}
      examples:
        - en: Their wedding is in October.
          zh: 他们的婚礼在十月。
          vi: Đám cưới của họ vào tháng Mười.
        - en: These trees lose their leaves in the fall.
          zh: 这些树秋天会落叶。
          vi: Những cây này rụng lá vào mùa thu.
  relations:
    related: [they, them, our]
- headword: mine
  reading: maɪn
  frequency_level: 2
  senses:
    - sense_key: belonging_to_speaker
      pos: pronoun
      definitions:
        en: The one or ones that belong to the speaker.
        zh: 单独使用，指属于说话人的东西。
        vi: Đứng một mình, chỉ thứ thuộc về người nói.
      equivalents: {zh: [我的], vi: [của tôi]}
      examples:
        - en: The red suitcase is mine.
          zh: 那个红色的行李箱是我的。
          vi: Chiếc va li màu đỏ là của tôi.
    - sense_key: excavation
      pos: noun
      definitions:
        en: A place where coal, gold or other materials are dug out of the ground.
        zh: 从地下开采煤、金等的地方。
        vi: Nơi khai thác than, vàng hay khoáng sản dưới lòng đất.
      equivalents: {zh: [矿, 矿井], vi: [mỏ]}
      examples:
        - en: The old coal mine closed years ago.
          zh: 那座老煤矿多年前就关了。
          vi: Mỏ than cũ đã đóng cửa nhiều năm trước.
  relations:
    related: [my, yours]
- headword: yours
  reading: jʊrz
  frequency_level: 2
  senses:
    - sense_key: belonging_to_listener
      pos: pronoun
      definitions:
        en: The one or ones that belong to the listener.
        zh: 单独使用，指属于听话人的东西。
        vi: Đứng một mình, chỉ thứ thuộc về người nghe.
      equivalents: {zh: [你的, 你们的], vi: [của bạn]}
      examples:
        - en: My charger is broken. Can I use yours?
          zh: 我的充电器坏了，能用一下你的吗？
          vi: Sạc của mình hỏng rồi, cho mình dùng nhờ của bạn nhé?
    - sense_key: letter_closing
      pos: pronoun
      definitions:
        en: Written before your name to end a letter politely.
        zh: 写在信末署名之前的客套语。
        vi: Lời lịch sự viết ở cuối thư, trước tên người gửi.
      equivalents: {zh: [敬上, 谨上], vi: [kính thư, trân trọng]}
      examples:
        - en: I look forward to your reply. Sincerely yours, Lan.
          zh: 期待您的回复。小兰敬上。
          vi: Rất mong nhận được hồi âm của ông. Kính thư, Lan.
  relations:
    related: [your, mine]
- headword: myself
  reading: maɪˈsɛlf
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when the speaker both does and receives an action.
        zh: 表示说话人的动作落在本人身上。
        vi: Dùng khi người nói vừa làm vừa chịu tác động của hành động.
      equivalents: {zh: [我自己], vi: [bản thân tôi, mình]}
      examples:
        - en: Let me introduce myself.
          zh: 让我介绍一下我自己。
          vi: Tôi xin tự giới thiệu về mình.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that the speaker, and nobody else, does something.
        zh: 强调是说话人本人做的，而不是别人。
        vi: Nhấn mạnh chính người nói làm chứ không phải ai khác.
      equivalents: {zh: [亲自, 自己], vi: [tự tôi, chính tôi]}
      examples:
        - en: I baked this bread myself.
          zh: 这个面包是我自己烤的。
          vi: Ổ bánh mì này do chính tôi nướng.
  relations:
    collocation: [by myself]
    related: [me, yourself]
- headword: yourself
  reading: jɚˈsɛlf
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when the listener both does and receives an action.
        zh: 表示听话人的动作落在本人身上。
        vi: Dùng khi người nghe vừa làm vừa chịu tác động của hành động.
      equivalents: {zh: [你自己], vi: [bản thân bạn, mình]}
      examples:
        - en: Don't blame yourself for what happened.
          zh: 事情都发生了，别责怪自己。
          vi: Đừng tự trách mình vì chuyện đã xảy ra.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that the listener, and nobody else, does something.
        zh: 强调由听话人本人来做，而不是别人。
        vi: Nhấn mạnh chính người nghe làm chứ không phải ai khác.
      equivalents: {zh: [自己, 亲自], vi: [tự bạn, chính bạn]}
      examples:
        - en: If you don't believe me, ask her yourself.
          zh: 你要是不信，就自己去问她。
          vi: Không tin thì bạn tự đi mà hỏi cô ấy.
  relations:
    collocation: [help yourself]
    related: [you, myself]
- headword: each other
  reading: itʃ ˈʌðɚ
  frequency_level: 2
  senses:
    - sense_key: reciprocal
      pos: pronoun
      definitions:
        en: Used when two or more people do the same thing to one another.
        zh: 表示双方对对方做同样的事。
        vi: Dùng khi các bên cùng làm một việc với bên kia.
      equivalents: {zh: [互相, 彼此], vi: [nhau, lẫn nhau]}
      examples:
        - en: Neighbors should help each other.
          zh: 邻居之间应该互相帮助。
          vi: Hàng xóm nên giúp đỡ lẫn nhau.
  relations:
    synonym: [one another]
    related: [together]
- headword: this
  reading: ðɪs
  frequency_level: 1
  senses:
    - sense_key: near_determiner
      pos: determiner
      definitions:
        en: Used before a noun for someone or something near in place or time.
        zh: 用在名词前，指位置或时间较近的人或事物。
        vi: Đi với danh từ để chỉ người hay vật ở gần về không gian hoặc thời gian.
      equivalents: {zh: [这, 这个], vi: [này]}
      examples:
        - en: This soup needs more salt.
          zh: 这个汤得再加点儿盐。
          vi: Món canh này cần thêm muối.
        - en: Are you busy this week?
          zh: 你这个星期忙吗？
          vi: Tuần này bạn có bận không?
    - sense_key: near_pronoun
      pos: pronoun
      definitions:
        en: Used alone to point to or introduce what is near you.
        zh: 单独使用，指出或介绍身边的人或事物。
        vi: Đứng một mình để chỉ hay giới thiệu người, vật ở gần.
      equivalents: {zh: [这, 这个], vi: [đây, cái này]}
      examples:
        - en: Hold this for a second.
          zh: 帮我拿一下这个。
          vi: Cầm giúp tôi cái này một lát.
  relations:
    collocation: [this way]
    antonym: [that]
    related: [these]
- headword: that
  reading: ðæt
  frequency_level: 1
  senses:
    - sense_key: far_determiner
      pos: determiner
      definitions:
        en: Used before a noun for someone or something farther away or mentioned earlier.
        zh: 用在名词前，指较远的或提到过的人或事物。
        vi: Đi với danh từ để chỉ người hay vật ở xa hoặc đã nhắc đến.
      equivalents: {zh: [那, 那个], vi: [đó, kia, ấy]}
      examples:
        - en: Who lives in that yellow house?
          zh: 谁住在那座黄房子里？
          vi: Ai sống trong ngôi nhà màu vàng kia?
        - en: I'll never forget that day.
          zh: 我永远不会忘记那一天。
          vi: Tôi sẽ không bao giờ quên ngày hôm đó.
    - sense_key: far_pronoun
      pos: pronoun
      definitions:
        en: Used alone for a thing farther away or something just said.
        zh: 单独使用，指较远的东西或刚说过的事。
        vi: Đứng một mình để chỉ vật ở xa hay điều vừa nói.
      equivalents: {zh: [那], vi: [đó, cái đó, điều đó]}
      examples:
        - en: Who told you that?
          zh: 那是谁告诉你的？
          vi: Ai nói với bạn điều đó?
    - sense_key: clause_marker
      pos: conjunction
      definitions:
        en: Used to introduce what someone says, thinks or knows.
        zh: 引出某人所说、所想或所知的内容。
        vi: Dùng để mở đầu điều ai đó nói, nghĩ hay biết.
      equivalents: {zh: [], vi: [rằng, là]}
      examples:
        - en: She explained that the store was closed.
          zh: 她解释说商店已经关门了。
          vi: Cô ấy giải thích rằng cửa hàng đã đóng cửa.
    - sense_key: relative
      pos: pronoun
      definitions:
        en: Used after a noun to add words that say which one you mean.
        zh: 用在名词后，引出限定这个名词的从句。
        vi: Đứng sau danh từ, mở đầu mệnh đề xác định danh từ ấy.
      equivalents: {zh: [的], vi: [mà]}
      examples:
        - en: I lost the pen that you gave me.
          zh: 我把你送我的笔弄丢了。
          vi: Mình làm mất cây bút mà bạn tặng rồi.
    - sense_key: degree
      pos: adverb
      definitions:
        en: Used before an adjective or adverb to mean "to such a degree".
        zh: 用在形容词或副词前，表示达到所说的程度。
        vi: Đứng trước tính từ hay trạng từ để chỉ mức độ vừa nói tới.
      equivalents: {zh: [那么], vi: [đến thế, đến vậy]}
      examples:
        - en: Come on, the water isn't that cold.
          zh: 来吧，水没那么凉。
          vi: Xuống đi, nước không lạnh đến thế đâu.
  relations:
    collocation: [that's why]
    antonym: [this]
    related: [those]
- headword: these
  reading: ðiz
  frequency_level: 1
  senses:
    - sense_key: near_plural
      pos: determiner
      definitions:
        en: Used for two or more people or things that are near.
        zh: 指较近的两个或更多的人或事物。
        vi: Dùng để chỉ từ hai người hay vật trở lên ở gần.
      equivalents: {zh: [这些], vi: [những cái này, này]}
      examples:
        - en: How much are these mangoes?
          zh: 这些芒果多少钱？
          vi: Mấy quả xoài này bao nhiêu tiền?
        - en: These boxes go in the bedroom.
          zh: 这些箱子放到卧室去。
          vi: Những thùng này để vào phòng ngủ.
    - sense_key: near_pronoun
      pos: pronoun
      definitions:
        en: Used alone to point to or introduce several people or things near you.
        zh: 单独使用，指出或介绍身边的几个人或事物。
        vi: Đứng một mình để chỉ hay giới thiệu nhiều người, vật ở gần.
      equivalents: {zh: [这些], vi: [đây, những cái này]}
      examples:
        - en: These are the photos from our trip.
          zh: 这些是我们旅行时拍的照片。
          vi: Đây là những tấm ảnh chụp trong chuyến đi của chúng tôi.
  relations:
    collocation: [these days]
    antonym: [those]
    related: [this]
- headword: those
  reading: ðoʊz
  frequency_level: 1
  senses:
    - sense_key: far_plural
      pos: determiner
      definitions:
        en: Used for two or more people or things that are farther away or mentioned earlier.
        zh: 指较远的或提到过的多个人或事物。
        vi: Dùng để chỉ nhiều người hay vật ở xa hoặc đã nhắc đến.
      equivalents: {zh: [那些], vi: [những cái đó, đó, kia]}
      examples:
        - en: What are those people waiting for?
          zh: 那些人在等什么？
          vi: Những người kia đang chờ gì thế?
        - en: I still have all those old letters.
          zh: 那些旧信我都还留着。
          vi: Tôi vẫn giữ tất cả những lá thư cũ đó.
    - sense_key: far_pronoun
      pos: pronoun
      definitions:
        en: Used alone for several things that are farther away or were just mentioned.
        zh: 单独使用，指较远的或刚提到的几样东西。
        vi: Đứng một mình để chỉ nhiều vật ở xa hay vừa nhắc đến.
      equivalents: {zh: [那些], vi: [những cái đó, những cái kia]}
      examples:
        - en: Those are for the guests, so don't eat them.
          zh: 那些是给客人的，别吃。
          vi: Mấy cái đó để mời khách, con đừng ăn.
  relations:
    antonym: [these]
    related: [that]
- headword: who
  reading: hu
  frequency_level: 1
  senses:
    - sense_key: question
      pos: pronoun
      definitions:
        en: Used to ask which person or people.
        zh: 用来询问是哪个人。
        vi: Dùng để hỏi về người.
      equivalents: {zh: [谁], vi: [ai]}
      examples:
        - en: Who wants ice cream?
          zh: 谁想吃冰淇淋？
          vi: Ai muốn ăn kem nào?
        - en: Guess who I met on the bus!
          zh: 你猜我在公交车上遇见谁了！
          vi: Đoán xem tôi gặp ai trên xe buýt nào!
    - sense_key: relative
      pos: pronoun
      definitions:
        en: Used after a noun to say more about a person.
        zh: 用在指人的名词后，引出说明这个人的从句。
        vi: Đứng sau danh từ chỉ người, mở đầu mệnh đề nói rõ về người đó.
      equivalents: {zh: [的], vi: [người mà, mà]}
      examples:
        - en: The woman who lives upstairs is a nurse.
          zh: 住在楼上的那位女士是护士。
          vi: Người phụ nữ sống ở tầng trên là y tá.
  relations:
    related: [whose, what, which]
- headword: what
  reading: wʌt
  frequency_level: 1
  senses:
    - sense_key: question
      pos: pronoun
      definitions:
        en: Used to ask for information about a thing or event.
        zh: 用来询问事物或事情。
        vi: Dùng để hỏi về sự vật hay sự việc.
      equivalents: {zh: [什么], vi: [gì, cái gì]}
      examples:
        - en: What would you like for dinner?
          zh: 你晚饭想吃什么？
          vi: Tối nay bạn muốn ăn gì?
        - en: What is inside this bag?
          zh: 这个袋子里是什么？
          vi: Trong túi này có gì thế?
    - sense_key: kind_question
      pos: determiner
      definitions:
        en: Used before a noun to ask which one or which kind.
        zh: 用在名词前，询问是哪一个或哪一种。
        vi: Đứng trước danh từ để hỏi đó là cái nào hay loại nào.
      equivalents: {zh: [什么, 哪], vi: [gì, nào]}
      examples:
        - en: What flavor do the kids want?
          zh: 孩子们想要什么口味的？
          vi: Bọn trẻ muốn ăn vị gì?
    - sense_key: the_thing_that
      pos: pronoun
      definitions:
        en: Used to mean "the thing that".
        zh: 引出从句，指所说的那件事物。
        vi: Mở đầu mệnh đề, chỉ sự vật đang được nói đến.
      equivalents: {zh: [所], vi: [điều mà, những gì]}
      examples:
        - en: Show me what you bought.
          zh: 给我看看你买的东西。
          vi: Cho mình xem những gì bạn mua được đi.
    - sense_key: exclamation
      pos: determiner
      definitions:
        en: Used before a noun to show strong feeling.
        zh: 用在名词前，表示感叹。
        vi: Đứng trước danh từ để bộc lộ cảm xúc mạnh.
      equivalents: {zh: [多么, 真], vi: [thật là, quá]}
      examples:
        - en: What a beautiful view!
          zh: 多么美的风景啊！
          vi: Cảnh đẹp quá!
  relations:
    collocation: [what about, what if]
    related: [which, who]
- headword: which
  reading: wɪtʃ
  frequency_level: 1
  senses:
    - sense_key: choice_question
      pos: determiner
      definitions:
        en: Used to ask about one or more out of a limited group.
        zh: 用来询问一定范围里的某一个或某一些。
        vi: Dùng để hỏi chọn trong một số người hay vật nhất định.
      equivalents: {zh: [哪, 哪个], vi: [nào, cái nào]}
      examples:
        - en: Which bus goes to the zoo?
          zh: 哪路公交车去动物园？
          vi: Xe buýt nào đi sở thú?
        - en: I can't decide which color to get.
          zh: 我拿不定主意要买哪个颜色。
          vi: Tôi chưa biết nên lấy màu nào.
    - sense_key: relative
      pos: pronoun
      definitions:
        en: Used to add information about a thing just mentioned.
        zh: 引出从句，补充说明刚提到的事物。
        vi: Mở đầu mệnh đề nói thêm về sự vật vừa nhắc đến.
      equivalents: {zh: [的], vi: [mà]}
      examples:
        - en: We stayed at the Lotus Hotel, which had no elevator.
          zh: 我们住的莲花酒店没有电梯。
          vi: Chúng tôi ở khách sạn Hoa Sen, mà chỗ đó lại không có thang máy.
  relations:
    related: [what, that]
- headword: where
  reading: wɛr
  frequency_level: 1
  senses:
    - sense_key: place_question
      pos: adverb
      definitions:
        en: Used to ask about a place.
        zh: 用来询问地点。
        vi: Dùng để hỏi về nơi chốn.
      equivalents: {zh: [哪里, 哪儿], vi: [ở đâu, đâu]}
      examples:
        - en: Where is the nearest restroom?
          zh: 最近的洗手间在哪儿？
          vi: Nhà vệ sinh gần nhất ở đâu?
        - en: I forgot where I parked.
          zh: 我忘了把车停在哪里了。
          vi: Tôi quên mất đã đỗ xe ở đâu.
    - sense_key: relative
      pos: adverb
      definitions:
        en: Used to say what happens in a place just mentioned.
        zh: 引出从句，说明在某处发生的事。
        vi: Mở đầu mệnh đề nói về việc xảy ra tại một địa điểm.
      equivalents: {zh: [的地方], vi: [nơi]}
      examples:
        - en: That's the village where I was born.
          zh: 那个村子就是我出生的地方。
          vi: Kia là ngôi làng nơi tôi sinh ra.
  relations:
    related: [when, somewhere, here]
- headword: when
  reading: wɛn
  frequency_level: 1
  senses:
    - sense_key: time_question
      pos: adverb
      definitions:
        en: Used to ask about the time of an event.
        zh: 用来询问事情发生的时间。
        vi: Dùng để hỏi về thời điểm của một sự việc.
      equivalents: {zh: [什么时候], vi: [khi nào, bao giờ]}
      examples:
        - en: When does the next train leave?
          zh: 下一班火车什么时候开？
          vi: Khi nào chuyến tàu tiếp theo chạy?
        - en: When did you start wearing glasses?
          zh: 你是什么时候开始戴眼镜的？
          vi: Bạn đeo kính từ bao giờ thế?
    - sense_key: at_the_time
      pos: conjunction
      definitions:
        en: Used to link an event to the time of another event.
        zh: 表示一件事发生在另一件事发生之时。
        vi: Nối một sự việc với thời điểm xảy ra sự việc khác.
      equivalents: {zh: [当, 的时候], vi: [khi, lúc]}
      examples:
        - en: I was in the shower when you called.
          zh: 你打电话的时候我在洗澡。
          vi: Lúc bạn gọi thì tôi đang tắm.
  relations:
    related: [where, while, then]
- headword: why
  reading: waɪ
  frequency_level: 1
  senses:
    - sense_key: reason_question
      pos: adverb
      definitions:
        en: Used to ask or talk about the reason for something.
        zh: 用来询问或说明原因。
        vi: Dùng để hỏi hoặc nói về lý do.
      equivalents: {zh: [为什么], vi: [tại sao, vì sao, sao]}
      examples:
        - en: Why is the baby crying?
          zh: 宝宝为什么哭？
          vi: Sao em bé lại khóc thế?
        - en: Nobody knows why he quit.
          zh: 没人知道他为什么辞职。
          vi: Không ai biết tại sao anh ấy nghỉ việc.
  relations:
    collocation: [why not, that's why]
    related: [because, reason]
- headword: how
  reading: haʊ
  frequency_level: 1
  senses:
    - sense_key: manner_question
      pos: adverb
      definitions:
        en: Used to ask about the way something is done.
        zh: 用来询问做事的方式。
        vi: Dùng để hỏi về cách làm một việc.
      equivalents: {zh: [怎么, 如何], vi: [thế nào, bằng cách nào]}
      examples:
        - en: How does this machine work?
          zh: 这台机器怎么用？
          vi: Cái máy này dùng thế nào?
        - en: Show me how to hold chopsticks.
          zh: 教教我怎么拿筷子。
          vi: Chỉ tôi cách cầm đũa với.
    - sense_key: condition_question
      pos: adverb
      definitions:
        en: Used to ask whether someone is well or something was good.
        zh: 用来询问身体状况或对事情的感受。
        vi: Dùng để hỏi thăm sức khỏe hay cảm nhận về việc gì.
      equivalents: {zh: [怎么样], vi: [thế nào, ra sao]}
      examples:
        - en: How was your weekend?
          zh: 你周末过得怎么样？
          vi: Cuối tuần của bạn thế nào?
    - sense_key: degree_question
      pos: adverb
      definitions:
        en: Used before an adjective or adverb to ask about amount or degree.
        zh: 用在形容词或副词前，询问数量或程度。
        vi: Đứng trước tính từ hay trạng từ để hỏi số lượng, mức độ.
      equivalents: {zh: [多], vi: [bao nhiêu, bao]}
      examples:
        - en: How deep is the pool?
          zh: 游泳池有多深？
          vi: Bể bơi sâu bao nhiêu?
    - sense_key: exclamation
      pos: adverb
      definitions:
        en: Used before an adjective or adverb to show strong feeling.
        zh: 用在形容词或副词前，表示感叹。
        vi: Đứng trước tính từ hay trạng từ để bộc lộ cảm xúc mạnh.
      equivalents: {zh: [多么, 真], vi: [thật, biết bao]}
      examples:
        - en: How strange! The door was open a minute ago.
          zh: 真奇怪！门刚才还开着呢。
          vi: Lạ thật! Vừa nãy cửa còn mở mà.
  relations:
    collocation: [how about, how are you]
    related: [what, why]
- headword: whose
  reading: huz
  frequency_level: 2
  senses:
    - sense_key: owner_question
      pos: determiner
      definitions:
        en: Used to ask who something belongs to.
        zh: 用来询问东西属于哪个人。
        vi: Dùng để hỏi vật gì thuộc về người nào.
      equivalents: {zh: [谁的], vi: [của ai]}
      examples:
        - en: Whose bike is blocking the door?
          zh: 谁的自行车挡住门了？
          vi: Xe đạp của ai chắn cửa thế này?
    - sense_key: relative
      pos: determiner
      definitions:
        en: Used to add information about something that belongs to a person just mentioned.
        zh: 引出从句，说明属于刚提到的人的事物。
        vi: Mở đầu mệnh đề nói về thứ thuộc về người vừa nhắc đến.
      equivalents: {zh: [其], vi: [mà, có]}
      examples:
        - en: I have a friend whose father is a pilot.
          zh: 我有个朋友，他爸爸是飞行员。
          vi: Tôi có một người bạn có bố là phi công.
  relations:
    related: [who]
- headword: a
  reading: ə
  frequency_level: 1
  senses:
    - sense_key: indefinite_article
      pos: determiner
      definitions:
        en: Used before a singular noun for someone or something not mentioned before.
        zh: 用在单数可数名词前，指首次提到或不确定的人或事物。
        vi: Đứng trước danh từ số ít để chỉ người hay vật chưa xác định.
      equivalents: {zh: [一个], vi: [một]}
      examples:
        - en: There's a spider in the bathroom!
          zh: 浴室里有一只蜘蛛！
          vi: Có một con nhện trong nhà tắm!
        - en: She's looking for a job.
          zh: 她在找一份工作。
          vi: Cô ấy đang tìm việc làm.
    - sense_key: per
      pos: determiner
      definitions:
        en: Used in rates and prices to mean "for each".
        zh: 用于频率或价格，表示以一个单位计算。
        vi: Dùng khi nói tần suất hay giá để tính theo từng đơn vị.
      equivalents: {zh: [每], vi: [mỗi, một]}
      examples:
        - en: Brush your teeth twice a day.
          zh: 每天要刷两次牙。
          vi: Hãy đánh răng mỗi ngày hai lần.
  relations:
    related: [an, the, one]
- headword: an
  reading: ən
  frequency_level: 1
  senses:
    - sense_key: indefinite_article
      pos: determiner
      definitions:
        en: The form of "a" used before a vowel sound.
        zh: 不定冠词 a 用在元音前的形式。
        vi: Dạng của mạo từ "a" đứng trước một nguyên âm.
      equivalents: {zh: [一个], vi: [một]}
      examples:
        - en: Would you like an egg with your noodles?
          zh: 你的面里要加一个鸡蛋吗？
          vi: Bạn có muốn thêm một quả trứng vào mì không?
        - en: We stood in line for an hour.
          zh: 我们排了一个小时的队。
          vi: Chúng tôi xếp hàng mất một tiếng.
  relations:
    related: [a, the]
- headword: the
  reading: ðə
  frequency_level: 1
  senses:
    - sense_key: definite_article
      pos: determiner
      definitions:
        en: Used before a noun when the listener knows which one you mean.
        zh: 用在名词前，特指双方都知道的人或事物。
        vi: Đứng trước danh từ khi người nghe đã biết đang nói đến cái nào.
      equivalents: {zh: [], vi: []}
      examples:
        - en: Could you pass the salt?
          zh: 能把盐递给我吗？
          vi: Bạn đưa giúp tôi lọ muối được không?
        - en: The moon is very bright tonight.
          zh: 今晚的月亮很亮。
          vi: Đêm nay trăng sáng quá.
    - sense_key: whole_group
      pos: determiner
      definitions:
        en: Used before an adjective to mean all people of that kind.
        zh: 用在形容词前，指某一类人。
        vi: Đứng trước tính từ để chỉ cả một nhóm người.
      equivalents: {zh: [], vi: []}
      examples:
        - en: These seats are for the elderly.
          zh: 这些座位是给老年人的。
          vi: Những ghế này dành cho người cao tuổi.
  relations:
    collocation: [the other day]
    related: [a, an]
- headword: some
  reading: sʌm
  frequency_level: 1
  senses:
    - sense_key: unspecified_amount
      pos: determiner
      definitions:
        en: An amount or number that is not stated exactly.
        zh: 表示不确定的数量。
        vi: Chỉ một lượng không nói rõ là bao nhiêu.
      equivalents: {zh: [一些, 一点儿], vi: [một ít, vài]}
      examples:
        - en: I picked up some fruit on the way.
          zh: 我在路上买了一些水果。
          vi: Trên đường tôi có mua một ít trái cây.
        - en: Try to get some sleep.
          zh: 尽量睡一会儿吧。
          vi: Cố ngủ một chút đi.
    - sense_key: part_of_group
      pos: determiner
      definitions:
        en: Part of a group, but not all of it.
        zh: 指整体中的一部分。
        vi: Chỉ một phần trong nhóm chứ không phải tất cả.
      equivalents: {zh: [有些, 有的], vi: [một số]}
      examples:
        - en: Some people can't stand the smell of durian.
          zh: 有些人受不了榴莲的味道。
          vi: Một số người không chịu được mùi sầu riêng.
    - sense_key: standalone_amount
      pos: pronoun
      definitions:
        en: Used alone for an amount or part of something already mentioned.
        zh: 单独使用，指前面提到的事物的一部分。
        vi: Đứng một mình, chỉ một phần của thứ đã nhắc đến.
      equivalents: {zh: [一些, 一点儿], vi: [một ít, một chút]}
      examples:
        - en: I just made lemonade. Do you want some?
          zh: 我刚做了柠檬水，你要来一点儿吗？
          vi: Mình vừa pha nước chanh, bạn uống một ít không?
    - sense_key: a_certain
      pos: determiner
      definitions:
        en: Used before a singular noun for a person or thing that is not known or named.
        zh: 用在单数名词前，指不知道或没有说明的人或事物。
        vi: Đứng trước danh từ số ít, chỉ người hay vật mà ta không biết hoặc không nói rõ.
      equivalents: {zh: [某, 某个], vi: [nào đó]}
      examples:
        - en: I read about this village in some magazine.
          zh: 我在某本杂志上看过这个村子的介绍。
          vi: Tôi từng đọc về ngôi làng này trên một tờ tạp chí nào đó.
  relations:
    related: [any, several, few]
- headword: any
  reading: ˈɛni
  frequency_level: 1
  senses:
    - sense_key: amount_at_all
      pos: determiner
      definitions:
        en: Used in questions and negatives to mean even a small amount or number.
        zh: 用于疑问句和否定句，表示哪怕很少的数量。
        vi: Dùng trong câu hỏi và câu phủ định để chỉ một lượng dù rất nhỏ.
      equivalents: {zh: [任何, 什么], vi: [nào, chút nào]}
      examples:
        - en: Do you have any questions?
          zh: 你们有什么问题吗？
          vi: Các bạn có câu hỏi nào không?
        - en: We haven't had any rain this month.
          zh: 这个月一点儿雨都没下。
          vi: Tháng này chưa có trận mưa nào.
    - sense_key: whichever
      pos: determiner
      definitions:
        en: Used when it does not matter which one.
        zh: 表示无论哪一个都可以。
        vi: Dùng khi cái nào cũng được, không phân biệt.
      equivalents: {zh: [任何, 随便哪个], vi: [bất kỳ, bất cứ]}
      examples:
        - en: Choose any seat you like.
          zh: 随便哪个座位都可以坐。
          vi: Bạn cứ chọn bất kỳ chỗ nào mình thích.
  relations:
    related: [some, anything, anyone]
- headword: all
  reading: ɔl
  frequency_level: 1
  senses:
    - sense_key: whole_number
      pos: determiner
      definitions:
        en: The whole number or amount, with nothing left out.
        zh: 表示一个不漏、一点儿不剩。
        vi: Chỉ trọn số lượng, không trừ phần nào.
      equivalents: {zh: [所有, 全部, 都], vi: [tất cả, mọi]}
      examples:
        - en: All the rooms have air conditioning.
          zh: 所有房间都有空调。
          vi: Tất cả các phòng đều có máy lạnh.
        - en: Did you drink all the juice?
          zh: 你把果汁全喝了？
          vi: Con uống hết cả chỗ nước ép rồi à?
    - sense_key: whole_period
      pos: determiner
      definitions:
        en: Used for the whole of a period of time.
        zh: 表示一段时间从头到尾。
        vi: Chỉ trọn một khoảng thời gian, từ đầu đến cuối.
      equivalents: {zh: [整, 整个], vi: [cả, suốt]}
      examples:
        - en: Where have you been all afternoon?
          zh: 你整个下午都去哪儿了？
          vi: Cả buổi chiều con đi đâu thế?
    - sense_key: everything
      pos: pronoun
      definitions:
        en: Everything, or the only thing.
        zh: 指每一样事物，或仅有的那一样。
        vi: Chỉ mọi thứ, hoặc thứ duy nhất.
      equivalents: {zh: [一切, 全部], vi: [tất cả]}
      examples:
        - en: I've told you all I know.
          zh: 我把知道的一切都告诉你了。
          vi: Tôi đã kể cho anh tất cả những gì tôi biết.
    - sense_key: completely
      pos: adverb
      definitions:
        en: Fully and in every part.
        zh: 表示程度彻底。
        vi: Ở mức trọn vẹn, khắp mọi phần.
      equivalents: {zh: [完全, 全], vi: [hoàn toàn, hết]}
      examples:
        - en: Your hair is all wet!
          zh: 你的头发全湿了！
          vi: Tóc bạn ướt hết rồi kìa!
  relations:
    collocation: [all right, that's all]
    related: [every, both, whole]
- headword: every
  reading: ˈɛvri
  frequency_level: 1
  senses:
    - sense_key: all_members
      pos: determiner
      definitions:
        en: Used before a singular noun to mean all the members of a group.
        zh: 用在单数名词前，指全体中的各个成员。
        vi: Đứng trước danh từ số ít để chỉ hết thảy thành viên trong nhóm.
      equivalents: {zh: [每, 每个], vi: [mọi, mỗi]}
      examples:
        - en: She knows every street in this town.
          zh: 她熟悉这个镇上的每条街。
          vi: Cô ấy thuộc mọi con phố trong thị trấn này.
        - en: You don't need to understand every word.
          zh: 你不必每个词都听懂。
          vi: Bạn không cần hiểu hết mọi từ đâu.
    - sense_key: interval
      pos: determiner
      definitions:
        en: Used to say how often something is repeated.
        zh: 表示事情按一定间隔重复。
        vi: Dùng để nói việc gì lặp lại sau một khoảng đều đặn.
      equivalents: {zh: [每, 每隔], vi: [mỗi, cứ]}
      examples:
        - en: A ferry leaves every twenty minutes.
          zh: 每隔二十分钟有一班渡轮。
          vi: Cứ hai mươi phút lại có một chuyến phà.
  relations:
    collocation: [every other]
    related: [each, all]
- headword: each
  reading: itʃ
  frequency_level: 2
  senses:
    - sense_key: one_by_one
      pos: determiner
      definitions:
        en: Used for the members of a group when you think of them one by one.
        zh: 逐个地指一群中的成员。
        vi: Chỉ riêng rẽ các thành viên trong một nhóm.
      equivalents: {zh: [每个, 各], vi: [mỗi, từng]}
      examples:
        - en: Each player gets seven cards.
          zh: 每个玩家拿七张牌。
          vi: Mỗi người chơi được chia bảy lá bài.
    - sense_key: apiece
      pos: adverb
      definitions:
        en: For or to every one, counted separately.
        zh: 表示按一个一个分别计算。
        vi: Tính riêng cho từng người hay từng vật.
      equivalents: {zh: [每个, 各], vi: [mỗi cái, mỗi người]}
      examples:
        - en: The postcards are a dollar each.
          zh: 明信片每张一美元。
          vi: Bưu thiếp giá một đô la mỗi tấm.
  relations:
    collocation: [each other]
    related: [every, both]
- headword: both
  reading: boʊθ
  frequency_level: 2
  senses:
    - sense_key: the_two
      pos: determiner
      definitions:
        en: The two together, not just one of them.
        zh: 指两者一起，而不只是其中之一。
        vi: Chỉ hai người hay vật cùng lúc, không riêng bên nào.
      equivalents: {zh: [两个都, 双方], vi: [cả hai]}
      examples:
        - en: Hold the bowl with both hands.
          zh: 用两只手端碗。
          vi: Bưng bát bằng cả hai tay nhé.
    - sense_key: standalone_pair
      pos: pronoun
      definitions:
        en: Used without a noun for the two people or things already mentioned.
        zh: 不带名词，指前面提到的两个人或事物。
        vi: Dùng không kèm danh từ, chỉ hai người hay vật đã nhắc đến.
      equivalents: {zh: [两个都, 两者], vi: [cả hai]}
      examples:
        - en: I couldn't choose, so I bought both.
          zh: 我挑不出来，就两个都买了。
          vi: Tôi không chọn được nên mua cả hai.
    - sense_key: correlative
      pos: conjunction
      definitions:
        en: Used with "and" to stress that two things are true together.
        zh: 与 and 连用，强调两种情况同时存在。
        vi: Đi với "and" để nhấn mạnh hai điều cùng đúng.
      equivalents: {zh: [既, 又], vi: [vừa, cả]}
      examples:
        - en: On my first day I was both excited and scared.
          zh: 第一天，我既兴奋又害怕。
          vi: Ngày đầu tiên, tôi vừa háo hức vừa sợ.
  relations:
    collocation: [both of us]
    antonym: [neither]
    related: [either, all]
- headword: other
  reading: ˈʌðɚ
  frequency_level: 1
  senses:
    - sense_key: different
      pos: determiner
      definitions:
        en: Different from, or in addition to, the one already mentioned.
        zh: 指已提到的以外的。
        vi: Chỉ cái ngoài những cái đã nhắc đến.
      equivalents: {zh: [别的, 其他], vi: [khác]}
      examples:
        - en: Does this shirt come in other colors?
          zh: 这件衬衫有别的颜色吗？
          vi: Áo này có màu khác không?
        - en: He never plays with other children.
          zh: 他从来不跟其他孩子玩。
          vi: Cậu bé chẳng bao giờ chơi với những đứa trẻ khác.
    - sense_key: second_of_two
      pos: determiner
      definitions:
        en: Used for the second of two people or things.
        zh: 指两者中剩下的那个。
        vi: Chỉ cái thứ hai trong hai cái.
      equivalents: {zh: [另一个], vi: [kia, còn lại]}
      examples:
        - en: Where's my other sock?
          zh: 我的另一只袜子呢？
          vi: Chiếc tất còn lại của tôi đâu rồi?
    - sense_key: remaining_ones
      pos: pronoun
      definitions:
        en: Used without a noun for the remaining or different people or things.
        zh: 不带名词，指其余的或另外的人或事物。
        vi: Dùng không kèm danh từ, chỉ người hay vật ngoài những cái đã nói.
      equivalents: {zh: [其他人, 别人, 另一个], vi: [người khác, cái còn lại]}
      examples:
        - en: One twin is shy, and the other never stops talking.
          zh: 这对双胞胎一个很害羞，另一个却说个不停。
          vi: Hai bé sinh đôi, một bé thì nhút nhát, bé còn lại thì nói suốt.
  relations:
    collocation: [the other day, every other, each other]
    related: [another, else]
- headword: another
  reading: əˈnʌðɚ
  frequency_level: 2
  senses:
    - sense_key: one_more
      pos: determiner
      definitions:
        en: One more of the same kind.
        zh: 表示同类的再增加一个。
        vi: Chỉ thêm một cái cùng loại.
      equivalents: {zh: [再一个, 又一个], vi: [thêm một, nữa]}
      examples:
        - en: Could we get another chair, please?
          zh: 能再给我们一把椅子吗？
          vi: Cho chúng tôi xin thêm một cái ghế được không?
    - sense_key: a_different_one
      pos: determiner
      definitions:
        en: A different one from this.
        zh: 指跟这个不同的一个。
        vi: Chỉ một cái không phải cái này.
      equivalents: {zh: [另一个, 别的], vi: [khác]}
      examples:
        - en: This place is full, so let's try another restaurant.
          zh: 这里坐满了，我们去别的餐厅看看吧。
          vi: Chỗ này kín bàn rồi, mình thử nhà hàng khác đi.
  relations:
    collocation: [one another]
    related: [other, more]
- headword: something
  reading: ˈsʌmθɪŋ
  frequency_level: 1
  senses:
    - sense_key: unspecified_thing
      pos: pronoun
      definitions:
        en: A thing that is not known or not named.
        zh: 指不确定或没有说明的事物。
        vi: Chỉ sự vật chưa biết rõ hoặc không nêu tên.
      equivalents: {zh: [某事, 某物, 东西], vi: [cái gì đó, điều gì đó]}
      examples:
        - en: I smell something burning.
          zh: 我闻到有东西烧焦了。
          vi: Tôi ngửi thấy mùi gì đó khen khét.
        - en: Can I ask you something?
          zh: 我能问你件事吗？
          vi: Tôi hỏi bạn điều này được không?
  relations:
    collocation: [or something]
    antonym: [nothing]
    related: [anything, someone]
- headword: anything
  reading: ˈɛniˌθɪŋ
  frequency_level: 2
  senses:
    - sense_key: thing_at_all
      pos: pronoun
      definitions:
        en: Used instead of "something" in questions and negatives.
        zh: 在疑问句和否定句中指不确定的事物。
        vi: Dùng thay "something" trong câu hỏi và câu phủ định.
      equivalents: {zh: [什么], vi: [gì]}
      examples:
        - en: Did you buy anything at the night market?
          zh: 你在夜市买什么了吗？
          vi: Bạn có mua gì ở chợ đêm không?
    - sense_key: whatever
      pos: pronoun
      definitions:
        en: A thing of whatever kind, when it does not matter which.
        zh: 指无论哪一样事物。
        vi: Chỉ sự vật thuộc loại nào cũng được.
      equivalents: {zh: [任何事, 任何东西], vi: [bất cứ điều gì, bất cứ thứ gì]}
      examples:
        - en: She would do anything for her children.
          zh: 为了孩子，她愿意做任何事。
          vi: Chị ấy sẵn sàng làm bất cứ điều gì vì con.
  relations:
    related: [something, nothing, anyone]
- headword: nothing
  reading: ˈnʌθɪŋ
  frequency_level: 2
  senses:
    - sense_key: no_thing
      pos: pronoun
      definitions:
        en: Not a single thing.
        zh: 表示任何事物都不存在。
        vi: Chỉ sự vắng mặt của mọi sự vật.
      equivalents: {zh: [没有什么, 什么也没有], vi: [không có gì]}
      examples:
        - en: There's nothing to worry about.
          zh: 没有什么好担心的。
          vi: Không có gì phải lo cả.
  relations:
    collocation: [nothing but]
    antonym: [everything, something]
- headword: everything
  reading: ˈɛvriˌθɪŋ
  frequency_level: 2
  senses:
    - sense_key: all_things
      pos: pronoun
      definitions:
        en: All things, or the whole situation.
        zh: 指全部的事物或整个情况。
        vi: Chỉ toàn bộ sự vật hay tình hình.
      equivalents: {zh: [一切, 所有东西], vi: [mọi thứ, tất cả]}
      examples:
        - en: Everything is ready for the wedding.
          zh: 婚礼的一切都准备好了。
          vi: Mọi thứ cho đám cưới đã sẵn sàng.
  relations:
    antonym: [nothing]
    related: [all, everyone]
- headword: someone
  reading: ˈsʌmˌwʌn
  frequency_level: 2
  senses:
    - sense_key: unspecified_person
      pos: pronoun
      definitions:
        en: A person who is not known or not named.
        zh: 指不确定或没有说明的人。
        vi: Chỉ một người chưa biết rõ hoặc không nêu tên.
      equivalents: {zh: [有人, 某人], vi: [ai đó, có người]}
      examples:
        - en: Someone is knocking at the door.
          zh: 有人在敲门。
          vi: Có ai đó đang gõ cửa.
  relations:
    antonym: [nobody]
    related: [anyone, something]
- headword: anyone
  reading: ˈɛniˌwʌn
  frequency_level: 2
  senses:
    - sense_key: person_at_all
      pos: pronoun
      definitions:
        en: Used instead of "someone" in questions and negatives.
        zh: 在疑问句和否定句中指不确定的人。
        vi: Dùng thay "someone" trong câu hỏi và câu phủ định.
      equivalents: {zh: [有人, 谁], vi: [ai]}
      examples:
        - en: Does anyone here speak Vietnamese?
          zh: 这里有人会说越南语吗？
          vi: Ở đây có ai nói được tiếng Việt không?
    - sense_key: whoever
      pos: pronoun
      definitions:
        en: A person of whatever kind, when it does not matter who.
        zh: 指无论哪一个人。
        vi: Chỉ người nào cũng được, không phân biệt.
      equivalents: {zh: [任何人], vi: [bất cứ ai]}
      examples:
        - en: Anyone can learn to cook.
          zh: 任何人都能学会做饭。
          vi: Bất cứ ai cũng có thể học nấu ăn.
  relations:
    related: [someone, everyone, anything]
- headword: everyone
  reading: ˈɛvriˌwʌn
  frequency_level: 2
  senses:
    - sense_key: all_people
      pos: pronoun
      definitions:
        en: All the people in a group, or people in general.
        zh: 指一定范围内所有的人。
        vi: Chỉ toàn bộ những người trong một phạm vi.
      equivalents: {zh: [大家, 每个人], vi: [mọi người]}
      examples:
        - en: Everyone laughed at his joke.
          zh: 大家都被他的笑话逗笑了。
          vi: Mọi người đều bật cười vì câu đùa của anh ấy.
  relations:
    antonym: [nobody]
    related: [everything, anyone]
- headword: nobody
  reading: ˈnoʊˌbɑdi
  frequency_level: 2
  senses:
    - sense_key: no_person
      pos: pronoun
      definitions:
        en: Not a single person.
        zh: 表示一个人也没有。
        vi: Chỉ việc chẳng có lấy một người.
      equivalents: {zh: [没有人], vi: [không ai]}
      examples:
        - en: I rang the bell, but nobody came.
          zh: 我按了门铃，可是没有人来开门。
          vi: Tôi bấm chuông mà không ai ra.
  relations:
    synonym: [no one]
    antonym: [everyone, someone]
- headword: such
  reading: sʌtʃ
  frequency_level: 2
  senses:
    - sense_key: emphasis
      pos: determiner
      definitions:
        en: Used before a noun phrase to make a description stronger.
        zh: 用在名词短语前，强调程度高。
        vi: Đứng trước cụm danh từ để nhấn mạnh mức độ.
      equivalents: {zh: [这么, 那么], vi: [thật là, đến thế]}
      examples:
        - en: I've never seen such a big fish.
          zh: 我从没见过这么大的鱼。
          vi: Tôi chưa từng thấy con cá nào to đến thế.
    - sense_key: of_that_kind
      pos: determiner
      definitions:
        en: Of the kind just mentioned.
        zh: 指刚提到的那一类。
        vi: Thuộc loại vừa được nhắc đến.
      equivalents: {zh: [这样的, 这种], vi: [như vậy, như thế]}
      examples:
        - en: Such mistakes are common among beginners.
          zh: 这种错误在初学者中很常见。
          vi: Những lỗi như vậy rất hay gặp ở người mới học.
  relations:
    collocation: [such as]
    related: [so]
- headword: it depends
  reading: ɪt dɪˈpɛndz
  frequency_level: 3
  senses:
    - sense_key: conditional_answer
      pos: phrase
      definitions:
        en: Said when the answer changes with the situation.
        zh: 表示答案因条件不同而不同。
        vi: Lời đáp khi câu trả lời thay đổi theo hoàn cảnh.
      equivalents: {zh: [看情况], vi: [còn tùy]}
      examples:
        - en: We might go camping, but it depends on the weather.
          zh: 我们可能去露营，不过得看天气。
          vi: Có thể chúng tôi sẽ đi cắm trại, nhưng còn tùy thời tiết.
  relations: {related: [it]}
- headword: me too
  reading: mi ˈtu
  frequency_level: 3
  senses:
    - sense_key: same_for_me
      pos: phrase
      definitions:
        en: Said when what someone just said is also true of you.
        zh: 表示自己的情况跟对方一样。
        vi: Lời đáp khi mình giống điều người kia vừa nói.
      equivalents: {zh: [我也是], vi: [tôi cũng vậy]}
      examples:
        - en: You're from Hai Phong? Me too!
          zh: 你是海防人？我也是！
          vi: Bạn là người Hải Phòng à? Tôi cũng vậy!
  relations: {related: [me, too]}
- headword: both of us
  reading: ˈboʊθ əv ʌs
  frequency_level: 3
  senses:
    - sense_key: we_two
      pos: phrase
      definitions:
        en: The speaker and one other person together.
        zh: 指说话人和另外一个人。
        vi: Người nói cùng với một người nữa.
      equivalents: {zh: [我们俩], vi: [cả hai chúng tôi, cả hai chúng ta]}
      examples:
        - en: One pizza is enough for both of us.
          zh: 一个比萨够我们俩吃了。
          vi: Một cái pizza là đủ cho cả hai chúng ta.
  relations: {related: [both, us]}
- headword: my pleasure
  reading: maɪ ˈplɛʒɚ
  frequency_level: 3
  senses:
    - sense_key: reply_to_thanks
      pos: phrase
      definitions:
        en: A polite reply to thanks, meaning you were glad to help.
        zh: 对感谢的礼貌回答，表示乐意帮忙。
        vi: Lời đáp lịch sự khi được cảm ơn, tỏ ý vui lòng giúp.
      equivalents: {zh: [不客气, 我的荣幸], vi: [rất hân hạnh, không có gì]}
      examples:
        - en: No need to thank me, it was my pleasure.
          zh: 不用谢，这是我的荣幸。
          vi: Không cần cảm ơn đâu, giúp được anh là tôi vui rồi.
  relations: {related: [my, thank you]}
- headword: by myself
  reading: baɪ maɪˈsɛlf
  frequency_level: 3
  senses:
    - sense_key: alone
      pos: phrase
      definitions:
        en: Without anyone with me or helping me.
        zh: 没有别人陪伴或帮助我。
        vi: Không có ai ở cùng hay giúp tôi.
      equivalents: {zh: [我一个人, 独自], vi: [một mình, tự mình]}
      examples:
        - en: I can't lift this sofa by myself.
          zh: 我一个人抬不动这张沙发。
          vi: Một mình tôi không nhấc nổi cái ghế sofa này.
  relations: {related: [by, myself]}
- headword: help yourself
  reading: hɛlp jɚˈsɛlf
  frequency_level: 3
  senses:
    - sense_key: take_freely
      pos: phrase
      definitions:
        en: Said to invite a guest to take what they want.
        zh: 请客人自己随意取用。
        vi: Lời mời khách tự lấy thứ họ muốn.
      equivalents: {zh: [请自便, 随便吃], vi: [cứ tự nhiên]}
      examples:
        - en: There's fruit on the table, so help yourself.
          zh: 桌上有水果，随便吃。
          vi: Trên bàn có trái cây, bạn cứ tự nhiên nhé.
  relations: {related: [help, yourself]}
- headword: one another
  reading: wʌn əˈnʌðɚ
  frequency_level: 3
  senses:
    - sense_key: reciprocal
      pos: phrase
      definitions:
        en: Used when all in a group do the same thing to the others.
        zh: 表示一群人中每个人都对别人做同样的事。
        vi: Dùng khi mỗi người trong nhóm đều làm cùng một việc với những người còn lại.
      equivalents: {zh: [彼此, 互相], vi: [lẫn nhau, nhau]}
      examples:
        - en: The people on this team trust one another.
          zh: 这个团队的人彼此信任。
          vi: Mọi người trong đội này tin tưởng lẫn nhau.
  relations: {related: [one, another, each other]}
- headword: this way
  reading: ˈðɪs weɪ
  frequency_level: 3
  senses:
    - sense_key: direction
      pos: phrase
      definitions:
        en: In the direction that the speaker is showing.
        zh: 朝说话人所指的方向。
        vi: Theo hướng người nói đang chỉ.
      equivalents: {zh: [这边], vi: [lối này]}
      examples:
        - en: Your table is ready. This way, please.
          zh: 您的位子准备好了，这边请。
          vi: Bàn của quý khách đã sẵn sàng, mời đi lối này.
    - sense_key: manner
      pos: phrase
      definitions:
        en: In the manner that is being shown or described.
        zh: 用正在演示或所说的方法。
        vi: Theo cách đang được chỉ hay nói tới.
      equivalents: {zh: [这样], vi: [thế này, cách này]}
      examples:
        - en: The mango is easier to peel this way.
          zh: 芒果这样削皮更容易。
          vi: Gọt xoài cách này dễ hơn.
  relations: {related: [this, way]}
- headword: that's why
  reading: ˈðæts waɪ
  frequency_level: 3
  senses:
    - sense_key: consequence
      pos: phrase
      definitions:
        en: Used after a reason to introduce its result.
        zh: 说完原因后用来引出结果。
        vi: Dùng sau lý do để nêu kết quả.
      equivalents: {zh: [所以, 这就是为什么], vi: [vì thế, thế nên]}
      examples:
        - en: You skipped lunch, and that's why you feel weak.
          zh: 你没吃午饭，所以才没力气。
          vi: Bạn bỏ bữa trưa, thế nên mới thấy mệt đấy.
  relations: {related: [that, why]}
- headword: these days
  reading: ˈðiz deɪz
  frequency_level: 3
  senses:
    - sense_key: nowadays
      pos: phrase
      definitions:
        en: At the present time, compared with the past.
        zh: 跟过去相比的目前这段时间。
        vi: Trong thời gian hiện tại, so với trước kia.
      equivalents: {zh: [如今, 最近], vi: [dạo này]}
      examples:
        - en: I hardly watch television these days.
          zh: 我最近几乎不看电视。
          vi: Dạo này tôi hầu như không xem ti vi.
  relations: {related: [these, day]}
- headword: what about
  reading: ˈwʌt əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: raise_topic
      pos: phrase
      definitions:
        en: Used to bring another person or thing into a question.
        zh: 用来把问题转到另一个人或事物上。
        vi: Dùng để chuyển câu hỏi sang người hay việc khác.
      equivalents: {zh: [呢, 怎么样], vi: [thì sao]}
      examples:
        - en: I'm having tea. What about you?
          zh: 我喝茶，你呢？
          vi: Tôi uống trà, còn bạn thì sao?
  relations: {related: [what, about]}
- headword: what if
  reading: wʌt ˈɪf
  frequency_level: 3
  senses:
    - sense_key: suppose
      pos: phrase
      definitions:
        en: Used to ask about the result of something that might happen.
        zh: 用来询问假如某事发生会怎样。
        vi: Dùng để hỏi về hậu quả của một việc có thể xảy ra.
      equivalents: {zh: [万一, 要是], vi: [nhỡ, lỡ như]}
      examples:
        - en: What if we miss the last train?
          zh: 万一我们没赶上末班车怎么办？
          vi: Lỡ như mình không kịp chuyến tàu cuối thì sao?
  relations: {related: [what, if]}
- headword: why not
  reading: waɪ ˈnɑt
  frequency_level: 3
  senses:
    - sense_key: suggestion
      pos: phrase
      definitions:
        en: Used to make a suggestion or to agree to one.
        zh: 用来提出建议或表示赞同。
        vi: Dùng để gợi ý hoặc tán thành một gợi ý.
      equivalents: {zh: [为什么不, 何不], vi: [sao không]}
      examples:
        - en: Why not stay one more night?
          zh: 为什么不再住一晚呢？
          vi: Sao không ở lại thêm một đêm nữa?
  relations: {related: [why, not]}
- headword: how about
  reading: ˈhaʊ əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: proposal
      pos: phrase
      definitions:
        en: Used to offer an idea and ask for an opinion on it.
        zh: 用来提出想法并征求意见。
        vi: Dùng để nêu một đề xuất và hỏi ý người nghe.
      equivalents: {zh: [怎么样], vi: [hay là]}
      examples:
        - en: If Monday is no good, how about Tuesday?
          zh: 星期一不行的话，星期二怎么样？
          vi: Thứ Hai không được à? Hay là thứ Ba nhé?
  relations: {related: [how, about]}
- headword: how are you
  reading: haʊ ˈɑr ju
  frequency_level: 3
  senses:
    - sense_key: greeting
      pos: phrase
      definitions:
        en: A greeting that asks whether someone is well.
        zh: 询问对方近况的问候语。
        vi: Lời chào hỏi thăm sức khỏe người nghe.
      equivalents: {zh: [你好吗], vi: [bạn khỏe không]}
      examples:
        - en: It's been so long! How are you?
          zh: 好久不见，你好吗？
          vi: Lâu quá không gặp, bạn khỏe không?
  relations: {related: [how, you]}
- headword: the other day
  reading: ði ˈʌðɚ ˈdeɪ
  frequency_level: 3
  senses:
    - sense_key: recently
      pos: phrase
      definitions:
        en: On a day not long ago.
        zh: 在不久以前的某一天。
        vi: Vào một ngày cách đây không lâu.
      equivalents: {zh: [前几天], vi: [hôm nọ, hôm trước]}
      examples:
        - en: I ran into your mom the other day.
          zh: 我前几天碰见你妈妈了。
          vi: Hôm nọ mình tình cờ gặp mẹ bạn.
  relations: {related: [the, other, day]}
- headword: that's all
  reading: ðæts ˈɔl
  frequency_level: 3
  senses:
    - sense_key: nothing_more
      pos: phrase
      definitions:
        en: Said when there is nothing more to add.
        zh: 表示没有别的要补充了。
        vi: Lời nói khi không còn gì thêm nữa.
      equivalents: {zh: [就这些], vi: [thế thôi, hết rồi]}
      examples:
        - en: Two coffees and a sandwich, that's all.
          zh: 两杯咖啡，一个三明治，就这些。
          vi: Hai cà phê và một bánh mì kẹp, thế thôi.
  relations: {related: [that, all]}
- headword: every other
  reading: ˈɛvri ˈʌðɚ
  frequency_level: 4
  senses:
    - sense_key: alternate
      pos: phrase
      definitions:
        en: Including one, then skipping the next, again and again.
        zh: 每两个当中取一个。
        vi: Cứ lấy một lại bỏ một, xen kẽ nhau.
      equivalents: {zh: [每隔一个], vi: [cách một, xen kẽ]}
      examples:
        - en: I wash my hair every other day.
          zh: 我每隔一天洗一次头。
          vi: Cứ cách một ngày tôi gội đầu một lần.
  relations: {related: [every, other]}
- headword: or something
  reading: ɔr ˈsʌmθɪŋ
  frequency_level: 4
  senses:
    - sense_key: vague_alternative
      pos: phrase
      definitions:
        en: Added in speech to show that you are not being exact.
        zh: 口语中放在句末，表示只是大概举个例子。
        vi: Thêm vào cuối câu nói để tỏ ý chỉ nói phỏng chừng.
      equivalents: {zh: [什么的, 之类的], vi: [hay gì đó]}
      examples:
        - en: We could see a movie or something.
          zh: 我们可以去看个电影什么的。
          vi: Mình có thể đi xem phim hay gì đó.
  relations: {related: [or, something]}
- headword: nothing but
  reading: ˈnʌθɪŋ bʌt
  frequency_level: 4
  senses:
    - sense_key: only
      pos: phrase
      definitions:
        en: This one thing and no other.
        zh: 除了这个以外没有别的。
        vi: Ngoài thứ này ra không có gì khác.
      equivalents: {zh: [只, 只有], vi: [chỉ, toàn]}
      examples:
        - en: He talks about nothing but soccer.
          zh: 他除了足球什么都不聊。
          vi: Anh ấy chỉ toàn nói chuyện bóng đá.
  relations: {related: [nothing, but]}
- headword: no one
  reading: ˈnoʊ wʌn
  frequency_level: 3
  senses:
    - sense_key: no_person
      pos: phrase
      definitions:
        en: Not any person at all.
        zh: 表示任何人都不。
        vi: Chẳng có người nào cả.
      equivalents: {zh: [没有人], vi: [không ai]}
      examples:
        - en: Luckily, no one was hurt.
          zh: 幸好没有人受伤。
          vi: May mà không ai bị thương.
  relations: {related: [no, one, nobody]}
- headword: such as
  reading: ˈsʌtʃ æz
  frequency_level: 3
  senses:
    - sense_key: for_example
      pos: phrase
      definitions:
        en: Used to introduce examples of what you mean.
        zh: 用来引出例子。
        vi: Dùng để nêu ví dụ.
      equivalents: {zh: [比如, 例如], vi: [chẳng hạn như, như]}
      examples:
        - en: The farm grows tropical fruits such as mangoes.
          zh: 这个农场种热带水果，比如芒果。
          vi: Trang trại này trồng trái cây nhiệt đới, chẳng hạn như xoài.
  relations: {related: [such, as]}
- headword: how many
  reading: ˌhaʊ ˈmɛni
  frequency_level: 1
  senses:
    - sense_key: ask_number
      pos: phrase
      definitions:
        en: Asks for the number of people or things that can be counted.
        zh: 询问可数的人或东西的数目。
        vi: Dùng để hỏi số lượng người hoặc vật đếm được.
      equivalents: {zh: [多少, 几], vi: [bao nhiêu, mấy]}
      examples:
        - en: How many people are coming to dinner?
          zh: 有多少人来吃晚饭？
          vi: Có bao nhiêu người đến ăn tối?
        - en: I can't remember how many eggs we have left.
          zh: 我不记得还剩几个鸡蛋了。
          vi: Tôi không nhớ nhà còn mấy quả trứng.
  relations:
    related: [how, many, how much]
- headword: how much
  reading: ˌhaʊ ˈmʌtʃ
  frequency_level: 1
  senses:
    - sense_key: ask_price
      pos: phrase
      definitions:
        en: Asks what something costs.
        zh: 询问东西的价钱。
        vi: Dùng để hỏi giá của một thứ.
      equivalents: {zh: [多少钱], vi: [bao nhiêu tiền]}
      examples:
        - en: How much is this scarf?
          zh: 这条围巾多少钱？
          vi: Cái khăn quàng này bao nhiêu tiền?
        - en: How much did you pay for the tickets?
          zh: 这些票你花了多少钱？
          vi: Bạn mua mấy vé này hết bao nhiêu tiền?
    - sense_key: ask_amount
      pos: phrase
      definitions:
        en: Asks for the amount or degree of something that cannot be counted.
        zh: 询问不可数事物的量或程度。
        vi: Dùng để hỏi lượng hoặc mức độ của thứ không đếm được.
      equivalents: {zh: [多少], vi: [bao nhiêu]}
      examples:
        - en: How much time do we have before the train leaves?
          zh: 火车开之前我们还有多少时间？
          vi: Mình còn bao nhiêu thời gian trước khi tàu chạy?
  relations:
    related: [how, much, how many, price]
