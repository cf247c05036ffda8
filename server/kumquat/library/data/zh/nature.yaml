- headword: 天气
  traditional: 天氣
  reading: tiān qì
  sino_vietnamese: thiên khí
  frequency_level: 1
  senses:
    - sense_key: weather
      pos: noun
      definitions:
        zh: 某个时候冷热、晴雨、有没有风的情况。
        vi: Tình trạng nóng lạnh, nắng mưa, gió vào một thời điểm.
        en: The heat, sun, rain and wind at a given time.
      equivalents: {vi: [thời tiết], en: [weather]}
      examples:
        - zh: 天气这么好，把被子拿出去晒晒。
          reading: Tiānqì zhème hǎo, bǎ bèizi ná chūqu shàishai.
          vi: Thời tiết đẹp thế này, mang chăn ra phơi đi.
          en: The weather's so nice; let's air the quilts.
        - zh: 船开不开要看天气。
          reading: Chuán kāi bu kāi yào kàn tiānqì.
          vi: Tàu có chạy hay không còn tùy thời tiết.
          en: Whether the boat sails depends on the weather.
  relations:
    collocation: [天气预报, 好天气, 天气变化]
    related: [晴, 阴, 季节]
- headword: 太阳
  traditional: 太陽
  reading: tài yáng
  sino_vietnamese: thái dương
  frequency_level: 2
  senses:
    - sense_key: sun
      pos: noun
      classifier: 个
      definitions:
        zh: 白天在天上发光发热的星球。
        vi: Thiên thể tỏa ánh sáng và hơi nóng vào ban ngày.
        en: The star that gives the earth light and heat.
      equivalents: {vi: [mặt trời], en: [sun]}
      examples:
        - zh: 我们得在太阳下山前赶回去。
          reading: Wǒmen děi zài tàiyáng xià shān qián gǎn huíqu.
          vi: Chúng ta phải về kịp trước khi mặt trời lặn.
          en: We have to get back before the sun goes down.
    - sense_key: sunshine
      pos: noun
      definitions:
        zh: 照到地面上的日光。
        vi: Ánh sáng mặt trời chiếu xuống mặt đất.
        en: The light and warmth that reach the ground on a clear day.
      equivalents: {vi: [nắng], en: [sunshine]}
      examples:
        - zh: 太阳太大了，戴上帽子。
          reading: Tàiyáng tài dà le, dàishang màozi.
          vi: Nắng to quá, đội mũ vào.
          en: The sun is really strong; put on a hat.
  relations:
    collocation: [晒太阳]
    related: [月亮, 晴, 光]
- headword: 月亮
  traditional: 月亮
  reading: yuè liang
  sino_vietnamese: nguyệt lượng
  frequency_level: 2
  senses:
    - sense_key: moon
      pos: noun
      classifier: 个
      definitions:
        zh: 绕着地球转、夜里看起来很亮的星球。
        vi: Thiên thể quay quanh trái đất, sáng lên vào ban đêm.
        en: The body that circles the earth and shines at night.
      equivalents: {vi: [mặt trăng, trăng], en: [moon]}
      examples:
        - zh: 妈妈，为什么月亮跟着我们走？
          reading: Māma, wèi shénme yuèliang gēnzhe wǒmen zǒu?
          vi: Mẹ ơi, sao mặt trăng cứ đi theo mình thế?
          en: Mommy, why is the moon following us?
  relations:
    collocation: [看月亮]
    related: [太阳, 星星, 月]
- headword: 星星
  traditional: 星星
  reading: xīng xing
  sino_vietnamese: tinh tinh
  frequency_level: 2
  senses:
    - sense_key: star
      pos: noun
      classifier: 颗
      definitions:
        zh: 夜晚天空中一闪一闪的小亮点。
        vi: Đốm sáng nhỏ lấp lánh trên trời đêm.
        en: A small twinkling point of light in the night sky.
      equivalents: {vi: [ngôi sao, sao], en: [star]}
      examples:
        - zh: 城里灯太亮，看不到几颗星星。
          reading: Chénglǐ dēng tài liàng, kàn bu dào jǐ kē xīngxing.
          vi: Đèn thành phố sáng quá, chẳng thấy được mấy ngôi sao.
          en: The city lights are so bright you can see only a few stars.
  relations:
    collocation: [数星星]
    related: [月亮, 夜]
- headword: 云
  traditional: 雲
  reading: yún
  sino_vietnamese: vân
  frequency_level: 2
  senses:
    - sense_key: cloud
      pos: noun
      classifier: 朵
      definitions:
        zh: 飘在天上的白色或灰色的小水滴团。
        vi: Khối hạt nước nhỏ màu trắng hoặc xám trôi trên trời.
        en: A white or gray mass of tiny water drops in the sky.
      equivalents: {vi: [mây], en: [cloud]}
      examples:
        - zh: 那朵云像不像一条鲸鱼？
          reading: Nà duǒ yún xiàng bu xiàng yī tiáo jīngyú?
          vi: Đám mây kia có giống con cá voi không?
          en: Doesn't that cloud look like a whale?
  relations:
    collocation: [多云]
    related: [雨, 阴, 天]
- headword: 风
  traditional: 風
  reading: fēng
  sino_vietnamese: phong
  frequency_level: 2
  senses:
    - sense_key: wind
      pos: noun
      classifier: 阵
      definitions:
        zh: 流动着的空气。
        vi: Luồng không khí chuyển động.
        en: Air that is moving.
      equivalents: {vi: [gió], en: [wind]}
      examples:
        - zh: 没有风，风筝飞不起来。
          reading: Méiyǒu fēng, fēngzheng fēi bu qǐlái.
          vi: Không có gió, diều không bay lên được.
          en: Without wind, the kite won't fly.
  relations:
    collocation: [刮风, 大风]
    related: [空气, 雨]
- headword: 雨
  traditional: 雨
  reading: yǔ
  sino_vietnamese: vũ
  frequency_level: 2
  senses:
    - sense_key: rain
      pos: noun
      classifier: 场
      definitions:
        zh: 从云里落下来的水滴。
        vi: Những giọt nước rơi xuống từ mây.
        en: Drops of water that fall from clouds.
      equivalents: {vi: [mưa], en: [rain]}
      examples:
        - zh: 农民盼这场雨盼了一个月。
          reading: Nóngmín pàn zhè cháng yǔ pànle yī ge yuè.
          vi: Nông dân mong cơn mưa này cả tháng rồi.
          en: The farmers have waited a month for this rain.
  relations:
    collocation: [躲雨, 大雨]
    related: [下雨, 伞]
- headword: 雪
  traditional: 雪
  reading: xuě
  sino_vietnamese: tuyết
  frequency_level: 2
  senses:
    - sense_key: snow
      pos: noun
      classifier: 场
      definitions:
        zh: 天很冷时从云里落下的白色小冰片。
        vi: Những tinh thể băng nhỏ màu trắng rơi từ mây khi trời rất lạnh.
        en: Soft white flakes of ice that fall in cold weather.
      equivalents: {vi: [tuyết], en: [snow]}
      examples:
        - zh: 山顶的雪到六月才化。
          reading: Shāndǐng de xuě dào liù yuè cái huà.
          vi: Tuyết trên đỉnh núi đến tháng Sáu mới tan.
          en: The snow on the summit doesn't melt until June.
  relations:
    collocation: [堆雪人]
    related: [下雪, 冰, 冬天]
- headword: 下雨
  traditional: 下雨
  reading: xià yǔ
  sino_vietnamese: hạ vũ
  frequency_level: 1
  senses:
    - sense_key: rain
      pos: verb
      definitions:
        zh: 水滴从天上落下来。
        vi: Nước rơi từ trên trời xuống thành giọt.
        en: Of water, to fall from the sky in drops.
      equivalents: {vi: [mưa, đổ mưa], en: [rain]}
      examples:
        - zh: 蜻蜓飞得这么低，要下雨了。
          reading: Qīngtíng fēi de zhème dī, yào xiàyǔ le.
          vi: Chuồn chuồn bay thấp thế này, sắp mưa rồi.
          en: The dragonflies are flying low; it's going to rain.
        - zh: 怎么每次我一洗车就下雨？
          reading: Zěnme měi cì wǒ yī xǐ chē jiù xiàyǔ?
          vi: Sao lần nào tôi vừa rửa xe là trời lại mưa?
          en: Why does it rain every time I wash the car?
  relations:
    collocation: [下雨天, 刮风下雨, 打雷下雨]
    related: [雨, 下雪]
- headword: 下雪
  traditional: 下雪
  reading: xià xuě
  sino_vietnamese: hạ tuyết
  frequency_level: 2
  senses:
    - sense_key: snow
      pos: verb
      definitions:
        zh: 雪花从天上落下来。
        vi: Những bông tuyết từ trên trời bay xuống.
        en: Of white flakes, to fall from the sky.
      equivalents: {vi: [có tuyết, tuyết rơi], en: [snow]}
      examples:
        - zh: 越南北部的高山上偶尔也会下雪。
          reading: Yuènán běibù de gāoshān shang ǒu'ěr yě huì xiàxuě.
          vi: Trên núi cao miền Bắc Việt Nam thỉnh thoảng cũng có tuyết.
          en: It occasionally snows on the high mountains of northern Vietnam.
  relations:
    collocation: [下雪天]
    related: [雪, 下雨]
- headword: 刮风
  traditional: 颳風
  reading: guā fēng
  sino_vietnamese: quát phong
  frequency_level: 3
  senses:
    - sense_key: be_windy
      pos: verb
      definitions:
        zh: 比较大的风吹起来。
        vi: Gió thổi khá mạnh.
        en: Of the wind, to blow fairly hard.
      equivalents: {vi: [nổi gió, có gió], en: [be windy]}
      examples:
        - zh: 刮风了，快把阳台上的花搬进来。
          reading: Guāfēng le, kuài bǎ yángtái shang de huā bān jìnlai.
          vi: Nổi gió rồi, mau bê hoa ngoài ban công vào.
          en: The wind is up; bring the plants in from the balcony.
  relations:
    collocation: [刮风下雨]
    related: [风]
- headword: 晴
  traditional: 晴
  reading: qíng
  sino_vietnamese: tình
  frequency_level: 2
  senses:
    - sense_key: sunny
      pos: adjective
      definitions:
        zh: 天上没有云或云很少。
        vi: Nói về bầu trời không có hoặc có rất ít mây.
        en: Of the sky, having few or no clouds.
      equivalents: {vi: [nắng, quang đãng], en: [sunny, clear]}
      examples:
        - zh: 下了一周雨，天总算晴了。
          reading: Xiàle yī zhōu yǔ, tiān zǒngsuàn qíng le.
          vi: Mưa cả tuần, cuối cùng trời cũng hửng nắng.
          en: After a week of rain, it has finally cleared up.
  relations:
    collocation: [晴天]
    antonym: [阴]
    related: [太阳]
- headword: 阴
  traditional: 陰
  reading: yīn
  sino_vietnamese: âm
  frequency_level: 3
  senses:
    - sense_key: overcast
      pos: adjective
      definitions:
        zh: 天上布满了云，看不到太阳。
        vi: Nói về bầu trời kín mây, không thấy mặt trời.
        en: Of the sky, so covered with cloud that the sun is hidden.
      equivalents: {vi: [âm u, râm], en: [overcast, cloudy]}
      examples:
        - zh: 天阴得厉害，今天看不成日出了。
          reading: Tiān yīn de lìhai, jīntiān kàn bu chéng rìchū le.
          vi: Trời âm u quá, hôm nay không ngắm được bình minh rồi.
          en: It's so overcast that we won't see the sunrise today.
  relations:
    collocation: [阴天]
    antonym: [晴]
    related: [云]
- headword: 冷
  traditional: 冷
  reading: lěng
  sino_vietnamese: lãnh
  frequency_level: 1
  senses:
    - sense_key: cold
      pos: adjective
      definitions:
        zh: 温度低，或者觉得温度低。
        vi: Có nhiệt độ thấp hoặc cảm thấy nhiệt độ thấp.
        en: Having or feeling a low temperature.
      equivalents: {vi: [lạnh, rét], en: [cold]}
      examples:
        - zh: 你冷不冷？我的外套给你。
          reading: Nǐ lěng bu lěng? Wǒ de wàitào gěi nǐ.
          vi: Em có lạnh không? Mặc áo khoác của anh này.
          en: Are you cold? Take my jacket.
        - zh: 湖水太冷，谁也不敢下去。
          reading: Húshuǐ tài lěng, shéi yě bù gǎn xiàqu.
          vi: Nước hồ lạnh quá, chẳng ai dám xuống.
          en: The lake was so cold that nobody dared go in.
    - sense_key: unfriendly
      pos: adjective
      definitions:
        zh: 对人不热情，没有感情。
        vi: Không niềm nở, thiếu tình cảm với người khác.
        en: Showing no warmth toward people.
      equivalents: {vi: [lạnh lùng, lạnh nhạt], en: [cold, aloof]}
      examples:
        - zh: 一提到钱，他的语气就冷了下来。
          reading: Yī tídào qián, tā de yǔqì jiù lěngle xiàlai.
          vi: Vừa nhắc đến tiền, giọng anh ta liền lạnh hẳn đi.
          en: His tone turned cold as soon as money came up.
  relations:
    collocation: [怕冷, 冷空气, 忽冷忽热]
    antonym: [热, 暖和]
