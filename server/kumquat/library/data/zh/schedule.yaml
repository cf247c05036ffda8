- headword: 周一
  traditional: 週一
  reading: zhōu yī
  sino_vietnamese: chu nhất
  frequency_level: 2
  senses:
    - sense_key: monday
      pos: noun
      definitions:
        zh: 周末过后的第一天。
        vi: Ngày đầu tiên sau kỳ nghỉ cuối tuần.
        en: The first day after the weekend.
      equivalents: {vi: [thứ Hai], en: [Monday]}
      examples:
        - zh: 学校周一有升旗仪式，必须穿校服。
          reading: Xuéxiào zhōuyī yǒu shēngqí yíshì, bìxū chuān xiàofú.
          vi: Thứ Hai trường có lễ chào cờ nên phải mặc đồng phục.
          en: There's a flag ceremony at school on Monday, so we have to wear our uniforms.
  relations:
    collocation: [周一到周五]
    synonym: [星期一]
    related: [周二, 周]
- headword: 周二
  traditional: 週二
  reading: zhōu èr
  sino_vietnamese: chu nhị
  frequency_level: 2
  senses:
    - sense_key: tuesday
      pos: noun
      definitions:
        zh: 一周里的第二个工作日。
        vi: Ngày đến ngay sau thứ Hai.
        en: The second day of the working week.
      equivalents: {vi: [thứ Ba], en: [Tuesday]}
      examples:
        - zh: 您的西装周二就能洗好。
          reading: Nín de xīzhuāng zhōu'èr jiù néng xǐhǎo.
          vi: Bộ vest của anh đến thứ Ba là giặt xong.
          en: Your suit will be cleaned and ready by Tuesday.
  relations:
    collocation: [下周二]
    synonym: [星期二]
    related: [周一, 周三]
- headword: 周三
  traditional: 週三
  reading: zhōu sān
  sino_vietnamese: chu tam
  frequency_level: 2
  senses:
    - sense_key: wednesday
      pos: noun
      definitions:
        zh: 五个工作日正中间的那一天。
        vi: Ngày nằm chính giữa năm ngày làm việc.
        en: The middle day of the working week.
      equivalents: {vi: [thứ Tư], en: [Wednesday]}
      examples:
        - zh: 怎么才周三？我已经想放假了。
          reading: Zěnme cái zhōusān? Wǒ yǐjīng xiǎng fàngjià le.
          vi: Sao mới thứ Tư thôi nhỉ? Tôi đã muốn nghỉ rồi.
          en: How is it only Wednesday? I already need a break.
  relations:
    collocation: [每周三]
    synonym: [星期三]
    related: [周二, 周四]
- headword: 周四
  traditional: 週四
  reading: zhōu sì
  sino_vietnamese: chu tứ
  frequency_level: 2
  senses:
    - sense_key: thursday
      pos: noun
      definitions:
        zh: 周三和周五之间的那一天。
        vi: Ngày ở giữa thứ Tư và thứ Sáu.
        en: The day between Wednesday and Friday.
      equivalents: {vi: [thứ Năm], en: [Thursday]}
      examples:
        - zh: 周四的夜班谁能跟我换一下？
          reading: Zhōusì de yèbān shéi néng gēn wǒ huàn yīxià?
          vi: Có ai đổi giúp tôi ca đêm thứ Năm được không?
          en: Can anyone swap with me for Thursday's night shift?
  relations:
    collocation: [上周四]
    synonym: [星期四]
    related: [周三, 周五]
- headword: 周五
  traditional: 週五
  reading: zhōu wǔ
  sino_vietnamese: chu ngũ
  frequency_level: 2
  senses:
    - sense_key: friday
      pos: noun
      definitions:
        zh: 周末以前的最后一个工作日。
        vi: Ngày làm việc cuối cùng trước kỳ nghỉ cuối tuần.
        en: The last working day before the weekend.
      equivalents: {vi: [thứ Sáu], en: [Friday]}
      examples:
        - zh: 我们公司周五可以穿牛仔裤。
          reading: Wǒmen gōngsī zhōuwǔ kěyǐ chuān niúzǎikù.
          vi: Ở công ty tôi, thứ Sáu được mặc quần jean.
          en: We can wear jeans to the office on Fridays.
  relations:
    collocation: [周一到周五]
    synonym: [星期五]
    related: [周四, 周六]
- headword: 周六
  traditional: 週六
  reading: zhōu liù
  sino_vietnamese: chu lục
  frequency_level: 2
  senses:
    - sense_key: saturday
      pos: noun
      definitions:
        zh: 周末两天里的头一天。
        vi: Ngày đầu trong hai ngày cuối tuần.
        en: The first of the two weekend days.
      equivalents: {vi: [thứ Bảy], en: [Saturday]}
      examples:
        - zh: 周六我得送女儿去学画画。
          reading: Zhōuliù wǒ děi sòng nǚ'ér qù xué huàhuà.
          vi: Thứ Bảy tôi phải đưa con gái đi học vẽ.
          en: I have to take my daughter to art class on Saturday.
  relations:
    collocation: [本周六]
    synonym: [星期六]
    related: [周日, 周末]
- headword: 周日
  traditional: 週日
  reading: zhōu rì
  sino_vietnamese: chu nhật
  frequency_level: 2
  senses:
    - sense_key: sunday
      pos: noun
      definitions:
        zh: 周六的下一天，多数人不上班。
        vi: Ngày sau thứ Bảy, phần lớn mọi người được nghỉ.
        en: The day after Saturday, when most people are off work.
      equivalents: {vi: [Chủ nhật], en: [Sunday]}
      examples:
        - zh: 他的作业总是拖到周日晚上才写。
          reading: Tā de zuòyè zǒngshì tuōdào zhōurì wǎnshang cái xiě.
          vi: Nó toàn để đến tối Chủ nhật mới làm bài tập.
          en: He always leaves his homework until Sunday night.
  relations:
    collocation: [周六周日]
    synonym: [星期天, 星期日]
    related: [周末]
- headword: 星期日
  traditional: 星期日
  reading: xīng qī rì
  sino_vietnamese: tinh kỳ nhật
  frequency_level: 2
  senses:
    - sense_key: sunday
      pos: noun
      definitions:
        zh: 星期一的前一天，比“星期天”正式一些。
        vi: Ngày liền trước thứ Hai, cách gọi trang trọng hơn 星期天.
        en: The day before Monday; a little more formal than 星期天.
      equivalents: {vi: [Chủ nhật], en: [Sunday]}
      examples:
        - zh: 母亲节是五月的第二个星期日。
          reading: Mǔqīn Jié shì wǔyuè de dì-èr ge xīngqīrì.
          vi: Ngày của Mẹ là Chủ nhật thứ hai của tháng Năm.
          en: Mother's Day is the second Sunday in May.
  relations:
    collocation: [星期日上午]
    synonym: [星期天, 周日]
- headword: 礼拜
  traditional: 禮拜
  reading: lǐ bài
  sino_vietnamese: lễ bái
  frequency_level: 3
  senses:
    - sense_key: week
      pos: noun
      classifier: 个
      definitions:
        zh: 口语里指七天的时间，后面加数字表示星期几。
        vi: Khoảng bảy ngày trong khẩu ngữ; thêm số phía sau thì chỉ thứ mấy.
        en: A spoken word for seven days; with a number after it, it names a weekday.
      equivalents: {vi: [tuần, tuần lễ], en: [week]}
      examples:
        - zh: 这一袋米够我吃三个礼拜。
          reading: Zhè yī dài mǐ gòu wǒ chī sān ge lǐbài.
          vi: Túi gạo này đủ cho tôi ăn ba tuần.
          en: This bag of rice will last me three weeks.
    - sense_key: worship
      pos: noun
      definitions:
        zh: 信教的人向神行礼、祈祷的活动。
        vi: Buổi tín đồ cầu nguyện và tỏ lòng tôn kính với đấng mình thờ.
        en: An occasion on which believers pray and honor their god.
      equivalents: {vi: [buổi lễ], en: [religious service, worship]}
      examples:
        - zh: 教堂的礼拜十点结束。
          reading: Jiàotáng de lǐbài shí diǎn jiéshù.
          vi: Buổi lễ ở nhà thờ kết thúc lúc mười giờ.
          en: The church service ends at ten.
  relations:
    collocation: [下个礼拜]
    synonym: [星期, 周]
- headword: 月份
  traditional: 月份
  reading: yuè fèn
  sino_vietnamese: nguyệt phần
  frequency_level: 3
  senses:
    - sense_key: calendar_month
      pos: noun
      classifier: 个
      definitions:
        zh: 一年十二个月里的某一个。
        vi: Một trong mười hai phần của năm theo lịch.
        en: A particular one of the twelve parts of the calendar year.
      equivalents: {vi: [tháng], en: [month]}
      examples:
        - zh: 荔枝一般几月份上市？
          reading: Lìzhī yībān jǐ yuèfèn shàngshì?
          vi: Thường thì tháng mấy vào mùa vải?
          en: What month do lychees usually come into season?
  relations:
    collocation: [一月份]
    synonym: [月]
    related: [日期]
- headword: 日期
  traditional: 日期
  reading: rì qī
  sino_vietnamese: nhật kỳ
  frequency_level: 3
  senses:
    - sense_key: date
      pos: noun
      classifier: 个
      definitions:
        zh: 某件事发生的具体的年、月、日。
        vi: Mốc cụ thể trên lịch mà một việc diễn ra.
        en: The exact day, month and year of an event.
      equivalents: {vi: [ngày, ngày tháng], en: [date]}
      examples:
        - zh: 请在名字下面写上今天的日期。
          reading: Qǐng zài míngzi xiàmiàn xiěshang jīntiān de rìqī.
          vi: Vui lòng ghi ngày hôm nay bên dưới tên.
          en: Please write today's date under your name.
  relations:
    collocation: [生产日期, 出生日期]
    related: [日子, 月份]
- headword: 日子
  traditional: 日子
  reading: rì zi
  sino_vietnamese: nhật tử
  frequency_level: 2
  senses:
    - sense_key: particular_day
      pos: noun
      classifier: 个
      definitions:
        zh: 选定的或有特别意义的一天。
        vi: Một hôm được chọn sẵn hoặc có ý nghĩa đặc biệt.
        en: A day that is chosen or has special meaning.
      equivalents: {vi: [ngày], en: [day, date]}
      examples:
        - zh: 又是花又是蛋糕，今天是什么日子？
          reading: Yòu shì huā yòu shì dàngāo, jīntiān shì shénme rìzi?
          vi: Nào hoa nào bánh, hôm nay là ngày gì thế?
          en: Flowers and cake! What's so special about today?
    - sense_key: life
      pos: noun
      definitions:
        zh: 每天的生活和生活的好坏。
        vi: Việc sinh sống hằng ngày, xét về mặt sướng hay khổ.
        en: Daily living and how easy or hard it is.
      equivalents: {vi: [cuộc sống], en: [life]}
      examples:
        - zh: 路修通以后，村里的日子好多了。
          reading: Lù xiūtōng yǐhòu, cūn li de rìzi hǎo duō le.
          vi: Từ khi có đường, cuộc sống trong làng khá hơn nhiều.
          en: Life in the village has been much better since the road opened.
    - sense_key: period
      pos: noun
      classifier: 段
      definitions:
        zh: 由若干天组成的一段时间。
        vi: Một quãng thời gian gồm nhiều ngày.
        en: A stretch of time lasting a number of days.
      equivalents: {vi: [dạo, thời gian], en: [days, time]}
      examples:
        - zh: 我住院那段日子，多亏了你。
          reading: Wǒ zhùyuàn nà duàn rìzi, duōkuīle nǐ.
          vi: Dạo tôi nằm viện, may mà có chị.
          en: I was lucky to have you during my time in the hospital.
  relations:
    collocation: [过日子]
    related: [日期, 生活, 天]
