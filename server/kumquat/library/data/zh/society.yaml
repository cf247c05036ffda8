- headword: 师傅
  traditional: 師傅
  reading: shī fu
  sino_vietnamese: sư phó
  frequency_level: 2
  senses:
    - sense_key: polite_address
      pos: noun
      classifier: 位
      definitions:
        zh: 对司机、修理工等有手艺的人的客气称呼。
        vi: Cách gọi lịch sự dành cho tài xế, thợ sửa chữa và người có tay nghề.
        en: A polite way to address a driver, repairer or other skilled worker.
      equivalents: {vi: [bác tài, bác thợ], en: [sir, driver]}
      examples:
        - zh: 师傅，能开一下后备箱吗？
          reading: Shīfu, néng kāi yīxià hòubèixiāng ma?
          vi: Bác tài ơi, mở giúp cháu cái cốp được không?
          en: Driver, could you open the trunk?
    - sense_key: master_of_trade
      pos: noun
      classifier: 位
      definitions:
        zh: 把手艺教给徒弟的人。
        vi: Người truyền nghề cho người học việc.
        en: A person who teaches a trade to an apprentice.
      equivalents: {vi: [thầy, sư phụ], en: [master, mentor]}
      examples:
        - zh: 他跟着师傅学了三年木工。
          reading: Tā gēnzhe shīfu xuéle sān nián mùgōng.
          vi: Anh ấy theo thầy học nghề mộc ba năm.
          en: He spent three years learning carpentry from a master.
  relations:
    collocation: [老师傅]
    related: [司机, 工人, 老师]
- headword: 律师
  traditional: 律師
  reading: lǜ shī
  sino_vietnamese: luật sư
  frequency_level: 3
  senses:
    - sense_key: lawyer
      pos: noun
      classifier: 位
      definitions:
        zh: 帮别人处理法律问题、打官司的专业人员。
        vi: Người làm nghề tư vấn pháp lý và bảo vệ khách hàng trước tòa.
        en: A professional who gives legal advice and represents people in court.
      equivalents: {vi: [luật sư], en: [lawyer, attorney]}
      examples:
        - zh: 我的律师来之前，我什么都不会说。
          reading: Wǒ de lǜshī lái zhīqián, wǒ shénme dōu bù huì shuō.
          vi: Tôi sẽ không nói gì cho đến khi luật sư của tôi tới.
          en: I'm not saying anything until my lawyer gets here.
  relations:
    collocation: [请律师]
    related: [法律, 合同]
- headword: 记者
  traditional: 記者
  reading: jì zhě
  sino_vietnamese: ký giả
  frequency_level: 3
  senses:
    - sense_key: reporter
      pos: noun
      classifier: 位
      definitions:
        zh: 为报纸、电视台等采访和报道新闻的人。
        vi: Người đi lấy tin và đưa tin cho báo, đài.
        en: A person who gathers and presents news for the media.
      equivalents: {vi: [phóng viên, nhà báo], en: [reporter, journalist]}
      examples:
        - zh: 冠军刚下飞机就被记者围住了。
          reading: Guànjūn gāng xià fēijī jiù bèi jìzhě wéizhù le.
          vi: Nhà vô địch vừa xuống máy bay đã bị phóng viên vây quanh.
          en: The champion was surrounded by reporters as soon as she got off the plane.
  relations:
    collocation: [体育记者]
    related: [新闻, 报纸]
- headword: 演员
  traditional: 演員
  reading: yǎn yuán
  sino_vietnamese: diễn viên
  frequency_level: 3
  senses:
    - sense_key: actor
      pos: noun
      classifier: 位
      definitions:
        zh: 在电影、电视剧里或舞台上表演的人。
        vi: Người đóng phim hoặc biểu diễn trên sân khấu.
        en: A person who performs in movies, on television or on stage.
      equivalents: {vi: [diễn viên], en: [actor, actress, performer]}
      examples:
        - zh: 演爷爷的那个演员其实才三十岁。
          reading: Yǎn yéye de nàge yǎnyuán qíshí cái sānshí suì.
          vi: Diễn viên đóng vai ông nội thật ra mới ba mươi tuổi.
          en: The actor who plays the grandfather is actually only thirty.
  relations:
    collocation: [喜剧演员]
    related: [电影, 节目]
- headword: 厨师
  traditional: 廚師
  reading: chú shī
  sino_vietnamese: trù sư
  frequency_level: 3
  senses:
    - sense_key: chef
      pos: noun
      classifier: 位
      definitions:
        zh: 以做菜为职业的人。
        vi: Người làm nghề nấu ăn.
        en: A person who prepares food for a living.
      equivalents: {vi: [đầu bếp], en: [chef, cook]}
      examples:
        - zh: 味道跟以前不一样，你们换厨师了？
          reading: Wèidào gēn yǐqián bù yīyàng, nǐmen huàn chúshī le?
          vi: Vị không giống trước, quán mình đổi đầu bếp à?
          en: It doesn't taste the way it used to. Do you have a new chef?
  relations:
    collocation: [专业厨师]
    related: [厨房, 做饭, 餐厅]
- headword: 工程师
  traditional: 工程師
  reading: gōng chéng shī
  sino_vietnamese: công trình sư
  frequency_level: 3
  senses:
    - sense_key: engineer
      pos: noun
      classifier: 位
      definitions:
        zh: 设计、建造或维护机器、建筑、软件等的专业人员。
        vi: Người có chuyên môn thiết kế, chế tạo hay bảo trì máy móc, công trình, phần mềm.
        en: A professional who designs, builds or maintains machines, structures or software.
      equivalents: {vi: [kỹ sư], en: [engineer]}
      examples:
        - zh: 地震以后，工程师检查了每一座桥。
          reading: Dìzhèn yǐhòu, gōngchéngshī jiǎnchále měi yī zuò qiáo.
          vi: Sau trận động đất, các kỹ sư đã kiểm tra từng cây cầu.
          en: Engineers inspected every bridge after the earthquake.
  relations:
    collocation: [机械工程师]
    related: [技术, 工人]
- headword: 大夫
  traditional: 大夫
  reading: dài fu
  sino_vietnamese: đại phu
  frequency_level: 3
  senses:
    - sense_key: doctor
      pos: noun
      classifier: 位
      definitions:
        zh: 给人看病的人，多用于北方口语。
        vi: Người khám chữa bệnh, cách gọi khẩu ngữ ở miền Bắc Trung Quốc.
        en: A person who treats illness, a spoken word common in northern China.
      equivalents: {vi: [bác sĩ, thầy thuốc], en: [doctor]}
      examples:
        - zh: 王大夫在我们村看了四十年病。
          reading: Wáng dàifu zài wǒmen cūn kànle sìshí nián bìng.
          vi: Bác sĩ Vương đã khám bệnh ở làng tôi bốn mươi năm.
          en: Dr. Wang has treated patients in our village for forty years.
  relations:
    collocation: [中医大夫]
    synonym: [医生]
    related: [看病]
- headword: 亲戚
  traditional: 親戚
  reading: qīn qi
  sino_vietnamese: thân thích
  frequency_level: 3
  senses:
    - sense_key: relative
      pos: noun
      classifier: 个
      definitions:
        zh: 跟自己家有血缘或婚姻关系的人。
        vi: Người có quan hệ máu mủ hoặc hôn nhân với gia đình mình.
        en: A person connected to your family by blood or marriage.
      equivalents: {vi: [họ hàng, bà con], en: [relative]}
      examples:
        - zh: 我们俩都姓阮，但不是亲戚。
          reading: Wǒmen liǎ dōu xìng Ruǎn, dàn bù shì qīnqi.
          vi: Hai chúng tôi cùng họ Nguyễn nhưng không phải bà con.
          en: We're both named Nguyen, but we aren't relatives.
  relations:
    collocation: [走亲戚]
    related: [家人, 叔叔, 阿姨]
- headword: 老公
  traditional: 老公
  reading: lǎo gōng
  sino_vietnamese: lão công
  frequency_level: 2
  senses:
    - sense_key: husband
      pos: noun
      definitions:
        zh: 口语里对丈夫的叫法，也可以当面称呼。
        vi: Từ thân mật chỉ người đàn ông mình đã cưới, cũng dùng để gọi trực tiếp.
        en: A casual word for the man someone is married to, also used to address him.
      equivalents: {vi: [chồng, ông xã], en: [husband, hubby]}
      examples:
        - zh: 我老公打呼噜的声音隔壁都听得见。
          reading: Wǒ lǎogōng dǎ hūlu de shēngyīn gébì dōu tīng de jiàn.
          vi: Ông xã tôi ngáy to đến nỗi nhà bên cạnh cũng nghe thấy.
          en: My husband snores so loudly you can hear him next door.
  relations:
    collocation: [好老公]
    synonym: [丈夫]
    related: [老婆]
- headword: 老婆
  traditional: 老婆
  reading: lǎo po
  sino_vietnamese: lão bà
  frequency_level: 2
  senses:
    - sense_key: wife
      pos: noun
      definitions:
        zh: 口语里对妻子的叫法，也可以当面称呼。
        vi: Từ thân mật chỉ người phụ nữ mình đã cưới, cũng dùng để gọi trực tiếp.
        en: A casual word for the woman someone is married to, also used to address her.
      equivalents: {vi: [vợ, bà xã], en: [wife]}
      examples:
        - zh: 这么贵的车，我得先问问老婆。
          reading: Zhème guì de chē, wǒ děi xiān wènwen lǎopo.
          vi: Xe đắt thế này thì tôi phải hỏi bà xã đã.
          en: With a car this expensive, I'll have to ask my wife first.
  relations:
    collocation: [怕老婆]
    synonym: [妻子]
    related: [老公]
- headword: 父亲
  traditional: 父親
  reading: fù qīn
  sino_vietnamese: phụ thân
  frequency_level: 2
  senses:
    - sense_key: father
      pos: noun
      classifier: 位
      definitions:
        zh: 有子女的男人，比“爸爸”正式。
        vi: Người đàn ông sinh ra hoặc nuôi dạy mình, trang trọng hơn 爸爸.
        en: A male parent; more formal than 爸爸.
      equivalents: {vi: [cha, bố], en: [father]}
      examples:
        - zh: 父亲话不多，却记得我爱吃的每一道菜。
          reading: Fùqīn huà bù duō, què jìde wǒ ài chī de měi yī dào cài.
          vi: Cha tôi ít nói nhưng nhớ từng món tôi thích ăn.
          en: My father says little, but he remembers every dish I like.
  relations:
    collocation: [父亲节]
    synonym: [爸爸]
    related: [母亲, 父母]
- headword: 母亲
  traditional: 母親
  reading: mǔ qīn
  sino_vietnamese: mẫu thân
  frequency_level: 2
  senses:
    - sense_key: mother
      pos: noun
      classifier: 位
      definitions:
        zh: 有子女的女人，比“妈妈”正式。
        vi: Người phụ nữ sinh ra hoặc nuôi dạy mình, trang trọng hơn 妈妈.
        en: A female parent; more formal than 妈妈.
      equivalents: {vi: [mẹ, người mẹ], en: [mother]}
      examples:
        - zh: 母亲靠卖早点供我读完了大学。
          reading: Mǔqīn kào mài zǎodiǎn gōng wǒ dúwánle dàxué.
          vi: Mẹ bán đồ ăn sáng để nuôi tôi học hết đại học.
          en: My mother put me through college by running a breakfast stall.
  relations:
    collocation: [母亲节]
    synonym: [妈妈]
    related: [父亲, 父母]
- headword: 孙子
  traditional: 孫子
  reading: sūn zi
  sino_vietnamese: tôn tử
  frequency_level: 3
  senses:
    - sense_key: grandson
      pos: noun
      classifier: 个
      definitions:
        zh: 自己儿子的儿子。
        vi: Con trai của con trai mình.
        en: The son of one's son.
      equivalents: {vi: [cháu nội, cháu trai], en: [grandson]}
      examples:
        - zh: 王奶奶正跟孙子学用智能手机。
          reading: Wáng nǎinai zhèng gēn sūnzi xué yòng zhìnéng shǒujī.
          vi: Bà Vương đang nhờ cháu nội dạy dùng điện thoại thông minh.
          en: Mrs. Wang is learning from her grandson how to use a smartphone.
  relations:
    collocation: [抱孙子]
    related: [爷爷, 奶奶, 儿子]
- headword: 小孩
  traditional: 小孩
  reading: xiǎo hái
  sino_vietnamese: tiểu hài
  frequency_level: 2
  senses:
    - sense_key: child
      pos: noun
      classifier: 个
      definitions:
        zh: 年纪还小、没有长大的人。
        vi: Người còn ít tuổi, chưa lớn.
        en: A young person who has not grown up yet.
      equivalents: {vi: [trẻ con, đứa trẻ], en: [child, kid]}
      examples:
        - zh: 几个小孩蹲在路边看蚂蚁。
          reading: Jǐ ge xiǎohái dūn zài lù biān kàn mǎyǐ.
          vi: Mấy đứa trẻ ngồi xổm bên đường xem kiến.
          en: A few kids were squatting by the road watching ants.
    - sense_key: offspring
      pos: noun
      classifier: 个
      definitions:
        zh: 口语里指某人的儿子或女儿。
        vi: Từ khẩu ngữ chỉ con trai hay con gái của một người.
        en: A spoken word for someone's son or daughter.
      equivalents: {vi: [con], en: [kid, child]}
      examples:
        - zh: 我们打算过两年再要小孩。
          reading: Wǒmen dǎsuàn guò liǎng nián zài yào xiǎohái.
          vi: Vợ chồng tôi định vài năm nữa mới có con.
          en: We plan to wait a couple of years before having kids.
  relations:
    collocation: [哄小孩]
    synonym: [孩子]
    antonym: [大人]
