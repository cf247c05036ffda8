- headword: discuss
  reading: dɪˈskʌs
  frequency_level: 2
  senses:
    - sense_key: talk_over
      pos: verb
      definitions:
        en: To talk about something with others in order to share ideas or decide.
        zh: 就某件事和别人交换看法或商定办法。
        vi: Trao đổi ý kiến với người khác về một việc để hiểu rõ hay quyết định.
      equivalents: {zh: [讨论, 商量], vi: [thảo luận, bàn]}
      examples:
        - en: I need to discuss the move with my wife first.
          zh: 搬家的事我得先跟太太商量一下。
          vi: Chuyện chuyển nhà tôi phải bàn với vợ đã.
  relations:
    collocation: [discuss the details]
    synonym: [talk about]
    related: [conversation, argue]
- headword: describe
  reading: dɪˈskraɪb
  frequency_level: 2
  senses:
    - sense_key: say_what_like
      pos: verb
      definitions:
        en: To say what someone or something is like.
        zh: 用语言说出人或事物是什么样子。
        vi: Dùng lời để nêu đặc điểm của người hay sự vật.
      equivalents: {zh: [描述, 形容], vi: [miêu tả, tả]}
      examples:
        - en: Can you describe the bag you left on the bus?
          zh: 您能描述一下落在公交车上的包吗？
          vi: Chị tả lại chiếc túi để quên trên xe buýt được không?
  relations:
    collocation: [hard to describe]
    related: [explain, tell, detail]
- headword: suggest
  reading: səɡˈdʒɛst
  frequency_level: 2
  senses:
    - sense_key: propose
      pos: verb
      definitions:
        en: To give an idea or plan for others to think about.
        zh: 提出想法或办法供别人考虑。
        vi: Nêu ý tưởng hay cách làm để người khác cân nhắc.
      equivalents: {zh: [建议, 提议], vi: [gợi ý, đề nghị]}
      examples:
        - en: Tuan suggested leaving at dawn to beat the traffic.
          zh: 阿俊建议天一亮就出发，避开堵车。
          vi: Tuấn gợi ý đi từ tờ mờ sáng để tránh kẹt xe.
    - sense_key: indicate
      pos: verb
      definitions:
        en: To make something seem likely to be true.
        zh: 使人觉得某事很可能是真的。
        vi: Khiến người ta nghĩ điều gì đó có lẽ là đúng.
      equivalents: {zh: [表明, 暗示], vi: [cho thấy]}
      examples:
        - en: These footprints suggest that a bear was here last night.
          zh: 这些脚印表明昨晚可能有熊来过。
          vi: Những dấu chân này cho thấy có lẽ đêm qua gấu đã đến đây.
  relations:
    collocation: [suggest a time]
    synonym: [recommend]
    related: [advice, idea]
- headword: recommend
  reading: ˌrɛkəˈmɛnd
  frequency_level: 2
  senses:
    - sense_key: say_is_good
      pos: verb
      definitions:
        en: To tell someone that a thing or person is good and worth trying.
        zh: 把自己认为好的人或事物介绍给别人。
        vi: Nói cho ai biết một thứ hay một người là tốt và đáng thử.
      equivalents: {zh: [推荐], vi: [giới thiệu, gợi ý]}
      examples:
        - en: Could you recommend a dentist who's good with children?
          zh: 你能推荐一位擅长给孩子看牙的医生吗？
          vi: Chị giới thiệu giúp em một nha sĩ khéo với trẻ con được không?
    - sense_key: advise
      pos: verb
      definitions:
        en: To say what you think someone should do.
        zh: 告诉别人自己认为应该怎么做。
        vi: Nói điều mình nghĩ người khác nên làm.
      equivalents: {zh: [建议], vi: [khuyên, khuyến nghị]}
      examples:
        - en: The mechanic recommends changing the oil twice a year.
          zh: 修车师傅建议一年换两次机油。
          vi: Thợ máy khuyên mỗi năm nên thay dầu hai lần.
  relations:
    collocation: [highly recommend]
    synonym: [suggest]
    related: [advice]
- headword: advice
  reading: ədˈvaɪs
  frequency_level: 2
  senses:
    - sense_key: guidance
      pos: noun
      definitions:
        en: What you tell someone to help them decide what to do; the word has no plural.
        zh: 帮助别人决定怎么做的意见，是不可数名词。
        vi: Ý kiến giúp người khác biết nên làm gì; là danh từ không đếm được.
      equivalents: {zh: [建议, 忠告], vi: [lời khuyên]}
      examples:
        - en: I took your advice and bought the smaller sofa.
          zh: 我听了你的建议，买了小一点儿的那张沙发。
          vi: Tớ nghe lời khuyên của cậu nên đã mua cái ghế sofa nhỏ hơn.
  relations:
    collocation: [piece of advice]
    synonym: [tip]
    related: [suggest, opinion]
- headword: offer
  reading: ˈɔfɚ
  frequency_level: 2
  senses:
    - sense_key: volunteer
      pos: verb
      definitions:
        en: To say that you are willing to give someone something or do something for them.
        zh: 主动表示愿意给别人某物或为别人做某事。
        vi: Tỏ ý sẵn lòng cho ai thứ gì hoặc làm giúp việc gì.
      equivalents: {zh: [主动提出, 给], vi: [ngỏ ý, mời, đề nghị]}
      examples:
        - en: A stranger offered to share her umbrella with me.
          zh: 一位陌生人主动提出和我合撑一把伞。
          vi: Một chị không quen ngỏ ý cho tôi đi chung ô.
    - sense_key: provide
      pos: verb
      definitions:
        en: To make a service or chance available to people.
        zh: 把某种服务或机会给人们使用。
        vi: Có dịch vụ hay cơ hội dành cho mọi người.
      equivalents: {zh: [提供], vi: [cung cấp]}
      examples:
        - en: The library offers free computer classes for seniors.
          zh: 图书馆为老年人提供免费的电脑课。
          vi: Thư viện có lớp vi tính miễn phí cho người cao tuổi.
    - sense_key: proposal
      pos: noun
      definitions:
        en: A statement that you are willing to give help, a job or a price.
        zh: 表示愿意给予帮助、职位或某个价钱的话。
        vi: Lời cho biết mình sẵn sàng giúp, nhận vào làm hay trả một mức giá.
      equivalents: {zh: [提议, 出价], vi: [lời đề nghị, giá đưa ra]}
      examples:
        - en: Two hundred dollars is my final offer.
          zh: 两百美元是我最后的出价。
          vi: Tôi trả hai trăm đô, đó là giá cuối cùng.
    - sense_key: promotion
      pos: noun
      definitions:
        en: A lower price or free gift that is available for a short time.
        zh: 短期内给出的低价或赠品。
        vi: Giá rẻ hay quà tặng chỉ có trong thời gian ngắn.
      equivalents: {zh: [优惠], vi: [ưu đãi, khuyến mãi]}
      examples:
        - en: The two-for-one offer ends at midnight.
          zh: 买一送一的优惠到午夜结束。
          vi: Ưu đãi mua một tặng một kết thúc lúc nửa đêm.
  relations:
    collocation: [job offer, special offer]
    related: [accept, refuse, give]
- headword: accept
  reading: əkˈsɛpt
  frequency_level: 2
  senses:
    - sense_key: take_offered
      pos: verb
      definitions:
        en: To say yes to something that is offered to you.
        zh: 同意收下别人给的东西或答应别人的提议。
        vi: Đồng ý với thứ hay điều người khác đưa ra cho mình.
      equivalents: {zh: [接受, 收下], vi: [nhận, chấp nhận]}
      examples:
        - en: Please accept this tea as a small thank-you.
          zh: 这些茶叶是我的一点儿心意，请收下。
          vi: Xin bác nhận cho chút trà này, gọi là lời cảm ơn.
    - sense_key: admit_true
      pos: verb
      definitions:
        en: To agree that something unpleasant is true or cannot be changed.
        zh: 承认不愉快的事是真的或无法改变。
        vi: Thừa nhận một điều không vui là có thật hoặc không thể thay đổi.
      equivalents: {zh: [接受, 承认], vi: [chấp nhận]}
      examples:
        - en: Dad has finally accepted that he needs reading glasses.
          zh: 爸爸终于承认自己需要戴老花镜了。
          vi: Cuối cùng bố cũng chấp nhận là mình phải đeo kính lão.
    - sense_key: take_payment
      pos: verb
      definitions:
        en: To let customers pay in a particular way.
        zh: 允许顾客用某种方式付款。
        vi: Cho phép khách trả tiền bằng một hình thức nào đó.
      equivalents: {zh: [接受, 收], vi: [nhận, chấp nhận]}
      examples:
        - en: The ticket machine only accepts coins.
          zh: 这台售票机只收硬币。
          vi: Máy bán vé này chỉ nhận tiền xu.
    - sense_key: let_join
      pos: verb
      definitions:
        en: To let someone join a school or group.
        zh: 同意某人进入学校或团体。
        vi: Cho phép ai vào học hay gia nhập một nhóm.
      equivalents: {zh: [录取, 接纳], vi: [nhận vào, tiếp nhận]}
      examples:
        - en: The music school accepts only thirty students a year.
          zh: 这所音乐学校每年只录取三十名学生。
          vi: Trường nhạc này mỗi năm chỉ nhận ba mươi học sinh.
  relations:
    collocation: [accept an invitation]
    antonym: [refuse]
    related: [receive, agree]
- headword: refuse
  reading: rɪˈfjuz
  frequency_level: 2
  senses:
    - sense_key: say_no
      pos: verb
      definitions:
        en: To say firmly that you will not do or take something.
        zh: 明确表示不做某事或不要某物。
        vi: Dứt khoát không làm hoặc không nhận điều gì.
      equivalents: {zh: [拒绝, 不肯], vi: [từ chối, không chịu]}
      examples:
        - en: The old man refuses to sell his house to the developers.
          zh: 老人拒绝把房子卖给开发商。
          vi: Ông cụ từ chối bán nhà cho chủ đầu tư.
  relations:
    collocation: [refuse to answer]
    synonym: [say no]
    antonym: [accept, agree]
- headword: promise
  reading: ˈprɑməs
  frequency_level: 2
  senses:
    - sense_key: give_word
      pos: verb
      definitions:
        en: To tell someone that you will certainly do something.
        zh: 向别人表示自己一定会做某事。
        vi: Nói với ai rằng mình chắc chắn sẽ làm việc gì.
      equivalents: {zh: [答应, 保证], vi: [hứa]}
      examples:
        - en: But you promised to take us to the water park!
          zh: 可你答应过要带我们去水上乐园的！
          vi: Nhưng bố đã hứa đưa bọn con đi công viên nước mà!
    - sense_key: commitment
      pos: noun
      definitions:
        en: A statement that you will certainly do something.
        zh: 表示一定会做某事的话。
        vi: Câu nói cam kết sẽ làm việc gì.
      equivalents: {zh: [承诺, 诺言], vi: [lời hứa]}
      examples:
        - en: Politicians make a lot of promises before an election.
          zh: 政客们在选举前总会许下很多承诺。
          vi: Trước kỳ bầu cử, các chính trị gia đưa ra rất nhiều lời hứa.
  relations:
    collocation: [keep a promise]
    related: [swear, trust]
