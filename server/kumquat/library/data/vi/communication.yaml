- headword: lời
  frequency_level: 2
  senses:
    - sense_key: words
      pos: noun
      definitions:
        vi: Điều được nói ra để bày tỏ một ý.
        zh: 为表达某个意思而说出来的内容。
        en: What someone says to express a thought.
      equivalents: {zh: [话, 话语], en: [word, remark]}
      examples:
        - vi: Anh ấy bỏ về mà không nói một lời.
          zh: 他一句话也没说就走了。
          en: He left without saying a word.
    - sense_key: lyrics
      pos: noun
      definitions:
        vi: Phần chữ được hát lên trong một bài hát.
        zh: 歌曲中唱出来的文字部分。
        en: The words that are sung in a song.
      equivalents: {zh: [歌词], en: [lyrics]}
      examples:
        - vi: Đang hát thì quên lời, cô ấy chìa mic xuống khán giả.
          zh: 唱到一半忘了歌词，她就把话筒伸向观众。
          en: When she forgot the lyrics, she held the mic out to the audience.
    - sense_key: profit
      pos: noun
      definitions:
        vi: (Miền Nam) Số tiền thu được nhiều hơn vốn bỏ ra.
        zh: （南方）收入超过本钱的部分。
        en: (Southern) Money gained beyond what was spent.
      equivalents: {zh: [利润, 赚头], en: [profit]}
      examples:
        - vi: Bán giá đó là chị không có lời đâu em.
          zh: 卖那个价我可就没赚头了。
          en: I wouldn't make any profit at that price.
  relations:
    collocation: [lời khuyên, lời khen, lời nhắn, nghe lời]
    related: [nói, câu]
- headword: khuyên
  frequency_level: 3
  senses:
    - sense_key: advise
      pos: verb
      definitions:
        vi: Nói cho ai biết điều mình nghĩ họ nên hay không nên làm.
        zh: 告诉别人自己认为他该做或不该做什么。
        en: To tell someone what you think they should or should not do.
      equivalents: {zh: [劝, 建议], en: [advise, recommend]}
      examples:
        - vi: Ai cũng khuyên tôi bán chiếc xe cũ, nhưng tôi không nỡ.
          zh: 大家都劝我把旧车卖了，可我舍不得。
          en: Everyone advises me to sell my old bike, but I can't bring myself to.
    - sense_key: earring
      pos: noun
      classifier: chiếc
      definitions:
        vi: (Miền Bắc) Đồ trang sức nhỏ đeo xuyên qua tai hoặc mũi.
        zh: （北方）穿过耳朵或鼻子佩戴的小饰物。
        en: (Northern) A small piece of jewelry worn through the ear or the nose.
      equivalents: {zh: [耳环], en: [earring, ring]}
      examples:
        - vi: Đôi khuyên bạc này là của bà để lại cho tôi.
          zh: 这对银耳环是奶奶留给我的。
          en: My grandmother left me these silver earrings.
  relations:
    collocation: [lời khuyên]
    related: [nên, đề nghị, nhắc]
- headword: khen
  frequency_level: 3
  senses:
    - sense_key: praise
      pos: verb
      definitions:
        vi: Nói rằng ai hay cái gì là tốt, đẹp, giỏi.
        zh: 说某人或某物好。
        en: To say that someone or something is good.
      equivalents: {zh: [夸, 称赞, 表扬], en: [praise, compliment]}
      examples:
        - vi: Tôi mới nói được câu chào mà ai cũng khen giỏi tiếng Việt.
          zh: 我才说了句问候的话，大家就都夸我越南语好。
          en: All I said was hello, and everyone complimented my Vietnamese.
  relations:
    collocation: [lời khen, quá khen]
    antonym: [chê]
    related: [thưởng]
- headword: chê
  frequency_level: 3
  senses:
    - sense_key: find_fault
      pos: verb
      definitions:
        vi: Tỏ ý không thích vì cho là kém hay xấu.
        zh: 认为不好而表示不满意。
        en: To show that you think something is not good enough.
      equivalents: {zh: [嫌, 嫌弃, 挑剔], en: [criticize, find fault with]}
      examples:
        - vi: Anh không nấu thì đừng có ngồi đấy mà chê.
          zh: 你不做饭，就别坐在那儿挑剔。
          en: If you're not going to cook, don't sit there and criticize.
  relations:
    collocation: [chê đắt]
    antonym: [khen]
    related: [nói xấu, than]
- headword: mắng
  frequency_level: 3
  senses:
    - sense_key: scold
      pos: verb
      definitions:
        vi: Nói nặng lời với người mắc lỗi, thường là người dưới.
        zh: 用严厉的话责备犯错的人，多为晚辈或下属。
        en: To speak angrily to someone, usually a junior, who has done wrong.
      equivalents: {zh: [骂, 责备], en: [scold, tell off]}
      examples:
        - vi: Con nói thật thì mẹ đừng mắng con nhé.
          zh: 妈，我说实话，你可别骂我。
          en: If I tell you the truth, Mom, promise you won't scold me.
  relations:
    collocation: [bị mắng]
    antonym: [khen]
    related: [phạt, giận]
- headword: cãi
  frequency_level: 3
  senses:
    - sense_key: argue
      pos: verb
      definitions:
        vi: Dùng lời chống lại ý người khác để giữ phần đúng cho mình.
        zh: 用话反驳别人，坚持自己是对的。
        en: To answer back in order to prove that you are right.
      equivalents: {zh: [争辩, 顶嘴], en: [argue, talk back]}
      examples:
        - vi: Sô cô la còn dính trên mép kìa, con còn cãi à?
          zh: 巧克力还沾在嘴边呢，你还顶嘴？
          en: There's still chocolate on your lips, and you're going to argue?
  relations:
    collocation: [cãi nhau]
    antonym: [nghe lời]
    related: [phản đối, thảo luận]
- headword: đùa
  frequency_level: 2
  senses:
    - sense_key: joke
      pos: verb
      definitions:
        vi: Nói hay làm điều gì cho vui chứ không có ý thật.
        zh: 为了好玩而说或做，并不当真。
        en: To say or do something for fun without meaning it.
      equivalents: {zh: [开玩笑], en: [joke, kid]}
      examples:
        - vi: Mặt anh ấy lúc nào cũng nghiêm, chẳng biết đùa hay thật.
          zh: 他总是一脸严肃，不知道是开玩笑还是当真。
          en: He always looks so serious that you can't tell when he's joking.
    - sense_key: play_around
      pos: verb
      definitions:
        vi: Chơi nghịch với nhau một cách vui vẻ.
        zh: 高高兴兴地一起打闹。
        en: To romp with someone in a lively way.
      equivalents: {zh: [玩闹, 嬉戏], en: [play around, romp]}
      examples:
        - vi: Hai đứa đừng đùa ở cầu thang, ngã bây giờ.
          zh: 你们俩别在楼梯上玩闹，会摔的。
          en: Don't play around on the stairs, you two, or you'll fall.
  relations:
    collocation: [nói đùa]
    antonym: [nói thật]
    related: [cười, vui tính]
- headword: kêu
  frequency_level: 2
  senses:
    - sense_key: make_sound
      pos: verb
      definitions:
        vi: Nói về con vật hay đồ vật, phát ra tiếng.
        zh: 动物或东西发出声音。
        en: Of an animal or a thing, to give out a sound.
      equivalents: {zh: [叫, 响], en: [make a noise, cry, ring]}
      examples:
        - vi: Sau cơn mưa, ếch kêu ran khắp cánh đồng.
          zh: 雨后，满田的青蛙都在叫。
          en: After the rain, frogs were croaking all over the fields.
    - sense_key: cry_out
      pos: verb
      definitions:
        vi: Bật ra tiếng to vì đau, sợ hay bất ngờ.
        zh: 因疼痛、害怕或吃惊而大声出声。
        en: To let out a loud sound from pain, fear or surprise.
      equivalents: {zh: [喊, 叫喊], en: [cry out, shout]}
      examples:
        - vi: Thấy con gián, cô ấy kêu lên rồi nhảy lên ghế.
          zh: 看到蟑螂，她大叫一声跳上了椅子。
          en: When she saw the cockroach, she cried out and jumped onto a chair.
    - sense_key: complain
      pos: verb
      definitions:
        vi: Nói ra điều làm mình khó chịu.
        zh: 说出让自己不舒服或不满的事。
        en: To say that something is bothering you.
      equivalents: {zh: [抱怨, 喊], en: [complain]}
      examples:
        - vi: Mới đi được năm trăm mét mà nó đã kêu mỏi chân.
          zh: 才走了五百米，他就喊腿酸了。
          en: We'd gone only five hundred meters when he started complaining about his legs.
    - sense_key: tell_to
      pos: verb
      definitions:
        vi: (Miền Nam) Gọi ai tới hoặc bảo ai làm việc gì.
        zh: （南方）招呼某人过来或让某人做某事。
        en: (Southern) To summon someone or ask them to do something.
      equivalents: {zh: [叫, 让], en: [call, tell]}
      examples:
        - vi: Ai kêu anh sơn cửa màu tím vậy?
          zh: 谁叫你把门刷成紫色的？
          en: Who told you to paint the door purple?
    - sense_key: order_food
      pos: verb
      definitions:
        vi: (Miền Nam) Yêu cầu quán mang món ăn hay đồ uống ra.
        zh: （南方）在店里要菜或饮料。
        en: (Southern) To ask for food or drink at an eatery.
      equivalents: {zh: [点], en: [order]}
      examples:
        - vi: Có hai đứa mà sao anh kêu nhiều món dữ vậy?
          zh: 就我们两个人，你怎么点这么多菜？
          en: There are only two of us. Why did you order so much?
  relations:
    collocation: [kêu cứu]
    synonym: [gọi, than]
    related: [bảo]
- headword: than
  frequency_level: 3
  senses:
    - sense_key: complain
      pos: verb
      definitions:
        vi: Kể ra nỗi khổ hay điều không vừa ý của mình.
        zh: 诉说自己的苦处或不如意的事。
        en: To talk about your troubles or what displeases you.
      equivalents: {zh: [抱怨, 诉苦], en: [complain, moan]}
      examples:
        - vi: Ngày nào nó cũng than hết tiền mà hàng đặt vẫn về đều.
          zh: 她天天抱怨没钱，快递却照样一个接一个。
          en: She complains every day about being broke, yet the packages keep coming.
    - sense_key: coal
      pos: noun
      definitions:
        vi: Chất rắn màu đen, đào từ mỏ hoặc làm từ gỗ, dùng để đốt.
        zh: 从矿里挖出或用木头烧成的黑色固体燃料。
        en: A solid black fuel that is mined or made from wood.
      equivalents: {zh: [煤, 炭], en: [coal, charcoal]}
      examples:
        - vi: Anh quạt cho than hồng lên rồi hãy đặt thịt.
          zh: 你先把炭扇红了再放肉。
          en: Fan the charcoal until it glows before you put the meat on.
  relations:
    collocation: [than phiền]
    synonym: [kêu]
    related: [chê, lửa]