- headword: 热
  traditional: 熱
  reading: rè
  sino_vietnamese: nhiệt
  frequency_level: 1
  senses:
    - sense_key: hot
      pos: adjective
      definitions:
        zh: 温度高，或者觉得温度高。
        vi: Có nhiệt độ cao hoặc cảm thấy nhiệt độ cao.
        en: Having or feeling a high temperature.
      equivalents: {vi: [nóng], en: [hot]}
      examples:
        - zh: 车里热得像烤箱一样。
          reading: Chē li rè de xiàng kǎoxiāng yīyàng.
          vi: Trong xe nóng như cái lò nướng.
          en: It's as hot as an oven in the car.
        - zh: 豆浆我要热的，谢谢。
          reading: Dòujiāng wǒ yào rè de, xièxie.
          vi: Sữa đậu nành cho tôi loại nóng nhé, cảm ơn.
          en: I'd like my soy milk hot, thanks.
    - sense_key: heat_up
      pos: verb
      definitions:
        zh: 使凉了的食物温度升高。
        vi: Làm cho thức ăn đã nguội ấm trở lại.
        en: To make cold food warm again.
      equivalents: {vi: [hâm nóng], en: [heat up]}
      examples:
        - zh: 这个饭团需要帮您热一下吗？
          reading: Zhège fàntuán xūyào bāng nín rè yīxià ma?
          vi: Cơm nắm này anh có cần hâm nóng không ạ?
          en: Would you like this rice ball heated up?
  relations:
    collocation: [热水, 热牛奶, 趁热吃, 忽冷忽热]
    antonym: [冷, 凉快]
- headword: 暖和
  traditional: 暖和
  reading: nuǎn huo
  sino_vietnamese: noãn hòa
  frequency_level: 2
  senses:
    - sense_key: warm
      pos: adjective
      definitions:
        zh: 不冷也不太热，让人舒服。
        vi: Không lạnh cũng không quá nóng, tạo cảm giác dễ chịu.
        en: Pleasantly free of cold without being hot.
      equivalents: {vi: [ấm, ấm áp], en: [warm]}
      examples:
        - zh: 被窝里太暖和了，真不想起来。
          reading: Bèiwō li tài nuǎnhuo le, zhēn bù xiǎng qǐlai.
          vi: Trong chăn ấm quá, chẳng muốn dậy tí nào.
          en: It's so warm under the covers that I don't want to get up.
  relations:
    collocation: [穿暖和]
    antonym: [冷, 凉快]
- headword: 凉快
  traditional: 涼快
  reading: liáng kuai
  sino_vietnamese: lương khoái
  frequency_level: 2
  senses:
    - sense_key: cool
      pos: adjective
      definitions:
        zh: 温度稍低，让人不觉得热。
        vi: Có nhiệt độ hơi thấp, giúp người ta hết nóng.
        en: Pleasantly free of heat.
      equivalents: {vi: [mát, mát mẻ], en: [cool]}
      examples:
        - zh: 山洞里比外面凉快多了。
          reading: Shāndòng li bǐ wàimiàn liángkuai duō le.
          vi: Trong hang mát hơn bên ngoài nhiều.
          en: It's much cooler in the cave than outside.
  relations:
    collocation: [凉快一下]
    antonym: [热, 暖和]
- headword: 度
  traditional: 度
  reading: dù
  sino_vietnamese: độ
  frequency_level: 2
  senses:
    - sense_key: degree
      pos: classifier
      definitions:
        zh: 计算温度或角的大小的单位。
        vi: Đơn vị đo nhiệt hoặc đo góc.
        en: A unit for measuring temperature or angles.
      equivalents: {vi: [độ], en: [degree]}
      examples:
        - zh: 空调开到二十六度就行。
          reading: Kōngtiáo kāi dào èrshíliù dù jiù xíng.
          vi: Điều hòa để hai mươi sáu độ là được.
          en: Twenty-six degrees is fine for the air conditioner.
    - sense_key: kilowatt_hour
      pos: classifier
      definitions:
        zh: 计算用了多少电的单位。
        vi: Đơn vị tính lượng điện đã dùng.
        en: A unit for measuring electricity used.
      equivalents: {vi: [số điện], en: [kilowatt-hour]}
      examples:
        - zh: 这台冰箱一天用不到一度电。
          reading: Zhè tái bīngxiāng yī tiān yòng bu dào yī dù diàn.
          vi: Tủ lạnh này một ngày dùng chưa tới một số điện.
          en: This fridge uses less than one kilowatt-hour a day.
    - sense_key: spend_time
      pos: verb
      definitions:
        zh: 过一段时间，多指假期。
        vi: Trải qua một khoảng thời gian, thường là kỳ nghỉ.
        en: To pass a period of time, usually a holiday.
      equivalents: {vi: [trải qua, hưởng], en: [spend]}
      examples:
        - zh: 他们去富国岛度蜜月了。
          reading: Tāmen qù Fùguó Dǎo dù mìyuè le.
          vi: Họ đi Phú Quốc hưởng tuần trăng mật rồi.
          en: They've gone to spend their honeymoon on Phu Quoc.
  relations:
    related: [天气, 冷, 热]
- headword: 季节
  traditional: 季節
  reading: jì jié
  sino_vietnamese: quý tiết
  frequency_level: 2
  senses:
    - sense_key: season
      pos: noun
      classifier: 个
      definitions:
        zh: 一年中按天气等特点分出来的一段时期。
        vi: Một phần của năm được chia theo đặc điểm thời tiết.
        en: A part of the year with its own weather or activities.
      equivalents: {vi: [mùa], en: [season]}
      examples:
        - zh: 什么季节去桂林最合适？
          reading: Shénme jìjié qù Guìlín zuì héshì?
          vi: Đi Quế Lâm mùa nào là hợp nhất?
          en: What's the best season to visit Guilin?
  relations:
    collocation: [旅游季节]
    related: [春天, 夏天, 秋天, 冬天]
- headword: 春天
  traditional: 春天
  reading: chūn tiān
  sino_vietnamese: xuân thiên
  frequency_level: 2
  senses:
    - sense_key: spring
      pos: noun
      classifier: 个
      definitions:
        zh: 冬天以后，天气变暖、花开的季节。
        vi: Mùa tiếp sau mùa đông, khi trời ấm lên và hoa nở.
        en: The season after winter, when it warms up and flowers open.
      equivalents: {vi: [mùa xuân], en: [spring]}
      examples:
        - zh: 春天花粉多，我老打喷嚏。
          reading: Chūntiān huāfěn duō, wǒ lǎo dǎ pēntì.
          vi: Mùa xuân nhiều phấn hoa, tôi cứ hắt hơi suốt.
          en: There's so much pollen in spring that I keep sneezing.
  relations:
    collocation: [明年春天]
    related: [季节, 夏天, 暖和]
- headword: 夏天
  traditional: 夏天
  reading: xià tiān
  sino_vietnamese: hạ thiên
  frequency_level: 2
  senses:
    - sense_key: summer
      pos: noun
      classifier: 个
      definitions:
        zh: 一年中最热、白天最长的季节。
        vi: Mùa nóng nhất và có ngày dài nhất trong năm.
        en: The hottest season, with the longest days.
      equivalents: {vi: [mùa hè], en: [summer]}
      examples:
        - zh: 夏天剩饭不放冰箱很快就坏。
          reading: Xiàtiān shèngfàn bù fàng bīngxiāng hěn kuài jiù huài.
          vi: Mùa hè cơm thừa không cất tủ lạnh là thiu ngay.
          en: In summer, leftover rice spoils fast outside the fridge.
  relations:
    collocation: [今年夏天]
    antonym: [冬天]
    related: [季节, 热]
- headword: 秋天
  traditional: 秋天
  reading: qiū tiān
  sino_vietnamese: thu thiên
  frequency_level: 2
  senses:
    - sense_key: autumn
      pos: noun
      classifier: 个
      definitions:
        zh: 夏天以后，天气变凉、树叶变黄的季节。
        vi: Mùa tiếp sau mùa hè, khi trời mát dần và lá ngả vàng.
        en: The season after summer, when it cools and leaves turn.
      equivalents: {vi: [mùa thu], en: [fall, autumn]}
      examples:
        - zh: 到了秋天，梯田一片金黄。
          reading: Dàole qiūtiān, tītián yī piàn jīnhuáng.
          vi: Sang thu, ruộng bậc thang vàng óng một màu.
          en: In the fall the rice terraces turn all golden.
  relations:
    collocation: [去年秋天]
    related: [季节, 冬天, 凉快]
- headword: 冬天
  traditional: 冬天
  reading: dōng tiān
  sino_vietnamese: đông thiên
  frequency_level: 2
  senses:
    - sense_key: winter
      pos: noun
      classifier: 个
      definitions:
        zh: 一年中最冷、夜晚最长的季节。
        vi: Mùa lạnh nhất và có đêm dài nhất trong năm.
        en: The coldest season, with the longest nights.
      equivalents: {vi: [mùa đông], en: [winter]}
      examples:
        - zh: 胡志明市没有冬天，不用带毛衣。
          reading: Húzhìmíng Shì méiyǒu dōngtiān, bùyòng dài máoyī.
          vi: Thành phố Hồ Chí Minh không có mùa đông, khỏi mang áo len.
          en: Ho Chi Minh City has no winter, so don't bother with sweaters.
  relations:
    collocation: [整个冬天]
    antonym: [夏天]
    related: [季节, 冷, 雪]
- headword: 空气
  traditional: 空氣
  reading: kōng qì
  sino_vietnamese: không khí
  frequency_level: 2
  senses:
    - sense_key: air
      pos: noun
      definitions:
        zh: 我们周围看不见的、用来呼吸的气体。
        vi: Chất khí vô hình quanh ta mà ta hít thở.
        en: The invisible gas around us that we breathe.
      equivalents: {vi: [không khí], en: [air]}
      examples:
        - zh: 屋里太闷，开窗换换空气。
          reading: Wū li tài mēn, kāi chuāng huànhuan kōngqì.
          vi: Trong phòng bí quá, mở cửa sổ cho thoáng khí.
          en: It's stuffy in here; open a window and let some air in.
  relations:
    collocation: [空气污染, 冷空气]
    related: [风, 环境]
- headword: 山
  traditional: 山
  reading: shān
  sino_vietnamese: sơn
  frequency_level: 2
  senses:
    - sense_key: mountain
      pos: noun
      classifier: 座
      definitions:
        zh: 地面上由土和石头形成的很高的部分。
        vi: Khối đất đá nhô lên rất cao trên mặt đất.
        en: A mass of earth and rock that rises high above the land.
      equivalents: {vi: [núi], en: [mountain, hill]}
      examples:
        - zh: 翻过这座山就是我的家乡。
          reading: Fānguò zhè zuò shān jiù shì wǒ de jiāxiāng.
          vi: Vượt qua ngọn núi này là tới quê tôi.
          en: My hometown is just over this mountain.
  relations:
    collocation: [爬山, 山顶]
    related: [河, 石头]
- headword: 河
  traditional: 河
  reading: hé
  sino_vietnamese: hà
  frequency_level: 2
  senses:
    - sense_key: river
      pos: noun
      classifier: 条
      definitions:
        zh: 在陆地上流向湖或海的大水道。
        vi: Dòng nước lớn chảy trên đất liền ra hồ hoặc biển.
        en: A large stream of water flowing to a lake or the sea.
      equivalents: {vi: [sông], en: [river]}
      examples:
        - zh: 一条河把小城分成了两半。
          reading: Yī tiáo hé bǎ xiǎo chéng fēn chéngle liǎng bàn.
          vi: Một con sông chia thị trấn làm đôi.
          en: A river splits the town in two.
  relations:
    collocation: [过河]
    related: [湖, 桥]
- headword: 湖
  traditional: 湖
  reading: hú
  sino_vietnamese: hồ
  frequency_level: 2
  senses:
    - sense_key: lake
      pos: noun
      classifier: 个
      definitions:
        zh: 四周都是陆地的一大片水。
        vi: Vùng nước rộng có đất liền bao quanh.
        en: A large body of water with land all around it.
      equivalents: {vi: [hồ], en: [lake]}
      examples:
        - zh: 绕湖跑一圈正好五公里。
          reading: Rào hú pǎo yī quān zhènghǎo wǔ gōnglǐ.
          vi: Chạy một vòng quanh hồ vừa đúng năm cây số.
          en: One lap around the lake is exactly five kilometers.
  relations:
    collocation: [湖边]
    related: [河, 海]
