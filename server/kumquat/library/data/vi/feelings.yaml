- headword: yêu
  frequency_level: 1
  senses:
    - sense_key: love_romantically
      pos: verb
      definitions:
        vi: Có tình cảm sâu đậm và muốn gắn bó đôi lứa với một người.
        zh: 对某人有很深的感情，想和对方成为伴侣。
        en: To have deep romantic feelings for someone.
      equivalents: {zh: [爱, 恋爱], en: [love, be in love]}
      examples:
        - vi: Anh yêu em, làm vợ anh nhé?
          zh: 我爱你，嫁给我好吗？
          en: I love you. Will you be my wife?
        - vi: Dạo này nó cứ cười một mình, chắc là đang yêu.
          zh: 她最近总是一个人偷笑，大概是恋爱了。
          en: She keeps smiling to herself lately. She must be in love.
    - sense_key: cherish
      pos: verb
      definitions:
        vi: Rất quý và gắn bó với một người, một nơi hoặc một việc.
        zh: 非常珍视某个人、某个地方或某件事。
        en: To care deeply about a person, place or activity.
      equivalents: {zh: [爱, 热爱], en: [love]}
      examples:
        - vi: Phải yêu nghề lắm cô mới ở lại dạy trên núi lâu thế.
          zh: 她一定非常热爱这份职业，才会在山里教这么久的书。
          en: She must really love her job to have taught in the mountains so long.
  relations:
    collocation: [yêu nhau, yêu thích, yêu thương, người yêu]
    synonym: [thương]
    antonym: [ghét]
    related: [tình yêu]
- headword: thích
  frequency_level: 1
  senses:
    - sense_key: like
      pos: verb
      definitions:
        vi: Thấy hợp ý và vui khi gặp, có hoặc làm điều gì.
        zh: 对人或事物有好感，觉得合心意。
        en: To find someone or something pleasing.
      equivalents: {zh: [喜欢], en: [like, enjoy]}
      examples:
        - vi: Em thích cái nào thì cứ lấy, chị tặng.
          zh: 你喜欢哪个就拿哪个，我送你。
          en: Take whichever one you like. It's a gift.
        - vi: Con mèo này không thích bị bế đâu.
          zh: 这只猫可不喜欢被人抱。
          en: This cat doesn't like being picked up.
    - sense_key: enjoyable
      pos: adjective
      definitions:
        vi: Đem lại cảm giác sung sướng, dễ chịu.
        zh: 让人觉得愉快、舒服。
        en: Giving a feeling of pleasure.
      equivalents: {zh: [舒服, 真好], en: [nice, enjoyable]}
      examples:
        - vi: Được nghỉ những chín ngày, thích thế!
          zh: 能放整整九天假，真好！
          en: You get nine whole days off? How nice!
  relations:
    collocation: [yêu thích, thích hơn, tùy thích, sở thích]
    antonym: [ghét]
    related: [yêu]
- headword: thương
  frequency_level: 2
  senses:
    - sense_key: love_tenderly
      pos: verb
      definitions:
        vi: Có tình cảm gắn bó và muốn chăm lo, che chở cho ai.
        zh: 对某人感情很深，想照顾和保护对方。
        en: To feel close to someone and want to care for and protect them.
      equivalents: {zh: [疼, 疼爱], en: [love, care for]}
      examples:
        - vi: Mẹ thương hai đứa như nhau, đừng tị nữa.
          zh: 妈妈一样疼你们俩，别再争了。
          en: I love you both the same, so stop being jealous.
    - sense_key: pity
      pos: verb
      definitions:
        vi: Thấy xót xa trước cảnh khổ của người khác.
        zh: 看到别人受苦而心里难过。
        en: To feel sorrow at someone else's suffering.
      equivalents: {zh: [可怜, 心疼], en: [feel sorry for, pity]}
      examples:
        - vi: Thương bà cụ ngồi dưới mưa, tôi mua hết chỗ rau.
          zh: 我心疼老奶奶坐在雨里，就把菜全买下了。
          en: I felt sorry for the old woman sitting in the rain, so I bought all her vegetables.
    - sense_key: love_romantically
      pos: verb
      definitions:
        vi: (Miền Nam) Có tình cảm đôi lứa với một người.
        zh: （南方）对某人有爱情。
        en: (Southern) To have romantic feelings for someone.
      equivalents: {zh: [爱, 喜欢], en: [love, be in love]}
      examples:
        - vi: Ảnh thương cô Ba mấy năm rồi mà không dám nói.
          zh: 他喜欢三姑娘好几年了，却不敢说。
          en: He's been in love with Ba for years but doesn't dare say so.
  relations:
    collocation: [yêu thương, dễ thương]
    synonym: [yêu]
    antonym: [ghét]
- headword: muốn
  frequency_level: 1
  senses:
    - sense_key: want
      pos: verb
      definitions:
        vi: Thấy trong lòng cần có hoặc được làm điều gì.
        zh: 心里希望得到某物或做某事。
        en: To feel a wish to have or do something.
      equivalents: {zh: [想, 想要], en: [want, would like]}
      examples:
        - vi: Tôi muốn đổi hai trăm đô la sang tiền Việt.
          zh: 我想把两百美元换成越南盾。
          en: I'd like to change two hundred dollars into Vietnamese dong.
        - vi: Bố muốn tôi học luật, nhưng tôi lại chọn hội họa.
          zh: 爸爸想让我学法律，我却选了绘画。
          en: Dad wanted me to study law, but I chose painting.
    - sense_key: on_verge_of
      pos: auxiliary
      definitions:
        vi: Có dấu hiệu sắp chuyển sang một trạng thái khác.
        zh: 有迹象显示快要变成另一种状态。
        en: Shows that something seems close to happening.
      equivalents: {zh: [要, 快要], en: [be about to]}
      examples:
        - vi: Trời muốn mưa rồi, cất quần áo thôi.
          zh: 天要下雨了，收衣服吧。
          en: It's about to rain. Let's bring in the laundry.
  relations:
    collocation: [mong muốn, ý muốn, muốn biết]
    related: [cần, thích, định]
- headword: nghĩ
  frequency_level: 1
  senses:
    - sense_key: think
      pos: verb
      definitions:
        vi: Dùng trí óc để xem xét, nhớ đến hoặc tìm ra điều gì.
        zh: 动脑筋去考虑、回忆或寻找答案。
        en: To use your mind to consider, recall or work something out.
      equivalents: {zh: [想, 思考], en: [think]}
      examples:
        - vi: Em đang nghĩ gì mà ngẩn người ra thế?
          zh: 你在想什么呢，这么出神？
          en: What are you thinking about? You're miles away.
        - vi: Cứ nghĩ đến kỳ thi là tôi lại mất ngủ.
          zh: 一想到考试，我就失眠。
          en: Just thinking about the exam keeps me awake.
    - sense_key: hold_opinion
      pos: verb
      definitions:
        vi: Có ý kiến hoặc nhận xét về một việc.
        zh: 对某件事有某种看法。
        en: To have a view about something.
      equivalents: {zh: [认为, 觉得], en: [think, believe]}
      examples:
        - vi: Tôi nghĩ giá này là hợp lý rồi.
          zh: 我认为这个价格已经很合理了。
          en: I think this price is fair.
  relations:
    collocation: [suy nghĩ, nghĩ ra, nghĩ lại]
    synonym: [cho rằng]
    related: [tưởng, ý kiến]
- headword: biết
  frequency_level: 1
  senses:
    - sense_key: know
      pos: verb
      definitions:
        vi: Có thông tin trong đầu về một điều gì đó.
        zh: 脑子里有关于某事的信息。
        en: To have information about something in your mind.
      equivalents: {zh: [知道], en: [know]}
      examples:
        - vi: Sao cậu biết hôm nay là sinh nhật tớ?
          zh: 你怎么知道今天是我的生日？
          en: How did you know it's my birthday today?
        - vi: Tôi không biết ở đây cấm đỗ xe.
          zh: 我不知道这里禁止停车。
          en: I didn't know parking wasn't allowed here.
    - sense_key: know_how
      pos: verb
      definitions:
        vi: Có khả năng làm một việc nhờ đã học hoặc đã tập.
        zh: 通过学习或练习而能做某事。
        en: To be able to do something because you have learned it.
      equivalents: {zh: [会], en: [know how, can]}
      examples:
        - vi: Ở đây có ai biết thắt cà vạt không?
          zh: 这儿有人会打领带吗？
          en: Does anyone here know how to tie a tie?
    - sense_key: be_acquainted
      pos: verb
      definitions:
        vi: Nhận ra một người hoặc một nơi vì đã từng gặp, từng đến.
        zh: 因为见过或去过而认得某人或某地。
        en: To be familiar with a person or place from having met or visited.
      equivalents: {zh: [认识], en: [know]}
      examples:
        - vi: Bác biết bố cháu từ hồi còn trong quân đội.
          zh: 我在部队的时候就认识你爸爸了。
          en: I've known your father since our army days.
  relations:
    collocation: [biết ơn, biết đâu, muốn biết, cho biết]
    related: [hiểu, quen]
- headword: thấy
  frequency_level: 1
  senses:
    - sense_key: see
      pos: verb
      definitions:
        vi: Nhận biết được bằng mắt.
        zh: 用眼睛察觉到。
        en: To notice with the eyes.
      equivalents: {zh: [看见, 看到], en: [see]}
      examples:
        - vi: Có ai thấy cái điều khiển ti vi đâu không?
          zh: 有人看见电视遥控器了吗？
          en: Has anyone seen the TV remote?
        - vi: Thấy đèn còn sáng nên tôi ghé vào.
          zh: 我看到灯还亮着，就顺便进来了。
          en: I saw that the light was still on, so I dropped in.
    - sense_key: feel
      pos: verb
      definitions:
        vi: Có một cảm giác trong người hoặc trong lòng.
        zh: 身体或心里产生某种感觉。
        en: To have a physical sensation or an emotion.
      equivalents: {zh: [觉得, 感到], en: [feel]}
      examples:
        - vi: Đứng dậy nhanh là tôi thấy chóng mặt.
          zh: 猛地一站起来，我就觉得头晕。
          en: I feel dizzy when I stand up quickly.
    - sense_key: find
      pos: verb
      definitions:
        vi: Có nhận xét sau khi xem hoặc trải qua.
        zh: 看过或经历之后形成看法。
        en: To form an opinion from what you have seen or experienced.
      equivalents: {zh: [觉得, 认为], en: [find, think]}
      examples:
        - vi: Anh thấy kiểu tóc mới của em thế nào?
          zh: 你觉得我的新发型怎么样？
          en: What do you think of my new hairstyle?
    - sense_key: result
      pos: verb
      definitions:
        vi: Đứng sau “nghe”, “ngửi”, “tìm” để cho biết hành động có kết quả.
        zh: 用在表示听、闻、找的动词后面，说明动作有了结果。
        en: Follows a verb of listening, smelling or searching to show that it succeeded.
      equivalents: {zh: [到, 见], en: [notice, detect]}
      examples:
        - vi: Em có ngửi thấy mùi khét không?
          zh: 你闻到煳味了吗？
          en: Can you smell something burning?
  relations:
    collocation: [nghe thấy, cho thấy, nhận thấy, cảm thấy]
    related: [nhìn, xem, nghĩ]
- headword: cảm thấy
  frequency_level: 2
  senses:
    - sense_key: feel
      pos: verb
      definitions:
        vi: Nhận ra một trạng thái của cơ thể hoặc của tâm trạng mình.
        zh: 察觉到自己身体或情绪的某种状态。
        en: To be aware of a state of your body or mood.
      equivalents: {zh: [感到, 感觉], en: [feel]}
      examples:
        - vi: Nói ra được rồi, tôi cảm thấy nhẹ nhõm hẳn.
          zh: 说出来以后，我感到轻松多了。
          en: I feel so relieved now that I've said it.
  relations:
    collocation: [cảm thấy có lỗi]
    synonym: [thấy]
- headword: tưởng
  frequency_level: 2
  senses:
    - sense_key: wrongly_think
      pos: verb
      definitions:
        vi: Nghĩ là đúng trong khi thật ra không phải vậy.
        zh: 认为是这样，而实际上并不是。
        en: To believe something that turns out not to be true.
      equivalents: {zh: [以为], en: [think, assume]}
      examples:
        - vi: Ơ, tớ tưởng cậu về quê rồi cơ mà?
          zh: 咦，我还以为你回老家了呢。
          en: Oh, I thought you'd gone back to your hometown.
  relations:
    collocation: [cứ tưởng]
    related: [nghĩ, sai]
