- headword: luộc
  frequency_level: 3
  senses:
    - sense_key: boil
      pos: verb
      definitions:
        vi: Làm chín thức ăn trong nước sôi.
        zh: 把食物放在开水里弄熟。
        en: To cook food in bubbling hot water.
      equivalents: {zh: [煮, 水煮], en: [boil]}
      examples:
        - vi: Muốn rau xanh thì luộc lửa to và đừng đậy vung.
          zh: 想让青菜保持翠绿，就用大火煮，别盖锅盖。
          en: To keep greens bright, boil them on high heat with the lid off.
  relations:
    collocation: [trứng luộc, gà luộc]
    related: [hấp, nấu, nồi]
- headword: xào
  frequency_level: 3
  senses:
    - sense_key: stir_fry
      pos: verb
      definitions:
        vi: Đảo nhanh thức ăn trong chảo nóng với ít dầu mỡ.
        zh: 在热锅里放少量油，快速翻动食物使它变熟。
        en: To toss food quickly in a hot pan with a little oil.
      equivalents: {zh: [炒], en: [stir-fry]}
      examples:
        - vi: Con dọn bát đũa đi, mẹ xào nốt đĩa su su là xong.
          zh: 你去摆碗筷，妈妈炒完这盘佛手瓜就好了。
          en: Set the table. I just have the chayote left to stir-fry.
  relations:
    collocation: [mì xào, xào tỏi]
    related: [chiên, chảo]
- headword: chiên
  frequency_level: 3
  senses:
    - sense_key: fry
      pos: verb
      definitions:
        vi: (Miền Nam) Làm chín thức ăn trong dầu mỡ nóng.
        zh: （南方）用热油把食物弄熟。
        en: (Southern) To cook food in hot oil or fat.
      equivalents: {zh: [煎, 炸], en: [fry, deep-fry]}
      examples:
        - vi: Má đang chiên cá, con đứng xa ra kẻo dầu văng.
          zh: 妈在煎鱼，你站远点儿，免得油溅到。
          en: I'm frying fish, so stand back or the oil will splash you.
  relations:
    collocation: [cơm chiên, khoai tây chiên]
    synonym: [rán]
    related: [xào, dầu]
- headword: rán
  frequency_level: 3
  senses:
    - sense_key: fry
      pos: verb
      definitions:
        vi: (Miền Bắc) Cho thức ăn vào chảo dầu mỡ nóng đến khi chín vàng.
        zh: （北方）把食物放进热油锅里，做到金黄熟透。
        en: (Northern) To cook food in a pan of hot fat until golden.
      equivalents: {zh: [煎, 炸], en: [fry]}
      examples:
        - vi: Bánh chưng còn thừa thì sáng mai đem rán.
          zh: 剩下的粽子明天早上煎着吃。
          en: We'll fry the leftover sticky rice cake tomorrow morning.
  relations:
    collocation: [gà rán, nem rán]
    synonym: [chiên]
    related: [chảo]
- headword: nướng
  frequency_level: 3
  senses:
    - sense_key: grill
      pos: verb
      definitions:
        vi: Làm chín bằng sức nóng của than, lửa hoặc lò.
        zh: 用炭火或烤箱的热把食物弄熟。
        en: To cook with the dry heat of coals, a flame or an oven.
      equivalents: {zh: [烤], en: [grill, bake, roast]}
      examples:
        - vi: Nhà ai nướng sườn mà thơm cả xóm thế nhỉ?
          zh: 谁家在烤排骨，香得整条巷子都闻得到？
          en: Who's grilling ribs? The whole neighborhood smells delicious.
  relations:
    collocation: [thịt nướng, lò nướng]
    related: [lửa, rán]
- headword: hấp
  frequency_level: 3
  senses:
    - sense_key: steam
      pos: verb
      definitions:
        vi: Làm chín hoặc làm nóng bằng hơi nước trong nồi đậy kín.
        zh: 在盖紧的锅里用水汽把食物弄熟或加热。
        en: To cook or warm food over boiling water in a covered pot.
      equivalents: {zh: [蒸], en: [steam]}
      examples:
        - vi: Bánh bao đông lạnh phải hấp khoảng mười lăm phút.
          zh: 速冻包子要蒸十五分钟左右。
          en: Frozen buns need to be steamed for about fifteen minutes.
  relations:
    collocation: [cá hấp]
    related: [luộc, xôi]
- headword: kho
  frequency_level: 3
  senses:
    - sense_key: braise
      pos: verb
      definitions:
        vi: Đun nhỏ lửa thịt hay cá với nước mắm và gia vị cho thấm, cạn bớt nước.
        zh: 把肉或鱼加鱼露等调料，用小火烧到入味收汁。
        en: To simmer meat or fish in a salty sauce until the liquid cooks down.
      equivalents: {zh: [红烧, 卤], en: [braise]}
      examples:
        - vi: Tết nào má cũng kho một nồi thịt với trứng thật to.
          zh: 每年春节妈妈都要卤一大锅猪肉和鸡蛋。
          en: Every Tet, Mom braises a huge pot of pork and eggs.
    - sense_key: warehouse
      pos: noun
      definitions:
        vi: Nơi chứa và giữ hàng hóa, đồ đạc.
        zh: 存放货物或杂物的地方。
        en: A building or room where goods are kept.
      equivalents: {zh: [仓库], en: [warehouse, storeroom]}
      examples:
        - vi: Để em vào kho xem còn cỡ ba mươi tám không.
          zh: 我去仓库看看还有没有三十八码的。
          en: Let me check the storeroom for a size thirty-eight.
  relations:
    collocation: [cá kho, thịt kho, nhà kho]
    related: [nấu, nước mắm]
- headword: pha
  frequency_level: 3
  senses:
    - sense_key: make_drink
      pos: verb
      definitions:
        vi: Cho nước vào trà, cà phê hay thứ khác để thành đồ uống hoặc nước chấm.
        zh: 往茶、咖啡等里面加水，做成饮料或蘸汁。
        en: To make a drink or a dipping sauce by adding water to something.
      equivalents: {zh: [泡, 冲, 调], en: [make, brew]}
      examples:
        - vi: Con khóc rồi, anh pha cho con bình sữa đi.
          zh: 孩子哭了，你去冲瓶奶吧。
          en: The baby's crying. Go make her a bottle.
    - sense_key: blend
      pos: verb
      definitions:
        vi: Trộn thứ này lẫn vào thứ khác.
        zh: 把一种东西混进另一种里。
        en: To combine one thing with another.
      equivalents: {zh: [掺, 混合], en: [mix, blend]}
      examples:
        - vi: Pha màu đỏ với màu vàng sẽ ra màu cam.
          zh: 红色和黄色混合就成了橙色。
          en: Mix red with yellow and you get orange.
    - sense_key: play
      pos: noun
      definitions:
        vi: Một tình huống ngắn, đáng chú ý trong trận đấu hay bộ phim.
        zh: 比赛或电影中短暂而引人注意的一幕。
        en: A brief, striking moment in a match or a movie.
      equivalents: {zh: [镜头, 场面], en: [play, move]}
      examples:
        - vi: Trọng tài đang xem lại pha bóng vừa rồi.
          zh: 裁判正在回看刚才那个球的镜头。
          en: The referee is reviewing that last play.
  relations:
    collocation: [pha trà, pha cà phê, pha nước mắm]
    related: [trộn, rót]
- headword: thái
  frequency_level: 3
  senses:
    - sense_key: slice
      pos: verb
      definitions:
        vi: Dùng dao cắt thức ăn thành miếng mỏng hoặc nhỏ.
        zh: 用刀把食物分成薄片或小块。
        en: To cut food into thin or small pieces with a knife.
      equivalents: {zh: [切], en: [slice, chop]}
      examples:
        - vi: Em có khóc đâu, em đang thái hành mà.
          zh: 我哪儿哭了，我在切洋葱呢。
          en: I'm not crying. I'm slicing onions.
    - sense_key: thai
      pos: proper_noun
      definitions:
        vi: Khi viết hoa, là cách gọi tắt nước Thái Lan, cũng là tên một dân tộc ở miền núi phía Bắc Việt Nam.
        zh: 大写时是“Thái Lan”的简称，也指越南北部山区的一个民族。
        en: When capitalized, short for "Thái Lan", and also the name of an ethnic group in the mountains of northern Vietnam.
      equivalents: {zh: [泰国, 泰族], en: [Thailand, Thai]}
      examples:
        - vi: Chị tôi sang Thái chơi đúng dịp lễ té nước.
          zh: 我姐去泰国玩，正好赶上泼水节。
          en: My sister went to Thailand just in time for the water festival.
  relations:
    collocation: [thái mỏng, thái nhỏ]
    synonym: [cắt]
    related: [dao]
- headword: trộn
  frequency_level: 3
  senses:
    - sense_key: mix
      pos: verb
      definitions:
        vi: Đảo nhiều thứ cho lẫn vào nhau.
        zh: 翻动几样东西，使它们混在一起。
        en: To stir or turn several things until they are combined.
      equivalents: {zh: [拌, 搅拌], en: [mix, toss]}
      examples:
        - vi: Gần ăn hãy trộn nộm, không thì ra nước hết.
          zh: 凉菜快吃的时候再拌，不然会出水。
          en: Don't toss the salad until just before we eat, or it'll go watery.
  relations:
    collocation: [trộn đều]
    related: [pha, xào]
- headword: nếm
  frequency_level: 3
  senses:
    - sense_key: taste
      pos: verb
      definitions:
        vi: Ăn hoặc uống một ít để biết vị thế nào.
        zh: 吃或喝一点儿，看看味道怎么样。
        en: To take a little food or drink to check its flavor.
      equivalents: {zh: [尝, 品尝], en: [taste]}
      examples:
        - vi: Chỉ nếm một ngụm, ông ấy đã biết trà trồng ở đâu.
          zh: 只尝一口，他就知道茶是哪儿产的。
          en: He can taste one sip and tell where the tea was grown.
  relations:
    collocation: [nếm thử]
    related: [vị, lưỡi, thử]
- headword: rót
  frequency_level: 3
  senses:
    - sense_key: pour
      pos: verb
      definitions:
        vi: Nghiêng ấm hay chai cho nước chảy thành dòng vào vật đựng khác.
        zh: 倾斜壶或瓶子，让液体流进别的容器。
        en: To tip a pot or a bottle so that liquid runs into another container.
      equivalents: {zh: [倒, 斟], en: [pour]}
      examples:
        - vi: Con rót nước mời bác đi.
          zh: 去给伯伯倒杯水。
          en: Go pour your uncle a glass of water.
  relations:
    collocation: [rót rượu]
    related: [đổ, ly, chai]
- headword: đổ
  frequency_level: 2
  senses:
    - sense_key: pour_out
      pos: verb
      definitions:
        vi: Cho thứ đang đựng bên trong ra ngoài hoặc sang chỗ khác.
        zh: 把容器里的东西弄到外面或别处。
        en: To empty what is in a container into or onto something else.
      equivalents: {zh: [倒], en: [pour, dump]}
      examples:
        - vi: Đổ nước sôi vào rồi đậy lại ba phút là ăn được.
          zh: 倒入开水，盖上三分钟就能吃了。
          en: Pour in boiling water, cover it for three minutes, and it's ready.
    - sense_key: spill
      pos: verb
      definitions:
        vi: Chảy hay rơi ra ngoài vật đựng do vô ý.
        zh: 因为不小心而从容器里流出来。
        en: To run out of a container by accident.
      equivalents: {zh: [洒, 打翻], en: [spill]}
      examples:
        - vi: Đường xóc quá, cặp lồng canh đổ mất một nửa.
          zh: 路太颠，饭盒里的汤洒了一半。
          en: The road was so bumpy that half the soup spilled out of the container.
    - sense_key: topple
      pos: verb
      definitions:
        vi: Đang đứng thì ngã xuống vì bị tác động mạnh hay không vững.
        zh: 竖立的东西因受力或不稳而横躺下来。
        en: To fall from an upright position.
      equivalents: {zh: [倒, 倒塌], en: [fall over, topple, collapse]}
      examples:
        - vi: Cây phượng trước cổng trường bị đổ sau trận bão.
          zh: 台风过后，校门口的凤凰树倒了。
          en: The flame tree by the school gate toppled in the storm.
    - sense_key: shift_blame
      pos: verb
      definitions:
        vi: Nói rằng lỗi là do người hay vật khác.
        zh: 把过错说成是别人或别的原因造成的。
        en: To say that a fault belongs to someone or something else.
      equivalents: {zh: [推, 怪], en: [blame]}
      examples:
        - vi: Nó ăn vụng rồi đổ cho con mèo.
          zh: 他偷吃了东西，却推到猫身上。
          en: He sneaked the food and then blamed the cat.
    - sense_key: flock
      pos: verb
      definitions:
        vi: Cùng kéo về một nơi với số lượng lớn.
        zh: 大量的人同时向一处移动。
        en: To move toward one place in large numbers.
      equivalents: {zh: [涌], en: [flock, pour]}
      examples:
        - vi: Đội nhà vô địch, người dân đổ ra đường ăn mừng.
          zh: 主队夺冠，人们涌上街头庆祝。
          en: When the home team won the title, people poured into the streets to celebrate.
  relations:
    collocation: [đổ rác, đổ xăng, đổ lỗi, đổ mồ hôi]
    related: [rót, ngã]