- headword: 昨晚
  traditional: 昨晚
  reading: zuó wǎn
  sino_vietnamese: tạc vãn
  frequency_level: 2
  senses:
    - sense_key: last_night
      pos: noun
      definitions:
        zh: 昨天天黑以后的那段时间。
        vi: Khoảng thời gian sau khi trời tối của ngày hôm qua.
        en: The hours after dark yesterday.
      equivalents: {vi: [tối qua, đêm qua], en: [last night]}
      examples:
        - zh: 你昨晚说梦话了，知道吗？
          reading: Nǐ zuówǎn shuō mènghuà le, zhīdào ma?
          vi: Đêm qua anh nói mê đấy, anh biết không?
          en: Did you know you were talking in your sleep last night?
  relations:
    collocation: [昨晚的事]
    related: [昨天, 今晚]
- headword: 早晨
  traditional: 早晨
  reading: zǎo chen
  sino_vietnamese: tảo thần
  frequency_level: 3
  senses:
    - sense_key: early_morning
      pos: noun
      classifier: 个
      definitions:
        zh: 从天快亮到八九点钟的一段时间。
        vi: Khoảng từ lúc trời hửng sáng đến tám, chín giờ.
        en: The time from dawn until eight or nine o'clock.
      equivalents: {vi: [sáng sớm, buổi sáng], en: [morning, early morning]}
      examples:
        - zh: 早晨的草地上全是露水。
          reading: Zǎochen de cǎodì shang quán shì lùshui.
          vi: Sáng sớm, bãi cỏ đẫm sương.
          en: The grass is covered with dew in the early morning.
  relations:
    collocation: [每天早晨]
    synonym: [早上]
    antonym: [傍晚]
- headword: 傍晚
  traditional: 傍晚
  reading: bàng wǎn
  sino_vietnamese: bạng vãn
  frequency_level: 3
  senses:
    - sense_key: dusk
      pos: noun
      definitions:
        zh: 太阳落山、天快要黑的时候。
        vi: Lúc mặt trời lặn, trời sắp tối.
        en: The time when the sun goes down and it starts to get dark.
      equivalents: {vi: [chiều tối, chập tối], en: [dusk, early evening]}
      examples:
        - zh: 一到傍晚，渔船就陆续回来了。
          reading: Yī dào bàngwǎn, yúchuán jiù lùxù huílái le.
          vi: Cứ chập tối là thuyền cá lại lần lượt trở về.
          en: At dusk, the fishing boats come back one after another.
  relations:
    collocation: [傍晚时分]
    antonym: [早晨]
    related: [晚上]
- headword: 半夜
  traditional: 半夜
  reading: bàn yè
  sino_vietnamese: bán dạ
  frequency_level: 3
  senses:
    - sense_key: middle_of_night
      pos: noun
      definitions:
        zh: 夜里十二点前后，也泛指夜很深的时候。
        vi: Khoảng mười hai giờ đêm, cũng chỉ chung lúc đã rất khuya.
        en: Around twelve at night, or any very late hour.
      equivalents: {vi: [nửa đêm], en: [midnight, middle of the night]}
      examples:
        - zh: 我半夜饿醒了，起来煮了碗面。
          reading: Wǒ bànyè èxǐng le, qǐlái zhǔle wǎn miàn.
          vi: Nửa đêm đói quá tỉnh giấc, tôi dậy nấu bát mì.
          en: I woke up hungry in the middle of the night and made some noodles.
  relations:
    collocation: [三更半夜]
    related: [夜, 晚上]
- headword: 当时
  traditional: 當時
  reading: dāng shí
  sino_vietnamese: đương thời
  frequency_level: 2
  senses:
    - sense_key: at_that_time
      pos: noun
      definitions:
        zh: 过去某件事发生的那个时候。
        vi: Thời điểm một việc trong quá khứ xảy ra.
        en: The moment when some past event took place.
      equivalents: {vi: [lúc đó, khi ấy], en: [at the time, then]}
      examples:
        - zh: 当时天太黑，我没看清他的脸。
          reading: Dāngshí tiān tài hēi, wǒ méi kànqīng tā de liǎn.
          vi: Lúc đó trời tối quá, tôi không nhìn rõ mặt anh ta.
          en: It was too dark at the time for me to see his face.
  relations:
    collocation: [当时的情况]
    related: [现在, 后来, 时候]
- headword: 同时
  traditional: 同時
  reading: tóng shí
  sino_vietnamese: đồng thời
  frequency_level: 2
  senses:
    - sense_key: simultaneously
      pos: adverb
      definitions:
        zh: 表示几件事在同一个时候发生。
        vi: Cho biết mấy việc xảy ra vào đúng một thời điểm.
        en: Shows that several things happen at one moment.
      equivalents: {vi: [cùng lúc, đồng thời], en: [at the same time, simultaneously]}
      examples:
        - zh: 你们别同时说，一个一个来。
          reading: Nǐmen bié tóngshí shuō, yī ge yī ge lái.
          vi: Các em đừng nói cùng lúc, từng người một thôi.
          en: Don't all talk at the same time. Take turns.
    - sense_key: moreover
      pos: conjunction
      definitions:
        zh: 用来补充另一个同样成立的方面。
        vi: Dùng để thêm một mặt khác cũng đúng như vậy.
        en: Adds another point that is equally true.
      equivalents: {vi: [đồng thời], en: [also, as well]}
      examples:
        - zh: 她是这家店的老板，同时也是厨师。
          reading: Tā shì zhè jiā diàn de lǎobǎn, tóngshí yě shì chúshī.
          vi: Chị ấy là chủ quán, đồng thời cũng là đầu bếp.
          en: She owns the restaurant and is its chef as well.
  relations:
    collocation: [与此同时]
    related: [一起, 一边, 并且]
- headword: 目前
  traditional: 目前
  reading: mù qián
  sino_vietnamese: mục tiền
  frequency_level: 3
  senses:
    - sense_key: at_present
      pos: noun
      definitions:
        zh: 说话时所在的这一段时间。
        vi: Giai đoạn đang diễn ra vào lúc nói.
        en: The period in which one is speaking.
      equivalents: {vi: [hiện nay, hiện tại], en: [at present, currently]}
      examples:
        - zh: 这种病目前还没有疫苗。
          reading: Zhè zhǒng bìng mùqián hái méiyǒu yìmiáo.
          vi: Bệnh này hiện nay vẫn chưa có vắc xin.
          en: There is currently no vaccine for this disease.
  relations:
    collocation: [到目前为止]
    synonym: [现在]
    related: [暂时]
- headword: 上次
  traditional: 上次
  reading: shàng cì
  sino_vietnamese: thượng thứ
  frequency_level: 2
  senses:
    - sense_key: last_time
      pos: noun
      definitions:
        zh: 在这一次以前最近的那一次。
        vi: Dịp gần nhất đã qua so với dịp này.
        en: The most recent occasion before this one.
      equivalents: {vi: [lần trước], en: [last time]}
      examples:
        - zh: 你上次推荐的那本书叫什么？
          reading: Nǐ shàng cì tuījiàn de nà běn shū jiào shénme?
          vi: Cuốn sách lần trước cậu giới thiệu tên là gì nhỉ?
          en: What was that book you recommended last time?
  relations:
    collocation: [上次见面]
    antonym: [下次]
    related: [这次, 次]
- headword: 这次
  traditional: 這次
  reading: zhè cì
  sino_vietnamese: giá thứ
  frequency_level: 2
  senses:
    - sense_key: this_time
      pos: pronoun
      definitions:
        zh: 指正在发生或正在说的这一回。
        vi: Chỉ dịp đang diễn ra hoặc đang được nói tới.
        en: Refers to the occasion now happening or being discussed.
      equivalents: {vi: [lần này], en: [this time]}
      examples:
        - zh: 这次的蛋糕总算没烤焦。
          reading: Zhè cì de dàngāo zǒngsuàn méi kǎojiāo.
          vi: Lần này thì bánh không bị cháy nữa rồi.
          en: This time I finally managed not to burn the cake.
  relations:
    related: [上次, 下次, 次]
- headword: 最早
  traditional: 最早
  reading: zuì zǎo
  sino_vietnamese: tối tảo
  frequency_level: 3
  senses:
    - sense_key: earliest
      pos: adjective
      definitions:
        zh: 时间比其他的都靠前。
        vi: Có thời điểm trước tất cả những cái còn lại.
        en: Coming before all the others in time.
      equivalents: {vi: [sớm nhất], en: [earliest]}
      examples:
        - zh: 我最早的记忆是跟爷爷去河边钓鱼。
          reading: Wǒ zuì zǎo de jìyì shì gēn yéye qù hébiān diàoyú.
          vi: Ký ức sớm nhất của tôi là lần theo ông nội ra sông câu cá.
          en: My earliest memory is of going fishing at the river with my grandpa.
    - sense_key: at_the_earliest
      pos: adverb
      definitions:
        zh: 表示事情不会在所说的时间以前发生。
        vi: Cho biết sự việc không thể xảy ra trước thời điểm được nêu.
        en: Shows that something will not happen before the time mentioned.
      equivalents: {vi: [sớm nhất], en: [at the earliest]}
      examples:
        - zh: 检查结果最早也要后天才出来。
          reading: Jiǎnchá jiéguǒ zuì zǎo yě yào hòutiān cái chūlái.
          vi: Sớm nhất cũng phải ngày kia mới có kết quả xét nghiệm.
          en: The test results will be out the day after tomorrow at the earliest.
    - sense_key: originally
      pos: adverb
      definitions:
        zh: 在一样事物刚出现的时候。
        vi: Vào thời một sự vật mới xuất hiện.
        en: At the time when something began.
      equivalents: {vi: [ban đầu, thoạt đầu], en: [originally, at first]}
      examples:
        - zh: 这个美术馆最早是一家工厂。
          reading: Zhège měishùguǎn zuì zǎo shì yī jiā gōngchǎng.
          vi: Bảo tàng mỹ thuật này ban đầu là một nhà máy.
          en: This art museum was originally a factory.
  relations:
    collocation: [最早一班]
    antonym: [最后]
    related: [最, 早]
