- headword: boil
  reading: bɔɪl
  frequency_level: 3
  senses:
    - sense_key: bubble
      pos: verb
      definitions:
        en: To become, or make a liquid become, so hot that it bubbles and turns to steam.
        zh: 液体受热到翻滚冒汽，或把液体加热到这种程度。
        vi: Nóng đến mức sủi bọt và bốc hơi, hoặc đun chất lỏng đến mức đó.
      equivalents: {zh: [烧开, 沸腾], vi: [sôi, đun sôi]}
      examples:
        - en: We always boil the well water before drinking it.
          zh: 井水我们总是烧开了再喝。
          vi: Nước giếng nhà tôi bao giờ cũng đun sôi rồi mới uống.
    - sense_key: cook_in_water
      pos: verb
      definitions:
        en: To cook food in very hot, bubbling water.
        zh: 把食物放在开水里做熟。
        vi: Làm chín thức ăn trong nước sôi.
      equivalents: {zh: [煮], vi: [luộc]}
      examples:
        - en: Boil the dumplings until they float.
          zh: 把饺子煮到浮起来。
          vi: Luộc sủi cảo cho đến khi nổi lên.
  relations:
    collocation: [boil over, boiled egg]
    related: [cook, fry, pot]
- headword: fry
  reading: fraɪ
  frequency_level: 3
  senses:
    - sense_key: cook_in_oil
      pos: verb
      definitions:
        en: To cook food in hot oil or fat.
        zh: 用热油把食物做熟。
        vi: Làm chín thức ăn bằng dầu hoặc mỡ nóng.
      equivalents: {zh: [煎, 炸, 炒], vi: [chiên, rán]}
      examples:
        - en: Fry the tofu on both sides until it's golden.
          zh: 把豆腐煎到两面金黄。
          vi: Rán đậu phụ cho vàng đều hai mặt.
    - sense_key: potato_strip
      pos: noun
      definitions:
        en: A thin strip of potato cooked in oil, usually used in the plural.
        zh: 油炸的细长土豆条，常用复数。
        vi: Miếng khoai tây cắt dài rán trong dầu, thường dùng ở số nhiều.
      equivalents: {zh: [薯条], vi: [khoai tây chiên]}
      examples:
        - en: Can I have a salad instead of the fries?
          zh: 薯条可以换成沙拉吗？
          vi: Cho tôi đổi khoai tây chiên thành xa lát được không?
  relations:
    collocation: [stir-fry, fried rice]
    related: [oil, pan, boil]
- headword: bake
  reading: beɪk
  frequency_level: 3
  senses:
    - sense_key: cook_in_oven
      pos: verb
      definitions:
        en: To cook bread, cakes or other food with dry heat in an oven.
        zh: 用烤箱的热力把面包、蛋糕等做熟。
        vi: Làm chín bánh hay thức ăn khác bằng sức nóng trong lò.
      equivalents: {zh: [烤, 烘焙], vi: [nướng]}
      examples:
        - en: My roommate bakes her own bread on Sundays.
          zh: 我室友每个星期天都自己烤面包。
          vi: Chủ nhật nào bạn cùng phòng tôi cũng tự nướng bánh mì.
  relations:
    collocation: [bake cookies]
    related: [oven, flour, cake]
- headword: mix
  reading: mɪks
  frequency_level: 3
  senses:
    - sense_key: combine
      pos: verb
      definitions:
        en: To put different things together so that they become one.
        zh: 把不同的东西合在一起，使成为一体。
        vi: Cho nhiều thứ vào với nhau để hòa thành một.
      equivalents: {zh: [混合, 搅拌], vi: [trộn, pha]}
      examples:
        - en: Mix the fish sauce with lime juice and a little sugar.
          zh: 把鱼露、青柠汁和少许糖拌匀。
          vi: Pha nước mắm với nước cốt chanh và chút đường.
    - sense_key: combination
      pos: noun
      definitions:
        en: Different things or people found together.
        zh: 不同的事物或人合在一起形成的整体。
        vi: Tập hợp gồm nhiều thứ hay nhiều người khác nhau.
      equivalents: {zh: [混合, 组合], vi: [sự pha trộn, hỗn hợp]}
      examples:
        - en: At home we speak a mix of Cantonese and Vietnamese.
          zh: 我们在家粤语和越南语混着说。
          vi: Ở nhà chúng tôi nói tiếng Quảng Đông pha lẫn tiếng Việt.
  relations:
    collocation: [mix up]
    related: [add, bowl]
- headword: pour
  reading: pɔr
  frequency_level: 3
  senses:
    - sense_key: make_flow
      pos: verb
      definitions:
        en: To make a liquid flow out of a container by tipping it.
        zh: 倾斜容器，使里面的液体流出来。
        vi: Nghiêng đồ đựng cho chất lỏng chảy ra.
      equivalents: {zh: [倒, 浇], vi: [rót, đổ]}
      examples:
        - en: Pour the hot broth over the noodles.
          zh: 把热汤浇在面上。
          vi: Chan nước dùng nóng lên mì.
    - sense_key: rain_hard
      pos: verb
      definitions:
        en: To rain very heavily.
        zh: 雨下得非常大。
        vi: Mưa rất to.
      equivalents: {zh: [下大雨], vi: [mưa như trút]}
      examples:
        - en: It started pouring just as school let out.
          zh: 刚一放学就下起了大雨。
          vi: Vừa tan học thì trời mưa như trút.
  relations:
    collocation: [pour tea]
    related: [fill, bottle]
- headword: serve
  reading: sɝv
  frequency_level: 2
  senses:
    - sense_key: give_food
      pos: verb
      definitions:
        en: To give people food or drink at a meal or in a restaurant.
        zh: 在用餐时或餐馆里把饭菜、饮料提供给人。
        vi: Mang đồ ăn, thức uống ra cho người ăn.
      equivalents: {zh: [供应, 上菜], vi: [phục vụ, dọn]}
      examples:
        - en: Breakfast is served on the terrace until ten.
          zh: 早餐在露台供应，到十点为止。
          vi: Bữa sáng được phục vụ ngoài sân hiên đến mười giờ.
    - sense_key: help_customer
      pos: verb
      definitions:
        en: To help a customer in a store, bank or office.
        zh: 在商店、银行等处为顾客办事。
        vi: Giúp khách hàng ở cửa hàng, ngân hàng hay văn phòng.
      equivalents: {zh: [接待, 服务], vi: [phục vụ, tiếp]}
      examples:
        - en: The clerk who served me was very patient.
          zh: 接待我的那位店员很有耐心。
          vi: Nhân viên tiếp tôi rất kiên nhẫn.
    - sense_key: do_duty
      pos: verb
      definitions:
        en: To work for a country or an organization, especially in the army.
        zh: 为国家或机构工作，尤指在军队里。
        vi: Làm nhiệm vụ cho đất nước hay một tổ chức, nhất là trong quân đội.
      equivalents: {zh: [服役, 任职], vi: [phục vụ]}
      examples:
        - en: My uncle served in the navy for eight years.
          zh: 我叔叔在海军服役了八年。
          vi: Chú tôi từng phục vụ trong hải quân tám năm.
    - sense_key: start_play
      pos: verb
      definitions:
        en: To hit the ball to start play in tennis or a similar game.
        zh: 在网球等运动中把球打出去，开始一个回合。
        vi: Đánh quả đầu tiên để mở lượt chơi trong quần vợt hay môn tương tự.
      equivalents: {zh: [发球], vi: [giao bóng]}
      examples:
        - en: Whose turn is it to serve?
          zh: 该谁发球了？
          vi: Đến lượt ai giao bóng?
  relations:
    collocation: [serve dessert]
    related: [waiter, service]
- headword: heat
  reading: hit
  frequency_level: 2
  senses:
    - sense_key: warmth
      pos: noun
      definitions:
        en: The quality of being hot, or very hot weather.
        zh: 温度高的状态，也指很热的天气。
        vi: Tình trạng nhiệt độ cao, hoặc thời tiết rất nóng.
      equivalents: {zh: [热, 高温], vi: [sức nóng, cái nóng]}
      examples:
        - en: The chocolate melted in the heat.
          zh: 天太热，巧克力都化了。
          vi: Trời nóng làm sô cô la chảy hết.
    - sense_key: make_hot
      pos: verb
      definitions:
        en: To make something warm or hot.
        zh: 使东西的温度升高。
        vi: Làm cho nhiệt độ của vật gì tăng lên.
      equivalents: {zh: [加热], vi: [làm nóng, đun nóng]}
      examples:
        - en: The panels on the roof heat our bath water.
          zh: 我们的洗澡水是靠屋顶的太阳能板加热的。
          vi: Mấy tấm thu nhiệt trên mái làm nóng nước tắm cho nhà tôi.
    - sense_key: cooking_level
      pos: noun
      definitions:
        en: How hot a stove is set for cooking.
        zh: 做饭时炉火的大小。
        vi: Mức nóng của bếp khi nấu.
      equivalents: {zh: [火, 火候], vi: [lửa]}
      examples:
        - en: Let the stew cook on low heat for an hour.
          zh: 用小火炖一个小时。
          vi: Hầm nhỏ lửa trong một tiếng.
    - sense_key: heating_system
      pos: noun
      definitions:
        en: The system that keeps a building warm.
        zh: 使室内保持温暖的设备。
        vi: Hệ thống giữ ấm cho ngôi nhà.
      equivalents: {zh: [暖气], vi: [máy sưởi, hệ thống sưởi]}
      examples:
        - en: Our building doesn't turn on the heat until November.
          zh: 我们楼要到十一月才来暖气。
          vi: Đến tháng Mười một tòa nhà chúng tôi mới bật hệ thống sưởi.
  relations:
    collocation: [heat up]
    antonym: [cold]
    related: [hot, temperature]
- headword: freeze
  reading: friz
  frequency_level: 3
  senses:
    - sense_key: turn_to_ice
      pos: verb
      definitions:
        en: To become hard or turn to ice because of cold.
        zh: 因为寒冷而变硬或变成冰。
        vi: Cứng lại hoặc hóa thành băng vì lạnh.
      equivalents: {zh: [结冰, 冻住], vi: [đóng băng, đông lại]}
      examples:
        - en: The pipes froze during the night.
          zh: 水管夜里冻住了。
          vi: Đường ống nước bị đóng băng trong đêm.
    - sense_key: preserve
      pos: verb
      definitions:
        en: To store food at a very low temperature so that it keeps.
        zh: 把食物放在极低的温度下保存。
        vi: Giữ thực phẩm ở nhiệt độ rất thấp để dùng được lâu.
      equivalents: {zh: [冷冻], vi: [cấp đông, đông lạnh]}
      examples:
        - en: We'll eat half the wontons and freeze the rest.
          zh: 馄饨我们吃一半，剩下的冻起来。
          vi: Mình ăn một nửa chỗ hoành thánh, còn lại thì cấp đông.
    - sense_key: stop_moving
      pos: verb
      definitions:
        en: To suddenly stop moving or responding.
        zh: 突然不动或没有反应。
        vi: Đột nhiên ngừng cử động hoặc không phản hồi nữa.
      equivalents: {zh: [卡住, 僵住], vi: [bị đơ, đứng sững]}
      examples:
        - en: My screen keeps freezing during video calls.
          zh: 视频通话时我的屏幕老是卡住。
          vi: Màn hình của tôi cứ bị đơ mỗi khi gọi video.
    - sense_key: feel_cold
      pos: verb
      definitions:
        en: To feel extremely cold.
        zh: 觉得非常冷。
        vi: Cảm thấy rất lạnh.
      equivalents: {zh: [冻坏, 挨冻], vi: [lạnh cóng]}
      examples:
        - en: You'll freeze out there in that thin shirt!
          zh: 穿这么薄的衬衫出去，你会冻坏的！
          vi: Mặc cái áo mỏng thế ra ngoài thì lạnh cóng mất!
  relations:
    collocation: [frozen food]
    related: [ice, fridge, cold]
