- headword: ngày
  frequency_level: 1
  senses:
    - sense_key: day
      pos: noun
      definitions:
        vi: Khoảng thời gian dài hai mươi bốn giờ.
        zh: 二十四小时的一段时间。
        en: A period of twenty-four hours.
      equivalents: {zh: [天, 日], en: [day]}
      examples:
        - vi: Anh định ở Hội An mấy ngày?
          zh: 你打算在会安待几天？
          en: How many days do you plan to spend in Hoi An?
        - vi: Cây này hai ngày mới phải tưới một lần.
          zh: 这棵植物两天浇一次水就行。
          en: This plant only needs watering every two days.
    - sense_key: date
      pos: noun
      definitions:
        vi: Một hôm cụ thể trong tháng hoặc trong năm.
        zh: 一个月或一年里特定的某一天。
        en: A particular day of the month or year.
      equivalents: {zh: [号, 日期], en: [date]}
      examples:
        - vi: Trường khai giảng vào ngày mùng năm tháng Chín.
          zh: 学校九月五号开学。
          en: School starts on the fifth of September.
    - sense_key: daytime
      pos: noun
      definitions:
        vi: Khoảng từ lúc mặt trời mọc đến lúc mặt trời lặn.
        zh: 从日出到日落的那段时间。
        en: The hours between sunrise and sunset.
      equivalents: {zh: [白天], en: [daytime]}
      examples:
        - vi: Mùa đông ngày ngắn, đêm dài.
          zh: 冬天白天短，夜晚长。
          en: In winter the days are short and the nights are long.
    - sense_key: past_period
      pos: noun
      definitions:
        vi: Một quãng đời hoặc thời kỳ, thường là đã qua.
        zh: 某个时期，多指过去的。
        en: A stage of life or an era, usually in the past.
      equivalents: {zh: [时候, 日子], en: [days, time]}
      examples:
        - vi: Ngày còn đi học, tôi rất sợ môn hóa.
          zh: 上学的时候，我很怕化学。
          en: In my school days I dreaded chemistry.
  relations:
    collocation: [cả ngày, ngày lễ, ngày xưa, ban ngày]
    synonym: [hôm]
    antonym: [đêm]
- headword: tháng
  frequency_level: 1
  senses:
    - sense_key: month
      pos: noun
      definitions:
        vi: Một trong mười hai phần của năm, dài khoảng ba mươi ngày.
        zh: 一年的十二分之一，大约三十天。
        en: One of the twelve parts of a year, about thirty days long.
      equivalents: {zh: [月], en: [month]}
      examples:
        - vi: Khóa học kéo dài ba tháng.
          zh: 这门课程为期三个月。
          en: The course lasts three months.
        - vi: Đi Sa Pa vào tháng mấy thì đẹp nhất?
          zh: 几月去沙坝最美？
          en: Which month is the best for visiting Sa Pa?
  relations:
    collocation: [tháng sau, tháng trước, cuối tháng]
    related: [năm, tuần, ngày]
- headword: tuần
  frequency_level: 1
  senses:
    - sense_key: week
      pos: noun
      definitions:
        vi: Khoảng bảy ngày liền nhau, thường tính từ thứ Hai.
        zh: 连续的七天，通常从星期一算起。
        en: A run of seven days, usually counted from Monday.
      equivalents: {zh: [星期, 周], en: [week]}
      examples:
        - vi: Mỗi tuần tôi đi bơi hai lần.
          zh: 我每周去游两次泳。
          en: I go swimming twice a week.
        - vi: Tuần này đến lượt ai đổ rác?
          zh: 这个星期轮到谁倒垃圾？
          en: Whose turn is it to take out the trash this week?
  relations:
    collocation: [tuần sau, tuần trước, cuối tuần]
    related: [ngày, tháng]