- headword: nhắn
  frequency_level: 2
  senses:
    - sense_key: text
      pos: verb
      definitions:
        vi: Gửi vài dòng chữ cho ai qua điện thoại hay mạng.
        zh: 通过手机或网络给人发简短的文字。
        en: To send someone a few written words by phone or online.
      equivalents: {zh: [发消息, 发短信], en: [text, message]}
      examples:
        - vi: Cậu nhắn cho tớ địa chỉ quán nhé.
          zh: 把那家店的地址发给我吧。
          en: Text me the address of the place, okay?
    - sense_key: send_word
      pos: verb
      definitions:
        vi: Nhờ một người nói lại điều gì với người khác.
        zh: 托人把话带给别人。
        en: To ask one person to pass something on to another.
      equivalents: {zh: [捎话, 转告, 留言], en: [leave a message, send word]}
      examples:
        - vi: Bố cháu đi vắng, bác có nhắn gì không ạ?
          zh: 我爸不在家，您有什么话要转告吗？
          en: My dad is out. Would you like to leave a message?
  relations:
    collocation: [nhắn tin, lời nhắn]
    related: [tin nhắn, gọi, liên lạc]
- headword: trao đổi
  frequency_level: 3
  senses:
    - sense_key: talk_over
      pos: verb
      definitions:
        vi: Nói chuyện với nhau để biết ý của mỗi bên về một việc.
        zh: 就某件事互相说出各自的想法。
        en: To share views on a matter with each other.
      equivalents: {zh: [交流, 沟通], en: [discuss, talk over]}
      examples:
        - vi: Cô giáo muốn trao đổi với gia đình về việc học của cháu.
          zh: 老师想跟家长沟通一下孩子的学习情况。
          en: The teacher would like to discuss the boy's schoolwork with his family.
    - sense_key: exchange
      pos: verb
      definitions:
        vi: Đưa cho nhau những thứ cùng loại hay ngang giá trị.
        zh: 互相给对方同类或等值的东西。
        en: To give each other things of the same kind or value.
      equivalents: {zh: [交换], en: [exchange, swap]}
      examples:
        - vi: Hai bên bắt tay rồi trao đổi danh thiếp.
          zh: 双方握手后交换了名片。
          en: The two sides shook hands and exchanged business cards.
  relations:
    collocation: [trao đổi ngôn ngữ]
    synonym: [thảo luận, bàn]
    related: [đổi]
- headword: thảo luận
  frequency_level: 3
  senses:
    - sense_key: discuss
      pos: verb
      definitions:
        vi: Cùng nêu và phân tích ý kiến để làm rõ một vấn đề.
        zh: 一起提出并分析意见，把问题弄清楚。
        en: To put forward and examine opinions together on a question.
      equivalents: {zh: [讨论], en: [discuss]}
      examples:
        - vi: Thảo luận hai tiếng rồi mà vẫn chưa chọn được tên cho quán.
          zh: 讨论了两个小时，还是没定下店名。
          en: We've discussed it for two hours and still haven't picked a name for the café.
  relations:
    collocation: [thảo luận nhóm]
    synonym: [bàn, trao đổi]
    related: [họp, ý kiến]
- headword: hướng dẫn
  frequency_level: 3
  senses:
    - sense_key: show_how
      pos: verb
      definitions:
        vi: Chỉ cho ai biết cách làm hay lối đi.
        zh: 告诉别人怎么做或怎么走。
        en: To show someone how to do something or where to go.
      equivalents: {zh: [指导, 引导], en: [guide, instruct, show]}
      examples:
        - vi: Tôi đang hướng dẫn bà cách gọi video.
          zh: 我正在教奶奶怎么打视频电话。
          en: I'm showing Grandma how to make a video call.
    - sense_key: instructions
      pos: noun
      definitions:
        vi: Những lời chỉ cách làm một việc theo từng bước.
        zh: 一步一步说明做法的文字或话。
        en: Words that explain step by step how to do something.
      equivalents: {zh: [说明, 指南], en: [instructions, directions]}
      examples:
        - vi: Hướng dẫn in chữ bé quá, ông phải lấy kính lúp ra đọc.
          zh: 说明的字印得太小，爷爷得拿放大镜看。
          en: The instructions are in such tiny print that Grandpa needs a magnifying glass.
  relations:
    collocation: [hướng dẫn viên, hướng dẫn sử dụng]
    related: [chỉ, dạy, dẫn]
- headword: đề nghị
  frequency_level: 3
  senses:
    - sense_key: propose
      pos: verb
      definitions:
        vi: Nêu một ý để người khác xem xét.
        zh: 提出一个想法供别人考虑。
        en: To put an idea forward for others to consider.
      equivalents: {zh: [建议, 提议], en: [suggest, propose]}
      examples:
        - vi: Tôi đề nghị chúng ta nghỉ mười phút rồi bàn tiếp.
          zh: 我提议休息十分钟再接着谈。
          en: I suggest we take a ten-minute break before going on.
    - sense_key: request
      pos: verb
      definitions:
        vi: Yêu cầu một cách lịch sự, chính thức.
        zh: 正式而客气地提出要求。
        en: To ask for something politely and officially.
      equivalents: {zh: [请, 要求], en: [request, ask]}
      examples:
        - vi: Đề nghị quý khách không chạm vào hiện vật.
          zh: 请各位游客不要触摸展品。
          en: Visitors are requested not to touch the exhibits.
    - sense_key: proposal
      pos: noun
      definitions:
        vi: Điều được nêu ra để người khác đồng ý hay không.
        zh: 提出来等别人决定是否接受的意见。
        en: Something put forward for others to accept or refuse.
      equivalents: {zh: [建议, 提议], en: [proposal, offer]}
      examples:
        - vi: Đề nghị của anh rất hấp dẫn, cho tôi vài ngày suy nghĩ.
          zh: 您的提议很有吸引力，请让我考虑几天。
          en: Your offer is very tempting. Give me a few days to think it over.
  relations:
    collocation: [lời đề nghị]
    related: [yêu cầu, khuyên, ý kiến]
- headword: từ chối
  frequency_level: 3
  senses:
    - sense_key: refuse
      pos: verb
      definitions:
        vi: Không nhận thứ được cho hoặc không làm điều được yêu cầu.
        zh: 不接受别人给的东西或提出的要求。
        en: To say no to an offer or a request.
      equivalents: {zh: [拒绝, 推辞], en: [refuse, decline, turn down]}
      examples:
        - vi: Bác cứ gắp thức ăn cho, tôi no rồi mà không biết từ chối thế nào.
          zh: 伯母不停地给我夹菜，我已经饱了，却不知道怎么推辞。
          en: She kept putting food in my bowl, and I was full but didn't know how to refuse.
  relations:
    collocation: [từ chối khéo]
    antonym: [chấp nhận, đồng ý, nhận]
- headword: chấp nhận
  frequency_level: 3
  senses:
    - sense_key: agree_to
      pos: verb
      definitions:
        vi: Đồng ý với điều hay thứ mà người khác đưa ra.
        zh: 同意别人提出的事情或给出的东西。
        en: To say yes to what someone offers or asks.
      equivalents: {zh: [接受, 认可], en: [accept]}
      examples:
        - vi: Chúng tôi chỉ chấp nhận bản gốc, không nhận ảnh chụp.
          zh: 我们只接受原件，不收照片。
          en: We accept only originals, not photos.
    - sense_key: come_to_terms
      pos: verb
      definitions:
        vi: Bằng lòng chịu một điều không như ý.
        zh: 愿意承受不如意的事。
        en: To be willing to live with something unwelcome.
      equivalents: {zh: [接受, 承受], en: [accept, put up with]}
      examples:
        - vi: Làm nghề đi biển thì phải chấp nhận xa nhà hàng tháng trời.
          zh: 干航海这一行，就得接受一连几个月不着家。
          en: If you work at sea, you have to accept being away from home for months.
  relations:
    collocation: [chấp nhận được, chấp nhận thất bại]
    synonym: [đồng ý]
    antonym: [từ chối]
    related: [chịu]
- headword: ủng hộ
  frequency_level: 3
  senses:
    - sense_key: support
      pos: verb
      definitions:
        vi: Tỏ ý đồng tình và đứng về phía ai hay việc gì.
        zh: 表示赞同并站在某人或某事一边。
        en: To show that you agree with and stand behind someone or something.
      equivalents: {zh: [支持], en: [support, back]}
      examples:
        - vi: Trận chung kết tối nay anh ủng hộ đội nào?
          zh: 今晚的决赛你支持哪个队？
          en: Which team are you supporting in tonight's final?
    - sense_key: donate
      pos: verb
      definitions:
        vi: Góp tiền hay đồ để giúp người gặp khó khăn.
        zh: 拿出钱或物品帮助有困难的人。
        en: To give money or goods to help people in need.
      equivalents: {zh: [捐, 捐助], en: [donate]}
      examples:
        - vi: Lớp em ủng hộ năm mươi chiếc áo ấm cho các bạn vùng cao.
          zh: 我们班给山区的同学捐了五十件棉衣。
          en: Our class donated fifty warm jackets to children in the highlands.
    - sense_key: patronize
      pos: verb
      definitions:
        vi: Mua hàng của ai như một cách giúp họ buôn bán.
        zh: 买某人的东西来照顾他的生意。
        en: To buy from someone as a way of helping their business.
      equivalents: {zh: [捧场, 光顾], en: [patronize, support]}
      examples:
        - vi: Em gái tớ mới mở quán chè, các cậu qua ủng hộ nhé.
          zh: 我妹妹刚开了家甜品店，大家去捧捧场吧。
          en: My sister just opened a dessert shop, so come and support her.
  relations:
    collocation: [ủng hộ hết mình]
    antonym: [phản đối]
    related: [giúp đỡ, đồng ý]
- headword: phản đối
  frequency_level: 3
  senses:
    - sense_key: oppose
      pos: verb
      definitions:
        vi: Tỏ rõ bằng lời hay hành động rằng mình không đồng ý.
        zh: 用言语或行动明确表示不同意。
        en: To make clear by word or action that you disagree.
      equivalents: {zh: [反对], en: [oppose, object, protest]}
      examples:
        - vi: Cả khu phố phản đối việc chặt hàng cây cổ thụ.
          zh: 整条街的居民都反对砍掉那排老树。
          en: The whole neighborhood opposes cutting down the old trees.
  relations:
    collocation: [lên tiếng phản đối]
    antonym: [ủng hộ, đồng ý]
- headword: đoán
  frequency_level: 2
  senses:
    - sense_key: guess
      pos: verb
      definitions:
        vi: Dựa vào vài dấu hiệu mà nói ra điều mình chưa biết chắc.
        zh: 凭一些迹象说出自己不确定的事。
        en: To give an answer from a few clues without knowing for sure.
      equivalents: {zh: [猜, 猜测], en: [guess]}
      examples:
        - vi: Em đoán xem sáng nay anh gặp ai trên xe buýt?
          zh: 你猜我今天早上在公交车上遇见谁了？
          en: Guess who I ran into on the bus this morning!
  relations:
    collocation: [đoán mò]
    related: [nghĩ, tưởng, có lẽ]