- headword: 提前
  traditional: 提前
  reading: tí qián
  sino_vietnamese: đề tiền
  frequency_level: 2
  senses:
    - sense_key: in_advance
      pos: adverb
      definitions:
        zh: 在预定的时间到来以前就做。
        vi: Làm khi thời điểm đã định còn chưa tới.
        en: Before the set or expected time.
      equivalents: {vi: [trước, sớm], en: [in advance, early]}
      examples:
        - zh: 你要来怎么不提前说一声？
          reading: Nǐ yào lái zěnme bù tíqián shuō yī shēng?
          vi: Cậu đến sao không báo trước một tiếng?
          en: Why didn't you tell me in advance that you were coming?
    - sense_key: move_earlier
      pos: verb
      definitions:
        zh: 把原来定好的时间往前改。
        vi: Đổi thời điểm đã định sang một lúc sớm hơn.
        en: To change a planned time to an earlier one.
      equivalents: {vi: [dời lên, đẩy sớm], en: [move up, bring forward]}
      examples:
        - zh: 面试从下午提前到了上午十点。
          reading: Miànshì cóng xiàwǔ tíqián dàole shàngwǔ shí diǎn.
          vi: Buổi phỏng vấn được dời từ chiều lên mười giờ sáng.
          en: The interview was moved up from the afternoon to ten in the morning.
  relations:
    collocation: [提前预约, 提前结束]
    antonym: [推迟]
- headword: 推迟
  traditional: 推遲
  reading: tuī chí
  sino_vietnamese: thôi trì
  frequency_level: 3
  senses:
    - sense_key: postpone
      pos: verb
      definitions:
        zh: 把原来定好的时间往后改。
        vi: Đổi thời điểm đã định sang một lúc muộn hơn.
        en: To change a planned time to a later one.
      equivalents: {vi: [hoãn, lùi lại], en: [postpone, put off]}
      examples:
        - zh: 操场还在修，运动会推迟到下个月。
          reading: Cāochǎng hái zài xiū, yùndònghuì tuīchí dào xià ge yuè.
          vi: Sân trường còn đang sửa nên hội thao hoãn sang tháng sau.
          en: The field is still being repaired, so sports day is postponed until next month.
  relations:
    collocation: [推迟出发]
    antonym: [提前]
    related: [取消]
- headword: 取消
  traditional: 取消
  reading: qǔ xiāo
  sino_vietnamese: thủ tiêu
  frequency_level: 3
  senses:
    - sense_key: cancel
      pos: verb
      definitions:
        zh: 使定好的事不再进行，或使原有的资格不再有效。
        vi: Làm cho việc đã định không diễn ra, hoặc một quyền không còn hiệu lực.
        en: To stop a planned event from happening or end a right.
      equivalents: {vi: [hủy, hủy bỏ], en: [cancel, call off]}
      examples:
        - zh: 歌手病了，今晚的演唱会取消了。
          reading: Gēshǒu bìng le, jīnwǎn de yǎnchànghuì qǔxiāo le.
          vi: Ca sĩ bị ốm nên đêm nhạc tối nay bị hủy.
          en: The singer is sick, so tonight's concert has been canceled.
  relations:
    collocation: [取消订单]
    related: [推迟, 停止]
- headword: 安排
  traditional: 安排
  reading: ān pái
  sino_vietnamese: an bài
  frequency_level: 2
  senses:
    - sense_key: arrange
      pos: verb
      definitions:
        zh: 事先定好时间、人员或做事的顺序。
        vi: Định trước thời gian, người làm hay thứ tự công việc.
        en: To settle beforehand the time, people or order for something.
      equivalents: {vi: [sắp xếp, bố trí], en: [arrange, schedule]}
      examples:
        - zh: 公司安排了一位老员工带我。
          reading: Gōngsī ānpáile yī wèi lǎo yuángōng dài wǒ.
          vi: Công ty bố trí một nhân viên lâu năm kèm tôi.
          en: The company arranged for a longtime employee to train me.
    - sense_key: plans
      pos: noun
      definitions:
        zh: 已经定好要做的事。
        vi: Những việc đã định sẽ làm.
        en: Things that one has already decided to do.
      equivalents: {vi: [kế hoạch, lịch], en: [plan, arrangement]}
      examples:
        - zh: 不巧，那天我已经有别的安排了。
          reading: Bùqiǎo, nà tiān wǒ yǐjīng yǒu biéde ānpái le.
          vi: Tiếc quá, hôm đó tôi có kế hoạch khác rồi.
          en: Unfortunately, I already have other plans that day.
  relations:
    collocation: [安排时间, 日程安排]
    related: [计划, 组织]
- headword: 约
  traditional: 約
  reading: yuē
  sino_vietnamese: ước
  frequency_level: 2
  senses:
    - sense_key: make_appointment
      pos: verb
      definitions:
        zh: 跟别人商量好见面的时间或地点。
        vi: Thống nhất với người khác về giờ hoặc nơi gặp.
        en: To agree with someone on when or where to meet.
      equivalents: {vi: [hẹn], en: [arrange, make an appointment]}
      examples:
        - zh: 我跟房东约了三点看房。
          reading: Wǒ gēn fángdōng yuēle sān diǎn kàn fáng.
          vi: Tôi hẹn chủ nhà ba giờ đến xem phòng.
          en: I arranged with the landlord to see the apartment at three.
    - sense_key: invite
      pos: verb
      definitions:
        zh: 请别人跟自己一起去做某事。
        vi: Ngỏ lời để người khác cùng đi làm gì với mình.
        en: To ask someone to go and do something with you.
      equivalents: {vi: [rủ, mời], en: [invite, ask out]}
      examples:
        - zh: 他想约她看电影，又不敢开口。
          reading: Tā xiǎng yuē tā kàn diànyǐng, yòu bù gǎn kāikǒu.
          vi: Cậu ấy muốn rủ cô ấy đi xem phim mà không dám mở lời.
          en: He wants to ask her out to a movie but can't work up the nerve.
    - sense_key: approximately
      pos: adverb
      definitions:
        zh: 用在数量前面，表示不十分准确，多用于书面语。
        vi: Đặt trước số lượng để chỉ con số gần đúng, hay dùng trong văn viết.
        en: Precedes a figure that is not exact, mostly in writing.
      equivalents: {vi: [khoảng, ước chừng], en: [approximately, about]}
      examples:
        - zh: 这座大桥全长约两公里。
          reading: Zhè zuò dàqiáo quán cháng yuē liǎng gōnglǐ.
          vi: Cây cầu này dài khoảng hai cây số.
          en: The bridge is approximately two kilometers long.
  relations:
    collocation: [约好]
    related: [约会, 预约, 邀请]
- headword: 约会
  traditional: 約會
  reading: yuē huì
  sino_vietnamese: ước hội
  frequency_level: 3
  senses:
    - sense_key: date
      pos: noun
      classifier: 个
      definitions:
        zh: 事先说好的见面，多指恋人之间的。
        vi: Cuộc gặp đã định trước, thường là của hai người yêu nhau.
        en: A meeting agreed on beforehand, usually a romantic one.
      equivalents: {vi: [cuộc hẹn, buổi hẹn hò], en: [date, appointment]}
      examples:
        - zh: 还喷了香水，今晚有约会吧？
          reading: Hái pēnle xiāngshuǐ, jīnwǎn yǒu yuēhuì ba?
          vi: Còn xịt cả nước hoa, tối nay có hẹn chứ gì?
          en: You've even put on perfume. Got a date tonight?
    - sense_key: go_on_date
      pos: verb
      definitions:
        zh: 跟喜欢的人一起出去。
        vi: Đi chơi riêng với người mình có tình cảm.
        en: To go out with someone you are attracted to.
      equivalents: {vi: [hẹn hò], en: [date, go on a date]}
      examples:
        - zh: 爸妈年轻时常在这个湖边约会。
          reading: Bà mā niánqīng shí cháng zài zhège hú biān yuēhuì.
          vi: Hồi trẻ bố mẹ tôi hay hẹn hò bên hồ này.
          en: My parents used to go on dates by this lake when they were young.
  relations:
    collocation: [第一次约会]
    related: [约, 见面]
- headword: 预约
  traditional: 預約
  reading: yù yuē
  sino_vietnamese: dự ước
  frequency_level: 3
  senses:
    - sense_key: book_ahead
      pos: verb
      definitions:
        zh: 事先定好接受服务或参观的时间。
        vi: Đăng ký từ trước giờ được phục vụ hoặc vào tham quan.
        en: To fix a time beforehand for a service or a visit.
      equivalents: {vi: [đặt lịch, hẹn trước], en: [book, make an appointment]}
      examples:
        - zh: 你好，我想预约明天下午洗牙。
          reading: Nǐ hǎo, wǒ xiǎng yùyuē míngtiān xiàwǔ xǐ yá.
          vi: Chào chị, tôi muốn đặt lịch lấy cao răng chiều mai.
          en: Hello, I'd like to book a teeth cleaning for tomorrow afternoon.
    - sense_key: appointment
      pos: noun
      classifier: 个
      definitions:
        zh: 事先定好的服务或见面的时间。
        vi: Giờ được phục vụ hay gặp mặt đã đăng ký từ trước.
        en: A time fixed beforehand for a service or a meeting.
      equivalents: {vi: [lịch hẹn], en: [appointment, reservation]}
      examples:
        - zh: 找陈律师？请问您有预约吗？
          reading: Zhǎo Chén lǜshī? Qǐngwèn nín yǒu yùyuē ma?
          vi: Anh tìm luật sư Trần ạ? Anh có lịch hẹn trước không?
          en: You're here to see Mr. Chen, the lawyer? Do you have an appointment?
  relations:
    collocation: [提前预约, 预约看病]
    related: [订, 约]
- headword: 通知
  traditional: 通知
  reading: tōng zhī
  sino_vietnamese: thông tri
  frequency_level: 2
  senses:
    - sense_key: notify
      pos: verb
      definitions:
        zh: 把需要知道的事告诉有关的人。
        vi: Cho những người liên quan biết việc họ cần biết.
        en: To tell the people concerned what they need to know.
      equivalents: {vi: [thông báo, báo], en: [notify, inform]}
      examples:
        - zh: 换了教室怎么没人通知我？
          reading: Huànle jiàoshì zěnme méi rén tōngzhī wǒ?
          vi: Đổi phòng học sao không ai báo cho tớ?
          en: Why didn't anyone inform me that the classroom had changed?
    - sense_key: notice
      pos: noun
      classifier: 个
      definitions:
        zh: 告诉大家某件事的文字或消息。
        vi: Văn bản hay tin nhắn cho mọi người biết một việc.
        en: A text or message that announces something.
      equivalents: {vi: [thông báo], en: [notice, notification]}
      examples:
        - zh: 通知上说，下个月起物业费要涨。
          reading: Tōngzhī shang shuō, xià ge yuè qǐ wùyèfèi yào zhǎng.
          vi: Thông báo ghi là từ tháng sau phí quản lý sẽ tăng.
          en: The notice says the maintenance fee is going up next month.
  relations:
    collocation: [等通知, 放假通知]
    related: [告诉, 消息]
