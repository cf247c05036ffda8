- headword: phở
  frequency_level: 2
  senses:
    - sense_key: pho
      pos: noun
      classifier: bát
      definitions:
        vi: Món gồm sợi gạo dẹt chan nước dùng nóng, ăn với thịt bò hoặc gà.
        zh: 用扁米粉加热汤、配牛肉或鸡肉的越南食物。
        en: A dish of flat rice noodles in hot broth with beef or chicken.
      equivalents: {zh: [越南河粉, 河粉], en: [pho]}
      examples:
        - vi: Một bát phở không hành nhé cô.
          zh: 阿姨，来一碗河粉，不要葱。
          en: One bowl of pho without scallions, please.
  relations:
    collocation: [phở bò]
    related: [bún, mì]
- headword: bún
  frequency_level: 2
  senses:
    - sense_key: rice_vermicelli
      pos: noun
      classifier: bát
      definitions:
        vi: Sợi tròn, trắng và mềm làm từ bột gạo.
        zh: 用大米做的又白又软的圆条状食物。
        en: Soft, round white noodles made from rice flour.
      equivalents: {zh: [米线, 米粉], en: [rice vermicelli, rice noodles]}
      examples:
        - vi: Ăn lẩu thì mua một cân bún là đủ.
          zh: 吃火锅的话，买一公斤米线就够了。
          en: A kilo of rice noodles is enough for the hot pot.
  relations:
    collocation: [bún chả]
    related: [phở, mì, gạo]
- headword: mì
  frequency_level: 2
  senses:
    - sense_key: wheat_noodles
      pos: noun
      classifier: bát
      definitions:
        vi: Thức ăn dạng sợi làm từ bột lúa mì, thường có màu vàng.
        zh: 用小麦粉做的细长条食物。
        en: Long strands of wheat dough, often yellow in color.
      equivalents: {zh: [面, 面条], en: [noodles]}
      examples:
        - vi: Anh muốn ăn mì xào hay mì nước?
          zh: 你想吃炒面还是汤面？
          en: Would you like your noodles fried or in soup?
  relations:
    collocation: [mì gói]
    related: [bún, phở, bánh mì]
- headword: bánh
  frequency_level: 2
  senses:
    - sense_key: cake
      pos: noun
      classifier: cái
      definitions:
        vi: Món ngọt hoặc mặn làm từ bột hay gạo, đem nướng, hấp, luộc hoặc rán.
        zh: 用面粉或米经过烤、蒸、煮、炸做成的甜食或咸食。
        en: A sweet or savory food made of flour or rice that is baked, steamed, boiled or fried.
      equivalents: {zh: [糕点, 饼, 蛋糕], en: [cake, pastry]}
      examples:
        - vi: Cái bánh này nhân đậu xanh hay nhân thịt?
          zh: 这个饼是绿豆馅的还是肉馅的？
          en: Is this cake filled with mung bean or with meat?
    - sense_key: wheel
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận tròn quay quanh trục để xe chạy được.
        zh: 绕轴转动、使车能行驶的圆形部件。
        en: A round part that turns on an axle so that a vehicle can move.
      equivalents: {zh: [轮子, 车轮], en: [wheel]}
      examples:
        - vi: Bánh sau xe em non hơi rồi kìa.
          zh: 你的车后轮气不足了。
          en: Your back wheel needs some air.
    - sense_key: bar
      pos: classifier
      definitions:
        vi: Dùng để đếm những thứ được ép thành khối.
        zh: 用于压制成块的东西。
        en: Used to count things that are pressed into a block.
      equivalents: {zh: [块], en: [bar, block]}
      examples:
        - vi: Mẹ để một bánh xà phòng trong tủ áo cho thơm.
          zh: 妈妈在衣柜里放了一块香皂，好让衣服有香味。
          en: Mom keeps a bar of soap in the closet to make it smell nice.
  relations:
    collocation: [bánh ngọt, bánh chưng, bánh mì, bánh sinh nhật]
    related: [kem, xe]
- headword: bánh mì
  frequency_level: 2
  senses:
    - sense_key: bread
      pos: noun
      classifier: ổ
      definitions:
        vi: Thức ăn làm từ bột mì ủ men rồi nướng chín.
        zh: 面粉发酵后烤成的食物。
        en: A food made by baking wheat dough raised with yeast.
      equivalents: {zh: [面包], en: [bread, baguette]}
      examples:
        - vi: Bánh mì mới ra lò, vỏ còn giòn tan.
          zh: 面包刚出炉，皮还很酥脆。
          en: The bread is fresh from the oven and the crust is still crisp.
    - sense_key: sandwich
      pos: noun
      classifier: ổ
      definitions:
        vi: Ổ bánh được xẻ ra, kẹp thịt hoặc trứng cùng rau và nước sốt.
        zh: 夹着肉或蛋以及蔬菜、酱汁的越式法棍。
        en: A small baguette split and filled with meat or egg, vegetables and sauce.
      equivalents: {zh: [越南法棍, 越式三明治], en: [banh mi, sandwich]}
      examples:
        - vi: Bán cho con hai ổ bánh mì trứng mang đi.
          zh: 给我两个鸡蛋法棍，带走。
          en: Two egg banh mi to go, please.
  relations:
    collocation: [bánh mì thịt]
    related: [bánh, mì]
- headword: gạo
  frequency_level: 2
  senses:
    - sense_key: uncooked_rice
      pos: noun
      classifier: hạt
      definitions:
        vi: Hạt lúa đã bỏ vỏ, chưa nấu chín.
        zh: 去了壳、还没煮的稻谷。
        en: Grains of the rice plant with the husk removed, before cooking.
      equivalents: {zh: [大米, 米], en: [rice]}
      examples:
        - vi: Con vo gạo hai lần rồi hãy cho vào nồi.
          zh: 把米淘两遍再下锅。
          en: Rinse the rice twice before you put it in the pot.
  relations:
    collocation: [gạo nếp]
    related: [cơm, lúa]
- headword: cháo
  frequency_level: 3
  senses:
    - sense_key: rice_porridge
      pos: noun
      classifier: bát
      definitions:
        vi: Món loãng nấu từ gạo với nhiều nước cho đến khi nhừ.
        zh: 米加很多水煮烂而成的食物。
        en: A soft dish made by simmering rice in plenty of water.
      equivalents: {zh: [粥, 稀饭], en: [rice porridge, congee]}
      examples:
        - vi: Mới nhổ răng nên tôi chỉ ăn được cháo.
          zh: 我刚拔了牙，只能喝粥。
          en: I just had a tooth out, so congee is all I can eat.
  relations:
    collocation: [cháo gà]
    related: [cơm, gạo]
- headword: trứng
  frequency_level: 2
  senses:
    - sense_key: egg
      pos: noun
      classifier: quả
      definitions:
        vi: Vật tròn do gà, vịt, chim hoặc cá đẻ ra, có thể nở thành con.
        zh: 鸡、鸭、鸟或鱼产下的、能孵出幼体的圆形物。
        en: A rounded thing laid by a bird or fish, from which its young can hatch.
      equivalents: {zh: [蛋, 鸡蛋, 卵], en: [egg]}
      examples:
        - vi: Xách nhẹ tay nhé, trong túi có trứng đấy.
          zh: 轻点儿提，袋子里有鸡蛋。
          en: Carry it gently; there are eggs in the bag.
  relations:
    collocation: [trứng ốp la]
    related: [gà, vịt]
- headword: thịt
  frequency_level: 1
  senses:
    - sense_key: meat
      pos: noun
      classifier: miếng
      definitions:
        vi: Phần mềm dưới da của con vật, dùng làm thức ăn.
        zh: 动物皮下可以吃的柔软部分。
        en: The soft part of an animal's body that is eaten as food.
      equivalents: {zh: [肉], en: [meat]}
      examples:
        - vi: Tôi ăn chay, món này có thịt không?
          zh: 我吃素，这道菜里有肉吗？
          en: I'm vegetarian. Is there any meat in this dish?
        - vi: Ướp thịt nửa tiếng rồi mới đem nướng.
          zh: 把肉腌半个小时再拿去烤。
          en: Marinate the meat for half an hour before grilling it.
    - sense_key: fruit_flesh
      pos: noun
      definitions:
        vi: Phần mềm của quả, nằm giữa vỏ và hạt.
        zh: 水果的皮和核之间的部分。
        en: The soft part of a fruit between the skin and the seed.
      equivalents: {zh: [果肉], en: [flesh, pulp]}
      examples:
        - vi: Giống xoài này hạt nhỏ, thịt dày.
          zh: 这个品种的芒果核小，果肉厚。
          en: This kind of mango has a small pit and thick flesh.
  relations:
    collocation: [thịt bò, thịt lợn, thịt nướng]
    related: [cá, rau]
- headword: cá
  frequency_level: 1
  senses:
    - sense_key: fish
      pos: noun
      classifier: con
      definitions:
        vi: Động vật sống dưới nước, thở bằng mang và bơi bằng vây.
        zh: 生活在水中、用鳃呼吸、用鳍游动的动物。
        en: An animal that lives in water, breathes with gills and swims with fins.
      equivalents: {zh: [鱼], en: [fish]}
      examples:
        - vi: Cá này nhiều xương, con ăn từ từ thôi.
          zh: 这种鱼刺多，你慢点儿吃。
          en: This fish has lots of bones, so eat slowly.
        - vi: Nước suối trong đến mức thấy cả cá bơi.
          zh: 溪水清得连游动的鱼都看得见。
          en: The stream is so clear that you can see the fish swimming.
    - sense_key: bet
      pos: verb
      definitions:
        vi: Giao hẹn rằng ai đoán sai thì phải mất thứ gì đó.
        zh: 约定谁猜错了谁就输掉某样东西。
        en: To agree that whoever guesses wrong loses something.
      equivalents: {zh: [打赌], en: [bet]}
      examples:
        - vi: Tớ cá là nó lại ngủ quên.
          zh: 我敢打赌，他又睡过头了。
          en: I bet he has overslept again.
  relations:
    collocation: [cá kho, câu cá, cá hồi]
    related: [tôm, thịt, biển]
- headword: tôm
  frequency_level: 2
  senses:
    - sense_key: shrimp
      pos: noun
      classifier: con
      definitions:
        vi: Động vật nhỏ sống dưới nước, có vỏ mỏng, râu dài và thân cong.
        zh: 生活在水里、壳薄须长、身体弯曲的小动物。
        en: A small water animal with a thin shell, long feelers and a curved body.
      equivalents: {zh: [虾], en: [shrimp, prawn]}
      examples:
        - vi: Để anh bóc vỏ tôm cho em.
          zh: 我来给你剥虾。
          en: Let me peel the shrimp for you.
  relations:
    collocation: [tôm hùm]
    related: [cá]
- headword: rau
  frequency_level: 2
  senses:
    - sense_key: vegetable
      pos: noun
      classifier: bó
      definitions:
        vi: Tên chung các loại cây có lá hoặc thân dùng làm thức ăn.
        zh: 叶或茎可以做菜的植物的总称。
        en: Any plant whose leaves or stems are eaten.
      equivalents: {zh: [蔬菜, 青菜], en: [vegetable, greens]}
      examples:
        - vi: Dỗ mãi thằng bé mới chịu ăn rau.
          zh: 哄了半天，孩子才肯吃青菜。
          en: It took a lot of coaxing to get him to eat his vegetables.
  relations:
    collocation: [rau muống, rau thơm]
    related: [thịt, canh, trái cây]
