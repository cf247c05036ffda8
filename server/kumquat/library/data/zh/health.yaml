- headword: 身体
  traditional: 身體
  reading: shēn tǐ
  sino_vietnamese: thân thể
  frequency_level: 1
  senses:
    - sense_key: body
      pos: noun
      definitions:
        zh: 人或动物从头到脚的全部。
        vi: Toàn bộ các phần từ đầu đến chân của người hay con vật.
        en: The whole physical form of a person or animal.
      equivalents: {vi: [cơ thể, thân thể], en: [body]}
      examples:
        - zh: 身体放松，你就能浮起来。
          reading: Shēntǐ fàngsōng, nǐ jiù néng fú qǐlai.
          vi: Thả lỏng cơ thể là bạn sẽ nổi lên.
          en: Relax your body and you'll float.
        - zh: 小猫把身体缩成了一团。
          reading: Xiǎo māo bǎ shēntǐ suō chéngle yī tuán.
          vi: Mèo con cuộn tròn mình lại.
          en: The kitten curled its body into a ball.
    - sense_key: health
      pos: noun
      definitions:
        zh: 一个人有没有病、强不强壮的情况。
        vi: Tình trạng khỏe hay yếu của một người.
        en: How well or ill a person is.
      equivalents: {vi: [sức khỏe], en: [health]}
      examples:
        - zh: 自从戒了酒，他的身体好多了。
          reading: Zìcóng jièle jiǔ, tā de shēntǐ hǎo duō le.
          vi: Từ khi bỏ rượu, sức khỏe ông ấy khá hơn nhiều.
          en: His health has been much better since he quit drinking.
  relations:
    collocation: [身体健康, 锻炼身体, 检查身体]
    related: [健康]
- headword: 头
  traditional: 頭
  reading: tóu
  sino_vietnamese: đầu
  frequency_level: 2
  senses:
    - sense_key: head
      pos: noun
      classifier: 个
      definitions:
        zh: 脖子以上、长着眼睛和嘴的部分。
        vi: Phần cơ thể phía trên cổ, có mắt và miệng.
        en: The part of the body above the neck.
      equivalents: {vi: [đầu], en: [head]}
      examples:
        - zh: 别把头伸出车窗。
          reading: Bié bǎ tóu shēnchū chēchuāng.
          vi: Đừng thò đầu ra ngoài cửa xe.
          en: Don't stick your head out of the car window.
    - sense_key: end
      pos: noun
      definitions:
        zh: 长的东西或一件事的一端。
        vi: Điểm tận cùng của một vật dài hay một sự việc.
        en: The point where something long starts or stops.
      equivalents: {vi: [đầu, cuối], en: [end]}
      examples:
        - zh: 你抓住绳子的那一头。
          reading: Nǐ zhuāzhù shéngzi de nà yī tóu.
          vi: Cậu nắm lấy đầu dây bên kia.
          en: Grab the other end of the rope.
    - sense_key: first
      pos: determiner
      definitions:
        zh: 放在数量前，表示排在最前面的。
        vi: Đứng trước số lượng để chỉ những cái ở trước nhất.
        en: Comes before a number to mean the earliest ones.
      equivalents: {vi: [đầu, đầu tiên], en: [first]}
      examples:
        - zh: 到北京的头两个月最难。
          reading: Dào Běijīng de tóu liǎng ge yuè zuì nán.
          vi: Hai tháng đầu ở Bắc Kinh là khó khăn nhất.
          en: The first two months in Beijing were the hardest.
    - sense_key: livestock_classifier
      pos: classifier
      definitions:
        zh: 用于牛、猪、大象等大的动物。
        vi: Dùng để đếm con vật lớn như bò, lợn, voi.
        en: Counts large animals such as cattle, pigs and elephants.
      equivalents: {vi: [con], en: [head]}
      examples:
        - zh: 叔叔家养了两头水牛。
          reading: Shūshu jiā yǎngle liǎng tóu shuǐniú.
          vi: Nhà chú tôi nuôi hai con trâu.
          en: My uncle keeps two water buffalo.
  relations:
    collocation: [头疼, 点头]
    related: [头发, 脸]
- headword: 脸
  traditional: 臉
  reading: liǎn
  sino_vietnamese: kiểm
  frequency_level: 2
  senses:
    - sense_key: face
      pos: noun
      classifier: 张
      definitions:
        zh: 头的前面，从额头到下巴的部分。
        vi: Phần trước của đầu, từ trán đến cằm.
        en: The front of the head from forehead to chin.
      equivalents: {vi: [mặt, khuôn mặt], en: [face]}
      examples:
        - zh: 你脸上有一粒米饭。
          reading: Nǐ liǎn shang yǒu yī lì mǐfàn.
          vi: Mặt cậu dính hạt cơm kìa.
          en: There's a grain of rice on your face.
    - sense_key: dignity
      pos: noun
      definitions:
        zh: 一个人在别人面前的尊严。
        vi: Danh dự của một người trước người khác.
        en: The respect that a person has in the eyes of others.
      equivalents: {vi: [mặt mũi, thể diện], en: [face, dignity]}
      examples:
        - zh: 输得这么惨，我没脸见教练。
          reading: Shū de zhème cǎn, wǒ méi liǎn jiàn jiàoliàn.
          vi: Thua thảm thế này, tôi chẳng còn mặt mũi nào gặp huấn luyện viên.
          en: After losing so badly, I can't face the coach.
  relations:
    collocation: [脸红]
    related: [头, 眼睛]
- headword: 眼睛
  traditional: 眼睛
  reading: yǎn jing
  sino_vietnamese: nhãn tinh
  frequency_level: 2
  senses:
    - sense_key: eye
      pos: noun
      classifier: 只
      definitions:
        zh: 脸上用来看东西的器官。
        vi: Bộ phận trên mặt dùng để nhìn.
        en: The organ used for seeing.
      equivalents: {vi: [mắt], en: [eye]}
      examples:
        - zh: 洗发水流进眼睛里了。
          reading: Xǐfàshuǐ liú jìn yǎnjing li le.
          vi: Dầu gội chảy vào mắt rồi.
          en: I got shampoo in my eyes.
  relations:
    collocation: [闭上眼睛]
    related: [看, 眼镜]
- headword: 耳朵
  traditional: 耳朵
  reading: ěr duo
  sino_vietnamese: nhĩ đóa
  frequency_level: 2
  senses:
    - sense_key: ear
      pos: noun
      classifier: 只
      definitions:
        zh: 头两边用来听声音的器官。
        vi: Bộ phận ở hai bên đầu dùng để nghe.
        en: The organ on each side of the head used for hearing.
      equivalents: {vi: [tai], en: [ear]}
      examples:
        - zh: 飞机下降时，我的耳朵很难受。
          reading: Fēijī xiàjiàng shí, wǒ de ěrduo hěn nánshòu.
          vi: Lúc máy bay hạ độ cao, tai tôi rất khó chịu.
          en: My ears hurt when the plane descends.
  relations:
    collocation: [捂住耳朵]
    related: [听, 声音]
- headword: 鼻子
  traditional: 鼻子
  reading: bí zi
  sino_vietnamese: tị tử
  frequency_level: 2
  senses:
    - sense_key: nose
      pos: noun
      classifier: 个
      definitions:
        zh: 脸中间用来呼吸和闻气味的器官。
        vi: Bộ phận giữa mặt dùng để thở và ngửi.
        en: The part of the face used for breathing and smelling.
      equivalents: {vi: [mũi], en: [nose]}
      examples:
        - zh: 我们用胡萝卜给雪人做了个鼻子。
          reading: Wǒmen yòng húluóbo gěi xuěrén zuòle ge bízi.
          vi: Chúng tôi lấy củ cà rốt làm mũi cho người tuyết.
          en: We gave the snowman a carrot for a nose.
  relations:
    collocation: [鼻子不通]
    related: [脸, 嘴]
- headword: 嘴
  traditional: 嘴
  reading: zuǐ
  sino_vietnamese: chủy
  frequency_level: 2
  senses:
    - sense_key: mouth
      pos: noun
      classifier: 张
      definitions:
        zh: 用来吃东西和说话的器官。
        vi: Bộ phận dùng để ăn và nói.
        en: The part of the face used for eating and speaking.
      equivalents: {vi: [miệng, mồm], en: [mouth]}
      examples:
        - zh: 嘴里有东西的时候别说话。
          reading: Zuǐ li yǒu dōngxi de shíhou bié shuōhuà.
          vi: Trong miệng còn thức ăn thì đừng nói.
          en: Don't talk with your mouth full.
  relations:
    collocation: [张嘴]
    synonym: [口]
    related: [牙]
- headword: 口
  traditional: 口
  reading: kǒu
  sino_vietnamese: khẩu
  frequency_level: 2
  senses:
    - sense_key: mouth
      pos: noun
      definitions:
        zh: 嘴，多用在书面语和固定的说法里。
        vi: Bộ phận để ăn và nói; thường dùng trong văn viết và cách nói cố định.
        en: The part used to eat and speak, mostly in writing and set expressions.
      equivalents: {vi: [miệng], en: [mouth]}
      examples:
        - zh: 嗓子疼可以用盐水漱漱口。
          reading: Sǎngzi téng kěyǐ yòng yánshuǐ shùshu kǒu.
          vi: Đau họng thì có thể súc miệng bằng nước muối.
          en: For a sore throat, rinse your mouth with salt water.
    - sense_key: family_members
      pos: classifier
      definitions:
        zh: 用于一个家庭的人数。
        vi: Dùng để đếm số người trong một gia đình.
        en: Counts the members of a household.
      equivalents: {vi: [người, nhân khẩu], en: []}
      examples:
        - zh: 一家五口挤在两间房里。
          reading: Yī jiā wǔ kǒu jǐ zài liǎng jiān fáng li.
          vi: Cả nhà năm người chen chúc trong hai căn phòng.
          en: The family of five is squeezed into two rooms.
    - sense_key: mouthful
      pos: classifier
      definitions:
        zh: 用于一次吃、喝或吸进去的量。
        vi: Dùng cho lượng ăn, uống hay hít vào trong một lần.
        en: Counts bites, sips or breaths.
      equivalents: {vi: [miếng, ngụm], en: [bite, sip]}
      examples:
        - zh: 你的冰淇淋让我尝一口。
          reading: Nǐ de bīngqílín ràng wǒ cháng yī kǒu.
          vi: Cho tớ nếm một miếng kem của cậu.
          en: Let me have a bite of your ice cream.
    - sense_key: opening
      pos: noun
      classifier: 个
      definitions:
        zh: 人或东西进出的地方。
        vi: Chỗ để người hay vật đi vào, đi ra.
        en: A place where people or things go in and out.
      equivalents: {vi: [cửa, lối], en: [opening, exit]}
      examples:
        - zh: 去动物园从哪个口出？
          reading: Qù dòngwùyuán cóng nǎge kǒu chū?
          vi: Đến sở thú thì ra cửa nào?
          en: Which exit do I take for the zoo?
  relations:
    collocation: [口渴, 开口]
    synonym: [嘴]
    related: [门口]
- headword: 牙
  traditional: 牙
  reading: yá
  sino_vietnamese: nha
  frequency_level: 2
  senses:
    - sense_key: tooth
      pos: noun
      classifier: 颗
      definitions:
        zh: 嘴里又白又硬、用来咬东西的部分。
        vi: Phần trắng và cứng trong miệng, dùng để cắn và nhai.
        en: One of the hard white parts in the mouth used for biting.
      equivalents: {vi: [răng], en: [tooth]}
      examples:
        - zh: 这颗牙坏了，得拔掉。
          reading: Zhè kē yá huài le, děi bádiào.
          vi: Cái răng này sâu rồi, phải nhổ thôi.
          en: This tooth has decayed and has to come out.
  relations:
    collocation: [刷牙, 牙疼]
    related: [嘴]
- headword: 脖子
  traditional: 脖子
  reading: bó zi
  sino_vietnamese: bột tử
  frequency_level: 3
  senses:
    - sense_key: neck
      pos: noun
      definitions:
        zh: 连接头和肩膀的部分。
        vi: Phần nối đầu với vai.
        en: The part that joins the head to the shoulders.
      equivalents: {vi: [cổ], en: [neck]}
      examples:
        - zh: 枕头太高，睡得我脖子疼。
          reading: Zhěntou tài gāo, shuì de wǒ bózi téng.
          vi: Gối cao quá, ngủ dậy tôi bị đau cổ.
          en: The pillow was too high and gave me a sore neck.
  relations:
    collocation: [伸长脖子]
    related: [头, 背]
