- headword: rice
  reading: raɪs
  frequency_level: 2
  senses:
    - sense_key: grain
      pos: noun
      definitions:
        en: Small white or brown grains that are cooked in water and eaten.
        zh: 加水煮熟后作主食的白色或褐色小谷粒。
        vi: Loại hạt nhỏ màu trắng hoặc nâu, nấu với nước để ăn hằng ngày.
      equivalents: {zh: [米饭, 大米], vi: [cơm, gạo]}
      examples:
        - en: Does this dish come with rice?
          zh: 这道菜配米饭吗？
          vi: Món này có kèm cơm không?
    - sense_key: plant
      pos: noun
      definitions:
        en: The plant grown in wet fields for these grains.
        zh: 种在水田里、收获后可碾成米的作物。
        vi: Cây lương thực trồng ở ruộng nước để lấy hạt gạo.
      equivalents: {zh: [水稻, 稻子], vi: [lúa]}
      examples:
        - en: Farmers in the delta harvest rice three times a year.
          zh: 三角洲的农民一年收三季水稻。
          vi: Nông dân vùng đồng bằng gặt lúa mỗi năm ba vụ.
  relations:
    collocation: [fried rice, sticky rice]
    related: [noodle, bowl]
- headword: bread
  reading: brɛd
  frequency_level: 2
  senses:
    - sense_key: baked_food
      pos: noun
      definitions:
        en: A basic food baked from flour, water and usually yeast.
        zh: 面粉加水发酵后烤成的食品。
        vi: Thức ăn làm từ bột mì nhào với nước và men rồi đem nướng.
      equivalents: {zh: [面包], vi: [bánh mì]}
      examples:
        - en: The bread is still warm from the oven.
          zh: 面包刚出炉，还热着呢。
          vi: Bánh mì mới ra lò, vẫn còn nóng.
  relations:
    collocation: [loaf of bread]
    related: [butter, sandwich]
- headword: noodle
  reading: ˈnudəl
  frequency_level: 2
  senses:
    - sense_key: food_strip
      pos: noun
      definitions:
        en: A long, thin strip of wheat or rice dough, usually spoken of in the plural.
        zh: 用面粉或米粉做成的细长条食品，常用复数。
        vi: Thức ăn dạng sợi dài làm từ bột mì hoặc bột gạo, thường dùng ở số nhiều.
      equivalents: {zh: [面条, 面], vi: [mì, bún]}
      examples:
        - en: Eat your noodles before they get soft.
          zh: 快吃面吧，不然就坨了。
          vi: Ăn mì đi kẻo trương hết bây giờ.
  relations:
    collocation: [instant noodles, beef noodle soup]
    related: [rice, soup]
- headword: egg
  reading: ɛɡ
  frequency_level: 2
  senses:
    - sense_key: food
      pos: noun
      definitions:
        en: An oval food laid by a hen, with a shell, a white and a yolk.
        zh: 母鸡下的椭圆形食物，有壳、蛋白和蛋黄。
        vi: Thực phẩm hình bầu dục do gà đẻ ra, có vỏ, lòng trắng và lòng đỏ.
      equivalents: {zh: [鸡蛋, 蛋], vi: [trứng]}
      examples:
        - en: Crack two eggs into a bowl.
          zh: 往碗里打两个鸡蛋。
          vi: Đập hai quả trứng vào bát.
    - sense_key: animal_egg
      pos: noun
      definitions:
        en: The round object that a baby bird, fish, reptile or insect comes out of.
        zh: 鸟、鱼、爬行动物或昆虫产下的、能孵出幼体的东西。
        vi: Vật do chim, cá, bò sát hay côn trùng đẻ ra, về sau nở thành con.
      equivalents: {zh: [卵, 蛋], vi: [trứng]}
      examples:
        - en: Turtles lay their eggs on this beach.
          zh: 海龟在这片沙滩上产卵。
          vi: Rùa biển đẻ trứng trên bãi cát này.
  relations:
    collocation: [boiled egg]
    related: [chicken, breakfast]
- headword: meat
  reading: mit
  frequency_level: 2
  senses:
    - sense_key: animal_flesh
      pos: noun
      definitions:
        en: The soft parts of an animal's body, eaten as food.
        zh: 动物身上供人食用的柔软部分。
        vi: Phần mềm trên cơ thể động vật, dùng làm thức ăn.
      equivalents: {zh: [肉], vi: [thịt]}
      examples:
        - en: Is there any meat in these dumplings?
          zh: 这些饺子里有肉吗？
          vi: Trong sủi cảo này có thịt không?
  relations:
    collocation: [grilled meat]
    related: [beef, pork, chicken]
- headword: beef
  reading: bif
  frequency_level: 2
  senses:
    - sense_key: cow_meat
      pos: noun
      definitions:
        en: The red meat that comes from cattle.
        zh: 取自牛的红色肉类。
        vi: Loại thịt đỏ lấy từ con bò.
      equivalents: {zh: [牛肉], vi: [thịt bò]}
      examples:
        - en: Slice the beef as thin as you can.
          zh: 牛肉尽量切薄一点儿。
          vi: Thái thịt bò càng mỏng càng tốt.
  relations:
    collocation: [beef noodle soup]
    related: [meat, cow, pork]
- headword: pork
  reading: pɔrk
  frequency_level: 2
  senses:
    - sense_key: pig_meat
      pos: noun
      definitions:
        en: The meat of a pig, used as food.
        zh: 猪身上供食用的肉。
        vi: Thịt của con lợn, dùng làm thực phẩm.
      equivalents: {zh: [猪肉], vi: [thịt lợn, thịt heo]}
      examples:
        - en: Two of our guests don't eat pork.
          zh: 我们有两位客人不吃猪肉。
          vi: Có hai vị khách của mình không ăn thịt lợn.
  relations:
    collocation: [pork chop]
    related: [meat, pig, beef]
- headword: chicken
  reading: ˈtʃɪkən
  frequency_level: 2
  senses:
    - sense_key: meat
      pos: noun
      definitions:
        en: The pale meat of the most common farm bird.
        zh: 取自鸡的浅色肉类。
        vi: Loại thịt trắng lấy từ con gà.
      equivalents: {zh: [鸡肉], vi: [thịt gà]}
      examples:
        - en: I'll have the chicken with lemongrass.
          zh: 我要一份香茅鸡肉。
          vi: Cho tôi món thịt gà xào sả.
    - sense_key: bird
      pos: noun
      definitions:
        en: A bird that people keep for its eggs and meat.
        zh: 头上有红冠、为吃蛋和肉而饲养的家禽。
        vi: Loài gia cầm có mào, được nuôi để lấy trứng và thịt.
      equivalents: {zh: [鸡], vi: [gà]}
      examples:
        - en: The chickens got into the garden again!
          zh: 鸡又跑进菜园了！
          vi: Đàn gà lại chui vào vườn rồi!
  relations:
    collocation: [fried chicken]
    related: [egg, duck, meat]
- headword: fish
  reading: fɪʃ
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: An animal with fins that lives and breathes in water.
        zh: 生活在水中、用鳃呼吸、用鳍游动的动物。
        vi: Động vật sống dưới nước, thở bằng mang và bơi bằng vây.
      equivalents: {zh: [鱼], vi: [cá]}
      examples:
        - en: Tiny fish were swimming around our feet.
          zh: 小鱼在我们脚边游来游去。
          vi: Mấy con cá nhỏ xíu bơi quanh chân chúng tôi.
    - sense_key: food
      pos: noun
      definitions:
        en: The flesh of a fish, eaten as food.
        zh: 鱼身上供人食用的部分。
        vi: Phần thịt của con cá, dùng làm món ăn.
      equivalents: {zh: [鱼, 鱼肉], vi: [cá]}
      examples:
        - en: Watch out for bones when you eat the fish.
          zh: 吃鱼的时候小心鱼刺。
          vi: Ăn cá coi chừng hóc xương nhé.
    - sense_key: catch_fish
      pos: verb
      definitions:
        en: To try to catch fish with a line or a net.
        zh: 用鱼竿或渔网捉鱼。
        vi: Dùng cần hoặc lưới để bắt cá.
      equivalents: {zh: [钓鱼, 捕鱼], vi: [câu cá, đánh cá]}
      examples:
        - en: Are we allowed to fish in this pond?
          zh: 这个池塘允许钓鱼吗？
          vi: Ao này có được phép câu cá không?
  relations:
    collocation: [fish sauce]
    related: [meat, sea, river]
- headword: vegetable
  reading: ˈvɛdʒtəbəl
  frequency_level: 2
  senses:
    - sense_key: edible_plant
      pos: noun
      definitions:
        en: A plant or plant part eaten in meals, such as cabbage or carrots.
        zh: 可以做菜吃的植物，如白菜、胡萝卜。
        vi: Cây hoặc bộ phận của cây dùng làm món ăn, như bắp cải, cà rốt.
      equivalents: {zh: [蔬菜, 菜], vi: [rau, rau củ]}
      examples:
        - en: No dessert until you finish your vegetables.
          zh: 不把蔬菜吃完就没有甜点。
          vi: Con ăn hết rau thì mới được ăn tráng miệng.
  relations:
    collocation: [vegetable oil]
    related: [fruit, salad, potato]
- headword: fruit
  reading: frut
  frequency_level: 2
  senses:
    - sense_key: sweet_produce
      pos: noun
      definitions:
        en: The part of a plant that holds its seeds, often sweet and good to eat.
        zh: 植物结的含有种子的部分，多汁味甜，可以吃。
        vi: Bộ phận chứa hạt của cây, thường ngọt và ăn được.
      equivalents: {zh: [水果, 果实], vi: [trái cây, hoa quả, quả]}
      examples:
        - en: What's this pink fruit called?
          zh: 这种粉红色的水果叫什么？
          vi: Loại trái cây màu hồng này gọi là gì?
  relations:
    collocation: [fresh fruit, fruit salad]
    related: [apple, banana, vegetable]
