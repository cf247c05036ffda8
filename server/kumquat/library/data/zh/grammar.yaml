- headword: 的
  traditional: 的
  reading: de
  sino_vietnamese: đích
  frequency_level: 1
  senses:
    - sense_key: possessive
      pos: particle
      definitions:
        zh: 放在名词或代词后，表示后面的人或东西属于谁。
        vi: Đứng sau danh từ hoặc đại từ, cho biết người hay vật phía sau thuộc về ai.
        en: Follows a noun or pronoun to show who something belongs to.
      equivalents: {vi: [của], en: [of]}
      examples:
        - zh: 你看见我的眼镜了吗？
          reading: Nǐ kànjiàn wǒ de yǎnjìng le ma?
          vi: Em có thấy kính của anh đâu không?
          en: Have you seen my glasses?
        - zh: 邻居的猫又跑进来了。
          reading: Línjū de māo yòu pǎo jìnlai le.
          vi: Con mèo của hàng xóm lại chạy vào rồi.
          en: The neighbor's cat has run in again.
    - sense_key: modifier
      pos: particle
      definitions:
        zh: 把描写的词语和后面的名词连起来。
        vi: Nối phần miêu tả với danh từ đứng sau.
        en: Links a description to the noun that follows it.
      equivalents: {vi: [mà], en: [that]}
      examples:
        - zh: 奶奶包的饺子最好吃。
          reading: Nǎinai bāo de jiǎozi zuì hǎochī.
          vi: Sủi cảo bà nội gói là ngon nhất.
          en: The dumplings that Grandma makes are the best.
    - sense_key: nominalizer
      pos: particle
      definitions:
        zh: 放在词语后，代替不用说出来的人或东西。
        vi: Đứng sau từ ngữ để thay cho người hay vật không cần nhắc lại.
        en: Follows a word to stand for a person or thing that is understood.
      equivalents: {vi: [cái], en: [one]}
      examples:
        - zh: 大的给你，小的给我。
          reading: Dà de gěi nǐ, xiǎo de gěi wǒ.
          vi: Cái to cho bạn, cái nhỏ cho mình.
          en: The big one is for you and the small one for me.
    - sense_key: emphasis
      pos: particle
      definitions:
        zh: 用在句末，常跟“是”一起强调时间、地点或方式，也表示肯定。
        vi: Đứng cuối câu, thường đi với 是 để nhấn mạnh thời gian, nơi chốn, cách thức, hoặc để khẳng định.
        en: Ends a sentence, often with 是, to stress when, where or how, or to add certainty.
      equivalents: {vi: [đấy], en: []}
      examples:
        - zh: 这张照片是在长城拍的。
          reading: Zhè zhāng zhàopiàn shì zài Chángchéng pāi de.
          vi: Tấm ảnh này chụp ở Vạn Lý Trường Thành đấy.
          en: This photo was taken at the Great Wall.
  relations:
    collocation: [是的, 好的]
    related: [地, 得]
- headword: 地
  traditional: 地
  reading: de
  sino_vietnamese: địa
  frequency_level: 2
  senses:
    - sense_key: adverbial
      pos: particle
      definitions:
        zh: 放在形容词和动词中间，说明动作怎样进行。
        vi: Đứng giữa tính từ và động từ, cho biết hành động diễn ra thế nào.
        en: Stands between an adjective and a verb to show how something is done.
      equivalents: {vi: [một cách], en: []}
      examples:
        - zh: 孩子们高兴地跑了出去。
          reading: Háizimen gāoxìng de pǎole chūqu.
          vi: Bọn trẻ vui vẻ chạy ra ngoài.
          en: The children ran out happily.
    - sense_key: ground
      pos: noun
      reading: dì
      definitions:
        zh: 人在上面站立、走路的表面。
        vi: Bề mặt mà người ta đứng và đi lại.
        en: The surface that people stand and walk on.
      equivalents: {vi: [đất, sàn], en: [ground, floor]}
      examples:
        - zh: 别坐在地上，太凉了。
          reading: Bié zuò zài dì shang, tài liáng le.
          vi: Đừng ngồi dưới đất, lạnh lắm.
          en: Don't sit on the floor; it's too cold.
    - sense_key: field
      pos: noun
      reading: dì
      classifier: 块
      definitions:
        zh: 用来种东西或盖房子的一片土地。
        vi: Khoảng đất dùng để trồng trọt hoặc xây nhà.
        en: An area used for growing crops or for building.
      equivalents: {vi: [ruộng, đất], en: [field, land]}
      examples:
        - zh: 爷爷在这块地里种了西瓜。
          reading: Yéye zài zhè kuài dì li zhòngle xīguā.
          vi: Ông nội trồng dưa hấu trên mảnh ruộng này.
          en: Grandpa planted watermelons in this field.
  relations:
    related: [的, 得, 天]
- headword: 得
  traditional: 得
  reading: de
  sino_vietnamese: đắc
  frequency_level: 1
  senses:
    - sense_key: degree
      pos: particle
      definitions:
        zh: 放在动词或形容词后，引出程度或结果。
        vi: Đứng sau động từ hoặc tính từ để nêu mức độ hay kết quả.
        en: Follows a verb or adjective to introduce its degree or result.
      equivalents: {vi: [đến mức], en: []}
      examples:
        - zh: 你汉语说得真好。
          reading: Nǐ Hànyǔ shuō de zhēn hǎo.
          vi: Bạn nói tiếng Trung giỏi thật.
          en: You speak Chinese really well.
        - zh: 我累得不想吃饭。
          reading: Wǒ lèi de bù xiǎng chīfàn.
          vi: Tôi mệt đến mức chẳng muốn ăn.
          en: I'm so tired that I don't feel like eating.
    - sense_key: potential
      pos: particle
      definitions:
        zh: 放在动词和结果中间，表示能做到。
        vi: Đứng giữa động từ và kết quả, cho biết có thể làm được.
        en: Stands between a verb and its result to show that it is possible.
      equivalents: {vi: [được, nổi], en: [can]}
      examples:
        - zh: 后面的同学看得见吗？
          reading: Hòumiàn de tóngxué kàn de jiàn ma?
          vi: Các em ngồi sau có nhìn thấy được không?
          en: Can those of you at the back see?
    - sense_key: must
      pos: auxiliary
      reading: děi
      definitions:
        zh: 表示不做不行，多用于口语。
        vi: Cho biết không làm thì không được, hay dùng trong văn nói.
        en: Says, mostly in speech, that something is necessary.
      equivalents: {vi: [phải], en: [have to, must]}
      examples:
        - zh: 不早了，我得走了。
          reading: Bù zǎo le, wǒ děi zǒu le.
          vi: Muộn rồi, tôi phải đi đây.
          en: It's getting late; I have to go.
    - sense_key: require
      pos: verb
      reading: děi
      definitions:
        zh: 要花一定的时间、钱或人力。
        vi: Đòi hỏi một lượng thời gian, tiền bạc hay nhân lực.
        en: To call for a certain amount of time, money or labor.
      equivalents: {vi: [mất, cần], en: [take, need]}
      examples:
        - zh: 换个屏幕得五百块。
          reading: Huàn ge píngmù děi wǔbǎi kuài.
          vi: Thay màn hình phải mất năm trăm tệ.
          en: You need five hundred yuan to replace the screen.
    - sense_key: obtain
      pos: verb
      reading: dé
      definitions:
        zh: 拿到分数、奖品等，也指染上病。
        vi: Nhận về điểm số, giải thưởng; cũng chỉ việc mắc bệnh.
        en: To receive a score or prize, or to catch an illness.
      equivalents: {vi: [được, đạt, mắc], en: [get, win]}
      examples:
        - zh: 妹妹比赛得了第一名。
          reading: Mèimei bǐsài déle dì-yī míng.
          vi: Em gái tôi đi thi được giải nhất.
          en: My little sister won first place in the contest.
  relations:
    related: [的, 地, 必须, 得到]
- headword: 了
  traditional: 了
  reading: le
  sino_vietnamese: liễu
  frequency_level: 1
  senses:
    - sense_key: completed
      pos: particle
      definitions:
        zh: 放在动词后，表示动作已经完成。
        vi: Đứng sau động từ, cho biết hành động đã hoàn thành.
        en: Follows a verb to show that the action is complete.
      equivalents: {vi: [đã, rồi], en: []}
      examples:
        - zh: 我在路上买了两个包子。
          reading: Wǒ zài lù shang mǎile liǎng ge bāozi.
          vi: Tôi đã mua hai cái bánh bao trên đường.
          en: I bought two steamed buns on the way.
        - zh: 吃了饭再走吧。
          reading: Chīle fàn zài zǒu ba.
          vi: Ăn cơm xong rồi hãy đi.
          en: Eat before you go.
    - sense_key: change
      pos: particle
      definitions:
        zh: 用在句末，表示出现新的情况。
        vi: Đứng cuối câu, cho biết tình hình đã thay đổi.
        en: Ends a sentence to show that the situation has changed.
      equivalents: {vi: [rồi], en: [now]}
      examples:
        - zh: 天黑了，把灯打开吧。
          reading: Tiān hēi le, bǎ dēng dǎkāi ba.
          vi: Trời tối rồi, bật đèn lên đi.
          en: It's dark now; turn on the light.
    - sense_key: imminent
      pos: particle
      definitions:
        zh: 和“快”或“要”一起用在句末，表示事情马上发生。
        vi: Đứng cuối câu, đi với 快 hoặc 要 để nói sự việc sắp xảy ra.
        en: Ends a sentence with 快 or 要 to show that something will happen very soon.
      equivalents: {vi: [rồi], en: [about to]}
      examples:
        - zh: 回座位吧，飞机要降落了。
          reading: Huí zuòwèi ba, fēijī yào jiàngluò le.
          vi: Về chỗ ngồi đi, máy bay sắp hạ cánh rồi.
          en: Go back to your seat; the plane is about to land.
    - sense_key: manage
      pos: verb
      reading: liǎo
      definitions:
        zh: 放在“得”或“不”后，表示能不能做到或做完。
        vi: Đứng sau 得 hoặc 不, cho biết có làm nổi hay làm hết được không.
        en: Follows 得 or 不 to say whether something can be done or finished.
      equivalents: {vi: [nổi, hết], en: [manage, finish]}
      examples:
        - zh: 这么多菜，我们吃不了。
          reading: Zhème duō cài, wǒmen chī bu liǎo.
          vi: Nhiều món thế này, chúng tôi ăn không hết đâu.
          en: We can't finish this much food.
  relations:
    collocation: [算了, 对了]
    related: [过, 着, 已经]