- headword: 手
  traditional: 手
  reading: shǒu
  sino_vietnamese: thủ
  frequency_level: 1
  senses:
    - sense_key: hand
      pos: noun
      classifier: 只
      definitions:
        zh: 胳膊前端用来拿东西的部分。
        vi: Phần cuối của cánh tay, dùng để cầm nắm.
        en: The part at the end of the arm used for holding things.
      equivalents: {vi: [tay, bàn tay], en: [hand]}
      examples:
        - zh: 你的手怎么这么凉？
          reading: Nǐ de shǒu zěnme zhème liáng?
          vi: Sao tay em lạnh thế?
          en: Why are your hands so cold?
        - zh: 给长辈递茶要用两只手。
          reading: Gěi zhǎngbèi dì chá yào yòng liǎng zhī shǒu.
          vi: Mời trà người lớn phải đưa bằng hai tay.
          en: Use both hands when you pass tea to an elder.
  relations:
    collocation: [握手, 举手, 手拉手]
    related: [手指, 脚]
- headword: 手指
  traditional: 手指
  reading: shǒu zhǐ
  sino_vietnamese: thủ chỉ
  frequency_level: 3
  senses:
    - sense_key: finger
      pos: noun
      classifier: 根
      definitions:
        zh: 手前端分开的五个细长部分之一。
        vi: Một trong năm phần thon dài ở đầu bàn tay.
        en: One of the five long parts at the end of the hand.
      equivalents: {vi: [ngón tay], en: [finger]}
      examples:
        - zh: 关门时别夹到手指。
          reading: Guān mén shí bié jiādào shǒuzhǐ.
          vi: Đóng cửa coi chừng kẹp ngón tay.
          en: Don't catch your fingers when you shut the door.
  relations:
    collocation: [咬手指]
    related: [手]
- headword: 脚
  traditional: 腳
  reading: jiǎo
  sino_vietnamese: cước
  frequency_level: 2
  senses:
    - sense_key: foot
      pos: noun
      classifier: 只
      definitions:
        zh: 腿的最下面、站立时接触地面的部分。
        vi: Phần dưới cùng của chân, chạm đất khi đứng.
        en: The part at the bottom of the leg that one stands on.
      equivalents: {vi: [bàn chân, chân], en: [foot]}
      examples:
        - zh: 不好意思，踩到你的脚了。
          reading: Bù hǎoyìsi, cǎidào nǐ de jiǎo le.
          vi: Xin lỗi, tôi giẫm phải chân bạn.
          en: Sorry, I stepped on your foot.
  relations:
    collocation: [光脚]
    related: [腿, 鞋]
- headword: 腿
  traditional: 腿
  reading: tuǐ
  sino_vietnamese: thối
  frequency_level: 2
  senses:
    - sense_key: leg
      pos: noun
      classifier: 条
      definitions:
        zh: 支撑身体、用来走路的部分。
        vi: Phần từ hông xuống cổ chân, đỡ cơ thể khi đi đứng.
        en: A limb that supports the body and is used for walking.
      equivalents: {vi: [chân], en: [leg]}
      examples:
        - zh: 座位太窄，腿都伸不直。
          reading: Zuòwèi tài zhǎi, tuǐ dōu shēn bu zhí.
          vi: Chỗ ngồi chật quá, không duỗi thẳng chân được.
          en: The seat is so cramped I can't straighten my legs.
    - sense_key: furniture_leg
      pos: noun
      classifier: 条
      definitions:
        zh: 桌椅等下面起支撑作用的部分。
        vi: Phần chống đỡ bên dưới bàn, ghế.
        en: One of the supports under a table or chair.
      equivalents: {vi: [chân], en: [leg]}
      examples:
        - zh: 这张桌子的腿可以折起来。
          reading: Zhè zhāng zhuōzi de tuǐ kěyǐ zhé qǐlai.
          vi: Chân cái bàn này gập lại được.
          en: The legs of this table fold up.
  relations:
    collocation: [腿抽筋]
    related: [脚, 走]
- headword: 肚子
  traditional: 肚子
  reading: dù zi
  sino_vietnamese: đỗ tử
  frequency_level: 2
  senses:
    - sense_key: belly
      pos: noun
      definitions:
        zh: 身体前面胸部以下的部分，里面有胃和肠。
        vi: Phần trước cơ thể bên dưới ngực, chứa dạ dày và ruột.
        en: The front of the body below the chest.
      equivalents: {vi: [bụng], en: [belly, stomach]}
      examples:
        - zh: 还没下课，我的肚子就咕咕叫了。
          reading: Hái méi xiàkè, wǒ de dùzi jiù gūgū jiào le.
          vi: Chưa hết tiết mà bụng tôi đã réo rồi.
          en: My stomach was growling before class was even over.
  relations:
    collocation: [拉肚子]
    related: [饿, 饱]
- headword: 背
  traditional: 背
  reading: bèi
  sino_vietnamese: bối
  frequency_level: 2
  senses:
    - sense_key: back
      pos: noun
      definitions:
        zh: 身体后面从肩到腰的部分。
        vi: Phần phía sau cơ thể, từ vai đến eo.
        en: The rear of the body from shoulders to waist.
      equivalents: {vi: [lưng], en: [back]}
      examples:
        - zh: 我背上有点儿痒，帮我挠挠。
          reading: Wǒ bèi shang yǒudiǎnr yǎng, bāng wǒ náonao.
          vi: Lưng anh hơi ngứa, gãi giúp anh với.
          en: My back itches; scratch it for me.
    - sense_key: memorize
      pos: verb
      definitions:
        zh: 记住文字，不看书就能说出来。
        vi: Ghi nhớ để đọc lại được mà không nhìn sách.
        en: To learn or say words by heart.
      equivalents: {vi: [học thuộc, đọc thuộc], en: [memorize, recite]}
      examples:
        - zh: 这首诗中国孩子都会背。
          reading: Zhè shǒu shī Zhōngguó háizi dōu huì bèi.
          vi: Bài thơ này trẻ em Trung Quốc đều thuộc.
          en: Every Chinese child can recite this poem.
    - sense_key: carry_on_back
      pos: verb
      reading: bēi
      definitions:
        zh: 把人或东西放在背上带着走。
        vi: Mang người hay vật trên lưng.
        en: To take a person or load on one's back.
      equivalents: {vi: [cõng, đeo], en: [carry]}
      examples:
        - zh: 爸爸，我走不动了，背我吧。
          reading: Bàba, wǒ zǒu bu dòng le, bēi wǒ ba.
          vi: Bố ơi, con không đi nổi nữa, bố cõng con đi.
          en: Daddy, I can't walk any farther. Carry me.
  relations:
    collocation: [腰酸背痛, 背单词]
    related: [身体, 记]
- headword: 心
  traditional: 心
  reading: xīn
  sino_vietnamese: tâm
  frequency_level: 2
  senses:
    - sense_key: organ
      pos: noun
      classifier: 颗
      definitions:
        zh: 胸中把血送到全身的器官。
        vi: Cơ quan trong ngực bơm máu đi khắp cơ thể.
        en: The organ in the chest that pumps blood.
      equivalents: {vi: [tim], en: [heart]}
      examples:
        - zh: 上台前，我的心跳得特别快。
          reading: Shàng tái qián, wǒ de xīn tiào de tèbié kuài.
          vi: Trước khi lên sân khấu, tim tôi đập rất nhanh.
          en: My heart was racing before I went on stage.
    - sense_key: mind
      pos: noun
      definitions:
        zh: 人的想法和感情。
        vi: Suy nghĩ và tình cảm của con người.
        en: A person's thoughts and feelings.
      equivalents: {vi: [lòng, tâm trí], en: [heart, mind]}
      examples:
        - zh: 他人在教室，心早飞到球场上了。
          reading: Tā rén zài jiàoshì, xīn zǎo fēi dào qiúchǎng shang le.
          vi: Người thì ngồi trong lớp mà tâm trí cậu ấy đã bay ra sân bóng.
          en: He's sitting in class, but his mind is on the ball field.
  relations:
    collocation: [放在心上]
    related: [心情, 血]
- headword: 血
  traditional: 血
  reading: xuè
  sino_vietnamese: huyết
  frequency_level: 3
  senses:
    - sense_key: blood
      pos: noun
      classifier: 滴
      definitions:
        zh: 在身体里流动的红色液体；口语里也读 xiě。
        vi: Chất lỏng màu đỏ chảy trong cơ thể; văn nói cũng đọc là xiě.
        en: The red liquid that flows through the body; also said xiě in speech.
      equivalents: {vi: [máu], en: [blood]}
      examples:
        - zh: 她一看见血就头晕。
          reading: Tā yī kànjiàn xiě jiù tóuyūn.
          vi: Cô ấy cứ thấy máu là chóng mặt.
          en: She gets dizzy at the sight of blood.
  relations:
    collocation: [流血]
    related: [心, 受伤]
- headword: 皮肤
  traditional: 皮膚
  reading: pí fū
  sino_vietnamese: bì phu
  frequency_level: 3
  senses:
    - sense_key: skin
      pos: noun
      definitions:
        zh: 包在身体最外面的一层。
        vi: Lớp bao bọc ngoài cùng của cơ thể.
        en: The outer covering of the body.
      equivalents: {vi: [da, làn da], en: [skin]}
      examples:
        - zh: 在海边玩了一天，皮肤都晒红了。
          reading: Zài hǎibiān wánle yī tiān, pífū dōu shàihóng le.
          vi: Chơi ngoài biển cả ngày, da cháy nắng đỏ hết.
          en: After a day at the beach, my skin is burned red.
  relations:
    collocation: [皮肤过敏]
    related: [身体, 脸]
- headword: 病
  traditional: 病
  reading: bìng
  sino_vietnamese: bệnh
  frequency_level: 2
  senses:
    - sense_key: illness
      pos: noun
      classifier: 种
      definitions:
        zh: 身体或心理不正常、不健康的状态。
        vi: Tình trạng cơ thể hay tinh thần không khỏe.
        en: A condition in which the body or mind is unwell.
      equivalents: {vi: [bệnh], en: [illness, disease]}
      examples:
        - zh: 这种病会传染吗？
          reading: Zhè zhǒng bìng huì chuánrǎn ma?
          vi: Bệnh này có lây không?
          en: Is this disease contagious?
    - sense_key: fall_ill
      pos: verb
      definitions:
        zh: 身体出了问题，变得不健康。
        vi: Trở nên không khỏe trong người.
        en: To become unwell.
      equivalents: {vi: [ốm, bị bệnh], en: [be sick, fall ill]}
      examples:
        - zh: 王老师病了，今天我来代课。
          reading: Wáng lǎoshī bìng le, jīntiān wǒ lái dàikè.
          vi: Cô Vương bị ốm, hôm nay thầy dạy thay.
          en: Ms. Wang is sick, so I'm taking her class today.
  relations:
    collocation: [治病, 看病]
    related: [生病, 病人]
- headword: 生病
  traditional: 生病
  reading: shēng bìng
  sino_vietnamese: sinh bệnh
  frequency_level: 2
  senses:
    - sense_key: get_sick
      pos: verb
      definitions:
        zh: 得了某种病。
        vi: Mắc phải một chứng bệnh nào đó.
        en: To come down with an illness.
      equivalents: {vi: [bị ốm, bị bệnh], en: [get sick, fall ill]}
      examples:
        - zh: 一个人在外地，最怕生病。
          reading: Yī ge rén zài wàidì, zuì pà shēngbìng.
          vi: Một mình xa nhà, sợ nhất là bị ốm.
          en: When you're alone far from home, what you dread most is getting sick.
  relations:
    collocation: [容易生病]
    synonym: [病]
    related: [医院]
- headword: 感冒
  traditional: 感冒
  reading: gǎn mào
  sino_vietnamese: cảm mạo
  frequency_level: 2
  senses:
    - sense_key: catch_cold
      pos: verb
      definitions:
        zh: 得了会流鼻涕、咳嗽的常见病。
        vi: Mắc chứng bệnh thường gặp gây sổ mũi và ho.
        en: To get the common illness that causes a runny nose and cough.
      equivalents: {vi: [bị cảm], en: [catch a cold]}
      examples:
        - zh: 快把头发吹干，别感冒了。
          reading: Kuài bǎ tóufa chuīgān, bié gǎnmào le.
          vi: Sấy khô tóc đi kẻo bị cảm.
          en: Dry your hair so you don't catch a cold.
    - sense_key: cold
      pos: noun
      classifier: 场
      definitions:
        zh: 一种使鼻子和嗓子不舒服的小病。
        vi: Chứng bệnh nhẹ làm mũi và họng khó chịu.
        en: A mild infection of the nose and throat.
      equivalents: {vi: [cảm, cảm lạnh], en: [cold]}
      examples:
        - zh: 只是普通的感冒，不用打针。
          reading: Zhǐshì pǔtōng de gǎnmào, bùyòng dǎzhēn.
          vi: Chỉ là cảm thường thôi, không cần tiêm.
          en: It's just an ordinary cold; you don't need a shot.
  relations:
    collocation: [感冒药]
    related: [发烧, 咳嗽]
- headword: 发烧
  traditional: 發燒
  reading: fā shāo
  sino_vietnamese: phát thiêu
  frequency_level: 2
  senses:
    - sense_key: have_fever
      pos: verb
      definitions:
        zh: 因为生病，体温比正常的高。
        vi: Có thân nhiệt cao hơn bình thường do bị bệnh.
        en: To have a high body temperature because of illness.
      equivalents: {vi: [sốt], en: [have a fever]}
      examples:
        - zh: 额头这么烫，你肯定发烧了。
          reading: Étóu zhème tàng, nǐ kěndìng fāshāo le.
          vi: Trán nóng thế này, chắc chắn con sốt rồi.
          en: Your forehead is so hot; you must have a fever.
  relations:
    collocation: [感冒发烧]
    related: [感冒, 度]
