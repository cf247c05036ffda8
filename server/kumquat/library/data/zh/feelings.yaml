- headword: 爱
  traditional: 愛
  reading: ài
  sino_vietnamese: ái
  frequency_level: 1
  senses:
    - sense_key: love
      pos: verb
      definitions:
        zh: 对人或事物有很深的感情。
        vi: Có tình cảm sâu nặng với một người hay một điều gì.
        en: To have deep feelings for someone or something.
      equivalents: {vi: [yêu, thương], en: [love]}
      examples:
        - zh: 不管考得怎么样，爸妈都爱你。
          reading: Bùguǎn kǎo de zěnmeyàng, bà mā dōu ài nǐ.
          vi: Dù con thi thế nào, bố mẹ vẫn yêu con.
          en: However the exam goes, Mom and Dad love you.
        - zh: 你到底还爱不爱他？
          reading: Nǐ dàodǐ hái ài bu ài tā?
          vi: Rốt cuộc cậu còn yêu anh ấy không?
          en: Do you still love him or not?
    - sense_key: enjoy
      pos: verb
      definitions:
        zh: 很喜欢做某件事。
        vi: Rất ưa làm một việc gì.
        en: To take great pleasure in doing something.
      equivalents: {vi: [thích, mê], en: [love, enjoy]}
      examples:
        - zh: 我爷爷爱听京剧。
          reading: Wǒ yéye ài tīng jīngjù.
          vi: Ông nội tôi mê nghe Kinh kịch.
          en: My grandpa loves listening to Peking opera.
    - sense_key: tend_to
      pos: verb
      definitions:
        zh: 常常或容易出现某种情况。
        vi: Thường hoặc dễ rơi vào một tình trạng nào đó.
        en: To do something often or easily.
      equivalents: {vi: [hay, dễ], en: [tend to]}
      examples:
        - zh: 人上了年纪就爱忘事。
          reading: Rén shàngle niánjì jiù ài wàng shì.
          vi: Người có tuổi thì hay quên.
          en: People tend to forget things as they get older.
    - sense_key: affection
      pos: noun
      definitions:
        zh: 对别人深深的关心和感情。
        vi: Sự quan tâm và gắn bó sâu sắc dành cho ai.
        en: Deep care and feeling for another.
      equivalents: {vi: [tình yêu, tình thương], en: [love]}
      examples:
        - zh: 做饭是妈妈表达爱的方式。
          reading: Zuòfàn shì māma biǎodá ài de fāngshì.
          vi: Nấu ăn là cách mẹ bày tỏ tình thương.
          en: Cooking is how Mom shows her love.
  relations:
    collocation: [我爱你, 爱上, 爱面子]
    antonym: [讨厌]
    related: [喜欢]
- headword: 喜欢
  traditional: 喜歡
  reading: xǐ huan
  sino_vietnamese: hỉ hoan
  frequency_level: 1
  senses:
    - sense_key: like
      pos: verb
      definitions:
        zh: 对人或事物有好感，觉得愉快。
        vi: Có cảm tình và thấy vui với một người hay một việc.
        en: To find someone or something pleasing.
      equivalents: {vi: [thích], en: [like, enjoy]}
      examples:
        - zh: 你喜欢什么样的音乐？
          reading: Nǐ xǐhuan shénmeyàng de yīnyuè?
          vi: Bạn thích loại nhạc nào?
          en: What kind of music do you like?
        - zh: 她不喜欢别人动她的东西。
          reading: Tā bù xǐhuan biérén dòng tā de dōngxi.
          vi: Cô ấy không thích người khác động vào đồ của mình.
          en: She doesn't like people touching her things.
    - sense_key: have_crush
      pos: verb
      definitions:
        zh: 对某人有想成为恋人的感情。
        vi: Có tình cảm muốn trở thành người yêu của ai.
        en: To have romantic feelings for someone.
      equivalents: {vi: [thích, mến], en: [have a crush on]}
      examples:
        - zh: 全班都看出来他喜欢你了。
          reading: Quán bān dōu kàn chūlai tā xǐhuan nǐ le.
          vi: Cả lớp đều nhận ra cậu ấy thích bạn rồi.
          en: The whole class can tell he has a crush on you.
  relations:
    collocation: [最喜欢, 喜欢上, 讨人喜欢]
    antonym: [讨厌]
    related: [爱, 爱好]
- headword: 想
  traditional: 想
  reading: xiǎng
  sino_vietnamese: tưởng
  frequency_level: 1
  senses:
    - sense_key: want
      pos: auxiliary
      definitions:
        zh: 放在动词前，表示有做这件事的愿望。
        vi: Đứng trước động từ để nêu mong muốn làm việc đó.
        en: Comes before a verb to express a wish to do it.
      equivalents: {vi: [muốn], en: [want, would like]}
      examples:
        - zh: 我想换一个安静点儿的房间。
          reading: Wǒ xiǎng huàn yī ge ānjìng diǎnr de fángjiān.
          vi: Tôi muốn đổi sang phòng yên tĩnh hơn.
          en: I'd like to change to a quieter room.
        - zh: 不想说就别说了。
          reading: Bù xiǎng shuō jiù bié shuō le.
          vi: Không muốn nói thì thôi đừng nói.
          en: If you don't want to talk about it, don't.
    - sense_key: think
      pos: verb
      definitions:
        zh: 用脑子考虑问题。
        vi: Dùng trí óc để xem xét một vấn đề.
        en: To use the mind on a question.
      equivalents: {vi: [nghĩ, suy nghĩ], en: [think]}
      examples:
        - zh: 不用急着回答，想好了再说。
          reading: Bùyòng jízhe huídá, xiǎnghǎole zài shuō.
          vi: Không cần trả lời vội, nghĩ kỹ rồi hãy nói.
          en: No need to answer right away; think it through first.
    - sense_key: miss
      pos: verb
      definitions:
        zh: 很希望见到不在身边的人或地方。
        vi: Rất mong gặp lại người hay nơi đang ở xa.
        en: To long for a person or place that is far away.
      equivalents: {vi: [nhớ], en: [miss]}
      examples:
        - zh: 快回来吧，孩子们都想你了。
          reading: Kuài huílai ba, háizimen dōu xiǎng nǐ le.
          vi: Anh về nhanh đi, các con nhớ anh rồi.
          en: Come home soon; the kids miss you.
    - sense_key: suppose
      pos: verb
      definitions:
        zh: 估计事情是这样。
        vi: Đoán rằng sự việc là như vậy.
        en: To believe that something is probably so.
      equivalents: {vi: [nghĩ, đoán], en: [suppose, think]}
      examples:
        - zh: 我想您是打错电话了。
          reading: Wǒ xiǎng nín shì dǎcuò diànhuà le.
          vi: Tôi nghĩ bác gọi nhầm số rồi.
          en: I think you have the wrong number.
  relations:
    collocation: [想起来, 想办法, 想家, 没想到]
    related: [要, 觉得]
- headword: 要
  traditional: 要
  reading: yào
  sino_vietnamese: yếu
  frequency_level: 1
  senses:
    - sense_key: want
      pos: verb
      definitions:
        zh: 希望得到某样东西或做某件事。
        vi: Mong có được một thứ hay được làm một việc.
        en: To wish to have or do something.
      equivalents: {vi: [muốn, lấy], en: [want]}
      examples:
        - zh: 我要那个蓝色的，多少钱？
          reading: Wǒ yào nàge lánsè de, duōshao qián?
          vi: Tôi lấy cái màu xanh kia, bao nhiêu tiền?
          en: I want the blue one. How much is it?
        - zh: 妹妹哭着要跟我们一起去。
          reading: Mèimei kūzhe yào gēn wǒmen yīqǐ qù.
          vi: Em gái khóc đòi đi cùng chúng tôi.
          en: My little sister cried because she wanted to come with us.
    - sense_key: must
      pos: auxiliary
      definitions:
        zh: 表示应该或必须这样做。
        vi: Cho biết nên hoặc buộc làm như vậy.
        en: Says that something should or has to be done.
      equivalents: {vi: [phải, cần], en: [must, should]}
      examples:
        - zh: 进寺庙要脱鞋。
          reading: Jìn sìmiào yào tuō xié.
          vi: Vào chùa phải cởi giày.
          en: You must take off your shoes to enter the temple.
    - sense_key: going_to
      pos: auxiliary
      definitions:
        zh: 表示事情不久就会发生。
        vi: Cho biết sự việc không lâu nữa sẽ xảy ra.
        en: Shows that something will happen soon.
      equivalents: {vi: [sắp, sẽ], en: [be going to, will]}
      examples:
        - zh: 坐好，车要开了。
          reading: Zuòhǎo, chē yào kāi le.
          vi: Ngồi yên nào, xe sắp chạy rồi.
          en: Sit tight; the bus is about to leave.
    - sense_key: require
      pos: verb
      definitions:
        zh: 得花一定的时间或钱。
        vi: Cần đến một lượng thời gian hay tiền nhất định.
        en: To need a certain amount of time or money.
      equivalents: {vi: [mất, tốn], en: [take, cost]}
      examples:
        - zh: 配一把钥匙只要五块钱。
          reading: Pèi yī bǎ yàoshi zhǐ yào wǔ kuài qián.
          vi: Đánh một chiếc chìa khóa chỉ mất năm tệ.
          en: Getting a key cut costs only five yuan.
    - sense_key: ask_for
      pos: verb
      definitions:
        zh: 请别人把东西给自己。
        vi: Đề nghị người khác cho mình thứ gì.
        en: To request something from someone.
      equivalents: {vi: [xin, đòi], en: [ask for]}
      examples:
        - zh: 我去前台再要一条毯子。
          reading: Wǒ qù qiántái zài yào yī tiáo tǎnzi.
          vi: Để tôi xuống lễ tân xin thêm cái chăn.
          en: I'll go ask the front desk for another blanket.
    - sense_key: tell_to
      pos: verb
      definitions:
        zh: 叫别人做某件事。
        vi: Yêu cầu người khác làm một việc.
        en: To say that someone else should do something.
      equivalents: {vi: [bảo, yêu cầu], en: [tell, ask]}
      examples:
        - zh: 医生要我少吃盐。
          reading: Yīshēng yào wǒ shǎo chī yán.
          vi: Bác sĩ bảo tôi ăn ít muối thôi.
          en: The doctor told me to eat less salt.
    - sense_key: if
      pos: conjunction
      definitions:
        zh: 口语里用来提出一种假设。
        vi: Dùng trong văn nói để nêu một giả thiết.
        en: Introduces a condition in everyday speech.
      equivalents: {vi: [nếu], en: [if]}
      examples:
        - zh: 你要不信，就自己去问他。
          reading: Nǐ yào bù xìn, jiù zìjǐ qù wèn tā.
          vi: Nếu không tin thì cậu tự đi mà hỏi anh ấy.
          en: If you don't believe me, go ask him yourself.
  relations:
    collocation: [要不要, 快要, 一定要]
    related: [想, 需要, 不要]
- headword: 觉得
  traditional: 覺得
  reading: jué de
  sino_vietnamese: giác đắc
  frequency_level: 1
  senses:
    - sense_key: think
      pos: verb
      definitions:
        zh: 有某种看法，语气比较随便。
        vi: Có một nhận xét nào đó, nói theo cách thân mật.
        en: To hold an opinion, stated informally.
      equivalents: {vi: [thấy, nghĩ], en: [think, find]}
      examples:
        - zh: 我觉得咱们走错路了。
          reading: Wǒ juéde zánmen zǒucuò lù le.
          vi: Tớ nghĩ chúng mình đi nhầm đường rồi.
          en: I think we've taken a wrong turn.
        - zh: 你不觉得这事有点儿怪吗？
          reading: Nǐ bù juéde zhè shì yǒudiǎnr guài ma?
          vi: Cậu không thấy chuyện này hơi lạ à?
          en: Don't you find this a bit odd?
    - sense_key: feel
      pos: verb
      definitions:
        zh: 身体或心里产生某种感觉。
        vi: Có một cảm giác trong người hay trong lòng.
        en: To have a sensation or emotion.
      equivalents: {vi: [cảm thấy], en: [feel]}
      examples:
        - zh: 一站起来，我就觉得头晕。
          reading: Yī zhàn qǐlai, wǒ jiù juéde tóuyūn.
          vi: Vừa đứng dậy là tôi thấy chóng mặt.
          en: I felt dizzy as soon as I stood up.
  relations:
    collocation: [你觉得呢, 总觉得, 觉得奇怪]
    synonym: [认为, 感觉]
- headword: 知道
  traditional: 知道
  reading: zhī dào
  sino_vietnamese: tri đạo
  frequency_level: 1
  senses:
    - sense_key: know
      pos: verb
      definitions:
        zh: 脑子里有关于某件事的信息。
        vi: Có trong đầu thông tin về một việc.
        en: To have information about something in one's mind.
      equivalents: {vi: [biết], en: [know]}
      examples:
        - zh: 你怎么知道今天是我的生日？
          reading: Nǐ zěnme zhīdào jīntiān shì wǒ de shēngrì?
          vi: Sao cậu biết hôm nay là sinh nhật tớ?
          en: How did you know today is my birthday?
        - zh: 我知道一条近路，跟我来。
          reading: Wǒ zhīdào yī tiáo jìnlù, gēn wǒ lái.
          vi: Tôi biết một lối tắt, đi theo tôi.
          en: I know a shortcut; follow me.
  relations:
    collocation: [不知道, 知道了, 早知道, 谁知道]
    related: [了解, 认识, 明白]
- headword: 认为
  traditional: 認為
  reading: rèn wéi
  sino_vietnamese: nhận vi
  frequency_level: 2
  senses:
    - sense_key: consider
      pos: verb
      definitions:
        zh: 经过思考得出某种看法，比较正式。
        vi: Có một quan điểm sau khi suy xét; cách nói khá trang trọng.
        en: To hold a view after thought, stated fairly formally.
      equivalents: {vi: [cho rằng], en: [think, believe, consider]}
      examples:
        - zh: 律师认为这份合同不公平。
          reading: Lǜshī rènwéi zhè fèn hétong bù gōngpíng.
          vi: Luật sư cho rằng hợp đồng này không công bằng.
          en: The lawyer considers this contract unfair.
  relations:
    collocation: [个人认为]
    synonym: [觉得]
    related: [以为]
- headword: 以为
  traditional: 以為
  reading: yǐ wéi
  sino_vietnamese: dĩ vi
  frequency_level: 2
  senses:
    - sense_key: assume_wrongly
      pos: verb
      definitions:
        zh: 原来这样想，后来发现不对。
        vi: Vốn nghĩ như vậy nhưng sau mới biết là sai.
        en: To believe something that turns out to be wrong.
      equivalents: {vi: [tưởng], en: [assume, think]}
      examples:
        - zh: 对不起，我以为这把伞是我的。
          reading: Duìbuqǐ, wǒ yǐwéi zhè bǎ sǎn shì wǒ de.
          vi: Xin lỗi, tôi tưởng cái ô này là của tôi.
          en: Sorry, I thought this umbrella was mine.
  relations:
    collocation: [本来以为]
    related: [认为, 其实]
