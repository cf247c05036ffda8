- headword: 聊
  traditional: 聊
  reading: liáo
  sino_vietnamese: liêu
  frequency_level: 2
  senses:
    - sense_key: chat
      pos: verb
      definitions:
        zh: 轻松、随便地跟人说话。
        vi: Nói với nhau một cách thoải mái, thân mật.
        en: To talk in a relaxed, informal way.
      equivalents: {vi: [trò chuyện, tán gẫu], en: [chat, talk]}
      examples:
        - zh: 你们在聊什么，笑得这么开心？
          reading: Nǐmen zài liáo shénme, xiào de zhème kāixīn?
          vi: Các cậu đang tán chuyện gì mà cười vui thế?
          en: What are you chatting about that's so funny?
  relations:
    collocation: [聊得来]
    synonym: [聊天, 谈]
- headword: 谈
  traditional: 談
  reading: tán
  sino_vietnamese: đàm
  frequency_level: 2
  senses:
    - sense_key: talk_about
      pos: verb
      definitions:
        zh: 就某件事比较认真地说话或交换看法。
        vi: Trao đổi khá nghiêm túc về một việc.
        en: To speak fairly seriously about a subject.
      equivalents: {vi: [nói chuyện, bàn], en: [talk, discuss]}
      examples:
        - zh: 他很少谈自己的过去。
          reading: Tā hěn shǎo tán zìjǐ de guòqù.
          vi: Ông ấy hiếm khi nói về quá khứ của mình.
          en: He rarely talks about his past.
    - sense_key: negotiate
      pos: verb
      definitions:
        zh: 商量价格、条件等，争取达成一致。
        vi: Bàn về giá cả, điều kiện để đi đến thống nhất.
        en: To work toward an agreement on price or terms.
      equivalents: {vi: [đàm phán, thương lượng], en: [negotiate]}
      examples:
        - zh: 那笔生意终于谈成了。
          reading: Nà bǐ shēngyi zhōngyú tánchéng le.
          vi: Vụ làm ăn đó cuối cùng cũng đàm phán thành công.
          en: We've finally managed to negotiate that deal.
  relations:
    collocation: [谈恋爱]
    synonym: [聊]
    related: [讨论]
- headword: 解释
  traditional: 解釋
  reading: jiě shì
  sino_vietnamese: giải thích
  frequency_level: 3
  senses:
    - sense_key: explain
      pos: verb
      definitions:
        zh: 说明意思或原因，让人明白。
        vi: Nói rõ ý nghĩa hay lý do cho người khác hiểu.
        en: To make a meaning or reason clear to someone.
      equivalents: {vi: [giải thích], en: [explain]}
      examples:
        - zh: 这个成语很难用英语解释。
          reading: Zhège chéngyǔ hěn nán yòng Yīngyǔ jiěshì.
          vi: Thành ngữ này rất khó giải thích bằng tiếng Anh.
          en: This idiom is hard to explain in English.
    - sense_key: explanation
      pos: noun
      classifier: 个
      definitions:
        zh: 说明意思或原因的话。
        vi: Những lời làm rõ ý nghĩa hay lý do.
        en: Words that give a meaning or reason.
      equivalents: {vi: [lời giải thích], en: [explanation]}
      examples:
        - zh: 无故停水三天，总得给个解释吧？
          reading: Wúgù tíng shuǐ sān tiān, zǒngděi gěi ge jiěshì ba?
          vi: Tự dưng cắt nước ba ngày thì cũng phải có lời giải thích chứ?
          en: Surely we're owed an explanation for three days without water?
  relations:
    collocation: [听我解释]
    related: [原因, 明白]
- headword: 表示
  traditional: 表示
  reading: biǎo shì
  sino_vietnamese: biểu thị
  frequency_level: 3
  senses:
    - sense_key: show_attitude
      pos: verb
      definitions:
        zh: 用话或行动让人知道自己的态度。
        vi: Dùng lời nói hay hành động cho thấy thái độ của mình.
        en: To make one's attitude known through words or actions.
      equivalents: {vi: [bày tỏ, cho biết], en: [express, state]}
      examples:
        - zh: 对方表示愿意赔偿全部损失。
          reading: Duìfāng biǎoshì yuànyì péicháng quánbù sǔnshī.
          vi: Phía bên kia cho biết họ sẵn sàng bồi thường toàn bộ thiệt hại.
          en: The other party stated that it was willing to cover all the losses.
    - sense_key: signify
      pos: verb
      definitions:
        zh: 符号、动作等带有某种意思。
        vi: Ký hiệu hay cử chỉ mang một ý nào đó.
        en: Of a sign or gesture, to carry a certain meaning.
      equivalents: {vi: [biểu thị, có nghĩa là], en: [indicate, mean]}
      examples:
        - zh: 灯变绿表示电已经充满了。
          reading: Dēng biàn lǜ biǎoshì diàn yǐjīng chōngmǎn le.
          vi: Đèn chuyển xanh có nghĩa là pin đã sạc đầy.
          en: A green light indicates that the battery is fully charged.
  relations:
    collocation: [表示感谢]
    related: [表达, 代表]
- headword: 表达
  traditional: 表達
  reading: biǎo dá
  sino_vietnamese: biểu đạt
  frequency_level: 3
  senses:
    - sense_key: express
      pos: verb
      definitions:
        zh: 把心里的想法或感情说出来、写出来或表现出来。
        vi: Nói, viết hay thể hiện ra điều mình nghĩ và cảm thấy.
        en: To put thoughts or feelings into words or another form.
      equivalents: {vi: [diễn đạt, bày tỏ], en: [express, convey]}
      examples:
        - zh: 我心里明白，就是不会用汉语表达。
          reading: Wǒ xīnli míngbai, jiùshì bù huì yòng Hànyǔ biǎodá.
          vi: Trong đầu thì tôi hiểu, chỉ là không biết diễn đạt bằng tiếng Trung.
          en: I know what I mean, but I can't express it in Chinese.
  relations:
    collocation: [表达能力]
    related: [表示, 想法]
- headword: 建议
  traditional: 建議
  reading: jiàn yì
  sino_vietnamese: kiến nghị
  frequency_level: 3
  senses:
    - sense_key: suggest
      pos: verb
      definitions:
        zh: 告诉别人自己认为怎么做比较好。
        vi: Nói với người khác cách làm mà mình cho là tốt.
        en: To tell someone what one thinks they should do.
      equivalents: {vi: [khuyên, đề nghị], en: [suggest, recommend]}
      examples:
        - zh: 教练建议我先从三公里跑起。
          reading: Jiàoliàn jiànyì wǒ xiān cóng sān gōnglǐ pǎo qǐ.
          vi: Huấn luyện viên khuyên tôi nên bắt đầu chạy từ ba cây số.
          en: The coach suggested that I start by running three kilometers.
    - sense_key: suggestion
      pos: noun
      classifier: 条
      definitions:
        zh: 提出来给别人参考的办法。
        vi: Cách làm được nêu ra để người khác tham khảo.
        en: An idea offered for someone to consider.
      equivalents: {vi: [lời khuyên, đề xuất], en: [suggestion, advice]}
      examples:
        - zh: 真后悔当初没听你的建议。
          reading: Zhēn hòuhuǐ dāngchū méi tīng nǐ de jiànyì.
          vi: Tiếc là hồi đó tớ không nghe lời khuyên của cậu.
          en: I really wish I'd taken your advice back then.
  relations:
    collocation: [提建议]
    related: [意见, 主意]
- headword: 意见
  traditional: 意見
  reading: yì jiàn
  sino_vietnamese: ý kiến
  frequency_level: 3
  senses:
    - sense_key: opinion
      pos: noun
      classifier: 条
      definitions:
        zh: 对某件事该怎么办的看法。
        vi: Điều mình nghĩ về một việc và cách nên làm.
        en: What someone thinks should be done about a matter.
      equivalents: {vi: [ý kiến], en: [opinion, view]}
      examples:
        - zh: 要不要开刀，两位专家的意见不一样。
          reading: Yào bu yào kāidāo, liǎng wèi zhuānjiā de yìjiàn bù yīyàng.
          vi: Về việc có nên mổ hay không, hai chuyên gia có ý kiến khác nhau.
          en: The two specialists have different opinions on whether to operate.
    - sense_key: complaint
      pos: noun
      definitions:
        zh: 对人或事不满意的想法。
        vi: Sự không bằng lòng về ai hay việc gì.
        en: A feeling of dissatisfaction with someone or something.
      equivalents: {vi: [lời phàn nàn, sự bất bình], en: [complaint, objection]}
      examples:
        - zh: 工地半夜还在施工，居民意见很大。
          reading: Gōngdì bànyè hái zài shīgōng, jūmín yìjiàn hěn dà.
          vi: Công trường nửa đêm vẫn thi công khiến người dân rất bất bình.
          en: Construction goes on past midnight, and residents have a lot of complaints.
  relations:
    collocation: [不同意见, 没意见]
    synonym: [看法]
- headword: 看法
  traditional: 看法
  reading: kàn fǎ
  sino_vietnamese: khán pháp
  frequency_level: 3
  senses:
    - sense_key: view
      pos: noun
      classifier: 种
      definitions:
        zh: 对人或事的认识和评价。
        vi: Cách một người hiểu và đánh giá ai hay việc gì.
        en: The way someone understands and judges a person or thing.
      equivalents: {vi: [quan điểm, cách nhìn], en: [view, opinion]}
      examples:
        - zh: 您对小学生用手机有什么看法？
          reading: Nín duì xiǎoxuéshēng yòng shǒujī yǒu shénme kànfǎ?
          vi: Chị có quan điểm thế nào về việc học sinh tiểu học dùng điện thoại?
          en: What's your view on elementary school children using phones?
  relations:
    collocation: [看法一致]
    synonym: [意见, 想法]
- headword: 想法
  traditional: 想法
  reading: xiǎng fǎ
  sino_vietnamese: tưởng pháp
  frequency_level: 3
  senses:
    - sense_key: thought
      pos: noun
      classifier: 个
      definitions:
        zh: 心里想的内容或打算。
        vi: Điều đang nghĩ hay đang dự tính trong đầu.
        en: Something one thinks or has in mind to do.
      equivalents: {vi: [suy nghĩ, ý tưởng, ý định], en: [idea, thought]}
      examples:
        - zh: 你是什么时候有了留学这个想法的？
          reading: Nǐ shì shénme shíhou yǒule liúxué zhège xiǎngfǎ de?
          vi: Em có ý định đi du học từ khi nào?
          en: When did you first get the idea of studying abroad?
  relations:
    collocation: [真实想法]
    synonym: [看法, 主意]
- headword: 主意
  traditional: 主意
  reading: zhǔ yi
  sino_vietnamese: chủ ý
  frequency_level: 3
  senses:
    - sense_key: idea
      pos: noun
      classifier: 个
      definitions:
        zh: 想出来的办法。
        vi: Cách làm mà ai đó nghĩ ra.
        en: A plan that someone has thought up.
      equivalents: {vi: [ý tưởng, ý], en: [idea]}
      examples:
        - zh: 把墙刷成紫色是谁的主意？
          reading: Bǎ qiáng shuāchéng zǐsè shì shéi de zhǔyi?
          vi: Sơn tường màu tím là ý của ai vậy?
          en: Whose idea was it to paint the wall purple?
    - sense_key: decision
      pos: noun
      definitions:
        zh: 心里已经定下的打算。
        vi: Điều trong lòng đã quyết sẽ làm.
        en: What one has settled on doing.
      equivalents: {vi: [ý định, quyết định], en: [mind, decision]}
      examples:
        - zh: 走到理发店门口，她又改主意了。
          reading: Zǒu dào lǐfàdiàn ménkǒu, tā yòu gǎi zhǔyi le.
          vi: Đến cửa tiệm cắt tóc rồi cô ấy lại đổi ý.
          en: She changed her mind at the door of the salon.
  relations:
    collocation: [好主意]
    synonym: [办法, 想法]
