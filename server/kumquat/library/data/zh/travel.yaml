- headword: 车
  traditional: 車
  reading: chē
  sino_vietnamese: xa
  frequency_level: 1
  senses:
    - sense_key: vehicle
      pos: noun
      classifier: 辆
      definitions:
        zh: 有轮子、在陆地上运人或东西的工具。
        vi: Phương tiện có bánh, chở người hay hàng trên bộ.
        en: Anything with wheels that carries people or goods over land.
      equivalents: {vi: [xe], en: [car, vehicle]}
      examples:
        - zh: 过马路要注意看车。
          reading: Guò mǎlù yào zhùyì kàn chē.
          vi: Qua đường phải để ý xe cộ.
          en: Watch out for cars when you cross the street.
        - zh: 我想不起来把车停在哪儿了。
          reading: Wǒ xiǎng bu qǐlái bǎ chē tíng zài nǎr le.
          vi: Tôi không nhớ đã đỗ xe ở đâu nữa.
          en: I can't remember where I parked the car.
  relations:
    collocation: [开车, 停车, 坐车, 打车]
    related: [汽车, 辆]
- headword: 汽车
  traditional: 汽車
  reading: qì chē
  sino_vietnamese: khí xa
  frequency_level: 2
  senses:
    - sense_key: automobile
      pos: noun
      classifier: 辆
      definitions:
        zh: 靠发动机在公路上行驶、一般有四个轮子的车。
        vi: Loại xe chạy bằng động cơ trên đường bộ, thường có bốn bánh.
        en: A motor-driven road vehicle, usually with four wheels.
      equivalents: {vi: [ô tô, xe hơi], en: [car, automobile]}
      examples:
        - zh: 巷子太窄，汽车开不进去。
          reading: Xiàngzi tài zhǎi, qìchē kāi bu jìnqù.
          vi: Ngõ hẹp quá, ô tô không vào được.
          en: The alley is too narrow for cars.
  relations:
    collocation: [电动汽车]
    related: [车, 司机]
- headword: 出租车
  traditional: 出租車
  reading: chū zū chē
  sino_vietnamese: xuất tô xa
  frequency_level: 2
  senses:
    - sense_key: taxi
      pos: noun
      classifier: 辆
      definitions:
        zh: 按路程收钱、把乘客送到指定地点的汽车。
        vi: Ô tô chở khách đến nơi họ yêu cầu, tính tiền theo quãng đường.
        en: A car with a driver who takes you where you want for a fare.
      equivalents: {vi: [taxi, xe taxi], en: [taxi, cab]}
      examples:
        - zh: 五个人，一辆出租车坐不下。
          reading: Wǔ ge rén, yī liàng chūzūchē zuò bu xià.
          vi: Năm người thì một chiếc taxi không đủ chỗ.
          en: Five people won't fit in one taxi.
  relations:
    collocation: [叫出租车]
    related: [打车, 司机]
- headword: 公共汽车
  traditional: 公共汽車
  reading: gōng gòng qì chē
  sino_vietnamese: công cộng khí xa
  frequency_level: 2
  senses:
    - sense_key: bus
      pos: noun
      classifier: 辆
      definitions:
        zh: 按固定路线行驶、大家买票就能坐的大汽车。
        vi: Ô tô lớn chạy theo tuyến cố định, ai mua vé cũng đi được.
        en: A large vehicle that carries paying passengers along a fixed route.
      equivalents: {vi: [xe buýt], en: [bus]}
      examples:
        - zh: 早高峰的公共汽车挤得上不去。
          reading: Zǎo gāofēng de gōnggòng qìchē jǐ de shàng bu qù.
          vi: Xe buýt giờ cao điểm buổi sáng chật đến mức không chen lên nổi.
          en: The buses are too packed to get on during the morning rush.
  relations:
    collocation: [公共汽车站]
    related: [地铁, 车站]
- headword: 火车
  traditional: 火車
  reading: huǒ chē
  sino_vietnamese: hỏa xa
  frequency_level: 2
  senses:
    - sense_key: train
      pos: noun
      classifier: 列
      definitions:
        zh: 由很多节车厢连成、在铁路上行驶的车。
        vi: Phương tiện gồm nhiều toa nối nhau, chạy trên đường ray.
        en: A line of connected cars that runs on a railroad.
      equivalents: {vi: [tàu hỏa, xe lửa], en: [train]}
      examples:
        - zh: 火车晚点了四十分钟。
          reading: Huǒchē wǎndiǎn le sìshí fēnzhōng.
          vi: Tàu hỏa bị chậm bốn mươi phút.
          en: The train was forty minutes late.
  relations:
    collocation: [火车票]
    related: [火车站, 地铁]
- headword: 地铁
  traditional: 地鐵
  reading: dì tiě
  sino_vietnamese: địa thiết
  frequency_level: 2
  senses:
    - sense_key: subway
      pos: noun
      classifier: 趟
      definitions:
        zh: 城市里主要在地下行驶的列车。
        vi: Loại tàu trong thành phố, chủ yếu chạy dưới lòng đất.
        en: A city train system that runs mostly underground.
      equivalents: {vi: [tàu điện ngầm], en: [subway, metro]}
      examples:
        - zh: 通了地铁以后，我上班快多了。
          reading: Tōng le dìtiě yǐhòu, wǒ shàngbān kuài duō le.
          vi: Từ khi có tàu điện ngầm, tôi đi làm nhanh hơn nhiều.
          en: My commute has been much faster since the subway opened.
  relations:
    collocation: [地铁站]
    related: [公共汽车, 火车]
- headword: 飞机
  traditional: 飛機
  reading: fēi jī
  sino_vietnamese: phi cơ
  frequency_level: 1
  senses:
    - sense_key: airplane
      pos: noun
      classifier: 架
      definitions:
        zh: 有翅膀和发动机、能在天上飞的交通工具。
        vi: Phương tiện có cánh và động cơ, di chuyển trên không.
        en: A vehicle with wings and engines that travels through the air.
      equivalents: {vi: [máy bay], en: [airplane, plane]}
      examples:
        - zh: 飞机正在下降，请收起小桌板。
          reading: Fēijī zhèngzài xiàjiàng, qǐng shōuqǐ xiǎo zhuōbǎn.
          vi: Máy bay đang hạ độ cao, xin quý khách gập bàn ăn lại.
          en: The plane is descending, so please stow your tray table.
        - zh: 你是明天几点的飞机？
          reading: Nǐ shì míngtiān jǐ diǎn de fēijī?
          vi: Mai anh đi chuyến bay mấy giờ?
          en: What time is your plane tomorrow?
  relations:
    collocation: [坐飞机, 赶飞机, 下飞机]
    related: [机场, 机票, 飞]
- headword: 自行车
  traditional: 自行車
  reading: zì xíng chē
  sino_vietnamese: tự hành xa
  frequency_level: 2
  senses:
    - sense_key: bicycle
      pos: noun
      classifier: 辆
      definitions:
        zh: 有两个轮子、用脚踩着前进的车。
        vi: Loại xe hai bánh, đi được nhờ sức chân.
        en: A two-wheeled vehicle moved by pedaling.
      equivalents: {vi: [xe đạp], en: [bicycle, bike]}
      examples:
        - zh: 我的自行车后轮没气了。
          reading: Wǒ de zìxíngchē hòulún méi qì le.
          vi: Bánh sau xe đạp của tôi hết hơi rồi.
          en: My bike's back tire is flat.
  relations:
    collocation: [骑自行车]
    related: [摩托车]
- headword: 摩托车
  traditional: 摩托車
  reading: mó tuō chē
  sino_vietnamese: ma thác xa
  frequency_level: 3
  senses:
    - sense_key: motorcycle
      pos: noun
      classifier: 辆
      definitions:
        zh: 装有发动机的两轮车。
        vi: Loại xe hai bánh có động cơ.
        en: A two-wheeled vehicle with an engine.
      equivalents: {vi: [xe máy, xe mô tô], en: [motorcycle, motorbike]}
      examples:
        - zh: 在越南，差不多家家都有摩托车。
          reading: Zài Yuènán, chàbuduō jiājiā dōu yǒu mótuōchē.
          vi: Ở Việt Nam, hầu như nhà nào cũng có xe máy.
          en: In Vietnam, almost every household has a motorbike.
  relations:
    collocation: [骑摩托车]
    related: [自行车]
- headword: 船
  traditional: 船
  reading: chuán
  sino_vietnamese: thuyền
  frequency_level: 2
  senses:
    - sense_key: boat
      pos: noun
      classifier: 条
      definitions:
        zh: 在水上运人或东西的交通工具。
        vi: Phương tiện chở người hay hàng trên mặt nước.
        en: A vehicle that carries people or goods on water.
      equivalents: {vi: [thuyền, tàu], en: [boat, ship]}
      examples:
        - zh: 浪很大，船晃得厉害。
          reading: Làng hěn dà, chuán huàng de lìhai.
          vi: Sóng to, thuyền lắc dữ dội.
          en: The waves were high and the boat rocked badly.
  relations:
    collocation: [划船]
    related: [河, 海]
- headword: 站
  traditional: 站
  reading: zhàn
  sino_vietnamese: trạm
  frequency_level: 2
  senses:
    - sense_key: stop
      pos: noun
      classifier: 个
      definitions:
        zh: 车停下来让乘客上下的地方。
        vi: Nơi tàu xe dừng để khách lên xuống.
        en: A place where a bus or train lets passengers on and off.
      equivalents: {vi: [trạm, bến, ga], en: [stop, station]}
      examples:
        - zh: 我光顾着看手机，坐过站了。
          reading: Wǒ guāng gù zhe kàn shǒujī, zuòguò zhàn le.
          vi: Tôi mải xem điện thoại nên đi quá bến mất.
          en: I was so busy with my phone that I missed my stop.
    - sense_key: stand
      pos: verb
      definitions:
        zh: 两脚踩在地上，身体直立。
        vi: Ở tư thế thẳng người, hai chân đặt trên mặt đất.
        en: To be upright on your feet.
      equivalents: {vi: [đứng], en: [stand]}
      examples:
        - zh: 个子高的同学请站后排。
          reading: Gèzi gāo de tóngxué qǐng zhàn hòupái.
          vi: Các em cao thì đứng hàng sau nhé.
          en: Taller students, please stand in the back row.
  relations:
    collocation: [下一站, 地铁站]
    synonym: [车站]
    related: [坐]
- headword: 车站
  traditional: 車站
  reading: chē zhàn
  sino_vietnamese: xa trạm
  frequency_level: 2
  senses:
    - sense_key: station
      pos: noun
      classifier: 个
      definitions:
        zh: 乘客等汽车或火车、上车下车的地方。
        vi: Nơi hành khách chờ và lên xuống xe buýt, xe khách hay tàu.
        en: A place where people wait for and board buses or trains.
      equivalents: {vi: [bến xe, trạm xe, nhà ga], en: [station, stop]}
      examples:
        - zh: 爸爸早早就到车站等我了。
          reading: Bàba zǎozǎo jiù dào chēzhàn děng wǒ le.
          vi: Bố ra bến xe đợi tôi từ rất sớm.
          en: Dad got to the station very early to wait for me.
  relations:
    collocation: [长途车站]
    synonym: [站]
    related: [火车站]
- headword: 火车站
  traditional: 火車站
  reading: huǒ chē zhàn
  sino_vietnamese: hỏa xa trạm
  frequency_level: 2
  senses:
    - sense_key: train_station
      pos: noun
      classifier: 个
      definitions:
        zh: 供旅客买票和上下火车的地方。
        vi: Nơi hành khách mua vé và lên xuống tàu hỏa.
        en: A place where travelers buy tickets and get on and off trains.
      equivalents: {vi: [ga tàu, nhà ga], en: [train station]}
      examples:
        - zh: 北京有好几个火车站，别走错了。
          reading: Běijīng yǒu hǎo jǐ ge huǒchēzhàn, bié zǒucuò le.
          vi: Bắc Kinh có mấy ga tàu liền, đừng đi nhầm nhé.
          en: Beijing has several train stations, so don't go to the wrong one.
  relations:
    collocation: [火车站广场]
    related: [火车, 车站]
- headword: 机场
  traditional: 機場
  reading: jī chǎng
  sino_vietnamese: cơ trường
  frequency_level: 2
  senses:
    - sense_key: airport
      pos: noun
      classifier: 个
      definitions:
        zh: 飞机起飞、降落和旅客登机的地方。
        vi: Nơi máy bay cất cánh, hạ cánh và đón trả khách.
        en: A place where planes take off, land and pick up passengers.
      equivalents: {vi: [sân bay], en: [airport]}
      examples:
        - zh: 机场里的一碗面要六十块！
          reading: Jīchǎng li de yī wǎn miàn yào liùshí kuài!
          vi: Một bát mì trong sân bay mà những sáu mươi tệ!
          en: A bowl of noodles at the airport costs sixty yuan!
  relations:
    collocation: [机场大巴]
    related: [飞机, 起飞]
