- headword: mình
  frequency_level: 1
  senses:
    - sense_key: friendly_first_person
      pos: pronoun
      definitions:
        vi: Từ tự xưng thân mật với bạn bè hoặc người ngang tuổi.
        zh: 对朋友或同龄人亲切的自称。
        en: A friendly way to refer to yourself among friends or equals.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Mình tên là Linh, còn bạn?
          zh: 我叫阿玲，你呢？
          en: I'm Linh, and you?
        - vi: Giữ chỗ cho mình với nhé.
          zh: 帮我占个座位吧。
          en: Save me a seat, will you?
    - sense_key: inclusive_we
      pos: pronoun
      definitions:
        vi: Từ thân mật chỉ chung người nói và người nghe.
        zh: 亲切地总称说话人和听话人。
        en: An informal word for the speaker and listener together.
      equivalents: {zh: [咱们], en: [we, us]}
      examples:
        - vi: Cuối tuần này mình đi đâu chơi nhỉ?
          zh: 这个周末咱们去哪儿玩呢？
          en: Where shall we go this weekend?
    - sense_key: oneself
      pos: pronoun
      definitions:
        vi: Từ chỉ lại chính người đang được nói đến.
        zh: 复指前面提到的那个人本身。
        en: Refers back to the subject of the sentence.
      equivalents: {zh: [自己], en: [oneself, own]}
      examples:
        - vi: Cô ấy rất yêu công việc của mình.
          zh: 她很热爱自己的工作。
          en: She really loves her job.
    - sense_key: friendly_you
      pos: pronoun
      definitions:
        vi: Từ vợ chồng gọi nhau âu yếm, cũng dùng để gọi khách hoặc bên kia một cách thân thiện.
        zh: 夫妻间亲昵的称呼，也用来亲切地称呼顾客或对方。
        en: An affectionate way to address a spouse, also used as a friendly way to address a customer or a business.
      equivalents: {zh: [你, 你们], en: [you, your]}
      examples:
        - vi: Dạ, mình dùng tại đây hay mang về ạ?
          zh: 请问您在这儿吃还是带走？
          en: Will you be eating here or taking it to go?
    - sense_key: body
      pos: noun
      definitions:
        vi: Phần thân của người hay con vật, không kể đầu và chân tay.
        zh: 人或动物除头和四肢以外的部分。
        en: The trunk of a person or animal.
      equivalents: {zh: [身子], en: [body]}
      examples:
        - vi: Con chó ấy mình trắng, tai đen.
          zh: 那只狗身子是白的，耳朵是黑的。
          en: That dog has a white body and black ears.
  relations:
    collocation: [tự mình, chúng mình, một mình]
    synonym: [tôi, tớ]
- headword: ta
  frequency_level: 2
  senses:
    - sense_key: we
      pos: pronoun
      definitions:
        vi: Từ chỉ chung phía mình, gồm cả người nghe.
        zh: 指包括听话人在内的己方。
        en: Refers to your own side, including the listener.
      equivalents: {zh: [咱们, 我们], en: [we, our]}
      examples:
        - vi: Đủ người rồi, ta bắt đầu thôi.
          zh: 人齐了，咱们开始吧。
          en: Everyone's here, so let's begin.
    - sense_key: lofty_first_person
      pos: pronoun
      definitions:
        vi: Từ tự xưng của người bề trên, thường gặp trong truyện và thơ.
        zh: 地位高的人的自称，多见于故事和诗歌。
        en: Used for yourself when speaking from a high position, mostly in stories and poems.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: "Ông Bụt bảo cô bé: “Đừng khóc, ta sẽ giúp con.”"
          zh: 神仙对小姑娘说：“别哭，我会帮你的。”
          en: The good spirit told the girl, “Don't cry. I will help you.”
    - sense_key: distant_third_person
      pos: determiner
      definitions:
        vi: Từ đặt sau “anh”, “cô”, “ông” để nói về người khác với vẻ xa cách.
        zh: 用在称呼后指第三人，带有疏远的语气。
        en: Follows a term of address to refer to a third person coolly.
      equivalents: {zh: [那], en: [that]}
      examples:
        - vi: Tôi không tin lời anh ta.
          zh: 我不相信那个人的话。
          en: I don't believe what that man says.
  relations:
    synonym: [chúng ta]
    related: [mình, người ta]
- headword: tớ
  frequency_level: 3
  senses:
    - sense_key: informal_first_person
      pos: pronoun
      definitions:
        vi: (Miền Bắc) Từ tự xưng với bạn cùng lứa, thường đi đôi với “cậu”.
        zh: （北方）对同龄朋友的自称，常与“cậu”对用。
        en: (Northern) Used for yourself with friends of your age, usually paired with “cậu”.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Tớ có chuyện này muốn kể với cậu.
          zh: 我有件事想告诉你。
          en: There's something I want to tell you.
  relations:
    synonym: [mình]
    related: [cậu]
- headword: cậu
  frequency_level: 2
  senses:
    - sense_key: informal_you
      pos: pronoun
      definitions:
        vi: Từ gọi thân mật bạn cùng lứa, hay dùng ở miền Bắc.
        zh: 对同龄朋友的亲切称呼，多用于北方。
        en: A friendly way to address someone of your age, mostly in the north.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Cậu ngồi đây với tớ cho vui.
          zh: 你坐这儿陪陪我吧。
          en: Come and sit here to keep me company.
    - sense_key: maternal_uncle
      pos: noun
      classifier: người
      definitions:
        vi: Em trai của mẹ, ở miền Nam chỉ cả anh trai của mẹ.
        zh: 母亲的弟弟，在南方也指母亲的哥哥。
        en: Your mother's younger brother, or in the south any brother of hers.
      equivalents: {zh: [舅舅], en: [uncle]}
      examples:
        - vi: Cậu út giống mẹ tôi như đúc.
          zh: 小舅舅跟我妈妈长得一模一样。
          en: My youngest uncle looks exactly like my mother.
    - sense_key: young_male
      pos: noun
      definitions:
        vi: Từ chỉ một bé trai hoặc một thanh niên.
        zh: 指男孩或年轻男子。
        en: A word for a boy or a young man.
      equivalents: {zh: [小伙子], en: [boy, young man]}
      examples:
        - vi: Cậu nhân viên mới nhanh nhẹn lắm.
          zh: 新来的小伙子很麻利。
          en: The young man we just hired is very quick.
  relations:
    synonym: [bạn]
    related: [tớ, dì, chú]
- headword: tao
  frequency_level: 3
  senses:
    - sense_key: blunt_first_person
      pos: pronoun
      definitions:
        vi: Từ tự xưng suồng sã với bạn rất thân, dùng với người khác thì thô lỗ.
        zh: 对密友很随便的自称，对其他人用则显得粗鲁。
        en: A blunt word for yourself, fine with very close friends and rude with others.
      equivalents: {zh: [我], en: [I, me]}
      examples:
        - vi: Tao đói rồi, kiếm gì ăn đi.
          zh: 我饿了，去找点儿吃的吧。
          en: I'm starving, let's grab some food.
  relations:
    related: [mày, tôi]
- headword: mày
  frequency_level: 3
  senses:
    - sense_key: blunt_you
      pos: pronoun
      definitions:
        vi: Từ gọi suồng sã bạn rất thân hoặc con vật, dùng với người khác thì thô lỗ.
        zh: 对密友或动物很随便的称呼，对其他人用则显得粗鲁。
        en: A blunt way to address a very close friend or an animal, rude to anyone else.
      equivalents: {zh: [你], en: [you]}
      examples:
        - vi: Mày lại quên sinh nhật tao rồi hả?
          zh: 你又把我的生日给忘了？
          en: You forgot my birthday again, huh?
    - sense_key: eyebrow
      pos: noun
      definitions:
        vi: Dải lông mọc phía trên mắt.
        zh: 长在眼睛上方的毛。
        en: The strip of hair above the eye.
      equivalents: {zh: [眉毛], en: [eyebrow]}
      examples:
        - vi: Bố nhíu mày nhìn tờ hóa đơn.
          zh: 爸爸皱着眉头看账单。
          en: Dad knit his brows at the bill.
  relations:
    related: [tao, bạn]
- headword: nó
  frequency_level: 1
  senses:
    - sense_key: junior_third_person
      pos: pronoun
      definitions:
        vi: Từ chỉ trẻ em, người dưới hoặc bạn thân đang được nhắc đến.
        zh: 指所谈到的孩子、晚辈或很熟的朋友。
        en: Refers to a child, a junior or a close friend being talked about.
      equivalents: {zh: [他, 她], en: [he, she]}
      examples:
        - vi: Em tôi à? Nó đi đá bóng rồi.
          zh: 我弟弟啊？他踢球去了。
          en: My brother? He's gone to play soccer.
        - vi: Con bé mệt thì cứ để nó ngủ.
          zh: 孩子累了就让她睡吧。
          en: If the girl is tired, just let her sleep.
    - sense_key: it
      pos: pronoun
      definitions:
        vi: Từ chỉ con vật hoặc đồ vật vừa được nhắc đến.
        zh: 指刚提到的动物或东西。
        en: Refers to an animal or thing just mentioned.
      equivalents: {zh: [它], en: [it]}
      examples:
        - vi: Đừng sợ con chó, nó không cắn đâu.
          zh: 别怕这只狗，它不咬人。
          en: Don't be afraid of the dog; it doesn't bite.
  relations:
    collocation: [chúng nó]
    related: [họ, anh ấy]