- headword: 提醒
  traditional: 提醒
  reading: tí xǐng
  sino_vietnamese: đề tỉnh
  frequency_level: 3
  senses:
    - sense_key: remind
      pos: verb
      definitions:
        zh: 对别人说一声，让他别忘了或多注意。
        vi: Nói cho người khác nhớ hoặc để ý đến một việc.
        en: To say something so that a person remembers or takes care.
      equivalents: {vi: [nhắc, nhắc nhở], en: [remind, warn]}
      examples:
        - zh: 路过超市的时候提醒我买酱油。
          reading: Lùguò chāoshì de shíhou tíxǐng wǒ mǎi jiàngyóu.
          vi: Lúc đi qua siêu thị nhắc em mua nước tương nhé.
          en: Remind me to buy soy sauce when we pass the supermarket.
  relations:
    collocation: [谢谢提醒]
    related: [记得, 通知, 注意]
- headword: 改
  traditional: 改
  reading: gǎi
  sino_vietnamese: cải
  frequency_level: 2
  senses:
    - sense_key: change
      pos: verb
      definitions:
        zh: 把原来的换成不一样的。
        vi: Làm cho khác đi so với lúc đầu.
        en: To make something different from what it was.
      equivalents: {vi: [đổi], en: [change, switch]}
      examples:
        - zh: 这条街什么时候改名字了？
          reading: Zhè tiáo jiē shénme shíhou gǎi míngzi le?
          vi: Con phố này đổi tên từ bao giờ thế?
          en: When did they change the name of this street?
    - sense_key: revise
      pos: verb
      definitions:
        zh: 修整文章、衣服等，使它更合适。
        vi: Chỉnh bài viết, quần áo cho tốt hơn hay vừa hơn.
        en: To adjust a text or garment so that it is better.
      equivalents: {vi: [sửa, chỉnh sửa], en: [revise, alter]}
      examples:
        - zh: 这份简历我已经改了五遍。
          reading: Zhè fèn jiǎnlì wǒ yǐjīng gǎile wǔ biàn.
          vi: Bản sơ yếu lý lịch này tôi đã sửa năm lần rồi.
          en: I've already revised this résumé five times.
    - sense_key: correct_fault
      pos: verb
      definitions:
        zh: 去掉自己的错误或坏习惯。
        vi: Bỏ đi lỗi lầm hay thói xấu của mình.
        en: To get rid of a fault or bad habit.
      equivalents: {vi: [sửa, bỏ], en: [correct, break]}
      examples:
        - zh: 他咬指甲的毛病一直改不了。
          reading: Tā yǎo zhǐjia de máobìng yīzhí gǎi bu liǎo.
          vi: Cái tật cắn móng tay của nó mãi không sửa được.
          en: He has never managed to break his habit of biting his nails.
  relations:
    collocation: [改时间, 改天]
    related: [改变, 换]
- headword: 改变
  traditional: 改變
  reading: gǎi biàn
  sino_vietnamese: cải biến
  frequency_level: 2
  senses:
    - sense_key: change
      pos: verb
      definitions:
        zh: 变得或使事物变得跟以前明显不同。
        vi: Trở nên hoặc làm cho khác hẳn trước kia.
        en: To become or make clearly different from before.
      equivalents: {vi: [thay đổi], en: [change, transform]}
      examples:
        - zh: 那位老师的一句话改变了我的一生。
          reading: Nà wèi lǎoshī de yī jù huà gǎibiànle wǒ de yīshēng.
          vi: Một câu nói của người thầy ấy đã thay đổi cả đời tôi.
          en: One remark from that teacher changed my whole life.
    - sense_key: a_change
      pos: noun
      definitions:
        zh: 跟以前不一样的地方。
        vi: Điểm đã khác đi so với trước.
        en: A way in which something differs from before.
      equivalents: {vi: [sự thay đổi], en: [change]}
      examples:
        - zh: 当了妈妈以后，你最大的改变是什么？
          reading: Dāngle māma yǐhòu, nǐ zuì dà de gǎibiàn shì shénme?
          vi: Từ khi làm mẹ, thay đổi lớn nhất ở chị là gì?
          en: What's the biggest change in you since becoming a mother?
  relations:
    collocation: [改变计划]
    related: [改, 变化, 变]
- headword: 赶
  traditional: 趕
  reading: gǎn
  sino_vietnamese: cản
  frequency_level: 3
  senses:
    - sense_key: rush_to_catch
      pos: verb
      definitions:
        zh: 急着去某个地方，免得错过时间或车。
        vi: Đi gấp đến một nơi để không lỡ giờ, lỡ xe.
        en: To go somewhere quickly so as not to miss a time or a ride.
      equivalents: {vi: [vội đi, chạy cho kịp], en: [rush, catch]}
      examples:
        - zh: 不聊了，我还要赶末班车。
          reading: Bù liáo le, wǒ hái yào gǎn mòbānchē.
          vi: Thôi nhé, tớ còn phải chạy cho kịp chuyến xe cuối.
          en: I can't stay and chat. I have to catch the last bus.
    - sense_key: rush_work
      pos: verb
      definitions:
        zh: 加快速度，争取按时做完。
        vi: Làm thật nhanh để xong đúng hạn.
        en: To work fast in order to finish on time.
      equivalents: {vi: [làm gấp], en: [rush]}
      examples:
        - zh: 她在图书馆赶论文，饭都没吃。
          reading: Tā zài túshūguǎn gǎn lùnwén, fàn dōu méi chī.
          vi: Cô ấy ngồi thư viện làm gấp luận văn, bỏ cả cơm.
          en: She's at the library rushing to finish her thesis and hasn't even eaten.
    - sense_key: drive_away
      pos: verb
      definitions:
        zh: 逼着人或动物离开，或者往前走。
        vi: Buộc người hay con vật rời đi hoặc tiến lên.
        en: To force a person or animal to leave or move along.
      equivalents: {vi: [đuổi, xua, lùa], en: [drive away, shoo, herd]}
      examples:
        - zh: 外婆坐在床边用扇子给我赶蚊子。
          reading: Wàipó zuò zài chuáng biān yòng shànzi gěi wǒ gǎn wénzi.
          vi: Bà ngoại ngồi bên giường phe phẩy quạt đuổi muỗi cho tôi.
          en: Grandma sat by my bed shooing away mosquitoes with a fan.
  relations:
    collocation: [赶时间, 赶飞机]
    related: [赶上, 追, 赶紧]
- headword: 耽误
  traditional: 耽誤
  reading: dān wu
  sino_vietnamese: đam ngộ
  frequency_level: 3
  senses:
    - sense_key: hold_up
      pos: verb
      definitions:
        zh: 因为拖延或占用了时间而影响该做的事。
        vi: Làm hỏng việc cần làm vì chậm trễ hoặc chiếm mất thì giờ.
        en: To get in the way of something by being slow or using up time.
      equivalents: {vi: [làm lỡ, làm chậm trễ], en: [delay, hold up]}
      examples:
        - zh: 不用送我了，别耽误你上班。
          reading: Bùyòng sòng wǒ le, bié dānwu nǐ shàngbān.
          vi: Không phải tiễn tôi đâu, kẻo lỡ giờ làm của anh.
          en: There's no need to see me off. I don't want to make you late for work.
  relations:
    collocation: [耽误时间]
    related: [影响, 迟到, 浪费]
- headword: 顺利
  traditional: 順利
  reading: shùn lì
  sino_vietnamese: thuận lợi
  frequency_level: 2
  senses:
    - sense_key: smooth
      pos: adjective
      definitions:
        zh: 事情进行中没有遇到什么困难。
        vi: Diễn ra mà không gặp trở ngại gì.
        en: Going ahead without running into trouble.
      equivalents: {vi: [thuận lợi, suôn sẻ], en: [smooth, smoothly]}
      examples:
        - zh: 签证办得比我想的顺利。
          reading: Qiānzhèng bàn de bǐ wǒ xiǎng de shùnlì.
          vi: Việc xin thị thực suôn sẻ hơn tôi tưởng.
          en: Getting the visa went more smoothly than I expected.
  relations:
    collocation: [工作顺利, 一切顺利]
    related: [成功, 幸运]
- headword: 坚持
  traditional: 堅持
  reading: jiān chí
  sino_vietnamese: kiên trì
  frequency_level: 2
  senses:
    - sense_key: persevere
      pos: verb
      definitions:
        zh: 有困难也一直做下去。
        vi: Vẫn tiếp tục làm dù gặp khó khăn.
        en: To go on doing something despite difficulty.
      equivalents: {vi: [kiên trì], en: [persist, keep up]}
      examples:
        - zh: 爷爷坚持写日记已经四十年了。
          reading: Yéye jiānchí xiě rìjì yǐjīng sìshí nián le.
          vi: Ông nội đã kiên trì viết nhật ký suốt bốn mươi năm.
          en: Grandpa has kept up his diary for forty years.
    - sense_key: insist
      pos: verb
      definitions:
        zh: 别人再怎么说也不改变自己的意见。
        vi: Giữ nguyên ý mình dù người khác nói thế nào.
        en: To hold to a position whatever others say.
      equivalents: {vi: [khăng khăng, nhất quyết], en: [insist]}
      examples:
        - zh: 我说各付各的，可他坚持要请客。
          reading: Wǒ shuō gè fù gè de, kě tā jiānchí yào qǐngkè.
          vi: Tôi bảo ai trả phần nấy nhưng anh ấy nhất quyết đòi mời.
          en: I said we should split the bill, but he insisted on paying.
  relations:
    collocation: [坚持到底, 坚持下去]
    antonym: [放弃]
    related: [继续]
- headword: 放弃
  traditional: 放棄
  reading: fàng qì
  sino_vietnamese: phóng khí
  frequency_level: 3
  senses:
    - sense_key: give_up
      pos: verb
      definitions:
        zh: 不再继续努力，或不再要原来有的东西。
        vi: Thôi không cố gắng nữa, hoặc không giữ thứ vốn có nữa.
        en: To stop trying, or to let go of something you had.
      equivalents: {vi: [từ bỏ, bỏ cuộc], en: [give up, abandon]}
      examples:
        - zh: 吉他我学了两个月就放弃了。
          reading: Jítā wǒ xuéle liǎng ge yuè jiù fàngqì le.
          vi: Tôi học ghi-ta được hai tháng thì bỏ.
          en: I gave up the guitar after just two months.
  relations:
    collocation: [放弃机会]
    antonym: [坚持]
- headword: 排队
  traditional: 排隊
  reading: pái duì
  sino_vietnamese: bài đội
  frequency_level: 2
  senses:
    - sense_key: line_up
      pos: verb
      definitions:
        zh: 一个跟着一个按顺序站好等着。
        vi: Đứng nối nhau theo thứ tự để chờ đến lượt.
        en: To stand one behind another and wait for a turn.
      equivalents: {vi: [xếp hàng], en: [line up, wait in line]}
      examples:
        - zh: 包子铺还没开门，外面就有人排队了。
          reading: Bāozipù hái méi kāimén, wàimiàn jiù yǒu rén páiduì le.
          vi: Tiệm bánh bao chưa mở cửa mà bên ngoài đã có người xếp hàng.
          en: People were lining up outside before the bun shop even opened.
  relations:
    collocation: [排队结账, 排队上车]
    related: [等, 等待]
