- headword: love
  reading: lʌv
  frequency_level: 1
  senses:
    - sense_key: feel_affection
      pos: verb
      definitions:
        en: To care very deeply about a partner, a family member or a friend.
        zh: 对伴侣、家人或朋友怀有很深的感情。
        vi: Có tình cảm rất sâu đậm với bạn đời, người thân hay bạn bè.
      equivalents: {zh: [爱], vi: [yêu, thương]}
      examples:
        - en: Dad never says it, but I know he loves us.
          zh: 爸爸嘴上从来不说，但我知道他爱我们。
          vi: Bố chẳng bao giờ nói ra, nhưng tôi biết bố thương chúng tôi.
        - en: Will you still love me when I'm bald?
          zh: 等我秃顶了，你还会爱我吗？
          vi: Đến lúc anh hói đầu, em có còn yêu anh không?
    - sense_key: enjoy
      pos: verb
      definitions:
        en: To like or enjoy something very much.
        zh: 对某物或某项活动非常喜欢。
        vi: Đặc biệt ưa một thứ hay một hoạt động.
      equivalents: {zh: [喜爱, 很喜欢], vi: [rất thích, mê]}
      examples:
        - en: Our cat loves sleeping in the sink.
          zh: 我们家的猫很喜欢睡在洗手池里。
          vi: Con mèo nhà tôi rất thích ngủ trong bồn rửa.
    - sense_key: affection
      pos: noun
      definitions:
        en: A strong, deep feeling of caring for someone.
        zh: 对某人强烈而深厚的感情。
        vi: Tình cảm mạnh mẽ và sâu sắc dành cho một người.
      equivalents: {zh: [爱, 爱情], vi: [tình yêu, tình thương]}
      examples:
        - en: Grandma shows her love by cooking for us.
          zh: 奶奶用给我们做饭来表达她的爱。
          vi: Bà thể hiện tình thương bằng cách nấu ăn cho chúng tôi.
    - sense_key: greeting
      pos: noun
      definitions:
        en: Warm feelings that you send to a close friend or relative, often at the end of a message.
        zh: 向亲友表达的亲切心意，常用在信或消息的结尾。
        vi: Tình cảm thân thiết gửi tới bạn bè hay người nhà, thường ở cuối thư hoặc tin nhắn.
      equivalents: {zh: [问候], vi: [lời hỏi thăm, thân thương]}
      examples:
        - en: Give my love to your sister.
          zh: 替我向你姐姐问好。
          vi: Cho mình gửi lời hỏi thăm chị cậu nhé.
  relations:
    collocation: [fall in love, love story, would love to]
    antonym: [hate]
    related: [like, heart]
- headword: want
  reading: wɑnt
  frequency_level: 1
  senses:
    - sense_key: desire
      pos: verb
      definitions:
        en: To wish to have or do something.
        zh: 心里希望得到某物或做某事。
        vi: Mong có được một thứ hoặc được làm một việc.
      equivalents: {zh: [想, 要, 想要], vi: [muốn]}
      examples:
        - en: My son wants to be a pilot.
          zh: 我儿子想当飞行员。
          vi: Con trai tôi muốn làm phi công.
        - en: Does anyone want the last dumpling?
          zh: 最后一个饺子有人要吗？
          vi: Có ai muốn ăn cái sủi cảo cuối cùng không?
    - sense_key: expect_action
      pos: verb
      definitions:
        en: To ask or expect another person to do something.
        zh: 要求或期望别人做某事。
        vi: Yêu cầu hoặc trông đợi người khác làm một việc.
      equivalents: {zh: [要, 希望], vi: [muốn, yêu cầu]}
      examples:
        - en: The coach wants us here by six.
          zh: 教练要我们六点前到这儿。
          vi: Huấn luyện viên yêu cầu chúng ta có mặt trước sáu giờ.
  relations:
    collocation: [if you want, whatever you want, want to know]
    synonym: [would like]
    related: [need, wish]
- headword: need
  reading: nid
  frequency_level: 1
  senses:
    - sense_key: require
      pos: verb
      definitions:
        en: To be unable to manage well without something.
        zh: 少了某物就不行，一定得有。
        vi: Không thể thiếu một thứ, phải có nó mới được.
      equivalents: {zh: [需要], vi: [cần]}
      examples:
        - en: Do you need a bag for that?
          zh: 您需要袋子吗？
          vi: Chị có cần túi đựng không ạ?
        - en: Babies need a lot of sleep.
          zh: 婴儿需要大量的睡眠。
          vi: Trẻ sơ sinh cần ngủ rất nhiều.
    - sense_key: have_to
      pos: verb
      definitions:
        en: To have to do something because it is necessary.
        zh: 因为有必要而必须做某事。
        vi: Phải làm một việc vì việc đó không thể bỏ qua.
      equivalents: {zh: [得, 需要], vi: [cần phải]}
      examples:
        - en: We need to leave now or we'll miss the start.
          zh: 我们得马上走，不然就赶不上开场了。
          vi: Mình cần phải đi ngay, không thì lỡ phần mở đầu.
    - sense_key: requirement
      pos: noun
      definitions:
        en: Something that a person or a situation must have.
        zh: 某人或某种情况所不能缺少的东西。
        vi: Điều mà một người hay một hoàn cảnh đòi hỏi phải có.
      equivalents: {zh: [需求, 需要], vi: [nhu cầu]}
      examples:
        - en: Every child has different needs.
          zh: 每个孩子的需求都不一样。
          vi: Mỗi đứa trẻ có những nhu cầu khác nhau.
  relations:
    collocation: [need help, no need, in need]
    related: [want, must, have to]
- headword: think
  reading: θɪŋk
  frequency_level: 1
  senses:
    - sense_key: have_opinion
      pos: verb
      definitions:
        en: To have an opinion, or to believe that something is true.
        zh: 对事情持有某种看法或判断。
        vi: Có một ý kiến, hoặc tin rằng một điều là đúng.
      equivalents: {zh: [觉得, 认为], vi: [nghĩ, cho rằng, thấy]}
      examples:
        - en: I think the green one suits you better.
          zh: 我觉得绿色的那件更适合你。
          vi: Mình thấy cái màu xanh lá hợp với bạn hơn.
        - en: Do you think this milk is still good?
          zh: 你觉得这牛奶还能喝吗？
          vi: Anh nghĩ sữa này còn uống được không?
    - sense_key: use_mind
      pos: verb
      definitions:
        en: To use your mind to understand or decide something.
        zh: 动脑筋去理解或决定事情。
        vi: Dùng trí óc để hiểu hoặc quyết định một việc.
      equivalents: {zh: [想, 思考], vi: [suy nghĩ]}
      examples:
        - en: Be quiet for a second. I'm trying to think.
          zh: 安静一下，让我想一想。
          vi: Im lặng một chút để tôi suy nghĩ đã.
    - sense_key: wrongly_assume
      pos: verb
      definitions:
        en: In the past tense, to have believed something that turned out to be wrong.
        zh: 用过去式，表示原先的看法后来发现不对。
        vi: Ở thì quá khứ, chỉ việc đã tin một điều mà hóa ra không đúng.
      equivalents: {zh: [以为], vi: [tưởng]}
      examples:
        - en: Oh, I thought today was Thursday!
          zh: 哎呀，我还以为今天是星期四呢！
          vi: Ôi, tôi cứ tưởng hôm nay là thứ Năm!
  relations:
    collocation: [think about, think of, think twice]
    synonym: [believe]
    related: [idea, mind]
- headword: know
  reading: noʊ
  frequency_level: 1
  senses:
    - sense_key: have_information
      pos: verb
      definitions:
        en: To have a fact or a piece of information in your mind.
        zh: 头脑里有关于某事的信息。
        vi: Có trong đầu thông tin về một điều gì đó.
      equivalents: {zh: [知道], vi: [biết]}
      examples:
        - en: Does anyone know where the light switch is?
          zh: 有人知道电灯开关在哪儿吗？
          vi: Có ai biết công tắc đèn ở đâu không?
        - en: I knew you would pass!
          zh: 我就知道你能考过！
          vi: Mẹ biết thế nào con cũng đỗ mà!
    - sense_key: be_acquainted
      pos: verb
      definitions:
        en: To be familiar with a person or a place.
        zh: 因为接触过而对某人或某地不陌生。
        vi: Không lạ một người hay một nơi vì đã từng tiếp xúc.
      equivalents: {zh: [认识, 熟悉], vi: [quen, biết]}
      examples:
        - en: We've known each other since kindergarten.
          zh: 我们从幼儿园起就认识了。
          vi: Chúng tôi quen nhau từ hồi mẫu giáo.
    - sense_key: have_skill
      pos: verb
      definitions:
        en: To have learned a language, a song or a skill.
        zh: 已经学会某种语言、歌曲或技能。
        vi: Đã học được một ngôn ngữ, bài hát hay kỹ năng.
      equivalents: {zh: [会, 懂], vi: [biết, thuộc]}
      examples:
        - en: My grandfather knows a little French.
          zh: 我爷爷懂一点儿法语。
          vi: Ông tôi biết một chút tiếng Pháp.
  relations:
    collocation: [get to know, know how to, as far as I know, let me know]
    related: [understand, learn, remember]
- headword: feel
  reading: fil
  frequency_level: 1
  senses:
    - sense_key: experience_state
      pos: verb
      definitions:
        en: To have a certain emotion or a certain state in your body.
        zh: 心里或身体上有某种感受。
        vi: Có một cảm xúc hay một trạng thái nào đó trong người.
      equivalents: {zh: [感觉, 觉得, 感到], vi: [cảm thấy, thấy]}
      examples:
        - en: How are you feeling this morning?
          zh: 你今天早上感觉怎么样？
          vi: Sáng nay bác thấy trong người thế nào?
        - en: I felt lonely during my first month abroad.
          zh: 出国的第一个月，我感到很孤独。
          vi: Tháng đầu ở nước ngoài, tôi cảm thấy cô đơn.
    - sense_key: sense_touch
      pos: verb
      definitions:
        en: To notice something through your skin or your body.
        zh: 通过皮肤或身体察觉到某物。
        vi: Nhận biết một điều qua da hoặc qua cơ thể.
      equivalents: {zh: [感觉到], vi: [cảm nhận, cảm thấy]}
      examples:
        - en: I just felt the baby kick!
          zh: 我刚感觉到宝宝踢了一下！
          vi: Em vừa cảm thấy con đạp đấy!
    - sense_key: give_sensation
      pos: verb
      definitions:
        en: To seem a certain way when it is touched or experienced.
        zh: 被触摸或体验时给人某种印象。
        vi: Tạo ra một ấn tượng nào đó khi được chạm vào hay trải nghiệm.
      equivalents: {zh: [摸起来, 感觉], vi: [sờ thấy, có cảm giác]}
      examples:
        - en: These sheets feel damp.
          zh: 这些床单摸起来潮潮的。
          vi: Mấy tấm ga này sờ thấy ẩm.
    - sense_key: examine_by_touch
      pos: verb
      definitions:
        en: To touch something in order to find out what it is like.
        zh: 用手接触某物，了解它的情况。
        vi: Đặt tay lên một vật để biết nó thế nào.
      equivalents: {zh: [摸], vi: [sờ]}
      examples:
        - en: Mom felt my forehead and sent me back to bed.
          zh: 妈妈摸了摸我的额头，让我回床上躺着。
          vi: Mẹ sờ trán tôi rồi bắt tôi về giường nằm.
    - sense_key: have_opinion
      pos: verb
      definitions:
        en: To have an opinion that comes more from emotion than from facts.
        zh: 凭感受而不是凭事实持有某种看法。
        vi: Có một ý kiến dựa vào cảm nhận hơn là dữ kiện.
      equivalents: {zh: [觉得, 认为], vi: [thấy, nghĩ]}
      examples:
        - en: Many parents feel that there is too much homework.
          zh: 很多家长觉得作业太多了。
          vi: Nhiều phụ huynh thấy bài tập về nhà quá nhiều.
  relations:
    collocation: [feel better, feel free, feel like]
    related: [feeling, touch, seem]
- headword: believe
  reading: bɪˈliv
  frequency_level: 2
  senses:
    - sense_key: accept_as_true
      pos: verb
      definitions:
        en: To accept that something is true or that someone is telling the truth.
        zh: 认为某事是真的，或某人说的是实话。
        vi: Cho một điều là có thật, hoặc cho là ai đó nói thật.
      equivalents: {zh: [相信], vi: [tin]}
      examples:
        - en: I told them the truth, but nobody believed me.
          zh: 我跟他们说了实话，可是没人相信我。
          vi: Tôi đã nói thật mà chẳng ai tin.
    - sense_key: suppose
      pos: verb
      definitions:
        en: To think that something is so, without being completely sure.
        zh: 觉得是这样，但没有十足的把握。
        vi: Nghĩ một điều là như vậy nhưng không hoàn toàn chắc.
      equivalents: {zh: [认为, 想], vi: [nghĩ, cho rằng]}
      examples:
        - en: I believe this umbrella is yours.
          zh: 我想这把伞是您的。
          vi: Tôi nghĩ cái ô này là của chị.
  relations:
    collocation: [believe in]
    synonym: [think]
    related: [true, sure]
- headword: hope
  reading: hoʊp
  frequency_level: 2
  senses:
    - sense_key: want_outcome
      pos: verb
      definitions:
        en: To want something to happen and think that it can.
        zh: 心里盼着某件有可能的事发生。
        vi: Mong một điều xảy ra và nghĩ rằng nó có thể xảy ra.
      equivalents: {zh: [希望], vi: [hy vọng, mong]}
      examples:
        - en: We hope to see you again next summer.
          zh: 我们希望明年夏天再见到你。
          vi: Chúng tôi mong hè sang năm được gặp lại bạn.
    - sense_key: expectation
      pos: noun
      definitions:
        en: The feeling that something good can still happen.
        zh: 觉得好事仍有可能出现的心情。
        vi: Niềm tin rằng điều tốt vẫn có thể đến.
      equivalents: {zh: [希望], vi: [hy vọng, niềm hy vọng]}
      examples:
        - en: The new treatment has given her family hope.
          zh: 新的疗法给她的家人带来了希望。
          vi: Phương pháp điều trị mới đã đem lại hy vọng cho gia đình cô.
  relations:
    collocation: [I hope so, give up hope]
    synonym: [wish]
    related: [want, dream]