- headword: 宝宝
  traditional: 寶寶
  reading: bǎo bao
  sino_vietnamese: bảo bảo
  frequency_level: 3
  senses:
    - sense_key: baby
      pos: noun
      classifier: 个
      definitions:
        zh: 对婴儿或很小的孩子的亲热叫法。
        vi: Cách gọi âu yếm trẻ sơ sinh hoặc trẻ còn rất nhỏ.
        en: An affectionate word for an infant or very young child.
      equivalents: {vi: [em bé, bé cưng], en: [baby]}
      examples:
        - zh: 你家宝宝几个月了？会翻身了吗？
          reading: Nǐ jiā bǎobao jǐ ge yuè le? Huì fānshēn le ma?
          vi: Em bé nhà chị mấy tháng rồi? Biết lẫy chưa?
          en: How many months old is your baby? Can she roll over yet?
  relations:
    collocation: [生宝宝]
    related: [孩子, 小孩, 出生]
- headword: 姑娘
  traditional: 姑娘
  reading: gū niang
  sino_vietnamese: cô nương
  frequency_level: 3
  senses:
    - sense_key: young_woman
      pos: noun
      classifier: 个
      definitions:
        zh: 年轻的女子，多指还没结婚的。
        vi: Người phụ nữ trẻ tuổi, thường là chưa lấy chồng.
        en: A woman who is still young and usually unmarried.
      equivalents: {vi: [cô gái], en: [girl, young woman]}
      examples:
        - zh: 哥哥爱上了一个四川姑娘。
          reading: Gēge àishangle yī ge Sìchuān gūniang.
          vi: Anh tôi phải lòng một cô gái Tứ Xuyên.
          en: My brother has fallen for a young woman from Sichuan.
  relations:
    collocation: [小姑娘]
    synonym: [女孩]
    related: [小姐]
- headword: 人们
  traditional: 人們
  reading: rén men
  sino_vietnamese: nhân môn
  frequency_level: 2
  senses:
    - sense_key: people
      pos: noun
      definitions:
        zh: 泛指许多人，不具体说是谁。
        vi: Chỉ chung nhiều người, không nói rõ là ai.
        en: Many persons in general, without saying who.
      equivalents: {vi: [mọi người, người ta], en: [people]}
      examples:
        - zh: 没有冰箱的时候，人们怎么保存食物？
          reading: Méiyǒu bīngxiāng de shíhou, rénmen zěnme bǎocún shíwù?
          vi: Thời chưa có tủ lạnh, người ta bảo quản thức ăn thế nào?
          en: How did people keep food before there were refrigerators?
  relations:
    collocation: [人们常说]
    related: [人, 大家, 们]
- headword: 社会
  traditional: 社會
  reading: shè huì
  sino_vietnamese: xã hội
  frequency_level: 2
  senses:
    - sense_key: society
      pos: noun
      classifier: 个
      definitions:
        zh: 按一定的规则共同生活的人组成的整体。
        vi: Toàn thể những con người chung sống theo các quy tắc nhất định.
        en: All the people who live together under shared rules and customs.
      equivalents: {vi: [xã hội], en: [society]}
      examples:
        - zh: 照顾老人是全社会的责任。
          reading: Zhàogù lǎorén shì quán shèhuì de zérèn.
          vi: Chăm sóc người già là trách nhiệm của toàn xã hội.
          en: Caring for the elderly is the responsibility of society as a whole.
  relations:
    collocation: [走上社会, 现代社会]
    related: [国家, 文化, 人们]
- headword: 经济
  traditional: 經濟
  reading: jīng jì
  sino_vietnamese: kinh tế
  frequency_level: 2
  senses:
    - sense_key: economy
      pos: noun
      definitions:
        zh: 一个国家或地区生产、买卖和消费的全部活动。
        vi: Toàn bộ hoạt động sản xuất, mua bán và tiêu dùng của một nước, một vùng.
        en: All the production, trade and spending of a country or region.
      equivalents: {vi: [kinh tế, nền kinh tế], en: [economy]}
      examples:
        - zh: 这个小岛的经济主要靠旅游。
          reading: Zhège xiǎo dǎo de jīngjì zhǔyào kào lǚyóu.
          vi: Kinh tế của hòn đảo nhỏ này chủ yếu dựa vào du lịch.
          en: This small island's economy depends mainly on tourism.
    - sense_key: finances
      pos: noun
      definitions:
        zh: 个人或家庭在钱方面的情况。
        vi: Tình hình tiền bạc của một người hay một gia đình.
        en: The money situation of a person or family.
      equivalents: {vi: [tài chính, kinh tế], en: [finances]}
      examples:
        - zh: 她二十岁就在经济上独立了。
          reading: Tā èrshí suì jiù zài jīngjì shang dúlì le.
          vi: Mới hai mươi tuổi cô ấy đã độc lập về tài chính.
          en: She was financially independent by the age of twenty.
    - sense_key: economical
      pos: adjective
      definitions:
        zh: 花的钱少，效果却不差。
        vi: Tốn ít tiền mà vẫn được việc.
        en: Giving good results for little money.
      equivalents: {vi: [tiết kiệm, kinh tế], en: [economical]}
      examples:
        - zh: 四个人一起打车比坐地铁还经济。
          reading: Sì ge rén yīqǐ dǎchē bǐ zuò dìtiě hái jīngjì.
          vi: Bốn người đi chung taxi còn tiết kiệm hơn đi tàu điện ngầm.
          en: For four people, sharing a taxi is even more economical than the subway.
  relations:
    collocation: [经济发展, 经济舱]
    related: [市场, 收入]
- headword: 政府
  traditional: 政府
  reading: zhèng fǔ
  sino_vietnamese: chính phủ
  frequency_level: 3
  senses:
    - sense_key: government
      pos: noun
      classifier: 个
      definitions:
        zh: 管理一个国家或地区公共事务的机关。
        vi: Cơ quan điều hành công việc chung của một nước hay một địa phương.
        en: The body that runs the public affairs of a country or area.
      equivalents: {vi: [chính phủ, chính quyền], en: [government]}
      examples:
        - zh: 政府出钱给山里建了一所医院。
          reading: Zhèngfǔ chū qián gěi shān li jiànle yī suǒ yīyuàn.
          vi: Chính phủ cấp tiền xây một bệnh viện ở vùng núi.
          en: The government paid for a hospital to be built in the mountains.
  relations:
    collocation: [市政府]
    related: [国家, 法律]
- headword: 法律
  traditional: 法律
  reading: fǎ lǜ
  sino_vietnamese: pháp luật
  frequency_level: 3
  senses:
    - sense_key: law
      pos: noun
      classifier: 条
      definitions:
        zh: 国家制定的、所有人都必须遵守的规则。
        vi: Những quy tắc do nhà nước đặt ra, ai cũng phải tuân theo.
        en: The rules made by a state that everyone must obey.
      equivalents: {vi: [pháp luật, luật], en: [law]}
      examples:
        - zh: 在国外做生意，得先了解当地的法律。
          reading: Zài guówài zuò shēngyi, děi xiān liǎojiě dāngdì de fǎlǜ.
          vi: Làm ăn ở nước ngoài thì phải tìm hiểu luật của nước đó trước.
          en: To do business abroad, you first need to know the local law.
  relations:
    collocation: [遵守法律]
    related: [律师, 规定]
- headword: 科学
  traditional: 科學
  reading: kē xué
  sino_vietnamese: khoa học
  frequency_level: 3
  senses:
    - sense_key: science
      pos: noun
      classifier: 门
      definitions:
        zh: 通过观察和实验得到的关于世界的系统知识。
        vi: Hệ thống hiểu biết về thế giới có được nhờ quan sát và thí nghiệm.
        en: Organized knowledge of the world gained by observation and experiment.
      equivalents: {vi: [khoa học], en: [science]}
      examples:
        - zh: 人为什么做梦，科学还不能完全解释。
          reading: Rén wèi shénme zuòmèng, kēxué hái bù néng wánquán jiěshì.
          vi: Khoa học vẫn chưa giải thích hết được vì sao con người nằm mơ.
          en: Science still can't fully explain why we dream.
    - sense_key: scientific
      pos: adjective
      definitions:
        zh: 有事实根据，方法合理。
        vi: Có căn cứ thực tế và cách làm hợp lý.
        en: Based on evidence and sound method.
      equivalents: {vi: [khoa học, hợp lý], en: [scientific, sound]}
      examples:
        - zh: 只问了五个人就下结论，不太科学。
          reading: Zhǐ wènle wǔ ge rén jiù xià jiélùn, bù tài kēxué.
          vi: Mới hỏi năm người đã kết luận thì không khoa học lắm.
          en: Drawing a conclusion after asking only five people isn't very scientific.
  relations:
    collocation: [科学家, 科学研究]
    related: [技术, 研究]
- headword: 技术
  traditional: 技術
  reading: jì shù
  sino_vietnamese: kỹ thuật
  frequency_level: 2
  senses:
    - sense_key: technology
      pos: noun
      classifier: 项
      definitions:
        zh: 把科学知识用在生产和生活中的方法。
        vi: Phương pháp đưa kiến thức khoa học vào sản xuất và đời sống.
        en: Methods of putting scientific knowledge to practical use.
      equivalents: {vi: [công nghệ, kỹ thuật], en: [technology]}
      examples:
        - zh: 这项技术能把海水变成淡水。
          reading: Zhè xiàng jìshù néng bǎ hǎishuǐ biànchéng dànshuǐ.
          vi: Công nghệ này có thể biến nước biển thành nước ngọt.
          en: This technology can turn seawater into fresh water.
    - sense_key: skill
      pos: noun
      definitions:
        zh: 经过练习得到的做某件事的本领。
        vi: Khả năng làm một việc có được nhờ rèn luyện.
        en: Ability at a task that comes with practice.
      equivalents: {vi: [tay nghề, kỹ năng], en: [skill, technique]}
      examples:
        - zh: 这么小的车位都能停进去，你技术真好。
          reading: Zhème xiǎo de chēwèi dōu néng tíng jìnqù, nǐ jìshù zhēn hǎo.
          vi: Chỗ đỗ bé thế mà cũng vào được, tay lái của chị khá thật.
          en: It takes real skill to get into a parking space that small.
  relations:
    collocation: [技术支持]
    related: [科学, 能力, 工程师]
- headword: 教育
  traditional: 教育
  reading: jiào yù
  sino_vietnamese: giáo dục
  frequency_level: 2
  senses:
    - sense_key: education
      pos: noun
      definitions:
        zh: 传授知识、培养人的工作，主要在学校进行。
        vi: Công việc truyền kiến thức và đào tạo con người, chủ yếu ở nhà trường.
        en: The work of teaching and developing people, mainly in schools.
      equivalents: {vi: [giáo dục], en: [education]}
      examples:
        - zh: 他们家最大的开支是孩子的教育。
          reading: Tāmen jiā zuì dà de kāizhī shì háizi de jiàoyù.
          vi: Nhà họ chi nhiều nhất cho việc giáo dục con cái.
          en: Their biggest household expense is their children's education.
    - sense_key: bring_up
      pos: verb
      definitions:
        zh: 讲道理，使人懂得应该怎么做。
        vi: Giảng giải để người khác hiểu nên cư xử ra sao.
        en: To guide someone toward knowing how to behave.
      equivalents: {vi: [dạy, dạy dỗ], en: [teach, educate]}
      examples:
        - zh: 父母从小就教育我们不能说谎。
          reading: Fùmǔ cóngxiǎo jiù jiàoyù wǒmen bù néng shuōhuǎng.
          vi: Từ nhỏ chúng tôi đã được bố mẹ dạy là không được nói dối.
          en: Our parents taught us from an early age not to lie.
  relations:
    collocation: [义务教育]
    related: [教, 学校]
- headword: 艺术
  traditional: 藝術
  reading: yì shù
  sino_vietnamese: nghệ thuật
  frequency_level: 3
  senses:
    - sense_key: art
      pos: noun
      classifier: 门
      definitions:
        zh: 用绘画、音乐、舞蹈等表现美和感情的活动。
        vi: Hoạt động thể hiện cái đẹp và cảm xúc qua hội họa, âm nhạc, múa.
        en: The expression of beauty and feeling through painting, music, dance and the like.
      equivalents: {vi: [nghệ thuật], en: [art]}
      examples:
        - zh: 我不懂艺术，但这幅画让我想起了家乡。
          reading: Wǒ bù dǒng yìshù, dàn zhè fú huà ràng wǒ xiǎngqǐle jiāxiāng.
          vi: Tôi không hiểu nghệ thuật, nhưng bức tranh này làm tôi nhớ quê.
          en: I know nothing about art, but this painting reminds me of home.
  relations:
    collocation: [艺术家]
    related: [画, 音乐, 文化]