- headword: apple
  reading: ˈæpəl
  frequency_level: 2
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A round, crisp fruit with red, green or yellow skin.
        zh: 一种圆而脆的水果，果皮为红色、绿色或黄色。
        vi: Loại quả tròn, giòn, có vỏ màu đỏ, xanh hoặc vàng.
      equivalents: {zh: [苹果], vi: [táo]}
      examples:
        - en: Shall I peel an apple for you?
          zh: 我给你削个苹果吧？
          vi: Cháu gọt cho bà quả táo nhé?
  relations:
    collocation: [apple pie]
    related: [fruit, orange]
- headword: banana
  reading: bəˈnænə
  frequency_level: 2
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A long, curved fruit that is soft inside and has a yellow skin.
        zh: 一种长而弯的水果，皮黄，果肉软。
        vi: Loại quả dài và cong, vỏ vàng khi chín, ruột mềm.
      equivalents: {zh: [香蕉], vi: [chuối]}
      examples:
        - en: A monkey snatched the banana out of my hand.
          zh: 一只猴子把我手里的香蕉抢走了。
          vi: Một con khỉ giật mất quả chuối trên tay tôi.
  relations:
    collocation: [bunch of bananas]
    related: [fruit, apple]
- headword: orange
  reading: ˈɔrɪndʒ
  frequency_level: 2
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A round, juicy fruit with a thick skin and sections inside.
        zh: 一种圆形多汁的水果，皮较厚，果肉分瓣。
        vi: Loại quả tròn, mọng nước, vỏ dày, bên trong chia thành múi.
      equivalents: {zh: [橙子], vi: [cam]}
      examples:
        - en: These oranges look green, but they're ripe.
          zh: 这些橙子看着是青的，其实已经熟了。
          vi: Cam này trông xanh vậy thôi chứ chín rồi.
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color between red and yellow.
        zh: 颜色介于红和黄之间的。
        vi: Có màu nằm giữa màu đỏ và màu vàng.
      equivalents: {zh: [橙色], vi: [màu cam]}
      examples:
        - en: Everyone on the boat wore an orange life jacket.
          zh: 船上每个人都穿着橙色的救生衣。
          vi: Ai trên thuyền cũng mặc áo phao màu cam.
  relations:
    collocation: [orange juice]
    related: [fruit, lemon, color]
- headword: lemon
  reading: ˈlɛmən
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: An oval yellow fruit with very sour juice.
        zh: 一种椭圆形的黄色水果，汁很酸。
        vi: Loại quả hình bầu dục, màu vàng, nước rất chua.
      equivalents: {zh: [柠檬], vi: [chanh vàng, chanh]}
      examples:
        - en: Hot water with honey and lemon will help your throat.
          zh: 喝点儿热的蜂蜜柠檬水，嗓子会舒服些。
          vi: Uống nước ấm pha chanh mật ong sẽ đỡ đau họng.
  relations:
    collocation: [lemon juice]
    related: [orange, fruit]
- headword: tomato
  reading: təˈmeɪtoʊ
  frequency_level: 2
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A soft red fruit that is eaten raw or cooked as a vegetable.
        zh: 一种红色多汁的果实，可以生吃，也可以做菜。
        vi: Loại quả đỏ, mềm, dùng ăn sống hoặc nấu như rau.
      equivalents: {zh: [西红柿, 番茄], vi: [cà chua]}
      examples:
        - en: Pick the tomatoes when they're fully red.
          zh: 西红柿红透了再摘。
          vi: Đợi cà chua chín đỏ rồi hãy hái.
  relations:
    collocation: [tomato sauce]
    related: [vegetable, salad]
- headword: potato
  reading: pəˈteɪtoʊ
  frequency_level: 2
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A round, starchy vegetable with thin skin that grows under the ground.
        zh: 长在地下、皮薄、富含淀粉的圆形蔬菜。
        vi: Loại củ tròn, vỏ mỏng, nhiều tinh bột, mọc dưới đất.
      equivalents: {zh: [土豆, 马铃薯], vi: [khoai tây]}
      examples:
        - en: Don't eat potatoes that have turned green.
          zh: 发青的土豆不要吃。
          vi: Đừng ăn khoai tây đã ngả màu xanh.
  relations:
    collocation: [mashed potatoes, sweet potato]
    related: [vegetable]
- headword: salad
  reading: ˈsæləd
  frequency_level: 2
  senses:
    - sense_key: cold_dish
      pos: noun
      definitions:
        en: A cold dish of mixed vegetables, usually raw, with a sauce.
        zh: 把生的蔬菜等加上酱汁拌成的凉菜。
        vi: Món nguội gồm các loại rau, thường để sống, trộn với nước xốt.
      equivalents: {zh: [沙拉], vi: [rau trộn, xa lát, gỏi]}
      examples:
        - en: Could I get a salad instead of fries?
          zh: 我可以把薯条换成沙拉吗？
          vi: Cho tôi đổi khoai tây chiên sang rau trộn được không?
  relations:
    collocation: [fruit salad]
    related: [vegetable, tomato]
- headword: soup
  reading: sup
  frequency_level: 2
  senses:
    - sense_key: liquid_dish
      pos: noun
      definitions:
        en: A liquid dish made by boiling vegetables, meat or fish in water.
        zh: 把菜、肉或鱼加很多水煮成的食物。
        vi: Món nhiều nước, nấu từ rau, thịt hoặc cá.
      equivalents: {zh: [汤], vi: [canh, súp]}
      examples:
        - en: My neighbor brought me soup when I had the flu.
          zh: 我得流感的时候，邻居给我送来了汤。
          vi: Hồi tôi bị cúm, bác hàng xóm mang súp sang cho.
  relations:
    collocation: [beef noodle soup]
    related: [bowl, spoon]
- headword: sandwich
  reading: ˈsændwɪtʃ
  frequency_level: 2
  senses:
    - sense_key: filled_bread
      pos: noun
      definitions:
        en: Two pieces of bread with meat, cheese or other food between them.
        zh: 两片面包中间夹着肉、奶酪等的食品。
        vi: Hai lát bánh mì có thịt, phô mai hoặc nhân khác ở giữa.
      equivalents: {zh: [三明治], vi: [bánh mì kẹp]}
      examples:
        - en: I packed some sandwiches for the train ride.
          zh: 我带了几个三明治在火车上吃。
          vi: Em gói mấy cái bánh mì kẹp để ăn trên tàu.
  relations:
    collocation: [cheese sandwich]
    related: [bread, lunch]
- headword: pizza
  reading: ˈpitsə
  frequency_level: 2
  senses:
    - sense_key: baked_dish
      pos: noun
      definitions:
        en: A flat, round bread baked with tomato, cheese and other food on top.
        zh: 上面铺着番茄酱、奶酪等烤成的圆饼。
        vi: Bánh tròn dẹt phủ xốt cà chua, phô mai và các loại nhân rồi nướng.
      equivalents: {zh: [比萨, 披萨], vi: [pizza]}
      examples:
        - en: Do you like pineapple on your pizza?
          zh: 你喜欢在比萨上放菠萝吗？
          vi: Bạn có thích ăn pizza có dứa không?
  relations:
    collocation: [order a pizza]
    related: [cheese, tomato]
- headword: cheese
  reading: tʃiz
  frequency_level: 2
  senses:
    - sense_key: dairy_food
      pos: noun
      definitions:
        en: A solid white or yellow food made from milk.
        zh: 用奶发酵凝固制成的白色或黄色食品。
        vi: Thực phẩm đặc, màu trắng hoặc vàng, làm từ sữa lên men.
      equivalents: {zh: [奶酪, 芝士], vi: [phô mai, pho mát]}
      examples:
        - en: Bake it until the cheese melts.
          zh: 烤到奶酪融化为止。
          vi: Nướng đến khi phô mai chảy ra.
  relations:
    collocation: [cheese sandwich]
    related: [milk, butter]
- headword: butter
  reading: ˈbʌtɚ
  frequency_level: 2
  senses:
    - sense_key: dairy_fat
      pos: noun
      definitions:
        en: A yellow fat made from cream, spread on bread or used in cooking.
        zh: 从牛奶中提取的黄色油脂，可抹面包或做菜。
        vi: Chất béo màu vàng làm từ kem sữa, dùng phết bánh mì hoặc nấu ăn.
      equivalents: {zh: [黄油], vi: [bơ]}
      examples:
        - en: The butter is too hard to spread.
          zh: 黄油太硬了，抹不开。
          vi: Bơ cứng quá, không phết được.
  relations:
    collocation: [peanut butter]
    related: [bread, oil, cheese]
- headword: sugar
  reading: ˈʃʊɡɚ
  frequency_level: 2
  senses:
    - sense_key: sweetener
      pos: noun
      definitions:
        en: White or brown grains from plants that make food and drinks sweet.
        zh: 从甘蔗等植物中提取、使食物变甜的调味品。
        vi: Chất tạo vị ngọt, dạng hạt trắng hoặc nâu, làm từ mía hay củ cải đường.
      equivalents: {zh: [糖], vi: [đường]}
      examples:
        - en: Do you take sugar in your tea?
          zh: 你的茶要加糖吗？
          vi: Anh uống trà có cho đường không?
  relations:
    collocation: [brown sugar]
    related: [sweet, salt]