- headword: 希望
  traditional: 希望
  reading: xī wàng
  sino_vietnamese: hy vọng
  frequency_level: 2
  senses:
    - sense_key: hope
      pos: verb
      definitions:
        zh: 心里想着某种好的情况能出现。
        vi: Trông chờ một điều tốt sẽ xảy ra.
        en: To want something good to happen.
      equivalents: {vi: [hy vọng, mong], en: [hope, wish]}
      examples:
        - zh: 希望我没有打扰到你们。
          reading: Xīwàng wǒ méiyǒu dǎrǎo dào nǐmen.
          vi: Hy vọng tôi không làm phiền mọi người.
          en: I hope I'm not disturbing you.
    - sense_key: prospect
      pos: noun
      definitions:
        zh: 愿望能够实现的可能。
        vi: Khả năng điều mong muốn trở thành sự thật.
        en: The chance that a wish will come true.
      equivalents: {vi: [hy vọng], en: [hope]}
      examples:
        - zh: 新药给病人带来了希望。
          reading: Xīn yào gěi bìngrén dàiláile xīwàng.
          vi: Loại thuốc mới đem lại hy vọng cho người bệnh.
          en: The new drug has brought patients hope.
  relations:
    collocation: [希望如此]
    related: [想, 祝]
- headword: 相信
  traditional: 相信
  reading: xiāng xìn
  sino_vietnamese: tương tín
  frequency_level: 2
  senses:
    - sense_key: believe
      pos: verb
      definitions:
        zh: 认为某件事是真的，或某个人可靠。
        vi: Cho rằng một việc là thật hoặc một người đáng trông cậy.
        en: To accept that something is true or someone is reliable.
      equivalents: {vi: [tin, tin tưởng], en: [believe, trust]}
      examples:
        - zh: 我说的是实话，你为什么不相信？
          reading: Wǒ shuō de shì shíhuà, nǐ wèi shénme bù xiāngxìn?
          vi: Em nói thật mà, sao anh không tin?
          en: I'm telling the truth. Why won't you believe me?
  relations:
    collocation: [相信自己, 不敢相信]
    related: [认为, 放心]
- headword: 记得
  traditional: 記得
  reading: jì de
  sino_vietnamese: ký đắc
  frequency_level: 2
  senses:
    - sense_key: remember
      pos: verb
      definitions:
        zh: 过去的事还留在脑子里，没有忘。
        vi: Chuyện đã qua vẫn còn trong đầu, chưa quên.
        en: To still have something from the past in one's mind.
      equivalents: {vi: [nhớ], en: [remember]}
      examples:
        - zh: 你还记得车停在几层吗？
          reading: Nǐ hái jìde chē tíng zài jǐ céng ma?
          vi: Em còn nhớ xe đỗ ở tầng mấy không?
          en: Do you remember which level we parked on?
    - sense_key: remember_to
      pos: verb
      definitions:
        zh: 用来提醒别人不要忘了做某事。
        vi: Dùng để nhắc ai đừng quên làm một việc.
        en: Reminds someone not to forget a task.
      equivalents: {vi: [nhớ], en: [remember]}
      examples:
        - zh: 睡前记得给手机充电。
          reading: Shuì qián jìde gěi shǒujī chōngdiàn.
          vi: Trước khi ngủ nhớ sạc điện thoại.
          en: Remember to charge your phone before bed.
  relations:
    collocation: [不记得]
    antonym: [忘记, 忘]
    related: [记]
- headword: 记
  traditional: 記
  reading: jì
  sino_vietnamese: ký
  frequency_level: 2
  senses:
    - sense_key: memorize
      pos: verb
      definitions:
        zh: 把事情保存在脑子里。
        vi: Giữ một điều lại trong đầu.
        en: To store something in the mind.
      equivalents: {vi: [nhớ, ghi nhớ], en: [remember, memorize]}
      examples:
        - zh: 你的号码很好记。
          reading: Nǐ de hàomǎ hěn hǎo jì.
          vi: Số của bạn dễ nhớ thật.
          en: Your number is easy to remember.
    - sense_key: write_down
      pos: verb
      definitions:
        zh: 把听到或想到的写下来。
        vi: Viết lại điều nghe thấy hay nghĩ ra.
        en: To put something on paper so as to keep it.
      equivalents: {vi: [ghi, ghi chép], en: [write down, note]}
      examples:
        - zh: 您慢点儿说，我拿笔记一下。
          reading: Nín màn diǎnr shuō, wǒ ná bǐ jì yīxià.
          vi: Bác nói chậm một chút để cháu lấy bút ghi lại.
          en: Please slow down; let me get a pen and write it down.
  relations:
    collocation: [记住]
    antonym: [忘]
    related: [记得, 写]
- headword: 忘
  traditional: 忘
  reading: wàng
  sino_vietnamese: vong
  frequency_level: 2
  senses:
    - sense_key: forget
      pos: verb
      definitions:
        zh: 想不起来，或没想起该做的事。
        vi: Không nhớ ra, hoặc không nhớ làm việc cần làm.
        en: To be unable to recall, or to fail to think of doing something.
      equivalents: {vi: [quên], en: [forget]}
      examples:
        - zh: 一紧张，我把台词全忘了。
          reading: Yī jǐnzhāng, wǒ bǎ táicí quán wàng le.
          vi: Run quá, tôi quên sạch lời thoại.
          en: I got nervous and forgot all my lines.
    - sense_key: leave_behind
      pos: verb
      definitions:
        zh: 没注意，把东西留在了某处。
        vi: Vô ý bỏ lại đồ ở một nơi.
        en: To go away without something by mistake.
      equivalents: {vi: [để quên, bỏ quên], en: [leave behind]}
      examples:
        - zh: 谁的水杯忘在教室里了？
          reading: Shéi de shuǐbēi wàng zài jiàoshì li le?
          vi: Ai để quên bình nước trong lớp này?
          en: Who left their water bottle in the classroom?
  relations:
    collocation: [忘不了]
    synonym: [忘记]
    antonym: [记得]
- headword: 忘记
  traditional: 忘記
  reading: wàng jì
  sino_vietnamese: vong ký
  frequency_level: 2
  senses:
    - sense_key: forget
      pos: verb
      definitions:
        zh: 经历过的或该做的事不再留在脑子里。
        vi: Không còn giữ trong đầu chuyện đã qua hay việc phải làm.
        en: To no longer have a past event or a task in mind.
      equivalents: {vi: [quên], en: [forget]}
      examples:
        - zh: 他们聊得太开心，忘记了时间。
          reading: Tāmen liáo de tài kāixīn, wàngjìle shíjiān.
          vi: Họ trò chuyện vui quá, quên cả thời gian.
          en: They enjoyed talking so much that they forgot the time.
  relations:
    collocation: [忘记密码]
    synonym: [忘]
    antonym: [记得]
- headword: 了解
  traditional: 了解
  reading: liǎo jiě
  sino_vietnamese: liễu giải
  frequency_level: 2
  senses:
    - sense_key: know_well
      pos: verb
      definitions:
        zh: 对人或事知道得很清楚。
        vi: Biết tường tận về một người hay một việc.
        en: To be thoroughly familiar with a person or subject.
      equivalents: {vi: [hiểu, hiểu rõ], en: [understand, know well]}
      examples:
        - zh: 我了解她，她不会说谎的。
          reading: Wǒ liǎojiě tā, tā bù huì shuōhuǎng de.
          vi: Tôi hiểu cô ấy, cô ấy không nói dối đâu.
          en: I know her well; she wouldn't lie.
    - sense_key: find_out
      pos: verb
      definitions:
        zh: 通过询问或调查得到情况。
        vi: Hỏi han hay xem xét để nắm được thông tin.
        en: To get information by asking or looking into something.
      equivalents: {vi: [tìm hiểu], en: [find out, learn about]}
      examples:
        - zh: 我想了解一下你们的周末课程。
          reading: Wǒ xiǎng liǎojiě yīxià nǐmen de zhōumò kèchéng.
          vi: Tôi muốn tìm hiểu về các khóa học cuối tuần bên mình.
          en: I'd like to find out about your weekend courses.
  relations:
    collocation: [了解情况]
    related: [知道, 懂]
- headword: 同意
  traditional: 同意
  reading: tóng yì
  sino_vietnamese: đồng ý
  frequency_level: 2
  senses:
    - sense_key: agree
      pos: verb
      definitions:
        zh: 跟别人的看法一样。
        vi: Có cùng quan điểm với người khác.
        en: To have the same opinion as someone.
      equivalents: {vi: [đồng ý, tán thành], en: [agree]}
      examples:
        - zh: 你同意作者的看法吗？
          reading: Nǐ tóngyì zuòzhě de kànfǎ ma?
          vi: Em có đồng ý với quan điểm của tác giả không?
          en: Do you agree with the author's view?
    - sense_key: consent
      pos: verb
      definitions:
        zh: 答应别人的请求。
        vi: Chấp thuận lời đề nghị của người khác.
        en: To say yes to a request.
      equivalents: {vi: [đồng ý, cho phép], en: [consent, approve]}
      examples:
        - zh: 父母总算同意我学美术了。
          reading: Fùmǔ zǒngsuàn tóngyì wǒ xué měishù le.
          vi: Cuối cùng bố mẹ cũng đồng ý cho tôi học mỹ thuật.
          en: My parents have finally agreed to let me study art.
  relations:
    collocation: [完全同意]
    related: [愿意, 可以]
- headword: 愿意
  traditional: 願意
  reading: yuàn yì
  sino_vietnamese: nguyện ý
  frequency_level: 2
  senses:
    - sense_key: willing
      pos: auxiliary
      definitions:
        zh: 心里接受，肯去做某件事。
        vi: Trong lòng chấp nhận và chịu làm một việc.
        en: To be ready to do something without being forced.
      equivalents: {vi: [sẵn lòng, bằng lòng], en: [be willing]}
      examples:
        - zh: 有谁愿意留下来帮忙收拾？
          reading: Yǒu shéi yuànyì liú xiàlai bāngmáng shōushi?
          vi: Có ai sẵn lòng ở lại giúp dọn dẹp không?
          en: Is anyone willing to stay and help clean up?
  relations:
    related: [想, 同意]
- headword: 打算
  traditional: 打算
  reading: dǎ suàn
  sino_vietnamese: đả toán
  frequency_level: 2
  senses:
    - sense_key: intend
      pos: verb
      definitions:
        zh: 心里想好以后要做某事。
        vi: Đã nghĩ sẵn trong đầu việc sẽ làm.
        en: To have it in mind to do something.
      equivalents: {vi: [định, dự định], en: [plan, intend]}
      examples:
        - zh: 这笔奖金你打算怎么花？
          reading: Zhè bǐ jiǎngjīn nǐ dǎsuàn zěnme huā?
          vi: Khoản tiền thưởng này cậu định tiêu thế nào?
          en: How do you plan to spend the bonus?
    - sense_key: intention
      pos: noun
      classifier: 个
      definitions:
        zh: 关于以后做什么的想法。
        vi: Suy nghĩ về việc sẽ làm sau này.
        en: An idea of what one will do.
      equivalents: {vi: [dự định, ý định], en: [plan, intention]}
      examples:
        - zh: 我们暂时没有买房的打算。
          reading: Wǒmen zànshí méiyǒu mǎi fáng de dǎsuàn.
          vi: Tạm thời chúng tôi chưa có ý định mua nhà.
          en: We have no plans to buy a home for now.
  relations:
    collocation: [长远打算]
    synonym: [计划]
    related: [准备]
- headword: 需要
  traditional: 需要
  reading: xū yào
  sino_vietnamese: nhu yếu
  frequency_level: 1
  senses:
    - sense_key: need
      pos: verb
      definitions:
        zh: 必须有某样东西或做某件事。
        vi: Phải có một thứ hay phải làm một việc mới được.
        en: To be unable to manage without something.
      equivalents: {vi: [cần], en: [need, require]}
      examples:
        - zh: 做这个蛋糕需要四个鸡蛋。
          reading: Zuò zhège dàngāo xūyào sì ge jīdàn.
          vi: Làm cái bánh này cần bốn quả trứng.
          en: You need four eggs for this cake.
        - zh: 租自行车需要交押金吗？
          reading: Zū zìxíngchē xūyào jiāo yājīn ma?
          vi: Thuê xe đạp có cần đặt cọc không?
          en: Do I need to pay a deposit to rent a bike?
    - sense_key: requirement
      pos: noun
      definitions:
        zh: 人觉得应该有、想得到的东西。
        vi: Điều mà người ta thấy phải có hay muốn được đáp ứng.
        en: Something that a person must have or wants.
      equivalents: {vi: [nhu cầu], en: [need]}
      examples:
        - zh: 每个学生的需要都不一样。
          reading: Měi ge xuésheng de xūyào dōu bù yīyàng.
          vi: Mỗi học sinh có nhu cầu khác nhau.
          en: Every student's needs are different.
  relations:
    collocation: [需要帮忙, 需要时间, 根据需要]
    antonym: [不用]
    related: [要, 必须]
- headword: 应该
  traditional: 應該
  reading: yīng gāi
  sino_vietnamese: ưng cai
  frequency_level: 1
  senses:
    - sense_key: should
      pos: auxiliary
      definitions:
        zh: 表示这样做是对的或合适的。
        vi: Cho biết làm như vậy là đúng hoặc phù hợp.
        en: Says that an action is right or advisable.
      equivalents: {vi: [nên], en: [should, ought to]}
      examples:
        - zh: 咳嗽了这么久，你应该去医院看看。
          reading: Késoule zhème jiǔ, nǐ yīnggāi qù yīyuàn kànkan.
          vi: Ho lâu thế rồi, anh nên đi bệnh viện khám xem sao.
          en: You've been coughing for so long that you should see a doctor.
        - zh: 父母不应该偷看孩子的日记。
          reading: Fùmǔ bù yīnggāi tōukàn háizi de rìjì.
          vi: Bố mẹ không nên đọc trộm nhật ký của con.
          en: Parents shouldn't secretly read their children's diaries.
    - sense_key: probably
      pos: auxiliary
      definitions:
        zh: 表示按道理推想会是这样。
        vi: Nêu điều suy đoán theo lẽ thường.
        en: Says that something is reasonably expected.
      equivalents: {vi: [chắc là], en: [should, probably]}
      examples:
        - zh: 这个时间，他们应该已经落地了。
          reading: Zhège shíjiān, tāmen yīnggāi yǐjīng luòdì le.
          vi: Giờ này chắc là họ hạ cánh rồi.
          en: They should have landed by now.
  relations:
    collocation: [应该的]
    related: [必须, 最好, 得]
