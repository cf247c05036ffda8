- headword: weather
  reading: ˈwɛðɚ
  frequency_level: 2
  senses:
    - sense_key: atmospheric_conditions
      pos: noun
      definitions:
        en: The sun, rain, wind and temperature in a place at a certain time.
        zh: 某地某时阴晴、风雨和冷暖的情况。
        vi: Tình trạng nắng, mưa, gió và nóng lạnh ở một nơi vào một lúc nào đó.
      equivalents: {zh: [天气], vi: [thời tiết]}
      examples:
        - en: The weather changes fast in the mountains.
          zh: 山里的天气变得很快。
          vi: Thời tiết trên núi thay đổi rất nhanh.
  relations:
    collocation: [weather forecast, cold weather]
    related: [temperature, rain, season]
- headword: sun
  reading: sʌn
  frequency_level: 2
  senses:
    - sense_key: star
      pos: noun
      definitions:
        en: The bright star that gives the earth light and heat.
        zh: 给地球带来光和热的恒星。
        vi: Thiên thể chiếu sáng và sưởi ấm trái đất.
      equivalents: {zh: [太阳], vi: [mặt trời]}
      examples:
        - en: We reached the top just as the sun came up.
          zh: 太阳刚升起来，我们正好到了山顶。
          vi: Chúng tôi lên tới đỉnh đúng lúc mặt trời mọc.
    - sense_key: sunshine
      pos: noun
      definitions:
        en: The light and heat that come from the sun.
        zh: 太阳发出的光和热。
        vi: Ánh sáng và hơi nóng do mặt trời chiếu xuống.
      equivalents: {zh: [阳光], vi: [nắng, ánh nắng]}
      examples:
        - en: This balcony gets plenty of sun.
          zh: 这个阳台阳光很充足。
          vi: Ban công này có rất nhiều nắng.
  relations:
    collocation: [in the sun]
    related: [sunny, moon, sky]
- headword: moon
  reading: mun
  frequency_level: 2
  senses:
    - sense_key: satellite
      pos: noun
      definitions:
        en: The round object that circles the earth and shines in the night sky.
        zh: 绕着地球转、在夜空中发亮的天体。
        vi: Thiên thể quay quanh trái đất và tỏa sáng trên trời đêm.
      equivalents: {zh: [月亮, 月球], vi: [mặt trăng, trăng]}
      examples:
        - en: Daddy, why is the moon following our car?
          zh: 爸爸，月亮为什么跟着我们的车走？
          vi: Bố ơi, sao mặt trăng cứ đi theo xe mình thế?
  relations:
    collocation: [full moon]
    related: [sun, star, night]
- headword: star
  reading: stɑr
  frequency_level: 2
  senses:
    - sense_key: celestial_body
      pos: noun
      definitions:
        en: A huge ball of hot gas far away, seen as a point of light at night.
        zh: 夜空中看起来像小亮点的遥远天体。
        vi: Thiên thể ở rất xa, ban đêm trông như một chấm sáng trên trời.
      equivalents: {zh: [星星, 恒星], vi: [ngôi sao, sao]}
      examples:
        - en: We lay on the roof and counted stars.
          zh: 我们躺在屋顶上数星星。
          vi: Chúng tôi nằm trên mái nhà đếm sao.
    - sense_key: celebrity
      pos: noun
      definitions:
        en: A very famous actor, singer or player.
        zh: 非常有名的演员、歌手或运动员。
        vi: Diễn viên, ca sĩ hay vận động viên rất nổi tiếng.
      equivalents: {zh: [明星], vi: [ngôi sao]}
      examples:
        - en: One song made her a star overnight.
          zh: 一首歌让她一夜之间成了明星。
          vi: Một bài hát đã biến cô thành ngôi sao chỉ sau một đêm.
    - sense_key: rating_symbol
      pos: noun
      definitions:
        en: A shape with five or more points, often used to show quality.
        zh: 有五个或更多尖角的图形，常用来表示等级。
        vi: Hình có năm cánh nhọn trở lên, thường dùng để xếp hạng chất lượng.
      equivalents: {zh: [星, 星级], vi: [sao]}
      examples:
        - en: The driver was so friendly that I gave him five stars.
          zh: 司机特别热情，我给了他五颗星。
          vi: Tài xế thân thiện quá nên tôi chấm năm sao.
    - sense_key: play_lead_role
      pos: verb
      definitions:
        en: To be one of the main actors in a movie or a play.
        zh: 在电影或戏剧中担任主要角色。
        vi: Đảm nhận một trong những vai quan trọng nhất trong phim hay vở kịch.
      equivalents: {zh: [主演], vi: [đóng vai chính]}
      examples:
        - en: He has starred in more than twenty action movies.
          zh: 他主演过二十多部动作片。
          vi: Anh ấy đã đóng vai chính trong hơn hai mươi phim hành động.
  relations:
    collocation: [shooting star]
    related: [sky, moon, famous]
- headword: sky
  reading: skaɪ
  frequency_level: 2
  senses:
    - sense_key: space_above
      pos: noun
      definitions:
        en: The space above the earth where you see the sun, clouds and stars.
        zh: 地面上方能看到太阳、云和星星的广大空间。
        vi: Khoảng không phía trên mặt đất, nơi ta thấy mặt trời, mây và sao.
      equivalents: {zh: [天空, 天], vi: [bầu trời, trời]}
      examples:
        - en: At midnight, fireworks filled the sky.
          zh: 午夜时分，烟花布满了天空。
          vi: Đúng nửa đêm, pháo hoa rực sáng khắp bầu trời.
  relations:
    collocation: [clear sky]
    related: [cloud, sun, star]
- headword: cloud
  reading: klaʊd
  frequency_level: 2
  senses:
    - sense_key: water_vapor
      pos: noun
      definitions:
        en: A white or gray mass of tiny water drops floating in the sky.
        zh: 飘在空中、由小水滴聚成的白色或灰色团状物。
        vi: Khối màu trắng hoặc xám gồm những hạt nước li ti lơ lửng trên trời.
      equivalents: {zh: [云], vi: [mây, đám mây]}
      examples:
        - en: That cloud is shaped like a rabbit.
          zh: 那朵云的形状像一只兔子。
          vi: Đám mây kia có hình con thỏ.
    - sense_key: online_storage
      pos: noun
      definitions:
        en: Computers on the internet where you can keep your files.
        zh: 互联网上可以存放个人文件的服务器。
        vi: Hệ thống máy chủ trên mạng dùng để lưu các tệp của mình.
      equivalents: {zh: [云端], vi: [đám mây]}
      examples:
        - en: Luckily, all my photos were saved in the cloud.
          zh: 幸好我的照片都存在云端了。
          vi: May mà ảnh của tôi đều đã được lưu trên đám mây.
  relations:
    collocation: [dark cloud]
    related: [cloudy, sky, rain]
- headword: wind
  reading: wɪnd
  frequency_level: 2
  senses:
    - sense_key: moving_air
      pos: noun
      definitions:
        en: Air that moves naturally outdoors.
        zh: 室外自然流动的空气。
        vi: Luồng không khí chuyển động tự nhiên ngoài trời.
      equivalents: {zh: [风], vi: [gió]}
      examples:
        - en: The wind blew my hat into the river.
          zh: 风把我的帽子吹到河里去了。
          vi: Gió thổi bay mũ của tôi xuống sông.
    - sense_key: twist
      pos: verb
      reading: waɪnd
      definitions:
        en: To go along with many bends, or to wrap around something.
        zh: 弯弯曲曲地延伸，或一圈圈地绕在某物上。
        vi: Chạy quanh co nhiều khúc, hoặc vòng nhiều lần quanh một vật.
      equivalents: {zh: [蜿蜒, 缠绕], vi: [uốn lượn, quấn]}
      examples:
        - en: The trail winds through a bamboo forest.
          zh: 小路蜿蜒穿过一片竹林。
          vi: Con đường mòn uốn lượn qua rừng tre.
  relations:
    collocation: [strong wind]
    related: [air, storm, weather]
- headword: rain
  reading: reɪn
  frequency_level: 2
  senses:
    - sense_key: falling_water
      pos: noun
      definitions:
        en: Water that falls from clouds in drops.
        zh: 从云中落下来的水滴。
        vi: Những giọt nước từ mây rơi xuống.
      equivalents: {zh: [雨], vi: [mưa, cơn mưa]}
      examples:
        - en: I like falling asleep to the sound of rain.
          zh: 我喜欢听着雨声入睡。
          vi: Tôi thích chìm vào giấc ngủ trong tiếng mưa.
    - sense_key: fall_as_rain
      pos: verb
      definitions:
        en: To fall from the sky as drops of water.
        zh: 水滴从天上落下。
        vi: Có nước từ trên trời rơi xuống thành giọt.
      equivalents: {zh: [下雨], vi: [mưa]}
      examples:
        - en: Bring in the laundry! It's starting to rain!
          zh: 快收衣服，开始下雨了！
          vi: Rút quần áo vào đi, trời bắt đầu mưa rồi!
  relations:
    collocation: [heavy rain]
    related: [umbrella, cloud, wet]
- headword: snow
  reading: snoʊ
  frequency_level: 2
  senses:
    - sense_key: frozen_flakes
      pos: noun
      definitions:
        en: Soft white pieces of frozen water that fall in cold weather.
        zh: 天冷时从空中飘落的白色冰晶。
        vi: Những bông băng nhỏ, trắng và xốp, rơi xuống khi trời lạnh.
      equivalents: {zh: [雪], vi: [tuyết]}
      examples:
        - en: Whose footprints are those in the snow?
          zh: 雪地上那些是谁的脚印？
          vi: Dấu chân của ai trên tuyết thế kia?
    - sense_key: fall_as_snow
      pos: verb
      definitions:
        en: To fall from the sky as soft white flakes.
        zh: 雪花从天上飘下。
        vi: Có những bông tuyết từ trên trời bay xuống.
      equivalents: {zh: [下雪], vi: [tuyết rơi, có tuyết]}
      examples:
        - en: It hardly ever snows in Sa Pa.
          zh: 沙坝很少下雪。
          vi: Ở Sa Pa hiếm khi có tuyết rơi.
  relations:
    collocation: [covered in snow]
    related: [ice, winter, cold]
- headword: storm
  reading: stɔrm
  frequency_level: 2
  senses:
    - sense_key: violent_weather
      pos: noun
      definitions:
        en: Very bad weather with strong wind, heavy rain and often thunder.
        zh: 伴有大风、大雨，常常还有雷电的恶劣天气。
        vi: Thời tiết rất xấu với gió mạnh, mưa lớn và thường có sấm sét.
      equivalents: {zh: [暴风雨, 风暴], vi: [bão, giông]}
      examples:
        - en: The storm left us without power for two days.
          zh: 那场暴风雨害得我们家停了两天电。
          vi: Cơn bão làm nhà tôi mất điện hai ngày.
  relations:
    collocation: [tropical storm]
    related: [wind, rain, weather]
- headword: sunny
  reading: ˈsʌni
  frequency_level: 2
  senses:
    - sense_key: full_of_sunlight
      pos: adjective
      definitions:
        en: Bright with light from the sun.
        zh: 有充足阳光的。
        vi: Có nhiều ánh sáng mặt trời.
      equivalents: {zh: [晴朗, 晴], vi: [nắng, có nắng]}
      examples:
        - en: I hope it stays sunny for the wedding.
          zh: 希望婚礼那天还是晴天。
          vi: Mong là đến hôm cưới trời vẫn nắng.
  relations:
    collocation: [sunny day]
    antonym: [cloudy]
    related: [sun, bright]
- headword: cloudy
  reading: ˈklaʊdi
  frequency_level: 3
  senses:
    - sense_key: overcast
      pos: adjective
      definitions:
        en: With many clouds covering the sky.
        zh: 天空被很多云遮住的。
        vi: Có mây che phủ phần lớn bầu trời.
      equivalents: {zh: [多云, 阴], vi: [nhiều mây, âm u]}
      examples:
        - en: It was too cloudy to see the sunrise.
          zh: 云太多了，没看到日出。
          vi: Trời nhiều mây quá nên không ngắm được bình minh.
    - sense_key: not_transparent
      pos: adjective
      definitions:
        en: Of a liquid, not clear enough to see through.
        zh: 指液体不清澈、不透明。
        vi: Nói về chất lỏng không trong, khó nhìn xuyên qua.
      equivalents: {zh: [浑浊], vi: [đục]}
      examples:
        - en: Rinse the rice until the water is no longer cloudy.
          zh: 把米淘到水不再浑浊为止。
          vi: Vo gạo đến khi nước hết đục.
  relations:
    collocation: [partly cloudy]
    antonym: [sunny, clear]
    related: [cloud]