- headword: 咳嗽
  traditional: 咳嗽
  reading: ké sou
  sino_vietnamese: khái thấu
  frequency_level: 3
  senses:
    - sense_key: cough
      pos: verb
      definitions:
        zh: 嗓子不舒服时突然用力出气并发出声音。
        vi: Bật mạnh hơi ra thành tiếng khi họng khó chịu.
        en: To push air from the throat with a sudden sound.
      equivalents: {vi: [ho], en: [cough]}
      examples:
        - zh: 他咳嗽了两个星期还不去医院。
          reading: Tā késoule liǎng ge xīngqī hái bù qù yīyuàn.
          vi: Anh ấy ho hai tuần rồi mà vẫn không chịu đi viện.
          en: He's been coughing for two weeks and still won't see a doctor.
  relations:
    collocation: [咳嗽个不停]
    related: [感冒, 抽烟]
- headword: 疼
  traditional: 疼
  reading: téng
  sino_vietnamese: đông
  frequency_level: 2
  senses:
    - sense_key: painful
      pos: adjective
      definitions:
        zh: 因为伤或病，身体某处觉得难受。
        vi: Có cảm giác khó chịu ở một chỗ trên người vì thương tích hay bệnh.
        en: Causing the bad feeling that comes from injury or illness.
      equivalents: {vi: [đau], en: [hurt, painful, sore]}
      examples:
        - zh: 我按这里，疼不疼？
          reading: Wǒ àn zhèlǐ, téng bu téng?
          vi: Tôi ấn vào đây có đau không?
          en: Does it hurt when I press here?
    - sense_key: dote_on
      pos: verb
      definitions:
        zh: 非常喜爱并且关心。
        vi: Rất yêu quý và chăm lo cho ai.
        en: To love and care for someone tenderly.
      equivalents: {vi: [thương, cưng], en: [dote on, adore]}
      examples:
        - zh: 爷爷最疼小孙女。
          reading: Yéye zuì téng xiǎo sūnnǚ.
          vi: Ông nội thương cô cháu út nhất.
          en: Grandpa dotes on his youngest granddaughter most.
  relations:
    collocation: [头疼, 牙疼]
    antonym: [舒服]
- headword: 药
  traditional: 藥
  reading: yào
  sino_vietnamese: dược
  frequency_level: 2
  senses:
    - sense_key: medicine
      pos: noun
      classifier: 片
      definitions:
        zh: 用来治病或减轻痛苦的东西。
        vi: Chất dùng để chữa bệnh hoặc giảm đau.
        en: A substance that treats illness or eases pain.
      equivalents: {vi: [thuốc], en: [medicine, drug]}
      examples:
        - zh: 这个药一天三次，每次一片。
          reading: Zhège yào yī tiān sān cì, měi cì yī piàn.
          vi: Thuốc này ngày ba lần, mỗi lần một viên.
          en: Take one tablet of this medicine three times a day.
  relations:
    collocation: [吃药, 药店, 感冒药]
    related: [病, 医生]
- headword: 医生
  traditional: 醫生
  reading: yī shēng
  sino_vietnamese: y sinh
  frequency_level: 1
  senses:
    - sense_key: doctor
      pos: noun
      classifier: 位
      definitions:
        zh: 以给人治病为工作的人。
        vi: Người làm nghề khám và chữa bệnh.
        en: A person whose job is treating sick people.
      equivalents: {vi: [bác sĩ], en: [doctor]}
      examples:
        - zh: 医生，我什么时候可以出院？
          reading: Yīshēng, wǒ shénme shíhou kěyǐ chūyuàn?
          vi: Bác sĩ ơi, khi nào tôi được ra viện?
          en: Doctor, when can I leave the hospital?
        - zh: 这里有会说英语的医生吗？
          reading: Zhèlǐ yǒu huì shuō Yīngyǔ de yīshēng ma?
          vi: Ở đây có bác sĩ nào nói được tiếng Anh không?
          en: Is there a doctor here who speaks English?
  relations:
    collocation: [看医生, 当医生, 儿科医生]
    related: [护士, 医院, 病人]
- headword: 护士
  traditional: 護士
  reading: hù shi
  sino_vietnamese: hộ sĩ
  frequency_level: 3
  senses:
    - sense_key: nurse
      pos: noun
      classifier: 位
      definitions:
        zh: 在医院里照顾病人、打针发药的人。
        vi: Người chăm sóc, tiêm và phát thuốc cho bệnh nhân.
        en: A person trained to care for patients.
      equivalents: {vi: [y tá, điều dưỡng], en: [nurse]}
      examples:
        - zh: 护士先给我量了血压。
          reading: Hùshi xiān gěi wǒ liángle xuèyā.
          vi: Y tá đo huyết áp cho tôi trước.
          en: The nurse took my blood pressure first.
  relations:
    collocation: [值班护士]
    related: [医生, 照顾]
- headword: 医院
  traditional: 醫院
  reading: yī yuàn
  sino_vietnamese: y viện
  frequency_level: 1
  senses:
    - sense_key: hospital
      pos: noun
      classifier: 家
      definitions:
        zh: 给病人做检查和治疗的地方。
        vi: Nơi khám và điều trị cho người bệnh.
        en: A place where sick people are examined and treated.
      equivalents: {vi: [bệnh viện], en: [hospital]}
      examples:
        - zh: 有人晕倒了，快送医院！
          reading: Yǒu rén yūndǎo le, kuài sòng yīyuàn!
          vi: Có người ngất rồi, mau đưa đi bệnh viện!
          en: Someone has fainted; get them to the hospital!
        - zh: 我就是在这家医院出生的。
          reading: Wǒ jiù shì zài zhè jiā yīyuàn chūshēng de.
          vi: Tôi sinh ra ở chính bệnh viện này.
          en: This is the very hospital where I was born.
  relations:
    collocation: [去医院, 儿童医院, 私立医院]
    related: [医生, 看病]
- headword: 病人
  traditional: 病人
  reading: bìng rén
  sino_vietnamese: bệnh nhân
  frequency_level: 2
  senses:
    - sense_key: patient
      pos: noun
      classifier: 个
      definitions:
        zh: 生了病、正在接受治疗的人。
        vi: Người đang ốm hoặc đang được điều trị.
        en: A person who is ill or receiving treatment.
      equivalents: {vi: [bệnh nhân, người bệnh], en: [patient]}
      examples:
        - zh: 病人刚醒，还不能喝水。
          reading: Bìngrén gāng xǐng, hái bù néng hē shuǐ.
          vi: Bệnh nhân vừa tỉnh, chưa được uống nước.
          en: The patient has just woken up and can't drink yet.
  relations:
    collocation: [看望病人]
    related: [病, 医生]
- headword: 看病
  traditional: 看病
  reading: kàn bìng
  sino_vietnamese: khán bệnh
  frequency_level: 2
  senses:
    - sense_key: see_doctor
      pos: verb
      definitions:
        zh: 身体不舒服时去找医生。
        vi: Tìm đến bác sĩ khi thấy không khỏe.
        en: To visit a doctor about an illness.
      equivalents: {vi: [đi khám, khám bệnh], en: [see a doctor]}
      examples:
        - zh: 在中国看病要先挂号。
          reading: Zài Zhōngguó kànbìng yào xiān guàhào.
          vi: Ở Trung Quốc đi khám phải lấy số trước.
          en: In China you register first to see a doctor.
    - sense_key: treat_patient
      pos: verb
      definitions:
        zh: 医生给人检查和治疗。
        vi: Nói về bác sĩ xem xét và điều trị cho người ốm.
        en: Of a doctor, to examine and treat someone.
      equivalents: {vi: [khám bệnh], en: [see patients, treat]}
      examples:
        - zh: 他每个月都去山区免费给人看病。
          reading: Tā měi ge yuè dōu qù shānqū miǎnfèi gěi rén kànbìng.
          vi: Tháng nào ông ấy cũng lên miền núi khám bệnh miễn phí.
          en: Every month he goes to the mountains to treat people for free.
  relations:
    collocation: [预约看病]
    synonym: [看医生]
    related: [医院]
- headword: 检查
  traditional: 檢查
  reading: jiǎn chá
  sino_vietnamese: kiểm tra
  frequency_level: 2
  senses:
    - sense_key: check
      pos: verb
      definitions:
        zh: 仔细地看有没有问题。
        vi: Xem xét kỹ để biết có vấn đề gì không.
        en: To look carefully to see whether anything is wrong.
      equivalents: {vi: [kiểm tra], en: [check, examine]}
      examples:
        - zh: 刹车有点儿响，帮我检查一下。
          reading: Shāchē yǒudiǎnr xiǎng, bāng wǒ jiǎnchá yīxià.
          vi: Phanh hơi kêu, anh kiểm tra giúp tôi.
          en: The brakes are squeaking; could you check them?
    - sense_key: examination
      pos: noun
      classifier: 项
      definitions:
        zh: 为了发现问题而做的查看或测试。
        vi: Việc xem xét hay xét nghiệm để phát hiện vấn đề.
        en: A test or close look meant to find problems.
      equivalents: {vi: [cuộc kiểm tra, xét nghiệm], en: [examination, test]}
      examples:
        - zh: 做这项检查以前不能吃早饭。
          reading: Zuò zhè xiàng jiǎnchá yǐqián bù néng chī zǎofàn.
          vi: Trước khi làm xét nghiệm này không được ăn sáng.
          en: You can't eat breakfast before this test.
  relations:
    collocation: [检查身体]
    related: [看病, 发现]
- headword: 健康
  traditional: 健康
  reading: jiàn kāng
  sino_vietnamese: kiện khang
  frequency_level: 2
  senses:
    - sense_key: healthy
      pos: adjective
      definitions:
        zh: 身体好，没有病；也指对身体有好处。
        vi: Không có bệnh tật; cũng chỉ điều có lợi cho cơ thể.
        en: Free of illness, or good for the body.
      equivalents: {vi: [khỏe mạnh, lành mạnh], en: [healthy]}
      examples:
        - zh: 恭喜，是个健康的女孩！
          reading: Gōngxǐ, shì ge jiànkāng de nǚhái!
          vi: Chúc mừng, một bé gái khỏe mạnh!
          en: Congratulations, it's a healthy girl!
    - sense_key: health
      pos: noun
      definitions:
        zh: 身体和心理的良好状态。
        vi: Trạng thái tốt của cơ thể và tinh thần.
        en: The state of being well in body and mind.
      equivalents: {vi: [sức khỏe], en: [health]}
      examples:
        - zh: 钱再多也买不到健康。
          reading: Qián zài duō yě mǎi bu dào jiànkāng.
          vi: Tiền nhiều đến mấy cũng không mua được sức khỏe.
          en: No amount of money can buy health.
  relations:
    collocation: [身体健康]
    related: [身体, 锻炼, 生病]
- headword: 舒服
  traditional: 舒服
  reading: shū fu
  sino_vietnamese: thư phục
  frequency_level: 2
  senses:
    - sense_key: comfortable
      pos: adjective
      definitions:
        zh: 让身体或心里觉得轻松愉快。
        vi: Đem lại cảm giác nhẹ nhàng, khoan khoái.
        en: Giving a relaxed and pleasant feeling.
      equivalents: {vi: [thoải mái, dễ chịu], en: [comfortable]}
      examples:
        - zh: 还是自己的床睡着舒服。
          reading: Háishi zìjǐ de chuáng shuìzhe shūfu.
          vi: Ngủ giường nhà mình vẫn thoải mái hơn.
          en: Nothing is as comfortable as your own bed.
    - sense_key: feeling_well
      pos: adjective
      definitions:
        zh: 身体没有病痛，多用在否定句里。
        vi: Không đau ốm trong người, thường dùng ở dạng phủ định.
        en: Free of pain or sickness, mostly used in the negative.
      equivalents: {vi: [khỏe], en: [well]}
      examples:
        - zh: 我今天不太舒服，想请半天假。
          reading: Wǒ jīntiān bù tài shūfu, xiǎng qǐng bàn tiān jià.
          vi: Hôm nay em không được khỏe, em xin nghỉ nửa ngày ạ.
          en: I'm not feeling very well today and would like half a day off.
  relations:
    collocation: [不舒服]
    antonym: [难受]
    related: [健康]