- headword: 专业
  traditional: 專業
  reading: zhuān yè
  sino_vietnamese: chuyên nghiệp
  frequency_level: 2
  senses:
    - sense_key: major
      pos: noun
      classifier: 个
      definitions:
        zh: 大学里学生主要学习的学科。
        vi: Lĩnh vực chính mà sinh viên theo học ở đại học.
        en: The main subject that a student takes in college.
      equivalents: {vi: [chuyên ngành, ngành], en: [major, field]}
      examples:
        - zh: 我现在的工作跟大学的专业没什么关系。
          reading: Wǒ xiànzài de gōngzuò gēn dàxué de zhuānyè méi shénme guānxi.
          vi: Công việc hiện giờ của tôi chẳng liên quan gì đến ngành học ở đại học.
          en: My current job has little to do with my college major.
    - sense_key: professional
      pos: adjective
      definitions:
        zh: 受过专门训练，做事水平很高。
        vi: Được đào tạo bài bản và làm việc ở trình độ cao.
        en: Showing the training and high standard of an expert.
      equivalents: {vi: [chuyên nghiệp], en: [professional]}
      examples:
        - zh: 这家搬家公司很专业，一个杯子都没碰坏。
          reading: Zhè jiā bānjiā gōngsī hěn zhuānyè, yī ge bēizi dōu méi pènghuài.
          vi: Công ty chuyển nhà này rất chuyên nghiệp, không vỡ một cái cốc nào.
          en: The movers were very professional and didn't break a single glass.
  relations:
    collocation: [换专业, 专业厨师]
    related: [大学, 水平]
- headword: 研究
  traditional: 研究
  reading: yán jiū
  sino_vietnamese: nghiên cứu
  frequency_level: 2
  senses:
    - sense_key: study_closely
      pos: verb
      definitions:
        zh: 深入地观察和分析，找出事物的道理。
        vi: Quan sát, phân tích kỹ để tìm ra quy luật của sự vật.
        en: To examine something in depth to find out how it works.
      equivalents: {vi: [nghiên cứu], en: [study, research]}
      examples:
        - zh: 她研究蜜蜂研究了二十年。
          reading: Tā yánjiū mìfēng yánjiūle èrshí nián.
          vi: Bà ấy đã nghiên cứu loài ong mật suốt hai mươi năm.
          en: She spent twenty years studying honeybees.
    - sense_key: a_study
      pos: noun
      classifier: 项
      definitions:
        zh: 为了得到新知识而做的调查或实验。
        vi: Cuộc khảo sát hay thí nghiệm nhằm có thêm hiểu biết mới.
        en: An investigation carried out to gain new knowledge.
      equivalents: {vi: [nghiên cứu], en: [research, study]}
      examples:
        - zh: 一项研究发现，午睡有助于记忆。
          reading: Yī xiàng yánjiū fāxiàn, wǔshuì yǒuzhù yú jìyì.
          vi: Một nghiên cứu cho thấy ngủ trưa có lợi cho trí nhớ.
          en: One study found that napping helps memory.
    - sense_key: look_into
      pos: verb
      definitions:
        zh: 做决定以前考虑、商量。
        vi: Cân nhắc và bàn bạc trước khi quyết định.
        en: To think over and discuss before deciding.
      equivalents: {vi: [xem xét], en: [consider, look into]}
      examples:
        - zh: 您的建议我们研究一下再答复。
          reading: Nín de jiànyì wǒmen yánjiū yīxià zài dáfù.
          vi: Chúng tôi sẽ xem xét đề xuất của ông rồi trả lời sau.
          en: We'll look into your suggestion and get back to you.
  relations:
    collocation: [科学研究, 研究生]
    related: [科学, 考虑]
- headword: 发展
  traditional: 發展
  reading: fā zhǎn
  sino_vietnamese: phát triển
  frequency_level: 2
  senses:
    - sense_key: develop
      pos: verb
      definitions:
        zh: 从小到大、从简单到复杂地变化。
        vi: Biến đổi từ nhỏ đến lớn, từ đơn giản đến phức tạp.
        en: To grow larger or more advanced over time.
      equivalents: {vi: [phát triển], en: [develop, grow]}
      examples:
        - zh: 当年的小面馆已经发展成了连锁店。
          reading: Dāngnián de xiǎo miànguǎn yǐjīng fāzhǎn chéngle liánsuǒdiàn.
          vi: Quán mì nhỏ năm xưa nay đã phát triển thành cả một chuỗi.
          en: What was once a little noodle shop has grown into a chain.
    - sense_key: pursue_career
      pos: verb
      definitions:
        zh: 在某个地方或行业里做自己的事业。
        vi: Gây dựng sự nghiệp ở một nơi hay trong một ngành.
        en: To make your working life in a place or field.
      equivalents: {vi: [lập nghiệp], en: [build a career]}
      examples:
        - zh: 毕业后你想留在北京还是回国发展？
          reading: Bìyè hòu nǐ xiǎng liú zài Běijīng háishi huí guó fāzhǎn?
          vi: Tốt nghiệp xong bạn muốn ở lại Bắc Kinh hay về nước lập nghiệp?
          en: After graduating, will you stay in Beijing or build a career back home?
    - sense_key: development
      pos: noun
      definitions:
        zh: 事物向前变化的过程。
        vi: Quá trình một sự việc biến chuyển và tiến lên.
        en: The way something changes and moves forward.
      equivalents: {vi: [sự phát triển, diễn biến], en: [development]}
      examples:
        - zh: 多听故事对孩子语言的发展有好处。
          reading: Duō tīng gùshi duì háizi yǔyán de fāzhǎn yǒu hǎochù.
          vi: Nghe kể chuyện nhiều có lợi cho sự phát triển ngôn ngữ của trẻ.
          en: Hearing lots of stories is good for a child's language development.
  relations:
    collocation: [经济发展]
    related: [变化, 提高]
- headword: 影响
  traditional: 影響
  reading: yǐng xiǎng
  sino_vietnamese: ảnh hưởng
  frequency_level: 2
  senses:
    - sense_key: affect
      pos: verb
      definitions:
        zh: 使别的人或事发生变化，常指不好的变化。
        vi: Khiến người hay việc khác thay đổi, thường theo hướng xấu.
        en: To cause a change in someone or something, often for the worse.
      equivalents: {vi: [ảnh hưởng, tác động], en: [affect, influence]}
      examples:
        - zh: 晚上喝浓茶会影响睡眠。
          reading: Wǎnshang hē nóng chá huì yǐngxiǎng shuìmián.
          vi: Uống trà đặc buổi tối sẽ ảnh hưởng đến giấc ngủ.
          en: Drinking strong tea in the evening can affect your sleep.
    - sense_key: influence
      pos: noun
      definitions:
        zh: 对别的人或事所起的作用。
        vi: Sức làm thay đổi người hay việc khác.
        en: The effect had on another person or thing.
      equivalents: {vi: [ảnh hưởng], en: [influence, impact]}
      examples:
        - zh: 哪本书对你的影响最大？
          reading: Nǎ běn shū duì nǐ de yǐngxiǎng zuì dà?
          vi: Cuốn sách nào có ảnh hưởng lớn nhất đến bạn?
          en: Which book has had the greatest influence on you?
  relations:
    collocation: [受到影响]
    related: [作用, 改变]
- headword: 保护
  traditional: 保護
  reading: bǎo hù
  sino_vietnamese: bảo hộ
  frequency_level: 2
  senses:
    - sense_key: protect
      pos: verb
      definitions:
        zh: 照顾好，使人或东西不受伤害。
        vi: Giữ gìn để người hay vật không bị tổn hại.
        en: To keep someone or something from harm.
      equivalents: {vi: [bảo vệ], en: [protect]}
      examples:
        - zh: 母鸡张开翅膀保护小鸡。
          reading: Mǔjī zhāngkāi chìbǎng bǎohù xiǎo jī.
          vi: Gà mẹ xòe cánh bảo vệ đàn con.
          en: The hen spread her wings to protect her chicks.
  relations:
    collocation: [保护眼睛, 保护环境]
    related: [安全, 照顾]
- headword: 污染
  traditional: 汙染
  reading: wū rǎn
  sino_vietnamese: ô nhiễm
  frequency_level: 3
  senses:
    - sense_key: pollute
      pos: verb
      definitions:
        zh: 有害的东西使空气、水或土地变脏。
        vi: Đưa chất độc hại vào làm bẩn không khí, nước hay đất.
        en: To make air, water or soil dirty with harmful substances.
      equivalents: {vi: [làm ô nhiễm, gây ô nhiễm], en: [pollute, contaminate]}
      examples:
        - zh: 工厂的废水污染了整条河。
          reading: Gōngchǎng de fèishuǐ wūrǎnle zhěng tiáo hé.
          vi: Nước thải của nhà máy làm ô nhiễm cả con sông.
          en: Wastewater from the factory polluted the entire river.
    - sense_key: pollution
      pos: noun
      definitions:
        zh: 环境被有害的东西破坏的现象。
        vi: Tình trạng môi trường bị những thứ độc hại làm hỏng.
        en: Damage to the environment from harmful substances.
      equivalents: {vi: [ô nhiễm], en: [pollution]}
      examples:
        - zh: 海洋里的塑料污染越来越严重。
          reading: Hǎiyáng li de sùliào wūrǎn yuèláiyuè yánzhòng.
          vi: Ô nhiễm nhựa ở đại dương ngày càng nghiêm trọng.
          en: Plastic pollution in the oceans keeps getting worse.
  relations:
    collocation: [噪音污染, 空气污染]
    related: [环境, 脏, 保护]
- headword: 交通
  traditional: 交通
  reading: jiāo tōng
  sino_vietnamese: giao thông
  frequency_level: 2
  senses:
    - sense_key: transportation
      pos: noun
      definitions:
        zh: 人和车、船等来往的情况，也指运送人和货物的系统。
        vi: Việc đi lại của người và xe cộ, cũng chỉ hệ thống vận chuyển.
        en: The movement of people and vehicles, or the system that carries them.
      equivalents: {vi: [giao thông], en: [traffic, transportation]}
      examples:
        - zh: 那儿风景很美，就是交通不方便。
          reading: Nàr fēngjǐng hěn měi, jiùshì jiāotōng bù fāngbiàn.
          vi: Ở đó cảnh rất đẹp, chỉ có điều giao thông không thuận tiện.
          en: The scenery there is lovely, but transportation is inconvenient.
  relations:
    collocation: [交通事故, 公共交通]
    related: [车, 路, 堵车]
- headword: 交流
  traditional: 交流
  reading: jiāo liú
  sino_vietnamese: giao lưu
  frequency_level: 3
  senses:
    - sense_key: communicate
      pos: verb
      definitions:
        zh: 互相把想法、经验或信息告诉对方。
        vi: Cho nhau biết ý nghĩ, kinh nghiệm hay thông tin của mình.
        en: To share thoughts, experience or information with each other.
      equivalents: {vi: [giao tiếp, trao đổi, giao lưu], en: [communicate, exchange]}
      examples:
        - zh: 语言不通，我们只能用手势交流。
          reading: Yǔyán bù tōng, wǒmen zhǐ néng yòng shǒushì jiāoliú.
          vi: Bất đồng ngôn ngữ nên chúng tôi chỉ giao tiếp được bằng cử chỉ.
          en: With no common language, we could only communicate through gestures.
  relations:
    collocation: [文化交流]
    related: [聊天, 讨论, 联系]
- headword: 国际
  traditional: 國際
  reading: guó jì
  sino_vietnamese: quốc tế
  frequency_level: 2
  senses:
    - sense_key: international
      pos: adjective
      definitions:
        zh: 国家和国家之间的，或跟许多国家有关的。
        vi: Giữa nước này với nước khác, hoặc liên quan đến nhiều nước.
        en: Between countries or involving many of them.
      equivalents: {vi: [quốc tế], en: [international]}
      examples:
        - zh: 这是她第一次在国际比赛中得奖。
          reading: Zhè shì tā dì-yī cì zài guójì bǐsài zhōng dé jiǎng.
          vi: Đây là lần đầu cô ấy đoạt giải ở một cuộc thi quốc tế.
          en: This is her first prize in an international competition.
  relations:
    collocation: [国际贸易, 国际学校]
    related: [世界, 国家, 外国]