- headword: 票
  traditional: 票
  reading: piào
  sino_vietnamese: phiếu
  frequency_level: 2
  senses:
    - sense_key: ticket
      pos: noun
      classifier: 张
      definitions:
        zh: 证明已经付了钱，可以坐车或入场的凭证。
        vi: Giấy chứng nhận đã trả tiền để đi tàu xe hay vào cửa.
        en: Proof that you have paid to ride or to enter.
      equivalents: {vi: [vé], en: [ticket]}
      examples:
        - zh: 演唱会的票五分钟就卖光了。
          reading: Yǎnchànghuì de piào wǔ fēnzhōng jiù màiguāng le.
          vi: Vé đêm nhạc bán hết veo trong năm phút.
          en: The concert tickets sold out in five minutes.
    - sense_key: vote
      pos: noun
      classifier: 张
      definitions:
        zh: 选举或表决时一个人的选择。
        vi: Sự lựa chọn của một người khi bầu cử hay biểu quyết.
        en: One person's choice in an election or decision.
      equivalents: {vi: [phiếu, phiếu bầu], en: [vote]}
      examples:
        - zh: 去海边的主意不错，我投一票。
          reading: Qù hǎibiān de zhǔyi bùcuò, wǒ tóu yī piào.
          vi: Ý tưởng đi biển hay đấy, tôi bỏ một phiếu.
          en: The beach idea sounds good. It gets my vote.
  relations:
    collocation: [买票, 火车票]
    related: [机票]
- headword: 机票
  traditional: 機票
  reading: jī piào
  sino_vietnamese: cơ phiếu
  frequency_level: 2
  senses:
    - sense_key: plane_ticket
      pos: noun
      classifier: 张
      definitions:
        zh: 坐飞机用的票。
        vi: Vé dùng để đi một chuyến bay.
        en: A ticket for a seat on a flight.
      equivalents: {vi: [vé máy bay], en: [plane ticket]}
      examples:
        - zh: 特价机票不能退，也不能改。
          reading: Tèjià jīpiào bù néng tuì, yě bù néng gǎi.
          vi: Vé máy bay khuyến mãi không được hoàn, cũng không được đổi.
          en: Discount plane tickets can't be refunded or changed.
  relations:
    collocation: [往返机票]
    related: [票, 飞机]
- headword: 护照
  traditional: 護照
  reading: hù zhào
  sino_vietnamese: hộ chiếu
  frequency_level: 2
  senses:
    - sense_key: passport
      pos: noun
      classifier: 本
      definitions:
        zh: 出国时用来证明国籍和身份的证件。
        vi: Giấy tờ chứng minh quốc tịch và nhân thân khi ra nước ngoài.
        en: An official document that proves your identity and nationality abroad.
      equivalents: {vi: [hộ chiếu], en: [passport]}
      examples:
        - zh: 我的护照下个月就过期了。
          reading: Wǒ de hùzhào xià ge yuè jiù guòqī le.
          vi: Hộ chiếu của tôi tháng sau là hết hạn.
          en: My passport expires next month.
  relations:
    collocation: [办护照, 护照号码]
    related: [外国, 机场]
- headword: 行李
  traditional: 行李
  reading: xíng li
  sino_vietnamese: hành lý
  frequency_level: 2
  senses:
    - sense_key: luggage
      pos: noun
      classifier: 件
      definitions:
        zh: 出远门时带的箱子和包。
        vi: Va li, túi xách mang theo khi đi xa.
        en: The cases and bags taken on a trip.
      equivalents: {vi: [hành lý], en: [luggage, baggage]}
      examples:
        - zh: 人到了上海，行李却还在河内。
          reading: Rén dào le Shànghǎi, xíngli què hái zài Hénèi.
          vi: Người đã tới Thượng Hải mà hành lý vẫn còn ở Hà Nội.
          en: I made it to Shanghai, but my luggage is still in Hanoi.
  relations:
    collocation: [行李箱]
    related: [包, 旅行]
- headword: 地图
  traditional: 地圖
  reading: dì tú
  sino_vietnamese: địa đồ
  frequency_level: 2
  senses:
    - sense_key: map
      pos: noun
      classifier: 张
      definitions:
        zh: 画出道路、山河、城市等位置的图。
        vi: Hình vẽ thể hiện vị trí đường sá, sông núi, thành phố.
        en: A drawing that shows where roads, rivers and towns are.
      equivalents: {vi: [bản đồ], en: [map]}
      examples:
        - zh: 这个村子太小，地图上找不到。
          reading: Zhège cūnzi tài xiǎo, dìtú shang zhǎo bu dào.
          vi: Làng này nhỏ quá, trên bản đồ không tìm thấy.
          en: This village is too small to be on the map.
  relations:
    collocation: [看地图]
    related: [路, 方向]
- headword: 酒店
  traditional: 酒店
  reading: jiǔ diàn
  sino_vietnamese: tửu điếm
  frequency_level: 2
  senses:
    - sense_key: hotel
      pos: noun
      classifier: 家
      definitions:
        zh: 供旅客付钱住宿的地方。
        vi: Nơi cho khách thuê phòng nghỉ lại.
        en: A place where travelers pay for a room.
      equivalents: {vi: [khách sạn], en: [hotel]}
      examples:
        - zh: 这家酒店中午十二点以前要退房。
          reading: Zhè jiā jiǔdiàn zhōngwǔ shí'èr diǎn yǐqián yào tuìfáng.
          vi: Khách sạn này phải trả phòng trước mười hai giờ trưa.
          en: At this hotel you have to check out by noon.
  relations:
    collocation: [住酒店]
    synonym: [饭店]
    related: [房间]
- headword: 饭店
  traditional: 飯店
  reading: fàn diàn
  sino_vietnamese: phạn điếm
  frequency_level: 2
  senses:
    - sense_key: restaurant
      pos: noun
      classifier: 家
      definitions:
        zh: 做菜卖给客人吃的店。
        vi: Nơi nấu và phục vụ món ăn cho khách.
        en: A business that cooks and serves meals.
      equivalents: {vi: [nhà hàng, quán ăn], en: [restaurant]}
      examples:
        - zh: 今年的年夜饭我们去饭店吃。
          reading: Jīnnián de niányèfàn wǒmen qù fàndiàn chī.
          vi: Bữa tất niên năm nay nhà mình ra nhà hàng ăn.
          en: We're having New Year's Eve dinner at a restaurant this year.
    - sense_key: hotel
      pos: noun
      classifier: 家
      definitions:
        zh: 比较大、设备比较好的旅馆。
        vi: Nơi lưu trú quy mô khá lớn, tiện nghi tốt.
        en: A fairly large, well-equipped place to stay.
      equivalents: {vi: [khách sạn], en: [hotel]}
      examples:
        - zh: 这家老饭店有两百多间客房。
          reading: Zhè jiā lǎo fàndiàn yǒu liǎngbǎi duō jiān kèfáng.
          vi: Khách sạn lâu đời này có hơn hai trăm phòng.
          en: This old hotel has over two hundred guest rooms.
  relations:
    collocation: [大饭店]
    synonym: [饭馆, 酒店]
- headword: 旅游
  traditional: 旅遊
  reading: lǚ yóu
  sino_vietnamese: lữ du
  frequency_level: 2
  senses:
    - sense_key: tour
      pos: verb
      definitions:
        zh: 到外地参观、游玩。
        vi: Đến nơi khác để tham quan, vui chơi.
        en: To visit other places for sightseeing and fun.
      equivalents: {vi: [du lịch], en: [travel, tour]}
      examples:
        - zh: 秋天最适合去云南旅游。
          reading: Qiūtiān zuì shìhé qù Yúnnán lǚyóu.
          vi: Mùa thu đi du lịch Vân Nam là hợp nhất.
          en: Fall is the best time to tour Yunnan.
  relations:
    collocation: [旅游景点]
    synonym: [旅行]
- headword: 开车
  traditional: 開車
  reading: kāi chē
  sino_vietnamese: khai xa
  frequency_level: 2
  senses:
    - sense_key: drive
      pos: verb
      definitions:
        zh: 控制汽车，让它行驶。
        vi: Điều khiển cho ô tô chạy.
        en: To operate a motor vehicle.
      equivalents: {vi: [lái xe], en: [drive]}
      examples:
        - zh: 我有驾照，可是不敢在市区开车。
          reading: Wǒ yǒu jiàzhào, kěshì bù gǎn zài shìqū kāichē.
          vi: Tôi có bằng nhưng không dám lái xe trong nội thành.
          en: I have a license, but I'm afraid to drive in the city.
    - sense_key: depart
      pos: verb
      definitions:
        zh: 火车、公共汽车等开始离开车站。
        vi: Nói về tàu, xe khách bắt đầu rời ga hay bến.
        en: Of a train or bus, to start moving out of a station.
      equivalents: {vi: [chạy, khởi hành], en: [depart, leave]}
      examples:
        - zh: 开车前五分钟停止检票。
          reading: Kāichē qián wǔ fēnzhōng tíngzhǐ jiǎnpiào.
          vi: Nhà ga ngừng soát vé năm phút trước giờ tàu chạy.
          en: The ticket gates close five minutes before the train departs.
  relations:
    collocation: [学开车]
    related: [司机, 汽车]
- headword: 骑
  traditional: 騎
  reading: qí
  sino_vietnamese: kỵ
  frequency_level: 2
  senses:
    - sense_key: ride
      pos: verb
      definitions:
        zh: 两腿分开坐在马、自行车等上面。
        vi: Ngồi dạng hai chân trên lưng con vật hay trên xe hai bánh.
        en: To sit astride an animal or a two-wheeled vehicle.
      equivalents: {vi: [cưỡi, đi, đạp], en: [ride]}
      examples:
        - zh: 草原上的孩子从小就会骑马。
          reading: Cǎoyuán shang de háizi cóngxiǎo jiù huì qí mǎ.
          vi: Trẻ em trên thảo nguyên biết cưỡi ngựa từ nhỏ.
          en: Children on the grasslands learn to ride horses very young.
  relations:
    collocation: [骑自行车, 骑摩托车]
    related: [坐, 马]
- headword: 坐
  traditional: 坐
  reading: zuò
  sino_vietnamese: tọa
  frequency_level: 1
  senses:
    - sense_key: sit
      pos: verb
      definitions:
        zh: 把屁股放在椅子等上面，支撑身体。
        vi: Đặt mông lên ghế hay mặt phẳng để đỡ thân mình.
        en: To rest your weight on a seat.
      equivalents: {vi: [ngồi], en: [sit]}
      examples:
        - zh: 我可以坐在你旁边吗？
          reading: Wǒ kěyǐ zuò zài nǐ pángbiān ma?
          vi: Mình ngồi cạnh bạn được không?
          en: May I sit next to you?
        - zh: 在电脑前坐了一天，腰都酸了。
          reading: Zài diànnǎo qián zuò le yī tiān, yāo dōu suān le.
          vi: Ngồi máy tính cả ngày, mỏi hết cả lưng.
          en: My back aches from sitting at the computer all day.
    - sense_key: travel_by
      pos: verb
      definitions:
        zh: 作为乘客使用车、船、飞机。
        vi: Dùng xe, tàu, máy bay với tư cách hành khách.
        en: To use a vehicle as a passenger.
      equivalents: {vi: [đi, đi bằng], en: [take, ride]}
      examples:
        - zh: 我们坐船游了下龙湾。
          reading: Wǒmen zuò chuán yóu le Xiàlóng Wān.
          vi: Chúng tôi đã đi thuyền tham quan vịnh Hạ Long.
          en: We took a boat around Ha Long Bay.
  relations:
    collocation: [请坐, 坐车, 坐飞机]
    antonym: [站]
    related: [骑]
- headword: 走
  traditional: 走
  reading: zǒu
  sino_vietnamese: tẩu
  frequency_level: 1
  senses:
    - sense_key: walk
      pos: verb
      definitions:
        zh: 两脚一前一后地向前移动。
        vi: Di chuyển bằng cách bước từng chân một.
        en: To move along by putting one foot in front of the other.
      equivalents: {vi: [đi, đi bộ, bước], en: [walk]}
      examples:
        - zh: 我今天走了一万多步。
          reading: Wǒ jīntiān zǒu le yīwàn duō bù.
          vi: Hôm nay tôi đi được hơn mười nghìn bước.
          en: I walked over ten thousand steps today.
        - zh: 他们沿着河边慢慢地走。
          reading: Tāmen yán zhe hé biān mànmàn de zǒu.
          vi: Họ thong thả bước dọc bờ sông.
          en: They walked slowly along the river.
    - sense_key: leave
      pos: verb
      definitions:
        zh: 从所在的地方离开。
        vi: Rời nơi đang ở.
        en: To go away from a place.
      equivalents: {vi: [đi, rời đi, về], en: [leave, go]}
      examples:
        - zh: 怎么刚来就要走？
          reading: Zěnme gāng lái jiù yào zǒu?
          vi: Sao vừa đến đã đòi về?
          en: Why are you leaving when you just got here?
    - sense_key: take_route
      pos: verb
      definitions:
        zh: 从某条路线通过。
        vi: Theo một tuyến đường nào đó.
        en: To follow a particular route.
      equivalents: {vi: [đi, đi theo], en: [take, go by]}
      examples:
        - zh: 走高速能省半个小时。
          reading: Zǒu gāosù néng shěng bàn ge xiǎoshí.
          vi: Đi cao tốc thì tiết kiệm được nửa tiếng.
          en: Taking the highway saves half an hour.
    - sense_key: away
      pos: verb
      definitions:
        zh: 用在动词后，表示人或东西离开原处。
        vi: Đứng sau động từ, cho biết người hay vật rời khỏi chỗ cũ.
        en: Used after a verb to show removal from a place.
      equivalents: {vi: [đi, mất], en: [away, off]}
      examples:
        - zh: 那本小说昨天让人借走了。
          reading: Nà běn xiǎoshuō zuótiān ràng rén jiè zǒu le.
          vi: Cuốn tiểu thuyết đó hôm qua có người mượn mất rồi.
          en: Someone checked that novel out yesterday.
  relations:
    collocation: [怎么走, 慢走, 往前走]
    synonym: [走路, 离开]
    related: [跑]
