- headword: trời
  frequency_level: 1
  senses:
    - sense_key: sky
      pos: noun
      definitions:
        vi: Khoảng không rộng lớn ta thấy khi ngước nhìn lên.
        zh: 抬头时看到的广阔空间。
        en: The vast space that you see when you look up outdoors.
      equivalents: {zh: [天, 天空], en: [sky]}
      examples:
        - vi: Bé vừa buông tay, chùm bóng đã bay lên trời.
          zh: 孩子一松手，那串气球就飞上了天。
          en: The moment she let go, the balloons floated up into the sky.
        - vi: Bác nông dân nhìn trời là đoán được sắp mưa.
          zh: 老农看看天就知道快下雨了。
          en: The farmer can tell from the sky that rain is coming.
    - sense_key: weather
      pos: noun
      definitions:
        vi: Làm chủ ngữ khi nói về thời tiết hoặc về lúc sáng, tối.
        zh: 说到天气或天色时用作主语。
        en: Serves as the subject when talking about weather or daylight.
      equivalents: {zh: [天气, 天], en: [weather]}
      examples:
        - vi: Trời thế này thì phơi quần áo bao giờ mới khô?
          zh: 这种天气，衣服什么时候才能晾干？
          en: How will the laundry ever dry in this weather?
    - sense_key: heaven
      pos: noun
      definitions:
        vi: Đấng tối cao quyết định số phận con người, theo tín ngưỡng dân gian.
        zh: 民间信仰中主宰人的命运的最高神灵。
        en: The supreme power that decides human fate in folk belief.
      equivalents: {zh: [老天, 上天], en: [heaven, God]}
      examples:
        - vi: Cầu trời cho thuyền của bố về bình an.
          zh: 求老天保佑爸爸的船平安回来。
          en: I pray to heaven that Dad's boat comes back safely.
    - sense_key: exclamation
      pos: interjection
      definitions:
        vi: Tiếng kêu khi ngạc nhiên, bực mình hoặc than thở.
        zh: 吃惊、恼火或感叹时发出的呼声。
        en: A cry of surprise, annoyance or dismay.
      equivalents: {zh: [天哪], en: [goodness, oh my God]}
      examples:
        - vi: Trời, có một quả dừa mà đắt thế á?
          zh: 天哪，一个椰子就这么贵？
          en: Goodness, that much for one coconut?
  relations:
    collocation: [bầu trời, ngoài trời, trời ơi, trời mưa]
    antonym: [đất]
    related: [thời tiết, mây]
- headword: thời tiết
  frequency_level: 2
  senses:
    - sense_key: weather
      pos: noun
      definitions:
        vi: Tình trạng nắng, mưa, nóng, lạnh ở một nơi vào một lúc nào đó.
        zh: 某地某时阴晴冷暖的情况。
        en: How sunny, wet, hot or cold it is in a place at a given time.
      equivalents: {zh: [天气], en: [weather]}
      examples:
        - vi: Tàu có ra đảo được hay không còn tùy thời tiết.
          zh: 船能不能去岛上还得看天气。
          en: Whether the boat can go to the island depends on the weather.
  relations:
    collocation: [dự báo thời tiết]
    related: [trời, mùa]
- headword: mặt trời
  frequency_level: 2
  senses:
    - sense_key: sun
      pos: noun
      definitions:
        vi: Thiên thể chiếu sáng và sưởi ấm trái đất vào ban ngày.
        zh: 白天给地球带来光和热的天体。
        en: The star that lights and warms the earth by day.
      equivalents: {zh: [太阳], en: [sun]}
      examples:
        - vi: Nhìn thẳng vào mặt trời rất hại mắt.
          zh: 直视太阳很伤眼睛。
          en: Looking straight at the sun is very bad for your eyes.
  relations:
    collocation: [mặt trời mọc]
    related: [nắng, trăng]
- headword: trăng
  frequency_level: 2
  senses:
    - sense_key: moon
      pos: noun
      classifier: vầng
      definitions:
        vi: Thiên thể quay quanh trái đất, sáng trên trời đêm, khi tròn khi khuyết.
        zh: 绕地球运行、夜里发亮、有圆有缺的天体。
        en: The body that circles the earth and shines at night, waxing and waning.
      equivalents: {zh: [月亮], en: [moon]}
      examples:
        - vi: Đêm nay trăng sáng, không cần mang đèn pin.
          zh: 今晚月亮很亮，不用带手电筒。
          en: The moon is bright tonight, so we won't need a flashlight.
  relations:
    collocation: [trăng rằm]
    related: [mặt trời, ngôi sao, đêm]
- headword: ngôi sao
  frequency_level: 2
  senses:
    - sense_key: star
      pos: noun
      definitions:
        vi: Thiên thể ở rất xa, trông như một chấm sáng trên trời đêm.
        zh: 夜空中看起来像亮点的遥远天体。
        en: A distant body that looks like a point of light in the night sky.
      equivalents: {zh: [星星], en: [star]}
      examples:
        - vi: Bố ơi, ngôi sao sáng nhất kia tên là gì?
          zh: 爸爸，那颗最亮的星星叫什么？
          en: Dad, what's the name of that brightest star?
    - sense_key: celebrity
      pos: noun
      definitions:
        vi: Nghệ sĩ hoặc vận động viên rất nổi tiếng.
        zh: 非常有名的艺人或运动员。
        en: A very famous performer or athlete.
      equivalents: {zh: [明星], en: [star, celebrity]}
      examples:
        - vi: Chỉ sau một bộ phim, cô ấy đã thành ngôi sao.
          zh: 只演了一部电影，她就成了明星。
          en: She became a star after just one film.
  relations:
    collocation: [ngôi sao điện ảnh]
    synonym: [sao]
    related: [trăng, nổi tiếng]
- headword: mây
  frequency_level: 2
  senses:
    - sense_key: cloud
      pos: noun
      classifier: đám
      definitions:
        vi: Khối trắng hoặc xám gồm những hạt nước nhỏ lơ lửng trên trời.
        zh: 由飘浮在空中的小水滴聚成的白色或灰色的团块。
        en: A white or gray mass of tiny water drops floating in the sky.
      equivalents: {zh: [云], en: [cloud]}
      examples:
        - vi: Đám mây kia trông giống hệt con thỏ.
          zh: 那朵云看起来真像一只兔子。
          en: That cloud looks just like a rabbit.
    - sense_key: rattan
      pos: noun
      definitions:
        vi: Cây leo có thân dài và dẻo, dùng để đan giỏ và làm bàn ghế.
        zh: 茎长而柔韧、可以编篮子和做家具的攀缘植物。
        en: A climbing palm whose long, flexible stems are woven into baskets and furniture.
      equivalents: {zh: [藤], en: [rattan]}
      examples:
        - vi: Ông ngủ thiếp đi trên chiếc ghế mây.
          zh: 爷爷在藤椅上睡着了。
          en: Grandpa dozed off in the rattan chair.
  relations:
    collocation: [nhiều mây]
    related: [trời, mưa]
- headword: gió
  frequency_level: 2
  senses:
    - sense_key: wind
      pos: noun
      classifier: cơn
      definitions:
        vi: Luồng không khí chuyển động mà ta cảm nhận được.
        zh: 能感觉到的流动的空气。
        en: Moving air that you can feel.
      equivalents: {zh: [风], en: [wind, breeze]}
      examples:
        - vi: Gió thổi bay mũ của tôi xuống sông.
          zh: 风把我的帽子吹进了河里。
          en: The wind blew my hat into the river.
  relations:
    collocation: [gió mùa]
    related: [bão, mát]
- headword: mưa
  frequency_level: 1
  senses:
    - sense_key: rain
      pos: noun
      classifier: cơn
      definitions:
        vi: Nước từ mây rơi xuống thành từng giọt.
        zh: 从云里一滴滴落下来的水。
        en: Water that falls from clouds in drops.
      equivalents: {zh: [雨], en: [rain]}
      examples:
        - vi: Đóng cửa sổ lại kẻo mưa hắt vào.
          zh: 把窗户关上，免得雨飘进来。
          en: Close the window so the rain doesn't blow in.
        - vi: Mưa tạnh rồi, mình đi tiếp thôi.
          zh: 雨停了，我们继续走吧。
          en: The rain has stopped. Let's keep going.
    - sense_key: to_rain
      pos: verb
      definitions:
        vi: Có nước từ trên trời rơi xuống.
        zh: 有水滴从天上落下。
        en: Of water, to fall from the sky in drops.
      equivalents: {zh: [下雨], en: [rain]}
      examples:
        - vi: Ở Huế có khi mưa cả tuần liền.
          zh: 顺化有时会连着下一个星期的雨。
          en: In Hue it sometimes rains for a week straight.
  relations:
    collocation: [trời mưa, áo mưa, mưa phùn, mùa mưa]
    antonym: [nắng]
    related: [ô, ướt]
- headword: nắng
  frequency_level: 2
  senses:
    - sense_key: sunshine
      pos: noun
      definitions:
        vi: Ánh sáng và hơi nóng do mặt trời chiếu thẳng xuống.
        zh: 太阳直接照下来的光和热。
        en: The light and heat that come straight from the sun.
      equivalents: {zh: [阳光], en: [sunshine, sunlight]}
      examples:
        - vi: Kéo rèm lại đi, nắng chiếu vào màn hình rồi.
          zh: 把窗帘拉上吧，阳光照到屏幕上了。
          en: Close the curtains. The sunlight is hitting the screen.
    - sense_key: sunny
      pos: adjective
      definitions:
        vi: Có mặt trời chiếu sáng, không bị mây che.
        zh: 有太阳照着，没有云遮挡。
        en: Bright with sun and free of cloud.
      equivalents: {zh: [晴, 晒], en: [sunny]}
      examples:
        - vi: Hôm nào nắng thì đem chăn ra phơi nhé.
          zh: 哪天天晴就把被子拿出去晒晒。
          en: Let's air the blankets on the next sunny day.
  relations:
    collocation: [tắm nắng]
    antonym: [mưa]
    related: [mặt trời, nóng]
- headword: tuyết
  frequency_level: 3
  senses:
    - sense_key: snow
      pos: noun
      definitions:
        vi: Những bông băng nhỏ, trắng và nhẹ rơi xuống khi trời rất lạnh.
        zh: 天很冷时从空中飘落的又白又轻的冰晶。
        en: Light white flakes of ice that fall in very cold weather.
      equivalents: {zh: [雪], en: [snow]}
      examples:
        - vi: Nghe tin Sa Pa có tuyết, mọi người đổ xô lên xem.
          zh: 听说沙坝下雪了，大家都赶去看。
          en: When word spread of snow in Sa Pa, people flocked there to see it.
  relations:
    collocation: [trượt tuyết]
    related: [lạnh, mùa đông]
- headword: bão
  frequency_level: 2
  senses:
    - sense_key: storm
      pos: noun
      classifier: cơn
      definitions:
        vi: Gió xoáy rất mạnh kèm mưa lớn, thường từ biển đổ vào.
        zh: 多从海上来的、伴有暴雨的强烈旋风。
        en: A violent, swirling wind with heavy rain, usually coming in from the sea.
      equivalents: {zh: [台风, 风暴], en: [storm, typhoon]}
      examples:
        - vi: Học sinh được nghỉ hai ngày để tránh bão.
          zh: 为了防台风，学生停课两天。
          en: Schools are closed for two days because of the typhoon.
  relations:
    collocation: [bão đổ bộ]
    related: [gió, mưa]
- headword: lạnh
  frequency_level: 1
  senses:
    - sense_key: cold
      pos: adjective
      definitions:
        vi: Có nhiệt độ thấp, hoặc cảm thấy thiếu hơi ấm.
        zh: 温度低，或觉得身上不暖和。
        en: Low in temperature, or feeling a lack of warmth.
      equivalents: {zh: [冷, 凉], en: [cold]}
      examples:
        - vi: Sao tay em lạnh thế này?
          zh: 你的手怎么这么凉？
          en: Why are your hands so cold?
        - vi: Trên núi lạnh lắm, nhớ mang thêm áo khoác.
          zh: 山上很冷，记得多带件外套。
          en: It's very cold in the mountains, so bring an extra jacket.
    - sense_key: unfriendly
      pos: adjective
      definitions:
        vi: Không để lộ tình cảm, không thân thiện.
        zh: 不流露感情，不热情。
        en: Showing no feeling or friendliness.
      equivalents: {zh: [冷淡, 冷漠], en: [cold, aloof]}
      examples:
        - vi: Mặt anh ấy trông lạnh thế chứ tốt tính lắm.
          zh: 别看他表情冷淡，人其实很好。
          en: He may look cold, but he's very good-natured.
  relations:
    collocation: [nước lạnh, lạnh buốt, trở lạnh, cảm lạnh]
    antonym: [nóng, ấm]
    related: [mát]