- headword: chảo
  frequency_level: 3
  senses:
    - sense_key: frying_pan
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ nấu bếp miệng rộng, lòng nông, dùng để xào rán.
        zh: 口大底浅、用来煎炒的炊具。
        en: A wide, shallow cooking vessel used for frying.
      equivalents: {zh: [炒锅, 平底锅], en: [pan, frying pan, wok]}
      examples:
        - vi: Đợi chảo thật nóng rồi mới cho dầu vào.
          zh: 等锅烧热了再放油。
          en: Let the pan get really hot before you add the oil.
  relations:
    collocation: [chảo chống dính]
    related: [nồi, xào, rán]
- headword: nĩa
  frequency_level: 3
  senses:
    - sense_key: fork
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có cán và vài răng nhọn để xiên thức ăn, miền Bắc thường gọi là "dĩa".
        zh: 有柄和几个尖齿、用来扎取食物的餐具，北方多叫“dĩa”。
        en: A utensil with a handle and prongs for spearing food, usually called "dĩa" in the North.
      equivalents: {zh: [叉子], en: [fork]}
      examples:
        - vi: Bạn tôi chưa quen dùng đũa, cho xin cái nĩa nhé.
          zh: 我朋友还不习惯用筷子，请给我们一把叉子。
          en: My friend isn't used to chopsticks. Could we have a fork?
  relations:
    collocation: [dao nĩa]
    related: [muỗng, thìa, đũa]
- headword: muỗng
  frequency_level: 3
  senses:
    - sense_key: spoon
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Đồ dùng có cán, đầu lõm để múc thức ăn.
        zh: （南方）有柄、头部凹下、用来舀食物的餐具。
        en: (Southern) A utensil with a small bowl at the end for scooping food.
      equivalents: {zh: [勺子, 汤匙], en: [spoon]}
      examples:
        - vi: Người Sài Gòn ăn cơm tấm bằng muỗng và nĩa.
          zh: 西贡人用勺子和叉子吃碎米饭。
          en: People in Saigon eat broken rice with a spoon and fork.
  relations:
    collocation: [muỗng canh]
    synonym: [thìa]
    related: [nĩa]
- headword: mùi
  frequency_level: 2
  senses:
    - sense_key: smell
      pos: noun
      definitions:
        vi: Hơi tỏa ra từ một vật mà mũi nhận biết được.
        zh: 东西散发出来、鼻子能闻到的气息。
        en: What the nose picks up from something.
      equivalents: {zh: [气味, 味儿], en: [smell, odor, scent]}
      examples:
        - vi: Tôi mê mùi giấy của những cuốn sách cũ.
          zh: 我特别喜欢旧书纸张的气味。
          en: I love the smell of the paper in old books.
    - sense_key: cilantro
      pos: noun
      definitions:
        vi: (Miền Bắc) Loại rau thơm lá nhỏ, thường rắc lên món ăn.
        zh: （北方）叶子细小、常撒在菜上的一种香草。
        en: (Northern) A small-leaved herb often scattered over dishes.
      equivalents: {zh: [香菜], en: [cilantro, coriander]}
      examples:
        - vi: Bánh mì của cháu đừng cho hành với mùi nhé.
          zh: 我的法棍不要放葱和香菜。
          en: No scallions or cilantro in my banh mi, please.
  relations:
    collocation: [mùi thơm, mùi khó chịu, mùi vị]
    related: [vị, mũi, thơm]
- headword: vị
  frequency_level: 2
  senses:
    - sense_key: flavor
      pos: noun
      definitions:
        vi: Cảm giác như ngọt, mặn, chua mà lưỡi nhận được khi ăn uống.
        zh: 吃喝时舌头感觉到的甜、咸、酸等。
        en: What the tongue senses in food, such as sweetness or sourness.
      equivalents: {zh: [味道, 口味], en: [taste, flavor]}
      examples:
        - vi: Kem ở đây có những vị gì hả em?
          zh: 这儿的冰淇淋有哪些口味？
          en: What flavors of ice cream do you have?
    - sense_key: respected_person
      pos: classifier
      definitions:
        vi: Đứng trước danh từ chỉ người để tỏ ý kính trọng.
        zh: 用于人，含有敬意。
        en: Used before a noun for a person to show respect.
      equivalents: {zh: [位], en: []}
      examples:
        - vi: Có hai vị khách đang chờ giám đốc ở sảnh.
          zh: 有两位客人正在大厅等经理。
          en: Two guests are waiting for the director in the lobby.
  relations:
    collocation: [gia vị, mùi vị, hợp khẩu vị]
    related: [mùi, nếm]
- headword: hành
  frequency_level: 3
  senses:
    - sense_key: onion
      pos: noun
      classifier: củ
      definitions:
        vi: Cây có lá hình ống và củ mùi hăng, dùng làm gia vị.
        zh: 叶子呈管状、气味辛辣、用来调味的蔬菜。
        en: A plant with tube-shaped leaves and a sharp-smelling bulb, used for flavoring.
      equivalents: {zh: [葱], en: [onion, scallion, shallot]}
      examples:
        - vi: Phi hành cho thơm rồi mới cho cà chua vào.
          zh: 先把葱爆香，再放西红柿。
          en: Fry the shallots until fragrant before adding the tomatoes.
  relations:
    collocation: [hành lá, hành tây]
    related: [tỏi, gừng]
- headword: tỏi
  frequency_level: 3
  senses:
    - sense_key: garlic
      pos: noun
      classifier: củ
      definitions:
        vi: Củ trắng gồm nhiều tép, mùi nồng, dùng làm gia vị.
        zh: 由许多瓣组成、气味很冲的白色调味蔬菜。
        en: A strong-smelling white bulb made up of cloves, used in cooking.
      equivalents: {zh: [蒜, 大蒜], en: [garlic]}
      examples:
        - vi: Chiều nay gặp khách nên tôi không dám ăn tỏi.
          zh: 下午要见客户，我不敢吃蒜。
          en: I'm meeting a client this afternoon, so I don't dare eat garlic.
  relations:
    collocation: [xào tỏi]
    related: [hành, ớt]
- headword: gừng
  frequency_level: 3
  senses:
    - sense_key: ginger
      pos: noun
      classifier: củ
      definitions:
        vi: Củ nhiều nhánh, ruột vàng, vị cay ấm, dùng làm gia vị và làm thuốc.
        zh: 黄色、味辣的根茎，可以调味，也可以入药。
        en: A knobby root with a warm, hot taste, used as a spice and a remedy.
      equivalents: {zh: [姜, 生姜], en: [ginger]}
      examples:
        - vi: Cho vài lát gừng vào là cá hết tanh.
          zh: 放几片姜，鱼就不腥了。
          en: A few slices of ginger will get rid of the fishy smell.
  relations:
    collocation: [trà gừng]
    related: [tỏi, hành, cay]
- headword: tiêu
  frequency_level: 3
  senses:
    - sense_key: pepper
      pos: noun
      definitions:
        vi: Hạt nhỏ tròn, cay và thơm, thường xay ra làm gia vị.
        zh: 又辣又香的小圆粒，常磨碎了调味。
        en: Small, hot, fragrant dried berries that are ground as a spice.
      equivalents: {zh: [胡椒], en: [pepper]}
      examples:
        - vi: Cháo nóng rắc chút tiêu ăn ấm cả người.
          zh: 热粥撒点儿胡椒，吃了全身都暖和。
          en: Hot rice porridge with a dash of pepper warms you right up.
    - sense_key: spend
      pos: verb
      definitions:
        vi: Dùng tiền để mua sắm hay trả cho việc gì.
        zh: 把钱用在买东西或别的事情上。
        en: To use money to pay for things.
      equivalents: {zh: [花, 花费], en: [spend]}
      examples:
        - vi: Mới giữa tháng mà tớ đã tiêu hết lương.
          zh: 才月中，我就把工资花光了。
          en: It's only mid-month and I've already spent my whole paycheck.
    - sense_key: digest
      pos: verb
      definitions:
        vi: Nói về thức ăn, được dạ dày và ruột biến thành chất nuôi cơ thể.
        zh: 食物在肠胃里变成身体能吸收的养分。
        en: Of food, to be broken down in the stomach.
      equivalents: {zh: [消化], en: [digest]}
      examples:
        - vi: Buổi tối ăn đồ nếp khó tiêu lắm.
          zh: 晚上吃糯米做的东西很难消化。
          en: Sticky rice is hard to digest in the evening.
  relations:
    collocation: [hạt tiêu, tiêu tiền]
    related: [muối, ớt, tốn]
- headword: khoai
  frequency_level: 3
  senses:
    - sense_key: tuber
      pos: noun
      classifier: củ
      definitions:
        vi: Tên chung của các loại củ nhiều bột, mọc dưới đất và ăn được.
        zh: 长在地下、含淀粉多的可食块根或块茎的统称。
        en: Any of several starchy vegetables that grow underground.
      equivalents: {zh: [薯, 红薯], en: [sweet potato, potato, tuber]}
      examples:
        - vi: Trời rét thế này có củ khoai nướng cầm tay thì nhất.
          zh: 这么冷的天，手里捧个烤红薯最好不过了。
          en: Nothing beats holding a roasted sweet potato on a day this cold.
  relations:
    collocation: [khoai lang, khoai tây, khoai tây chiên]
    related: [ngô, cà rốt]
- headword: ngô
  frequency_level: 3
  senses:
    - sense_key: corn
      pos: noun
      classifier: bắp
      definitions:
        vi: (Miền Bắc) Cây lương thực có hạt vàng hoặc trắng xếp thành hàng quanh lõi.
        zh: （北方）黄色或白色籽粒成行长在棒子上的粮食作物。
        en: (Northern) A grain crop whose yellow or white kernels grow in rows on a cob.
      equivalents: {zh: [玉米], en: [corn, maize]}
      examples:
        - vi: Ở Hà Giang, người ta trồng ngô ngay trong hốc đá.
          zh: 在河江，人们把玉米种在石缝里。
          en: In Ha Giang, people grow corn right in the hollows of the rocks.
  relations:
    collocation: [bỏng ngô]
    related: [khoai, lúa]
- headword: đậu
  frequency_level: 3
  senses:
    - sense_key: bean
      pos: noun
      classifier: hạt
      definitions:
        vi: Cây có quả dài chứa một hàng hạt ăn được, cũng chỉ quả và hạt ấy.
        zh: 结荚的作物，也指它可以吃的荚和种子。
        en: A plant with edible seeds in pods, or those pods and seeds.
      equivalents: {zh: [豆, 豆子], en: [bean, pea]}
      examples:
        - vi: Ngâm đậu qua đêm thì nấu nhanh mềm hơn.
          zh: 豆子泡一夜，更容易煮烂。
          en: Beans soften faster if you soak them overnight.
    - sense_key: tofu
      pos: noun
      classifier: miếng
      definitions:
        vi: (Miền Bắc) Cách nói gọn của "đậu phụ", món trắng, mềm làm từ đậu nành.
        zh: （北方）“đậu phụ”的简称，指用黄豆做的白色软食品。
        en: (Northern) Short for "đậu phụ", the soft white food made from soybeans.
      equivalents: {zh: [豆腐], en: [tofu]}
      examples:
        - vi: Trưa nay nhà mình ăn đậu sốt cà chua nhé.
          zh: 今天中午咱们吃茄汁豆腐吧。
          en: Let's have tofu in tomato sauce for lunch today.
    - sense_key: park
      pos: verb
      definitions:
        vi: (Miền Nam) Dừng xe hay thuyền lại và để ở một chỗ.
        zh: （南方）把车或船停放在某处。
        en: (Southern) To stop a vehicle or a boat and leave it somewhere.
      equivalents: {zh: [停, 停放], en: [park, moor]}
      examples:
        - vi: Chú ơi, đừng đậu trước cửa tiệm con nha.
          zh: 叔叔，别把车停在我店门口啊。
          en: Please don't park in front of my shop, sir.
    - sense_key: pass_exam
      pos: verb
      definitions:
        vi: (Miền Nam) Đạt đủ điểm trong một kỳ thi.
        zh: （南方）考试成绩达到要求。
        en: (Southern) To score high enough in an exam.
      equivalents: {zh: [考上, 通过], en: [pass]}
      examples:
        - vi: Má ơi, con đậu đại học rồi!
          zh: 妈，我考上大学了！
          en: Mom, I passed the university entrance exam!
    - sense_key: perch
      pos: verb
      definitions:
        vi: Nói về chim hay côn trùng, ngừng bay và đứng yên trên một vật.
        zh: 鸟或昆虫停止飞行，落在某物上。
        en: Of a bird or an insect, to stop flying and rest on something.
      equivalents: {zh: [落, 停], en: [perch, land]}
      examples:
        - vi: Đứng yên, có con bướm đậu trên vai em kìa.
          zh: 别动，有只蝴蝶落在你肩上了。
          en: Hold still. A butterfly has landed on your shoulder.
  relations:
    collocation: [đậu xanh, đậu phộng, sữa đậu nành]
    synonym: [đỗ]
    related: [đậu phụ]
