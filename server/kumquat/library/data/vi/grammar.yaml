- headword: và
  frequency_level: 1
  senses:
    - sense_key: and
      pos: conjunction
      definitions:
        vi: Dùng để nối hai từ hoặc hai vế câu ngang hàng.
        zh: 用来连接并列的词语或分句。
        en: Used to join two words or clauses of equal rank.
      equivalents: {zh: [和, 与], en: [and]}
      examples:
        - vi: Cho tôi một bát phở và một cốc trà đá.
          zh: 给我来一碗河粉和一杯冰茶。
          en: I'll have a bowl of pho and an iced tea.
        - vi: Lan và Minh học cùng lớp từ nhỏ.
          zh: 阿兰和阿明从小就是同班同学。
          en: Lan and Minh have been classmates since they were little.
  relations:
    synonym: [với]
    related: [hoặc, cùng]
- headword: với
  frequency_level: 1
  senses:
    - sense_key: with
      pos: preposition
      definitions:
        vi: Dùng để nêu người cùng làm hoặc thứ đi kèm.
        zh: 引出一起做事的人或搭配的东西。
        en: Introduces a companion or something that goes along with another thing.
      equivalents: {zh: [跟, 和], en: [with, and]}
      examples:
        - vi: Tối nay đi xem phim với tớ không?
          zh: 今晚跟我去看电影吗？
          en: Do you want to see a movie with me tonight?
        - vi: Món này ăn với cơm nóng mới ngon.
          zh: 这道菜要跟热米饭一起吃才香。
          en: This dish is best with hot rice.
    - sense_key: toward
      pos: preposition
      definitions:
        vi: Dùng để nêu đối tượng mà lời nói hoặc thái độ hướng tới.
        zh: 引出说话或态度所针对的对象。
        en: Introduces the person that words or an attitude are directed at.
      equivalents: {zh: [对, 跟], en: [to, toward]}
      examples:
        - vi: Cậu đã nói với bố mẹ chuyện đi du học chưa?
          zh: 留学的事你跟父母说了吗？
          en: Have you talked to your parents about studying abroad?
    - sense_key: plea
      pos: particle
      definitions:
        vi: Đặt cuối câu để nhờ giúp hoặc xin được tham gia.
        zh: 用在句末，表示求助或请求加入。
        en: Ends a sentence that asks for help or to be included.
      equivalents: {zh: [吧], en: [please]}
      examples:
        - vi: Anh ơi, đợi em với!
          zh: 哥，等等我吧！
          en: Hey, please wait for me!
    - sense_key: reach
      pos: verb
      definitions:
        vi: Vươn tay ra để lấy vật ở cao hoặc ở xa.
        zh: 伸手去拿高处或远处的东西。
        en: To stretch out an arm for something high or far away.
      equivalents: {zh: [够], en: [reach]}
      examples:
        - vi: Cái kệ cao quá, con không với tới.
          zh: 架子太高了，我够不着。
          en: The shelf is too high for me to reach.
  relations:
    synonym: [cùng, và]
- headword: hay
  frequency_level: 1
  senses:
    - sense_key: or
      pos: conjunction
      definitions:
        vi: Nối các khả năng để chọn một, thường dùng trong câu hỏi.
        zh: 连接可供选择的几项，常用于问句。
        en: Joins alternatives, especially in a question.
      equivalents: {zh: [还是, 或者], en: [or]}
      examples:
        - vi: Tên chị viết là Linh hay Lĩnh ạ?
          zh: 您的名字写作“Linh”还是“Lĩnh”？
          en: Is your name spelled Linh or Lĩnh?
        - vi: Đi hôm nay hay ngày mai đều được.
          zh: 今天去或者明天去都行。
          en: We can go either today or tomorrow.
    - sense_key: interesting
      pos: adjective
      definitions:
        vi: Làm người nghe, người đọc hoặc người xem thích thú.
        zh: 让人听了、读了或看了觉得喜欢。
        en: Enjoyable to hear, read or watch.
      equivalents: {zh: [好听, 精彩, 有意思], en: [good, interesting]}
      examples:
        - vi: Bài này hay quá, ai hát thế?
          zh: 这首歌真好听，是谁唱的？
          en: This song is so good. Who sings it?
    - sense_key: often
      pos: adverb
      definitions:
        vi: Đứng trước động từ, cho biết việc xảy ra nhiều lần như một thói quen.
        zh: 用在动词前，表示事情多次发生，成了习惯。
        en: Placed before a verb to show that something tends to happen.
      equivalents: {zh: [常常, 经常], en: [often]}
      examples:
        - vi: Hồi bé tôi hay theo ông đi câu cá.
          zh: 小时候我常常跟爷爷去钓鱼。
          en: As a child I often went fishing with my grandfather.
  relations:
    collocation: [hay là]
    synonym: [hoặc, thú vị, thường]
- headword: hoặc
  frequency_level: 2
  senses:
    - sense_key: or
      pos: conjunction
      definitions:
        vi: Nối các khả năng trong câu kể, không dùng trong câu hỏi lựa chọn.
        zh: 在陈述句中连接几种可能，不用于选择问句。
        en: Joins possibilities in a statement, but not in a question that offers a choice.
      equivalents: {zh: [或者, 或], en: [or]}
      examples:
        - vi: Quý khách có thể trả tiền mặt hoặc chuyển khoản.
          zh: 您可以付现金或者转账。
          en: You can pay in cash or by bank transfer.
  relations:
    synonym: [hay]
    related: [và]
- headword: nhưng
  frequency_level: 1
  senses:
    - sense_key: but
      pos: conjunction
      definitions:
        vi: Mở đầu một ý trái với điều vừa nói.
        zh: 引出跟前面所说相反的意思。
        en: Introduces something that contrasts with what was just said.
      equivalents: {zh: [但是, 可是], en: [but]}
      examples:
        - vi: Phòng hơi nhỏ nhưng rất sạch.
          zh: 房间有点儿小，但是很干净。
          en: The room is a bit small but very clean.
        - vi: Tôi gọi ba lần nhưng không ai nghe máy.
          zh: 我打了三次，可是没人接。
          en: I called three times, but nobody picked up.
  relations:
    collocation: [nhưng mà]
    synonym: [tuy nhiên, mà]
    related: [tuy]
- headword: mà
  frequency_level: 1
  senses:
    - sense_key: yet
      pos: conjunction
      definitions:
        vi: Nối hai ý, ý sau trái với điều người ta thường nghĩ.
        zh: 连接两层意思，表示后者出乎意料。
        en: Joins two ideas when the second is not what you would expect.
      equivalents: {zh: [却, 可是], en: [but, yet]}
      examples:
        - vi: Quán này rẻ mà ngon.
          zh: 这家店价钱便宜，味道却很好。
          en: This place is cheap yet tasty.
        - vi: Chín giờ rồi mà nó vẫn chưa dậy.
          zh: 都九点了，可是他还没起床。
          en: It's already nine, but he still isn't up.
    - sense_key: relative
      pos: conjunction
      definitions:
        vi: Mở đầu vế câu nói rõ thêm về danh từ đứng trước.
        zh: 引出修饰前面名词的分句。
        en: Introduces a clause that describes the noun before it.
      equivalents: {zh: [的], en: [that, which, who]}
      examples:
        - vi: Cuốn sách mà cậu cho tớ mượn hay lắm.
          zh: 你借给我的那本书很好看。
          en: The book that you lent me is really good.
    - sense_key: insistence
      pos: particle
      definitions:
        vi: Đặt cuối câu để nhấn mạnh, giải thích hoặc nài nỉ.
        zh: 用在句末，表示强调、解释或央求。
        en: Ends a sentence to insist, explain or coax.
      equivalents: {zh: [嘛], en: []}
      examples:
        - vi: Em đã bảo là trời sẽ mưa mà!
          zh: 我早就说会下雨嘛！
          en: I told you it was going to rain!
    - sense_key: purpose
      pos: conjunction
      definitions:
        vi: Nối một việc với mục đích của nó, thường trong lời khuyên.
        zh: 连接动作和它的目的，多用于劝告。
        en: Links an action to its purpose, often in advice.
      equivalents: {zh: [来, 去], en: [to, and]}
      examples:
        - vi: Mưa đấy, cầm ô của tôi mà dùng.
          zh: 下雨了，拿我的伞去用吧。
          en: It's raining, so take my umbrella and use it.
    - sense_key: supposition
      pos: conjunction
      definitions:
        vi: Đứng sau chủ ngữ để nêu một giả thiết, thường đi với “thì”.
        zh: 用在主语后提出假设，常跟“thì”搭配。
        en: Follows the subject to suppose something, usually paired with “thì”.
      equivalents: {zh: [要是], en: [if]}
      examples:
        - vi: Mẹ mà biết thì sẽ buồn lắm.
          zh: 妈妈要是知道了，会很难过的。
          en: If Mom found out, she would be very upset.
  relations:
    collocation: [nhưng mà]
    synonym: [nhưng]