- headword: 海
  traditional: 海
  reading: hǎi
  sino_vietnamese: hải
  frequency_level: 2
  senses:
    - sense_key: sea
      pos: noun
      classifier: 片
      definitions:
        zh: 连着陆地的、非常大的一片咸水。
        vi: Vùng nước mặn mênh mông tiếp giáp với đất liền.
        en: The vast body of salt water that borders the land.
      equivalents: {vi: [biển], en: [sea, ocean]}
      examples:
        - zh: 奶奶七十岁才第一次看到海。
          reading: Nǎinai qīshí suì cái dì-yī cì kàndào hǎi.
          vi: Bảy mươi tuổi bà mới thấy biển lần đầu.
          en: Grandma didn't see the sea until she was seventy.
  relations:
    collocation: [海边]
    related: [湖, 船]
- headword: 树
  traditional: 樹
  reading: shù
  sino_vietnamese: thụ
  frequency_level: 2
  senses:
    - sense_key: tree
      pos: noun
      classifier: 棵
      definitions:
        zh: 有粗硬的主干和很多枝叶的高大植物。
        vi: Loài thực vật cao lớn có thân gỗ và nhiều cành lá.
        en: A tall plant with a wooden trunk and branches.
      equivalents: {vi: [cây], en: [tree]}
      examples:
        - zh: 这棵树要三个人才抱得住。
          reading: Zhè kē shù yào sān ge rén cái bào de zhù.
          vi: Cây này phải ba người ôm mới xuể.
          en: It takes three people to reach around this tree.
  relations:
    collocation: [种树]
    related: [叶子, 草]
- headword: 草
  traditional: 草
  reading: cǎo
  sino_vietnamese: thảo
  frequency_level: 2
  senses:
    - sense_key: grass
      pos: noun
      classifier: 棵
      definitions:
        zh: 贴着地面生长、叶子细长的矮小植物。
        vi: Loài thực vật thấp, lá nhỏ dài, mọc sát mặt đất.
        en: A low plant with thin leaves that covers the ground.
      equivalents: {vi: [cỏ], en: [grass]}
      examples:
        - zh: 半年没人住，院子里长满了草。
          reading: Bàn nián méi rén zhù, yuànzi li zhǎngmǎnle cǎo.
          vi: Nửa năm không ai ở, sân mọc đầy cỏ.
          en: After six months with no one there, the yard is overgrown with grass.
  relations:
    collocation: [草地]
    related: [树, 花]
- headword: 叶子
  traditional: 葉子
  reading: yè zi
  sino_vietnamese: diệp tử
  frequency_level: 3
  senses:
    - sense_key: leaf
      pos: noun
      classifier: 片
      definitions:
        zh: 植物的枝上长的薄片，多是绿色的。
        vi: Phiến mỏng mọc trên cành cây, thường có màu xanh.
        en: A thin, usually green part that grows from a plant's stem.
      equivalents: {vi: [lá], en: [leaf]}
      examples:
        - zh: 包粽子的叶子不能吃。
          reading: Bāo zòngzi de yèzi bù néng chī.
          vi: Lá gói bánh ú không ăn được đâu.
          en: You don't eat the leaves that wrap sticky rice dumplings.
  relations:
    collocation: [掉叶子]
    related: [树, 绿]
- headword: 石头
  traditional: 石頭
  reading: shí tou
  sino_vietnamese: thạch đầu
  frequency_level: 3
  senses:
    - sense_key: stone
      pos: noun
      classifier: 块
      definitions:
        zh: 山上、地上常见的又硬又重的块状东西。
        vi: Khối cứng và nặng thường thấy trên núi, dưới đất.
        en: A piece of the hard material that mountains are made of.
      equivalents: {vi: [đá, hòn đá], en: [stone, rock]}
      examples:
        - zh: 找块石头把帐篷压住。
          reading: Zhǎo kuài shítou bǎ zhàngpeng yāzhù.
          vi: Tìm hòn đá chặn cái lều lại.
          en: Find a rock to hold the tent down.
  relations:
    collocation: [石头剪刀布]
    related: [山, 硬]
- headword: 火
  traditional: 火
  reading: huǒ
  sino_vietnamese: hỏa
  frequency_level: 2
  senses:
    - sense_key: fire
      pos: noun
      definitions:
        zh: 东西燃烧时发出的光和热。
        vi: Ánh sáng và sức nóng sinh ra khi một vật cháy.
        en: The light and heat given off by something burning.
      equivalents: {vi: [lửa], en: [fire, flame]}
      examples:
        - zh: 火太大了，鱼都煎煳了。
          reading: Huǒ tài dà le, yú dōu jiānhú le.
          vi: Lửa to quá, cá rán cháy hết rồi.
          en: The flame was too high and the fish burned.
    - sense_key: popular
      pos: adjective
      definitions:
        zh: 口语里指很受欢迎，很多人在谈论。
        vi: Cách nói thường ngày chỉ thứ đang được nhiều người ưa thích, bàn tán.
        en: An informal word for something everyone likes and talks about.
      equivalents: {vi: [nổi, gây sốt], en: [popular, hot]}
      examples:
        - zh: 这首越南歌在中国也很火。
          reading: Zhè shǒu Yuènán gē zài Zhōngguó yě hěn huǒ.
          vi: Bài hát Việt này ở Trung Quốc cũng rất nổi.
          en: This Vietnamese song is really popular in China too.
    - sense_key: anger
      pos: noun
      definitions:
        zh: 比喻很生气的情绪。
        vi: Cách nói hình ảnh chỉ cảm xúc tức tối.
        en: A figurative word for a furious feeling.
      equivalents: {vi: [cơn giận], en: [anger, temper]}
      examples:
        - zh: 白等了两小时，我一肚子火。
          reading: Bái děngle liǎng xiǎoshí, wǒ yī dùzi huǒ.
          vi: Chờ uổng công hai tiếng, tôi tức sôi cả máu.
          en: After waiting two hours for nothing, I was fuming.
  relations:
    collocation: [着火]
    related: [水, 热]
- headword: 冰
  traditional: 冰
  reading: bīng
  sino_vietnamese: băng
  frequency_level: 2
  senses:
    - sense_key: ice
      pos: noun
      classifier: 块
      definitions:
        zh: 水在很冷的时候冻成的硬块。
        vi: Khối cứng do nước đông lại khi rất lạnh.
        en: Water that has frozen solid.
      equivalents: {vi: [băng, nước đá], en: [ice]}
      examples:
        - zh: 河上的冰还很薄，不能走人。
          reading: Hé shang de bīng hái hěn báo, bù néng zǒu rén.
          vi: Băng trên sông còn mỏng lắm, không đi lên được.
          en: The ice on the river is still too thin to walk on.
    - sense_key: ice_cold
      pos: adjective
      definitions:
        zh: 摸起来或喝起来非常凉。
        vi: Rất lạnh khi chạm vào hoặc uống.
        en: Very cold to touch or drink.
      equivalents: {vi: [lạnh buốt, ướp lạnh], en: [ice-cold, iced]}
      examples:
        - zh: 可乐有冰的吗？
          reading: Kělè yǒu bīng de ma?
          vi: Có cô-ca ướp lạnh không?
          en: Do you have any ice-cold cola?
  relations:
    collocation: [结冰, 冰啤酒]
    related: [雪, 冷, 冰箱]
- headword: 光
  traditional: 光
  reading: guāng
  sino_vietnamese: quang
  frequency_level: 2
  senses:
    - sense_key: light
      pos: noun
      classifier: 道
      definitions:
        zh: 太阳、灯等发出的、能照亮周围的东西。
        vi: Thứ phát ra từ mặt trời hay đèn, giúp ta nhìn thấy mọi vật.
        en: The brightness from the sun or a lamp that lets us see.
      equivalents: {vi: [ánh sáng], en: [light]}
      examples:
        - zh: 一道光从门缝里照了进来。
          reading: Yī dào guāng cóng ménfèng li zhàole jìnlai.
          vi: Một vệt sáng lọt vào qua khe cửa.
          en: A ray of light shone in through the crack in the door.
    - sense_key: used_up
      pos: adjective
      definitions:
        zh: 放在动词后，表示一点儿也不剩。
        vi: Đứng sau động từ, cho biết không còn lại chút nào.
        en: Follows a verb to show that nothing is left.
      equivalents: {vi: [hết sạch], en: [all gone, used up]}
      examples:
        - zh: 一盘饺子五分钟就被吃光了。
          reading: Yī pán jiǎozi wǔ fēnzhōng jiù bèi chīguāng le.
          vi: Đĩa sủi cảo năm phút đã hết sạch.
          en: The plate of dumplings was all gone in five minutes.
    - sense_key: only
      pos: adverb
      definitions:
        zh: 口语里表示只做这个或只算这个。
        vi: Dùng trong văn nói để giới hạn vào một việc hay một thứ duy nhất.
        en: Limits a statement, in speech, to this one thing.
      equivalents: {vi: [chỉ], en: [only, just]}
      examples:
        - zh: 别光吃饭，也夹点儿菜。
          reading: Bié guāng chī fàn, yě jiā diǎnr cài.
          vi: Đừng chỉ ăn cơm không, gắp thêm thức ăn đi.
          en: Don't just eat rice; have some of the dishes too.
    - sense_key: bare
      pos: verb
      definitions:
        zh: 身体的某部分露着，没有穿戴东西。
        vi: Để hở một phần cơ thể, không mặc hay đội gì.
        en: To have part of the body uncovered.
      equivalents: {vi: [để trần], en: [bare]}
      examples:
        - zh: 几个男孩光着上身在踢球。
          reading: Jǐ ge nánhái guāngzhe shàngshēn zài tī qiú.
          vi: Mấy cậu bé cởi trần đá bóng.
          en: A few boys were playing soccer bare-chested.
  relations:
    collocation: [发光, 光脚]
    related: [亮, 太阳, 灯]
- headword: 动物
  traditional: 動物
  reading: dòng wù
  sino_vietnamese: động vật
  frequency_level: 2
  senses:
    - sense_key: animal
      pos: noun
      classifier: 种
      definitions:
        zh: 能自己活动、要吃东西的生物。
        vi: Sinh vật tự di chuyển được và cần ăn để sống.
        en: A living thing that moves by itself and needs to eat.
      equivalents: {vi: [động vật, con vật], en: [animal]}
      examples:
        - zh: 这是什么动物的脚印？
          reading: Zhè shì shénme dòngwù de jiǎoyìn?
          vi: Đây là dấu chân của con vật gì?
          en: What animal made these tracks?
  relations:
    collocation: [小动物]
    related: [动物园, 自然]
- headword: 狗
  traditional: 狗
  reading: gǒu
  sino_vietnamese: cẩu
  frequency_level: 2
  senses:
    - sense_key: dog
      pos: noun
      classifier: 只
      definitions:
        zh: 会汪汪叫的动物，常养来看家或作伴。
        vi: Con vật biết sủa, thường nuôi để giữ nhà hay làm bạn.
        en: An animal that barks, kept as a guard or companion.
      equivalents: {vi: [chó], en: [dog]}
      examples:
        - zh: 别怕，我家的狗不咬人。
          reading: Bié pà, wǒ jiā de gǒu bù yǎo rén.
          vi: Đừng sợ, chó nhà tôi không cắn đâu.
          en: Don't be scared; our dog doesn't bite.
  relations:
    collocation: [遛狗]
    related: [猫, 动物]
- headword: 猫
  traditional: 貓
  reading: māo
  sino_vietnamese: miêu
  frequency_level: 2
  senses:
    - sense_key: cat
      pos: noun
      classifier: 只
      definitions:
        zh: 会喵喵叫、会捉老鼠的小动物。
        vi: Con vật nhỏ kêu meo meo và biết bắt chuột.
        en: A small furry animal that meows and catches mice.
      equivalents: {vi: [mèo], en: [cat]}
      examples:
        - zh: 猫趴在键盘上，我没法工作。
          reading: Māo pā zài jiànpán shang, wǒ méifǎ gōngzuò.
          vi: Con mèo nằm ườn trên bàn phím, tôi không làm việc được.
          en: The cat is lying on my keyboard, so I can't work.
  relations:
    collocation: [养猫]
    related: [狗, 老鼠]
- headword: 鸟
  traditional: 鳥
  reading: niǎo
  sino_vietnamese: điểu
  frequency_level: 2
  senses:
    - sense_key: bird
      pos: noun
      classifier: 只
      definitions:
        zh: 有羽毛和翅膀的动物，大多会飞。
        vi: Loài vật có lông vũ và cánh, phần lớn biết bay.
        en: An animal with feathers and wings, usually able to fly.
      equivalents: {vi: [chim], en: [bird]}
      examples:
        - zh: 有只鸟在我家屋檐下做了窝。
          reading: Yǒu zhī niǎo zài wǒ jiā wūyán xià zuòle wō.
          vi: Có con chim làm tổ dưới mái hiên nhà tôi.
          en: A bird has built a nest under our eaves.
  relations:
    collocation: [鸟叫]
    related: [飞, 鸡]