- headword: đậu phụ
  frequency_level: 3
  senses:
    - sense_key: tofu
      pos: noun
      classifier: miếng
      definitions:
        vi: (Miền Bắc) Thức ăn trắng, mềm, làm từ sữa đậu nành ép thành miếng.
        zh: （北方）豆浆凝固后压成块的白色软食品。
        en: (Northern) A soft white food made by pressing curdled soy milk into blocks.
      equivalents: {zh: [豆腐], en: [tofu, bean curd]}
      examples:
        - vi: Tôi ăn chay, thay thịt bằng đậu phụ được không?
          zh: 我吃素，可以把肉换成豆腐吗？
          en: I'm a vegetarian. Could you replace the meat with tofu?
  relations:
    collocation: [đậu phụ rán]
    related: [đậu]
- headword: nấm
  frequency_level: 3
  senses:
    - sense_key: mushroom
      pos: noun
      classifier: cây
      definitions:
        vi: Sinh vật mọc nơi ẩm, thường có chân và mũ, nhiều loại ăn được.
        zh: 长在潮湿处、多有柄和伞盖的生物，许多种可以吃。
        en: A living thing with a stem and a cap that grows in damp places and is often edible.
      equivalents: {zh: [蘑菇, 菌], en: [mushroom, fungus]}
      examples:
        - vi: Nấm lạ trong rừng thì tuyệt đối đừng hái về ăn.
          zh: 林子里不认识的蘑菇千万别采回来吃。
          en: Never pick and eat wild mushrooms you don't recognize.
  relations:
    collocation: [nấm hương]
    related: [rau, lẩu]
- headword: cà rốt
  frequency_level: 3
  senses:
    - sense_key: carrot
      pos: noun
      classifier: củ
      definitions:
        vi: Loại củ dài màu cam, giòn và hơi ngọt.
        zh: 橙色、长条形、又脆又略带甜味的根菜。
        en: A long, crunchy, slightly sweet orange root vegetable.
      equivalents: {zh: [胡萝卜], en: [carrot]}
      examples:
        - vi: Sao con lại gắp hết cà rốt bỏ sang bát bố?
          zh: 你怎么把胡萝卜都夹到爸爸碗里了？
          en: Why did you put all your carrots in Dad's bowl?
  relations:
    collocation: [nước ép cà rốt]
    related: [rau, khoai]
- headword: dưa hấu
  frequency_level: 3
  senses:
    - sense_key: watermelon
      pos: noun
      classifier: quả
      definitions:
        vi: Quả to, vỏ xanh, ruột thường đỏ, ngọt và nhiều nước.
        zh: 个儿大、皮绿、瓤多为红色、又甜又多汁的水果。
        en: A large green fruit with sweet, juicy flesh that is usually red.
      equivalents: {zh: [西瓜], en: [watermelon]}
      examples:
        - vi: Bà chỉ cần vỗ vài cái là biết quả dưa hấu nào ngọt.
          zh: 奶奶拍几下就知道哪个西瓜甜。
          en: Grandma can tell which watermelon is sweet with just a few pats.
  relations:
    collocation: [bổ dưa hấu]
    related: [trái cây, bưởi]
- headword: dừa
  frequency_level: 3
  senses:
    - sense_key: coconut
      pos: noun
      classifier: quả
      definitions:
        vi: Cây cao vùng nhiệt đới, cũng chỉ quả của cây ấy, có vỏ cứng, nước ngọt mát và cùi trắng.
        zh: 一种高大的热带树木，也指它的果实，壳硬，里面有甜汁和白肉。
        en: A tall tropical palm, or its hard fruit with sweet water and white flesh inside.
      equivalents: {zh: [椰子], en: [coconut]}
      examples:
        - vi: Uống xong chú bổ quả dừa ra cho cháu ăn cùi nhé.
          zh: 叔叔，我喝完以后帮我把椰子劈开，我想吃椰肉。
          en: When I've finished drinking, could you split the coconut so I can eat the flesh?
  relations:
    collocation: [nước dừa, nước cốt dừa]
    related: [trái cây, chè]
- headword: nho
  frequency_level: 3
  senses:
    - sense_key: grape
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhỏ màu tím hoặc xanh, mọc thành chùm trên dây leo.
        zh: 成串长在藤上的紫色或绿色小果子。
        en: A small purple or green fruit that grows in bunches on a vine.
      equivalents: {zh: [葡萄], en: [grape]}
      examples:
        - vi: Nho này có hạt không chị?
          zh: 大姐，这葡萄有籽吗？
          en: Do these grapes have seeds?
  relations:
    collocation: [nho khô]
    related: [trái cây, rượu vang]
- headword: bưởi
  frequency_level: 3
  senses:
    - sense_key: pomelo
      pos: noun
      classifier: quả
      definitions:
        vi: Quả to cùng họ với cam, cùi dày, múi có vị ngọt hoặc hơi chua.
        zh: 柑橘类的大果子，皮厚，果肉甜或微酸。
        en: A very large citrus fruit with a thick rind and sweet or tart segments.
      equivalents: {zh: [柚子], en: [pomelo]}
      examples:
        - vi: Bưởi để héo vỏ một chút ăn lại càng ngọt.
          zh: 柚子放到皮有点儿蔫，吃起来反而更甜。
          en: A pomelo tastes even sweeter once the rind has shriveled a little.
  relations:
    collocation: [múi bưởi]
    related: [cam, chanh, quất]
- headword: cua
  frequency_level: 3
  senses:
    - sense_key: crab
      pos: noun
      classifier: con
      definitions:
        vi: Con vật có mai cứng, tám chân, hai càng và bò ngang.
        zh: 有硬壳、八条腿和两只螯、横着爬的动物。
        en: An animal with a hard shell, eight legs and two claws that walks sideways.
      equivalents: {zh: [螃蟹], en: [crab]}
      examples:
        - vi: Đừng tháo dây vội, con cua kẹp đau lắm đấy.
          zh: 先别解绳子，螃蟹夹人可疼了。
          en: Don't untie the crab yet. Its pinch really hurts.
    - sense_key: bend
      pos: noun
      classifier: khúc
      definitions:
        vi: Chỗ con đường uốn cong, đổi hướng.
        zh: 道路拐弯的地方。
        en: A place where a road changes direction.
      equivalents: {zh: [弯道, 弯], en: [bend, curve]}
      examples:
        - vi: Phía trước có khúc cua gấp, anh giảm tốc độ đi.
          zh: 前面有个急弯，你减速吧。
          en: There's a sharp bend ahead, so slow down.
  relations:
    collocation: [canh cua]
    related: [tôm, ốc, hải sản]
- headword: mực
  frequency_level: 3
  senses:
    - sense_key: squid
      pos: noun
      classifier: con
      definitions:
        vi: Con vật biển thân mềm, nhiều tua, phun chất đen khi gặp nguy.
        zh: 身体柔软、有许多触手、遇险会喷黑汁的海洋动物。
        en: A soft sea animal with many arms that squirts dark liquid when in danger.
      equivalents: {zh: [鱿鱼, 墨鱼], en: [squid, cuttlefish]}
      examples:
        - vi: Những đốm sáng ngoài khơi là thuyền đi câu mực.
          zh: 海上那些光点是钓鱿鱼的船。
          en: Those lights out at sea are boats fishing for squid.
    - sense_key: ink
      pos: noun
      definitions:
        vi: Chất có màu dùng để viết, vẽ hoặc in.
        zh: 用来写字、画画或印刷的有色液体。
        en: A colored liquid used for writing, drawing or printing.
      equivalents: {zh: [墨水, 墨], en: [ink]}
      examples:
        - vi: Chữ thư pháp chưa khô mực, đừng cuộn lại vội.
          zh: 这幅字的墨还没干，先别卷起来。
          en: The ink on the calligraphy isn't dry, so don't roll it up yet.
  relations:
    collocation: [mực khô, hết mực]
    related: [hải sản, cua, bút]
- headword: ốc
  frequency_level: 3
  senses:
    - sense_key: snail
      pos: noun
      classifier: con
      definitions:
        vi: Con vật thân mềm có vỏ cứng hình xoắn, nhiều loại ăn được.
        zh: 有螺旋形硬壳的软体动物，许多种可以吃。
        en: A soft-bodied animal with a hard spiral shell, often eaten as a snack.
      equivalents: {zh: [螺, 螺蛳], en: [snail]}
      examples:
        - vi: Tan học bọn mình đi ăn ốc luộc không?
          zh: 放学后我们去吃水煮螺蛳好不好？
          en: Shall we go for boiled snails after class?
    - sense_key: screw
      pos: noun
      classifier: con
      definitions:
        vi: Vật nhỏ bằng kim loại có rãnh xoắn, vặn vào để giữ chặt các bộ phận.
        zh: 带螺纹、拧紧后用来固定零件的金属小件。
        en: A small threaded piece of metal that is turned to hold parts together.
      equivalents: {zh: [螺丝], en: [screw, bolt]}
      examples:
        - vi: Lắp xong cái tủ, sao vẫn thừa hai con ốc nhỉ?
          zh: 柜子装好了，怎么还多出两颗螺丝？
          en: The cabinet is assembled, so why are there two screws left over?
  relations:
    collocation: [quán ốc, ốc vít]
    related: [cua, hải sản]
- headword: hải sản
  frequency_level: 3
  senses:
    - sense_key: seafood
      pos: noun
      definitions:
        vi: Các loài như cá, tôm, cua, mực bắt ở biển để làm thức ăn.
        zh: 从海里捕来供食用的鱼、虾、蟹等。
        en: Fish, shrimp, crabs and other sea creatures used as food.
      equivalents: {zh: [海鲜], en: [seafood]}
      examples:
        - vi: Ra Nha Trang mà không ăn hải sản thì phí cả chuyến đi.
          zh: 到了芽庄不吃海鲜，这一趟就白来了。
          en: A trip to Nha Trang is wasted if you don't eat seafood.
  relations:
    collocation: [nhà hàng hải sản]
    related: [tôm, cua, mực, cá]
- headword: xôi
  frequency_level: 3
  senses:
    - sense_key: sticky_rice
      pos: noun
      classifier: gói
      definitions:
        vi: Món làm từ gạo nếp hấp chín, dẻo, thường ăn vào bữa sáng.
        zh: 用糯米蒸成的软黏食品，常当早餐。
        en: A chewy dish of steamed glutinous rice, often eaten for breakfast.
      equivalents: {zh: [糯米饭], en: [sticky rice]}
      examples:
        - vi: Sáng ăn một gói xôi là no đến tận trưa.
          zh: 早上吃一包糯米饭，能一直饱到中午。
          en: A packet of sticky rice in the morning keeps you full until noon.
  relations:
    collocation: [xôi gấc]
    related: [gạo nếp, cơm, hấp]
- headword: chè
  frequency_level: 3
  senses:
    - sense_key: sweet_soup
      pos: noun
      classifier: cốc
      definitions:
        vi: Món ngọt nấu từ đậu, nếp hay hoa quả với đường, ăn nóng hoặc với đá.
        zh: 用豆子、糯米或水果加糖煮成的甜品，可热吃，也可加冰。
        en: A dessert of beans, rice or fruit cooked with sugar and served hot or over ice.
      equivalents: {zh: [甜汤, 糖水], en: [sweet soup, dessert]}
      examples:
        - vi: Trưa hè có cốc chè đỗ đen đá thì mát cả ruột.
          zh: 夏天中午来一杯冰黑豆甜汤，真是透心凉。
          en: A glass of iced black bean dessert is so refreshing on a summer afternoon.
    - sense_key: tea
      pos: noun
      definitions:
        vi: (Miền Bắc) Cây có lá dùng pha nước uống, cũng chỉ lá và thứ nước ấy.
        zh: （北方）叶子可以泡水喝的植物，也指这种叶子和饮料。
        en: (Northern) The plant whose leaves are brewed as a drink, or the drink itself.
      equivalents: {zh: [茶, 茶叶], en: [tea]}
      examples:
        - vi: Ông tôi chỉ uống chè Thái Nguyên pha thật đặc.
          zh: 我爷爷只喝泡得很浓的太原茶。
          en: My grandfather drinks only Thai Nguyen tea, brewed very strong.
  relations:
    collocation: [chè thập cẩm]
    synonym: [trà]
    related: [món tráng miệng, đậu, ngọt]