- headword: cold
  reading: koʊld
  frequency_level: 1
  senses:
    - sense_key: low_temperature
      pos: adjective
      definitions:
        en: Having or feeling a low temperature.
        zh: 温度低，或感觉温度低的。
        vi: Có nhiệt độ thấp hoặc cảm thấy thiếu hơi ấm.
      equivalents: {zh: [冷, 凉], vi: [lạnh, rét, nguội]}
      examples:
        - en: Are you cold? Take my jacket.
          zh: 你冷吗？穿我的外套吧。
          vi: Em lạnh không? Mặc áo khoác của anh này.
        - en: Come and eat before the food gets cold.
          zh: 快来吃，不然菜就凉了。
          vi: Vào ăn đi kẻo thức ăn nguội mất.
    - sense_key: illness
      pos: noun
      definitions:
        en: A common, mild illness that makes you sneeze and cough.
        zh: 让人打喷嚏、咳嗽的常见小病。
        vi: Bệnh nhẹ thường gặp, gây hắt hơi và ho.
      equivalents: {zh: [感冒], vi: [cảm, cảm lạnh]}
      examples:
        - en: I won't hug you because I have a cold.
          zh: 我感冒了，就不抱你了。
          vi: Mình đang bị cảm nên không ôm cậu đâu.
    - sense_key: unfriendly
      pos: adjective
      definitions:
        en: Showing no friendly feeling.
        zh: 对人不热情的。
        vi: Không tỏ ra thân thiện, thiếu tình cảm.
      equivalents: {zh: [冷淡, 冷漠], vi: [lạnh lùng, lạnh nhạt]}
      examples:
        - en: She's been cold to me ever since our argument.
          zh: 自从我们吵过架，她对我一直很冷淡。
          vi: Từ hôm cãi nhau, cô ấy cứ lạnh nhạt với tôi.
    - sense_key: cold_air
      pos: noun
      definitions:
        en: Weather or air with a low temperature.
        zh: 气温很低的天气或环境。
        vi: Thời tiết hay không khí có nhiệt độ thấp.
      equivalents: {zh: [寒冷], vi: [cái lạnh, cái rét]}
      examples:
        - en: After five winters here, I'm used to the cold.
          zh: 在这儿过了五个冬天，我已经习惯这种寒冷了。
          vi: Ở đây năm mùa đông rồi nên tôi đã quen với cái lạnh.
  relations:
    collocation: [catch a cold, cold weather, freezing cold]
    antonym: [hot]
    related: [cool, winter]
- headword: hot
  reading: hɑt
  frequency_level: 1
  senses:
    - sense_key: high_temperature
      pos: adjective
      definitions:
        en: Having or feeling a high temperature.
        zh: 温度高，或感觉温度高的。
        vi: Có nhiệt độ cao hoặc cảm thấy nhiệt độ cao.
      equivalents: {zh: [热, 烫], vi: [nóng]}
      examples:
        - en: It's hot in here. Can we turn on the fan?
          zh: 这儿好热，能开一下电扇吗？
          vi: Trong này nóng quá, bật quạt lên được không?
        - en: Don't touch the iron. It's still hot.
          zh: 别碰熨斗，还烫着呢。
          vi: Đừng chạm vào bàn là, nó vẫn còn nóng đấy.
    - sense_key: spicy
      pos: adjective
      definitions:
        en: Causing a burning feeling in the mouth, as chili does.
        zh: 像辣椒那样让嘴里有灼烧感的。
        vi: Gây cảm giác bỏng rát trong miệng như khi ăn ớt.
      equivalents: {zh: [辣], vi: [cay]}
      examples:
        - en: The smallest chilies are the hottest.
          zh: 最小的辣椒最辣。
          vi: Những quả ớt nhỏ nhất lại cay nhất.
    - sense_key: popular
      pos: adjective
      definitions:
        en: (Informal) Getting a lot of attention right now.
        zh: （口语）眼下很受关注的。
        vi: (Khẩu ngữ) Đang được rất nhiều người chú ý.
      equivalents: {zh: [热门, 火], vi: [nóng, ăn khách]}
      examples:
        - en: Housing prices are a hot topic at every family dinner.
          zh: 每次家庭聚餐，房价都是热门话题。
          vi: Giá nhà là đề tài nóng trong mọi bữa cơm gia đình.
  relations:
    collocation: [hot water, hot pot, hot chocolate]
    antonym: [cold]
    related: [warm, summer]
- headword: warm
  reading: wɔrm
  frequency_level: 2
  senses:
    - sense_key: mildly_hot
      pos: adjective
      definitions:
        en: Slightly hot in a pleasant way, or keeping out the cold.
        zh: 不冷也不太热、让人舒服的，或能御寒的。
        vi: Hơi nóng ở mức dễ chịu, hoặc giúp chống lạnh.
      equivalents: {zh: [暖和, 温暖], vi: [ấm, ấm áp]}
      examples:
        - en: My bed is so warm that I don't want to get up.
          zh: 被窝太暖和了，我不想起床。
          vi: Chăn ấm quá, chẳng muốn dậy chút nào.
    - sense_key: friendly
      pos: adjective
      definitions:
        en: Showing kindness and friendly feeling.
        zh: 对人友好、亲切的。
        vi: Thể hiện sự thân thiện và tình cảm.
      equivalents: {zh: [热情, 亲切], vi: [nồng hậu, ấm áp]}
      examples:
        - en: Thank you all for such a warm welcome.
          zh: 谢谢大家的热情欢迎。
          vi: Cảm ơn mọi người đã đón tiếp nồng hậu như vậy.
    - sense_key: heat_gently
      pos: verb
      definitions:
        en: To make something a little hotter.
        zh: 使东西的温度稍微升高。
        vi: Làm cho một thứ nóng lên một chút.
      equivalents: {zh: [加热, 温], vi: [hâm, làm ấm]}
      examples:
        - en: Could you warm the baby's bottle?
          zh: 你能把宝宝的奶温一下吗？
          vi: Anh hâm bình sữa cho con giúp em nhé?
  relations:
    collocation: [warm up]
    antonym: [cool]
    related: [hot, friendly]
- headword: cool
  reading: kul
  frequency_level: 2
  senses:
    - sense_key: mildly_cold
      pos: adjective
      definitions:
        en: Slightly cold, often in a pleasant way.
        zh: 稍微有点儿冷，多让人觉得舒服的。
        vi: Hơi lạnh, thường ở mức dễ chịu.
      equivalents: {zh: [凉快, 凉爽], vi: [mát, mát mẻ]}
      examples:
        - en: Thick walls keep the old house cool.
          zh: 厚厚的墙让老房子很凉快。
          vi: Tường dày giúp ngôi nhà cổ luôn mát.
    - sense_key: impressive
      pos: adjective
      definitions:
        en: (Informal) Stylish or impressive.
        zh: （口语）时髦或让人赞叹的。
        vi: (Khẩu ngữ) Sành điệu hoặc gây ấn tượng.
      equivalents: {zh: [酷, 棒], vi: [ngầu, hay]}
      examples:
        - en: Cool sneakers! Where did you get them?
          zh: 这双运动鞋真酷，在哪儿买的？
          vi: Giày ngầu thế, cậu mua ở đâu vậy?
    - sense_key: calm
      pos: adjective
      definitions:
        en: Calm, and not easily upset or excited.
        zh: 沉着，不容易激动或慌张的。
        vi: Điềm đạm, không dễ nổi nóng hay cuống lên.
      equivalents: {zh: [冷静], vi: [bình tĩnh]}
      examples:
        - en: The pilot stayed cool when the engine failed.
          zh: 发动机出故障时，飞行员依然很冷静。
          vi: Lúc động cơ hỏng, phi công vẫn rất bình tĩnh.
    - sense_key: lose_heat
      pos: verb
      definitions:
        en: To become less hot, or to make something less hot.
        zh: 温度降下来，或使温度降下来。
        vi: Trở nên bớt nóng, hoặc làm cho bớt nóng.
      equivalents: {zh: [冷却, 变凉], vi: [nguội, làm mát]}
      examples:
        - en: Let the bread cool before you slice it.
          zh: 等面包凉了再切。
          vi: Để bánh mì nguội rồi hãy cắt.
  relations:
    collocation: [cool down]
    antonym: [warm]
    related: [cold, great]
- headword: dry
  reading: draɪ
  frequency_level: 2
  senses:
    - sense_key: without_water
      pos: adjective
      definitions:
        en: Having no water in or on it, or having little rain.
        zh: 没有水分或雨水很少的。
        vi: Không có nước, hoặc có rất ít mưa.
      equivalents: {zh: [干, 干燥], vi: [khô, khô ráo]}
      examples:
        - en: Go change into some dry clothes.
          zh: 快去换身干衣服。
          vi: Đi thay bộ quần áo khô đi.
    - sense_key: remove_water
      pos: verb
      definitions:
        en: To remove the water from something, or to lose it.
        zh: 去掉或失去水分。
        vi: Làm cho hết nước, hoặc tự mất hết nước.
      equivalents: {zh: [晒干, 擦干, 变干], vi: [phơi khô, lau khô, sấy]}
      examples:
        - en: Villagers dry their corn by the roadside.
          zh: 村民们在路边晒玉米。
          vi: Dân làng phơi ngô bên vệ đường.
  relations:
    collocation: [dry season, dry skin]
    antonym: [wet]
    related: [towel]
- headword: wet
  reading: wɛt
  frequency_level: 2
  senses:
    - sense_key: covered_in_water
      pos: adjective
      definitions:
        en: Covered with or full of water or another liquid.
        zh: 沾了水或含水分多的。
        vi: Bị dính hoặc thấm nước.
      equivalents: {zh: [湿], vi: [ướt]}
      examples:
        - en: Who left a wet towel on my bed?
          zh: 谁把湿毛巾放在我床上了？
          vi: Ai vứt cái khăn ướt lên giường tôi thế?
    - sense_key: rainy
      pos: adjective
      definitions:
        en: Having a lot of rain.
        zh: 经常下雨的。
        vi: Hay có mưa.
      equivalents: {zh: [多雨, 潮湿], vi: [mưa nhiều, ẩm ướt]}
      examples:
        - en: We've had a very wet spring this year.
          zh: 今年春天雨水特别多。
          vi: Mùa xuân năm nay mưa nhiều quá.
  relations:
    collocation: [soaking wet]
    antonym: [dry]
    related: [rain, water]
- headword: temperature
  reading: ˈtɛmprətʃɚ
  frequency_level: 2
  senses:
    - sense_key: heat_level
      pos: noun
      definitions:
        en: A measure of how hot or cold a place or a thing is.
        zh: 某个地方或物体冷热的程度。
        vi: Số đo mức nóng lạnh của một nơi hay một vật.
      equivalents: {zh: [温度, 气温], vi: [nhiệt độ]}
      examples:
        - en: What temperature should I set the oven to?
          zh: 烤箱的温度应该调到多少？
          vi: Em nên đặt lò nướng ở nhiệt độ bao nhiêu?
    - sense_key: body_heat
      pos: noun
      definitions:
        en: The heat of a person's body, measured to see if they are sick.
        zh: 人身体的热度，可据此判断是否生病。
        vi: Độ nóng của cơ thể, được đo để biết có bị bệnh không.
      equivalents: {zh: [体温], vi: [thân nhiệt, nhiệt độ]}
      examples:
        - en: Your forehead feels hot, so let's take your temperature.
          zh: 你额头很烫，量一下体温吧。
          vi: Trán con nóng quá, để mẹ đo nhiệt độ xem.
  relations:
    collocation: [room temperature, body temperature]
    related: [weather, hot, cold]
- headword: air
  reading: ɛr
  frequency_level: 2
  senses:
    - sense_key: atmosphere
      pos: noun
      definitions:
        en: The mixture of gases around us that we breathe.
        zh: 我们周围供呼吸的混合气体。
        vi: Hỗn hợp khí bao quanh chúng ta, dùng để thở.
      equivalents: {zh: [空气], vi: [không khí]}
      examples:
        - en: Near the sea, the air smells of salt.
          zh: 海边的空气里有股咸味。
          vi: Ở gần biển, không khí có mùi mằn mặn.
    - sense_key: space_above
      pos: noun
      definitions:
        en: The open space above the ground, where birds and planes fly.
        zh: 地面以上、鸟和飞机飞行的空间。
        vi: Khoảng trống phía trên mặt đất, nơi chim và máy bay bay.
      equivalents: {zh: [空中], vi: [không trung]}
      examples:
        - en: The graduates threw their caps into the air.
          zh: 毕业生们把帽子抛向空中。
          vi: Các tân cử nhân tung mũ lên không trung.
    - sense_key: aviation
      pos: noun
      definitions:
        en: Travel or transport in planes.
        zh: 用飞机载人或运货的方式。
        vi: Hình thức đi lại hay vận chuyển bằng máy bay.
      equivalents: {zh: [航空, 空运], vi: [đường hàng không]}
      examples:
        - en: The lychees are sent to Japan by air.
          zh: 这些荔枝是空运到日本的。
          vi: Vải thiều được chuyển sang Nhật bằng đường hàng không.
  relations:
    collocation: [fresh air, air pollution]
    related: [wind, sky]
- headword: mountain
  reading: ˈmaʊntən
  frequency_level: 2
  senses:
    - sense_key: landform
      pos: noun
      definitions:
        en: A very high piece of land with steep sides.
        zh: 地面上高高耸起、坡度很陡的部分。
        vi: Khối đất đá nhô lên rất cao, có sườn dốc.
      equivalents: {zh: [山, 高山], vi: [núi]}
      examples:
        - en: It took us two days to climb that mountain.
          zh: 我们花了两天才爬上那座山。
          vi: Chúng tôi mất hai ngày mới leo lên được ngọn núi đó.
  relations:
    collocation: [mountain range]
    related: [hill, climb, top]