- headword: burn
  reading: bɝn
  frequency_level: 2
  senses:
    - sense_key: be_on_fire
      pos: verb
      definitions:
        en: To be on fire, or to destroy something with fire.
        zh: 着火，或用火把东西毁掉。
        vi: Bốc lửa, hoặc dùng lửa thiêu hủy vật gì.
      equivalents: {zh: [烧, 燃烧], vi: [cháy, đốt]}
      examples:
        - en: Some farmers still burn straw after the harvest.
          zh: 有些农民收割后仍然会烧秸秆。
          vi: Một số nông dân vẫn đốt rơm sau vụ gặt.
    - sense_key: overcook
      pos: verb
      definitions:
        en: To spoil food by cooking it until it turns black.
        zh: 食物加热过度而变黑。
        vi: Nấu quá lửa khiến thức ăn đen lại.
      equivalents: {zh: [烧焦, 烧糊], vi: [làm cháy, làm khê]}
      examples:
        - en: I was on the phone and burned the onions.
          zh: 我光顾着打电话，把洋葱炒糊了。
          vi: Tôi mải nghe điện thoại nên làm cháy hành.
    - sense_key: injure
      pos: verb
      definitions:
        en: To hurt part of the body with something hot.
        zh: 身体某处被火或高温的东西弄伤。
        vi: Làm tổn thương cơ thể do lửa hay vật nóng.
      equivalents: {zh: [烫伤, 烧伤], vi: [bị bỏng, làm bỏng]}
      examples:
        - en: Blow on it first, or you'll burn your tongue.
          zh: 先吹一吹，不然会烫到舌头。
          vi: Thổi đi đã kẻo bỏng lưỡi.
    - sense_key: injury
      pos: noun
      definitions:
        en: A place on the skin that was hurt by fire or heat.
        zh: 皮肤上被火或高温弄伤的地方。
        vi: Chỗ da bị tổn thương vì lửa hay sức nóng.
      equivalents: {zh: [烫伤, 烧伤], vi: [vết bỏng]}
      examples:
        - en: Hold the burn under cool running water.
          zh: 用流动的凉水冲洗烫伤的地方。
          vi: Để vết bỏng dưới vòi nước mát.
  relations:
    collocation: [burn down]
    related: [fire, smoke, heat]
- headword: pan
  reading: pæn
  frequency_level: 3
  senses:
    - sense_key: cookware
      pos: noun
      definitions:
        en: A shallow metal container for cooking, usually with a long handle.
        zh: 做菜用的较浅的金属器具，一般有长柄。
        vi: Đồ nấu bằng kim loại, lòng nông, thường có cán dài.
      equivalents: {zh: [平底锅, 锅], vi: [chảo]}
      examples:
        - en: Eggs always stick to this old pan.
          zh: 用这口旧锅煎鸡蛋总是粘锅。
          vi: Rán trứng bằng cái chảo cũ này lần nào cũng dính.
  relations:
    collocation: [frying pan, pots and pans]
    related: [pot, fry]
- headword: pot
  reading: pɑt
  frequency_level: 3
  senses:
    - sense_key: cookware
      pos: noun
      definitions:
        en: A deep, round container for cooking, usually with a lid.
        zh: 煮东西用的圆而深的器具，一般有盖。
        vi: Đồ nấu hình tròn, lòng sâu, thường có vung.
      equivalents: {zh: [锅], vi: [nồi]}
      examples:
        - en: We need a bigger pot for all these crabs.
          zh: 这么多螃蟹，得换口大点儿的锅。
          vi: Nhiều cua thế này thì phải lấy cái nồi to hơn.
    - sense_key: for_drinks
      pos: noun
      definitions:
        en: A container with a handle for making and pouring tea or coffee.
        zh: 用来泡茶或咖啡并倒出的带把容器。
        vi: Đồ đựng có quai, dùng để pha và rót trà hay cà phê.
      equivalents: {zh: [壶], vi: [ấm, bình]}
      examples:
        - en: A pot of jasmine tea for the table, please.
          zh: 请给我们这桌来一壶茉莉花茶。
          vi: Cho bàn này một ấm trà nhài nhé.
    - sense_key: for_plants
      pos: noun
      definitions:
        en: A container that a plant is grown in.
        zh: 栽种花草用的容器。
        vi: Đồ đựng đất để trồng cây.
      equivalents: {zh: [花盆], vi: [chậu]}
      examples:
        - en: She grows basil in pots on the balcony.
          zh: 她在阳台上用花盆种罗勒。
          vi: Chị ấy trồng húng quế trong chậu ngoài ban công.
  relations:
    collocation: [pots and pans, hot pot]
    related: [pan, boil]
- headword: oven
  reading: ˈʌvən
  frequency_level: 3
  senses:
    - sense_key: appliance
      pos: noun
      definitions:
        en: A closed box with a door that gets hot inside to bake or roast food.
        zh: 有门、内部可加热、用来烘烤食物的设备。
        vi: Thiết bị kín có cửa, bên trong nóng lên để nướng thức ăn.
      equivalents: {zh: [烤箱, 烤炉], vi: [lò nướng]}
      examples:
        - en: Will a whole turkey fit in our oven?
          zh: 咱们家的烤箱放得下一整只火鸡吗？
          vi: Lò nướng nhà mình có để vừa cả con gà tây không?
  relations:
    collocation: [preheat the oven]
    related: [bake, stove, microwave]
- headword: stove
  reading: stoʊv
  frequency_level: 3
  senses:
    - sense_key: appliance
      pos: noun
      definitions:
        en: A piece of equipment that uses gas, electricity or wood to heat pots and pans.
        zh: 用燃气、电或柴火给锅加热的设备。
        vi: Thiết bị dùng ga, điện hay củi để đun nấu.
      equivalents: {zh: [炉子, 炉灶], vi: [bếp, bếp lò]}
      examples:
        - en: There's some porridge on the stove if you're hungry.
          zh: 饿了的话，炉子上有粥。
          vi: Con đói thì có nồi cháo trên bếp đấy.
  relations:
    collocation: [gas stove]
    related: [oven, cook, kitchen]
- headword: microwave
  reading: ˈmaɪkrəˌweɪv
  frequency_level: 3
  senses:
    - sense_key: appliance
      pos: noun
      definitions:
        en: A small electric oven that heats food very quickly with waves of energy.
        zh: 利用电磁波快速加热食物的小型电器。
        vi: Thiết bị điện nhỏ dùng sóng điện từ để làm nóng thức ăn rất nhanh.
      equivalents: {zh: [微波炉], vi: [lò vi sóng]}
      examples:
        - en: At noon there's always a line for the office microwave.
          zh: 一到中午，办公室的微波炉前总有人排队。
          vi: Trưa nào mọi người cũng xếp hàng chờ lò vi sóng ở văn phòng.
    - sense_key: heat_food
      pos: verb
      definitions:
        en: To heat or cook food in a microwave oven.
        zh: 把食物放进微波炉里弄热或做熟。
        vi: Làm nóng hay nấu thức ăn bằng lò vi sóng.
      equivalents: {zh: [用微波炉加热], vi: [quay lò vi sóng]}
      examples:
        - en: Just microwave the buns for thirty seconds.
          zh: 包子用微波炉热三十秒就行。
          vi: Bánh bao chỉ cần quay lò vi sóng ba mươi giây.
  relations:
    collocation: [microwave-safe]
    related: [oven, heat]
- headword: sink
  reading: sɪŋk
  frequency_level: 3
  senses:
    - sense_key: basin
      pos: noun
      definitions:
        en: A fixed bowl with a faucet and a drain, for washing dishes or hands.
        zh: 装有水龙头和下水口、用来洗碗或洗手的池子。
        vi: Chậu gắn cố định, có vòi và lỗ thoát nước, dùng để rửa bát hay rửa tay.
      equivalents: {zh: [水槽, 洗手池], vi: [bồn rửa]}
      examples:
        - en: Who left all these greasy bowls in the sink?
          zh: 谁把这些油乎乎的碗都堆在水槽里了？
          vi: Ai để cả đống bát đầy mỡ trong bồn rửa thế này?
    - sense_key: go_under
      pos: verb
      definitions:
        en: To go down below the surface of water or something soft.
        zh: 落到水面或松软的表面以下。
        vi: Đi xuống dưới mặt nước hoặc một bề mặt mềm.
      equivalents: {zh: [下沉, 沉没], vi: [chìm, lún]}
      examples:
        - en: My goggles sank to the bottom of the pool.
          zh: 我的泳镜沉到泳池底了。
          vi: Kính bơi của tôi chìm xuống đáy bể rồi.
  relations:
    collocation: [kitchen sink]
    related: [wash, counter]
- headword: counter
  reading: ˈkaʊntɚ
  frequency_level: 3
  senses:
    - sense_key: service_desk
      pos: noun
      definitions:
        en: A long, high table where customers are served.
        zh: 商店、银行等处接待顾客的长台子。
        vi: Bàn dài và cao, nơi nhân viên tiếp khách hàng.
      equivalents: {zh: [柜台], vi: [quầy]}
      examples:
        - en: Please order at the counter before you sit down.
          zh: 请先到柜台点单再入座。
          vi: Vui lòng gọi món tại quầy trước khi ngồi.
    - sense_key: work_surface
      pos: noun
      definitions:
        en: A flat surface in a kitchen for preparing food.
        zh: 厨房里用来准备食物的平台。
        vi: Mặt phẳng trong bếp dùng để chuẩn bị thức ăn.
      equivalents: {zh: [台面, 料理台], vi: [mặt bếp, bàn bếp]}
      examples:
        - en: Roll out the dough on a clean counter.
          zh: 在干净的台面上把面团擀开。
          vi: Cán bột trên mặt bàn bếp sạch.
  relations:
    collocation: [over the counter]
    related: [table, kitchen, store]
- headword: dishwasher
  reading: ˈdɪʃˌwɑʃɚ
  frequency_level: 4
  senses:
    - sense_key: appliance
      pos: noun
      definitions:
        en: A machine that cleans plates, cups and other things used for meals.
        zh: 自动清洗碗碟等餐具的机器。
        vi: Thiết bị tự động làm sạch bát đĩa, cốc chén.
      equivalents: {zh: [洗碗机], vi: [máy rửa bát, máy rửa chén]}
      examples:
        - en: Wooden cutting boards shouldn't go in the dishwasher.
          zh: 木砧板不能放进洗碗机。
          vi: Không nên cho thớt gỗ vào máy rửa bát.
  relations:
    collocation: [load the dishwasher]
    related: [dish, sink, washing machine]
- headword: chopsticks
  reading: ˈtʃɑpˌstɪks
  frequency_level: 3
  senses:
    - sense_key: utensil
      pos: noun
      definitions:
        en: Two thin sticks held in one hand and used to pick up food.
        zh: 用一只手拿着夹取食物的两根细棍。
        vi: Hai que nhỏ cầm bằng một tay để gắp thức ăn.
      equivalents: {zh: [筷子], vi: [đũa]}
      examples:
        - en: Never stand your chopsticks upright in a bowl of rice.
          zh: 千万别把筷子竖着插在米饭里。
          vi: Đừng bao giờ cắm đũa thẳng đứng vào bát cơm.
  relations:
    collocation: [pair of chopsticks]
    related: [spoon, fork, bowl]
- headword: onion
  reading: ˈʌnjən
  frequency_level: 3
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A round vegetable with many layers and a strong smell.
        zh: 一层包着一层、气味辛辣的球形蔬菜。
        vi: Loại củ tròn có nhiều lớp, mùi hăng.
      equivalents: {zh: [洋葱], vi: [hành tây, hành]}
      examples:
        - en: I'm not crying. I've just been chopping onions.
          zh: 我没哭，只是刚切了洋葱。
          vi: Em có khóc đâu, tại vừa thái hành tây thôi.
  relations:
    collocation: [green onion]
    related: [garlic, vegetable]
- headword: garlic
  reading: ˈɡɑrlɪk
  frequency_level: 3
  senses:
    - sense_key: seasoning
      pos: noun
      definitions:
        en: A small white bulb made of sections, used to give food a strong flavor.
        zh: 分成小瓣、味道浓烈、用来调味的白色鳞茎。
        vi: Loại củ nhỏ màu trắng gồm nhiều tép, mùi nồng, dùng làm gia vị.
      equivalents: {zh: [大蒜, 蒜], vi: [tỏi]}
      examples:
        - en: My fingers still smell of garlic.
          zh: 我手指上还有一股蒜味儿。
          vi: Ngón tay tôi vẫn còn mùi tỏi.
  relations:
    collocation: [clove of garlic]
    related: [onion, pepper]