- headword: trái cây
  frequency_level: 2
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        vi: (Miền Nam) Tên chung các loại quả ăn được, thường ngọt và nhiều nước.
        zh: （南方）可以吃的果实的总称，多半味甜多汁。
        en: (Southern) The sweet, juicy parts of plants that people eat, taken as a group.
      equivalents: {zh: [水果], en: [fruit]}
      examples:
        - vi: Về miền Tây, khách được vô vườn tự hái trái cây.
          zh: 到了湄公河三角洲，游客可以进果园自己摘水果。
          en: In the Mekong Delta, visitors can pick their own fruit in the orchards.
  relations:
    collocation: [nước ép trái cây]
    synonym: [hoa quả]
    related: [trái]
- headword: hoa quả
  frequency_level: 2
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        vi: (Miền Bắc) Các thứ quả dùng để ăn, như cam, chuối, táo.
        zh: （北方）橙子、香蕉、苹果等供人吃的果实。
        en: (Northern) Oranges, bananas, apples and the like, taken as a group.
      equivalents: {zh: [水果], en: [fruit]}
      examples:
        - vi: Đi thăm người ốm thì mua ít hoa quả nhé.
          zh: 去探望病人就买点儿水果吧。
          en: Let's bring some fruit when we visit the patient.
  relations:
    collocation: [hoa quả tươi]
    synonym: [trái cây]
    related: [quả]
- headword: táo
  frequency_level: 2
  senses:
    - sense_key: apple
      pos: noun
      classifier: quả
      definitions:
        vi: Quả tròn cỡ nắm tay, vỏ đỏ hoặc xanh, ruột trắng và giòn.
        zh: 拳头大小的圆形水果，皮红或绿，果肉白而脆。
        en: A round, fist-sized fruit with red or green skin and crisp white flesh.
      equivalents: {zh: [苹果], en: [apple]}
      examples:
        - vi: Táo cắt ra để lâu sẽ bị thâm.
          zh: 苹果切开放久了会变色。
          en: Cut apples turn brown if you leave them out.
    - sense_key: jujube
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhỏ có một hạt cứng, ăn tươi hoặc phơi khô.
        zh: 有一个硬核的小果子，可以鲜吃或晒干。
        en: A small fruit with one hard pit, eaten fresh or dried.
      equivalents: {zh: [枣], en: [jujube]}
      examples:
        - vi: Bà hầm gà với hạt sen và mấy quả táo khô.
          zh: 奶奶用莲子和几颗干枣炖鸡。
          en: Grandma stews chicken with lotus seeds and a few dried jujubes.
  relations:
    collocation: [gọt táo]
    related: [trái cây, cam]
- headword: chuối
  frequency_level: 2
  senses:
    - sense_key: banana
      pos: noun
      classifier: quả
      definitions:
        vi: Quả dài, hơi cong, mọc thành nải, khi chín có vỏ vàng.
        zh: 长而微弯、成串生长、熟后皮变黄的水果。
        en: A long, curved fruit that grows in bunches and turns yellow when ripe.
      equivalents: {zh: [香蕉], en: [banana]}
      examples:
        - vi: Trước khi chạy bộ, tôi chỉ ăn một quả chuối.
          zh: 跑步前我只吃一根香蕉。
          en: All I eat before a run is a banana.
  relations:
    collocation: [nải chuối]
    related: [trái cây, xoài]
- headword: cam
  frequency_level: 2
  senses:
    - sense_key: orange
      pos: noun
      classifier: quả
      definitions:
        vi: Quả tròn, vỏ dày, ruột chia thành múi mọng nước, vị chua ngọt.
        zh: 皮厚、果肉分瓣、酸甜多汁的圆形水果。
        en: A round, thick-skinned citrus fruit with sweet, juicy segments.
      equivalents: {zh: [橙子], en: [orange]}
      examples:
        - vi: Loại cam này vỏ xanh mà ruột vàng ươm.
          zh: 这种橙子皮是绿的，果肉却黄澄澄的。
          en: These oranges are green outside but golden inside.
    - sense_key: orange_color
      pos: adjective
      definitions:
        vi: Có màu giữa đỏ và vàng.
        zh: 颜色介于红和黄之间。
        en: Of a color between red and yellow.
      equivalents: {zh: [橙色], en: [orange]}
      examples:
        - vi: Áo phao màu cam ở ngay dưới ghế ngồi.
          zh: 橙色的救生衣就在座位下面。
          en: The orange life jacket is right under your seat.
  relations:
    collocation: [nước cam]
    related: [chanh, quất, màu]
- headword: xoài
  frequency_level: 2
  senses:
    - sense_key: mango
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhiệt đới có một hạt dẹt to, lúc xanh thì chua, lúc chín vàng và ngọt.
        zh: 有一个大扁核的热带水果，生时酸，熟后又黄又甜。
        en: A tropical fruit with a large flat pit, sour when green and sweet when ripe.
      equivalents: {zh: [芒果], en: [mango]}
      examples:
        - vi: Mấy quả xoài này để hai hôm nữa là chín.
          zh: 这几个芒果再放两天就熟了。
          en: These mangoes will be ripe in another two days.
  relations:
    collocation: [xoài xanh]
    related: [trái cây, chuối]
- headword: chanh
  frequency_level: 2
  senses:
    - sense_key: lime
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhỏ vỏ xanh hoặc vàng, rất chua, dùng vắt lấy nước.
        zh: 皮绿或黄、味道很酸、用来挤汁的小水果。
        en: A small, very sour green or yellow citrus fruit used for its juice.
      equivalents: {zh: [青柠, 柠檬], en: [lime, lemon]}
      examples:
        - vi: Vắt thêm miếng chanh vào bát phở cho dậy mùi.
          zh: 往河粉里挤点儿青柠汁提提味。
          en: Squeeze a wedge of lime into your pho to bring out the flavor.
  relations:
    collocation: [nước chanh]
    related: [cam, quất, chua]
- headword: quất
  frequency_level: 3
  senses:
    - sense_key: kumquat
      pos: noun
      classifier: quả
      definitions:
        vi: (Miền Bắc) Quả nhỏ, chua, thuộc họ cam, cây hay được bày ngày Tết; miền Nam gọi là “tắc”.
        zh: （北方）小而酸的柑橘类果实，其树春节常用作摆设，南方叫“tắc”。
        en: (Northern) A small, sour citrus whose tree is displayed at Tet; called “tắc” in the South.
      equivalents: {zh: [金橘], en: [kumquat, calamansi]}
      examples:
        - vi: Mỗi lần tôi ho, mẹ lại hấp quất với mật ong.
          zh: 每次我咳嗽，妈妈就用蜂蜜蒸金橘。
          en: Whenever I have a cough, my mother steams kumquats with honey.
    - sense_key: lash
      pos: verb
      definitions:
        vi: Đánh mạnh bằng roi hoặc bằng vật dài và mềm.
        zh: 用鞭子或细长柔软的东西用力打。
        en: To strike hard with a whip or something like one.
      equivalents: {zh: [抽打], en: [whip, lash]}
      examples:
        - vi: Mưa quất vào mặt rát cả da.
          zh: 雨点抽打在脸上，火辣辣地疼。
          en: The rain lashed my face until it stung.
  relations:
    collocation: [cây quất]
    related: [cam, chanh, Tết]
- headword: cà chua
  frequency_level: 2
  senses:
    - sense_key: tomato
      pos: noun
      classifier: quả
      definitions:
        vi: Quả mềm, khi chín màu đỏ, dùng nấu canh, làm sốt hoặc ăn sống.
        zh: 成熟后呈红色的多汁果实，可做汤、做酱或生吃。
        en: A soft red fruit that is used in soups and sauces or eaten raw.
      equivalents: {zh: [西红柿, 番茄], en: [tomato]}
      examples:
        - vi: Còn hai quả cà chua, mình nấu canh trứng nhé.
          zh: 还剩两个西红柿，我们做个蛋汤吧。
          en: We have two tomatoes left, so let's make egg soup.
  relations:
    collocation: [sốt cà chua]
    related: [rau, canh]
- headword: ớt
  frequency_level: 2
  senses:
    - sense_key: chili
      pos: noun
      classifier: quả
      definitions:
        vi: Quả nhỏ, thường màu đỏ, có vị cay, dùng làm gia vị.
        zh: 多为红色、味道辣、用来调味的果实。
        en: A small, usually red pod that adds a hot taste to food.
      equivalents: {zh: [辣椒], en: [chili, pepper]}
      examples:
        - vi: Vừa thái ớt xong thì đừng dụi mắt.
          zh: 刚切完辣椒别揉眼睛。
          en: Don't rub your eyes right after cutting chilies.
  relations:
    collocation: [tương ớt]
    related: [cay]
- headword: canh
  frequency_level: 2
  senses:
    - sense_key: soup
      pos: noun
      classifier: bát
      definitions:
        vi: Món nhiều nước nấu từ rau, thường có thịt hoặc cá, ăn cùng cơm.
        zh: 用蔬菜加水煮成的菜，常放肉或鱼，配米饭吃。
        en: A light broth of vegetables, often with meat or fish, served with rice.
      equivalents: {zh: [汤], en: [soup]}
      examples:
        - vi: Canh nguội rồi, để mẹ hâm lại.
          zh: 汤凉了，妈妈去热一下。
          en: The soup has gone cold. Let me warm it up.
    - sense_key: keep_watch
      pos: verb
      definitions:
        vi: Để mắt theo dõi liên tục để không xảy ra chuyện gì.
        zh: 一直留意着，防止出事。
        en: To keep an eye on something so that nothing goes wrong.
      equivalents: {zh: [看守, 看着], en: [watch, guard]}
      examples:
        - vi: Hai bố con thức cả đêm canh nồi bánh chưng.
          zh: 父子俩整夜没睡，守着那锅方粽。
          en: Father and son stayed up all night watching the pot of rice cakes.
  relations:
    collocation: [canh chua]
    related: [rau, cơm]
- headword: nước mắm
  frequency_level: 2
  senses:
    - sense_key: fish_sauce
      pos: noun
      definitions:
        vi: Nước mặn màu nâu làm từ cá ủ muối, dùng để chấm hoặc nêm.
        zh: 鱼加盐发酵制成的褐色咸汁，用来蘸食或调味。
        en: A salty brown liquid made from fermented fish, used for dipping and seasoning.
      equivalents: {zh: [鱼露], en: [fish sauce]}
      examples:
        - vi: Đi du học, nó nhất định mang theo một chai nước mắm.
          zh: 他出国留学，非要带上一瓶鱼露。
          en: He insisted on taking a bottle of fish sauce when he went to study abroad.
  relations:
    collocation: [pha nước mắm]
    related: [muối, mặn, cá]