- headword: hy vọng
  frequency_level: 2
  senses:
    - sense_key: hope
      pos: verb
      definitions:
        vi: Mong và tin rằng điều tốt có thể xảy ra.
        zh: 盼着并相信好事有可能发生。
        en: To want something good to happen and believe that it can.
      equivalents: {zh: [希望], en: [hope]}
      examples:
        - vi: Em chỉ đoán cỡ giày thôi, hy vọng anh đi vừa.
          zh: 尺码是我猜的，希望你穿着合适。
          en: I guessed the size, so I hope they fit you.
    - sense_key: prospect
      pos: noun
      definitions:
        vi: Niềm tin rằng điều mình mong sẽ thành sự thật.
        zh: 认为所盼望的事能够实现的信念。
        en: The belief that what you wish for may come true.
      equivalents: {zh: [希望], en: [hope]}
      examples:
        - vi: Còn năm phút bù giờ, đội mình vẫn còn hy vọng.
          zh: 还有五分钟补时，我们队还有希望。
          en: With five minutes of added time, there's still hope for our team.
  relations:
    collocation: [tia hy vọng]
    synonym: [mong]
- headword: mong
  frequency_level: 2
  senses:
    - sense_key: look_forward_to
      pos: verb
      definitions:
        vi: Nóng lòng chờ một người hoặc một điều sớm đến.
        zh: 急切地等着某人或某事早点儿到来。
        en: To wait eagerly for someone or something.
      equivalents: {zh: [盼, 盼望], en: [look forward to, long for]}
      examples:
        - vi: Trẻ con đứa nào cũng mong đến Tết.
          zh: 孩子们个个都盼着过年。
          en: Every child looks forward to Tet.
    - sense_key: politely_hope
      pos: verb
      definitions:
        vi: Bày tỏ một cách lịch sự điều mình muốn ở người khác.
        zh: 礼貌地表达对别人的期望。
        en: To say politely what you would like from someone.
      equivalents: {zh: [希望, 望], en: [hope]}
      examples:
        - vi: Thang máy đang bảo trì, mong quý khách thông cảm.
          zh: 电梯正在维修，希望各位谅解。
          en: The elevator is being serviced. We hope you understand.
  relations:
    collocation: [mong muốn]
    synonym: [hy vọng]
    related: [chờ]
- headword: tin
  frequency_level: 2
  senses:
    - sense_key: believe
      pos: verb
      definitions:
        vi: Cho là đúng hoặc là có thật.
        zh: 认为是正确的或真实存在的。
        en: To accept something as true or real.
      equivalents: {zh: [相信, 信], en: [believe]}
      examples:
        - vi: Tôi nói mình năm mươi tuổi mà chẳng ai tin.
          zh: 我说自己五十岁了，可是没人相信。
          en: Nobody believes me when I say I'm fifty.
    - sense_key: trust
      pos: verb
      definitions:
        vi: Cho rằng một người thật thà và có thể dựa vào được.
        zh: 认为某人诚实可靠。
        en: To feel that someone is honest and can be relied on.
      equivalents: {zh: [信任], en: [trust]}
      examples:
        - vi: Bà chủ tin anh ấy đến mức giao cả chìa khóa két.
          zh: 老板娘信任他，连保险柜钥匙都交给了他。
          en: The owner trusts him so much that she gave him the key to the safe.
    - sense_key: news
      pos: noun
      definitions:
        vi: Điều được báo cho biết về một việc vừa xảy ra.
        zh: 关于刚发生的事情的通报。
        en: A report of something that has just happened.
      equivalents: {zh: [消息], en: [news]}
      examples:
        - vi: Có tin gì từ bệnh viện thì gọi cho chị ngay nhé.
          zh: 医院那边一有消息，就马上给我打电话。
          en: Call me as soon as there's any news from the hospital.
    - sense_key: message
      pos: noun
      definitions:
        vi: Lời ngắn gửi cho ai qua điện thoại hoặc qua mạng.
        zh: 通过手机或网络发给别人的简短的话。
        en: A few words sent to someone by phone or online.
      equivalents: {zh: [短信, 信息], en: [message, text]}
      examples:
        - vi: Về đến nhà thì nhắn tin cho tớ nhé.
          zh: 到家了给我发个信息。
          en: Send me a message when you get home.
  relations:
    collocation: [tự tin, tin vui]
    synonym: [tin tức]
    related: [thật]
- headword: nhớ
  frequency_level: 1
  senses:
    - sense_key: remember
      pos: verb
      definitions:
        vi: Giữ lại hoặc gợi lại được trong đầu điều đã biết.
        zh: 把知道的事留在脑子里，或重新想起来。
        en: To keep something in your mind or bring it back there.
      equivalents: {zh: [记得, 记住], en: [remember]}
      examples:
        - vi: Anh có nhớ mình đỗ xe ở tầng mấy không?
          zh: 你记得我们把车停在几层吗？
          en: Do you remember which level we parked on?
        - vi: Số tài khoản dài quá, tôi không nhớ nổi.
          zh: 账号太长了，我记不住。
          en: The account number is too long for me to remember.
    - sense_key: miss
      pos: verb
      definitions:
        vi: Nghĩ đến với tình cảm và mong gặp lại người hay nơi đang ở xa.
        zh: 惦记不在身边的人或地方，盼着再见到。
        en: To think fondly of an absent person or place and long to see them again.
      equivalents: {zh: [想, 想念], en: [miss]}
      examples:
        - vi: Bao giờ bố về? Con nhớ bố lắm.
          zh: 爸爸什么时候回来？我很想你。
          en: When are you coming home, Dad? I miss you so much.
    - sense_key: reminder
      pos: verb
      definitions:
        vi: Dùng để dặn ai đừng quên làm một việc.
        zh: 用来叮嘱别人别忘了做某事。
        en: Used to tell someone not to forget to do something.
      equivalents: {zh: [记得, 别忘了], en: [be sure to, remember]}
      examples:
        - vi: Ai về sau cùng nhớ tắt máy lạnh.
          zh: 最后走的人记得关空调。
          en: Whoever leaves last, be sure to turn off the air conditioner.
  relations:
    collocation: [nhớ nhà, nhớ ra, trí nhớ]
    antonym: [quên]
    related: [nhắc]
- headword: quên
  frequency_level: 2
  senses:
    - sense_key: forget
      pos: verb
      definitions:
        vi: Không còn giữ trong đầu, hoặc không nghĩ đến việc cần làm.
        zh: 不再记得，或没想起该做的事。
        en: To lose something from your memory, or fail to think of what you had to do.
      equivalents: {zh: [忘, 忘记], en: [forget]}
      examples:
        - vi: Lên sân khấu run quá, tôi quên sạch lời bài hát.
          zh: 上台太紧张，我把歌词全忘了。
          en: I was so nervous on stage that I forgot all the lyrics.
    - sense_key: leave_behind
      pos: verb
      definitions:
        vi: Vô ý không mang theo một vật.
        zh: 不小心没有把东西带上。
        en: To fail by accident to bring something with you.
      equivalents: {zh: [落, 忘带], en: [forget, leave behind]}
      examples:
        - vi: Anh ơi, anh quên tiền thừa này!
          zh: 先生，找您的钱忘拿了！
          en: Sir, you forgot your change!
  relations:
    collocation: [quên mất, ngủ quên]
    antonym: [nhớ]
- headword: đồng ý
  frequency_level: 2
  senses:
    - sense_key: agree
      pos: verb
      definitions:
        vi: Có cùng ý kiến với người khác.
        zh: 跟别人的看法一致。
        en: To have the same opinion as someone else.
      equivalents: {zh: [同意, 赞成], en: [agree]}
      examples:
        - vi: Về điểm này thì tôi không đồng ý với anh.
          zh: 在这一点上，我不同意你的看法。
          en: I don't agree with you on this point.
    - sense_key: consent
      pos: verb
      definitions:
        vi: Nhận lời trước một đề nghị hoặc yêu cầu.
        zh: 接受别人的提议或请求。
        en: To say yes to a proposal or request.
      equivalents: {zh: [答应, 同意], en: [agree, consent]}
      examples:
        - vi: Cửa hàng đã đồng ý hoàn lại tiền.
          zh: 商店已经答应退款了。
          en: The store has agreed to refund the money.
  relations:
    collocation: [hoàn toàn đồng ý]
    related: [ý kiến, cho phép, gật đầu]
- headword: định
  frequency_level: 2
  senses:
    - sense_key: intend
      pos: verb
      definitions:
        vi: Có sẵn trong đầu ý sẽ làm một việc.
        zh: 心里已经有了要做某事的想法。
        en: To have it in mind to do something.
      equivalents: {zh: [打算], en: [intend, plan]}
      examples:
        - vi: Tớ đang định gọi cho cậu thì cậu đến.
          zh: 我正打算给你打电话，你就来了。
          en: I was just planning to call you when you showed up.
  relations:
    collocation: [ý định]
    related: [muốn, kế hoạch, quyết định]
- headword: dám
  frequency_level: 2
  senses:
    - sense_key: dare
      pos: auxiliary
      definitions:
        vi: Có đủ can đảm để làm một việc khó hoặc đáng sợ.
        zh: 有胆量去做困难或可怕的事。
        en: To have the courage to do something hard or frightening.
      equivalents: {zh: [敢], en: [dare]}
      examples:
        - vi: Cậu có dám ăn thử trứng vịt lộn không?
          zh: 你敢尝尝鸭仔蛋吗？
          en: Do you dare to try a fertilized duck egg?
  relations:
    related: [sợ, thử]
- headword: sợ
  frequency_level: 2
  senses:
    - sense_key: fear
      pos: verb
      definitions:
        vi: Thấy bất an trước điều có thể gây hại cho mình.
        zh: 面对可能伤害自己的事物时心里发慌。
        en: To feel alarm at something that might harm you.
      equivalents: {zh: [怕, 害怕], en: [be afraid, fear]}
      examples:
        - vi: Anh ấy to cao thế mà lại sợ gián.
          zh: 他那么高大，居然怕蟑螂。
          en: He's such a big guy, yet he's afraid of cockroaches.
    - sense_key: be_concerned
      pos: verb
      definitions:
        vi: Lo rằng một điều không hay có thể xảy ra.
        zh: 担心可能出现不好的情况。
        en: To be concerned that something unwanted may happen.
      equivalents: {zh: [恐怕, 担心], en: [be afraid, worry]}
      examples:
        - vi: Em sợ làm phiền chị nên không gọi.
          zh: 我担心打扰你，就没打电话。
          en: I was afraid of bothering you, so I didn't call.
  relations:
    collocation: [đáng sợ]
    related: [lo, dám]
- headword: lo
  frequency_level: 2
  senses:
    - sense_key: worry
      pos: verb
      definitions:
        vi: Không yên lòng vì nghĩ có thể có chuyện không hay.
        zh: 想到可能出事而心里不安。
        en: To feel uneasy that something may go wrong.
      equivalents: {zh: [担心], en: [worry]}
      examples:
        - vi: Con đi đâu mà không báo, làm mẹ lo cả tối.
          zh: 你去哪儿也不说一声，让妈妈担心了一晚上。
          en: You went off without a word and had me worried all evening.
    - sense_key: take_charge
      pos: verb
      definitions:
        vi: Nhận làm và thu xếp cho một việc được ổn thỏa.
        zh: 承担某件事并把它安排妥当。
        en: To take on a task and see that it gets done.
      equivalents: {zh: [负责, 张罗], en: [take care of, handle]}
      examples:
        - vi: Mẹ cứ đi chơi đi, cơm nước đã có con lo.
          zh: 妈，您放心去玩吧，做饭的事由我负责。
          en: Go and enjoy yourself, Mom. I'll take care of the meals.
  relations:
    collocation: [đừng lo]
    synonym: [lo lắng]
    antonym: [yên tâm]