- headword: 着
  traditional: 著
  reading: zhe
  sino_vietnamese: trước
  frequency_level: 1
  senses:
    - sense_key: continuing
      pos: particle
      definitions:
        zh: 放在动词后，表示状态或动作在继续。
        vi: Đứng sau động từ, cho biết trạng thái hay hành động đang tiếp diễn.
        en: Follows a verb to show that a state or action continues.
      equivalents: {vi: [đang], en: []}
      examples:
        - zh: 门开着，你自己进来吧。
          reading: Mén kāizhe, nǐ zìjǐ jìnlai ba.
          vi: Cửa đang mở, bạn cứ vào đi.
          en: The door is open, so let yourself in.
        - zh: 她穿着一件红毛衣。
          reading: Tā chuānzhe yī jiàn hóng máoyī.
          vi: Cô ấy đang mặc một chiếc áo len đỏ.
          en: She is wearing a red sweater.
    - sense_key: manner
      pos: particle
      definitions:
        zh: 用在两个动词中间，前一个说明后一个的方式。
        vi: Đứng giữa hai động từ, động từ trước nêu cách làm việc sau.
        en: Joins two verbs, the first showing how the second is done.
      equivalents: {vi: [vừa], en: [while]}
      examples:
        - zh: 别躺着看手机。
          reading: Bié tǎngzhe kàn shǒujī.
          vi: Đừng vừa nằm vừa xem điện thoại.
          en: Don't look at your phone while lying down.
    - sense_key: succeed
      pos: verb
      reading: zháo
      definitions:
        zh: 放在动词后，表示达到了目的。
        vi: Đứng sau động từ, cho biết đã đạt được mục đích.
        en: Follows a verb to show that its aim was reached.
      equivalents: {vi: [được], en: [manage]}
      examples:
        - zh: 钥匙总算找着了。
          reading: Yàoshi zǒngsuàn zhǎozháo le.
          vi: Cuối cùng cũng tìm được chìa khóa.
          en: I finally managed to find the keys.
    - sense_key: burn
      pos: verb
      reading: zháo
      definitions:
        zh: 开始燃烧。
        vi: Bắt đầu có lửa bốc lên.
        en: To begin to be in flames.
      equivalents: {vi: [cháy, bén lửa], en: [catch fire, burn]}
      examples:
        - zh: 木头太湿，点了半天也不着。
          reading: Mùtou tài shī, diǎnle bàntiān yě bù zháo.
          vi: Củi ướt quá, châm mãi không cháy.
          en: The wood is so wet that it just won't catch fire.
  relations:
    related: [正在, 了, 过]
- headword: 过
  traditional: 過
  reading: guo
  sino_vietnamese: quá
  frequency_level: 1
  senses:
    - sense_key: experience
      pos: particle
      definitions:
        zh: 放在动词后，表示以前有这种经历。
        vi: Đứng sau động từ, cho biết trước đây đã trải qua việc đó.
        en: Follows a verb to show that one has had that experience.
      equivalents: {vi: [từng], en: [ever]}
      examples:
        - zh: 你吃过越南春卷吗？
          reading: Nǐ chīguo Yuènán chūnjuǎn ma?
          vi: Bạn đã từng ăn nem Việt Nam chưa?
          en: Have you ever had Vietnamese spring rolls?
        - zh: 我在上海住过两年。
          reading: Wǒ zài Shànghǎi zhùguo liǎng nián.
          vi: Tôi từng sống ở Thượng Hải hai năm.
          en: I once lived in Shanghai for two years.
    - sense_key: already_done
      pos: particle
      definitions:
        zh: 放在动词后，常跟“了”一起表示该做的事已经做完。
        vi: Đứng sau động từ, thường đi với 了, cho biết việc cần làm đã làm xong.
        en: Follows a verb, often with 了, to show that an expected action is done.
      equivalents: {vi: [rồi, xong], en: [already]}
      examples:
        - zh: 猫我喂过了，你别再喂了。
          reading: Māo wǒ wèiguo le, nǐ bié zài wèi le.
          vi: Mẹ cho mèo ăn rồi, con đừng cho ăn nữa.
          en: I've already fed the cat, so don't feed it again.
    - sense_key: cross
      pos: verb
      reading: guò
      definitions:
        zh: 从一边到另一边。
        vi: Đi từ bên này đến bên kia.
        en: To go from one side to the other.
      equivalents: {vi: [qua, sang], en: [cross, pass]}
      examples:
        - zh: 过马路要看红绿灯。
          reading: Guò mǎlù yào kàn hónglǜdēng.
          vi: Qua đường phải nhìn đèn giao thông.
          en: Watch the lights when you cross the road.
    - sense_key: spend_time
      pos: verb
      reading: guò
      definitions:
        zh: 经历一段时间或一个节日。
        vi: Trải qua một khoảng thời gian hay một dịp lễ.
        en: To live through a period or mark a special day.
      equivalents: {vi: [trải qua, đón], en: [spend, celebrate]}
      examples:
        - zh: 今年春节你在哪儿过？
          reading: Jīnnián Chūnjié nǐ zài nǎr guò?
          vi: Năm nay bạn đón Tết ở đâu?
          en: Where are you spending Lunar New Year this year?
    - sense_key: exceed
      pos: verb
      reading: guò
      definitions:
        zh: 超出某个时间或限度。
        vi: Vượt khỏi một mốc thời gian hay giới hạn.
        en: To go beyond a time or limit.
      equivalents: {vi: [quá], en: [pass, exceed]}
      examples:
        - zh: 过了十点就没有早饭了。
          reading: Guòle shí diǎn jiù méiyǒu zǎofàn le.
          vi: Quá mười giờ là không còn phục vụ bữa sáng nữa.
          en: There's no breakfast once it's past ten.
  relations:
    related: [了, 着, 经过, 过去]
- headword: 吗
  traditional: 嗎
  reading: ma
  sino_vietnamese: ma
  frequency_level: 1
  senses:
    - sense_key: question
      pos: particle
      definitions:
        zh: 用在句末，问事情是不是这样。
        vi: Đứng cuối câu để tạo câu hỏi có hay không.
        en: Ends a sentence to make it a yes-or-no question.
      equivalents: {vi: [không, à], en: []}
      examples:
        - zh: 你们店能送货吗？
          reading: Nǐmen diàn néng sònghuò ma?
          vi: Cửa hàng mình có giao hàng không?
          en: Does your store deliver?
        - zh: 你不认识我了吗？
          reading: Nǐ bù rènshi wǒ le ma?
          vi: Cậu không nhận ra tớ nữa à?
          en: Don't you recognize me?
  relations:
    collocation: [好吗]
    related: [呢, 吧]
- headword: 呢
  traditional: 呢
  reading: ne
  sino_vietnamese: ni
  frequency_level: 1
  senses:
    - sense_key: follow_up
      pos: particle
      definitions:
        zh: 放在名词或代词后，接着前面的话题提问。
        vi: Đứng sau danh từ hoặc đại từ để hỏi tiếp về điều vừa nói.
        en: Follows a noun or pronoun to ask the same question about it.
      equivalents: {vi: [còn, thì sao], en: [what about]}
      examples:
        - zh: 我要一杯咖啡，你呢？
          reading: Wǒ yào yī bēi kāfēi, nǐ ne?
          vi: Mình gọi một ly cà phê, còn bạn?
          en: I'll have a coffee. What about you?
        - zh: 今天不行，那明天呢？
          reading: Jīntiān bù xíng, nà míngtiān ne?
          vi: Hôm nay không được, vậy mai thì sao?
          en: If today won't work, what about tomorrow?
    - sense_key: where
      pos: particle
      definitions:
        zh: 放在名词后，问人或东西在哪里。
        vi: Đứng sau danh từ để hỏi người hay vật ở chỗ nào.
        en: Follows a noun to ask where someone or something is.
      equivalents: {vi: [đâu], en: [where]}
      examples:
        - zh: 奇怪，我的袜子呢？
          reading: Qíguài, wǒ de wàzi ne?
          vi: Lạ thật, tất của tôi đâu rồi?
          en: That's odd. Where are my socks?
    - sense_key: ongoing
      pos: particle
      definitions:
        zh: 用在句末，表示事情还在进行。
        vi: Đứng cuối câu, cho biết sự việc vẫn đang diễn ra.
        en: Ends a statement to show that something is going on.
      equivalents: {vi: [đấy], en: []}
      examples:
        - zh: 先别走，外面还下着雨呢。
          reading: Xiān bié zǒu, wàimiàn hái xiàzhe yǔ ne.
          vi: Khoan hãy đi, ngoài trời vẫn đang mưa đấy.
          en: Don't go yet; it's still raining outside.
    - sense_key: wondering
      pos: particle
      definitions:
        zh: 用在有疑问词的问句末尾，使语气缓和。
        vi: Đứng cuối câu có từ để hỏi, làm giọng hỏi nhẹ đi.
        en: Softens a question that contains a question word.
      equivalents: {vi: [nhỉ], en: []}
      examples:
        - zh: 送她什么礼物好呢？
          reading: Sòng tā shénme lǐwù hǎo ne?
          vi: Tặng cô ấy quà gì thì hay nhỉ?
          en: I wonder what present to give her.
    - sense_key: emphasis
      pos: particle
      definitions:
        zh: 用在陈述句末尾，强调事实，让对方相信。
        vi: Đứng cuối câu kể để nhấn mạnh một sự thật cho người nghe tin.
        en: Ends a statement to impress a fact on the listener.
      equivalents: {vi: [cơ, mà], en: []}
      examples:
        - zh: 急什么，时间还早呢。
          reading: Jí shénme, shíjiān hái zǎo ne.
          vi: Vội gì, còn sớm mà.
          en: What's the rush? It's still early.
  relations:
    related: [吗, 吧]