- headword: 传统
  traditional: 傳統
  reading: chuán tǒng
  sino_vietnamese: truyền thống
  frequency_level: 3
  senses:
    - sense_key: tradition
      pos: noun
      classifier: 个
      definitions:
        zh: 一代一代传下来的风俗、思想或做法。
        vi: Phong tục, nếp nghĩ hay cách làm được giữ từ đời này sang đời khác.
        en: A custom or belief handed down through generations.
      equivalents: {vi: [truyền thống], en: [tradition]}
      examples:
        - zh: 每年拍一张全家福是我们家的传统。
          reading: Měi nián pāi yī zhāng quánjiāfú shì wǒmen jiā de chuántǒng.
          vi: Mỗi năm chụp một tấm ảnh cả nhà là truyền thống của gia đình tôi.
          en: Taking a family portrait every year is a tradition of ours.
    - sense_key: traditional
      pos: adjective
      definitions:
        zh: 照着老的方式或想法，不追求新的。
        vi: Theo lối làm hay nếp nghĩ xưa, không chạy theo cái mới.
        en: Keeping to old ways or ideas.
      equivalents: {vi: [truyền thống, cổ truyền], en: [traditional]}
      examples:
        - zh: 我爷爷很传统，长辈不动筷子，谁也不能吃。
          reading: Wǒ yéye hěn chuántǒng, zhǎngbèi bù dòng kuàizi, shéi yě bù néng chī.
          vi: Ông nội tôi sống rất truyền thống, người lớn chưa động đũa thì không ai được ăn.
          en: My grandfather is very traditional, so no one may eat until the elders have started.
  relations:
    collocation: [传统服装, 传统文化, 传统节日]
    antonym: [现代]
    related: [文化]
- headword: 现代
  traditional: 現代
  reading: xiàn dài
  sino_vietnamese: hiện đại
  frequency_level: 3
  senses:
    - sense_key: modern
      pos: adjective
      definitions:
        zh: 属于今天这个时代的，样式或技术很新。
        vi: Thuộc về thời nay, có kiểu dáng hay kỹ thuật mới.
        en: Belonging to the present age, or new in style or technique.
      equivalents: {vi: [hiện đại], en: [modern, contemporary]}
      examples:
        - zh: 这座楼外面很旧，里面却非常现代。
          reading: Zhè zuò lóu wàimiàn hěn jiù, lǐmiàn què fēicháng xiàndài.
          vi: Tòa nhà này bên ngoài cũ kỹ nhưng bên trong lại rất hiện đại.
          en: The building is old on the outside but very modern inside.
    - sense_key: modern_times
      pos: noun
      definitions:
        zh: 我们所生活的时代，跟古代相对。
        vi: Thời chúng ta đang sống, đối lập với thời xưa.
        en: The age we live in, as opposed to the distant past.
      equivalents: {vi: [thời hiện đại, thời nay], en: [modern times]}
      examples:
        - zh: 电影里，一位古代将军来到了现代。
          reading: Diànyǐng li, yī wèi gǔdài jiāngjūn láidàole xiàndài.
          vi: Trong phim, một vị tướng thời xưa lạc đến thời hiện đại.
          en: In the movie, an ancient general ends up in modern times.
  relations:
    collocation: [现代社会]
    antonym: [传统]
    related: [新, 现在]
- headword: 规定
  traditional: 規定
  reading: guī dìng
  sino_vietnamese: quy định
  frequency_level: 3
  senses:
    - sense_key: rule
      pos: noun
      classifier: 条
      definitions:
        zh: 单位或政府定下的、大家要照着做的要求。
        vi: Điều do cơ quan hay chính quyền đặt ra để mọi người làm theo.
        en: A requirement set by an organization for people to follow.
      equivalents: {vi: [quy định], en: [rule, regulation]}
      examples:
        - zh: 我也想帮您，可这是公司的规定。
          reading: Wǒ yě xiǎng bāng nín, kě zhè shì gōngsī de guīdìng.
          vi: Em cũng muốn giúp chị, nhưng đây là quy định của công ty.
          en: I'd like to help you, but it's a company rule.
    - sense_key: stipulate
      pos: verb
      definitions:
        zh: 正式定下必须怎么做。
        vi: Chính thức đặt ra điều bắt buộc phải làm.
        en: To state officially what must be done.
      equivalents: {vi: [quy định], en: [require, stipulate]}
      examples:
        - zh: 游泳馆规定下水必须戴泳帽。
          reading: Yóuyǒngguǎn guīdìng xiàshuǐ bìxū dài yǒngmào.
          vi: Bể bơi quy định xuống nước phải đội mũ bơi.
          en: The pool requires swimmers to wear caps.
  relations:
    collocation: [违反规定, 按照规定]
    related: [法律, 要求]
- headword: 允许
  traditional: 允許
  reading: yǔn xǔ
  sino_vietnamese: doãn hứa
  frequency_level: 3
  senses:
    - sense_key: allow
      pos: verb
      definitions:
        zh: 同意别人做某件事。
        vi: Đồng ý để người khác làm một việc.
        en: To agree that someone may do something.
      equivalents: {vi: [cho phép], en: [allow, permit]}
      examples:
        - zh: 这次考试允许带词典。
          reading: Zhè cì kǎoshì yǔnxǔ dài cídiǎn.
          vi: Kỳ thi này cho phép mang từ điển.
          en: Dictionaries are allowed in this exam.
  relations:
    collocation: [条件允许]
    antonym: [禁止]
    related: [同意, 可以]
- headword: 禁止
  traditional: 禁止
  reading: jìn zhǐ
  sino_vietnamese: cấm chỉ
  frequency_level: 3
  senses:
    - sense_key: prohibit
      pos: verb
      definitions:
        zh: 正式规定不可以做某件事。
        vi: Chính thức không cho làm một việc.
        en: To say officially that something must not be done.
      equivalents: {vi: [cấm, nghiêm cấm], en: [prohibit, ban, forbid]}
      examples:
        - zh: 不少城市禁止在市区放鞭炮。
          reading: Bù shǎo chéngshì jìnzhǐ zài shìqū fàng biānpào.
          vi: Nhiều thành phố cấm đốt pháo trong nội thành.
          en: Many cities ban firecrackers in urban areas.
  relations:
    collocation: [禁止入内, 禁止抽烟]
    antonym: [允许]
    related: [规定]
- headword: 条件
  traditional: 條件
  reading: tiáo jiàn
  sino_vietnamese: điều kiện
  frequency_level: 2
  senses:
    - sense_key: requirement
      pos: noun
      classifier: 个
      definitions:
        zh: 要做成某事必须先满足的要求。
        vi: Yêu cầu phải đáp ứng trước thì một việc mới thành.
        en: Something that must be met before another thing can happen.
      equivalents: {vi: [điều kiện], en: [condition, requirement]}
      examples:
        - zh: 车可以借你，但有一个条件：加满油。
          reading: "Chē kěyǐ jiè nǐ, dàn yǒu yī ge tiáojiàn: jiāmǎn yóu."
          vi: Cho cậu mượn xe cũng được, nhưng với một điều kiện là đổ đầy xăng.
          en: "You can borrow the car on one condition: fill up the tank."
    - sense_key: circumstances
      pos: noun
      definitions:
        zh: 生活、工作的环境或经济状况。
        vi: Hoàn cảnh sống, làm việc hoặc khả năng tài chính.
        en: The surroundings or means with which people live or work.
      equivalents: {vi: [điều kiện, hoàn cảnh], en: [conditions, circumstances]}
      examples:
        - zh: 山上条件差，连热水都没有。
          reading: Shān shang tiáojiàn chà, lián rèshuǐ dōu méiyǒu.
          vi: Trên núi điều kiện thiếu thốn, đến nước nóng cũng không có.
          en: Conditions on the mountain are rough, and there isn't even hot water.
  relations:
    collocation: [条件允许]
    related: [要求, 情况, 环境]
- headword: 标准
  traditional: 標準
  reading: biāo zhǔn
  sino_vietnamese: tiêu chuẩn
  frequency_level: 3
  senses:
    - sense_key: criterion
      pos: noun
      classifier: 个
      definitions:
        zh: 用来判断好坏或是否合格的根据。
        vi: Mức được lấy làm căn cứ để đánh giá tốt xấu, đạt hay không.
        en: A level or measure by which things are judged.
      equivalents: {vi: [tiêu chuẩn], en: [standard, criterion]}
      examples:
        - zh: 这批头盔没有达到安全标准。
          reading: Zhè pī tóukuī méiyǒu dádào ānquán biāozhǔn.
          vi: Lô mũ bảo hiểm này không đạt tiêu chuẩn an toàn.
          en: This batch of helmets doesn't meet safety standards.
    - sense_key: correct_form
      pos: adjective
      definitions:
        zh: 跟公认正确的样子完全一致。
        vi: Đúng hệt với mẫu được mọi người công nhận.
        en: Matching exactly the form accepted as correct.
      equivalents: {vi: [chuẩn], en: [standard, correct]}
      examples:
        - zh: 动作不标准的话，很容易伤到腰。
          reading: Dòngzuò bù biāozhǔn dehuà, hěn róngyì shāngdào yāo.
          vi: Động tác không chuẩn thì rất dễ chấn thương lưng.
          en: If your form isn't correct, you can easily hurt your back.
  relations:
    collocation: [标准答案]
    related: [要求, 合格, 水平]
- headword: 内容
  traditional: 內容
  reading: nèi róng
  sino_vietnamese: nội dung
  frequency_level: 2
  senses:
    - sense_key: content
      pos: noun
      definitions:
        zh: 书、讲话或活动里所包含的东西。
        vi: Những điều chứa trong một cuốn sách, bài nói hay hoạt động.
        en: What a book, speech or activity contains.
      equivalents: {vi: [nội dung], en: [content, contents]}
      examples:
        - zh: 标题很吸引人，内容却很一般。
          reading: Biāotí hěn xīyǐn rén, nèiróng què hěn yībān.
          vi: Tiêu đề rất hấp dẫn mà nội dung lại thường thôi.
          en: The headline is catchy, but the content is nothing special.
  relations:
    collocation: [主要内容]
    related: [意思, 包括]
- headword: 方面
  traditional: 方面
  reading: fāng miàn
  sino_vietnamese: phương diện
  frequency_level: 2
  senses:
    - sense_key: aspect
      pos: noun
      classifier: 个
      definitions:
        zh: 事情的几个部分或角度中的一个。
        vi: Một trong nhiều phần hay góc nhìn của sự việc.
        en: One of the several parts or sides of a matter.
      equivalents: {vi: [mặt, phương diện, lĩnh vực], en: [aspect, area]}
      examples:
        - zh: 听说读写，你哪个方面最弱？
          reading: Tīng shuō dú xiě, nǐ nǎge fāngmiàn zuì ruò?
          vi: Nghe, nói, đọc, viết, em yếu nhất mặt nào?
          en: Of listening, speaking, reading and writing, which is your weakest area?
  relations:
    collocation: [各方面, 另一方面]
    related: [部分]
- headword: 目的
  traditional: 目的
  reading: mù dì
  sino_vietnamese: mục đích
  frequency_level: 3
  senses:
    - sense_key: purpose
      pos: noun
      classifier: 个
      definitions:
        zh: 做一件事想要得到的结果。
        vi: Kết quả mình nhắm tới khi làm một việc.
        en: The result that someone intends an action to achieve.
      equivalents: {vi: [mục đích], en: [purpose, aim]}
      examples:
        - zh: 您这次入境的目的是什么？
          reading: Nín zhè cì rùjìng de mùdì shì shénme?
          vi: Mục đích nhập cảnh lần này của anh là gì?
          en: What is the purpose of your visit?
  relations:
    collocation: [达到目的]
    related: [为了, 原因]
- headword: 作用
  traditional: 作用
  reading: zuò yòng
  sino_vietnamese: tác dụng
  frequency_level: 3
  senses:
    - sense_key: function
      pos: noun
      classifier: 个
      definitions:
        zh: 一样事物的用处或它产生的效果。
        vi: Công dụng của một sự vật hoặc hiệu quả nó đem lại.
        en: What something is for, or the result it produces.
      equivalents: {vi: [tác dụng, vai trò], en: [function, effect, role]}
      examples:
        - zh: 猫的胡子有什么作用？
          reading: Māo de húzi yǒu shénme zuòyòng?
          vi: Ria mèo có tác dụng gì?
          en: What is the function of a cat's whiskers?
  relations:
    collocation: [起作用, 副作用]
    related: [影响, 有用]
- headword: 区别
  traditional: 區別
  reading: qū bié
  sino_vietnamese: khu biệt
  frequency_level: 3
  senses:
    - sense_key: difference
      pos: noun
      classifier: 个
      definitions:
        zh: 两样事物不一样的地方。
        vi: Chỗ không giống nhau giữa hai sự vật.
        en: A way in which two things are not alike.
      equivalents: {vi: [sự khác biệt, điểm khác nhau], en: [difference]}
      examples:
        - zh: 两种茶价钱差十倍，我却喝不出区别。
          reading: Liǎng zhǒng chá jiàqian chà shí bèi, wǒ què hē bu chū qūbié.
          vi: Hai loại trà giá chênh nhau mười lần mà tôi uống chẳng thấy gì khác biệt.
          en: One tea costs ten times as much as the other, but I can't taste the difference.
    - sense_key: distinguish
      pos: verb
      definitions:
        zh: 通过比较，把不同的事物分开。
        vi: So sánh để nhận ra cái nào là cái nào.
        en: To compare things and tell which is which.
      equivalents: {vi: [phân biệt], en: [distinguish, tell apart]}
      examples:
        - zh: 老师靠发型来区别这对双胞胎。
          reading: Lǎoshī kào fàxíng lái qūbié zhè duì shuāngbāotāi.
          vi: Cô giáo phân biệt cặp sinh đôi này nhờ kiểu tóc.
          en: The teacher tells the twins apart by their hairstyles.
  relations:
    collocation: [区别不大]
    related: [不同, 一样, 比较]