- headword: dầu
  frequency_level: 2
  senses:
    - sense_key: cooking_oil
      pos: noun
      definitions:
        vi: Chất béo lỏng ép từ hạt hoặc quả, dùng để xào và rán.
        zh: 从种子或果实中榨出、用来炒菜炸东西的液体。
        en: A liquid fat pressed from seeds or fruit and used for frying.
      equivalents: {zh: [油], en: [oil]}
      examples:
        - vi: Đứng xa chảo ra kẻo dầu bắn vào người.
          zh: 离锅远一点儿，免得油溅到身上。
          en: Stand back from the pan or the oil will splash you.
    - sense_key: fuel_oil
      pos: noun
      definitions:
        vi: Chất lỏng lấy từ lòng đất, dùng để đốt hoặc bôi trơn máy.
        zh: 从地下开采、用作燃料或润滑机器的液体。
        en: A liquid from under the ground that is burned as fuel or keeps engines running smoothly.
      equivalents: {zh: [机油, 石油], en: [oil, petroleum]}
      examples:
        - vi: Xe chạy hai nghìn cây số thì nên thay dầu.
          zh: 车跑了两千公里就该换机油了。
          en: You should change the oil every two thousand kilometers.
    - sense_key: medicated_oil
      pos: noun
      definitions:
        vi: Thuốc lỏng có mùi cay nồng, xoa ngoài da khi bị cảm hoặc đau nhức.
        zh: 着凉或疼痛时涂在皮肤上的气味浓烈的药液。
        en: A strong-smelling liquid rubbed on the skin for colds and aches.
      equivalents: {zh: [药油, 风油精], en: [medicated oil]}
      examples:
        - vi: Thấy chóng mặt, bà xoa chút dầu lên trán.
          zh: 奶奶觉得头晕，往额头上抹了点儿风油精。
          en: Feeling dizzy, Grandma rubbed a little medicated oil on her forehead.
  relations:
    collocation: [dầu ăn]
    related: [xăng, nấu]
- headword: sữa
  frequency_level: 2
  senses:
    - sense_key: milk
      pos: noun
      definitions:
        vi: Chất lỏng màu trắng do người mẹ hoặc con vật mẹ tiết ra để nuôi con.
        zh: 母亲或雌性动物分泌的、用来喂养幼儿的白色液体。
        en: The white liquid that mothers and female animals produce to feed their young.
      equivalents: {zh: [奶, 牛奶], en: [milk]}
      examples:
        - vi: Uống cốc sữa ấm cho dễ ngủ con nhé.
          zh: 喝杯热牛奶吧，好睡觉。
          en: Have a glass of warm milk to help you sleep.
  relations:
    collocation: [sữa chua, cà phê sữa đá]
    related: [bò, kem]
- headword: cà phê
  frequency_level: 1
  senses:
    - sense_key: coffee
      pos: noun
      classifier: ly
      definitions:
        vi: Đồ uống màu nâu đen, vị đắng, pha từ một loại hạt rang, giúp tỉnh táo.
        zh: 用烘焙过的豆子冲成的深褐色苦味饮料，能提神。
        en: A dark, bitter drink made from roasted beans that helps you stay awake.
      equivalents: {zh: [咖啡], en: [coffee]}
      examples:
        - vi: Cà phê ở đây đậm hơn ở nước tôi nhiều.
          zh: 这里的咖啡比我们国家的浓多了。
          en: The coffee here is much stronger than in my country.
        - vi: Tôi lỡ làm đổ cà phê lên bàn phím.
          zh: 我不小心把咖啡洒在键盘上了。
          en: I accidentally spilled coffee on my keyboard.
    - sense_key: coffee_plant
      pos: noun
      classifier: cây
      definitions:
        vi: Cây nhiệt đới có quả đỏ, hạt dùng để rang và pha đồ uống.
        zh: 结红色果实的热带植物，种子烘焙后可做饮料。
        en: A tropical shrub with red berries whose seeds are roasted for a drink.
      equivalents: {zh: [咖啡树], en: [coffee plant]}
      examples:
        - vi: Tháng Ba, hoa cà phê nở trắng khắp Tây Nguyên.
          zh: 三月，西原到处开满了白色的咖啡花。
          en: In March the Central Highlands are white with coffee blossoms.
  relations:
    collocation: [cà phê sữa đá, quán cà phê, pha cà phê]
    related: [trà, đắng]
- headword: trà
  frequency_level: 2
  senses:
    - sense_key: tea
      pos: noun
      classifier: tách
      definitions:
        vi: Đồ uống pha bằng cách hãm lá chè trong nước nóng; cũng chỉ thứ lá khô ấy.
        zh: 用热水冲泡茶树叶子而成的饮料，也指这种干叶子。
        en: A drink made by steeping dried leaves in hot water, or the leaves themselves.
      equivalents: {zh: [茶, 茶叶], en: [tea]}
      examples:
        - vi: Có khách đến, ông liền pha một ấm trà sen.
          zh: 客人一来，爷爷就泡了一壶莲花茶。
          en: When the guests arrived, Grandpa made a pot of lotus tea.
  relations:
    collocation: [trà đá]
    related: [cà phê, uống]
- headword: bia
  frequency_level: 2
  senses:
    - sense_key: beer
      pos: noun
      classifier: cốc
      definitions:
        vi: Đồ uống có cồn nhẹ, nhiều bọt, làm từ lúa mạch.
        zh: 用大麦酿成的、有泡沫的低度酒。
        en: A foamy, mildly alcoholic drink brewed from barley.
      equivalents: {zh: [啤酒], en: [beer]}
      examples:
        - vi: Bia không lạnh thì cho thêm đá vào nhé.
          zh: 啤酒不凉的话，就加点儿冰吧。
          en: If the beer isn't cold, add some ice.
    - sense_key: stele
      pos: noun
      classifier: tấm
      definitions:
        vi: Tấm đá khắc chữ để ghi nhớ một người hoặc một sự việc.
        zh: 刻着文字、用来纪念人或事的石板。
        en: A stone slab carved with words in memory of a person or event.
      equivalents: {zh: [碑], en: [stele, headstone]}
      examples:
        - vi: Tên các tiến sĩ được khắc trên bia đá ở Văn Miếu.
          zh: 进士们的名字刻在文庙的石碑上。
          en: The scholars' names are carved on stone steles at the Temple of Literature.
  relations:
    collocation: [bia hơi]
    related: [rượu]
- headword: rượu
  frequency_level: 2
  senses:
    - sense_key: liquor
      pos: noun
      classifier: chai
      definitions:
        vi: Đồ uống có cồn làm từ gạo hoặc trái cây lên men, mạnh hơn bia.
        zh: 用粮食或水果发酵制成的含酒精饮料，度数比啤酒高。
        en: An alcoholic drink made from fermented grain or fruit, stronger than beer.
      equivalents: {zh: [酒], en: [liquor, wine, alcohol]}
      examples:
        - vi: Mới uống một chén rượu mà mặt anh ấy đã đỏ bừng.
          zh: 才喝了一杯酒，他的脸就通红了。
          en: One cup of liquor and his face is already bright red.
  relations:
    collocation: [rượu vang]
    related: [bia, uống]
- headword: đá
  frequency_level: 2
  senses:
    - sense_key: ice
      pos: noun
      classifier: viên
      definitions:
        vi: Nước đông cứng, thường cho vào đồ uống để làm lạnh.
        zh: 冻成固体的水，常放在饮料里。
        en: Frozen water, often put in drinks to chill them.
      equivalents: {zh: [冰, 冰块], en: [ice]}
      examples:
        - vi: Em đang đau họng, đừng cho đá nhé.
          zh: 我嗓子疼，别加冰。
          en: I have a sore throat, so no ice, please.
    - sense_key: stone
      pos: noun
      classifier: hòn
      definitions:
        vi: Chất rắn, cứng tạo nên núi, thường ở dạng hòn hoặc tảng.
        zh: 构成山体的坚硬物质，多呈块状。
        en: The hard material that mountains are made of, or a lump of it.
      equivalents: {zh: [石头], en: [stone, rock]}
      examples:
        - vi: Mấy hòn đá bên suối phủ đầy rêu nên rất trơn.
          zh: 溪边的石头长满了青苔，很滑。
          en: The rocks by the stream are covered in moss and very slippery.
    - sense_key: kick
      pos: verb
      definitions:
        vi: Vung chân đánh mạnh vào người hoặc vật.
        zh: 抬起脚用力撞击。
        en: To hit something with a swing of the foot.
      equivalents: {zh: [踢], en: [kick]}
      examples:
        - vi: Đừng đứng sau con ngựa, nó đá đấy.
          zh: 别站在马后面，它会踢人的。
          en: Don't stand behind the horse; it kicks.
  relations:
    collocation: [trà đá, cà phê sữa đá, bóng đá]
    related: [lạnh, núi]
- headword: kem
  frequency_level: 2
  senses:
    - sense_key: ice_cream
      pos: noun
      classifier: que
      definitions:
        vi: Món ngọt đông lạnh làm từ sữa và đường.
        zh: 用奶和糖做的冷冻甜食。
        en: A frozen dessert made from milk and sugar.
      equivalents: {zh: [冰淇淋, 雪糕], en: [ice cream]}
      examples:
        - vi: Ăn nhanh lên, kem chảy hết ra tay rồi!
          zh: 快点儿吃，冰淇淋都化到手上了！
          en: Eat faster, your ice cream is melting all over your hand!
    - sense_key: dairy_cream
      pos: noun
      definitions:
        vi: Chất béo mịn làm từ sữa, dùng phủ bánh hoặc cho vào đồ uống.
        zh: 用牛奶制成的细滑油脂，用于蛋糕或饮料。
        en: A smooth, rich milk product used on cakes or in drinks.
      equivalents: {zh: [奶油], en: [cream]}
      examples:
        - vi: Bánh nhiều kem quá nên hơi ngấy.
          zh: 蛋糕奶油太多，有点儿腻。
          en: The cake has so much cream that it's a bit too rich.
    - sense_key: skin_cream
      pos: noun
      definitions:
        vi: Chất sệt và mịn dùng để bôi lên da hoặc đánh răng.
        zh: 用来涂抹皮肤或刷牙的细腻膏状物。
        en: A smooth paste for putting on the skin or cleaning the teeth.
      equivalents: {zh: [霜, 膏], en: [cream, paste]}
      examples:
        - vi: Ra biển nhớ bôi kem chống nắng.
          zh: 去海边记得涂防晒霜。
          en: Remember to put on sunscreen at the beach.
  relations:
    collocation: [kem ốc quế]
    related: [sữa, bánh]
- headword: món
  frequency_level: 1
  senses:
    - sense_key: dish
      pos: noun
      definitions:
        vi: Thức ăn được chế biến theo một cách nhất định.
        zh: 按一定方法做出来的一种食物。
        en: Food prepared in a particular way.
      equivalents: {zh: [菜, 道], en: [dish]}
      examples:
        - vi: Ở đây món nào được khách gọi nhiều nhất?
          zh: 你们这儿哪道菜点的人最多？
          en: Which dish do people order most here?
        - vi: Bố tôi chỉ biết nấu đúng một món là trứng rán.
          zh: 我爸爸只会做一道菜，就是煎蛋。
          en: My dad can cook exactly one dish, fried eggs.
    - sense_key: item
      pos: classifier
      definitions:
        vi: Dùng để đếm quà, đồ vật hoặc khoản tiền.
        zh: 用于礼物、物品或款项。
        en: Used to count gifts, articles or sums of money.
      equivalents: {zh: [件, 份, 笔], en: [item, piece]}
      examples:
        - vi: Trong cửa hàng này, món đồ nào cũng làm bằng tay.
          zh: 这家店里每件东西都是手工做的。
          en: Every item in this shop is handmade.
  relations:
    collocation: [món ăn, gọi món, món tráng miệng]
    related: [thức ăn, thực đơn]
- headword: thức ăn
  frequency_level: 2
  senses:
    - sense_key: food
      pos: noun
      definitions:
        vi: Những thứ người hoặc con vật ăn để sống.
        zh: 人或动物为了生存而吃的东西。
        en: What people or animals eat in order to live.
      equivalents: {zh: [食物], en: [food]}
      examples:
        - vi: Xin đừng ném thức ăn cho khỉ.
          zh: 请不要向猴子投喂食物。
          en: Please don't throw food to the monkeys.
    - sense_key: dishes_with_rice
      pos: noun
      definitions:
        vi: Các món như thịt, cá, rau ăn kèm với cơm.
        zh: 配米饭吃的肉、鱼、蔬菜等。
        en: The meat, fish and vegetables that go with the rice at a meal.
      equivalents: {zh: [菜], en: [dishes]}
      examples:
        - vi: Gắp thức ăn đi cháu, sao toàn ăn cơm không thế?
          zh: 夹菜呀，怎么光吃米饭？
          en: Help yourself to the dishes. Why are you eating only rice?
  relations:
    collocation: [thức ăn nhanh]
    related: [món, cơm, ăn]