- headword: 累
  traditional: 累
  reading: lèi
  sino_vietnamese: lụy
  frequency_level: 2
  senses:
    - sense_key: tired
      pos: adjective
      definitions:
        zh: 力气用得太多，需要休息。
        vi: Đã dùng nhiều sức và cần nghỉ.
        en: Needing rest after effort.
      equivalents: {vi: [mệt], en: [tired]}
      examples:
        - zh: 坐了一夜火车，你一定很累。
          reading: Zuòle yī yè huǒchē, nǐ yīdìng hěn lèi.
          vi: Ngồi tàu cả đêm, chắc cháu mệt lắm.
          en: You must be tired after a night on the train.
    - sense_key: tiring
      pos: adjective
      definitions:
        zh: 事情要花很多力气。
        vi: Nói về công việc đòi hỏi nhiều sức lực.
        en: Taking a lot of energy.
      equivalents: {vi: [vất vả], en: [tiring]}
      examples:
        - zh: 送外卖是个很累的工作。
          reading: Sòng wàimài shì ge hěn lèi de gōngzuò.
          vi: Giao đồ ăn là một công việc rất vất vả.
          en: Delivering food is a very tiring job.
  relations:
    collocation: [累坏了]
    related: [困, 休息]
- headword: 困
  traditional: 睏
  reading: kùn
  sino_vietnamese: khốn
  frequency_level: 2
  senses:
    - sense_key: sleepy
      pos: adjective
      definitions:
        zh: 很想睡觉，眼睛快睁不开。
        vi: Rất muốn ngủ, mắt cứ díp lại.
        en: Ready to fall asleep.
      equivalents: {vi: [buồn ngủ], en: [sleepy]}
      examples:
        - zh: 你要是困了，就换我来开。
          reading: Nǐ yàoshi kùn le, jiù huàn wǒ lái kāi.
          vi: Anh buồn ngủ thì để em lái thay.
          en: If you get sleepy, let me take over the driving.
    - sense_key: trapped
      pos: verb
      traditional: 困
      definitions:
        zh: 被留在一个地方，没办法离开。
        vi: Bị giữ ở một nơi, không thoát ra được.
        en: To keep someone in a place they cannot leave.
      equivalents: {vi: [mắc kẹt], en: [trap, strand]}
      examples:
        - zh: 我们被困在电梯里了。
          reading: Wǒmen bèi kùn zài diàntī li le.
          vi: Chúng tôi bị kẹt trong thang máy rồi.
          en: We're trapped in the elevator.
  relations:
    collocation: [犯困]
    related: [累, 睡觉]
- headword: 胖
  traditional: 胖
  reading: pàng
  sino_vietnamese: bàn
  frequency_level: 2
  senses:
    - sense_key: fat
      pos: adjective
      definitions:
        zh: 身上的肉和脂肪多。
        vi: Có nhiều thịt và mỡ trên người.
        en: Having a lot of flesh on the body.
      equivalents: {vi: [béo, mập], en: [fat, chubby]}
      examples:
        - zh: 这只猫胖得跳不上沙发了。
          reading: Zhè zhī māo pàng de tiào bu shàng shāfā le.
          vi: Con mèo này béo đến mức không nhảy nổi lên ghế sô pha.
          en: This cat is too fat to jump onto the sofa.
  relations:
    collocation: [长胖]
    antonym: [瘦]
- headword: 瘦
  traditional: 瘦
  reading: shòu
  sino_vietnamese: sấu
  frequency_level: 2
  senses:
    - sense_key: thin
      pos: adjective
      definitions:
        zh: 身上的肉少。
        vi: Có ít thịt trên người.
        en: Having little flesh on the body.
      equivalents: {vi: [gầy], en: [thin, slim]}
      examples:
        - zh: 他吃得不少，可还是那么瘦。
          reading: Tā chī de bù shǎo, kě háishi nàme shòu.
          vi: Cậu ấy ăn không ít mà vẫn gầy như thế.
          en: He eats plenty but stays just as thin.
    - sense_key: lean
      pos: adjective
      definitions:
        zh: 吃的肉里脂肪少。
        vi: Nói về miếng thịt có ít mỡ.
        en: Of meat, containing little fat.
      equivalents: {vi: [nạc], en: [lean]}
      examples:
        - zh: 这块太肥，给我切块瘦的。
          reading: Zhè kuài tài féi, gěi wǒ qiē kuài shòu de.
          vi: Miếng này mỡ quá, cắt cho tôi miếng nạc.
          en: This piece is too fatty; cut me a lean one.
    - sense_key: tight
      pos: adjective
      definitions:
        zh: 衣服、鞋等太窄，穿着紧。
        vi: Nói về quần áo, giày dép hẹp, bó vào người.
        en: Of clothes or shoes, cut too narrow.
      equivalents: {vi: [chật, bó], en: [tight, narrow]}
      examples:
        - zh: 裤子长短合适，就是腰有点儿瘦。
          reading: Kùzi chángduǎn héshì, jiùshì yāo yǒudiǎnr shòu.
          vi: Quần dài vừa rồi, chỉ có cạp hơi chật.
          en: The pants are the right length, just a bit tight at the waist.
  relations:
    collocation: [瘦下来]
    antonym: [胖]
- headword: 锻炼
  traditional: 鍛鍊
  reading: duàn liàn
  sino_vietnamese: đoàn luyện
  frequency_level: 2
  senses:
    - sense_key: exercise
      pos: verb
      definitions:
        zh: 通过运动使身体强壮。
        vi: Vận động để cơ thể khỏe lên.
        en: To do physical activity to get fit.
      equivalents: {vi: [tập thể dục, tập luyện], en: [exercise, work out]}
      examples:
        - zh: 健身卡办了半年，我只去锻炼过两次。
          reading: Jiànshēnkǎ bànle bàn nián, wǒ zhǐ qù duànliànguo liǎng cì.
          vi: Làm thẻ phòng tập nửa năm mà tôi mới đi tập hai lần.
          en: I've had the gym card six months and worked out only twice.
    - sense_key: develop
      pos: verb
      definitions:
        zh: 通过实际去做来提高能力。
        vi: Nâng cao năng lực qua việc làm thực tế.
        en: To build an ability through practice.
      equivalents: {vi: [rèn luyện], en: [train, develop]}
      examples:
        - zh: 当导游很能锻炼口语。
          reading: Dāng dǎoyóu hěn néng duànliàn kǒuyǔ.
          vi: Làm hướng dẫn viên rèn kỹ năng nói rất tốt.
          en: Being a tour guide really builds your speaking skills.
  relations:
    collocation: [锻炼身体]
    synonym: [运动]
    related: [健康]
- headword: 受伤
  traditional: 受傷
  reading: shòu shāng
  sino_vietnamese: thụ thương
  frequency_level: 3
  senses:
    - sense_key: get_injured
      pos: verb
      definitions:
        zh: 身体因为摔、撞、割等受到损害。
        vi: Cơ thể chịu tổn hại do ngã, va đập hay bị cắt.
        en: To suffer harm from a fall, blow or cut.
      equivalents: {vi: [bị thương], en: [get hurt, be injured]}
      examples:
        - zh: 车撞坏了，幸好没人受伤。
          reading: Chē zhuànghuài le, xìnghǎo méi rén shòushāng.
          vi: Xe bị đâm hỏng, may mà không ai bị thương.
          en: The car was wrecked, but luckily no one got hurt.
  relations:
    collocation: [意外受伤]
    related: [疼, 血]
- headword: 死
  traditional: 死
  reading: sǐ
  sino_vietnamese: tử
  frequency_level: 2
  senses:
    - sense_key: die
      pos: verb
      definitions:
        zh: 失去生命。
        vi: Không còn sự sống.
        en: To stop living.
      equivalents: {vi: [chết], en: [die]}
      examples:
        - zh: 金鱼死了，妹妹哭了一下午。
          reading: Jīnyú sǐ le, mèimei kūle yī xiàwǔ.
          vi: Cá vàng chết, em gái khóc cả buổi chiều.
          en: The goldfish died and my sister cried all afternoon.
    - sense_key: extremely
      pos: adverb
      definitions:
        zh: 口语里放在形容词后，表示程度到了极点。
        vi: Đứng sau tính từ trong văn nói để chỉ mức độ tột cùng.
        en: Follows an adjective in speech to show an extreme degree.
      equivalents: {vi: [chết đi được], en: [extremely, to death]}
      examples:
        - zh: 吵死了，把音乐关掉！
          reading: Chǎosǐ le, bǎ yīnyuè guāndiào!
          vi: Ồn chết đi được, tắt nhạc đi!
          en: That's unbearably loud; turn the music off!
  relations:
    collocation: [吓死, 饿死了]
    antonym: [活]
- headword: 活
  traditional: 活
  reading: huó
  sino_vietnamese: hoạt
  frequency_level: 2
  senses:
    - sense_key: live
      pos: verb
      definitions:
        zh: 有生命，没有死。
        vi: Có sự sống, chưa chết.
        en: To have life.
      equivalents: {vi: [sống], en: [live, be alive]}
      examples:
        - zh: 有的乌龟能活一百多年。
          reading: Yǒude wūguī néng huó yībǎi duō nián.
          vi: Có loài rùa sống được hơn trăm năm.
          en: Some tortoises can live for over a hundred years.
    - sense_key: work
      pos: noun
      definitions:
        zh: 口语里指要做的工作，多是用体力的。
        vi: Cách nói thường ngày chỉ công việc, phần nhiều là lao động chân tay.
        en: An everyday word for a job to be done, usually a manual one.
      equivalents: {vi: [việc], en: [work, chore]}
      examples:
        - zh: 家里的活总也干不完。
          reading: Jiā li de huó zǒng yě gàn bu wán.
          vi: Việc nhà làm mãi chẳng hết.
          en: The chores at home never end.
  relations:
    collocation: [活下来]
    antonym: [死]
    related: [生活]
- headword: 声音
  traditional: 聲音
  reading: shēng yīn
  sino_vietnamese: thanh âm
  frequency_level: 2
  senses:
    - sense_key: sound
      pos: noun
      classifier: 种
      definitions:
        zh: 耳朵能听到的东西。
        vi: Cái mà tai nghe được.
        en: Anything that can be heard.
      equivalents: {vi: [âm thanh, tiếng], en: [sound, noise]}
      examples:
        - zh: 听，厨房里是什么声音？
          reading: Tīng, chúfáng li shì shénme shēngyīn?
          vi: Nghe kìa, tiếng gì trong bếp thế?
          en: Listen, what's that sound in the kitchen?
    - sense_key: voice
      pos: noun
      definitions:
        zh: 一个人说话或唱歌时发出的音。
        vi: Tiếng một người phát ra khi nói hoặc hát.
        en: The sound a person makes when speaking or singing.
      equivalents: {vi: [giọng, giọng nói], en: [voice]}
      examples:
        - zh: 我一听声音就知道是你。
          reading: Wǒ yī tīng shēngyīn jiù zhīdào shì nǐ.
          vi: Vừa nghe giọng tớ đã biết ngay là cậu.
          en: I knew it was you as soon as I heard your voice.
    - sense_key: volume
      pos: noun
      definitions:
        zh: 说话或机器发出的响声的大小。
        vi: Độ to nhỏ của tiếng nói hay tiếng máy phát ra.
        en: How loud a speaker or device is.
      equivalents: {vi: [âm lượng, tiếng], en: [volume]}
      examples:
        - zh: 戴耳机时别把声音开得太大。
          reading: Dài ěrjī shí bié bǎ shēngyīn kāi de tài dà.
          vi: Khi đeo tai nghe đừng mở âm lượng quá to.
          en: Don't turn the volume up too high when you wear headphones.
  relations:
    collocation: [发出声音]
    related: [听, 耳朵]
- headword: 力气
  traditional: 力氣
  reading: lì qi
  sino_vietnamese: lực khí
  frequency_level: 3
  senses:
    - sense_key: strength
      pos: noun
      definitions:
        zh: 身体用来搬、推、拉东西的能力。
        vi: Khả năng của cơ bắp để nâng, đẩy hay kéo.
        en: The body's power to lift, push or pull.
      equivalents: {vi: [sức, sức lực], en: [strength, energy]}
      examples:
        - zh: 烧退了，可身上还是没力气。
          reading: Shāo tuì le, kě shēn shang háishi méi lìqi.
          vi: Hết sốt rồi mà người vẫn không có sức.
          en: The fever is gone, but I still have no strength.
  relations:
    collocation: [力气大]
    related: [累, 强]
- headword: 危险
  traditional: 危險
  reading: wēi xiǎn
  sino_vietnamese: nguy hiểm
  frequency_level: 2
  senses:
    - sense_key: dangerous
      pos: adjective
      definitions:
        zh: 可能让人受伤或失去生命。
        vi: Có thể gây thương tích hoặc chết người.
        en: Likely to cause injury or death.
      equivalents: {vi: [nguy hiểm], en: [dangerous]}
      examples:
        - zh: 骑车看手机太危险了。
          reading: Qí chē kàn shǒujī tài wēixiǎn le.
          vi: Vừa đi xe vừa xem điện thoại nguy hiểm lắm.
          en: Looking at your phone while riding is really dangerous.
    - sense_key: danger
      pos: noun
      definitions:
        zh: 可能受到严重伤害的情况。
        vi: Tình thế có thể dẫn đến tổn hại nặng.
        en: A situation in which serious harm may happen.
      equivalents: {vi: [mối nguy, nguy hiểm], en: [danger]}
      examples:
        - zh: 遇到危险就大声喊。
          reading: Yùdào wēixiǎn jiù dàshēng hǎn.
          vi: Gặp nguy hiểm thì hãy kêu thật to.
          en: If you're in danger, shout.
  relations:
    collocation: [生命危险]
    antonym: [安全]
