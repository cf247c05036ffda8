- headword: một
  frequency_level: 1
  senses:
    - sense_key: one
      pos: numeral
      definitions:
        vi: Số 1, số đầu tiên khi đếm.
        zh: 数字1，数数时的第一个数。
        en: The number 1, where counting starts.
      equivalents: {zh: [一], en: [one]}
      examples:
        - vi: Khách sạn chỉ còn một phòng trống.
          zh: 酒店只剩一间空房了。
          en: The hotel has only one room left.
        - vi: Một, hai, ba, cười lên nào!
          zh: 一、二、三，笑一个！
          en: One, two, three, smile!
    - sense_key: indefinite
      pos: determiner
      definitions:
        vi: Từ đặt trước danh từ để nói về người hay vật được nhắc đến lần đầu.
        zh: 用在名词前，引出第一次提到的人或事物。
        en: Introduces a person or thing mentioned for the first time.
      equivalents: {zh: [一个], en: [a, an]}
      examples:
        - vi: Ngày xưa có một ông vua rất thích quần áo đẹp.
          zh: 从前有一个国王，很喜欢漂亮衣服。
          en: Once there was a king who loved fine clothes.
  relations:
    collocation: [một nửa, một mình]
    related: [hai, mốt, thứ nhất]
- headword: hai
  frequency_level: 1
  senses:
    - sense_key: two
      pos: numeral
      definitions:
        vi: Số 2, bằng một cộng một.
        zh: 数字2，一加一的和。
        en: The number 2, one plus one.
      equivalents: {zh: [二, 两], en: [two]}
      examples:
        - vi: Con phải đưa cho ông bằng hai tay.
          zh: 你要用两只手递给爷爷。
          en: You should use both hands when you give it to Grandpa.
        - vi: Bán cho tôi hai vé đi Hải Phòng.
          zh: 我买两张去海防的票。
          en: Two tickets to Hai Phong, please.
    - sense_key: firstborn
      pos: adjective
      definitions:
        vi: (Miền Nam) Sinh đầu tiên trong các anh chị em.
        zh: （南方）在兄弟姐妹中最先出生的。
        en: (Southern) Born first among siblings.
      equivalents: {zh: [老大], en: [eldest]}
      examples:
        - vi: Anh hai tôi ở lại quê lo ruộng vườn.
          zh: 我大哥留在老家照管田地。
          en: My eldest brother stayed in the village to look after the farm.
  relations:
    collocation: [cả hai]
    related: [một, ba, đôi]
- headword: ba
  frequency_level: 1
  senses:
    - sense_key: three
      pos: numeral
      definitions:
        vi: Số 3, đứng giữa hai và bốn.
        zh: 数字3，在二和四之间。
        en: The number 3, between two and four.
      equivalents: {zh: [三], en: [three]}
      examples:
        - vi: Việt Nam chia thành ba miền.
          zh: 越南分为三个地区。
          en: Vietnam is divided into three regions.
        - vi: Đậy nắp lại, đợi ba phút là mì chín.
          zh: 盖上盖子，等三分钟面就好了。
          en: Put the lid on, and the noodles will be ready in three minutes.
    - sense_key: father
      pos: noun
      definitions:
        vi: (Miền Nam) Người đàn ông sinh ra mình, cũng dùng để xưng hô.
        zh: （南方）父亲，也用作称呼和自称。
        en: (Southern) Your male parent, also used as a form of address.
      equivalents: {zh: [爸爸], en: [dad, father]}
      examples:
        - vi: Ba ơi, chiều nay ba rước con nha.
          zh: 爸爸，今天下午你来接我啊。
          en: Dad, pick me up this afternoon, okay?
  relations:
    synonym: [bố]
    related: [hai, bốn, má]
- headword: bốn
  frequency_level: 1
  senses:
    - sense_key: four
      pos: numeral
      definitions:
        vi: Số 4, gấp đôi số hai.
        zh: 数字4，是二的两倍。
        en: The number 4, twice two.
      equivalents: {zh: [四], en: [four]}
      examples:
        - vi: Miền Bắc có đủ bốn mùa.
          zh: 北方四季分明。
          en: The north has all four seasons.
        - vi: Nhiều hành lý thế này, xe bốn chỗ không vừa đâu.
          zh: 行李这么多，四座的车装不下。
          en: With this much luggage, a four-seater won't do.
  relations:
    synonym: [tư]
    related: [ba, năm]
- headword: năm
  frequency_level: 1
  senses:
    - sense_key: five
      pos: numeral
      definitions:
        vi: Số 5, bằng số ngón của một bàn tay.
        zh: 数字5，等于一只手的手指数。
        en: The number 5, as many as the fingers on a hand.
      equivalents: {zh: [五], en: [five]}
      examples:
        - vi: Cho con ngủ thêm năm phút nữa thôi!
          zh: 让我再睡五分钟吧！
          en: Let me sleep just five more minutes!
        - vi: Ngôi sao trên lá cờ có năm cánh.
          zh: 旗子上的星星有五个角。
          en: The star on the flag has five points.
    - sense_key: year
      pos: noun
      definitions:
        vi: Khoảng thời gian mười hai tháng.
        zh: 十二个月的时间。
        en: A period of twelve months.
      equivalents: {zh: [年], en: [year]}
      examples:
        - vi: Tủ lạnh được bảo hành hai năm.
          zh: 冰箱保修两年。
          en: The fridge is under warranty for two years.
  relations:
    collocation: [năm nay, năm ngoái]
    related: [lăm, sáu, tháng]
- headword: sáu
  frequency_level: 1
  senses:
    - sense_key: six
      pos: numeral
      definitions:
        vi: Số 6, liền sau số năm.
        zh: 数字6，比五多一。
        en: The number 6, one more than five.
      equivalents: {zh: [六], en: [six]}
      examples:
        - vi: Trẻ em vào lớp một lúc sáu tuổi.
          zh: 孩子六岁上一年级。
          en: Children start first grade at six.
        - vi: Vui lòng nhập mã gồm sáu chữ số.
          zh: 请输入六位数的验证码。
          en: Please enter the six-digit code.
  relations:
    related: [năm, bảy, thứ Sáu]
- headword: bảy
  frequency_level: 1
  senses:
    - sense_key: seven
      pos: numeral
      definitions:
        vi: Số 7, bằng số ngày trong một tuần.
        zh: 数字7，等于一周的天数。
        en: The number 7, as many as the days in a week.
      equivalents: {zh: [七], en: [seven]}
      examples:
        - vi: Bé tô đủ bảy màu cầu vồng.
          zh: 孩子把彩虹的七种颜色都涂上了。
          en: The child filled in all seven colors of the rainbow.
        - vi: Bà ngoại một mình nuôi bảy người con.
          zh: 外婆一个人养大了七个孩子。
          en: My grandmother raised seven children on her own.
  relations:
    related: [sáu, tám, thứ Bảy]
- headword: tám
  frequency_level: 1
  senses:
    - sense_key: eight
      pos: numeral
      definitions:
        vi: Số 8, gấp đôi số bốn.
        zh: 数字8，是四的两倍。
        en: The number 8, twice four.
      equivalents: {zh: [八], en: [eight]}
      examples:
        - vi: Lâu lắm rồi tôi mới ngủ đủ tám tiếng.
          zh: 我好久没睡够八个小时了。
          en: It's been ages since I got a full eight hours of sleep.
        - vi: Cắt cái bánh làm tám phần nhé.
          zh: 把蛋糕切成八份吧。
          en: Cut the cake into eight pieces.
    - sense_key: chat
      pos: verb
      definitions:
        vi: (Miền Nam) Nói chuyện phiếm cho vui, dùng trong khẩu ngữ.
        zh: （南方）口语中指闲聊。
        en: (Southern) Informally, to talk about nothing in particular.
      equivalents: {zh: [闲聊, 八卦], en: [chat, gossip]}
      examples:
        - vi: Hai chị em ngồi tám tới khuya.
          zh: 姐妹俩一直聊到深夜。
          en: The two sisters sat chatting late into the night.
  relations:
    related: [bảy, chín]
- headword: chín
  frequency_level: 1
  senses:
    - sense_key: nine
      pos: numeral
      definitions:
        vi: Số 9, liền trước số mười.
        zh: 数字9，比十少一。
        en: The number 9, one less than ten.
      equivalents: {zh: [九], en: [nine]}
      examples:
        - vi: Chín giờ bảo tàng mới mở cửa.
          zh: 博物馆九点才开门。
          en: The museum doesn't open until nine.
        - vi: Mười câu thì tớ làm đúng chín câu.
          zh: 十道题我做对了九道。
          en: I got nine of the ten questions right.
    - sense_key: ripe
      pos: adjective
      definitions:
        vi: Đã phát triển đủ để hái và ăn, nói về quả, hạt.
        zh: 果实长成，可以采摘食用。
        en: Of fruit or grain, ready to pick and eat.
      equivalents: {zh: [熟, 成熟], en: [ripe]}
      examples:
        - vi: Chuối còn xanh, vài hôm nữa mới chín.
          zh: 香蕉还是青的，过几天才熟。
          en: The bananas are still green and won't be ripe for a few days.
    - sense_key: cooked
      pos: adjective
      definitions:
        vi: Đã được nấu đến mức ăn được.
        zh: 食物加热到可以吃的程度。
        en: Heated long enough to be eaten.
      equivalents: {zh: [熟], en: [cooked, done]}
      examples:
        - vi: Thịt gà chưa chín đâu, luộc thêm đi.
          zh: 鸡肉还没熟呢，再煮一会儿。
          en: The chicken isn't cooked yet, so boil it a bit longer.
  relations:
    collocation: [nấu chín]
    related: [tám, mười]