- headword: 鱼
  traditional: 魚
  reading: yú
  sino_vietnamese: ngư
  frequency_level: 2
  senses:
    - sense_key: fish
      pos: noun
      classifier: 条
      definitions:
        zh: 生活在水里、用鳃呼吸的动物，也指它的肉。
        vi: Loài vật sống dưới nước, thở bằng mang; cũng chỉ thịt của nó.
        en: An animal that lives in water and breathes with gills, or its flesh as food.
      equivalents: {vi: [cá], en: [fish]}
      examples:
        - zh: 这种鱼刺多，慢点儿吃。
          reading: Zhè zhǒng yú cì duō, màn diǎnr chī.
          vi: Loại cá này nhiều xương, ăn chậm thôi.
          en: This fish is bony, so eat slowly.
  relations:
    collocation: [钓鱼]
    related: [海, 河]
- headword: 马
  traditional: 馬
  reading: mǎ
  sino_vietnamese: mã
  frequency_level: 2
  senses:
    - sense_key: horse
      pos: noun
      classifier: 匹
      definitions:
        zh: 跑得很快的大动物，可以骑，也可以拉车。
        vi: Con vật lớn chạy nhanh, dùng để cưỡi hoặc kéo xe.
        en: A large, fast animal used for riding and pulling carts.
      equivalents: {vi: [ngựa], en: [horse]}
      examples:
        - zh: 这匹马很温顺，你可以摸摸它。
          reading: Zhè pǐ mǎ hěn wēnshùn, nǐ kěyǐ mōmo tā.
          vi: Con ngựa này hiền lắm, cháu cứ vuốt nó đi.
          en: This horse is gentle; you can pet her.
    - sense_key: surname
      pos: proper_noun
      reading: Mǎ
      sino_vietnamese: Mã
      definitions:
        zh: 中国人常见的一个姓。
        vi: Một họ thường gặp của người Trung Quốc.
        en: A common Chinese family name.
      equivalents: {vi: [Mã], en: [Ma]}
      examples:
        - zh: 马医生今天不在，您改天再来吧。
          reading: Mǎ yīshēng jīntiān bù zài, nín gǎitiān zài lái ba.
          vi: Hôm nay bác sĩ Mã đi vắng, hôm khác bác quay lại nhé.
          en: Dr. Ma is out today; please come back another day.
  relations:
    collocation: [骑马]
    related: [牛, 骑]
- headword: 牛
  traditional: 牛
  reading: niú
  sino_vietnamese: ngưu
  frequency_level: 2
  senses:
    - sense_key: cattle
      pos: noun
      classifier: 头
      definitions:
        zh: 头上有角、吃草的大动物，能耕地或产奶。
        vi: Con vật lớn có sừng, ăn cỏ, nuôi để cày ruộng hay lấy sữa.
        en: A large horned animal that eats grass, kept for work, milk or meat.
      equivalents: {vi: [bò, trâu], en: [cow, ox, cattle]}
      examples:
        - zh: 现在村里很少用牛耕地了。
          reading: Xiànzài cūn li hěn shǎo yòng niú gēng dì le.
          vi: Bây giờ trong làng ít dùng bò cày ruộng rồi.
          en: Few in the village plow with oxen anymore.
    - sense_key: awesome
      pos: adjective
      definitions:
        zh: 口语里称赞人本领很大。
        vi: Lời khen thân mật dành cho người rất giỏi.
        en: Informal praise for someone very capable.
      equivalents: {vi: [đỉnh, siêu], en: [awesome]}
      examples:
        - zh: 会说六种语言？你太牛了！
          reading: Huì shuō liù zhǒng yǔyán? Nǐ tài niú le!
          vi: Nói được sáu thứ tiếng á? Cậu đỉnh quá!
          en: You speak six languages? That's awesome!
  relations:
    collocation: [放牛]
    related: [牛奶, 牛肉, 羊]
- headword: 羊
  traditional: 羊
  reading: yáng
  sino_vietnamese: dương
  frequency_level: 2
  senses:
    - sense_key: sheep
      pos: noun
      classifier: 只
      definitions:
        zh: 吃草、咩咩叫的动物，包括绵羊和山羊。
        vi: Tên chung của loài ăn cỏ kêu be be, nuôi lấy lông, sữa và thịt.
        en: A bleating farm animal kept for wool, milk or meat.
      equivalents: {vi: [cừu, dê], en: [sheep, goat]}
      examples:
        - zh: 傍晚一数，少了一只羊。
          reading: Bàngwǎn yī shǔ, shǎole yī zhī yáng.
          vi: Chiều tối đếm lại thì thiếu một con cừu.
          en: At the evening count, one sheep was missing.
  relations:
    collocation: [羊群]
    related: [羊肉, 牛]
- headword: 猪
  traditional: 豬
  reading: zhū
  sino_vietnamese: trư
  frequency_level: 2
  senses:
    - sense_key: pig
      pos: noun
      classifier: 头
      definitions:
        zh: 身体肥、鼻子长、腿短的动物，养来吃肉。
        vi: Con vật mình béo, mõm dài, chân ngắn, nuôi để lấy thịt.
        en: A fat, short-legged farm animal with a snout, raised for meat.
      equivalents: {vi: [lợn, heo], en: [pig]}
      examples:
        - zh: 那头猪正在泥里打滚。
          reading: Nà tóu zhū zhèngzài ní li dǎgǔn.
          vi: Con lợn kia đang lăn lộn trong bùn.
          en: That pig is rolling in the mud.
  relations:
    collocation: [养猪]
    related: [猪肉, 鸡]
- headword: 鸡
  traditional: 雞
  reading: jī
  sino_vietnamese: kê
  frequency_level: 2
  senses:
    - sense_key: chicken
      pos: noun
      classifier: 只
      definitions:
        zh: 人们养来吃肉和蛋的鸟，公的早上会叫。
        vi: Loài gia cầm nuôi lấy thịt và trứng, con trống gáy vào buổi sáng.
        en: A farm bird kept for its meat and eggs.
      equivalents: {vi: [gà], en: [chicken]}
      examples:
        - zh: 天还没亮，邻居家的鸡就叫了。
          reading: Tiān hái méi liàng, línjū jiā de jī jiù jiào le.
          vi: Trời chưa sáng mà gà nhà hàng xóm đã gáy.
          en: The neighbor's rooster was crowing before dawn.
  relations:
    collocation: [喂鸡]
    related: [鸡蛋, 鸡肉, 鸟]
- headword: 熊猫
  traditional: 熊貓
  reading: xióng māo
  sino_vietnamese: hùng miêu
  frequency_level: 3
  senses:
    - sense_key: panda
      pos: noun
      classifier: 只
      definitions:
        zh: 生活在中国、毛色黑白、爱吃竹子的动物。
        vi: Loài thú lông đen trắng sống ở Trung Quốc, ăn tre trúc.
        en: A black-and-white animal from China that eats bamboo.
      equivalents: {vi: [gấu trúc], en: [panda]}
      examples:
        - zh: 看熊猫要早点儿去，中午它们都在睡觉。
          reading: Kàn xióngmāo yào zǎo diǎnr qù, zhōngwǔ tāmen dōu zài shuìjiào.
          vi: Xem gấu trúc phải đi sớm, buổi trưa chúng ngủ hết.
          en: Go early to see the pandas; they're all asleep by noon.
  relations:
    collocation: [熊猫眼]
    related: [动物, 动物园]
- headword: 老虎
  traditional: 老虎
  reading: lǎo hǔ
  sino_vietnamese: lão hổ
  frequency_level: 3
  senses:
    - sense_key: tiger
      pos: noun
      classifier: 只
      definitions:
        zh: 毛黄色、有黑色条纹的凶猛大动物。
        vi: Loài thú lớn hung dữ, lông vàng có vằn đen.
        en: A large, fierce wild cat with orange fur and black stripes.
      equivalents: {vi: [hổ, cọp], en: [tiger]}
      examples:
        - zh: 原来老虎这么会游泳！
          reading: Yuánlái lǎohǔ zhème huì yóuyǒng!
          vi: Hóa ra hổ bơi giỏi thế!
          en: I had no idea tigers were such good swimmers!
  relations:
    collocation: [纸老虎]
    related: [动物, 猫]
- headword: 老鼠
  traditional: 老鼠
  reading: lǎo shǔ
  sino_vietnamese: lão thử
  frequency_level: 3
  senses:
    - sense_key: mouse
      pos: noun
      classifier: 只
      definitions:
        zh: 尾巴细长、爱咬东西和偷吃粮食的小动物。
        vi: Con vật nhỏ đuôi dài, hay gặm đồ và ăn vụng lương thực.
        en: A small long-tailed animal that gnaws things and steals food.
      equivalents: {vi: [chuột], en: [mouse, rat]}
      examples:
        - zh: 米袋被老鼠咬了一个洞。
          reading: Mǐdài bèi lǎoshǔ yǎole yī ge dòng.
          vi: Bao gạo bị chuột cắn thủng một lỗ.
          en: A mouse has chewed a hole in the rice sack.
  relations:
    collocation: [抓老鼠]
    related: [猫]
- headword: 兔子
  traditional: 兔子
  reading: tù zi
  sino_vietnamese: thố tử
  frequency_level: 3
  senses:
    - sense_key: rabbit
      pos: noun
      classifier: 只
      definitions:
        zh: 耳朵长、尾巴短、跳着走的小动物。
        vi: Con vật nhỏ tai dài, đuôi ngắn, di chuyển bằng cách nhảy.
        en: A small hopping animal with long ears and a short tail.
      equivalents: {vi: [thỏ], en: [rabbit]}
      examples:
        - zh: 兔子的牙会一直长，得多吃干草。
          reading: Tùzi de yá huì yīzhí zhǎng, děi duō chī gāncǎo.
          vi: Răng thỏ cứ dài ra mãi nên phải ăn nhiều cỏ khô.
          en: A rabbit's teeth never stop growing, so it needs plenty of hay.
  relations:
    collocation: [小兔子]
    related: [动物, 耳朵]
- headword: 自然
  traditional: 自然
  reading: zì rán
  sino_vietnamese: tự nhiên
  frequency_level: 2
  senses:
    - sense_key: nature
      pos: noun
      definitions:
        zh: 山、水、动植物等不是人造出来的世界。
        vi: Thế giới núi sông, muông thú, cây cỏ không do con người tạo ra.
        en: The world of land, water, plants and animals not made by people.
      equivalents: {vi: [thiên nhiên, tự nhiên], en: [nature]}
      examples:
        - zh: 这部纪录片讲的是人和自然的关系。
          reading: Zhè bù jìlùpiàn jiǎng de shì rén hé zìrán de guānxi.
          vi: Phim tài liệu này nói về quan hệ giữa con người và thiên nhiên.
          en: This documentary is about how people relate to nature.
    - sense_key: natural
      pos: adjective
      definitions:
        zh: 不生硬，也不像是故意装的。
        vi: Không gượng gạo, không có vẻ cố làm ra.
        en: Not stiff or forced.
      equivalents: {vi: [tự nhiên], en: [natural]}
      examples:
        - zh: 这句话怎么说更自然？
          reading: Zhè jù huà zěnme shuō gèng zìrán?
          vi: Câu này nói thế nào cho tự nhiên hơn?
          en: What's a more natural way to say this?
    - sense_key: naturally
      pos: adverb
      definitions:
        zh: 表示不用特别做什么，结果就会出现。
        vi: Cho biết kết quả sẽ tự đến mà không cần cố làm gì.
        en: Shows that a result follows without special effort.
      equivalents: {vi: [tự khắc, đương nhiên], en: [naturally]}
      examples:
        - zh: 听得多了，你自然就懂了。
          reading: Tīng de duō le, nǐ zìrán jiù dǒng le.
          vi: Nghe nhiều rồi bạn tự khắc sẽ hiểu.
          en: Listen enough and you'll naturally come to understand.
  relations:
    collocation: [大自然]
    related: [环境, 当然]
- headword: 天气预报
  traditional: 天氣預報
  reading: tiān qì yù bào
  sino_vietnamese: thiên khí dự báo
  frequency_level: 3
  senses:
    - sense_key: weather_forecast
      pos: phrase
      definitions:
        zh: 告诉人们以后几天冷热晴雨的报告。
        vi: Bản tin cho biết nắng mưa, nóng lạnh của những ngày tới.
        en: A report of what the weather is expected to be.
      equivalents: {vi: [dự báo thời tiết], en: [weather forecast]}
      examples:
        - zh: 天气预报说台风今晚登陆。
          reading: Tiānqì yùbào shuō táifēng jīnwǎn dēnglù.
          vi: Dự báo thời tiết nói đêm nay bão đổ bộ.
          en: The weather forecast says the typhoon will make landfall tonight.
  relations: {related: [天气]}