- headword: pepper
  reading: ˈpɛpɚ
  frequency_level: 3
  senses:
    - sense_key: spice
      pos: noun
      definitions:
        en: A black or white powder from dried berries that gives food a hot taste.
        zh: 用晒干的小果实磨成的黑色或白色辛辣调料。
        vi: Gia vị cay màu đen hoặc trắng, xay từ một loại hạt phơi khô.
      equivalents: {zh: [胡椒], vi: [tiêu, hạt tiêu]}
      examples:
        - en: Phu Quoc is known for its black pepper.
          zh: 富国岛以黑胡椒闻名。
          vi: Phú Quốc nổi tiếng với tiêu đen.
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A hollow red, green or yellow vegetable that may be sweet or hot.
        zh: 红色、绿色或黄色的空心蔬菜，有甜的也有辣的。
        vi: Loại quả rỗng ruột màu đỏ, xanh hay vàng, có loại ngọt, có loại cay.
      equivalents: {zh: [甜椒, 辣椒], vi: [ớt chuông, ớt]}
      examples:
        - en: These peppers are stuffed with pork and rice.
          zh: 这些甜椒里酿了猪肉和米饭。
          vi: Mấy quả ớt chuông này được nhồi thịt và cơm.
  relations:
    collocation: [salt and pepper]
    related: [salt, spicy]
- headword: carrot
  reading: ˈkɛrət
  frequency_level: 3
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A long orange root eaten as a vegetable.
        zh: 当蔬菜吃的橙色长形根。
        vi: Loại củ dài màu cam, dùng làm rau.
      equivalents: {zh: [胡萝卜], vi: [cà rốt]}
      examples:
        - en: May I give the horse a carrot?
          zh: 我可以喂这匹马一根胡萝卜吗？
          vi: Cháu cho con ngựa ăn một củ cà rốt được không ạ?
  relations:
    collocation: [grated carrot]
    related: [vegetable, potato]
- headword: bean
  reading: bin
  frequency_level: 3
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A seed, or the long case that holds the seeds, eaten as a vegetable.
        zh: 长在荚里、可以吃的种子，有的连荚一起吃。
        vi: Loại hạt ăn được nằm trong quả dài, có loại ăn cả quả.
      equivalents: {zh: [豆, 豆子], vi: [đậu, đỗ]}
      examples:
        - en: The mooncakes are filled with red bean paste.
          zh: 这些月饼是红豆沙馅儿的。
          vi: Bánh trung thu này nhân đậu đỏ.
    - sense_key: coffee_seed
      pos: noun
      definitions:
        en: The seed of the coffee or cocoa plant.
        zh: 咖啡树或可可树的种子。
        vi: Hạt của cây cà phê hay cây ca cao.
      equivalents: {zh: [咖啡豆, 豆], vi: [hạt]}
      examples:
        - en: This coffee shop roasts its own beans.
          zh: 这家咖啡店的豆子是自己烘的。
          vi: Quán cà phê này tự rang hạt.
  relations:
    collocation: [bean sprouts]
    related: [vegetable, nut]
- headword: corn
  reading: kɔrn
  frequency_level: 3
  senses:
    - sense_key: crop
      pos: noun
      definitions:
        en: A tall plant with rows of yellow seeds, or these seeds as food.
        zh: 秆高、结成排黄色籽粒的作物，也指它的籽粒。
        vi: Cây lương thực thân cao có hạt vàng xếp thành hàng, hoặc hạt của cây này.
      equivalents: {zh: [玉米], vi: [ngô, bắp]}
      examples:
        - en: By August the corn is taller than I am.
          zh: 到了八月，玉米就长得比我还高了。
          vi: Đến tháng Tám là ngô đã cao quá đầu tôi.
  relations:
    collocation: [corn on the cob]
    related: [rice, bean]
- headword: mushroom
  reading: ˈmʌʃrum
  frequency_level: 3
  senses:
    - sense_key: fungus
      pos: noun
      definitions:
        en: A soft living thing with a stem and a round cap, some kinds of which can be eaten.
        zh: 有柄和伞状顶部的菌类，有些可以吃。
        vi: Sinh vật thân mềm có cuống và mũ tròn, một số loại ăn được.
      equivalents: {zh: [蘑菇], vi: [nấm]}
      examples:
        - en: Put the mushrooms in the hot pot first.
          zh: 先把蘑菇下到火锅里。
          vi: Thả nấm vào nồi lẩu trước đi.
  relations:
    collocation: [wild mushroom]
    related: [vegetable, soup]
- headword: grape
  reading: ɡreɪp
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A small green or purple fruit that grows in bunches and is used to make wine.
        zh: 成串生长的绿色或紫色小水果，可以酿酒。
        vi: Loại quả nhỏ màu xanh hoặc tím, mọc thành chùm, dùng làm rượu vang.
      equivalents: {zh: [葡萄], vi: [nho]}
      examples:
        - en: Do these grapes have seeds?
          zh: 这种葡萄有籽吗？
          vi: Nho này có hạt không chị?
  relations:
    collocation: [bunch of grapes]
    related: [fruit, wine]
- headword: strawberry
  reading: ˈstrɔˌbɛri
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A soft red fruit with tiny seeds on its skin.
        zh: 表面有许多小籽的柔软红色水果。
        vi: Loại quả mềm màu đỏ, có nhiều hạt li ti ngoài vỏ.
      equivalents: {zh: [草莓], vi: [dâu tây]}
      examples:
        - en: We picked our own strawberries in Da Lat.
          zh: 我们在大叻亲手摘了草莓。
          vi: Chúng tôi được tự tay hái dâu tây ở Đà Lạt.
  relations:
    collocation: [strawberry jam]
    related: [fruit, grape]
- headword: mango
  reading: ˈmæŋɡoʊ
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A tropical fruit with sweet yellow flesh and one large, flat seed.
        zh: 果肉黄而香甜、中间有一个扁核的热带水果。
        vi: Loại quả nhiệt đới có thịt vàng, vị ngọt và một hạt to dẹt.
      equivalents: {zh: [芒果], vi: [xoài]}
      examples:
        - en: A mango fell on our tin roof and woke everyone up.
          zh: 一个芒果掉在我家的铁皮屋顶上，把大家都吵醒了。
          vi: Một quả xoài rụng xuống mái tôn làm cả nhà thức giấc.
  relations:
    collocation: [ripe mango]
    related: [fruit, banana]
- headword: nut
  reading: nʌt
  frequency_level: 3
  senses:
    - sense_key: food
      pos: noun
      definitions:
        en: A dry fruit with a hard shell and a seed inside that can be eaten.
        zh: 外壳坚硬、里面的果仁可以吃的干果。
        vi: Loại quả khô có vỏ cứng, nhân bên trong ăn được.
      equivalents: {zh: [坚果], vi: [hạt, quả hạch]}
      examples:
        - en: Squirrels bury nuts for the winter.
          zh: 松鼠会把坚果埋起来过冬。
          vi: Sóc chôn hạt để dành cho mùa đông.
    - sense_key: fastener
      pos: noun
      definitions:
        en: A small metal ring that screws onto a bolt.
        zh: 拧在螺栓上的带孔金属小零件。
        vi: Miếng kim loại nhỏ có lỗ ren để vặn vào bu lông.
      equivalents: {zh: [螺母], vi: [đai ốc]}
      examples:
        - en: The seat wobbles because a nut is loose.
          zh: 车座晃是因为有个螺母松了。
          vi: Yên xe lung lay vì một cái đai ốc bị lỏng.
  relations:
    collocation: [nut allergy]
    related: [snack, bean]
- headword: flour
  reading: ˈflaʊɚ
  frequency_level: 3
  senses:
    - sense_key: powder
      pos: noun
      definitions:
        en: A powder made from grain, used to make bread, cakes and noodles.
        zh: 谷物磨成的粉，用来做面包、糕点和面条。
        vi: Thứ xay mịn từ ngũ cốc, dùng để làm bánh và mì.
      equivalents: {zh: [面粉], vi: [bột mì, bột]}
      examples:
        - en: If the dough is sticky, add more flour.
          zh: 面团要是粘手，就再加点儿面粉。
          vi: Nếu khối bột còn dính tay thì thêm bột mì vào.
  relations:
    collocation: [rice flour]
    related: [bread, bake]
- headword: sauce
  reading: sɔs
  frequency_level: 3
  senses:
    - sense_key: flavoring
      pos: noun
      definitions:
        en: A liquid cooked or served with food to add flavor.
        zh: 做菜或吃饭时用来增加味道的汁。
        vi: Chất lỏng nấu cùng hoặc ăn kèm để món ăn thêm đậm đà.
      equivalents: {zh: [酱, 酱汁], vi: [nước xốt, nước chấm]}
      examples:
        - en: Could you put the sauce on the side?
          zh: 酱汁可以另外放吗？
          vi: Để riêng nước xốt giúp tôi được không?
  relations:
    collocation: [soy sauce, fish sauce, tomato sauce]
    related: [taste, oil]
- headword: cream
  reading: krim
  frequency_level: 3
  senses:
    - sense_key: dairy
      pos: noun
      definitions:
        en: The thick, fatty part of milk, used in drinks and cooking.
        zh: 牛奶中浓稠而富含脂肪的部分，用于饮品和烹饪。
        vi: Phần đặc và béo của sữa, dùng để pha đồ uống và nấu ăn.
      equivalents: {zh: [奶油], vi: [kem, kem sữa]}
      examples:
        - en: Stir a little cream into the pumpkin soup.
          zh: 往南瓜汤里加一点儿奶油搅匀。
          vi: Cho chút kem sữa vào xúp bí đỏ rồi khuấy đều.
    - sense_key: for_skin
      pos: noun
      definitions:
        en: A soft, thick substance rubbed on the skin to protect or treat it.
        zh: 涂在皮肤上起保护或治疗作用的膏状物。
        vi: Chất mềm và đặc, thoa lên da để bảo vệ hay chữa bệnh.
      equivalents: {zh: [护肤霜, 药膏], vi: [kem, kem bôi]}
      examples:
        - en: This cream should stop the itching.
          zh: 这种药膏应该能止痒。
          vi: Bôi kem này vào chắc sẽ hết ngứa.
    - sense_key: color
      pos: adjective
      definitions:
        en: Of a white color with a little yellow in it.
        zh: 颜色白中略带黄的。
        vi: Có màu trắng hơi ngả vàng.
      equivalents: {zh: [米色, 奶油色], vi: [màu kem]}
      examples:
        - en: The cream walls make the room feel warmer.
          zh: 米色的墙让房间显得更温馨。
          vi: Tường màu kem làm căn phòng trông ấm cúng hơn.
  relations:
    collocation: [whipped cream, ice cream]
    related: [milk, butter]
- headword: yogurt
  reading: ˈjoʊɡɚt
  frequency_level: 3
  senses:
    - sense_key: dairy
      pos: noun
      definitions:
        en: A thick, slightly sour food made from milk.
        zh: 牛奶发酵后制成的浓稠微酸的食品。
        vi: Món sánh đặc, hơi chua, làm từ sữa lên men.
      equivalents: {zh: [酸奶], vi: [sữa chua]}
      examples:
        - en: This yogurt expired three days ago.
          zh: 这盒酸奶过期三天了。
          vi: Hộp sữa chua này hết hạn ba hôm rồi.
  relations:
    collocation: [plain yogurt]
    related: [milk, cream]
- headword: cookie
  reading: ˈkʊki
  frequency_level: 3
  senses:
    - sense_key: sweet_food
      pos: noun
      definitions:
        en: A small, flat, sweet baked food.
        zh: 小而扁的烘烤甜点。
        vi: Loại bánh nướng nhỏ, dẹt, có vị ngọt.
      equivalents: {zh: [曲奇, 饼干], vi: [bánh quy]}
      examples:
        - en: He likes to dip his cookies in milk.
          zh: 他喜欢拿饼干蘸牛奶吃。
          vi: Thằng bé thích chấm bánh quy vào sữa.
    - sense_key: web_data
      pos: noun
      definitions:
        en: A small piece of data that a website stores on your device.
        zh: 网站保存在用户设备上的一小段数据。
        vi: Mẩu dữ liệu nhỏ mà trang web lưu trên thiết bị của người dùng.
      equivalents: {zh: [网站数据], vi: [cookie]}
      examples:
        - en: Clear your cookies and try logging in again.
          zh: 清除 Cookie 后再登录试试。
          vi: Bạn xóa cookie rồi thử đăng nhập lại xem.
  relations:
    collocation: [bake cookies]
    related: [cake, snack]
- headword: candy
  reading: ˈkændi
  frequency_level: 3
  senses:
    - sense_key: sweet_food
      pos: noun
      definitions:
        en: Small pieces of sweet food made from sugar or chocolate.
        zh: 用糖或巧克力做成的小块甜食。
        vi: Đồ ngọt dạng viên hay miếng nhỏ, làm từ đường hoặc sô cô la.
      equivalents: {zh: [糖果, 糖], vi: [kẹo]}
      examples:
        - en: I brought back some coconut candy from Ben Tre.
          zh: 我从槟椥带回来一些椰子糖。
          vi: Tôi có mang ít kẹo dừa từ Bến Tre về.
  relations:
    collocation: [cotton candy]
    related: [sugar, chocolate, sweet]