- headword: nghi ngờ
  frequency_level: 3
  senses:
    - sense_key: suspect
      pos: verb
      definitions:
        vi: Nghĩ rằng có điều xấu hay có người làm điều xấu, dù chưa có bằng chứng.
        zh: 虽然没有证据，却觉得有问题或有人做了坏事。
        en: To think, without proof, that something is wrong or someone is guilty.
      equivalents: {zh: [怀疑, 起疑], en: [suspect]}
      examples:
        - vi: Chúng tôi chuẩn bị tiệc cả tuần mà mẹ không nghi ngờ gì.
          zh: 我们为聚会准备了整整一个星期，妈妈一点儿也没起疑。
          en: We spent a week planning the party, and Mom didn't suspect a thing.
    - sense_key: doubt
      pos: verb
      definitions:
        vi: Không tin hẳn một điều là đúng hay là thật.
        zh: 不完全相信某事是对的或真的。
        en: To be unsure that something is right or real.
      equivalents: {zh: [怀疑, 质疑], en: [doubt]}
      examples:
        - vi: Trượt lần thứ ba, tôi bắt đầu nghi ngờ năng lực của mình.
          zh: 第三次没考过，我开始怀疑自己的能力。
          en: After failing a third time, I began to doubt my own ability.
  relations:
    collocation: [bị nghi ngờ]
    antonym: [tin]
    related: [đoán]
- headword: nhận ra
  frequency_level: 2
  senses:
    - sense_key: recognize
      pos: verb
      definitions:
        vi: Biết được đó là ai hay cái gì vì đã từng thấy, từng nghe.
        zh: 因为见过或听过而知道是谁、是什么。
        en: To know who or what something is from having met it before.
      equivalents: {zh: [认出], en: [recognize]}
      examples:
        - vi: Chị bịt kín thế này thì làm sao em nhận ra được!
          zh: 你捂得这么严实，我怎么认得出来！
          en: How was I supposed to recognize you all covered up like that?
    - sense_key: realize
      pos: verb
      definitions:
        vi: Hiểu được điều mà trước đó mình chưa thấy.
        zh: 明白了以前没有注意到的事。
        en: To come to understand something that you had not seen before.
      equivalents: {zh: [意识到, 发觉], en: [realize]}
      examples:
        - vi: Ra ở riêng, tôi mới nhận ra việc nhà nhiều đến thế.
          zh: 搬出来自己住以后，我才意识到家务有这么多。
          en: Only after moving out did I realize how much housework there is.
  relations:
    collocation: [chợt nhận ra]
    synonym: [nhận thấy]
    related: [phát hiện, hiểu]
- headword: phát hiện
  frequency_level: 3
  senses:
    - sense_key: discover
      pos: verb
      definitions:
        vi: Tìm thấy hay biết được điều chưa ai biết hoặc đang bị che giấu.
        zh: 找到或得知原来不知道的事物。
        en: To find or learn of something that was unknown or hidden.
      equivalents: {zh: [发现], en: [discover, detect, find out]}
      examples:
        - vi: Hang Sơn Đoòng do một người đi rừng tình cờ phát hiện.
          zh: 韩松洞是一个进山的人偶然发现的。
          en: Son Doong Cave was discovered by chance by a local woodsman.
  relations:
    collocation: [phát hiện sớm]
    antonym: [giấu]
    related: [tìm thấy, nhận ra]
- headword: nhầm
  frequency_level: 2
  senses:
    - sense_key: mistake_for
      pos: verb
      definitions:
        vi: Tưởng người này, cái này là người khác, cái khác.
        zh: 把一个人或事物当成了另一个。
        en: To take one person or thing for another.
      equivalents: {zh: [弄错, 搞混], en: [mistake, mix up, confuse]}
      examples:
        - vi: Tôi hay nhầm tờ hai mươi nghìn với tờ năm trăm nghìn.
          zh: 我常把两万盾和五十万盾的钞票搞混。
          en: I often mix up the twenty thousand and five hundred thousand dong bills.
    - sense_key: be_mistaken
      pos: verb
      definitions:
        vi: Nghĩ hay nhớ không đúng với sự thật.
        zh: 想的或记的跟事实不符。
        en: To think or remember something that is not so.
      equivalents: {zh: [搞错, 记错], en: [be mistaken, be wrong]}
      examples:
        - vi: Nếu tôi không nhầm thì chỗ này trước là rạp hát.
          zh: 如果我没记错的话，这里以前是个剧院。
          en: If I'm not mistaken, this used to be a theater.
    - sense_key: by_mistake
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc làm sai đối tượng do vô ý.
        zh: 用在动词后，表示无意中弄错了对象。
        en: Used after a verb for an action that accidentally has the wrong target.
      equivalents: {zh: [错], en: [by mistake, wrong]}
      examples:
        - vi: Xin lỗi, hình như anh ngồi nhầm ghế của tôi.
          zh: 不好意思，您好像坐错位子了，这是我的。
          en: Excuse me, I think you've taken my seat by mistake.
  relations:
    collocation: [nhầm số, chuyển khoản nhầm]
    synonym: [sai]
    antonym: [đúng]
    related: [hiểu lầm]
- headword: lừa
  frequency_level: 3
  senses:
    - sense_key: deceive
      pos: verb
      definitions:
        vi: Cố ý làm người khác tin điều không thật.
        zh: 故意让别人相信不真实的事。
        en: To make someone believe what is not true on purpose.
      equivalents: {zh: [骗, 欺骗], en: [trick, deceive, cheat]}
      examples:
        - vi: Hồi bé, anh trai lừa tôi rằng nuốt hạt dưa thì cây mọc trong bụng.
          zh: 小时候哥哥骗我说，吞了西瓜子肚子里会长出瓜苗。
          en: When I was little, my brother tricked me into thinking swallowed melon seeds would sprout inside me.
    - sense_key: donkey
      pos: noun
      classifier: con
      definitions:
        vi: Con vật giống ngựa nhưng nhỏ hơn, tai dài, nuôi để chở đồ.
        zh: 像马但较小、耳朵长、用来驮东西的家畜。
        en: An animal like a small horse with long ears, kept to carry loads.
      equivalents: {zh: [驴], en: [donkey]}
      examples:
        - vi: Kéo thế nào con lừa cũng không chịu qua cầu.
          zh: 怎么拉，那头驴也不肯过桥。
          en: No matter how hard we pulled, the donkey wouldn't cross the bridge.
  relations:
    collocation: [lừa đảo, bị lừa]
    related: [giả, giấu, thật thà]
- headword: giấu
  frequency_level: 3
  senses:
    - sense_key: hide_object
      pos: verb
      definitions:
        vi: Để vào chỗ kín cho người khác không thấy.
        zh: 放在隐蔽的地方，不让别人看到。
        en: To put something where others will not see it.
      equivalents: {zh: [藏], en: [hide]}
      examples:
        - vi: Con giấu cái gì sau lưng đấy?
          zh: 你背后藏着什么？
          en: What are you hiding behind your back?
    - sense_key: keep_from
      pos: verb
      definitions:
        vi: Giữ kín, không cho ai biết một chuyện hay một cảm xúc.
        zh: 不让别人知道某件事或某种感情。
        en: To stop someone from learning a fact or a feeling.
      equivalents: {zh: [瞒, 隐瞒], en: [conceal, keep from]}
      examples:
        - vi: Bố giấu chuyện nằm viện vì sợ chúng tôi lo.
          zh: 爸爸怕我们担心，把住院的事瞒了下来。
          en: Dad kept his hospital stay from us so that we wouldn't worry.
  relations:
    collocation: [giấu tên]
    related: [bí mật, trốn, cất]
- headword: bí mật
  frequency_level: 3
  senses:
    - sense_key: secret
      pos: noun
      definitions:
        vi: Điều được giữ kín, không cho người ngoài biết.
        zh: 不让外人知道的事情。
        en: Something that is kept from other people.
      equivalents: {zh: [秘密], en: [secret]}
      examples:
        - vi: Que kem này là bí mật của hai ông cháu mình nhé.
          zh: 这根冰棍是咱们爷孙俩的秘密哦。
          en: This ice cream is a secret between you and Grandpa, okay?
    - sense_key: covert
      pos: adjective
      definitions:
        vi: Có hoặc được làm mà người ngoài không hay biết.
        zh: 在外人不知情的情况下存在或进行的。
        en: Existing or done without others knowing.
      equivalents: {zh: [秘密, 暗中], en: [secret, secretly]}
      examples:
        - vi: Sau cái tủ này có một lối đi bí mật xuống hầm.
          zh: 这个柜子后面有一条通往地下室的秘密通道。
          en: Behind this cabinet is a secret passage to the cellar.
  relations:
    collocation: [giữ bí mật]
    related: [giấu, riêng tư]
- headword: ý
  frequency_level: 2
  senses:
    - sense_key: idea
      pos: noun
      definitions:
        vi: Điều một người nghĩ ra hay muốn diễn đạt.
        zh: 一个人想到的或想表达的内容。
        en: A thought that someone has or is trying to express.
      equivalents: {zh: [意思, 主意, 想法], en: [idea, point, meaning]}
      examples:
        - vi: Tôi chưa hiểu ý chị, chị nói rõ hơn được không?
          zh: 我还没明白你的意思，能说得清楚点儿吗？
          en: I don't quite get your point. Could you be more specific?
    - sense_key: wish
      pos: noun
      definitions:
        vi: Điều một người muốn hoặc định làm.
        zh: 一个人的愿望或打算。
        en: What someone wants or means to do.
      equivalents: {zh: [意愿, 心意], en: [wish, intention]}
      examples:
        - vi: Nó thi trường y chỉ vì không muốn trái ý bố.
          zh: 他考医学院只是不想违背父亲的意愿。
          en: He applied to medical school only because he didn't want to go against his father's wishes.
    - sense_key: italy
      pos: proper_noun
      definitions:
        vi: Khi viết hoa, là tên một nước ở Nam Âu có thủ đô là Roma.
        zh: 大写时指南欧的一个国家，首都是罗马。
        en: When capitalized, the country in southern Europe whose capital is Rome.
      equivalents: {zh: [意大利], en: [Italy]}
      examples:
        - vi: Đầu bếp ở đây từng học làm pizza tại Ý.
          zh: 这里的厨师曾在意大利学做比萨。
          en: The chef here learned to make pizza in Italy.
  relations:
    collocation: [cố ý, góp ý, ý tưởng, để ý]
    related: [ý kiến, ý nghĩa, ý định]