- headword: salt
  reading: sɔlt
  frequency_level: 2
  senses:
    - sense_key: seasoning
      pos: noun
      definitions:
        en: White grains, often from seawater, that are added to food for flavor.
        zh: 多从海水中取得的白色咸味调料。
        vi: Gia vị mặn dạng hạt trắng, thường lấy từ nước biển.
      equivalents: {zh: [盐], vi: [muối]}
      examples:
        - en: We dip green mango in chili and salt.
          zh: 我们吃青芒果要蘸辣椒盐。
          vi: Chúng tôi chấm xoài xanh với muối ớt.
  relations:
    collocation: [pinch of salt]
    related: [sugar, taste]
- headword: oil
  reading: ɔɪl
  frequency_level: 2
  senses:
    - sense_key: cooking_oil
      pos: noun
      definitions:
        en: A liquid fat, mostly from plants, used in cooking.
        zh: 做菜用的液体脂肪，多从植物中榨取。
        vi: Chất béo dạng lỏng, thường ép từ thực vật, dùng để nấu ăn.
      equivalents: {zh: [油, 食用油], vi: [dầu, dầu ăn]}
      examples:
        - en: Heat the oil before you add the garlic.
          zh: 先把油烧热再放蒜。
          vi: Đun nóng dầu rồi mới cho tỏi vào.
    - sense_key: petroleum
      pos: noun
      definitions:
        en: A thick liquid from under the ground, used for fuel and in engines.
        zh: 从地下开采的黏稠液体，可制成燃料或润滑剂。
        vi: Chất lỏng sánh khai thác từ lòng đất, dùng làm nhiên liệu hoặc bôi trơn máy.
      equivalents: {zh: [石油, 机油], vi: [dầu mỏ, dầu nhớt]}
      examples:
        - en: When oil gets expensive, so do plane tickets.
          zh: 石油一涨价，机票也跟着涨。
          vi: Giá dầu mỏ tăng thì vé máy bay cũng tăng theo.
  relations:
    collocation: [vegetable oil]
    related: [butter, fat, cook]
- headword: cake
  reading: keɪk
  frequency_level: 2
  senses:
    - sense_key: sweet_baked_food
      pos: noun
      definitions:
        en: A soft, sweet food baked from flour, eggs and sugar.
        zh: 用面粉、鸡蛋和糖烤成的松软甜食。
        vi: Món ngọt mềm xốp, nướng từ bột mì, trứng và đường.
      equivalents: {zh: [蛋糕], vi: [bánh ngọt, bánh kem]}
      examples:
        - en: What name should we write on the cake?
          zh: 蛋糕上要写什么名字？
          vi: Chị muốn ghi tên gì lên bánh kem ạ?
    - sense_key: shaped_food
      pos: noun
      definitions:
        en: Rice, fish or other food pressed into a shape and cooked.
        zh: 把米、鱼肉等压成一定形状后做熟的食品。
        vi: Món làm từ gạo, cá hay nguyên liệu khác, ép thành hình rồi nấu chín.
      equivalents: {zh: [糕, 饼], vi: [bánh, chả]}
      examples:
        - en: Nha Trang is famous for its fish cakes.
          zh: 芽庄的鱼饼很有名。
          vi: Nha Trang nổi tiếng với món chả cá.
  relations:
    collocation: [chocolate cake]
    related: [birthday, sweet, bread]
- headword: chocolate
  reading: ˈtʃɔklət
  frequency_level: 2
  senses:
    - sense_key: cocoa_sweet
      pos: noun
      definitions:
        en: A sweet brown food made from cocoa beans.
        zh: 用可可豆制成的棕色甜食。
        vi: Món ngọt màu nâu làm từ hạt ca cao.
      equivalents: {zh: [巧克力], vi: [sô cô la]}
      examples:
        - en: The chocolate melted in my pocket.
          zh: 巧克力在我口袋里化了。
          vi: Thanh sô cô la chảy hết trong túi tôi rồi.
  relations:
    collocation: [chocolate cake, hot chocolate]
    related: [sweet, sugar]
- headword: ice cream
  reading: ˈaɪs krim
  frequency_level: 2
  senses:
    - sense_key: frozen_dessert
      pos: noun
      definitions:
        en: A soft frozen dessert made from milk or cream and sugar.
        zh: 用牛奶、奶油和糖冷冻制成的甜品。
        vi: Món ngọt đông lạnh, mềm mịn, làm từ sữa và đường.
      equivalents: {zh: [冰淇淋], vi: [kem]}
      examples:
        - en: Your ice cream is dripping on your shirt!
          zh: 你的冰淇淋滴到衬衫上了！
          vi: Kem chảy xuống áo con kìa!
  relations:
    collocation: [scoop of ice cream]
    related: [ice, milk, chocolate]
- headword: milk
  reading: mɪlk
  frequency_level: 2
  senses:
    - sense_key: drink
      pos: noun
      definitions:
        en: The white liquid that cows and other mammals produce to feed their young.
        zh: 母牛等分泌出来哺育幼崽的白色液体，可以饮用。
        vi: Chất lỏng màu trắng do bò và các loài có vú tiết ra để nuôi con.
      equivalents: {zh: [牛奶, 奶], vi: [sữa]}
      examples:
        - en: A glass of warm milk helps me sleep.
          zh: 喝一杯热牛奶能帮我入睡。
          vi: Một ly sữa ấm giúp tôi dễ ngủ.
    - sense_key: draw_milk
      pos: verb
      definitions:
        en: To take milk from a cow, goat or other animal.
        zh: 从牛、羊等身上取奶。
        vi: Lấy sữa từ bò, dê hay con vật khác.
      equivalents: {zh: [挤奶], vi: [vắt sữa]}
      examples:
        - en: They milk the goats twice a day.
          zh: 他们每天给山羊挤两次奶。
          vi: Họ vắt sữa dê mỗi ngày hai lần.
  relations:
    collocation: [condensed milk]
    related: [cheese, butter, cow]
- headword: coffee
  reading: ˈkɔfi
  frequency_level: 2
  senses:
    - sense_key: drink
      pos: noun
      definitions:
        en: A dark, slightly bitter drink made from roasted beans, or the beans themselves.
        zh: 用烘焙过的豆子磨粉冲成的深色饮料，略苦，能提神。
        vi: Thức uống màu nâu đen, hơi đắng, pha từ hạt rang xay, giúp tỉnh táo.
      equivalents: {zh: [咖啡], vi: [cà phê]}
      examples:
        - en: Vietnamese coffee is too strong for me.
          zh: 越南咖啡对我来说太浓了。
          vi: Cà phê Việt Nam đậm quá, tôi uống không quen.
  relations:
    collocation: [iced coffee, coffee shop]
    related: [tea, cup]
- headword: tea
  reading: ti
  frequency_level: 2
  senses:
    - sense_key: drink
      pos: noun
      definitions:
        en: A drink made by pouring hot water over dried leaves.
        zh: 用热水冲泡干叶制成的饮料。
        vi: Thức uống pha bằng cách hãm lá khô trong nước nóng.
      equivalents: {zh: [茶], vi: [trà, chè]}
      examples:
        - en: She poured tea for the oldest guest first.
          zh: 她先给最年长的客人倒茶。
          vi: Cô ấy rót trà mời vị khách lớn tuổi nhất trước.
    - sense_key: leaves
      pos: noun
      definitions:
        en: The leaves used for this drink, or the bush they grow on.
        zh: 用来泡茶的叶子，也指长这种叶子的灌木。
        vi: Lá dùng để pha trà, hoặc loài cây cho thứ lá ấy.
      equivalents: {zh: [茶叶, 茶树], vi: [chè, trà]}
      examples:
        - en: All the tea on these hills is picked by hand.
          zh: 这些山上的茶叶都是手工采摘的。
          vi: Chè trên những quả đồi này đều được hái bằng tay.
  relations:
    collocation: [green tea]
    related: [coffee, cup]
- headword: juice
  reading: dʒus
  frequency_level: 2
  senses:
    - sense_key: fruit_liquid
      pos: noun
      definitions:
        en: The liquid pressed out of fruit or vegetables.
        zh: 从水果或蔬菜里榨出来的液体。
        vi: Chất lỏng vắt hoặc ép ra từ trái cây hay rau củ.
      equivalents: {zh: [果汁, 汁], vi: [nước ép, nước trái cây]}
      examples:
        - en: Somebody spilled juice on the sofa.
          zh: 有人把果汁洒在沙发上了。
          vi: Có ai làm đổ nước ép ra ghế sofa rồi.
  relations:
    collocation: [orange juice, lemon juice]
    related: [fruit, drink]
- headword: beer
  reading: bɪr
  frequency_level: 2
  senses:
    - sense_key: drink
      pos: noun
      definitions:
        en: An alcoholic drink with bubbles, made from grain.
        zh: 用大麦等酿成的带泡沫的低度酒。
        vi: Đồ uống có cồn nhẹ, nhiều bọt, ủ từ lúa mạch.
      equivalents: {zh: [啤酒], vi: [bia]}
      examples:
        - en: No beer for me, I'm driving.
          zh: 我不喝啤酒了，我要开车。
          vi: Tôi không uống bia đâu, còn phải lái xe.
  relations:
    collocation: [draft beer]
    related: [wine, drink]
- headword: wine
  reading: waɪn
  frequency_level: 2
  senses:
    - sense_key: drink
      pos: noun
      definitions:
        en: An alcoholic drink made from grapes, or sometimes from rice or other fruit.
        zh: 用葡萄发酵制成的酒，有时也指用米或别的水果酿的酒。
        vi: Đồ uống có cồn lên men từ nho, đôi khi từ gạo hay trái cây khác.
      equivalents: {zh: [葡萄酒, 酒], vi: [rượu vang, rượu]}
      examples:
        - en: Should we bring a bottle of wine to the party?
          zh: 我们去聚会要不要带瓶葡萄酒？
          vi: Mình có nên mang một chai rượu vang đến bữa tiệc không?
  relations:
    collocation: [red wine]
    related: [beer, glass]