- headword: họ
  frequency_level: 1
  senses:
    - sense_key: they
      pos: pronoun
      definitions:
        vi: Từ chỉ nhiều người đang được nhắc đến.
        zh: 指所谈到的几个人。
        en: Refers to several people being talked about.
      equivalents: {zh: [他们, 她们], en: [they, them]}
      examples:
        - vi: Họ quen nhau từ hồi đại học.
          zh: 他们上大学时就认识了。
          en: They have known each other since college.
        - vi: Khách đến rồi, mời họ vào đi.
          zh: 客人到了，请他们进来吧。
          en: The guests are here, so show them in.
    - sense_key: surname
      pos: noun
      definitions:
        vi: Phần đầu của tên người Việt, chung cho cả dòng tộc.
        zh: 姓名中表示家族的部分。
        en: The part of a name shared by a whole family.
      equivalents: {zh: [姓], en: [surname, family name]}
      examples:
        - vi: Nửa lớp tôi mang họ Nguyễn.
          zh: 我们班一半的人姓阮。
          en: Half my class has the surname Nguyen.
    - sense_key: kin
      pos: noun
      definitions:
        vi: Những người có chung tổ tiên, hoặc quan hệ giữa những người ấy.
        zh: 有共同祖先的人，也指这种亲属关系。
        en: People who share an ancestor, or the tie between them.
      equivalents: {zh: [家族, 亲戚], en: [extended family, relatives]}
      examples:
        - vi: Ngày giỗ cụ, cả họ đều về.
          zh: 曾祖父忌日那天，整个家族都回来了。
          en: The whole extended family comes home for our great-grandfather's memorial day.
    - sense_key: related_as_cousin
      pos: adjective
      definitions:
        vi: Đặt sau “anh”, “chị”, “em” để chỉ người cùng dòng tộc nhưng không cùng cha mẹ.
        zh: 用在“anh”“chị”“em”后，表示是亲戚而非同父母所生。
        en: After “anh”, “chị” or “em”, marks a cousin rather than a sibling.
      equivalents: {zh: [堂, 表], en: [cousin]}
      examples:
        - vi: Nam là anh họ tôi, con bác cả.
          zh: 阿南是我堂哥，是大伯的儿子。
          en: Nam is my cousin, my eldest uncle's son.
  relations:
    related: [người ta, nó, tên]
- headword: chúng tôi
  frequency_level: 1
  senses:
    - sense_key: exclusive_we
      pos: pronoun
      definitions:
        vi: Từ chỉ người nói cùng những người phía mình, không gồm người nghe.
        zh: 指说话人一方的几个人，不包括听话人。
        en: The speaker and others, not including the listener.
      equivalents: {zh: [我们], en: [we, us]}
      examples:
        - vi: Chúng tôi đã đặt bàn lúc bảy giờ.
          zh: 我们订了七点的位子。
          en: We booked a table for seven o'clock.
        - vi: Anh chụp giúp chúng tôi một tấm được không?
          zh: 你能帮我们拍张照吗？
          en: Could you take a picture of us?
  relations:
    related: [chúng ta, tôi]
- headword: chúng ta
  frequency_level: 1
  senses:
    - sense_key: inclusive_we
      pos: pronoun
      definitions:
        vi: Từ chỉ chung cả người nói lẫn người nghe.
        zh: 总称说话人和听话人双方。
        en: The speaker and the listener together.
      equivalents: {zh: [咱们, 我们], en: [we, us]}
      examples:
        - vi: Hình như chúng ta gặp nhau ở đâu rồi.
          zh: 咱们好像在哪儿见过。
          en: I think we've met somewhere before.
        - vi: Đây là cơ hội cuối cùng của chúng ta.
          zh: 这是我们最后的机会。
          en: This is our last chance.
  relations:
    synonym: [ta, chúng mình]
    related: [chúng tôi]
- headword: các bạn
  frequency_level: 2
  senses:
    - sense_key: plural_you
      pos: pronoun
      definitions:
        vi: Từ gọi nhiều người nghe ngang tuổi hoặc trẻ hơn mình.
        zh: 称呼多位同龄或更年轻的听话人。
        en: Addresses a group of people of your age or younger.
      equivalents: {zh: [你们, 大家], en: [you, you all]}
      examples:
        - vi: Các bạn sang Việt Nam lâu chưa?
          zh: 你们来越南很久了吗？
          en: Have you all been in Vietnam long?
  relations:
    related: [bạn, các, mọi người]
- headword: anh ấy
  frequency_level: 1
  senses:
    - sense_key: he
      pos: pronoun
      definitions:
        vi: Từ chỉ người nam còn trẻ hoặc hơn mình vài tuổi đang được nhắc đến.
        zh: 指所谈到的年轻或比自己稍大的男性。
        en: Refers to a man who is young or a little older than you.
      equivalents: {zh: [他], en: [he, him]}
      examples:
        - vi: Anh ấy đang họp, lát chị gọi lại nhé.
          zh: 他在开会，您过一会儿再打吧。
          en: He's in a meeting; please call back later.
        - vi: Tôi quen anh ấy trên một chuyến tàu.
          zh: 我是在一趟火车上认识他的。
          en: I met him on a train.
  relations:
    related: [chị ấy, cô ấy, ông ấy]
- headword: chị ấy
  frequency_level: 2
  senses:
    - sense_key: she
      pos: pronoun
      definitions:
        vi: Từ chỉ người nữ hơn mình vài tuổi đang được nhắc đến.
        zh: 指所谈到的比自己稍大的女性。
        en: Refers to a woman a little older than you.
      equivalents: {zh: [她], en: [she, her]}
      examples:
        - vi: Hỏi chị Hà đi, chị ấy làm ở đây lâu nhất.
          zh: 去问霞姐吧，她在这儿干得最久。
          en: Ask Ha; she has worked here the longest.
  relations:
    related: [anh ấy, cô ấy]
- headword: cô ấy
  frequency_level: 1
  senses:
    - sense_key: she
      pos: pronoun
      definitions:
        vi: Từ chỉ một phụ nữ trẻ, cô giáo hoặc người đáng tuổi cô mình đang được nhắc đến.
        zh: 指所谈到的年轻女性、女老师或阿姨辈的人。
        en: Refers to a young woman, a female teacher or a woman of your aunt's age.
      equivalents: {zh: [她], en: [she, her]}
      examples:
        - vi: Cô ấy hát hay như ca sĩ.
          zh: 她唱得跟歌手一样好。
          en: She sings like a professional.
        - vi: Anh đã nói thật với cô ấy chưa?
          zh: 你跟她说实话了吗？
          en: Have you told her the truth yet?
  relations:
    related: [anh ấy, chị ấy, bà ấy]
- headword: ông ấy
  frequency_level: 2
  senses:
    - sense_key: he
      pos: pronoun
      definitions:
        vi: Từ chỉ người đàn ông lớn tuổi hoặc có địa vị đang được nhắc đến.
        zh: 指所谈到的年长或有地位的男性。
        en: Refers to an elderly man or a man of standing.
      equivalents: {zh: [他], en: [he, him]}
      examples:
        - vi: Tám mươi tuổi rồi mà ông ấy vẫn đạp xe mỗi sáng.
          zh: 他都八十岁了，还每天早上骑自行车。
          en: At eighty, he still cycles every morning.
  relations:
    related: [bà ấy, ông]
- headword: bà ấy
  frequency_level: 2
  senses:
    - sense_key: she
      pos: pronoun
      definitions:
        vi: Từ chỉ người phụ nữ lớn tuổi hoặc có địa vị đang được nhắc đến.
        zh: 指所谈到的年长或有地位的女性。
        en: Refers to an elderly woman or a woman of standing.
      equivalents: {zh: [她], en: [she, her]}
      examples:
        - vi: Bà ấy bán xôi ở góc phố này đã ba chục năm.
          zh: 她在这个街角卖糯米饭已经三十年了。
          en: She has sold sticky rice on this corner for thirty years.
  relations:
    related: [ông ấy, bà]
- headword: mọi người
  frequency_level: 1
  senses:
    - sense_key: everyone
      pos: pronoun
      definitions:
        vi: Tất cả những người có mặt hoặc đang được nói đến.
        zh: 在场的或所说范围内的全部的人。
        en: All the people present or being talked about.
      equivalents: {zh: [大家], en: [everyone, everybody]}
      examples:
        - vi: Mọi người lên xe đủ chưa?
          zh: 大家都上车了吗？
          en: Is everyone on the bus?
        - vi: Cho tôi gửi lời hỏi thăm mọi người ở nhà.
          zh: 替我向家里人问好。
          en: Say hello to everybody at home for me.
  relations:
    related: [mọi, tất cả, các bạn]