- headword: nóng
  frequency_level: 1
  senses:
    - sense_key: hot
      pos: adjective
      definitions:
        vi: Có nhiệt độ cao, hoặc cảm thấy như vậy.
        zh: 温度高，或身上有这样的感觉。
        en: High in temperature, or feeling that way.
      equivalents: {zh: [热, 烫], en: [hot]}
      examples:
        - vi: Đêm qua nóng đến mức tôi phải xuống sàn nằm.
          zh: 昨晚热得我只好睡到地板上。
          en: It was so hot last night that I had to sleep on the floor.
        - vi: Cháo nóng đấy, con thổi rồi hãy ăn.
          zh: 粥很烫，吹一吹再吃。
          en: The porridge is hot, so blow on it first.
    - sense_key: hot_tempered
      pos: adjective
      definitions:
        vi: Dễ nổi giận hoặc đang mất bình tĩnh.
        zh: 容易发火，或正在气头上。
        en: Quick to get angry, or losing your calm.
      equivalents: {zh: [急躁, 暴躁], en: [hot-tempered, angry]}
      examples:
        - vi: Lúc đó anh nóng quá nên lỡ lời.
          zh: 我当时太急躁，说错了话。
          en: I was so angry then that I said something I shouldn't have.
    - sense_key: urgent
      pos: adjective
      definitions:
        vi: Vừa mới xảy ra hoặc đang được nhiều người quan tâm.
        zh: 刚刚发生的，或正受到广泛关注的。
        en: Very recent, or drawing a great deal of attention.
      equivalents: {zh: [热门], en: [hot, breaking]}
      examples:
        - vi: Giá vàng đang là chủ đề nóng ở mọi quán nước.
          zh: 金价是眼下各个茶摊上的热门话题。
          en: The price of gold is the hot topic at every tea stall.
  relations:
    collocation: [nước nóng, nóng bức, nóng tính]
    antonym: [lạnh, mát]
    related: [ấm]
- headword: ấm
  frequency_level: 2
  senses:
    - sense_key: warm
      pos: adjective
      definitions:
        vi: Hơi nóng ở mức dễ chịu, hoặc giữ cho người khỏi lạnh.
        zh: 温度略高而让人舒服，或能使人不觉得冷。
        en: Pleasantly heated, or keeping the cold away.
      equivalents: {zh: [暖和, 温暖], en: [warm]}
      examples:
        - vi: Cái áo này mỏng mà ấm ghê.
          zh: 这件衣服虽然薄，却很暖和。
          en: This jacket is thin but really warm.
    - sense_key: kettle
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ có vòi và quai, dùng để đun nước hoặc pha trà.
        zh: 有嘴有把、用来烧水或泡茶的器具。
        en: A container with a spout and handle for boiling water or brewing tea.
      equivalents: {zh: [壶, 水壶, 茶壶], en: [kettle, teapot]}
      examples:
        - vi: Ấm nước sôi rồi, ai tắt bếp giúp mẹ với!
          zh: 壶里的水开了，谁去帮妈妈关一下火！
          en: The kettle is boiling. Someone turn off the stove for me!
  relations:
    collocation: [ấm áp]
    antonym: [lạnh]
    related: [nóng, mát]
- headword: mát
  frequency_level: 2
  senses:
    - sense_key: cool
      pos: adjective
      definitions:
        vi: Hơi lạnh ở mức dễ chịu, không oi bức.
        zh: 温度略低而让人舒服，不闷热。
        en: Pleasantly low in temperature.
      equivalents: {zh: [凉快, 凉爽], en: [cool]}
      examples:
        - vi: Đợi chiều mát rồi mình hãy đạp xe ra hồ.
          zh: 等下午凉快了，我们再骑车去湖边。
          en: Let's wait until it's cool this afternoon to bike to the lake.
  relations:
    collocation: [bóng mát]
    antonym: [nóng]
    related: [lạnh, gió]
- headword: độ
  frequency_level: 2
  senses:
    - sense_key: degree
      pos: noun
      definitions:
        vi: Đơn vị đo mức nóng lạnh hoặc đo góc.
        zh: 计量冷热或角的大小的单位。
        en: A unit for measuring temperature or angles.
      equivalents: {zh: [度], en: [degree]}
      examples:
        - vi: Máy lạnh để hai mươi sáu độ là vừa.
          zh: 空调开到二十六度正合适。
          en: Twenty-six degrees is just right for the air conditioner.
    - sense_key: extent
      pos: noun
      definitions:
        vi: Đứng trước tính từ để chỉ mức nhiều hay ít của tính chất đó.
        zh: 用在形容词前，表示这种性质达到的水平。
        en: Placed before an adjective to name how much of that quality there is.
      equivalents: {zh: [程度, 度], en: [level, degree]}
      examples:
        - vi: Các bài được xếp theo độ khó tăng dần.
          zh: 这些练习按难度由低到高排列。
          en: The exercises are arranged by increasing level of difficulty.
    - sense_key: approximately
      pos: adverb
      definitions:
        vi: Đứng trước con số để nói ước chừng.
        zh: 用在数字前，表示估计。
        en: Placed before a number to give a rough estimate.
      equivalents: {zh: [大约], en: [about, roughly]}
      examples:
        - vi: Người đến tìm anh trông độ bốn mươi tuổi.
          zh: 来找你的人看上去大约四十岁。
          en: The man who came looking for you seemed about forty.
  relations:
    collocation: [độ ẩm]
    related: [nóng, lạnh, khoảng]
- headword: mùa
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      definitions:
        vi: Phần của năm có kiểu thời tiết riêng.
        zh: 一年中按气候特点划分的一段时间。
        en: A part of the year with its own kind of weather.
      equivalents: {zh: [季节], en: [season]}
      examples:
        - vi: Ở Cần Thơ, một năm chỉ có hai mùa.
          zh: 在芹苴，一年只有两个季节。
          en: In Can Tho there are only two seasons in a year.
    - sense_key: peak_period
      pos: noun
      definitions:
        vi: Thời gian trong năm mà một thứ có nhiều hoặc một hoạt động diễn ra.
        zh: 一年中某种东西大量出现或某项活动进行的时期。
        en: The time of year when something is plentiful or an activity takes place.
      equivalents: {zh: [季, 时节], en: [season]}
      examples:
        - vi: Đang mùa cưới nên tuần nào tôi cũng có thiệp mời.
          zh: 现在是结婚旺季，我每周都收到请帖。
          en: It's wedding season, so I get an invitation every week.
    - sense_key: harvest
      pos: noun
      definitions:
        vi: Kết quả thu hoạch của một vụ trồng trọt.
        zh: 一季庄稼或水果的收获情况。
        en: What is gathered from one growing season.
      equivalents: {zh: [收成], en: [harvest, crop]}
      examples:
        - vi: Hạn hán kéo dài, cả vùng bị mất mùa.
          zh: 干旱持续了很久，整个地区都没了收成。
          en: The long drought ruined the harvest across the region.
  relations:
    collocation: [mùa mưa, gió mùa]
    related: [mùa xuân, mùa hè, mùa thu, mùa đông]
- headword: mùa xuân
  frequency_level: 2
  senses:
    - sense_key: spring
      pos: noun
      definitions:
        vi: Mùa đầu năm, khi trời ấm dần và cây cối ra lộc.
        zh: 一年的第一个季节，天气转暖，草木发芽。
        en: The season when the weather warms and plants put out new shoots.
      equivalents: {zh: [春天, 春季], en: [spring]}
      examples:
        - vi: Hoa mận nở trắng Mộc Châu mỗi khi mùa xuân về.
          zh: 每当春天来临，木州就开满白色的李花。
          en: Plum blossoms turn Moc Chau white every spring.
  relations:
    collocation: [lễ hội mùa xuân]
    related: [Tết, mùa hè, mùa đông]
- headword: mùa hè
  frequency_level: 2
  senses:
    - sense_key: summer
      pos: noun
      definitions:
        vi: Mùa nóng nhất trong năm, khi học sinh được nghỉ dài.
        zh: 一年中最热的季节，学生在这时放长假。
        en: The hottest season of the year, when schools have a long break.
      equivalents: {zh: [夏天, 夏季], en: [summer]}
      examples:
        - vi: Nghe tiếng ve là biết mùa hè đã đến.
          zh: 一听到蝉鸣，就知道夏天来了。
          en: You know summer has come when you hear the cicadas.
  relations:
    collocation: [quần áo mùa hè]
    antonym: [mùa đông]
    related: [nóng, mùa thu]
- headword: mùa thu
  frequency_level: 2
  senses:
    - sense_key: autumn
      pos: noun
      definitions:
        vi: Mùa sau mùa hè, khi trời mát dần và lá chuyển vàng.
        zh: 夏天之后的季节，天气转凉，树叶变黄。
        en: The season after summer, when it cools down and leaves turn yellow.
      equivalents: {zh: [秋天, 秋季], en: [fall, autumn]}
      examples:
        - vi: Muốn ăn cốm tươi thì phải đợi đến mùa thu.
          zh: 想吃新鲜的扁米，得等到秋天。
          en: You have to wait until fall for fresh green rice flakes.
  relations:
    collocation: [tiết trời mùa thu]
    related: [mát, mùa hè, mùa đông]
- headword: mùa đông
  frequency_level: 2
  senses:
    - sense_key: winter
      pos: noun
      definitions:
        vi: Mùa lạnh nhất, nằm giữa mùa thu và mùa xuân.
        zh: 秋天和春天之间最冷的季节。
        en: The coldest season, between fall and spring.
      equivalents: {zh: [冬天, 冬季], en: [winter]}
      examples:
        - vi: Mùa đông không gì bằng ngồi quanh nồi lẩu.
          zh: 冬天最舒服的就是围在一起吃火锅。
          en: In winter nothing beats sitting around a hot pot.
  relations:
    collocation: [mùa đông lạnh giá]
    antonym: [mùa hè]
    related: [lạnh, tuyết]
- headword: không khí
  frequency_level: 2
  senses:
    - sense_key: air
      pos: noun
      definitions:
        vi: Chất khí không màu bao quanh trái đất mà ta hít thở.
        zh: 包围着地球、供人呼吸的无色气体。
        en: The invisible gas around the earth that we breathe.
      equivalents: {zh: [空气], en: [air]}
      examples:
        - vi: Hôm nay không khí ô nhiễm, ra đường nên đeo khẩu trang.
          zh: 今天空气污染严重，出门最好戴口罩。
          en: The air is polluted today, so wear a mask when you go out.
    - sense_key: atmosphere
      pos: noun
      definitions:
        vi: Cảm giác chung mà một nơi hoặc một dịp mang lại.
        zh: 某个场所或场合给人的总体感觉。
        en: The general feeling of a place or occasion.
      equivalents: {zh: [气氛], en: [atmosphere, mood]}
      examples:
        - vi: Câu đùa của thầy làm không khí bớt căng thẳng.
          zh: 老师的一句玩笑缓和了紧张的气氛。
          en: The teacher's joke made the atmosphere less tense.
  relations:
    collocation: [không khí trong lành]
    related: [thở, gió, môi trường]
- headword: núi
  frequency_level: 2
  senses:
    - sense_key: mountain
      pos: noun
      classifier: ngọn
      definitions:
        vi: Khối đất đá rất lớn nhô cao hẳn lên khỏi mặt đất.
        zh: 高高耸出地面的巨大土石体。
        en: A huge mass of rock and earth that rises high above the land.
      equivalents: {zh: [山], en: [mountain]}
      examples:
        - vi: Bản của họ nằm sau ngọn núi kia.
          zh: 他们的寨子就在那座山后面。
          en: Their village lies behind that mountain.
  relations:
    collocation: [đỉnh núi]
    related: [rừng, sông, leo]
- headword: sông
  frequency_level: 2
  senses:
    - sense_key: river
      pos: noun
      classifier: con
      definitions:
        vi: Dòng nước tự nhiên lớn, chảy ra biển hoặc vào hồ.
        zh: 流向大海或湖泊的天然大水道。
        en: A large natural stream of water that flows to the sea or a lake.
      equivalents: {zh: [河, 江], en: [river]}
      examples:
        - vi: Mưa ba ngày, nước sông dâng sát mặt cầu.
          zh: 下了三天雨，河水快涨到桥面了。
          en: After three days of rain, the river has risen almost to the bridge.
  relations:
    collocation: [bờ sông]
    related: [hồ, biển, cầu]
- headword: hồ
  frequency_level: 2
  senses:
    - sense_key: lake
      pos: noun
      classifier: cái
      definitions:
        vi: Vùng nước rộng có đất bao quanh.
        zh: 四周是陆地的大片水域。
        en: A large body of water with land all around it.
      equivalents: {zh: [湖], en: [lake]}
      examples:
        - vi: Chạy một vòng hồ này là đúng hai cây số.
          zh: 绕这个湖跑一圈正好两公里。
          en: One lap around this lake is exactly two kilometers.
    - sense_key: tank
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Bể do người làm ra để chứa nước, nuôi cá hoặc bơi.
        zh: （南方）用来蓄水、养鱼或游泳的人工池子。
        en: (Southern) A built basin for storing water, keeping fish or swimming.
      equivalents: {zh: [池, 缸], en: [pool, tank]}
      examples:
        - vi: Tuần nào ba cũng thay nước cho hồ cá.
          zh: 爸爸每周都给鱼缸换水。
          en: Dad changes the water in the fish tank every week.
  relations:
    collocation: [hồ sen]
    related: [sông, biển]