- headword: thì
  frequency_level: 1
  senses:
    - sense_key: then
      pos: conjunction
      definitions:
        vi: Mở đầu vế chỉ kết quả sau một điều kiện.
        zh: 用在条件之后，引出结果。
        en: Introduces the result that follows a condition.
      equivalents: {zh: [就, 那么], en: [then]}
      examples:
        - vi: Mệt thì nghỉ một lát đi.
          zh: 累了就歇一会儿吧。
          en: If you're tired, then take a break.
        - vi: Nếu hết vé tàu thì mình đi xe khách.
          zh: 要是火车票卖完了，我们就坐大巴。
          en: If the train is sold out, then we'll take the bus.
    - sense_key: topic
      pos: particle
      definitions:
        vi: Đặt sau điều được nói đến để nhấn mạnh hoặc đối chiếu.
        zh: 用在话题后面，表示强调或对比。
        en: Follows the topic of a sentence to highlight or contrast it.
      equivalents: {zh: [则, 呢], en: [as for]}
      examples:
        - vi: Vợ tôi thích biển, còn tôi thì thích núi.
          zh: 我妻子喜欢海，我呢，喜欢山。
          en: My wife likes the sea; as for me, I like the mountains.
    - sense_key: just_then
      pos: conjunction
      definitions:
        vi: Nối một việc xảy ra đúng lúc hoặc ngay sau việc khác.
        zh: 表示一件事正好在另一件事进行时或之后发生。
        en: Introduces an event that interrupts or directly follows another.
      equivalents: {zh: [就], en: [when]}
      examples:
        - vi: Tôi vừa ra khỏi nhà thì trời đổ mưa.
          zh: 我刚出门就下起了雨。
          en: I had just left the house when it started pouring.
  relations:
    collocation: [vậy thì]
    related: [nếu, khi]
- headword: vì
  frequency_level: 1
  senses:
    - sense_key: because
      pos: conjunction
      definitions:
        vi: Dùng để nêu nguyên nhân của một việc.
        zh: 用来引出事情的原因。
        en: Introduces the reason for something.
      equivalents: {zh: [因为], en: [because, because of]}
      examples:
        - vi: Em đến muộn vì xe bị hỏng.
          zh: 我迟到是因为车坏了。
          en: I'm late because my bike broke down.
        - vi: Trận đấu phải hoãn vì mưa lớn.
          zh: 比赛因为大雨推迟了。
          en: The match was postponed because of heavy rain.
    - sense_key: for_sake_of
      pos: preposition
      definitions:
        vi: Nêu người hoặc mục đích mà hành động nhằm đem lại lợi ích.
        zh: 引出行动的受益者或目的。
        en: Introduces the person or cause that an action is meant to benefit.
      equivalents: {zh: [为了, 为], en: [for, for the sake of]}
      examples:
        - vi: Anh ấy bỏ thuốc lá vì con.
          zh: 他为了孩子戒了烟。
          en: He quit smoking for the sake of his child.
  relations:
    collocation: [vì sao, vì vậy]
    synonym: [bởi vì, do, tại]
    related: [nên]
- headword: bởi vì
  frequency_level: 2
  senses:
    - sense_key: because
      pos: conjunction
      definitions:
        vi: Mở đầu vế câu giải thích rõ lý do.
        zh: 引出说明理由的分句。
        en: Begins a clause that spells out a reason.
      equivalents: {zh: [因为], en: [because]}
      examples:
        - vi: Tôi học tiếng Việt bởi vì vợ tôi là người Huế.
          zh: 我学越南语是因为我妻子是顺化人。
          en: I'm learning Vietnamese because my wife is from Hue.
  relations:
    synonym: [vì, do]
    related: [tại sao, cho nên]
- headword: nên
  frequency_level: 1
  senses:
    - sense_key: should
      pos: auxiliary
      definitions:
        vi: Đứng trước động từ để khuyên rằng làm như vậy là tốt.
        zh: 用在动词前，建议这样做比较好。
        en: Placed before a verb to advise that something is a good idea.
      equivalents: {zh: [应该], en: [should, ought to]}
      examples:
        - vi: Ho lâu thế thì anh nên đi khám.
          zh: 咳了这么久，你应该去看看医生。
          en: You've been coughing so long that you should see a doctor.
        - vi: Mình nên mua quà gì cho mẹ nhỉ?
          zh: 我们应该给妈妈买什么礼物呢？
          en: What present should we get for Mom?
    - sense_key: so
      pos: conjunction
      definitions:
        vi: Mở đầu vế chỉ kết quả của điều vừa nói.
        zh: 引出前面所说情况的结果。
        en: Introduces the result of what was just said.
      equivalents: {zh: [所以], en: [so]}
      examples:
        - vi: Nhà gần trường nên tôi toàn đi bộ.
          zh: 家离学校近，所以我都是走路去。
          en: I live near the school, so I always walk.
  relations:
    collocation: [cho nên]
    synonym: [vì vậy]
    related: [phải, cần, vì]
- headword: nếu
  frequency_level: 1
  senses:
    - sense_key: if
      pos: conjunction
      definitions:
        vi: Dùng để nêu một điều kiện hoặc giả thiết.
        zh: 用来提出条件或假设。
        en: Introduces a condition or an imagined situation.
      equivalents: {zh: [如果, 要是], en: [if]}
      examples:
        - vi: Nếu mai trời đẹp thì cả nhà đi công viên.
          zh: 如果明天天气好，我们全家就去公园。
          en: If it's nice tomorrow, we'll all go to the park.
        - vi: Cứ gọi cho chị nếu em cần giúp.
          zh: 要是需要帮忙，尽管给我打电话。
          en: Just call me if you need help.
  relations:
    collocation: [nếu không]
    related: [thì, khi]
- headword: tuy
  frequency_level: 2
  senses:
    - sense_key: although
      pos: conjunction
      definitions:
        vi: Thừa nhận một sự thật trước khi nêu ý trái lại, thường đi với “nhưng”.
        zh: 先承认一个事实再转折，常跟“nhưng”搭配。
        en: Admits a fact before a contrasting one, usually paired with “nhưng”.
      equivalents: {zh: [虽然], en: [although, though]}
      examples:
        - vi: Tuy đã tám mươi tuổi nhưng bà vẫn tự đi chợ.
          zh: 奶奶虽然八十岁了，但还是自己去买菜。
          en: Although she's eighty, Grandma still does her own shopping.
  relations:
    synonym: [mặc dù]
    related: [nhưng, tuy nhiên]
- headword: mặc dù
  frequency_level: 2
  senses:
    - sense_key: even_though
      pos: conjunction
      definitions:
        vi: Nêu một trở ngại không làm thay đổi kết quả.
        zh: 提出某种阻碍，表示结果并不因此改变。
        en: Introduces an obstacle that does not change the outcome.
      equivalents: {zh: [尽管, 虽然], en: [even though, although, despite]}
      examples:
        - vi: Mặc dù trời mưa, khán giả vẫn đến rất đông.
          zh: 尽管下着雨，还是来了很多观众。
          en: Even though it was raining, a big crowd turned up.
  relations:
    synonym: [tuy]
    related: [vẫn, nhưng]
- headword: tuy nhiên
  frequency_level: 2
  senses:
    - sense_key: however
      pos: conjunction
      definitions:
        vi: Mở đầu câu có ý trái với câu trước, mang sắc thái trang trọng.
        zh: 引出与上一句相反的意思，语气较正式。
        en: Begins a statement that contrasts with the previous one, in a fairly formal tone.
      equivalents: {zh: [然而, 不过], en: [however, nevertheless]}
      examples:
        - vi: Kế hoạch này rất hay, tuy nhiên chi phí hơi cao.
          zh: 这个计划很好，不过成本有点儿高。
          en: It's a good plan; however, the cost is rather high.
  relations:
    synonym: [nhưng]
    related: [tuy]
- headword: vì vậy
  frequency_level: 2
  senses:
    - sense_key: therefore
      pos: conjunction
      definitions:
        vi: Nêu kết quả rút ra từ lý do đã nói ở trước.
        zh: 根据前面所说的理由引出结果。
        en: Introduces what follows from a reason already given.
      equivalents: {zh: [因此, 所以], en: [therefore, so]}
      examples:
        - vi: Cầu đang sửa, vì vậy xe buýt phải đi đường vòng.
          zh: 桥正在维修，因此公交车得绕道。
          en: The bridge is being repaired, so buses have to take a detour.
  relations:
    synonym: [nên, cho nên]
    related: [vì]
- headword: để
  frequency_level: 1
  senses:
    - sense_key: in_order_to
      pos: conjunction
      definitions:
        vi: Dùng để nêu mục đích của hành động.
        zh: 用来引出行动的目的。
        en: Introduces the purpose of an action.
      equivalents: {zh: [为了, 以便], en: [in order to, so that]}
      examples:
        - vi: Tôi dậy sớm để kịp chuyến tàu đầu tiên.
          zh: 为了赶上头班火车，我起得很早。
          en: I got up early in order to catch the first train.
        - vi: Em nói to lên để cả lớp cùng nghe nhé.
          zh: 你大声点儿说，好让全班都听见。
          en: Speak up so that the whole class can hear.
    - sense_key: put
      pos: verb
      definitions:
        vi: Đặt một vật vào chỗ nào đó.
        zh: 把东西搁在某个地方。
        en: To set something down in a place.
      equivalents: {zh: [放], en: [put, leave]}
      examples:
        - vi: Mẹ để chìa khóa trên bàn đấy.
          zh: 妈妈把钥匙放在桌上了。
          en: Mom put the keys on the table.
    - sense_key: let
      pos: verb
      definitions:
        vi: Cho ai làm việc gì, hoặc không ngăn một việc xảy ra.
        zh: 由某人去做，或不阻止事情发生。
        en: To allow someone to do something, or allow something to happen.
      equivalents: {zh: [让], en: [let]}
      examples:
        - vi: Túi nặng thế, để cháu xách cho.
          zh: 袋子这么重，让我来提吧。
          en: That bag is heavy. Let me carry it for you.
  relations:
    collocation: [để ý, để dành]
    synonym: [đặt]
    related: [cho]