- headword: mười
  frequency_level: 1
  senses:
    - sense_key: ten
      pos: numeral
      definitions:
        vi: Số 10, liền sau số chín.
        zh: 数目10，比九多一。
        en: The number 10, one more than nine.
      equivalents: {zh: [十], en: [ten]}
      examples:
        - vi: Nhắm mắt lại và đếm đến mười nhé.
          zh: 闭上眼睛，数到十。
          en: Close your eyes and count to ten.
        - vi: Mua mười ly sẽ được tặng một ly.
          zh: 买十杯送一杯。
          en: Buy ten drinks and get one free.
  relations:
    collocation: [mười lăm]
    related: [chín, mươi, chục]
- headword: mươi
  frequency_level: 2
  senses:
    - sense_key: tens
      pos: numeral
      definitions:
        vi: Dạng của “mười” đứng sau các số từ hai đến chín để chỉ hàng chục.
        zh: “mười”的变体，用在二至九之后表示几十。
        en: The form of “mười” used after two to nine to make twenty through ninety.
      equivalents: {zh: [十], en: [ten]}
      examples:
        - vi: Con cháu về mừng cụ tròn chín mươi tuổi.
          zh: 儿孙们回来给老人家庆祝九十大寿。
          en: The family came home to celebrate her turning ninety.
  relations:
    collocation: [hai mươi]
    related: [mười, chục]
- headword: mốt
  frequency_level: 3
  senses:
    - sense_key: final_one
      pos: numeral
      definitions:
        vi: Dạng của “một” ở hàng đơn vị trong các số từ 21 đến 91.
        zh: “một”的变体，用作21至91的个位数。
        en: The form of “một” used as the last digit of 21, 31 and so on up to 91.
      equivalents: {zh: [一], en: [one]}
      examples:
        - vi: Tháng này có ba mươi mốt ngày.
          zh: 这个月有三十一天。
          en: This month has thirty-one days.
    - sense_key: fashion
      pos: noun
      definitions:
        vi: Kiểu ăn mặc đang được nhiều người ưa chuộng.
        zh: 正流行的穿着打扮。
        en: A style that is popular at the moment.
      equivalents: {zh: [时尚, 时髦], en: [fashion, trend]}
      examples:
        - vi: Quần ống rộng lại thành mốt rồi.
          zh: 阔腿裤又流行起来了。
          en: Wide-leg pants are back in fashion.
    - sense_key: day_after_tomorrow
      pos: noun
      definitions:
        vi: (Miền Nam) Ngày liền sau ngày mai.
        zh: （南方）明天的下一天。
        en: (Southern) The day that follows tomorrow.
      equivalents: {zh: [后天], en: [day after tomorrow]}
      examples:
        - vi: Mai tôi kẹt rồi, mốt được không?
          zh: 明天我有事，后天行吗？
          en: I'm tied up tomorrow; how about the day after?
  relations:
    related: [một, mươi]
- headword: lăm
  frequency_level: 2
  senses:
    - sense_key: final_five
      pos: numeral
      definitions:
        vi: Dạng của “năm” ở hàng đơn vị trong các số từ 15 đến 95.
        zh: “năm”的变体，用作15至95的个位数。
        en: The form of “năm” used as the last digit of 15, 25 and so on up to 95.
      equivalents: {zh: [五], en: [five]}
      examples:
        - vi: Một tiết học kéo dài bốn mươi lăm phút.
          zh: 一节课四十五分钟。
          en: A class period lasts forty-five minutes.
  relations:
    collocation: [mười lăm]
    related: [năm]
- headword: tư
  frequency_level: 2
  senses:
    - sense_key: fourth
      pos: numeral
      definitions:
        vi: Dạng của “bốn” dùng để chỉ thứ tự hoặc đứng sau “mươi”.
        zh: “bốn”的变体，用于序数或“mươi”之后。
        en: The form of “bốn” used in ordinals and after “mươi”.
      equivalents: {zh: [四], en: [four, fourth]}
      examples:
        - vi: Đây là cốc cà phê thứ tư của anh rồi đấy!
          zh: 这已经是你的第四杯咖啡了！
          en: That's your fourth cup of coffee!
    - sense_key: private
      pos: adjective
      definitions:
        vi: Thuộc về cá nhân, không phải của nhà nước.
        zh: 属于个人而不是国家的。
        en: Owned by individuals rather than the state.
      equivalents: {zh: [私立, 私人], en: [private]}
      examples:
        - vi: Khám ở bệnh viện tư thì đỡ phải chờ.
          zh: 在私立医院看病不用等那么久。
          en: There's less waiting at a private hospital.
  relations:
    collocation: [một phần tư, thứ Tư, ngã tư]
    synonym: [bốn]
- headword: trăm
  frequency_level: 1
  senses:
    - sense_key: hundred
      pos: numeral
      definitions:
        vi: Số 100, bằng mười chục.
        zh: 数目100，十个十。
        en: The number 100, ten tens.
      equivalents: {zh: [百], en: [hundred]}
      examples:
        - vi: Cây đa đầu làng đã hơn ba trăm tuổi.
          zh: 村口的榕树已经三百多岁了。
          en: The banyan at the village entrance is over three hundred years old.
        - vi: Đám cưới định mời khoảng hai trăm khách.
          zh: 婚礼打算请两百来位客人。
          en: We plan to invite about two hundred guests to the wedding.
  relations:
    collocation: [phần trăm]
    related: [chục, nghìn]
- headword: nghìn
  frequency_level: 1
  senses:
    - sense_key: thousand
      pos: numeral
      definitions:
        vi: Số 1.000, bằng mười trăm; miền Nam thường nói “ngàn”.
        zh: 数目1000，十个一百，南方多说“ngàn”。
        en: The number 1,000, ten hundreds; usually “ngàn” in the South.
      equivalents: {zh: [千], en: [thousand]}
      examples:
        - vi: Gửi xe máy mất năm nghìn đồng.
          zh: 存摩托车要五千盾。
          en: Parking a motorbike costs five thousand dong.
        - vi: Ngọn núi ấy cao hơn ba nghìn mét.
          zh: 那座山有三千多米高。
          en: That mountain is more than three thousand meters high.
  relations:
    collocation: [hàng nghìn]
    synonym: [ngàn]
    related: [trăm, triệu]
- headword: ngàn
  frequency_level: 2
  senses:
    - sense_key: thousand
      pos: numeral
      definitions:
        vi: (Miền Nam) Số 1.000, bằng mười trăm.
        zh: （南方）数目1000，十个一百。
        en: (Southern) The number 1,000, ten hundreds.
      equivalents: {zh: [千], en: [thousand]}
      examples:
        - vi: Trà đá có hai ngàn một ly thôi con.
          zh: 冰茶一杯才两千盾。
          en: Iced tea is only two thousand a glass, dear.
  relations:
    synonym: [nghìn]
- headword: triệu
  frequency_level: 2
  senses:
    - sense_key: million
      pos: numeral
      definitions:
        vi: Số 1.000.000, bằng một nghìn nghìn.
        zh: 数目1000000，一千个一千。
        en: The number 1,000,000, a thousand thousands.
      equivalents: {zh: [百万], en: [million]}
      examples:
        - vi: Tôi thuê phòng này bốn triệu một tháng.
          zh: 我租这个房间，每月四百万盾。
          en: I rent this room for four million a month.
  relations:
    related: [nghìn, tỷ]
- headword: tỷ
  frequency_level: 3
  senses:
    - sense_key: billion
      pos: numeral
      definitions:
        vi: Số bằng một nghìn triệu.
        zh: 等于一千个一百万的数目。
        en: The number equal to a thousand million.
      equivalents: {zh: [十亿], en: [billion]}
      examples:
        - vi: Nếu trúng số một tỷ, cậu sẽ làm gì?
          zh: 要是中了十亿盾的彩票，你会做什么？
          en: What would you do if you won a billion dong in the lottery?
  relations:
    related: [triệu]