- headword: 会
  traditional: 會
  reading: huì
  sino_vietnamese: hội
  frequency_level: 1
  senses:
    - sense_key: know_how
      pos: auxiliary
      definitions:
        zh: 学过以后懂得怎么做。
        vi: Có kỹ năng làm một việc nhờ đã học.
        en: To have learned the skill of doing something.
      equivalents: {vi: [biết], en: [can, know how]}
      examples:
        - zh: 这个字我会读，但不会写。
          reading: Zhège zì wǒ huì dú, dàn bù huì xiě.
          vi: Chữ này tôi biết đọc nhưng không biết viết.
          en: I can read this character but can't write it.
        - zh: 你们谁会换轮胎？
          reading: Nǐmen shéi huì huàn lúntāi?
          vi: Trong các bạn ai biết thay lốp?
          en: Which of you knows how to change a tire?
    - sense_key: will
      pos: auxiliary
      definitions:
        zh: 表示某种情况有可能或将要发生。
        vi: Cho biết một việc có khả năng hoặc chắc sẽ xảy ra.
        en: Says that something is likely or sure to happen.
      equivalents: {vi: [sẽ], en: [will]}
      examples:
        - zh: 现在放弃，你会后悔的。
          reading: Xiànzài fàngqì, nǐ huì hòuhuǐ de.
          vi: Bây giờ bỏ cuộc, cậu sẽ hối hận đấy.
          en: If you give up now, you'll regret it.
    - sense_key: good_at
      pos: auxiliary
      definitions:
        zh: 放在“很”“真”等后面，表示做得特别好。
        vi: Đứng sau 很 hay 真, cho biết làm việc gì rất giỏi.
        en: After 很 or 真, says that someone does something well.
      equivalents: {vi: [khéo, giỏi], en: [be good at]}
      examples:
        - zh: 你真会挑礼物！
          reading: Nǐ zhēn huì tiāo lǐwù!
          vi: Bạn khéo chọn quà thật!
          en: You're really good at choosing presents!
    - sense_key: meeting
      pos: noun
      classifier: 个
      definitions:
        zh: 为了商量事情而进行的集合。
        vi: Buổi tập hợp để bàn công việc.
        en: A gathering held to discuss something.
      equivalents: {vi: [cuộc họp], en: [meeting]}
      examples:
        - zh: 三点的那个会取消了。
          reading: Sān diǎn de nàge huì qǔxiāo le.
          vi: Cuộc họp lúc ba giờ bị hủy rồi.
          en: The three o'clock meeting has been canceled.
  relations:
    collocation: [学会, 不会吧]
    related: [能, 可以, 开会]
- headword: 能
  traditional: 能
  reading: néng
  sino_vietnamese: năng
  frequency_level: 1
  senses:
    - sense_key: be_able
      pos: auxiliary
      definitions:
        zh: 有能力或条件做某件事。
        vi: Có khả năng hay điều kiện để làm một việc.
        en: To have the ability or the circumstances to do something.
      equivalents: {vi: [có thể, được], en: [can, be able to]}
      examples:
        - zh: 他一口气能游一千米。
          reading: Tā yīkǒuqì néng yóu yīqiān mǐ.
          vi: Anh ấy có thể bơi một mạch một nghìn mét.
          en: He can swim a thousand meters without stopping.
        - zh: 喂，你能听见我说话吗？
          reading: Wèi, nǐ néng tīngjiàn wǒ shuōhuà ma?
          vi: A lô, bạn có nghe được tôi nói không?
          en: Hello, can you hear me?
    - sense_key: be_allowed
      pos: auxiliary
      definitions:
        zh: 表示被允许，多用在问句和否定句里。
        vi: Chỉ sự cho phép, thường dùng trong câu hỏi và câu phủ định.
        en: Expresses permission, mostly in questions and negatives.
      equivalents: {vi: [được, được phép], en: [may, can]}
      examples:
        - zh: 考试的时候不能查词典。
          reading: Kǎoshì de shíhou bù néng chá cídiǎn.
          vi: Khi thi không được tra từ điển.
          en: You may not use a dictionary during the exam.
  relations:
    collocation: [能不能]
    synonym: [可以]
    related: [会, 可能]
- headword: 可以
  traditional: 可以
  reading: kě yǐ
  sino_vietnamese: khả dĩ
  frequency_level: 1
  senses:
    - sense_key: may
      pos: auxiliary
      definitions:
        zh: 表示允许做某件事。
        vi: Cho biết một việc được cho phép.
        en: Gives or asks for permission.
      equivalents: {vi: [được, có thể], en: [may, can]}
      examples:
        - zh: 我可以把窗户打开吗？
          reading: Wǒ kěyǐ bǎ chuānghu dǎkāi ma?
          vi: Tôi mở cửa sổ được không?
          en: May I open the window?
        - zh: 写完的同学可以先走。
          reading: Xiěwán de tóngxué kěyǐ xiān zǒu.
          vi: Em nào viết xong có thể về trước.
          en: Those who have finished may leave.
    - sense_key: possible
      pos: auxiliary
      definitions:
        zh: 表示有某种可能或用处。
        vi: Cho biết có một khả năng hay công dụng nào đó.
        en: Says that something is possible or has a certain use.
      equivalents: {vi: [có thể], en: [can]}
      examples:
        - zh: 这张沙发可以当床用。
          reading: Zhè zhāng shāfā kěyǐ dàng chuáng yòng.
          vi: Chiếc sô-pha này có thể dùng làm giường.
          en: This sofa can be used as a bed.
    - sense_key: decent
      pos: adjective
      definitions:
        zh: 不差，让人比较满意。
        vi: Không tệ, khiến người ta khá hài lòng.
        en: Good enough to satisfy.
      equivalents: {vi: [khá, được], en: [pretty good, okay]}
      examples:
        - zh: 第一次就包成这样，很可以了。
          reading: Dì-yī cì jiù bāo chéng zhèyàng, hěn kěyǐ le.
          vi: Lần đầu mà gói được thế này là khá lắm rồi.
          en: For a first try at wrapping, that's pretty good.
  relations:
    collocation: [还可以, 都可以, 当然可以]
    synonym: [能]
    related: [会, 行]
- headword: 敢
  traditional: 敢
  reading: gǎn
  sino_vietnamese: cảm
  frequency_level: 2
  senses:
    - sense_key: dare
      pos: auxiliary
      definitions:
        zh: 不害怕，有勇气做某件事。
        vi: Không sợ, có đủ can đảm làm một việc.
        en: To have the courage to do something.
      equivalents: {vi: [dám], en: [dare]}
      examples:
        - zh: 你敢不敢尝尝臭豆腐？
          reading: Nǐ gǎn bu gǎn chángchang chòudòufu?
          vi: Cậu có dám nếm thử đậu phụ thối không?
          en: Do you dare to try stinky tofu?
  relations:
    collocation: [不敢相信]
    antonym: [怕]
- headword: 怕
  traditional: 怕
  reading: pà
  sino_vietnamese: phạ
  frequency_level: 2
  senses:
    - sense_key: fear
      pos: verb
      definitions:
        zh: 觉得某样东西危险，想躲开。
        vi: Thấy một thứ nguy hiểm và muốn tránh xa.
        en: To find something threatening and want to avoid it.
      equivalents: {vi: [sợ], en: [fear, be afraid of]}
      examples:
        - zh: 他个子那么大，居然怕蟑螂。
          reading: Tā gèzi nàme dà, jūrán pà zhāngláng.
          vi: Anh ấy to con thế mà lại sợ gián.
          en: Big as he is, he's afraid of cockroaches.
    - sense_key: worry
      pos: verb
      definitions:
        zh: 担心出现不好的情况。
        vi: Lo rằng điều không hay sẽ xảy ra.
        en: To be concerned that something bad may happen.
      equivalents: {vi: [sợ, e], en: [worry, be afraid]}
      examples:
        - zh: 怕吵醒你，我就没开灯。
          reading: Pà chǎoxǐng nǐ, wǒ jiù méi kāi dēng.
          vi: Sợ làm em thức giấc nên anh không bật đèn.
          en: I was afraid of waking you, so I left the light off.
    - sense_key: cannot_stand
      pos: verb
      definitions:
        zh: 受不了某种情况，或者容易被它弄坏。
        vi: Không chịu được hoặc dễ hỏng vì một tác động nào đó.
        en: To be easily bothered or harmed by something.
      equivalents: {vi: [sợ, kỵ], en: [be sensitive to, cannot stand]}
      examples:
        - zh: 这种花怕晒，别放在窗台上。
          reading: Zhè zhǒng huā pà shài, bié fàng zài chuāngtái shang.
          vi: Loài hoa này kỵ nắng, đừng để trên bậu cửa sổ.
          en: This plant can't stand direct sun, so keep it off the windowsill.
  relations:
    collocation: [怕冷, 怕麻烦]
    synonym: [害怕]
    related: [担心, 敢]
- headword: 害怕
  traditional: 害怕
  reading: hài pà
  sino_vietnamese: hại phạ
  frequency_level: 2
  senses:
    - sense_key: be_scared
      pos: verb
      definitions:
        zh: 遇到危险或困难时心里很不安。
        vi: Thấy rất bất an khi gặp nguy hiểm hay khó khăn.
        en: To feel great unease in the face of danger or difficulty.
      equivalents: {vi: [sợ, sợ hãi], en: [be scared, be afraid]}
      examples:
        - zh: 飞机晃得厉害，我有点儿害怕。
          reading: Fēijī huàng de lìhai, wǒ yǒudiǎnr hàipà.
          vi: Máy bay lắc mạnh quá, tôi hơi sợ.
          en: The plane is shaking so much that I'm a little scared.
  relations:
    collocation: [害怕失败]
    synonym: [怕]
    related: [紧张]
- headword: 担心
  traditional: 擔心
  reading: dān xīn
  sino_vietnamese: đam tâm
  frequency_level: 2
  senses:
    - sense_key: worry
      pos: verb
      definitions:
        zh: 总想着可能出问题，心里不安。
        vi: Cứ nghĩ có thể xảy ra chuyện nên không yên lòng.
        en: To keep thinking uneasily that something may go wrong.
      equivalents: {vi: [lo, lo lắng], en: [worry]}
      examples:
        - zh: 我担心菜不够，又多做了两个。
          reading: Wǒ dānxīn cài bù gòu, yòu duō zuòle liǎng ge.
          vi: Tôi lo không đủ thức ăn nên nấu thêm hai món.
          en: I worried there wouldn't be enough food, so I made two more dishes.
  relations:
    collocation: [别担心]
    antonym: [放心]
    related: [着急]
- headword: 放心
  traditional: 放心
  reading: fàng xīn
  sino_vietnamese: phóng tâm
  frequency_level: 2
  senses:
    - sense_key: feel_assured
      pos: verb
      definitions:
        zh: 心里平静，不再担心。
        vi: Thấy thanh thản, không còn lo nữa.
        en: To feel calm and free of worry.
      equivalents: {vi: [yên tâm], en: [rest assured, feel relieved]}
      examples:
        - zh: 听到你平安到达，我就放心了。
          reading: Tīngdào nǐ píng'ān dàodá, wǒ jiù fàngxīn le.
          vi: Nghe con tới nơi bình an là mẹ yên tâm rồi.
          en: I'm relieved to hear you arrived safely.
  relations:
    collocation: [请放心]
    antonym: [担心]
- headword: 关心
  traditional: 關心
  reading: guān xīn
  sino_vietnamese: quan tâm
  frequency_level: 2
  senses:
    - sense_key: care_about
      pos: verb
      definitions:
        zh: 重视某人或某事，常常想着。
        vi: Coi trọng và thường nghĩ đến một người hay một việc.
        en: To regard someone or something as important and keep them in mind.
      equivalents: {vi: [quan tâm], en: [care about, be concerned with]}
      examples:
        - zh: 顾客最关心的是质量。
          reading: Gùkè zuì guānxīn de shì zhìliàng.
          vi: Điều khách hàng quan tâm nhất là chất lượng.
          en: What customers care about most is quality.
  relations:
    collocation: [谢谢关心]
    related: [照顾, 担心]
- headword: 生气
  traditional: 生氣
  reading: shēng qì
  sino_vietnamese: sinh khí
  frequency_level: 2
  senses:
    - sense_key: get_angry
      pos: verb
      definitions:
        zh: 因为事情不合心意而很不高兴。
        vi: Rất khó chịu vì chuyện trái ý mình.
        en: To feel strong displeasure at something.
      equivalents: {vi: [giận, tức giận], en: [get angry, be mad]}
      examples:
        - zh: 你还在生我的气吗？
          reading: Nǐ hái zài shēng wǒ de qì ma?
          vi: Em vẫn còn giận anh à?
          en: Are you still mad at me?
  relations:
    collocation: [惹人生气]
    antonym: [高兴]
    related: [火]
- headword: 着急
  traditional: 著急
  reading: zháo jí
  sino_vietnamese: trước cấp
  frequency_level: 2
  senses:
    - sense_key: anxious
      pos: adjective
      definitions:
        zh: 事情还没解决，心里静不下来。
        vi: Không bình tĩnh được vì việc chưa được giải quyết.
        en: Unable to stay calm because something is unresolved.
      equivalents: {vi: [sốt ruột, lo lắng], en: [anxious, worried]}
      examples:
        - zh: 电话一直打不通，家里人都很着急。
          reading: Diànhuà yīzhí dǎ bu tōng, jiālirén dōu hěn zháojí.
          vi: Gọi mãi không được, cả nhà ai cũng sốt ruột.
          en: The calls wouldn't go through and the whole family was anxious.
    - sense_key: in_hurry
      pos: adjective
      definitions:
        zh: 时间紧，想马上做完。
        vi: Thời gian gấp, muốn xong ngay.
        en: Short of time and wanting something done at once.
      equivalents: {vi: [vội, gấp], en: [in a hurry]}
      examples:
        - zh: 您先结账吧，我不着急。
          reading: Nín xiān jiézhàng ba, wǒ bù zháojí.
          vi: Bác thanh toán trước đi, cháu không vội.
          en: You can pay first; I'm not in a hurry.
  relations:
    collocation: [别着急]
    related: [担心, 紧张]
- headword: 高兴
  traditional: 高興
  reading: gāo xìng
  sino_vietnamese: cao hứng
  frequency_level: 1
  senses:
    - sense_key: glad
      pos: adjective
      definitions:
        zh: 因为遇到好事而心情很好。
        vi: Có tâm trạng tốt vì gặp chuyện hay.
        en: In a good mood because of something good.
      equivalents: {vi: [vui, vui mừng], en: [happy, glad]}
      examples:
        - zh: 什么事让你这么高兴？
          reading: Shénme shì ràng nǐ zhème gāoxìng?
          vi: Có chuyện gì mà cậu vui thế?
          en: What's made you so happy?
        - zh: 看到新自行车，他高兴得跳了起来。
          reading: Kàndào xīn zìxíngchē, tā gāoxìng de tiàole qǐlai.
          vi: Thấy chiếc xe đạp mới, cậu bé mừng quá nhảy cẫng lên.
          en: He jumped for joy when he saw the new bike.
  relations:
    collocation: [不高兴, 白高兴, 很高兴认识你]
    synonym: [开心, 快乐]
    antonym: [难过]
- headword: 快乐
  traditional: 快樂
  reading: kuài lè
  sino_vietnamese: khoái lạc
  frequency_level: 2
  senses:
    - sense_key: joyful
      pos: adjective
      definitions:
        zh: 觉得愉快和满足，也常用在祝福里。
        vi: Thấy vui và mãn nguyện; cũng hay dùng trong lời chúc.
        en: Full of joy and contentment, also common in good wishes.
      equivalents: {vi: [vui vẻ], en: [happy, joyful]}
      examples:
        - zh: 在外婆家的那几年是我最快乐的日子。
          reading: Zài wàipó jiā de nà jǐ nián shì wǒ zuì kuàilè de rìzi.
          vi: Mấy năm ở nhà bà ngoại là những ngày vui nhất của tôi.
          en: Those years at Grandma's were my happiest days.
  relations:
    collocation: [生日快乐]
    synonym: [开心, 高兴]
    related: [幸福]