- headword: 等待
  traditional: 等待
  reading: děng dài
  sino_vietnamese: đẳng đãi
  frequency_level: 3
  senses:
    - sense_key: await
      pos: verb
      definitions:
        zh: 先不行动，直到希望的人或事出现，比“等”正式。
        vi: Ở yên cho tới khi người hay việc mình mong xuất hiện, trang trọng hơn 等.
        en: To stay until someone or something comes; more formal than 等.
      equivalents: {vi: [chờ đợi, chờ], en: [wait, await]}
      examples:
        - zh: 村民们爬上屋顶等待救援。
          reading: Cūnmínmen páshang wūdǐng děngdài jiùyuán.
          vi: Dân làng trèo lên mái nhà chờ cứu hộ.
          en: The villagers climbed onto their roofs to await rescue.
  relations:
    collocation: [耐心等待]
    synonym: [等]
- headword: 过程
  traditional: 過程
  reading: guò chéng
  sino_vietnamese: quá trình
  frequency_level: 3
  senses:
    - sense_key: process
      pos: noun
      classifier: 个
      definitions:
        zh: 事情从开始到结束所经过的各个阶段。
        vi: Các bước mà một việc trải qua từ đầu đến cuối.
        en: The stages that something goes through from start to finish.
      equivalents: {vi: [quá trình], en: [process, course]}
      examples:
        - zh: 孩子们用照片记录了种子发芽的过程。
          reading: Háizimen yòng zhàopiàn jìlùle zhǒngzi fāyá de guòchéng.
          vi: Bọn trẻ chụp ảnh ghi lại quá trình hạt nảy mầm.
          en: The children took photos to record the process of a seed sprouting.
  relations:
    collocation: [整个过程]
    related: [经过, 结果]
- headword: 趟
  traditional: 趟
  reading: tàng
  sino_vietnamese: thảng
  frequency_level: 3
  senses:
    - sense_key: trip
      pos: classifier
      definitions:
        zh: 用来数去某个地方的次数，一去一回算一次。
        vi: Dùng để đếm số lần đi đến một nơi, cả đi lẫn về tính là một.
        en: Counts journeys to a place, with there and back as one.
      equivalents: {vi: [chuyến, lượt], en: [trip]}
      examples:
        - zh: 为了这个证明，我跑了三趟。
          reading: Wèile zhège zhèngmíng, wǒ pǎole sān tàng.
          vi: Vì tờ giấy xác nhận này mà tôi phải đi ba lượt.
          en: It took me three trips to get this certificate.
    - sense_key: scheduled_service
      pos: classifier
      definitions:
        zh: 用来数按时间开出的火车、公交车等。
        vi: Dùng để đếm tàu, xe chạy theo giờ định sẵn.
        en: Counts trains or buses that run to a timetable.
      equivalents: {vi: [chuyến], en: []}
      examples:
        - zh: 这趟车太挤，我们等下一趟吧。
          reading: Zhè tàng chē tài jǐ, wǒmen děng xià yī tàng ba.
          vi: Chuyến này đông quá, mình đợi chuyến sau đi.
          en: This bus is too crowded, so let's wait for the next one.
  relations:
    collocation: [白跑一趟]
    related: [次, 遍]
- headword: 顿
  traditional: 頓
  reading: dùn
  sino_vietnamese: đốn
  frequency_level: 3
  senses:
    - sense_key: meal
      pos: classifier
      definitions:
        zh: 用来数吃饭的次数。
        vi: Dùng để đếm số lần ăn.
        en: Counts the times that one eats.
      equivalents: {vi: [bữa], en: [meal]}
      examples:
        - zh: 这锅牛肉够咱们吃两顿。
          reading: Zhè guō niúròu gòu zánmen chī liǎng dùn.
          vi: Nồi thịt bò này đủ cho nhà mình ăn hai bữa.
          en: This pot of beef will do us for two meals.
    - sense_key: scolding
      pos: classifier
      definitions:
        zh: 用来数批评、打骂等行为的次数。
        vi: Dùng để đếm số lần mắng mỏ hay đánh đòn.
        en: Counts scoldings or beatings.
      equivalents: {vi: [trận], en: []}
      examples:
        - zh: 弟弟逃课，被爸爸骂了一顿。
          reading: Dìdi táokè, bèi bàba màle yī dùn.
          vi: Em trai tôi trốn học, bị bố mắng cho một trận.
          en: My brother skipped class and got a good scolding from Dad.
  relations:
    collocation: [大吃一顿, 一顿饭]
    related: [次, 饭]
- headword: 周一到周五
  traditional: 週一到週五
  reading: zhōu yī dào zhōu wǔ
  sino_vietnamese: chu nhất đáo chu ngũ
  frequency_level: 3
  senses:
    - sense_key: monday_to_friday
      pos: phrase
      definitions:
        zh: 一周里除了周末以外的五天。
        vi: Năm ngày trong tuần, không kể cuối tuần.
        en: The five days of the week outside the weekend.
      equivalents: {vi: [thứ Hai đến thứ Sáu], en: [Monday to Friday, weekdays]}
      examples:
        - zh: 儿子周一到周五住校，周末才回来。
          reading: Érzi zhōuyī dào zhōuwǔ zhù xiào, zhōumò cái huílái.
          vi: Con trai tôi ở nội trú từ thứ Hai đến thứ Sáu, cuối tuần mới về.
          en: My son boards at school Monday to Friday and only comes home on weekends.
  relations: {related: [周一, 周五]}
- headword: 下周二
  traditional: 下週二
  reading: xià zhōu èr
  sino_vietnamese: hạ chu nhị
  frequency_level: 4
  senses:
    - sense_key: next_tuesday
      pos: phrase
      definitions:
        zh: 下一个星期里的星期二。
        vi: Ngày thứ Ba của tuần kế tiếp.
        en: The Tuesday of the coming week.
      equivalents: {vi: [thứ Ba tuần sau], en: [next Tuesday]}
      examples:
        - zh: 伤口别碰水，下周二来拆线。
          reading: Shāngkǒu bié pèng shuǐ, xià zhōu'èr lái chāixiàn.
          vi: Đừng để vết thương dính nước, thứ Ba tuần sau đến cắt chỉ.
          en: Keep the wound dry and come back next Tuesday to have the stitches out.
  relations: {related: [下, 周二]}
- headword: 每周三
  traditional: 每週三
  reading: měi zhōu sān
  sino_vietnamese: mỗi chu tam
  frequency_level: 4
  senses:
    - sense_key: every_wednesday
      pos: phrase
      definitions:
        zh: 每个星期到了星期三的时候。
        vi: Cứ đến ngày thứ Tư, tuần nào cũng vậy.
        en: On the Wednesday of each week.
      equivalents: {vi: [thứ Tư hằng tuần], en: [every Wednesday]}
      examples:
        - zh: 这部动画片每周三更新一集。
          reading: Zhè bù dònghuàpiàn měi zhōusān gēngxīn yī jí.
          vi: Bộ phim hoạt hình này ra tập mới vào thứ Tư hằng tuần.
          en: A new episode of this cartoon comes out every Wednesday.
  relations: {related: [每, 周三]}
- headword: 上周四
  traditional: 上週四
  reading: shàng zhōu sì
  sino_vietnamese: thượng chu tứ
  frequency_level: 4
  senses:
    - sense_key: last_thursday
      pos: phrase
      definitions:
        zh: 刚过去的那个星期里的星期四。
        vi: Ngày thứ Năm của tuần vừa qua.
        en: The Thursday of the week just gone.
      equivalents: {vi: [thứ Năm tuần trước], en: [last Thursday]}
      examples:
        - zh: 这盒豆腐是上周四买的，还能吃吗？
          reading: Zhè hé dòufu shì shàng zhōusì mǎi de, hái néng chī ma?
          vi: Hộp đậu phụ này mua từ thứ Năm tuần trước, còn ăn được không?
          en: I bought this tofu last Thursday. Is it still good?
  relations: {related: [上, 周四]}
- headword: 本周六
  traditional: 本週六
  reading: běn zhōu liù
  sino_vietnamese: bản chu lục
  frequency_level: 4
  senses:
    - sense_key: this_saturday
      pos: phrase
      definitions:
        zh: 这个星期里的星期六，多用在通知里。
        vi: Ngày thứ Bảy của tuần hiện tại, hay dùng trong thông báo.
        en: The Saturday of the current week, as written in notices.
      equivalents: {vi: [thứ Bảy tuần này], en: [this Saturday]}
      examples:
        - zh: 新店本周六开业，饮料全部半价。
          reading: Xīn diàn běn zhōuliù kāiyè, yǐnliào quánbù bànjià.
          vi: Quán mới khai trương thứ Bảy tuần này, mọi đồ uống giảm nửa giá.
          en: Our new shop opens this Saturday with all drinks at half price.
  relations: {related: [本, 周六]}
- headword: 周六周日
  traditional: 週六週日
  reading: zhōu liù zhōu rì
  sino_vietnamese: chu lục chu nhật
  frequency_level: 4
  senses:
    - sense_key: saturday_and_sunday
      pos: phrase
      definitions:
        zh: 周末的两天。
        vi: Cả hai ngày cuối tuần.
        en: Both days of the weekend.
      equivalents: {vi: [thứ Bảy và Chủ nhật], en: [Saturday and Sunday]}
      examples:
        - zh: 湖边这条街周六周日不让汽车进。
          reading: Hú biān zhè tiáo jiē zhōuliù zhōurì bù ràng qìchē jìn.
          vi: Con phố ven hồ này cấm ô tô vào thứ Bảy và Chủ nhật.
          en: This lakeside street is closed to cars on Saturday and Sunday.
  relations: {related: [周六, 周日, 周末]}
- headword: 星期日上午
  traditional: 星期日上午
  reading: xīng qī rì shàng wǔ
  sino_vietnamese: tinh kỳ nhật thượng ngọ
  frequency_level: 4
  senses:
    - sense_key: sunday_morning
      pos: phrase
      definitions:
        zh: 星期天中午以前的那段时间。
        vi: Khoảng thời gian trước buổi trưa ngày Chủ nhật.
        en: The hours before noon on a Sunday.
      equivalents: {vi: [sáng Chủ nhật], en: [Sunday morning]}
      examples:
        - zh: 志愿者们星期日上午去海边捡垃圾。
          reading: Zhìyuànzhěmen xīngqīrì shàngwǔ qù hǎibiān jiǎn lājī.
          vi: Sáng Chủ nhật các tình nguyện viên ra biển nhặt rác.
          en: The volunteers are picking up litter at the beach on Sunday morning.
  relations: {related: [星期日, 上午]}