- headword: 安全
  traditional: 安全
  reading: ān quán
  sino_vietnamese: an toàn
  frequency_level: 2
  senses:
    - sense_key: safe
      pos: adjective
      definitions:
        zh: 没有危险，不会出事。
        vi: Không có nguy hiểm, không xảy ra sự cố.
        en: Free from danger.
      equivalents: {vi: [an toàn], en: [safe]}
      examples:
        - zh: 晚上一个人走这条路安全吗？
          reading: Wǎnshang yī ge rén zǒu zhè tiáo lù ānquán ma?
          vi: Buổi tối đi đường này một mình có an toàn không?
          en: Is it safe to walk this road alone at night?
    - sense_key: safety
      pos: noun
      definitions:
        zh: 不受伤害或损失的状态。
        vi: Trạng thái không bị tổn hại hay mất mát.
        en: The state of being protected from harm or loss.
      equivalents: {vi: [sự an toàn], en: [safety, security]}
      examples:
        - zh: 为了您的安全，请抓好扶手。
          reading: Wèile nín de ānquán, qǐng zhuāhǎo fúshǒu.
          vi: Vì sự an toàn của quý khách, xin nắm chắc tay vịn.
          en: For your safety, please hold the handrail.
  relations:
    collocation: [注意安全, 安全带]
    antonym: [危险]
- headword: 小心
  traditional: 小心
  reading: xiǎo xīn
  sino_vietnamese: tiểu tâm
  frequency_level: 2
  senses:
    - sense_key: watch_out
      pos: verb
      definitions:
        zh: 注意可能出现的危险。
        vi: Để ý đề phòng điều nguy hiểm có thể xảy ra.
        en: To be on guard against a possible danger.
      equivalents: {vi: [coi chừng, cẩn thận], en: [watch out, be careful]}
      examples:
        - zh: 小心台阶，这里很暗。
          reading: Xiǎoxīn táijiē, zhèlǐ hěn àn.
          vi: Coi chừng bậc thềm, ở đây tối lắm.
          en: Watch out for the steps; it's dark here.
    - sense_key: careful
      pos: adjective
      definitions:
        zh: 做事很注意，避免出错。
        vi: Làm việc chú ý để tránh sai sót.
        en: Acting with attention so that nothing goes wrong.
      equivalents: {vi: [cẩn thận], en: [careful]}
      examples:
        - zh: 她刚拿到驾照，开得特别小心。
          reading: Tā gāng nádào jiàzhào, kāi de tèbié xiǎoxīn.
          vi: Cô ấy mới lấy bằng nên lái rất cẩn thận.
          en: She just got her license and is a very careful driver.
  relations:
    collocation: [不小心]
    synonym: [注意]
    related: [危险]
- headword: 注意
  traditional: 注意
  reading: zhù yì
  sino_vietnamese: chú ý
  frequency_level: 2
  senses:
    - sense_key: pay_attention
      pos: verb
      definitions:
        zh: 把心思放在某件事上。
        vi: Hướng tâm trí vào một việc nào đó.
        en: To keep one's mind on something.
      equivalents: {vi: [chú ý], en: [pay attention, mind]}
      examples:
        - zh: 请注意，登机口改了。
          reading: Qǐng zhùyì, dēngjīkǒu gǎi le.
          vi: Xin chú ý, cửa ra máy bay đã thay đổi.
          en: Attention, please. The boarding gate has changed.
    - sense_key: notice
      pos: verb
      definitions:
        zh: 看到或感觉到某种情况。
        vi: Nhìn ra hoặc nhận biết một điều gì.
        en: To become aware of something.
      equivalents: {vi: [để ý, nhận thấy], en: [notice]}
      examples:
        - zh: 谁也没注意到他已经走了。
          reading: Shéi yě méi zhùyì dào tā yǐjīng zǒu le.
          vi: Chẳng ai để ý là anh ấy đã đi rồi.
          en: Nobody noticed that he had left.
  relations:
    collocation: [注意安全]
    synonym: [小心]
    related: [发现]
- headword: 抽烟
  traditional: 抽菸
  reading: chōu yān
  sino_vietnamese: trừu yên
  frequency_level: 3
  senses:
    - sense_key: smoke
      pos: verb
      definitions:
        zh: 点着香烟，把烟吸进去。
        vi: Châm điếu thuốc lá rồi hít khói vào.
        en: To breathe in the fumes of a lit cigarette.
      equivalents: {vi: [hút thuốc], en: [smoke]}
      examples:
        - zh: 有了孩子以后，他就不抽烟了。
          reading: Yǒule háizi yǐhòu, tā jiù bù chōuyān le.
          vi: Từ khi có con, anh ấy không hút thuốc nữa.
          en: He stopped smoking once he had a child.
  relations:
    collocation: [禁止抽烟]
    related: [咳嗽, 习惯]
- headword: 习惯
  traditional: 習慣
  reading: xí guàn
  sino_vietnamese: tập quán
  frequency_level: 2
  senses:
    - sense_key: habit
      pos: noun
      classifier: 个
      definitions:
        zh: 长期重复、不容易改变的做法。
        vi: Cách làm lặp lại lâu ngày nên khó thay đổi.
        en: Something done so often that it is hard to change.
      equivalents: {vi: [thói quen], en: [habit, custom]}
      examples:
        - zh: 很多越南人有午睡的习惯。
          reading: Hěn duō Yuènán rén yǒu wǔshuì de xíguàn.
          vi: Nhiều người Việt có thói quen ngủ trưa.
          en: Many Vietnamese have the habit of napping at noon.
    - sense_key: get_used_to
      pos: verb
      definitions:
        zh: 接触多了，慢慢觉得很自然。
        vi: Tiếp xúc nhiều nên dần thấy bình thường.
        en: To come to find something normal.
      equivalents: {vi: [quen], en: [get used to, be used to]}
      examples:
        - zh: 刚戴眼镜，我还不太习惯。
          reading: Gāng dài yǎnjìng, wǒ hái bù tài xíguàn.
          vi: Mới đeo kính nên tôi chưa quen lắm.
          en: I've just started wearing glasses and am not used to them yet.
  relations:
    collocation: [养成习惯, 坏习惯]
    related: [生活, 经常]
- headword: 身体健康
  traditional: 身體健康
  reading: shēn tǐ jiàn kāng
  sino_vietnamese: thân thể kiện khang
  frequency_level: 3
  senses:
    - sense_key: good_health
      pos: phrase
      definitions:
        zh: 身体很好，没有病，常用来祝福别人。
        vi: Khỏe và không bệnh tật, thường dùng làm lời chúc.
        en: Being fit and well, often said as a wish.
      equivalents: {vi: [mạnh khỏe, dồi dào sức khỏe], en: [good health]}
      examples:
        - zh: 这杯敬奶奶，祝您身体健康！
          reading: Zhè bēi jìng nǎinai, zhù nín shēntǐ jiànkāng!
          vi: Ly này cháu mời bà, chúc bà mạnh khỏe!
          en: Here's to you, Grandma, and to your good health!
  relations: {related: [身体, 健康]}
- headword: 锻炼身体
  traditional: 鍛鍊身體
  reading: duàn liàn shēn tǐ
  sino_vietnamese: đoàn luyện thân thể
  frequency_level: 3
  senses:
    - sense_key: keep_fit
      pos: phrase
      definitions:
        zh: 为了健康而做运动。
        vi: Vận động để giữ gìn sức khỏe.
        en: To be physically active for one's health.
      equivalents: {vi: [tập thể dục, rèn luyện thân thể], en: [get exercise, keep fit]}
      examples:
        - zh: 爬楼梯就当是锻炼身体吧。
          reading: Pá lóutī jiù dàng shì duànliàn shēntǐ ba.
          vi: Leo cầu thang cứ coi như tập thể dục vậy.
          en: Think of climbing the stairs as getting some exercise.
  relations: {related: [锻炼, 身体]}
- headword: 检查身体
  traditional: 檢查身體
  reading: jiǎn chá shēn tǐ
  sino_vietnamese: kiểm tra thân thể
  frequency_level: 3
  senses:
    - sense_key: have_checkup
      pos: phrase
      definitions:
        zh: 请医生看看身体有没有问题。
        vi: Nhờ bác sĩ xem cơ thể có vấn đề gì không.
        en: To have a doctor see whether one is healthy.
      equivalents: {vi: [khám sức khỏe], en: [have a checkup]}
      examples:
        - zh: 公司每年安排员工检查身体。
          reading: Gōngsī měi nián ānpái yuángōng jiǎnchá shēntǐ.
          vi: Hằng năm công ty tổ chức khám sức khỏe cho nhân viên.
          en: The company arranges a checkup for its staff every year.
  relations: {related: [检查, 身体]}
- headword: 头疼
  traditional: 頭疼
  reading: tóu téng
  sino_vietnamese: đầu đông
  frequency_level: 3
  senses:
    - sense_key: headache
      pos: phrase
      definitions:
        zh: 头部疼痛，也比喻遇到难办的事。
        vi: Bị nhức ở đầu; cũng chỉ việc gặp chuyện khó xử.
        en: To feel pain in the head, or to be troubled by a problem.
      equivalents: {vi: [đau đầu, nhức đầu], en: [have a headache]}
      examples:
        - zh: 这股油漆味让我头疼。
          reading: Zhè gǔ yóuqī wèi ràng wǒ tóuténg.
          vi: Mùi sơn này làm tôi nhức đầu.
          en: This paint smell gives me a headache.
  relations: {related: [头, 疼]}
- headword: 脸红
  traditional: 臉紅
  reading: liǎn hóng
  sino_vietnamese: kiểm hồng
  frequency_level: 4
  senses:
    - sense_key: blush
      pos: phrase
      definitions:
        zh: 因为不好意思，脸变成红色。
        vi: Mặt ửng lên vì ngượng.
        en: To go red in the face from embarrassment.
      equivalents: {vi: [đỏ mặt], en: [blush]}
      examples:
        - zh: 别夸了，我都要脸红了。
          reading: Bié kuā le, wǒ dōu yào liǎnhóng le.
          vi: Đừng khen nữa, tôi đỏ mặt mất.
          en: Stop praising me; you'll make me blush.
  relations: {related: [脸, 红]}
- headword: 闭上眼睛
  traditional: 閉上眼睛
  reading: bì shang yǎn jing
  sino_vietnamese: bế thượng nhãn tinh
  frequency_level: 3
  senses:
    - sense_key: close_eyes
      pos: phrase
      definitions:
        zh: 把眼皮合起来，不看东西。
        vi: Khép mí lại, không nhìn nữa.
        en: To lower the eyelids so as not to see.
      equivalents: {vi: [nhắm mắt], en: [close your eyes]}
      examples:
        - zh: 闭上眼睛，我有个惊喜给你。
          reading: Bìshang yǎnjing, wǒ yǒu ge jīngxǐ gěi nǐ.
          vi: Nhắm mắt lại, anh có bất ngờ cho em.
          en: Close your eyes; I have a surprise for you.
  relations: {related: [眼睛]}
- headword: 捂住耳朵
  traditional: 捂住耳朵
  reading: wǔ zhù ěr duo
  sino_vietnamese: ô trú nhĩ đóa
  frequency_level: 4
  senses:
    - sense_key: cover_ears
      pos: phrase
      definitions:
        zh: 用手盖着耳朵，不让声音进去。
        vi: Lấy tay che tai để khỏi nghe tiếng.
        en: To hold the hands over the ears to block a sound.
      equivalents: {vi: [bịt tai], en: [cover your ears]}
      examples:
        - zh: 鞭炮一响，孩子们赶紧捂住耳朵。
          reading: Biānpào yī xiǎng, háizimen gǎnjǐn wǔzhù ěrduo.
          vi: Pháo vừa nổ, bọn trẻ vội bịt tai.
          en: As the firecrackers went off, the kids covered their ears.
  relations: {related: [耳朵]}
- headword: 鼻子不通
  traditional: 鼻子不通
  reading: bí zi bù tōng
  sino_vietnamese: tị tử bất thông
  frequency_level: 4
  senses:
    - sense_key: stuffy_nose
      pos: phrase
      definitions:
        zh: 鼻子堵住了，呼吸不顺。
        vi: Mũi bị tắc, khó thở.
        en: To be unable to breathe freely through the nose.
      equivalents: {vi: [nghẹt mũi], en: [have a stuffy nose]}
      examples:
        - zh: 我鼻子不通，什么都闻不到。
          reading: Wǒ bízi bù tōng, shénme dōu wén bu dào.
          vi: Tôi bị nghẹt mũi, chẳng ngửi thấy gì.
          en: My nose is stuffy and I can't smell a thing.
  relations: {related: [鼻子, 感冒]}