- headword: breakfast
  reading: ˈbrɛkfəst
  frequency_level: 2
  senses:
    - sense_key: morning_meal
      pos: noun
      definitions:
        en: The first meal of the day, eaten in the morning.
        zh: 一天中的第一顿饭，在早上吃。
        vi: Bữa ăn đầu tiên trong ngày.
      equivalents: {zh: [早饭, 早餐], vi: [bữa sáng]}
      examples:
        - en: Is breakfast included in the room price?
          zh: 房费里包含早餐吗？
          vi: Giá phòng đã bao gồm bữa sáng chưa?
  relations:
    collocation: [have breakfast]
    related: [lunch, dinner, morning]
- headword: lunch
  reading: lʌntʃ
  frequency_level: 2
  senses:
    - sense_key: midday_meal
      pos: noun
      definitions:
        en: The meal eaten in the middle of the day.
        zh: 中午吃的那顿饭。
        vi: Bữa ăn vào giữa ngày.
      equivalents: {zh: [午饭, 午餐], vi: [bữa trưa, cơm trưa]}
      examples:
        - en: Most of my coworkers bring lunch from home.
          zh: 我的同事大多从家里带午饭。
          vi: Phần lớn đồng nghiệp của tôi mang cơm trưa từ nhà đi.
  relations:
    collocation: [lunch break]
    related: [breakfast, dinner, noon]
- headword: dinner
  reading: ˈdɪnɚ
  frequency_level: 2
  senses:
    - sense_key: evening_meal
      pos: noun
      definitions:
        en: The main meal of the day, usually eaten in the evening.
        zh: 一天中的正餐，通常在晚上吃。
        vi: Bữa ăn chính trong ngày, thường vào buổi tối.
      equivalents: {zh: [晚饭, 晚餐], vi: [bữa tối, cơm tối]}
      examples:
        - en: We're having hot pot for dinner.
          zh: 我们晚饭吃火锅。
          vi: Bữa tối nay nhà mình ăn lẩu.
  relations:
    collocation: [cook dinner]
    related: [lunch, meal, evening]
- headword: meal
  reading: mil
  frequency_level: 2
  senses:
    - sense_key: eating_occasion
      pos: noun
      definitions:
        en: A time when you sit down to eat, or the food you eat then.
        zh: 每天定时的进食，也指那时吃的东西。
        vi: Mỗi lần ngồi ăn trong ngày, hoặc các món ăn vào lúc đó.
      equivalents: {zh: [饭, 餐], vi: [bữa ăn, bữa]}
      examples:
        - en: They serve two meals on the flight to Paris.
          zh: 飞往巴黎的航班上供应两餐。
          vi: Chuyến bay đi Paris có phục vụ hai bữa ăn.
  relations:
    collocation: [skip a meal]
    related: [breakfast, lunch, dinner]
- headword: cook
  reading: kʊk
  frequency_level: 2
  senses:
    - sense_key: prepare_food
      pos: verb
      definitions:
        en: To make food ready to eat by heating it.
        zh: 把食材加热，做成可以吃的饭菜。
        vi: Dùng nhiệt làm chín thức ăn.
      equivalents: {zh: [做饭, 做菜, 煮], vi: [nấu, nấu ăn]}
      examples:
        - en: Who taught you to cook like this?
          zh: 你这手做菜的本事是谁教的？
          vi: Ai dạy em nấu ăn ngon thế này?
    - sense_key: person
      pos: noun
      definitions:
        en: A person who prepares food, at home or as a job.
        zh: 做饭菜的人，可以是在家里做，也可以是以此为职业。
        vi: Người làm ra các món ăn, ở nhà hoặc như một nghề.
      equivalents: {zh: [厨师], vi: [đầu bếp]}
      examples:
        - en: My uncle was a cook on a ship.
          zh: 我叔叔以前在船上当厨师。
          vi: Chú tôi từng làm đầu bếp trên tàu thủy.
  relations:
    collocation: [cook dinner]
    related: [kitchen, meal, food]
- headword: restaurant
  reading: ˈrɛstəˌrɑnt
  frequency_level: 2
  senses:
    - sense_key: eating_business
      pos: noun
      definitions:
        en: A place where you pay to sit down and eat a meal.
        zh: 供顾客坐下来付钱用餐的地方。
        vi: Nơi khách trả tiền để ngồi ăn và được phục vụ.
      equivalents: {zh: [餐厅, 饭馆], vi: [nhà hàng, quán ăn]}
      examples:
        - en: Can you recommend a restaurant where locals eat?
          zh: 你能推荐一家本地人常去的餐厅吗？
          vi: Bạn giới thiệu giúp một quán ăn mà dân địa phương hay đến được không?
  relations:
    collocation: [seafood restaurant]
    related: [menu, waiter, order]
- headword: menu
  reading: ˈmɛnju
  frequency_level: 2
  senses:
    - sense_key: dish_list
      pos: noun
      definitions:
        en: A list of the food and drinks that a restaurant offers.
        zh: 列出餐厅所供饭菜和饮料的单子。
        vi: Bảng kê các món ăn, đồ uống mà nhà hàng phục vụ.
      equivalents: {zh: [菜单], vi: [thực đơn]}
      examples:
        - en: Do you have a menu with pictures?
          zh: 你们有带图片的菜单吗？
          vi: Quán có thực đơn kèm hình ảnh không?
    - sense_key: option_list
      pos: noun
      definitions:
        en: A list of choices on a computer or phone screen.
        zh: 电脑或手机屏幕上列出的一组选项。
        vi: Danh sách các lựa chọn trên màn hình máy tính hay điện thoại.
      equivalents: {zh: [菜单], vi: [trình đơn, menu]}
      examples:
        - en: You can change the language in the settings menu.
          zh: 你可以在设置菜单里更改语言。
          vi: Bạn có thể đổi ngôn ngữ trong menu cài đặt.
  relations:
    collocation: [set menu]
    related: [restaurant, order, dish]
- headword: order
  reading: ˈɔrdɚ
  frequency_level: 2
  senses:
    - sense_key: request_goods
      pos: verb
      definitions:
        en: To ask a restaurant or a seller to bring or send you something.
        zh: 告诉餐厅或商家自己要什么，让对方送来。
        vi: Yêu cầu nhà hàng hay người bán mang hoặc gửi cho mình một thứ.
      equivalents: {zh: [点, 点菜, 订购], vi: [gọi món, đặt, đặt hàng]}
      examples:
        - en: Excuse me, we didn't order this.
          zh: 不好意思，我们没点这个。
          vi: Em ơi, bàn anh không gọi món này.
    - sense_key: requested_goods
      pos: noun
      definitions:
        en: A customer's request for food or goods, or the things requested.
        zh: 顾客提出的购买要求，也指所订的东西。
        vi: Yêu cầu mua của khách, hoặc những thứ khách đã đặt.
      equivalents: {zh: [订单], vi: [đơn hàng]}
      examples:
        - en: Shipping is free on orders over thirty dollars.
          zh: 订单满三十美元免运费。
          vi: Đơn hàng trên ba mươi đô la được miễn phí vận chuyển.
    - sense_key: sequence
      pos: noun
      definitions:
        en: The way things are arranged, one after another.
        zh: 事物排列的先后。
        vi: Cách sắp xếp cái nào trước, cái nào sau.
      equivalents: {zh: [顺序], vi: [thứ tự]}
      examples:
        - en: These pages are in the wrong order.
          zh: 这几页的顺序不对。
          vi: Mấy trang này bị xếp sai thứ tự.
    - sense_key: command
      pos: verb
      definitions:
        en: To use your authority to tell someone to do something.
        zh: 凭权力要求别人做某事。
        vi: Dùng quyền của mình bắt người khác làm một việc.
      equivalents: {zh: [命令], vi: [ra lệnh]}
      examples:
        - en: The officer ordered him to get out of the car.
          zh: 警察命令他下车。
          vi: Viên cảnh sát ra lệnh cho anh ta xuống xe.
    - sense_key: instruction
      pos: noun
      definitions:
        en: Something that a person in authority tells you to do.
        zh: 有权力的人要求别人照做的指示。
        vi: Điều mà người có quyền bắt người khác phải làm.
      equivalents: {zh: [命令], vi: [lệnh, mệnh lệnh]}
      examples:
        - en: The captain gave the order to leave the ship.
          zh: 船长下达了弃船的命令。
          vi: Thuyền trưởng đã ra lệnh rời tàu.
    - sense_key: orderly_state
      pos: noun
      definitions:
        en: A state in which things are neat and people follow the rules.
        zh: 事物整齐、人们守规矩的状态。
        vi: Tình trạng mọi thứ ngăn nắp và mọi người tuân theo quy định.
      equivalents: {zh: [秩序], vi: [trật tự]}
      examples:
        - en: The new teacher struggled to keep order in class.
          zh: 新老师很难维持课堂秩序。
          vi: Cô giáo mới phải vất vả lắm mới giữ được trật tự trong lớp.
  relations:
    collocation: [order a pizza, out of order, in order to]
    related: [menu, waiter]
- headword: delicious
  reading: dɪˈlɪʃəs
  frequency_level: 2
  senses:
    - sense_key: tasty
      pos: adjective
      definitions:
        en: Having a very pleasant taste or smell.
        zh: 味道或香气让人非常喜欢的。
        vi: Có mùi vị khiến người ta rất thích ăn.
      equivalents: {zh: [好吃, 美味], vi: [ngon]}
      examples:
        - en: Your mom's spring rolls are delicious!
          zh: 你妈妈做的春卷太好吃了！
          vi: Nem mẹ cậu làm ngon quá!
  relations:
    collocation: [taste delicious]
    related: [taste, good]