- headword: bữa
  frequency_level: 2
  senses:
    - sense_key: meal
      pos: noun
      definitions:
        vi: Một lần ăn trong ngày cùng các món được dọn ra.
        zh: 一天中的一次进餐以及所吃的饭菜。
        en: One of the times you eat in a day, and the food served then.
      equivalents: {zh: [顿, 餐], en: [meal]}
      examples:
        - vi: Bữa này để tôi mời, lần sau đến lượt anh.
          zh: 这顿我请，下次轮到你。
          en: This meal is on me. Next time it's your turn.
    - sense_key: day
      pos: noun
      definitions:
        vi: (Miền Nam) Một ngày nào đó, trong lời nói thường ngày.
        zh: （南方）口语中指某一天。
        en: (Southern) A particular day, in everyday speech.
      equivalents: {zh: [天], en: [day]}
      examples:
        - vi: Mấy bữa nay sao không thấy dì Ba đi bán?
          zh: 这几天怎么没见三姨出摊？
          en: Why hasn't Aunt Ba been at her stall these past few days?
  relations:
    collocation: [bữa sáng]
    related: [ăn, món, hôm]
- headword: nấu
  frequency_level: 2
  senses:
    - sense_key: cook
      pos: verb
      definitions:
        vi: Dùng nhiệt làm chín thức ăn hoặc làm sôi nước.
        zh: 加热使食物变熟或使水烧开。
        en: To heat food until it is ready to eat, or water until it boils.
      equivalents: {zh: [煮, 做, 烧], en: [cook, boil]}
      examples:
        - vi: Ai nấu nồi canh này mà khéo thế?
          zh: 这锅汤是谁煮的？手艺真好。
          en: Who cooked this soup? It's so well made.
  relations:
    collocation: [nấu ăn, nấu cơm]
    related: [bếp, nồi]
- headword: nhà hàng
  frequency_level: 2
  senses:
    - sense_key: restaurant
      pos: noun
      definitions:
        vi: Nơi bán đồ ăn có người phục vụ tại bàn, lớn và sang hơn quán.
        zh: 有服务员招待客人用餐的地方，比小饭馆大而讲究。
        en: A place where meals are served at your table, larger and smarter than an eatery.
      equivalents: {zh: [餐厅, 饭店], en: [restaurant]}
      examples:
        - vi: Nhà hàng có phòng riêng cho mười người không?
          zh: 你们餐厅有十个人的包间吗？
          en: Does the restaurant have a private room for ten?
  relations:
    collocation: [nhà hàng hải sản]
    related: [quán, thực đơn]
- headword: quán
  frequency_level: 2
  senses:
    - sense_key: eatery
      pos: noun
      classifier: cái
      definitions:
        vi: Cửa hàng nhỏ, bình dân, thường bán đồ ăn hoặc đồ uống.
        zh: 多卖食物或饮料的平价小店。
        en: A small, simple shop that usually sells food or drinks.
      equivalents: {zh: [小店, 馆子], en: [eatery, shop, stall]}
      examples:
        - vi: Cái quán đầu ngõ bé tí mà lúc nào cũng đông khách.
          zh: 巷口那家小店只有巴掌大，却总是坐满了人。
          en: The eatery at the entrance to the alley is tiny but always busy.
  relations:
    collocation: [quán cà phê]
    related: [nhà hàng, cửa hàng]
- headword: thực đơn
  frequency_level: 2
  senses:
    - sense_key: menu
      pos: noun
      classifier: cuốn
      definitions:
        vi: Bản kê các món của một nhà hàng hoặc một bữa ăn.
        zh: 列出餐厅或一顿饭所有菜品的单子。
        en: A list of the dishes at a restaurant or a meal.
      equivalents: {zh: [菜单], en: [menu]}
      examples:
        - vi: Món này không có trong thực đơn, nhưng bếp làm được ạ.
          zh: 这道菜菜单上没有，不过厨房可以做。
          en: That dish isn't on the menu, but the kitchen can make it.
  relations:
    collocation: [lên thực đơn]
    related: [món, nhà hàng]
- headword: đũa
  frequency_level: 2
  senses:
    - sense_key: chopsticks
      pos: noun
      classifier: đôi
      definitions:
        vi: Cặp que nhỏ, dài dùng để gắp thức ăn.
        zh: 用来夹食物的两根细长棍。
        en: A pair of thin sticks for picking up food.
      equivalents: {zh: [筷子], en: [chopsticks]}
      examples:
        - vi: Đũa của tôi bị rơi, cho tôi xin đôi khác.
          zh: 我的筷子掉了，请再给我一双。
          en: I dropped my chopsticks. Could I have another pair?
  relations:
    collocation: [cầm đũa]
    related: [thìa, bát]
- headword: thìa
  frequency_level: 2
  senses:
    - sense_key: spoon
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Đồ có cán và lòng trũng để múc thức ăn; miền Nam gọi là “muỗng”.
        zh: （北方）带柄的舀食物的用具，南方叫“muỗng”。
        en: (Northern) A utensil with a handle and a small bowl for scooping; called “muỗng” in the South.
      equivalents: {zh: [勺子], en: [spoon]}
      examples:
        - vi: Bé đã biết tự xúc cơm bằng thìa.
          zh: 宝宝已经会自己用勺子吃饭了。
          en: The baby can already feed herself with a spoon.
    - sense_key: spoonful
      pos: classifier
      definitions:
        vi: (Miền Bắc) Lượng múc được trong một lần bằng thìa.
        zh: （北方）用勺子舀一次的量。
        en: (Northern) The amount that one spoon holds.
      equivalents: {zh: [勺], en: [spoonful]}
      examples:
        - vi: Hai thìa đường có ngọt quá không?
          zh: 放两勺糖会不会太甜？
          en: Would two spoonfuls of sugar be too sweet?
  relations:
    collocation: [thìa cà phê]
    related: [đũa, dao]
- headword: ngon
  frequency_level: 1
  senses:
    - sense_key: delicious
      pos: adjective
      definitions:
        vi: Có mùi vị làm người ta thích khi ăn hoặc uống.
        zh: 吃起来或喝起来味道让人喜欢。
        en: Pleasant to eat or drink.
      equivalents: {zh: [好吃, 好喝], en: [delicious, tasty]}
      examples:
        - vi: Nem cô làm ngon hơn cả ngoài hàng.
          zh: 阿姨做的春卷比外面卖的还好吃。
          en: Your spring rolls are even tastier than a restaurant's.
        - vi: Cậu có biết chỗ nào bán chè ngon không?
          zh: 你知道哪儿的甜汤好喝吗？
          en: Do you know anywhere that sells good sweet soup?
    - sense_key: sound_sleep
      pos: adjective
      definitions:
        vi: Nói về giấc ngủ sâu và yên.
        zh: 形容睡得又沉又安稳。
        en: Describes sleep that is deep and peaceful.
      equivalents: {zh: [香], en: [sound, soundly]}
      examples:
        - vi: Lâu lắm tôi mới có một giấc ngon như thế.
          zh: 我很久没睡得这么香了。
          en: I haven't slept so soundly in ages.
    - sense_key: in_good_shape
      pos: adjective
      definitions:
        vi: Trong khẩu ngữ, tốt và trơn tru, không trục trặc gì.
        zh: 口语中形容状况好，没有毛病。
        en: In casual speech, working well and giving no trouble.
      equivalents: {zh: [好用, 棒], en: [great, fine]}
      examples:
        - vi: Cái xe mua mười năm rồi mà vẫn chạy ngon.
          zh: 这辆车买了十年，还是很好开。
          en: I've had this bike for ten years and it still runs great.
  relations:
    collocation: [ngon miệng, ngủ ngon, thơm ngon]
    related: [thơm, món]
- headword: ngọt
  frequency_level: 2
  senses:
    - sense_key: sweet
      pos: adjective
      definitions:
        vi: Có vị như đường hoặc mật ong.
        zh: 味道像糖或蜂蜜。
        en: Tasting like sugar or honey.
      equivalents: {zh: [甜], en: [sweet]}
      examples:
        - vi: Làm sao để chọn được quả dưa hấu ngọt?
          zh: 怎么才能挑到甜的西瓜？
          en: How do you pick a sweet watermelon?
    - sense_key: savory
      pos: adjective
      definitions:
        vi: Có vị đậm đà tự nhiên của thịt, xương hoặc hải sản tươi.
        zh: 有肉、骨头或新鲜海产天然的美味。
        en: Having the rich natural flavor of meat, bones or fresh seafood.
      equivalents: {zh: [鲜], en: [savory, flavorful]}
      examples:
        - vi: Nấu với tôm khô thì nước canh rất ngọt.
          zh: 加虾干煮，汤会很鲜。
          en: Dried shrimp make the broth very flavorful.
    - sense_key: pleasant_voice
      pos: adjective
      definitions:
        vi: Nói về giọng hoặc lời nói êm tai, dễ làm người ta xiêu lòng.
        zh: 形容声音或话语动听，容易打动人。
        en: Describes a voice or words that are gentle and persuasive.
      equivalents: {zh: [甜美], en: [sweet]}
      examples:
        - vi: Cô ca sĩ ấy hát dân ca giọng rất ngọt.
          zh: 那位歌手唱民歌，嗓音很甜美。
          en: That singer has a very sweet voice for folk songs.
  relations:
    collocation: [bánh ngọt, nước ngọt]
    antonym: [đắng]
    related: [đường, chua]
- headword: chua
  frequency_level: 2
  senses:
    - sense_key: sour
      pos: adjective
      definitions:
        vi: Có vị như chanh hoặc giấm.
        zh: 味道像柠檬或醋。
        en: Tasting like lime or vinegar.
      equivalents: {zh: [酸], en: [sour]}
      examples:
        - vi: Quả mận chua đến mức tôi nhăn cả mặt.
          zh: 李子酸得我直皱眉。
          en: The plum was so sour that I made a face.
  relations:
    collocation: [canh chua, sữa chua]
    related: [ngọt, chanh]
- headword: cay
  frequency_level: 2
  senses:
    - sense_key: spicy
      pos: adjective
      definitions:
        vi: Có vị làm nóng rát lưỡi như ớt hoặc hạt tiêu.
        zh: 味道像辣椒那样刺激舌头。
        en: Making the mouth burn, as chili or pepper does.
      equivalents: {zh: [辣], en: [spicy, hot]}
      examples:
        - vi: Đồ ăn Huế cay hơn tôi nghĩ.
          zh: 顺化菜比我想的要辣。
          en: Hue food is spicier than I thought.
    - sense_key: stinging
      pos: adjective
      definitions:
        vi: Có cảm giác xót, rát ở mắt hoặc mũi.
        zh: 眼睛或鼻子受到刺激而难受。
        en: Feeling a sharp irritation in the eyes or nose.
      equivalents: {zh: [刺痛, 呛], en: [stinging]}
      examples:
        - vi: Khói bếp làm tôi cay cả mắt.
          zh: 灶里的烟熏得我眼睛刺痛。
          en: The smoke from the stove made my eyes sting.
  relations:
    collocation: [ăn cay]
    related: [ớt, mặn]
