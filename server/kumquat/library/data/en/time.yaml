- headword: time
  reading: taɪm
  frequency_level: 1
  senses:
    - sense_key: duration
      pos: noun
      definitions:
        en: What we measure in minutes, hours, days and years.
        zh: 事情持续的长短，用分钟、小时、天、年等计量。
        vi: Cái được đo bằng phút, giờ, ngày và năm.
      equivalents: {zh: [时间], vi: [thời gian]}
      examples:
        - en: Do you have time for a coffee?
          zh: 你有时间喝杯咖啡吗？
          vi: Anh có thời gian đi uống cà phê không?
        - en: Learning the tones takes time.
          zh: 学声调需要时间。
          vi: Học thanh điệu thì cần có thời gian.
    - sense_key: clock_time
      pos: noun
      definitions:
        en: A point in the day as shown on a clock.
        zh: 钟表上显示的某个时刻。
        vi: Thời điểm trong ngày theo đồng hồ.
      equivalents: {zh: [时间, 钟点], vi: [giờ]}
      examples:
        - en: What time is it in London now?
          zh: 伦敦现在几点？
          vi: Ở London bây giờ là mấy giờ?
    - sense_key: occasion
      pos: noun
      definitions:
        en: One of the occasions when something happens.
        zh: 可以重复的事情发生的一回。
        vi: Một trong những dịp mà sự việc xảy ra.
      equivalents: {zh: [次, 回], vi: [lần]}
      examples:
        - en: I've seen this movie four times.
          zh: 这部电影我看过四次。
          vi: Phim này tôi xem bốn lần rồi.
    - sense_key: right_moment
      pos: noun
      definitions:
        en: The moment when something should happen or be done.
        zh: 应该做某事或某事该发生的那一刻。
        vi: Thời điểm mà một việc cần diễn ra hay cần được làm.
      equivalents: {zh: [时候], vi: [lúc, giờ]}
      examples:
        - en: It's time to buy a new mattress.
          zh: 是时候买张新床垫了。
          vi: Đến lúc phải mua tấm nệm mới rồi.
    - sense_key: period
      pos: noun
      definitions:
        en: A period in history or in someone's life.
        zh: 历史上或人生中的一个阶段。
        vi: Một giai đoạn trong lịch sử hoặc trong đời người.
      equivalents: {zh: [时期, 时候, 时光], vi: [thời, thời kỳ]}
      examples:
        - en: That was a hard time for our family.
          zh: 那是我们家的一段困难时期。
          vi: Đó là một thời kỳ khó khăn của gia đình tôi.
    - sense_key: multiple
      pos: noun
      definitions:
        en: In the plural, shows how many of one amount equal another.
        zh: 用复数形式，表示一个数量相当于几个另一个数量。
        vi: Ở dạng số nhiều, cho biết lượng này bằng bao nhiêu lượng kia.
      equivalents: {zh: [倍], vi: [gấp, lần]}
      examples:
        - en: Rent downtown is three times what we pay here.
          zh: 市中心的房租是这里的三倍。
          vi: Tiền thuê nhà ở trung tâm cao gấp ba lần ở đây.
  relations:
    collocation: [on time, in time, all the time]
    related: [clock, hour, moment]
- headword: day
  reading: deɪ
  frequency_level: 1
  senses:
    - sense_key: calendar_day
      pos: noun
      definitions:
        en: A period of twenty-four hours.
        zh: 二十四小时的一段时间。
        vi: Khoảng thời gian dài hai mươi tư giờ.
      equivalents: {zh: [天, 日], vi: [ngày, hôm]}
      examples:
        - en: We spent three days in Sa Pa.
          zh: 我们在沙坝待了三天。
          vi: Chúng tôi ở Sa Pa ba ngày.
        - en: How was your day, honey?
          zh: 亲爱的，今天过得怎么样？
          vi: Ngày hôm nay của em thế nào?
    - sense_key: daytime
      pos: noun
      definitions:
        en: The hours when it is light outside.
        zh: 从天亮到天黑的时间。
        vi: Khoảng thời gian từ lúc trời sáng đến lúc trời tối.
      equivalents: {zh: [白天], vi: [ban ngày]}
      examples:
        - en: Owls sleep during the day.
          zh: 猫头鹰白天睡觉。
          vi: Cú ngủ vào ban ngày.
    - sense_key: era
      pos: noun
      definitions:
        en: In the plural, a period in history or in someone's life.
        zh: 用复数形式，指某个年代或人生的某个阶段。
        vi: Ở dạng số nhiều, chỉ một giai đoạn lịch sử hay một quãng đời.
      equivalents: {zh: [时代, 日子], vi: [thời]}
      examples:
        - en: Dad loves talking about his student days.
          zh: 爸爸很爱聊他的学生时代。
          vi: Bố rất thích kể về thời sinh viên.
  relations:
    collocation: [all day, day off, day of the week]
    antonym: [night]
    related: [today, date]
- headword: week
  reading: wik
  frequency_level: 1
  senses:
    - sense_key: seven_days
      pos: noun
      definitions:
        en: A period of seven days.
        zh: 连续七天的时间。
        vi: Khoảng thời gian bảy ngày liền.
      equivalents: {zh: [星期, 周], vi: [tuần]}
      examples:
        - en: The wedding is only six weeks away.
          zh: 离婚礼只有六周了。
          vi: Chỉ còn sáu tuần nữa là đến đám cưới.
        - en: Whose turn is it to cook this week?
          zh: 这个星期轮到谁做饭？
          vi: Tuần này đến lượt ai nấu cơm?
    - sense_key: weekdays
      pos: noun
      definitions:
        en: The days from Monday to Friday, when most people work.
        zh: 星期一到星期五，即多数人上班的日子。
        vi: Các ngày từ thứ Hai đến thứ Sáu, khi phần lớn mọi người đi làm.
      equivalents: {zh: [工作日, 平日], vi: [ngày thường]}
      examples:
        - en: I don't drink during the week.
          zh: 工作日我不喝酒。
          vi: Ngày thường tôi không uống rượu bia.
  relations:
    collocation: [next week, last week, day of the week]
    related: [weekend, day, month]
- headword: month
  reading: mʌnθ
  frequency_level: 1
  senses:
    - sense_key: calendar_month
      pos: noun
      definitions:
        en: One of the twelve parts of a year, or about thirty days.
        zh: 一年的十二分之一，大约三十天。
        vi: Một trong mười hai phần của năm, dài khoảng ba mươi ngày.
      equivalents: {zh: [月, 月份], vi: [tháng]}
      examples:
        - en: Our puppy is four months old.
          zh: 我们的小狗四个月大了。
          vi: Con cún nhà tôi được bốn tháng tuổi.
        - en: The electric bill is really high this month.
          zh: 这个月的电费真高。
          vi: Tiền điện tháng này cao quá.
  relations:
    collocation: [next month, last month, once a month]
    related: [week, year]
- headword: year
  reading: jɪr
  frequency_level: 1
  senses:
    - sense_key: twelve_months
      pos: noun
      definitions:
        en: A period of twelve months.
        zh: 十二个月的一段时间。
        vi: Khoảng thời gian mười hai tháng.
      equivalents: {zh: [年], vi: [năm]}
      examples:
        - en: She lived in Taipei for two years.
          zh: 她在台北住过两年。
          vi: Cô ấy từng sống ở Đài Bắc hai năm.
        - en: Are you going home for Tet this year?
          zh: 你今年回家过春节吗？
          vi: Năm nay bạn có về quê ăn Tết không?
    - sense_key: age_unit
      pos: noun
      definitions:
        en: The unit for saying how old someone is.
        zh: 计算年龄的单位。
        vi: Đơn vị để tính một người đã sống được bao lâu.
      equivalents: {zh: [岁], vi: [tuổi]}
      examples:
        - en: The twins are nine years old.
          zh: 这对双胞胎九岁了。
          vi: Cặp song sinh được chín tuổi rồi.
    - sense_key: school_level
      pos: noun
      definitions:
        en: A level of study at a school or college that lasts one year.
        zh: 学校里按学年划分的级别。
        vi: Bậc học kéo dài một niên khóa ở trường.
      equivalents: {zh: [年级], vi: [năm, năm học]}
      examples:
        - en: She's in her third year of college.
          zh: 她在读大学三年级。
          vi: Cô ấy đang học năm thứ ba đại học.
  relations:
    collocation: [New Year, last year, leap year]
    related: [month, age]