- headword: snack
  reading: snæk
  frequency_level: 3
  senses:
    - sense_key: small_food
      pos: noun
      definitions:
        en: A small amount of food eaten between meals.
        zh: 正餐之间吃的少量食物。
        vi: Chút thức ăn dùng giữa các bữa chính.
      equivalents: {zh: [零食, 小吃], vi: [đồ ăn vặt, bữa ăn nhẹ]}
      examples:
        - en: Bring some snacks for the train ride.
          zh: 带点儿零食在火车上吃。
          vi: Mang ít đồ ăn vặt để ăn trên tàu nhé.
    - sense_key: eat_between_meals
      pos: verb
      definitions:
        en: To eat small amounts of food between meals.
        zh: 在正餐之间吃少量东西。
        vi: Ăn chút ít ngoài bữa chính.
      equivalents: {zh: [吃零食], vi: [ăn vặt]}
      examples:
        - en: I snack a lot more when I work from home.
          zh: 在家办公时我零食吃得多多了。
          vi: Làm việc ở nhà là tôi ăn vặt nhiều hơn hẳn.
  relations:
    collocation: [late-night snack]
    related: [meal, cookie]
- headword: dessert
  reading: dɪˈzɝt
  frequency_level: 3
  senses:
    - sense_key: sweet_course
      pos: noun
      definitions:
        en: Sweet food eaten at the end of a meal.
        zh: 一顿饭最后吃的甜食。
        vi: Món ngọt ăn vào cuối bữa.
      equivalents: {zh: [甜点, 甜品], vi: [món tráng miệng]}
      examples:
        - en: In my family, dessert usually just means fruit.
          zh: 在我家，饭后甜点通常就是水果。
          vi: Ở nhà tôi, món tráng miệng thường chỉ là trái cây.
  relations:
    collocation: [serve dessert]
    related: [cake, ice cream, sweet]
- headword: toast
  reading: toʊst
  frequency_level: 3
  senses:
    - sense_key: bread
      pos: noun
      definitions:
        en: Sliced bread heated until it is brown and crisp.
        zh: 烤得焦黄酥脆的面包片。
        vi: Lát bánh mì được nướng cho vàng giòn.
      equivalents: {zh: [烤面包片, 吐司], vi: [bánh mì nướng]}
      examples:
        - en: Would you like honey on your toast?
          zh: 你的吐司要抹蜂蜜吗？
          vi: Con có muốn phết mật ong lên bánh mì nướng không?
    - sense_key: raised_glasses
      pos: noun
      definitions:
        en: The act of raising glasses and drinking to honor someone or wish them well.
        zh: 举杯饮酒，表示敬意或祝福。
        vi: Việc cùng nâng ly uống để chúc mừng hay tỏ lòng quý trọng ai.
      equivalents: {zh: [敬酒, 祝酒], vi: [nâng ly chúc mừng]}
      examples:
        - en: Let's drink a toast to the bride and groom!
          zh: 让我们为新郎新娘干杯！
          vi: Chúng ta cùng nâng ly chúc mừng cô dâu chú rể!
    - sense_key: make_brown
      pos: verb
      definitions:
        en: To make bread, nuts or seeds brown with dry heat.
        zh: 把面包、坚果等干烤或干炒到焦黄。
        vi: Làm bánh mì hay các loại hạt vàng lên bằng sức nóng, không dùng dầu.
      equivalents: {zh: [烤, 烘], vi: [nướng, rang]}
      examples:
        - en: Toast the sesame seeds to bring out their flavor.
          zh: 把芝麻烘一下，香味就出来了。
          vi: Rang vừng lên cho dậy mùi thơm.
  relations:
    collocation: [slice of toast]
    related: [bread, breakfast]
- headword: burger
  reading: ˈbɝɡɚ
  frequency_level: 3
  senses:
    - sense_key: sandwich
      pos: noun
      definitions:
        en: A flat, round piece of ground meat served in a bread roll.
        zh: 圆面包中间夹着肉饼的食品。
        vi: Món gồm miếng thịt xay tròn dẹt kẹp trong bánh mì tròn.
      equivalents: {zh: [汉堡, 汉堡包], vi: [bánh burger, bánh kẹp thịt]}
      examples:
        - en: No pickles on my burger, please.
          zh: 我的汉堡请不要放酸黄瓜。
          vi: Bánh burger của tôi đừng cho dưa chuột muối nhé.
  relations:
    collocation: [veggie burger]
    related: [sandwich, fast food, beef]
- headword: steak
  reading: steɪk
  frequency_level: 3
  senses:
    - sense_key: meat_slice
      pos: noun
      definitions:
        en: A thick slice of meat, usually beef, that is grilled or fried.
        zh: 煎或烤的厚肉片，多指牛肉。
        vi: Miếng thịt cắt dày, thường là thịt bò, đem nướng hoặc áp chảo.
      equivalents: {zh: [牛排], vi: [bít tết]}
      examples:
        - en: How would you like your steak cooked?
          zh: 您的牛排要几分熟？
          vi: Anh muốn bít tết chín ở mức nào ạ?
  relations:
    collocation: [rare steak]
    related: [beef, meat]
- headword: shrimp
  reading: ʃrɪmp
  frequency_level: 3
  senses:
    - sense_key: shellfish
      pos: noun
      definitions:
        en: A small water animal with a thin shell and many legs that turns pink when cooked.
        zh: 壳薄脚多、煮熟后变红的水生小动物。
        vi: Con vật nhỏ sống dưới nước, vỏ mỏng, nhiều chân, nấu chín thì đỏ lên.
      equivalents: {zh: [虾], vi: [tôm]}
      examples:
        - en: The shrimp were still jumping when I bought them.
          zh: 这些虾我买的时候还活蹦乱跳的。
          vi: Lúc tôi mua, tôm vẫn còn nhảy tanh tách.
  relations:
    collocation: [shrimp paste]
    related: [fish, sea]
- headword: spicy
  reading: ˈspaɪsi
  frequency_level: 3
  senses:
    - sense_key: hot_taste
      pos: adjective
      definitions:
        en: Having a strong taste that makes the mouth feel hot.
        zh: 味道刺激，吃了嘴里像火烧一样。
        vi: Có vị làm nóng rát miệng lưỡi, như vị của ớt.
      equivalents: {zh: [辣], vi: [cay]}
      examples:
        - en: Could you make the curry a little less spicy?
          zh: 咖喱能做得别那么辣吗？
          vi: Làm cà ri bớt cay một chút được không?
  relations:
    collocation: [spicy food]
    synonym: [hot]
    related: [pepper, taste]
- headword: sour
  reading: ˈsaʊɚ
  frequency_level: 3
  senses:
    - sense_key: sharp_taste
      pos: adjective
      definitions:
        en: Having a sharp taste like a lemon or vinegar.
        zh: 味道像柠檬或醋那样。
        vi: Có vị như chanh hay giấm.
      equivalents: {zh: [酸], vi: [chua]}
      examples:
        - en: The orange was so sour that the baby made a face.
          zh: 橙子太酸了，宝宝的脸都皱了起来。
          vi: Cam chua quá làm em bé nhăn cả mặt.
    - sense_key: spoiled
      pos: adjective
      definitions:
        en: Smelling or tasting bad because it is no longer fresh.
        zh: 因为不新鲜而有难闻的气味或怪味。
        vi: Có mùi vị khó chịu vì đã hỏng.
      equivalents: {zh: [馊, 变酸], vi: [thiu, bị chua]}
      examples:
        - en: Throw out that soup if it smells sour.
          zh: 那汤要是闻着馊了就倒掉。
          vi: Canh mà có mùi thiu thì đổ đi.
  relations:
    collocation: [go sour, sweet and sour]
    antonym: [sweet]
    related: [lemon]
- headword: salty
  reading: ˈsɔlti
  frequency_level: 3
  senses:
    - sense_key: salt_taste
      pos: adjective
      definitions:
        en: Tasting of salt, or containing a lot of it.
        zh: 有盐的味道，或含盐很多。
        vi: Có vị của muối, hoặc chứa nhiều muối.
      equivalents: {zh: [咸], vi: [mặn]}
      examples:
        - en: The dried fish is very salty, so eat it with rice.
          zh: 这鱼干很咸，就着米饭吃吧。
          vi: Cá khô mặn lắm, ăn kèm với cơm nhé.
  relations:
    collocation: [salty snacks]
    related: [salt, sweet, taste]
- headword: bitter
  reading: ˈbɪtɚ
  frequency_level: 3
  senses:
    - sense_key: taste
      pos: adjective
      definitions:
        en: Having a strong taste with no sweetness, like black coffee.
        zh: 味道像黑咖啡或中药那样。
        vi: Có vị như cà phê đen không đường.
      equivalents: {zh: [苦], vi: [đắng]}
      examples:
        - en: Green tea turns bitter if you steep it too long.
          zh: 绿茶泡太久会发苦。
          vi: Trà xanh hãm lâu quá sẽ bị đắng.
    - sense_key: resentful
      pos: adjective
      definitions:
        en: Angry and hurt for a long time about something that seemed unfair.
        zh: 因为觉得受了不公平的对待而长久气愤难过。
        vi: Buồn giận dai dẳng vì thấy mình bị đối xử bất công.
      equivalents: {zh: [怨恨, 耿耿于怀], vi: [cay đắng, cay cú]}
      examples:
        - en: He's still bitter about being left off the team.
          zh: 他对自己没能入选球队仍然耿耿于怀。
          vi: Anh ấy vẫn còn cay cú chuyện bị loại khỏi đội.
    - sense_key: very_cold
      pos: adjective
      definitions:
        en: So cold that it hurts.
        zh: 冷得让人难以忍受。
        vi: Lạnh đến mức thấy đau rát.
      equivalents: {zh: [刺骨, 严寒], vi: [lạnh buốt]}
      examples:
        - en: A bitter wind blew across the platform.
          zh: 站台上刮着刺骨的寒风。
          vi: Gió lạnh buốt thổi qua sân ga.
  relations:
    collocation: [bitter melon]
    antonym: [sweet]
    related: [sour]
- headword: raw
  reading: rɔ
  frequency_level: 3
  senses:
    - sense_key: uncooked
      pos: adjective
      definitions:
        en: Describing food that has not been cooked.
        zh: 形容食物没有经过烹煮。
        vi: Nói về thức ăn chưa được nấu chín.
      equivalents: {zh: [生], vi: [sống]}
      examples:
        - en: Wash your hands after touching raw chicken.
          zh: 摸过生鸡肉后要洗手。
          vi: Chạm vào thịt gà sống xong thì phải rửa tay.
    - sense_key: unprocessed
      pos: adjective
      definitions:
        en: Still in its natural state, before being made into something.
        zh: 还保持天然状态，没有经过处理。
        vi: Còn ở trạng thái tự nhiên, chưa qua chế biến.
      equivalents: {zh: [未加工的], vi: [thô]}
      examples:
        - en: The mill turns raw cotton into thread.
          zh: 这家工厂把原棉纺成线。
          vi: Nhà máy này kéo bông thô thành sợi.
  relations:
    collocation: [raw materials]
    related: [fresh, cook]
- headword: recipe
  reading: ˈrɛsəpi
  frequency_level: 3
  senses:
    - sense_key: instructions
      pos: noun
      definitions:
        en: A list of what you need for a dish and the steps for making it.
        zh: 写明一道菜所需材料和制作步骤的说明。
        vi: Bản hướng dẫn nguyên liệu và các bước làm một món ăn.
      equivalents: {zh: [食谱, 做法], vi: [công thức, công thức nấu ăn]}
      examples:
        - en: You have to give me the recipe for these ribs!
          zh: 你一定得把这排骨的做法告诉我！
          vi: Chị phải cho em công thức món sườn này đấy!
  relations:
    collocation: [follow a recipe]
    related: [cook, dish]