- headword: lẩu
  frequency_level: 3
  senses:
    - sense_key: hot_pot
      pos: noun
      classifier: nồi
      definitions:
        vi: Món có nồi nước dùng sôi đặt giữa bàn để mọi người nhúng thịt, rau vào ăn.
        zh: 把滚汤锅放在桌子中间，大家边涮肉和菜边吃的吃法。
        en: A meal at which diners cook meat and vegetables in a shared pot of simmering broth.
      equivalents: {zh: [火锅], en: [hot pot]}
      examples:
        - vi: Nồi lẩu vừa sôi thì bếp hết ga.
          zh: 火锅刚烧开，炉子就没气了。
          en: The hot pot had just come to a boil when the burner ran out of gas.
  relations:
    collocation: [ăn lẩu]
    related: [nồi, canh, nấm]
- headword: nem
  frequency_level: 3
  senses:
    - sense_key: spring_roll
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Món có nhân thịt, miến và rau cuốn trong bánh đa mỏng, thường đem rán.
        zh: （北方）用米纸卷上肉、粉丝和菜，通常油炸的食品。
        en: (Northern) Meat, noodles and vegetables rolled in rice paper and usually fried.
      equivalents: {zh: [春卷], en: [spring roll]}
      examples:
        - vi: Cuốn nem lỏng tay thôi, chặt quá rán sẽ bục.
          zh: 春卷要卷得松一点儿，太紧了一炸就破。
          en: Wrap the spring rolls loosely, or they'll burst in the pan.
    - sense_key: pork_roll
      pos: noun
      classifier: cái
      definitions:
        vi: Món làm từ thịt lợn giã trộn gia vị, để lên men hoặc đem nướng.
        zh: 猪肉捣碎调味后发酵或烤制的食品。
        en: Seasoned pounded pork that is either fermented or grilled.
      equivalents: {zh: [酸肉, 烤肉肠], en: [pork sausage, fermented pork]}
      examples:
        - vi: Ai đi qua Thanh Hóa cũng mua vài chục nem chua làm quà.
          zh: 路过清化的人都会买几十个酸肉卷当礼物。
          en: Everyone passing through Thanh Hoa buys a few dozen fermented pork rolls as gifts.
  relations:
    collocation: [nem rán]
    related: [gỏi cuốn, chả]
- headword: kẹo
  frequency_level: 3
  senses:
    - sense_key: candy
      pos: noun
      classifier: viên
      definitions:
        vi: Đồ ngọt làm chủ yếu từ đường, ở dạng viên hay thanh nhỏ.
        zh: 主要用糖做成的小块甜食。
        en: A small sweet treat made mostly of sugar.
      equivalents: {zh: [糖, 糖果], en: [candy, sweet]}
      examples:
        - vi: Hết tiền lẻ, cô thu ngân đưa tôi hai viên kẹo.
          zh: 没有零钱了，收银员给了我两颗糖。
          en: The cashier was out of small change, so she gave me two candies.
  relations:
    collocation: [kẹo cao su, bánh kẹo]
    related: [ngọt, đường, bánh]
- headword: sinh tố
  frequency_level: 3
  senses:
    - sense_key: smoothie
      pos: noun
      classifier: ly
      definitions:
        vi: Đồ uống đặc làm từ trái cây xay với đá và sữa.
        zh: 水果加冰和奶打成的浓稠饮料。
        en: A thick drink of fruit blended with ice and milk.
      equivalents: {zh: [果昔, 水果奶昔], en: [smoothie]}
      examples:
        - vi: Xoài chín quá rồi, đem xay sinh tố thôi.
          zh: 芒果熟过头了，拿去打果昔吧。
          en: These mangoes are overripe, so let's blend them into smoothies.
  relations:
    collocation: [sinh tố bơ]
    related: [nước ép trái cây, đồ uống]
- headword: đồ ăn
  frequency_level: 2
  senses:
    - sense_key: food
      pos: noun
      definitions:
        vi: Những thứ dùng để ăn, nói chung.
        zh: 各种可以吃的东西。
        en: Things to eat, in general.
      equivalents: {zh: [食物, 吃的], en: [food]}
      examples:
        - vi: Rạp không cho mang đồ ăn bên ngoài vào.
          zh: 电影院不让自带食物。
          en: The theater doesn't allow outside food.
  relations:
    collocation: [đồ ăn vặt, đặt đồ ăn]
    synonym: [thức ăn]
    related: [đồ uống, món]
- headword: nhạt
  frequency_level: 3
  senses:
    - sense_key: bland
      pos: adjective
      definitions:
        vi: Có ít vị, không đủ mặn hay ngọt.
        zh: 味道不浓，不够咸或不够甜。
        en: Having little taste, or too little salt or sugar.
      equivalents: {zh: [淡], en: [bland, tasteless]}
      examples:
        - vi: Dưa hái sau đợt mưa ăn nhạt như nước lã.
          zh: 雨后摘的瓜吃起来淡得像白开水。
          en: Melons picked after a rainy spell are as bland as water.
    - sense_key: pale
      pos: adjective
      definitions:
        vi: Có màu không đậm, như được pha thêm trắng.
        zh: 颜色不深。
        en: Not deep or strong in color.
      equivalents: {zh: [浅, 淡], en: [pale, light]}
      examples:
        - vi: Sơn màu vàng nhạt thì phòng trông rộng hơn.
          zh: 刷成浅黄色，房间会显得更宽敞。
          en: Painting it pale yellow will make the room look bigger.
    - sense_key: dull
      pos: adjective
      definitions:
        vi: Không có gì hấp dẫn hay đáng cười.
        zh: 没有吸引力，不好笑。
        en: Lacking anything interesting or funny.
      equivalents: {zh: [乏味, 没意思], en: [dull, lame]}
      examples:
        - vi: Phim hài gì mà nhạt thế, cả rạp không ai cười.
          zh: 这算什么喜剧，太没意思了，全场没一个人笑。
          en: What a lame comedy. Nobody in the theater laughed.
  relations:
    collocation: [ăn nhạt]
    antonym: [mặn]
    related: [vị, chán]
- headword: tô
  frequency_level: 3
  senses:
    - sense_key: large_bowl
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Bát lớn dùng để đựng canh, phở hay bún.
        zh: （南方）盛汤或粉面用的大号餐具。
        en: (Southern) A big, deep dish for soup or noodles.
      equivalents: {zh: [大碗, 碗], en: [bowl, large bowl]}
      examples:
        - vi: Dì ơi, hủ tiếu bao nhiêu một tô?
          zh: 阿姨，粿条多少钱一碗？
          en: How much is a bowl of hu tieu, ma'am?
    - sense_key: color_in
      pos: verb
      definitions:
        vi: Phủ màu lên một hình hay một bề mặt.
        zh: 在图形或表面上加颜色。
        en: To fill a shape or cover a surface with color.
      equivalents: {zh: [涂], en: [color, fill in]}
      examples:
        - vi: Thí sinh dùng bút chì tô kín ô đáp án.
          zh: 考生请用铅笔把答案框涂满。
          en: Use a pencil to fill in the answer bubble completely.
  relations:
    collocation: [tô phở, tô màu]
    synonym: [bát]
    related: [chén, vẽ]
- headword: gói
  frequency_level: 2
  senses:
    - sense_key: wrap
      pos: verb
      definitions:
        vi: Bọc kín một vật bằng giấy, lá hay vải.
        zh: 用纸、叶子或布把东西裹起来。
        en: To cover something all round with paper, leaves or cloth.
      equivalents: {zh: [包, 打包], en: [wrap, pack]}
      examples:
        - vi: Cốm gói trong lá sen giữ được mùi thơm rất lâu.
          zh: 扁米用荷叶包着，香味能保持很久。
          en: Green rice flakes stay fragrant for a long time when wrapped in lotus leaves.
    - sense_key: packet
      pos: classifier
      definitions:
        vi: Dùng để đếm những thứ được bọc lại thành từng phần.
        zh: 用于包起来的一份份东西。
        en: Used to count things that come wrapped in separate portions.
      equivalents: {zh: [包, 袋], en: [packet, pack]}
      examples:
        - vi: Gói bim bim to thế mà bên trong toàn không khí.
          zh: 这么大一包薯片，里面却全是空气。
          en: It's such a big packet of chips, but it's mostly air.
    - sense_key: service_plan
      pos: noun
      definitions:
        vi: Nhóm dịch vụ được bán chung với một mức giá.
        zh: 按一个价格一起出售的一组服务。
        en: A set of services sold together at one price.
      equivalents: {zh: [套餐], en: [plan, package]}
      examples:
        - vi: Anh hay xem phim trên điện thoại thì nên chọn gói không giới hạn.
          zh: 您常用手机看电影的话，最好选不限量套餐。
          en: If you often watch movies on your phone, go for the unlimited plan.
  relations:
    collocation: [gói quà, mì gói, trọn gói]
    related: [hộp, túi, buộc]
- headword: trứng luộc
  frequency_level: 3
  senses:
    - sense_key: boiled_egg
      pos: phrase
      definitions:
        vi: Trứng để nguyên vỏ, làm chín trong nước sôi.
        zh: 带壳在开水里煮熟的蛋。
        en: An egg cooked in its shell in hot water.
      equivalents: {zh: [水煮蛋], en: [boiled egg]}
      examples:
        - vi: Trên tàu, bà cụ giường bên dúi cho tôi hai quả trứng luộc.
          zh: 火车上，邻铺的老奶奶塞给我两个水煮蛋。
          en: On the train, the old lady in the next berth pressed two boiled eggs into my hand.
  relations:
    related: [trứng, luộc]
- headword: gà luộc
  frequency_level: 4
  senses:
    - sense_key: boiled_chicken
      pos: phrase
      definitions:
        vi: Món gà để cả con nấu chín trong nước rồi chặt miếng.
        zh: 整只鸡用水煮熟后斩块的菜。
        en: A whole chicken cooked in water and chopped for serving.
      equivalents: {zh: [白切鸡], en: [boiled chicken, poached chicken]}
      examples:
        - vi: Gà luộc mà thiếu lá chanh thì mất ngon.
          zh: 白切鸡少了柠檬叶就没那么好吃了。
          en: Boiled chicken just isn't as good without lime leaves.
  relations:
    related: [gà, luộc]
- headword: mì xào
  frequency_level: 3
  senses:
    - sense_key: fried_noodles
      pos: phrase
      definitions:
        vi: Món mì đảo trong chảo với rau và thịt hay hải sản.
        zh: 面条加菜、肉或海鲜在锅里翻炒而成的食品。
        en: Noodles tossed in a pan with vegetables and meat or seafood.
      equivalents: {zh: [炒面], en: [stir-fried noodles]}
      examples:
        - vi: Đĩa mì xào bò này có đúng ba miếng thịt.
          zh: 这盘牛肉炒面总共就三片肉。
          en: This plate of stir-fried noodles has exactly three pieces of beef.
  relations:
    related: [mì, xào]
- headword: xào tỏi
  frequency_level: 4
  senses:
    - sense_key: stir_fry_with_garlic
      pos: phrase
      definitions:
        vi: Đảo nhanh trong chảo cùng với tỏi đập dập.
        zh: 加拍碎的蒜一起下锅快炒。
        en: To cook quickly in a pan with crushed garlic.
      equivalents: {zh: [蒜炒], en: [stir-fry with garlic]}
      examples:
        - vi: Ngọn bí tước vỏ rồi xào tỏi, ăn vừa giòn vừa ngọt.
          zh: 南瓜藤去皮后用蒜炒，又脆又甜。
          en: Pumpkin shoots are crisp and sweet when peeled and stir-fried with garlic.
  relations:
    related: [xào, tỏi]