- headword: ý nghĩa
  frequency_level: 3
  senses:
    - sense_key: meaning
      pos: noun
      definitions:
        vi: Điều mà một từ, một hình ảnh hay một việc làm muốn nói lên.
        zh: 词语、形象或行为所表达的内容。
        en: What a word, an image or an act stands for.
      equivalents: {zh: [含义, 意思], en: [meaning]}
      examples:
        - vi: Mỗi thứ quả bày trên bàn thờ đều mang một ý nghĩa riêng.
          zh: 供桌上摆的每种水果都有各自的含义。
          en: Each fruit on the altar has its own meaning.
    - sense_key: significance
      pos: noun
      definitions:
        vi: Giá trị hay tầm quan trọng của một thứ.
        zh: 事物的价值或重要性。
        en: The value or importance that something has.
      equivalents: {zh: [意义], en: [significance, point]}
      examples:
        - vi: Thắng nhờ gian lận thì còn ý nghĩa gì nữa?
          zh: 靠作弊赢了，还有什么意义？
          en: What's the point of winning if you cheat?
    - sense_key: meaningful
      pos: adjective
      definitions:
        vi: Đáng quý vì chứa nhiều tình cảm hay mang lại điều tốt đẹp.
        zh: 因为饱含感情或带来好处而值得珍惜。
        en: Worth treasuring for the feeling behind it or the good it does.
      equivalents: {zh: [有意义], en: [meaningful]}
      examples:
        - vi: Cuốn album tự làm này là món quà ý nghĩa nhất tôi nhận được năm nay.
          zh: 这本手工相册是我今年收到的最有意义的礼物。
          en: This handmade album is the most meaningful gift I've received this year.
  relations:
    collocation: [đầy ý nghĩa]
    synonym: [nghĩa]
    related: [ý, quan trọng]
- headword: nội dung
  frequency_level: 3
  senses:
    - sense_key: content
      pos: noun
      definitions:
        vi: Những điều được nói tới trong một bài viết, bộ phim hay cuộc trao đổi.
        zh: 文章、影片或谈话里所讲的东西。
        en: What a text, a movie or a talk is about.
      equivalents: {zh: [内容], en: [content]}
      examples:
        - vi: Bìa sách thì đẹp, nhưng nội dung chẳng có gì mới.
          zh: 书的封面挺漂亮，内容却没什么新意。
          en: The cover is beautiful, but there's nothing new in the content.
  relations:
    collocation: [nội dung chính]
    related: [ý, thông tin]
- headword: mục đích
  frequency_level: 3
  senses:
    - sense_key: purpose
      pos: noun
      definitions:
        vi: Điều mà một người muốn đạt được khi làm việc gì.
        zh: 做某件事想要得到的结果。
        en: What someone hopes to achieve by doing something.
      equivalents: {zh: [目的], en: [purpose, aim]}
      examples:
        - vi: Mục đích chuyến đi của ông là du lịch hay làm việc?
          zh: 您此行的目的是旅游还是工作？
          en: Is the purpose of your trip tourism or work?
  relations:
    collocation: [sai mục đích]
    related: [lý do, để, kết quả]
- headword: điều kiện
  frequency_level: 3
  senses:
    - sense_key: requirement
      pos: noun
      definitions:
        vi: Điều phải có hoặc phải làm thì một việc mới được chấp nhận.
        zh: 某事得以成立所必须满足的要求。
        en: Something that must be true or be done before another thing is allowed.
      equivalents: {zh: [条件], en: [condition, requirement]}
      examples:
        - vi: Mẹ cho nuôi chó, với điều kiện con tự dắt nó đi dạo.
          zh: 妈妈同意养狗，条件是你自己遛。
          en: You can have a dog on the condition that you walk it yourself.
    - sense_key: circumstances
      pos: noun
      definitions:
        vi: Hoàn cảnh mà trong đó người ta sống hay làm việc.
        zh: 人们生活或工作所处的环境状况。
        en: The surroundings in which people live or work.
      equivalents: {zh: [条件, 环境], en: [conditions, circumstances]}
      examples:
        - vi: Điều kiện sinh hoạt ngoài đảo còn thiếu thốn lắm.
          zh: 岛上的生活条件还很艰苦。
          en: Living conditions on the island are still very basic.
    - sense_key: means
      pos: noun
      definitions:
        vi: Tiền bạc hay thuận lợi đủ để làm điều mình muốn.
        zh: 足以做想做的事的财力或便利。
        en: Enough money or opportunity to do what you want.
      equivalents: {zh: [经济条件], en: [means]}
      examples:
        - vi: Ngày ấy nhà không có điều kiện nên chị tôi phải nghỉ học sớm.
          zh: 那时家里经济条件不好，姐姐很早就辍学了。
          en: Our family didn't have the means back then, so my sister left school early.
  relations:
    collocation: [đủ điều kiện, điều kiện cho phép]
    related: [yêu cầu, nếu, miễn là]
- headword: tình hình
  frequency_level: 3
  senses:
    - sense_key: situation
      pos: noun
      definitions:
        vi: Toàn bộ những gì đang diễn ra ở một nơi hay trong một việc.
        zh: 某地或某件事当前的整体状况。
        en: The overall state of things in a place or a matter.
      equivalents: {zh: [情况, 形势], en: [situation]}
      examples:
        - vi: Nghe nói quê mình có lũ, tình hình sao rồi mẹ?
          zh: 妈，听说老家发洪水了，情况怎么样？
          en: I heard there's flooding back home, Mom. What's the situation?
  relations:
    collocation: [tùy tình hình]
    related: [trường hợp, điều kiện]
- headword: trường hợp
  frequency_level: 3
  senses:
    - sense_key: case
      pos: noun
      definitions:
        vi: Một sự việc cụ thể đã xảy ra hoặc có thể xảy ra.
        zh: 已经发生或可能发生的某种具体情形。
        en: A particular situation that has arisen or might arise.
      equivalents: {zh: [情况, 情形], en: [case, situation]}
      examples:
        - vi: Làm nghề hai mươi năm, tôi chưa gặp trường hợp nào như thế này.
          zh: 干这行二十年，我还没遇到过这种情况。
          en: In twenty years on the job, I've never seen a case like this.
  relations:
    collocation: [trường hợp khẩn cấp]
    related: [tình hình, ví dụ, ca]
- headword: khả năng
  frequency_level: 3
  senses:
    - sense_key: ability
      pos: noun
      definitions:
        vi: Sức hay tài để làm được một việc.
        zh: 能做成某事的力量或本领。
        en: The power or skill to do something.
      equivalents: {zh: [能力], en: [ability, capability]}
      examples:
        - vi: Cô ấy có khả năng nhớ tên mọi người chỉ sau một lần gặp.
          zh: 她有见一次面就记住别人名字的能力。
          en: She has the ability to remember anyone's name after meeting them once.
    - sense_key: possibility
      pos: noun
      definitions:
        vi: Mức độ mà một việc có thể xảy ra.
        zh: 某事会发生的机会大小。
        en: How likely something is to happen.
      equivalents: {zh: [可能性, 可能], en: [possibility, chance]}
      examples:
        - vi: Khả năng tìm lại được chiếc điện thoại là rất thấp.
          zh: 找回那部手机的可能性很小。
          en: The chance of getting the phone back is very slim.
  relations:
    collocation: [nhiều khả năng]
    related: [có thể, giỏi, cơ hội]
- headword: ảnh hưởng
  frequency_level: 3
  senses:
    - sense_key: affect
      pos: verb
      definitions:
        vi: Làm cho người hay việc khác thay đổi, thường theo hướng xấu.
        zh: 使别的人或事发生变化，多指不好的变化。
        en: To cause a change in someone or something, often for the worse.
      equivalents: {zh: [影响], en: [affect]}
      examples:
        - vi: Đừng để chuyện của người lớn ảnh hưởng đến bọn trẻ.
          zh: 别让大人的事影响到孩子们。
          en: Don't let grown-up problems affect the children.
    - sense_key: influence
      pos: noun
      definitions:
        vi: Tác động để lại dấu ấn ở người hay vật khác.
        zh: 对别的人或事物所起的作用。
        en: An effect that leaves its mark on someone or something.
      equivalents: {zh: [影响], en: [influence, effect]}
      examples:
        - vi: Ông ngoại là người có ảnh hưởng lớn nhất tới tôi.
          zh: 外公是对我影响最大的人。
          en: My grandfather has been the biggest influence on me.
  relations:
    collocation: [chịu ảnh hưởng]
    related: [thay đổi, kết quả]
- headword: quan hệ
  frequency_level: 3
  senses:
    - sense_key: relationship
      pos: noun
      classifier: mối
      definitions:
        vi: Sự gắn bó hay liên quan giữa người, tổ chức hoặc sự vật với nhau.
        zh: 人、组织或事物之间的联系。
        en: The way in which people, groups or things are connected.
      equivalents: {zh: [关系], en: [relationship, relation, connection]}
      examples:
        - vi: Anh có quan hệ thế nào với bệnh nhân?
          zh: 您跟病人是什么关系？
          en: What is your relationship to the patient?
    - sense_key: have_sex
      pos: verb
      definitions:
        vi: Cách nói tránh, chỉ việc sinh hoạt tình dục.
        zh: 性行为的委婉说法。
        en: An indirect way of referring to sexual activity.
      equivalents: {zh: [发生关系, 同房], en: [have sex]}
      examples:
        - vi: Bác sĩ dặn vợ chồng kiêng quan hệ trong sáu tuần sau sinh.
          zh: 医生嘱咐夫妻俩产后六周内不要同房。
          en: The doctor told the couple not to have sex for six weeks after the birth.
  relations:
    collocation: [quan hệ rộng]
    related: [bạn bè, họ hàng, tình cảm]
- headword: so sánh
  frequency_level: 3
  senses:
    - sense_key: compare
      pos: verb
      definitions:
        vi: Xem xét hai hay nhiều thứ để thấy chỗ giống, khác, hơn, kém.
        zh: 把两个或几个事物放在一起，看异同和高下。
        en: To look at things side by side to see how they are alike or differ.
      equivalents: {zh: [比较, 对比], en: [compare]}
      examples:
        - vi: Hãy so sánh hai bức tranh và tìm năm điểm khác nhau.
          zh: 比较两幅图，找出五处不同。
          en: Compare the two pictures and find five differences.
  relations:
    collocation: [so sánh giá]
    related: [so với, hơn, giống]
- headword: nghiên cứu
  frequency_level: 3
  senses:
    - sense_key: research
      pos: verb
      definitions:
        vi: Tìm hiểu kỹ và có phương pháp để biết rõ một vấn đề.
        zh: 有方法地深入了解一个问题。
        en: To look into a subject closely and methodically.
      equivalents: {zh: [研究], en: [research, study]}
      examples:
        - vi: Giáo sư dành cả đời nghiên cứu các giống lúa chịu mặn.
          zh: 教授一辈子都在研究耐盐水稻。
          en: The professor has spent her life researching salt-tolerant rice.
    - sense_key: study
      pos: noun
      definitions:
        vi: Một công trình khoa học tìm hiểu về một vấn đề.
        zh: 针对某个问题的一项科学工作。
        en: A piece of scientific work on one question.
      equivalents: {zh: [研究], en: [study, research]}
      examples:
        - vi: Nghiên cứu này chỉ hỏi ba mươi người nên chưa đáng tin.
          zh: 这项研究只调查了三十个人，还不太可信。
          en: This study surveyed only thirty people, so it isn't very reliable.
  relations:
    collocation: [nghiên cứu thị trường]
    related: [khoa học, tìm hiểu, phát hiện]