- headword: 答应
  traditional: 答應
  reading: dā ying
  sino_vietnamese: đáp ứng
  frequency_level: 3
  senses:
    - sense_key: promise
      pos: verb
      definitions:
        zh: 同意别人的请求，说自己会去做。
        vi: Bằng lòng với yêu cầu của ai và nói sẽ làm.
        en: To say yes to a request.
      equivalents: {vi: [hứa, nhận lời, đồng ý], en: [promise, agree]}
      examples:
        - zh: 爸爸，你答应过带我去看海的！
          reading: Bàba, nǐ dāyingguo dài wǒ qù kàn hǎi de!
          vi: Bố ơi, bố đã hứa đưa con đi biển rồi mà!
          en: Dad, you promised to take me to see the ocean!
    - sense_key: respond
      pos: verb
      definitions:
        zh: 听到别人叫自己时出声回答。
        vi: Lên tiếng khi nghe người khác gọi.
        en: To say something back when called.
      equivalents: {vi: [trả lời, thưa], en: [answer, respond]}
      examples:
        - zh: 我在门外喊了几声，没人答应。
          reading: Wǒ zài mén wài hǎnle jǐ shēng, méi rén dāying.
          vi: Tôi đứng ngoài cửa gọi mấy tiếng mà không ai thưa.
          en: I called out a few times at the door, but nobody answered.
  relations:
    collocation: [一口答应]
    synonym: [同意]
    antonym: [拒绝]
- headword: 拒绝
  traditional: 拒絕
  reading: jù jué
  sino_vietnamese: cự tuyệt
  frequency_level: 3
  senses:
    - sense_key: refuse
      pos: verb
      definitions:
        zh: 不接受别人的请求、邀请或礼物。
        vi: Không nhận lời đề nghị, lời mời hay quà tặng.
        en: To say no to a request, invitation or offer.
      equivalents: {vi: [từ chối], en: [refuse, reject, turn down]}
      examples:
        - zh: 朋友来借钱，我总是不好意思拒绝。
          reading: Péngyou lái jiè qián, wǒ zǒngshì bù hǎoyìsi jùjué.
          vi: Bạn bè hỏi vay tiền, lần nào tôi cũng ngại từ chối.
          en: I always feel awkward refusing when friends ask for a loan.
  relations:
    collocation: [遭到拒绝]
    antonym: [接受, 答应]
- headword: 接受
  traditional: 接受
  reading: jiē shòu
  sino_vietnamese: tiếp thụ
  frequency_level: 3
  senses:
    - sense_key: accept
      pos: verb
      definitions:
        zh: 愿意收下东西，或认可意见、事实。
        vi: Bằng lòng lấy thứ được trao, hoặc thừa nhận một ý kiến, sự thật.
        en: To take what is offered, or come to terms with an idea or fact.
      equivalents: {vi: [chấp nhận, nhận], en: [accept]}
      examples:
        - zh: 过了很久，他才接受这个事实。
          reading: Guòle hěn jiǔ, tā cái jiēshòu zhège shìshí.
          vi: Rất lâu sau anh ấy mới chấp nhận sự thật này.
          en: It took him a long time to accept the truth.
    - sense_key: undergo
      pos: verb
      definitions:
        zh: 让别人对自己进行检查、治疗或教育。
        vi: Để người khác kiểm tra, chữa trị hay đào tạo mình.
        en: To be given an examination, treatment or training.
      equivalents: {vi: [được, tiếp nhận], en: [receive, undergo]}
      examples:
        - zh: 两名伤者正在医院接受治疗。
          reading: Liǎng míng shāngzhě zhèngzài yīyuàn jiēshòu zhìliáo.
          vi: Hai người bị thương đang được điều trị tại bệnh viện.
          en: The two injured people are receiving treatment in the hospital.
  relations:
    collocation: [接受邀请]
    antonym: [拒绝]
    related: [收]
- headword: 支持
  traditional: 支持
  reading: zhī chí
  sino_vietnamese: chi trì
  frequency_level: 3
  senses:
    - sense_key: support
      pos: verb
      definitions:
        zh: 赞成某人或某事，并给予鼓励或帮助。
        vi: Tán thành và động viên hay giúp sức.
        en: To approve of someone or something and give help or encouragement.
      equivalents: {vi: [ủng hộ], en: [support, back]}
      examples:
        - zh: 今晚的决赛你支持哪个队？
          reading: Jīnwǎn de juésài nǐ zhīchí nǎge duì?
          vi: Trận chung kết tối nay cậu ủng hộ đội nào?
          en: Which team are you supporting in tonight's final?
    - sense_key: backing
      pos: noun
      definitions:
        zh: 别人给的赞成、鼓励或帮助。
        vi: Sự tán thành, động viên hay giúp sức mà người khác dành cho.
        en: The approval, encouragement or help that others give.
      equivalents: {vi: [sự ủng hộ], en: [support, backing]}
      examples:
        - zh: 小店能开到今天，全靠邻居们的支持。
          reading: Xiǎodiàn néng kāi dào jīntiān, quán kào línjūmen de zhīchí.
          vi: Quán trụ được đến hôm nay là nhờ cả vào sự ủng hộ của bà con hàng xóm.
          en: Our little shop has lasted this long only thanks to our neighbors' support.
    - sense_key: be_compatible
      pos: verb
      definitions:
        zh: 设备或服务可以使用某种功能。
        vi: Thiết bị hay dịch vụ dùng được một chức năng nào đó.
        en: Of a device or service, to work with a certain feature.
      equivalents: {vi: [hỗ trợ], en: [support]}
      examples:
        - zh: 这款耳机不支持无线充电。
          reading: Zhè kuǎn ěrjī bù zhīchí wúxiàn chōngdiàn.
          vi: Mẫu tai nghe này không hỗ trợ sạc không dây.
          en: These earphones don't support wireless charging.
  relations:
    collocation: [得到支持, 全力支持]
    antonym: [反对]
    related: [鼓励]
- headword: 反对
  traditional: 反對
  reading: fǎn duì
  sino_vietnamese: phản đối
  frequency_level: 3
  senses:
    - sense_key: oppose
      pos: verb
      definitions:
        zh: 不同意，认为不应该这样做。
        vi: Không tán thành, cho rằng không nên làm vậy.
        en: To think and say that something should not be done.
      equivalents: {vi: [phản đối], en: [oppose, object]}
      examples:
        - zh: 家里人都反对她一个人去西藏。
          reading: Jiālirén dōu fǎnduì tā yī ge rén qù Xīzàng.
          vi: Cả nhà đều phản đối việc cô ấy đi Tây Tạng một mình.
          en: Her whole family objects to her going to Tibet alone.
  relations:
    collocation: [坚决反对]
    antonym: [支持, 同意]
- headword: 鼓励
  traditional: 鼓勵
  reading: gǔ lì
  sino_vietnamese: cổ lệ
  frequency_level: 3
  senses:
    - sense_key: encourage
      pos: verb
      definitions:
        zh: 用话或行动给人信心，让人愿意去做。
        vi: Dùng lời nói hay hành động giúp ai thêm tự tin và muốn làm.
        en: To give someone the confidence or wish to do something.
      equivalents: {vi: [động viên, khuyến khích], en: [encourage]}
      examples:
        - zh: 是姐姐鼓励我报名的。
          reading: Shì jiějie gǔlì wǒ bàomíng de.
          vi: Chính chị gái đã động viên tôi đăng ký.
          en: It was my sister who encouraged me to sign up.
  relations:
    collocation: [互相鼓励]
    related: [支持, 表扬]
- headword: 表扬
  traditional: 表揚
  reading: biǎo yáng
  sino_vietnamese: biểu dương
  frequency_level: 3
  senses:
    - sense_key: praise
      pos: verb
      definitions:
        zh: 公开说某人做得好，多是上对下。
        vi: Công khai nói ai đó làm tốt, thường là người trên với người dưới.
        en: To say openly that someone, usually a junior, has done well.
      equivalents: {vi: [khen, biểu dương], en: [praise, commend]}
      examples:
        - zh: 儿子主动洗了碗，我好好表扬了他一番。
          reading: Érzi zhǔdòng xǐle wǎn, wǒ hǎohǎo biǎoyángle tā yī fān.
          vi: Con trai tự giác rửa bát nên tôi khen nó hết lời.
          en: My son did the dishes without being asked, so I gave him plenty of praise.
  relations:
    collocation: [表扬信]
    antonym: [批评]
    related: [鼓励]
- headword: 批评
  traditional: 批評
  reading: pī píng
  sino_vietnamese: phê bình
  frequency_level: 3
  senses:
    - sense_key: criticize
      pos: verb
      definitions:
        zh: 指出别人的缺点或错误。
        vi: Chỉ ra khuyết điểm hay lỗi sai của người khác.
        en: To point out someone's faults or mistakes.
      equivalents: {vi: [phê bình], en: [criticize]}
      examples:
        - zh: 不要当着客人的面批评孩子。
          reading: Bùyào dāngzhe kèrén de miàn pīpíng háizi.
          vi: Đừng phê bình con trước mặt khách.
          en: Don't criticize your child in front of guests.
  relations:
    collocation: [挨批评]
    antonym: [表扬]
    related: [缺点]
- headword: 道歉
  traditional: 道歉
  reading: dào qiàn
  sino_vietnamese: đạo khiểm
  frequency_level: 3
  senses:
    - sense_key: apologize
      pos: verb
      definitions:
        zh: 承认自己不对，向人说对不起。
        vi: Nhận mình sai và mong người kia bỏ qua.
        en: To admit being wrong and say one is sorry.
      equivalents: {vi: [xin lỗi], en: [apologize]}
      examples:
        - zh: 又不是我的错，为什么要我道歉？
          reading: Yòu bù shì wǒ de cuò, wèishénme yào wǒ dàoqiàn?
          vi: Có phải lỗi của tôi đâu, sao lại bắt tôi xin lỗi?
          en: It wasn't my fault, so why should I apologize?
  relations:
    collocation: [当面道歉]
    related: [抱歉, 原谅, 对不起]
- headword: 抱歉
  traditional: 抱歉
  reading: bào qiàn
  sino_vietnamese: bão khiểm
  frequency_level: 3
  senses:
    - sense_key: sorry
      pos: adjective
      definitions:
        zh: 因为给别人带来不便而心里不安，常用作客气话。
        vi: Áy náy vì gây phiền cho người khác; hay dùng làm lời lịch sự.
        en: Feeling bad about causing trouble; often said as a polite apology.
      equivalents: {vi: [xin lỗi, rất tiếc], en: [sorry]}
      examples:
        - zh: 抱歉，您要的尺码暂时没货。
          reading: Bàoqiàn, nín yào de chǐmǎ zànshí méi huò.
          vi: Xin lỗi, cỡ chị cần hiện đang tạm hết hàng ạ.
          en: Sorry, the size you want is out of stock for now.
  relations:
    collocation: [实在抱歉]
    synonym: [对不起, 不好意思]
    related: [道歉]
- headword: 原谅
  traditional: 原諒
  reading: yuán liàng
  sino_vietnamese: nguyên lượng
  frequency_level: 3
  senses:
    - sense_key: forgive
      pos: verb
      definitions:
        zh: 不再因为别人的错而生气或责怪。
        vi: Không còn giận hay trách ai về lỗi của họ.
        en: To stop blaming someone for what they did wrong.
      equivalents: {vi: [tha thứ, thứ lỗi], en: [forgive]}
      examples:
        - zh: 看在这束花的份上，我就原谅你一次。
          reading: Kàn zài zhè shù huā de fèn shang, wǒ jiù yuánliàng nǐ yī cì.
          vi: Nể bó hoa này, em tha thứ cho anh một lần.
          en: Since you brought flowers, I'll forgive you this once.
  relations:
    collocation: [请原谅]
    related: [道歉, 没关系]