- headword: của
  frequency_level: 1
  senses:
    - sense_key: possession
      pos: preposition
      definitions:
        vi: Đứng trước người hoặc vật sở hữu, cho biết cái gì thuộc về ai.
        zh: 用在领有者前面，表示所属关系。
        en: Placed before the owner to show who or what something belongs to.
      equivalents: {zh: [的], en: [of]}
      examples:
        - vi: Cái ô này của ai thế?
          zh: 这把伞是谁的？
          en: Whose umbrella is this?
        - vi: Tôi quên mất tên của khách sạn rồi.
          zh: 我把酒店的名字给忘了。
          en: I've forgotten the name of the hotel.
    - sense_key: property
      pos: noun
      definitions:
        vi: Tiền bạc và đồ vật có giá trị mà một người có.
        zh: 一个人拥有的钱和值钱的东西。
        en: The money and valuable things that someone owns.
      equivalents: {zh: [财产, 财物], en: [property, wealth]}
      examples:
        - vi: Cơn bão gây thiệt hại lớn về người và của.
          zh: 这场台风造成了重大的人员和财产损失。
          en: The storm caused great loss of life and property.
  relations:
    related: [thuộc, có]
- headword: cho
  frequency_level: 1
  senses:
    - sense_key: give
      pos: verb
      definitions:
        vi: Đưa thứ mình có để người khác nhận lấy.
        zh: 把自己的东西交到别人手里，归别人所有。
        en: To hand something over for another person to have.
      equivalents: {zh: [给], en: [give]}
      examples:
        - vi: Bác hàng xóm vừa cho nhà mình mấy quả xoài.
          zh: 邻居刚给了我们几个芒果。
          en: Our neighbor just gave us a few mangoes.
        - vi: Ai cho con cái kẹo này thế?
          zh: 这颗糖是谁给你的？
          en: Who gave you this candy?
    - sense_key: for
      pos: preposition
      definitions:
        vi: Nêu người nhận hoặc đối tượng được hưởng lợi.
        zh: 引出接受者或受益的对象。
        en: Introduces the person or thing that receives or benefits.
      equivalents: {zh: [给, 为], en: [for, to]}
      examples:
        - vi: Tôi muốn mua một chiếc khăn cho mẹ.
          zh: 我想给妈妈买条围巾。
          en: I'd like to buy a scarf for my mother.
    - sense_key: allow
      pos: verb
      definitions:
        vi: Đồng ý để ai làm việc gì.
        zh: 同意某人做某事。
        en: To agree that someone may do something.
      equivalents: {zh: [让, 允许], en: [let, allow]}
      examples:
        - vi: Bố không cho tôi đi chơi khuya.
          zh: 爸爸不让我在外面玩到半夜。
          en: Dad doesn't let me stay out late.
    - sense_key: put_in
      pos: verb
      definitions:
        vi: Bỏ hoặc thêm một thứ vào đâu đó.
        zh: 把东西放进或加进某处。
        en: To place or add something into something else.
      equivalents: {zh: [放, 加], en: [put, add]}
      examples:
        - vi: Nước sôi rồi mới cho mì vào.
          zh: 水开了再放面条。
          en: Wait until the water boils before you add the noodles.
    - sense_key: so_as_to_be
      pos: conjunction
      definitions:
        vi: Nêu kết quả mà người ta muốn có khi làm một việc.
        zh: 引出做某事想要达到的效果。
        en: Introduces the effect that an action is meant to have.
      equivalents: {zh: [以便], en: [so that]}
      examples:
        - vi: Mở cửa sổ ra cho mát.
          zh: 把窗户打开，好凉快一点儿。
          en: Open the window so that it's cooler.
    - sense_key: consider
      pos: verb
      definitions:
        vi: Có nhận định về một việc, thường đi với “là” hoặc “rằng”.
        zh: 对事情有某种看法，常跟“là”或“rằng”连用。
        en: To hold an opinion, usually with “là” or “rằng”.
      equivalents: {zh: [认为], en: [think, consider]}
      examples:
        - vi: Tôi cho là anh ấy nói đúng.
          zh: 我认为他说得对。
          en: I think he's right.
  relations:
    collocation: [cho biết, cho rằng, cho phép, cho nên]
    synonym: [tặng, đưa]
    antonym: [nhận]
- headword: ở
  frequency_level: 1
  senses:
    - sense_key: at
      pos: preposition
      definitions:
        vi: Nêu nơi có một vật hoặc nơi một việc diễn ra.
        zh: 引出事物所在或事情发生的地点。
        en: Introduces the place where something is or happens.
      equivalents: {zh: [在], en: [at, in]}
      examples:
        - vi: Mình gặp nhau ở cổng trường nhé.
          zh: 我们在校门口见吧。
          en: Let's meet at the school gate.
        - vi: Ở Đà Lạt, buổi tối khá lạnh.
          zh: 在大叻，晚上挺冷的。
          en: In Da Lat, the evenings are quite cold.
    - sense_key: be_located
      pos: verb
      definitions:
        vi: Có mặt hoặc có vị trí tại một nơi.
        zh: 处于某个地方。
        en: To be present or situated in a place.
      equivalents: {zh: [在, 位于], en: [be at, be located]}
      examples:
        - vi: Bưu điện ở ngay cạnh nhà thờ.
          zh: 邮局就在教堂旁边。
          en: The post office is right next to the church.
    - sense_key: live
      pos: verb
      definitions:
        vi: Sống hoặc lưu lại tại một nơi.
        zh: 在某个地方生活或停留。
        en: To have your home in a place or remain there for a time.
      equivalents: {zh: [住, 待], en: [live, stay]}
      examples:
        - vi: Anh ấy vẫn ở với bố mẹ.
          zh: 他还跟父母住在一起。
          en: He still lives with his parents.
  relations:
    collocation: [ở đâu, ở lại]
    synonym: [tại, sống]
- headword: tại
  frequency_level: 2
  senses:
    - sense_key: at
      pos: preposition
      definitions:
        vi: Nêu địa điểm cụ thể, trang trọng hơn “ở”.
        zh: 引出具体地点，比“ở”正式。
        en: Introduces a specific location, more formally than “ở”.
      equivalents: {zh: [在, 于], en: [at, in]}
      examples:
        - vi: Xin quý khách làm thủ tục tại quầy số năm.
          zh: 请各位旅客在五号柜台办理手续。
          en: Please check in at counter five.
    - sense_key: because_of
      pos: conjunction
      definitions:
        vi: Trong khẩu ngữ, nêu nguyên nhân của một việc không hay.
        zh: 口语中引出造成不好结果的原因。
        en: In speech, introduces what is to blame for something.
      equivalents: {zh: [因为, 怪], en: [because, because of]}
      examples:
        - vi: Tại anh mà em lỡ xe đấy!
          zh: 都怪你，害我没赶上车！
          en: I missed the bus because of you!
  relations:
    collocation: [tại sao]
    synonym: [ở, vì]
- headword: từ
  frequency_level: 1
  senses:
    - sense_key: from
      pos: preposition
      definitions:
        vi: Nêu điểm bắt đầu về nơi chốn, thời gian hoặc nguồn gốc.
        zh: 引出地点、时间的起点或来源。
        en: Introduces a starting point in place or time, or a source.
      equivalents: {zh: [从, 自], en: [from, since]}
      examples:
        - vi: Từ đây ra sân bay mất bao lâu?
          zh: 从这儿到机场要多久？
          en: How long does it take from here to the airport?
        - vi: Tôi chưa ăn gì từ sáng.
          zh: 我从早上起就没吃东西。
          en: I haven't eaten anything since this morning.
    - sense_key: word
      pos: noun
      definitions:
        vi: Đơn vị ngôn ngữ có nghĩa, dùng để đặt câu.
        zh: 有意义、能用来造句的语言单位。
        en: A meaningful unit of language that sentences are built from.
      equivalents: {zh: [词, 单词], en: [word]}
      examples:
        - vi: Đoạn này có hai từ em chưa hiểu.
          zh: 这一段有两个词我不明白。
          en: There are two words in this paragraph that I don't understand.
  relations:
    collocation: [từ đó]
    antonym: [đến]
    related: [chữ, từ điển]
- headword: bằng
  frequency_level: 2
  senses:
    - sense_key: by_means_of
      pos: preposition
      definitions:
        vi: Nêu phương tiện hoặc công cụ dùng để làm một việc.
        zh: 引出做事所用的工具或方式。
        en: Introduces the tool or means used to do something.
      equivalents: {zh: [用, 乘], en: [by, with]}
      examples:
        - vi: Anh ăn bằng đũa có quen không?
          zh: 你用筷子吃饭习惯吗？
          en: Are you used to eating with chopsticks?
    - sense_key: made_of
      pos: preposition
      definitions:
        vi: Nêu chất liệu làm nên một vật.
        zh: 引出制作东西的材料。
        en: Introduces the material that a thing is made from.
      equivalents: {zh: [用], en: [made of]}
      examples:
        - vi: Chiếc nhẫn này bằng bạc thật đấy.
          zh: 这枚戒指是用真银做的。
          en: This ring is made of real silver.
    - sense_key: equal
      pos: adjective
      definitions:
        vi: Ngang nhau về số lượng hoặc mức độ.
        zh: 数量或程度相同。
        en: The same in amount or degree.
      equivalents: {zh: [一样, 等于], en: [equal, as]}
      examples:
        - vi: Thằng bé đã cao bằng bố rồi.
          zh: 这孩子已经跟他爸爸一样高了。
          en: The boy is already as tall as his father.
    - sense_key: certificate
      pos: noun
      classifier: tấm
      definitions:
        vi: Giấy chứng nhận trình độ học vấn hoặc khả năng.
        zh: 证明学历或资格的文件。
        en: An official paper that proves a qualification.
      equivalents: {zh: [文凭, 证书], en: [degree, diploma, license]}
      examples:
        - vi: Công việc này không cần bằng đại học.
          zh: 这份工作不需要大学文凭。
          en: This job doesn't require a college degree.
  relations:
    collocation: [bằng nhau]
    related: [như, hơn, tốt nghiệp]