- headword: complain
  reading: kəmˈpleɪn
  frequency_level: 3
  senses:
    - sense_key: express_displeasure
      pos: verb
      definitions:
        en: To say that you are unhappy or not satisfied with something.
        zh: 说出对某事的不满。
        vi: Nói ra điều mình không hài lòng.
      equivalents: {zh: [抱怨, 投诉], vi: [phàn nàn, than phiền, khiếu nại]}
      examples:
        - en: A guest complained that there was no hot water.
          zh: 有位客人投诉说没有热水。
          vi: Một vị khách phàn nàn là không có nước nóng.
  relations:
    collocation: [complain about]
    related: [annoyed, argue]
- headword: argue
  reading: ˈɑrɡju
  frequency_level: 3
  senses:
    - sense_key: quarrel
      pos: verb
      definitions:
        en: To speak angrily with someone because you disagree.
        zh: 因为意见不同而生气地互相争辩。
        vi: Lời qua tiếng lại gay gắt vì không đồng ý với nhau.
      equivalents: {zh: [争吵, 争论], vi: [cãi nhau, tranh cãi]}
      examples:
        - en: My uncles always argue over who gets to pay for dinner.
          zh: 我的叔叔们总是为了谁来买单争个不停。
          vi: Các chú tôi lần nào cũng cãi nhau để giành trả tiền bữa tối.
    - sense_key: give_reasons
      pos: verb
      definitions:
        en: To give reasons to show that an idea is right.
        zh: 摆出理由来说明某个观点是对的。
        vi: Đưa ra lý lẽ để chứng tỏ một ý kiến là đúng.
      equivalents: {zh: [主张, 论证], vi: [lập luận]}
      examples:
        - en: The writer argues that school should start later in the day.
          zh: 作者主张学校应该推迟上课时间。
          vi: Tác giả lập luận rằng giờ vào học nên muộn hơn.
  relations:
    collocation: [argue with]
    synonym: [fight]
    antonym: [agree]
- headword: apologize
  reading: əˈpɑləˌdʒaɪz
  frequency_level: 3
  senses:
    - sense_key: say_sorry
      pos: verb
      definitions:
        en: To tell someone that you are sorry for what you did.
        zh: 为自己做的事向别人表示歉意。
        vi: Nói với ai rằng mình có lỗi và lấy làm tiếc.
      equivalents: {zh: [道歉], vi: [xin lỗi]}
      examples:
        - en: Go and apologize to your sister right now.
          zh: 马上去跟你妹妹道歉。
          vi: Con đi xin lỗi em ngay.
  relations:
    collocation: [apologize for]
    related: [sorry, mistake]
- headword: remind
  reading: rɪˈmaɪnd
  frequency_level: 3
  senses:
    - sense_key: prompt
      pos: verb
      definitions:
        en: To help someone remember something that they need to do.
        zh: 让别人想起该做的事。
        vi: Nói để ai đó khỏi quên việc cần làm.
      equivalents: {zh: [提醒], vi: [nhắc, nhắc nhở]}
      examples:
        - en: Remind me to buy light bulbs on the way home.
          zh: 回家路上提醒我买灯泡。
          vi: Trên đường về nhắc anh mua bóng đèn nhé.
    - sense_key: bring_memory
      pos: verb
      definitions:
        en: To make someone think of a similar person, thing or time.
        zh: 因为相似而使人联想到某人、某物或往事。
        vi: Làm ai nghĩ đến một người, một vật hay một thời tương tự.
      equivalents: {zh: [使想起], vi: [gợi nhớ, làm nhớ đến]}
      examples:
        - en: The smell of wood smoke reminds her of her village.
          zh: 柴火的烟味让她想起了家乡的村子。
          vi: Mùi khói củi làm bà nhớ đến làng quê.
  relations:
    collocation: [that reminds me]
    related: [remember, forget]
