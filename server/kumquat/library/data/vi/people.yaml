- headword: gia đình
  frequency_level: 1
  senses:
    - sense_key: family
      pos: noun
      definitions:
        vi: Những người gắn bó với nhau do hôn nhân hoặc huyết thống, như cha mẹ và con cái.
        zh: 由婚姻或血缘联系在一起的人，如父母和子女。
        en: People bound by marriage or birth, such as parents and their children.
      equivalents: {zh: [家庭, 家人], en: [family]}
      examples:
        - vi: Gia đình tôi ba thế hệ ở chung một nhà.
          zh: 我们家三代人住在一起。
          en: Three generations of my family live under one roof.
        - vi: Đi học xa, em nhớ gia đình lắm.
          zh: 在外地上学，我很想念家人。
          en: Studying far from home, I really miss my family.
  relations:
    collocation: [lập gia đình, thành viên gia đình, bữa cơm gia đình]
    related: [nhà, bố mẹ]
- headword: bố
  frequency_level: 1
  senses:
    - sense_key: father
      pos: noun
      definitions:
        vi: (Miền Bắc) Người đàn ông sinh ra hoặc nuôi mình như con, cũng dùng để xưng hô.
        zh: （北方）生养自己的男子，也用作称呼和自称。
        en: (Northern) Your male parent, also used as a form of address.
      equivalents: {zh: [爸爸, 父亲], en: [dad, father]}
      examples:
        - vi: Chính bố đã dạy tôi đi xe đạp.
          zh: 是爸爸教会我骑自行车的。
          en: It was my dad who taught me to ride a bike.
        - vi: Bố ơi, cõng con với!
          zh: 爸爸，背背我！
          en: Dad, give me a piggyback ride!
  relations:
    collocation: [bố mẹ, bố vợ, bố con]
    synonym: [ba, cha]
    related: [mẹ]
- headword: mẹ
  frequency_level: 1
  senses:
    - sense_key: mother
      pos: noun
      classifier: người
      definitions:
        vi: Người phụ nữ sinh ra hoặc nuôi mình như con, cũng dùng để xưng hô.
        zh: 生养自己的女子，也用作称呼和自称。
        en: Your female parent, also used as a form of address.
      equivalents: {zh: [妈妈, 母亲], en: [mom, mother]}
      examples:
        - vi: Không ai kho cá ngon bằng mẹ tôi.
          zh: 谁做的红烧鱼都没有我妈妈做的好吃。
          en: Nobody braises fish as well as my mother.
        - vi: Nín đi con, có mẹ đây rồi.
          zh: 别哭了宝贝，妈妈在这儿呢。
          en: Hush, darling, Mommy's here.
  relations:
    collocation: [bố mẹ, mẹ chồng, tiếng mẹ đẻ]
    synonym: [má]
    related: [bố]
- headword: cha
  frequency_level: 2
  senses:
    - sense_key: father
      pos: noun
      classifier: người
      definitions:
        vi: Người đàn ông có con, là cách nói trang trọng hoặc dùng ở một số vùng.
        zh: 有子女的男子，是较正式或某些地区的说法。
        en: A male parent, in formal use or in some regions.
      equivalents: {zh: [父亲], en: [father]}
      examples:
        - vi: Anh ấy nối nghề làm gốm của cha.
          zh: 他继承了父亲的制陶手艺。
          en: He followed his father into pottery.
    - sense_key: priest
      pos: noun
      definitions:
        vi: Từ người Công giáo dùng để gọi linh mục.
        zh: 天主教徒对司铎的称呼。
        en: The word that Catholics use for a priest.
      equivalents: {zh: [神父], en: [priest, Father]}
      examples:
        - vi: Sáng nay cha làm lễ cưới cho họ ở nhà thờ.
          zh: 今天早上神父在教堂为他们主持了婚礼。
          en: The priest married them at the church this morning.
  relations:
    collocation: [cha mẹ]
    synonym: [bố, ba]
- headword: má
  frequency_level: 2
  senses:
    - sense_key: mother
      pos: noun
      definitions:
        vi: (Miền Nam) Người phụ nữ sinh ra mình, cũng dùng để xưng hô.
        zh: （南方）母亲，也用作称呼和自称。
        en: (Southern) Your female parent, also used as a form of address.
      equivalents: {zh: [妈妈], en: [mom, mother]}
      examples:
        - vi: Má đừng lo, Tết con về mà.
          zh: 妈，别担心，过年我就回去。
          en: Don't worry, Mom, I'll be home for Tet.
    - sense_key: cheek
      pos: noun
      definitions:
        vi: Phần thịt mềm ở hai bên mặt, phía dưới mắt.
        zh: 脸的两侧、眼睛下面柔软的部分。
        en: The soft part on each side of the face below the eye.
      equivalents: {zh: [脸颊], en: [cheek]}
      examples:
        - vi: Trời rét làm hai má bé đỏ ửng.
          zh: 天冷，孩子的两颊冻得通红。
          en: The cold turned the child's cheeks bright red.
  relations:
    collocation: [ba má]
    synonym: [mẹ]
    related: [mặt]
- headword: bố mẹ
  frequency_level: 2
  senses:
    - sense_key: parents
      pos: noun
      definitions:
        vi: Bố và mẹ của một người, gọi chung; hay dùng ở miền Bắc.
        zh: 父亲和母亲的合称，北方常用。
        en: Someone's father and mother together; the usual word in the North.
      equivalents: {zh: [父母, 爸妈], en: [parents]}
      examples:
        - vi: Bạn ở riêng hay vẫn ở với bố mẹ?
          zh: 你自己住还是跟父母住？
          en: Do you live on your own or still with your parents?
  relations:
    collocation: [bố mẹ nuôi]
    synonym: [cha mẹ, ba má]
- headword: ông
  frequency_level: 1
  senses:
    - sense_key: grandfather
      pos: noun
      definitions:
        vi: Bố của bố hoặc của mẹ mình.
        zh: 父亲或母亲的父亲。
        en: The father of your father or mother.
      equivalents: {zh: [爷爷, 外公], en: [grandfather, grandpa]}
      examples:
        - vi: Ông đang tưới cây ngoài vườn.
          zh: 爷爷正在院子里浇花。
          en: Grandpa is out watering the garden.
        - vi: Con diều này là ông tớ làm cho đấy.
          zh: 这个风筝是爷爷给我做的。
          en: My grandpa made this kite for me.
    - sense_key: formal_male_address
      pos: pronoun
      definitions:
        vi: Từ gọi người đàn ông cao tuổi, hoặc gọi nam giới một cách trang trọng.
        zh: 称呼老年男性，也是对男性的正式称呼。
        en: Used to address an elderly man, or any man formally.
      equivalents: {zh: [先生, 您], en: [sir, mister, you]}
      examples:
        - vi: Thưa ông, xe đã đợi ở cửa rồi ạ.
          zh: 先生，车已经在门口等着了。
          en: Sir, your car is waiting at the door.
  relations:
    collocation: [ông bà, ông nội, ông ngoại]
    related: [bà, cháu]
- headword: bà
  frequency_level: 1
  senses:
    - sense_key: grandmother
      pos: noun
      definitions:
        vi: Mẹ của bố hoặc của mẹ mình.
        zh: 父亲或母亲的母亲。
        en: The mother of your father or mother.
      equivalents: {zh: [奶奶, 外婆], en: [grandmother, grandma]}
      examples:
        - vi: Bà ơi, để cháu xâu kim cho.
          zh: 奶奶，我来帮您穿针。
          en: Grandma, let me thread the needle for you.
        - vi: Bà tôi thuộc rất nhiều bài hát ru.
          zh: 我奶奶会唱很多摇篮曲。
          en: My grandmother knows many lullabies by heart.
    - sense_key: formal_female_address
      pos: pronoun
      definitions:
        vi: Từ gọi người phụ nữ cao tuổi, hoặc gọi nữ giới một cách trang trọng.
        zh: 称呼老年女性，也是对女性的正式称呼。
        en: Used to address an elderly woman, or any woman formally.
      equivalents: {zh: [女士, 您], en: [madam, you]}
      examples:
        - vi: Xin mời bà Trần Thu Hà lên phát biểu.
          zh: 有请陈秋霞女士上台发言。
          en: We now invite Mrs. Tran Thu Ha to speak.
  relations:
    collocation: [ông bà, bà nội, bà ngoại]
    related: [ông, cháu]