- headword: 张嘴
  traditional: 張嘴
  reading: zhāng zuǐ
  sino_vietnamese: trương chủy
  frequency_level: 4
  senses:
    - sense_key: open_mouth
      pos: phrase
      definitions:
        zh: 把上下嘴唇分开。
        vi: Mở rộng hai hàm ra.
        en: To part the lips and jaws.
      equivalents: {vi: [há miệng], en: [open your mouth]}
      examples:
        - zh: 药太苦，孩子怎么也不肯张嘴。
          reading: Yào tài kǔ, háizi zěnme yě bù kěn zhāng zuǐ.
          vi: Thuốc đắng quá, thằng bé nhất định không chịu há miệng.
          en: The medicine is so bitter that the child won't open his mouth.
  relations: {related: [张, 嘴]}
- headword: 开口
  traditional: 開口
  reading: kāi kǒu
  sino_vietnamese: khai khẩu
  frequency_level: 4
  senses:
    - sense_key: speak_up
      pos: phrase
      definitions:
        zh: 开始说话或提出请求。
        vi: Bắt đầu nói hoặc ngỏ lời nhờ vả.
        en: To begin to speak or to bring up a request.
      equivalents: {vi: [mở lời, mở miệng], en: [speak up]}
      examples:
        - zh: 想跟他借钱，又不好意思开口。
          reading: Xiǎng gēn tā jiè qián, yòu bù hǎoyìsi kāikǒu.
          vi: Muốn vay tiền anh ấy mà lại ngại mở lời.
          en: I want to borrow money from him but am too embarrassed to ask.
  relations: {related: [开, 口]}
- headword: 牙疼
  traditional: 牙疼
  reading: yá téng
  sino_vietnamese: nha đông
  frequency_level: 3
  senses:
    - sense_key: toothache
      pos: phrase
      definitions:
        zh: 牙齿或它的周围觉得痛。
        vi: Thấy nhức ở răng hoặc quanh răng.
        en: To feel pain in or around a tooth.
      equivalents: {vi: [đau răng], en: [have a toothache]}
      examples:
        - zh: 他牙疼，这两天只能喝粥。
          reading: Tā yá téng, zhè liǎng tiān zhǐ néng hē zhōu.
          vi: Anh ấy đau răng, mấy hôm nay chỉ ăn được cháo.
          en: He has a toothache and can only eat porridge these days.
  relations: {related: [牙, 疼]}
- headword: 伸长脖子
  traditional: 伸長脖子
  reading: shēn cháng bó zi
  sino_vietnamese: thân trường bột tử
  frequency_level: 4
  senses:
    - sense_key: crane_neck
      pos: phrase
      definitions:
        zh: 为了看清楚，把头尽量往上或往前伸。
        vi: Vươn đầu lên hoặc ra trước để nhìn cho rõ.
        en: To stretch the head up or forward to see better.
      equivalents: {vi: [nghển cổ], en: [crane your neck]}
      examples:
        - zh: 后排的人都伸长脖子看舞狮。
          reading: Hòupái de rén dōu shēncháng bózi kàn wǔshī.
          vi: Người đứng sau đều nghển cổ xem múa lân.
          en: People at the back craned their necks to see the lion dance.
  relations: {related: [脖子, 长]}
- headword: 握手
  traditional: 握手
  reading: wò shǒu
  sino_vietnamese: ác thủ
  frequency_level: 3
  senses:
    - sense_key: shake_hands
      pos: phrase
      definitions:
        zh: 两个人互相握住对方的手，表示友好。
        vi: Hai người nắm tay nhau để chào hoặc tỏ thiện chí.
        en: To grip someone's hand as a greeting or sign of goodwill.
      equivalents: {vi: [bắt tay], en: [shake hands]}
      examples:
        - zh: 比赛结束后，双方队员互相握手。
          reading: Bǐsài jiéshù hòu, shuāngfāng duìyuán hùxiāng wòshǒu.
          vi: Hết trận, cầu thủ hai đội bắt tay nhau.
          en: After the match, the two teams shook hands.
  relations: {related: [手]}
- headword: 举手
  traditional: 舉手
  reading: jǔ shǒu
  sino_vietnamese: cử thủ
  frequency_level: 3
  senses:
    - sense_key: raise_hand
      pos: phrase
      definitions:
        zh: 把手抬高，表示想说话或同意。
        vi: Đưa tay lên cao để xin nói hoặc biểu quyết.
        en: To put a hand up to speak or vote.
      equivalents: {vi: [giơ tay], en: [raise your hand]}
      examples:
        - zh: 想去野餐的请举手。
          reading: Xiǎng qù yěcān de qǐng jǔ shǒu.
          vi: Ai muốn đi dã ngoại thì giơ tay.
          en: Raise your hand if you want to go on a picnic.
  relations: {related: [手]}
- headword: 手拉手
  traditional: 手拉手
  reading: shǒu lā shǒu
  sino_vietnamese: thủ lạp thủ
  frequency_level: 4
  senses:
    - sense_key: hand_in_hand
      pos: phrase
      definitions:
        zh: 互相牵着对方的手。
        vi: Người này nắm lấy tay người kia.
        en: Holding each other's hands.
      equivalents: {vi: [tay trong tay, nắm tay nhau], en: [hand in hand]}
      examples:
        - zh: 小朋友们手拉手围成一个圈。
          reading: Xiǎopéngyǒumen shǒu lā shǒu wéi chéng yī ge quān.
          vi: Các bé nắm tay nhau thành một vòng tròn.
          en: The children formed a circle hand in hand.
  relations: {related: [手, 拉]}
- headword: 咬手指
  traditional: 咬手指
  reading: yǎo shǒu zhǐ
  sino_vietnamese: giảo thủ chỉ
  frequency_level: 4
  senses:
    - sense_key: chew_fingers
      pos: phrase
      definitions:
        zh: 把手指放在嘴里用牙啃。
        vi: Cho ngón tay vào miệng rồi gặm.
        en: To put the fingers in the mouth and nibble them.
      equivalents: {vi: [cắn ngón tay], en: [bite your fingers]}
      examples:
        - zh: 这孩子紧张的时候爱咬手指。
          reading: Zhè háizi jǐnzhāng de shíhou ài yǎo shǒuzhǐ.
          vi: Đứa bé này hễ lo lắng là hay cắn ngón tay.
          en: This child bites his fingers when he's nervous.
  relations: {related: [手指]}
- headword: 光脚
  traditional: 光腳
  reading: guāng jiǎo
  sino_vietnamese: quang cước
  frequency_level: 4
  senses:
    - sense_key: barefoot
      pos: phrase
      definitions:
        zh: 不穿鞋，也不穿袜子。
        vi: Không mang giày dép hay tất.
        en: Wearing no shoes or socks.
      equivalents: {vi: [chân trần, chân đất], en: [barefoot]}
      examples:
        - zh: 我喜欢光脚在沙滩上走。
          reading: Wǒ xǐhuan guāng jiǎo zài shātān shang zǒu.
          vi: Tôi thích đi chân trần trên bãi cát.
          en: I love walking barefoot on the sand.
  relations: {related: [光, 脚]}
- headword: 腿抽筋
  traditional: 腿抽筋
  reading: tuǐ chōu jīn
  sino_vietnamese: thối trừu cân
  frequency_level: 4
  senses:
    - sense_key: leg_cramp
      pos: phrase
      definitions:
        zh: 腿上的肌肉突然收紧，非常疼。
        vi: Cơ ở chân bỗng co cứng lại, rất đau.
        en: To have a leg muscle tighten suddenly and painfully.
      equivalents: {vi: [chuột rút], en: [leg cramp]}
      examples:
        - zh: 快拉我上岸，我腿抽筋了！
          reading: Kuài lā wǒ shàng àn, wǒ tuǐ chōujīn le!
          vi: Mau kéo tôi lên bờ, chân tôi bị chuột rút!
          en: Pull me out, quick; I've got a leg cramp!
  relations: {related: [腿]}
- headword: 拉肚子
  traditional: 拉肚子
  reading: lā dù zi
  sino_vietnamese: lạp đỗ tử
  frequency_level: 3
  senses:
    - sense_key: diarrhea
      pos: phrase
      definitions:
        zh: 肠胃出了问题，大便很稀，次数很多。
        vi: Bụng có vấn đề, đi ngoài lỏng nhiều lần.
        en: To have frequent, watery bowel movements.
      equivalents: {vi: [tiêu chảy], en: [have diarrhea]}
      examples:
        - zh: 生水别喝，会拉肚子的。
          reading: Shēngshuǐ bié hē, huì lā dùzi de.
          vi: Đừng uống nước lã, bị tiêu chảy đấy.
          en: Don't drink unboiled water; you'll get diarrhea.
  relations: {related: [拉, 肚子]}
- headword: 腰酸背痛
  traditional: 腰痠背痛
  reading: yāo suān bèi tòng
  sino_vietnamese: yêu toan bối thống
  frequency_level: 4
  senses:
    - sense_key: aching_back
      pos: phrase
      definitions:
        zh: 因为劳累，腰和背都不舒服。
        vi: Cả lưng lẫn eo đều nhức vì làm việc mệt.
        en: Stiff and sore all down the back from hard work.
      equivalents: {vi: [đau mỏi lưng], en: [have an aching back]}
      examples:
        - zh: 搬了一天箱子，大家都腰酸背痛。
          reading: Bānle yī tiān xiāngzi, dàjiā dōu yāo suān bèi tòng.
          vi: Khuân thùng cả ngày, ai cũng đau mỏi lưng.
          en: After a day of moving boxes, all our backs ached.
  relations: {related: [酸, 背]}
- headword: 背单词
  traditional: 背單詞
  reading: bèi dān cí
  sino_vietnamese: bối đơn từ
  frequency_level: 4
  senses:
    - sense_key: memorize_vocabulary
      pos: phrase
      definitions:
        zh: 反复读写，记住外语的词。
        vi: Đọc và viết nhiều lần để nhớ từ ngoại ngữ.
        en: To learn foreign words by heart.
      equivalents: {vi: [học thuộc từ vựng], en: [memorize vocabulary]}
      examples:
        - zh: 她利用等车的时间背单词。
          reading: Tā lìyòng děng chē de shíjiān bèi dāncí.
          vi: Cô ấy tranh thủ lúc chờ xe để học từ vựng.
          en: She memorizes vocabulary while waiting for the bus.
  relations: {related: [背, 词]}
- headword: 放在心上
  traditional: 放在心上
  reading: fàng zài xīn shang
  sino_vietnamese: phóng tại tâm thượng
  frequency_level: 4
  senses:
    - sense_key: take_to_heart
      pos: phrase
      definitions:
        zh: 很在意某件事，一直记着。
        vi: Coi trọng và nhớ mãi một chuyện.
        en: To care about something and keep thinking of it.
      equivalents: {vi: [để bụng, để tâm], en: [take to heart]}
      examples:
        - zh: 他说的是气话，你别放在心上。
          reading: Tā shuō de shì qìhuà, nǐ bié fàng zài xīn shang.
          vi: Anh ấy giận nên nói vậy thôi, em đừng để bụng.
          en: He said it in anger; don't take it to heart.
  relations: {related: [放, 心]}
- headword: 流血
  traditional: 流血
  reading: liú xuè
  sino_vietnamese: lưu huyết
  frequency_level: 3
  senses:
    - sense_key: bleed
      pos: phrase
      definitions:
        zh: 血从伤口里出来。
        vi: Máu thoát ra từ vết thương.
        en: To lose blood from a wound.
      equivalents: {vi: [chảy máu], en: [bleed]}
      examples:
        - zh: 你的膝盖在流血，快坐下。
          reading: Nǐ de xīgài zài liúxuè, kuài zuòxia.
          vi: Đầu gối cậu đang chảy máu, ngồi xuống mau.
          en: Your knee is bleeding; sit down.
  relations: {related: [血, 受伤]}
- headword: 皮肤过敏
  traditional: 皮膚過敏
  reading: pí fū guò mǐn
  sino_vietnamese: bì phu quá mẫn
  frequency_level: 4
  senses:
    - sense_key: skin_allergy
      pos: phrase
      definitions:
        zh: 吃了或碰了某种东西后，皮肤发红发痒。
        vi: Da đỏ và ngứa sau khi ăn hay chạm phải thứ gì.
        en: Red, itchy skin caused by something eaten or touched.
      equivalents: {vi: [dị ứng da], en: [skin allergy]}
      examples:
        - zh: 换了洗衣粉以后，我就皮肤过敏了。
          reading: Huànle xǐyīfěn yǐhòu, wǒ jiù pífū guòmǐn le.
          vi: Từ lúc đổi bột giặt là tôi bị dị ứng da.
          en: I got a skin allergy after switching detergent.
  relations: {related: [皮肤]}
