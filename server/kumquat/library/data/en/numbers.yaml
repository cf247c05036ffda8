- headword: zero
  reading: ˈzɪroʊ
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 0, which stands for no amount at all.
        zh: 表示没有数量的数，写作 0。
        vi: Số chỉ lượng không có gì, viết là 0.
      equivalents: {zh: [零], vi: [không, số không]}
      examples:
        - en: The temperature fell below zero last night.
          zh: 昨晚气温降到了零度以下。
          vi: Đêm qua nhiệt độ xuống dưới 0 độ.
  relations:
    related: [one, nothing]
- headword: one
  reading: wʌn
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 1, the first number in counting.
        zh: 最小的正整数，写作 1。
        vi: Số đầu tiên khi đếm, viết là 1.
      equivalents: {zh: [一], vi: [một]}
      examples:
        - en: One ticket to Boston, please.
          zh: 请给我一张去波士顿的票。
          vi: Cho tôi một vé đi Boston.
        - en: Our team lost by just one point.
          zh: 我们队只输了一分。
          vi: Đội chúng tôi chỉ thua có một điểm.
    - sense_key: noun_substitute
      pos: pronoun
      definitions:
        en: Used in place of a noun to avoid saying it again.
        zh: 代替前面的名词，避免重复。
        vi: Dùng thay một danh từ để khỏi lặp lại.
      equivalents: {zh: [一个, 的], vi: [cái, chiếc]}
      examples:
        - en: This cup is dirty, so I'll get a clean one.
          zh: 这个杯子脏了，我去拿个干净的。
          vi: Cái cốc này bẩn, để tôi lấy cái sạch.
    - sense_key: unspecified_time
      pos: determiner
      definitions:
        en: Used before a time word for a day or moment that is not named.
        zh: 用在时间词前，指不确定的某个时候。
        vi: Đứng trước từ chỉ thời gian để nói về một lúc không xác định.
      equivalents: {zh: [某, 有一], vi: [một]}
      examples:
        - en: One day I'll have a garden of my own.
          zh: 总有一天我会有自己的花园。
          vi: Một ngày nào đó tôi sẽ có khu vườn của riêng mình.
  relations:
    collocation: [one by one, no one]
    related: [two, first, once]
- headword: two
  reading: tu
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 2, as many as in a pair.
        zh: 一加一所得的数，写作 2。
        vi: Số bằng một cộng một, viết là 2.
      equivalents: {zh: [二, 两], vi: [hai]}
      examples:
        - en: We'd like a room with two beds.
          zh: 我们想要一间有两张床的房间。
          vi: Chúng tôi muốn một phòng có hai giường.
        - en: Her twins just turned two.
          zh: 她的双胞胎刚满两岁。
          vi: Cặp sinh đôi của chị ấy vừa tròn hai tuổi.
  relations:
    collocation: [one or two]
    related: [second, twice, pair]
- headword: three
  reading: θri
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 3, as many as the sides of a triangle.
        zh: 数目 3，等于三角形的边数。
        vi: Số 3, bằng số cạnh của hình tam giác.
      equivalents: {zh: [三], vi: [ba]}
      examples:
        - en: I called you three times this morning.
          zh: 我今天早上给你打了三次电话。
          vi: Sáng nay tôi gọi cho bạn ba lần.
        - en: Boil the noodles for three minutes.
          zh: 把面条煮三分钟。
          vi: Luộc mì trong ba phút.
  relations:
    related: [third, thirteen, thirty]
- headword: four
  reading: fɔr
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 4, equal to two plus two.
        zh: 二加二所得的数，写作 4。
        vi: Số bằng hai cộng hai, viết là 4.
      equivalents: {zh: [四], vi: [bốn]}
      examples:
        - en: This taxi can only take four people.
          zh: 这辆出租车只能坐四个人。
          vi: Chiếc taxi này chỉ chở được bốn người.
        - en: Does Hanoi have four seasons?
          zh: 河内有四个季节吗？
          vi: Hà Nội có đủ bốn mùa không?
  relations:
    related: [fourteen, forty, quarter]
- headword: five
  reading: faɪv
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 5, which is half of ten.
        zh: 十的一半，写作 5。
        vi: Số bằng một nửa của mười, viết là 5.
      equivalents: {zh: [五], vi: [năm]}
      examples:
        - en: The baker gets up at five every morning.
          zh: 面包师每天早上五点起床。
          vi: Sáng nào người thợ làm bánh cũng dậy lúc năm giờ.
        - en: I gave the hotel five stars.
          zh: 我给这家酒店打了五颗星。
          vi: Tôi chấm khách sạn đó năm sao.
  relations:
    related: [fifteen, fifty]
- headword: six
  reading: sɪks
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 6, which comes after five.
        zh: 排在五后面的数，写作 6。
        vi: Số đứng liền sau năm, viết là 6.
      equivalents: {zh: [六], vi: [sáu]}
      examples:
        - en: You need six eggs for this cake.
          zh: 做这个蛋糕需要六个鸡蛋。
          vi: Làm cái bánh này cần sáu quả trứng.
        - en: Children here start school at six.
          zh: 这里的孩子六岁上学。
          vi: Trẻ em ở đây bắt đầu đi học lúc sáu tuổi.
  relations:
    related: [sixteen, sixty]
- headword: seven
  reading: ˈsɛvən
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 7, as many as the days in a week.
        zh: 数目 7，等于一个星期的天数。
        vi: Số 7, bằng số ngày trong một tuần.
      equivalents: {zh: [七], vi: [bảy]}
      examples:
        - en: The pharmacy is open seven days a week.
          zh: 这家药店一周七天都营业。
          vi: Hiệu thuốc mở cửa cả bảy ngày trong tuần.
        - en: Shall I pick you up at seven?
          zh: 我七点来接你好吗？
          vi: Bảy giờ anh qua đón em nhé?
  relations:
    related: [seventeen, seventy]
- headword: eight
  reading: eɪt
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 8, which is twice four.
        zh: 四的两倍，写作 8。
        vi: Số gấp đôi bốn, viết là 8.
      equivalents: {zh: [八], vi: [tám]}
      examples:
        - en: I feel best after eight hours of sleep.
          zh: 睡够八个小时，我的状态最好。
          vi: Ngủ đủ tám tiếng là tôi thấy khỏe nhất.
        - en: Did you know that an octopus has eight arms?
          zh: 你知道章鱼有八条腕足吗？
          vi: Bạn có biết bạch tuộc có tám xúc tu không?
  relations:
    related: [eighteen, eighty]
- headword: nine
  reading: naɪn
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 9, the largest written with one digit.
        zh: 最大的一位数，写作 9。
        vi: Số lớn nhất có một chữ số, viết là 9.
      equivalents: {zh: [九], vi: [chín]}
      examples:
        - en: Your flight is boarding at gate nine.
          zh: 您乘坐的航班已开始登机，请前往九号登机口。
          vi: Chuyến bay của quý khách đang đón khách tại cửa số chín.
        - en: My grandmother raised nine children.
          zh: 我奶奶养大了九个孩子。
          vi: Bà tôi đã nuôi chín người con khôn lớn.
  relations:
    related: [nineteen, ninety]
- headword: ten
  reading: tɛn
  frequency_level: 1
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 10, as many as the fingers on both hands.
        zh: 数目 10，等于两只手的手指数。
        vi: Số 10, bằng số ngón của hai bàn tay.
      equivalents: {zh: [十], vi: [mười]}
      examples:
        - en: Can you lend me ten dollars?
          zh: 你能借我十美元吗？
          vi: Bạn cho tôi vay mười đô được không?
        - en: The beach is only ten minutes away.
          zh: 到海滩只要十分钟。
          vi: Bãi biển chỉ cách đây mười phút.
  relations:
    related: [nine, hundred]
- headword: eleven
  reading: ɪˈlɛvən
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 11, one more than ten.
        zh: 比十多一的数，写作 11。
        vi: Số đứng liền sau mười, viết là 11.
      equivalents: {zh: [十一], vi: [mười một]}
      examples:
        - en: A soccer team has eleven players on the field.
          zh: 一支足球队有十一名球员上场。
          vi: Một đội bóng đá có mười một cầu thủ trên sân.
  relations:
    related: [ten, twelve]