- headword: biển
  frequency_level: 2
  senses:
    - sense_key: sea
      pos: noun
      definitions:
        vi: Vùng nước mặn rộng lớn bao quanh đất liền.
        zh: 围绕着陆地的广阔咸水水域。
        en: The great body of salt water that surrounds the land.
      equivalents: {zh: [海, 大海], en: [sea, ocean]}
      examples:
        - vi: Hôm nay biển động, không ai được xuống tắm.
          zh: 今天海上风浪大，谁都不能下水。
          en: The sea is rough today, so nobody is allowed to swim.
    - sense_key: sign
      pos: noun
      classifier: tấm
      definitions:
        vi: Tấm có chữ hoặc hình, đặt ở chỗ dễ thấy để báo tin hay chỉ dẫn.
        zh: 写有文字或画有图案、放在显眼处起提示作用的板。
        en: A board with words or symbols, put up to inform or direct people.
      equivalents: {zh: [牌子, 标志], en: [sign, plate]}
      examples:
        - vi: Nhà bên cạnh vừa treo biển cho thuê.
          zh: 隔壁刚挂出了出租的牌子。
          en: The house next door has just put up a for-rent sign.
  relations:
    collocation: [bãi biển, thành phố biển]
    related: [đảo, cát, sông]
- headword: đảo
  frequency_level: 2
  senses:
    - sense_key: island
      pos: noun
      classifier: hòn
      definitions:
        vi: Vùng đất có nước bao quanh bốn phía.
        zh: 四面都是水的陆地。
        en: A piece of land with water on every side.
      equivalents: {zh: [岛], en: [island]}
      examples:
        - vi: Mỗi ngày chỉ có một chuyến phà ra đảo.
          zh: 每天只有一班渡轮去岛上。
          en: There's only one ferry a day to the island.
    - sense_key: stir
      pos: verb
      definitions:
        vi: Lật và trộn cho phần dưới lên trên.
        zh: 翻动东西，使下面的到上面来。
        en: To turn and mix something so that the bottom comes to the top.
      equivalents: {zh: [翻炒, 翻动], en: [stir, toss]}
      examples:
        - vi: Rang lạc phải đảo liên tục kẻo cháy.
          zh: 炒花生要不停地翻动，免得炒焦。
          en: Keep stirring the peanuts as they roast or they'll burn.
  relations:
    collocation: [đảo hoang]
    related: [biển, thuyền]
- headword: rừng
  frequency_level: 2
  senses:
    - sense_key: forest
      pos: noun
      classifier: khu
      definitions:
        vi: Vùng đất rộng có nhiều cây mọc dày.
        zh: 长满树木的大片土地。
        en: A large area of land thickly covered with trees.
      equivalents: {zh: [森林, 树林], en: [forest, jungle]}
      examples:
        - vi: Vào rừng mà không có người dẫn đường thì dễ lạc lắm.
          zh: 进森林没有向导很容易迷路。
          en: It's easy to get lost in the forest without a guide.
  relations:
    collocation: [cháy rừng]
    related: [cây, núi]
- headword: cây
  frequency_level: 1
  senses:
    - sense_key: tree
      pos: noun
      classifier: cái
      definitions:
        vi: Thực vật có rễ, thân và lá.
        zh: 有根、茎、叶的植物。
        en: A living thing with roots, a trunk or stem, and leaves.
      equivalents: {zh: [树, 植物], en: [tree, plant]}
      examples:
        - vi: Đêm qua gió to, một cái cây đổ chắn ngang đường.
          zh: 昨晚风很大，一棵树倒下来挡住了路。
          en: A tree blew down last night and blocked the road.
        - vi: Cây này mấy năm thì ra quả hả bác?
          zh: 请问这种树几年能结果？
          en: How many years does this tree take to bear fruit?
    - sense_key: long_object
      pos: classifier
      definitions:
        vi: Dùng cho những vật dài và thẳng như bút, nến hoặc cầu.
        zh: 用于笔、蜡烛、桥等长而直的东西。
        en: Used for long, straight things such as pens, candles and bridges.
      equivalents: {zh: [支, 根], en: [stick]}
      examples:
        - vi: Mất điện mà cả nhà chỉ còn một cây nến.
          zh: 停电了，家里却只剩一根蜡烛。
          en: The power is out and we have only one candle left.
    - sense_key: service_machine
      pos: noun
      definitions:
        vi: Trụ máy đặt cố định để bán xăng hoặc rút tiền, cũng chỉ nơi có máy ấy.
        zh: 固定设置的加油机或取款机，也指设有这种机器的地方。
        en: An upright machine that dispenses gas or cash, or the place where it stands.
      equivalents: {zh: [站, 机], en: [station, machine]}
      examples:
        - vi: Phía trước có cây xăng, mình ghé vào nhé.
          zh: 前面有个加油站，咱们进去一下吧。
          en: There's a gas station up ahead; let's pull in.
    - sense_key: kilometer
      pos: noun
      definitions:
        vi: Cách nói tắt của “cây số” trong khẩu ngữ.
        zh: 口语中“cây số”的简称，等于一千米。
        en: A spoken short form of “cây số”, a thousand meters.
      equivalents: {zh: [公里], en: [kilometer]}
      examples:
        - vi: Cố lên, còn ba cây nữa là tới thị trấn.
          zh: 加油，还有三公里就到镇上了。
          en: Keep going, it's only three more kilometers to town.
  relations:
    collocation: [trồng cây, tưới cây, cây xanh, cây quất]
    related: [lá, hoa, rừng]
- headword: hoa
  frequency_level: 2
  senses:
    - sense_key: flower
      pos: noun
      classifier: bông
      definitions:
        vi: Bộ phận của cây có cánh nhiều màu và thường có mùi thơm.
        zh: 植物上有彩色花瓣、常带香味的部分。
        en: The part of a plant that has colorful petals and often a scent.
      equivalents: {zh: [花], en: [flower]}
      examples:
        - vi: Thay nước mỗi ngày thì hoa tươi được cả tuần.
          zh: 每天换水，花能开上一个星期。
          en: Change the water daily and the flowers will last a week.
    - sense_key: floral
      pos: adjective
      definitions:
        vi: Có in hình bông hoặc họa tiết trang trí.
        zh: 印着花朵或装饰图案的。
        en: Printed with blossoms or a decorative design.
      equivalents: {zh: [花, 带花纹], en: [floral, patterned]}
      examples:
        - vi: Người mặc váy hoa là cô giáo của con tôi.
          zh: 穿花裙子的那位是我孩子的老师。
          en: The woman in the floral dress is my child's teacher.
    - sense_key: uppercase
      pos: adjective
      definitions:
        vi: Nói về dạng chữ cái lớn, dùng ở đầu câu và đầu tên riêng.
        zh: 指用在句首和专名开头的那种字母形式。
        en: Of a letter, in the large form that begins sentences and names.
      equivalents: {zh: [大写], en: [capital, uppercase]}
      examples:
        - vi: Họ tên trong tờ khai, anh viết bằng chữ hoa nhé.
          zh: 表格上的姓名请用大写字母填写。
          en: Please write your name on the form in capital letters.
    - sense_key: dazzled
      pos: adjective
      definitions:
        vi: Nói về mắt nhìn mọi vật nhòe đi, chao đảo vì mệt, đói hay bị chói.
        zh: 因疲劳、饥饿或强光而看东西模糊不清。
        en: Unable to see clearly because of tiredness, hunger or bright light.
      equivalents: {zh: [花, 眼花], en: [dazzled, blurry]}
      examples:
        - vi: Đèn sân khấu nhấp nháy liên tục làm tôi hoa cả mắt.
          zh: 舞台上的灯闪个不停，晃得我眼睛都花了。
          en: I was dazzled by the constant flashing of the stage lights.
    - sense_key: chinese
      pos: proper_noun
      definitions:
        vi: Viết là “Hoa”, chỉ người gốc Trung Quốc và tiếng nói của họ.
        zh: 写作“Hoa”，指祖籍中国的人及其语言。
        en: Written “Hoa”, refers to people of Chinese descent and their language.
      equivalents: {zh: [华, 华人], en: [Chinese]}
      examples:
        - vi: Tiệm mì này của một gia đình người Hoa ở Chợ Lớn.
          zh: 这家面馆是堤岸的一户华人开的。
          en: This noodle shop belongs to an ethnic Chinese family in Cho Lon.
  relations:
    collocation: [bó hoa]
    related: [lá, cây, vườn]
- headword: cỏ
  frequency_level: 2
  senses:
    - sense_key: grass
      pos: noun
      definitions:
        vi: Các loại cây nhỏ, thấp, lá hẹp, mọc thành đám trên mặt đất.
        zh: 成片长在地上的、叶子细长的矮小植物。
        en: Low plants with narrow leaves that grow in patches over the ground.
      equivalents: {zh: [草], en: [grass, weed]}
      examples:
        - vi: Đi vắng một tháng, cỏ đã mọc kín lối vào.
          zh: 出门一个月，门前的小路就长满了草。
          en: After a month away, the path was overgrown with grass.
  relations:
    collocation: [bãi cỏ]
    related: [cây, lá]
- headword: lá
  frequency_level: 2
  senses:
    - sense_key: leaf
      pos: noun
      classifier: chiếc
      definitions:
        vi: Bộ phận mỏng, dẹt, thường màu xanh, mọc trên cành cây.
        zh: 长在枝上的扁而薄的部分，多为绿色。
        en: A thin, flat, usually green part that grows on a plant.
      equivalents: {zh: [叶子], en: [leaf]}
      examples:
        - vi: Chậu chanh bị sâu ăn gần hết lá.
          zh: 那盆柠檬的叶子快被虫子吃光了。
          en: Caterpillars have eaten nearly every leaf on the potted lime tree.
    - sense_key: flat_object
      pos: classifier
      definitions:
        vi: Dùng cho những vật mỏng và dẹt như thư, cờ hoặc quân bài.
        zh: 用于信、旗帜、纸牌等扁而薄的东西。
        en: Used for thin, flat things such as letters, flags and playing cards.
      equivalents: {zh: [封, 面, 张], en: [sheet]}
      examples:
        - vi: Mỗi cổ động viên cầm một lá cờ nhỏ.
          zh: 每个球迷手里都拿着一面小旗。
          en: Each fan was holding a small flag.
  relations:
    collocation: [lá chuối]
    related: [cây, hoa]
- headword: lúa
  frequency_level: 2
  senses:
    - sense_key: rice_plant
      pos: noun
      classifier: cây
      definitions:
        vi: Cây trồng ở ruộng nước, cho hạt để xay thành gạo.
        zh: 种在水田里的作物，籽粒去壳后就是大米。
        en: A crop grown in flooded fields whose grains are milled for food.
      equivalents: {zh: [水稻, 稻子], en: [rice, rice plant, paddy]}
      examples:
        - vi: Tháng Chín, lúa chín vàng trên các thửa ruộng bậc thang.
          zh: 九月，梯田里的稻子一片金黄。
          en: In September the rice ripens to gold on the terraced fields.
  relations:
    collocation: [ruộng lúa]
    related: [gạo, nông dân]
- headword: đất
  frequency_level: 2
  senses:
    - sense_key: soil
      pos: noun
      definitions:
        vi: Lớp chất tơi, màu nâu, nơi cây cối mọc lên.
        zh: 植物赖以生长的那层松散的褐色物质。
        en: The loose brown material in which plants grow.
      equivalents: {zh: [土, 土壤], en: [soil, earth]}
      examples:
        - vi: Đất trong chậu còn ẩm, chưa cần tưới đâu.
          zh: 盆里的土还是湿的，先不用浇水。
          en: The soil in the pot is still damp, so don't water it yet.
    - sense_key: ground
      pos: noun
      definitions:
        vi: Bề mặt dưới chân mà ta đi lại trên đó.
        zh: 脚下供人行走的表面。
        en: The surface underfoot that we walk on.
      equivalents: {zh: [地, 地面], en: [ground]}
      examples:
        - vi: Bánh rơi xuống đất rồi, đừng ăn nữa con.
          zh: 饼掉在地上了，别吃了。
          en: That cookie fell on the ground, so don't eat it.
    - sense_key: land
      pos: noun
      classifier: mảnh
      definitions:
        vi: Phần diện tích dùng để ở, trồng trọt hoặc mua bán.
        zh: 用来居住、耕种或买卖的一块面积。
        en: An area used for building or farming, or held as property.
      equivalents: {zh: [土地, 地], en: [land]}
      examples:
        - vi: Ông bà chia cho mỗi người con một mảnh đất.
          zh: 爷爷奶奶给每个子女分了一块地。
          en: My grandparents gave each of their children a plot of land.
  relations:
    collocation: [động đất]
    antonym: [trời]
    related: [cát, đá]