- headword: người ta
  frequency_level: 2
  senses:
    - sense_key: people_in_general
      pos: pronoun
      definitions:
        vi: Con người nói chung, không chỉ rõ là ai.
        zh: 泛指一般的人。
        en: People in general, with no one in particular in mind.
      equivalents: {zh: [人们], en: [people, they]}
      examples:
        - vi: Ngày Tết, người ta kiêng quét nhà.
          zh: 过年的时候，人们忌讳扫地。
          en: At Tet, people avoid sweeping the house.
    - sense_key: other_person
      pos: pronoun
      definitions:
        vi: Người khác, được nhắc đến mà không nêu tên.
        zh: 指别人，不说出名字。
        en: Someone else, referred to without a name.
      equivalents: {zh: [人家, 别人], en: [others, someone else]}
      examples:
        - vi: Đồ của người ta, con đừng nghịch.
          zh: 那是人家的东西，你别乱动。
          en: That belongs to someone else, so don't play with it.
  relations:
    related: [họ, mọi người]
- headword: nhau
  frequency_level: 1
  senses:
    - sense_key: each_other
      pos: pronoun
      definitions:
        vi: Từ đứng sau động từ hoặc giới từ để chỉ quan hệ qua lại giữa các bên.
        zh: 用在动词或介词后，表示双方彼此对待。
        en: Follows a verb or preposition to show that something goes both ways.
      equivalents: {zh: [互相, 彼此], en: [each other, one another]}
      examples:
        - vi: Hàng xóm thì phải giúp nhau chứ.
          zh: 邻居之间就该互相帮助嘛。
          en: Neighbors ought to help each other.
        - vi: Hai đứa ngồi cạnh nhau suốt ba năm.
          zh: 他们俩同桌了整整三年。
          en: The two sat next to each other for three whole years.
  relations:
    collocation: [khác nhau, cùng nhau, đánh nhau]
    related: [cùng]
- headword: tự
  frequency_level: 2
  senses:
    - sense_key: by_oneself
      pos: pronoun
      definitions:
        vi: Từ đứng trước động từ, cho biết chính chủ thể làm mà không cần ai khác.
        zh: 用在动词前，表示由本身来做，不靠别人。
        en: Goes before a verb to show that the subject acts without outside help.
      equivalents: {zh: [自己], en: [by oneself, oneself]}
      examples:
        - vi: Bánh này em tự làm đấy.
          zh: 这个蛋糕是我自己做的。
          en: I made this cake myself.
    - sense_key: reflexive
      pos: pronoun
      definitions:
        vi: Từ cho biết hành động hướng vào chính người làm.
        zh: 表示动作的对象就是做动作的人。
        en: Shows that an action is directed at the person doing it.
      equivalents: {zh: [自, 自我], en: [oneself]}
      examples:
        - vi: Tôi tự hỏi mình chọn có đúng không.
          zh: 我问自己是不是选对了。
          en: I ask myself whether I chose right.
  relations:
    collocation: [tự mình]
    related: [mình, một mình]
- headword: này
  frequency_level: 1
  senses:
    - sense_key: this
      pos: determiner
      definitions:
        vi: Từ đặt sau danh từ để chỉ người, vật ở gần hoặc thời gian hiện tại.
        zh: 用在名词后，指近处的人、物或当前的时间。
        en: Follows a noun to point to something near or to the present time.
      equivalents: {zh: [这, 这个], en: [this, these]}
      examples:
        - vi: Từ này nghĩa là gì ạ?
          zh: 这个词是什么意思？
          en: What does this word mean?
        - vi: Tháng này mưa nhiều hơn mọi năm.
          zh: 这个月的雨比往年多。
          en: It has rained more this month than in other years.
    - sense_key: hey
      pos: interjection
      definitions:
        vi: Tiếng gọi thân mật để người nghe chú ý.
        zh: 提醒对方注意的随意招呼。
        en: An informal call for someone's attention.
      equivalents: {zh: [喂, 哎], en: [hey]}
      examples:
        - vi: Này, dây giày cậu tuột kìa!
          zh: 哎，你的鞋带开了！
          en: Hey, your shoelace is undone!
    - sense_key: presenting
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để người nghe chú ý đến thứ mình đang đưa hay chỉ.
        zh: 用在句末，让对方注意自己递出或指着的东西。
        en: Ends a sentence to draw attention to what you are offering or showing.
      equivalents: {zh: [喏], en: [here, look]}
      examples:
        - vi: Trà của bố đây này.
          zh: 喏，爸，您的茶。
          en: Here's your tea, Dad.
  relations:
    collocation: [thế này]
    antonym: [kia, đó]
    related: [đây]
- headword: đó
  frequency_level: 1
  senses:
    - sense_key: that
      pos: determiner
      definitions:
        vi: Từ chỉ người, vật hay việc không ở gần người nói hoặc vừa được nhắc đến.
        zh: 指不在说话人身边或刚提到的人和事物。
        en: Points to something away from the speaker or just mentioned.
      equivalents: {zh: [那, 那个], en: [that, those]}
      examples:
        - vi: Phim đó tôi xem hai lần rồi.
          zh: 那部电影我看过两遍了。
          en: I've seen that movie twice.
        - vi: Lúc đó trong nhà không có ai.
          zh: 那时候家里没有人。
          en: Nobody was home at that time.
    - sense_key: there
      pos: pronoun
      definitions:
        vi: Nơi người nghe đang ở hoặc nơi vừa được nhắc đến.
        zh: 听话人所在的或刚提到的地方。
        en: The place where the listener is, or one just mentioned.
      equivalents: {zh: [那里, 那儿], en: [there]}
      examples:
        - vi: Đà Lạt à? Ở đó mát quanh năm.
          zh: 大叻啊？那里一年到头都很凉快。
          en: Da Lat? It's cool there all year round.
    - sense_key: emphasis
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để nhấn mạnh điều muốn báo cho người nghe, hay dùng ở miền Nam.
        zh: 用在句末，强调要告诉对方的事，多用于南方。
        en: Ends a sentence to stress a piece of news, mostly in the south.
      equivalents: {zh: [呢, 哦], en: [you know]}
      examples:
        - vi: Ớt này cay lắm đó!
          zh: 这种辣椒可辣了哦！
          en: This chili is really hot, you know!
  relations:
    collocation: [sau đó, gì đó]
    synonym: [đấy, ấy]
    antonym: [này]
- headword: kia
  frequency_level: 2
  senses:
    - sense_key: over_there
      pos: determiner
      definitions:
        vi: Từ chỉ người, vật hay nơi ở xa nhưng còn nhìn thấy được.
        zh: 指较远但还看得见的人、物或地方。
        en: Points to something far off but still in sight.
      equivalents: {zh: [那, 那边], en: [that, over there]}
      examples:
        - vi: Tòa nhà cao kia là bệnh viện.
          zh: 那边那栋高楼是医院。
          en: That tall building over there is the hospital.
    - sense_key: the_other
      pos: determiner
      definitions:
        vi: Từ chỉ cái còn lại trong hai cái.
        zh: 指两个当中剩下的那一个。
        en: Points to the remaining one of a pair.
      equivalents: {zh: [另一], en: [the other]}
      examples:
        - vi: Đây mới có một chiếc tất, chiếc kia đâu?
          zh: 这儿只有一只袜子，另一只呢？
          en: There's only one sock here; where's the other?
    - sense_key: two_away
      pos: determiner
      definitions:
        vi: Từ đặt sau “ngày”, “hôm”, “năm” để chỉ lúc cách hiện tại hai ngày hoặc hai năm.
        zh: 用在“ngày”“hôm”“năm”后，指与现在相隔两天或两年的时间。
        en: After “ngày”, “hôm” or “năm”, points to a time two days or two years from the present.
      equivalents: {zh: [前, 后], en: [before last, after next]}
      examples:
        - vi: Nhà này xây từ năm kia, năm ngoái mới có người ở.
          zh: 这房子是前年盖的，去年才有人住。
          en: This house was built the year before last, but nobody moved in until last year.
  relations:
    collocation: [đằng kia, hôm kia]
    antonym: [này]
    related: [đó]
- headword: ấy
  frequency_level: 2
  senses:
    - sense_key: that
      pos: determiner
      definitions:
        vi: Từ đặt sau danh từ để chỉ người, vật hay lúc mà hai bên đã biết.
        zh: 用在名词后，指双方已知的人、物或时间。
        en: Follows a noun to refer to a person, thing or time already known.
      equivalents: {zh: [那], en: [that]}
      examples:
        - vi: Mùa hè năm ấy tôi mới mười tám tuổi.
          zh: 那年夏天我才十八岁。
          en: That summer I was only eighteen.
    - sense_key: reminder
      pos: particle
      definitions:
        vi: Từ đặt cuối cụm từ để gợi cho người nghe nhớ ra điều đang nói.
        zh: 用在词语后，提示对方想起所说的事物。
        en: Ends a phrase to help the listener recall what is meant.
      equivalents: {zh: [啊], en: [you know]}
      examples:
        - vi: Gặp ở quán cũ nhé, quán cạnh hồ ấy.
          zh: 老地方见吧，就是湖边那家啊。
          en: Meet me at the usual café, you know, the one by the lake.
  relations:
    collocation: [anh ấy, cô ấy]
    synonym: [đó, đấy]