- headword: 走路
  traditional: 走路
  reading: zǒu lù
  sino_vietnamese: tẩu lộ
  frequency_level: 2
  senses:
    - sense_key: go_on_foot
      pos: verb
      definitions:
        zh: 用脚走，不用交通工具。
        vi: Di chuyển bằng chân, không dùng xe cộ.
        en: To move on foot rather than by vehicle.
      equivalents: {vi: [đi bộ], en: [walk, go on foot]}
      examples:
        - zh: 别一边走路一边看手机。
          reading: Bié yībiān zǒulù yībiān kàn shǒujī.
          vi: Đừng vừa đi bộ vừa xem điện thoại.
          en: Don't look at your phone while you walk.
  relations:
    collocation: [走路上班]
    synonym: [走]
    related: [跑步]
- headword: 出发
  traditional: 出發
  reading: chū fā
  sino_vietnamese: xuất phát
  frequency_level: 2
  senses:
    - sense_key: set_out
      pos: verb
      definitions:
        zh: 离开所在的地方，开始往别处去。
        vi: Rời nơi đang ở để bắt đầu chuyến đi.
        en: To leave a place at the start of a journey.
      equivalents: {vi: [xuất phát, khởi hành, lên đường], en: [set out, depart]}
      examples:
        - zh: 想看日出的话，凌晨四点就得出发。
          reading: Xiǎng kàn rìchū dehuà, língchén sì diǎn jiù děi chūfā.
          vi: Muốn ngắm bình minh thì bốn giờ sáng đã phải xuất phát.
          en: To see the sunrise, we have to set out at four in the morning.
  relations:
    collocation: [准时出发]
    antonym: [到]
    related: [离开]
- headword: 离开
  traditional: 離開
  reading: lí kāi
  sino_vietnamese: ly khai
  frequency_level: 2
  senses:
    - sense_key: leave
      pos: verb
      definitions:
        zh: 不再待在某个地方或某人身边。
        vi: Không còn ở một nơi hay ở bên ai nữa.
        en: To go away from a place or person.
      equivalents: {vi: [rời, rời khỏi, xa], en: [leave]}
      examples:
        - zh: 他十八岁就离开了家乡。
          reading: Tā shíbā suì jiù líkāi le jiāxiāng.
          vi: Anh ấy rời quê từ năm mười tám tuổi.
          en: He left his hometown at just eighteen.
  relations:
    collocation: [离开家]
    antonym: [留]
    related: [走, 出发]
- headword: 回
  traditional: 回
  reading: huí
  sino_vietnamese: hồi
  frequency_level: 1
  senses:
    - sense_key: return
      pos: verb
      definitions:
        zh: 从别处到原来的地方。
        vi: Từ nơi khác trở lại chỗ ban đầu.
        en: To go back to where you were before.
      equivalents: {vi: [về, trở về], en: [return, go back]}
      examples:
        - zh: 我得回公司拿份文件。
          reading: Wǒ děi huí gōngsī ná fèn wénjiàn.
          vi: Tôi phải về công ty lấy tập tài liệu.
          en: I have to go back to the office for a document.
        - zh: 请大家回自己的座位。
          reading: Qǐng dàjiā huí zìjǐ de zuòwèi.
          vi: Mời mọi người về chỗ của mình.
          en: Please return to your seats, everyone.
    - sense_key: reply
      pos: verb
      definitions:
        zh: 对别人的消息、电话等作出答复。
        vi: Đáp lại tin nhắn, thư hay cuộc gọi của người khác.
        en: To respond to a message or call.
      equivalents: {vi: [trả lời, hồi âm], en: [reply, answer]}
      examples:
        - zh: 你怎么一整天都不回我消息？
          reading: Nǐ zěnme yī zhěng tiān dōu bù huí wǒ xiāoxi?
          vi: Sao cả ngày anh không trả lời tin nhắn của em?
          en: Why haven't you answered my messages all day?
    - sense_key: turn_around
      pos: verb
      definitions:
        zh: 把头或身体转向后面。
        vi: Xoay đầu hay thân mình về phía sau.
        en: To move the head or body to face backward.
      equivalents: {vi: [quay lại, ngoảnh lại], en: [turn around]}
      examples:
        - zh: 听到有人叫她，她回过头来。
          reading: Tīngdào yǒu rén jiào tā, tā huí guò tóu lai.
          vi: Nghe có người gọi, cô ấy ngoảnh đầu lại.
          en: She turned around when she heard someone call her.
    - sense_key: occasion
      pos: classifier
      definitions:
        zh: 口语里用来数事情发生的次数。
        vi: Lượng từ khẩu ngữ đếm số lượt sự việc xảy ra.
        en: An informal word for counting occurrences.
      equivalents: {vi: [lần], en: [time]}
      examples:
        - zh: 这回你可猜错了。
          reading: Zhè huí nǐ kě cāicuò le.
          vi: Lần này thì cậu đoán sai rồi.
          en: This time you guessed wrong.
  relations:
    collocation: [回家, 回国, 回老家]
    related: [回来, 回去]
- headword: 回来
  traditional: 回來
  reading: huí lai
  sino_vietnamese: hồi lai
  frequency_level: 2
  senses:
    - sense_key: come_back
      pos: verb
      definitions:
        zh: 从别处回到说话人所在的地方。
        vi: Từ nơi khác trở lại chỗ người nói.
        en: To return to where the speaker is.
      equivalents: {vi: [về, quay lại, trở về], en: [come back, return]}
      examples:
        - zh: 春天到了，燕子又回来了。
          reading: Chūntiān dào le, yànzi yòu huílai le.
          vi: Xuân sang, chim én lại về.
          en: Spring is here, and the swallows have come back.
    - sense_key: back_here
      pos: verb
      definitions:
        zh: 用在动词后，表示东西回到说话人这边。
        vi: Đứng sau động từ, cho biết vật trở về phía người nói.
        en: Used after a verb to show that something returns to the speaker.
      equivalents: {vi: [về, lại], en: [back]}
      examples:
        - zh: 丢了三天的狗终于找回来了。
          reading: Diū le sān tiān de gǒu zhōngyú zhǎo huílai le.
          vi: Con chó lạc ba ngày cuối cùng cũng tìm lại được.
          en: We finally got the dog back after it had been lost for three days.
  relations:
    collocation: [马上回来]
    antonym: [回去]
    related: [回]
- headword: 回去
  traditional: 回去
  reading: huí qu
  sino_vietnamese: hồi khứ
  frequency_level: 2
  senses:
    - sense_key: go_back
      pos: verb
      definitions:
        zh: 离开说话的地方，回到原来的地方。
        vi: Rời nơi đang nói để trở lại chỗ cũ.
        en: To return to a place away from where the speaker is.
      equivalents: {vi: [về, quay về], en: [go back]}
      examples:
        - zh: 别送了，外面冷，快回去吧。
          reading: Bié sòng le, wàimiàn lěng, kuài huíqu ba.
          vi: Đừng tiễn nữa, ngoài này lạnh, mau về đi.
          en: No need to walk me any farther. It's cold out, so go on back.
    - sense_key: back_there
      pos: verb
      definitions:
        zh: 用在动词后，表示东西回到原处。
        vi: Đứng sau động từ, cho biết vật trở về vị trí cũ.
        en: Used after a verb to show that something returns to its original place.
      equivalents: {vi: [lại, về chỗ cũ], en: [back]}
      examples:
        - zh: 剪刀用完了要放回去。
          reading: Jiǎndāo yòngwán le yào fàng huíqu.
          vi: Kéo dùng xong phải để lại chỗ cũ.
          en: Put the scissors back when you're done.
  relations:
    collocation: [赶回去]
    antonym: [回来]
    related: [回]
- headword: 上车
  traditional: 上車
  reading: shàng chē
  sino_vietnamese: thượng xa
  frequency_level: 2
  senses:
    - sense_key: board
      pos: verb
      definitions:
        zh: 进到汽车或火车里。
        vi: Bước vào trong ô tô hay toa tàu.
        en: To enter a car, bus or train.
      equivalents: {vi: [lên xe, lên tàu], en: [get on, get in, board]}
      examples:
        - zh: 我正好顺路，上车吧！
          reading: Wǒ zhènghǎo shùnlù, shàng chē ba!
          vi: Tôi cũng tiện đường, lên xe đi!
          en: I'm going your way, so get in!
  relations:
    collocation: [排队上车]
    antonym: [下车]
- headword: 下车
  traditional: 下車
  reading: xià chē
  sino_vietnamese: hạ xa
  frequency_level: 2
  senses:
    - sense_key: alight
      pos: verb
      definitions:
        zh: 从汽车或火车里出来。
        vi: Bước ra khỏi ô tô hay toa tàu.
        en: To step out of a car, bus or train.
      equivalents: {vi: [xuống xe, xuống tàu], en: [get off, get out]}
      examples:
        - zh: 去人民医院应该在哪儿下车？
          reading: Qù Rénmín Yīyuàn yīnggāi zài nǎr xià chē?
          vi: Đến Bệnh viện Nhân dân thì xuống xe ở đâu ạ?
          en: Where should I get off for the People's Hospital?
  relations:
    collocation: [提前下车]
    antonym: [上车]
- headword: 起飞
  traditional: 起飛
  reading: qǐ fēi
  sino_vietnamese: khởi phi
  frequency_level: 2
  senses:
    - sense_key: take_off
      pos: verb
      definitions:
        zh: 飞机离开地面，开始飞行。
        vi: Rời mặt đất để bắt đầu bay, nói về máy bay.
        en: To leave the ground and begin a flight.
      equivalents: {vi: [cất cánh], en: [take off]}
      examples:
        - zh: 雾太大，航班暂时不能起飞。
          reading: Wù tài dà, hángbān zànshí bù néng qǐfēi.
          vi: Sương mù dày quá, chuyến bay tạm thời chưa thể cất cánh.
          en: The fog is too thick for the flight to take off just now.
  relations:
    collocation: [起飞时间]
    related: [飞机, 出发]
- headword: 停
  traditional: 停
  reading: tíng
  sino_vietnamese: đình
  frequency_level: 2
  senses:
    - sense_key: stop
      pos: verb
      definitions:
        zh: 不再动，或者不再继续。
        vi: Không chuyển động hoặc không tiếp diễn nữa.
        en: To no longer move or continue.
      equivalents: {vi: [dừng, ngừng, tạnh], en: [stop]}
      examples:
        - zh: 音乐突然停了，大家都愣住了。
          reading: Yīnyuè tūrán tíng le, dàjiā dōu lèngzhù le.
          vi: Nhạc đột ngột dừng, mọi người đều sững lại.
          en: The music suddenly stopped and everyone froze.
    - sense_key: park
      pos: verb
      definitions:
        zh: 把车、船暂时放在某个地方。
        vi: Để xe, thuyền tạm thời ở một chỗ.
        en: To leave a vehicle somewhere for a time.
      equivalents: {vi: [đỗ, đậu], en: [park]}
      examples:
        - zh: 摩托车请停在白线里面。
          reading: Mótuōchē qǐng tíng zài bái xiàn lǐmiàn.
          vi: Vui lòng đỗ xe máy bên trong vạch trắng.
          en: Please park motorbikes inside the white line.
  relations:
    collocation: [停车, 停电]
    antonym: [继续]
- headword: 等
  traditional: 等
  reading: děng
  sino_vietnamese: đẳng
  frequency_level: 1
  senses:
    - sense_key: wait
      pos: verb
      definitions:
        zh: 先不行动，直到某人来或某事发生。
        vi: Chưa hành động cho tới khi ai đó đến hay việc gì xảy ra.
        en: To stay or hold off until someone comes or something happens.
      equivalents: {vi: [đợi, chờ], en: [wait, wait for]}
      examples:
        - zh: 我在雨里等了你半个小时！
          reading: Wǒ zài yǔ li děng le nǐ bàn ge xiǎoshí!
          vi: Em đứng dưới mưa đợi anh nửa tiếng rồi đấy!
          en: I waited for you in the rain for half an hour!
        - zh: 全家都在等检查结果。
          reading: Quán jiā dōu zài děng jiǎnchá jiéguǒ.
          vi: Cả nhà đang chờ kết quả xét nghiệm.
          en: The whole family is waiting for the test results.
    - sense_key: once
      pos: conjunction
      definitions:
        zh: 表示到了某个时候再做后面的事。
        vi: Cho biết đến một lúc nào đó mới làm việc tiếp theo.
        en: Introduces the time at which the next action will happen.
      equivalents: {vi: [khi nào, đợi khi], en: [when, once]}
      examples:
        - zh: 等你长大就明白了。
          reading: Děng nǐ zhǎngdà jiù míngbai le.
          vi: Khi nào lớn con sẽ hiểu.
          en: You'll understand when you're older.
    - sense_key: and_so_on
      pos: particle
      definitions:
        zh: 放在列举的事物后面，表示还有同类的。
        vi: Đặt sau phần liệt kê để nói còn những thứ cùng loại.
        en: Put after a list to show that there are more of the same kind.
      equivalents: {vi: [vân vân], en: [and so on]}
      examples:
        - zh: 这里出产芒果、荔枝等水果。
          reading: Zhèlǐ chūchǎn mángguǒ, lìzhī děng shuǐguǒ.
          vi: Vùng này trồng các loại quả như xoài, vải, vân vân.
          en: This area produces mangoes, lychees and other fruit.
    - sense_key: grade
      pos: classifier
      definitions:
        zh: 用在数字后，表示按好坏、高低分出的级别。
        vi: Đứng sau con số để chỉ thứ bậc về chất lượng hay mức độ.
        en: Used after a number to give a rank or level of quality.
      equivalents: {vi: [hạng, loại], en: [class, grade]}
      examples:
        - zh: 一等座比二等座贵多少？
          reading: Yī děng zuò bǐ èr děng zuò guì duōshao?
          vi: Ghế hạng nhất đắt hơn ghế hạng hai bao nhiêu?
          en: How much more is a first-class seat than a second-class one?
  relations:
    collocation: [等一下, 稍等, 等车]
    related: [迟到, 接]