- headword: cơm chiên
  frequency_level: 3
  senses:
    - sense_key: fried_rice
      pos: phrase
      definitions:
        vi: (Miền Nam) Món cơm đảo trong chảo dầu với trứng, thịt hay rau.
        zh: （南方）米饭加蛋、肉或菜用油炒成的食品。
        en: (Southern) Cooked rice tossed in oil with egg, meat or vegetables.
      equivalents: {zh: [炒饭], en: [fried rice]}
      examples:
        - vi: Cơm nguội đừng bỏ, để mai làm cơm chiên.
          zh: 剩饭别倒，留着明天做炒饭。
          en: Don't throw out the cold rice. Save it for fried rice tomorrow.
  relations:
    related: [cơm, chiên]
- headword: khoai tây chiên
  frequency_level: 3
  senses:
    - sense_key: french_fries
      pos: phrase
      definitions:
        vi: Khoai tây cắt thanh hoặc lát rồi làm giòn trong dầu nóng.
        zh: 土豆切条或切片后炸脆的食品。
        en: Strips or slices of potato cooked crisp in hot oil.
      equivalents: {zh: [薯条, 薯片], en: [French fries, potato chips]}
      examples:
        - vi: Bảo không đói mà em ăn hết khoai tây chiên của anh.
          zh: 你说不饿，却把我的薯条全吃了。
          en: You said you weren't hungry, and then you ate all my fries.
  relations:
    related: [khoai, chiên]
- headword: gà rán
  frequency_level: 3
  senses:
    - sense_key: fried_chicken
      pos: phrase
      definitions:
        vi: Miếng gà tẩm bột, làm chín giòn trong nhiều dầu.
        zh: 裹上面糊用油炸脆的鸡块。
        en: Pieces of chicken coated in batter and cooked crisp in oil.
      equivalents: {zh: [炸鸡], en: [fried chicken]}
      examples:
        - vi: Cứ được điểm mười là thằng bé đòi đi ăn gà rán.
          zh: 这孩子一考满分就吵着要吃炸鸡。
          en: Whenever he gets a perfect score, my son demands fried chicken.
  relations:
    related: [gà, rán]
- headword: nem rán
  frequency_level: 3
  senses:
    - sense_key: fried_spring_roll
      pos: phrase
      definitions:
        vi: (Miền Bắc) Cuốn nhân thịt được rán vàng giòn, miền Nam gọi là chả giò.
        zh: （北方）炸得金黄酥脆的肉馅米纸卷，南方叫“chả giò”。
        en: (Northern) A meat-filled roll fried until crisp, called "chả giò" in the South.
      equivalents: {zh: [炸春卷], en: [fried spring roll]}
      examples:
        - vi: Đĩa nem rán vừa bưng ra đã hết veo.
          zh: 一盘炸春卷刚端上来就被吃光了。
          en: The plate of fried spring rolls was gone the moment it was served.
  relations:
    related: [nem, rán]
- headword: lò nướng
  frequency_level: 3
  senses:
    - sense_key: oven
      pos: phrase
      definitions:
        vi: Thiết bị kín dùng nhiệt khô để làm chín bánh và thịt.
        zh: 用干热把糕点、肉类做熟的封闭式器具。
        en: A closed appliance that cooks cakes and meat with dry heat.
      equivalents: {zh: [烤箱], en: [oven]}
      examples:
        - vi: Bật lò nướng trước mười phút cho nóng đều.
          zh: 烤箱要提前十分钟预热。
          en: Turn the oven on ten minutes ahead so it heats evenly.
  relations:
    related: [nướng, bếp]
- headword: cá hấp
  frequency_level: 4
  senses:
    - sense_key: steamed_fish
      pos: phrase
      definitions:
        vi: Món cá làm chín bằng hơi nước, thường có gừng và hành.
        zh: 用蒸汽做熟的鱼，常配姜和葱。
        en: Fish cooked over boiling water, usually with ginger and scallions.
      equivalents: {zh: [蒸鱼, 清蒸鱼], en: [steamed fish]}
      examples:
        - vi: Bố đang kiêng dầu mỡ, mình gọi cá hấp đi.
          zh: 爸爸在忌油腻，我们点清蒸鱼吧。
          en: Dad is avoiding greasy food, so let's order the steamed fish.
  relations:
    related: [cá, hấp]
- headword: thịt kho
  frequency_level: 3
  senses:
    - sense_key: braised_pork
      pos: phrase
      definitions:
        vi: Món thịt lợn đun lâu với nước mắm và đường cho mềm, đậm vị.
        zh: 猪肉加鱼露和糖慢烧到软烂入味的菜。
        en: Pork simmered with fish sauce and sugar until tender.
      equivalents: {zh: [红烧肉], en: [braised pork]}
      examples:
        - vi: Thịt kho phải có chút mỡ, nạc quá thì khô.
          zh: 红烧肉得带点儿肥的，太瘦了会柴。
          en: Braised pork needs a little fat, or it turns out dry.
  relations:
    related: [thịt, kho]
- headword: nhà kho
  frequency_level: 4
  senses:
    - sense_key: storehouse
      pos: phrase
      definitions:
        vi: Căn nhà hay gian phòng dành riêng để chứa đồ.
        zh: 专门用来存放东西的房子。
        en: A building or room set aside for storing things.
      equivalents: {zh: [仓库, 库房], en: [warehouse, shed]}
      examples:
        - vi: Họ sửa cái nhà kho cũ ven sông thành phòng tranh.
          zh: 他们把河边的旧仓库改成了画廊。
          en: They turned the old riverside warehouse into a gallery.
  relations:
    related: [nhà, kho]
- headword: pha trà
  frequency_level: 3
  senses:
    - sense_key: make_tea
      pos: phrase
      definitions:
        vi: Chế nước nóng vào lá trà để uống.
        zh: 用热水冲茶叶来喝。
        en: To steep tea leaves in hot water.
      equivalents: {zh: [泡茶], en: [make tea]}
      examples:
        - vi: Các cụ ngày xưa hứng nước mưa để pha trà.
          zh: 从前老人们接雨水来泡茶。
          en: In the old days, people collected rainwater to make tea.
  relations:
    related: [pha, trà]
- headword: thái nhỏ
  frequency_level: 4
  senses:
    - sense_key: chop_finely
      pos: phrase
      definitions:
        vi: Cắt thức ăn thành những mẩu bé.
        zh: 把食物切成很小的块。
        en: To cut food into tiny pieces.
      equivalents: {zh: [切碎], en: [chop finely]}
      examples:
        - vi: Bé mới mọc răng nên rau phải thái nhỏ.
          zh: 宝宝刚长牙，菜得切碎。
          en: The baby's teeth are just coming in, so the vegetables have to be chopped finely.
  relations:
    related: [thái, nhỏ]
- headword: trộn đều
  frequency_level: 4
  senses:
    - sense_key: mix_well
      pos: phrase
      definitions:
        vi: Đảo cho tới khi các thứ lẫn hẳn vào nhau.
        zh: 翻拌到各样东西完全混合。
        en: To stir until everything is evenly combined.
      equivalents: {zh: [拌匀], en: [mix well]}
      examples:
        - vi: Nước sốt ở dưới đáy bát, anh trộn đều rồi hãy ăn.
          zh: 酱汁在碗底，您拌匀了再吃。
          en: The sauce is at the bottom of the bowl, so mix it well before you eat.
  relations:
    related: [trộn, đều]
- headword: nếm thử
  frequency_level: 3
  senses:
    - sense_key: sample
      pos: phrase
      definitions:
        vi: Ăn một miếng nhỏ để xem có ngon, có hợp không.
        zh: 吃一小口，看好不好吃。
        en: To have a small bite to see whether you like it.
      equivalents: {zh: [尝尝, 试吃], en: [sample, have a taste]}
      examples:
        - vi: Cô cứ nếm thử, không ngọt tôi không lấy tiền.
          zh: 您尽管尝尝，不甜不要钱。
          en: Have a taste. If it isn't sweet, you don't pay.
  relations:
    related: [nếm, thử]
- headword: rót rượu
  frequency_level: 4
  senses:
    - sense_key: pour_liquor
      pos: phrase
      definitions:
        vi: Cho rượu từ chai vào ly hay chén.
        zh: 把酒从瓶里倒进杯子。
        en: To fill a glass with an alcoholic drink.
      equivalents: {zh: [倒酒, 斟酒], en: [pour a drink, pour wine]}
      examples:
        - vi: Đừng rót rượu cho tôi, lát tôi còn lái xe.
          zh: 别给我倒酒，我一会儿还要开车。
          en: Don't pour me a drink. I have to drive later.
  relations:
    related: [rót, rượu]
- headword: đổ lỗi
  frequency_level: 3
  senses:
    - sense_key: blame
      pos: phrase
      definitions:
        vi: Quy cái sai cho người khác hay cho hoàn cảnh.
        zh: 把过错推给别人或客观条件。
        en: To put the fault on other people or on circumstances.
      equivalents: {zh: [怪, 推卸责任, 归咎], en: [blame]}
      examples:
        - vi: Cứ đánh cầu thua là anh ấy đổ lỗi cho cái vợt.
          zh: 他打羽毛球一输就怪球拍。
          en: Whenever he loses at badminton, he blames the racket.
  relations:
    related: [đổ, lỗi]
- headword: đổ mồ hôi
  frequency_level: 3
  senses:
    - sense_key: sweat
      pos: phrase
      definitions:
        vi: Có nước tiết ra trên da vì nóng, mệt hay sợ.
        zh: 因为热、累或害怕，皮肤上冒出水分。
        en: To have moisture come out on the skin from heat, effort or fear.
      equivalents: {zh: [出汗], en: [sweat]}
      examples:
        - vi: Cứ hồi hộp là tay tôi đổ mồ hôi.
          zh: 我一紧张手就出汗。
          en: My hands sweat when I get nervous.
  relations:
    related: [đổ, nóng, mồ hôi]
- headword: mùi vị
  frequency_level: 3
  senses:
    - sense_key: overall_flavor
      pos: phrase
      definitions:
        vi: Cảm nhận chung của mũi và lưỡi về một món.
        zh: 鼻子和舌头对一种食物的整体感觉。
        en: The combined smell and taste of a food.
      equivalents: {zh: [味道, 风味], en: [flavor]}
      examples:
        - vi: Quán đổi chủ rồi, mùi vị không còn như xưa.
          zh: 这家店换了老板，味道不如从前了。
          en: The place has changed hands, and the flavor isn't what it used to be.
  relations:
    related: [mùi, vị]
- headword: gia vị
  frequency_level: 3
  senses:
    - sense_key: seasoning
      pos: phrase
      definitions:
        vi: Những thứ như muối, tiêu, tỏi cho vào món ăn để thêm ngon.
        zh: 盐、胡椒、蒜等给菜增添味道的东西。
        en: Things such as salt, pepper and garlic that are added for taste.
      equivalents: {zh: [调料, 香料], en: [seasoning, spice]}
      examples:
        - vi: Đi du học, tôi mang theo nửa va li gia vị.
          zh: 出国留学时，我带了半箱调料。
          en: When I went abroad to study, half my suitcase was seasonings.
  relations:
    related: [vị, muối, tiêu]
- headword: hợp khẩu vị
  frequency_level: 4
  senses:
    - sense_key: suit_taste
      pos: phrase
      definitions:
        vi: Đúng với kiểu ăn uống mà một người ưa thích.
        zh: 符合某人在饮食上的喜好。
        en: To be the kind of food that someone enjoys.
      equivalents: {zh: [合口味], en: [suit your taste]}
      examples:
        - vi: Bác nấu kiểu miền Trung, không biết có hợp khẩu vị cháu không.
          zh: 我做的是中部菜，不知道合不合你的口味。
          en: I cook in the Central style, so I hope it suits your taste.
  relations:
    related: [hợp, vị]
- headword: hành lá
  frequency_level: 4
  senses:
    - sense_key: scallion
      pos: phrase
      definitions:
        vi: Loại hành nhỏ, chủ yếu dùng phần lá xanh.
        zh: 主要吃绿叶部分的细葱。
        en: A thin onion used mainly for its green tops.
      equivalents: {zh: [小葱, 青葱], en: [scallion, green onion]}
      examples:
        - vi: Mua rau ở hàng quen, tôi hay được cho thêm mấy cọng hành lá.
          zh: 在熟悉的摊子买菜，摊主常送我几根小葱。
          en: My usual vegetable seller often throws in a few scallions.
  relations:
    related: [hành, lá]
- headword: hành tây
  frequency_level: 3
  senses:
    - sense_key: bulb_onion
      pos: phrase
      definitions:
        vi: Loại hành củ to, tròn, gồm nhiều lớp.
        zh: 又大又圆、一层包一层的葱类蔬菜。
        en: A large, round bulb vegetable made of many layers.
      equivalents: {zh: [洋葱], en: [onion]}
      examples:
        - vi: Hành tây sống thì hăng, nhưng nấu lên lại ngọt.
          zh: 洋葱生吃很冲，做熟了却是甜的。
          en: Onions are sharp when raw but turn sweet when cooked.
  relations:
    related: [hành, tây]