- headword: như
  frequency_level: 1
  senses:
    - sense_key: like
      pos: preposition
      definitions:
        vi: Dùng để so sánh hai thứ giống nhau.
        zh: 用来比较两个相似的事物。
        en: Used to compare two things that are alike.
      equivalents: {zh: [像, 如同], en: [like, as]}
      examples:
        - vi: Chị nói tiếng Việt như người Hà Nội.
          zh: 你的越南语说得像河内人一样。
          en: You speak Vietnamese like someone from Hanoi.
        - vi: Đề thi không khó như tôi tưởng.
          zh: 考题不像我想的那么难。
          en: The exam wasn't as hard as I expected.
    - sense_key: such_as
      pos: preposition
      definitions:
        vi: Dùng để đưa ra ví dụ.
        zh: 用来举例。
        en: Used to introduce examples.
      equivalents: {zh: [比如, 例如], en: [such as]}
      examples:
        - vi: Tôi thích các món có nước như phở và bún bò.
          zh: 我喜欢带汤的食物，比如河粉和牛肉米线。
          en: I like dishes with broth, such as pho and beef noodle soup.
  relations:
    collocation: [như vậy]
    synonym: [giống]
    related: [bằng, ví dụ]
- headword: hơn
  frequency_level: 1
  senses:
    - sense_key: comparative
      pos: adverb
      definitions:
        vi: Đứng sau tính từ để chỉ mức độ cao so với cái khác.
        zh: 用在形容词后面，表示程度超过另一方。
        en: Follows an adjective to show a greater degree than something else.
      equivalents: {zh: [比, 更], en: [more, than]}
      examples:
        - vi: Đi tàu rẻ hơn đi máy bay.
          zh: 坐火车比坐飞机便宜。
          en: Taking the train is cheaper than flying.
        - vi: Mai em sẽ cố đến sớm hơn.
          zh: 明天我会尽量来得更早一些。
          en: I'll try to come earlier tomorrow.
    - sense_key: over
      pos: adverb
      definitions:
        vi: Đứng trước con số để chỉ lượng vượt quá số đó một ít.
        zh: 用在数字前，表示略微超过这个数。
        en: Placed before a number to mean somewhat above it.
      equivalents: {zh: [多], en: [over, more than]}
      examples:
        - vi: Ngôi chùa này đã hơn ba trăm năm tuổi.
          zh: 这座寺庙有三百多年的历史了。
          en: This pagoda is over three hundred years old.
  relations:
    related: [nhất, bằng, càng]
- headword: nhất
  frequency_level: 1
  senses:
    - sense_key: superlative
      pos: adverb
      definitions:
        vi: Đứng sau tính từ hoặc động từ để chỉ mức độ cao hơn tất cả.
        zh: 用在形容词或动词后面，表示程度超过其他所有的。
        en: Follows an adjective or verb to show the highest degree of all.
      equivalents: {zh: [最], en: [most]}
      examples:
        - vi: Trạm xăng gần nhất ở đâu ạ?
          zh: 请问最近的加油站在哪儿？
          en: Where is the nearest gas station, please?
        - vi: Trong bốn mùa, tôi thích mùa thu nhất.
          zh: 四季当中，我最喜欢秋天。
          en: Of the four seasons, I like fall the most.
    - sense_key: first
      pos: numeral
      definitions:
        vi: Đứng đầu trong thứ tự hoặc xếp hạng.
        zh: 在次序或名次中排在最前面。
        en: At the top of an order or ranking.
      equivalents: {zh: [第一], en: [first]}
      examples:
        - vi: Con gái tôi được giải nhất cuộc thi vẽ.
          zh: 我女儿在绘画比赛中得了第一名。
          en: My daughter won first prize in the drawing contest.
  relations:
    collocation: [nhất là, thứ nhất]
    related: [hơn]
- headword: khi
  frequency_level: 1
  senses:
    - sense_key: when
      pos: conjunction
      definitions:
        vi: Mở đầu vế câu cho biết lúc một việc xảy ra.
        zh: 引出表示事情发生时间的分句。
        en: Begins a clause that gives the time at which something happens.
      equivalents: {zh: [当, 时候], en: [when]}
      examples:
        - vi: Khi tôi đến nơi, cửa hàng đã đóng cửa.
          zh: 我到的时候，商店已经关门了。
          en: When I got there, the store had already closed.
        - vi: Nhớ đội mũ bảo hiểm khi đi xe máy.
          zh: 骑摩托车的时候记得戴头盔。
          en: Remember to wear a helmet when you ride a motorbike.
  relations:
    collocation: [trong khi, trước khi, sau khi, khi nào]
    synonym: [lúc]
- headword: rằng
  frequency_level: 2
  senses:
    - sense_key: that
      pos: conjunction
      definitions:
        vi: Đứng sau động từ chỉ việc nói hoặc nghĩ để dẫn ra nội dung.
        zh: 用在表示说或想的动词后面，引出具体内容。
        en: Follows a verb of saying or thinking to introduce what is said or thought.
      equivalents: {zh: [], en: [that]}
      examples:
        - vi: Cô tin rằng các em sẽ làm được.
          zh: 老师相信你们一定能做到。
          en: I believe that you can all do it.
  relations:
    collocation: [cho rằng]
    synonym: [là]
    related: [nói, nghĩ]
- headword: do
  frequency_level: 2
  senses:
    - sense_key: due_to
      pos: preposition
      definitions:
        vi: Nêu nguyên nhân, thường là nguyên nhân khách quan.
        zh: 引出原因，多指客观原因。
        en: Introduces a cause, often one outside anybody's control.
      equivalents: {zh: [由于], en: [due to, because of]}
      examples:
        - vi: Do thiếu nước, lúa năm nay mất mùa.
          zh: 由于缺水，今年水稻歉收。
          en: The rice crop failed this year due to a lack of water.
    - sense_key: agent
      pos: preposition
      definitions:
        vi: Nêu người làm ra hoặc chịu trách nhiệm về một việc.
        zh: 引出做某事或负责某事的人。
        en: Introduces the person who makes or is responsible for something.
      equivalents: {zh: [由], en: [by]}
      examples:
        - vi: Lớp này do cô Hương phụ trách.
          zh: 这个班由阿香老师负责。
          en: This class is run by Ms. Huong.
  relations:
    synonym: [vì, tại]
    related: [lý do]
- headword: theo
  frequency_level: 2
  senses:
    - sense_key: follow
      pos: verb
      definitions:
        vi: Đi sau hoặc đi cùng người dẫn trước.
        zh: 在别人后面或随着别人走。
        en: To go behind or along with someone who leads.
      equivalents: {zh: [跟, 跟随], en: [follow]}
      examples:
        - vi: Mời anh chị theo tôi lên tầng hai.
          zh: 请各位跟我上二楼。
          en: Please follow me up to the second floor.
    - sense_key: according_to
      pos: preposition
      definitions:
        vi: Nêu nguồn tin, ý kiến hoặc tiêu chuẩn được dựa vào.
        zh: 引出所依据的消息、意见或标准。
        en: Introduces the source, opinion or standard that is relied on.
      equivalents: {zh: [根据, 按照], en: [according to]}
      examples:
        - vi: Theo dự báo, cuối tuần này trời sẽ trở lạnh.
          zh: 根据预报，这个周末会降温。
          en: According to the forecast, it will turn cold this weekend.
    - sense_key: along
      pos: preposition
      definitions:
        vi: Nêu con đường hoặc hướng của một chuyển động.
        zh: 引出移动所经过的路线或方向。
        en: Introduces the path or direction that a movement takes.
      equivalents: {zh: [沿着, 顺着], en: [along]}
      examples:
        - vi: Cứ đi theo bờ sông là tới chợ.
          zh: 沿着河边走就到市场了。
          en: Just walk along the river and you'll reach the market.
    - sense_key: adhere
      pos: verb
      definitions:
        vi: Tin và gắn bó với một tôn giáo, hoặc gắn bó với một nghề.
        zh: 信仰某种宗教或从事某种职业。
        en: To commit yourself to a religion or a career.
      equivalents: {zh: [信奉, 从事], en: [follow, pursue]}
      examples:
        - vi: Cả nhà bà ngoại tôi theo đạo Phật.
          zh: 我外婆全家都信奉佛教。
          en: My grandmother's whole family follows Buddhism.
  relations:
    collocation: [làm theo]
    related: [sau, cùng]