- headword: 接
  traditional: 接
  reading: jiē
  sino_vietnamese: tiếp
  frequency_level: 2
  senses:
    - sense_key: pick_up_person
      pos: verb
      definitions:
        zh: 到某处去见来的人，带他一起走。
        vi: Đến một nơi gặp ai rồi đưa họ đi cùng.
        en: To go and meet someone and take them along with you.
      equivalents: {vi: [đón], en: [pick up, meet]}
      examples:
        - zh: 酒店会派车到码头接我们。
          reading: Jiǔdiàn huì pài chē dào mǎtou jiē wǒmen.
          vi: Khách sạn sẽ cho xe ra bến tàu đón chúng ta.
          en: The hotel will send a car to pick us up at the pier.
    - sense_key: answer_call
      pos: verb
      definitions:
        zh: 电话响时拿起来通话。
        vi: Nhấc máy nói chuyện khi có cuộc gọi.
        en: To take a phone call.
      equivalents: {vi: [nghe, bắt máy], en: [answer]}
      examples:
        - zh: 是老板打来的，我出去接一下。
          reading: Shì lǎobǎn dǎlái de, wǒ chūqu jiē yīxià.
          vi: Sếp gọi, tôi ra ngoài nghe một lát.
          en: It's the boss calling. I'll step out and answer it.
    - sense_key: catch
      pos: verb
      definitions:
        zh: 用手拿住别人扔来或递来的东西。
        vi: Dùng tay giữ lấy vật người khác ném hoặc đưa tới.
        en: To take hold of something thrown or handed to you.
      equivalents: {vi: [bắt, đỡ, nhận], en: [catch, take]}
      examples:
        - zh: 球太快了，守门员没接住。
          reading: Qiú tài kuài le, shǒuményuán méi jiē zhù.
          vi: Bóng đi nhanh quá, thủ môn không bắt được.
          en: The ball was too fast for the goalkeeper to catch.
    - sense_key: connect
      pos: verb
      definitions:
        zh: 把两样东西连在一起。
        vi: Làm cho hai vật liền với nhau.
        en: To join one thing to another.
      equivalents: {vi: [nối], en: [connect, join]}
      examples:
        - zh: 这根线应该接到电视后面。
          reading: Zhè gēn xiàn yīnggāi jiē dào diànshì hòumiàn.
          vi: Sợi dây này phải nối vào phía sau ti vi.
          en: This cable should connect to the back of the TV.
  relations:
    collocation: [接孩子, 接电话]
    antonym: [送]
- headword: 送
  traditional: 送
  reading: sòng
  sino_vietnamese: tống
  frequency_level: 2
  senses:
    - sense_key: give
      pos: verb
      definitions:
        zh: 把东西给别人，不要钱。
        vi: Trao cho người khác mà không lấy tiền.
        en: To let someone have something as a gift.
      equivalents: {vi: [tặng, biếu], en: [give]}
      examples:
        - zh: 这块手表是毕业时爸爸送我的。
          reading: Zhè kuài shǒubiǎo shì bìyè shí bàba sòng wǒ de.
          vi: Chiếc đồng hồ này bố tặng tôi lúc tốt nghiệp.
          en: Dad gave me this watch when I graduated.
    - sense_key: accompany
      pos: verb
      definitions:
        zh: 陪要走的人走一段，或带他到某个地方。
        vi: Đi cùng người sắp rời đi một đoạn hoặc tới tận nơi.
        en: To go with someone who is leaving, or take them somewhere.
      equivalents: {vi: [đưa, tiễn], en: [see off, take]}
      examples:
        - zh: 路上太黑，我送你回宿舍。
          reading: Lù shang tài hēi, wǒ sòng nǐ huí sùshè.
          vi: Đường tối lắm, để anh đưa em về ký túc xá.
          en: The road is dark, so I'll walk you back to your dorm.
    - sense_key: deliver
      pos: verb
      definitions:
        zh: 把东西运到别人那里。
        vi: Mang đồ đến chỗ người nhận.
        en: To bring goods to the person who is to receive them.
      equivalents: {vi: [giao, chuyển], en: [deliver]}
      examples:
        - zh: 沙发什么时候能送到？
          reading: Shāfā shénme shíhou néng sòng dào?
          vi: Khi nào thì giao ghế sô pha đến được?
          en: When can the sofa be delivered?
  relations:
    collocation: [送给, 送外卖]
    antonym: [接]
    related: [礼物]
- headword: 迟到
  traditional: 遲到
  reading: chí dào
  sino_vietnamese: trì đáo
  frequency_level: 2
  senses:
    - sense_key: arrive_late
      pos: verb
      definitions:
        zh: 比规定或约好的时间到得晚。
        vi: Có mặt sau giờ quy định hay giờ hẹn.
        en: To arrive after the set or agreed time.
      equivalents: {vi: [đến muộn, đi trễ], en: [be late]}
      examples:
        - zh: 第一次约会他就迟到了。
          reading: Dì-yī cì yuēhuì tā jiù chídào le.
          vi: Ngay buổi hẹn đầu tiên anh ta đã đến muộn.
          en: He was late for their very first date.
  relations:
    collocation: [上班迟到]
    related: [晚, 来不及]
- headword: 经过
  traditional: 經過
  reading: jīng guò
  sino_vietnamese: kinh quá
  frequency_level: 2
  senses:
    - sense_key: pass_by
      pos: verb
      definitions:
        zh: 在路上从某个地方通过。
        vi: Ngang qua một nơi trên đường đi.
        en: To go past or through a place on the way.
      equivalents: {vi: [đi qua, ngang qua], en: [pass, go through]}
      examples:
        - zh: 每次火车经过，窗户都会响。
          reading: Měi cì huǒchē jīngguò, chuānghu dōu huì xiǎng.
          vi: Mỗi lần tàu chạy qua, cửa sổ lại rung lạch cạch.
          en: The windows rattle whenever a train passes.
    - sense_key: after_process
      pos: preposition
      definitions:
        zh: 引出得到某个结果以前的过程。
        vi: Nêu quá trình dẫn đến một kết quả.
        en: Introduces the process that led to a result.
      equivalents: {vi: [qua, sau, trải qua], en: [after, through]}
      examples:
        - zh: 经过两个月的训练，她跑完了马拉松。
          reading: Jīngguò liǎng ge yuè de xùnliàn, tā pǎowán le mǎlāsōng.
          vi: Sau hai tháng tập luyện, cô ấy đã chạy hết cự ly marathon.
          en: After two months of training, she finished the marathon.
    - sense_key: course_of_events
      pos: noun
      definitions:
        zh: 一件事从开始到结束的情况。
        vi: Toàn bộ những gì xảy ra từ đầu đến cuối một sự việc.
        en: How something happened from beginning to end.
      equivalents: {vi: [diễn biến, đầu đuôi], en: [course, process]}
      examples:
        - zh: 司机向警察讲了事故的经过。
          reading: Sījī xiàng jǐngchá jiǎng le shìgù de jīngguò.
          vi: Tài xế kể lại diễn biến vụ tai nạn cho cảnh sát.
          en: The driver told the police how the accident happened.
  relations:
    collocation: [正好经过]
    related: [过, 路]
- headword: 路
  traditional: 路
  reading: lù
  sino_vietnamese: lộ
  frequency_level: 1
  senses:
    - sense_key: road
      pos: noun
      classifier: 条
      definitions:
        zh: 供人和车通行的地面。
        vi: Lối dành cho người và xe đi lại.
        en: A strip of ground for people and vehicles to travel on.
      equivalents: {vi: [đường, con đường], en: [road, way, path]}
      examples:
        - zh: 这条路通到山顶吗？
          reading: Zhè tiáo lù tōngdào shāndǐng ma?
          vi: Đường này có dẫn lên đỉnh núi không?
          en: Does this road lead to the top of the mountain?
        - zh: 刚下过雪，路很滑。
          reading: Gāng xià guo xuě, lù hěn huá.
          vi: Tuyết vừa rơi, đường rất trơn.
          en: It just snowed, and the roads are slippery.
    - sense_key: distance
      pos: noun
      classifier: 段
      definitions:
        zh: 从一个地方到另一个地方要走的距离。
        vi: Khoảng cách phải đi giữa hai nơi.
        en: The distance to be covered between two places.
      equivalents: {vi: [quãng đường], en: [distance, journey]}
      examples:
        - zh: 就几步路，不用打车。
          reading: Jiù jǐ bù lù, bùyòng dǎchē.
          vi: Có mấy bước chân thôi, không cần bắt taxi.
          en: It's only a short distance, so there's no need for a taxi.
    - sense_key: bus_route
      pos: noun
      definitions:
        zh: 用在数字后，表示公共汽车的线路。
        vi: Đứng sau con số để chỉ lộ trình xe buýt.
        en: Used after a number to name a bus line.
      equivalents: {vi: [tuyến], en: [route, line]}
      examples:
        - zh: 二十八路改道了，不从这儿过。
          reading: Èrshíbā lù gǎidào le, bù cóng zhèr guò.
          vi: Tuyến hai mươi tám đổi lộ trình rồi, không qua đây nữa.
          en: Route twenty-eight has been diverted and doesn't come by here.
  relations:
    collocation: [迷路, 问路, 一路平安]
    related: [街, 桥]
- headword: 街
  traditional: 街
  reading: jiē
  sino_vietnamese: nhai
  frequency_level: 2
  senses:
    - sense_key: street
      pos: noun
      classifier: 条
      definitions:
        zh: 城镇里两边有房子和商店的路。
        vi: Con đường trong đô thị có nhà cửa, hàng quán hai bên.
        en: A road in a town with buildings along both sides.
      equivalents: {vi: [phố, đường phố], en: [street]}
      examples:
        - zh: 整条街都挂满了红灯笼。
          reading: Zhěng tiáo jiē dōu guàmǎn le hóng dēnglong.
          vi: Cả con phố treo đầy đèn lồng đỏ.
          en: The whole street is hung with red lanterns.
  relations:
    collocation: [逛街]
    related: [路, 城市]
- headword: 桥
  traditional: 橋
  reading: qiáo
  sino_vietnamese: kiều
  frequency_level: 2
  senses:
    - sense_key: bridge
      pos: noun
      classifier: 座
      definitions:
        zh: 架在河或道路上面，让人和车通过的建筑。
        vi: Công trình bắc qua sông hay đường để người, xe đi sang.
        en: A structure that carries people and vehicles over a river or road.
      equivalents: {vi: [cầu], en: [bridge]}
      examples:
        - zh: 有了这座桥，孩子们不用坐船上学了。
          reading: Yǒu le zhè zuò qiáo, háizimen bùyòng zuò chuán shàngxué le.
          vi: Có cây cầu này, bọn trẻ không phải đi đò đến trường nữa.
          en: With this bridge, the children no longer need a boat to get to school.
  relations:
    collocation: [过桥]
    related: [河, 路]
- headword: 远
  traditional: 遠
  reading: yuǎn
  sino_vietnamese: viễn
  frequency_level: 1
  senses:
    - sense_key: far
      pos: adjective
      definitions:
        zh: 两个地方或时间之间的距离长。
        vi: Cách một khoảng lớn về không gian hay thời gian.
        en: A long way off in space or time.
      equivalents: {vi: [xa], en: [far, distant]}
      examples:
        - zh: 那家店好吃是好吃，就是太远了。
          reading: Nà jiā diàn hǎochī shì hǎochī, jiùshì tài yuǎn le.
          vi: Quán đó ngon thì ngon thật, mỗi tội xa quá.
          en: That place does have good food, but it's too far.
        - zh: 就在门口玩，别跑远了。
          reading: Jiù zài ménkǒu wán, bié pǎo yuǎn le.
          vi: Chơi ngay trước cửa thôi, đừng chạy đi xa nhé.
          en: Play right by the door, and don't go far.
    - sense_key: by_far
      pos: adverb
      definitions:
        zh: 比较时表示差别很大。
        vi: Dùng khi so sánh để nói mức chênh lệch rất lớn.
        en: Shows a great difference in a comparison.
      equivalents: {vi: [xa, hơn nhiều], en: [far, by far]}
      examples:
        - zh: 来的人远比我们想的多。
          reading: Lái de rén yuǎn bǐ wǒmen xiǎng de duō.
          vi: Số người đến đông hơn chúng tôi nghĩ rất nhiều.
          en: Far more people came than we had expected.
  relations:
    collocation: [多远, 不远, 出远门]
    antonym: [近]
    related: [离]
- headword: 近
  traditional: 近
  reading: jìn
  sino_vietnamese: cận
  frequency_level: 1
  senses:
    - sense_key: near
      pos: adjective
      definitions:
        zh: 两个地方或时间之间的距离短。
        vi: Chỉ cách một khoảng nhỏ về không gian hay thời gian.
        en: A short way off in space or time.
      equivalents: {vi: [gần], en: [near, close]}
      examples:
        - zh: 眼睛别离屏幕那么近。
          reading: Yǎnjing bié lí píngmù nàme jìn.
          vi: Đừng để mắt gần màn hình như thế.
          en: Don't put your eyes so close to the screen.
        - zh: 婚礼的日子越来越近了。
          reading: Hūnlǐ de rìzi yuè lái yuè jìn le.
          vi: Ngày cưới càng lúc càng gần.
          en: The wedding day is getting closer and closer.
    - sense_key: nearly
      pos: adverb
      definitions:
        zh: 用在数量前，表示差一点儿就到。
        vi: Đứng trước số lượng để nói chỉ thiếu một chút.
        en: Used before a quantity to mean just under it.
      equivalents: {vi: [gần, ngót], en: [nearly, almost]}
      examples:
        - zh: 这本书他写了近十年。
          reading: Zhè běn shū tā xiě le jìn shí nián.
          vi: Cuốn sách này ông ấy viết ngót mười năm.
          en: He spent nearly ten years writing this book.
  relations:
    collocation: [抄近路, 走近, 近一点儿]
    antonym: [远]
    related: [附近]