- headword: twelve
  reading: twɛlv
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 12, as many as the months in a year.
        zh: 数目 12，等于一年的月数。
        vi: Số 12, bằng số tháng trong một năm.
      equivalents: {zh: [十二], vi: [mười hai]}
      examples:
        - en: There are twelve animals in the Chinese zodiac.
          zh: 中国的生肖有十二种动物。
          vi: Lịch Trung Quốc có mười hai con giáp.
  relations:
    related: [eleven, thirteen]
- headword: thirteen
  reading: θɝˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 13, made of ten and three.
        zh: 十加三所得的数，写作 13。
        vi: Số gồm một chục và ba đơn vị, viết là 13.
      equivalents: {zh: [十三], vi: [mười ba]}
      examples:
        - en: Why do people think thirteen is unlucky?
          zh: 为什么人们觉得十三不吉利？
          vi: Sao người ta lại cho số mười ba là xui?
  relations:
    related: [three, thirty]
- headword: fourteen
  reading: fɔrˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 14, as many as the days in two weeks.
        zh: 数目 14，等于两个星期的天数。
        vi: Số 14, bằng số ngày của hai tuần.
      equivalents: {zh: [十四], vi: [mười bốn]}
      examples:
        - en: You can return the shoes within fourteen days.
          zh: 这双鞋十四天内可以退。
          vi: Chị có thể trả lại giày trong vòng mười bốn ngày.
  relations:
    related: [four, forty]
- headword: fifteen
  reading: fɪfˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 15, equal to three times five.
        zh: 五的三倍，写作 15。
        vi: Số bằng ba lần năm, viết là 15.
      equivalents: {zh: [十五], vi: [mười lăm]}
      examples:
        - en: Let's rest for fifteen minutes.
          zh: 我们休息十五分钟吧。
          vi: Chúng ta nghỉ mười lăm phút nhé.
  relations:
    related: [five, fifty]
- headword: sixteen
  reading: sɪksˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 16, equal to four times four.
        zh: 四乘四所得的数，写作 16。
        vi: Số bằng bốn nhân bốn, viết là 16.
      equivalents: {zh: [十六], vi: [mười sáu]}
      examples:
        - en: He got his first job when he was sixteen.
          zh: 他十六岁时找到了第一份工作。
          vi: Anh ấy có việc làm đầu tiên năm mười sáu tuổi.
  relations:
    related: [six, sixty]
- headword: seventeen
  reading: ˌsɛvənˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 17, between sixteen and eighteen.
        zh: 十六和十八之间的整数，写作 17。
        vi: Số nằm giữa mười sáu và mười tám, viết là 17.
      equivalents: {zh: [十七], vi: [mười bảy]}
      examples:
        - en: Our seats are in row seventeen.
          zh: 我们的座位在第十七排。
          vi: Ghế của chúng ta ở hàng mười bảy.
  relations:
    related: [seven, seventy]
- headword: eighteen
  reading: eɪˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 18, which is twice nine.
        zh: 九的两倍，写作 18。
        vi: Số gấp đôi chín, viết là 18.
      equivalents: {zh: [十八], vi: [mười tám]}
      examples:
        - en: You have to be eighteen to vote.
          zh: 年满十八岁才能投票。
          vi: Phải đủ mười tám tuổi mới được đi bầu.
  relations:
    related: [eight, eighty]
- headword: nineteen
  reading: naɪnˈtin
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 19, one less than twenty.
        zh: 比二十少一的数，写作 19。
        vi: Số đứng liền trước hai mươi, viết là 19.
      equivalents: {zh: [十九], vi: [mười chín]}
      examples:
        - en: I counted nineteen kids, so one is missing.
          zh: 我数了只有十九个孩子，少了一个。
          vi: Tôi đếm được mười chín em, vậy là thiếu một.
  relations:
    related: [nine, ninety]
- headword: twenty
  reading: ˈtwɛnti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 20, made of two tens.
        zh: 两个十合成的数，写作 20。
        vi: Số bằng hai chục, viết là 20.
      equivalents: {zh: [二十], vi: [hai mươi]}
      examples:
        - en: About twenty guests are coming tonight.
          zh: 今晚大约有二十位客人要来。
          vi: Tối nay có khoảng hai mươi khách đến.
  relations:
    related: [two, twelve]
- headword: thirty
  reading: ˈθɝti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 30, as many as the minutes in half an hour.
        zh: 数目 30，等于半小时的分钟数。
        vi: Số 30, bằng số phút trong nửa giờ.
      equivalents: {zh: [三十], vi: [ba mươi]}
      examples:
        - en: April has only thirty days.
          zh: 四月只有三十天。
          vi: Tháng Tư chỉ có ba mươi ngày.
  relations:
    related: [three, thirteen]
- headword: forty
  reading: ˈfɔrti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 40, equal to four times ten.
        zh: 十的四倍，写作 40。
        vi: Số bằng bốn chục, viết là 40.
      equivalents: {zh: [四十], vi: [bốn mươi]}
      examples:
        - en: Most of us work forty hours a week.
          zh: 我们大多数人每周工作四十个小时。
          vi: Phần lớn chúng tôi làm bốn mươi giờ một tuần.
  relations:
    related: [four, fourteen]
- headword: fifty
  reading: ˈfɪfti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 50, half of a hundred.
        zh: 一百的一半，写作 50。
        vi: Số bằng nửa của một trăm, viết là 50.
      equivalents: {zh: [五十], vi: [năm mươi]}
      examples:
        - en: Sorry, did you say fifteen or fifty?
          zh: 不好意思，你说的是十五还是五十？
          vi: Xin lỗi, bạn nói mười lăm hay năm mươi?
  relations:
    related: [five, fifteen]
- headword: sixty
  reading: ˈsɪksti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 60, as many as the seconds in a minute.
        zh: 数目 60，等于一分钟的秒数。
        vi: Số 60, bằng số giây trong một phút.
      equivalents: {zh: [六十], vi: [sáu mươi]}
      examples:
        - en: My uncle plans to retire at sixty.
          zh: 我叔叔打算六十岁退休。
          vi: Chú tôi định nghỉ hưu ở tuổi sáu mươi.
  relations:
    related: [six, sixteen]
- headword: seventy
  reading: ˈsɛvənti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 70, made of seven tens.
        zh: 七个十合成的数，写作 70。
        vi: Số bằng bảy chục, viết là 70.
      equivalents: {zh: [七十], vi: [bảy mươi]}
      examples:
        - en: Slow down, the speed limit here is seventy.
          zh: 开慢点儿，这里限速七十。
          vi: Chạy chậm lại đi, ở đây giới hạn tốc độ là bảy mươi.
  relations:
    related: [seven, seventeen]
- headword: eighty
  reading: ˈeɪti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 80, which is twice forty.
        zh: 四十的两倍，写作 80。
        vi: Số gấp đôi bốn mươi, viết là 80.
      equivalents: {zh: [八十], vi: [tám mươi]}
      examples:
        - en: At eighty, Grandpa still rides his bike.
          zh: 爷爷八十岁了，还骑自行车。
          vi: Tám mươi tuổi rồi mà ông vẫn đạp xe.
  relations:
    related: [eight, eighteen]
- headword: ninety
  reading: ˈnaɪnti
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 90, ten less than a hundred.
        zh: 比一百少十的数，写作 90。
        vi: Số bằng chín chục, viết là 90.
      equivalents: {zh: [九十], vi: [chín mươi]}
      examples:
        - en: She scored ninety on her math test.
          zh: 她数学考了九十分。
          vi: Cô bé được chín mươi điểm bài kiểm tra toán.
  relations:
    related: [nine, nineteen]
- headword: hundred
  reading: ˈhʌndrəd
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 100, equal to ten tens.
        zh: 十个十合成的数，写作 100。
        vi: Số bằng mười chục, viết là 100.
      equivalents: {zh: [百], vi: [trăm]}
      examples:
        - en: The hall seats three hundred people.
          zh: 这个礼堂能坐三百人。
          vi: Hội trường này ngồi được ba trăm người.
  relations:
    collocation: [hundreds of]
    related: [ten, thousand]