- headword: wish
  reading: wɪʃ
  frequency_level: 2
  senses:
    - sense_key: want_unreal
      pos: verb
      definitions:
        en: To want something that is not true or not likely to happen.
        zh: 盼望与事实不符或不太可能的事。
        vi: Mong một điều không có thật hoặc khó xảy ra.
      equivalents: {zh: [但愿, 真希望], vi: [ước, giá mà]}
      examples:
        - en: I wish you lived closer.
          zh: 真希望你住得近一点儿。
          vi: Giá mà cậu ở gần hơn.
    - sense_key: offer_greeting
      pos: verb
      definitions:
        en: To tell someone that you hope they will have luck or happiness.
        zh: 向别人表示盼望他顺利、幸福。
        vi: Nói với ai rằng mình mong họ may mắn, hạnh phúc.
      equivalents: {zh: [祝, 祝愿], vi: [chúc]}
      examples:
        - en: My interview is at ten, so wish me luck!
          zh: 我十点面试，祝我好运吧！
          vi: Mười giờ mình phỏng vấn, chúc mình may mắn đi!
    - sense_key: desire
      pos: noun
      definitions:
        en: Something that you very much want to have or to happen.
        zh: 心里很想实现的事。
        vi: Điều mình rất mong có được hoặc mong xảy ra.
      equivalents: {zh: [愿望, 心愿], vi: [điều ước, mong muốn]}
      examples:
        - en: Grandpa's only wish is to see his village again.
          zh: 爷爷唯一的心愿就是再看看家乡的村子。
          vi: Mong muốn duy nhất của ông là được thấy lại làng mình.
    - sense_key: want_formally
      pos: verb
      definitions:
        en: (Formal) To want to do something.
        zh: （正式）想要做某事。
        vi: (Trang trọng) Có ý muốn làm một việc.
      equivalents: {zh: [希望, 想], vi: [muốn, mong muốn]}
      examples:
        - en: Guests who wish to check out late should call the front desk.
          zh: 希望延迟退房的客人请致电前台。
          vi: Quý khách muốn trả phòng muộn vui lòng gọi cho lễ tân.
  relations:
    collocation: [make a wish]
    synonym: [hope]
    related: [want]
- headword: remember
  reading: rɪˈmɛmbɚ
  frequency_level: 2
  senses:
    - sense_key: recall
      pos: verb
      definitions:
        en: To keep something from the past in your mind, or bring it back there.
        zh: 把过去的事留在脑子里，或重新想起它。
        vi: Giữ được hoặc gợi lại trong trí một điều đã qua.
      equivalents: {zh: [记得, 想起], vi: [nhớ]}
      examples:
        - en: My old teacher still remembered my name.
          zh: 我以前的老师还记得我的名字。
          vi: Cô giáo cũ vẫn nhớ tên tôi.
    - sense_key: not_neglect
      pos: verb
      definitions:
        en: To not forget something that you have to do.
        zh: 没有忘掉该做的事。
        vi: Không quên một việc mình phải làm.
      equivalents: {zh: [记得, 记住], vi: [nhớ]}
      examples:
        - en: Did you remember to turn off the stove?
          zh: 你没忘记关炉子吧？
          vi: Anh có nhớ tắt bếp không đấy?
  relations:
    collocation: [remember correctly]
    antonym: [forget]
    related: [know]
- headword: forget
  reading: fɚˈɡɛt
  frequency_level: 2
  senses:
    - sense_key: lose_memory
      pos: verb
      definitions:
        en: To no longer be able to bring something to mind.
        zh: 以前知道的事想不起来了。
        vi: Không còn nhớ được điều mình từng biết.
      equivalents: {zh: [忘, 忘记], vi: [quên]}
      examples:
        - en: I keep forgetting how to write this character.
          zh: 我老是忘记这个字怎么写。
          vi: Tôi cứ quên cách viết chữ này.
    - sense_key: neglect
      pos: verb
      definitions:
        en: To fail to do or bring something because you did not think of it.
        zh: 因为没想到而没做某事或没带某物。
        vi: Không làm hay không mang theo một thứ vì không nghĩ tới.
      equivalents: {zh: [忘, 忘带], vi: [quên]}
      examples:
        - en: The restaurant forgot to give us chopsticks.
          zh: 餐厅忘了给我们筷子。
          vi: Quán quên đưa đũa cho mình rồi.
  relations:
    collocation: [forget about]
    antonym: [remember]
- headword: agree
  reading: əˈɡri
  frequency_level: 2
  senses:
    - sense_key: share_opinion
      pos: verb
      definitions:
        en: To have the same opinion as someone else.
        zh: 和别人的看法相同。
        vi: Có cùng ý kiến với người khác.
      equivalents: {zh: [同意, 赞同], vi: [đồng ý, tán thành]}
      examples:
        - en: My sister and I never agree about music.
          zh: 我和妹妹对音乐的看法从来不一致。
          vi: Tôi và em gái chẳng bao giờ đồng ý với nhau về âm nhạc.
    - sense_key: consent
      pos: verb
      definitions:
        en: To say yes to a request or a plan.
        zh: 接受别人的请求或安排。
        vi: Chấp nhận một lời đề nghị hay kế hoạch.
      equivalents: {zh: [答应, 同意], vi: [đồng ý, nhận lời]}
      examples:
        - en: The landlord agreed to lower the rent.
          zh: 房东答应降低房租了。
          vi: Chủ nhà đã đồng ý giảm tiền thuê.
  relations:
    collocation: [agree with]
    related: [yes, think, same]
- headword: guess
  reading: ɡɛs
  frequency_level: 2
  senses:
    - sense_key: estimate
      pos: verb
      definitions:
        en: To give an answer without having enough facts to be sure.
        zh: 在没有足够根据时试着说出答案。
        vi: Thử đưa ra câu trả lời khi chưa có đủ căn cứ.
      equivalents: {zh: [猜], vi: [đoán]}
      examples:
        - en: Can you guess which baby in the photo is me?
          zh: 你能猜出照片里哪个宝宝是我吗？
          vi: Cậu đoán được em bé nào trong ảnh là tớ không?
    - sense_key: suppose
      pos: verb
      definitions:
        en: (Informal) To think that something is probably true.
        zh: （口语）觉得事情大概是这样。
        vi: (Khẩu ngữ) Nghĩ rằng một điều có lẽ là đúng.
      equivalents: {zh: [想, 估计], vi: [chắc là, nghĩ là]}
      examples:
        - en: No more buses, so I guess we're walking.
          zh: 没有公交车了，我想我们只能走路了。
          vi: Hết xe buýt rồi, chắc là mình phải đi bộ thôi.
    - sense_key: uncertain_answer
      pos: noun
      definitions:
        en: An answer that you give without being sure.
        zh: 没有把握时给出的答案。
        vi: Câu trả lời đưa ra khi không biết chắc.
      equivalents: {zh: [猜测], vi: [phỏng đoán]}
      examples:
        - en: I didn't know the answer. It was a lucky guess.
          zh: 我不知道答案，是碰巧猜对的。
          vi: Em không biết đáp án đâu, chỉ đoán bừa mà trúng thôi.
  relations:
    collocation: [guess what]
    related: [think, maybe, answer]
- headword: prefer
  reading: prɪˈfɝ
  frequency_level: 2
  senses:
    - sense_key: like_better
      pos: verb
      definitions:
        en: To like or want one thing more than another.
        zh: 两者相比，对其中一个更中意。
        vi: Ưng thứ này nhiều hơn thứ kia.
      equivalents: {zh: [更喜欢, 宁愿], vi: [thích hơn]}
      examples:
        - en: Would you prefer a window or an aisle seat?
          zh: 您更喜欢靠窗还是靠过道的座位？
          vi: Anh thích ngồi cạnh cửa sổ hay cạnh lối đi hơn ạ?
  relations:
    collocation: [much prefer]
    synonym: [would rather]
    related: [like, choose, favorite]
- headword: mind
  reading: maɪnd
  frequency_level: 2
  senses:
    - sense_key: object_to
      pos: verb
      definitions:
        en: To be bothered by something, mostly in questions and negatives.
        zh: 因某事而不高兴，多用于疑问句和否定句。
        vi: Thấy khó chịu vì một việc, thường dùng trong câu hỏi và câu phủ định.
      equivalents: {zh: [介意], vi: [phiền, ngại]}
      examples:
        - en: Do you mind if I put my seat back?
          zh: 你介意我把座椅往后放一点儿吗？
          vi: Tôi ngả ghế ra sau thì anh có phiền không?
    - sense_key: thoughts
      pos: noun
      definitions:
        en: The part of a person that thinks, feels and remembers.
        zh: 人用来思考、感受和记忆的能力。
        vi: Phần giúp con người suy nghĩ, cảm nhận và ghi nhớ.
      equivalents: {zh: [头脑, 脑子, 心思], vi: [tâm trí, đầu óc]}
      examples:
        - en: At ninety, her mind is still sharp.
          zh: 她九十岁了，头脑还很清楚。
          vi: Chín mươi tuổi mà đầu óc cụ vẫn minh mẫn.
    - sense_key: decision
      pos: noun
      definitions:
        en: What someone has decided or intends to do.
        zh: 某人已有的决定或打算。
        vi: Điều một người đã quyết hoặc đang định làm.
      equivalents: {zh: [主意, 想法], vi: [ý, ý định]}
      examples:
        - en: Sorry, I changed my mind. I'll have tea.
          zh: 不好意思，我改主意了，我要茶。
          vi: Xin lỗi, tôi đổi ý rồi, cho tôi trà nhé.
  relations:
    collocation: [keep in mind, never mind]
    related: [care, think, head]
- headword: seem
  reading: sim
  frequency_level: 2
  senses:
    - sense_key: give_impression
      pos: verb
      definitions:
        en: To give the idea of being a certain way.
        zh: 给人某种印象，让人觉得是那样。
        vi: Tạo cho người ta ấn tượng là như thế nào đó.
      equivalents: {zh: [好像, 似乎, 看起来], vi: [có vẻ, dường như]}
      examples:
        - en: You seem quiet today. Is everything okay?
          zh: 你今天好像不怎么说话，没事吧？
          vi: Hôm nay em có vẻ ít nói, có chuyện gì không?
  relations:
    collocation: [seem like]
    synonym: [look]
    related: [feel]
- headword: worry
  reading: ˈwɝi
  frequency_level: 2
  senses:
    - sense_key: be_anxious
      pos: verb
      definitions:
        en: To keep thinking about bad things that might happen.
        zh: 总想着可能发生不好的事，放心不下。
        vi: Cứ nghĩ đến điều xấu có thể xảy ra nên không yên lòng.
      equivalents: {zh: [担心], vi: [lo, lo lắng]}
      examples:
        - en: Mom worries if I'm not home by ten.
          zh: 我十点还不到家，妈妈就会担心。
          vi: Mười giờ mà tôi chưa về là mẹ lo.
    - sense_key: cause_anxiety
      pos: verb
      definitions:
        en: To make someone feel that something may be wrong.
        zh: 使某人觉得可能出了问题。
        vi: Khiến ai đó cảm thấy có thể có chuyện không ổn.
      equivalents: {zh: [使担心], vi: [làm lo lắng]}
      examples:
        - en: That crack in the ceiling worries me.
          zh: 天花板上那道裂缝让我很担心。
          vi: Vết nứt trên trần nhà làm tôi lo.
    - sense_key: concern
      pos: noun
      definitions:
        en: A problem that stays on your mind and makes you uneasy.
        zh: 一直挂在心上、让人不安的事。
        vi: Chuyện cứ ở trong đầu và làm mình bất an.
      equivalents: {zh: [烦恼, 担忧], vi: [nỗi lo]}
      examples:
        - en: When I'm fishing, I forget all my worries.
          zh: 钓鱼的时候，我什么烦恼都忘了。
          vi: Lúc câu cá, tôi quên hết mọi nỗi lo.
  relations:
    collocation: [worry about]
    antonym: [relax]
    related: [afraid, nervous]
- headword: afraid
  reading: əˈfreɪd
  frequency_level: 2
  senses:
    - sense_key: frightened
      pos: adjective
      definitions:
        en: Feeling fear because something may hurt you or go wrong.
        zh: 因为可能受到伤害或出问题而心里发慌的。
        vi: Thấy hoảng hốt, bất an vì có thể bị hại hoặc gặp chuyện xấu.
      equivalents: {zh: [害怕, 怕], vi: [sợ]}
      examples:
        - en: My son is afraid to sleep with the light off.
          zh: 我儿子害怕关灯睡觉。
          vi: Con trai tôi sợ, không dám tắt đèn khi ngủ.
    - sense_key: polite_regret
      pos: adjective
      definitions:
        en: Used to give bad news or refuse in a polite way.
        zh: 用来委婉地告知坏消息或表示拒绝。
        vi: Dùng để báo tin không vui hoặc từ chối một cách lịch sự.
      equivalents: {zh: [恐怕], vi: [e rằng]}
      examples:
        - en: I'm afraid that size is sold out.
          zh: 恐怕那个尺码已经卖完了。
          vi: Em e rằng cỡ đó đã bán hết rồi ạ.
  relations:
    collocation: [afraid of]
    related: [worry, nervous]
- headword: angry
  reading: ˈæŋɡri
  frequency_level: 2
  senses:
    - sense_key: feeling_anger
      pos: adjective
      definitions:
        en: Having a strong bad feeling toward someone who did something wrong.
        zh: 因别人做得不对而非常不高兴的。
        vi: Rất bực bội với người đã làm điều sai trái.
      equivalents: {zh: [生气, 愤怒], vi: [giận, tức giận]}
      examples:
        - en: Promise you won't get angry if I tell you.
          zh: 你先答应我，我说了你别生气。
          vi: Anh hứa là nghe xong sẽ không giận nhé.
  relations:
    collocation: [angry with]
    related: [hate, feeling]