- headword: 特点
  traditional: 特點
  reading: tè diǎn
  sino_vietnamese: đặc điểm
  frequency_level: 3
  senses:
    - sense_key: characteristic
      pos: noun
      classifier: 个
      definitions:
        zh: 人或事物跟别的不一样的、特别的地方。
        vi: Nét riêng làm một người hay một vật khác với số còn lại.
        en: A quality that sets a person or thing apart.
      equivalents: {vi: [đặc điểm, đặc trưng], en: [characteristic, feature]}
      examples:
        - zh: 四川菜的特点是又麻又辣。
          reading: Sìchuān cài de tèdiǎn shì yòu má yòu là.
          vi: Đặc trưng của món Tứ Xuyên là vừa tê vừa cay.
          en: The defining feature of Sichuan food is its numbing heat.
  relations:
    collocation: [各有特点]
    related: [特别, 优点, 缺点]
- headword: 优点
  traditional: 優點
  reading: yōu diǎn
  sino_vietnamese: ưu điểm
  frequency_level: 3
  senses:
    - sense_key: strong_point
      pos: noun
      classifier: 个
      definitions:
        zh: 人或事物好的地方。
        vi: Mặt tốt của một người hay một vật.
        en: A good quality in a person or thing.
      equivalents: {vi: [ưu điểm, điểm mạnh], en: [strength, advantage]}
      examples:
        - zh: 这种布的优点是干得快。
          reading: Zhè zhǒng bù de yōudiǎn shì gān de kuài.
          vi: Loại vải này có ưu điểm là nhanh khô.
          en: The advantage of this fabric is that it dries quickly.
  relations:
    collocation: [优点和缺点]
    antonym: [缺点]
    related: [特点]
- headword: 缺点
  traditional: 缺點
  reading: quē diǎn
  sino_vietnamese: khuyết điểm
  frequency_level: 3
  senses:
    - sense_key: weak_point
      pos: noun
      classifier: 个
      definitions:
        zh: 人或事物不够好的地方。
        vi: Mặt chưa tốt của một người hay một vật.
        en: A respect in which a person or thing falls short.
      equivalents: {vi: [khuyết điểm, nhược điểm], en: [weakness, flaw, drawback]}
      examples:
        - zh: 刚谈恋爱时，她看不到他的任何缺点。
          reading: Gāng tán liàn'ài shí, tā kàn bu dào tā de rènhé quēdiǎn.
          vi: Hồi mới yêu, cô ấy chẳng thấy anh ấy có khuyết điểm nào.
          en: When they first started dating, she couldn't see any of his flaws.
  relations:
    collocation: [优点和缺点]
    antonym: [优点]
    related: [问题]
- headword: 能力
  traditional: 能力
  reading: néng lì
  sino_vietnamese: năng lực
  frequency_level: 2
  senses:
    - sense_key: ability
      pos: noun
      classifier: 种
      definitions:
        zh: 做好一件事所需要的本领或条件。
        vi: Tài năng hay điều kiện cần có để làm được một việc.
        en: The skill or means needed to do something.
      equivalents: {vi: [năng lực, khả năng], en: [ability, capability]}
      examples:
        - zh: 凭你的能力，完全可以自己带一个团队。
          reading: Píng nǐ de nénglì, wánquán kěyǐ zìjǐ dài yī ge tuánduì.
          vi: Với năng lực của em, em hoàn toàn có thể tự dẫn dắt một nhóm.
          en: With your ability, you could easily lead a team of your own.
  relations:
    collocation: [适应能力, 能力强]
    related: [能, 水平, 技术]
- headword: 老师傅
  traditional: 老師傅
  reading: lǎo shī fu
  sino_vietnamese: lão sư phó
  frequency_level: 4
  senses:
    - sense_key: veteran_craftsman
      pos: phrase
      definitions:
        zh: 年纪大、手艺好、经验多的人。
        vi: Người lớn tuổi, giỏi nghề và nhiều kinh nghiệm.
        en: An older worker with great skill and long experience.
      equivalents: {vi: [thợ lâu năm, bác thợ già], en: [master craftsman, old hand]}
      examples:
        - zh: 老师傅一听声音就知道车哪儿坏了。
          reading: Lǎo shīfu yī tīng shēngyīn jiù zhīdào chē nǎr huài le.
          vi: Bác thợ già chỉ nghe tiếng máy là biết xe hỏng ở đâu.
          en: An old hand can tell what's wrong with a car just by listening.
  relations: {related: [老, 师傅]}
- headword: 请律师
  traditional: 請律師
  reading: qǐng lǜ shī
  sino_vietnamese: thỉnh luật sư
  frequency_level: 4
  senses:
    - sense_key: hire_lawyer
      pos: phrase
      definitions:
        zh: 花钱找懂法律的人替自己办事。
        vi: Trả tiền nhờ người am hiểu pháp luật lo việc cho mình.
        en: To pay a legal professional to act for you.
      equivalents: {vi: [thuê luật sư], en: [hire a lawyer]}
      examples:
        - zh: 工人们凑钱请律师，要回了工资。
          reading: Gōngrénmen còu qián qǐng lǜshī, yàohuíle gōngzī.
          vi: Công nhân góp tiền thuê luật sư và đòi lại được lương.
          en: The workers pooled their money to hire a lawyer and got their back pay.
  relations: {related: [请, 律师]}
- headword: 体育记者
  traditional: 體育記者
  reading: tǐ yù jì zhě
  sino_vietnamese: thể dục ký giả
  frequency_level: 4
  senses:
    - sense_key: sports_reporter
      pos: phrase
      definitions:
        zh: 专门报道比赛和运动员的记者。
        vi: Nhà báo chuyên đưa tin về các trận đấu và vận động viên.
        en: A journalist who covers games and athletes.
      equivalents: {vi: [phóng viên thể thao], en: [sports reporter]}
      examples:
        - zh: 当体育记者的好处是看球不用买票。
          reading: Dāng tǐyù jìzhě de hǎochù shì kàn qiú bùyòng mǎi piào.
          vi: Làm phóng viên thể thao có cái lợi là xem bóng không mất vé.
          en: One perk of being a sports reporter is getting into games for free.
  relations: {related: [记者, 运动, 体育]}
- headword: 喜剧演员
  traditional: 喜劇演員
  reading: xǐ jù yǎn yuán
  sino_vietnamese: hỷ kịch diễn viên
  frequency_level: 4
  senses:
    - sense_key: comedian
      pos: phrase
      definitions:
        zh: 用表演让观众发笑的演员。
        vi: Người biểu diễn để chọc cười khán giả.
        en: A performer whose job is to make audiences laugh.
      equivalents: {vi: [diễn viên hài], en: [comedian, comic actor]}
      examples:
        - zh: 很多喜剧演员在台下并不爱说话。
          reading: Hěn duō xǐjù yǎnyuán zài tái xià bìng bù ài shuōhuà.
          vi: Nhiều diễn viên hài ngoài đời lại rất ít nói.
          en: Many comedians are actually quiet offstage.
  relations: {related: [演员, 幽默]}
- headword: 专业厨师
  traditional: 專業廚師
  reading: zhuān yè chú shī
  sino_vietnamese: chuyên nghiệp trù sư
  frequency_level: 4
  senses:
    - sense_key: professional_chef
      pos: phrase
      definitions:
        zh: 受过正式训练、在饭店等地方做菜的人。
        vi: Người được đào tạo bài bản và nấu ăn ở nhà hàng, khách sạn.
        en: A formally trained person who cooks in a restaurant or hotel.
      equivalents: {vi: [đầu bếp chuyên nghiệp], en: [professional chef]}
      examples:
        - zh: 你这刀工快赶上专业厨师了。
          reading: Nǐ zhè dāogōng kuài gǎnshàng zhuānyè chúshī le.
          vi: Tài dùng dao của cậu sắp ngang đầu bếp chuyên nghiệp rồi.
          en: Your knife skills are almost as good as a professional chef's.
  relations: {related: [专业, 厨师]}
- headword: 机械工程师
  traditional: 機械工程師
  reading: jī xiè gōng chéng shī
  sino_vietnamese: cơ giới công trình sư
  frequency_level: 4
  senses:
    - sense_key: mechanical_engineer
      pos: phrase
      definitions:
        zh: 专门设计和改进机器的技术人员。
        vi: Người chuyên thiết kế và cải tiến máy móc.
        en: A specialist who designs and improves machines.
      equivalents: {vi: [kỹ sư cơ khí], en: [mechanical engineer]}
      examples:
        - zh: 姐姐从小爱拆玩具，现在成了机械工程师。
          reading: Jiějie cóngxiǎo ài chāi wánjù, xiànzài chéngle jīxiè gōngchéngshī.
          vi: Chị tôi từ bé đã thích tháo đồ chơi, giờ thành kỹ sư cơ khí.
          en: My sister loved taking toys apart as a child and is now a mechanical engineer.
  relations: {related: [工程师]}
- headword: 中医大夫
  traditional: 中醫大夫
  reading: zhōng yī dài fu
  sino_vietnamese: trung y đại phu
  frequency_level: 4
  senses:
    - sense_key: chinese_medicine_doctor
      pos: phrase
      definitions:
        zh: 用草药、针灸等中国传统方法治病的医生。
        vi: Người chữa bệnh bằng thảo dược, châm cứu theo y học cổ truyền Trung Hoa.
        en: A practitioner who treats illness with herbs, acupuncture and other traditional methods.
      equivalents: {vi: [thầy thuốc Đông y], en: [doctor of Chinese medicine]}
      examples:
        - zh: 中医大夫让我伸出舌头给他看。
          reading: Zhōngyī dàifu ràng wǒ shēnchū shétou gěi tā kàn.
          vi: Thầy thuốc Đông y bảo tôi thè lưỡi ra cho ông xem.
          en: The doctor of Chinese medicine asked me to stick out my tongue.
  relations: {related: [大夫, 药]}
- headword: 走亲戚
  traditional: 走親戚
  reading: zǒu qīn qi
  sino_vietnamese: tẩu thân thích
  frequency_level: 4
  senses:
    - sense_key: visit_relatives
      pos: phrase
      definitions:
        zh: 到亲戚家里做客，多在过节的时候。
        vi: Đến chơi nhà bà con, thường vào dịp lễ Tết.
        en: To call on members of the wider family, usually during holidays.
      equivalents: {vi: [đi thăm họ hàng], en: [visit relatives]}
      examples:
        - zh: 春节天天走亲戚，比上班还累。
          reading: Chūnjié tiāntiān zǒu qīnqi, bǐ shàngbān hái lèi.
          vi: Tết ngày nào cũng đi thăm họ hàng, còn mệt hơn đi làm.
          en: Visiting relatives every day over Spring Festival is more tiring than work.
  relations: {related: [走, 亲戚]}
- headword: 好老公
  traditional: 好老公
  reading: hǎo lǎo gōng
  sino_vietnamese: hảo lão công
  frequency_level: 4
  senses:
    - sense_key: good_husband
      pos: phrase
      definitions:
        zh: 口语里指疼爱妻子、关心家庭的男人。
        vi: Cách nói thân mật về người đàn ông thương vợ, lo cho gia đình.
        en: A casual term for a man who is devoted to his wife and home.
      equivalents: {vi: [ông chồng tốt], en: [good husband]}
      examples:
        - zh: 下这么大的雨还来接你，真是个好老公。
          reading: Xià zhème dà de yǔ hái lái jiē nǐ, zhēn shì ge hǎo lǎogōng.
          vi: Mưa to thế này mà vẫn đến đón cậu, đúng là ông chồng tốt.
          en: What a good husband, coming to pick you up in this downpour.
  relations: {related: [好, 老公]}
- headword: 怕老婆
  traditional: 怕老婆
  reading: pà lǎo po
  sino_vietnamese: phạ lão bà
  frequency_level: 4
  senses:
    - sense_key: henpecked
      pos: phrase
      definitions:
        zh: 丈夫什么都听妻子的，多用来开玩笑。
        vi: Chồng việc gì cũng nghe theo vợ, thường nói để trêu.
        en: Of a husband, always doing as his wife says; usually teasing.
      equivalents: {vi: [sợ vợ], en: [henpecked]}
      examples:
        - zh: 我这不叫怕老婆，叫尊重她。
          reading: Wǒ zhè bù jiào pà lǎopo, jiào zūnzhòng tā.
          vi: Tôi đâu có sợ vợ, thế gọi là tôn trọng.
          en: I'm not henpecked. I just respect her.
  relations: {related: [怕, 老婆]}