- headword: thousand
  reading: ˈθaʊzənd
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 1,000, equal to ten hundreds.
        zh: 十个一百合成的数，写作 1000。
        vi: Số bằng mười lần một trăm, viết là 1.000.
      equivalents: {zh: [千], vi: [nghìn, ngàn]}
      examples:
        - en: I can read about a thousand Chinese characters.
          zh: 我大约认识一千个汉字。
          vi: Tôi đọc được khoảng một nghìn chữ Hán.
  relations:
    related: [hundred, million]
- headword: million
  reading: ˈmɪljən
  frequency_level: 2
  senses:
    - sense_key: number
      pos: numeral
      definitions:
        en: The number 1,000,000, equal to a thousand thousands.
        zh: 一万的一百倍，写作 1000000。
        vi: Số bằng một nghìn lần một nghìn, viết là 1.000.000.
      equivalents: {zh: [百万], vi: [triệu]}
      examples:
        - en: Her video got two million views.
          zh: 她的视频有两百万次播放。
          vi: Video của cô ấy đạt hai triệu lượt xem.
  relations:
    related: [thousand]
- headword: first
  reading: fɝst
  frequency_level: 1
  senses:
    - sense_key: ordinal
      pos: numeral
      definitions:
        en: Coming before all others in time or order.
        zh: 时间或次序排在最前面的。
        vi: Đứng trước tất cả về thời gian hay thứ tự.
      equivalents: {zh: [第一], vi: [đầu tiên, thứ nhất]}
      examples:
        - en: Is this your first visit to China?
          zh: 这是你第一次来中国吗？
          vi: Đây là lần đầu tiên bạn đến Trung Quốc à?
        - en: Our school won first prize.
          zh: 我们学校得了一等奖。
          vi: Trường chúng tôi đoạt giải nhất.
    - sense_key: before_anything
      pos: adverb
      definitions:
        en: Before doing anything else.
        zh: 在做别的事以前。
        vi: Sớm hơn mọi việc khác.
      equivalents: {zh: [先, 首先], vi: [trước, trước tiên]}
      examples:
        - en: You can play, but finish your dinner first.
          zh: 你可以玩，但是要先把晚饭吃完。
          vi: Con được chơi, nhưng phải ăn xong bữa tối trước đã.
    - sense_key: first_time
      pos: adverb
      definitions:
        en: For the first time.
        zh: 表示某事头一回发生。
        vi: Chỉ việc xảy ra khi trước đó chưa từng có.
      equivalents: {zh: [第一次, 初次], vi: [lần đầu]}
      examples:
        - en: I first heard this song in high school.
          zh: 我第一次听到这首歌是在高中。
          vi: Tôi nghe bài hát này lần đầu hồi cấp ba.
  relations:
    collocation: [first of all, first name]
    antonym: [last]
    related: [one, second]
- headword: second
  reading: ˈsɛkənd
  frequency_level: 2
  senses:
    - sense_key: ordinal
      pos: numeral
      definitions:
        en: Coming right after the first.
        zh: 次序紧接在第一之后的。
        vi: Đứng ngay sau cái thứ nhất.
      equivalents: {zh: [第二], vi: [thứ hai, thứ nhì]}
      examples:
        - en: They're expecting their second child.
          zh: 他们的第二个孩子快出生了。
          vi: Họ sắp có đứa con thứ hai.
    - sense_key: time_unit
      pos: noun
      definitions:
        en: One of the sixty equal parts of a minute.
        zh: 时间单位，一分钟的六十分之一。
        vi: Đơn vị thời gian, bằng một phần sáu mươi của phút.
      equivalents: {zh: [秒], vi: [giây]}
      examples:
        - en: Hold your breath for ten seconds.
          zh: 屏住呼吸十秒钟。
          vi: Hãy nín thở trong mười giây.
    - sense_key: short_time
      pos: noun
      definitions:
        en: A very short time.
        zh: 极短的一段时间。
        vi: Một khoảng thời gian rất ngắn.
      equivalents: {zh: [一下, 片刻], vi: [một lát, giây lát]}
      examples:
        - en: Can I borrow your phone for a second?
          zh: 能借你的手机用一下吗？
          vi: Cho mình mượn điện thoại một lát được không?
  relations:
    collocation: [wait a second]
    related: [first, third, minute]
- headword: third
  reading: θɝd
  frequency_level: 2
  senses:
    - sense_key: ordinal
      pos: numeral
      definitions:
        en: In position number three in a series.
        zh: 次序紧接在第二之后的。
        vi: Ở vị trí số ba trong một dãy.
      equivalents: {zh: [第三], vi: [thứ ba]}
      examples:
        - en: My office is the third door on the left.
          zh: 左边第三个门就是我的办公室。
          vi: Phòng làm việc của tôi ở cửa thứ ba bên trái.
    - sense_key: fraction
      pos: noun
      definitions:
        en: One of three equal parts of something.
        zh: 平均分成三份后的一份。
        vi: Một trong ba phần bằng nhau.
      equivalents: {zh: [三分之一], vi: [một phần ba]}
      examples:
        - en: A third of my pay goes to rent.
          zh: 我工资的三分之一用来交房租。
          vi: Một phần ba lương của tôi dùng để trả tiền nhà.
  relations:
    related: [three, second]
- headword: last
  reading: læst
  frequency_level: 1
  senses:
    - sense_key: most_recent
      pos: determiner
      definitions:
        en: The one just before the present one.
        zh: 紧挨在现在这个之前的。
        vi: Liền trước cái hiện tại.
      equivalents: {zh: [上, 上一个], vi: [trước, vừa rồi]}
      examples:
        - en: I had a cold last week.
          zh: 我上个星期感冒了。
          vi: Tuần trước tôi bị cảm.
        - en: Why did you leave your last job?
          zh: 你为什么辞掉上一份工作？
          vi: Vì sao bạn nghỉ công việc trước?
    - sense_key: final
      pos: adjective
      definitions:
        en: Coming after all the others.
        zh: 次序排在末尾的。
        vi: Đứng sau tất cả những cái khác.
      equivalents: {zh: [最后], vi: [cuối cùng, cuối]}
      examples:
        - en: The answers are on the last page.
          zh: 答案在最后一页。
          vi: Đáp án nằm ở trang cuối cùng.
    - sense_key: most_recently
      pos: adverb
      definitions:
        en: On the most recent occasion before now.
        zh: 在离现在最近的那一回。
        vi: Vào dịp gần với hiện tại hơn cả.
      equivalents: {zh: [上次, 最近一次], vi: [lần cuối, lần gần nhất]}
      examples:
        - en: When I last saw him, he was still a student.
          zh: 我上次见他的时候，他还是个学生。
          vi: Lần cuối tôi gặp, cậu ấy vẫn còn là sinh viên.
    - sense_key: continue
      pos: verb
      definitions:
        en: To go on for a period of time.
        zh: 在一段时间里不中断。
        vi: Diễn ra suốt một khoảng thời gian.
      equivalents: {zh: [持续], vi: [kéo dài]}
      examples:
        - en: The storm lasted all night.
          zh: 暴风雨持续了一整夜。
          vi: Cơn bão kéo dài suốt đêm.
    - sense_key: remain_usable
      pos: verb
      definitions:
        en: To stay in good condition or be enough for a period of time.
        zh: 在一段时间内不坏或够用。
        vi: Vẫn còn tốt hoặc đủ dùng trong một khoảng thời gian.
      equivalents: {zh: [耐用, 够用], vi: [bền, dùng được]}
      examples:
        - en: One bag of rice lasts us a month.
          zh: 一袋米够我们吃一个月。
          vi: Một bao gạo nhà tôi ăn được cả tháng.
  relations:
    collocation: [last name, last chance]
    antonym: [first, next]