- headword: trà gừng
  frequency_level: 4
  senses:
    - sense_key: ginger_tea
      pos: phrase
      definitions:
        vi: Đồ uống nóng pha từ gừng, giúp ấm người.
        zh: 用姜泡成、能暖身的热饮。
        en: A warming hot drink made with ginger.
      equivalents: {zh: [姜茶], en: [ginger tea]}
      examples:
        - vi: Dính mưa rồi, uống cốc trà gừng cho khỏi cảm.
          zh: 淋了雨，喝杯姜茶吧，免得感冒。
          en: You got caught in the rain, so have some ginger tea to ward off a cold.
  relations:
    related: [trà, gừng]
- headword: hạt tiêu
  frequency_level: 3
  senses:
    - sense_key: peppercorn
      pos: phrase
      definitions:
        vi: Quả phơi khô của cây tiêu, để nguyên hoặc xay nhỏ.
        zh: 胡椒晒干的果实，可整粒用，也可磨碎。
        en: The dried berry of the pepper vine, whole or ground.
      equivalents: {zh: [胡椒, 胡椒粒], en: [pepper, peppercorn]}
      examples:
        - vi: Vừa mở lọ hạt tiêu ra là tôi hắt hơi liên tục.
          zh: 一打开胡椒罐，我就不停地打喷嚏。
          en: As soon as I opened the pepper jar, I couldn't stop sneezing.
  relations:
    related: [tiêu]
- headword: tiêu tiền
  frequency_level: 3
  senses:
    - sense_key: spend_money
      pos: phrase
      definitions:
        vi: Đem tiền ra mua sắm, chi dùng.
        zh: 把钱拿去买东西或消费。
        en: To pay out what you have on goods and services.
      equivalents: {zh: [花钱], en: [spend money]}
      examples:
        - vi: Từ ngày tự đi làm, nó tiêu tiền cẩn thận hẳn.
          zh: 自从自己工作以后，他花钱谨慎多了。
          en: Since he got a job, he's been much more careful about spending money.
  relations:
    related: [tiêu, tiền]
- headword: khoai lang
  frequency_level: 3
  senses:
    - sense_key: sweet_potato
      pos: phrase
      definitions:
        vi: Loại củ vị ngọt, ruột vàng, trắng hoặc tím.
        zh: 味甜、肉为黄色、白色或紫色的块根。
        en: A sugary root vegetable with yellow, white or purple flesh.
      equivalents: {zh: [红薯, 地瓜], en: [sweet potato]}
      examples:
        - vi: Thời đói kém, cơm nhà nào cũng phải độn khoai lang.
          zh: 闹饥荒的年代，家家的饭里都得掺红薯。
          en: In the lean years, every family stretched its rice with sweet potato.
  relations:
    related: [khoai]
- headword: khoai tây
  frequency_level: 3
  senses:
    - sense_key: potato
      pos: phrase
      definitions:
        vi: Loại củ tròn, vỏ mỏng màu vàng nâu, nhiều bột và không ngọt.
        zh: 圆形、皮薄、淀粉多而不甜的块茎。
        en: A round, starchy vegetable with a thin brownish skin.
      equivalents: {zh: [土豆, 马铃薯], en: [potato]}
      examples:
        - vi: Mấy củ khoai tây này mọc mầm rồi, bỏ đi thôi.
          zh: 这几个土豆发芽了，扔了吧。
          en: These potatoes have sprouted, so let's throw them out.
  relations:
    related: [khoai, tây]
- headword: bỏng ngô
  frequency_level: 4
  senses:
    - sense_key: popcorn
      pos: phrase
      definitions:
        vi: (Miền Bắc) Hạt ngô được rang cho nở bung, xốp và giòn.
        zh: （北方）玉米粒加热后爆开的松脆零食。
        en: (Northern) Corn kernels heated until they burst into a light snack.
      equivalents: {zh: [爆米花], en: [popcorn]}
      examples:
        - vi: Phim chưa chiếu mà hộp bỏng ngô đã vơi một nửa.
          zh: 电影还没开始，爆米花就少了一半。
          en: The movie hasn't started and the popcorn is already half gone.
  relations:
    related: [ngô]
- headword: đậu xanh
  frequency_level: 4
  senses:
    - sense_key: mung_bean
      pos: phrase
      definitions:
        vi: Loại đậu hạt nhỏ, vỏ xanh, ruột vàng, hay dùng nấu chè và làm bánh.
        zh: 粒小、皮绿、仁黄的豆子，常用来做甜品。
        en: A small bean, green outside and yellow inside, often used in sweets.
      equivalents: {zh: [绿豆], en: [mung bean]}
      examples:
        - vi: Ủ một nắm đậu xanh ba ngày là có giá ăn.
          zh: 一把绿豆捂三天就有豆芽吃了。
          en: Keep a handful of mung beans damp for three days and you'll have sprouts.
  relations:
    related: [đậu, xanh]
- headword: đậu phộng
  frequency_level: 3
  senses:
    - sense_key: peanut
      pos: phrase
      definitions:
        vi: (Miền Nam) Hạt béo, bùi, nằm trong vỏ cứng mọc dưới đất.
        zh: （南方）长在地下硬壳里、含油多的果仁。
        en: (Southern) An oily seed that grows underground in a shell.
      equivalents: {zh: [花生], en: [peanut]}
      examples:
        - vi: Trong nước chấm này có đậu phộng không vậy?
          zh: 这个蘸酱里有花生吗？
          en: Are there peanuts in this dipping sauce?
  relations:
    related: [đậu, lạc]
- headword: sữa đậu nành
  frequency_level: 4
  senses:
    - sense_key: soy_milk
      pos: phrase
      definitions:
        vi: Đồ uống màu trắng nấu từ hạt đậu nành xay với nước.
        zh: 黄豆加水磨碎后煮成的白色饮料。
        en: A white drink made by grinding soybeans with water and boiling them.
      equivalents: {zh: [豆浆], en: [soy milk]}
      examples:
        - vi: Tối ở Đà Lạt, chúng tôi ngồi vỉa hè uống sữa đậu nành nóng.
          zh: 在大叻的晚上，我们坐在路边喝热豆浆。
          en: In the evenings in Da Lat, we sat on the sidewalk drinking hot soy milk.
  relations:
    related: [sữa, đậu]
- headword: đậu phụ rán
  frequency_level: 4
  senses:
    - sense_key: fried_tofu
      pos: phrase
      definitions:
        vi: (Miền Bắc) Miếng đậu phụ làm vàng trong dầu, ngoài giòn, trong mềm.
        zh: （北方）用油煎炸得外脆里嫩的豆腐。
        en: (Northern) Tofu cooked in oil until crisp outside and soft inside.
      equivalents: {zh: [炸豆腐, 煎豆腐], en: [fried tofu]}
      examples:
        - vi: Cậu dám chấm đậu phụ rán với mắm tôm không?
          zh: 你敢用炸豆腐蘸虾酱吃吗？
          en: Do you dare dip your fried tofu in shrimp paste?
  relations:
    related: [đậu phụ, rán]
- headword: nấm hương
  frequency_level: 4
  senses:
    - sense_key: shiitake
      pos: phrase
      definitions:
        vi: Loại nấm mũ nâu, rất thơm, thường được phơi khô.
        zh: 伞盖褐色、香味浓、常晒干保存的食用菌。
        en: A fragrant brown mushroom that is often sold dried.
      equivalents: {zh: [香菇], en: [shiitake]}
      examples:
        - vi: Nước ngâm nấm hương em giữ lại để nấu canh nhé.
          zh: 泡香菇的水你留着煮汤吧。
          en: Save the water from soaking the shiitakes for the soup.
  relations:
    related: [nấm]
- headword: nước ép cà rốt
  frequency_level: 4
  senses:
    - sense_key: carrot_juice
      pos: phrase
      definitions:
        vi: Đồ uống màu cam lấy từ củ cà rốt tươi.
        zh: 用新鲜胡萝卜榨出的橙色饮料。
        en: An orange drink pressed from fresh carrots.
      equivalents: {zh: [胡萝卜汁], en: [carrot juice]}
      examples:
        - vi: Thêm nửa quả táo thì nước ép cà rốt dễ uống hơn.
          zh: 加半个苹果，胡萝卜汁会更好喝。
          en: Carrot juice goes down better with half an apple in it.
  relations:
    related: [nước, cà rốt]
- headword: bổ dưa hấu
  frequency_level: 4
  senses:
    - sense_key: cut_watermelon
      pos: phrase
      definitions:
        vi: Dùng dao xẻ quả dưa hấu ra thành miếng.
        zh: 用刀把西瓜剖开分成块。
        en: To split a watermelon into pieces with a knife.
      equivalents: {zh: [切西瓜], en: [cut a watermelon]}
      examples:
        - vi: Chờ bố về rồi cả nhà bổ dưa hấu.
          zh: 等爸爸回来，我们再切西瓜。
          en: We'll cut the watermelon when Dad gets home.
  relations:
    related: [dưa hấu, cắt]
- headword: nước dừa
  frequency_level: 3
  senses:
    - sense_key: coconut_water
      pos: phrase
      definitions:
        vi: Phần nước trong, ngọt mát có sẵn bên trong quả dừa.
        zh: 椰子里面清甜的汁液。
        en: The clear, sweet liquid inside a coconut.
      equivalents: {zh: [椰子水], en: [coconut water]}
      examples:
        - vi: Đạp xe mệt quá, mình dừng lại uống nước dừa đi.
          zh: 骑车太累了，我们停下来喝椰子水吧。
          en: I'm worn out from pedaling. Let's stop for some coconut water.
  relations:
    related: [nước, dừa]
- headword: nước cốt dừa
  frequency_level: 4
  senses:
    - sense_key: coconut_milk
      pos: phrase
      definitions:
        vi: Nước trắng, béo, vắt từ cùi dừa nạo.
        zh: 从椰肉里挤出的浓白汁液。
        en: The rich white liquid squeezed from grated coconut flesh.
      equivalents: {zh: [椰浆], en: [coconut milk]}
      examples:
        - vi: Cà ri béo ngậy thế này là nhờ nước cốt dừa.
          zh: 咖喱这么香浓，全靠椰浆。
          en: It's the coconut milk that makes this curry so creamy.
  relations:
    related: [nước, dừa]
- headword: nho khô
  frequency_level: 4
  senses:
    - sense_key: raisin
      pos: phrase
      definitions:
        vi: Quả nho đã phơi hay sấy cho hết nước.
        zh: 晒干或烘干的葡萄。
        en: A grape that has been dried.
      equivalents: {zh: [葡萄干], en: [raisin]}
      examples:
        - vi: Tôi tưởng bánh có sô cô la, hóa ra là nho khô.
          zh: 我以为饼干里是巧克力，原来是葡萄干。
          en: I thought those were chocolate chips, but they turned out to be raisins.
  relations:
    related: [nho, khô]
- headword: múi bưởi
  frequency_level: 4
  senses:
    - sense_key: pomelo_segment
      pos: phrase
      definitions:
        vi: Mỗi phần có màng bọc tách ra được từ quả bưởi.
        zh: 柚子里面可以分开的一瓣果肉。
        en: One of the sections that a pomelo divides into.
      equivalents: {zh: [柚子瓣], en: [pomelo segment]}
      examples:
        - vi: Chị ấy bóc sẵn từng múi bưởi rồi xếp ra đĩa.
          zh: 她把柚子一瓣一瓣剥好，摆在盘子里。
          en: She peeled the pomelo segments one by one and laid them out on a plate.
  relations:
    related: [bưởi]
- headword: canh cua
  frequency_level: 4
  senses:
    - sense_key: crab_soup
      pos: phrase
      definitions:
        vi: Món canh nấu từ cua đồng giã nhỏ với rau.
        zh: 用捣碎的田蟹和青菜煮的汤。
        en: A soup of pounded field crabs and leafy greens.
      equivalents: {zh: [田蟹汤], en: [crab soup]}
      examples:
        - vi: Xa quê, tôi thèm nhất bát canh cua với mấy quả cà.
          zh: 离开家乡，我最馋的就是田蟹汤配腌小茄子。
          en: What I crave most away from home is crab soup with pickled eggplant.
  relations:
    related: [canh, cua]