- headword: 邀请
  traditional: 邀請
  reading: yāo qǐng
  sino_vietnamese: yêu thỉnh
  frequency_level: 3
  senses:
    - sense_key: invite
      pos: verb
      definitions:
        zh: 有礼貌地请人来某地或参加活动。
        vi: Lịch sự đề nghị ai đến chơi hay dự một sự kiện.
        en: To ask someone politely to come or take part.
      equivalents: {vi: [mời], en: [invite]}
      examples:
        - zh: 他们的婚礼只邀请了二十位亲友。
          reading: Tāmen de hūnlǐ zhǐ yāoqǐngle èrshí wèi qīnyǒu.
          vi: Đám cưới của họ chỉ mời hai mươi người thân và bạn bè.
          en: They invited only twenty friends and relatives to their wedding.
    - sense_key: invitation
      pos: noun
      classifier: 个
      definitions:
        zh: 请人来参加活动的话或信。
        vi: Lời nói hay lá thư đề nghị ai đến dự.
        en: A spoken or written request to come to an event.
      equivalents: {vi: [lời mời], en: [invitation]}
      examples:
        - zh: 多谢你的邀请，可惜那天我不在北京。
          reading: Duōxiè nǐ de yāoqǐng, kěxī nà tiān wǒ bù zài Běijīng.
          vi: Cảm ơn lời mời của anh, tiếc là hôm đó tôi không ở Bắc Kinh.
          en: Thanks for the invitation, but sadly I won't be in Beijing that day.
  relations:
    collocation: [接受邀请]
    synonym: [请]
    related: [客人]
- headword: 祝贺
  traditional: 祝賀
  reading: zhù hè
  sino_vietnamese: chúc hạ
  frequency_level: 3
  senses:
    - sense_key: congratulate
      pos: verb
      definitions:
        zh: 为别人的成功或喜事表示高兴，比较正式。
        vi: Bày tỏ niềm vui trước thành công hay tin vui của ai, khá trang trọng.
        en: To tell someone, fairly formally, that one is glad of their success.
      equivalents: {vi: [chúc mừng], en: [congratulate]}
      examples:
        - zh: 市长打来电话，祝贺球队获得冠军。
          reading: Shìzhǎng dǎlái diànhuà, zhùhè qiúduì huòdé guànjūn.
          vi: Thị trưởng gọi điện chúc mừng đội bóng giành chức vô địch.
          en: The mayor called to congratulate the team on winning the title.
  relations:
    collocation: [热烈祝贺]
    synonym: [恭喜]
    related: [祝]
- headword: 恭喜
  traditional: 恭喜
  reading: gōng xǐ
  sino_vietnamese: cung hỷ
  frequency_level: 3
  senses:
    - sense_key: congratulations
      pos: verb
      definitions:
        zh: 别人有喜事时，当面说的祝贺的话。
        vi: Lời nói trực tiếp để chia vui khi ai đó có chuyện mừng.
        en: Said to someone who has had good news.
      equivalents: {vi: [chúc mừng], en: [congratulations]}
      examples:
        - zh: 听说你当爸爸了，恭喜恭喜！
          reading: Tīngshuō nǐ dāng bàba le, gōngxǐ gōngxǐ!
          vi: Nghe nói cậu lên chức bố rồi, chúc mừng nhé!
          en: I hear you're a dad now. Congratulations!
  relations:
    collocation: [恭喜发财]
    synonym: [祝贺]
- headword: 打扰
  traditional: 打擾
  reading: dǎ rǎo
  sino_vietnamese: đả nhiễu
  frequency_level: 3
  senses:
    - sense_key: disturb
      pos: verb
      definitions:
        zh: 影响别人工作或休息，也用作客气话。
        vi: Làm gián đoạn công việc hay giờ nghỉ của ai; cũng dùng làm lời lịch sự.
        en: To interrupt someone's work or rest; also used in polite apologies.
      equivalents: {vi: [làm phiền, quấy rầy], en: [disturb, bother]}
      examples:
        - zh: 哥哥在准备考试，别去打扰他。
          reading: Gēge zài zhǔnbèi kǎoshì, bié qù dǎrǎo tā.
          vi: Anh đang ôn thi, con đừng vào làm phiền anh.
          en: Your brother is studying for an exam, so don't disturb him.
  relations:
    collocation: [打扰一下]
    related: [麻烦, 影响]
- headword: 打招呼
  traditional: 打招呼
  reading: dǎ zhāo hu
  sino_vietnamese: đả chiêu hô
  frequency_level: 3
  senses:
    - sense_key: greet
      pos: verb
      definitions:
        zh: 见面时用话或动作问好。
        vi: Dùng lời nói hay cử chỉ để tỏ ý thân thiện khi gặp nhau.
        en: To acknowledge someone with a word or gesture on meeting.
      equivalents: {vi: [chào, chào hỏi], en: [greet, say hello]}
      examples:
        - zh: 刚才跟你打招呼的那个人是谁？
          reading: Gāngcái gēn nǐ dǎ zhāohu de nàge rén shì shéi?
          vi: Người vừa chào cậu là ai thế?
          en: Who was that who just said hello to you?
    - sense_key: give_notice
      pos: verb
      definitions:
        zh: 事先简单地告诉有关的人。
        vi: Nói trước một câu cho người liên quan biết.
        en: To tell someone informally ahead of time.
      equivalents: {vi: [báo trước], en: [give a heads-up, notify]}
      examples:
        - zh: 他不打招呼就把我的车骑走了。
          reading: Tā bù dǎ zhāohu jiù bǎ wǒ de chē qízǒu le.
          vi: Nó lấy xe tôi đi mà chẳng báo trước câu nào.
          en: He rode off on my bike without letting me know.
  relations:
    collocation: [主动打招呼]
    related: [你好, 见面]
- headword: 开玩笑
  traditional: 開玩笑
  reading: kāi wán xiào
  sino_vietnamese: khai ngoạn tiếu
  frequency_level: 3
  senses:
    - sense_key: joke
      pos: verb
      definitions:
        zh: 说不当真的话来逗人笑。
        vi: Nói điều không thật để cho vui.
        en: To say something for fun without meaning it.
      equivalents: {vi: [đùa, nói đùa], en: [joke, kid]}
      examples:
        - zh: 一碗面两百块？你在开玩笑吧！
          reading: Yī wǎn miàn liǎngbǎi kuài? Nǐ zài kāi wánxiào ba!
          vi: Một bát mì hai trăm tệ á? Anh đùa à!
          en: Two hundred yuan for a bowl of noodles? You must be joking!
  relations:
    collocation: [爱开玩笑]
    related: [笑, 幽默]
- headword: 骗
  traditional: 騙
  reading: piàn
  sino_vietnamese: biển
  frequency_level: 3
  senses:
    - sense_key: deceive
      pos: verb
      definitions:
        zh: 说假话让别人相信。
        vi: Nói điều sai sự thật để người khác tin.
        en: To make someone believe what is not true.
      equivalents: {vi: [lừa, nói dối], en: [deceive, lie to, trick]}
      examples:
        - zh: 不骗你，我真的见到那个明星了。
          reading: Bù piàn nǐ, wǒ zhēn de jiàndào nàge míngxīng le.
          vi: Không lừa cậu đâu, tớ gặp ngôi sao đó thật mà.
          en: I'm not lying to you. I really did meet that star.
    - sense_key: swindle
      pos: verb
      definitions:
        zh: 用假话或不正当的手段得到钱物。
        vi: Dùng mánh khóe để chiếm tiền của.
        en: To get money or goods by dishonest means.
      equivalents: {vi: [lừa đảo, lừa gạt], en: [cheat, swindle]}
      examples:
        - zh: 那个假网站骗了她三千块。
          reading: Nàge jiǎ wǎngzhàn piànle tā sānqiān kuài.
          vi: Trang web giả đó lừa của chị ấy ba nghìn tệ.
          en: That fake website cheated her out of three thousand yuan.
  relations:
    collocation: [骗人]
    related: [假, 诚实]
- headword: 猜
  traditional: 猜
  reading: cāi
  sino_vietnamese: sai
  frequency_level: 3
  senses:
    - sense_key: guess
      pos: verb
      definitions:
        zh: 在不知道的情况下，凭感觉或线索想答案。
        vi: Chưa biết chắc mà dựa vào cảm giác hay manh mối để trả lời.
        en: To give an answer without knowing for sure.
      equivalents: {vi: [đoán], en: [guess]}
      examples:
        - zh: 你猜我手里拿的是什么？
          reading: Nǐ cāi wǒ shǒu li ná de shì shénme?
          vi: Cậu đoán xem tớ đang cầm gì trong tay nào?
          en: Guess what I've got in my hand!
  relations:
    collocation: [猜对]
    related: [估计, 想]
- headword: 考虑
  traditional: 考慮
  reading: kǎo lǜ
  sino_vietnamese: khảo lự
  frequency_level: 3
  senses:
    - sense_key: consider
      pos: verb
      definitions:
        zh: 做决定以前仔细地想。
        vi: Nghĩ kỹ mọi mặt trước khi quyết định.
        en: To think carefully about something before deciding.
      equivalents: {vi: [cân nhắc, suy nghĩ], en: [consider, think over]}
      examples:
        - zh: 选房子还要考虑孩子上学方不方便。
          reading: Xuǎn fángzi hái yào kǎolǜ háizi shàngxué fāng bu fāngbiàn.
          vi: Chọn nhà còn phải cân nhắc xem con đi học có tiện không.
          en: In choosing a home, you also have to consider how the kids will get to school.
  relations:
    collocation: [认真考虑, 考虑一下]
    related: [想, 决定]
- headword: 估计
  traditional: 估計
  reading: gū jì
  sino_vietnamese: cổ kế
  frequency_level: 3
  senses:
    - sense_key: estimate
      pos: verb
      definitions:
        zh: 根据已知的情况，大概判断数量或结果。
        vi: Dựa vào điều đã biết để đoán chừng số lượng hay kết quả.
        en: To judge an amount or outcome roughly from what is known.
      equivalents: {vi: [ước tính, đoán chừng], en: [estimate, reckon]}
      examples:
        - zh: 师傅估计修好屋顶要四五天。
          reading: Shīfu gūjì xiūhǎo wūdǐng yào sì-wǔ tiān.
          vi: Bác thợ ước tính sửa xong mái nhà phải mất bốn, năm ngày.
          en: The repairman estimates that the roof will take four or five days.
  relations:
    collocation: [初步估计]
    related: [猜, 大概]
- headword: 确定
  traditional: 確定
  reading: què dìng
  sino_vietnamese: xác định
  frequency_level: 3
  senses:
    - sense_key: be_sure
      pos: verb
      definitions:
        zh: 清楚地知道，没有疑问。
        vi: Biết rõ, không còn nghi ngờ.
        en: To know something without doubt.
      equivalents: {vi: [chắc chắn, chắc], en: [be sure, be certain]}
      examples:
        - zh: 你确定出门前关煤气了吗？
          reading: Nǐ quèdìng chūmén qián guān méiqì le ma?
          vi: Anh có chắc là đã khóa ga trước khi đi không?
          en: Are you sure you turned off the gas before we left?
    - sense_key: settle
      pos: verb
      definitions:
        zh: 把事情明确地定下来。
        vi: Quyết định dứt khoát một việc.
        en: To decide something definitely.
      equivalents: {vi: [xác định, chốt], en: [confirm, settle, determine]}
      examples:
        - zh: 参赛名单下周才能确定。
          reading: Cānsài míngdān xià zhōu cái néng quèdìng.
          vi: Danh sách dự thi phải sang tuần mới chốt được.
          en: The list of competitors won't be confirmed until next week.
  relations:
    collocation: [不确定]
    related: [肯定, 决定, 怀疑]