- headword: lo lắng
  frequency_level: 2
  senses:
    - sense_key: anxious
      pos: adjective
      definitions:
        vi: Ở trong trạng thái bất an, cứ nghĩ mãi về điều có thể xảy ra.
        zh: 心里不安，总想着可能发生的事。
        en: In an uneasy state and dwelling on what might happen.
      equivalents: {zh: [担忧, 焦虑], en: [worried, anxious]}
      examples:
        - vi: Phụ huynh đứng ngoài cổng còn lo lắng hơn cả thí sinh.
          zh: 等在校门外的家长比考生还焦虑。
          en: The parents at the gate are even more anxious than the students taking the exam.
  relations:
    collocation: [lo lắng quá mức]
    synonym: [lo]
    antonym: [yên tâm]
- headword: yên tâm
  frequency_level: 2
  senses:
    - sense_key: reassured
      pos: adjective
      definitions:
        vi: Thấy trong lòng thoải mái vì không còn gì phải lo.
        zh: 没有牵挂，心里踏实。
        en: Calm because there is nothing to worry about.
      equivalents: {zh: [放心, 安心], en: [at ease, reassured]}
      examples:
        - vi: Nghe bác sĩ giải thích xong, tôi mới yên tâm.
          zh: 听完医生的解释，我才放心。
          en: I only felt reassured after the doctor explained.
  relations:
    collocation: [cứ yên tâm]
    antonym: [lo, lo lắng]
- headword: quan tâm
  frequency_level: 2
  senses:
    - sense_key: care_about
      pos: verb
      definitions:
        vi: Thường để ý đến ai vì muốn người đó được tốt.
        zh: 希望某人过得好，常把对方放在心上。
        en: To keep someone in mind because you want them to be well.
      equivalents: {zh: [关心], en: [care about]}
      examples:
        - vi: Mẹ em đỡ rồi, cảm ơn anh đã quan tâm.
          zh: 我妈妈好多了，谢谢你的关心。
          en: My mother is better now. Thank you for caring.
    - sense_key: be_interested
      pos: verb
      definitions:
        vi: Chú ý và muốn biết thêm về một việc.
        zh: 留意某件事，想多了解一些。
        en: To pay attention to something and want to know more.
      equivalents: {zh: [感兴趣, 关注], en: [be interested in]}
      examples:
        - vi: Tôi quan tâm đến căn hộ anh đăng cho thuê.
          zh: 我对您发布的那套出租公寓感兴趣。
          en: I'm interested in the apartment you listed for rent.
  relations:
    collocation: [mối quan tâm]
    related: [chăm sóc, chú ý]
- headword: giận
  frequency_level: 2
  senses:
    - sense_key: be_angry
      pos: verb
      definitions:
        vi: Bực và không bằng lòng với người đã làm điều trái ý mình.
        zh: 因为别人做了不合自己心意的事而不高兴。
        en: To be upset with someone who has done something you dislike.
      equivalents: {zh: [生气], en: [be angry, be mad]}
      examples:
        - vi: Anh xin lỗi rồi mà, em vẫn còn giận à?
          zh: 我都道歉了，你还在生气啊？
          en: I said I was sorry. Are you still mad?
  relations:
    collocation: [nổi giận]
    related: [nóng tính, khó chịu]
- headword: vui
  frequency_level: 1
  senses:
    - sense_key: glad
      pos: adjective
      definitions:
        vi: Thấy phấn khởi vì gặp điều mình thích.
        zh: 遇到喜欢的事而心情好。
        en: In good spirits because of something pleasing.
      equivalents: {zh: [高兴, 开心], en: [happy, glad]}
      examples:
        - vi: Các cháu về thăm là bà vui rồi, quà cáp làm gì.
          zh: 你们回来看奶奶，奶奶就很高兴了，还带什么礼物。
          en: I'm happy just to have you visit. You didn't need to bring gifts.
        - vi: Có chuyện gì mà trông cậu vui thế?
          zh: 有什么好事，你看起来这么开心？
          en: What are you looking so happy about?
    - sense_key: fun
      pos: adjective
      definitions:
        vi: Làm cho người ta thích thú hoặc bật cười.
        zh: 让人觉得有趣或想笑。
        en: Giving enjoyment or making people laugh.
      equivalents: {zh: [好玩, 有趣], en: [fun, amusing]}
      examples:
        - vi: Trò này càng đông người chơi càng vui.
          zh: 这个游戏人越多越好玩。
          en: The more people play this game, the more fun it is.
  relations:
    collocation: [niềm vui, tin vui, vui tính]
    synonym: [vui vẻ]
    antonym: [buồn, chán]
- headword: vui vẻ
  frequency_level: 2
  senses:
    - sense_key: cheerful
      pos: adjective
      definitions:
        vi: Lộ rõ tâm trạng tốt qua nét mặt và cách cư xử.
        zh: 表情和举止都显出好心情。
        en: Showing a good mood in your face and manner.
      equivalents: {zh: [愉快, 快乐], en: [cheerful, happy]}
      examples:
        - vi: Tôi thử cả chục đôi mà cô bán hàng vẫn vui vẻ.
          zh: 我试了十来双鞋，售货员还是乐呵呵的。
          en: I tried on a dozen pairs and the sales clerk stayed cheerful.
  relations:
    collocation: [cuối tuần vui vẻ]
    synonym: [vui]
    antonym: [buồn]
- headword: hạnh phúc
  frequency_level: 2
  senses:
    - sense_key: happy
      pos: adjective
      definitions:
        vi: Thấy sung sướng và mãn nguyện sâu sắc với cuộc sống của mình.
        zh: 对自己的生活感到深深的满足和喜悦。
        en: Deeply glad and content with your life.
      equivalents: {zh: [幸福], en: [happy]}
      examples:
        - vi: Họ không giàu nhưng sống với nhau rất hạnh phúc.
          zh: 他们并不富裕，但在一起过得很幸福。
          en: They aren't rich, but they're very happy together.
    - sense_key: happiness
      pos: noun
      definitions:
        vi: Trạng thái sung sướng khi có được điều mình hằng mong.
        zh: 得到一直想要的东西时那种美好的状态。
        en: The joyful state of having what you have always wished for.
      equivalents: {zh: [幸福], en: [happiness]}
      examples:
        - vi: Với mẹ, hạnh phúc là thấy các con khỏe mạnh.
          zh: 对妈妈来说，幸福就是看到孩子们健健康康的。
          en: For my mother, happiness is seeing her children healthy.
  relations:
    collocation: [trăm năm hạnh phúc]
    related: [vui, hài lòng]
- headword: buồn
  frequency_level: 1
  senses:
    - sense_key: sad
      pos: adjective
      definitions:
        vi: Thấy nặng lòng vì gặp chuyện không như ý.
        zh: 遇到不如意的事而心情低落。
        en: Low in spirits because something has gone badly.
      equivalents: {zh: [难过, 伤心], en: [sad]}
      examples:
        - vi: Bạn thân chuyển trường nên con bé buồn mấy hôm nay.
          zh: 好朋友转学了，这孩子难过了好几天。
          en: She's been sad for days because her best friend changed schools.
        - vi: Tớ không cố ý làm cậu buồn đâu.
          zh: 我不是故意让你伤心的。
          en: I didn't mean to make you sad.
    - sense_key: dull
      pos: adjective
      definitions:
        vi: Vắng lặng, không có gì làm cho người ta thích thú.
        zh: 冷冷清清，没有让人感兴趣的事。
        en: Quiet and without anything to enjoy.
      equivalents: {zh: [无聊, 冷清], en: [dull, boring]}
      examples:
        - vi: Thị trấn này buổi tối buồn lắm, chẳng có chỗ nào chơi.
          zh: 这个小镇晚上很冷清，没什么地方可玩。
          en: This town is very dull at night, with nowhere to go.
    - sense_key: feel_urge
      pos: verb
      definitions:
        vi: Đứng trước một số động từ để chỉ nhu cầu khó cưỡng của cơ thể.
        zh: 用在某些动词前，表示身体有难以克制的需要。
        en: Placed before certain verbs to show a bodily urge.
      equivalents: {zh: [想], en: [feel like]}
      examples:
        - vi: Đường quanh co quá làm tôi buồn nôn.
          zh: 路上弯道太多，弄得我想吐。
          en: The winding road makes me feel like throwing up.
  relations:
    collocation: [nỗi buồn, chia buồn, buồn cười, buồn ngủ]
    antonym: [vui]
    related: [khóc, chán]
- headword: ngạc nhiên
  frequency_level: 2
  senses:
    - sense_key: surprised
      pos: adjective
      definitions:
        vi: Thấy lạ vì gặp điều mình không ngờ tới.
        zh: 遇到没想到的事而觉得奇怪。
        en: Struck by something that you did not expect.
      equivalents: {zh: [惊讶, 吃惊], en: [surprised]}
      examples:
        - vi: Bác tài rất ngạc nhiên khi nghe tôi nói tiếng Việt.
          zh: 听到我说越南语，司机很惊讶。
          en: The driver was very surprised to hear me speak Vietnamese.
  relations:
    collocation: [đáng ngạc nhiên]
    related: [lạ, bỗng]
- headword: hài lòng
  frequency_level: 2
  senses:
    - sense_key: satisfied
      pos: adjective
      definitions:
        vi: Thấy vừa ý vì mọi thứ được như mình muốn.
        zh: 因为事情符合自己的期望而高兴。
        en: Pleased because things are as you wanted.
      equivalents: {zh: [满意], en: [satisfied, pleased]}
      examples:
        - vi: Vẽ lại đến lần thứ năm, cô ấy mới hài lòng.
          zh: 重画到第五遍，她才满意。
          en: She wasn't satisfied until she had redrawn it five times.
  relations:
    collocation: [mức độ hài lòng]
    related: [vui, lòng]
- headword: ghét
  frequency_level: 2
  senses:
    - sense_key: hate
      pos: verb
      definitions:
        vi: Rất không thích và thấy khó chịu khi gặp phải.
        zh: 很不喜欢，一碰到就反感。
        en: To dislike someone or something strongly.
      equivalents: {zh: [讨厌, 恨], en: [hate, dislike]}
      examples:
        - vi: Tôi ghét nhất là bị người khác chen hàng.
          zh: 我最讨厌别人插队。
          en: What I hate most is people cutting in line.
  relations:
    collocation: [đáng ghét]
    antonym: [yêu, thích]
- headword: tiếc
  frequency_level: 2
  senses:
    - sense_key: regret
      pos: verb
      definitions:
        vi: Thấy buồn vì đã mất hoặc đã bỏ lỡ điều gì.
        zh: 因为失去或错过而心里不好受。
        en: To feel sad about something lost or missed.
      equivalents: {zh: [遗憾, 可惜], en: [regret, be sorry]}
      examples:
        - vi: Tôi vẫn tiếc là hồi ấy không học nấu ăn từ bà.
          zh: 当年没跟奶奶学做菜，我至今觉得遗憾。
          en: I still regret not learning to cook from my grandmother.
    - sense_key: begrudge
      pos: verb
      definitions:
        vi: Không muốn bỏ ra hoặc bỏ đi vì thấy quý.
        zh: 因为爱惜而不愿意花掉或扔掉。
        en: To be unwilling to spend or part with something you value.
      equivalents: {zh: [舍不得], en: [begrudge]}
      examples:
        - vi: Mẹ tiếc tiền taxi nên cứ đòi đi xe buýt.
          zh: 妈妈舍不得花钱打车，非要坐公交。
          en: Mom begrudges the taxi fare and insists on taking the bus.
  relations:
    collocation: [rất tiếc]
    related: [buồn, xin lỗi]
- headword: xấu hổ
  frequency_level: 2
  senses:
    - sense_key: ashamed
      pos: adjective
      definitions:
        vi: Thấy day dứt và mất mặt vì mình đã làm điều sai.
        zh: 因为做错了事而觉得不安、丢脸。
        en: Feeling bad and disgraced for having done wrong.
      equivalents: {zh: [羞愧, 惭愧], en: [ashamed]}
      examples:
        - vi: Tôi thấy xấu hổ vì đã nghi oan cho bạn.
          zh: 我错怪了朋友，觉得很惭愧。
          en: I'm ashamed of having wrongly suspected my friend.
    - sense_key: embarrassed
      pos: adjective
      definitions:
        vi: Thấy ngượng khi bị người khác chú ý.
        zh: 被别人注意时觉得难为情。
        en: Feeling awkward when other people notice you.
      equivalents: {zh: [害羞, 不好意思], en: [embarrassed, shy]}
      examples:
        - vi: Vẫy tay chào nhầm người lạ, xấu hổ quá!
          zh: 朝陌生人挥手打错了招呼，真不好意思！
          en: I waved at a stranger by mistake. I was so embarrassed!
  relations:
    collocation: [đáng xấu hổ]
    related: [lỗi, tự tin]
