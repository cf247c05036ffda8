- headword: family
  reading: ˈfæməli
  frequency_level: 1
  senses:
    - sense_key: relatives
      pos: noun
      definitions:
        en: A group of related people, such as parents and their children.
        zh: 由父母、子女等亲属组成的群体。
        vi: Nhóm người thân thuộc, như cha mẹ và con cái.
      equivalents: {zh: [家庭, 家人], vi: [gia đình]}
      examples:
        - en: How many people are in your family?
          zh: 你家有几口人？
          vi: Gia đình bạn có mấy người?
        - en: The whole family gets together at New Year.
          zh: 过年时全家人都会聚在一起。
          vi: Cả gia đình sum họp vào dịp Tết.
  relations:
    collocation: [family member, start a family, family life]
    related: [parent, child, home]
- headword: mother
  reading: ˈmʌðɚ
  frequency_level: 1
  senses:
    - sense_key: female_parent
      pos: noun
      definitions:
        en: A woman who has given birth to or is raising a child.
        zh: 生育或抚养子女的女性。
        vi: Người phụ nữ sinh ra hoặc nuôi dạy con.
      equivalents: {zh: [母亲, 妈妈], vi: [mẹ, má]}
      examples:
        - en: My mother taught me this recipe.
          zh: 这道菜是妈妈教我做的。
          vi: Mẹ đã dạy tôi nấu món này.
        - en: She became a mother at thirty.
          zh: 她三十岁时做了母亲。
          vi: Chị ấy làm mẹ ở tuổi ba mươi.
  relations:
    collocation: [mother tongue, single mother, Mother's Day]
    synonym: [mom]
    related: [father, parent]
- headword: father
  reading: ˈfɑðɚ
  frequency_level: 1
  senses:
    - sense_key: male_parent
      pos: noun
      definitions:
        en: A man who has or is raising a child.
        zh: 有子女或抚养子女的男性。
        vi: Người đàn ông có con hoặc nuôi dạy con.
      equivalents: {zh: [父亲, 爸爸], vi: [cha, bố, ba]}
      examples:
        - en: He's already taller than his father.
          zh: 他已经比他父亲高了。
          vi: Cậu ấy đã cao hơn bố rồi.
        - en: What does your father do for a living?
          zh: 你爸爸是做什么工作的？
          vi: Bố bạn làm nghề gì?
  relations:
    collocation: [father and son, become a father, Father's Day]
    synonym: [dad]
    related: [mother, parent]
- headword: mom
  reading: mɑm
  frequency_level: 2
  senses:
    - sense_key: mother
      pos: noun
      definitions:
        en: An everyday word for a mother.
        zh: 口语中对母亲的称呼。
        vi: Cách gọi thân mật người mẹ.
      equivalents: {zh: [妈妈, 妈], vi: [mẹ, má]}
      examples:
        - en: Mom, have you seen my blue jacket?
          zh: 妈，你看见我的蓝夹克了吗？
          vi: Mẹ ơi, mẹ có thấy áo khoác xanh của con không?
  relations:
    collocation: [mom and dad]
    synonym: [mother]
    related: [dad]
- headword: dad
  reading: dæd
  frequency_level: 2
  senses:
    - sense_key: father
      pos: noun
      definitions:
        en: An everyday word for a father.
        zh: 口语中对父亲的称呼。
        vi: Cách gọi thân mật người cha.
      equivalents: {zh: [爸爸, 爸], vi: [bố, ba]}
      examples:
        - en: Dad promised to take us fishing.
          zh: 爸爸答应带我们去钓鱼。
          vi: Bố hứa sẽ đưa chúng tôi đi câu cá.
  relations:
    collocation: [mom and dad]
    synonym: [father]
    related: [mom]
- headword: parent
  reading: ˈpɛrənt
  frequency_level: 2
  senses:
    - sense_key: mother_or_father
      pos: noun
      definitions:
        en: A person's mother or father.
        zh: 一个人的父亲或母亲。
        vi: Người cha hoặc người mẹ của ai đó.
      equivalents: {zh: [父母, 家长], vi: [cha mẹ, bố mẹ, phụ huynh]}
      examples:
        - en: A parent must sign this form.
          zh: 这张表必须由家长签字。
          vi: Phụ huynh phải ký vào tờ đơn này.
  relations:
    collocation: [single parent]
    related: [mother, father, child]
- headword: brother
  reading: ˈbrʌðɚ
  frequency_level: 1
  senses:
    - sense_key: male_sibling
      pos: noun
      definitions:
        en: A boy or man with the same parents as you, older or younger.
        zh: 与自己同父母的男子，不分长幼。
        vi: Người nam cùng cha mẹ với mình, dù lớn hay nhỏ tuổi hơn.
      equivalents: {zh: [哥哥, 弟弟, 兄弟], vi: [anh trai, em trai]}
      examples:
        - en: My brother is two years younger than me.
          zh: 我弟弟比我小两岁。
          vi: Em trai tôi kém tôi hai tuổi.
        - en: The two brothers opened a bakery together.
          zh: 兄弟俩一起开了一家面包店。
          vi: Hai anh em cùng nhau mở một tiệm bánh.
  relations:
    collocation: [big brother, younger brother, brothers and sisters]
    related: [sister, cousin]
- headword: sister
  reading: ˈsɪstɚ
  frequency_level: 1
  senses:
    - sense_key: female_sibling
      pos: noun
      definitions:
        en: A girl or woman with the same parents as you, older or younger.
        zh: 与自己同父母的女子，不分长幼。
        vi: Người nữ cùng cha mẹ với mình, dù lớn hay nhỏ tuổi hơn.
      equivalents: {zh: [姐姐, 妹妹, 姐妹], vi: [chị gái, em gái]}
      examples:
        - en: My sister keeps borrowing my clothes.
          zh: 我妹妹老是借我的衣服穿。
          vi: Em gái tôi cứ mượn quần áo của tôi suốt.
        - en: You look so alike, are you sisters?
          zh: 你们长得真像，是姐妹吗？
          vi: Hai bạn giống nhau quá, là chị em à?
  relations:
    collocation: [little sister, older sister, brothers and sisters]
    related: [brother, cousin]
- headword: son
  reading: sʌn
  frequency_level: 2
  senses:
    - sense_key: male_child
      pos: noun
      definitions:
        en: A person's male child.
        zh: 子女中的男孩子。
        vi: Người con là nam.
      equivalents: {zh: [儿子], vi: [con trai]}
      examples:
        - en: Their son calls home every Sunday.
          zh: 他们的儿子每个星期天都给家里打电话。
          vi: Chủ nhật nào con trai họ cũng gọi về nhà.
  relations:
    collocation: [father and son]
    related: [daughter, child]
- headword: daughter
  reading: ˈdɔtɚ
  frequency_level: 2
  senses:
    - sense_key: female_child
      pos: noun
      definitions:
        en: A person's female child.
        zh: 子女中的女孩子。
        vi: Người con là nữ.
      equivalents: {zh: [女儿], vi: [con gái]}
      examples:
        - en: Our daughter lost her first tooth today.
          zh: 我们的女儿今天掉了第一颗牙。
          vi: Hôm nay con gái chúng tôi rụng chiếc răng đầu tiên.
  relations:
    collocation: [youngest daughter]
    related: [son, child]
- headword: child
  reading: tʃaɪld
  frequency_level: 1
  senses:
    - sense_key: young_person
      pos: noun
      definitions:
        en: A young person who is not yet grown up.
        zh: 还没有长大的人。
        vi: Người còn nhỏ tuổi, chưa trưởng thành.
      equivalents: {zh: [孩子, 儿童], vi: [đứa trẻ, trẻ em]}
      examples:
        - en: As a child, I spent summers on a farm.
          zh: 我还是个孩子的时候，夏天都在农场度过。
          vi: Hồi nhỏ, hè nào tôi cũng ở nông trại.
        - en: Children under six ride for free.
          zh: 六岁以下儿童免费乘车。
          vi: Trẻ em dưới sáu tuổi được đi xe miễn phí.
    - sense_key: offspring
      pos: noun
      definitions:
        en: A son or daughter of any age.
        zh: 儿子或女儿，不论年龄。
        vi: Con trai hay con gái của một người, ở bất kỳ tuổi nào.
      equivalents: {zh: [子女, 孩子], vi: [con]}
      examples:
        - en: All three of her children live abroad.
          zh: 她的三个子女都住在国外。
          vi: Cả ba người con của bà đều sống ở nước ngoài.
  relations:
    collocation: [only child, raise a child, young child]
    synonym: [kid]
    antonym: [adult]
- headword: kid
  reading: kɪd
  frequency_level: 2
  senses:
    - sense_key: child
      pos: noun
      definitions:
        en: An everyday word for a child.
        zh: 口语中指儿童或子女。
        vi: Cách nói thân mật để chỉ trẻ em hay con cái.
      equivalents: {zh: [小孩, 孩子], vi: [trẻ con, đứa trẻ]}
      examples:
        - en: Some kids are flying kites in the field.
          zh: 几个小孩在田野里放风筝。
          vi: Mấy đứa trẻ đang thả diều ngoài đồng.
    - sense_key: joke
      pos: verb
      definitions:
        en: To say something untrue as a joke.
        zh: 为了逗乐而说不当真的话。
        vi: Nói điều không thật cho vui.
      equivalents: {zh: [开玩笑], vi: [đùa, nói đùa]}
      examples:
        - en: Don't be mad, I was only kidding.
          zh: 别生气，我只是开玩笑。
          vi: Đừng giận, mình chỉ đùa thôi.
  relations:
    collocation: [have kids]
    synonym: [child]
- headword: baby
  reading: ˈbeɪbi
  frequency_level: 2
  senses:
    - sense_key: infant
      pos: noun
      definitions:
        en: A very young child who cannot yet walk or talk.
        zh: 出生不久、还不会走路说话的孩子。
        vi: Đứa trẻ còn rất nhỏ, chưa biết đi, biết nói.
      equivalents: {zh: [婴儿, 宝宝], vi: [em bé]}
      examples:
        - en: Would you like to hold the baby?
          zh: 你想抱抱宝宝吗？
          vi: Bạn có muốn bế em bé không?
    - sense_key: young_animal
      pos: noun
      definitions:
        en: A very young animal; often used before the animal's name.
        zh: 出生不久的动物，常用在动物名称前。
        vi: Con vật mới sinh, thường đứng trước tên loài.
      equivalents: {zh: [幼崽], vi: [con non]}
      examples:
        - en: The baby elephant stayed close to its mother.
          zh: 小象紧紧跟着妈妈。
          vi: Chú voi con cứ bám sát mẹ.
  relations:
    collocation: [have a baby, baby boy, baby girl]
    related: [child, born]
- headword: husband
  reading: ˈhʌzbənd
  frequency_level: 2
  senses:
    - sense_key: male_spouse
      pos: noun
      definitions:
        en: The man that someone is married to.
        zh: 婚姻中的男性配偶。
        vi: Người đàn ông đã kết hôn, xét trong quan hệ với bạn đời.
      equivalents: {zh: [丈夫, 老公], vi: [chồng]}
      examples:
        - en: Her husband does most of the cooking.
          zh: 她家的饭大多是丈夫做的。
          vi: Chồng chị ấy lo phần lớn việc nấu nướng.
  relations:
    collocation: [husband and wife]
    related: [wife, marry]
- headword: wife
  reading: waɪf
  frequency_level: 2
  senses:
    - sense_key: female_spouse
      pos: noun
      definitions:
        en: The woman that someone is married to.
        zh: 婚姻中的女性配偶。
        vi: Người phụ nữ đã kết hôn, xét trong quan hệ với bạn đời.
      equivalents: {zh: [妻子, 太太, 老婆], vi: [vợ]}
      examples:
        - en: I'll talk it over with my wife first.
          zh: 我先跟妻子商量一下。
          vi: Để tôi bàn với vợ trước đã.
  relations:
    collocation: [husband and wife]
    related: [husband, marry]
- headword: grandmother
  reading: ˈɡrændˌmʌðɚ
  frequency_level: 2
  senses:
    - sense_key: parents_mother
      pos: noun
      definitions:
        en: The mother of your father or mother.
        zh: 父亲或母亲的妈妈。
        vi: Mẹ của bố hoặc của mẹ mình.
      equivalents: {zh: [奶奶, 外婆, 祖母], vi: [bà, bà nội, bà ngoại]}
      examples:
        - en: This ring belonged to my grandmother.
          zh: 这枚戒指以前是我奶奶的。
          vi: Chiếc nhẫn này ngày xưa là của bà tôi.
  relations:
    collocation: [maternal grandmother]
    related: [grandfather, mother]
- headword: grandfather
  reading: ˈɡrændˌfɑðɚ
  frequency_level: 2
  senses:
    - sense_key: parents_father
      pos: noun
      definitions:
        en: The father of your father or mother.
        zh: 父亲或母亲的爸爸。
        vi: Bố của bố hoặc của mẹ mình.
      equivalents: {zh: [爷爷, 外公, 祖父], vi: [ông, ông nội, ông ngoại]}
      examples:
        - en: My grandfather planted that tree fifty years ago.
          zh: 那棵树是我爷爷五十年前种的。
          vi: Ông tôi trồng cái cây đó cách đây năm mươi năm.
  relations:
    collocation: [paternal grandfather]
    related: [grandmother, father]
- headword: uncle
  reading: ˈʌŋkəl
  frequency_level: 2
  senses:
    - sense_key: parents_brother
      pos: noun
      definitions:
        en: The brother of your father or mother, or your aunt's husband.
        zh: 父母的兄弟，或父母的姐妹的丈夫。
        vi: Anh em trai của bố mẹ, hoặc chồng của cô, dì.
      equivalents: {zh: [叔叔, 伯伯, 舅舅], vi: [chú, bác, cậu]}
      examples:
        - en: I'm working in my uncle's shop for the summer.
          zh: 这个暑假我在叔叔的店里打工。
          vi: Hè này tôi làm ở cửa hàng của chú tôi.
  relations:
    collocation: [aunt and uncle]
    related: [aunt, cousin]
- headword: aunt
  reading: ænt
  frequency_level: 2
  senses:
    - sense_key: parents_sister
      pos: noun
      definitions:
        en: The sister of your father or mother, or your uncle's wife.
        zh: 父母的姐妹，或父母的兄弟的妻子。
        vi: Chị em gái của bố mẹ, hoặc vợ của chú, bác, cậu.
      equivalents: {zh: [姑姑, 姨妈, 阿姨], vi: [cô, dì, bác]}
      examples:
        - en: My aunt sent us a box of lychees.
          zh: 姑姑给我们寄来了一箱荔枝。
          vi: Cô tôi gửi cho chúng tôi một thùng vải thiều.
  relations:
    collocation: [aunt and uncle]
    related: [uncle, cousin]
- headword: cousin
  reading: ˈkʌzən
  frequency_level: 2
  senses:
    - sense_key: relative
      pos: noun
      definitions:
        en: A child of your uncle or aunt.
        zh: 父母的兄弟姐妹的孩子。
        vi: Con của cô, dì, chú, bác hay cậu mình.
      equivalents: {zh: [堂兄弟姐妹, 表兄弟姐妹, 表亲], vi: [anh họ, chị họ, em họ]}
      examples:
        - en: I grew up playing with my cousins.
          zh: 我是跟表兄弟姐妹们一起玩着长大的。
          vi: Từ bé tôi đã chơi cùng các anh chị em họ.
  relations:
    collocation: [distant cousin]
    related: [uncle, aunt]
- headword: man
  reading: mæn
  frequency_level: 1
  senses:
    - sense_key: adult_male
      pos: noun
      definitions:
        en: An adult male person.
        zh: 成年的男性。
        vi: Người nam đã trưởng thành.
      equivalents: {zh: [男人], vi: [đàn ông]}
      examples:
        - en: A man in a gray suit was asking for you.
          zh: 刚才有个穿灰西装的男人找你。
          vi: Vừa có một người đàn ông mặc com lê xám hỏi anh.
        - en: It took four men to move the piano.
          zh: 四个男人才搬得动那架钢琴。
          vi: Phải bốn người đàn ông mới khiêng nổi cây đàn piano.
    - sense_key: humankind
      pos: noun
      definitions:
        en: Human beings in general, in older or formal use.
        zh: 泛指所有的人，是较旧或较正式的用法。
        vi: Chỉ chung tất cả mọi người, theo lối nói cũ hoặc trang trọng.
      equivalents: {zh: [人类], vi: [con người, loài người]}
      examples:
        - en: They say the dog is man's best friend.
          zh: 人们说狗是人类最好的朋友。
          vi: Người ta bảo chó là bạn tốt nhất của con người.
  relations:
    collocation: [young man, old man, men and women]
    related: [woman, boy]
- headword: woman
  reading: ˈwʊmən
  frequency_level: 1
  senses:
    - sense_key: adult_female
      pos: noun
      definitions:
        en: An adult female person.
        zh: 成年的女性。
        vi: Người nữ đã trưởng thành.
      equivalents: {zh: [女人, 女性], vi: [phụ nữ]}
      examples:
        - en: The woman at the front desk was very helpful.
          zh: 前台的那位女士非常热心。
          vi: Người phụ nữ ở quầy lễ tân rất nhiệt tình.
        - en: More women are becoming engineers.
          zh: 越来越多的女性成为工程师。
          vi: Ngày càng nhiều phụ nữ trở thành kỹ sư.
  relations:
    collocation: [young woman, pregnant woman, men and women]
    related: [man, girl]
- headword: boy
  reading: bɔɪ
  frequency_level: 1
  senses:
    - sense_key: male_child
      pos: noun
      definitions:
        en: A male child or teenager.
        zh: 未成年的男性。
        vi: Người nam còn nhỏ tuổi.
      equivalents: {zh: [男孩], vi: [cậu bé, con trai]}
      examples:
        - en: A boy kicked his ball over our fence.
          zh: 一个男孩把球踢过了我们家的围栏。
          vi: Một cậu bé đá bóng qua hàng rào nhà tôi.
        - en: Is the baby a boy or a girl?
          zh: 宝宝是男孩还是女孩？
          vi: Em bé là con trai hay con gái?
  relations:
    collocation: [baby boy, little boy, boys and girls]
    related: [girl, man]
- headword: girl
  reading: ɡɝl
  frequency_level: 1
  senses:
    - sense_key: female_child
      pos: noun
      definitions:
        en: A female child or teenager.
        zh: 未成年的女性。
        vi: Người nữ còn nhỏ tuổi.
      equivalents: {zh: [女孩], vi: [cô bé, con gái]}
      examples:
        - en: Do you know the girl with the red backpack?
          zh: 你认识那个背红书包的女孩吗？
          vi: Bạn có biết cô bé đeo ba lô đỏ kia không?
        - en: The girls in my class started a soccer team.
          zh: 我们班的女孩组了一支足球队。
          vi: Con gái lớp tôi đã lập một đội bóng đá.
  relations:
    collocation: [baby girl, teenage girl, boys and girls]
    related: [boy, woman]
- headword: people
  reading: ˈpipəl
  frequency_level: 1
  senses:
    - sense_key: persons
      pos: noun
      definitions:
        en: Men, women and children; the usual plural of "person".
        zh: 两个或更多的人，是 person 常用的复数形式。
        vi: Nhiều người nói chung, là dạng số nhiều thông dụng của "person".
      equivalents: {zh: [人, 人们], vi: [người, mọi người]}
      examples:
        - en: The square was full of people.
          zh: 广场上挤满了人。
          vi: Quảng trường chật kín người.
        - en: People here get up very early.
          zh: 这里的人起得很早。
          vi: Mọi người ở đây dậy rất sớm.
    - sense_key: nation
      pos: noun
      definitions:
        en: All those who belong to one country or ethnic group.
        zh: 属于同一个国家或族群的全体成员。
        vi: Toàn thể những người thuộc một nước hay một tộc người.
      equivalents: {zh: [人民, 民族], vi: [nhân dân, dân tộc]}
      examples:
        - en: The president is chosen by the people.
          zh: 总统由人民选出。
          vi: Tổng thống do nhân dân bầu ra.
  relations:
    collocation: [young people, local people, meet new people]
    related: [person, group]
- headword: adult
  reading: əˈdʌlt
  frequency_level: 2
  senses:
    - sense_key: grown_person
      pos: noun
      definitions:
        en: A person who is fully grown.
        zh: 已经长大的人。
        vi: Người đã đến tuổi trưởng thành.
      equivalents: {zh: [成年人, 大人], vi: [người lớn]}
      examples:
        - en: Never go swimming without an adult.
          zh: 没有大人陪着，千万别去游泳。
          vi: Không có người lớn đi cùng thì tuyệt đối đừng đi bơi.
  relations:
    collocation: [adult ticket]
    antonym: [child]
- headword: neighbor
  reading: ˈneɪbɚ
  frequency_level: 2
  senses:
    - sense_key: nearby_resident
      pos: noun
      definitions:
        en: Someone who lives next to you or near you.
        zh: 住在隔壁或附近的人。
        vi: Người sống cạnh hoặc gần nhà mình.
      equivalents: {zh: [邻居], vi: [hàng xóm]}
      examples:
        - en: A neighbor feeds our cat when we travel.
          zh: 我们出门旅行时，邻居帮我们喂猫。
          vi: Khi chúng tôi đi xa, hàng xóm cho mèo ăn giúp.
  relations:
    collocation: [next-door neighbor]
    related: [friend, next door]
- headword: guest
  reading: ɡɛst
  frequency_level: 2
  senses:
    - sense_key: invited_person
      pos: noun
      definitions:
        en: Someone invited to a home or an event.
        zh: 被请到家里或参加活动的人。
        vi: Người được mời đến nhà hay dự một sự kiện.
      equivalents: {zh: [客人], vi: [khách, khách mời]}
      examples:
        - en: Put those plates down, you're our guest!
          zh: 快把盘子放下，你是客人！
          vi: Để đĩa đấy, bạn là khách mà!
    - sense_key: hotel_customer
      pos: noun
      definitions:
        en: Someone who is staying at a hotel.
        zh: 在酒店住宿的人。
        vi: Người đang thuê phòng ở khách sạn.
      equivalents: {zh: [住客, 房客], vi: [khách, khách trọ]}
      examples:
        - en: The pool is for hotel guests only.
          zh: 游泳池只供酒店住客使用。
          vi: Bể bơi chỉ dành cho khách của khách sạn.
  relations:
    collocation: [guest room]
    related: [invite, visit]
- headword: boyfriend
  reading: ˈbɔɪˌfrɛnd
  frequency_level: 2
  senses:
    - sense_key: male_partner
      pos: noun
      definitions:
        en: A man or boy that someone is dating.
        zh: 正在交往的男性恋人。
        vi: Người nam mà ai đó đang yêu và hẹn hò.
      equivalents: {zh: [男朋友], vi: [bạn trai]}
      examples:
        - en: She's bringing her boyfriend home for dinner.
          zh: 她要带男朋友回家吃晚饭。
          vi: Cô ấy sẽ dẫn bạn trai về nhà ăn tối.
  relations:
    collocation: [have a boyfriend]
    related: [girlfriend, love]
- headword: girlfriend
  reading: ˈɡɝlˌfrɛnd
  frequency_level: 2
  senses:
    - sense_key: female_partner
      pos: noun
      definitions:
        en: A woman or girl that someone is dating.
        zh: 正在交往的女性恋人。
        vi: Người nữ mà ai đó đang yêu và hẹn hò.
      equivalents: {zh: [女朋友], vi: [bạn gái]}
      examples:
        - en: He forgot his girlfriend's birthday.
          zh: 他把女朋友的生日忘了。
          vi: Anh ấy quên mất sinh nhật bạn gái.
  relations:
    collocation: [new girlfriend]
    related: [boyfriend, love]
- headword: name
  reading: neɪm
  frequency_level: 1
  senses:
    - sense_key: designation
      pos: noun
      definitions:
        en: The word or words that a person or thing is called by.
        zh: 用来称呼人或事物的词。
        vi: Từ dùng để gọi một người hay một vật.
      equivalents: {zh: [名字, 名称], vi: [tên]}
      examples:
        - en: Sorry, I didn't catch your name.
          zh: 不好意思，我没听清你的名字。
          vi: Xin lỗi, tôi chưa nghe rõ tên bạn.
        - en: What's the name of this flower?
          zh: 这种花叫什么名字？
          vi: Hoa này tên là gì?
    - sense_key: give_name
      pos: verb
      definitions:
        en: To choose what someone or something will be called.
        zh: 决定人或事物叫什么。
        vi: Chọn cách gọi cho một người hay một vật.
      equivalents: {zh: [取名, 命名], vi: [đặt tên]}
      examples:
        - en: We named the kitten Tiger.
          zh: 我们给小猫取名叫“老虎”。
          vi: Chúng tôi đặt tên con mèo con là Hổ.
  relations:
    collocation: [first name, last name, full name]
    related: [call]
- headword: young
  reading: jʌŋ
  frequency_level: 2
  senses:
    - sense_key: low_age
      pos: adjective
      definitions:
        en: Having lived for only a short time.
        zh: 年纪不大的。
        vi: Còn ít tuổi.
      equivalents: {zh: [年轻, 年幼], vi: [trẻ, nhỏ tuổi]}
      examples:
        - en: You look so young in this photo!
          zh: 这张照片上的你真年轻！
          vi: Trong ảnh này trông chị trẻ quá!
  relations:
    collocation: [young people, young man, young woman]
    antonym: [old]
- headword: old
  reading: oʊld
  frequency_level: 1
  senses:
    - sense_key: high_age
      pos: adjective
      definitions:
        en: Having lived for many years.
        zh: 年纪大的。
        vi: Đã nhiều tuổi.
      equivalents: {zh: [老], vi: [già]}
      examples:
        - en: Our dog is too old to climb the stairs.
          zh: 我们家的狗太老了，爬不动楼梯。
          vi: Con chó nhà tôi già quá, không leo nổi cầu thang.
        - en: I want to live by the sea when I'm old.
          zh: 等我老了，我想住在海边。
          vi: Khi về già tôi muốn sống gần biển.
    - sense_key: stated_age
      pos: adjective
      definitions:
        en: Used to ask or state someone's age.
        zh: 用来询问或说明年龄。
        vi: Dùng để hỏi hoặc nói số năm đã sống.
      equivalents: {zh: [岁], vi: [tuổi]}
      examples:
        - en: My niece is four years old.
          zh: 我侄女四岁。
          vi: Cháu gái tôi bốn tuổi.
    - sense_key: not_new
      pos: adjective
      definitions:
        en: Used or known for a long time, or belonging to an earlier time.
        zh: 用了很久的，或属于从前的。
        vi: Đã dùng hay có từ lâu, hoặc thuộc về thời trước.
      equivalents: {zh: [旧, 老], vi: [cũ]}
      examples:
        - en: Wear old clothes when you paint the wall.
          zh: 刷墙的时候穿旧衣服。
          vi: Sơn tường thì nhớ mặc quần áo cũ.
  relations:
    collocation: [old man, how old, old friend]
    antonym: [young, new]
    related: [age]
- headword: marry
  reading: ˈmɛri
  frequency_level: 2
  senses:
    - sense_key: wed
      pos: verb
      definitions:
        en: To become someone's husband or wife.
        zh: 跟某人正式成为夫妻。
        vi: Chính thức trở thành vợ hoặc chồng của ai.
      equivalents: {zh: [结婚, 娶, 嫁], vi: [cưới, kết hôn, lấy]}
      examples:
        - en: She married her college classmate.
          zh: 她跟大学同学结婚了。
          vi: Cô ấy cưới người bạn cùng lớp đại học.
  relations:
    collocation: [marry young]
    related: [married, husband, wife]
- headword: married
  reading: ˈmɛrid
  frequency_level: 2
  senses:
    - sense_key: having_spouse
      pos: adjective
      definitions:
        en: Having a husband or wife.
        zh: 有丈夫或妻子的。
        vi: Đang có vợ hoặc chồng.
      equivalents: {zh: [已婚], vi: [đã kết hôn, có gia đình]}
      examples:
        - en: My parents have been married for forty years.
          zh: 我父母结婚四十年了。
          vi: Bố mẹ tôi đã kết hôn được bốn mươi năm.
  relations:
    collocation: [get married]
    related: [marry]
- headword: born
  reading: bɔrn
  frequency_level: 2
  senses:
    - sense_key: come_into_life
      pos: verb
      definitions:
        en: Used after "be" to say that someone's life began.
        zh: 用在 be 后面，表示来到世上。
        vi: Dùng sau "be" để nói ai đó bắt đầu có mặt trên đời.
      equivalents: {zh: [出生], vi: [sinh ra, chào đời]}
      examples:
        - en: Both of my sons were born in winter.
          zh: 我的两个儿子都是冬天出生的。
          vi: Cả hai con trai tôi đều sinh vào mùa đông.
  relations:
    collocation: [born and raised]
    antonym: [die]
    related: [birthday, baby]
- headword: live
  reading: lɪv
  frequency_level: 1
  senses:
    - sense_key: reside
      pos: verb
      definitions:
        en: To have your home in a place.
        zh: 把家安在某个地方。
        vi: Có nhà và sinh hoạt tại một nơi.
      equivalents: {zh: [住, 居住], vi: [sống, ở]}
      examples:
        - en: Which floor do you live on?
          zh: 你住几楼？
          vi: Bạn ở tầng mấy?
        - en: We lived in Da Nang for six years.
          zh: 我们在岘港住过六年。
          vi: Chúng tôi từng sống ở Đà Nẵng sáu năm.
    - sense_key: be_alive
      pos: verb
      definitions:
        en: To be alive or stay alive.
        zh: 有生命或保持生命。
        vi: Còn tồn tại, chưa chết.
      equivalents: {zh: [活, 生存], vi: [sống]}
      examples:
        - en: Some turtles live longer than people.
          zh: 有些乌龟活得比人还长。
          vi: Có những loài rùa sống lâu hơn cả người.
    - sense_key: lead_life
      pos: verb
      definitions:
        en: To spend your life in a certain way.
        zh: 以某种方式过日子。
        vi: Trải qua ngày tháng theo một cách nào đó.
      equivalents: {zh: [生活, 过], vi: [sống]}
      examples:
        - en: They live simply and save most of their pay.
          zh: 他们生活简朴，工资大多存了起来。
          vi: Họ sống giản dị và để dành phần lớn tiền lương.
    - sense_key: as_it_happens
      pos: adjective
      reading: laɪv
      definitions:
        en: Seen or heard at the moment it happens, not recorded.
        zh: 在发生的同时让人看到或听到，不是录好的。
        vi: Được xem hay nghe ngay lúc diễn ra, không thu sẵn.
      equivalents: {zh: [现场, 直播], vi: [trực tiếp]}
      examples:
        - en: Is this game live or a replay?
          zh: 这场比赛是直播还是重播？
          vi: Trận này là trực tiếp hay phát lại?
  relations:
    collocation: [live alone, live together, live on]
    antonym: [die]
    related: [life, home]
- headword: die
  reading: daɪ
  frequency_level: 2
  senses:
    - sense_key: stop_living
      pos: verb
      definitions:
        en: To stop living.
        zh: 失去生命。
        vi: Không còn sự sống nữa.
      equivalents: {zh: [死, 去世], vi: [chết, mất, qua đời]}
      examples:
        - en: These plants will die without sunlight.
          zh: 没有阳光，这些植物会死的。
          vi: Thiếu nắng thì mấy cây này sẽ chết.
    - sense_key: stop_working
      pos: verb
      definitions:
        en: To lose power and stop working, as a phone or engine does.
        zh: 手机、发动机等失去动力而停止工作。
        vi: Ngừng hoạt động vì mất năng lượng, nói về điện thoại hay động cơ.
      equivalents: {zh: [没电, 熄火], vi: [hết pin, chết máy]}
      examples:
        - en: My phone died in the middle of the call.
          zh: 电话打到一半，我的手机没电了。
          vi: Đang gọi dở thì điện thoại tôi hết pin.
  relations:
    collocation: [die of]
    antonym: [live]
    related: [dead]
- headword: life
  reading: laɪf
  frequency_level: 1
  senses:
    - sense_key: way_of_living
      pos: noun
      definitions:
        en: The things a person does and experiences from day to day.
        zh: 一个人每天的活动和经历。
        vi: Những gì một người làm và trải qua hằng ngày.
      equivalents: {zh: [生活], vi: [cuộc sống]}
      examples:
        - en: Life is slower in the countryside.
          zh: 农村的生活节奏比较慢。
          vi: Cuộc sống ở nông thôn chậm rãi hơn.
        - en: Having a baby changed our lives.
          zh: 有了孩子以后，我们的生活变了。
          vi: Có con rồi, cuộc sống của chúng tôi thay đổi hẳn.
    - sense_key: lifetime
      pos: noun
      definitions:
        en: The time between a person's birth and death.
        zh: 从出生到死亡的整段时间。
        vi: Quãng thời gian từ lúc sinh ra đến khi mất.
      equivalents: {zh: [一生, 人生], vi: [cuộc đời, đời]}
      examples:
        - en: He spent his whole life in this village.
          zh: 他一生都在这个村子里度过。
          vi: Ông ấy sống cả đời ở ngôi làng này.
    - sense_key: being_alive
      pos: noun
      definitions:
        en: The state of being alive.
        zh: 生物活着的状态。
        vi: Trạng thái còn sống của sinh vật.
      equivalents: {zh: [生命, 命], vi: [mạng sống, sự sống]}
      examples:
        - en: That helmet saved her life.
          zh: 那顶头盔救了她的命。
          vi: Chiếc mũ bảo hiểm đó đã cứu mạng cô ấy.
  relations:
    collocation: [family life, daily life, way of life]
    related: [live]
- headword: meet
  reading: mit
  frequency_level: 1
  senses:
    - sense_key: come_together
      pos: verb
      definitions:
        en: To come together with someone, by plan or by chance.
        zh: 按约定或碰巧跟人聚到一处。
        vi: Cùng có mặt với ai ở một chỗ, do hẹn trước hay tình cờ.
      equivalents: {zh: [见面, 遇见], vi: [gặp]}
      examples:
        - en: Let's meet outside the library at three.
          zh: 我们三点在图书馆外面见面吧。
          vi: Ba giờ mình gặp nhau ngoài thư viện nhé.
        - en: I met my old teacher at the supermarket.
          zh: 我在超市遇见了以前的老师。
          vi: Tôi gặp thầy giáo cũ ở siêu thị.
    - sense_key: get_acquainted
      pos: verb
      definitions:
        en: To see and speak to someone for the first time.
        zh: 第一次见到某人并交谈。
        vi: Thấy và nói chuyện với ai lần đầu tiên.
      equivalents: {zh: [认识], vi: [quen, làm quen]}
      examples:
        - en: How did you meet your wife?
          zh: 你是怎么认识你太太的？
          vi: Anh quen chị nhà như thế nào?
    - sense_key: await_arrival
      pos: verb
      definitions:
        en: To wait for someone at the place where they arrive.
        zh: 到别人抵达的地方去等他。
        vi: Đến chờ ai ở nơi họ tới.
      equivalents: {zh: [接], vi: [đón]}
      examples:
        - en: A driver will meet you at the airport.
          zh: 会有司机在机场接您。
          vi: Sẽ có tài xế đón anh ở sân bay.
    - sense_key: satisfy
      pos: verb
      definitions:
        en: To do or be what is needed or expected.
        zh: 达到所需要或所要求的程度。
        vi: Đạt tới mức được yêu cầu hay mong đợi.
      equivalents: {zh: [满足, 符合], vi: [đáp ứng]}
      examples:
        - en: This photo doesn't meet the visa requirements.
          zh: 这张照片不符合签证的要求。
          vi: Tấm ảnh này không đáp ứng yêu cầu làm thị thực.
  relations:
    collocation: [nice to meet you, meet up, meet new people]
    related: [see, visit, meeting]
- headword: visit
  reading: ˈvɪzɪt
  frequency_level: 2
  senses:
    - sense_key: see_person
      pos: verb
      definitions:
        en: To go and spend some time with someone.
        zh: 到别人那里去探望。
        vi: Đến chỗ ai đó để hỏi han, trò chuyện.
      equivalents: {zh: [看望, 拜访], vi: [thăm]}
      examples:
        - en: We visit Grandma every other weekend.
          zh: 我们每隔一个周末去看望奶奶。
          vi: Cứ cách một tuần chúng tôi lại về thăm bà vào cuối tuần.
    - sense_key: see_place
      pos: verb
      definitions:
        en: To go to a place in order to look around it.
        zh: 到某个地方去看一看。
        vi: Đến một nơi để ngắm và tìm hiểu.
      equivalents: {zh: [参观, 游览], vi: [tham quan]}
      examples:
        - en: Autumn is the best time to visit the Great Wall.
          zh: 秋天是游览长城最好的时候。
          vi: Mùa thu là lúc đẹp nhất để tham quan Vạn Lý Trường Thành.
    - sense_key: short_stay
      pos: noun
      definitions:
        en: A short stay with a person or in a place.
        zh: 到某人那里或某地的短暂停留。
        vi: Một lần đến chơi với ai hay đến nơi nào trong thời gian ngắn.
      equivalents: {zh: [访问, 来访], vi: [chuyến thăm]}
      examples:
        - en: Your visit really cheered him up.
          zh: 你来看他，他开心多了。
          vi: Bạn đến thăm làm ông ấy vui hẳn lên.
    - sense_key: open_website
      pos: verb
      definitions:
        en: To open and look at a website.
        zh: 打开并浏览网站。
        vi: Mở và xem một trang mạng.
      equivalents: {zh: [访问], vi: [truy cập]}
      examples:
        - en: Visit our website for the full schedule.
          zh: 完整日程请访问我们的网站。
          vi: Vui lòng truy cập trang web của chúng tôi để xem lịch đầy đủ.
  relations:
    collocation: [visit relatives]
    related: [guest, tourist]
- headword: invite
  reading: ɪnˈvaɪt
  frequency_level: 2
  senses:
    - sense_key: ask_to_come
      pos: verb
      definitions:
        en: To ask someone to come to your home or to an event.
        zh: 请人到自己家里来或参加活动。
        vi: Ngỏ ý muốn ai đến nhà hay dự một sự kiện.
      equivalents: {zh: [邀请, 请], vi: [mời]}
      examples:
        - en: They invited the whole village to the wedding.
          zh: 他们邀请了全村人参加婚礼。
          vi: Họ mời cả làng đến dự đám cưới.
  relations:
    collocation: [invite friends over]
    related: [guest, party]
- headword: group
  reading: ɡrup
  frequency_level: 2
  senses:
    - sense_key: collection
      pos: noun
      definitions:
        en: Several people or things that are together or belong together.
        zh: 聚在一起或归为一类的一些人或事物。
        vi: Một số người hay vật tụ lại hoặc được xếp chung với nhau.
      equivalents: {zh: [组, 群, 团体], vi: [nhóm, đoàn]}
      examples:
        - en: Please stay with the group during the tour.
          zh: 参观时请跟着团队走。
          vi: Trong lúc tham quan xin đi theo đoàn.
    - sense_key: band
      pos: noun
      definitions:
        en: Several musicians or singers who perform together.
        zh: 一起演出的几位乐手或歌手。
        vi: Vài nhạc công hay ca sĩ cùng biểu diễn với nhau.
      equivalents: {zh: [乐队, 组合], vi: [nhóm nhạc, ban nhạc]}
      examples:
        - en: Her favorite group has a new album out.
          zh: 她最喜欢的组合出新专辑了。
          vi: Nhóm nhạc cô ấy thích nhất vừa ra album mới.
  relations:
    collocation: [group chat]
    related: [team, people]
- headword: hi
  reading: haɪ
  frequency_level: 2
  senses:
    - sense_key: greeting
      pos: interjection
      definitions:
        en: A relaxed, friendly way to greet someone.
        zh: 比较随意、亲切的招呼语。
        vi: Lời chào thân mật, thoải mái.
      equivalents: {zh: [嗨, 你好], vi: [chào]}
      examples:
        - en: Hi, is this seat free?
          zh: 你好，这个座位有人吗？
          vi: Chào bạn, chỗ này còn trống không?
  relations:
    synonym: [hello]
    antonym: [goodbye]
- headword: please
  reading: pliz
  frequency_level: 1
  senses:
    - sense_key: polite_request
      pos: interjection
      definitions:
        en: Added to a request to make it polite.
        zh: 提出要求时表示礼貌的用语。
        vi: Từ thêm vào lời yêu cầu cho lịch sự.
      equivalents: {zh: [请], vi: [làm ơn, vui lòng, xin]}
      examples:
        - en: Please speak more slowly.
          zh: 请说慢一点儿。
          vi: Làm ơn nói chậm hơn một chút.
        - en: Could you wait outside, please?
          zh: 请您在外面等一下好吗？
          vi: Anh vui lòng đợi bên ngoài được không ạ?
    - sense_key: satisfy
      pos: verb
      definitions:
        en: To make someone happy or satisfied.
        zh: 让别人高兴或称心。
        vi: Khiến ai đó vui hoặc vừa ý.
      equivalents: {zh: [使满意, 取悦], vi: [làm hài lòng]}
      examples:
        - en: You can't please everyone.
          zh: 你不可能让每个人都满意。
          vi: Bạn không thể làm hài lòng tất cả mọi người.
  relations:
    related: [thank you, polite]
- headword: sorry
  reading: ˈsɑri
  frequency_level: 1
  senses:
    - sense_key: apology
      pos: interjection
      definitions:
        en: Said when you have done something wrong or caused trouble.
        zh: 做错事或给人添麻烦时说的话。
        vi: Lời nói khi mình làm sai hay gây phiền cho ai.
      equivalents: {zh: [对不起, 抱歉], vi: [xin lỗi]}
      examples:
        - en: Sorry, I stepped on your foot!
          zh: 对不起，我踩到你的脚了！
          vi: Xin lỗi, tôi giẫm phải chân bạn!
        - en: Sorry, I didn't mean to wake you.
          zh: 抱歉，我不是故意吵醒你的。
          vi: Xin lỗi, anh không cố ý làm em thức giấc.
    - sense_key: regretful
      pos: adjective
      definitions:
        en: Feeling bad about something that you did.
        zh: 为自己做过的事感到过意不去或懊悔。
        vi: Thấy áy náy về việc mình đã làm.
      equivalents: {zh: [抱歉, 后悔], vi: [hối hận, có lỗi]}
      examples:
        - en: He's really sorry for what he said.
          zh: 他很后悔说了那些话。
          vi: Anh ấy rất hối hận về những lời đã nói.
    - sense_key: sympathetic
      pos: adjective
      definitions:
        en: Sad about something bad that has happened.
        zh: 为发生的不幸的事感到不好受。
        vi: Thấy buồn vì một chuyện không may.
      equivalents: {zh: [难过, 遗憾], vi: [tiếc, lấy làm tiếc]}
      examples:
        - en: I'm sorry to hear that your mother is ill.
          zh: 听说你母亲病了，我很难过。
          vi: Tôi rất tiếc khi nghe tin mẹ bạn bị ốm.
    - sense_key: ask_repeat
      pos: interjection
      definitions:
        en: Said as a question to ask someone to repeat what they said.
        zh: 用疑问语气说，请对方再说一遍。
        vi: Nói với giọng hỏi để nhờ người khác nhắc lại.
      equivalents: {zh: [不好意思, 什么], vi: [sao ạ, gì cơ]}
      examples:
        - en: Sorry? Which platform did you say?
          zh: 不好意思，您说的是几号站台？
          vi: Sao ạ? Anh nói sân ga số mấy cơ?
  relations:
    collocation: [feel sorry for]
    related: [excuse me, sad]
- headword: thank
  reading: θæŋk
  frequency_level: 2
  senses:
    - sense_key: express_gratitude
      pos: verb
      definitions:
        en: To tell someone that you are grateful.
        zh: 向别人表达感激之情。
        vi: Bày tỏ lòng biết ơn với ai.
      equivalents: {zh: [感谢, 谢], vi: [cảm ơn]}
      examples:
        - en: She thanked the nurses with a box of chocolates.
          zh: 她送了一盒巧克力感谢护士们。
          vi: Bà cảm ơn các y tá bằng một hộp sô-cô-la.
  relations:
    collocation: [thank you, thank goodness]
    related: [welcome]
- headword: welcome
  reading: ˈwɛlkəm
  frequency_level: 2
  senses:
    - sense_key: greeting
      pos: interjection
      definitions:
        en: Said to show you are glad that someone has arrived.
        zh: 对别人的到来表示高兴的话。
        vi: Lời tỏ ý vui khi có người đến.
      equivalents: {zh: [欢迎], vi: [chào mừng]}
      examples:
        - en: Welcome to Vietnam!
          zh: 欢迎来到越南！
          vi: Chào mừng bạn đến Việt Nam!
    - sense_key: greet_arrival
      pos: verb
      definitions:
        en: To greet someone warmly when they arrive.
        zh: 热情地接待到来的人。
        vi: Niềm nở tiếp người vừa đến.
      equivalents: {zh: [迎接, 欢迎], vi: [chào đón]}
      examples:
        - en: Our host welcomed us with hot tea.
          zh: 主人用热茶迎接我们。
          vi: Chủ nhà chào đón chúng tôi bằng trà nóng.
    - sense_key: gladly_allowed
      pos: adjective
      definitions:
        en: Gladly accepted in a place or allowed to do something.
        zh: 别人乐意接纳或允许的。
        vi: Được người khác vui lòng đón nhận hay cho phép.
      equivalents: {zh: [受欢迎], vi: [được hoan nghênh]}
      examples:
        - en: Beginners are always welcome in our club.
          zh: 我们俱乐部随时欢迎初学者。
          vi: Câu lạc bộ chúng tôi luôn hoan nghênh người mới.
  relations:
    collocation: [you're welcome]
    related: [guest, hello]
- headword: excuse me
  reading: ɪkˈskjuz mi
  frequency_level: 2
  senses:
    - sense_key: get_attention
      pos: interjection
      definitions:
        en: Said to get a stranger's attention politely.
        zh: 有礼貌地引起别人注意时说的话。
        vi: Lời nói lịch sự để người khác chú ý đến mình.
      equivalents: {zh: [请问, 打扰一下], vi: [xin lỗi, cho hỏi]}
      examples:
        - en: Excuse me, you dropped your glove.
          zh: 打扰一下，您的手套掉了。
          vi: Xin lỗi, chị đánh rơi găng tay này.
    - sense_key: ask_to_pass
      pos: interjection
      definitions:
        en: Said to ask someone to move so that you can pass.
        zh: 请别人让路时说的话。
        vi: Lời nhờ người khác tránh ra để mình đi qua.
      equivalents: {zh: [借过, 劳驾], vi: [cho đi nhờ]}
      examples:
        - en: Excuse me, I need to get off here.
          zh: 借过一下，我要在这儿下车。
          vi: Cho tôi đi nhờ, tôi phải xuống ở đây.
    - sense_key: minor_apology
      pos: interjection
      definitions:
        en: Said to apologize for something small, or before leaving for a moment.
        zh: 为小小的失礼道歉，或暂时离开前说的话。
        vi: Lời xin thứ lỗi cho một sơ suất nhỏ, hoặc trước khi tạm rời đi.
      equivalents: {zh: [不好意思, 失陪], vi: [xin lỗi, xin phép]}
      examples:
        - en: Excuse me for a moment. I have to take this call.
          zh: 失陪一下，我得接个电话。
          vi: Tôi xin phép một lát, tôi phải nghe cuộc gọi này.
  relations:
    related: [sorry, please]
- headword: okay
  reading: oʊˈkeɪ
  frequency_level: 1
  senses:
    - sense_key: agreement
      pos: interjection
      definitions:
        en: Said to agree, or to check that someone agrees.
        zh: 表示同意，或询问对方是否同意。
        vi: Lời tỏ ý đồng ý, hoặc hỏi người nghe có đồng ý không.
      equivalents: {zh: [好, 行], vi: [được, ừ]}
      examples:
        - en: Okay, I'll be there in ten minutes.
          zh: 好，我十分钟后到。
          vi: Được, mười phút nữa tôi tới.
        - en: Don't tell anyone, okay?
          zh: 别告诉任何人，好吗？
          vi: Đừng kể với ai, được không?
    - sense_key: acceptable
      pos: adjective
      definitions:
        en: Safe, allowed or good enough.
        zh: 没有问题或还过得去。
        vi: Không có vấn đề gì, hoặc tạm chấp nhận được.
      equivalents: {zh: [可以, 还行, 没事], vi: [ổn, tạm được]}
      examples:
        - en: The food was okay, but nothing special.
          zh: 菜还行，不过没什么特别的。
          vi: Đồ ăn tạm được, nhưng không có gì đặc sắc.
  relations:
    synonym: [all right, fine]
    related: [yes]
- headword: family member
  reading: ˈfæməli ˌmɛmbɚ
  frequency_level: 3
  senses:
    - sense_key: relative
      pos: phrase
      definitions:
        en: One of the people in a family.
        zh: 一个家庭里的某个人。
        vi: Một người trong gia đình.
      equivalents: {zh: [家庭成员, 家属], vi: [người nhà, thành viên gia đình]}
      examples:
        - en: One family member may stay with the patient.
          zh: 可以留一位家属陪病人。
          vi: Một người nhà được ở lại với bệnh nhân.
  relations: {related: [family, member]}
- headword: start a family
  reading: stɑrt ə ˈfæməli
  frequency_level: 4
  senses:
    - sense_key: have_first_child
      pos: phrase
      definitions:
        en: To have your first child.
        zh: 开始生儿育女。
        vi: Có đứa con đầu lòng.
      equivalents: {zh: [生孩子], vi: [sinh con]}
      examples:
        - en: They want to travel before they start a family.
          zh: 他们想在生孩子之前先去旅行。
          vi: Họ muốn đi du lịch trước khi sinh con.
  relations: {related: [start, family]}
- headword: family life
  reading: ˈfæməli ˈlaɪf
  frequency_level: 4
  senses:
    - sense_key: home_life
      pos: phrase
      definitions:
        en: The time and activities you share with the people at home.
        zh: 跟家里人一起度过的日子。
        vi: Thời gian và sinh hoạt chung với người trong nhà.
      equivalents: {zh: [家庭生活], vi: [cuộc sống gia đình]}
      examples:
        - en: Working nights is hard on family life.
          zh: 上夜班很影响家庭生活。
          vi: Làm ca đêm ảnh hưởng nhiều đến cuộc sống gia đình.
  relations: {related: [family, life]}
- headword: mother tongue
  reading: ˈmʌðɚ ˈtʌŋ
  frequency_level: 4
  senses:
    - sense_key: first_language
      pos: phrase
      definitions:
        en: The language you first learned as a child.
        zh: 一个人小时候最先学会的语言。
        vi: Ngôn ngữ đầu tiên một người học được từ nhỏ.
      equivalents: {zh: [母语], vi: [tiếng mẹ đẻ]}
      examples:
        - en: I still count in my mother tongue.
          zh: 我数数还是用母语。
          vi: Tôi vẫn đếm bằng tiếng mẹ đẻ.
  relations: {related: [mother, language]}
- headword: single mother
  reading: ˈsɪŋɡəl ˈmʌðɚ
  frequency_level: 4
  senses:
    - sense_key: lone_mother
      pos: phrase
      definitions:
        en: A woman who raises her children without a partner.
        zh: 独自抚养孩子的女性。
        vi: Người phụ nữ nuôi con một mình.
      equivalents: {zh: [单亲妈妈], vi: [mẹ đơn thân]}
      examples:
        - en: As a single mother, she works two jobs.
          zh: 她是单亲妈妈，打着两份工。
          vi: Là mẹ đơn thân, chị ấy làm hai công việc.
  relations: {related: [mother, single parent, single]}
- headword: Mother's Day
  reading: ˈmʌðɚz deɪ
  frequency_level: 4
  senses:
    - sense_key: holiday
      pos: phrase
      definitions:
        en: A day for thanking mothers, in the US the second Sunday in May.
        zh: 感谢母亲的节日，在美国是五月的第二个星期日。
        vi: Dịp tri ân các bà mẹ, ở Mỹ là Chủ nhật thứ hai của tháng Năm.
      equivalents: {zh: [母亲节], vi: [Ngày của Mẹ]}
      examples:
        - en: Flowers cost more around Mother's Day.
          zh: 母亲节前后花会贵一些。
          vi: Gần Ngày của Mẹ, hoa đắt hơn.
  relations: {related: [mother, day]}
- headword: father and son
  reading: ˈfɑðɚ ənd ˈsʌn
  frequency_level: 4
  senses:
    - sense_key: pair
      pos: phrase
      definitions:
        en: A man and his boy, thought of together.
        zh: 父亲和儿子的合称。
        vi: Cách gọi chung người bố và con trai.
      equivalents: {zh: [父子], vi: [hai cha con]}
      examples:
        - en: Father and son have the same smile.
          zh: 父子俩笑起来一模一样。
          vi: Hai cha con có nụ cười giống hệt nhau.
  relations: {related: [father, son]}
- headword: become a father
  reading: bɪˈkʌm ə ˈfɑðɚ
  frequency_level: 4
  senses:
    - sense_key: enter_fatherhood
      pos: phrase
      definitions:
        en: To have a child for the first time, said of a man.
        zh: 男子第一次有了孩子。
        vi: Lần đầu có con, nói về đàn ông.
      equivalents: {zh: [当爸爸], vi: [làm bố, làm cha]}
      examples:
        - en: I'm not sure I'm ready to become a father.
          zh: 我不确定自己是不是准备好当爸爸了。
          vi: Tôi không chắc mình đã sẵn sàng làm bố.
  relations: {related: [become, father]}
- headword: Father's Day
  reading: ˈfɑðɚz deɪ
  frequency_level: 4
  senses:
    - sense_key: holiday
      pos: phrase
      definitions:
        en: A day for thanking fathers, in the US the third Sunday in June.
        zh: 感谢父亲的节日，在美国是六月的第三个星期日。
        vi: Dịp tri ân các ông bố, ở Mỹ là Chủ nhật thứ ba của tháng Sáu.
      equivalents: {zh: [父亲节], vi: [Ngày của Cha]}
      examples:
        - en: The kids made him breakfast on Father's Day.
          zh: 父亲节那天，孩子们给他做了早饭。
          vi: Vào Ngày của Cha, bọn trẻ làm bữa sáng cho anh ấy.
  relations: {related: [father, day]}
- headword: mom and dad
  reading: ˈmɑm ənd ˈdæd
  frequency_level: 3
  senses:
    - sense_key: parents
      pos: phrase
      definitions:
        en: An everyday way to speak of both your parents.
        zh: 口语中对父母的合称。
        vi: Cách gọi chung cha và mẹ trong lời nói hằng ngày.
      equivalents: {zh: [爸爸妈妈, 爸妈], vi: [bố mẹ, ba má]}
      examples:
        - en: Do your mom and dad know you're here?
          zh: 你爸妈知道你来这儿了吗？
          vi: Bố mẹ cháu có biết cháu ở đây không?
  relations: {related: [mom, dad]}
- headword: single parent
  reading: ˈsɪŋɡəl ˈpɛrənt
  frequency_level: 4
  senses:
    - sense_key: lone_parent
      pos: phrase
      definitions:
        en: A mother or father who brings up children alone.
        zh: 独自抚养孩子的父亲或母亲。
        vi: Người cha hoặc mẹ một mình nuôi con.
      equivalents: {zh: [单亲家长], vi: [cha mẹ đơn thân]}
      examples:
        - en: Being a single parent leaves little free time.
          zh: 做单亲家长很少有空闲时间。
          vi: Làm cha mẹ đơn thân thì chẳng mấy khi rảnh.
  relations: {related: [parent, single]}
- headword: younger brother
  reading: ˈjʌŋɡɚ ˈbrʌðɚ
  frequency_level: 3
  senses:
    - sense_key: junior_male_sibling
      pos: phrase
      definitions:
        en: A brother who was born after you.
        zh: 同父母而比自己晚出生的男子。
        vi: Người con trai cùng cha mẹ, sinh sau mình.
      equivalents: {zh: [弟弟], vi: [em trai]}
      examples:
        - en: I gave my old laptop to my younger brother.
          zh: 我把旧笔记本电脑给了弟弟。
          vi: Tôi cho em trai chiếc máy tính xách tay cũ.
  relations: {related: [young, brother]}
- headword: brothers and sisters
  reading: ˈbrʌðɚz ənd ˈsɪstɚz
  frequency_level: 3
  senses:
    - sense_key: siblings
      pos: phrase
      definitions:
        en: All the other children of your parents.
        zh: 自己父母的其他所有子女。
        vi: Tất cả những người con khác của cha mẹ mình.
      equivalents: {zh: [兄弟姐妹], vi: [anh chị em]}
      examples:
        - en: She gets along well with her brothers and sisters.
          zh: 她跟兄弟姐妹相处得很好。
          vi: Cô ấy rất hòa thuận với anh chị em.
  relations: {related: [brother, sister]}
- headword: older sister
  reading: ˈoʊldɚ ˈsɪstɚ
  frequency_level: 3
  senses:
    - sense_key: senior_female_sibling
      pos: phrase
      definitions:
        en: A sister who was born before you.
        zh: 同父母而比自己早出生的女子。
        vi: Người con gái cùng cha mẹ, sinh trước mình.
      equivalents: {zh: [姐姐], vi: [chị gái]}
      examples:
        - en: His older sister paid for his studies.
          zh: 是姐姐供他读的书。
          vi: Chị gái đã nuôi anh ấy ăn học.
  relations: {related: [old, sister]}
- headword: youngest daughter
  reading: ˈjʌŋɡəst ˈdɔtɚ
  frequency_level: 4
  senses:
    - sense_key: last_daughter
      pos: phrase
      definitions:
        en: The daughter who was born last.
        zh: 几个女儿中最晚出生的一个。
        vi: Người con gái được sinh sau cùng.
      equivalents: {zh: [小女儿], vi: [con gái út]}
      examples:
        - en: Only their youngest daughter still lives at home.
          zh: 只有他们的小女儿还住在家里。
          vi: Chỉ còn cô con gái út ở cùng ông bà ấy.
  relations: {related: [young, daughter]}
- headword: only child
  reading: ˈoʊnli ˈtʃaɪld
  frequency_level: 3
  senses:
    - sense_key: no_siblings
      pos: phrase
      definitions:
        en: A person who has no brothers or sisters.
        zh: 没有兄弟姐妹的人。
        vi: Người không có anh chị em ruột.
      equivalents: {zh: [独生子女], vi: [con một]}
      examples:
        - en: Was it lonely being an only child?
          zh: 当独生子女孤单吗？
          vi: Là con một thì có thấy cô đơn không?
  relations: {related: [only, child]}
- headword: raise a child
  reading: reɪz ə ˈtʃaɪld
  frequency_level: 4
  senses:
    - sense_key: bring_up
      pos: phrase
      definitions:
        en: To care for a son or daughter until they are grown.
        zh: 照顾子女直到长大。
        vi: Chăm sóc con cho đến khi khôn lớn.
      equivalents: {zh: [养孩子], vi: [nuôi con]}
      examples:
        - en: It costs a lot to raise a child in the city.
          zh: 在城市里养孩子要花很多钱。
          vi: Nuôi con ở thành phố rất tốn kém.
  relations: {related: [child]}
- headword: young child
  reading: jʌŋ ˈtʃaɪld
  frequency_level: 4
  senses:
    - sense_key: small_child
      pos: phrase
      definitions:
        en: A child in the first few years of life.
        zh: 只有几岁大的孩子。
        vi: Đứa bé mới được vài tuổi.
      equivalents: {zh: [幼儿], vi: [trẻ nhỏ]}
      examples:
        - en: Never leave a young child alone in a car.
          zh: 千万不要把幼儿单独留在车里。
          vi: Đừng bao giờ để trẻ nhỏ một mình trong ô tô.
  relations: {related: [young, child]}
- headword: have kids
  reading: hæv ˈkɪdz
  frequency_level: 3
  senses:
    - sense_key: be_parent
      pos: phrase
      definitions:
        en: To be or become a parent.
        zh: 已经是或将要成为父母。
        vi: Đang là hoặc trở thành cha mẹ.
      equivalents: {zh: [有孩子, 要孩子], vi: [có con]}
      examples:
        - en: Most of my friends have kids now.
          zh: 我的朋友现在大多有孩子了。
          vi: Giờ bạn bè tôi hầu hết đã có con.
  relations: {related: [have, kid]}
- headword: have a baby
  reading: hæv ə ˈbeɪbi
  frequency_level: 3
  senses:
    - sense_key: give_birth
      pos: phrase
      definitions:
        en: To give birth to a child.
        zh: 产下婴儿。
        vi: Cho ra đời một đứa trẻ.
      equivalents: {zh: [生孩子, 生宝宝], vi: [sinh con, sinh em bé]}
      examples:
        - en: My coworker is going to have a baby in May.
          zh: 我同事五月就要生宝宝了。
          vi: Đồng nghiệp của tôi sẽ sinh em bé vào tháng Năm.
  relations: {related: [have, baby]}
- headword: baby boy
  reading: ˈbeɪbi ˈbɔɪ
  frequency_level: 4
  senses:
    - sense_key: male_infant
      pos: phrase
      definitions:
        en: A male child who was born not long ago.
        zh: 出生不久的男孩。
        vi: Đứa con trai mới sinh chưa lâu.
      equivalents: {zh: [男婴, 男宝宝], vi: [bé trai]}
      examples:
        - en: The baby boy weighed three kilograms at birth.
          zh: 这个男婴出生时重三公斤。
          vi: Bé trai nặng ba cân lúc chào đời.
  relations: {related: [baby, boy]}
- headword: baby girl
  reading: ˈbeɪbi ˈɡɝl
  frequency_level: 4
  senses:
    - sense_key: female_infant
      pos: phrase
      definitions:
        en: A female child who was born not long ago.
        zh: 出生不久的女孩。
        vi: Đứa con gái mới sinh chưa lâu.
      equivalents: {zh: [女婴, 女宝宝], vi: [bé gái]}
      examples:
        - en: Congratulations on your baby girl!
          zh: 恭喜你们生了个女宝宝！
          vi: Chúc mừng anh chị vừa có bé gái!
  relations: {related: [baby, girl]}
- headword: husband and wife
  reading: ˈhʌzbənd ənd ˈwaɪf
  frequency_level: 3
  senses:
    - sense_key: couple
      pos: phrase
      definitions:
        en: A man and a woman who are married to each other.
        zh: 结了婚的一男一女。
        vi: Người nam và người nữ đã kết hôn với nhau.
      equivalents: {zh: [夫妻], vi: [vợ chồng]}
      examples:
        - en: The noodle shop is run by a husband and wife.
          zh: 这家面馆是一对夫妻开的。
          vi: Quán mì này là của một cặp vợ chồng.
  relations: {related: [husband, wife]}
- headword: maternal grandmother
  reading: məˈtɝnəl ˈɡrændˌmʌðɚ
  frequency_level: 4
  senses:
    - sense_key: mothers_mother
      pos: phrase
      definitions:
        en: Your mother's mother.
        zh: 母亲的妈妈。
        vi: Người sinh ra mẹ mình.
      equivalents: {zh: [外婆, 姥姥], vi: [bà ngoại]}
      examples:
        - en: She was brought up by her maternal grandmother.
          zh: 她是外婆带大的。
          vi: Cô ấy do bà ngoại nuôi lớn.
  relations: {related: [grandmother]}
- headword: paternal grandfather
  reading: pəˈtɝnəl ˈɡrændˌfɑðɚ
  frequency_level: 4
  senses:
    - sense_key: fathers_father
      pos: phrase
      definitions:
        en: Your father's father.
        zh: 父亲的爸爸。
        vi: Cha của bố mình.
      equivalents: {zh: [爷爷, 祖父], vi: [ông nội]}
      examples:
        - en: I only know my paternal grandfather from photos.
          zh: 我只在照片上见过爷爷。
          vi: Tôi chỉ biết ông nội qua ảnh.
  relations: {related: [grandfather]}
- headword: aunt and uncle
  reading: ˈænt ənd ˈʌŋkəl
  frequency_level: 4
  senses:
    - sense_key: related_couple
      pos: phrase
      definitions:
        en: Your parent's brother or sister together with that person's wife or husband.
        zh: 父母的某个兄弟姐妹和其配偶。
        vi: Một người anh chị em của bố mẹ cùng với vợ hoặc chồng của họ.
      equivalents: {zh: [叔叔婶婶, 舅舅舅妈], vi: [cô chú, hai bác]}
      examples:
        - en: My aunt and uncle are coming for the holidays.
          zh: 我叔叔婶婶要来过节。
          vi: Cô chú tôi sẽ đến chơi dịp lễ.
  relations: {related: [aunt, uncle]}
- headword: distant cousin
  reading: ˈdɪstənt ˈkʌzən
  frequency_level: 4
  senses:
    - sense_key: remote_relative
      pos: phrase
      definitions:
        en: A relative who shares an ancestor with you several generations back.
        zh: 血缘关系比较远的亲戚。
        vi: Người có chung tổ tiên với mình từ nhiều đời trước.
      equivalents: {zh: [远房亲戚], vi: [họ hàng xa]}
      examples:
        - en: My new boss turned out to be a distant cousin.
          zh: 没想到新老板是我的远房亲戚。
          vi: Hóa ra sếp mới là họ hàng xa của tôi.
  relations: {related: [cousin]}
- headword: young man
  reading: jʌŋ ˈmæn
  frequency_level: 3
  senses:
    - sense_key: male_youth
      pos: phrase
      definitions:
        en: A man in his late teens or twenties.
        zh: 二十岁上下的男子。
        vi: Người nam ở độ tuổi đôi mươi.
      equivalents: {zh: [小伙子], vi: [chàng trai, thanh niên]}
      examples:
        - en: A young man offered me his seat.
          zh: 一个小伙子给我让了座。
          vi: Một chàng trai đã nhường ghế cho tôi.
  relations: {related: [young, man]}
- headword: old man
  reading: oʊld ˈmæn
  frequency_level: 3
  senses:
    - sense_key: elderly_male
      pos: phrase
      definitions:
        en: A man who has lived for many years.
        zh: 年纪很大的男子。
        vi: Người đàn ông đã cao tuổi.
      equivalents: {zh: [老人, 老大爷], vi: [ông cụ, ông già]}
      examples:
        - en: The old man feeds the pigeons every afternoon.
          zh: 那位老大爷每天下午都喂鸽子。
          vi: Chiều nào ông cụ cũng cho bồ câu ăn.
  relations: {related: [old, man]}
- headword: men and women
  reading: ˈmɛn ənd ˈwɪmɪn
  frequency_level: 3
  senses:
    - sense_key: both_sexes
      pos: phrase
      definitions:
        en: Male and female adults, thought of together.
        zh: 男性和女性的合称。
        vi: Cách gọi chung đàn ông và phụ nữ.
      equivalents: {zh: [男女], vi: [nam và nữ]}
      examples:
        - en: Men and women should get equal pay.
          zh: 男女应该同工同酬。
          vi: Nam và nữ nên được trả lương như nhau.
  relations: {related: [man, woman]}
- headword: young woman
  reading: jʌŋ ˈwʊmən
  frequency_level: 3
  senses:
    - sense_key: female_youth
      pos: phrase
      definitions:
        en: A woman in her late teens or twenties.
        zh: 二十岁上下的女子。
        vi: Người nữ ở độ tuổi đôi mươi.
      equivalents: {zh: [年轻女子, 姑娘], vi: [cô gái trẻ]}
      examples:
        - en: The story is about a young woman who sails around the world.
          zh: 故事讲的是一个姑娘驾船环游世界。
          vi: Truyện kể về một cô gái trẻ đi thuyền vòng quanh thế giới.
  relations: {related: [young, woman]}
- headword: pregnant woman
  reading: ˈprɛɡnənt ˈwʊmən
  frequency_level: 4
  senses:
    - sense_key: expectant_mother
      pos: phrase
      definitions:
        en: A woman who is expecting a baby.
        zh: 怀着孩子的女性。
        vi: Người phụ nữ đang có em bé trong bụng.
      equivalents: {zh: [孕妇], vi: [phụ nữ mang thai, bà bầu]}
      examples:
        - en: Is this medicine safe for a pregnant woman?
          zh: 孕妇吃这种药安全吗？
          vi: Thuốc này có an toàn cho phụ nữ mang thai không?
  relations: {related: [woman, baby]}
- headword: little boy
  reading: ˈlɪtəl ˈbɔɪ
  frequency_level: 3
  senses:
    - sense_key: small_male_child
      pos: phrase
      definitions:
        en: A boy who is only a few years old.
        zh: 只有几岁的男孩子。
        vi: Đứa con trai mới được vài tuổi.
      equivalents: {zh: [小男孩], vi: [cậu bé]}
      examples:
        - en: This little boy can't find his mom.
          zh: 这个小男孩找不到妈妈了。
          vi: Cậu bé này bị lạc mẹ.
  relations: {related: [little, boy]}
- headword: boys and girls
  reading: ˈbɔɪz ənd ˈɡɝlz
  frequency_level: 3
  senses:
    - sense_key: children
      pos: phrase
      definitions:
        en: Children of both sexes; also used to address a group of children.
        zh: 男孩和女孩，也用来称呼一群孩子。
        vi: Trẻ em cả trai lẫn gái, cũng dùng để gọi một nhóm trẻ.
      equivalents: {zh: [孩子们, 小朋友们], vi: [các em]}
      examples:
        - en: Boys and girls, it's story time!
          zh: 小朋友们，讲故事的时间到了！
          vi: Các em ơi, đến giờ kể chuyện rồi!
  relations: {related: [boy, girl]}
- headword: teenage girl
  reading: ˈtinˌeɪdʒ ˈɡɝl
  frequency_level: 4
  senses:
    - sense_key: female_teenager
      pos: phrase
      definitions:
        en: A girl between thirteen and nineteen years old.
        zh: 十三岁到十九岁的女孩。
        vi: Cô gái từ mười ba đến mười chín tuổi.
      equivalents: {zh: [少女], vi: [thiếu nữ]}
      examples:
        - en: What's a good present for a teenage girl?
          zh: 送十几岁的女孩什么礼物好？
          vi: Nên tặng quà gì cho một cô bé tuổi mới lớn?
  relations: {related: [girl]}
- headword: young people
  reading: ˈjʌŋ ˌpipəl
  frequency_level: 3
  senses:
    - sense_key: youth
      pos: phrase
      definitions:
        en: Teenagers and young adults as a group.
        zh: 青少年和青年的总称。
        vi: Cách gọi chung thiếu niên và thanh niên.
      equivalents: {zh: [年轻人], vi: [giới trẻ, người trẻ]}
      examples:
        - en: Milk tea is popular with young people.
          zh: 奶茶很受年轻人欢迎。
          vi: Trà sữa rất được giới trẻ ưa chuộng.
  relations: {related: [young, people]}
- headword: local people
  reading: ˈloʊkəl ˈpipəl
  frequency_level: 3
  senses:
    - sense_key: residents
      pos: phrase
      definitions:
        en: Those who live in the place being talked about.
        zh: 住在所说的那个地方的人。
        vi: Những người sống ở nơi đang được nói đến.
      equivalents: {zh: [当地人], vi: [người địa phương]}
      examples:
        - en: I like to eat where the local people eat.
          zh: 我喜欢去当地人吃饭的地方吃。
          vi: Tôi thích ăn ở những chỗ người địa phương hay ăn.
  relations: {related: [people]}
- headword: meet new people
  reading: mit nu ˈpipəl
  frequency_level: 4
  senses:
    - sense_key: socialize
      pos: phrase
      definitions:
        en: To get to know people you did not know before.
        zh: 结交以前不认识的人。
        vi: Làm quen với những người trước đây chưa biết.
      equivalents: {zh: [认识新朋友], vi: [làm quen bạn mới]}
      examples:
        - en: He took a dance class to meet new people.
          zh: 他为了认识新朋友报了一个舞蹈班。
          vi: Anh ấy đi học nhảy để làm quen bạn mới.
  relations: {related: [meet, new, people]}
- headword: adult ticket
  reading: əˈdʌlt ˈtɪkɪt
  frequency_level: 4
  senses:
    - sense_key: full_fare
      pos: phrase
      definitions:
        en: A full-price ticket for someone who is not a child.
        zh: 卖给大人的全价票。
        vi: Loại vé nguyên giá dành cho người đã trưởng thành.
      equivalents: {zh: [成人票], vi: [vé người lớn]}
      examples:
        - en: Anyone over twelve needs an adult ticket.
          zh: 十二岁以上的人都要买成人票。
          vi: Trên mười hai tuổi thì phải mua vé người lớn.
  relations: {related: [adult, ticket]}
- headword: next-door neighbor
  reading: ˈnɛkst dɔr ˈneɪbɚ
  frequency_level: 4
  senses:
    - sense_key: adjacent_resident
      pos: phrase
      definitions:
        en: The person whose home is right beside yours.
        zh: 紧挨着自己家住的人。
        vi: Người ở ngay sát nhà mình.
      equivalents: {zh: [隔壁邻居], vi: [hàng xóm sát vách]}
      examples:
        - en: Our next-door neighbor practices the drums at night.
          zh: 我们的隔壁邻居晚上练鼓。
          vi: Anh hàng xóm sát vách nhà tôi tập trống vào ban đêm.
  relations: {related: [neighbor, next door]}
- headword: guest room
  reading: ˈɡɛst rum
  frequency_level: 4
  senses:
    - sense_key: spare_bedroom
      pos: phrase
      definitions:
        en: A bedroom kept for visitors.
        zh: 留给来客住的卧室。
        vi: Phòng ngủ để dành cho người đến chơi.
      equivalents: {zh: [客房], vi: [phòng ngủ cho khách]}
      examples:
        - en: Stay the night, the guest room is empty.
          zh: 今晚住下吧，客房空着呢。
          vi: Ngủ lại đây đi, phòng cho khách đang trống.
  relations: {related: [guest, room]}
- headword: have a boyfriend
  reading: hæv ə ˈbɔɪˌfrɛnd
  frequency_level: 4
  senses:
    - sense_key: be_dating
      pos: phrase
      definitions:
        en: To be in a romantic relationship with a man.
        zh: 正在跟一位男性谈恋爱。
        vi: Đang trong mối quan hệ yêu đương với một người nam.
      equivalents: {zh: [有男朋友], vi: [có bạn trai]}
      examples:
        - en: My relatives keep asking if I have a boyfriend.
          zh: 亲戚们老问我有没有男朋友。
          vi: Họ hàng cứ hỏi tôi có bạn trai chưa.
  relations: {related: [have, boyfriend]}
- headword: new girlfriend
  reading: nu ˈɡɝlˌfrɛnd
  frequency_level: 4
  senses:
    - sense_key: recent_partner
      pos: phrase
      definitions:
        en: A woman that someone has recently started dating.
        zh: 最近才开始交往的女性恋人。
        vi: Người nữ mà ai đó vừa bắt đầu hẹn hò.
      equivalents: {zh: [新女朋友], vi: [bạn gái mới]}
      examples:
        - en: He can't stop talking about his new girlfriend.
          zh: 他一说起新女朋友就停不下来。
          vi: Cậu ấy cứ kể mãi về cô bạn gái mới.
  relations: {related: [new, girlfriend]}
- headword: full name
  reading: fʊl ˈneɪm
  frequency_level: 3
  senses:
    - sense_key: complete_name
      pos: phrase
      definitions:
        en: Your first, middle and last names together.
        zh: 包括姓和名的完整名字。
        vi: Tên đầy đủ gồm họ, tên đệm và tên riêng.
      equivalents: {zh: [全名, 姓名], vi: [họ và tên]}
      examples:
        - en: Enter your full name as it appears in your passport.
          zh: 请按护照上的写法填写全名。
          vi: Hãy nhập họ và tên đúng như trong hộ chiếu.
  relations: {related: [full, name]}
- headword: how old
  reading: haʊ ˈoʊld
  frequency_level: 3
  senses:
    - sense_key: age_question
      pos: phrase
      definitions:
        en: Used to ask about age.
        zh: 用来询问年龄。
        vi: Dùng để hỏi tuổi.
      equivalents: {zh: [多大, 几岁], vi: [bao nhiêu tuổi, mấy tuổi]}
      examples:
        - en: How old were you when you learned to drive?
          zh: 你学开车的时候多大？
          vi: Bạn học lái xe năm bao nhiêu tuổi?
  relations: {related: [how, old]}
- headword: old friend
  reading: oʊld ˈfrɛnd
  frequency_level: 3
  senses:
    - sense_key: longtime_friend
      pos: phrase
      definitions:
        en: A friend you have known for a long time.
        zh: 认识了很久的朋友。
        vi: Người bạn đã quen từ lâu.
      equivalents: {zh: [老朋友], vi: [bạn cũ, bạn lâu năm]}
      examples:
        - en: An old friend called me out of the blue.
          zh: 一位老朋友突然给我打来电话。
          vi: Một người bạn cũ bỗng dưng gọi cho tôi.
  relations: {related: [old, friend]}
- headword: marry young
  reading: ˈmɛri ˈjʌŋ
  frequency_level: 4
  senses:
    - sense_key: wed_early
      pos: phrase
      definitions:
        en: To become a husband or wife at an early age.
        zh: 年纪很轻就成家。
        vi: Lập gia đình khi còn ít tuổi.
      equivalents: {zh: [早婚], vi: [kết hôn sớm]}
      examples:
        - en: People in my village used to marry young.
          zh: 我们村的人以前结婚都很早。
          vi: Ngày trước người làng tôi thường kết hôn sớm.
  relations: {related: [marry, young]}
- headword: get married
  reading: ɡɛt ˈmɛrid
  frequency_level: 3
  senses:
    - sense_key: wed
      pos: phrase
      definitions:
        en: To become a legally married couple, usually at a wedding.
        zh: 两个人正式结为夫妻。
        vi: Chính thức thành vợ chồng.
      equivalents: {zh: [结婚], vi: [kết hôn, cưới]}
      examples:
        - en: We'd love to get married on a beach.
          zh: 我们很想在海滩上结婚。
          vi: Chúng tôi rất muốn làm đám cưới trên bãi biển.
  relations: {related: [get, married]}
- headword: born and raised
  reading: ˈbɔrn ənd ˈreɪzd
  frequency_level: 4
  senses:
    - sense_key: native
      pos: phrase
      definitions:
        en: Having spent your whole childhood where you were born.
        zh: 在某地出生并在那里长大。
        vi: Chào đời và trải qua tuổi thơ ở cùng một nơi.
      equivalents: {zh: [土生土长], vi: [sinh ra và lớn lên]}
      examples:
        - en: Our guide was born and raised in Hue.
          zh: 我们的导游是土生土长的顺化人。
          vi: Hướng dẫn viên của chúng tôi sinh ra và lớn lên ở Huế.
  relations: {related: [born]}
- headword: live alone
  reading: lɪv əˈloʊn
  frequency_level: 3
  senses:
    - sense_key: solo_household
      pos: phrase
      definitions:
        en: To share your home with nobody.
        zh: 不跟任何人同住。
        vi: Không ở chung với ai.
      equivalents: {zh: [独居, 一个人住], vi: [sống một mình]}
      examples:
        - en: I rarely cook because I live alone.
          zh: 我一个人住，所以很少做饭。
          vi: Tôi sống một mình nên ít khi nấu ăn.
  relations: {related: [live, alone]}
- headword: live together
  reading: lɪv təˈɡɛðɚ
  frequency_level: 3
  senses:
    - sense_key: share_home
      pos: phrase
      definitions:
        en: To share the same home.
        zh: 在同一个家里生活。
        vi: Cùng ở một nhà.
      equivalents: {zh: [住在一起], vi: [sống chung]}
      examples:
        - en: Three generations live together in this house.
          zh: 这座房子里三代人住在一起。
          vi: Ba thế hệ sống chung trong ngôi nhà này.
  relations: {related: [live, together]}
- headword: live on
  reading: ˈlɪv ɑn
  frequency_level: 4
  senses:
    - sense_key: subsist
      pos: phrase
      definitions:
        en: To have only a certain income or food to meet your needs.
        zh: 靠某种收入或食物过日子。
        vi: Dựa vào một khoản tiền hay một thứ thức ăn để sinh sống.
      equivalents: {zh: [靠, 维持生活], vi: [sống bằng, sống nhờ]}
      examples:
        - en: My grandparents live on a small pension.
          zh: 我爷爷奶奶靠一点儿退休金生活。
          vi: Ông bà tôi sống bằng khoản lương hưu ít ỏi.
  relations: {related: [live]}
- headword: die of
  reading: ˈdaɪ əv
  frequency_level: 4
  senses:
    - sense_key: cause_of_death
      pos: phrase
      definitions:
        en: To lose your life because of an illness or condition.
        zh: 因某种疾病或原因失去生命。
        vi: Không còn sống do một bệnh hay nguyên nhân nào đó.
      equivalents: {zh: [死于], vi: [chết vì]}
      examples:
        - en: Many birds die of cold in a hard winter.
          zh: 严冬里很多鸟会冻死。
          vi: Mùa đông khắc nghiệt, nhiều con chim chết vì rét.
  relations: {related: [die]}
- headword: daily life
  reading: ˈdeɪli ˈlaɪf
  frequency_level: 3
  senses:
    - sense_key: routine
      pos: phrase
      definitions:
        en: The ordinary things people do every day.
        zh: 人们每天都做的平常的事。
        vi: Những việc bình thường ngày nào cũng làm.
      equivalents: {zh: [日常生活], vi: [đời sống hằng ngày]}
      examples:
        - en: This word isn't used much in daily life.
          zh: 这个词在日常生活中不常用。
          vi: Từ này ít dùng trong đời sống hằng ngày.
  relations: {related: [life]}
- headword: way of life
  reading: ˈweɪ əv ˈlaɪf
  frequency_level: 4
  senses:
    - sense_key: lifestyle
      pos: phrase
      definitions:
        en: The habits and customs of a person or group.
        zh: 一个人或群体过日子的习惯。
        vi: Thói quen và tập tục của một người hay cộng đồng.
      equivalents: {zh: [生活方式], vi: [lối sống]}
      examples:
        - en: Tourism has changed the islanders' way of life.
          zh: 旅游业改变了岛上居民的生活方式。
          vi: Du lịch đã thay đổi lối sống của dân đảo.
  relations: {related: [way, life]}
- headword: nice to meet you
  reading: ˈnaɪs tə ˈmit ju
  frequency_level: 3
  senses:
    - sense_key: first_greeting
      pos: phrase
      definitions:
        en: Said politely when you are introduced to someone.
        zh: 初次见面时说的客气话。
        vi: Lời chào lịch sự khi gặp ai lần đầu.
      equivalents: {zh: [很高兴认识你], vi: [rất vui được gặp bạn]}
      examples:
        - en: Nice to meet you, I've heard so much about you.
          zh: 很高兴认识你，我常听人提起你。
          vi: Rất vui được gặp bạn, tôi nghe kể về bạn nhiều rồi.
  relations: {related: [nice, meet]}
- headword: meet up
  reading: mit ˈʌp
  frequency_level: 3
  senses:
    - sense_key: get_together
      pos: phrase
      definitions:
        en: To get together with friends in a relaxed way.
        zh: 跟朋友随意地约在一起。
        vi: Hẹn gặp bạn bè để đi chơi, trò chuyện.
      equivalents: {zh: [碰面, 聚一聚], vi: [gặp nhau, tụ tập]}
      examples:
        - en: We should meet up for coffee sometime.
          zh: 我们找个时间聚一聚，喝杯咖啡吧。
          vi: Hôm nào mình gặp nhau uống cà phê nhé.
  relations: {related: [meet]}
- headword: visit relatives
  reading: ˈvɪzɪt ˈrɛlətɪvz
  frequency_level: 4
  senses:
    - sense_key: see_family
      pos: phrase
      definitions:
        en: To go and see members of your wider family.
        zh: 到亲属家里去探望。
        vi: Đến chơi nhà bà con.
      equivalents: {zh: [走亲戚, 探亲], vi: [thăm họ hàng]}
      examples:
        - en: On the second day of the New Year we visit relatives.
          zh: 大年初二我们去走亲戚。
          vi: Mùng hai Tết chúng tôi đi thăm họ hàng.
  relations: {related: [visit, family, relative]}
- headword: invite friends over
  reading: ɪnˈvaɪt frɛndz ˈoʊvɚ
  frequency_level: 4
  senses:
    - sense_key: host_friends
      pos: phrase
      definitions:
        en: To ask people you like to come to your home.
        zh: 叫朋友到自己家里做客。
        vi: Rủ bạn bè tới nhà mình chơi.
      equivalents: {zh: [请朋友来家里], vi: [mời bạn đến nhà]}
      examples:
        - en: My place is too messy to invite friends over.
          zh: 我家太乱了，没法请朋友来。
          vi: Nhà tôi bừa quá, không dám mời bạn đến.
  relations: {related: [invite, friend]}
- headword: group chat
  reading: ˈɡrup tʃæt
  frequency_level: 4
  senses:
    - sense_key: shared_messages
      pos: phrase
      definitions:
        en: An online conversation shared by several people.
        zh: 几个人一起参加的网上对话。
        vi: Cuộc nhắn tin chung của nhiều người trên mạng.
      equivalents: {zh: [群聊, 群], vi: [nhóm chat, nhóm trò chuyện]}
      examples:
        - en: I'll post the address in the group chat.
          zh: 我把地址发到群里。
          vi: Mình sẽ gửi địa chỉ vào nhóm.
  relations: {related: [group, message]}
- headword: feel sorry for
  reading: fil ˈsɑri fɔr
  frequency_level: 3
  senses:
    - sense_key: pity
      pos: phrase
      definitions:
        en: To be sad because someone is in a bad situation.
        zh: 因别人处境不好而难过。
        vi: Thấy buồn cho ai vì hoàn cảnh của họ.
      equivalents: {zh: [同情, 可怜], vi: [thương, tội nghiệp]}
      examples:
        - en: I feel sorry for anyone working outside in this heat.
          zh: 我很同情这么热的天还在外面干活的人。
          vi: Tôi thấy thương những người phải làm ngoài trời nóng thế này.
  relations: {related: [feel, sorry]}
- headword: thank goodness
  reading: θæŋk ˈɡʊdnəs
  frequency_level: 4
  senses:
    - sense_key: relief
      pos: phrase
      definitions:
        en: Said when you are glad that something bad did not happen.
        zh: 庆幸坏事没有发生时说的话。
        vi: Lời thốt lên khi nhẹ nhõm vì chuyện xấu không xảy ra.
      equivalents: {zh: [谢天谢地], vi: [may quá, ơn trời]}
      examples:
        - en: Thank goodness you found your passport!
          zh: 谢天谢地，你找到护照了！
          vi: May quá, bạn tìm thấy hộ chiếu rồi!
  relations: {related: [thank]}
- headword: you're welcome
  reading: jʊr ˈwɛlkəm
  frequency_level: 3
  senses:
    - sense_key: reply_to_thanks
      pos: phrase
      definitions:
        en: The usual polite reply when someone thanks you.
        zh: 别人道谢时常用的礼貌回答。
        vi: Lời đáp lịch sự thường dùng khi được cảm ơn.
      equivalents: {zh: [不客气, 不用谢], vi: [không có gì]}
      examples:
        - en: You're welcome, it was no trouble at all.
          zh: 不客气，一点儿也不麻烦。
          vi: Không có gì, chẳng phiền chút nào đâu.
  relations: {related: [welcome, thank you]}
- headword: OK
  reading: oʊˈkeɪ
  frequency_level: 1
  senses:
    - sense_key: agreement
      pos: interjection
      definitions:
        en: Said to accept something, or to ask whether someone accepts it; also spelled "okay".
        zh: 表示接受，或问对方是否接受；也写作 okay。
        vi: Lời tỏ ý chấp nhận hoặc hỏi người nghe có chấp nhận không; cũng viết là "okay".
      equivalents: {zh: [好, 行], vi: [được, ừ]}
      examples:
        - en: OK, let's meet outside the station at six.
          zh: 好，那我们六点在车站外面见。
          vi: Được, sáu giờ mình gặp nhau ở ngoài ga nhé.
        - en: Call me when you get home, OK?
          zh: 到家给我打个电话，好吗？
          vi: Về đến nhà thì gọi cho tớ, được không?
    - sense_key: well
      pos: adjective
      definitions:
        en: Not hurt, sick or upset.
        zh: 没有受伤、生病或难过。
        vi: Không bị đau, ốm hay buồn phiền.
      equivalents: {zh: [没事], vi: [ổn, không sao]}
      examples:
        - en: Are you OK? You've hardly touched your food.
          zh: 你没事吧？饭都没怎么吃。
          vi: Bạn có sao không? Nãy giờ bạn chẳng ăn được mấy.
    - sense_key: acceptable
      pos: adjective
      definitions:
        en: Allowed, or good enough without being very good.
        zh: 被允许的，或不算很好但过得去的。
        vi: Được phép, hoặc không hay lắm nhưng chấp nhận được.
      equivalents: {zh: [可以, 还行], vi: [được, tạm được]}
      examples:
        - en: Is it OK if I bring a friend?
          zh: 我带个朋友来可以吗？
          vi: Tôi dẫn theo một người bạn có được không?
  relations:
    synonym: [okay, all right, fine]
    related: [yes]
- headword: Mr
  reading: ˈmɪstɚ
  frequency_level: 2
  senses:
    - sense_key: title
      pos: noun
      definitions:
        en: A polite title before a man's family name or full name; American English adds a period.
        zh: 放在男子的姓或全名前的尊称，美式英语在后面加句点。
        vi: Từ lịch sự đặt trước họ hoặc họ tên của nam giới; tiếng Anh Mỹ viết thêm dấu chấm.
      equivalents: {zh: [先生], vi: [ông, anh, thầy]}
      examples:
        - en: Good morning, I have an appointment with Mr. Davis.
          zh: 早上好，我和戴维斯先生约好了。
          vi: Chào chị, tôi có hẹn với ông Davis.
  relations:
    collocation: [Mr and Mrs]
    related: [Mrs, Ms, sir]
- headword: Mrs
  reading: ˈmɪsɪz
  frequency_level: 2
  senses:
    - sense_key: title
      pos: noun
      definitions:
        en: A polite title before a married woman's family name or full name; American English adds a period.
        zh: 放在已婚女子的姓或全名前的尊称，美式英语在后面加句点。
        vi: Từ lịch sự đặt trước họ hoặc họ tên của phụ nữ đã có chồng; tiếng Anh Mỹ viết thêm dấu chấm.
      equivalents: {zh: [太太, 夫人], vi: [bà, cô]}
      examples:
        - en: Mrs. Baker next door feeds our cat when we're away.
          zh: 我们不在家时，隔壁的贝克太太帮我们喂猫。
          vi: Khi chúng tôi đi vắng, bà Baker nhà bên cho mèo ăn giúp.
  relations:
    collocation: [Mr and Mrs]
    related: [Mr, Ms, wife]
- headword: Ms
  reading: mɪz
  frequency_level: 3
  senses:
    - sense_key: title
      pos: noun
      definitions:
        en: A polite title before a woman's family name or full name that does not show whether she is married.
        zh: 放在女子的姓或全名前的尊称，不表明是否已婚。
        vi: Từ lịch sự đặt trước họ hoặc họ tên của phụ nữ, không cho biết đã có chồng hay chưa.
      equivalents: {zh: [女士], vi: [cô, chị, bà]}
      examples:
        - en: Ms. Rivera is on another call. Can I take a message?
          zh: 里韦拉女士正在接别的电话，您要留言吗？
          vi: Chị Rivera đang bận cuộc gọi khác. Anh có nhắn gì không ạ?
  relations:
    collocation: [Dear Ms]
    related: [Mr, Mrs]
- headword: sir
  reading: sɝ
  frequency_level: 2
  senses:
    - sense_key: polite_address
      pos: noun
      definitions:
        en: A respectful way to address a man, used without his name.
        zh: 对男子的尊敬称呼，不和姓名连用。
        vi: Từ gọi nam giới một cách kính trọng, không kèm tên.
      equivalents: {zh: [先生], vi: [ông, ngài, thưa ông]}
      examples:
        - en: Excuse me, sir, you dropped your ticket.
          zh: 先生，您的票掉了。
          vi: Ông ơi, ông đánh rơi vé kìa.
  relations:
    collocation: [yes sir]
    related: [Mr, man]
- headword: oh
  reading: oʊ
  frequency_level: 1
  senses:
    - sense_key: reaction
      pos: interjection
      definitions:
        en: Said on learning something, or to show surprise, pleasure or disappointment.
        zh: 得知某事时说的话，也表示惊讶、高兴或失望。
        vi: Tiếng thốt ra khi vừa biết điều gì, hoặc khi ngạc nhiên, vui hay thất vọng.
      equivalents: {zh: [哦, 啊, 哎呀], vi: [ồ, à, ôi]}
      examples:
        - en: Oh, I didn't know you two were sisters.
          zh: 哦，我不知道你们俩是姐妹。
          vi: Ồ, tôi không biết hai bạn là chị em đấy.
        - en: Oh, what a beautiful garden!
          zh: 啊，多漂亮的花园！
          vi: Ôi, khu vườn đẹp quá!
  relations:
    collocation: [oh no]
    related: [hey, surprised]
- headword: hey
  reading: heɪ
  frequency_level: 2
  senses:
    - sense_key: get_attention
      pos: interjection
      definitions:
        en: Called out to make someone notice, or to protest.
        zh: 用来引起别人注意或表示不满。
        vi: Tiếng gọi để người khác chú ý hoặc để phản đối.
      equivalents: {zh: [喂, 嘿], vi: [này, ê]}
      examples:
        - en: Hey, that's my seat!
          zh: 喂，那是我的座位！
          vi: Này, đó là chỗ của tôi mà!
    - sense_key: greeting
      pos: interjection
      definitions:
        en: An informal greeting between people who know each other.
        zh: 熟人之间随便的招呼语。
        vi: Lời chào thân mật giữa những người quen nhau.
      equivalents: {zh: [嗨], vi: [chào]}
      examples:
        - en: Hey, Sam, how was your weekend?
          zh: 嗨，萨姆，周末过得怎么样？
          vi: Chào Sam, cuối tuần của cậu thế nào?
  relations:
    synonym: [hi]
    related: [hello, excuse me]
- headword: yeah
  reading: jæ
  frequency_level: 2
  senses:
    - sense_key: informal_yes
      pos: interjection
      definitions:
        en: The everyday spoken way to agree or confirm.
        zh: 日常口语里表示同意或肯定的说法。
        vi: Cách nói thân mật hằng ngày để đồng ý hoặc xác nhận.
      equivalents: {zh: [嗯, 对, 是啊], vi: [ừ, ờ]}
      examples:
        - en: Yeah, I've seen that movie twice.
          zh: 嗯，那部电影我看过两遍。
          vi: Ừ, phim đó tớ xem hai lần rồi.
  relations:
    synonym: [yes]
    antonym: [no]
    related: [OK]
- headword: bye
  reading: baɪ
  frequency_level: 2
  senses:
    - sense_key: farewell
      pos: interjection
      definitions:
        en: An informal word said when leaving or ending a call.
        zh: 离开或挂电话时说的比较随便的话。
        vi: Lời chào thân mật khi ra về hoặc khi kết thúc cuộc gọi.
      equivalents: {zh: [再见, 拜拜], vi: [tạm biệt, chào nhé]}
      examples:
        - en: That's my bus. Bye, see you Monday!
          zh: 我的车来了。拜拜，周一见！
          vi: Xe buýt của tớ tới rồi. Chào nhé, thứ Hai gặp lại!
  relations:
    synonym: [goodbye]
    antonym: [hi]
- headword: thanks
  reading: θæŋks
  frequency_level: 1
  senses:
    - sense_key: informal_thank_you
      pos: interjection
      definitions:
        en: An informal way to tell someone that you are grateful.
        zh: 向别人表示感谢的比较随便的说法。
        vi: Cách nói thân mật để tỏ lòng biết ơn.
      equivalents: {zh: [谢谢], vi: [cảm ơn]}
      examples:
        - en: Thanks for the ride!
          zh: 谢谢你开车送我！
          vi: Cảm ơn đã cho tớ đi nhờ nhé!
        - en: No thanks, I've already eaten.
          zh: 不用了，谢谢，我已经吃过了。
          vi: Thôi, cảm ơn, tôi ăn rồi.
    - sense_key: gratitude
      pos: noun
      definitions:
        en: Words or actions that show you are grateful.
        zh: 表示感激的话或行动。
        vi: Lời nói hoặc việc làm thể hiện sự biết ơn.
      equivalents: {zh: [感谢, 谢意], vi: [lời cảm ơn]}
      examples:
        - en: He took the money and left without a word of thanks.
          zh: 他拿了钱就走，连一句感谢的话都没有。
          vi: Anh ta cầm tiền rồi đi, không một lời cảm ơn.
  relations:
    collocation: [thanks anyway, thanks to]
    synonym: [thank you]
    related: [thank]
- headword: dear
  reading: dɪr
  frequency_level: 2
  senses:
    - sense_key: letter_greeting
      pos: adjective
      definitions:
        en: Put before a name to begin a letter or an email.
        zh: 写信或邮件时放在开头的称呼前面。
        vi: Đặt trước tên người nhận để mở đầu thư.
      equivalents: {zh: [亲爱的, 尊敬的], vi: [thân mến, kính gửi]}
      examples:
        - en: Dear Anna, I'm sorry it took me so long to write.
          zh: 亲爱的安娜：很抱歉这么久才给你写信。
          vi: Anna thân mến, xin lỗi vì lâu quá mình mới viết thư cho bạn.
    - sense_key: loved
      pos: adjective
      definitions:
        en: Loved or valued very much.
        zh: 深受喜爱或十分珍惜的。
        vi: Được yêu mến hoặc quý trọng nhiều.
      equivalents: {zh: [珍贵, 亲密], vi: [thân yêu, quý giá]}
      examples:
        - en: This old watch is very dear to me.
          zh: 这块旧手表对我来说非常珍贵。
          vi: Chiếc đồng hồ cũ này rất quý giá đối với tôi.
    - sense_key: term_of_affection
      pos: noun
      definitions:
        en: A warm way to address someone you love or someone much younger.
        zh: 对所爱的人或晚辈的亲切称呼。
        vi: Từ gọi âu yếm người mình yêu quý hoặc người ít tuổi hơn nhiều.
      equivalents: {zh: [亲爱的], vi: [cưng, mình]}
      examples:
        - en: Don't wait up for me, dear. I'll be home late.
          zh: 亲爱的，你先睡吧，我要晚点儿回家。
          vi: Mình cứ ngủ trước đi nhé, anh về muộn đấy.
    - sense_key: mild_dismay
      pos: interjection
      definitions:
        en: Said, usually after "oh", to show mild worry or sympathy.
        zh: 常跟在 oh 后面，表示有些担心或同情。
        vi: Thường đi sau "oh", tỏ ý hơi lo hoặc thương cảm.
      equivalents: {zh: [哎呀], vi: [ôi chao, trời ơi]}
      examples:
        - en: Oh dear, you're soaking wet!
          zh: 哎呀，你全身都湿透了！
          vi: Trời ơi, cháu ướt hết cả rồi!
  relations:
    collocation: [dear friend, Dear Ms]
    related: [letter, love]
- headword: introduce
  reading: ˌɪntrəˈdus
  frequency_level: 2
  senses:
    - sense_key: present_person
      pos: verb
      definitions:
        en: To tell people each other's names when they first meet.
        zh: 在人们初次见面时告诉他们彼此的名字。
        vi: Cho những người mới gặp lần đầu biết tên nhau.
      equivalents: {zh: [介绍], vi: [giới thiệu]}
      examples:
        - en: Come on, I'll introduce you to my parents.
          zh: 来，我把你介绍给我父母。
          vi: Lại đây, anh giới thiệu em với bố mẹ anh.
    - sense_key: bring_in
      pos: verb
      definitions:
        en: To bring something into use for the first time.
        zh: 第一次开始使用或实行某事物。
        vi: Lần đầu đưa một thứ vào sử dụng.
      equivalents: {zh: [推出, 引进], vi: [đưa vào, áp dụng]}
      examples:
        - en: The city introduced electric buses last year.
          zh: 这座城市去年引进了电动公交车。
          vi: Năm ngoái thành phố đã đưa xe buýt điện vào hoạt động.
  relations:
    collocation: [introduce yourself]
    related: [meet, name]
- headword: single
  reading: ˈsɪŋɡəl
  frequency_level: 2
  senses:
    - sense_key: unmarried
      pos: adjective
      definitions:
        en: Not married or not in a relationship.
        zh: 没有结婚或没有恋人的。
        vi: Chưa kết hôn hoặc không có người yêu.
      equivalents: {zh: [单身], vi: [độc thân]}
      examples:
        - en: Your brother seems nice. Is he single?
          zh: 你哥哥人好像不错，他是单身吗？
          vi: Anh trai cậu có vẻ dễ mến. Anh ấy còn độc thân không?
    - sense_key: only_one
      pos: adjective
      definitions:
        en: Only one, often said for emphasis.
        zh: 只有一个的，常用来强调。
        vi: Chỉ có một, thường dùng để nhấn mạnh.
      equivalents: {zh: [单个, 唯一], vi: [duy nhất, một]}
      examples:
        - en: I didn't understand a single word.
          zh: 我一个字都没听懂。
          vi: Tôi không hiểu lấy một chữ.
    - sense_key: for_one_person
      pos: adjective
      definitions:
        en: Made for one person to use.
        zh: 供一个人使用的。
        vi: Dành cho một người dùng.
      equivalents: {zh: [单人], vi: [đơn]}
      examples:
        - en: I'd like a single room for two nights.
          zh: 我要一个单人间，住两晚。
          vi: Tôi muốn thuê một phòng đơn trong hai đêm.
    - sense_key: song
      pos: noun
      definitions:
        en: A song that is released by itself rather than on an album.
        zh: 不随专辑、单独发行的一首歌。
        vi: Bài hát được phát hành riêng, không theo album.
      equivalents: {zh: [单曲], vi: [đĩa đơn]}
      examples:
        - en: Her new single comes out on Friday.
          zh: 她的新单曲星期五发行。
          vi: Đĩa đơn mới của cô ấy sẽ ra mắt vào thứ Sáu.
  relations:
    collocation: [single parent, single mother]
    antonym: [married]
    related: [alone, one]
- headword: member
  reading: ˈmɛmbɚ
  frequency_level: 2
  senses:
    - sense_key: person_in_group
      pos: noun
      definitions:
        en: A person who belongs to a group, club or family.
        zh: 属于某个团体、俱乐部或家庭的人。
        vi: Người thuộc về một nhóm, câu lạc bộ hoặc gia đình.
      equivalents: {zh: [成员, 会员], vi: [thành viên, hội viên]}
      examples:
        - en: Do I have to be a member to use the pool?
          zh: 必须是会员才能用游泳池吗？
          vi: Phải là hội viên thì mới được dùng bể bơi à?
  relations:
    collocation: [family member, team member]
    related: [club, group, join]
- headword: Mr and Mrs
  reading: ˈmɪstɚ ən ˈmɪsɪz
  frequency_level: 4
  senses:
    - sense_key: married_couple
      pos: phrase
      definitions:
        en: The titles used together before the family name of a husband and wife.
        zh: 放在姓前面、合称一对夫妻的尊称。
        vi: Cách gọi chung hai vợ chồng, đặt trước họ chung của hai người.
      equivalents: {zh: [夫妇], vi: [ông bà, vợ chồng]}
      examples:
        - en: The invitation was addressed to Mr. and Mrs. Clark.
          zh: 请柬是写给克拉克夫妇的。
          vi: Thiệp mời đề gửi ông bà Clark.
  relations:
    related: [Mr, Mrs]
- headword: Dear Ms
  reading: ˈdɪr ˈmɪz
  frequency_level: 4
  senses:
    - sense_key: letter_opening
      pos: phrase
      definitions:
        en: The opening of a formal letter to a woman, followed by her family name.
        zh: 给女士写正式信件时的开头语，后面接她的姓。
        vi: Lời mở đầu thư trang trọng gửi một phụ nữ, theo sau là họ của người đó.
      equivalents: {zh: [尊敬的女士], vi: [kính gửi bà]}
      examples:
        - en: Dear Ms. Patel, thank you for your application.
          zh: 尊敬的帕特尔女士：感谢您的申请。
          vi: Kính gửi bà Patel, cảm ơn bà đã nộp hồ sơ.
  relations:
    related: [dear, Ms]
- headword: yes sir
  reading: ˈjɛs ˈsɝ
  frequency_level: 4
  senses:
    - sense_key: respectful_agreement
      pos: phrase
      definitions:
        en: A respectful answer to a man's order or question.
        zh: 对男子的命令或问话表示恭敬的回答。
        vi: Lời đáp kính trọng trước mệnh lệnh hay câu hỏi của một người đàn ông.
      equivalents: {zh: [是的先生, 遵命], vi: [vâng thưa ông]}
      examples:
        - en: Yes, sir, I'll bring your bags up right away.
          zh: 好的，先生，我马上把您的行李送上去。
          vi: Vâng thưa ông, tôi sẽ mang hành lý lên ngay.
  relations:
    related: [yes, sir]
- headword: oh no
  reading: ˈoʊ ˈnoʊ
  frequency_level: 2
  senses:
    - sense_key: dismay
      pos: phrase
      definitions:
        en: Said on finding that something bad has happened.
        zh: 发现出了坏事时说的话。
        vi: Lời thốt ra khi nhận thấy có chuyện không hay.
      equivalents: {zh: [糟糕, 哎呀], vi: [ôi không, thôi chết]}
      examples:
        - en: Oh no, I left my phone in the taxi!
          zh: 糟糕，我把手机落在出租车上了！
          vi: Thôi chết, tôi để quên điện thoại trên taxi rồi!
  relations:
    related: [oh, no]
- headword: thanks to
  reading: ˈθæŋks tu
  frequency_level: 3
  senses:
    - sense_key: because_of
      pos: phrase
      definitions:
        en: As a result of someone's help or of something good.
        zh: 由于某人的帮助或某个有利条件。
        vi: Do có sự giúp đỡ của ai hoặc một điều thuận lợi.
      equivalents: {zh: [多亏], vi: [nhờ, nhờ có]}
      examples:
        - en: Thanks to your map, we found the house easily.
          zh: 多亏了你的地图，我们很容易就找到了那栋房子。
          vi: Nhờ có bản đồ của bạn, chúng tôi tìm ra ngôi nhà rất dễ.
  relations:
    related: [thanks, to, because]
- headword: dear friend
  reading: ˈdɪr ˈfrɛnd
  frequency_level: 4
  senses:
    - sense_key: close_friend
      pos: phrase
      definitions:
        en: A friend whom one cares about deeply.
        zh: 感情很深的朋友。
        vi: Người bạn mà mình rất quý mến.
      equivalents: {zh: [好友, 挚友], vi: [bạn thân]}
      examples:
        - en: The painting was a gift from a dear friend.
          zh: 这幅画是一位好友送的。
          vi: Bức tranh này là quà của một người bạn thân.
  relations:
    related: [dear, friend]
- headword: introduce yourself
  reading: ˌɪntrəˈdus jɚˈsɛlf
  frequency_level: 3
  senses:
    - sense_key: say_who_you_are
      pos: phrase
      definitions:
        en: To tell people your name and a little about who you are.
        zh: 告诉别人自己的名字和基本情况。
        vi: Nói cho người khác biết tên và đôi nét về mình.
      equivalents: {zh: [自我介绍], vi: [tự giới thiệu]}
      examples:
        - en: Since you're new, could you introduce yourself to the class?
          zh: 你是新来的，能向全班做个自我介绍吗？
          vi: Em là học sinh mới, em tự giới thiệu với cả lớp nhé?
  relations:
    related: [introduce, yourself]
- headword: ma'am
  reading: mæm
  frequency_level: 3
  senses:
    - sense_key: polite_address
      pos: noun
      definitions:
        en: A respectful way to address a woman, used without her name.
        zh: 对女子的尊敬称呼，不和姓名连用。
        vi: Từ gọi phụ nữ một cách kính trọng, không kèm tên.
      equivalents: {zh: [女士, 夫人], vi: [bà, thưa bà, thưa cô]}
      examples:
        - en: Can I help you with those bags, ma'am?
          zh: 女士，需要我帮您拿这些包吗？
          vi: Thưa bà, để tôi xách giúp mấy cái túi nhé?
  relations:
    collocation: [yes ma'am]
    related: [sir, Mrs, Ms]
- headword: grandma
  reading: ˈɡrænˌmɑ
  frequency_level: 2
  senses:
    - sense_key: grandmother
      pos: noun
      definitions:
        en: An informal, loving word for the mother of your father or mother.
        zh: 口语里对爸爸或妈妈的母亲的亲切称呼。
        vi: Cách gọi thân mật mẹ của bố hoặc của mẹ mình.
      equivalents: {zh: [奶奶, 外婆], vi: [bà, bà nội, bà ngoại]}
      examples:
        - en: Nobody makes chicken soup like my grandma.
          zh: 谁做的鸡汤都比不上我奶奶做的。
          vi: Không ai nấu súp gà ngon bằng bà tôi.
  relations:
    collocation: [grandma and grandpa]
    synonym: [grandmother]
    related: [grandpa, mom]
- headword: grandpa
  reading: ˈɡrænˌpɑ
  frequency_level: 2
  senses:
    - sense_key: grandfather
      pos: noun
      definitions:
        en: What you call the father of your mom or dad in everyday speech.
        zh: 日常对爸爸或妈妈的父亲的叫法。
        vi: Từ thân mật hằng ngày để gọi bố của bố hoặc của mẹ.
      equivalents: {zh: [爷爷, 外公], vi: [ông, ông nội, ông ngoại]}
      examples:
        - en: Grandpa, will you take me fishing on Saturday?
          zh: 爷爷，星期六带我去钓鱼好不好？
          vi: Ông ơi, thứ Bảy ông cho cháu đi câu cá nhé?
  relations:
    collocation: [grandma and grandpa]
    synonym: [grandfather]
    related: [grandma, dad]
- headword: male
  reading: meɪl
  frequency_level: 3
  senses:
    - sense_key: of_male_sex
      pos: adjective
      definitions:
        en: Being a man or boy, or an animal of the sex that fathers young.
        zh: 指人是男性，或动物属于不产卵、不生幼崽的性别。
        vi: Thuộc giới đàn ông, hoặc thuộc giống không đẻ con, đẻ trứng ở động vật.
      equivalents: {zh: [男, 雄性, 公], vi: [nam, đực, trống]}
      examples:
        - en: He's the only male teacher at the preschool.
          zh: 他是这所幼儿园唯一的男老师。
          vi: Thầy ấy là giáo viên nam duy nhất ở trường mầm non.
    - sense_key: male_individual
      pos: noun
      definitions:
        en: A male animal or, in official language, a man or boy.
        zh: 雄性的动物；正式用语中也指男子。
        vi: Con vật giống đực; trong văn bản hành chính cũng chỉ đàn ông.
      equivalents: {zh: [雄性, 男性], vi: [con đực, nam giới]}
      examples:
        - en: You can tell the males by their bright feathers.
          zh: 看鲜艳的羽毛就能认出哪些是雄鸟。
          vi: Có thể nhận ra con trống nhờ bộ lông sặc sỡ.
  relations:
    collocation: [male or female]
    antonym: [female]
    related: [man, boy]
- headword: female
  reading: ˈfiˌmeɪl
  frequency_level: 3
  senses:
    - sense_key: of_female_sex
      pos: adjective
      definitions:
        en: Being a woman or girl, or an animal of the sex that has young or lays eggs.
        zh: 指人是女性，或动物属于能产卵、生幼崽的性别。
        vi: Thuộc giới phụ nữ, hoặc thuộc giống đẻ con, đẻ trứng ở động vật.
      equivalents: {zh: [女, 雌性, 母], vi: [nữ, cái, mái]}
      examples:
        - en: I'd prefer to see a female doctor, if possible.
          zh: 可以的话，我想找女医生看。
          vi: Nếu được, tôi muốn được bác sĩ nữ khám.
    - sense_key: female_individual
      pos: noun
      definitions:
        en: A female animal or, in official language, a woman or girl; rude when said of a woman in conversation.
        zh: 雌性的动物；正式用语中也指女子，日常这样称呼女性不礼貌。
        vi: Con vật giống cái; trong văn bản hành chính cũng chỉ phụ nữ, nhưng dùng khi trò chuyện thì khiếm nhã.
      equivalents: {zh: [雌性, 女性], vi: [con cái, nữ giới]}
      examples:
        - en: With mosquitoes, only the females bite.
          zh: 蚊子只有雌的才叮人。
          vi: Ở loài muỗi, chỉ con cái mới đốt người.
  relations:
    collocation: [male or female]
    antonym: [male]
    related: [woman, girl]
- headword: relative
  reading: ˈrɛlətɪv
  frequency_level: 3
  senses:
    - sense_key: family_member
      pos: noun
      definitions:
        en: A member of your wider family, such as an aunt or cousin.
        zh: 和自己有血缘或婚姻关系的人。
        vi: Người có quan hệ máu mủ hoặc hôn nhân với mình.
      equivalents: {zh: [亲戚], vi: [họ hàng, người thân]}
      examples:
        - en: I met relatives at the wedding that I never knew I had.
          zh: 我在婚礼上见到了一些从没听说过的亲戚。
          vi: Ở đám cưới tôi gặp những người họ hàng mà trước giờ chưa hề biết.
    - sense_key: comparative
      pos: adjective
      definitions:
        en: Judged by comparing with something else.
        zh: 跟别的事物比较而言的。
        vi: Được xét khi so với cái khác.
      equivalents: {zh: [相对], vi: [tương đối]}
      examples:
        - en: Forty seems old to a teenager, but it's all relative.
          zh: 十几岁的孩子觉得四十岁很老，其实这都是相对的。
          vi: Với thiếu niên thì bốn mươi là già, nhưng mọi thứ chỉ là tương đối.
  relations:
    collocation: [visit relatives]
    related: [family, cousin]
- headword: yes ma'am
  reading: ˈjɛs ˈmæm
  frequency_level: 4
  senses:
    - sense_key: respectful_yes
      pos: phrase
      definitions:
        en: A respectful way to agree with a woman or accept her instruction.
        zh: 恭敬地回答女子的问话或接受她的吩咐。
        vi: Lời đáp lễ phép khi đồng ý hoặc nhận lời dặn của một phụ nữ.
      equivalents: {zh: [好的, 是的], vi: [vâng thưa bà, vâng ạ]}
      examples:
        - en: Yes, ma'am, your room is ready now.
          zh: 是的，女士，您的房间已经准备好了。
          vi: Vâng thưa bà, phòng của bà đã sẵn sàng rồi ạ.
  relations:
    related: [yes, ma'am, yes sir]
- headword: grandma and grandpa
  reading: ˈɡrænˌmɑ ən ˈɡrænˌpɑ
  frequency_level: 4
  senses:
    - sense_key: grandparents
      pos: phrase
      definitions:
        en: The two parents of your mom or dad, spoken of together.
        zh: 对爸爸或妈妈的父母的合称。
        vi: Cách gọi chung bố mẹ của bố hoặc của mẹ.
      equivalents: {zh: [爷爷奶奶, 外公外婆], vi: [ông bà]}
      examples:
        - en: The kids are staying with Grandma and Grandpa while we're away.
          zh: 我们不在的时候，孩子们住在爷爷奶奶家。
          vi: Trong lúc chúng tôi đi vắng, bọn trẻ ở với ông bà.
  relations:
    related: [grandma, grandpa]
- headword: male or female
  reading: ˈmeɪl ɚ ˈfiˌmeɪl
  frequency_level: 4
  senses:
    - sense_key: either_sex
      pos: phrase
      definitions:
        en: Of one sex or the other; used in questions and on forms.
        zh: 两种性别中的一种，常用于提问或表格。
        vi: Thuộc giới này hay giới kia; hay dùng khi hỏi hoặc trong giấy tờ.
      equivalents: {zh: [男或女, 公或母], vi: [nam hay nữ, đực hay cái]}
      examples:
        - en: What a cute puppy! Is it male or female?
          zh: 好可爱的小狗！是公的还是母的？
          vi: Con cún dễ thương quá! Đực hay cái vậy?
  relations:
    related: [male, female]