- headword: 理解
  traditional: 理解
  reading: lǐ jiě
  sino_vietnamese: lý giải
  frequency_level: 3
  senses:
    - sense_key: comprehend
      pos: verb
      definitions:
        zh: 明白其中的意思或道理。
        vi: Nắm được ý nghĩa hay cái lý của điều gì.
        en: To grasp the meaning or logic of something.
      equivalents: {vi: [hiểu], en: [understand, comprehend]}
      examples:
        - zh: 公式理解了，就不用死记硬背。
          reading: Gōngshì lǐjiě le, jiù bùyòng sǐjì yìngbèi.
          vi: Hiểu công thức rồi thì không cần học vẹt.
          en: Once you understand a formula, you don't have to learn it by rote.
    - sense_key: sympathize
      pos: verb
      definitions:
        zh: 能体会别人的心情或难处。
        vi: Thấy được tâm trạng hay cái khó của người khác.
        en: To appreciate another person's feelings or difficulties.
      equivalents: {vi: [thông cảm, thấu hiểu], en: [understand, sympathize]}
      examples:
        - zh: 我理解您的心情，可现在还不能进病房。
          reading: Wǒ lǐjiě nín de xīnqíng, kě xiànzài hái bù néng jìn bìngfáng.
          vi: Tôi rất thông cảm với chị, nhưng bây giờ chưa vào phòng bệnh được.
          en: I understand how you feel, but you can't go into the ward yet.
  relations:
    collocation: [可以理解]
    synonym: [懂, 明白]
    related: [了解]
- headword: 怀疑
  traditional: 懷疑
  reading: huái yí
  sino_vietnamese: hoài nghi
  frequency_level: 3
  senses:
    - sense_key: doubt
      pos: verb
      definitions:
        zh: 不太相信某人或某事。
        vi: Không tin lắm vào ai hay điều gì.
        en: To be unsure whether someone or something can be believed.
      equivalents: {vi: [nghi ngờ, hoài nghi], en: [doubt]}
      examples:
        - zh: 我从来没怀疑过你的能力。
          reading: Wǒ cónglái méi huáiyíguo nǐ de nénglì.
          vi: Tôi chưa bao giờ nghi ngờ năng lực của em.
          en: I've never doubted your ability.
    - sense_key: suspect
      pos: verb
      definitions:
        zh: 猜想某件不好的事可能是真的。
        vi: Đoán rằng một chuyện không hay có thể là thật.
        en: To think that something bad is probably true.
      equivalents: {vi: [nghi], en: [suspect]}
      examples:
        - zh: 医生怀疑是食物中毒。
          reading: Yīshēng huáiyí shì shíwù zhòngdú.
          vi: Bác sĩ nghi là ngộ độc thực phẩm.
          en: The doctor suspects food poisoning.
  relations:
    collocation: [怀疑自己]
    antonym: [相信]
- headword: 保证
  traditional: 保證
  reading: bǎo zhèng
  sino_vietnamese: bảo chứng
  frequency_level: 3
  senses:
    - sense_key: guarantee
      pos: verb
      definitions:
        zh: 肯定地说自己一定做到，或事情一定如此。
        vi: Nói chắc rằng mình sẽ làm được hoặc sự việc sẽ đúng như vậy.
        en: To state firmly that something will be done or is true.
      equivalents: {vi: [cam đoan, hứa], en: [promise, guarantee]}
      examples:
        - zh: 我保证十点以前到家。
          reading: Wǒ bǎozhèng shí diǎn yǐqián dào jiā.
          vi: Con hứa sẽ về đến nhà trước mười giờ.
          en: I promise I'll be home before ten.
    - sense_key: ensure
      pos: verb
      definitions:
        zh: 使某事一定达到要求。
        vi: Làm cho điều gì chắc chắn đạt yêu cầu.
        en: To make certain that a need or standard is met.
      equivalents: {vi: [bảo đảm, đảm bảo], en: [ensure]}
      examples:
        - zh: 再忙也要保证足够的睡眠。
          reading: Zài máng yě yào bǎozhèng zúgòu de shuìmián.
          vi: Bận mấy cũng phải đảm bảo ngủ đủ giấc.
          en: However busy you are, make sure you get enough sleep.
  relations:
    collocation: [保证质量]
    related: [答应, 一定]
- headword: 证明
  traditional: 證明
  reading: zhèng míng
  sino_vietnamese: chứng minh
  frequency_level: 3
  senses:
    - sense_key: prove
      pos: verb
      definitions:
        zh: 用事实或材料表明某事是真的。
        vi: Dùng sự thật hay bằng cớ để cho thấy điều gì là đúng.
        en: To show with evidence that something is true.
      equivalents: {vi: [chứng minh], en: [prove]}
      examples:
        - zh: 你怎么证明这个钱包是你的？
          reading: Nǐ zěnme zhèngmíng zhège qiánbāo shì nǐ de?
          vi: Anh lấy gì chứng minh cái ví này là của anh?
          en: How can you prove this wallet is yours?
    - sense_key: certificate
      pos: noun
      classifier: 份
      definitions:
        zh: 表明身份或情况属实的书面材料。
        vi: Giấy tờ xác nhận danh tính hay một sự việc là có thật.
        en: A document confirming that something is so.
      equivalents: {vi: [giấy chứng nhận, giấy xác nhận], en: [certificate, proof]}
      examples:
        - zh: 病假超过两天要有医院的证明。
          reading: Bìngjià chāoguò liǎng tiān yào yǒu yīyuàn de zhèngmíng.
          vi: Nghỉ ốm quá hai ngày phải có giấy xác nhận của bệnh viện.
          en: Sick leave of more than two days requires a certificate from the hospital.
  relations:
    collocation: [事实证明]
    related: [材料, 确定]
- headword: 翻译
  traditional: 翻譯
  reading: fān yì
  sino_vietnamese: phiên dịch
  frequency_level: 3
  senses:
    - sense_key: translate
      pos: verb
      definitions:
        zh: 把一种语言的意思用另一种语言说出或写出。
        vi: Chuyển ý từ ngôn ngữ này sang ngôn ngữ khác.
        en: To put speech or writing into another language.
      equivalents: {vi: [dịch, phiên dịch], en: [translate, interpret]}
      examples:
        - zh: 这本小说她整整翻译了两年。
          reading: Zhè běn xiǎoshuō tā zhěngzhěng fānyìle liǎng nián.
          vi: Cuốn tiểu thuyết này chị ấy dịch mất tròn hai năm.
          en: She spent two full years translating this novel.
    - sense_key: translator
      pos: noun
      classifier: 位
      definitions:
        zh: 以转换语言为工作的人。
        vi: Người làm nghề chuyển ngữ.
        en: A person whose job is to put one language into another.
      equivalents: {vi: [phiên dịch viên, người dịch], en: [translator, interpreter]}
      examples:
        - zh: 代表团自己带了一位翻译。
          reading: Dàibiǎotuán zìjǐ dàile yī wèi fānyì.
          vi: Đoàn có phiên dịch viên riêng đi cùng.
          en: The delegation brought its own interpreter.
    - sense_key: translation
      pos: noun
      definitions:
        zh: 从另一种语言转换过来的文字。
        vi: Phần chữ được chuyển từ ngôn ngữ khác sang.
        en: Text that has been put into another language.
      equivalents: {vi: [bản dịch], en: [translation]}
      examples:
        - zh: 菜单上的英文翻译把我们逗笑了。
          reading: Càidān shang de Yīngwén fānyì bǎ wǒmen dòuxiào le.
          vi: Bản dịch tiếng Anh trên thực đơn làm chúng tôi bật cười.
          en: The English translation on the menu made us laugh.
  relations:
    collocation: [翻译句子, 翻译软件]
    related: [语言, 词典]
- headword: 查
  traditional: 查
  reading: chá
  sino_vietnamese: tra
  frequency_level: 2
  senses:
    - sense_key: look_up
      pos: verb
      definitions:
        zh: 在书里或网上找需要的信息。
        vi: Tìm thông tin cần biết trong sách hay trên mạng.
        en: To search for information in a book or online.
      equivalents: {vi: [tra, tra cứu], en: [look up]}
      examples:
        - zh: 输入考号就能查到分数。
          reading: Shūrù kǎohào jiù néng chádào fēnshù.
          vi: Nhập số báo danh là tra được điểm.
          en: Enter your exam number to look up your score.
    - sense_key: inspect
      pos: verb
      definitions:
        zh: 仔细看有没有问题，或弄清事情的真相。
        vi: Xem xét kỹ để phát hiện sai phạm hoặc tìm ra sự thật.
        en: To examine something for problems or to find out the truth.
      equivalents: {vi: [kiểm tra, điều tra], en: [check, investigate]}
      examples:
        - zh: 前面有警察在查驾照。
          reading: Qiánmiàn yǒu jǐngchá zài chá jiàzhào.
          vi: Phía trước có cảnh sát đang kiểm tra bằng lái.
          en: The police are checking driver's licenses up ahead.
  relations:
    collocation: [查词典, 查资料]
    related: [检查, 找]
- headword: 回复
  traditional: 回覆
  reading: huí fù
  sino_vietnamese: hồi phúc
  frequency_level: 3
  senses:
    - sense_key: reply
      pos: verb
      definitions:
        zh: 收到信或消息以后给出回答。
        vi: Đáp lại sau khi nhận thư hay tin nhắn.
        en: To answer a letter or message.
      equivalents: {vi: [trả lời, hồi âm], en: [reply, respond]}
      examples:
        - zh: 看到通知的家长请回复一下。
          reading: Kàndào tōngzhī de jiāzhǎng qǐng huífù yīxià.
          vi: Phụ huynh nào đã đọc thông báo vui lòng nhắn lại.
          en: Parents, please reply once you've seen this notice.
    - sense_key: response
      pos: noun
      classifier: 条
      definitions:
        zh: 对来信或消息的回答。
        vi: Lời đáp cho một lá thư hay tin nhắn.
        en: An answer to a letter or message.
      equivalents: {vi: [hồi âm, phản hồi], en: [reply, response]}
      examples:
        - zh: 简历发了十几份，一个回复也没有。
          reading: Jiǎnlì fāle shí jǐ fèn, yī ge huífù yě méiyǒu.
          vi: Gửi hơn chục bộ hồ sơ xin việc mà chẳng có lấy một hồi âm.
          en: I've sent out a dozen résumés without a single reply.
  relations:
    collocation: [回复邮件]
    synonym: [回答]
