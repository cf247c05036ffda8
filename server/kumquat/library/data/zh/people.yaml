- headword: 爸爸
  traditional: 爸爸
  reading: bà ba
  sino_vietnamese: ba ba
  frequency_level: 1
  senses:
    - sense_key: father
      pos: noun
      classifier: 个
      definitions:
        zh: 孩子对父亲的称呼。
        vi: Tiếng con dùng để gọi người cha.
        en: What a child calls a male parent.
      equivalents: {vi: [bố, ba, cha], en: [dad, father]}
      examples:
        - zh: 我的游泳是爸爸教的。
          reading: Wǒ de yóuyǒng shì bàba jiāo de.
          vi: Tôi biết bơi là do bố dạy.
          en: It was my dad who taught me to swim.
        - zh: 爸爸，你今天能早点儿回来吗？
          reading: Bàba, nǐ jīntiān néng zǎo diǎnr huílai ma?
          vi: Bố ơi, hôm nay bố về sớm được không?
          en: Dad, can you come home early today?
  relations:
    collocation: [当爸爸, 爸爸妈妈, 新手爸爸]
    related: [妈妈, 父母]
- headword: 妈妈
  traditional: 媽媽
  reading: mā ma
  sino_vietnamese: ma ma
  frequency_level: 1
  senses:
    - sense_key: mother
      pos: noun
      classifier: 个
      definitions:
        zh: 孩子对母亲的称呼。
        vi: Tiếng con dùng để gọi người phụ nữ sinh ra hoặc nuôi mình.
        en: What a child calls a female parent.
      equivalents: {vi: [mẹ, má], en: [mom, mother]}
      examples:
        - zh: 还是妈妈做的菜最好吃。
          reading: Háishi māma zuò de cài zuì hǎochī.
          vi: Món mẹ nấu vẫn là ngon nhất.
          en: Nothing beats Mom's cooking.
        - zh: 宝宝一醒就找妈妈。
          reading: Bǎobao yī xǐng jiù zhǎo māma.
          vi: Em bé vừa thức dậy là đòi mẹ.
          en: The baby wants her mother the moment she wakes up.
  relations:
    collocation: [爸爸妈妈, 全职妈妈, 单亲妈妈]
    related: [爸爸, 父母]
- headword: 父母
  traditional: 父母
  reading: fù mǔ
  sino_vietnamese: phụ mẫu
  frequency_level: 2
  senses:
    - sense_key: parents
      pos: noun
      definitions:
        zh: 父亲和母亲。
        vi: Hai người sinh ra và nuôi dưỡng mình.
        en: A person's father and mother.
      equivalents: {vi: [bố mẹ, cha mẹ], en: [parents]}
      examples:
        - zh: 你现在还跟父母一起住吗？
          reading: Nǐ xiànzài hái gēn fùmǔ yīqǐ zhù ma?
          vi: Bây giờ bạn còn sống cùng bố mẹ không?
          en: Do you still live with your parents?
  relations:
    collocation: [照顾父母]
    synonym: [爸爸妈妈]
    related: [孩子]
- headword: 哥哥
  traditional: 哥哥
  reading: gē ge
  sino_vietnamese: ca ca
  frequency_level: 2
  senses:
    - sense_key: older_brother
      pos: noun
      classifier: 个
      definitions:
        zh: 同父母的孩子里比自己大的男子，也用来称呼比自己大一些的男孩。
        vi: Người nam cùng cha mẹ, sinh trước mình; cũng dùng gọi người nam hơn mình vài tuổi.
        en: A male sibling born before you; also a friendly term for a slightly older boy.
      equivalents: {vi: [anh trai, anh], en: [older brother]}
      examples:
        - zh: 我小时候总穿哥哥的旧衣服。
          reading: Wǒ xiǎoshíhou zǒng chuān gēge de jiù yīfu.
          vi: Hồi bé tôi toàn mặc lại quần áo cũ của anh trai.
          en: As a kid I always wore my older brother's hand-me-downs.
  relations:
    collocation: [亲哥哥]
    related: [弟弟, 姐姐]
- headword: 姐姐
  traditional: 姐姐
  reading: jiě jie
  sino_vietnamese: tỷ tỷ
  frequency_level: 2
  senses:
    - sense_key: older_sister
      pos: noun
      classifier: 个
      definitions:
        zh: 同父母的孩子里比自己大的女子，也用来称呼比自己大一些的女孩。
        vi: Người nữ cùng cha mẹ, sinh trước mình; cũng dùng gọi người nữ hơn mình vài tuổi.
        en: A female sibling born before you; also a friendly term for a slightly older girl.
      equivalents: {vi: [chị gái, chị], en: [older sister]}
      examples:
        - zh: 我有什么心事都跟姐姐说。
          reading: Wǒ yǒu shénme xīnshì dōu gēn jiějie shuō.
          vi: Có tâm sự gì tôi cũng kể với chị gái.
          en: I tell my older sister whatever is on my mind.
  relations:
    collocation: [大姐姐]
    related: [妹妹, 哥哥]
- headword: 弟弟
  traditional: 弟弟
  reading: dì di
  sino_vietnamese: đệ đệ
  frequency_level: 2
  senses:
    - sense_key: younger_brother
      pos: noun
      classifier: 个
      definitions:
        zh: 同父母的孩子里比自己小的男子。
        vi: Người nam cùng cha mẹ, sinh sau mình.
        en: A male sibling born after you.
      equivalents: {vi: [em trai], en: [younger brother]}
      examples:
        - zh: 弟弟又把我的耳机拿走了。
          reading: Dìdi yòu bǎ wǒ de ěrjī názǒu le.
          vi: Thằng em trai lại lấy mất tai nghe của tôi rồi.
          en: My little brother has taken my headphones again.
  relations:
    collocation: [弟弟妹妹]
    related: [哥哥, 妹妹]
- headword: 妹妹
  traditional: 妹妹
  reading: mèi mei
  sino_vietnamese: muội muội
  frequency_level: 2
  senses:
    - sense_key: younger_sister
      pos: noun
      classifier: 个
      definitions:
        zh: 同父母的孩子里比自己小的女子。
        vi: Người nữ cùng cha mẹ, sinh sau mình.
        en: A female sibling born after you.
      equivalents: {vi: [em gái], en: [younger sister]}
      examples:
        - zh: 我走到哪儿，妹妹就跟到哪儿。
          reading: Wǒ zǒudào nǎr, mèimei jiù gēndào nǎr.
          vi: Tôi đi đâu là em gái theo đó.
          en: My little sister follows me wherever I go.
  relations:
    collocation: [弟弟妹妹]
    related: [姐姐, 弟弟]
- headword: 爷爷
  traditional: 爺爺
  reading: yé ye
  sino_vietnamese: gia gia
  frequency_level: 2
  senses:
    - sense_key: paternal_grandfather
      pos: noun
      classifier: 位
      definitions:
        zh: 爸爸的父亲。
        vi: Người cha của bố mình.
        en: Your father's father.
      equivalents: {vi: [ông nội], en: [grandfather, grandpa]}
      examples:
        - zh: 院子里这棵树是爷爷种的。
          reading: Yuànzi li zhè kē shù shì yéye zhòng de.
          vi: Cái cây trong sân này là do ông nội trồng.
          en: Grandpa planted this tree in the yard.
    - sense_key: elderly_man
      pos: noun
      classifier: 位
      definitions:
        zh: 孩子对老年男子的礼貌称呼。
        vi: Tiếng trẻ em gọi người đàn ông cao tuổi một cách lễ phép.
        en: A child's polite term for an elderly man.
      equivalents: {vi: [ông], en: [grandpa, sir]}
      examples:
        - zh: 隔壁的王爷爷教我下棋。
          reading: Gébì de Wáng yéye jiāo wǒ xià qí.
          vi: Ông Vương nhà bên dạy em chơi cờ.
          en: Old Mr. Wang next door is teaching me chess.
  relations:
    collocation: [爷爷奶奶]
    related: [奶奶, 外公]