- headword: đã
  frequency_level: 1
  senses:
    - sense_key: already
      pos: adverb
      definitions:
        vi: Đứng trước động từ, cho biết việc xảy ra hoặc hoàn thành từ trước.
        zh: 用在动词前，表示事情此前发生或完成了。
        en: Placed before a verb to show that something happened or was completed earlier.
      equivalents: {zh: [已经, 了], en: [already]}
      examples:
        - vi: Tôi đã gửi hồ sơ từ tuần trước.
          zh: 我上周就已经把材料寄出去了。
          en: I already sent the application last week.
        - vi: Con đã đánh răng chưa?
          zh: 你刷牙了没有？
          en: Have you brushed your teeth yet?
    - sense_key: first
      pos: particle
      definitions:
        vi: Đặt cuối câu, cho biết việc này cần làm trước việc khác.
        zh: 用在句末，表示先做完这件事再说。
        en: Ends a sentence to say that this must be done before anything else.
      equivalents: {zh: [先], en: [first]}
      examples:
        - vi: Vội gì, ngồi uống chén nước đã.
          zh: 急什么，先坐下喝杯茶。
          en: What's the hurry? Sit down and have some tea first.
    - sense_key: satisfying
      pos: adjective
      definitions:
        vi: (Miền Nam) Trong khẩu ngữ, chỉ cảm giác sướng vì được thỏa mãn.
        zh: （南方）口语中形容得到满足后很痛快。
        en: (Southern) In casual speech, describes something that feels thoroughly good.
      equivalents: {zh: [过瘾, 爽], en: [satisfying]}
      examples:
        - vi: Trời nóng mà uống ly nước mía thì đã quá!
          zh: 大热天喝杯甘蔗汁，真过瘾！
          en: A glass of sugarcane juice on a hot day is so satisfying!
  relations:
    antonym: [chưa]
    related: [rồi, đang, sẽ]
- headword: đang
  frequency_level: 1
  senses:
    - sense_key: progressive
      pos: adverb
      definitions:
        vi: Đứng trước động từ, cho biết việc còn diễn ra vào lúc được nói đến.
        zh: 用在动词前，表示动作在进行中。
        en: Placed before a verb to show that an action is in progress.
      equivalents: {zh: [正在, 在], en: [currently]}
      examples:
        - vi: Anh đang lái xe, lát anh gọi lại nhé.
          zh: 我正在开车，一会儿给你回电话。
          en: I'm driving, so I'll call you back in a bit.
        - vi: Lúc mất điện, cả nhà đang ăn cơm.
          zh: 停电的时候，全家人正在吃饭。
          en: We were having dinner when the power went out.
  relations:
    related: [đã, sẽ, vẫn]
- headword: sẽ
  frequency_level: 1
  senses:
    - sense_key: future
      pos: adverb
      definitions:
        vi: Đứng trước động từ, cho biết việc xảy ra sau này.
        zh: 用在动词前，表示事情在以后发生。
        en: Placed before a verb to show that something happens in the future.
      equivalents: {zh: [会, 将], en: [will]}
      examples:
        - vi: Chúng tôi sẽ giao hàng trong hai ngày.
          zh: 我们会在两天内送货。
          en: We will deliver within two days.
        - vi: Yên tâm, tớ sẽ không kể với ai đâu.
          zh: 放心，我不会告诉别人的。
          en: Don't worry, I won't tell anyone.
  relations:
    related: [sắp, đã, đang, định]
- headword: rồi
  frequency_level: 1
  senses:
    - sense_key: already
      pos: particle
      definitions:
        vi: Đặt cuối câu, cho biết việc đã xong hoặc tình hình đã thay đổi.
        zh: 用在句末，表示事情完成或情况有了变化。
        en: Ends a sentence to show that something is done or has changed.
      equivalents: {zh: [了], en: [already]}
      examples:
        - vi: Cảm ơn bác, cháu ăn rồi ạ.
          zh: 谢谢伯伯，我吃过了。
          en: Thank you, I've already eaten.
        - vi: Xe buýt đến rồi kìa!
          zh: 看，公交车来了！
          en: Look, the bus is here!
    - sense_key: then
      pos: conjunction
      definitions:
        vi: Nối hai việc xảy ra lần lượt, việc này sau việc kia.
        zh: 连接先后发生的两件事。
        en: Joins two actions that happen one after the other.
      equivalents: {zh: [然后, 再], en: [then]}
      examples:
        - vi: Chị đi hết phố này rồi rẽ trái.
          zh: 你走到这条街的尽头，然后左转。
          en: Go to the end of this street, then turn left.
  relations:
    collocation: [được rồi]
    antonym: [chưa]
    related: [đã, xong, sau đó]
- headword: chưa
  frequency_level: 1
  senses:
    - sense_key: not_yet
      pos: adverb
      definitions:
        vi: Cho biết đến lúc này việc không xảy ra, nhưng sau này có thể xảy ra.
        zh: 表示事情到现在没有发生，但以后可能发生。
        en: Shows that something has not happened so far but still may.
      equivalents: {zh: [还没], en: [not yet]}
      examples:
        - vi: Tôi chưa nhận được hàng.
          zh: 我还没收到货。
          en: I haven't received my order yet.
        - vi: Cơm chưa chín đâu, đợi thêm năm phút nữa.
          zh: 饭还没熟呢，再等五分钟。
          en: The rice isn't done yet. Give it five more minutes.
    - sense_key: question
      pos: particle
      definitions:
        vi: Đặt cuối câu để hỏi một việc đã xảy ra hay không.
        zh: 用在句末，询问事情是否已经发生。
        en: Ends a question that asks whether something has happened by now.
      equivalents: {zh: [了吗, 没有], en: [yet]}
      examples:
        - vi: Em về đến nhà chưa?
          zh: 你到家了吗？
          en: Are you home yet?
  relations:
    collocation: [chưa bao giờ]
    antonym: [rồi, đã]
    related: [không]
- headword: được
  frequency_level: 1
  senses:
    - sense_key: can
      pos: auxiliary
      definitions:
        vi: Đứng sau động từ, cho biết có khả năng làm hoặc đã đạt kết quả.
        zh: 用在动词后面，表示能做到或有了结果。
        en: Follows a verb to show that something is possible or was achieved.
      equivalents: {zh: [能, 可以], en: [can, be able to]}
      examples:
        - vi: Em có đọc được chữ trên bảng không?
          zh: 你能看清黑板上的字吗？
          en: Can you read the writing on the board?
        - vi: Ồn quá, tôi không ngủ được.
          zh: 太吵了，我睡不着。
          en: It's so noisy that I can't sleep.
    - sense_key: okay
      pos: adjective
      definitions:
        vi: Ở mức có thể chấp nhận; cũng dùng để tỏ sự đồng ý.
        zh: 达到可以接受的程度，也用来表示同意。
        en: Good enough to accept; also said to agree to something.
      equivalents: {zh: [行, 可以], en: [okay, fine]}
      examples:
        - vi: Được, mai tám giờ tôi qua.
          zh: 行，我明天八点过去。
          en: Okay, I'll come over at eight tomorrow.
    - sense_key: passive
      pos: auxiliary
      definitions:
        vi: Tạo câu bị động khi điều xảy ra là tốt hoặc trung tính.
        zh: 构成被动句，用于好事或中性的事。
        en: Forms the passive when what happens is welcome or neutral.
      equivalents: {zh: [被, 受到], en: [be, get]}
      examples:
        - vi: Hôm nay con được cô giáo khen.
          zh: 今天我受到了老师的表扬。
          en: I was praised by my teacher today.
    - sense_key: obtain
      pos: verb
      definitions:
        vi: Nhận về một thứ có lợi cho mình.
        zh: 获得对自己有利的东西。
        en: To receive something good.
      equivalents: {zh: [得到, 得], en: [get, receive]}
      examples:
        - vi: Bài văn của em được chín điểm.
          zh: 我的作文得了九分。
          en: My essay got a nine.
    - sense_key: permission
      pos: auxiliary
      definitions:
        vi: Đứng trước động từ, cho biết có quyền làm việc đó.
        zh: 用在动词前，表示获得许可。
        en: Placed before a verb to show that something is permitted.
      equivalents: {zh: [可以, 准], en: [may, be allowed to]}
      examples:
        - vi: Trong bảo tàng có được chụp ảnh không?
          zh: 博物馆里可以拍照吗？
          en: Are we allowed to take photos in the museum?
    - sense_key: duration
      pos: verb
      definitions:
        vi: Đạt tới một khoảng thời gian hoặc số lượng nào đó.
        zh: 达到某段时间或某个数量。
        en: To have reached a certain length of time or amount.
      equivalents: {zh: [有, 满], en: [reach]}
      examples:
        - vi: Em bé được sáu tháng rồi.
          zh: 宝宝满六个月了。
          en: The baby is six months old now.
  relations:
    collocation: [được rồi, được không, thôi được]
    synonym: [có thể]
    antonym: [bị, mất]
- headword: bị
  frequency_level: 1
  senses:
    - sense_key: passive
      pos: auxiliary
      definitions:
        vi: Tạo câu bị động khi điều xảy ra là không mong muốn.
        zh: 构成被动句，用于不如意的事。
        en: Forms the passive when what happens is unwelcome.
      equivalents: {zh: [被], en: [be, get]}
      examples:
        - vi: Anh ấy bị phạt vì vượt đèn đỏ.
          zh: 他因为闯红灯被罚款了。
          en: He got fined for running a red light.
        - vi: Con cá bị mèo tha mất rồi.
          zh: 鱼被猫叼走了。
          en: The fish was carried off by the cat.
    - sense_key: suffer
      pos: verb
      definitions:
        vi: Mắc bệnh hoặc gặp phải điều không hay.
        zh: 得病或遇上不好的事。
        en: To have an illness or run into something bad.
      equivalents: {zh: [患, 遭受], en: [suffer from, have]}
      examples:
        - vi: Tôi bị dị ứng với hải sản.
          zh: 我对海鲜过敏。
          en: I have a seafood allergy.
  relations:
    collocation: [bị thương]
    antonym: [được]