- headword: lửa
  frequency_level: 2
  senses:
    - sense_key: fire
      pos: noun
      classifier: ngọn
      definitions:
        vi: Ánh sáng và hơi nóng phát ra khi một vật cháy.
        zh: 物体燃烧时发出的光和热。
        en: The light and heat given off when something burns.
      equivalents: {zh: [火], en: [fire, flame]}
      examples:
        - vi: Sôi rồi thì vặn nhỏ lửa và đậy nắp lại.
          zh: 烧开以后把火调小，盖上盖子。
          en: Once it boils, turn down the flame and put the lid on.
  relations:
    collocation: [nhóm lửa]
    related: [nóng, bếp]
- headword: cát
  frequency_level: 3
  senses:
    - sense_key: sand
      pos: noun
      classifier: hạt
      definitions:
        vi: Đá vụn thành những hạt rất nhỏ, có nhiều ở bờ biển và sa mạc.
        zh: 海滩和沙漠里常见的极细小的石粒。
        en: Tiny grains of rock found on beaches and in deserts.
      equivalents: {zh: [沙, 沙子], en: [sand]}
      examples:
        - vi: Giũ hết cát trong giày rồi hãy lên xe.
          zh: 把鞋里的沙子倒干净再上车。
          en: Shake the sand out of your shoes before you get in the car.
  relations:
    collocation: [đồi cát]
    related: [biển, đá]
- headword: động vật
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      classifier: loài
      definitions:
        vi: Sinh vật có cảm giác và tự di chuyển được, như thú, chim, cá.
        zh: 兽、鸟、鱼等有感觉、能自己活动的生物。
        en: A living creature that feels and moves by itself, such as a mammal, bird or fish.
      equivalents: {zh: [动物], en: [animal]}
      examples:
        - vi: Cá voi xanh là loài động vật lớn nhất hành tinh.
          zh: 蓝鲸是地球上最大的动物。
          en: The blue whale is the largest animal on the planet.
  relations:
    collocation: [động vật hoang dã]
    related: [con, chim, cá]
- headword: chó
  frequency_level: 2
  senses:
    - sense_key: dog
      pos: noun
      classifier: con
      definitions:
        vi: Con vật biết sủa, được nuôi để giữ nhà hoặc làm bạn.
        zh: 会吠叫、被人养来看家或做伴的动物。
        en: An animal that barks and is kept as a guard or companion.
      equivalents: {zh: [狗], en: [dog]}
      examples:
        - vi: Cứ vào đi, chó nhà tôi không cắn đâu.
          zh: 进来吧，我家的狗不咬人。
          en: Come on in. My dog doesn't bite.
  relations:
    collocation: [chó con]
    related: [mèo, động vật]
- headword: mèo
  frequency_level: 2
  senses:
    - sense_key: cat
      pos: noun
      classifier: con
      definitions:
        vi: Con vật nhỏ, lông mềm, được nuôi trong nhà và hay bắt chuột.
        zh: 毛很软、养在家里、会捉老鼠的小动物。
        en: A small, soft-furred animal that is kept at home and hunts mice.
      equivalents: {zh: [猫], en: [cat]}
      examples:
        - vi: Tuần tới cậu sang cho mèo ăn giúp tớ được không?
          zh: 下周你能过来帮我喂猫吗？
          en: Could you come over and feed my cat next week?
  relations:
    collocation: [nuôi mèo]
    related: [chó, chuột]
- headword: chim
  frequency_level: 2
  senses:
    - sense_key: bird
      pos: noun
      classifier: con
      definitions:
        vi: Động vật có lông vũ, mỏ và hai cánh, phần lớn biết bay.
        zh: 有羽毛、喙和翅膀的动物，大多会飞。
        en: An animal with feathers, a beak and wings, usually able to fly.
      equivalents: {zh: [鸟], en: [bird]}
      examples:
        - vi: Có đôi chim đang làm tổ ngoài ban công.
          zh: 有一对鸟正在阳台上做窝。
          en: A pair of birds is building a nest on the balcony.
  relations:
    collocation: [chim hót]
    related: [bay, trứng]
- headword: gà
  frequency_level: 2
  senses:
    - sense_key: chicken
      pos: noun
      classifier: con
      definitions:
        vi: Loài chim nuôi để lấy thịt và trứng, con trống biết gáy.
        zh: 为了取肉和蛋而饲养的家禽，雄的会打鸣。
        en: A farm bird kept for meat and eggs, the male of which crows.
      equivalents: {zh: [鸡], en: [chicken]}
      examples:
        - vi: Bà vừa rắc nắm thóc, cả đàn gà đã chạy lại.
          zh: 奶奶刚撒了一把谷子，一群鸡就跑了过来。
          en: As soon as Grandma scattered some grain, all the chickens came running.
  relations:
    collocation: [gà trống, cháo gà]
    related: [vịt, trứng]
- headword: vịt
  frequency_level: 3
  senses:
    - sense_key: duck
      pos: noun
      classifier: con
      definitions:
        vi: Loài chim có mỏ dẹt và chân có màng, bơi giỏi.
        zh: 嘴扁、脚上有蹼、善于游水的禽类。
        en: A bird with a flat bill and webbed feet that swims well.
      equivalents: {zh: [鸭, 鸭子], en: [duck]}
      examples:
        - vi: Xe phải dừng lại chờ đàn vịt qua đường.
          zh: 车只好停下来，等鸭群过马路。
          en: We had to stop the car to let a flock of ducks cross the road.
  relations:
    collocation: [vịt quay]
    related: [gà]
- headword: bò
  frequency_level: 2
  senses:
    - sense_key: cow
      pos: noun
      classifier: con
      definitions:
        vi: Gia súc lớn có sừng, ăn cỏ, được nuôi để lấy thịt và sữa.
        zh: 有角、吃草、为取肉和奶而饲养的大牲畜。
        en: A large, horned, grass-eating farm animal raised for meat and milk.
      equivalents: {zh: [牛, 黄牛], en: [cow, cattle]}
      examples:
        - vi: Trang trại cho khách thử vắt sữa bò.
          zh: 农场让游客体验给牛挤奶。
          en: The farm lets visitors try milking a cow.
    - sense_key: crawl
      pos: verb
      definitions:
        vi: Di chuyển sát mặt đất bằng bụng hoặc bằng cả tay và đầu gối.
        zh: 用腹部或手和膝盖贴着地面移动。
        en: To move along on the belly or on hands and knees.
      equivalents: {zh: [爬], en: [crawl]}
      examples:
        - vi: Từ ngày bé biết bò, tôi không dám rời mắt.
          zh: 自从宝宝会爬，我就一刻也不敢移开视线。
          en: Since the baby learned to crawl, I don't dare look away.
    - sense_key: denim
      pos: noun
      definitions:
        vi: (Miền Bắc) Vải bông dày, thường màu xanh, dùng may quần và áo khoác.
        zh: （北方）用来做裤子和外套的厚棉布，多为蓝色。
        en: (Northern) A thick, usually blue cotton cloth used for pants and jackets.
      equivalents: {zh: [牛仔布], en: [denim]}
      examples:
        - vi: Đi làm có được mặc quần bò không chị?
          zh: 上班可以穿牛仔裤吗？
          en: Can we wear jeans to work?
  relations:
    collocation: [thịt bò, phở bò]
    related: [trâu, sữa]
- headword: trâu
  frequency_level: 3
  senses:
    - sense_key: water_buffalo
      pos: noun
      classifier: con
      definitions:
        vi: Gia súc lớn, da xám đen, sừng cong, thường dùng để kéo cày.
        zh: 皮灰黑、角弯曲、常用来耕田的大牲畜。
        en: A large, dark gray farm animal with curved horns, often used for plowing.
      equivalents: {zh: [水牛], en: [water buffalo, buffalo]}
      examples:
        - vi: Trưa hè, mấy con trâu đầm mình dưới ao.
          zh: 夏天的中午，几头水牛泡在池塘里。
          en: At noon in summer the buffaloes wallow in the pond.
  relations:
    collocation: [chăn trâu]
    related: [bò, lúa]
- headword: lợn
  frequency_level: 2
  senses:
    - sense_key: pig
      pos: noun
      classifier: con
      definitions:
        vi: (Miền Bắc) Gia súc thân béo, chân ngắn, mõm dài, được nuôi để lấy thịt.
        zh: （北方）身体肥、腿短、嘴长，为取肉而饲养的家畜。
        en: (Northern) A stout farm animal with short legs and a snout, raised for meat.
      equivalents: {zh: [猪], en: [pig]}
      examples:
        - vi: Mẹ bán hai con lợn để lấy tiền cho tôi đi học.
          zh: 妈妈卖了两头猪供我上学。
          en: My mother sold two pigs to pay for my schooling.
  relations:
    collocation: [thịt lợn]
    synonym: [heo]
- headword: heo
  frequency_level: 2
  senses:
    - sense_key: pig
      pos: noun
      classifier: con
      definitions:
        vi: (Miền Nam) Con vật nuôi lấy thịt, có mõm tròn, tai to và kêu ủn ỉn.
        zh: （南方）鼻子圆、耳朵大、会哼哼叫的肉用家畜。
        en: (Southern) A farm animal with a round snout and big ears that grunts and is kept for meat.
      equivalents: {zh: [猪], en: [pig]}
      examples:
        - vi: Con heo sổng chuồng, ủi nát hết vườn rau.
          zh: 猪从圈里跑出来，把菜园全拱坏了。
          en: The pig got out of its pen and rooted up the whole vegetable garden.
  relations:
    collocation: [heo đất]
    synonym: [lợn]
- headword: ngựa
  frequency_level: 3
  senses:
    - sense_key: horse
      pos: noun
      classifier: con
      definitions:
        vi: Thú lớn có bờm, chạy nhanh, dùng để cưỡi hoặc kéo xe.
        zh: 有鬃毛、跑得快、可以骑或拉车的大型动物。
        en: A large, fast animal with a mane, used for riding or pulling carts.
      equivalents: {zh: [马], en: [horse]}
      examples:
        - vi: Người vùng cao vẫn dùng ngựa để thồ ngô xuống chợ.
          zh: 山区的人至今还用马驮着玉米下山赶集。
          en: Highlanders still use horses to carry corn down to the market.
  relations:
    collocation: [cưỡi ngựa]
    related: [động vật, bò]
- headword: voi
  frequency_level: 3
  senses:
    - sense_key: elephant
      pos: noun
      classifier: con
      definitions:
        vi: Thú rất lớn, có vòi dài, tai to và thường có đôi ngà.
        zh: 鼻子很长、耳朵很大、多有长牙的巨型动物。
        en: A huge animal with a long trunk, big ears and often tusks.
      equivalents: {zh: [大象], en: [elephant]}
      examples:
        - vi: Con voi dùng vòi cuốn lấy khúc mía.
          zh: 大象用鼻子卷起了一截甘蔗。
          en: The elephant curled its trunk around a piece of sugarcane.
  relations:
    collocation: [ngà voi]
    related: [động vật, rừng]
- headword: chuột
  frequency_level: 2
  senses:
    - sense_key: mouse
      pos: noun
      classifier: con
      definitions:
        vi: Thú nhỏ, mõm nhọn, đuôi dài, hay gặm đồ và phá lúa.
        zh: 嘴尖尾长、爱啃东西、糟蹋庄稼的小动物。
        en: A small, long-tailed animal that gnaws things and damages crops.
      equivalents: {zh: [老鼠], en: [mouse, rat]}
      examples:
        - vi: Bao gạo bị chuột cắn thủng một lỗ.
          zh: 米袋被老鼠咬了一个洞。
          en: A rat has chewed a hole in the rice sack.
    - sense_key: computer_mouse
      pos: noun
      classifier: con
      definitions:
        vi: Thiết bị cầm tay để di chuyển con trỏ trên màn hình máy tính.
        zh: 用手操作、移动电脑屏幕上光标的设备。
        en: A handheld device that moves the pointer on a computer screen.
      equivalents: {zh: [鼠标], en: [mouse]}
      examples:
        - vi: Bố nhấp chuột hai lần vào hình này là mở được.
          zh: 爸，用鼠标双击这个图标就能打开。
          en: Dad, just double-click this icon with the mouse to open it.
  relations:
    collocation: [bẫy chuột]
    related: [mèo, máy tính]
- headword: trồng
  frequency_level: 2
  senses:
    - sense_key: plant
      pos: verb
      definitions:
        vi: Đặt hạt hoặc cây non xuống đất rồi chăm cho lớn.
        zh: 把种子或幼苗埋进土里，照料它长大。
        en: To put seeds or seedlings in the ground and tend them as they grow.
      equivalents: {zh: [种, 种植], en: [plant, grow]}
      examples:
        - vi: Rau này nhà tự trồng, không phun thuốc đâu.
          zh: 这菜是自家种的，没打农药。
          en: We grew these vegetables ourselves, with no pesticides.
  relations:
    collocation: [trồng cây]
    related: [vườn, nông dân]