- headword: hill
  reading: hɪl
  frequency_level: 2
  senses:
    - sense_key: landform
      pos: noun
      definitions:
        en: A raised area of land that is lower than a mountain.
        zh: 比周围高、但没有高山那么高的地形。
        vi: Vùng đất nhô cao, sườn thoải, thấp hơn núi.
      equivalents: {zh: [小山, 山丘], vi: [đồi]}
      examples:
        - en: A white pagoda stands on the hill.
          zh: 小山上立着一座白塔。
          vi: Trên đồi có một ngọn tháp trắng.
    - sense_key: road_slope
      pos: noun
      definitions:
        en: A part of a road that goes up or down.
        zh: 道路上向上或向下倾斜的一段。
        vi: Đoạn đường cao dần lên hoặc thấp dần xuống.
      equivalents: {zh: [坡], vi: [dốc]}
      examples:
        - en: Use the hand brake when you park on a hill.
          zh: 在坡上停车要拉手刹。
          vi: Đỗ xe trên dốc thì nhớ kéo phanh tay.
  relations:
    collocation: [steep hill]
    related: [mountain, climb]
- headword: river
  reading: ˈrɪvɚ
  frequency_level: 2
  senses:
    - sense_key: watercourse
      pos: noun
      definitions:
        en: A large natural flow of water that runs to a sea or a lake.
        zh: 流向海洋或湖泊的较大的天然水流。
        vi: Dòng nước tự nhiên lớn, chảy ra biển hoặc vào hồ.
      equivalents: {zh: [河, 江], vi: [sông]}
      examples:
        - en: The river rose two meters overnight.
          zh: 河水一夜之间涨了两米。
          vi: Chỉ sau một đêm, nước sông dâng lên hai mét.
  relations:
    collocation: [cross the river]
    related: [lake, bridge, boat]
- headword: lake
  reading: leɪk
  frequency_level: 2
  senses:
    - sense_key: inland_water
      pos: noun
      definitions:
        en: A large area of water with land all around it.
        zh: 四周被陆地围着的大片水域。
        vi: Vùng nước rộng có đất liền bao quanh.
      equivalents: {zh: [湖], vi: [hồ]}
      examples:
        - en: In summer, half the lake is covered with lotus flowers.
          zh: 夏天，半个湖都开满了荷花。
          vi: Mùa hè, sen nở kín nửa mặt hồ.
  relations:
    collocation: [frozen lake]
    related: [river, sea, boat]
- headword: sea
  reading: si
  frequency_level: 2
  senses:
    - sense_key: salt_water
      pos: noun
      definitions:
        en: The salt water that covers most of the earth.
        zh: 覆盖地球大部分表面的咸水水域。
        vi: Vùng nước mặn bao phủ phần lớn bề mặt trái đất.
      equivalents: {zh: [海, 大海], vi: [biển]}
      examples:
        - en: No ferries are running because the sea is rough.
          zh: 海上风浪大，渡轮都停航了。
          vi: Biển động nên không có chuyến phà nào chạy.
  relations:
    collocation: [sea level]
    related: [beach, island, ship]
- headword: beach
  reading: bitʃ
  frequency_level: 2
  senses:
    - sense_key: shore
      pos: noun
      definitions:
        en: An area of sand or small stones at the edge of the sea.
        zh: 海边由沙子或小石子铺成的平地。
        vi: Dải cát hoặc sỏi nằm sát mép biển.
      equivalents: {zh: [海滩, 沙滩], vi: [bãi biển]}
      examples:
        - en: The girls are collecting shells on the beach.
          zh: 女孩子们正在海滩上捡贝壳。
          vi: Mấy cô bé đang nhặt vỏ sò trên bãi biển.
  relations:
    collocation: [sandy beach]
    related: [sea, swim, island]
- headword: island
  reading: ˈaɪlənd
  frequency_level: 2
  senses:
    - sense_key: landform
      pos: noun
      definitions:
        en: A piece of land with water all around it.
        zh: 四面被水围着的陆地。
        vi: Vùng đất có nước bao quanh bốn phía.
      equivalents: {zh: [岛, 岛屿], vi: [đảo, hòn đảo]}
      examples:
        - en: The last boat to the island leaves at four.
          zh: 去岛上的最后一班船四点开。
          vi: Chuyến tàu cuối ra đảo khởi hành lúc bốn giờ.
  relations:
    collocation: [desert island]
    related: [sea, beach]
- headword: forest
  reading: ˈfɔrɪst
  frequency_level: 2
  senses:
    - sense_key: woodland
      pos: noun
      definitions:
        en: A large area of land that is thickly covered with trees.
        zh: 长满树木的大片土地。
        vi: Vùng đất rộng có cây cối mọc dày.
      equivalents: {zh: [森林], vi: [rừng]}
      examples:
        - en: Don't go into the forest without a guide.
          zh: 没有向导不要进森林。
          vi: Đừng vào rừng khi không có người dẫn đường.
  relations:
    collocation: [forest fire]
    related: [tree, nature]
- headword: field
  reading: fild
  frequency_level: 2
  senses:
    - sense_key: farmland
      pos: noun
      definitions:
        en: An open piece of land for growing crops or keeping animals.
        zh: 用来种庄稼或放牧的一片开阔土地。
        vi: Khoảng đất trống dùng để trồng trọt hoặc chăn thả.
      equivalents: {zh: [田, 田地, 田野], vi: [cánh đồng, ruộng]}
      examples:
        - en: We drove past a field of sunflowers.
          zh: 我们开车经过了一片向日葵田。
          vi: Xe chúng tôi chạy qua một cánh đồng hướng dương.
    - sense_key: sports_ground
      pos: noun
      definitions:
        en: An area of grass marked for playing a sport.
        zh: 画有界线、供体育比赛用的草地。
        vi: Bãi cỏ có kẻ vạch để chơi thể thao.
      equivalents: {zh: [球场, 运动场], vi: [sân, sân bóng]}
      examples:
        - en: A dog ran onto the field and stole the ball.
          zh: 一只狗跑进球场把球叼走了。
          vi: Một con chó chạy vào sân và tha mất quả bóng.
    - sense_key: subject
      pos: noun
      definitions:
        en: A subject that people study or a type of work they do.
        zh: 研究或工作的某个门类。
        vi: Một ngành nghiên cứu hay một loại công việc.
      equivalents: {zh: [领域, 行业], vi: [lĩnh vực, ngành]}
      examples:
        - en: She's one of the best surgeons in her field.
          zh: 她是这个领域最好的外科医生之一。
          vi: Bà là một trong những bác sĩ phẫu thuật giỏi nhất trong lĩnh vực của mình.
  relations:
    collocation: [rice field]
    related: [farm, grass, area]
- headword: tree
  reading: tri
  frequency_level: 2
  senses:
    - sense_key: woody_plant
      pos: noun
      definitions:
        en: A tall plant with a woody trunk, branches and leaves.
        zh: 有木质主干、枝和叶的高大植物。
        vi: Thực vật cao lớn, có thân gỗ, cành và lá.
      equivalents: {zh: [树], vi: [cây]}
      examples:
        - en: Our kite is stuck in that tree.
          zh: 我们的风筝挂在那棵树上了。
          vi: Diều của bọn cháu mắc trên cái cây kia rồi.
  relations:
    collocation: [plant a tree]
    related: [leaf, forest, plant]
- headword: flower
  reading: ˈflaʊɚ
  frequency_level: 2
  senses:
    - sense_key: blossom
      pos: noun
      definitions:
        en: The colorful part of a plant that later makes seeds or fruit.
        zh: 植物上颜色鲜艳、之后会结籽或结果的部分。
        vi: Bộ phận có màu sắc của cây, về sau kết thành hạt hoặc quả.
      equivalents: {zh: [花], vi: [hoa, bông hoa]}
      examples:
        - en: This flower opens only at night.
          zh: 这种花只在夜里开。
          vi: Loài hoa này chỉ nở về đêm.
  relations:
    collocation: [bunch of flowers]
    related: [plant, garden, leaf]
- headword: grass
  reading: ɡræs
  frequency_level: 2
  senses:
    - sense_key: ground_plant
      pos: noun
      definitions:
        en: A low green plant with thin leaves that covers fields and yards.
        zh: 叶子细长、成片长在地上的低矮绿色植物。
        vi: Loài cây thấp, lá mảnh màu xanh, mọc phủ trên mặt đất.
      equivalents: {zh: [草, 草地], vi: [cỏ, bãi cỏ]}
      examples:
        - en: It feels great to walk barefoot on the grass.
          zh: 光着脚在草地上走真舒服。
          vi: Đi chân trần trên cỏ thích thật.
  relations:
    collocation: [cut the grass]
    related: [field, plant, green]
- headword: leaf
  reading: lif
  frequency_level: 2
  senses:
    - sense_key: plant_part
      pos: noun
      definitions:
        en: A flat green part that grows from a plant's stem; the plural is "leaves".
        zh: 长在植物茎或枝上的扁平的绿色部分。
        vi: Bộ phận mỏng, dẹt, thường màu xanh, mọc ra từ thân hoặc cành cây.
      equivalents: {zh: [叶子, 树叶], vi: [lá]}
      examples:
        - en: Each cake is wrapped in a banana leaf.
          zh: 每块糕都用一片香蕉叶包着。
          vi: Mỗi chiếc bánh được gói trong một miếng lá chuối.
  relations:
    collocation: [autumn leaves]
    related: [tree, plant, flower]
- headword: plant
  reading: plænt
  frequency_level: 2
  senses:
    - sense_key: living_thing
      pos: noun
      definitions:
        en: A living thing with roots and leaves that usually grows in soil.
        zh: 有根有叶、通常长在土里的生物。
        vi: Sinh vật có rễ và lá, thường mọc trên đất.
      equivalents: {zh: [植物], vi: [cây, thực vật]}
      examples:
        - en: Which plants grow well in a dark apartment?
          zh: 哪些植物适合养在光线暗的公寓里？
          vi: Cây nào sống tốt trong căn hộ thiếu sáng?
    - sense_key: put_in_soil
      pos: verb
      definitions:
        en: To put seeds or young plants in the soil so that they grow.
        zh: 把种子或幼苗埋进土里让它生长。
        vi: Đặt hạt giống hoặc cây non xuống đất cho nó lớn lên.
      equivalents: {zh: [种, 种植], vi: [trồng, gieo]}
      examples:
        - en: Mom planted mint beside the kitchen door.
          zh: 妈妈在厨房门边种了薄荷。
          vi: Mẹ trồng bạc hà cạnh cửa bếp.
    - sense_key: factory
      pos: noun
      definitions:
        en: A large factory, or a place where power is produced.
        zh: 大型的生产场所或发电的地方。
        vi: Cơ sở sản xuất lớn hoặc nơi tạo ra điện.
      equivalents: {zh: [工厂, 厂], vi: [nhà máy]}
      examples:
        - en: The new car plant will create two thousand jobs.
          zh: 新建的汽车厂将提供两千个工作岗位。
          vi: Nhà máy ô tô mới sẽ tạo ra hai nghìn việc làm.
  relations:
    collocation: [plant a tree]
    related: [tree, flower, grow]
- headword: stone
  reading: stoʊn
  frequency_level: 2
  senses:
    - sense_key: small_rock
      pos: noun
      definitions:
        en: A small piece of rock.
        zh: 小块的岩石。
        vi: Mảnh đá nhỏ.
      equivalents: {zh: [石头, 石子], vi: [hòn đá, viên sỏi]}
      examples:
        - en: The boys were throwing stones into the pond.
          zh: 男孩们在往池塘里扔石子。
          vi: Mấy cậu bé đang ném đá xuống ao.
    - sense_key: material
      pos: noun
      definitions:
        en: The hard natural material of rocks, often used for building.
        zh: 构成岩石的坚硬物质，常用作建筑材料。
        vi: Chất rắn tự nhiên tạo nên núi, thường dùng để xây dựng.
      equivalents: {zh: [石头, 石材], vi: [đá]}
      examples:
        - en: The statue was carved from a single block of stone.
          zh: 这座雕像是用一整块石头雕成的。
          vi: Bức tượng được tạc từ một khối đá nguyên.
  relations:
    collocation: [precious stone]
    related: [hard, mountain, ground]