- headword: giáo dục
  frequency_level: 3
  senses:
    - sense_key: education
      pos: noun
      classifier: nền
      definitions:
        vi: Toàn bộ việc dạy và học trong một xã hội.
        zh: 一个社会中教和学的全部活动。
        en: All the teaching and learning that goes on in a society.
      equivalents: {zh: [教育], en: [education]}
      examples:
        - vi: Nhiều gia đình dành một phần ba thu nhập cho giáo dục.
          zh: 很多家庭把三分之一的收入花在教育上。
          en: Many families spend a third of their income on education.
    - sense_key: educate
      pos: verb
      definitions:
        vi: Dạy dỗ để một người có hiểu biết và cách sống đúng.
        zh: 通过教导使人有知识、懂道理。
        en: To teach someone so that they gain knowledge and good conduct.
      equivalents: {zh: [教育], en: [educate]}
      examples:
        - vi: Cần giáo dục trẻ về an toàn trên mạng từ sớm.
          zh: 要从小教育孩子注意网络安全。
          en: Children need to be educated about online safety from an early age.
  relations:
    collocation: [ngành giáo dục]
    related: [dạy, trường, giáo viên]
- headword: luật
  frequency_level: 3
  senses:
    - sense_key: law
      pos: noun
      definitions:
        vi: Những điều do nhà nước đặt ra mà mọi người phải tuân theo.
        zh: 国家制定的、人人必须遵守的规范。
        en: The rules made by a state that everyone must obey.
      equivalents: {zh: [法律, 法], en: [law]}
      examples:
        - vi: Luật cấm bán rượu bia cho người dưới mười tám tuổi.
          zh: 法律禁止向未满十八岁的人卖酒。
          en: The law forbids selling alcohol to anyone under eighteen.
    - sense_key: game_rules
      pos: noun
      definitions:
        vi: Những điều người chơi phải theo trong một môn thể thao hay trò chơi.
        zh: 体育比赛或游戏中必须遵守的条文。
        en: What players must and must not do in a sport or a game.
      equivalents: {zh: [规则], en: [rule]}
      examples:
        - vi: Xem bóng đá bao năm mà tôi vẫn chưa hiểu luật việt vị.
          zh: 看了这么多年足球，我还是不懂越位规则。
          en: After years of watching soccer, I still don't understand the offside rule.
  relations:
    collocation: [luật giao thông]
    related: [quy định, luật sư, quyền]
- headword: quy định
  frequency_level: 3
  senses:
    - sense_key: regulation
      pos: noun
      definitions:
        vi: Điều do một cơ quan hay tổ chức đặt ra để mọi người làm theo.
        zh: 机构或组织定下的、要大家照做的条文。
        en: Something that an authority or an organization requires people to follow.
      equivalents: {zh: [规定], en: [rule, regulation]}
      examples:
        - vi: Theo quy định, ký túc xá đóng cổng lúc mười một giờ.
          zh: 按照规定，宿舍十一点关门。
          en: Under the rules, the dormitory gate closes at eleven.
    - sense_key: stipulate
      pos: verb
      definitions:
        vi: Định ra điều bắt buộc phải theo.
        zh: 定出必须遵守的事项。
        en: To lay down what must be done.
      equivalents: {zh: [规定], en: [stipulate, require]}
      examples:
        - vi: Bể bơi quy định ai xuống nước cũng phải đội mũ bơi.
          zh: 游泳池规定，下水的人都要戴泳帽。
          en: The pool requires everyone in the water to wear a swim cap.
  relations:
    collocation: [vi phạm quy định]
    related: [luật, cấm, thủ tục]
- headword: quyền
  frequency_level: 3
  senses:
    - sense_key: right
      pos: noun
      definitions:
        vi: Điều mà pháp luật hay xã hội cho một người được hưởng, được làm.
        zh: 法律或社会认可一个人可以享有或去做的事。
        en: Something that law or society entitles a person to have or do.
      equivalents: {zh: [权利], en: [right]}
      examples:
        - vi: Anh không có quyền đọc tin nhắn của em.
          zh: 你没有权利看我的消息。
          en: You have no right to read my messages.
    - sense_key: authority
      pos: noun
      definitions:
        vi: Sức mạnh để quyết định và ra lệnh nhờ có chức vụ.
        zh: 因职位而具有的决定和指挥的力量。
        en: The power to decide and give orders that comes with a position.
      equivalents: {zh: [权力, 权限], en: [authority, power]}
      examples:
        - vi: Ông cụ đã giao quyền điều hành công ty cho con gái.
          zh: 老人已经把公司的经营权交给了女儿。
          en: The old man has handed authority over the company to his daughter.
  relations:
    collocation: [quyền lợi]
    related: [trách nhiệm, luật, tự do]
- headword: trách nhiệm
  frequency_level: 3
  senses:
    - sense_key: responsibility
      pos: noun
      definitions:
        vi: Phần việc mình phải lo cho tốt và phải chịu hậu quả nếu sai.
        zh: 自己应当做好、出了错要承担后果的事。
        en: Something that you must take care of and answer for.
      equivalents: {zh: [责任], en: [responsibility, duty]}
      examples:
        - vi: Chăm con là trách nhiệm của cả bố lẫn mẹ.
          zh: 照顾孩子是父母双方的责任。
          en: Caring for a child is the responsibility of both parents.
  relations:
    collocation: [chịu trách nhiệm, vô trách nhiệm]
    related: [quyền, công việc]
- headword: bảo vệ
  frequency_level: 2
  senses:
    - sense_key: protect
      pos: verb
      definitions:
        vi: Giữ cho khỏi bị hại hay bị hỏng.
        zh: 使不受伤害或损坏。
        en: To keep someone or something from harm.
      equivalents: {zh: [保护], en: [protect]}
      examples:
        - vi: Rừng ngập mặn bảo vệ làng chài khỏi sóng lớn.
          zh: 红树林保护渔村不受大浪冲击。
          en: The mangroves protect the fishing village from big waves.
    - sense_key: security_guard
      pos: noun
      definitions:
        vi: Người làm nghề trông coi, giữ an toàn cho một nơi.
        zh: 负责看守某个场所、维护安全的人。
        en: A person employed to watch over a place.
      equivalents: {zh: [保安, 门卫], en: [security guard]}
      examples:
        - vi: Chị cứ để xe đấy, chú bảo vệ dắt vào cho.
          zh: 您把车放那儿就行，保安会帮您推进去。
          en: Just leave your bike there and the security guard will wheel it in.
    - sense_key: defend
      pos: verb
      definitions:
        vi: Dùng lý lẽ để chứng tỏ ý kiến hay công trình của mình là đúng.
        zh: 用道理证明自己的观点或论文站得住。
        en: To argue in support of your opinion or your academic work.
      equivalents: {zh: [答辩, 维护], en: [defend]}
      examples:
        - vi: Thứ Năm này em bảo vệ luận văn, hồi hộp quá.
          zh: 这周四我论文答辩，好紧张。
          en: I'm defending my thesis this Thursday, and I'm so nervous.
  relations:
    collocation: [bảo vệ môi trường]
    related: [giữ, an toàn, cứu]
- headword: chính phủ
  frequency_level: 3
  senses:
    - sense_key: government
      pos: noun
      definitions:
        vi: Cơ quan cao nhất điều hành công việc của một nước.
        zh: 管理一个国家事务的最高行政机关。
        en: The body that runs the affairs of a country.
      equivalents: {zh: [政府], en: [government]}
      examples:
        - vi: Chính phủ vừa công bố lịch nghỉ Tết năm nay.
          zh: 政府刚公布了今年春节的放假安排。
          en: The government has just announced this year's Tet holiday schedule.
  relations:
    collocation: [học bổng chính phủ]
    related: [đất nước, luật, dân]
- headword: dân
  frequency_level: 3
  senses:
    - sense_key: the_people
      pos: noun
      definitions:
        vi: Những người sống trong một nước hay một vùng.
        zh: 生活在一个国家或地区的人。
        en: The people who live in a country or an area.
      equivalents: {zh: [人民, 居民, 百姓], en: [people, residents, citizens]}
      examples:
        - vi: Cây cầu này do dân trong xã góp tiền xây.
          zh: 这座桥是乡里的百姓凑钱修的。
          en: The residents of the commune pooled their money to build this bridge.
    - sense_key: type_of_person
      pos: noun
      definitions:
        vi: Trong lời nói thân mật, chỉ người cùng một nghề, một quê hay một sở thích.
        zh: 口语中指属于某个行业、地方或圈子的人。
        en: In casual speech, a person of a certain trade, hometown or hobby.
      equivalents: {zh: [人, 族], en: [folks, person]}
      examples:
        - vi: Buổi trưa quán này toàn dân văn phòng.
          zh: 中午这家店里全是上班族。
          en: At lunchtime this place is full of office workers.
  relations:
    collocation: [người dân, dân số]
    related: [người, chính phủ, xã hội]
- headword: truyền thống
  frequency_level: 3
  senses:
    - sense_key: tradition
      pos: noun
      definitions:
        vi: Nếp sống, cách làm được truyền từ đời này sang đời khác.
        zh: 一代一代传下来的习俗和做法。
        en: A way of living or doing things that is handed down through generations.
      equivalents: {zh: [传统], en: [tradition]}
      examples:
        - vi: Nhà tôi có truyền thống chụp ảnh chung vào sáng mùng một.
          zh: 我家有大年初一早上拍全家福的传统。
          en: My family has a tradition of taking a photo together on New Year's morning.
    - sense_key: traditional
      pos: adjective
      definitions:
        vi: Theo kiểu đã có từ lâu đời.
        zh: 沿用很久以来的样式或方法的。
        en: Following a long-established style.
      equivalents: {zh: [传统], en: [traditional]}
      examples:
        - vi: Nước mắm làm theo cách truyền thống phải ủ hơn một năm.
          zh: 用传统方法做的鱼露要发酵一年多。
          en: Fish sauce made the traditional way ferments for over a year.
  relations:
    collocation: [trang phục truyền thống, lễ hội truyền thống]
    antonym: [hiện đại]
    related: [văn hóa]
- headword: lời khuyên
  frequency_level: 3
  senses:
    - sense_key: advice
      pos: phrase
      definitions:
        vi: Ý kiến về việc một người nên làm gì.
        zh: 关于某人该怎么做的意见。
        en: An opinion about what someone should do.
      equivalents: {zh: [建议, 忠告], en: [advice]}
      examples:
        - vi: Chị có lời khuyên nào cho người mới vào nghề không?
          zh: 您对刚入行的人有什么建议吗？
          en: Do you have any advice for people just starting out?
  relations:
    related: [lời, khuyên]
- headword: lời khen
  frequency_level: 4
  senses:
    - sense_key: compliment
      pos: phrase
      definitions:
        vi: Câu nói đánh giá tốt về ai hay việc gì.
        zh: 对某人或某事表示肯定的话。
        en: A remark that speaks well of someone or something.
      equivalents: {zh: [夸奖, 赞美], en: [compliment, praise]}
      examples:
        - vi: Một lời khen của thầy làm em vui cả tuần.
          zh: 老师的一句夸奖让我高兴了一个星期。
          en: One compliment from my teacher made my whole week.
  relations:
    related: [lời, khen]
- headword: lời nhắn
  frequency_level: 4
  senses:
    - sense_key: message
      pos: phrase
      definitions:
        vi: Vài câu để lại cho người đang vắng mặt.
        zh: 留给不在场的人的几句话。
        en: A few words left for someone who is not there.
      equivalents: {zh: [留言], en: [message, note]}
      examples:
        - vi: Mẹ dán lời nhắn lên tủ lạnh trước khi đi làm.
          zh: 妈妈上班前在冰箱上贴了留言。
          en: Mom stuck a note on the fridge before she left for work.
  relations:
    related: [lời, nhắn]