- headword: sweet
  reading: swit
  frequency_level: 2
  senses:
    - sense_key: sugary
      pos: adjective
      definitions:
        en: Tasting like sugar or honey.
        zh: 味道像糖或蜜的。
        vi: Có vị như đường hay mật.
      equivalents: {zh: [甜], vi: [ngọt]}
      examples:
        - en: Food in the south tends to be a little sweeter.
          zh: 南方的菜往往偏甜一些。
          vi: Đồ ăn miền Nam thường ngọt hơn một chút.
    - sense_key: kind
      pos: adjective
      definitions:
        en: Kind and gentle in a way that makes people like you.
        zh: 温柔体贴，讨人喜欢的。
        vi: Tốt bụng, dịu dàng khiến người khác quý mến.
      equivalents: {zh: [贴心, 可爱], vi: [dễ thương, chu đáo]}
      examples:
        - en: How sweet of you to remember!
          zh: 你还记得，真贴心！
          vi: Bạn vẫn nhớ à, dễ thương quá!
    - sense_key: candy
      pos: noun
      definitions:
        en: Candy or another food with a lot of sugar, usually in the plural.
        zh: 糖果等含糖多的食品，常用复数。
        vi: Kẹo hoặc món nhiều đường, thường dùng ở số nhiều.
      equivalents: {zh: [甜食, 糖果], vi: [đồ ngọt, kẹo]}
      examples:
        - en: I'm trying to cut down on sweets.
          zh: 我在努力少吃甜食。
          vi: Tôi đang cố bớt ăn đồ ngọt.
  relations:
    collocation: [sweet and sour, sweet potato]
    related: [sugar, taste, kind]
- headword: taste
  reading: teɪst
  frequency_level: 2
  senses:
    - sense_key: have_flavor
      pos: verb
      definitions:
        en: To have a certain flavor in the mouth.
        zh: 入口后让人感到某种味道。
        vi: Cho cảm giác thế nào đó khi đưa vào miệng.
      equivalents: {zh: [吃起来, 尝起来], vi: [có vị]}
      examples:
        - en: This tea tastes a bit bitter.
          zh: 这茶喝起来有点儿苦。
          vi: Trà này có vị hơi đắng.
    - sense_key: flavor
      pos: noun
      definitions:
        en: The feeling that a food or drink gives your tongue.
        zh: 食物或饮料给舌头的感觉。
        vi: Cảm giác mà thức ăn, đồ uống tạo ra trên lưỡi.
      equivalents: {zh: [味道], vi: [vị, mùi vị]}
      examples:
        - en: The taste of ginger reminds me of home.
          zh: 姜的味道让我想起家。
          vi: Vị gừng làm tôi nhớ nhà.
    - sense_key: sample
      pos: verb
      definitions:
        en: To eat or drink a little of something to check its flavor.
        zh: 吃或喝一点儿来辨别味道。
        vi: Ăn hoặc uống một chút để biết mùi vị.
      equivalents: {zh: [尝, 品尝], vi: [nếm]}
      examples:
        - en: Taste the sauce and tell me what's missing.
          zh: 尝尝这个酱汁，看还缺点儿什么。
          vi: Nếm thử nước xốt xem còn thiếu gì.
    - sense_key: preference
      pos: noun
      definitions:
        en: The kinds of things that a person likes and chooses.
        zh: 一个人在喜好和选择上的倾向。
        vi: Xu hướng ưa thích và lựa chọn của một người.
      equivalents: {zh: [品味, 口味], vi: [gu, sở thích]}
      examples:
        - en: We have the same taste in music.
          zh: 我们的音乐品味一样。
          vi: Bọn mình có cùng gu âm nhạc.
  relations:
    collocation: [taste delicious]
    related: [smell, sweet, try]
- headword: hungry
  reading: ˈhʌŋɡri
  frequency_level: 2
  senses:
    - sense_key: needing_food
      pos: adjective
      definitions:
        en: Feeling that you need to eat.
        zh: 肚子空了，想吃东西的。
        vi: Thấy bụng trống và muốn ăn.
      equivalents: {zh: [饿], vi: [đói]}
      examples:
        - en: Swimming always makes me hungry.
          zh: 我每次游完泳都很饿。
          vi: Cứ bơi xong là tôi thấy đói.
  relations:
    collocation: [get hungry]
    antonym: [full]
    related: [thirsty, eat]
- headword: thirsty
  reading: ˈθɝsti
  frequency_level: 2
  senses:
    - sense_key: needing_drink
      pos: adjective
      definitions:
        en: Having a dry mouth and wanting to drink.
        zh: 嘴里发干，想喝水的。
        vi: Thấy khô miệng và muốn uống nước.
      equivalents: {zh: [渴, 口渴], vi: [khát]}
      examples:
        - en: If you're thirsty, there's coconut water in the fridge.
          zh: 你要是渴了，冰箱里有椰子水。
          vi: Nếu khát thì trong tủ lạnh có nước dừa đấy.
  relations:
    collocation: [feel thirsty]
    related: [hungry, drink, water]
- headword: fresh
  reading: frɛʃ
  frequency_level: 2
  senses:
    - sense_key: newly_produced
      pos: adjective
      definitions:
        en: Recently picked, caught or made, and not frozen or dried.
        zh: 刚采摘、捕捞或做好，没有冷冻或晒干的。
        vi: Mới hái, mới bắt hoặc mới làm, chưa đông lạnh hay phơi khô.
      equivalents: {zh: [新鲜], vi: [tươi]}
      examples:
        - en: How can you tell if shrimp is fresh?
          zh: 怎么看虾新不新鲜？
          vi: Làm sao biết tôm có tươi hay không?
    - sense_key: clean_and_cool
      pos: adjective
      definitions:
        en: Pleasantly clean and cool.
        zh: 干净凉爽，让人舒服的。
        vi: Sạch và mát, tạo cảm giác dễ chịu.
      equivalents: {zh: [清新], vi: [trong lành, tươi mát]}
      examples:
        - en: The garden smells so fresh after the rain.
          zh: 雨后的花园闻起来真清新。
          vi: Sau cơn mưa, khu vườn thật trong lành.
    - sense_key: new
      pos: adjective
      definitions:
        en: New and different from what came before.
        zh: 与以前的不同，另外开始的。
        vi: Chưa có trước đó, khác với cái cũ.
      equivalents: {zh: [新, 新颖], vi: [mới, mới mẻ]}
      examples:
        - en: The young designers brought fresh ideas.
          zh: 年轻的设计师们带来了新颖的想法。
          vi: Các nhà thiết kế trẻ mang đến những ý tưởng mới mẻ.
  relations:
    collocation: [fresh fruit]
    related: [new, clean]
- headword: dish
  reading: dɪʃ
  frequency_level: 2
  senses:
    - sense_key: prepared_food
      pos: noun
      definitions:
        en: Food prepared in a particular way as part of a meal.
        zh: 按某种做法做出来的一样食物。
        vi: Thức ăn được chế biến theo một cách nhất định.
      equivalents: {zh: [菜, 菜肴], vi: [món, món ăn]}
      examples:
        - en: Every family has its own way of making this dish.
          zh: 这道菜每家都有自己的做法。
          vi: Món này mỗi nhà có một cách nấu riêng.
    - sense_key: tableware
      pos: noun
      definitions:
        en: A shallow container for food; in the plural, all the plates and bowls used at a meal.
        zh: 盛食物的浅口器皿；复数泛指吃饭用的餐具。
        vi: Đồ đựng thức ăn có lòng nông; số nhiều chỉ chung đồ dùng trong bữa ăn.
      equivalents: {zh: [盘子, 碗碟], vi: [đĩa, bát đĩa]}
      examples:
        - en: Just leave the dirty dishes in the sink.
          zh: 脏碗碟放在水池里就行。
          vi: Bát đĩa bẩn cứ để trong bồn rửa.
  relations:
    collocation: [side dish, do the dishes]
    synonym: [plate]
    related: [meal, menu]
- headword: fried rice
  reading: fraɪd ˈraɪs
  frequency_level: 3
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Cooked rice stirred in hot oil with egg, vegetables or meat.
        zh: 把米饭和鸡蛋、蔬菜或肉一起用油炒成的食物。
        vi: Cơm đảo trong dầu nóng cùng trứng, rau hoặc thịt.
      equivalents: {zh: [炒饭], vi: [cơm rang, cơm chiên]}
      examples:
        - en: We can turn these leftovers into fried rice.
          zh: 这些剩饭剩菜可以做成炒饭。
          vi: Chỗ đồ ăn thừa này mình đem làm cơm rang được đấy.
  relations:
    related: [rice]
- headword: sticky rice
  reading: ˌstɪki ˈraɪs
  frequency_level: 4
  senses:
    - sense_key: glutinous_rice
      pos: phrase
      definitions:
        en: A kind of rice whose grains hold together when cooked.
        zh: 煮熟后黏性很强的一种米。
        vi: Loại gạo khi nấu chín thì dẻo và dính vào nhau.
      equivalents: {zh: [糯米, 糯米饭], vi: [xôi, gạo nếp]}
      examples:
        - en: A woman sells sticky rice outside the school gate.
          zh: 有位阿姨在校门口卖糯米饭。
          vi: Có một cô bán xôi ngoài cổng trường.
  relations:
    related: [rice]