- headword: 信
  traditional: 信
  reading: xìn
  sino_vietnamese: tín
  frequency_level: 2
  senses:
    - sense_key: letter
      pos: noun
      classifier: 封
      definitions:
        zh: 写在纸上寄给别人的话。
        vi: Những lời viết ra giấy để gửi cho ai đó.
        en: A written message sent to someone, usually by mail.
      equivalents: {vi: [thư, lá thư], en: [letter]}
      examples:
        - zh: 这封信忘了贴邮票，被退回来了。
          reading: Zhè fēng xìn wàngle tiē yóupiào, bèi tuì huílai le.
          vi: Lá thư này quên dán tem nên bị trả lại.
          en: This letter came back because I forgot the stamp.
    - sense_key: believe
      pos: verb
      definitions:
        zh: 认为是真的。
        vi: Cho là đúng sự thật.
        en: To take something as true.
      equivalents: {vi: [tin], en: [believe, trust]}
      examples:
        - zh: 网上的评价不能全信。
          reading: Wǎngshàng de píngjià bù néng quán xìn.
          vi: Đánh giá trên mạng không thể tin hết được.
          en: You can't believe every review online.
    - sense_key: follow_religion
      pos: verb
      definitions:
        zh: 有某种宗教信仰。
        vi: Có niềm tin vào một tôn giáo.
        en: To hold a religious faith.
      equivalents: {vi: [theo đạo], en: [believe in]}
      examples:
        - zh: 我外婆信佛，常去庙里烧香。
          reading: Wǒ wàipó xìn Fó, cháng qù miào li shāoxiāng.
          vi: Bà ngoại tôi theo đạo Phật, hay lên chùa thắp hương.
          en: My grandmother is a Buddhist and often burns incense at the temple.
  relations:
    collocation: [写信, 信不信由你]
    related: [邮件, 相信]
- headword: 信息
  traditional: 信息
  reading: xìn xī
  sino_vietnamese: tín tức
  frequency_level: 2
  senses:
    - sense_key: information
      pos: noun
      definitions:
        zh: 关于某人或某事的情况和数据。
        vi: Những điều cho biết về một người hay một việc.
        en: Facts or details about someone or something.
      equivalents: {vi: [thông tin], en: [information]}
      examples:
        - zh: 官网上的信息已经过时了。
          reading: Guānwǎng shang de xìnxī yǐjīng guòshí le.
          vi: Thông tin trên trang web chính thức đã cũ rồi.
          en: The information on the official website is out of date.
    - sense_key: message
      pos: noun
      classifier: 条
      definitions:
        zh: 用手机发送的文字或语音。
        vi: Đoạn chữ hay đoạn ghi âm gửi qua điện thoại.
        en: A text or voice note sent by phone.
      equivalents: {vi: [tin nhắn], en: [message, text]}
      examples:
        - zh: 糟了，我把信息发错人了。
          reading: Zāo le, wǒ bǎ xìnxī fācuò rén le.
          vi: Chết rồi, tớ gửi tin nhắn nhầm người.
          en: Oh no, I sent the message to the wrong person.
  relations:
    collocation: [个人信息]
    synonym: [消息]
    related: [短信]
- headword: 邮件
  traditional: 郵件
  reading: yóu jiàn
  sino_vietnamese: bưu kiện
  frequency_level: 3
  senses:
    - sense_key: email
      pos: noun
      classifier: 封
      definitions:
        zh: 通过网络发到别人邮箱里的信。
        vi: Thư gửi qua mạng vào hộp thư của người nhận.
        en: A message sent over the internet to someone's inbox.
      equivalents: {vi: [email, thư điện tử], en: [email]}
      examples:
        - zh: 你那封邮件忘了加附件。
          reading: Nǐ nà fēng yóujiàn wàngle jiā fùjiàn.
          vi: Email đó anh quên đính kèm tệp rồi.
          en: You forgot the attachment on that email.
    - sense_key: postal_mail
      pos: noun
      classifier: 件
      definitions:
        zh: 通过邮局寄送的信和包裹。
        vi: Thư từ và gói hàng gửi qua bưu điện.
        en: Letters and packages sent through the post office.
      equivalents: {vi: [bưu phẩm, bưu kiện], en: [mail]}
      examples:
        - zh: 国际邮件请到三号窗口办理。
          reading: Guójì yóujiàn qǐng dào sān hào chuāngkǒu bànlǐ.
          vi: Gửi bưu phẩm quốc tế xin đến quầy số ba.
          en: Please take international mail to window three.
  relations:
    collocation: [回复邮件]
    synonym: [电子邮件]
    related: [信]
- headword: 网
  traditional: 網
  reading: wǎng
  sino_vietnamese: võng
  frequency_level: 2
  senses:
    - sense_key: internet
      pos: noun
      definitions:
        zh: 口语里指互联网或上网的连接。
        vi: Cách nói thường ngày chỉ internet hoặc đường truyền.
        en: The everyday word for the internet or a connection to it.
      equivalents: {vi: [mạng], en: [internet, web]}
      examples:
        - zh: 山里没有网，有事就打电话。
          reading: Shān li méiyǒu wǎng, yǒu shì jiù dǎ diànhuà.
          vi: Trên núi không có mạng, có việc gì thì gọi điện nhé.
          en: There's no internet in the mountains, so call if you need me.
    - sense_key: net
      pos: noun
      classifier: 张
      definitions:
        zh: 用绳或线结成的有很多孔的东西。
        vi: Vật đan bằng dây hay sợi, có nhiều mắt.
        en: Cord or thread knotted together with open spaces between.
      equivalents: {vi: [lưới], en: [net]}
      examples:
        - zh: 几个渔民坐在沙滩上补网。
          reading: Jǐ ge yúmín zuò zài shātān shang bǔ wǎng.
          vi: Mấy ngư dân đang ngồi vá lưới trên bãi cát.
          en: A few fishermen sat on the beach mending their nets.
  relations:
    collocation: [网上, 网速]
    synonym: [网络]
    related: [上网]
- headword: 网络
  traditional: 網絡
  reading: wǎng luò
  sino_vietnamese: võng lạc
  frequency_level: 3
  senses:
    - sense_key: computer_network
      pos: noun
      definitions:
        zh: 把电脑和手机连起来传送信息的系统。
        vi: Hệ thống nối máy tính và điện thoại để truyền thông tin.
        en: The system that links computers and phones so they can share data.
      equivalents: {vi: [mạng, internet], en: [network, internet]}
      examples:
        - zh: 网络改变了人们买东西的方式。
          reading: Wǎngluò gǎibiànle rénmen mǎi dōngxi de fāngshì.
          vi: Internet đã thay đổi cách người ta mua sắm.
          en: The internet has changed the way people shop.
    - sense_key: connected_system
      pos: noun
      classifier: 个
      definitions:
        zh: 由许多线路或单位连成的整体。
        vi: Tổng thể gồm nhiều tuyến hay nhiều đơn vị nối với nhau.
        en: A whole made of many linked routes or branches.
      equivalents: {vi: [mạng lưới], en: [network]}
      examples:
        - zh: 这座城市的公交网络十分发达。
          reading: Zhè zuò chéngshì de gōngjiāo wǎngluò shífēn fādá.
          vi: Mạng lưới xe buýt của thành phố này rất phát triển.
          en: This city has a highly developed bus network.
  relations:
    collocation: [网络连接]
    synonym: [网]
    related: [网站]
- headword: 软件
  traditional: 軟件
  reading: ruǎn jiàn
  sino_vietnamese: nhuyễn kiện
  frequency_level: 3
  senses:
    - sense_key: software
      pos: noun
      classifier: 款
      definitions:
        zh: 装在电脑或手机里、用来完成某种工作的程序。
        vi: Chương trình cài trên máy tính hay điện thoại để làm một việc nào đó.
        en: A program installed on a computer or phone to do a job.
      equivalents: {vi: [phần mềm, ứng dụng], en: [software, app]}
      examples:
        - zh: 你这段视频是用什么软件剪的？
          reading: Nǐ zhè duàn shìpín shì yòng shénme ruǎnjiàn jiǎn de?
          vi: Đoạn video này cậu dựng bằng phần mềm gì vậy?
          en: What software did you use to edit this video?
  relations:
    collocation: [翻译软件]
    related: [电脑, 下载]
- headword: 下载
  traditional: 下載
  reading: xià zài
  sino_vietnamese: hạ tải
  frequency_level: 3
  senses:
    - sense_key: download
      pos: verb
      definitions:
        zh: 把网上的内容存到自己的电脑或手机里。
        vi: Lấy nội dung trên mạng lưu vào máy của mình.
        en: To copy something from the internet onto one's own device.
      equivalents: {vi: [tải, tải xuống], en: [download]}
      examples:
        - zh: 我下载了两部电影，留着在飞机上看。
          reading: Wǒ xiàzàile liǎng bù diànyǐng, liúzhe zài fēijī shang kàn.
          vi: Tôi tải sẵn hai bộ phim để xem trên máy bay.
          en: I downloaded two movies to watch on the plane.
  relations:
    collocation: [免费下载]
    related: [软件, 文件]
- headword: 微信
  traditional: 微信
  reading: Wēi xìn
  sino_vietnamese: Vi Tín
  frequency_level: 2
  senses:
    - sense_key: wechat
      pos: proper_noun
      definitions:
        zh: 中国最常用的聊天和付款软件。
        vi: Ứng dụng nhắn tin và thanh toán thông dụng nhất ở Trung Quốc.
        en: The most widely used messaging and payment app in China.
      equivalents: {vi: [WeChat], en: [WeChat]}
      examples:
        - zh: 奶奶学会用微信发语音了。
          reading: Nǎinai xuéhuì yòng Wēixìn fā yǔyīn le.
          vi: Bà nội đã biết gửi tin nhắn thoại bằng WeChat rồi.
          en: Grandma has learned to send voice messages on WeChat.
  relations:
    collocation: [加微信]
    related: [软件, 信息]
- headword: 聊得来
  traditional: 聊得來
  reading: liáo de lái
  sino_vietnamese: liêu đắc lai
  frequency_level: 4
  senses:
    - sense_key: hit_it_off
      pos: phrase
      definitions:
        zh: 有共同的话题，说话很投机。
        vi: Có nhiều chuyện chung, nói với nhau rất ăn ý.
        en: To find each other easy to talk to.
      equivalents: {vi: [hợp chuyện], en: [hit it off]}
      examples:
        - zh: 我和房东差了三十岁，却很聊得来。
          reading: Wǒ hé fángdōng chàle sānshí suì, què hěn liáo de lái.
          vi: Tôi với bác chủ nhà chênh nhau ba mươi tuổi mà rất hợp chuyện.
          en: My landlord and I are thirty years apart, but we really hit it off.
  relations: {related: [聊]}
- headword: 谈恋爱
  traditional: 談戀愛
  reading: tán liàn ài
  sino_vietnamese: đàm luyến ái
  frequency_level: 3
  senses:
    - sense_key: be_dating
      pos: phrase
      definitions:
        zh: 两个人因为相爱而交往。
        vi: Hai người qua lại với nhau vì có tình cảm đôi lứa.
        en: To be in a romantic relationship.
      equivalents: {vi: [yêu nhau, hẹn hò], en: [date, be in a relationship]}
      examples:
        - zh: 他们俩从高中就开始谈恋爱了。
          reading: Tāmen liǎ cóng gāozhōng jiù kāishǐ tán liàn'ài le.
          vi: Hai người họ yêu nhau từ hồi cấp ba.
          en: The two of them have been dating since high school.
  relations: {related: [谈, 爱]}
- headword: 听我解释
  traditional: 聽我解釋
  reading: tīng wǒ jiě shì
  sino_vietnamese: thính ngã giải thích
  frequency_level: 4
  senses:
    - sense_key: let_me_explain
      pos: phrase
      definitions:
        zh: 被误会时，请对方让自己说明原因。
        vi: Lời xin được nói rõ lý do khi bị hiểu lầm.
        en: Said to ask for a chance to clear up a misunderstanding.
      equivalents: {vi: [nghe tôi giải thích], en: [let me explain]}
      examples:
        - zh: 事情不是你想的那样，你听我解释。
          reading: Shìqing bù shì nǐ xiǎng de nàyàng, nǐ tīng wǒ jiěshì.
          vi: Chuyện không như em nghĩ đâu, nghe anh giải thích đã.
          en: It's not what you think. Let me explain.
  relations: {related: [听, 解释]}