- headword: quá khen
  frequency_level: 4
  senses:
    - sense_key: flatter
      pos: phrase
      definitions:
        vi: Lời đáp khiêm tốn, ý nói mình được khen hơn mức xứng đáng.
        zh: 谦虚的回答，表示对方夸得过头了。
        en: A modest reply meaning that the praise is more than you deserve.
      equivalents: {zh: [过奖], en: [you flatter me]}
      examples:
        - vi: Bác quá khen, cháu mới tập vẽ thôi ạ.
          zh: 您过奖了，我才刚学画画。
          en: You flatter me. I've only just started painting.
  relations:
    related: [quá, khen]
- headword: chê đắt
  frequency_level: 4
  senses:
    - sense_key: balk_at_price
      pos: phrase
      definitions:
        vi: Cho rằng giá cao quá nên không muốn mua.
        zh: 觉得价钱太高而不愿意买。
        en: To think that a price is too high to pay.
      equivalents: {zh: [嫌贵], en: [find too expensive]}
      examples:
        - vi: Năm ngoái tôi chê đắt không mua, giờ giá đã gấp rưỡi.
          zh: 去年我嫌贵没买，现在涨了一半。
          en: Last year I found it too expensive, and now it costs fifty percent more.
  relations:
    related: [chê, đắt]
- headword: bị mắng
  frequency_level: 4
  senses:
    - sense_key: get_scolded
      pos: phrase
      definitions:
        vi: Phải nghe người khác nặng lời vì lỗi của mình.
        zh: 因为犯错而受到严厉的责备。
        en: To be spoken to angrily for a fault.
      equivalents: {zh: [挨骂], en: [get scolded]}
      examples:
        - vi: Em làm vỡ lọ hoa, sao con lại bị mắng?
          zh: 花瓶是弟弟打碎的，为什么挨骂的是我？
          en: My little brother broke the vase, so why am I getting scolded?
  relations:
    related: [bị, mắng]
- headword: cãi nhau
  frequency_level: 3
  senses:
    - sense_key: quarrel
      pos: phrase
      definitions:
        vi: To tiếng với nhau vì bất đồng.
        zh: 因为意见不合而互相大声争执。
        en: To exchange angry words over a disagreement.
      equivalents: {zh: [吵架], en: [quarrel, argue]}
      examples:
        - vi: Hai vợ chồng cãi nhau chỉ vì cái điều khiển ti vi.
          zh: 两口子就为了一个电视遥控器吵架。
          en: The couple quarreled over nothing more than the TV remote.
  relations:
    related: [cãi, nhau]
- headword: nói đùa
  frequency_level: 3
  senses:
    - sense_key: say_in_jest
      pos: phrase
      definitions:
        vi: Nói điều không thật chỉ để cho vui.
        zh: 为了逗乐而说不当真的话。
        en: To say something only for fun.
      equivalents: {zh: [开玩笑, 说着玩], en: [joke]}
      examples:
        - vi: Tôi chỉ nói đùa là thèm sầu riêng, ai ngờ anh ấy đi mua thật.
          zh: 我只是开玩笑说想吃榴莲，没想到他真去买了。
          en: I was only joking about craving durian, but he actually went and bought one.
  relations:
    related: [nói, đùa]
- headword: kêu cứu
  frequency_level: 4
  senses:
    - sense_key: call_for_help
      pos: phrase
      definitions:
        vi: Gọi to để được giúp khi gặp nguy hiểm.
        zh: 遇到危险时大声请求帮助。
        en: To shout for someone to save you from danger.
      equivalents: {zh: [呼救], en: [call for help]}
      examples:
        - vi: Im nào, hình như có người kêu cứu ở dưới sông.
          zh: 别出声，河里好像有人在呼救。
          en: Quiet! I think someone's calling for help down in the river.
  relations:
    related: [kêu, cứu]
- headword: than phiền
  frequency_level: 4
  senses:
    - sense_key: complain
      pos: phrase
      definitions:
        vi: Nói ra sự không hài lòng về ai hay việc gì.
        zh: 说出对某人或某事的不满。
        en: To say that you are unhappy with someone or something.
      equivalents: {zh: [抱怨, 投诉], en: [complain]}
      examples:
        - vi: Nhiều khách than phiền rằng món ra quá chậm.
          zh: 不少客人抱怨上菜太慢。
          en: Many customers complain that the food takes too long.
  relations:
    related: [than, phiền]
- headword: nhắn tin
  frequency_level: 3
  senses:
    - sense_key: send_texts
      pos: phrase
      definitions:
        vi: Viết và gửi tin bằng điện thoại.
        zh: 用手机编写并发送文字。
        en: To write and send messages on a phone.
      equivalents: {zh: [发短信, 发消息], en: [text]}
      examples:
        - vi: Ngồi cạnh nhau mà hai đứa vẫn nhắn tin cho nhau.
          zh: 两个人就坐在一起，还互相发消息。
          en: The two of them are sitting side by side and still texting each other.
  relations:
    related: [nhắn, tin nhắn]
- headword: trao đổi ngôn ngữ
  frequency_level: 4
  senses:
    - sense_key: language_exchange
      pos: phrase
      definitions:
        vi: Cách học trong đó hai người dạy tiếng của mình cho nhau.
        zh: 两个人互相教自己母语的学习方式。
        en: A way of learning in which two people teach each other their own languages.
      equivalents: {zh: [语言交换], en: [language exchange]}
      examples:
        - vi: Chúng tôi quen nhau ở một buổi trao đổi ngôn ngữ.
          zh: 我们是在一次语言交换活动上认识的。
          en: We met at a language exchange.
  relations:
    related: [trao đổi, ngôn ngữ]
- headword: thảo luận nhóm
  frequency_level: 4
  senses:
    - sense_key: group_discussion
      pos: phrase
      definitions:
        vi: Bàn về một đề tài theo từng tốp nhỏ.
        zh: 分成几个人一组来谈一个题目。
        en: To talk a topic over in small teams.
      equivalents: {zh: [小组讨论], en: [group discussion]}
      examples:
        - vi: Minh ít nói trước lớp, nhưng khi thảo luận nhóm thì rất sôi nổi.
          zh: 阿明在全班面前话不多，小组讨论时却很活跃。
          en: Minh is quiet in front of the class but lively in group discussions.
  relations:
    related: [thảo luận, làm việc nhóm, nhóm]
- headword: hướng dẫn viên
  frequency_level: 3
  senses:
    - sense_key: tour_guide
      pos: phrase
      definitions:
        vi: Người đưa khách đi tham quan và giới thiệu về các nơi.
        zh: 带游客参观并作讲解的人。
        en: A person who shows visitors around and explains the sights.
      equivalents: {zh: [导游], en: [tour guide, guide]}
      examples:
        - vi: Cả đoàn đi theo lá cờ vàng của hướng dẫn viên nhé.
          zh: 请全团跟着导游的黄旗走。
          en: Everyone, please follow the tour guide's yellow flag.
  relations:
    related: [hướng dẫn, du lịch]
- headword: hướng dẫn sử dụng
  frequency_level: 4
  senses:
    - sense_key: user_manual
      pos: phrase
      definitions:
        vi: Tờ hay cuốn sách chỉ cách dùng một sản phẩm.
        zh: 介绍产品用法的纸张或小册子。
        en: A leaflet or a booklet explaining how to use a product.
      equivalents: {zh: [使用说明, 说明书], en: [user manual, instructions]}
      examples:
        - vi: Cái nồi này chỉ có hướng dẫn sử dụng bằng tiếng Nhật.
          zh: 这口锅只有日文说明书。
          en: The user manual for this cooker is only in Japanese.
  relations:
    related: [hướng dẫn, sử dụng]
- headword: lời đề nghị
  frequency_level: 4
  senses:
    - sense_key: offer
      pos: phrase
      definitions:
        vi: Điều một người ngỏ ra để người khác cân nhắc có nhận hay không.
        zh: 向别人提出、请对方考虑是否接受的事。
        en: Something put to a person for them to take up or turn down.
      equivalents: {zh: [提议], en: [offer, proposal]}
      examples:
        - vi: Vì con còn nhỏ, chị ấy đã từ chối lời đề nghị sang Nhật làm việc.
          zh: 因为孩子还小，她拒绝了去日本工作的提议。
          en: She turned down an offer to work in Japan because her child was still small.
  relations:
    related: [lời, đề nghị]
- headword: từ chối khéo
  frequency_level: 4
  senses:
    - sense_key: decline_tactfully
      pos: phrase
      definitions:
        vi: Không nhận lời nhưng lựa cách nói để người ta khỏi mất lòng.
        zh: 用不伤人的方式表示不接受。
        en: To say no in a way that does not give offense.
      equivalents: {zh: [婉拒], en: [decline politely]}
      examples:
        - vi: Cô ấy bảo để hôm khác tức là từ chối khéo đấy.
          zh: 她说改天，其实就是婉拒。
          en: When she says some other day, she's politely declining.
  relations:
    related: [từ chối, lịch sự]
- headword: chấp nhận được
  frequency_level: 4
  senses:
    - sense_key: acceptable
      pos: phrase
      definitions:
        vi: Ở mức đủ tốt hay hợp lý để đồng ý.
        zh: 达到了可以同意的程度。
        en: Good or reasonable enough to agree to.
      equivalents: {zh: [可以接受], en: [acceptable]}
      examples:
        - vi: Ở ngay trung tâm thì giá phòng này là chấp nhận được.
          zh: 就在市中心，这个房价是可以接受的。
          en: For a room right downtown, this price is acceptable.
  relations:
    related: [chấp nhận, được]
- headword: ủng hộ hết mình
  frequency_level: 4
  senses:
    - sense_key: support_fully
      pos: phrase
      definitions:
        vi: Đứng về phía ai bằng tất cả sức và lòng của mình.
        zh: 尽全部心力站在某人一边。
        en: To stand behind someone with everything you have.
      equivalents: {zh: [全力支持], en: [fully support]}
      examples:
        - vi: Em muốn học lên thạc sĩ thì anh ủng hộ hết mình.
          zh: 你想读硕士的话，我全力支持。
          en: If you want to go for a master's degree, I fully support you.
  relations:
    related: [ủng hộ]
- headword: lên tiếng phản đối
  frequency_level: 4
  senses:
    - sense_key: speak_out_against
      pos: phrase
      definitions:
        vi: Công khai nói rằng mình không đồng ý.
        zh: 公开说出自己不同意。
        en: To say openly that you are against something.
      equivalents: {zh: [公开反对, 出声反对], en: [speak out against]}
      examples:
        - vi: Ai cũng thấy vô lý, nhưng chỉ mình chị ấy lên tiếng phản đối.
          zh: 大家都觉得不合理，但只有她一个人出声反对。
          en: Everyone thought it was unfair, but only she spoke out against it.
  relations:
    related: [phản đối, tiếng]