- headword: 治病
  traditional: 治病
  reading: zhì bìng
  sino_vietnamese: trị bệnh
  frequency_level: 3
  senses:
    - sense_key: treat_illness
      pos: phrase
      definitions:
        zh: 用药物或手术使病好起来。
        vi: Dùng thuốc hay phẫu thuật để làm khỏi bệnh.
        en: To use medicine or surgery to make someone well.
      equivalents: {vi: [chữa bệnh], en: [treat an illness]}
      examples:
        - zh: 为了给父亲治病，她卖了房子。
          reading: Wèile gěi fùqīn zhì bìng, tā màile fángzi.
          vi: Chị ấy bán nhà để chữa bệnh cho cha.
          en: She sold her house to pay for her father's treatment.
  relations: {related: [病]}
- headword: 容易生病
  traditional: 容易生病
  reading: róng yì shēng bìng
  sino_vietnamese: dung dị sinh bệnh
  frequency_level: 4
  senses:
    - sense_key: prone_to_illness
      pos: phrase
      definitions:
        zh: 得病的可能性比较大。
        vi: Có nhiều khả năng mắc bệnh.
        en: Likely to become unwell.
      equivalents: {vi: [dễ ốm, dễ bị bệnh], en: [get sick easily]}
      examples:
        - zh: 换季的时候老人容易生病。
          reading: Huànjì de shíhou lǎorén róngyì shēngbìng.
          vi: Lúc giao mùa người già dễ ốm.
          en: Older people get sick easily when the seasons change.
  relations: {related: [容易, 生病]}
- headword: 感冒药
  traditional: 感冒藥
  reading: gǎn mào yào
  sino_vietnamese: cảm mạo dược
  frequency_level: 3
  senses:
    - sense_key: cold_medicine
      pos: phrase
      definitions:
        zh: 感冒时吃的、让人好受一些的药。
        vi: Thuốc uống cho đỡ khó chịu khi bị cảm.
        en: A drug that eases the symptoms of a cold.
      equivalents: {vi: [thuốc cảm], en: [cold medicine]}
      examples:
        - zh: 吃了这种感冒药不能开车。
          reading: Chīle zhè zhǒng gǎnmàoyào bù néng kāichē.
          vi: Uống loại thuốc cảm này thì không được lái xe.
          en: You mustn't drive after taking this cold medicine.
  relations: {related: [感冒, 药]}
- headword: 感冒发烧
  traditional: 感冒發燒
  reading: gǎn mào fā shāo
  sino_vietnamese: cảm mạo phát thiêu
  frequency_level: 4
  senses:
    - sense_key: cold_and_fever
      pos: phrase
      definitions:
        zh: 得了感冒，体温也升高了。
        vi: Bị cảm kèm thân nhiệt tăng cao.
        en: To have a cold along with a high temperature.
      equivalents: {vi: [cảm sốt], en: [cold and fever]}
      examples:
        - zh: 班里有五个孩子感冒发烧，没来上学。
          reading: Bān li yǒu wǔ ge háizi gǎnmào fāshāo, méi lái shàngxué.
          vi: Trong lớp có năm em bị cảm sốt, không đi học.
          en: Five children in the class are out with colds and fevers.
  relations: {related: [感冒, 发烧]}
- headword: 咳嗽个不停
  traditional: 咳嗽個不停
  reading: ké sou ge bù tíng
  sino_vietnamese: khái thấu cá bất đình
  frequency_level: 4
  senses:
    - sense_key: keep_coughing
      pos: phrase
      definitions:
        zh: 一声接一声地咳，止不住。
        vi: Ho hết cơn này đến cơn khác, không kìm được.
        en: To cough again and again without relief.
      equivalents: {vi: [ho không ngừng], en: [keep coughing]}
      examples:
        - zh: 炒辣椒的烟呛得我咳嗽个不停。
          reading: Chǎo làjiāo de yān qiàng de wǒ késou ge bù tíng.
          vi: Khói xào ớt làm tôi sặc, ho không ngừng.
          en: The fumes from the frying chilies had me coughing nonstop.
  relations: {related: [咳嗽, 停]}
- headword: 吃药
  traditional: 吃藥
  reading: chī yào
  sino_vietnamese: ngật dược
  frequency_level: 3
  senses:
    - sense_key: take_medicine
      pos: phrase
      definitions:
        zh: 把药从嘴里咽下去。
        vi: Đưa thuốc vào cơ thể qua đường miệng.
        en: To swallow pills or other medicine.
      equivalents: {vi: [uống thuốc], en: [take medicine]}
      examples:
        - zh: 我设了闹钟提醒爷爷吃药。
          reading: Wǒ shèle nàozhōng tíxǐng yéye chī yào.
          vi: Tôi đặt báo thức để nhắc ông uống thuốc.
          en: I set an alarm to remind Grandpa to take his medicine.
  relations: {related: [吃, 药]}
- headword: 药店
  traditional: 藥店
  reading: yào diàn
  sino_vietnamese: dược điếm
  frequency_level: 3
  senses:
    - sense_key: pharmacy
      pos: phrase
      definitions:
        zh: 卖药品的商店。
        vi: Cửa hàng bán dược phẩm.
        en: A store that sells medicine.
      equivalents: {vi: [hiệu thuốc, nhà thuốc], en: [pharmacy, drugstore]}
      examples:
        - zh: 路过药店帮我买盒口罩。
          reading: Lùguò yàodiàn bāng wǒ mǎi hé kǒuzhào.
          vi: Đi ngang hiệu thuốc mua giúp mình hộp khẩu trang.
          en: Get me a box of masks when you pass the pharmacy.
  relations: {related: [药, 店]}
- headword: 看医生
  traditional: 看醫生
  reading: kàn yī shēng
  sino_vietnamese: khán y sinh
  frequency_level: 3
  senses:
    - sense_key: see_doctor
      pos: phrase
      definitions:
        zh: 去请医生检查、治疗。
        vi: Tới nhờ thầy thuốc khám và chữa.
        en: To go for medical advice or treatment.
      equivalents: {vi: [đi khám bác sĩ], en: [see a doctor]}
      examples:
        - zh: 别在网上乱查了，去看医生吧。
          reading: Bié zài wǎng shàng luàn chá le, qù kàn yīshēng ba.
          vi: Đừng tra lung tung trên mạng nữa, đi khám bác sĩ đi.
          en: Stop searching online and go see a doctor.
  relations: {related: [看, 医生]}
- headword: 当医生
  traditional: 當醫生
  reading: dāng yī shēng
  sino_vietnamese: đương y sinh
  frequency_level: 4
  senses:
    - sense_key: be_doctor
      pos: phrase
      definitions:
        zh: 把给人治病作为职业。
        vi: Lấy việc chữa bệnh làm nghề.
        en: To practice medicine as a career.
      equivalents: {vi: [làm bác sĩ], en: [be a doctor]}
      examples:
        - zh: 当医生就得习惯上夜班。
          reading: Dāng yīshēng jiù děi xíguàn shàng yèbān.
          vi: Làm bác sĩ thì phải quen với trực đêm.
          en: Being a doctor means getting used to night shifts.
  relations: {related: [当, 医生]}
- headword: 儿科医生
  traditional: 兒科醫生
  reading: ér kē yī shēng
  sino_vietnamese: nhi khoa y sinh
  frequency_level: 4
  senses:
    - sense_key: pediatrician
      pos: phrase
      definitions:
        zh: 专门给孩子看病的医生。
        vi: Thầy thuốc chuyên khám chữa cho trẻ em.
        en: A doctor who treats children.
      equivalents: {vi: [bác sĩ nhi khoa], en: [pediatrician]}
      examples:
        - zh: 那位儿科医生的口袋里总装着贴纸。
          reading: Nà wèi érkē yīshēng de kǒudai li zǒng zhuāngzhe tiēzhǐ.
          vi: Trong túi vị bác sĩ nhi ấy lúc nào cũng có hình dán.
          en: That pediatrician always has stickers in her pocket.
  relations: {related: [医生, 孩子]}
- headword: 值班护士
  traditional: 值班護士
  reading: zhí bān hù shi
  sino_vietnamese: trực ban hộ sĩ
  frequency_level: 4
  senses:
    - sense_key: nurse_on_duty
      pos: phrase
      definitions:
        zh: 在某段时间里负责照顾病人的护士。
        vi: Y tá phụ trách chăm sóc bệnh nhân trong một ca.
        en: The nurse responsible for patients during a shift.
      equivalents: {vi: [y tá trực], en: [nurse on duty]}
      examples:
        - zh: 夜里有事就按铃叫值班护士。
          reading: Yèli yǒu shì jiù àn líng jiào zhíbān hùshi.
          vi: Ban đêm có việc gì thì bấm chuông gọi y tá trực.
          en: Ring for the nurse on duty if you need anything at night.
  relations: {related: [护士, 班]}
- headword: 去医院
  traditional: 去醫院
  reading: qù yī yuàn
  sino_vietnamese: khứ y viện
  frequency_level: 3
  senses:
    - sense_key: go_to_hospital
      pos: phrase
      definitions:
        zh: 到医院看病或看望别人。
        vi: Tới nơi khám chữa bệnh để khám hoặc thăm ai.
        en: To visit a hospital as a patient or a visitor.
      equivalents: {vi: [đi bệnh viện], en: [go to the hospital]}
      examples:
        - zh: 被狗咬了要马上去医院。
          reading: Bèi gǒu yǎole yào mǎshàng qù yīyuàn.
          vi: Bị chó cắn phải đi bệnh viện ngay.
          en: If a dog bites you, go to the hospital right away.
  relations: {related: [去, 医院]}