- headword: loaf of bread
  reading: loʊf əv ˈbrɛd
  frequency_level: 3
  senses:
    - sense_key: whole_bread
      pos: phrase
      definitions:
        en: Bread baked in one large piece that can be sliced.
        zh: 整个烤成、可以切片的大块面包。
        vi: Bánh mì nướng nguyên một khối, có thể cắt thành lát.
      equivalents: {zh: [一条面包], vi: [ổ bánh mì]}
      examples:
        - en: Pick up a loaf of bread on your way home.
          zh: 回家路上顺便买一条面包。
          vi: Trên đường về anh ghé mua một ổ bánh mì nhé.
  relations:
    related: [bread]
- headword: instant noodles
  reading: ˌɪnstənt ˈnudəlz
  frequency_level: 3
  senses:
    - sense_key: quick_noodles
      pos: phrase
      definitions:
        en: Dried noodles that are ready after a few minutes in hot water.
        zh: 用开水泡几分钟就能吃的干面条。
        vi: Mì sấy khô, chỉ cần ngâm nước sôi vài phút là ăn được.
      equivalents: {zh: [方便面], vi: [mì ăn liền, mì gói]}
      examples:
        - en: In college, I practically lived on instant noodles.
          zh: 上大学时，我几乎是靠方便面过日子的。
          vi: Hồi đại học, tôi gần như sống bằng mì gói.
  relations:
    related: [noodle]
- headword: beef noodle soup
  reading: bif ˈnudəl sup
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Noodles served in hot broth with pieces of beef.
        zh: 配上牛肉和热汤的面条或米粉。
        vi: Món nước gồm bánh phở hoặc mì, chan nước dùng nóng và ăn với thịt bò.
      equivalents: {zh: [牛肉面, 牛肉粉], vi: [phở bò, mì bò]}
      examples:
        - en: People line up at dawn for her beef noodle soup.
          zh: 天刚亮就有人排队吃她家的牛肉粉。
          vi: Từ tờ mờ sáng người ta đã xếp hàng ăn phở bò của bà.
  relations:
    related: [beef, noodle, soup]
- headword: boiled egg
  reading: bɔɪld ˈɛɡ
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: An egg cooked in its shell in hot water.
        zh: 带壳在水里煮熟的蛋。
        vi: Trứng để nguyên vỏ, làm chín trong nước sôi.
      equivalents: {zh: [煮鸡蛋, 水煮蛋], vi: [trứng luộc]}
      examples:
        - en: A boiled egg is easier to peel under cold water.
          zh: 煮鸡蛋用凉水冲着更好剥。
          vi: Trứng luộc bóc dưới vòi nước lạnh sẽ dễ hơn.
  relations:
    related: [egg]
- headword: grilled meat
  reading: ɡrɪld ˈmit
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Meat cooked over a fire or hot coals.
        zh: 放在明火或炭火上做熟的肉。
        vi: Thịt làm chín trên lửa hoặc than hồng.
      equivalents: {zh: [烤肉], vi: [thịt nướng]}
      examples:
        - en: The whole alley smells of grilled meat.
          zh: 整条巷子都飘着烤肉的香味。
          vi: Cả con hẻm thơm lừng mùi thịt nướng.
  relations:
    related: [meat]
- headword: pork chop
  reading: ˈpɔrk tʃɑp
  frequency_level: 4
  senses:
    - sense_key: meat_cut
      pos: phrase
      definitions:
        en: A thick slice of pork, usually with a rib bone.
        zh: 切成厚片、通常带骨的猪肉。
        vi: Miếng thịt lợn cắt dày, thường dính xương sườn.
      equivalents: {zh: [猪排], vi: [sườn cốt lết, sườn heo]}
      examples:
        - en: This pork chop is bigger than the plate!
          zh: 这块猪排比盘子还大！
          vi: Miếng sườn cốt lết này còn to hơn cái đĩa!
  relations:
    related: [pork]
- headword: fried chicken
  reading: fraɪd ˈtʃɪkən
  frequency_level: 3
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Pieces of chicken coated in flour and cooked in hot oil.
        zh: 裹上面粉后用热油炸熟的鸡块。
        vi: Thịt gà tẩm bột rồi làm chín trong dầu sôi.
      equivalents: {zh: [炸鸡], vi: [gà rán]}
      examples:
        - en: The coach bought fried chicken for the whole team.
          zh: 教练给全队买了炸鸡。
          vi: Huấn luyện viên mua gà rán đãi cả đội.
  relations:
    related: [chicken]
- headword: fish sauce
  reading: ˈfɪʃ sɔs
  frequency_level: 4
  senses:
    - sense_key: seasoning
      pos: phrase
      definitions:
        en: A salty brown liquid made from fermented fish, used for flavor.
        zh: 用鱼加盐发酵制成的咸味调味汁。
        vi: Thứ nước chấm mặn làm từ cá ủ muối lâu ngày.
      equivalents: {zh: [鱼露], vi: [nước mắm]}
      examples:
        - en: My aunt only buys fish sauce from Phu Quoc.
          zh: 我姨妈只买富国岛产的鱼露。
          vi: Dì tôi chỉ mua nước mắm Phú Quốc.
  relations:
    related: [fish]
- headword: vegetable oil
  reading: ˈvɛdʒtəbəl ɔɪl
  frequency_level: 4
  senses:
    - sense_key: plant_oil
      pos: phrase
      definitions:
        en: Cooking oil pressed from seeds or other parts of plants.
        zh: 从植物的种子等榨出的食用油。
        vi: Dầu ăn ép từ hạt hoặc các bộ phận khác của cây.
      equivalents: {zh: [植物油], vi: [dầu thực vật]}
      examples:
        - en: If you're out of butter, vegetable oil works too.
          zh: 要是没有黄油了，用植物油也行。
          vi: Nếu hết bơ thì dùng dầu thực vật cũng được.
  relations:
    related: [vegetable, oil]
- headword: fresh fruit
  reading: frɛʃ ˈfrut
  frequency_level: 3
  senses:
    - sense_key: unprocessed_fruit
      pos: phrase
      definitions:
        en: Fruit that has not been dried, canned or frozen.
        zh: 没有经过晒干、装罐或冷冻的水果。
        vi: Trái cây chưa qua sấy khô, đóng hộp hay đông lạnh.
      equivalents: {zh: [新鲜水果], vi: [trái cây tươi]}
      examples:
        - en: You can't take fresh fruit through customs.
          zh: 新鲜水果不能带过海关。
          vi: Không được mang trái cây tươi qua hải quan.
  relations:
    related: [fresh, fruit]
- headword: fruit salad
  reading: frut ˈsæləd
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Several kinds of fruit cut up and mixed together.
        zh: 把几种水果切块拌在一起的食品。
        vi: Món gồm nhiều loại quả cắt nhỏ rồi trộn lẫn.
      equivalents: {zh: [水果沙拉], vi: [trái cây trộn]}
      examples:
        - en: He picked all the grapes out of the fruit salad.
          zh: 他把水果沙拉里的葡萄全挑走了。
          vi: Cậu ấy nhặt hết nho trong đĩa trái cây trộn.
  relations:
    related: [fruit, salad]
- headword: apple pie
  reading: ˌæpəl ˈpaɪ
  frequency_level: 4
  senses:
    - sense_key: dessert
      pos: phrase
      definitions:
        en: A dessert of sliced apples baked inside a crust.
        zh: 用酥皮包着苹果片烤成的甜点。
        vi: Món tráng miệng có nhân táo thái lát, bọc vỏ bột rồi nướng.
      equivalents: {zh: [苹果派], vi: [bánh táo]}
      examples:
        - en: My host family taught me how to bake apple pie.
          zh: 寄宿家庭教会了我烤苹果派。
          vi: Gia đình chủ nhà đã dạy tôi cách nướng bánh táo.
  relations:
    related: [apple, pie]
- headword: bunch of bananas
  reading: bʌntʃ əv bəˈnænəz
  frequency_level: 4
  senses:
    - sense_key: cluster
      pos: phrase
      definitions:
        en: Several bananas still joined at the stem.
        zh: 柄部连在一起的若干根香蕉。
        vi: Nhiều quả chuối còn dính chung một cuống.
      equivalents: {zh: [一把香蕉], vi: [nải chuối]}
      examples:
        - en: Mom placed a bunch of bananas on the family altar.
          zh: 妈妈在家里的供桌上摆了一把香蕉。
          vi: Mẹ đặt một nải chuối lên bàn thờ.
  relations:
    related: [banana]
- headword: orange juice
  reading: ˈɔrɪndʒ dʒus
  frequency_level: 3
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: A drink made by squeezing oranges.
        zh: 用橙子榨成的饮料。
        vi: Thức uống vắt từ quả cam.
      equivalents: {zh: [橙汁], vi: [nước cam]}
      examples:
        - en: An orange juice with no ice, please.
          zh: 请来一杯橙汁，不加冰。
          vi: Cho tôi một ly nước cam không đá.
  relations:
    related: [orange, juice]
- headword: lemon juice
  reading: ˈlɛmən dʒus
  frequency_level: 4
  senses:
    - sense_key: sour_liquid
      pos: phrase
      definitions:
        en: The sour liquid from a lemon, used in food and drinks.
        zh: 从柠檬里挤出的酸味液体，用来调味。
        vi: Thứ nước chua vắt từ quả chanh, dùng để nêm hoặc pha đồ uống.
      equivalents: {zh: [柠檬汁], vi: [nước cốt chanh]}
      examples:
        - en: A little lemon juice keeps cut apples from turning brown.
          zh: 加一点儿柠檬汁，切开的苹果就不会变色。
          vi: Một chút nước cốt chanh giúp táo đã cắt không bị thâm.
  relations:
    related: [lemon, juice]