- headword: 下个礼拜
  traditional: 下個禮拜
  reading: xià ge lǐ bài
  sino_vietnamese: hạ cá lễ bái
  frequency_level: 4
  senses:
    - sense_key: next_week
      pos: phrase
      definitions:
        zh: 口语里指这个星期之后的那个星期。
        vi: Cách nói khẩu ngữ chỉ tuần liền sau tuần này.
        en: A spoken way to refer to the week after this one.
      equivalents: {vi: [tuần sau, tuần tới], en: [next week]}
      examples:
        - zh: 树上的芒果下个礼拜就能摘了。
          reading: Shù shang de mángguǒ xià ge lǐbài jiù néng zhāi le.
          vi: Xoài trên cây tuần sau là hái được rồi.
          en: The mangoes on the tree will be ready to pick next week.
  relations: {related: [下, 礼拜]}
- headword: 一月份
  traditional: 一月份
  reading: yī yuè fèn
  sino_vietnamese: nhất nguyệt phần
  frequency_level: 4
  senses:
    - sense_key: january
      pos: phrase
      definitions:
        zh: 公历一年里的第一个月。
        vi: Tháng đầu tiên của năm dương lịch.
        en: The first month of the calendar year.
      equivalents: {vi: [tháng Một], en: [January]}
      examples:
        - zh: 想看冰灯，最好一月份去哈尔滨。
          reading: Xiǎng kàn bīngdēng, zuìhǎo yī yuèfèn qù Hā'ěrbīn.
          vi: Muốn xem đèn băng thì nên đi Cáp Nhĩ Tân vào tháng Một.
          en: If you want to see the ice lanterns, it's best to visit Harbin in January.
  relations: {related: [一, 月份, 一月]}
- headword: 生产日期
  traditional: 生產日期
  reading: shēng chǎn rì qī
  sino_vietnamese: sinh sản nhật kỳ
  frequency_level: 4
  senses:
    - sense_key: production_date
      pos: phrase
      definitions:
        zh: 印在包装上的商品做出来的那一天。
        vi: Ngày hàng được làm ra, in trên bao bì.
        en: The day a product was made, as printed on its package.
      equivalents: {vi: [ngày sản xuất], en: [production date]}
      examples:
        - zh: 生产日期印在瓶盖上。
          reading: Shēngchǎn rìqī yìn zài pínggài shang.
          vi: Ngày sản xuất được in trên nắp chai.
          en: The production date is printed on the cap.
  relations: {related: [日期]}
- headword: 过日子
  traditional: 過日子
  reading: guò rì zi
  sino_vietnamese: quá nhật tử
  frequency_level: 3
  senses:
    - sense_key: get_by
      pos: phrase
      definitions:
        zh: 一天一天地生活，安排家里的吃穿用。
        vi: Sinh sống từng ngày, lo liệu việc ăn tiêu trong nhà.
        en: To live from day to day and manage a household.
      equivalents: {vi: [sống, sống qua ngày], en: [live, get by]}
      examples:
        - zh: 老两口靠退休金过日子。
          reading: Lǎo liǎngkǒu kào tuìxiūjīn guò rìzi.
          vi: Hai ông bà sống bằng lương hưu.
          en: The old couple get by on their pensions.
  relations: {related: [过, 日子]}
- headword: 昨晚的事
  traditional: 昨晚的事
  reading: zuó wǎn de shì
  sino_vietnamese: tạc vãn đích sự
  frequency_level: 4
  senses:
    - sense_key: events_of_last_night
      pos: phrase
      definitions:
        zh: 昨天晚上发生的、双方都知道的事情。
        vi: Việc xảy ra tối hôm trước mà hai bên đều biết.
        en: Something from the previous evening that both people know about.
      equivalents: {vi: [chuyện tối qua], en: [what happened last night]}
      examples:
        - zh: 他喝多了，昨晚的事一点儿也想不起来。
          reading: Tā hēduō le, zuówǎn de shì yīdiǎnr yě xiǎng bu qǐlái.
          vi: Anh ấy say quá, chuyện tối qua chẳng nhớ chút gì.
          en: He drank so much that he has no memory of what happened last night.
  relations: {related: [昨晚, 事]}
- headword: 每天早晨
  traditional: 每天早晨
  reading: měi tiān zǎo chen
  sino_vietnamese: mỗi thiên tảo thần
  frequency_level: 4
  senses:
    - sense_key: every_morning
      pos: phrase
      definitions:
        zh: 每一天刚开始的那段时间。
        vi: Vào lúc đầu ngày, hôm nào cũng thế.
        en: At the start of each day.
      equivalents: {vi: [mỗi sáng, sáng nào cũng], en: [every morning]}
      examples:
        - zh: 每天早晨都有一只松鼠来我家阳台。
          reading: Měi tiān zǎochen dōu yǒu yī zhī sōngshǔ lái wǒ jiā yángtái.
          vi: Sáng nào cũng có một con sóc ghé ban công nhà tôi.
          en: A squirrel visits my balcony every morning.
  relations: {related: [每天, 早晨]}
- headword: 傍晚时分
  traditional: 傍晚時分
  reading: bàng wǎn shí fēn
  sino_vietnamese: bạng vãn thời phân
  frequency_level: 4
  senses:
    - sense_key: toward_evening
      pos: phrase
      definitions:
        zh: 太阳落山、天快黑的时候，多用于书面语。
        vi: Lúc mặt trời lặn và trời sắp tối, hay dùng trong văn viết.
        en: The time of day when it starts to get dark; used mostly in writing.
      equivalents: {vi: [lúc chiều tà, lúc hoàng hôn], en: [toward evening, at dusk]}
      examples:
        - zh: 傍晚时分，古城的灯笼都亮了起来。
          reading: Bàngwǎn shífēn, gǔchéng de dēnglong dōu liàngle qǐlái.
          vi: Lúc chiều tà, đèn lồng khắp phố cổ bắt đầu sáng lên.
          en: Toward evening, lanterns lit up all over the old town.
  relations: {related: [傍晚]}
- headword: 三更半夜
  traditional: 三更半夜
  reading: sān gēng bàn yè
  sino_vietnamese: tam canh bán dạ
  frequency_level: 4
  senses:
    - sense_key: dead_of_night
      pos: phrase
      definitions:
        zh: 夜很深、大家都睡了的时候，常带埋怨的语气。
        vi: Lúc rất khuya khi ai nấy đã ngủ, thường có ý trách.
        en: The late hours when everyone is asleep, often said in complaint.
      equivalents: {vi: [nửa đêm nửa hôm, đêm hôm khuya khoắt], en: [in the dead of night]}
      examples:
        - zh: 三更半夜的，楼上还在拖椅子！
          reading: Sāngēng-bànyè de, lóushàng hái zài tuō yǐzi!
          vi: Nửa đêm nửa hôm mà tầng trên vẫn còn kéo ghế!
          en: The people upstairs are dragging chairs around in the dead of night!
  relations: {related: [半夜]}
- headword: 当时的情况
  traditional: 當時的情況
  reading: dāng shí de qíng kuàng
  sino_vietnamese: đương thời đích tình huống
  frequency_level: 4
  senses:
    - sense_key: situation_then
      pos: phrase
      definitions:
        zh: 过去某件事发生时的样子和条件。
        vi: Hoàn cảnh vào thời điểm một việc đã xảy ra.
        en: How things stood when a past event took place.
      equivalents: {vi: [tình hình lúc đó], en: [the situation at the time]}
      examples:
        - zh: 当时的情况很紧急，我来不及多想。
          reading: Dāngshí de qíngkuàng hěn jǐnjí, wǒ láibují duō xiǎng.
          vi: Tình hình lúc đó rất gấp, tôi không kịp nghĩ nhiều.
          en: The situation at the time was so urgent that I couldn't stop to think.
  relations: {related: [当时, 情况]}
- headword: 与此同时
  traditional: 與此同時
  reading: yǔ cǐ tóng shí
  sino_vietnamese: dữ thử đồng thời
  frequency_level: 4
  senses:
    - sense_key: meanwhile
      pos: phrase
      definitions:
        zh: 引出跟前面的事在同一时期发生的另一件事。
        vi: Dẫn ra một việc khác diễn ra song song với việc vừa nêu.
        en: Introduces something else happening in the same period.
      equivalents: {vi: [trong khi đó, cùng lúc đó], en: [meanwhile, at the same time]}
      examples:
        - zh: 老人越来越多，与此同时，出生的孩子却在减少。
          reading: Lǎorén yuèláiyuè duō, yǔ cǐ tóngshí, chūshēng de háizi què zài jiǎnshǎo.
          vi: Người già ngày càng đông, trong khi đó số trẻ ra đời lại giảm.
          en: The number of older people is growing. Meanwhile, fewer babies are being born.
  relations: {related: [与, 同时]}
- headword: 到目前为止
  traditional: 到目前為止
  reading: dào mù qián wéi zhǐ
  sino_vietnamese: đáo mục tiền vi chỉ
  frequency_level: 4
  senses:
    - sense_key: so_far
      pos: phrase
      definitions:
        zh: 从开始一直算到说话的时候。
        vi: Tính từ lúc bắt đầu cho tới khi đang nói.
        en: Counting from the start up to the time of speaking.
      equivalents: {vi: [cho đến nay, tính đến giờ], en: [so far, up to now]}
      examples:
        - zh: 到目前为止，他们一个球都没丢。
          reading: Dào mùqián wéizhǐ, tāmen yī ge qiú dōu méi diū.
          vi: Cho đến nay họ chưa để thủng lưới bàn nào.
          en: So far they haven't given up a single goal.
  relations: {related: [到, 目前]}
- headword: 上次见面
  traditional: 上次見面
  reading: shàng cì jiàn miàn
  sino_vietnamese: thượng thứ kiến diện
  frequency_level: 4
  senses:
    - sense_key: last_meeting
      pos: phrase
      definitions:
        zh: 在这以前最近一次见到对方。
        vi: Dịp gần nhất hai bên gặp nhau trước đây.
        en: The most recent occasion on which people saw each other.
      equivalents: {vi: [lần gặp trước], en: [last time we met]}
      examples:
        - zh: 上次见面，你儿子还不会走路呢。
          reading: Shàng cì jiànmiàn, nǐ érzi hái bù huì zǒulù ne.
          vi: Lần gặp trước, con trai cậu còn chưa biết đi.
          en: Last time we met, your son couldn't even walk yet.
  relations: {related: [上次, 见面]}
- headword: 最早一班
  traditional: 最早一班
  reading: zuì zǎo yī bān
  sino_vietnamese: tối tảo nhất ban
  frequency_level: 4
  senses:
    - sense_key: first_departure
      pos: phrase
      definitions:
        zh: 一天里第一个出发的车、船或飞机。
        vi: Lượt tàu xe hay máy bay khởi hành đầu tiên trong ngày.
        en: The bus, train, boat or plane that leaves before all others in a day.
      equivalents: {vi: [chuyến sớm nhất], en: [earliest departure]}
      examples:
        - zh: 坐最早一班船上岛，能赶上看日出。
          reading: Zuò zuì zǎo yī bān chuán shàng dǎo, néng gǎnshàng kàn rìchū.
          vi: Đi chuyến tàu sớm nhất ra đảo thì kịp ngắm bình minh.
          en: If you take the earliest boat to the island, you'll be in time for the sunrise.
  relations: {related: [最早, 班]}