- headword: 好天气
  traditional: 好天氣
  reading: hǎo tiān qì
  sino_vietnamese: hảo thiên khí
  frequency_level: 4
  senses:
    - sense_key: fine_weather
      pos: phrase
      definitions:
        zh: 晴朗、舒服、适合出门的天气。
        vi: Tiết trời quang đãng, dễ chịu, hợp để ra ngoài.
        en: Clear, pleasant conditions for being outdoors.
      equivalents: {vi: [thời tiết đẹp], en: [good weather]}
      examples:
        - zh: 希望运动会那天是个好天气。
          reading: Xīwàng yùndònghuì nà tiān shì ge hǎo tiānqì.
          vi: Mong là hôm hội thao trời sẽ đẹp.
          en: I hope we get good weather on sports day.
  relations: {related: [好, 天气]}
- headword: 天气变化
  traditional: 天氣變化
  reading: tiān qì biàn huà
  sino_vietnamese: thiên khí biến hóa
  frequency_level: 4
  senses:
    - sense_key: weather_change
      pos: phrase
      definitions:
        zh: 冷热或晴雨从一种情况变成另一种。
        vi: Việc nóng lạnh, nắng mưa chuyển từ kiểu này sang kiểu khác.
        en: A shift from one kind of weather to another.
      equivalents: {vi: [thời tiết thay đổi], en: [change in the weather]}
      examples:
        - zh: 高原上天气变化很快，带上雨衣。
          reading: Gāoyuán shang tiānqì biànhuà hěn kuài, dàishang yǔyī.
          vi: Trên cao nguyên thời tiết thay đổi nhanh lắm, mang áo mưa theo.
          en: The weather changes fast on the plateau, so take a raincoat.
  relations: {related: [天气, 变化]}
- headword: 晒太阳
  traditional: 曬太陽
  reading: shài tài yáng
  sino_vietnamese: sái thái dương
  frequency_level: 3
  senses:
    - sense_key: bask
      pos: phrase
      definitions:
        zh: 待在阳光下，让身体暖和。
        vi: Ở ngoài nắng cho ấm người.
        en: To stay in the sunshine and enjoy its warmth.
      equivalents: {vi: [tắm nắng, sưởi nắng], en: [sunbathe, bask in the sun]}
      examples:
        - zh: 两只乌龟趴在石头上晒太阳。
          reading: Liǎng zhī wūguī pā zài shítou shang shài tàiyáng.
          vi: Hai con rùa nằm sưởi nắng trên tảng đá.
          en: Two turtles are basking in the sun on a rock.
  relations: {related: [太阳]}
- headword: 看月亮
  traditional: 看月亮
  reading: kàn yuè liang
  sino_vietnamese: khán nguyệt lượng
  frequency_level: 4
  senses:
    - sense_key: moon_gazing
      pos: phrase
      definitions:
        zh: 在夜里抬头欣赏月亮。
        vi: Ngước nhìn và thưởng thức vầng trăng trong đêm.
        en: To gaze up and enjoy the moon at night.
      equivalents: {vi: [ngắm trăng], en: [look at the moon]}
      examples:
        - zh: 带上月饼，咱们去楼顶看月亮。
          reading: Dàishang yuèbing, zánmen qù lóudǐng kàn yuèliang.
          vi: Mang bánh trung thu theo, mình lên sân thượng ngắm trăng.
          en: Bring the mooncakes; we're going up to the roof to look at the moon.
  relations: {related: [看, 月亮]}
- headword: 数星星
  traditional: 數星星
  reading: shǔ xīng xing
  sino_vietnamese: sổ tinh tinh
  frequency_level: 4
  senses:
    - sense_key: count_stars
      pos: phrase
      definitions:
        zh: 望着夜空，一颗一颗地点星星的数目。
        vi: Nhìn trời đêm và điểm từng vì sao một.
        en: To look at the night sky and number the stars one by one.
      equivalents: {vi: [đếm sao], en: [count the stars]}
      examples:
        - zh: 停电的夜晚，我们躺在竹床上数星星。
          reading: Tíngdiàn de yèwǎn, wǒmen tǎng zài zhúchuáng shang shǔ xīngxing.
          vi: Những đêm mất điện, chúng tôi nằm chõng tre đếm sao.
          en: On nights without power, we lay on a bamboo bed counting stars.
  relations: {related: [星星]}
- headword: 多云
  traditional: 多雲
  reading: duō yún
  sino_vietnamese: đa vân
  frequency_level: 3
  senses:
    - sense_key: cloudy
      pos: phrase
      definitions:
        zh: 天上云比较多，但有时能看到太阳。
        vi: Trời khá nhiều mây nhưng có lúc vẫn thấy nắng.
        en: With a good deal of cloud but some sun.
      equivalents: {vi: [nhiều mây], en: [cloudy]}
      examples:
        - zh: 明天多云，最高气温二十八度。
          reading: Míngtiān duōyún, zuì gāo qìwēn èrshíbā dù.
          vi: Ngày mai nhiều mây, nhiệt độ cao nhất hai mươi tám độ.
          en: Tomorrow will be cloudy with a high of twenty-eight degrees.
  relations: {related: [多, 云]}
- headword: 大风
  traditional: 大風
  reading: dà fēng
  sino_vietnamese: đại phong
  frequency_level: 3
  senses:
    - sense_key: strong_wind
      pos: phrase
      definitions:
        zh: 吹得很猛的风。
        vi: Luồng gió thổi rất dữ.
        en: Wind that blows with great force.
      equivalents: {vi: [gió lớn, gió mạnh], en: [strong wind, gale]}
      examples:
        - zh: 大风把路边的广告牌刮倒了。
          reading: Dàfēng bǎ lù biān de guǎnggàopái guādǎo le.
          vi: Gió lớn quật đổ biển quảng cáo bên đường.
          en: Strong winds blew down the roadside billboard.
  relations: {related: [大, 风]}
- headword: 躲雨
  traditional: 躲雨
  reading: duǒ yǔ
  sino_vietnamese: đóa vũ
  frequency_level: 4
  senses:
    - sense_key: shelter_from_rain
      pos: phrase
      definitions:
        zh: 找一个淋不到雨的地方待着。
        vi: Tìm chỗ có mái che để khỏi bị ướt.
        en: To wait under cover so as not to get wet.
      equivalents: {vi: [trú mưa], en: [shelter from the rain]}
      examples:
        - zh: 骑摩托车的人都挤在桥下躲雨。
          reading: Qí mótuōchē de rén dōu jǐ zài qiáo xià duǒ yǔ.
          vi: Người đi xe máy chen nhau trú mưa dưới gầm cầu.
          en: The motorcyclists crowded under the bridge to shelter from the rain.
  relations: {related: [雨]}
- headword: 堆雪人
  traditional: 堆雪人
  reading: duī xuě rén
  sino_vietnamese: đôi tuyết nhân
  frequency_level: 4
  senses:
    - sense_key: build_snowman
      pos: phrase
      definitions:
        zh: 把雪做成人的样子。
        vi: Nặn tuyết thành hình người.
        en: To shape snow into a human figure.
      equivalents: {vi: [đắp người tuyết], en: [build a snowman]}
      examples:
        - zh: 戴好手套再出去堆雪人。
          reading: Dàihǎo shǒutào zài chūqu duī xuěrén.
          vi: Đeo găng tay vào rồi hãy ra đắp người tuyết.
          en: Put your gloves on before you go out to build a snowman.
  relations: {related: [雪, 人]}
- headword: 下雨天
  traditional: 下雨天
  reading: xià yǔ tiān
  sino_vietnamese: hạ vũ thiên
  frequency_level: 3
  senses:
    - sense_key: rainy_day
      pos: phrase
      definitions:
        zh: 有雨的日子。
        vi: Hôm trời có mưa.
        en: A day when rain falls.
      equivalents: {vi: [ngày mưa, trời mưa], en: [rainy day]}
      examples:
        - zh: 下雨天特别难叫到车。
          reading: Xiàyǔtiān tèbié nán jiàodào chē.
          vi: Ngày mưa cực kỳ khó gọi xe.
          en: It's especially hard to get a cab on rainy days.
  relations: {related: [下雨, 天]}
- headword: 刮风下雨
  traditional: 颳風下雨
  reading: guā fēng xià yǔ
  sino_vietnamese: quát phong hạ vũ
  frequency_level: 4
  senses:
    - sense_key: wind_and_rain
      pos: phrase
      definitions:
        zh: 又有风又有雨，泛指天气不好。
        vi: Vừa có gió vừa có mưa; chỉ chung thời tiết xấu.
        en: Windy, wet conditions, or bad weather in general.
      equivalents: {vi: [mưa gió], en: [wind and rain]}
      examples:
        - zh: 不管刮风下雨，她的早点摊都开着。
          reading: Bùguǎn guāfēng xiàyǔ, tā de zǎodiǎntān dōu kāizhe.
          vi: Dù mưa gió thế nào, hàng ăn sáng của bà vẫn mở.
          en: Come wind or rain, her breakfast stall is open.
  relations: {related: [刮风, 下雨]}
- headword: 打雷下雨
  traditional: 打雷下雨
  reading: dǎ léi xià yǔ
  sino_vietnamese: đả lôi hạ vũ
  frequency_level: 4
  senses:
    - sense_key: thunder_and_rain
      pos: phrase
      definitions:
        zh: 下雨的同时天上发出很大的响声。
        vi: Trời mưa kèm theo tiếng sấm.
        en: To rain with loud rumbling in the sky.
      equivalents: {vi: [mưa dông], en: [thunderstorm]}
      examples:
        - zh: 打雷下雨的时候别站在树下。
          reading: Dǎléi xiàyǔ de shíhou bié zhàn zài shù xià.
          vi: Khi mưa dông đừng đứng dưới gốc cây.
          en: Don't stand under a tree in a thunderstorm.
  relations: {related: [打, 下雨]}
- headword: 下雪天
  traditional: 下雪天
  reading: xià xuě tiān
  sino_vietnamese: hạ tuyết thiên
  frequency_level: 4
  senses:
    - sense_key: snowy_day
      pos: phrase
      definitions:
        zh: 有雪落下的日子。
        vi: Hôm trời có tuyết.
        en: A day when snow falls.
      equivalents: {vi: [ngày tuyết rơi], en: [snowy day]}
      examples:
        - zh: 下雪天最适合吃火锅。
          reading: Xiàxuětiān zuì shìhé chī huǒguō.
          vi: Ngày tuyết rơi ăn lẩu là hợp nhất.
          en: Snowy days are perfect for hot pot.
  relations: {related: [下雪, 天]}
- headword: 晴天
  traditional: 晴天
  reading: qíng tiān
  sino_vietnamese: tình thiên
  frequency_level: 3
  senses:
    - sense_key: sunny_day
      pos: phrase
      definitions:
        zh: 有阳光、云很少的日子。
        vi: Hôm có nắng và ít mây.
        en: A day with sunshine and little cloud.
      equivalents: {vi: [ngày nắng, trời nắng], en: [sunny day, clear day]}
      examples:
        - zh: 晴天从这里能望见对面的小岛。
          reading: Qíngtiān cóng zhèlǐ néng wàngjiàn duìmiàn de xiǎo dǎo.
          vi: Ngày nắng đứng đây có thể trông thấy hòn đảo phía đối diện.
          en: On a clear day you can see the island from here.
  relations: {related: [晴, 天]}
- headword: 阴天
  traditional: 陰天
  reading: yīn tiān
  sino_vietnamese: âm thiên
  frequency_level: 3
  senses:
    - sense_key: overcast_day
      pos: phrase
      definitions:
        zh: 太阳被云完全挡住的日子。
        vi: Hôm mặt trời bị mây che kín.
        en: A day when clouds hide the sun completely.
      equivalents: {vi: [trời râm, trời âm u], en: [cloudy day]}
      examples:
        - zh: 阴天也得涂防晒霜。
          reading: Yīntiān yě děi tú fángshàishuāng.
          vi: Trời râm cũng phải bôi kem chống nắng.
          en: You need sunscreen even on cloudy days.
  relations: {related: [阴, 天]}
- headword: 怕冷
  traditional: 怕冷
  reading: pà lěng
  sino_vietnamese: phạ lãnh
  frequency_level: 3
  senses:
    - sense_key: feel_the_cold
      pos: phrase
      definitions:
        zh: 温度稍微低一点儿就受不了。
        vi: Nhiệt độ hơi thấp một chút đã không chịu được.
        en: To be bothered by even slightly low temperatures.
      equivalents: {vi: [sợ lạnh], en: [get cold easily]}
      examples:
        - zh: 外婆怕冷，十月就穿上棉衣了。
          reading: Wàipó pà lěng, shí yuè jiù chuānshang miányī le.
          vi: Bà ngoại sợ lạnh, tháng Mười đã mặc áo bông.
          en: Grandma gets cold easily and is in a padded coat by October.
  relations: {related: [怕, 冷]}