- headword: 开心
  traditional: 開心
  reading: kāi xīn
  sino_vietnamese: khai tâm
  frequency_level: 2
  senses:
    - sense_key: cheerful
      pos: adjective
      definitions:
        zh: 心里轻松愉快，多用于口语。
        vi: Trong lòng nhẹ nhõm, thích thú; hay dùng trong văn nói.
        en: Light-hearted and enjoying oneself, common in speech.
      equivalents: {vi: [vui], en: [happy, cheerful]}
      examples:
        - zh: 输赢不重要，开心就好。
          reading: Shūyíng bù zhòngyào, kāixīn jiù hǎo.
          vi: Thắng thua không quan trọng, vui là được.
          en: Winning doesn't matter as long as you're happy.
  relations:
    collocation: [开心果]
    synonym: [高兴, 快乐]
    antonym: [难过]
- headword: 幸福
  traditional: 幸福
  reading: xìng fú
  sino_vietnamese: hạnh phúc
  frequency_level: 2
  senses:
    - sense_key: happy
      pos: adjective
      definitions:
        zh: 生活和感情都让人深深地满足。
        vi: Mãn nguyện sâu sắc về cuộc sống và tình cảm.
        en: Deeply content with one's life and relationships.
      equivalents: {vi: [hạnh phúc], en: [happy, blessed]}
      examples:
        - zh: 他们家虽然不富裕，却过得很幸福。
          reading: Tāmen jiā suīrán bù fùyù, què guò de hěn xìngfú.
          vi: Nhà họ tuy không giàu nhưng sống rất hạnh phúc.
          en: Their family isn't rich, but they have a happy life.
    - sense_key: happiness
      pos: noun
      definitions:
        zh: 对生活感到满足的状态。
        vi: Trạng thái thấy mãn nguyện với cuộc đời.
        en: The state of being content with life.
      equivalents: {vi: [hạnh phúc], en: [happiness]}
      examples:
        - zh: 幸福就是回家有人等你吃饭。
          reading: Xìngfú jiù shì huí jiā yǒu rén děng nǐ chīfàn.
          vi: Hạnh phúc là về nhà có người chờ cơm.
          en: Happiness is having someone waiting at home to eat with you.
  relations:
    collocation: [祝你幸福]
    related: [快乐, 家庭]
- headword: 难过
  traditional: 難過
  reading: nán guò
  sino_vietnamese: nan quá
  frequency_level: 2
  senses:
    - sense_key: sad
      pos: adjective
      definitions:
        zh: 因为不好的事，心里很不好受。
        vi: Thấy nặng lòng vì một chuyện không hay.
        en: Feeling bad because of something unhappy.
      equivalents: {vi: [buồn], en: [sad, upset]}
      examples:
        - zh: 最好的朋友要转学了，她很难过。
          reading: Zuì hǎo de péngyou yào zhuǎnxué le, tā hěn nánguò.
          vi: Bạn thân nhất sắp chuyển trường, cô bé buồn lắm.
          en: She's sad because her best friend is changing schools.
  relations:
    collocation: [心里难过]
    antonym: [高兴, 开心]
    related: [哭]
- headword: 紧张
  traditional: 緊張
  reading: jǐn zhāng
  sino_vietnamese: khẩn trương
  frequency_level: 2
  senses:
    - sense_key: nervous
      pos: adjective
      definitions:
        zh: 因为担心而不能放松。
        vi: Không thả lỏng được vì lo.
        en: Unable to relax because of worry.
      equivalents: {vi: [hồi hộp, căng thẳng], en: [nervous, tense]}
      examples:
        - zh: 轮到我发言时，我紧张得手心出汗。
          reading: Lúndào wǒ fāyán shí, wǒ jǐnzhāng de shǒuxīn chū hàn.
          vi: Đến lượt phát biểu, tôi hồi hộp đến toát mồ hôi tay.
          en: When my turn came to speak, I was so nervous my palms were sweating.
    - sense_key: intense
      pos: adjective
      definitions:
        zh: 比赛、工作或关系让人一点儿也不能放松。
        vi: Nói về trận đấu, công việc hay quan hệ gây nhiều áp lực.
        en: Of a contest, job or relationship, full of pressure.
      equivalents: {vi: [căng thẳng, gay cấn], en: [tense, intense]}
      examples:
        - zh: 两个人都不说话，气氛很紧张。
          reading: Liǎng ge rén dōu bù shuōhuà, qìfēn hěn jǐnzhāng.
          vi: Hai người chẳng ai nói gì, không khí rất căng thẳng.
          en: Neither of them spoke, and the atmosphere was tense.
    - sense_key: tight
      pos: adjective
      definitions:
        zh: 时间、钱或东西不太够用。
        vi: Nói về thời gian, tiền hay đồ không đủ dùng.
        en: Of time, money or supplies, barely enough.
      equivalents: {vi: [eo hẹp, khan hiếm], en: [tight, in short supply]}
      examples:
        - zh: 春节前火车票特别紧张。
          reading: Chūnjié qián huǒchēpiào tèbié jǐnzhāng.
          vi: Trước Tết vé tàu rất khan hiếm.
          en: Train tickets are in very short supply before Lunar New Year.
  relations:
    collocation: [时间紧张]
    related: [害怕, 着急]
- headword: 满意
  traditional: 滿意
  reading: mǎn yì
  sino_vietnamese: mãn ý
  frequency_level: 2
  senses:
    - sense_key: satisfied
      pos: adjective
      definitions:
        zh: 觉得结果正是自己想要的。
        vi: Thấy kết quả đúng như mình mong.
        en: Feeling that a result is just what one wanted.
      equivalents: {vi: [hài lòng, ưng ý], en: [satisfied, pleased]}
      examples:
        - zh: 照照镜子，这个发型您满意吗？
          reading: Zhàozhao jìngzi, zhège fàxíng nín mǎnyì ma?
          vi: Chị soi gương xem, kiểu tóc này chị ưng không?
          en: Have a look in the mirror. Are you pleased with the cut?
  relations:
    collocation: [令人满意]
    related: [高兴, 喜欢]
- headword: 讨厌
  traditional: 討厭
  reading: tǎo yàn
  sino_vietnamese: thảo yếm
  frequency_level: 2
  senses:
    - sense_key: dislike
      pos: verb
      definitions:
        zh: 很不喜欢某人或某事。
        vi: Rất không ưa một người hay một việc.
        en: To find someone or something very unpleasant.
      equivalents: {vi: [ghét], en: [hate, dislike]}
      examples:
        - zh: 我最讨厌别人插队。
          reading: Wǒ zuì tǎoyàn biérén chāduì.
          vi: Tôi ghét nhất là người ta chen hàng.
          en: I really hate it when people cut in line.
    - sense_key: annoying
      pos: adjective
      definitions:
        zh: 让人觉得烦。
        vi: Khiến người ta thấy bực.
        en: Causing irritation.
      equivalents: {vi: [đáng ghét, khó chịu], en: [annoying]}
      examples:
        - zh: 这些弹出来的广告真讨厌。
          reading: Zhèxiē tán chūlai de guǎnggào zhēn tǎoyàn.
          vi: Mấy cái quảng cáo tự bật lên này thật khó chịu.
          en: These pop-up ads are so annoying.
  relations:
    collocation: [让人讨厌]
    antonym: [喜欢, 爱]
- headword: 感觉
  traditional: 感覺
  reading: gǎn jué
  sino_vietnamese: cảm giác
  frequency_level: 2
  senses:
    - sense_key: feeling
      pos: noun
      classifier: 种
      definitions:
        zh: 身体或心里对事物产生的反应。
        vi: Phản ứng của cơ thể hay tâm trí trước sự vật.
        en: What the body or mind experiences.
      equivalents: {vi: [cảm giác], en: [feeling, sensation]}
      examples:
        - zh: 这家小旅馆给人一种家的感觉。
          reading: Zhè jiā xiǎo lǚguǎn gěi rén yī zhǒng jiā de gǎnjué.
          vi: Nhà trọ nhỏ này cho người ta cảm giác như ở nhà.
          en: This little inn gives you a feeling of home.
    - sense_key: feel
      pos: verb
      definitions:
        zh: 通过身体或直觉发现某种情况。
        vi: Nhận biết một điều qua cơ thể hay trực giác.
        en: To notice something through the body or by instinct.
      equivalents: {vi: [cảm thấy], en: [feel, sense]}
      examples:
        - zh: 刚才地震，你感觉到了吗？
          reading: Gāngcái dìzhèn, nǐ gǎnjué dào le ma?
          vi: Vừa nãy có động đất, bạn có cảm thấy không?
          en: There was an earthquake just now. Did you feel it?
  relations:
    collocation: [凭感觉]
    synonym: [觉得]
    related: [心情]
- headword: 感谢
  traditional: 感謝
  reading: gǎn xiè
  sino_vietnamese: cảm tạ
  frequency_level: 2
  senses:
    - sense_key: thank
      pos: verb
      definitions:
        zh: 对别人的帮助表示谢意，比“谢谢”正式。
        vi: Bày tỏ lòng biết ơn về sự giúp đỡ, trang trọng hơn 谢谢.
        en: To express gratitude for help, more formally than 谢谢.
      equivalents: {vi: [cảm ơn, biết ơn], en: [thank, be grateful]}
      examples:
        - zh: 能拿到这个奖，我要感谢我的老师。
          reading: Néng nádào zhège jiǎng, wǒ yào gǎnxiè wǒ de lǎoshī.
          vi: Nhận được giải này, tôi xin cảm ơn thầy của mình.
          en: I want to thank my teacher for making this award possible.
  relations:
    collocation: [非常感谢]
    synonym: [谢谢]
- headword: 笑
  traditional: 笑
  reading: xiào
  sino_vietnamese: tiếu
  frequency_level: 2
  senses:
    - sense_key: laugh
      pos: verb
      definitions:
        zh: 高兴时嘴角向上，或发出愉快的声音。
        vi: Nhoẻn miệng hoặc phát ra tiếng khi thấy vui.
        en: To show pleasure with the face or with a happy sound.
      equivalents: {vi: [cười], en: [laugh, smile]}
      examples:
        - zh: 笑话还没讲完，他自己先笑了。
          reading: Xiàohua hái méi jiǎngwán, tā zìjǐ xiān xiào le.
          vi: Chưa kể xong truyện cười, anh ấy đã tự cười trước.
          en: He started laughing before he'd even finished the joke.
    - sense_key: mock
      pos: verb
      definitions:
        zh: 觉得别人可笑而看不起他。
        vi: Thấy người khác buồn cười và tỏ ý chê.
        en: To treat someone as ridiculous.
      equivalents: {vi: [chê cười, cười nhạo], en: [laugh at]}
      examples:
        - zh: 我唱得不好，你们可别笑我。
          reading: Wǒ chàng de bù hǎo, nǐmen kě bié xiào wǒ.
          vi: Tôi hát không hay, mọi người đừng cười tôi nhé.
          en: I'm not a good singer, so don't laugh at me.
  relations:
    collocation: [哈哈大笑]
    antonym: [哭]
    related: [高兴]
- headword: 哭
  traditional: 哭
  reading: kū
  sino_vietnamese: khốc
  frequency_level: 2
  senses:
    - sense_key: cry
      pos: verb
      definitions:
        zh: 因为难过、疼痛或激动而流眼泪。
        vi: Chảy nước mắt vì buồn, đau hay xúc động.
        en: To shed tears from sadness, pain or strong feeling.
      equivalents: {vi: [khóc], en: [cry]}
      examples:
        - zh: 这孩子真勇敢，打针都没哭。
          reading: Zhè háizi zhēn yǒnggǎn, dǎzhēn dōu méi kū.
          vi: Bé này dũng cảm thật, tiêm mà cũng không khóc.
          en: What a brave kid; she didn't even cry at the shot.
  relations:
    collocation: [大哭一场]
    antonym: [笑]
    related: [难过]
- headword: 心情
  traditional: 心情
  reading: xīn qíng
  sino_vietnamese: tâm tình
  frequency_level: 2
  senses:
    - sense_key: mood
      pos: noun
      definitions:
        zh: 一个人在某个时候心里高兴或不高兴的状态。
        vi: Trạng thái vui buồn của một người vào một lúc nào đó.
        en: How happy or unhappy a person feels at a given time.
      equivalents: {vi: [tâm trạng], en: [mood]}
      examples:
        - zh: 钱包丢了，我哪有心情看风景？
          reading: Qiánbāo diū le, wǒ nǎ yǒu xīnqíng kàn fēngjǐng?
          vi: Mất ví rồi, tôi còn tâm trạng đâu mà ngắm cảnh?
          en: With my wallet gone, how could I be in the mood for scenery?
  relations:
    collocation: [好心情]
    related: [心, 感觉]
- headword: 梦
  traditional: 夢
  reading: mèng
  sino_vietnamese: mộng
  frequency_level: 2
  senses:
    - sense_key: dream
      pos: noun
      classifier: 个
      definitions:
        zh: 睡觉时脑子里出现的人和事。
        vi: Những hình ảnh và sự việc hiện ra trong đầu khi ngủ.
        en: The people and events seen in the mind during sleep.
      equivalents: {vi: [giấc mơ], en: [dream]}
      examples:
        - zh: 在梦里，我居然能说一口流利的中文。
          reading: Zài mèng li, wǒ jūrán néng shuō yī kǒu liúlì de Zhōngwén.
          vi: Trong mơ, tôi lại nói tiếng Trung trôi chảy mới lạ chứ.
          en: In my dream I could actually speak fluent Chinese.
    - sense_key: aspiration
      pos: noun
      classifier: 个
      definitions:
        zh: 很想实现、但不容易实现的愿望。
        vi: Điều rất muốn đạt được nhưng không dễ thành.
        en: A strong wish that is hard to achieve.
      equivalents: {vi: [ước mơ], en: [dream]}
      examples:
        - zh: 他一直没放弃自己的音乐梦。
          reading: Tā yīzhí méi fàngqì zìjǐ de yīnyuè mèng.
          vi: Anh ấy chưa bao giờ từ bỏ ước mơ âm nhạc của mình.
          en: He has never given up his dream of making music.
  relations:
    collocation: [做梦]
    related: [睡觉, 希望]
- headword: 聪明
  traditional: 聰明
  reading: cōng ming
  sino_vietnamese: thông minh
  frequency_level: 2
  senses:
    - sense_key: clever
      pos: adjective
      definitions:
        zh: 学得快，很会理解和思考。
        vi: Học nhanh, hiểu và suy nghĩ giỏi.
        en: Quick to learn and good at thinking.
      equivalents: {vi: [thông minh], en: [smart, clever]}
      examples:
        - zh: 乌鸦很聪明，还会用工具。
          reading: Wūyā hěn cōngming, hái huì yòng gōngjù.
          vi: Quạ rất thông minh, còn biết dùng công cụ.
          en: Crows are smart and can even use tools.
  relations:
    collocation: [小聪明]
    related: [懂, 明白]
- headword: 可爱
  traditional: 可愛
  reading: kě ài
  sino_vietnamese: khả ái
  frequency_level: 2
  senses:
    - sense_key: cute
      pos: adjective
      definitions:
        zh: 样子或性格让人一看就喜欢。
        vi: Có vẻ ngoài hay tính cách khiến ai thấy cũng mến.
        en: Appealing in looks or manner.
      equivalents: {vi: [dễ thương, đáng yêu], en: [cute, adorable]}
      examples:
        - zh: 企鹅走路的样子真可爱。
          reading: Qǐ'é zǒulù de yàngzi zhēn kě'ài.
          vi: Dáng đi của chim cánh cụt dễ thương thật.
          en: The way penguins walk is so cute.
  relations:
    collocation: [活泼可爱]
    related: [漂亮, 爱]