- headword: 表示感谢
  traditional: 表示感謝
  reading: biǎo shì gǎn xiè
  sino_vietnamese: biểu thị cảm tạ
  frequency_level: 4
  senses:
    - sense_key: express_thanks
      pos: phrase
      definitions:
        zh: 用话或礼物让人知道自己的谢意。
        vi: Dùng lời nói hay quà tặng để cho thấy lòng biết ơn.
        en: To show gratitude with words or a gift.
      equivalents: {vi: [tỏ lòng cảm ơn], en: [express thanks]}
      examples:
        - zh: 失主送来一篮水果表示感谢。
          reading: Shīzhǔ sònglái yī lán shuǐguǒ biǎoshì gǎnxiè.
          vi: Người mất đồ mang đến một giỏ trái cây để tỏ lòng cảm ơn.
          en: The owner of the lost item brought a basket of fruit to express her thanks.
  relations: {related: [表示, 感谢]}
- headword: 表达能力
  traditional: 表達能力
  reading: biǎo dá néng lì
  sino_vietnamese: biểu đạt năng lực
  frequency_level: 4
  senses:
    - sense_key: expressive_ability
      pos: phrase
      definitions:
        zh: 把想法说清楚或写清楚的本领。
        vi: Tài nói hay viết cho rõ ý mình.
        en: Skill at putting one's ideas clearly into words.
      equivalents: {vi: [khả năng diễn đạt], en: [communication skills]}
      examples:
        - zh: 让孩子自己讲故事，可以提高表达能力。
          reading: Ràng háizi zìjǐ jiǎng gùshi, kěyǐ tígāo biǎodá nénglì.
          vi: Để trẻ tự kể chuyện sẽ giúp nâng cao khả năng diễn đạt.
          en: Having children tell stories improves their ability to express themselves.
  relations: {related: [表达, 能力]}
- headword: 提建议
  traditional: 提建議
  reading: tí jiàn yì
  sino_vietnamese: đề kiến nghị
  frequency_level: 4
  senses:
    - sense_key: make_suggestion
      pos: phrase
      definitions:
        zh: 说出自己认为可以改进的办法。
        vi: Nêu cách làm mà mình cho là sẽ tốt hơn.
        en: To offer an idea for doing something better.
      equivalents: {vi: [góp ý, đề xuất], en: [make a suggestion]}
      examples:
        - zh: 这只是初稿，欢迎大家提建议。
          reading: Zhè zhǐshì chūgǎo, huānyíng dàjiā tí jiànyì.
          vi: Đây mới là bản nháp, rất mong mọi người góp ý.
          en: This is just a first draft, so suggestions are welcome.
  relations: {related: [提, 建议]}
- headword: 没意见
  traditional: 沒意見
  reading: méi yì jiàn
  sino_vietnamese: một ý kiến
  frequency_level: 3
  senses:
    - sense_key: no_objection
      pos: phrase
      definitions:
        zh: 表示不反对，可以接受。
        vi: Tỏ ý chấp nhận, không có gì phản đối.
        en: Said to show that one is content with a proposal.
      equivalents: {vi: [không có ý kiến gì], en: [no objection, fine by me]}
      examples:
        - zh: 费用大家平分，我没意见。
          reading: Fèiyòng dàjiā píngfēn, wǒ méi yìjiàn.
          vi: Chi phí chia đều thì tôi không có ý kiến gì.
          en: Splitting the cost evenly is fine by me.
  relations: {related: [没, 意见]}
- headword: 看法一致
  traditional: 看法一致
  reading: kàn fǎ yī zhì
  sino_vietnamese: khán pháp nhất trí
  frequency_level: 4
  senses:
    - sense_key: share_view
      pos: phrase
      definitions:
        zh: 几个人对一件事想得一样。
        vi: Nhiều người nghĩ giống nhau về một việc.
        en: To think the same way about something.
      equivalents: {vi: [cùng quan điểm], en: [see eye to eye]}
      examples:
        - zh: 在花钱这件事上，夫妻俩难得看法一致。
          reading: Zài huā qián zhè jiàn shì shang, fūqī liǎ nándé kànfǎ yīzhì.
          vi: Về chuyện chi tiêu, hai vợ chồng hiếm khi cùng quan điểm.
          en: The couple rarely see eye to eye on spending.
  relations: {related: [看法, 同意]}
- headword: 真实想法
  traditional: 真實想法
  reading: zhēn shí xiǎng fǎ
  sino_vietnamese: chân thực tưởng pháp
  frequency_level: 4
  senses:
    - sense_key: true_thoughts
      pos: phrase
      definitions:
        zh: 心里真正想的，不是客气话。
        vi: Điều thật sự có trong lòng, không phải lời xã giao.
        en: What someone really thinks behind their polite words.
      equivalents: {vi: [suy nghĩ thật], en: [honest opinion]}
      examples:
        - zh: 问卷不记名，请写下你的真实想法。
          reading: Wènjuàn bù jìmíng, qǐng xiěxià nǐ de zhēnshí xiǎngfǎ.
          vi: Phiếu khảo sát không ghi tên, xin hãy viết suy nghĩ thật của bạn.
          en: The survey is anonymous, so please give your honest opinion.
  relations: {related: [真, 想法]}
- headword: 好主意
  traditional: 好主意
  reading: hǎo zhǔ yi
  sino_vietnamese: hảo chủ ý
  frequency_level: 3
  senses:
    - sense_key: good_idea
      pos: phrase
      definitions:
        zh: 不错的办法，常用来赞成别人的提议。
        vi: Cách làm đáng theo; hay dùng để tán thành một đề nghị.
        en: A fine plan; often said to welcome a suggestion.
      equivalents: {vi: [ý hay], en: [good idea]}
      examples:
        - zh: 去湖边野餐？好主意！
          reading: Qù húbiān yěcān? Hǎo zhǔyi!
          vi: Ra bờ hồ dã ngoại à? Ý hay đấy!
          en: A picnic by the lake? Good idea!
  relations: {related: [好, 主意]}
- headword: 一口答应
  traditional: 一口答應
  reading: yī kǒu dā ying
  sino_vietnamese: nhất khẩu đáp ứng
  frequency_level: 4
  senses:
    - sense_key: agree_readily
      pos: phrase
      definitions:
        zh: 一点儿也不犹豫就同意。
        vi: Đồng ý mà không chút do dự.
        en: To say yes without any hesitation.
      equivalents: {vi: [nhận lời ngay], en: [agree at once]}
      examples:
        - zh: 我请她当伴娘，她一口答应了。
          reading: Wǒ qǐng tā dāng bànniáng, tā yīkǒu dāying le.
          vi: Tôi nhờ cô ấy làm phù dâu, cô ấy nhận lời ngay.
          en: I asked her to be my bridesmaid, and she agreed at once.
  relations: {related: [口, 答应]}
- headword: 遭到拒绝
  traditional: 遭到拒絕
  reading: zāo dào jù jué
  sino_vietnamese: tao đáo cự tuyệt
  frequency_level: 4
  senses:
    - sense_key: be_rejected
      pos: phrase
      definitions:
        zh: 提出的请求没有被接受。
        vi: Lời đề nghị đưa ra không được chấp nhận.
        en: To have one's request answered with a no.
      equivalents: {vi: [bị từ chối], en: [be turned down, be rejected]}
      examples:
        - zh: 工人们要求加薪，却遭到拒绝。
          reading: Gōngrénmen yāoqiú jiāxīn, què zāodào jùjué.
          vi: Công nhân yêu cầu tăng lương nhưng bị từ chối.
          en: The workers asked for a raise but were turned down.
  relations: {related: [拒绝]}
- headword: 接受邀请
  traditional: 接受邀請
  reading: jiē shòu yāo qǐng
  sino_vietnamese: tiếp thụ yêu thỉnh
  frequency_level: 4
  senses:
    - sense_key: accept_invitation
      pos: phrase
      definitions:
        zh: 别人来请时，同意去参加。
        vi: Đồng ý đến dự khi được mời.
        en: To agree to come when asked.
      equivalents: {vi: [nhận lời mời], en: [accept an invitation]}
      examples:
        - zh: 张教授已经接受邀请，下月来我校讲课。
          reading: Zhāng jiàoshòu yǐjīng jiēshòu yāoqǐng, xià yuè lái wǒ xiào jiǎngkè.
          vi: Giáo sư Trương đã nhận lời mời, tháng sau sẽ đến trường ta giảng bài.
          en: Professor Zhang has accepted our invitation to lecture here next month.
  relations: {related: [接受, 邀请]}
- headword: 全力支持
  traditional: 全力支持
  reading: quán lì zhī chí
  sino_vietnamese: toàn lực chi trì
  frequency_level: 4
  senses:
    - sense_key: fully_support
      pos: phrase
      definitions:
        zh: 用所有的力量来帮助。
        vi: Dốc toàn bộ khả năng để giúp.
        en: To back someone with everything one has.
      equivalents: {vi: [hết lòng ủng hộ], en: [fully support]}
      examples:
        - zh: 你要是想创业，我们一定全力支持。
          reading: Nǐ yàoshi xiǎng chuàngyè, wǒmen yīdìng quánlì zhīchí.
          vi: Nếu con muốn khởi nghiệp, bố mẹ sẽ hết lòng ủng hộ.
          en: If you want to start a business, you'll have our full support.
  relations: {related: [全, 支持]}
- headword: 坚决反对
  traditional: 堅決反對
  reading: jiān jué fǎn duì
  sino_vietnamese: kiên quyết phản đối
  frequency_level: 4
  senses:
    - sense_key: firmly_oppose
      pos: phrase
      definitions:
        zh: 完全不同意，态度不会改变。
        vi: Hoàn toàn không tán thành và không chịu đổi ý.
        en: To be against something and refuse to budge.
      equivalents: {vi: [kiên quyết phản đối], en: [firmly oppose]}
      examples:
        - zh: 村民坚决反对在河边建工厂。
          reading: Cūnmín jiānjué fǎnduì zài hébiān jiàn gōngchǎng.
          vi: Dân làng kiên quyết phản đối việc xây nhà máy bên sông.
          en: The villagers firmly oppose building a factory by the river.
  relations: {related: [反对]}
- headword: 互相鼓励
  traditional: 互相鼓勵
  reading: hù xiāng gǔ lì
  sino_vietnamese: hỗ tương cổ lệ
  frequency_level: 4
  senses:
    - sense_key: encourage_each_other
      pos: phrase
      definitions:
        zh: 彼此给对方信心和力量。
        vi: Người này tiếp thêm tinh thần cho người kia.
        en: To keep one another's spirits up.
      equivalents: {vi: [động viên nhau], en: [encourage each other]}
      examples:
        - zh: 我们一路互相鼓励，终于爬到了山顶。
          reading: Wǒmen yīlù hùxiāng gǔlì, zhōngyú pádàole shāndǐng.
          vi: Chúng tôi động viên nhau suốt dọc đường, cuối cùng cũng lên tới đỉnh núi.
          en: We encouraged each other all the way and finally reached the summit.
  relations: {related: [互相, 鼓励]}
- headword: 表扬信
  traditional: 表揚信
  reading: biǎo yáng xìn
  sino_vietnamese: biểu dương tín
  frequency_level: 4
  senses:
    - sense_key: letter_of_praise
      pos: phrase
      definitions:
        zh: 写给单位、称赞某人做得好的信。
        vi: Thư gửi đến cơ quan để ca ngợi việc làm tốt của ai đó.
        en: A letter telling an organization how well someone has done.
      equivalents: {vi: [thư khen], en: [letter of commendation]}
      examples:
        - zh: 乘客给这位热心的司机写了一封表扬信。
          reading: Chéngkè gěi zhè wèi rèxīn de sījī xiěle yī fēng biǎoyángxìn.
          vi: Hành khách đã viết thư khen bác tài xế nhiệt tình này.
          en: A passenger wrote a letter of commendation for this helpful driver.
  relations: {related: [表扬, 信]}
