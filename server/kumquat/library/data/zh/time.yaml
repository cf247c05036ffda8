- headword: 年
  traditional: 年
  reading: nián
  sino_vietnamese: niên
  frequency_level: 1
  senses:
    - sense_key: year
      pos: noun
      definitions:
        zh: 十二个月的时间，前面直接加数字。
        vi: Khoảng thời gian mười hai tháng; số đếm đứng ngay trước, không cần lượng từ.
        en: A period of twelve months, counted without a classifier.
      equivalents: {vi: [năm], en: [year]}
      examples:
        - zh: 这辆车我开了八年。
          reading: Zhè liàng chē wǒ kāile bā nián.
          vi: Chiếc xe này tôi đã lái tám năm.
          en: I've driven this car for eight years.
        - zh: 你是哪年毕业的？
          reading: Nǐ shì nǎ nián bìyè de?
          vi: Bạn tốt nghiệp năm nào?
          en: What year did you graduate?
    - sense_key: new_year
      pos: noun
      definitions:
        zh: 农历一年开始时的节日，就是春节。
        vi: Dịp lễ mở đầu năm âm lịch.
        en: The festival at the start of the lunar year.
      equivalents: {vi: [Tết], en: [Lunar New Year]}
      examples:
        - zh: 等过完年我再找工作。
          reading: Děng guòwán nián wǒ zài zhǎo gōngzuò.
          vi: Ăn Tết xong tôi mới tìm việc.
          en: I'll look for a job after Lunar New Year.
  relations:
    collocation: [过年, 半年, 年底]
    related: [月, 岁, 新年]
- headword: 月
  traditional: 月
  reading: yuè
  sino_vietnamese: nguyệt
  frequency_level: 1
  senses:
    - sense_key: month
      pos: noun
      classifier: 个
      definitions:
        zh: 一年的十二分之一，大约三十天。
        vi: Một trong mười hai phần của năm, dài khoảng ba mươi ngày.
        en: One of the twelve parts of a year.
      equivalents: {vi: [tháng], en: [month]}
      examples:
        - zh: 学校九月开学。
          reading: Xuéxiào jiǔ yuè kāixué.
          vi: Trường khai giảng vào tháng Chín.
          en: School starts in September.
        - zh: 房租一个月多少钱？
          reading: Fángzū yī ge yuè duōshao qián?
          vi: Tiền thuê nhà một tháng bao nhiêu?
          en: How much is the rent per month?
    - sense_key: moon
      pos: noun
      definitions:
        zh: 夜里天上的月亮，多用在固定的说法里。
        vi: Mặt trăng trên trời đêm, thường dùng trong cách nói cố định.
        en: The bright body in the night sky, mostly in set expressions.
      equivalents: {vi: [trăng], en: [moon]}
      examples:
        - zh: 中秋节全家在院子里赏月。
          reading: Zhōngqiūjié quán jiā zài yuànzi li shǎng yuè.
          vi: Tết Trung thu cả nhà ngắm trăng ngoài sân.
          en: At Mid-Autumn the whole family admires the moon in the yard.
  relations:
    collocation: [上个月, 下个月, 月底]
    related: [年, 日, 月亮]
- headword: 日
  traditional: 日
  reading: rì
  sino_vietnamese: nhật
  frequency_level: 2
  senses:
    - sense_key: date
      pos: noun
      definitions:
        zh: 某一天，书面语里放在数字后表示日期。
        vi: Một ngày cụ thể; trong văn viết đứng sau con số để ghi ngày tháng.
        en: A particular day, written after a number in dates.
      equivalents: {vi: [ngày], en: [day, date]}
      examples:
        - zh: 报名到六月三十日结束。
          reading: Bàomíng dào liù yuè sānshí rì jiéshù.
          vi: Hạn đăng ký đến hết ngày ba mươi tháng Sáu.
          en: Registration closes on June thirtieth.
    - sense_key: sun
      pos: noun
      definitions:
        zh: 太阳，多用在固定的说法里。
        vi: Thiên thể chiếu sáng ban ngày, thường dùng trong cách nói cố định.
        en: The star that lights the day, mostly in set expressions.
      equivalents: {vi: [mặt trời], en: [sun]}
      examples:
        - zh: 一轮红日从海上升起。
          reading: Yī lún hóng rì cóng hǎi shang shēngqǐ.
          vi: Vầng mặt trời đỏ nhô lên từ biển.
          en: A red sun rose over the sea.
  relations:
    collocation: [工作日]
    synonym: [号]
    related: [天, 太阳]
- headword: 号
  traditional: 號
  reading: hào
  sino_vietnamese: hiệu
  frequency_level: 1
  senses:
    - sense_key: date
      pos: noun
      definitions:
        zh: 口语里表示一个月中的第几天。
        vi: Dùng trong văn nói để chỉ ngày thứ mấy của tháng.
        en: The spoken word for a day of the month.
      equivalents: {vi: [ngày, mùng], en: [date, day]}
      examples:
        - zh: 我订了十五号的机票。
          reading: Wǒ dìngle shíwǔ hào de jīpiào.
          vi: Tôi đặt vé máy bay ngày mười lăm.
          en: I booked a flight for the fifteenth.
        - zh: 五月一号我们不上班。
          reading: Wǔ yuè yī hào wǒmen bù shàngbān.
          vi: Mùng một tháng Năm chúng tôi nghỉ làm.
          en: We don't work on May first.
    - sense_key: number
      pos: noun
      definitions:
        zh: 放在数字后，表示排好的顺序。
        vi: Đứng sau con số để chỉ thứ tự đã được đánh.
        en: Follows a figure that identifies one item in a series.
      equivalents: {vi: [số], en: [number]}
      examples:
        - zh: 请到三号窗口取药。
          reading: Qǐng dào sān hào chuāngkǒu qǔ yào.
          vi: Mời đến quầy số ba lấy thuốc.
          en: Please collect your medicine at window number three.
    - sense_key: size
      pos: noun
      definitions:
        zh: 衣服、鞋等的大小等级。
        vi: Mức to nhỏ của quần áo, giày dép.
        en: A standard measure of clothes or shoes.
      equivalents: {vi: [cỡ], en: [size]}
      examples:
        - zh: 您平时穿多大号的衬衫？
          reading: Nín píngshí chuān duō dà hào de chènshān?
          vi: Bình thường anh mặc sơ mi cỡ nào ạ?
          en: What size shirt do you usually wear?
  relations:
    collocation: [几号, 房间号, 大号]
    synonym: [日]
    related: [号码]
- headword: 天
  traditional: 天
  reading: tiān
  sino_vietnamese: thiên
  frequency_level: 1
  senses:
    - sense_key: day
      pos: noun
      definitions:
        zh: 二十四个小时的时间，前面直接加数字。
        vi: Khoảng thời gian hai mươi tư giờ; số đếm đứng ngay trước.
        en: A period of twenty-four hours, counted without a classifier.
      equivalents: {vi: [ngày, hôm], en: [day]}
      examples:
        - zh: 你们打算在岘港住几天？
          reading: Nǐmen dǎsuàn zài Xiàngǎng zhù jǐ tiān?
          vi: Các bạn định ở Đà Nẵng mấy ngày?
          en: How many days do you plan to stay in Da Nang?
        - zh: 这盆花三天浇一次水。
          reading: Zhè pén huā sān tiān jiāo yī cì shuǐ.
          vi: Chậu hoa này ba ngày tưới một lần.
          en: Water this plant once every three days.
    - sense_key: sky
      pos: noun
      definitions:
        zh: 抬头看到的、有云和星星的空间。
        vi: Khoảng không trên đầu, nơi có mây và sao.
        en: The space overhead where clouds and stars are seen.
      equivalents: {vi: [trời, bầu trời], en: [sky]}
      examples:
        - zh: 草原上的天真蓝啊！
          reading: Cǎoyuán shang de tiān zhēn lán a!
          vi: Bầu trời trên thảo nguyên xanh quá!
          en: The sky over the grasslands is so blue!
    - sense_key: weather
      pos: noun
      definitions:
        zh: 外面冷热、晴雨的情况。
        vi: Tình trạng nóng lạnh, nắng mưa bên ngoài.
        en: How hot, cold, sunny or wet it is outside.
      equivalents: {vi: [trời, thời tiết], en: [weather]}
      examples:
        - zh: 天冷了，多穿点儿。
          reading: Tiān lěng le, duō chuān diǎnr.
          vi: Trời lạnh rồi, mặc thêm áo vào.
          en: The weather has turned cold; dress warmly.
  relations:
    collocation: [半天, 第二天, 这几天]
    related: [日, 天气, 每天]
- headword: 星期
  traditional: 星期
  reading: xīng qī
  sino_vietnamese: tinh kỳ
  frequency_level: 1
  senses:
    - sense_key: week
      pos: noun
      classifier: 个
      definitions:
        zh: 连续七天的时间。
        vi: Khoảng thời gian bảy ngày liền nhau.
        en: A period of seven days.
      equivalents: {vi: [tuần], en: [week]}
      examples:
        - zh: 包裹寄到越南要两个星期。
          reading: Bāoguǒ jì dào Yuènán yào liǎng ge xīngqī.
          vi: Gửi bưu kiện đến Việt Nam mất hai tuần.
          en: A parcel takes two weeks to reach Vietnam.
        - zh: 这个星期轮到你倒垃圾。
          reading: Zhège xīngqī lúndào nǐ dào lājī.
          vi: Tuần này đến lượt cậu đổ rác.
          en: It's your turn to take out the trash this week.
  relations:
    collocation: [上个星期, 下个星期, 星期几]
    synonym: [周]
- headword: 周
  traditional: 週
  reading: zhōu
  sino_vietnamese: chu
  frequency_level: 2
  senses:
    - sense_key: week
      pos: noun
      definitions:
        zh: 七天的时间，前面不用“个”。
        vi: Khoảng thời gian bảy ngày; khi đếm không dùng 个.
        en: A period of seven days, counted without 个.
      equivalents: {vi: [tuần], en: [week]}
      examples:
        - zh: 培训一共六周。
          reading: Péixùn yīgòng liù zhōu.
          vi: Khóa đào tạo kéo dài tổng cộng sáu tuần.
          en: The training lasts six weeks in all.
    - sense_key: weekday_prefix
      pos: noun
      definitions:
        zh: 放在“一”到“六”或“日”前，表示星期几。
        vi: Đứng trước các số từ 一 đến 六 hoặc 日 để gọi tên ngày trong tuần.
        en: Comes before 一 to 六 or 日 to name a day of the week.
      equivalents: {vi: [thứ], en: [day of the week]}
      examples:
        - zh: 诊所周一到周五开门。
          reading: Zhěnsuǒ zhōu yī dào zhōu wǔ kāimén.
          vi: Phòng khám mở cửa từ thứ Hai đến thứ Sáu.
          en: The clinic is open Monday to Friday.
    - sense_key: surname
      pos: proper_noun
      reading: Zhōu
      traditional: 周
      sino_vietnamese: Chu
      definitions:
        zh: 中国一个常见的姓。
        vi: Một họ thường gặp ở Trung Quốc.
        en: A common Chinese family name.
      equivalents: {vi: [Chu, Châu], en: [Zhou]}
      examples:
        - zh: 教我们历史的老师姓周。
          reading: Jiāo wǒmen lìshǐ de lǎoshī xìng Zhōu.
          vi: Thầy dạy sử lớp tôi họ Chu.
          en: Our history teacher's last name is Zhou.
  relations:
    collocation: [每周]
    synonym: [星期]
    related: [周末]
- headword: 周末
  traditional: 週末
  reading: zhōu mò
  sino_vietnamese: chu mạt
  frequency_level: 2
  senses:
    - sense_key: weekend
      pos: noun
      classifier: 个
      definitions:
        zh: 星期六和星期天，多数人休息的日子。
        vi: Thứ Bảy và Chủ nhật, khi phần lớn mọi người được nghỉ.
        en: Saturday and Sunday, when most people are off work.
      equivalents: {vi: [cuối tuần], en: [weekend]}
      examples:
        - zh: 周末来我家包饺子吧。
          reading: Zhōumò lái wǒ jiā bāo jiǎozi ba.
          vi: Cuối tuần đến nhà mình gói sủi cảo nhé.
          en: Come over and make dumplings this weekend.
  relations:
    collocation: [周末愉快]
    antonym: [工作日]
    related: [星期六, 星期天]
- headword: 星期一
  traditional: 星期一
  reading: xīng qī yī
  sino_vietnamese: tinh kỳ nhất
  frequency_level: 2
  senses:
    - sense_key: monday
      pos: noun
      definitions:
        zh: 周末以后的第一天。
        vi: Ngày đầu tiên sau kỳ nghỉ cuối tuần.
        en: The first day after the weekend.
      equivalents: {vi: [thứ Hai], en: [Monday]}
      examples:
        - zh: 博物馆星期一不开门。
          reading: Bówùguǎn xīngqīyī bù kāimén.
          vi: Bảo tàng không mở cửa vào thứ Hai.
          en: The museum is closed on Mondays.
  relations:
    collocation: [星期一早上]
    related: [星期, 星期二]
- headword: 星期二
  traditional: 星期二
  reading: xīng qī èr
  sino_vietnamese: tinh kỳ nhị
  frequency_level: 2
  senses:
    - sense_key: tuesday
      pos: noun
      definitions:
        zh: 星期一后面的那一天。
        vi: Ngày tiếp sau thứ Hai.
        en: The day that follows Monday.
      equivalents: {vi: [thứ Ba], en: [Tuesday]}
      examples:
        - zh: 听说星期二看电影半价。
          reading: Tīngshuō xīngqī'èr kàn diànyǐng bànjià.
          vi: Nghe nói thứ Ba xem phim được giảm nửa giá.
          en: I hear movies are half price on Tuesdays.
  relations:
    collocation: [星期二上午]
    related: [星期一, 星期三]
- headword: 星期三
  traditional: 星期三
  reading: xīng qī sān
  sino_vietnamese: tinh kỳ tam
  frequency_level: 2
  senses:
    - sense_key: wednesday
      pos: noun
      definitions:
        zh: 五个工作日正中间的一天。
        vi: Ngày nằm chính giữa năm ngày làm việc.
        en: The middle day of the working week.
      equivalents: {vi: [thứ Tư], en: [Wednesday]}
      examples:
        - zh: 钢琴课能改到星期三吗？
          reading: Gāngqín kè néng gǎi dào xīngqīsān ma?
          vi: Buổi học piano đổi sang thứ Tư được không?
          en: Can the piano lesson be moved to Wednesday?
  relations:
    collocation: [星期三下午]
    related: [星期二, 星期四]
- headword: 星期四
  traditional: 星期四
  reading: xīng qī sì
  sino_vietnamese: tinh kỳ tứ
  frequency_level: 2
  senses:
    - sense_key: thursday
      pos: noun
      definitions:
        zh: 星期三和星期五之间的一天。
        vi: Ngày ở giữa thứ Tư và thứ Sáu.
        en: The day between Wednesday and Friday.
      equivalents: {vi: [thứ Năm], en: [Thursday]}
      examples:
        - zh: 作文最晚星期四交。
          reading: Zuòwén zuì wǎn xīngqīsì jiāo.
          vi: Bài văn nộp muộn nhất là thứ Năm.
          en: The essay is due by Thursday at the latest.
  relations:
    collocation: [星期四中午]
    related: [星期三, 星期五]
- headword: 星期五
  traditional: 星期五
  reading: xīng qī wǔ
  sino_vietnamese: tinh kỳ ngũ
  frequency_level: 2
  senses:
    - sense_key: friday
      pos: noun
      definitions:
        zh: 周末以前的最后一个工作日。
        vi: Ngày làm việc ngay trước kỳ nghỉ cuối tuần.
        en: The last working day before the weekend.
      equivalents: {vi: [thứ Sáu], en: [Friday]}
      examples:
        - zh: 一到星期五，大家就没心思工作了。
          reading: Yī dào xīngqīwǔ, dàjiā jiù méi xīnsi gōngzuò le.
          vi: Cứ đến thứ Sáu là mọi người chẳng còn tâm trí làm việc.
          en: Come Friday, nobody's mind is on work.
  relations:
    collocation: [星期五晚上]
    related: [星期四, 星期六]
- headword: 星期六
  traditional: 星期六
  reading: xīng qī liù
  sino_vietnamese: tinh kỳ lục
  frequency_level: 2
  senses:
    - sense_key: saturday
      pos: noun
      definitions:
        zh: 周末两天中的第一天。
        vi: Ngày đầu trong hai ngày cuối tuần.
        en: The first day of the weekend.
      equivalents: {vi: [thứ Bảy], en: [Saturday]}
      examples:
        - zh: 我答应女儿星期六带她去动物园。
          reading: Wǒ dāying nǚ'ér xīngqīliù dài tā qù dòngwùyuán.
          vi: Tôi đã hứa thứ Bảy đưa con gái đi sở thú.
          en: I promised to take my daughter to the zoo on Saturday.
  relations:
    collocation: [这个星期六]
    related: [周末, 星期天]