- headword: lẻ
  frequency_level: 3
  senses:
    - sense_key: zero_tens
      pos: numeral
      definitions:
        vi: Từ đọc thay cho số 0 ở hàng chục, giữa hàng trăm và hàng đơn vị; miền Bắc thường nói “linh”.
        zh: 读数时表示十位上是零，北方多说“linh”。
        en: Stands for a zero in the tens place when a number is read out; usually “linh” in the North.
      equivalents: {zh: [零], en: [oh, and]}
      examples:
        - vi: Phòng của chị là hai trăm lẻ sáu.
          zh: 您的房间是二零六。
          en: Your room is two-oh-six.
    - sense_key: odd
      pos: adjective
      definitions:
        vi: Không chia hết cho hai.
        zh: 不能被二整除的。
        en: Not divisible by two.
      equivalents: {zh: [单, 奇数], en: [odd]}
      examples:
        - vi: Bên này đường cấm đỗ xe vào ngày lẻ.
          zh: 马路这一侧单日禁止停车。
          en: Parking is banned on this side on odd-numbered days.
    - sense_key: in_small_units
      pos: adjective
      definitions:
        vi: Riêng từng cái hoặc từng phần nhỏ.
        zh: 零散的，不成批的。
        en: In single items or small amounts.
      equivalents: {zh: [零散, 零], en: [loose, individually]}
      examples:
        - vi: Sữa này có bán lẻ từng hộp không?
          zh: 这种牛奶可以单盒买吗？
          en: Do you sell these cartons of milk individually?
  relations:
    collocation: [tiền lẻ]
    related: [số, trăm]
- headword: nửa
  frequency_level: 2
  senses:
    - sense_key: half
      pos: numeral
      definitions:
        vi: Một trong hai phần bằng nhau, đặt trước danh từ.
        zh: 两等份中的一份，用在名词前。
        en: One of two equal parts, placed before the noun.
      equivalents: {zh: [半], en: [half]}
      examples:
        - vi: Vắt nửa quả chanh vào nước chấm là vừa.
          zh: 往蘸汁里挤半个青柠就正好。
          en: Half a lime squeezed into the dipping sauce is just right.
  relations:
    collocation: [một nửa]
    related: [rưỡi]
- headword: rưỡi
  frequency_level: 2
  senses:
    - sense_key: and_a_half
      pos: numeral
      definitions:
        vi: Thêm một nửa của đơn vị đứng ngay trước.
        zh: 再加上前面那个单位的一半。
        en: Adds half of the unit that comes just before it.
      equivalents: {zh: [半], en: [and a half, half past]}
      examples:
        - vi: Con cá này nặng hai cân rưỡi.
          zh: 这条鱼重两公斤半。
          en: This fish weighs two and a half kilos.
  relations:
    related: [nửa]
- headword: chục
  frequency_level: 2
  senses:
    - sense_key: group_of_ten
      pos: numeral
      definitions:
        vi: Nhóm mười đơn vị, hay dùng khi mua bán hoặc nói ước chừng.
        zh: 以十为一组，常用于买卖或估计数量。
        en: A set of ten, common in shopping and in rough counts.
      equivalents: {zh: [十, 十个], en: [ten]}
      examples:
        - vi: Cô lấy cho cháu một chục trứng gà.
          zh: 阿姨，给我拿十个鸡蛋。
          en: I'd like ten eggs, please.
  relations:
    related: [mười, mươi]
- headword: số
  frequency_level: 1
  senses:
    - sense_key: number
      pos: noun
      classifier: con
      definitions:
        vi: Từ hoặc ký hiệu dùng để đếm, tính hay đánh dấu thứ tự.
        zh: 用来计数或标明次序的词或符号。
        en: A word or sign used for counting or labeling.
      equivalents: {zh: [数字, 号, 号码], en: [number]}
      examples:
        - vi: Mời khách hàng số mười hai đến quầy.
          zh: 请十二号顾客到柜台。
          en: Customer number twelve, please come to the counter.
        - vi: Anh viết số bảy trông như số một.
          zh: 你写的七看起来像一。
          en: Your number seven looks like a one.
    - sense_key: amount
      pos: noun
      definitions:
        vi: Lượng người hay vật được tính gộp lại.
        zh: 合起来计算的人或物的多少。
        en: A quantity of people or things taken together.
      equivalents: {zh: [数量], en: [amount, number]}
      examples:
        - vi: Số khách du lịch năm nay tăng mạnh.
          zh: 今年游客数量大幅增加。
          en: The number of tourists has risen sharply this year.
    - sense_key: size
      pos: noun
      definitions:
        vi: Cỡ của giày dép hay quần áo, ghi bằng con số.
        zh: 用数字表示的鞋或衣服的大小。
        en: How big a shoe or garment is, given as a figure.
      equivalents: {zh: [号, 码], en: [size]}
      examples:
        - vi: Tôi đi giày số ba mươi chín.
          zh: 我穿三十九码的鞋。
          en: I wear size thirty-nine shoes.
    - sense_key: fate
      pos: noun
      definitions:
        vi: Sự may rủi được cho là đã định sẵn trong đời một người.
        zh: 被认为生来注定的运气。
        en: The luck believed to be set for a person's life.
      equivalents: {zh: [命, 命运], en: [fate, luck]}
      examples:
        - vi: Số cậu may thật, lần nào cũng trúng thưởng.
          zh: 你命真好，每次都中奖。
          en: You have all the luck; you win a prize every time.
  relations:
    collocation: [số điện thoại, số nhà, số lượng]
    related: [đếm, một số]
- headword: thứ
  frequency_level: 1
  senses:
    - sense_key: ordinal_marker
      pos: determiner
      definitions:
        vi: Từ đặt trước số để chỉ vị trí trong một dãy.
        zh: 用在数词前，表示次序。
        en: Goes before a number to show position in a series.
      equivalents: {zh: [第], en: []}
      examples:
        - vi: Đến ngã tư thứ hai thì rẽ phải.
          zh: 到第二个十字路口右转。
          en: Turn right at the second intersection.
        - vi: Đội tôi xếp thứ ba toàn trường.
          zh: 我们队排全校第三。
          en: Our team came third in the whole school.
    - sense_key: thing
      pos: noun
      definitions:
        vi: Một vật hay một loại vật nói chung.
        zh: 泛指某样或某类东西。
        en: An item or a kind of item.
      equivalents: {zh: [东西, 种], en: [thing, kind]}
      examples:
        - vi: Tôi ghé siêu thị mua vài thứ đã.
          zh: 我先去超市买几样东西。
          en: I'll stop at the supermarket for a few things first.
    - sense_key: weekday
      pos: noun
      definitions:
        vi: Từ dùng trong tên các ngày trong tuần, trừ Chủ nhật.
        zh: 用于星期日以外各天的名称。
        en: The word in the name of every day of the week except Sunday.
      equivalents: {zh: [星期], en: [day of the week]}
      examples:
        - vi: Lớp yoga học vào thứ mấy?
          zh: 瑜伽课在星期几？
          en: What day of the week is the yoga class?
  relations:
    collocation: [thứ tự, mọi thứ, thứ nhất]
    related: [số, đồ]
- headword: thứ nhất
  frequency_level: 2
  senses:
    - sense_key: first
      pos: numeral
      definitions:
        vi: Ở vị trí số một trong một dãy.
        zh: 次序排在最前面的。
        en: In position number one in a series.
      equivalents: {zh: [第一], en: [first]}
      examples:
        - vi: Em tôi là sinh viên năm thứ nhất.
          zh: 我妹妹是大学一年级的学生。
          en: My younger sister is a first-year student.
    - sense_key: firstly
      pos: adverb
      definitions:
        vi: Từ mở đầu ý đầu tiên khi liệt kê.
        zh: 列举时引出第一点。
        en: Introduces the opening point of a list.
      equivalents: {zh: [第一, 首先], en: [firstly]}
      examples:
        - vi: Tôi không mua, thứ nhất vì đắt, thứ hai vì không cần.
          zh: 我不买，第一太贵，第二用不着。
          en: I'm not buying it, firstly because it's expensive and secondly because I don't need it.
  relations:
    synonym: [đầu tiên]
    related: [thứ, một]
- headword: cái
  frequency_level: 1
  senses:
    - sense_key: object_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước tên hầu hết các đồ vật khi đếm hoặc chỉ rõ.
        zh: 用于大多数无生命物品的量词。
        en: The general classifier for counting or pointing out objects.
      equivalents: {zh: [个, 件], en: [piece, one]}
      examples:
        - vi: Nhà mình cần thêm một cái gối.
          zh: 咱们家需要再添一个枕头。
          en: We need one more pillow at home.
        - vi: Tôi thích cái này hơn cái kia.
          zh: 比起那个，我更喜欢这个。
          en: I like this one better than that one.
    - sense_key: brief_action
      pos: classifier
      definitions:
        vi: Từ đếm số lần của một động tác nhanh, ngắn.
        zh: 计算短促动作的次数。
        en: Counts quick, brief actions.
      equivalents: {zh: [下], en: [time]}
      examples:
        - vi: Anh gõ cửa ba cái là em biết.
          zh: 你敲三下门，我就知道了。
          en: Knock three times and I'll know it's you.
    - sense_key: noun_marker
      pos: classifier
      definitions:
        vi: Từ đặt trước tính từ hoặc động từ để biến nó thành danh từ.
        zh: 用在形容词或动词前，使它变成名词。
        en: Turns the adjective or verb after it into a noun.
      equivalents: {zh: [], en: [the]}
      examples:
        - vi: Cái rét ở Hà Nội khó chịu thật.
          zh: 河内的那种冷真让人难受。
          en: The cold in Hanoi is really unpleasant.
    - sense_key: female
      pos: adjective
      definitions:
        vi: Thuộc giống sinh con hoặc đẻ trứng, nói về động vật.
        zh: 动物中能生育或产卵的。
        en: Of an animal, belonging to the sex that bears young.
      equivalents: {zh: [母, 雌], en: [female]}
      examples:
        - vi: Con mèo này là đực hay cái?
          zh: 这只猫是公的还是母的？
          en: Is this cat male or female?
  relations:
    collocation: [cái gì]
    synonym: [chiếc]
    related: [con]