- headword: 儿童医院
  traditional: 兒童醫院
  reading: ér tóng yī yuàn
  sino_vietnamese: nhi đồng y viện
  frequency_level: 4
  senses:
    - sense_key: childrens_hospital
      pos: phrase
      definitions:
        zh: 只给孩子治病的医院。
        vi: Nơi chuyên điều trị cho trẻ em.
        en: A hospital that treats only young patients.
      equivalents: {vi: [bệnh viện nhi], en: [children's hospital]}
      examples:
        - zh: 师傅，去儿童医院，麻烦快一点儿。
          reading: Shīfu, qù értóng yīyuàn, máfan kuài yīdiǎnr.
          vi: Bác tài ơi, đến bệnh viện nhi, làm ơn nhanh một chút.
          en: Driver, the children's hospital, and please hurry.
  relations: {related: [医院, 孩子, 儿童]}
- headword: 私立医院
  traditional: 私立醫院
  reading: sī lì yī yuàn
  sino_vietnamese: tư lập y viện
  frequency_level: 4
  senses:
    - sense_key: private_hospital
      pos: phrase
      definitions:
        zh: 由个人或公司开办的医院。
        vi: Bệnh viện do cá nhân hay doanh nghiệp lập ra.
        en: A hospital that is not run by the government.
      equivalents: {vi: [bệnh viện tư], en: [private hospital]}
      examples:
        - zh: 我的保险在私立医院能用吗？
          reading: Wǒ de bǎoxiǎn zài sīlì yīyuàn néng yòng ma?
          vi: Bảo hiểm của tôi có dùng được ở bệnh viện tư không?
          en: Does my insurance work at a private hospital?
  relations: {related: [医院]}
- headword: 看望病人
  traditional: 看望病人
  reading: kàn wàng bìng rén
  sino_vietnamese: khán vọng bệnh nhân
  frequency_level: 4
  senses:
    - sense_key: visit_patient
      pos: phrase
      definitions:
        zh: 到生病的人那里去问候。
        vi: Đến hỏi han người đang ốm.
        en: To go and see someone who is ill.
      equivalents: {vi: [thăm người bệnh], en: [visit a patient]}
      examples:
        - zh: 下午三点以后才可以看望病人。
          reading: Xiàwǔ sān diǎn yǐhòu cái kěyǐ kànwàng bìngrén.
          vi: Sau ba giờ chiều mới được vào thăm người bệnh.
          en: You can visit patients only after three in the afternoon.
  relations: {related: [看, 病人]}
- headword: 预约看病
  traditional: 預約看病
  reading: yù yuē kàn bìng
  sino_vietnamese: dự ước khán bệnh
  frequency_level: 4
  senses:
    - sense_key: book_appointment
      pos: phrase
      definitions:
        zh: 提前定好见医生的时间。
        vi: Hẹn trước giờ gặp bác sĩ.
        en: To arrange a time to see a doctor.
      equivalents: {vi: [đặt lịch khám], en: [make a doctor's appointment]}
      examples:
        - zh: 我教妈妈用手机预约看病。
          reading: Wǒ jiāo māma yòng shǒujī yùyuē kànbìng.
          vi: Tôi chỉ mẹ cách đặt lịch khám bằng điện thoại.
          en: I taught Mom to make doctor's appointments on her phone.
  relations: {related: [看病]}
- headword: 不舒服
  traditional: 不舒服
  reading: bù shū fu
  sino_vietnamese: bất thư phục
  frequency_level: 3
  senses:
    - sense_key: unwell
      pos: phrase
      definitions:
        zh: 身体或心里觉得难受。
        vi: Thấy không ổn trong người hoặc trong lòng.
        en: Feeling slightly ill or uneasy.
      equivalents: {vi: [khó chịu, không khỏe], en: [unwell, uncomfortable]}
      examples:
        - zh: 我胃有点儿不舒服，想先回去。
          reading: Wǒ wèi yǒudiǎnr bù shūfu, xiǎng xiān huíqu.
          vi: Dạ dày tôi hơi khó chịu, tôi muốn về trước.
          en: My stomach feels a bit off, so I'd like to head home.
  relations: {related: [不, 舒服]}
- headword: 累坏了
  traditional: 累壞了
  reading: lèi huài le
  sino_vietnamese: lụy hoại liễu
  frequency_level: 4
  senses:
    - sense_key: exhausted
      pos: phrase
      definitions:
        zh: 累到一点儿力气也没有。
        vi: Mệt đến mức không còn chút sức nào.
        en: So tired that no energy is left.
      equivalents: {vi: [mệt lử, kiệt sức], en: [worn out, exhausted]}
      examples:
        - zh: 孩子累坏了，鞋没脱就睡着了。
          reading: Háizi lèihuài le, xié méi tuō jiù shuìzháo le.
          vi: Thằng bé mệt lử, chưa cởi giày đã ngủ.
          en: The boy was so worn out he fell asleep with his shoes on.
  relations: {related: [累, 坏]}
- headword: 犯困
  traditional: 犯睏
  reading: fàn kùn
  sino_vietnamese: phạm khốn
  frequency_level: 4
  senses:
    - sense_key: get_drowsy
      pos: phrase
      definitions:
        zh: 在不该睡的时候开始想睡觉。
        vi: Bắt đầu muốn ngủ vào lúc không nên ngủ.
        en: To start feeling sleepy when one should be awake.
      equivalents: {vi: [buồn ngủ], en: [get drowsy]}
      examples:
        - zh: 午饭吃多了，下午容易犯困。
          reading: Wǔfàn chī duō le, xiàwǔ róngyì fànkùn.
          vi: Trưa ăn nhiều thì chiều dễ buồn ngủ.
          en: A big lunch makes you drowsy in the afternoon.
  relations: {related: [困]}
- headword: 长胖
  traditional: 長胖
  reading: zhǎng pàng
  sino_vietnamese: trưởng bàn
  frequency_level: 3
  senses:
    - sense_key: gain_weight
      pos: phrase
      definitions:
        zh: 身上的肉变多，体重增加。
        vi: Người có thêm thịt và nặng hơn trước.
        en: To become heavier and rounder.
      equivalents: {vi: [béo lên, tăng cân], en: [gain weight]}
      examples:
        - zh: 天天喝奶茶，能不长胖吗？
          reading: Tiāntiān hē nǎichá, néng bù zhǎngpàng ma?
          vi: Ngày nào cũng uống trà sữa thì làm sao mà không béo lên?
          en: With milk tea every day, how could you not gain weight?
  relations: {related: [长, 胖]}
- headword: 瘦下来
  traditional: 瘦下來
  reading: shòu xià lai
  sino_vietnamese: sấu hạ lai
  frequency_level: 4
  senses:
    - sense_key: slim_down
      pos: phrase
      definitions:
        zh: 从比较胖慢慢变瘦。
        vi: Từ chỗ khá béo dần trở nên thon gọn.
        en: To become thinner after being heavier.
      equivalents: {vi: [gầy đi, giảm cân], en: [slim down]}
      examples:
        - zh: 快说说，你是怎么瘦下来的？
          reading: Kuài shuōshuo, nǐ shì zěnme shòu xiàlai de?
          vi: Kể mau, cậu giảm cân bằng cách nào thế?
          en: Tell me, how did you slim down?
  relations: {related: [瘦]}
- headword: 意外受伤
  traditional: 意外受傷
  reading: yì wài shòu shāng
  sino_vietnamese: ý ngoại thụ thương
  frequency_level: 4
  senses:
    - sense_key: accidental_injury
      pos: phrase
      definitions:
        zh: 因为没想到的事故伤了身体。
        vi: Bị tổn thương cơ thể vì một sự cố bất ngờ.
        en: To be harmed in a mishap.
      equivalents: {vi: [bị thương do tai nạn], en: [be injured in an accident]}
      examples:
        - zh: 队长训练时意外受伤，不能上场了。
          reading: Duìzhǎng xùnliàn shí yìwài shòushāng, bù néng shàngchǎng le.
          vi: Đội trưởng không may bị thương khi tập nên không thể ra sân.
          en: The captain was injured in a training accident and can't play.
  relations: {related: [受伤]}
- headword: 吓死
  traditional: 嚇死
  reading: xià sǐ
  sino_vietnamese: hách tử
  frequency_level: 4
  senses:
    - sense_key: scare_to_death
      pos: phrase
      definitions:
        zh: 夸张地说让人非常害怕。
        vi: Cách nói phóng đại việc làm ai rất hoảng sợ.
        en: An exaggerated way to say that something gave a bad fright.
      equivalents: {vi: [làm hết hồn, sợ chết khiếp], en: [scare to death]}
      examples:
        - zh: 你走路怎么没声音？吓死我了！
          reading: Nǐ zǒulù zěnme méi shēngyīn? Xiàsǐ wǒ le!
          vi: Sao cậu đi không có tiếng động gì thế? Làm tớ hết hồn!
          en: Why do you walk so quietly? You scared me to death!
  relations: {related: [死, 害怕]}
- headword: 活下来
  traditional: 活下來
  reading: huó xià lai
  sino_vietnamese: hoạt hạ lai
  frequency_level: 4
  senses:
    - sense_key: survive
      pos: phrase
      definitions:
        zh: 经过危险或困难以后没有死。
        vi: Không chết sau khi trải qua nguy hiểm hay gian khó.
        en: To stay alive through danger or hardship.
      equivalents: {vi: [sống sót], en: [survive]}
      examples:
        - zh: 我们捡的那只小鸟居然活下来了。
          reading: Wǒmen jiǎn de nà zhī xiǎo niǎo jūrán huó xiàlai le.
          vi: Con chim non chúng tôi nhặt về vậy mà đã sống sót.
          en: The baby bird we found actually survived.
  relations: {related: [活]}
- headword: 发出声音
  traditional: 發出聲音
  reading: fā chū shēng yīn
  sino_vietnamese: phát xuất thanh âm
  frequency_level: 4
  senses:
    - sense_key: make_sound
      pos: phrase
      definitions:
        zh: 产生能被听到的响声。
        vi: Tạo ra tiếng mà người khác nghe được.
        en: To produce something that can be heard.
      equivalents: {vi: [phát ra tiếng], en: [make a sound]}
      examples:
        - zh: 正在录音，请不要发出声音。
          reading: Zhèngzài lùyīn, qǐng bùyào fāchū shēngyīn.
          vi: Đang thu âm, xin đừng gây tiếng động.
          en: We're recording; please don't make a sound.
  relations: {related: [发, 声音]}
- headword: 力气大
  traditional: 力氣大
  reading: lì qi dà
  sino_vietnamese: lực khí đại
  frequency_level: 4
  senses:
    - sense_key: strong
      pos: phrase
      definitions:
        zh: 身体有劲，能搬动重的东西。
        vi: Có nhiều sức, nhấc được vật nặng.
        en: Having powerful muscles.
      equivalents: {vi: [khỏe], en: [strong]}
      examples:
        - zh: 你力气大，帮我拧开这个瓶盖。
          reading: Nǐ lìqi dà, bāng wǒ nǐngkāi zhège pínggài.
          vi: Anh khỏe, vặn giúp em cái nắp chai này.
          en: You're strong; get this cap off for me.
  relations: {related: [力气, 大]}
- headword: 生命危险
  traditional: 生命危險
  reading: shēng mìng wēi xiǎn
  sino_vietnamese: sinh mệnh nguy hiểm
  frequency_level: 4
  senses:
    - sense_key: danger_to_life
      pos: phrase
      definitions:
        zh: 可能会死的严重情况。
        vi: Tình trạng nặng có thể dẫn tới cái chết.
        en: A condition so serious that one might die.
      equivalents: {vi: [nguy hiểm đến tính mạng], en: [danger to life]}
      examples:
        - zh: 请放心，他已经没有生命危险了。
          reading: Qǐng fàngxīn, tā yǐjīng méiyǒu shēngmìng wēixiǎn le.
          vi: Xin yên tâm, anh ấy không còn nguy hiểm đến tính mạng nữa.
          en: Don't worry; his life is no longer in danger.
  relations: {related: [危险]}
- headword: 注意安全
  traditional: 注意安全
  reading: zhù yì ān quán
  sino_vietnamese: chú ý an toàn
  frequency_level: 3
  senses:
    - sense_key: stay_safe
      pos: phrase
      definitions:
        zh: 提醒别人小心，不要出事。
        vi: Lời nhắc người khác cẩn thận để không gặp chuyện.
        en: A reminder to avoid accidents.
      equivalents: {vi: [chú ý an toàn], en: [stay safe, take care]}
      examples:
        - zh: 雾很大，路上注意安全。
          reading: Wù hěn dà, lù shang zhùyì ānquán.
          vi: Sương mù dày lắm, đi đường chú ý an toàn nhé.
          en: It's very foggy; stay safe on the road.
  relations: {related: [注意, 安全]}
- headword: 安全带
  traditional: 安全帶
  reading: ān quán dài
  sino_vietnamese: an toàn đới
  frequency_level: 3
  senses:
    - sense_key: seat_belt
      pos: phrase
      definitions:
        zh: 坐车或飞机时把人固定在座位上的带子。
        vi: Dây giữ người vào ghế khi đi ô tô hay máy bay.
        en: A strap that holds a passenger in a car or plane seat.
      equivalents: {vi: [dây an toàn], en: [seat belt]}
      examples:
        - zh: 坐后排也要系安全带。
          reading: Zuò hòupái yě yào jì ānquándài.
          vi: Ngồi ghế sau cũng phải thắt dây an toàn.
          en: You need a seat belt in the back seat too.
  relations: {related: [安全, 带]}
- headword: 不小心
  traditional: 不小心
  reading: bù xiǎo xīn
  sino_vietnamese: bất tiểu tâm
  frequency_level: 3
  senses:
    - sense_key: by_accident
      pos: phrase
      definitions:
        zh: 因为没注意而做错，不是故意的。
        vi: Làm sai vì không để ý chứ không cố tình.
        en: Through lack of attention rather than on purpose.
      equivalents: {vi: [lỡ, vô ý], en: [accidentally]}
      examples:
        - zh: 我不小心把照片删了。
          reading: Wǒ bù xiǎoxīn bǎ zhàopiàn shān le.
          vi: Tôi lỡ tay xóa mất ảnh rồi.
          en: I accidentally deleted the photos.
  relations: {related: [不, 小心]}
- headword: 禁止抽烟
  traditional: 禁止抽菸
  reading: jìn zhǐ chōu yān
  sino_vietnamese: cấm chỉ trừu yên
  frequency_level: 4
  senses:
    - sense_key: no_smoking
      pos: phrase
      definitions:
        zh: 规定在某个地方不可以吸烟。
        vi: Quy định không được dùng thuốc lá ở một nơi.
        en: States that cigarettes are not allowed in a place.
      equivalents: {vi: [cấm hút thuốc], en: [no smoking]}
      examples:
        - zh: 先生，加油站禁止抽烟。
          reading: Xiānsheng, jiāyóuzhàn jìnzhǐ chōuyān.
          vi: Anh ơi, cây xăng cấm hút thuốc.
          en: Sir, there's no smoking at the gas station.
  relations: {related: [抽烟]}
- headword: 养成习惯
  traditional: 養成習慣
  reading: yǎng chéng xí guàn
  sino_vietnamese: dưỡng thành tập quán
  frequency_level: 4
  senses:
    - sense_key: form_habit
      pos: phrase
      definitions:
        zh: 一件事做多了，变得不用想就会去做。
        vi: Làm một việc nhiều lần đến mức không cần nghĩ cũng làm.
        en: To repeat something until it becomes automatic.
      equivalents: {vi: [tạo thói quen], en: [form a habit]}
      examples:
        - zh: 记账不难，养成习惯就好了。
          reading: Jìzhàng bù nán, yǎngchéng xíguàn jiù hǎo le.
          vi: Ghi chép chi tiêu không khó, thành thói quen là được.
          en: Tracking expenses isn't hard once you form the habit.
  relations: {related: [习惯, 养]}
- headword: 坏习惯
  traditional: 壞習慣
  reading: huài xí guàn
  sino_vietnamese: hoại tập quán
  frequency_level: 3
  senses:
    - sense_key: bad_habit
      pos: phrase
      definitions:
        zh: 经常做、但是有害的事。
        vi: Việc hay làm nhưng có hại.
        en: Something harmful that one keeps doing.
      equivalents: {vi: [thói quen xấu, tật xấu], en: [bad habit]}
      examples:
        - zh: 乱扔袜子的坏习惯你得改改。
          reading: Luàn rēng wàzi de huài xíguàn nǐ děi gǎigai.
          vi: Anh phải bỏ cái tật vứt tất lung tung đi.
          en: You need to break that bad habit of leaving socks everywhere.
  relations: {related: [坏, 习惯]}