- headword: 星期天
  traditional: 星期天
  reading: xīng qī tiān
  sino_vietnamese: tinh kỳ thiên
  frequency_level: 2
  senses:
    - sense_key: sunday
      pos: noun
      definitions:
        zh: 星期六后面的休息日，也叫星期日。
        vi: Ngày nghỉ tiếp sau thứ Bảy, còn gọi là 星期日.
        en: The day of rest after Saturday, also called 星期日.
      equivalents: {vi: [Chủ nhật], en: [Sunday]}
      examples:
        - zh: 连星期天你都要加班吗？
          reading: Lián xīngqītiān nǐ dōu yào jiābān ma?
          vi: Đến Chủ nhật anh cũng phải làm thêm à?
          en: You have to work even on Sunday?
  relations:
    collocation: [每个星期天]
    related: [周末, 星期六]
- headword: 昨天
  traditional: 昨天
  reading: zuó tiān
  sino_vietnamese: tạc thiên
  frequency_level: 1
  senses:
    - sense_key: yesterday
      pos: noun
      definitions:
        zh: 今天的前一天。
        vi: Ngày ngay trước hôm nay.
        en: The day before today.
      equivalents: {vi: [hôm qua], en: [yesterday]}
      examples:
        - zh: 你昨天怎么没来上课？
          reading: Nǐ zuótiān zěnme méi lái shàngkè?
          vi: Sao hôm qua cậu không đi học?
          en: Why weren't you in class yesterday?
        - zh: 把昨天的剩菜热一热吧。
          reading: Bǎ zuótiān de shèngcài rè yi rè ba.
          vi: Hâm lại đồ ăn thừa hôm qua đi.
          en: Let's heat up yesterday's leftovers.
  relations:
    collocation: [昨天晚上, 昨天上午, 昨天中午]
    related: [今天, 前天, 明天]
- headword: 前天
  traditional: 前天
  reading: qián tiān
  sino_vietnamese: tiền thiên
  frequency_level: 2
  senses:
    - sense_key: day_before_yesterday
      pos: noun
      definitions:
        zh: 昨天的前一天。
        vi: Ngày cách đây hai hôm.
        en: The day two days ago.
      equivalents: {vi: [hôm kia], en: [day before yesterday]}
      examples:
        - zh: 前天买的香蕉已经黑了。
          reading: Qiántiān mǎi de xiāngjiāo yǐjīng hēi le.
          vi: Chuối mua hôm kia đã thâm rồi.
          en: The bananas I bought the day before yesterday have already turned black.
  relations:
    collocation: [大前天]
    antonym: [后天]
    related: [昨天]
- headword: 后天
  traditional: 後天
  reading: hòu tiān
  sino_vietnamese: hậu thiên
  frequency_level: 2
  senses:
    - sense_key: day_after_tomorrow
      pos: noun
      definitions:
        zh: 明天的下一天。
        vi: Ngày tiếp sau ngày mai.
        en: The day two days from now.
      equivalents: {vi: [ngày kia, ngày mốt], en: [day after tomorrow]}
      examples:
        - zh: 您的西装后天可以取。
          reading: Nín de xīzhuāng hòutiān kěyǐ qǔ.
          vi: Bộ vest của anh ngày kia lấy được ạ.
          en: You can pick up your suit the day after tomorrow.
  relations:
    collocation: [大后天]
    antonym: [前天]
    related: [明天]
- headword: 今年
  traditional: 今年
  reading: jīn nián
  sino_vietnamese: kim niên
  frequency_level: 1
  senses:
    - sense_key: this_year
      pos: noun
      definitions:
        zh: 现在所在的这一年。
        vi: Năm đang diễn ra vào lúc nói.
        en: The year that it is now.
      equivalents: {vi: [năm nay], en: [this year]}
      examples:
        - zh: 您母亲今年多大年纪了？
          reading: Nín mǔqīn jīnnián duō dà niánjì le?
          vi: Mẹ anh năm nay bao nhiêu tuổi rồi ạ?
          en: How old is your mother this year?
        - zh: 今年的荔枝特别便宜。
          reading: Jīnnián de lìzhī tèbié piányi.
          vi: Vải năm nay rẻ lắm.
          en: Lychees are really cheap this year.
  relations:
    collocation: [今年夏天, 今年年初, 今年以来]
    related: [去年, 明年]
- headword: 去年
  traditional: 去年
  reading: qù nián
  sino_vietnamese: khứ niên
  frequency_level: 2
  senses:
    - sense_key: last_year
      pos: noun
      definitions:
        zh: 今年的前一年。
        vi: Năm liền trước năm nay.
        en: The year before this one.
      equivalents: {vi: [năm ngoái], en: [last year]}
      examples:
        - zh: 去年的校服他已经穿不下了。
          reading: Qùnián de xiàofú tā yǐjīng chuān bu xià le.
          vi: Đồng phục năm ngoái nó mặc không vừa nữa rồi.
          en: He has outgrown last year's school uniform.
  relations:
    collocation: [去年这个时候]
    antonym: [明年]
    related: [今年]
- headword: 明年
  traditional: 明年
  reading: míng nián
  sino_vietnamese: minh niên
  frequency_level: 2
  senses:
    - sense_key: next_year
      pos: noun
      definitions:
        zh: 今年的下一年。
        vi: Năm tiếp theo năm nay.
        en: The year after this one.
      equivalents: {vi: [năm sau, sang năm], en: [next year]}
      examples:
        - zh: 这条地铁线明年通车。
          reading: Zhè tiáo dìtiě xiàn míngnián tōngchē.
          vi: Tuyến tàu điện ngầm này sang năm sẽ chạy.
          en: This subway line opens next year.
  relations:
    collocation: [明年春天]
    antonym: [去年]
    related: [今年]
- headword: 早上
  traditional: 早上
  reading: zǎo shang
  sino_vietnamese: tảo thượng
  frequency_level: 1
  senses:
    - sense_key: early_morning
      pos: noun
      definitions:
        zh: 从天亮到八九点的时间。
        vi: Khoảng từ lúc trời sáng đến tám, chín giờ.
        en: The time from dawn until eight or nine o'clock.
      equivalents: {vi: [buổi sáng, sáng sớm], en: [morning]}
      examples:
        - zh: 早上的公园里有很多人打太极拳。
          reading: Zǎoshang de gōngyuán li yǒu hěn duō rén dǎ tàijíquán.
          vi: Buổi sáng trong công viên có nhiều người tập thái cực quyền.
          en: Lots of people do tai chi in the park in the morning.
        - zh: 我早上不喝咖啡就没精神。
          reading: Wǒ zǎoshang bù hē kāfēi jiù méi jīngshen.
          vi: Sáng mà không uống cà phê là tôi uể oải.
          en: I'm sluggish without coffee in the morning.
  relations:
    collocation: [早上好, 今天早上, 明天早上, 星期一早上]
    antonym: [晚上]
    related: [上午]
- headword: 上午
  traditional: 上午
  reading: shàng wǔ
  sino_vietnamese: thượng ngọ
  frequency_level: 1
  senses:
    - sense_key: morning
      pos: noun
      classifier: 个
      definitions:
        zh: 白天里中午十二点以前的时间。
        vi: Phần ban ngày trước mười hai giờ trưa.
        en: The part of the day before noon.
      equivalents: {vi: [buổi sáng], en: [morning]}
      examples:
        - zh: 上午看病的人最多，你下午再来吧。
          reading: Shàngwǔ kànbìng de rén zuì duō, nǐ xiàwǔ zài lái ba.
          vi: Buổi sáng đông người khám nhất, chiều anh quay lại nhé.
          en: The clinic is busiest in the morning, so come back this afternoon.
        - zh: 光擦窗户就花了一个上午。
          reading: Guāng cā chuānghu jiù huāle yī ge shàngwǔ.
          vi: Riêng lau cửa sổ đã mất cả buổi sáng.
          en: Cleaning the windows alone took a whole morning.
  relations:
    collocation: [昨天上午, 明天上午, 星期二上午]
    antonym: [下午]
    related: [早上]
- headword: 中午
  traditional: 中午
  reading: zhōng wǔ
  sino_vietnamese: trung ngọ
  frequency_level: 1
  senses:
    - sense_key: noon
      pos: noun
      definitions:
        zh: 白天十二点前后的时间。
        vi: Khoảng thời gian quanh mười hai giờ ban ngày.
        en: The time around twelve o'clock in the day.
      equivalents: {vi: [buổi trưa, trưa], en: [noon, midday]}
      examples:
        - zh: 中午想吃点儿什么？
          reading: Zhōngwǔ xiǎng chī diǎnr shénme?
          vi: Trưa nay muốn ăn gì nào?
          en: What do you feel like for lunch?
        - zh: 请在中午以前退房。
          reading: Qǐng zài zhōngwǔ yǐqián tuìfáng.
          vi: Xin trả phòng trước buổi trưa.
          en: Please check out before noon.
  relations:
    collocation: [昨天中午, 今天中午, 星期四中午]
    related: [上午, 下午, 午饭]
- headword: 下午
  traditional: 下午
  reading: xià wǔ
  sino_vietnamese: hạ ngọ
  frequency_level: 1
  senses:
    - sense_key: afternoon
      pos: noun
      classifier: 个
      definitions:
        zh: 从中午到天快黑的时间。
        vi: Khoảng từ sau trưa đến lúc trời sắp tối.
        en: The part of the day between noon and dusk.
      equivalents: {vi: [buổi chiều, chiều], en: [afternoon]}
      examples:
        - zh: 下午谁去接孩子？
          reading: Xiàwǔ shéi qù jiē háizi?
          vi: Chiều ai đi đón con?
          en: Who's picking up the kids this afternoon?
        - zh: 这个房间到下午才有阳光。
          reading: Zhège fángjiān dào xiàwǔ cái yǒu yángguāng.
          vi: Phòng này đến chiều mới có nắng.
          en: This room gets no sun until the afternoon.
  relations:
    collocation: [下午茶, 明天下午, 星期三下午]
    antonym: [上午]
    related: [中午]
- headword: 晚上
  traditional: 晚上
  reading: wǎn shang
  sino_vietnamese: vãn thượng
  frequency_level: 1
  senses:
    - sense_key: evening
      pos: noun
      classifier: 个
      definitions:
        zh: 从天黑到深夜的时间。
        vi: Khoảng từ lúc trời tối đến khuya.
        en: The time from dark until late at night.
      equivalents: {vi: [buổi tối, tối], en: [evening, night]}
      examples:
        - zh: 这条街晚上全是小吃摊。
          reading: Zhè tiáo jiē wǎnshang quán shì xiǎochītān.
          vi: Buổi tối con phố này toàn hàng ăn vặt.
          en: In the evening this street is full of food stalls.
        - zh: 双人间一个晚上三百块。
          reading: Shuāngrénjiān yī ge wǎnshang sānbǎi kuài.
          vi: Phòng đôi ba trăm tệ một đêm.
          en: A double room is three hundred yuan a night.
  relations:
    collocation: [晚上好, 昨天晚上, 今天晚上, 星期五晚上]
    antonym: [早上, 白天]
    related: [夜]
- headword: 今晚
  traditional: 今晚
  reading: jīn wǎn
  sino_vietnamese: kim vãn
  frequency_level: 2
  senses:
    - sense_key: tonight
      pos: noun
      definitions:
        zh: 今天天黑以后的时间。
        vi: Khoảng thời gian sau khi trời tối của hôm nay.
        en: The hours after dark today.
      equivalents: {vi: [tối nay, đêm nay], en: [tonight]}
      examples:
        - zh: 今晚河边要放烟花。
          reading: Jīnwǎn hé biān yào fàng yānhuā.
          vi: Tối nay ở bờ sông có bắn pháo hoa.
          en: There will be fireworks by the river tonight.
  relations:
    collocation: [今晚见]
    synonym: [今天晚上]
    related: [今天, 晚上]
- headword: 白天
  traditional: 白天
  reading: bái tiān
  sino_vietnamese: bạch thiên
  frequency_level: 2
  senses:
    - sense_key: daytime
      pos: noun
      definitions:
        zh: 从天亮到天黑的时间。
        vi: Khoảng từ lúc trời sáng đến lúc trời tối.
        en: The hours between dawn and dark.
      equivalents: {vi: [ban ngày], en: [daytime, day]}
      examples:
        - zh: 白天家里没人，快递放门口吧。
          reading: Báitiān jiā li méi rén, kuàidì fàng ménkǒu ba.
          vi: Ban ngày nhà không có ai, anh cứ để hàng ở cửa nhé.
          en: No one's home during the day, so leave the package at the door.
  relations:
    collocation: [大白天]
    antonym: [晚上, 夜]
- headword: 夜
  traditional: 夜
  reading: yè
  sino_vietnamese: dạ
  frequency_level: 2
  senses:
    - sense_key: night
      pos: noun
      definitions:
        zh: 从天黑到第二天天亮的时间。
        vi: Khoảng từ lúc trời tối đến sáng hôm sau.
        en: The hours of darkness between one day and the next.
      equivalents: {vi: [đêm], en: [night]}
      examples:
        - zh: 孩子发烧，她一夜没睡。
          reading: Háizi fāshāo, tā yī yè méi shuì.
          vi: Con bị sốt, chị ấy thức trắng cả đêm.
          en: Her child had a fever and she was up all night.
  relations:
    collocation: [熬夜]
    antonym: [白天]
    related: [晚上]