- headword: hãy
  frequency_level: 2
  senses:
    - sense_key: imperative
      pos: particle
      definitions:
        vi: Đứng trước động từ để yêu cầu hoặc kêu gọi, hay gặp trong văn viết.
        zh: 用在动词前，表示要求或号召，多见于书面语。
        en: Placed before a verb to instruct or urge, mostly in writing.
      equivalents: {zh: [请], en: [please]}
      examples:
        - vi: Hãy đọc kỹ hướng dẫn trước khi dùng.
          zh: 使用前请仔细阅读说明。
          en: Please read the instructions carefully before use.
    - sense_key: only_then
      pos: adverb
      definitions:
        vi: Khuyên đợi đến một lúc hoặc xong một việc rồi mới làm việc sau.
        zh: 劝人等到某个时候或做完某事再做下一件事。
        en: Advises waiting until a certain time or task is over before acting.
      equivalents: {zh: [再], en: [then]}
      examples:
        - vi: Để cháo nguội bớt rồi hãy cho bé ăn.
          zh: 等粥凉一点儿再喂宝宝。
          en: Let the porridge cool a little, and then feed the baby.
  relations:
    antonym: [đừng]
    related: [nên, xin]
- headword: đừng
  frequency_level: 2
  senses:
    - sense_key: do_not
      pos: adverb
      definitions:
        vi: Đứng trước động từ để khuyên hoặc bảo ai không làm việc gì.
        zh: 用在动词前，劝阻别人做某事。
        en: Placed before a verb to tell someone not to do something.
      equivalents: {zh: [别, 不要], en: [do not]}
      examples:
        - vi: Đừng sờ vào, nồi còn nóng đấy!
          zh: 别碰，锅还烫着呢！
          en: Don't touch it, the pot is still hot!
  relations:
    antonym: [hãy]
    related: [cấm, không]
- headword: à
  frequency_level: 2
  senses:
    - sense_key: confirmation
      pos: particle
      definitions:
        vi: Đặt cuối câu để hỏi lại một cách thân mật điều mình đoán.
        zh: 用在句末，以随意的语气求证自己的猜测。
        en: Ends a casual question that checks something you have guessed.
      equivalents: {zh: [吗, 啊], en: []}
      examples:
        - vi: Cậu mới cắt tóc à?
          zh: 你刚剪了头发啊？
          en: Oh, did you just get a haircut?
    - sense_key: realization
      pos: interjection
      definitions:
        vi: Tiếng thốt ra khi chợt nhớ hoặc chợt hiểu điều gì.
        zh: 忽然想起或明白时发出的声音。
        en: Said when you suddenly remember or understand something.
      equivalents: {zh: [啊, 哦], en: [ah, oh]}
      examples:
        - vi: À, tôi nhớ ra rồi!
          zh: 啊，我想起来了！
          en: Ah, now I remember!
  relations:
    synonym: [hả]
    related: [nhỉ]
- headword: ạ
  frequency_level: 1
  senses:
    - sense_key: respect
      pos: particle
      definitions:
        vi: Đặt cuối câu để tỏ ý lễ phép với người trên hoặc với khách.
        zh: 用在句末，对长辈、上级或客人表示礼貌。
        en: Ends a sentence to show respect to an elder, a superior or a customer.
      equivalents: {zh: [], en: []}
      examples:
        - vi: Cháu chào ông ạ.
          zh: 爷爷您好。
          en: Hello, Grandpa.
        - vi: Anh chị đi mấy người ạ?
          zh: 请问你们几位？
          en: How many are in your party, please?
  relations:
    related: [dạ, vâng, lịch sự]
- headword: nhé
  frequency_level: 1
  senses:
    - sense_key: friendly_suggestion
      pos: particle
      definitions:
        vi: Đặt cuối câu để rủ, dặn hoặc đề nghị một cách thân mật; miền Nam thường nói “nha”.
        zh: 用在句末，表示亲切的提议或叮嘱，南方多说“nha”。
        en: Ends a suggestion or reminder in a friendly way that invites agreement; usually “nha” in the South.
      equivalents: {zh: [吧, 哦], en: [okay]}
      examples:
        - vi: Tan học chúng mình ra hiệu sách nhé.
          zh: 放学后我们去书店吧。
          en: Let's go to the bookstore after school, okay?
        - vi: Ngoài trời lạnh, con mặc ấm vào nhé.
          zh: 外面冷，你要穿暖和点儿哦。
          en: It's cold out, so dress warmly, okay?
  relations:
    related: [nhỉ, ạ]
- headword: nhỉ
  frequency_level: 2
  senses:
    - sense_key: seeking_agreement
      pos: particle
      definitions:
        vi: Đặt cuối lời nhận xét để mong người nghe đồng tình.
        zh: 用在评论的末尾，希望对方赞同。
        en: Ends a remark that you expect the listener to agree with.
      equivalents: {zh: [是吧, 啊], en: [right]}
      examples:
        - vi: Hôm nay đường vắng nhỉ!
          zh: 今天路上人真少，是吧？
          en: The roads are quiet today, aren't they?
    - sense_key: wondering
      pos: particle
      definitions:
        vi: Đặt cuối câu hỏi khi đang tự hỏi hoặc cố nhớ lại.
        zh: 用在问句末尾，表示自问或努力回想。
        en: Ends a question when you are wondering or trying to remember.
      equivalents: {zh: [呢, 来着], en: []}
      examples:
        - vi: Mình để cái kính ở đâu nhỉ?
          zh: 我把眼镜放哪儿来着？
          en: Now where did I put my glasses?
  relations:
    related: [nhé, à, chứ]
- headword: chứ
  frequency_level: 2
  senses:
    - sense_key: emphasis
      pos: particle
      definitions:
        vi: Đặt cuối câu để khẳng định mạnh điều mình cho là hiển nhiên.
        zh: 用在句末，强调某事理所当然。
        en: Ends a statement to stress that it is obviously so.
      equivalents: {zh: [当然], en: [of course]}
      examples:
        - vi: Đám cưới cậu thì tớ phải đến chứ!
          zh: 你的婚礼我当然得去啊！
          en: Of course I'm coming to your wedding!
    - sense_key: expecting_yes
      pos: particle
      definitions:
        vi: Đặt cuối câu hỏi khi tin rằng câu trả lời là có.
        zh: 用在问句末尾，预料会得到肯定的回答。
        en: Ends a question when you expect the answer to be yes.
      equivalents: {zh: [吧], en: [right]}
      examples:
        - vi: Hai bác vẫn khỏe chứ ạ?
          zh: 伯父伯母身体都还好吧？
          en: You're both keeping well, I hope?
    - sense_key: and_not
      pos: conjunction
      definitions:
        vi: Nối điều được khẳng định với điều bị bác bỏ, thường đi với “không”.
        zh: 肯定前者并否定后者，常跟“không”连用。
        en: Links what is true to what is being ruled out, usually with “không”.
      equivalents: {zh: [而], en: [rather than]}
      examples:
        - vi: Tôi gọi trà chứ không gọi cà phê.
          zh: 我点的是茶，而不是咖啡。
          en: I ordered tea, not coffee.
  relations:
    related: [tất nhiên, nhỉ, mà]
- headword: ơi
  frequency_level: 1
  senses:
    - sense_key: calling
      pos: particle
      definitions:
        vi: Đặt sau tên hoặc từ xưng hô để gọi ai đó.
        zh: 用在名字或称呼后面，用来叫人。
        en: Follows a name or a term of address to get someone's attention.
      equivalents: {zh: [喂, 啊], en: [hey]}
      examples:
        - vi: Em ơi, tính tiền giúp anh!
          zh: 服务员，买单！
          en: Excuse me, check please!
        - vi: Mẹ ơi, áo khoác của con đâu rồi?
          zh: 妈，我的外套哪儿去了？
          en: Hey Mom, where's my jacket?
    - sense_key: answering
      pos: interjection
      definitions:
        vi: Tiếng đáp khi người ngang hàng hoặc người ít tuổi hơn gọi mình.
        zh: 平辈或晚辈叫自己时的应答声。
        en: Said in answer when a friend or a younger person calls you.
      equivalents: {zh: [哎], en: [yes]}
      examples:
        - vi: Ơi, bà đây, cháu gọi gì thế?
          zh: 哎，奶奶在这儿，叫我什么事？
          en: Yes, Grandma's here. What is it?
    - sense_key: intensifier
      pos: particle
      definitions:
        vi: Dùng trong “ơi là” giữa hai tính từ lặp lại để thốt lên về mức độ cao.
        zh: 以“ơi là”的形式用在重复的形容词之间，感叹程度高。
        en: Used as “ơi là” between a repeated adjective to exclaim at a high degree.
      equivalents: {zh: [极了], en: [so]}
      examples:
        - vi: Biển hôm nay đẹp ơi là đẹp!
          zh: 今天的大海美极了！
          en: The sea is so beautiful today!
  relations:
    related: [gọi, dạ, ôi]
- headword: vâng
  frequency_level: 1
  senses:
    - sense_key: polite_yes
      pos: interjection
      definitions:
        vi: Tiếng đáp lễ phép để đồng ý hoặc xác nhận, phổ biến ở miền Bắc.
        zh: 表示同意或确认的礼貌应答，北方常用。
        en: A polite reply that agrees or confirms, most common in the North.
      equivalents: {zh: [是的, 好的], en: [yes]}
      examples:
        - vi: Vâng, em sẽ gửi báo cáo ngay ạ.
          zh: 好的，我马上把报告发过去。
          en: Yes, I'll send the report right away.
        - vi: Vâng, tôi là Hùng đây.
          zh: 是的，我就是阿雄。
          en: Yes, this is Hung speaking.
  relations:
    synonym: [dạ]
    antonym: [không]
    related: [ừ]