- headword: diet
  reading: ˈdaɪət
  frequency_level: 3
  senses:
    - sense_key: usual_food
      pos: noun
      definitions:
        en: The kinds of food that a person or animal usually eats.
        zh: 人或动物平时所吃食物的种类。
        vi: Những loại thức ăn mà người hay con vật thường dùng.
      equivalents: {zh: [饮食], vi: [chế độ ăn]}
      examples:
        - en: The doctor says I need more iron in my diet.
          zh: 医生说我需要从饮食中多补点儿铁。
          vi: Bác sĩ bảo chế độ ăn của tôi cần thêm chất sắt.
    - sense_key: restricted_eating
      pos: noun
      definitions:
        en: A plan to eat less or only certain foods, often to lose weight.
        zh: 少吃或只吃某些食物的安排，多为了减轻体重。
        vi: Cách ăn ít đi hoặc chỉ ăn một số món, thường để giảm cân.
      equivalents: {zh: [节食], vi: [ăn kiêng, chế độ ăn kiêng]}
      examples:
        - en: My diet lasted exactly two days.
          zh: 我节食总共就坚持了两天。
          vi: Tôi ăn kiêng được đúng hai ngày.
  relations:
    collocation: [on a diet]
    related: [food, healthy, weight]
- headword: cafe
  reading: kæˈfeɪ
  frequency_level: 3
  senses:
    - sense_key: small_restaurant
      pos: noun
      definitions:
        en: A small place where you can sit and have drinks and simple food.
        zh: 可以坐下来喝饮料、吃简餐的小店。
        vi: Quán nhỏ để ngồi uống nước và ăn đồ nhẹ.
      equivalents: {zh: [咖啡馆], vi: [quán cà phê]}
      examples:
        - en: We waited out the rain in a little cafe.
          zh: 我们在一家小咖啡馆里等雨停。
          vi: Chúng tôi ngồi chờ tạnh mưa trong một quán cà phê nhỏ.
  relations:
    collocation: [sidewalk cafe]
    synonym: [coffee shop]
    related: [restaurant, bar]
- headword: bar
  reading: bɑr
  frequency_level: 2
  senses:
    - sense_key: drinking_place
      pos: noun
      definitions:
        en: A place, or a counter, where alcoholic drinks are sold and drunk.
        zh: 卖酒并供人喝酒的场所或柜台。
        vi: Quán hoặc quầy bán rượu bia cho khách uống tại chỗ.
      equivalents: {zh: [酒吧, 吧台], vi: [quán bar, quầy rượu]}
      examples:
        - en: The bar on the corner is showing the final tonight.
          zh: 街角那家酒吧今晚会播决赛。
          vi: Tối nay quán bar ở góc phố chiếu trận chung kết.
    - sense_key: block
      pos: noun
      definitions:
        en: A solid piece of something such as soap or chocolate, with straight sides.
        zh: 肥皂、巧克力等做成的长方形块。
        vi: Miếng hình chữ nhật của những thứ như xà phòng hay sô cô la.
      equivalents: {zh: [块, 条], vi: [thanh, bánh]}
      examples:
        - en: We shared a chocolate bar at the top of the hill.
          zh: 我们在山顶上分着吃了一块巧克力。
          vi: Lên đến đỉnh đồi, chúng tôi chia nhau một thanh sô cô la.
    - sense_key: rod
      pos: noun
      definitions:
        en: A long, straight piece of metal or wood.
        zh: 又长又直的金属条或木条。
        vi: Đoạn kim loại hay gỗ dài và thẳng.
      equivalents: {zh: [杆, 栏杆], vi: [thanh, chấn song]}
      examples:
        - en: The ground-floor windows have iron bars.
          zh: 一楼的窗户装了铁栏杆。
          vi: Cửa sổ tầng trệt có chấn song sắt.
    - sense_key: screen_strip
      pos: noun
      definitions:
        en: A long, narrow area on a screen where you type or see information.
        zh: 屏幕上用来输入或显示信息的长条形区域。
        vi: Vùng dài và hẹp trên màn hình để gõ hoặc xem thông tin.
      equivalents: {zh: [栏, 条], vi: [thanh]}
      examples:
        - en: Type the name of the song in the search bar.
          zh: 在搜索栏里输入歌名。
          vi: Gõ tên bài hát vào thanh tìm kiếm.
  relations:
    collocation: [bar of soap]
    related: [beer, cafe]
- headword: tip
  reading: tɪp
  frequency_level: 3
  senses:
    - sense_key: extra_money
      pos: noun
      definitions:
        en: Extra money given to thank someone such as a waiter or driver.
        zh: 为感谢服务员、司机等而额外给的钱。
        vi: Khoản tiền cho thêm để cảm ơn người phục vụ, tài xế.
      equivalents: {zh: [小费], vi: [tiền boa, tiền tip]}
      examples:
        - en: The staff share their tips at the end of the night.
          zh: 每晚打烊后，员工们会平分小费。
          vi: Cuối buổi tối, nhân viên chia nhau tiền boa.
    - sense_key: advice
      pos: noun
      definitions:
        en: A small, useful piece of advice.
        zh: 简单实用的建议。
        vi: Lời khuyên nhỏ mà hữu ích.
      equivalents: {zh: [窍门, 小建议], vi: [mẹo]}
      examples:
        - en: Any tips for keeping lettuce fresh?
          zh: 有什么给生菜保鲜的窍门吗？
          vi: Có mẹo nào giữ xà lách tươi lâu không?
    - sense_key: pointed_end
      pos: noun
      definitions:
        en: The narrow or pointed end of something.
        zh: 东西细小或尖锐的一端。
        vi: Phần tận cùng nhỏ hoặc nhọn của một vật.
      equivalents: {zh: [尖, 尖端], vi: [đầu, chóp]}
      examples:
        - en: You have flour on the tip of your nose.
          zh: 你鼻尖上沾了面粉。
          vi: Chóp mũi em dính bột kìa.
    - sense_key: give_money
      pos: verb
      definitions:
        en: To give someone extra money for their service.
        zh: 为得到的服务额外付钱给对方。
        vi: Cho thêm tiền người đã phục vụ mình.
      equivalents: {zh: [给小费], vi: [boa, cho tiền boa]}
      examples:
        - en: Are we supposed to tip the barber here?
          zh: 在这儿理发需要给小费吗？
          vi: Ở đây có phải boa cho thợ cắt tóc không?
  relations:
    collocation: [leave a tip, tip the waiter]
    related: [bill, advice]
- headword: boil over
  reading: bɔɪl ˈoʊvɚ
  frequency_level: 4
  senses:
    - sense_key: overflow
      pos: phrase
      definitions:
        en: To rise and spill out of the pot while boiling.
        zh: 液体烧开后涌出锅外。
        vi: Sôi dâng lên và tràn ra khỏi nồi.
      equivalents: {zh: [溢锅, 溢出来], vi: [sôi trào]}
      examples:
        - en: Quick, the soy milk is about to boil over!
          zh: 快，豆浆要溢出来了！
          vi: Nhanh lên, sữa đậu nành sắp trào rồi!
  relations:
    related: [boil, over]
- headword: stir-fry
  reading: ˈstɝˌfraɪ
  frequency_level: 4
  senses:
    - sense_key: cook_quickly
      pos: phrase
      definitions:
        en: To cook small pieces of food quickly in a little hot oil while moving them around.
        zh: 用少量热油把切小的食物快速翻动做熟。
        vi: Đảo nhanh thức ăn đã thái nhỏ với chút dầu nóng cho chín.
      equivalents: {zh: [炒], vi: [xào]}
      examples:
        - en: Shall I stir-fry the water spinach or just boil it?
          zh: 空心菜是炒着吃，还是焯一下就好？
          vi: Rau muống đem xào hay chỉ luộc thôi?
  relations:
    related: [fry, pan]
- headword: bake cookies
  reading: beɪk ˈkʊkiz
  frequency_level: 4
  senses:
    - sense_key: make_cookies
      pos: phrase
      definitions:
        en: To make small, flat sweet treats in an oven.
        zh: 用烤箱制作小而扁的甜点。
        vi: Dùng lò làm những chiếc bánh ngọt nhỏ và dẹt.
      equivalents: {zh: [烤饼干], vi: [nướng bánh quy]}
      examples:
        - en: The class will bake cookies to raise money for the trip.
          zh: 全班要烤饼干义卖，为旅行筹钱。
          vi: Cả lớp sẽ nướng bánh quy bán để gây quỹ cho chuyến đi.
  relations:
    related: [bake, cookie]
- headword: mix up
  reading: mɪks ˈʌp
  frequency_level: 3
  senses:
    - sense_key: confuse
      pos: phrase
      definitions:
        en: To think wrongly that one person or thing is another.
        zh: 把一个人或事物错当成另一个。
        vi: Tưởng người hay vật này là người hay vật khác.
      equivalents: {zh: [弄混, 搞错], vi: [nhầm, lẫn lộn]}
      examples:
        - en: Even their teacher mixes up the twins.
          zh: 连老师都会把这对双胞胎弄混。
          vi: Đến cô giáo cũng nhầm hai bé sinh đôi với nhau.
  relations:
    related: [mix, confused]
- headword: pour tea
  reading: pɔr ˈti
  frequency_level: 4
  senses:
    - sense_key: fill_cups
      pos: phrase
      definitions:
        en: To fill cups from a teapot.
        zh: 把壶里的茶水倒进杯子。
        vi: Cho trà từ ấm ra chén.
      equivalents: {zh: [倒茶], vi: [rót trà]}
      examples:
        - en: The youngest at the table usually pours tea for the elders.
          zh: 通常由桌上年纪最小的给长辈倒茶。
          vi: Người ít tuổi nhất bàn thường rót trà mời người lớn.
  relations:
    related: [pour, tea]
- headword: serve dessert
  reading: sɝv dɪˈzɝt
  frequency_level: 4
  senses:
    - sense_key: bring_sweet_course
      pos: phrase
      definitions:
        en: To bring out the sweet course at the end of a meal.
        zh: 在一顿饭的最后把甜食端上桌。
        vi: Mang món ngọt ra vào cuối bữa.
      equivalents: {zh: [上甜点], vi: [dọn món tráng miệng]}
      examples:
        - en: Wait until the speeches are over to serve dessert.
          zh: 等致辞结束了再上甜点。
          vi: Đợi phát biểu xong rồi hãy dọn món tráng miệng.
  relations:
    related: [serve, dessert]
- headword: heat up
  reading: hit ˈʌp
  frequency_level: 3
  senses:
    - sense_key: warm_food
      pos: phrase
      definitions:
        en: To make cold food or drink hot.
        zh: 把凉的食物或饮料弄热。
        vi: Làm cho đồ ăn, thức uống đã nguội nóng trở lại.
      equivalents: {zh: [加热, 热一下], vi: [hâm nóng]}
      examples:
        - en: I'll just heat up last night's leftovers.
          zh: 我把昨晚的剩菜热一下就行。
          vi: Tôi hâm lại đồ ăn thừa tối qua là được.
  relations:
    related: [heat, microwave]
- headword: frozen food
  reading: ˈfroʊzən ˈfud
  frequency_level: 4
  senses:
    - sense_key: preserved_food
      pos: phrase
      definitions:
        en: Food that is kept as cold as ice so that it lasts a long time.
        zh: 在冰点以下存放、可以长期保存的食品。
        vi: Thức ăn được giữ ở nhiệt độ đóng băng để dùng lâu.
      equivalents: {zh: [冷冻食品], vi: [đồ đông lạnh]}
      examples:
        - en: Let's get the frozen food last so it doesn't thaw.
          zh: 冷冻食品最后再拿，免得化了。
          vi: Đồ đông lạnh để lấy sau cùng cho khỏi rã đông.
  relations:
    related: [freeze, food]
- headword: burn down
  reading: bɝn ˈdaʊn
  frequency_level: 4
  senses:
    - sense_key: destroy_building
      pos: phrase
      definitions:
        en: To destroy a building with fire, or to be destroyed in this way.
        zh: 建筑物被火完全毁掉。
        vi: Nhà cửa bị lửa phá hủy hoàn toàn.
      equivalents: {zh: [烧毁], vi: [cháy rụi, thiêu rụi]}
      examples:
        - en: The old market burned down when I was a child.
          zh: 老市场在我小时候就被大火烧毁了。
          vi: Khu chợ cũ bị cháy rụi từ hồi tôi còn nhỏ.
  relations:
    related: [burn, fire]
- headword: frying pan
  reading: ˈfraɪɪŋ pæn
  frequency_level: 4
  senses:
    - sense_key: flat_pan
      pos: phrase
      definitions:
        en: A flat pan with a long handle for cooking food in oil.
        zh: 底平、有长柄、用来煎东西的锅。
        vi: Loại chảo đáy phẳng có cán dài, dùng để rán.
      equivalents: {zh: [煎锅, 平底锅], vi: [chảo rán, chảo chiên]}
      examples:
        - en: He flipped the pancake right out of the frying pan.
          zh: 他一颠锅，把煎饼颠到平底锅外面去了。
          vi: Anh ấy hất cái bánh văng luôn ra khỏi chảo.
  relations:
    related: [fry, pan]