- headword: 快
  traditional: 快
  reading: kuài
  sino_vietnamese: khoái
  frequency_level: 1
  senses:
    - sense_key: fast
      pos: adjective
      definitions:
        zh: 速度高，用的时间少。
        vi: Có tốc độ cao, tốn ít thời gian.
        en: Moving or happening at high speed.
      equivalents: {vi: [nhanh], en: [fast, quick]}
      examples:
        - zh: 高铁又快又稳。
          reading: Gāotiě yòu kuài yòu wěn.
          vi: Tàu cao tốc vừa nhanh vừa êm.
          en: High-speed trains are fast and smooth.
        - zh: 吃得太快对胃不好。
          reading: Chī de tài kuài duì wèi bù hǎo.
          vi: Ăn nhanh quá không tốt cho dạ dày.
          en: Eating too fast is bad for your stomach.
    - sense_key: soon
      pos: adverb
      definitions:
        zh: 常和“了”一起用，表示事情马上要发生。
        vi: Thường đi với 了, cho biết việc sẽ xảy ra ngay.
        en: Often used with 了 to say that something is about to happen.
      equivalents: {vi: [sắp], en: [soon, almost, about to]}
      examples:
        - zh: 我快到了，你先点菜吧。
          reading: Wǒ kuài dào le, nǐ xiān diǎn cài ba.
          vi: Mình sắp tới rồi, cậu gọi món trước đi.
          en: I'm almost there, so go ahead and order.
    - sense_key: hurry
      pos: adverb
      definitions:
        zh: 用来催别人马上行动。
        vi: Dùng để giục người khác làm ngay.
        en: Used to urge someone to act at once.
      equivalents: {vi: [mau], en: [quickly, hurry]}
      examples:
        - zh: 有人晕倒了，快叫救护车！
          reading: Yǒu rén yūndǎo le, kuài jiào jiùhùchē!
          vi: Có người ngất, mau gọi xe cấp cứu!
          en: Someone has fainted. Call an ambulance, quickly!
    - sense_key: sharp
      pos: adjective
      definitions:
        zh: 刀、剪刀等很容易切开东西。
        vi: Nói về dao, kéo cắt đứt mọi thứ dễ dàng.
        en: Of a knife or scissors, cutting easily.
      equivalents: {vi: [sắc], en: [sharp]}
      examples:
        - zh: 这把刀刚磨过，特别快。
          reading: Zhè bǎ dāo gāng mó guo, tèbié kuài.
          vi: Con dao này mới mài, sắc lắm.
          en: This knife has just been honed, so it's very sharp.
  relations:
    collocation: [快点儿, 很快, 越快越好]
    antonym: [慢]
    related: [马上]
- headword: 慢
  traditional: 慢
  reading: màn
  sino_vietnamese: mạn
  frequency_level: 2
  senses:
    - sense_key: slow
      pos: adjective
      definitions:
        zh: 速度低，用的时间多。
        vi: Có tốc độ thấp, tốn nhiều thời gian.
        en: Moving or happening at low speed.
      equivalents: {vi: [chậm], en: [slow]}
      examples:
        - zh: 网速太慢，照片发不出去。
          reading: Wǎngsù tài màn, zhàopiàn fā bu chūqù.
          vi: Mạng chậm quá, không gửi được ảnh.
          en: The internet is so slow that the photo won't send.
    - sense_key: behind_time
      pos: adjective
      definitions:
        zh: 钟表显示的时间落在实际时间的后面。
        vi: Nói về đồng hồ chạy không kịp giờ thực tế.
        en: Of a clock, showing a time earlier than the real one.
      equivalents: {vi: [chậm], en: [slow, behind]}
      examples:
        - zh: 墙上的钟又慢了，该换电池了。
          reading: Qiáng shang de zhōng yòu màn le, gāi huàn diànchí le.
          vi: Đồng hồ treo tường lại chậm rồi, phải thay pin thôi.
          en: The wall clock is slow again. It needs a new battery.
  relations:
    collocation: [慢走, 慢慢来]
    antonym: [快]
- headword: 飞
  traditional: 飛
  reading: fēi
  sino_vietnamese: phi
  frequency_level: 2
  senses:
    - sense_key: fly
      pos: verb
      definitions:
        zh: 鸟、虫等在空中移动。
        vi: Di chuyển trên không như chim, côn trùng.
        en: To move through the air, as birds and insects do.
      equivalents: {vi: [bay], en: [fly]}
      examples:
        - zh: 企鹅有翅膀，却不会飞。
          reading: Qǐ'é yǒu chìbǎng, què bù huì fēi.
          vi: Chim cánh cụt có cánh nhưng không biết bay.
          en: Penguins have wings but can't fly.
    - sense_key: travel_by_air
      pos: verb
      definitions:
        zh: 坐飞机去某个地方。
        vi: Đến một nơi bằng máy bay.
        en: To go somewhere by plane.
      equivalents: {vi: [bay], en: [fly]}
      examples:
        - zh: 从河内飞广州只要两个小时。
          reading: Cóng Hénèi fēi Guǎngzhōu zhǐ yào liǎng ge xiǎoshí.
          vi: Từ Hà Nội bay sang Quảng Châu chỉ mất hai tiếng.
          en: Flying from Hanoi to Guangzhou takes only two hours.
  relations:
    collocation: [直飞]
    related: [飞机, 鸟]
- headword: 堵车
  traditional: 堵車
  reading: dǔ chē
  sino_vietnamese: đổ xa
  frequency_level: 2
  senses:
    - sense_key: traffic_jam
      pos: verb
      definitions:
        zh: 路上车太多，走不动或走得很慢。
        vi: Xe cộ quá đông nên không đi được hoặc đi rất chậm.
        en: To have so many vehicles on a road that they can barely move.
      equivalents: {vi: [tắc đường, kẹt xe], en: [traffic jam, be stuck in traffic]}
      examples:
        - zh: 前面好像堵车了，换条路吧。
          reading: Qiánmiàn hǎoxiàng dǔchē le, huàn tiáo lù ba.
          vi: Phía trước hình như tắc đường, đi lối khác thôi.
          en: Traffic looks jammed up ahead. Let's take another road.
  relations:
    collocation: [路上堵车]
    related: [车, 迟到]
- headword: 停车
  traditional: 停車
  reading: tíng chē
  sino_vietnamese: đình xa
  frequency_level: 3
  senses:
    - sense_key: park_vehicle
      pos: phrase
      definitions:
        zh: 让车停下，或者把车放在某处。
        vi: Cho xe ngừng chạy hoặc để xe ở một chỗ.
        en: To bring a vehicle to a halt or leave it somewhere.
      equivalents: {vi: [đỗ xe, dừng xe], en: [park, stop the car]}
      examples:
        - zh: 在商场停车，头两个小时不收费。
          reading: Zài shāngchǎng tíngchē, tóu liǎng ge xiǎoshí bù shōufèi.
          vi: Đỗ xe ở trung tâm thương mại được miễn phí hai tiếng đầu.
          en: Parking at the mall is free for the first two hours.
  relations:
    related: [停, 车]
- headword: 坐车
  traditional: 坐車
  reading: zuò chē
  sino_vietnamese: tọa xa
  frequency_level: 3
  senses:
    - sense_key: ride_in_vehicle
      pos: phrase
      definitions:
        zh: 作为乘客搭汽车或火车。
        vi: Đi lại bằng ô tô hay tàu do người khác lái.
        en: To travel as a passenger in a car, bus or train.
      equivalents: {vi: [đi xe], en: [ride, take the bus]}
      examples:
        - zh: 这孩子一坐车就睡着。
          reading: Zhè háizi yī zuò chē jiù shuìzháo.
          vi: Đứa bé này cứ đi xe là ngủ.
          en: This child falls asleep on every car ride.
  relations:
    related: [坐, 车]
- headword: 电动汽车
  traditional: 電動汽車
  reading: diàn dòng qì chē
  sino_vietnamese: điện động khí xa
  frequency_level: 4
  senses:
    - sense_key: electric_car
      pos: phrase
      definitions:
        zh: 用电池不用汽油的汽车。
        vi: Ô tô chạy bằng pin thay cho xăng.
        en: A car powered by a battery instead of gasoline.
      equivalents: {vi: [ô tô điện], en: [electric car]}
      examples:
        - zh: 你的电动汽车充一次电能跑多远？
          reading: Nǐ de diàndòng qìchē chōng yī cì diàn néng pǎo duō yuǎn?
          vi: Ô tô điện của anh sạc một lần chạy được bao xa?
          en: How far can your electric car go on one charge?
  relations:
    related: [电, 汽车]
- headword: 叫出租车
  traditional: 叫出租車
  reading: jiào chū zū chē
  sino_vietnamese: khiếu xuất tô xa
  frequency_level: 4
  senses:
    - sense_key: call_taxi
      pos: phrase
      definitions:
        zh: 打电话或用软件让出租车来接。
        vi: Gọi điện hoặc dùng ứng dụng để taxi đến đón.
        en: To phone or use an app to have a cab come.
      equivalents: {vi: [gọi taxi], en: [call a taxi]}
      examples:
        - zh: 前台可以帮客人叫出租车。
          reading: Qiántái kěyǐ bāng kèrén jiào chūzūchē.
          vi: Lễ tân có thể gọi taxi giúp khách.
          en: The front desk can call a taxi for guests.
  relations:
    related: [叫, 出租车]
- headword: 公共汽车站
  traditional: 公共汽車站
  reading: gōng gòng qì chē zhàn
  sino_vietnamese: công cộng khí xa trạm
  frequency_level: 3
  senses:
    - sense_key: bus_stop
      pos: phrase
      definitions:
        zh: 公共汽车停下来让人上下的地方。
        vi: Nơi xe buýt dừng đón và trả khách.
        en: A place where buses pick up and drop off passengers.
      equivalents: {vi: [trạm xe buýt, bến xe buýt], en: [bus stop]}
      examples:
        - zh: 我们跑到公共汽车站躲雨。
          reading: Wǒmen pǎodào gōnggòng qìchē zhàn duǒ yǔ.
          vi: Chúng tôi chạy vào trạm xe buýt trú mưa.
          en: We ran to the bus stop to get out of the rain.
  relations:
    related: [公共汽车, 站]
- headword: 火车票
  traditional: 火車票
  reading: huǒ chē piào
  sino_vietnamese: hỏa xa phiếu
  frequency_level: 3
  senses:
    - sense_key: train_ticket
      pos: phrase
      definitions:
        zh: 坐火车用的票。
        vi: Vé dùng để đi một chuyến tàu hỏa.
        en: A ticket for a journey by rail.
      equivalents: {vi: [vé tàu], en: [train ticket]}
      examples:
        - zh: 座位号就印在火车票上。
          reading: Zuòwèi hào jiù yìn zài huǒchēpiào shang.
          vi: Số ghế được in ngay trên vé tàu.
          en: The seat number is printed right on the train ticket.
  relations:
    related: [火车, 票]
- headword: 地铁站
  traditional: 地鐵站
  reading: dì tiě zhàn
  sino_vietnamese: địa thiết trạm
  frequency_level: 3
  senses:
    - sense_key: subway_station
      pos: phrase
      definitions:
        zh: 乘客上下地铁的地方。
        vi: Nơi hành khách lên xuống tàu điện ngầm.
        en: A place where passengers get on and off the subway.
      equivalents: {vi: [ga tàu điện ngầm], en: [subway station]}
      examples:
        - zh: 离地铁站越近，房租越贵。
          reading: Lí dìtiězhàn yuè jìn, fángzū yuè guì.
          vi: Càng gần ga tàu điện ngầm, tiền thuê nhà càng đắt.
          en: The closer to a subway station, the higher the rent.
  relations:
    related: [地铁, 站]
- headword: 坐飞机
  traditional: 坐飛機
  reading: zuò fēi jī
  sino_vietnamese: tọa phi cơ
  frequency_level: 3
  senses:
    - sense_key: travel_by_plane
      pos: phrase
      definitions:
        zh: 作为乘客搭飞机出行。
        vi: Đến một nơi bằng đường hàng không.
        en: To travel as a passenger on an airplane.
      equivalents: {vi: [đi máy bay], en: [fly, take a plane]}
      examples:
        - zh: 坐飞机的时候我的耳朵总是疼。
          reading: Zuò fēijī de shíhou wǒ de ěrduo zǒngshì téng.
          vi: Đi máy bay lần nào tôi cũng bị đau tai.
          en: My ears always hurt when I fly.
  relations:
    related: [坐, 飞机]
- headword: 赶飞机
  traditional: 趕飛機
  reading: gǎn fēi jī
  sino_vietnamese: cản phi cơ
  frequency_level: 4
  senses:
    - sense_key: catch_flight
      pos: phrase
      definitions:
        zh: 抓紧时间去机场，免得错过航班。
        vi: Vội ra sân bay để khỏi lỡ chuyến.
        en: To hurry to the airport so as not to miss a flight.
      equivalents: {vi: [đi cho kịp chuyến bay], en: [catch a flight]}
      examples:
        - zh: 师傅，我要赶飞机，能快一点儿吗？
          reading: Shīfu, wǒ yào gǎn fēijī, néng kuài yīdiǎnr ma?
          vi: Bác tài ơi, tôi cần kịp chuyến bay, đi nhanh hơn chút được không?
          en: Driver, I have a flight to catch. Could you go a bit faster?
  relations:
    related: [飞机]