- headword: cười
  frequency_level: 2
  senses:
    - sense_key: laugh
      pos: verb
      definitions:
        vi: Cử động môi và miệng, có khi thành tiếng, để tỏ ra vui thích.
        zh: 嘴角上扬，有时发出声音，表示高兴。
        en: To show pleasure or amusement with the mouth, with or without sound.
      equivalents: {zh: [笑], en: [laugh, smile]}
      examples:
        - vi: Mỗi khi cười, má cô ấy lại có lúm đồng tiền.
          zh: 她一笑，脸上就露出酒窝。
          en: She gets dimples whenever she smiles.
    - sense_key: mock
      pos: verb
      definitions:
        vi: Chê hoặc giễu ai vì thấy họ kém hay khác thường.
        zh: 觉得别人差或古怪而加以讥讽。
        en: To make fun of someone who seems poor at something or odd.
      equivalents: {zh: [笑话, 嘲笑], en: [laugh at]}
      examples:
        - vi: Cứ mạnh dạn nói đi, không ai cười em đâu.
          zh: 大胆说吧，没有人会笑话你的。
          en: Go ahead and speak. Nobody is going to laugh at you.
  relations:
    collocation: [nụ cười, buồn cười]
    antonym: [khóc]
- headword: khóc
  frequency_level: 2
  senses:
    - sense_key: cry
      pos: verb
      definitions:
        vi: Chảy nước mắt vì đau, buồn hoặc xúc động.
        zh: 因为疼痛、伤心或激动而流泪。
        en: To shed tears from pain, sadness or strong emotion.
      equivalents: {zh: [哭], en: [cry, weep]}
      examples:
        - vi: Hôm chị đi lấy chồng, bố đã lén khóc.
          zh: 姐姐出嫁那天，爸爸偷偷哭了。
          en: Dad secretly cried on the day my sister got married.
  relations:
    collocation: [bật khóc]
    antonym: [cười]
    related: [nước mắt, buồn]
- headword: mơ
  frequency_level: 2
  senses:
    - sense_key: dream
      pos: verb
      definitions:
        vi: Thấy những hình ảnh và sự việc trong lúc ngủ.
        zh: 睡着时脑中出现各种景象。
        en: To see images and events while asleep.
      equivalents: {zh: [做梦, 梦见], en: [dream]}
      examples:
        - vi: Đêm qua tôi mơ thấy mình biết bay.
          zh: 昨晚我梦见自己会飞。
          en: Last night I dreamed that I could fly.
    - sense_key: long_for
      pos: verb
      definitions:
        vi: Tưởng tượng và rất mong có được một điều khó đạt tới.
        zh: 想象并渴望得到很难实现的东西。
        en: To imagine and wish for something that is hard to get.
      equivalents: {zh: [梦想], en: [dream of]}
      examples:
        - vi: Vợ chồng tôi vẫn mơ về một ngôi nhà có vườn.
          zh: 我们夫妻俩一直梦想有一座带花园的房子。
          en: My wife and I still dream of a house with a garden.
    - sense_key: apricot
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhỏ màu vàng, vỏ có lông tơ, vị chua, hay dùng ngâm đường.
        zh: 黄色带细毛的酸味小果子，常用糖腌制。
        en: A small, sour yellow fruit with downy skin, often steeped in sugar.
      equivalents: {zh: [梅子, 杏], en: [apricot]}
      examples:
        - vi: Bình mơ này mẹ ngâm đường từ năm ngoái.
          zh: 这罐梅子是妈妈去年用糖腌的。
          en: Mom has been steeping this jar of apricots in sugar since last year.
  relations:
    collocation: [giấc mơ]
    related: [ngủ, hy vọng]
- headword: tình yêu
  frequency_level: 2
  senses:
    - sense_key: romantic_love
      pos: noun
      definitions:
        vi: Tình cảm sâu đậm gắn bó hai người thành một đôi.
        zh: 使两个人结为伴侣的深厚感情。
        en: The deep feeling that binds two people as a couple.
      equivalents: {zh: [爱情], en: [love]}
      examples:
        - vi: Tình yêu của họ bắt đầu từ một lần đi chung ô.
          zh: 他们的爱情是从一次同撑一把伞开始的。
          en: Their love began with a shared umbrella.
    - sense_key: devotion
      pos: noun
      definitions:
        vi: Lòng quý mến sâu sắc dành cho một người, một nơi hoặc một việc.
        zh: 对某个人、某个地方或某件事深深的喜爱。
        en: A deep fondness for a person, place or activity.
      equivalents: {zh: [热爱, 爱], en: [love]}
      examples:
        - vi: Chính ông ngoại đã truyền cho tôi tình yêu âm nhạc.
          zh: 是外公把对音乐的热爱传给了我。
          en: It was my grandfather who gave me my love of music.
  relations:
    collocation: [tình yêu sét đánh]
    related: [yêu, tình cảm, người yêu]
- headword: tình cảm
  frequency_level: 2
  senses:
    - sense_key: affection
      pos: noun
      definitions:
        vi: Sự yêu mến và gắn bó mà một người dành cho người khác.
        zh: 一个人对别人的喜爱和依恋。
        en: The fondness and attachment that one person has for another.
      equivalents: {zh: [感情], en: [feelings, affection]}
      examples:
        - vi: Đừng để chuyện tiền bạc làm mất tình cảm anh em.
          zh: 别因为钱的事伤了兄弟感情。
          en: Don't let money spoil the affection between brothers.
    - sense_key: affectionate
      pos: adjective
      definitions:
        vi: Dễ xúc động và hay tỏ ra yêu thương người khác.
        zh: 容易动情，常对别人表示关爱。
        en: Easily moved and quick to show love.
      equivalents: {zh: [重感情], en: [affectionate, sentimental]}
      examples:
        - vi: Thằng út tình cảm lắm, đi học về là ôm mẹ.
          zh: 小儿子跟人特别亲，放学一回家就抱妈妈。
          en: My youngest is very affectionate and hugs me as soon as he gets home from school.
  relations:
    collocation: [bày tỏ tình cảm]
    related: [tình yêu, thương]
- headword: lòng
  frequency_level: 2
  senses:
    - sense_key: heart
      pos: noun
      classifier: tấm
      definitions:
        vi: Nơi được coi là chứa tình cảm và ý nghĩ sâu kín của con người.
        zh: 被看作藏着人的感情和内心想法的地方。
        en: The place where a person's feelings and private thoughts are said to be.
      equivalents: {zh: [心, 内心], en: [heart]}
      examples:
        - vi: Có gì trong lòng thì cứ nói với chị.
          zh: 心里有什么事，就跟我说吧。
          en: If something is weighing on your heart, just tell me.
    - sense_key: lap
      pos: noun
      definitions:
        vi: Khoảng trước ngực và bụng, nơi ôm giữ người khác.
        zh: 胸腹前面可以抱住别人的地方。
        en: The space in front of the chest and belly where you hold someone.
      equivalents: {zh: [怀里], en: [lap, arms]}
      examples:
        - vi: Bé ngồi trong lòng bà nghe kể chuyện.
          zh: 孩子坐在奶奶怀里听故事。
          en: The child sat in her grandmother's lap listening to a story.
    - sense_key: inner_part
      pos: noun
      definitions:
        vi: Phần ở giữa hoặc ở sâu bên trong của một vật hay một nơi.
        zh: 物体或地方当中的或深处的部分。
        en: The middle or deep inner part of a thing or place.
      equivalents: {zh: [中心, 内部], en: [middle, interior]}
      examples:
        - vi: Vỉa hè chật nên người đi bộ phải xuống lòng đường.
          zh: 人行道太挤，行人只好走到马路当中。
          en: The sidewalk is so cramped that people have to walk in the roadway.
    - sense_key: offal
      pos: noun
      definitions:
        vi: Ruột và các bộ phận trong bụng con vật, dùng làm thức ăn.
        zh: 供食用的动物肠子和其他内脏。
        en: The intestines and other inner organs of an animal, eaten as food.
      equivalents: {zh: [下水, 内脏], en: [offal, giblets]}
      examples:
        - vi: Bộ lòng gà để xào với mướp nhé.
          zh: 鸡内脏留着炒丝瓜吧。
          en: Save the chicken giblets to stir-fry with luffa.
  relations:
    collocation: [lòng tốt, hài lòng]
    related: [tim, tình cảm, bụng]
- headword: thông minh
  frequency_level: 2
  senses:
    - sense_key: intelligent
      pos: adjective
      definitions:
        vi: Hiểu nhanh, học nhanh và giỏi tìm ra cách giải quyết.
        zh: 理解快、学得快，善于想办法。
        en: Quick to understand, learn and find solutions.
      equivalents: {zh: [聪明], en: [intelligent, smart, clever]}
      examples:
        - vi: Quạ là loài chim thông minh, biết dùng que để lấy mồi.
          zh: 乌鸦是很聪明的鸟，会用小棍取食。
          en: Crows are intelligent birds that use sticks to get at food.
  relations:
    collocation: [điện thoại thông minh]
    related: [giỏi, hiểu]
- headword: dễ thương
  frequency_level: 2
  senses:
    - sense_key: cute
      pos: adjective
      definitions:
        vi: Có vẻ ngoài xinh xắn, làm người ta thấy mến.
        zh: 样子讨人喜欢。
        en: Attractive in a sweet and endearing way.
      equivalents: {zh: [可爱], en: [cute, adorable]}
      examples:
        - vi: Cái cốc hình gấu này dễ thương ghê, mua đi!
          zh: 这个小熊杯子好可爱，买吧！
          en: This bear mug is so cute. Let's get it!
    - sense_key: likable
      pos: adjective
      definitions:
        vi: (Miền Nam) Có cách cư xử tử tế, dễ gần.
        zh: （南方）待人和善，容易相处。
        en: (Southern) Kind and easy to get along with.
      equivalents: {zh: [和气, 讨人喜欢], en: [nice, sweet]}
      examples:
        - vi: Cô chủ trọ dễ thương lắm, hay cho tụi em đồ ăn.
          zh: 房东阿姨很和气，常给我们送吃的。
          en: Our landlady is really sweet and often gives us food.
  relations:
    collocation: [dễ thương quá]
    related: [xinh, thân thiện]
- headword: hiền
  frequency_level: 2
  senses:
    - sense_key: gentle
      pos: adjective
      definitions:
        vi: Có tính ôn hòa, ít khi nổi giận hoặc làm hại ai.
        zh: 性情温和，很少发火或伤害别人。
        en: Mild by nature and rarely angry or hurtful.
      equivalents: {zh: [温和, 善良], en: [gentle, kind]}
      examples:
        - vi: Thầy hiền đến nỗi chưa bao giờ mắng học sinh.
          zh: 老师温和得从来没有骂过学生。
          en: The teacher is so gentle that he has never scolded a student.
  relations:
    collocation: [hiền lành]
    antonym: [nóng tính]
    related: [thân thiện]
- headword: thân thiện
  frequency_level: 2
  senses:
    - sense_key: friendly
      pos: adjective
      definitions:
        vi: Tỏ ra cởi mở và tử tế, làm người khác thấy gần gũi.
        zh: 待人热情和气，让人觉得容易接近。
        en: Open and kind in a way that makes others feel welcome.
      equivalents: {zh: [友好, 友善], en: [friendly]}
      examples:
        - vi: Các bạn lớp mới rất thân thiện, ngày đầu đã rủ con đi ăn.
          zh: 新班级的同学很友好，第一天就约我去吃饭。
          en: My new classmates are very friendly and invited me to lunch on the first day.
  relations:
    collocation: [thân thiện với môi trường]
    related: [vui vẻ, hiền]