- headword: pots and pans
  reading: ˈpɑts ən ˈpænz
  frequency_level: 4
  senses:
    - sense_key: cookware
      pos: phrase
      definitions:
        en: The various containers used for cooking, thought of as a group.
        zh: 做饭用的各种锅的总称。
        vi: Cách gọi chung các đồ dùng để đun nấu.
      equivalents: {zh: [锅具], vi: [xoong nồi, nồi niêu xoong chảo]}
      examples:
        - en: Does the cabin have pots and pans, or should we bring our own?
          zh: 小木屋里有锅具吗，还是得自己带？
          vi: Căn nhà gỗ có sẵn xoong nồi không, hay mình phải mang theo?
  relations:
    related: [pot, pan]
- headword: preheat the oven
  reading: priˈhit ði ˈʌvən
  frequency_level: 4
  senses:
    - sense_key: heat_first
      pos: phrase
      definitions:
        en: To let an oven get hot before the food goes in.
        zh: 放入食物之前先让烤箱热起来。
        vi: Bật lò cho nóng trước khi cho thức ăn vào.
      equivalents: {zh: [预热烤箱], vi: [làm nóng lò trước]}
      examples:
        - en: The cake came out flat because I forgot to preheat the oven.
          zh: 我忘了预热烤箱，蛋糕没发起来。
          vi: Bánh không nở vì tôi quên làm nóng lò trước.
  relations:
    related: [oven, heat]
- headword: gas stove
  reading: ˈɡæs ˈstoʊv
  frequency_level: 4
  senses:
    - sense_key: flame_cooker
      pos: phrase
      definitions:
        en: A stove that cooks with a gas flame.
        zh: 靠燃气的火焰做饭的炉具。
        vi: Loại bếp đun nấu bằng ngọn lửa từ khí đốt.
      equivalents: {zh: [燃气灶, 煤气灶], vi: [bếp ga]}
      examples:
        - en: A wok works best on a gas stove.
          zh: 炒锅还是配燃气灶最好用。
          vi: Chảo sâu lòng dùng với bếp ga là hợp nhất.
  relations:
    related: [gas, stove]
- headword: microwave-safe
  reading: ˈmaɪkrəˌweɪv ˈseɪf
  frequency_level: 4
  senses:
    - sense_key: usable_in_microwave
      pos: phrase
      definitions:
        en: Able to be heated in a microwave without damage or danger.
        zh: 放进微波炉加热不会损坏，也没有危险。
        vi: Cho vào lò vi sóng mà không bị hỏng hay gây nguy hiểm.
      equivalents: {zh: [微波炉适用], vi: [dùng được trong lò vi sóng]}
      examples:
        - en: Check the bottom of the lunch box to see if it's microwave-safe.
          zh: 看看饭盒底部，确认能不能进微波炉。
          vi: Xem dưới đáy hộp cơm có ghi dùng được trong lò vi sóng không.
  relations:
    related: [microwave, safe]
- headword: kitchen sink
  reading: ˈkɪtʃən ˈsɪŋk
  frequency_level: 4
  senses:
    - sense_key: dish_basin
      pos: phrase
      definitions:
        en: The fixed basin where dishes and vegetables are washed.
        zh: 厨房里洗碗、洗菜用的池子。
        vi: Chậu gắn trong bếp để rửa bát và rửa rau.
      equivalents: {zh: [厨房水槽], vi: [bồn rửa bát]}
      examples:
        - en: The kitchen sink is clogged with tea leaves.
          zh: 厨房水槽被茶叶堵住了。
          vi: Bồn rửa bát bị tắc vì bã trà.
  relations:
    related: [kitchen, sink]
- headword: over the counter
  reading: ˈoʊvɚ ðə ˈkaʊntɚ
  frequency_level: 4
  senses:
    - sense_key: without_prescription
      pos: phrase
      definitions:
        en: Sold at a pharmacy without a note from a doctor.
        zh: 指药品不用医生开方就能在药店买到。
        vi: Nói về thuốc mua được ở hiệu thuốc mà không cần bác sĩ kê.
      equivalents: {zh: [非处方, 无需处方], vi: [không cần đơn, không kê đơn]}
      examples:
        - en: Can I buy these eye drops over the counter?
          zh: 这种眼药水不用处方就能买吗？
          vi: Thuốc nhỏ mắt này mua không cần đơn có được không?
  relations:
    related: [counter, pharmacy, medicine]
- headword: load the dishwasher
  reading: ˈloʊd ðə ˈdɪʃˌwɑʃɚ
  frequency_level: 4
  senses:
    - sense_key: put_dishes_in
      pos: phrase
      definitions:
        en: To arrange dirty dishes inside the machine that washes them.
        zh: 把用过的餐具摆进机器里准备清洗。
        vi: Cho bát đĩa bẩn vào máy để rửa.
      equivalents: {zh: [把碗放进洗碗机], vi: [xếp bát vào máy rửa]}
      examples:
        - en: My parents still argue about how to load the dishwasher.
          zh: 我爸妈到现在还在为洗碗机里的碗该怎么摆而争论。
          vi: Bố mẹ tôi đến giờ vẫn cãi nhau về cách xếp bát vào máy rửa.
  relations:
    related: [dishwasher, do the dishes]
- headword: pair of chopsticks
  reading: ˈpɛr əv ˈtʃɑpˌstɪks
  frequency_level: 4
  senses:
    - sense_key: set_of_two
      pos: phrase
      definitions:
        en: The two matching sticks that one person eats with.
        zh: 一个人吃饭时配成一对用的两根筷子。
        vi: Hai chiếc đũa đi với nhau cho một người dùng.
      equivalents: {zh: [一双筷子], vi: [đôi đũa]}
      examples:
        - en: Stay for dinner! It's only one more pair of chopsticks.
          zh: 留下来吃饭吧！不过是多一双筷子的事。
          vi: Ở lại ăn cơm đi! Chỉ thêm đôi đũa thôi mà.
  relations:
    related: [pair, chopsticks]
- headword: green onion
  reading: ˈɡrin ˈʌnjən
  frequency_level: 4
  senses:
    - sense_key: scallion
      pos: phrase
      definitions:
        en: A thin kind of onion with long green leaves, often chopped and added to dishes.
        zh: 叶子细长而绿的调味蔬菜，常切碎后放进菜里。
        vi: Loại hành thân nhỏ, lá xanh dài, thường thái nhỏ cho vào món ăn.
      equivalents: {zh: [葱, 小葱], vi: [hành lá]}
      examples:
        - en: Sprinkle some green onion over the steamed fish.
          zh: 在蒸鱼上撒点儿葱花。
          vi: Rắc ít hành lá lên món cá hấp.
  relations:
    related: [green, onion]
- headword: clove of garlic
  reading: ˈkloʊv əv ˈɡɑrlɪk
  frequency_level: 4
  senses:
    - sense_key: garlic_section
      pos: phrase
      definitions:
        en: One of the small sections of a head of garlic.
        zh: 一头蒜分成的小块中的一块。
        vi: Một trong những phần nhỏ của củ tỏi.
      equivalents: {zh: [蒜瓣, 一瓣蒜], vi: [tép tỏi, nhánh tỏi]}
      examples:
        - en: Crush a clove of garlic with the side of the knife.
          zh: 用刀面把一瓣蒜拍碎。
          vi: Dùng bản dao đập dập một tép tỏi.
  relations:
    related: [garlic]
- headword: salt and pepper
  reading: ˈsɔlt ən ˈpɛpɚ
  frequency_level: 4
  senses:
    - sense_key: basic_seasoning
      pos: phrase
      definitions:
        en: The two basic seasonings that are usually used together in Western cooking.
        zh: 西餐中常一起使用的两种基本调料。
        vi: Hai thứ gia vị cơ bản thường đi cùng nhau trong món Tây.
      equivalents: {zh: [盐和胡椒], vi: [muối tiêu]}
      examples:
        - en: Good beef needs nothing but salt and pepper.
          zh: 好牛肉只要放盐和胡椒就够了。
          vi: Thịt bò ngon thì chỉ cần muối tiêu là đủ.
  relations:
    related: [salt, pepper]
- headword: grated carrot
  reading: ˈɡreɪtɪd ˈkɛrət
  frequency_level: 4
  senses:
    - sense_key: carrot_shreds
      pos: phrase
      definitions:
        en: Carrot rubbed into very thin strips with a kitchen tool.
        zh: 用擦丝器擦成细条的胡萝卜。
        vi: Cà rốt được nạo thành những sợi nhỏ.
      equivalents: {zh: [胡萝卜丝], vi: [cà rốt bào sợi]}
      examples:
        - en: I hide grated carrot in the meatballs so the kids will eat it.
          zh: 我把胡萝卜丝藏在肉丸里，孩子们才肯吃。
          vi: Tôi lén trộn cà rốt bào sợi vào thịt viên để bọn trẻ chịu ăn.
  relations:
    related: [carrot]
- headword: bean sprouts
  reading: ˈbin spraʊts
  frequency_level: 4
  senses:
    - sense_key: young_shoots
      pos: phrase
      definitions:
        en: The crisp white shoots that grow from beans, eaten as a vegetable.
        zh: 豆子发出的白色脆嫩幼芽，可当蔬菜吃。
        vi: Mầm trắng và giòn mọc từ hạt đậu, dùng làm rau.
      equivalents: {zh: [豆芽], vi: [giá, giá đỗ]}
      examples:
        - en: In Saigon, pho comes with a plate of bean sprouts.
          zh: 在西贡，越南河粉会配一盘豆芽。
          vi: Ở Sài Gòn, phở được dọn kèm một đĩa giá.
  relations:
    related: [bean, vegetable]
- headword: corn on the cob
  reading: ˈkɔrn ɑn ðə ˈkɑb
  frequency_level: 4
  senses:
    - sense_key: whole_ear
      pos: phrase
      definitions:
        en: Corn cooked whole and eaten straight from its hard center.
        zh: 整根做熟后直接啃着吃的玉米。
        vi: Ngô để nguyên bắp, nấu chín rồi cầm gặm.
      equivalents: {zh: [玉米棒], vi: [ngô nguyên bắp, bắp ngô]}
      examples:
        - en: It's hard to eat corn on the cob with braces.
          zh: 戴着牙套啃玉米棒很费劲。
          vi: Đeo niềng răng mà gặm bắp ngô thì khó lắm.
  relations:
    related: [corn]
- headword: wild mushroom
  reading: ˈwaɪld ˈmʌʃrum
  frequency_level: 4
  senses:
    - sense_key: not_farmed
      pos: phrase
      definitions:
        en: A mushroom that grows in nature and not on a farm.
        zh: 自然生长而不是人工种植的蘑菇。
        vi: Nấm mọc ngoài tự nhiên, không do người trồng.
      equivalents: {zh: [野生菌, 野蘑菇], vi: [nấm rừng, nấm dại]}
      examples:
        - en: A wild mushroom can look harmless and still be deadly.
          zh: 野蘑菇看着无害，也可能要人命。
          vi: Nấm dại trông vô hại mà vẫn có thể gây chết người.
  relations:
    related: [mushroom, forest, wild]
- headword: bunch of grapes
  reading: ˈbʌntʃ əv ˈɡreɪps
  frequency_level: 4
  senses:
    - sense_key: cluster
      pos: phrase
      definitions:
        en: A group of grapes growing on one stem.
        zh: 长在同一根梗上的许多葡萄。
        vi: Nhiều quả nho mọc chung trên một cuống.
      equivalents: {zh: [一串葡萄], vi: [chùm nho]}
      examples:
        - en: Our first task in art class was to draw a bunch of grapes.
          zh: 美术课的第一个作业是画一串葡萄。
          vi: Bài đầu tiên ở lớp mỹ thuật là vẽ một chùm nho.
  relations:
    related: [grape]
- headword: strawberry jam
  reading: ˈstrɔˌbɛri ˈdʒæm
  frequency_level: 4
  senses:
    - sense_key: spread
      pos: phrase
      definitions:
        en: A thick, sweet spread made by boiling strawberries with sugar.
        zh: 草莓加糖熬成的浓稠甜酱。
        vi: Món đặc và ngọt nấu từ dâu tây với đường, dùng để phết bánh.
      equivalents: {zh: [草莓酱], vi: [mứt dâu]}
      examples:
        - en: Can you open this jar of strawberry jam for me?
          zh: 你能帮我把这瓶草莓酱拧开吗？
          vi: Anh mở giúp em lọ mứt dâu này với.
  relations:
    related: [strawberry, toast]