- headword: đây
  frequency_level: 1
  senses:
    - sense_key: here
      pos: pronoun
      definitions:
        vi: Nơi người nói đang ở.
        zh: 说话人所在的地方。
        en: The place where the speaker is.
      equivalents: {zh: [这里, 这儿], en: [here]}
      examples:
        - vi: Từ đây ra sân bay có xa không?
          zh: 从这儿到机场远吗？
          en: Is it far from here to the airport?
        - vi: Vào đây trú mưa đi cháu!
          zh: 孩子，到这儿来躲躲雨吧！
          en: Come in here out of the rain, dear!
    - sense_key: this
      pos: pronoun
      definitions:
        vi: Từ dùng để giới thiệu người hay vật ở ngay bên mình.
        zh: 用来介绍身边的人或东西。
        en: Used to present a person or thing right beside you.
      equivalents: {zh: [这], en: [this]}
      examples:
        - vi: Đây là Minh, bạn cùng phòng của con.
          zh: 这是阿明，我的室友。
          en: This is Minh, my roommate.
    - sense_key: immediacy
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để báo việc mình làm ngay lúc này.
        zh: 用在句末，表示自己马上就做。
        en: Ends a sentence to announce what you are about to do.
      equivalents: {zh: [了, 啦], en: [now]}
      examples:
        - vi: Buồn ngủ quá, tớ đi ngủ đây.
          zh: 太困了，我去睡啦。
          en: I'm so sleepy; I'm off to bed now.
  relations:
    collocation: [ở đây]
    antonym: [đấy, đó]
    related: [này]
- headword: đấy
  frequency_level: 2
  senses:
    - sense_key: emphasis
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để nhấn mạnh lời báo, lời nhắc hoặc làm câu hỏi thân mật hơn, hay dùng ở miền Bắc.
        zh: 用在句末，加强告知、提醒的语气，或使问句更亲切，多用于北方。
        en: Ends a sentence to stress news or a warning, or to make a question friendlier, mostly in the north.
      equivalents: {zh: [呢, 啊], en: [you know]}
      examples:
        - vi: Cẩn thận, sàn trơn đấy!
          zh: 小心，地板滑着呢！
          en: Careful, the floor is slippery!
    - sense_key: there
      pos: pronoun
      definitions:
        vi: (Miền Bắc) Nơi hoặc điều ở phía người nghe, hay vừa được nhắc đến.
        zh: （北方）指对方那边的或刚提到的地方、事物。
        en: (Northern) A place or thing near the listener or just mentioned.
      equivalents: {zh: [那儿, 那], en: [there, that]}
      examples:
        - vi: Anh cứ đặt thùng hàng xuống đấy.
          zh: 你把箱子放在那儿就行。
          en: Just put the box down there.
  relations:
    synonym: [đó]
    antonym: [đây]
- headword: ai
  frequency_level: 1
  senses:
    - sense_key: who
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi về người.
        zh: 用来问人。
        en: Asks which person.
      equivalents: {zh: [谁], en: [who]}
      examples:
        - vi: Ai ăn hết kem trong tủ lạnh rồi?
          zh: 谁把冰箱里的冰淇淋吃光了？
          en: Who ate all the ice cream in the fridge?
        - vi: Chị muốn gặp ai ạ?
          zh: 请问您找谁？
          en: Who would you like to see?
    - sense_key: anyone
      pos: pronoun
      definitions:
        vi: Một người bất kỳ, thường dùng trong câu phủ định hay câu điều kiện.
        zh: 任何一个人，多用于否定句或条件句。
        en: Any person at all, usually in a negative or conditional sentence.
      equivalents: {zh: [任何人, 谁], en: [anyone]}
      examples:
        - vi: Chuyện này đừng kể với ai nhé.
          zh: 这件事别告诉任何人。
          en: Don't tell anyone about this.
  relations:
    collocation: [ai cũng]
    related: [ai đó, gì]
- headword: gì
  frequency_level: 1
  senses:
    - sense_key: what
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi về vật hay việc, thường đứng sau động từ hoặc danh từ.
        zh: 用来问事物，多放在动词或名词后。
        en: Asks about a thing or action, usually after a verb or noun.
      equivalents: {zh: [什么], en: [what]}
      examples:
        - vi: Sinh nhật này con thích quà gì?
          zh: 这次过生日你想要什么礼物？
          en: What present would you like for your birthday?
        - vi: Bố bạn làm nghề gì?
          zh: 你爸爸做什么工作？
          en: What does your father do for a living?
    - sense_key: anything
      pos: pronoun
      definitions:
        vi: Một vật hay việc bất kỳ, dùng với từ phủ định hoặc với “cũng”.
        zh: 任何事物，与否定词或“cũng”连用。
        en: Any thing at all, used with a negative or with “cũng”.
      equivalents: {zh: [什么], en: [anything]}
      examples:
        - vi: Tối quá, tôi chẳng nhìn thấy gì.
          zh: 太黑了，我什么也看不见。
          en: It's so dark that I can't see anything.
  relations:
    collocation: [cái gì, gì đó, không có gì]
    related: [ai, nào]
- headword: nào
  frequency_level: 1
  senses:
    - sense_key: which
      pos: determiner
      definitions:
        vi: Từ đặt sau danh từ để hỏi về một trong nhiều người hay vật.
        zh: 用在名词后，询问几个当中的哪一个。
        en: Follows a noun to ask about one out of several.
      equivalents: {zh: [哪, 哪个], en: [which]}
      examples:
        - vi: Va li nào là của anh?
          zh: 哪个箱子是你的？
          en: Which suitcase is yours?
        - vi: Tôi phải xuống ở bến nào?
          zh: 我应该在哪一站下车？
          en: Which stop should I get off at?
    - sense_key: any
      pos: determiner
      definitions:
        vi: Từ chỉ bất kỳ cái nào trong một nhóm, thường đi với “cũng”.
        zh: 指同类中的任何一个，常与“cũng”连用。
        en: Refers to any member of a group, often with “cũng”.
      equivalents: {zh: [任何, 每], en: [any, every]}
      examples:
        - vi: Phòng nào cũng nhìn ra biển.
          zh: 每个房间都面朝大海。
          en: Every room looks out on the sea.
    - sense_key: come_on
      pos: interjection
      definitions:
        vi: Tiếng dùng để giục hoặc rủ mọi người cùng làm.
        zh: 用来催促或招呼大家一起做。
        en: Used to urge people or get them started.
      equivalents: {zh: [来], en: [come on]}
      examples:
        - vi: Nào, cùng nâng ly!
          zh: 来，一起举杯！
          en: Come on, let's raise our glasses!
  relations:
    collocation: [thế nào, khi nào]
    related: [gì]
- headword: đâu
  frequency_level: 1
  senses:
    - sense_key: where
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi về nơi chốn.
        zh: 用来问地方。
        en: Asks about a place.
      equivalents: {zh: [哪里, 哪儿], en: [where]}
      examples:
        - vi: Kính của bà đâu rồi nhỉ?
          zh: 我的眼镜到哪儿去了？
          en: Now where have my glasses gone?
        - vi: Xe này chạy đến đâu hả anh?
          zh: 师傅，这趟车开到哪儿？
          en: Where does this bus go?
    - sense_key: anywhere
      pos: pronoun
      definitions:
        vi: Một nơi bất kỳ, dùng với từ phủ định hoặc với “cũng”.
        zh: 任何地方，与否定词或“cũng”连用。
        en: Any place at all, used with a negative or with “cũng”.
      equivalents: {zh: [哪儿, 到处], en: [anywhere, everywhere]}
      examples:
        - vi: Đi đâu nó cũng ôm con gấu bông.
          zh: 她去哪儿都抱着那只玩具熊。
          en: She takes her teddy bear everywhere.
    - sense_key: emphatic_negation
      pos: particle
      definitions:
        vi: Từ nhấn mạnh ý phủ định, để bác lại điều người nghe đang nghĩ.
        zh: 加强否定语气，反驳对方的想法。
        en: Strengthens a denial, correcting what the listener assumes.
      equivalents: {zh: [并不, 才不], en: [not at all]}
      examples:
        - vi: Tiêm không đau đâu, con đừng sợ.
          zh: 打针一点儿也不疼，别怕。
          en: The shot won't hurt at all, so don't be scared.
  relations:
    collocation: [ở đâu]
    related: [đây, đó]