- headword: mặn
  frequency_level: 2
  senses:
    - sense_key: salty
      pos: adjective
      definitions:
        vi: Có vị của muối hoặc có quá nhiều muối.
        zh: 有盐的味道，或盐放得太多。
        en: Tasting of salt or containing too much of it.
      equivalents: {zh: [咸], en: [salty]}
      examples:
        - vi: Tôi lỡ nêm hai lần nên nồi thịt mặn quá.
          zh: 我不小心放了两次盐，这锅肉太咸了。
          en: I seasoned it twice by mistake, so the meat is too salty.
    - sense_key: non_vegetarian
      pos: adjective
      definitions:
        vi: Nói về đồ ăn có thịt hoặc cá, trái với đồ chay.
        zh: 指含有肉或鱼的食物，跟素食相对。
        en: Describes food that has meat or fish in it, as opposed to vegetarian food.
      equivalents: {zh: [荤], en: [non-vegetarian]}
      examples:
        - vi: Ngày rằm, mẹ làm một mâm chay và một mâm mặn.
          zh: 农历十五，妈妈做一桌素菜和一桌荤菜。
          en: On the full moon, Mom prepares one vegetarian spread and one with meat.
    - sense_key: savory
      pos: adjective
      definitions:
        vi: Nói về bánh hoặc xôi nêm mắm muối, trái với loại ngọt.
        zh: 指用盐等调味的点心或糯米饭，跟甜的相对。
        en: Describes pastries or sticky rice that are seasoned rather than sweet.
      equivalents: {zh: [咸], en: [savory]}
      examples:
        - vi: Tiệm có bánh mặn không, tôi không thích đồ ngọt.
          zh: 店里有咸的点心吗？我不喜欢甜食。
          en: Do you have any savory pastries? I don't like sweets.
  relations:
    collocation: [ăn mặn]
    related: [muối, nước mắm, ngọt]
- headword: đắng
  frequency_level: 3
  senses:
    - sense_key: bitter
      pos: adjective
      definitions:
        vi: Có vị gắt như thuốc hoặc cà phê không đường.
        zh: 味道像药或不加糖的咖啡。
        en: Having a harsh taste like medicine or black coffee.
      equivalents: {zh: [苦], en: [bitter]}
      examples:
        - vi: Thuốc hơi đắng, uống xong mẹ cho cái kẹo.
          zh: 药有点儿苦，喝完妈妈给你一颗糖。
          en: The medicine is a bit bitter, but you can have a candy afterward.
  relations:
    collocation: [mướp đắng]
    antonym: [ngọt]
    related: [thuốc, cà phê]
- headword: đói
  frequency_level: 2
  senses:
    - sense_key: hungry
      pos: adjective
      definitions:
        vi: Thấy bụng trống và muốn ăn.
        zh: 肚子空，想吃东西。
        en: Feeling that your stomach is empty and you need to eat.
      equivalents: {zh: [饿], en: [hungry]}
      examples:
        - vi: Con đói quá, nhà còn gì ăn không mẹ?
          zh: 妈，我好饿，家里还有什么吃的吗？
          en: I'm so hungry. Is there anything to eat, Mom?
  relations:
    collocation: [đói bụng]
    antonym: [no]
    related: [khát]
- headword: khát
  frequency_level: 2
  senses:
    - sense_key: thirsty
      pos: adjective
      definitions:
        vi: Thấy khô miệng và muốn uống nước.
        zh: 嘴里发干，想喝水。
        en: Feeling that your mouth is dry and you need to drink.
      equivalents: {zh: [渴], en: [thirsty]}
      examples:
        - vi: Trời nóng thì đừng đợi khát mới uống.
          zh: 天热的时候，别等渴了才喝水。
          en: In hot weather, don't wait until you're thirsty to drink.
  relations:
    collocation: [khát nước]
    related: [đói, uống]
- headword: no
  frequency_level: 2
  senses:
    - sense_key: full
      pos: adjective
      definitions:
        vi: Đã ăn đủ, không muốn ăn thêm.
        zh: 吃够了，不想再吃。
        en: Having eaten as much as you want.
      equivalents: {zh: [饱], en: [full]}
      examples:
        - vi: Cháu no lắm rồi, bác đừng gắp nữa ạ.
          zh: 我已经很饱了，您别再给我夹菜了。
          en: I'm really full. Please don't serve me any more.
  relations:
    collocation: [ăn no]
    antonym: [đói]
- headword: phở bò
  frequency_level: 3
  senses:
    - sense_key: beef_pho
      pos: phrase
      definitions:
        vi: Món phở có thịt bò thái mỏng và nước dùng ninh từ xương bò.
        zh: 用牛骨熬汤、配薄牛肉片的河粉。
        en: Rice noodle soup with thin slices of beef in a beef bone broth.
      equivalents: {zh: [牛肉河粉], en: [beef pho]}
      examples:
        - vi: Anh ăn phở bò tái hay chín ạ?
          zh: 您的牛肉河粉要半熟的肉还是全熟的？
          en: Would you like the meat in your beef pho rare or well done?
  relations:
    related: [phở, bò]
- headword: bún chả
  frequency_level: 3
  senses:
    - sense_key: bun_cha
      pos: phrase
      definitions:
        vi: Món Hà Nội gồm bún, thịt lợn nướng than và nước chấm chua ngọt.
        zh: 河内小吃，米线配炭烤猪肉和酸甜蘸汁。
        en: A Hanoi dish of rice noodles, charcoal-grilled pork and a sweet and sour dip.
      equivalents: {zh: [烤肉米线], en: [bun cha]}
      examples:
        - vi: Cứ đi theo mùi khói là tìm ra hàng bún chả.
          zh: 顺着炭火的香味走，就能找到卖烤肉米线的摊子。
          en: Just follow the smell of the smoke and you'll find the bun cha stall.
  relations:
    related: [bún]
- headword: mì gói
  frequency_level: 3
  senses:
    - sense_key: instant_noodles
      pos: phrase
      definitions:
        vi: Mì khô đóng túi, chỉ cần chế nước sôi là ăn được; miền Bắc hay gọi là “mì tôm”.
        zh: 用开水一泡就能吃的袋装干面，北方多叫“mì tôm”。
        en: Dried noodles in a packet that need only boiling water; often called “mì tôm” in the North.
      equivalents: {zh: [方便面], en: [instant noodles]}
      examples:
        - vi: Nghe tin bão, mẹ mua sẵn một thùng mì gói.
          zh: 听说台风要来，妈妈备了一箱方便面。
          en: Hearing about the storm, Mom stocked up on a box of instant noodles.
  relations:
    related: [mì]
- headword: bánh ngọt
  frequency_level: 3
  senses:
    - sense_key: pastry
      pos: phrase
      definitions:
        vi: Các loại bánh nướng làm từ bột mì, trứng, bơ và đường.
        zh: 用面粉、鸡蛋、黄油和糖烤制的点心。
        en: Baked treats made of flour, eggs, butter and sugar.
      equivalents: {zh: [甜点, 蛋糕], en: [cake, pastry]}
      examples:
        - vi: Giờ giải lao có trà và bánh ngọt ở sảnh.
          zh: 中场休息时大厅里有茶和甜点。
          en: There will be tea and pastries in the lobby during the break.
  relations:
    related: [bánh, ngọt]
- headword: bánh chưng
  frequency_level: 3
  senses:
    - sense_key: square_rice_cake
      pos: phrase
      definitions:
        vi: Bánh vuông ngày Tết làm từ gạo nếp, đậu xanh và thịt lợn, gói bằng lá dong.
        zh: 用叶子包糯米、绿豆和猪肉做成的方形春节食品。
        en: A square Tet cake of sticky rice, mung beans and pork wrapped in leaves.
      equivalents: {zh: [方粽], en: [square sticky rice cake]}
      examples:
        - vi: Ra Tết, sáng nào nhà tôi cũng ăn bánh chưng rán.
          zh: 过完年，我们家每天早上都吃煎方粽。
          en: After Tet we have fried sticky rice cake every morning.
  relations:
    related: [bánh, Tết]
- headword: bánh mì thịt
  frequency_level: 3
  senses:
    - sense_key: pork_banh_mi
      pos: phrase
      definitions:
        vi: Ổ bánh mì kẹp thịt, pa tê, dưa góp và rau thơm.
        zh: 夹着肉、肝酱、腌菜和香菜的法棍。
        en: A baguette filled with pork, pate, pickles and herbs.
      equivalents: {zh: [夹肉法棍], en: [pork banh mi]}
      examples:
        - vi: Xe bánh mì thịt trước cổng trường bán hết từ tám giờ.
          zh: 校门口那辆小车上的夹肉法棍八点就卖完了。
          en: The pork banh mi cart at the school gate sells out by eight.
  relations:
    related: [bánh mì, thịt]
- headword: gạo nếp
  frequency_level: 3
  senses:
    - sense_key: sticky_rice
      pos: phrase
      definitions:
        vi: Loại gạo hạt trắng đục, nấu lên rất dẻo và dính.
        zh: 米粒乳白、煮熟后很黏的一种米。
        en: A kind of rice with milky grains that cling together when cooked.
      equivalents: {zh: [糯米], en: [sticky rice, glutinous rice]}
      examples:
        - vi: Muốn xôi dẻo thì phải ngâm gạo nếp qua đêm.
          zh: 想让糯米饭软糯，就得把糯米泡一夜。
          en: Soak the sticky rice overnight if you want it soft and chewy.
  relations:
    related: [gạo]
- headword: cháo gà
  frequency_level: 3
  senses:
    - sense_key: chicken_congee
      pos: phrase
      definitions:
        vi: Cháo nấu bằng nước luộc gà, ăn với thịt gà xé.
        zh: 用鸡汤熬煮、配鸡丝的粥。
        en: Rice porridge cooked in chicken stock and topped with shredded chicken.
      equivalents: {zh: [鸡粥], en: [chicken congee]}
      examples:
        - vi: Biết tôi bị cảm, chị ấy mang sang một bát cháo gà.
          zh: 知道我感冒了，她端来一碗鸡粥。
          en: When she heard I had a cold, she brought over a bowl of chicken congee.
  relations:
    related: [cháo, gà]
- headword: trứng ốp la
  frequency_level: 3
  senses:
    - sense_key: fried_egg
      pos: phrase
      definitions:
        vi: Trứng rán nguyên quả, lòng đỏ còn mềm.
        zh: 不打散、蛋黄还嫩的煎蛋。
        en: An egg fried whole so that the yolk stays soft.
      equivalents: {zh: [煎蛋, 荷包蛋], en: [fried egg, sunny-side up egg]}
      examples:
        - vi: Cơm tấm thêm trứng ốp la thì tính thêm mười nghìn.
          zh: 碎米饭加一个煎蛋要多收一万越南盾。
          en: A fried egg with your broken rice is ten thousand dong extra.
  relations:
    related: [trứng]
- headword: thịt bò
  frequency_level: 3
  senses:
    - sense_key: beef
      pos: phrase
      definitions:
        vi: Loại thịt màu đỏ lấy từ con bò.
        zh: 牛身上供食用的红色的肉。
        en: The red meat that comes from cattle.
      equivalents: {zh: [牛肉], en: [beef]}
      examples:
        - vi: Thịt bò xào lâu quá sẽ bị dai.
          zh: 牛肉炒太久会变老。
          en: Beef gets tough if you stir-fry it too long.
  relations:
    related: [thịt, bò]