- headword: dạ
  frequency_level: 2
  senses:
    - sense_key: polite_response
      pos: interjection
      definitions:
        vi: Tiếng lễ phép để đáp lời gọi hoặc mở đầu câu trả lời.
        zh: 回应呼唤或开始回答时用的礼貌用语。
        en: A respectful way to answer a call or begin a reply.
      equivalents: {zh: [哎, 是], en: [yes]}
      examples:
        - vi: Dạ, bố gọi con ạ?
          zh: 哎，爸，您叫我吗？
          en: Yes, Dad? Did you call me?
    - sense_key: polite_yes
      pos: interjection
      definitions:
        vi: (Miền Nam) Tiếng đáp lễ phép để tỏ ý đồng ý.
        zh: （南方）表示同意的礼貌应答。
        en: (Southern) A polite reply that shows agreement.
      equivalents: {zh: [好的, 是的], en: [yes]}
      examples:
        - vi: Dạ, con biết rồi má.
          zh: 好的，妈，我知道了。
          en: Yes, Mom, I understand.
  relations:
    synonym: [vâng]
    related: [ạ, ừ]
- headword: ừ
  frequency_level: 2
  senses:
    - sense_key: casual_yes
      pos: interjection
      definitions:
        vi: Tiếng đồng ý thân mật, chỉ dùng với bạn bè hoặc người ít tuổi hơn.
        zh: 随意的应答，表示同意，只对朋友或晚辈用。
        en: A casual word of agreement, used only with friends or younger people.
      equivalents: {zh: [嗯], en: [yeah]}
      examples:
        - vi: Ừ, tớ cũng nghĩ thế.
          zh: 嗯，我也这么想。
          en: Yeah, I think so too.
  relations:
    related: [vâng, dạ]
- headword: hả
  frequency_level: 2
  senses:
    - sense_key: casual_question
      pos: particle
      definitions:
        vi: Đặt cuối câu hỏi thân mật, thường có ý ngạc nhiên.
        zh: 用在随意的问句末尾，常带惊讶的语气。
        en: Ends an informal question, often with a note of surprise.
      equivalents: {zh: [吗, 啊], en: [huh]}
      examples:
        - vi: Em tự nấu hết mấy món này hả?
          zh: 这些菜都是你自己做的啊？
          en: You cooked all this yourself, huh?
    - sense_key: surprise
      pos: interjection
      definitions:
        vi: Tiếng hỏi lại suồng sã khi nghe không rõ hoặc khi bất ngờ.
        zh: 没听清或感到意外时很随便的反问。
        en: A very informal response when you did not hear or cannot believe something.
      equivalents: {zh: [啊], en: [huh, what]}
      examples:
        - vi: Hả? Mai đã thi rồi á?
          zh: 啊？明天就考试了？
          en: What? The exam is tomorrow?
  relations:
    synonym: [à]
- headword: thôi
  frequency_level: 2
  senses:
    - sense_key: only
      pos: particle
      definitions:
        vi: Đặt cuối câu để nhấn mạnh rằng chỉ có thế, không hơn.
        zh: 用在句末，强调只有这些，没有更多。
        en: Ends a sentence to stress that there is no more than this.
      equivalents: {zh: [而已, 罢了], en: [only, just]}
      examples:
        - vi: Tôi chỉ xem thôi, chưa mua đâu.
          zh: 我只是看看而已，先不买。
          en: I'm just looking, not buying yet.
    - sense_key: dismissal
      pos: interjection
      definitions:
        vi: Tiếng dùng để từ chối, can ngăn hoặc khép lại câu chuyện.
        zh: 用来推辞、劝阻或结束话题。
        en: Said to decline, to calm someone or to drop a subject.
      equivalents: {zh: [算了, 好了], en: [never mind, enough]}
      examples:
        - vi: Thôi, hai đứa đừng cãi nhau nữa.
          zh: 好了，你们俩别吵了。
          en: Enough, stop arguing, you two.
    - sense_key: urging
      pos: particle
      definitions:
        vi: Đặt cuối câu để giục vì đã đến lúc làm việc gì.
        zh: 用在句末，催促说该做某事了。
        en: Ends a sentence to say that it is time to get on with something.
      equivalents: {zh: [吧], en: []}
      examples:
        - vi: Muộn rồi, mình về thôi.
          zh: 不早了，我们回去吧。
          en: It's late. Let's go home.
    - sense_key: stop
      pos: verb
      definitions:
        vi: Ngừng hẳn, không tiếp tục nữa.
        zh: 停下来，不再继续。
        en: To do something no longer.
      equivalents: {zh: [停止], en: [stop, quit]}
      examples:
        - vi: Thấy mẹ về, đứa bé mới thôi khóc.
          zh: 看见妈妈回来，孩子才不哭了。
          en: The child only stopped crying when she saw her mother come home.
  relations:
    collocation: [thôi được]
    related: [chỉ, dừng]
- headword: chẳng
  frequency_level: 2
  senses:
    - sense_key: emphatic_not
      pos: adverb
      definitions:
        vi: Từ phủ định mạnh hơn “không”, hay dùng khi nói chuyện.
        zh: 否定词，语气比“không”强，口语常用。
        en: A negative that is stronger than “không” and common in conversation.
      equivalents: {zh: [不, 并不], en: [not]}
      examples:
        - vi: Họ nói nhanh quá, tôi chẳng hiểu gì cả.
          zh: 他们说得太快，我一点儿也听不懂。
          en: They talk so fast that I can't understand a thing.
  relations:
    collocation: [chẳng lẽ]
    synonym: [không]
    related: [chưa]
- headword: nhưng mà
  frequency_level: 3
  senses:
    - sense_key: but
      pos: phrase
      definitions:
        vi: Cách nói thường ngày để đưa ra ý trái lại.
        zh: 表示转折的口语说法。
        en: An everyday way to bring in an objection or contrast.
      equivalents: {zh: [可是, 不过], en: [but]}
      examples:
        - vi: Tớ cũng muốn đi, nhưng mà hết tiền rồi.
          zh: 我也想去，可是没钱了。
          en: I'd like to go too, but I'm out of money.
  relations:
    related: [nhưng, mà]
- headword: vậy thì
  frequency_level: 3
  senses:
    - sense_key: in_that_case
      pos: phrase
      definitions:
        vi: Dùng để đưa ra quyết định dựa trên điều vừa nghe.
        zh: 根据刚听到的情况引出决定。
        en: Introduces a decision based on what you have just heard.
      equivalents: {zh: [那么, 那就], en: [in that case, then]}
      examples:
        - vi: Sáng anh bận à? Vậy thì chiều tôi quay lại.
          zh: 你上午没空啊？那么我下午再来。
          en: You're busy this morning? In that case I'll come back in the afternoon.
  relations:
    related: [vậy, thì]
- headword: vì sao
  frequency_level: 3
  senses:
    - sense_key: why
      pos: phrase
      definitions:
        vi: Dùng để hỏi nguyên nhân của một việc.
        zh: 用来询问事情的原因。
        en: Used to ask for the reason behind something.
      equivalents: {zh: [为什么], en: [why]}
      examples:
        - vi: Vì sao em chọn ngành y?
          zh: 你为什么选择学医？
          en: Why did you choose to study medicine?
    - sense_key: star
      pos: phrase
      definitions:
        vi: Thiên thể trông như chấm sáng trên trời đêm, hay dùng trong văn thơ.
        zh: 夜空中看起来像小光点的天体，多用于文学作品。
        en: A point of light in the night sky; used mostly in literary writing.
      equivalents: {zh: [星星, 星辰], en: [star]}
      examples:
        - vi: Trời gần sáng, những vì sao mờ dần.
          zh: 天快亮了，星星渐渐暗了下去。
          en: The stars faded as dawn drew near.
  relations:
    related: [vì, sao]
- headword: cho nên
  frequency_level: 3
  senses:
    - sense_key: that_is_why
      pos: phrase
      definitions:
        vi: Dẫn ra kết quả sau khi đã nói nguyên nhân.
        zh: 在说明原因之后引出结果。
        en: Introduces a result after its cause has been given.
      equivalents: {zh: [所以], en: [so, that is why]}
      examples:
        - vi: Điện thoại hết pin cho nên em không gọi được.
          zh: 手机没电了，所以我没法打电话。
          en: My phone was dead, so I couldn't call.
  relations:
    related: [cho, nên]
- headword: nếu không
  frequency_level: 3
  senses:
    - sense_key: otherwise
      pos: phrase
      definitions:
        vi: Nêu hậu quả khi điều vừa nói không được thực hiện.
        zh: 引出不照前面所说去做的后果。
        en: Introduces what will happen unless the thing just mentioned is done.
      equivalents: {zh: [否则, 不然], en: [otherwise, or else]}
      examples:
        - vi: Phải đặt bàn trước, nếu không sẽ hết chỗ.
          zh: 得提前订位，不然就没座位了。
          en: We have to book ahead; otherwise there won't be a table.
  relations:
    related: [nếu, không]
- headword: để ý
  frequency_level: 3
  senses:
    - sense_key: notice
      pos: phrase
      definitions:
        vi: Hướng sự quan tâm vào ai hoặc điều gì.
        zh: 把心思放在某人或某事上。
        en: To give your attention to someone or something.
      equivalents: {zh: [留意, 注意], en: [notice, pay attention]}
      examples:
        - vi: Tôi không để ý anh ấy về lúc nào.
          zh: 我没留意他是什么时候走的。
          en: I didn't notice when he left.
  relations:
    related: [để, chú ý]