- headword: tomato sauce
  reading: təˈmeɪtoʊ sɔs
  frequency_level: 4
  senses:
    - sense_key: sauce
      pos: phrase
      definitions:
        en: A thick liquid made by cooking tomatoes until soft.
        zh: 把西红柿煮烂做成的浓稠酱汁。
        vi: Thứ nước sánh làm từ cà chua nấu nhừ.
      equivalents: {zh: [番茄酱, 茄汁], vi: [xốt cà chua]}
      examples:
        - en: Tofu in tomato sauce is cheap and easy to make.
          zh: 茄汁豆腐又便宜又好做。
          vi: Đậu phụ xốt cà chua vừa rẻ vừa dễ làm.
  relations:
    related: [tomato]
- headword: mashed potatoes
  reading: mæʃt pəˈteɪtoʊz
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: Boiled potatoes crushed until smooth, often with milk and butter.
        zh: 把煮熟的土豆压烂做成的食物，常加牛奶和黄油。
        vi: Khoai tây luộc rồi tán nhuyễn, thường trộn với sữa và bơ.
      equivalents: {zh: [土豆泥], vi: [khoai tây nghiền]}
      examples:
        - en: With this toothache, I can only eat mashed potatoes.
          zh: 牙这么疼，我只能吃土豆泥了。
          vi: Đau răng thế này tôi chỉ ăn được khoai tây nghiền thôi.
  relations:
    related: [potato]
- headword: sweet potato
  reading: ˈswit pəˌteɪtoʊ
  frequency_level: 3
  senses:
    - sense_key: root_vegetable
      pos: phrase
      definitions:
        en: A long root vegetable with reddish skin and sweet flesh.
        zh: 皮多为红色、肉带甜味的长形块根。
        vi: Loại củ dài, vỏ thường đỏ hoặc tím, ruột có vị ngọt.
      equivalents: {zh: [红薯, 地瓜], vi: [khoai lang]}
      examples:
        - en: She warmed her hands on a roasted sweet potato.
          zh: 她捧着烤红薯暖手。
          vi: Cô bé ôm củ khoai lang nướng cho ấm tay.
  relations:
    related: [sweet, potato]
- headword: cheese sandwich
  reading: tʃiz ˈsændwɪtʃ
  frequency_level: 4
  senses:
    - sense_key: snack
      pos: phrase
      definitions:
        en: Slices of bread with cheese between them.
        zh: 中间夹着奶酪的面包片。
        vi: Các lát bánh mì có phô mai ở giữa.
      equivalents: {zh: [奶酪三明治], vi: [bánh mì kẹp phô mai]}
      examples:
        - en: The only vegetarian choice was a cheese sandwich.
          zh: 唯一的素食就是奶酪三明治。
          vi: Món chay duy nhất là bánh mì kẹp phô mai.
  relations:
    related: [cheese, sandwich]
- headword: order a pizza
  reading: ˌɔrdɚ ə ˈpitsə
  frequency_level: 4
  senses:
    - sense_key: request_pizza
      pos: phrase
      definitions:
        en: To ask a restaurant to make or deliver a pizza.
        zh: 让餐厅做一份比萨或把它送上门。
        vi: Yêu cầu nhà hàng làm hoặc giao một chiếc pizza.
      equivalents: {zh: [点比萨], vi: [đặt pizza, gọi pizza]}
      examples:
        - en: The fridge is empty, so let's just order a pizza.
          zh: 冰箱空了，干脆点个比萨吧。
          vi: Tủ lạnh trống trơn rồi, thôi đặt pizza đi.
  relations:
    related: [order, pizza]
- headword: out of order
  reading: aʊt əv ˈɔrdɚ
  frequency_level: 4
  senses:
    - sense_key: not_working
      pos: phrase
      definitions:
        en: Of a public machine, broken and not able to be used.
        zh: 指公用设备坏了，不能使用。
        vi: Nói về máy móc công cộng đang trục trặc, không dùng được.
      equivalents: {zh: [出故障], vi: [bị hỏng]}
      examples:
        - en: Both ticket machines are out of order.
          zh: 两台售票机都出故障了。
          vi: Cả hai máy bán vé đều bị hỏng.
  relations:
    related: [out, order]
- headword: peanut butter
  reading: ˈpinʌt ˌbʌtɚ
  frequency_level: 4
  senses:
    - sense_key: spread
      pos: phrase
      definitions:
        en: A thick paste of crushed peanuts, often spread on bread.
        zh: 把花生磨碎制成的稠酱，常用来抹面包。
        vi: Thứ bơ đặc làm từ lạc xay nhuyễn, thường phết lên bánh mì.
      equivalents: {zh: [花生酱], vi: [bơ đậu phộng, bơ lạc]}
      examples:
        - en: My roommate eats peanut butter straight from the jar.
          zh: 我室友直接从罐子里挖花生酱吃。
          vi: Bạn cùng phòng tôi xúc bơ đậu phộng ăn thẳng từ lọ.
  relations:
    related: [butter]
- headword: brown sugar
  reading: braʊn ˈʃʊɡɚ
  frequency_level: 4
  senses:
    - sense_key: dark_sugar
      pos: phrase
      definitions:
        en: Sugar with a dark color and a richer flavor than white sugar.
        zh: 颜色较深、味道比白糖浓的糖。
        vi: Loại đường sẫm màu, có vị đậm hơn đường trắng.
      equivalents: {zh: [红糖], vi: [đường nâu]}
      examples:
        - en: Brown sugar makes the cookies softer.
          zh: 放红糖能让饼干更软。
          vi: Đường nâu làm bánh quy mềm hơn.
  relations:
    related: [brown, sugar]
- headword: pinch of salt
  reading: pɪntʃ əv ˈsɔlt
  frequency_level: 4
  senses:
    - sense_key: small_amount
      pos: phrase
      definitions:
        en: As much salt as you can hold between a finger and your thumb.
        zh: 用两个手指捏起来的那么一点儿盐。
        vi: Lượng muối nhỏ lấy được bằng hai đầu ngón tay.
      equivalents: {zh: [一撮盐], vi: [nhúm muối]}
      examples:
        - en: All this porridge needs is a pinch of salt.
          zh: 这粥再加一撮盐就好了。
          vi: Cháo này chỉ cần thêm một nhúm muối là vừa.
  relations:
    related: [salt]
- headword: chocolate cake
  reading: ˌtʃɔklət ˈkeɪk
  frequency_level: 4
  senses:
    - sense_key: dessert
      pos: phrase
      definitions:
        en: A cake flavored with chocolate or cocoa.
        zh: 加了巧克力或可可粉的蛋糕。
        vi: Bánh ngọt có thêm sô cô la hoặc bột ca cao.
      equivalents: {zh: [巧克力蛋糕], vi: [bánh sô cô la]}
      examples:
        - en: Save some room for chocolate cake!
          zh: 留点儿肚子吃巧克力蛋糕！
          vi: Nhớ chừa bụng ăn bánh sô cô la nhé!
  relations:
    related: [chocolate, cake]
- headword: hot chocolate
  reading: hɑt ˈtʃɔklət
  frequency_level: 4
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: A warm, sweet drink made with cocoa and milk.
        zh: 用可可和牛奶冲调的甜味热饮。
        vi: Thức uống nóng và ngọt, pha từ ca cao với sữa.
      equivalents: {zh: [热巧克力, 热可可], vi: [sô cô la nóng, ca cao nóng]}
      examples:
        - en: We warmed up with hot chocolate after skating.
          zh: 滑完冰，我们喝热巧克力暖身子。
          vi: Trượt băng xong, chúng tôi uống ca cao nóng cho ấm người.
  relations:
    related: [hot, chocolate]
- headword: scoop of ice cream
  reading: skup əv ˈaɪs krim
  frequency_level: 4
  senses:
    - sense_key: serving
      pos: phrase
      definitions:
        en: One ball of ice cream served with a round spoon.
        zh: 用圆勺挖出的一份球形冰淇淋。
        vi: Một phần kem tròn được múc bằng muỗng chuyên dùng.
      equivalents: {zh: [冰淇淋球], vi: [viên kem]}
      examples:
        - en: An extra scoop of ice cream costs one dollar.
          zh: 多加一个冰淇淋球要一美元。
          vi: Thêm một viên kem thì mất một đô la.
  relations:
    related: [ice cream]
- headword: condensed milk
  reading: kənˌdɛnst ˈmɪlk
  frequency_level: 4
  senses:
    - sense_key: thick_milk
      pos: phrase
      definitions:
        en: Thick, very sweet milk that is sold in cans.
        zh: 浓缩并加糖的罐装奶制品。
        vi: Sữa được cô lại và thêm nhiều đường, thường đóng lon.
      equivalents: {zh: [炼乳], vi: [sữa đặc]}
      examples:
        - en: As kids, we loved dipping bread in condensed milk.
          zh: 小时候我们最爱用面包蘸炼乳吃。
          vi: Hồi nhỏ, chúng tôi mê bánh mì chấm sữa đặc.
  relations:
    related: [milk]
- headword: iced coffee
  reading: aɪst ˈkɔfi
  frequency_level: 3
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: Coffee served cold over ice.
        zh: 加了冰块喝的咖啡。
        vi: Cà phê uống lạnh với đá.
      equivalents: {zh: [冰咖啡], vi: [cà phê đá]}
      examples:
        - en: He drinks iced coffee even in winter.
          zh: 他连冬天都喝冰咖啡。
          vi: Mùa đông anh ấy cũng uống cà phê đá.
  relations:
    related: [ice, coffee]