- headword: 提前预约
  traditional: 提前預約
  reading: tí qián yù yuē
  sino_vietnamese: đề tiền dự ước
  frequency_level: 3
  senses:
    - sense_key: book_in_advance
      pos: phrase
      definitions:
        zh: 去之前早早定好时间或名额。
        vi: Giữ sẵn giờ hoặc suất từ sớm rồi mới đến.
        en: To secure a time or place well before going.
      equivalents: {vi: [đặt trước, đặt lịch trước], en: [book in advance]}
      examples:
        - zh: 参观故宫必须在网上提前预约。
          reading: Cānguān Gùgōng bìxū zài wǎngshàng tíqián yùyuē.
          vi: Muốn tham quan Cố Cung phải đặt trước trên mạng.
          en: You have to book online in advance to visit the Forbidden City.
  relations: {related: [提前, 预约]}
- headword: 推迟出发
  traditional: 推遲出發
  reading: tuī chí chū fā
  sino_vietnamese: thôi trì xuất phát
  frequency_level: 4
  senses:
    - sense_key: delay_departure
      pos: phrase
      definitions:
        zh: 比原来计划的时间晚一些动身。
        vi: Lên đường muộn hơn giờ đã định.
        en: To set out later than planned.
      equivalents: {vi: [hoãn khởi hành], en: [delay departure]}
      examples:
        - zh: 山上风太大，登山队决定推迟出发。
          reading: Shān shang fēng tài dà, dēngshānduì juédìng tuīchí chūfā.
          vi: Trên núi gió quá mạnh nên đoàn leo núi quyết định hoãn khởi hành.
          en: The climbers decided to delay their departure because of high winds on the mountain.
  relations: {related: [推迟, 出发]}
- headword: 取消订单
  traditional: 取消訂單
  reading: qǔ xiāo dìng dān
  sino_vietnamese: thủ tiêu đính đơn
  frequency_level: 4
  senses:
    - sense_key: cancel_order
      pos: phrase
      definitions:
        zh: 告诉商家已经订的东西不要了。
        vi: Báo cho người bán rằng mình không lấy món đã đặt nữa.
        en: To tell a seller that you no longer want what you asked for.
      equivalents: {vi: [hủy đơn hàng], en: [cancel an order]}
      examples:
        - zh: 地址填错了，现在取消订单还来得及吗？
          reading: Dìzhǐ tiáncuò le, xiànzài qǔxiāo dìngdān hái láidejí ma?
          vi: Tôi điền sai địa chỉ, giờ hủy đơn hàng còn kịp không?
          en: I entered the wrong address. Is it too late to cancel the order?
  relations: {related: [取消, 订]}
- headword: 安排时间
  traditional: 安排時間
  reading: ān pái shí jiān
  sino_vietnamese: an bài thời gian
  frequency_level: 3
  senses:
    - sense_key: manage_time
      pos: phrase
      definitions:
        zh: 定好什么时候做什么事。
        vi: Định ra lúc nào thì làm việc gì.
        en: To decide when each thing will be done.
      equivalents: {vi: [sắp xếp thời gian], en: [manage time, schedule]}
      examples:
        - zh: 又上学又打工，你是怎么安排时间的？
          reading: Yòu shàngxué yòu dǎgōng, nǐ shì zěnme ānpái shíjiān de?
          vi: Vừa đi học vừa làm thêm, bạn sắp xếp thời gian thế nào?
          en: How do you manage your time with both school and a job?
  relations: {related: [安排, 时间]}
- headword: 日程安排
  traditional: 日程安排
  reading: rì chéng ān pái
  sino_vietnamese: nhật trình an bài
  frequency_level: 4
  senses:
    - sense_key: itinerary
      pos: phrase
      definitions:
        zh: 按天排好的活动计划。
        vi: Kế hoạch hoạt động được xếp theo từng ngày.
        en: A plan of activities laid out day by day.
      equivalents: {vi: [lịch trình], en: [schedule, itinerary]}
      examples:
        - zh: 三天去五个城市，这个日程安排太紧了。
          reading: Sān tiān qù wǔ ge chéngshì, zhège rìchéng ānpái tài jǐn le.
          vi: Ba ngày đi năm thành phố, lịch trình này dày quá.
          en: Five cities in three days is too tight a schedule.
  relations: {related: [安排, 计划]}
- headword: 约好
  traditional: 約好
  reading: yuē hǎo
  sino_vietnamese: ước hảo
  frequency_level: 3
  senses:
    - sense_key: agree_on_plan
      pos: phrase
      definitions:
        zh: 双方已经说定了要一起做的事。
        vi: Hai bên đã nói chắc với nhau về việc sẽ cùng làm.
        en: To have settled with someone on a shared plan.
      equivalents: {vi: [hẹn nhau], en: [agree, arrange]}
      examples:
        - zh: 我们约好十年后再回母校看看。
          reading: Wǒmen yuēhǎo shí nián hòu zài huí mǔxiào kànkan.
          vi: Chúng tôi hẹn nhau mười năm sau sẽ về thăm trường cũ.
          en: We agreed to visit our old school again in ten years.
  relations: {related: [约, 好]}
- headword: 第一次约会
  traditional: 第一次約會
  reading: dì yī cì yuē huì
  sino_vietnamese: đệ nhất thứ ước hội
  frequency_level: 4
  senses:
    - sense_key: first_date
      pos: phrase
      definitions:
        zh: 互相有好感的两个人头一回单独出去。
        vi: Lần đầu hai người có cảm tình đi chơi riêng với nhau.
        en: The first time two people who like each other go out together.
      equivalents: {vi: [buổi hẹn đầu tiên], en: [first date]}
      examples:
        - zh: 第一次约会，他就把咖啡洒了我一身。
          reading: Dì-yī cì yuēhuì, tā jiù bǎ kāfēi sǎle wǒ yī shēn.
          vi: Ngay buổi hẹn đầu tiên, anh ấy đã làm đổ cà phê khắp người tôi.
          en: On our very first date, he spilled coffee all over me.
  relations: {related: [第一, 约会]}
- headword: 等通知
  traditional: 等通知
  reading: děng tōng zhī
  sino_vietnamese: đẳng thông tri
  frequency_level: 4
  senses:
    - sense_key: wait_to_hear
      pos: phrase
      definitions:
        zh: 等着对方告诉自己结果或下一步。
        vi: Đợi bên kia cho biết kết quả hoặc bước tiếp theo.
        en: To wait until you are told the result or the next step.
      equivalents: {vi: [chờ thông báo], en: [wait to hear back]}
      examples:
        - zh: 材料都齐了，您回去等通知就行。
          reading: Cáiliào dōu qí le, nín huíqù děng tōngzhī jiù xíng.
          vi: Hồ sơ đủ cả rồi, anh cứ về chờ thông báo.
          en: Your paperwork is complete, so just go home and wait to hear back.
  relations: {related: [等, 通知]}
- headword: 谢谢提醒
  traditional: 謝謝提醒
  reading: xiè xie tí xǐng
  sino_vietnamese: tạ tạ đề tỉnh
  frequency_level: 4
  senses:
    - sense_key: thanks_for_reminder
      pos: phrase
      definitions:
        zh: 别人让自己想起或注意到某事时说的客气话。
        vi: Lời lịch sự khi được người khác giúp nhớ ra một việc.
        en: A polite reply to someone who has helped you remember something.
      equivalents: {vi: [cảm ơn đã nhắc], en: [thanks for the reminder]}
      examples:
        - zh: 谢谢提醒，我差点儿把伞忘在这儿。
          reading: Xièxie tíxǐng, wǒ chàdiǎnr bǎ sǎn wàng zài zhèr.
          vi: Cảm ơn bạn đã nhắc, suýt nữa tôi để quên ô ở đây.
          en: Thanks for the reminder. I nearly left my umbrella here.
  relations: {related: [谢谢, 提醒]}
- headword: 改时间
  traditional: 改時間
  reading: gǎi shí jiān
  sino_vietnamese: cải thời gian
  frequency_level: 3
  senses:
    - sense_key: reschedule
      pos: phrase
      definitions:
        zh: 把说好的事换到别的时候做。
        vi: Chuyển việc đã hẹn sang một lúc khác.
        en: To move something agreed on to a different time.
      equivalents: {vi: [đổi giờ, đổi lịch], en: [reschedule]}
      examples:
        - zh: 客户又要改时间，这已经是第三回了。
          reading: Kèhù yòu yào gǎi shíjiān, zhè yǐjīng shì dì-sān huí le.
          vi: Khách lại đòi đổi lịch, đây là lần thứ ba rồi.
          en: The client wants to reschedule for the third time.
  relations: {related: [改, 时间]}
- headword: 改天
  traditional: 改天
  reading: gǎi tiān
  sino_vietnamese: cải thiên
  frequency_level: 3
  senses:
    - sense_key: another_day
      pos: phrase
      definitions:
        zh: 不在今天，而在以后不远的某一天。
        vi: Không phải hôm nay mà vào một ngày nào đó sắp tới.
        en: Not today but at some time fairly soon.
      equivalents: {vi: [hôm khác, bữa khác], en: [another day, some other time]}
      examples:
        - zh: 您先忙，我改天再来。
          reading: Nín xiān máng, wǒ gǎitiān zài lái.
          vi: Bác cứ làm việc đi ạ, hôm khác cháu lại đến.
          en: I can see you're busy, so I'll come back another day.
  relations: {related: [改, 天]}
- headword: 改变计划
  traditional: 改變計劃
  reading: gǎi biàn jì huà
  sino_vietnamese: cải biến kế hoạch
  frequency_level: 4
  senses:
    - sense_key: change_plans
      pos: phrase
      definitions:
        zh: 不照原来的打算做，换一个做法。
        vi: Không làm theo dự định cũ mà chuyển sang cách khác.
        en: To drop what you meant to do in favor of something else.
      equivalents: {vi: [đổi kế hoạch], en: [change plans]}
      examples:
        - zh: 机票卖完了，我们只好改变计划坐火车。
          reading: Jīpiào màiwán le, wǒmen zhǐhǎo gǎibiàn jìhuà zuò huǒchē.
          vi: Hết vé máy bay nên chúng tôi đành đổi kế hoạch, đi tàu hỏa.
          en: The flights were sold out, so we had to change plans and take the train.
  relations: {related: [改变, 计划]}
- headword: 赶时间
  traditional: 趕時間
  reading: gǎn shí jiān
  sino_vietnamese: cản thời gian
  frequency_level: 3
  senses:
    - sense_key: in_a_hurry
      pos: phrase
      definitions:
        zh: 剩下的时间不多，必须快一点儿。
        vi: Không còn nhiều thì giờ nên phải làm nhanh.
        en: To have little time left and need to be quick.
      equivalents: {vi: [vội, đang gấp], en: [be in a hurry]}
      examples:
        - zh: 您赶时间的话，可以排在我前面。
          reading: Nín gǎn shíjiān dehuà, kěyǐ pái zài wǒ qiánmiàn.
          vi: Nếu chị vội thì cứ đứng lên trước tôi.
          en: You can go ahead of me if you're in a hurry.
  relations: {related: [赶, 时间]}