- headword: bầu trời
  frequency_level: 3
  senses:
    - sense_key: sky
      pos: phrase
      definitions:
        vi: Toàn bộ khoảng không nhìn thấy như một cái vòm ở trên đầu.
        zh: 头顶上像圆顶一样的整片空间。
        en: The whole dome of space seen overhead.
      equivalents: {zh: [天空], en: [sky]}
      examples:
        - vi: Pháo hoa thắp sáng cả bầu trời đêm giao thừa.
          zh: 烟花照亮了除夕夜的整片天空。
          en: Fireworks lit up the whole sky on Lunar New Year's Eve.
  relations:
    related: [trời]
- headword: ngoài trời
  frequency_level: 3
  senses:
    - sense_key: outdoors
      pos: phrase
      definitions:
        vi: Ở nơi thoáng, không có mái che.
        zh: 在没有屋顶遮盖的开阔地方。
        en: In the open, with no roof overhead.
      equivalents: {zh: [户外, 露天], en: [outdoors, open-air]}
      examples:
        - vi: Làm việc ngoài trời thì phải uống nhiều nước.
          zh: 在户外工作要多喝水。
          en: You need to drink a lot of water when you work outdoors.
  relations:
    related: [ngoài, trời]
- headword: trời ơi
  frequency_level: 3
  senses:
    - sense_key: oh_my_god
      pos: phrase
      definitions:
        vi: Tiếng kêu khi rất bất ngờ, lo sợ hoặc bực bội.
        zh: 非常吃惊、担心或烦恼时的呼喊。
        en: A cry of great surprise, alarm or frustration.
      equivalents: {zh: [天哪, 我的天], en: [oh my God, good heavens]}
      examples:
        - vi: Trời ơi, đứa nào vẽ lên tường thế này?
          zh: 天哪，这是谁在墙上乱画的？
          en: Oh my God, who drew all over the wall?
  relations:
    related: [trời, ơi]
- headword: trời mưa
  frequency_level: 3
  senses:
    - sense_key: it_rains
      pos: phrase
      definitions:
        vi: Cách nói cho biết đang có nước rơi từ mây xuống.
        zh: 表示有水滴从云里落下来的说法。
        en: The way to say that water is falling from the clouds.
      equivalents: {zh: [下雨], en: [it is raining]}
      examples:
        - vi: Hễ trời mưa là rất khó gọi xe.
          zh: 一下雨就很难叫到车。
          en: It's very hard to get a ride whenever it rains.
  relations:
    related: [trời, mưa]
- headword: dự báo thời tiết
  frequency_level: 3
  senses:
    - sense_key: weather_forecast
      pos: phrase
      definitions:
        vi: Bản tin cho biết trước tình hình nắng mưa và nhiệt độ.
        zh: 事先告知阴晴和气温情况的报告。
        en: A report that predicts sun, rain and temperature.
      equivalents: {zh: [天气预报], en: [weather forecast]}
      examples:
        - vi: Ngư dân luôn nghe dự báo thời tiết trước khi ra khơi.
          zh: 渔民出海前总要听天气预报。
          en: Fishermen always listen to the weather forecast before putting out to sea.
  relations:
    related: [thời tiết]
- headword: mặt trời mọc
  frequency_level: 3
  senses:
    - sense_key: sunrise
      pos: phrase
      definitions:
        vi: Cảnh mặt trời nhô lên khỏi chân trời vào buổi sáng.
        zh: 早晨太阳从地平线升起。
        en: The sun's coming up over the horizon in the morning.
      equivalents: {zh: [日出], en: [sunrise]}
      examples:
        - vi: Muốn ngắm mặt trời mọc thì bốn rưỡi phải dậy.
          zh: 想看日出，四点半就得起床。
          en: To see the sunrise, we have to be up at four thirty.
  relations:
    related: [mặt trời]
- headword: trăng rằm
  frequency_level: 4
  senses:
    - sense_key: full_moon
      pos: phrase
      definitions:
        vi: Trăng tròn vào đêm mười lăm âm lịch.
        zh: 农历十五夜里圆圆的月亮。
        en: The round moon on the fifteenth night of a lunar month.
      equivalents: {zh: [满月], en: [full moon]}
      examples:
        - vi: Cả nhà trải chiếu ra sân, vừa ăn bánh trung thu vừa ngắm trăng rằm.
          zh: 全家在院子里铺上席子，边吃月饼边赏十五的圆月。
          en: We spread a mat in the yard and ate mooncakes while admiring the full moon.
  relations:
    related: [trăng]
- headword: ngôi sao điện ảnh
  frequency_level: 4
  senses:
    - sense_key: movie_star
      pos: phrase
      definitions:
        vi: Diễn viên đóng phim được rất nhiều người biết đến.
        zh: 家喻户晓的电影演员。
        en: A very well-known film actor.
      equivalents: {zh: [电影明星], en: [movie star]}
      examples:
        - vi: Đeo kính râm vào, trông bà cứ như ngôi sao điện ảnh.
          zh: 戴上墨镜，奶奶看着就像电影明星。
          en: In those sunglasses Grandma looks like a movie star.
  relations:
    related: [ngôi sao, phim]
- headword: nhiều mây
  frequency_level: 3
  senses:
    - sense_key: cloudy
      pos: phrase
      definitions:
        vi: Nói về bầu trời bị mây che gần hết, ít nắng.
        zh: 指天空大部分被云遮住，阳光少。
        en: Describes a sky that is mostly covered, with little sun.
      equivalents: {zh: [多云], en: [cloudy]}
      examples:
        - vi: Tối nay nhiều mây nên khó thấy sao băng.
          zh: 今晚多云，很难看到流星。
          en: It's cloudy tonight, so the meteors will be hard to see.
  relations:
    related: [nhiều, mây]
- headword: áo mưa
  frequency_level: 3
  senses:
    - sense_key: raincoat
      pos: phrase
      definitions:
        vi: Áo không thấm nước, mặc ngoài để khỏi bị ướt.
        zh: 穿在外面防止淋湿的不透水的衣服。
        en: A waterproof outer garment that keeps you dry.
      equivalents: {zh: [雨衣], en: [raincoat, poncho]}
      examples:
        - vi: Trong cốp xe tôi lúc nào cũng có sẵn áo mưa.
          zh: 我的车座底下总是备着雨衣。
          en: I always keep a raincoat under my scooter seat.
  relations:
    related: [áo, mưa]
- headword: mưa phùn
  frequency_level: 4
  senses:
    - sense_key: drizzle
      pos: phrase
      definitions:
        vi: Mưa hạt rất nhỏ, kéo dài, hay có vào cuối đông và đầu xuân.
        zh: 冬末春初常见的、下个不停的极细的雨。
        en: Very fine, lingering rain, common in late winter and early spring.
      equivalents: {zh: [毛毛雨], en: [drizzle]}
      examples:
        - vi: Chỉ là mưa phùn thôi, không cần che ô đâu.
          zh: 只是毛毛雨，不用打伞。
          en: It's only a drizzle. You don't need an umbrella.
  relations:
    related: [mưa]
- headword: mùa mưa
  frequency_level: 3
  senses:
    - sense_key: rainy_season
      pos: phrase
      definitions:
        vi: Những tháng trong năm có mưa nhiều và thường xuyên.
        zh: 一年中降水又多又频繁的几个月。
        en: The months of the year when it rains heavily and often.
      equivalents: {zh: [雨季], en: [rainy season]}
      examples:
        - vi: Phải sửa xong chỗ dột trước mùa mưa.
          zh: 得赶在雨季前把漏水的地方修好。
          en: We have to fix the leak before the rainy season.
  relations:
    related: [mùa, mưa]
- headword: tắm nắng
  frequency_level: 4
  senses:
    - sense_key: sunbathe
      pos: phrase
      definitions:
        vi: Nằm hoặc ngồi cho ánh mặt trời chiếu lên da.
        zh: 躺着或坐着，让阳光照在皮肤上。
        en: To lie or sit with the sun shining on your skin.
      equivalents: {zh: [晒太阳, 日光浴], en: [sunbathe]}
      examples:
        - vi: Anh ấy ngủ quên lúc tắm nắng nên lưng đỏ như tôm luộc.
          zh: 他晒太阳时睡着了，后背红得像煮熟的虾。
          en: He fell asleep sunbathing and his back turned as red as a lobster.
  relations:
    related: [tắm, nắng]
- headword: trượt tuyết
  frequency_level: 4
  senses:
    - sense_key: ski
      pos: phrase
      definitions:
        vi: Lướt trên tuyết bằng ván gắn dưới chân.
        zh: 脚踩长板在雪地上滑行。
        en: To glide over snow on boards fixed to the feet.
      equivalents: {zh: [滑雪], en: [ski, skiing]}
      examples:
        - vi: Lần đầu trượt tuyết, tôi ngã không biết bao nhiêu lần.
          zh: 第一次滑雪，我不知摔了多少跤。
          en: The first time I skied, I lost count of how often I fell.
  relations:
    related: [tuyết]
- headword: bão đổ bộ
  frequency_level: 4
  senses:
    - sense_key: storm_landfall
      pos: phrase
      definitions:
        vi: Nói về cơn bão từ biển đi vào đất liền.
        zh: 指台风从海上进入陆地。
        en: Said of a storm moving from the sea onto land.
      equivalents: {zh: [台风登陆], en: [make landfall]}
      examples:
        - vi: Dân ven biển đã được sơ tán trước khi bão đổ bộ.
          zh: 沿海居民在台风登陆前已经疏散。
          en: Coastal residents were evacuated before the storm made landfall.
  relations:
    related: [bão]
- headword: nước lạnh
  frequency_level: 3
  senses:
    - sense_key: cold_water
      pos: phrase
      definitions:
        vi: Nước không được đun nóng hoặc đã được làm mát.
        zh: 没有加热或经过冰镇的水。
        en: Water that is unheated or has been chilled.
      equivalents: {zh: [冷水, 凉水], en: [cold water]}
      examples:
        - vi: Ngâm trứng luộc vào nước lạnh sẽ dễ bóc hơn.
          zh: 煮好的鸡蛋用冷水泡一泡更好剥。
          en: Boiled eggs peel more easily if you soak them in cold water.
  relations:
    related: [nước, lạnh]
- headword: lạnh buốt
  frequency_level: 4
  senses:
    - sense_key: biting_cold
      pos: phrase
      definitions:
        vi: Lạnh đến mức thấy tê và nhức.
        zh: 冷得让人发麻发疼。
        en: So cold that it numbs and hurts.
      equivalents: {zh: [冰冷, 刺骨], en: [freezing, icy]}
      examples:
        - vi: Nước suối lạnh buốt, tôi vừa nhúng chân đã rụt lại.
          zh: 溪水冰冷刺骨，我刚把脚伸进去就缩了回来。
          en: The stream was so icy that I pulled my foot straight back out.
  relations:
    related: [lạnh]
- headword: trở lạnh
  frequency_level: 4
  senses:
    - sense_key: turn_cold
      pos: phrase
      definitions:
        vi: Nói về thời tiết chuyển từ ấm sang rét.
        zh: 指天气由暖变寒。
        en: Said of weather that changes from warm to chilly.
      equivalents: {zh: [转冷, 降温], en: [turn cold]}
      examples:
        - vi: Mỗi lần trời trở lạnh, đầu gối ông lại nhức.
          zh: 每次天气转冷，爷爷的膝盖就疼。
          en: Grandpa's knees ache every time the weather turns cold.
  relations:
    related: [lạnh]
- headword: nước nóng
  frequency_level: 3
  senses:
    - sense_key: hot_water
      pos: phrase
      definitions:
        vi: Nước có nhiệt độ cao, dùng để tắm rửa hoặc pha đồ uống.
        zh: 用来洗浴或冲饮料的温度高的水。
        en: Heated water for washing or making drinks.
      equivalents: {zh: [热水], en: [hot water]}
      examples:
        - vi: Bật bình mười lăm phút mới có nước nóng nhé.
          zh: 热水器要开十五分钟才有热水。
          en: Leave the heater on for fifteen minutes to get hot water.
  relations:
    related: [nước, nóng]
- headword: nóng bức
  frequency_level: 4
  senses:
    - sense_key: sweltering
      pos: phrase
      definitions:
        vi: Nóng và ngột ngạt, không có gió.
        zh: 又热又不透气，没有风。
        en: Hot and stuffy, with no breeze.
      equivalents: {zh: [闷热, 炎热], en: [sweltering, muggy]}
      examples:
        - vi: Những hôm nóng bức, tôi chẳng muốn ăn gì ngoài dưa hấu.
          zh: 闷热的日子里，除了西瓜我什么都不想吃。
          en: On sweltering days I don't want to eat anything but watermelon.
  relations:
    related: [nóng]