- headword: next
  reading: nɛkst
  frequency_level: 1
  senses:
    - sense_key: following
      pos: adjective
      definitions:
        en: Coming right after the present one.
        zh: 紧接在现在这个之后的。
        vi: Liền sau cái hiện tại.
      equivalents: {zh: [下, 下一个], vi: [tiếp theo, sau, tới]}
      examples:
        - en: We're moving to Shanghai next month.
          zh: 我们下个月搬去上海。
          vi: Tháng sau chúng tôi chuyển đến Thượng Hải.
        - en: The next question is harder.
          zh: 下一道题更难。
          vi: Câu hỏi tiếp theo khó hơn.
    - sense_key: afterward
      pos: adverb
      definitions:
        en: Right after this or that.
        zh: 紧跟在某件事之后。
        vi: Ngay sau một việc nào đó.
      equivalents: {zh: [接下来, 然后], vi: [tiếp theo, sau đó]}
      examples:
        - en: Next, add the onions and stir.
          zh: 接下来，放入洋葱翻炒。
          vi: Tiếp theo, cho hành tây vào và đảo đều.
  relations:
    collocation: [next door, next stop, next to]
    antonym: [last]
- headword: half
  reading: hæf
  frequency_level: 2
  senses:
    - sense_key: fraction
      pos: noun
      definitions:
        en: One of two equal parts of something.
        zh: 平均分成两份后的一份。
        vi: Một trong hai phần bằng nhau.
      equivalents: {zh: [一半, 半], vi: [một nửa, nửa, rưỡi]}
      examples:
        - en: Do you want half of my sandwich?
          zh: 我的三明治分你一半，要吗？
          vi: Bạn ăn một nửa cái bánh kẹp của mình không?
    - sense_key: thirty_minutes
      pos: noun
      definitions:
        en: Used with "past" for thirty minutes after the hour.
        zh: 与 past 连用，表示整点过三十分钟。
        vi: Đi với "past" để chỉ ba mươi phút sau giờ tròn.
      equivalents: {zh: [半], vi: [rưỡi]}
      examples:
        - en: The kids get out of school at half past four.
          zh: 孩子们四点半放学。
          vi: Bọn trẻ tan học lúc bốn rưỡi.
    - sense_key: game_period
      pos: noun
      definitions:
        en: One of the two periods of play in a game.
        zh: 一场比赛两个时段中的一个。
        vi: Một trong hai phần thời gian của trận đấu.
      equivalents: {zh: [半场], vi: [hiệp]}
      examples:
        - en: Nobody scored in the first half.
          zh: 上半场没有人进球。
          vi: Hiệp một không ai ghi bàn.
  relations:
    collocation: [half price, in half]
    related: [quarter, whole]
- headword: quarter
  reading: ˈkwɔrtɚ
  frequency_level: 2
  senses:
    - sense_key: fraction
      pos: noun
      definitions:
        en: One of four equal parts of something.
        zh: 平均分成四份后的一份。
        vi: Một trong bốn phần bằng nhau.
      equivalents: {zh: [四分之一], vi: [một phần tư]}
      examples:
        - en: I've only read a quarter of the book.
          zh: 这本书我才看了四分之一。
          vi: Tôi mới đọc được một phần tư cuốn sách.
    - sense_key: fifteen_minutes
      pos: noun
      definitions:
        en: A period of fifteen minutes before or after the hour.
        zh: 整点前后的十五分钟。
        vi: Khoảng một phần tư giờ, dùng khi nói giờ.
      equivalents: {zh: [一刻钟, 刻], vi: [mười lăm phút]}
      examples:
        - en: The show starts at a quarter to eight.
          zh: 演出差一刻八点开始。
          vi: Buổi diễn bắt đầu lúc tám giờ kém mười lăm.
    - sense_key: coin
      pos: noun
      definitions:
        en: An American or Canadian coin worth twenty-five cents.
        zh: 美国或加拿大面值二十五分的硬币。
        vi: Đồng tiền kim loại của Mỹ hay Canada, bằng một phần tư đô la.
      equivalents: {zh: [二十五美分硬币], vi: [đồng hai mươi lăm xu]}
      examples:
        - en: Do you have two quarters for the parking meter?
          zh: 你有两个二十五美分的硬币吗？我要投停车费。
          vi: Bạn có hai đồng hai mươi lăm xu để trả phí đỗ xe không?
    - sense_key: three_months
      pos: noun
      definitions:
        en: One of the four three-month periods of a business year.
        zh: 一年分成四段中的一段，每段三个月。
        vi: Khoảng ba tháng, bằng một phần tư của năm.
      equivalents: {zh: [季度], vi: [quý]}
      examples:
        - en: Sales went up in the second quarter.
          zh: 第二季度的销售额上升了。
          vi: Doanh số quý hai đã tăng.
  relations:
    collocation: [quarter past]
    related: [half, four]
- headword: number
  reading: ˈnʌmbɚ
  frequency_level: 1
  senses:
    - sense_key: numeral
      pos: noun
      definitions:
        en: A word or sign used for counting, such as 3 or 20.
        zh: 用来计数的词或符号。
        vi: Từ hay ký hiệu dùng để đếm.
      equivalents: {zh: [数字, 数], vi: [số, con số]}
      examples:
        - en: Think of a number between one and ten.
          zh: 在一到十之间想一个数字。
          vi: Hãy nghĩ một số từ một đến mười.
        - en: The numbers on this clock are easy to read.
          zh: 这个钟上的数字很容易看清。
          vi: Các con số trên đồng hồ này rất dễ nhìn.
    - sense_key: identifier
      pos: noun
      definitions:
        en: A set of digits that identifies a phone, room or other thing.
        zh: 用来识别电话、房间等的一组数字。
        vi: Dãy chữ số để nhận biết điện thoại, căn phòng hay vật khác.
      equivalents: {zh: [号码, 号], vi: [số]}
      examples:
        - en: Let me give you my new number.
          zh: 我把我的新号码给你。
          vi: Để tôi cho bạn số mới của tôi.
    - sense_key: quantity
      pos: noun
      definitions:
        en: How many people or things there are.
        zh: 人或事物的多少。
        vi: Mức nhiều hay ít của người hoặc vật.
      equivalents: {zh: [数量], vi: [số lượng]}
      examples:
        - en: The number of tourists grows every year.
          zh: 游客的数量每年都在增加。
          vi: Số lượng du khách tăng lên mỗi năm.
  relations:
    collocation: [room number, wrong number, even number]
    related: [count]
- headword: few
  reading: fju
  frequency_level: 2
  senses:
    - sense_key: small_number
      pos: determiner
      definitions:
        en: Used after "a" for a small number of people or things.
        zh: 用在 a 后面，表示数目不大的一些。
        vi: Dùng sau "a" để chỉ một số lượng nhỏ.
      equivalents: {zh: [几个, 一些], vi: [vài, một vài]}
      examples:
        - en: I'll be away for a few days.
          zh: 我要出门几天。
          vi: Tôi sẽ đi vắng vài ngày.
    - sense_key: hardly_any
      pos: determiner
      definitions:
        en: Not many, and fewer than you might expect.
        zh: 表示数目不多，几乎没有。
        vi: Không nhiều, gần như không có.
      equivalents: {zh: [很少], vi: [ít]}
      examples:
        - en: Few tourists know about this beach.
          zh: 很少有游客知道这片海滩。
          vi: Ít du khách biết đến bãi biển này.
  relations:
    collocation: [a few]
    antonym: [many]
    related: [several, little]
- headword: little
  reading: ˈlɪtəl
  frequency_level: 1
  senses:
    - sense_key: small
      pos: adjective
      definitions:
        en: Small in size, or young.
        zh: 个头不大的或年纪轻的。
        vi: Có kích thước không lớn hoặc còn ít tuổi.
      equivalents: {zh: [小], vi: [nhỏ, bé]}
      examples:
        - en: We found a little café near the park.
          zh: 我们在公园附近发现了一家小咖啡馆。
          vi: Chúng tôi tìm được một quán cà phê nhỏ gần công viên.
        - en: I was afraid of dogs when I was little.
          zh: 我小时候怕狗。
          vi: Hồi bé tôi sợ chó.
    - sense_key: not_much
      pos: determiner
      definitions:
        en: Not much of something that cannot be counted.
        zh: 表示不可数的东西数量不多。
        vi: Chỉ lượng không nhiều của thứ không đếm được.
      equivalents: {zh: [很少, 少], vi: [ít]}
      examples:
        - en: New parents get very little sleep.
          zh: 刚当父母的人睡得很少。
          vi: Những người mới làm cha mẹ ngủ rất ít.
  relations:
    collocation: [a little, little by little, little sister]
    synonym: [small]
    antonym: [big]