- headword: lịch sự
  frequency_level: 2
  senses:
    - sense_key: polite
      pos: adjective
      definitions:
        vi: Nói năng và cư xử đúng phép, tôn trọng người khác.
        zh: 言行合乎规矩，尊重别人。
        en: Speaking and behaving with good manners and respect.
      equivalents: {zh: [礼貌, 客气], en: [polite, courteous]}
      examples:
        - vi: Từ chối thế nào cho lịch sự nhỉ?
          zh: 怎么拒绝才礼貌呢？
          en: What's a polite way to say no?
    - sense_key: presentable
      pos: adjective
      definitions:
        vi: Gọn gàng và trang nhã, hợp với nơi trang trọng.
        zh: 整洁大方，适合正式场合。
        en: Neat and tasteful enough for a formal setting.
      equivalents: {zh: [得体, 体面], en: [smart, presentable]}
      examples:
        - vi: Đến ra mắt nhà bạn gái thì phải ăn mặc lịch sự.
          zh: 第一次去女朋友家要穿得得体。
          en: You need to look presentable when you first meet your girlfriend's family.
  relations:
    collocation: [mất lịch sự]
    related: [thân thiện, ạ]
- headword: lười
  frequency_level: 2
  senses:
    - sense_key: lazy
      pos: adjective
      definitions:
        vi: Ngại bỏ công sức, không muốn làm việc.
        zh: 怕费力气，不愿意做事。
        en: Unwilling to work or make an effort.
      equivalents: {zh: [懒], en: [lazy]}
      examples:
        - vi: Hôm nay lười nấu quá, mình đặt đồ ăn đi.
          zh: 今天懒得做饭，我们点外卖吧。
          en: I'm too lazy to cook today. Let's order in.
  relations:
    collocation: [lười học]
    antonym: [chăm chỉ]
- headword: giỏi
  frequency_level: 2
  senses:
    - sense_key: skilled
      pos: adjective
      definitions:
        vi: Có trình độ cao, làm rất tốt một việc.
        zh: 水平高，能把某件事做得很好。
        en: Able to do something very well.
      equivalents: {zh: [擅长, 棒, 优秀], en: [good at, skilled]}
      examples:
        - vi: Đi chợ thì rủ chị Lan, chị ấy mặc cả giỏi lắm.
          zh: 去市场就叫上兰姐，她很擅长讲价。
          en: Take Lan to the market. She's really good at bargaining.
  relations:
    collocation: [học sinh giỏi]
    antonym: [yếu, tệ]
    related: [thông minh, khá]
- headword: ngoan
  frequency_level: 2
  senses:
    - sense_key: well_behaved
      pos: adjective
      definitions:
        vi: Biết nghe lời và lễ phép, thường nói về trẻ em.
        zh: 听话、有礼貌，多用于小孩。
        en: Obedient and well-mannered, usually said of children.
      equivalents: {zh: [乖, 听话], en: [well-behaved, good]}
      examples:
        - vi: Hôm nay ở lớp cháu có ngoan không cô?
          zh: 老师，孩子今天在班上乖不乖？
          en: Was he good in class today?
  relations:
    collocation: [ngoan ngoãn]
    related: [hiền, trẻ em]
- headword: thoải mái
  frequency_level: 2
  senses:
    - sense_key: comfortable
      pos: adjective
      definitions:
        vi: Dễ chịu, không bị gò bó về cơ thể hay tinh thần.
        zh: 身体或精神不受拘束，觉得轻松。
        en: At ease, with nothing restricting body or mind.
      equivalents: {zh: [舒服, 自在], en: [comfortable, relaxed]}
      examples:
        - vi: Ghế này ngồi cả ngày vẫn thấy thoải mái.
          zh: 这把椅子坐一整天也很舒服。
          en: This chair is comfortable even if you sit in it all day.
    - sense_key: freely
      pos: adverb
      definitions:
        vi: Tùy theo ý mình, không bị giới hạn.
        zh: 随自己的意愿，没有限制。
        en: As much as you like, without limit.
      equivalents: {zh: [随便, 尽情], en: [freely]}
      examples:
        - vi: Rau sống miễn phí, anh cứ lấy thoải mái.
          zh: 生吃的配菜是免费的，您随便拿。
          en: The fresh greens are free, so take as much as you like.
  relations:
    collocation: [tinh thần thoải mái]
    antonym: [khó chịu]
    related: [tự do]
- headword: khó chịu
  frequency_level: 2
  senses:
    - sense_key: uncomfortable
      pos: adjective
      definitions:
        vi: Thấy trong người không ổn, hoặc gây ra cảm giác đó.
        zh: 身体觉得不对劲，或使人有这种感觉。
        en: Feeling physically bad, or causing that feeling.
      equivalents: {zh: [难受, 不舒服], en: [uncomfortable, unwell]}
      examples:
        - vi: Đi tất ướt cả ngày khó chịu lắm.
          zh: 一整天穿着湿袜子很难受。
          en: Wearing wet socks all day is very uncomfortable.
    - sense_key: annoyed
      pos: adjective
      definitions:
        vi: Bực bội vì điều trái ý, hoặc có thái độ làm người khác bực.
        zh: 因为不合心意而不快，或态度让别人不快。
        en: Irritated by something, or behaving in a way that irritates others.
      equivalents: {zh: [不快, 烦], en: [annoyed, unpleasant]}
      examples:
        - vi: Bị hỏi về lương, anh ấy tỏ ra khó chịu.
          zh: 被问到工资，他显得有些不快。
          en: He seemed annoyed at being asked about his salary.
  relations:
    collocation: [mùi khó chịu]
    antonym: [dễ chịu, thoải mái]
    related: [giận, đau]
- headword: lạ
  frequency_level: 2
  senses:
    - sense_key: strange
      pos: adjective
      definitions:
        vi: Khác với bình thường, làm người ta khó hiểu.
        zh: 跟平常不一样，让人不明白。
        en: Different from the usual in a puzzling way.
      equivalents: {zh: [奇怪], en: [strange, odd]}
      examples:
        - vi: Lạ thật, tôi vừa để cái bút ở đây mà.
          zh: 真奇怪，我明明刚把笔放在这儿。
          en: That's strange. I just put my pen here.
    - sense_key: unfamiliar
      pos: adjective
      definitions:
        vi: Chưa từng biết hoặc chưa từng gặp trước đó.
        zh: 以前不知道或没见过的。
        en: Not known or met before.
      equivalents: {zh: [陌生], en: [unfamiliar]}
      examples:
        - vi: Tôi luôn khó ngủ trong đêm đầu ở chỗ lạ.
          zh: 在陌生的地方，我头一晚总是睡不好。
          en: I always sleep badly on my first night in an unfamiliar place.
  relations:
    collocation: [người lạ]
    antonym: [quen, bình thường]
    related: [ngạc nhiên]
- headword: vội
  frequency_level: 2
  senses:
    - sense_key: in_a_hurry
      pos: adjective
      definitions:
        vi: Phải làm thật nhanh vì còn ít thời gian.
        zh: 因为时间不多而必须赶快做。
        en: Having to act quickly because time is short.
      equivalents: {zh: [急, 匆忙], en: [in a hurry, rushed]}
      examples:
        - vi: Sáng nay vội quá, tôi xỏ nhầm hai chiếc tất khác màu.
          zh: 今天早上太匆忙，我穿了两只不同颜色的袜子。
          en: I was in such a hurry this morning that I put on mismatched socks.
    - sense_key: too_soon
      pos: adverb
      definitions:
        vi: Sớm hơn mức nên làm, khi chưa cân nhắc kỹ.
        zh: 还没仔细考虑就过早地去做。
        en: Sooner than is wise, before thinking it through.
      equivalents: {zh: [急着, 急于], en: [hastily, too soon]}
      examples:
        - vi: Chưa nghe cả hai bên thì đừng vội kết luận.
          zh: 没听完双方的说法，别急着下结论。
          en: Don't jump to conclusions before you've heard both sides.
  relations:
    collocation: [vội vàng]
    related: [nhanh, bận]
- headword: yêu nhau
  frequency_level: 3
  senses:
    - sense_key: be_in_love
      pos: phrase
      definitions:
        vi: Nói về hai người cùng có tình cảm đôi lứa với nhau.
        zh: 指两个人彼此有爱情。
        en: Said of two people who have romantic feelings for each other.
      equivalents: {zh: [相爱, 谈恋爱], en: [love each other, be in love]}
      examples:
        - vi: Bố mẹ tôi yêu nhau từ hồi học cấp ba.
          zh: 我父母从高中起就相爱了。
          en: My parents have been in love since high school.
  relations:
    related: [yêu, nhau]
- headword: yêu thích
  frequency_level: 3
  senses:
    - sense_key: favorite
      pos: phrase
      definitions:
        vi: Ưa chuộng hơn hẳn những thứ khác cùng loại.
        zh: 在同类事物中特别偏爱。
        en: Liked much more than others of the same kind.
      equivalents: {zh: [喜爱, 最喜欢], en: [favorite, be fond of]}
      examples:
        - vi: Hãy viết một đoạn văn về cuốn sách yêu thích của em.
          zh: 请写一段话，介绍你最喜欢的一本书。
          en: Write a paragraph about your favorite book.
  relations:
    related: [yêu, thích]
- headword: yêu thương
  frequency_level: 3
  senses:
    - sense_key: love_and_cherish
      pos: phrase
      definitions:
        vi: Dành cho ai tình cảm ấm áp cùng sự chăm lo hết lòng.
        zh: 对别人怀着温暖的感情并尽心照顾。
        en: To give someone warm affection and devoted care.
      equivalents: {zh: [关爱, 疼爱], en: [love, cherish]}
      examples:
        - vi: Đứa trẻ nào cũng cần được yêu thương.
          zh: 每个孩子都需要被关爱。
          en: Every child needs to be loved.
  relations:
    related: [yêu, thương]
- headword: thích hơn
  frequency_level: 3
  senses:
    - sense_key: prefer
      pos: phrase
      definitions:
        vi: Thấy một thứ hợp ý mình hơn thứ kia.
        zh: 觉得某一个比另一个更合心意。
        en: To like one thing better than another.
      equivalents: {zh: [更喜欢], en: [prefer]}
      examples:
        - vi: Cả hai đều đẹp, nhưng cái màu xanh thì tôi thích hơn.
          zh: 两个都好看，不过我更喜欢蓝色的。
          en: They're both nice, but I prefer the blue one.
  relations:
    related: [thích, hơn]
- headword: tùy thích
  frequency_level: 4
  senses:
    - sense_key: as_you_like
      pos: phrase
      definitions:
        vi: Theo ý muốn của mỗi người, không bắt buộc.
        zh: 按各人的喜好来，不作规定。
        en: According to each person's own taste.
      equivalents: {zh: [随意], en: [as you like]}
      examples:
        - vi: Các con tô màu tùy thích, không cần giống mẫu.
          zh: 小朋友们随意涂色，不用跟范图一样。
          en: Color it as you like, children. It doesn't have to match the example.
  relations:
    related: [thích]
- headword: mong muốn
  frequency_level: 3
  senses:
    - sense_key: wish
      pos: phrase
      definitions:
        vi: Rất muốn một điều thành sự thật; cũng chỉ chính điều ấy.
        zh: 很想让某事实现，也指所想的那件事。
        en: To want something very much, or the thing that is wanted.
      equivalents: {zh: [愿望, 期望], en: [wish, desire]}
      examples:
        - vi: Mong muốn lớn nhất của ông là được về thăm làng cũ.
          zh: 爷爷最大的愿望是回故乡的村子看看。
          en: Grandpa's greatest wish is to visit his old village.
  relations:
    related: [mong, muốn]
- headword: ý muốn
  frequency_level: 4
  senses:
    - sense_key: will
      pos: phrase
      definitions:
        vi: Điều một người định trong lòng và mong được thực hiện.
        zh: 一个人心里想要实现的想法。
        en: What a person wants to happen.
      equivalents: {zh: [意愿], en: [will, wishes]}
      examples:
        - vi: Không ai được ép cô ấy kết hôn trái ý muốn.
          zh: 谁也不能违背她的意愿逼她结婚。
          en: Nobody may force her to marry against her will.
  relations:
    related: [muốn]
- headword: muốn biết
  frequency_level: 3
  senses:
    - sense_key: want_to_know
      pos: phrase
      definitions:
        vi: Tò mò hoặc cần có thông tin về một việc.
        zh: 对某事好奇，或需要了解情况。
        en: To be curious about something or need to find it out.
      equivalents: {zh: [想知道], en: [want to know, wonder]}
      examples:
        - vi: Anh chị có muốn biết em bé là trai hay gái không?
          zh: 你们想知道宝宝是男孩还是女孩吗？
          en: Do you want to know whether the baby is a boy or a girl?
  relations:
    related: [muốn, biết]