- headword: sao
  frequency_level: 1
  senses:
    - sense_key: why
      pos: adverb
      definitions:
        vi: Từ đứng đầu câu để hỏi nguyên nhân, thường kèm sự ngạc nhiên.
        zh: 用在句首询问原因，常带惊讶的语气。
        en: Starts a question about a cause, often with some surprise.
      equivalents: {zh: [怎么, 为什么], en: [why, how come]}
      examples:
        - vi: Sao anh không nghe máy?
          zh: 你怎么不接电话？
          en: Why didn't you answer the phone?
        - vi: Sao cậu biết tớ ở đây?
          zh: 你怎么知道我在这儿？
          en: How come you knew I was here?
    - sense_key: how
      pos: pronoun
      definitions:
        vi: Từ đứng sau động từ hoặc chủ ngữ để hỏi tình trạng, cách thức.
        zh: 用在动词或主语后，询问情况或方式。
        en: Follows a verb or subject to ask about a state or manner.
      equivalents: {zh: [怎么样], en: [how]}
      examples:
        - vi: Buổi phỏng vấn sao rồi?
          zh: 面试怎么样了？
          en: How did the interview go?
    - sense_key: be_wrong
      pos: pronoun
      definitions:
        vi: Từ chỉ chuyện không ổn, dùng khi hỏi thăm hoặc trấn an.
        zh: 指不好的情况，用于关切的询问或安慰。
        en: Stands for something being wrong, when checking on or reassuring someone.
      equivalents: {zh: [有事, 要紧], en: [matter, wrong]}
      examples:
        - vi: Cháu ngã có sao không?
          zh: 你摔了一跤，要不要紧？
          en: Are you all right after that fall?
    - sense_key: star
      pos: noun
      classifier: ngôi
      definitions:
        vi: Điểm sáng nhìn thấy trên bầu trời ban đêm.
        zh: 夜空中发光的小点。
        en: A point of light in the night sky.
      equivalents: {zh: [星星], en: [star]}
      examples:
        - vi: Chúng tôi nằm trên bãi cát ngắm sao.
          zh: 我们躺在沙滩上看星星。
          en: We lay on the sand gazing at the stars.
  relations:
    collocation: [làm sao, không sao]
    synonym: [tại sao]
    related: [thế nào, ngôi sao]
- headword: thế nào
  frequency_level: 1
  senses:
    - sense_key: how
      pos: pronoun
      definitions:
        vi: Từ đặt cuối câu để hỏi về tính chất, tình trạng hay cách làm.
        zh: 用在句末，询问性质、情况或方法。
        en: Ends a question about what something is like or how it is done.
      equivalents: {zh: [怎么样, 怎么], en: [how]}
      examples:
        - vi: Chị thấy căn hộ này thế nào?
          zh: 你觉得这套公寓怎么样？
          en: How do you like this apartment?
        - vi: Cái máy này dùng thế nào nhỉ?
          zh: 这台机器怎么用呢？
          en: How do you use this machine?
    - sense_key: in_any_case
      pos: pronoun
      definitions:
        vi: Từ đi với “cũng” để nói một việc chắc chắn xảy ra.
        zh: 与“cũng”连用，表示某事一定会发生。
        en: With “cũng”, says that something is bound to happen.
      equivalents: {zh: [无论如何, 肯定], en: [surely, no matter what]}
      examples:
        - vi: Về muộn thì thế nào mẹ cũng mắng.
          zh: 回去晚了，妈妈肯定要骂。
          en: If we get home late, Mom will surely scold us.
  relations:
    collocation: [như thế nào]
    synonym: [sao]
- headword: bao nhiêu
  frequency_level: 1
  senses:
    - sense_key: how_much
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi số lượng hoặc giá cả.
        zh: 用来问数量或价钱。
        en: Asks about a number, amount or price.
      equivalents: {zh: [多少], en: [how much, how many]}
      examples:
        - vi: Xoài bao nhiêu một cân hả cô?
          zh: 阿姨，芒果多少钱一公斤？
          en: How much is a kilo of mangoes?
        - vi: Công ty anh có bao nhiêu nhân viên?
          zh: 你们公司有多少员工？
          en: How many employees does your company have?
    - sense_key: so_many
      pos: determiner
      definitions:
        vi: Từ dùng trong lời cảm thán để chỉ số lượng rất lớn.
        zh: 用于感叹，表示数量很大。
        en: Exclaims at a very large amount.
      equivalents: {zh: [好多], en: [so many, so much]}
      examples:
        - vi: Ôi, dưới hồ có bao nhiêu là cá!
          zh: 哇，湖里有好多鱼！
          en: Wow, there are so many fish in the lake!
  relations:
    synonym: [mấy]
    related: [bao lâu]
- headword: mấy
  frequency_level: 1
  senses:
    - sense_key: how_many
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi một số nhỏ, hoặc hỏi giờ, thứ, tháng.
        zh: 用来问较小的数目，也问钟点、星期或月份。
        en: Asks about a small number, or about the hour, weekday or month.
      equivalents: {zh: [几], en: [how many]}
      examples:
        - vi: Anh chị ở lại mấy đêm ạ?
          zh: 请问你们住几晚？
          en: How many nights are you staying?
        - vi: Nhà cậu ở tầng mấy?
          zh: 你家在几楼？
          en: What floor do you live on?
    - sense_key: a_few
      pos: determiner
      definitions:
        vi: Từ chỉ một số lượng nhỏ, không xác định.
        zh: 表示不确定的少量。
        en: Indicates a small, indefinite number.
      equivalents: {zh: [几, 一些], en: [a few, several]}
      examples:
        - vi: Bà gửi cho cháu mấy quả bưởi đây.
          zh: 奶奶给你捎来了几个柚子。
          en: Here are a few pomelos that Grandma sent you.
    - sense_key: informal_plural
      pos: determiner
      definitions:
        vi: Từ khẩu ngữ đặt trước danh từ để chỉ số nhiều, hay dùng ở miền Nam.
        zh: 口语中用在名词前表示复数，多用于南方。
        en: Makes a noun plural in casual speech, mostly in the south.
      equivalents: {zh: [们, 些], en: [the, those]}
      examples:
        - vi: Mấy đứa ơi, vô ăn cơm!
          zh: 孩子们，进来吃饭啦！
          en: Kids, come in and eat!
    - sense_key: not_much
      pos: adverb
      definitions:
        vi: Từ đi với phủ định để chỉ mức độ không đáng kể.
        zh: 与否定词连用，表示程度不高。
        en: Used with a negative to show a slight degree.
      equivalents: {zh: [多少, 怎么], en: [much]}
      examples:
        - vi: Mười năm rồi mà chị không thay đổi mấy.
          zh: 十年了，你没怎么变。
          en: It's been ten years, and you haven't changed much.
  relations:
    collocation: [mấy tuổi]
    synonym: [bao nhiêu, vài]
- headword: bao giờ
  frequency_level: 2
  senses:
    - sense_key: when
      pos: pronoun
      definitions:
        vi: Từ hỏi thời gian, ở đầu câu thì hỏi tương lai, ở cuối câu thì hỏi quá khứ.
        zh: 用来问时间，在句首问将来，在句末问过去。
        en: Asks about time, the future at the start of a sentence and the past at the end.
      equivalents: {zh: [什么时候], en: [when]}
      examples:
        - vi: Bao giờ hai đứa mới cưới đây?
          zh: 你们俩到底什么时候结婚啊？
          en: When are you two finally getting married?
    - sense_key: ever
      pos: adverb
      definitions:
        vi: Vào một lúc bất kỳ, dùng khi hỏi hoặc phủ định một trải nghiệm.
        zh: 在任何时候，用于询问或否定某种经历。
        en: At any time, used when asking about or denying an experience.
      equivalents: {zh: [曾经], en: [ever]}
      examples:
        - vi: Bạn đã thấy tuyết bao giờ chưa?
          zh: 你见过雪吗？
          en: Have you ever seen snow?
  relations:
    collocation: [không bao giờ, chưa bao giờ]
    synonym: [khi nào]
- headword: khi nào
  frequency_level: 2
  senses:
    - sense_key: when
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi một việc xảy ra vào lúc nào.
        zh: 用来问事情发生的时间。
        en: Asks at what time something happens.
      equivalents: {zh: [什么时候], en: [when]}
      examples:
        - vi: Khi nào tôi có thể lấy hộ chiếu?
          zh: 我什么时候可以取护照？
          en: When can I pick up my passport?
    - sense_key: whenever
      pos: conjunction
      definitions:
        vi: Từ nêu một thời điểm chưa xác định, làm điều kiện cho việc sau.
        zh: 指某个不确定的时间，作为后一件事的条件。
        en: Introduces an unspecified time at which something else will happen.
      equivalents: {zh: [什么时候, 等到], en: [when, whenever]}
      examples:
        - vi: Khi nào nước sôi thì thả mì vào.
          zh: 等水开了就把面放进去。
          en: When the water boils, drop the noodles in.
  relations:
    synonym: [bao giờ]
    related: [khi]
- headword: bao lâu
  frequency_level: 2
  senses:
    - sense_key: how_long
      pos: pronoun
      definitions:
        vi: Từ dùng để hỏi độ dài của một khoảng thời gian.
        zh: 用来问时间的长短。
        en: Asks about a length of time.
      equivalents: {zh: [多久], en: [how long]}
      examples:
        - vi: Đi bộ ra chợ mất bao lâu?
          zh: 走到市场要多久？
          en: How long does it take to walk to the market?
  relations:
    related: [lâu, bao giờ, bao nhiêu]