- headword: 吧
  traditional: 吧
  reading: ba
  sino_vietnamese: ba
  frequency_level: 1
  senses:
    - sense_key: suggestion
      pos: particle
      definitions:
        zh: 用在句末，表示建议或请求。
        vi: Đứng cuối câu để đề nghị hoặc nhờ một cách nhẹ nhàng.
        en: Ends a sentence to make a suggestion or gentle request.
      equivalents: {vi: [đi, nhé], en: [let's]}
      examples:
        - zh: 咱们出去走走吧。
          reading: Zánmen chūqu zǒuzou ba.
          vi: Mình ra ngoài đi dạo đi.
          en: Let's go out for a walk.
        - zh: 就让我再玩十分钟吧。
          reading: Jiù ràng wǒ zài wán shí fēnzhōng ba.
          vi: Cho con chơi thêm mười phút nữa đi mà.
          en: Come on, let me play for ten more minutes.
    - sense_key: guess
      pos: particle
      definitions:
        zh: 用在句末，表示猜测，希望对方确认。
        vi: Đứng cuối câu để nêu phỏng đoán và chờ xác nhận.
        en: Ends a guess that the speaker expects to be confirmed.
      equivalents: {vi: [nhỉ, phải không], en: [right]}
      examples:
        - zh: 您是王老师吧？
          reading: Nín shì Wáng lǎoshī ba?
          vi: Thầy là thầy Vương phải không ạ?
          en: You're Mr. Wang, right?
    - sense_key: acceptance
      pos: particle
      definitions:
        zh: 用在句末，表示同意或只好接受。
        vi: Đứng cuối câu để tỏ ý đồng ý hoặc đành chấp nhận.
        en: Ends a sentence to show agreement or resigned acceptance.
      equivalents: {vi: [vậy], en: [then]}
      examples:
        - zh: 没有大杯？那就中杯吧。
          reading: Méiyǒu dà bēi? Nà jiù zhōng bēi ba.
          vi: Không có cốc lớn à? Thế thì cốc vừa vậy.
          en: No large? A medium, then.
  relations:
    collocation: [好吧]
    related: [吗, 呢]
- headword: 啊
  traditional: 啊
  reading: a
  sino_vietnamese: a
  frequency_level: 2
  senses:
    - sense_key: emphasis
      pos: particle
      definitions:
        zh: 用在句末，表示感叹、同意或提醒。
        vi: Đứng cuối câu để cảm thán, tán thành hoặc nhắc nhở.
        en: Ends a sentence to add feeling, agreement or a reminder.
      equivalents: {vi: [quá, nhé], en: []}
      examples:
        - zh: 这里的风景真美啊！
          reading: Zhèlǐ de fēngjǐng zhēn měi a!
          vi: Phong cảnh ở đây đẹp quá!
          en: What a beautiful view this is!
    - sense_key: surprise
      pos: interjection
      reading: ā
      definitions:
        zh: 吃惊或突然发现什么时发出的声音。
        vi: Tiếng thốt ra khi ngạc nhiên hay chợt nhận ra điều gì.
        en: A cry of surprise or sudden discovery.
      equivalents: {vi: [a, ôi], en: [ah, oh]}
      examples:
        - zh: 啊，彩虹出来了！
          reading: Ā, cǎihóng chūlai le!
          vi: A, có cầu vồng kìa!
          en: Oh, there's a rainbow!
  relations:
    synonym: [呀]
- headword: 呀
  traditional: 呀
  reading: ya
  sino_vietnamese: nha
  frequency_level: 2
  senses:
    - sense_key: soft_tone
      pos: particle
      definitions:
        zh: 用在句末，使语气亲切，是“啊”的变音。
        vi: Biến âm của 啊, đứng cuối câu cho giọng thân mật hơn.
        en: A form of 啊 that ends a sentence on a friendly note.
      equivalents: {vi: [thế, vậy], en: []}
      examples:
        - zh: 你在等谁呀？
          reading: Nǐ zài děng shéi ya?
          vi: Cậu đang đợi ai thế?
          en: Who are you waiting for?
    - sense_key: surprise
      pos: interjection
      reading: yā
      definitions:
        zh: 遇到没想到的事时发出的声音。
        vi: Tiếng thốt ra khi gặp chuyện bất ngờ.
        en: A cry at something unexpected.
      equivalents: {vi: [ôi, ối], en: [oh, oops]}
      examples:
        - zh: 呀，都长这么高了！
          reading: Yā, dōu zhǎng zhème gāo le!
          vi: Ôi, cháu đã cao thế này rồi à!
          en: Oh, look how tall you've grown!
  relations:
    synonym: [啊]
- headword: 和
  traditional: 和
  reading: hé
  sino_vietnamese: hòa
  frequency_level: 1
  senses:
    - sense_key: and
      pos: conjunction
      definitions:
        zh: 连接名词或词组，一般不连接句子。
        vi: Nối danh từ hoặc cụm từ, thường không nối hai câu.
        en: Joins nouns or phrases, but not usually whole clauses.
      equivalents: {vi: [và], en: [and]}
      examples:
        - zh: 冰箱里只剩鸡蛋和牛奶了。
          reading: Bīngxiāng li zhǐ shèng jīdàn hé niúnǎi le.
          vi: Trong tủ lạnh chỉ còn trứng và sữa.
          en: There are only eggs and milk left in the fridge.
        - zh: 请写下姓名和地址。
          reading: Qǐng xiěxià xìngmíng hé dìzhǐ.
          vi: Xin ghi họ tên và địa chỉ.
          en: Please write down your name and address.
    - sense_key: with
      pos: preposition
      definitions:
        zh: 引出一起做事或用来比较的对象。
        vi: Nêu người cùng làm hoặc đối tượng đem ra so sánh.
        en: Introduces a partner in an action or a thing compared.
      equivalents: {vi: [với], en: [with]}
      examples:
        - zh: 明天我们班和三班比赛。
          reading: Míngtiān wǒmen bān hé sān bān bǐsài.
          vi: Ngày mai lớp mình đấu với lớp số ba.
          en: Tomorrow our class has a game with Class Three.
  relations:
    synonym: [跟]
    related: [或者]
- headword: 跟
  traditional: 跟
  reading: gēn
  sino_vietnamese: cân
  frequency_level: 2
  senses:
    - sense_key: with
      pos: preposition
      definitions:
        zh: 引出一起做事、说话或比较的对象。
        vi: Nêu người cùng làm, người nghe hoặc đối tượng so sánh.
        en: Introduces the person one acts with, speaks to or compares with.
      equivalents: {vi: [với, cùng], en: [with]}
      examples:
        - zh: 谁跟我去超市？
          reading: Shéi gēn wǒ qù chāoshì?
          vi: Ai đi siêu thị với tôi nào?
          en: Who's coming to the supermarket with me?
    - sense_key: from
      pos: preposition
      definitions:
        zh: 引出借东西、学习或打听的对象。
        vi: Nêu người mà mình mượn đồ, học hỏi hay hỏi thăm.
        en: Introduces the person one borrows, learns or inquires from.
      equivalents: {vi: [của, từ], en: [from]}
      examples:
        - zh: 这个梯子是跟邻居借的。
          reading: Zhège tīzi shì gēn línjū jiè de.
          vi: Cái thang này tôi mượn của hàng xóm.
          en: I borrowed this ladder from a neighbor.
    - sense_key: and
      pos: conjunction
      definitions:
        zh: 在口语里连接两个名词或代词。
        vi: Nối hai danh từ hoặc đại từ trong văn nói.
        en: Joins two nouns or pronouns in speech.
      equivalents: {vi: [và], en: [and]}
      examples:
        - zh: 护照跟机票都在包里。
          reading: Hùzhào gēn jīpiào dōu zài bāo li.
          vi: Hộ chiếu và vé máy bay đều ở trong túi.
          en: The passports and tickets are in the bag.
    - sense_key: follow
      pos: verb
      definitions:
        zh: 在别人后面往同一个方向走。
        vi: Đi phía sau người khác về cùng một hướng.
        en: To move along behind someone.
      equivalents: {vi: [theo, đi theo], en: [follow]}
      examples:
        - zh: 那只小狗跟了我一路。
          reading: Nà zhī xiǎo gǒu gēnle wǒ yīlù.
          vi: Con chó con ấy đi theo tôi suốt dọc đường.
          en: That puppy followed me the whole way.
  relations:
    synonym: [和]
    related: [一起]
- headword: 或者
  traditional: 或者
  reading: huò zhě
  sino_vietnamese: hoặc giả
  frequency_level: 2
  senses:
    - sense_key: or
      pos: conjunction
      definitions:
        zh: 在陈述句里连接几种可以选择的情况。
        vi: Nối các khả năng có thể chọn trong câu kể.
        en: Joins alternatives in a statement rather than a question.
      equivalents: {vi: [hoặc], en: [or]}
      examples:
        - zh: 刷卡或者付现金都可以。
          reading: Shuākǎ huòzhě fù xiànjīn dōu kěyǐ.
          vi: Quẹt thẻ hoặc trả tiền mặt đều được.
          en: You can pay by card or in cash.
  relations:
    related: [还是, 和]
- headword: 还是
  traditional: 還是
  reading: hái shi
  sino_vietnamese: hoàn thị
  frequency_level: 2
  senses:
    - sense_key: or
      pos: conjunction
      definitions:
        zh: 在问句里连接几个选项，请对方选一个。
        vi: Nối các lựa chọn trong câu hỏi để người nghe chọn một.
        en: Joins the choices offered in a question.
      equivalents: {vi: [hay, hay là], en: [or]}
      examples:
        - zh: 在这儿吃还是带走？
          reading: Zài zhèr chī háishi dàizǒu?
          vi: Anh ăn ở đây hay mang về?
          en: For here or to go?
    - sense_key: still
      pos: adverb
      definitions:
        zh: 表示情况没有改变。
        vi: Cho biết tình hình không thay đổi.
        en: Shows that nothing has changed.
      equivalents: {vi: [vẫn], en: [still]}
      examples:
        - zh: 听了三遍，我还是不懂。
          reading: Tīngle sān biàn, wǒ háishi bù dǒng.
          vi: Nghe ba lần rồi mà tôi vẫn không hiểu.
          en: I've listened three times and still don't understand.
    - sense_key: had_better
      pos: adverb
      definitions:
        zh: 表示比较以后觉得这样更好。
        vi: Nêu cách được cho là tốt hơn sau khi cân nhắc.
        en: Introduces the choice that seems best on reflection.
      equivalents: {vi: [nên, tốt hơn], en: [had better]}
      examples:
        - zh: 路上太堵，还是坐地铁吧。
          reading: Lù shang tài dǔ, háishi zuò dìtiě ba.
          vi: Đường tắc quá, đi tàu điện ngầm thì hơn.
          en: Traffic is terrible; we'd better take the subway.
  relations:
    related: [或者, 还, 最好]
- headword: 但是
  traditional: 但是
  reading: dàn shì
  sino_vietnamese: đãn thị
  frequency_level: 1
  senses:
    - sense_key: but
      pos: conjunction
      definitions:
        zh: 引出跟前面意思相反或不同的话。
        vi: Mở đầu ý trái ngược hoặc khác với ý trước.
        en: Introduces something that contrasts with what came before.
      equivalents: {vi: [nhưng], en: [but, however]}
      examples:
        - zh: 我给他发了消息，但是他没回。
          reading: Wǒ gěi tā fāle xiāoxi, dànshì tā méi huí.
          vi: Tôi nhắn tin cho anh ấy rồi nhưng anh ấy không trả lời.
          en: I sent him a message, but he didn't reply.
        - zh: 你可以出去玩，但是九点前要回来。
          reading: Nǐ kěyǐ chūqu wán, dànshì jiǔ diǎn qián yào huílai.
          vi: Con được đi chơi, nhưng phải về trước chín giờ.
          en: You can go out, but be back before nine.
  relations:
    synonym: [可是, 不过, 但]
    related: [虽然]
- headword: 可是
  traditional: 可是
  reading: kě shì
  sino_vietnamese: khả thị
  frequency_level: 2
  senses:
    - sense_key: but
      pos: conjunction
      definitions:
        zh: 在口语里表示转折，常带有遗憾的语气。
        vi: Chuyển sang ý trái ngược trong văn nói, thường có ý tiếc.
        en: Marks a contrast in speech, often with regret.
      equivalents: {vi: [nhưng, nhưng mà], en: [but]}
      examples:
        - zh: 我很想养狗，可是房东不同意。
          reading: Wǒ hěn xiǎng yǎng gǒu, kěshì fángdōng bù tóngyì.
          vi: Tôi rất muốn nuôi chó, nhưng mà chủ nhà không cho.
          en: I'd love a dog, but my landlord won't allow it.
  relations:
    synonym: [但是, 不过]
- headword: 不过
  traditional: 不過
  reading: bù guò
  sino_vietnamese: bất quá
  frequency_level: 2
  senses:
    - sense_key: however
      pos: conjunction
      definitions:
        zh: 表示较轻的转折，补充前面的话。
        vi: Chuyển ý nhẹ nhàng để bổ sung cho điều vừa nói.
        en: Adds a mild reservation to what was just said.
      equivalents: {vi: [có điều, tuy nhiên], en: [but, though]}
      examples:
        - zh: 味道不错，不过有点儿咸。
          reading: Wèidao bùcuò, bùguò yǒudiǎnr xián.
          vi: Vị khá ngon, có điều hơi mặn.
          en: It tastes good, though it's a little salty.
    - sense_key: merely
      pos: adverb
      definitions:
        zh: 把事情往小里或轻里说。
        vi: Dùng để nói rằng sự việc không có gì to tát.
        en: Plays something down as small or unimportant.
      equivalents: {vi: [chẳng qua, chỉ], en: [only, merely]}
      examples:
        - zh: 我不过是开个玩笑。
          reading: Wǒ bùguò shì kāi ge wánxiào.
          vi: Tôi chỉ đùa một chút thôi.
          en: I was only joking.
  relations:
    synonym: [但是, 可是]
- headword: 因为
  traditional: 因為
  reading: yīn wèi
  sino_vietnamese: nhân vị
  frequency_level: 1
  senses:
    - sense_key: because
      pos: conjunction
      definitions:
        zh: 引出说明原因的句子，常跟“所以”一起用。
        vi: Mở đầu vế nêu nguyên nhân, thường đi với 所以.
        en: Introduces a clause giving a reason, often paired with 所以.
      equivalents: {vi: [vì, bởi vì], en: [because]}
      examples:
        - zh: 因为闹钟没响，所以我起晚了。
          reading: Yīnwèi nàozhōng méi xiǎng, suǒyǐ wǒ qǐwǎn le.
          vi: Vì đồng hồ báo thức không kêu nên tôi dậy muộn.
          en: I got up late because my alarm didn't go off.
        - zh: 他学越南语，因为他妻子是河内人。
          reading: Tā xué Yuènányǔ, yīnwèi tā qīzi shì Hénèi rén.
          vi: Anh ấy học tiếng Việt vì vợ là người Hà Nội.
          en: He's learning Vietnamese because his wife is from Hanoi.
    - sense_key: because_of
      pos: preposition
      definitions:
        zh: 放在名词前，指出事情的起因。
        vi: Đứng trước danh từ để chỉ điều gây ra sự việc.
        en: Comes before a noun that names the cause.
      equivalents: {vi: [vì, do], en: [because of]}
      examples:
        - zh: 别因为这点儿小事吵架。
          reading: Bié yīnwèi zhè diǎnr xiǎoshì chǎojià.
          vi: Đừng cãi nhau vì chuyện nhỏ này.
          en: Don't quarrel because of such a little thing.
  relations:
    related: [所以, 为什么, 原因]
- headword: 所以
  traditional: 所以
  reading: suǒ yǐ
  sino_vietnamese: sở dĩ
  frequency_level: 1
  senses:
    - sense_key: therefore
      pos: conjunction
      definitions:
        zh: 用在原因之后，引出结果。
        vi: Đứng sau vế nguyên nhân để nêu kết quả.
        en: Introduces the result of a reason just given.
      equivalents: {vi: [nên, cho nên, vì vậy], en: [so, therefore]}
      examples:
        - zh: 手机没电了，所以没接到你的电话。
          reading: Shǒujī méi diàn le, suǒyǐ méi jiēdào nǐ de diànhuà.
          vi: Điện thoại hết pin nên mình không nhận được cuộc gọi của bạn.
          en: My phone died, so I missed your call.
        - zh: 她不吃肉，所以我多点了两个青菜。
          reading: Tā bù chī ròu, suǒyǐ wǒ duō diǎnle liǎng ge qīngcài.
          vi: Cô ấy không ăn thịt nên tôi gọi thêm hai món rau.
          en: She doesn't eat meat, so I ordered two more vegetable dishes.
  relations:
    related: [因为, 于是, 结果]
- headword: 如果
  traditional: 如果
  reading: rú guǒ
  sino_vietnamese: như quả
  frequency_level: 2
  senses:
    - sense_key: if
      pos: conjunction
      definitions:
        zh: 引出假设的情况，后面常用“就”。
        vi: Nêu một giả thiết, vế sau thường có 就.
        en: Introduces a supposed situation, often followed by 就.
      equivalents: {vi: [nếu], en: [if]}
      examples:
        - zh: 如果找不到路，就给我打电话。
          reading: Rúguǒ zhǎo bu dào lù, jiù gěi wǒ dǎ diànhuà.
          vi: Nếu không tìm được đường thì gọi cho tôi.
          en: If you can't find the way, call me.
  relations:
    related: [只要, 就, 的话]
- headword: 虽然
  traditional: 雖然
  reading: suī rán
  sino_vietnamese: tuy nhiên
  frequency_level: 2
  senses:
    - sense_key: although
      pos: conjunction
      definitions:
        zh: 先承认一个事实，后面常用“但是”转折。
        vi: Thừa nhận một sự thật trước, vế sau thường chuyển ý bằng 但是.
        en: Admits a fact before a contrast, often paired with 但是.
      equivalents: {vi: [tuy, mặc dù], en: [although, though]}
      examples:
        - zh: 爷爷虽然八十岁了，但是还能骑车。
          reading: Yéye suīrán bāshí suì le, dànshì hái néng qí chē.
          vi: Ông nội tuy đã tám mươi nhưng vẫn đạp xe được.
          en: Although Grandpa is eighty, he can still ride a bike.
  relations:
    related: [但是, 可是]
- headword: 而且
  traditional: 而且
  reading: ér qiě
  sino_vietnamese: nhi thả
  frequency_level: 2
  senses:
    - sense_key: moreover
      pos: conjunction
      definitions:
        zh: 在前面的意思上再加一层。
        vi: Thêm một ý nữa vào điều vừa nói.
        en: Adds a further point to the one just made.
      equivalents: {vi: [hơn nữa, mà còn], en: [and, moreover]}
      examples:
        - zh: 这家店很便宜，而且免费送货。
          reading: Zhè jiā diàn hěn piányi, érqiě miǎnfèi sònghuò.
          vi: Cửa hàng này rẻ, hơn nữa còn giao hàng miễn phí.
          en: This store is cheap, and it delivers for free too.
  relations:
    related: [不但, 还, 而]
- headword: 然后
  traditional: 然後
  reading: rán hòu
  sino_vietnamese: nhiên hậu
  frequency_level: 2
  senses:
    - sense_key: then
      pos: conjunction
      definitions:
        zh: 表示一件事之后接着做另一件事。
        vi: Cho biết việc này nối tiếp việc kia.
        en: Introduces the next step in a series of actions.
      equivalents: {vi: [sau đó, rồi], en: [then, after that]}
      examples:
        - zh: 先把水烧开，然后放面条。
          reading: Xiān bǎ shuǐ shāokāi, ránhòu fàng miàntiáo.
          vi: Đun sôi nước trước, sau đó cho mì vào.
          en: Boil the water first, then add the noodles.
  relations:
    related: [先, 最后, 后来]
- headword: 只要
  traditional: 只要
  reading: zhǐ yào
  sino_vietnamese: chỉ yếu
  frequency_level: 2
  senses:
    - sense_key: as_long_as
      pos: conjunction
      definitions:
        zh: 表示有这个条件就够了，常跟“就”一起用。
        vi: Nêu điều kiện đủ, thường đi với 就.
        en: Introduces a condition that is enough, often paired with 就.
      equivalents: {vi: [chỉ cần, miễn là], en: [as long as]}
      examples:
        - zh: 只要有小票，就可以退货。
          reading: Zhǐyào yǒu xiǎopiào, jiù kěyǐ tuìhuò.
          vi: Chỉ cần có hóa đơn là trả lại hàng được.
          en: You can return it as long as you have the receipt.
  relations:
    related: [只有, 如果]
- headword: 只有
  traditional: 只有
  reading: zhǐ yǒu
  sino_vietnamese: chỉ hữu
  frequency_level: 2
  senses:
    - sense_key: only_if
      pos: conjunction
      definitions:
        zh: 引出不能缺少的条件，常跟“才”一起用。
        vi: Nêu điều kiện bắt buộc, thường đi với 才.
        en: Introduces a necessary condition, often paired with 才.
      equivalents: {vi: [chỉ khi, chỉ có], en: [only if]}
      examples:
        - zh: 只有提前预约，才能进去参观。
          reading: Zhǐyǒu tíqián yùyuē, cái néng jìnqu cānguān.
          vi: Chỉ khi đặt lịch trước mới được vào tham quan.
          en: You can visit only if you book ahead.
    - sense_key: only
      pos: adverb
      definitions:
        zh: 表示除了这个没有别的。
        vi: Cho biết ngoài ra không còn ai hay cái gì khác.
        en: Shows that there is no other person or thing.
      equivalents: {vi: [chỉ có], en: [only]}
      examples:
        - zh: 这件事只有你知道。
          reading: Zhè jiàn shì zhǐyǒu nǐ zhīdào.
          vi: Chuyện này chỉ có cậu biết thôi.
          en: Only you know about this.
  relations:
    related: [只要, 才, 只]
- headword: 不但
  traditional: 不但
  reading: bù dàn
  sino_vietnamese: bất đãn
  frequency_level: 3
  senses:
    - sense_key: not_only
      pos: conjunction
      definitions:
        zh: 先说一点，后面用“而且”或“还”再进一层。
        vi: Nêu ý thứ nhất, vế sau dùng 而且 hoặc 还 để tăng tiến.
        en: Introduces a first point, with 而且 or 还 adding a stronger one.
      equivalents: {vi: [không những, không chỉ], en: [not only]}
      examples:
        - zh: 她不但会唱歌，而且会自己写歌。
          reading: Tā bùdàn huì chànggē, érqiě huì zìjǐ xiě gē.
          vi: Cô ấy không những biết hát mà còn tự sáng tác.
          en: She not only sings but also writes her own songs.
  relations:
    related: [而且]
- headword: 除了
  traditional: 除了
  reading: chú le
  sino_vietnamese: trừ liễu
  frequency_level: 2
  senses:
    - sense_key: except
      pos: preposition
      definitions:
        zh: 表示不算在里面，后面常用“都”。
        vi: Nêu cái không tính vào, vế sau thường có 都.
        en: Names what is left out, often followed by 都.
      equivalents: {vi: [trừ, ngoại trừ], en: [except]}
      examples:
        - zh: 除了香菜，我什么都吃。
          reading: Chúle xiāngcài, wǒ shénme dōu chī.
          vi: Trừ rau mùi ra, cái gì tôi cũng ăn.
          en: I eat everything except cilantro.
    - sense_key: besides
      pos: preposition
      definitions:
        zh: 表示此外还有别的，后面常用“还”或“也”。
        vi: Cho biết còn có cái khác nữa, vế sau thường có 还 hoặc 也.
        en: Shows that there is more, often followed by 还 or 也.
      equivalents: {vi: [ngoài], en: [besides, apart from]}
      examples:
        - zh: 除了北京，你还想去哪儿？
          reading: Chúle Běijīng, nǐ hái xiǎng qù nǎr?
          vi: Ngoài Bắc Kinh, bạn còn muốn đi đâu?
          en: Where do you want to go besides Beijing?
  relations:
    related: [都, 还]
- headword: 为了
  traditional: 為了
  reading: wèi le
  sino_vietnamese: vị liễu
  frequency_level: 2
  senses:
    - sense_key: purpose
      pos: preposition
      definitions:
        zh: 引出做一件事的目的。
        vi: Nêu mục đích của một việc làm.
        en: Introduces the purpose of an action.
      equivalents: {vi: [để, vì], en: [in order to, for]}
      examples:
        - zh: 为了省钱，他每天自己带饭。
          reading: Wèile shěng qián, tā měi tiān zìjǐ dài fàn.
          vi: Để tiết kiệm, ngày nào anh ấy cũng tự mang cơm.
          en: To save money, he brings his own lunch every day.
  relations:
    related: [为, 因为]
- headword: 为
  traditional: 為
  reading: wèi
  sino_vietnamese: vị
  frequency_level: 2
  senses:
    - sense_key: for
      pos: preposition
      definitions:
        zh: 引出得到好处的人。
        vi: Nêu người được hưởng lợi từ hành động.
        en: Introduces the person who benefits from an action.
      equivalents: {vi: [cho], en: [for]}
      examples:
        - zh: 酒店为客人准备了雨伞。
          reading: Jiǔdiàn wèi kèrén zhǔnbèile yǔsǎn.
          vi: Khách sạn chuẩn bị sẵn ô cho khách.
          en: The hotel has umbrellas ready for its guests.
    - sense_key: cause
      pos: preposition
      definitions:
        zh: 引出某种感情或行动的原因。
        vi: Nêu nguyên nhân của một cảm xúc hay hành động.
        en: Introduces the cause of a feeling or action.
      equivalents: {vi: [vì], en: [about, because of]}
      examples:
        - zh: 他正为房租发愁。
          reading: Tā zhèng wèi fángzū fāchóu.
          vi: Anh ấy đang đau đầu vì tiền thuê nhà.
          en: He is fretting about the rent.
    - sense_key: be_as
      pos: verb
      reading: wéi
      sino_vietnamese: vi
      definitions:
        zh: 是或者变成，多用于书面语。
        vi: Là hoặc trở thành, thường dùng trong văn viết.
        en: To be or turn into, mostly in formal language.
      equivalents: {vi: [là, thành], en: [be, become]}
      examples:
        - zh: 考试时间为两小时。
          reading: Kǎoshì shíjiān wéi liǎng xiǎoshí.
          vi: Thời gian làm bài là hai tiếng.
          en: The exam is two hours long.
  relations:
    related: [为了, 给, 成为]
- headword: 在
  traditional: 在
  reading: zài
  sino_vietnamese: tại
  frequency_level: 1
  senses:
    - sense_key: at
      pos: preposition
      definitions:
        zh: 引出事情发生的地点或时间。
        vi: Nêu nơi chốn hoặc thời gian xảy ra sự việc.
        en: Introduces where or when something happens.
      equivalents: {vi: [ở, tại], en: [at, in, on]}
      examples:
        - zh: 我在地铁口等你。
          reading: Wǒ zài dìtiěkǒu děng nǐ.
          vi: Mình đợi bạn ở cửa ga tàu điện ngầm.
          en: I'll wait for you at the subway entrance.
        - zh: 行李先放在这儿吧。
          reading: Xíngli xiān fàng zài zhèr ba.
          vi: Hành lý cứ để tạm ở đây đi.
          en: Leave the luggage here for now.
    - sense_key: be_present
      pos: verb
      definitions:
        zh: 人或东西处于某个地方。
        vi: Có mặt tại một nơi nào đó.
        en: To be present or located somewhere.
      equivalents: {vi: [ở, có mặt], en: [be in, be at]}
      examples:
        - zh: 请问，李经理在吗？
          reading: Qǐngwèn, Lǐ jīnglǐ zài ma?
          vi: Xin hỏi, giám đốc Lý có ở đây không ạ?
          en: Excuse me, is Mr. Li, the manager, in?
    - sense_key: progressive
      pos: adverb
      definitions:
        zh: 放在动词前，表示动作正进行。
        vi: Đứng trước động từ, cho biết hành động đang diễn ra.
        en: Comes before a verb to show an action in progress.
      equivalents: {vi: [đang], en: []}
      examples:
        - zh: 哥哥最近在找工作。
          reading: Gēge zuìjìn zài zhǎo gōngzuò.
          vi: Dạo này anh tôi đang tìm việc.
          en: My brother is looking for a job these days.
  relations:
    collocation: [在家, 在一起]
    related: [正在]
- headword: 从
  traditional: 從
  reading: cóng
  sino_vietnamese: tòng
  frequency_level: 1
  senses:
    - sense_key: from
      pos: preposition
      definitions:
        zh: 引出开始的地点或时间。
        vi: Nêu nơi hoặc lúc bắt đầu.
        en: Introduces a starting place or time.
      equivalents: {vi: [từ], en: [from, since]}
      examples:
        - zh: 从这儿到机场要多久？
          reading: Cóng zhèr dào jīchǎng yào duō jiǔ?
          vi: Từ đây đến sân bay mất bao lâu?
          en: How long does it take from here to the airport?
        - zh: 我从下周开始学开车。
          reading: Wǒ cóng xià zhōu kāishǐ xué kāichē.
          vi: Từ tuần sau tôi bắt đầu học lái xe.
          en: I start driving lessons next week.
    - sense_key: via
      pos: preposition
      definitions:
        zh: 引出经过的地方。
        vi: Nêu nơi đi ngang qua.
        en: Introduces the route that is taken.
      equivalents: {vi: [qua], en: [through, via]}
      examples:
        - zh: 从公园里走比较近。
          reading: Cóng gōngyuán li zǒu bǐjiào jìn.
          vi: Đi qua công viên thì gần hơn.
          en: It's shorter to go through the park.
  relations:
    collocation: [从小, 从头到尾]
    related: [到, 离]
- headword: 到
  traditional: 到
  reading: dào
  sino_vietnamese: đáo
  frequency_level: 1
  senses:
    - sense_key: arrive
      pos: verb
      definitions:
        zh: 人或东西抵达某个地方，也指某个时间来临。
        vi: Tới được một nơi hay một thời điểm.
        en: To get to a place or a point in time.
      equivalents: {vi: [đến, tới], en: [arrive, reach]}
      examples:
        - zh: 火车几点到南宁？
          reading: Huǒchē jǐ diǎn dào Nánníng?
          vi: Mấy giờ tàu đến Nam Ninh?
          en: What time does the train reach Nanning?
        - zh: 你的快递到了。
          reading: Nǐ de kuàidì dào le.
          vi: Bưu kiện của bạn tới rồi.
          en: Your package has arrived.
    - sense_key: until
      pos: preposition
      definitions:
        zh: 引出要去的地点或结束的时间。
        vi: Nêu nơi sẽ tới hoặc lúc kết thúc.
        en: Introduces a destination or an ending time.
      equivalents: {vi: [đến], en: [to, until]}
      examples:
        - zh: 我们昨天聊到半夜。
          reading: Wǒmen zuótiān liáo dào bànyè.
          vi: Hôm qua chúng tôi nói chuyện đến nửa đêm.
          en: We talked until midnight yesterday.
    - sense_key: result
      pos: verb
      definitions:
        zh: 放在动词后，表示动作有了结果。
        vi: Đứng sau động từ, cho biết hành động đã có kết quả.
        en: Follows a verb to show that it succeeded.
      equivalents: {vi: [được, thấy], en: [manage]}
      examples:
        - zh: 演唱会的票你买到了吗？
          reading: Yǎnchànghuì de piào nǐ mǎidào le ma?
          vi: Bạn mua được vé ca nhạc chưa?
          en: Did you manage to get the concert tickets?
  relations:
    collocation: [到家, 到时候, 找到, 从头到尾]
    related: [从, 来]
- headword: 对
  traditional: 對
  reading: duì
  sino_vietnamese: đối
  frequency_level: 1
  senses:
    - sense_key: correct
      pos: adjective
      definitions:
        zh: 符合事实，没有错；也用来表示同意。
        vi: Hợp với sự thật, không sai; cũng dùng để tỏ ý đồng tình.
        en: True or free of mistakes; also said to agree.
      equivalents: {vi: [đúng], en: [right, correct]}
      examples:
        - zh: 你说得对，是我记错了。
          reading: Nǐ shuō de duì, shì wǒ jìcuò le.
          vi: Bạn nói đúng, tại tôi nhớ nhầm.
          en: You're right; I remembered it wrong.
        - zh: 十道题他做对了九道。
          reading: Shí dào tí tā zuòduìle jiǔ dào.
          vi: Mười câu thì cậu ấy làm đúng chín.
          en: He got nine of the ten questions right.
    - sense_key: toward
      pos: preposition
      definitions:
        zh: 引出态度、动作或影响的对象。
        vi: Nêu đối tượng của thái độ, hành động hay ảnh hưởng.
        en: Introduces the target of an attitude, action or effect.
      equivalents: {vi: [đối với, với], en: [to, toward, for]}
      examples:
        - zh: 同事们对我很好。
          reading: Tóngshìmen duì wǒ hěn hǎo.
          vi: Các đồng nghiệp rất tốt với tôi.
          en: My coworkers are very kind to me.
    - sense_key: face
      pos: verb
      definitions:
        zh: 正面朝着某个方向，常带“着”。
        vi: Quay mặt về một phía, thường đi với 着.
        en: To have the front turned to something, often with 着.
      equivalents: {vi: [hướng về, đối diện], en: [face, point at]}
      examples:
        - zh: 我们的窗户正对着大海。
          reading: Wǒmen de chuānghu zhèng duìzhe dàhǎi.
          vi: Cửa sổ phòng chúng tôi hướng thẳng ra biển.
          en: Our window directly faces the ocean.
    - sense_key: pair
      pos: classifier
      definitions:
        zh: 用于两个相配的人或东西。
        vi: Dùng cho hai người hay hai vật đi với nhau.
        en: Counts two people or things that belong together.
      equivalents: {vi: [đôi, cặp], en: [pair, couple]}
      examples:
        - zh: 楼上住着一对老夫妻。
          reading: Lóu shàng zhùzhe yī duì lǎo fūqī.
          vi: Tầng trên có một cặp vợ chồng già sinh sống.
          en: An elderly couple lives upstairs.
  relations:
    collocation: [对了, 不对, 对我来说]
    synonym: [正确]
    antonym: [错]
- headword: 给
  traditional: 給
  reading: gěi
  sino_vietnamese: cấp
  frequency_level: 1
  senses:
    - sense_key: give
      pos: verb
      definitions:
        zh: 让别人得到某样东西。
        vi: Chuyển một thứ sang để người khác có nó.
        en: To let someone have something.
      equivalents: {vi: [cho, đưa], en: [give]}
      examples:
        - zh: 房东只给了我们一把钥匙。
          reading: Fángdōng zhǐ gěile wǒmen yī bǎ yàoshi.
          vi: Chủ nhà chỉ đưa chúng tôi một chiếc chìa khóa.
          en: The landlord gave us only one key.
        - zh: 外婆给了每个孩子一个红包。
          reading: Wàipó gěile měi ge háizi yī ge hóngbāo.
          vi: Bà ngoại cho mỗi đứa một bao lì xì.
          en: Grandma gave each child a red envelope.
    - sense_key: for
      pos: preposition
      definitions:
        zh: 引出接受东西或得到帮助的人。
        vi: Nêu người nhận hoặc người được giúp.
        en: Introduces the person who receives something or is helped.
      equivalents: {vi: [cho], en: [for, to]}
      examples:
        - zh: 我给你倒杯水。
          reading: Wǒ gěi nǐ dào bēi shuǐ.
          vi: Để tôi rót cho bạn cốc nước.
          en: Let me pour a glass of water for you.
    - sense_key: allow
      pos: verb
      definitions:
        zh: 让别人看、听或尝某样东西。
        vi: Để người khác xem, nghe hay nếm thứ gì.
        en: To allow someone to see, hear or try something.
      equivalents: {vi: [cho], en: [let]}
      examples:
        - zh: 新买的裙子给我看看。
          reading: Xīn mǎi de qúnzi gěi wǒ kànkan.
          vi: Cho mình xem cái váy mới mua nào.
          en: Let me see your new dress.
  relations:
    collocation: [送给, 交给, 还给]
    related: [送, 为, 收]
- headword: 向
  traditional: 向
  reading: xiàng
  sino_vietnamese: hướng
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: preposition
      definitions:
        zh: 引出动作朝着的方向。
        vi: Nêu phía mà hành động nhắm tới.
        en: Introduces the direction that an action faces.
      equivalents: {vi: [về phía, hướng về], en: [toward]}
      examples:
        - zh: 一个小男孩向我跑来。
          reading: Yī ge xiǎo nánhái xiàng wǒ pǎolái.
          vi: Một cậu bé chạy về phía tôi.
          en: A little boy came running toward me.
    - sense_key: addressee
      pos: preposition
      definitions:
        zh: 引出道歉、学习、提问等的对象。
        vi: Nêu người mà mình xin lỗi, học hỏi hay hỏi han.
        en: Introduces the person one addresses or learns from.
      equivalents: {vi: [với, từ], en: [to, from]}
      examples:
        - zh: 你应该向她道歉。
          reading: Nǐ yīnggāi xiàng tā dàoqiàn.
          vi: Cậu nên xin lỗi cô ấy.
          en: You should apologize to her.
  relations:
    synonym: [往]
    related: [方向, 对]
- headword: 往
  traditional: 往
  reading: wǎng
  sino_vietnamese: vãng
  frequency_level: 2
  senses:
    - sense_key: toward
      pos: preposition
      definitions:
        zh: 放在方位或地点前，表示移动的方向。
        vi: Đứng trước phương hướng hay nơi chốn để chỉ hướng di chuyển.
        en: Comes before a direction or place to show where something moves.
      equivalents: {vi: [về phía, sang], en: [toward, to]}
      examples:
        - zh: 把桌子往左挪一点儿。
          reading: Bǎ zhuōzi wǎng zuǒ nuó yīdiǎnr.
          vi: Dịch cái bàn sang trái một chút.
          en: Move the table a little to the left.
  relations:
    collocation: [往前走]
    synonym: [向]
- headword: 离
  traditional: 離
  reading: lí
  sino_vietnamese: ly
  frequency_level: 2
  senses:
    - sense_key: distance
      pos: preposition
      definitions:
        zh: 表示两个地方之间有多远。
        vi: Dùng để nói khoảng cách giữa hai nơi.
        en: Shows how far one place is from another.
      equivalents: {vi: [cách], en: [from, away from]}
      examples:
        - zh: 酒店离海边只有两百米。
          reading: Jiǔdiàn lí hǎibiān zhǐ yǒu liǎngbǎi mǐ.
          vi: Khách sạn chỉ cách biển hai trăm mét.
          en: The hotel is only two hundred meters from the beach.
    - sense_key: time_left
      pos: preposition
      definitions:
        zh: 表示到某件事还有多长时间。
        vi: Dùng để nói còn bao lâu nữa thì đến một việc.
        en: Shows how much time is left before an event.
      equivalents: {vi: [cách], en: [until]}
      examples:
        - zh: 离起飞还有一个小时。
          reading: Lí qǐfēi hái yǒu yī ge xiǎoshí.
          vi: Còn một tiếng nữa mới cất cánh.
          en: There's still an hour until takeoff.
    - sense_key: leave
      pos: verb
      definitions:
        zh: 跟某个人或地方分开。
        vi: Không còn ở cùng một người hay ở một nơi nữa.
        en: To go away from a person or place.
      equivalents: {vi: [rời, xa], en: [leave, part from]}
      examples:
        - zh: 他十六岁就离家去打工了。
          reading: Tā shíliù suì jiù lí jiā qù dǎgōng le.
          vi: Mười sáu tuổi anh ấy đã xa nhà đi làm thuê.
          en: He left home to work when he was only sixteen.
  relations:
    related: [从, 远, 近, 离开]
- headword: 比
  traditional: 比
  reading: bǐ
  sino_vietnamese: tỷ
  frequency_level: 1
  senses:
    - sense_key: than
      pos: preposition
      definitions:
        zh: 引出比较的对象，表示前者程度更高。
        vi: Nêu đối tượng so sánh, cho biết cái đứng trước ở mức cao hơn.
        en: Introduces the thing that is surpassed in a comparison.
      equivalents: {vi: [hơn, so với], en: [than]}
      examples:
        - zh: 弟弟已经比我高了。
          reading: Dìdi yǐjīng bǐ wǒ gāo le.
          vi: Em trai đã cao hơn tôi rồi.
          en: My little brother is already taller than me.
        - zh: 网上比店里便宜二十块。
          reading: Wǎng shàng bǐ diàn li piányi èrshí kuài.
          vi: Trên mạng rẻ hơn ở cửa hàng hai mươi tệ.
          en: It's twenty yuan cheaper online than in the store.
    - sense_key: compete
      pos: verb
      definitions:
        zh: 放在一起看谁更好或有什么不同。
        vi: Đặt cạnh nhau để xem ai hơn hoặc khác nhau ra sao.
        en: To see which is better or how things differ.
      equivalents: {vi: [so, thi], en: [compare, compete]}
      examples:
        - zh: 别总拿我跟别人比。
          reading: Bié zǒng ná wǒ gēn biérén bǐ.
          vi: Đừng lúc nào cũng đem con ra so với người khác.
          en: Stop comparing me with other people.
    - sense_key: score
      pos: verb
      definitions:
        zh: 放在两个数中间，表示双方的得分或比例。
        vi: Đứng giữa hai con số để nêu tỷ số hoặc tỷ lệ.
        en: Stands between two numbers to give a score or ratio.
      equivalents: {vi: [tỷ số, tỷ lệ], en: [to]}
      examples:
        - zh: 我们队三比一赢了。
          reading: Wǒmen duì sān bǐ yī yíng le.
          vi: Đội mình thắng với tỷ số ba một.
          en: Our team won three to one.
  relations:
    collocation: [比如说]
    related: [比较, 更, 一样]
- headword: 把
  traditional: 把
  reading: bǎ
  sino_vietnamese: bả
  frequency_level: 2
  senses:
    - sense_key: object_marker
      pos: preposition
      definitions:
        zh: 将宾语提到动词前，说明对它做了什么。
        vi: Đưa tân ngữ lên trước động từ để nói nó được xử lý thế nào.
        en: Moves the object before the verb to say what is done to it.
      equivalents: {vi: [đem], en: []}
      examples:
        - zh: 妈妈把旧牛仔裤改成了一个包。
          reading: Māma bǎ jiù niúzǎikù gǎichéngle yī ge bāo.
          vi: Mẹ đem chiếc quần bò cũ may lại thành cái túi.
          en: Mom turned an old pair of jeans into a bag.
    - sense_key: handled_things
      pos: classifier
      definitions:
        zh: 用于刀、伞、椅子等可以用手握住的东西。
        vi: Dùng cho đồ vật có chỗ cầm như dao, ô, ghế.
        en: Counts things with a part to grip, such as knives, umbrellas and chairs.
      equivalents: {vi: [cái, chiếc], en: []}
      examples:
        - zh: 还差一把椅子。
          reading: Hái chà yī bǎ yǐzi.
          vi: Còn thiếu một cái ghế.
          en: We're one chair short.
    - sense_key: handful
      pos: classifier
      definitions:
        zh: 用于一只手能抓起的数量。
        vi: Dùng cho lượng mà một bàn tay cầm được.
        en: Counts the amount that one hand can hold.
      equivalents: {vi: [nắm, bó], en: [handful, bunch]}
      examples:
        - zh: 他抓了一把花生给我。
          reading: Tā zhuāle yī bǎ huāshēng gěi wǒ.
          vi: Anh ấy bốc cho tôi một nắm lạc.
          en: He grabbed a handful of peanuts for me.
  relations:
    related: [被]
- headword: 被
  traditional: 被
  reading: bèi
  sino_vietnamese: bị
  frequency_level: 2
  senses:
    - sense_key: passive
      pos: preposition
      definitions:
        zh: 表示主语受到某个动作，后面可以说出做动作的人。
        vi: Cho biết chủ ngữ chịu tác động, phía sau có thể nêu người gây ra.
        en: Makes a sentence passive and may introduce the doer.
      equivalents: {vi: [bị, được], en: [by]}
      examples:
        - zh: 我的帽子被风吹走了。
          reading: Wǒ de màozi bèi fēng chuīzǒu le.
          vi: Mũ của tôi bị gió thổi bay mất.
          en: My hat was blown away by the wind.
  relations:
    related: [把, 让]
- headword: 让
  traditional: 讓
  reading: ràng
  sino_vietnamese: nhượng
  frequency_level: 1
  senses:
    - sense_key: let
      pos: verb
      definitions:
        zh: 允许或要求别人做某事。
        vi: Cho phép hoặc yêu cầu người khác làm việc gì.
        en: To allow or ask someone to do something.
      equivalents: {vi: [cho, để, bảo], en: [let, ask]}
      examples:
        - zh: 让我再想想。
          reading: Ràng wǒ zài xiǎngxiang.
          vi: Để tôi nghĩ thêm đã.
          en: Let me think it over.
        - zh: 老师让你去一下办公室。
          reading: Lǎoshī ràng nǐ qù yīxià bàngōngshì.
          vi: Cô giáo bảo cậu lên văn phòng một lát.
          en: The teacher asked you to go to the office.
    - sense_key: cause
      pos: verb
      definitions:
        zh: 使人产生某种感觉。
        vi: Gây cho ai một cảm giác nào đó.
        en: To cause someone to feel a certain way.
      equivalents: {vi: [khiến, làm cho], en: [make]}
      examples:
        - zh: 这首歌让我想起了家乡。
          reading: Zhè shǒu gē ràng wǒ xiǎngqǐle jiāxiāng.
          vi: Bài hát này khiến tôi nhớ đến quê nhà.
          en: This song makes me think of my hometown.
    - sense_key: yield
      pos: verb
      definitions:
        zh: 把位置、方便或好处给别人。
        vi: Dành chỗ hoặc phần lợi cho người khác.
        en: To give a place or an advantage to someone else.
      equivalents: {vi: [nhường], en: [give way, yield]}
      examples:
        - zh: 哥哥把大房间让给了我。
          reading: Gēge bǎ dà fángjiān ràng gěi le wǒ.
          vi: Anh trai nhường phòng lớn cho tôi.
          en: My brother gave up the big room for me.
    - sense_key: passive
      pos: preposition
      definitions:
        zh: 口语里相当于“被”，后面要说出做动作的人或东西。
        vi: Dùng như 被 trong văn nói, phía sau phải nêu người hay vật gây ra.
        en: Works like 被 in speech and must be followed by the doer.
      equivalents: {vi: [bị], en: [by]}
      examples:
        - zh: 晾的衣服全让雨淋湿了。
          reading: Liàng de yīfu quán ràng yǔ línshī le.
          vi: Quần áo đang phơi bị mưa làm ướt hết rồi.
          en: The laundry on the line got soaked by the rain.
  relations:
    collocation: [让座, 让一下, 让路]
    related: [叫, 请, 被]
- headword: 关于
  traditional: 關於
  reading: guān yú
  sino_vietnamese: quan vu
  frequency_level: 2
  senses:
    - sense_key: about
      pos: preposition
      definitions:
        zh: 引出谈到的话题或内容。
        vi: Nêu chủ đề hay nội dung được nói tới.
        en: Introduces the subject that something deals with.
      equivalents: {vi: [về], en: [about, regarding]}
      examples:
        - zh: 我在找一本关于茶的书。
          reading: Wǒ zài zhǎo yī běn guānyú chá de shū.
          vi: Tôi đang tìm một cuốn sách về trà.
          en: I'm looking for a book about tea.
  relations:
    related: [对, 关系]
- headword: 们
  traditional: 們
  reading: men
  sino_vietnamese: môn
  frequency_level: 2
  senses:
    - sense_key: plural
      pos: particle
      definitions:
        zh: 放在代词或指人的名词后，表示不止一个。
        vi: Đứng sau đại từ hoặc danh từ chỉ người để tạo số nhiều.
        en: Follows a pronoun or a noun for people to make it plural.
      equivalents: {vi: [các, chúng], en: []}
      examples:
        - zh: 朋友们都来帮我搬家了。
          reading: Péngyoumen dōu lái bāng wǒ bānjiā le.
          vi: Bạn bè đều đến giúp tôi chuyển nhà.
          en: My friends all came to help me move.
  relations:
    related: [我们, 你们, 他们]
- headword: 第
  traditional: 第
  reading: dì
  sino_vietnamese: đệ
  frequency_level: 2
  senses:
    - sense_key: ordinal
      pos: particle
      definitions:
        zh: 放在数字前，表示顺序。
        vi: Đứng trước con số để chỉ thứ tự.
        en: Comes before a number to show position in a series.
      equivalents: {vi: [thứ], en: []}
      examples:
        - zh: 我们的座位在第五排。
          reading: Wǒmen de zuòwèi zài dì-wǔ pái.
          vi: Chỗ của chúng ta ở hàng thứ năm.
          en: Our seats are in the fifth row.
  relations:
    related: [第一, 号]
- headword: 但
  traditional: 但
  reading: dàn
  sino_vietnamese: đãn
  frequency_level: 2
  senses:
    - sense_key: but
      pos: conjunction
      definitions:
        zh: 表示转折，比“但是”简短，书面语里常用。
        vi: Dạng ngắn của 但是, dùng để chuyển ý, hay gặp trong văn viết.
        en: A shorter form of 但是 that marks a contrast, common in writing.
      equivalents: {vi: [nhưng, song], en: [but, yet]}
      examples:
        - zh: 我见过他，但想不起名字了。
          reading: Wǒ jiànguo tā, dàn xiǎng bu qǐ míngzi le.
          vi: Tôi gặp anh ấy rồi nhưng không nhớ ra tên.
          en: I've met him, but I can't recall his name.
  relations:
    synonym: [但是, 可是]
- headword: 而
  traditional: 而
  reading: ér
  sino_vietnamese: nhi
  frequency_level: 3
  senses:
    - sense_key: contrast
      pos: conjunction
      definitions:
        zh: 连接两种互相对比的情况。
        vi: Nối hai ý được đặt đối lập với nhau.
        en: Sets two different situations side by side.
      equivalents: {vi: [còn, mà], en: [while, but]}
      examples:
        - zh: 北方在下雪，而南方还很暖和。
          reading: Běifāng zài xiàxuě, ér nánfāng hái hěn nuǎnhuo.
          vi: Miền Bắc đang có tuyết, còn miền Nam vẫn ấm.
          en: It's snowing in the north, while the south is still warm.
    - sense_key: addition
      pos: conjunction
      definitions:
        zh: 在书面语里连接两个形容词。
        vi: Nối hai tính từ trong văn viết.
        en: Joins two adjectives in written language.
      equivalents: {vi: [mà, và], en: [and]}
      examples:
        - zh: 他们过着简单而快乐的生活。
          reading: Tāmen guòzhe jiǎndān ér kuàilè de shēnghuó.
          vi: Họ sống một cuộc sống giản dị mà vui vẻ.
          en: They lead a simple and happy life.
  relations:
    related: [而且, 但是]
- headword: 于是
  traditional: 於是
  reading: yú shì
  sino_vietnamese: vu thị
  frequency_level: 3
  senses:
    - sense_key: and_so
      pos: conjunction
      definitions:
        zh: 讲过去的事时，表示前一件事引起了后一件事。
        vi: Dùng khi kể chuyện, cho biết việc trước dẫn tới việc sau.
        en: In a story, shows that one event led to the next.
      equivalents: {vi: [thế là], en: [so, and so]}
      examples:
        - zh: 末班车走了，于是我们只好走回家。
          reading: Mòbānchē zǒu le, yúshì wǒmen zhǐhǎo zǒu huí jiā.
          vi: Chuyến xe cuối đã chạy, thế là chúng tôi đành đi bộ về.
          en: The last bus had gone, so we had to walk home.
  relations:
    related: [所以, 然后]
- headword: 一边
  traditional: 一邊
  reading: yī biān
  sino_vietnamese: nhất biên
  frequency_level: 2
  senses:
    - sense_key: while
      pos: adverb
      definitions:
        zh: 分别放在两个动词前，表示同时做两件事。
        vi: Lặp lại trước hai động từ để nói hai việc diễn ra cùng lúc.
        en: Repeated before two verbs to show that both happen at once.
      equivalents: {vi: [vừa], en: [while, at the same time]}
      examples:
        - zh: 妈妈一边做饭，一边听新闻。
          reading: Māma yībiān zuòfàn, yībiān tīng xīnwén.
          vi: Mẹ vừa nấu cơm vừa nghe tin tức.
          en: Mom listens to the news while she cooks.
    - sense_key: one_side
      pos: noun
      definitions:
        zh: 东西的一侧，或者旁边的位置。
        vi: Một phía của vật, hoặc chỗ ở bên cạnh.
        en: Either half or edge of something, or a spot nearby.
      equivalents: {vi: [một bên], en: [one side]}
      examples:
        - zh: 耳机有一边没声音了。
          reading: Ěrjī yǒu yībiān méi shēngyīn le.
          vi: Tai nghe bị mất tiếng một bên rồi.
          en: One side of my headphones has gone silent.
  relations:
    related: [着, 旁边]
- headword: 越
  traditional: 越
  reading: yuè
  sino_vietnamese: việt
  frequency_level: 2
  senses:
    - sense_key: the_more
      pos: adverb
      definitions:
        zh: 连用两次，表示一方面随着另一方面加深。
        vi: Dùng thành cặp, cho biết điều này tăng theo điều kia.
        en: Used twice to show that one thing increases with another.
      equivalents: {vi: [càng], en: [the more]}
      examples:
        - zh: 这件事我越想越不明白。
          reading: Zhè jiàn shì wǒ yuè xiǎng yuè bù míngbai.
          vi: Chuyện này tôi càng nghĩ càng không hiểu.
          en: The more I think about it, the less I understand.
    - sense_key: cross
      pos: verb
      definitions:
        zh: 从障碍或界线的一边到另一边，常跟“过”连用。
        vi: Đi sang bên kia một vật cản hay ranh giới, thường đi với 过.
        en: To go over an obstacle or boundary, often followed by 过.
      equivalents: {vi: [vượt, vượt qua], en: [cross, go over]}
      examples:
        - zh: 球没有完全越过门线，不能算进球。
          reading: Qiú méiyǒu wánquán yuèguò ménxiàn, bù néng suàn jìnqiú.
          vi: Bóng chưa vượt hẳn qua vạch vôi nên không được tính là bàn thắng.
          en: The ball didn't fully cross the line, so it isn't a goal.
  relations:
    collocation: [越快越好]
    related: [越来越, 更]
- headword: 好的
  traditional: 好的
  reading: hǎo de
  sino_vietnamese: hảo đích
  frequency_level: 3
  senses:
    - sense_key: okay
      pos: phrase
      definitions:
        zh: 答应别人的要求时说的话。
        vi: Lời đáp khi nhận làm theo yêu cầu của người khác.
        en: A reply agreeing to a request.
      equivalents: {vi: [được, vâng], en: [okay, sure]}
      examples:
        - zh: 好的，我这就给您拿。
          reading: Hǎo de, wǒ zhè jiù gěi nín ná.
          vi: Vâng, em lấy cho chị ngay đây.
          en: Sure, I'll get it for you right away.
  relations: {related: [好, 的]}
- headword: 的话
  traditional: 的話
  reading: de huà
  sino_vietnamese: đích thoại
  frequency_level: 3
  senses:
    - sense_key: if
      pos: phrase
      definitions:
        zh: 放在假设的情况后面，前面可以有“如果”。
        vi: Đứng cuối vế giả thiết, phía trước có thể có 如果.
        en: Ends a clause that states a condition, with or without 如果.
      equivalents: {vi: [nếu], en: [if]}
      examples:
        - zh: 喜欢的话，你就拿去吧。
          reading: Xǐhuan dehuà, nǐ jiù náqu ba.
          vi: Nếu thích thì bạn cứ lấy đi.
          en: If you like it, take it.
  relations: {related: [的, 话, 如果]}
- headword: 算了
  traditional: 算了
  reading: suàn le
  sino_vietnamese: toán liễu
  frequency_level: 3
  senses:
    - sense_key: forget_it
      pos: phrase
      definitions:
        zh: 表示不再坚持或不再计较。
        vi: Tỏ ý không cố nữa hoặc không để bụng nữa.
        en: Said when giving up on something or letting it pass.
      equivalents: {vi: [thôi, bỏ đi], en: [forget it, never mind]}
      examples:
        - zh: 算了，排队的人太多了。
          reading: Suàn le, páiduì de rén tài duō le.
          vi: Thôi bỏ đi, người xếp hàng đông quá.
          en: Forget it; the line is too long.
  relations: {related: [算, 了]}
- headword: 对了
  traditional: 對了
  reading: duì le
  sino_vietnamese: đối liễu
  frequency_level: 3
  senses:
    - sense_key: by_the_way
      pos: phrase
      definitions:
        zh: 突然想起另一件事时说的话。
        vi: Lời nói khi chợt nhớ ra một chuyện khác.
        en: Said on suddenly remembering something else.
      equivalents: {vi: [à này, phải rồi], en: [by the way]}
      examples:
        - zh: 对了，刚才有人找你。
          reading: Duì le, gāngcái yǒu rén zhǎo nǐ.
          vi: À này, lúc nãy có người tìm anh.
          en: By the way, someone was just looking for you.
  relations: {related: [对, 了]}
- headword: 不对
  traditional: 不對
  reading: bù duì
  sino_vietnamese: bất đối
  frequency_level: 3
  senses:
    - sense_key: wrong
      pos: phrase
      definitions:
        zh: 有错误，或者不正常。
        vi: Có chỗ sai hoặc không bình thường.
        en: Mistaken, or not as it should be.
      equivalents: {vi: [không đúng, sai], en: [wrong, incorrect]}
      examples:
        - zh: 这个账单好像不对。
          reading: Zhège zhàngdān hǎoxiàng bù duì.
          vi: Hóa đơn này hình như không đúng.
          en: This bill seems to be wrong.
  relations: {related: [不, 对]}
- headword: 对我来说
  traditional: 對我來說
  reading: duì wǒ lái shuō
  sino_vietnamese: đối ngã lai thuyết
  frequency_level: 3
  senses:
    - sense_key: for_me
      pos: phrase
      definitions:
        zh: 表示从自己的角度看。
        vi: Dùng khi nhìn sự việc từ góc độ của mình.
        en: Introduces the speaker's own point of view.
      equivalents: {vi: [đối với tôi], en: [for me]}
      examples:
        - zh: 对我来说，声调最难。
          reading: Duì wǒ lái shuō, shēngdiào zuì nán.
          vi: Đối với tôi, thanh điệu là khó nhất.
          en: For me, the tones are the hardest part.
  relations: {related: [对, 我, 说]}
- headword: 好吗
  traditional: 好嗎
  reading: hǎo ma
  sino_vietnamese: hảo ma
  frequency_level: 3
  senses:
    - sense_key: request_tag
      pos: phrase
      definitions:
        zh: 放在请求或建议后，问对方是否同意。
        vi: Đứng sau lời nhờ hay đề nghị để hỏi ý người nghe.
        en: Follows a request or suggestion to ask for agreement.
      equivalents: {vi: [được không], en: [okay, all right]}
      examples:
        - zh: 我们换个座位，好吗？
          reading: Wǒmen huàn ge zuòwèi, hǎo ma?
          vi: Mình đổi chỗ cho nhau được không?
          en: Let's swap seats, okay?
  relations: {related: [好, 吗]}
- headword: 好吧
  traditional: 好吧
  reading: hǎo ba
  sino_vietnamese: hảo ba
  frequency_level: 3
  senses:
    - sense_key: all_right
      pos: phrase
      definitions:
        zh: 表示同意，但常有点儿不情愿。
        vi: Tỏ ý đồng ý nhưng thường hơi miễn cưỡng.
        en: Shows agreement, often a little unwillingly.
      equivalents: {vi: [thôi được], en: [all right, fine]}
      examples:
        - zh: 好吧，这次听你的。
          reading: Hǎo ba, zhè cì tīng nǐ de.
          vi: Thôi được, lần này nghe em.
          en: All right, we'll do it your way this time.
  relations: {related: [好, 吧]}
- headword: 在一起
  traditional: 在一起
  reading: zài yī qǐ
  sino_vietnamese: tại nhất khởi
  frequency_level: 3
  senses:
    - sense_key: be_together
      pos: phrase
      definitions:
        zh: 同在一个地方，也指两个人谈恋爱。
        vi: Cùng ở một chỗ; cũng chỉ hai người yêu nhau.
        en: To be in each other's company, or to be a couple.
      equivalents: {vi: [ở bên nhau], en: [be together]}
      examples:
        - zh: 他们俩在一起五年了。
          reading: Tāmen liǎ zài yīqǐ wǔ nián le.
          vi: Hai người họ ở bên nhau năm năm rồi.
          en: The two of them have been together for five years.
  relations: {related: [在, 一起]}
- headword: 从小
  traditional: 從小
  reading: cóng xiǎo
  sino_vietnamese: tòng tiểu
  frequency_level: 3
  senses:
    - sense_key: since_childhood
      pos: phrase
      definitions:
        zh: 从还是孩子的时候开始。
        vi: Bắt đầu từ khi còn là trẻ con.
        en: Starting when one was a child.
      equivalents: {vi: [từ nhỏ, từ bé], en: [since childhood]}
      examples:
        - zh: 她从小就怕打针。
          reading: Tā cóngxiǎo jiù pà dǎzhēn.
          vi: Cô ấy sợ tiêm từ nhỏ.
          en: She's been afraid of shots since she was little.
  relations: {related: [从, 小]}
- headword: 从头到尾
  traditional: 從頭到尾
  reading: cóng tóu dào wěi
  sino_vietnamese: tòng đầu đáo vĩ
  frequency_level: 4
  senses:
    - sense_key: start_to_finish
      pos: phrase
      definitions:
        zh: 包括整个过程，一点儿也不少。
        vi: Suốt cả quá trình, không sót phần nào.
        en: Through the whole of something.
      equivalents: {vi: [từ đầu đến cuối], en: [from start to finish]}
      examples:
        - zh: 签字前把合同从头到尾看一遍。
          reading: Qiānzì qián bǎ hétong cóng tóu dào wěi kàn yī biàn.
          vi: Trước khi ký hãy đọc hợp đồng từ đầu đến cuối.
          en: Read the contract from start to finish before signing.
  relations: {related: [从, 头, 到]}
- headword: 到家
  traditional: 到家
  reading: dào jiā
  sino_vietnamese: đáo gia
  frequency_level: 3
  senses:
    - sense_key: get_home
      pos: phrase
      definitions:
        zh: 回到了自己住的地方。
        vi: Đã về tới nơi mình ở.
        en: To arrive back where one lives.
      equivalents: {vi: [về đến nhà], en: [get home]}
      examples:
        - zh: 路上堵车，我九点才到家。
          reading: Lù shang dǔchē, wǒ jiǔ diǎn cái dào jiā.
          vi: Đường tắc nên chín giờ tôi mới về đến nhà.
          en: Traffic was bad, and I didn't get home until nine.
  relations: {related: [到, 家]}
- headword: 到时候
  traditional: 到時候
  reading: dào shí hou
  sino_vietnamese: đáo thời hậu
  frequency_level: 3
  senses:
    - sense_key: when_time_comes
      pos: phrase
      definitions:
        zh: 等到将来的那个时间。
        vi: Khi tới thời điểm đang nói trong tương lai.
        en: At the future time being talked about.
      equivalents: {vi: [đến lúc đó], en: [when the time comes, then]}
      examples:
        - zh: 到时候我去车站接你。
          reading: Dào shíhou wǒ qù chēzhàn jiē nǐ.
          vi: Đến lúc đó anh sẽ ra ga đón em.
          en: I'll pick you up at the station then.
  relations: {related: [到, 时候]}
- headword: 送给
  traditional: 送給
  reading: sòng gěi
  sino_vietnamese: tống cấp
  frequency_level: 3
  senses:
    - sense_key: give_as_gift
      pos: phrase
      definitions:
        zh: 把东西当作礼物给某人。
        vi: Đem một thứ cho ai làm quà.
        en: To let someone have something as a present.
      equivalents: {vi: [tặng, tặng cho], en: [give]}
      examples:
        - zh: 这条围巾是送给外婆的。
          reading: Zhè tiáo wéijīn shì sòng gěi wàipó de.
          vi: Chiếc khăn này là để tặng bà ngoại.
          en: This scarf is a present for Grandma.
  relations: {related: [送, 给]}
- headword: 交给
  traditional: 交給
  reading: jiāo gěi
  sino_vietnamese: giao cấp
  frequency_level: 3
  senses:
    - sense_key: hand_over
      pos: phrase
      definitions:
        zh: 把东西或任务转到别人手里。
        vi: Chuyển đồ vật hay nhiệm vụ sang tay người khác.
        en: To put a thing or a task in someone else's hands.
      equivalents: {vi: [giao cho, nộp cho], en: [hand over, leave to]}
      examples:
        - zh: 洗碗的事就交给我吧。
          reading: Xǐ wǎn de shì jiù jiāo gěi wǒ ba.
          vi: Việc rửa bát cứ giao cho tôi.
          en: Leave the dishes to me.
  relations: {related: [给]}
- headword: 还给
  traditional: 還給
  reading: huán gěi
  sino_vietnamese: hoàn cấp
  frequency_level: 3
  senses:
    - sense_key: give_back
      pos: phrase
      definitions:
        zh: 把借来或拿走的东西交回主人。
        vi: Đưa thứ đã mượn hay đã lấy về lại cho chủ.
        en: To hand something back to its owner.
      equivalents: {vi: [trả lại], en: [give back, return]}
      examples:
        - zh: 充电器用完记得还给我。
          reading: Chōngdiànqì yòngwán jìde huán gěi wǒ.
          vi: Dùng sạc xong nhớ trả lại tớ nhé.
          en: Remember to give me back the charger when you're done.
  relations: {related: [还, 给]}
- headword: 往前走
  traditional: 往前走
  reading: wǎng qián zǒu
  sino_vietnamese: vãng tiền tẩu
  frequency_level: 3
  senses:
    - sense_key: go_forward
      pos: phrase
      definitions:
        zh: 朝着面对的方向走。
        vi: Đi theo hướng trước mặt.
        en: To walk in the direction one is facing.
      equivalents: {vi: [đi thẳng, đi về phía trước], en: [go forward, go straight]}
      examples:
        - zh: 再往前走五分钟就是码头。
          reading: Zài wǎng qián zǒu wǔ fēnzhōng jiù shì mǎtou.
          vi: Đi thẳng thêm năm phút là tới bến tàu.
          en: Go straight for five more minutes and you're at the pier.
  relations: {related: [往, 前, 走]}
- headword: 比如说
  traditional: 比如說
  reading: bǐ rú shuō
  sino_vietnamese: tỷ như thuyết
  frequency_level: 3
  senses:
    - sense_key: for_example
      pos: phrase
      definitions:
        zh: 举例子以前说的话。
        vi: Lời mở đầu trước khi nêu một trường hợp minh họa.
        en: Said before naming a case that shows what one means.
      equivalents: {vi: [ví dụ, chẳng hạn], en: [for example]}
      examples:
        - zh: 我想学一种乐器，比如说吉他。
          reading: Wǒ xiǎng xué yī zhǒng yuèqì, bǐrú shuō jítā.
          vi: Tôi muốn học một nhạc cụ, chẳng hạn như ghi-ta.
          en: I'd like to learn an instrument, the guitar for example.
  relations: {related: [比, 说]}
- headword: 让座
  traditional: 讓座
  reading: ràng zuò
  sino_vietnamese: nhượng tọa
  frequency_level: 4
  senses:
    - sense_key: offer_seat
      pos: phrase
      definitions:
        zh: 站起来，把自己的座位给别人。
        vi: Đứng dậy để người khác ngồi vào chỗ của mình.
        en: To stand so that someone else can sit.
      equivalents: {vi: [nhường ghế, nhường chỗ], en: [give up a seat]}
      examples:
        - zh: 一个学生主动给老人让座。
          reading: Yī ge xuésheng zhǔdòng gěi lǎorén ràngzuò.
          vi: Một học sinh chủ động nhường ghế cho cụ già.
          en: A student offered her seat to an elderly man.
  relations: {related: [让]}
- headword: 让一下
  traditional: 讓一下
  reading: ràng yī xià
  sino_vietnamese: nhượng nhất hạ
  frequency_level: 3
  senses:
    - sense_key: move_aside
      pos: phrase
      definitions:
        zh: 请别人移开一点儿，好让自己过去。
        vi: Lời nhờ người khác tránh sang một bên để mình đi qua.
        en: Asks someone to step aside so that one can pass.
      equivalents: {vi: [cho qua, tránh một chút], en: [excuse me, move aside]}
      examples:
        - zh: 麻烦让一下，我要下车。
          reading: Máfan ràng yīxià, wǒ yào xiàchē.
          vi: Làm ơn cho qua, tôi xuống xe.
          en: Excuse me, I'm getting off.
  relations: {related: [让, 一下]}
- headword: 让路
  traditional: 讓路
  reading: ràng lù
  sino_vietnamese: nhượng lộ
  frequency_level: 4
  senses:
    - sense_key: make_way
      pos: phrase
      definitions:
        zh: 靠到旁边，使别的人或车先通过。
        vi: Nép sang bên để người hay xe khác đi trước.
        en: To move over so that others can go first.
      equivalents: {vi: [nhường đường], en: [make way, yield]}
      examples:
        - zh: 司机们都给救护车让路。
          reading: Sījīmen dōu gěi jiùhùchē rànglù.
          vi: Các tài xế đều nhường đường cho xe cấp cứu.
          en: All the drivers made way for the ambulance.
  relations: {related: [让, 路]}
- headword: 越快越好
  traditional: 越快越好
  reading: yuè kuài yuè hǎo
  sino_vietnamese: việt khoái việt hảo
  frequency_level: 4
  senses:
    - sense_key: sooner_the_better
      pos: phrase
      definitions:
        zh: 表示希望尽量早点儿完成。
        vi: Tỏ ý muốn việc được làm sớm hết mức.
        en: Says that something is wanted with the least delay.
      equivalents: {vi: [càng nhanh càng tốt], en: [the sooner the better]}
      examples:
        - zh: 请派人来修水管，越快越好。
          reading: Qǐng pài rén lái xiū shuǐguǎn, yuè kuài yuè hǎo.
          vi: Xin cử người đến sửa ống nước, càng nhanh càng tốt.
          en: Please send someone to fix the pipe, the sooner the better.
  relations: {related: [越, 快, 好]}