- headword: mention
  reading: ˈmɛnʃən
  frequency_level: 2
  senses:
    - sense_key: refer_briefly
      pos: verb
      definitions:
        en: To say or write a few words about something without giving details.
        zh: 简单地说起某事，不细讲。
        vi: Nói hay viết qua về điều gì mà không đi sâu.
      equivalents: {zh: [提到, 提起], vi: [nhắc đến, đề cập]}
      examples:
        - en: The ad didn't mention that the room has no window.
          zh: 广告里没提到这个房间没有窗户。
          vi: Mẩu quảng cáo không hề nhắc đến chuyện phòng không có cửa sổ.
  relations:
    collocation: [don't mention it]
    related: [say, talk about]
- headword: reply
  reading: rɪˈplaɪ
  frequency_level: 3
  senses:
    - sense_key: answer
      pos: verb
      definitions:
        en: To say or write something back to someone.
        zh: 用话语或文字回应别人。
        vi: Nói hay viết lại cho người đã hỏi hoặc gửi tin cho mình.
      equivalents: {zh: [回复, 回答], vi: [trả lời, đáp]}
      examples:
        - en: I asked in Chinese, but the waiter replied in English.
          zh: 我用中文问，服务员却用英语回答。
          vi: Tôi hỏi bằng tiếng Trung nhưng anh phục vụ lại trả lời bằng tiếng Anh.
    - sense_key: response
      pos: noun
      definitions:
        en: Something that is said or written back to someone.
        zh: 回应别人的话或文字。
        vi: Lời nói hay thư gửi lại cho ai.
      equivalents: {zh: [答复, 回信], vi: [câu trả lời, hồi âm]}
      examples:
        - en: We wrote to ten companies and got only one reply.
          zh: 我们给十家公司写了信，只收到一封回信。
          vi: Chúng tôi viết thư cho mười công ty mà chỉ nhận được một hồi âm.
  relations:
    collocation: [late reply]
    synonym: [answer]
    antonym: [ask]
- headword: shout
  reading: ʃaʊt
  frequency_level: 3
  senses:
    - sense_key: speak_loudly
      pos: verb
      definitions:
        en: To say something in a very loud voice.
        zh: 用很大的声音说话。
        vi: Nói bằng giọng rất to.
      equivalents: {zh: [喊, 大叫], vi: [hét, la]}
      examples:
        - en: We had to shout over the noise of the waterfall.
          zh: 瀑布声太大，我们只好喊着说话。
          vi: Tiếng thác ồn quá, chúng tôi phải hét lên mới nghe được nhau.
    - sense_key: loud_call
      pos: noun
      definitions:
        en: A loud call made with the voice.
        zh: 大声发出的呼叫。
        vi: Tiếng gọi hay kêu rất to.
      equivalents: {zh: [喊声], vi: [tiếng hét, tiếng la]}
      examples:
        - en: The lifeguard heard a shout and dove in.
          zh: 救生员听到喊声就跳进了水里。
          vi: Nghe tiếng la, nhân viên cứu hộ lao ngay xuống nước.
  relations:
    collocation: [shout at]
    related: [loud, voice, cry]
- headword: joke
  reading: dʒoʊk
  frequency_level: 3
  senses:
    - sense_key: funny_story
      pos: noun
      definitions:
        en: Something that you say or do to make people laugh.
        zh: 为了逗人笑而说的话或做的事。
        vi: Lời nói hay việc làm để gây cười.
      equivalents: {zh: [笑话, 玩笑], vi: [chuyện cười, câu đùa]}
      examples:
        - en: That joke only works in Cantonese.
          zh: 那个笑话只有用粤语讲才好笑。
          vi: Câu đùa đó phải nói bằng tiếng Quảng Đông mới buồn cười.
    - sense_key: not_be_serious
      pos: verb
      definitions:
        en: To say something for fun without really meaning it.
        zh: 说着玩儿，并不当真。
        vi: Nói cho vui chứ không có ý thật.
      equivalents: {zh: [开玩笑], vi: [nói đùa, đùa]}
      examples:
        - en: Mom jokes that the dog eats better than we do.
          zh: 妈妈常开玩笑说，狗吃得比我们还好。
          vi: Mẹ hay đùa rằng con chó còn ăn sang hơn cả nhà.
  relations:
    collocation: [tell a joke]
    related: [funny, laugh]
- headword: conversation
  reading: ˌkɑnvɚˈseɪʃən
  frequency_level: 2
  senses:
    - sense_key: talk
      pos: noun
      definitions:
        en: An informal talk between two or more people.
        zh: 两个或几个人之间随意的谈话。
        vi: Việc hai hay nhiều người nói qua lại với nhau.
      equivalents: {zh: [交谈, 对话], vi: [cuộc trò chuyện, hội thoại]}
      examples:
        - en: The whole bus could hear their conversation.
          zh: 全车的人都听得到他们的对话。
          vi: Cả xe buýt đều nghe thấy cuộc trò chuyện của họ.
  relations:
    collocation: [start a conversation]
    synonym: [chat, talk]
- headword: opinion
  reading: əˈpɪnjən
  frequency_level: 2
  senses:
    - sense_key: view
      pos: noun
      definitions:
        en: What a person thinks about something, which may not be a fact.
        zh: 一个人对事物的想法，不一定是事实。
        vi: Điều một người nghĩ về việc gì, chưa hẳn là sự thật.
      equivalents: {zh: [意见, 看法], vi: [ý kiến, quan điểm]}
      examples:
        - en: All my relatives have an opinion about what I should study.
          zh: 我该学什么专业，亲戚们个个都有自己的看法。
          vi: Họ hàng tôi ai cũng có ý kiến về việc tôi nên học ngành gì.
  relations:
    collocation: [in my opinion]
    synonym: [view, point of view]
    related: [fact]
- headword: decision
  reading: dɪˈsɪʒən
  frequency_level: 2
  senses:
    - sense_key: judgment
      pos: noun
      definitions:
        en: What you choose to do after thinking about it.
        zh: 经过考虑后定下来的主张。
        vi: Điều mình chọn làm sau khi đã suy nghĩ.
      equivalents: {zh: [决定], vi: [quyết định]}
      examples:
        - en: Her parents supported her decision to become a pilot.
          zh: 父母支持她当飞行员的决定。
          vi: Bố mẹ ủng hộ quyết định trở thành phi công của cô ấy.
  relations:
    collocation: [make a decision, difficult decision]
    synonym: [choice]
    related: [decide]
- headword: choice
  reading: tʃɔɪs
  frequency_level: 2
  senses:
    - sense_key: chance_to_choose
      pos: noun
      definitions:
        en: The chance to pick between things, or the range of things to pick from.
        zh: 从几样中挑一样的机会，或可供挑选的范围。
        vi: Cơ hội được chọn giữa nhiều thứ, hoặc những thứ có để chọn.
      equivalents: {zh: [选择], vi: [sự lựa chọn]}
      examples:
        - en: Students have a choice of French or Japanese.
          zh: 学生可以选择法语或日语。
          vi: Học sinh được chọn tiếng Pháp hoặc tiếng Nhật.
    - sense_key: thing_chosen
      pos: noun
      definitions:
        en: The person or thing that is picked.
        zh: 被挑中的人或事物。
        vi: Người hay thứ được chọn.
      equivalents: {zh: [选择, 人选], vi: [lựa chọn]}
      examples:
        - en: White shoes were a bad choice for a farm visit.
          zh: 穿白鞋去农场真不是个好选择。
          vi: Đi giày trắng đến nông trại đúng là một lựa chọn sai lầm.
  relations:
    collocation: [have no choice]
    related: [choose, decision]
- headword: secret
  reading: ˈsikrət
  frequency_level: 2
  senses:
    - sense_key: hidden_fact
      pos: noun
      definitions:
        en: Something that only a few people know and that is kept from others.
        zh: 只有少数人知道、不让别人知道的事。
        vi: Điều chỉ vài người biết và được giấu kín.
      equivalents: {zh: [秘密], vi: [bí mật]}
      examples:
        - en: There are no secrets in a village this small.
          zh: 这么小的村子里是没有秘密的。
          vi: Ở cái làng bé thế này thì chẳng có gì là bí mật.
    - sense_key: best_method
      pos: noun
      definitions:
        en: A special way of achieving something that few people know.
        zh: 很少有人知道的有效方法。
        vi: Cách làm hiệu quả mà ít người biết.
      equivalents: {zh: [秘诀], vi: [bí quyết]}
      examples:
        - en: The secret to a clear broth is never letting it boil hard.
          zh: 汤清的秘诀是千万别让它大滚。
          vi: Bí quyết để nước dùng trong là đừng để sôi sùng sục.
    - sense_key: hidden
      pos: adjective
      definitions:
        en: Known to only a few people and hidden from others.
        zh: 不公开、不让别人知道的。
        vi: Được giữ kín, không cho người khác biết.
      equivalents: {zh: [秘密的], vi: [bí mật]}
      examples:
        - en: A secret tunnel runs under the palace.
          zh: 宫殿下面有一条秘密通道。
          vi: Có một đường hầm bí mật chạy dưới cung điện.
  relations:
    collocation: [keep a secret]
    antonym: [public]
    related: [hide]
- headword: truth
  reading: truθ
  frequency_level: 2
  senses:
    - sense_key: real_facts
      pos: noun
      definitions:
        en: The real facts about something.
        zh: 事情的真实情况。
        vi: Điều có thật, đúng như đã xảy ra.
      equivalents: {zh: [真相, 事实, 实话], vi: [sự thật]}
      examples:
        - en: The truth is, I've never liked my job.
          zh: 说实话，我从来就没喜欢过这份工作。
          vi: Sự thật là tôi chưa bao giờ thích công việc của mình.
  relations:
    collocation: [tell the truth, find out the truth]
    antonym: [lie]
    related: [true, fact]
- headword: expect
  reading: ɪkˈspɛkt
  frequency_level: 2
  senses:
    - sense_key: think_likely
      pos: verb
      definitions:
        en: To think that something will happen.
        zh: 认为某事将会发生。
        vi: Nghĩ rằng việc gì sẽ xảy ra.
      equivalents: {zh: [预料, 料到], vi: [nghĩ, ngờ, dự kiến]}
      examples:
        - en: I didn't expect Hanoi to be this cold in January.
          zh: 我没料到河内一月会这么冷。
          vi: Tôi không ngờ Hà Nội tháng Một lại lạnh thế.
    - sense_key: await
      pos: verb
      definitions:
        en: To be waiting for someone or something that should arrive.
        zh: 等着应该会到来的人或事物。
        vi: Đang đợi người hay thứ gì sắp đến.
      equivalents: {zh: [等, 等待], vi: [chờ, đợi]}
      examples:
        - en: That's the doorbell. Are you expecting someone?
          zh: 门铃响了。你在等人吗？
          vi: Có người bấm chuông kìa. Em đang đợi ai à?
    - sense_key: require
      pos: verb
      definitions:
        en: To believe that someone should behave in a certain way.
        zh: 认为某人理应怎样做。
        vi: Cho rằng ai đó phải làm theo một cách nhất định.
      equivalents: {zh: [期望, 要求], vi: [mong đợi, đòi hỏi]}
      examples:
        - en: Our coach expects us to train even in the rain.
          zh: 教练要求我们下雨天也照常训练。
          vi: Huấn luyện viên đòi hỏi chúng tôi phải tập cả khi trời mưa.
    - sense_key: be_pregnant
      pos: verb
      definitions:
        en: To be going to have a baby, used in the form "be expecting".
        zh: 腹中有胎儿，用 be expecting 的形式。
        vi: Đang có em bé trong bụng, dùng ở dạng "be expecting".
      equivalents: {zh: [怀孕], vi: [mang thai, có bầu]}
      examples:
        - en: My sister-in-law is expecting her second child.
          zh: 我嫂子怀上二胎了。
          vi: Chị dâu tôi đang mang thai đứa thứ hai.
  relations:
    collocation: [as expected]
    related: [hope, wait for]
- headword: imagine
  reading: ɪˈmædʒən
  frequency_level: 2
  senses:
    - sense_key: picture
      pos: verb
      definitions:
        en: To form a picture of something in your mind.
        zh: 在脑子里构想出某种情景。
        vi: Tạo ra hình ảnh về điều gì trong đầu.
      equivalents: {zh: [想象], vi: [tưởng tượng, hình dung]}
      examples:
        - en: Close your eyes and imagine you're floating on a lake.
          zh: 闭上眼睛，想象自己漂在湖面上。
          vi: Hãy nhắm mắt và tưởng tượng mình đang trôi trên mặt hồ.
    - sense_key: think_probable
      pos: verb
      definitions:
        en: To think that something is probably true.
        zh: 认为某事大概是这样。
        vi: Nghĩ rằng điều gì có lẽ là đúng.
      equivalents: {zh: [猜想], vi: [đoán, chắc là]}
      examples:
        - en: I imagine you'd like a shower after that long flight.
          zh: 坐了那么久飞机，我猜你想先洗个澡吧。
          vi: Bay lâu thế, chắc là cháu muốn tắm một cái.
  relations:
    collocation: [can't imagine]
    related: [think, dream, suppose]
- headword: realize
  reading: ˈriəˌlaɪz
  frequency_level: 2
  senses:
    - sense_key: become_aware
      pos: verb
      definitions:
        en: To understand a fact that you had not noticed before.
        zh: 明白了原先没有注意到的事实。
        vi: Hiểu ra một điều mà trước đó mình không để ý.
      equivalents: {zh: [意识到, 发觉], vi: [nhận ra]}
      examples:
        - en: Only after moving out did I realize how much Mom did for us.
          zh: 搬出去住以后，我才意识到妈妈为我们做了多少事。
          vi: Ra ở riêng rồi tôi mới nhận ra mẹ đã lo cho chúng tôi nhiều thế nào.
    - sense_key: achieve
      pos: verb
      definitions:
        en: To make a hope or plan come true.
        zh: 使愿望或计划成为现实。
        vi: Làm cho mong ước hay kế hoạch thành sự thật.
      equivalents: {zh: [实现], vi: [thực hiện]}
      examples:
        - en: At seventy, he realized his dream of going to college.
          zh: 七十岁那年，他实现了上大学的梦想。
          vi: Ở tuổi bảy mươi, ông đã thực hiện được ước mơ học đại học.
  relations:
    collocation: [suddenly realize]
    related: [notice, understand]
- headword: notice
  reading: ˈnoʊtəs
  frequency_level: 2
  senses:
    - sense_key: observe
      pos: verb
      definitions:
        en: To see, hear or feel something and become aware of it.
        zh: 看到、听到或感觉到某事物的存在。
        vi: Thấy, nghe hay cảm nhận được và biết là có điều đó.
      equivalents: {zh: [注意到, 发现], vi: [để ý, nhận thấy]}
      examples:
        - en: Nobody noticed that my socks didn't match.
          zh: 没人注意到我两只袜子不一样。
          vi: Chẳng ai để ý là tôi đi hai chiếc tất khác nhau.
    - sense_key: posted_message
      pos: noun
      definitions:
        en: A written message put where people can read it.
        zh: 贴出来让大家看的书面消息。
        vi: Tờ viết thông tin được dán ra cho mọi người đọc.
      equivalents: {zh: [通知, 告示], vi: [thông báo]}
      examples:
        - en: A notice in the lobby says the water will be off tomorrow.
          zh: 大厅里的通知说明天停水。
          vi: Thông báo ở sảnh ghi ngày mai sẽ cắt nước.
    - sense_key: advance_warning
      pos: noun
      definitions:
        en: Information given ahead of time that something will happen.
        zh: 在事情发生之前给出的告知。
        vi: Việc cho biết sớm rằng điều gì sắp xảy ra.
      equivalents: {zh: [提前通知], vi: [sự báo trước]}
      examples:
        - en: Tenants must give a month's notice before leaving.
          zh: 租客退租须提前一个月通知。
          vi: Người thuê phải báo trước một tháng khi trả nhà.
  relations:
    collocation: [on short notice]
    related: [see, realize, pay attention]
- headword: recognize
  reading: ˈrɛkəɡˌnaɪz
  frequency_level: 2
  senses:
    - sense_key: identify
      pos: verb
      definitions:
        en: To know who or what something is because you have met it before.
        zh: 因为以前见过或听过而知道是谁、是什么。
        vi: Biết là ai hay cái gì vì đã từng thấy, từng nghe.
      equivalents: {zh: [认出, 识别], vi: [nhận ra]}
      examples:
        - en: I recognized your laugh from across the street.
          zh: 隔着一条街我就听出了你的笑声。
          vi: Ở bên kia đường tớ đã nhận ra tiếng cười của cậu.
    - sense_key: acknowledge
      pos: verb
      definitions:
        en: To accept that something is true, official or valuable.
        zh: 肯定某事物是真实的、有效的或有价值的。
        vi: Thừa nhận điều gì là đúng, hợp lệ hay có giá trị.
      equivalents: {zh: [承认, 认可], vi: [công nhận]}
      examples:
        - en: Is my nursing degree recognized in Australia?
          zh: 澳大利亚承认我的护理学位吗？
          vi: Bằng điều dưỡng của tôi có được công nhận ở Úc không?
  relations:
    collocation: [hardly recognize]
    related: [know, remember, realize]
- headword: suppose
  reading: səˈpoʊz
  frequency_level: 2
  senses:
    - sense_key: think_probable
      pos: verb
      definitions:
        en: To think that something is probably true, without being sure.
        zh: 认为某事大概如此，但不能肯定。
        vi: Nghĩ điều gì có lẽ đúng nhưng không chắc.
      equivalents: {zh: [猜想, 估计], vi: [cho là, chắc là]}
      examples:
        - en: Their lights are off, so I suppose they've gone to bed.
          zh: 他们家灯关了，估计已经睡了。
          vi: Nhà họ tắt đèn rồi, chắc là đã đi ngủ.
    - sense_key: reluctant_agreement
      pos: verb
      definitions:
        en: Used with "I" to agree to something without really wanting to.
        zh: 与 I 连用，表示不太情愿地同意。
        vi: Đi với "I" để tỏ ý đồng ý một cách miễn cưỡng.
      equivalents: {zh: [好吧, 也行], vi: [thôi cũng được, thôi thì]}
      examples:
        - en: I suppose you can stay up, since it's your birthday.
          zh: 好吧，既然是你的生日，就让你晚点儿睡。
          vi: Thôi thì hôm nay sinh nhật con, cho con thức khuya một bữa.
    - sense_key: what_if
      pos: verb
      definitions:
        en: Used to ask someone to imagine a possible situation.
        zh: 用来让对方设想一种可能的情况。
        vi: Dùng để bảo người nghe thử nghĩ đến một tình huống có thể xảy ra.
      equivalents: {zh: [假设, 假如], vi: [giả sử]}
      examples:
        - en: Suppose you won the lottery. What would you buy first?
          zh: 假如你中了彩票，你会先买什么？
          vi: Giả sử trúng xổ số, cậu sẽ mua gì trước?
  relations:
    collocation: [supposed to]
    synonym: [guess, think]
    related: [imagine]
- headword: wonder
  reading: ˈwʌndɚ
  frequency_level: 2
  senses:
    - sense_key: want_to_know
      pos: verb
      definitions:
        en: To ask yourself about something that you would like to know.
        zh: 心里有疑问，想弄明白。
        vi: Thắc mắc trong đầu về điều mình muốn biết.
      equivalents: {zh: [想知道, 纳闷], vi: [tự hỏi, không biết]}
      examples:
        - en: I wonder how old this banyan tree is.
          zh: 不知道这棵榕树有多少年了。
          vi: Không biết cây đa này bao nhiêu tuổi rồi nhỉ.
    - sense_key: amazing_thing
      pos: noun
      definitions:
        en: Something that fills people with surprise and admiration.
        zh: 让人惊讶和赞叹的事物。
        vi: Thứ khiến người ta ngạc nhiên và thán phục.
      equivalents: {zh: [奇迹, 奇观], vi: [kỳ quan, điều kỳ diệu]}
      examples:
        - en: Ha Long Bay is one of the natural wonders of Asia.
          zh: 下龙湾是亚洲的自然奇观之一。
          vi: Vịnh Hạ Long là một trong những kỳ quan thiên nhiên của châu Á.
  relations:
    collocation: [no wonder, I was wondering]
    synonym: [want to know]
    related: [ask]
- headword: trust
  reading: trʌst
  frequency_level: 2
  senses:
    - sense_key: rely_on
      pos: verb
      definitions:
        en: To believe that someone is honest or that something will not fail you.
        zh: 认为某人诚实或某事物靠得住。
        vi: Cho rằng ai đó thành thật hoặc thứ gì đó có thể dựa vào.
      equivalents: {zh: [信任, 相信], vi: [tin, tin tưởng]}
      examples:
        - en: We trust our neighbor enough to leave her our keys.
          zh: 我们很信任邻居，连钥匙都交给她。
          vi: Nhà tôi tin cô hàng xóm đến mức gửi cả chìa khóa.
    - sense_key: confidence
      pos: noun
      definitions:
        en: The belief that someone is honest and will not harm you.
        zh: 认为对方诚实、不会伤害自己的信心。
        vi: Cảm giác chắc chắn rằng ai đó thành thật và không làm hại mình.
      equivalents: {zh: [信任], vi: [lòng tin, sự tin tưởng]}
      examples:
        - en: The brand lost its customers' trust after the scandal.
          zh: 丑闻过后，这个品牌失去了顾客的信任。
          vi: Sau vụ bê bối, thương hiệu này đánh mất lòng tin của khách hàng.
  relations:
    collocation: [trust me]
    synonym: [believe in]
    related: [honest]
- headword: compare
  reading: kəmˈpɛr
  frequency_level: 2
  senses:
    - sense_key: examine_differences
      pos: verb
      definitions:
        en: To look at two or more things to see how they are alike or different.
        zh: 把几样事物放在一起，看它们的异同。
        vi: Xem xét hai hay nhiều thứ để thấy chỗ giống và khác nhau.
      equivalents: {zh: [比较, 对比], vi: [so sánh]}
      examples:
        - en: Please stop comparing me to my cousin.
          zh: 请别再拿我跟表哥比了。
          vi: Mẹ đừng so sánh con với anh họ nữa.
  relations:
    collocation: [compared to]
    related: [difference, similar]
- headword: depend
  reading: dɪˈpɛnd
  frequency_level: 2
  senses:
    - sense_key: be_decided_by
      pos: verb
      definitions:
        en: To be decided or changed by something else.
        zh: 由别的因素来决定。
        vi: Do một điều khác quyết định.
      equivalents: {zh: [取决于, 看], vi: [tùy, tùy thuộc]}
      examples:
        - en: The postage depends on how heavy the box is.
          zh: 邮费多少要看箱子有多重。
          vi: Cước gửi tùy thuộc vào cân nặng của thùng hàng.
    - sense_key: need_support
      pos: verb
      definitions:
        en: To need someone or something in order to live or succeed.
        zh: 需要某人或某物才能生存或成功。
        vi: Cần có ai hay thứ gì thì mới sống hoặc thành công được.
      equivalents: {zh: [依靠, 依赖], vi: [phụ thuộc, dựa vào]}
      examples:
        - en: The island depends heavily on tourism.
          zh: 这座岛非常依赖旅游业。
          vi: Hòn đảo này phụ thuộc rất nhiều vào du lịch.
  relations:
    collocation: [depend on, it depends]
    related: [need, count on]
- headword: include
  reading: ɪnˈklud
  frequency_level: 2
  senses:
    - sense_key: contain
      pos: verb
      definitions:
        en: To have something as one of its parts.
        zh: 把某事物作为其中的一部分。
        vi: Có thứ gì đó là một phần ở trong.
      equivalents: {zh: [包括, 包含], vi: [bao gồm, gồm]}
      examples:
        - en: Does the rent include water and internet?
          zh: 房租包括水费和网费吗？
          vi: Tiền thuê đã bao gồm nước và internet chưa?
    - sense_key: make_part
      pos: verb
      definitions:
        en: To make someone or something part of a group.
        zh: 使某人或某物成为整体中的一员。
        vi: Cho ai hay thứ gì vào cùng một nhóm.
      equivalents: {zh: [加入, 算上], vi: [đưa vào, cho tham gia]}
      examples:
        - en: Try to include the new boy in your games.
          zh: 你们玩的时候尽量带上新来的那个男孩。
          vi: Các em nhớ cho bạn mới chơi cùng nhé.
  relations:
    collocation: [breakfast included]
    related: [add, part, except]
- headword: improve
  reading: ɪmˈpruv
  frequency_level: 2
  senses:
    - sense_key: make_better
      pos: verb
      definitions:
        en: To become better, or to make something better.
        zh: 变得更好，或使事物变得更好。
        vi: Trở nên tốt hơn, hoặc làm cho tốt hơn.
      equivalents: {zh: [提高, 改善, 进步], vi: [cải thiện, tiến bộ]}
      examples:
        - en: Your tones have improved a lot since the spring.
          zh: 你的声调比春天时进步了很多。
          vi: So với hồi mùa xuân, em phát âm thanh điệu đã tiến bộ nhiều.
  relations:
    collocation: [improve your skills]
    synonym: [get better]
    antonym: [get worse]
- headword: solve
  reading: sɑlv
  frequency_level: 3
  senses:
    - sense_key: find_answer
      pos: verb
      definitions:
        en: To find the answer to a problem, puzzle or mystery.
        zh: 找到问题、谜题或疑案的答案。
        vi: Tìm ra đáp án cho một vấn đề, câu đố hay điều bí ẩn.
      equivalents: {zh: [解决, 解开], vi: [giải quyết, giải]}
      examples:
        - en: Whoever solves the riddle gets to keep the lantern.
          zh: 谁猜出这个谜语，灯笼就归谁。
          vi: Ai giải được câu đố thì được lấy chiếc đèn lồng.
  relations:
    collocation: [solve a problem]
    related: [answer, fix, problem]
- headword: trouble
  reading: ˈtrʌbəl
  frequency_level: 2
  senses:
    - sense_key: difficulty
      pos: noun
      definitions:
        en: Problems that make something hard to do or cause worry.
        zh: 使事情难办或让人担心的问题。
        vi: Những vấn đề làm việc gì trở nên khó hoặc gây lo lắng.
      equivalents: {zh: [困难, 麻烦], vi: [khó khăn, rắc rối]}
      examples:
        - en: Did you have any trouble finding our house?
          zh: 我们家不难找吧？
          vi: Anh tìm nhà chúng tôi có khó không?
    - sense_key: extra_effort
      pos: noun
      definitions:
        en: Extra work or effort that you go to for someone.
        zh: 为别人多花的功夫。
        vi: Công sức phải bỏ thêm ra vì người khác.
      equivalents: {zh: [费事, 麻烦], vi: [sự phiền hà, công sức]}
      examples:
        - en: Six dishes! You didn't have to go to so much trouble.
          zh: 六个菜！你不用这么费事的。
          vi: Những sáu món! Chị bày vẽ làm gì cho mất công.
    - sense_key: bother
      pos: verb
      definitions:
        en: To disturb someone, often used when asking politely for help.
        zh: 给别人添麻烦，常用于客气地请人帮忙。
        vi: Quấy rầy ai, thường dùng khi nhờ vả một cách lịch sự.
      equivalents: {zh: [麻烦, 打扰], vi: [làm phiền]}
      examples:
        - en: Sorry to trouble you, but your car is blocking mine.
          zh: 不好意思打扰一下，您的车挡住我的车了。
          vi: Xin lỗi đã làm phiền, xe anh đang chắn xe tôi.
  relations:
    collocation: [in trouble]
    synonym: [problem]
    related: [difficult]
- headword: situation
  reading: ˌsɪtʃuˈeɪʃən
  frequency_level: 2
  senses:
    - sense_key: circumstances
      pos: noun
      definitions:
        en: All the things that are happening to someone or in a place at one time.
        zh: 某人或某地在某个时候所处的状况。
        vi: Toàn bộ những gì đang diễn ra với một người hay ở một nơi vào một lúc.
      equivalents: {zh: [情况, 处境], vi: [tình hình, tình huống, hoàn cảnh]}
      examples:
        - en: Explain your situation to the teacher, and she'll understand.
          zh: 把你的情况跟老师说清楚，她会理解的。
          vi: Cứ trình bày hoàn cảnh với cô giáo, cô sẽ thông cảm thôi.
  relations:
    collocation: [awkward situation]
    related: [problem, happen]
- headword: difference
  reading: ˈdɪfrəns
  frequency_level: 2
  senses:
    - sense_key: contrast
      pos: noun
      definitions:
        en: A way in which two people or things are not the same.
        zh: 两个人或事物之间不一样的地方。
        vi: Điểm không giống nhau giữa hai người hay hai vật.
      equivalents: {zh: [区别, 差别], vi: [sự khác nhau, khác biệt]}
      examples:
        - en: What's the difference between a frog and a toad?
          zh: 青蛙和蟾蜍有什么区别？
          vi: Ếch và cóc khác nhau ở chỗ nào?
    - sense_key: amount
      pos: noun
      definitions:
        en: The amount by which one number is greater than another.
        zh: 一个数比另一个数多出的部分。
        vi: Phần hơn kém giữa hai con số.
      equivalents: {zh: [差额, 差距], vi: [chênh lệch]}
      examples:
        - en: You can switch to a sleeper and pay the difference.
          zh: 您可以补差价换成卧铺。
          vi: Anh có thể đổi sang giường nằm và bù phần chênh lệch.
  relations:
    collocation: [make a difference]
    related: [different, compare, same]
- headword: detail
  reading: ˈditeɪl
  frequency_level: 2
  senses:
    - sense_key: small_part
      pos: noun
      definitions:
        en: One small fact or part of something.
        zh: 事物中细小的一点或一部分。
        vi: Một điểm hay một phần nhỏ của sự vật, sự việc.
      equivalents: {zh: [细节], vi: [chi tiết]}
      examples:
        - en: Grandma remembers every detail of the day they met.
          zh: 他们相识那天的每个细节，奶奶都记得。
          vi: Bà vẫn nhớ từng chi tiết của ngày ông bà gặp nhau.
    - sense_key: information
      pos: noun
      definitions:
        en: In the plural, pieces of information such as a name, address or time.
        zh: 用复数时，指姓名、地址、时间等具体信息。
        vi: Ở số nhiều, chỉ những điều cụ thể như tên, địa chỉ hay thời gian.
      equivalents: {zh: [详情, 详细信息], vi: [thông tin chi tiết]}
      examples:
        - en: Send me your flight details, and I'll come get you.
          zh: 把航班信息发给我，我去接你。
          vi: Gửi cho anh thông tin chuyến bay, anh sẽ ra đón.
  relations:
    collocation: [discuss the details, explain in detail]
    related: [information, fact]
- headword: chat
  reading: tʃæt
  frequency_level: 3
  senses:
    - sense_key: talk_casually
      pos: verb
      definitions:
        en: To talk in a relaxed, friendly way, in person or online.
        zh: 当面或在网上轻松随意地说话。
        vi: Nói chuyện thoải mái, thân mật, trực tiếp hoặc qua mạng.
      equivalents: {zh: [聊天], vi: [trò chuyện, tán gẫu]}
      examples:
        - en: The women chatted as they shelled peanuts.
          zh: 几位大姐一边剥花生一边聊天。
          vi: Các bà vừa bóc lạc vừa trò chuyện.
    - sense_key: casual_talk
      pos: noun
      definitions:
        en: A relaxed talk, or an exchange of messages online.
        zh: 轻松的谈话，或网上你来我往的消息。
        vi: Buổi nói chuyện thoải mái, hoặc chuỗi tin nhắn qua lại trên mạng.
      equivalents: {zh: [闲聊, 聊天], vi: [cuộc trò chuyện]}
      examples:
        - en: Drop by for a chat when you're free.
          zh: 有空就过来聊聊天。
          vi: Lúc nào rảnh thì ghé qua trò chuyện nhé.
  relations:
    collocation: [group chat]
    synonym: [talk, conversation]
- headword: contact
  reading: ˈkɑnˌtækt
  frequency_level: 2
  senses:
    - sense_key: get_in_touch
      pos: verb
      definitions:
        en: To call or write to someone.
        zh: 通过电话或书信等找某人。
        vi: Gọi điện hay viết thư cho ai.
      equivalents: {zh: [联系], vi: [liên hệ, liên lạc]}
      examples:
        - en: If you've seen this cat, please contact the number below.
          zh: 如果您见过这只猫，请拨打下方电话联系。
          vi: Ai thấy con mèo này xin liên hệ số điện thoại bên dưới.
    - sense_key: communication
      pos: noun
      definitions:
        en: Communication between people by meeting, calling or writing.
        zh: 人与人之间通过见面、电话或书信的来往。
        vi: Sự qua lại giữa mọi người bằng gặp gỡ, gọi điện hay thư từ.
      equivalents: {zh: [联系, 联络], vi: [liên lạc]}
      examples:
        - en: Are you still in contact with your host family?
          zh: 你跟寄宿家庭还有联系吗？
          vi: Cậu còn giữ liên lạc với gia đình chủ nhà cậu từng ở cùng không?
    - sense_key: known_person
      pos: noun
      definitions:
        en: A person you know, or whose number is saved in your phone.
        zh: 认识的人，或号码存在自己手机里的人。
        vi: Người mình quen biết, hoặc có số lưu trong điện thoại.
      equivalents: {zh: [联系人, 熟人], vi: [người liên hệ, mối quen biết]}
      examples:
        - en: I have four contacts named Linh in my phone.
          zh: 我手机里有四个叫阿玲的联系人。
          vi: Danh bạ của tôi có bốn người tên Linh.
    - sense_key: touching
      pos: noun
      definitions:
        en: The state of touching or being very close to someone or something.
        zh: 碰到或紧挨着某人、某物的状态。
        vi: Việc chạm vào hoặc ở rất gần người hay vật.
      equivalents: {zh: [接触], vi: [tiếp xúc]}
      examples:
        - en: The virus spreads through close contact.
          zh: 这种病毒通过密切接触传播。
          vi: Vi rút này lây qua tiếp xúc gần.
  relations:
    collocation: [lose contact, eye contact]
    related: [call, keep in touch]
- headword: article
  reading: ˈɑrtɪkəl
  frequency_level: 2
  senses:
    - sense_key: writing
      pos: noun
      definitions:
        en: A piece of writing in a newspaper or magazine or on a website.
        zh: 登在报刊或网站上的一篇文字。
        vi: Một bài đăng trên báo, tạp chí hay trang web.
      equivalents: {zh: [文章], vi: [bài báo, bài viết]}
      examples:
        - en: Mom keeps sending me articles about the dangers of staying up late.
          zh: 妈妈老给我发讲熬夜危害的文章。
          vi: Mẹ cứ gửi cho tôi mấy bài báo về tác hại của thức khuya.
    - sense_key: grammar
      pos: noun
      definitions:
        en: In grammar, the word "a", "an" or "the".
        zh: 语法上指 a、an 或 the 这类词。
        vi: Trong ngữ pháp, chỉ các từ "a", "an" hoặc "the".
      equivalents: {zh: [冠词], vi: [mạo từ]}
      examples:
        - en: You left out the article before this noun.
          zh: 你漏掉了这个名词前面的冠词。
          vi: Em viết thiếu mạo từ trước danh từ này.
  relations:
    collocation: [news article]
    related: [newspaper, magazine]
- headword: event
  reading: ɪˈvɛnt
  frequency_level: 2
  senses:
    - sense_key: organized_occasion
      pos: noun
      definitions:
        en: A planned occasion such as a show, party or competition.
        zh: 演出、聚会、比赛等有组织的事情。
        vi: Dịp được tổ chức, như buổi diễn, bữa tiệc hay cuộc thi.
      equivalents: {zh: [活动], vi: [sự kiện]}
      examples:
        - en: The kite festival is the town's biggest event of the year.
          zh: 风筝节是镇上一年中最盛大的活动。
          vi: Lễ hội thả diều là sự kiện lớn nhất trong năm của thị trấn.
    - sense_key: happening
      pos: noun
      definitions:
        en: Something that happens, especially something important.
        zh: 发生的事情，尤指重要的事。
        vi: Việc xảy ra, nhất là việc quan trọng.
      equivalents: {zh: [事件], vi: [sự kiện, sự việc]}
      examples:
        - en: The film is based on real events.
          zh: 这部电影是根据真实事件改编的。
          vi: Bộ phim dựa trên những sự kiện có thật.
  relations:
    collocation: [current events]
    related: [happen, party]
- headword: culture
  reading: ˈkʌltʃɚ
  frequency_level: 2
  senses:
    - sense_key: way_of_life
      pos: noun
      definitions:
        en: The customs, beliefs and arts shared by a country or group.
        zh: 一个国家或群体共有的习俗、观念和艺术。
        vi: Phong tục, quan niệm và nghệ thuật chung của một đất nước hay cộng đồng.
      equivalents: {zh: [文化], vi: [văn hóa]}
      examples:
        - en: In Chinese culture, a clock is an unlucky gift.
          zh: 在中国文化里，送钟是不吉利的。
          vi: Trong văn hóa Trung Quốc, tặng đồng hồ là điều xui xẻo.
  relations:
    collocation: [culture shock]
    related: [art, history, language]
- headword: government
  reading: ˈɡʌvɚnmənt
  frequency_level: 2
  senses:
    - sense_key: ruling_body
      pos: noun
      definitions:
        en: The group of people who officially run a country or region.
        zh: 正式管理一个国家或地区的机构。
        vi: Bộ máy chính thức điều hành một đất nước hay một vùng.
      equivalents: {zh: [政府], vi: [chính phủ, chính quyền]}
      examples:
        - en: The government sent rice to the flooded provinces.
          zh: 政府向遭受水灾的省份运送了大米。
          vi: Chính phủ đã cấp gạo cho các tỉnh bị lũ lụt.
  relations:
    collocation: [local government]
    related: [law, country, tax]
- headword: law
  reading: lɔ
  frequency_level: 2
  senses:
    - sense_key: official_rule
      pos: noun
      definitions:
        en: An official rule, or the system of rules, that everyone in a country must obey.
        zh: 国家制定的、人人必须遵守的规则。
        vi: Quy định hay hệ thống quy định của nhà nước mà ai cũng phải tuân theo.
      equivalents: {zh: [法律], vi: [luật, pháp luật]}
      examples:
        - en: A new law gives fathers more time off after a birth.
          zh: 一项新法律延长了父亲的陪产假。
          vi: Luật mới cho người bố nghỉ nhiều ngày hơn khi vợ sinh con.
    - sense_key: field_of_study
      pos: noun
      definitions:
        en: The official rules of a country as a subject of study or a profession.
        zh: 以法律为研究对象的学科或以此为业的行业。
        vi: Ngành học hay nghề nghiệp về pháp luật.
      equivalents: {zh: [法学], vi: [ngành luật]}
      examples:
        - en: He studied law but ended up as a chef.
          zh: 他学的是法学，最后却当了厨师。
          vi: Anh ấy học luật nhưng rốt cuộc lại làm đầu bếp.
  relations:
    collocation: [against the law]
    related: [rule, police, government]
- headword: public
  reading: ˈpʌblɪk
  frequency_level: 2
  senses:
    - sense_key: for_everyone
      pos: adjective
      definitions:
        en: Open for everyone to use, often paid for by the government.
        zh: 供所有人使用的，多由政府出资。
        vi: Dành cho mọi người sử dụng, thường do nhà nước chi trả.
      equivalents: {zh: [公共, 公立], vi: [công cộng, công]}
      examples:
        - en: Is this beach public, or does it belong to the resort?
          zh: 这片海滩是公共的，还是度假村的？
          vi: Đây là bãi biển công cộng hay của khu nghỉ dưỡng?
    - sense_key: openly_known
      pos: adjective
      definitions:
        en: Able to be seen or known by anyone.
        zh: 任何人都可以看到或知道的。
        vi: Ai cũng có thể thấy hoặc biết.
      equivalents: {zh: [公开], vi: [công khai]}
      examples:
        - en: I didn't know my photos were public.
          zh: 我不知道我的照片是公开的。
          vi: Tôi không biết ảnh của mình đang để công khai.
    - sense_key: people
      pos: noun
      definitions:
        en: Ordinary people in general, used with "the".
        zh: 社会上的普通人，前面加 the。
        vi: Người dân nói chung, dùng với "the".
      equivalents: {zh: [公众], vi: [công chúng]}
      examples:
        - en: The palace gardens open to the public every spring.
          zh: 王宫花园每年春天向公众开放。
          vi: Mùa xuân nào vườn hoàng cung cũng mở cửa đón công chúng.
  relations:
    collocation: [public transportation, in public, public place]
    antonym: [secret]
    related: [people]
- headword: local
  reading: ˈloʊkəl
  frequency_level: 2
  senses:
    - sense_key: of_area
      pos: adjective
      definitions:
        en: Belonging to the area where you are or that you are talking about.
        zh: 属于所在或所说的那个地方的。
        vi: Thuộc về nơi mình đang ở hay đang nói đến.
      equivalents: {zh: [当地, 本地], vi: [địa phương]}
      examples:
        - en: We land at six in the evening, local time.
          zh: 我们在当地时间傍晚六点降落。
          vi: Chúng ta hạ cánh lúc sáu giờ tối theo giờ địa phương.
    - sense_key: resident
      pos: noun
      definitions:
        en: A person who lives in the area that you are talking about.
        zh: 住在所说的那个地方的人。
        vi: Người sống ở nơi đang được nói đến.
      equivalents: {zh: [当地人], vi: [người địa phương, dân bản xứ]}
      examples:
        - en: When in doubt, eat where the locals eat.
          zh: 拿不准的话，就去当地人吃的地方。
          vi: Nếu phân vân thì cứ ăn ở chỗ người địa phương hay ăn.
  relations:
    collocation: [local government, local people, local newspaper]
    related: [area, foreign]
- headword: skill
  reading: skɪl
  frequency_level: 2
  senses:
    - sense_key: learned_ability
      pos: noun
      definitions:
        en: The ability to do something well that comes from learning and practice.
        zh: 通过学习和练习得来的做好某事的能力。
        vi: Khả năng làm tốt việc gì nhờ học hỏi và luyện tập.
      equivalents: {zh: [技能, 技巧], vi: [kỹ năng, tay nghề]}
      examples:
        - en: Pulling noodles by hand takes real skill.
          zh: 手工拉面需要真本事。
          vi: Kéo mì bằng tay phải có tay nghề thật sự.
  relations:
    collocation: [improve your skills]
    related: [experience, practice]
- headword: discuss the details
  reading: dɪˈskʌs ðə ˈditeɪlz
  frequency_level: 4
  senses:
    - sense_key: talk_specifics
      pos: phrase
      definitions:
        en: To talk about the small, exact points of a plan.
        zh: 就计划中的具体事项交换意见。
        vi: Trao đổi về những điểm cụ thể của một kế hoạch.
      equivalents: {zh: [讨论细节, 详谈], vi: [bàn chi tiết]}
      examples:
        - en: If the price works for you, we can discuss the details over lunch.
          zh: 如果您觉得价格合适，我们可以边吃午饭边详谈。
          vi: Nếu anh thấy giá được thì ta vừa ăn trưa vừa bàn chi tiết.
  relations:
    related: [discuss, detail]
- headword: hard to describe
  reading: ˈhɑrd tə dɪˈskraɪb
  frequency_level: 4
  senses:
    - sense_key: beyond_words
      pos: phrase
      definitions:
        en: Difficult to put into words.
        zh: 不容易用语言说清楚。
        vi: Không dễ nói thành lời.
      equivalents: {zh: [难以形容], vi: [khó tả]}
      examples:
        - en: The taste of durian is hard to describe.
          zh: 榴莲的味道很难形容。
          vi: Vị sầu riêng thật khó tả.
  relations:
    related: [hard, describe]
- headword: suggest a time
  reading: səɡˈdʒɛst ə ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: propose_when
      pos: phrase
      definitions:
        en: To say when you think a meeting could happen.
        zh: 提出一个可以见面的时间。
        vi: Nêu ra một thời điểm có thể gặp nhau.
      equivalents: {zh: [提个时间], vi: [đề xuất thời gian]}
      examples:
        - en: My week is wide open, so just suggest a time.
          zh: 我这周都有空，你提个时间就行。
          vi: Tuần này tôi rảnh cả, anh cứ đề xuất thời gian.
  relations:
    related: [suggest, time]
- headword: highly recommend
  reading: ˈhaɪli ˌrɛkəˈmɛnd
  frequency_level: 4
  senses:
    - sense_key: praise_strongly
      pos: phrase
      definitions:
        en: To say strongly that something is worth trying.
        zh: 非常肯定地告诉别人某事物值得一试。
        vi: Hết lời khuyên người khác nên thử thứ gì.
      equivalents: {zh: [强烈推荐], vi: [nhiệt tình giới thiệu, thật lòng khuyên]}
      examples:
        - en: I highly recommend the sunset boat ride.
          zh: 我强烈推荐坐船看日落。
          vi: Tôi thật lòng khuyên mọi người nên thử đi thuyền ngắm hoàng hôn.
  relations:
    related: [recommend]
- headword: piece of advice
  reading: ˈpis əv ədˈvaɪs
  frequency_level: 4
  senses:
    - sense_key: one_suggestion
      pos: phrase
      definitions:
        en: One single suggestion about what someone should do.
        zh: 关于该怎么做的单独一条意见。
        vi: Một ý riêng lẻ về việc ai đó nên làm gì.
      equivalents: {zh: [一条建议, 一句忠告], vi: [một lời khuyên]}
      examples:
        - en: "Here's a piece of advice: never shop for food when you're hungry."
          zh: 给你一句忠告：千万别饿着肚子去买吃的。
          vi: "Tớ có một lời khuyên cho cậu: đừng bao giờ đi mua đồ ăn lúc đang đói."
  relations:
    related: [piece, advice]
- headword: job offer
  reading: ˈdʒɑb ˌɔfɚ
  frequency_level: 4
  senses:
    - sense_key: employment_proposal
      pos: phrase
      definitions:
        en: A message from an employer saying that they want to hire you.
        zh: 用人单位表示愿意聘用某人的通知。
        vi: Thông báo của nhà tuyển dụng rằng họ muốn nhận mình vào làm.
      equivalents: {zh: [录用通知], vi: [lời mời làm việc]}
      examples:
        - en: She had two job offers before she even graduated.
          zh: 她还没毕业就拿到了两份录用通知。
          vi: Chưa ra trường cô ấy đã có hai lời mời làm việc.
  relations:
    related: [job, offer]
- headword: accept an invitation
  reading: əkˈsɛpt ən ˌɪnvəˈteɪʃən
  frequency_level: 4
  senses:
    - sense_key: agree_to_attend
      pos: phrase
      definitions:
        en: To say yes when someone asks you to come to something.
        zh: 别人请自己参加活动时表示同意。
        vi: Đồng ý khi được ai mời đến dự.
      equivalents: {zh: [接受邀请], vi: [nhận lời mời]}
      examples:
        - en: An astronaut has accepted an invitation to speak at our school.
          zh: 一位宇航员已接受邀请，要来我们学校演讲。
          vi: Một phi hành gia đã nhận lời mời đến nói chuyện ở trường tôi.
  relations:
    related: [accept, invite]
- headword: refuse to answer
  reading: rɪˈfjuz tu ˈænsɚ
  frequency_level: 4
  senses:
    - sense_key: give_no_reply
      pos: phrase
      definitions:
        en: To make it clear that you will not reply to a question.
        zh: 明确表示不对提问作出回应。
        vi: Tỏ rõ là mình sẽ không đáp lại câu hỏi.
      equivalents: {zh: [拒绝回答], vi: [từ chối trả lời]}
      examples:
        - en: The singer refused to answer questions about her divorce.
          zh: 这位歌手拒绝回答有关她离婚的问题。
          vi: Nữ ca sĩ từ chối trả lời các câu hỏi về chuyện ly hôn.
  relations:
    related: [refuse, answer]
- headword: keep a promise
  reading: ˈkip ə ˈprɑməs
  frequency_level: 3
  senses:
    - sense_key: do_as_promised
      pos: phrase
      definitions:
        en: To do what you said you would do.
        zh: 答应过的事真的做到。
        vi: Làm đúng điều mình đã nói sẽ làm.
      equivalents: {zh: [信守诺言, 说话算数], vi: [giữ lời hứa]}
      examples:
        - en: He drove all night to keep a promise to his daughter.
          zh: 为了信守对女儿的诺言，他开了一整夜的车。
          vi: Anh ấy lái xe suốt đêm để giữ lời hứa với con gái.
  relations:
    related: [keep, promise]
- headword: complain about
  reading: kəmˈpleɪn əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: name_grievance
      pos: phrase
      definitions:
        en: To say that a particular person or thing makes you unhappy.
        zh: 对某个人或某件事表示不满。
        vi: Tỏ ý không hài lòng với một người hay một việc cụ thể.
      equivalents: {zh: [抱怨], vi: [phàn nàn về, than]}
      examples:
        - en: He complains about the cafeteria but eats there every day.
          zh: 他总抱怨食堂不好，却天天在那儿吃。
          vi: Anh ta cứ phàn nàn về căng tin mà ngày nào cũng ăn ở đó.
  relations:
    related: [complain, about]
- headword: argue with
  reading: ˈɑrɡju wɪð
  frequency_level: 3
  senses:
    - sense_key: disagree_aloud
      pos: phrase
      definitions:
        en: To tell someone, often angrily, that they are wrong.
        zh: 跟某人争辩，常带着火气。
        vi: Nói lại ai đó, thường gay gắt, vì cho rằng họ sai.
      equivalents: {zh: [争吵, 争辩], vi: [cãi nhau với, tranh cãi với]}
      examples:
        - en: I'm too tired to argue with you about the thermostat.
          zh: 我太累了，不想跟你争空调开几度。
          vi: Em mệt lắm, không muốn cãi nhau với anh chuyện để điều hòa mấy độ đâu.
  relations:
    antonym: [agree with]
    related: [argue]
- headword: apologize for
  reading: əˈpɑləˌdʒaɪz fɔr
  frequency_level: 3
  senses:
    - sense_key: express_regret
      pos: phrase
      definitions:
        en: To say that you are sorry about a particular thing.
        zh: 就某件具体的事表示歉意。
        vi: Nhận lỗi về một việc cụ thể.
      equivalents: {zh: [道歉, 致歉], vi: [xin lỗi vì]}
      examples:
        - en: We apologize for the noise during construction.
          zh: 施工期间产生噪音，我们深表歉意。
          vi: Chúng tôi xin lỗi vì tiếng ồn trong thời gian thi công.
  relations:
    related: [apologize, for]
- headword: that reminds me
  reading: ðæt rɪˈmaɪndz mi
  frequency_level: 4
  senses:
    - sense_key: sudden_memory
      pos: phrase
      definitions:
        en: Said when something makes you remember what you meant to say or do.
        zh: 因为某事而想起本来要说或要做的事时说的话。
        vi: Câu nói khi có điều làm mình sực nhớ ra việc định nói hay định làm.
      equivalents: {zh: [对了, 这倒提醒我了], vi: [nhắc mới nhớ]}
      examples:
        - en: You're going to the library? That reminds me, my books are overdue.
          zh: 你要去图书馆？这倒提醒我了，我借的书已经逾期了。
          vi: Cậu đi thư viện à? Nhắc mới nhớ, sách tớ mượn quá hạn rồi.
  relations:
    related: [remind, by the way]
- headword: don't mention it
  reading: doʊnt ˈmɛnʃən ɪt
  frequency_level: 4
  senses:
    - sense_key: reply_to_thanks
      pos: phrase
      definitions:
        en: A polite reply to thanks, meaning that the help was no trouble.
        zh: 回应感谢的客气话，表示这点忙不算什么。
        vi: Lời đáp lịch sự khi được cảm ơn, ý nói việc đó chẳng đáng gì.
      equivalents: {zh: [不客气, 不用谢], vi: [có gì đâu, không có gì]}
      examples:
        - en: Don't mention it. That's what neighbors are for.
          zh: 不用谢，都是邻居，应该的。
          vi: Có gì đâu. Hàng xóm với nhau cả mà.
  relations:
    synonym: [you're welcome]
    related: [mention]
- headword: late reply
  reading: ˈleɪt rɪˈplaɪ
  frequency_level: 4
  senses:
    - sense_key: slow_answer
      pos: phrase
      definitions:
        en: An answer that is sent long after the message arrived.
        zh: 收到消息很久以后才给的答复。
        vi: Lời đáp được gửi đi lâu sau khi nhận tin.
      equivalents: {zh: [回复晚了], vi: [trả lời muộn, hồi âm muộn]}
      examples:
        - en: Sorry for the late reply. Your email went to my spam folder.
          zh: 抱歉回复晚了，您的邮件进了垃圾邮件箱。
          vi: Xin lỗi vì trả lời muộn. Email của anh bị rơi vào mục thư rác.
  relations:
    related: [late, reply]
- headword: shout at
  reading: ˈʃaʊt æt
  frequency_level: 3
  senses:
    - sense_key: scold_loudly
      pos: phrase
      definitions:
        en: To speak to someone loudly because you are angry.
        zh: 因为生气而对某人大声说话。
        vi: Lớn tiếng với ai vì tức giận.
      equivalents: {zh: [吼, 大声斥责], vi: [quát, la mắng]}
      examples:
        - en: Don't shout at the cashier. It's not her fault.
          zh: 别冲收银员吼，又不是她的错。
          vi: Đừng quát cô thu ngân. Có phải lỗi của cô ấy đâu.
  relations:
    related: [shout, angry]
- headword: tell a joke
  reading: ˈtɛl ə ˈdʒoʊk
  frequency_level: 3
  senses:
    - sense_key: say_funny_story
      pos: phrase
      definitions:
        en: To say a short, funny story to make people laugh.
        zh: 说一段有趣的小故事逗人笑。
        vi: Kể một mẩu chuyện vui để mọi người cười.
      equivalents: {zh: [讲笑话], vi: [kể chuyện cười]}
      examples:
        - en: The photographer told a joke to help us relax.
          zh: 摄影师讲了个笑话，让我们放松下来。
          vi: Anh thợ ảnh kể một chuyện cười cho chúng tôi bớt căng thẳng.
  relations:
    related: [tell, joke]
- headword: start a conversation
  reading: ˈstɑrt ə ˌkɑnvɚˈseɪʃən
  frequency_level: 4
  senses:
    - sense_key: begin_talking
      pos: phrase
      definitions:
        en: To be the first to speak so that a talk begins.
        zh: 先开口，和别人聊起来。
        vi: Mở lời trước để hai bên nói chuyện với nhau.
      equivalents: {zh: [搭话, 打开话题], vi: [bắt chuyện]}
      examples:
        - en: Asking about someone's hometown is an easy way to start a conversation.
          zh: 问问对方的家乡，是打开话题的简单办法。
          vi: Hỏi quê quán là một cách bắt chuyện dễ dàng.
  relations:
    related: [start, conversation]
- headword: in my opinion
  reading: ɪn ˈmaɪ əˈpɪnjən
  frequency_level: 3
  senses:
    - sense_key: personal_view
      pos: phrase
      definitions:
        en: Used to show that what you say is your own view.
        zh: 表示所说的只是自己的看法。
        vi: Dùng để cho biết điều sắp nói là quan điểm riêng của mình.
      equivalents: {zh: [依我看, 我认为], vi: [theo tôi]}
      examples:
        - en: In my opinion, the sequel is funnier than the original.
          zh: 依我看，续集比第一部更好笑。
          vi: Theo tôi, phần hai còn hài hơn phần đầu.
  relations:
    related: [opinion, think]
- headword: make a decision
  reading: ˈmeɪk ə dɪˈsɪʒən
  frequency_level: 3
  senses:
    - sense_key: decide
      pos: phrase
      definitions:
        en: To choose what to do after considering the possibilities.
        zh: 考虑各种可能之后定下怎么做。
        vi: Chọn việc sẽ làm sau khi cân nhắc các khả năng.
      equivalents: {zh: [做决定], vi: [đưa ra quyết định, quyết định]}
      examples:
        - en: Let's look at one more apartment before we make a decision.
          zh: 我们再看一套房子再做决定吧。
          vi: Mình xem thêm một căn nữa rồi hãy quyết định.
  relations:
    synonym: [decide]
    related: [make, decision]
- headword: have no choice
  reading: hæv noʊ ˈtʃɔɪs
  frequency_level: 3
  senses:
    - sense_key: be_forced
      pos: phrase
      definitions:
        en: To have to do something because nothing else is possible.
        zh: 因为没有别的办法而不得不做某事。
        vi: Buộc phải làm vì chẳng thể làm khác.
      equivalents: {zh: [别无选择, 只好], vi: [không còn cách nào khác, đành]}
      examples:
        - en: The last bus had gone, so we had no choice but to walk.
          zh: 末班车已经开走了，我们只好走路。
          vi: Chuyến buýt cuối đã chạy mất nên chúng tôi đành đi bộ.
  relations:
    related: [choice, have to]
- headword: as expected
  reading: æz ɪkˈspɛktɪd
  frequency_level: 4
  senses:
    - sense_key: unsurprisingly
      pos: phrase
      definitions:
        en: In the way that people thought it would happen.
        zh: 跟事先想的一样。
        vi: Giống như mọi người đã nghĩ từ trước.
      equivalents: {zh: [不出所料, 果然], vi: [đúng như dự đoán]}
      examples:
        - en: As expected, China took gold in table tennis.
          zh: 不出所料，中国队拿下了乒乓球金牌。
          vi: Đúng như dự đoán, Trung Quốc giành huy chương vàng bóng bàn.
  relations:
    related: [as, expect]
- headword: can't imagine
  reading: kænt ɪˈmædʒən
  frequency_level: 4
  senses:
    - sense_key: find_unthinkable
      pos: phrase
      definitions:
        en: Used to say that something is too strange or extreme to picture.
        zh: 表示某事太陌生或太极端，想都想不出来。
        vi: Dùng để nói điều gì quá lạ hay quá mức, không hình dung được.
      equivalents: {zh: [无法想象], vi: [không tưởng tượng nổi]}
      examples:
        - en: My kids can't imagine life without the internet.
          zh: 我的孩子们无法想象没有网络的生活。
          vi: Các con tôi không tưởng tượng nổi cuộc sống không có internet.
  relations:
    related: [can't, imagine]
- headword: suddenly realize
  reading: ˈsʌdənli ˈriəˌlaɪz
  frequency_level: 4
  senses:
    - sense_key: understand_at_once
      pos: phrase
      definitions:
        en: To become aware of a fact all at once.
        zh: 一下子明白或发觉某件事。
        vi: Bất ngờ hiểu ra một điều.
      equivalents: {zh: [突然意识到], vi: [chợt nhận ra]}
      examples:
        - en: Halfway through my talk, I suddenly realized I was on mute.
          zh: 讲到一半，我突然意识到自己没开麦克风。
          vi: Nói được nửa chừng, tôi chợt nhận ra mình chưa bật mic.
  relations:
    related: [suddenly, realize]
- headword: on short notice
  reading: ɑn ˈʃɔrt ˈnoʊtəs
  frequency_level: 4
  senses:
    - sense_key: little_warning
      pos: phrase
      definitions:
        en: With very little time between being told and having to act.
        zh: 接到通知后几乎没有时间准备。
        vi: Chỉ được báo trước rất ít thời gian.
      equivalents: {zh: [临时], vi: [báo gấp, đột xuất]}
      examples:
        - en: It's hard to find a babysitter on short notice.
          zh: 临时很难找到人看孩子。
          vi: Gấp thế này thì khó tìm người trông trẻ lắm.
  relations:
    related: [short, notice]
- headword: hardly recognize
  reading: ˈhɑrdli ˈrɛkəɡˌnaɪz
  frequency_level: 4
  senses:
    - sense_key: almost_not_know
      pos: phrase
      definitions:
        en: To almost fail to know someone or something that has changed a lot.
        zh: 因为变化太大而差点儿看不出是谁或是什么。
        vi: Suýt không biết là ai hay cái gì vì đã thay đổi nhiều.
      equivalents: {zh: [几乎认不出], vi: [gần như không nhận ra]}
      examples:
        - en: With all these new towers, I hardly recognize my hometown.
          zh: 多了这么多高楼，我几乎认不出家乡了。
          vi: Nhà cao tầng mọc lên nhiều quá, tôi gần như không nhận ra quê mình.
  relations:
    related: [hardly, recognize]
- headword: supposed to
  reading: səˈpoʊst tə
  frequency_level: 3
  senses:
    - sense_key: required
      pos: phrase
      definitions:
        en: Used after "be" to say what should happen according to a rule or plan.
        zh: 用在 be 后面，表示按规定或计划应当怎样。
        vi: Đứng sau "be" để nói việc cần diễn ra theo quy định hay kế hoạch.
      equivalents: {zh: [应该, 本该], vi: [đáng lẽ phải, phải]}
      examples:
        - en: Aren't you supposed to be at school right now?
          zh: 你这会儿不是应该在学校吗？
          vi: Giờ này đáng lẽ cháu phải ở trường chứ?
    - sense_key: said_to_be
      pos: phrase
      definitions:
        en: Used after "be" to report what people generally say or believe.
        zh: 用在 be 后面，转述人们普遍的说法。
        vi: Đứng sau "be" để thuật lại điều nhiều người vẫn nói hay vẫn tin.
      equivalents: {zh: [据说], vi: [nghe nói]}
      examples:
        - en: Ginger is supposed to help with seasickness.
          zh: 据说姜能缓解晕船。
          vi: Nghe nói gừng giúp giảm say sóng.
  relations:
    related: [suppose, should]
- headword: no wonder
  reading: noʊ ˈwʌndɚ
  frequency_level: 3
  senses:
    - sense_key: not_surprising
      pos: phrase
      definitions:
        en: Said when you learn the reason for something and it no longer surprises you.
        zh: 知道原因以后，觉得某事不奇怪了。
        vi: Câu nói khi đã biết lý do và không còn thấy lạ nữa.
      equivalents: {zh: [难怪, 怪不得], vi: [thảo nào, hèn gì]}
      examples:
        - en: Four cups of coffee? No wonder your hands are shaking.
          zh: 喝了四杯咖啡？难怪你的手在抖。
          vi: Bốn ly cà phê cơ à? Thảo nào tay cậu run thế.
  relations:
    related: [no, wonder]
- headword: I was wondering
  reading: aɪ wəz ˈwʌndərɪŋ
  frequency_level: 3
  senses:
    - sense_key: polite_request
      pos: phrase
      definitions:
        en: A gentle way to begin a request or an invitation.
        zh: 委婉地提出请求或邀请时的开头语。
        vi: Cách mở lời nhẹ nhàng khi nhờ vả hay mời ai.
      equivalents: {zh: [我想问一下, 不知道], vi: [không biết là, tôi muốn hỏi]}
      examples:
        - en: I was wondering if you could water my plants next week.
          zh: 不知道你下周能不能帮我浇浇花。
          vi: Không biết tuần sau chị có tưới cây giúp em được không.
  relations:
    related: [wonder, ask]
- headword: trust me
  reading: ˈtrʌst mi
  frequency_level: 3
  senses:
    - sense_key: assurance
      pos: phrase
      definitions:
        en: Said to convince someone that you know what you are talking about.
        zh: 让对方相信自己的话没错时说的话。
        vi: Câu nói để thuyết phục người nghe rằng mình nói đúng.
      equivalents: {zh: [相信我], vi: [tin tôi đi]}
      examples:
        - en: Trust me, one of those little chilies is enough.
          zh: 相信我，那种小辣椒放一个就够了。
          vi: Tin tôi đi, ớt hiểm đó một quả là đủ rồi.
  relations:
    related: [trust, believe]
- headword: compared to
  reading: kəmˈpɛrd tu
  frequency_level: 3
  senses:
    - sense_key: in_relation_to
      pos: phrase
      definitions:
        en: Used to name the thing that something is being measured against.
        zh: 用来引出作为比较对象的事物。
        vi: Dùng để nêu ra cái được lấy làm mốc đối chiếu.
      equivalents: {zh: [相比, 比起], vi: [so với]}
      examples:
        - en: Compared to Saigon, Hue feels almost sleepy.
          zh: 和西贡相比，顺化安静得像睡着了一样。
          vi: So với Sài Gòn, Huế trầm lặng như đang ngủ.
  relations:
    related: [compare, than]
- headword: depend on
  reading: dɪˈpɛnd ɑn
  frequency_level: 3
  senses:
    - sense_key: vary_with
      pos: phrase
      definitions:
        en: To change according to the thing that is named.
        zh: 随着所说的条件而不同。
        vi: Thay đổi theo điều được nêu ra.
      equivalents: {zh: [取决于], vi: [tùy vào]}
      examples:
        - en: Whether we camp or not will depend on the forecast.
          zh: 我们露不露营，要看天气预报。
          vi: Có cắm trại hay không còn tùy vào dự báo thời tiết.
    - sense_key: rely_on
      pos: phrase
      definitions:
        en: To need someone's help, or be sure that you will get it.
        zh: 需要某人的帮助，或相信一定能得到帮助。
        vi: Cần ai giúp, hoặc tin chắc là sẽ được họ giúp.
      equivalents: {zh: [依靠, 指望], vi: [trông cậy vào, dựa vào]}
      examples:
        - en: In a crisis, you can always depend on Aunt Mei.
          zh: 遇到急事，梅姨总是靠得住。
          vi: Lúc nguy cấp, bao giờ cũng có thể trông cậy vào dì Mai.
  relations:
    synonym: [count on]
    related: [depend]
- headword: breakfast included
  reading: ˈbrɛkfəst ɪnˈkludɪd
  frequency_level: 4
  senses:
    - sense_key: meal_in_price
      pos: phrase
      definitions:
        en: Used to say that the price of a room also pays for the morning meal.
        zh: 表示房价里已经算上了早饭。
        vi: Dùng để nói giá phòng đã tính cả bữa ăn buổi sáng.
      equivalents: {zh: [含早餐], vi: [bao gồm bữa sáng]}
      examples:
        - en: A double room is forty dollars, breakfast included.
          zh: 双人间四十美元，含早餐。
          vi: Phòng đôi giá bốn mươi đô, đã bao gồm bữa sáng.
  relations:
    related: [breakfast, include]
- headword: improve your skills
  reading: ɪmˈpruv jɚ ˈskɪlz
  frequency_level: 4
  senses:
    - sense_key: get_more_able
      pos: phrase
      definitions:
        en: To become better at doing something through practice.
        zh: 通过练习使自己更擅长做某事。
        vi: Luyện tập để làm việc gì giỏi hơn.
      equivalents: {zh: [提高技能, 提高水平], vi: [nâng cao kỹ năng]}
      examples:
        - en: Playing stronger opponents is the fastest way to improve your skills.
          zh: 跟更强的对手过招，是提高水平最快的办法。
          vi: Đấu với đối thủ mạnh hơn là cách nhanh nhất để nâng cao kỹ năng.
  relations:
    related: [improve, skill]
- headword: in trouble
  reading: ɪn ˈtrʌbəl
  frequency_level: 3
  senses:
    - sense_key: facing_problems
      pos: phrase
      definitions:
        en: In a difficult situation, or likely to be punished.
        zh: 处境困难，或可能要受责罚。
        vi: Đang ở tình thế khó khăn, hoặc sắp bị phạt.
      equivalents: {zh: [有麻烦, 闯祸], vi: [gặp rắc rối]}
      examples:
        - en: If Dad sees this dent, we're in trouble.
          zh: 要是爸爸看到这个凹痕，我们就有麻烦了。
          vi: Bố mà thấy vết móp này thì mình gặp rắc rối to.
  relations:
    related: [trouble]
- headword: awkward situation
  reading: ˈɔkwɚd ˌsɪtʃuˈeɪʃən
  frequency_level: 4
  senses:
    - sense_key: embarrassing_position
      pos: phrase
      definitions:
        en: A time when you feel uncomfortable and do not know how to act.
        zh: 让人不自在、不知道怎么办才好的情形。
        vi: Lúc mình thấy ngại và không biết nên cư xử thế nào.
      equivalents: {zh: [尴尬的处境], vi: [tình huống khó xử]}
      examples:
        - en: Asking me to take sides puts me in an awkward situation.
          zh: 你要我选边站，让我很为难。
          vi: Bắt tôi chọn phe là đẩy tôi vào tình huống khó xử đấy.
  relations:
    related: [situation, embarrassed]
- headword: make a difference
  reading: ˈmeɪk ə ˈdɪfrəns
  frequency_level: 3
  senses:
    - sense_key: have_effect
      pos: phrase
      definitions:
        en: To have a noticeable effect, usually a good one.
        zh: 产生明显的影响，多指好的影响。
        vi: Có tác động rõ rệt, thường là tốt.
      equivalents: {zh: [起作用, 带来改变], vi: [tạo ra khác biệt, có tác dụng]}
      examples:
        - en: Even ten minutes of stretching a day makes a difference.
          zh: 每天哪怕只拉伸十分钟也有效果。
          vi: Mỗi ngày chỉ giãn cơ mười phút thôi cũng có tác dụng.
  relations:
    related: [make, difference]
- headword: lose contact
  reading: ˈluz ˈkɑnˌtækt
  frequency_level: 4
  senses:
    - sense_key: stop_communicating
      pos: phrase
      definitions:
        en: To no longer hear from or be able to reach someone.
        zh: 不再有某人的消息，或找不到某人。
        vi: Không còn tin tức hoặc không gọi được cho ai nữa.
      equivalents: {zh: [失去联系], vi: [mất liên lạc]}
      examples:
        - en: We lost contact after her family moved to Canada.
          zh: 她全家搬到加拿大以后，我们就失去了联系。
          vi: Chúng tôi mất liên lạc từ khi nhà bạn ấy chuyển sang Canada.
  relations:
    antonym: [keep in touch]
    related: [lose, contact]
- headword: news article
  reading: ˈnuz ˌɑrtɪkəl
  frequency_level: 4
  senses:
    - sense_key: written_report
      pos: phrase
      definitions:
        en: A piece of writing that reports a recent event.
        zh: 报道最近发生的事情的文章。
        vi: Bài viết đưa tin về một việc mới xảy ra.
      equivalents: {zh: [新闻报道], vi: [bài báo, bản tin]}
      examples:
        - en: Today I read a whole news article in Vietnamese for the first time.
          zh: 今天我第一次读完了一整篇越南语新闻报道。
          vi: Hôm nay lần đầu tiên tôi đọc hết một bài báo bằng tiếng Việt.
  relations:
    related: [news, article]
- headword: current events
  reading: ˈkɝənt ɪˈvɛnts
  frequency_level: 4
  senses:
    - sense_key: recent_news
      pos: phrase
      definitions:
        en: The important things that are happening in the world now.
        zh: 当前国内外发生的大事。
        vi: Những việc quan trọng đang diễn ra trong nước và trên thế giới.
      equivalents: {zh: [时事], vi: [thời sự]}
      examples:
        - en: My barber loves to talk about current events.
          zh: 给我理发的师傅特别爱聊时事。
          vi: Bác thợ cắt tóc của tôi rất thích bàn chuyện thời sự.
  relations:
    related: [event, news]
- headword: culture shock
  reading: ˈkʌltʃɚ ʃɑk
  frequency_level: 4
  senses:
    - sense_key: disorientation
      pos: phrase
      definitions:
        en: The confusion that you feel in a place where life is very different from home.
        zh: 到了生活方式很不一样的地方时产生的不适应感。
        vi: Cảm giác bỡ ngỡ khi đến nơi có lối sống khác hẳn quê mình.
      equivalents: {zh: [文化冲击], vi: [sốc văn hóa]}
      examples:
        - en: Calling professors by their first names was my biggest culture shock.
          zh: 直呼教授的名字，是我感受到的最大的文化冲击。
          vi: Gọi giáo sư bằng tên trống không là điều làm tôi sốc văn hóa nhất.
  relations:
    related: [culture, abroad]
- headword: local government
  reading: ˈloʊkəl ˈɡʌvɚnmənt
  frequency_level: 4
  senses:
    - sense_key: area_authority
      pos: phrase
      definitions:
        en: The officials who run a town, city or district.
        zh: 管理一个镇、市或区的行政机构。
        vi: Bộ máy quản lý một xã, thành phố hay khu vực.
      equivalents: {zh: [地方政府], vi: [chính quyền địa phương]}
      examples:
        - en: Residents asked the local government for more streetlights.
          zh: 居民要求当地政府增设路灯。
          vi: Người dân đề nghị chính quyền địa phương lắp thêm đèn đường.
  relations:
    related: [local, government]
- headword: against the law
  reading: əˈɡɛnst ðə ˈlɔ
  frequency_level: 3
  senses:
    - sense_key: illegal
      pos: phrase
      definitions:
        en: Not allowed by the official rules of a country.
        zh: 是国家法律所不允许的。
        vi: Không được luật của nhà nước cho phép.
      equivalents: {zh: [违法, 犯法], vi: [phạm luật, trái pháp luật]}
      examples:
        - en: Taking coral from the reef is against the law.
          zh: 从礁石上采珊瑚是违法的。
          vi: Lấy san hô từ rạn là trái pháp luật.
  relations:
    related: [against, law]
- headword: public transportation
  reading: ˈpʌblɪk ˌtrænspɚˈteɪʃən
  frequency_level: 3
  senses:
    - sense_key: shared_transit
      pos: phrase
      definitions:
        en: The buses, trains and subways that anyone can pay to ride.
        zh: 人人都可以买票乘坐的公交车、火车和地铁等。
        vi: Xe buýt, tàu hỏa và tàu điện mà ai cũng có thể mua vé đi.
      equivalents: {zh: [公共交通], vi: [giao thông công cộng, phương tiện công cộng]}
      examples:
        - en: Public transportation in Taipei is so good that I sold my car.
          zh: 台北的公共交通太方便了，我把车都卖了。
          vi: Giao thông công cộng ở Đài Bắc tiện đến mức tôi bán luôn ô tô.
  relations:
    related: [public, bus, subway]
- headword: in public
  reading: ɪn ˈpʌblɪk
  frequency_level: 3
  senses:
    - sense_key: before_others
      pos: phrase
      definitions:
        en: In a place where other people can see and hear you.
        zh: 在别人看得见、听得到的场合。
        vi: Ở chỗ người khác có thể thấy và nghe mình.
      equivalents: {zh: [当众, 在公共场合], vi: [ở nơi công cộng, trước đám đông]}
      examples:
        - en: Mom, please don't call me that in public!
          zh: 妈，别当着外人的面那样叫我！
          vi: Mẹ ơi, đừng gọi con như thế ở chỗ đông người!
  relations:
    related: [public]