- headword: 下飞机
  traditional: 下飛機
  reading: xià fēi jī
  sino_vietnamese: hạ phi cơ
  frequency_level: 4
  senses:
    - sense_key: leave_plane
      pos: phrase
      definitions:
        zh: 降落以后从飞机里出来。
        vi: Rời khoang máy bay sau khi hạ cánh.
        en: To step out of an airplane after landing.
      equivalents: {vi: [xuống máy bay], en: [get off the plane]}
      examples:
        - zh: 一下飞机，热气就扑面而来。
          reading: Yī xià fēijī, rèqì jiù pūmiàn ér lái.
          vi: Vừa xuống máy bay, hơi nóng đã phả vào mặt.
          en: The heat hit me as soon as I got off the plane.
  relations:
    related: [下, 飞机]
- headword: 骑自行车
  traditional: 騎自行車
  reading: qí zì xíng chē
  sino_vietnamese: kỵ tự hành xa
  frequency_level: 3
  senses:
    - sense_key: ride_bicycle
      pos: phrase
      definitions:
        zh: 坐在自行车上踩着它前进。
        vi: Ngồi lên xe đạp và dùng chân cho xe chạy.
        en: To travel by pedaling a bicycle.
      equivalents: {vi: [đi xe đạp, đạp xe], en: [ride a bike, cycle]}
      examples:
        - zh: 傍晚骑自行车绕湖一圈，舒服极了。
          reading: Bàngwǎn qí zìxíngchē rào hú yī quān, shūfu jí le.
          vi: Chiều tà đạp xe một vòng quanh hồ thì dễ chịu vô cùng.
          en: Riding a bike around the lake at dusk feels wonderful.
  relations:
    related: [骑, 自行车]
- headword: 骑摩托车
  traditional: 騎摩托車
  reading: qí mó tuō chē
  sino_vietnamese: kỵ ma thác xa
  frequency_level: 4
  senses:
    - sense_key: ride_motorcycle
      pos: phrase
      definitions:
        zh: 坐在摩托车上，控制它前进。
        vi: Ngồi trên xe máy và điều khiển cho xe chạy.
        en: To sit on a motorcycle and control it as it moves.
      equivalents: {vi: [đi xe máy], en: [ride a motorcycle]}
      examples:
        - zh: 骑摩托车一定要戴头盔。
          reading: Qí mótuōchē yīdìng yào dài tóukuī.
          vi: Đi xe máy nhất định phải đội mũ bảo hiểm.
          en: Always wear a helmet when you ride a motorcycle.
  relations:
    related: [骑, 摩托车]
- headword: 划船
  traditional: 划船
  reading: huá chuán
  sino_vietnamese: hoa thuyền
  frequency_level: 4
  senses:
    - sense_key: row_boat
      pos: phrase
      definitions:
        zh: 用桨拨水，让船前进。
        vi: Dùng mái chèo gạt nước cho thuyền đi.
        en: To move a boat with oars or paddles.
      equivalents: {vi: [chèo thuyền], en: [row a boat]}
      examples:
        - zh: 我们俩不会划船，一直在原地转圈。
          reading: Wǒmen liǎ bù huì huá chuán, yīzhí zài yuándì zhuàn quān.
          vi: Hai đứa tôi không biết chèo thuyền, cứ xoay vòng tại chỗ.
          en: Neither of us could row, so we kept going in circles.
  relations:
    related: [船]
- headword: 下一站
  traditional: 下一站
  reading: xià yī zhàn
  sino_vietnamese: hạ nhất trạm
  frequency_level: 3
  senses:
    - sense_key: next_stop
      pos: phrase
      definitions:
        zh: 车接下来要停的那个站。
        vi: Điểm mà tàu xe sắp dừng kế tiếp.
        en: The place where a bus or train will halt next.
      equivalents: {vi: [trạm tiếp theo, ga tiếp theo], en: [next stop]}
      examples:
        - zh: 下一站可以换二号线。
          reading: Xià yī zhàn kěyǐ huàn èr hào xiàn.
          vi: Ga tiếp theo có thể chuyển sang tuyến số hai.
          en: You can transfer to Line Two at the next stop.
  relations:
    related: [下, 站]
- headword: 长途车站
  traditional: 長途車站
  reading: cháng tú chē zhàn
  sino_vietnamese: trường đồ xa trạm
  frequency_level: 4
  senses:
    - sense_key: intercity_bus_station
      pos: phrase
      definitions:
        zh: 坐汽车去别的城市的车站。
        vi: Bến dành cho xe chạy đi các tỉnh, thành khác.
        en: A station for buses that run between cities.
      equivalents: {vi: [bến xe khách], en: [long-distance bus station]}
      examples:
        - zh: 那个县不通火车，得去长途车站坐车。
          reading: Nàge xiàn bù tōng huǒchē, děi qù chángtú chēzhàn zuò chē.
          vi: Huyện đó không có tàu hỏa, phải ra bến xe khách mà đi.
          en: No train serves that county, so you have to go to the long-distance bus station.
  relations:
    related: [长, 车站]
- headword: 火车站广场
  traditional: 火車站廣場
  reading: huǒ chē zhàn guǎng chǎng
  sino_vietnamese: hỏa xa trạm quảng trường
  frequency_level: 4
  senses:
    - sense_key: station_square
      pos: phrase
      definitions:
        zh: 火车站前面的大片空地。
        vi: Khoảng sân rộng phía trước nhà ga.
        en: The large open area in front of a train station.
      equivalents: {vi: [quảng trường nhà ga], en: [station square]}
      examples:
        - zh: 旅行团八点在火车站广场集合。
          reading: Lǚxíngtuán bā diǎn zài huǒchēzhàn guǎngchǎng jíhé.
          vi: Đoàn du lịch tập trung ở quảng trường nhà ga lúc tám giờ.
          en: The tour group meets in the station square at eight.
  relations:
    related: [火车站, 广场]
- headword: 机场大巴
  traditional: 機場大巴
  reading: jī chǎng dà bā
  sino_vietnamese: cơ trường đại ba
  frequency_level: 4
  senses:
    - sense_key: airport_bus
      pos: phrase
      definitions:
        zh: 在机场和市区之间接送旅客的大客车。
        vi: Xe khách chạy giữa sân bay và nội thành.
        en: A bus that carries travelers between an airport and the city.
      equivalents: {vi: [xe buýt sân bay], en: [airport shuttle]}
      examples:
        - zh: 半夜到的话，还有机场大巴吗？
          reading: Bànyè dào dehuà, hái yǒu jīchǎng dàbā ma?
          vi: Nếu nửa đêm mới tới thì còn xe buýt sân bay không?
          en: Will the airport shuttle still be running if I arrive at midnight?
  relations:
    related: [机场]
- headword: 买票
  traditional: 買票
  reading: mǎi piào
  sino_vietnamese: mãi phiếu
  frequency_level: 3
  senses:
    - sense_key: buy_ticket
      pos: phrase
      definitions:
        zh: 付钱得到坐车或入场的票。
        vi: Trả tiền để được đi tàu xe hay vào cửa.
        en: To pay for the right to ride or enter.
      equivalents: {vi: [mua vé], en: [buy a ticket]}
      examples:
        - zh: 三岁的孩子需要买票吗？
          reading: Sān suì de háizi xūyào mǎi piào ma?
          vi: Trẻ ba tuổi có phải mua vé không?
          en: Do I need to buy a ticket for a three-year-old?
  relations:
    related: [买, 票]
- headword: 往返机票
  traditional: 往返機票
  reading: wǎng fǎn jī piào
  sino_vietnamese: vãng phản cơ phiếu
  frequency_level: 4
  senses:
    - sense_key: round_trip_ticket
      pos: phrase
      definitions:
        zh: 包括去和回两趟的飞机票。
        vi: Vé máy bay gồm cả lượt đi lẫn lượt về.
        en: A plane ticket covering the flights there and back.
      equivalents: {vi: [vé máy bay khứ hồi], en: [round-trip ticket]}
      examples:
        - zh: 往返机票比两张单程的划算。
          reading: Wǎngfǎn jīpiào bǐ liǎng zhāng dānchéng de huásuàn.
          vi: Vé máy bay khứ hồi lợi hơn hai vé một chiều.
          en: A round-trip ticket is a better deal than two one-ways.
  relations:
    related: [机票]
- headword: 办护照
  traditional: 辦護照
  reading: bàn hù zhào
  sino_vietnamese: biện hộ chiếu
  frequency_level: 4
  senses:
    - sense_key: apply_for_passport
      pos: phrase
      definitions:
        zh: 向政府申请并领取护照。
        vi: Thực hiện thủ tục để được cấp hộ chiếu.
        en: To go through the steps to be issued a passport.
      equivalents: {vi: [làm hộ chiếu], en: [apply for a passport]}
      examples:
        - zh: 办护照用的照片要白色背景。
          reading: Bàn hùzhào yòng de zhàopiàn yào báisè bèijǐng.
          vi: Ảnh làm hộ chiếu phải có nền trắng.
          en: The photo for a passport application needs a white background.
  relations:
    related: [办, 护照]
- headword: 行李箱
  traditional: 行李箱
  reading: xíng li xiāng
  sino_vietnamese: hành lý tương
  frequency_level: 3
  senses:
    - sense_key: suitcase
      pos: phrase
      definitions:
        zh: 出门时装衣物的箱子，多有轮子。
        vi: Hòm đựng quần áo khi đi xa, thường có bánh xe.
        en: A case for carrying clothes on a trip, often with wheels.
      equivalents: {vi: [va li], en: [suitcase]}
      examples:
        - zh: 行李箱的轮子掉了一个。
          reading: Xínglixiāng de lúnzi diào le yī ge.
          vi: Va li bị rụng mất một bánh.
          en: One of the wheels came off my suitcase.
  relations:
    related: [行李]
- headword: 看地图
  traditional: 看地圖
  reading: kàn dì tú
  sino_vietnamese: khán địa đồ
  frequency_level: 4
  senses:
    - sense_key: read_map
      pos: phrase
      definitions:
        zh: 用地图找位置或路线。
        vi: Dựa vào bản đồ để tìm vị trí hay đường đi.
        en: To use a map to find a place or route.
      equivalents: {vi: [xem bản đồ], en: [read a map]}
      examples:
        - zh: 你专心开车，我负责看地图。
          reading: Nǐ zhuānxīn kāichē, wǒ fùzé kàn dìtú.
          vi: Anh cứ tập trung lái, em lo xem bản đồ.
          en: You focus on driving, and I'll read the map.
  relations:
    related: [看, 地图]
- headword: 大饭店
  traditional: 大飯店
  reading: dà fàn diàn
  sino_vietnamese: đại phạn điếm
  frequency_level: 4
  senses:
    - sense_key: upscale_establishment
      pos: phrase
      definitions:
        zh: 规模大、比较高级的餐厅或旅馆。
        vi: Nhà hàng hay khách sạn quy mô lớn, sang trọng.
        en: A large, high-class restaurant or hotel.
      equivalents: {vi: [nhà hàng lớn, khách sạn lớn], en: [fancy restaurant, grand hotel]}
      examples:
        - zh: 路边小店的菜不一定比大饭店差。
          reading: Lù biān xiǎo diàn de cài bù yīdìng bǐ dà fàndiàn chà.
          vi: Đồ ăn quán ven đường chưa chắc đã thua nhà hàng lớn.
          en: Food at a roadside place isn't necessarily worse than at a fancy restaurant.
  relations:
    related: [大, 饭店]
- headword: 旅游景点
  traditional: 旅遊景點
  reading: lǚ yóu jǐng diǎn
  sino_vietnamese: lữ du cảnh điểm
  frequency_level: 3
  senses:
    - sense_key: tourist_attraction
      pos: phrase
      definitions:
        zh: 吸引游客去参观的地方。
        vi: Nơi thu hút khách đến tham quan.
        en: A place that draws sightseers.
      equivalents: {vi: [điểm du lịch], en: [tourist attraction]}
      examples:
        - zh: 比起旅游景点，我更爱逛小巷子。
          reading: Bǐqǐ lǚyóu jǐngdiǎn, wǒ gèng ài guàng xiǎo xiàngzi.
          vi: So với các điểm du lịch, tôi thích dạo ngõ nhỏ hơn.
          en: I'd rather wander the back streets than visit tourist attractions.
  relations:
    related: [旅游]
- headword: 学开车
  traditional: 學開車
  reading: xué kāi chē
  sino_vietnamese: học khai xa
  frequency_level: 4
  senses:
    - sense_key: learn_to_drive
      pos: phrase
      definitions:
        zh: 练习驾驶汽车。
        vi: Tập điều khiển ô tô.
        en: To be taught how to operate a car.
      equivalents: {vi: [học lái xe], en: [learn to drive]}
      examples:
        - zh: 我妈退休以后才开始学开车。
          reading: Wǒ mā tuìxiū yǐhòu cái kāishǐ xué kāichē.
          vi: Mẹ tôi nghỉ hưu rồi mới bắt đầu học lái xe.
          en: My mom didn't start learning to drive until she retired.
  relations:
    related: [学, 开车]
- headword: 请坐
  traditional: 請坐
  reading: qǐng zuò
  sino_vietnamese: thỉnh tọa
  frequency_level: 3
  senses:
    - sense_key: have_a_seat
      pos: phrase
      definitions:
        zh: 礼貌地让别人坐下。
        vi: Lời lịch sự đề nghị ai đó ngồi xuống.
        en: A polite invitation to sit down.
      equivalents: {vi: [mời ngồi], en: [have a seat, please sit down]}
      examples:
        - zh: 请坐，您哪里不舒服？
          reading: Qǐng zuò, nín nǎlǐ bù shūfu?
          vi: Mời bác ngồi, bác thấy khó chịu ở đâu?
          en: Have a seat. What seems to be the trouble?
  relations:
    related: [请, 坐]