- headword: happy
  reading: ˈhæpi
  frequency_level: 1
  senses:
    - sense_key: joyful
      pos: adjective
      definitions:
        en: Feeling good because life or an event is going well.
        zh: 因生活如意或遇到好事而心情很好的。
        vi: Có tâm trạng tốt vì cuộc sống hay một việc diễn ra như ý.
      equivalents: {zh: [高兴, 开心, 幸福], vi: [vui, hạnh phúc]}
      examples:
        - en: Your letter made Grandma so happy.
          zh: 你的信让奶奶特别开心。
          vi: Lá thư của cháu làm bà vui lắm.
        - en: We didn't have much money, but we were happy.
          zh: 那时我们没什么钱，但是很幸福。
          vi: Hồi đó chúng tôi không có nhiều tiền nhưng rất hạnh phúc.
    - sense_key: satisfied
      pos: adjective
      definitions:
        en: Thinking that something is good enough.
        zh: 觉得某事符合自己要求的。
        vi: Thấy một điều đã đáp ứng được mong đợi của mình.
      equivalents: {zh: [满意], vi: [hài lòng]}
      examples:
        - en: We changed the design three times, and the client still isn't happy.
          zh: 设计改了三遍，客户还是不满意。
          vi: Chúng tôi sửa thiết kế ba lần rồi mà khách vẫn chưa hài lòng.
    - sense_key: willing
      pos: adjective
      definitions:
        en: Very willing to do something.
        zh: 很愿意做某事的。
        vi: Rất sẵn sàng làm một việc.
      equivalents: {zh: [乐意], vi: [sẵn lòng]}
      examples:
        - en: I'd be happy to water your plants.
          zh: 我很乐意帮你浇花。
          vi: Tôi rất sẵn lòng tưới cây giúp chị.
  relations:
    collocation: [happy ending, happy with, happy birthday]
    synonym: [glad]
    antonym: [sad]
- headword: glad
  reading: ɡlæd
  frequency_level: 2
  senses:
    - sense_key: pleased
      pos: adjective
      definitions:
        en: Pleased or relieved about one particular thing.
        zh: 为某一件事感到愉快或放心的。
        vi: Thấy vui hoặc nhẹ nhõm vì một việc cụ thể.
      equivalents: {zh: [高兴, 庆幸], vi: [mừng, vui]}
      examples:
        - en: I'm so glad you could come.
          zh: 你能来我真高兴。
          vi: Bạn đến được, mình mừng quá.
    - sense_key: willing
      pos: adjective
      definitions:
        en: Very willing to do something for someone.
        zh: 很愿意为别人做某事的。
        vi: Rất vui lòng làm một việc cho ai đó.
      equivalents: {zh: [乐意], vi: [sẵn lòng]}
      examples:
        - en: Our staff will be glad to carry your bags.
          zh: 我们的员工很乐意帮您拿行李。
          vi: Nhân viên của chúng tôi rất sẵn lòng xách hành lý giúp quý khách.
  relations:
    collocation: [glad to hear]
    synonym: [happy]
    antonym: [sorry]
- headword: sad
  reading: sæd
  frequency_level: 2
  senses:
    - sense_key: unhappy
      pos: adjective
      definitions:
        en: Feeling unhappy, often because you have lost something.
        zh: 心里不好受的，常因为失去了什么。
        vi: Thấy không vui, thường vì mất đi điều gì đó.
      equivalents: {zh: [难过, 伤心], vi: [buồn]}
      examples:
        - en: The children were sad to leave their old school.
          zh: 要离开原来的学校，孩子们很难过。
          vi: Bọn trẻ buồn vì phải rời trường cũ.
    - sense_key: causing_sorrow
      pos: adjective
      definitions:
        en: Making people feel unhappy.
        zh: 使人心里难受的。
        vi: Khiến người ta thấy không vui.
      equivalents: {zh: [悲伤, 伤感], vi: [buồn, đáng buồn]}
      examples:
        - en: Why do you always pick such sad songs at karaoke?
          zh: 你唱卡拉OK怎么总点这么伤感的歌？
          vi: Sao đi karaoke cậu toàn chọn bài buồn thế?
  relations:
    collocation: [sad news]
    antonym: [happy]
    related: [cry]
- headword: surprised
  reading: sɚˈpraɪzd
  frequency_level: 2
  senses:
    - sense_key: not_expecting
      pos: adjective
      definitions:
        en: Having the feeling that comes when something unexpected happens.
        zh: 因事情出乎意料而感到奇怪的。
        vi: Có cảm giác lạ lùng khi gặp điều mình không ngờ tới.
      equivalents: {zh: [惊讶, 吃惊], vi: [ngạc nhiên, bất ngờ]}
      examples:
        - en: The seller looked surprised when I spoke Vietnamese.
          zh: 我一开口说越南语，摊主就露出了惊讶的表情。
          vi: Cô bán hàng tỏ ra ngạc nhiên khi tôi nói tiếng Việt.
  relations:
    collocation: [pleasantly surprised]
    related: [suddenly, strange]
- headword: excited
  reading: ɪkˈsaɪtɪd
  frequency_level: 2
  senses:
    - sense_key: eager
      pos: adjective
      definitions:
        en: Very happy and full of energy because of something good.
        zh: 因为有好事而非常高兴、静不下来的。
        vi: Rất vui và đầy hứng khởi vì một điều tốt đẹp.
      equivalents: {zh: [兴奋, 激动], vi: [háo hức, phấn khích]}
      examples:
        - en: The night before the trip, Nam was too excited to sleep.
          zh: 旅行的前一晚，小南兴奋得睡不着。
          vi: Đêm trước chuyến đi, Nam háo hức đến mức không ngủ được.
  relations:
    collocation: [excited about]
    antonym: [bored]
    related: [exciting, happy]
- headword: bored
  reading: bɔrd
  frequency_level: 2
  senses:
    - sense_key: uninterested
      pos: adjective
      definitions:
        en: Unhappy because nothing is interesting or there is nothing to do.
        zh: 因为没意思或没事可做而烦闷的。
        vi: Thấy uể oải vì không có gì thú vị hoặc không có việc gì làm.
      equivalents: {zh: [无聊, 厌烦], vi: [chán, buồn chán]}
      examples:
        - en: If you're bored, you can help me fold the laundry.
          zh: 你要是觉得无聊，就来帮我叠衣服。
          vi: Nếu con thấy chán thì ra gấp quần áo giúp mẹ.
  relations:
    collocation: [get bored]
    antonym: [interested, excited]
    related: [boring]
- headword: nervous
  reading: ˈnɝvəs
  frequency_level: 2
  senses:
    - sense_key: anxious
      pos: adjective
      definitions:
        en: Worried and unable to relax about something that is going to happen.
        zh: 对将要发生的事感到不安、放松不下来的。
        vi: Thấy bồn chồn, không bình tĩnh được trước một việc sắp xảy ra.
      equivalents: {zh: [紧张], vi: [hồi hộp, lo lắng, căng thẳng]}
      examples:
        - en: The groom was so nervous that he dropped the ring.
          zh: 新郎紧张得把戒指都弄掉了。
          vi: Chú rể hồi hộp đến nỗi làm rơi cả nhẫn.
  relations:
    collocation: [feel nervous]
    related: [worry, afraid, shy]
- headword: proud
  reading: praʊd
  frequency_level: 2
  senses:
    - sense_key: pleased_with_achievement
      pos: adjective
      definitions:
        en: Very pleased about something good that you or people close to you have done.
        zh: 因自己或亲近的人做得好而感到光荣的。
        vi: Thấy hãnh diện về điều tốt mà mình hay người thân đã làm được.
      equivalents: {zh: [自豪, 骄傲], vi: [tự hào]}
      examples:
        - en: I felt proud when I finished my first book in Chinese.
          zh: 读完第一本中文书时，我感到很自豪。
          vi: Tôi thấy tự hào khi đọc xong cuốn sách tiếng Trung đầu tiên.
    - sense_key: arrogant
      pos: adjective
      definitions:
        en: Caring too much about seeming important or strong.
        zh: 把自己看得太重，不肯显得不如人的。
        vi: Quá coi trọng bản thân, không chịu tỏ ra kém người.
      equivalents: {zh: [高傲, 要面子], vi: [kiêu hãnh, sĩ diện]}
      examples:
        - en: He's too proud to admit that he was wrong.
          zh: 他太要面子，不肯承认自己错了。
          vi: Ông ấy sĩ diện quá nên không chịu nhận mình sai.
  relations:
    collocation: [proud of]
    related: [success, glad]
- headword: hate
  reading: heɪt
  frequency_level: 2
  senses:
    - sense_key: dislike_strongly
      pos: verb
      definitions:
        en: To have a very strong feeling against someone or something.
        zh: 对某人或某事非常反感。
        vi: Có ác cảm rất mạnh với một người hay một điều.
      equivalents: {zh: [讨厌, 恨], vi: [ghét]}
      examples:
        - en: As a child, I hated bitter melon.
          zh: 我小时候很讨厌苦瓜。
          vi: Hồi bé tôi rất ghét mướp đắng.
    - sense_key: hatred
      pos: noun
      definitions:
        en: A very strong feeling of anger and dislike.
        zh: 极其强烈的敌意和反感。
        vi: Cảm giác thù địch và ác cảm rất mạnh.
      equivalents: {zh: [仇恨, 憎恨], vi: [sự căm ghét]}
      examples:
        - en: She stopped reading the comments because they were full of hate.
          zh: 评论里充满了仇恨，她就不再看了。
          vi: Cô ấy thôi đọc bình luận vì toàn những lời thù ghét.
  relations:
    collocation: [hate to say it]
    antonym: [love, like]
    related: [angry]
- headword: laugh
  reading: læf
  frequency_level: 2
  senses:
    - sense_key: action
      pos: verb
      definitions:
        en: To make sounds with your voice because something is funny.
        zh: 因为觉得有趣而发出欢快的声音。
        vi: Bật ra tiếng vui vẻ vì thấy điều gì đó hài hước.
      equivalents: {zh: [笑, 大笑], vi: [cười]}
      examples:
        - en: The baby laughs every time I sneeze.
          zh: 我一打喷嚏，宝宝就笑。
          vi: Cứ mỗi lần tôi hắt hơi là em bé lại cười.
    - sense_key: sound
      pos: noun
      definitions:
        en: The sound that a person makes when something is funny.
        zh: 人觉得好笑时发出的声音。
        vi: Âm thanh một người phát ra khi thấy điều hài hước.
      equivalents: {zh: [笑声], vi: [tiếng cười]}
      examples:
        - en: You can hear my uncle's laugh from the street.
          zh: 在街上都能听见我叔叔的笑声。
          vi: Đứng ngoài đường cũng nghe thấy tiếng cười của chú tôi.
  relations:
    collocation: [laugh at]
    antonym: [cry]
    related: [smile, funny]
- headword: smile
  reading: smaɪl
  frequency_level: 2
  senses:
    - sense_key: action
      pos: verb
      definitions:
        en: To turn up the corners of your mouth because you are happy or friendly.
        zh: 嘴角上扬，不出声地表示高兴或友好。
        vi: Khẽ cong khóe môi, không thành tiếng, để tỏ ý vui hoặc thân thiện.
      equivalents: {zh: [微笑, 笑], vi: [mỉm cười, cười]}
      examples:
        - en: Am I allowed to smile in my passport photo?
          zh: 拍护照照片可以笑吗？
          vi: Chụp ảnh hộ chiếu có được cười không ạ?
    - sense_key: expression
      pos: noun
      definitions:
        en: The happy or friendly look on a face when the mouth curves up.
        zh: 嘴角上扬时脸上愉快或友好的表情。
        vi: Nét mặt vui hoặc thân thiện khi khóe miệng cong lên.
      equivalents: {zh: [笑容, 微笑], vi: [nụ cười]}
      examples:
        - en: She has her father's smile.
          zh: 她的笑容跟她爸爸一模一样。
          vi: Cô bé có nụ cười giống hệt bố.
  relations:
    collocation: [big smile]
    related: [laugh, happy, face]
- headword: cry
  reading: kraɪ
  frequency_level: 2
  senses:
    - sense_key: weep
      pos: verb
      definitions:
        en: To have tears come from your eyes, usually from sadness or pain.
        zh: 因难过或疼痛等而流眼泪。
        vi: Chảy nước mắt, thường vì buồn hoặc đau.
      equivalents: {zh: [哭], vi: [khóc]}
      examples:
        - en: On the first day of school, I cried more than my son did.
          zh: 开学第一天，我比儿子哭得还厉害。
          vi: Ngày đầu con đi học, tôi còn khóc nhiều hơn nó.
    - sense_key: shout
      pos: verb
      definitions:
        en: To say something loudly because of fear, pain or excitement.
        zh: 因害怕、疼痛或激动而大声出声。
        vi: Bật ra tiếng lớn vì sợ, đau hoặc phấn khích.
      equivalents: {zh: [喊, 叫喊], vi: [kêu, kêu lên]}
      examples:
        - en: He cried out when the door caught his finger.
          zh: 手指被门夹住时，他大叫了一声。
          vi: Anh ấy kêu lên khi bị cửa kẹp ngón tay.
  relations:
    collocation: [cry for help]
    antonym: [laugh]
    related: [sad]
- headword: dream
  reading: drim
  frequency_level: 2
  senses:
    - sense_key: sleep_images
      pos: noun
      definitions:
        en: The pictures and events that pass through your mind while you sleep.
        zh: 睡觉时脑子里出现的景象和事情。
        vi: Những hình ảnh và sự việc hiện ra trong đầu khi ngủ.
      equivalents: {zh: [梦], vi: [giấc mơ]}
      examples:
        - en: In my dream, our dog could talk.
          zh: 在我的梦里，我们家的狗会说话。
          vi: Trong giấc mơ của tôi, con chó nhà tôi biết nói.
    - sense_key: ambition
      pos: noun
      definitions:
        en: Something that you have wanted very much for a long time.
        zh: 长久以来非常想实现的事。
        vi: Điều mình tha thiết mong đạt được từ lâu.
      equivalents: {zh: [梦想], vi: [ước mơ]}
      examples:
        - en: His dream is to build a house for his parents.
          zh: 他的梦想是给父母盖一座房子。
          vi: Ước mơ của anh ấy là xây cho bố mẹ một ngôi nhà.
    - sense_key: imagine
      pos: verb
      definitions:
        en: To see things in your sleep, or to imagine something you want.
        zh: 在睡眠中看到景象，或想象自己向往的事。
        vi: Thấy hình ảnh trong lúc ngủ, hoặc tưởng tượng về điều mình ao ước.
      equivalents: {zh: [做梦, 梦见, 梦想], vi: [mơ, mơ ước]}
      examples:
        - en: I dreamed that I missed my own wedding.
          zh: 我梦见我错过了自己的婚礼。
          vi: Tôi mơ thấy mình lỡ mất đám cưới của chính mình.
  relations:
    collocation: [dream job]
    related: [sleep, hope, wish]