- headword: con
  frequency_level: 1
  senses:
    - sense_key: animal_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước tên con vật và một số vật như dao, đường, sông, mắt.
        zh: 用于动物以及刀、路、河、眼睛等的量词。
        en: The classifier for animals and a few things such as knives, roads and rivers.
      equivalents: {zh: [只, 条, 头], en: []}
      examples:
        - vi: Ông tôi nuôi năm con gà và một con chó.
          zh: 我爷爷养了五只鸡和一条狗。
          en: My grandfather keeps five chickens and a dog.
        - vi: Có con muỗi đậu trên trán anh kìa!
          zh: 你额头上有只蚊子！
          en: There's a mosquito on your forehead!
    - sense_key: child
      pos: noun
      classifier: đứa
      definitions:
        vi: Người do cha mẹ sinh ra hoặc nhận nuôi.
        zh: 父母所生或收养的人。
        en: Someone's son or daughter.
      equivalents: {zh: [孩子, 子女], en: [child]}
      examples:
        - vi: Cưới nhau năm năm họ mới có con.
          zh: 他们结婚五年才有了孩子。
          en: They were married for five years before they had a child.
    - sense_key: child_pronoun
      pos: pronoun
      definitions:
        vi: Từ con cái tự xưng với cha mẹ và cha mẹ dùng để gọi con; ở miền Nam dùng với cả người lớn tuổi khác.
        zh: 子女对父母的自称，也是父母对子女的称呼，在南方也用于跟其他长辈之间。
        en: Used by children for themselves with parents, and by parents to address them; in the South, also with other elders.
      equivalents: {zh: [我, 你], en: [I, you]}
      examples:
        - vi: Mẹ ơi, con về rồi!
          zh: 妈，我回来了！
          en: Mom, I'm home!
    - sense_key: young
      pos: adjective
      definitions:
        vi: Còn non hoặc thuộc cỡ nhỏ, đặt sau danh từ.
        zh: 用在名词后，表示幼小或小型。
        en: After a noun, young or small in size.
      equivalents: {zh: [小, 幼], en: [baby, small]}
      examples:
        - vi: Đàn vịt con bơi theo mẹ.
          zh: 一群小鸭子跟着妈妈游。
          en: The ducklings are swimming after their mother.
  relations:
    collocation: [con trai, con gái, con cái]
    related: [cái, cháu]
- headword: chiếc
  frequency_level: 2
  senses:
    - sense_key: item_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước tên xe cộ, tàu thuyền, quần áo và nhiều đồ vật.
        zh: 用于车船、衣物等的量词。
        en: The classifier for vehicles, clothes and many other objects.
      equivalents: {zh: [辆, 件, 艘], en: []}
      examples:
        - vi: Có chiếc ô tô đỗ chắn trước cổng.
          zh: 有辆汽车挡在大门口。
          en: There's a car blocking the gate.
    - sense_key: one_of_pair
      pos: classifier
      definitions:
        vi: Từ chỉ một cái trong những vật vốn đi thành đôi.
        zh: 指成对物品中的一个。
        en: Counts a single item from a pair.
      equivalents: {zh: [只], en: [one, single]}
      examples:
        - vi: Đôi giày này chiếc to chiếc nhỏ.
          zh: 这双鞋一只大一只小。
          en: One of these shoes is bigger than the other.
  relations:
    synonym: [cái]
    related: [đôi]
- headword: quyển
  frequency_level: 2
  senses:
    - sense_key: book_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm sách, vở, sổ, hay gặp ở miền Bắc.
        zh: 用于书和本子的量词，北方较常用。
        en: The classifier for books and notebooks, more common in the north.
      equivalents: {zh: [本], en: [volume, copy]}
      examples:
        - vi: Quyển từ điển này dày cả nghìn trang.
          zh: 这本词典厚达上千页。
          en: This dictionary is a good thousand pages long.
  relations:
    synonym: [cuốn]
    related: [sách, vở]
- headword: cuốn
  frequency_level: 2
  senses:
    - sense_key: book_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm sách, truyện, tạp chí.
        zh: 用于书籍、杂志的量词。
        en: The classifier for books and magazines.
      equivalents: {zh: [本], en: [volume, copy]}
      examples:
        - vi: Cuốn tiểu thuyết ấy sắp được dựng thành phim.
          zh: 那本小说快要拍成电影了。
          en: That novel is about to be made into a movie.
    - sense_key: roll
      pos: verb
      definitions:
        vi: Cuộn một vật mỏng lại thành hình ống.
        zh: 把薄的东西裹成圆筒形。
        en: To wrap something thin into a tube.
      equivalents: {zh: [卷], en: [roll, wrap]}
      examples:
        - vi: Lấy bánh tráng cuốn tôm với rau rồi chấm.
          zh: 用米纸把虾和菜卷起来蘸着吃。
          en: Roll the shrimp and herbs in rice paper, then dip it.
    - sense_key: sweep_away
      pos: verb
      definitions:
        vi: Kéo đi theo một cách nhanh và mạnh, nói về nước, gió.
        zh: 水或风猛地把东西带走。
        en: Of water or wind, to carry something off with force.
      equivalents: {zh: [卷走, 冲走], en: [sweep away]}
      examples:
        - vi: Nước lũ cuốn mất cây cầu gỗ.
          zh: 洪水冲走了木桥。
          en: The flood swept away the wooden bridge.
  relations:
    collocation: [gỏi cuốn]
    synonym: [quyển]
- headword: tờ
  frequency_level: 2
  senses:
    - sense_key: sheet_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm giấy, báo và tiền giấy.
        zh: 用于纸、报纸和钞票的量词。
        en: The classifier for sheets of paper, newspapers and banknotes.
      equivalents: {zh: [张, 份], en: [sheet]}
      examples:
        - vi: Tờ tiền này rách rồi, chị đổi tờ khác giúp em.
          zh: 这张钞票破了，麻烦换一张。
          en: This bill is torn; could you give me another?
  relations:
    related: [giấy, báo]
- headword: bức
  frequency_level: 3
  senses:
    - sense_key: flat_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm vật phẳng hình chữ nhật như tranh, ảnh, thư, tường.
        zh: 用于画、照片、信、墙等的量词。
        en: The classifier for flat, rectangular things such as pictures, letters and walls.
      equivalents: {zh: [幅, 封, 堵], en: []}
      examples:
        - vi: Bức ảnh này chụp hồi bố mẹ mới cưới.
          zh: 这张照片是爸妈刚结婚时拍的。
          en: This photo was taken when my parents were newlyweds.
  relations:
    related: [tranh, ảnh, thư, tường]
- headword: quả
  frequency_level: 1
  senses:
    - sense_key: round_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm trái cây và vật tròn như trứng, bóng, hay gặp ở miền Bắc.
        zh: 用于水果以及蛋、球等圆形物的量词，北方较常用。
        en: The classifier for fruit and round things such as eggs and balls, more common in the north.
      equivalents: {zh: [个, 颗], en: []}
      examples:
        - vi: Chị chọn giúp em quả dưa nào ngọt nhé.
          zh: 帮我挑个甜的瓜吧。
          en: Pick out a sweet melon for me, please.
        - vi: Quả bóng này xì hơi rồi.
          zh: 这个球漏气了。
          en: This ball has gone flat.
    - sense_key: fruit
      pos: noun
      definitions:
        vi: Bộ phận của cây do hoa kết thành, bên trong có hạt.
        zh: 植物开花后结出的、含有种子的部分。
        en: The part of a plant that grows from the flower and holds the seeds.
      equivalents: {zh: [果实, 果子], en: [fruit]}
      examples:
        - vi: Cây xoài trồng bốn năm mới ra quả.
          zh: 芒果树种了四年才结果。
          en: The mango tree took four years to bear fruit.
  relations:
    collocation: [hoa quả]
    synonym: [trái]