- headword: suy nghĩ
  frequency_level: 3
  senses:
    - sense_key: think_over
      pos: phrase
      definitions:
        vi: Cân nhắc kỹ trong đầu để hiểu hoặc để quyết định.
        zh: 为了弄明白或做决定而仔细地想。
        en: To turn something over in your mind in order to understand or decide.
      equivalents: {zh: [考虑, 思考], en: [think over, consider]}
      examples:
        - vi: Vay tiền mua nhà là việc lớn, phải suy nghĩ cho kỹ.
          zh: 贷款买房是大事，得好好考虑。
          en: Borrowing to buy a house is a big step, so think it over carefully.
    - sense_key: thought
      pos: phrase
      definitions:
        vi: Ý hoặc cách nhìn của một người về một việc.
        zh: 一个人对某件事的念头或看法。
        en: An idea or view that a person has about something.
      equivalents: {zh: [想法], en: [thought]}
      examples:
        - vi: Con lớn rồi, con có suy nghĩ của riêng mình.
          zh: 我长大了，有自己的想法。
          en: I'm grown up now and have thoughts of my own.
  relations:
    related: [nghĩ]
- headword: nghĩ ra
  frequency_level: 3
  senses:
    - sense_key: come_up_with
      pos: phrase
      definitions:
        vi: Tìm được một ý hoặc một cách làm nhờ động não.
        zh: 动脑筋找到主意或办法。
        en: To produce an idea or solution by thinking.
      equivalents: {zh: [想出], en: [come up with, think of]}
      examples:
        - vi: Ai nghĩ ra cái tên quán ngộ thế?
          zh: 这么有趣的店名是谁想出来的？
          en: Who came up with such a funny name for the cafe?
  relations:
    related: [nghĩ, ra]
- headword: nghĩ lại
  frequency_level: 3
  senses:
    - sense_key: reconsider
      pos: phrase
      definitions:
        vi: Xem xét thêm một lần điều đã định hoặc đã qua.
        zh: 把已经决定的或过去的事再想一遍。
        en: To go over a decision or a past event once more in your mind.
      equivalents: {zh: [重新考虑, 回想], en: [reconsider, think back]}
      examples:
        - vi: Đơn thôi việc tôi tạm giữ đây, cậu về nghĩ lại đi.
          zh: 辞职信我先留着，你回去重新考虑一下。
          en: I'll hold on to your resignation for now. Go home and reconsider.
  relations:
    related: [nghĩ, lại]
- headword: biết ơn
  frequency_level: 3
  senses:
    - sense_key: grateful
      pos: phrase
      definitions:
        vi: Hiểu và ghi nhớ điều tốt người khác đã làm cho mình.
        zh: 明白并记着别人对自己的好。
        en: To value and remember the good that someone has done for you.
      equivalents: {zh: [感激, 感恩], en: [be grateful]}
      examples:
        - vi: Gia đình tôi rất biết ơn người đã hiến máu hôm đó.
          zh: 我们全家都很感激那天献血的人。
          en: My family is very grateful to whoever gave blood that day.
  relations:
    related: [biết, cảm ơn]
- headword: biết đâu
  frequency_level: 4
  senses:
    - sense_key: who_knows
      pos: phrase
      definitions:
        vi: Dùng để nêu một khả năng không ngờ nhưng vẫn có thể xảy ra.
        zh: 用来提出一种想不到却有可能的情况。
        en: Introduces something unexpected that could still happen.
      equivalents: {zh: [说不定], en: [who knows, maybe]}
      examples:
        - vi: Cứ nộp hồ sơ đi, biết đâu lại trúng tuyển.
          zh: 先把材料交上去吧，说不定就被录取了呢。
          en: Just apply. Who knows, you might get in.
  relations:
    related: [biết, đâu]
- headword: nghe thấy
  frequency_level: 3
  senses:
    - sense_key: hear
      pos: phrase
      definitions:
        vi: Nhận biết được một âm thanh bằng tai.
        zh: 耳朵接收到声音。
        en: To pick up a sound with the ears.
      equivalents: {zh: [听见, 听到], en: [hear]}
      examples:
        - vi: Áp vỏ ốc vào tai, con sẽ nghe thấy tiếng sóng.
          zh: 把海螺贴在耳朵上，你就能听见海浪声。
          en: Hold the shell to your ear and you'll hear the waves.
  relations:
    related: [nghe, thấy]
- headword: cho thấy
  frequency_level: 3
  senses:
    - sense_key: indicate
      pos: phrase
      definitions:
        vi: Là bằng chứng để người ta biết một điều là đúng.
        zh: 作为证据，让人知道某种情况属实。
        en: To be evidence that something is true.
      equivalents: {zh: [表明, 显示], en: [show, indicate]}
      examples:
        - vi: Phim chụp cho thấy xương không bị gãy.
          zh: 片子显示骨头没有断。
          en: The X-ray shows that the bone isn't broken.
  relations:
    related: [cho, thấy]
- headword: nhận thấy
  frequency_level: 4
  senses:
    - sense_key: observe
      pos: phrase
      definitions:
        vi: Biết được một điều nhờ quan sát hoặc suy xét.
        zh: 通过观察或思考而发觉。
        en: To become aware of something by watching or reflecting.
      equivalents: {zh: [发现, 察觉], en: [notice, realize]}
      examples:
        - vi: Chúng tôi nhận thấy khách trẻ ít dùng tiền mặt.
          zh: 我们发现年轻顾客很少用现金。
          en: We've noticed that young customers rarely use cash.
  relations:
    related: [nhận, thấy]
- headword: cảm thấy có lỗi
  frequency_level: 4
  senses:
    - sense_key: feel_guilty
      pos: phrase
      definitions:
        vi: Day dứt vì nghĩ mình đã làm điều không phải với ai.
        zh: 觉得自己对不起别人而心里不安。
        en: To be troubled by the thought that you have wronged someone.
      equivalents: {zh: [感到内疚], en: [feel guilty]}
      examples:
        - vi: Lỡ thất hứa với con, anh ấy cảm thấy có lỗi cả tuần.
          zh: 对孩子失了约，他整整一周都感到内疚。
          en: He felt guilty all week for breaking his promise to his son.
  relations:
    related: [cảm thấy, lỗi]
- headword: cứ tưởng
  frequency_level: 3
  senses:
    - sense_key: had_assumed
      pos: phrase
      definitions:
        vi: Vẫn đinh ninh một điều cho đến khi biết là sai.
        zh: 一直认为是那样，后来才知道错了。
        en: To have believed something all along until learning otherwise.
      equivalents: {zh: [一直以为], en: [thought all along]}
      examples:
        - vi: Tôi cứ tưởng hai người là anh em ruột.
          zh: 我一直以为你们俩是亲兄弟。
          en: I thought all along that you two were brothers.
  relations:
    related: [cứ, tưởng]
- headword: tia hy vọng
  frequency_level: 4
  senses:
    - sense_key: ray_of_hope
      pos: phrase
      definitions:
        vi: Một chút khả năng tốt đẹp xuất hiện giữa lúc khó khăn.
        zh: 困境中出现的一点儿好的可能。
        en: A small chance of good that appears in a hard time.
      equivalents: {zh: [一线希望], en: [ray of hope]}
      examples:
        - vi: Loại thuốc mới đem lại tia hy vọng cho người bệnh.
          zh: 新药给患者带来了一线希望。
          en: The new drug offers patients a ray of hope.
  relations:
    related: [hy vọng]
- headword: tự tin
  frequency_level: 3
  senses:
    - sense_key: confident
      pos: phrase
      definitions:
        vi: Tin vào khả năng của chính mình.
        zh: 相信自己的能力。
        en: Believing in your own ability.
      equivalents: {zh: [自信], en: [confident]}
      examples:
        - vi: Tập nói trước gương giúp tôi tự tin hơn.
          zh: 对着镜子练习说话让我更自信了。
          en: Practicing in front of a mirror makes me more confident.
  relations:
    related: [tự, tin]
- headword: tin vui
  frequency_level: 3
  senses:
    - sense_key: good_news
      pos: phrase
      definitions:
        vi: Điều vừa được báo làm người nghe phấn khởi.
        zh: 让人听了高兴的消息。
        en: A report that makes the hearer glad.
      equivalents: {zh: [好消息, 喜讯], en: [good news]}
      examples:
        - vi: Cả nhà ngồi xuống đi, con có tin vui muốn báo.
          zh: 大家都坐下，我有个好消息要宣布。
          en: Sit down, everyone. I have some good news to share.
  relations:
    related: [tin, vui]
- headword: nhớ nhà
  frequency_level: 3
  senses:
    - sense_key: homesick
      pos: phrase
      definitions:
        vi: Buồn và mong về với gia đình khi đang ở xa.
        zh: 在外地时思念家人，盼着回去。
        en: Sad and longing for your family while you are away.
      equivalents: {zh: [想家], en: [homesick]}
      examples:
        - vi: Tuần đầu ở ký túc xá, đứa nào cũng nhớ nhà.
          zh: 住宿舍的头一个星期，人人都想家。
          en: Everyone was homesick during the first week in the dorm.
  relations:
    related: [nhớ, nhà]
- headword: nhớ ra
  frequency_level: 3
  senses:
    - sense_key: recall
      pos: phrase
      definitions:
        vi: Chợt tìm lại được trong đầu điều đã quên.
        zh: 忘掉的事忽然又回到脑子里。
        en: To have something forgotten come back to mind.
      equivalents: {zh: [想起来], en: [recall, remember]}
      examples:
        - vi: Đến sân bay tôi mới nhớ ra hộ chiếu còn trong két.
          zh: 到了机场，我才想起来护照还在保险柜里。
          en: Only at the airport did I remember that my passport was still in the safe.
  relations:
    related: [nhớ, ra]
- headword: trí nhớ
  frequency_level: 3
  senses:
    - sense_key: memory
      pos: phrase
      definitions:
        vi: Khả năng giữ lại trong đầu những điều đã biết.
        zh: 把知道的事保存在脑子里的能力。
        en: The ability to keep in mind what you have learned.
      equivalents: {zh: [记忆力, 记性], en: [memory]}
      examples:
        - vi: Cô bán phở có trí nhớ tốt, khách nào ăn gì đều thuộc.
          zh: 卖河粉的阿姨记性好，哪位客人吃什么都记得。
          en: The pho seller has a great memory and knows every customer's order.
  relations:
    related: [nhớ]
- headword: quên mất
  frequency_level: 3
  senses:
    - sense_key: slip_mind
      pos: phrase
      definitions:
        vi: Lỡ không nhớ đến, thường nói kèm ý tiếc.
        zh: 不小心没记住，说时常带懊恼的语气。
        en: To fail to remember, usually said with some regret.
      equivalents: {zh: [忘了, 忘掉], en: [completely forget]}
      examples:
        - vi: Thôi chết, anh quên mất nồi cá đang kho trên bếp!
          zh: 糟了，我忘了灶上还烧着鱼！
          en: Oh no, I completely forgot the fish on the stove!
  relations:
    related: [quên, mất]
- headword: hoàn toàn đồng ý
  frequency_level: 3
  senses:
    - sense_key: fully_agree
      pos: phrase
      definitions:
        vi: Có cùng ý kiến về mọi điểm, không phản đối gì.
        zh: 在每一点上看法都一致，毫无异议。
        en: To share someone's view on every point.
      equivalents: {zh: [完全同意], en: [completely agree]}
      examples:
        - vi: Chị bảo nên họp ít đi, và tôi hoàn toàn đồng ý.
          zh: 你说应该少开点儿会，我完全同意。
          en: You say we should have fewer meetings, and I completely agree.
  relations:
    related: [hoàn toàn, đồng ý]
- headword: ý định
  frequency_level: 3
  senses:
    - sense_key: intention
      pos: phrase
      definitions:
        vi: Điều một người đang tính sẽ làm.
        zh: 一个人心里准备要做的事。
        en: What a person means to do.
      equivalents: {zh: [打算, 意图], en: [intention]}
      examples:
        - vi: Dù ai trả cao đến mấy, ông cũng không có ý định bán bức tranh.
          zh: 不管别人出多高的价，爷爷都没有卖画的打算。
          en: However much people offer, Grandpa has no intention of selling the painting.
  relations:
    related: [định]