- headword: fire
  reading: ˈfaɪɚ
  frequency_level: 2
  senses:
    - sense_key: flames
      pos: noun
      definitions:
        en: The flames, light and heat that come from something burning.
        zh: 东西燃烧时产生的光焰和热。
        vi: Ánh sáng và sức nóng bùng lên từ vật đang cháy.
      equivalents: {zh: [火], vi: [lửa]}
      examples:
        - en: Put some more wood on the fire.
          zh: 往火里再添点儿柴。
          vi: Cho thêm ít củi vào lửa đi.
    - sense_key: destructive_burning
      pos: noun
      definitions:
        en: An event in which flames get out of control and destroy things.
        zh: 火失去控制、烧毁东西的灾害。
        vi: Sự cố lửa lan ra ngoài tầm kiểm soát và thiêu hủy mọi thứ.
      equivalents: {zh: [火灾], vi: [đám cháy, hỏa hoạn]}
      examples:
        - en: In case of fire, use the stairs.
          zh: 如遇火灾，请走楼梯。
          vi: Khi có hỏa hoạn, hãy dùng cầu thang bộ.
    - sense_key: dismiss
      pos: verb
      definitions:
        en: To make someone leave their job.
        zh: 不让某人继续在本单位工作。
        vi: Buộc ai đó phải thôi việc.
      equivalents: {zh: [解雇, 开除], vi: [sa thải, đuổi việc]}
      examples:
        - en: He was fired for lying to a customer.
          zh: 他因为欺骗顾客被解雇了。
          vi: Anh ta bị sa thải vì nói dối khách hàng.
    - sense_key: shoot
      pos: verb
      definitions:
        en: To make a gun shoot.
        zh: 使枪炮射出子弹或炮弹。
        vi: Làm cho đạn bay ra khỏi nòng súng.
      equivalents: {zh: [开枪, 开火], vi: [bắn, nổ súng]}
      examples:
        - en: The ranger fired into the air to scare off the bear.
          zh: 护林员朝天开枪，想把熊吓跑。
          vi: Anh kiểm lâm bắn chỉ thiên để dọa con gấu bỏ đi.
  relations:
    collocation: [forest fire, catch fire]
    related: [smoke, hot]
- headword: ice
  reading: aɪs
  frequency_level: 2
  senses:
    - sense_key: frozen_water
      pos: noun
      definitions:
        en: Water that has become solid because it is very cold.
        zh: 水在低温下凝结成的固体。
        vi: Nước đông cứng lại vì rất lạnh.
      equivalents: {zh: [冰], vi: [đá, nước đá, băng]}
      examples:
        - en: Put ice on your ankle so it doesn't swell.
          zh: 用冰敷一下脚踝，免得肿起来。
          vi: Chườm đá vào cổ chân cho khỏi sưng.
  relations:
    collocation: [ice cube, ice cream]
    related: [snow, cold, water]
- headword: earth
  reading: ɝθ
  frequency_level: 2
  senses:
    - sense_key: planet
      pos: noun
      definitions:
        en: The planet that we live on.
        zh: 人类居住的这颗行星。
        vi: Hành tinh nơi loài người sinh sống.
      equivalents: {zh: [地球], vi: [trái đất]}
      examples:
        - en: Seen from space, the earth is mostly blue.
          zh: 从太空看，地球大部分是蓝色的。
          vi: Nhìn từ vũ trụ, trái đất chủ yếu có màu xanh lam.
    - sense_key: soil
      pos: noun
      definitions:
        en: The loose brown material that plants grow in.
        zh: 地表供植物生长的松软物质。
        vi: Lớp vật chất tơi, màu nâu, nơi cây cối mọc lên.
      equivalents: {zh: [泥土, 土], vi: [đất]}
      examples:
        - en: Cover the seeds with a little earth.
          zh: 在种子上盖一点儿土。
          vi: Phủ một ít đất lên hạt giống.
  relations:
    collocation: [on earth]
    synonym: [world]
    related: [ground, moon]
- headword: ground
  reading: ɡraʊnd
  frequency_level: 2
  senses:
    - sense_key: earth_surface
      pos: noun
      definitions:
        en: The solid surface that you walk on outdoors.
        zh: 室外人们脚下踩着的表面。
        vi: Bề mặt rắn mà ta bước lên khi ở ngoài trời.
      equivalents: {zh: [地面, 地上], vi: [mặt đất, đất]}
      examples:
        - en: Don't eat that. It fell on the ground.
          zh: 别吃那个了，都掉到地上了。
          vi: Đừng ăn nữa, rơi xuống đất rồi.
    - sense_key: site
      pos: noun
      definitions:
        en: An area of land used for one purpose, or the land around a building.
        zh: 有专门用途的一块地，或建筑物周围的土地。
        vi: Khu đất dùng cho một mục đích, hoặc phần đất quanh một tòa nhà.
      equivalents: {zh: [场地, 庭院], vi: [bãi, khuôn viên]}
      examples:
        - en: Peacocks wander around the palace grounds.
          zh: 孔雀在宫殿的庭院里四处走动。
          vi: Những con công đi lại thong thả trong khuôn viên cung điện.
    - sense_key: finely_cut
      pos: adjective
      definitions:
        en: Of meat, coffee or spices, cut or crushed into very small pieces.
        zh: 指肉、咖啡或香料被加工成细小的颗粒。
        vi: Nói về thịt, cà phê hay gia vị đã được nghiền nhỏ.
      equivalents: {zh: [磨碎, 绞碎], vi: [xay]}
      examples:
        - en: The tomatoes are stuffed with ground pork.
          zh: 西红柿里塞的是绞碎的猪肉。
          vi: Cà chua được nhồi thịt lợn xay.
  relations:
    collocation: [ground floor]
    related: [floor, earth, field]
- headword: animal
  reading: ˈænəməl
  frequency_level: 2
  senses:
    - sense_key: creature
      pos: noun
      definitions:
        en: A living thing that can move and feel, such as a dog, a bird or a fish.
        zh: 能活动、有感觉的生物，如狗、鸟、鱼。
        vi: Sinh vật biết di chuyển và có cảm giác, như chó, chim, cá.
      equivalents: {zh: [动物], vi: [động vật, con vật]}
      examples:
        - en: She loves animals and wants to be a vet.
          zh: 她很喜欢动物，想当兽医。
          vi: Cô bé rất yêu động vật và muốn làm bác sĩ thú y.
  relations:
    collocation: [wild animal]
    related: [plant, zoo, nature]
- headword: dog
  reading: dɔɡ
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: An animal that barks, kept as a pet or to guard a home.
        zh: 会汪汪叫、被人养来做伴或看家的动物。
        vi: Con vật biết sủa, được nuôi để làm bạn hoặc giữ nhà.
      equivalents: {zh: [狗], vi: [chó]}
      examples:
        - en: Don't be scared, our dog doesn't bite.
          zh: 别怕，我们家的狗不咬人。
          vi: Đừng sợ, chó nhà mình không cắn đâu.
  relations:
    collocation: [walk the dog]
    related: [cat, animal]