- headword: feeling
  reading: ˈfilɪŋ
  frequency_level: 2
  senses:
    - sense_key: emotion
      pos: noun
      definitions:
        en: An emotion such as joy, anger or sadness.
        zh: 喜、怒、哀等内心的反应。
        vi: Trạng thái trong lòng như vui, giận hay buồn.
      equivalents: {zh: [感受, 感情], vi: [cảm xúc, tình cảm]}
      examples:
        - en: It's hard to express feelings in another language.
          zh: 用另一种语言表达感受很难。
          vi: Diễn đạt cảm xúc bằng một ngôn ngữ khác thật khó.
    - sense_key: sensation
      pos: noun
      definitions:
        en: Something that you notice in or on your body.
        zh: 身体上察觉到的某种反应。
        vi: Điều mà cơ thể mình nhận thấy.
      equivalents: {zh: [感觉], vi: [cảm giác]}
      examples:
        - en: Sichuan pepper leaves a numb feeling on your tongue.
          zh: 花椒会让舌头有麻麻的感觉。
          vi: Hoa tiêu Tứ Xuyên để lại cảm giác tê trên lưỡi.
    - sense_key: intuition
      pos: noun
      definitions:
        en: An idea that something is true, without any proof.
        zh: 没有证据却觉得事情会是那样的念头。
        vi: Ý nghĩ rằng một điều là đúng dù không có bằng chứng.
      equivalents: {zh: [预感, 直觉], vi: [linh cảm]}
      examples:
        - en: I have a feeling we took a wrong turn.
          zh: 我有种预感，我们拐错弯了。
          vi: Tôi có linh cảm là mình rẽ nhầm rồi.
  relations:
    collocation: [mixed feelings]
    related: [feel, heart]
- headword: kind
  reading: kaɪnd
  frequency_level: 2
  senses:
    - sense_key: category
      pos: noun
      definitions:
        en: A group of people or things that are alike in some way.
        zh: 在某方面相同的人或事物构成的类别。
        vi: Nhóm người hay vật có chung một đặc điểm.
      equivalents: {zh: [种, 种类], vi: [loại, kiểu]}
      examples:
        - en: This stall sells twelve kinds of mushrooms.
          zh: 这个摊位卖十二种蘑菇。
          vi: Sạp này bán mười hai loại nấm.
    - sense_key: caring
      pos: adjective
      definitions:
        en: Caring about other people and ready to help them.
        zh: 关心别人、乐于助人的。
        vi: Biết quan tâm và sẵn lòng giúp đỡ người khác.
      equivalents: {zh: [善良, 好心], vi: [tốt bụng, tử tế]}
      examples:
        - en: A kind stranger paid my bus fare.
          zh: 一位好心的陌生人替我付了车费。
          vi: Một người lạ tốt bụng đã trả tiền xe buýt giúp tôi.
  relations:
    collocation: [kind of]
    synonym: [type, nice]
    related: [friendly]
- headword: nice
  reading: naɪs
  frequency_level: 1
  senses:
    - sense_key: pleasant
      pos: adjective
      definitions:
        en: Pleasant to see, have or do.
        zh: 看着或感受起来让人愉快的。
        vi: Làm người ta thấy thích khi nhìn, khi có hoặc khi làm.
      equivalents: {zh: [好, 不错, 好看], vi: [đẹp, hay, dễ chịu]}
      examples:
        - en: That's a nice shirt. Is it new?
          zh: 这件衬衫不错，是新买的吗？
          vi: Áo đẹp đấy, mới mua à?
        - en: It's so nice to sleep in my own bed again.
          zh: 又能睡在自己的床上，真好。
          vi: Lại được ngủ trên giường của mình, thật dễ chịu.
    - sense_key: kind
      pos: adjective
      definitions:
        en: Friendly and good to other people.
        zh: 待人和气、友善的。
        vi: Thân thiện và đối xử tốt với người khác.
      equivalents: {zh: [友好, 和善], vi: [tốt, tử tế, dễ mến]}
      examples:
        - en: Be nice to the new boy. He doesn't know anyone.
          zh: 对新来的男生友好一点儿，他谁都不认识。
          vi: Hãy tử tế với bạn mới nhé, bạn ấy chưa quen ai cả.
  relations:
    collocation: [have a nice day, nice try, nice to meet you]
    synonym: [good, kind]
    antonym: [terrible]
- headword: friendly
  reading: ˈfrɛndli
  frequency_level: 2
  senses:
    - sense_key: welcoming
      pos: adjective
      definitions:
        en: Behaving in a warm, open way that makes people feel welcome.
        zh: 待人亲切，让人愿意接近的。
        vi: Cư xử cởi mở, niềm nở khiến người khác thấy dễ gần.
      equivalents: {zh: [友好, 热情], vi: [thân thiện]}
      examples:
        - en: A friendly couple on the train shared their lunch with me.
          zh: 火车上一对热情的夫妇把午饭分给我吃。
          vi: Một đôi vợ chồng thân thiện trên tàu đã chia bữa trưa cho tôi.
  relations:
    collocation: [environmentally friendly]
    synonym: [nice, warm]
    related: [friend, kind]
- headword: polite
  reading: pəˈlaɪt
  frequency_level: 2
  senses:
    - sense_key: well_mannered
      pos: adjective
      definitions:
        en: Speaking and acting with good manners and respect.
        zh: 说话做事懂规矩、尊重别人的。
        vi: Nói năng, cư xử đúng phép và tôn trọng người khác.
      equivalents: {zh: [有礼貌, 客气], vi: [lịch sự, lễ phép]}
      examples:
        - en: Do you really like it, or are you just being polite?
          zh: 你是真喜欢，还是只是客气？
          vi: Bạn thích thật hay chỉ khen cho lịch sự thôi?
  relations:
    collocation: [polite way]
    related: [please, kind, friendly]
- headword: lazy
  reading: ˈleɪzi
  frequency_level: 2
  senses:
    - sense_key: unwilling_to_work
      pos: adjective
      definitions:
        en: Not wanting to work or make any effort.
        zh: 不愿意干活或出力的。
        vi: Không muốn làm việc hay bỏ công sức.
      equivalents: {zh: [懒, 懒惰], vi: [lười, lười biếng]}
      examples:
        - en: Our cat is too lazy to chase mice.
          zh: 我们家的猫懒得连老鼠都不追。
          vi: Con mèo nhà tôi lười đến mức chẳng buồn đuổi chuột.
    - sense_key: relaxed
      pos: adjective
      definitions:
        en: Of a period of time, spent resting and doing very little.
        zh: 指一段时间过得轻松，几乎什么都不做。
        vi: Nói về khoảng thời gian chỉ nghỉ ngơi, hầu như không làm gì.
      equivalents: {zh: [悠闲, 慵懒], vi: [thong thả, nhàn nhã]}
      examples:
        - en: After all that hiking, we deserve a lazy day by the pool.
          zh: 爬了那么多山，我们该在泳池边悠闲地过一天了。
          vi: Leo núi nhiều thế rồi, mình xứng đáng có một ngày nhàn nhã bên bể bơi.
  relations:
    collocation: [feel lazy]
    related: [work, tired, rest]
- headword: smart
  reading: smɑrt
  frequency_level: 2
  senses:
    - sense_key: intelligent
      pos: adjective
      definitions:
        en: Quick to learn and good at thinking.
        zh: 学得快、善于思考的。
        vi: Học nhanh và suy nghĩ giỏi.
      equivalents: {zh: [聪明], vi: [thông minh, khôn]}
      examples:
        - en: Crows are smart enough to use tools.
          zh: 乌鸦很聪明，会使用工具。
          vi: Quạ thông minh tới mức biết dùng công cụ.
    - sense_key: computerized
      pos: adjective
      definitions:
        en: Of a device, run by a small computer and able to go online.
        zh: 指设备由内置电脑控制，并且能联网。
        vi: Nói về thiết bị có bộ xử lý điều khiển và kết nối được với mạng.
      equivalents: {zh: [智能], vi: [thông minh]}
      examples:
        - en: Our smart speaker doesn't understand Grandpa's accent.
          zh: 我们的智能音箱听不懂爷爷的口音。
          vi: Cái loa thông minh nhà tôi không hiểu giọng của ông.
    - sense_key: well_dressed
      pos: adjective
      definitions:
        en: (British) Neat and stylish in the way you are dressed.
        zh: （英式）衣着整洁、讲究的。
        vi: (Anh) Ăn mặc gọn gàng và đẹp mắt.
      equivalents: {zh: [精神, 体面], vi: [bảnh bao, chỉn chu]}
      examples:
        - en: You look very smart in that suit.
          zh: 你穿这套西装真精神。
          vi: Anh mặc bộ com lê này trông bảnh bao lắm.
  relations:
    collocation: [smart choice]
    synonym: [bright]
    related: [think, learn]