- headword: trái
  frequency_level: 2
  senses:
    - sense_key: round_classifier
      pos: classifier
      definitions:
        vi: (Miền Nam) Từ dùng để đếm hoa quả và một số vật tròn.
        zh: （南方）用于水果和某些圆形物的量词。
        en: (Southern) The classifier for fruit and some round things.
      equivalents: {zh: [个, 颗], en: []}
      examples:
        - vi: Chú chặt cho con hai trái dừa nha.
          zh: 叔叔，给我开两个椰子吧。
          en: Could you cut open two coconuts for me?
    - sense_key: left
      pos: adjective
      definitions:
        vi: Ở cùng phía với tim, đối lại với bên phải.
        zh: 在心脏所在的一侧，与右相对。
        en: On the same side as the heart, opposite to right.
      equivalents: {zh: [左], en: [left]}
      examples:
        - vi: Con gái tôi viết bằng tay trái.
          zh: 我女儿用左手写字。
          en: My daughter writes with her left hand.
    - sense_key: fruit
      pos: noun
      definitions:
        vi: (Miền Nam) Bộ phận của cây do hoa kết thành, thường ăn được.
        zh: （南方）植物开花后结出的部分，多可食用。
        en: (Southern) The part of a plant that grows from the flower and is often eaten.
      equivalents: {zh: [果实, 果子], en: [fruit]}
      examples:
        - vi: Cây mít sau nhà năm nay nhiều trái lắm.
          zh: 屋后的菠萝蜜树今年结了好多果子。
          en: The jackfruit tree behind the house has a lot of fruit this year.
    - sense_key: contrary
      pos: adjective
      definitions:
        vi: Ngược với điều đúng, điều quy định hoặc điều được chờ đợi.
        zh: 跟道理、规定或预料相反。
        en: Going against what is right, required or expected.
      equivalents: {zh: [相反, 违背], en: [contrary, against]}
      examples:
        - vi: Trái với dự báo, trời nắng cả ngày.
          zh: 跟预报相反，一整天都是晴天。
          en: Contrary to the forecast, it was sunny all day.
    - sense_key: inside_out
      pos: adjective
      definitions:
        vi: Có mặt trong lộn ra ngoài, nói về quần áo.
        zh: 衣服的里面翻到了外面。
        en: Of clothes, with the inner side showing.
      equivalents: {zh: [反], en: [inside out]}
      examples:
        - vi: Lộn trái quần bò trước khi phơi cho đỡ bạc màu.
          zh: 牛仔裤翻到反面再晒，不容易褪色。
          en: Turn jeans inside out before drying them so they fade less.
  relations:
    collocation: [trái cây, bên trái]
    synonym: [quả]
    antonym: [phải]
- headword: bài
  frequency_level: 2
  senses:
    - sense_key: text_classifier
      pos: classifier
      definitions:
        vi: Từ dùng để đếm các tác phẩm ngắn như thơ, ca khúc, bài báo.
        zh: 用于诗、歌、文章等的量词。
        en: The classifier for poems, songs, articles and speeches.
      equivalents: {zh: [首, 篇], en: [piece]}
      examples:
        - vi: Bài thơ này chỉ có bốn câu.
          zh: 这首诗只有四句。
          en: This poem has only four lines.
    - sense_key: lesson
      pos: noun
      definitions:
        vi: Một phần nội dung để học hoặc để làm ở trường.
        zh: 一个单元的学习内容或作业。
        en: A unit of study or a piece of schoolwork.
      equivalents: {zh: [课, 功课], en: [lesson, assignment]}
      examples:
        - vi: Lớp mình học đến bài nào rồi?
          zh: 咱们班学到哪一课了？
          en: Which lesson is our class up to?
    - sense_key: playing_cards
      pos: noun
      classifier: bộ
      definitions:
        vi: Những lá giấy cứng in hình và số, dùng để chơi.
        zh: 印有图案和点数、用来游戏的硬纸片。
        en: Stiff printed cards used for games.
      equivalents: {zh: [牌, 纸牌], en: [cards]}
      examples:
        - vi: Đến lượt cậu chia bài đấy.
          zh: 轮到你发牌了。
          en: It's your turn to deal the cards.
  relations:
    collocation: [bài hát, bài tập, bài học]
    related: [câu]
- headword: đôi
  frequency_level: 2
  senses:
    - sense_key: pair
      pos: classifier
      definitions:
        vi: Từ chỉ hai vật cùng loại luôn đi với nhau.
        zh: 用于成对东西的量词。
        en: The classifier for two matching things used together.
      equivalents: {zh: [双, 对], en: [pair]}
      examples:
        - vi: Bàn mình còn thiếu một đôi đũa.
          zh: 我们这桌还少一双筷子。
          en: Our table is one pair of chopsticks short.
    - sense_key: double
      pos: numeral
      definitions:
        vi: Hai phần, hai lần hoặc dành cho hai người.
        zh: 两份、两倍或供两个人用的。
        en: In two parts, twice as much, or meant for two.
      equivalents: {zh: [双, 两], en: [double, two]}
      examples:
        - vi: Phòng này có một giường đôi.
          zh: 这个房间有一张双人床。
          en: This room has one double bed.
    - sense_key: couple
      pos: noun
      definitions:
        vi: Hai người yêu nhau hoặc là vợ chồng.
        zh: 相爱或结为夫妻的两个人。
        en: Two people who are in love or married.
      equivalents: {zh: [一对, 情侣], en: [couple]}
      examples:
        - vi: Hai người ấy thành một đôi từ bao giờ thế?
          zh: 他们俩什么时候成一对了？
          en: Since when have those two been a couple?
  relations:
    collocation: [gấp đôi]
    related: [hai, chiếc, cặp]
- headword: bộ
  frequency_level: 2
  senses:
    - sense_key: set
      pos: classifier
      definitions:
        vi: Từ chỉ nhiều vật hợp thành một nhóm đầy đủ, cũng dùng để đếm phim.
        zh: 用于成套的东西，也用于影片。
        en: The classifier for complete sets of things, and for films.
      equivalents: {zh: [套, 部], en: [set]}
      examples:
        - vi: Tôi mua một bộ ấm chén ở Bát Tràng.
          zh: 我在钵场买了一套茶具。
          en: I bought a tea set in Bat Trang.
    - sense_key: ministry
      pos: noun
      definitions:
        vi: Cơ quan của chính phủ quản lý một ngành.
        zh: 中央政府中主管某方面事务的机关。
        en: A government department in charge of one field.
      equivalents: {zh: [部], en: [ministry]}
      examples:
        - vi: Bộ Y tế khuyên người dân đi tiêm phòng.
          zh: 卫生部建议民众接种疫苗。
          en: The Ministry of Health advises people to get vaccinated.
  relations:
    collocation: [bộ phim]
    related: [đôi, quần áo]
- headword: ly
  frequency_level: 2
  senses:
    - sense_key: glass
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Đồ đựng để uống nước, cũng dùng để đếm phần đồ uống.
        zh: （南方）喝东西用的器皿，也作饮料的量词。
        en: (Southern) A container to drink from, also used to count drinks.
      equivalents: {zh: [杯子, 杯], en: [glass, cup]}
      examples:
        - vi: Rót giùm má ly nước nha con.
          zh: 孩子，帮妈妈倒杯水吧。
          en: Pour me a glass of water, will you, dear?
  relations:
    collocation: [cụng ly]
    synonym: [cốc]
- headword: cốc
  frequency_level: 2
  senses:
    - sense_key: glass
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Đồ đựng để uống nước, cũng dùng để đếm phần đồ uống.
        zh: （北方）喝东西用的器皿，也作饮料的量词。
        en: (Northern) A container to drink from, also used to count drinks.
      equivalents: {zh: [杯子, 杯], en: [glass, cup]}
      examples:
        - vi: Con uống nốt cốc sữa rồi hãy đi.
          zh: 把这杯牛奶喝完再走。
          en: Finish your glass of milk before you go.
  relations:
    collocation: [cốc giấy]
    synonym: [ly]
- headword: chai
  frequency_level: 2
  senses:
    - sense_key: bottle
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng chất lỏng có cổ hẹp, cũng dùng để đếm lượng chứa trong đó.
        zh: 装液体的细颈容器，也作量词。
        en: A narrow-necked container for liquids, or the amount it holds.
      equivalents: {zh: [瓶子, 瓶], en: [bottle]}
      examples:
        - vi: Anh mở giúp em chai nước mắm, nắp chặt quá.
          zh: 帮我开一下这瓶鱼露，盖子太紧了。
          en: Open this bottle of fish sauce for me; the cap is too tight.
  relations:
    collocation: [chai nhựa]
    related: [ly, hộp]
- headword: bát
  frequency_level: 2
  senses:
    - sense_key: bowl
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Đồ đựng cơm, canh có miệng tròn và lòng sâu.
        zh: （北方）盛饭、盛汤的圆口深底餐具。
        en: (Northern) A deep, round dish for rice or soup.
      equivalents: {zh: [碗], en: [bowl]}
      examples:
        - vi: Bát phở to thế này, em ăn không hết đâu.
          zh: 这么大一碗河粉，我吃不完。
          en: I can't finish such a big bowl of pho.
  relations:
    collocation: [rửa bát]
    synonym: [chén]
    related: [đĩa]