- headword: a lot
  reading: ə ˈlɑt
  frequency_level: 2
  senses:
    - sense_key: large_amount
      pos: pronoun
      definitions:
        en: A large amount or number.
        zh: 表示数量大。
        vi: Một số lượng lớn.
      equivalents: {zh: [很多, 许多], vi: [nhiều]}
      examples:
        - en: We learned a lot on this trip.
          zh: 这次旅行我们学到了很多。
          vi: Chuyến đi này chúng tôi học được nhiều điều.
    - sense_key: greatly
      pos: adverb
      definitions:
        en: To a great degree, or often.
        zh: 表示程度高或次数多。
        vi: Ở mức độ cao hoặc thường xuyên.
      equivalents: {zh: [非常, 经常], vi: [rất nhiều, lắm]}
      examples:
        - en: It rains a lot here in July.
          zh: 这里七月经常下雨。
          vi: Tháng Bảy ở đây mưa rất nhiều.
  relations:
    collocation: [a lot of]
    related: [many, much]
- headword: several
  reading: ˈsɛvrəl
  frequency_level: 2
  senses:
    - sense_key: more_than_two
      pos: determiner
      definitions:
        en: More than two, but not very many.
        zh: 表示多于两个但不太多。
        vi: Nhiều hơn hai nhưng không quá nhiều.
      equivalents: {zh: [几个, 好几个], vi: [vài, mấy]}
      examples:
        - en: She tried on several dresses before choosing one.
          zh: 她试了好几条裙子才选定一条。
          vi: Cô ấy thử mấy chiếc váy rồi mới chọn được một chiếc.
  relations:
    collocation: [several times]
    related: [few, some]
- headword: pair
  reading: pɛr
  frequency_level: 2
  senses:
    - sense_key: matching_two
      pos: noun
      definitions:
        en: Two matching things that are used together.
        zh: 配在一起使用的两个同类东西。
        vi: Hai vật cùng loại đi với nhau.
      equivalents: {zh: [双, 对], vi: [đôi, cặp]}
      examples:
        - en: Pack an extra pair of socks.
          zh: 多带一双袜子。
          vi: Mang thêm một đôi tất nhé.
    - sense_key: two_part_item
      pos: noun
      definitions:
        en: A single thing made of two joined parts, such as pants or glasses.
        zh: 由相连的两部分组成的一件东西，如裤子、眼镜。
        vi: Một vật gồm hai phần nối liền, như quần hay kính.
      equivalents: {zh: [条, 副, 把], vi: [cái, chiếc]}
      examples:
        - en: Is there a pair of scissors in that drawer?
          zh: 那个抽屉里有一把剪刀吗？
          vi: Trong ngăn kéo đó có cái kéo nào không?
    - sense_key: two_people
      pos: noun
      definitions:
        en: Two people who do something together.
        zh: 一起做事的两个人。
        vi: Hai người cùng làm một việc.
      equivalents: {zh: [一对, 两人一组], vi: [cặp]}
      examples:
        - en: Practice the conversation in pairs.
          zh: 两人一组练习这段对话。
          vi: Các em luyện đoạn hội thoại theo cặp.
  relations:
    collocation: [pair of shoes]
    related: [two, both]
- headword: piece
  reading: pis
  frequency_level: 2
  senses:
    - sense_key: portion
      pos: noun
      definitions:
        en: A part that has been cut or broken from something larger.
        zh: 从整体上切下或掉下来的一部分。
        vi: Phần được cắt hay vỡ ra từ một vật lớn hơn.
      equivalents: {zh: [块, 片], vi: [miếng, mảnh]}
      examples:
        - en: Save a piece of pie for your sister.
          zh: 给你妹妹留一块馅饼。
          vi: Con để phần cho em một miếng bánh nhé.
    - sense_key: single_item
      pos: noun
      definitions:
        en: One item of something that cannot be counted directly, such as luggage or news.
        zh: 用来计量行李、消息等不可数事物的单位。
        vi: Một đơn vị của thứ không đếm trực tiếp được, như hành lý hay tin tức.
      equivalents: {zh: [件, 条, 张], vi: [món, kiện, mẩu]}
      examples:
        - en: How many pieces of luggage do you have?
          zh: 您有几件行李？
          vi: Anh có mấy kiện hành lý?
    - sense_key: artistic_work
      pos: noun
      definitions:
        en: A work of music, art or writing.
        zh: 音乐、美术或文字方面的一件创作。
        vi: Một sáng tác âm nhạc, mỹ thuật hay văn chương.
      equivalents: {zh: [作品, 曲子], vi: [tác phẩm, bản nhạc]}
      examples:
        - en: She played a short piece by Mozart.
          zh: 她弹了一首莫扎特的短曲。
          vi: Cô ấy chơi một bản nhạc ngắn của Mozart.
  relations:
    collocation: [piece of paper, piece of cake]
    related: [bit, part]
- headword: bit
  reading: bɪt
  frequency_level: 2
  senses:
    - sense_key: small_amount
      pos: noun
      definitions:
        en: A small piece or amount of something.
        zh: 很小的一块或很少的量。
        vi: Một mẩu nhỏ hay một lượng nhỏ.
      equivalents: {zh: [一点儿, 小块], vi: [chút, mẩu]}
      examples:
        - en: You have a bit of rice on your chin.
          zh: 你下巴上沾了一点儿米饭。
          vi: Cằm bạn dính chút cơm kìa.
    - sense_key: past_of_bite
      pos: verb
      definitions:
        en: The past tense of "bite".
        zh: 动词 bite 的过去式。
        vi: Dạng quá khứ của động từ "bite".
      equivalents: {zh: [咬了], vi: [đã cắn]}
      examples:
        - en: Ouch, I just bit my tongue!
          zh: 哎哟，我咬到舌头了！
          vi: Ái, tôi vừa cắn phải lưỡi!
  relations:
    collocation: [a bit]
    related: [piece, little]
- headword: kilogram
  reading: ˈkɪləˌɡræm
  frequency_level: 3
  senses:
    - sense_key: weight_unit
      pos: noun
      definitions:
        en: A unit of weight equal to a thousand grams.
        zh: 重量单位，等于 1000 克。
        vi: Đơn vị khối lượng, bằng một nghìn gam.
      equivalents: {zh: [公斤, 千克], vi: [ki-lô-gam, cân, ký]}
      examples:
        - en: Your suitcase is two kilograms too heavy.
          zh: 您的箱子超重了两公斤。
          vi: Va li của chị bị quá hai cân.
  relations:
    collocation: [per kilogram]
    related: [meter, heavy]
- headword: meter
  reading: ˈmitɚ
  frequency_level: 2
  senses:
    - sense_key: length_unit
      pos: noun
      definitions:
        en: A unit of length equal to a hundred centimeters.
        zh: 长度单位，等于一百厘米。
        vi: Đơn vị độ dài, bằng một trăm xen-ti-mét.
      equivalents: {zh: [米], vi: [mét]}
      examples:
        - en: The entrance is fifty meters ahead.
          zh: 入口在前面五十米处。
          vi: Lối vào ở phía trước, cách năm mươi mét.
    - sense_key: measuring_device
      pos: noun
      definitions:
        en: A device that shows how much you have used or must pay.
        zh: 显示用量或应付费用的仪器。
        vi: Thiết bị cho biết lượng đã dùng hay số tiền phải trả.
      equivalents: {zh: [表, 计价器], vi: [đồng hồ, công tơ]}
      examples:
        - en: Ask the taxi driver to use the meter.
          zh: 让出租车司机打表。
          vi: Hãy bảo tài xế taxi bật đồng hồ tính tiền.
  relations:
    collocation: [square meter]
    related: [mile, kilogram]