- headword: bird
  reading: bɝd
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: An animal with feathers and wings that lays eggs and can usually fly.
        zh: 有羽毛和翅膀、会下蛋、大多能飞的动物。
        vi: Động vật có lông vũ và cánh, đẻ trứng, phần lớn biết bay.
      equivalents: {zh: [鸟], vi: [chim]}
      examples:
        - en: The birds start singing long before my alarm.
          zh: 闹钟还没响，鸟儿早就叫起来了。
          vi: Chuông báo thức chưa reo thì chim đã hót từ lâu.
  relations:
    collocation: [bird's nest]
    related: [fly, egg, duck]
- headword: horse
  reading: hɔrs
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A large, fast animal that people ride or use to pull loads.
        zh: 体形大、跑得快，可以骑或用来拉车的动物。
        vi: Con vật to, chạy nhanh, được dùng để cưỡi hoặc kéo xe.
      equivalents: {zh: [马], vi: [ngựa]}
      examples:
        - en: Never stand right behind a horse.
          zh: 千万别站在马的正后方。
          vi: Đừng bao giờ đứng ngay sau con ngựa.
  relations:
    collocation: [ride a horse]
    related: [animal, ride, cow]
- headword: cow
  reading: kaʊ
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A large farm animal, especially the female, kept for milk or meat.
        zh: 为取奶或肉而饲养的大型家畜，多指雌性的。
        vi: Gia súc lớn, thường chỉ con cái, được nuôi để lấy sữa hoặc thịt.
      equivalents: {zh: [牛, 奶牛, 母牛], vi: [bò]}
      examples:
        - en: They sold a cow to pay their son's school fees.
          zh: 他们卖了一头牛给儿子交学费。
          vi: Họ bán một con bò để đóng học phí cho con trai.
  relations:
    collocation: [milk a cow]
    related: [beef, milk, farm]
- headword: sheep
  reading: ʃip
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A farm animal with a thick, curly coat, kept for wool and meat.
        zh: 毛厚而卷、为取毛和肉而饲养的家畜。
        vi: Gia súc có bộ lông dày và xoăn, được nuôi để lấy len và thịt.
      equivalents: {zh: [绵羊, 羊], vi: [cừu]}
      examples:
        - en: New Zealand has more sheep than people.
          zh: 新西兰的羊比人还多。
          vi: Ở New Zealand, cừu còn nhiều hơn người.
  relations:
    collocation: [flock of sheep]
    related: [cow, farm, animal]
- headword: pig
  reading: pɪɡ
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A fat farm animal with short legs and a flat nose, kept for meat.
        zh: 身体肥、腿短、鼻子扁平，养来吃肉的家畜。
        vi: Gia súc mình béo, chân ngắn, mõm bẹt, được nuôi để lấy thịt.
      equivalents: {zh: [猪], vi: [lợn, heo]}
      examples:
        - en: The pigs are rolling in the mud to stay cool.
          zh: 猪在泥里打滚降温。
          vi: Đàn lợn đang lăn trong bùn cho mát.
  relations:
    collocation: [raise pigs]
    related: [pork, farm]
- headword: duck
  reading: dʌk
  frequency_level: 3
  senses:
    - sense_key: bird
      pos: noun
      definitions:
        en: A water bird with a wide, flat beak and short legs.
        zh: 嘴扁而宽、腿短、善于游水的禽类。
        vi: Loài chim nước có mỏ dẹt và rộng, chân ngắn, bơi giỏi.
      equivalents: {zh: [鸭子], vi: [vịt]}
      examples:
        - en: Traffic stopped to let the ducks cross.
          zh: 车都停下来让鸭子过马路。
          vi: Xe cộ dừng lại cho đàn vịt qua đường.
    - sense_key: meat
      pos: noun
      definitions:
        en: The meat of a duck, eaten as food.
        zh: 鸭子身上供食用的肉。
        vi: Thịt của con vịt, dùng làm món ăn.
      equivalents: {zh: [鸭肉], vi: [thịt vịt]}
      examples:
        - en: Duck goes really well with ginger sauce.
          zh: 鸭肉配姜汁特别好吃。
          vi: Thịt vịt chấm nước mắm gừng thì rất hợp.
    - sense_key: lower_head
      pos: verb
      definitions:
        en: To lower your head quickly so that nothing hits it.
        zh: 为了不被碰到而迅速把头放低。
        vi: Hạ nhanh đầu xuống để khỏi bị va trúng.
      equivalents: {zh: [低头躲避], vi: [cúi xuống, né]}
      examples:
        - en: We had to duck as the boat passed under the bridge.
          zh: 船从桥下经过时，我们都得低下头。
          vi: Chúng tôi phải cúi xuống khi thuyền chui qua gầm cầu.
  relations:
    collocation: [roast duck]
    related: [bird, chicken]
- headword: elephant
  reading: ˈɛləfənt
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A very large gray animal with big ears and a long nose called a trunk.
        zh: 体形巨大、耳朵大、鼻子很长的灰色动物。
        vi: Con vật rất lớn, màu xám, có tai to và vòi dài.
      equivalents: {zh: [大象], vi: [voi]}
      examples:
        - en: The elephant sprayed us with water.
          zh: 大象喷了我们一身水。
          vi: Con voi phun nước làm chúng tôi ướt hết.
  relations:
    collocation: [herd of elephants]
    related: [animal, zoo]
- headword: nature
  reading: ˈneɪtʃɚ
  frequency_level: 2
  senses:
    - sense_key: natural_world
      pos: noun
      definitions:
        en: The plants, animals, land and weather that are not made by people.
        zh: 动植物、山川、天气等非人造的一切。
        vi: Cây cỏ, muông thú, sông núi và mọi thứ không do con người tạo ra.
      equivalents: {zh: [大自然, 自然], vi: [thiên nhiên, tự nhiên]}
      examples:
        - en: City kids need to spend more time in nature.
          zh: 城里的孩子需要多到大自然中去。
          vi: Trẻ em thành phố cần gần gũi với thiên nhiên hơn.
    - sense_key: character
      pos: noun
      definitions:
        en: The basic character of a person or a thing.
        zh: 人或事物本来就有的特性。
        vi: Tính chất vốn có của một người hay một vật.
      equivalents: {zh: [本性, 性质], vi: [bản tính, bản chất]}
      examples:
        - en: It's not in his nature to complain.
          zh: 他生性不爱抱怨。
          vi: Bản tính anh ấy vốn không hay than phiền.
  relations:
    collocation: [nature reserve]
    related: [animal, plant, earth]
- headword: grow
  reading: ɡroʊ
  frequency_level: 2
  senses:
    - sense_key: get_bigger
      pos: verb
      definitions:
        en: Of a living thing, to become bigger, taller or longer.
        zh: 指生物逐渐变大、变高或变长。
        vi: Nói về sinh vật trở nên to hơn, cao hơn hoặc dài hơn.
      equivalents: {zh: [长, 生长], vi: [lớn, mọc]}
      examples:
        - en: Look how much you've grown!
          zh: 瞧你都长这么高了！
          vi: Xem cháu lớn chưa kìa!
    - sense_key: cultivate
      pos: verb
      definitions:
        en: To plant something and take care of it.
        zh: 把植物栽下并加以照料。
        vi: Đặt cây xuống đất và chăm cho nó phát triển.
      equivalents: {zh: [种, 种植], vi: [trồng]}
      examples:
        - en: My grandfather grows orchids as a hobby.
          zh: 我爷爷的爱好是种兰花。
          vi: Ông tôi có thú vui trồng lan.
    - sense_key: increase
      pos: verb
      definitions:
        en: To increase in number, amount or strength.
        zh: 数量、规模或力量增加。
        vi: Nhiều thêm về số lượng, quy mô hay sức mạnh.
      equivalents: {zh: [增长, 发展], vi: [tăng, phát triển]}
      examples:
        - en: Our club grew from five members to fifty.
          zh: 我们俱乐部从五个人发展到了五十个人。
          vi: Câu lạc bộ của chúng tôi tăng từ năm lên năm mươi thành viên.
    - sense_key: become
      pos: verb
      definitions:
        en: To change slowly into a certain state.
        zh: 慢慢地进入某种状态。
        vi: Từ từ chuyển sang một trạng thái nào đó.
      equivalents: {zh: [变得, 渐渐], vi: [dần trở nên]}
      examples:
        - en: I want to grow old with you.
          zh: 我想和你一起慢慢变老。
          vi: Anh muốn cùng em già đi.
  relations:
    collocation: [grow up, grow vegetables]
    related: [plant, become, big]
- headword: weather forecast
  reading: ˈwɛðɚ ˌfɔrkæst
  frequency_level: 3
  senses:
    - sense_key: prediction
      pos: phrase
      definitions:
        en: A report that says what the weather will probably be like.
        zh: 对未来天气情况的预测和报告。
        vi: Bản tin cho biết thời tiết sắp tới có thể ra sao.
      equivalents: {zh: [天气预报], vi: [dự báo thời tiết]}
      examples:
        - en: The weather forecast said nothing about hail!
          zh: 天气预报可没说会下冰雹！
          vi: Dự báo thời tiết có nói gì đến mưa đá đâu!
  relations:
    related: [weather, news]
- headword: cold weather
  reading: koʊld ˈwɛðɚ
  frequency_level: 3
  senses:
    - sense_key: low_temperatures
      pos: phrase
      definitions:
        en: A time when the air outside has a low temperature.
        zh: 室外气温很低的时候。
        vi: Lúc nhiệt độ ngoài trời xuống thấp.
      equivalents: {zh: [冷天, 寒冷天气], vi: [trời lạnh]}
      examples:
        - en: My motorcycle is hard to start in cold weather.
          zh: 天一冷，我的摩托车就很难发动。
          vi: Trời lạnh là xe máy của tôi khó nổ.
  relations:
    related: [cold, weather]
- headword: in the sun
  reading: ɪn ðə ˈsʌn
  frequency_level: 3
  senses:
    - sense_key: exposed_to_sunlight
      pos: phrase
      definitions:
        en: In a place where sunlight falls directly.
        zh: 在阳光直接照到的地方。
        vi: Ở chỗ ánh mặt trời chiếu thẳng vào.
      equivalents: {zh: [在太阳下], vi: [ngoài nắng]}
      examples:
        - en: I left my bike in the sun, and now the seat is burning.
          zh: 我把车停在太阳下，现在座位烫得要命。
          vi: Tôi để xe ngoài nắng, giờ yên nóng bỏng.
  relations:
    related: [sun]
- headword: full moon
  reading: fʊl ˈmun
  frequency_level: 3
  senses:
    - sense_key: lunar_phase
      pos: phrase
      definitions:
        en: The moon when it looks like a complete circle.
        zh: 看起来是一个完整圆形的月亮。
        vi: Mặt trăng vào lúc trông như một hình tròn đầy đủ.
      equivalents: {zh: [满月, 圆月], vi: [trăng tròn, trăng rằm]}
      examples:
        - en: We ate mooncakes under the full moon.
          zh: 我们在圆月下吃月饼。
          vi: Chúng tôi ăn bánh Trung thu dưới ánh trăng rằm.
  relations:
    related: [full, moon]
- headword: shooting star
  reading: ˌʃutɪŋ ˈstɑr
  frequency_level: 4
  senses:
    - sense_key: meteor
      pos: phrase
      definitions:
        en: A quick line of light in the night sky, made by a burning rock from space.
        zh: 太空碎石燃烧时在夜空中划过的一道亮光。
        vi: Vệt sáng vụt qua trời đêm do một mảnh đá từ vũ trụ bốc cháy.
      equivalents: {zh: [流星], vi: [sao băng]}
      examples:
        - en: A shooting star! Quick, make a wish!
          zh: 流星！快许愿！
          vi: Sao băng kìa! Ước mau đi!
  relations:
    related: [star, wish]
- headword: clear sky
  reading: klɪr ˈskaɪ
  frequency_level: 4
  senses:
    - sense_key: cloudless
      pos: phrase
      definitions:
        en: A sky with no clouds in it.
        zh: 没有云的天空。
        vi: Bầu trời không có mây.
      equivalents: {zh: [晴空], vi: [trời quang, bầu trời trong]}
      examples:
        - en: After a week of fog, we woke to a clear sky.
          zh: 起了一个星期的雾，今早醒来终于是一片晴空。
          vi: Sau một tuần sương mù, chúng tôi thức dậy thấy trời quang.
  relations:
    related: [clear, sky]
- headword: dark cloud
  reading: dɑrk ˈklaʊd
  frequency_level: 4
  senses:
    - sense_key: rain_cloud
      pos: phrase
      definitions:
        en: A thick gray or black cloud that usually brings rain.
        zh: 厚而发黑、通常会带来雨的云。
        vi: Đám mây dày, sẫm màu, thường báo hiệu sắp mưa.
      equivalents: {zh: [乌云], vi: [mây đen]}
      examples:
        - en: See that dark cloud? We'd better pack up.
          zh: 看见那片乌云了吗？我们最好收拾东西。
          vi: Thấy đám mây đen kia không? Mình nên dọn đồ thôi.
  relations:
    related: [dark, cloud]
- headword: heavy rain
  reading: ˌhɛvi ˈreɪn
  frequency_level: 3
  senses:
    - sense_key: downpour
      pos: phrase
      definitions:
        en: A large amount of rain falling in a short time.
        zh: 短时间内降水量很多的雨。
        vi: Lượng mưa nhiều trút xuống trong thời gian ngắn.
      equivalents: {zh: [大雨], vi: [mưa to, mưa lớn]}
      examples:
        - en: Heavy rain has closed the mountain pass.
          zh: 大雨导致山口封路。
          vi: Đường đèo bị cấm lưu thông do mưa lớn.
  relations:
    related: [heavy, rain]
- headword: covered in snow
  reading: ˌkʌvɚd ɪn ˈsnoʊ
  frequency_level: 4
  senses:
    - sense_key: under_snow
      pos: phrase
      definitions:
        en: Having a layer of snow over the whole surface.
        zh: 整个表面都积着一层雪。
        vi: Có một lớp tuyết nằm kín trên bề mặt.
      equivalents: {zh: [被雪覆盖], vi: [phủ đầy tuyết]}
      examples:
        - en: Every car was covered in snow, so I couldn't find mine.
          zh: 车全都被雪盖住了，我找不到自己那辆。
          vi: Xe nào cũng phủ đầy tuyết nên tôi không tìm ra xe mình.
  relations:
    related: [snow]
- headword: tropical storm
  reading: ˌtrɑpɪkəl ˈstɔrm
  frequency_level: 4
  senses:
    - sense_key: cyclone
      pos: phrase
      definitions:
        en: A powerful spinning storm that forms over warm seas.
        zh: 在温暖海面上形成的旋转的强风暴。
        vi: Cơn gió xoáy mạnh kèm mưa, hình thành trên vùng biển ấm.
      equivalents: {zh: [热带风暴], vi: [bão nhiệt đới]}
      examples:
        - en: Fishing boats returned to port ahead of the tropical storm.
          zh: 渔船赶在热带风暴到来前回港了。
          vi: Tàu cá đã về cảng trước khi cơn bão nhiệt đới ập đến.
  relations:
    related: [storm]
- headword: sunny day
  reading: ˌsʌni ˈdeɪ
  frequency_level: 3
  senses:
    - sense_key: bright_day
      pos: phrase
      definitions:
        en: A day when the sun shines and there are few clouds.
        zh: 有太阳、云很少的日子。
        vi: Ngày có mặt trời chiếu sáng và ít mây.
      equivalents: {zh: [晴天], vi: [ngày nắng]}
      examples:
        - en: I'm waiting for a sunny day to wash the blankets.
          zh: 我想等个晴天再洗毯子。
          vi: Mẹ đang đợi ngày nắng để giặt chăn.
  relations:
    related: [sunny, day]
- headword: partly cloudy
  reading: ˌpɑrtli ˈklaʊdi
  frequency_level: 4
  senses:
    - sense_key: some_clouds
      pos: phrase
      definitions:
        en: With some clouds and some sunshine.
        zh: 天上有一些云，也有阳光。
        vi: Trời có một ít mây nhưng vẫn có nắng.
      equivalents: {zh: [晴间多云], vi: [có mây rải rác]}
      examples:
        - en: Saturday will be partly cloudy with a light breeze.
          zh: 周六晴间多云，有微风。
          vi: Thứ Bảy trời có mây rải rác, gió nhẹ.
  relations:
    related: [part, cloudy]
- headword: catch a cold
  reading: kætʃ ə ˈkoʊld
  frequency_level: 3
  senses:
    - sense_key: become_ill
      pos: phrase
      definitions:
        en: To get the common illness that makes you sneeze and cough.
        zh: 得了让人打喷嚏、咳嗽的常见病。
        vi: Mắc chứng bệnh thường gặp gây hắt hơi và ho.
      equivalents: {zh: [感冒, 着凉], vi: [bị cảm]}
      examples:
        - en: The singer caught a cold two days before the show.
          zh: 演出前两天，那位歌手感冒了。
          vi: Ca sĩ bị cảm hai ngày trước buổi diễn.
  relations:
    related: [catch, cold]
- headword: freezing cold
  reading: ˌfrizɪŋ ˈkoʊld
  frequency_level: 4
  senses:
    - sense_key: extremely_cold
      pos: phrase
      definitions:
        en: So cold that it is very uncomfortable.
        zh: 冷得让人很难受。
        vi: Lạnh tới mức rất khó chịu.
      equivalents: {zh: [冰冷, 冷极了], vi: [lạnh cóng, lạnh buốt]}
      examples:
        - en: The stream looked inviting, but it was freezing cold.
          zh: 溪水看着很诱人，其实冰冷刺骨。
          vi: Dòng suối trông thì thích nhưng nước lạnh buốt.
  relations:
    related: [cold, ice]
- headword: hot water
  reading: hɑt ˈwɔtɚ
  frequency_level: 3
  senses:
    - sense_key: heated_water
      pos: phrase
      definitions:
        en: Water that has been heated for washing or drinking.
        zh: 加热后用来洗澡或饮用的水。
        vi: Nước đã được đun lên để tắm rửa hoặc uống.
      equivalents: {zh: [热水], vi: [nước nóng]}
      examples:
        - en: Chinese trains have free hot water in every car.
          zh: 中国的火车每节车厢都有免费热水。
          vi: Tàu hỏa Trung Quốc toa nào cũng có nước nóng miễn phí.
  relations:
    related: [hot, water]
- headword: hot pot
  reading: ˈhɑt pɑt
  frequency_level: 4
  senses:
    - sense_key: shared_meal
      pos: phrase
      definitions:
        en: A meal where people cook raw food in boiling soup at the table.
        zh: 在桌上用滚汤边煮边吃生鲜食材的吃法。
        vi: Món ăn mà mọi người nhúng đồ sống vào nồi nước dùng sôi ngay trên bàn.
      equivalents: {zh: [火锅], vi: [lẩu]}
      examples:
        - en: Hot pot is more fun with a big group.
          zh: 火锅还是人多吃着热闹。
          vi: Ăn lẩu phải đông người mới vui.
  relations:
    related: [hot, soup]
- headword: warm up
  reading: wɔrm ˈʌp
  frequency_level: 3
  senses:
    - sense_key: become_warmer
      pos: phrase
      definitions:
        en: To become warmer, or to make something warmer.
        zh: 温度升高，或使温度升高。
        vi: Tăng nhiệt độ, hoặc làm cho một thứ tăng nhiệt độ.
      equivalents: {zh: [变暖, 加热], vi: [ấm lên, hâm nóng]}
      examples:
        - en: Sit down, I'll warm up some soup for you.
          zh: 坐吧，我给你热点儿汤。
          vi: Ngồi đi, để mẹ hâm nóng ít canh cho con.
    - sense_key: prepare_body
      pos: phrase
      definitions:
        en: To do gentle exercises before a sport.
        zh: 正式运动前先做些轻松的活动。
        vi: Tập vài động tác nhẹ trước khi chơi thể thao.
      equivalents: {zh: [热身], vi: [khởi động]}
      examples:
        - en: The runners are warming up beside the track.
          zh: 选手们正在跑道旁热身。
          vi: Các vận động viên đang khởi động bên đường chạy.
  relations:
    related: [warm, up]
- headword: cool down
  reading: kul ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: become_cooler
      pos: phrase
      definitions:
        en: To lose heat and reach a more comfortable temperature.
        zh: 热度减退，达到比较舒服的温度。
        vi: Bớt nóng và về mức nhiệt dễ chịu hơn.
      equivalents: {zh: [凉下来, 降温], vi: [dịu mát, nguội bớt]}
      examples:
        - en: Let's go out later, when it cools down.
          zh: 等凉下来我们再出门吧。
          vi: Đợi trời dịu mát rồi mình hãy ra ngoài.
    - sense_key: become_calm
      pos: phrase
      definitions:
        en: To stop being angry.
        zh: 怒气渐渐平息。
        vi: Dần hết tức giận.
      equivalents: {zh: [消气, 冷静下来], vi: [nguôi giận]}
      examples:
        - en: Give your dad an hour to cool down.
          zh: 给你爸爸一个小时消消气。
          vi: Con cứ đợi một tiếng cho bố nguôi giận đã.
  relations:
    related: [cool, down]
- headword: dry season
  reading: ˈdraɪ ˌsizən
  frequency_level: 4
  senses:
    - sense_key: rainless_months
      pos: phrase
      definitions:
        en: The part of the year with very little rain in a hot country.
        zh: 热带地区一年中雨水很少的时期。
        vi: Khoảng thời gian trong năm rất ít mưa ở xứ nóng.
      equivalents: {zh: [旱季], vi: [mùa khô]}
      examples:
        - en: This waterfall almost disappears in the dry season.
          zh: 到了旱季，这个瀑布几乎就断流了。
          vi: Vào mùa khô, con thác này gần như cạn hẳn.
  relations:
    related: [dry, season]
- headword: soaking wet
  reading: ˌsoʊkɪŋ ˈwɛt
  frequency_level: 4
  senses:
    - sense_key: drenched
      pos: phrase
      definitions:
        en: Completely wet, so that water drips off.
        zh: 里外全湿，甚至往下滴水。
        vi: Thấm đẫm nước đến mức nhỏ giọt.
      equivalents: {zh: [湿透], vi: [ướt sũng]}
      examples:
        - en: My bottle leaked, and now my books are soaking wet.
          zh: 水瓶漏了，我的书全湿透了。
          vi: Chai nước bị rò nên sách của tôi ướt sũng cả.
  relations:
    related: [wet]
- headword: room temperature
  reading: ˈrum ˌtɛmprətʃɚ
  frequency_level: 4
  senses:
    - sense_key: indoor_temperature
      pos: phrase
      definitions:
        en: The normal temperature inside a building, neither chilled nor heated.
        zh: 不经冷藏或加热时室内的一般温度。
        vi: Mức nhiệt bình thường trong nhà, không làm lạnh hay đun nóng.
      equivalents: {zh: [室温, 常温], vi: [nhiệt độ phòng]}
      examples:
        - en: Avocados ripen faster at room temperature.
          zh: 牛油果在常温下熟得更快。
          vi: Quả bơ để ở nhiệt độ phòng sẽ nhanh chín hơn.
  relations:
    related: [room, temperature]
- headword: fresh air
  reading: frɛʃ ˈɛr
  frequency_level: 3
  senses:
    - sense_key: outdoor_air
      pos: phrase
      definitions:
        en: Clean air from outdoors.
        zh: 室外干净的空气。
        vi: Không khí sạch ở ngoài trời.
      equivalents: {zh: [新鲜空气], vi: [không khí trong lành]}
      examples:
        - en: You've studied all morning, so go get some fresh air.
          zh: 你学了一上午了，出去呼吸点儿新鲜空气吧。
          vi: Con học cả buổi sáng rồi, ra ngoài hít thở không khí trong lành đi.
  relations:
    related: [fresh, air]
- headword: air pollution
  reading: ˈɛr pəˌluʃən
  frequency_level: 3
  senses:
    - sense_key: dirty_air
      pos: phrase
      definitions:
        en: Harmful smoke, dust and gases in the air.
        zh: 空气中含有有害烟尘和气体的状况。
        vi: Tình trạng không khí có nhiều khói, bụi và khí độc hại.
      equivalents: {zh: [空气污染], vi: [ô nhiễm không khí]}
      examples:
        - en: Electric buses should help reduce air pollution.
          zh: 电动公交车应该有助于减少空气污染。
          vi: Xe buýt điện sẽ góp phần giảm ô nhiễm không khí.
  relations:
    related: [air, smoke]
- headword: mountain range
  reading: ˈmaʊntən reɪndʒ
  frequency_level: 4
  senses:
    - sense_key: mountain_chain
      pos: phrase
      definitions:
        en: A long line of mountains that are joined together.
        zh: 连成一长串的群山。
        vi: Nhiều ngọn núi nối tiếp nhau thành một dải dài.
      equivalents: {zh: [山脉], vi: [dãy núi]}
      examples:
        - en: A long mountain range separates Vietnam from Laos.
          zh: 一条长长的山脉把越南和老挝隔开。
          vi: Một dãy núi dài ngăn cách Việt Nam với Lào.
  relations:
    related: [mountain]
- headword: steep hill
  reading: stip ˈhɪl
  frequency_level: 4
  senses:
    - sense_key: sharp_slope
      pos: phrase
      definitions:
        en: A hill that rises so sharply that it is hard to go up.
        zh: 倾斜得很厉害、上去很费力的坡。
        vi: Đoạn đường hay sườn đồi có độ nghiêng lớn, rất khó leo.
      equivalents: {zh: [陡坡], vi: [dốc đứng, con dốc cao]}
      examples:
        - en: The old bus barely made it up the steep hill.
          zh: 那辆旧公交车好不容易才爬上陡坡。
          vi: Chiếc xe buýt cũ ì ạch mãi mới lên được con dốc cao.
  relations:
    related: [hill]
- headword: cross the river
  reading: krɔs ðə ˈrɪvɚ
  frequency_level: 4
  senses:
    - sense_key: reach_other_bank
      pos: phrase
      definitions:
        en: To go from one bank of a river to the other.
        zh: 从河的这一岸到那一岸。
        vi: Đi từ bờ bên này đến bờ bên kia của con sông.
      equivalents: {zh: [过河], vi: [qua sông]}
      examples:
        - en: These children cross the river by boat to get to school.
          zh: 这些孩子要坐船过河去上学。
          vi: Các em nhỏ này phải đi đò qua sông để đến trường.
  relations:
    related: [cross, river]
- headword: frozen lake
  reading: ˌfroʊzən ˈleɪk
  frequency_level: 4
  senses:
    - sense_key: ice_covered_lake
      pos: phrase
      definitions:
        en: A lake whose surface has turned to ice.
        zh: 水面已经结成冰的湖。
        vi: Hồ có mặt nước đã đông cứng.
      equivalents: {zh: [冰湖, 结冰的湖], vi: [hồ đóng băng]}
      examples:
        - en: Old men fish through holes in the frozen lake.
          zh: 老人们在结冰的湖上凿洞钓鱼。
          vi: Các ông cụ đục lỗ câu cá trên mặt hồ đóng băng.
  relations:
    related: [lake, ice]
- headword: sea level
  reading: ˈsi ˌlɛvəl
  frequency_level: 4
  senses:
    - sense_key: height_reference
      pos: phrase
      definitions:
        en: The average height of the sea, from which the height of land is measured.
        zh: 海面的平均高度，是测量陆地高度的起点。
        vi: Độ cao trung bình của mặt biển, dùng làm mốc đo độ cao của đất liền.
      equivalents: {zh: [海平面], vi: [mực nước biển]}
      examples:
        - en: Much of the delta is only a meter above sea level.
          zh: 三角洲的大部分地区只比海平面高一米。
          vi: Phần lớn vùng đồng bằng chỉ cao hơn mực nước biển một mét.
  relations:
    related: [sea, level]
- headword: sandy beach
  reading: ˌsændi ˈbitʃ
  frequency_level: 4
  senses:
    - sense_key: sand_shore
      pos: phrase
      definitions:
        en: A beach that is made of sand and not stones.
        zh: 由沙子而不是石头构成的海滩。
        vi: Bãi biển toàn cát chứ không phải sỏi đá.
      equivalents: {zh: [沙滩], vi: [bãi cát]}
      examples:
        - en: Behind the rocks we found a quiet sandy beach.
          zh: 我们在礁石后面发现了一片安静的沙滩。
          vi: Sau ghềnh đá, chúng tôi tìm thấy một bãi cát yên tĩnh.
  relations:
    related: [beach]
- headword: desert island
  reading: ˌdɛzɚt ˈaɪlənd
  frequency_level: 4
  senses:
    - sense_key: uninhabited_island
      pos: phrase
      definitions:
        en: A small, distant island where nobody lives.
        zh: 没有人居住的偏远小岛。
        vi: Hòn đảo nhỏ, xa xôi, không có người ở.
      equivalents: {zh: [荒岛], vi: [đảo hoang]}
      examples:
        - en: Which three things would you take to a desert island?
          zh: 如果去荒岛，你会带哪三样东西？
          vi: Nếu ra đảo hoang, bạn sẽ mang theo ba thứ gì?
  relations:
    related: [island]
- headword: forest fire
  reading: ˈfɔrɪst ˌfaɪɚ
  frequency_level: 4
  senses:
    - sense_key: wildfire
      pos: phrase
      definitions:
        en: A large fire that spreads through an area of trees.
        zh: 在成片树林中蔓延的大火。
        vi: Đám lửa lớn lan qua một vùng cây cối.
      equivalents: {zh: [森林火灾], vi: [cháy rừng]}
      examples:
        - en: One cigarette is enough to start a forest fire.
          zh: 一个烟头就足以引发森林火灾。
          vi: Chỉ một điếu thuốc cũng đủ gây cháy rừng.
  relations:
    related: [forest, fire]
- headword: catch fire
  reading: kætʃ ˈfaɪɚ
  frequency_level: 4
  senses:
    - sense_key: ignite
      pos: phrase
      definitions:
        en: To start burning by accident.
        zh: 意外地烧起来。
        vi: Bất ngờ bùng lên thành lửa.
      equivalents: {zh: [着火], vi: [bắt lửa, bốc cháy]}
      examples:
        - en: If the oil catches fire, cover the pan with a lid.
          zh: 如果油着火了，就用锅盖把锅盖上。
          vi: Nếu dầu bắt lửa, hãy đậy nắp chảo lại.
  relations:
    related: [catch, fire]
- headword: rice field
  reading: ˈraɪs fild
  frequency_level: 4
  senses:
    - sense_key: paddy
      pos: phrase
      definitions:
        en: A piece of land, usually flooded, where rice is grown.
        zh: 种水稻的地，通常蓄着水。
        vi: Thửa đất thường ngập nước, dùng để trồng lúa.
      equivalents: {zh: [稻田], vi: [ruộng lúa, cánh đồng lúa]}
      examples:
        - en: Frogs croak in the rice fields after dark.
          zh: 天黑以后，青蛙在稻田里呱呱地叫。
          vi: Trời tối, ếch kêu ồm ộp ngoài ruộng lúa.
  relations:
    related: [rice, field]
- headword: plant a tree
  reading: plænt ə ˈtri
  frequency_level: 4
  senses:
    - sense_key: put_sapling_in_soil
      pos: phrase
      definitions:
        en: To put a young tree in the ground to grow.
        zh: 把树苗栽到地里让它生长。
        vi: Đặt một cây non xuống đất để nó lớn lên.
      equivalents: {zh: [种树, 植树], vi: [trồng cây]}
      examples:
        - en: Every graduating class plants a tree in the schoolyard.
          zh: 每届毕业班都会在校园里种一棵树。
          vi: Khóa nào ra trường cũng trồng một cây trong sân trường.
  relations:
    related: [plant, tree]
- headword: bunch of flowers
  reading: bʌntʃ əv ˈflaʊɚz
  frequency_level: 4
  senses:
    - sense_key: bouquet
      pos: phrase
      definitions:
        en: Several cut flowers held or tied together.
        zh: 剪下来扎在一起的若干枝花。
        vi: Nhiều cành hoa đã cắt được buộc lại với nhau.
      equivalents: {zh: [一束花], vi: [bó hoa]}
      examples:
        - en: He showed up with a bunch of flowers and an apology.
          zh: 他捧着一束花上门道歉。
          vi: Anh ấy ôm một bó hoa đến xin lỗi.
  relations:
    related: [flower, gift]
- headword: cut the grass
  reading: kʌt ðə ˈɡræs
  frequency_level: 4
  senses:
    - sense_key: mow
      pos: phrase
      definitions:
        en: To make the grass in a yard shorter, usually with a machine.
        zh: 把院子里的草弄短，多用机器。
        vi: Làm cho cỏ trong sân ngắn lại, thường bằng máy.
      equivalents: {zh: [割草, 修剪草坪], vi: [cắt cỏ]}
      examples:
        - en: We pay the boy next door to cut the grass.
          zh: 我们花钱请隔壁的男孩来割草。
          vi: Chúng tôi thuê cậu bé nhà bên cắt cỏ.
  relations:
    related: [cut, grass]
- headword: precious stone
  reading: ˌprɛʃəs ˈstoʊn
  frequency_level: 4
  senses:
    - sense_key: gem
      pos: phrase
      definitions:
        en: A rare and valuable stone used in jewelry.
        zh: 用来做首饰的稀有而贵重的矿石。
        vi: Loại đá hiếm, có giá trị cao, dùng làm trang sức.
      equivalents: {zh: [宝石], vi: [đá quý]}
      examples:
        - en: Is that a precious stone or just colored glass?
          zh: 那是宝石，还是彩色玻璃？
          vi: Đó là đá quý hay chỉ là thủy tinh màu?
  relations:
    related: [stone]
- headword: ice cube
  reading: ˈaɪs kjub
  frequency_level: 4
  senses:
    - sense_key: ice_block
      pos: phrase
      definitions:
        en: A small block of ice that makes a drink cold.
        zh: 用来使饮料变凉的小方块冰。
        vi: Cục nước đá nhỏ dùng để làm lạnh đồ uống.
      equivalents: {zh: [冰块], vi: [viên đá]}
      examples:
        - en: My brother dropped an ice cube down my back!
          zh: 我哥哥往我后背塞了一个冰块！
          vi: Anh tôi thả một viên đá vào lưng áo tôi!
  relations:
    related: [ice]
- headword: on earth
  reading: ɑn ˈɝθ
  frequency_level: 4
  senses:
    - sense_key: in_the_world
      pos: phrase
      definitions:
        en: Anywhere on our planet.
        zh: 在整个地球的范围内。
        vi: Trong phạm vi toàn hành tinh của chúng ta.
      equivalents: {zh: [地球上, 世界上], vi: [trên trái đất, trên đời]}
      examples:
        - en: Today I feel like the luckiest man on earth.
          zh: 今天我觉得自己是世界上最幸运的人。
          vi: Hôm nay tôi thấy mình là người may mắn nhất trên đời.
    - sense_key: question_emphasis
      pos: phrase
      definitions:
        en: Follows a question word to show great surprise or annoyance.
        zh: 用在疑问词后，表示十分惊讶或不满。
        vi: Đứng sau từ để hỏi nhằm tỏ ý rất ngạc nhiên hoặc bực mình.
      equivalents: {zh: [到底, 究竟], vi: [rốt cuộc]}
      examples:
        - en: What on earth did you do to your hair?
          zh: 你的头发到底是怎么弄的？
          vi: Rốt cuộc con làm gì mà tóc tai ra thế này hả?
  relations:
    related: [on, earth]
- headword: ground floor
  reading: ɡraʊnd ˈflɔr
  frequency_level: 3
  senses:
    - sense_key: street_level
      pos: phrase
      definitions:
        en: The floor of a building that is level with the street.
        zh: 建筑物中与街面齐平的那一层。
        vi: Tầng của tòa nhà nằm ngang với mặt đường.
      equivalents: {zh: [一楼, 底层], vi: [tầng trệt]}
      examples:
        - en: Grandpa sleeps on the ground floor because of his knees.
          zh: 爷爷膝盖不好，所以睡在一楼。
          vi: Ông bị đau gối nên ngủ ở tầng trệt.
  relations:
    related: [ground, floor]
- headword: wild animal
  reading: waɪld ˈænəməl
  frequency_level: 3
  senses:
    - sense_key: untamed_creature
      pos: phrase
      definitions:
        en: An animal that lives freely in nature and is not kept by people.
        zh: 在自然环境中自由生活、不由人饲养的动物。
        vi: Con vật sống tự do trong thiên nhiên, không do người nuôi.
      equivalents: {zh: [野生动物], vi: [động vật hoang dã]}
      examples:
        - en: Monkeys are wild animals, not pets.
          zh: 猴子是野生动物，不是宠物。
          vi: Khỉ là động vật hoang dã chứ không phải thú cưng.
  relations:
    related: [animal, nature, wild]
- headword: walk the dog
  reading: wɔk ðə ˈdɔɡ
  frequency_level: 3
  senses:
    - sense_key: exercise_dog
      pos: phrase
      definitions:
        en: To take a dog outside for exercise.
        zh: 带狗到外面走动。
        vi: Đưa chó ra ngoài cho nó vận động.
      equivalents: {zh: [遛狗], vi: [dắt chó đi dạo]}
      examples:
        - en: Rain or shine, somebody has to walk the dog.
          zh: 不管晴天雨天，总得有人去遛狗。
          vi: Dù mưa hay nắng thì vẫn phải có người dắt chó đi dạo.
  relations:
    related: [walk, dog]
- headword: bird's nest
  reading: ˈbɝdz nɛst
  frequency_level: 4
  senses:
    - sense_key: nest
      pos: phrase
      definitions:
        en: The home that a bird builds for its eggs and young.
        zh: 鸟为产卵和养育幼鸟而筑的住处。
        vi: Chỗ ở do chim làm để đẻ trứng và nuôi con.
      equivalents: {zh: [鸟窝, 鸟巢], vi: [tổ chim]}
      examples:
        - en: We discovered a bird's nest behind the air conditioner.
          zh: 我们在空调后面发现了一个鸟窝。
          vi: Chúng tôi phát hiện một tổ chim sau máy điều hòa.
  relations:
    related: [bird, egg]
- headword: ride a horse
  reading: raɪd ə ˈhɔrs
  frequency_level: 4
  senses:
    - sense_key: travel_on_horseback
      pos: phrase
      definitions:
        en: To sit on a horse and control it as it moves.
        zh: 坐在马背上驾驭它行进。
        vi: Ngồi trên lưng ngựa và điều khiển nó đi.
      equivalents: {zh: [骑马], vi: [cưỡi ngựa]}
      examples:
        - en: Many Mongolian children can ride a horse by age five.
          zh: 许多蒙古孩子五岁就会骑马。
          vi: Nhiều trẻ em Mông Cổ năm tuổi đã biết cưỡi ngựa.
  relations:
    related: [ride, horse]
- headword: milk a cow
  reading: mɪlk ə ˈkaʊ
  frequency_level: 4
  senses:
    - sense_key: draw_milk
      pos: phrase
      definitions:
        en: To take milk from a cow by hand or with a machine.
        zh: 用手或机器从母牛身上取奶。
        vi: Lấy sữa từ con bò bằng tay hoặc bằng máy.
      equivalents: {zh: [挤牛奶], vi: [vắt sữa bò]}
      examples:
        - en: Milking a cow is harder than it looks.
          zh: 挤牛奶比看上去难多了。
          vi: Vắt sữa bò trông vậy mà khó lắm.
  relations:
    related: [milk, cow]
- headword: flock of sheep
  reading: flɑk əv ˈʃip
  frequency_level: 4
  senses:
    - sense_key: sheep_group
      pos: phrase
      definitions:
        en: A group of sheep that live and move together.
        zh: 聚在一起生活、活动的一群羊。
        vi: Nhiều con cừu sống và di chuyển cùng nhau.
      equivalents: {zh: [羊群], vi: [đàn cừu]}
      examples:
        - en: One clever dog can move a whole flock of sheep.
          zh: 一条聪明的狗就能赶一整群羊。
          vi: Một con chó khôn có thể lùa cả đàn cừu.
  relations:
    related: [sheep, group]
- headword: raise pigs
  reading: reɪz ˈpɪɡz
  frequency_level: 4
  senses:
    - sense_key: keep_pigs
      pos: phrase
      definitions:
        en: To keep and feed pigs in order to sell or eat them.
        zh: 喂养猪，以便出售或食用。
        vi: Chăm và cho lợn ăn để bán hoặc lấy thịt.
      equivalents: {zh: [养猪], vi: [nuôi lợn, nuôi heo]}
      examples:
        - en: Feed is so expensive that my aunt stopped raising pigs.
          zh: 饲料太贵，我婶婶不养猪了。
          vi: Cám đắt quá nên thím tôi thôi không nuôi lợn nữa.
  relations:
    related: [pig, farmer]
- headword: roast duck
  reading: roʊst ˈdʌk
  frequency_level: 4
  senses:
    - sense_key: dish
      pos: phrase
      definitions:
        en: A whole duck cooked in an oven until the skin is crisp.
        zh: 整只放进炉里烤到皮脆的鸭子。
        vi: Vịt để nguyên con, làm chín trong lò đến khi da giòn.
      equivalents: {zh: [烤鸭], vi: [vịt quay]}
      examples:
        - en: You can't leave Beijing without trying the roast duck.
          zh: 来北京不尝尝烤鸭可不行。
          vi: Đã đến Bắc Kinh thì không thể không thử vịt quay.
  relations:
    related: [duck]
- headword: herd of elephants
  reading: hɝd əv ˈɛləfənts
  frequency_level: 4
  senses:
    - sense_key: elephant_group
      pos: phrase
      definitions:
        en: A family group of elephants that travel together.
        zh: 结伴活动的一个大象家族。
        vi: Một gia đình voi cùng nhau di chuyển.
      equivalents: {zh: [象群], vi: [đàn voi]}
      examples:
        - en: A herd of elephants ate all the village's sugarcane.
          zh: 象群把村里的甘蔗全吃光了。
          vi: Một đàn voi đã ăn sạch mía của làng.
  relations:
    related: [elephant, group]
- headword: nature reserve
  reading: ˈneɪtʃɚ rɪˌzɝv
  frequency_level: 4
  senses:
    - sense_key: protected_habitat
      pos: phrase
      definitions:
        en: An area where wild plants and animals are protected by law.
        zh: 依法保护野生动植物的区域。
        vi: Khu vực mà động thực vật hoang dã được pháp luật bảo vệ.
      equivalents: {zh: [自然保护区], vi: [khu bảo tồn thiên nhiên]}
      examples:
        - en: Rare cranes spend the winter in this nature reserve.
          zh: 珍稀的鹤在这个自然保护区过冬。
          vi: Những con sếu quý hiếm trú đông ở khu bảo tồn thiên nhiên này.
  relations:
    related: [nature, park]
- headword: grow vegetables
  reading: ɡroʊ ˈvɛdʒtəbəlz
  frequency_level: 4
  senses:
    - sense_key: cultivate_vegetables
      pos: phrase
      definitions:
        en: To plant and care for vegetables until they can be eaten.
        zh: 栽下蔬菜并照料到可以吃。
        vi: Gieo và chăm rau cho tới khi ăn được.
      equivalents: {zh: [种菜], vi: [trồng rau]}
      examples:
        - en: Our neighbors grow vegetables in boxes on their roof.
          zh: 邻居在屋顶上用箱子种菜。
          vi: Hàng xóm nhà tôi trồng rau trong thùng trên sân thượng.
  relations:
    related: [grow, vegetable]
- headword: degree
  reading: dɪˈɡri
  frequency_level: 2
  senses:
    - sense_key: unit
      pos: noun
      definitions:
        en: A unit for measuring temperature or angles.
        zh: 计量温度或角的单位。
        vi: Đơn vị đo nhiệt độ hoặc đo góc.
      equivalents: {zh: [度], vi: [độ]}
      examples:
        - en: It's ten degrees colder up in the mountains.
          zh: 山上的气温要低十度。
          vi: Nhiệt độ trên núi thấp hơn ở đây mười độ.
    - sense_key: qualification
      pos: noun
      definitions:
        en: The title given for finishing a course at a university.
        zh: 完成大学课程后获得的资格。
        vi: Văn bằng được cấp khi học xong một chương trình đại học.
      equivalents: {zh: [学位], vi: [bằng, bằng cấp]}
      examples:
        - en: She has a degree in economics.
          zh: 她有经济学学位。
          vi: Chị ấy có bằng đại học ngành kinh tế.
    - sense_key: extent
      pos: noun
      definitions:
        en: How much of a quality there is.
        zh: 某种性质达到的地步。
        vi: Mức nhiều hay ít của một tính chất.
      equivalents: {zh: [程度], vi: [mức độ]}
      examples:
        - en: I agree with you to some degree.
          zh: 我在一定程度上同意你的看法。
          vi: Tôi đồng ý với anh ở một mức độ nào đó.
  relations:
    collocation: [university degree]
    related: [temperature, university]
- headword: ocean
  reading: ˈoʊʃən
  frequency_level: 3
  senses:
    - sense_key: large_sea
      pos: noun
      definitions:
        en: The salt water that covers most of the earth, or one of its five great parts.
        zh: 覆盖地球大部分表面的咸水，或其五大部分之一。
        vi: Vùng nước mặn phủ phần lớn Trái Đất, hoặc một trong năm phần lớn của nó.
      equivalents: {zh: [海洋, 大海], vi: [đại dương, biển]}
      examples:
        - en: I was twenty when I first saw the ocean.
          zh: 我二十岁时才第一次见到大海。
          vi: Năm hai mươi tuổi tôi mới lần đầu thấy biển.
  relations:
    collocation: [ocean view]
    synonym: [sea]
    related: [beach, island]
- headword: rabbit
  reading: ˈræbət
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A small furry animal with long ears that moves by hopping.
        zh: 耳朵长、跳着走的毛茸茸的小动物。
        vi: Con vật nhỏ, lông mềm, tai dài, di chuyển bằng cách nhảy.
      equivalents: {zh: [兔子], vi: [thỏ]}
      examples:
        - en: A rabbit has been eating the lettuce in our garden.
          zh: 有只兔子老来吃我们园子里的生菜。
          vi: Có con thỏ cứ vào ăn xà lách trong vườn nhà tôi.
  relations:
    collocation: [pet rabbit]
    related: [animal, carrot]
- headword: tiger
  reading: ˈtaɪɡɚ
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A large wild cat of Asia with orange fur and black stripes.
        zh: 生活在亚洲、毛橙黄色带黑条纹的大型猫科动物。
        vi: Thú lớn họ mèo sống ở châu Á, lông màu cam có vằn đen.
      equivalents: {zh: [老虎], vi: [hổ, cọp]}
      examples:
        - en: Unlike most cats, tigers love to swim.
          zh: 和大多数猫科动物不同，老虎很爱游泳。
          vi: Khác với phần lớn các loài họ mèo, hổ rất thích bơi.
  relations:
    collocation: [Year of the Tiger]
    related: [cat, zoo]
- headword: pet rabbit
  reading: ˈpɛt ˈræbət
  frequency_level: 5
  senses:
    - sense_key: kept_rabbit
      pos: phrase
      definitions:
        en: A rabbit kept at home for company.
        zh: 养在家里做伴的兔子。
        vi: Thỏ được nuôi trong nhà để làm bạn.
      equivalents: {zh: [宠物兔], vi: [thỏ cảnh]}
      examples:
        - en: Who's going to feed your pet rabbit while you're at camp?
          zh: 你去夏令营的时候，谁来喂你的宠物兔？
          vi: Cậu đi trại hè thì ai cho con thỏ cảnh của cậu ăn?
  relations:
    related: [pet, rabbit]
- headword: Year of the Tiger
  reading: ˈjɪr əv ðə ˈtaɪɡɚ
  frequency_level: 5
  senses:
    - sense_key: zodiac_year
      pos: phrase
      definitions:
        en: The third year in the twelve-year cycle of the Chinese and Vietnamese zodiac.
        zh: 农历十二生肖中的第三个年份。
        vi: Năm thứ ba trong chu kỳ mười hai con giáp.
      equivalents: {zh: [虎年], vi: [năm Dần]}
      examples:
        - en: My brother was born in the Year of the Tiger.
          zh: 我弟弟是虎年出生的。
          vi: Em trai tôi sinh năm Dần.
  relations:
    related: [year, tiger]
- headword: environment
  reading: ɪnˈvaɪrənmənt
  frequency_level: 3
  senses:
    - sense_key: natural_world
      pos: noun
      definitions:
        en: The air, water and land in which people, animals and plants live.
        zh: 人和动植物赖以生存的空气、水和土地。
        vi: Không khí, nước và đất, nơi con người và sinh vật sống.
      equivalents: {zh: [环境], vi: [môi trường]}
      examples:
        - en: All this packaging is bad for the environment.
          zh: 这么多包装对环境不好。
          vi: Nhiều bao bì thế này rất hại cho môi trường.
    - sense_key: surroundings
      pos: noun
      definitions:
        en: The conditions in which someone lives, works or studies.
        zh: 生活、工作或学习时周围的条件。
        vi: Những điều kiện xung quanh nơi một người sống, làm việc hay học tập.
      equivalents: {zh: [环境], vi: [môi trường]}
      examples:
        - en: The pay isn't great, but it's a friendly work environment.
          zh: 工资不算高，但工作环境不错，大家都很友好。
          vi: Lương không cao lắm nhưng môi trường làm việc thân thiện.
  relations:
    collocation: [protect the environment]
    related: [nature, earth, environmentally friendly]
- headword: lion
  reading: ˈlaɪən
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A large, golden-brown wild cat, mainly of Africa; the male has a mane.
        zh: 主要生活在非洲的黄褐色大型猫科动物，雄性有鬃毛。
        vi: Thú lớn họ mèo, lông vàng nâu, sống chủ yếu ở châu Phi; con đực có bờm.
      equivalents: {zh: [狮子], vi: [sư tử]}
      examples:
        - en: We could hear the lions roaring from across the zoo.
          zh: 我们在动物园的另一头都能听见狮子吼。
          vi: Từ đầu bên kia sở thú chúng tôi vẫn nghe thấy sư tử gầm.
  relations:
    collocation: [lion dance]
    related: [tiger, animal, zoo]
- headword: monkey
  reading: ˈmʌŋki
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A tree-climbing animal with hands like a person's and usually a long tail.
        zh: 会爬树、手像人手、多有长尾巴的动物。
        vi: Con vật leo cây giỏi, có bàn tay giống người và thường có đuôi dài.
      equivalents: {zh: [猴子], vi: [khỉ]}
      examples:
        - en: A monkey jumped down and ran off with my sandwich.
          zh: 一只猴子跳下来，抢了我的三明治就跑。
          vi: Một con khỉ nhảy xuống giật cái bánh kẹp của tôi rồi chạy mất.
    - sense_key: playful_child
      pos: noun
      definitions:
        en: A fond, informal word for a child who is full of mischief.
        zh: 口语里对调皮孩子的亲昵称呼。
        vi: Cách gọi yêu một đứa trẻ hay nghịch.
      equivalents: {zh: [淘气鬼], vi: [khỉ con, nhóc quậy]}
      examples:
        - en: Get down from the table, you little monkey!
          zh: 快从桌子上下来，你这个小淘气鬼！
          vi: Xuống khỏi bàn ngay, đồ khỉ con!
  relations:
    collocation: [monkey around]
    related: [animal, climb, zoo]
- headword: bear
  reading: bɛr
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A large, heavy wild animal with thick fur and a very short tail.
        zh: 身体粗壮、毛很厚、尾巴很短的大型野兽。
        vi: Thú rừng to nặng, lông dày, đuôi rất ngắn.
      equivalents: {zh: [熊], vi: [gấu]}
      examples:
        - en: Don't leave food in your tent, or it will attract bears.
          zh: 别把食物留在帐篷里，不然会把熊引来。
          vi: Đừng để thức ăn trong lều, kẻo gấu tìm đến.
    - sense_key: endure
      pos: verb
      definitions:
        en: To accept something painful or unpleasant; often used with “can't”.
        zh: 承受痛苦或不愉快的事，多用于否定句。
        vi: Cố chịu điều đau đớn hay khó chịu; thường dùng ở dạng phủ định.
      equivalents: {zh: [忍受], vi: [chịu, chịu đựng]}
      examples:
        - en: I can't bear this heat any longer.
          zh: 这么热，我再也受不了了。
          vi: Tôi không chịu nổi cái nóng này nữa.
    - sense_key: carry_load
      pos: verb
      definitions:
        en: To hold up a weight, or take on a cost or responsibility.
        zh: 支撑重量，或担负费用、责任。
        vi: Đỡ một sức nặng, hoặc nhận lấy chi phí hay trách nhiệm.
      equivalents: {zh: [承受, 承担], vi: [chịu, gánh]}
      examples:
        - en: The ice is too thin to bear your weight.
          zh: 冰太薄了，承受不住你的重量。
          vi: Lớp băng mỏng quá, không chịu được sức nặng của bạn đâu.
    - sense_key: produce
      pos: verb
      definitions:
        en: To produce fruit or, in formal use, give birth to a child.
        zh: 长出果实；正式用语中也指生孩子。
        vi: Cho quả; trong lối nói trang trọng cũng chỉ việc sinh con.
      equivalents: {zh: [结, 生育], vi: [ra quả, sinh]}
      examples:
        - en: Our mango tree took five years to bear fruit.
          zh: 我们家的芒果树过了五年才结果。
          vi: Cây xoài nhà tôi năm năm mới ra quả.
  relations:
    collocation: [teddy bear, bear with me]
    related: [animal, forest, stand]
- headword: rainy
  reading: ˈreɪni
  frequency_level: 3
  senses:
    - sense_key: with_much_rain
      pos: adjective
      definitions:
        en: Having a lot of rain.
        zh: 雨下得多的。
        vi: Có mưa nhiều.
      equivalents: {zh: [下雨的, 多雨], vi: [mưa, nhiều mưa]}
      examples:
        - en: It's impossible to get a taxi on a rainy evening.
          zh: 下雨的晚上根本打不到车。
          vi: Những tối trời mưa thì không tài nào bắt được taxi.
  relations:
    collocation: [rainy season]
    antonym: [dry]
    related: [rain, sunny, cloudy, windy]
- headword: windy
  reading: ˈwɪndi
  frequency_level: 3
  senses:
    - sense_key: with_much_wind
      pos: adjective
      definitions:
        en: With the wind blowing hard.
        zh: 风刮得很厉害的。
        vi: Có gió thổi mạnh.
      equivalents: {zh: [风大, 多风], vi: [nhiều gió, lộng gió]}
      examples:
        - en: Hold on to your hat, it's really windy up here.
          zh: 按住帽子，这上面风很大。
          vi: Giữ chặt mũ nhé, trên này gió to lắm.
  relations:
    collocation: [windy day]
    antonym: [calm]
    related: [wind, storm, rainy]
- headword: snake
  reading: sneɪk
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: A long, thin animal with scales and no legs.
        zh: 身体细长、有鳞、没有脚的动物。
        vi: Con vật mình dài, có vảy và không có chân.
      equivalents: {zh: [蛇], vi: [rắn]}
      examples:
        - en: I thought it was a snake, but it was only the garden hose.
          zh: 我以为是条蛇，原来只是浇花的水管。
          vi: Tôi tưởng là con rắn, hóa ra chỉ là cái ống nước tưới cây.
  relations:
    collocation: [poisonous snake]
    related: [animal, wild]
- headword: monkey around
  reading: ˈmʌŋki əˈraʊnd
  frequency_level: 5
  senses:
    - sense_key: act_silly
      pos: phrase
      definitions:
        en: To play in a silly way instead of doing what you should.
        zh: 不做正事，只顾打闹玩耍。
        vi: Đùa nghịch thay vì làm việc cần làm.
      equivalents: {zh: [胡闹], vi: [nghịch ngợm, đùa giỡn]}
      examples:
        - en: Don't monkey around near the pool, or someone will get hurt.
          zh: 别在泳池边胡闹，不然会有人受伤的。
          vi: Đừng đùa giỡn gần bể bơi, kẻo có người bị thương đấy.
  relations:
    related: [monkey, around, silly]
- headword: teddy bear
  reading: ˈtɛdi ˌbɛr
  frequency_level: 4
  senses:
    - sense_key: toy_bear
      pos: phrase
      definitions:
        en: A soft toy in the shape of a bear.
        zh: 做成熊的样子的毛绒玩具。
        vi: Đồ chơi nhồi bông hình con gấu.
      equivalents: {zh: [泰迪熊, 玩具熊], vi: [gấu bông]}
      examples:
        - en: We had to drive back to the hotel for her teddy bear.
          zh: 我们只好开车回酒店去拿她的玩具熊。
          vi: Chúng tôi phải lái xe quay lại khách sạn để lấy con gấu bông của bé.
  relations:
    related: [bear, toy]
- headword: bear with me
  reading: ˈbɛr wɪð mi
  frequency_level: 4
  senses:
    - sense_key: please_be_patient
      pos: phrase
      definitions:
        en: A polite way to ask someone to be patient with you.
        zh: 礼貌地请对方耐心一点儿。
        vi: Lời lịch sự xin người khác kiên nhẫn với mình.
      equivalents: {zh: [请稍等, 请多包涵], vi: [xin chờ một chút, xin thông cảm]}
      examples:
        - en: It's my first day, so please bear with me.
          zh: 今天是我第一天上班，请多包涵。
          vi: Hôm nay là ngày đầu tôi đi làm, mong anh chị thông cảm.
  relations:
    related: [bear, with, wait]
- headword: windy day
  reading: ˈwɪndi ˈdeɪ
  frequency_level: 4
  senses:
    - sense_key: day_of_wind
      pos: phrase
      definitions:
        en: A day when the wind blows hard.
        zh: 刮大风的日子。
        vi: Hôm trời có gió mạnh.
      equivalents: {zh: [大风天], vi: [ngày nhiều gió]}
      examples:
        - en: Let's save the kite for a windy day.
          zh: 等哪天风大了，咱们再放风筝吧。
          vi: Để hôm nào nhiều gió rồi mình hãy thả diều.
  relations:
    related: [windy, day]
- headword: poisonous snake
  reading: ˈpɔɪzənəs ˈsneɪk
  frequency_level: 5
  senses:
    - sense_key: venomous_snake
      pos: phrase
      definitions:
        en: A snake whose bite can make you very sick or kill you.
        zh: 咬人后能使人中毒甚至死亡的蛇。
        vi: Loài rắn có nọc, cắn có thể gây nguy hiểm đến tính mạng.
      equivalents: {zh: [毒蛇], vi: [rắn độc]}
      examples:
        - en: The guide showed us how to recognize a poisonous snake.
          zh: 向导教我们怎么辨认毒蛇。
          vi: Người dẫn đường chỉ cho chúng tôi cách nhận biết rắn độc.
  relations:
    related: [snake, dangerous]