- headword: 挨批评
  traditional: 挨批評
  reading: ái pī píng
  sino_vietnamese: ai phê bình
  frequency_level: 4
  senses:
    - sense_key: get_scolded
      pos: phrase
      definitions:
        zh: 因为做错事被老师或上级责备。
        vi: Bị thầy cô hay cấp trên trách vì làm sai.
        en: To be blamed by a teacher or superior for a mistake.
      equivalents: {vi: [bị phê bình], en: [get told off]}
      examples:
        - zh: 看你这脸色，是不是又挨批评了？
          reading: Kàn nǐ zhè liǎnsè, shì bu shì yòu ái pīpíng le?
          vi: Trông mặt cậu thế kia, lại bị phê bình rồi à?
          en: From the look on your face, did you get told off again?
  relations: {related: [批评]}
- headword: 当面道歉
  traditional: 當面道歉
  reading: dāng miàn dào qiàn
  sino_vietnamese: đương diện đạo khiểm
  frequency_level: 4
  senses:
    - sense_key: apologize_in_person
      pos: phrase
      definitions:
        zh: 面对面地向人认错。
        vi: Gặp tận nơi để nhận lỗi với ai.
        en: To say sorry face to face.
      equivalents: {vi: [xin lỗi trực tiếp], en: [apologize in person]}
      examples:
        - zh: 光发短信不够，你应该当面道歉。
          reading: Guāng fā duǎnxìn bù gòu, nǐ yīnggāi dāngmiàn dàoqiàn.
          vi: Chỉ nhắn tin thì chưa đủ, cậu nên gặp xin lỗi trực tiếp.
          en: A text isn't enough. You should apologize in person.
  relations: {related: [道歉]}
- headword: 实在抱歉
  traditional: 實在抱歉
  reading: shí zài bào qiàn
  sino_vietnamese: thực tại bão khiểm
  frequency_level: 4
  senses:
    - sense_key: terribly_sorry
      pos: phrase
      definitions:
        zh: 语气诚恳的道歉的话。
        vi: Lời nhận lỗi với giọng rất chân thành.
        en: A strong and sincere apology.
      equivalents: {vi: [thành thật xin lỗi], en: [terribly sorry]}
      examples:
        - zh: 把您的姓写错了，实在抱歉。
          reading: Bǎ nín de xìng xiěcuò le, shízài bàoqiàn.
          vi: Thành thật xin lỗi vì đã viết sai họ của ông.
          en: I'm terribly sorry for misspelling your last name.
  relations: {related: [实在, 抱歉]}
- headword: 请原谅
  traditional: 請原諒
  reading: qǐng yuán liàng
  sino_vietnamese: thỉnh nguyên lượng
  frequency_level: 3
  senses:
    - sense_key: please_forgive
      pos: phrase
      definitions:
        zh: 有礼貌地请对方不要责怪。
        vi: Lời lịch sự mong người nghe đừng trách.
        en: A polite request not to be blamed.
      equivalents: {vi: [xin thứ lỗi], en: [please forgive me]}
      examples:
        - zh: 这么久才给你回信，请原谅。
          reading: Zhème jiǔ cái gěi nǐ huíxìn, qǐng yuánliàng.
          vi: Xin thứ lỗi vì lâu vậy tôi mới trả lời thư.
          en: Please forgive me for taking so long to write back.
  relations: {related: [请, 原谅]}
- headword: 热烈祝贺
  traditional: 熱烈祝賀
  reading: rè liè zhù hè
  sino_vietnamese: nhiệt liệt chúc hạ
  frequency_level: 4
  senses:
    - sense_key: warmly_congratulate
      pos: phrase
      definitions:
        zh: 在讲话或标语里表示祝贺的正式说法。
        vi: Lời chia vui trang trọng dùng trong diễn văn hay biểu ngữ.
        en: A formal way of offering congratulations in speeches and on banners.
      equivalents: {vi: [nhiệt liệt chúc mừng], en: [warmest congratulations]}
      examples:
        - zh: 热烈祝贺我校建校五十周年！
          reading: Rèliè zhùhè wǒ xiào jiàn xiào wǔshí zhōunián!
          vi: Nhiệt liệt chúc mừng năm mươi năm ngày thành lập trường!
          en: Warmest congratulations on our school's fiftieth anniversary!
  relations: {related: [祝贺]}
- headword: 恭喜发财
  traditional: 恭喜發財
  reading: gōng xǐ fā cái
  sino_vietnamese: cung hỷ phát tài
  frequency_level: 3
  senses:
    - sense_key: prosperity_wish
      pos: phrase
      definitions:
        zh: 春节时祝别人多赚钱的话。
        vi: Lời chúc ngày Tết, mong người nghe làm ra nhiều tiền của.
        en: A Lunar New Year greeting wishing someone wealth.
      equivalents: {vi: [chúc phát tài, cung hỷ phát tài], en: [wishing you prosperity]}
      examples:
        - zh: 王叔叔，过年好，恭喜发财！
          reading: Wáng shūshu, guònián hǎo, gōngxǐ fācái!
          vi: Chú Vương, cháu chúc chú năm mới phát tài phát lộc!
          en: Happy New Year, Uncle Wang, and may it be a prosperous one!
  relations: {related: [恭喜, 春节]}
- headword: 打扰一下
  traditional: 打擾一下
  reading: dǎ rǎo yī xià
  sino_vietnamese: đả nhiễu nhất hạ
  frequency_level: 3
  senses:
    - sense_key: excuse_me
      pos: phrase
      definitions:
        zh: 向人提问或打断别人之前说的客气话。
        vi: Lời lịch sự nói trước khi hỏi hay ngắt lời ai.
        en: Said politely before asking something or interrupting.
      equivalents: {vi: [làm phiền một chút], en: [excuse me, sorry to bother you]}
      examples:
        - zh: 打扰一下，门口那辆白车是您的吗？
          reading: Dǎrǎo yīxià, ménkǒu nà liàng bái chē shì nín de ma?
          vi: Làm phiền anh một chút, chiếc xe trắng ngoài cửa có phải của anh không?
          en: Excuse me, is that white car at the entrance yours?
  relations: {related: [打扰, 一下, 请问]}
- headword: 主动打招呼
  traditional: 主動打招呼
  reading: zhǔ dòng dǎ zhāo hu
  sino_vietnamese: chủ động đả chiêu hô
  frequency_level: 4
  senses:
    - sense_key: greet_first
      pos: phrase
      definitions:
        zh: 不等对方开口，自己先问好。
        vi: Cất lời hỏi han mà không đợi người kia lên tiếng.
        en: To greet someone without waiting for them to speak.
      equivalents: {vi: [chủ động chào hỏi], en: [say hello first]}
      examples:
        - zh: 这孩子真懂事，见了邻居都会主动打招呼。
          reading: Zhè háizi zhēn dǒngshì, jiànle línjū dōu huì zhǔdòng dǎ zhāohu.
          vi: Cháu bé này ngoan thật, gặp hàng xóm là chủ động chào hỏi.
          en: This child has such good manners and always says hello to the neighbors first.
  relations: {related: [打招呼]}
- headword: 爱开玩笑
  traditional: 愛開玩笑
  reading: ài kāi wán xiào
  sino_vietnamese: ái khai ngoạn tiếu
  frequency_level: 4
  senses:
    - sense_key: fond_of_joking
      pos: phrase
      definitions:
        zh: 经常说逗人笑的话。
        vi: Thường xuyên nói những câu trêu cho vui.
        en: To be in the habit of saying things for fun.
      equivalents: {vi: [hay đùa], en: [love to joke]}
      examples:
        - zh: 我爸就是爱开玩笑，你别当真。
          reading: Wǒ bà jiùshì ài kāi wánxiào, nǐ bié dàngzhēn.
          vi: Bố em tính hay đùa, anh đừng tưởng thật.
          en: My dad just loves to joke, so don't take him seriously.
  relations: {related: [爱, 开玩笑]}
- headword: 骗人
  traditional: 騙人
  reading: piàn rén
  sino_vietnamese: biển nhân
  frequency_level: 3
  senses:
    - sense_key: tell_lies
      pos: phrase
      definitions:
        zh: 说假话或用假的东西让人上当。
        vi: Dùng lời hay thứ giả dối khiến người ta tin lầm.
        en: To mislead people with something false.
      equivalents: {vi: [nói dối, lừa người], en: [lie, cheat]}
      examples:
        - zh: 你骗人！你说打针不疼的！
          reading: Nǐ piàn rén! Nǐ shuō dǎzhēn bù téng de!
          vi: Mẹ nói dối! Mẹ bảo tiêm không đau mà!
          en: You lied! You said the shot wouldn't hurt!
  relations: {related: [骗, 人]}
- headword: 猜对
  traditional: 猜對
  reading: cāi duì
  sino_vietnamese: sai đối
  frequency_level: 4
  senses:
    - sense_key: guess_right
      pos: phrase
      definitions:
        zh: 凭感觉说出的答案正好是正确的。
        vi: Trả lời theo cảm tính mà trúng đáp án.
        en: To hit on the correct answer without knowing it.
      equivalents: {vi: [đoán đúng], en: [guess right]}
      examples:
        - zh: 谁先猜对这个谜语，糖就归谁。
          reading: Shéi xiān cāiduì zhège míyǔ, táng jiù guī shéi.
          vi: Ai đoán đúng câu đố này trước thì được kẹo.
          en: The first one to guess this riddle right gets the candy.
  relations: {related: [猜, 对]}
- headword: 考虑一下
  traditional: 考慮一下
  reading: kǎo lǜ yī xià
  sino_vietnamese: khảo lự nhất hạ
  frequency_level: 3
  senses:
    - sense_key: think_it_over
      pos: phrase
      definitions:
        zh: 先想一想再决定，有时是委婉的拒绝。
        vi: Nghĩ thêm rồi mới quyết; đôi khi là cách từ chối khéo.
        en: To take time before deciding; sometimes a polite way of saying no.
      equivalents: {vi: [suy nghĩ thêm], en: [think it over]}
      examples:
        - zh: 会员卡先不办了，我再考虑一下。
          reading: Huìyuánkǎ xiān bù bàn le, wǒ zài kǎolǜ yīxià.
          vi: Tôi chưa làm thẻ hội viên vội, để suy nghĩ thêm đã.
          en: I won't get the membership card just yet. Let me think it over.
  relations: {related: [考虑, 一下]}
- headword: 初步估计
  traditional: 初步估計
  reading: chū bù gū jì
  sino_vietnamese: sơ bộ cổ kế
  frequency_level: 4
  senses:
    - sense_key: initial_estimate
      pos: phrase
      definitions:
        zh: 在详细计算之前做出的大概判断。
        vi: Con số phỏng chừng đưa ra trước khi tính kỹ.
        en: A rough judgment made before the details are worked out.
      equivalents: {vi: [ước tính sơ bộ], en: [initial estimate]}
      examples:
        - zh: 初步估计，有三百户人家被水淹了。
          reading: Chūbù gūjì, yǒu sānbǎi hù rénjiā bèi shuǐ yān le.
          vi: Theo ước tính sơ bộ, có ba trăm hộ bị ngập.
          en: The initial estimate is that three hundred homes were flooded.
  relations: {related: [估计]}