- headword: thịt lợn
  frequency_level: 3
  senses:
    - sense_key: pork
      pos: phrase
      definitions:
        vi: (Miền Bắc) Thịt lấy từ con lợn; miền Nam gọi là “thịt heo”.
        zh: （北方）猪身上供食用的肉，南方叫“thịt heo”。
        en: (Northern) The meat that comes from a pig; called “thịt heo” in the South.
      equivalents: {zh: [猪肉], en: [pork]}
      examples:
        - vi: Trong đoàn có hai khách kiêng thịt lợn.
          zh: 团里有两位客人不吃猪肉。
          en: Two guests in the group don't eat pork.
  relations:
    related: [thịt, lợn]
- headword: thịt nướng
  frequency_level: 3
  senses:
    - sense_key: grilled_meat
      pos: phrase
      definitions:
        vi: Thịt ướp gia vị rồi làm chín trên than hoặc lửa.
        zh: 腌好后放在炭火上烤熟的肉。
        en: Seasoned meat cooked over charcoal or a flame.
      equivalents: {zh: [烤肉], en: [grilled meat, barbecue]}
      examples:
        - vi: Tan học, mỗi đứa mua một xiên thịt nướng.
          zh: 放学后，每人买了一串烤肉。
          en: After school we each bought a skewer of grilled meat.
  relations:
    related: [thịt]
- headword: cá kho
  frequency_level: 3
  senses:
    - sense_key: braised_fish
      pos: phrase
      definitions:
        vi: Cá đun nhỏ lửa với nước mắm và đường cho đến khi thấm.
        zh: 加鱼露和糖用小火烧到入味的鱼。
        en: Fish simmered slowly in fish sauce and caramel.
      equivalents: {zh: [红烧鱼], en: [braised fish]}
      examples:
        - vi: Có cá kho là tôi ăn được ba bát cơm.
          zh: 有红烧鱼，我就能吃三碗饭。
          en: With braised fish I can get through three bowls of rice.
  relations:
    related: [cá]
- headword: câu cá
  frequency_level: 3
  senses:
    - sense_key: go_fishing
      pos: phrase
      definitions:
        vi: Bắt cá bằng lưỡi câu có gắn mồi.
        zh: 用挂着饵的钩子捕鱼。
        en: To catch fish with a baited hook.
      equivalents: {zh: [钓鱼], en: [fish, go fishing]}
      examples:
        - vi: Bố ngồi câu cá cả buổi mà chẳng được con nào.
          zh: 爸爸钓了半天鱼，一条也没钓到。
          en: Dad sat fishing for hours and didn't catch a thing.
  relations:
    related: [câu, cá]
- headword: cá hồi
  frequency_level: 4
  senses:
    - sense_key: salmon
      pos: phrase
      definitions:
        vi: Loài cá nước lạnh có thịt màu hồng cam.
        zh: 肉呈橙红色的一种冷水鱼。
        en: A cold-water fish with orange-pink flesh.
      equivalents: {zh: [三文鱼, 鲑鱼], en: [salmon]}
      examples:
        - vi: Lên Sa Pa, bạn nhớ thử lẩu cá hồi.
          zh: 去沙坝记得尝尝三文鱼火锅。
          en: When you go to Sa Pa, be sure to try the salmon hot pot.
  relations:
    related: [cá]
- headword: tôm hùm
  frequency_level: 4
  senses:
    - sense_key: lobster
      pos: phrase
      definitions:
        vi: Loài tôm biển rất to, vỏ cứng, giá đắt.
        zh: 个头很大、壳硬、价格高的海虾。
        en: A large, hard-shelled and costly sea crustacean.
      equivalents: {zh: [龙虾], en: [lobster]}
      examples:
        - vi: Tôm hùm tính theo cân, anh hỏi giá trước đã.
          zh: 龙虾是按重量算钱的，你先问问价。
          en: Lobster is sold by weight, so ask the price first.
  relations:
    related: [tôm]
- headword: rau muống
  frequency_level: 3
  senses:
    - sense_key: water_spinach
      pos: phrase
      definitions:
        vi: Loại rau thân rỗng, lá dài, hay mọc ở nơi có nước.
        zh: 茎中空、叶子细长、多长在水边的蔬菜。
        en: A green with hollow stems and long leaves that grows in wet ground.
      equivalents: {zh: [空心菜], en: [water spinach, morning glory]}
      examples:
        - vi: Bàn mình gọi thêm đĩa rau muống xào tỏi nhé.
          zh: 我们再点一盘蒜炒空心菜吧。
          en: Let's also order a plate of water spinach with garlic.
  relations:
    related: [rau]
- headword: rau thơm
  frequency_level: 3
  senses:
    - sense_key: herbs
      pos: phrase
      definitions:
        vi: Các loại lá có mùi dễ chịu như húng, mùi, dùng ăn kèm.
        zh: 罗勒、香菜等配着吃的有香味的叶子。
        en: Fragrant leaves such as basil and cilantro that are eaten with a dish.
      equivalents: {zh: [香草], en: [herbs]}
      examples:
        - vi: Ban công nhà tôi có mấy chậu rau thơm.
          zh: 我家阳台上有几盆香草。
          en: I have a few pots of herbs on my balcony.
  relations:
    related: [rau, thơm]
- headword: nước ép trái cây
  frequency_level: 3
  senses:
    - sense_key: fruit_juice
      pos: phrase
      definitions:
        vi: Đồ uống lấy ra bằng cách ép quả tươi.
        zh: 用新鲜水果榨出来的饮料。
        en: A drink pressed from fresh fruit.
      equivalents: {zh: [果汁], en: [fruit juice]}
      examples:
        - vi: Nước ép trái cây ở đây có cho thêm đường không?
          zh: 这里的果汁另外加糖吗？
          en: Do you add sugar to the fruit juice here?
  relations:
    related: [nước, trái cây]
- headword: hoa quả tươi
  frequency_level: 3
  senses:
    - sense_key: fresh_fruit
      pos: phrase
      definitions:
        vi: (Miền Bắc) Quả mới hái, chưa sấy hay đóng hộp.
        zh: （北方）刚摘下、没有烘干或装罐的水果。
        en: (Northern) Fruit that is recently picked and not dried or canned.
      equivalents: {zh: [新鲜水果], en: [fresh fruit]}
      examples:
        - vi: Nhiều nước cấm du khách mang hoa quả tươi vào.
          zh: 很多国家禁止游客携带新鲜水果入境。
          en: Many countries forbid travelers to bring in fresh fruit.
  relations:
    related: [hoa quả, tươi]
- headword: gọt táo
  frequency_level: 4
  senses:
    - sense_key: peel_apple
      pos: phrase
      definitions:
        vi: Dùng dao bỏ lớp vỏ của quả táo.
        zh: 用刀去掉苹果的皮。
        en: To take the skin off an apple with a knife.
      equivalents: {zh: [削苹果], en: [peel an apple]}
      examples:
        - vi: Chị ấy gọt táo khéo đến nỗi vỏ không hề đứt.
          zh: 她削苹果的技术好到皮都不会断。
          en: She can peel an apple in one unbroken strip.
  relations:
    related: [táo, dao]
- headword: nải chuối
  frequency_level: 3
  senses:
    - sense_key: bunch_of_bananas
      pos: phrase
      definitions:
        vi: Cụm nhiều quả chuối dính chung một cuống.
        zh: 连在同一个柄上的一排香蕉。
        en: A cluster of bananas joined at one stem.
      equivalents: {zh: [一把香蕉], en: [bunch of bananas]}
      examples:
        - vi: Bà chọn nải chuối đẹp nhất để đặt lên bàn thờ.
          zh: 奶奶挑了最好看的一把香蕉放上供桌。
          en: Grandma chose the best bunch of bananas for the altar.
  relations:
    related: [chuối]
- headword: nước cam
  frequency_level: 3
  senses:
    - sense_key: orange_juice
      pos: phrase
      definitions:
        vi: Đồ uống vắt từ quả cam.
        zh: 用橙子榨成的饮料。
        en: A drink squeezed from oranges.
      equivalents: {zh: [橙汁], en: [orange juice]}
      examples:
        - vi: Phải vắt ba quả mới được một cốc nước cam.
          zh: 要榨三个橙子才有一杯橙汁。
          en: It takes three oranges to make one glass of orange juice.
  relations:
    related: [nước, cam]
- headword: xoài xanh
  frequency_level: 3
  senses:
    - sense_key: green_mango
      pos: phrase
      definitions:
        vi: Xoài chưa chín, giòn và chua, dùng ăn vặt hoặc làm gỏi.
        zh: 没熟的芒果，又脆又酸，可当零食或做凉拌菜。
        en: Crunchy, sour unripe mango, eaten as a snack or in salads.
      equivalents: {zh: [青芒果], en: [green mango]}
      examples:
        - vi: Nghĩ đến xoài xanh chấm muối ớt là tôi ứa nước miếng.
          zh: 一想到青芒果蘸辣椒盐，我就流口水。
          en: Just thinking of green mango with chili salt makes my mouth water.
  relations:
    related: [xoài, xanh]
- headword: nước chanh
  frequency_level: 3
  senses:
    - sense_key: limeade
      pos: phrase
      definitions:
        vi: Đồ uống pha từ chanh vắt, đường và nước.
        zh: 用柠檬汁、糖和水调成的饮料。
        en: A drink of squeezed lime, sugar and water.
      equivalents: {zh: [柠檬水], en: [limeade, lemonade]}
      examples:
        - vi: Đi nắng về có cốc nước chanh thì tỉnh cả người.
          zh: 顶着太阳回来，喝杯柠檬水，整个人都精神了。
          en: A glass of limeade really revives you after being out in the sun.
  relations:
    related: [nước, chanh]
- headword: cây quất
  frequency_level: 4
  senses:
    - sense_key: kumquat_tree
      pos: phrase
      definitions:
        vi: Cây cảnh sai quả vàng, được bày trong nhà dịp Tết để cầu may.
        zh: 结满金黄果实的盆栽，春节摆在家里图吉利。
        en: A potted tree laden with golden fruit, kept indoors at Tet for luck.
      equivalents: {zh: [金橘树], en: [kumquat tree]}
      examples:
        - vi: Bố chở cây quất cao hơn đầu người về bằng xe máy.
          zh: 爸爸用摩托车载回一棵比人还高的金橘树。
          en: Dad brought home a kumquat tree taller than himself on his motorbike.
  relations:
    related: [cây, quất]
- headword: sốt cà chua
  frequency_level: 3
  senses:
    - sense_key: tomato_sauce
      pos: phrase
      definitions:
        vi: Nước sánh màu đỏ nấu từ cà chua, dùng rưới lên món ăn.
        zh: 用西红柿熬成、浇在菜上的红色浓汁。
        en: A thick red sauce cooked from tomatoes and poured over food.
      equivalents: {zh: [番茄酱, 茄汁], en: [tomato sauce]}
      examples:
        - vi: Rưới sốt cà chua lên mì rồi trộn đều.
          zh: 把番茄酱浇在面上，再拌匀。
          en: Pour the tomato sauce over the noodles and mix well.
  relations:
    related: [sốt, cà chua]
- headword: tương ớt
  frequency_level: 3
  senses:
    - sense_key: chili_sauce
      pos: phrase
      definitions:
        vi: Nước chấm sệt, đỏ và cay làm từ ớt xay.
        zh: 用磨碎的辣椒做的红色稠酱。
        en: A thick, hot red condiment made from ground chilies.
      equivalents: {zh: [辣椒酱], en: [chili sauce]}
      examples:
        - vi: Anh đưa giúp em chai tương ớt bên kia với.
          zh: 麻烦把那边的辣椒酱递给我。
          en: Could you pass me that bottle of chili sauce?
  relations:
    related: [ớt]