- headword: nóng tính
  frequency_level: 3
  senses:
    - sense_key: quick_tempered
      pos: phrase
      definitions:
        vi: Có tính dễ nổi giận.
        zh: 性格上容易发火。
        en: Inclined to get angry easily.
      equivalents: {zh: [脾气急, 脾气暴躁], en: [hot-tempered]}
      examples:
        - vi: Từ ngày có cháu, bố tôi bớt nóng tính hẳn.
          zh: 自从有了孙子，我爸的脾气就没那么急了。
          en: My father has been much less hot-tempered since he became a grandpa.
  relations:
    related: [nóng, tính]
- headword: ấm áp
  frequency_level: 3
  senses:
    - sense_key: warm_and_cozy
      pos: phrase
      definitions:
        vi: Đem lại cảm giác ấm và dễ chịu cho cơ thể hoặc trong lòng.
        zh: 让身体或心里觉得暖和舒服。
        en: Giving a comfortable warmth to the body or the heart.
      equivalents: {zh: [温暖], en: [warm, cozy]}
      examples:
        - vi: Ánh đèn vàng làm căn phòng ấm áp hơn.
          zh: 黄色的灯光让房间显得更温暖。
          en: The yellow lamplight makes the room feel cozier.
  relations:
    related: [ấm]
- headword: bóng mát
  frequency_level: 4
  senses:
    - sense_key: shade
      pos: phrase
      definitions:
        vi: Chỗ không bị nắng chiếu vì có cây hoặc mái che.
        zh: 有树或棚子遮着、晒不到太阳的地方。
        en: An area that trees or a roof shelter from the sun.
      equivalents: {zh: [阴凉处, 树荫], en: [shade]}
      examples:
        - vi: Anh tìm chỗ có bóng mát mà đỗ xe.
          zh: 你找个阴凉处停车吧。
          en: Find a spot in the shade to park.
  relations:
    related: [bóng, mát]
- headword: độ ẩm
  frequency_level: 4
  senses:
    - sense_key: humidity
      pos: phrase
      definitions:
        vi: Lượng hơi nước có trong không khí.
        zh: 空气中所含水汽的多少。
        en: The amount of water vapor in the air.
      equivalents: {zh: [湿度], en: [humidity]}
      examples:
        - vi: Độ ẩm cao đến mức sàn nhà lúc nào cũng ướt.
          zh: 湿度高得连地板都总是湿的。
          en: The humidity is so high that the floor is always wet.
  relations:
    related: [độ, không khí]
- headword: gió mùa
  frequency_level: 4
  senses:
    - sense_key: monsoon
      pos: phrase
      definitions:
        vi: Gió thổi theo một hướng nhất định vào từng thời kỳ trong năm.
        zh: 一年中随季节改变方向的风。
        en: A wind that blows from a set direction at a certain time of year.
      equivalents: {zh: [季风], en: [monsoon]}
      examples:
        - vi: Mai gió mùa về, mẹ đã lấy chăn bông ra rồi.
          zh: 明天季风要来，妈妈已经把棉被拿出来了。
          en: The monsoon winds arrive tomorrow, so Mom has gotten out the quilts.
  relations:
    related: [gió, mùa]
- headword: lễ hội mùa xuân
  frequency_level: 4
  senses:
    - sense_key: springtime_festival
      pos: phrase
      definitions:
        vi: Hội truyền thống được mở vào những tháng ngay sau Tết.
        zh: 春节过后几个月里举办的传统庆典。
        en: A traditional celebration held in the months just after Tet.
      equivalents: {zh: [春季庙会], en: [spring festival]}
      examples:
        - vi: Đấu vật là phần vui nhất trong lễ hội mùa xuân của làng.
          zh: 摔跤是村里春季庙会上最热闹的节目。
          en: Wrestling is the best part of the village's spring festival.
  relations:
    related: [lễ hội, mùa xuân]
- headword: quần áo mùa hè
  frequency_level: 4
  senses:
    - sense_key: summer_clothes
      pos: phrase
      definitions:
        vi: Đồ mỏng và thoáng để mặc khi trời nóng.
        zh: 天热时穿的轻薄透气的衣服。
        en: Light, airy garments for hot weather.
      equivalents: {zh: [夏装], en: [summer clothes]}
      examples:
        - vi: Vào Sài Gòn thì chỉ cần mang quần áo mùa hè.
          zh: 去西贡只带夏装就够了。
          en: For Saigon, you only need to pack summer clothes.
  relations:
    related: [quần áo, mùa hè]
- headword: tiết trời mùa thu
  frequency_level: 4
  senses:
    - sense_key: autumn_weather
      pos: phrase
      definitions:
        vi: Kiểu thời tiết dịu, khô và hơi se lạnh sau mùa hè.
        zh: 夏天过后那种温和、干爽而微凉的气候。
        en: The mild, dry, slightly crisp conditions that follow summer.
      equivalents: {zh: [秋日天气], en: [fall weather]}
      examples:
        - vi: Tiết trời mùa thu rất hợp để chụp ảnh cưới.
          zh: 秋日天气很适合拍婚纱照。
          en: Fall weather is perfect for wedding photos.
  relations:
    related: [trời, mùa thu]
- headword: mùa đông lạnh giá
  frequency_level: 4
  senses:
    - sense_key: freezing_winter
      pos: phrase
      definitions:
        vi: Những tháng cuối năm rét đậm, khó chịu đựng.
        zh: 冷得让人难以忍受的那几个月。
        en: The months of severe cold that are hard to bear.
      equivalents: {zh: [寒冬], en: [freezing winter]}
      examples:
        - vi: Gấu ngủ trong hang suốt mùa đông lạnh giá.
          zh: 熊在洞里睡过整个寒冬。
          en: Bears sleep in their dens all through the freezing winter.
  relations:
    related: [mùa đông, lạnh]
- headword: không khí trong lành
  frequency_level: 3
  senses:
    - sense_key: fresh_air
      pos: phrase
      definitions:
        vi: Không khí sạch, không có khói bụi.
        zh: 没有烟尘的洁净空气。
        en: Clean air that is free of smoke and dust.
      equivalents: {zh: [新鲜空气], en: [fresh air]}
      examples:
        - vi: Thỉnh thoảng phải ra ngoại ô hít thở không khí trong lành.
          zh: 偶尔得去郊外呼吸一下新鲜空气。
          en: Now and then you have to get out of town for some fresh air.
  relations:
    related: [không khí]
- headword: đỉnh núi
  frequency_level: 3
  senses:
    - sense_key: summit
      pos: phrase
      definitions:
        vi: Điểm cao nhất của một ngọn núi.
        zh: 一座山最高的地方。
        en: The highest point of a mountain.
      equivalents: {zh: [山顶], en: [summit, mountaintop]}
      examples:
        - vi: Đi cáp treo chỉ hai mươi phút là lên tới đỉnh núi.
          zh: 坐缆车只要二十分钟就能到山顶。
          en: The cable car gets you to the summit in just twenty minutes.
  relations:
    related: [núi]
- headword: bờ sông
  frequency_level: 3
  senses:
    - sense_key: riverbank
      pos: phrase
      definitions:
        vi: Dải đất chạy dọc theo mép nước của con sông.
        zh: 沿着河水边缘的陆地。
        en: The strip of land along the edge of a river.
      equivalents: {zh: [河岸, 河边], en: [riverbank, riverside]}
      examples:
        - vi: Chiếc thuyền được buộc vào gốc dừa bên bờ sông.
          zh: 小船拴在河岸边的椰子树上。
          en: The boat is tied to a coconut palm on the riverbank.
  relations:
    related: [sông]
- headword: hồ sen
  frequency_level: 4
  senses:
    - sense_key: lotus_pond
      pos: phrase
      definitions:
        vi: Hồ nông có sen mọc kín mặt nước.
        zh: 水面长满荷花的浅水池。
        en: A shallow body of water covered with lotus plants.
      equivalents: {zh: [荷塘, 莲花池], en: [lotus pond]}
      examples:
        - vi: Gió từ hồ sen đưa hương thơm vào tận nhà.
          zh: 风把荷塘的清香一直送进屋里。
          en: The breeze carries the scent from the lotus pond right into the house.
  relations:
    related: [hồ, hoa]
- headword: bãi biển
  frequency_level: 3
  senses:
    - sense_key: beach
      pos: phrase
      definitions:
        vi: Dải cát phẳng nằm sát mép nước biển.
        zh: 紧挨着海水的平坦沙地。
        en: A flat stretch of sand at the edge of the sea.
      equivalents: {zh: [海滩], en: [beach]}
      examples:
        - vi: Sáng nay nhóm tình nguyện đi nhặt rác trên bãi biển.
          zh: 今天早上志愿者们去海滩捡垃圾。
          en: The volunteers picked up trash on the beach this morning.
  relations:
    related: [biển, cát]
- headword: đảo hoang
  frequency_level: 4
  senses:
    - sense_key: desert_island
      pos: phrase
      definitions:
        vi: Hòn đảo không có người sinh sống.
        zh: 没有人居住的岛屿。
        en: An island where nobody lives.
      equivalents: {zh: [荒岛], en: [desert island]}
      examples:
        - vi: Nếu bị kẹt trên đảo hoang, cậu muốn mang theo thứ gì?
          zh: 要是被困在荒岛上，你想带什么？
          en: If you were stuck on a desert island, what would you want with you?
  relations:
    related: [đảo]
- headword: cháy rừng
  frequency_level: 4
  senses:
    - sense_key: forest_fire
      pos: phrase
      definitions:
        vi: Đám lửa lớn lan rộng và thiêu cây cối trong rừng.
        zh: 在林区蔓延、烧毁树木的大火。
        en: A large blaze that spreads through woodland.
      equivalents: {zh: [森林火灾], en: [forest fire, wildfire]}
      examples:
        - vi: Một mẩu thuốc lá cũng đủ gây cháy rừng.
          zh: 一个烟头就足以引发森林火灾。
          en: A single cigarette butt is enough to start a forest fire.
  relations:
    related: [rừng, lửa]
- headword: trồng cây
  frequency_level: 3
  senses:
    - sense_key: plant_trees
      pos: phrase
      definitions:
        vi: Đặt cây non xuống đất cho bén rễ và lớn lên.
        zh: 把树苗栽进土里，让它生根长大。
        en: To set saplings in the ground so that they take root and grow.
      equivalents: {zh: [种树, 植树], en: [plant trees]}
      examples:
        - vi: Trước khi ra trường, lớp tôi trồng cây làm kỷ niệm.
          zh: 毕业前，我们班种树留作纪念。
          en: Before graduating, our class planted trees to mark the occasion.
  relations:
    related: [trồng, cây]
- headword: tưới cây
  frequency_level: 3
  senses:
    - sense_key: water_plants
      pos: phrase
      definitions:
        vi: Đổ hoặc phun nước cho cây khỏi khô héo.
        zh: 给植物洒水，使它不干枯。
        en: To pour or spray water on plants so that they do not wilt.
      equivalents: {zh: [浇花, 浇树], en: [water the plants]}
      examples:
        - vi: Nước vo gạo đừng đổ đi, để mẹ tưới cây.
          zh: 淘米水别倒掉，留给妈妈浇花。
          en: Don't throw out the rice water. I'll use it to water the plants.
  relations:
    related: [cây, nước]
- headword: cây xanh
  frequency_level: 3
  senses:
    - sense_key: greenery
      pos: phrase
      definitions:
        vi: Cây được trồng ở nơi công cộng để lấy bóng mát và làm sạch không khí.
        zh: 种在公共场所、用来遮阴和净化空气的树木。
        en: Trees planted in public places for shade and cleaner air.
      equivalents: {zh: [绿树, 绿化], en: [trees, greenery]}
      examples:
        - vi: Tôi chọn khu này vì có nhiều cây xanh.
          zh: 我选这个小区是因为绿树多。
          en: I chose this neighborhood because it has so much greenery.
  relations:
    related: [cây, xanh]
- headword: bó hoa
  frequency_level: 3
  senses:
    - sense_key: bouquet
      pos: phrase
      definitions:
        vi: Nhiều cành hoa được buộc lại với nhau.
        zh: 扎在一起的若干枝花。
        en: A number of flower stems tied together.
      equivalents: {zh: [花束], en: [bouquet]}
      examples:
        - vi: Ai để bó hoa này trên bàn tôi thế?
          zh: 是谁把这束花放在我桌上的？
          en: Who left this bouquet on my desk?
  relations:
    related: [hoa]
- headword: bãi cỏ
  frequency_level: 3
  senses:
    - sense_key: lawn
      pos: phrase
      definitions:
        vi: Khoảng đất phẳng có cỏ mọc kín.
        zh: 长满青草的一片平地。
        en: A flat piece of ground covered with grass.
      equivalents: {zh: [草地, 草坪], en: [lawn, grass]}
      examples:
        - vi: Mình dựng lều ở bãi cỏ cạnh suối nhé.
          zh: 我们把帐篷搭在溪边的草地上吧。
          en: Let's pitch the tent on the grass by the stream.
  relations:
    related: [cỏ]