- headword: vậy
  frequency_level: 1
  senses:
    - sense_key: like_that
      pos: pronoun
      definitions:
        vi: Từ thay cho điều vừa nói hoặc đang thấy.
        zh: 代替刚说过或正看到的情况。
        en: Stands for what has just been said or seen.
      equivalents: {zh: [这样, 那样], en: [so, like that]}
      examples:
        - vi: Tôi cũng nghĩ vậy.
          zh: 我也这样想。
          en: I think so too.
        - vi: Con nói vậy là má buồn đó.
          zh: 你这样说，妈妈会难过的。
          en: It makes me sad when you talk like that, dear.
    - sense_key: question_softener
      pos: particle
      definitions:
        vi: Từ đặt cuối câu hỏi để tỏ sự quan tâm và nghe tự nhiên hơn.
        zh: 用在问句末尾，表示关心，使语气自然。
        en: Ends a question to show interest and make it less abrupt.
      equivalents: {zh: [呢, 啊], en: []}
      examples:
        - vi: Ai gọi cửa giờ này vậy?
          zh: 这个时候是谁在叫门啊？
          en: Who's at the door at this hour?
    - sense_key: in_that_case
      pos: conjunction
      definitions:
        vi: Từ mở đầu câu để rút ra kết luận từ điều vừa nghe.
        zh: 用在句首，根据刚听到的话作出结论。
        en: Opens a sentence that draws a conclusion from what was just heard.
      equivalents: {zh: [那, 那么], en: [then, so]}
      examples:
        - vi: Hết phở rồi à? Vậy cho tôi tô bún.
          zh: 河粉卖完了？那给我一碗米线吧。
          en: You're out of pho? Then I'll have a bowl of rice vermicelli.
    - sense_key: resignation
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để chấp nhận một việc vì không còn cách nào hơn.
        zh: 用在句末，表示没有更好的办法，只得如此。
        en: Ends a sentence to settle for something because there is nothing better.
      equivalents: {zh: [只好, 吧], en: [then]}
      examples:
        - vi: Hết xe rồi, mình đi bộ vậy.
          zh: 没车了，咱们只好走路了。
          en: There are no more buses, so we'll just have to walk, then.
  relations:
    collocation: [như vậy, vì vậy]
    synonym: [thế]
- headword: thế
  frequency_level: 1
  senses:
    - sense_key: like_that
      pos: pronoun
      definitions:
        vi: Từ chỉ cách thức hay mức độ vừa nói đến, hay dùng ở miền Bắc.
        zh: 指刚提到的方式或程度，多用于北方。
        en: Refers to a manner or degree just mentioned, mostly in the north.
      equivalents: {zh: [那样, 那么], en: [so, like that]}
      examples:
        - vi: Cầm đũa thế thì gắp sao được!
          zh: 那样拿筷子怎么夹得起来！
          en: You can't pick anything up holding chopsticks like that!
        - vi: Tôi không ngờ vé lại rẻ thế.
          zh: 我没想到票那么便宜。
          en: I didn't expect the tickets to be so cheap.
    - sense_key: question_softener
      pos: particle
      definitions:
        vi: Từ đặt cuối câu hỏi để tỏ sự tò mò hoặc thân mật.
        zh: 用在问句末尾，表示好奇或亲近。
        en: Ends a question to show curiosity or familiarity.
      equivalents: {zh: [呀, 呢], en: []}
      examples:
        - vi: Hai người cười gì thế?
          zh: 你们俩笑什么呀？
          en: What are you two laughing at?
    - sense_key: in_that_case
      pos: conjunction
      definitions:
        vi: Từ mở đầu câu để hỏi tiếp hoặc kết luận theo điều vừa nghe.
        zh: 用在句首，顺着对方的话追问或下结论。
        en: Opens a follow-up question or a conclusion.
      equivalents: {zh: [那], en: [so, then]}
      examples:
        - vi: Thế cuối cùng ai trả tiền?
          zh: 那最后是谁付的钱？
          en: So who paid in the end?
  relations:
    collocation: [thế này, thế à]
    synonym: [vậy]
- headword: các
  frequency_level: 1
  senses:
    - sense_key: definite_plural
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để chỉ toàn bộ người hay vật trong một nhóm đã biết.
        zh: 用在名词前，表示已知范围内的全体。
        en: Makes a noun plural, covering all the members of a known group.
      equivalents: {zh: [们, 各], en: [the, all]}
      examples:
        - vi: Các con rửa tay rồi vào ăn nhé.
          zh: 孩子们，洗了手来吃饭吧。
          en: Wash your hands and come to eat, kids.
        - vi: Do bão, các chuyến phà đều tạm dừng.
          zh: 因为台风，各班渡轮都暂停了。
          en: All the ferries are suspended because of the storm.
  relations:
    collocation: [các bạn]
    related: [những, mọi]
- headword: những
  frequency_level: 1
  senses:
    - sense_key: selective_plural
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để chỉ số nhiều, thường là một phần được nói rõ thêm.
        zh: 用在名词前表示复数，多指带有限定的一部分。
        en: Makes a noun plural, usually for a subset that is then described.
      equivalents: {zh: [些, 那些], en: [those, some]}
      examples:
        - vi: Hãy gạch chân những từ em chưa biết.
          zh: 请在你还不认识的那些词下面画线。
          en: Underline the words that you don't know yet.
        - vi: Những ngày ở Hội An thật khó quên.
          zh: 在会安的那些日子真让人难忘。
          en: Those days in Hoi An were unforgettable.
    - sense_key: as_many_as
      pos: particle
      definitions:
        vi: Từ đặt trước số lượng để nhấn mạnh rằng như thế là nhiều.
        zh: 用在数量前，强调数量之多。
        en: Goes before an amount to stress that it is a lot.
      equivalents: {zh: [足足, 整整], en: [as many as, as much as]}
      examples:
        - vi: Tôi phải xếp hàng những hai tiếng.
          zh: 我排了足足两个小时的队。
          en: I had to stand in line for two whole hours.
  relations:
    related: [các, một số]
- headword: mỗi
  frequency_level: 1
  senses:
    - sense_key: each
      pos: determiner
      definitions:
        vi: Từ chỉ riêng một người hay một vật bất kỳ trong nhóm, cái nào cũng như thế.
        zh: 指全体中的任何一个，个个如此。
        en: Picks out the members of a group one at a time.
      equivalents: {zh: [每], en: [each, every]}
      examples:
        - vi: Mỗi hành khách được mang một túi xách tay.
          zh: 每位乘客可以带一件手提行李。
          en: Each passenger may bring one carry-on bag.
        - vi: Mỗi lần về quê, tôi lại tăng hai cân.
          zh: 每次回老家，我都会胖两公斤。
          en: Every time I visit my hometown, I gain two kilos.
    - sense_key: only
      pos: adverb
      definitions:
        vi: Từ khẩu ngữ nhấn mạnh rằng chỉ có bấy nhiêu, không hơn.
        zh: 口语中强调只有这么多。
        en: In speech, stresses that there is no more than this.
      equivalents: {zh: [只, 仅], en: [only, just]}
      examples:
        - vi: Trong ví còn mỗi hai chục nghìn.
          zh: 钱包里只剩两万盾了。
          en: There's only twenty thousand left in my wallet.
  relations:
    collocation: [mỗi người]
    related: [mọi, từng]
- headword: mọi
  frequency_level: 2
  senses:
    - sense_key: every
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để chỉ hết thảy, không trừ cái nào.
        zh: 用在名词前，表示全部，没有例外。
        en: Goes before a noun to include all, with no exception.
      equivalents: {zh: [所有, 一切], en: [every, all]}
      examples:
        - vi: Chúng tôi đã thử mọi cách mà cửa vẫn không mở.
          zh: 我们试了所有的办法，门还是打不开。
          en: We tried everything, but the door still wouldn't open.
  relations:
    collocation: [mọi thứ, mọi người]
    related: [mỗi, tất cả]
- headword: từng
  frequency_level: 2
  senses:
    - sense_key: one_by_one
      pos: determiner
      definitions:
        vi: Từ chỉ lần lượt hết cái này đến cái khác.
        zh: 表示一个接着一个。
        en: Takes things in turn, one after another.
      equivalents: {zh: [逐个, 每], en: [each, one by one]}
      examples:
        - vi: Cô giáo gọi từng em lên bảng.
          zh: 老师把学生一个一个叫到黑板前。
          en: The teacher called the pupils to the board one by one.
    - sense_key: past_experience
      pos: adverb
      definitions:
        vi: Từ đặt trước động từ để nói việc đã có lúc xảy ra trước đây.
        zh: 用在动词前，表示以前有过某种经历。
        en: Goes before a verb to say that something happened at some past time.
      equivalents: {zh: [曾经], en: [once, used to]}
      examples:
        - vi: Chỗ này từng là một cánh đồng.
          zh: 这里曾经是一片田野。
          en: This place used to be a field.
  relations:
    related: [mỗi, đã]