- headword: 怎么走
  traditional: 怎麼走
  reading: zěn me zǒu
  sino_vietnamese: chẩm ma tẩu
  frequency_level: 3
  senses:
    - sense_key: which_way
      pos: phrase
      definitions:
        zh: 用来问去某个地方的路线。
        vi: Dùng để hỏi lối đến một nơi.
        en: Used to ask the route to a place.
      equivalents: {vi: [đi thế nào, đi đường nào], en: [how to get there]}
      examples:
        - zh: 出了地铁以后该怎么走？
          reading: Chū le dìtiě yǐhòu gāi zěnme zǒu?
          vi: Ra khỏi ga tàu điện ngầm rồi thì đi thế nào?
          en: Which way do I go after leaving the subway?
  relations:
    related: [怎么, 走]
- headword: 慢走
  traditional: 慢走
  reading: màn zǒu
  sino_vietnamese: mạn tẩu
  frequency_level: 3
  senses:
    - sense_key: farewell_to_guest
      pos: phrase
      definitions:
        zh: 客人离开时，主人说的礼貌话。
        vi: Lời chủ nhà hay chủ quán nói khi tiễn khách.
        en: Said politely by a host to someone who is leaving.
      equivalents: {vi: [đi cẩn thận, đi thong thả], en: [take care]}
      examples:
        - zh: 您慢走，欢迎下次再来。
          reading: Nín màn zǒu, huānyíng xià cì zài lái.
          vi: Anh đi cẩn thận, lần sau lại ghé nhé.
          en: Take care, and please come again.
  relations:
    related: [慢, 走, 再见]
- headword: 走路上班
  traditional: 走路上班
  reading: zǒu lù shàng bān
  sino_vietnamese: tẩu lộ thượng ban
  frequency_level: 4
  senses:
    - sense_key: walk_to_work
      pos: phrase
      definitions:
        zh: 不坐车，步行去工作的地方。
        vi: Cuốc bộ từ nhà tới chỗ làm, không dùng xe.
        en: To get to your job on foot.
      equivalents: {vi: [đi bộ đi làm], en: [walk to work]}
      examples:
        - zh: 坚持走路上班半年，他瘦了五公斤。
          reading: Jiānchí zǒulù shàngbān bàn nián, tā shòu le wǔ gōngjīn.
          vi: Kiên trì đi bộ đi làm nửa năm, anh ấy giảm được năm cân.
          en: After six months of walking to work, he has lost five kilos.
  relations:
    related: [走路, 上班]
- headword: 准时出发
  traditional: 準時出發
  reading: zhǔn shí chū fā
  sino_vietnamese: chuẩn thời xuất phát
  frequency_level: 4
  senses:
    - sense_key: depart_on_time
      pos: phrase
      definitions:
        zh: 正好在定好的时间动身。
        vi: Lên đường vào đúng thời điểm đã định.
        en: To set off exactly at the planned time.
      equivalents: {vi: [khởi hành đúng giờ], en: [leave on time]}
      examples:
        - zh: 大巴七点准时出发，不等人。
          reading: Dàbā qī diǎn zhǔnshí chūfā, bù děng rén.
          vi: Xe khởi hành đúng bảy giờ, không đợi ai cả.
          en: The bus leaves at seven sharp and waits for no one.
  relations:
    related: [出发]
- headword: 离开家
  traditional: 離開家
  reading: lí kāi jiā
  sino_vietnamese: ly khai gia
  frequency_level: 4
  senses:
    - sense_key: leave_home
      pos: phrase
      definitions:
        zh: 从家里出去，到别处去或生活。
        vi: Rời nơi mình ở để đi hoặc sống chỗ khác.
        en: To go away from where you and your family live.
      equivalents: {vi: [xa nhà, rời nhà], en: [leave home]}
      examples:
        - zh: 女儿头一回离开家这么久。
          reading: Nǚ'ér tóu yī huí líkāi jiā zhème jiǔ.
          vi: Lần đầu tiên con gái tôi xa nhà lâu đến vậy.
          en: It's the first time my daughter has been away from home this long.
  relations:
    related: [离开, 家]
- headword: 回国
  traditional: 回國
  reading: huí guó
  sino_vietnamese: hồi quốc
  frequency_level: 3
  senses:
    - sense_key: return_to_country
      pos: phrase
      definitions:
        zh: 从外国回到自己的国家。
        vi: Từ nước ngoài trở lại đất nước mình.
        en: To go back to your own country from abroad.
      equivalents: {vi: [về nước], en: [return home]}
      examples:
        - zh: 回国前她给每个朋友都买了礼物。
          reading: Huí guó qián tā gěi měi ge péngyou dōu mǎi le lǐwù.
          vi: Trước khi về nước, cô ấy mua quà cho từng người bạn.
          en: Before returning to her country, she bought a gift for every friend.
  relations:
    related: [回, 国家]
- headword: 回老家
  traditional: 回老家
  reading: huí lǎo jiā
  sino_vietnamese: hồi lão gia
  frequency_level: 3
  senses:
    - sense_key: return_to_hometown
      pos: phrase
      definitions:
        zh: 回到自己或父母出生长大的地方。
        vi: Trở lại nơi mình hoặc cha mẹ sinh ra và lớn lên.
        en: To go back to the place your family comes from.
      equivalents: {vi: [về quê], en: [go back home]}
      examples:
        - zh: 他辞了工作，回老家种茶去了。
          reading: Tā cí le gōngzuò, huí lǎojiā zhòng chá qù le.
          vi: Anh ấy bỏ việc, về quê trồng chè rồi.
          en: He quit his job and went back to his hometown to grow tea.
  relations:
    related: [回, 家, 老家]
- headword: 马上回来
  traditional: 馬上回來
  reading: mǎ shàng huí lai
  sino_vietnamese: mã thượng hồi lai
  frequency_level: 4
  senses:
    - sense_key: be_right_back
      pos: phrase
      definitions:
        zh: 只离开很短的时间就回到这里。
        vi: Chỉ đi trong chốc lát rồi trở lại.
        en: To return after only a moment away.
      equivalents: {vi: [quay lại ngay], en: [be right back]}
      examples:
        - zh: 帮我占个位子，我买瓶水马上回来。
          reading: Bāng wǒ zhàn ge wèizi, wǒ mǎi píng shuǐ mǎshàng huílai.
          vi: Giữ chỗ giúp mình nhé, mình mua chai nước rồi quay lại ngay.
          en: Save me a seat. I'll get some water and be right back.
  relations:
    related: [马上, 回来]
- headword: 赶回去
  traditional: 趕回去
  reading: gǎn huí qu
  sino_vietnamese: cản hồi khứ
  frequency_level: 4
  senses:
    - sense_key: hurry_back
      pos: phrase
      definitions:
        zh: 急着回到原来的地方。
        vi: Gấp rút trở lại chỗ cũ.
        en: To return somewhere in a rush.
      equivalents: {vi: [vội về, về gấp], en: [hurry back]}
      examples:
        - zh: 家里水管漏了，我得赶回去。
          reading: Jiā li shuǐguǎn lòu le, wǒ děi gǎn huíqu.
          vi: Ống nước ở nhà bị rò, tôi phải về gấp.
          en: A pipe is leaking at home, so I have to hurry back.
  relations:
    related: [回去]
- headword: 排队上车
  traditional: 排隊上車
  reading: pái duì shàng chē
  sino_vietnamese: bài đội thượng xa
  frequency_level: 4
  senses:
    - sense_key: board_in_line
      pos: phrase
      definitions:
        zh: 按先后顺序一个一个进到车里。
        vi: Lần lượt từng người bước lên xe theo thứ tự.
        en: To get on a vehicle one by one, in order of arrival.
      equivalents: {vi: [xếp hàng lên xe], en: [line up to board]}
      examples:
        - zh: 别挤，大家排队上车！
          reading: Bié jǐ, dàjiā páiduì shàng chē!
          vi: Đừng chen, mọi người xếp hàng lên xe!
          en: No pushing, everyone line up to board!
  relations:
    related: [上车]
- headword: 提前下车
  traditional: 提前下車
  reading: tí qián xià chē
  sino_vietnamese: đề tiền hạ xa
  frequency_level: 4
  senses:
    - sense_key: get_off_early
      pos: phrase
      definitions:
        zh: 还没到要去的站就从车上下来。
        vi: Rời xe khi chưa tới điểm cần đến.
        en: To leave a vehicle before reaching your stop.
      equivalents: {vi: [xuống xe sớm], en: [get off early]}
      examples:
        - zh: 车半天不动，我干脆提前下车走过去。
          reading: Chē bàntiān bù dòng, wǒ gāncuì tíqián xià chē zǒu guòqu.
          vi: Xe mãi không nhúc nhích, tôi xuống sớm đi bộ luôn.
          en: The bus hadn't moved in ages, so I just got off early and walked.
  relations:
    related: [下车]
- headword: 起飞时间
  traditional: 起飛時間
  reading: qǐ fēi shí jiān
  sino_vietnamese: khởi phi thời gian
  frequency_level: 4
  senses:
    - sense_key: departure_time
      pos: phrase
      definitions:
        zh: 航班离开地面的时刻。
        vi: Thời điểm chuyến bay rời mặt đất.
        en: The time at which a flight leaves.
      equivalents: {vi: [giờ cất cánh], en: [departure time]}
      examples:
        - zh: 航空公司通知说起飞时间推迟了。
          reading: Hángkōng gōngsī tōngzhī shuō qǐfēi shíjiān tuīchí le.
          vi: Hãng hàng không báo giờ cất cánh bị lùi lại.
          en: The airline says the departure time has been pushed back.
  relations:
    related: [起飞, 时间]
- headword: 等一下
  traditional: 等一下
  reading: děng yī xià
  sino_vietnamese: đẳng nhất hạ
  frequency_level: 3
  senses:
    - sense_key: wait_a_moment
      pos: phrase
      definitions:
        zh: 请别人暂时停下或等很短的时间。
        vi: Đề nghị ai đó tạm dừng hoặc chờ trong chốc lát.
        en: Asks someone to pause briefly.
      equivalents: {vi: [đợi một chút, khoan đã], en: [wait a moment, hold on]}
      examples:
        - zh: 等一下，我的鞋带开了。
          reading: Děng yīxià, wǒ de xiédài kāi le.
          vi: Đợi một chút, dây giày của mình bị tuột.
          en: Hold on, my shoelace is untied.
  relations:
    related: [等, 一下]
- headword: 稍等
  traditional: 稍等
  reading: shāo děng
  sino_vietnamese: sảo đẳng
  frequency_level: 3
  senses:
    - sense_key: one_moment_please
      pos: phrase
      definitions:
        zh: 请别人等一会儿的礼貌说法。
        vi: Cách nói lịch sự để xin ai đó chờ giây lát.
        en: A polite way to ask someone to wait briefly.
      equivalents: {vi: [xin chờ một lát], en: [one moment]}
      examples:
        - zh: 您稍等，我帮您查一下订单。
          reading: Nín shāo děng, wǒ bāng nín chá yīxià dìngdān.
          vi: Xin chị chờ một lát, em kiểm tra đơn hàng giúp chị.
          en: One moment, I'll look up your order.
  relations:
    related: [等]
- headword: 等车
  traditional: 等車
  reading: děng chē
  sino_vietnamese: đẳng xa
  frequency_level: 4
  senses:
    - sense_key: wait_for_ride
      pos: phrase
      definitions:
        zh: 在车站或路边等要坐的车来。
        vi: Đứng ở bến hay ven đường chờ xe tới.
        en: To stay at a stop or curb until your ride comes.
      equivalents: {vi: [đợi xe, chờ xe], en: [wait for the bus]}
      examples:
        - zh: 等车的人排到了马路对面。
          reading: Děng chē de rén páidào le mǎlù duìmiàn.
          vi: Người đợi xe xếp hàng sang tận bên kia đường.
          en: The line of people waiting for the bus stretched across the street.
  relations:
    related: [等, 车]
- headword: 接孩子
  traditional: 接孩子
  reading: jiē hái zi
  sino_vietnamese: tiếp hài tử
  frequency_level: 4
  senses:
    - sense_key: pick_up_child
      pos: phrase
      definitions:
        zh: 到学校等地方把孩子带回家。
        vi: Đến trường hay nơi gửi trẻ để đưa con về.
        en: To go and bring a child home from school or care.
      equivalents: {vi: [đón con], en: [pick up the kids]}
      examples:
        - zh: 校门口站满了接孩子的家长。
          reading: Xiào ménkǒu zhànmǎn le jiē háizi de jiāzhǎng.
          vi: Cổng trường đông kín phụ huynh đến đón con.
          en: The school gate is crowded with parents picking up their kids.
  relations:
    related: [接, 孩子]
- headword: 送外卖
  traditional: 送外賣
  reading: sòng wài mài
  sino_vietnamese: tống ngoại mại
  frequency_level: 4
  senses:
    - sense_key: deliver_food
      pos: phrase
      definitions:
        zh: 把客人点的饭菜从店里带到他那儿。
        vi: Mang món khách đặt từ quán tới chỗ họ.
        en: To bring ordered meals from a restaurant to customers.
      equivalents: {vi: [giao đồ ăn], en: [deliver takeout]}
      examples:
        - zh: 他白天上课，晚上送外卖。
          reading: Tā báitiān shàngkè, wǎnshang sòng wàimài.
          vi: Ban ngày cậu ấy đi học, buổi tối đi giao đồ ăn.
          en: He goes to class by day and delivers takeout at night.
  relations:
    related: [送]