- headword: lá chuối
  frequency_level: 4
  senses:
    - sense_key: banana_leaf
      pos: phrase
      definitions:
        vi: Lá to và dài của cây chuối, hay dùng để gói đồ ăn.
        zh: 香蕉树又宽又长的叶子，常用来包食物。
        en: The long, broad leaf of the banana plant, often used to wrap food.
      equivalents: {zh: [香蕉叶, 芭蕉叶], en: [banana leaf]}
      examples:
        - vi: Xôi gói bằng lá chuối thơm hơn đựng hộp xốp.
          zh: 用芭蕉叶包的糯米饭比装在泡沫盒里的香。
          en: Sticky rice smells better wrapped in a banana leaf than in a foam box.
  relations:
    related: [lá, chuối]
- headword: ruộng lúa
  frequency_level: 3
  senses:
    - sense_key: rice_field
      pos: phrase
      definitions:
        vi: Thửa đất có bờ giữ nước để cấy lúa.
        zh: 四周有埂、蓄水种稻的田。
        en: A plot with low banks that hold water for growing rice.
      equivalents: {zh: [稻田], en: [rice field, paddy]}
      examples:
        - vi: Cửa sổ phòng tôi nhìn thẳng ra ruộng lúa.
          zh: 我房间的窗户正对着稻田。
          en: My window looks straight out onto the rice fields.
  relations:
    related: [lúa, ruộng]
- headword: động đất
  frequency_level: 4
  senses:
    - sense_key: earthquake
      pos: phrase
      definitions:
        vi: Hiện tượng mặt đất bất ngờ rung chuyển.
        zh: 地面突然摇晃的自然现象。
        en: A sudden shaking of the ground.
      equivalents: {zh: [地震], en: [earthquake]}
      examples:
        - vi: Thấy đèn đung đưa, tôi mới biết là có động đất.
          zh: 看见吊灯在晃，我才知道地震了。
          en: I only realized it was an earthquake when I saw the lamp swinging.
  relations:
    related: [đất]
- headword: nhóm lửa
  frequency_level: 4
  senses:
    - sense_key: light_fire
      pos: phrase
      definitions:
        vi: Làm cho củi hoặc than bắt đầu cháy.
        zh: 使柴或炭烧起来。
        en: To get wood or charcoal burning.
      equivalents: {zh: [生火], en: [light a fire]}
      examples:
        - vi: Củi ướt thế này thì nhóm lửa sao được?
          zh: 柴这么湿，怎么生火？
          en: How can we light a fire with wood this wet?
  relations:
    related: [lửa, nhóm]
- headword: đồi cát
  frequency_level: 4
  senses:
    - sense_key: sand_dune
      pos: phrase
      definitions:
        vi: Gò cao do gió thổi cát dồn lại mà thành.
        zh: 风把沙子吹到一起堆成的小山。
        en: A hill of sand piled up by the wind.
      equivalents: {zh: [沙丘], en: [sand dune]}
      examples:
        - vi: Ở Mũi Né, bọn trẻ thích nhất trò trượt từ trên đồi cát xuống.
          zh: 在美奈，孩子们最喜欢从沙丘上滑下来。
          en: In Mui Ne, the kids' favorite thing was sliding down the sand dunes.
  relations:
    related: [cát]
- headword: động vật hoang dã
  frequency_level: 4
  senses:
    - sense_key: wildlife
      pos: phrase
      definitions:
        vi: Các loài vật sống tự do trong thiên nhiên, không do người nuôi.
        zh: 在大自然中生活、不是由人饲养的动物。
        en: Animals that live freely in nature and are not raised by people.
      equivalents: {zh: [野生动物], en: [wildlife, wild animal]}
      examples:
        - vi: Trung tâm chữa trị cho động vật hoang dã rồi thả về rừng.
          zh: 中心救治野生动物，然后把它们放归森林。
          en: The center treats wild animals and releases them back into the forest.
  relations:
    related: [động vật, rừng]
- headword: chó con
  frequency_level: 3
  senses:
    - sense_key: puppy
      pos: phrase
      definitions:
        vi: Con chó còn nhỏ, mới sinh được ít lâu.
        zh: 出生不久、还没长大的狗。
        en: A very young dog.
      equivalents: {zh: [小狗], en: [puppy]}
      examples:
        - vi: Chú chó con tha mất một chiếc tất của tôi.
          zh: 小狗叼走了我的一只袜子。
          en: The puppy ran off with one of my socks.
  relations:
    related: [chó, con]
- headword: nuôi mèo
  frequency_level: 3
  senses:
    - sense_key: keep_cat
      pos: phrase
      definitions:
        vi: Cho mèo ăn, ở và chăm nó trong nhà mình.
        zh: 在家里喂养和照顾猫。
        en: To feed and care for a cat in your home.
      equivalents: {zh: [养猫], en: [keep a cat]}
      examples:
        - vi: Tôi muốn nuôi mèo nhưng chủ nhà không đồng ý.
          zh: 我想养猫，可是房东不同意。
          en: I want to keep a cat, but my landlord won't allow it.
  relations:
    related: [mèo]
- headword: chim hót
  frequency_level: 4
  senses:
    - sense_key: birds_sing
      pos: phrase
      definitions:
        vi: Nói về chim cất lên những chuỗi tiếng êm tai.
        zh: 指鸟发出一连串好听的声音。
        en: Said of birds making a string of musical sounds.
      equivalents: {zh: [鸟鸣, 鸟叫], en: [birdsong]}
      examples:
        - vi: Về quê, sáng nào tôi cũng thức dậy trong tiếng chim hót.
          zh: 回到乡下，我每天早上都在鸟鸣声中醒来。
          en: Back in the country, I wake to birdsong every morning.
  relations:
    related: [chim]
- headword: gà trống
  frequency_level: 3
  senses:
    - sense_key: rooster
      pos: phrase
      definitions:
        vi: Con gà đực, có mào đỏ và hay gáy lúc rạng sáng.
        zh: 有红冠、天快亮时会打鸣的雄鸡。
        en: A male chicken with a red comb that crows at dawn.
      equivalents: {zh: [公鸡], en: [rooster]}
      examples:
        - vi: Con gà trống nhà bên gáy từ ba giờ sáng.
          zh: 隔壁的公鸡凌晨三点就开始打鸣。
          en: The rooster next door starts crowing at three in the morning.
  relations:
    related: [gà]
- headword: vịt quay
  frequency_level: 4
  senses:
    - sense_key: roast_duck
      pos: phrase
      definitions:
        vi: Vịt ướp gia vị rồi nướng nguyên con đến khi da giòn.
        zh: 腌好后整只烤到皮脆的鸭子。
        en: A whole seasoned duck cooked until the skin is crisp.
      equivalents: {zh: [烤鸭], en: [roast duck]}
      examples:
        - vi: Chặt cho tôi nửa con vịt quay mang về.
          zh: 给我切半只烤鸭，打包带走。
          en: Chop up half a roast duck for me to take home.
  relations:
    related: [vịt, quay]
- headword: chăn trâu
  frequency_level: 4
  senses:
    - sense_key: herd_buffalo
      pos: phrase
      definitions:
        vi: Dắt trâu đi ăn cỏ và trông coi nó.
        zh: 带水牛去吃草并照看它。
        en: To take water buffalo out to graze and watch over them.
      equivalents: {zh: [放牛], en: [herd buffalo]}
      examples:
        - vi: Hồi nhỏ, bố tôi sáng đi học, chiều đi chăn trâu.
          zh: 我爸爸小时候上午上学，下午放牛。
          en: As a boy, my father went to school in the morning and herded buffalo in the afternoon.
  relations:
    related: [trâu]
- headword: heo đất
  frequency_level: 4
  senses:
    - sense_key: piggy_bank
      pos: phrase
      definitions:
        vi: (Miền Nam) Ống hình con heo bằng đất nung, dùng để bỏ tiền tiết kiệm.
        zh: （南方）用来攒钱的猪形陶罐。
        en: (Southern) A pig-shaped clay container for saving money.
      equivalents: {zh: [存钱罐], en: [piggy bank]}
      examples:
        - vi: Bé đập heo đất lấy tiền mua quà cho má.
          zh: 孩子砸开存钱罐，拿钱给妈妈买礼物。
          en: She broke her piggy bank to buy her mom a present.
  relations:
    related: [heo, đất]
- headword: cưỡi ngựa
  frequency_level: 4
  senses:
    - sense_key: ride_horse
      pos: phrase
      definitions:
        vi: Ngồi trên lưng ngựa và điều khiển nó đi.
        zh: 坐在马背上驾驭它前进。
        en: To sit on a horse's back and guide it along.
      equivalents: {zh: [骑马], en: [ride a horse]}
      examples:
        - vi: Trẻ em Mông Cổ biết cưỡi ngựa từ rất sớm.
          zh: 蒙古的孩子很小就会骑马。
          en: Mongolian children learn to ride horses very young.
  relations:
    related: [ngựa]
- headword: ngà voi
  frequency_level: 4
  senses:
    - sense_key: ivory
      pos: phrase
      definitions:
        vi: Chiếc răng dài, màu trắng mọc chìa ra khỏi miệng voi.
        zh: 从大象嘴里伸出来的白色长牙。
        en: The long white tooth that sticks out of an elephant's mouth.
      equivalents: {zh: [象牙], en: [ivory, tusk]}
      examples:
        - vi: Mua đồ trang sức bằng ngà voi là phạm pháp.
          zh: 购买象牙饰品是违法的。
          en: Buying jewelry made of ivory is illegal.
  relations:
    related: [voi]
- headword: bẫy chuột
  frequency_level: 4
  senses:
    - sense_key: mousetrap
      pos: phrase
      definitions:
        vi: Dụng cụ có gài mồi để bắt chuột.
        zh: 放上诱饵用来捉老鼠的器具。
        en: A baited device for catching mice or rats.
      equivalents: {zh: [捕鼠器, 老鼠夹], en: [mousetrap]}
      examples:
        - vi: Mồi thì mất mà cái bẫy chuột vẫn trống không.
          zh: 诱饵没了，捕鼠器却还是空的。
          en: The bait is gone, but the mousetrap is still empty.
  relations:
    related: [chuột]
- headword: mặt trăng
  frequency_level: 3
  senses:
    - sense_key: moon
      pos: noun
      definitions:
        vi: Thiên thể quay quanh Trái Đất, thường thấy sáng vào ban đêm.
        zh: 绕着地球转、夜里看起来很亮的天体。
        en: The body that circles the Earth and shines at night.
      equivalents: {zh: [月亮, 月球], en: [moon]}
      examples:
        - vi: Bố ơi, sao mặt trăng cứ đi theo mình thế?
          zh: 爸爸，月亮为什么老跟着我们走？
          en: Dad, why does the moon keep following us?
  relations:
    collocation: [lên mặt trăng]
    synonym: [trăng]
    related: [mặt trời, ngôi sao]
- headword: thiên nhiên
  frequency_level: 3
  senses:
    - sense_key: nature
      pos: noun
      definitions:
        vi: Núi sông, cây cỏ, muông thú và mọi thứ không do con người làm ra.
        zh: 山河、草木、动物等一切不是人造的东西。
        en: Land, water, plants, animals and all that people did not make.
      equivalents: {zh: [大自然, 自然], en: [nature]}
      examples:
        - vi: Cuối tuần tôi hay đưa con về quê cho gần gũi với thiên nhiên.
          zh: 周末我常带孩子回乡下，让他们亲近大自然。
          en: On weekends I often take the kids to the country to be close to nature.
  relations:
    collocation: [bảo vệ thiên nhiên]
    related: [môi trường, rừng]
- headword: nhiệt độ
  frequency_level: 3
  senses:
    - sense_key: temperature
      pos: noun
      definitions:
        vi: Số đo cho biết nóng hay lạnh đến mức nào.
        zh: 表示冷热程度的数值。
        en: A measure of how hot or cold something is.
      equivalents: {zh: [温度, 气温], en: [temperature]}
      examples:
        - vi: Đêm nay nhiệt độ ở Sa Pa có thể xuống dưới năm độ.
          zh: 今晚沙坝的气温可能降到五度以下。
          en: The temperature in Sa Pa may drop below five degrees tonight.
  relations:
    collocation: [nhiệt độ cơ thể]
    related: [độ, thời tiết]
- headword: khí hậu
  frequency_level: 3
  senses:
    - sense_key: climate
      pos: noun
      definitions:
        vi: Kiểu thời tiết thường thấy ở một vùng qua nhiều năm.
        zh: 一个地区多年来常见的天气情况。
        en: The usual weather of a region over many years.
      equivalents: {zh: [气候], en: [climate]}
      examples:
        - vi: Đà Lạt có khí hậu mát mẻ quanh năm.
          zh: 大叻的气候四季凉爽。
          en: Da Lat has a cool climate all year round.
  relations:
    collocation: [biến đổi khí hậu]
    related: [thời tiết, mùa]