- headword: mile
  reading: maɪl
  frequency_level: 2
  senses:
    - sense_key: distance_unit
      pos: noun
      definitions:
        en: A unit of distance equal to about 1.6 kilometers.
        zh: 距离单位，约等于 1.6 公里。
        vi: Đơn vị đo quãng đường, bằng khoảng 1,6 ki-lô-mét.
      equivalents: {zh: [英里], vi: [dặm]}
      examples:
        - en: We hiked six miles before lunch.
          zh: 午饭前我们徒步走了六英里。
          vi: Chúng tôi đi bộ được sáu dặm trước bữa trưa.
  relations:
    collocation: [miles per hour]
    related: [meter, far]
- headword: count
  reading: kaʊnt
  frequency_level: 2
  senses:
    - sense_key: find_total
      pos: verb
      definitions:
        en: To say numbers in order, or find how many there are.
        zh: 按顺序说出数字，或查点数目。
        vi: Đọc các số theo thứ tự, hoặc xem có bao nhiêu.
      equivalents: {zh: [数], vi: [đếm]}
      examples:
        - en: Count your change before you leave.
          zh: 走之前数一数找给你的钱。
          vi: Đếm lại tiền thừa trước khi đi nhé.
    - sense_key: include
      pos: verb
      definitions:
        en: To include someone or something in a total.
        zh: 把某人或某物计入总数。
        vi: Gộp một người hay một vật vào tổng số.
      equivalents: {zh: [算上, 包括], vi: [tính, tính cả]}
      examples:
        - en: There are nine of us if you count the baby.
          zh: 算上宝宝，我们一共九个人。
          vi: Tính cả em bé thì chúng tôi có chín người.
    - sense_key: be_valid
      pos: verb
      definitions:
        en: To be accepted, or to have value.
        zh: 被承认有效或有价值。
        vi: Được công nhận hoặc có giá trị.
      equivalents: {zh: [算, 算数], vi: [được tính]}
      examples:
        - en: That goal doesn't count because he used his hand.
          zh: 那个进球不算，因为他用手了。
          vi: Bàn đó không được tính vì anh ta dùng tay.
  relations:
    collocation: [count on]
    related: [number, add]
- headword: one by one
  reading: ˈwʌn baɪ ˈwʌn
  frequency_level: 3
  senses:
    - sense_key: in_sequence
      pos: phrase
      definitions:
        en: Separately, with each following the one before.
        zh: 按顺序逐个地。
        vi: Hết cái này mới đến cái khác.
      equivalents: {zh: [一个一个地, 逐个], vi: [lần lượt]}
      examples:
        - en: The teacher called our names one by one.
          zh: 老师一个一个地点我们的名。
          vi: Thầy lần lượt gọi tên chúng tôi.
  relations: {related: [one]}
- headword: one or two
  reading: ˈwʌn ɚ ˈtu
  frequency_level: 4
  senses:
    - sense_key: very_few
      pos: phrase
      definitions:
        en: A very small number that is not exact.
        zh: 表示很小的不确定数目。
        vi: Một số lượng rất nhỏ, không chính xác.
      equivalents: {zh: [一两个], vi: [một hai, một vài]}
      examples:
        - en: There are one or two things I'd like to change.
          zh: 有一两个地方我想改一改。
          vi: Có một hai chỗ tôi muốn sửa.
  relations: {related: [one, two]}
- headword: hundreds of
  reading: ˈhʌndrədz əv
  frequency_level: 3
  senses:
    - sense_key: very_many
      pos: phrase
      definitions:
        en: Several hundred, or a great many.
        zh: 好几百，形容数量很多。
        vi: Nhiều trăm, chỉ số lượng rất lớn.
      equivalents: {zh: [数百, 几百], vi: [hàng trăm]}
      examples:
        - en: Hundreds of fans waited outside the hotel.
          zh: 几百名歌迷在酒店外面等着。
          vi: Hàng trăm người hâm mộ chờ bên ngoài khách sạn.
  relations: {related: [hundred]}
- headword: first of all
  reading: ˈfɝst əv ˈɔl
  frequency_level: 3
  senses:
    - sense_key: to_begin
      pos: phrase
      definitions:
        en: Used to introduce the opening point of what you say.
        zh: 用来引出要说的第一点。
        vi: Dùng để nêu ý mở đầu.
      equivalents: {zh: [首先], vi: [trước hết]}
      examples:
        - en: First of all, thank you all for coming.
          zh: 首先，感谢大家的到来。
          vi: Trước hết, xin cảm ơn mọi người đã đến.
  relations: {related: [first, all]}
- headword: first name
  reading: ˈfɝst neɪm
  frequency_level: 3
  senses:
    - sense_key: given_name
      pos: phrase
      definitions:
        en: The personal name chosen for you, not your family's name.
        zh: 姓名中姓以外的部分。
        vi: Phần tên riêng của một người, không phải họ.
      equivalents: {zh: [名, 名字], vi: [tên]}
      examples:
        - en: You can call me by my first name.
          zh: 你可以直接叫我的名字。
          vi: Bạn cứ gọi tôi bằng tên là được.
  relations: {related: [first, name, last name]}
- headword: last name
  reading: ˈlæst neɪm
  frequency_level: 3
  senses:
    - sense_key: surname
      pos: phrase
      definitions:
        en: The name you share with other members of your family.
        zh: 姓名中表示家族的部分。
        vi: Phần tên chung của những người cùng dòng tộc.
      equivalents: {zh: [姓], vi: [họ]}
      examples:
        - en: Nguyen is a very common last name in Vietnam.
          zh: 阮在越南是很常见的姓。
          vi: Nguyễn là một họ rất phổ biến ở Việt Nam.
  relations: {related: [last, name, first name]}
- headword: last chance
  reading: læst ˈtʃæns
  frequency_level: 4
  senses:
    - sense_key: final_opportunity
      pos: phrase
      definitions:
        en: The final time when something is still possible.
        zh: 错过以后就不会再有的时机。
        vi: Dịp mà nếu bỏ lỡ sẽ không còn nữa.
      equivalents: {zh: [最后的机会], vi: [cơ hội cuối cùng]}
      examples:
        - en: Sunday is your last chance to see the show.
          zh: 星期天是看这场演出的最后机会。
          vi: Chủ nhật là cơ hội cuối cùng để xem vở diễn này.
  relations: {related: [last, chance]}
- headword: wait a second
  reading: ˈweɪt ə ˌsɛkənd
  frequency_level: 3
  senses:
    - sense_key: brief_pause
      pos: phrase
      definitions:
        en: Said to ask someone to stop for a very short time.
        zh: 请别人稍微停一会儿。
        vi: Lời bảo ai dừng lại trong chốc lát.
      equivalents: {zh: [等一下], vi: [đợi một chút, khoan đã]}
      examples:
        - en: Wait a second, I need to tie my shoe.
          zh: 等一下，我系个鞋带。
          vi: Đợi một chút, tôi buộc dây giày đã.
  relations: {related: [wait, second]}
- headword: next door
  reading: nɛkst ˈdɔr
  frequency_level: 3
  senses:
    - sense_key: adjacent
      pos: phrase
      definitions:
        en: In the house or room beside this one.
        zh: 在紧挨着的房子或房间里。
        vi: Ở ngôi nhà hay căn phòng liền kề.
      equivalents: {zh: [隔壁], vi: [nhà bên, bên cạnh]}
      examples:
        - en: A young couple just moved in next door.
          zh: 隔壁刚搬来一对年轻夫妻。
          vi: Một đôi vợ chồng trẻ vừa dọn đến nhà bên.
  relations: {related: [next, door]}
- headword: next stop
  reading: nɛkst ˈstɑp
  frequency_level: 3
  senses:
    - sense_key: following_station
      pos: phrase
      definitions:
        en: The place where a bus or train will let people off next.
        zh: 公交车或火车即将停靠的地方。
        vi: Nơi tàu xe sắp dừng cho khách lên xuống.
      equivalents: {zh: [下一站], vi: [trạm tiếp theo, ga tiếp theo]}
      examples:
        - en: Wake up, the next stop is ours.
          zh: 醒醒，下一站我们就到了。
          vi: Dậy đi, trạm tiếp theo là mình xuống rồi.
  relations: {related: [next, stop]}