- headword: 父亲节
  traditional: 父親節
  reading: fù qīn jié
  sino_vietnamese: phụ thân tiết
  frequency_level: 4
  senses:
    - sense_key: fathers_day
      pos: phrase
      definitions:
        zh: 向爸爸表示感谢的节日，很多国家定在六月。
        vi: Dịp tỏ lòng biết ơn cha, ở nhiều nước là vào tháng Sáu.
        en: A day for thanking fathers, held in June in many countries.
      equivalents: {vi: [Ngày của Cha], en: [Father's Day]}
      examples:
        - zh: 父亲节别再送领带了，爸爸根本不戴。
          reading: Fùqīn Jié bié zài sòng lǐngdài le, bàba gēnběn bù dài.
          vi: Ngày của Cha đừng tặng cà vạt nữa, bố có đeo bao giờ đâu.
          en: Don't get Dad another tie for Father's Day. He never wears them.
  relations: {related: [父亲, 节日]}
- headword: 母亲节
  traditional: 母親節
  reading: mǔ qīn jié
  sino_vietnamese: mẫu thân tiết
  frequency_level: 4
  senses:
    - sense_key: mothers_day
      pos: phrase
      definitions:
        zh: 向妈妈表示感谢的节日，很多国家定在五月。
        vi: Dịp tỏ lòng biết ơn mẹ, ở nhiều nước là vào tháng Năm.
        en: A day for thanking mothers, held in May in many countries.
      equivalents: {vi: [Ngày của Mẹ], en: [Mother's Day]}
      examples:
        - zh: 快到母亲节了，花店里忙得不得了。
          reading: Kuài dào Mǔqīn Jié le, huādiàn li máng de bùdéliǎo.
          vi: Sắp đến Ngày của Mẹ, tiệm hoa bận tối mắt.
          en: With Mother's Day coming up, the flower shop is swamped.
  relations: {related: [母亲, 节日]}
- headword: 抱孙子
  traditional: 抱孫子
  reading: bào sūn zi
  sino_vietnamese: bão tôn tử
  frequency_level: 4
  senses:
    - sense_key: have_grandchild
      pos: phrase
      definitions:
        zh: 儿女生了孩子，自己当上爷爷或奶奶。
        vi: Lên chức ông bà khi con mình sinh con.
        en: To become a grandparent when your child has a baby.
      equivalents: {vi: [có cháu bế, bế cháu], en: [have a grandchild]}
      examples:
        - zh: 我才结婚一个月，我妈就急着抱孙子了。
          reading: Wǒ cái jiéhūn yī ge yuè, wǒ mā jiù jízhe bào sūnzi le.
          vi: Tôi mới cưới một tháng mà mẹ đã sốt ruột muốn có cháu bế.
          en: I've only been married a month, and my mom already can't wait to have a grandchild.
  relations: {related: [抱, 孙子]}
- headword: 哄小孩
  traditional: 哄小孩
  reading: hǒng xiǎo hái
  sino_vietnamese: hống tiểu hài
  frequency_level: 4
  senses:
    - sense_key: soothe_child
      pos: phrase
      definitions:
        zh: 用好听的话或玩具让孩子不哭不闹。
        vi: Dùng lời ngọt hay đồ chơi để trẻ thôi khóc, thôi quấy.
        en: To calm a child with kind words or toys.
      equivalents: {vi: [dỗ trẻ con], en: [soothe a child]}
      examples:
        - zh: 这位护士哄小孩很有办法。
          reading: Zhè wèi hùshi hǒng xiǎohái hěn yǒu bànfǎ.
          vi: Cô y tá này dỗ trẻ con khéo lắm.
          en: This nurse has a real knack for soothing children.
  relations: {related: [小孩, 哭]}
- headword: 生宝宝
  traditional: 生寶寶
  reading: shēng bǎo bao
  sino_vietnamese: sinh bảo bảo
  frequency_level: 4
  senses:
    - sense_key: have_baby
      pos: phrase
      definitions:
        zh: 生孩子的亲切说法，也用于动物。
        vi: Cách nói trìu mến về việc đẻ con, dùng cả cho con vật.
        en: An affectionate way to speak of giving birth, also used of animals.
      equivalents: {vi: [sinh em bé, sinh con], en: [have a baby]}
      examples:
        - zh: 同事下个月要生宝宝，我们送点儿什么好？
          reading: Tóngshì xià ge yuè yào shēng bǎobao, wǒmen sòng diǎnr shénme hǎo?
          vi: Tháng sau chị đồng nghiệp sinh em bé, mình tặng gì thì được nhỉ?
          en: Our coworker is having a baby next month. What should we get her?
  relations: {related: [宝宝, 出生]}
- headword: 小姑娘
  traditional: 小姑娘
  reading: xiǎo gū niang
  sino_vietnamese: tiểu cô nương
  frequency_level: 3
  senses:
    - sense_key: little_girl
      pos: phrase
      definitions:
        zh: 年纪小的女孩，长辈也用来称呼年轻女子。
        vi: Bé gái, cũng là cách người lớn tuổi gọi một cô gái trẻ.
        en: A female child; older people also use it to address a young woman.
      equivalents: {vi: [cô bé], en: [little girl, young lady]}
      examples:
        - zh: 小姑娘，你的围巾掉了。
          reading: Xiǎo gūniang, nǐ de wéijīn diào le.
          vi: Cô bé ơi, cháu rơi khăn quàng kìa.
          en: Young lady, you dropped your scarf.
  relations: {related: [小, 姑娘]}
- headword: 人们常说
  traditional: 人們常說
  reading: rén men cháng shuō
  sino_vietnamese: nhân môn thường thuyết
  frequency_level: 4
  senses:
    - sense_key: people_often_say
      pos: phrase
      definitions:
        zh: 用来引出一句大家都熟悉的话。
        vi: Dùng để dẫn một câu nói ai cũng quen thuộc.
        en: Introduces a saying that everyone knows.
      equivalents: {vi: [người ta thường nói], en: [people often say]}
      examples:
        - zh: 人们常说，远亲不如近邻。
          reading: Rénmen cháng shuō, yuǎnqīn bùrú jìnlín.
          vi: Người ta thường nói bán anh em xa, mua láng giềng gần.
          en: People often say that a close neighbor is better than a distant relative.
  relations: {related: [人们, 说]}
- headword: 走上社会
  traditional: 走上社會
  reading: zǒu shàng shè huì
  sino_vietnamese: tẩu thượng xã hội
  frequency_level: 4
  senses:
    - sense_key: enter_working_life
      pos: phrase
      definitions:
        zh: 离开学校，开始工作和独立生活。
        vi: Rời ghế nhà trường, bắt đầu đi làm và sống tự lập.
        en: To leave school and begin working and living on your own.
      equivalents: {vi: [bước vào đời, ra đời], en: [enter the real world]}
      examples:
        - zh: 走上社会以后，我才知道挣钱多不容易。
          reading: Zǒushàng shèhuì yǐhòu, wǒ cái zhīdào zhèng qián duō bù róngyì.
          vi: Bước vào đời rồi tôi mới biết kiếm tiền khó thế nào.
          en: I only learned how hard it is to earn money after entering the real world.
  relations: {related: [走, 社会]}
- headword: 现代社会
  traditional: 現代社會
  reading: xiàn dài shè huì
  sino_vietnamese: hiện đại xã hội
  frequency_level: 4
  senses:
    - sense_key: modern_society
      pos: phrase
      definitions:
        zh: 科技发达的今天人们所生活的社会。
        vi: Cộng đồng con người ở thời nay, khi khoa học kỹ thuật đã phát triển.
        en: The way people live together in today's technological age.
      equivalents: {vi: [xã hội hiện đại], en: [modern society]}
      examples:
        - zh: 现代社会一天也离不开电。
          reading: Xiàndài shèhuì yī tiān yě lí bu kāi diàn.
          vi: Xã hội hiện đại không thể thiếu điện dù chỉ một ngày.
          en: Modern society can't go a single day without electricity.
  relations: {related: [现代, 社会]}
- headword: 经济发展
  traditional: 經濟發展
  reading: jīng jì fā zhǎn
  sino_vietnamese: kinh tế phát triển
  frequency_level: 3
  senses:
    - sense_key: economic_development
      pos: phrase
      definitions:
        zh: 一个地方的生产和收入不断提高的过程。
        vi: Quá trình sản xuất và thu nhập của một nơi tăng dần lên.
        en: The process by which a place's output and incomes rise.
      equivalents: {vi: [phát triển kinh tế], en: [economic development]}
      examples:
        - zh: 新港口带动了整个地区的经济发展。
          reading: Xīn gǎngkǒu dàidòngle zhěnggè dìqū de jīngjì fāzhǎn.
          vi: Cảng mới đã thúc đẩy sự phát triển kinh tế của cả vùng.
          en: The new port has driven economic development across the region.
  relations: {related: [经济, 发展]}
- headword: 经济舱
  traditional: 經濟艙
  reading: jīng jì cāng
  sino_vietnamese: kinh tế thương
  frequency_level: 4
  senses:
    - sense_key: economy_class
      pos: phrase
      definitions:
        zh: 飞机上票价最低的那一类座位。
        vi: Loại ghế có giá vé thấp nhất trên máy bay.
        en: The cheapest section of seats on a plane.
      equivalents: {vi: [hạng phổ thông], en: [economy class]}
      examples:
        - zh: 经济舱满了，航空公司给我们免费升了舱。
          reading: Jīngjìcāng mǎn le, hángkōng gōngsī gěi wǒmen miǎnfèi shēngle cāng.
          vi: Hạng phổ thông hết chỗ nên hãng bay nâng hạng miễn phí cho chúng tôi.
          en: Economy class was full, so the airline upgraded us for free.
  relations: {related: [经济, 飞机]}
- headword: 市政府
  traditional: 市政府
  reading: shì zhèng fǔ
  sino_vietnamese: thị chính phủ
  frequency_level: 4
  senses:
    - sense_key: city_government
      pos: phrase
      definitions:
        zh: 管理一个城市的机关，也指它办公的地方。
        vi: Cơ quan điều hành một thành phố, cũng chỉ trụ sở của cơ quan ấy.
        en: The body that runs a city, or the building where it works.
      equivalents: {vi: [chính quyền thành phố, tòa thị chính], en: [city government, city hall]}
      examples:
        - zh: 居民给市政府写信，希望留下这些老树。
          reading: Jūmín gěi shì zhèngfǔ xiě xìn, xīwàng liúxià zhèxiē lǎo shù.
          vi: Người dân gửi thư lên chính quyền thành phố, mong giữ lại những cây cổ thụ này.
          en: Residents wrote to the city government asking it to save the old trees.
  relations: {related: [城市, 政府]}
- headword: 遵守法律
  traditional: 遵守法律
  reading: zūn shǒu fǎ lǜ
  sino_vietnamese: tuân thủ pháp luật
  frequency_level: 4
  senses:
    - sense_key: obey_law
      pos: phrase
      definitions:
        zh: 照国家的规则做事，不做违法的事。
        vi: Làm đúng các quy tắc của nhà nước, không phạm luật.
        en: To act within the rules of the state and do nothing illegal.
      equivalents: {vi: [tuân thủ pháp luật], en: [obey the law]}
      examples:
        - zh: 再有名的人也得遵守法律。
          reading: Zài yǒumíng de rén yě děi zūnshǒu fǎlǜ.
          vi: Người nổi tiếng đến mấy cũng phải tuân thủ pháp luật.
          en: However famous you are, you still have to obey the law.
  relations: {related: [法律]}
- headword: 科学家
  traditional: 科學家
  reading: kē xué jiā
  sino_vietnamese: khoa học gia
  frequency_level: 3
  senses:
    - sense_key: scientist
      pos: phrase
      definitions:
        zh: 专门从事科学研究的人。
        vi: Người chuyên làm công việc nghiên cứu để hiểu thế giới.
        en: A person whose work is research into how the world works.
      equivalents: {vi: [nhà khoa học], en: [scientist]}
      examples:
        - zh: 科学家在深海发现了一种会发光的鱼。
          reading: Kēxuéjiā zài shēnhǎi fāxiànle yī zhǒng huì fāguāng de yú.
          vi: Các nhà khoa học tìm thấy một loài cá phát sáng dưới biển sâu.
          en: Scientists have discovered a glowing fish in the deep sea.
  relations: {related: [科学, 研究]}
- headword: 科学研究
  traditional: 科學研究
  reading: kē xué yán jiū
  sino_vietnamese: khoa học nghiên cứu
  frequency_level: 4
  senses:
    - sense_key: scientific_research
      pos: phrase
      definitions:
        zh: 用实验和数据寻找新知识的工作。
        vi: Công việc tìm ra hiểu biết mới bằng thí nghiệm và số liệu.
        en: The work of seeking new knowledge through experiments and data.
      equivalents: {vi: [nghiên cứu khoa học], en: [scientific research]}
      examples:
        - zh: 这些血样只用于科学研究。
          reading: Zhèxiē xuèyàng zhǐ yòng yú kēxué yánjiū.
          vi: Những mẫu máu này chỉ dùng cho nghiên cứu khoa học.
          en: These blood samples will be used only for scientific research.
  relations: {related: [科学, 研究]}
- headword: 技术支持
  traditional: 技術支持
  reading: jì shù zhī chí
  sino_vietnamese: kỹ thuật chi trì
  frequency_level: 4
  senses:
    - sense_key: technical_support
      pos: phrase
      definitions:
        zh: 帮用户解决机器或软件问题的服务。
        vi: Dịch vụ giúp người dùng xử lý trục trặc của máy móc, phần mềm.
        en: A service that helps users with equipment or software problems.
      equivalents: {vi: [hỗ trợ kỹ thuật], en: [technical support]}
      examples:
        - zh: 重启以后还不行，就联系技术支持。
          reading: Chóngqǐ yǐhòu hái bù xíng, jiù liánxì jìshù zhīchí.
          vi: Khởi động lại mà vẫn không được thì liên hệ bộ phận hỗ trợ kỹ thuật.
          en: If it still doesn't work after a restart, contact technical support.
  relations: {related: [技术, 支持]}
- headword: 义务教育
  traditional: 義務教育
  reading: yì wù jiào yù
  sino_vietnamese: nghĩa vụ giáo dục
  frequency_level: 4
  senses:
    - sense_key: compulsory_education
      pos: phrase
      definitions:
        zh: 法律规定每个孩子都必须接受的学校教育。
        vi: Những năm đi học mà luật buộc mọi trẻ em phải hoàn thành.
        en: The schooling that every child must receive by law.
      equivalents: {vi: [giáo dục bắt buộc], en: [compulsory education]}
      examples:
        - zh: 中国的义务教育一共九年。
          reading: Zhōngguó de yìwù jiàoyù yīgòng jiǔ nián.
          vi: Giáo dục bắt buộc ở Trung Quốc kéo dài chín năm.
          en: Compulsory education in China lasts nine years.
  relations: {related: [教育, 小学]}
- headword: 艺术家
  traditional: 藝術家
  reading: yì shù jiā
  sino_vietnamese: nghệ thuật gia
  frequency_level: 3
  senses:
    - sense_key: artist
      pos: phrase
      definitions:
        zh: 专门从事艺术创作或表演的人。
        vi: Người chuyên sáng tác hoặc biểu diễn nghệ thuật.
        en: A person who creates or performs works of art.
      equivalents: {vi: [nghệ sĩ], en: [artist]}
      examples:
        - zh: 这位艺术家用旧瓶子做了一头大象。
          reading: Zhè wèi yìshùjiā yòng jiù píngzi zuòle yī tóu dàxiàng.
          vi: Nghệ sĩ này dùng chai lọ cũ ghép thành một con voi.
          en: This artist made an elephant out of old bottles.
  relations: {related: [艺术]}
- headword: 换专业
  traditional: 換專業
  reading: huàn zhuān yè
  sino_vietnamese: hoán chuyên nghiệp
  frequency_level: 4
  senses:
    - sense_key: change_major
      pos: phrase
      definitions:
        zh: 上大学以后改学另一个学科。
        vi: Chuyển sang học lĩnh vực khác sau khi đã vào đại học.
        en: To switch to a different main subject in college.
      equivalents: {vi: [chuyển ngành], en: [change majors]}
      examples:
        - zh: 他学医却怕血，只好换专业。
          reading: Tā xué yī què pà xiě, zhǐhǎo huàn zhuānyè.
          vi: Cậu ấy học y mà lại sợ máu nên đành chuyển ngành.
          en: He was studying medicine but couldn't stand blood, so he had to change majors.
  relations: {related: [换, 专业]}
- headword: 研究生
  traditional: 研究生
  reading: yán jiū shēng
  sino_vietnamese: nghiên cứu sinh
  frequency_level: 3
  senses:
    - sense_key: graduate_student
      pos: phrase
      definitions:
        zh: 大学毕业后继续读硕士或博士的学生。
        vi: Người học tiếp lên thạc sĩ hoặc tiến sĩ sau khi xong đại học.
        en: A student working toward a master's degree or doctorate.
      equivalents: {vi: [học viên cao học, nghiên cứu sinh], en: [graduate student]}
      examples:
        - zh: 李教授今年只收两个研究生。
          reading: Lǐ jiàoshòu jīnnián zhǐ shōu liǎng ge yánjiūshēng.
          vi: Năm nay giáo sư Lý chỉ nhận hai học viên cao học.
          en: Professor Li is taking only two graduate students this year.
  relations: {related: [研究, 大学生]}
- headword: 受到影响
  traditional: 受到影響
  reading: shòu dào yǐng xiǎng
  sino_vietnamese: thụ đáo ảnh hưởng
  frequency_level: 3
  senses:
    - sense_key: be_affected
      pos: phrase
      definitions:
        zh: 因为别的人或事而发生变化。
        vi: Thay đổi do tác động của người hay việc khác.
        en: To be changed by another person or event.
      equivalents: {vi: [bị ảnh hưởng, chịu ảnh hưởng], en: [be affected]}
      examples:
        - zh: 这次停电，有三千多户人家受到影响。
          reading: Zhè cì tíngdiàn, yǒu sānqiān duō hù rénjiā shòudào yǐngxiǎng.
          vi: Hơn ba nghìn hộ dân bị ảnh hưởng trong đợt mất điện này.
          en: More than three thousand homes were affected by the power outage.
  relations: {related: [受到, 影响]}
- headword: 保护眼睛
  traditional: 保護眼睛
  reading: bǎo hù yǎn jing
  sino_vietnamese: bảo hộ nhãn tinh
  frequency_level: 4
  senses:
    - sense_key: protect_eyes
      pos: phrase
      definitions:
        zh: 注意不让眼睛太累或受伤。
        vi: Giữ cho mắt không bị mỏi hay tổn thương.
        en: To keep the eyes from strain or injury.
      equivalents: {vi: [bảo vệ mắt], en: [protect your eyes]}
      examples:
        - zh: 滑雪时戴墨镜是为了保护眼睛。
          reading: Huáxuě shí dài mòjìng shì wèile bǎohù yǎnjing.
          vi: Khi trượt tuyết, đeo kính râm là để bảo vệ mắt.
          en: You wear sunglasses when skiing to protect your eyes.
  relations: {related: [保护, 眼睛]}
- headword: 噪音污染
  traditional: 噪音汙染
  reading: zào yīn wū rǎn
  sino_vietnamese: táo âm ô nhiễm
  frequency_level: 4
  senses:
    - sense_key: noise_pollution
      pos: phrase
      definitions:
        zh: 声音太吵，危害人的生活和健康的现象。
        vi: Tình trạng âm thanh quá ồn gây hại cho sinh hoạt và sức khỏe.
        en: Sound loud enough to harm people's daily life and health.
      equivalents: {vi: [ô nhiễm tiếng ồn], en: [noise pollution]}
      examples:
        - zh: 机场附近的房子便宜，是因为有噪音污染。
          reading: Jīchǎng fùjìn de fángzi piányi, shì yīnwèi yǒu zàoyīn wūrǎn.
          vi: Nhà gần sân bay rẻ là vì bị ô nhiễm tiếng ồn.
          en: Homes near the airport are cheap because of the noise pollution.
  relations: {related: [污染, 吵]}
- headword: 交通事故
  traditional: 交通事故
  reading: jiāo tōng shì gù
  sino_vietnamese: giao thông sự cố
  frequency_level: 3
  senses:
    - sense_key: traffic_accident
      pos: phrase
      definitions:
        zh: 车辆在路上撞到人或东西的意外。
        vi: Việc không may khi xe cộ đâm vào người hay vật trên đường.
        en: A crash involving vehicles on the road.
      equivalents: {vi: [tai nạn giao thông], en: [traffic accident]}
      examples:
        - zh: 装了红绿灯以后，这里再没出过交通事故。
          reading: Zhuāngle hónglǜdēng yǐhòu, zhèlǐ zài méi chūguo jiāotōng shìgù.
          vi: Từ khi lắp đèn tín hiệu, ở đây không xảy ra vụ tai nạn giao thông nào nữa.
          en: There hasn't been a traffic accident here since the lights were put in.
  relations: {related: [交通, 撞]}
- headword: 公共交通
  traditional: 公共交通
  reading: gōng gòng jiāo tōng
  sino_vietnamese: công cộng giao thông
  frequency_level: 4
  senses:
    - sense_key: public_transportation
      pos: phrase
      definitions:
        zh: 公交车、地铁等人人都可以坐的出行方式。
        vi: Các phương tiện ai cũng đi được như xe buýt, tàu điện.
        en: Buses, subways and other services that anyone can ride.
      equivalents: {vi: [giao thông công cộng], en: [public transportation]}
      examples:
        - zh: 这儿的公共交通这么方便，没必要买车。
          reading: Zhèr de gōnggòng jiāotōng zhème fāngbiàn, méi bìyào mǎi chē.
          vi: Giao thông công cộng ở đây tiện thế này thì chẳng cần mua xe.
          en: With public transportation this good, there's no need to buy a car.
  relations: {related: [交通, 地铁, 公交车]}
- headword: 文化交流
  traditional: 文化交流
  reading: wén huà jiāo liú
  sino_vietnamese: văn hóa giao lưu
  frequency_level: 4
  senses:
    - sense_key: cultural_exchange
      pos: phrase
      definitions:
        zh: 不同地方的人互相介绍、学习对方的文化。
        vi: Việc người ở những nơi khác nhau giới thiệu và học hỏi văn hóa của nhau.
        en: The sharing of customs and arts between people from different places.
      equivalents: {vi: [giao lưu văn hóa], en: [cultural exchange]}
      examples:
        - zh: 文化交流活动上，我们教大家包春卷。
          reading: Wénhuà jiāoliú huódòng shang, wǒmen jiāo dàjiā bāo chūnjuǎn.
          vi: Trong buổi giao lưu văn hóa, chúng tôi dạy mọi người gói nem.
          en: At the cultural exchange event, we taught everyone to wrap spring rolls.
  relations: {related: [文化, 交流]}
- headword: 国际贸易
  traditional: 國際貿易
  reading: guó jì mào yì
  sino_vietnamese: quốc tế mậu dịch
  frequency_level: 4
  senses:
    - sense_key: international_trade
      pos: phrase
      definitions:
        zh: 国家之间买卖商品和服务的活动。
        vi: Việc mua bán hàng hóa và dịch vụ giữa các nước.
        en: The buying and selling of goods and services between countries.
      equivalents: {vi: [thương mại quốc tế], en: [international trade]}
      examples:
        - zh: 做国际贸易的人常常半夜还在回邮件。
          reading: Zuò guójì màoyì de rén chángcháng bànyè hái zài huí yóujiàn.
          vi: Người làm thương mại quốc tế thường nửa đêm vẫn phải trả lời thư.
          en: People in international trade are often still answering emails at midnight.
  relations: {related: [国际, 生意]}
- headword: 传统服装
  traditional: 傳統服裝
  reading: chuán tǒng fú zhuāng
  sino_vietnamese: truyền thống phục trang
  frequency_level: 4
  senses:
    - sense_key: traditional_dress
      pos: phrase
      definitions:
        zh: 一个民族从过去传下来的衣服样式。
        vi: Kiểu quần áo mà một dân tộc giữ lại từ xưa.
        en: A style of clothing handed down within a people.
      equivalents: {vi: [trang phục truyền thống], en: [traditional dress]}
      examples:
        - zh: 新娘换上传统服装，给长辈敬茶。
          reading: Xīnniáng huànshang chuántǒng fúzhuāng, gěi zhǎngbèi jìng chá.
          vi: Cô dâu thay trang phục truyền thống rồi dâng trà cho người lớn hai họ.
          en: The bride changed into traditional dress to serve tea to her elders.
  relations: {related: [传统, 衣服]}
- headword: 违反规定
  traditional: 違反規定
  reading: wéi fǎn guī dìng
  sino_vietnamese: vi phản quy định
  frequency_level: 4
  senses:
    - sense_key: break_rules
      pos: phrase
      definitions:
        zh: 做了规则不允许做的事。
        vi: Làm điều mà nội quy không cho phép.
        en: To do what the regulations do not allow.
      equivalents: {vi: [vi phạm quy định], en: [break the rules]}
      examples:
        - zh: 在宿舍里煮火锅算违反规定吗？
          reading: Zài sùshè li zhǔ huǒguō suàn wéifǎn guīdìng ma?
          vi: Nấu lẩu trong ký túc xá có bị coi là vi phạm quy định không?
          en: Does making hot pot in the dorm count as breaking the rules?
  relations: {related: [规定]}
- headword: 条件允许
  traditional: 條件允許
  reading: tiáo jiàn yǔn xǔ
  sino_vietnamese: điều kiện doãn hứa
  frequency_level: 4
  senses:
    - sense_key: circumstances_permit
      pos: phrase
      definitions:
        zh: 时间、钱等方面都够，事情可以办到。
        vi: Có đủ thời gian, tiền bạc để làm được một việc.
        en: There being enough time, money or means to do something.
      equivalents: {vi: [điều kiện cho phép], en: [circumstances permitting]}
      examples:
        - zh: 条件允许的话，我想把父母接来一起住。
          reading: Tiáojiàn yǔnxǔ dehuà, wǒ xiǎng bǎ fùmǔ jiēlái yīqǐ zhù.
          vi: Nếu điều kiện cho phép, tôi muốn đón bố mẹ lên ở cùng.
          en: Circumstances permitting, I'd like to have my parents come live with me.
  relations: {related: [条件, 允许]}
- headword: 禁止入内
  traditional: 禁止入內
  reading: jìn zhǐ rù nèi
  sino_vietnamese: cấm chỉ nhập nội
  frequency_level: 4
  senses:
    - sense_key: no_entry
      pos: phrase
      definitions:
        zh: 写在牌子上，告诉人们不可以进去。
        vi: Dòng chữ trên biển báo cho biết không được đi vào.
        en: Words on a sign telling people that they may not go in.
      equivalents: {vi: [cấm vào], en: [no entry, keep out]}
      examples:
        - zh: 快出来，门上写着“禁止入内”呢！
          reading: Kuài chūlái, mén shang xiězhe “jìnzhǐ rù nèi” ne!
          vi: Ra mau, trên cửa ghi “Cấm vào” kia kìa!
          en: Get out of there! The sign on the door says “No entry.”
  relations: {related: [禁止, 进]}
- headword: 标准答案
  traditional: 標準答案
  reading: biāo zhǔn dá àn
  sino_vietnamese: tiêu chuẩn đáp án
  frequency_level: 4
  senses:
    - sense_key: model_answer
      pos: phrase
      definitions:
        zh: 事先定好的、被当作唯一正确的回答。
        vi: Lời giải định sẵn, được coi là cách trả lời đúng duy nhất.
        en: A set response that is treated as the only right one.
      equivalents: {vi: [đáp án chuẩn], en: [model answer, right answer]}
      examples:
        - zh: 什么是幸福？这个问题没有标准答案。
          reading: Shénme shì xìngfú? Zhège wèntí méiyǒu biāozhǔn dá'àn.
          vi: Hạnh phúc là gì? Câu hỏi này không có đáp án chuẩn.
          en: What is happiness? There's no one right answer to that.
  relations: {related: [标准, 回答, 答案]}
- headword: 主要内容
  traditional: 主要內容
  reading: zhǔ yào nèi róng
  sino_vietnamese: chủ yếu nội dung
  frequency_level: 4
  senses:
    - sense_key: main_points
      pos: phrase
      definitions:
        zh: 文章或讲话里最重要的部分。
        vi: Phần quan trọng nhất của một bài viết hay bài nói.
        en: The most important part of a text or talk.
      equivalents: {vi: [nội dung chính], en: [main points, gist]}
      examples:
        - zh: 请用三句话说出课文的主要内容。
          reading: Qǐng yòng sān jù huà shuōchū kèwén de zhǔyào nèiróng.
          vi: Em hãy nêu nội dung chính của bài đọc trong ba câu.
          en: Give the main points of the text in three sentences.
  relations: {related: [主要, 内容]}
- headword: 各方面
  traditional: 各方面
  reading: gè fāng miàn
  sino_vietnamese: các phương diện
  frequency_level: 4
  senses:
    - sense_key: every_respect
      pos: phrase
      definitions:
        zh: 一个人或一件事的所有部分。
        vi: Tất cả các khía cạnh của một người hay một việc.
        en: All the sides of a person or matter.
      equivalents: {vi: [mọi mặt], en: [every respect, all aspects]}
      examples:
        - zh: 对手各方面都比我们强，输了也正常。
          reading: Duìshǒu gè fāngmiàn dōu bǐ wǒmen qiáng, shūle yě zhèngcháng.
          vi: Đối thủ hơn mình về mọi mặt, thua cũng là thường.
          en: They're better than us in every respect, so it's no surprise we lost.
  relations: {related: [各, 方面]}
- headword: 达到目的
  traditional: 達到目的
  reading: dá dào mù dì
  sino_vietnamese: đạt đáo mục đích
  frequency_level: 4
  senses:
    - sense_key: achieve_aim
      pos: phrase
      definitions:
        zh: 得到了自己本来想要的结果。
        vi: Có được kết quả mà mình nhắm tới từ đầu.
        en: To get the result you set out to get.
      equivalents: {vi: [đạt được mục đích], en: [achieve a goal]}
      examples:
        - zh: 别让孩子觉得一哭就能达到目的。
          reading: Bié ràng háizi juéde yī kū jiù néng dádào mùdì.
          vi: Đừng để trẻ nghĩ rằng cứ khóc là đạt được mục đích.
          en: Don't let children think they can get their way just by crying.
  relations: {related: [目的, 成功]}
- headword: 起作用
  traditional: 起作用
  reading: qǐ zuò yòng
  sino_vietnamese: khởi tác dụng
  frequency_level: 3
  senses:
    - sense_key: take_effect
      pos: phrase
      definitions:
        zh: 产生了希望看到的效果。
        vi: Đem lại hiệu quả như mong đợi.
        en: To produce the result that was hoped for.
      equivalents: {vi: [có tác dụng, phát huy tác dụng], en: [work, take effect]}
      examples:
        - zh: 他把烟戒了，看来你的话起作用了。
          reading: Tā bǎ yān jiè le, kànlái nǐ de huà qǐ zuòyòng le.
          vi: Anh ấy bỏ thuốc rồi, xem ra lời chị nói có tác dụng đấy.
          en: He's quit smoking, so it looks like what you said worked.
  relations: {related: [作用, 有用]}
- headword: 副作用
  traditional: 副作用
  reading: fù zuò yòng
  sino_vietnamese: phó tác dụng
  frequency_level: 4
  senses:
    - sense_key: side_effect
      pos: phrase
      definitions:
        zh: 药在治病的同时带来的不好的反应。
        vi: Phản ứng không mong muốn mà thuốc gây ra trong khi chữa bệnh.
        en: An unwanted reaction that a medicine causes while it treats an illness.
      equivalents: {vi: [tác dụng phụ], en: [side effect]}
      examples:
        - zh: 犯困是这种药最常见的副作用。
          reading: Fànkùn shì zhè zhǒng yào zuì chángjiàn de fùzuòyòng.
          vi: Buồn ngủ là tác dụng phụ thường gặp nhất của loại thuốc này.
          en: Drowsiness is this medicine's most common side effect.
  relations: {related: [作用, 药]}
- headword: 区别不大
  traditional: 區別不大
  reading: qū bié bù dà
  sino_vietnamese: khu biệt bất đại
  frequency_level: 4
  senses:
    - sense_key: little_difference
      pos: phrase
      definitions:
        zh: 两样事物差不多，不同的地方很少。
        vi: Hai thứ gần như nhau, có rất ít chỗ khác.
        en: Of two things, to be nearly the same.
      equivalents: {vi: [không khác mấy], en: [not much difference]}
      examples:
        - zh: 算上去机场的时间，飞机和高铁区别不大。
          reading: Suànshang qù jīchǎng de shíjiān, fēijī hé gāotiě qūbié bù dà.
          vi: Tính cả thời gian ra sân bay thì máy bay và tàu cao tốc không khác nhau mấy.
          en: Counting the trip to the airport, there's not much difference between flying and the bullet train.
  relations: {related: [区别, 差不多]}
- headword: 各有特点
  traditional: 各有特點
  reading: gè yǒu tè diǎn
  sino_vietnamese: các hữu đặc điểm
  frequency_level: 4
  senses:
    - sense_key: each_distinct
      pos: phrase
      definitions:
        zh: 每一个都有自己特别的地方。
        vi: Cái nào cũng có chỗ đặc biệt của riêng mình.
        en: Every one having something that sets it apart.
      equivalents: {vi: [mỗi thứ một vẻ], en: [each has its own character]}
      examples:
        - zh: 南方和北方的河粉各有特点，我都爱吃。
          reading: Nánfāng hé běifāng de héfěn gè yǒu tèdiǎn, wǒ dōu ài chī.
          vi: Phở Nam và phở Bắc mỗi thứ một vẻ, tôi thích cả hai.
          en: Southern and northern pho each have their own character, and I love both.
  relations: {related: [各, 特点]}
- headword: 优点和缺点
  traditional: 優點和缺點
  reading: yōu diǎn hé quē diǎn
  sino_vietnamese: ưu điểm hòa khuyết điểm
  frequency_level: 4
  senses:
    - sense_key: pros_and_cons
      pos: phrase
      definitions:
        zh: 同一个人或事物好的和不好的两个方面。
        vi: Cả mặt tốt lẫn mặt chưa tốt của một người hay một việc.
        en: Both the good and the bad sides of a person or thing.
      equivalents: {vi: [ưu và nhược điểm], en: [pros and cons, strengths and weaknesses]}
      examples:
        - zh: 拿不定主意，就把两份工作的优点和缺点写下来。
          reading: Ná bu dìng zhǔyi, jiù bǎ liǎng fèn gōngzuò de yōudiǎn hé quēdiǎn xiě xiàlái.
          vi: Chưa quyết được thì cứ viết ra ưu và nhược điểm của hai công việc.
          en: If you can't decide, write down the pros and cons of both jobs.
  relations: {related: [优点, 缺点]}
- headword: 适应能力
  traditional: 適應能力
  reading: shì yìng néng lì
  sino_vietnamese: thích ứng năng lực
  frequency_level: 4
  senses:
    - sense_key: adaptability
      pos: phrase
      definitions:
        zh: 到了新环境能很快习惯的本领。
        vi: Việc có thể mau chóng quen với hoàn cảnh mới.
        en: The capacity to get used to new surroundings quickly.
      equivalents: {vi: [khả năng thích nghi], en: [adaptability]}
      examples:
        - zh: 别担心转学的事，孩子的适应能力比大人强。
          reading: Bié dānxīn zhuǎnxué de shì, háizi de shìyìng nénglì bǐ dàren qiáng.
          vi: Đừng lo chuyện chuyển trường, trẻ con có khả năng thích nghi tốt hơn người lớn.
          en: Don't worry about changing schools. Children are more adaptable than adults.
  relations: {related: [适应, 能力]}
- headword: 进步
  traditional: 進步
  reading: jìn bù
  sino_vietnamese: tiến bộ
  frequency_level: 3
  senses:
    - sense_key: improve
      pos: verb
      definitions:
        zh: 变得比原来好。
        vi: Trở nên khá hơn trước.
        en: To become better than before.
      equivalents: {vi: [tiến bộ], en: [improve, make progress]}
      examples:
        - zh: 半年不见，你的中文进步了不少。
          reading: Bàn nián bù jiàn, nǐ de Zhōngwén jìnbùle bù shǎo.
          vi: Nửa năm không gặp, tiếng Trung của bạn tiến bộ nhiều đấy.
          en: Your Chinese has improved a lot in the six months since I saw you.
    - sense_key: progress
      pos: noun
      definitions:
        zh: 向好的方向发生的变化。
        vi: Sự thay đổi theo hướng tốt lên.
        en: Change for the better.
      equivalents: {vi: [sự tiến bộ], en: [progress, advance]}
      examples:
        - zh: 医学的进步让人们活得更久了。
          reading: Yīxué de jìnbù ràng rénmen huó de gèng jiǔ le.
          vi: Sự tiến bộ của y học giúp con người sống lâu hơn.
          en: Progress in medicine has helped people live longer.
    - sense_key: progressive
      pos: adjective
      definitions:
        zh: 走在时代前面、对社会发展有好处的。
        vi: Đi trước thời đại, có lợi cho sự phát triển của xã hội.
        en: Ahead of the times and good for society.
      equivalents: {vi: [tiến bộ], en: [progressive]}
      examples:
        - zh: 让女孩上学，在当时是很进步的想法。
          reading: Ràng nǚhái shàngxué, zài dāngshí shì hěn jìnbù de xiǎngfǎ.
          vi: Cho con gái đi học là một tư tưởng rất tiến bộ vào thời đó.
          en: Sending girls to school was a very progressive idea at the time.
  relations:
    collocation: [取得进步]
    related: [提高, 发展]
- headword: 取得进步
  traditional: 取得進步
  reading: qǔ dé jìn bù
  sino_vietnamese: thủ đắc tiến bộ
  frequency_level: 4
  senses:
    - sense_key: make_progress
      pos: phrase
      definitions:
        zh: 经过努力，水平比以前高了。
        vi: Nhờ cố gắng mà đạt trình độ cao hơn trước.
        en: To reach a higher level through effort.
      equivalents: {vi: [đạt được tiến bộ], en: [make progress]}
      examples:
        - zh: 看到学生取得进步，老师比谁都高兴。
          reading: Kàndào xuésheng qǔdé jìnbù, lǎoshī bǐ shéi dōu gāoxìng.
          vi: Thấy học sinh tiến bộ, thầy cô vui hơn ai hết.
          en: Nobody is happier than the teacher when students make progress.
  relations:
    related: [进步, 得到]