- headword: đoán mò
  frequency_level: 4
  senses:
    - sense_key: guess_blindly
      pos: phrase
      definitions:
        vi: Đưa ra câu trả lời mà không dựa vào căn cứ nào.
        zh: 没有任何根据地给出答案。
        en: To give an answer with nothing to base it on.
      equivalents: {zh: [瞎猜, 蒙], en: [take a wild guess]}
      examples:
        - vi: Năm câu cuối tớ đoán mò mà đúng được bốn.
          zh: 最后五道题我是瞎猜的，居然对了四道。
          en: I took wild guesses on the last five questions and got four right.
  relations:
    related: [đoán]
- headword: bị nghi ngờ
  frequency_level: 4
  senses:
    - sense_key: be_suspected
      pos: phrase
      definitions:
        vi: Bị người khác nghĩ là có thể đã làm điều sai.
        zh: 被别人认为可能做了错事。
        en: To be thought possibly guilty of something.
      equivalents: {zh: [被怀疑], en: [be suspected]}
      examples:
        - vi: Hai bài làm giống hệt nhau nên cả hai em đều bị nghi ngờ.
          zh: 两份答卷一模一样，所以两个学生都被怀疑了。
          en: The two papers were identical, so both students came under suspicion.
  relations:
    related: [bị, nghi ngờ]
- headword: chợt nhận ra
  frequency_level: 4
  senses:
    - sense_key: suddenly_realize
      pos: phrase
      definitions:
        vi: Bỗng nhiên hiểu hay để ý thấy một điều.
        zh: 一下子明白或注意到某件事。
        en: To understand or notice something all at once.
      equivalents: {zh: [忽然意识到], en: [suddenly realize]}
      examples:
        - vi: Đang thuyết trình, tôi chợt nhận ra mình mặc áo trái.
          zh: 正做着报告，我忽然意识到衣服穿反了。
          en: In the middle of my talk, I suddenly realized my shirt was inside out.
  relations:
    related: [nhận ra, bỗng]
- headword: phát hiện sớm
  frequency_level: 4
  senses:
    - sense_key: detect_early
      pos: phrase
      definitions:
        vi: Tìm ra bệnh hay sự cố khi nó mới bắt đầu.
        zh: 在疾病或故障刚开始时就查出来。
        en: To find an illness or a fault when it is just beginning.
      equivalents: {zh: [及早发现], en: [detect early, catch early]}
      examples:
        - vi: May mà khối u được phát hiện sớm trong lần khám định kỳ.
          zh: 幸好例行体检时及早发现了肿瘤。
          en: Luckily, the tumor was caught early during a routine checkup.
  relations:
    related: [phát hiện, sớm]
- headword: nhầm số
  frequency_level: 4
  senses:
    - sense_key: wrong_number
      pos: phrase
      definitions:
        vi: Gọi tới số điện thoại không phải của người mình cần.
        zh: 拨的不是要找的人的电话。
        en: To reach a phone that is not the one you wanted.
      equivalents: {zh: [打错电话], en: [wrong number]}
      examples:
        - vi: Ở đây không có ai tên Tuấn, chắc anh nhầm số rồi.
          zh: 这里没有叫阿俊的，你大概打错电话了。
          en: There's no Tuan here. You must have the wrong number.
  relations:
    related: [nhầm, số]
- headword: lừa đảo
  frequency_level: 3
  senses:
    - sense_key: scam
      pos: phrase
      definitions:
        vi: Dùng thủ đoạn gian dối để chiếm tiền của người khác.
        zh: 用欺诈的手段占有别人的钱财。
        en: To use dishonest tricks to take other people's money.
      equivalents: {zh: [诈骗], en: [scam, defraud]}
      examples:
        - vi: Ai gọi báo trúng thưởng mà đòi nộp phí thì đều là lừa đảo, mẹ ạ.
          zh: 妈，凡是打电话说中奖又要交钱的，都是诈骗。
          en: Mom, any call that says you've won a prize and asks for a fee is a scam.
  relations:
    related: [lừa]
- headword: bị lừa
  frequency_level: 3
  senses:
    - sense_key: be_cheated
      pos: phrase
      definitions:
        vi: Tin lời gian dối của người khác và chịu thiệt.
        zh: 相信了别人的假话而吃亏。
        en: To lose out by believing someone's lies.
      equivalents: {zh: [被骗, 上当], en: [be cheated, be tricked]}
      examples:
        - vi: Mở hộp ra chỉ thấy viên gạch, anh ấy mới biết mình bị lừa.
          zh: 打开盒子只看到一块砖头，他才知道自己被骗了。
          en: When he opened the box and found only a brick, he knew he'd been cheated.
  relations:
    related: [bị, lừa]
- headword: giấu tên
  frequency_level: 4
  senses:
    - sense_key: anonymous
      pos: phrase
      definitions:
        vi: Không cho biết mình là ai.
        zh: 不让别人知道自己是谁。
        en: Not letting others know who you are.
      equivalents: {zh: [匿名], en: [anonymous]}
      examples:
        - vi: Một người giấu tên đã trả toàn bộ viện phí cho em bé.
          zh: 一位匿名人士替孩子付清了全部住院费。
          en: An anonymous donor paid the child's entire hospital bill.
  relations:
    related: [giấu, tên]
- headword: giữ bí mật
  frequency_level: 3
  senses:
    - sense_key: keep_secret
      pos: phrase
      definitions:
        vi: Không nói cho ai điều cần được giấu kín.
        zh: 不把需要隐瞒的事告诉别人。
        en: To tell no one something that should stay hidden.
      equivalents: {zh: [保密], en: [keep a secret]}
      examples:
        - vi: Đừng kể với Thảo, nó không giữ bí mật nổi một ngày đâu.
          zh: 别告诉阿草，她连一天都保不了密。
          en: Don't tell Thao. She can't keep a secret for a single day.
  relations:
    related: [giữ, bí mật]
- headword: cố ý
  frequency_level: 3
  senses:
    - sense_key: on_purpose
      pos: phrase
      definitions:
        vi: Biết rõ mà vẫn làm, không phải do sơ suất.
        zh: 明明知道还去做，不是出于疏忽。
        en: Knowingly and not by accident.
      equivalents: {zh: [故意], en: [on purpose, deliberately]}
      examples:
        - vi: Ông cố ý đi sai một nước cờ để cháu thắng.
          zh: 爷爷故意走错一步棋，好让孙子赢。
          en: Grandpa made a bad move on purpose so his grandson could win.
  relations:
    antonym: [lỡ]
    related: [ý]
- headword: góp ý
  frequency_level: 3
  senses:
    - sense_key: give_feedback
      pos: phrase
      definitions:
        vi: Nêu nhận xét để giúp người khác làm tốt hơn.
        zh: 提出看法，帮助别人做得更好。
        en: To offer comments that help someone do better.
      equivalents: {zh: [提意见], en: [give feedback]}
      examples:
        - vi: Đây mới là bản nháp, mọi người cứ góp ý thẳng thắn.
          zh: 这只是初稿，大家尽管直接提意见。
          en: This is only a draft, so feel free to give honest feedback.
  relations:
    related: [ý, ý kiến]
- headword: ý tưởng
  frequency_level: 3
  senses:
    - sense_key: creative_idea
      pos: phrase
      definitions:
        vi: Điều mới nghĩ ra về một việc có thể làm.
        zh: 新想出来的、可以去做的构思。
        en: A new thought about something that could be made or done.
      equivalents: {zh: [想法, 创意, 点子], en: [idea]}
      examples:
        - vi: Tôi thường nảy ra những ý tưởng hay nhất trong lúc tắm.
          zh: 我最好的点子往往是洗澡时想出来的。
          en: My best ideas usually come to me in the shower.
  relations:
    related: [ý, nghĩ ra]
- headword: đầy ý nghĩa
  frequency_level: 4
  senses:
    - sense_key: meaningful
      pos: phrase
      definitions:
        vi: Có nhiều giá trị về mặt tình cảm hay tinh thần.
        zh: 在感情或精神上很有价值。
        en: Rich in emotional or moral value.
      equivalents: {zh: [很有意义], en: [meaningful]}
      examples:
        - vi: Lên bản dạy học, tôi đã có một mùa hè đầy ý nghĩa.
          zh: 在山村支教让我度过了一个很有意义的夏天。
          en: Teaching in a mountain village gave me a truly meaningful summer.
  relations:
    related: [đầy, ý nghĩa]
- headword: nội dung chính
  frequency_level: 4
  senses:
    - sense_key: main_points
      pos: phrase
      definitions:
        vi: Phần quan trọng nhất trong những điều được nói hay viết.
        zh: 所说或所写的东西里最重要的部分。
        en: The most important part of what is said or written.
      equivalents: {zh: [主要内容], en: [main points, gist]}
      examples:
        - vi: Em hãy tóm tắt nội dung chính của bài trong ba câu.
          zh: 请用三句话概括课文的主要内容。
          en: Sum up the main points of the passage in three sentences.
  relations:
    related: [nội dung, chính]
- headword: sai mục đích
  frequency_level: 4
  senses:
    - sense_key: for_wrong_purpose
      pos: phrase
      definitions:
        vi: Không đúng với việc mà một thứ được dành cho.
        zh: 不符合某样东西原定的用途。
        en: Not in the way that something was meant to be used.
      equivalents: {zh: [挪作他用], en: [for the wrong purpose]}
      examples:
        - vi: Phụ huynh lo quỹ lớp bị dùng sai mục đích.
          zh: 家长担心班费被挪作他用。
          en: Parents worry that the class fund is being used for the wrong purpose.
  relations:
    related: [sai, mục đích]
- headword: đủ điều kiện
  frequency_level: 4
  senses:
    - sense_key: eligible
      pos: phrase
      definitions:
        vi: Đáp ứng hết các yêu cầu để được làm hay được hưởng điều gì.
        zh: 达到做某事或享受某种待遇的全部要求。
        en: Meeting every requirement to do or receive something.
      equivalents: {zh: [符合条件, 有资格], en: [eligible, qualified]}
      examples:
        - vi: Tôi thiếu hai cân nên chưa đủ điều kiện hiến máu.
          zh: 我体重差两公斤，还不符合献血条件。
          en: I'm two kilos underweight, so I'm not eligible to give blood.
  relations:
    related: [đủ, điều kiện]
- headword: tùy tình hình
  frequency_level: 4
  senses:
    - sense_key: depending_on_situation
      pos: phrase
      definitions:
        vi: Xem thực tế lúc đó ra sao rồi mới quyết định.
        zh: 看当时的实际状况再决定。
        en: To be decided by how things stand at the time.
      equivalents: {zh: [看情况], en: [depending on the situation]}
      examples:
        - vi: Mình ở Sa Pa hai hoặc ba đêm, tùy tình hình.
          zh: 我们在沙坝住两晚或三晚，看情况吧。
          en: We'll stay in Sa Pa two or three nights, depending on how it goes.
  relations:
    related: [tình hình]