- headword: tất cả
  frequency_level: 1
  senses:
    - sense_key: all
      pos: pronoun
      definitions:
        vi: Toàn bộ số người hay vật, không sót cái nào.
        zh: 全部的人或事物，一个也不少。
        en: The whole number of people or things, with none left out.
      equivalents: {zh: [全部, 所有, 一切], en: [all, everything]}
      examples:
        - vi: Tất cả học sinh phải mặc đồng phục.
          zh: 所有学生都必须穿校服。
          en: All pupils must wear a uniform.
        - vi: Yên tâm, tất cả đã sẵn sàng.
          zh: 放心，一切都准备好了。
          en: Don't worry, everything is ready.
  relations:
    related: [cả, mọi, hết]
- headword: cả
  frequency_level: 2
  senses:
    - sense_key: whole
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để chỉ trọn vẹn một vật, một nhóm hay một quãng thời gian.
        zh: 用在名词前，表示整个事物、群体或时段。
        en: Goes before a noun to cover the whole of a thing, group or period.
      equivalents: {zh: [整个, 全], en: [whole, all]}
      examples:
        - vi: Em bé khóc cả đêm.
          zh: 宝宝哭了一整夜。
          en: The baby cried all night.
    - sense_key: both_and
      pos: particle
      definitions:
        vi: Từ đi với “và” hoặc “lẫn” để gộp hai bên, không trừ bên nào.
        zh: 与“và”或“lẫn”连用，表示两者都包括在内。
        en: With “và” or “lẫn”, includes each of two things.
      equivalents: {zh: [都], en: [both]}
      examples:
        - vi: Cả bố lẫn mẹ tôi đều thuận tay trái.
          zh: 我爸爸和妈妈都是左撇子。
          en: Both my father and my mother are left-handed.
    - sense_key: even
      pos: particle
      definitions:
        vi: Từ nhấn mạnh rằng điều ít ngờ tới cũng được kể vào.
        zh: 强调连意想不到的也包括在内。
        en: Stresses that something unexpected is included too.
      equivalents: {zh: [连], en: [even]}
      examples:
        - vi: Vội quá, tôi quên cả khóa cửa.
          zh: 太着急了，我连门都忘了锁。
          en: I was in such a rush that I even forgot to lock the door.
    - sense_key: at_all
      pos: particle
      definitions:
        vi: Từ đặt cuối câu phủ định để nói là hoàn toàn không.
        zh: 用在否定句末尾，表示完全否定。
        en: Ends a negative sentence to make it absolute.
      equivalents: {zh: [根本, 都], en: [at all]}
      examples:
        - vi: Tôi bấm chuông mãi mà chẳng thấy ai cả.
          zh: 我按了半天门铃，一个人都没见着。
          en: I kept ringing the bell, but there was nobody there at all.
    - sense_key: eldest
      pos: adjective
      definitions:
        vi: (Miền Bắc) Lớn nhất trong các anh chị em.
        zh: （北方）在兄弟姐妹中排行第一。
        en: (Northern) Born first among siblings.
      equivalents: {zh: [大, 长], en: [eldest]}
      examples:
        - vi: Là chị cả, Hoa phải lo cho các em.
          zh: 作为大姐，阿花得照顾弟弟妹妹。
          en: As the eldest sister, Hoa has to look after the others.
  relations:
    collocation: [cả hai]
    related: [tất cả]
- headword: vài
  frequency_level: 2
  senses:
    - sense_key: a_few
      pos: determiner
      definitions:
        vi: Từ chỉ số lượng ít, khoảng hai hoặc ba.
        zh: 表示两三个左右的少量。
        en: Indicates a small number, around two or three.
      equivalents: {zh: [几], en: [a few, a couple of]}
      examples:
        - vi: Tôi xin hỏi anh vài câu được không?
          zh: 我可以问你几个问题吗？
          en: May I ask you a few questions?
  relations:
    collocation: [một vài]
    synonym: [mấy]
    related: [một số]
- headword: một số
  frequency_level: 2
  senses:
    - sense_key: some
      pos: determiner
      definitions:
        vi: Một phần không xác định trong một nhóm người hay vật.
        zh: 整体中不确定的一部分。
        en: An unspecified part of a group.
      equivalents: {zh: [一些, 有些], en: [some, a number of]}
      examples:
        - vi: Một số cửa hàng chỉ nhận tiền mặt.
          zh: 有些商店只收现金。
          en: Some stores take only cash.
  relations:
    related: [vài, những, tất cả]
- headword: khác
  frequency_level: 1
  senses:
    - sense_key: other
      pos: determiner
      definitions:
        vi: Từ đặt sau danh từ để chỉ người hay vật ngoài cái đang nói đến.
        zh: 用在名词后，指所说的以外的人或事物。
        en: Follows a noun to mean one besides the one in question.
      equivalents: {zh: [别的, 其他], en: [other, another, else]}
      examples:
        - vi: Mẫu này còn màu khác không?
          zh: 这款还有别的颜色吗？
          en: Does this style come in another color?
        - vi: Nay tôi bận, để hôm khác nhé.
          zh: 今天我忙，改天吧。
          en: I'm busy today, so let's make it another day.
    - sense_key: different
      pos: adjective
      definitions:
        vi: Không giống với cái được đem ra so sánh.
        zh: 跟用来比较的对象不一样。
        en: Not the same as something else.
      equivalents: {zh: [不同, 不一样], en: [different]}
      examples:
        - vi: Giọng Huế khác hẳn giọng Hà Nội.
          zh: 顺化口音跟河内口音完全不同。
          en: The Hue accent is quite different from the Hanoi accent.
  relations:
    collocation: [khác nhau, người khác]
    antonym: [giống]
- headword: ai đó
  frequency_level: 2
  senses:
    - sense_key: someone
      pos: pronoun
      definitions:
        vi: Một người mà mình không biết hoặc không nêu rõ.
        zh: 不知道或不指明的某个人。
        en: A person who is unknown or not named.
      equivalents: {zh: [有人, 某人], en: [someone, somebody]}
      examples:
        - vi: Ai đó để quên điện thoại trong phòng họp.
          zh: 有人把手机忘在会议室了。
          en: Someone left a phone in the meeting room.
  relations:
    related: [ai, gì đó]
- headword: tự mình
  frequency_level: 3
  senses:
    - sense_key: on_ones_own
      pos: phrase
      definitions:
        vi: Do chính bản thân làm, không nhờ ai.
        zh: 由本人来做，不靠别人。
        en: By your own effort, without relying on anyone.
      equivalents: {zh: [自己, 亲自], en: [by oneself]}
      examples:
        - vi: Việc này con phải tự mình quyết định.
          zh: 这件事你得自己决定。
          en: You have to decide this for yourself.
  relations: {related: [tự, mình]}
- headword: chúng mình
  frequency_level: 3
  senses:
    - sense_key: intimate_we
      pos: phrase
      definitions:
        vi: Cách bạn bè hoặc người yêu gọi chung mình và người nghe.
        zh: 朋友或恋人之间对彼此的亲切总称。
        en: An affectionate way for friends or partners to speak of themselves together.
      equivalents: {zh: [咱们], en: [we, us]}
      examples:
        - vi: Chúng mình chơi với nhau mười năm rồi đấy.
          zh: 咱们都做了十年朋友了。
          en: We've been friends for ten years now.
  relations: {related: [mình, chúng ta]}
- headword: chúng nó
  frequency_level: 3
  senses:
    - sense_key: informal_they
      pos: phrase
      definitions:
        vi: Cách nói suồng sã về nhiều đứa trẻ, bạn thân hoặc con vật.
        zh: 随便地指几个孩子、熟友或动物。
        en: A casual way to refer to several children, close friends or animals.
      equivalents: {zh: [他们, 它们], en: [they, them]}
      examples:
        - vi: Bọn trẻ im thế, chắc chúng nó ngủ rồi.
          zh: 孩子们这么安静，他们大概睡着了。
          en: The kids are so quiet; they must be asleep.
  relations: {related: [nó]}
- headword: thế này
  frequency_level: 3
  senses:
    - sense_key: like_this
      pos: phrase
      definitions:
        vi: Theo cách hoặc ở mức đang thấy trước mắt.
        zh: 照眼前的方式或程度。
        en: In the way or to the degree now being shown.
      equivalents: {zh: [这样], en: [like this]}
      examples:
        - vi: Nhìn mẹ nhé, phải cuốn thế này mới chặt.
          zh: 看妈妈做，要这样卷才紧。
          en: Watch me; you have to roll it like this to keep it tight.
  relations: {related: [thế, này]}
- headword: thế à
  frequency_level: 3
  senses:
    - sense_key: is_that_so
      pos: phrase
      definitions:
        vi: Lời đáp tỏ sự quan tâm hoặc hơi ngạc nhiên khi nghe một tin.
        zh: 听到消息时表示关注或略感意外的回应。
        en: A reply that shows interest or mild surprise at some news.
      equivalents: {zh: [是吗], en: [really, is that so]}
      examples:
        - vi: Thế à? Giờ tôi mới biết đấy.
          zh: 是吗？我现在才知道。
          en: Really? That's news to me.
  relations: {related: [thế, à]}