- headword: shy
  reading: ʃaɪ
  frequency_level: 3
  senses:
    - sense_key: timid
      pos: adjective
      definitions:
        en: Uncomfortable about meeting or talking to people you do not know well.
        zh: 见到不熟的人或跟他们说话时会不自在的。
        vi: Thấy không thoải mái khi gặp hay nói chuyện với người chưa quen.
      equivalents: {zh: [害羞, 腼腆], vi: [nhút nhát, ngại, rụt rè]}
      examples:
        - en: Hoa is shy at first, but then she never stops talking.
          zh: 小花一开始很害羞，熟了以后就说个不停。
          vi: Lúc đầu Hoa hơi nhút nhát, nhưng quen rồi thì nói không ngừng.
  relations:
    collocation: [don't be shy]
    related: [quiet, nervous]
- headword: sure
  reading: ʃʊr
  frequency_level: 1
  senses:
    - sense_key: certain
      pos: adjective
      definitions:
        en: Having no doubt that something is true.
        zh: 对某事毫不怀疑的。
        vi: Không hề nghi ngờ về một điều.
      equivalents: {zh: [确定, 肯定], vi: [chắc, chắc chắn]}
      examples:
        - en: Are you sure this is the right platform?
          zh: 你确定是这个站台吗？
          vi: Anh có chắc là đúng sân ga này không?
        - en: I'm sure your parents will understand.
          zh: 我肯定你父母会理解的。
          vi: Mình chắc chắn bố mẹ bạn sẽ hiểu thôi.
    - sense_key: agreement
      pos: adverb
      definitions:
        en: (Informal) Says yes in a relaxed, friendly way.
        zh: （口语）轻松友好地表示答应。
        vi: (Khẩu ngữ) Dùng để nhận lời một cách thoải mái, thân thiện.
      equivalents: {zh: [当然, 好啊], vi: [được chứ, tất nhiên]}
      examples:
        - en: Sure, take as many as you like.
          zh: 当然，想拿多少就拿多少。
          vi: Được chứ, thích lấy bao nhiêu thì lấy.
  relations:
    collocation: [make sure, for sure, not sure]
    synonym: [of course]
    related: [know, believe]
- headword: fine
  reading: faɪn
  frequency_level: 2
  senses:
    - sense_key: well
      pos: adjective
      definitions:
        en: Healthy and not hurt or upset.
        zh: 身体好，没有受伤或不开心的。
        vi: Khỏe mạnh, không bị đau hay buồn phiền gì.
      equivalents: {zh: [很好, 没事], vi: [khỏe, ổn]}
      examples:
        - en: It's only a scratch. I'm fine.
          zh: 只是擦破了点儿皮，我没事。
          vi: Chỉ xước chút thôi, tôi ổn mà.
    - sense_key: acceptable
      pos: adjective
      definitions:
        en: Good enough and causing no problem.
        zh: 可以接受，没有什么问题的。
        vi: Chấp nhận được, không gây trở ngại gì.
      equivalents: {zh: [可以, 行], vi: [được, ổn]}
      examples:
        - en: If there's no juice, water is fine.
          zh: 要是没有果汁，水也行。
          vi: Nếu không có nước ép thì nước lọc cũng được.
    - sense_key: excellent
      pos: adjective
      definitions:
        en: Very good in quality, or, of weather, sunny and dry.
        zh: 质量很好的，也指天气晴朗的。
        vi: Có chất lượng rất tốt; với thời tiết thì là nắng ráo.
      equivalents: {zh: [优质, 晴朗], vi: [hảo hạng, đẹp]}
      examples:
        - en: These hills produce some of the finest tea in Asia.
          zh: 这一带山区出产亚洲数一数二的优质茶叶。
          vi: Vùng đồi này cho loại chè hảo hạng bậc nhất châu Á.
    - sense_key: penalty
      pos: noun
      definitions:
        en: Money that you must pay for breaking a rule or a law.
        zh: 因违反规定或法律而必须交的钱。
        vi: Khoản tiền phải nộp do vi phạm quy định hay pháp luật.
      equivalents: {zh: [罚款], vi: [tiền phạt]}
      examples:
        - en: There's a big fine for running a red light.
          zh: 闯红灯要交很高的罚款。
          vi: Tiền phạt vượt đèn đỏ cao lắm.
    - sense_key: impose_penalty
      pos: verb
      definitions:
        en: To make someone pay money for breaking a rule or a law.
        zh: 让违反规定或法律的人交钱作为处罚。
        vi: Buộc người vi phạm quy định hay pháp luật phải nộp tiền.
      equivalents: {zh: [罚款], vi: [phạt, phạt tiền]}
      examples:
        - en: She was fined fifty dollars for littering.
          zh: 她因为乱扔垃圾被罚了五十美元。
          vi: Cô ấy bị phạt năm mươi đô vì xả rác bừa bãi.
    - sense_key: very_small
      pos: adjective
      definitions:
        en: Very thin, or made of very small pieces.
        zh: 非常细，或颗粒非常小的。
        vi: Rất mảnh, hoặc gồm những hạt rất nhỏ.
      equivalents: {zh: [细], vi: [mịn, mảnh]}
      examples:
        - en: The sand here is as fine as flour.
          zh: 这里的沙子细得像面粉。
          vi: Cát ở đây mịn như bột.
  relations:
    collocation: [just fine]
    synonym: [okay, well]
    related: [good]
- headword: great
  reading: ɡreɪt
  frequency_level: 1
  senses:
    - sense_key: excellent
      pos: adjective
      definitions:
        en: Very good or very enjoyable.
        zh: 非常好，或让人非常愉快的。
        vi: Rất tốt hoặc làm người ta rất thích.
      equivalents: {zh: [很棒, 太好了], vi: [tuyệt, rất tốt]}
      examples:
        - en: You'll be a great dad.
          zh: 你会是一个很棒的爸爸。
          vi: Anh sẽ là một ông bố tuyệt vời.
        - en: That was a great movie, wasn't it?
          zh: 这部电影真棒，对吧？
          vi: Phim hay tuyệt, nhỉ?
    - sense_key: large_degree
      pos: adjective
      definitions:
        en: Very large in amount or degree.
        zh: 数量或程度远超一般的。
        vi: Có số lượng hoặc mức độ vượt xa bình thường.
      equivalents: {zh: [巨大, 极大], vi: [lớn, to lớn]}
      examples:
        - en: It's a great honor to speak here today.
          zh: 今天能在这里发言是我极大的荣幸。
          vi: Được phát biểu ở đây hôm nay là một vinh dự lớn.
    - sense_key: eminent
      pos: adjective
      definitions:
        en: Famous and admired for important achievements.
        zh: 因成就重大而闻名、受人敬仰的。
        vi: Nổi tiếng và được kính phục nhờ những thành tựu quan trọng.
      equivalents: {zh: [伟大], vi: [vĩ đại]}
      examples:
        - en: This street is named after the great poet Nguyen Du.
          zh: 这条街以伟大的诗人阮攸命名。
          vi: Con phố này mang tên nhà thơ vĩ đại Nguyễn Du.
  relations:
    collocation: [have a great time, sounds great, a great deal]
    synonym: [wonderful]
    antonym: [terrible]
    related: [good]
- headword: wonderful
  reading: ˈwʌndɚfəl
  frequency_level: 2
  senses:
    - sense_key: extremely_good
      pos: adjective
      definitions:
        en: So good that it fills you with pleasure or admiration.
        zh: 好得让人十分愉快或赞叹的。
        vi: Tốt đẹp đến mức làm người ta vui sướng hoặc thán phục.
      equivalents: {zh: [美好, 精彩, 好极了], vi: [tuyệt vời]}
      examples:
        - en: I have wonderful memories of that summer.
          zh: 那个夏天给我留下了美好的回忆。
          vi: Tôi có những kỷ niệm tuyệt vời về mùa hè ấy.
  relations:
    collocation: [wonderful surprise]
    synonym: [great]
    antonym: [terrible]
- headword: terrible
  reading: ˈtɛrəbəl
  frequency_level: 2
  senses:
    - sense_key: very_bad
      pos: adjective
      definitions:
        en: Of very low quality, or very unpleasant.
        zh: 质量极差，或让人很不舒服的。
        vi: Có chất lượng rất kém hoặc rất khó chịu.
      equivalents: {zh: [糟糕, 很差], vi: [tệ, dở tệ]}
      examples:
        - en: Sorry about my terrible handwriting.
          zh: 不好意思，我的字写得很差。
          vi: Xin lỗi vì chữ tôi xấu tệ.
    - sense_key: horrifying
      pos: adjective
      definitions:
        en: Causing great harm, fear or sadness.
        zh: 造成巨大伤害、恐惧或悲痛的。
        vi: Gây ra thiệt hại, nỗi sợ hay đau buồn rất lớn.
      equivalents: {zh: [可怕, 严重], vi: [khủng khiếp, kinh khủng]}
      examples:
        - en: The town was rebuilt after a terrible earthquake.
          zh: 一场可怕的地震过后，小镇得到了重建。
          vi: Thị trấn được xây lại sau một trận động đất khủng khiếp.
  relations:
    collocation: [feel terrible]
    synonym: [bad]
    antonym: [wonderful, great]
- headword: strange
  reading: streɪndʒ
  frequency_level: 2
  senses:
    - sense_key: unusual
      pos: adjective
      definitions:
        en: Different from what is usual and hard to explain.
        zh: 跟平常不一样、难以解释的。
        vi: Khác với bình thường và khó giải thích.
      equivalents: {zh: [奇怪], vi: [lạ, kỳ lạ]}
      examples:
        - en: That's strange. I'm sure I locked this door.
          zh: 奇怪，我明明锁了这扇门。
          vi: Lạ nhỉ, rõ ràng tôi đã khóa cửa này rồi.
    - sense_key: unfamiliar
      pos: adjective
      definitions:
        en: Not seen, met or visited before.
        zh: 以前没见过或没去过的。
        vi: Chưa từng thấy, gặp hay đến trước đó.
      equivalents: {zh: [陌生], vi: [xa lạ, lạ]}
      examples:
        - en: She arrived in a strange city with one suitcase.
          zh: 她带着一只箱子来到了一座陌生的城市。
          vi: Cô đến một thành phố xa lạ với mỗi một chiếc va li.
  relations:
    collocation: [strange noise]
    antonym: [normal]
    related: [different, surprised]
- headword: comfortable
  reading: ˈkʌmftɚbəl
  frequency_level: 2
  senses:
    - sense_key: physically_pleasant
      pos: adjective
      definitions:
        en: Feeling, or making your body feel, relaxed and free of pain.
        zh: 身体觉得轻松、没有不适的，或让人有这种感觉的。
        vi: Thấy hoặc làm cho cơ thể thấy dễ chịu, không bị gò bó hay đau.
      equivalents: {zh: [舒服, 舒适], vi: [thoải mái, êm]}
      examples:
        - en: Wear comfortable shoes. We'll be walking a lot.
          zh: 穿双舒服的鞋，我们要走很多路。
          vi: Nhớ đi giày êm nhé, mình sẽ phải đi bộ nhiều.
    - sense_key: at_ease
      pos: adjective
      definitions:
        en: Calm and not worried or embarrassed in a situation.
        zh: 在某种场合不紧张、不尴尬的。
        vi: Bình tĩnh, không lo lắng hay ngượng ngùng trong một hoàn cảnh.
      equivalents: {zh: [自在], vi: [thoải mái, tự nhiên]}
      examples:
        - en: I'm not comfortable talking about my salary.
          zh: 谈自己的工资让我觉得不自在。
          vi: Tôi không thoải mái khi nói về lương của mình.
  relations:
    collocation: [get comfortable]
    related: [relax, soft]
- headword: lucky
  reading: ˈlʌki
  frequency_level: 2
  senses:
    - sense_key: fortunate
      pos: adjective
      definitions:
        en: Having something good happen to you by chance.
        zh: 碰巧遇上好事的。
        vi: Tình cờ gặp được điều tốt.
      equivalents: {zh: [幸运, 运气好], vi: [may mắn, may]}
      examples:
        - en: You're lucky. This is our last room.
          zh: 您运气真好，这是我们最后一间房了。
          vi: Anh may đấy, đây là phòng cuối cùng của bên em.
    - sense_key: bringing_luck
      pos: adjective
      definitions:
        en: Believed to make good things happen.
        zh: 被认为能带来好运的。
        vi: Được cho là đem lại điều tốt lành.
      equivalents: {zh: [吉利, 吉祥], vi: [may mắn, hên]}
      examples:
        - en: He wears his lucky socks to every exam.
          zh: 他每次考试都穿那双能带来好运的袜子。
          vi: Lần nào đi thi cậu ấy cũng mang đôi tất may mắn.
  relations:
    collocation: [lucky money]
    related: [chance, good luck]
- headword: beautiful
  reading: ˈbjutəfəl
  frequency_level: 2
  senses:
    - sense_key: attractive
      pos: adjective
      definitions:
        en: Giving great pleasure when you look at it.
        zh: 非常好看，让人看了心生愉悦的。
        vi: Có vẻ ngoài làm người ta rất thích ngắm nhìn.
      equivalents: {zh: [美丽, 漂亮, 美], vi: [đẹp, xinh đẹp]}
      examples:
        - en: The bride looked beautiful in red.
          zh: 新娘穿着一身红，真美。
          vi: Cô dâu mặc màu đỏ trông đẹp quá.
    - sense_key: very_pleasant
      pos: adjective
      definitions:
        en: Very pleasant to hear or to experience.
        zh: 听起来或感受起来非常好的。
        vi: Rất dễ chịu khi nghe hoặc khi cảm nhận.
      equivalents: {zh: [优美, 美好], vi: [hay, đẹp]}
      examples:
        - en: What a beautiful melody!
          zh: 多么优美的旋律！
          vi: Giai điệu hay quá!
  relations:
    collocation: [beautiful view]
    synonym: [pretty]
    related: [nice, wonderful]
- headword: pretty
  reading: ˈprɪti
  frequency_level: 2
  senses:
    - sense_key: attractive
      pos: adjective
      definitions:
        en: Nice to look at in a gentle or delicate way.
        zh: 样子秀气、好看的。
        vi: Ưa nhìn theo kiểu nhẹ nhàng, duyên dáng.
      equivalents: {zh: [漂亮, 好看], vi: [xinh, xinh xắn]}
      examples:
        - en: These little cakes are too pretty to eat.
          zh: 这些小蛋糕太漂亮了，都舍不得吃。
          vi: Mấy cái bánh nhỏ này xinh quá, chẳng nỡ ăn.
    - sense_key: fairly
      pos: adverb
      definitions:
        en: (Informal) More than a little, but not extremely.
        zh: （口语）表示程度较高，但不是极高。
        vi: (Khẩu ngữ) Ở mức tương đối cao nhưng chưa phải là rất.
      equivalents: {zh: [挺, 相当], vi: [khá]}
      examples:
        - en: It's pretty far, so I'd take a taxi.
          zh: 那儿挺远的，要是我就打车。
          vi: Chỗ đó khá xa, là tôi thì tôi bắt taxi.
  relations:
    collocation: [pretty good]
    synonym: [beautiful, quite]
- headword: fall in love
  reading: fɔl ɪn ˈlʌv
  frequency_level: 3
  senses:
    - sense_key: start_loving
      pos: phrase
      definitions:
        en: To begin to have strong romantic feelings for someone.
        zh: 开始对某人产生强烈的爱慕之情。
        vi: Bắt đầu có tình cảm lãng mạn sâu đậm với ai đó.
      equivalents: {zh: [爱上, 相爱], vi: [phải lòng, đem lòng yêu]}
      examples:
        - en: They fell in love while teaching each other their languages.
          zh: 他们在互教语言的过程中相爱了。
          vi: Họ phải lòng nhau trong lúc dạy tiếng cho nhau.
  relations:
    related: [fall, love]
- headword: love story
  reading: ˈlʌv ˌstɔri
  frequency_level: 4
  senses:
    - sense_key: romance
      pos: phrase
      definitions:
        en: A real or invented story about two people who love each other.
        zh: 讲两个人相爱的真实或虚构的故事。
        vi: Câu chuyện có thật hay hư cấu về hai người yêu nhau.
      equivalents: {zh: [爱情故事], vi: [chuyện tình]}
      examples:
        - en: My parents' love story began with a wrong number.
          zh: 我父母的爱情故事是从一个打错的电话开始的。
          vi: Chuyện tình của bố mẹ tôi bắt đầu từ một cuộc gọi nhầm số.
  relations:
    related: [love, story]
- headword: would love to
  reading: wʊd ˈlʌv tu
  frequency_level: 3
  senses:
    - sense_key: eager_wish
      pos: phrase
      definitions:
        en: Says that you very much want to do something, often to accept an invitation.
        zh: 表示非常愿意做某事，常用来接受邀请。
        vi: Cho biết mình hết sức muốn làm một việc, thường để nhận lời mời.
      equivalents: {zh: [很想, 很乐意], vi: [rất muốn]}
      examples:
        - en: My parents would love to meet you.
          zh: 我父母很想见见你。
          vi: Bố mẹ anh rất muốn gặp em.
  relations:
    related: [would, love]
- headword: if you want
  reading: ɪf ju ˈwɑnt
  frequency_level: 3
  senses:
    - sense_key: optional_offer
      pos: phrase
      definitions:
        en: Makes an offer while leaving the choice to the listener.
        zh: 提出建议，同时把选择权留给对方。
        vi: Dùng khi đưa ra lời đề nghị và để người nghe tự chọn.
      equivalents: {zh: [如果你愿意], vi: [nếu bạn muốn]}
      examples:
        - en: You can keep the book if you want.
          zh: 如果你愿意，这本书就留着吧。
          vi: Nếu bạn muốn thì cứ giữ cuốn sách đó.
  relations:
    related: [if, want]
- headword: whatever you want
  reading: wʌtˌɛvɚ ju ˈwɑnt
  frequency_level: 4
  senses:
    - sense_key: free_choice
      pos: phrase
      definitions:
        en: Anything at all that you would like.
        zh: 对方想要的任何东西，不加限制。
        vi: Bất kỳ thứ gì người nghe thích, không giới hạn.
      equivalents: {zh: [随便什么, 随你], vi: [bất cứ gì bạn muốn, tùy bạn]}
      examples:
        - en: It's my treat, so order whatever you want.
          zh: 我请客，想点什么就点什么。
          vi: Hôm nay mình mời, cậu muốn gọi gì thì gọi.
  relations:
    related: [want, anything]
- headword: want to know
  reading: wɑnt tə ˈnoʊ
  frequency_level: 3
  senses:
    - sense_key: be_curious
      pos: phrase
      definitions:
        en: To be asking for or curious about some information.
        zh: 希望了解某个情况。
        vi: Đang hỏi hoặc tò mò về một thông tin.
      equivalents: {zh: [想知道], vi: [muốn biết]}
      examples:
        - en: Mom wants to know how many friends you're bringing.
          zh: 妈妈想知道你要带几个朋友来。
          vi: Mẹ muốn biết anh dẫn mấy người bạn về.
  relations:
    related: [want, know]
- headword: need help
  reading: nid ˈhɛlp
  frequency_level: 3
  senses:
    - sense_key: require_assistance
      pos: phrase
      definitions:
        en: To be unable to do something alone.
        zh: 靠自己做不了，得有人协助。
        vi: Không tự làm được, phải có người hỗ trợ.
      equivalents: {zh: [需要帮助], vi: [cần giúp đỡ]}
      examples:
        - en: That lady with the stroller looks like she needs help.
          zh: 那位推婴儿车的女士好像需要帮助。
          vi: Chị đẩy xe nôi kia hình như đang cần giúp đỡ.
  relations:
    related: [need, help]
- headword: no need
  reading: noʊ ˈnid
  frequency_level: 3
  senses:
    - sense_key: unnecessary
      pos: phrase
      definitions:
        en: Says that there is no reason to do something.
        zh: 表示没有做某事的必要。
        vi: Cho biết không có lý do gì phải làm một việc.
      equivalents: {zh: [不用, 不必], vi: [không cần]}
      examples:
        - en: There's no need to dress up. It's just family.
          zh: 不用特意打扮，都是自家人。
          vi: Không cần ăn diện đâu, toàn người nhà cả.
  relations:
    related: [no, need]
- headword: in need
  reading: ɪn ˈnid
  frequency_level: 4
  senses:
    - sense_key: lacking_basics
      pos: phrase
      definitions:
        en: Not having enough food, money or support.
        zh: 缺少食物、钱或帮助的。
        vi: Thiếu cái ăn, tiền bạc hoặc sự giúp đỡ.
      equivalents: {zh: [有困难, 贫困], vi: [khó khăn, túng thiếu]}
      examples:
        - en: The temple gives rice to families in need.
          zh: 寺庙给有困难的家庭发大米。
          vi: Nhà chùa phát gạo cho các gia đình khó khăn.
  relations:
    related: [need, poor]
- headword: think about
  reading: ˈθɪŋk əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: consider
      pos: phrase
      definitions:
        en: To spend time considering something before you decide.
        zh: 做决定之前花时间想一想。
        vi: Dành thời gian xem xét một việc trước khi quyết định.
      equivalents: {zh: [考虑], vi: [suy nghĩ về, cân nhắc]}
      examples:
        - en: We're thinking about getting a second dog.
          zh: 我们在考虑再养一只狗。
          vi: Chúng tôi đang cân nhắc nuôi thêm một con chó.
    - sense_key: have_in_thoughts
      pos: phrase
      definitions:
        en: To have someone or something in your thoughts.
        zh: 心里装着某个人或某件事。
        vi: Có hình ảnh một người hay một việc trong đầu.
      equivalents: {zh: [想, 想着], vi: [nghĩ đến, nghĩ về]}
      examples:
        - en: You're smiling. What are you thinking about?
          zh: 你在笑呢，想什么呢？
          vi: Em đang nghĩ đến chuyện gì mà cười thế?
  relations:
    related: [think, about]
- headword: think of
  reading: ˈθɪŋk əv
  frequency_level: 3
  senses:
    - sense_key: produce_idea
      pos: phrase
      definitions:
        en: To find an idea in your mind, or to be reminded of someone.
        zh: 脑子里出现某个主意或某个人。
        vi: Nảy ra một ý trong đầu, hoặc chợt nhớ đến ai.
      equivalents: {zh: [想出, 想到], vi: [nghĩ ra, nghĩ đến]}
      examples:
        - en: Why didn't I think of that?
          zh: 我怎么没想到呢？
          vi: Sao mình lại không nghĩ ra nhỉ?
    - sense_key: have_opinion
      pos: phrase
      definitions:
        en: To have a certain opinion about someone or something.
        zh: 对某人或某事有某种评价。
        vi: Có nhận xét nào đó về một người hay một việc.
      equivalents: {zh: [觉得, 看待], vi: [thấy, nghĩ về]}
      examples:
        - en: What did you think of the ending?
          zh: 你觉得结局怎么样？
          vi: Cậu thấy cái kết thế nào?
  relations:
    related: [think, idea]
- headword: think twice
  reading: θɪŋk ˈtwaɪs
  frequency_level: 4
  senses:
    - sense_key: reconsider
      pos: phrase
      definitions:
        en: To consider the risks carefully before doing something.
        zh: 做事之前仔细想清楚其中的风险。
        vi: Xem xét cẩn thận các rủi ro trước khi làm một việc.
      equivalents: {zh: [三思], vi: [nghĩ kỹ]}
      examples:
        - en: I'd think twice before lending him money.
          zh: 借钱给他之前，我劝你三思。
          vi: Là tôi thì tôi sẽ nghĩ kỹ trước khi cho anh ta vay tiền.
  relations:
    related: [think, twice]
- headword: get to know
  reading: ɡɛt tə ˈnoʊ
  frequency_level: 3
  senses:
    - sense_key: become_acquainted
      pos: phrase
      definitions:
        en: To slowly become familiar with a person or a place.
        zh: 对某人或某地渐渐熟悉起来。
        vi: Dần trở nên thân thuộc với một người hay một nơi.
      equivalents: {zh: [了解, 认识], vi: [làm quen, tìm hiểu]}
      examples:
        - en: This game will help you get to know your classmates.
          zh: 这个游戏能帮你们认识同学。
          vi: Trò chơi này sẽ giúp các em làm quen với bạn cùng lớp.
  relations:
    related: [get, know]
- headword: know how to
  reading: noʊ ˈhaʊ tu
  frequency_level: 3
  senses:
    - sense_key: have_skill
      pos: phrase
      definitions:
        en: To have learned the way to do something.
        zh: 已经掌握做某事的方法。
        vi: Đã nắm được phương pháp làm một việc.
      equivalents: {zh: [会, 知道怎么], vi: [biết cách]}
      examples:
        - en: Do you know how to change a tire?
          zh: 你会换轮胎吗？
          vi: Anh có biết cách thay lốp xe không?
  relations:
    related: [know, how]
- headword: as far as I know
  reading: əz fɑr əz ˈaɪ noʊ
  frequency_level: 4
  senses:
    - sense_key: limited_knowledge
      pos: phrase
      definitions:
        en: Shows that you believe something but may not have all the facts.
        zh: 表示只是根据自己了解的情况来说，未必全面。
        vi: Cho biết điều mình nói chỉ dựa trên những gì mình nắm được.
      equivalents: {zh: [据我所知], vi: [theo tôi biết]}
      examples:
        - en: As far as I know, he's still single.
          zh: 据我所知，他还是单身。
          vi: Theo tôi biết thì anh ấy vẫn độc thân.
  relations:
    related: [far, know]
- headword: feel better
  reading: fil ˈbɛtɚ
  frequency_level: 3
  senses:
    - sense_key: recover
      pos: phrase
      definitions:
        en: To be less sick or less unhappy than before.
        zh: 身体或心情比之前有所好转。
        vi: Bớt ốm hoặc bớt buồn so với trước.
      equivalents: {zh: [感觉好些], vi: [thấy đỡ hơn]}
      examples:
        - en: You'll feel better after a nap.
          zh: 小睡一会儿你就会感觉好些的。
          vi: Chợp mắt một lát là em sẽ thấy đỡ hơn.
  relations:
    related: [feel, better]
- headword: feel free
  reading: fil ˈfri
  frequency_level: 3
  senses:
    - sense_key: invitation
      pos: phrase
      definitions:
        en: Tells someone that they may do something without asking.
        zh: 告诉对方可以放心去做，不必先问。
        vi: Bảo ai đó rằng họ được làm một việc mà không cần hỏi.
      equivalents: {zh: [随意, 尽管], vi: [cứ tự nhiên]}
      examples:
        - en: Feel free to use anything in the kitchen.
          zh: 厨房里的东西请随意使用。
          vi: Đồ trong bếp bạn cứ dùng tự nhiên nhé.
  relations:
    related: [feel, free]
- headword: believe in
  reading: bɪˈliv ɪn
  frequency_level: 3
  senses:
    - sense_key: accept_existence
      pos: phrase
      definitions:
        en: To think that something really exists.
        zh: 认为某种东西确实存在。
        vi: Cho rằng một thứ thật sự tồn tại.
      equivalents: {zh: [相信, 信], vi: [tin có, tin vào]}
      examples:
        - en: I don't believe in ghosts, except at night.
          zh: 我不相信有鬼，不过晚上除外。
          vi: Tôi không tin có ma, trừ ban đêm ra.
    - sense_key: have_confidence
      pos: phrase
      definitions:
        en: To feel sure that someone can succeed.
        zh: 认定某人有能力成功。
        vi: Chắc rằng ai đó có thể thành công.
      equivalents: {zh: [信任, 有信心], vi: [tin tưởng]}
      examples:
        - en: My coach believed in me when no one else did.
          zh: 别人都不看好我的时候，教练对我很有信心。
          vi: Huấn luyện viên đã tin tưởng tôi khi chẳng còn ai tin.
  relations:
    related: [believe, in]
- headword: I hope so
  reading: aɪ ˈhoʊp soʊ
  frequency_level: 3
  senses:
    - sense_key: hopeful_reply
      pos: phrase
      definitions:
        en: Says that you want the thing just mentioned to be true.
        zh: 表示盼着刚提到的事是真的。
        vi: Cho biết mình mong điều vừa nhắc tới là đúng.
      equivalents: {zh: [希望如此], vi: [hy vọng thế, mong là vậy]}
      examples:
        - en: Will the roof survive another storm? I hope so.
          zh: 屋顶还能再扛过一场暴风雨吗？希望如此。
          vi: Mái nhà có chịu nổi thêm một cơn bão không? Mong là vậy.
  relations:
    related: [hope, so]
- headword: make a wish
  reading: meɪk ə ˈwɪʃ
  frequency_level: 4
  senses:
    - sense_key: silent_request
      pos: phrase
      definitions:
        en: To silently ask for something you want, hoping that luck will bring it.
        zh: 在心里说出想要的东西，盼望它能实现。
        vi: Thầm nói điều mình mong và hy vọng nó thành sự thật.
      equivalents: {zh: [许愿], vi: [ước]}
      examples:
        - en: She tossed a coin into the fountain and made a wish.
          zh: 她往喷泉里扔了一枚硬币，许了个愿。
          vi: Cô bé ném một đồng xu vào đài phun nước rồi ước.
  relations:
    related: [make, wish]
- headword: remember correctly
  reading: rɪˌmɛmbɚ kəˈrɛktli
  frequency_level: 4
  senses:
    - sense_key: accurate_memory
      pos: phrase
      definitions:
        en: To have a memory that matches the facts.
        zh: 记忆与事实相符。
        vi: Nhớ lại một điều đúng như trên thực tế.
      equivalents: {zh: [没记错], vi: [nhớ không nhầm, nhớ đúng]}
      examples:
        - en: If I remember correctly, you're allergic to shrimp.
          zh: 如果我没记错，你对虾过敏。
          vi: Nếu tôi nhớ không nhầm thì chị bị dị ứng tôm.
  relations:
    related: [remember, correct]
- headword: forget about
  reading: fɚˈɡɛt əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: stop_thinking
      pos: phrase
      definitions:
        en: To stop thinking of something, by accident or on purpose.
        zh: 有意或无意地不再想着某事。
        vi: Không còn nghĩ đến một việc, do vô tình hoặc cố ý.
      equivalents: {zh: [忘掉, 忘了], vi: [quên mất, quên đi]}
      examples:
        - en: You're on vacation, so forget about work!
          zh: 你在度假呢，把工作忘掉吧！
          vi: Anh đang đi nghỉ mà, quên công việc đi!
  relations:
    related: [forget, about]
- headword: agree with
  reading: əˈɡri wɪð
  frequency_level: 3
  senses:
    - sense_key: share_view
      pos: phrase
      definitions:
        en: To think that a person or an idea is right.
        zh: 认为某人或某个看法是对的。
        vi: Cho rằng một người hay một ý kiến là đúng.
      equivalents: {zh: [同意, 赞同], vi: [đồng ý với]}
      examples:
        - en: For once, I agree with my brother.
          zh: 这一回我难得同意我哥哥的看法。
          vi: Hiếm hoi lắm mới có lần tôi đồng ý với anh trai.
  relations:
    related: [agree, with]
- headword: guess what
  reading: ɡɛs ˈwʌt
  frequency_level: 3
  senses:
    - sense_key: news_opener
      pos: phrase
      definitions:
        en: Gets someone's attention before you tell surprising news.
        zh: 在说出意外的消息前用来引起对方的兴趣。
        vi: Dùng để gợi tò mò trước khi báo một tin bất ngờ.
      equivalents: {zh: [你猜怎么着], vi: [biết gì chưa, đoán xem]}
      examples:
        - en: Guess what, we're having twins!
          zh: 你猜怎么着，我们怀的是双胞胎！
          vi: Biết gì chưa, bọn mình sắp có con sinh đôi!
  relations:
    related: [guess, what]
- headword: much prefer
  reading: mʌtʃ prɪˈfɝ
  frequency_level: 4
  senses:
    - sense_key: strong_preference
      pos: phrase
      definitions:
        en: To like one thing far more than another.
        zh: 对一样东西的喜爱远远超过另一样。
        vi: Ưng thứ này vượt xa thứ kia.
      equivalents: {zh: [更喜欢], vi: [thích hơn nhiều]}
      examples:
        - en: I much prefer the book to the movie.
          zh: 比起电影，我还是更喜欢原著。
          vi: Tôi thích cuốn sách hơn bộ phim nhiều.
  relations:
    related: [much, prefer]
- headword: keep in mind
  reading: kip ɪn ˈmaɪnd
  frequency_level: 4
  senses:
    - sense_key: bear_in_mind
      pos: phrase
      definitions:
        en: To remember a fact because it will matter later.
        zh: 把以后会用到的情况放在心上。
        vi: Không quên một điều vì về sau nó sẽ quan trọng.
      equivalents: {zh: [记住, 别忘了], vi: [ghi nhớ, lưu ý]}
      examples:
        - en: Keep in mind that prices double during the holidays.
          zh: 别忘了，节假日价格会翻倍。
          vi: Lưu ý là dịp lễ giá sẽ tăng gấp đôi.
  relations:
    related: [keep, mind]
- headword: seem like
  reading: ˈsim laɪk
  frequency_level: 3
  senses:
    - sense_key: appear_to_be
      pos: phrase
      definitions:
        en: To give the impression of being a certain person or thing.
        zh: 让人觉得是某种人或某种事。
        vi: Làm người ta có cảm tưởng là một kiểu người hay việc nào đó.
      equivalents: {zh: [像是, 似乎是], vi: [có vẻ là, có vẻ như]}
      examples:
        - en: Camping in January seemed like a good idea at the time.
          zh: 一月份去露营，当时看着还像是个好主意。
          vi: Lúc đó, đi cắm trại vào tháng Một có vẻ là ý hay.
  relations:
    related: [seem, like]
- headword: worry about
  reading: ˈwɝi əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: be_concerned
      pos: phrase
      definitions:
        en: To feel uneasy because of a certain person or thing.
        zh: 因为某人或某事而放心不下。
        vi: Không yên lòng vì một người hay một việc.
      equivalents: {zh: [担心, 操心], vi: [lo về, lo cho]}
      examples:
        - en: Just speak, and don't worry about grammar.
          zh: 只管开口说，别担心语法。
          vi: Cứ nói đi, đừng lo về ngữ pháp.
  relations:
    related: [worry, about]
- headword: afraid of
  reading: əˈfreɪd əv
  frequency_level: 3
  senses:
    - sense_key: fearing
      pos: phrase
      definitions:
        en: Frightened by a certain person or thing.
        zh: 对某人或某物感到恐惧。
        vi: Thấy khiếp hãi trước một người hay một vật.
      equivalents: {zh: [怕, 害怕], vi: [sợ]}
      examples:
        - en: My husband is a firefighter, but he's afraid of cockroaches.
          zh: 我丈夫是消防员，却怕蟑螂。
          vi: Chồng tôi là lính cứu hỏa mà lại sợ gián.
  relations:
    related: [afraid, of]
- headword: angry with
  reading: ˈæŋɡri wɪð
  frequency_level: 3
  senses:
    - sense_key: anger_at_person
      pos: phrase
      definitions:
        en: Feeling anger toward a particular person.
        zh: 对某个人感到恼火。
        vi: Thấy bực tức đối với một người cụ thể.
      equivalents: {zh: [生气], vi: [giận]}
      examples:
        - en: Are you still angry with me about the vase?
          zh: 你还在为花瓶的事生我的气吗？
          vi: Mẹ vẫn còn giận con vụ cái bình hoa ạ?
  relations:
    related: [angry, with]
- headword: happy ending
  reading: ˌhæpi ˈɛndɪŋ
  frequency_level: 4
  senses:
    - sense_key: good_outcome
      pos: phrase
      definitions:
        en: An end to a story in which everything turns out well.
        zh: 故事最后一切都变好的收场。
        vi: Phần cuối câu chuyện, khi mọi việc đều tốt đẹp.
      equivalents: {zh: [圆满结局, 大团圆], vi: [kết thúc có hậu]}
      examples:
        - en: Not every fairy tale has a happy ending.
          zh: 不是每个童话都有圆满结局。
          vi: Không phải truyện cổ tích nào cũng kết thúc có hậu.
  relations:
    related: [happy, end]
- headword: happy with
  reading: ˈhæpi wɪð
  frequency_level: 3
  senses:
    - sense_key: satisfied_by
      pos: phrase
      definitions:
        en: Pleased because something is as good as you wanted.
        zh: 因某事达到了自己的期望而感到称心。
        vi: Thấy vừa ý vì một thứ tốt đúng như mình mong.
      equivalents: {zh: [满意], vi: [hài lòng với]}
      examples:
        - en: If you're not happy with the color, you can exchange it.
          zh: 如果您对颜色不满意，可以换货。
          vi: Nếu không hài lòng với màu này, chị có thể đổi.
  relations:
    related: [happy, with]
- headword: glad to hear
  reading: ɡlæd tə ˈhɪr
  frequency_level: 3
  senses:
    - sense_key: pleased_by_news
      pos: phrase
      definitions:
        en: Shows that you are pleased by someone's news.
        zh: 表示得知对方的消息后心里愉快。
        vi: Tỏ ý vui khi biết tin của ai đó.
      equivalents: {zh: [很高兴听到], vi: [mừng khi nghe tin]}
      examples:
        - en: Glad to hear your father is out of the hospital.
          zh: 听说你父亲出院了，我真高兴。
          vi: Nghe tin bác trai đã ra viện, mình mừng quá.
  relations:
    related: [glad, hear]
- headword: sad news
  reading: sæd ˈnuz
  frequency_level: 4
  senses:
    - sense_key: upsetting_information
      pos: phrase
      definitions:
        en: Information about a loss or another unhappy event.
        zh: 关于失去或其他不幸之事的消息。
        vi: Điều được báo về một mất mát hay chuyện không vui.
      equivalents: {zh: [不幸的消息, 噩耗], vi: [tin buồn]}
      examples:
        - en: I have some sad news about our old teacher.
          zh: 有个不幸的消息，是关于我们以前那位老师的。
          vi: Mình có tin buồn về thầy giáo cũ của bọn mình.
  relations:
    related: [sad, news]
- headword: pleasantly surprised
  reading: ˌplɛzəntli sɚˈpraɪzd
  frequency_level: 4
  senses:
    - sense_key: better_than_expected
      pos: phrase
      definitions:
        en: Pleased because something is better than you expected.
        zh: 因事情比预想的好而高兴。
        vi: Vui vì một điều tốt hơn mình tưởng.
      equivalents: {zh: [惊喜], vi: [vừa bất ngờ vừa vui]}
      examples:
        - en: We were pleasantly surprised by how clean the hostel was.
          zh: 青年旅舍这么干净，让我们很惊喜。
          vi: Chúng tôi vừa bất ngờ vừa vui khi thấy nhà trọ sạch đến vậy.
  relations:
    related: [surprised]
- headword: excited about
  reading: ɪkˈsaɪtɪd əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: looking_forward
      pos: phrase
      definitions:
        en: Very happy and eager because of a certain thing.
        zh: 因为某件事而又高兴又期待。
        vi: Vừa vui vừa mong chờ vì một việc nào đó.
      equivalents: {zh: [期待, 兴奋], vi: [háo hức về]}
      examples:
        - en: Are you excited about becoming a big sister?
          zh: 要当姐姐了，你期待吗？
          vi: Sắp được làm chị, con có háo hức không?
  relations:
    related: [excited, about]
- headword: get bored
  reading: ɡɛt ˈbɔrd
  frequency_level: 3
  senses:
    - sense_key: lose_interest
      pos: phrase
      definitions:
        en: To start to find something uninteresting.
        zh: 开始觉得某事没有意思。
        vi: Bắt đầu thấy một việc không còn thú vị.
      equivalents: {zh: [觉得无聊, 厌倦], vi: [thấy chán]}
      examples:
        - en: Puppies chew shoes when they get bored.
          zh: 小狗一觉得无聊就咬鞋。
          vi: Chó con cứ thấy chán là gặm giày.
  relations:
    related: [get, bored]
- headword: feel nervous
  reading: fil ˈnɝvəs
  frequency_level: 4
  senses:
    - sense_key: be_tense
      pos: phrase
      definitions:
        en: To be tense and a little afraid before something important.
        zh: 在重要的事情之前心里不安、有点儿怕。
        vi: Thấy căng và hơi sợ trước một việc quan trọng.
      equivalents: {zh: [感到紧张], vi: [thấy hồi hộp]}
      examples:
        - en: Even famous actors feel nervous before going on stage.
          zh: 就连著名演员上台前也会感到紧张。
          vi: Đến diễn viên nổi tiếng cũng thấy hồi hộp trước khi ra sân khấu.
  relations:
    related: [feel, nervous]
- headword: proud of
  reading: ˈpraʊd əv
  frequency_level: 3
  senses:
    - sense_key: taking_pride
      pos: phrase
      definitions:
        en: Feeling great pleasure in a person or a thing connected with you.
        zh: 因与自己有关的人或事物而觉得光荣。
        vi: Thấy hãnh diện vì một người hay một điều gắn với mình.
      equivalents: {zh: [自豪, 骄傲], vi: [tự hào về]}
      examples:
        - en: Win or lose, we're proud of you.
          zh: 不管输赢，我们都为你骄傲。
          vi: Dù thắng hay thua, bố mẹ vẫn tự hào về con.
  relations:
    related: [proud, of]
- headword: hate to say it
  reading: heɪt tə ˈseɪ ɪt
  frequency_level: 4
  senses:
    - sense_key: reluctant_truth
      pos: phrase
      definitions:
        en: Introduces something true that you wish you did not have to say.
        zh: 用来引出自己不愿说、却是事实的话。
        vi: Mở đầu một sự thật mà mình vốn không muốn nói ra.
      equivalents: {zh: [不想这么说], vi: [không muốn nói ra]}
      examples:
        - en: I hate to say it, but your mother was right.
          zh: 虽然我不想这么说，但你妈妈是对的。
          vi: Anh không muốn nói ra đâu, nhưng mẹ em nói đúng.
  relations:
    related: [hate, say]
- headword: laugh at
  reading: ˈlæf æt
  frequency_level: 3
  senses:
    - sense_key: mock
      pos: phrase
      definitions:
        en: To make fun of someone in an unkind way.
        zh: 不友善地拿别人取乐。
        vi: Đem người khác ra làm trò vui một cách thiếu thiện ý.
      equivalents: {zh: [嘲笑, 笑话], vi: [cười nhạo, chê cười]}
      examples:
        - en: Nobody here will laugh at your accent.
          zh: 这里没有人会笑话你的口音。
          vi: Ở đây không ai chê cười giọng của bạn đâu.
    - sense_key: find_funny
      pos: phrase
      definitions:
        en: To laugh because a certain thing is funny.
        zh: 因为某事有趣而笑出来。
        vi: Bật cười vì thấy một điều hài hước.
      equivalents: {zh: [被逗笑], vi: [cười vì]}
      examples:
        - en: Dad is the only one who laughs at his jokes.
          zh: 爸爸讲的笑话只有他自己会笑。
          vi: Chuyện cười của bố thì chỉ mỗi bố cười.
  relations:
    related: [laugh, at]
- headword: big smile
  reading: bɪɡ ˈsmaɪl
  frequency_level: 4
  senses:
    - sense_key: wide_smile
      pos: phrase
      definitions:
        en: A wide smile that shows someone is very happy.
        zh: 咧开嘴、显得非常开心的笑容。
        vi: Nụ cười rạng rỡ cho thấy ai đó rất vui.
      equivalents: {zh: [灿烂的笑容], vi: [nụ cười tươi]}
      examples:
        - en: She walked out of the exam with a big smile.
          zh: 她带着灿烂的笑容走出了考场。
          vi: Cô bé bước ra khỏi phòng thi với nụ cười tươi.
  relations:
    related: [big, smile]
- headword: cry for help
  reading: kraɪ fɚ ˈhɛlp
  frequency_level: 4
  senses:
    - sense_key: emergency_shout
      pos: phrase
      definitions:
        en: To shout so that someone will come and save you.
        zh: 大声叫喊，让别人来救自己。
        vi: Hô to để có người đến giúp mình thoát nạn.
      equivalents: {zh: [呼救], vi: [kêu cứu]}
      examples:
        - en: A fisherman heard the swimmer crying for help.
          zh: 一位渔民听到游泳的人在呼救。
          vi: Một ngư dân nghe thấy người đi bơi đang kêu cứu.
  relations:
    related: [cry, help]
- headword: dream job
  reading: ˈdrim dʒɑb
  frequency_level: 4
  senses:
    - sense_key: ideal_job
      pos: phrase
      definitions:
        en: The job that you would most like to have.
        zh: 一个人最想得到的那份工作。
        vi: Công việc mà một người mong có nhất.
      equivalents: {zh: [理想的工作], vi: [công việc mơ ước]}
      examples:
        - en: Looking after pandas would be my dream job.
          zh: 照顾熊猫是我理想的工作。
          vi: Chăm gấu trúc đúng là công việc mơ ước của tôi.
  relations:
    related: [dream, job]
- headword: mixed feelings
  reading: mɪkst ˈfilɪŋz
  frequency_level: 4
  senses:
    - sense_key: ambivalence
      pos: phrase
      definitions:
        en: Good and bad feelings about the same thing at the same time.
        zh: 对同一件事既高兴又不好受的心情。
        vi: Tâm trạng vừa vui vừa không vui trước cùng một việc.
      equivalents: {zh: [心情复杂, 喜忧参半], vi: [vui buồn lẫn lộn, cảm xúc lẫn lộn]}
      examples:
        - en: Mom has mixed feelings about retiring.
          zh: 对于退休，妈妈心情很复杂。
          vi: Nghĩ đến chuyện nghỉ hưu, mẹ thấy vui buồn lẫn lộn.
  relations:
    related: [feeling]
- headword: kind of
  reading: ˈkaɪnd əv
  frequency_level: 3
  senses:
    - sense_key: category
      pos: phrase
      definitions:
        en: Comes before a noun to name or ask about a type.
        zh: 用在名词前，说明或询问类别。
        vi: Đứng trước danh từ để nêu hoặc hỏi về chủng loại.
      equivalents: {zh: [种, 类], vi: [loại, kiểu]}
      examples:
        - en: What kind of music do you like?
          zh: 你喜欢哪种音乐？
          vi: Bạn thích loại nhạc nào?
    - sense_key: somewhat
      pos: phrase
      definitions:
        en: (Informal) To a small degree; it makes a statement softer.
        zh: （口语）表示程度不深，使语气缓和。
        vi: (Khẩu ngữ) Ở mức độ nhỏ, dùng để nói cho nhẹ đi.
      equivalents: {zh: [有点儿], vi: [hơi]}
      examples:
        - en: I kind of miss my noisy roommates.
          zh: 我有点儿想念那些吵吵闹闹的室友了。
          vi: Mình cũng hơi nhớ mấy đứa bạn cùng phòng ồn ào.
  relations:
    related: [kind, of]
- headword: have a nice day
  reading: hæv ə naɪs ˈdeɪ
  frequency_level: 3
  senses:
    - sense_key: farewell
      pos: phrase
      definitions:
        en: A friendly way to say goodbye, often to a customer.
        zh: 道别时的客气话，常对顾客说。
        vi: Lời tạm biệt thân thiện, thường nói với khách hàng.
      equivalents: {zh: [祝你今天愉快], vi: [chúc một ngày tốt lành]}
      examples:
        - en: Here's your change, and have a nice day.
          zh: 这是找您的钱，祝您今天愉快。
          vi: Em gửi tiền thừa, chúc anh một ngày tốt lành.
  relations:
    related: [nice, day]
- headword: nice try
  reading: naɪs ˈtraɪ
  frequency_level: 4
  senses:
    - sense_key: failed_attempt
      pos: phrase
      definitions:
        en: Said, kindly or as a joke, when an attempt or a trick has failed.
        zh: 在别人的尝试或小花招没成功时，用来鼓励或打趣。
        vi: Câu nói để động viên hoặc trêu khi ai đó thử hay giở mẹo mà không thành.
      equivalents: {zh: [就差一点儿, 想得美], vi: [suýt được rồi, khá lắm]}
      examples:
        - en: Nice try, but I know you haven't brushed your teeth.
          zh: 想蒙我？我知道你还没刷牙。
          vi: Khá lắm, nhưng mẹ biết thừa con chưa đánh răng.
  relations:
    related: [nice, try]
- headword: environmentally friendly
  reading: ɪnˌvaɪrənˌmɛntəli ˈfrɛndli
  frequency_level: 4
  senses:
    - sense_key: eco_friendly
      pos: phrase
      definitions:
        en: Causing little or no harm to nature.
        zh: 对自然环境几乎没有损害的。
        vi: Ít hoặc không gây hại cho thiên nhiên.
      equivalents: {zh: [环保], vi: [thân thiện với môi trường]}
      examples:
        - en: Bamboo straws are more environmentally friendly than plastic ones.
          zh: 竹吸管比塑料吸管更环保。
          vi: Ống hút tre thân thiện với môi trường hơn ống hút nhựa.
  relations:
    related: [friendly, nature]
- headword: polite way
  reading: pəˌlaɪt ˈweɪ
  frequency_level: 4
  senses:
    - sense_key: courteous_manner
      pos: phrase
      definitions:
        en: A manner of saying or doing something that will not offend anyone.
        zh: 不会冒犯别人的说法或做法。
        vi: Lối nói hay lối làm không khiến ai phật lòng.
      equivalents: {zh: [礼貌的方式], vi: [cách lịch sự]}
      examples:
        - en: What's a polite way to refuse more food?
          zh: 怎样才能礼貌地谢绝别人添菜？
          vi: Có cách lịch sự nào để từ chối khi được gắp thêm đồ ăn không?
  relations:
    related: [polite, way]
- headword: feel lazy
  reading: fil ˈleɪzi
  frequency_level: 4
  senses:
    - sense_key: lack_motivation
      pos: phrase
      definitions:
        en: To have no wish to make an effort at the moment.
        zh: 一时提不起劲，不想做事。
        vi: Nhất thời không muốn động tay vào việc gì.
      equivalents: {zh: [犯懒], vi: [thấy lười]}
      examples:
        - en: When I feel lazy, dinner is just rice and an egg.
          zh: 我犯懒的时候，晚饭就是米饭加个鸡蛋。
          vi: Hôm nào thấy lười, bữa tối của tôi chỉ có cơm với quả trứng.
  relations:
    related: [feel, lazy]
- headword: smart choice
  reading: smɑrt ˈtʃɔɪs
  frequency_level: 4
  senses:
    - sense_key: wise_decision
      pos: phrase
      definitions:
        en: A decision that shows good judgment.
        zh: 显示出良好判断力的决定。
        vi: Quyết định cho thấy sự suy xét đúng đắn.
      equivalents: {zh: [明智的选择], vi: [lựa chọn sáng suốt]}
      examples:
        - en: With this traffic, taking the subway was a smart choice.
          zh: 路上这么堵，坐地铁真是明智的选择。
          vi: Đường tắc thế này, đi tàu điện ngầm đúng là lựa chọn sáng suốt.
  relations:
    related: [smart, choose]
- headword: don't be shy
  reading: doʊnt bi ˈʃaɪ
  frequency_level: 4
  senses:
    - sense_key: encouragement
      pos: phrase
      definitions:
        en: Encourages someone to speak, join in or take what is offered.
        zh: 鼓励别人大方地开口、参与或享用。
        vi: Lời khuyến khích ai đó cứ mạnh dạn nói, tham gia hay dùng thứ được mời.
      equivalents: {zh: [别害羞, 别客气], vi: [đừng ngại]}
      examples:
        - en: There's plenty of food, so don't be shy.
          zh: 菜多着呢，别客气。
          vi: Đồ ăn còn nhiều lắm, đừng ngại nhé.
  relations:
    related: [shy]
- headword: make sure
  reading: meɪk ˈʃʊr
  frequency_level: 3
  senses:
    - sense_key: ensure
      pos: phrase
      definitions:
        en: To check or act so that something is certainly true or done.
        zh: 通过检查或采取行动，使某事不出差错。
        vi: Kiểm tra hoặc hành động để một việc nhất định đúng hay được làm.
      equivalents: {zh: [确保, 确认], vi: [đảm bảo, kiểm tra cho chắc]}
      examples:
        - en: The guide counted us to make sure no one was missing.
          zh: 导游点了一遍人数，确保一个都不少。
          vi: Hướng dẫn viên đếm lại để đảm bảo không thiếu ai.
  relations:
    related: [make, sure]
- headword: for sure
  reading: fɚ ˈʃʊr
  frequency_level: 3
  senses:
    - sense_key: definitely
      pos: phrase
      definitions:
        en: Without any doubt.
        zh: 没有任何疑问。
        vi: Không còn nghi ngờ gì.
      equivalents: {zh: [肯定, 一定], vi: [chắc chắn]}
      examples:
        - en: I'll pay you back on Friday for sure.
          zh: 我周五一定还你钱。
          vi: Thứ Sáu chắc chắn mình sẽ trả tiền cậu.
  relations:
    related: [for, sure]
- headword: not sure
  reading: nɑt ˈʃʊr
  frequency_level: 3
  senses:
    - sense_key: uncertain
      pos: phrase
      definitions:
        en: Having doubts, or not knowing exactly.
        zh: 心里没有把握，或了解得不确切。
        vi: Còn phân vân hoặc không biết chính xác.
      equivalents: {zh: [不确定, 不清楚], vi: [không chắc, không rõ]}
      examples:
        - en: I'm not sure how to pronounce your name.
          zh: 我不确定你的名字该怎么念。
          vi: Tôi không chắc tên bạn phát âm thế nào.
  relations:
    related: [not, sure]
- headword: just fine
  reading: dʒʌst ˈfaɪn
  frequency_level: 4
  senses:
    - sense_key: without_problems
      pos: phrase
      definitions:
        en: Well enough, with no reason to worry.
        zh: 情况不错，没有什么可担心的。
        vi: Đủ tốt, không có gì phải lo.
      equivalents: {zh: [挺好, 没问题], vi: [ổn cả]}
      examples:
        - en: We managed just fine without a car.
          zh: 没有车，我们也过得挺好。
          vi: Không có ô tô, chúng tôi vẫn xoay xở ổn cả.
  relations:
    related: [just, fine]
- headword: have a great time
  reading: hæv ə ɡreɪt ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: enjoy_oneself
      pos: phrase
      definitions:
        en: To enjoy an event or a trip very much.
        zh: 在活动或旅行中过得非常愉快。
        vi: Thấy rất thích thú trong một dịp hay một chuyến đi.
      equivalents: {zh: [玩得很开心], vi: [chơi rất vui]}
      examples:
        - en: The kids had a great time at the water park.
          zh: 孩子们在水上乐园玩得很开心。
          vi: Bọn trẻ chơi rất vui ở công viên nước.
  relations:
    related: [great, time]
- headword: sounds great
  reading: saʊndz ˈɡreɪt
  frequency_level: 3
  senses:
    - sense_key: approval
      pos: phrase
      definitions:
        en: Says that you really like a plan you have just heard.
        zh: 表示很赞成刚听到的安排。
        vi: Cho biết mình rất ưng kế hoạch vừa được nghe.
      equivalents: {zh: [听起来不错], vi: [nghe hay đấy]}
      examples:
        - en: Hot pot at your place? Sounds great!
          zh: 去你家吃火锅？听起来不错！
          vi: Qua nhà cậu ăn lẩu à? Nghe hay đấy!
  relations:
    related: [great, agree]
- headword: a great deal
  reading: ə ɡreɪt ˈdil
  frequency_level: 4
  senses:
    - sense_key: large_amount
      pos: phrase
      definitions:
        en: A very large amount of something that cannot be counted.
        zh: 指不可数的事物数量很大。
        vi: Một lượng rất lớn của thứ không đếm được.
      equivalents: {zh: [大量, 很多], vi: [rất nhiều]}
      examples:
        - en: Restoring an old house takes a great deal of patience.
          zh: 修复老房子需要极大的耐心。
          vi: Trùng tu một ngôi nhà cổ đòi hỏi phải hết sức kiên nhẫn.
  relations:
    related: [great, much]
- headword: wonderful surprise
  reading: ˌwʌndɚfəl sɚˈpraɪz
  frequency_level: 4
  senses:
    - sense_key: delightful_event
      pos: phrase
      definitions:
        en: Something unexpected that makes you very happy.
        zh: 没有料到却让人非常高兴的事。
        vi: Điều không ngờ tới nhưng làm mình rất vui.
      equivalents: {zh: [惊喜], vi: [bất ngờ tuyệt vời]}
      examples:
        - en: You came home early! What a wonderful surprise!
          zh: 你提前回来了，真是个惊喜！
          vi: Con về sớm à, đúng là một bất ngờ tuyệt vời!
  relations:
    related: [wonderful, surprised]
- headword: feel terrible
  reading: fil ˈtɛrəbəl
  frequency_level: 4
  senses:
    - sense_key: guilty_or_sick
      pos: phrase
      definitions:
        en: To be very sorry about something, or to be very sick.
        zh: 心里非常过意不去，或身体非常不舒服。
        vi: Thấy rất có lỗi, hoặc thấy trong người rất khó chịu.
      equivalents: {zh: [很难受, 很内疚], vi: [thấy áy náy, thấy rất tệ]}
      examples:
        - en: I feel terrible about missing your graduation.
          zh: 没能参加你的毕业典礼，我很内疚。
          vi: Chị áy náy quá vì đã lỡ lễ tốt nghiệp của em.
  relations:
    related: [feel, terrible]
- headword: strange noise
  reading: streɪndʒ ˈnɔɪz
  frequency_level: 4
  senses:
    - sense_key: unexplained_sound
      pos: phrase
      definitions:
        en: An unusual sound that you cannot explain.
        zh: 不寻常、说不清来源的声响。
        vi: Âm thanh bất thường, không rõ do đâu.
      equivalents: {zh: [怪声, 奇怪的声音], vi: [tiếng động lạ]}
      examples:
        - en: The engine makes a strange noise when I turn left.
          zh: 我一往左拐，发动机就发出怪声。
          vi: Cứ rẽ trái là động cơ phát ra tiếng động lạ.
  relations:
    related: [strange, noise]
- headword: get comfortable
  reading: ɡɛt ˈkʌmftɚbəl
  frequency_level: 4
  senses:
    - sense_key: settle_in
      pos: phrase
      definitions:
        en: To find a position in which your body can relax.
        zh: 找到能让身体放松的姿势。
        vi: Tìm được tư thế để cơ thể thư giãn.
      equivalents: {zh: [坐舒服, 躺舒服], vi: [ngồi thoải mái, nằm thoải mái]}
      examples:
        - en: Get comfortable, because this is a long story.
          zh: 先坐舒服了，这事说来话长。
          vi: Ngồi cho thoải mái đi, chuyện này dài lắm.
  relations:
    related: [get, comfortable]
- headword: lucky money
  reading: ˈlʌki ˌmʌni
  frequency_level: 4
  senses:
    - sense_key: new_year_gift
      pos: phrase
      definitions:
        en: Money given in a red envelope at the Lunar New Year.
        zh: 过农历新年时装在红包里送人的钱。
        vi: Tiền để trong phong bao đỏ, tặng nhau vào dịp Tết.
      equivalents: {zh: [压岁钱, 红包], vi: [tiền lì xì, tiền mừng tuổi]}
      examples:
        - en: She's saving her lucky money for a bicycle.
          zh: 她把压岁钱存起来，准备买自行车。
          vi: Cô bé để dành tiền lì xì để mua xe đạp.
  relations:
    related: [lucky, money]
- headword: beautiful view
  reading: ˌbjutəfəl ˈvju
  frequency_level: 4
  senses:
    - sense_key: scenery
      pos: phrase
      definitions:
        en: Lovely scenery that you can see from a certain place.
        zh: 从某处能望见的好看的景色。
        vi: Quang cảnh đẹp mắt có thể ngắm được từ một chỗ nào đó.
      equivalents: {zh: [美景], vi: [cảnh đẹp]}
      examples:
        - en: The climb is tough, but the beautiful view is worth it.
          zh: 爬上去很辛苦，但为了美景也值得。
          vi: Leo lên thì mệt thật, nhưng cảnh đẹp nên cũng bõ công.
  relations:
    related: [beautiful, see]
- headword: pretty good
  reading: ˌprɪti ˈɡʊd
  frequency_level: 3
  senses:
    - sense_key: fairly_good
      pos: phrase
      definitions:
        en: (Informal) Better than average, though not perfect.
        zh: （口语）比一般好，但算不上完美。
        vi: (Khẩu ngữ) Trên mức trung bình, tuy chưa hoàn hảo.
      equivalents: {zh: [挺好, 还不错], vi: [khá tốt, khá ổn]}
      examples:
        - en: For your first loaf, this is pretty good.
          zh: 第一次烤面包就能这样，还不错嘛。
          vi: Mẻ bánh đầu tay mà được thế này là khá ổn đấy.
  relations:
    related: [pretty, good]