- headword: để dành
  frequency_level: 3
  senses:
    - sense_key: save_up
      pos: phrase
      definitions:
        vi: Giữ lại, chưa dùng ngay mà chờ dùng sau.
        zh: 暂时不用，留到以后再用。
        en: To keep something for later instead of using it now.
      equivalents: {zh: [攒, 留着], en: [save, set aside]}
      examples:
        - vi: Mỗi tháng chị ấy để dành được ba triệu.
          zh: 她每个月能攒下三百万越南盾。
          en: She manages to save three million dong a month.
  relations:
    related: [để]
- headword: cho biết
  frequency_level: 3
  senses:
    - sense_key: inform
      pos: phrase
      definitions:
        vi: Nói ra một thông tin, thường trong hoàn cảnh trang trọng.
        zh: 说出某个消息，多用于正式场合。
        en: To give a piece of information, usually in a formal setting.
      equivalents: {zh: [告知, 表示], en: [tell, state]}
      examples:
        - vi: Xin anh cho biết họ tên và ngày sinh.
          zh: 请告知您的姓名和出生日期。
          en: Please state your full name and date of birth.
  relations:
    related: [cho, biết]
- headword: cho rằng
  frequency_level: 3
  senses:
    - sense_key: hold_opinion
      pos: phrase
      definitions:
        vi: Có ý kiến hoặc nhận định về một việc.
        zh: 对某件事持某种看法。
        en: To hold a particular view about something.
      equivalents: {zh: [认为], en: [think, believe]}
      examples:
        - vi: Nhiều phụ huynh cho rằng trẻ phải học quá nhiều.
          zh: 很多家长认为孩子的学习负担太重。
          en: Many parents think that children have to study too much.
  relations:
    related: [cho, rằng]
- headword: ở đâu
  frequency_level: 3
  senses:
    - sense_key: where
      pos: phrase
      definitions:
        vi: Dùng để hỏi về nơi chốn.
        zh: 用来询问地点。
        en: Used to ask about a place.
      equivalents: {zh: [在哪里, 在哪儿], en: [where]}
      examples:
        - vi: Chị mua đôi giày này ở đâu vậy?
          zh: 你这双鞋是在哪儿买的？
          en: Where did you buy those shoes?
  relations:
    related: [ở, đâu]
- headword: ở lại
  frequency_level: 3
  senses:
    - sense_key: stay_behind
      pos: phrase
      definitions:
        vi: Không rời đi mà tiếp tục có mặt tại một nơi.
        zh: 不离开，继续待在某处。
        en: To remain somewhere instead of leaving.
      equivalents: {zh: [留下], en: [stay, stay behind]}
      examples:
        - vi: Họp xong, anh ở lại gặp tôi một lát.
          zh: 开完会你留下，我跟你谈一会儿。
          en: Stay behind after the meeting and see me for a moment.
  relations:
    related: [ở, lại]
- headword: từ đó
  frequency_level: 3
  senses:
    - sense_key: since_then
      pos: phrase
      definitions:
        vi: Kể từ thời điểm vừa nhắc đến trở về sau.
        zh: 从刚提到的那个时间往后。
        en: Starting at the time just mentioned and continuing afterward.
      equivalents: {zh: [从此, 从那以后], en: [since then, from then on]}
      examples:
        - vi: Nó bị chó cắn một lần, từ đó cứ thấy chó là chạy.
          zh: 他被狗咬过一次，从此一见狗就跑。
          en: He was bitten once, and since then he has run from every dog he sees.
  relations:
    related: [từ, đó]
- headword: bằng nhau
  frequency_level: 3
  senses:
    - sense_key: equal
      pos: phrase
      definitions:
        vi: Không bên nào hơn hay kém bên nào.
        zh: 彼此不多也不少。
        en: With none greater or smaller than another.
      equivalents: {zh: [相等, 一样], en: [equal, the same]}
      examples:
        - vi: Con cắt bánh thành sáu phần bằng nhau nhé.
          zh: 你把蛋糕切成一样大的六块吧。
          en: Cut the cake into six equal pieces, will you?
  relations:
    related: [bằng, nhau]
- headword: như vậy
  frequency_level: 3
  senses:
    - sense_key: like_that
      pos: phrase
      definitions:
        vi: Theo cách hoặc ở mức vừa được nói đến.
        zh: 按照刚提到的方式或程度。
        en: In the way or to the degree just mentioned.
      equivalents: {zh: [这样, 那样], en: [like that, so]}
      examples:
        - vi: Sao con lại nói với em như vậy?
          zh: 你怎么能那样跟弟弟说话？
          en: Why would you talk to your little brother like that?
  relations:
    related: [như, vậy]
- headword: nhất là
  frequency_level: 3
  senses:
    - sense_key: especially
      pos: phrase
      definitions:
        vi: Nêu trường hợp nổi bật hơn cả trong điều vừa nói.
        zh: 指出所说情况中最突出的一种。
        en: Picks out the case where something is truest.
      equivalents: {zh: [尤其是], en: [especially]}
      examples:
        - vi: Phố này hay tắc, nhất là giờ tan học.
          zh: 这条街经常堵车，尤其是放学的时候。
          en: This street is often jammed, especially when school lets out.
  relations:
    related: [nhất, là]
- headword: trong khi
  frequency_level: 3
  senses:
    - sense_key: while
      pos: phrase
      definitions:
        vi: Vào cùng lúc một việc khác đang diễn ra.
        zh: 在另一件事进行的同时。
        en: During the time that something else is going on.
      equivalents: {zh: [的时候, 同时], en: [while]}
      examples:
        - vi: Mời chị xem thực đơn trong khi chờ bàn.
          zh: 等位的时候您可以先看看菜单。
          en: Please have a look at the menu while you wait for a table.
    - sense_key: whereas
      pos: phrase
      definitions:
        vi: Nêu một việc trái ngược để đối chiếu với việc kia.
        zh: 引出相反的情况作对比。
        en: Introduces an opposite fact for contrast.
      equivalents: {zh: [而], en: [whereas, while]}
      examples:
        - vi: Giá cả cứ tăng, trong khi lương vẫn thế.
          zh: 物价一直在涨，而工资还是老样子。
          en: Prices keep rising, whereas wages stay the same.
  relations:
    related: [trong, khi]
- headword: làm theo
  frequency_level: 3
  senses:
    - sense_key: follow_instructions
      pos: phrase
      definitions:
        vi: Thực hiện đúng như lời chỉ dẫn hoặc mẫu có sẵn.
        zh: 依照指示或示范去做。
        en: To act as you were told or shown.
      equivalents: {zh: [照做], en: [follow]}
      examples:
        - vi: Tôi làm theo công thức mà bánh vẫn không nở.
          zh: 我照着食谱做了，可蛋糕还是没发起来。
          en: I followed the recipe, but the cake still didn't rise.
  relations:
    related: [làm, theo]
- headword: được rồi
  frequency_level: 3
  senses:
    - sense_key: all_right
      pos: phrase
      definitions:
        vi: Dùng để nói rằng như thế là đủ hoặc mình đã chấp nhận.
        zh: 表示这样就够了，或者自己已经接受。
        en: Said to show that something is enough or that you accept it.
      equivalents: {zh: [好了, 行了], en: [all right, that will do]}
      examples:
        - vi: Anh dừng ở đây là được rồi.
          zh: 你停在这儿就行了。
          en: You can stop here. That will do.
  relations:
    related: [được, rồi]
- headword: được không
  frequency_level: 3
  senses:
    - sense_key: is_it_okay
      pos: phrase
      definitions:
        vi: Đặt cuối câu để xin phép hoặc nhờ ai việc gì.
        zh: 用在句末，表示征求同意或提出请求。
        en: Ends a sentence that asks for permission or a favor.
      equivalents: {zh: [可以吗, 好吗], en: [is it okay]}
      examples:
        - vi: Tôi ngồi đây được không?
          zh: 我坐这儿可以吗？
          en: Is it okay if I sit here?
  relations:
    related: [được, không]
- headword: thôi được
  frequency_level: 3
  senses:
    - sense_key: reluctant_agreement
      pos: phrase
      definitions:
        vi: Dùng khi nhượng bộ và đồng ý dù không muốn lắm.
        zh: 表示让步，勉强答应。
        en: Said when you give in and agree without really wanting to.
      equivalents: {zh: [好吧], en: [all right then]}
      examples:
        - vi: Thôi được, mẹ cho con chơi thêm mười phút.
          zh: 好吧，妈妈让你再玩十分钟。
          en: All right then, you can play for ten more minutes.
  relations:
    related: [thôi, được]
- headword: chưa bao giờ
  frequency_level: 3
  senses:
    - sense_key: never_before
      pos: phrase
      definitions:
        vi: Từ trước đến nay không có lần nào.
        zh: 从过去到现在一次也没有。
        en: Not once up to the present.
      equivalents: {zh: [从来没有, 从未], en: [never]}
      examples:
        - vi: Bà tôi chưa bao giờ đi máy bay.
          zh: 我奶奶从来没有坐过飞机。
          en: My grandmother has never been on a plane.
  relations:
    related: [chưa, bao giờ]
- headword: chẳng lẽ
  frequency_level: 4
  senses:
    - sense_key: disbelief
      pos: phrase
      definitions:
        vi: Mở đầu câu hỏi về điều mình thấy khó tin hoặc vô lý.
        zh: 用来反问，表示某事难以相信或不合情理。
        en: Begins a question about something that seems hard to believe.
      equivalents: {zh: [难道], en: [could it be, surely not]}
      examples:
        - vi: Chẳng lẽ cậu không nhận ra tớ?
          zh: 难道你认不出我了？
          en: Don't tell me you don't recognize me!
  relations:
    related: [chẳng]