- headword: hour
  reading: ˈaʊɚ
  frequency_level: 1
  senses:
    - sense_key: sixty_minutes
      pos: noun
      definitions:
        en: A period of sixty minutes.
        zh: 六十分钟的时间。
        vi: Khoảng thời gian sáu mươi phút.
      equivalents: {zh: [小时, 钟头], vi: [giờ, tiếng]}
      examples:
        - en: This broth has to cook for five hours.
          zh: 这锅汤得炖五个小时。
          vi: Nồi nước dùng này phải ninh năm tiếng.
        - en: Parking is two dollars an hour.
          zh: 停车费每小时两美元。
          vi: Phí đỗ xe là hai đô la một giờ.
    - sense_key: scheduled_period
      pos: noun
      definitions:
        en: A fixed part of the day set for work or another activity.
        zh: 一天中规定用于工作或某项活动的时段。
        vi: Khoảng cố định trong ngày dành cho công việc hay một hoạt động.
      equivalents: {zh: [时间, 时段], vi: [giờ]}
      examples:
        - en: Visiting hours end at eight.
          zh: 探视时间八点结束。
          vi: Giờ thăm bệnh kết thúc lúc tám giờ.
  relations:
    collocation: [half an hour, rush hour, business hours]
    related: [minute, o'clock]
- headword: minute
  reading: ˈmɪnɪt
  frequency_level: 1
  senses:
    - sense_key: sixty_seconds
      pos: noun
      definitions:
        en: A period of sixty seconds.
        zh: 六十秒的时间。
        vi: Khoảng thời gian sáu mươi giây.
      equivalents: {zh: [分钟, 分], vi: [phút]}
      examples:
        - en: Our team scored in the final minute.
          zh: 我们队在最后一分钟进了球。
          vi: Đội tôi ghi bàn ở phút cuối cùng.
        - en: You have five minutes left to finish the test.
          zh: 离考试结束还有五分钟。
          vi: Các em còn năm phút để làm xong bài.
    - sense_key: short_time
      pos: noun
      definitions:
        en: A very short time.
        zh: 很短的一段时间。
        vi: Một khoảng thời gian rất ngắn.
      equivalents: {zh: [一会儿, 一下], vi: [một lát, một chút]}
      examples:
        - en: Can I talk to you for a minute?
          zh: 我能跟你谈一下吗？
          vi: Em nói chuyện với anh một lát được không?
  relations:
    collocation: [wait a minute, in a minute, at the last minute]
    related: [hour, second, moment]
- headword: morning
  reading: ˈmɔrnɪŋ
  frequency_level: 1
  senses:
    - sense_key: early_day
      pos: noun
      definitions:
        en: The first part of the day, up to noon.
        zh: 一天中开始的那段时间，到中午为止。
        vi: Phần đầu của ngày, tính đến trưa.
      equivalents: {zh: [早上, 上午], vi: [buổi sáng, sáng]}
      examples:
        - en: Grandma goes to the market every morning.
          zh: 奶奶每天早上都去菜市场。
          vi: Sáng nào bà cũng đi chợ.
        - en: I spent the whole morning at the bank.
          zh: 我一上午都耗在银行了。
          vi: Tôi mất cả buổi sáng ở ngân hàng.
    - sense_key: after_midnight
      pos: noun
      definitions:
        en: The hours between midnight and sunrise, when you give the time.
        zh: 说钟点时，指半夜到天亮的那段时间。
        vi: Khoảng từ nửa đêm đến lúc mặt trời mọc, dùng khi nói giờ.
      equivalents: {zh: [凌晨], vi: [sáng, rạng sáng]}
      examples:
        - en: Who's calling at two in the morning?
          zh: 谁凌晨两点打电话来啊？
          vi: Ai lại gọi lúc hai giờ sáng thế này?
  relations:
    collocation: [good morning, Monday morning, morning person]
    antonym: [evening]
    related: [noon, breakfast]
- headword: afternoon
  reading: ˌæftɚˈnun
  frequency_level: 2
  senses:
    - sense_key: after_noon
      pos: noun
      definitions:
        en: The part of the day between noon and evening.
        zh: 从中午到傍晚的一段时间。
        vi: Khoảng thời gian từ sau trưa đến trước tối.
      equivalents: {zh: [下午], vi: [buổi chiều, chiều]}
      examples:
        - en: The plumber is coming this afternoon.
          zh: 水管工今天下午过来。
          vi: Chiều nay thợ sửa ống nước sẽ đến.
  relations:
    collocation: [Sunday afternoon]
    related: [noon, morning, evening]
- headword: evening
  reading: ˈivnɪŋ
  frequency_level: 2
  senses:
    - sense_key: end_of_day
      pos: noun
      definitions:
        en: The part of the day from about sunset until bedtime.
        zh: 从日落前后到睡觉以前的时间。
        vi: Khoảng thời gian từ lúc mặt trời lặn đến giờ đi ngủ.
      equivalents: {zh: [晚上, 傍晚], vi: [buổi tối, tối]}
      examples:
        - en: In the evening, the square fills with dancers.
          zh: 一到晚上，广场上就满是跳舞的人。
          vi: Buổi tối, quảng trường đông kín người khiêu vũ.
  relations:
    collocation: [good evening]
    antonym: [morning]
    related: [night, tonight]
- headword: night
  reading: naɪt
  frequency_level: 1
  senses:
    - sense_key: dark_hours
      pos: noun
      definitions:
        en: The dark hours when most people sleep.
        zh: 天黑以后、多数人睡觉的时间。
        vi: Khoảng thời gian trời tối, khi phần lớn mọi người ngủ.
      equivalents: {zh: [夜, 夜晚], vi: [đêm, ban đêm]}
      examples:
        - en: The neighbor's dog barked all night.
          zh: 邻居家的狗叫了一整夜。
          vi: Chó nhà hàng xóm sủa suốt đêm.
        - en: Nights in the desert can be freezing.
          zh: 沙漠里的夜晚有时冷极了。
          vi: Ban đêm ở sa mạc có khi lạnh cóng.
    - sense_key: evening
      pos: noun
      definitions:
        en: The time between the end of the afternoon and going to bed.
        zh: 下午结束后到上床睡觉前的时间。
        vi: Khoảng thời gian từ hết chiều đến lúc đi ngủ.
      equivalents: {zh: [晚上], vi: [tối, buổi tối]}
      examples:
        - en: She takes an English class two nights a week.
          zh: 她每周有两个晚上去上英语课。
          vi: Mỗi tuần cô ấy học tiếng Anh hai buổi tối.
  relations:
    collocation: [good night, last night, Friday night]
    antonym: [day]
    related: [evening, tonight]
- headword: noon
  reading: nun
  frequency_level: 2
  senses:
    - sense_key: midday
      pos: noun
      definitions:
        en: Twelve o'clock in the middle of the day.
        zh: 白天十二点。
        vi: Lúc mười hai giờ ban ngày.
      equivalents: {zh: [中午, 正午], vi: [trưa, giữa trưa]}
      examples:
        - en: Guests must check out by noon.
          zh: 客人须在中午十二点前退房。
          vi: Khách phải trả phòng trước mười hai giờ trưa.
  relations:
    collocation: [at noon]
    related: [afternoon, lunch]
- headword: tonight
  reading: təˈnaɪt
  frequency_level: 2
  senses:
    - sense_key: this_night
      pos: adverb
      definitions:
        en: During the evening or night of today.
        zh: 在今天的晚上或夜里。
        vi: Vào buổi tối hoặc ban đêm của hôm nay.
      equivalents: {zh: [今晚], vi: [tối nay, đêm nay]}
      examples:
        - en: Is there anything good on TV tonight?
          zh: 今晚电视上有什么好看的吗？
          vi: Tối nay ti vi có gì hay không?
  relations:
    related: [today, night, evening]
- headword: yesterday
  reading: ˈjɛstɚdeɪ
  frequency_level: 1
  senses:
    - sense_key: previous_day
      pos: adverb
      definitions:
        en: On the day before today.
        zh: 在今天的前一天。
        vi: Vào ngày liền trước hôm nay.
      equivalents: {zh: [昨天], vi: [hôm qua]}
      examples:
        - en: Why weren't you at practice yesterday?
          zh: 你昨天怎么没来训练？
          vi: Sao hôm qua cậu không đi tập?
        - en: I mailed your package yesterday afternoon.
          zh: 我昨天下午把你的包裹寄出去了。
          vi: Chiều hôm qua tôi đã gửi gói hàng cho chị rồi.
  relations:
    collocation: [the day before yesterday]
    antonym: [tomorrow]
    related: [today]
- headword: weekend
  reading: ˈwikˌɛnd
  frequency_level: 2
  senses:
    - sense_key: saturday_and_sunday
      pos: noun
      definitions:
        en: Saturday and Sunday, when many people do not work.
        zh: 星期六和星期天，多数人休息的日子。
        vi: Thứ Bảy và Chủ nhật, khi nhiều người được nghỉ làm.
      equivalents: {zh: [周末], vi: [cuối tuần]}
      examples:
        - en: Any plans for the weekend?
          zh: 周末有什么安排吗？
          vi: Cuối tuần có kế hoạch gì chưa?
  relations:
    collocation: [long weekend]
    related: [Saturday, Sunday, week]
- headword: Monday
  reading: ˈmʌndeɪ
  frequency_level: 2
  senses:
    - sense_key: weekday
      pos: noun
      definitions:
        en: The day after Sunday, when the work week starts.
        zh: 星期天之后的一天，一周工作的开始。
        vi: Ngày sau Chủ nhật, mở đầu tuần làm việc.
      equivalents: {zh: [星期一, 周一], vi: [thứ Hai]}
      examples:
        - en: I start my new job on Monday.
          zh: 我星期一开始到新单位上班。
          vi: Thứ Hai tôi bắt đầu công việc mới.
  relations:
    collocation: [Monday morning]
    related: [Sunday, Tuesday]
- headword: Tuesday
  reading: ˈtuzdeɪ
  frequency_level: 2
  senses:
    - sense_key: weekday
      pos: noun
      definitions:
        en: The day between Monday and Wednesday.
        zh: 星期一和星期三之间的那一天。
        vi: Ngày nằm giữa thứ Hai và thứ Tư.
      equivalents: {zh: [星期二, 周二], vi: [thứ Ba]}
      examples:
        - en: Movie tickets are half price on Tuesdays.
          zh: 每逢周二电影票半价。
          vi: Vé xem phim được giảm nửa giá vào thứ Ba.
  relations:
    collocation: [next Tuesday]
    related: [Monday, Wednesday]
- headword: Wednesday
  reading: ˈwɛnzdeɪ
  frequency_level: 2
  senses:
    - sense_key: weekday
      pos: noun
      definitions:
        en: The day after Tuesday, in the middle of the work week.
        zh: 星期二的后一天，在五个工作日的正中间。
        vi: Ngày sau thứ Ba, ở chính giữa tuần làm việc.
      equivalents: {zh: [星期三, 周三], vi: [thứ Tư]}
      examples:
        - en: Can we move our lesson to Wednesday?
          zh: 我们的课能改到星期三吗？
          vi: Mình dời buổi học sang thứ Tư được không ạ?
  relations:
    collocation: [every Wednesday]
    related: [Tuesday, Thursday]
- headword: Thursday
  reading: ˈθɝzdeɪ
  frequency_level: 2
  senses:
    - sense_key: weekday
      pos: noun
      definitions:
        en: The day that comes just before Friday.
        zh: 星期五的前一天。
        vi: Ngày liền trước thứ Sáu.
      equivalents: {zh: [星期四, 周四], vi: [thứ Năm]}
      examples:
        - en: Your suit will be ready by Thursday.
          zh: 您的西装星期四就能做好。
          vi: Đến thứ Năm là bộ vest của anh may xong.
  relations:
    collocation: [last Thursday]
    related: [Wednesday, Friday]
- headword: Friday
  reading: ˈfraɪdeɪ
  frequency_level: 2
  senses:
    - sense_key: weekday
      pos: noun
      definitions:
        en: The day after Thursday, the last one before the weekend.
        zh: 星期四之后、周末之前的那一天。
        vi: Ngày sau thứ Năm, ngay trước cuối tuần.
      equivalents: {zh: [星期五, 周五], vi: [thứ Sáu]}
      examples:
        - en: Thank goodness it's finally Friday!
          zh: 太好了，总算到周五了！
          vi: May quá, cuối cùng cũng đến thứ Sáu!
  relations:
    collocation: [Friday night]
    related: [Thursday, Saturday]
- headword: Saturday
  reading: ˈsætɚdeɪ
  frequency_level: 2
  senses:
    - sense_key: weekend_day
      pos: noun
      definitions:
        en: The first day of the weekend, after Friday.
        zh: 周末的第一天，在星期五之后。
        vi: Ngày đầu của dịp cuối tuần, sau thứ Sáu.
      equivalents: {zh: [星期六, 周六], vi: [thứ Bảy]}
      examples:
        - en: Saturday is our busiest day at the shop.
          zh: 星期六是我们店里最忙的一天。
          vi: Thứ Bảy là ngày cửa hàng chúng tôi đông khách nhất.
  relations:
    collocation: [this Saturday]
    related: [Friday, Sunday, weekend]
- headword: Sunday
  reading: ˈsʌndeɪ
  frequency_level: 2
  senses:
    - sense_key: weekend_day
      pos: noun
      definitions:
        en: The day after Saturday, a day of rest for most people.
        zh: 星期六的后一天，多数人在这天休息。
        vi: Ngày sau thứ Bảy, ngày nghỉ của phần lớn mọi người.
      equivalents: {zh: [星期天, 星期日, 周日], vi: [Chủ nhật]}
      examples:
        - en: Let me sleep, it's Sunday!
          zh: 让我再睡会儿，今天是星期天！
          vi: Cho con ngủ thêm đi, hôm nay Chủ nhật mà!
  relations:
    collocation: [Sunday afternoon]
    related: [Saturday, Monday, weekend]
- headword: January
  reading: ˈdʒænjuˌɛri
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The month that begins the year.
        zh: 公历一年开头的那个月。
        vi: Tháng mở đầu năm dương lịch.
      equivalents: {zh: [一月], vi: [tháng Một]}
      examples:
        - en: Gyms are always crowded in January.
          zh: 一月份健身房里总是人很多。
          vi: Cứ đến tháng Một là các phòng tập lại đông.
  relations:
    collocation: [early January]
    related: [December, February]
- headword: February
  reading: ˈfɛbjuˌɛri
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The second and shortest month of the year.
        zh: 一年中的第二个月，天数最少。
        vi: Tháng thứ hai và cũng là tháng ngắn nhất trong năm.
      equivalents: {zh: [二月], vi: [tháng Hai]}
      examples:
        - en: Tet falls in February this year.
          zh: 今年春节在二月。
          vi: Tết năm nay rơi vào tháng Hai.
  relations:
    collocation: [late February]
    related: [January, March]
- headword: March
  reading: mɑrtʃ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The third month of the year, after February.
        zh: 一年中的第三个月，在二月之后。
        vi: Tháng thứ ba trong năm, sau tháng Hai.
      equivalents: {zh: [三月], vi: [tháng Ba]}
      examples:
        - en: Their baby is due on March tenth.
          zh: 他们宝宝的预产期是三月十日。
          vi: Ngày dự sinh của em bé là mùng mười tháng Ba.
  relations:
    collocation: [in March]
    related: [February, April]
- headword: April
  reading: ˈeɪprəl
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The fourth month, between March and May.
        zh: 三月和五月之间的那个月。
        vi: Tháng nằm giữa tháng Ba và tháng Năm.
      equivalents: {zh: [四月], vi: [tháng Tư]}
      examples:
        - en: April is the hottest month in Saigon.
          zh: 四月是西贡最热的月份。
          vi: Tháng Tư là tháng nóng nhất ở Sài Gòn.
  relations:
    collocation: [April Fools' Day]
    related: [March, May]
- headword: May
  reading: meɪ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The fifth month of the year, just before June.
        zh: 一年中的第五个月，在六月之前。
        vi: Tháng thứ năm trong năm, ngay trước tháng Sáu.
      equivalents: {zh: [五月], vi: [tháng Năm]}
      examples:
        - en: The outdoor pool doesn't open until May.
          zh: 室外游泳池要到五月才开放。
          vi: Phải đến tháng Năm bể bơi ngoài trời mới mở cửa.
  relations:
    collocation: [May Day]
    related: [April, June]
- headword: June
  reading: dʒun
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The sixth month, which ends the first half of the year.
        zh: 一年中的第六个月，上半年到此结束。
        vi: Tháng thứ sáu, khép lại nửa đầu của năm.
      equivalents: {zh: [六月], vi: [tháng Sáu]}
      examples:
        - en: Come in June, when the lychees are ripe.
          zh: 六月来吧，那时荔枝正好熟了。
          vi: Tháng Sáu về chơi nhé, đúng mùa vải chín.
  relations:
    collocation: [mid-June]
    related: [May, July]
- headword: July
  reading: dʒʊˈlaɪ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The seventh month, which starts the second half of the year.
        zh: 一年中的第七个月，下半年由此开始。
        vi: Tháng thứ bảy, mở đầu nửa sau của năm.
      equivalents: {zh: [七月], vi: [tháng Bảy]}
      examples:
        - en: Sorry, we're fully booked for July.
          zh: 抱歉，我们七月份已经订满了。
          vi: Rất tiếc, tháng Bảy bên em kín phòng rồi ạ.
  relations:
    collocation: [Fourth of July]
    related: [June, August]
- headword: August
  reading: ˈɔɡəst
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The eighth month of the year, following July.
        zh: 七月之后的那个月，一年中排第八。
        vi: Tháng tiếp sau tháng Bảy, đứng thứ tám trong năm.
      equivalents: {zh: [八月], vi: [tháng Tám]}
      examples:
        - en: It rained almost every day last August.
          zh: 去年八月几乎天天下雨。
          vi: Tháng Tám năm ngoái gần như ngày nào cũng mưa.
  relations:
    collocation: [end of August]
    related: [July, September]
- headword: September
  reading: sɛpˈtɛmbɚ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The ninth month, when the school year starts in many countries.
        zh: 一年中的第九个月，许多国家在这时开学。
        vi: Tháng thứ chín trong năm, lúc nhiều nước khai giảng năm học.
      equivalents: {zh: [九月], vi: [tháng Chín]}
      examples:
        - en: Our youngest begins first grade this September.
          zh: 我们家老幺今年九月上一年级。
          vi: Tháng Chín này bé út nhà tôi vào lớp một.
  relations:
    collocation: [beginning of September]
    related: [August, October]
- headword: October
  reading: ɑkˈtoʊbɚ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The tenth month, between September and November.
        zh: 九月之后、十一月之前的月份。
        vi: Tháng đứng sau tháng Chín và trước tháng Mười Một.
      equivalents: {zh: [十月], vi: [tháng Mười]}
      examples:
        - en: Is October a good time to visit Beijing?
          zh: 十月去北京玩合适吗？
          vi: Tháng Mười đi Bắc Kinh có hợp không?
  relations:
    collocation: [next October]
    related: [September, November]
- headword: November
  reading: noʊˈvɛmbɚ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The eleventh month of the year, the one before December.
        zh: 一年中的第十一个月，在十二月之前。
        vi: Tháng thứ mười một trong năm, liền trước tháng cuối cùng.
      equivalents: {zh: [十一月], vi: [tháng Mười Một]}
      examples:
        - en: Vietnam celebrates Teachers' Day on November twentieth.
          zh: 越南在十一月二十日过教师节。
          vi: Việt Nam kỷ niệm Ngày Nhà giáo vào ngày hai mươi tháng Mười Một.
  relations:
    collocation: [last November]
    related: [October, December]
- headword: December
  reading: dɪˈsɛmbɚ
  frequency_level: 2
  senses:
    - sense_key: month
      pos: noun
      definitions:
        en: The last month of the year.
        zh: 公历一年的最后一个月。
        vi: Tháng cuối cùng của năm dương lịch.
      equivalents: {zh: [十二月], vi: [tháng Mười Hai]}
      examples:
        - en: I can't believe it's December already.
          zh: 真不敢相信都十二月了。
          vi: Không ngờ đã sang tháng Mười Hai rồi.
  relations:
    collocation: [every December]
    related: [November, January]
- headword: date
  reading: deɪt
  frequency_level: 2
  senses:
    - sense_key: calendar_date
      pos: noun
      definitions:
        en: A particular day, given by its number, month and sometimes year.
        zh: 用年、月、日表示的某一天。
        vi: Một ngày cụ thể, được xác định theo lịch.
      equivalents: {zh: [日期, 日子], vi: [ngày, ngày tháng]}
      examples:
        - en: Check the date on the milk before you drink it.
          zh: 喝之前看一下牛奶上的日期。
          vi: Xem ngày ghi trên hộp sữa trước khi uống nhé.
    - sense_key: romantic_meeting
      pos: noun
      definitions:
        en: A planned meeting with someone you like in a romantic way.
        zh: 与恋人或喜欢的人事先说好的见面。
        vi: Cuộc gặp đã định trước với người yêu hoặc người mình thích.
      equivalents: {zh: [约会], vi: [buổi hẹn hò]}
      examples:
        - en: We went to the zoo on our first date.
          zh: 我们第一次约会去的是动物园。
          vi: Buổi hẹn hò đầu tiên, chúng tôi đi sở thú.
    - sense_key: have_relationship
      pos: verb
      definitions:
        en: To have a romantic relationship with someone.
        zh: 和某人保持恋人关系。
        vi: Có quan hệ yêu đương với ai.
      equivalents: {zh: [交往, 谈恋爱], vi: [hẹn hò]}
      examples:
        - en: They've been dating since college.
          zh: 他们从大学起就在交往了。
          vi: Họ hẹn hò từ hồi đại học.
  relations:
    collocation: [date of birth]
    related: [day, month]
- headword: birthday
  reading: ˈbɝθˌdeɪ
  frequency_level: 2
  senses:
    - sense_key: birth_anniversary
      pos: noun
      definitions:
        en: The day each year that has the same date as the day you were born.
        zh: 每年与出生那天日期相同的日子。
        vi: Ngày kỷ niệm hằng năm của ngày một người chào đời.
      equivalents: {zh: [生日], vi: [sinh nhật]}
      examples:
        - en: What do you want for your birthday?
          zh: 你生日想要什么礼物？
          vi: Sinh nhật con thích quà gì?
  relations:
    collocation: [happy birthday]
    related: [born, age, cake]
- headword: holiday
  reading: ˈhɑləˌdeɪ
  frequency_level: 2
  senses:
    - sense_key: special_day
      pos: noun
      definitions:
        en: A day of celebration when most people do not work or go to school.
        zh: 为庆祝或纪念而不上班、不上学的日子。
        vi: Dịp kỷ niệm mà phần lớn mọi người được nghỉ làm, nghỉ học.
      equivalents: {zh: [节日, 假日], vi: [ngày lễ]}
      examples:
        - en: Tomorrow is a holiday, so there's no school.
          zh: 明天是假日，不用上学。
          vi: Mai là ngày lễ nên được nghỉ học.
    - sense_key: vacation
      pos: noun
      definitions:
        en: (British) Time away from work or school for rest or travel.
        zh: （英式）不工作、不上学，用来休息或旅行的一段时间。
        vi: (Anh) Thời gian không đi làm, đi học để nghỉ ngơi hoặc du lịch.
      equivalents: {zh: [假期], vi: [kỳ nghỉ]}
      examples:
        - en: They're on holiday in Spain.
          zh: 他们正在西班牙度假。
          vi: Họ đang đi nghỉ ở Tây Ban Nha.
  relations:
    collocation: [public holiday]
    synonym: [vacation]
    related: [celebrate]
- headword: o'clock
  reading: əˈklɑk
  frequency_level: 2
  senses:
    - sense_key: exact_hour
      pos: adverb
      definitions:
        en: Follows a number from one to twelve to give the exact hour.
        zh: 用在一到十二的数字后，表示整点。
        vi: Đứng sau số từ một đến mười hai để chỉ giờ tròn.
      equivalents: {zh: [点, 点钟], vi: [giờ]}
      examples:
        - en: I booked a table for seven o'clock.
          zh: 我订了七点钟的位子。
          vi: Tôi đã đặt bàn lúc bảy giờ.
  relations:
    related: [hour, clock, time]
- headword: clock
  reading: klɑk
  frequency_level: 2
  senses:
    - sense_key: timepiece
      pos: noun
      definitions:
        en: A device on a wall or a table that shows the time.
        zh: 挂在墙上或摆在桌上、显示时间的器具。
        vi: Vật treo tường hoặc để bàn dùng để xem giờ.
      equivalents: {zh: [钟, 时钟], vi: [đồng hồ]}
      examples:
        - en: The students kept looking at the clock.
          zh: 学生们不停地看钟。
          vi: Học sinh cứ nhìn đồng hồ suốt.
  relations:
    collocation: [alarm clock]
    related: [watch, time]
- headword: early
  reading: ˈɝli
  frequency_level: 2
  senses:
    - sense_key: before_expected
      pos: adverb
      definitions:
        en: Before the usual or planned time.
        zh: 在平常或约定的时间之前。
        vi: Trước giờ thường lệ hoặc giờ đã định.
      equivalents: {zh: [早, 提前], vi: [sớm]}
      examples:
        - en: Get there early if you want a good seat.
          zh: 想坐好位子就早点儿到。
          vi: Muốn có chỗ ngồi đẹp thì đến sớm nhé.
    - sense_key: near_beginning
      pos: adjective
      definitions:
        en: Near the beginning of a period.
        zh: 处在一段时间开头的。
        vi: Thuộc về phần mở đầu của một khoảng thời gian.
      equivalents: {zh: [初, 早期], vi: [đầu]}
      examples:
        - en: Peach trees bloom in early spring.
          zh: 桃树在初春开花。
          vi: Hoa đào nở vào đầu xuân.
  relations:
    collocation: [early January]
    antonym: [late]
    related: [soon]
- headword: late
  reading: leɪt
  frequency_level: 1
  senses:
    - sense_key: after_expected
      pos: adjective
      definitions:
        en: Arriving or happening after the planned time.
        zh: 在规定或约定的时间之后才到或才发生的。
        vi: Đến hoặc xảy ra sau giờ đã định.
      equivalents: {zh: [迟到, 晚], vi: [muộn, trễ]}
      examples:
        - en: Sorry I'm late, I had a flat tire.
          zh: 对不起，我迟到了，车胎没气了。
          vi: Xin lỗi tôi đến muộn, xe bị thủng lốp.
        - en: Our train was forty minutes late.
          zh: 我们的火车晚点了四十分钟。
          vi: Chuyến tàu của chúng tôi trễ bốn mươi phút.
    - sense_key: far_into_night
      pos: adverb
      definitions:
        en: At or until a time far into the evening or night.
        zh: 在夜深的时候，或一直到夜深。
        vi: Vào lúc hoặc cho tới lúc đã về đêm.
      equivalents: {zh: [晚], vi: [khuya, muộn]}
      examples:
        - en: That noodle shop stays open very late.
          zh: 那家面馆开到很晚。
          vi: Quán mì đó mở đến rất khuya.
    - sense_key: near_end
      pos: adjective
      definitions:
        en: Near the end of a period.
        zh: 处在一段时间将要结束时的。
        vi: Thuộc về phần sắp kết thúc của một khoảng thời gian.
      equivalents: {zh: [末, 后期], vi: [cuối]}
      examples:
        - en: The rice turns gold in late summer.
          zh: 夏末，稻子变得一片金黄。
          vi: Cuối hè, lúa ngả vàng.
  relations:
    collocation: [stay up late, running late, late February]
    antonym: [early]
    related: [later, on time]
- headword: past
  reading: pæst
  frequency_level: 2
  senses:
    - sense_key: earlier_time
      pos: noun
      definitions:
        en: The time before now and what happened in it.
        zh: 现在以前的时间以及那时发生的事。
        vi: Thời gian trước hiện tại và những việc đã xảy ra khi đó.
      equivalents: {zh: [过去], vi: [quá khứ]}
      examples:
        - en: Nobody can change the past.
          zh: 谁也改变不了过去。
          vi: Không ai thay đổi được quá khứ.
    - sense_key: after_hour
      pos: preposition
      definitions:
        en: Later than a certain hour.
        zh: 表示晚于某个钟点。
        vi: Muộn hơn một giờ nào đó.
      equivalents: {zh: [过], vi: [hơn, quá]}
      examples:
        - en: My watch says five past nine.
          zh: 我的表是九点过五分。
          vi: Đồng hồ của tôi chỉ chín giờ năm phút.
    - sense_key: beyond
      pos: preposition
      definitions:
        en: Up to a place and on to the other side of it.
        zh: 表示到了某处又继续往前。
        vi: Đến một chỗ rồi tiếp tục đi xa hơn.
      equivalents: {zh: [经过], vi: [qua, ngang qua]}
      examples:
        - en: I walk past your house on my way to work.
          zh: 我上班的路上会经过你家。
          vi: Trên đường đi làm tôi có đi ngang qua nhà chị.
    - sense_key: recent
      pos: adjective
      definitions:
        en: Describes a period that has just ended.
        zh: 指刚刚结束的一段时间。
        vi: Nói về khoảng thời gian mới kết thúc.
      equivalents: {zh: [最近, 过去], vi: [vừa qua]}
      examples:
        - en: The town has grown a lot in the past ten years.
          zh: 最近十年，这个小镇发展了不少。
          vi: Mười năm vừa qua, thị trấn đã phát triển rất nhiều.
  relations:
    collocation: [in the past]
    antonym: [future]
    related: [history, ago]
- headword: future
  reading: ˈfjutʃɚ
  frequency_level: 2
  senses:
    - sense_key: time_to_come
      pos: noun
      definitions:
        en: The time after now and what will happen in it.
        zh: 现在以后的时间以及那时会发生的事。
        vi: Thời gian sau hiện tại và những việc sẽ xảy ra khi đó.
      equivalents: {zh: [未来, 将来], vi: [tương lai]}
      examples:
        - en: They're saving for their children's future.
          zh: 他们在为孩子的将来存钱。
          vi: Họ đang dành dụm cho tương lai của các con.
    - sense_key: yet_to_be
      pos: adjective
      definitions:
        en: Going to exist or happen at a later time.
        zh: 以后才会出现或成为的。
        vi: Sẽ có hoặc sẽ xảy ra về sau.
      equivalents: {zh: [未来], vi: [tương lai, sau này]}
      examples:
        - en: He met his future wife on a night train.
          zh: 他在一趟夜班火车上遇见了未来的妻子。
          vi: Anh ấy gặp người vợ tương lai trên một chuyến tàu đêm.
  relations:
    collocation: [in the future]
    antonym: [past]
    related: [plan]
- headword: moment
  reading: ˈmoʊmənt
  frequency_level: 2
  senses:
    - sense_key: short_time
      pos: noun
      definitions:
        en: A few seconds or a similarly short time.
        zh: 几秒钟那样短的时间。
        vi: Khoảng thời gian ngắn chừng vài giây.
      equivalents: {zh: [片刻, 一会儿], vi: [một lát, giây lát]}
      examples:
        - en: She thought for a moment and then nodded.
          zh: 她想了片刻，然后点了点头。
          vi: Cô ấy nghĩ một lát rồi gật đầu.
    - sense_key: time_point
      pos: noun
      definitions:
        en: The exact point in time when something happens.
        zh: 某件事发生的那个时间点。
        vi: Đúng cái lúc mà một việc xảy ra.
      equivalents: {zh: [时刻, 瞬间], vi: [khoảnh khắc, thời điểm]}
      examples:
        - en: Holding my newborn son was the happiest moment of my life.
          zh: 抱起刚出生的儿子是我一生中最幸福的时刻。
          vi: Được bế con trai mới sinh là khoảnh khắc hạnh phúc nhất đời tôi.
  relations:
    collocation: [at the moment]
    related: [minute, second, while]
- headword: spring
  reading: sprɪŋ
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      definitions:
        en: The season after winter, when it gets warmer and plants grow.
        zh: 冬天之后天气转暖、草木生长的季节。
        vi: Mùa sau mùa đông, khi trời ấm dần và cây cối đâm chồi.
      equivalents: {zh: [春天, 春季], vi: [mùa xuân]}
      examples:
        - en: The swallows come back every spring.
          zh: 燕子每年春天都会飞回来。
          vi: Mùa xuân nào chim én cũng bay về.
    - sense_key: water_source
      pos: noun
      definitions:
        en: A place where water flows naturally out of the ground.
        zh: 地下水自然涌出的地方。
        vi: Nơi nước tự chảy ra từ lòng đất.
      equivalents: {zh: [泉], vi: [suối, mạch nước]}
      examples:
        - en: We soaked in a hot spring after the hike.
          zh: 爬完山，我们去泡了温泉。
          vi: Leo núi xong, chúng tôi đi ngâm suối nước nóng.
    - sense_key: coil
      pos: noun
      definitions:
        en: A coil of metal that returns to its shape after being pressed.
        zh: 受压后能恢复原状的螺旋形金属零件。
        vi: Vòng kim loại xoắn, bị nén xong lại bật về hình cũ.
      equivalents: {zh: [弹簧], vi: [lò xo]}
      examples:
        - en: One of the springs in this mattress is broken.
          zh: 这张床垫有一根弹簧坏了。
          vi: Tấm nệm này bị gãy một cái lò xo.
  relations:
    collocation: [Spring Festival]
    related: [season, summer, winter]
- headword: summer
  reading: ˈsʌmɚ
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      definitions:
        en: The hottest season, when the days are longest.
        zh: 一年中最热、白天最长的季节。
        vi: Mùa nóng nhất và có ngày dài nhất trong năm.
      equivalents: {zh: [夏天, 夏季], vi: [mùa hè, mùa hạ]}
      examples:
        - en: Nothing beats cold watermelon in summer.
          zh: 夏天没有什么比冰西瓜更好吃的了。
          vi: Mùa hè thì không gì bằng dưa hấu ướp lạnh.
  relations:
    collocation: [summer vacation]
    antonym: [winter]
    related: [season, hot]
- headword: autumn
  reading: ˈɔtəm
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      definitions:
        en: The season after summer, when it gets cooler and leaves drop.
        zh: 夏天之后天气转凉、树叶飘落的季节。
        vi: Mùa sau mùa hè, khi trời mát dần và lá rụng.
      equivalents: {zh: [秋天, 秋季], vi: [mùa thu]}
      examples:
        - en: So many songs have been written about autumn in Hanoi.
          zh: 写河内秋天的歌可真多。
          vi: Đã có biết bao bài hát viết về mùa thu Hà Nội.
  relations:
    collocation: [autumn leaves]
    synonym: [fall]
    related: [season, spring]
- headword: winter
  reading: ˈwɪntɚ
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      definitions:
        en: The coldest season, between autumn and spring.
        zh: 秋天和春天之间最冷的季节。
        vi: Mùa lạnh nhất, nằm giữa mùa thu và mùa xuân.
      equivalents: {zh: [冬天, 冬季], vi: [mùa đông]}
      examples:
        - en: Does this lake freeze in winter?
          zh: 这个湖冬天会结冰吗？
          vi: Mùa đông hồ này có đóng băng không?
  relations:
    collocation: [winter break]
    antonym: [summer]
    related: [season, snow, cold]
- headword: season
  reading: ˈsizən
  frequency_level: 2
  senses:
    - sense_key: part_of_year
      pos: noun
      definitions:
        en: A part of the year with its own weather, crops or activities.
        zh: 一年中按气候、物产或活动划分的时期。
        vi: Khoảng thời gian trong năm có thời tiết, sản vật hay hoạt động riêng.
      equivalents: {zh: [季节], vi: [mùa]}
      examples:
        - en: Southern Vietnam has only two seasons.
          zh: 越南南方只有两个季节。
          vi: Miền Nam Việt Nam chỉ có hai mùa.
    - sense_key: series
      pos: noun
      definitions:
        en: One set of episodes of a show, or one year's games in a sport.
        zh: 连续播出的一组剧集，或某项运动一年的赛程。
        vi: Một loạt tập của bộ phim, hoặc các trận đấu trong một năm của môn thể thao.
      equivalents: {zh: [季, 赛季], vi: [mùa, mùa giải]}
      examples:
        - en: We watched the whole second season in one weekend.
          zh: 我们一个周末就看完了第二季。
          vi: Bọn mình xem hết mùa hai chỉ trong một dịp cuối tuần.
  relations:
    collocation: [rainy season]
    related: [spring, summer, autumn, winter]
- headword: age
  reading: eɪdʒ
  frequency_level: 2
  senses:
    - sense_key: years_lived
      pos: noun
      definitions:
        en: The number of years that someone has lived.
        zh: 一个人已经活了的年数。
        vi: Số năm một người đã sống.
      equivalents: {zh: [年龄, 年纪], vi: [tuổi]}
      examples:
        - en: At your age, I was already working.
          zh: 我在你这个年纪已经工作了。
          vi: Bằng tuổi con, bố đã đi làm rồi.
    - sense_key: era
      pos: noun
      definitions:
        en: A period of history known for a certain feature.
        zh: 具有某种特征的历史时期。
        vi: Giai đoạn lịch sử mang một đặc điểm nổi bật.
      equivalents: {zh: [时代], vi: [thời đại]}
      examples:
        - en: Few people write letters in the digital age.
          zh: 在数字时代，很少有人写信了。
          vi: Trong thời đại số, ít ai còn viết thư tay.
    - sense_key: long_time
      pos: noun
      definitions:
        en: (Informal) In the plural, a very long time.
        zh: （口语）用复数形式，指很长的时间。
        vi: (Khẩu ngữ) Ở dạng số nhiều, chỉ một thời gian rất dài.
      equivalents: {zh: [好久], vi: [lâu lắm]}
      examples:
        - en: I haven't ridden a bike in ages.
          zh: 我好久没骑自行车了。
          vi: Lâu lắm rồi tôi không đi xe đạp.
  relations:
    collocation: [old age]
    related: [year, young, old]
- headword: on time
  reading: ɑn ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: punctual
      pos: phrase
      definitions:
        en: At the planned time and not late.
        zh: 符合规定的时间，没有迟。
        vi: Theo như giờ đã định, không bị muộn.
      equivalents: {zh: [准时, 按时], vi: [đúng giờ, đúng hạn]}
      examples:
        - en: For once, the plane took off on time.
          zh: 飞机难得准时起飞了一回。
          vi: Hiếm lắm mới có lần máy bay cất cánh đúng giờ.
  relations:
    related: [on, time]
- headword: in time
  reading: ɪn ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: early_enough
      pos: phrase
      definitions:
        en: Early enough, before it is too late.
        zh: 赶在还不算太晚的时候。
        vi: Đủ sớm, trước khi quá muộn.
      equivalents: {zh: [及时, 来得及], vi: [kịp, kịp lúc]}
      examples:
        - en: Luckily, the driver stopped in time.
          zh: 幸好司机及时刹住了车。
          vi: May mà tài xế dừng lại kịp.
  relations:
    related: [in, time]
- headword: all the time
  reading: ɔl ðə ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: constantly
      pos: phrase
      definitions:
        en: Very often or without stopping.
        zh: 次数非常多或从不间断。
        vi: Rất thường xuyên hoặc không ngừng.
      equivalents: {zh: [老是, 一直], vi: [suốt, lúc nào cũng]}
      examples:
        - en: People mix up our names all the time.
          zh: 大家老是把我们俩的名字弄混。
          vi: Mọi người nhầm tên hai đứa tôi suốt.
  relations:
    related: [all, time]
- headword: all day
  reading: ɔl ˈdeɪ
  frequency_level: 3
  senses:
    - sense_key: whole_day
      pos: phrase
      definitions:
        en: From morning until evening.
        zh: 从早上一直到晚上。
        vi: Liên tục từ sáng đến tối.
      equivalents: {zh: [整天, 全天], vi: [cả ngày, suốt ngày]}
      examples:
        - en: This diner serves breakfast all day.
          zh: 这家小餐馆全天供应早餐。
          vi: Quán này bán đồ ăn sáng cả ngày.
  relations:
    related: [all, day]
- headword: day off
  reading: deɪ ˈɔf
  frequency_level: 3
  senses:
    - sense_key: rest_day
      pos: phrase
      definitions:
        en: A day when you do not have to work.
        zh: 不用上班的一天。
        vi: Ngày không phải đi làm.
      equivalents: {zh: [休息日, 假], vi: [ngày nghỉ]}
      examples:
        - en: I asked for a day off so I could move.
          zh: 我请了一天假搬家。
          vi: Tôi xin nghỉ một ngày để chuyển nhà.
  relations:
    related: [day, off]
- headword: day of the week
  reading: deɪ əv ðə ˈwik
  frequency_level: 4
  senses:
    - sense_key: named_day
      pos: phrase
      definitions:
        en: Any one of the seven days from Monday to Sunday.
        zh: 星期一到星期天中的某一天。
        vi: Một trong bảy ngày từ thứ Hai đến Chủ nhật.
      equivalents: {zh: [星期几], vi: [thứ, ngày trong tuần]}
      examples:
        - en: What day of the week is the fifteenth?
          zh: 十五号是星期几？
          vi: Ngày mười lăm là thứ mấy?
  relations:
    related: [day, week]
- headword: next week
  reading: nɛkst ˈwik
  frequency_level: 3
  senses:
    - sense_key: following_week
      pos: phrase
      definitions:
        en: In the week after this one.
        zh: 在本周之后的那一周。
        vi: Vào tuần liền sau tuần này.
      equivalents: {zh: [下周, 下个星期], vi: [tuần sau, tuần tới]}
      examples:
        - en: You'll get your test results next week.
          zh: 你下周就能拿到检查结果。
          vi: Tuần sau anh sẽ có kết quả xét nghiệm.
  relations:
    related: [next, week]
- headword: last week
  reading: læst ˈwik
  frequency_level: 3
  senses:
    - sense_key: previous_week
      pos: phrase
      definitions:
        en: In the week before this one.
        zh: 在本周之前的那一周。
        vi: Vào tuần liền trước tuần này.
      equivalents: {zh: [上周, 上个星期], vi: [tuần trước]}
      examples:
        - en: Didn't you get a haircut just last week?
          zh: 你不是上周才剪过头发吗？
          vi: Chẳng phải tuần trước anh vừa cắt tóc sao?
  relations:
    related: [last, week]
- headword: next month
  reading: nɛkst ˈmʌnθ
  frequency_level: 3
  senses:
    - sense_key: following_month
      pos: phrase
      definitions:
        en: In the month that follows the present one.
        zh: 在紧接着本月的那个月。
        vi: Vào tháng kế tiếp tháng hiện tại.
      equivalents: {zh: [下个月], vi: [tháng sau, tháng tới]}
      examples:
        - en: My visa expires next month.
          zh: 我的签证下个月到期。
          vi: Tháng sau thị thực của tôi hết hạn.
  relations:
    related: [next, month]
- headword: last month
  reading: læst ˈmʌnθ
  frequency_level: 3
  senses:
    - sense_key: previous_month
      pos: phrase
      definitions:
        en: In the month that has just ended.
        zh: 在刚过去的那个月。
        vi: Vào tháng vừa mới qua.
      equivalents: {zh: [上个月], vi: [tháng trước]}
      examples:
        - en: Last month we sold two hundred cakes.
          zh: 上个月我们卖了两百个蛋糕。
          vi: Tháng trước chúng tôi bán được hai trăm cái bánh.
  relations:
    related: [last, month]
- headword: once a month
  reading: wʌns ə ˈmʌnθ
  frequency_level: 4
  senses:
    - sense_key: monthly
      pos: phrase
      definitions:
        en: One time every month.
        zh: 表示某事每个月发生一次。
        vi: Chỉ việc diễn ra đều đặn, cứ một tháng một lần.
      equivalents: {zh: [每月一次], vi: [mỗi tháng một lần]}
      examples:
        - en: Our book club meets once a month.
          zh: 我们的读书会每月聚一次。
          vi: Câu lạc bộ sách của chúng tôi họp mỗi tháng một lần.
  relations:
    related: [once, month]
- headword: New Year
  reading: nu ˈjɪr
  frequency_level: 3
  senses:
    - sense_key: year_start
      pos: phrase
      definitions:
        en: The first days of a year, kept as a holiday.
        zh: 一年开头的几天，是庆祝的节日。
        vi: Những ngày đầu của một năm, được coi là dịp lễ.
      equivalents: {zh: [新年], vi: [năm mới, Tết]}
      examples:
        - en: Happy New Year to you and your family!
          zh: 祝你和家人新年快乐！
          vi: Chúc mừng năm mới anh và gia đình!
  relations:
    related: [new, year]
- headword: last year
  reading: læst ˈjɪr
  frequency_level: 3
  senses:
    - sense_key: previous_year
      pos: phrase
      definitions:
        en: In the year before the present one.
        zh: 在今年的前一年。
        vi: Vào năm liền trước năm nay.
      equivalents: {zh: [去年], vi: [năm ngoái]}
      examples:
        - en: We sold our car last year.
          zh: 我们去年把车卖了。
          vi: Năm ngoái chúng tôi đã bán ô tô.
  relations:
    related: [last, year]
- headword: leap year
  reading: ˈlip jɪr
  frequency_level: 4
  senses:
    - sense_key: extra_day_year
      pos: phrase
      definitions:
        en: A year in which February has twenty-nine days.
        zh: 二月有二十九天的年份。
        vi: Năm mà tháng Hai có hai mươi chín ngày.
      equivalents: {zh: [闰年], vi: [năm nhuận]}
      examples:
        - en: It's a leap year, so we get one extra day.
          zh: 今年是闰年，所以多出一天。
          vi: Năm nay là năm nhuận nên có thêm một ngày.
  relations:
    related: [year, February]
- headword: half an hour
  reading: hæf ən ˈaʊɚ
  frequency_level: 3
  senses:
    - sense_key: thirty_minutes
      pos: phrase
      definitions:
        en: A period of thirty minutes.
        zh: 三十分钟的时间。
        vi: Khoảng thời gian ba mươi phút.
      equivalents: {zh: [半小时], vi: [nửa tiếng, nửa giờ]}
      examples:
        - en: Soak the mushrooms for half an hour first.
          zh: 先把香菇泡半小时。
          vi: Ngâm nấm nửa tiếng trước đã.
  relations:
    related: [half, hour]
- headword: rush hour
  reading: ˈrʌʃ ˌaʊɚ
  frequency_level: 3
  senses:
    - sense_key: peak_traffic
      pos: phrase
      definitions:
        en: The busy time when most people travel to or from work.
        zh: 上下班时交通最繁忙的时段。
        vi: Lúc đường đông nhất vì mọi người đi làm hoặc tan làm.
      equivalents: {zh: [高峰期], vi: [giờ cao điểm]}
      examples:
        - en: You'll never find a taxi at rush hour.
          zh: 高峰期根本打不到车。
          vi: Giờ cao điểm thì đừng mong bắt được taxi.
  relations:
    related: [hour, traffic]
- headword: business hours
  reading: ˈbɪznɪs ˌaʊɚz
  frequency_level: 4
  senses:
    - sense_key: opening_times
      pos: phrase
      definitions:
        en: The part of the day when a store or an office is open.
        zh: 商店或办事机构每天开门的时段。
        vi: Khoảng thời gian trong ngày mà cửa hàng hay văn phòng hoạt động.
      equivalents: {zh: [营业时间, 办公时间], vi: [giờ làm việc, giờ mở cửa]}
      examples:
        - en: Our business hours are posted on the door.
          zh: 我们的营业时间贴在门上。
          vi: Giờ mở cửa của chúng tôi được dán ngoài cửa.
  relations:
    related: [business, hour]
- headword: wait a minute
  reading: ˈweɪt ə ˌmɪnɪt
  frequency_level: 3
  senses:
    - sense_key: hold_on
      pos: phrase
      definitions:
        en: Asks someone to stop briefly, often because you noticed something.
        zh: 请对方暂时停一停，常因为自己想到了什么。
        vi: Bảo ai đó tạm dừng, thường vì mình chợt nhận ra điều gì.
      equivalents: {zh: [等一下], vi: [khoan đã, đợi một chút]}
      examples:
        - en: Wait a minute, this isn't my suitcase.
          zh: 等一下，这不是我的箱子。
          vi: Khoan đã, đây đâu phải va li của tôi.
  relations:
    related: [wait, minute]
- headword: in a minute
  reading: ɪn ə ˈmɪnɪt
  frequency_level: 3
  senses:
    - sense_key: very_soon
      pos: phrase
      definitions:
        en: After a very short wait.
        zh: 再过很短的时间。
        vi: Chỉ sau một lúc rất ngắn.
      equivalents: {zh: [马上], vi: [ngay, một lát nữa]}
      examples:
        - en: Start eating, I'll be down in a minute.
          zh: 你们先吃，我马上下来。
          vi: Cả nhà ăn trước đi, con xuống ngay đây.
  relations:
    related: [in, minute]
- headword: at the last minute
  reading: ət ðə læst ˈmɪnɪt
  frequency_level: 4
  senses:
    - sense_key: almost_too_late
      pos: phrase
      definitions:
        en: At the latest possible time before something happens.
        zh: 在事情就要发生、快来不及的时候。
        vi: Vào lúc muộn nhất có thể, ngay trước khi sự việc diễn ra.
      equivalents: {zh: [在最后一刻, 临时], vi: [vào phút chót]}
      examples:
        - en: The singer canceled at the last minute.
          zh: 那位歌手在最后一刻取消了演出。
          vi: Ca sĩ hủy buổi diễn vào phút chót.
  relations:
    related: [last, minute]
- headword: good morning
  reading: ɡʊd ˈmɔrnɪŋ
  frequency_level: 3
  senses:
    - sense_key: greeting
      pos: phrase
      definitions:
        en: A polite greeting used before noon.
        zh: 中午以前见面时的问候语。
        vi: Lời chào lịch sự dùng trước buổi trưa.
      equivalents: {zh: [早上好, 早安], vi: [chào buổi sáng]}
      examples:
        - en: Good morning, class, please take your seats.
          zh: 同学们早上好，请坐。
          vi: Chào cả lớp, các em ngồi xuống đi.
  relations:
    related: [good, morning]
- headword: good evening
  reading: ɡʊd ˈivnɪŋ
  frequency_level: 3
  senses:
    - sense_key: greeting
      pos: phrase
      definitions:
        en: A formal greeting for meeting someone late in the day.
        zh: 天黑前后见面时比较正式的问候语。
        vi: Lời chào trang trọng khi gặp nhau lúc cuối ngày.
      equivalents: {zh: [晚上好], vi: [chào buổi tối]}
      examples:
        - en: Good evening, do you have a reservation?
          zh: 晚上好，请问您有预订吗？
          vi: Xin chào, anh chị đã đặt bàn trước chưa ạ?
  relations:
    related: [good, evening]
- headword: good night
  reading: ɡʊd ˈnaɪt
  frequency_level: 3
  senses:
    - sense_key: farewell
      pos: phrase
      definitions:
        en: Said before going to bed or when leaving late in the day.
        zh: 睡觉前或夜里告别时说的话。
        vi: Lời nói trước khi đi ngủ hoặc khi chia tay vào buổi tối.
      equivalents: {zh: [晚安], vi: [chúc ngủ ngon]}
      examples:
        - en: Good night, sweetie, and sweet dreams.
          zh: 晚安，宝贝，做个好梦。
          vi: Chúc con yêu ngủ ngon, mơ đẹp nhé.
  relations:
    related: [good, night]
- headword: last night
  reading: læst ˈnaɪt
  frequency_level: 3
  senses:
    - sense_key: previous_night
      pos: phrase
      definitions:
        en: During the evening or night that has just passed.
        zh: 在刚过去的那个晚上。
        vi: Vào buổi tối hoặc đêm vừa rồi.
      equivalents: {zh: [昨晚], vi: [tối qua, đêm qua]}
      examples:
        - en: Did the thunder wake you last night?
          zh: 昨晚的雷声把你吵醒了吗？
          vi: Đêm qua tiếng sấm có làm chị thức giấc không?
  relations:
    related: [last, night]
- headword: at noon
  reading: ət ˈnun
  frequency_level: 3
  senses:
    - sense_key: at_midday
      pos: phrase
      definitions:
        en: When the clock shows twelve in the daytime.
        zh: 在白天十二点的时候。
        vi: Vào lúc đồng hồ chỉ mười hai giờ ban ngày.
      equivalents: {zh: [在中午], vi: [vào giữa trưa]}
      examples:
        - en: The church bells ring at noon.
          zh: 教堂的钟在正午敲响。
          vi: Chuông nhà thờ đổ vào đúng giữa trưa.
  relations:
    related: [at, noon]
- headword: the day before yesterday
  reading: ðə deɪ bɪˌfɔr ˈjɛstɚdeɪ
  frequency_level: 3
  senses:
    - sense_key: two_days_ago
      pos: phrase
      definitions:
        en: Two days before today.
        zh: 昨天的前一天。
        vi: Ngày liền trước hôm qua.
      equivalents: {zh: [前天], vi: [hôm kia]}
      examples:
        - en: The cough started the day before yesterday.
          zh: 咳嗽是从前天开始的。
          vi: Tôi bắt đầu ho từ hôm kia.
  relations:
    related: [day, before, yesterday]
- headword: long weekend
  reading: lɔŋ ˈwikˌɛnd
  frequency_level: 4
  senses:
    - sense_key: extended_weekend
      pos: phrase
      definitions:
        en: A weekend with an extra free day before or after it.
        zh: 前后连着一天假的周末。
        vi: Dịp cuối tuần có thêm ngày nghỉ liền trước hoặc liền sau.
      equivalents: {zh: [小长假, 长周末], vi: [kỳ nghỉ cuối tuần dài]}
      examples:
        - en: We're driving to the coast for the long weekend.
          zh: 这个小长假我们要开车去海边。
          vi: Cuối tuần này được nghỉ dài, nhà tôi sẽ lái xe ra biển.
  relations:
    related: [long, weekend]
- headword: Monday morning
  reading: ˌmʌndeɪ ˈmɔrnɪŋ
  frequency_level: 4
  senses:
    - sense_key: week_start
      pos: phrase
      definitions:
        en: The first hours of the work week.
        zh: 一周工作开始的头几个小时。
        vi: Những giờ đầu tiên của tuần làm việc.
      equivalents: {zh: [周一早上], vi: [sáng thứ Hai]}
      examples:
        - en: That email can wait until Monday morning.
          zh: 那封邮件可以等到周一早上再处理。
          vi: Email đó để sáng thứ Hai xử lý cũng được.
  relations:
    related: [Monday, morning]
- headword: next Tuesday
  reading: nɛkst ˈtuzdeɪ
  frequency_level: 4
  senses:
    - sense_key: coming_tuesday
      pos: phrase
      definitions:
        en: On the Tuesday of the coming week.
        zh: 在下个星期的星期二。
        vi: Vào ngày thứ Ba của tuần sắp tới.
      equivalents: {zh: [下周二], vi: [thứ Ba tuần sau]}
      examples:
        - en: The dentist can see you next Tuesday at three.
          zh: 牙医下周二三点可以给您看诊。
          vi: Nha sĩ có thể khám cho chị lúc ba giờ thứ Ba tuần sau.
  relations:
    related: [next, Tuesday]
- headword: every Wednesday
  reading: ˌɛvri ˈwɛnzdeɪ
  frequency_level: 4
  senses:
    - sense_key: weekly_wednesday
      pos: phrase
      definitions:
        en: Once a week, always on Wednesday.
        zh: 一周一次，固定在星期三。
        vi: Mỗi tuần một lần, cố định vào thứ Tư.
      equivalents: {zh: [每周三], vi: [thứ Tư hằng tuần]}
      examples:
        - en: The trash is collected every Wednesday.
          zh: 每周三有人来收垃圾。
          vi: Rác được thu gom vào thứ Tư hằng tuần.
  relations:
    related: [every, Wednesday]
- headword: last Thursday
  reading: læst ˈθɝzdeɪ
  frequency_level: 4
  senses:
    - sense_key: previous_thursday
      pos: phrase
      definitions:
        en: On the most recent Thursday before today.
        zh: 在最近过去的那个星期四。
        vi: Vào ngày thứ Năm gần nhất đã qua.
      equivalents: {zh: [上周四], vi: [thứ Năm vừa rồi, thứ Năm tuần trước]}
      examples:
        - en: I ordered it last Thursday, and it still hasn't come.
          zh: 我上周四就下单了，到现在还没送到。
          vi: Tôi đặt hàng từ thứ Năm tuần trước mà vẫn chưa thấy giao.
  relations:
    related: [last, Thursday]
- headword: Friday night
  reading: ˌfraɪdeɪ ˈnaɪt
  frequency_level: 4
  senses:
    - sense_key: weekend_eve
      pos: phrase
      definitions:
        en: The evening that ends the work week.
        zh: 一周工作结束后的那个晚上。
        vi: Buổi tối khép lại tuần làm việc.
      equivalents: {zh: [周五晚上], vi: [tối thứ Sáu]}
      examples:
        - en: How about karaoke on Friday night?
          zh: 周五晚上去唱卡拉OK怎么样？
          vi: Tối thứ Sáu đi hát karaoke không?
  relations:
    related: [Friday, night]
- headword: this Saturday
  reading: ðɪs ˈsætɚdeɪ
  frequency_level: 4
  senses:
    - sense_key: coming_saturday
      pos: phrase
      definitions:
        en: On the Saturday of the present week.
        zh: 在本周的星期六。
        vi: Vào ngày thứ Bảy của tuần hiện tại.
      equivalents: {zh: [这周六], vi: [thứ Bảy này]}
      examples:
        - en: My cousin is getting married this Saturday.
          zh: 我表姐这周六结婚。
          vi: Thứ Bảy này chị họ tôi cưới.
  relations:
    related: [this, Saturday]
- headword: Sunday afternoon
  reading: ˌsʌndeɪ ˌæftɚˈnun
  frequency_level: 4
  senses:
    - sense_key: weekend_afternoon
      pos: phrase
      definitions:
        en: The hours after lunch on the last day of the weekend.
        zh: 周末最后一天午饭后的那段时间。
        vi: Khoảng thời gian sau bữa trưa của ngày cuối cùng trong tuần.
      equivalents: {zh: [周日下午], vi: [chiều Chủ nhật]}
      examples:
        - en: We spent a lazy Sunday afternoon playing cards.
          zh: 我们打着牌，悠闲地过了一个周日下午。
          vi: Chúng tôi thong thả chơi bài hết cả chiều Chủ nhật.
  relations:
    related: [Sunday, afternoon]
- headword: early January
  reading: ˌɝli ˈdʒænjuˌɛri
  frequency_level: 4
  senses:
    - sense_key: january_start
      pos: phrase
      definitions:
        en: The first ten days or so of the year.
        zh: 一年开头的十来天。
        vi: Khoảng mười ngày đầu tiên của năm.
      equivalents: {zh: [一月初], vi: [đầu tháng Một]}
      examples:
        - en: Our final exams are in early January.
          zh: 我们一月初期末考试。
          vi: Đầu tháng Một bọn em thi cuối kỳ.
  relations:
    related: [early, January]
- headword: late February
  reading: leɪt ˈfɛbjuˌɛri
  frequency_level: 4
  senses:
    - sense_key: february_end
      pos: phrase
      definitions:
        en: The last week or so before March.
        zh: 三月到来之前的一周左右。
        vi: Khoảng một tuần trước khi sang tháng Ba.
      equivalents: {zh: [二月底, 二月下旬], vi: [cuối tháng Hai]}
      examples:
        - en: By late February, the snow had begun to melt.
          zh: 到了二月底，雪已经开始融化了。
          vi: Đến cuối tháng Hai, tuyết đã bắt đầu tan.
  relations:
    related: [late, February]
- headword: in March
  reading: ɪn ˈmɑrtʃ
  frequency_level: 4
  senses:
    - sense_key: during_march
      pos: phrase
      definitions:
        en: At some time during the third month of the year.
        zh: 在一年第三个月里的某个时候。
        vi: Vào một lúc nào đó trong tháng thứ ba của năm.
      equivalents: {zh: [在三月], vi: [vào tháng Ba]}
      examples:
        - en: In March, coffee flowers turn the hills white.
          zh: 三月里，咖啡花把山坡染成一片白色。
          vi: Vào tháng Ba, hoa cà phê nở trắng các triền đồi.
  relations:
    related: [in, March]
- headword: April Fools' Day
  reading: ˌeɪprəl ˈfulz deɪ
  frequency_level: 4
  senses:
    - sense_key: prank_day
      pos: phrase
      definitions:
        en: April first, when people play harmless tricks on each other.
        zh: 四月一日，人们互相开玩笑、捉弄人的日子。
        vi: Ngày mùng một tháng Tư, khi mọi người nói dối để trêu nhau.
      equivalents: {zh: [愚人节], vi: [ngày Cá tháng Tư]}
      examples:
        - en: Don't believe a word he says on April Fools' Day.
          zh: 愚人节那天他说的话一句也别信。
          vi: Ngày Cá tháng Tư thì đừng tin lời nào của cậu ta.
  relations:
    related: [April, day]
- headword: May Day
  reading: ˈmeɪ deɪ
  frequency_level: 4
  senses:
    - sense_key: workers_holiday
      pos: phrase
      definitions:
        en: The first of May, a holiday for workers in many countries.
        zh: 五月一日，许多国家为劳动者设立的节日。
        vi: Ngày mùng một tháng Năm, ngày lễ của người lao động ở nhiều nước.
      equivalents: {zh: [劳动节, 五一], vi: [ngày Quốc tế Lao động]}
      examples:
        - en: The factory shuts down for May Day.
          zh: 工厂五一停工放假。
          vi: Nhà máy nghỉ vào ngày Quốc tế Lao động.
  relations:
    related: [May, day]
- headword: mid-June
  reading: ˌmɪd ˈdʒun
  frequency_level: 4
  senses:
    - sense_key: june_middle
      pos: phrase
      definitions:
        en: The days around June fifteenth.
        zh: 六月十五日前后的那些天。
        vi: Những ngày quanh ngày mười lăm tháng Sáu.
      equivalents: {zh: [六月中旬], vi: [giữa tháng Sáu]}
      examples:
        - en: The builders promised to finish by mid-June.
          zh: 施工队答应六月中旬完工。
          vi: Đội thợ hứa đến giữa tháng Sáu sẽ làm xong.
  relations:
    related: [June, middle]
- headword: Fourth of July
  reading: fɔrθ əv dʒʊˈlaɪ
  frequency_level: 4
  senses:
    - sense_key: independence_day
      pos: phrase
      definitions:
        en: The holiday that celebrates the independence of the United States.
        zh: 七月四日，庆祝美国独立的节日。
        vi: Ngày mùng bốn tháng Bảy, kỷ niệm nước Mỹ tuyên bố độc lập.
      equivalents: {zh: [美国独立日], vi: [Quốc khánh Mỹ]}
      examples:
        - en: We watch the fireworks by the lake every Fourth of July.
          zh: 每年美国独立日我们都在湖边看烟花。
          vi: Quốc khánh Mỹ năm nào chúng tôi cũng xem pháo hoa bên hồ.
  relations:
    related: [July, holiday, fourth]
- headword: end of August
  reading: ɛnd əv ˈɔɡəst
  frequency_level: 4
  senses:
    - sense_key: august_end
      pos: phrase
      definitions:
        en: The last few days before September.
        zh: 进入九月之前的最后几天。
        vi: Mấy ngày sau cùng trước khi sang tháng Chín.
      equivalents: {zh: [八月底], vi: [cuối tháng Tám]}
      examples:
        - en: Our lease runs until the end of August.
          zh: 我们的租约到八月底为止。
          vi: Hợp đồng thuê nhà của chúng tôi kéo dài đến cuối tháng Tám.
  relations:
    related: [end, August]
- headword: beginning of September
  reading: bɪˌɡɪnɪŋ əv sɛpˈtɛmbɚ
  frequency_level: 4
  senses:
    - sense_key: september_start
      pos: phrase
      definitions:
        en: The first few days after August ends.
        zh: 八月结束后的头几天。
        vi: Mấy ngày ngay sau khi hết tháng Tám.
      equivalents: {zh: [九月初], vi: [đầu tháng Chín]}
      examples:
        - en: New students move into the dorms at the beginning of September.
          zh: 新生九月初搬进宿舍。
          vi: Đầu tháng Chín, tân sinh viên dọn vào ký túc xá.
  relations:
    related: [begin, September]
- headword: next October
  reading: nɛkst ɑkˈtoʊbɚ
  frequency_level: 4
  senses:
    - sense_key: coming_october
      pos: phrase
      definitions:
        en: When October comes again, usually in the following year.
        zh: 在下一个十月，通常指第二年的。
        vi: Vào tháng Mười kế tiếp, thường là của năm tới.
      equivalents: {zh: [明年十月], vi: [tháng Mười năm sau]}
      examples:
        - en: Grandma turns ninety next October.
          zh: 奶奶明年十月就满九十岁了。
          vi: Tháng Mười năm sau bà tròn chín mươi tuổi.
  relations:
    related: [next, October]
- headword: last November
  reading: læst noʊˈvɛmbɚ
  frequency_level: 4
  senses:
    - sense_key: previous_november
      pos: phrase
      definitions:
        en: In the most recent November that has passed.
        zh: 在最近过去的那个十一月。
        vi: Vào tháng Mười Một gần nhất đã qua.
      equivalents: {zh: [去年十一月], vi: [tháng Mười Một năm ngoái]}
      examples:
        - en: He hasn't had a cigarette since last November.
          zh: 从去年十一月起，他一根烟都没抽过。
          vi: Từ tháng Mười Một năm ngoái, anh ấy chưa hút điếu thuốc nào.
  relations:
    related: [last, November]
- headword: every December
  reading: ˌɛvri dɪˈsɛmbɚ
  frequency_level: 4
  senses:
    - sense_key: yearly_december
      pos: phrase
      definitions:
        en: In the last month of each year.
        zh: 在每一年的最后一个月。
        vi: Vào tháng cuối cùng của mỗi năm.
      equivalents: {zh: [每年十二月], vi: [tháng Mười Hai hằng năm]}
      examples:
        - en: Our neighbors cover their house with lights every December.
          zh: 每年十二月，邻居都会给房子挂满彩灯。
          vi: Cứ đến tháng Mười Hai là hàng xóm lại giăng đèn khắp nhà.
  relations:
    related: [every, December]
- headword: date of birth
  reading: deɪt əv ˈbɝθ
  frequency_level: 3
  senses:
    - sense_key: birth_date
      pos: phrase
      definitions:
        en: The day, month and year when someone was born.
        zh: 一个人出生的年、月、日。
        vi: Ngày, tháng và năm một người ra đời.
      equivalents: {zh: [出生日期], vi: [ngày sinh]}
      examples:
        - en: Could you confirm your date of birth?
          zh: 请确认一下您的出生日期好吗？
          vi: Anh vui lòng xác nhận ngày sinh được không ạ?
  relations:
    related: [date, born]
- headword: happy birthday
  reading: ˌhæpi ˈbɝθdeɪ
  frequency_level: 3
  senses:
    - sense_key: birthday_wish
      pos: phrase
      definitions:
        en: The wish you give someone on the day they turn a year older.
        zh: 别人过生日时说的祝福语。
        vi: Lời chúc dành cho ai đó vào ngày họ thêm một tuổi.
      equivalents: {zh: [生日快乐], vi: [chúc mừng sinh nhật]}
      examples:
        - en: Happy birthday, Mai, now blow out the candles!
          zh: 小梅，生日快乐，快吹蜡烛吧！
          vi: Chúc mừng sinh nhật Mai, thổi nến đi nào!
  relations:
    related: [happy, birthday]
- headword: public holiday
  reading: ˌpʌblɪk ˈhɑləˌdeɪ
  frequency_level: 4
  senses:
    - sense_key: official_holiday
      pos: phrase
      definitions:
        en: A day that the government makes a day off for everyone.
        zh: 由政府规定全民放假的日子。
        vi: Ngày nhà nước quy định cho mọi người được nghỉ.
      equivalents: {zh: [法定假日, 公共假日], vi: [ngày nghỉ lễ]}
      examples:
        - en: We get double pay for working on a public holiday.
          zh: 我们在法定假日上班拿双倍工资。
          vi: Đi làm vào ngày nghỉ lễ, chúng tôi được trả lương gấp đôi.
  relations:
    related: [holiday]
- headword: alarm clock
  reading: əˈlɑrm klɑk
  frequency_level: 3
  senses:
    - sense_key: waking_clock
      pos: phrase
      definitions:
        en: A clock that makes a noise at a set time to wake you.
        zh: 到了设定的时间就响、用来叫人起床的钟。
        vi: Đồng hồ đổ chuông vào giờ đã đặt để gọi người ta dậy.
      equivalents: {zh: [闹钟], vi: [đồng hồ báo thức]}
      examples:
        - en: My alarm clock didn't go off.
          zh: 我的闹钟没响。
          vi: Đồng hồ báo thức của tôi không reo.
  relations:
    related: [clock, wake up]
- headword: stay up late
  reading: steɪ ʌp ˈleɪt
  frequency_level: 3
  senses:
    - sense_key: delay_bedtime
      pos: phrase
      definitions:
        en: To go to bed much later than usual.
        zh: 到了深夜还不睡觉。
        vi: Đi ngủ muộn hơn bình thường nhiều.
      equivalents: {zh: [熬夜], vi: [thức khuya]}
      examples:
        - en: Half the office stayed up late to watch the final.
          zh: 办公室里一半的人都熬夜看了决赛。
          vi: Nửa văn phòng thức khuya xem trận chung kết.
  relations:
    related: [stay, late]
- headword: running late
  reading: ˌrʌnɪŋ ˈleɪt
  frequency_level: 3
  senses:
    - sense_key: behind_schedule
      pos: phrase
      definitions:
        en: Behind your plan and likely to arrive after the agreed time.
        zh: 比原计划慢，可能无法按时到。
        vi: Chậm so với dự định và có thể không đến đúng hẹn.
      equivalents: {zh: [要迟到], vi: [bị trễ, sắp muộn]}
      examples:
        - en: I'm running late, so order without me.
          zh: 我要迟到了，你们先点菜吧。
          vi: Mình bị trễ rồi, mọi người cứ gọi món trước nhé.
  relations:
    related: [run, late]
- headword: in the past
  reading: ɪn ðə ˈpæst
  frequency_level: 3
  senses:
    - sense_key: formerly
      pos: phrase
      definitions:
        en: In earlier times, as compared with now.
        zh: 在早先的时候，与现在相对。
        vi: Vào thời trước, đối lập với hiện nay.
      equivalents: {zh: [过去, 从前], vi: [trước kia, ngày xưa]}
      examples:
        - en: In the past, people crossed this river by ferry.
          zh: 过去人们都是坐渡船过这条河。
          vi: Trước kia, người ta qua con sông này bằng phà.
  relations:
    related: [past]
- headword: in the future
  reading: ɪn ðə ˈfjutʃɚ
  frequency_level: 3
  senses:
    - sense_key: later_on
      pos: phrase
      definitions:
        en: At some time that has not come yet.
        zh: 在还没到来的某个时候。
        vi: Vào một lúc nào đó chưa tới.
      equivalents: {zh: [将来, 以后], vi: [trong tương lai, sau này]}
      examples:
        - en: She hopes to open her own clinic in the future.
          zh: 她希望将来开一家自己的诊所。
          vi: Cô ấy mong sau này mở được phòng khám riêng.
  relations:
    related: [future]
- headword: at the moment
  reading: ət ðə ˈmoʊmənt
  frequency_level: 3
  senses:
    - sense_key: currently
      pos: phrase
      definitions:
        en: Now, though things may change later.
        zh: 指现在这段时间，以后可能会变。
        vi: Trong lúc này, về sau có thể khác.
      equivalents: {zh: [目前, 眼下], vi: [hiện giờ, hiện tại]}
      examples:
        - en: We aren't hiring at the moment.
          zh: 我们目前不招人。
          vi: Hiện tại chúng tôi không tuyển người.
  relations:
    related: [moment, now]
- headword: Spring Festival
  reading: sprɪŋ ˈfɛstəvəl
  frequency_level: 4
  senses:
    - sense_key: lunar_new_year
      pos: phrase
      definitions:
        en: The Chinese holiday that begins the lunar year.
        zh: 中国庆祝农历新年的节日。
        vi: Dịp lễ mừng năm mới âm lịch ở Trung Quốc.
      equivalents: {zh: [春节], vi: [Tết Nguyên đán]}
      examples:
        - en: We make dumplings together during the Spring Festival.
          zh: 春节的时候我们一起包饺子。
          vi: Dịp Tết Nguyên đán, cả nhà tôi cùng gói sủi cảo.
  relations:
    related: [spring, New Year]
- headword: summer vacation
  reading: ˌsʌmɚ veɪˈkeɪʃən
  frequency_level: 3
  senses:
    - sense_key: school_break
      pos: phrase
      definitions:
        en: The long break between two school years.
        zh: 两个学年之间的长假。
        vi: Đợt nghỉ dài giữa hai năm học.
      equivalents: {zh: [暑假], vi: [kỳ nghỉ hè]}
      examples:
        - en: The boys spend summer vacation on their uncle's farm.
          zh: 男孩子们在叔叔的农场过暑假。
          vi: Mấy cậu bé về trang trại của chú suốt kỳ nghỉ hè.
  relations:
    related: [summer, vacation]
- headword: autumn leaves
  reading: ˌɔtəm ˈlivz
  frequency_level: 4
  senses:
    - sense_key: fall_foliage
      pos: phrase
      definitions:
        en: Leaves that turn red or yellow before winter.
        zh: 入冬以前变红或变黄的树叶。
        vi: Lá cây chuyển sang màu đỏ hoặc vàng trước mùa đông.
      equivalents: {zh: [秋叶, 红叶], vi: [lá mùa thu]}
      examples:
        - en: Tourists come to Kyoto to see the autumn leaves.
          zh: 游客们到京都来看红叶。
          vi: Du khách đến Kyoto để ngắm lá mùa thu.
  relations:
    related: [autumn, leaf]
- headword: winter break
  reading: ˌwɪntɚ ˈbreɪk
  frequency_level: 4
  senses:
    - sense_key: school_break
      pos: phrase
      definitions:
        en: The weeks when schools close in the cold season.
        zh: 学校在冬季停课的几个星期。
        vi: Mấy tuần trường học đóng cửa vào mùa lạnh.
      equivalents: {zh: [寒假], vi: [kỳ nghỉ đông]}
      examples:
        - en: I learned to ski over winter break.
          zh: 我寒假学会了滑雪。
          vi: Mình học trượt tuyết trong kỳ nghỉ đông.
  relations:
    related: [winter, break]
- headword: rainy season
  reading: ˈreɪni ˌsizən
  frequency_level: 3
  senses:
    - sense_key: wet_months
      pos: phrase
      definitions:
        en: The months of the year when most of the rain falls.
        zh: 一年中降雨最集中的几个月。
        vi: Những tháng có mưa nhiều nhất trong năm.
      equivalents: {zh: [雨季], vi: [mùa mưa]}
      examples:
        - en: Clothes take days to dry in the rainy season.
          zh: 雨季里衣服要好几天才能干。
          vi: Mùa mưa, quần áo phơi mấy ngày mới khô.
  relations:
    related: [rain, season, rainy]
- headword: old age
  reading: oʊld ˈeɪdʒ
  frequency_level: 3
  senses:
    - sense_key: late_life
      pos: phrase
      definitions:
        en: The last part of a long life.
        zh: 人上了年纪以后的那段日子。
        vi: Quãng đời khi người ta đã cao tuổi.
      equivalents: {zh: [晚年, 老年], vi: [tuổi già]}
      examples:
        - en: He took up painting in his old age.
          zh: 他晚年开始学画画。
          vi: Đến tuổi già ông mới bắt đầu học vẽ.
  relations:
    related: [old, age]
- headword: midnight
  reading: ˈmɪdˌnaɪt
  frequency_level: 3
  senses:
    - sense_key: twelve_at_night
      pos: noun
      definitions:
        en: Twelve o'clock at night.
        zh: 夜里十二点。
        vi: Mười hai giờ đêm.
      equivalents: {zh: [午夜, 半夜], vi: [nửa đêm]}
      examples:
        - en: The fireworks start at midnight.
          zh: 烟花午夜十二点开始放。
          vi: Pháo hoa bắt đầu bắn lúc nửa đêm.
  relations:
    collocation: [midnight snack]
    antonym: [noon]
    related: [night]
- headword: Christmas
  reading: ˈkrɪsməs
  frequency_level: 3
  senses:
    - sense_key: december_holiday
      pos: proper_noun
      definitions:
        en: The holiday on December 25 that marks the birth of Jesus, and the days around it.
        zh: 十二月二十五日纪念耶稣诞生的节日，也指它前后的几天。
        vi: Ngày lễ 25 tháng 12 mừng Chúa Giê-su ra đời, cùng những ngày quanh đó.
      equivalents: {zh: [圣诞节], vi: [Giáng sinh, Nô-en]}
      examples:
        - en: Are you going home for Christmas this year?
          zh: 今年圣诞节你回家吗？
          vi: Giáng sinh năm nay bạn có về nhà không?
  relations:
    collocation: [Merry Christmas]
    related: [December, holiday, New Year]
- headword: midnight snack
  reading: ˈmɪdˌnaɪt ˈsnæk
  frequency_level: 4
  senses:
    - sense_key: late_night_food
      pos: phrase
      definitions:
        en: A little food eaten very late at night.
        zh: 深夜吃的少量食物。
        vi: Chút đồ ăn dùng vào lúc rất khuya.
      equivalents: {zh: [夜宵], vi: [bữa ăn khuya]}
      examples:
        - en: I caught Dad in the kitchen having a midnight snack.
          zh: 我撞见爸爸在厨房吃夜宵。
          vi: Tôi bắt gặp bố đang ăn khuya trong bếp.
  relations:
    related: [midnight, snack]
- headword: Merry Christmas
  reading: ˈmɛri ˈkrɪsməs
  frequency_level: 3
  senses:
    - sense_key: christmas_greeting
      pos: phrase
      definitions:
        en: The greeting that people exchange at Christmas.
        zh: 圣诞节时互相说的祝福语。
        vi: Lời chúc mọi người dành cho nhau vào dịp Giáng sinh.
      equivalents: {zh: [圣诞快乐], vi: [Giáng sinh vui vẻ]}
      examples:
        - en: Merry Christmas! This little present is for you.
          zh: 圣诞快乐！这份小礼物是给你的。
          vi: Giáng sinh vui vẻ! Món quà nhỏ này là của bạn.
  relations:
    related: [Christmas]
- headword: calendar
  reading: ˈkæləndɚ
  frequency_level: 3
  senses:
    - sense_key: chart_of_dates
      pos: noun
      definitions:
        en: A set of pages that shows the days, weeks and months of a year.
        zh: 印着一年的月份、星期和日期的册子或表。
        vi: Bảng hoặc tập giấy ghi ngày, tuần, tháng trong năm.
      equivalents: {zh: [日历], vi: [lịch]}
      examples:
        - en: She circled her birthday on the kitchen calendar.
          zh: 她在厨房的日历上把自己的生日圈了出来。
          vi: Cô bé khoanh ngày sinh nhật mình trên tờ lịch trong bếp.
    - sense_key: schedule
      pos: noun
      definitions:
        en: A record of what you plan to do on each day.
        zh: 记录每天要做什么事的安排表。
        vi: Bản ghi những việc định làm trong từng ngày.
      equivalents: {zh: [日程, 日程表], vi: [lịch, lịch làm việc]}
      examples:
        - en: Let me check my calendar and get back to you.
          zh: 我先看看日程再答复你。
          vi: Để tôi xem lại lịch rồi báo bạn sau.
    - sense_key: date_system
      pos: noun
      definitions:
        en: A system for dividing time into years, months and days.
        zh: 把时间分成年、月、日的方法。
        vi: Hệ thống chia thời gian thành năm, tháng, ngày.
      equivalents: {zh: [历法], vi: [lịch]}
      examples:
        - en: Ethiopia uses a calendar with thirteen months.
          zh: 埃塞俄比亚用的历法有十三个月。
          vi: Ethiopia dùng một loại lịch có mười ba tháng.
  relations:
    collocation: [lunar calendar]
    related: [date, month, schedule]
- headword: lunar calendar
  reading: ˈlunɚ ˈkæləndɚ
  frequency_level: 4
  senses:
    - sense_key: moon_calendar
      pos: phrase
      definitions:
        en: A system of dates whose months follow the phases of the moon.
        zh: 按月亮的圆缺来定月份的历法。
        vi: Cách tính ngày tháng dựa theo chu kỳ tròn khuyết của mặt trăng.
      equivalents: {zh: [农历, 阴历], vi: [âm lịch]}
      examples:
        - en: My mother only knows her birthday by the lunar calendar.
          zh: 我妈妈只知道自己的农历生日。
          vi: Mẹ tôi chỉ biết ngày sinh của mình theo âm lịch.
  relations:
    related: [calendar, moon]