- headword: canh chua
  frequency_level: 3
  senses:
    - sense_key: sour_soup
      pos: phrase
      definitions:
        vi: Canh nấu với me, dứa và cà chua, thường có cá hoặc tôm.
        zh: 用酸角、菠萝和西红柿煮的汤，常放鱼或虾。
        en: A soup of tamarind, pineapple and tomato, usually with fish or shrimp.
      equivalents: {zh: [酸汤], en: [sour soup]}
      examples:
        - vi: Má nấu canh chua cá lóc đãi khách.
          zh: 妈妈做了黑鱼酸汤招待客人。
          en: Mom made sour soup with snakehead fish for the guests.
  relations:
    related: [canh, chua]
- headword: pha nước mắm
  frequency_level: 4
  senses:
    - sense_key: mix_dipping_sauce
      pos: phrase
      definitions:
        vi: Trộn nước mắm với chanh, đường, tỏi và ớt để làm nước chấm.
        zh: 把鱼露和青柠、糖、蒜、辣椒调成蘸汁。
        en: To mix fish sauce with lime, sugar, garlic and chili for dipping.
      equivalents: {zh: [调鱼露], en: [mix dipping sauce]}
      examples:
        - vi: Mỗi nhà có một bí quyết pha nước mắm riêng.
          zh: 每家都有自己调鱼露的秘诀。
          en: Every family has its own secret for mixing the dipping sauce.
  relations:
    related: [nước mắm]
- headword: dầu ăn
  frequency_level: 3
  senses:
    - sense_key: cooking_oil
      pos: phrase
      definitions:
        vi: Dầu thực vật dùng trong nấu nướng.
        zh: 做菜用的植物油。
        en: Vegetable oil for use in the kitchen.
      equivalents: {zh: [食用油], en: [cooking oil]}
      examples:
        - vi: Không nên đổ dầu ăn thừa xuống bồn rửa.
          zh: 不要把用剩的食用油倒进水槽。
          en: You shouldn't pour used cooking oil down the sink.
  relations:
    related: [dầu, ăn]
- headword: sữa chua
  frequency_level: 3
  senses:
    - sense_key: yogurt
      pos: phrase
      definitions:
        vi: Món sánh đặc, vị chua nhẹ, làm từ sữa lên men.
        zh: 牛奶发酵制成的微酸的浓稠食品。
        en: A thick, slightly sour food made from fermented milk.
      equivalents: {zh: [酸奶], en: [yogurt]}
      examples:
        - vi: Sữa chua ủ khoảng tám tiếng là đông.
          zh: 酸奶发酵八个小时左右就凝固了。
          en: Yogurt sets after about eight hours.
  relations:
    related: [sữa, chua]
- headword: cà phê sữa đá
  frequency_level: 3
  senses:
    - sense_key: iced_milk_coffee
      pos: phrase
      definitions:
        vi: Cà phê đậm pha với sữa đặc, uống cùng đá.
        zh: 浓咖啡加炼乳和冰块的饮料。
        en: Strong coffee mixed with condensed milk and served over ice.
      equivalents: {zh: [炼乳冰咖啡], en: [iced milk coffee]}
      examples:
        - vi: Xa Sài Gòn, tôi nhớ nhất ly cà phê sữa đá vỉa hè.
          zh: 离开西贡后，我最想念路边的那杯炼乳冰咖啡。
          en: What I miss most about Saigon is the sidewalk iced milk coffee.
  relations:
    related: [cà phê, sữa, đá]
- headword: quán cà phê
  frequency_level: 3
  senses:
    - sense_key: cafe
      pos: phrase
      definitions:
        vi: Nơi bán đồ uống, có chỗ cho khách ngồi trò chuyện hoặc làm việc.
        zh: 卖饮料、供客人坐着聊天或工作的店。
        en: A place that sells drinks and has seats for chatting or working.
      equivalents: {zh: [咖啡馆, 咖啡店], en: [cafe, coffee shop]}
      examples:
        - vi: Ở nhà ồn quá nên tôi ôm máy tính ra quán cà phê.
          zh: 家里太吵，我就抱着电脑去了咖啡馆。
          en: It was too noisy at home, so I took my laptop to a cafe.
  relations:
    related: [quán, cà phê]
- headword: pha cà phê
  frequency_level: 3
  senses:
    - sense_key: make_coffee
      pos: phrase
      definitions:
        vi: Chế nước nóng vào bột cà phê để làm đồ uống.
        zh: 用热水把咖啡粉做成饮料。
        en: To prepare a drink by adding hot water to ground coffee.
      equivalents: {zh: [冲咖啡], en: [make coffee, brew coffee]}
      examples:
        - vi: Pha cà phê bằng phin thì không vội được.
          zh: 用滴漏壶冲咖啡可急不得。
          en: You can't rush making coffee with a drip filter.
  relations:
    related: [cà phê]
- headword: trà đá
  frequency_level: 3
  senses:
    - sense_key: iced_tea
      pos: phrase
      definitions:
        vi: Trà loãng, không đường, uống với đá, bán nhiều ở vỉa hè.
        zh: 不加糖、加冰块的淡茶，路边常有卖。
        en: Weak, unsweetened tea with ice, widely sold on sidewalks.
      equivalents: {zh: [冰茶], en: [iced tea]}
      examples:
        - vi: Mấy bác xe ôm ngồi uống trà đá chờ khách.
          zh: 几位摩的师傅坐着喝冰茶等客人。
          en: The motorbike taxi drivers sip iced tea while they wait for fares.
  relations:
    related: [trà, đá]
- headword: bia hơi
  frequency_level: 3
  senses:
    - sense_key: draft_beer
      pos: phrase
      definitions:
        vi: Loại bia nhẹ, rẻ, rót từ thùng và bán hết trong ngày.
        zh: 从桶里打出、当天卖完的便宜淡啤酒。
        en: A light, cheap beer poured from a keg and sold the same day.
      equivalents: {zh: [生啤, 鲜啤], en: [draft beer]}
      examples:
        - vi: Đá bóng xong, cả đội kéo nhau đi uống bia hơi.
          zh: 踢完球，全队一起去喝生啤。
          en: After the game the whole team went out for draft beer.
  relations:
    related: [bia, hơi]
- headword: rượu vang
  frequency_level: 3
  senses:
    - sense_key: wine
      pos: phrase
      definitions:
        vi: Rượu đỏ hoặc trắng làm từ nho lên men.
        zh: 用葡萄发酵酿成的红色或白色的酒。
        en: A red or white alcoholic drink made from grapes.
      equivalents: {zh: [葡萄酒], en: [wine]}
      examples:
        - vi: Chai rượu vang này tôi để dành cho kỷ niệm ngày cưới.
          zh: 这瓶葡萄酒我要留到结婚纪念日。
          en: I'm saving this bottle of wine for our anniversary.
  relations:
    related: [rượu]
- headword: kem ốc quế
  frequency_level: 4
  senses:
    - sense_key: ice_cream_cone
      pos: phrase
      definitions:
        vi: Kem đựng trong vỏ bánh giòn hình nón.
        zh: 装在锥形脆皮里的冰淇淋。
        en: Ice cream served in a crisp, pointed wafer.
      equivalents: {zh: [甜筒], en: [ice cream cone]}
      examples:
        - vi: Hai đứa cầm kem ốc quế đi dạo quanh hồ.
          zh: 两个人拿着甜筒绕湖散步。
          en: The two of them strolled around the lake with ice cream cones.
  relations:
    related: [kem]
- headword: món ăn
  frequency_level: 3
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        vi: Một thứ đồ ăn có tên và cách nấu riêng.
        zh: 有自己的名称和做法的一种食物。
        en: A food with its own name and recipe.
      equivalents: {zh: [菜肴, 菜], en: [dish, food]}
      examples:
        - vi: Mỗi vùng đều có những món ăn mà nơi khác không có.
          zh: 每个地区都有别处吃不到的菜肴。
          en: Every region has dishes that you can't find anywhere else.
  relations:
    related: [món, ăn]
- headword: gọi món
  frequency_level: 3
  senses:
    - sense_key: order_food
      pos: phrase
      definitions:
        vi: Nói với người phục vụ những thứ mình muốn ăn.
        zh: 告诉服务员自己想吃什么。
        en: To tell the server what you want to eat.
      equivalents: {zh: [点菜], en: [order, order food]}
      examples:
        - vi: Chúng tôi đợi bạn đến đủ rồi mới gọi món.
          zh: 我们等朋友到齐了再点菜。
          en: We'll order once all our friends are here.
  relations:
    related: [gọi, món]
- headword: món tráng miệng
  frequency_level: 3
  senses:
    - sense_key: dessert
      pos: phrase
      definitions:
        vi: Đồ ngọt hoặc trái cây ăn vào cuối bữa.
        zh: 一顿饭最后吃的甜食或水果。
        en: Something sweet or fruit eaten at the end of a meal.
      equivalents: {zh: [饭后甜点], en: [dessert]}
      examples:
        - vi: Nhớ chừa bụng cho món tráng miệng đấy!
          zh: 记得留点儿肚子吃饭后甜点！
          en: Remember to leave room for dessert!
  relations:
    related: [món, miệng]
- headword: thức ăn nhanh
  frequency_level: 3
  senses:
    - sense_key: fast_food
      pos: phrase
      definitions:
        vi: Đồ ăn làm sẵn, phục vụ ngay, như gà rán hay khoai tây chiên.
        zh: 炸鸡、薯条等预先做好、马上能取的食物。
        en: Ready-made food that is served at once, such as fried chicken or fries.
      equivalents: {zh: [快餐], en: [fast food]}
      examples:
        - vi: Từ ngày bỏ thức ăn nhanh, tôi giảm được bốn cân.
          zh: 自从戒了快餐，我瘦了四公斤。
          en: I've lost four kilos since I gave up fast food.
  relations:
    related: [thức ăn, nhanh]
- headword: bữa sáng
  frequency_level: 3
  senses:
    - sense_key: breakfast
      pos: phrase
      definitions:
        vi: Bữa ăn đầu tiên trong ngày.
        zh: 一天中的第一顿饭。
        en: The first meal of the day.
      equivalents: {zh: [早餐, 早饭], en: [breakfast]}
      examples:
        - vi: Giá phòng đã bao gồm bữa sáng chưa?
          zh: 房价包含早餐吗？
          en: Is breakfast included in the room rate?
  relations:
    related: [bữa, sáng]
- headword: nấu ăn
  frequency_level: 3
  senses:
    - sense_key: cook
      pos: phrase
      definitions:
        vi: Làm các món cho bữa ăn nói chung.
        zh: 泛指准备饭菜。
        en: To prepare meals in general.
      equivalents: {zh: [做饭, 做菜], en: [cook]}
      examples:
        - vi: Ra ở riêng rồi tôi mới học nấu ăn.
          zh: 搬出来自己住以后，我才学做饭。
          en: I only learned to cook after I moved out.
  relations:
    related: [nấu, ăn]
- headword: nhà hàng hải sản
  frequency_level: 4
  senses:
    - sense_key: seafood_restaurant
      pos: phrase
      definitions:
        vi: Nhà hàng chuyên các món tôm, cua, cá và ốc biển.
        zh: 专做虾、蟹、鱼、贝等海产的餐厅。
        en: A restaurant that specializes in fish and shellfish.
      equivalents: {zh: [海鲜餐厅], en: [seafood restaurant]}
      examples:
        - vi: Dọc bãi biển, nhà hàng hải sản nằm san sát nhau.
          zh: 沿着海滩，海鲜餐厅一家挨着一家。
          en: The beach is lined with one seafood restaurant after another.
  relations:
    related: [nhà hàng, tôm, cá]