- headword: 奶奶
  traditional: 奶奶
  reading: nǎi nai
  sino_vietnamese: nãi nãi
  frequency_level: 2
  senses:
    - sense_key: paternal_grandmother
      pos: noun
      classifier: 位
      definitions:
        zh: 爸爸的母亲。
        vi: Người mẹ của bố mình.
        en: Your father's mother.
      equivalents: {vi: [bà nội], en: [grandmother, grandma]}
      examples:
        - zh: 奶奶总怕我吃不饱。
          reading: Nǎinai zǒng pà wǒ chī bu bǎo.
          vi: Bà nội lúc nào cũng sợ tôi ăn không no.
          en: Grandma always worries that I'm not eating enough.
    - sense_key: elderly_woman
      pos: noun
      classifier: 位
      definitions:
        zh: 孩子对老年女子的礼貌称呼。
        vi: Tiếng trẻ em gọi người phụ nữ cao tuổi một cách lễ phép.
        en: A child's polite term for an elderly woman.
      equivalents: {vi: [bà], en: [granny, ma'am]}
      examples:
        - zh: 我们去帮那位奶奶提东西吧。
          reading: Wǒmen qù bāng nà wèi nǎinai tí dōngxi ba.
          vi: Mình ra xách đồ giúp bà cụ kia đi.
          en: Let's go help that old lady carry her things.
  relations:
    collocation: [爷爷奶奶]
    related: [爷爷, 外婆]
- headword: 外公
  traditional: 外公
  reading: wài gōng
  sino_vietnamese: ngoại công
  frequency_level: 3
  senses:
    - sense_key: maternal_grandfather
      pos: noun
      classifier: 位
      definitions:
        zh: 妈妈的父亲。
        vi: Người cha của mẹ mình.
        en: Your mother's father.
      equivalents: {vi: [ông ngoại], en: [grandfather, grandpa]}
      examples:
        - zh: 我外公退休前是火车司机。
          reading: Wǒ wàigōng tuìxiū qián shì huǒchē sījī.
          vi: Trước khi nghỉ hưu, ông ngoại tôi làm nghề lái tàu.
          en: My mom's father drove trains before he retired.
  relations:
    collocation: [外公外婆]
    related: [外婆, 爷爷]
- headword: 外婆
  traditional: 外婆
  reading: wài pó
  sino_vietnamese: ngoại bà
  frequency_level: 3
  senses:
    - sense_key: maternal_grandmother
      pos: noun
      classifier: 位
      definitions:
        zh: 妈妈的母亲。
        vi: Người phụ nữ sinh ra mẹ mình.
        en: Your mother's mother.
      equivalents: {vi: [bà ngoại], en: [grandmother, grandma]}
      examples:
        - zh: 外婆给我织了一条围巾。
          reading: Wàipó gěi wǒ zhī le yī tiáo wéijīn.
          vi: Bà ngoại đan cho tôi một chiếc khăn quàng.
          en: Grandma knitted me a scarf.
  relations:
    collocation: [外公外婆]
    related: [外公, 奶奶]
- headword: 叔叔
  traditional: 叔叔
  reading: shū shu
  sino_vietnamese: thúc thúc
  frequency_level: 2
  senses:
    - sense_key: paternal_uncle
      pos: noun
      classifier: 个
      definitions:
        zh: 爸爸的弟弟。
        vi: Em trai của bố.
        en: Your father's younger brother.
      equivalents: {vi: [chú], en: [uncle]}
      examples:
        - zh: 我叔叔在广州做生意。
          reading: Wǒ shūshu zài Guǎngzhōu zuò shēngyi.
          vi: Chú tôi buôn bán ở Quảng Châu.
          en: My uncle runs a business in Guangzhou.
    - sense_key: adult_man
      pos: noun
      classifier: 位
      definitions:
        zh: 对和父亲年纪差不多的男子的称呼。
        vi: Tiếng gọi người đàn ông trạc tuổi bố mình.
        en: A polite term for a man of your father's generation.
      equivalents: {vi: [chú], en: [mister, sir]}
      examples:
        - zh: 警察叔叔，我找不到家了。
          reading: Jǐngchá shūshu, wǒ zhǎo bu dào jiā le.
          vi: Chú công an ơi, cháu không tìm được đường về nhà.
          en: Mr. Policeman, I can't find my way home.
  relations:
    collocation: [叔叔阿姨]
    related: [阿姨, 爸爸]
- headword: 阿姨
  traditional: 阿姨
  reading: ā yí
  sino_vietnamese: a di
  frequency_level: 2
  senses:
    - sense_key: adult_woman
      pos: noun
      classifier: 位
      definitions:
        zh: 对和母亲年纪差不多的女子的称呼。
        vi: Tiếng gọi người phụ nữ trạc tuổi mẹ mình.
        en: A polite term for a woman of your mother's generation.
      equivalents: {vi: [cô, dì], en: [auntie, ma'am]}
      examples:
        - zh: 阿姨，您的手套掉了。
          reading: Āyí, nín de shǒutào diào le.
          vi: Cô ơi, cô đánh rơi găng tay kìa.
          en: Ma'am, you dropped your glove.
    - sense_key: maternal_aunt
      pos: noun
      classifier: 个
      definitions:
        zh: 妈妈的姐妹。
        vi: Chị hoặc em gái của mẹ.
        en: Your mother's sister.
      equivalents: {vi: [dì], en: [aunt]}
      examples:
        - zh: 我阿姨的声音跟我妈一模一样。
          reading: Wǒ āyí de shēngyīn gēn wǒ mā yī mú yī yàng.
          vi: Giọng dì tôi giống hệt giọng mẹ.
          en: My aunt sounds exactly like my mom.
    - sense_key: housekeeper
      pos: noun
      classifier: 个
      definitions:
        zh: 被请来做家务或看孩子的女子。
        vi: Người phụ nữ được thuê làm việc nhà hoặc trông trẻ.
        en: A woman hired to do housework or look after children.
      equivalents: {vi: [người giúp việc], en: [housekeeper, nanny]}
      examples:
        - zh: 他们太忙，就请了个阿姨做饭。
          reading: Tāmen tài máng, jiù qǐng le ge āyí zuòfàn.
          vi: Họ bận quá nên thuê người giúp việc nấu cơm.
          en: They were so busy that they hired a housekeeper to cook.
  relations:
    collocation: [叔叔阿姨]
    related: [叔叔, 妈妈]
- headword: 儿子
  traditional: 兒子
  reading: ér zi
  sino_vietnamese: nhi tử
  frequency_level: 1
  senses:
    - sense_key: son
      pos: noun
      classifier: 个
      definitions:
        zh: 父母的男孩子。
        vi: Người con là nam.
        en: Someone's male child.
      equivalents: {vi: [con trai], en: [son]}
      examples:
        - zh: 四点我得去幼儿园接儿子。
          reading: Sì diǎn wǒ děi qù yòu'éryuán jiē érzi.
          vi: Bốn giờ tôi phải đến trường mẫu giáo đón con trai.
          en: I have to pick my son up from kindergarten at four.
        - zh: 老李把饭馆交给了儿子。
          reading: Lǎo Lǐ bǎ fànguǎn jiāo gěi le érzi.
          vi: Ông Lý đã giao quán ăn lại cho con trai.
          en: Old Li handed the restaurant over to his son.
  relations:
    collocation: [大儿子, 小儿子, 生儿子]
    related: [女儿, 孩子]
- headword: 女儿
  traditional: 女兒
  reading: nǚ ér
  sino_vietnamese: nữ nhi
  frequency_level: 1
  senses:
    - sense_key: daughter
      pos: noun
      classifier: 个
      definitions:
        zh: 父母的女孩子。
        vi: Người con là nữ.
        en: Someone's female child.
      equivalents: {vi: [con gái], en: [daughter]}
      examples:
        - zh: 冰箱上贴满了女儿的画。
          reading: Bīngxiāng shang tiēmǎn le nǚ'ér de huà.
          vi: Tủ lạnh dán đầy tranh của con gái tôi.
          en: The fridge is covered with my daughter's drawings.
        - zh: 听说你女儿考上大学了，恭喜！
          reading: Tīngshuō nǐ nǚ'ér kǎoshang dàxué le, gōngxǐ!
          vi: Nghe nói con gái chị đỗ đại học rồi, chúc mừng nhé!
          en: I hear your daughter got into college. Congratulations!
  relations:
    collocation: [大女儿, 小女儿, 宝贝女儿]
    related: [儿子, 孩子]
- headword: 孩子
  traditional: 孩子
  reading: hái zi
  sino_vietnamese: hài tử
  frequency_level: 1
  senses:
    - sense_key: young_person
      pos: noun
      classifier: 个
      definitions:
        zh: 年纪小、还没长大的人。
        vi: Người còn ít tuổi, chưa trưởng thành.
        en: A person who is not yet grown up.
      equivalents: {vi: [trẻ con, đứa trẻ], en: [child, kid]}
      examples:
        - zh: 几个孩子在楼下放风筝。
          reading: Jǐ ge háizi zài lóu xià fàng fēngzheng.
          vi: Mấy đứa trẻ đang thả diều dưới sân.
          en: Some kids are flying kites outside the building.
        - zh: 这么小的孩子不能一个人坐电梯。
          reading: Zhème xiǎo de háizi bù néng yī ge rén zuò diàntī.
          vi: Trẻ nhỏ thế này không được đi thang máy một mình.
          en: A child this young shouldn't ride the elevator alone.
    - sense_key: offspring
      pos: noun
      classifier: 个
      definitions:
        zh: 儿子或女儿，不管年纪多大。
        vi: Con trai hoặc con gái của ai đó, ở bất kỳ tuổi nào.
        en: A son or daughter of any age.
      equivalents: {vi: [con, con cái], en: [child]}
      examples:
        - zh: 她的两个孩子都工作了。
          reading: Tā de liǎng ge háizi dōu gōngzuò le.
          vi: Hai người con của bà ấy đều đã đi làm.
          en: Both of her children have jobs now.
  relations:
    collocation: [生孩子, 带孩子, 小孩子]
    antonym: [大人]
    related: [儿子, 女儿]
- headword: 丈夫
  traditional: 丈夫
  reading: zhàng fu
  sino_vietnamese: trượng phu
  frequency_level: 2
  senses:
    - sense_key: husband
      pos: noun
      classifier: 个
      definitions:
        zh: 和某人结了婚的男子。
        vi: Người đàn ông mà ai đó đã lấy làm bạn đời.
        en: The man that someone is married to.
      equivalents: {vi: [chồng], en: [husband]}
      examples:
        - zh: 她丈夫是船员，半年才回一次家。
          reading: Tā zhàngfu shì chuányuán, bàn nián cái huí yī cì jiā.
          vi: Chồng chị ấy là thủy thủ, nửa năm mới về nhà một lần.
          en: Her husband is a sailor and comes home only twice a year.
  relations:
    collocation: [好丈夫]
    synonym: [先生]
    related: [妻子, 结婚]
- headword: 妻子
  traditional: 妻子
  reading: qī zi
  sino_vietnamese: thê tử
  frequency_level: 2
  senses:
    - sense_key: wife
      pos: noun
      classifier: 个
      definitions:
        zh: 和某人结了婚的女子。
        vi: Người phụ nữ mà ai đó đã lấy làm bạn đời.
        en: The woman that someone is married to.
      equivalents: {vi: [vợ], en: [wife]}
      examples:
        - zh: 他想给妻子一个惊喜。
          reading: Tā xiǎng gěi qīzi yī ge jīngxǐ.
          vi: Anh ấy muốn dành cho vợ một bất ngờ.
          en: He wants to surprise his wife.
  relations:
    collocation: [新婚妻子]
    related: [丈夫, 结婚]
- headword: 家人
  traditional: 家人
  reading: jiā rén
  sino_vietnamese: gia nhân
  frequency_level: 2
  senses:
    - sense_key: family_members
      pos: noun
      classifier: 位
      definitions:
        zh: 和自己属于同一个家庭的人。
        vi: Những người thuộc cùng một gia đình với mình.
        en: The people who belong to your family.
      equivalents: {vi: [người nhà, người thân], en: [family, family member]}
      examples:
        - zh: 请代我向你的家人问好。
          reading: Qǐng dài wǒ xiàng nǐ de jiārén wènhǎo.
          vi: Cho tôi gửi lời hỏi thăm cả nhà bạn nhé.
          en: Please give my regards to your family.
  relations:
    collocation: [陪家人]
    related: [家庭, 家]
- headword: 家庭
  traditional: 家庭
  reading: jiā tíng
  sino_vietnamese: gia đình
  frequency_level: 2
  senses:
    - sense_key: household
      pos: noun
      classifier: 个
      definitions:
        zh: 由夫妻、孩子等亲人组成的生活单位。
        vi: Đơn vị xã hội gồm vợ chồng, con cái và người thân sống chung.
        en: A social unit made up of partners, children and other relatives.
      equivalents: {vi: [gia đình], en: [family, household]}
      examples:
        - zh: 工作再忙，也不能不顾家庭。
          reading: Gōngzuò zài máng, yě bù néng bù gù jiātíng.
          vi: Công việc bận đến mấy cũng không thể bỏ bê gia đình.
          en: However busy work gets, you can't neglect your family.
  relations:
    collocation: [大家庭]
    synonym: [家]
    related: [家人]
- headword: 男
  traditional: 男
  reading: nán
  sino_vietnamese: nam
  frequency_level: 2
  senses:
    - sense_key: male
      pos: adjective
      definitions:
        zh: 性别和父亲、兄弟相同的，用在名词或“的”前。
        vi: Thuộc giới của cha và anh em trai; đứng trước danh từ hoặc 的.
        en: Of men or boys; used before a noun or 的.
      equivalents: {vi: [nam, trai], en: [male]}
      examples:
        - zh: 我们科只有一个男护士。
          reading: Wǒmen kē zhǐ yǒu yī ge nán hùshi.
          vi: Khoa chúng tôi chỉ có một y tá nam.
          en: Our department has only one male nurse.
  relations:
    collocation: [男女老少]
    antonym: [女]
    related: [男人, 男孩]
- headword: 女
  traditional: 女
  reading: nǚ
  sino_vietnamese: nữ
  frequency_level: 2
  senses:
    - sense_key: female
      pos: adjective
      definitions:
        zh: 性别和母亲、姐妹相同的，用在名词或“的”前。
        vi: Thuộc giới của mẹ và chị em gái; đứng trước danh từ hoặc 的.
        en: Of women or girls; used before a noun or 的.
      equivalents: {vi: [nữ, gái], en: [female]}
      examples:
        - zh: 可以给我安排一位女医生吗？
          reading: Kěyǐ gěi wǒ ānpái yī wèi nǚ yīshēng ma?
          vi: Có thể xếp cho tôi một bác sĩ nữ không?
          en: Could I be seen by a female doctor?
  relations:
    collocation: [男女老少]
    antonym: [男]
    related: [女人, 女孩]
- headword: 男人
  traditional: 男人
  reading: nán rén
  sino_vietnamese: nam nhân
  frequency_level: 2
  senses:
    - sense_key: man
      pos: noun
      classifier: 个
      definitions:
        zh: 成年的男性。
        vi: Người nam đã trưởng thành.
        en: An adult male person.
      equivalents: {vi: [đàn ông], en: [man]}
      examples:
        - zh: 谁说男人不能哭？
          reading: Shéi shuō nánrén bù néng kū?
          vi: Ai bảo đàn ông không được khóc?
          en: Who says men can't cry?
  relations:
    collocation: [中年男人]
    antonym: [女人]
    related: [男孩]
- headword: 女人
  traditional: 女人
  reading: nǚ rén
  sino_vietnamese: nữ nhân
  frequency_level: 2
  senses:
    - sense_key: woman
      pos: noun
      classifier: 个
      definitions:
        zh: 成年的女性。
        vi: Người nữ đã trưởng thành.
        en: An adult female person.
      equivalents: {vi: [phụ nữ, đàn bà], en: [woman]}
      examples:
        - zh: 我母亲是个很坚强的女人。
          reading: Wǒ mǔqīn shì ge hěn jiānqiáng de nǚrén.
          vi: Mẹ tôi là một người phụ nữ rất mạnh mẽ.
          en: My mother is a very strong woman.
  relations:
    collocation: [年轻女人]
    antonym: [男人]
    related: [女孩, 女士]
- headword: 男孩
  traditional: 男孩
  reading: nán hái
  sino_vietnamese: nam hài
  frequency_level: 2
  senses:
    - sense_key: boy
      pos: noun
      classifier: 个
      definitions:
        zh: 男性的儿童或少年。
        vi: Trẻ em hoặc thiếu niên nam.
        en: A male child or teenager.
      equivalents: {vi: [cậu bé, bé trai, con trai], en: [boy]}
      examples:
        - zh: 一个男孩把球踢进了河里。
          reading: Yī ge nánhái bǎ qiú tījìn le hé li.
          vi: Một cậu bé đá quả bóng rơi xuống sông.
          en: A boy kicked the ball into the river.
  relations:
    collocation: [小男孩]
    antonym: [女孩]
    related: [孩子]
- headword: 女孩
  traditional: 女孩
  reading: nǚ hái
  sino_vietnamese: nữ hài
  frequency_level: 2
  senses:
    - sense_key: girl
      pos: noun
      classifier: 个
      definitions:
        zh: 女性的儿童，也指年轻的姑娘。
        vi: Trẻ em nữ; cũng chỉ người nữ còn trẻ.
        en: A female child or a young woman.
      equivalents: {vi: [cô bé, bé gái, cô gái], en: [girl]}
      examples:
        - zh: 现在踢足球的女孩越来越多了。
          reading: Xiànzài tī zúqiú de nǚhái yuè lái yuè duō le.
          vi: Bây giờ ngày càng nhiều bé gái chơi bóng đá.
          en: More and more girls play soccer these days.
  relations:
    collocation: [小女孩]
    antonym: [男孩]
    related: [孩子]
- headword: 老人
  traditional: 老人
  reading: lǎo rén
  sino_vietnamese: lão nhân
  frequency_level: 2
  senses:
    - sense_key: elderly_person
      pos: noun
      classifier: 位
      definitions:
        zh: 年纪很大的人，也指家里年老的父母。
        vi: Người đã nhiều tuổi; cũng chỉ cha mẹ già trong nhà.
        en: A person of advanced age, or the aging parents in a family.
      equivalents: {vi: [người già, người cao tuổi], en: [old person, senior]}
      examples:
        - zh: 这几个座位是留给老人的。
          reading: Zhè jǐ ge zuòwèi shì liú gěi lǎorén de.
          vi: Mấy ghế này dành cho người cao tuổi.
          en: These seats are reserved for seniors.
  relations:
    collocation: [老人家]
    antonym: [年轻人]
    related: [老]
- headword: 大人
  traditional: 大人
  reading: dà ren
  sino_vietnamese: đại nhân
  frequency_level: 2
  senses:
    - sense_key: adult
      pos: noun
      classifier: 个
      definitions:
        zh: 已经长大的人，和小孩相对。
        vi: Người đã trưởng thành, phân biệt với trẻ con.
        en: A fully grown person, as opposed to a child.
      equivalents: {vi: [người lớn], en: [adult, grown-up]}
      examples:
        - zh: 这部动画片大人也爱看。
          reading: Zhè bù dònghuàpiàn dàren yě ài kàn.
          vi: Phim hoạt hình này người lớn cũng thích xem.
          en: Adults enjoy this cartoon too.
  relations:
    collocation: [小大人]
    antonym: [孩子]
- headword: 先生
  traditional: 先生
  reading: xiān sheng
  sino_vietnamese: tiên sinh
  frequency_level: 1
  senses:
    - sense_key: mister
      pos: noun
      classifier: 位
      definitions:
        zh: 对成年男子的礼貌称呼，可以放在姓后面。
        vi: Tiếng gọi lịch sự người đàn ông, có thể đặt sau họ.
        en: A polite title for a man, used alone or after his family name.
      equivalents: {vi: [ông, ngài, anh], en: [mister, sir, gentleman]}
      examples:
        - zh: 陈先生，您的车已经到了。
          reading: Chén xiānsheng, nín de chē yǐjīng dào le.
          vi: Ông Trần, xe của ông đã đến rồi ạ.
          en: Mr. Chen, your car has arrived.
        - zh: 刚才有位先生给您留了张名片。
          reading: Gāngcái yǒu wèi xiānsheng gěi nín liú le zhāng míngpiàn.
          vi: Lúc nãy có một ông để lại danh thiếp cho chị.
          en: A gentleman left you his card just now.
    - sense_key: husband
      pos: noun
      definitions:
        zh: 对自己或别人丈夫的礼貌说法。
        vi: Cách nói lịch sự về chồng của mình hoặc của người khác.
        en: A polite way to refer to your own or another person's husband.
      equivalents: {vi: [chồng, ông xã], en: [husband]}
      examples:
        - zh: 我先生对花生过敏。
          reading: Wǒ xiānsheng duì huāshēng guòmǐn.
          vi: Chồng tôi bị dị ứng với lạc.
          en: My husband is allergic to peanuts.
  relations:
    collocation: [老先生, 这位先生, 女士们先生们]
    synonym: [丈夫]
    related: [女士, 小姐]
- headword: 小姐
  traditional: 小姐
  reading: xiǎo jiě
  sino_vietnamese: tiểu thư
  frequency_level: 2
  senses:
    - sense_key: miss
      pos: noun
      classifier: 位
      definitions:
        zh: 对年轻女子的称呼；在中国大陆单用可能不礼貌，最好加上姓。
        vi: Tiếng gọi phụ nữ trẻ; ở Trung Quốc đại lục nên kèm họ vì gọi trống có thể khiếm nhã.
        en: A title for a young woman; in mainland China it can offend unless used with her family name.
      equivalents: {vi: [cô, tiểu thư], en: [Miss, young lady]}
      examples:
        - zh: 请问林小姐在几号房间？
          reading: Qǐngwèn Lín xiǎojiě zài jǐ hào fángjiān?
          vi: Cho hỏi cô Lâm ở phòng số mấy?
          en: Which room is Miss Lin in, please?
  relations:
    collocation: [大小姐]
    related: [女士, 先生]
- headword: 女士
  traditional: 女士
  reading: nǚ shì
  sino_vietnamese: nữ sĩ
  frequency_level: 3
  senses:
    - sense_key: madam
      pos: noun
      classifier: 位
      definitions:
        zh: 对成年女子的正式、礼貌的称呼。
        vi: Tiếng gọi trang trọng, lịch sự dành cho phụ nữ.
        en: A formal, polite title for a woman, married or not.
      equivalents: {vi: [bà, quý bà, quý cô], en: [lady, madam]}
      examples:
        - zh: 下面请刘女士为我们讲话。
          reading: Xiàmiàn qǐng Liú nǚshì wèi wǒmen jiǎnghuà.
          vi: Sau đây xin mời bà Lưu phát biểu.
          en: Next, Ms. Liu will say a few words.
  relations:
    collocation: [女士们先生们]
    related: [先生, 小姐]
- headword: 男朋友
  traditional: 男朋友
  reading: nán péng you
  sino_vietnamese: nam bằng hữu
  frequency_level: 2
  senses:
    - sense_key: boyfriend
      pos: noun
      classifier: 个
      definitions:
        zh: 正在和某人谈恋爱的男子。
        vi: Người nam đang có quan hệ yêu đương với ai đó.
        en: The man that someone is dating.
      equivalents: {vi: [bạn trai, người yêu], en: [boyfriend]}
      examples:
        - zh: 今年春节她要带男朋友回家。
          reading: Jīnnián Chūnjié tā yào dài nánpéngyou huí jiā.
          vi: Tết năm nay cô ấy sẽ dẫn bạn trai về ra mắt.
          en: She's bringing her boyfriend home for Spring Festival this year.
  relations:
    collocation: [交男朋友]
    related: [女朋友, 朋友]
- headword: 女朋友
  traditional: 女朋友
  reading: nǚ péng you
  sino_vietnamese: nữ bằng hữu
  frequency_level: 2
  senses:
    - sense_key: girlfriend
      pos: noun
      classifier: 个
      definitions:
        zh: 正在和某人谈恋爱的女子。
        vi: Người nữ đang có quan hệ yêu đương với ai đó.
        en: The woman that someone is dating.
      equivalents: {vi: [bạn gái, người yêu], en: [girlfriend]}
      examples:
        - zh: 他跟女朋友吵架了，心情不好。
          reading: Tā gēn nǚpéngyou chǎojià le, xīnqíng bù hǎo.
          vi: Cậu ấy cãi nhau với bạn gái nên đang buồn.
          en: He had a fight with his girlfriend and is in a bad mood.
  relations:
    collocation: [找女朋友]
    related: [男朋友, 朋友]
- headword: 邻居
  traditional: 鄰居
  reading: lín jū
  sino_vietnamese: lân cư
  frequency_level: 2
  senses:
    - sense_key: neighbor
      pos: noun
      classifier: 个
      definitions:
        zh: 住在自己家旁边的人。
        vi: Người sống ở cạnh hoặc gần nhà mình.
        en: A person who lives next to or near you.
      equivalents: {vi: [hàng xóm, láng giềng], en: [neighbor]}
      examples:
        - zh: 我们不在的时候，邻居帮忙浇花。
          reading: Wǒmen bù zài de shíhou, línjū bāngmáng jiāo huā.
          vi: Lúc chúng tôi đi vắng, hàng xóm tưới hoa giúp.
          en: Our neighbor waters the flowers when we're away.
  relations:
    collocation: [老邻居]
    related: [附近, 朋友]
- headword: 客人
  traditional: 客人
  reading: kè rén
  sino_vietnamese: khách nhân
  frequency_level: 2
  senses:
    - sense_key: guest
      pos: noun
      classifier: 位
      definitions:
        zh: 被请来或来家里看望的人。
        vi: Người được mời hoặc đến nhà thăm.
        en: A person who is invited or comes to visit.
      equivalents: {vi: [khách], en: [guest, visitor]}
      examples:
        - zh: 晚上有客人来，多做两个菜吧。
          reading: Wǎnshang yǒu kèrén lái, duō zuò liǎng ge cài ba.
          vi: Tối nay có khách, nấu thêm vài món nhé.
          en: We have guests tonight, so let's make a couple more dishes.
    - sense_key: customer
      pos: noun
      classifier: 位
      definitions:
        zh: 到商店、饭馆或酒店消费的人。
        vi: Người đến mua hàng, ăn uống hoặc thuê phòng.
        en: A person who pays to use a store, restaurant or hotel.
      equivalents: {vi: [khách hàng, khách], en: [customer]}
      examples:
        - zh: 五号桌的客人要结账。
          reading: Wǔ hào zhuō de kèrén yào jiézhàng.
          vi: Khách bàn số năm muốn tính tiền.
          en: The customers at table five want their check.
  relations:
    collocation: [招待客人]
    related: [欢迎, 请]
- headword: 名字
  traditional: 名字
  reading: míng zi
  sino_vietnamese: danh tự
  frequency_level: 1
  senses:
    - sense_key: name
      pos: noun
      classifier: 个
      definitions:
        zh: 用来称呼某个人或事物的字词。
        vi: Từ dùng để gọi riêng một người hay một vật.
        en: The word or words that a person or thing is known by.
      equivalents: {vi: [tên], en: [name]}
      examples:
        - zh: 听到自己名字的同学请举手。
          reading: Tīngdào zìjǐ míngzi de tóngxué qǐng jǔ shǒu.
          vi: Em nào nghe thấy tên mình thì giơ tay.
          en: Raise your hand when you hear your name.
        - zh: 那家咖啡馆的名字我想不起来了。
          reading: Nà jiā kāfēiguǎn de míngzi wǒ xiǎng bu qǐlái le.
          vi: Tôi không nhớ ra tên quán cà phê đó nữa.
          en: I can't recall the name of that café.
  relations:
    collocation: [叫什么名字, 起名字, 中文名字]
    related: [姓, 叫]
- headword: 姓
  traditional: 姓
  reading: xìng
  sino_vietnamese: tính
  frequency_level: 2
  senses:
    - sense_key: have_surname
      pos: verb
      definitions:
        zh: 用某个字作为家族的名称。
        vi: Có một chữ nào đó làm tên dòng họ.
        en: To have a certain family name.
      equivalents: {vi: [họ, mang họ], en: [be surnamed]}
      examples:
        - zh: 我姓阮，是从越南来的。
          reading: Wǒ xìng Ruǎn, shì cóng Yuènán lái de.
          vi: Tôi họ Nguyễn, đến từ Việt Nam.
          en: My last name is Nguyen, and I'm from Vietnam.
    - sense_key: surname
      pos: noun
      classifier: 个
      definitions:
        zh: 名字里表示家族的那个部分。
        vi: Phần trong tên cho biết mình thuộc dòng tộc nào.
        en: The part of a name that is shared by a family.
      equivalents: {vi: [họ], en: [surname, last name, family name]}
      examples:
        - zh: 中国人的姓放在名字的最前面。
          reading: Zhōngguórén de xìng fàng zài míngzi de zuì qiánmiàn.
          vi: Họ của người Trung Quốc đứng trước tên.
          en: In Chinese names, the family name comes first.
  relations:
    collocation: [贵姓]
    related: [名字]
- headword: 叫
  traditional: 叫
  reading: jiào
  sino_vietnamese: khiếu
  frequency_level: 1
  senses:
    - sense_key: be_named
      pos: verb
      definitions:
        zh: 名字是，或者用某个名字称呼。
        vi: Mang một cái tên, hoặc dùng tên nào đó để xưng hô.
        en: To have a name, or to address someone by one.
      equivalents: {vi: [tên là, gọi là], en: [be called, call]}
      examples:
        - zh: 我叫王明，是这里的导游。
          reading: Wǒ jiào Wáng Míng, shì zhèlǐ de dǎoyóu.
          vi: Tôi tên là Vương Minh, hướng dẫn viên ở đây.
          en: My name is Wang Ming, and I'm the guide here.
        - zh: 家里人都叫她小雨。
          reading: Jiā li rén dōu jiào tā Xiǎoyǔ.
          vi: Người nhà đều gọi cô ấy là Tiểu Vũ.
          en: Everyone in her family calls her Xiaoyu.
    - sense_key: summon
      pos: verb
      definitions:
        zh: 出声让别人注意或过来。
        vi: Lên tiếng để ai đó chú ý hoặc đến.
        en: To speak up to get someone's attention or make them come.
      equivalents: {vi: [gọi], en: [call]}
      examples:
        - zh: 到站的时候请叫我一声。
          reading: Dào zhàn de shíhou qǐng jiào wǒ yī shēng.
          vi: Đến bến thì gọi tôi một tiếng nhé.
          en: Please give me a shout when we reach the stop.
    - sense_key: cry_out
      pos: verb
      definitions:
        zh: 人或动物发出比较大的声音。
        vi: Phát ra tiếng lớn, nói về người hoặc con vật.
        en: To make a loud sound, as a person or animal does.
      equivalents: {vi: [kêu, hét, sủa], en: [shout, cry, bark]}
      examples:
        - zh: 邻居的狗叫了一夜。
          reading: Línjū de gǒu jiào le yī yè.
          vi: Con chó nhà hàng xóm sủa suốt đêm.
          en: The neighbor's dog barked all night.
    - sense_key: tell_to
      pos: verb
      definitions:
        zh: 要求某人做某事。
        vi: Yêu cầu ai đó làm việc gì.
        en: To instruct someone to do something.
      equivalents: {vi: [bảo], en: [tell, ask]}
      examples:
        - zh: 妈妈叫你把电视关了。
          reading: Māma jiào nǐ bǎ diànshì guān le.
          vi: Mẹ bảo anh tắt ti vi đi.
          en: Mom says to turn off the TV.
    - sense_key: order
      pos: verb
      definitions:
        zh: 通知别人送来饭菜或派车来。
        vi: Báo cho người ta mang đồ ăn hoặc đưa xe đến.
        en: To arrange for food or a ride to be sent.
      equivalents: {vi: [gọi, đặt], en: [order]}
      examples:
        - zh: 雨太大了，叫个外卖吧。
          reading: Yǔ tài dà le, jiào ge wàimài ba.
          vi: Mưa to quá, đặt đồ ăn về đi.
          en: It's pouring, so let's order in.
    - sense_key: passive
      pos: preposition
      definitions:
        zh: 口语里表示被动，后面跟做动作的人或东西。
        vi: Tạo câu bị động trong khẩu ngữ, theo sau là người hay vật gây ra.
        en: Makes a spoken sentence passive and is followed by the doer.
      equivalents: {vi: [bị], en: [by]}
      examples:
        - zh: 我的自行车叫人骑走了。
          reading: Wǒ de zìxíngchē jiào rén qízǒu le.
          vi: Xe đạp của tôi bị ai lấy đi mất rồi.
          en: My bike has been taken by someone.
  relations:
    collocation: [叫什么名字, 叫醒, 大叫]
    related: [名字, 让]
- headword: 年龄
  traditional: 年齡
  reading: nián líng
  sino_vietnamese: niên linh
  frequency_level: 2
  senses:
    - sense_key: age
      pos: noun
      definitions:
        zh: 从出生到现在的年数。
        vi: Số năm tính từ khi sinh ra.
        en: The number of years since birth.
      equivalents: {vi: [tuổi, tuổi tác, độ tuổi], en: [age]}
      examples:
        - zh: 请在表上填写姓名和年龄。
          reading: Qǐng zài biǎo shang tiánxiě xìngmíng hé niánlíng.
          vi: Vui lòng điền họ tên và tuổi vào phiếu.
          en: Please fill in your name and age on the form.
  relations:
    collocation: [年龄限制]
    related: [岁]
- headword: 年轻
  traditional: 年輕
  reading: nián qīng
  sino_vietnamese: niên khinh
  frequency_level: 2
  senses:
    - sense_key: young
      pos: adjective
      definitions:
        zh: 岁数不大，多指十几岁到三十多岁。
        vi: Còn ít tuổi, thường nói về lứa thanh niên.
        en: Not old, usually said of teenagers and younger adults.
      equivalents: {vi: [trẻ, trẻ tuổi], en: [young]}
      examples:
        - zh: 换了发型，你看起来年轻多了。
          reading: Huàn le fàxíng, nǐ kàn qǐlai niánqīng duō le.
          vi: Đổi kiểu tóc xong trông chị trẻ ra nhiều.
          en: You look much younger with your new haircut.
  relations:
    collocation: [年轻人, 年轻女人]
    antonym: [老]
- headword: 老
  traditional: 老
  reading: lǎo
  sino_vietnamese: lão
  frequency_level: 2
  senses:
    - sense_key: aged
      pos: adjective
      definitions:
        zh: 年纪大。
        vi: Đã sống nhiều năm.
        en: Having lived for many years.
      equivalents: {vi: [già], en: [old, elderly]}
      examples:
        - zh: 人老了，记性就差了。
          reading: Rén lǎo le, jìxing jiù chà le.
          vi: Già rồi thì trí nhớ kém đi.
          en: When you get old, your memory gets worse.
    - sense_key: longstanding
      pos: adjective
      definitions:
        zh: 很久以前就有的，或者和以前一样的。
        vi: Có từ lâu hoặc vẫn như trước.
        en: Existing for a long time, or the same as before.
      equivalents: {vi: [cũ, lâu năm], en: [old, usual]}
      examples:
        - zh: 下班后老地方见。
          reading: Xiàbān hòu lǎo dìfang jiàn.
          vi: Tan làm gặp nhau ở chỗ cũ nhé.
          en: See you at the usual place after work.
    - sense_key: always
      pos: adverb
      definitions:
        zh: 表示事情一再发生，常带不满。
        vi: Cho biết việc lặp đi lặp lại, thường kèm ý phàn nàn.
        en: Shows that something keeps happening, often with annoyance.
      equivalents: {vi: [cứ, hoài], en: [always, constantly]}
      examples:
        - zh: 这台电脑最近老死机。
          reading: Zhè tái diànnǎo zuìjìn lǎo sǐjī.
          vi: Dạo này cái máy tính này cứ bị treo.
          en: This computer has been freezing constantly lately.
    - sense_key: name_prefix
      pos: particle
      definitions:
        zh: 加在姓前，称呼年纪较大的熟人。
        vi: Đặt trước họ để gọi thân mật người quen đã có tuổi.
        en: Put before a family name to address an older acquaintance.
      equivalents: {vi: [lão, ông], en: [old]}
      examples:
        - zh: 老张，周末去钓鱼吗？
          reading: Lǎo Zhāng, zhōumò qù diàoyú ma?
          vi: Ông Trương, cuối tuần đi câu không?
          en: Lao Zhang, want to go fishing this weekend?
    - sense_key: tough
      pos: adjective
      definitions:
        zh: 食物长得或煮得过了头，吃起来不嫩。
        vi: Không còn mềm vì quá lứa hoặc nấu quá lâu, nói về thức ăn.
        en: No longer tender from growing or cooking too long, said of food.
      equivalents: {vi: [dai, già], en: [tough, overcooked]}
      examples:
        - zh: 牛肉炒老了，咬不动。
          reading: Niúròu chǎo lǎo le, yǎo bu dòng.
          vi: Thịt bò xào lâu quá nên dai, không nhai nổi.
          en: The beef is overcooked and too tough to chew.
  relations:
    collocation: [老邻居, 老先生]
    antonym: [年轻, 新]
    related: [旧]
- headword: 结婚
  traditional: 結婚
  reading: jié hūn
  sino_vietnamese: kết hôn
  frequency_level: 2
  senses:
    - sense_key: marry
      pos: verb
      definitions:
        zh: 两个人正式成为夫妻。
        vi: Chính thức trở thành vợ chồng.
        en: To formally become a married couple.
      equivalents: {vi: [kết hôn, cưới], en: [marry, get married]}
      examples:
        - zh: 你愿意跟我结婚吗？
          reading: Nǐ yuànyì gēn wǒ jiéhūn ma?
          vi: Em có đồng ý lấy anh không?
          en: Will you marry me?
  relations:
    collocation: [结婚纪念日]
    related: [丈夫, 妻子]
- headword: 出生
  traditional: 出生
  reading: chū shēng
  sino_vietnamese: xuất sinh
  frequency_level: 2
  senses:
    - sense_key: be_born
      pos: verb
      definitions:
        zh: 婴儿离开母亲的身体，来到世上。
        vi: Rời bụng mẹ và bắt đầu cuộc đời.
        en: To come into the world as a baby.
      equivalents: {vi: [sinh ra, ra đời], en: [be born]}
      examples:
        - zh: 你出生那天，外面下着大雪。
          reading: Nǐ chūshēng nà tiān, wàimiàn xià zhe dà xuě.
          vi: Hôm con ra đời, ngoài trời tuyết rơi dày lắm.
          en: It was snowing hard the day you were born.
  relations:
    collocation: [出生日期]
    antonym: [死]
    related: [生日]
- headword: 长大
  traditional: 長大
  reading: zhǎng dà
  sino_vietnamese: trưởng đại
  frequency_level: 2
  senses:
    - sense_key: grow_up
      pos: verb
      definitions:
        zh: 从小孩慢慢变成大人。
        vi: Từ trẻ con dần thành người lớn.
        en: To change from a child into an adult.
      equivalents: {vi: [lớn lên, trưởng thành], en: [grow up]}
      examples:
        - zh: 他在海边长大，水性特别好。
          reading: Tā zài hǎibiān zhǎngdà, shuǐxìng tèbié hǎo.
          vi: Anh ấy lớn lên ở vùng biển nên bơi rất giỏi.
          en: He grew up by the sea and is a very strong swimmer.
  relations:
    collocation: [长大成人]
    related: [出生, 大人]
- headword: 生活
  traditional: 生活
  reading: shēng huó
  sino_vietnamese: sinh hoạt
  frequency_level: 2
  senses:
    - sense_key: life
      pos: noun
      classifier: 种
      definitions:
        zh: 一个人每天吃、住、做事的情况。
        vi: Toàn bộ việc ăn ở, làm lụng hằng ngày của một người.
        en: The way a person spends each day.
      equivalents: {vi: [cuộc sống, đời sống], en: [life]}
      examples:
        - zh: 你习惯这里的生活了吗？
          reading: Nǐ xíguàn zhèlǐ de shēnghuó le ma?
          vi: Bạn đã quen với cuộc sống ở đây chưa?
          en: Have you gotten used to life here?
    - sense_key: live
      pos: verb
      definitions:
        zh: 在某个地方或按某种方式过日子。
        vi: Trải qua tháng ngày ở một nơi hoặc theo một cách nào đó.
        en: To pass your days in a certain place or way.
      equivalents: {vi: [sống, sinh sống], en: [live]}
      examples:
        - zh: 野生熊猫生活在高山的竹林里。
          reading: Yěshēng xióngmāo shēnghuó zài gāo shān de zhúlín li.
          vi: Gấu trúc hoang dã sống trong rừng trúc trên núi cao.
          en: Wild pandas live in bamboo forests high in the mountains.
  relations:
    collocation: [生活费]
    related: [住, 活]
- headword: 关系
  traditional: 關係
  reading: guān xi
  sino_vietnamese: quan hệ
  frequency_level: 2
  senses:
    - sense_key: relationship
      pos: noun
      classifier: 种
      definitions:
        zh: 人和人之间的联系以及相处的情况。
        vi: Sự gắn bó và cách đối xử giữa người với người.
        en: The way people are connected and get along.
      equivalents: {vi: [quan hệ, mối quan hệ], en: [relationship]}
      examples:
        - zh: 她跟同事的关系一直很好。
          reading: Tā gēn tóngshì de guānxi yīzhí hěn hǎo.
          vi: Quan hệ của cô ấy với đồng nghiệp xưa nay rất tốt.
          en: She has always had a good relationship with her coworkers.
    - sense_key: relevance
      pos: noun
      definitions:
        zh: 一件事对另一件事的影响或联系。
        vi: Sự tác động hay dính dáng của việc này với việc khác.
        en: The bearing that one thing has on another.
      equivalents: {vi: [liên quan], en: [connection, relevance]}
      examples:
        - zh: 你头疼可能跟睡得少有关系。
          reading: Nǐ tóuténg kěnéng gēn shuì de shǎo yǒu guānxi.
          vi: Chứng đau đầu của anh có thể liên quan đến việc ngủ ít.
          en: Your headaches may have something to do with lack of sleep.
    - sense_key: contacts
      pos: noun
      definitions:
        zh: 办事时能帮上忙的熟人。
        vi: Những chỗ quen biết có thể nhờ cậy khi cần việc.
        en: People you know who can get things done for you.
      equivalents: {vi: [quen biết, quan hệ], en: [connections]}
      examples:
        - zh: 他进公司靠的是能力，不是关系。
          reading: Tā jìn gōngsī kào de shì nénglì, bù shì guānxi.
          vi: Anh ấy vào công ty nhờ năng lực chứ không phải nhờ quen biết.
          en: He got into the company on ability, not connections.
    - sense_key: affect
      pos: verb
      definitions:
        zh: 对某件事有重要影响，后面常跟“到”。
        vi: Có tác động quan trọng đến một việc, thường đi với 到.
        en: To have an important bearing on something, often followed by 到.
      equivalents: {vi: [liên quan, ảnh hưởng], en: [affect, concern]}
      examples:
        - zh: 这次考试关系到他能不能毕业。
          reading: Zhè cì kǎoshì guānxi dào tā néng bu néng bìyè.
          vi: Kỳ thi này ảnh hưởng đến việc cậu ấy có tốt nghiệp được hay không.
          en: This exam affects whether he can graduate.
  relations:
    collocation: [人际关系, 没关系]
    related: [联系]
- headword: 认识
  traditional: 認識
  reading: rèn shi
  sino_vietnamese: nhận thức
  frequency_level: 1
  senses:
    - sense_key: know_person
      pos: verb
      definitions:
        zh: 和某人见过面，知道他是谁。
        vi: Đã gặp và biết một người là ai.
        en: To have met someone and be familiar with them.
      equivalents: {vi: [quen, quen biết, làm quen], en: [know, meet]}
      examples:
        - zh: 原来你们早就认识啊！
          reading: Yuánlái nǐmen zǎo jiù rènshi a!
          vi: Hóa ra hai người quen nhau từ lâu rồi à!
          en: So you two already know each other!
        - zh: 我在火车上认识了一位画家。
          reading: Wǒ zài huǒchē shang rènshi le yī wèi huàjiā.
          vi: Tôi làm quen được một họa sĩ trên tàu.
          en: I met a painter on the train.
    - sense_key: recognize
      pos: verb
      definitions:
        zh: 看到字、路或东西时知道它是什么。
        vi: Nhìn chữ, đường hay đồ vật là biết đó là gì.
        en: To be able to identify a character, a route or an object.
      equivalents: {vi: [biết, nhận ra], en: [recognize, know]}
      examples:
        - zh: 跟我走吧，我认识路。
          reading: Gēn wǒ zǒu ba, wǒ rènshi lù.
          vi: Đi theo tôi, tôi biết đường.
          en: Follow me. I know the way.
    - sense_key: understanding
      pos: noun
      definitions:
        zh: 对事物的了解和看法。
        vi: Sự hiểu biết và cách nhìn về sự vật.
        en: What someone knows and thinks about a subject.
      equivalents: {vi: [nhận thức, hiểu biết], en: [understanding]}
      examples:
        - zh: 住院以后，我对健康有了新的认识。
          reading: Zhùyuàn yǐhòu, wǒ duì jiànkāng yǒu le xīn de rènshi.
          vi: Sau lần nằm viện, tôi có nhận thức mới về sức khỏe.
          en: My hospital stay gave me a new understanding of health.
  relations:
    collocation: [很高兴认识你, 认识一下, 互相认识]
    related: [知道, 了解, 介绍]
- headword: 介绍
  traditional: 介紹
  reading: jiè shào
  sino_vietnamese: giới thiệu
  frequency_level: 2
  senses:
    - sense_key: introduce
      pos: verb
      definitions:
        zh: 让原来不认识的人互相认识。
        vi: Giúp những người còn xa lạ làm quen với nhau.
        en: To make people known to each other.
      equivalents: {vi: [giới thiệu], en: [introduce]}
      examples:
        - zh: 我想把你介绍给我的家人。
          reading: Wǒ xiǎng bǎ nǐ jièshào gěi wǒ de jiārén.
          vi: Anh muốn giới thiệu em với gia đình anh.
          en: I'd like to introduce you to my family.
    - sense_key: describe
      pos: verb
      definitions:
        zh: 说明情况，让别人了解。
        vi: Trình bày để người khác hiểu về một điều.
        en: To give information so that others learn about something.
      equivalents: {vi: [giới thiệu, trình bày], en: [present, describe]}
      examples:
        - zh: 这个节目专门介绍各地的美食。
          reading: Zhège jiémù zhuānmén jièshào gè dì de měishí.
          vi: Chương trình này chuyên giới thiệu món ngon các vùng.
          en: This show presents the best food from different regions.
    - sense_key: recommend
      pos: verb
      definitions:
        zh: 把合适的工作、人或东西告诉需要的人。
        vi: Mách công việc, người hay thứ phù hợp cho ai đang cần.
        en: To point someone to a suitable job, person or thing.
      equivalents: {vi: [giới thiệu], en: [recommend, refer]}
      examples:
        - zh: 你能给我介绍一位好牙医吗？
          reading: Nǐ néng gěi wǒ jièshào yī wèi hǎo yáyī ma?
          vi: Bạn giới thiệu cho mình một nha sĩ giỏi được không?
          en: Could you recommend a good dentist?
  relations:
    collocation: [自我介绍]
    related: [认识]
- headword: 见面
  traditional: 見面
  reading: jiàn miàn
  sino_vietnamese: kiến diện
  frequency_level: 2
  senses:
    - sense_key: meet
      pos: verb
      definitions:
        zh: 两个人到一起，面对面看到对方。
        vi: Cùng có mặt ở một nơi và trực tiếp thấy nhau.
        en: To come together and see each other in person.
      equivalents: {vi: [gặp, gặp mặt], en: [meet]}
      examples:
        - zh: 电话里说不清楚，咱们见面再谈。
          reading: Diànhuà li shuō bu qīngchu, zánmen jiànmiàn zài tán.
          vi: Qua điện thoại khó nói rõ, mình gặp nhau rồi bàn.
          en: It's hard to explain on the phone. Let's talk when we meet.
  relations:
    collocation: [初次见面]
    related: [见, 认识]
- headword: 照顾
  traditional: 照顧
  reading: zhào gù
  sino_vietnamese: chiếu cố
  frequency_level: 2
  senses:
    - sense_key: look_after
      pos: verb
      definitions:
        zh: 关心某人，在生活上帮助他。
        vi: Quan tâm và lo liệu sinh hoạt cho ai đó.
        en: To see to someone's needs and well-being.
      equivalents: {vi: [chăm sóc, trông nom], en: [take care of, look after]}
      examples:
        - zh: 一个人在外面，要好好照顾自己。
          reading: Yī ge rén zài wàimiàn, yào hǎohǎo zhàogù zìjǐ.
          vi: Một mình xa nhà, con phải tự chăm sóc mình cho tốt.
          en: Take good care of yourself while you're away on your own.
  relations:
    collocation: [照顾父母]
    related: [关心, 帮助]
- headword: 当爸爸
  traditional: 當爸爸
  reading: dāng bà ba
  sino_vietnamese: đương ba ba
  frequency_level: 4
  senses:
    - sense_key: become_father
      pos: phrase
      definitions:
        zh: 男子有了自己的孩子。
        vi: Có con, nói về người đàn ông.
        en: To have a child, said of a man.
      equivalents: {vi: [làm bố], en: [become a father]}
      examples:
        - zh: 再过两个月，我就要当爸爸了！
          reading: Zài guò liǎng ge yuè, wǒ jiù yào dāng bàba le!
          vi: Hai tháng nữa là tôi được làm bố rồi!
          en: In two months I'm going to be a dad!
  relations:
    related: [当, 爸爸]
- headword: 爸爸妈妈
  traditional: 爸爸媽媽
  reading: bà ba mā ma
  sino_vietnamese: ba ba ma ma
  frequency_level: 3
  senses:
    - sense_key: mom_and_dad
      pos: phrase
      definitions:
        zh: 对父母的亲切说法。
        vi: Cách gọi thân mật cả cha lẫn mẹ.
        en: An affectionate way to refer to both parents.
      equivalents: {vi: [bố mẹ, ba mẹ], en: [mom and dad]}
      examples:
        - zh: 明天的演出，爸爸妈妈都会来看。
          reading: Míngtiān de yǎnchū, bàba māma dōu huì lái kàn.
          vi: Buổi diễn ngày mai cả bố lẫn mẹ đều sẽ đến xem.
          en: Mom and Dad are both coming to tomorrow's show.
  relations:
    related: [爸爸, 妈妈, 父母]
- headword: 新手爸爸
  traditional: 新手爸爸
  reading: xīn shǒu bà ba
  sino_vietnamese: tân thủ ba ba
  frequency_level: 4
  senses:
    - sense_key: new_father
      pos: phrase
      definitions:
        zh: 刚有第一个孩子、还没有经验的父亲。
        vi: Người cha vừa có con đầu lòng, chưa có kinh nghiệm.
        en: A man who has just had his first child.
      equivalents: {vi: [người mới làm bố], en: [new dad]}
      examples:
        - zh: 这位新手爸爸还不会换尿布。
          reading: Zhè wèi xīnshǒu bàba hái bù huì huàn niàobù.
          vi: Anh này mới làm bố nên còn chưa biết thay tã.
          en: This new dad doesn't know how to change a diaper yet.
  relations:
    related: [新, 爸爸]
- headword: 全职妈妈
  traditional: 全職媽媽
  reading: quán zhí mā ma
  sino_vietnamese: toàn chức ma ma
  frequency_level: 4
  senses:
    - sense_key: stay_at_home_mother
      pos: phrase
      definitions:
        zh: 不出去工作、在家照顾孩子的母亲。
        vi: Người mẹ không đi làm mà ở nhà chăm con.
        en: A mother who cares for her children instead of having a paid job.
      equivalents: {vi: [mẹ toàn thời gian], en: [stay-at-home mom]}
      examples:
        - zh: 做了五年全职妈妈，她想重新找工作。
          reading: Zuò le wǔ nián quánzhí māma, tā xiǎng chóngxīn zhǎo gōngzuò.
          vi: Sau năm năm ở nhà chăm con, chị ấy muốn đi làm lại.
          en: After five years as a stay-at-home mom, she wants to find a job again.
  relations:
    related: [妈妈]
- headword: 单亲妈妈
  traditional: 單親媽媽
  reading: dān qīn mā ma
  sino_vietnamese: đơn thân ma ma
  frequency_level: 4
  senses:
    - sense_key: single_mother
      pos: phrase
      definitions:
        zh: 一个人养孩子的母亲。
        vi: Người mẹ một mình nuôi con.
        en: A woman raising children without a partner.
      equivalents: {vi: [mẹ đơn thân], en: [single mother]}
      examples:
        - zh: 单亲妈妈又要挣钱又要顾家，很不容易。
          reading: Dānqīn māma yòu yào zhèngqián yòu yào gù jiā, hěn bù róngyì.
          vi: Mẹ đơn thân vừa phải kiếm tiền vừa phải lo việc nhà, thật không dễ dàng.
          en: It's hard for a single mother to both earn a living and run a home.
  relations:
    related: [妈妈]
- headword: 照顾父母
  traditional: 照顧父母
  reading: zhào gù fù mǔ
  sino_vietnamese: chiếu cố phụ mẫu
  frequency_level: 4
  senses:
    - sense_key: care_for_parents
      pos: phrase
      definitions:
        zh: 在生活上帮助年老或生病的父母。
        vi: Lo liệu cuộc sống cho cha mẹ khi già yếu.
        en: To support your mother and father when they are old or ill.
      equivalents: {vi: [chăm sóc cha mẹ], en: [care for parents]}
      examples:
        - zh: 为了照顾父母，他搬回了老家。
          reading: Wèile zhàogù fùmǔ, tā bānhuí le lǎojiā.
          vi: Anh ấy chuyển về quê để chăm sóc cha mẹ.
          en: He moved back to his hometown to care for his parents.
  relations:
    related: [照顾, 父母]
- headword: 亲哥哥
  traditional: 親哥哥
  reading: qīn gē ge
  sino_vietnamese: thân ca ca
  frequency_level: 4
  senses:
    - sense_key: biological_older_brother
      pos: phrase
      definitions:
        zh: 和自己同父同母的哥哥。
        vi: Người anh cùng cha cùng mẹ với mình.
        en: An older brother with the same parents, as opposed to a cousin or friend.
      equivalents: {vi: [anh ruột], en: [biological older brother]}
      examples:
        - zh: 他是你亲哥哥还是表哥？
          reading: Tā shì nǐ qīn gēge háishi biǎogē?
          vi: Anh ấy là anh ruột hay anh họ của bạn?
          en: Is he your actual brother or your cousin?
  relations:
    related: [哥哥]
- headword: 大姐姐
  traditional: 大姐姐
  reading: dà jiě jie
  sino_vietnamese: đại tỷ tỷ
  frequency_level: 4
  senses:
    - sense_key: older_girl
      pos: phrase
      definitions:
        zh: 小孩对比自己大不少的年轻女子的称呼。
        vi: Tiếng trẻ nhỏ gọi cô gái hơn mình khá nhiều tuổi.
        en: A child's term for an older girl or young woman.
      equivalents: {vi: [chị], en: [big sister]}
      examples:
        - zh: 新老师像个大姐姐，孩子们都不怕她。
          reading: Xīn lǎoshī xiàng ge dà jiějie, háizimen dōu bù pà tā.
          vi: Cô giáo mới cứ như một người chị nên bọn trẻ chẳng sợ cô.
          en: The new teacher is like a big sister, so the children aren't afraid of her.
  relations:
    related: [大, 姐姐]
- headword: 弟弟妹妹
  traditional: 弟弟妹妹
  reading: dì di mèi mei
  sino_vietnamese: đệ đệ muội muội
  frequency_level: 4
  senses:
    - sense_key: younger_siblings
      pos: phrase
      definitions:
        zh: 家里比自己小的兄弟姐妹。
        vi: Những người con sinh sau mình trong nhà.
        en: The brothers and sisters born after you.
      equivalents: {vi: [các em], en: [younger siblings]}
      examples:
        - zh: 把这些糖分给弟弟妹妹吧。
          reading: Bǎ zhèxiē táng fēn gěi dìdi mèimei ba.
          vi: Con chia chỗ kẹo này cho các em nhé.
          en: Share this candy with your little brother and sister.
  relations:
    related: [弟弟, 妹妹]
- headword: 爷爷奶奶
  traditional: 爺爺奶奶
  reading: yé ye nǎi nai
  sino_vietnamese: gia gia nãi nãi
  frequency_level: 3
  senses:
    - sense_key: paternal_grandparents
      pos: phrase
      definitions:
        zh: 爸爸的父母。
        vi: Cha mẹ của bố mình.
        en: Your father's parents.
      equivalents: {vi: [ông bà nội], en: [grandparents]}
      examples:
        - zh: 爷爷奶奶不愿意搬到城里住。
          reading: Yéye nǎinai bù yuànyì bāndào chéng li zhù.
          vi: Ông bà nội không muốn chuyển lên thành phố sống.
          en: Grandpa and Grandma don't want to move to the city.
  relations:
    related: [爷爷, 奶奶]
- headword: 外公外婆
  traditional: 外公外婆
  reading: wài gōng wài pó
  sino_vietnamese: ngoại công ngoại bà
  frequency_level: 4
  senses:
    - sense_key: maternal_grandparents
      pos: phrase
      definitions:
        zh: 妈妈的父母。
        vi: Cha mẹ của mẹ mình.
        en: Your mother's parents.
      equivalents: {vi: [ông bà ngoại], en: [grandparents]}
      examples:
        - zh: 每年暑假我都在外公外婆家过。
          reading: Měi nián shǔjià wǒ dōu zài wàigōng wàipó jiā guò.
          vi: Hè năm nào tôi cũng về ở nhà ông bà ngoại.
          en: I spend every summer vacation with my mom's parents.
  relations:
    related: [外公, 外婆]
- headword: 叔叔阿姨
  traditional: 叔叔阿姨
  reading: shū shu ā yí
  sino_vietnamese: thúc thúc a di
  frequency_level: 4
  senses:
    - sense_key: elders_address
      pos: phrase
      definitions:
        zh: 对父母那一辈男女的称呼，常用于朋友的父母。
        vi: Tiếng gọi những người ngang hàng cha mẹ, hay dùng với bố mẹ của bạn.
        en: A way to address adults of your parents' generation, especially a friend's parents.
      equivalents: {vi: [cô chú], en: [uncle and auntie]}
      examples:
        - zh: 叔叔阿姨，这是我的一点儿心意。
          reading: Shūshu āyí, zhè shì wǒ de yīdiǎnr xīnyì.
          vi: Thưa cô chú, cháu có chút quà biếu cô chú ạ.
          en: Uncle, Auntie, I brought you a little something.
  relations:
    related: [叔叔, 阿姨]
- headword: 大儿子
  traditional: 大兒子
  reading: dà ér zi
  sino_vietnamese: đại nhi tử
  frequency_level: 4
  senses:
    - sense_key: eldest_son
      pos: phrase
      definitions:
        zh: 几个儿子里最先出生的。
        vi: Người sinh đầu trong số các con trai.
        en: The first born among someone's sons.
      equivalents: {vi: [con trai cả, con trai lớn], en: [eldest son]}
      examples:
        - zh: 他家大儿子去当兵了。
          reading: Tā jiā dà érzi qù dāngbīng le.
          vi: Con trai cả nhà ông ấy đi bộ đội rồi.
          en: His eldest son has joined the army.
  relations:
    related: [大, 儿子]
- headword: 小儿子
  traditional: 小兒子
  reading: xiǎo ér zi
  sino_vietnamese: tiểu nhi tử
  frequency_level: 4
  senses:
    - sense_key: youngest_son
      pos: phrase
      definitions:
        zh: 几个儿子里最后出生的。
        vi: Người sinh sau cùng trong số các con trai.
        en: The last born among someone's sons.
      equivalents: {vi: [con trai út], en: [youngest son]}
      examples:
        - zh: 三个孩子里，小儿子最调皮。
          reading: Sān ge háizi li, xiǎo érzi zuì tiáopí.
          vi: Trong ba đứa con, cậu út nghịch nhất.
          en: Of the three children, the youngest son is the naughtiest.
  relations:
    related: [小, 儿子]
- headword: 生儿子
  traditional: 生兒子
  reading: shēng ér zi
  sino_vietnamese: sinh nhi tử
  frequency_level: 4
  senses:
    - sense_key: have_son
      pos: phrase
      definitions:
        zh: 生下一个男孩。
        vi: Cho ra đời một bé trai.
        en: To give birth to a boy.
      equivalents: {vi: [sinh con trai], en: [have a son]}
      examples:
        - zh: 生儿子生女儿都一样，健康就好。
          reading: Shēng érzi shēng nǚ'ér dōu yīyàng, jiànkāng jiù hǎo.
          vi: Sinh con trai hay con gái cũng thế, khỏe mạnh là được.
          en: Having a son or a daughter is all the same, as long as the baby is healthy.
  relations:
    related: [儿子, 出生]
- headword: 大女儿
  traditional: 大女兒
  reading: dà nǚ ér
  sino_vietnamese: đại nữ nhi
  frequency_level: 4
  senses:
    - sense_key: eldest_daughter
      pos: phrase
      definitions:
        zh: 几个女儿里年纪最大的。
        vi: Người nhiều tuổi nhất trong số các con gái.
        en: The first born among someone's daughters.
      equivalents: {vi: [con gái cả, con gái lớn], en: [eldest daughter]}
      examples:
        - zh: 大女儿已经能帮我做家务了。
          reading: Dà nǚ'ér yǐjīng néng bāng wǒ zuò jiāwù le.
          vi: Con gái lớn đã biết đỡ đần tôi việc nhà.
          en: My eldest daughter can already help me with the housework.
  relations:
    related: [大, 女儿]
- headword: 小女儿
  traditional: 小女兒
  reading: xiǎo nǚ ér
  sino_vietnamese: tiểu nữ nhi
  frequency_level: 4
  senses:
    - sense_key: youngest_daughter
      pos: phrase
      definitions:
        zh: 几个女儿里年纪最小的。
        vi: Người ít tuổi nhất trong số các con gái.
        en: The last born among someone's daughters.
      equivalents: {vi: [con gái út], en: [youngest daughter]}
      examples:
        - zh: 我们的小女儿刚学会走路。
          reading: Wǒmen de xiǎo nǚ'ér gāng xuéhuì zǒulù.
          vi: Con gái út của chúng tôi vừa mới biết đi.
          en: Our youngest daughter has just learned to walk.
  relations:
    related: [小, 女儿]
- headword: 宝贝女儿
  traditional: 寶貝女兒
  reading: bǎo bèi nǚ ér
  sino_vietnamese: bảo bối nữ nhi
  frequency_level: 4
  senses:
    - sense_key: beloved_daughter
      pos: phrase
      definitions:
        zh: 父母特别疼爱的女儿。
        vi: Người con gái được cha mẹ hết mực yêu chiều.
        en: A daughter whose parents adore her.
      equivalents: {vi: [con gái cưng], en: [darling daughter]}
      examples:
        - zh: 宝贝女儿要出嫁了，他真舍不得。
          reading: Bǎobèi nǚ'ér yào chūjià le, tā zhēn shěbude.
          vi: Con gái cưng sắp lấy chồng, ông ấy thật không nỡ xa.
          en: His darling daughter is getting married, and he can hardly bear to let her go.
  relations:
    related: [女儿]
- headword: 生孩子
  traditional: 生孩子
  reading: shēng hái zi
  sino_vietnamese: sinh hài tử
  frequency_level: 3
  senses:
    - sense_key: give_birth
      pos: phrase
      definitions:
        zh: 生下婴儿，成为父母。
        vi: Cho ra đời một em bé.
        en: To bring a baby into the world.
      equivalents: {vi: [sinh con], en: [have a baby, give birth]}
      examples:
        - zh: 他们想买了房再生孩子。
          reading: Tāmen xiǎng mǎi le fáng zài shēng háizi.
          vi: Họ muốn mua nhà xong rồi mới sinh con.
          en: They want to buy a home before having a baby.
  relations:
    related: [孩子, 出生]
- headword: 带孩子
  traditional: 帶孩子
  reading: dài hái zi
  sino_vietnamese: đới hài tử
  frequency_level: 3
  senses:
    - sense_key: care_for_children
      pos: phrase
      definitions:
        zh: 每天照看小孩的生活。
        vi: Hằng ngày lo việc ăn ngủ, vui chơi cho trẻ.
        en: To do the daily work of looking after a child.
      equivalents: {vi: [trông con, chăm con], en: [look after children]}
      examples:
        - zh: 在家带孩子比上班还累。
          reading: Zài jiā dài háizi bǐ shàngbān hái lèi.
          vi: Ở nhà trông con còn mệt hơn đi làm.
          en: Looking after kids at home is more tiring than going to work.
  relations:
    related: [带, 孩子]
- headword: 小孩子
  traditional: 小孩子
  reading: xiǎo hái zi
  sino_vietnamese: tiểu hài tử
  frequency_level: 3
  senses:
    - sense_key: little_kid
      pos: phrase
      definitions:
        zh: 年纪很小、还不太懂事的人。
        vi: Đứa bé còn ít tuổi, chưa hiểu chuyện.
        en: A child too young to understand much.
      equivalents: {vi: [trẻ con, con nít], en: [little kid]}
      examples:
        - zh: 别再把我当小孩子了！
          reading: Bié zài bǎ wǒ dàng xiǎo háizi le!
          vi: Đừng coi con là trẻ con nữa!
          en: Stop treating me like a little kid!
  relations:
    related: [小, 孩子]
- headword: 好丈夫
  traditional: 好丈夫
  reading: hǎo zhàng fu
  sino_vietnamese: hảo trượng phu
  frequency_level: 4
  senses:
    - sense_key: good_husband
      pos: phrase
      definitions:
        zh: 爱护伴侣、对家庭负责的已婚男子。
        vi: Người chồng biết yêu thương và có trách nhiệm với gia đình.
        en: A married man who is loving and responsible.
      equivalents: {vi: [người chồng tốt], en: [good husband]}
      examples:
        - zh: 他这么细心，将来一定是个好丈夫。
          reading: Tā zhème xìxīn, jiānglái yīdìng shì ge hǎo zhàngfu.
          vi: Cậu ấy chu đáo thế, sau này chắc chắn là người chồng tốt.
          en: He's so thoughtful that he's sure to make a good husband.
  relations:
    related: [好, 丈夫]
- headword: 新婚妻子
  traditional: 新婚妻子
  reading: xīn hūn qī zi
  sino_vietnamese: tân hôn thê tử
  frequency_level: 4
  senses:
    - sense_key: newlywed_wife
      pos: phrase
      definitions:
        zh: 刚结婚不久的妻子。
        vi: Người vợ vừa cưới chưa lâu.
        en: A woman whom someone has recently married.
      equivalents: {vi: [vợ mới cưới], en: [new wife, bride]}
      examples:
        - zh: 他和新婚妻子去岘港度蜜月了。
          reading: Tā hé xīnhūn qīzi qù Xiàngǎng dù mìyuè le.
          vi: Anh ấy cùng vợ mới cưới đi Đà Nẵng hưởng tuần trăng mật rồi.
          en: He and his new wife have gone to Da Nang for their honeymoon.
  relations:
    related: [妻子, 结婚]
- headword: 陪家人
  traditional: 陪家人
  reading: péi jiā rén
  sino_vietnamese: bồi gia nhân
  frequency_level: 4
  senses:
    - sense_key: spend_time_with_family
      pos: phrase
      definitions:
        zh: 花时间和家里的人在一起。
        vi: Dành thời gian cho những người trong nhà.
        en: To keep your family company.
      equivalents: {vi: [ở bên gia đình], en: [spend time with family]}
      examples:
        - zh: 周末我不加班，要陪家人。
          reading: Zhōumò wǒ bù jiābān, yào péi jiārén.
          vi: Cuối tuần tôi không làm thêm, phải dành thời gian cho gia đình.
          en: I don't work weekends, since I spend them with my family.
  relations:
    related: [家人]
- headword: 大家庭
  traditional: 大家庭
  reading: dà jiā tíng
  sino_vietnamese: đại gia đình
  frequency_level: 4
  senses:
    - sense_key: large_family
      pos: phrase
      definitions:
        zh: 人很多、几代人在一起的家庭。
        vi: Gia đình đông người, gồm nhiều thế hệ.
        en: A family with many members across several generations.
      equivalents: {vi: [đại gia đình], en: [big family, extended family]}
      examples:
        - zh: 我们是个大家庭，吃饭得坐两桌。
          reading: Wǒmen shì ge dà jiātíng, chīfàn děi zuò liǎng zhuō.
          vi: Nhà tôi là một đại gia đình, ăn cơm phải ngồi hai mâm.
          en: We're such a big family that we need two tables at meals.
  relations:
    related: [大, 家庭]
- headword: 男女老少
  traditional: 男女老少
  reading: nán nǚ lǎo shào
  sino_vietnamese: nam nữ lão thiếu
  frequency_level: 4
  senses:
    - sense_key: all_people
      pos: phrase
      definitions:
        zh: 不分性别和年龄的所有人。
        vi: Tất cả mọi người, không kể giới tính hay tuổi tác.
        en: Everyone, regardless of sex or age.
      equivalents: {vi: [già trẻ gái trai], en: [people of all ages]}
      examples:
        - zh: 全村男女老少都出来看龙舟了。
          reading: Quán cūn nán nǚ lǎo shào dōu chūlai kàn lóngzhōu le.
          vi: Già trẻ gái trai cả làng đều ra xem đua thuyền rồng.
          en: The whole village, young and old, came out to watch the dragon boats.
  relations:
    related: [男, 女, 老]
- headword: 中年男人
  traditional: 中年男人
  reading: zhōng nián nán rén
  sino_vietnamese: trung niên nam nhân
  frequency_level: 4
  senses:
    - sense_key: middle_aged_man
      pos: phrase
      definitions:
        zh: 四五十岁的男子。
        vi: Người nam khoảng bốn, năm mươi tuổi.
        en: A man in his forties or fifties.
      equivalents: {vi: [đàn ông trung niên], en: [middle-aged man]}
      examples:
        - zh: 来开门的是一个戴眼镜的中年男人。
          reading: Lái kāi mén de shì yī ge dài yǎnjìng de zhōngnián nánrén.
          vi: Ra mở cửa là một người đàn ông trung niên đeo kính.
          en: A middle-aged man in glasses answered the door.
  relations:
    related: [男人]
- headword: 年轻女人
  traditional: 年輕女人
  reading: nián qīng nǚ rén
  sino_vietnamese: niên khinh nữ nhân
  frequency_level: 4
  senses:
    - sense_key: young_woman
      pos: phrase
      definitions:
        zh: 年纪不大的成年女子。
        vi: Người nữ đã trưởng thành nhưng còn ít tuổi.
        en: A woman in early adulthood.
      equivalents: {vi: [phụ nữ trẻ], en: [young woman]}
      examples:
        - zh: 老照片里的年轻女人就是我外婆。
          reading: Lǎo zhàopiàn li de niánqīng nǚrén jiù shì wǒ wàipó.
          vi: Người phụ nữ trẻ trong tấm ảnh cũ chính là bà ngoại tôi.
          en: The young woman in the old photo is my grandmother.
  relations:
    related: [年轻, 女人]
- headword: 小男孩
  traditional: 小男孩
  reading: xiǎo nán hái
  sino_vietnamese: tiểu nam hài
  frequency_level: 3
  senses:
    - sense_key: little_boy
      pos: phrase
      definitions:
        zh: 只有几岁的男孩子。
        vi: Đứa con trai mới vài tuổi.
        en: A boy only a few years old.
      equivalents: {vi: [cậu bé, bé trai], en: [little boy]}
      examples:
        - zh: 您看见一个穿蓝衣服的小男孩了吗？
          reading: Nín kànjiàn yī ge chuān lán yīfu de xiǎo nánhái le ma?
          vi: Bác có thấy một bé trai mặc áo xanh không ạ?
          en: Have you seen a little boy dressed in blue?
  relations:
    related: [小, 男孩]
- headword: 小女孩
  traditional: 小女孩
  reading: xiǎo nǚ hái
  sino_vietnamese: tiểu nữ hài
  frequency_level: 3
  senses:
    - sense_key: little_girl
      pos: phrase
      definitions:
        zh: 只有几岁的女孩子。
        vi: Đứa con gái mới vài tuổi.
        en: A girl only a few years old.
      equivalents: {vi: [cô bé, bé gái], en: [little girl]}
      examples:
        - zh: 气球飞走了，小女孩急得直哭。
          reading: Qìqiú fēizǒu le, xiǎo nǚhái jí de zhí kū.
          vi: Bóng bay bay mất, cô bé cuống lên khóc mãi.
          en: The balloon flew away, and the little girl couldn't stop crying.
  relations:
    related: [小, 女孩]
- headword: 老人家
  traditional: 老人家
  reading: lǎo ren jia
  sino_vietnamese: lão nhân gia
  frequency_level: 4
  senses:
    - sense_key: respected_elder
      pos: phrase
      definitions:
        zh: 对老年人的尊敬称呼。
        vi: Tiếng gọi người già một cách kính trọng.
        en: A respectful term for an elderly person.
      equivalents: {vi: [cụ], en: [elder]}
      examples:
        - zh: 老人家，地上滑，您慢点儿走。
          reading: Lǎorenjia, dì shang huá, nín màn diǎnr zǒu.
          vi: Cụ ơi, sàn trơn lắm, cụ đi chậm thôi ạ.
          en: The floor is slippery, sir, so please go slowly.
  relations:
    related: [老人]
- headword: 小大人
  traditional: 小大人
  reading: xiǎo dà ren
  sino_vietnamese: tiểu đại nhân
  frequency_level: 4
  senses:
    - sense_key: precocious_child
      pos: phrase
      definitions:
        zh: 说话做事像成年人的孩子。
        vi: Đứa trẻ nói năng, cư xử như người lớn.
        en: A child who talks and acts like an adult.
      equivalents: {vi: [ông cụ non, bà cụ non], en: [little grown-up]}
      examples:
        - zh: 他才五岁，讲起道理来像个小大人。
          reading: Tā cái wǔ suì, jiǎng qǐ dàolǐ lái xiàng ge xiǎo dàren.
          vi: Mới năm tuổi mà nó nói lý như ông cụ non.
          en: He's only five, but he reasons like a little grown-up.
  relations:
    related: [小, 大人]
- headword: 老先生
  traditional: 老先生
  reading: lǎo xiān sheng
  sino_vietnamese: lão tiên sinh
  frequency_level: 4
  senses:
    - sense_key: elderly_gentleman
      pos: phrase
      definitions:
        zh: 对年老男子的尊称。
        vi: Cách gọi tôn kính người đàn ông cao tuổi.
        en: A respectful term for an old man.
      equivalents: {vi: [ông cụ], en: [elderly gentleman]}
      examples:
        - zh: 教我书法的老先生快九十岁了。
          reading: Jiāo wǒ shūfǎ de lǎo xiānsheng kuài jiǔshí suì le.
          vi: Ông cụ dạy tôi thư pháp đã gần chín mươi tuổi.
          en: The old gentleman who teaches me calligraphy is nearly ninety.
  relations:
    related: [老, 先生]
- headword: 这位先生
  traditional: 這位先生
  reading: zhè wèi xiān sheng
  sino_vietnamese: giá vị tiên sinh
  frequency_level: 4
  senses:
    - sense_key: this_gentleman
      pos: phrase
      definitions:
        zh: 礼貌地指身边不知道名字的男子。
        vi: Cách chỉ lịch sự người đàn ông ở gần mà mình chưa biết tên.
        en: A polite way to refer to a man nearby whose name you do not know.
      equivalents: {vi: [ông này, anh này], en: [this gentleman]}
      examples:
        - zh: 这位先生比我先到，让他先办吧。
          reading: Zhè wèi xiānsheng bǐ wǒ xiān dào, ràng tā xiān bàn ba.
          vi: Anh này đến trước tôi, để anh ấy làm trước đi.
          en: This gentleman was here before me, so let him go first.
  relations:
    related: [这, 位, 先生]
- headword: 女士们先生们
  traditional: 女士們先生們
  reading: nǚ shì men xiān sheng men
  sino_vietnamese: nữ sĩ môn tiên sinh môn
  frequency_level: 4
  senses:
    - sense_key: formal_opening
      pos: phrase
      definitions:
        zh: 正式讲话开头对听众的称呼。
        vi: Lời thưa với cử tọa khi mở đầu bài phát biểu trang trọng.
        en: The words used to address an audience at the start of a formal speech.
      equivalents: {vi: [thưa quý ông quý bà], en: [ladies and gentlemen]}
      examples:
        - zh: 女士们先生们，演出马上就要开始了。
          reading: Nǚshìmen xiānshengmen, yǎnchū mǎshàng jiù yào kāishǐ le.
          vi: Thưa quý ông quý bà, buổi biểu diễn sắp bắt đầu.
          en: Ladies and gentlemen, the performance is about to begin.
  relations:
    related: [女士, 先生, 们]
- headword: 大小姐
  traditional: 大小姐
  reading: dà xiǎo jiě
  sino_vietnamese: đại tiểu thư
  frequency_level: 4
  senses:
    - sense_key: pampered_young_woman
      pos: phrase
      definitions:
        zh: 有钱人家的女儿，常用来笑人娇气。
        vi: Con gái nhà giàu; hay dùng để trêu người vốn được nuông chiều.
        en: The daughter of a rich family; often said teasingly of someone spoiled.
      equivalents: {vi: [tiểu thư], en: [princess]}
      examples:
        - zh: 我的大小姐，袜子总该自己洗吧？
          reading: Wǒ de dà xiǎojiě, wàzi zǒng gāi zìjǐ xǐ ba?
          vi: Tiểu thư của tôi ơi, đôi tất thì cũng phải tự giặt chứ?
          en: Come on, princess, surely you can wash your own socks?
  relations:
    related: [大, 小姐]
- headword: 交男朋友
  traditional: 交男朋友
  reading: jiāo nán péng you
  sino_vietnamese: giao nam bằng hữu
  frequency_level: 4
  senses:
    - sense_key: get_boyfriend
      pos: phrase
      definitions:
        zh: 开始和一个男子谈恋爱。
        vi: Bắt đầu hẹn hò với một người nam.
        en: To start dating a man.
      equivalents: {vi: [có bạn trai], en: [get a boyfriend]}
      examples:
        - zh: 你老对着手机笑，是不是交男朋友了？
          reading: Nǐ lǎo duì zhe shǒujī xiào, shì bu shì jiāo nánpéngyou le?
          vi: Cậu cứ nhìn điện thoại cười suốt, có bạn trai rồi phải không?
          en: You keep smiling at your phone. Have you got a boyfriend?
  relations:
    related: [男朋友]
- headword: 找女朋友
  traditional: 找女朋友
  reading: zhǎo nǚ péng you
  sino_vietnamese: trảo nữ bằng hữu
  frequency_level: 4
  senses:
    - sense_key: look_for_girlfriend
      pos: phrase
      definitions:
        zh: 想办法认识可以谈恋爱的女子。
        vi: Tìm một người nữ để hẹn hò.
        en: To try to meet a woman to date.
      equivalents: {vi: [tìm bạn gái], en: [find a girlfriend]}
      examples:
        - zh: 一回家，亲戚就催我找女朋友。
          reading: Yī huí jiā, qīnqi jiù cuī wǒ zhǎo nǚpéngyou.
          vi: Cứ về nhà là họ hàng lại giục tôi tìm bạn gái.
          en: Whenever I go home, my relatives nag me to find a girlfriend.
  relations:
    related: [找, 女朋友]
- headword: 老邻居
  traditional: 老鄰居
  reading: lǎo lín jū
  sino_vietnamese: lão lân cư
  frequency_level: 4
  senses:
    - sense_key: longtime_neighbor
      pos: phrase
      definitions:
        zh: 多年住在旁边的人，或者以前的邻居。
        vi: Người sống cạnh nhà đã nhiều năm hoặc từng sống cạnh nhà.
        en: Someone who has lived nearby for years, or once did.
      equivalents: {vi: [hàng xóm cũ, hàng xóm lâu năm], en: [old neighbor]}
      examples:
        - zh: 搬走以后，妈妈还常跟老邻居联系。
          reading: Bānzǒu yǐhòu, māma hái cháng gēn lǎo línjū liánxì.
          vi: Chuyển đi rồi mẹ vẫn hay liên lạc với hàng xóm cũ.
          en: Since moving away, Mom has kept in touch with our old neighbors.
  relations:
    related: [老, 邻居]
- headword: 招待客人
  traditional: 招待客人
  reading: zhāo dài kè rén
  sino_vietnamese: chiêu đãi khách nhân
  frequency_level: 4
  senses:
    - sense_key: entertain_guests
      pos: phrase
      definitions:
        zh: 用茶、饭等欢迎来访的人。
        vi: Đón và mời người đến thăm ăn uống.
        en: To welcome visitors with food and drink.
      equivalents: {vi: [tiếp khách, đãi khách], en: [entertain guests]}
      examples:
        - zh: 他拿出最好的酒招待客人。
          reading: Tā náchū zuì hǎo de jiǔ zhāodài kèrén.
          vi: Ông ấy mang chai rượu ngon nhất ra đãi khách.
          en: He brought out his best wine for the guests.
  relations:
    related: [客人]
- headword: 叫什么名字
  traditional: 叫什麼名字
  reading: jiào shén me míng zi
  sino_vietnamese: khiếu thập ma danh tự
  frequency_level: 3
  senses:
    - sense_key: ask_name
      pos: phrase
      definitions:
        zh: 用来问人或事物怎么称呼。
        vi: Dùng để hỏi tên của người hay vật.
        en: Used to ask what someone or something is called.
      equivalents: {vi: [tên là gì], en: [what is the name]}
      examples:
        - zh: 你的小狗真可爱，它叫什么名字？
          reading: Nǐ de xiǎo gǒu zhēn kě'ài, tā jiào shénme míngzi?
          vi: Con cún của bạn đáng yêu quá, nó tên là gì?
          en: Your puppy is so cute. What's its name?
  relations:
    related: [叫, 什么, 名字]
- headword: 起名字
  traditional: 起名字
  reading: qǐ míng zi
  sino_vietnamese: khởi danh tự
  frequency_level: 4
  senses:
    - sense_key: give_name
      pos: phrase
      definitions:
        zh: 给人或事物想一个名字。
        vi: Nghĩ ra tên cho người hay vật.
        en: To think of what to call someone or something.
      equivalents: {vi: [đặt tên], en: [name]}
      examples:
        - zh: 为了给孙子起名字，爷爷翻了三天字典。
          reading: Wèile gěi sūnzi qǐ míngzi, yéye fān le sān tiān zìdiǎn.
          vi: Để đặt tên cho cháu, ông nội tra tự điển suốt ba ngày.
          en: Grandpa spent three days going through the dictionary to name his grandson.
  relations:
    related: [名字]
- headword: 中文名字
  traditional: 中文名字
  reading: Zhōng wén míng zi
  sino_vietnamese: Trung văn danh tự
  frequency_level: 4
  senses:
    - sense_key: chinese_name
      pos: phrase
      definitions:
        zh: 用汉字写、说汉语时用的名字。
        vi: Tên viết bằng chữ Hán, dùng khi nói tiếng Trung.
        en: A name written in characters and used when speaking Chinese.
      equivalents: {vi: [tên tiếng Trung], en: [Chinese name]}
      examples:
        - zh: 你的中文名字有什么特别的意思吗？
          reading: Nǐ de Zhōngwén míngzi yǒu shénme tèbié de yìsi ma?
          vi: Tên tiếng Trung của bạn có ý nghĩa gì đặc biệt không?
          en: Does your Chinese name have a special meaning?
  relations:
    related: [中文, 名字]
- headword: 贵姓
  traditional: 貴姓
  reading: guì xìng
  sino_vietnamese: quý tính
  frequency_level: 3
  senses:
    - sense_key: ask_surname
      pos: phrase
      definitions:
        zh: 问对方姓什么的礼貌说法。
        vi: Cách hỏi họ của người đối diện một cách lịch sự.
        en: A polite way to ask for someone's family name.
      equivalents: {vi: [họ gì, quý tính], en: [your surname]}
      examples:
        - zh: 位子给您留好了，请问您贵姓？
          reading: Wèizi gěi nín liúhǎo le, qǐngwèn nín guìxìng?
          vi: Em giữ bàn cho anh rồi, xin hỏi anh họ gì ạ?
          en: Your table is reserved. May I have your last name?
  relations:
    related: [贵, 姓]
- headword: 叫醒
  traditional: 叫醒
  reading: jiào xǐng
  sino_vietnamese: khiếu tỉnh
  frequency_level: 3
  senses:
    - sense_key: wake_someone
      pos: phrase
      definitions:
        zh: 出声让睡着的人醒过来。
        vi: Lên tiếng làm người đang ngủ thức giấc.
        en: To end someone's sleep by calling them.
      equivalents: {vi: [đánh thức, gọi dậy], en: [wake up]}
      examples:
        - zh: 他睡得那么香，我不忍心叫醒他。
          reading: Tā shuì de nàme xiāng, wǒ bù rěnxīn jiàoxǐng tā.
          vi: Anh ấy ngủ ngon quá, tôi không nỡ đánh thức.
          en: He was sleeping so soundly that I didn't have the heart to wake him.
  relations:
    related: [叫, 醒]
- headword: 大叫
  traditional: 大叫
  reading: dà jiào
  sino_vietnamese: đại khiếu
  frequency_level: 4
  senses:
    - sense_key: yell
      pos: phrase
      definitions:
        zh: 用很大的声音喊。
        vi: Kêu lên thật to.
        en: To cry out very loudly.
      equivalents: {vi: [hét to, la lớn], en: [yell, scream]}
      examples:
        - zh: 看见老鼠，他吓得大叫起来。
          reading: Kànjiàn lǎoshǔ, tā xià de dà jiào qǐlai.
          vi: Thấy con chuột, cậu ấy sợ quá hét toáng lên.
          en: He screamed in fright when he saw the mouse.
  relations:
    related: [大, 叫]
- headword: 年龄限制
  traditional: 年齡限制
  reading: nián líng xiàn zhì
  sino_vietnamese: niên linh hạn chế
  frequency_level: 4
  senses:
    - sense_key: age_limit
      pos: phrase
      definitions:
        zh: 关于多大的人才可以参加的规定。
        vi: Quy định về độ tuổi được phép tham gia.
        en: A rule about how old someone must be to take part.
      equivalents: {vi: [giới hạn độ tuổi], en: [age limit]}
      examples:
        - zh: 报名学潜水有年龄限制吗？
          reading: Bàomíng xué qiánshuǐ yǒu niánlíng xiànzhì ma?
          vi: Đăng ký học lặn có giới hạn độ tuổi không?
          en: Is there an age limit for the diving course?
  relations:
    related: [年龄]
- headword: 年轻人
  traditional: 年輕人
  reading: nián qīng rén
  sino_vietnamese: niên khinh nhân
  frequency_level: 3
  senses:
    - sense_key: young_people
      pos: phrase
      definitions:
        zh: 十几岁到三十多岁的人。
        vi: Người từ mười mấy đến ngoài ba mươi tuổi.
        en: People from their late teens to their thirties.
      equivalents: {vi: [người trẻ, thanh niên], en: [young people]}
      examples:
        - zh: 村里的年轻人大多去城里打工了。
          reading: Cūn li de niánqīngrén dàduō qù chéng li dǎgōng le.
          vi: Thanh niên trong làng phần lớn đã lên thành phố làm thuê.
          en: Most of the village's young people have gone to work in the city.
  relations:
    related: [年轻, 人]
- headword: 结婚纪念日
  traditional: 結婚紀念日
  reading: jié hūn jì niàn rì
  sino_vietnamese: kết hôn kỷ niệm nhật
  frequency_level: 4
  senses:
    - sense_key: wedding_anniversary
      pos: phrase
      definitions:
        zh: 每年和结婚那天日期相同的日子。
        vi: Ngày hằng năm trùng với ngày cưới.
        en: The yearly return of the date a couple married.
      equivalents: {vi: [kỷ niệm ngày cưới], en: [wedding anniversary]}
      examples:
        - zh: 你不会又把结婚纪念日忘了吧？
          reading: Nǐ bù huì yòu bǎ jiéhūn jìniànrì wàng le ba?
          vi: Đừng bảo là anh lại quên kỷ niệm ngày cưới đấy nhé?
          en: You haven't forgotten our anniversary again, have you?
  relations:
    related: [结婚, 日]
- headword: 出生日期
  traditional: 出生日期
  reading: chū shēng rì qī
  sino_vietnamese: xuất sinh nhật kỳ
  frequency_level: 4
  senses:
    - sense_key: date_of_birth
      pos: phrase
      definitions:
        zh: 一个人出生的年、月、日。
        vi: Ngày, tháng và năm một người ra đời.
        en: The day, month and year when someone was born.
      equivalents: {vi: [ngày sinh], en: [date of birth]}
      examples:
        - zh: 打针前，护士核对了我的出生日期。
          reading: Dǎzhēn qián, hùshi héduì le wǒ de chūshēng rìqī.
          vi: Trước khi tiêm, y tá đối chiếu ngày sinh của tôi.
          en: The nurse checked my date of birth before the shot.
  relations:
    related: [出生]
- headword: 长大成人
  traditional: 長大成人
  reading: zhǎng dà chéng rén
  sino_vietnamese: trưởng đại thành nhân
  frequency_level: 4
  senses:
    - sense_key: reach_adulthood
      pos: phrase
      definitions:
        zh: 长成能独立生活的大人。
        vi: Lớn lên thành người có thể tự lập.
        en: To become an independent adult.
      equivalents: {vi: [khôn lớn, trưởng thành], en: [grow up, reach adulthood]}
      examples:
        - zh: 看着孩子们长大成人，她觉得一切都值得。
          reading: Kàn zhe háizimen zhǎngdà chéngrén, tā juéde yīqiè dōu zhíde.
          vi: Nhìn các con khôn lớn, bà thấy mọi vất vả đều xứng đáng.
          en: Watching her children grow up, she felt it had all been worth it.
  relations:
    related: [长大, 人]
- headword: 生活费
  traditional: 生活費
  reading: shēng huó fèi
  sino_vietnamese: sinh hoạt phí
  frequency_level: 3
  senses:
    - sense_key: living_expenses
      pos: phrase
      definitions:
        zh: 吃饭、坐车等日常需要花的钱。
        vi: Tiền chi cho ăn uống, đi lại và nhu cầu hằng ngày.
        en: Money needed for food, transportation and other daily needs.
      equivalents: {vi: [sinh hoạt phí], en: [living expenses]}
      examples:
        - zh: 她靠做家教挣生活费。
          reading: Tā kào zuò jiājiào zhèng shēnghuófèi.
          vi: Cô ấy làm gia sư để kiếm tiền sinh hoạt.
          en: She covers her living expenses by tutoring.
  relations:
    related: [生活]
- headword: 人际关系
  traditional: 人際關係
  reading: rén jì guān xi
  sino_vietnamese: nhân tế quan hệ
  frequency_level: 4
  senses:
    - sense_key: interpersonal_relations
      pos: phrase
      definitions:
        zh: 一个人和周围的人相处的情况。
        vi: Tình trạng giao tiếp, đối xử giữa một người với những người xung quanh.
        en: How a person gets along with the people around them.
      equivalents: {vi: [quan hệ xã hội], en: [interpersonal relationships]}
      examples:
        - zh: 小公司的人际关系比较简单。
          reading: Xiǎo gōngsī de rénjì guānxi bǐjiào jiǎndān.
          vi: Ở công ty nhỏ, quan hệ giữa mọi người khá đơn giản.
          en: Relationships between people are simpler at a small company.
  relations:
    related: [人, 关系]
- headword: 很高兴认识你
  traditional: 很高興認識你
  reading: hěn gāo xìng rèn shi nǐ
  sino_vietnamese: ngận cao hứng nhận thức nhĩ
  frequency_level: 3
  senses:
    - sense_key: nice_to_meet_you
      pos: phrase
      definitions:
        zh: 第一次见到某人时说的礼貌话。
        vi: Lời xã giao khi gặp ai lần đầu.
        en: Said politely on meeting someone for the first time.
      equivalents: {vi: [rất vui được gặp bạn], en: [nice to meet you]}
      examples:
        - zh: 常听小李提起你，很高兴认识你！
          reading: Cháng tīng Xiǎo Lǐ tíqǐ nǐ, hěn gāoxìng rènshi nǐ!
          vi: Mình hay nghe Tiểu Lý nhắc đến bạn, rất vui được gặp bạn!
          en: Xiao Li often mentions you. Nice to meet you!
  relations:
    related: [高兴, 认识, 你]
- headword: 认识一下
  traditional: 認識一下
  reading: rèn shi yī xià
  sino_vietnamese: nhận thức nhất hạ
  frequency_level: 4
  senses:
    - sense_key: get_acquainted
      pos: phrase
      definitions:
        zh: 提出想和别人相识的轻松说法。
        vi: Cách nói nhẹ nhàng khi muốn quen ai đó.
        en: A casual way to propose meeting someone new.
      equivalents: {vi: [làm quen], en: [get acquainted]}
      examples:
        - zh: 你也住这栋楼？咱们认识一下吧。
          reading: Nǐ yě zhù zhè dòng lóu? Zánmen rènshi yīxià ba.
          vi: Bạn cũng ở tòa này à? Mình làm quen nhé.
          en: You live in this building too? Let's get acquainted.
  relations:
    related: [认识, 一下]
- headword: 互相认识
  traditional: 互相認識
  reading: hù xiāng rèn shi
  sino_vietnamese: hỗ tương nhận thức
  frequency_level: 4
  senses:
    - sense_key: know_each_other
      pos: phrase
      definitions:
        zh: 双方都知道对方是谁。
        vi: Hai bên đều biết người kia là ai.
        en: To be familiar with one another.
      equivalents: {vi: [quen biết nhau], en: [know each other]}
      examples:
        - zh: 镇子很小，大家都互相认识。
          reading: Zhènzi hěn xiǎo, dàjiā dōu hùxiāng rènshi.
          vi: Thị trấn nhỏ nên mọi người đều quen biết nhau.
          en: The town is so small that everyone knows each other.
  relations:
    related: [认识]
- headword: 自我介绍
  traditional: 自我介紹
  reading: zì wǒ jiè shào
  sino_vietnamese: tự ngã giới thiệu
  frequency_level: 3
  senses:
    - sense_key: self_introduction
      pos: phrase
      definitions:
        zh: 向别人说自己的名字和基本情况。
        vi: Nói cho người khác biết tên và đôi nét về mình.
        en: Telling others your name and a little about yourself.
      equivalents: {vi: [tự giới thiệu], en: [self-introduction, introduce yourself]}
      examples:
        - zh: 请先用一分钟做个自我介绍。
          reading: Qǐng xiān yòng yī fēnzhōng zuò ge zìwǒ jièshào.
          vi: Trước hết, mời bạn tự giới thiệu trong một phút.
          en: Please start by taking a minute to introduce yourself.
  relations:
    related: [介绍, 自己]
- headword: 初次见面
  traditional: 初次見面
  reading: chū cì jiàn miàn
  sino_vietnamese: sơ thứ kiến diện
  frequency_level: 4
  senses:
    - sense_key: first_meeting
      pos: phrase
      definitions:
        zh: 第一次见到对方，常用在客气话里。
        vi: Gặp nhau lần thứ nhất; hay dùng trong lời xã giao.
        en: Seeing someone for the first time; often part of a polite greeting.
      equivalents: {vi: [lần đầu gặp mặt], en: [first meeting]}
      examples:
        - zh: 初次见面就问工资，不太合适吧。
          reading: Chūcì jiànmiàn jiù wèn gōngzī, bù tài héshì ba.
          vi: Lần đầu gặp mặt mà đã hỏi lương thì không hay lắm đâu.
          en: Asking about salary at a first meeting isn't really appropriate.
  relations:
    related: [见面, 次]
- headword: 太太
  traditional: 太太
  reading: tài tai
  sino_vietnamese: thái thái
  frequency_level: 3
  senses:
    - sense_key: wife
      pos: noun
      classifier: 位
      definitions:
        zh: 对自己或别人妻子的比较客气的叫法。
        vi: Cách gọi lịch sự người vợ của mình hoặc của người khác.
        en: A polite word for the woman someone is married to.
      equivalents: {vi: [vợ, bà xã], en: [wife]}
      examples:
        - zh: 我来介绍一下，这是我太太。
          reading: Wǒ lái jièshào yīxià, zhè shì wǒ tàitai.
          vi: Để tôi giới thiệu, đây là vợ tôi.
          en: Let me introduce you. This is my wife.
    - sense_key: mrs
      pos: noun
      definitions:
        zh: 对已婚女人的称呼，前面常加丈夫的姓。
        vi: Từ gọi phụ nữ đã có chồng, thường đi với họ của chồng.
        en: A title for a married woman, usually after her husband's surname.
      equivalents: {vi: [bà], en: [Mrs]}
      examples:
        - zh: 王太太，您的快递放在门口了。
          reading: Wáng tàitai, nín de kuàidì fàng zài ménkǒu le.
          vi: Bà Vương ơi, hàng của bà để ở cửa rồi nhé.
          en: Mrs. Wang, I've left your package at the door.
  relations:
    collocation: [房东太太]
    synonym: [妻子, 老婆]
    related: [先生, 女士]
- headword: 个子
  traditional: 個子
  reading: gè zi
  sino_vietnamese: cá tử
  frequency_level: 3
  senses:
    - sense_key: height
      pos: noun
      definitions:
        zh: 人的身体的高矮。
        vi: Tầm cao thấp của thân người.
        en: How tall or short a person is.
      equivalents: {vi: [vóc dáng, chiều cao], en: [height, stature]}
      examples:
        - zh: 你个子高，帮我把上面的箱子拿下来吧。
          reading: Nǐ gèzi gāo, bāng wǒ bǎ shàngmiàn de xiāngzi ná xialai ba.
          vi: Cậu cao, lấy giúp tớ cái thùng trên kia xuống với.
          en: You're tall. Could you get that box down for me?
  relations:
    collocation: [个子矮]
    related: [高, 矮, 身体]
- headword: 姑姑
  traditional: 姑姑
  reading: gū gu
  sino_vietnamese: cô cô
  frequency_level: 3
  senses:
    - sense_key: paternal_aunt
      pos: noun
      classifier: 个
      definitions:
        zh: 爸爸的姐姐或妹妹。
        vi: Chị gái hoặc em gái của bố.
        en: Your father's older or younger sister.
      equivalents: {vi: [cô, bác], en: [aunt]}
      examples:
        - zh: 大家都说我长得不像妈妈，像姑姑。
          reading: Dàjiā dōu shuō wǒ zhǎng de bù xiàng māma, xiàng gūgu.
          vi: Ai cũng bảo tôi không giống mẹ mà giống cô.
          en: Everyone says I take after my aunt, not my mom.
  relations:
    collocation: [姑姑家]
    related: [爸爸, 叔叔, 阿姨, 舅舅]
- headword: 舅舅
  traditional: 舅舅
  reading: jiù jiu
  sino_vietnamese: cữu cữu
  frequency_level: 3
  senses:
    - sense_key: maternal_uncle
      pos: noun
      classifier: 个
      definitions:
        zh: 妈妈的哥哥或弟弟。
        vi: Anh trai hoặc em trai của mẹ.
        en: Your mother's older or younger brother.
      equivalents: {vi: [cậu, bác], en: [uncle]}
      examples:
        - zh: 我游泳是舅舅教的。
          reading: Wǒ yóuyǒng shì jiùjiu jiāo de.
          vi: Tôi biết bơi là nhờ cậu tôi dạy.
          en: It was my uncle who taught me to swim.
  relations:
    collocation: [舅舅舅妈]
    related: [妈妈, 叔叔, 姑姑, 外婆]
- headword: 儿童
  traditional: 兒童
  reading: ér tóng
  sino_vietnamese: nhi đồng
  frequency_level: 3
  senses:
    - sense_key: children
      pos: noun
      definitions:
        zh: 年纪小的孩子，多用于书面语和告示。
        vi: Người còn nhỏ tuổi; hay dùng trong văn viết và biển báo.
        en: Young boys and girls; used mostly in writing and on signs.
      equivalents: {vi: [trẻ em, nhi đồng], en: [child]}
      examples:
        - zh: 六岁以下儿童必须有大人陪同。
          reading: Liù suì yǐxià értóng bìxū yǒu dàren péitóng.
          vi: Trẻ em dưới sáu tuổi phải có người lớn đi kèm.
          en: Children under six must be accompanied by an adult.
  relations:
    collocation: [儿童医院]
    synonym: [孩子, 小孩]
- headword: 婚礼
  traditional: 婚禮
  reading: hūn lǐ
  sino_vietnamese: hôn lễ
  frequency_level: 3
  senses:
    - sense_key: wedding
      pos: noun
      classifier: 场
      definitions:
        zh: 两个人结婚时举行的仪式。
        vi: Buổi lễ tổ chức khi hai người lấy nhau.
        en: The ceremony at which two people marry.
      equivalents: {vi: [đám cưới, lễ cưới, hôn lễ], en: [wedding]}
      examples:
        - zh: 在姐姐的婚礼上，爸爸偷偷哭了。
          reading: Zài jiějie de hūnlǐ shang, bàba tōutōu kū le.
          vi: Trong đám cưới chị tôi, bố đã lén khóc.
          en: Dad had a quiet cry at my sister's wedding.
  relations:
    collocation: [举行婚礼]
    related: [结婚]
- headword: 姑姑家
  traditional: 姑姑家
  reading: gū gu jiā
  sino_vietnamese: cô cô gia
  frequency_level: 4
  senses:
    - sense_key: aunts_home
      pos: phrase
      definitions:
        zh: 爸爸的姐妹和她的家人住的地方。
        vi: Nơi ở của gia đình chị hoặc em gái của bố.
        en: The home of your father's sister and her family.
      equivalents: {vi: [nhà cô], en: [aunt's house]}
      examples:
        - zh: 刚到上海的时候，我在姑姑家住了两个月。
          reading: Gāng dào Shànghǎi de shíhou, wǒ zài gūgu jiā zhùle liǎng ge yuè.
          vi: Hồi mới đến Thượng Hải, tôi ở nhà cô hai tháng.
          en: When I first got to Shanghai, I stayed at my aunt's for two months.
  relations:
    related: [姑姑, 家]
- headword: 舅舅舅妈
  traditional: 舅舅舅媽
  reading: jiù jiu jiù mā
  sino_vietnamese: cữu cữu cữu ma
  frequency_level: 5
  senses:
    - sense_key: maternal_uncle_and_wife
      pos: phrase
      definitions:
        zh: 妈妈的兄弟和他的妻子。
        vi: Anh hoặc em trai của mẹ cùng với vợ.
        en: Your mother's brother and his wife.
      equivalents: {vi: [cậu mợ], en: [aunt and uncle]}
      examples:
        - zh: 外婆现在跟舅舅舅妈一起住。
          reading: Wàipó xiànzài gēn jiùjiu jiùmā yīqǐ zhù.
          vi: Bà ngoại giờ sống cùng cậu mợ.
          en: Grandma lives with my aunt and uncle now.
  relations:
    related: [舅舅, 亲戚]