- headword: mực khô
  frequency_level: 4
  senses:
    - sense_key: dried_squid
      pos: phrase
      definitions:
        vi: Con mực xẻ ra phơi nắng, thường nướng lên rồi xé ăn.
        zh: 剖开晒干的鱿鱼，常烤了撕着吃。
        en: Squid that is split and sun-dried, usually grilled and shredded.
      equivalents: {zh: [鱿鱼干], en: [dried squid]}
      examples:
        - vi: Có bia rồi, để tôi nướng thêm con mực khô.
          zh: 啤酒有了，我再去烤条鱿鱼干。
          en: We've got the beer, so let me grill some dried squid to go with it.
  relations:
    related: [mực, khô]
- headword: hết mực
  frequency_level: 4
  senses:
    - sense_key: out_of_ink
      pos: phrase
      definitions:
        vi: Nói về bút hay máy in không còn mực để dùng.
        zh: 笔或打印机里的墨用完了。
        en: Of a pen or a printer, having no ink left.
      equivalents: {zh: [没墨], en: [out of ink]}
      examples:
        - vi: Đang làm bài thi thì bút tôi hết mực.
          zh: 考试做到一半，我的笔没墨了。
          en: My pen ran out of ink in the middle of the exam.
    - sense_key: wholeheartedly
      pos: phrase
      definitions:
        vi: Đến mức cao nhất, thường nói về tình thương.
        zh: 达到最深的程度，多形容疼爱。
        en: To the fullest degree, usually said of love or care.
      equivalents: {zh: [极其, 万分], en: [dearly, wholeheartedly]}
      examples:
        - vi: Là cháu út, nó được ông bà hết mực cưng chiều.
          zh: 他是最小的孙子，爷爷奶奶对他万分疼爱。
          en: As the youngest grandchild, he is dearly loved and pampered by his grandparents.
  relations:
    related: [hết, mực]
- headword: quán ốc
  frequency_level: 4
  senses:
    - sense_key: snail_eatery
      pos: phrase
      definitions:
        vi: Hàng ăn bình dân chuyên bán các món ốc, sò.
        zh: 专卖螺和贝类的小吃店。
        en: A casual place that serves snails and shellfish.
      equivalents: {zh: [螺蛳店], en: [snail restaurant]}
      examples:
        - vi: Lần đầu hẹn hò, anh ấy dẫn tôi ra quán ốc đầu hẻm.
          zh: 第一次约会，他带我去了巷口的螺蛳店。
          en: For our first date, he took me to the snail place at the entrance to the alley.
  relations:
    related: [quán, ốc]
- headword: ốc vít
  frequency_level: 4
  senses:
    - sense_key: screws
      pos: phrase
      definitions:
        vi: Các vật nhỏ có ren dùng để ghép chặt đồ đạc, máy móc.
        zh: 用来紧固家具、机器的带螺纹小零件。
        en: Small threaded fasteners for furniture and machines.
      equivalents: {zh: [螺丝, 螺丝钉], en: [screw]}
      examples:
        - vi: Ghế lung lay vì ốc vít lỏng hết cả.
          zh: 椅子摇晃是因为螺丝全松了。
          en: The chair wobbles because all the screws have come loose.
  relations:
    related: [ốc]
- headword: xôi gấc
  frequency_level: 4
  senses:
    - sense_key: red_sticky_rice
      pos: phrase
      definitions:
        vi: Xôi có màu đỏ cam nhờ trộn ruột quả gấc.
        zh: 拌入木鳖果瓤而呈橙红色的糯米饭。
        en: Sticky rice dyed orange-red with the pulp of the gac fruit.
      equivalents: {zh: [木鳖果糯米饭], en: [red sticky rice]}
      examples:
        - vi: Cỗ cưới hay có xôi gấc vì màu đỏ mang lại may mắn.
          zh: 婚宴上常有木鳖果糯米饭，因为红色吉利。
          en: Wedding feasts often include red sticky rice because the color is lucky.
  relations:
    related: [xôi]
- headword: chè thập cẩm
  frequency_level: 4
  senses:
    - sense_key: mixed_sweet_soup
      pos: phrase
      definitions:
        vi: Món chè gồm nhiều loại đậu, thạch và nước cốt dừa trong một cốc.
        zh: 一杯里有多种豆子、果冻和椰浆的甜品。
        en: A dessert that combines several beans, jellies and coconut milk in one glass.
      equivalents: {zh: [什锦甜汤], en: [mixed sweet soup]}
      examples:
        - vi: Không biết chọn gì thì cứ gọi chè thập cẩm.
          zh: 不知道选什么的话，就点什锦甜汤。
          en: If you can't decide, just order the mixed sweet soup.
  relations:
    related: [chè]
- headword: ăn lẩu
  frequency_level: 3
  senses:
    - sense_key: have_hot_pot
      pos: phrase
      definitions:
        vi: Ngồi quanh nồi nước dùng sôi, vừa nhúng vừa ăn.
        zh: 围着滚汤锅边涮边吃。
        en: To sit around a simmering pot, cooking food as you eat.
      equivalents: {zh: [吃火锅], en: [have hot pot]}
      examples:
        - vi: Đi ăn lẩu về, tóc tôi ám đầy mùi.
          zh: 吃完火锅回来，我头发上全是味儿。
          en: My hair reeks after going out for hot pot.
  relations:
    related: [ăn, lẩu]
- headword: kẹo cao su
  frequency_level: 4
  senses:
    - sense_key: chewing_gum
      pos: phrase
      definitions:
        vi: Loại kẹo dẻo chỉ để nhai chứ không nuốt.
        zh: 只嚼不咽的胶质糖。
        en: A rubbery sweet that is chewed but not swallowed.
      equivalents: {zh: [口香糖], en: [chewing gum]}
      examples:
        - vi: Xui quá, tôi vừa giẫm phải kẹo cao su.
          zh: 真倒霉，我刚踩到口香糖了。
          en: Just my luck, I've stepped in chewing gum.
  relations:
    related: [kẹo]
- headword: bánh kẹo
  frequency_level: 3
  senses:
    - sense_key: confectionery
      pos: phrase
      definitions:
        vi: Các thứ đồ ngọt như bánh quy và kẹo, nói chung.
        zh: 饼干、糖果等甜食的统称。
        en: Cookies, candy and other sweet snacks in general.
      equivalents: {zh: [糖果点心], en: [sweets, confectionery]}
      examples:
        - vi: Ra Giêng rồi mà bánh kẹo Tết vẫn còn đầy tủ.
          zh: 年都过完了，柜子里还满是糖果点心。
          en: Tet is over, but the cupboard is still full of sweets.
  relations:
    related: [bánh, kẹo]
- headword: sinh tố bơ
  frequency_level: 4
  senses:
    - sense_key: avocado_smoothie
      pos: phrase
      definitions:
        vi: Đồ uống sánh, béo làm từ quả bơ xay với sữa đặc và đá.
        zh: 牛油果加炼乳和冰打成的浓稠饮料。
        en: A creamy drink of avocado blended with condensed milk and ice.
      equivalents: {zh: [牛油果奶昔], en: [avocado smoothie]}
      examples:
        - vi: Sinh tố bơ ở đây đặc đến mức phải xúc bằng thìa.
          zh: 这里的牛油果奶昔浓得要用勺子舀。
          en: The avocado smoothies here are so thick you need a spoon.
  relations:
    related: [sinh tố, bơ]
- headword: đồ ăn vặt
  frequency_level: 3
  senses:
    - sense_key: snacks
      pos: phrase
      definitions:
        vi: Những thứ ăn chơi ngoài bữa chính.
        zh: 正餐以外随意吃的小食品。
        en: Small things eaten for pleasure between meals.
      equivalents: {zh: [零食, 小吃], en: [snack]}
      examples:
        - vi: Ngăn kéo của chị kế toán lúc nào cũng có đồ ăn vặt.
          zh: 会计大姐的抽屉里总有零食。
          en: Our accountant always has snacks in her drawer.
  relations:
    related: [đồ ăn]
- headword: đặt đồ ăn
  frequency_level: 3
  senses:
    - sense_key: order_delivery
      pos: phrase
      definitions:
        vi: Gọi món qua điện thoại hay ứng dụng để được mang tới.
        zh: 通过电话或软件点餐，让人送来。
        en: To ask by phone or app for a meal to be brought to you.
      equivalents: {zh: [点外卖, 订餐], en: [order food, order in]}
      examples:
        - vi: Em sắp đặt đồ ăn trưa, có ai đặt chung không?
          zh: 午饭我准备点外卖，有人一起吗？
          en: I'm about to order in for lunch. Does anyone want to join?
  relations:
    related: [đặt, đồ ăn]
- headword: ăn nhạt
  frequency_level: 4
  senses:
    - sense_key: eat_less_salt
      pos: phrase
      definitions:
        vi: Dùng ít muối và nước mắm trong bữa ăn.
        zh: 饮食中少放盐和鱼露。
        en: To keep salt and salty sauces low in your diet.
      equivalents: {zh: [吃得清淡, 少吃盐], en: [eat less salt]}
      examples:
        - vi: Nhà tôi quen ăn nhạt, một gói muối dùng cả năm.
          zh: 我家习惯吃得清淡，一包盐能用一年。
          en: We eat so little salt that one bag lasts us a year.
  relations:
    related: [ăn, nhạt]
- headword: tô phở
  frequency_level: 4
  senses:
    - sense_key: bowl_of_pho
      pos: phrase
      definitions:
        vi: (Miền Nam) Một phần phở đựng trong bát lớn.
        zh: （南方）用大碗盛的一份河粉。
        en: (Southern) One serving of pho in a big bowl.
      equivalents: {zh: [一碗河粉], en: [bowl of pho]}
      examples:
        - vi: Trong Nam, tô phở nào cũng kèm một đĩa giá và rau thơm.
          zh: 在南方，每碗河粉都配一盘豆芽和香草。
          en: In the South, every bowl of pho comes with a plate of sprouts and herbs.
  relations:
    related: [tô, phở]
- headword: tô màu
  frequency_level: 4
  senses:
    - sense_key: color_picture
      pos: phrase
      definitions:
        vi: Dùng bút màu phủ kín các hình đã vẽ sẵn.
        zh: 用彩笔给画好的图形加上颜色。
        en: To fill in an outline drawing with crayons or markers.
      equivalents: {zh: [涂色], en: [color, color in]}
      examples:
        - vi: Con bé ngồi tô màu cả tiếng mà không chán.
          zh: 小姑娘坐着涂色，涂了一个小时也不腻。
          en: The little girl can sit and color for an hour without getting bored.
  relations:
    related: [tô, màu]
- headword: gói quà
  frequency_level: 3
  senses:
    - sense_key: gift_wrap
      pos: phrase
      definitions:
        vi: Bọc món đồ đem tặng bằng giấy đẹp.
        zh: 用漂亮的纸把要送人的东西包好。
        en: To cover a present in decorative paper.
      equivalents: {zh: [包装礼物], en: [gift-wrap]}
      examples:
        - vi: Em bóc tem giá ra rồi hãy gói quà nhé.
          zh: 先把价签撕掉再包装礼物吧。
          en: Please take the price tag off before you gift-wrap it.
    - sense_key: wrapped_gift
      pos: phrase
      definitions:
        vi: Món đồ đã được bọc lại để đem tặng.
        zh: 包好了准备送人的东西。
        en: Something that has been wrapped up to give to someone.
      equivalents: {zh: [礼包, 礼物], en: [present, gift package]}
      examples:
        - vi: Gói quà buộc nơ đỏ kia là của ai thế?
          zh: 那个系着红蝴蝶结的礼物是谁的？
          en: Whose is that present with the red bow?
  relations:
    related: [gói, quà]
- headword: trọn gói
  frequency_level: 4
  senses:
    - sense_key: all_inclusive
      pos: phrase
      definitions:
        vi: Gồm tất cả các khoản trong một mức giá.
        zh: 一个价格包含所有项目。
        en: Covering everything for a single price.
      equivalents: {zh: [全包], en: [all-inclusive]}
      examples:
        - vi: Năm triệu là giá trọn gói, có cả vé tàu và khách sạn.
          zh: 五百万盾是全包价，含火车票和酒店。
          en: Five million dong is the all-inclusive price, with train tickets and hotel.
  relations:
    related: [gói, dịch vụ]
- headword: chảo chống dính
  frequency_level: 4
  senses:
    - sense_key: nonstick_pan
      pos: phrase
      definitions:
        vi: Chảo có lớp phủ để thức ăn không bám vào.
        zh: 有涂层、食物不会粘住的锅。
        en: A pan with a coating that food does not cling to.
      equivalents: {zh: [不粘锅], en: [nonstick pan]}
      examples:
        - vi: Trời ơi, ai lại lấy búi sắt cọ chảo chống dính!
          zh: 天哪，哪有人用钢丝球刷不粘锅的！
          en: Oh no, who scrubs a nonstick pan with steel wool?
  relations:
    related: [chảo]