- headword: 冷空气
  traditional: 冷空氣
  reading: lěng kōng qì
  sino_vietnamese: lãnh không khí
  frequency_level: 4
  senses:
    - sense_key: cold_front
      pos: phrase
      definitions:
        zh: 从寒冷地区移来、使气温下降的大团空气。
        vi: Khối khí từ vùng lạnh tràn tới làm nhiệt độ giảm.
        en: A mass of air from a cold region that lowers the temperature.
      equivalents: {vi: [không khí lạnh], en: [cold front, cold air]}
      examples:
        - zh: 冷空气一来，气温降了十度。
          reading: Lěng kōngqì yī lái, qìwēn jiàngle shí dù.
          vi: Không khí lạnh vừa tràn về, nhiệt độ giảm mười độ.
          en: When the cold front arrived, the temperature fell ten degrees.
  relations: {related: [冷, 空气]}
- headword: 忽冷忽热
  traditional: 忽冷忽熱
  reading: hū lěng hū rè
  sino_vietnamese: hốt lãnh hốt nhiệt
  frequency_level: 4
  senses:
    - sense_key: hot_and_cold
      pos: phrase
      definitions:
        zh: 温度或态度变来变去，很不稳定。
        vi: Nhiệt độ hay thái độ thay đổi thất thường.
        en: Swinging back and forth in temperature or attitude.
      equivalents: {vi: [lúc nóng lúc lạnh], en: [hot and cold]}
      examples:
        - zh: 淋浴的水忽冷忽热，能来看看吗？
          reading: Línyù de shuǐ hū lěng hū rè, néng lái kànkan ma?
          vi: Nước vòi sen lúc nóng lúc lạnh, anh lên xem giúp được không?
          en: The shower keeps running hot and cold. Could you take a look?
  relations: {related: [冷, 热]}