- headword: hổ
  frequency_level: 3
  senses:
    - sense_key: tiger
      pos: noun
      classifier: con
      definitions:
        vi: Thú dữ lớn họ mèo, lông vàng có vằn đen; miền Nam gọi là “cọp”.
        zh: 毛黄色、有黑色条纹的大型猫科猛兽，南方叫“cọp”。
        en: A large wild cat with orange fur and black stripes; called “cọp” in the South.
      equivalents: {zh: [老虎], en: [tiger]}
      examples:
        - vi: Trời nóng quá nên con hổ trong sở thú chỉ nằm ngủ.
          zh: 天太热了，动物园里的老虎只顾躺着睡觉。
          en: It was so hot that the tiger at the zoo just lay there sleeping.
  relations:
    collocation: [hổ con]
    related: [mèo, rừng, động vật]
- headword: lên mặt trăng
  frequency_level: 5
  senses:
    - sense_key: go_to_moon
      pos: phrase
      definitions:
        vi: Bay từ Trái Đất tới mặt trăng.
        zh: 从地球飞到月球上。
        en: To travel from the Earth to the moon.
      equivalents: {zh: [登月], en: [go to the moon]}
      examples:
        - vi: Tàu vũ trụ lên mặt trăng mất khoảng ba ngày.
          zh: 宇宙飞船飞到月球大约要三天。
          en: It takes a spacecraft about three days to go to the moon.
  relations:
    related: [lên, mặt trăng]
- headword: bảo vệ thiên nhiên
  frequency_level: 4
  senses:
    - sense_key: protect_nature
      pos: phrase
      definitions:
        vi: Giữ cho rừng, biển và các loài vật không bị tàn phá.
        zh: 使森林、海洋和动物不受破坏。
        en: To keep forests, seas and wildlife from harm.
      equivalents: {zh: [保护大自然], en: [protect nature]}
      examples:
        - vi: Hòn đảo này cấm túi ni lông để bảo vệ thiên nhiên.
          zh: 为了保护大自然，这座岛禁用塑料袋。
          en: This island bans plastic bags to protect nature.
  relations:
    related: [bảo vệ, thiên nhiên]
- headword: biến đổi khí hậu
  frequency_level: 4
  senses:
    - sense_key: climate_change
      pos: phrase
      definitions:
        vi: Sự thay đổi lâu dài của nhiệt độ và thời tiết trên Trái Đất.
        zh: 地球上气温和天气的长期改变。
        en: The long-term shift in the Earth's temperatures and weather.
      equivalents: {zh: [气候变化], en: [climate change]}
      examples:
        - vi: Do biến đổi khí hậu, mùa khô ở miền Tây ngày càng kéo dài.
          zh: 由于气候变化，湄公河三角洲的旱季越来越长。
          en: Because of climate change, the dry season in the Mekong Delta keeps getting longer.
  relations:
    related: [khí hậu, môi trường]
- headword: hổ con
  frequency_level: 5
  senses:
    - sense_key: tiger_cub
      pos: phrase
      definitions:
        vi: Con hổ còn nhỏ.
        zh: 还没长大的老虎。
        en: A tiger that is still young.
      equivalents: {zh: [小老虎], en: [tiger cub]}
      examples:
        - vi: Hổ con mới sinh trông chẳng khác gì con mèo.
          zh: 刚出生的小老虎看起来跟猫没什么两样。
          en: A newborn tiger cub looks just like a cat.
  relations:
    related: [hổ, con]
- headword: thỏ
  frequency_level: 3
  senses:
    - sense_key: rabbit
      pos: noun
      classifier: con
      definitions:
        vi: Con vật nhỏ tai dài, đuôi ngắn, lông mềm, nhảy rất nhanh.
        zh: 耳朵长、尾巴短、毛很软、跳得很快的小动物。
        en: A small, furry, hopping animal with long ears and a short tail.
      equivalents: {zh: [兔子], en: [rabbit]}
      examples:
        - vi: Con thỏ nhà tôi lại gặm đứt dây sạc rồi.
          zh: 我家的兔子又把充电线咬断了。
          en: My rabbit has chewed through the charging cable again.
  relations:
    collocation: [nhát như thỏ đế]
    related: [động vật, cà rốt]
- headword: khỉ
  frequency_level: 3
  senses:
    - sense_key: monkey
      pos: noun
      classifier: con
      definitions:
        vi: Con vật leo trèo giỏi, có bàn tay cầm nắm được, thường sống theo đàn.
        zh: 善于攀爬、能用手抓东西、多成群生活的动物。
        en: A climbing animal with grasping hands that usually lives in groups.
      equivalents: {zh: [猴子], en: [monkey]}
      examples:
        - vi: Cất kính đi, khỉ trên đảo này hay giật đồ lắm.
          zh: 把眼镜收起来，这座岛上的猴子很爱抢东西。
          en: Put your glasses away. The monkeys on this island love to snatch things.
    - sense_key: mild_curse
      pos: interjection
      definitions:
        vi: Tiếng rủa nhẹ khi bực mình, dùng trong lời nói suồng sã.
        zh: 恼火时随口说的不太重的骂人话。
        en: A mild, informal curse that shows annoyance.
      equivalents: {zh: [见鬼], en: [darn]}
      examples:
        - vi: Khỉ thật, lại quên chìa khóa rồi!
          zh: 真见鬼，又忘带钥匙了！
          en: Darn it, I forgot my keys again!
  relations:
    collocation: [cầu khỉ]
    related: [động vật, rừng]
- headword: trái đất
  frequency_level: 3
  senses:
    - sense_key: earth
      pos: noun
      definitions:
        vi: Hành tinh nơi con người đang sống.
        zh: 人类生活的这颗行星。
        en: The planet that we live on.
      equivalents: {zh: [地球], en: [earth]}
      examples:
        - vi: Trái đất quay một vòng quanh mặt trời mất một năm.
          zh: 地球绕太阳转一圈要一年。
          en: The earth takes a year to go around the sun.
  relations:
    collocation: [trái đất tròn]
    related: [thế giới, mặt trời, mặt trăng]
- headword: phong cảnh
  frequency_level: 3
  senses:
    - sense_key: scenery
      pos: noun
      definitions:
        vi: Cảnh núi sông, cây cối, làng mạc bày ra trước mắt.
        zh: 眼前的山水、树木、村庄等景象。
        en: The hills, water, trees and villages that can be seen in a place.
      equivalents: {zh: [风景], en: [scenery, landscape]}
      examples:
        - vi: Đi tàu tuy chậm nhưng được ngắm phong cảnh dọc đường.
          zh: 坐火车虽然慢，但是能看沿途的风景。
          en: The train is slow, but you get to enjoy the scenery along the way.
  relations:
    collocation: [tranh phong cảnh]
    synonym: [cảnh]
    related: [thiên nhiên]
- headword: ruộng
  frequency_level: 3
  senses:
    - sense_key: field
      pos: noun
      classifier: thửa
      definitions:
        vi: Mảnh đất có bờ bao quanh, dùng để trồng lúa hoặc hoa màu.
        zh: 四周有田埂、用来种水稻或其他庄稼的土地。
        en: A plot with low banks around it, used for rice or other crops.
      equivalents: {zh: [田, 田地], en: [field, paddy]}
      examples:
        - vi: Trời chưa sáng, bố mẹ tôi đã ra ruộng.
          zh: 天还没亮，我父母就下田了。
          en: My parents were out in the fields before dawn.
  relations:
    collocation: [ruộng lúa, ruộng bậc thang]
    related: [lúa, nông dân, đất]
- headword: rắn
  frequency_level: 3
  senses:
    - sense_key: snake
      pos: noun
      classifier: con
      definitions:
        vi: Con vật thân dài, có vảy, không chân; một số loài có nọc độc.
        zh: 身体细长、有鳞、没有脚的动物，有的有毒。
        en: A long, scaly animal with no legs; some kinds are venomous.
      equivalents: {zh: [蛇], en: [snake]}
      examples:
        - vi: Đừng đi vào chỗ cỏ rậm, có rắn đấy.
          zh: 别往草深的地方走，有蛇。
          en: Stay out of the long grass. There are snakes.
    - sense_key: hard
      pos: adjective
      definitions:
        vi: Cứng và chắc, khó làm biến dạng.
        zh: 坚实，不容易变形。
        en: Firm and difficult to bend or break.
      equivalents: {zh: [硬, 坚硬], en: [hard, solid]}
      examples:
        - vi: Bánh để mấy hôm đã rắn như đá.
          zh: 饼放了几天，已经硬得像石头了。
          en: After a few days the cake had gone as hard as a rock.
  relations:
    collocation: [rắn độc]
    related: [động vật, cứng]
- headword: nhát như thỏ đế
  frequency_level: 5
  senses:
    - sense_key: very_timid
      pos: phrase
      definitions:
        vi: Rất hay sợ, chuyện nhỏ cũng hoảng.
        zh: 非常容易害怕，一点儿小事就吓坏了。
        en: Frightened by the smallest thing.
      equivalents: {zh: [胆小如鼠], en: [timid as a mouse]}
      examples:
        - vi: Nó nhát như thỏ đế, không dám xem phim ma đâu.
          zh: 他胆小如鼠，才不敢看鬼片呢。
          en: He's such a scaredy-cat. He'd never dare watch a ghost movie.
  relations:
    related: [như, thỏ, sợ]
- headword: cầu khỉ
  frequency_level: 5
  senses:
    - sense_key: monkey_bridge
      pos: phrase
      definitions:
        vi: Cầu rất hẹp làm bằng thân tre hoặc gỗ, bắc qua kênh rạch.
        zh: 用竹竿或木头搭在小河上的极窄的桥。
        en: A very narrow footbridge of bamboo or logs over a canal.
      equivalents: {zh: [独木桥], en: [monkey bridge]}
      examples:
        - vi: Lần đầu đi cầu khỉ, tôi suýt rơi xuống mương.
          zh: 第一次走独木桥，我差点儿掉进水沟里。
          en: The first time I crossed a monkey bridge, I nearly fell into the ditch.
  relations:
    related: [cầu, khỉ, miền Tây]
- headword: trái đất tròn
  frequency_level: 5
  senses:
    - sense_key: small_world
      pos: phrase
      definitions:
        vi: Lời nói khi tình cờ gặp lại người quen, hoặc khi tin rằng sẽ còn gặp lại.
        zh: 意外遇到熟人，或相信以后还会再见时说的话。
        en: Said on meeting someone again by chance, or to say that paths will cross again.
      equivalents: {zh: [世界真小], en: [it's a small world]}
      examples:
        - vi: Đúng là trái đất tròn, không ngờ lại gặp cậu ở đây!
          zh: 世界真小，没想到会在这儿碰到你！
          en: What a small world! I never expected to run into you here!
  relations:
    related: [trái đất, tròn]
- headword: tranh phong cảnh
  frequency_level: 5
  senses:
    - sense_key: landscape_painting
      pos: phrase
      definitions:
        vi: Bức vẽ cảnh thiên nhiên, làng quê hoặc phố phường.
        zh: 描绘自然、乡村或街道景色的画。
        en: A picture of natural, village or street scenery.
      equivalents: {zh: [风景画], en: [landscape painting]}
      examples:
        - vi: Tường này trống quá, treo một bức tranh phong cảnh đi.
          zh: 这面墙太空了，挂一幅风景画吧。
          en: This wall is so bare. Let's hang a landscape on it.
  relations:
    related: [tranh, phong cảnh]
- headword: ruộng bậc thang
  frequency_level: 4
  senses:
    - sense_key: terraced_field
      pos: phrase
      definitions:
        vi: Ruộng làm thành nhiều tầng trên sườn đồi núi.
        zh: 在山坡上一层一层开出来的田。
        en: Farmland cut into a hillside in steps.
      equivalents: {zh: [梯田], en: [rice terrace, terraced field]}
      examples:
        - vi: Mùa lúa chín, ruộng bậc thang vàng rực cả sườn núi.
          zh: 稻子成熟的时候，满山的梯田一片金黄。
          en: When the rice ripens, the terraces turn the whole mountainside gold.
  relations:
    related: [ruộng, núi]
- headword: rắn độc
  frequency_level: 5
  senses:
    - sense_key: venomous_snake
      pos: phrase
      definitions:
        vi: Loài rắn có nọc, cắn có thể gây chết người.
        zh: 有毒液、咬人可能致命的蛇。
        en: A snake whose bite carries poison and can kill.
      equivalents: {zh: [毒蛇], en: [venomous snake]}
      examples:
        - vi: Bị rắn độc cắn thì phải đến bệnh viện ngay.
          zh: 被毒蛇咬了必须马上去医院。
          en: If a venomous snake bites you, get to a hospital right away.
  relations:
    related: [rắn, nguy hiểm]