- headword: half price
  reading: hæf ˈpraɪs
  frequency_level: 3
  senses:
    - sense_key: discount
      pos: phrase
      definitions:
        en: Costing fifty percent of the usual amount.
        zh: 只收原价的百分之五十。
        vi: Chỉ bằng năm mươi phần trăm giá thường.
      equivalents: {zh: [半价], vi: [nửa giá]}
      examples:
        - en: Bread is half price after eight.
          zh: 八点以后面包半价。
          vi: Sau tám giờ bánh mì bán nửa giá.
  relations: {related: [half, price]}
- headword: in half
  reading: ɪn ˈhæf
  frequency_level: 3
  senses:
    - sense_key: into_two
      pos: phrase
      definitions:
        en: Into two equal parts.
        zh: 成为相等的两部分。
        vi: Thành hai phần bằng nhau.
      equivalents: {zh: [成两半, 对半], vi: [làm đôi]}
      examples:
        - en: Fold the paper in half.
          zh: 把纸对折。
          vi: Gấp tờ giấy làm đôi.
  relations: {related: [half]}
- headword: quarter past
  reading: ˈkwɔrtɚ pæst
  frequency_level: 3
  senses:
    - sense_key: clock_time
      pos: phrase
      definitions:
        en: Fifteen minutes after the hour that is named.
        zh: 某个整点过十五分钟。
        vi: Mười lăm phút sau một giờ tròn nào đó.
      equivalents: {zh: [一刻], vi: [mười lăm phút]}
      examples:
        - en: My alarm goes off at a quarter past six.
          zh: 我的闹钟六点一刻响。
          vi: Đồng hồ báo thức của tôi reo lúc sáu giờ mười lăm.
  relations: {related: [quarter, past]}
- headword: room number
  reading: ˈrum ˌnʌmbɚ
  frequency_level: 3
  senses:
    - sense_key: room_identifier
      pos: phrase
      definitions:
        en: The digits that identify one room in a hotel or other building.
        zh: 酒店等建筑里每个房间的编号。
        vi: Dãy số để phân biệt các phòng trong khách sạn hay tòa nhà.
      equivalents: {zh: [房间号], vi: [số phòng]}
      examples:
        - en: Just tell the waiter your room number.
          zh: 把房间号告诉服务员就行。
          vi: Anh chỉ cần báo số phòng cho nhân viên phục vụ.
  relations: {related: [room, number]}
- headword: wrong number
  reading: rɔŋ ˈnʌmbɚ
  frequency_level: 3
  senses:
    - sense_key: misdialed
      pos: phrase
      definitions:
        en: A phone number that was called by mistake.
        zh: 误拨的电话号码。
        vi: Số điện thoại bị gọi do sơ ý.
      equivalents: {zh: [打错电话], vi: [nhầm số]}
      examples:
        - en: I'm afraid you have the wrong number.
          zh: 您恐怕打错电话了。
          vi: Chắc anh gọi nhầm số rồi.
  relations: {related: [wrong, number]}
- headword: even number
  reading: ˈivən ˈnʌmbɚ
  frequency_level: 4
  senses:
    - sense_key: divisible_by_two
      pos: phrase
      definitions:
        en: A whole number that can be divided exactly by two.
        zh: 能被二整除的整数。
        vi: Số nguyên chia hết cho hai.
      equivalents: {zh: [偶数, 双数], vi: [số chẵn]}
      examples:
        - en: This game needs an even number of players.
          zh: 这个游戏的人数得是双数。
          vi: Trò này cần số người chơi là số chẵn.
  relations: {related: [even, number]}
- headword: a few
  reading: ə ˈfju
  frequency_level: 3
  senses:
    - sense_key: some
      pos: phrase
      definitions:
        en: A small number of people or things.
        zh: 数目不多的人或东西。
        vi: Một số ít người hay vật.
      equivalents: {zh: [几个], vi: [một vài]}
      examples:
        - en: These plums are sweet, so take a few home.
          zh: 这些李子很甜，带几个回家吧。
          vi: Mận này ngọt lắm, cầm vài quả về đi.
  relations: {related: [few]}
- headword: a little
  reading: ə ˈlɪtəl
  frequency_level: 3
  senses:
    - sense_key: small_amount
      pos: phrase
      definitions:
        en: A small amount, or to a small degree.
        zh: 表示数量少或程度轻。
        vi: Một lượng nhỏ hoặc ở mức độ nhẹ.
      equivalents: {zh: [一点儿, 有点儿], vi: [một chút, một ít]}
      examples:
        - en: I speak a little Vietnamese.
          zh: 我会说一点儿越南语。
          vi: Tôi nói được một chút tiếng Việt.
  relations: {related: [little]}
- headword: little by little
  reading: ˈlɪtəl baɪ ˈlɪtəl
  frequency_level: 4
  senses:
    - sense_key: gradually
      pos: phrase
      definitions:
        en: Slowly and in small steps.
        zh: 慢慢地、一步一步地。
        vi: Chậm rãi, mỗi lần một ít.
      equivalents: {zh: [渐渐, 一点一点地], vi: [dần dần]}
      examples:
        - en: Little by little, she got used to city life.
          zh: 她渐渐习惯了城市生活。
          vi: Dần dần cô ấy cũng quen với cuộc sống thành phố.
  relations: {related: [little]}
- headword: little sister
  reading: ˈlɪtəl ˈsɪstɚ
  frequency_level: 3
  senses:
    - sense_key: younger_sister
      pos: phrase
      definitions:
        en: A sister who is younger than you.
        zh: 同父母而比自己年纪小的女子。
        vi: Người con gái cùng cha mẹ và ít tuổi hơn mình.
      equivalents: {zh: [妹妹], vi: [em gái]}
      examples:
        - en: My little sister follows me everywhere.
          zh: 我走到哪儿，妹妹就跟到哪儿。
          vi: Tôi đi đâu em gái cũng bám theo.
  relations: {related: [little, sister]}
- headword: a lot of
  reading: ə ˈlɑt əv
  frequency_level: 3
  senses:
    - sense_key: many_or_much
      pos: phrase
      definitions:
        en: Used before a noun for a large number or amount.
        zh: 用在名词前，表示数量大。
        vi: Đứng trước danh từ để chỉ số lượng lớn.
      equivalents: {zh: [很多], vi: [nhiều]}
      examples:
        - en: This dish has a lot of garlic in it.
          zh: 这道菜里放了很多蒜。
          vi: Món này có nhiều tỏi.
  relations: {related: [a lot]}
- headword: several times
  reading: ˈsɛvrəl ˈtaɪmz
  frequency_level: 3
  senses:
    - sense_key: repeatedly
      pos: phrase
      definitions:
        en: On more than two occasions.
        zh: 不止一两回。
        vi: Không chỉ một hai lượt.
      equivalents: {zh: [好几次], vi: [vài lần, mấy lần]}
      examples:
        - en: The baby woke up several times during the night.
          zh: 宝宝夜里醒了好几次。
          vi: Đêm qua em bé thức giấc mấy lần.
  relations: {related: [several, time]}
- headword: pair of shoes
  reading: ˈpɛr əv ˈʃuz
  frequency_level: 3
  senses:
    - sense_key: two_shoes
      pos: phrase
      definitions:
        en: A left and a right shoe that match.
        zh: 左右配套的两只鞋。
        vi: Hai chiếc giày trái và phải cùng bộ.
      equivalents: {zh: [一双鞋], vi: [đôi giày]}
      examples:
        - en: He has worn the same pair of shoes for years.
          zh: 同一双鞋他穿了好多年。
          vi: Anh ấy đi mãi một đôi giày suốt mấy năm.
  relations: {related: [pair, shoe]}