- headword: gì đó
  frequency_level: 3
  senses:
    - sense_key: something
      pos: phrase
      definitions:
        vi: Một vật hay một việc chưa biết rõ.
        zh: 不确定的某样东西或某件事。
        en: A thing that is unknown or not specified.
      equivalents: {zh: [什么, 某事], en: [something]}
      examples:
        - vi: Hình như anh đang giấu em điều gì đó.
          zh: 你好像有什么事瞒着我。
          en: You seem to be hiding something from me.
  relations: {related: [gì, đó]}
- headword: cái gì
  frequency_level: 3
  senses:
    - sense_key: what_thing
      pos: phrase
      definitions:
        vi: Cụm từ hỏi về một vật, có thể đứng đầu câu làm chủ ngữ.
        zh: 用来问某样东西，可以放在句首作主语。
        en: Asks about a thing, and can stand as the subject of a question.
      equivalents: {zh: [什么], en: [what]}
      examples:
        - vi: Cái gì đang kêu trong bếp thế?
          zh: 厨房里什么东西在响？
          en: What's making that noise in the kitchen?
  relations: {related: [cái, gì]}
- headword: không có gì
  frequency_level: 3
  senses:
    - sense_key: you_are_welcome
      pos: phrase
      definitions:
        vi: Lời đáp lịch sự khi được cảm ơn.
        zh: 别人道谢时的礼貌回答。
        en: A polite reply to thanks.
      equivalents: {zh: [不客气, 没什么], en: [you're welcome]}
      examples:
        - vi: Không có gì, tôi cũng tiện đường mà.
          zh: 不客气，我正好顺路。
          en: You're welcome; it was on my way.
    - sense_key: nothing
      pos: phrase
      definitions:
        vi: Cụm từ cho biết không có vật nào hay chuyện nào cả.
        zh: 表示没有任何东西或事情。
        en: Says that there is no thing or matter at all.
      equivalents: {zh: [没什么], en: [nothing]}
      examples:
        - vi: Tối nay trên ti vi không có gì hay.
          zh: 今晚电视上没什么好看的。
          en: There's nothing good on TV tonight.
  relations: {related: [không, có, gì]}
- headword: đằng kia
  frequency_level: 3
  senses:
    - sense_key: over_there
      pos: phrase
      definitions:
        vi: Ở phía hơi xa mà người nói có thể chỉ tay tới.
        zh: 稍远、可以用手指到的那一边。
        en: At a spot some way off that the speaker can point to.
      equivalents: {zh: [那边], en: [over there]}
      examples:
        - vi: Chỗ gửi xe ở đằng kia, anh ạ.
          zh: 先生，存车处在那边。
          en: The parking area is over there, sir.
  relations: {related: [kia]}
- headword: ở đây
  frequency_level: 3
  senses:
    - sense_key: in_this_place
      pos: phrase
      definitions:
        vi: Tại chỗ người nói đang có mặt.
        zh: 在说话人所处的地方。
        en: In the place where the speaker is.
      equivalents: {zh: [在这里], en: [here]}
      examples:
        - vi: Tôi sạc điện thoại ở đây được chứ?
          zh: 我可以在这儿给手机充电吧？
          en: Is it all right if I charge my phone here?
  relations: {related: [ở, đây]}
- headword: ai cũng
  frequency_level: 3
  senses:
    - sense_key: everybody
      pos: phrase
      definitions:
        vi: Cụm từ cho biết điều sắp nói đúng với tất cả mọi người.
        zh: 表示后面说的对每个人都适用。
        en: Says that what follows is true of every person.
      equivalents: {zh: [谁都, 人人], en: [everyone, everybody]}
      examples:
        - vi: Ai cũng có lúc mắc lỗi.
          zh: 谁都有犯错的时候。
          en: Everyone makes mistakes sometimes.
  relations: {related: [ai, cũng]}
- headword: làm sao
  frequency_level: 3
  senses:
    - sense_key: by_what_means
      pos: phrase
      definitions:
        vi: Cụm từ hỏi cách để đạt được một việc.
        zh: 询问用什么办法做到某事。
        en: Asks by what means something can be done.
      equivalents: {zh: [怎么, 如何], en: [how]}
      examples:
        - vi: Làm sao để nhớ được hết các dấu?
          zh: 怎么才能记住所有的声调符号？
          en: How can I remember all the tone marks?
    - sense_key: what_is_wrong
      pos: phrase
      definitions:
        vi: Cụm từ hỏi xem có chuyện gì không ổn.
        zh: 询问出了什么问题。
        en: Asks what the matter is.
      equivalents: {zh: [怎么了], en: [what's wrong]}
      examples:
        - vi: Mắt cậu bị làm sao mà đỏ thế?
          zh: 你的眼睛怎么了，这么红？
          en: What's wrong with your eyes? They're so red.
  relations: {related: [làm, sao]}
- headword: như thế nào
  frequency_level: 3
  senses:
    - sense_key: in_what_way
      pos: phrase
      definitions:
        vi: Cụm từ hỏi kỹ về đặc điểm hoặc cách thức.
        zh: 具体询问特点或方式。
        en: Asks for a description of a quality or a method.
      equivalents: {zh: [什么样, 怎样], en: [how, what kind]}
      examples:
        - vi: Sếp mới là người như thế nào?
          zh: 新领导是个什么样的人？
          en: What kind of person is the new boss?
  relations: {related: [như, thế nào]}
- headword: mấy tuổi
  frequency_level: 3
  senses:
    - sense_key: how_old
      pos: phrase
      definitions:
        vi: Cụm từ hỏi tuổi, thường dùng với trẻ nhỏ.
        zh: 用来问年龄，多用于小孩。
        en: Asks someone's age, usually a young child's.
      equivalents: {zh: [几岁], en: [how old]}
      examples:
        - vi: Bé nhà chị được mấy tuổi rồi?
          zh: 你家孩子几岁了？
          en: How old is your little one now?
  relations: {related: [mấy, tuổi]}
- headword: mỗi người
  frequency_level: 3
  senses:
    - sense_key: each_person
      pos: phrase
      definitions:
        vi: Từng cá nhân trong một nhóm, tính riêng ra.
        zh: 群体中单独算的各个人。
        en: Every member of a group, counted separately.
      equivalents: {zh: [每人], en: [each person, each]}
      examples:
        - vi: Chia ra thì mỗi người một trăm nghìn.
          zh: 平摊下来每人十万盾。
          en: Split evenly, it's a hundred thousand each.
  relations: {related: [mỗi, người]}
- headword: mọi thứ
  frequency_level: 3
  senses:
    - sense_key: everything
      pos: phrase
      definitions:
        vi: Tất cả các đồ vật hay sự việc.
        zh: 所有的东西或事情。
        en: All things or matters.
      equivalents: {zh: [一切], en: [everything]}
      examples:
        - vi: Mới sang đây, tôi thấy mọi thứ đều lạ.
          zh: 刚来这里时，我觉得一切都很陌生。
          en: When I first came here, everything felt strange.
  relations: {related: [mọi, thứ]}
- headword: cả hai
  frequency_level: 3
  senses:
    - sense_key: both
      pos: phrase
      definitions:
        vi: Người này lẫn người kia, hoặc cái này lẫn cái kia.
        zh: 这一个和那一个都包括在内。
        en: The one and the other alike.
      equivalents: {zh: [两个都], en: [both]}
      examples:
        - vi: Khó chọn quá, thôi tôi lấy cả hai.
          zh: 太难选了，我两个都要吧。
          en: It's too hard to choose, so I'll take both.
  relations: {related: [cả, hai]}
- headword: một vài
  frequency_level: 3
  senses:
    - sense_key: a_few
      pos: phrase
      definitions:
        vi: Một số lượng ít và không xác định.
        zh: 不确定的少数几个。
        en: A small, unspecified number.
      equivalents: {zh: [几个, 一些], en: [a few]}
      examples:
        - vi: Bài viết khá ổn, chỉ còn một vài lỗi nhỏ.
          zh: 文章还不错，只是还有几个小错误。
          en: The essay is quite good, with just a few small errors.
  relations: {related: [một, vài]}
- headword: người khác
  frequency_level: 3
  senses:
    - sense_key: other_people
      pos: phrase
      definitions:
        vi: Người không phải mình hay người đang được nói đến.
        zh: 自己或所说的人以外的人。
        en: Anyone besides yourself or the person in question.
      equivalents: {zh: [别人], en: [others, someone else]}
      examples:
        - vi: Đừng so sánh mình với người khác.
          zh: 别拿自己跟别人比。
          en: Don't compare yourself with others.
  relations: {related: [người, khác]}
- headword: khác nhau
  frequency_level: 3
  senses:
    - sense_key: differ
      pos: phrase
      definitions:
        vi: Không giống nhau khi đem so sánh.
        zh: 彼此不一样。
        en: Unlike one another when compared.
      equivalents: {zh: [不同, 不一样], en: [different, differ]}
      examples:
        - vi: Hai từ này khác nhau ở chỗ nào?
          zh: 这两个词有什么不同？
          en: How do these two words differ?
  relations: {related: [khác, nhau]}