- headword: ripe mango
  reading: ˈraɪp ˈmæŋɡoʊ
  frequency_level: 4
  senses:
    - sense_key: ready_to_eat
      pos: phrase
      definitions:
        en: A mango that has become soft, sweet and ready to eat.
        zh: 已经变软变甜、可以吃的芒果。
        vi: Quả xoài đã mềm, ngọt và ăn được.
      equivalents: {zh: [熟芒果], vi: [xoài chín]}
      examples:
        - en: You can tell a ripe mango by its smell.
          zh: 芒果熟没熟，闻一闻就知道。
          vi: Xoài chín thì chỉ cần ngửi là biết.
  relations:
    related: [mango]
- headword: nut allergy
  reading: ˈnʌt ˌælɚdʒi
  frequency_level: 4
  senses:
    - sense_key: reaction_to_nuts
      pos: phrase
      definitions:
        en: A condition in which eating nuts makes a person sick.
        zh: 吃了坚果后身体会出现不良反应的情况。
        vi: Tình trạng cơ thể phản ứng xấu khi ăn các loại hạt.
      equivalents: {zh: [坚果过敏], vi: [dị ứng các loại hạt]}
      examples:
        - en: Please tell the chef that my daughter has a nut allergy.
          zh: 请告诉厨师，我女儿对坚果过敏。
          vi: Nhờ em báo đầu bếp là con gái chị bị dị ứng các loại hạt.
  relations:
    related: [nut]
- headword: rice flour
  reading: ˈraɪs ˌflaʊɚ
  frequency_level: 4
  senses:
    - sense_key: ground_rice
      pos: phrase
      definitions:
        en: A fine powder made by grinding rice.
        zh: 大米磨成的细粉。
        vi: Thứ bột mịn xay từ gạo.
      equivalents: {zh: [大米粉, 粘米粉], vi: [bột gạo]}
      examples:
        - en: Rice flour makes the batter extra crispy.
          zh: 面糊里加了大米粉，炸出来会格外酥脆。
          vi: Có bột gạo thì lớp vỏ sẽ giòn hơn hẳn.
  relations:
    related: [rice, flour]
- headword: soy sauce
  reading: ˈsɔɪ sɔs
  frequency_level: 3
  senses:
    - sense_key: seasoning
      pos: phrase
      definitions:
        en: A dark, salty liquid made from soybeans and used to flavor food.
        zh: 用大豆酿成的深色咸味调味汁。
        vi: Nước chấm màu sẫm, vị mặn, làm từ đậu nành.
      equivalents: {zh: [酱油], vi: [nước tương, xì dầu]}
      examples:
        - en: I spilled soy sauce on my white shirt.
          zh: 我把酱油洒到白衬衫上了。
          vi: Tôi làm đổ nước tương lên áo sơ mi trắng.
  relations:
    related: [sauce, salty]
- headword: whipped cream
  reading: ˈwɪpt ˈkrim
  frequency_level: 4
  senses:
    - sense_key: topping
      pos: phrase
      definitions:
        en: Cream beaten until it is light and thick.
        zh: 搅打得蓬松浓稠的奶油。
        vi: Kem sữa được đánh cho bông và đặc lại.
      equivalents: {zh: [打发奶油, 鲜奶油], vi: [kem tươi, kem đánh bông]}
      examples:
        - en: The waffles were buried under whipped cream.
          zh: 华夫饼上堆满了鲜奶油。
          vi: Mấy chiếc bánh tổ ong phủ ngập kem tươi.
  relations:
    related: [cream, dessert]
- headword: plain yogurt
  reading: ˈpleɪn ˈjoʊɡɚt
  frequency_level: 4
  senses:
    - sense_key: unflavored
      pos: phrase
      definitions:
        en: Yogurt with no sugar, fruit or flavor added.
        zh: 不加糖、水果或香料的酸奶。
        vi: Sữa chua không thêm đường, trái cây hay hương liệu.
      equivalents: {zh: [原味酸奶], vi: [sữa chua không đường]}
      examples:
        - en: A spoonful of plain yogurt will make the curry milder.
          zh: 加一勺原味酸奶，咖喱就没那么辣了。
          vi: Thêm một thìa sữa chua không đường thì cà ri sẽ dịu hơn.
  relations:
    related: [yogurt]
- headword: cotton candy
  reading: ˈkɑtən ˈkændi
  frequency_level: 4
  senses:
    - sense_key: spun_sugar
      pos: phrase
      definitions:
        en: A soft cloud of sugar threads on a stick.
        zh: 把细糖丝绕在小棍上做成的蓬松甜食。
        vi: Món ngọt gồm những sợi đường mảnh quấn bông quanh que.
      equivalents: {zh: [棉花糖], vi: [kẹo bông]}
      examples:
        - en: Her cotton candy was bigger than her head.
          zh: 她手里的棉花糖比她的脑袋还大。
          vi: Cây kẹo bông còn to hơn cả đầu con bé.
  relations:
    related: [candy, sugar]
- headword: late-night snack
  reading: ˈleɪt naɪt ˈsnæk
  frequency_level: 4
  senses:
    - sense_key: night_food
      pos: phrase
      definitions:
        en: Something small that you eat long after dinner.
        zh: 晚饭过后很久、在夜里吃的东西。
        vi: Món ăn nhẹ vào ban đêm, lâu sau bữa tối.
      equivalents: {zh: [夜宵], vi: [bữa ăn khuya, đồ ăn đêm]}
      examples:
        - en: After the concert, we went looking for a late-night snack.
          zh: 演唱会结束后，我们去找夜宵吃。
          vi: Xem ca nhạc xong, bọn tôi đi kiếm gì đó ăn khuya.
  relations:
    related: [snack, night]
- headword: slice of toast
  reading: ˈslaɪs əv ˈtoʊst
  frequency_level: 4
  senses:
    - sense_key: one_piece
      pos: phrase
      definitions:
        en: One thin piece of bread that has been browned with heat.
        zh: 烤到焦黄的一薄片面包。
        vi: Một miếng bánh mì mỏng đã nướng vàng.
      equivalents: {zh: [一片吐司], vi: [lát bánh mì nướng]}
      examples:
        - en: He ran for the bus with a slice of toast in his hand.
          zh: 他手里拿着一片吐司就去追公交车了。
          vi: Cậu ấy chạy đuổi theo xe buýt, tay còn cầm lát bánh mì nướng.
  relations:
    related: [toast, bread]
- headword: veggie burger
  reading: ˈvɛdʒi ˌbɝɡɚ
  frequency_level: 4
  senses:
    - sense_key: meatless_burger
      pos: phrase
      definitions:
        en: A burger made from vegetables or beans instead of meat.
        zh: 用蔬菜或豆类代替肉做的汉堡。
        vi: Bánh burger có nhân làm từ rau hay đậu thay cho thịt.
      equivalents: {zh: [素汉堡], vi: [burger chay]}
      examples:
        - en: This veggie burger tastes surprisingly like beef.
          zh: 这个素汉堡吃起来竟然很像牛肉。
          vi: Không ngờ cái burger chay này ăn giống thịt bò thế.
  relations:
    related: [burger, vegetable]
- headword: rare steak
  reading: ˈrɛr ˈsteɪk
  frequency_level: 4
  senses:
    - sense_key: lightly_cooked
      pos: phrase
      definitions:
        en: A steak cooked only briefly, so that it is still red inside.
        zh: 只稍微煎过、里面还是红色的牛排。
        vi: Miếng bít tết chỉ nấu sơ, bên trong còn đỏ.
      equivalents: {zh: [一分熟牛排], vi: [bít tết tái]}
      examples:
        - en: Grandma took one look at the rare steak and sent it back.
          zh: 奶奶看了一眼那块一分熟的牛排，就让人端回去了。
          vi: Bà vừa nhìn thấy miếng bít tết tái là bảo mang trả lại ngay.
  relations:
    related: [steak, raw]
- headword: shrimp paste
  reading: ˈʃrɪmp peɪst
  frequency_level: 4
  senses:
    - sense_key: condiment
      pos: phrase
      definitions:
        en: A thick, strong-smelling seasoning made from salted, fermented shrimp.
        zh: 小虾加盐发酵制成的气味浓烈的调味品。
        vi: Thứ gia vị sệt, nặng mùi, làm từ tôm tép ướp muối lên men.
      equivalents: {zh: [虾酱], vi: [mắm tôm, mắm ruốc]}
      examples:
        - en: It took me a year in Hanoi to learn to love shrimp paste.
          zh: 我在河内住了一年才爱上虾酱。
          vi: Ở Hà Nội một năm tôi mới bắt đầu mê mắm tôm.
  relations:
    related: [shrimp, sauce]
- headword: spicy food
  reading: ˈspaɪsi ˈfud
  frequency_level: 3
  senses:
    - sense_key: hot_dishes
      pos: phrase
      definitions:
        en: Dishes made with a lot of chili or other hot spices.
        zh: 放了很多辣椒等辛辣调料的菜。
        vi: Những món có nhiều ớt hay gia vị cay khác.
      equivalents: {zh: [辣的食物, 辣菜], vi: [đồ cay]}
      examples:
        - en: Spicy food always gives me hiccups.
          zh: 我一吃辣的就打嗝。
          vi: Cứ ăn đồ cay là tôi bị nấc.
  relations:
    related: [spicy, food]
- headword: go sour
  reading: ɡoʊ ˈsaʊɚ
  frequency_level: 4
  senses:
    - sense_key: spoil
      pos: phrase
      definitions:
        en: To spoil and get a sharp, bad taste, as milk does.
        zh: 牛奶等变质后产生酸味。
        vi: Sữa hay thức ăn bị hỏng và có vị chua.
      equivalents: {zh: [变酸, 变馊], vi: [bị chua, bị thiu]}
      examples:
        - en: The milk will go sour if you leave it in the car.
          zh: 牛奶放在车里会变酸的。
          vi: Để sữa trong xe là bị chua đấy.
  relations:
    synonym: [go bad]
    related: [sour]
- headword: salty snacks
  reading: ˈsɔlti ˈsnæks
  frequency_level: 4
  senses:
    - sense_key: salted_food
      pos: phrase
      definitions:
        en: Foods such as chips and salted nuts that are eaten between meals.
        zh: 薯片、盐焗坚果等含盐多的小食品。
        vi: Những món nhiều muối ăn ngoài bữa, như khoai tây lát hay hạt rang muối.
      equivalents: {zh: [咸味零食], vi: [đồ ăn vặt mặn]}
      examples:
        - en: Bars give out salty snacks to make you thirsty.
          zh: 酒吧送咸味零食，就是为了让你口渴。
          vi: Quán bar mời đồ ăn vặt mặn là để khách thấy khát.
  relations:
    related: [salty, snack]
- headword: bitter melon
  reading: ˈbɪtɚ ˈmɛlən
  frequency_level: 4
  senses:
    - sense_key: vegetable
      pos: phrase
      definitions:
        en: A long green vegetable with bumpy skin and a very bitter taste.
        zh: 表皮凹凸不平、味道很苦的绿色长形蔬菜。
        vi: Loại quả dài màu xanh, vỏ sần sùi, vị rất đắng, dùng làm rau.
      equivalents: {zh: [苦瓜], vi: [mướp đắng, khổ qua]}
      examples:
        - en: My mother makes stuffed bitter melon soup every New Year.
          zh: 我妈妈每年过年都做酿苦瓜汤。
          vi: Tết nào má tôi cũng nấu canh khổ qua nhồi thịt.
  relations:
    related: [bitter, vegetable]
- headword: raw materials
  reading: ˈrɔ məˈtɪriəlz
  frequency_level: 4
  senses:
    - sense_key: basic_substances
      pos: phrase
      definitions:
        en: The basic substances that products are made from.
        zh: 用来制造产品的基本物质。
        vi: Những thứ ban đầu dùng để sản xuất ra hàng hóa.
      equivalents: {zh: [原材料, 原料], vi: [nguyên liệu, nguyên liệu thô]}
      examples:
        - en: The shoe factory imports most of its raw materials.
          zh: 这家鞋厂的原材料大部分靠进口。
          vi: Nhà máy giày nhập khẩu phần lớn nguyên liệu.
  relations:
    related: [raw, product]