- headword: coffee shop
  reading: ˈkɔfi ʃɑp
  frequency_level: 3
  senses:
    - sense_key: cafe
      pos: phrase
      definitions:
        en: A small place that serves coffee, other drinks and snacks.
        zh: 供应咖啡等饮料和点心的小店。
        vi: Nơi bán cà phê, các đồ uống khác và món ăn nhẹ.
      equivalents: {zh: [咖啡馆, 咖啡店], vi: [quán cà phê]}
      examples:
        - en: I study better in a coffee shop than at home.
          zh: 我在咖啡馆学习比在家效率高。
          vi: Mình học ở quán cà phê hiệu quả hơn ở nhà.
  relations:
    related: [coffee, shop]
- headword: green tea
  reading: ɡrin ˈti
  frequency_level: 3
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: A pale tea made from leaves that have not been fermented.
        zh: 用没有发酵的茶叶泡的茶，颜色清淡。
        vi: Trà pha từ lá không ủ lên men, nước có màu nhạt.
      equivalents: {zh: [绿茶], vi: [trà xanh]}
      examples:
        - en: Boiling water makes green tea bitter.
          zh: 用滚水泡绿茶会发苦。
          vi: Pha trà xanh bằng nước đang sôi sẽ bị đắng.
  relations:
    related: [green, tea]
- headword: draft beer
  reading: dræft ˈbɪr
  frequency_level: 4
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: Beer served from a barrel and not from a bottle or a can.
        zh: 直接从酒桶里打出来的啤酒。
        vi: Bia rót thẳng từ thùng, không đóng chai hay lon.
      equivalents: {zh: [扎啤, 生啤], vi: [bia tươi, bia hơi]}
      examples:
        - en: We sat on tiny stools drinking draft beer.
          zh: 我们坐在小板凳上喝扎啤。
          vi: Chúng tôi ngồi trên mấy cái ghế con uống bia hơi.
  relations:
    related: [beer]
- headword: red wine
  reading: rɛd ˈwaɪn
  frequency_level: 3
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: Wine made from dark grapes with their skins.
        zh: 用深色葡萄连皮酿成的酒。
        vi: Rượu làm từ nho sẫm màu để nguyên vỏ.
      equivalents: {zh: [红酒, 红葡萄酒], vi: [rượu vang đỏ]}
      examples:
        - en: How do I get red wine out of a white shirt?
          zh: 白衬衫上的红酒渍怎么洗掉？
          vi: Làm sao tẩy vết rượu vang đỏ trên áo trắng?
  relations:
    related: [red, wine]
- headword: have breakfast
  reading: hæv ˈbrɛkfəst
  frequency_level: 3
  senses:
    - sense_key: eat_morning_meal
      pos: phrase
      definitions:
        en: To eat the first meal of the day.
        zh: 吃一天中的第一顿饭。
        vi: Dùng bữa đầu tiên trong ngày.
      equivalents: {zh: [吃早饭], vi: [ăn sáng]}
      examples:
        - en: Don't have breakfast before your blood test.
          zh: 验血之前不要吃早饭。
          vi: Đừng ăn sáng trước khi xét nghiệm máu.
  relations:
    related: [have, breakfast]
- headword: lunch break
  reading: ˈlʌntʃ breɪk
  frequency_level: 3
  senses:
    - sense_key: midday_pause
      pos: phrase
      definitions:
        en: The time when you stop work or classes to eat at midday.
        zh: 中午暂停工作或上课、用来吃饭的时间。
        vi: Thời gian tạm ngừng làm việc, học tập để ăn vào giữa ngày.
      equivalents: {zh: [午休], vi: [giờ nghỉ trưa]}
      examples:
        - en: I'll run to the post office on my lunch break.
          zh: 我午休的时候去一趟邮局。
          vi: Giờ nghỉ trưa tôi sẽ chạy ra bưu điện.
  relations:
    related: [lunch, break]
- headword: cook dinner
  reading: kʊk ˈdɪnɚ
  frequency_level: 3
  senses:
    - sense_key: prepare_evening_meal
      pos: phrase
      definitions:
        en: To prepare the evening meal.
        zh: 准备晚上吃的饭菜。
        vi: Chuẩn bị các món cho bữa ăn buổi tối.
      equivalents: {zh: [做晚饭], vi: [nấu bữa tối, nấu cơm tối]}
      examples:
        - en: Whoever gets home first cooks dinner.
          zh: 谁先到家谁做晚饭。
          vi: Ai về nhà trước thì nấu cơm tối.
  relations:
    related: [cook, dinner]
- headword: skip a meal
  reading: skɪp ə ˈmil
  frequency_level: 4
  senses:
    - sense_key: not_eat
      pos: phrase
      definitions:
        en: To not eat at one of the usual eating times.
        zh: 到了该吃饭的时候不吃。
        vi: Không ăn vào một giờ ăn thường lệ.
      equivalents: {zh: [少吃一顿], vi: [bỏ bữa]}
      examples:
        - en: I get a headache whenever I skip a meal.
          zh: 我只要少吃一顿就会头疼。
          vi: Cứ bỏ bữa là tôi bị đau đầu.
  relations:
    related: [meal]
- headword: seafood restaurant
  reading: ˈsifud ˌrɛstərɑnt
  frequency_level: 4
  senses:
    - sense_key: restaurant_type
      pos: phrase
      definitions:
        en: A restaurant that mainly serves fish, shrimp, crab and shellfish.
        zh: 主要供应鱼、虾、蟹、贝类的餐厅。
        vi: Nhà hàng chuyên các món cá, tôm, cua, sò ốc.
      equivalents: {zh: [海鲜餐厅], vi: [nhà hàng hải sản]}
      examples:
        - en: At that seafood restaurant, you choose your own crab.
          zh: 在那家海鲜餐厅，螃蟹可以自己挑。
          vi: Ở nhà hàng hải sản đó, khách được tự chọn cua.
  relations:
    related: [restaurant, sea, seafood]
- headword: set menu
  reading: sɛt ˈmɛnju
  frequency_level: 4
  senses:
    - sense_key: fixed_meal
      pos: phrase
      definitions:
        en: A fixed group of dishes sold together for one price.
        zh: 事先搭配好、按一个价钱出售的一组菜。
        vi: Nhóm món ăn được chọn sẵn và bán chung một giá.
      equivalents: {zh: [套餐], vi: [thực đơn cố định, thực đơn trọn gói]}
      examples:
        - en: The set menu includes soup and dessert.
          zh: 套餐里包括汤和甜点。
          vi: Thực đơn trọn gói có cả súp và món tráng miệng.
  relations:
    related: [set, menu]
- headword: taste delicious
  reading: teɪst dɪˈlɪʃəs
  frequency_level: 4
  senses:
    - sense_key: have_good_flavor
      pos: phrase
      definitions:
        en: To have a flavor that you enjoy very much.
        zh: 入口后让人觉得味道非常好。
        vi: Có mùi vị làm người ăn rất thích.
      equivalents: {zh: [很好吃], vi: [rất ngon]}
      examples:
        - en: My dumplings look ugly, but they taste delicious.
          zh: 我包的饺子样子难看，但是很好吃。
          vi: Sủi cảo tôi gói trông xấu nhưng ăn rất ngon.
  relations:
    related: [taste, delicious]
- headword: sweet and sour
  reading: swit ənd ˈsaʊɚ
  frequency_level: 4
  senses:
    - sense_key: flavor
      pos: phrase
      definitions:
        en: Cooked in a sauce that has both sugar and vinegar.
        zh: 用糖和醋调味做成的。
        vi: Được nấu với nước xốt có cả đường và giấm.
      equivalents: {zh: [糖醋, 酸甜], vi: [chua ngọt]}
      examples:
        - en: The sweet and sour ribs were gone in minutes.
          zh: 糖醋排骨几分钟就被吃光了。
          vi: Đĩa sườn xào chua ngọt chỉ vài phút là hết sạch.
  relations:
    related: [sweet, taste]
- headword: get hungry
  reading: ɡɛt ˈhʌŋɡri
  frequency_level: 3
  senses:
    - sense_key: become_hungry
      pos: phrase
      definitions:
        en: To start to feel that you need food.
        zh: 开始觉得想吃东西。
        vi: Bắt đầu có cảm giác muốn ăn.
      equivalents: {zh: [饿了], vi: [thấy đói]}
      examples:
        - en: Take these crackers in case you get hungry.
          zh: 带上这些饼干，饿了可以吃。
          vi: Cầm theo gói bánh quy này phòng khi thấy đói.
  relations:
    related: [get, hungry]
- headword: feel thirsty
  reading: fil ˈθɝsti
  frequency_level: 4
  senses:
    - sense_key: notice_thirst
      pos: phrase
      definitions:
        en: To notice that your body needs water.
        zh: 感觉到身体需要喝水。
        vi: Nhận ra cơ thể đang cần nước.
      equivalents: {zh: [觉得渴, 口渴], vi: [thấy khát]}
      examples:
        - en: In this heat, drink before you feel thirsty.
          zh: 天这么热，别等觉得渴了才喝水。
          vi: Trời nóng thế này, đừng đợi thấy khát mới uống nước.
  relations:
    related: [feel, thirsty]
- headword: side dish
  reading: ˈsaɪd dɪʃ
  frequency_level: 4
  senses:
    - sense_key: accompaniment
      pos: phrase
      definitions:
        en: A small amount of food served with the main part of a meal.
        zh: 和主菜一起上的分量较小的菜。
        vi: Phần thức ăn nhỏ được dọn ra cùng với món chính.
      equivalents: {zh: [配菜, 小菜], vi: [món ăn kèm, món phụ]}
      examples:
        - en: Korean restaurants give you lots of free side dishes.
          zh: 韩国餐厅会送很多免费的小菜。
          vi: Các quán Hàn Quốc cho rất nhiều món ăn kèm miễn phí.
  relations:
    related: [side, dish]