- headword: chén
  frequency_level: 2
  senses:
    - sense_key: rice_bowl
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Đồ đựng nhỏ, lòng sâu, dùng để ăn cơm.
        zh: （南方）吃饭用的小而深的餐具。
        en: (Southern) A small, deep dish for eating rice.
      equivalents: {zh: [碗], en: [bowl]}
      examples:
        - vi: Đưa chén đây má bới cơm cho.
          zh: 把碗给我，妈给你盛饭。
          en: Pass me your bowl and I'll serve you some rice.
    - sense_key: small_cup
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Đồ đựng nhỏ để uống trà hoặc rượu.
        zh: （北方）喝茶或喝酒用的小杯。
        en: (Northern) A little cup for tea or liquor.
      equivalents: {zh: [茶杯, 酒盅], en: [cup, teacup]}
      examples:
        - vi: Ông rót chén trà nóng mời khách.
          zh: 爷爷倒了杯热茶请客人喝。
          en: Grandpa poured a cup of hot tea for the guest.
  relations:
    collocation: [chén bát]
    synonym: [bát]
- headword: miếng
  frequency_level: 2
  senses:
    - sense_key: piece
      pos: classifier
      definitions:
        vi: Từ chỉ một phần nhỏ được cắt hoặc tách ra từ vật lớn hơn.
        zh: 用于从整体上切下或分出的一小部分。
        en: Counts small parts cut or broken from something larger.
      equivalents: {zh: [块, 片], en: [piece, slice]}
      examples:
        - vi: Còn miếng dưa hấu cuối cùng, ai ăn nào?
          zh: 还剩最后一块西瓜，谁吃？
          en: There's one last piece of watermelon; who wants it?
    - sense_key: mouthful
      pos: classifier
      definitions:
        vi: Lượng thức ăn cho vào miệng một lần.
        zh: 一次放进嘴里的食物量。
        en: The amount of food put into the mouth at once.
      equivalents: {zh: [口], en: [bite, mouthful]}
      examples:
        - vi: Cho tớ cắn thử một miếng đi.
          zh: 让我咬一口尝尝吧。
          en: Let me try a bite.
  relations:
    related: [phần, cắt]
- headword: lần
  frequency_level: 1
  senses:
    - sense_key: occasion
      pos: noun
      definitions:
        vi: Mỗi dịp một việc xảy ra hoặc được lặp lại.
        zh: 事情发生或重复的每一回。
        en: One occasion on which something happens.
      equivalents: {zh: [次, 遍], en: [time]}
      examples:
        - vi: Anh ấy thi ba lần mới lấy được bằng lái.
          zh: 他考了三次才拿到驾照。
          en: He took the test three times before getting his license.
        - vi: Lần này để tôi mời.
          zh: 这次我请客。
          en: This time it's my treat.
  relations:
    collocation: [lần đầu tiên, lần sau, một lần nữa]
    related: [chuyến]
- headword: chuyến
  frequency_level: 2
  senses:
    - sense_key: scheduled_run
      pos: classifier
      definitions:
        vi: Từ chỉ một lượt chạy của xe, tàu hoặc máy bay.
        zh: 用于车、船、飞机的一次行程。
        en: Counts single runs of a bus, train, boat or plane.
      equivalents: {zh: [趟, 班], en: [trip, service]}
      examples:
        - vi: Nhanh lên, đây là chuyến xe cuối đấy!
          zh: 快点儿，这是末班车了！
          en: Hurry, this is the last bus!
    - sense_key: journey
      pos: classifier
      definitions:
        vi: Từ chỉ một lần đi xa của ai đó.
        zh: 用于某人的一次远行。
        en: Counts the journeys that someone makes.
      equivalents: {zh: [趟, 次], en: [trip, journey]}
      examples:
        - vi: Chuyến công tác kéo dài hơn dự định.
          zh: 这趟出差比计划的时间长。
          en: The business trip lasted longer than planned.
  relations:
    collocation: [chuyến bay, chuyến đi]
    related: [lần]
- headword: cân
  frequency_level: 2
  senses:
    - sense_key: kilogram
      pos: noun
      definitions:
        vi: (Miền Bắc) Đơn vị đo khối lượng, bằng một nghìn gam.
        zh: （北方）重量单位，等于一千克。
        en: (Northern) A unit of weight equal to a thousand grams.
      equivalents: {zh: [公斤], en: [kilogram, kilo]}
      examples:
        - vi: Hành lý của anh thừa ba cân.
          zh: 您的行李超重三公斤。
          en: Your luggage is three kilos over.
    - sense_key: weigh
      pos: verb
      definitions:
        vi: Đo xem một vật nặng bao nhiêu.
        zh: 测量东西有多重。
        en: To measure how heavy something is.
      equivalents: {zh: [称], en: [weigh]}
      examples:
        - vi: Chị cân giúp em túi cam này.
          zh: 请帮我称一下这袋橙子。
          en: Please weigh this bag of oranges for me.
    - sense_key: scale
      pos: noun
      classifier: cái
      definitions:
        vi: Dụng cụ để đo độ nặng.
        zh: 测量重量的器具。
        en: An instrument that measures weight.
      equivalents: {zh: [秤], en: [scale]}
      examples:
        - vi: Sau Tết tôi không dám bước lên cân.
          zh: 过完年我都不敢上秤了。
          en: After Tet I don't dare step on the scale.
  relations:
    collocation: [cân nặng]
    related: [nặng, mét]
- headword: mét
  frequency_level: 2
  senses:
    - sense_key: meter
      pos: noun
      definitions:
        vi: Đơn vị đo độ dài, bằng một trăm xăng-ti-mét.
        zh: 长度单位，等于一百厘米。
        en: A unit of length equal to a hundred centimeters.
      equivalents: {zh: [米], en: [meter]}
      examples:
        - vi: Bể bơi chỗ này sâu tới hai mét.
          zh: 泳池的这个位置有两米深。
          en: This part of the pool is two meters deep.
  relations:
    collocation: [mét vuông]
    related: [cây số, dài]
- headword: cây số
  frequency_level: 2
  senses:
    - sense_key: kilometer
      pos: noun
      definitions:
        vi: Cách gọi thông thường của quãng đường dài một nghìn mét.
        zh: 一千米路程的通俗说法。
        en: The everyday word for a distance of a thousand meters.
      equivalents: {zh: [公里], en: [kilometer]}
      examples:
        - vi: Còn mười cây số nữa mới có trạm xăng.
          zh: 还有十公里才有加油站。
          en: The next gas station is still ten kilometers away.
  relations:
    collocation: [cột cây số]
    related: [mét, xa]
- headword: một chút
  frequency_level: 2
  senses:
    - sense_key: a_little
      pos: adverb
      definitions:
        vi: Với lượng hoặc mức độ rất nhỏ.
        zh: 数量很少或程度很轻。
        en: By a very small amount or degree.
      equivalents: {zh: [一点儿], en: [a little, a bit]}
      examples:
        - vi: Bạn đứng dịch sang trái một chút nhé.
          zh: 你往左边站一点儿。
          en: Move a little to the left.
    - sense_key: a_moment
      pos: adverb
      definitions:
        vi: Trong một khoảng thời gian ngắn.
        zh: 在很短的时间里。
        en: For a short time.
      equivalents: {zh: [一下, 一会儿], en: [a moment]}
      examples:
        - vi: Xin anh giữ máy một chút.
          zh: 请稍等一下，别挂电话。
          en: Please hold the line for a moment.
  relations:
    related: [ít, lát]
- headword: một nửa
  frequency_level: 3
  senses:
    - sense_key: one_half
      pos: phrase
      definitions:
        vi: Một trong hai phần bằng nhau của một thứ.
        zh: 整体分成两等份后的一份。
        en: One of the two equal parts of something.
      equivalents: {zh: [一半], en: [half]}
      examples:
        - vi: Phim mới chiếu được một nửa thì mất điện.
          zh: 电影才放到一半就停电了。
          en: The power went out halfway through the movie.
  relations: {related: [một, nửa]}
- headword: nấu chín
  frequency_level: 4
  senses:
    - sense_key: cook_through
      pos: phrase
      definitions:
        vi: Đun thức ăn cho đến khi không còn sống.
        zh: 把食物加热到不再是生的。
        en: To heat food until it is no longer raw.
      equivalents: {zh: [煮熟], en: [cook thoroughly]}
      examples:
        - vi: Loại nấm này phải nấu chín mới ăn được.
          zh: 这种蘑菇要煮熟了才能吃。
          en: These mushrooms must be cooked thoroughly before eating.
  relations: {related: [nấu, chín]}
- headword: mười lăm
  frequency_level: 3
  senses:
    - sense_key: fifteen
      pos: phrase
      definitions:
        vi: Số 15, bằng mười cộng năm.
        zh: 数目15，十加五的和。
        en: The number 15, ten plus five.
      equivalents: {zh: [十五], en: [fifteen]}
      examples:
        - vi: Cứ mười lăm phút lại có một chuyến xe buýt.
          zh: 每十五分钟就有一班公交车。
          en: There's a bus every fifteen minutes.
  relations: {related: [mười, lăm]}