- headword: 热情
  traditional: 熱情
  reading: rè qíng
  sino_vietnamese: nhiệt tình
  frequency_level: 2
  senses:
    - sense_key: warm
      pos: adjective
      definitions:
        zh: 对人非常友好，主动帮忙。
        vi: Rất thân thiện và chủ động giúp đỡ người khác.
        en: Very friendly and eager to help.
      equivalents: {vi: [nhiệt tình, niềm nở], en: [warm, welcoming]}
      examples:
        - zh: 房东很热情，还送了我们一篮水果。
          reading: Fángdōng hěn rèqíng, hái sòngle wǒmen yī lán shuǐguǒ.
          vi: Chủ nhà rất nhiệt tình, còn tặng chúng tôi một giỏ trái cây.
          en: Our host was very welcoming and even gave us a basket of fruit.
    - sense_key: enthusiasm
      pos: noun
      definitions:
        zh: 对一件事强烈的兴趣和干劲。
        vi: Sự hứng thú và hăng hái mạnh mẽ với một việc.
        en: Strong interest in and energy for something.
      equivalents: {vi: [nhiệt huyết], en: [enthusiasm, passion]}
      examples:
        - zh: 教了三十年书，她的热情一点儿没减。
          reading: Jiāole sānshí nián shū, tā de rèqíng yīdiǎnr méi jiǎn.
          vi: Dạy học ba mươi năm, nhiệt huyết của cô không hề giảm.
          en: After thirty years of teaching, her enthusiasm hasn't faded a bit.
  relations:
    collocation: [热情好客]
    antonym: [冷]
    related: [欢迎, 客气]
- headword: 客气
  traditional: 客氣
  reading: kè qi
  sino_vietnamese: khách khí
  frequency_level: 2
  senses:
    - sense_key: polite
      pos: adjective
      definitions:
        zh: 说话做事很有礼貌。
        vi: Nói năng, cư xử rất lễ độ.
        en: Showing good manners in word and action.
      equivalents: {vi: [lịch sự], en: [polite, courteous]}
      examples:
        - zh: 求人帮忙，说话要客气一点儿。
          reading: Qiú rén bāngmáng, shuōhuà yào kèqi yīdiǎnr.
          vi: Nhờ người ta giúp thì ăn nói phải lịch sự một chút.
          en: Be a bit more polite when you're asking for a favor.
    - sense_key: stand_on_ceremony
      pos: verb
      definitions:
        zh: 因为讲礼貌而推让，不好意思接受。
        vi: Vì giữ lễ mà từ chối hay ngại nhận.
        en: To hold back or decline out of politeness.
      equivalents: {vi: [khách sáo], en: [stand on ceremony]}
      examples:
        - zh: 既然你请客，我就不客气了。
          reading: Jìrán nǐ qǐngkè, wǒ jiù bù kèqi le.
          vi: Cậu đã mời thì tớ không khách sáo nữa nhé.
          en: Since it's your treat, I won't stand on ceremony.
  relations:
    collocation: [不客气, 太客气了]
    related: [客人, 热情]
- headword: 奇怪
  traditional: 奇怪
  reading: qí guài
  sino_vietnamese: kỳ quái
  frequency_level: 2
  senses:
    - sense_key: strange
      pos: adjective
      definitions:
        zh: 跟平常不一样，让人想不明白。
        vi: Khác thường và khó hiểu.
        en: Unusual and hard to explain.
      equivalents: {vi: [lạ, kỳ lạ], en: [strange, odd]}
      examples:
        - zh: 冰箱里有一股奇怪的味道。
          reading: Bīngxiāng li yǒu yī gǔ qíguài de wèidao.
          vi: Trong tủ lạnh có mùi gì lạ lắm.
          en: There's a strange smell in the fridge.
    - sense_key: wonder
      pos: verb
      definitions:
        zh: 觉得意外，不明白为什么会这样。
        vi: Thấy bất ngờ và không hiểu vì sao lại thế.
        en: To be surprised and unable to see why something is so.
      equivalents: {vi: [thắc mắc, lấy làm lạ], en: [wonder, be puzzled]}
      examples:
        - zh: 我正奇怪你怎么还没到呢。
          reading: Wǒ zhèng qíguài nǐ zěnme hái méi dào ne.
          vi: Tớ đang thắc mắc sao cậu mãi chưa tới.
          en: I was just wondering why you hadn't arrived yet.
  relations:
    collocation: [觉得奇怪]
    related: [特别, 普通]
- headword: 我爱你
  traditional: 我愛你
  reading: wǒ ài nǐ
  sino_vietnamese: ngã ái nhĩ
  frequency_level: 3
  senses:
    - sense_key: i_love_you
      pos: phrase
      definitions:
        zh: 直接向恋人或家人表达深厚感情的话。
        vi: Lời bày tỏ trực tiếp tình cảm sâu nặng với người yêu hay người thân.
        en: A direct declaration of deep feeling to a partner or relative.
      equivalents: {vi: [anh yêu em, em yêu anh], en: [I love you]}
      examples:
        - zh: 我爱你，嫁给我吧！
          reading: Wǒ ài nǐ, jià gěi wǒ ba!
          vi: Anh yêu em, lấy anh nhé!
          en: I love you. Marry me!
  relations: {related: [我, 爱, 你]}
- headword: 爱上
  traditional: 愛上
  reading: ài shang
  sino_vietnamese: ái thượng
  frequency_level: 3
  senses:
    - sense_key: fall_in_love
      pos: phrase
      definitions:
        zh: 开始对某人或某事有很深的感情。
        vi: Bắt đầu có tình cảm sâu đậm với ai hay điều gì.
        en: To begin to have deep feelings for someone or something.
      equivalents: {vi: [đem lòng yêu, phải lòng], en: [fall in love with]}
      examples:
        - zh: 只住了三天，我就爱上了会安。
          reading: Zhǐ zhùle sān tiān, wǒ jiù àishangle Huì'ān.
          vi: Mới ở ba ngày tôi đã phải lòng Hội An.
          en: After just three days I had fallen in love with Hoi An.
  relations: {related: [爱, 上]}
- headword: 爱面子
  traditional: 愛面子
  reading: ài miàn zi
  sino_vietnamese: ái diện tử
  frequency_level: 4
  senses:
    - sense_key: care_about_face
      pos: phrase
      definitions:
        zh: 很在意别人怎么看自己，怕被看不起。
        vi: Quá để tâm người khác nghĩ gì về mình, sợ bị coi thường.
        en: To care greatly about how one looks to others.
      equivalents: {vi: [sĩ diện], en: [proud]}
      examples:
        - zh: 他太爱面子，错了也不肯承认。
          reading: Tā tài ài miànzi, cuòle yě bù kěn chéngrèn.
          vi: Anh ta sĩ diện quá, sai cũng không chịu nhận.
          en: He's too proud to admit it when he's wrong.
  relations: {related: [爱, 脸]}
- headword: 最喜欢
  traditional: 最喜歡
  reading: zuì xǐ huan
  sino_vietnamese: tối hỉ hoan
  frequency_level: 3
  senses:
    - sense_key: like_best
      pos: phrase
      definitions:
        zh: 喜欢的程度超过其他所有的。
        vi: Ưa chuộng hơn tất cả những thứ khác.
        en: To prefer to all the others.
      equivalents: {vi: [thích nhất], en: [like best, favorite]}
      examples:
        - zh: 我最喜欢的杯子被打碎了。
          reading: Wǒ zuì xǐhuan de bēizi bèi dǎsuì le.
          vi: Cái cốc tôi thích nhất bị vỡ mất rồi.
          en: My favorite mug got broken.
  relations: {related: [最, 喜欢]}
- headword: 喜欢上
  traditional: 喜歡上
  reading: xǐ huan shang
  sino_vietnamese: hỉ hoan thượng
  frequency_level: 4
  senses:
    - sense_key: come_to_like
      pos: phrase
      definitions:
        zh: 从没有感觉变成有好感。
        vi: Từ chỗ dửng dưng trở nên có cảm tình.
        en: To develop a fondness that one did not have before.
      equivalents: {vi: [bắt đầu thích], en: [come to like]}
      examples:
        - zh: 你是什么时候喜欢上书法的？
          reading: Nǐ shì shénme shíhou xǐhuan shang shūfǎ de?
          vi: Bạn bắt đầu thích thư pháp từ khi nào?
          en: When did you come to like calligraphy?
  relations: {related: [喜欢, 上]}
- headword: 讨人喜欢
  traditional: 討人喜歡
  reading: tǎo rén xǐ huan
  sino_vietnamese: thảo nhân hỉ hoan
  frequency_level: 4
  senses:
    - sense_key: likable
      pos: phrase
      definitions:
        zh: 很容易得到别人的好感。
        vi: Dễ chiếm được cảm tình của người khác.
        en: Easily winning people's affection.
      equivalents: {vi: [dễ mến], en: [likable]}
      examples:
        - zh: 这小姑娘见人就笑，真讨人喜欢。
          reading: Zhè xiǎo gūniang jiàn rén jiù xiào, zhēn tǎo rén xǐhuan.
          vi: Cô bé này gặp ai cũng cười, dễ mến thật.
          en: This little girl smiles at everyone; she's so likable.
  relations: {related: [人, 喜欢]}
- headword: 想起来
  traditional: 想起來
  reading: xiǎng qǐ lai
  sino_vietnamese: tưởng khởi lai
  frequency_level: 3
  senses:
    - sense_key: recall
      pos: phrase
      definitions:
        zh: 忘了的事又回到脑子里。
        vi: Điều đã quên lại hiện về trong đầu.
        en: To have something forgotten come back to mind.
      equivalents: {vi: [nhớ ra], en: [recall, remember]}
      examples:
        - zh: 哦，想起来了，车票在外套口袋里。
          reading: Ò, xiǎng qǐlai le, chēpiào zài wàitào kǒudai li.
          vi: À, nhớ ra rồi, vé ở trong túi áo khoác.
          en: Oh, now I remember; the ticket is in my coat pocket.
  relations: {related: [想, 起来]}
- headword: 要不要
  traditional: 要不要
  reading: yào bu yào
  sino_vietnamese: yếu bất yếu
  frequency_level: 3
  senses:
    - sense_key: want_or_not
      pos: phrase
      definitions:
        zh: 问对方想不想，常用来提建议。
        vi: Hỏi người nghe có muốn hay không, thường để gợi ý.
        en: Asks whether someone wants something, often as an offer.
      equivalents: {vi: [có muốn không], en: [would you like]}
      examples:
        - zh: 我顺路，要不要送你一段？
          reading: Wǒ shùnlù, yào bu yào sòng nǐ yī duàn?
          vi: Mình tiện đường, bạn có muốn đi nhờ một đoạn không?
          en: I'm going your way. Would you like a ride?
  relations: {related: [要, 不要]}
- headword: 快要
  traditional: 快要
  reading: kuài yào
  sino_vietnamese: khoái yếu
  frequency_level: 3
  senses:
    - sense_key: about_to
      pos: phrase
      definitions:
        zh: 表示事情很快就会发生，句末常用“了”。
        vi: Cho biết sự việc gần xảy ra, cuối câu thường có 了.
        en: Shows that something is close to happening, usually with a final 了.
      equivalents: {vi: [sắp], en: [be about to]}
      examples:
        - zh: 冰淇淋快要化了，赶紧吃。
          reading: Bīngqílín kuàiyào huà le, gǎnjǐn chī.
          vi: Kem sắp chảy rồi, ăn nhanh đi.
          en: The ice cream is about to melt; eat it quickly.
  relations: {related: [快, 要]}
- headword: 你觉得呢
  traditional: 你覺得呢
  reading: nǐ jué de ne
  sino_vietnamese: nhĩ giác đắc ni
  frequency_level: 3
  senses:
    - sense_key: what_do_you_think
      pos: phrase
      definitions:
        zh: 说完一种看法后，问对方的意见。
        vi: Câu hỏi ý kiến người nghe sau khi nêu một nhận xét.
        en: Asks for the listener's opinion after giving one.
      equivalents: {vi: [bạn thấy sao], en: [what do you think]}
      examples:
        - zh: 我想把墙刷成浅绿色，你觉得呢？
          reading: Wǒ xiǎng bǎ qiáng shuā chéng qiǎn lǜsè, nǐ juéde ne?
          vi: Em muốn sơn tường màu xanh lá nhạt, anh thấy sao?
          en: I'd like to paint the wall pale green. What do you think?
  relations: {related: [你, 觉得, 呢]}
- headword: 总觉得
  traditional: 總覺得
  reading: zǒng jué de
  sino_vietnamese: tổng giác đắc
  frequency_level: 4
  senses:
    - sense_key: keep_feeling
      pos: phrase
      definitions:
        zh: 某种感觉一直在心里，去不掉。
        vi: Có một cảm giác lẩn quẩn mãi không dứt.
        en: To have an impression that will not go away.
      equivalents: {vi: [cứ thấy], en: [keep feeling]}
      examples:
        - zh: 出门以后，我总觉得少带了什么。
          reading: Chūmén yǐhòu, wǒ zǒng juéde shǎo dàile shénme.
          vi: Ra khỏi nhà rồi tôi cứ thấy như quên mang thứ gì.
          en: Since leaving home I keep feeling I've forgotten something.
  relations: {related: [总是, 觉得]}
- headword: 觉得奇怪
  traditional: 覺得奇怪
  reading: jué de qí guài
  sino_vietnamese: giác đắc kỳ quái
  frequency_level: 4
  senses:
    - sense_key: find_odd
      pos: phrase
      definitions:
        zh: 对不平常的事感到不明白。
        vi: Thắc mắc trước một việc khác thường.
        en: To be puzzled by something unusual.
      equivalents: {vi: [thấy lạ], en: [find it strange]}
      examples:
        - zh: 他今天一句话也不说，大家都觉得奇怪。
          reading: Tā jīntiān yī jù huà yě bù shuō, dàjiā dōu juéde qíguài.
          vi: Hôm nay cậu ấy chẳng nói câu nào, ai cũng thấy lạ.
          en: He hasn't said a word today, and everyone finds it strange.
  relations: {related: [觉得, 奇怪]}