- headword: giờ
  frequency_level: 1
  senses:
    - sense_key: clock_time
      pos: noun
      definitions:
        vi: Thời điểm trong ngày, tính theo đồng hồ.
        zh: 钟表所显示的一天中的时刻。
        en: A point in the day as shown by the clock.
      equivalents: {zh: [点, 点钟], en: [o'clock, time]}
      examples:
        - vi: Siêu thị mở cửa đến mười giờ.
          zh: 超市营业到十点。
          en: The supermarket is open until ten o'clock.
        - vi: Sáu giờ mẹ gọi con dậy nhé.
          zh: 妈，六点叫我起床吧。
          en: Mom, wake me at six, please.
    - sense_key: hour
      pos: noun
      definitions:
        vi: Khoảng thời gian dài sáu mươi phút.
        zh: 六十分钟的一段时间。
        en: A period of sixty minutes.
      equivalents: {zh: [小时], en: [hour]}
      examples:
        - vi: Thuê xe đạp hai mươi nghìn một giờ.
          zh: 租自行车一小时两万越南盾。
          en: Bike rental is twenty thousand dong an hour.
    - sense_key: scheduled_period
      pos: noun
      definitions:
        vi: Khoảng thời gian được dành cho một việc hoặc một môn học.
        zh: 安排给某项活动或某门课的时间。
        en: The time set aside for an activity or a lesson.
      equivalents: {zh: [时间, 课], en: [time, period]}
      examples:
        - vi: Nó lại ngủ gật trong giờ toán.
          zh: 他又在数学课上打瞌睡了。
          en: He dozed off in math class again.
    - sense_key: now
      pos: adverb
      definitions:
        vi: Cách nói ngắn, thân mật để chỉ lúc này.
        zh: 口语中指此刻的简短说法。
        en: A short, informal way to refer to the present moment.
      equivalents: {zh: [现在], en: [now]}
      examples:
        - vi: Ăn xong rồi, giờ mình đi đâu?
          zh: 吃完了，现在我们去哪儿？
          en: We've eaten, so where do we go now?
  relations:
    collocation: [mấy giờ, đúng giờ, giờ cao điểm, hết giờ]
    synonym: [tiếng]
    related: [phút, đồng hồ]
- headword: phút
  frequency_level: 1
  senses:
    - sense_key: minute
      pos: noun
      definitions:
        vi: Đơn vị thời gian bằng sáu mươi giây.
        zh: 时间单位，等于六十秒。
        en: A unit of time equal to sixty seconds.
      equivalents: {zh: [分钟, 分], en: [minute]}
      examples:
        - vi: Trứng luộc bảy phút là vừa.
          zh: 鸡蛋煮七分钟正好。
          en: Seven minutes is just right for a boiled egg.
        - vi: Cho tôi xin năm phút để giải thích.
          zh: 请给我五分钟解释一下。
          en: Give me five minutes to explain.
    - sense_key: moment
      pos: noun
      definitions:
        vi: Khoảng thời gian rất ngắn khi một việc xảy ra.
        zh: 事情发生的那很短的一刻。
        en: The very short time in which something happens.
      equivalents: {zh: [时刻, 一刻], en: [moment]}
      examples:
        - vi: Đến phút chia tay, ai cũng rưng rưng.
          zh: 到了分别的时刻，大家都红了眼圈。
          en: At the moment of parting, everyone was close to tears.
  relations:
    collocation: [vài phút, phút chót, giây phút]
    related: [giờ, giây]
- headword: giây
  frequency_level: 2
  senses:
    - sense_key: second
      pos: noun
      definitions:
        vi: Đơn vị thời gian bằng một phần sáu mươi của phút.
        zh: 时间单位，一分钟的六十分之一。
        en: A unit of time equal to one sixtieth of a minute.
      equivalents: {zh: [秒], en: [second]}
      examples:
        - vi: Đèn đỏ còn ba mươi giây nữa.
          zh: 红灯还有三十秒。
          en: There are thirty seconds left on the red light.
  relations:
    collocation: [giây phút]
    related: [phút, giờ]
- headword: buổi
  frequency_level: 2
  senses:
    - sense_key: part_of_day
      pos: noun
      definitions:
        vi: Một phần của ngày, như sáng, trưa, chiều hoặc tối.
        zh: 一天中的一段，如上午、中午、下午或晚上。
        en: A section of the day, such as the morning or the evening.
      equivalents: {zh: [时段, 半天], en: [part of the day, half day]}
      examples:
        - vi: Em xin nghỉ một buổi để đưa mẹ đi khám.
          zh: 我想请半天假，带妈妈去看病。
          en: I'd like half a day off to take my mother to the doctor.
    - sense_key: session
      pos: classifier
      definitions:
        vi: Dùng để đếm từng lần học, họp hoặc biểu diễn.
        zh: 用于计算上课、开会或演出的次数。
        en: Used to count lessons, meetings and performances.
      equivalents: {zh: [场, 次], en: [session]}
      examples:
        - vi: Buổi hòa nhạc tối qua kín hết chỗ.
          zh: 昨晚那场音乐会座无虚席。
          en: Last night's concert was completely full.
  relations:
    collocation: [buổi sáng, buổi trưa, buổi chiều, buổi tối]
    related: [ngày, cuộc]
- headword: sáng
  frequency_level: 1
  senses:
    - sense_key: morning
      pos: noun
      definitions:
        vi: Phần đầu của ngày, trước lúc trưa.
        zh: 一天开始到中午以前的时间。
        en: The early part of the day, before noon.
      equivalents: {zh: [早上, 上午], en: [morning]}
      examples:
        - vi: Sáng nào ông cũng ra hồ đi bộ.
          zh: 爷爷每天早上都去湖边散步。
          en: Grandpa goes for a walk by the lake every morning.
        - vi: Mới bốn giờ sáng, gà đã gáy ầm lên.
          zh: 才早上四点，公鸡就大声叫起来了。
          en: The roosters were already crowing at four in the morning.
    - sense_key: bright
      pos: adjective
      definitions:
        vi: Có nhiều ánh nắng hoặc ánh đèn, nhìn rõ mọi vật.
        zh: 光线充足，看得清东西。
        en: Full of light or giving off a lot of it.
      equivalents: {zh: [亮, 明亮], en: [bright]}
      examples:
        - vi: Phòng có hai cửa sổ nên rất sáng.
          zh: 房间有两扇窗户，所以很亮。
          en: The room has two windows, so it's very bright.
    - sense_key: light_colored
      pos: adjective
      definitions:
        vi: Có màu nhạt và tươi.
        zh: 颜色浅而鲜明。
        en: Pale and fresh in color.
      equivalents: {zh: [浅, 鲜亮], en: [light]}
      examples:
        - vi: Chị mặc màu sáng trông trẻ hơn đấy.
          zh: 你穿浅色显得更年轻。
          en: You look younger in light colors.
  relations:
    collocation: [buổi sáng, sáng sớm, ánh sáng, ăn sáng]
    antonym: [tối]
    related: [trưa, chiều]
- headword: trưa
  frequency_level: 1
  senses:
    - sense_key: noon
      pos: noun
      definitions:
        vi: Khoảng giữa ngày, chừng từ mười một giờ đến một giờ.
        zh: 白天正中的时候，大约十一点到一点。
        en: The middle of the day, from about eleven to one.
      equivalents: {zh: [中午], en: [noon, midday]}
      examples:
        - vi: Quý khách vui lòng trả phòng trước mười hai giờ trưa.
          zh: 请您在中午十二点以前退房。
          en: Please check out by twelve noon.
        - vi: Được nghỉ là nó ngủ đến tận trưa.
          zh: 他一放假就睡到中午。
          en: On his days off he sleeps right through to midday.
  relations:
    collocation: [buổi trưa, ăn trưa, nghỉ trưa]
    related: [sáng, chiều]
- headword: chiều
  frequency_level: 1
  senses:
    - sense_key: afternoon
      pos: noun
      definitions:
        vi: Khoảng thời gian từ sau trưa đến lúc mặt trời lặn.
        zh: 中午以后到日落的一段时间。
        en: The time between midday and sunset.
      equivalents: {zh: [下午], en: [afternoon]}
      examples:
        - vi: Ba giờ chiều thợ sẽ đến sửa máy lạnh.
          zh: 师傅下午三点来修空调。
          en: Someone is coming to fix the air conditioner at three in the afternoon.
        - vi: Chiều nay đi đá bóng không?
          zh: 今天下午去踢球吗？
          en: Want to play soccer this afternoon?
    - sense_key: direction
      pos: noun
      definitions:
        vi: Hướng di chuyển trên một con đường hoặc một tuyến.
        zh: 在道路或线路上行进的方向。
        en: The way that something moves along a road or route.
      equivalents: {zh: [方向], en: [direction, way]}
      examples:
        - vi: Anh đang đi ngược chiều đấy!
          zh: 你在逆行呢！
          en: You're going the wrong way!
    - sense_key: dimension
      pos: noun
      definitions:
        vi: Kích thước của một vật đo theo một hướng, như dài, rộng, cao.
        zh: 物体在某个方向上的尺寸，如长、宽、高。
        en: A measurement in one direction, such as length, width or height.
      equivalents: {zh: [维度], en: [dimension]}
      examples:
        - vi: Em đo giúp chị cả ba chiều của cái tủ nhé.
          zh: 你帮我把柜子的长、宽、高都量一下。
          en: Measure all three dimensions of the cabinet for me.
    - sense_key: indulge
      pos: verb
      definitions:
        vi: Làm theo ý thích của ai để người đó vui.
        zh: 顺着别人的心意，让对方高兴。
        en: To let someone have their way in order to please them.
      equivalents: {zh: [宠, 迁就], en: [indulge, spoil]}
      examples:
        - vi: Ông bà chiều cháu quá, đòi gì cũng mua.
          zh: 爷爷奶奶太宠孙子了，要什么买什么。
          en: His grandparents spoil him and buy whatever he asks for.
  relations:
    collocation: [buổi chiều, chiều tối, chiều cao]
    related: [trưa, tối, hướng]
- headword: tối
  frequency_level: 1
  senses:
    - sense_key: evening
      pos: noun
      definitions:
        vi: Khoảng từ lúc mặt trời lặn đến lúc đi ngủ.
        zh: 从日落到睡觉前的一段时间。
        en: The time between sunset and bedtime.
      equivalents: {zh: [晚上], en: [evening, night]}
      examples:
        - vi: Tối nào mẹ cũng đọc truyện cho tôi nghe.
          zh: 妈妈每天晚上都给我读故事。
          en: My mother reads me a story every night.
        - vi: Phố này cấm xe từ bảy giờ tối.
          zh: 这条街晚上七点起禁止车辆通行。
          en: This street is closed to traffic from seven in the evening.
    - sense_key: dark
      pos: adjective
      definitions:
        vi: Không có hoặc có rất ít ánh sáng.
        zh: 没有光或光线很弱。
        en: Having little or no light.
      equivalents: {zh: [黑, 暗], en: [dark]}
      examples:
        - vi: Cầu thang tối lắm, để anh bật đèn.
          zh: 楼梯很黑，我来开灯。
          en: The stairs are very dark. Let me turn on the light.
    - sense_key: dark_colored
      pos: adjective
      definitions:
        vi: Có màu sẫm, gần với màu đen.
        zh: 颜色深，接近黑色。
        en: Deep in color and close to black.
      equivalents: {zh: [深], en: [dark]}
      examples:
        - vi: Đi đám tang nên mặc đồ màu tối.
          zh: 参加葬礼应该穿深色衣服。
          en: You should wear dark clothes to a funeral.
  relations:
    collocation: [buổi tối, tối nay, ăn tối, chiều tối]
    antonym: [sáng]
    related: [đêm]
- headword: đêm
  frequency_level: 2
  senses:
    - sense_key: night
      pos: noun
      definitions:
        vi: Khoảng từ tối muộn đến rạng sáng, khi mọi người thường ngủ.
        zh: 天黑以后到天亮以前，人们通常睡觉的时间。
        en: The dark hours when most people are asleep.
      equivalents: {zh: [夜, 夜晚], en: [night]}
      examples:
        - vi: Em bé mọc răng nên khóc suốt đêm.
          zh: 宝宝长牙，哭了一整夜。
          en: The baby is teething and cried all night.
  relations:
    collocation: [nửa đêm]
    antonym: [ngày]
    related: [tối]
- headword: hôm qua
  frequency_level: 1
  senses:
    - sense_key: yesterday
      pos: noun
      definitions:
        vi: Ngày liền trước hôm nay.
        zh: 今天的前一天。
        en: The day before today.
      equivalents: {zh: [昨天], en: [yesterday]}
      examples:
        - vi: Sao hôm qua cậu không đến lớp?
          zh: 你昨天怎么没来上课？
          en: Why weren't you in class yesterday?
        - vi: Cái áo tôi mua hôm qua bị thiếu một cái cúc.
          zh: 我昨天买的衬衫少了一颗扣子。
          en: The shirt I bought yesterday is missing a button.
  relations:
    collocation: [tối hôm qua, chiều hôm qua, từ hôm qua]
    related: [hôm nay, hôm kia, ngày mai]
- headword: hôm kia
  frequency_level: 3
  senses:
    - sense_key: day_before_yesterday
      pos: noun
      definitions:
        vi: Ngày cách hôm nay hai ngày về trước.
        zh: 昨天的前一天。
        en: The day that came two days before today.
      equivalents: {zh: [前天], en: [day before yesterday]}
      examples:
        - vi: Tôi đặt hàng hôm kia mà hôm nay đã tới rồi.
          zh: 我前天下的单，今天就到了。
          en: I ordered it the day before yesterday, and it's already here.
  relations:
    collocation: [đêm hôm kia]
    related: [hôm qua, hôm nay]
- headword: hôm
  frequency_level: 2
  senses:
    - sense_key: day
      pos: noun
      definitions:
        vi: Một ngày nào đó, thường gần với hiện tại; hay dùng khi nói chuyện.
        zh: 某一天，多指离现在不远的，口语常用。
        en: A certain day, usually not far from today; common in conversation.
      equivalents: {zh: [天], en: [day]}
      examples:
        - vi: Hôm nào rảnh, mời anh sang nhà tôi chơi.
          zh: 哪天有空，请来我家坐坐。
          en: Come over some day when you're free.
  relations:
    collocation: [hôm sau, hôm nay, hôm qua]
    synonym: [ngày]
- headword: mai
  frequency_level: 2
  senses:
    - sense_key: tomorrow
      pos: noun
      definitions:
        vi: Cách nói ngắn để chỉ ngày liền sau hôm nay.
        zh: 今天之后那一天的简短说法。
        en: A short way to refer to the day after today.
      equivalents: {zh: [明天], en: [tomorrow]}
      examples:
        - vi: Khuya rồi, chuyện đó để mai tính.
          zh: 夜深了，那件事明天再说吧。
          en: It's late. Let's deal with that tomorrow.
    - sense_key: ochna_blossom
      pos: noun
      classifier: cây
      definitions:
        vi: Cây có hoa vàng nở vào dịp Tết, phổ biến ở miền Nam.
        zh: 春节前后开黄花的树，在越南南方很常见。
        en: A tree with yellow flowers that open at Tet, popular in the South.
      equivalents: {zh: [黄梅, 金莲木], en: [yellow apricot blossom, ochna]}
      examples:
        - vi: Cây mai trước sân nở vàng đúng mùng một.
          zh: 院子前的黄梅正好在大年初一开了花。
          en: The yellow apricot tree in the yard bloomed right on the first day of Tet.
    - sense_key: shell
      pos: noun
      classifier: cái
      definitions:
        vi: Lớp vỏ cứng trên lưng rùa hoặc cua.
        zh: 乌龟或螃蟹背上的硬甲。
        en: The hard covering on the back of a turtle or crab.
      equivalents: {zh: [壳, 甲壳], en: [shell]}
      examples:
        - vi: Con rùa sợ quá, rụt đầu vào mai.
          zh: 乌龟吓得把头缩进了壳里。
          en: The frightened turtle pulled its head into its shell.
  relations:
    collocation: [sáng mai]
    synonym: [ngày mai]
    related: [nay, Tết]
- headword: nay
  frequency_level: 2
  senses:
    - sense_key: this
      pos: determiner
      definitions:
        vi: Đứng sau từ chỉ thời gian để chỉ ngày, buổi hoặc năm hiện tại.
        zh: 用在时间词后面，指当前的这一天、这个时段或这一年。
        en: Follows a time word to mean the current day, part of the day or year.
      equivalents: {zh: [今], en: [this]}
      examples:
        - vi: Sáng nay sương mù dày quá.
          zh: 今天早上雾真大。
          en: The fog was so thick this morning.
    - sense_key: present
      pos: noun
      definitions:
        vi: Thời điểm hiện tại, so với trước kia.
        zh: 跟过去相对的当前。
        en: The present time, in contrast to the past.
      equivalents: {zh: [如今, 现在], en: [now, the present]}
      examples:
        - vi: Cánh đồng năm xưa nay đã thành khu phố.
          zh: 当年的田野如今已经变成了街区。
          en: The old fields have now become a neighborhood.
    - sense_key: today
      pos: noun
      definitions:
        vi: Cách nói ngắn của “hôm nay” trong khẩu ngữ.
        zh: 口语中“hôm nay”的简短说法。
        en: Short for “hôm nay” in casual speech.
      equivalents: {zh: [今天], en: [today]}
      examples:
        - vi: Nay em không đi làm à?
          zh: 你今天不上班啊？
          en: Aren't you working today?
  relations:
    collocation: [tối nay, hôm nay, năm nay]
    related: [này, bây giờ]
- headword: năm nay
  frequency_level: 2
  senses:
    - sense_key: this_year
      pos: noun
      definitions:
        vi: Năm đang diễn ra vào lúc nói.
        zh: 说话时所在的这一年。
        en: The year that is going on now.
      equivalents: {zh: [今年], en: [this year]}
      examples:
        - vi: Năm nay vải được mùa nên rất rẻ.
          zh: 今年荔枝丰收，所以很便宜。
          en: Lychees are very cheap this year thanks to a good harvest.
  relations:
    collocation: [cuối năm nay]
    related: [năm ngoái, năm]
- headword: năm ngoái
  frequency_level: 2
  senses:
    - sense_key: last_year
      pos: noun
      definitions:
        vi: Năm liền trước năm nay.
        zh: 今年的前一年。
        en: The year before this one.
      equivalents: {zh: [去年], en: [last year]}
      examples:
        - vi: Quần áo năm ngoái của con đã chật hết rồi.
          zh: 你去年的衣服全都小了。
          en: You've outgrown all of last year's clothes.
  relations:
    collocation: [hè năm ngoái]
    related: [năm nay, năm]
- headword: cuối tuần
  frequency_level: 2
  senses:
    - sense_key: weekend
      pos: noun
      definitions:
        vi: Thứ Bảy và Chủ nhật, khi nhiều người được nghỉ.
        zh: 星期六和星期天，多数人休息的日子。
        en: Saturday and Sunday, when many people are off work.
      equivalents: {zh: [周末], en: [weekend]}
      examples:
        - vi: Sở thú cuối tuần đông lắm, mình đi ngày thường đi.
          zh: 动物园周末人太多，我们平时去吧。
          en: The zoo is packed on weekends, so let's go on a weekday.
  relations:
    collocation: [cuối tuần vui vẻ]
    related: [thứ Bảy, Chủ nhật, tuần]
- headword: thứ Hai
  frequency_level: 2
  senses:
    - sense_key: monday
      pos: noun
      definitions:
        vi: Ngày sau Chủ nhật, mở đầu tuần làm việc.
        zh: 星期天之后的一天，是工作周的开始。
        en: The day after Sunday, which starts the working week.
      equivalents: {zh: [星期一, 周一], en: [Monday]}
      examples:
        - vi: Tiếc quá, bảo tàng không mở cửa vào thứ Hai.
          zh: 真可惜，博物馆星期一不开门。
          en: What a shame, the museum isn't open on Mondays.
  relations:
    collocation: [sáng thứ Hai]
    related: [Chủ nhật, thứ Ba]
- headword: thứ Ba
  frequency_level: 2
  senses:
    - sense_key: tuesday
      pos: noun
      definitions:
        vi: Ngày nằm giữa thứ Hai và thứ Tư.
        zh: 星期一和星期三之间的一天。
        en: The day between Monday and Wednesday.
      equivalents: {zh: [星期二, 周二], en: [Tuesday]}
      examples:
        - vi: Vé xem phim thứ Ba được giảm nửa giá.
          zh: 星期二的电影票半价。
          en: Movie tickets are half price on Tuesdays.
  relations:
    collocation: [thứ Ba tuần sau]
    related: [thứ Hai, thứ Tư]
- headword: thứ Tư
  frequency_level: 2
  senses:
    - sense_key: wednesday
      pos: noun
      definitions:
        vi: Ngày ở giữa tuần làm việc, sau thứ Ba.
        zh: 工作周正中间的一天，在星期二之后。
        en: The day in the middle of the working week, after Tuesday.
      equivalents: {zh: [星期三, 周三], en: [Wednesday]}
      examples:
        - vi: Mới thứ Tư thôi mà tôi đã thấy đuối rồi.
          zh: 才星期三，我就已经累得不行了。
          en: It's only Wednesday and I'm already worn out.
  relations:
    collocation: [thứ Tư hằng tuần]
    related: [thứ Ba, thứ Năm]
- headword: thứ Năm
  frequency_level: 2
  senses:
    - sense_key: thursday
      pos: noun
      definitions:
        vi: Ngày liền trước thứ Sáu.
        zh: 星期五的前一天。
        en: The day before Friday.
      equivalents: {zh: [星期四, 周四], en: [Thursday]}
      examples:
        - vi: Tôi đổi lịch khám răng sang thứ Năm được không?
          zh: 我可以把看牙的时间改到星期四吗？
          en: Can I move my dental appointment to Thursday?
  relations:
    collocation: [chiều thứ Năm]
    related: [thứ Tư, thứ Sáu]
- headword: thứ Sáu
  frequency_level: 2
  senses:
    - sense_key: friday
      pos: noun
      definitions:
        vi: Ngày sau thứ Năm, ngay trước cuối tuần.
        zh: 星期四之后、周末之前的一天。
        en: The day after Thursday, just before the weekend.
      equivalents: {zh: [星期五, 周五], en: [Friday]}
      examples:
        - vi: Hạn nộp bài luận là thứ Sáu này.
          zh: 交论文的截止日期是这个星期五。
          en: The essay is due this Friday.
  relations:
    collocation: [tối thứ Sáu]
    related: [thứ Năm, thứ Bảy]
- headword: thứ Bảy
  frequency_level: 2
  senses:
    - sense_key: saturday
      pos: noun
      definitions:
        vi: Ngày đầu của kỳ nghỉ cuối tuần, trước Chủ nhật.
        zh: 周末的第一天，在星期天之前。
        en: The first day of the weekend, before Sunday.
      equivalents: {zh: [星期六, 周六], en: [Saturday]}
      examples:
        - vi: Công ty anh có phải làm thứ Bảy không?
          zh: 你们公司星期六要上班吗？
          en: Do you have to work Saturdays at your company?
  relations:
    collocation: [thứ Bảy tuần trước]
    related: [thứ Sáu, Chủ nhật, cuối tuần]
- headword: Chủ nhật
  frequency_level: 2
  senses:
    - sense_key: sunday
      pos: noun
      definitions:
        vi: Ngày nghỉ sau thứ Bảy, khép lại một tuần.
        zh: 星期六之后的休息日，是一周的最后一天。
        en: The day of rest after Saturday that closes the week.
      equivalents: {zh: [星期天, 星期日, 周日], en: [Sunday]}
      examples:
        - vi: Cứ đến Chủ nhật là con cháu lại về đông đủ.
          zh: 每到星期天，儿孙们就都回来了。
          en: Every Sunday all the children and grandchildren come home.
  relations:
    collocation: [ngày Chủ nhật]
    related: [thứ Bảy, thứ Hai, cuối tuần]
- headword: bây giờ
  frequency_level: 1
  senses:
    - sense_key: now
      pos: adverb
      definitions:
        vi: Vào lúc đang nói hoặc trong thời gian hiện tại.
        zh: 在说话的这个时候或当前这段时间。
        en: At the moment of speaking or at the present time.
      equivalents: {zh: [现在], en: [now]}
      examples:
        - vi: Bây giờ chị nói chuyện có tiện không?
          zh: 你现在说话方便吗？
          en: Is now a good time to talk?
        - vi: Hồi bé tôi ghét mướp đắng, bây giờ lại thích.
          zh: 我小时候讨厌苦瓜，现在反而喜欢了。
          en: I hated bitter melon as a child, but now I like it.
  relations:
    collocation: [ngay bây giờ]
    synonym: [giờ, hiện nay]
- headword: lúc
  frequency_level: 1
  senses:
    - sense_key: moment
      pos: noun
      definitions:
        vi: Thời điểm mà một việc xảy ra.
        zh: 事情发生的那个时间。
        en: The point in time at which something happens.
      equivalents: {zh: [时候], en: [time, moment, when]}
      examples:
        - vi: Đã đến lúc phải thay cái tủ lạnh này rồi.
          zh: 是时候换掉这台冰箱了。
          en: It's time to replace this fridge.
        - vi: Lúc anh gọi, em đang tắm.
          zh: 你打电话的时候，我正在洗澡。
          en: I was in the shower when you called.
    - sense_key: at_time
      pos: preposition
      definitions:
        vi: Đứng trước giờ để cho biết khi nào việc diễn ra.
        zh: 用在钟点前面，说明事情何时发生。
        en: Placed before a clock time to say when something happens.
      equivalents: {zh: [在, 于], en: [at]}
      examples:
        - vi: Máy bay cất cánh lúc chín giờ rưỡi.
          zh: 飞机九点半起飞。
          en: The plane takes off at nine thirty.
    - sense_key: short_while
      pos: noun
      definitions:
        vi: Khoảng thời gian ngắn, không xác định.
        zh: 不确定的一小段时间。
        en: A short and indefinite length of time.
      equivalents: {zh: [一会儿, 一阵], en: [while]}
      examples:
        - vi: Ông nghĩ một lúc rồi gật đầu.
          zh: 爷爷想了一会儿，点了点头。
          en: Grandpa thought for a while and then nodded.
  relations:
    collocation: [lúc đầu, lúc nãy, đúng lúc, cùng lúc]
    synonym: [khi, lát]
- headword: thời gian
  frequency_level: 1
  senses:
    - sense_key: time
      pos: noun
      definitions:
        vi: Cái được đo bằng giây, phút, giờ, ngày và cần có để làm mọi việc.
        zh: 用秒、分、小时、天来计量，做任何事都需要的东西。
        en: What is measured in minutes, hours and days, and is needed to do anything.
      equivalents: {zh: [时间], en: [time]}
      examples:
        - vi: Dạo này tôi không có thời gian nấu ăn.
          zh: 最近我没有时间做饭。
          en: I don't have time to cook these days.
        - vi: Thời gian trôi nhanh thật, con đã vào lớp một rồi.
          zh: 时间过得真快，孩子都上一年级了。
          en: Time really flies. Our kid is already in first grade.
    - sense_key: period
      pos: noun
      definitions:
        vi: Một quãng có điểm đầu và điểm cuối, trong đó có việc diễn ra.
        zh: 有起点和终点的一段日子。
        en: A stretch during which something goes on.
      equivalents: {zh: [期间, 时期], en: [period, while]}
      examples:
        - vi: Chú ấy từng sống ở Nhật một thời gian.
          zh: 他曾经在日本住过一段时间。
          en: He lived in Japan for a while.
  relations:
    collocation: [mất thời gian, dành thời gian, thời gian rảnh]
    related: [giờ, lúc]
- headword: hiện nay
  frequency_level: 2
  senses:
    - sense_key: nowadays
      pos: adverb
      definitions:
        vi: Trong giai đoạn đang diễn ra, thường dùng trong lời nói trang trọng.
        zh: 在当前这个阶段，多用于较正式的场合。
        en: In the current period, mostly in formal speech and writing.
      equivalents: {zh: [目前, 如今], en: [nowadays, currently]}
      examples:
        - vi: Hiện nay trường có gần hai nghìn học sinh.
          zh: 目前学校有近两千名学生。
          en: The school currently has nearly two thousand students.
  relations:
    synonym: [bây giờ, nay]
    antonym: [trước đây]
- headword: quá khứ
  frequency_level: 3
  senses:
    - sense_key: past
      pos: noun
      definitions:
        vi: Thời gian đã qua và những việc đã xảy ra khi đó.
        zh: 现在以前的时间以及那时发生的事。
        en: The time before now and what happened in it.
      equivalents: {zh: [过去], en: [past]}
      examples:
        - vi: Không ai thay đổi được quá khứ, đừng tự trách mình nữa.
          zh: 谁也改变不了过去，别再自责了。
          en: Nobody can change the past, so stop blaming yourself.
  relations:
    collocation: [trong quá khứ]
    antonym: [tương lai]
    related: [trước đây, lịch sử]
- headword: tương lai
  frequency_level: 2
  senses:
    - sense_key: future
      pos: noun
      definitions:
        vi: Thời gian chưa đến và cuộc sống khi đó.
        zh: 还没有到来的时间以及那时的生活。
        en: The time still to come and what life will be like then.
      equivalents: {zh: [未来, 将来, 前途], en: [future]}
      examples:
        - vi: Bố mẹ nào cũng lo cho tương lai của con.
          zh: 做父母的都为孩子的未来操心。
          en: All parents worry about their children's future.
  relations:
    collocation: [trong tương lai]
    antonym: [quá khứ]
- headword: trước đây
  frequency_level: 2
  senses:
    - sense_key: formerly
      pos: adverb
      definitions:
        vi: Vào một thời gian đã qua, khác với bây giờ.
        zh: 在跟现在不同的过去某段时间。
        en: At an earlier time, in contrast to now.
      equivalents: {zh: [以前, 从前], en: [before, formerly, used to]}
      examples:
        - vi: Quán cà phê này trước đây là một hiệu sách.
          zh: 这家咖啡馆以前是一家书店。
          en: This cafe used to be a bookstore.
  relations:
    antonym: [hiện nay, bây giờ]
    related: [quá khứ, ngày xưa]
- headword: sau đó
  frequency_level: 2
  senses:
    - sense_key: afterward
      pos: adverb
      definitions:
        vi: Vào lúc tiếp theo việc vừa được nói đến.
        zh: 在刚提到的事情之后。
        en: At a time following the event just mentioned.
      equivalents: {zh: [然后, 后来], en: [then, after that, afterward]}
      examples:
        - vi: Đoàn sẽ thăm Văn Miếu, sau đó về khách sạn nghỉ.
          zh: 旅行团先参观文庙，然后回酒店休息。
          en: The group will visit the Temple of Literature and then rest at the hotel.
  relations:
    synonym: [rồi]
    related: [đầu tiên, cuối cùng, sau khi]
- headword: trước khi
  frequency_level: 2
  senses:
    - sense_key: before
      pos: conjunction
      definitions:
        vi: Cho biết việc chính xảy ra sớm hơn việc được nêu tiếp theo.
        zh: 表示主要的事发生在所引出的事之前。
        en: Shows that the main action comes earlier than the one it introduces.
      equivalents: {zh: [之前, 以前], en: [before]}
      examples:
        - vi: Anh kiểm tra bếp ga trước khi ra khỏi nhà nhé.
          zh: 出门之前检查一下煤气灶。
          en: Check the gas stove before you leave the house.
  relations:
    antonym: [sau khi]
    related: [trước, khi]
- headword: sau khi
  frequency_level: 2
  senses:
    - sense_key: after
      pos: conjunction
      definitions:
        vi: Cho biết việc chính xảy ra khi việc được nêu đã xong.
        zh: 表示主要的事发生在所引出的事完成之后。
        en: Shows that the main action comes once the one it introduces is over.
      equivalents: {zh: [之后, 以后], en: [after]}
      examples:
        - vi: Sau khi nghỉ hưu, bố tôi bắt đầu học vẽ.
          zh: 退休以后，我爸爸开始学画画。
          en: After he retired, my father took up painting.
  relations:
    antonym: [trước khi]
    related: [sau, sau đó]
- headword: gần đây
  frequency_level: 2
  senses:
    - sense_key: recently
      pos: adverb
      definitions:
        vi: Trong khoảng thời gian từ cách đây không lâu đến nay.
        zh: 从不久前到现在的这段时间。
        en: In the short period leading up to now.
      equivalents: {zh: [最近, 近来], en: [recently, lately]}
      examples:
        - vi: Gần đây anh có hay bị mất ngủ không?
          zh: 你最近经常失眠吗？
          en: Have you had trouble sleeping lately?
    - sense_key: nearby
      pos: adverb
      definitions:
        vi: Ở cách chỗ này không xa.
        zh: 在离这里不远的地方。
        en: Not far from this place.
      equivalents: {zh: [附近], en: [nearby, near here]}
      examples:
        - vi: Cho hỏi gần đây có hiệu thuốc nào không?
          zh: 请问附近有药店吗？
          en: Excuse me, is there a pharmacy near here?
  relations:
    synonym: [mới đây]
    related: [hiện nay, gần]
- headword: hằng ngày
  frequency_level: 2
  senses:
    - sense_key: daily
      pos: adverb
      definitions:
        vi: Lặp lại đều đặn, ngày nào cũng có; cũng hay được viết là “hàng ngày”.
        zh: 一天也不间断地重复，也常写作“hàng ngày”。
        en: Happening regularly on each day; often also spelled “hàng ngày”.
      equivalents: {zh: [每天, 日常], en: [every day, daily]}
      examples:
        - vi: Khăn tắm trong phòng được thay hằng ngày.
          zh: 房间里的浴巾每天更换。
          en: The towels in the room are changed daily.
  relations:
    related: [ngày, thường xuyên, thói quen]
- headword: sớm
  frequency_level: 2
  senses:
    - sense_key: early
      pos: adjective
      definitions:
        vi: Trước giờ đã định hoặc trước lúc thông thường.
        zh: 在规定的或通常的时间以前。
        en: Before the set or usual time.
      equivalents: {zh: [早], en: [early]}
      examples:
        - vi: Hôm nay em xin về sớm nửa tiếng ạ.
          zh: 今天我想早走半个小时。
          en: I'd like to leave half an hour early today.
    - sense_key: soon
      pos: adverb
      definitions:
        vi: Trong thời gian ngắn tới, không phải chờ lâu.
        zh: 在不久之后，不用等很长时间。
        en: Within a short time from now.
      equivalents: {zh: [早日, 尽快], en: [soon]}
      examples:
        - vi: Chúc bác sớm khỏe lại!
          zh: 祝您早日康复！
          en: I hope you get well soon!
  relations:
    collocation: [sáng sớm, sớm muộn]
    antonym: [muộn, trễ]
- headword: muộn
  frequency_level: 2
  senses:
    - sense_key: late
      pos: adjective
      definitions:
        vi: Sau giờ đã định hoặc sau lúc thông thường; hay dùng ở miền Bắc.
        zh: 在规定的或通常的时间以后，北方常用。
        en: After the set or usual time; the usual word in the North.
      equivalents: {zh: [晚, 迟], en: [late]}
      examples:
        - vi: Bốn mươi tuổi mới học đàn cũng chưa muộn.
          zh: 四十岁才学琴也不算晚。
          en: Forty isn't too late to learn an instrument.
  relations:
    collocation: [đến muộn, sớm muộn]
    synonym: [trễ]
    antonym: [sớm]
- headword: trễ
  frequency_level: 2
  senses:
    - sense_key: late
      pos: adjective
      definitions:
        vi: (Miền Nam) Chậm hơn giờ đã hẹn hoặc đã định.
        zh: （南方）比约定或规定的时间靠后。
        en: (Southern) Behind the agreed or scheduled time.
      equivalents: {zh: [迟, 晚], en: [late, delayed]}
      examples:
        - vi: Kẹt xe quá, chắc em tới trễ mười lăm phút.
          zh: 堵得太厉害，我大概会晚到十五分钟。
          en: Traffic is awful, so I'll probably be fifteen minutes late.
  relations:
    collocation: [trễ giờ]
    synonym: [muộn]
    antonym: [sớm]
- headword: lâu
  frequency_level: 1
  senses:
    - sense_key: long_time
      pos: adjective
      definitions:
        vi: Kéo dài hoặc tốn nhiều thời gian.
        zh: 持续或花费的时间长。
        en: Lasting or taking a lot of time.
      equivalents: {zh: [久], en: [long, for a long time]}
      examples:
        - vi: Anh đợi em có lâu không?
          zh: 你等我等很久了吗？
          en: Have you been waiting long?
        - vi: Xương hầm càng lâu thì nước càng ngọt.
          zh: 骨头炖得越久，汤越鲜。
          en: The longer the bones simmer, the richer the broth.
  relations:
    collocation: [bao lâu, lâu dài, lâu rồi không gặp]
    antonym: [nhanh]
    related: [mãi, dài]
- headword: lát
  frequency_level: 2
  senses:
    - sense_key: moment
      pos: noun
      definitions:
        vi: Khoảng thời gian rất ngắn, chừng vài phút.
        zh: 很短的一段时间，大约几分钟。
        en: A very short time of a few minutes or so.
      equivalents: {zh: [一会儿, 片刻], en: [moment, while]}
      examples:
        - vi: Chị trông giúp em cái túi một lát nhé.
          zh: 麻烦你帮我看一会儿包。
          en: Could you watch my bag for a moment?
    - sense_key: later
      pos: adverb
      definitions:
        vi: Sau lúc này một chút; cách nói ngắn của “lát nữa”.
        zh: 过一小段时间以后，是“lát nữa”的简短说法。
        en: A little after now; short for “lát nữa”.
      equivalents: {zh: [待会儿], en: [later, in a bit]}
      examples:
        - vi: Cậu vào trước đi, lát tớ vào.
          zh: 你先进去吧，我待会儿进去。
          en: You go on in. I'll come in a bit.
    - sense_key: slice
      pos: classifier
      definitions:
        vi: Dùng để đếm từng miếng mỏng được thái ra.
        zh: 用于切下来的薄块。
        en: Used to count thin pieces cut from something.
      equivalents: {zh: [片], en: [slice]}
      examples:
        - vi: Thả vài lát gừng vào trà cho ấm bụng.
          zh: 往茶里放几片姜，暖暖胃。
          en: Drop a few slices of ginger in your tea to warm you up.
  relations:
    collocation: [lát nữa]
    synonym: [lúc]
    related: [một chút, miếng]
- headword: cuối
  frequency_level: 2
  senses:
    - sense_key: end
      pos: noun
      definitions:
        vi: Phần sau cùng của một khoảng thời gian, một nơi hoặc một vật.
        zh: 一段时间、一个地方或一样东西最后的部分。
        en: The last part of a period, a place or a thing.
      equivalents: {zh: [末, 尽头, 底], en: [end]}
      examples:
        - vi: Phòng họp nằm ở cuối hành lang.
          zh: 会议室在走廊尽头。
          en: The meeting room is at the end of the hall.
    - sense_key: last
      pos: adjective
      definitions:
        vi: Đứng sau tất cả trong một dãy hoặc một loạt.
        zh: 在一系列当中排在末尾的。
        en: Coming after the rest of a series.
      equivalents: {zh: [最后], en: [last, final]}
      examples:
        - vi: Tớ chưa xem tập cuối, đừng kể trước!
          zh: 我还没看最后一集，别剧透！
          en: I haven't seen the last episode, so don't spoil it!
  relations:
    collocation: [cuối tháng, cuối tuần, cuối năm nay]
    antonym: [đầu]
    related: [cuối cùng]
- headword: sinh nhật
  frequency_level: 2
  senses:
    - sense_key: birthday
      pos: noun
      definitions:
        vi: Ngày kỷ niệm hằng năm của ngày một người ra đời.
        zh: 每年纪念一个人出生的那一天。
        en: The day each year that marks when someone was born.
      equivalents: {zh: [生日], en: [birthday]}
      examples:
        - vi: Suýt nữa thì tôi quên sinh nhật vợ.
          zh: 我差点儿忘了妻子的生日。
          en: I almost forgot my wife's birthday.
  relations:
    collocation: [bánh sinh nhật]
    related: [tuổi, quà, tiệc]
- headword: tuổi
  frequency_level: 1
  senses:
    - sense_key: age
      pos: noun
      definitions:
        vi: Số năm đã sống, tính từ lúc sinh ra.
        zh: 从出生算起活过的年数。
        en: The number of years that someone has lived.
      equivalents: {zh: [岁, 年龄], en: [age, years old]}
      examples:
        - vi: Trẻ dưới sáu tuổi không phải mua vé.
          zh: 六岁以下的儿童不用买票。
          en: Children under six don't need a ticket.
        - vi: Hai đứa bằng tuổi nên cứ gọi nhau bằng tên.
          zh: 他们俩同岁，所以就互相叫名字。
          en: They're the same age, so they just call each other by name.
    - sense_key: life_stage
      pos: noun
      definitions:
        vi: Một giai đoạn trong đời người.
        zh: 人生中的某个阶段。
        en: A stage in a person's life.
      equivalents: {zh: [年纪, 时期], en: [age, years]}
      examples:
        - vi: Ông bà muốn về quê sống lúc tuổi già.
          zh: 爷爷奶奶想回老家度过晚年。
          en: My grandparents want to spend their old age in their hometown.
    - sense_key: zodiac_year
      pos: noun
      definitions:
        vi: Con giáp của năm mà một người sinh ra.
        zh: 一个人出生那年的生肖。
        en: The zodiac animal of the year in which someone was born.
      equivalents: {zh: [属相, 属], en: [zodiac sign]}
      examples:
        - vi: Mẹ tôi tuổi Dần, còn bố tuổi Ngọ.
          zh: 我妈妈属虎，爸爸属马。
          en: My mother was born in the year of the Tiger and my father in the year of the Horse.
  relations:
    collocation: [bao nhiêu tuổi, tuổi thơ, lớn tuổi]
    related: [sinh nhật, già, trẻ]
- headword: lịch
  frequency_level: 2
  senses:
    - sense_key: calendar
      pos: noun
      classifier: cuốn
      definitions:
        vi: Bảng hoặc tập giấy ghi các ngày, tuần và tháng trong năm.
        zh: 列出一年中日期、星期和月份的表或本子。
        en: A chart or set of pages showing the days, weeks and months of a year.
      equivalents: {zh: [日历], en: [calendar]}
      examples:
        - vi: Mẹ khoanh đỏ ngày giỗ ông trên lịch.
          zh: 妈妈在日历上用红笔圈出了爷爷的忌日。
          en: Mom circled the anniversary of Grandpa's death in red on the calendar.
    - sense_key: schedule
      pos: noun
      definitions:
        vi: Bản ghi những việc sẽ làm cùng ngày giờ của từng việc.
        zh: 写明要做的事及其时间的安排。
        en: A plan of things to be done and their times.
      equivalents: {zh: [日程, 时间表], en: [schedule, timetable]}
      examples:
        - vi: Trường đã báo lịch thi học kỳ chưa?
          zh: 学校公布期末考试的时间表了吗？
          en: Has the school announced the exam schedule yet?
  relations:
    collocation: [âm lịch]
    related: [ngày, tháng, kế hoạch]
- headword: đồng hồ
  frequency_level: 2
  senses:
    - sense_key: clock
      pos: noun
      classifier: chiếc
      definitions:
        vi: Vật dùng để xem giờ, treo tường, để bàn hoặc đeo tay.
        zh: 挂在墙上、摆在桌上或戴在手上用来看时间的东西。
        en: A device on a wall, desk or wrist that shows the time.
      equivalents: {zh: [钟, 手表], en: [clock, watch]}
      examples:
        - vi: Đồng hồ phòng khách chạy chậm năm phút.
          zh: 客厅的钟慢了五分钟。
          en: The living room clock is five minutes slow.
    - sense_key: meter
      pos: noun
      classifier: cái
      definitions:
        vi: Dụng cụ đo và hiện số điện, nước hoặc quãng đường.
        zh: 测量并显示用电量、用水量或里程的仪器。
        en: A device that measures and shows electricity, water or distance.
      equivalents: {zh: [表, 计量表], en: [meter]}
      examples:
        - vi: Anh tài xế ơi, tính tiền theo đồng hồ nhé.
          zh: 师傅，请打表。
          en: Driver, please go by the meter.
    - sense_key: full_hour
      pos: noun
      definitions:
        vi: Đứng sau “tiếng” hoặc “giờ” để nhấn mạnh độ dài thời gian.
        zh: 用在“tiếng”或“giờ”后面，强调时间的长度。
        en: Follows “tiếng” or “giờ” to stress a length of time.
      equivalents: {zh: [钟头], en: [hour]}
      examples:
        - vi: Ca mổ kéo dài sáu tiếng đồng hồ.
          zh: 手术做了六个钟头。
          en: The operation lasted six whole hours.
  relations:
    collocation: [đồng hồ báo thức]
    related: [giờ, phút]
- headword: Tết
  frequency_level: 2
  senses:
    - sense_key: lunar_new_year
      pos: noun
      definitions:
        vi: Dịp đón năm mới theo âm lịch, là ngày lễ lớn nhất của người Việt.
        zh: 农历新年，是越南人最重要的节日。
        en: The start of the lunar year, the most important holiday in Vietnam.
      equivalents: {zh: [春节], en: [Tet, Lunar New Year]}
      examples:
        - vi: Gần Tết, cả nhà quây quần gói bánh chưng.
          zh: 快到春节时，全家人围在一起包方粽。
          en: As Tet approaches, the whole family gathers to wrap sticky rice cakes.
    - sense_key: festival
      pos: noun
      definitions:
        vi: Từ đứng đầu tên một số ngày lễ hằng năm.
        zh: 用在某些一年一度的节日名称前面。
        en: A word that begins the names of certain yearly celebrations.
      equivalents: {zh: [节], en: [festival]}
      examples:
        - vi: Trẻ con đi rước đèn vào Tết Trung thu.
          zh: 孩子们在中秋节提着灯笼上街游玩。
          en: Children parade with lanterns at the Mid-Autumn Festival.
  relations:
    collocation: [ăn Tết, chúc Tết]
    related: [lễ hội, mùa xuân, âm lịch]
- headword: cả ngày
  frequency_level: 3
  senses:
    - sense_key: all_day
      pos: phrase
      definitions:
        vi: Suốt từ sáng đến tối.
        zh: 从早上一直到晚上。
        en: From morning until night.
      equivalents: {zh: [整天], en: [all day]}
      examples:
        - vi: Con mèo nằm sưởi nắng cả ngày.
          zh: 那只猫整天躺着晒太阳。
          en: The cat lies in the sun all day.
  relations:
    related: [cả, ngày]
- headword: ngày lễ
  frequency_level: 3
  senses:
    - sense_key: holiday
      pos: phrase
      definitions:
        vi: Ngày kỷ niệm chung, mọi người thường được nghỉ.
        zh: 大家共同纪念或庆祝、通常放假的日子。
        en: A day of public celebration, usually without work or school.
      equivalents: {zh: [节日, 假日], en: [holiday]}
      examples:
        - vi: Đi làm vào ngày lễ được trả lương gấp ba.
          zh: 节假日上班能拿三倍工资。
          en: You get triple pay for working on a holiday.
  relations:
    related: [ngày]
- headword: ngày xưa
  frequency_level: 3
  senses:
    - sense_key: long_ago
      pos: phrase
      definitions:
        vi: Thời đã qua từ rất lâu.
        zh: 很久以前的时候。
        en: A time far back in the past.
      equivalents: {zh: [从前], en: [in the old days, long ago]}
      examples:
        - vi: Ngày xưa, phụ nữ Việt có tục nhuộm răng đen.
          zh: 从前，越南妇女有把牙齿染黑的习俗。
          en: In the old days, Vietnamese women used to blacken their teeth.
  relations:
    related: [ngày, trước đây]
- headword: ban ngày
  frequency_level: 3
  senses:
    - sense_key: daytime
      pos: phrase
      definitions:
        vi: Khoảng thời gian trời còn sáng.
        zh: 天亮着的那段时间。
        en: The hours when it is light outside.
      equivalents: {zh: [白天], en: [daytime, during the day]}
      examples:
        - vi: Ở vùng núi, ban ngày ấm nhưng đêm rất lạnh.
          zh: 山区白天暖和，夜里却很冷。
          en: In the mountains it's warm during the day but very cold at night.
  relations:
    related: [ngày]
- headword: tháng sau
  frequency_level: 3
  senses:
    - sense_key: next_month
      pos: phrase
      definitions:
        vi: Tháng tiếp theo tháng này.
        zh: 紧接着本月的那个月。
        en: The month that follows this one.
      equivalents: {zh: [下个月], en: [next month]}
      examples:
        - vi: Tháng sau chị gái tôi sinh em bé.
          zh: 我姐姐下个月生孩子。
          en: My sister's baby is due next month.
  relations:
    related: [tháng, sau]
- headword: tháng trước
  frequency_level: 3
  senses:
    - sense_key: last_month
      pos: phrase
      definitions:
        vi: Tháng vừa qua, liền trước tháng này.
        zh: 本月之前的那个月。
        en: The month before this one.
      equivalents: {zh: [上个月], en: [last month]}
      examples:
        - vi: Sao tiền điện tháng trước cao thế nhỉ?
          zh: 上个月的电费怎么这么高？
          en: Why was last month's electric bill so high?
  relations:
    related: [tháng, trước]
- headword: cuối tháng
  frequency_level: 3
  senses:
    - sense_key: end_of_month
      pos: phrase
      definitions:
        vi: Mấy ngày sau cùng của một tháng.
        zh: 一个月的最后几天。
        en: The last few days of a month.
      equivalents: {zh: [月底], en: [end of the month]}
      examples:
        - vi: Thời sinh viên, cuối tháng tôi toàn ăn mì gói.
          zh: 上大学那会儿，我一到月底就只能吃方便面。
          en: As a student I lived on instant noodles at the end of the month.
  relations:
    related: [cuối, tháng]
- headword: tuần sau
  frequency_level: 3
  senses:
    - sense_key: next_week
      pos: phrase
      definitions:
        vi: Tuần tiếp theo tuần này.
        zh: 紧接着本周的那一周。
        en: The week that follows this one.
      equivalents: {zh: [下周, 下个星期], en: [next week]}
      examples:
        - vi: Cỡ này phải tuần sau mới có hàng ạ.
          zh: 这个尺码要下周才有货。
          en: This size won't be in stock until next week.
  relations:
    related: [tuần, sau]
- headword: tuần trước
  frequency_level: 3
  senses:
    - sense_key: last_week
      pos: phrase
      definitions:
        vi: Tuần vừa qua, liền trước tuần này.
        zh: 本周之前的那一周。
        en: The week before this one.
      equivalents: {zh: [上周, 上个星期], en: [last week]}
      examples:
        - vi: Các em còn nhớ tuần trước mình học đến đâu không?
          zh: 大家还记得上周我们学到哪儿了吗？
          en: Do you remember where we left off last week?
  relations:
    related: [tuần, trước]
- headword: mấy giờ
  frequency_level: 3
  senses:
    - sense_key: what_time
      pos: phrase
      definitions:
        vi: Dùng để hỏi thời điểm theo đồng hồ.
        zh: 用来询问钟点。
        en: Used to ask for a time on the clock.
      equivalents: {zh: [几点], en: [what time]}
      examples:
        - vi: Mấy giờ thì chợ nổi bắt đầu họp?
          zh: 水上市场几点开市？
          en: What time does the floating market open?
  relations:
    related: [mấy, giờ]
- headword: đúng giờ
  frequency_level: 3
  senses:
    - sense_key: on_time
      pos: phrase
      definitions:
        vi: Vào chính lúc đã hẹn, không chậm.
        zh: 按照约定的时间，不迟到。
        en: At the agreed time and no later.
      equivalents: {zh: [准时, 按时], en: [on time, punctual]}
      examples:
        - vi: Xe chạy đúng giờ, không chờ ai đâu.
          zh: 车准时出发，不等人的。
          en: The bus leaves on time and waits for no one.
  relations:
    related: [đúng, giờ]
- headword: giờ cao điểm
  frequency_level: 3
  senses:
    - sense_key: rush_hour
      pos: phrase
      definitions:
        vi: Lúc có nhiều người đi lại hoặc dùng dịch vụ nhất trong ngày.
        zh: 一天中出行或使用服务的人最多的时候。
        en: The time of day when the most people travel or use a service.
      equivalents: {zh: [高峰期, 高峰时段], en: [rush hour, peak hours]}
      examples:
        - vi: Vào giờ cao điểm, đi bộ còn nhanh hơn ngồi taxi.
          zh: 高峰期走路比坐出租车还快。
          en: At rush hour, walking is even faster than a taxi.
  relations:
    related: [giờ, tắc đường]
- headword: vài phút
  frequency_level: 3
  senses:
    - sense_key: few_minutes
      pos: phrase
      definitions:
        vi: Khoảng thời gian ngắn, chừng hai đến năm phút.
        zh: 大约两到五分钟的短时间。
        en: A short time of roughly two to five minutes.
      equivalents: {zh: [几分钟], en: [a few minutes]}
      examples:
        - vi: Đăng ký trên mạng chỉ mất vài phút.
          zh: 网上报名只要几分钟。
          en: Signing up online takes only a few minutes.
  relations:
    related: [vài, phút]
- headword: phút chót
  frequency_level: 4
  senses:
    - sense_key: last_minute
      pos: phrase
      definitions:
        vi: Thời điểm muộn nhất, ngay trước khi một việc bắt đầu hoặc kết thúc.
        zh: 事情开始或结束前最后的那一刻。
        en: The latest possible moment before something starts or ends.
      equivalents: {zh: [最后一刻], en: [last minute]}
      examples:
        - vi: Khách hàng đổi ý vào phút chót.
          zh: 客户在最后一刻改了主意。
          en: The client changed their mind at the last minute.
  relations:
    related: [phút]
- headword: giây phút
  frequency_level: 4
  senses:
    - sense_key: moment
      pos: phrase
      definitions:
        vi: Khoảng thời gian rất ngắn nhưng đáng nhớ.
        zh: 很短却令人难忘的一段时间。
        en: A very brief but memorable time.
      equivalents: {zh: [时刻, 瞬间], en: [moment]}
      examples:
        - vi: Bức ảnh ghi lại giây phút hai mẹ con gặp nhau.
          zh: 这张照片记录了母子相见的瞬间。
          en: The photo captures the moment mother and son met.
  relations:
    related: [giây, phút]
- headword: buổi sáng
  frequency_level: 3
  senses:
    - sense_key: morning
      pos: phrase
      definitions:
        vi: Quãng từ lúc trời hửng lên đến gần trưa.
        zh: 从天亮到接近中午的那段时间。
        en: The stretch from daybreak until nearly noon.
      equivalents: {zh: [早上, 上午], en: [morning]}
      examples:
        - vi: Buổi sáng đầu óc tôi tỉnh táo nhất.
          zh: 我早上头脑最清醒。
          en: My mind is clearest in the morning.
  relations:
    related: [buổi, sáng]
- headword: buổi trưa
  frequency_level: 3
  senses:
    - sense_key: midday
      pos: phrase
      definitions:
        vi: Quãng giữa ngày, khi mặt trời lên cao nhất.
        zh: 一天当中太阳最高的那段时间。
        en: The stretch of the day when the sun is highest.
      equivalents: {zh: [中午], en: [midday, noon]}
      examples:
        - vi: Đừng tắm biển vào buổi trưa, nắng gắt lắm.
          zh: 别在中午下海游泳，太阳很毒。
          en: Don't swim in the sea at midday; the sun is fierce.
  relations:
    related: [buổi, trưa]
- headword: buổi chiều
  frequency_level: 3
  senses:
    - sense_key: afternoon
      pos: phrase
      definitions:
        vi: Quãng từ sau bữa trưa đến lúc trời sắp tối.
        zh: 从午饭后到天快黑的那段时间。
        en: The stretch from after lunch until dusk.
      equivalents: {zh: [下午], en: [afternoon]}
      examples:
        - vi: Buổi chiều, bọn trẻ ra đê thả diều.
          zh: 下午，孩子们到堤上放风筝。
          en: In the afternoon the children fly kites on the dike.
  relations:
    related: [buổi, chiều]
- headword: buổi tối
  frequency_level: 3
  senses:
    - sense_key: evening
      pos: phrase
      definitions:
        vi: Quãng từ lúc lên đèn đến trước đêm khuya.
        zh: 从天黑到深夜以前的那段时间。
        en: The stretch from nightfall until late at night.
      equivalents: {zh: [晚上], en: [evening]}
      examples:
        - vi: Trung tâm có lớp buổi tối cho người đi làm không?
          zh: 中心有给上班族开的晚间课程吗？
          en: Does the center have evening classes for working people?
  relations:
    related: [buổi, tối]
- headword: sáng sớm
  frequency_level: 3
  senses:
    - sense_key: early_morning
      pos: phrase
      definitions:
        vi: Lúc mặt trời vừa mọc hoặc sắp mọc.
        zh: 太阳刚出来或快出来的时候。
        en: The time around sunrise.
      equivalents: {zh: [清晨, 一大早], en: [early morning]}
      examples:
        - vi: Thuyền đánh cá về bến từ sáng sớm.
          zh: 渔船一大早就回港了。
          en: The fishing boats come in early in the morning.
  relations:
    related: [sáng, sớm]
- headword: ánh sáng
  frequency_level: 3
  senses:
    - sense_key: light
      pos: phrase
      definitions:
        vi: Thứ tỏa ra từ mặt trời hoặc đèn, giúp ta nhìn thấy mọi vật.
        zh: 太阳或灯发出的、让人能看见东西的亮光。
        en: What comes from the sun or a lamp and lets us see.
      equivalents: {zh: [光, 光线], en: [light]}
      examples:
        - vi: Góc này thiếu ánh sáng, chụp ảnh không đẹp.
          zh: 这个角落光线不足，拍照不好看。
          en: There isn't enough light in this corner for a good photo.
  relations:
    related: [sáng]
- headword: ăn trưa
  frequency_level: 3
  senses:
    - sense_key: have_lunch
      pos: phrase
      definitions:
        vi: Dùng bữa vào giữa ngày.
        zh: 在中午用餐。
        en: To eat the midday meal.
      equivalents: {zh: [吃午饭], en: [have lunch]}
      examples:
        - vi: Nhân viên được ăn trưa miễn phí ở căng tin.
          zh: 员工可以在食堂免费吃午饭。
          en: Staff can have lunch in the cafeteria for free.
  relations:
    related: [ăn, trưa]
- headword: nghỉ trưa
  frequency_level: 3
  senses:
    - sense_key: lunch_break
      pos: phrase
      definitions:
        vi: Tạm ngừng làm việc hoặc học vào giữa ngày.
        zh: 中午暂时停止工作或学习。
        en: To stop work or study for a while at midday.
      equivalents: {zh: [午休], en: [take a lunch break]}
      examples:
        - vi: Phòng khám nghỉ trưa đến một rưỡi.
          zh: 诊所午休到一点半。
          en: The clinic is closed for lunch until one thirty.
  relations:
    related: [nghỉ, trưa]
- headword: chiều tối
  frequency_level: 3
  senses:
    - sense_key: dusk
      pos: phrase
      definitions:
        vi: Lúc cuối ngày, khi trời bắt đầu nhá nhem.
        zh: 白天将尽、天色开始变暗的时候。
        en: The end of the day, when the light starts to fade.
      equivalents: {zh: [傍晚], en: [early evening, dusk]}
      examples:
        - vi: Đài báo chiều tối có mưa giông.
          zh: 广播说傍晚有雷阵雨。
          en: The radio says there will be thunderstorms in the early evening.
  relations:
    related: [chiều, tối]
- headword: chiều cao
  frequency_level: 3
  senses:
    - sense_key: height
      pos: phrase
      definitions:
        vi: Số đo từ chân lên đến đỉnh của người hoặc vật.
        zh: 人或物从底部到顶部的长度。
        en: The measurement of a person or thing from bottom to top.
      equivalents: {zh: [身高, 高度], en: [height]}
      examples:
        - vi: Cái ghế này chỉnh được chiều cao.
          zh: 这把椅子可以调节高度。
          en: The height of this chair is adjustable.
  relations:
    related: [chiều, cao]
- headword: tối nay
  frequency_level: 3
  senses:
    - sense_key: tonight
      pos: phrase
      definitions:
        vi: Buổi tối của ngày hôm nay.
        zh: 今天天黑以后的时间。
        en: The evening of the present day.
      equivalents: {zh: [今晚], en: [tonight, this evening]}
      examples:
        - vi: Tối nay bên bờ sông có bắn pháo hoa đấy.
          zh: 今晚河边要放烟花呢。
          en: There are fireworks by the river tonight.
  relations:
    related: [tối, nay]
- headword: ăn tối
  frequency_level: 3
  senses:
    - sense_key: have_dinner
      pos: phrase
      definitions:
        vi: Dùng bữa chính vào cuối ngày.
        zh: 在晚上用正餐。
        en: To eat the evening meal.
      equivalents: {zh: [吃晚饭], en: [have dinner]}
      examples:
        - vi: Bác sĩ khuyên tôi không nên ăn tối quá muộn.
          zh: 医生建议我不要太晚吃晚饭。
          en: The doctor advised me not to have dinner too late.
  relations:
    related: [ăn, tối]
- headword: nửa đêm
  frequency_level: 3
  senses:
    - sense_key: midnight
      pos: phrase
      definitions:
        vi: Lúc rất khuya, khoảng mười hai giờ.
        zh: 夜里十二点前后。
        en: The time around twelve at night.
      equivalents: {zh: [半夜, 午夜], en: [midnight, middle of the night]}
      examples:
        - vi: Hàng xóm hát karaoke đến tận nửa đêm.
          zh: 邻居唱卡拉OK一直唱到半夜。
          en: The neighbors sang karaoke until midnight.
  relations:
    related: [nửa, đêm]
- headword: tối hôm qua
  frequency_level: 3
  senses:
    - sense_key: last_night
      pos: phrase
      definitions:
        vi: Buổi tối của ngày liền trước hôm nay.
        zh: 昨天天黑以后的时间。
        en: The evening of the day before today.
      equivalents: {zh: [昨晚, 昨天晚上], en: [last night, yesterday evening]}
      examples:
        - vi: Trận tối hôm qua đội nào thắng?
          zh: 昨晚那场比赛哪个队赢了？
          en: Which team won last night's match?
  relations:
    related: [tối, hôm qua]
- headword: chiều hôm qua
  frequency_level: 3
  senses:
    - sense_key: yesterday_afternoon
      pos: phrase
      definitions:
        vi: Buổi chiều của ngày liền trước hôm nay.
        zh: 昨天中午以后到天黑以前。
        en: The afternoon of the day before today.
      equivalents: {zh: [昨天下午], en: [yesterday afternoon]}
      examples:
        - vi: Chiều hôm qua tôi để quên cái mũ ở quán mình.
          zh: 昨天下午我把帽子落在你们店里了。
          en: I left my hat in your cafe yesterday afternoon.
  relations:
    related: [chiều, hôm qua]
- headword: từ hôm qua
  frequency_level: 3
  senses:
    - sense_key: since_yesterday
      pos: phrase
      definitions:
        vi: Bắt đầu vào ngày trước và kéo dài đến bây giờ.
        zh: 前一天开始，一直持续到现在。
        en: Starting the day before and continuing until now.
      equivalents: {zh: [从昨天起], en: [since yesterday]}
      examples:
        - vi: Từ hôm qua đến giờ tôi không liên lạc được với anh ấy.
          zh: 从昨天起我就一直联系不上他。
          en: I haven't been able to reach him since yesterday.
  relations:
    related: [từ, hôm qua]
- headword: đêm hôm kia
  frequency_level: 4
  senses:
    - sense_key: night_before_last
      pos: phrase
      definitions:
        vi: Đêm của ngày cách hôm nay hai ngày về trước.
        zh: 两天前的那个夜晚。
        en: The night two days before today.
      equivalents: {zh: [前天夜里], en: [night before last]}
      examples:
        - vi: Trận gió đêm hôm kia làm đổ mấy cây chuối.
          zh: 前天夜里的大风刮倒了几棵香蕉树。
          en: The wind knocked down several banana trees the night before last.
  relations:
    related: [đêm, hôm kia]
- headword: hôm sau
  frequency_level: 3
  senses:
    - sense_key: next_day
      pos: phrase
      definitions:
        vi: Ngày tiếp theo ngày đang được nói đến.
        zh: 所说的那天之后的一天。
        en: The day after the one being talked about.
      equivalents: {zh: [第二天], en: [the next day]}
      examples:
        - vi: Hai đứa cãi nhau to, vậy mà hôm sau đã làm lành.
          zh: 两个人大吵了一架，第二天却和好了。
          en: They had a big fight, yet they made up the next day.
  relations:
    related: [hôm, sau]
- headword: sáng mai
  frequency_level: 3
  senses:
    - sense_key: tomorrow_morning
      pos: phrase
      definitions:
        vi: Khoảng từ lúc trời sáng đến trước buổi trưa của ngày mai.
        zh: 明天从天亮到中午的那段时间。
        en: The morning of the day after today.
      equivalents: {zh: [明天早上, 明早], en: [tomorrow morning]}
      examples:
        - vi: Anh cứ để xe ở đây, sáng mai qua lấy.
          zh: 你把车留在这儿，明天早上来取。
          en: Leave the bike here and pick it up tomorrow morning.
  relations:
    related: [sáng, mai]
- headword: cuối năm nay
  frequency_level: 3
  senses:
    - sense_key: end_of_this_year
      pos: phrase
      definitions:
        vi: Những tháng sau cùng của năm hiện tại.
        zh: 今年最后的一两个月。
        en: The final months of the current year.
      equivalents: {zh: [今年年底], en: [end of this year]}
      examples:
        - vi: Cây cầu dự kiến hoàn thành vào cuối năm nay.
          zh: 这座桥预计今年年底完工。
          en: The bridge is expected to be finished at the end of this year.
  relations:
    related: [cuối, năm nay]
- headword: hè năm ngoái
  frequency_level: 3
  senses:
    - sense_key: last_summer
      pos: phrase
      definitions:
        vi: Mùa hè của năm liền trước năm nay.
        zh: 上一年的夏季。
        en: The summer of the year before this one.
      equivalents: {zh: [去年夏天], en: [last summer]}
      examples:
        - vi: Tấm ảnh này chụp ở Phú Quốc hè năm ngoái.
          zh: 这张照片是去年夏天在富国岛拍的。
          en: This photo was taken on Phu Quoc last summer.
  relations:
    related: [năm ngoái, mùa hè]
- headword: cuối tuần vui vẻ
  frequency_level: 3
  senses:
    - sense_key: nice_weekend
      pos: phrase
      definitions:
        vi: Lời chúc khi chia tay trước hai ngày nghỉ.
        zh: 周末前道别时说的祝福语。
        en: A wish said when parting before Saturday and Sunday.
      equivalents: {zh: [周末愉快], en: [have a nice weekend]}
      examples:
        - vi: Em về trước đây, chúc cả phòng cuối tuần vui vẻ!
          zh: 我先走了，祝大家周末愉快！
          en: I'm off now. Have a nice weekend, everyone!
  relations:
    related: [cuối tuần, vui vẻ]
- headword: sáng thứ Hai
  frequency_level: 3
  senses:
    - sense_key: monday_morning
      pos: phrase
      definitions:
        vi: Buổi sáng mở đầu tuần học hoặc tuần làm việc.
        zh: 一周上学或上班的第一个上午。
        en: The first morning of the school or working week.
      equivalents: {zh: [周一早上], en: [Monday morning]}
      examples:
        - vi: Học sinh toàn trường dự lễ chào cờ sáng thứ Hai.
          zh: 全校学生周一早上参加升旗仪式。
          en: The whole school attends the flag ceremony on Monday morning.
  relations:
    related: [sáng, thứ Hai]
- headword: thứ Ba tuần sau
  frequency_level: 4
  senses:
    - sense_key: next_tuesday
      pos: phrase
      definitions:
        vi: Ngày thứ Ba của tuần tiếp theo tuần này.
        zh: 下一周里的星期二。
        en: The Tuesday of the week after this one.
      equivalents: {zh: [下周二], en: [next Tuesday]}
      examples:
        - vi: Thứ Ba tuần sau mời anh quay lại nhận hộ chiếu.
          zh: 请您下周二再来领护照。
          en: Please come back next Tuesday to collect your passport.
  relations:
    related: [thứ Ba, tuần]
- headword: thứ Tư hằng tuần
  frequency_level: 4
  senses:
    - sense_key: every_wednesday
      pos: phrase
      definitions:
        vi: Đều đặn vào ngày thứ Tư, tuần nào cũng vậy.
        zh: 固定在每一周的星期三。
        en: Regularly on the Wednesday of each week.
      equivalents: {zh: [每周三], en: [every Wednesday]}
      examples:
        - vi: Câu lạc bộ cờ vua sinh hoạt vào thứ Tư hằng tuần.
          zh: 国际象棋俱乐部每周三活动。
          en: The chess club meets every Wednesday.
  relations:
    related: [thứ Tư, tuần]
- headword: chiều thứ Năm
  frequency_level: 4
  senses:
    - sense_key: thursday_afternoon
      pos: phrase
      definitions:
        vi: Khoảng từ sau trưa đến gần tối của ngày thứ Năm.
        zh: 星期四午后到傍晚的时间。
        en: The time between noon and evening on Thursday.
      equivalents: {zh: [周四下午], en: [Thursday afternoon]}
      examples:
        - vi: Sân cầu lông chỉ còn trống chiều thứ Năm thôi.
          zh: 羽毛球场只剩周四下午有空位了。
          en: The badminton court is only free on Thursday afternoon.
  relations:
    related: [chiều, thứ Năm]
- headword: tối thứ Sáu
  frequency_level: 4
  senses:
    - sense_key: friday_night
      pos: phrase
      definitions:
        vi: Buổi tối ngay trước hai ngày cuối tuần.
        zh: 周末前的那个晚上。
        en: The evening just before the weekend.
      equivalents: {zh: [周五晚上], en: [Friday night]}
      examples:
        - vi: Tối thứ Sáu, quán bia nào cũng chật kín.
          zh: 周五晚上，家家啤酒馆都坐满了人。
          en: On Friday night every beer hall is packed.
  relations:
    related: [tối, thứ Sáu]
- headword: thứ Bảy tuần trước
  frequency_level: 4
  senses:
    - sense_key: last_saturday
      pos: phrase
      definitions:
        vi: Ngày thứ Bảy của tuần vừa qua.
        zh: 上一周里的星期六。
        en: The Saturday of the week before this one.
      equivalents: {zh: [上周六], en: [last Saturday]}
      examples:
        - vi: Mình gặp nhau ở đám cưới thứ Bảy tuần trước, anh nhớ không?
          zh: 我们上周六在婚礼上见过，你记得吗？
          en: We met at the wedding last Saturday, remember?
  relations:
    related: [thứ Bảy, tuần]
- headword: ngày Chủ nhật
  frequency_level: 3
  senses:
    - sense_key: on_sunday
      pos: phrase
      definitions:
        vi: Trọn ngày nghỉ cuối cùng trong tuần.
        zh: 一周里最后那一整个休息日。
        en: The whole of the last day of the weekend.
      equivalents: {zh: [星期天], en: [Sunday]}
      examples:
        - vi: Tôi mất nguyên ngày Chủ nhật để sơn lại cổng.
          zh: 我花了整个星期天重新刷大门。
          en: I spent all of Sunday repainting the gate.
  relations:
    related: [ngày, Chủ nhật]
- headword: ngay bây giờ
  frequency_level: 3
  senses:
    - sense_key: right_now
      pos: phrase
      definitions:
        vi: Vào chính lúc này, không để đến sau.
        zh: 就在此刻，不往后拖。
        en: At this very moment and no later.
      equivalents: {zh: [现在就, 马上], en: [right now]}
      examples:
        - vi: Em không cần trả lời ngay bây giờ đâu.
          zh: 你不用现在就回答。
          en: You don't have to answer right now.
  relations:
    related: [ngay, bây giờ]
- headword: lúc đầu
  frequency_level: 3
  senses:
    - sense_key: at_first
      pos: phrase
      definitions:
        vi: Vào thời gian một việc mới bắt đầu, về sau thường khác đi.
        zh: 事情刚开始的时候，后来往往有变化。
        en: In the beginning, usually before things changed.
      equivalents: {zh: [起初, 一开始], en: [at first]}
      examples:
        - vi: Lúc đầu tôi không phân biệt được dấu hỏi và dấu ngã.
          zh: 起初我分不清问声和跌声。
          en: At first I couldn't tell the hỏi tone from the ngã tone.
  relations:
    related: [lúc, đầu]
- headword: lúc nãy
  frequency_level: 3
  senses:
    - sense_key: just_now
      pos: phrase
      definitions:
        vi: Vào thời điểm cách đây ít lâu, trong cùng một ngày.
        zh: 同一天里不久以前的时候。
        en: A short time ago on the same day.
      equivalents: {zh: [刚才], en: [just now, a moment ago]}
      examples:
        - vi: Người chào cậu lúc nãy là ai thế?
          zh: 刚才跟你打招呼的人是谁？
          en: Who was that who said hello to you just now?
  relations:
    related: [lúc]
- headword: đúng lúc
  frequency_level: 3
  senses:
    - sense_key: right_moment
      pos: phrase
      definitions:
        vi: Vào chính thời điểm thích hợp hoặc đang cần.
        zh: 恰好在合适或需要的时候。
        en: At just the time that is suitable or needed.
      equivalents: {zh: [正是时候, 及时], en: [just in time, at the right moment]}
      examples:
        - vi: Cháu đến đúng lúc quá, cô vừa nấu chè xong.
          zh: 你来得正是时候，我刚煮好甜汤。
          en: You're just in time. I've just made some sweet soup.
  relations:
    related: [đúng, lúc]
- headword: mất thời gian
  frequency_level: 3
  senses:
    - sense_key: take_time
      pos: phrase
      definitions:
        vi: Tốn nhiều thì giờ, có khi một cách vô ích.
        zh: 耗费很多工夫，有时是白费。
        en: To use up many minutes or hours, sometimes for nothing.
      equivalents: {zh: [费时间, 浪费时间], en: [take time, waste time]}
      examples:
        - vi: Nấu phở ở nhà ngon nhưng mất thời gian lắm.
          zh: 在家做河粉好吃是好吃，就是很费时间。
          en: Homemade pho is delicious, but it takes a lot of time.
  relations:
    related: [mất, thời gian]
- headword: dành thời gian
  frequency_level: 3
  senses:
    - sense_key: make_time
      pos: phrase
      definitions:
        vi: Để riêng thì giờ cho một người hoặc một việc.
        zh: 专门留出工夫给某人或某事。
        en: To set part of your day aside for a person or activity.
      equivalents: {zh: [抽时间, 花时间], en: [spend time, make time]}
      examples:
        - vi: Cảm ơn chị đã dành thời gian cho buổi phỏng vấn.
          zh: 感谢您抽时间接受采访。
          en: Thank you for making time for this interview.
  relations:
    related: [thời gian]
- headword: thời gian rảnh
  frequency_level: 3
  senses:
    - sense_key: free_time
      pos: phrase
      definitions:
        vi: Những lúc không phải học hay làm việc.
        zh: 不用学习或工作的时候。
        en: The hours when you do not have to work or study.
      equivalents: {zh: [空闲时间], en: [free time, spare time]}
      examples:
        - vi: Có thời gian rảnh là bà lại ngồi đan len.
          zh: 奶奶一有空闲时间就坐下来织毛线。
          en: Grandma knits whenever she has free time.
  relations:
    related: [thời gian, rảnh]
- headword: trong quá khứ
  frequency_level: 3
  senses:
    - sense_key: in_the_past
      pos: phrase
      definitions:
        vi: Vào một thời kỳ đã qua.
        zh: 在已经过去的某个时期。
        en: During a time that has gone by.
      equivalents: {zh: [在过去], en: [in the past]}
      examples:
        - vi: Trong quá khứ, Hội An từng là một thương cảng lớn.
          zh: 在过去，会安曾是一个大商港。
          en: In the past, Hoi An was a major trading port.
  relations:
    related: [trong, quá khứ]
- headword: trong tương lai
  frequency_level: 3
  senses:
    - sense_key: in_the_future
      pos: phrase
      definitions:
        vi: Vào một lúc nào đó sau này.
        zh: 在今后的某个时候。
        en: At some time that is still to come.
      equivalents: {zh: [将来, 在未来], en: [in the future]}
      examples:
        - vi: Mong hai bên có dịp hợp tác trong tương lai.
          zh: 希望双方将来有机会合作。
          en: I hope we have a chance to work together in the future.
  relations:
    related: [trong, tương lai]
- headword: sớm muộn
  frequency_level: 4
  senses:
    - sense_key: sooner_or_later
      pos: phrase
      definitions:
        vi: Chắc chắn sẽ xảy ra, chỉ chưa biết lúc nào.
        zh: 一定会发生，只是不知道什么时候。
        en: Certain to happen, though nobody knows when.
      equivalents: {zh: [迟早, 早晚], en: [sooner or later]}
      examples:
        - vi: Giấu làm gì, sớm muộn mẹ cũng biết thôi.
          zh: 瞒什么呀，妈妈迟早会知道的。
          en: Why hide it? Mom will find out sooner or later.
  relations:
    related: [sớm, muộn]
- headword: đến muộn
  frequency_level: 3
  senses:
    - sense_key: arrive_late
      pos: phrase
      definitions:
        vi: Có mặt sau giờ đã hẹn hoặc đã quy định.
        zh: 过了约定或规定的时间才到。
        en: To get somewhere after the expected time.
      equivalents: {zh: [迟到], en: [be late, arrive late]}
      examples:
        - vi: Ai đến muộn sẽ phải mời cả nhóm cà phê.
          zh: 谁迟到谁就请全组喝咖啡。
          en: Whoever is late has to buy coffee for the whole group.
  relations:
    related: [đến, muộn]
- headword: trễ giờ
  frequency_level: 3
  senses:
    - sense_key: running_late
      pos: phrase
      definitions:
        vi: (Miền Nam) Không kịp thời điểm đã định.
        zh: （南方）赶不上规定的时间。
        en: (Southern) Not in time for something scheduled.
      equivalents: {zh: [迟到, 误点], en: [late, behind schedule]}
      examples:
        - vi: Ăn lẹ đi con, trễ giờ học rồi!
          zh: 快点儿吃，上学要迟到了！
          en: Eat up quickly, you're late for school!
  relations:
    related: [trễ, giờ]
- headword: lâu dài
  frequency_level: 3
  senses:
    - sense_key: long_term
      pos: phrase
      definitions:
        vi: Kéo dài nhiều năm, không phải tạm thời.
        zh: 持续很多年，不是暂时的。
        en: Lasting for years rather than for a short time.
      equivalents: {zh: [长期, 长久], en: [long-term, lasting]}
      examples:
        - vi: Nếu anh thuê lâu dài thì tôi sẽ bớt giá.
          zh: 你要是长期租，我可以便宜点儿。
          en: If you rent long-term, I'll lower the price.
  relations:
    related: [lâu, dài]
- headword: lâu rồi không gặp
  frequency_level: 3
  senses:
    - sense_key: long_time_no_see
      pos: phrase
      definitions:
        vi: Lời chào người quen sau một thời gian dài xa cách.
        zh: 跟很长时间没见面的熟人打招呼的话。
        en: A greeting for someone you have not met in a long while.
      equivalents: {zh: [好久不见], en: [long time no see]}
      examples:
        - vi: Ôi Tuấn, lâu rồi không gặp, trông cậu khác quá!
          zh: 哎呀，阿俊，好久不见，你变化真大！
          en: Tuan! Long time no see. You look so different!
  relations:
    related: [lâu, gặp]
- headword: lát nữa
  frequency_level: 3
  senses:
    - sense_key: in_a_while
      pos: phrase
      definitions:
        vi: Sau lúc này một khoảng thời gian ngắn.
        zh: 从现在起过很短的时间以后。
        en: A short time from now.
      equivalents: {zh: [待会儿, 等一下], en: [later, in a while]}
      examples:
        - vi: Cứ để bát đấy, lát nữa anh rửa.
          zh: 碗先放那儿，待会儿我来洗。
          en: Leave the dishes. I'll wash them later.
  relations:
    related: [lát, nữa]
- headword: bánh sinh nhật
  frequency_level: 3
  senses:
    - sense_key: birthday_cake
      pos: phrase
      definitions:
        vi: Bánh kem có cắm nến để mừng ai đó thêm một tuổi.
        zh: 插着蜡烛、用来庆祝某人又长一岁的蛋糕。
        en: A cake with candles that celebrates someone turning a year older.
      equivalents: {zh: [生日蛋糕], en: [birthday cake]}
      examples:
        - vi: Chị muốn viết chữ gì lên bánh sinh nhật ạ?
          zh: 您想在生日蛋糕上写什么字？
          en: What would you like written on the birthday cake?
  relations:
    related: [bánh, sinh nhật]
- headword: bao nhiêu tuổi
  frequency_level: 3
  senses:
    - sense_key: how_old
      pos: phrase
      definitions:
        vi: Dùng để hỏi một người đã sống được mấy năm.
        zh: 用来询问年龄。
        en: Used to ask someone's age.
      equivalents: {zh: [多大, 多少岁], en: [how old]}
      examples:
        - vi: Phải đủ bao nhiêu tuổi mới được thi bằng lái?
          zh: 要满多少岁才能考驾照？
          en: How old do you have to be to take the driving test?
  relations:
    related: [bao nhiêu, tuổi]
- headword: tuổi thơ
  frequency_level: 3
  senses:
    - sense_key: childhood
      pos: phrase
      definitions:
        vi: Quãng đời khi còn là trẻ con.
        zh: 人还是孩子的那个时期。
        en: The years when a person is a child.
      equivalents: {zh: [童年], en: [childhood]}
      examples:
        - vi: Mùi khoai nướng làm tôi nhớ về tuổi thơ.
          zh: 烤红薯的香味让我想起了童年。
          en: The smell of roasted sweet potatoes takes me back to my childhood.
  relations:
    related: [tuổi]
- headword: âm lịch
  frequency_level: 3
  senses:
    - sense_key: lunar_calendar
      pos: phrase
      definitions:
        vi: Cách tính ngày tháng truyền thống dựa theo mặt trăng.
        zh: 根据月亮的圆缺计算日期的传统历法。
        en: The traditional system of dates based on the moon.
      equivalents: {zh: [农历, 阴历], en: [lunar calendar]}
      examples:
        - vi: Người Việt tính ngày giỗ theo âm lịch.
          zh: 越南人按农历算忌日。
          en: Vietnamese people mark death anniversaries by the lunar calendar.
  relations:
    related: [lịch, Tết]
- headword: đồng hồ báo thức
  frequency_level: 3
  senses:
    - sense_key: alarm_clock
      pos: phrase
      definitions:
        vi: Loại đồng hồ đổ chuông vào giờ đã đặt để gọi người ta dậy.
        zh: 到设定的时间就响、用来叫醒人的钟。
        en: A clock that rings at a set time to wake you.
      equivalents: {zh: [闹钟], en: [alarm clock]}
      examples:
        - vi: Đồng hồ báo thức kêu ba lần mà tôi không nghe thấy.
          zh: 闹钟响了三次，我都没听见。
          en: The alarm clock went off three times and I never heard it.
  relations:
    related: [đồng hồ, thức]
- headword: ăn Tết
  frequency_level: 3
  senses:
    - sense_key: celebrate_tet
      pos: phrase
      definitions:
        vi: Sum họp, ăn uống và vui chơi trong những ngày đầu năm âm lịch.
        zh: 在农历新年期间团聚、吃喝和玩乐。
        en: To spend the Lunar New Year feasting and gathering with others.
      equivalents: {zh: [过年], en: [celebrate Tet]}
      examples:
        - vi: Em đã mua được vé về quê ăn Tết chưa?
          zh: 你买到回老家过年的票了吗？
          en: Have you managed to get a ticket home for Tet?
  relations:
    related: [ăn, Tết]
- headword: chúc Tết
  frequency_level: 3
  senses:
    - sense_key: new_year_greetings
      pos: phrase
      definitions:
        vi: Đến thăm và nói lời tốt lành với ai vào đầu năm mới.
        zh: 新年时上门看望别人并送上祝福。
        en: To visit people and wish them well at the start of the lunar year.
      equivalents: {zh: [拜年], en: [pay a New Year visit]}
      examples:
        - vi: Mùng ba, cả lớp rủ nhau đi chúc Tết thầy cô.
          zh: 大年初三，全班约好去给老师拜年。
          en: On the third day of Tet, the class paid their teachers a New Year visit.
  relations:
    related: [chúc, Tết]
- headword: tháng Giêng
  frequency_level: 3
  senses:
    - sense_key: first_lunar_month
      pos: noun
      definitions:
        vi: Tháng đầu tiên của năm âm lịch.
        zh: 农历一年的第一个月。
        en: The month that opens the lunar year.
      equivalents: {zh: [正月], en: [first lunar month]}
      examples:
        - vi: Suốt tháng Giêng, quanh đây làng nào cũng mở hội.
          zh: 整个正月，这一带村村都办庙会。
          en: All through the first lunar month, every village around here holds a festival.
    - sense_key: january
      pos: noun
      definitions:
        vi: Cách gọi khác của tháng Một dương lịch, hay gặp ở người lớn tuổi và người Việt ở nước ngoài.
        zh: 公历一月的另一种叫法，老年人和海外越南人用得较多。
        en: Another name for the first calendar month, common among older and overseas speakers.
      equivalents: {zh: [一月], en: [January]}
      examples:
        - vi: Gia đình tôi tới Canada vào tháng Giêng năm 1995.
          zh: 我们一家是1995年一月到加拿大的。
          en: My family arrived in Canada in January 1995.
  relations:
    collocation: [rằm tháng Giêng]
    related: [tháng Một, tháng Chạp, âm lịch, Tết]
- headword: tháng Một
  frequency_level: 2
  senses:
    - sense_key: january
      pos: phrase
      definitions:
        vi: Tháng mở đầu năm dương lịch.
        zh: 公历一年开头的那个月。
        en: The first month of the calendar year.
      equivalents: {zh: [一月], en: [January]}
      examples:
        - vi: Lên Sa Pa vào tháng Một thì nhớ mang áo thật ấm.
          zh: 一月去沙坝的话，记得带上厚衣服。
          en: If you go up to Sa Pa in January, remember to take really warm clothes.
  relations:
    related: [tháng, một, tháng Giêng, tháng Hai]
- headword: tháng Hai
  frequency_level: 2
  senses:
    - sense_key: february
      pos: phrase
      definitions:
        vi: Tháng thứ hai trong năm, ngắn nhất theo dương lịch.
        zh: 一年的第二个月，在公历中天数最少。
        en: The second month, the shortest of the calendar year.
      equivalents: {zh: [二月], en: [February]}
      examples:
        - vi: Năm nay nhuận nên tháng Hai có hai mươi chín ngày.
          zh: 今年是闰年，所以二月有二十九天。
          en: It's a leap year, so February has twenty-nine days.
  relations:
    related: [tháng, hai, tháng Một, tháng Ba]
- headword: tháng Ba
  frequency_level: 2
  senses:
    - sense_key: march
      pos: phrase
      definitions:
        vi: Tháng thứ ba trong năm, đang mùa xuân ở miền Bắc.
        zh: 一年的第三个月，越南北方正值春天。
        en: The third month of the year, springtime in northern Vietnam.
      equivalents: {zh: [三月], en: [March]}
      examples:
        - vi: Mùng tám tháng Ba anh định tặng vợ cái gì?
          zh: 三月八号你打算送妻子什么？
          en: What are you planning to give your wife on March eighth?
  relations:
    related: [tháng, ba, tháng Hai, tháng Tư]
- headword: tháng Tư
  frequency_level: 2
  senses:
    - sense_key: april
      pos: noun
      definitions:
        vi: Tháng thứ tư trong năm; tên tháng này dùng “tư” thay cho “bốn”.
        zh: 一年的第四个月，名称里用“tư”代替“bốn”。
        en: The fourth month of the year; its name uses “tư” in place of the usual word for four.
      equivalents: {zh: [四月], en: [April]}
      examples:
        - vi: Sài Gòn nóng nhất là vào tháng Tư, trước mùa mưa.
          zh: 西贡最热的时候是雨季前的四月。
          en: Saigon is at its hottest in April, before the rains come.
  relations:
    collocation: [Cá tháng Tư]
    related: [tháng, tư, tháng Ba, tháng Năm]
- headword: tháng Năm
  frequency_level: 2
  senses:
    - sense_key: may
      pos: phrase
      definitions:
        vi: Tháng thứ năm trong năm, lúc năm học sắp kết thúc.
        zh: 一年的第五个月，越南的学年快要结束。
        en: The fifth month of the year, when the Vietnamese school year draws to a close.
      equivalents: {zh: [五月], en: [May]}
      examples:
        - vi: Cứ đến tháng Năm là hoa phượng nở đỏ sân trường.
          zh: 每到五月，校园里就开满火红的凤凰花。
          en: Every May the flame trees turn the schoolyard red.
    - sense_key: passing_years
      pos: phrase
      definitions:
        vi: Trong văn chương, viết thường, chỉ quãng thời gian dài trôi qua.
        zh: 文学用语，小写，指流逝的漫长时光。
        en: In literary use and written in lowercase, a long stretch of passing time.
      equivalents: {zh: [岁月], en: [years]}
      examples:
        - vi: Tôi nhớ mãi những tháng năm sống bên bà.
          zh: 我永远记得在奶奶身边的那些岁月。
          en: I'll always remember the years I spent living with my grandmother.
  relations:
    related: [tháng, năm, tháng Tư, tháng Sáu]
- headword: tháng Sáu
  frequency_level: 2
  senses:
    - sense_key: june
      pos: phrase
      definitions:
        vi: Tháng kết thúc nửa đầu của năm.
        zh: 上半年的最后一个月。
        en: The last month of the first half of the year.
      equivalents: {zh: [六月], en: [June]}
      examples:
        - vi: Cuối tháng Sáu con tôi thi tốt nghiệp nên cả nhà không đi đâu.
          zh: 我孩子六月底参加毕业考试，所以全家哪儿也不去。
          en: My kid has graduation exams at the end of June, so we aren't going anywhere.
  relations:
    related: [tháng, sáu, tháng Năm, tháng Bảy]
- headword: tháng Bảy
  frequency_level: 2
  senses:
    - sense_key: july
      pos: phrase
      definitions:
        vi: Tháng thứ bảy trong năm, giữa kỳ nghỉ hè của học sinh.
        zh: 一年的第七个月，学生正在放暑假。
        en: The seventh month of the year, in the middle of the school summer break.
      equivalents: {zh: [七月], en: [July]}
      examples:
        - vi: Vé máy bay đi Đà Nẵng tháng Bảy đắt gần gấp đôi.
          zh: 七月去岘港的机票贵了将近一倍。
          en: Flights to Da Nang cost almost twice as much in July.
  relations:
    related: [tháng, bảy, tháng Sáu, tháng Tám]
- headword: tháng Tám
  frequency_level: 2
  senses:
    - sense_key: august
      pos: phrase
      definitions:
        vi: Tháng thứ tám trong năm, lúc hè sắp chuyển sang thu.
        zh: 一年的第八个月，在夏秋之交。
        en: The eighth month of the year, as summer gives way to fall.
      equivalents: {zh: [八月], en: [August]}
      examples:
        - vi: Em làm ở đây đến hết tháng Tám rồi đi du học.
          zh: 我在这儿干到八月底，然后就去留学。
          en: I'm working here through August, and then I'm going abroad to study.
  relations:
    related: [tháng, tám, tháng Bảy, tháng Chín]
- headword: tháng Chín
  frequency_level: 2
  senses:
    - sense_key: september
      pos: phrase
      definitions:
        vi: Tháng thứ chín trong năm, khi các trường khai giảng.
        zh: 一年的第九个月，各学校在这时开学。
        en: The ninth month of the year, when schools reopen.
      equivalents: {zh: [九月], en: [September]}
      examples:
        - vi: Dịp Quốc khánh mùng hai tháng Chín, nhà nào cũng treo cờ.
          zh: 九月二日国庆节，家家户户都挂国旗。
          en: Every house flies the flag for National Day on September second.
  relations:
    related: [tháng, chín, tháng Tám, tháng Mười]
- headword: tháng Mười
  frequency_level: 2
  senses:
    - sense_key: october
      pos: phrase
      definitions:
        vi: Tháng thứ mười, mở đầu quý cuối của năm.
        zh: 一年的第十个月，第四季度从这时开始。
        en: The tenth month, which begins the last quarter of the year.
      equivalents: {zh: [十月], en: [October]}
      examples:
        - vi: Huế tháng Mười có khi mưa cả tuần không ngớt.
          zh: 十月的顺化，雨有时一连下一个星期。
          en: In October it can rain in Hue for a week without letting up.
  relations:
    related: [tháng, mười, tháng Chín, tháng Mười Một]
- headword: tháng Mười Một
  frequency_level: 2
  senses:
    - sense_key: november
      pos: phrase
      definitions:
        vi: Tháng thứ mười một trong năm, có ngày Nhà giáo Việt Nam.
        zh: 一年的第十一个月，越南教师节在这个月。
        en: The eleventh month of the year, in which Vietnamese Teachers' Day falls.
      equivalents: {zh: [十一月], en: [November]}
      examples:
        - vi: Hai mươi tháng Mười Một này lớp mình về thăm cô nhé.
          zh: 今年十一月二十号，咱们班回去看看老师吧。
          en: Let's get the class together and visit our old teacher this November twentieth.
  relations:
    related: [tháng, mười, một, tháng Mười, tháng Mười Hai]
- headword: tháng Mười Hai
  frequency_level: 2
  senses:
    - sense_key: december
      pos: phrase
      definitions:
        vi: Tháng cuối cùng của năm dương lịch.
        zh: 公历一年的最后一个月。
        en: The last month of the calendar year.
      equivalents: {zh: [十二月], en: [December]}
      examples:
        - vi: Mới đầu tháng Mười Hai mà các quán đã bật nhạc Giáng sinh.
          zh: 才十二月初，各家店就放起了圣诞歌。
          en: It's only the start of December and the cafes are already playing Christmas music.
  relations:
    related: [tháng, mười, hai, tháng Mười Một, tháng Chạp]
- headword: tháng Chạp
  frequency_level: 3
  senses:
    - sense_key: last_lunar_month
      pos: noun
      definitions:
        vi: Tháng cuối cùng của năm âm lịch, ngay trước Tết.
        zh: 农历一年的最后一个月，过完就是春节。
        en: The last month of the lunar year, just before Tet.
      equivalents: {zh: [腊月], en: [twelfth lunar month]}
      examples:
        - vi: Hai mươi ba tháng Chạp, mẹ tôi mua cá chép để cúng ông Táo.
          zh: 腊月二十三，我妈妈买鲤鱼来祭灶王爷。
          en: On the twenty-third of the twelfth lunar month, my mother buys carp to offer to the Kitchen Gods.
  relations:
    collocation: [cuối tháng Chạp]
    related: [tháng Giêng, tháng Mười Hai, âm lịch, Tết]
- headword: rằm tháng Giêng
  frequency_level: 4
  senses:
    - sense_key: first_full_moon
      pos: phrase
      definitions:
        vi: Ngày trăng tròn đầu tiên của năm âm lịch, nhiều người đi chùa cầu an.
        zh: 农历一年里第一个月圆的日子，很多人去寺庙祈福。
        en: The first full-moon day of the lunar year, when many people pray at pagodas.
      equivalents: {zh: [正月十五, 元宵节], en: [Lantern Festival]}
      examples:
        - vi: Rằm tháng Giêng chùa đông lắm, mình đi sớm đi.
          zh: 正月十五庙里人特别多，咱们早点儿去吧。
          en: The pagoda gets packed on the first full moon of the year, so let's go early.
  relations:
    related: [tháng Giêng, trăng rằm]
- headword: Cá tháng Tư
  frequency_level: 5
  senses:
    - sense_key: april_fools_day
      pos: phrase
      definitions:
        vi: Ngày mùng một tháng Tư, khi người ta nói dối để trêu nhau.
        zh: 四月一日，人们在这天说假话互相开玩笑。
        en: The first of April, when people play tricks on each other.
      equivalents: {zh: [愚人节], en: [April Fools' Day]}
      examples:
        - vi: Đừng tin nó, hôm nay là Cá tháng Tư đấy!
          zh: 别信他，今天是愚人节！
          en: Don't believe him. It's April Fools' Day!
  relations:
    related: [cá, tháng Tư, đùa]
- headword: cuối tháng Chạp
  frequency_level: 5
  senses:
    - sense_key: days_before_tet
      pos: phrase
      definitions:
        vi: Những ngày giáp Tết, khi năm âm lịch sắp hết.
        zh: 临近春节、农历一年快结束的那些天。
        en: The last days before Tet.
      equivalents: {zh: [腊月底], en: [end of the lunar year]}
      examples:
        - vi: Cuối tháng Chạp, bến xe chật kín người về quê.
          zh: 腊月底，汽车站挤满了回乡的人。
          en: In the last days of the lunar year, the bus station is packed with people heading home.
  relations:
    related: [cuối, tháng Chạp]