- headword: lên thực đơn
  frequency_level: 4
  senses:
    - sense_key: plan_menu
      pos: phrase
      definitions:
        vi: Định trước các món sẽ nấu hoặc sẽ dọn.
        zh: 事先定好要做或要上的菜。
        en: To decide in advance which dishes will be served.
      equivalents: {zh: [定菜单], en: [plan a menu]}
      examples:
        - vi: Tôi lên thực đơn cho cả tuần để chỉ phải đi chợ một lần.
          zh: 我把一周的菜单定好，这样只用买一次菜。
          en: I plan the menu for the whole week so I only have to shop once.
  relations:
    related: [lên, thực đơn]
- headword: cầm đũa
  frequency_level: 4
  senses:
    - sense_key: hold_chopsticks
      pos: phrase
      definitions:
        vi: Giữ đôi đũa bằng các ngón tay để gắp.
        zh: 用手指握住筷子以便夹东西。
        en: To grip chopsticks in the fingers in order to eat.
      equivalents: {zh: [拿筷子], en: [hold chopsticks]}
      examples:
        - vi: Em trai tôi viết tay phải nhưng cầm đũa tay trái.
          zh: 我弟弟用右手写字，却用左手拿筷子。
          en: My brother writes with his right hand but holds chopsticks in his left.
  relations:
    related: [cầm, đũa]
- headword: thìa cà phê
  frequency_level: 4
  senses:
    - sense_key: teaspoon
      pos: phrase
      definitions:
        vi: (Miền Bắc) Loại thìa nhỏ, hay dùng để đong gia vị.
        zh: （北方）常用来量调料的小勺。
        en: (Northern) A small spoon that is often used to measure seasoning.
      equivalents: {zh: [茶匙], en: [teaspoon]}
      examples:
        - vi: Công thức ghi nửa thìa cà phê muối thôi.
          zh: 食谱上写的是只放半茶匙盐。
          en: The recipe calls for just half a teaspoon of salt.
  relations:
    related: [thìa, cà phê]
- headword: ngon miệng
  frequency_level: 3
  senses:
    - sense_key: with_appetite
      pos: phrase
      definitions:
        vi: Thấy thích thú và muốn ăn khi dùng bữa.
        zh: 吃饭时有胃口，觉得香。
        en: Enjoying your food and eager to eat.
      equivalents: {zh: [有胃口, 可口], en: [with a good appetite, appetizing]}
      examples:
        - vi: Món đã lên đủ, chúc quý khách ngon miệng.
          zh: 菜上齐了，祝您用餐愉快。
          en: That's everything you ordered. Enjoy your meal.
  relations:
    related: [ngon, miệng]
- headword: ngủ ngon
  frequency_level: 3
  senses:
    - sense_key: sleep_well
      pos: phrase
      definitions:
        vi: Có giấc ngủ sâu và yên; cũng là lời chúc trước khi đi ngủ.
        zh: 睡得安稳，也用作睡前的祝福。
        en: To sleep deeply and peacefully; also said as a wish at bedtime.
      equivalents: {zh: [睡得香, 晚安], en: [sleep well, good night]}
      examples:
        - vi: Mẹ tắt đèn đây, hai đứa ngủ ngon nhé.
          zh: 妈妈关灯了，你们俩好好睡，晚安。
          en: I'm turning off the light. Sleep well, you two.
  relations:
    related: [ngủ, ngon]
- headword: thơm ngon
  frequency_level: 3
  senses:
    - sense_key: fragrant_and_tasty
      pos: phrase
      definitions:
        vi: Hấp dẫn cả về mùi lẫn vị.
        zh: 闻起来香，吃起来味道也好。
        en: Appealing in both smell and taste.
      equivalents: {zh: [香甜可口, 美味], en: [delicious, flavorful]}
      examples:
        - vi: Gạo vùng này nổi tiếng thơm ngon.
          zh: 这个地区的大米以香甜可口出名。
          en: The rice from this area is famously fragrant and tasty.
  relations:
    related: [thơm, ngon]
- headword: nước ngọt
  frequency_level: 3
  senses:
    - sense_key: soft_drink
      pos: phrase
      definitions:
        vi: Đồ uống có đường, thường có ga, đóng chai hoặc lon.
        zh: 瓶装或罐装的含糖饮料，多带气泡。
        en: A sugary, usually fizzy drink in a bottle or can.
      equivalents: {zh: [汽水, 软饮料], en: [soft drink, soda]}
      examples:
        - vi: Bàn trẻ con thì dọn nước ngọt thay cho bia.
          zh: 小孩那桌不上啤酒，改上汽水。
          en: Serve soft drinks instead of beer at the children's table.
    - sense_key: fresh_water
      pos: phrase
      definitions:
        vi: Nước không mặn, như nước sông, hồ hoặc giếng.
        zh: 河水、湖水、井水等不咸的水。
        en: Water without salt, as in rivers, lakes and wells.
      equivalents: {zh: [淡水], en: [fresh water]}
      examples:
        - vi: Vào mùa khô, người dân trên đảo thiếu nước ngọt.
          zh: 到了旱季，岛上的居民缺少淡水。
          en: In the dry season the islanders run short of fresh water.
  relations:
    related: [nước, ngọt]
- headword: ăn cay
  frequency_level: 3
  senses:
    - sense_key: eat_spicy_food
      pos: phrase
      definitions:
        vi: Dùng các món có nhiều ớt hoặc tiêu.
        zh: 吃放了很多辣椒的食物。
        en: To eat dishes with a lot of chili or pepper.
      equivalents: {zh: [吃辣], en: [eat spicy food]}
      examples:
        - vi: Hễ ăn cay là tôi toát mồ hôi.
          zh: 我一吃辣就冒汗。
          en: I break into a sweat whenever I eat spicy food.
  relations:
    related: [ăn, cay]
- headword: ăn mặn
  frequency_level: 4
  senses:
    - sense_key: eat_salty_food
      pos: phrase
      definitions:
        vi: Có thói quen dùng nhiều muối trong bữa ăn.
        zh: 习惯吃盐分多的食物。
        en: To be in the habit of eating a lot of salt.
      equivalents: {zh: [吃得咸], en: [eat salty food]}
      examples:
        - vi: Người bị cao huyết áp không nên ăn mặn.
          zh: 有高血压的人不宜吃得太咸。
          en: People with high blood pressure shouldn't eat salty food.
    - sense_key: eat_meat
      pos: phrase
      definitions:
        vi: Dùng các món có thịt cá, trái với ăn chay.
        zh: 吃有鱼有肉的食物，跟吃素相对。
        en: To eat meat and fish, as opposed to being vegetarian.
      equivalents: {zh: [吃荤], en: [eat meat]}
      examples:
        - vi: Mẹ tôi ăn chay ngày rằm, còn ngày thường vẫn ăn mặn.
          zh: 我妈妈农历十五吃素，平时还是吃荤。
          en: My mother eats vegetarian on the full moon but eats meat on other days.
  relations:
    related: [ăn, mặn]
- headword: mướp đắng
  frequency_level: 4
  senses:
    - sense_key: bitter_melon
      pos: phrase
      definitions:
        vi: (Miền Bắc) Quả dài, vỏ xanh sần sùi, vị đắng; miền Nam gọi là “khổ qua”.
        zh: （北方）表皮绿而不平、味苦的长形瓜，南方叫“khổ qua”。
        en: (Northern) A long, bumpy green gourd with a bitter taste; called “khổ qua” in the South.
      equivalents: {zh: [苦瓜], en: [bitter melon]}
      examples:
        - vi: Mướp đắng bỏ ruột, nhồi thịt rồi đem hấp.
          zh: 苦瓜去瓤，塞上肉馅，再拿去蒸。
          en: Hollow out the bitter melon, stuff it with pork and steam it.
  relations:
    related: [đắng, rau]
- headword: đói bụng
  frequency_level: 3
  senses:
    - sense_key: hungry
      pos: phrase
      definitions:
        vi: Thấy cồn cào vì lâu chưa ăn gì.
        zh: 很久没吃东西，胃里发空。
        en: Having an empty feeling from not eating for a while.
      equivalents: {zh: [肚子饿], en: [hungry]}
      examples:
        - vi: Nửa đêm xem video nấu ăn chỉ tổ đói bụng.
          zh: 半夜看做菜视频只会让人肚子饿。
          en: Watching cooking videos at midnight only makes you hungry.
  relations:
    related: [đói, bụng]
- headword: khát nước
  frequency_level: 3
  senses:
    - sense_key: thirsty
      pos: phrase
      definitions:
        vi: Thấy khô cổ, cần được uống.
        zh: 喉咙发干，需要喝水。
        en: Having a dry throat and needing a drink.
      equivalents: {zh: [口渴], en: [thirsty]}
      examples:
        - vi: Con chó thè lưỡi thế kia chắc là khát nước.
          zh: 狗那样吐着舌头，大概是口渴了。
          en: With its tongue hanging out like that, the dog must be thirsty.
  relations:
    related: [khát, nước]
- headword: ăn no
  frequency_level: 3
  senses:
    - sense_key: eat_until_full
      pos: phrase
      definitions:
        vi: Ăn cho đến khi không còn thấy đói.
        zh: 吃到不再觉得饿。
        en: To eat until you want no more.
      equivalents: {zh: [吃饱], en: [eat until full]}
      examples:
        - vi: Vừa ăn no xong thì đừng chạy nhảy.
          zh: 刚吃饱别又跑又跳的。
          en: Don't run around on a full stomach.
  relations:
    related: [ăn, no]
- headword: bữa trưa
  frequency_level: 2
  senses:
    - sense_key: lunch
      pos: phrase
      definitions:
        vi: Bữa ăn vào giữa ngày.
        zh: 中午吃的那顿饭。
        en: The meal eaten in the middle of the day.
      equivalents: {zh: [午饭, 午餐], en: [lunch]}
      examples:
        - vi: Bữa trưa tôi thường mang cơm từ nhà đi.
          zh: 午饭我一般从家里带。
          en: I usually bring my lunch from home.
  relations:
    related: [bữa, trưa, bữa sáng, bữa tối]
- headword: bữa tối
  frequency_level: 2
  senses:
    - sense_key: dinner
      pos: phrase
      definitions:
        vi: Bữa ăn chính cuối cùng trong ngày.
        zh: 一天中最后一顿正餐。
        en: The last main meal of the day.
      equivalents: {zh: [晚饭, 晚餐], en: [dinner, supper]}
      examples:
        - vi: Cả ngày chỉ có bữa tối là nhà tôi đông đủ.
          zh: 一天里只有吃晚饭时我们全家才到齐。
          en: Dinner is the only time of day my whole family is together.
  relations:
    related: [bữa, tối, bữa trưa]
- headword: thịt gà
  frequency_level: 2
  senses:
    - sense_key: chicken_meat
      pos: phrase
      definitions:
        vi: Phần thịt của con gà dùng làm thức ăn.
        zh: 鸡身上供人食用的肉。
        en: The meat of a chicken as food.
      equivalents: {zh: [鸡肉], en: [chicken]}
      examples:
        - vi: Thịt gà luộc phải có lá chanh mới đúng vị.
          zh: 白切鸡要配青柠叶才够味。
          en: Boiled chicken doesn't taste right without lime leaves.
  relations:
    related: [thịt, gà, thịt bò]