- headword: 不确定
  traditional: 不確定
  reading: bù què dìng
  sino_vietnamese: bất xác định
  frequency_level: 3
  senses:
    - sense_key: not_sure
      pos: phrase
      definitions:
        zh: 还有疑问，不能肯定。
        vi: Còn ngờ ngợ, chưa dám khẳng định.
        en: Still having some doubt.
      equivalents: {vi: [không chắc], en: [not sure, uncertain]}
      examples:
        - zh: 我不确定这种蘑菇能不能吃。
          reading: Wǒ bù quèdìng zhè zhǒng mógu néng bu néng chī.
          vi: Tôi không chắc loại nấm này có ăn được không.
          en: I'm not sure whether this kind of mushroom is edible.
  relations: {related: [不, 确定]}
- headword: 可以理解
  traditional: 可以理解
  reading: kě yǐ lǐ jiě
  sino_vietnamese: khả dĩ lý giải
  frequency_level: 4
  senses:
    - sense_key: understandable
      pos: phrase
      definitions:
        zh: 表示某种做法或心情合情合理。
        vi: Ý nói một cách cư xử hay tâm trạng là hợp lẽ thường.
        en: Said of behavior or feelings that are natural in the circumstances.
      equivalents: {vi: [dễ hiểu, có thể hiểu được], en: [understandable]}
      examples:
        - zh: 第一次离家，哭一场也可以理解。
          reading: Dì-yī cì lí jiā, kū yī cháng yě kěyǐ lǐjiě.
          vi: Lần đầu xa nhà, có khóc một trận cũng là dễ hiểu.
          en: A good cry is understandable the first time you leave home.
  relations: {related: [可以, 理解]}
- headword: 怀疑自己
  traditional: 懷疑自己
  reading: huái yí zì jǐ
  sino_vietnamese: hoài nghi tự kỷ
  frequency_level: 4
  senses:
    - sense_key: doubt_oneself
      pos: phrase
      definitions:
        zh: 对自己的能力或判断失去信心。
        vi: Mất lòng tin vào khả năng hay phán đoán của chính mình.
        en: To lose confidence in one's own ability or judgment.
      equivalents: {vi: [nghi ngờ bản thân], en: [doubt oneself]}
      examples:
        - zh: 别因为一次没考好就怀疑自己。
          reading: Bié yīnwèi yī cì méi kǎohǎo jiù huáiyí zìjǐ.
          vi: Đừng vì một lần thi không tốt mà nghi ngờ bản thân.
          en: Don't doubt yourself because of one bad exam.
  relations: {related: [怀疑, 自己]}
- headword: 保证质量
  traditional: 保證質量
  reading: bǎo zhèng zhì liàng
  sino_vietnamese: bảo chứng chất lượng
  frequency_level: 4
  senses:
    - sense_key: guarantee_quality
      pos: phrase
      definitions:
        zh: 使产品或工作一定达到标准。
        vi: Làm cho sản phẩm hay công việc chắc chắn đạt chuẩn.
        en: To make sure that goods or work meet the standard.
      equivalents: {vi: [đảm bảo chất lượng], en: [guarantee quality]}
      examples:
        - zh: 为了保证质量，我们每天只烤一百个面包。
          reading: Wèile bǎozhèng zhìliàng, wǒmen měi tiān zhǐ kǎo yībǎi ge miànbāo.
          vi: Để đảm bảo chất lượng, mỗi ngày chúng tôi chỉ nướng một trăm ổ bánh.
          en: To guarantee quality, we bake only a hundred loaves a day.
  relations: {related: [保证, 质量]}
- headword: 事实证明
  traditional: 事實證明
  reading: shì shí zhèng míng
  sino_vietnamese: sự thực chứng minh
  frequency_level: 4
  senses:
    - sense_key: as_events_proved
      pos: phrase
      definitions:
        zh: 引出被后来的结果证实的结论。
        vi: Dùng để nêu kết luận đã được kết quả về sau xác nhận.
        en: Used to introduce a conclusion that later events bore out.
      equivalents: {vi: [thực tế cho thấy], en: [as it turned out]}
      examples:
        - zh: 事实证明，带上雨衣是对的。
          reading: Shìshí zhèngmíng, dàishang yǔyī shì duì de.
          vi: Thực tế cho thấy mang theo áo mưa là đúng.
          en: As it turned out, we were right to bring raincoats.
  relations: {related: [证明]}
- headword: 翻译软件
  traditional: 翻譯軟件
  reading: fān yì ruǎn jiàn
  sino_vietnamese: phiên dịch nhuyễn kiện
  frequency_level: 4
  senses:
    - sense_key: translation_app
      pos: phrase
      definitions:
        zh: 能自动把一种语言变成另一种语言的程序。
        vi: Chương trình tự động chuyển từ ngôn ngữ này sang ngôn ngữ khác.
        en: A program that turns one language into another automatically.
      equivalents: {vi: [phần mềm dịch, ứng dụng dịch], en: [translation app]}
      examples:
        - zh: 在泰国点菜，我全靠翻译软件。
          reading: Zài Tàiguó diǎn cài, wǒ quán kào fānyì ruǎnjiàn.
          vi: Ở Thái Lan, tôi gọi món toàn nhờ vào ứng dụng dịch.
          en: In Thailand I relied entirely on a translation app to order food.
  relations: {related: [翻译, 软件]}
- headword: 查资料
  traditional: 查資料
  reading: chá zī liào
  sino_vietnamese: tra tư liệu
  frequency_level: 4
  senses:
    - sense_key: do_research
      pos: phrase
      definitions:
        zh: 为了学习或工作找有关的书和文章。
        vi: Tìm sách báo liên quan để phục vụ việc học hay công việc.
        en: To search books and articles for one's studies or work.
      equivalents: {vi: [tra tài liệu], en: [look up information, do research]}
      examples:
        - zh: 论文还没动笔，光查资料就用了一个月。
          reading: Lùnwén hái méi dòngbǐ, guāng chá zīliào jiù yòngle yī ge yuè.
          vi: Luận văn chưa viết chữ nào, riêng tra tài liệu đã mất một tháng.
          en: I haven't started writing my thesis, and the research alone has taken a month.
  relations: {related: [查]}
- headword: 回复邮件
  traditional: 回覆郵件
  reading: huí fù yóu jiàn
  sino_vietnamese: hồi phúc bưu kiện
  frequency_level: 4
  senses:
    - sense_key: answer_email
      pos: phrase
      definitions:
        zh: 给发来电子邮件的人写回信。
        vi: Viết thư đáp lại người đã gửi thư điện tử đến.
        en: To write back to someone who has sent an email.
      equivalents: {vi: [trả lời email], en: [answer email]}
      examples:
        - zh: 她有个原则，下班以后不回复邮件。
          reading: Tā yǒu ge yuánzé, xiàbān yǐhòu bù huífù yóujiàn.
          vi: Chị ấy có nguyên tắc là hết giờ làm thì không trả lời email.
          en: She makes it a rule not to answer email after work.
  relations: {related: [回复, 邮件]}
- headword: 信不信由你
  traditional: 信不信由你
  reading: xìn bu xìn yóu nǐ
  sino_vietnamese: tín bất tín do nhĩ
  frequency_level: 4
  senses:
    - sense_key: believe_it_or_not
      pos: phrase
      definitions:
        zh: 表示自己说的虽然难以相信，却是真的。
        vi: Ý nói điều mình kể tuy khó tin nhưng là thật.
        en: Said of something that sounds unlikely but is true.
      equivalents: {vi: [tin hay không thì tùy], en: [believe it or not]}
      examples:
        - zh: 信不信由你，我家的狗会自己开冰箱。
          reading: Xìn bu xìn yóu nǐ, wǒ jiā de gǒu huì zìjǐ kāi bīngxiāng.
          vi: Tin hay không thì tùy, con chó nhà tớ biết tự mở tủ lạnh đấy.
          en: Believe it or not, our dog can open the fridge by himself.
  relations: {related: [信, 相信]}
- headword: 个人信息
  traditional: 個人信息
  reading: gè rén xìn xī
  sino_vietnamese: cá nhân tín tức
  frequency_level: 4
  senses:
    - sense_key: personal_information
      pos: phrase
      definitions:
        zh: 一个人的姓名、地址、电话等资料。
        vi: Họ tên, địa chỉ, số điện thoại và các dữ liệu khác của một người.
        en: Details such as someone's name, address and phone number.
      equivalents: {vi: [thông tin cá nhân], en: [personal information]}
      examples:
        - zh: 扔快递盒之前，把个人信息涂掉。
          reading: Rēng kuàidìhé zhīqián, bǎ gèrén xìnxī túdiào.
          vi: Trước khi vứt hộp hàng, hãy bôi đen thông tin cá nhân.
          en: Black out your personal information before you throw away a delivery box.
  relations: {related: [信息]}
- headword: 网速
  traditional: 網速
  reading: wǎng sù
  sino_vietnamese: võng tốc
  frequency_level: 4
  senses:
    - sense_key: internet_speed
      pos: phrase
      definitions:
        zh: 上网时传送数据的快慢。
        vi: Mức nhanh chậm của đường truyền internet.
        en: How fast a connection carries data.
      equivalents: {vi: [tốc độ mạng], en: [internet speed]}
      examples:
        - zh: 换了路由器，网速快了一倍。
          reading: Huànle lùyóuqì, wǎngsù kuàile yī bèi.
          vi: Thay bộ phát wifi xong, tốc độ mạng nhanh gấp đôi.
          en: Our internet speed doubled after we replaced the router.
  relations: {related: [网, 速度]}
- headword: 网络连接
  traditional: 網絡連接
  reading: wǎng luò lián jiē
  sino_vietnamese: võng lạc liên tiếp
  frequency_level: 4
  senses:
    - sense_key: network_connection
      pos: phrase
      definitions:
        zh: 设备和网络之间接通的状态。
        vi: Trạng thái thông suốt giữa thiết bị và mạng.
        en: The link between a device and a network.
      equivalents: {vi: [kết nối mạng], en: [network connection]}
      examples:
        - zh: 页面打不开，请检查网络连接。
          reading: Yèmiàn dǎ bu kāi, qǐng jiǎnchá wǎngluò liánjiē.
          vi: Không mở được trang, vui lòng kiểm tra kết nối mạng.
          en: The page won't load. Please check your network connection.
  relations: {related: [网络, 连]}
- headword: 免费下载
  traditional: 免費下載
  reading: miǎn fèi xià zài
  sino_vietnamese: miễn phí hạ tải
  frequency_level: 4
  senses:
    - sense_key: download_free
      pos: phrase
      definitions:
        zh: 不花钱就能把网上的内容存下来。
        vi: Lấy nội dung trên mạng về máy mà không mất tiền.
        en: To get something from the internet without paying.
      equivalents: {vi: [tải miễn phí], en: [download for free]}
      examples:
        - zh: 课本的录音可以在出版社网站免费下载。
          reading: Kèběn de lùyīn kěyǐ zài chūbǎnshè wǎngzhàn miǎnfèi xiàzài.
          vi: Bài nghe của giáo trình có thể tải miễn phí trên trang của nhà xuất bản.
          en: You can download the textbook audio for free from the publisher's website.
  relations: {related: [免费, 下载]}
- headword: 加微信
  traditional: 加微信
  reading: jiā Wēi xìn
  sino_vietnamese: gia Vi Tín
  frequency_level: 3
  senses:
    - sense_key: add_on_wechat
      pos: phrase
      definitions:
        zh: 在微信上互相成为好友。
        vi: Thêm nhau vào danh bạ trên WeChat.
        en: To become each other's contacts on WeChat.
      equivalents: {vi: [kết bạn WeChat], en: [add on WeChat]}
      examples:
        - zh: 咱们加微信吧，我把合影发给你。
          reading: Zánmen jiā Wēixìn ba, wǒ bǎ héyǐng fā gěi nǐ.
          vi: Mình kết bạn WeChat đi, tôi gửi ảnh chụp chung cho.
          en: Let's add each other on WeChat, and I'll send you the group photo.
  relations: {related: [加, 微信]}