- headword: piece of paper
  reading: ˈpis əv ˈpeɪpɚ
  frequency_level: 3
  senses:
    - sense_key: sheet
      pos: phrase
      definitions:
        en: A single sheet or scrap to write on.
        zh: 单独的一页纸或纸片。
        vi: Một tờ hay một mẩu rời để viết lên.
      equivalents: {zh: [一张纸], vi: [tờ giấy, mảnh giấy]}
      examples:
        - en: She drew me a map on a piece of paper.
          zh: 她在一张纸上给我画了地图。
          vi: Cô ấy vẽ đường cho tôi lên một tờ giấy.
  relations: {related: [piece, paper]}
- headword: piece of cake
  reading: ˈpis əv ˈkeɪk
  frequency_level: 4
  senses:
    - sense_key: easy_task
      pos: phrase
      definitions:
        en: Something that is very easy to do.
        zh: 比喻非常容易做的事。
        vi: Việc làm được mà chẳng tốn chút sức nào.
      equivalents: {zh: [小菜一碟], vi: [dễ như ăn kẹo, dễ ợt]}
      examples:
        - en: For a swimmer like you, this will be a piece of cake.
          zh: 你游得这么好，这对你来说是小菜一碟。
          vi: Bơi giỏi như bạn thì việc này dễ ợt.
  relations: {related: [piece, cake, easy]}
- headword: a bit
  reading: ə ˈbɪt
  frequency_level: 3
  senses:
    - sense_key: slightly
      pos: phrase
      definitions:
        en: To a small degree.
        zh: 表示程度不深。
        vi: Ở mức độ nhẹ.
      equivalents: {zh: [有点儿], vi: [hơi, một chút]}
      examples:
        - en: These pants are a bit tight.
          zh: 这条裤子有点儿紧。
          vi: Cái quần này hơi chật.
    - sense_key: short_time
      pos: phrase
      definitions:
        en: For a short time.
        zh: 表示时间不长。
        vi: Trong một khoảng thời gian ngắn.
      equivalents: {zh: [一会儿], vi: [một lát, một lúc]}
      examples:
        - en: I'm going to lie down for a bit.
          zh: 我去躺一会儿。
          vi: Tôi đi nằm một lát đây.
  relations: {related: [bit]}
- headword: per kilogram
  reading: pɚ ˈkɪləˌɡræm
  frequency_level: 4
  senses:
    - sense_key: unit_rate
      pos: phrase
      definitions:
        en: For each thousand grams of weight.
        zh: 按一千克的重量计算。
        vi: Tính theo từng nghìn gam.
      equivalents: {zh: [每公斤], vi: [mỗi cân, một ký]}
      examples:
        - en: Shipping costs eight dollars per kilogram.
          zh: 运费是每公斤八美元。
          vi: Phí vận chuyển là tám đô la một ký.
  relations: {related: [per, kilogram]}
- headword: square meter
  reading: skwɛr ˈmitɚ
  frequency_level: 4
  senses:
    - sense_key: area_unit
      pos: phrase
      definitions:
        en: The area of a square whose sides are one meter long.
        zh: 面积单位，等于边长一米的正方形的大小。
        vi: Diện tích của hình vuông có cạnh dài một mét.
      equivalents: {zh: [平方米], vi: [mét vuông]}
      examples:
        - en: The whole apartment is only thirty square meters.
          zh: 整套公寓只有三十平方米。
          vi: Cả căn hộ chỉ có ba mươi mét vuông.
  relations: {related: [meter]}
- headword: miles per hour
  reading: ˈmaɪlz pɚ ˈaʊɚ
  frequency_level: 4
  senses:
    - sense_key: speed_unit
      pos: phrase
      definitions:
        en: A measure of speed that gives the miles covered in one hour.
        zh: 速度单位，表示一小时行进多少英里。
        vi: Đơn vị tốc độ, cho biết số dặm đi được trong một giờ.
      equivalents: {zh: [英里每小时], vi: [dặm một giờ]}
      examples:
        - en: The wind reached ninety miles per hour.
          zh: 风速达到了每小时九十英里。
          vi: Sức gió lên tới chín mươi dặm một giờ.
  relations: {related: [mile, per, hour]}
- headword: count on
  reading: ˈkaʊnt ɑn
  frequency_level: 3
  senses:
    - sense_key: rely
      pos: phrase
      definitions:
        en: To trust someone to help or do what is needed.
        zh: 相信某人会帮忙或把事办好。
        vi: Tin rằng ai đó sẽ giúp hay làm được việc.
      equivalents: {zh: [依靠, 指望], vi: [trông cậy]}
      examples:
        - en: You can always count on me.
          zh: 你随时都可以依靠我。
          vi: Bạn luôn có thể trông cậy vào tôi.
  relations: {related: [count]}
- headword: kilometer
  reading: kəˈlɑmətɚ
  frequency_level: 3
  senses:
    - sense_key: distance_unit
      pos: noun
      definitions:
        en: A unit of distance equal to a thousand meters.
        zh: 距离单位，等于一千米。
        vi: Đơn vị đo khoảng cách, bằng một nghìn mét.
      equivalents: {zh: [公里, 千米], vi: [cây số, ki-lô-mét]}
      examples:
        - en: The beach is less than a kilometer from the hotel.
          zh: 海滩离酒店不到一公里。
          vi: Bãi biển cách khách sạn chưa đến một cây số.
  relations:
    collocation: [kilometers per hour]
    related: [meter, mile, distance]
- headword: kilometers per hour
  reading: kəˈlɑmətɚz pɚ ˈaʊɚ
  frequency_level: 4
  senses:
    - sense_key: speed_unit
      pos: phrase
      definitions:
        en: A measure of speed by the number of kilometers covered in one hour.
        zh: 按一小时走多少公里来计算的速度单位。
        vi: Đơn vị tốc độ tính bằng số cây số đi được trong một giờ.
      equivalents: {zh: [公里每小时], vi: [ki-lô-mét trên giờ]}
      examples:
        - en: This train can go three hundred kilometers per hour.
          zh: 这列火车每小时能跑三百公里。
          vi: Đoàn tàu này chạy được ba trăm cây số một giờ.
  relations:
    related: [kilometer, per, hour]
- headword: fourth
  reading: fɔrθ
  frequency_level: 2
  senses:
    - sense_key: ordinal
      pos: numeral
      definitions:
        en: Coming next after the third.
        zh: 次序排在第三之后的。
        vi: Đứng ngay sau vị trí thứ ba.
      equivalents: {zh: [第四], vi: [thứ tư]}
      examples:
        - en: That's your fourth cup of coffee today!
          zh: 这已经是你今天的第四杯咖啡了！
          vi: Hôm nay bạn uống đến cốc cà phê thứ tư rồi đấy!
    - sense_key: fraction
      pos: noun
      definitions:
        en: One of four equal parts of something.
        zh: 平均分成四份后的一份。
        vi: Một trong bốn phần bằng nhau.
      equivalents: {zh: [四分之一], vi: [một phần tư]}
      examples:
        - en: About a fourth of our students walk to school.
          zh: 我们大约四分之一的学生走路上学。
          vi: Khoảng một phần tư học sinh của chúng tôi đi bộ đến trường.
  relations:
    collocation: [Fourth of July]
    related: [four, quarter, third, fifth]
- headword: fifth
  reading: fɪfθ
  frequency_level: 2
  senses:
    - sense_key: ordinal
      pos: numeral
      definitions:
        en: Having four others before it in a series.
        zh: 按顺序排，前面还有四个的。
        vi: Ở vị trí số năm trong một dãy.
      equivalents: {zh: [第五], vi: [thứ năm]}
      examples:
        - en: She finished fifth out of two hundred runners.
          zh: 她在两百名选手中跑了第五名。
          vi: Cô ấy về thứ năm trong số hai trăm người chạy.
    - sense_key: fraction
      pos: noun
      definitions:
        en: One of five equal parts, or twenty percent.
        zh: 五等份中的一份，即百分之二十。
        vi: Một trong năm phần bằng nhau, tức hai mươi phần trăm.
      equivalents: {zh: [五分之一], vi: [một phần năm]}
      examples:
        - en: I got it secondhand for a fifth of the original price.
          zh: 我买的是二手的，只花了原价的五分之一。
          vi: Tôi mua lại đồ cũ, giá chỉ bằng một phần năm giá gốc.
  relations:
    related: [five, fourth]