- headword: cô
  frequency_level: 1
  senses:
    - sense_key: older_woman_address
      pos: pronoun
      definitions:
        vi: Từ gọi cô giáo hoặc người phụ nữ trạc tuổi mẹ mình, cũng là từ họ tự xưng.
        zh: 称呼女老师或与母亲年纪相仿的女性，也是她们的自称。
        en: Used to address a female teacher or a woman of your mother's age, and by her for herself.
      equivalents: {zh: [阿姨, 老师], en: [ma'am, you]}
      examples:
        - vi: Cô ơi, bạn Mai có nhà không ạ?
          zh: 阿姨，阿梅在家吗？
          en: Excuse me, ma'am, is Mai home?
        - vi: Cô cho em nộp bài muộn một hôm nhé?
          zh: 老师，我能晚一天交作业吗？
          en: Could you let me hand it in a day late?
    - sense_key: paternal_aunt
      pos: noun
      classifier: người
      definitions:
        vi: Em gái của bố, ở miền Nam chỉ cả chị gái của bố.
        zh: 父亲的妹妹，在南方也指父亲的姐姐。
        en: Your father's younger sister, or in the south any sister of his.
      equivalents: {zh: [姑姑], en: [aunt]}
      examples:
        - vi: Hồi học đại học, tôi ở nhờ nhà cô ruột.
          zh: 上大学时，我借住在亲姑姑家。
          en: In college I stayed at my aunt's house.
    - sense_key: young_woman
      pos: noun
      definitions:
        vi: Từ chỉ hoặc gọi lịch sự một phụ nữ trẻ.
        zh: 指年轻女子，也是对她们的礼貌称呼。
        en: A word or polite title for a young woman.
      equivalents: {zh: [小姐, 姑娘], en: [miss, young woman]}
      examples:
        - vi: Cô lễ tân mỉm cười đưa chìa khóa cho tôi.
          zh: 前台小姐微笑着把钥匙递给我。
          en: The young woman at reception smiled and handed me the key.
  relations:
    collocation: [cô chú, cô gái, cô giáo]
    related: [chú, dì]
- headword: chú
  frequency_level: 2
  senses:
    - sense_key: paternal_uncle
      pos: noun
      classifier: người
      definitions:
        vi: Em trai của bố mình.
        zh: 父亲的弟弟。
        en: Your father's younger brother.
      equivalents: {zh: [叔叔], en: [uncle]}
      examples:
        - vi: Bố và chú cùng mở một xưởng mộc.
          zh: 爸爸和叔叔合开了一家木工坊。
          en: My father and my uncle opened a carpentry shop together.
    - sense_key: older_man_address
      pos: pronoun
      definitions:
        vi: Từ gọi người đàn ông trẻ hơn bố mình một chút, cũng là từ người ấy tự xưng.
        zh: 称呼比父亲稍年轻的男性，也是他们的自称。
        en: Used to address a man a little younger than your father, and by him for himself.
      equivalents: {zh: [叔叔], en: [sir, you]}
      examples:
        - vi: Chú cho cháu xuống ở cổng trường ạ.
          zh: 叔叔，我在学校门口下车。
          en: Please let me off at the school gate, sir.
    - sense_key: endearing_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước tên con vật hoặc bé trai để tỏ ý yêu mến.
        zh: 用在动物或小男孩前，带有喜爱的语气。
        en: An affectionate classifier for animals and little boys.
      equivalents: {zh: [只, 个], en: []}
      examples:
        - vi: Một chú chim sẻ đậu trên bậu cửa sổ.
          zh: 一只小麻雀落在窗台上。
          en: A little sparrow landed on the windowsill.
  relations:
    collocation: [cô chú]
    related: [bác, cậu]
- headword: bác
  frequency_level: 2
  senses:
    - sense_key: elder_uncle_or_aunt
      pos: noun
      classifier: người
      definitions:
        vi: Anh, chị của bố mẹ hoặc vợ, chồng của họ; ở miền Nam chủ yếu là anh của bố và vợ người ấy.
        zh: 父母的哥哥、姐姐或其配偶，在南方主要指父亲的哥哥和嫂子。
        en: A parent's older sibling or their spouse; in the south, mainly your father's older brother and his wife.
      equivalents: {zh: [伯父, 伯母], en: [uncle, aunt]}
      examples:
        - vi: Giỗ ông năm nào cũng làm ở nhà bác cả.
          zh: 每年爷爷的忌日都在大伯家祭拜。
          en: Grandpa's memorial is held at my eldest uncle's house every year.
    - sense_key: elder_address
      pos: pronoun
      definitions:
        vi: Từ gọi kính trọng người hơn tuổi bố mẹ mình, cả nam lẫn nữ.
        zh: 对比父母年长的人的尊称，男女通用。
        en: A respectful way to address a man or woman older than your parents.
      equivalents: {zh: [伯伯, 您], en: [sir, ma'am, you]}
      examples:
        - vi: Bác để cháu dắt qua đường nhé.
          zh: 我扶您过马路吧。
          en: Let me help you across the street.
  relations:
    collocation: [bác gái]
    related: [chú, cô]
- headword: dì
  frequency_level: 2
  senses:
    - sense_key: maternal_aunt
      pos: noun
      classifier: người
      definitions:
        vi: Em gái của mẹ, ở miền Nam chỉ cả chị gái của mẹ.
        zh: 母亲的妹妹，在南方也指母亲的姐姐。
        en: Your mother's younger sister, or in the south any sister of hers.
      equivalents: {zh: [姨妈, 小姨], en: [aunt]}
      examples:
        - vi: Qua điện thoại, tôi hay nhầm giọng dì với giọng mẹ.
          zh: 在电话里，我常把小姨的声音听成妈妈的。
          en: On the phone I often mistake my aunt's voice for my mother's.
    - sense_key: older_woman_address
      pos: pronoun
      definitions:
        vi: (Miền Nam) Từ gọi thân mật người phụ nữ trạc tuổi mẹ mình.
        zh: （南方）对与母亲年纪相仿的女性的亲切称呼。
        en: (Southern) A warm way to address a woman of your mother's age.
      equivalents: {zh: [阿姨], en: [auntie, you]}
      examples:
        - vi: Dì ơi, tô của con đừng bỏ hành nha.
          zh: 阿姨，我那碗别放葱啊。
          en: Auntie, no onions in my bowl, please.
  relations:
    collocation: [dì út]
    related: [cô, cậu]
- headword: cháu
  frequency_level: 2
  senses:
    - sense_key: grandchild
      pos: noun
      classifier: đứa
      definitions:
        vi: Con của con mình.
        zh: 子女的孩子。
        en: A child of your son or daughter.
      equivalents: {zh: [孙子, 孙女, 外孙], en: [grandchild]}
      examples:
        - vi: Ông bà ấy có bốn đứa cháu, đứa nào cũng ngoan.
          zh: 老两口有四个孙子，个个都很乖。
          en: The old couple have four grandchildren, all of them well behaved.
    - sense_key: nephew_or_niece
      pos: noun
      classifier: đứa
      definitions:
        vi: Con của anh, chị hoặc em mình.
        zh: 兄弟姐妹的孩子。
        en: A child of your brother or sister.
      equivalents: {zh: [侄子, 侄女, 外甥], en: [nephew, niece]}
      examples:
        - vi: Đây không phải con tôi mà là cháu, con chị gái tôi.
          zh: 这不是我的孩子，是我姐姐家的外甥。
          en: This isn't my son but my nephew, my sister's boy.
    - sense_key: junior_pronoun
      pos: pronoun
      definitions:
        vi: Từ tự xưng với người bậc ông bà, cô chú, cũng là từ họ dùng để gọi mình.
        zh: 对祖辈或叔伯辈的自称，也是长辈对晚辈的称呼。
        en: Used for yourself with people a generation or two older, and by them to address you.
      equivalents: {zh: [我, 你], en: [I, you]}
      examples:
        - vi: Dạ, cháu mới chuyển đến tầng trên ạ.
          zh: 是的，我刚搬到楼上。
          en: Yes, I've just moved in upstairs.
  relations:
    collocation: [con cháu]
    related: [ông, bà, con]
- headword: anh trai
  frequency_level: 2
  senses:
    - sense_key: older_brother
      pos: noun
      classifier: người
      definitions:
        vi: Người nam cùng cha mẹ với mình và nhiều tuổi hơn.
        zh: 同一父母所生、比自己大的男子。
        en: A boy or man who shares your parents and is older than you.
      equivalents: {zh: [哥哥], en: [older brother]}
      examples:
        - vi: Hồi bé tôi toàn mặc lại đồ của anh trai.
          zh: 小时候我总是穿哥哥穿过的衣服。
          en: As a kid I always wore my older brother's hand-me-downs.
  relations:
    collocation: [anh trai cả]
    related: [anh, em trai, chị gái]
- headword: chị gái
  frequency_level: 2
  senses:
    - sense_key: older_sister
      pos: noun
      classifier: người
      definitions:
        vi: Người nữ cùng cha mẹ với mình và nhiều tuổi hơn.
        zh: 同一父母所生、比自己大的女子。
        en: A girl or woman who shares your parents and is older than you.
      equivalents: {zh: [姐姐], en: [older sister]}
      examples:
        - vi: Có chuyện gì Thảo cũng tâm sự với chị gái.
          zh: 阿草有什么心事都跟姐姐说。
          en: Thao confides everything to her older sister.
  relations:
    collocation: [chị gái ruột]
    related: [chị, em gái, anh trai]
- headword: em trai
  frequency_level: 2
  senses:
    - sense_key: younger_brother
      pos: noun
      classifier: đứa
      definitions:
        vi: Người nam cùng cha mẹ với mình và ít tuổi hơn.
        zh: 同一父母所生、比自己小的男子。
        en: A boy or man who shares your parents and is younger than you.
      equivalents: {zh: [弟弟], en: [younger brother]}
      examples:
        - vi: Em trai tôi giờ còn cao hơn cả bố.
          zh: 我弟弟现在比爸爸还高。
          en: My younger brother is now even taller than Dad.
  relations:
    collocation: [em trai út]
    related: [em, anh trai, em gái]
- headword: em gái
  frequency_level: 2
  senses:
    - sense_key: younger_sister
      pos: noun
      classifier: đứa
      definitions:
        vi: Người nữ cùng cha mẹ với mình và ít tuổi hơn.
        zh: 同一父母所生、比自己小的女子。
        en: A girl or woman who shares your parents and is younger than you.
      equivalents: {zh: [妹妹], en: [younger sister]}
      examples:
        - vi: Sáng nào Hùng cũng buộc tóc cho em gái.
          zh: 阿雄每天早上都给妹妹扎头发。
          en: Hung ties his little sister's hair every morning.
  relations:
    collocation: [em gái sinh đôi]
    related: [em, chị gái, em trai]
- headword: con trai
  frequency_level: 2
  senses:
    - sense_key: son
      pos: noun
      classifier: đứa
      definitions:
        vi: Người con là nam, trong quan hệ với cha mẹ.
        zh: 子女中的男性。
        en: Someone's male child.
      equivalents: {zh: [儿子], en: [son]}
      examples:
        - vi: Con trai bác ấy đang du học ở Nhật.
          zh: 他儿子正在日本留学。
          en: His son is studying in Japan.
    - sense_key: boy
      pos: noun
      classifier: đứa
      definitions:
        vi: Người nam còn nhỏ hoặc còn trẻ.
        zh: 年幼或年轻的男性。
        en: A male child or young man.
      equivalents: {zh: [男孩, 男生], en: [boy]}
      examples:
        - vi: Cả lớp múa chỉ có hai đứa con trai.
          zh: 整个舞蹈班只有两个男生。
          en: There are only two boys in the whole dance class.
  relations:
    collocation: [sinh con trai]
    related: [con gái, con]
- headword: con gái
  frequency_level: 2
  senses:
    - sense_key: daughter
      pos: noun
      classifier: đứa
      definitions:
        vi: Người con là nữ, trong quan hệ với cha mẹ.
        zh: 子女中的女性。
        en: Someone's female child.
      equivalents: {zh: [女儿], en: [daughter]}
      examples:
        - vi: Con gái của bố giỏi quá!
          zh: 我的宝贝女儿真棒！
          en: What a clever daughter I have!
    - sense_key: girl
      pos: noun
      classifier: đứa
      definitions:
        vi: Người nữ còn nhỏ hoặc còn trẻ.
        zh: 年幼或年轻的女性。
        en: A female child or young woman.
      equivalents: {zh: [女孩, 女生], en: [girl]}
      examples:
        - vi: Ai bảo con gái không biết đá bóng?
          zh: 谁说女孩不会踢足球？
          en: Who says girls can't play soccer?
  relations:
    collocation: [con gái đầu lòng]
    related: [con trai, cô gái]
- headword: vợ
  frequency_level: 1
  senses:
    - sense_key: wife
      pos: noun
      classifier: người
      definitions:
        vi: Người phụ nữ đã kết hôn, trong quan hệ với bạn đời.
        zh: 婚姻关系中的女方。
        en: The woman someone is married to.
      equivalents: {zh: [妻子, 老婆], en: [wife]}
      examples:
        - vi: Vợ tôi quê ở Cần Thơ.
          zh: 我妻子的老家在芹苴。
          en: My wife comes from Can Tho.
        - vi: Anh ấy đi đâu cũng mua quà cho vợ.
          zh: 他去哪儿都给妻子买礼物。
          en: Wherever he goes, he buys a present for his wife.
  relations:
    collocation: [vợ chồng, lấy vợ, bố vợ]
    related: [chồng]
- headword: chồng
  frequency_level: 1
  senses:
    - sense_key: husband
      pos: noun
      classifier: người
      definitions:
        vi: Người đàn ông đã kết hôn, trong quan hệ với bạn đời.
        zh: 婚姻关系中的男方。
        en: The man someone is married to.
      equivalents: {zh: [丈夫, 老公], en: [husband]}
      examples:
        - vi: Chồng chị có ăn cay được không?
          zh: 你丈夫能吃辣吗？
          en: Can your husband eat spicy food?
        - vi: Cô ấy ra sân bay tiễn chồng.
          zh: 她去机场送丈夫。
          en: She went to the airport to see her husband off.
    - sense_key: pile
      pos: noun
      definitions:
        vi: Nhiều vật được đặt cái nọ lên cái kia.
        zh: 一个压一个放着的一堆东西。
        en: A number of things laid one on top of another.
      equivalents: {zh: [摞, 叠], en: [pile, stack]}
      examples:
        - vi: Con mèo làm đổ cả chồng đĩa.
          zh: 猫把一整摞盘子碰倒了。
          en: The cat knocked over a whole stack of plates.
    - sense_key: stack
      pos: verb
      definitions:
        vi: Đặt vật này lên trên vật khác.
        zh: 把一个东西放在另一个上面。
        en: To put things on top of one another.
      equivalents: {zh: [摞, 叠], en: [stack, pile]}
      examples:
        - vi: Các em chồng ghế lên cho gọn nhé.
          zh: 大家把椅子摞起来放整齐。
          en: Stack the chairs neatly, everyone.
  relations:
    collocation: [vợ chồng, lấy chồng, mẹ chồng]
    related: [vợ]
- headword: trẻ em
  frequency_level: 2
  senses:
    - sense_key: children
      pos: noun
      definitions:
        vi: Những người còn nhỏ tuổi nói chung.
        zh: 泛指年纪小、未成年的人。
        en: Young people who are not yet grown, in general.
      equivalents: {zh: [儿童, 孩子], en: [children, child]}
      examples:
        - vi: Để thuốc xa tầm tay trẻ em.
          zh: 请把药放在儿童拿不到的地方。
          en: Keep medicine out of the reach of children.
  relations:
    collocation: [vé trẻ em]
    antonym: [người lớn]
    related: [em bé]
- headword: em bé
  frequency_level: 2
  senses:
    - sense_key: baby
      pos: noun
      definitions:
        vi: Đứa trẻ mới sinh hoặc còn rất nhỏ.
        zh: 刚出生或还很小的孩子。
        en: A newborn or very young child.
      equivalents: {zh: [宝宝, 婴儿], en: [baby]}
      examples:
        - vi: Em bé vừa mọc chiếc răng đầu tiên.
          zh: 宝宝刚长出第一颗牙。
          en: The baby has just cut her first tooth.
  relations:
    collocation: [sinh em bé]
    related: [trẻ em]
- headword: người lớn
  frequency_level: 2
  senses:
    - sense_key: adult
      pos: noun
      definitions:
        vi: Người đã trưởng thành, không còn là trẻ con.
        zh: 已经长大成年的人。
        en: A person who is no longer a child.
      equivalents: {zh: [大人, 成人], en: [adult, grown-up]}
      examples:
        - vi: Các cháu xuống bể bơi phải có người lớn đi kèm.
          zh: 孩子下泳池必须有大人陪同。
          en: Children must have an adult with them in the pool.
  relations:
    collocation: [chuyện người lớn]
    antonym: [trẻ em]
- headword: đàn ông
  frequency_level: 2
  senses:
    - sense_key: man
      pos: noun
      classifier: người
      definitions:
        vi: Người nam đã trưởng thành.
        zh: 成年的男性。
        en: An adult male person.
      equivalents: {zh: [男人], en: [man]}
      examples:
        - vi: Đàn ông trong làng phần lớn đi biển.
          zh: 村里的男人大多出海打鱼。
          en: Most of the men in the village work at sea.
  relations:
    collocation: [người đàn ông]
    antonym: [phụ nữ]
    related: [nam]
- headword: phụ nữ
  frequency_level: 2
  senses:
    - sense_key: woman
      pos: noun
      classifier: người
      definitions:
        vi: Người nữ đã trưởng thành.
        zh: 成年的女性。
        en: An adult female person.
      equivalents: {zh: [女人, 妇女], en: [woman]}
      examples:
        - vi: Ngày càng nhiều phụ nữ tự mở công ty.
          zh: 越来越多的女性自己开公司。
          en: More and more women are starting their own companies.
  relations:
    collocation: [phụ nữ mang thai]
    antonym: [đàn ông]
    related: [nữ]
- headword: nam
  frequency_level: 2
  senses:
    - sense_key: male
      pos: noun
      definitions:
        vi: Giới của đàn ông và con trai, hoặc người thuộc giới ấy.
        zh: 男人和男孩的性别，也指这一性别的人。
        en: The sex of men and boys, or a person of that sex.
      equivalents: {zh: [男], en: [male, man]}
      examples:
        - vi: Quần áo nam bán ở tầng ba.
          zh: 男装在三楼。
          en: Men's clothing is on the third floor.
    - sense_key: south
      pos: noun
      definitions:
        vi: Hướng ở bên tay phải khi nhìn về phía mặt trời mọc.
        zh: 面对日出时右手边的方向。
        en: The direction on your right as you face the sunrise.
      equivalents: {zh: [南], en: [south]}
      examples:
        - vi: Nhà quay về hướng nam nên mùa hè rất mát.
          zh: 房子朝南，所以夏天很凉快。
          en: The house faces south, so it's cool in summer.
  relations:
    collocation: [nam nữ]
    antonym: [nữ, bắc]
- headword: nữ
  frequency_level: 2
  senses:
    - sense_key: female
      pos: noun
      definitions:
        vi: Giới của phụ nữ và con gái, hoặc người thuộc giới ấy.
        zh: 女人和女孩的性别，也指这一性别的人。
        en: The sex of women and girls, or a person of that sex.
      equivalents: {zh: [女], en: [female, woman]}
      examples:
        - vi: Tôi muốn đặt lịch với một bác sĩ nữ.
          zh: 我想预约一位女医生。
          en: I'd like an appointment with a female doctor.
  relations:
    collocation: [nam nữ]
    antonym: [nam]
    related: [phụ nữ]
- headword: bạn bè
  frequency_level: 2
  senses:
    - sense_key: friends
      pos: noun
      definitions:
        vi: Những người bạn của ai đó, nói chung.
        zh: 泛指一个人的各位朋友。
        en: Someone's friends taken as a group.
      equivalents: {zh: [朋友], en: [friends]}
      examples:
        - vi: Bạn bè góp tiền mua tặng tôi cây ghi ta.
          zh: 朋友们凑钱给我买了一把吉他。
          en: My friends chipped in to buy me a guitar.
  relations:
    collocation: [gặp gỡ bạn bè]
    related: [bạn, đồng nghiệp]
- headword: người yêu
  frequency_level: 2
  senses:
    - sense_key: romantic_partner
      pos: noun
      definitions:
        vi: Người có quan hệ yêu đương với mình nhưng chưa cưới.
        zh: 与自己相爱但还没结婚的人。
        en: The person you are in love with and dating.
      equivalents: {zh: [恋人, 男朋友, 女朋友], en: [boyfriend, girlfriend, partner]}
      examples:
        - vi: Tết này Tuấn dẫn người yêu về ra mắt bố mẹ.
          zh: 今年过年阿俊要带女朋友回家见父母。
          en: This Tet, Tuan is bringing his girlfriend home to meet his parents.
  relations:
    collocation: [người yêu cũ]
    related: [yêu, tình yêu]
- headword: hàng xóm
  frequency_level: 2
  senses:
    - sense_key: neighbor
      pos: noun
      classifier: người
      definitions:
        vi: Người sống ở cạnh hoặc gần nhà mình.
        zh: 住在自己家旁边或附近的人。
        en: Someone who lives next to or near you.
      equivalents: {zh: [邻居], en: [neighbor]}
      examples:
        - vi: Đi vắng thì tôi nhờ hàng xóm cho mèo ăn.
          zh: 不在家时，我就请邻居帮忙喂猫。
          en: When I'm away, I ask a neighbor to feed the cat.
  relations:
    collocation: [hàng xóm láng giềng]
    related: [bạn bè]
- headword: khách
  frequency_level: 2
  senses:
    - sense_key: guest
      pos: noun
      classifier: vị
      definitions:
        vi: Người đến thăm nhà hoặc được mời dự một dịp nào đó.
        zh: 来访或受邀参加活动的人。
        en: Someone who visits your home or is invited to an event.
      equivalents: {zh: [客人], en: [guest, visitor]}
      examples:
        - vi: Dọn nhà mau, tối nay mình có khách.
          zh: 快收拾屋子，今晚有客人来。
          en: Tidy up quickly; we have guests tonight.
    - sense_key: customer
      pos: noun
      classifier: người
      definitions:
        vi: Người đến mua hàng hoặc dùng dịch vụ.
        zh: 来买东西或使用服务的人。
        en: Someone who buys goods or uses a service.
      equivalents: {zh: [顾客, 乘客], en: [customer, passenger]}
      examples:
        - vi: Tiệm chưa mở mà khách đã xếp hàng.
          zh: 店还没开门，顾客就排起了队。
          en: Customers were lining up before the shop opened.
  relations:
    collocation: [khách mời, khách quen, phòng khách]
    related: [mời, thăm]
- headword: tên
  frequency_level: 1
  senses:
    - sense_key: name
      pos: noun
      classifier: cái
      definitions:
        vi: Từ dùng để gọi riêng một người, một vật hay một nơi.
        zh: 用来称呼某个人、事物或地方的词。
        en: The word by which a person, thing or place is known.
      equivalents: {zh: [名字, 名称], en: [name]}
      examples:
        - vi: Sao trong danh sách không có tên em ạ?
          zh: 名单上怎么没有我的名字？
          en: Why isn't my name on the list?
        - vi: Tên của bạn có nghĩa là gì?
          zh: 你的名字是什么意思？
          en: What does your name mean?
    - sense_key: be_named
      pos: verb
      definitions:
        vi: Được gọi bằng một tên nào đó.
        zh: 名字是某某。
        en: To have a certain name.
      equivalents: {zh: [叫], en: [be called, be named]}
      examples:
        - vi: Em tên Thảo, còn anh tên gì?
          zh: 我叫阿草，你叫什么？
          en: My name is Thao. What's yours?
    - sense_key: wrongdoer_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước danh từ chỉ kẻ xấu, tỏ ý khinh ghét.
        zh: 用于坏人的量词，带有贬义。
        en: A disapproving classifier for criminals and villains.
      equivalents: {zh: [名, 个], en: []}
      examples:
        - vi: Tên trộm trèo vào qua cửa sổ.
          zh: 那个小偷是从窗户爬进来的。
          en: The thief climbed in through the window.
  relations:
    collocation: [họ tên, đặt tên, tên là]
    related: [họ, gọi]
- headword: trẻ
  frequency_level: 2
  senses:
    - sense_key: young
      pos: adjective
      definitions:
        vi: Chưa nhiều tuổi, đang ở thời sung sức.
        zh: 年纪不大，正有活力。
        en: Not far on in life.
      equivalents: {zh: [年轻], en: [young]}
      examples:
        - vi: Em còn trẻ, cứ thử đi, sai thì làm lại.
          zh: 你还年轻，尽管去试，错了就重来。
          en: You're still young, so try it and start over if it goes wrong.
    - sense_key: child
      pos: noun
      classifier: đứa
      definitions:
        vi: Người còn nhỏ tuổi.
        zh: 年纪还小的人。
        en: A young boy or girl.
      equivalents: {zh: [孩子, 小孩], en: [child, kid]}
      examples:
        - vi: Có một đứa trẻ bị lạc đang khóc ở cổng.
          zh: 有个走失的孩子正在大门口哭。
          en: There's a lost child crying at the gate.
  relations:
    collocation: [giới trẻ, trẻ em]
    antonym: [già]
- headword: già
  frequency_level: 2
  senses:
    - sense_key: old
      pos: adjective
      definitions:
        vi: Đã sống nhiều năm, ở vào giai đoạn sau của cuộc đời.
        zh: 活了很多年，处在生命的后期。
        en: Having lived for many years.
      equivalents: {zh: [老], en: [old]}
      examples:
        - vi: Con chó già rồi, suốt ngày chỉ nằm.
          zh: 狗老了，整天就趴着。
          en: The dog is old now and just lies around all day.
    - sense_key: overgrown
      pos: adjective
      definitions:
        vi: Đã quá lứa nên cứng và dai, nói về rau quả.
        zh: 蔬菜等长过了头，不嫩了。
        en: Of vegetables, grown too long to be tender.
      equivalents: {zh: [老], en: [tough]}
      examples:
        - vi: Mớ rau muống này già quá, nhai không nổi.
          zh: 这把空心菜太老了，嚼不动。
          en: This water spinach is too tough to chew.
  relations:
    collocation: [người già]
    antonym: [trẻ]
    related: [lớn tuổi, cũ]
- headword: cưới
  frequency_level: 2
  senses:
    - sense_key: marry
      pos: verb
      definitions:
        vi: Làm lễ để chính thức thành vợ chồng.
        zh: 举行仪式，正式成为夫妻。
        en: To become a married couple through a wedding.
      equivalents: {zh: [结婚, 娶], en: [marry, get married]}
      examples:
        - vi: Yêu nhau bảy năm, cuối cùng họ cũng cưới.
          zh: 恋爱七年，他们终于结婚了。
          en: After seven years together, they finally got married.
  relations:
    collocation: [đám cưới]
    synonym: [kết hôn]
- headword: kết hôn
  frequency_level: 3
  senses:
    - sense_key: marry
      pos: verb
      definitions:
        vi: Trở thành vợ chồng theo pháp luật, là cách nói trang trọng.
        zh: 依法成为夫妻，是较正式的说法。
        en: To become legally married, in formal language.
      equivalents: {zh: [结婚], en: [marry, get married]}
      examples:
        - vi: Người thành phố có xu hướng kết hôn muộn.
          zh: 城里人有晚婚的趋势。
          en: City people tend to marry late.
  relations:
    collocation: [đăng ký kết hôn]
    synonym: [cưới, lập gia đình]
- headword: sinh
  frequency_level: 2
  senses:
    - sense_key: be_born
      pos: verb
      definitions:
        vi: Ra đời vào một lúc hoặc ở một nơi nào đó.
        zh: 在某时或某地来到世上。
        en: To come into the world at some time or place.
      equivalents: {zh: [出生], en: [be born]}
      examples:
        - vi: Bạn sinh năm bao nhiêu để mình tiện xưng hô?
          zh: 你是哪年出生的？我好知道怎么称呼你。
          en: What year were you born, so I know how to address you?
    - sense_key: give_birth
      pos: verb
      definitions:
        vi: Đưa đứa con trong bụng ra đời.
        zh: 把腹中的孩子生下来。
        en: To bring a baby into the world.
      equivalents: {zh: [生], en: [give birth]}
      examples:
        - vi: Vợ tôi sắp sinh nên tôi không dám đi xa.
          zh: 我妻子快生了，所以我不敢出远门。
          en: My wife is about to give birth, so I don't dare travel.
  relations:
    collocation: [ngày sinh, sinh em bé, sinh nhật]
    antonym: [chết]
- headword: sống
  frequency_level: 1
  senses:
    - sense_key: reside
      pos: verb
      definitions:
        vi: Ở lâu dài tại một nơi hoặc cùng với ai.
        zh: 长期住在某处或跟某人一起过日子。
        en: To have your home in a place or with someone.
      equivalents: {zh: [生活, 住], en: [live]}
      examples:
        - vi: Sau này tôi muốn sống gần biển.
          zh: 以后我想住在海边。
          en: Someday I want to live near the sea.
        - vi: Sống một mình có buồn không bác?
          zh: 您一个人生活孤单吗？
          en: Is it lonely living by yourself?
    - sense_key: be_alive
      pos: verb
      definitions:
        vi: Còn thở, còn lớn lên, chưa chết.
        zh: 有生命，没有死。
        en: To have life and not be dead.
      equivalents: {zh: [活], en: [live, be alive]}
      examples:
        - vi: Rùa có thể sống hơn trăm năm.
          zh: 乌龟能活一百多年。
          en: Turtles can live for over a hundred years.
    - sense_key: raw
      pos: adjective
      definitions:
        vi: Chưa được nấu chín.
        zh: 没有煮熟的。
        en: Not cooked.
      equivalents: {zh: [生], en: [raw, uncooked]}
      examples:
        - vi: Đừng để thịt sống cạnh đồ ăn chín.
          zh: 别把生肉放在熟食旁边。
          en: Don't put raw meat next to cooked food.
  relations:
    collocation: [cuộc sống, sống chung, kiếm sống]
    antonym: [chết, chín]
    related: [ở]
- headword: chết
  frequency_level: 2
  senses:
    - sense_key: die
      pos: verb
      definitions:
        vi: Không còn sự sống nữa.
        zh: 失去生命。
        en: To stop living.
      equivalents: {zh: [死], en: [die]}
      examples:
        - vi: Quên tưới một tuần, chậu hoa chết mất rồi.
          zh: 一个星期忘了浇水，那盆花死了。
          en: I forgot to water the plant for a week and it died.
    - sense_key: stop_working
      pos: verb
      definitions:
        vi: Ngừng chạy, nói về máy móc.
        zh: 机器停止运转。
        en: Of a machine, to stop running.
      equivalents: {zh: [停, 坏], en: [stop, go dead]}
      examples:
        - vi: Cái đồng hồ treo tường chết từ hôm qua.
          zh: 墙上的钟从昨天起就停了。
          en: The wall clock stopped yesterday.
    - sense_key: alarm
      pos: interjection
      definitions:
        vi: Tiếng thốt ra khi chợt nhận ra chuyện không hay.
        zh: 突然发现事情不妙时发出的感叹。
        en: Said on suddenly realizing that something is wrong.
      equivalents: {zh: [糟了], en: [oh no]}
      examples:
        - vi: Chết, tôi chưa tắt bếp!
          zh: 糟了，我没关火！
          en: Oh no, I left the stove on!
    - sense_key: extremely
      pos: adverb
      definitions:
        vi: Trong khẩu ngữ, đứng sau tính từ để chỉ mức độ rất cao.
        zh: 口语中用在形容词后，表示程度极高。
        en: In casual speech, follows an adjective to show an extreme degree.
      equivalents: {zh: [死了, 要命], en: [terribly, to death]}
      examples:
        - vi: Đứng phơi nắng cả buổi, khát chết đi được!
          zh: 在太阳底下站了半天，渴死了！
          en: I've been standing in the sun for hours and I'm dying of thirst!
  relations:
    collocation: [chết máy]
    synonym: [mất]
    antonym: [sống]
- headword: cuộc sống
  frequency_level: 2
  senses:
    - sense_key: life
      pos: noun
      definitions:
        vi: Toàn bộ những sinh hoạt và trải nghiệm của một người hay một cộng đồng.
        zh: 一个人或群体的各种日常活动和经历。
        en: All the activities and experiences of a person or community.
      equivalents: {zh: [生活], en: [life]}
      examples:
        - vi: Có con rồi, cuộc sống của chúng tôi thay đổi hẳn.
          zh: 有了孩子，我们的生活完全变了。
          en: Our life changed completely once we had a child.
  relations:
    collocation: [cuộc sống hằng ngày]
    related: [sống]
- headword: quê
  frequency_level: 2
  senses:
    - sense_key: hometown
      pos: noun
      definitions:
        vi: Nơi gốc gác của gia đình, dòng họ mình.
        zh: 自己家族世代居住的地方。
        en: The place your family originally comes from.
      equivalents: {zh: [老家, 家乡], en: [hometown]}
      examples:
        - vi: Hóa ra hai chúng ta cùng quê!
          zh: 原来咱们俩是老乡！
          en: It turns out we're from the same hometown!
    - sense_key: countryside
      pos: noun
      definitions:
        vi: Vùng làng xóm, ruộng đồng, xa thành phố.
        zh: 远离城市、有村庄和田地的地方。
        en: An area of villages and fields, away from cities.
      equivalents: {zh: [乡下, 农村], en: [countryside]}
      examples:
        - vi: Đêm ở quê chỉ nghe tiếng ếch kêu.
          zh: 乡下的夜里只听得见蛙声。
          en: At night in the countryside you hear only frogs.
    - sense_key: unfashionable
      pos: adjective
      definitions:
        vi: Trông lỗi thời, không hợp kiểu thành thị, dùng trong khẩu ngữ.
        zh: 口语中指样子过时，不时髦。
        en: Informally, looking dated or unsophisticated.
      equivalents: {zh: [土, 土气], en: [unfashionable, tacky]}
      examples:
        - vi: Kiểu tóc này trông có quê không?
          zh: 这个发型看着土不土？
          en: Does this hairstyle look unfashionable?
    - sense_key: embarrassed
      pos: adjective
      definitions:
        vi: Ngượng vì lỡ làm gì đó trước mặt người khác, dùng trong khẩu ngữ.
        zh: 口语中指当众出错而难为情。
        en: Informally, feeling foolish in front of others.
      equivalents: {zh: [丢脸, 尴尬], en: [embarrassed]}
      examples:
        - vi: Vẫy tay nhầm người, quê ơi là quê!
          zh: 朝别人招错了手，尴尬死了！
          en: I waved at the wrong person and was so embarrassed!
  relations:
    collocation: [về quê, quê hương]
    related: [nông thôn, làng]
- headword: gặp
  frequency_level: 1
  senses:
    - sense_key: meet
      pos: verb
      definitions:
        vi: Cùng có mặt và tiếp xúc với ai, do hẹn trước hoặc tình cờ.
        zh: 约好或偶然跟某人见面。
        en: To come together with someone, by plan or by chance.
      equivalents: {zh: [见, 见面, 遇见], en: [meet, see]}
      examples:
        - vi: Sáng nay tôi tình cờ gặp thầy giáo cũ.
          zh: 今天早上我偶然遇见了以前的老师。
          en: I happened to meet my old teacher this morning.
        - vi: Muốn gặp giám đốc thì phải hẹn trước.
          zh: 要见经理得先预约。
          en: You need an appointment to see the director.
    - sense_key: encounter
      pos: verb
      definitions:
        vi: Rơi vào một tình huống mà mình không định trước.
        zh: 碰上没有预料到的情况。
        en: To find yourself in a situation you did not plan.
      equivalents: {zh: [遇到], en: [encounter, run into]}
      examples:
        - vi: Nếu gặp rắc rối, cứ gọi số này.
          zh: 如果遇到麻烦，就打这个号码。
          en: If you run into trouble, just call this number.
  relations:
    collocation: [gặp nhau, gặp mặt, hẹn gặp lại]
    related: [thăm, hẹn]
- headword: quen
  frequency_level: 2
  senses:
    - sense_key: know_person
      pos: verb
      definitions:
        vi: Biết và đã có qua lại với một người.
        zh: 认识某人并有过来往。
        en: To know someone through having met them.
      equivalents: {zh: [认识], en: [know, be acquainted]}
      examples:
        - vi: Anh có quen thợ điện nào giỏi không?
          zh: 你认识手艺好的电工吗？
          en: Do you know a good electrician?
    - sense_key: accustomed
      pos: verb
      definitions:
        vi: Không còn thấy lạ hay khó vì đã trải qua nhiều lần.
        zh: 因为经历多了而不再觉得陌生或困难。
        en: To find something normal because it has happened often.
      equivalents: {zh: [习惯], en: [be used to]}
      examples:
        - vi: Tôi vẫn chưa quen với cái nóng ở đây.
          zh: 我还不习惯这里的炎热。
          en: I'm still not used to the heat here.
    - sense_key: familiar
      pos: adjective
      definitions:
        vi: Gợi cảm giác đã từng thấy hoặc từng nghe.
        zh: 让人觉得以前见过或听过。
        en: Seeming like something seen or heard before.
      equivalents: {zh: [熟悉], en: [familiar]}
      examples:
        - vi: Giai điệu này nghe quen quá.
          zh: 这个旋律听着真耳熟。
          en: This tune sounds so familiar.
    - sense_key: date
      pos: verb
      definitions:
        vi: (Miền Nam) Có quan hệ yêu đương với ai.
        zh: （南方）跟某人有恋爱关系。
        en: (Southern) To be in a romantic relationship with someone.
      equivalents: {zh: [交往, 谈恋爱], en: [date, go out with]}
      examples:
        - vi: Tụi em quen nhau ba năm rồi mới cưới.
          zh: 我们交往了三年才结婚。
          en: We dated for three years before getting married.
  relations:
    collocation: [làm quen, khách quen, thói quen]
    antonym: [lạ]
    related: [biết]
- headword: giới thiệu
  frequency_level: 2
  senses:
    - sense_key: introduce
      pos: verb
      definitions:
        vi: Nói cho người khác biết về một người hay một thứ họ chưa biết.
        zh: 让别人认识某人或了解某事物。
        en: To present a person or thing to someone for the first time.
      equivalents: {zh: [介绍], en: [introduce]}
      examples:
        - vi: Để tôi giới thiệu chị với cả nhóm.
          zh: 我来把你介绍给全组的人。
          en: Let me introduce you to the team.
    - sense_key: recommend
      pos: verb
      definitions:
        vi: Chỉ cho ai một thứ mình thấy tốt.
        zh: 把自己认为好的告诉别人。
        en: To point someone to something you think is good.
      equivalents: {zh: [推荐], en: [recommend]}
      examples:
        - vi: Quán này do một đồng nghiệp giới thiệu.
          zh: 这家店是一位同事推荐的。
          en: A coworker recommended this place.
  relations:
    collocation: [tự giới thiệu]
    related: [làm quen]
- headword: thăm
  frequency_level: 2
  senses:
    - sense_key: visit_person
      pos: verb
      definitions:
        vi: Đến gặp ai để tỏ sự quan tâm.
        zh: 到某人那里去表示关心。
        en: To go and see someone you care about.
      equivalents: {zh: [看望, 探望], en: [visit]}
      examples:
        - vi: Tan làm mình vào viện thăm anh Dũng nhé.
          zh: 下班后咱们去医院看望勇哥吧。
          en: Let's visit Dung in the hospital after work.
    - sense_key: visit_place
      pos: verb
      definitions:
        vi: Đến một nơi để xem cho biết.
        zh: 到某个地方去看一看。
        en: To go and look around a place.
      equivalents: {zh: [参观, 访问], en: [visit, tour]}
      examples:
        - vi: Buổi chiều đoàn sẽ thăm làng lụa.
          zh: 下午旅行团将参观丝绸村。
          en: In the afternoon the group will tour the silk village.
  relations:
    collocation: [hỏi thăm]
    related: [gặp, khách]
- headword: mời
  frequency_level: 2
  senses:
    - sense_key: invite
      pos: verb
      definitions:
        vi: Tỏ ý mong ai đến dự hoặc cùng làm việc gì.
        zh: 客气地请人来参加或做某事。
        en: To ask someone to come to an event or join in.
      equivalents: {zh: [邀请, 请], en: [invite]}
      examples:
        - vi: Sinh nhật này con muốn mời những ai?
          zh: 这次生日你想邀请谁？
          en: Who do you want to invite to your birthday?
    - sense_key: polite_offer
      pos: verb
      definitions:
        vi: Từ mở đầu lời đề nghị lịch sự, cũng nói với người trên trước khi ăn.
        zh: 用来礼貌地请对方做某事，饭前也对长辈说。
        en: Opens a polite offer, and is also said to elders before eating.
      equivalents: {zh: [请], en: [please]}
      examples:
        - vi: Mời anh ngồi.
          zh: 请坐。
          en: Please have a seat.
    - sense_key: treat
      pos: verb
      definitions:
        vi: Trả tiền ăn uống cho người khác.
        zh: 出钱招待别人吃喝。
        en: To pay for someone else's food or drink.
      equivalents: {zh: [请客], en: [treat]}
      examples:
        - vi: Vừa có lương, tớ mời cậu ăn lẩu.
          zh: 刚发了工资，我请你吃火锅。
          en: I just got paid, so I'm treating you to hot pot.
  relations:
    collocation: [khách mời, lời mời]
    related: [khách, xin]
- headword: xin
  frequency_level: 1
  senses:
    - sense_key: ask_for
      pos: verb
      definitions:
        vi: Ngỏ ý mong người khác cho mình thứ gì hoặc đồng ý việc gì.
        zh: 请别人给自己东西或同意某事。
        en: To ask someone to give or allow you something.
      equivalents: {zh: [请求, 要, 申请], en: [ask for, request, apply for]}
      examples:
        - vi: Cho em xin thêm ít đá.
          zh: 请再给我一点儿冰块。
          en: Could I have a little more ice?
        - vi: Tôi đến đại sứ quán để xin thị thực.
          zh: 我去大使馆申请签证。
          en: I went to the embassy to apply for a visa.
    - sense_key: polite_marker
      pos: particle
      definitions:
        vi: Từ đặt trước lời đề nghị, lời chào hay lời cảm ơn để thêm lịch sự.
        zh: 用在请求、问候或道谢的话前，表示礼貌。
        en: Goes before a request, greeting or thanks to make it more polite.
      equivalents: {zh: [请], en: [please]}
      examples:
        - vi: Xin quý khách thắt dây an toàn.
          zh: 请各位旅客系好安全带。
          en: Please fasten your seat belts.
  relations:
    collocation: [xin phép, xin hỏi, xin lỗi]
    antonym: [cho]
    related: [nhờ, làm ơn]
- headword: xin chào
  frequency_level: 1
  senses:
    - sense_key: hello
      pos: interjection
      definitions:
        vi: Lời chào lịch sự, hay dùng với người lạ hoặc trước đám đông.
        zh: 礼貌的问候语，多对陌生人或众人说。
        en: A polite greeting, used mostly with strangers or an audience.
      equivalents: {zh: [你好, 您好], en: [hello]}
      examples:
        - vi: Xin chào, tôi có thể giúp gì cho chị?
          zh: 您好，有什么可以帮您的？
          en: Hello, how can I help you?
        - vi: Xin chào quý vị và các bạn!
          zh: 各位来宾、各位朋友，大家好！
          en: Hello, ladies and gentlemen!
  relations:
    synonym: [chào]
    antonym: [tạm biệt]
- headword: tạm biệt
  frequency_level: 2
  senses:
    - sense_key: goodbye
      pos: interjection
      definitions:
        vi: Lời nói khi chia tay, hơi trang trọng.
        zh: 分别时说的话，略显正式。
        en: Said on parting, in a slightly formal tone.
      equivalents: {zh: [再见], en: [goodbye]}
      examples:
        - vi: Tạm biệt nhé, đi đường bình an!
          zh: 再见，一路平安！
          en: Goodbye, and have a safe trip!
    - sense_key: say_goodbye
      pos: verb
      definitions:
        vi: Chào để rời xa một người hay một nơi.
        zh: 离开某人或某地时道别。
        en: To take leave of a person or place.
      equivalents: {zh: [告别], en: [say goodbye]}
      examples:
        - vi: Mai phải tạm biệt Huế rồi, tiếc thật.
          zh: 明天就要告别顺化了，真舍不得。
          en: It's a shame we have to say goodbye to Hue tomorrow.
  relations:
    antonym: [xin chào]
    related: [hẹn gặp lại]
- headword: lập gia đình
  frequency_level: 3
  senses:
    - sense_key: get_married
      pos: phrase
      definitions:
        vi: Cách nói lịch sự của việc lấy vợ hoặc lấy chồng.
        zh: 娶妻或嫁人的委婉说法。
        en: A polite way to speak of taking a wife or husband.
      equivalents: {zh: [成家, 结婚], en: [get married]}
      examples:
        - vi: Anh đã lập gia đình chưa?
          zh: 你成家了吗？
          en: Are you married?
  relations: {related: [gia đình, kết hôn]}
- headword: thành viên gia đình
  frequency_level: 4
  senses:
    - sense_key: family_member
      pos: phrase
      definitions:
        vi: Một người thuộc về một gia đình.
        zh: 属于某个家庭的人。
        en: One of the people who make up a family.
      equivalents: {zh: [家庭成员], en: [family member]}
      examples:
        - vi: Bảo hiểm này áp dụng cho mọi thành viên gia đình.
          zh: 这份保险适用于所有家庭成员。
          en: This insurance covers every family member.
  relations: {related: [gia đình]}
- headword: bữa cơm gia đình
  frequency_level: 4
  senses:
    - sense_key: family_meal
      pos: phrase
      definitions:
        vi: Bữa ăn có cả nhà ngồi cùng nhau.
        zh: 全家人坐在一起吃的一顿饭。
        en: A meal for which the family sits down together.
      equivalents: {zh: [家庭聚餐], en: [family meal]}
      examples:
        - vi: Bận mấy bố cũng không bỏ bữa cơm gia đình.
          zh: 爸爸再忙也要回家跟家人一起吃饭。
          en: However busy he is, Dad never misses a family meal.
  relations: {related: [bữa, cơm, gia đình]}
- headword: bố vợ
  frequency_level: 4
  senses:
    - sense_key: wifes_father
      pos: phrase
      definitions:
        vi: Người cha của vợ mình.
        zh: 妻子的父亲。
        en: The father of your wife.
      equivalents: {zh: [岳父], en: [father-in-law]}
      examples:
        - vi: Tôi chưa thắng nổi bố vợ ván cờ nào.
          zh: 下棋我还从没赢过岳父。
          en: I have yet to beat my father-in-law at chess.
  relations: {related: [bố, vợ]}
- headword: bố con
  frequency_level: 4
  senses:
    - sense_key: father_and_child
      pos: phrase
      definitions:
        vi: Người bố và con của mình, gọi chung.
        zh: 父亲和子女的合称。
        en: A father and his child or children together.
      equivalents: {zh: [父子, 父女], en: [father and child]}
      examples:
        - vi: Hai bố con rủ nhau đi câu cá từ sớm.
          zh: 父子俩一大早就结伴钓鱼去了。
          en: Father and son went off fishing early.
  relations: {related: [bố, con]}
- headword: mẹ chồng
  frequency_level: 3
  senses:
    - sense_key: husbands_mother
      pos: phrase
      definitions:
        vi: Người mẹ của chồng mình.
        zh: 丈夫的母亲。
        en: The mother of your husband.
      equivalents: {zh: [婆婆], en: [mother-in-law]}
      examples:
        - vi: Mẹ chồng dạy tôi gói bánh chưng.
          zh: 婆婆教我包方粽。
          en: My mother-in-law taught me to wrap banh chung.
  relations: {related: [mẹ, chồng]}
- headword: tiếng mẹ đẻ
  frequency_level: 4
  senses:
    - sense_key: native_language
      pos: phrase
      definitions:
        vi: Ngôn ngữ đầu tiên một người học được từ nhỏ.
        zh: 一个人从小最先学会的语言。
        en: The first language a person learns as a child.
      equivalents: {zh: [母语], en: [mother tongue, native language]}
      examples:
        - vi: Xa quê bốn chục năm, ông vẫn không quên tiếng mẹ đẻ.
          zh: 离乡四十年，他仍然没有忘记母语。
          en: After forty years away from home, he still hasn't forgotten his mother tongue.
  relations: {related: [tiếng, mẹ]}
- headword: cha mẹ
  frequency_level: 3
  senses:
    - sense_key: parents
      pos: phrase
      definitions:
        vi: Cách nói trang trọng để gọi chung cha và mẹ.
        zh: 对父亲和母亲较正式的合称。
        en: A formal term for a father and mother together.
      equivalents: {zh: [父母], en: [parents]}
      examples:
        - vi: Tờ đơn cần có chữ ký của cha mẹ.
          zh: 申请表需要父母签字。
          en: The form needs the parents' signatures.
  relations: {related: [cha, mẹ, bố mẹ]}
- headword: ba má
  frequency_level: 3
  senses:
    - sense_key: parents
      pos: phrase
      definitions:
        vi: (Miền Nam) Cha và mẹ, gọi chung một cách thân mật.
        zh: （南方）对父亲和母亲亲切的合称。
        en: (Southern) An affectionate term for your father and mother.
      equivalents: {zh: [爸妈], en: [parents, mom and dad]}
      examples:
        - vi: Ba má tôi trồng dừa ở Bến Tre.
          zh: 我爸妈在槟椥种椰子。
          en: My parents grow coconuts in Ben Tre.
  relations: {related: [ba, má, bố mẹ]}
- headword: bố mẹ nuôi
  frequency_level: 4
  senses:
    - sense_key: adoptive_parents
      pos: phrase
      definitions:
        vi: Những người nhận nuôi một đứa trẻ không do mình sinh ra.
        zh: 收养非亲生孩子的父母。
        en: A couple who raise a child not born to them as their own.
      equivalents: {zh: [养父母], en: [adoptive parents]}
      examples:
        - vi: Cô ấy theo bố mẹ nuôi sang Pháp từ bé.
          zh: 她很小就跟着养父母去了法国。
          en: She went to France with her adoptive parents as a small child.
  relations: {related: [bố mẹ]}
- headword: ông bà
  frequency_level: 3
  senses:
    - sense_key: grandparents
      pos: phrase
      definitions:
        vi: Ông và bà của một người, gọi chung.
        zh: 祖父母或外祖父母的合称。
        en: Someone's grandfather and grandmother together.
      equivalents: {zh: [爷爷奶奶, 祖父母], en: [grandparents]}
      examples:
        - vi: Nghỉ hè, bọn trẻ về ở với ông bà một tháng.
          zh: 放暑假时，孩子们回去跟爷爷奶奶住一个月。
          en: In the summer the kids go to stay with their grandparents for a month.
  relations: {related: [ông, bà]}
- headword: ông nội
  frequency_level: 3
  senses:
    - sense_key: paternal_grandfather
      pos: phrase
      definitions:
        vi: Người cha của bố mình.
        zh: 父亲的父亲。
        en: Your father's father.
      equivalents: {zh: [爷爷, 祖父], en: [grandfather, paternal grandfather]}
      examples:
        - vi: Chiếc đồng hồ này là kỷ vật của ông nội.
          zh: 这块表是爷爷留下的纪念。
          en: This watch is a keepsake from my grandfather.
  relations: {related: [ông, bà nội]}
- headword: ông ngoại
  frequency_level: 3
  senses:
    - sense_key: maternal_grandfather
      pos: phrase
      definitions:
        vi: Người cha của mẹ mình.
        zh: 母亲的父亲。
        en: Your mother's father.
      equivalents: {zh: [外公, 外祖父], en: [grandfather, maternal grandfather]}
      examples:
        - vi: Mẹ bảo tôi bướng y như ông ngoại.
          zh: 妈妈说我跟外公一样倔。
          en: Mom says I'm just as stubborn as her father.
  relations: {related: [ông, bà ngoại]}
- headword: bà nội
  frequency_level: 3
  senses:
    - sense_key: paternal_grandmother
      pos: phrase
      definitions:
        vi: Người mẹ của bố mình.
        zh: 父亲的母亲。
        en: Your father's mother.
      equivalents: {zh: [奶奶, 祖母], en: [grandmother, paternal grandmother]}
      examples:
        - vi: Ngày rằm nào bà nội cũng lên chùa.
          zh: 每逢农历十五，奶奶都去寺庙。
          en: My grandmother goes to the pagoda every full moon.
  relations: {related: [bà, ông nội]}
- headword: bà ngoại
  frequency_level: 3
  senses:
    - sense_key: maternal_grandmother
      pos: phrase
      definitions:
        vi: Người mẹ của mẹ mình.
        zh: 母亲的母亲。
        en: Your mother's mother.
      equivalents: {zh: [外婆, 外祖母], en: [grandmother, maternal grandmother]}
      examples:
        - vi: Cái khăn len bà ngoại đan ấm thật.
          zh: 外婆织的毛线围巾真暖和。
          en: The scarf my grandmother knitted is really warm.
  relations: {related: [bà, ông ngoại]}
- headword: cô chú
  frequency_level: 3
  senses:
    - sense_key: aunt_and_uncle
      pos: phrase
      definitions:
        vi: Cách gọi chung cô và chú, hoặc những người trạc tuổi bố mẹ mình.
        zh: 对姑姑、叔叔或与父母年纪相仿的人的合称。
        en: A way to address an aunt and uncle, or people of your parents' age, together.
      equivalents: {zh: [叔叔阿姨], en: [aunt and uncle]}
      examples:
        - vi: Cháu có ít hoa quả biếu cô chú ạ.
          zh: 叔叔阿姨，我带了点儿水果给你们。
          en: I've brought a little fruit for you both.
  relations: {related: [cô, chú]}
- headword: cô gái
  frequency_level: 3
  senses:
    - sense_key: young_woman
      pos: phrase
      definitions:
        vi: Một người nữ đang ở tuổi thanh niên.
        zh: 正值青年的女子。
        en: A woman in her youth.
      equivalents: {zh: [姑娘, 女孩], en: [girl, young woman]}
      examples:
        - vi: Cô gái đội nón trong tranh là ai vậy?
          zh: 画里戴斗笠的姑娘是谁？
          en: Who is the young woman in the conical hat in the painting?
  relations: {related: [cô, con gái]}
- headword: bác gái
  frequency_level: 4
  senses:
    - sense_key: elder_aunt
      pos: phrase
      definitions:
        vi: Người bác là nữ, cũng là cách gọi lịch sự mẹ của bạn mình.
        zh: 比父母年长的女性长辈，也用来尊称朋友的母亲。
        en: An aunt older than your parents, or politely a friend's mother.
      equivalents: {zh: [伯母], en: [aunt]}
      examples:
        - vi: Bác gái đã đỡ đau lưng chưa ạ?
          zh: 伯母的腰疼好些了吗？
          en: Is Auntie's back any better?
  relations: {related: [bác]}
- headword: dì út
  frequency_level: 4
  senses:
    - sense_key: youngest_aunt
      pos: phrase
      definitions:
        vi: Người em gái nhỏ nhất của mẹ.
        zh: 母亲最小的妹妹。
        en: Your mother's youngest sister.
      equivalents: {zh: [小姨], en: [youngest aunt]}
      examples:
        - vi: Dì út trẻ đến mức ai cũng tưởng là chị tôi.
          zh: 小姨年轻得谁都以为她是我姐姐。
          en: My youngest aunt is so young that everyone takes her for my sister.
  relations: {related: [dì]}
- headword: con cháu
  frequency_level: 4
  senses:
    - sense_key: descendants
      pos: phrase
      definitions:
        vi: Các con, các cháu và những đời sau nói chung.
        zh: 儿女、孙辈以及后代的总称。
        en: Children, grandchildren and later generations.
      equivalents: {zh: [儿孙, 子孙], en: [descendants, children and grandchildren]}
      examples:
        - vi: Cụ trồng vườn cây này để lại cho con cháu.
          zh: 老人家种下这片果园，留给儿孙。
          en: He planted this orchard to leave to his descendants.
  relations: {related: [con, cháu]}
- headword: anh trai cả
  frequency_level: 4
  senses:
    - sense_key: eldest_brother
      pos: phrase
      definitions:
        vi: (Miền Bắc) Người anh lớn tuổi nhất trong nhà.
        zh: （北方）家里年纪最大的哥哥。
        en: (Northern) The oldest of someone's brothers.
      equivalents: {zh: [大哥], en: [eldest brother]}
      examples:
        - vi: Anh trai cả đi làm sớm để nuôi chúng tôi ăn học.
          zh: 大哥很早就出去工作，供我们读书。
          en: Our eldest brother started work young to put us through school.
  relations: {related: [anh trai, cả]}
- headword: chị gái ruột
  frequency_level: 4
  senses:
    - sense_key: biological_older_sister
      pos: phrase
      definitions:
        vi: Người chị cùng cha mẹ sinh ra, không phải chị họ.
        zh: 同父母所生的姐姐，不是堂姐或表姐。
        en: An older sister by birth, as opposed to a cousin.
      equivalents: {zh: [亲姐姐], en: [biological sister]}
      examples:
        - vi: Đó là chị họ hay chị gái ruột của cậu?
          zh: 那是你表姐还是亲姐姐？
          en: Is that your cousin or your own sister?
  relations: {related: [chị gái]}
- headword: em trai út
  frequency_level: 4
  senses:
    - sense_key: youngest_brother
      pos: phrase
      definitions:
        vi: Người em trai sinh sau cùng trong nhà.
        zh: 家里最后出生的弟弟。
        en: The brother born last in a family.
      equivalents: {zh: [小弟], en: [youngest brother]}
      examples:
        - vi: Nhà chỉ còn em trai út đang đi học.
          zh: 家里只剩最小的弟弟还在上学。
          en: Only my youngest brother is still in school.
  relations: {related: [em trai]}
- headword: em gái sinh đôi
  frequency_level: 4
  senses:
    - sense_key: younger_twin_sister
      pos: phrase
      definitions:
        vi: Người em gái ra đời cùng một lần sinh với mình.
        zh: 跟自己同一胎出生的妹妹。
        en: A younger sister born at the same birth as you.
      equivalents: {zh: [双胞胎妹妹], en: [twin sister]}
      examples:
        - vi: Người anh gặp hôm qua là em gái sinh đôi của tôi.
          zh: 你昨天见到的是我的双胞胎妹妹。
          en: The person you met yesterday was my twin sister.
  relations: {related: [em gái, sinh, đôi]}
- headword: sinh con trai
  frequency_level: 4
  senses:
    - sense_key: have_a_son
      pos: phrase
      definitions:
        vi: Cho ra đời một bé trai.
        zh: 生下一个男孩。
        en: To give birth to a boy.
      equivalents: {zh: [生儿子], en: [have a son]}
      examples:
        - vi: Sinh con trai hay con gái thì cũng đều quý cả.
          zh: 不管生儿子还是生女儿，都是宝贝。
          en: Whether you have a son or a daughter, the child is just as precious.
  relations: {related: [sinh, con trai]}
- headword: con gái đầu lòng
  frequency_level: 4
  senses:
    - sense_key: firstborn_daughter
      pos: phrase
      definitions:
        vi: Người con gái là đứa con đầu tiên của cha mẹ.
        zh: 作为第一个孩子出生的女儿。
        en: A daughter who is her parents' first child.
      equivalents: {zh: [长女, 大女儿], en: [firstborn daughter]}
      examples:
        - vi: Nhạc sĩ viết bài này tặng con gái đầu lòng.
          zh: 这首歌是作曲家写给大女儿的。
          en: The composer wrote this song for his firstborn daughter.
  relations: {related: [con gái]}
- headword: vợ chồng
  frequency_level: 3
  senses:
    - sense_key: married_couple
      pos: phrase
      definitions:
        vi: Hai người đã kết hôn với nhau.
        zh: 结了婚的两个人。
        en: Two people who are married to each other.
      equivalents: {zh: [夫妻], en: [married couple, husband and wife]}
      examples:
        - vi: Vợ chồng nào mà chẳng có lúc cãi nhau.
          zh: 哪对夫妻没有吵架的时候。
          en: Every married couple argues now and then.
  relations: {related: [vợ, chồng]}
- headword: lấy vợ
  frequency_level: 3
  senses:
    - sense_key: take_a_wife
      pos: phrase
      definitions:
        vi: Kết hôn với một người phụ nữ.
        zh: 跟一个女子结婚。
        en: To marry a woman.
      equivalents: {zh: [娶妻, 娶媳妇], en: [get married]}
      examples:
        - vi: Nó bảo mua được nhà rồi mới lấy vợ.
          zh: 他说买了房才娶媳妇。
          en: He says he won't get married until he owns a house.
  relations: {related: [lấy, vợ]}
- headword: lấy chồng
  frequency_level: 3
  senses:
    - sense_key: take_a_husband
      pos: phrase
      definitions:
        vi: Kết hôn với một người đàn ông.
        zh: 跟一个男子结婚。
        en: To marry a man.
      equivalents: {zh: [嫁人, 出嫁], en: [get married]}
      examples:
        - vi: Chị tôi lấy chồng xa, cả năm mới về một lần.
          zh: 我姐姐嫁得远，一年才回来一次。
          en: My sister married and moved far away, and comes home only once a year.
  relations: {related: [lấy, chồng]}
- headword: vé trẻ em
  frequency_level: 4
  senses:
    - sense_key: child_ticket
      pos: phrase
      definitions:
        vi: Loại vé giá thấp hơn dành cho người nhỏ tuổi.
        zh: 给孩子用的价格较低的票。
        en: A cheaper ticket for children.
      equivalents: {zh: [儿童票], en: [child ticket]}
      examples:
        - vi: Ở công viên này, vé trẻ em tính theo chiều cao.
          zh: 这个公园的儿童票是按身高算的。
          en: At this park, child tickets go by height.
  relations: {related: [vé, trẻ em]}
- headword: sinh em bé
  frequency_level: 3
  senses:
    - sense_key: have_a_baby
      pos: phrase
      definitions:
        vi: Cách nói nhẹ nhàng, thân mật của việc sinh con.
        zh: 生孩子的亲切说法。
        en: A gentle, everyday way to speak of giving birth.
      equivalents: {zh: [生宝宝, 生孩子], en: [have a baby]}
      examples:
        - vi: Chị kế toán nghỉ sinh em bé đến tháng Sáu.
          zh: 会计休假生孩子，要休到六月。
          en: Our accountant is off until June to have a baby.
  relations: {related: [sinh, em bé]}
- headword: chuyện người lớn
  frequency_level: 4
  senses:
    - sense_key: adult_matters
      pos: phrase
      definitions:
        vi: Những việc được coi là trẻ con chưa nên biết hay xen vào; cũng là cách nói tránh về tình dục.
        zh: 被认为孩子不该知道或插嘴的事，也是性的委婉说法。
        en: Matters that children are not meant to know about or join in; also a euphemism for sex.
      equivalents: {zh: [大人的事], en: [grown-up matters]}
      examples:
        - vi: Tiền nong là chuyện người lớn, con cứ lo học đi.
          zh: 钱是大人的事，你只管好好学习。
          en: Money is a matter for grown-ups; you just focus on school.
  relations: {related: [chuyện, người lớn]}
- headword: người đàn ông
  frequency_level: 3
  senses:
    - sense_key: a_man
      pos: phrase
      definitions:
        vi: Một cá nhân là nam giới trưởng thành.
        zh: 某一个成年男子。
        en: One particular adult male.
      equivalents: {zh: [男人, 男子], en: [man]}
      examples:
        - vi: Một người đàn ông đã nhảy xuống sông cứu cậu bé.
          zh: 一名男子跳进河里救了那个男孩。
          en: A man jumped into the river to save the boy.
  relations: {related: [người, đàn ông]}
- headword: phụ nữ mang thai
  frequency_level: 4
  senses:
    - sense_key: pregnant_woman
      pos: phrase
      definitions:
        vi: Người phụ nữ đang có con trong bụng.
        zh: 正在怀孕的女子。
        en: A woman who is expecting a baby.
      equivalents: {zh: [孕妇], en: [pregnant woman]}
      examples:
        - vi: Lối đi này ưu tiên cho phụ nữ mang thai.
          zh: 这条通道孕妇优先。
          en: Pregnant women have priority in this lane.
  relations: {related: [phụ nữ, mang]}
- headword: nam nữ
  frequency_level: 4
  senses:
    - sense_key: men_and_women
      pos: phrase
      definitions:
        vi: Cả giới nam và giới nữ.
        zh: 男性和女性。
        en: Both males and females.
      equivalents: {zh: [男女], en: [men and women]}
      examples:
        - vi: Kiểu áo này nam nữ đều mặc được.
          zh: 这款衣服男女都能穿。
          en: Both men and women can wear this style.
  relations: {related: [nam, nữ]}
- headword: gặp gỡ bạn bè
  frequency_level: 4
  senses:
    - sense_key: see_friends
      pos: phrase
      definitions:
        vi: Gặp và trò chuyện với những người bạn.
        zh: 跟朋友们见面聊天。
        en: To spend time talking with friends.
      equivalents: {zh: [会朋友], en: [meet friends, socialize]}
      examples:
        - vi: Quán cà phê là nơi lý tưởng để gặp gỡ bạn bè.
          zh: 咖啡馆是会朋友的好地方。
          en: A café is the perfect place to meet friends.
  relations: {related: [gặp, bạn bè]}
- headword: người yêu cũ
  frequency_level: 3
  senses:
    - sense_key: former_partner
      pos: phrase
      definitions:
        vi: Người mình từng yêu nhưng đã chia tay.
        zh: 曾经相爱、已经分手的人。
        en: Someone you used to date.
      equivalents: {zh: [前任], en: [ex]}
      examples:
        - vi: Tự nhiên người yêu cũ nhắn tin lúc nửa đêm.
          zh: 前任半夜突然发来了消息。
          en: Out of nowhere, my ex texted me at midnight.
  relations: {related: [người yêu, cũ]}
- headword: hàng xóm láng giềng
  frequency_level: 4
  senses:
    - sense_key: neighbors
      pos: phrase
      definitions:
        vi: Những người sống quanh nhà mình, nói chung một cách thân tình.
        zh: 对住在周围的人亲切的总称。
        en: A warm term for all the people who live around you.
      equivalents: {zh: [街坊邻居, 左邻右舍], en: [neighbors]}
      examples:
        - vi: Hàng xóm láng giềng với nhau, bác đừng khách sáo.
          zh: 都是街坊邻居，您别客气。
          en: We're all neighbors, so there's no need to stand on ceremony.
  relations: {related: [hàng xóm]}
- headword: khách mời
  frequency_level: 4
  senses:
    - sense_key: invited_guest
      pos: phrase
      definitions:
        vi: Người được mời đến một buổi lễ hay một chương trình.
        zh: 受邀参加典礼或节目的人。
        en: Someone invited to a ceremony or a show.
      equivalents: {zh: [嘉宾, 来宾], en: [guest]}
      examples:
        - vi: Khách mời tối nay là một đầu bếp nổi tiếng.
          zh: 今晚的嘉宾是一位著名厨师。
          en: Tonight's guest is a famous chef.
  relations: {related: [khách, mời]}
- headword: khách quen
  frequency_level: 4
  senses:
    - sense_key: regular_customer
      pos: phrase
      definitions:
        vi: Người hay đến mua nên chủ hàng đã biết mặt.
        zh: 常来光顾、店主认识的顾客。
        en: A customer who comes often enough to be known.
      equivalents: {zh: [熟客, 老顾客], en: [regular customer, regular]}
      examples:
        - vi: Anh là khách quen nên em bớt cho mười nghìn.
          zh: 您是熟客，给您便宜一万盾。
          en: You're a regular, so I'll take off ten thousand.
  relations: {related: [khách, quen]}
- headword: họ tên
  frequency_level: 3
  senses:
    - sense_key: full_name
      pos: phrase
      definitions:
        vi: Tên đầy đủ của một người, gồm họ, tên đệm và tên riêng.
        zh: 一个人完整的姓和名。
        en: A person's family, middle and given names together.
      equivalents: {zh: [姓名], en: [full name]}
      examples:
        - vi: Họ tên trên vé phải giống trong hộ chiếu.
          zh: 票上的姓名必须跟护照一致。
          en: The full name on the ticket must match the passport.
  relations: {related: [họ, tên]}
- headword: đặt tên
  frequency_level: 3
  senses:
    - sense_key: give_name
      pos: phrase
      definitions:
        vi: Chọn một cái tên cho người, con vật hay đồ vật.
        zh: 给人、动物或事物选定名字。
        en: To choose what someone or something will be called.
      equivalents: {zh: [起名, 命名], en: [name]}
      examples:
        - vi: Mình đặt tên cho con cún là Bơ nhé?
          zh: 咱们给小狗起名叫黄油，好不好？
          en: Shall we name the puppy Butter?
  relations: {related: [đặt, tên]}
- headword: tên là
  frequency_level: 3
  senses:
    - sense_key: be_called
      pos: phrase
      definitions:
        vi: Cụm từ dùng để cho biết hoặc hỏi tên.
        zh: 用来说出或询问名字。
        en: Used to give or ask for a name.
      equivalents: {zh: [叫, 名叫], en: [be called, be named]}
      examples:
        - vi: Con sông chảy qua Huế tên là sông Hương.
          zh: 流经顺化的那条河叫香江。
          en: The river that runs through Hue is called the Perfume River.
  relations: {related: [tên, là]}
- headword: giới trẻ
  frequency_level: 3
  senses:
    - sense_key: young_people
      pos: phrase
      definitions:
        vi: Những người trẻ tuổi trong xã hội, nói chung.
        zh: 社会上年轻人的总体。
        en: The younger members of society as a group.
      equivalents: {zh: [年轻人], en: [young people, youth]}
      examples:
        - vi: Tiếng lóng của giới trẻ thay đổi nhanh quá.
          zh: 年轻人的流行语变得太快了。
          en: Young people's slang changes so fast.
  relations: {related: [trẻ]}
- headword: người già
  frequency_level: 3
  senses:
    - sense_key: old_people
      pos: phrase
      definitions:
        vi: Những người đã cao tuổi.
        zh: 年纪很大的人。
        en: People who are advanced in years.
      equivalents: {zh: [老人], en: [old people, the elderly]}
      examples:
        - vi: Người già thường ngủ ít và dậy sớm.
          zh: 老人往往睡得少、起得早。
          en: Old people often sleep little and wake early.
  relations: {related: [người, già]}
- headword: đám cưới
  frequency_level: 3
  senses:
    - sense_key: wedding
      pos: phrase
      definitions:
        vi: Buổi lễ và bữa tiệc mừng hai người thành vợ chồng.
        zh: 庆祝两人结为夫妻的仪式和宴席。
        en: The ceremony and feast at which two people marry.
      equivalents: {zh: [婚礼], en: [wedding]}
      examples:
        - vi: Đi đám cưới thì nên mừng bao nhiêu?
          zh: 参加婚礼该随多少礼？
          en: How much money should I give at a wedding?
  relations: {related: [cưới]}
- headword: đăng ký kết hôn
  frequency_level: 4
  senses:
    - sense_key: register_marriage
      pos: phrase
      definitions:
        vi: Làm thủ tục để nhà nước công nhận hai người là vợ chồng.
        zh: 办理手续，使婚姻得到法律承认。
        en: To complete the paperwork that makes a marriage legal.
      equivalents: {zh: [登记结婚], en: [register a marriage]}
      examples:
        - vi: Bọn mình đăng ký kết hôn trước, sang năm mới làm tiệc.
          zh: 我们先登记结婚，明年再办酒席。
          en: We're registering the marriage first and holding the party next year.
  relations: {related: [kết hôn]}
- headword: ngày sinh
  frequency_level: 3
  senses:
    - sense_key: date_of_birth
      pos: phrase
      definitions:
        vi: Ngày, tháng, năm một người ra đời.
        zh: 一个人出生的年月日。
        en: The day, month and year in which someone was born.
      equivalents: {zh: [出生日期], en: [date of birth]}
      examples:
        - vi: Không nên lấy ngày sinh làm mật khẩu.
          zh: 不要用出生日期做密码。
          en: You shouldn't use your date of birth as a password.
  relations: {related: [ngày, sinh]}
- headword: sống chung
  frequency_level: 3
  senses:
    - sense_key: live_together
      pos: phrase
      definitions:
        vi: Ở cùng một nhà với người khác.
        zh: 跟别人住在同一个家里。
        en: To share a home with someone.
      equivalents: {zh: [同住, 一起生活], en: [live together]}
      examples:
        - vi: Sống chung rồi mới biết anh ấy ngáy to.
          zh: 住在一起才知道他打呼噜那么响。
          en: Only once we lived together did I learn how loudly he snores.
  relations: {related: [sống, chung]}
- headword: kiếm sống
  frequency_level: 3
  senses:
    - sense_key: earn_living
      pos: phrase
      definitions:
        vi: Làm việc để có tiền nuôi bản thân và gia đình.
        zh: 靠工作挣钱养活自己和家人。
        en: To work for the money you need to live.
      equivalents: {zh: [谋生], en: [make a living]}
      examples:
        - vi: Dân trên đảo kiếm sống bằng nghề đánh cá.
          zh: 岛上的人靠捕鱼谋生。
          en: The islanders make a living by fishing.
  relations: {related: [sống]}
- headword: chết máy
  frequency_level: 4
  senses:
    - sense_key: stall
      pos: phrase
      definitions:
        vi: Động cơ đột ngột ngừng chạy.
        zh: 发动机突然停止运转。
        en: Of an engine, to stop running suddenly.
      equivalents: {zh: [熄火], en: [stall]}
      examples:
        - vi: Đường ngập làm hàng loạt xe chết máy.
          zh: 路面积水，好多车都熄火了。
          en: The flooded street made one vehicle after another stall.
  relations: {related: [chết, máy]}
- headword: cuộc sống hằng ngày
  frequency_level: 3
  senses:
    - sense_key: daily_life
      pos: phrase
      definitions:
        vi: Những sinh hoạt bình thường ngày nào cũng diễn ra.
        zh: 每天都有的平常活动。
        en: The ordinary things people do every day.
      equivalents: {zh: [日常生活], en: [daily life]}
      examples:
        - vi: Từ này ít dùng trong cuộc sống hằng ngày.
          zh: 这个词在日常生活中很少用。
          en: This word is rarely used in daily life.
  relations: {related: [cuộc sống, hằng ngày]}
- headword: về quê
  frequency_level: 3
  senses:
    - sense_key: visit_hometown
      pos: phrase
      definitions:
        vi: Trở lại nơi gốc gác của gia đình mình.
        zh: 回到自己的家乡。
        en: To go back to the place your family comes from.
      equivalents: {zh: [回老家], en: [go back home]}
      examples:
        - vi: Nghỉ lễ bốn ngày, cậu có về quê không?
          zh: 放四天假，你回老家吗？
          en: Are you going back to your hometown for the four-day holiday?
  relations: {related: [về, quê]}
- headword: quê hương
  frequency_level: 3
  senses:
    - sense_key: homeland
      pos: phrase
      definitions:
        vi: Quê của mình, nói với tình cảm gắn bó.
        zh: 自己的家乡，带有眷恋的感情。
        en: The place you come from, spoken of with affection.
      equivalents: {zh: [故乡, 家乡], en: [homeland, hometown]}
      examples:
        - vi: Mùi rơm mới làm tôi nhớ quê hương.
          zh: 新稻草的气味让我想起故乡。
          en: The smell of fresh straw reminds me of my homeland.
  relations: {related: [quê]}
- headword: gặp nhau
  frequency_level: 3
  senses:
    - sense_key: meet_each_other
      pos: phrase
      definitions:
        vi: Hai hay nhiều người cùng đến một chỗ và thấy nhau.
        zh: 两个或几个人到同一处相见。
        en: Of two or more people, to come together in one place.
      equivalents: {zh: [见面], en: [meet, meet up]}
      examples:
        - vi: Sáu giờ mình gặp nhau trước cửa rạp nhé.
          zh: 咱们六点在电影院门口见面吧。
          en: Let's meet outside the theater at six.
  relations: {related: [gặp, nhau]}
- headword: gặp mặt
  frequency_level: 3
  senses:
    - sense_key: meet_in_person
      pos: phrase
      definitions:
        vi: Gặp trực tiếp, không qua điện thoại hay mạng.
        zh: 当面相见，不通过电话或网络。
        en: To meet face to face rather than by phone or online.
      equivalents: {zh: [见面, 会面], en: [meet in person]}
      examples:
        - vi: Nhắn tin cả năm, hôm nay chúng tôi mới gặp mặt.
          zh: 聊了一整年，我们今天才见面。
          en: After a year of messaging, we finally met in person today.
  relations: {related: [gặp, mặt]}
- headword: hẹn gặp lại
  frequency_level: 3
  senses:
    - sense_key: see_you_again
      pos: phrase
      definitions:
        vi: Lời chia tay tỏ ý mong sẽ còn gặp nhau.
        zh: 告别时表示希望再相见的话。
        en: A farewell that looks forward to another meeting.
      equivalents: {zh: [再会, 回头见], en: [see you, see you again]}
      examples:
        - vi: Hẹn gặp lại các em sau kỳ nghỉ hè!
          zh: 同学们，暑假后再见！
          en: See you all after summer vacation!
  relations: {related: [hẹn, gặp, lại]}
- headword: làm quen
  frequency_level: 3
  senses:
    - sense_key: get_acquainted
      pos: phrase
      definitions:
        vi: Bắt đầu tiếp xúc để biết một người hay một việc mới.
        zh: 开始接触，去认识某人或熟悉某事。
        en: To begin getting to know a person or something new.
      equivalents: {zh: [结识, 熟悉], en: [get to know, get acquainted]}
      examples:
        - vi: Tớ muốn làm quen với bạn ấy mà ngại quá.
          zh: 我想认识她，可是太不好意思了。
          en: I'd like to get to know her, but I'm too shy.
  relations: {related: [làm, quen]}
- headword: tự giới thiệu
  frequency_level: 3
  senses:
    - sense_key: introduce_oneself
      pos: phrase
      definitions:
        vi: Nói cho người khác biết mình là ai.
        zh: 告诉别人自己是谁。
        en: To tell others who you are.
      equivalents: {zh: [自我介绍], en: [introduce oneself]}
      examples:
        - vi: Mỗi ứng viên có hai phút để tự giới thiệu.
          zh: 每位应聘者有两分钟做自我介绍。
          en: Applicants have two minutes each to introduce themselves.
  relations: {related: [tự, giới thiệu]}
- headword: hỏi thăm
  frequency_level: 3
  senses:
    - sense_key: ask_after
      pos: phrase
      definitions:
        vi: Hỏi về sức khỏe, tình hình của ai để tỏ sự quan tâm.
        zh: 询问某人的身体和近况，表示关心。
        en: To ask how someone is, as a sign of care.
      equivalents: {zh: [问候], en: [ask after, send regards]}
      examples:
        - vi: Biết tôi ốm, cô giáo gọi điện hỏi thăm.
          zh: 知道我病了，老师打电话来问候。
          en: Hearing I was sick, my teacher called to ask after me.
    - sense_key: inquire
      pos: phrase
      definitions:
        vi: Hỏi một cách lịch sự để biết đường hay một thông tin.
        zh: 客气地问路或了解情况。
        en: To ask politely for directions or information.
      equivalents: {zh: [打听], en: [inquire, ask]}
      examples:
        - vi: Bác cho cháu hỏi thăm đường ra bến xe ạ.
          zh: 伯伯，我想打听一下去汽车站怎么走。
          en: Excuse me, could I ask you the way to the bus station?
  relations: {related: [hỏi, thăm]}
- headword: lời mời
  frequency_level: 3
  senses:
    - sense_key: invitation
      pos: phrase
      definitions:
        vi: Lời đề nghị ai đến dự hoặc tham gia việc gì.
        zh: 请人出席或参加的话。
        en: A request for someone to attend or take part.
      equivalents: {zh: [邀请], en: [invitation]}
      examples:
        - vi: Rất tiếc, tôi không thể nhận lời mời này.
          zh: 很遗憾，我不能接受这个邀请。
          en: I'm sorry that I can't accept this invitation.
  relations: {related: [mời]}
- headword: xin phép
  frequency_level: 3
  senses:
    - sense_key: ask_permission
      pos: phrase
      definitions:
        vi: Hỏi để được đồng ý trước khi làm việc gì.
        zh: 做某事之前请求同意。
        en: To ask to be allowed before doing something.
      equivalents: {zh: [请求允许], en: [ask permission]}
      examples:
        - vi: Muốn chụp ảnh ai thì nên xin phép họ trước.
          zh: 想给别人拍照，应该先征得同意。
          en: You should ask permission before photographing someone.
    - sense_key: excuse_oneself
      pos: phrase
      definitions:
        vi: Lời nói lịch sự khi muốn rời đi.
        zh: 想离开时说的客气话。
        en: A polite thing to say when you want to leave.
      equivalents: {zh: [失陪, 告辞], en: [excuse me]}
      examples:
        - vi: Muộn rồi, cháu xin phép về ạ.
          zh: 不早了，我先告辞了。
          en: It's late, so please excuse me; I should be going.
  relations: {related: [xin, cho phép]}
- headword: xin hỏi
  frequency_level: 3
  senses:
    - sense_key: may_i_ask
      pos: phrase
      definitions:
        vi: Lời mở đầu lịch sự cho một câu hỏi.
        zh: 提问前的礼貌用语。
        en: A polite opening for a question.
      equivalents: {zh: [请问], en: [may I ask]}
      examples:
        - vi: Xin hỏi, đây có phải nhà ông Bình không?
          zh: 请问，这是平先生家吗？
          en: May I ask if this is Mr. Binh's house?
  relations: {related: [xin, hỏi]}
- headword: trẻ con
  frequency_level: 2
  senses:
    - sense_key: children
      pos: noun
      classifier: đứa
      definitions:
        vi: Những người còn nhỏ tuổi, theo cách nói thường ngày.
        zh: 年纪小的人，日常说法。
        en: The everyday word for people who are very young.
      equivalents: {zh: [小孩, 孩子], en: [child, kid]}
      examples:
        - vi: Chiều nào trẻ con trong xóm cũng ra đây đá bóng.
          zh: 每天下午，村里的小孩都来这儿踢球。
          en: The neighborhood kids come here to play soccer every afternoon.
    - sense_key: childish
      pos: adjective
      definitions:
        vi: Có cách nghĩ, cách cư xử chưa chín chắn.
        zh: 想法和行为不成熟。
        en: Thinking or behaving in an immature way.
      equivalents: {zh: [幼稚, 孩子气], en: [childish]}
      examples:
        - vi: Có thế mà cũng dỗi, anh trẻ con quá!
          zh: 这点儿事也赌气，你太幼稚了！
          en: Sulking over a thing like that? You're so childish!
  relations:
    collocation: [tính trẻ con]
    synonym: [trẻ em]
    antonym: [người lớn]
    related: [đứa]
- headword: bạn trai
  frequency_level: 2
  senses:
    - sense_key: boyfriend
      pos: noun
      definitions:
        vi: Người nam đang có quan hệ yêu đương với một người.
        zh: 正在和某人谈恋爱的男子。
        en: The man someone is in a romantic relationship with.
      equivalents: {zh: [男朋友], en: [boyfriend]}
      examples:
        - vi: Tết này chị tôi dẫn bạn trai về ra mắt bố mẹ.
          zh: 今年春节，我姐姐要带男朋友回家见父母。
          en: My sister is bringing her boyfriend home to meet our parents this Tet.
    - sense_key: boy
      pos: noun
      definitions:
        vi: Bạn là nam, thường nói về học sinh.
        zh: 男性的同伴，多指学生。
        en: A male friend or classmate, usually at school.
      equivalents: {zh: [男生], en: [boy, male friend]}
      examples:
        - vi: Các bạn trai xếp hàng bên trái cô nhé.
          zh: 男生在老师左边排队。
          en: Boys, line up on my left.
  relations:
    collocation: [bạn trai cũ]
    synonym: [người yêu]
    related: [bạn gái]
- headword: bạn gái
  frequency_level: 2
  senses:
    - sense_key: girlfriend
      pos: noun
      definitions:
        vi: Cô gái mà một người đang yêu và hẹn hò.
        zh: 某人正在交往的女子。
        en: The woman someone is dating.
      equivalents: {zh: [女朋友], en: [girlfriend]}
      examples:
        - vi: Sắp sinh nhật bạn gái rồi mà tôi chưa biết tặng gì.
          zh: 女朋友快过生日了，我还不知道送什么。
          en: My girlfriend's birthday is coming up and I don't know what to get her.
    - sense_key: girl
      pos: noun
      definitions:
        vi: Người bạn hoặc bạn học là nữ.
        zh: 女性的朋友或同学。
        en: A female friend or classmate.
      equivalents: {zh: [女生, 女性朋友], en: [girl, female friend]}
      examples:
        - vi: Lớp cơ khí của tôi chỉ có ba bạn gái.
          zh: 我们机械班只有三个女生。
          en: There are only three girls in my mechanical engineering class.
  relations:
    collocation: [có bạn gái]
    synonym: [người yêu]
    related: [bạn trai]
- headword: độc thân
  frequency_level: 3
  senses:
    - sense_key: single
      pos: adjective
      definitions:
        vi: Chưa có hoặc không có vợ, chồng hay người yêu.
        zh: 没有结婚，或没有恋人。
        en: Not married or not in a relationship.
      equivalents: {zh: [单身], en: [single, unmarried]}
      examples:
        - vi: Anh đã lập gia đình hay vẫn còn độc thân?
          zh: 你是已经成家了，还是单身？
          en: Are you married or still single?
  relations:
    collocation: [sống độc thân]
    related: [kết hôn, lập gia đình]
- headword: thưa
  frequency_level: 2
  senses:
    - sense_key: polite_address
      pos: particle
      definitions:
        vi: Đặt trước từ xưng hô để mở lời một cách kính trọng.
        zh: 放在称呼前面，表示恭敬地开口说话。
        en: Placed before a title to address someone respectfully.
      equivalents: {zh: [尊敬的], en: [dear, sir, ma'am]}
      examples:
        - vi: Thưa cô, cho em vào lớp ạ.
          zh: 老师，请问我可以进教室吗？
          en: Excuse me, ma'am, may I come in?
    - sense_key: tell_respectfully
      pos: verb
      definitions:
        vi: Nói hoặc đáp lời với người trên một cách lễ phép.
        zh: 有礼貌地对长辈说话或应答。
        en: To speak to or answer an elder politely.
      equivalents: {zh: [禀告, 应声], en: [tell, answer]}
      examples:
        - vi: Con có chuyện này muốn thưa với bố mẹ.
          zh: 爸、妈，我有件事想跟你们说。
          en: Mom, Dad, there's something I'd like to tell you.
    - sense_key: sparse
      pos: adjective
      definitions:
        vi: Ít và cách xa nhau.
        zh: 数量少，彼此隔得远。
        en: Few and far apart.
      equivalents: {zh: [稀, 稀疏], en: [sparse, thin]}
      examples:
        - vi: Mới bốn mươi mà tóc anh ấy đã thưa rồi.
          zh: 他才四十岁，头发就稀了。
          en: He's only forty and his hair is already thin.
  relations:
    related: [dạ, ạ, vâng]
- headword: chào mừng
  frequency_level: 3
  senses:
    - sense_key: welcome
      pos: verb
      definitions:
        vi: Tỏ ý vui khi đón người mới đến hoặc một dịp quan trọng.
        zh: 高兴地迎接来的人或重要的日子。
        en: To greet a newcomer or an important occasion with pleasure.
      equivalents: {zh: [欢迎, 庆祝], en: [welcome, celebrate]}
      examples:
        - vi: Chào mừng các bạn đến với Đà Nẵng!
          zh: 欢迎大家来到岘港！
          en: Welcome to Da Nang, everyone!
  relations:
    collocation: [nhiệt liệt chào mừng]
    related: [chào, đón, chúc mừng]
- headword: vui lòng
  frequency_level: 3
  senses:
    - sense_key: please
      pos: adverb
      definitions:
        vi: Đặt trước động từ để yêu cầu một cách lịch sự, trang trọng.
        zh: 放在动词前，客气而正式地提出要求。
        en: Placed before a verb to make a polite, formal request.
      equivalents: {zh: [请], en: [please, kindly]}
      examples:
        - vi: Quý khách vui lòng thắt dây an toàn.
          zh: 请各位乘客系好安全带。
          en: Please fasten your seat belts.
    - sense_key: pleased
      pos: adjective
      definitions:
        vi: Cảm thấy vừa ý về việc người khác làm.
        zh: 对别人做的事感到满意。
        en: Happy with what someone has done.
      equivalents: {zh: [高兴, 满意], en: [pleased]}
      examples:
        - vi: Anh ấy học ngành y chỉ để bố mẹ vui lòng.
          zh: 他学医只是为了让父母高兴。
          en: He studied medicine only to please his parents.
  relations:
    synonym: [làm ơn, hài lòng]
    related: [xin]
- headword: tính trẻ con
  frequency_level: 4
  senses:
    - sense_key: childishness
      pos: phrase
      definitions:
        vi: Tính nết chưa chín chắn dù đã lớn.
        zh: 长大了却还不成熟的性格。
        en: An immature streak in someone who is grown.
      equivalents: {zh: [孩子气], en: [childishness]}
      examples:
        - vi: Ba mươi tuổi rồi mà nó vẫn chưa bỏ được tính trẻ con.
          zh: 他都三十岁了，还是改不了孩子气。
          en: He's thirty and still hasn't outgrown his childishness.
  relations:
    related: [trẻ con, tính cách]
- headword: bạn trai cũ
  frequency_level: 4
  senses:
    - sense_key: ex_boyfriend
      pos: phrase
      definitions:
        vi: Người nam từng yêu mình nhưng đã chia tay.
        zh: 以前交往过、已经分手的男子。
        en: A man one used to date.
      equivalents: {zh: [前男友], en: [ex-boyfriend]}
      examples:
        - vi: Đi ăn cưới, tôi bị xếp ngồi cùng bàn với bạn trai cũ.
          zh: 去喝喜酒，我被安排和前男友坐一桌。
          en: At the wedding they seated me at the same table as my ex-boyfriend.
  relations:
    related: [bạn trai, cũ]
- headword: có bạn gái
  frequency_level: 4
  senses:
    - sense_key: have_girlfriend
      pos: phrase
      definitions:
        vi: Đang yêu và hẹn hò với một cô gái.
        zh: 正在和一个女子谈恋爱。
        en: To be in a relationship with a woman.
      equivalents: {zh: [有女朋友], en: [have a girlfriend]}
      examples:
        - vi: Dạo này nó ăn diện thế, chắc có bạn gái rồi.
          zh: 他最近这么爱打扮，大概是有女朋友了。
          en: He's been dressing up so much lately that he must have a girlfriend.
  relations:
    related: [có, bạn gái]
- headword: sống độc thân
  frequency_level: 4
  senses:
    - sense_key: stay_single
      pos: phrase
      definitions:
        vi: Sống mà không lấy vợ, lấy chồng.
        zh: 不结婚，一个人过日子。
        en: To live without marrying.
      equivalents: {zh: [过单身生活], en: [stay single]}
      examples:
        - vi: Dì tôi chọn sống độc thân và chưa bao giờ hối hận.
          zh: 我姨妈选择过单身生活，从来没后悔过。
          en: My aunt chose to stay single and has never regretted it.
  relations:
    related: [sống, độc thân]
- headword: nhiệt liệt chào mừng
  frequency_level: 5
  senses:
    - sense_key: warmly_welcome
      pos: phrase
      definitions:
        vi: Lời đón tiếp trang trọng, hay thấy trên băng rôn và trong diễn văn.
        zh: 隆重的迎接用语，常见于横幅和致辞。
        en: A ceremonial greeting seen on banners and heard in speeches.
      equivalents: {zh: [热烈欢迎], en: [warmly welcome]}
      examples:
        - vi: Nhà trường nhiệt liệt chào mừng các em tân sinh viên.
          zh: 学校热烈欢迎各位新生。
          en: The university warmly welcomes its new students.
  relations:
    related: [chào mừng]