- headword: hai mươi
  frequency_level: 3
  senses:
    - sense_key: twenty
      pos: phrase
      definitions:
        vi: Số 20, bằng hai chục.
        zh: 数目20，两个十。
        en: The number 20, two tens.
      equivalents: {zh: [二十], en: [twenty]}
      examples:
        - vi: Chú tôi rời quê năm hai mươi tuổi.
          zh: 我叔叔二十岁那年离开了家乡。
          en: My uncle left his village at twenty.
  relations: {related: [hai, mươi]}
- headword: một phần tư
  frequency_level: 4
  senses:
    - sense_key: quarter
      pos: phrase
      definitions:
        vi: Một trong bốn phần bằng nhau.
        zh: 四等份中的一份。
        en: One of four equal parts.
      equivalents: {zh: [四分之一], en: [quarter]}
      examples:
        - vi: Tháng nào chị ấy cũng tiết kiệm một phần tư lương.
          zh: 她每个月都把四分之一的工资存起来。
          en: She saves a quarter of her pay every month.
  relations: {related: [một, phần, tư]}
- headword: phần trăm
  frequency_level: 3
  senses:
    - sense_key: percent
      pos: phrase
      definitions:
        vi: Tỷ lệ tính trên một trăm phần.
        zh: 以一百份为整体来计算的比例。
        en: A share counted out of a hundred.
      equivalents: {zh: [百分之, 百分比], en: [percent]}
      examples:
        - vi: Điện thoại tớ còn có năm phần trăm pin.
          zh: 我的手机只剩百分之五的电了。
          en: My phone is down to five percent.
  relations: {related: [phần, trăm]}
- headword: hàng nghìn
  frequency_level: 3
  senses:
    - sense_key: thousands
      pos: phrase
      definitions:
        vi: Với số lượng lớn, tính bằng nghìn.
        zh: 数量很大，以千来计算。
        en: In numbers large enough to count by the thousand.
      equivalents: {zh: [数千, 成千上万], en: [thousands of]}
      examples:
        - vi: Hàng nghìn người đổ ra đường xem pháo hoa.
          zh: 数千人涌上街头看烟花。
          en: Thousands of people poured into the streets to watch the fireworks.
  relations: {related: [nghìn]}
- headword: số điện thoại
  frequency_level: 3
  senses:
    - sense_key: phone_number
      pos: phrase
      definitions:
        vi: Dãy số dùng để gọi đến máy của một người.
        zh: 给某人打电话时拨的一串数字。
        en: The digits you dial to call someone.
      equivalents: {zh: [电话号码], en: [phone number]}
      examples:
        - vi: Chị để lại số điện thoại, có hàng em sẽ báo.
          zh: 请留下电话号码，到货了我通知您。
          en: Leave your phone number and I'll let you know when it's in stock.
  relations: {related: [số, điện thoại]}
- headword: số nhà
  frequency_level: 3
  senses:
    - sense_key: house_number
      pos: phrase
      definitions:
        vi: Con số đánh dấu một ngôi nhà trên phố.
        zh: 标明街上某所房子的号码。
        en: The number that identifies a building on a street.
      equivalents: {zh: [门牌号], en: [house number]}
      examples:
        - vi: Tôi nhớ tên phố nhưng quên mất số nhà.
          zh: 我记得街名，可是忘了门牌号。
          en: I remember the street but have forgotten the house number.
  relations: {related: [số, nhà]}
- headword: số lượng
  frequency_level: 3
  senses:
    - sense_key: quantity
      pos: phrase
      definitions:
        vi: Mức nhiều hay ít của người hoặc vật.
        zh: 人或东西的多少。
        en: How many or how much of something there is.
      equivalents: {zh: [数量], en: [quantity]}
      examples:
        - vi: Mua số lượng lớn có được giảm giá không?
          zh: 买的数量多能打折吗？
          en: Is there a discount for large quantities?
  relations: {related: [số]}
- headword: thứ tự
  frequency_level: 3
  senses:
    - sense_key: order
      pos: phrase
      definitions:
        vi: Cách sắp xếp cái nào trước, cái nào sau.
        zh: 排列的先后。
        en: The arrangement of things one after another.
      equivalents: {zh: [顺序], en: [order, sequence]}
      examples:
        - vi: Danh sách được xếp theo thứ tự chữ cái.
          zh: 名单是按字母顺序排的。
          en: The list is in alphabetical order.
  relations: {related: [thứ]}
- headword: con cái
  frequency_level: 3
  senses:
    - sense_key: offspring
      pos: phrase
      definitions:
        vi: Các con trong gia đình nói chung.
        zh: 泛指家里的儿子和女儿。
        en: Sons and daughters in general.
      equivalents: {zh: [子女, 儿女], en: [children]}
      examples:
        - vi: Con cái lớn cả rồi, hai bác tha hồ đi du lịch.
          zh: 儿女都大了，老两口可以尽情旅游了。
          en: With their children grown, the couple can travel all they like.
  relations: {related: [con]}
- headword: gỏi cuốn
  frequency_level: 4
  senses:
    - sense_key: fresh_spring_roll
      pos: phrase
      definitions:
        vi: Món tôm, thịt, bún và rau cuộn trong bánh tráng, không chiên.
        zh: 用米纸卷虾、肉、米线和生菜做成的小吃，不油炸。
        en: Shrimp, pork, noodles and herbs rolled in rice paper and served unfried.
      equivalents: {zh: [鲜春卷], en: [fresh spring roll, summer roll]}
      examples:
        - vi: Gỏi cuốn chấm tương đậu phộng là ngon nhất.
          zh: 鲜春卷蘸花生酱最好吃。
          en: Fresh spring rolls are best with peanut sauce.
  relations: {related: [cuốn]}
- headword: bài học
  frequency_level: 3
  senses:
    - sense_key: lesson
      pos: phrase
      definitions:
        vi: Phần kiến thức học ở lớp, hoặc điều rút ra từ trải nghiệm.
        zh: 课上学的内容，也指从经历中得到的认识。
        en: Something taught in class or learned from experience.
      equivalents: {zh: [课, 教训], en: [lesson]}
      examples:
        - vi: Lần mất ví ấy là một bài học nhớ đời.
          zh: 那次丢钱包是个终生难忘的教训。
          en: Losing my wallet that time was a lesson I'll never forget.
  relations: {related: [bài, học]}
- headword: gấp đôi
  frequency_level: 3
  senses:
    - sense_key: twice_as_much
      pos: phrase
      definitions:
        vi: Nhiều bằng hai lần mức đem so.
        zh: 是原来或对方的两倍。
        en: Two times the amount being compared.
      equivalents: {zh: [两倍, 加倍], en: [double, twice]}
      examples:
        - vi: Làm Chủ nhật được trả lương gấp đôi.
          zh: 星期天上班拿双倍工资。
          en: You get double pay for working on Sunday.
  relations: {related: [đôi]}
- headword: bộ phim
  frequency_level: 3
  senses:
    - sense_key: a_film
      pos: phrase
      definitions:
        vi: Một tác phẩm điện ảnh hoặc truyền hình trọn vẹn.
        zh: 一部完整的电影或电视剧。
        en: One complete work made for cinema or television.
      equivalents: {zh: [电影, 影片], en: [movie, film]}
      examples:
        - vi: Bộ phim dựa trên một câu chuyện có thật.
          zh: 这部电影是根据真实故事改编的。
          en: The movie is based on a true story.
  relations: {related: [bộ, phim]}
- headword: cụng ly
  frequency_level: 4
  senses:
    - sense_key: clink_glasses
      pos: phrase
      definitions:
        vi: Chạm ly vào nhau để chúc mừng trước khi uống.
        zh: 喝之前互相轻碰杯子表示祝贺。
        en: To touch glasses in a toast before drinking.
      equivalents: {zh: [碰杯], en: [clink glasses, toast]}
      examples:
        - vi: Khách nào cũng muốn cụng ly với chú rể.
          zh: 每位客人都想跟新郎碰杯。
          en: Every guest wanted to clink glasses with the groom.
  relations: {related: [ly]}
- headword: cốc giấy
  frequency_level: 4
  senses:
    - sense_key: paper_cup
      pos: phrase
      definitions:
        vi: Cốc làm bằng giấy, thường chỉ dùng một lần.
        zh: 纸做的杯子，多为一次性的。
        en: A cup made of paper, usually used once.
      equivalents: {zh: [纸杯], en: [paper cup]}
      examples:
        - vi: Tôi có bình riêng rồi, không cần cốc giấy đâu.
          zh: 我自己带了水壶，不用纸杯。
          en: I have my own flask, so I don't need a paper cup.
  relations: {related: [cốc, giấy]}
- headword: chai nhựa
  frequency_level: 4
  senses:
    - sense_key: plastic_bottle
      pos: phrase
      definitions:
        vi: Chai nhẹ làm bằng nhựa, hay dùng đựng nước uống.
        zh: 塑料做的轻便瓶子，常用来装饮料。
        en: A light bottle made of plastic, often for drinks.
      equivalents: {zh: [塑料瓶], en: [plastic bottle]}
      examples:
        - vi: Học sinh nhặt chai nhựa trên bãi biển để tái chế.
          zh: 学生们在海滩上捡塑料瓶去回收。
          en: The pupils picked up plastic bottles on the beach for recycling.
  relations: {related: [chai]}