- headword: 正好经过
  traditional: 正好經過
  reading: zhèng hǎo jīng guò
  sino_vietnamese: chính hảo kinh quá
  frequency_level: 4
  senses:
    - sense_key: happen_to_pass
      pos: phrase
      definitions:
        zh: 碰巧从某个地方路过。
        vi: Ngang qua một nơi mà không chủ ý từ trước.
        en: To go past a place by chance.
      equivalents: {vi: [tình cờ đi qua], en: [happen to pass by]}
      examples:
        - zh: 老人摔倒时，一位护士正好经过。
          reading: Lǎorén shuāidǎo shí, yī wèi hùshi zhènghǎo jīngguò.
          vi: Lúc cụ già bị ngã, một cô y tá tình cờ đi qua.
          en: A nurse happened to be passing when the old man fell.
  relations:
    related: [经过]
- headword: 迷路
  traditional: 迷路
  reading: mí lù
  sino_vietnamese: mê lộ
  frequency_level: 3
  senses:
    - sense_key: get_lost
      pos: phrase
      definitions:
        zh: 分不清方向，找不到该走的路。
        vi: Mất phương hướng, không tìm ra lối phải đi.
        en: To be unable to find your way.
      equivalents: {vi: [lạc đường], en: [get lost]}
      examples:
        - zh: 老城的巷子都差不多，很容易迷路。
          reading: Lǎochéng de xiàngzi dōu chàbuduō, hěn róngyì mílù.
          vi: Ngõ trong phố cổ cái nào cũng na ná nhau, rất dễ lạc đường.
          en: The lanes in the old town all look alike, so it's easy to get lost.
  relations:
    related: [路]
- headword: 一路平安
  traditional: 一路平安
  reading: yī lù píng ān
  sino_vietnamese: nhất lộ bình an
  frequency_level: 3
  senses:
    - sense_key: safe_journey
      pos: phrase
      definitions:
        zh: 祝要出远门的人路上安全。
        vi: Lời chúc người sắp đi xa được an toàn.
        en: A wish that a traveler will come to no harm.
      equivalents: {vi: [thượng lộ bình an], en: [have a safe trip]}
      examples:
        - zh: 一路平安，落地了告诉我。
          reading: Yīlù píng'ān, luòdì le gàosu wǒ.
          vi: Thượng lộ bình an, hạ cánh thì báo mình nhé.
          en: Have a safe trip, and let me know when you land.
  relations:
    related: [路, 安全]
- headword: 逛街
  traditional: 逛街
  reading: guàng jiē
  sino_vietnamese: cuống nhai
  frequency_level: 3
  senses:
    - sense_key: stroll_shops
      pos: phrase
      definitions:
        zh: 在街上随便走，看看商店。
        vi: Thong thả đi trên phố, ngắm các cửa hàng.
        en: To wander the streets looking at stores.
      equivalents: {vi: [dạo phố], en: [go shopping, window-shop]}
      examples:
        - zh: 陪姐姐逛街，一定得穿舒服的鞋。
          reading: Péi jiějie guàngjiē, yīdìng děi chuān shūfu de xié.
          vi: Đi dạo phố với chị tôi thì nhất định phải mang giày êm chân.
          en: You need comfortable shoes to go shopping with my sister.
  relations:
    related: [街]
- headword: 过桥
  traditional: 過橋
  reading: guò qiáo
  sino_vietnamese: quá kiều
  frequency_level: 4
  senses:
    - sense_key: cross_bridge
      pos: phrase
      definitions:
        zh: 从桥的一头到另一头。
        vi: Đi từ đầu cầu bên này sang bên kia.
        en: To go from one end of a bridge to the other.
      equivalents: {vi: [qua cầu], en: [cross a bridge]}
      examples:
        - zh: 过桥以后，左手边就是市场。
          reading: Guò qiáo yǐhòu, zuǒshǒu biān jiù shì shìchǎng.
          vi: Qua cầu rồi, bên tay trái là chợ.
          en: After you cross the bridge, the market is on your left.
  relations:
    related: [过, 桥]
- headword: 多远
  traditional: 多遠
  reading: duō yuǎn
  sino_vietnamese: đa viễn
  frequency_level: 3
  senses:
    - sense_key: how_far
      pos: phrase
      definitions:
        zh: 用来问距离。
        vi: Dùng để hỏi khoảng cách.
        en: Used to ask about distance.
      equivalents: {vi: [bao xa], en: [how far]}
      examples:
        - zh: 最近的加油站还有多远？
          reading: Zuì jìn de jiāyóuzhàn hái yǒu duō yuǎn?
          vi: Còn bao xa nữa thì tới cây xăng gần nhất?
          en: How far is it to the nearest gas station?
  relations:
    related: [多, 远]
- headword: 不远
  traditional: 不遠
  reading: bù yuǎn
  sino_vietnamese: bất viễn
  frequency_level: 3
  senses:
    - sense_key: not_far
      pos: phrase
      definitions:
        zh: 距离比较短。
        vi: Ở khoảng cách tương đối ngắn.
        en: At a fairly short distance.
      equivalents: {vi: [không xa], en: [not far]}
      examples:
        - zh: 再坚持一下，山顶已经不远了。
          reading: Zài jiānchí yīxià, shāndǐng yǐjīng bù yuǎn le.
          vi: Cố thêm chút nữa, đỉnh núi không còn xa đâu.
          en: Keep going. The summit isn't far now.
  relations:
    related: [不, 远]
- headword: 出远门
  traditional: 出遠門
  reading: chū yuǎn mén
  sino_vietnamese: xuất viễn môn
  frequency_level: 4
  senses:
    - sense_key: go_on_long_trip
      pos: phrase
      definitions:
        zh: 离开家到很远的地方去。
        vi: Rời nhà đi một chuyến dài tới nơi xa.
        en: To travel a long way from home.
      equivalents: {vi: [đi xa], en: [go on a long trip]}
      examples:
        - zh: 外婆年纪大了，不方便出远门。
          reading: Wàipó niánjì dà le, bù fāngbiàn chū yuǎnmén.
          vi: Bà ngoại đã cao tuổi, không tiện đi xa.
          en: Grandma is getting on in years, and long trips are hard for her.
  relations:
    related: [出, 远, 门]
- headword: 抄近路
  traditional: 抄近路
  reading: chāo jìn lù
  sino_vietnamese: sao cận lộ
  frequency_level: 4
  senses:
    - sense_key: take_shortcut
      pos: phrase
      definitions:
        zh: 走比平常更短的路。
        vi: Chọn lối ngắn hơn lối thường đi.
        en: To use a route shorter than the usual one.
      equivalents: {vi: [đi đường tắt], en: [take a shortcut]}
      examples:
        - zh: 本来想抄近路，结果走进了死胡同。
          reading: Běnlái xiǎng chāo jìnlù, jiéguǒ zǒujìn le sǐhútòng.
          vi: Định đi đường tắt, ai ngờ lại vào ngõ cụt.
          en: I meant to take a shortcut but ended up at a dead end.
  relations:
    related: [近, 路]
- headword: 走近
  traditional: 走近
  reading: zǒu jìn
  sino_vietnamese: tẩu cận
  frequency_level: 4
  senses:
    - sense_key: approach
      pos: phrase
      definitions:
        zh: 走到离人或东西不远的地方。
        vi: Bước tới sát một người hay một vật.
        en: To walk up close to someone or something.
      equivalents: {vi: [đến gần, lại gần], en: [approach]}
      examples:
        - zh: 走近一看，那些花原来是假的。
          reading: Zǒujìn yī kàn, nàxiē huā yuánlái shì jiǎ de.
          vi: Lại gần nhìn mới biết chỗ hoa ấy là hoa giả.
          en: When I got closer, I saw that the flowers were fake.
  relations:
    related: [走, 近]
- headword: 近一点儿
  traditional: 近一點兒
  reading: jìn yī diǎnr
  sino_vietnamese: cận nhất điểm nhi
  frequency_level: 4
  senses:
    - sense_key: slightly_closer
      pos: phrase
      definitions:
        zh: 距离稍微短一些。
        vi: Ở khoảng cách ngắn hơn đôi chút.
        en: At a slightly shorter distance.
      equivalents: {vi: [gần hơn một chút], en: [a bit closer]}
      examples:
        - zh: 我想换一份离家近一点儿的工作。
          reading: Wǒ xiǎng huàn yī fèn lí jiā jìn yīdiǎnr de gōngzuò.
          vi: Tôi muốn đổi sang công việc gần nhà hơn một chút.
          en: I'd like to switch to a job a bit closer to home.
  relations:
    related: [近, 一点儿]
- headword: 快点儿
  traditional: 快點兒
  reading: kuài diǎnr
  sino_vietnamese: khoái điểm nhi
  frequency_level: 3
  senses:
    - sense_key: hurry_up
      pos: phrase
      definitions:
        zh: 催别人加快速度。
        vi: Lời giục người khác khẩn trương hơn.
        en: Urges someone to go faster.
      equivalents: {vi: [nhanh lên], en: [hurry up]}
      examples:
        - zh: 快点儿，全车人都在等你呢！
          reading: Kuài diǎnr, quán chē rén dōu zài děng nǐ ne!
          vi: Nhanh lên, cả xe đang đợi cậu đấy!
          en: Hurry up, the whole bus is waiting for you!
  relations:
    related: [快, 一点儿]
- headword: 很快
  traditional: 很快
  reading: hěn kuài
  sino_vietnamese: ngận khoái
  frequency_level: 3
  senses:
    - sense_key: very_soon
      pos: phrase
      definitions:
        zh: 在很短的时间里。
        vi: Chỉ trong một thời gian ngắn.
        en: Within a short time.
      equivalents: {vi: [rất nhanh, chẳng mấy chốc], en: [soon, quickly]}
      examples:
        - zh: 只是小伤，很快就会好的。
          reading: Zhǐ shì xiǎo shāng, hěn kuài jiù huì hǎo de.
          vi: Vết thương nhỏ thôi, chẳng mấy chốc là lành.
          en: It's only a small cut, and it'll heal soon.
  relations:
    related: [很, 快]
- headword: 慢慢来
  traditional: 慢慢來
  reading: màn màn lái
  sino_vietnamese: mạn mạn lai
  frequency_level: 3
  senses:
    - sense_key: take_your_time
      pos: phrase
      definitions:
        zh: 劝别人不要着急，一步一步做。
        vi: Lời khuyên đừng vội, cứ làm từng bước.
        en: Tells someone not to rush and to go step by step.
      equivalents: {vi: [cứ từ từ], en: [take your time]}
      examples:
        - zh: 刚开始谁都不会，慢慢来。
          reading: Gāng kāishǐ shéi dōu bù huì, mànmàn lái.
          vi: Mới đầu có ai biết ngay đâu, cứ từ từ.
          en: Nobody can do it at first, so take your time.
  relations:
    related: [慢, 来]
- headword: 直飞
  traditional: 直飛
  reading: zhí fēi
  sino_vietnamese: trực phi
  frequency_level: 4
  senses:
    - sense_key: fly_nonstop
      pos: phrase
      definitions:
        zh: 飞机中途不停，直接到目的地。
        vi: Bay một mạch tới nơi, không dừng giữa chặng.
        en: To fly to a destination without stopping on the way.
      equivalents: {vi: [bay thẳng], en: [fly direct, fly nonstop]}
      examples:
        - zh: 没有直飞的航班，只能在香港转机。
          reading: Méiyǒu zhífēi de hángbān, zhǐ néng zài Xiānggǎng zhuǎnjī.
          vi: Không có chuyến bay thẳng, đành phải nối chuyến ở Hồng Kông.
          en: There's no direct flight, so we have to change planes in Hong Kong.
  relations:
    related: [飞]
- headword: 路上堵车
  traditional: 路上堵車
  reading: lù shang dǔ chē
  sino_vietnamese: lộ thượng đổ xa
  frequency_level: 4
  senses:
    - sense_key: traffic_on_the_way
      pos: phrase
      definitions:
        zh: 在去某处的途中遇到车多走不动。
        vi: Gặp cảnh xe cộ ùn lại trong lúc đang đi.
        en: To run into heavy traffic while going somewhere.
      equivalents: {vi: [bị tắc đường], en: [hit traffic]}
      examples:
        - zh: 我怕路上堵车，特意早走了一个小时。
          reading: Wǒ pà lù shang dǔchē, tèyì zǎo zǒu le yī ge xiǎoshí.
          vi: Sợ bị tắc đường nên tôi chủ động đi sớm một tiếng.
          en: I left an hour early on purpose in case I hit traffic.
  relations:
    related: [路, 堵车]
- headword: 上班迟到
  traditional: 上班遲到
  reading: shàng bān chí dào
  sino_vietnamese: thượng ban trì đáo
  frequency_level: 4
  senses:
    - sense_key: late_for_work
      pos: phrase
      definitions:
        zh: 过了规定时间才到工作的地方。
        vi: Tới chỗ làm sau giờ quy định.
        en: To reach your workplace after the starting time.
      equivalents: {vi: [đi làm muộn], en: [be late for work]}
      examples:
        - zh: 在我们公司，上班迟到要请大家喝奶茶。
          reading: Zài wǒmen gōngsī, shàngbān chídào yào qǐng dàjiā hē nǎichá.
          vi: Ở công ty tôi, ai đi làm muộn phải khao mọi người trà sữa.
          en: At our company, whoever is late for work buys everyone milk tea.
  relations:
    related: [上班, 迟到]