- headword: 耽误时间
  traditional: 耽誤時間
  reading: dān wu shí jiān
  sino_vietnamese: đam ngộ thời gian
  frequency_level: 4
  senses:
    - sense_key: lose_time
      pos: phrase
      definitions:
        zh: 白白占用时间，使事情变慢。
        vi: Tốn thì giờ vô ích khiến công việc chậm lại.
        en: To use up time to no purpose and slow things down.
      equivalents: {vi: [mất thời gian], en: [waste time, lose time]}
      examples:
        - zh: 换两次车太耽误时间，还是骑车去吧。
          reading: Huàn liǎng cì chē tài dānwu shíjiān, háishi qí chē qù ba.
          vi: Đổi xe hai lần mất thời gian lắm, thôi đạp xe đi.
          en: Changing buses twice wastes too much time. Let's just bike there.
  relations: {related: [耽误, 时间]}
- headword: 工作顺利
  traditional: 工作順利
  reading: gōng zuò shùn lì
  sino_vietnamese: công tác thuận lợi
  frequency_level: 3
  senses:
    - sense_key: work_goes_well
      pos: phrase
      definitions:
        zh: 工作上没有困难，常用来祝福别人。
        vi: Việc làm không gặp trở ngại, hay dùng làm lời chúc.
        en: Having no trouble in a job, often said as a good wish.
      equivalents: {vi: [công việc thuận lợi], en: [all the best at work]}
      examples:
        - zh: 到了新公司，祝你工作顺利！
          reading: Dàole xīn gōngsī, zhù nǐ gōngzuò shùnlì!
          vi: Sang công ty mới, chúc bạn công việc thuận lợi!
          en: All the best in your job at the new company!
  relations: {related: [工作, 顺利]}
- headword: 坚持到底
  traditional: 堅持到底
  reading: jiān chí dào dǐ
  sino_vietnamese: kiên trì đáo để
  frequency_level: 4
  senses:
    - sense_key: see_it_through
      pos: phrase
      definitions:
        zh: 中途不停下，一直做到最后。
        vi: Không dừng giữa chừng mà làm cho tới khi xong.
        en: To carry on to the very end without quitting.
      equivalents: {vi: [kiên trì đến cùng], en: [see it through, stick it out]}
      examples:
        - zh: 报名的有一百人，坚持到底的只有八个。
          reading: Bàomíng de yǒu yībǎi rén, jiānchí dàodǐ de zhǐyǒu bā ge.
          vi: Một trăm người đăng ký nhưng chỉ tám người kiên trì đến cùng.
          en: A hundred people signed up, but only eight saw it through.
  relations: {related: [坚持, 到底]}
- headword: 坚持下去
  traditional: 堅持下去
  reading: jiān chí xià qù
  sino_vietnamese: kiên trì hạ khứ
  frequency_level: 3
  senses:
    - sense_key: keep_going
      pos: phrase
      definitions:
        zh: 从现在起继续努力，不停下来。
        vi: Từ giờ trở đi vẫn cố gắng, không dừng lại.
        en: To continue an effort from now on.
      equivalents: {vi: [tiếp tục kiên trì], en: [keep going, keep at it]}
      examples:
        - zh: 你的发音好多了，坚持下去！
          reading: Nǐ de fāyīn hǎo duō le, jiānchí xiàqù!
          vi: Phát âm của em khá hơn nhiều rồi, cứ kiên trì nhé!
          en: Your pronunciation is much better. Keep at it!
  relations: {related: [坚持, 继续]}
- headword: 放弃机会
  traditional: 放棄機會
  reading: fàng qì jī huì
  sino_vietnamese: phóng khí cơ hội
  frequency_level: 4
  senses:
    - sense_key: pass_up_chance
      pos: phrase
      definitions:
        zh: 遇到有利的条件却自己决定不要。
        vi: Gặp dịp tốt nhưng tự quyết định không nắm lấy.
        en: To decide not to take a favorable opening.
      equivalents: {vi: [từ bỏ cơ hội], en: [pass up an opportunity]}
      examples:
        - zh: 只因为离家远就放弃机会，太可惜了。
          reading: Zhǐ yīnwèi lí jiā yuǎn jiù fàngqì jīhuì, tài kěxī le.
          vi: Chỉ vì xa nhà mà từ bỏ cơ hội thì tiếc quá.
          en: It would be a shame to pass up the opportunity just because it's far from home.
  relations: {related: [放弃, 机会]}
- headword: 排队结账
  traditional: 排隊結帳
  reading: pái duì jié zhàng
  sino_vietnamese: bài đội kết trướng
  frequency_level: 4
  senses:
    - sense_key: line_up_to_pay
      pos: phrase
      definitions:
        zh: 在商店里按顺序等着付钱。
        vi: Đứng chờ đến lượt trả tiền trong cửa hàng.
        en: To wait your turn at the checkout in a store.
      equivalents: {vi: [xếp hàng thanh toán], en: [line up to pay]}
      examples:
        - zh: 你先去排队结账，我再拿瓶醋。
          reading: Nǐ xiān qù páiduì jiézhàng, wǒ zài ná píng cù.
          vi: Anh ra xếp hàng thanh toán trước đi, em lấy thêm chai giấm.
          en: Go line up to pay while I grab a bottle of vinegar.
  relations: {related: [排队, 买单]}
- headword: 耐心等待
  traditional: 耐心等待
  reading: nài xīn děng dài
  sino_vietnamese: nại tâm đẳng đãi
  frequency_level: 4
  senses:
    - sense_key: wait_patiently
      pos: phrase
      definitions:
        zh: 不着急、不抱怨地等。
        vi: Đợi mà không sốt ruột, không phàn nàn.
        en: To wait without getting restless or complaining.
      equivalents: {vi: [kiên nhẫn chờ đợi], en: [wait patiently]}
      examples:
        - zh: 为了拍到这种鸟，他在河边耐心等待了一整天。
          reading: Wèile pāidào zhè zhǒng niǎo, tā zài hé biān nàixīn děngdàile yī zhěng tiān.
          vi: Để chụp được loài chim này, ông đã kiên nhẫn chờ bên sông cả ngày.
          en: He waited patiently by the river all day to photograph this bird.
  relations: {related: [耐心, 等待]}
- headword: 整个过程
  traditional: 整個過程
  reading: zhěng gè guò chéng
  sino_vietnamese: chỉnh cá quá trình
  frequency_level: 4
  senses:
    - sense_key: whole_process
      pos: phrase
      definitions:
        zh: 一件事从头到尾的所有步骤。
        vi: Tất cả các bước của một việc, từ đầu đến cuối.
        en: Every step of something from beginning to end.
      equivalents: {vi: [toàn bộ quá trình], en: [the whole process]}
      examples:
        - zh: 拔牙不疼，整个过程只要十分钟。
          reading: Bá yá bù téng, zhěnggè guòchéng zhǐ yào shí fēnzhōng.
          vi: Nhổ răng không đau đâu, toàn bộ quá trình chỉ mất mười phút.
          en: Having the tooth pulled won't hurt, and the whole process takes just ten minutes.
  relations: {related: [整, 过程]}
- headword: 白跑一趟
  traditional: 白跑一趟
  reading: bái pǎo yī tàng
  sino_vietnamese: bạch bào nhất thảng
  frequency_level: 4
  senses:
    - sense_key: wasted_trip
      pos: phrase
      definitions:
        zh: 专门去了一个地方，事情却没办成。
        vi: Cất công đến một nơi mà không được việc gì.
        en: To go somewhere specially and achieve nothing.
      equivalents: {vi: [mất công đi, đi uổng công], en: [make a wasted trip]}
      examples:
        - zh: 忘了带身份证，害得我白跑一趟。
          reading: Wàngle dài shēnfènzhèng, hài de wǒ bái pǎo yī tàng.
          vi: Quên mang căn cước, thế là tôi mất công đi một chuyến.
          en: I forgot my ID card, so it was a wasted trip.
  relations: {related: [白, 跑, 趟]}
- headword: 大吃一顿
  traditional: 大吃一頓
  reading: dà chī yī dùn
  sino_vietnamese: đại ngật nhất đốn
  frequency_level: 4
  senses:
    - sense_key: have_feast
      pos: phrase
      definitions:
        zh: 痛痛快快地吃很多好吃的。
        vi: Ăn thật nhiều món ngon cho thỏa thích.
        en: To eat plenty of good food to your heart's content.
      equivalents: {vi: [ăn một bữa no nê], en: [have a feast]}
      examples:
        - zh: 等考完最后一门，我要去大吃一顿。
          reading: Děng kǎowán zuìhòu yī mén, wǒ yào qù dà chī yī dùn.
          vi: Thi xong môn cuối, tớ sẽ đi ăn một bữa no nê.
          en: Once my last exam is over, I'm going out for a feast.
  relations: {related: [吃, 顿]}
- headword: 未来
  traditional: 未來
  reading: wèi lái
  sino_vietnamese: vị lai
  frequency_level: 3
  senses:
    - sense_key: future
      pos: noun
      definitions:
        zh: 现在以后的时间，也指那时的情况。
        vi: Thời gian về sau và những gì sẽ xảy ra khi ấy.
        en: The time after now, and what it will bring.
      equivalents: {vi: [tương lai], en: [future]}
      examples:
        - zh: 谁也不知道未来会怎么样。
          reading: Shéi yě bù zhīdào wèilái huì zěnmeyàng.
          vi: Chẳng ai biết tương lai sẽ ra sao.
          en: Nobody knows what the future holds.
    - sense_key: coming
      pos: adjective
      definitions:
        zh: 指从现在起即将到来的一段时间。
        vi: Thuộc khoảng thời gian ngay sau lúc này.
        en: Of the period that starts now.
      equivalents: {vi: [tới, sắp tới], en: [next, coming]}
      examples:
        - zh: 未来三天，南方大部分地区都有雨。
          reading: Wèilái sān tiān, nánfāng dà bùfen dìqū dōu yǒu yǔ.
          vi: Ba ngày tới, phần lớn khu vực phía nam đều có mưa.
          en: Most of the south will see rain over the next three days.
  relations:
    collocation: [美好的未来]
    synonym: [将来]
    antonym: [过去]
- headword: 美好的未来
  traditional: 美好的未來
  reading: měi hǎo de wèi lái
  sino_vietnamese: mỹ hảo đích vị lai
  frequency_level: 4
  senses:
    - sense_key: bright_future
      pos: phrase
      definitions:
        zh: 今后幸福、顺利的生活。
        vi: Cuộc sống hạnh phúc, thuận lợi sau này.
        en: A happy and successful life ahead.
      equivalents: {vi: [tương lai tươi đẹp], en: [bright future]}
      examples:
        - zh: 祝各位毕业生都有一个美好的未来！
          reading: Zhù gèwèi bìyèshēng dōu yǒu yī ge měihǎo de wèilái!
          vi: Chúc tất cả các em tốt nghiệp hôm nay có một tương lai tươi đẹp!
          en: I wish all of you graduates a bright future!
  relations:
    related: [未来]