- headword: 点
  traditional: 點
  reading: diǎn
  sino_vietnamese: điểm
  frequency_level: 1
  senses:
    - sense_key: oclock
      pos: classifier
      definitions:
        zh: 放在数字后，表示钟表上的时刻。
        vi: Đứng sau con số để chỉ thời điểm trên đồng hồ.
        en: Follows a number to give the hour on the clock.
      equivalents: {vi: [giờ], en: [o'clock]}
      examples:
        - zh: 闹钟定在六点半。
          reading: Nàozhōng dìng zài liù diǎn bàn.
          vi: Báo thức đặt lúc sáu giờ rưỡi.
          en: The alarm is set for six thirty.
        - zh: 十点以后请不要弹琴。
          reading: Shí diǎn yǐhòu qǐng bùyào tán qín.
          vi: Sau mười giờ xin đừng chơi đàn.
          en: Please don't play the piano after ten o'clock.
    - sense_key: a_little
      pos: classifier
      definitions:
        zh: 表示很少的数量或很轻的程度。
        vi: Chỉ một lượng nhỏ hoặc mức độ nhẹ.
        en: Shows a small amount or degree.
      equivalents: {vi: [chút, ít], en: [a little, a bit]}
      examples:
        - zh: 我有点事，先走一步。
          reading: Wǒ yǒu diǎn shì, xiān zǒu yī bù.
          vi: Tôi có chút việc, xin phép về trước.
          en: I have a little something to take care of, so I'll head off.
    - sense_key: order
      pos: verb
      definitions:
        zh: 从菜单等中选出想要的。
        vi: Chọn thứ mình muốn trong thực đơn hay danh sách.
        en: To choose what one wants from a menu or list.
      equivalents: {vi: [gọi, chọn], en: [order]}
      examples:
        - zh: 我们没点这个汤。
          reading: Wǒmen méi diǎn zhège tāng.
          vi: Chúng tôi không gọi món canh này.
          en: We didn't order this soup.
    - sense_key: dot
      pos: noun
      classifier: 个
      definitions:
        zh: 很小的圆形记号，也指小数里的符号。
        vi: Dấu tròn rất nhỏ; cũng chỉ dấu ngăn phần thập phân.
        en: A tiny round mark, including the one in a decimal number.
      equivalents: {vi: [chấm, phẩy], en: [dot, point]}
      examples:
        - zh: 地图上的蓝点是我们的位置。
          reading: Dìtú shang de lán diǎn shì wǒmen de wèizhi.
          vi: Chấm xanh trên bản đồ là vị trí của chúng ta.
          en: The blue dot on the map is where we are.
    - sense_key: aspect
      pos: noun
      definitions:
        zh: 事情或意见的一个方面。
        vi: Một khía cạnh của sự việc hay ý kiến.
        en: One part of a matter or an argument.
      equivalents: {vi: [điểm], en: [point]}
      examples:
        - zh: 这一点我不同意。
          reading: Zhè yī diǎn wǒ bù tóngyì.
          vi: Điểm này tôi không đồng ý.
          en: I disagree on this point.
    - sense_key: tap
      pos: verb
      definitions:
        zh: 用手指或鼠标轻轻按一下。
        vi: Ấn nhẹ một cái bằng ngón tay hay chuột.
        en: To press lightly with a finger or mouse.
      equivalents: {vi: [bấm, nhấp], en: [tap, click]}
      examples:
        - zh: 点这里就能付款。
          reading: Diǎn zhèlǐ jiù néng fùkuǎn.
          vi: Bấm vào đây là thanh toán được.
          en: Tap here to pay.
    - sense_key: ignite
      pos: verb
      definitions:
        zh: 用火使东西烧起来。
        vi: Dùng lửa làm cho một vật cháy lên.
        en: To make something start burning.
      equivalents: {vi: [thắp, châm], en: [light]}
      examples:
        - zh: 把蜡烛点上，许个愿吧。
          reading: Bǎ làzhú diǎnshang, xǔ ge yuàn ba.
          vi: Thắp nến lên rồi ước đi.
          en: Light the candles and make a wish.
  relations:
    collocation: [点钟, 点头]
    related: [小时, 分, 一点儿]
- headword: 分
  traditional: 分
  reading: fēn
  sino_vietnamese: phân
  frequency_level: 2
  senses:
    - sense_key: clock_minute
      pos: classifier
      definitions:
        zh: 说时刻时，表示整点以后的第几分钟。
        vi: Dùng khi nói giờ, chỉ số phút sau giờ chẵn.
        en: Gives the minutes past the hour when telling the time.
      equivalents: {vi: [phút], en: [minute]}
      examples:
        - zh: 下一班车是八点二十分。
          reading: Xià yī bān chē shì bā diǎn èrshí fēn.
          vi: Chuyến xe tiếp theo là tám giờ hai mươi phút.
          en: The next bus is at eight twenty.
    - sense_key: divide
      pos: verb
      definitions:
        zh: 把一个整体变成几部分，或给每人一部分。
        vi: Tách một khối thành nhiều phần hoặc cho mỗi người một phần.
        en: To split something into parts or give each person a part.
      equivalents: {vi: [chia], en: [divide, share]}
      examples:
        - zh: 老师把我们分成了四个组。
          reading: Lǎoshī bǎ wǒmen fēn chéngle sì ge zǔ.
          vi: Thầy chia chúng tôi thành bốn nhóm.
          en: The teacher divided us into four groups.
    - sense_key: score
      pos: noun
      definitions:
        zh: 考试或比赛里计算成绩的单位。
        vi: Đơn vị tính kết quả trong thi cử hay thi đấu.
        en: A unit of scoring in a test or game.
      equivalents: {vi: [điểm], en: [point, mark]}
      examples:
        - zh: 就差两分，我没及格。
          reading: Jiù chà liǎng fēn, wǒ méi jígé.
          vi: Chỉ thiếu hai điểm mà tôi bị trượt.
          en: I failed by just two points.
    - sense_key: distinguish
      pos: verb
      definitions:
        zh: 看出人或东西之间的不同。
        vi: Nhận ra chỗ khác nhau giữa người hay vật.
        en: To see the difference between people or things.
      equivalents: {vi: [phân biệt], en: [tell apart]}
      examples:
        - zh: 这对双胞胎我怎么也分不清。
          reading: Zhè duì shuāngbāotāi wǒ zěnme yě fēn bu qīng.
          vi: Cặp sinh đôi này tôi không sao phân biệt nổi.
          en: I just can't tell these twins apart.
    - sense_key: cent
      pos: classifier
      definitions:
        zh: 钱的单位，是一元的百分之一。
        vi: Đơn vị tiền bằng một phần trăm của một tệ.
        en: A unit of money worth one hundredth of a yuan.
      equivalents: {vi: [xu], en: [cent]}
      examples:
        - zh: 师傅修好了车，一分钱也没收。
          reading: Shīfu xiūhǎole chē, yī fēn qián yě méi shōu.
          vi: Bác thợ sửa xe xong mà không lấy một xu.
          en: The mechanic fixed the bike and didn't charge a cent.
  relations:
    related: [分钟, 点, 秒]
- headword: 分钟
  traditional: 分鐘
  reading: fēn zhōng
  sino_vietnamese: phân chung
  frequency_level: 1
  senses:
    - sense_key: minute
      pos: classifier
      definitions:
        zh: 计算时间长短的单位，等于六十秒。
        vi: Đơn vị đo độ dài thời gian, bằng sáu mươi giây.
        en: A length of time equal to sixty seconds.
      equivalents: {vi: [phút], en: [minute]}
      examples:
        - zh: 鸡蛋煮八分钟就熟了。
          reading: Jīdàn zhǔ bā fēnzhōng jiù shú le.
          vi: Trứng luộc tám phút là chín.
          en: Eggs are done after eight minutes of boiling.
        - zh: 你的表慢了三分钟。
          reading: Nǐ de biǎo mànle sān fēnzhōng.
          vi: Đồng hồ của bạn chậm ba phút.
          en: Your watch is three minutes slow.
  relations:
    collocation: [几分钟]
    related: [小时, 秒, 分]
- headword: 小时
  traditional: 小時
  reading: xiǎo shí
  sino_vietnamese: tiểu thời
  frequency_level: 1
  senses:
    - sense_key: hour
      pos: noun
      classifier: 个
      definitions:
        zh: 六十分钟的时间。
        vi: Khoảng thời gian sáu mươi phút.
        en: A period of sixty minutes.
      equivalents: {vi: [tiếng, giờ], en: [hour]}
      examples:
        - zh: 飞机晚点了两个小时。
          reading: Fēijī wǎndiǎnle liǎng ge xiǎoshí.
          vi: Máy bay bị trễ hai tiếng.
          en: The flight was two hours late.
        - zh: 这儿停车每小时十元。
          reading: Zhèr tíngchē měi xiǎoshí shí yuán.
          vi: Đỗ xe ở đây mỗi giờ mười tệ.
          en: Parking here is ten yuan an hour.
  relations:
    collocation: [半个小时, 二十四小时, 小时工]
    related: [分钟, 点]
- headword: 秒
  traditional: 秒
  reading: miǎo
  sino_vietnamese: miểu
  frequency_level: 3
  senses:
    - sense_key: second
      pos: classifier
      definitions:
        zh: 时间单位，是一分钟的六十分之一。
        vi: Đơn vị thời gian bằng một phần sáu mươi của phút.
        en: A unit of time equal to one sixtieth of a minute.
      equivalents: {vi: [giây], en: [second]}
      examples:
        - zh: 绿灯只剩五秒，别过了。
          reading: Lǜdēng zhǐ shèng wǔ miǎo, bié guò le.
          vi: Đèn xanh chỉ còn năm giây, đừng qua nữa.
          en: There are only five seconds left on the green; don't cross.
  relations:
    related: [分钟, 小时]
- headword: 刻
  traditional: 刻
  reading: kè
  sino_vietnamese: khắc
  frequency_level: 3
  senses:
    - sense_key: quarter_hour
      pos: classifier
      definitions:
        zh: 时间单位，等于十五分钟。
        vi: Đơn vị thời gian bằng một phần tư giờ.
        en: A unit of time equal to fifteen minutes.
      equivalents: {vi: [mười lăm phút, khắc], en: [quarter]}
      examples:
        - zh: 校车七点一刻到路口。
          reading: Xiàochē qī diǎn yī kè dào lùkǒu.
          vi: Xe của trường đến đầu đường lúc bảy giờ mười lăm.
          en: The school bus reaches the corner at a quarter past seven.
    - sense_key: moment
      pos: noun
      definitions:
        zh: 某个很短的时间。
        vi: Một thời điểm rất ngắn.
        en: A very brief point in time.
      equivalents: {vi: [khoảnh khắc], en: [moment]}
      examples:
        - zh: 见到妈妈的那一刻，她哭了。
          reading: Jiàndào māma de nà yī kè, tā kū le.
          vi: Khoảnh khắc nhìn thấy mẹ, cô ấy bật khóc.
          en: The moment she saw her mother, she cried.
    - sense_key: carve
      pos: verb
      definitions:
        zh: 用刀在硬的东西上做出字或图案。
        vi: Dùng dao tạo chữ hay hình trên vật cứng.
        en: To cut words or designs into something hard.
      equivalents: {vi: [khắc], en: [carve, engrave]}
      examples:
        - zh: 戒指上刻着两个人的名字。
          reading: Jièzhi shang kèzhe liǎng ge rén de míngzi.
          vi: Trên nhẫn có khắc tên hai người.
          en: Both their names are engraved on the ring.
  relations:
    collocation: [一刻钟]
    related: [点, 分钟]
- headword: 时间
  traditional: 時間
  reading: shí jiān
  sino_vietnamese: thời gian
  frequency_level: 1
  senses:
    - sense_key: duration
      pos: noun
      classifier: 段
      definitions:
        zh: 可以用分钟、小时、天来计算的长短。
        vi: Cái được đo bằng phút, giờ và ngày.
        en: What is measured in minutes, hours and days.
      equivalents: {vi: [thời gian], en: [time]}
      examples:
        - zh: 时间过得真快，孩子都上大学了。
          reading: Shíjiān guò de zhēn kuài, háizi dōu shàng dàxué le.
          vi: Thời gian trôi nhanh thật, con đã vào đại học rồi.
          en: Time flies; the kids are already in college.
        - zh: 请再给我一点儿时间。
          reading: Qǐng zài gěi wǒ yīdiǎnr shíjiān.
          vi: Xin cho tôi thêm chút thời gian.
          en: Please give me a little more time.
    - sense_key: point_in_time
      pos: noun
      classifier: 个
      definitions:
        zh: 事情发生的具体日期或钟点。
        vi: Ngày giờ cụ thể mà một việc diễn ra.
        en: The particular date or hour when something happens.
      equivalents: {vi: [giờ, thời điểm], en: [time]}
      examples:
        - zh: 见面的时间和地点你来定。
          reading: Jiànmiàn de shíjiān hé dìdiǎn nǐ lái dìng.
          vi: Giờ và chỗ gặp do bạn chọn.
          en: You pick the time and place to meet.
  relations:
    collocation: [有时间, 浪费时间, 多长时间]
    related: [时候]
- headword: 时候
  traditional: 時候
  reading: shí hou
  sino_vietnamese: thời hậu
  frequency_level: 1
  senses:
    - sense_key: when
      pos: noun
      definitions:
        zh: 某件事发生的那一刻或那段时间。
        vi: Thời điểm hay quãng thời gian mà một việc xảy ra.
        en: The point or period at which something happens.
      equivalents: {vi: [lúc, khi], en: [time, when]}
      examples:
        - zh: 走的时候别忘了锁门。
          reading: Zǒu de shíhou bié wàngle suǒ mén.
          vi: Lúc đi đừng quên khóa cửa.
          en: Don't forget to lock up when you leave.
        - zh: 你来得正是时候，饭刚做好。
          reading: Nǐ lái de zhèng shì shíhou, fàn gāng zuòhǎo.
          vi: Cháu đến đúng lúc quá, cơm vừa nấu xong.
          en: You've come at just the right time; dinner is ready.
  relations:
    collocation: [小时候, 到时候, 去年这个时候]
    related: [时间, 有时候]
- headword: 现在
  traditional: 現在
  reading: xiàn zài
  sino_vietnamese: hiện tại
  frequency_level: 1
  senses:
    - sense_key: now
      pos: noun
      definitions:
        zh: 说话的这个时刻或这段时间。
        vi: Thời điểm hoặc giai đoạn đang nói.
        en: The present moment or period.
      equivalents: {vi: [bây giờ, hiện nay], en: [now, nowadays]}
      examples:
        - zh: 你现在说话方便吗？
          reading: Nǐ xiànzài shuōhuà fāngbiàn ma?
          vi: Bây giờ anh có tiện nói chuyện không?
          en: Is now a good time to talk?
        - zh: 现在很少有人带现金了。
          reading: Xiànzài hěn shǎo yǒu rén dài xiànjīn le.
          vi: Bây giờ ít ai còn mang tiền mặt.
          en: Few people carry cash nowadays.
  relations:
    collocation: [从现在起, 直到现在, 趁现在]
    related: [过去, 将来]
- headword: 以前
  traditional: 以前
  reading: yǐ qián
  sino_vietnamese: dĩ tiền
  frequency_level: 2
  senses:
    - sense_key: formerly
      pos: noun
      definitions:
        zh: 比现在早的时期。
        vi: Giai đoạn sớm hơn hiện tại.
        en: A period earlier than the present.
      equivalents: {vi: [trước đây], en: [before, formerly]}
      examples:
        - zh: 我以前很怕狗，现在不怕了。
          reading: Wǒ yǐqián hěn pà gǒu, xiànzài bù pà le.
          vi: Trước đây tôi rất sợ chó, giờ thì hết sợ rồi.
          en: I used to be afraid of dogs, but not anymore.
    - sense_key: before
      pos: noun
      definitions:
        zh: 放在时间或事情后面，表示比它早。
        vi: Đứng sau một mốc hay sự việc để chỉ lúc sớm hơn mốc đó.
        en: Follows a time or event to mean earlier than it.
      equivalents: {vi: [trước, trước khi], en: [before, ago]}
      examples:
        - zh: 游泳以前要先热身。
          reading: Yóuyǒng yǐqián yào xiān rèshēn.
          vi: Trước khi bơi phải khởi động đã.
          en: Warm up before you swim.
  relations:
    collocation: [很久以前]
    antonym: [以后]
    related: [过去]
- headword: 以后
  traditional: 以後
  reading: yǐ hòu
  sino_vietnamese: dĩ hậu
  frequency_level: 2
  senses:
    - sense_key: after
      pos: noun
      definitions:
        zh: 放在时间或事情后面，表示比它晚。
        vi: Đứng sau một mốc hay sự việc để chỉ lúc muộn hơn mốc đó.
        en: Follows a time or event to mean later than it.
      equivalents: {vi: [sau, sau khi], en: [after]}
      examples:
        - zh: 退休以后，他学会了画画。
          reading: Tuìxiū yǐhòu, tā xuéhuìle huà huà.
          vi: Sau khi nghỉ hưu, ông ấy học được cách vẽ tranh.
          en: After he retired, he learned to paint.
    - sense_key: in_future
      pos: noun
      definitions:
        zh: 从现在往后的时间。
        vi: Quãng thời gian từ bây giờ trở đi.
        en: The time from now onward.
      equivalents: {vi: [sau này], en: [later, in the future]}
      examples:
        - zh: 以后有困难就来找我。
          reading: Yǐhòu yǒu kùnnan jiù lái zhǎo wǒ.
          vi: Sau này gặp khó khăn cứ đến tìm tôi.
          en: If you have trouble in the future, come to me.
  relations:
    collocation: [从那以后]
    antonym: [以前]
    related: [后来, 将来]
- headword: 过去
  traditional: 過去
  reading: guò qù
  sino_vietnamese: quá khứ
  frequency_level: 2
  senses:
    - sense_key: past
      pos: noun
      definitions:
        zh: 现在以前的时期。
        vi: Thời kỳ trước hiện tại.
        en: The time before the present.
      equivalents: {vi: [quá khứ, ngày trước], en: [past]}
      examples:
        - zh: 村里的生活比过去好多了。
          reading: Cūn li de shēnghuó bǐ guòqù hǎo duō le.
          vi: Đời sống trong làng khá hơn ngày trước nhiều.
          en: Life in the village is much better than in the past.
    - sense_key: go_over
      pos: verb
      reading: guò qu
      definitions:
        zh: 从说话的地方往别处移动。
        vi: Di chuyển từ chỗ người nói tới nơi khác.
        en: To move from where the speaker is to another place.
      equivalents: {vi: [qua đó, đi qua], en: [go over]}
      examples:
        - zh: 那边围了好多人，咱们过去看看。
          reading: Nàbiān wéile hǎo duō rén, zánmen guòqu kànkan.
          vi: Đằng kia đông người xúm lại quá, mình qua đó xem đi.
          en: There's a big crowd over there; let's go over and look.
    - sense_key: elapse
      pos: verb
      reading: guò qu
      definitions:
        zh: 一段时间或一件事结束。
        vi: Nói về thời gian hay sự việc đã kết thúc.
        en: Of a period or event, to come to an end.
      equivalents: {vi: [trôi qua, qua đi], en: [pass, go by]}
      examples:
        - zh: 别难过，一切都会过去的。
          reading: Bié nánguò, yīqiè dōu huì guòqu de.
          vi: Đừng buồn, mọi chuyện rồi sẽ qua.
          en: Don't be sad; it will all pass.
    - sense_key: away_from_speaker
      pos: verb
      reading: guo qu
      definitions:
        zh: 用在动词后，表示动作离开说话的人或从旁边经过。
        vi: Đứng sau động từ, chỉ hướng rời xa người nói hoặc đi ngang qua.
        en: Follows a verb to show movement away from or past the speaker.
      equivalents: {vi: [qua, sang], en: [over, past]}
      examples:
        - zh: 文件我马上给您发过去。
          reading: Wénjiàn wǒ mǎshàng gěi nín fā guòqu.
          vi: Tài liệu em gửi sang cho anh ngay đây ạ.
          en: I'll send the file over to you right away.
  relations:
    collocation: [过去的事]
    antonym: [将来, 过来]
    related: [以前]
- headword: 将来
  traditional: 將來
  reading: jiāng lái
  sino_vietnamese: tương lai
  frequency_level: 2
  senses:
    - sense_key: future
      pos: noun
      definitions:
        zh: 还没有到来的时期。
        vi: Thời kỳ còn chưa tới.
        en: The time that is still to come.
      equivalents: {vi: [tương lai, mai sau], en: [future]}
      examples:
        - zh: 她希望将来开一家花店。
          reading: Tā xīwàng jiānglái kāi yī jiā huādiàn.
          vi: Cô ấy mong mai sau mở một tiệm hoa.
          en: She hopes to open a flower shop in the future.
  relations:
    collocation: [不久的将来]
    antonym: [过去]
    related: [以后]
- headword: 最近
  traditional: 最近
  reading: zuì jìn
  sino_vietnamese: tối cận
  frequency_level: 2
  senses:
    - sense_key: recently
      pos: noun
      definitions:
        zh: 离现在不远的一段日子。
        vi: Quãng thời gian sát với hiện tại.
        en: The days or weeks close to the present.
      equivalents: {vi: [gần đây, dạo này], en: [recently, lately]}
      examples:
        - zh: 我最近迷上了做面包。
          reading: Wǒ zuìjìn míshangle zuò miànbāo.
          vi: Dạo này tôi mê làm bánh mì.
          en: I've gotten hooked on baking bread lately.
    - sense_key: nearest
      pos: adjective
      definitions:
        zh: 距离比别的都短。
        vi: Có khoảng cách ngắn hơn mọi nơi khác.
        en: At a shorter distance than any other.
      equivalents: {vi: [gần nhất], en: [nearest]}
      examples:
        - zh: 最近的加油站在哪儿？
          reading: Zuì jìn de jiāyóuzhàn zài nǎr?
          vi: Cây xăng gần nhất ở đâu?
          en: Where is the nearest gas station?
  relations:
    collocation: [最近几年]
    related: [现在, 近]
- headword: 最后
  traditional: 最後
  reading: zuì hòu
  sino_vietnamese: tối hậu
  frequency_level: 2
  senses:
    - sense_key: last
      pos: noun
      definitions:
        zh: 时间或顺序上排在所有别的后面的部分。
        vi: Phần đứng sau tất cả về thời gian hay thứ tự.
        en: The part that comes after all others in time or order.
      equivalents: {vi: [cuối cùng], en: [last, end]}
      examples:
        - zh: 最后一块西瓜谁要？
          reading: Zuìhòu yī kuài xīguā shéi yào?
          vi: Ai ăn miếng dưa hấu cuối cùng nào?
          en: Who wants the last slice of watermelon?
    - sense_key: in_the_end
      pos: adverb
      definitions:
        zh: 引出事情的结局或末尾的一步。
        vi: Nêu kết cục của sự việc hoặc bước sau chót.
        en: Introduces an outcome or a closing step.
      equivalents: {vi: [cuối cùng, rốt cuộc], en: [finally, in the end]}
      examples:
        - zh: 试了十几件，最后什么也没买。
          reading: Shìle shí jǐ jiàn, zuìhòu shénme yě méi mǎi.
          vi: Thử hơn chục cái, rốt cuộc chẳng mua gì.
          en: I tried on over a dozen and in the end bought nothing.
  relations:
    collocation: [最后一次]
    antonym: [第一]
    related: [终于, 然后]
- headword: 后来
  traditional: 後來
  reading: hòu lái
  sino_vietnamese: hậu lai
  frequency_level: 2
  senses:
    - sense_key: afterward
      pos: noun
      definitions:
        zh: 过去某件事之后的时间，只用来说已经发生的事。
        vi: Thời gian sau một việc trong quá khứ; chỉ dùng cho chuyện đã xảy ra.
        en: The time after an earlier event, used only about the past.
      equivalents: {vi: [về sau, sau đó], en: [later, afterward]}
      examples:
        - zh: 他们本来是同学，后来成了夫妻。
          reading: Tāmen běnlái shì tóngxué, hòulái chéngle fūqī.
          vi: Họ vốn là bạn học, về sau nên vợ nên chồng.
          en: They started as classmates and later became husband and wife.
  relations:
    collocation: [后来才知道]
    related: [以后, 然后]
- headword: 每天
  traditional: 每天
  reading: měi tiān
  sino_vietnamese: mỗi thiên
  frequency_level: 2
  senses:
    - sense_key: every_day
      pos: adverb
      definitions:
        zh: 表示天天都这样，常跟“都”一起用。
        vi: Cho biết không sót ngày nào, thường đi với 都.
        en: On all days without exception, often with 都.
      equivalents: {vi: [mỗi ngày, hằng ngày], en: [every day, daily]}
      examples:
        - zh: 我每天背十个生词。
          reading: Wǒ měi tiān bèi shí ge shēngcí.
          vi: Mỗi ngày tôi học thuộc mười từ mới.
          en: I memorize ten new words every day.
  relations:
    related: [每, 天, 每周]
- headword: 早
  traditional: 早
  reading: zǎo
  sino_vietnamese: tảo
  frequency_level: 2
  senses:
    - sense_key: early
      pos: adjective
      definitions:
        zh: 在平常的或约好的时间以前。
        vi: Trước giờ thường lệ hay giờ đã hẹn.
        en: Before the usual or agreed time.
      equivalents: {vi: [sớm], en: [early]}
      examples:
        - zh: 我们来早了，商店还没开门。
          reading: Wǒmen lái zǎo le, shāngdiàn hái méi kāimén.
          vi: Mình đến sớm rồi, cửa hàng chưa mở.
          en: We're early; the store isn't open yet.
    - sense_key: long_ago
      pos: adverb
      definitions:
        zh: 强调事情很久以前就发生了。
        vi: Nhấn mạnh sự việc đã xảy ra trước đó khá xa.
        en: Stresses that something happened well before now.
      equivalents: {vi: [từ lâu], en: [long ago]}
      examples:
        - zh: 那件事我早忘了。
          reading: Nà jiàn shì wǒ zǎo wàng le.
          vi: Chuyện đó tôi quên từ lâu rồi.
          en: I forgot about that long ago.
    - sense_key: greeting
      pos: interjection
      definitions:
        zh: 早上见面时打招呼的话。
        vi: Lời chào khi gặp nhau vào buổi sáng.
        en: A greeting used at the start of the day.
      equivalents: {vi: [chào buổi sáng], en: [good morning]}
      examples:
        - zh: 张阿姨，早！去买菜啊？
          reading: Zhāng āyí, zǎo! Qù mǎi cài a?
          vi: Cháu chào cô Trương! Cô đi chợ ạ?
          en: Morning, Mrs. Zhang! Off to the market?
  relations:
    collocation: [早睡早起]
    antonym: [晚]
    related: [早上]
- headword: 晚
  traditional: 晚
  reading: wǎn
  sino_vietnamese: vãn
  frequency_level: 2
  senses:
    - sense_key: late
      pos: adjective
      definitions:
        zh: 在平常的或合适的时间以后。
        vi: Sau giờ thường lệ hay thời điểm thích hợp.
        en: After the usual or right time.
      equivalents: {vi: [muộn, trễ], en: [late]}
      examples:
        - zh: 四十岁学外语也不算晚。
          reading: Sìshí suì xué wàiyǔ yě bù suàn wǎn.
          vi: Bốn mươi tuổi học ngoại ngữ cũng chưa muộn.
          en: Forty isn't too late to learn a language.
    - sense_key: night
      pos: noun
      definitions:
        zh: 天黑以后的时间，也用来数住了几夜。
        vi: Thời gian sau khi trời tối; cũng dùng để đếm số đêm lưu trú.
        en: The time after dark, also used to count nights of a stay.
      equivalents: {vi: [đêm, tối], en: [night, evening]}
      examples:
        - zh: 我们想多住一晚。
          reading: Wǒmen xiǎng duō zhù yī wǎn.
          vi: Chúng tôi muốn ở thêm một đêm.
          en: We'd like to stay one more night.
  relations:
    collocation: [从早到晚]
    antonym: [早]
    related: [晚上, 迟到]
- headword: 久
  traditional: 久
  reading: jiǔ
  sino_vietnamese: cửu
  frequency_level: 2
  senses:
    - sense_key: long_time
      pos: adjective
      definitions:
        zh: 经过的时间长。
        vi: Kéo dài nhiều thời gian.
        en: Lasting a great deal of time.
      equivalents: {vi: [lâu], en: [long]}
      examples:
        - zh: 坐久了，起来活动活动吧。
          reading: Zuò jiǔ le, qǐlai huódòng huódòng ba.
          vi: Ngồi lâu rồi, đứng dậy vận động chút đi.
          en: You've been sitting a long time; get up and stretch.
  relations:
    collocation: [好久不见, 很久以前]
    related: [多久, 长]
- headword: 生日
  traditional: 生日
  reading: shēng rì
  sino_vietnamese: sinh nhật
  frequency_level: 2
  senses:
    - sense_key: birthday
      pos: noun
      classifier: 个
      definitions:
        zh: 一个人出生的日子，也指每年的这一天。
        vi: Ngày một người chào đời, được kỷ niệm hằng năm.
        en: The date on which someone was born, marked each year.
      equivalents: {vi: [sinh nhật], en: [birthday]}
      examples:
        - zh: 我和姐姐的生日只差两天。
          reading: Wǒ hé jiějie de shēngrì zhǐ chà liǎng tiān.
          vi: Sinh nhật tôi và chị gái chỉ cách nhau hai ngày.
          en: My sister's birthday and mine are only two days apart.
  relations:
    collocation: [生日快乐, 过生日]
    related: [出生, 蛋糕, 岁]
- headword: 过年
  traditional: 過年
  reading: guò nián
  sino_vietnamese: quá niên
  frequency_level: 3
  senses:
    - sense_key: celebrate_new_year
      pos: phrase
      definitions:
        zh: 在春节期间休息、团聚和庆祝。
        vi: Nghỉ ngơi, sum họp và vui chơi trong dịp năm mới âm lịch.
        en: To spend the Spring Festival holiday, usually with family.
      equivalents: {vi: [ăn Tết, đón Tết], en: [celebrate Lunar New Year]}
      examples:
        - zh: 孩子们都盼着过年收红包。
          reading: Háizimen dōu pànzhe guònián shōu hóngbāo.
          vi: Trẻ con đứa nào cũng mong đón Tết để được lì xì.
          en: Children all look forward to getting red envelopes at Lunar New Year.
  relations: {related: [过, 年, 春节]}
- headword: 半年
  traditional: 半年
  reading: bàn nián
  sino_vietnamese: bán niên
  frequency_level: 3
  senses:
    - sense_key: half_year
      pos: phrase
      definitions:
        zh: 六个月的时间。
        vi: Khoảng thời gian sáu tháng.
        en: A period of six months.
      equivalents: {vi: [nửa năm], en: [half a year]}
      examples:
        - zh: 为了这台相机，我存了半年的钱。
          reading: Wèile zhè tái xiàngjī, wǒ cúnle bàn nián de qián.
          vi: Tôi dành dụm nửa năm để mua chiếc máy ảnh này.
          en: I saved for half a year for this camera.
  relations: {related: [半, 年]}
- headword: 年底
  traditional: 年底
  reading: nián dǐ
  sino_vietnamese: niên để
  frequency_level: 3
  senses:
    - sense_key: year_end
      pos: phrase
      definitions:
        zh: 一年快结束的那段日子。
        vi: Quãng thời gian khi một năm sắp hết.
        en: The last weeks of a year.
      equivalents: {vi: [cuối năm], en: [end of the year]}
      examples:
        - zh: 我的护照年底就到期了。
          reading: Wǒ de hùzhào niándǐ jiù dàoqī le.
          vi: Hộ chiếu của tôi cuối năm là hết hạn.
          en: My passport expires at the end of the year.
  relations: {related: [年]}
- headword: 上个月
  traditional: 上個月
  reading: shàng ge yuè
  sino_vietnamese: thượng cá nguyệt
  frequency_level: 3
  senses:
    - sense_key: last_month
      pos: phrase
      definitions:
        zh: 这个月以前的那一个月。
        vi: Tháng liền trước tháng này.
        en: The month before this one.
      equivalents: {vi: [tháng trước], en: [last month]}
      examples:
        - zh: 上个月的电费怎么这么高？
          reading: Shàng ge yuè de diànfèi zěnme zhème gāo?
          vi: Sao tiền điện tháng trước cao thế?
          en: Why was last month's electric bill so high?
  relations: {related: [上, 月]}
- headword: 下个月
  traditional: 下個月
  reading: xià ge yuè
  sino_vietnamese: hạ cá nguyệt
  frequency_level: 3
  senses:
    - sense_key: next_month
      pos: phrase
      definitions:
        zh: 这个月以后的那一个月。
        vi: Tháng tiếp theo tháng này.
        en: The month after this one.
      equivalents: {vi: [tháng sau], en: [next month]}
      examples:
        - zh: 我姐下个月就要生了。
          reading: Wǒ jiě xià ge yuè jiù yào shēng le.
          vi: Tháng sau là chị tôi sinh rồi.
          en: My sister's baby is due next month.
  relations: {related: [下, 月]}
- headword: 月底
  traditional: 月底
  reading: yuè dǐ
  sino_vietnamese: nguyệt để
  frequency_level: 3
  senses:
    - sense_key: month_end
      pos: phrase
      definitions:
        zh: 一个月的最后几天。
        vi: Mấy ngày sau cùng của một tháng.
        en: The last few days of a month.
      equivalents: {vi: [cuối tháng], en: [end of the month]}
      examples:
        - zh: 还没到月底，钱就花光了。
          reading: Hái méi dào yuèdǐ, qián jiù huāguāng le.
          vi: Chưa đến cuối tháng đã tiêu sạch tiền.
          en: The money ran out before the end of the month.
  relations: {related: [月]}
- headword: 工作日
  traditional: 工作日
  reading: gōng zuò rì
  sino_vietnamese: công tác nhật
  frequency_level: 3
  senses:
    - sense_key: working_day
      pos: phrase
      definitions:
        zh: 按规定要上班的日子。
        vi: Ngày phải đi làm theo quy định.
        en: A day on which offices are open.
      equivalents: {vi: [ngày làm việc], en: [business day, weekday]}
      examples:
        - zh: 退款会在三个工作日内到账。
          reading: Tuìkuǎn huì zài sān ge gōngzuòrì nèi dàozhàng.
          vi: Tiền hoàn sẽ về tài khoản trong ba ngày làm việc.
          en: The refund will reach your account within three business days.
  relations: {related: [工作, 日]}
- headword: 几号
  traditional: 幾號
  reading: jǐ hào
  sino_vietnamese: kỷ hiệu
  frequency_level: 3
  senses:
    - sense_key: what_date
      pos: phrase
      definitions:
        zh: 用来问日期或编号。
        vi: Dùng để hỏi ngày trong tháng hoặc số thứ tự.
        en: Asks for a day of the month or a number in a series.
      equivalents: {vi: [ngày mấy, số mấy], en: [what date, what number]}
      examples:
        - zh: 你们学校几号放寒假？
          reading: Nǐmen xuéxiào jǐ hào fàng hánjià?
          vi: Trường bạn ngày mấy nghỉ đông?
          en: What date does your school's winter break start?
  relations: {related: [几, 号]}
- headword: 房间号
  traditional: 房間號
  reading: fáng jiān hào
  sino_vietnamese: phòng gian hiệu
  frequency_level: 4
  senses:
    - sense_key: room_number
      pos: phrase
      definitions:
        zh: 写在门上、用来区别房间的数字。
        vi: Con số ghi trên cửa để phân biệt các phòng.
        en: The figure on a door that identifies a room.
      equivalents: {vi: [số phòng], en: [room number]}
      examples:
        - zh: 吃早餐时报一下房间号就行。
          reading: Chī zǎocān shí bào yīxià fángjiān hào jiù xíng.
          vi: Khi ăn sáng chỉ cần đọc số phòng là được.
          en: Just give your room number at breakfast.
  relations: {related: [房间, 号]}
- headword: 大号
  traditional: 大號
  reading: dà hào
  sino_vietnamese: đại hiệu
  frequency_level: 4
  senses:
    - sense_key: large_size
      pos: phrase
      definitions:
        zh: 同一种商品里比较大的尺寸。
        vi: Kích thước thuộc loại to của một mặt hàng.
        en: One of the bigger versions of a product.
      equivalents: {vi: [cỡ lớn], en: [large size]}
      examples:
        - zh: 这款雨衣只剩大号了。
          reading: Zhè kuǎn yǔyī zhǐ shèng dàhào le.
          vi: Mẫu áo mưa này chỉ còn cỡ lớn.
          en: We only have this raincoat left in a large.
  relations: {related: [大, 号]}
- headword: 半天
  traditional: 半天
  reading: bàn tiān
  sino_vietnamese: bán thiên
  frequency_level: 3
  senses:
    - sense_key: half_day
      pos: phrase
      definitions:
        zh: 一个上午或一个下午。
        vi: Một buổi sáng hoặc một buổi chiều.
        en: One morning or one afternoon.
      equivalents: {vi: [nửa ngày], en: [half a day]}
      examples:
        - zh: 古镇很小，半天就能逛完。
          reading: Gǔzhèn hěn xiǎo, bàn tiān jiù néng guàngwán.
          vi: Phố cổ nhỏ lắm, nửa ngày là đi hết.
          en: The old town is small; you can see it all in half a day.
    - sense_key: ages
      pos: phrase
      definitions:
        zh: 让人觉得很长的一段时间。
        vi: Một khoảng thời gian khiến người ta thấy dài.
        en: A stretch of time that feels long.
      equivalents: {vi: [hồi lâu, mãi], en: [ages]}
      examples:
        - zh: 我敲了半天门也没人应。
          reading: Wǒ qiāole bàntiān mén yě méi rén yīng.
          vi: Tôi gõ cửa mãi mà không ai thưa.
          en: I knocked for ages and nobody answered.
  relations: {related: [半, 天]}
- headword: 第二天
  traditional: 第二天
  reading: dì èr tiān
  sino_vietnamese: đệ nhị thiên
  frequency_level: 3
  senses:
    - sense_key: next_day
      pos: phrase
      definitions:
        zh: 某件事发生后的下一天。
        vi: Ngày tiếp theo ngày xảy ra một việc.
        en: The day following the one being talked about.
      equivalents: {vi: [hôm sau], en: [the next day]}
      examples:
        - zh: 爬完山，第二天腿疼得下不了楼。
          reading: Páwán shān, dì-èr tiān tuǐ téng de xià bu liǎo lóu.
          vi: Leo núi xong, hôm sau chân đau không xuống nổi cầu thang.
          en: The day after the hike, my legs hurt too much to go downstairs.
  relations: {related: [第, 二, 天, 第二]}
- headword: 这几天
  traditional: 這幾天
  reading: zhè jǐ tiān
  sino_vietnamese: giá kỷ thiên
  frequency_level: 3
  senses:
    - sense_key: these_days
      pos: phrase
      definitions:
        zh: 今天前后的一小段日子。
        vi: Vài ngày quanh thời điểm hiện tại.
        en: The few days around today.
      equivalents: {vi: [mấy hôm nay, mấy ngày này], en: [these days, these past few days, the next few days]}
      examples:
        - zh: 这几天早晚有点儿凉。
          reading: Zhè jǐ tiān zǎowǎn yǒudiǎnr liáng.
          vi: Mấy hôm nay sáng và tối hơi se lạnh.
          en: The mornings and evenings have been chilly these past few days.
  relations: {related: [这, 几, 天]}
- headword: 上个星期
  traditional: 上個星期
  reading: shàng ge xīng qī
  sino_vietnamese: thượng cá tinh kỳ
  frequency_level: 3
  senses:
    - sense_key: last_week
      pos: phrase
      definitions:
        zh: 刚过去的那一周。
        vi: Tuần vừa mới qua.
        en: The week before this one.
      equivalents: {vi: [tuần trước], en: [last week]}
      examples:
        - zh: 我们先复习上个星期学的语法。
          reading: Wǒmen xiān fùxí shàng ge xīngqī xué de yǔfǎ.
          vi: Trước hết chúng ta ôn ngữ pháp học tuần trước.
          en: Let's first review the grammar from last week.
  relations: {related: [上, 星期]}
- headword: 下个星期
  traditional: 下個星期
  reading: xià ge xīng qī
  sino_vietnamese: hạ cá tinh kỳ
  frequency_level: 3
  senses:
    - sense_key: next_week
      pos: phrase
      definitions:
        zh: 马上要到的那一周。
        vi: Tuần tiếp theo tuần này.
        en: The week after this one.
      equivalents: {vi: [tuần sau], en: [next week]}
      examples:
        - zh: 下个星期能帮我喂猫吗？
          reading: Xià ge xīngqī néng bāng wǒ wèi māo ma?
          vi: Tuần sau cậu cho mèo ăn giúp tớ được không?
          en: Could you feed my cat next week?
  relations: {related: [下, 星期]}
- headword: 星期几
  traditional: 星期幾
  reading: xīng qī jǐ
  sino_vietnamese: tinh kỳ kỷ
  frequency_level: 3
  senses:
    - sense_key: what_day
      pos: phrase
      definitions:
        zh: 用来问是一周里的哪一天。
        vi: Dùng để hỏi đó là ngày nào trong tuần.
        en: Asks which day of the week it is.
      equivalents: {vi: [thứ mấy], en: [what day]}
      examples:
        - zh: 放假放得我都忘了今天星期几。
          reading: Fàngjià fàng de wǒ dōu wàngle jīntiān xīngqī jǐ.
          vi: Nghỉ lâu đến nỗi tôi quên cả hôm nay thứ mấy.
          en: I've been off so long that I forget what day it is.
  relations: {related: [星期, 几]}
- headword: 每周
  traditional: 每週
  reading: měi zhōu
  sino_vietnamese: mỗi chu
  frequency_level: 3
  senses:
    - sense_key: every_week
      pos: phrase
      definitions:
        zh: 表示个个星期都这样。
        vi: Cho biết tuần nào cũng như vậy.
        en: In each period of seven days.
      equivalents: {vi: [mỗi tuần, hằng tuần], en: [every week, weekly]}
      examples:
        - zh: 他每周打两次羽毛球。
          reading: Tā měi zhōu dǎ liǎng cì yǔmáoqiú.
          vi: Mỗi tuần anh ấy chơi cầu lông hai lần.
          en: He plays badminton twice a week.
  relations: {related: [每, 周]}
- headword: 周末愉快
  traditional: 週末愉快
  reading: zhōu mò yú kuài
  sino_vietnamese: chu mạt du khoái
  frequency_level: 4
  senses:
    - sense_key: nice_weekend
      pos: phrase
      definitions:
        zh: 周末前告别时说的祝福。
        vi: Lời chúc khi chia tay trước kỳ nghỉ cuối tuần.
        en: A good wish on parting before the weekend.
      equivalents: {vi: [cuối tuần vui vẻ], en: [have a nice weekend]}
      examples:
        - zh: 我先走了，大家周末愉快！
          reading: Wǒ xiān zǒu le, dàjiā zhōumò yúkuài!
          vi: Tôi về trước đây, chúc mọi người cuối tuần vui vẻ!
          en: I'm off. Have a nice weekend, everyone!
  relations: {related: [周末, 愉快]}
- headword: 星期一早上
  traditional: 星期一早上
  reading: xīng qī yī zǎo shang
  sino_vietnamese: tinh kỳ nhất tảo thượng
  frequency_level: 4
  senses:
    - sense_key: monday_morning
      pos: phrase
      definitions:
        zh: 一周的工作或学习刚开始的时候。
        vi: Lúc tuần làm việc hay học tập vừa bắt đầu.
        en: The first hours of the working week.
      equivalents: {vi: [sáng thứ Hai], en: [Monday morning]}
      examples:
        - zh: 星期一早上的地铁最挤。
          reading: Xīngqīyī zǎoshang de dìtiě zuì jǐ.
          vi: Tàu điện ngầm sáng thứ Hai là đông nhất.
          en: The subway is most crowded on Monday morning.
  relations: {related: [星期一, 早上]}
- headword: 星期二上午
  traditional: 星期二上午
  reading: xīng qī èr shàng wǔ
  sino_vietnamese: tinh kỳ nhị thượng ngọ
  frequency_level: 4
  senses:
    - sense_key: tuesday_morning
      pos: phrase
      definitions:
        zh: 星期二中午以前的时间。
        vi: Khoảng thời gian trước trưa của ngày thứ Ba.
        en: The hours before noon on a Tuesday.
      equivalents: {vi: [sáng thứ Ba], en: [Tuesday morning]}
      examples:
        - zh: 牙医只有星期二上午有空。
          reading: Yáyī zhǐyǒu xīngqī'èr shàngwǔ yǒu kòng.
          vi: Nha sĩ chỉ còn trống lịch sáng thứ Ba.
          en: The dentist's only opening is Tuesday morning.
  relations: {related: [星期二, 上午]}
- headword: 星期三下午
  traditional: 星期三下午
  reading: xīng qī sān xià wǔ
  sino_vietnamese: tinh kỳ tam hạ ngọ
  frequency_level: 4
  senses:
    - sense_key: wednesday_afternoon
      pos: phrase
      definitions:
        zh: 星期三午饭后到天黑前的时间。
        vi: Khoảng từ sau bữa trưa đến chập tối của ngày thứ Tư.
        en: The hours between lunch and dusk on a Wednesday.
      equivalents: {vi: [chiều thứ Tư], en: [Wednesday afternoon]}
      examples:
        - zh: 通知上说星期三下午停水。
          reading: Tōngzhī shang shuō xīngqīsān xiàwǔ tíng shuǐ.
          vi: Thông báo ghi chiều thứ Tư cắt nước.
          en: The notice says the water will be off Wednesday afternoon.
  relations: {related: [星期三, 下午]}
- headword: 星期四中午
  traditional: 星期四中午
  reading: xīng qī sì zhōng wǔ
  sino_vietnamese: tinh kỳ tứ trung ngọ
  frequency_level: 4
  senses:
    - sense_key: thursday_noon
      pos: phrase
      definitions:
        zh: 星期四吃午饭前后的时间。
        vi: Khoảng giờ ăn trưa của ngày thứ Năm.
        en: Around lunchtime on a Thursday.
      equivalents: {vi: [trưa thứ Năm], en: [Thursday noon]}
      examples:
        - zh: 客户约我们星期四中午吃饭。
          reading: Kèhù yuē wǒmen xīngqīsì zhōngwǔ chīfàn.
          vi: Khách hàng hẹn chúng ta đi ăn vào trưa thứ Năm.
          en: The client has asked us to lunch on Thursday.
  relations: {related: [星期四, 中午]}
- headword: 星期五晚上
  traditional: 星期五晚上
  reading: xīng qī wǔ wǎn shang
  sino_vietnamese: tinh kỳ ngũ vãn thượng
  frequency_level: 4
  senses:
    - sense_key: friday_night
      pos: phrase
      definitions:
        zh: 一周工作结束、周末开始前的那个晚上。
        vi: Buổi tối khép lại tuần làm việc, ngay trước cuối tuần.
        en: The evening that ends the working week.
      equivalents: {vi: [tối thứ Sáu], en: [Friday night]}
      examples:
        - zh: 星期五晚上去唱歌，你来不来？
          reading: Xīngqīwǔ wǎnshang qù chànggē, nǐ lái bu lái?
          vi: Tối thứ Sáu đi hát, cậu có đi không?
          en: We're going to karaoke Friday night. Are you in?
  relations: {related: [星期五, 晚上]}
- headword: 这个星期六
  traditional: 這個星期六
  reading: zhè ge xīng qī liù
  sino_vietnamese: giá cá tinh kỳ lục
  frequency_level: 4
  senses:
    - sense_key: this_saturday
      pos: phrase
      definitions:
        zh: 本周周末的第一天。
        vi: Ngày đầu của kỳ cuối tuần này.
        en: The Saturday of the current week.
      equivalents: {vi: [thứ Bảy này], en: [this Saturday]}
      examples:
        - zh: 决赛就在这个星期六。
          reading: Juésài jiù zài zhège xīngqīliù.
          vi: Trận chung kết diễn ra ngay thứ Bảy này.
          en: The final is this Saturday.
  relations: {related: [这个, 星期六]}
- headword: 每个星期天
  traditional: 每個星期天
  reading: měi ge xīng qī tiān
  sino_vietnamese: mỗi cá tinh kỳ thiên
  frequency_level: 4
  senses:
    - sense_key: every_sunday
      pos: phrase
      definitions:
        zh: 表示一到星期天就这样。
        vi: Cho biết cứ đến Chủ nhật là như vậy.
        en: On all Sundays, as a habit.
      equivalents: {vi: [Chủ nhật hằng tuần], en: [every Sunday]}
      examples:
        - zh: 每个星期天，我们都去奶奶家吃饭。
          reading: Měi ge xīngqītiān, wǒmen dōu qù nǎinai jiā chīfàn.
          vi: Chủ nhật nào chúng tôi cũng sang nhà bà nội ăn cơm.
          en: Every Sunday we eat at Grandma's.
  relations: {related: [每, 星期天]}
- headword: 昨天晚上
  traditional: 昨天晚上
  reading: zuó tiān wǎn shang
  sino_vietnamese: tạc thiên vãn thượng
  frequency_level: 3
  senses:
    - sense_key: last_night
      pos: phrase
      definitions:
        zh: 昨天天黑以后的时间。
        vi: Khoảng sau khi trời tối của ngày hôm qua.
        en: The hours after dark yesterday.
      equivalents: {vi: [tối qua], en: [last night]}
      examples:
        - zh: 昨天晚上打雷，你听见了吗？
          reading: Zuótiān wǎnshang dǎléi, nǐ tīngjiàn le ma?
          vi: Tối qua có sấm, bạn có nghe thấy không?
          en: Did you hear the thunder last night?
  relations: {related: [昨天, 晚上]}
- headword: 昨天上午
  traditional: 昨天上午
  reading: zuó tiān shàng wǔ
  sino_vietnamese: tạc thiên thượng ngọ
  frequency_level: 4
  senses:
    - sense_key: yesterday_morning
      pos: phrase
      definitions:
        zh: 昨天的前半个白天。
        vi: Nửa đầu ban ngày của hôm qua.
        en: The hours before noon on the day before today.
      equivalents: {vi: [sáng hôm qua], en: [yesterday morning]}
      examples:
        - zh: 文件是昨天上午寄出的。
          reading: Wénjiàn shì zuótiān shàngwǔ jìchū de.
          vi: Tài liệu được gửi đi sáng hôm qua.
          en: The documents were mailed yesterday morning.
  relations: {related: [昨天, 上午]}
- headword: 昨天中午
  traditional: 昨天中午
  reading: zuó tiān zhōng wǔ
  sino_vietnamese: tạc thiên trung ngọ
  frequency_level: 4
  senses:
    - sense_key: yesterday_noon
      pos: phrase
      definitions:
        zh: 昨天白天十二点左右。
        vi: Khoảng mười hai giờ ban ngày của hôm qua.
        en: Around midday on the day before today.
      equivalents: {vi: [trưa hôm qua], en: [yesterday at noon]}
      examples:
        - zh: 小狗从昨天中午起就不吃东西。
          reading: Xiǎo gǒu cóng zuótiān zhōngwǔ qǐ jiù bù chī dōngxi.
          vi: Con cún bỏ ăn từ trưa hôm qua.
          en: The puppy hasn't eaten since noon yesterday.
  relations: {related: [昨天, 中午]}
- headword: 大前天
  traditional: 大前天
  reading: dà qián tiān
  sino_vietnamese: đại tiền thiên
  frequency_level: 4
  senses:
    - sense_key: three_days_ago
      pos: phrase
      definitions:
        zh: 前天的前一天。
        vi: Ngày liền trước hôm kia.
        en: The day before the day before yesterday.
      equivalents: {vi: [hôm kìa], en: [three days ago]}
      examples:
        - zh: 这盒牛奶大前天就过期了。
          reading: Zhè hé niúnǎi dàqiántiān jiù guòqī le.
          vi: Hộp sữa này hết hạn từ ba hôm trước rồi.
          en: This milk expired three days ago.
  relations: {related: [大, 前天]}
- headword: 大后天
  traditional: 大後天
  reading: dà hòu tiān
  sino_vietnamese: đại hậu thiên
  frequency_level: 4
  senses:
    - sense_key: in_three_days
      pos: phrase
      definitions:
        zh: 后天的下一天。
        vi: Ngày tiếp sau ngày kia.
        en: The day after the day after tomorrow.
      equivalents: {vi: [ngày kìa], en: [three days from now]}
      examples:
        - zh: 后天的票卖完了，只能大后天走。
          reading: Hòutiān de piào màiwán le, zhǐ néng dàhòutiān zǒu.
          vi: Vé ngày kia bán hết rồi, đành đi ngày kìa.
          en: The day after tomorrow is sold out, so we'll have to leave the day after that.
  relations: {related: [大, 后天]}
- headword: 今年夏天
  traditional: 今年夏天
  reading: jīn nián xià tiān
  sino_vietnamese: kim niên hạ thiên
  frequency_level: 4
  senses:
    - sense_key: this_summer
      pos: phrase
      definitions:
        zh: 这一年里最热的那个季节。
        vi: Mùa nóng nhất của năm hiện tại.
        en: The hot season of the current year.
      equivalents: {vi: [hè năm nay], en: [this summer]}
      examples:
        - zh: 今年夏天我一定要学会冲浪。
          reading: Jīnnián xiàtiān wǒ yīdìng yào xuéhuì chōnglàng.
          vi: Hè năm nay tôi nhất định phải học lướt sóng cho bằng được.
          en: This summer I'm determined to learn to surf.
  relations: {related: [今年, 夏天]}
- headword: 今年年初
  traditional: 今年年初
  reading: jīn nián nián chū
  sino_vietnamese: kim niên niên sơ
  frequency_level: 4
  senses:
    - sense_key: early_this_year
      pos: phrase
      definitions:
        zh: 这一年刚开始的那段日子。
        vi: Quãng thời gian năm hiện tại vừa bắt đầu.
        en: The first weeks of the current year.
      equivalents: {vi: [đầu năm nay], en: [early this year]}
      examples:
        - zh: 那家书店今年年初搬走了。
          reading: Nà jiā shūdiàn jīnnián niánchū bānzǒu le.
          vi: Hiệu sách đó chuyển đi hồi đầu năm nay.
          en: That bookstore moved away early this year.
  relations: {related: [今年, 年]}
- headword: 今年以来
  traditional: 今年以來
  reading: jīn nián yǐ lái
  sino_vietnamese: kim niên dĩ lai
  frequency_level: 4
  senses:
    - sense_key: so_far_this_year
      pos: phrase
      definitions:
        zh: 从一月到现在的这段时间。
        vi: Quãng thời gian từ tháng Một tới bây giờ.
        en: In the period from January until now.
      equivalents: {vi: [từ đầu năm đến nay], en: [so far this year]}
      examples:
        - zh: 今年以来，油价涨了三次。
          reading: Jīnnián yǐlái, yóujià zhǎngle sān cì.
          vi: Từ đầu năm đến nay giá xăng đã tăng ba lần.
          en: Gas prices have risen three times so far this year.
  relations: {related: [今年]}
- headword: 去年这个时候
  traditional: 去年這個時候
  reading: qù nián zhè ge shí hou
  sino_vietnamese: khứ niên giá cá thời hậu
  frequency_level: 4
  senses:
    - sense_key: this_time_last_year
      pos: phrase
      definitions:
        zh: 正好一年以前的那段日子。
        vi: Quãng thời gian cách đây đúng một năm.
        en: The same point in the previous year.
      equivalents: {vi: [tầm này năm ngoái], en: [this time last year]}
      examples:
        - zh: 去年这个时候，我还一个汉字都不认识。
          reading: Qùnián zhège shíhou, wǒ hái yī ge Hànzì dōu bù rènshi.
          vi: Tầm này năm ngoái tôi còn chưa biết một chữ Hán nào.
          en: This time last year I didn't know a single Chinese character.
  relations: {related: [去年, 这个, 时候]}
- headword: 明年春天
  traditional: 明年春天
  reading: míng nián chūn tiān
  sino_vietnamese: minh niên xuân thiên
  frequency_level: 4
  senses:
    - sense_key: next_spring
      pos: phrase
      definitions:
        zh: 下一年天气变暖的季节。
        vi: Mùa trời ấm lên của năm tới.
        en: The season of new growth in the coming year.
      equivalents: {vi: [mùa xuân năm sau], en: [next spring]}
      examples:
        - zh: 这棵桃树明年春天就能开花。
          reading: Zhè kē táoshù míngnián chūntiān jiù néng kāihuā.
          vi: Cây đào này mùa xuân năm sau là ra hoa.
          en: This peach tree will blossom next spring.
  relations: {related: [明年, 春天]}
- headword: 早上好
  traditional: 早上好
  reading: zǎo shang hǎo
  sino_vietnamese: tảo thượng hảo
  frequency_level: 3
  senses:
    - sense_key: good_morning
      pos: phrase
      definitions:
        zh: 一天开始时礼貌的问候。
        vi: Lời chào lịch sự vào đầu ngày.
        en: A polite greeting early in the day.
      equivalents: {vi: [chào buổi sáng], en: [good morning]}
      examples:
        - zh: 早上好，昨晚睡得怎么样？
          reading: Zǎoshang hǎo, zuówǎn shuì de zěnmeyàng?
          vi: Chào buổi sáng, đêm qua anh ngủ ngon không?
          en: Good morning. How did you sleep?
  relations: {related: [早上, 好]}
- headword: 明天上午
  traditional: 明天上午
  reading: míng tiān shàng wǔ
  sino_vietnamese: minh thiên thượng ngọ
  frequency_level: 4
  senses:
    - sense_key: tomorrow_morning
      pos: phrase
      definitions:
        zh: 明天十二点以前的白天。
        vi: Phần ban ngày trước mười hai giờ của ngày mai.
        en: The hours before noon on the day after today.
      equivalents: {vi: [sáng mai], en: [tomorrow morning]}
      examples:
        - zh: 师傅明天上午来装空调。
          reading: Shīfu míngtiān shàngwǔ lái zhuāng kōngtiáo.
          vi: Sáng mai thợ đến lắp điều hòa.
          en: Someone is coming to install the air conditioner tomorrow morning.
  relations: {related: [明天, 上午]}
- headword: 今天中午
  traditional: 今天中午
  reading: jīn tiān zhōng wǔ
  sino_vietnamese: kim thiên trung ngọ
  frequency_level: 4
  senses:
    - sense_key: noon_today
      pos: phrase
      definitions:
        zh: 今天吃午饭的那段时间。
        vi: Khoảng giờ ăn trưa của hôm nay.
        en: Around lunchtime on the present day.
      equivalents: {vi: [trưa nay], en: [at noon today]}
      examples:
        - zh: 妈，今天中午我不回来吃了。
          reading: Mā, jīntiān zhōngwǔ wǒ bù huílai chī le.
          vi: Mẹ ơi, trưa nay con không về ăn đâu.
          en: Mom, I won't be home for lunch today.
  relations: {related: [今天, 中午]}
- headword: 下午茶
  traditional: 下午茶
  reading: xià wǔ chá
  sino_vietnamese: hạ ngọ trà
  frequency_level: 4
  senses:
    - sense_key: afternoon_tea
      pos: phrase
      definitions:
        zh: 午饭和晚饭之间的饮料和点心。
        vi: Bữa nhẹ gồm đồ uống và bánh giữa bữa trưa và bữa tối.
        en: Drinks and snacks taken between lunch and dinner.
      equivalents: {vi: [trà chiều], en: [afternoon tea]}
      examples:
        - zh: 逛累了，找个地方喝下午茶吧。
          reading: Guànglèi le, zhǎo ge dìfang hē xiàwǔchá ba.
          vi: Đi mỏi chân rồi, tìm chỗ uống trà chiều đi.
          en: I'm tired of shopping; let's find a place for afternoon tea.
  relations: {related: [下午, 茶]}
- headword: 晚上好
  traditional: 晚上好
  reading: wǎn shang hǎo
  sino_vietnamese: vãn thượng hảo
  frequency_level: 3
  senses:
    - sense_key: good_evening
      pos: phrase
      definitions:
        zh: 天黑以后见面时礼貌的问候。
        vi: Lời chào lịch sự khi gặp nhau lúc trời đã tối.
        en: A polite greeting after dark.
      equivalents: {vi: [chào buổi tối], en: [good evening]}
      examples:
        - zh: 各位观众晚上好，欢迎收看今天的新闻。
          reading: Gèwèi guānzhòng wǎnshang hǎo, huānyíng shōukàn jīntiān de xīnwén.
          vi: Kính chào quý vị khán giả, mời quý vị theo dõi bản tin tối nay.
          en: Good evening, viewers, and welcome to today's news.
  relations: {related: [晚上, 好]}
- headword: 今晚见
  traditional: 今晚見
  reading: jīn wǎn jiàn
  sino_vietnamese: kim vãn kiến
  frequency_level: 4
  senses:
    - sense_key: see_you_tonight
      pos: phrase
      definitions:
        zh: 跟约好当天晚上见面的人告别时说的话。
        vi: Lời chào người mà mình đã hẹn gặp vào buổi tối cùng ngày.
        en: A goodbye to someone one will meet that evening.
      equivalents: {vi: [hẹn gặp tối nay], en: [see you tonight]}
      examples:
        - zh: 餐厅地址发给你了，今晚见！
          reading: Cāntīng dìzhǐ fā gěi nǐ le, jīnwǎn jiàn!
          vi: Mình gửi địa chỉ nhà hàng rồi, tối nay gặp nhé!
          en: I've sent you the restaurant's address. See you tonight!
  relations: {related: [今晚, 见]}
- headword: 大白天
  traditional: 大白天
  reading: dà bái tiān
  sino_vietnamese: đại bạch thiên
  frequency_level: 4
  senses:
    - sense_key: broad_daylight
      pos: phrase
      definitions:
        zh: 强调天还很亮，不该发生某种事。
        vi: Nhấn mạnh trời đang sáng rõ, không phải lúc cho một việc nào đó.
        en: Stresses that it is full day, an odd time for something.
      equivalents: {vi: [giữa ban ngày], en: [broad daylight]}
      examples:
        - zh: 大白天的，开什么灯啊？
          reading: Dà báitiān de, kāi shénme dēng a?
          vi: Giữa ban ngày bật đèn làm gì?
          en: Why have the lights on in broad daylight?
  relations: {related: [大, 白天]}
- headword: 熬夜
  traditional: 熬夜
  reading: áo yè
  sino_vietnamese: ngao dạ
  frequency_level: 3
  senses:
    - sense_key: stay_up_late
      pos: phrase
      definitions:
        zh: 到了深夜还不睡觉。
        vi: Đêm đã muộn mà vẫn không đi ngủ.
        en: To keep awake far into the night.
      equivalents: {vi: [thức khuya], en: [stay up late]}
      examples:
        - zh: 你是不是又熬夜看球了？
          reading: Nǐ shì bu shì yòu áoyè kàn qiú le?
          vi: Anh lại thức khuya xem bóng đá phải không?
          en: Did you stay up late watching the game again?
  relations: {related: [夜]}
- headword: 点钟
  traditional: 點鐘
  reading: diǎn zhōng
  sino_vietnamese: điểm chung
  frequency_level: 3
  senses:
    - sense_key: oclock
      pos: phrase
      definitions:
        zh: 放在数字后，表示整点的时刻。
        vi: Đứng sau con số để chỉ giờ chẵn.
        en: Follows a number to name an exact hour.
      equivalents: {vi: [giờ], en: [o'clock]}
      examples:
        - zh: 大家九点钟在大厅集合。
          reading: Dàjiā jiǔ diǎnzhōng zài dàtīng jíhé.
          vi: Chín giờ mọi người tập trung ở sảnh.
          en: Everyone meet in the lobby at nine o'clock.
  relations: {related: [点, 钟]}
- headword: 点头
  traditional: 點頭
  reading: diǎn tóu
  sino_vietnamese: điểm đầu
  frequency_level: 3
  senses:
    - sense_key: nod
      pos: phrase
      definitions:
        zh: 头上下动一动，表示同意或打招呼。
        vi: Cúi nhẹ đầu rồi ngẩng lên để đồng ý hoặc chào.
        en: To move the head down and up in agreement or greeting.
      equivalents: {vi: [gật đầu], en: [nod]}
      examples:
        - zh: 别光点头，你真听懂了吗？
          reading: Bié guāng diǎntóu, nǐ zhēn tīngdǒng le ma?
          vi: Đừng chỉ gật đầu, em hiểu thật chưa?
          en: Don't just nod. Did you really understand?
  relations: {related: [点, 头]}
- headword: 几分钟
  traditional: 幾分鐘
  reading: jǐ fēn zhōng
  sino_vietnamese: kỷ phân chung
  frequency_level: 3
  senses:
    - sense_key: few_minutes
      pos: phrase
      definitions:
        zh: 不到十分钟的一小段时间。
        vi: Khoảng thời gian ngắn, chưa tới mười phút.
        en: A short time of under ten minutes.
      equivalents: {vi: [vài phút, mấy phút], en: [a few minutes]}
      examples:
        - zh: 能耽误您几分钟吗？
          reading: Néng dānwu nín jǐ fēnzhōng ma?
          vi: Tôi xin anh vài phút được không?
          en: Could I have a few minutes of your time?
  relations: {related: [几, 分钟]}
- headword: 半个小时
  traditional: 半個小時
  reading: bàn ge xiǎo shí
  sino_vietnamese: bán cá tiểu thời
  frequency_level: 3
  senses:
    - sense_key: half_hour
      pos: phrase
      definitions:
        zh: 三十分钟的时间。
        vi: Khoảng thời gian ba mươi phút.
        en: A period of thirty minutes.
      equivalents: {vi: [nửa tiếng], en: [half an hour]}
      examples:
        - zh: 动画片只能看半个小时。
          reading: Dònghuàpiàn zhǐ néng kàn bàn ge xiǎoshí.
          vi: Con chỉ được xem hoạt hình nửa tiếng thôi.
          en: You can watch cartoons for only half an hour.
  relations: {related: [半, 小时]}
- headword: 二十四小时
  traditional: 二十四小時
  reading: èr shí sì xiǎo shí
  sino_vietnamese: nhị thập tứ tiểu thời
  frequency_level: 4
  senses:
    - sense_key: around_the_clock
      pos: phrase
      definitions:
        zh: 一整天，白天黑夜都不停。
        vi: Trọn một ngày, cả ngày lẫn đêm không nghỉ.
        en: All day and all night without a break.
      equivalents: {vi: [suốt ngày đêm], en: [around the clock]}
      examples:
        - zh: 楼下的便利店二十四小时营业。
          reading: Lóu xià de biànlìdiàn èrshísì xiǎoshí yíngyè.
          vi: Cửa hàng tiện lợi dưới nhà mở suốt ngày đêm.
          en: The convenience store downstairs is open around the clock.
  relations: {related: [小时, 二十]}
- headword: 小时工
  traditional: 小時工
  reading: xiǎo shí gōng
  sino_vietnamese: tiểu thời công
  frequency_level: 4
  senses:
    - sense_key: hourly_worker
      pos: phrase
      definitions:
        zh: 按工作的钟点拿钱的人，多做家务。
        vi: Người được trả công theo số giờ, thường làm việc nhà.
        en: A person paid by the hour, often for housework.
      equivalents: {vi: [người làm theo giờ], en: [hourly worker]}
      examples:
        - zh: 我们请了个小时工打扫厨房。
          reading: Wǒmen qǐngle ge xiǎoshígōng dǎsǎo chúfáng.
          vi: Chúng tôi thuê người làm theo giờ đến dọn bếp.
          en: We hired an hourly cleaner for the kitchen.
  relations: {related: [小时, 工人]}
- headword: 一刻钟
  traditional: 一刻鐘
  reading: yī kè zhōng
  sino_vietnamese: nhất khắc chung
  frequency_level: 4
  senses:
    - sense_key: quarter_hour
      pos: phrase
      definitions:
        zh: 十五分钟那么长的时间。
        vi: Khoảng thời gian dài một phần tư giờ.
        en: A period of fifteen minutes.
      equivalents: {vi: [mười lăm phút], en: [quarter of an hour]}
      examples:
        - zh: 渡船每隔一刻钟开一班。
          reading: Dùchuán měi gé yī kè zhōng kāi yī bān.
          vi: Cứ mười lăm phút có một chuyến phà.
          en: The ferry leaves every quarter of an hour.
  relations: {related: [一, 刻, 钟]}
- headword: 有时间
  traditional: 有時間
  reading: yǒu shí jiān
  sino_vietnamese: hữu thời gian
  frequency_level: 3
  senses:
    - sense_key: have_time
      pos: phrase
      definitions:
        zh: 不忙，可以做别的事。
        vi: Không bận, có thể làm việc khác.
        en: To be not too busy to do something.
      equivalents: {vi: [có thời gian, rảnh], en: [have time]}
      examples:
        - zh: 有时间多陪陪父母。
          reading: Yǒu shíjiān duō péipei fùmǔ.
          vi: Có thời gian thì ở bên bố mẹ nhiều hơn.
          en: When you have time, spend more of it with your parents.
  relations: {related: [有, 时间]}
- headword: 浪费时间
  traditional: 浪費時間
  reading: làng fèi shí jiān
  sino_vietnamese: lãng phí thời gian
  frequency_level: 3
  senses:
    - sense_key: waste_time
      pos: phrase
      definitions:
        zh: 把时间用在没有用的事上。
        vi: Dùng thì giờ vào việc vô ích.
        en: To spend time on something useless.
      equivalents: {vi: [lãng phí thời gian], en: [waste time]}
      examples:
        - zh: 跟他争论就是浪费时间。
          reading: Gēn tā zhēnglùn jiù shì làngfèi shíjiān.
          vi: Tranh cãi với anh ta chỉ phí thời gian.
          en: Arguing with him is just a waste of time.
  relations: {related: [时间]}
- headword: 小时候
  traditional: 小時候
  reading: xiǎo shí hou
  sino_vietnamese: tiểu thời hậu
  frequency_level: 3
  senses:
    - sense_key: in_childhood
      pos: phrase
      definitions:
        zh: 一个人还是孩子的那些年。
        vi: Những năm một người còn là trẻ con.
        en: The years when someone was a child.
      equivalents: {vi: [hồi nhỏ], en: [as a child, childhood]}
      examples:
        - zh: 你小时候也这么淘气吗？
          reading: Nǐ xiǎoshíhou yě zhème táoqì ma?
          vi: Hồi nhỏ anh cũng nghịch thế này à?
          en: Were you this naughty as a child too?
  relations: {related: [小, 时候]}
- headword: 从现在起
  traditional: 從現在起
  reading: cóng xiàn zài qǐ
  sino_vietnamese: tòng hiện tại khởi
  frequency_level: 4
  senses:
    - sense_key: from_now_on
      pos: phrase
      definitions:
        zh: 以这一刻为开始，一直往后。
        vi: Lấy lúc này làm mốc và tiếp tục về sau.
        en: Starting at this moment and continuing.
      equivalents: {vi: [từ giờ trở đi], en: [from now on]}
      examples:
        - zh: 从现在起，我们只说中文。
          reading: Cóng xiànzài qǐ, wǒmen zhǐ shuō Zhōngwén.
          vi: Từ giờ trở đi chúng ta chỉ nói tiếng Trung.
          en: From now on, we speak only Chinese.
  relations: {related: [从, 现在]}
- headword: 直到现在
  traditional: 直到現在
  reading: zhí dào xiàn zài
  sino_vietnamese: trực đáo hiện tại
  frequency_level: 4
  senses:
    - sense_key: to_this_day
      pos: phrase
      definitions:
        zh: 表示某种情况从过去一直没有变。
        vi: Cho biết một tình trạng kéo dài từ trước mà chưa đổi.
        en: Shows that something has lasted up to the present.
      equivalents: {vi: [đến tận bây giờ], en: [to this day, until now]}
      examples:
        - zh: 直到现在，我还留着那封信。
          reading: Zhídào xiànzài, wǒ hái liúzhe nà fēng xìn.
          vi: Đến tận bây giờ tôi vẫn giữ lá thư ấy.
          en: To this day I've kept that letter.
  relations: {related: [到, 现在]}
- headword: 趁现在
  traditional: 趁現在
  reading: chèn xiàn zài
  sino_vietnamese: sấn hiện tại
  frequency_level: 4
  senses:
    - sense_key: while_one_can
      pos: phrase
      definitions:
        zh: 利用眼前的好机会。
        vi: Tận dụng cơ hội đang có trước mắt.
        en: Making use of the present chance.
      equivalents: {vi: [nhân lúc này, tranh thủ], en: [while]}
      examples:
        - zh: 趁现在雨小，赶紧走吧。
          reading: Chèn xiànzài yǔ xiǎo, gǎnjǐn zǒu ba.
          vi: Tranh thủ lúc mưa nhỏ, đi mau thôi.
          en: Let's go now while the rain is light.
  relations: {related: [现在]}
- headword: 很久以前
  traditional: 很久以前
  reading: hěn jiǔ yǐ qián
  sino_vietnamese: ngận cửu dĩ tiền
  frequency_level: 3
  senses:
    - sense_key: long_ago
      pos: phrase
      definitions:
        zh: 在离现在很远的过去，常用在故事开头。
        vi: Ở một thời rất xa trong quá khứ, hay dùng để mở đầu truyện.
        en: In the distant past, often at the start of a story.
      equivalents: {vi: [ngày xưa, từ rất lâu], en: [long ago, once upon a time]}
      examples:
        - zh: 很久以前，山里住着一位老猎人。
          reading: Hěn jiǔ yǐqián, shān li zhùzhe yī wèi lǎo lièrén.
          vi: Ngày xưa, trong núi có một ông thợ săn già.
          en: Long ago, an old hunter lived in the mountains.
  relations: {related: [很, 久, 以前]}
- headword: 从那以后
  traditional: 從那以後
  reading: cóng nà yǐ hòu
  sino_vietnamese: tòng na dĩ hậu
  frequency_level: 4
  senses:
    - sense_key: since_then
      pos: phrase
      definitions:
        zh: 从刚说过的那件事发生时开始。
        vi: Tính từ lúc xảy ra việc vừa kể.
        en: Starting from the event just mentioned.
      equivalents: {vi: [từ đó về sau], en: [since then]}
      examples:
        - zh: 从那以后，他再也没迟到过。
          reading: Cóng nà yǐhòu, tā zài yě méi chídàoguo.
          vi: Từ đó về sau, cậu ấy không đi muộn lần nào nữa.
          en: Since then he has never been late again.
  relations: {related: [从, 那, 以后]}
- headword: 过去的事
  traditional: 過去的事
  reading: guò qù de shì
  sino_vietnamese: quá khứ đích sự
  frequency_level: 4
  senses:
    - sense_key: bygones
      pos: phrase
      definitions:
        zh: 以前发生、已经结束的事情。
        vi: Những việc xảy ra trước đây và đã khép lại.
        en: Things that happened earlier and are over.
      equivalents: {vi: [chuyện đã qua], en: [the past, bygones]}
      examples:
        - zh: 过去的事就别再提了。
          reading: Guòqù de shì jiù bié zài tí le.
          vi: Chuyện đã qua thì đừng nhắc lại nữa.
          en: Let's not bring up the past again.
  relations: {related: [过去, 事]}
- headword: 不久的将来
  traditional: 不久的將來
  reading: bù jiǔ de jiāng lái
  sino_vietnamese: bất cửu đích tương lai
  frequency_level: 4
  senses:
    - sense_key: near_future
      pos: phrase
      definitions:
        zh: 不用等很长时间就会到来的时候。
        vi: Thời điểm không phải chờ lâu nữa sẽ tới.
        en: A time that is not far off.
      equivalents: {vi: [tương lai gần], en: [near future]}
      examples:
        - zh: 希望在不久的将来能跟贵公司合作。
          reading: Xīwàng zài bùjiǔ de jiānglái néng gēn guì gōngsī hézuò.
          vi: Mong được hợp tác với quý công ty trong tương lai gần.
          en: We hope to work with your company in the near future.
  relations: {related: [久, 将来]}
- headword: 最近几年
  traditional: 最近幾年
  reading: zuì jìn jǐ nián
  sino_vietnamese: tối cận kỷ niên
  frequency_level: 4
  senses:
    - sense_key: recent_years
      pos: phrase
      definitions:
        zh: 到现在为止的三五年。
        vi: Khoảng dăm ba năm tính đến nay.
        en: The few years leading up to now.
      equivalents: {vi: [mấy năm gần đây], en: [in recent years]}
      examples:
        - zh: 最近几年，街上的电动车多了不少。
          reading: Zuìjìn jǐ nián, jiē shang de diàndòngchē duōle bù shǎo.
          vi: Mấy năm gần đây xe điện ngoài phố nhiều hẳn lên.
          en: In recent years there are a lot more electric vehicles on the streets.
  relations: {related: [最近, 几, 年]}
- headword: 最后一次
  traditional: 最後一次
  reading: zuì hòu yī cì
  sino_vietnamese: tối hậu nhất thứ
  frequency_level: 3
  senses:
    - sense_key: last_time
      pos: phrase
      definitions:
        zh: 后面再也没有的那一回。
        vi: Lần mà sau đó không còn lần nào nữa.
        en: The occasion after which there is no other.
      equivalents: {vi: [lần cuối], en: [the last time]}
      examples:
        - zh: 你最后一次看见钱包是在哪儿？
          reading: Nǐ zuìhòu yī cì kànjiàn qiánbāo shì zài nǎr?
          vi: Lần cuối bạn thấy cái ví là ở đâu?
          en: Where did you last see your wallet?
  relations: {related: [最后, 次]}
- headword: 早睡早起
  traditional: 早睡早起
  reading: zǎo shuì zǎo qǐ
  sino_vietnamese: tảo thụy tảo khởi
  frequency_level: 4
  senses:
    - sense_key: keep_early_hours
      pos: phrase
      definitions:
        zh: 晚上不熬夜，早上不睡懒觉。
        vi: Tối không thức khuya, sáng không ngủ nướng.
        en: To make a habit of neither staying up late nor sleeping in.
      equivalents: {vi: [ngủ sớm dậy sớm], en: [keep early hours]}
      examples:
        - zh: 住在乡下，自然就早睡早起了。
          reading: Zhù zài xiāngxia, zìrán jiù zǎo shuì zǎo qǐ le.
          vi: Sống ở quê thì tự khắc ngủ sớm dậy sớm.
          en: Living in the country, you naturally keep early hours.
  relations: {related: [早, 睡]}
- headword: 从早到晚
  traditional: 從早到晚
  reading: cóng zǎo dào wǎn
  sino_vietnamese: tòng tảo đáo vãn
  frequency_level: 4
  senses:
    - sense_key: all_day_long
      pos: phrase
      definitions:
        zh: 一整天都不停。
        vi: Suốt cả ngày không ngừng.
        en: Through the whole day without stopping.
      equivalents: {vi: [từ sáng đến tối], en: [from morning to night]}
      examples:
        - zh: 隔壁装修，从早到晚吵个不停。
          reading: Gébì zhuāngxiū, cóng zǎo dào wǎn chǎo ge bù tíng.
          vi: Nhà bên sửa nhà, ồn ào từ sáng đến tối.
          en: They're renovating next door, and it's noisy from morning to night.
  relations: {related: [从, 早, 到, 晚]}
- headword: 好久不见
  traditional: 好久不見
  reading: hǎo jiǔ bù jiàn
  sino_vietnamese: hảo cửu bất kiến
  frequency_level: 3
  senses:
    - sense_key: long_time_no_see
      pos: phrase
      definitions:
        zh: 隔了很长时间再见面时的问候。
        vi: Lời chào khi gặp lại nhau sau một thời gian dài.
        en: A greeting for someone one has not met for a while.
      equivalents: {vi: [lâu rồi không gặp], en: [long time no see]}
      examples:
        - zh: 好久不见，你瘦多了！
          reading: Hǎojiǔ bù jiàn, nǐ shòu duō le!
          vi: Lâu rồi không gặp, cậu gầy đi nhiều đấy!
          en: Long time no see! You've lost a lot of weight.
  relations: {related: [好, 久, 见]}
- headword: 生日快乐
  traditional: 生日快樂
  reading: shēng rì kuài lè
  sino_vietnamese: sinh nhật khoái lạc
  frequency_level: 3
  senses:
    - sense_key: happy_birthday
      pos: phrase
      definitions:
        zh: 对过生日的人说的祝福。
        vi: Lời chúc dành cho người vừa thêm một tuổi.
        en: A good wish for someone turning a year older.
      equivalents: {vi: [chúc mừng sinh nhật], en: [happy birthday]}
      examples:
        - zh: 生日快乐！快打开看看喜不喜欢。
          reading: Shēngrì kuàilè! Kuài dǎkāi kànkan xǐ bu xǐhuan.
          vi: Chúc mừng sinh nhật! Mở ra xem có thích không nào.
          en: Happy birthday! Open it and see if you like it.
  relations: {related: [生日, 快乐]}
- headword: 过生日
  traditional: 過生日
  reading: guò shēng rì
  sino_vietnamese: quá sinh nhật
  frequency_level: 3
  senses:
    - sense_key: celebrate_birthday
      pos: phrase
      definitions:
        zh: 在出生的纪念日庆祝。
        vi: Tổ chức ăn mừng vào ngày kỷ niệm chào đời.
        en: To mark the day on which one was born.
      equivalents: {vi: [mừng sinh nhật, đón sinh nhật], en: [celebrate a birthday]}
      examples:
        - zh: 在我们老家，过生日要吃面条。
          reading: Zài wǒmen lǎojiā, guò shēngrì yào chī miàntiáo.
          vi: Ở quê tôi, mừng sinh nhật là phải ăn mì.
          en: Where I come from, you eat noodles on your birthday.
  relations: {related: [过, 生日]}
- headword: 后来才知道
  traditional: 後來才知道
  reading: hòu lái cái zhī dào
  sino_vietnamese: hậu lai tài tri đạo
  frequency_level: 4
  senses:
    - sense_key: learn_only_later
      pos: phrase
      definitions:
        zh: 当时不了解，过了一段时间才明白真实情况。
        vi: Lúc đó không hay, một thời gian sau mới rõ sự thật.
        en: To discover the facts some time after an event.
      equivalents: {vi: [về sau mới biết], en: [find out later]}
      examples:
        - zh: 我后来才知道，那天是他替我付的钱。
          reading: Wǒ hòulái cái zhīdào, nà tiān shì tā tì wǒ fù de qián.
          vi: Về sau tôi mới biết hôm đó chính anh ấy đã trả tiền giúp tôi.
          en: I found out only later that he had paid for me that day.
  relations: {related: [后来, 才, 知道]}
- headword: 钟
  traditional: 鐘
  reading: zhōng
  sino_vietnamese: chung
  frequency_level: 3
  senses:
    - sense_key: clock
      pos: noun
      classifier: 个
      definitions:
        zh: 挂在墙上或放在桌上、用来看时间的东西。
        vi: Vật treo tường hoặc để bàn dùng để xem giờ.
        en: A device on a wall or table that shows the time.
      equivalents: {vi: [đồng hồ], en: [clock]}
      examples:
        - zh: 墙上的钟慢了五分钟。
          reading: Qiáng shang de zhōng mànle wǔ fēnzhōng.
          vi: Đồng hồ trên tường chậm năm phút.
          en: The clock on the wall is five minutes slow.
    - sense_key: bell
      pos: noun
      classifier: 口
      definitions:
        zh: 用金属做的、中间空的大东西，一敲就响。
        vi: Vật lớn bằng kim loại, rỗng ruột, đánh vào thì ngân vang.
        en: A large hollow metal object that rings when struck.
      equivalents: {vi: [chuông], en: [bell]}
      examples:
        - zh: 寺里的这口钟有五百年的历史了。
          reading: Sì li de zhè kǒu zhōng yǒu wǔbǎi nián de lìshǐ le.
          vi: Quả chuông này của chùa đã năm trăm năm tuổi.
          en: This temple bell is five hundred years old.
  relations:
    collocation: [点钟, 一刻钟]
    related: [手表, 分钟]
- headword: 一月
  traditional: 一月
  reading: yī yuè
  sino_vietnamese: nhất nguyệt
  frequency_level: 2
  senses:
    - sense_key: january
      pos: noun
      definitions:
        zh: 一年开头的那个月；表示时间长短要说“一个月”。
        vi: Tháng mở đầu của năm; khác với 一个月 là khoảng thời gian một tháng.
        en: The month that opens the year; a period of one month is 一个月.
      equivalents: {vi: [tháng Một], en: [January]}
      examples:
        - zh: 新规定从明年一月开始实行。
          reading: Xīn guīdìng cóng míngnián yīyuè kāishǐ shíxíng.
          vi: Quy định mới được áp dụng từ tháng Một năm sau.
          en: The new rules take effect next January.
  relations:
    collocation: [一月份]
    related: [月, 十二月, 二月]
- headword: 二月
  traditional: 二月
  reading: èr yuè
  sino_vietnamese: nhị nguyệt
  frequency_level: 2
  senses:
    - sense_key: february
      pos: noun
      definitions:
        zh: 一年的第二个月，公历只有二十八或二十九天。
        vi: Tháng thứ hai của năm, theo dương lịch chỉ có 28 hoặc 29 ngày.
        en: The second month of the year, with only 28 or 29 days.
      equivalents: {vi: [tháng Hai], en: [February]}
      examples:
        - zh: 他是二月二十九号出生的，四年才过一次生日。
          reading: Tā shì èryuè èrshíjiǔ hào chūshēng de, sì nián cái guò yī cì shēngrì.
          vi: Cậu ấy sinh ngày 29 tháng Hai, bốn năm mới có một lần sinh nhật.
          en: He was born on February 29, so he only has a birthday every four years.
  relations:
    collocation: [二月底]
    related: [月, 一月, 三月]
- headword: 三月
  traditional: 三月
  reading: sān yuè
  sino_vietnamese: tam nguyệt
  frequency_level: 2
  senses:
    - sense_key: march
      pos: noun
      definitions:
        zh: 一年的第三个月，中国大部分地方开始变暖。
        vi: Tháng thứ ba của năm, khi phần lớn Trung Quốc ấm dần lên.
        en: The third month of the year, when most of China starts to warm up.
      equivalents: {vi: [tháng Ba], en: [March]}
      examples:
        - zh: 都三月了，怎么还下雪？
          reading: Dōu sānyuè le, zěnme hái xià xuě?
          vi: Đã tháng Ba rồi mà sao vẫn còn tuyết rơi?
          en: It's already March. Why is it still snowing?
  relations:
    collocation: [三月初]
    related: [月, 二月, 四月]
- headword: 四月
  traditional: 四月
  reading: sì yuè
  sino_vietnamese: tứ nguyệt
  frequency_level: 2
  senses:
    - sense_key: april
      pos: noun
      definitions:
        zh: 一年的第四个月，清明节在这个月。
        vi: Tháng thứ tư của năm, có tết Thanh minh.
        en: The fourth month of the year, in which Tomb-Sweeping Day falls.
      equivalents: {vi: [tháng Tư], en: [April]}
      examples:
        - zh: 你四月来杭州吧，正好能喝上新茶。
          reading: Nǐ sìyuè lái Hángzhōu ba, zhènghǎo néng hēshang xīn chá.
          vi: Tháng Tư bạn đến Hàng Châu đi, vừa kịp uống trà đầu mùa.
          en: Come to Hangzhou in April. You'll be just in time for the new tea.
  relations:
    collocation: [四月中旬]
    related: [月, 三月, 五月]
- headword: 五月
  traditional: 五月
  reading: wǔ yuè
  sino_vietnamese: ngũ nguyệt
  frequency_level: 2
  senses:
    - sense_key: may
      pos: noun
      definitions:
        zh: 一年的第五个月，在春末夏初。
        vi: Tháng thứ năm của năm, vào cuối xuân đầu hè.
        en: The fifth month of the year, when spring turns to summer.
      equivalents: {vi: [tháng Năm], en: [May]}
      examples:
        - zh: 五月结婚的人多，酒店得早点儿订。
          reading: Wǔyuè jiéhūn de rén duō, jiǔdiàn děi zǎo diǎnr dìng.
          vi: Tháng Năm nhiều người cưới lắm, phải đặt nơi tổ chức tiệc sớm.
          en: Lots of people get married in May, so you have to book the venue early.
  relations:
    collocation: [五月一日]
    related: [月, 四月, 六月]
- headword: 六月
  traditional: 六月
  reading: liù yuè
  sino_vietnamese: lục nguyệt
  frequency_level: 2
  senses:
    - sense_key: june
      pos: noun
      definitions:
        zh: 上半年的最后一个月。
        vi: Tháng cuối cùng của nửa đầu năm.
        en: The month that ends the first half of the year.
      equivalents: {vi: [tháng Sáu], en: [June]}
      examples:
        - zh: 我六月就毕业了，工作还没找到。
          reading: Wǒ liùyuè jiù bìyè le, gōngzuò hái méi zhǎodào.
          vi: Tháng Sáu là tôi tốt nghiệp rồi mà vẫn chưa tìm được việc.
          en: I graduate in June and I still haven't found a job.
  relations:
    collocation: [六月一日]
    related: [月, 五月, 七月]
- headword: 七月
  traditional: 七月
  reading: qī yuè
  sino_vietnamese: thất nguyệt
  frequency_level: 2
  senses:
    - sense_key: july
      pos: noun
      definitions:
        zh: 一年的第七个月，中国的学校一般在这时放暑假。
        vi: Tháng thứ bảy của năm, khi trường học Trung Quốc thường bắt đầu nghỉ hè.
        en: The seventh month of the year, when Chinese schools usually break for summer.
      equivalents: {vi: [tháng Bảy], en: [July]}
      examples:
        - zh: 七月的重庆热得像火炉。
          reading: Qīyuè de Chóngqìng rè de xiàng huǒlú.
          vi: Trùng Khánh tháng Bảy nóng như lò lửa.
          en: Chongqing in July is as hot as a furnace.
  relations:
    collocation: [七月初七]
    related: [月, 六月, 八月]
- headword: 八月
  traditional: 八月
  reading: bā yuè
  sino_vietnamese: bát nguyệt
  frequency_level: 2
  senses:
    - sense_key: august
      pos: noun
      definitions:
        zh: 一年的第八个月，夏天快要结束。
        vi: Tháng thứ tám của năm, lúc mùa hè sắp hết.
        en: The eighth month of the year, toward the end of summer.
      equivalents: {vi: [tháng Tám], en: [August]}
      examples:
        - zh: 八月台风多，去海边要先看天气预报。
          reading: Bāyuè táifēng duō, qù hǎibiān yào xiān kàn tiānqì yùbào.
          vi: Tháng Tám hay có bão, đi biển phải xem dự báo thời tiết trước.
          en: Typhoons are common in August, so check the forecast before you go to the coast.
  relations:
    collocation: [八月十五]
    related: [月, 七月, 九月]
- headword: 九月
  traditional: 九月
  reading: jiǔ yuè
  sino_vietnamese: cửu nguyệt
  frequency_level: 2
  senses:
    - sense_key: september
      pos: noun
      definitions:
        zh: 一年的第九个月，新学年从这时开始。
        vi: Tháng thứ chín của năm, khi năm học mới bắt đầu.
        en: The ninth month of the year, when the school year begins.
      equivalents: {vi: [tháng Chín], en: [September]}
      examples:
        - zh: 一到九月，早晚就凉快多了。
          reading: Yī dào jiǔyuè, zǎowǎn jiù liángkuai duō le.
          vi: Cứ sang tháng Chín là sáng sớm và chiều tối mát hẳn.
          en: Once September comes, the mornings and evenings are much cooler.
  relations:
    collocation: [九月开学]
    related: [月, 八月, 十月]
- headword: 十月
  traditional: 十月
  reading: shí yuè
  sino_vietnamese: thập nguyệt
  frequency_level: 2
  senses:
    - sense_key: october
      pos: noun
      definitions:
        zh: 一年的第十个月，正是秋天。
        vi: Tháng thứ mười của năm, đang giữa mùa thu.
        en: The tenth month of the year, in the middle of fall.
      equivalents: {vi: [tháng Mười], en: [October]}
      examples:
        - zh: 山上的叶子要到十月才会变红。
          reading: Shān shang de yèzi yào dào shíyuè cái huì biàn hóng.
          vi: Phải đến tháng Mười lá trên núi mới chuyển đỏ.
          en: The leaves on the mountain won't turn red until October.
  relations:
    collocation: [十月一日]
    related: [月, 九月, 十一月]
- headword: 十一月
  traditional: 十一月
  reading: shí yī yuè
  sino_vietnamese: thập nhất nguyệt
  frequency_level: 2
  senses:
    - sense_key: november
      pos: noun
      definitions:
        zh: 一年里倒数第二个月，在秋末冬初。
        vi: Tháng áp chót của năm, vào cuối thu đầu đông.
        en: The next-to-last month of the year, when fall turns to winter.
      equivalents: {vi: [tháng Mười Một], en: [November]}
      examples:
        - zh: 北京一般十一月十五号来暖气。
          reading: Běijīng yībān shíyīyuè shíwǔ hào lái nuǎnqì.
          vi: Bắc Kinh thường bắt đầu bật hệ thống sưởi vào ngày 15 tháng Mười Một.
          en: In Beijing the heating usually starts on November 15.
  relations:
    collocation: [十一月下旬]
    related: [月, 十月, 十二月]
- headword: 十二月
  traditional: 十二月
  reading: shí èr yuè
  sino_vietnamese: thập nhị nguyệt
  frequency_level: 2
  senses:
    - sense_key: december
      pos: noun
      definitions:
        zh: 一年的最后一个月。
        vi: Tháng khép lại một năm.
        en: The last month of the year.
      equivalents: {vi: [tháng Mười Hai], en: [December]}
      examples:
        - zh: 我的签证十二月到期，得赶紧去办延期。
          reading: Wǒ de qiānzhèng shí'èryuè dàoqī, děi gǎnjǐn qù bàn yánqī.
          vi: Thị thực của tôi hết hạn vào tháng Mười Hai, phải đi gia hạn ngay thôi.
          en: My visa expires in December, so I need to hurry and extend it.
  relations:
    collocation: [十二月上旬]
    related: [月, 十一月, 一月]
- headword: 二月底
  traditional: 二月底
  reading: èr yuè dǐ
  sino_vietnamese: nhị nguyệt để
  frequency_level: 4
  senses:
    - sense_key: end_of_february
      pos: phrase
      definitions:
        zh: 二月的最后几天。
        vi: Mấy ngày sau cùng của tháng Hai.
        en: The last few days of February.
      equivalents: {vi: [cuối tháng Hai], en: [end of February]}
      examples:
        - zh: 房东让我们二月底以前搬走。
          reading: Fángdōng ràng wǒmen èryuè dǐ yǐqián bānzǒu.
          vi: Chủ nhà bảo chúng tôi dọn đi trước cuối tháng Hai.
          en: The landlord wants us out by the end of February.
  relations:
    related: [二月, 月底]
- headword: 三月初
  traditional: 三月初
  reading: sān yuè chū
  sino_vietnamese: tam nguyệt sơ
  frequency_level: 4
  senses:
    - sense_key: early_march
      pos: phrase
      definitions:
        zh: 三月刚开始的几天。
        vi: Mấy ngày khi vừa sang tháng Ba.
        en: The first few days of March.
      equivalents: {vi: [đầu tháng Ba], en: [early March]}
      examples:
        - zh: 考试成绩三月初就能查了。
          reading: Kǎoshì chéngjì sānyuè chū jiù néng chá le.
          vi: Đầu tháng Ba là tra được điểm thi rồi.
          en: You'll be able to look up your exam results in early March.
  relations:
    related: [三月]
- headword: 四月中旬
  traditional: 四月中旬
  reading: sì yuè zhōng xún
  sino_vietnamese: tứ nguyệt trung tuần
  frequency_level: 4
  senses:
    - sense_key: mid_april
      pos: phrase
      definitions:
        zh: 四月十一日到二十日这十天。
        vi: Khoảng từ ngày 11 đến ngày 20 tháng Tư.
        en: The ten days from April 11 to April 20.
      equivalents: {vi: [giữa tháng Tư, trung tuần tháng Tư], en: [mid-April]}
      examples:
        - zh: 洛阳的牡丹四月中旬开得最好。
          reading: Luòyáng de mǔdan sìyuè zhōngxún kāi de zuì hǎo.
          vi: Mẫu đơn Lạc Dương nở đẹp nhất vào giữa tháng Tư.
          en: The peonies in Luoyang are at their best in mid-April.
  relations:
    related: [四月]
- headword: 五月一日
  traditional: 五月一日
  reading: wǔ yuè yī rì
  sino_vietnamese: ngũ nguyệt nhất nhật
  frequency_level: 4
  senses:
    - sense_key: may_first
      pos: phrase
      definitions:
        zh: 国际劳动节的日期，简称“五一”。
        vi: Ngày Quốc tế Lao động, gọi tắt là 五一.
        en: The date of International Workers' Day, 五一 for short.
      equivalents: {vi: [mùng một tháng Năm], en: [May first, May Day]}
      examples:
        - zh: 五月一日的火车票已经卖完了。
          reading: Wǔyuè yī rì de huǒchēpiào yǐjīng màiwán le.
          vi: Vé tàu ngày mùng một tháng Năm đã bán hết rồi.
          en: Train tickets for May first are already sold out.
  relations:
    related: [五月, 日, 节日]
- headword: 六月一日
  traditional: 六月一日
  reading: liù yuè yī rì
  sino_vietnamese: lục nguyệt nhất nhật
  frequency_level: 4
  senses:
    - sense_key: june_first
      pos: phrase
      definitions:
        zh: 六月的头一天，是孩子们的节日。
        vi: Ngày đầu tiên của tháng Sáu, là ngày Quốc tế Thiếu nhi.
        en: The first day of June, celebrated as Children's Day.
      equivalents: {vi: [mùng một tháng Sáu], en: [June first]}
      examples:
        - zh: 六月一日当天，儿童可以免费入园。
          reading: Liùyuè yī rì dàngtiān, értóng kěyǐ miǎnfèi rù yuán.
          vi: Riêng ngày mùng một tháng Sáu, trẻ em được vào công viên miễn phí.
          en: On June first, children get into the park for free.
  relations:
    related: [六月, 日, 儿童]
- headword: 七月初七
  traditional: 七月初七
  reading: qī yuè chū qī
  sino_vietnamese: thất nguyệt sơ thất
  frequency_level: 5
  senses:
    - sense_key: qixi
      pos: phrase
      definitions:
        zh: 农历七月的第七天，传说牛郎和织女在这天相会。
        vi: Mùng bảy tháng Bảy âm lịch, tương truyền là ngày Ngưu Lang gặp Chức Nữ.
        en: The seventh day of the seventh lunar month, when the Cowherd and the Weaver Girl of legend meet.
      equivalents: {vi: [Thất tịch], en: [Qixi Festival]}
      examples:
        - zh: 每年七月初七，玫瑰花都会涨价。
          reading: Měi nián qīyuè chūqī, méiguihuā dōu huì zhǎngjià.
          vi: Năm nào đến ngày Thất tịch hoa hồng cũng lên giá.
          en: The price of roses goes up every year on the Qixi Festival.
  relations:
    related: [七月, 七, 节日]
- headword: 八月十五
  traditional: 八月十五
  reading: bā yuè shí wǔ
  sino_vietnamese: bát nguyệt thập ngũ
  frequency_level: 4
  senses:
    - sense_key: mid_autumn
      pos: phrase
      definitions:
        zh: 农历八月的第十五天，也就是中秋节。
        vi: Ngày mười lăm tháng Tám âm lịch, tức tết Trung thu.
        en: The fifteenth day of the eighth lunar month, when families gather under the full moon.
      equivalents: {vi: [rằm tháng Tám, Trung thu], en: [Mid-Autumn Festival]}
      examples:
        - zh: 快到八月十五了，给爸妈寄盒月饼吧。
          reading: Kuài dào bāyuè shíwǔ le, gěi bà mā jì hé yuèbing ba.
          vi: Sắp đến rằm tháng Tám rồi, gửi cho bố mẹ hộp bánh trung thu đi.
          en: It's almost the Mid-Autumn Festival. Let's send Mom and Dad a box of mooncakes.
  relations:
    related: [八月, 十五, 月亮]
- headword: 九月开学
  traditional: 九月開學
  reading: jiǔ yuè kāi xué
  sino_vietnamese: cửu nguyệt khai học
  frequency_level: 4
  senses:
    - sense_key: school_starts_in_september
      pos: phrase
      definitions:
        zh: 暑假结束后，学校在九月开始上课。
        vi: Trường bắt đầu dạy lại vào tháng Chín, sau kỳ nghỉ hè.
        en: To begin classes in September, after the summer break.
      equivalents: {vi: [khai giảng vào tháng Chín], en: [start school in September]}
      examples:
        - zh: 等九月开学，女儿就上三年级了。
          reading: Děng jiǔyuè kāixué, nǚ'ér jiù shàng sān niánjí le.
          vi: Đến tháng Chín khai giảng là con gái tôi lên lớp ba.
          en: When school starts in September, my daughter will be in third grade.
  relations:
    related: [九月, 学期]
- headword: 十月一日
  traditional: 十月一日
  reading: shí yuè yī rì
  sino_vietnamese: thập nguyệt nhất nhật
  frequency_level: 4
  senses:
    - sense_key: october_first
      pos: phrase
      definitions:
        zh: 中国国庆节的日期，通常从这天起放一周假。
        vi: Ngày Quốc khánh Trung Quốc, thường mở đầu kỳ nghỉ một tuần.
        en: The date of China's National Day, which usually starts a week off.
      equivalents: {vi: [mùng một tháng Mười], en: [October first]}
      examples:
        - zh: 本店十月一日至三日暂停营业。
          reading: Běn diàn shíyuè yī rì zhì sān rì zàntíng yíngyè.
          vi: Cửa hàng tạm nghỉ từ mùng một đến mùng ba tháng Mười.
          en: This store will be closed from October first through third.
  relations:
    related: [十月, 日, 放假]
- headword: 十一月下旬
  traditional: 十一月下旬
  reading: shí yī yuè xià xún
  sino_vietnamese: thập nhất nguyệt hạ tuần
  frequency_level: 5
  senses:
    - sense_key: late_november
      pos: phrase
      definitions:
        zh: 十一月二十一日到月底的那段时间。
        vi: Quãng từ ngày 21 đến hết tháng Mười Một.
        en: The period from November 21 to the end of the month.
      equivalents: {vi: [cuối tháng Mười Một], en: [late November]}
      examples:
        - zh: 这批货最快也要十一月下旬才能到。
          reading: Zhè pī huò zuì kuài yě yào shíyīyuè xiàxún cái néng dào.
          vi: Lô hàng này nhanh nhất cũng phải cuối tháng Mười Một mới về.
          en: This shipment won't arrive until late November at the earliest.
  relations:
    related: [十一月]
- headword: 十二月上旬
  traditional: 十二月上旬
  reading: shí èr yuè shàng xún
  sino_vietnamese: thập nhị nguyệt thượng tuần
  frequency_level: 5
  senses:
    - sense_key: early_december
      pos: phrase
      definitions:
        zh: 十二月的头十天。
        vi: Mười ngày đầu của tháng Mười Hai.
        en: The first ten days of December.
      equivalents: {vi: [đầu tháng Mười Hai], en: [early December]}
      examples:
        - zh: 滑雪场预计十二月上旬开放。
          reading: Huáxuěchǎng yùjì shí'èryuè shàngxún kāifàng.
          vi: Khu trượt tuyết dự kiến mở cửa vào đầu tháng Mười Hai.
          en: The ski resort expects to open in early December.
  relations:
    related: [十二月]