- headword: rửa bát
  frequency_level: 3
  senses:
    - sense_key: wash_dishes
      pos: phrase
      definitions:
        vi: (Miền Bắc) Làm sạch bát đĩa sau bữa ăn.
        zh: （北方）饭后把餐具洗干净。
        en: (Northern) To clean the dishes after a meal.
      equivalents: {zh: [洗碗], en: [do the dishes]}
      examples:
        - vi: Đeo găng vào mà rửa bát cho đỡ hại da tay.
          zh: 戴上手套洗碗，免得伤手。
          en: Wear gloves to do the dishes so you don't ruin your hands.
  relations: {related: [rửa, bát]}
- headword: chén bát
  frequency_level: 4
  senses:
    - sense_key: dishes
      pos: phrase
      definitions:
        vi: (Miền Nam) Các đồ đựng dùng trong bữa ăn nói chung.
        zh: （南方）泛指吃饭用的碗碟。
        en: (Southern) The bowls and plates used at meals.
      equivalents: {zh: [碗碟, 餐具], en: [dishes]}
      examples:
        - vi: Tiệc xong, chén bát chất đầy bồn.
          zh: 聚会结束后，水池里堆满了碗碟。
          en: After the party the sink was piled with dishes.
  relations: {related: [chén, bát]}
- headword: lần sau
  frequency_level: 3
  senses:
    - sense_key: next_time
      pos: phrase
      definitions:
        vi: Dịp tiếp theo khi việc này lại xảy ra.
        zh: 这件事再发生的那一回。
        en: The next occasion on which this happens.
      equivalents: {zh: [下次], en: [next time]}
      examples:
        - vi: Lần sau nhớ dẫn cả các cháu đến nhé.
          zh: 下次记得把孩子们也带来。
          en: Be sure to bring the kids next time.
  relations: {related: [lần, sau]}
- headword: một lần nữa
  frequency_level: 3
  senses:
    - sense_key: once_more
      pos: phrase
      definitions:
        vi: Lặp lại thêm một lượt.
        zh: 再重复一回。
        en: Repeated one further time.
      equivalents: {zh: [再一次], en: [once more, again]}
      examples:
        - vi: Cô đọc câu đó một lần nữa được không ạ?
          zh: 老师，您能把那句话再读一遍吗？
          en: Could you read that sentence once more?
  relations: {related: [một, lần, nữa]}
- headword: chuyến bay
  frequency_level: 3
  senses:
    - sense_key: flight
      pos: phrase
      definitions:
        vi: Một lượt máy bay đi từ nơi này đến nơi khác.
        zh: 飞机从一地到另一地的一次飞行。
        en: One journey made by a plane.
      equivalents: {zh: [航班], en: [flight]}
      examples:
        - vi: Chuyến bay đi Bắc Kinh đã đổi sang cửa số tám.
          zh: 飞往北京的航班已改到八号登机口。
          en: The flight to Beijing has moved to gate eight.
  relations: {related: [chuyến, bay]}
- headword: chuyến đi
  frequency_level: 3
  senses:
    - sense_key: trip
      pos: phrase
      definitions:
        vi: Một lần rời nhà đến nơi xa.
        zh: 一次离家外出的行程。
        en: One journey away from home.
      equivalents: {zh: [旅行, 旅程], en: [trip, journey]}
      examples:
        - vi: Chúc anh chị có một chuyến đi vui vẻ!
          zh: 祝你们旅途愉快！
          en: Have a nice trip!
  relations: {related: [chuyến, đi]}
- headword: cân nặng
  frequency_level: 3
  senses:
    - sense_key: body_weight
      pos: phrase
      definitions:
        vi: Số đo cho biết một người hay vật nặng bao nhiêu.
        zh: 表示人或物有多重的数值。
        en: The measure of how heavy a person or thing is.
      equivalents: {zh: [体重, 重量], en: [weight]}
      examples:
        - vi: Y tá ghi lại chiều cao và cân nặng của bé.
          zh: 护士记下了宝宝的身高和体重。
          en: The nurse recorded the baby's height and weight.
  relations: {related: [cân, nặng]}
- headword: mét vuông
  frequency_level: 3
  senses:
    - sense_key: square_meter
      pos: phrase
      definitions:
        vi: Đơn vị đo diện tích, bằng một hình vuông mỗi cạnh một mét.
        zh: 面积单位，等于边长一米的正方形。
        en: A unit of area equal to a square one meter on each side.
      equivalents: {zh: [平方米], en: [square meter]}
      examples:
        - vi: Bốn người sống trong căn nhà ba mươi mét vuông.
          zh: 四个人住在三十平方米的房子里。
          en: Four people live in a house of thirty square meters.
  relations: {related: [mét]}
- headword: cột cây số
  frequency_level: 4
  senses:
    - sense_key: kilometer_marker
      pos: phrase
      definitions:
        vi: Trụ nhỏ bên đường ghi khoảng cách đến một địa điểm.
        zh: 路边标明距离的小石碑。
        en: A roadside post showing the distance to a place.
      equivalents: {zh: [里程碑], en: [kilometer marker, milestone]}
      examples:
        - vi: Nhìn cột cây số thì sắp đến Hà Giang rồi.
          zh: 看里程碑，快到河江了。
          en: Going by the kilometer marker, we're nearly in Ha Giang.
  relations: {related: [cây số]}
- headword: tiền lẻ
  frequency_level: 3
  senses:
    - sense_key: small_change
      pos: phrase
      definitions:
        vi: Những tờ hoặc đồng tiền có giá trị nhỏ.
        zh: 面值小的纸币或硬币。
        en: Bills or coins of low value.
      equivalents: {zh: [零钱], en: [small change]}
      examples:
        - vi: Chị có tiền lẻ không, em không đủ tiền trả lại.
          zh: 您有零钱吗？我找不开。
          en: Do you have anything smaller? I don't have enough change.
  relations: {related: [tiền, lẻ]}
- headword: đứa
  frequency_level: 2
  senses:
    - sense_key: children_and_peers
      pos: classifier
      definitions:
        vi: Dùng để đếm hoặc chỉ trẻ em, người ít tuổi hơn hay bạn thân; không dùng cho người trên.
        zh: 用来数或指小孩、晚辈或好朋友，不用于长辈。
        en: Counts or points to children, juniors or close friends, never elders.
      equivalents: {zh: [个], en: [kid, one]}
      examples:
        - vi: Anh chị tôi có hai đứa con, đứa lớn đang học lớp ba.
          zh: 我哥嫂有两个孩子，大的在上三年级。
          en: My brother and his wife have two kids. The older one is in third grade.
  relations:
    collocation: [đứa trẻ]
    related: [người, con, trẻ con]
- headword: đứa trẻ
  frequency_level: 2
  senses:
    - sense_key: child
      pos: phrase
      definitions:
        vi: Một người còn nhỏ tuổi.
        zh: 一个年纪小的人。
        en: One young boy or girl.
      equivalents: {zh: [孩子, 小孩], en: [child]}
      examples:
        - vi: Có một đứa trẻ bị lạc đang khóc ở cổng chợ.
          zh: 有个走丢的孩子在市场门口哭。
          en: There's a lost child crying at the market gate.
  relations:
    related: [đứa, trẻ, trẻ em]
- headword: một ít
  frequency_level: 2
  senses:
    - sense_key: small_amount
      pos: phrase
      definitions:
        vi: Một lượng nhỏ của thứ gì đó.
        zh: 某样东西的很小的量。
        en: A small quantity of something.
      equivalents: {zh: [一点儿, 一些], en: [a little, some]}
      examples:
        - vi: Mẹ em gửi lên một ít cam, chị cầm về ăn nhé.
          zh: 我妈寄来一些橙子，你拿回去吃吧。
          en: My mom sent up some oranges. Take a few home with you.
  relations:
    related: [một, ít, một chút]
- headword: linh
  frequency_level: 3
  senses:
    - sense_key: zero_tens
      pos: numeral
      definitions:
        vi: (Miền Bắc) Từ đọc thay cho số 0 ở hàng chục; miền Nam nói “lẻ”.
        zh: （北方）读数时表示十位上是零，南方说“lẻ”。
        en: (Northern) Marks an empty tens place when a number is read out; the South says “lẻ”.
      equivalents: {zh: [零], en: [oh, and]}
      examples:
        - vi: Cụ tôi năm nay một trăm linh hai tuổi.
          zh: 我太奶奶今年一百零二岁。
          en: My great-grandmother is a hundred and two this year.
    - sense_key: answering_prayers
      pos: adjective
      definitions:
        vi: Được tin là thiêng, cầu gì được nấy.
        zh: 被认为有神力，有求必应。
        en: Believed to have the power to answer prayers.
      equivalents: {zh: [灵, 灵验], en: [sacred, miraculous]}
      examples:
        - vi: Nghe nói ngôi đền này linh lắm.
          zh: 听说这座庙特别灵。
          en: They say prayers at this temple really get answered.
  relations:
    synonym: [lẻ]
    related: [số, trăm]