- headword: follow a recipe
  reading: ˈfɑloʊ ə ˈrɛsəpi
  frequency_level: 4
  senses:
    - sense_key: cook_by_instructions
      pos: phrase
      definitions:
        en: To cook a dish by doing what the instructions say.
        zh: 按写好的用量和步骤做菜。
        vi: Nấu đúng theo nguyên liệu và các bước đã hướng dẫn.
      equivalents: {zh: [照着食谱做], vi: [nấu theo công thức]}
      examples:
        - en: Dad never follows a recipe, so his soup is different every time.
          zh: 爸爸从不照着食谱做，所以他的汤每次味道都不一样。
          vi: Bố chẳng bao giờ nấu theo công thức nên món canh mỗi lần một vị.
  relations:
    related: [follow, recipe]
- headword: on a diet
  reading: ɑn ə ˈdaɪət
  frequency_level: 3
  senses:
    - sense_key: eating_less
      pos: phrase
      definitions:
        en: Limiting what you eat, usually to lose weight.
        zh: 正在控制饮食，通常是为了减轻体重。
        vi: Đang hạn chế ăn uống, thường là để giảm cân.
      equivalents: {zh: [在节食, 在减肥], vi: [đang ăn kiêng]}
      examples:
        - en: The vet has put our cat on a diet.
          zh: 兽医让我家的猫节食减肥。
          vi: Bác sĩ thú y bắt con mèo nhà tôi ăn kiêng.
  relations:
    related: [diet, lose weight]
- headword: sidewalk cafe
  reading: ˈsaɪdˌwɔk kæˈfeɪ
  frequency_level: 4
  senses:
    - sense_key: outdoor_cafe
      pos: phrase
      definitions:
        en: A cafe with tables and chairs outside, next to the street.
        zh: 把桌椅摆在街边的咖啡馆。
        vi: Quán cà phê kê bàn ghế ngoài trời, sát đường.
      equivalents: {zh: [路边咖啡馆, 露天咖啡座], vi: [cà phê vỉa hè]}
      examples:
        - en: A sidewalk cafe is the best place to watch the city wake up.
          zh: 想看城市慢慢醒来，路边咖啡馆是最好的去处。
          vi: Muốn ngắm thành phố thức dậy thì ngồi cà phê vỉa hè là nhất.
  relations:
    related: [cafe, street]
- headword: bar of soap
  reading: ˈbɑr əv ˈsoʊp
  frequency_level: 4
  senses:
    - sense_key: solid_soap
      pos: phrase
      definitions:
        en: A solid block of soap that fits in the hand.
        zh: 可以握在手里的块状肥皂。
        vi: Miếng xà phòng rắn cầm vừa trong tay.
      equivalents: {zh: [一块肥皂, 一块香皂], vi: [bánh xà phòng, cục xà bông]}
      examples:
        - en: She keeps a bar of soap in the drawer to make her clothes smell nice.
          zh: 她在抽屉里放了一块香皂，好让衣服香香的。
          vi: Bà để một bánh xà phòng trong ngăn kéo cho thơm quần áo.
  relations:
    related: [bar, soap]
- headword: leave a tip
  reading: ˈliv ə ˈtɪp
  frequency_level: 4
  senses:
    - sense_key: give_extra_money
      pos: phrase
      definitions:
        en: To put down extra money for the person who served you.
        zh: 额外留些钱给为自己服务的人。
        vi: Để thêm một ít tiền cho người đã phục vụ mình.
      equivalents: {zh: [留小费], vi: [để lại tiền boa]}
      examples:
        - en: Remember to leave a tip for the housekeeper when we check out.
          zh: 退房时记得给客房服务员留小费。
          vi: Lúc trả phòng nhớ để lại tiền boa cho cô dọn phòng nhé.
  relations:
    related: [leave, tip]
- headword: pear
  reading: pɛr
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A sweet, juicy fruit that is usually narrow at the top and round at the bottom.
        zh: 一种甜而多汁的水果，通常上窄下圆。
        vi: Loại quả ngọt, nhiều nước, thường thon ở phía cuống và phình ở dưới.
      equivalents: {zh: [梨], vi: [lê]}
      examples:
        - en: These pears are still hard, so give them a few days.
          zh: 这些梨还很硬，再放几天吧。
          vi: Mấy quả lê này còn cứng, để thêm vài hôm nữa đi.
  relations:
    collocation: [ripe pear]
    related: [apple, fruit]
- headword: watermelon
  reading: ˈwɔtɚˌmɛlən
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A very large fruit with hard green skin and sweet, watery red flesh.
        zh: 个儿很大的水果，皮绿而硬，瓤红，又甜水分又多。
        vi: Loại quả rất to, vỏ xanh cứng, ruột đỏ, ngọt và nhiều nước.
      equivalents: {zh: [西瓜], vi: [dưa hấu]}
      examples:
        - en: Grandpa always knocks on a watermelon before he buys it.
          zh: 爷爷买西瓜前总要先敲一敲。
          vi: Ông tôi lúc nào cũng gõ thử quả dưa hấu rồi mới mua.
  relations:
    collocation: [slice of watermelon]
    related: [fruit, mango]
- headword: ripe pear
  reading: ˈraɪp ˈpɛr
  frequency_level: 5
  senses:
    - sense_key: ready_to_eat
      pos: phrase
      definitions:
        en: A pear that has become soft and sweet enough to eat.
        zh: 已经变软变甜、可以吃的梨。
        vi: Quả lê đã mềm và ngọt, ăn được rồi.
      equivalents: {zh: [熟透的梨], vi: [lê chín]}
      examples:
        - en: A ripe pear goes really well with this cheese.
          zh: 熟透的梨配这种奶酪特别好吃。
          vi: Lê chín ăn với loại phô mai này hợp lắm.
  relations:
    related: [pear]
- headword: slice of watermelon
  reading: ˈslaɪs əv ˈwɔtɚˌmɛlən
  frequency_level: 5
  senses:
    - sense_key: cut_piece
      pos: phrase
      definitions:
        en: A piece cut from a watermelon for one person to eat.
        zh: 从西瓜上切下来供一个人吃的一块。
        vi: Phần bổ ra từ quả dưa hấu, vừa cho một người ăn.
      equivalents: {zh: [一块西瓜], vi: [miếng dưa hấu]}
      examples:
        - en: Nothing beats a cold slice of watermelon after a swim.
          zh: 游完泳吃一块冰西瓜，再舒服不过了。
          vi: Bơi xong mà có miếng dưa hấu lạnh thì không gì bằng.
  relations:
    related: [watermelon, piece]
- headword: pineapple
  reading: ˈpaɪˌnæpəl
  frequency_level: 3
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: A large tropical fruit with rough skin, stiff leaves on top and juicy yellow flesh.
        zh: 外皮粗糙、顶上有硬叶、果肉黄而多汁的热带水果。
        vi: Quả nhiệt đới vỏ sần, có chùm lá cứng ở ngọn, ruột vàng mọng nước.
      equivalents: {zh: [菠萝, 凤梨], vi: [dứa, thơm]}
      examples:
        - en: Do you really like pineapple on pizza?
          zh: 你真的喜欢在比萨上放菠萝吗？
          vi: Bạn thích ăn pizza có dứa thật à?
  relations:
    collocation: [pineapple juice]
    related: [fruit, mango]
- headword: cucumber
  reading: ˈkjuˌkʌmbɚ
  frequency_level: 3
  senses:
    - sense_key: vegetable
      pos: noun
      definitions:
        en: A long green vegetable that is crisp and watery inside, usually eaten raw.
        zh: 长条形的绿色蔬菜，又脆又多汁，多生吃。
        vi: Loại quả dài màu xanh, ruột giòn và nhiều nước, thường ăn sống.
      equivalents: {zh: [黄瓜], vi: [dưa chuột, dưa leo]}
      examples:
        - en: Could you slice a cucumber for the salad?
          zh: 你能切一根黄瓜拌沙拉吗？
          vi: Bạn thái giúp một quả dưa chuột để làm xa lát nhé?
  relations:
    collocation: [cool as a cucumber]
    related: [vegetable, salad, tomato]
- headword: kumquat
  reading: ˈkʌmˌkwɑt
  frequency_level: 5
  senses:
    - sense_key: fruit
      pos: noun
      definitions:
        en: An orange citrus fruit about the size of a large grape, with sweet, edible peel and sour flesh.
        zh: 像大葡萄那么大的橙色柑橘类水果，皮甜可以吃，果肉酸。
        vi: Quả họ cam, cỡ quả nho to, vỏ ngọt ăn được, ruột chua.
      equivalents: {zh: [金橘], vi: [quất, tắc]}
      examples:
        - en: Eat the kumquat whole. The skin is the sweetest part.
          zh: 金橘要整个吃，皮才是最甜的。
          vi: Ăn nguyên cả quả quất đi, vỏ mới là phần ngọt nhất.
  relations:
    collocation: [kumquat tree]
    related: [orange, lemon, fruit]
- headword: seafood
  reading: ˈsiˌfud
  frequency_level: 3
  senses:
    - sense_key: food_from_sea
      pos: noun
      definitions:
        en: Fish, shrimp, crabs and other sea animals that people eat.
        zh: 供人食用的海里的鱼、虾、蟹等。
        vi: Cá, tôm, cua và các loài ở biển dùng làm thức ăn.
      equivalents: {zh: [海鲜], vi: [hải sản]}
      examples:
        - en: Is there any seafood in this soup? I'm allergic.
          zh: 这个汤里有海鲜吗？我过敏。
          vi: Món canh này có hải sản không? Tôi bị dị ứng.
  relations:
    collocation: [seafood restaurant]
    related: [fish, shrimp]
- headword: pie
  reading: paɪ
  frequency_level: 3
  senses:
    - sense_key: baked_dish
      pos: noun
      definitions:
        en: Fruit, meat or another filling baked in a pastry crust.
        zh: 用酥皮包着水果、肉等馅料烤成的食品。
        vi: Món bánh có vỏ bột nướng giòn, nhân trái cây hoặc thịt.
      equivalents: {zh: [派, 馅饼], vi: [bánh nướng có nhân]}
      examples:
        - en: Save some room, there's pumpkin pie for dessert.
          zh: 留点儿肚子，甜点是南瓜派。
          vi: Để dành bụng nhé, còn bánh bí đỏ tráng miệng đấy.
  relations:
    collocation: [apple pie]
    related: [cake, bake, dessert]
- headword: pineapple juice
  reading: ˈpaɪˌnæpəl ˌdʒus
  frequency_level: 4
  senses:
    - sense_key: drink
      pos: phrase
      definitions:
        en: A sweet, tangy drink pressed from pineapples.
        zh: 用菠萝榨成的酸甜饮料。
        vi: Thức uống chua ngọt ép từ quả dứa.
      equivalents: {zh: [菠萝汁], vi: [nước ép dứa]}
      examples:
        - en: One pineapple juice, please, with no added sugar.
          zh: 请来一杯菠萝汁，不要另外加糖。
          vi: Cho tôi một ly nước ép dứa, đừng thêm đường nhé.
  relations:
    related: [pineapple, juice]
- headword: cool as a cucumber
  reading: ˈkul əz ə ˈkjuˌkʌmbɚ
  frequency_level: 5
  senses:
    - sense_key: very_calm
      pos: phrase
      definitions:
        en: Completely calm when others would be nervous.
        zh: 在别人会紧张的时候一点儿也不慌。
        vi: Hoàn toàn bình tĩnh trong lúc người khác dễ lo lắng.
      equivalents: {zh: [镇定自若], vi: [tỉnh bơ, bình thản]}
      examples:
        - en: I was shaking before the exam, but she was as cool as a cucumber.
          zh: 考试前我紧张得发抖，她却镇定自若。
          vi: Trước giờ thi tôi run bần bật, còn cô ấy thì cứ tỉnh bơ.
  relations:
    related: [cool, cucumber, calm]
- headword: kumquat tree
  reading: ˈkʌmˌkwɑt ˌtri
  frequency_level: 5
  senses:
    - sense_key: tree
      pos: phrase
      definitions:
        en: The small evergreen that kumquats grow on, often kept in a pot.
        zh: 结金橘的常绿小树，常种在盆里。
        vi: Cây nhỏ xanh quanh năm cho quả quất, hay trồng trong chậu.
      equivalents: {zh: [金橘树], vi: [cây quất]}
      examples:
        - en: Every Tet, Dad brings a kumquat tree home on the back of his motorcycle.
          zh: 每年春节，爸爸都用摩托车载一棵金橘树回家。
          vi: Tết nào bố cũng chở một cây quất về nhà bằng xe máy.
  relations:
    related: [kumquat, tree]