- headword: 不知道
  traditional: 不知道
  reading: bù zhī dào
  sino_vietnamese: bất tri đạo
  frequency_level: 3
  senses:
    - sense_key: not_know
      pos: phrase
      definitions:
        zh: 没有关于某件事的信息，回答不了。
        vi: Không có thông tin về một việc nên không trả lời được.
        en: To lack the information to answer.
      equivalents: {vi: [không biết], en: [don't know]}
      examples:
        - zh: 我不知道这里不能拍照。
          reading: Wǒ bù zhīdào zhèlǐ bù néng pāizhào.
          vi: Tôi không biết là ở đây không được chụp ảnh.
          en: I didn't know photos weren't allowed here.
  relations: {related: [不, 知道]}
- headword: 知道了
  traditional: 知道了
  reading: zhī dào le
  sino_vietnamese: tri đạo liễu
  frequency_level: 3
  senses:
    - sense_key: got_it
      pos: phrase
      definitions:
        zh: 回答别人的提醒，表示已经听明白。
        vi: Lời đáp cho biết đã nghe rõ điều được dặn.
        en: A reply showing that a reminder has been understood.
      equivalents: {vi: [biết rồi], en: [got it]}
      examples:
        - zh: 知道了，妈，我会带伞的。
          reading: Zhīdào le, mā, wǒ huì dài sǎn de.
          vi: Con biết rồi mẹ, con sẽ mang ô.
          en: Got it, Mom. I'll take an umbrella.
  relations: {related: [知道, 了]}
- headword: 早知道
  traditional: 早知道
  reading: zǎo zhī dào
  sino_vietnamese: tảo tri đạo
  frequency_level: 4
  senses:
    - sense_key: had_i_known
      pos: phrase
      definitions:
        zh: 后悔时说，如果事先了解就不会那样做。
        vi: Lời tiếc rằng nếu hay trước thì đã làm khác.
        en: Expresses regret at not having known sooner.
      equivalents: {vi: [biết thế, biết vậy], en: [if I had known]}
      examples:
        - zh: 早知道要走这么远，我就不穿高跟鞋了。
          reading: Zǎo zhīdào yào zǒu zhème yuǎn, wǒ jiù bù chuān gāogēnxié le.
          vi: Biết phải đi xa thế này thì tôi đã không mang giày cao gót.
          en: If I had known we'd walk this far, I wouldn't have worn heels.
  relations: {related: [早, 知道]}
- headword: 个人认为
  traditional: 個人認為
  reading: gè rén rèn wéi
  sino_vietnamese: cá nhân nhận vi
  frequency_level: 4
  senses:
    - sense_key: personally_think
      pos: phrase
      definitions:
        zh: 说明下面的话只是自己的看法。
        vi: Nói rõ điều sắp nêu chỉ là ý riêng của mình.
        en: Marks what follows as only the speaker's own view.
      equivalents: {vi: [cá nhân tôi cho rằng], en: [in my opinion]}
      examples:
        - zh: 我个人认为第二个方案更省钱。
          reading: Wǒ gèrén rènwéi dì-èr ge fāng'àn gèng shěng qián.
          vi: Cá nhân tôi cho rằng phương án thứ hai tiết kiệm hơn.
          en: In my opinion, the second option is cheaper.
  relations: {related: [认为]}
- headword: 本来以为
  traditional: 本來以為
  reading: běn lái yǐ wéi
  sino_vietnamese: bản lai dĩ vi
  frequency_level: 4
  senses:
    - sense_key: had_assumed
      pos: phrase
      definitions:
        zh: 引出开始时的想法，后面说实际情况不同。
        vi: Nêu suy nghĩ ban đầu trước khi kể thực tế khác hẳn.
        en: Introduces an earlier belief before saying what really happened.
      equivalents: {vi: [cứ tưởng, vốn tưởng], en: [had assumed]}
      examples:
        - zh: 本来以为会很辣，结果是甜的。
          reading: Běnlái yǐwéi huì hěn là, jiéguǒ shì tián de.
          vi: Cứ tưởng sẽ cay lắm, hóa ra lại ngọt.
          en: I had assumed it would be spicy, but it turned out sweet.
  relations: {related: [以为]}
- headword: 希望如此
  traditional: 希望如此
  reading: xī wàng rú cǐ
  sino_vietnamese: hy vọng như thử
  frequency_level: 4
  senses:
    - sense_key: hope_so
      pos: phrase
      definitions:
        zh: 表示盼着事情真像说的那样，但没有把握。
        vi: Tỏ ý mong sự việc đúng như đã nói dù chưa chắc.
        en: Says that one wishes something to be true without being sure.
      equivalents: {vi: [mong là vậy], en: [I hope so]}
      examples:
        - zh: 他们说今晚就能来电，希望如此。
          reading: Tāmen shuō jīnwǎn jiù néng lái diàn, xīwàng rúcǐ.
          vi: Họ bảo tối nay sẽ có điện lại, mong là vậy.
          en: They say the power will be back tonight. I hope so.
  relations: {related: [希望]}
- headword: 相信自己
  traditional: 相信自己
  reading: xiāng xìn zì jǐ
  sino_vietnamese: tương tín tự kỷ
  frequency_level: 3
  senses:
    - sense_key: believe_in_yourself
      pos: phrase
      definitions:
        zh: 对自己的能力有信心。
        vi: Vững lòng về khả năng của bản thân.
        en: To have confidence in one's own ability.
      equivalents: {vi: [tin vào bản thân], en: [believe in yourself]}
      examples:
        - zh: 你练了那么久，要相信自己。
          reading: Nǐ liànle nàme jiǔ, yào xiāngxìn zìjǐ.
          vi: Em đã tập lâu như vậy, hãy tin vào bản thân.
          en: You've practiced for so long; believe in yourself.
  relations: {related: [相信, 自己]}
- headword: 不敢相信
  traditional: 不敢相信
  reading: bù gǎn xiāng xìn
  sino_vietnamese: bất cảm tương tín
  frequency_level: 4
  senses:
    - sense_key: cannot_believe
      pos: phrase
      definitions:
        zh: 事情太意外，让人觉得不像真的。
        vi: Sự việc bất ngờ tới mức ngỡ không phải thật.
        en: To be so surprised that something seems unreal.
      equivalents: {vi: [không dám tin, không thể tin nổi], en: [can't believe]}
      examples:
        - zh: 真不敢相信，这是八岁孩子画的！
          reading: Zhēn bù gǎn xiāngxìn, zhè shì bā suì háizi huà de!
          vi: Thật không thể tin nổi, tranh này do một đứa bé tám tuổi vẽ!
          en: I can't believe an eight-year-old painted this!
  relations: {related: [不, 敢, 相信]}
- headword: 不记得
  traditional: 不記得
  reading: bù jì de
  sino_vietnamese: bất ký đắc
  frequency_level: 3
  senses:
    - sense_key: not_remember
      pos: phrase
      definitions:
        zh: 对某件事已经没有印象。
        vi: Không còn giữ được một việc trong trí nhớ.
        en: To have no memory of something.
      equivalents: {vi: [không nhớ], en: [don't remember]}
      examples:
        - zh: 我说过这话吗？我怎么不记得？
          reading: Wǒ shuōguo zhè huà ma? Wǒ zěnme bù jìde?
          vi: Tôi từng nói thế à? Sao tôi không nhớ nhỉ?
          en: Did I say that? How come I don't remember?
  relations: {related: [不, 记得]}
- headword: 记住
  traditional: 記住
  reading: jì zhù
  sino_vietnamese: ký trú
  frequency_level: 3
  senses:
    - sense_key: keep_in_mind
      pos: phrase
      definitions:
        zh: 把事情牢牢地留在脑子里。
        vi: Giữ chắc một điều trong trí nhớ.
        en: To fix something firmly in the memory.
      equivalents: {vi: [ghi nhớ, nhớ kỹ], en: [memorize, keep in mind]}
      examples:
        - zh: 老师一天就记住了全班的名字。
          reading: Lǎoshī yī tiān jiù jìzhùle quán bān de míngzi.
          vi: Chỉ một ngày cô giáo đã nhớ hết tên cả lớp.
          en: The teacher memorized the whole class's names in one day.
  relations: {related: [记, 住]}
- headword: 忘不了
  traditional: 忘不了
  reading: wàng bu liǎo
  sino_vietnamese: vong bất liễu
  frequency_level: 4
  senses:
    - sense_key: cannot_forget
      pos: phrase
      definitions:
        zh: 印象很深，会一直记着。
        vi: Ấn tượng sâu đến mức sẽ còn nhớ mãi.
        en: To be so impressed that the memory will stay.
      equivalents: {vi: [không thể quên], en: [can't forget]}
      examples:
        - zh: 我永远忘不了下龙湾的日落。
          reading: Wǒ yǒngyuǎn wàng bu liǎo Xiàlóng Wān de rìluò.
          vi: Tôi mãi không thể quên hoàng hôn trên vịnh Hạ Long.
          en: I'll never forget the sunset over Ha Long Bay.
  relations: {related: [忘, 了]}
- headword: 忘记密码
  traditional: 忘記密碼
  reading: wàng jì mì mǎ
  sino_vietnamese: vong ký mật mã
  frequency_level: 4
  senses:
    - sense_key: forget_password
      pos: phrase
      definitions:
        zh: 想不起自己设的密码。
        vi: Không nhớ ra dãy ký tự bí mật mình đã đặt.
        en: To be unable to recall the code that one chose.
      equivalents: {vi: [quên mật khẩu], en: [forget a password]}
      examples:
        - zh: 忘记密码的话，可以用邮箱重新设置。
          reading: Wàngjì mìmǎ dehuà, kěyǐ yòng yóuxiāng chóngxīn shèzhì.
          vi: Nếu quên mật khẩu, có thể đặt lại bằng email.
          en: If you forget your password, you can reset it by email.
  relations: {related: [忘记, 密码]}
- headword: 了解情况
  traditional: 了解情況
  reading: liǎo jiě qíng kuàng
  sino_vietnamese: liễu giải tình huống
  frequency_level: 4
  senses:
    - sense_key: get_the_facts
      pos: phrase
      definitions:
        zh: 弄清楚发生了什么事。
        vi: Nắm rõ chuyện gì đã xảy ra.
        en: To learn what has been going on.
      equivalents: {vi: [tìm hiểu tình hình], en: [get the facts]}
      examples:
        - zh: 先了解情况，再批评孩子也不迟。
          reading: Xiān liǎojiě qíngkuàng, zài pīpíng háizi yě bù chí.
          vi: Cứ tìm hiểu tình hình đã, rồi mắng con cũng chưa muộn.
          en: Get the facts first; there's time to scold the child later.
  relations: {related: [了解, 情况]}
- headword: 完全同意
  traditional: 完全同意
  reading: wán quán tóng yì
  sino_vietnamese: hoàn toàn đồng ý
  frequency_level: 4
  senses:
    - sense_key: fully_agree
      pos: phrase
      definitions:
        zh: 没有任何不同的意见。
        vi: Không có bất kỳ ý kiến khác nào.
        en: To share a view with no reservations.
      equivalents: {vi: [hoàn toàn đồng ý], en: [completely agree]}
      examples:
        - zh: 少开点儿会？我完全同意！
          reading: Shǎo kāi diǎnr huì? Wǒ wánquán tóngyì!
          vi: Bớt họp đi à? Tôi hoàn toàn đồng ý!
          en: Fewer meetings? I completely agree!
  relations: {related: [同意]}
- headword: 长远打算
  traditional: 長遠打算
  reading: cháng yuǎn dǎ suàn
  sino_vietnamese: trường viễn đả toán
  frequency_level: 4
  senses:
    - sense_key: long_term_plan
      pos: phrase
      definitions:
        zh: 为很多年以后做的考虑和安排。
        vi: Sự tính toán, sắp xếp cho nhiều năm về sau.
        en: Thinking and arranging for many years ahead.
      equivalents: {vi: [dự tính lâu dài], en: [long-term plan]}
      examples:
        - zh: 不能总打零工，你得有个长远打算。
          reading: Bù néng zǒng dǎ línggōng, nǐ děi yǒu ge chángyuǎn dǎsuàn.
          vi: Không thể làm việc vặt mãi, con phải có dự tính lâu dài.
          en: You can't do odd jobs forever; you need a long-term plan.
  relations: {related: [长, 远, 打算]}
- headword: 需要帮忙
  traditional: 需要幫忙
  reading: xū yào bāng máng
  sino_vietnamese: nhu yếu bang mang
  frequency_level: 3
  senses:
    - sense_key: need_help
      pos: phrase
      definitions:
        zh: 自己做不了，得有别人出力。
        vi: Tự mình làm không nổi, phải có người góp sức.
        en: To be unable to manage without someone's aid.
      equivalents: {vi: [cần giúp], en: [need help]}
      examples:
        - zh: 您的箱子看着很沉，需要帮忙吗？
          reading: Nín de xiāngzi kànzhe hěn chén, xūyào bāngmáng ma?
          vi: Va li của bác trông nặng quá, bác có cần giúp không?
          en: Your suitcase looks heavy. Do you need help?
  relations: {related: [需要, 帮忙]}
- headword: 需要时间
  traditional: 需要時間
  reading: xū yào shí jiān
  sino_vietnamese: nhu yếu thời gian
  frequency_level: 4
  senses:
    - sense_key: take_time
      pos: phrase
      definitions:
        zh: 不能马上做到，得慢慢来。
        vi: Không thể xong ngay mà phải từ từ.
        en: To be something that cannot happen at once.
      equivalents: {vi: [cần thời gian], en: [take time]}
      examples:
        - zh: 伤口恢复需要时间，别急着运动。
          reading: Shāngkǒu huīfù xūyào shíjiān, bié jízhe yùndòng.
          vi: Vết thương cần thời gian để lành, đừng vội vận động.
          en: The wound takes time to heal, so don't rush back to exercise.
  relations: {related: [需要, 时间]}
- headword: 根据需要
  traditional: 根據需要
  reading: gēn jù xū yào
  sino_vietnamese: căn cứ nhu yếu
  frequency_level: 4
  senses:
    - sense_key: as_needed
      pos: phrase
      definitions:
        zh: 看实际要用多少或要怎样来决定。
        vi: Quyết định dựa vào mức cần dùng thực tế.
        en: According to what the situation calls for.
      equivalents: {vi: [tùy nhu cầu], en: [as needed]}
      examples:
        - zh: 椅子的高度可以根据需要调整。
          reading: Yǐzi de gāodù kěyǐ gēnjù xūyào tiáozhěng.
          vi: Độ cao của ghế có thể điều chỉnh tùy nhu cầu.
          en: The chair's height can be adjusted as needed.
  relations: {related: [需要]}
- headword: 应该的
  traditional: 應該的
  reading: yīng gāi de
  sino_vietnamese: ưng cai đích
  frequency_level: 4
  senses:
    - sense_key: least_i_could_do
      pos: phrase
      definitions:
        zh: 别人道谢时回答，表示这本来就是自己该做的。
        vi: Lời đáp khi được cảm ơn, ý rằng đó vốn là bổn phận của mình.
        en: A reply to thanks, saying that one only did what was right.
      equivalents: {vi: [việc nên làm mà], en: [it's the least I could do]}
      examples:
        - zh: 都是邻居，帮个忙是应该的。
          reading: Dōu shì línjū, bāng ge máng shì yīnggāi de.
          vi: Hàng xóm cả, giúp nhau là việc nên làm mà.
          en: We're neighbors; helping out is the least I could do.
  relations: {related: [应该, 的]}
- headword: 不会吧
  traditional: 不會吧
  reading: bù huì ba
  sino_vietnamese: bất hội ba
  frequency_level: 3
  senses:
    - sense_key: no_way
      pos: phrase
      definitions:
        zh: 听到很难相信的事时说的话。
        vi: Lời thốt ra khi nghe chuyện khó tin.
        en: A reaction to something hard to believe.
      equivalents: {vi: [không thể nào, thật á], en: [no way]}
      examples:
        - zh: 不会吧，才九点就卖完了？
          reading: Bù huì ba, cái jiǔ diǎn jiù màiwán le?
          vi: Không thể nào, mới chín giờ đã bán hết rồi à?
          en: No way, sold out and it's only nine?
  relations: {related: [不, 会, 吧]}
- headword: 能不能
  traditional: 能不能
  reading: néng bu néng
  sino_vietnamese: năng bất năng
  frequency_level: 3
  senses:
    - sense_key: could_you
      pos: phrase
      definitions:
        zh: 问是否做得到，常用来提出请求。
        vi: Hỏi có làm được hay không, thường để nhờ vả.
        en: Asks whether something is possible, often as a request.
      equivalents: {vi: [có được không], en: [could you]}
      examples:
        - zh: 你能不能把电视声音关小一点儿？
          reading: Nǐ néng bu néng bǎ diànshì shēngyīn guān xiǎo yīdiǎnr?
          vi: Anh vặn nhỏ tiếng ti vi một chút có được không?
          en: Could you turn the TV down a little?
  relations: {related: [能, 不]}
- headword: 怕麻烦
  traditional: 怕麻煩
  reading: pà má fan
  sino_vietnamese: phạ ma phiền
  frequency_level: 4
  senses:
    - sense_key: avoid_hassle
      pos: phrase
      definitions:
        zh: 不愿意做费时费力的事。
        vi: Không muốn làm những việc tốn công, tốn thì giờ.
        en: To be unwilling to do anything that takes much trouble.
      equivalents: {vi: [ngại phiền phức], en: [hate hassle]}
      examples:
        - zh: 我怕麻烦，所以直接报了旅行团。
          reading: Wǒ pà máfan, suǒyǐ zhíjiē bàole lǚxíngtuán.
          vi: Tôi ngại phiền phức nên đăng ký đi tour luôn.
          en: I hate hassle, so I just signed up for a tour.
  relations: {related: [怕, 麻烦]}
- headword: 害怕失败
  traditional: 害怕失敗
  reading: hài pà shī bài
  sino_vietnamese: hại phạ thất bại
  frequency_level: 4
  senses:
    - sense_key: fear_failure
      pos: phrase
      definitions:
        zh: 担心做不成，因此心里不安。
        vi: Bất an vì lo mình làm không thành.
        en: To be anxious about not succeeding.
      equivalents: {vi: [sợ thất bại], en: [fear failure]}
      examples:
        - zh: 很多人因为害怕失败，连试都不敢试。
          reading: Hěn duō rén yīnwèi hàipà shībài, lián shì dōu bù gǎn shì.
          vi: Nhiều người vì sợ thất bại mà đến thử cũng không dám.
          en: Many people fear failure so much that they don't even try.
  relations: {related: [害怕]}
- headword: 别担心
  traditional: 別擔心
  reading: bié dān xīn
  sino_vietnamese: biệt đam tâm
  frequency_level: 3
  senses:
    - sense_key: do_not_worry
      pos: phrase
      definitions:
        zh: 安慰别人，告诉他不会有问题。
        vi: Lời trấn an rằng sẽ không có chuyện gì.
        en: Reassures someone that things will be fine.
      equivalents: {vi: [đừng lo], en: [don't worry]}
      examples:
        - zh: 别担心，照片我都备份了。
          reading: Bié dānxīn, zhàopiàn wǒ dōu bèifèn le.
          vi: Đừng lo, ảnh mình sao lưu hết rồi.
          en: Don't worry; I've backed up all the photos.
  relations: {related: [别, 担心]}
- headword: 请放心
  traditional: 請放心
  reading: qǐng fàng xīn
  sino_vietnamese: thỉnh phóng tâm
  frequency_level: 4
  senses:
    - sense_key: rest_assured
      pos: phrase
      definitions:
        zh: 礼貌地保证事情会办好。
        vi: Lời cam đoan lịch sự rằng việc sẽ được lo chu đáo.
        en: A polite promise that something will be taken care of.
      equivalents: {vi: [xin yên tâm], en: [rest assured]}
      examples:
        - zh: 请放心，花瓶我们会包好的。
          reading: Qǐng fàngxīn, huāpíng wǒmen huì bāohǎo de.
          vi: Xin chị yên tâm, chúng tôi sẽ gói kỹ chiếc bình.
          en: Rest assured, we'll pack the vase well.
  relations: {related: [请, 放心]}
- headword: 谢谢关心
  traditional: 謝謝關心
  reading: xiè xie guān xīn
  sino_vietnamese: tạ tạ quan tâm
  frequency_level: 4
  senses:
    - sense_key: thanks_for_asking
      pos: phrase
      definitions:
        zh: 别人问起自己的情况时表示感谢。
        vi: Lời đáp biết ơn khi được người khác hỏi thăm.
        en: Thanks someone for showing concern.
      equivalents: {vi: [cảm ơn đã quan tâm], en: [thanks for asking]}
      examples:
        - zh: 我爸已经出院了，谢谢关心。
          reading: Wǒ bà yǐjīng chūyuàn le, xièxie guānxīn.
          vi: Bố tôi ra viện rồi, cảm ơn anh đã quan tâm.
          en: My dad is out of the hospital now. Thanks for asking.
  relations: {related: [谢谢, 关心]}
- headword: 惹人生气
  traditional: 惹人生氣
  reading: rě rén shēng qì
  sino_vietnamese: nhạ nhân sinh khí
  frequency_level: 4
  senses:
    - sense_key: make_angry
      pos: phrase
      definitions:
        zh: 说的话或做的事使别人发火。
        vi: Có lời nói hay việc làm khiến người khác nổi nóng.
        en: To say or do things that irritate others.
      equivalents: {vi: [chọc giận], en: [make people angry]}
      examples:
        - zh: 他心不坏，就是说话太直，容易惹人生气。
          reading: Tā xīn bù huài, jiù shì shuōhuà tài zhí, róngyì rě rén shēngqì.
          vi: Bụng dạ anh ấy không xấu, chỉ là nói thẳng quá nên dễ làm người ta giận.
          en: He means well, but he's so blunt that he makes people angry.
  relations: {related: [人, 生气]}
- headword: 别着急
  traditional: 別著急
  reading: bié zháo jí
  sino_vietnamese: biệt trước cấp
  frequency_level: 3
  senses:
    - sense_key: take_it_easy
      pos: phrase
      definitions:
        zh: 劝别人冷静下来，不用赶。
        vi: Lời khuyên ai bình tĩnh lại, không cần gấp.
        en: Tells someone to calm down and not rush.
      equivalents: {vi: [đừng vội, bình tĩnh], en: [take it easy]}
      examples:
        - zh: 别着急，先喘口气再说。
          reading: Bié zháojí, xiān chuǎn kǒu qì zài shuō.
          vi: Bình tĩnh, thở cái đã rồi hãy nói.
          en: Take it easy; catch your breath first, then tell me.
  relations: {related: [别, 着急]}
- headword: 不高兴
  traditional: 不高興
  reading: bù gāo xìng
  sino_vietnamese: bất cao hứng
  frequency_level: 3
  senses:
    - sense_key: displeased
      pos: phrase
      definitions:
        zh: 心情不好，或有点儿生气。
        vi: Thấy khó chịu trong lòng hoặc hơi giận.
        en: In a bad mood or mildly annoyed.
      equivalents: {vi: [không vui, phật ý], en: [unhappy, displeased]}
      examples:
        - zh: 你不收下，奶奶会不高兴的。
          reading: Nǐ bù shōuxia, nǎinai huì bù gāoxìng de.
          vi: Cháu không nhận là bà không vui đâu.
          en: Grandma will be unhappy if you don't accept it.
  relations: {related: [不, 高兴]}
- headword: 白高兴
  traditional: 白高興
  reading: bái gāo xìng
  sino_vietnamese: bạch cao hứng
  frequency_level: 4
  senses:
    - sense_key: glad_for_nothing
      pos: phrase
      definitions:
        zh: 以为有好事，结果并没有。
        vi: Tưởng có chuyện vui nhưng rốt cuộc không phải.
        en: To be pleased about something that then does not happen.
      equivalents: {vi: [mừng hụt], en: [get excited for nothing]}
      examples:
        - zh: 原来明天不放假，害我白高兴一场。
          reading: Yuánlái míngtiān bù fàngjià, hài wǒ bái gāoxìng yī cháng.
          vi: Hóa ra mai không được nghỉ, làm tôi mừng hụt.
          en: So tomorrow isn't a holiday; I got excited for nothing.
  relations: {related: [白, 高兴]}
- headword: 开心果
  traditional: 開心果
  reading: kāi xīn guǒ
  sino_vietnamese: khai tâm quả
  frequency_level: 4
  senses:
    - sense_key: cheerful_person
      pos: phrase
      definitions:
        zh: 比喻总能让大家笑的人。
        vi: Chỉ người lúc nào cũng làm mọi người cười.
        en: A person who always makes others laugh.
      equivalents: {vi: [cây hài], en: [life of the party]}
      examples:
        - zh: 小弟是我们全家的开心果。
          reading: Xiǎodì shì wǒmen quán jiā de kāixīnguǒ.
          vi: Em út là cây hài của cả nhà tôi.
          en: Our youngest brother keeps the whole family laughing.
    - sense_key: pistachio
      pos: phrase
      definitions:
        zh: 一种壳裂开、果仁绿色的坚果。
        vi: Loại hạt có vỏ nứt sẵn và nhân màu xanh.
        en: A green nut in a split shell.
      equivalents: {vi: [hạt dẻ cười], en: [pistachio]}
      examples:
        - zh: 茶几上摆着瓜子和开心果。
          reading: Chájī shang bǎizhe guāzǐ hé kāixīnguǒ.
          vi: Trên bàn trà bày hạt dưa và hạt dẻ cười.
          en: Melon seeds and pistachios are set out on the coffee table.
  relations: {related: [开心]}
- headword: 祝你幸福
  traditional: 祝你幸福
  reading: zhù nǐ xìng fú
  sino_vietnamese: chúc nhĩ hạnh phúc
  frequency_level: 4
  senses:
    - sense_key: wish_happiness
      pos: phrase
      definitions:
        zh: 希望对方以后生活美满的祝福。
        vi: Lời mong người nghe có cuộc sống viên mãn về sau.
        en: A wish that someone will have a good and loving life.
      equivalents: {vi: [chúc bạn hạnh phúc], en: [I wish you happiness]}
      examples:
        - zh: 姐，明天就出嫁了，祝你幸福！
          reading: Jiě, míngtiān jiù chūjià le, zhù nǐ xìngfú!
          vi: Chị ơi, mai chị về nhà chồng rồi, chúc chị hạnh phúc!
          en: Sis, you're getting married tomorrow. I wish you happiness!
  relations: {related: [祝, 你, 幸福]}
- headword: 心里难过
  traditional: 心裡難過
  reading: xīn li nán guò
  sino_vietnamese: tâm lý nan quá
  frequency_level: 4
  senses:
    - sense_key: sad_inside
      pos: phrase
      definitions:
        zh: 内心觉得伤心，不一定表现出来。
        vi: Thấy buồn bên trong, chưa chắc đã lộ ra.
        en: To feel sorrow whether or not it shows.
      equivalents: {vi: [buồn trong lòng], en: [feel sad]}
      examples:
        - zh: 心里难过就找朋友聊聊，别憋着。
          reading: Xīnli nánguò jiù zhǎo péngyou liáoliao, bié biēzhe.
          vi: Buồn trong lòng thì tìm bạn tâm sự, đừng giữ một mình.
          en: When you feel sad, talk to a friend instead of bottling it up.
  relations: {related: [心, 难过]}
- headword: 时间紧张
  traditional: 時間緊張
  reading: shí jiān jǐn zhāng
  sino_vietnamese: thời gian khẩn trương
  frequency_level: 4
  senses:
    - sense_key: short_of_time
      pos: phrase
      definitions:
        zh: 可以用的时间很少。
        vi: Thì giờ có thể dùng còn rất ít.
        en: Having very little time available.
      equivalents: {vi: [thời gian gấp], en: [pressed for time]}
      examples:
        - zh: 转机时间紧张，咱们别逛免税店了。
          reading: Zhuǎnjī shíjiān jǐnzhāng, zánmen bié guàng miǎnshuìdiàn le.
          vi: Thời gian nối chuyến gấp lắm, mình đừng ghé cửa hàng miễn thuế nữa.
          en: The connection is tight, so let's skip the duty-free.
  relations: {related: [时间, 紧张]}
- headword: 令人满意
  traditional: 令人滿意
  reading: lìng rén mǎn yì
  sino_vietnamese: lệnh nhân mãn ý
  frequency_level: 4
  senses:
    - sense_key: satisfactory
      pos: phrase
      definitions:
        zh: 达到了人们希望的水平。
        vi: Đạt tới mức mà người ta mong đợi.
        en: Reaching the level that people hoped for.
      equivalents: {vi: [thỏa đáng, đáng hài lòng], en: [satisfactory]}
      examples:
        - zh: 商家到现在也没给出令人满意的解释。
          reading: Shāngjiā dào xiànzài yě méi gěichū lìng rén mǎnyì de jiěshì.
          vi: Đến giờ bên bán vẫn chưa đưa ra lời giải thích thỏa đáng.
          en: The seller still hasn't given a satisfactory explanation.
  relations: {related: [人, 满意]}
- headword: 让人讨厌
  traditional: 讓人討厭
  reading: ràng rén tǎo yàn
  sino_vietnamese: nhượng nhân thảo yếm
  frequency_level: 4
  senses:
    - sense_key: off_putting
      pos: phrase
      definitions:
        zh: 使别人产生反感。
        vi: Gây ác cảm cho người khác.
        en: Causing others to feel dislike.
      equivalents: {vi: [đáng ghét], en: [obnoxious, annoying]}
      examples:
        - zh: 在电影院里大声说话很让人讨厌。
          reading: Zài diànyǐngyuàn li dàshēng shuōhuà hěn ràng rén tǎoyàn.
          vi: Nói to trong rạp chiếu phim rất đáng ghét.
          en: Talking loudly in a movie theater is really obnoxious.
  relations: {related: [让, 人, 讨厌]}
- headword: 凭感觉
  traditional: 憑感覺
  reading: píng gǎn jué
  sino_vietnamese: bằng cảm giác
  frequency_level: 4
  senses:
    - sense_key: by_feel
      pos: phrase
      definitions:
        zh: 不按规则或数字，只靠自己的直觉。
        vi: Không theo quy tắc hay con số mà dựa vào trực giác.
        en: Using instinct rather than rules or measurements.
      equivalents: {vi: [theo cảm tính], en: [by feel]}
      examples:
        - zh: 外婆放调料从不称，全凭感觉。
          reading: Wàipó fàng tiáoliào cóng bù chēng, quán píng gǎnjué.
          vi: Bà ngoại nêm gia vị chẳng bao giờ cân, toàn theo cảm tính.
          en: Grandma never weighs her seasonings; she does it all by feel.
  relations: {related: [感觉]}
- headword: 非常感谢
  traditional: 非常感謝
  reading: fēi cháng gǎn xiè
  sino_vietnamese: phi thường cảm tạ
  frequency_level: 3
  senses:
    - sense_key: many_thanks
      pos: phrase
      definitions:
        zh: 郑重地表示很深的谢意。
        vi: Lời trịnh trọng bày tỏ lòng biết ơn sâu sắc.
        en: A formal expression of deep gratitude.
      equivalents: {vi: [cảm ơn rất nhiều], en: [thank you very much]}
      examples:
        - zh: 非常感谢您帮我找回了护照。
          reading: Fēicháng gǎnxiè nín bāng wǒ zhǎohuíle hùzhào.
          vi: Cảm ơn anh rất nhiều vì đã giúp tôi tìm lại hộ chiếu.
          en: Thank you very much for helping me get my passport back.
  relations: {related: [非常, 感谢]}
- headword: 哈哈大笑
  traditional: 哈哈大笑
  reading: hā hā dà xiào
  sino_vietnamese: ha ha đại tiếu
  frequency_level: 4
  senses:
    - sense_key: roar_with_laughter
      pos: phrase
      definitions:
        zh: 张开嘴，很大声地笑。
        vi: Cười thành tiếng thật to.
        en: To laugh loudly and freely.
      equivalents: {vi: [cười ha hả, cười phá lên], en: [roar with laughter]}
      examples:
        - zh: 鹦鹉学爸爸咳嗽，逗得我们哈哈大笑。
          reading: Yīngwǔ xué bàba késou, dòu de wǒmen hāhā dà xiào.
          vi: Con vẹt nhại tiếng bố ho làm chúng tôi cười phá lên.
          en: The parrot mimicked Dad's cough and had us roaring with laughter.
  relations: {related: [大, 笑]}
- headword: 大哭一场
  traditional: 大哭一場
  reading: dà kū yī cháng
  sino_vietnamese: đại khốc nhất trường
  frequency_level: 4
  senses:
    - sense_key: have_good_cry
      pos: phrase
      definitions:
        zh: 不再忍着，痛快地哭一次。
        vi: Không kìm nén nữa mà khóc cho thỏa.
        en: To stop holding back and weep freely.
      equivalents: {vi: [khóc một trận], en: [have a good cry]}
      examples:
        - zh: 大哭一场以后，她觉得轻松多了。
          reading: Dà kū yī cháng yǐhòu, tā juéde qīngsōng duō le.
          vi: Khóc một trận xong, cô ấy thấy nhẹ lòng hơn nhiều.
          en: After a good cry, she felt much lighter.
  relations: {related: [哭, 场]}
- headword: 好心情
  traditional: 好心情
  reading: hǎo xīn qíng
  sino_vietnamese: hảo tâm tình
  frequency_level: 4
  senses:
    - sense_key: good_mood
      pos: phrase
      definitions:
        zh: 轻松愉快的心理状态。
        vi: Trạng thái tinh thần nhẹ nhõm, vui tươi.
        en: A relaxed and cheerful state of mind.
      equivalents: {vi: [tâm trạng tốt], en: [good mood]}
      examples:
        - zh: 别让堵车毁了一天的好心情。
          reading: Bié ràng dǔchē huǐle yī tiān de hǎo xīnqíng.
          vi: Đừng để chuyện tắc đường làm mất vui cả ngày.
          en: Don't let traffic ruin your good mood for the day.
  relations: {related: [好, 心情]}
- headword: 做梦
  traditional: 做夢
  reading: zuò mèng
  sino_vietnamese: tố mộng
  frequency_level: 3
  senses:
    - sense_key: have_dream
      pos: phrase
      definitions:
        zh: 睡着时看到不真实的人和事，也比喻空想。
        vi: Thấy người và việc không có thật khi ngủ; cũng chỉ sự mơ mộng hão.
        en: To see unreal events while asleep, or to imagine the impossible.
      equivalents: {vi: [nằm mơ, mơ], en: [dream]}
      examples:
        - zh: 我们得冠军了？我不是在做梦吧？
          reading: Wǒmen dé guànjūn le? Wǒ bù shì zài zuòmèng ba?
          vi: Mình vô địch rồi á? Tớ không nằm mơ đấy chứ?
          en: We won the championship? I'm not dreaming, am I?
  relations: {related: [做, 梦]}
- headword: 小聪明
  traditional: 小聰明
  reading: xiǎo cōng ming
  sino_vietnamese: tiểu thông minh
  frequency_level: 4
  senses:
    - sense_key: petty_tricks
      pos: phrase
      definitions:
        zh: 只在小事上占便宜的本领，带有批评的意思。
        vi: Tài láu lỉnh chỉ để kiếm lợi nhỏ, mang ý chê.
        en: Cleverness used only for small advantages, said critically.
      equivalents: {vi: [khôn vặt], en: [petty tricks]}
      examples:
        - zh: 做生意要讲信用，不能靠小聪明。
          reading: Zuò shēngyi yào jiǎng xìnyòng, bù néng kào xiǎocōngming.
          vi: Làm ăn phải giữ chữ tín, không thể dựa vào khôn vặt.
          en: Business runs on trust, not on petty tricks.
  relations: {related: [小, 聪明]}
- headword: 活泼可爱
  traditional: 活潑可愛
  reading: huó pō kě ài
  sino_vietnamese: hoạt bát khả ái
  frequency_level: 4
  senses:
    - sense_key: lively_and_cute
      pos: phrase
      definitions:
        zh: 爱动爱笑，让人喜欢，多形容孩子。
        vi: Hiếu động, hay cười và dễ mến; thường nói về trẻ em.
        en: Energetic and charming, usually said of children.
      equivalents: {vi: [hoạt bát đáng yêu], en: [lively and cute]}
      examples:
        - zh: 他们有一对活泼可爱的双胞胎。
          reading: Tāmen yǒu yī duì huópō kě'ài de shuāngbāotāi.
          vi: Họ có một cặp sinh đôi hoạt bát đáng yêu.
          en: They have a pair of lively, adorable twins.
  relations: {related: [可爱]}
- headword: 热情好客
  traditional: 熱情好客
  reading: rè qíng hào kè
  sino_vietnamese: nhiệt tình hiếu khách
  frequency_level: 4
  senses:
    - sense_key: hospitable
      pos: phrase
      definitions:
        zh: 喜欢客人来，并且招待得很周到。
        vi: Thích có khách đến và tiếp đãi rất chu đáo.
        en: Glad to have guests and generous in looking after them.
      equivalents: {vi: [hiếu khách, mến khách], en: [hospitable]}
      examples:
        - zh: 村民们热情好客，非要留我们吃饭。
          reading: Cūnmínmen rèqíng hàokè, fēi yào liú wǒmen chīfàn.
          vi: Dân làng rất hiếu khách, nhất định giữ chúng tôi lại ăn cơm.
          en: The villagers were so hospitable that they insisted we stay for a meal.
  relations: {related: [热情, 客人]}
- headword: 太客气了
  traditional: 太客氣了
  reading: tài kè qi le
  sino_vietnamese: thái khách khí liễu
  frequency_level: 3
  senses:
    - sense_key: too_kind
      pos: phrase
      definitions:
        zh: 收到礼物或感谢时说，表示对方不必这样。
        vi: Lời đáp khi nhận quà hay lời cảm ơn, ý rằng không cần phải vậy.
        en: A response to a gift or thanks, saying that it was not necessary.
      equivalents: {vi: [khách sáo quá], en: [you're too kind]}
      examples:
        - zh: 还带了礼物来，您太客气了！
          reading: Hái dàile lǐwù lái, nín tài kèqi le!
          vi: Lại còn mang quà đến nữa, bác khách sáo quá!
          en: You brought a present too? You're too kind!
  relations: {related: [太, 客气]}
- headword: 该
  traditional: 該
  reading: gāi
  sino_vietnamese: cai
  frequency_level: 2
  senses:
    - sense_key: should
      pos: auxiliary
      definitions:
        zh: 按道理或者按时间，需要这样做了。
        vi: Theo lẽ thường hoặc theo giờ giấc thì cần làm như vậy.
        en: Says that something is the right thing to do, or that the time for it has come.
      equivalents: {vi: [nên, phải, đến lúc], en: [should, ought to]}
      examples:
        - zh: 都十一点了，我该走了。
          reading: Dōu shíyī diǎn le, wǒ gāi zǒu le.
          vi: Mười một giờ rồi, tôi phải về thôi.
          en: It's already eleven. I should get going.
        - zh: 你不该当着孩子的面说这些。
          reading: Nǐ bù gāi dāngzhe háizi de miàn shuō zhèxiē.
          vi: Anh không nên nói những chuyện này trước mặt con.
          en: You shouldn't say these things in front of the kids.
    - sense_key: be_turn_of
      pos: verb
      definitions:
        zh: 按顺序轮到某个人。
        vi: Theo thứ tự thì tới phiên một người nào đó.
        en: To come round to a person in a fixed order.
      equivalents: {vi: [đến lượt], en: [be someone's turn]}
      examples:
        - zh: 昨天是我洗的碗，今天该你了。
          reading: Zuótiān shì wǒ xǐ de wǎn, jīntiān gāi nǐ le.
          vi: Hôm qua em rửa bát rồi, hôm nay đến lượt anh.
          en: I did the dishes yesterday, so it's your turn today.
    - sense_key: probably
      pos: auxiliary
      definitions:
        zh: 表示根据情况推想会有某种结果。
        vi: Nêu kết quả có thể đoán trước từ tình hình.
        en: Says what is likely to happen, given the situation.
      equivalents: {vi: [chắc sẽ, thế nào cũng], en: [will probably]}
      examples:
        - zh: 再不回去，妈妈该担心了。
          reading: Zài bù huíqu, māma gāi dānxīn le.
          vi: Còn không về thì thế nào mẹ cũng lo.
          en: Mom will start to worry if we don't head back.
    - sense_key: aforementioned
      pos: determiner
      definitions:
        zh: 书面语里指前面提到过的人或事物。
        vi: Trong văn viết, chỉ người hoặc vật vừa được nhắc tới.
        en: In formal writing, points to the person or thing just mentioned.
      equivalents: {vi: [này, nói trên], en: [this, the said]}
      examples:
        - zh: 该产品已停止销售。
          reading: Gāi chǎnpǐn yǐ tíngzhǐ xiāoshòu.
          vi: Sản phẩm này đã ngừng bán.
          en: This product is no longer sold.
  relations:
    synonym: [应该]
    related: [必须, 得]
- headword: 急
  traditional: 急
  reading: jí
  sino_vietnamese: cấp
  frequency_level: 2
  senses:
    - sense_key: anxious
      pos: adjective
      definitions:
        zh: 想马上做到某事，心里不安。
        vi: Nóng lòng, không yên vì muốn việc xong ngay.
        en: Uneasy and wanting something to happen at once.
      equivalents: {vi: [vội, sốt ruột], en: [anxious, in a hurry, impatient]}
      examples:
        - zh: 别急，慢慢说，到底怎么了？
          reading: Bié jí, mànmàn shuō, dàodǐ zěnme le?
          vi: Đừng vội, cứ từ từ nói, rốt cuộc là có chuyện gì?
          en: Take it easy and tell me slowly. What happened?
    - sense_key: urgent
      pos: adjective
      definitions:
        zh: 需要马上处理，不能等。
        vi: Cần xử lý ngay, không chờ được.
        en: Needing to be dealt with right away.
      equivalents: {vi: [gấp], en: [urgent]}
      examples:
        - zh: 这份文件很急，今天必须寄出去。
          reading: Zhè fèn wénjiàn hěn jí, jīntiān bìxū jì chuqu.
          vi: Tài liệu này gấp lắm, hôm nay phải gửi đi.
          en: This document is urgent and has to go out today.
    - sense_key: lose_temper
      pos: verb
      definitions:
        zh: 一下子生气，发脾气。
        vi: Bỗng trở nên tức giận, gắt gỏng.
        en: To become angry all at once.
      equivalents: {vi: [cáu, nổi nóng], en: [get angry]}
      examples:
        - zh: 我就开个玩笑，你怎么急了？
          reading: Wǒ jiù kāi ge wánxiào, nǐ zěnme jí le?
          vi: Tớ chỉ đùa thôi mà, sao cậu lại cáu?
          en: I was only joking. Why are you getting angry?
    - sense_key: rapid
      pos: adjective
      definitions:
        zh: 水、雨等又快又猛。
        vi: "Nói về nước hoặc mưa: nhanh và mạnh."
        en: Fast and forceful, as water or rain can be.
      equivalents: {vi: [xiết, dồn dập], en: [rapid, swift]}
      examples:
        - zh: 这儿的水很急，千万别下去游泳。
          reading: Zhèr de shuǐ hěn jí, qiānwàn bié xiàqu yóuyǒng.
          vi: Nước ở đây chảy xiết lắm, tuyệt đối đừng xuống bơi.
          en: The current is fast here, so don't even think of swimming.
  relations:
    collocation: [有急事]
    synonym: [着急]
    related: [赶紧]
- headword: 感到
  traditional: 感到
  reading: gǎn dào
  sino_vietnamese: cảm đáo
  frequency_level: 3
  senses:
    - sense_key: feel
      pos: verb
      definitions:
        zh: 心里或身体上有某种感觉。
        vi: Có một cảm giác nào đó trong lòng hoặc trong người.
        en: To have a certain emotion or bodily sensation.
      equivalents: {vi: [cảm thấy], en: [feel]}
      examples:
        - zh: 吃药以后如果感到头晕，就不要开车。
          reading: Chī yào yǐhòu rúguǒ gǎndào tóuyūn, jiù bùyào kāichē.
          vi: Uống thuốc xong nếu cảm thấy chóng mặt thì đừng lái xe.
          en: Don't drive if you feel dizzy after taking the medicine.
  relations:
    collocation: [感到意外]
    synonym: [觉得, 感觉]
- headword: 愉快
  traditional: 愉快
  reading: yú kuài
  sino_vietnamese: du khoái
  frequency_level: 3
  senses:
    - sense_key: pleasant
      pos: adjective
      definitions:
        zh: 心情好，觉得轻松舒服，常用在祝愿的话里。
        vi: Có tâm trạng tốt, dễ chịu; hay dùng trong lời chúc.
        en: Cheerful and at ease; often used in good wishes.
      equivalents: {vi: [vui vẻ], en: [pleasant, happy, enjoyable]}
      examples:
        - zh: 这是您的登机牌，祝您旅途愉快！
          reading: Zhè shì nín de dēngjīpái, zhù nín lǚtú yúkuài!
          vi: Đây là thẻ lên máy bay của chị, chúc chị chuyến đi vui vẻ!
          en: Here's your boarding pass. Have a pleasant trip!
  relations:
    collocation: [周末愉快, 合作愉快]
    synonym: [快乐, 开心]
    antonym: [难过]
- headword: 有急事
  traditional: 有急事
  reading: yǒu jí shì
  sino_vietnamese: hữu cấp sự
  frequency_level: 3
  senses:
    - sense_key: have_urgent_matter
      pos: phrase
      definitions:
        zh: 有必须马上去办的事。
        vi: Có chuyện phải đi giải quyết ngay.
        en: To have a matter that cannot wait.
      equivalents: {vi: [có việc gấp], en: [have something urgent]}
      examples:
        - zh: 我家里有急事，得先走一步。
          reading: Wǒ jiāli yǒu jíshì, děi xiān zǒu yī bù.
          vi: Nhà tôi có việc gấp, tôi phải về trước.
          en: Something urgent has come up at home, so I have to leave early.
  relations:
    related: [有, 急, 事]
- headword: 感到意外
  traditional: 感到意外
  reading: gǎn dào yì wài
  sino_vietnamese: cảm đáo ý ngoại
  frequency_level: 4
  senses:
    - sense_key: feel_surprised
      pos: phrase
      definitions:
        zh: 因为事先没想到而吃惊。
        vi: Ngạc nhiên vì không lường trước.
        en: To be struck by something one did not expect.
      equivalents: {vi: [thấy bất ngờ], en: [be surprised]}
      examples:
        - zh: 她突然辞职，大家都感到意外。
          reading: Tā tūrán cízhí, dàjiā dōu gǎndào yìwài.
          vi: Chị ấy đột ngột nghỉ việc, ai cũng thấy bất ngờ.
          en: Everyone was surprised when she suddenly quit.
  relations:
    related: [感到, 吃惊]