- headword: trường hợp khẩn cấp
  frequency_level: 4
  senses:
    - sense_key: emergency
      pos: phrase
      definitions:
        vi: Tình huống nguy hiểm cần xử lý ngay.
        zh: 需要马上处理的危险状况。
        en: A dangerous situation that calls for immediate action.
      equivalents: {zh: [紧急情况], en: [emergency]}
      examples:
        - vi: Trong trường hợp khẩn cấp, dùng búa đập vỡ kính.
          zh: 遇到紧急情况，请用锤子敲碎玻璃。
          en: In an emergency, use the hammer to break the glass.
  relations:
    related: [trường hợp, gấp]
- headword: nhiều khả năng
  frequency_level: 4
  senses:
    - sense_key: most_likely
      pos: phrase
      definitions:
        vi: Rất có thể sẽ như vậy, dù chưa chắc chắn.
        zh: 虽然不确定，但多半会这样。
        en: Probably so, though not certain.
      equivalents: {zh: [很可能], en: [most likely]}
      examples:
        - vi: Sương mù dày thế này, nhiều khả năng phà sẽ không chạy.
          zh: 雾这么大，轮渡很可能停航。
          en: With fog this thick, the ferry most likely won't run.
  relations:
    related: [nhiều, khả năng]
- headword: chịu ảnh hưởng
  frequency_level: 4
  senses:
    - sense_key: be_influenced
      pos: phrase
      definitions:
        vi: Bị hoặc được một thứ khác tác động làm thay đổi.
        zh: 因别的事物的作用而发生变化。
        en: To be shaped or changed by something else.
      equivalents: {zh: [受影响], en: [be influenced, be affected]}
      examples:
        - vi: Món ăn Chợ Lớn chịu ảnh hưởng của ẩm thực Quảng Đông.
          zh: 堤岸的菜受粤菜的影响。
          en: The food of Cho Lon is influenced by Cantonese cooking.
  relations:
    related: [chịu, ảnh hưởng]
- headword: quan hệ rộng
  frequency_level: 4
  senses:
    - sense_key: well_connected
      pos: phrase
      definitions:
        vi: Quen biết nhiều người ở nhiều nơi, nhiều ngành.
        zh: 认识各个地方、各行各业的很多人。
        en: Knowing many people in many places and fields.
      equivalents: {zh: [人脉广], en: [well-connected]}
      examples:
        - vi: Hỏi chú Sơn xem, chú ấy quan hệ rộng lắm.
          zh: 问问山叔吧，他人脉很广。
          en: Try asking Uncle Son. He's very well-connected.
  relations:
    related: [quan hệ, rộng]
- headword: so sánh giá
  frequency_level: 4
  senses:
    - sense_key: compare_prices
      pos: phrase
      definitions:
        vi: Xem cùng một món ở nhiều nơi để biết đâu rẻ hơn.
        zh: 查看同一样东西在不同地方卖多少钱。
        en: To check what the same item costs in different places.
      equivalents: {zh: [比价], en: [compare prices]}
      examples:
        - vi: Tôi mất cả tối so sánh giá chỉ để rẻ được mười nghìn.
          zh: 我比价比了一晚上，就为了便宜一万盾。
          en: I spent all evening comparing prices just to save ten thousand dong.
  relations:
    related: [so sánh, giá]
- headword: nghiên cứu thị trường
  frequency_level: 4
  senses:
    - sense_key: market_research
      pos: phrase
      definitions:
        vi: Tìm hiểu người mua cần gì và đối thủ đang bán gì.
        zh: 了解顾客的需求和竞争对手的情况。
        en: To find out what buyers want and what rivals offer.
      equivalents: {zh: [市场调研], en: [market research]}
      examples:
        - vi: Tớ đi uống trà sữa là để nghiên cứu thị trường đấy chứ.
          zh: 我去喝奶茶可是为了做市场调研。
          en: I only go out for bubble tea to do market research, you know.
  relations:
    related: [nghiên cứu, kinh doanh]
- headword: ngành giáo dục
  frequency_level: 4
  senses:
    - sense_key: education_sector
      pos: phrase
      definitions:
        vi: Lĩnh vực gồm các trường học và những người làm việc dạy học.
        zh: 由学校和教学人员组成的行业。
        en: The field made up of schools and the people who teach.
      equivalents: {zh: [教育行业, 教育界], en: [education sector]}
      examples:
        - vi: Nhà tôi có ba thế hệ làm trong ngành giáo dục.
          zh: 我家三代人都在教育行业工作。
          en: Three generations of my family have worked in education.
  relations:
    related: [giáo dục, nghề]
- headword: luật giao thông
  frequency_level: 4
  senses:
    - sense_key: traffic_law
      pos: phrase
      definitions:
        vi: Các điều bắt buộc đối với người và xe khi đi trên đường.
        zh: 行人和车辆上路时必须遵守的规定。
        en: The rules that people and vehicles must follow on the road.
      equivalents: {zh: [交通法规, 交通规则], en: [traffic law]}
      examples:
        - vi: Đi ngược chiều dù chỉ vài mét cũng là phạm luật giao thông.
          zh: 哪怕只逆行几米，也违反交通法规。
          en: Going the wrong way, even for a few meters, is against traffic law.
  relations:
    related: [luật, giao thông]
- headword: vi phạm quy định
  frequency_level: 4
  senses:
    - sense_key: break_rules
      pos: phrase
      definitions:
        vi: Làm trái điều đã được đặt ra.
        zh: 做了不符合条文要求的事。
        en: To act against what has been laid down.
      equivalents: {zh: [违反规定, 违规], en: [break the rules]}
      examples:
        - vi: Bài đăng của bạn bị xóa vì vi phạm quy định của nhóm.
          zh: 你的帖子因违反群规定被删除了。
          en: Your post was removed for breaking the group's rules.
  relations:
    related: [quy định, phạt]
- headword: quyền lợi
  frequency_level: 4
  senses:
    - sense_key: benefits
      pos: phrase
      definitions:
        vi: Những lợi ích mà một người có quyền được hưởng.
        zh: 一个人有权享受的利益。
        en: The advantages that a person is entitled to.
      equivalents: {zh: [权益, 福利], en: [benefits, rights]}
      examples:
        - vi: Nhân viên bán thời gian được hưởng những quyền lợi gì?
          zh: 兼职员工能享受哪些福利？
          en: What benefits do part-time employees get?
  relations:
    related: [quyền]
- headword: chịu trách nhiệm
  frequency_level: 3
  senses:
    - sense_key: be_responsible
      pos: phrase
      definitions:
        vi: Nhận lo một việc và gánh hậu quả của nó.
        zh: 负责一件事并承担它的后果。
        en: To be in charge of something and bear its consequences.
      equivalents: {zh: [负责, 承担责任], en: [be responsible, take responsibility]}
      examples:
        - vi: Hàng hỏng trên đường vận chuyển thì bên nào chịu trách nhiệm?
          zh: 货物在运输途中损坏，由哪一方负责？
          en: Who is responsible if the goods are damaged in transit?
  relations:
    related: [chịu, trách nhiệm]
- headword: vô trách nhiệm
  frequency_level: 4
  senses:
    - sense_key: irresponsible
      pos: phrase
      definitions:
        vi: Không lo phần việc của mình và không nghĩ tới hậu quả.
        zh: 不做好分内的事，也不考虑后果。
        en: Neglecting your duties without thought for the results.
      equivalents: {zh: [不负责任], en: [irresponsible]}
      examples:
        - vi: Nuôi mèo chán rồi đem bỏ ngoài đường, thật vô trách nhiệm!
          zh: 猫养腻了就扔到街上，真不负责任！
          en: Dumping a cat on the street when you tire of it is so irresponsible!
  relations:
    related: [trách nhiệm, vô]
- headword: học bổng chính phủ
  frequency_level: 4
  senses:
    - sense_key: government_scholarship
      pos: phrase
      definitions:
        vi: Tiền do nhà nước cấp cho người học.
        zh: 国家发给学生的资助。
        en: Money that a state awards to someone for their studies.
      equivalents: {zh: [政府奖学金], en: [government scholarship]}
      examples:
        - vi: Chị ấy được học bổng chính phủ sang Bắc Kinh du học.
          zh: 她拿到政府奖学金去北京留学。
          en: She went to study in Beijing on a government scholarship.
  relations:
    related: [học, chính phủ]
- headword: người dân
  frequency_level: 3
  senses:
    - sense_key: ordinary_people
      pos: phrase
      definitions:
        vi: Những người bình thường sống ở một nơi, phân biệt với chính quyền.
        zh: 住在某地的普通人，与政府相对。
        en: The ordinary people of a place, as opposed to its authorities.
      equivalents: {zh: [民众, 居民], en: [residents, the public]}
      examples:
        - vi: Người dân có thể vào thư viện mới mà không cần làm thẻ.
          zh: 新图书馆向所有居民开放，不用办卡。
          en: The new library is open to all residents, with no card required.
  relations:
    related: [người, dân]
- headword: dân số
  frequency_level: 3
  senses:
    - sense_key: population
      pos: phrase
      definitions:
        vi: Tổng số người sống ở một nước hay một vùng.
        zh: 一个国家或地区居住的总人数。
        en: The total number of people living in a country or an area.
      equivalents: {zh: [人口], en: [population]}
      examples:
        - vi: Dân số Việt Nam đã vượt một trăm triệu người.
          zh: 越南人口已经超过一亿。
          en: Vietnam's population has passed one hundred million.
  relations:
    related: [dân, số]
- headword: trang phục truyền thống
  frequency_level: 4
  senses:
    - sense_key: traditional_dress
      pos: phrase
      definitions:
        vi: Kiểu quần áo lâu đời của một dân tộc.
        zh: 一个民族世代相传的服装样式。
        en: The style of clothing that a people has long worn.
      equivalents: {zh: [传统服装], en: [traditional dress, traditional costume]}
      examples:
        - vi: Phụ nữ Dao tự tay thêu trang phục truyền thống của mình.
          zh: 瑶族妇女亲手绣制自己的传统服装。
          en: Dao women embroider their traditional dress by hand.
  relations:
    related: [truyền thống, áo dài]
- headword: trò chuyện
  frequency_level: 3
  senses:
    - sense_key: chat
      pos: verb
      definitions:
        vi: Nói qua lại với nhau một cách thân mật, thong thả.
        zh: 亲切、随意地互相说话。
        en: To talk together in a relaxed, friendly way.
      equivalents: {zh: [聊天, 交谈], en: [chat, talk]}
      examples:
        - vi: Lâu ngày gặp lại, hai ông ngồi trò chuyện đến tận khuya.
          zh: 久别重逢，两位老人一直聊到深夜。
          en: Meeting again after so long, the two old men sat chatting late into the night.
  relations:
    collocation: [cuộc trò chuyện]
    synonym: [nói chuyện]
    related: [kể]
- headword: cuộc trò chuyện
  frequency_level: 3
  senses:
    - sense_key: conversation
      pos: phrase
      definitions:
        vi: Một lần hai hay nhiều người nói chuyện với nhau.
        zh: 两个或更多人之间的一次说话。
        en: One occasion of people talking together.
      equivalents: {zh: [谈话, 对话], en: [conversation]}
      examples:
        - vi: Sau cuộc trò chuyện ấy, tôi hiểu bố hơn nhiều.
          zh: 那次谈话以后，我更理解爸爸了。
          en: After that conversation I understood my father much better.
  relations:
    related: [cuộc, trò chuyện]