- headword: 趁热吃
  traditional: 趁熱吃
  reading: chèn rè chī
  sino_vietnamese: sấn nhiệt ngật
  frequency_level: 4
  senses:
    - sense_key: eat_while_hot
      pos: phrase
      definitions:
        zh: 在食物还没凉的时候吃。
        vi: Dùng món ăn lúc nó chưa nguội.
        en: To have food before it cools.
      equivalents: {vi: [ăn lúc còn nóng], en: [eat while it's hot]}
      examples:
        - zh: 红薯刚烤好，趁热吃。
          reading: Hóngshǔ gāng kǎohǎo, chèn rè chī.
          vi: Khoai vừa nướng xong, ăn đi cho nóng.
          en: The sweet potatoes are just roasted; eat them while they're hot.
  relations: {related: [热, 吃]}
- headword: 穿暖和
  traditional: 穿暖和
  reading: chuān nuǎn huo
  sino_vietnamese: xuyên noãn hòa
  frequency_level: 4
  senses:
    - sense_key: dress_warmly
      pos: phrase
      definitions:
        zh: 穿足够多的衣服，不让自己冷。
        vi: Mặc đủ quần áo để không bị lạnh.
        en: To wear enough clothes to keep out the cold.
      equivalents: {vi: [mặc ấm], en: [dress warmly]}
      examples:
        - zh: 哈尔滨零下二十度，穿暖和点儿。
          reading: Hā'ěrbīn língxià èrshí dù, chuān nuǎnhuo diǎnr.
          vi: Cáp Nhĩ Tân âm hai mươi độ đấy, mặc ấm vào.
          en: It's twenty below in Harbin, so dress warmly.
  relations: {related: [穿, 暖和]}
- headword: 凉快一下
  traditional: 涼快一下
  reading: liáng kuai yī xià
  sino_vietnamese: lương khoái nhất hạ
  frequency_level: 4
  senses:
    - sense_key: cool_off
      pos: phrase
      definitions:
        zh: 在不热的地方待一会儿，让身体降温。
        vi: Ở chỗ mát một lúc cho người bớt nóng.
        en: To get out of the heat for a while.
      equivalents: {vi: [hóng mát một lát], en: [cool off]}
      examples:
        - zh: 看你一头汗，进屋凉快一下。
          reading: Kàn nǐ yī tóu hàn, jìn wū liángkuai yīxià.
          vi: Trông cháu mồ hôi nhễ nhại kìa, vào nhà cho mát.
          en: You're covered in sweat; come in and cool off.
  relations: {related: [凉快, 一下]}
- headword: 旅游季节
  traditional: 旅遊季節
  reading: lǚ yóu jì jié
  sino_vietnamese: lữ du quý tiết
  frequency_level: 4
  senses:
    - sense_key: tourist_season
      pos: phrase
      definitions:
        zh: 一年中游客最多的那段时间。
        vi: Quãng thời gian đông du khách nhất trong năm.
        en: The time of year when most visitors come.
      equivalents: {vi: [mùa du lịch], en: [tourist season]}
      examples:
        - zh: 过了旅游季节，岛上的店关了一半。
          reading: Guòle lǚyóu jìjié, dǎo shang de diàn guānle yībàn.
          vi: Hết mùa du lịch, hàng quán trên đảo đóng cửa một nửa.
          en: After the tourist season, half the shops on the island close.
  relations: {related: [旅游, 季节]}
- headword: 去年秋天
  traditional: 去年秋天
  reading: qù nián qiū tiān
  sino_vietnamese: khứ niên thu thiên
  frequency_level: 4
  senses:
    - sense_key: last_fall
      pos: phrase
      definitions:
        zh: 上一年夏天和冬天之间的季节。
        vi: Mùa nằm giữa hè và đông của năm trước.
        en: The season between summer and winter of the previous year.
      equivalents: {vi: [mùa thu năm ngoái], en: [last fall]}
      examples:
        - zh: 书里夹着去年秋天捡的红叶。
          reading: Shū li jiāzhe qùnián qiūtiān jiǎn de hóngyè.
          vi: Trong sách có kẹp chiếc lá đỏ nhặt từ mùa thu năm ngoái.
          en: Pressed in the book is a red leaf I picked up last fall.
  relations: {related: [去年, 秋天]}
- headword: 整个冬天
  traditional: 整個冬天
  reading: zhěng gè dōng tiān
  sino_vietnamese: chỉnh cá đông thiên
  frequency_level: 4
  senses:
    - sense_key: all_winter
      pos: phrase
      definitions:
        zh: 从天气变冷一直到春天来以前。
        vi: Từ khi trời trở rét cho tới lúc sang xuân.
        en: From the first cold days until spring comes.
      equivalents: {vi: [suốt mùa đông], en: [all winter]}
      examples:
        - zh: 熊整个冬天都在洞里睡觉。
          reading: Xióng zhěnggè dōngtiān dōu zài dòng li shuìjiào.
          vi: Gấu ngủ trong hang suốt mùa đông.
          en: Bears sleep in their dens all winter.
  relations: {related: [冬天]}
- headword: 空气污染
  traditional: 空氣汙染
  reading: kōng qì wū rǎn
  sino_vietnamese: không khí ô nhiễm
  frequency_level: 3
  senses:
    - sense_key: air_pollution
      pos: phrase
      definitions:
        zh: 烟尘和有害气体使空气变脏的情况。
        vi: Tình trạng khói bụi và khí độc làm bẩn bầu không khí.
        en: Smoke, dust and harmful gases in the air.
      equivalents: {vi: [ô nhiễm không khí], en: [air pollution]}
      examples:
        - zh: 空气污染严重，体育课改在室内上。
          reading: Kōngqì wūrǎn yánzhòng, tǐyù kè gǎi zài shìnèi shàng.
          vi: Không khí ô nhiễm nặng nên giờ thể dục chuyển vào trong nhà.
          en: The air pollution is so bad that gym class has moved indoors.
  relations: {related: [空气, 环境]}
- headword: 山顶
  traditional: 山頂
  reading: shān dǐng
  sino_vietnamese: sơn đỉnh
  frequency_level: 3
  senses:
    - sense_key: summit
      pos: phrase
      definitions:
        zh: 一座山最高的地方。
        vi: Chỗ cao nhất của một ngọn núi.
        en: The highest point of a mountain.
      equivalents: {vi: [đỉnh núi], en: [summit, mountaintop]}
      examples:
        - zh: 山顶的矿泉水卖十块钱一瓶。
          reading: Shāndǐng de kuàngquánshuǐ mài shí kuài qián yī píng.
          vi: Nước khoáng trên đỉnh núi bán mười tệ một chai.
          en: Water sells for ten yuan a bottle at the summit.
  relations: {related: [山]}
- headword: 过河
  traditional: 過河
  reading: guò hé
  sino_vietnamese: quá hà
  frequency_level: 4
  senses:
    - sense_key: cross_river
      pos: phrase
      definitions:
        zh: 从河的这一边到那一边。
        vi: Đi từ bờ bên này sang bờ bên kia.
        en: To go from one bank to the other.
      equivalents: {vi: [qua sông], en: [cross a river]}
      examples:
        - zh: 桥修好以前，大家只能坐船过河。
          reading: Qiáo xiūhǎo yǐqián, dàjiā zhǐ néng zuò chuán guò hé.
          vi: Trước khi có cầu, mọi người chỉ có thể đi đò qua sông.
          en: Before the bridge was built, people could only cross the river by boat.
  relations: {related: [过, 河]}
- headword: 湖边
  traditional: 湖邊
  reading: hú biān
  sino_vietnamese: hồ biên
  frequency_level: 4
  senses:
    - sense_key: lakeside
      pos: phrase
      definitions:
        zh: 紧挨着湖水的陆地。
        vi: Dải đất sát với mặt nước hồ.
        en: The land right at the edge of a lake.
      equivalents: {vi: [bờ hồ, ven hồ], en: [lakeside]}
      examples:
        - zh: 湖边的柳树发芽了。
          reading: Hú biān de liǔshù fāyá le.
          vi: Hàng liễu ven hồ đã đâm chồi.
          en: The willows by the lake are budding.
  relations: {related: [湖]}
- headword: 海边
  traditional: 海邊
  reading: hǎi biān
  sino_vietnamese: hải biên
  frequency_level: 3
  senses:
    - sense_key: seaside
      pos: phrase
      definitions:
        zh: 陆地和海相接的地方。
        vi: Nơi đất liền giáp với biển.
        en: The place where the land meets the sea.
      equivalents: {vi: [bờ biển, bãi biển], en: [seaside, beach]}
      examples:
        - zh: 女儿在海边捡了一桶贝壳。
          reading: Nǚ'ér zài hǎibiān jiǎnle yī tǒng bèiké.
          vi: Con gái tôi nhặt được một xô vỏ sò ngoài bãi biển.
          en: My daughter collected a bucket of shells at the beach.
  relations: {related: [海]}
- headword: 种树
  traditional: 種樹
  reading: zhòng shù
  sino_vietnamese: chủng thụ
  frequency_level: 3
  senses:
    - sense_key: plant_trees
      pos: phrase
      definitions:
        zh: 把小树的根埋进土里，让它生长。
        vi: Vùi rễ cây non xuống đất cho nó lớn lên.
        en: To put young trees in the ground to grow.
      equivalents: {vi: [trồng cây], en: [plant trees]}
      examples:
        - zh: 为了挡住风沙，村民们年年种树。
          reading: Wèile dǎngzhù fēngshā, cūnmínmen niánnián zhòng shù.
          vi: Để chắn gió cát, năm nào dân làng cũng trồng cây.
          en: The villagers plant trees every year to hold back the blowing sand.
  relations: {related: [种, 树]}
- headword: 草地
  traditional: 草地
  reading: cǎo dì
  sino_vietnamese: thảo địa
  frequency_level: 3
  senses:
    - sense_key: lawn
      pos: phrase
      definitions:
        zh: 长满了草的一片地面。
        vi: Khoảng đất có cỏ phủ kín.
        en: An area of ground covered with grass.
      equivalents: {vi: [bãi cỏ], en: [lawn, meadow]}
      examples:
        - zh: 草地还是湿的，铺块布再坐。
          reading: Cǎodì háishi shī de, pū kuài bù zài zuò.
          vi: Bãi cỏ vẫn còn ướt, trải tấm vải rồi hãy ngồi.
          en: The lawn is still wet; spread a cloth before you sit.
  relations: {related: [草, 地]}
- headword: 掉叶子
  traditional: 掉葉子
  reading: diào yè zi
  sino_vietnamese: điệu diệp tử
  frequency_level: 4
  senses:
    - sense_key: shed_leaves
      pos: phrase
      definitions:
        zh: 植物的叶子从枝上落下来。
        vi: Nói về cây có lá lìa khỏi cành.
        en: Of a plant, to have its leaves fall off.
      equivalents: {vi: [rụng lá], en: [shed leaves]}
      examples:
        - zh: 我的柠檬树老掉叶子，是水浇多了吗？
          reading: Wǒ de níngméngshù lǎo diào yèzi, shì shuǐ jiāo duō le ma?
          vi: Cây chanh của tôi cứ rụng lá, có phải do tưới nhiều quá không?
          en: My lemon tree keeps shedding leaves. Am I overwatering it?
  relations: {related: [掉, 叶子]}
- headword: 石头剪刀布
  traditional: 石頭剪刀布
  reading: shí tou jiǎn dāo bù
  sino_vietnamese: thạch đầu tiễn đao bố
  frequency_level: 4
  senses:
    - sense_key: rock_paper_scissors
      pos: phrase
      definitions:
        zh: 同时伸手做出三种手势之一来定输赢的游戏。
        vi: Trò chơi cùng lúc đưa ra một trong ba kiểu tay để phân thắng thua.
        en: A game decided by showing one of three hand shapes at once.
      equivalents: {vi: [oẳn tù tì, kéo búa bao], en: [rock paper scissors]}
      examples:
        - zh: 石头剪刀布，输的人去拿快递。
          reading: Shítou jiǎndāo bù, shū de rén qù ná kuàidì.
          vi: Oẳn tù tì, ai thua thì đi lấy hàng.
          en: Rock paper scissors; the loser fetches the package.
  relations: {related: [石头, 游戏]}
- headword: 着火
  traditional: 著火
  reading: zháo huǒ
  sino_vietnamese: trước hỏa
  frequency_level: 3
  senses:
    - sense_key: catch_fire
      pos: phrase
      definitions:
        zh: 东西意外地烧起来。
        vi: Nói về vật bất ngờ bén lửa.
        en: To start burning by accident.
      equivalents: {vi: [cháy, bốc cháy], en: [catch fire]}
      examples:
        - zh: 油锅着火千万不能泼水。
          reading: Yóuguō zháohuǒ qiānwàn bù néng pō shuǐ.
          vi: Chảo dầu bốc cháy thì tuyệt đối không được dội nước.
          en: If a pan of oil catches fire, never throw water on it.
  relations: {related: [着, 火]}
- headword: 结冰
  traditional: 結冰
  reading: jié bīng
  sino_vietnamese: kết băng
  frequency_level: 4
  senses:
    - sense_key: freeze
      pos: phrase
      definitions:
        zh: 水因为太冷而变硬。
        vi: Nước cứng lại vì quá lạnh.
        en: Of water, to turn solid with cold.
      equivalents: {vi: [đóng băng], en: [freeze, ice over]}
      examples:
        - zh: 路面结冰，高速公路暂时关闭。
          reading: Lùmiàn jiébīng, gāosù gōnglù zànshí guānbì.
          vi: Mặt đường đóng băng, cao tốc tạm thời cấm xe.
          en: The road has iced over and the highway is closed for now.
  relations: {related: [冰]}
- headword: 发光
  traditional: 發光
  reading: fā guāng
  sino_vietnamese: phát quang
  frequency_level: 4
  senses:
    - sense_key: glow
      pos: phrase
      definitions:
        zh: 自己产生亮光。
        vi: Tự tạo ra ánh sáng.
        en: To give off light.
      equivalents: {vi: [phát sáng], en: [glow, shine]}
      examples:
        - zh: 萤火虫是靠什么发光的？
          reading: Yínghuǒchóng shì kào shénme fāguāng de?
          vi: Đom đóm phát sáng nhờ cái gì?
          en: What makes fireflies glow?
  relations: {related: [发, 光]}
- headword: 小动物
  traditional: 小動物
  reading: xiǎo dòng wù
  sino_vietnamese: tiểu động vật
  frequency_level: 4
  senses:
    - sense_key: small_animal
      pos: phrase
      definitions:
        zh: 猫、狗、兔子等个子小、让人喜爱的动物。
        vi: Những con vật bé và dễ thương như mèo, chó, thỏ.
        en: A little, appealing creature such as a cat or rabbit.
      equivalents: {vi: [con vật nhỏ, thú nhỏ], en: [small animal]}
      examples:
        - zh: 她喜欢小动物，长大想当兽医。
          reading: Tā xǐhuan xiǎo dòngwù, zhǎngdà xiǎng dāng shòuyī.
          vi: Cô bé yêu các con vật nhỏ, lớn lên muốn làm bác sĩ thú y.
          en: She loves small animals and wants to be a vet when she grows up.
  relations: {related: [小, 动物]}
- headword: 遛狗
  traditional: 遛狗
  reading: liù gǒu
  sino_vietnamese: lưu cẩu
  frequency_level: 4
  senses:
    - sense_key: walk_dog
      pos: phrase
      definitions:
        zh: 带着狗到外面慢慢走。
        vi: Đưa chó ra ngoài đi thong thả.
        en: To take a dog outside for exercise.
      equivalents: {vi: [dắt chó đi dạo], en: [walk the dog]}
      examples:
        - zh: 在小区里遛狗请牵好绳子。
          reading: Zài xiǎoqū li liù gǒu qǐng qiānhǎo shéngzi.
          vi: Khi dắt chó đi dạo trong khu chung cư, vui lòng giữ chắc dây dắt.
          en: Please use a leash when walking your dog in the complex.
  relations: {related: [狗]}
- headword: 养猫
  traditional: 養貓
  reading: yǎng māo
  sino_vietnamese: dưỡng miêu
  frequency_level: 3
  senses:
    - sense_key: keep_cat
      pos: phrase
      definitions:
        zh: 把猫留在家里喂它、照顾它。
        vi: Giữ mèo trong nhà, cho ăn và chăm sóc nó.
        en: To feed and care for a cat in one's home.
      equivalents: {vi: [nuôi mèo], en: [have a cat]}
      examples:
        - zh: 自从养猫，我就不穿黑衣服了。
          reading: Zìcóng yǎng māo, wǒ jiù bù chuān hēi yīfu le.
          vi: Từ ngày nuôi mèo, tôi không mặc đồ đen nữa.
          en: I've stopped wearing black since getting a cat.
  relations: {related: [猫, 养]}
- headword: 鸟叫
  traditional: 鳥叫
  reading: niǎo jiào
  sino_vietnamese: điểu khiếu
  frequency_level: 4
  senses:
    - sense_key: birdsong
      pos: phrase
      definitions:
        zh: 鸟发出的声音。
        vi: Âm thanh do chim phát ra.
        en: The sounds that birds make.
      equivalents: {vi: [tiếng chim hót], en: [birdsong]}
      examples:
        - zh: 树林里安静得只听得见鸟叫。
          reading: Shùlín li ānjìng de zhǐ tīng de jiàn niǎo jiào.
          vi: Trong rừng yên tĩnh đến mức chỉ nghe tiếng chim hót.
          en: The woods were so quiet that all you could hear was birdsong.
  relations: {related: [鸟, 叫]}
- headword: 钓鱼
  traditional: 釣魚
  reading: diào yú
  sino_vietnamese: điếu ngư
  frequency_level: 3
  senses:
    - sense_key: go_fishing
      pos: phrase
      definitions:
        zh: 用带钩的线把鱼从水里拉上来。
        vi: Dùng dây có lưỡi móc để bắt cá dưới nước.
        en: To catch fish with a hook and line.
      equivalents: {vi: [câu cá], en: [fish, go fishing]}
      examples:
        - zh: 我性子急，不适合钓鱼。
          reading: Wǒ xìngzi jí, bù shìhé diàoyú.
          vi: Tính tôi nóng vội, không hợp câu cá.
          en: I'm too impatient for fishing.
  relations: {related: [鱼]}
- headword: 骑马
  traditional: 騎馬
  reading: qí mǎ
  sino_vietnamese: kỵ mã
  frequency_level: 3
  senses:
    - sense_key: ride_horse
      pos: phrase
      definitions:
        zh: 坐在马背上让它带着走。
        vi: Ngồi trên lưng ngựa để nó chở đi.
        en: To travel sitting on a horse's back.
      equivalents: {vi: [cưỡi ngựa], en: [ride a horse]}
      examples:
        - zh: 头一回骑马，我吓得不敢松手。
          reading: Tóu yī huí qí mǎ, wǒ xià de bù gǎn sōngshǒu.
          vi: Lần đầu cưỡi ngựa, tôi sợ đến mức không dám buông tay.
          en: The first time I rode a horse, I was too scared to let go.
  relations: {related: [骑, 马]}
- headword: 放牛
  traditional: 放牛
  reading: fàng niú
  sino_vietnamese: phóng ngưu
  frequency_level: 4
  senses:
    - sense_key: herd_cattle
      pos: phrase
      definitions:
        zh: 把牛带到外面吃草并看着它。
        vi: Đưa trâu bò ra ngoài ăn cỏ và trông chừng chúng.
        en: To take cattle out to graze and watch over them.
      equivalents: {vi: [chăn bò, chăn trâu], en: [herd cattle]}
      examples:
        - zh: 一位放牛的老人给我们指了路。
          reading: Yī wèi fàng niú de lǎorén gěi wǒmen zhǐle lù.
          vi: Một cụ già chăn bò đã chỉ đường cho chúng tôi.
          en: An old man herding cattle showed us the way.
  relations: {related: [放, 牛]}
- headword: 羊群
  traditional: 羊群
  reading: yáng qún
  sino_vietnamese: dương quần
  frequency_level: 4
  senses:
    - sense_key: flock
      pos: phrase
      definitions:
        zh: 聚在一起的很多只羊。
        vi: Nhiều con cừu hay dê tụ lại với nhau.
        en: Many sheep or goats together.
      equivalents: {vi: [đàn cừu], en: [flock of sheep]}
      examples:
        - zh: 司机停下车，等羊群过去。
          reading: Sījī tíngxia chē, děng yángqún guòqu.
          vi: Tài xế dừng xe chờ đàn cừu đi qua.
          en: The driver stopped to let the flock of sheep pass.
  relations: {related: [羊]}
- headword: 养猪
  traditional: 養豬
  reading: yǎng zhū
  sino_vietnamese: dưỡng trư
  frequency_level: 4
  senses:
    - sense_key: raise_pigs
      pos: phrase
      definitions:
        zh: 把猪喂大，用来卖或吃。
        vi: Chăm cho lợn lớn để bán hoặc lấy thịt.
        en: To feed and keep pigs for sale or food.
      equivalents: {vi: [nuôi lợn, nuôi heo], en: [raise pigs]}
      examples:
        - zh: 饲料涨价，养猪不赚钱了。
          reading: Sìliào zhǎngjià, yǎng zhū bù zhuànqián le.
          vi: Cám lên giá, nuôi lợn không còn lãi nữa.
          en: With feed prices up, raising pigs no longer pays.
  relations: {related: [猪, 养]}
- headword: 喂鸡
  traditional: 餵雞
  reading: wèi jī
  sino_vietnamese: ủy kê
  frequency_level: 4
  senses:
    - sense_key: feed_chickens
      pos: phrase
      definitions:
        zh: 拿粮食等给鸡吃。
        vi: Rắc thóc hay thức ăn cho gà.
        en: To give grain or scraps to chickens.
      equivalents: {vi: [cho gà ăn], en: [feed the chickens]}
      examples:
        - zh: 菜叶别扔，留着喂鸡。
          reading: Càiyè bié rēng, liúzhe wèi jī.
          vi: Lá rau đừng vứt, để dành cho gà ăn.
          en: Don't toss the vegetable leaves; save them to feed the chickens.
  relations: {related: [喂, 鸡]}
- headword: 熊猫眼
  traditional: 熊貓眼
  reading: xióng māo yǎn
  sino_vietnamese: hùng miêu nhãn
  frequency_level: 4
  senses:
    - sense_key: dark_circles
      pos: phrase
      definitions:
        zh: 开玩笑地指没睡好时眼睛周围的黑圈。
        vi: Cách nói đùa về quầng thâm quanh mắt do thiếu ngủ.
        en: A joking name for the rings around the eyes from lack of sleep.
      equivalents: {vi: [mắt gấu trúc, quầng thâm], en: [dark circles]}
      examples:
        - zh: 连着加了三天班，我都有熊猫眼了。
          reading: Liánzhe jiāle sān tiān bān, wǒ dōu yǒu xióngmāoyǎn le.
          vi: Tăng ca ba ngày liền, mắt tôi thâm như gấu trúc rồi.
          en: Three straight days of overtime have given me dark circles.
  relations: {related: [熊猫, 眼睛]}
- headword: 纸老虎
  traditional: 紙老虎
  reading: zhǐ lǎo hǔ
  sino_vietnamese: chỉ lão hổ
  frequency_level: 4
  senses:
    - sense_key: paper_tiger
      pos: phrase
      definitions:
        zh: 比喻看起来可怕、其实并不厉害的人或事。
        vi: Chỉ người hay việc trông đáng sợ mà thực ra chẳng ghê gớm gì.
        en: Someone or something that looks fierce but is harmless.
      equivalents: {vi: [hổ giấy], en: [paper tiger]}
      examples:
        - zh: 他只是嗓门大，其实是个纸老虎。
          reading: Tā zhǐshì sǎngmén dà, qíshí shì ge zhǐlǎohǔ.
          vi: Ông ấy chỉ to mồm thôi, thật ra là hổ giấy.
          en: He's just loud; he's really a paper tiger.
  relations: {related: [纸, 老虎]}
- headword: 抓老鼠
  traditional: 抓老鼠
  reading: zhuā lǎo shǔ
  sino_vietnamese: trảo lão thử
  frequency_level: 4
  senses:
    - sense_key: catch_mice
      pos: phrase
      definitions:
        zh: 追上并捉住老鼠。
        vi: Đuổi theo và tóm lấy chuột.
        en: To hunt and seize mice or rats.
      equivalents: {vi: [bắt chuột], en: [catch mice]}
      examples:
        - zh: 猫头鹰夜里出来抓老鼠。
          reading: Māotóuyīng yèli chūlai zhuā lǎoshǔ.
          vi: Cú mèo ra ngoài bắt chuột vào ban đêm.
          en: Owls come out at night to catch mice.
  relations: {related: [老鼠]}
- headword: 小兔子
  traditional: 小兔子
  reading: xiǎo tù zi
  sino_vietnamese: tiểu thố tử
  frequency_level: 4
  senses:
    - sense_key: bunny
      pos: phrase
      definitions:
        zh: 年幼的兔子，也是对兔子亲切的叫法。
        vi: Con thỏ còn non; cũng là cách gọi thỏ một cách trìu mến.
        en: A young rabbit, or an affectionate name for any rabbit.
      equivalents: {vi: [thỏ con], en: [bunny]}
      examples:
        - zh: 她把苹果切成了小兔子的样子。
          reading: Tā bǎ píngguǒ qiē chéngle xiǎo tùzi de yàngzi.
          vi: Chị ấy tỉa táo thành hình thỏ con.
          en: She cut the apple into bunny shapes.
  relations: {related: [小, 兔子]}
- headword: 大自然
  traditional: 大自然
  reading: dà zì rán
  sino_vietnamese: đại tự nhiên
  frequency_level: 3
  senses:
    - sense_key: natural_world
      pos: phrase
      definitions:
        zh: 城市以外有山水、森林和动物的广大世界。
        vi: Thế giới rộng lớn của núi sông, rừng cây và muông thú.
        en: The wide world of mountains, forests and wildlife.
      equivalents: {vi: [thiên nhiên], en: [nature, the outdoors]}
      examples:
        - zh: 露营是亲近大自然的好办法。
          reading: Lùyíng shì qīnjìn dàzìrán de hǎo bànfǎ.
          vi: Cắm trại là cách hay để gần gũi với thiên nhiên.
          en: Camping is a good way to get close to nature.
  relations: {related: [大, 自然]}
- headword: 阳光
  traditional: 陽光
  reading: yáng guāng
  sino_vietnamese: dương quang
  frequency_level: 3
  senses:
    - sense_key: sunlight
      pos: noun
      definitions:
        zh: 太阳发出的光。
        vi: Ánh sáng do mặt trời chiếu xuống.
        en: The light that comes from the sun.
      equivalents: {vi: [nắng, ánh nắng], en: [sunshine, sunlight]}
      examples:
        - zh: 今天阳光真好，把被子拿出去晒晒吧。
          reading: Jīntiān yángguāng zhēn hǎo, bǎ bèizi ná chuqu shàishai ba.
          vi: Hôm nay nắng đẹp quá, mang chăn ra phơi đi.
          en: There's lovely sunshine today. Let's put the quilts out to air.
    - sense_key: cheerful
      pos: adjective
      definitions:
        zh: 形容人开朗、有活力。
        vi: Nói về người cởi mở, tràn đầy sức sống.
        en: Open, upbeat and full of life.
      equivalents: {vi: [tươi tắn, lạc quan], en: [cheerful, sunny]}
      examples:
        - zh: 他是个很阳光的男孩，见谁都笑。
          reading: Tā shì ge hěn yángguāng de nánhái, jiàn shéi dōu xiào.
          vi: Cậu ấy rất tươi tắn, gặp ai cũng cười.
          en: He's a cheerful boy with a smile for everyone.
  relations:
    collocation: [阳光充足]
    related: [太阳, 晴, 晒]
- headword: 温度
  traditional: 溫度
  reading: wēn dù
  sino_vietnamese: ôn độ
  frequency_level: 3
  senses:
    - sense_key: temperature
      pos: noun
      definitions:
        zh: 冷或热的程度。
        vi: Mức nóng hay lạnh.
        en: How hot or cold something is.
      equivalents: {vi: [nhiệt độ], en: [temperature]}
      examples:
        - zh: 我有点儿冷，能把空调温度调高一点儿吗？
          reading: Wǒ yǒudiǎnr lěng, néng bǎ kōngtiáo wēndù tiáogāo yīdiǎnr ma?
          vi: Tôi hơi lạnh, tăng nhiệt độ điều hòa lên một chút được không?
          en: I'm a bit cold. Could you raise the temperature on the air conditioner?
  relations:
    collocation: [最高温度]
    related: [度, 天气]
- headword: 阳光充足
  traditional: 陽光充足
  reading: yáng guāng chōng zú
  sino_vietnamese: dương quang sung túc
  frequency_level: 4
  senses:
    - sense_key: plenty_of_sun
      pos: phrase
      definitions:
        zh: 能晒到很多太阳。
        vi: Được mặt trời chiếu vào nhiều.
        en: Getting plenty of light from the sun.
      equivalents: {vi: [nhiều nắng], en: [sunny]}
      examples:
        - zh: 这间卧室朝南，阳光充足。
          reading: Zhè jiān wòshì cháo nán, yángguāng chōngzú.
          vi: Phòng ngủ này hướng nam, nhiều nắng.
          en: This bedroom faces south and gets plenty of sun.
  relations:
    related: [阳光]
- headword: 最高温度
  traditional: 最高溫度
  reading: zuì gāo wēn dù
  sino_vietnamese: tối cao ôn độ
  frequency_level: 4
  senses:
    - sense_key: highest_temperature
      pos: phrase
      definitions:
        zh: 一段时间里最热时的度数。
        vi: Số độ đo được vào lúc nóng nhất.
        en: The reading at the hottest point of a period.
      equivalents: {vi: [nhiệt độ cao nhất], en: [maximum temperature, high]}
      examples:
        - zh: 明天最高温度三十八度，尽量少出门。
          reading: Míngtiān zuì gāo wēndù sānshíbā dù, jǐnliàng shǎo chūmén.
          vi: Ngày mai nhiệt độ cao nhất là ba mươi tám độ, nên hạn chế ra ngoài.
          en: Tomorrow's high is thirty-eight degrees, so stay in if you can.
  relations:
    related: [最, 高, 温度]
- headword: 森林
  traditional: 森林
  reading: sēn lín
  sino_vietnamese: sâm lâm
  frequency_level: 3
  senses:
    - sense_key: forest
      pos: noun
      classifier: 片
      definitions:
        zh: 长满树木的一大片土地。
        vi: Vùng đất rộng có cây cối mọc dày.
        en: A large area of land covered with trees.
      equivalents: {vi: [rừng], en: [forest]}
      examples:
        - zh: 森林里没有信号，大家别走散了。
          reading: Sēnlín li méiyǒu xìnhào, dàjiā bié zǒusàn le.
          vi: Trong rừng không có sóng, mọi người đừng để lạc nhau.
          en: There's no signal in the forest, so everyone stay together.
  relations:
    collocation: [森林公园]
    related: [树, 山, 植物]
- headword: 植物
  traditional: 植物
  reading: zhí wù
  sino_vietnamese: thực vật
  frequency_level: 3
  senses:
    - sense_key: plant
      pos: noun
      classifier: 种
      definitions:
        zh: 花、草、树这一类生物。
        vi: Nhóm sinh vật gồm hoa, cỏ và cây cối.
        en: A living thing such as a flower, grass or tree.
      equivalents: {vi: [thực vật, cây], en: [plant]}
      examples:
        - zh: 这种植物很好养，一周浇一次水就行。
          reading: Zhè zhǒng zhíwù hěn hǎo yǎng, yī zhōu jiāo yī cì shuǐ jiù xíng.
          vi: Loại cây này dễ trồng lắm, mỗi tuần tưới một lần là được.
          en: This plant is easy to keep. Just water it once a week.
  relations:
    collocation: [绿色植物]
    related: [动物, 树, 草, 花]
- headword: 地球
  traditional: 地球
  reading: dì qiú
  sino_vietnamese: địa cầu
  frequency_level: 3
  senses:
    - sense_key: earth
      pos: noun
      definitions:
        zh: 人类居住的这颗行星。
        vi: Hành tinh nơi loài người sinh sống.
        en: The planet on which people live.
      equivalents: {vi: [trái đất, địa cầu], en: [earth]}
      examples:
        - zh: 儿子问我，地球一直在转，我们怎么不头晕？
          reading: Érzi wèn wǒ, dìqiú yīzhí zài zhuàn, wǒmen zěnme bù tóuyūn?
          vi: Con trai hỏi tôi sao trái đất cứ quay mãi mà mình không chóng mặt.
          en: My son asked me why we don't get dizzy if the earth is always spinning.
  relations:
    collocation: [保护地球]
    related: [世界, 太阳, 月亮]
- headword: 大象
  traditional: 大象
  reading: dà xiàng
  sino_vietnamese: đại tượng
  frequency_level: 3
  senses:
    - sense_key: elephant
      pos: noun
      classifier: 头
      definitions:
        zh: 陆地上最大的动物，鼻子长，耳朵大。
        vi: Loài vật lớn nhất trên cạn, có vòi dài và tai to.
        en: The largest land animal, with a long trunk and big ears.
      equivalents: {vi: [voi], en: [elephant]}
      examples:
        - zh: 快看，那头大象在用鼻子喷水！
          reading: Kuài kàn, nà tóu dàxiàng zài yòng bízi pēn shuǐ!
          vi: Nhìn kìa, con voi kia đang phun nước bằng vòi!
          en: Look, that elephant is spraying water with its trunk!
  relations:
    collocation: [野生大象]
    related: [动物, 动物园, 老虎]
- headword: 气温
  traditional: 氣溫
  reading: qì wēn
  sino_vietnamese: khí ôn
  frequency_level: 3
  senses:
    - sense_key: air_temperature
      pos: noun
      definitions:
        zh: 室外空气冷热的程度。
        vi: Mức nóng lạnh của không khí ngoài trời.
        en: How hot or cold the air is outdoors.
      equivalents: {vi: [nhiệt độ], en: [temperature, air temperature]}
      examples:
        - zh: 一场雨过后，气温降了十度。
          reading: Yī cháng yǔ guòhòu, qìwēn jiàngle shí dù.
          vi: Sau một trận mưa, nhiệt độ giảm mất mười độ.
          en: After the rain, the temperature dropped ten degrees.
  relations:
    collocation: [最低气温]
    related: [温度, 天气, 度]
- headword: 森林公园
  traditional: 森林公園
  reading: sēn lín gōng yuán
  sino_vietnamese: sâm lâm công viên
  frequency_level: 4
  senses:
    - sense_key: forest_park
      pos: phrase
      definitions:
        zh: 受到保护、供人游玩的大片树林。
        vi: Khu rừng được bảo vệ và mở cửa cho khách tham quan.
        en: A protected stretch of woodland that is open to visitors.
      equivalents: {vi: [công viên rừng], en: [forest park]}
      examples:
        - zh: 森林公园里不许烧烤。
          reading: Sēnlín gōngyuán li bùxǔ shāokǎo.
          vi: Trong công viên rừng không được nướng đồ ăn.
          en: Barbecues aren't allowed in the forest park.
  relations:
    related: [森林, 公园]
- headword: 保护地球
  traditional: 保護地球
  reading: bǎo hù dì qiú
  sino_vietnamese: bảo hộ địa cầu
  frequency_level: 4
  senses:
    - sense_key: protect_planet
      pos: phrase
      definitions:
        zh: 不让地球的环境受到破坏。
        vi: Giữ cho môi trường của hành tinh không bị hủy hoại.
        en: To keep the world's environment from being damaged.
      equivalents: {vi: [bảo vệ trái đất], en: [protect the planet]}
      examples:
        - zh: 保护地球，可以从少用塑料袋做起。
          reading: Bǎohù dìqiú, kěyǐ cóng shǎo yòng sùliàodài zuòqǐ.
          vi: Bảo vệ trái đất có thể bắt đầu từ việc bớt dùng túi ni lông.
          en: Protecting the planet can start with using fewer plastic bags.
  relations:
    related: [保护, 地球]
- headword: 野生大象
  traditional: 野生大象
  reading: yě shēng dà xiàng
  sino_vietnamese: dã sinh đại tượng
  frequency_level: 5
  senses:
    - sense_key: wild_elephant
      pos: phrase
      definitions:
        zh: 生活在大自然里、不是人养的象。
        vi: Voi sống trong tự nhiên, không do người nuôi.
        en: An elephant that lives in nature and is not kept by people.
      equivalents: {vi: [voi rừng, voi hoang dã], en: [wild elephant]}
      examples:
        - zh: 在云南，野生大象有时会跑进村子找吃的。
          reading: Zài Yúnnán, yěshēng dàxiàng yǒushí huì pǎojìn cūnzi zhǎo chī de.
          vi: Ở Vân Nam, voi rừng đôi khi vào tận làng kiếm ăn.
          en: In Yunnan, wild elephants sometimes wander into villages looking for food.
  relations:
    related: [大象, 森林]