- headword: dao nĩa
  frequency_level: 4
  senses:
    - sense_key: knife_and_fork
      pos: phrase
      definitions:
        vi: Bộ đồ dùng để cắt và xiên thức ăn theo kiểu phương Tây.
        zh: 吃西餐时用来切和叉食物的餐具。
        en: The pair of utensils used for eating Western-style meals.
      equivalents: {zh: [刀叉], en: [knife and fork, cutlery]}
      examples:
        - vi: Ăn cánh gà thì cần gì dao nĩa, cứ dùng tay thôi.
          zh: 吃鸡翅哪用得着刀叉，直接用手吧。
          en: You don't need a knife and fork for wings. Just use your hands.
  relations:
    related: [dao, nĩa]
- headword: muỗng canh
  frequency_level: 4
  senses:
    - sense_key: tablespoon
      pos: phrase
      definitions:
        vi: (Miền Nam) Loại muỗng lớn, hay dùng để đong gia vị.
        zh: （南方）较大的勺子，常用来量调料。
        en: (Southern) A large spoon often used to measure seasonings.
      equivalents: {zh: [汤匙, 大勺], en: [tablespoon]}
      examples:
        - vi: Ướp sườn với hai muỗng canh mật ong trong nửa tiếng.
          zh: 排骨加两汤匙蜂蜜腌半个小时。
          en: Marinate the ribs with two tablespoons of honey for half an hour.
  relations:
    related: [muỗng, canh]
- headword: lê
  frequency_level: 3
  senses:
    - sense_key: pear
      pos: noun
      classifier: quả
      definitions:
        vi: Quả vỏ mỏng màu vàng hoặc nâu nhạt, ruột trắng, giòn và mọng nước.
        zh: 皮薄、黄色或浅褐色，果肉白而脆、水分多的水果。
        en: A crisp, juicy fruit with white flesh and thin yellow or light brown skin.
      equivalents: {zh: [梨], en: [pear]}
      examples:
        - vi: Để mẹ gọt cho con quả lê ăn cho mát.
          zh: 妈妈给你削个梨吃，去去火。
          en: Let me peel you a pear. It'll cool you down.
    - sense_key: drag_feet
      pos: verb
      definitions:
        vi: Di chuyển mà không nhấc hẳn chân hoặc vật lên khỏi mặt đất.
        zh: 脚或东西不离开地面地移动。
        en: To move without lifting the feet or a load off the ground.
      equivalents: {zh: [拖, 拖着走], en: [drag, shuffle]}
      examples:
        - vi: Leo núi xong, tôi lê từng bước về khách sạn.
          zh: 爬完山，我拖着腿一步一步走回酒店。
          en: After the climb I dragged myself back to the hotel step by step.
  relations:
    collocation: [lê hấp đường phèn, dép lê]
    related: [táo, trái cây]
- headword: bơ
  frequency_level: 3
  senses:
    - sense_key: butter
      pos: noun
      definitions:
        vi: Chất béo màu vàng nhạt làm từ sữa, dùng để phết bánh hoặc nấu ăn.
        zh: 从牛奶中提取的淡黄色油脂，用来抹面包或做菜。
        en: A pale yellow fat made from milk, spread on bread or used in cooking.
      equivalents: {zh: [黄油], en: [butter]}
      examples:
        - vi: Cho chút bơ vào chảo rồi mới đập trứng nhé.
          zh: 先往锅里放点儿黄油，再打鸡蛋。
          en: Put a little butter in the pan before you crack the eggs.
    - sense_key: avocado
      pos: noun
      classifier: quả
      definitions:
        vi: Quả vỏ xanh, có một hạt to, thịt mềm và béo.
        zh: 绿皮、有一个大核、果肉软而油润的水果。
        en: A green-skinned fruit with one large pit and soft, rich flesh.
      equivalents: {zh: [牛油果], en: [avocado]}
      examples:
        - vi: Quả bơ này còn cứng, hai hôm nữa mới ăn được.
          zh: 这个牛油果还很硬，过两天才能吃。
          en: This avocado is still hard. It needs two more days.
    - sense_key: ignore
      pos: verb
      definitions:
        vi: (Khẩu ngữ) Cố tình làm như không thấy, không nghe ai đó.
        zh: （口语）故意装作没看见、没听见某人。
        en: (Informal) To act on purpose as though someone were not there.
      equivalents: {zh: [不理], en: [ignore]}
      examples:
        - vi: Tớ chào mà nó bơ tớ luôn.
          zh: 我跟他打招呼，他竟然不理我。
          en: I said hi and he totally ignored me.
  relations:
    collocation: [sinh tố bơ]
    related: [sữa, trái cây]
- headword: chay
  frequency_level: 3
  senses:
    - sense_key: vegetarian
      pos: adjective
      definitions:
        vi: Không dùng thịt, cá trong món ăn.
        zh: 饭菜里不用肉和鱼的。
        en: Made or eaten without meat or fish.
      equivalents: {zh: [素], en: [vegetarian]}
      examples:
        - vi: Quán mình có món chay không em?
          zh: 你们店里有素菜吗？
          en: Do you have any vegetarian dishes?
  relations:
    collocation: [ăn chay]
    antonym: [mặn]
    related: [rau, đậu phụ]
- headword: lê hấp đường phèn
  frequency_level: 5
  senses:
    - sense_key: steamed_pear
      pos: phrase
      definitions:
        vi: Món lê chưng với đường kết tinh, hay dùng để làm dịu cơn ho.
        zh: 梨加冰糖蒸成的甜品，常用来缓解咳嗽。
        en: Pear cooked over steam with sugar crystals, a home remedy for coughs.
      equivalents: {zh: [冰糖蒸梨], en: [steamed pear with rock sugar]}
      examples:
        - vi: Hễ tôi ho là bà lại làm lê hấp đường phèn.
          zh: 我一咳嗽，奶奶就做冰糖蒸梨。
          en: Whenever I have a cough, Grandma steams a pear with rock sugar.
  relations:
    related: [lê, hấp, đường]
- headword: ăn chay
  frequency_level: 3
  senses:
    - sense_key: eat_vegetarian
      pos: phrase
      definitions:
        vi: Không ăn thịt, cá, vì tôn giáo hoặc sức khỏe.
        zh: 因为信仰或健康而不吃肉和鱼。
        en: To go without meat and fish, for religion or health.
      equivalents: {zh: [吃素], en: [be vegetarian]}
      examples:
        - vi: Mẹ tôi ăn chay vào ngày rằm và mùng một.
          zh: 我妈妈每逢农历初一和十五吃素。
          en: My mother eats no meat on the first and fifteenth of the lunar month.
  relations:
    related: [ăn, chay]
- headword: dứa
  frequency_level: 3
  senses:
    - sense_key: pineapple
      pos: noun
      classifier: quả
      definitions:
        vi: (Miền Bắc) Quả nhiệt đới vỏ có nhiều mắt, ruột vàng, vị chua ngọt; miền Nam gọi là “thơm” hoặc “khóm”.
        zh: （北方）外皮有许多果眼、果肉黄色、味道酸甜的热带水果，南方叫“thơm”或“khóm”。
        en: (Northern) A tropical fruit with spiky skin and sweet, tart yellow flesh; called “thơm” or “khóm” in the South.
      equivalents: {zh: [菠萝], en: [pineapple]}
      examples:
        - vi: Ăn nhiều dứa quá nên tôi bị rát lưỡi.
          zh: 菠萝吃多了，我的舌头有点儿刺痛。
          en: I ate so much pineapple that my tongue stings.
  relations:
    collocation: [gọt dứa]
    synonym: [thơm]
    related: [hoa quả, xoài]
- headword: dưa chuột
  frequency_level: 3
  senses:
    - sense_key: cucumber
      pos: noun
      classifier: quả
      definitions:
        vi: (Miền Bắc) Quả dài, vỏ xanh, giòn và nhiều nước, thường ăn sống; miền Nam gọi là “dưa leo”.
        zh: （北方）绿皮、脆而多汁的长条形瓜，多生吃，南方叫“dưa leo”。
        en: (Northern) A long, crisp, watery green vegetable, usually eaten raw; called “dưa leo” in the South.
      equivalents: {zh: [黄瓜], en: [cucumber]}
      examples:
        - vi: Cô cho nhiều dưa chuột vào bánh mì của cháu nhé.
          zh: 阿姨，我的法棍里请多放点儿黄瓜。
          en: Could you put extra cucumber in my banh mi?
  relations:
    collocation: [dưa chuột muối]
    related: [rau, cà chua, dưa hấu]
- headword: bắp
  frequency_level: 3
  senses:
    - sense_key: corn
      pos: noun
      classifier: trái
      definitions:
        vi: (Miền Nam) Cây lương thực có hạt vàng hoặc trắng mọc quanh lõi; miền Bắc gọi là “ngô”.
        zh: （南方）黄色或白色籽粒长在棒子上的粮食作物，北方叫“ngô”。
        en: (Southern) A grain crop with yellow or white kernels on a cob; called “ngô” in the North.
      equivalents: {zh: [玉米], en: [corn, maize]}
      examples:
        - vi: Má mới luộc nồi bắp, con ăn liền cho nóng.
          zh: 妈刚煮了一锅玉米，你快趁热吃。
          en: I've just boiled a pot of corn, dear. Have some while it's hot.
    - sense_key: ears_of_corn
      pos: classifier
      definitions:
        vi: (Miền Bắc) Dùng để đếm ngô còn nguyên cả lõi.
        zh: （北方）用来数整个的玉米棒子。
        en: (Northern) Counts whole cobs of corn.
      equivalents: {zh: [根], en: [ear]}
      examples:
        - vi: Bác nướng cho cháu hai bắp ngô nhé.
          zh: 大伯，给我烤两根玉米吧。
          en: Could you grill me two ears of corn?
    - sense_key: muscle
      pos: noun
      definitions:
        vi: Khối thịt chắc, phình ở giữa, ở tay chân người hoặc chân gia súc.
        zh: 人的四肢或牲畜腿上中间鼓起的结实肉块。
        en: The firm, bulging flesh of a person's limb or an animal's leg.
      equivalents: {zh: [肌肉, 腱子], en: [muscle, shank]}
      examples:
        - vi: Thịt bò nhúng lẩu thì mua phần bắp là ngon nhất.
          zh: 涮火锅的牛肉，买腱子最好吃。
          en: The shank is the best cut of beef to buy for hot pot.
  relations:
    collocation: [bắp rang]
    synonym: [ngô]
- headword: gọt dứa
  frequency_level: 5
  senses:
    - sense_key: peel_pineapple
      pos: phrase
      definitions:
        vi: (Miền Bắc) Dùng dao bỏ vỏ và mắt của quả dứa.
        zh: （北方）用刀去掉菠萝的皮和果眼。
        en: (Northern) To cut the skin and eyes off a pineapple.
      equivalents: {zh: [削菠萝], en: [peel a pineapple]}
      examples:
        - vi: Chị gọt dứa sẵn hộ em nhé, nhà em không có dao sắc.
          zh: 麻烦帮我把菠萝削好，我家的刀都不快。
          en: Could you peel the pineapple for me? I don't have a sharp knife at home.
  relations:
    related: [dứa, dao]
- headword: dưa chuột muối
  frequency_level: 5
  senses:
    - sense_key: pickled_cucumber
      pos: phrase
      definitions:
        vi: (Miền Bắc) Dưa chuột ngâm nước muối hoặc giấm cho chua.
        zh: （北方）用盐水或醋泡酸的黄瓜。
        en: (Northern) Cucumber soured in brine or vinegar.
      equivalents: {zh: [酸黄瓜, 腌黄瓜], en: [pickle]}
      examples:
        - vi: Thịt nướng ăn kèm dưa chuột muối cho đỡ ngán.
          zh: 烤肉配酸黄瓜吃，可以解腻。
          en: Have some pickles with the grilled meat to cut the richness.
  relations:
    related: [dưa chuột, muối]
- headword: bắp rang
  frequency_level: 4
  senses:
    - sense_key: popcorn
      pos: phrase
      definitions:
        vi: (Miền Nam) Hạt bắp được làm nóng cho nở bung, dùng để ăn vặt.
        zh: （南方）把玉米粒加热到爆开做成的零食。
        en: (Southern) A snack of corn kernels heated until they burst.
      equivalents: {zh: [爆米花], en: [popcorn]}
      examples:
        - vi: Phim chưa chiếu mà tụi nó đã ăn hết bắp rang rồi.
          zh: 电影还没开始，他们就把爆米花吃完了。
          en: They finished the popcorn before the movie even started.
  relations:
    synonym: [bỏng ngô]
    related: [bắp]