- headword: đáng sợ
  frequency_level: 3
  senses:
    - sense_key: scary
      pos: phrase
      definitions:
        vi: Làm cho người ta thấy hoảng hoặc bất an.
        zh: 让人觉得恐惧或不安。
        en: Making people feel fear.
      equivalents: {zh: [可怕], en: [scary, frightening]}
      examples:
        - vi: Nhổ răng khôn không đáng sợ như cậu nghĩ đâu.
          zh: 拔智齿没有你想的那么可怕。
          en: Having a wisdom tooth out isn't as scary as you think.
  relations:
    related: [sợ, đáng]
- headword: đừng lo
  frequency_level: 3
  senses:
    - sense_key: do_not_worry
      pos: phrase
      definitions:
        vi: Lời trấn an rằng mọi việc sẽ ổn.
        zh: 安慰别人、表示不会有事的话。
        en: Said to reassure someone that things will be fine.
      equivalents: {zh: [别担心], en: [don't worry]}
      examples:
        - vi: Đừng lo, tớ có chìa khóa dự phòng.
          zh: 别担心，我有备用钥匙。
          en: Don't worry, I have a spare key.
  relations:
    related: [đừng, lo]
- headword: lo lắng quá mức
  frequency_level: 4
  senses:
    - sense_key: worry_too_much
      pos: phrase
      definitions:
        vi: Bất an nhiều trong khi sự việc không đến mức như vậy.
        zh: 不安的程度超出了事情本身的需要。
        en: To be more anxious than the situation calls for.
      equivalents: {zh: [过度担心], en: [worry too much]}
      examples:
        - vi: Người mới làm mẹ hay lo lắng quá mức về cân nặng của con.
          zh: 新手妈妈常常过度担心孩子的体重。
          en: New mothers often worry too much about their baby's weight.
  relations:
    related: [lo lắng, quá]
- headword: cứ yên tâm
  frequency_level: 3
  senses:
    - sense_key: rest_assured
      pos: phrase
      definitions:
        vi: Lời bảo đảm để người nghe không phải băn khoăn.
        zh: 向对方作保证，让对方不必挂念。
        en: Said to promise someone that there is no cause for concern.
      equivalents: {zh: [尽管放心], en: [rest assured]}
      examples:
        - vi: Chị cứ yên tâm, máy được bảo hành hai năm.
          zh: 您尽管放心，这台机器保修两年。
          en: Rest assured, it comes with a two-year warranty.
  relations:
    related: [cứ, yên tâm]
- headword: mối quan tâm
  frequency_level: 4
  senses:
    - sense_key: concern
      pos: phrase
      definitions:
        vi: Điều mà một người coi trọng và thường để ý đến.
        zh: 一个人看重并时常留意的事。
        en: Something that matters to a person and holds their attention.
      equivalents: {zh: [关注点, 关心的事], en: [concern, interest]}
      examples:
        - vi: Việc làm là mối quan tâm lớn nhất của sinh viên năm cuối.
          zh: 就业是毕业班学生最关心的事。
          en: Jobs are the biggest concern of final-year students.
  relations:
    related: [quan tâm]
- headword: nổi giận
  frequency_level: 3
  senses:
    - sense_key: lose_temper
      pos: phrase
      definitions:
        vi: Bỗng trở nên rất tức và để lộ ra ngoài.
        zh: 突然非常生气并表现出来。
        en: To become suddenly and openly angry.
      equivalents: {zh: [发火, 发怒], en: [get angry, lose your temper]}
      examples:
        - vi: Chờ món suốt một tiếng, vị khách bắt đầu nổi giận.
          zh: 等菜等了一个小时，那位客人开始发火了。
          en: After an hour of waiting for his food, the customer began to lose his temper.
  relations:
    related: [giận]
- headword: niềm vui
  frequency_level: 3
  senses:
    - sense_key: joy
      pos: phrase
      definitions:
        vi: Cảm giác phấn khởi, hoặc điều đem lại cảm giác đó.
        zh: 高兴的感觉，或带来这种感觉的事。
        en: A feeling of gladness, or something that brings it.
      equivalents: {zh: [快乐, 乐趣], en: [joy, pleasure]}
      examples:
        - vi: Mấy chậu lan là niềm vui của bố khi về hưu.
          zh: 那几盆兰花是爸爸退休后的乐趣。
          en: Those orchids are Dad's joy in retirement.
  relations:
    related: [vui]
- headword: vui tính
  frequency_level: 3
  senses:
    - sense_key: good_humored
      pos: phrase
      definitions:
        vi: Có tính hay đùa, làm người xung quanh thoải mái.
        zh: 爱开玩笑，能让身边的人放松。
        en: Fond of joking and pleasant to be around.
      equivalents: {zh: [风趣, 幽默], en: [funny, good-humored]}
      examples:
        - vi: Nhờ anh hướng dẫn viên vui tính, quãng đường như ngắn lại.
          zh: 多亏导游风趣，路程好像都变短了。
          en: Our funny guide made the journey seem shorter.
  relations:
    related: [vui, tính]
- headword: trăm năm hạnh phúc
  frequency_level: 4
  senses:
    - sense_key: wedding_wish
      pos: phrase
      definitions:
        vi: Lời chúc cô dâu chú rể sống vui bên nhau trọn đời.
        zh: 祝新郎新娘一生美满的贺词。
        en: A wish that a bride and groom will be happy together all their lives.
      equivalents: {zh: [百年好合], en: [a lifetime of happiness]}
      examples:
        - vi: Xin mời nâng ly chúc đôi bạn trẻ trăm năm hạnh phúc!
          zh: 请大家举杯，祝这对新人百年好合！
          en: Please raise your glasses and wish the young couple a lifetime of happiness!
  relations:
    related: [hạnh phúc, cưới]
- headword: nỗi buồn
  frequency_level: 3
  senses:
    - sense_key: sadness
      pos: phrase
      definitions:
        vi: Cảm giác nặng lòng vì chuyện không vui.
        zh: 因为不愉快的事而产生的沉重心情。
        en: The heavy feeling that an unhappy event leaves.
      equivalents: {zh: [悲伤, 忧愁], en: [sadness, sorrow]}
      examples:
        - vi: Chị ấy giấu nỗi buồn để các con khỏi lo.
          zh: 她藏起悲伤，免得孩子们担心。
          en: She hid her sadness so that her children wouldn't worry.
  relations:
    related: [buồn]
- headword: chia buồn
  frequency_level: 3
  senses:
    - sense_key: offer_condolences
      pos: phrase
      definitions:
        vi: Tỏ lòng thông cảm với người vừa mất người thân hoặc gặp chuyện không may.
        zh: 对失去亲人或遭遇不幸的人表示同情。
        en: To express sympathy to someone after a death or misfortune.
      equivalents: {zh: [慰问, 哀悼], en: [offer condolences]}
      examples:
        - vi: Nghe tin cụ mất, chúng cháu xin chia buồn cùng gia đình.
          zh: 得知老人去世，我们向家属表示慰问。
          en: We heard of her passing and offer our condolences to your family.
  relations:
    related: [chia, buồn]
- headword: buồn cười
  frequency_level: 3
  senses:
    - sense_key: funny
      pos: phrase
      definitions:
        vi: Làm người ta khó nhịn được cười.
        zh: 让人忍不住想笑。
        en: Making it hard not to laugh.
      equivalents: {zh: [好笑, 可笑], en: [funny, ridiculous]}
      examples:
        - vi: Con chó vừa cạo lông trông buồn cười quá.
          zh: 刚剃完毛的狗看起来太好笑了。
          en: The dog looks so funny with its fur shaved off.
  relations:
    related: [buồn, cười]
- headword: đáng ngạc nhiên
  frequency_level: 4
  senses:
    - sense_key: surprising
      pos: phrase
      definitions:
        vi: Khác hẳn với điều người ta vẫn nghĩ.
        zh: 跟人们原来想的很不一样。
        en: Very different from what people would expect.
      equivalents: {zh: [令人惊讶], en: [surprising]}
      examples:
        - vi: Điều đáng ngạc nhiên là cậu bé chưa từng học nhạc.
          zh: 令人惊讶的是，这个男孩从没学过音乐。
          en: The surprising thing is that the boy has never studied music.
  relations:
    related: [ngạc nhiên, đáng]
- headword: mức độ hài lòng
  frequency_level: 4
  senses:
    - sense_key: satisfaction_level
      pos: phrase
      definitions:
        vi: Việc một người thấy vừa ý nhiều hay ít.
        zh: 一个人觉得合心意的程度。
        en: How pleased someone is with something.
      equivalents: {zh: [满意度], en: [satisfaction level]}
      examples:
        - vi: Xin quý khách đánh giá mức độ hài lòng từ một đến năm sao.
          zh: 请您用一到五颗星评价满意度。
          en: Please rate your level of satisfaction from one to five stars.
  relations:
    related: [hài lòng]
- headword: đáng ghét
  frequency_level: 3
  senses:
    - sense_key: hateful
      pos: phrase
      definitions:
        vi: Làm người ta bực mình và không ưa nổi.
        zh: 让人恼火、喜欢不起来。
        en: So irritating that you cannot like it.
      equivalents: {zh: [可恶, 讨厌], en: [annoying, hateful]}
      examples:
        - vi: Con muỗi đáng ghét cứ vo ve bên tai tôi.
          zh: 那只可恶的蚊子一直在我耳边嗡嗡叫。
          en: That annoying mosquito keeps buzzing in my ear.
  relations:
    related: [ghét, đáng]
- headword: rất tiếc
  frequency_level: 3
  senses:
    - sense_key: unfortunately
      pos: phrase
      definitions:
        vi: Lời lịch sự mở đầu một tin không vui hoặc một lời từ chối.
        zh: 说出坏消息或表示拒绝之前的礼貌用语。
        en: A polite opening for bad news or a refusal.
      equivalents: {zh: [很遗憾, 很抱歉], en: [unfortunately, I'm sorry]}
      examples:
        - vi: Rất tiếc, vé khuyến mãi không được đổi ngày ạ.
          zh: 很抱歉，特价票不能改期。
          en: Unfortunately, promotional tickets can't be changed to another date.
  relations:
    related: [rất, tiếc]
- headword: đáng xấu hổ
  frequency_level: 4
  senses:
    - sense_key: shameful
      pos: phrase
      definitions:
        vi: Sai trái hoặc kém cỏi đến mức làm mất mặt.
        zh: 错误或差劲到让人丢脸。
        en: So wrong or poor that it brings disgrace.
      equivalents: {zh: [可耻, 丢人], en: [shameful, embarrassing]}
      examples:
        - vi: Nhờ người khác giúp chẳng có gì đáng xấu hổ.
          zh: 请别人帮忙没什么丢人的。
          en: There's nothing shameful about asking for help.
  relations:
    related: [xấu hổ]
- headword: nụ cười
  frequency_level: 3
  senses:
    - sense_key: smile
      pos: phrase
      definitions:
        vi: Nét vui hiện trên môi, không thành tiếng.
        zh: 嘴角露出的不出声的愉快表情。
        en: A silent look of pleasure on the lips.
      equivalents: {zh: [笑容, 微笑], en: [smile]}
      examples:
        - vi: Chúng tôi không cùng ngôn ngữ nên chào nhau bằng nụ cười.
          zh: 我们语言不通，就用微笑打招呼。
          en: We had no language in common, so we greeted each other with a smile.
  relations:
    related: [cười]
- headword: bật khóc
  frequency_level: 4
  senses:
    - sense_key: burst_into_tears
      pos: phrase
      definitions:
        vi: Bất ngờ khóc vì không kìm được nữa.
        zh: 再也忍不住，突然哭起来。
        en: To start crying suddenly when you can no longer hold it in.
      equivalents: {zh: [哭出来, 失声痛哭], en: [burst into tears]}
      examples:
        - vi: Vừa chạm vạch đích, cô ấy đã bật khóc.
          zh: 一冲过终点线，她就哭了出来。
          en: She burst into tears as she crossed the finish line.
  relations:
    related: [bật, khóc]
- headword: giấc mơ
  frequency_level: 3
  senses:
    - sense_key: dream
      pos: phrase
      definitions:
        vi: Những gì hiện ra trong lúc ngủ, hoặc điều mình hằng ao ước.
        zh: 睡眠中出现的景象，或一直向往的事。
        en: What you see while asleep, or something you have long wished for.
      equivalents: {zh: [梦, 梦想], en: [dream]}
      examples:
        - vi: Tiếng chuông cửa cắt ngang một giấc mơ đẹp.
          zh: 门铃声打断了一个好梦。
          en: The doorbell interrupted a lovely dream.
  relations:
    related: [mơ]
- headword: tình yêu sét đánh
  frequency_level: 4
  senses:
    - sense_key: love_at_first_sight
      pos: phrase
      definitions:
        vi: Tình cảm mãnh liệt nảy sinh ngay lần đầu gặp nhau.
        zh: 第一次见面就产生的强烈爱情。
        en: A strong romantic feeling that arises at a first meeting.
      equivalents: {zh: [一见钟情], en: [love at first sight]}
      examples:
        - vi: Trước khi gặp em, anh không tin có tình yêu sét đánh.
          zh: 遇见你之前，我不相信一见钟情。
          en: Until I met you, I didn't believe in love at first sight.
  relations:
    related: [tình yêu]
- headword: bày tỏ tình cảm
  frequency_level: 4
  senses:
    - sense_key: express_feelings
      pos: phrase
      definitions:
        vi: Cho người khác biết mình yêu quý họ bằng lời nói hoặc việc làm.
        zh: 用言语或行动让别人知道自己的爱意。
        en: To let someone know by words or actions that you care for them.
      equivalents: {zh: [表达感情], en: [express feelings, show affection]}
      examples:
        - vi: Gắp thức ăn cho con là cách bố bày tỏ tình cảm.
          zh: 给孩子夹菜是爸爸表达感情的方式。
          en: Putting food in our bowls is Dad's way of showing affection.
  relations:
    related: [tình cảm]
- headword: lòng tốt
  frequency_level: 3
  senses:
    - sense_key: kindness
      pos: phrase
      definitions:
        vi: Tính sẵn sàng giúp người khác mà không tính toán.
        zh: 不求回报、愿意帮助别人的心意。
        en: A readiness to help others without expecting anything back.
      equivalents: {zh: [好心, 善意], en: [kindness]}
      examples:
        - vi: Đừng để ai lợi dụng lòng tốt của em.
          zh: 别让任何人利用你的好心。
          en: Don't let anyone take advantage of your kindness.
  relations:
    related: [lòng, tốt]
- headword: điện thoại thông minh
  frequency_level: 3
  senses:
    - sense_key: smartphone
      pos: phrase
      definitions:
        vi: Điện thoại có màn hình cảm ứng, vào được mạng và cài được ứng dụng.
        zh: 带触摸屏、能上网和安装应用的手机。
        en: A touchscreen phone that goes online and runs apps.
      equivalents: {zh: [智能手机], en: [smartphone]}
      examples:
        - vi: Bà học dùng điện thoại thông minh để gọi video cho cháu.
          zh: 奶奶为了跟孙子视频，学会了用智能手机。
          en: Grandma learned to use a smartphone so she could video call her grandchildren.
  relations:
    related: [điện thoại, thông minh]
- headword: dễ thương quá
  frequency_level: 3
  senses:
    - sense_key: how_cute
      pos: phrase
      definitions:
        vi: Lời thốt lên khi thấy ai hoặc vật gì rất đáng yêu.
        zh: 看到很招人喜欢的人或东西时的感叹。
        en: An exclamation at someone or something very endearing.
      equivalents: {zh: [好可爱], en: [how cute, so cute]}
      examples:
        - vi: Em bé ngáp kìa, dễ thương quá!
          zh: 看，宝宝打哈欠了，好可爱！
          en: Look, the baby is yawning. How cute!
  relations:
    related: [dễ thương, quá]
- headword: hiền lành
  frequency_level: 3
  senses:
    - sense_key: good_natured
      pos: phrase
      definitions:
        vi: Tốt bụng và ôn hòa, không bao giờ gây chuyện với ai.
        zh: 心地好、性子温和，从不跟人起冲突。
        en: Kind and mild, never making trouble for anyone.
      equivalents: {zh: [和善, 温顺], en: [good-natured, gentle]}
      examples:
        - vi: Trâu to lớn vậy thôi chứ rất hiền lành.
          zh: 水牛虽然个头大，其实很温顺。
          en: Buffaloes may be huge, but they're very gentle.
  relations:
    related: [hiền]
- headword: thân thiện với môi trường
  frequency_level: 4
  senses:
    - sense_key: eco_friendly
      pos: phrase
      definitions:
        vi: Không gây hại hoặc rất ít gây hại cho thiên nhiên.
        zh: 对大自然没有或几乎没有危害。
        en: Doing little or no harm to nature.
      equivalents: {zh: [环保], en: [eco-friendly, environmentally friendly]}
      examples:
        - vi: Hộp làm từ bã mía thân thiện với môi trường hơn hộp nhựa.
          zh: 甘蔗渣做的餐盒比塑料盒更环保。
          en: Boxes made of sugarcane fiber are more eco-friendly than plastic ones.
  relations:
    related: [thân thiện, môi trường]
- headword: mất lịch sự
  frequency_level: 3
  senses:
    - sense_key: rude
      pos: phrase
      definitions:
        vi: Trái với phép cư xử, thiếu tôn trọng người khác.
        zh: 不合礼节，不尊重别人。
        en: Against good manners and lacking respect for others.
      equivalents: {zh: [没礼貌, 失礼], en: [rude, impolite]}
      examples:
        - vi: Mở quà ngay trước mặt người tặng có mất lịch sự không?
          zh: 当着送礼人的面拆礼物会不会失礼？
          en: Is it rude to open a gift in front of the person who gave it?
  relations:
    related: [mất, lịch sự]
- headword: lười học
  frequency_level: 3
  senses:
    - sense_key: lazy_about_studying
      pos: phrase
      definitions:
        vi: Không chịu bỏ công cho bài vở.
        zh: 不肯在功课上下功夫。
        en: Unwilling to put effort into schoolwork.
      equivalents: {zh: [不爱学习], en: [lazy about studying]}
      examples:
        - vi: Ai ngờ cậu bé lười học năm nào giờ lại là hiệu trưởng.
          zh: 谁能想到当年不爱学习的男孩如今当了校长。
          en: Who'd have thought the boy who was so lazy about studying would become a principal?
  relations:
    related: [lười, học]
- headword: ngoan ngoãn
  frequency_level: 4
  senses:
    - sense_key: obedient
      pos: phrase
      definitions:
        vi: Sẵn lòng làm theo lời bảo, không cãi lại.
        zh: 愿意照吩咐去做，不顶嘴。
        en: Willing to do as told without arguing.
      equivalents: {zh: [乖乖, 乖巧], en: [obedient, obediently]}
      examples:
        - vi: Con chó ngoan ngoãn ngồi đợi chủ ngoài cửa tiệm.
          zh: 小狗乖乖地坐在店门外等主人。
          en: The dog sat obediently outside the shop waiting for its owner.
  relations:
    related: [ngoan]
- headword: tinh thần thoải mái
  frequency_level: 4
  senses:
    - sense_key: relaxed_mind
      pos: phrase
      definitions:
        vi: Trạng thái đầu óc nhẹ nhõm, không căng thẳng.
        zh: 心里轻松、不紧张的状态。
        en: A state of mind that is free from stress.
      equivalents: {zh: [心情放松], en: [relaxed mind]}
      examples:
        - vi: Huấn luyện viên dặn cả đội giữ tinh thần thoải mái.
          zh: 教练叮嘱全队保持心情放松。
          en: The coach told the team to stay relaxed.
  relations:
    related: [thoải mái]
- headword: mùi khó chịu
  frequency_level: 4
  senses:
    - sense_key: unpleasant_smell
      pos: phrase
      definitions:
        vi: Thứ mùi làm người ta không muốn ngửi.
        zh: 让人不愿意闻的气味。
        en: An odor that people do not want to breathe in.
      equivalents: {zh: [异味], en: [unpleasant smell, odor]}
      examples:
        - vi: Bã cà phê giúp khử mùi khó chịu trong tủ lạnh.
          zh: 咖啡渣可以去除冰箱里的异味。
          en: Coffee grounds help get rid of unpleasant smells in the fridge.
  relations:
    related: [khó chịu, thối]
- headword: người lạ
  frequency_level: 3
  senses:
    - sense_key: stranger
      pos: phrase
      definitions:
        vi: Người mà mình không quen biết.
        zh: 自己不认识的人。
        en: Someone you do not know.
      equivalents: {zh: [陌生人], en: [stranger]}
      examples:
        - vi: Ở nhà một mình, con không được mở cửa cho người lạ.
          zh: 一个人在家时，不可以给陌生人开门。
          en: When you're home alone, never open the door to a stranger.
  relations:
    related: [người, lạ]
- headword: vội vàng
  frequency_level: 3
  senses:
    - sense_key: hurriedly
      pos: phrase
      definitions:
        vi: Một cách gấp gáp, không kịp chuẩn bị hay cân nhắc.
        zh: 很急促，来不及准备或考虑。
        en: In a rush, with no time to prepare or think.
      equivalents: {zh: [急忙, 匆忙], en: [hurriedly, hasty]}
      examples:
        - vi: Nghe tiếng mẹ về, hai anh em vội vàng tắt ti vi.
          zh: 听到妈妈回来，兄弟俩急忙关掉了电视。
          en: Hearing their mother come home, the boys hurriedly switched off the TV.
  relations:
    related: [vội]
- headword: mừng
  frequency_level: 2
  senses:
    - sense_key: glad
      pos: adjective
      definitions:
        vi: Thấy vui vì có điều tốt lành xảy ra.
        zh: 因为有好事而高兴。
        en: Happy because something good has happened.
      equivalents: {zh: [高兴, 欣慰], en: [glad, happy]}
      examples:
        - vi: Nghe tin con đỗ đại học, mẹ mừng đến phát khóc.
          zh: 听说孩子考上了大学，妈妈高兴得哭了。
          en: His mother was so glad to hear he got into college that she cried.
    - sense_key: celebrate
      pos: verb
      definitions:
        vi: Bày tỏ niềm vui nhân một dịp bằng lời chúc, quà hoặc tiệc.
        zh: 用祝福、礼物或宴会来表示高兴。
        en: To mark a happy occasion with wishes, gifts or a party.
      equivalents: {zh: [庆祝, 祝贺], en: [celebrate, congratulate]}
      examples:
        - vi: Tối nay cả phòng mở tiệc mừng chị Lan lên chức.
          zh: 今晚全办公室聚餐，庆祝兰姐升职。
          en: The whole office is throwing a party tonight to celebrate Lan's promotion.
  relations:
    collocation: [mừng tuổi]
    synonym: [vui]
    related: [chúc mừng, chào mừng]
- headword: mừng tuổi
  frequency_level: 4
  senses:
    - sense_key: give_lucky_money
      pos: phrase
      definitions:
        vi: Tặng tiền lấy may cho trẻ em hoặc người già vào dịp Tết; miền Nam nói “lì xì”.
        zh: 过年时给孩子或老人钱，表示祝福，南方说“lì xì”。
        en: To give children or elders money for luck at the Lunar New Year; the South says “lì xì”.
      equivalents: {zh: [给压岁钱], en: [give lucky money]}
      examples:
        - vi: Sáng mùng một, ông bà mừng tuổi cho từng đứa cháu.
          zh: 大年初一早上，爷爷奶奶给每个孙子孙女发压岁钱。
          en: On New Year's morning the grandparents give each grandchild lucky money.
  relations:
    related: [mừng, tuổi, Tết]
- headword: ước mơ
  frequency_level: 3
  senses:
    - sense_key: dream
      pos: noun
      definitions:
        vi: Điều tốt đẹp mà mình rất mong đạt được trong tương lai.
        zh: 非常希望将来能实现的美好愿望。
        en: Something that you long to achieve one day.
      equivalents: {zh: [梦想], en: [dream]}
      examples:
        - vi: Ước mơ của chị ấy là mở một tiệm bánh nhỏ.
          zh: 她的梦想是开一家小面包店。
          en: Her dream is to open a little bakery.
    - sense_key: dream_of
      pos: verb
      definitions:
        vi: Tha thiết mong có được điều gì sau này.
        zh: 热切地盼望将来得到什么。
        en: To long for something in the future.
      equivalents: {zh: [梦想], en: [dream of]}
      examples:
        - vi: Hồi bé tôi ước mơ được làm phi công.
          zh: 小时候我梦想当飞行员。
          en: As a child I dreamed of being a pilot.
  relations:
    collocation: [thực hiện ước mơ]
    related: [mơ, hy vọng, tương lai]
