- headword: xe
  frequency_level: 1
  senses:
    - sense_key: vehicle
      pos: noun
      classifier: chiếc
      definitions:
        vi: Phương tiện có bánh, chạy trên đường để chở người hoặc hàng.
        zh: 有轮子、在路上载人或载货的交通工具。
        en: A wheeled machine that carries people or goods by road.
      equivalents: {zh: [车], en: [vehicle, car, bike]}
      examples:
        - vi: Xe tôi bị thủng lốp giữa đường.
          zh: 我的车在半路上爆胎了。
          en: My bike got a flat tire on the way.
        - vi: Để em gọi xe cho chị về.
          zh: 我给你叫辆车回去吧。
          en: Let me call a car to take you home.
  relations:
    collocation: [lái xe, lên xe, xuống xe, gửi xe]
    related: [ô tô, xe máy, xe đạp]
- headword: ô tô
  frequency_level: 2
  senses:
    - sense_key: car
      pos: noun
      classifier: chiếc
      definitions:
        vi: Xe có động cơ, thường có bốn bánh, ở miền Nam gọi là xe hơi.
        zh: 有发动机、一般有四个轮子的车，南方叫“xe hơi”。
        en: A motor vehicle that usually has four wheels, called “xe hơi” in the South.
      equivalents: {zh: [汽车], en: [car, automobile]}
      examples:
        - vi: Có ô tô rồi, anh ấy lại đau đầu tìm chỗ đỗ.
          zh: 有了汽车，他又为找停车位头疼。
          en: Now that he has a car, finding parking is his new headache.
  relations:
    collocation: [ô tô điện]
    related: [xe, taxi]
- headword: xe máy
  frequency_level: 1
  senses:
    - sense_key: motorbike
      pos: noun
      classifier: chiếc
      definitions:
        vi: Xe hai bánh chạy bằng động cơ.
        zh: 靠发动机行驶的两轮车。
        en: A two-wheeled vehicle with an engine.
      equivalents: {zh: [摩托车], en: [motorbike, motorcycle, scooter]}
      examples:
        - vi: Ngồi xe máy là phải đội mũ bảo hiểm.
          zh: 坐摩托车必须戴头盔。
          en: You must wear a helmet on a motorbike.
        - vi: Xe máy dựng kín cả vỉa hè.
          zh: 人行道上停满了摩托车。
          en: Parked motorbikes fill the whole sidewalk.
  relations:
    collocation: [chạy xe máy, thuê xe máy, xe máy điện]
    related: [xe đạp, xe]
- headword: xe đạp
  frequency_level: 2
  senses:
    - sense_key: bicycle
      pos: noun
      classifier: chiếc
      definitions:
        vi: Xe hai bánh chạy nhờ sức chân của người ngồi trên.
        zh: 靠人用脚蹬动的两轮车。
        en: A two-wheeled vehicle moved by pedaling.
      equivalents: {zh: [自行车], en: [bicycle, bike]}
      examples:
        - vi: Xe đạp của con lại tuột xích rồi bố ơi.
          zh: 爸爸，我的自行车又掉链子了。
          en: Dad, the chain has come off my bike again.
  relations:
    collocation: [đi xe đạp]
    related: [xe máy]
- headword: xe buýt
  frequency_level: 2
  senses:
    - sense_key: bus
      pos: noun
      classifier: chiếc
      definitions:
        vi: Xe lớn chở khách theo tuyến cố định, có nhiều điểm dừng.
        zh: 按固定路线载客、沿途停站的大型车。
        en: A large vehicle that carries passengers along a fixed route with stops.
      equivalents: {zh: [公交车, 公共汽车], en: [bus]}
      examples:
        - vi: Xe buýt số mấy đi qua chợ Bến Thành?
          zh: 几路公交车经过滨城市场？
          en: Which bus goes past Ben Thanh Market?
  relations:
    collocation: [trạm xe buýt]
    related: [bến xe, vé]
- headword: taxi
  frequency_level: 2
  senses:
    - sense_key: taxi
      pos: noun
      classifier: chiếc
      definitions:
        vi: Ô tô chở khách theo yêu cầu và tính tiền theo quãng đường.
        zh: 按乘客要求行驶、按路程收费的汽车。
        en: A car that takes you where you ask and charges by distance.
      equivalents: {zh: [出租车], en: [taxi, cab]}
      examples:
        - vi: Bốn người đi chung một chiếc taxi thì rẻ thôi.
          zh: 四个人合坐一辆出租车就便宜了。
          en: A taxi is cheap if four people share it.
  relations:
    collocation: [bắt taxi, tài xế taxi]
    related: [ô tô, tài xế]
- headword: tàu
  frequency_level: 2
  senses:
    - sense_key: train
      pos: noun
      classifier: đoàn
      definitions:
        vi: Phương tiện gồm nhiều toa chạy trên đường ray.
        zh: 由多节车厢组成、在轨道上行驶的交通工具。
        en: A line of cars that runs on rails.
      equivalents: {zh: [火车, 列车], en: [train]}
      examples:
        - vi: Suýt nữa thì chúng tôi lỡ tàu.
          zh: 我们差点儿没赶上火车。
          en: We very nearly missed the train.
    - sense_key: ship
      pos: noun
      classifier: con
      definitions:
        vi: Phương tiện lớn có động cơ, chạy trên sông biển.
        zh: 在江海上航行的大型机动交通工具。
        en: A large, powered vessel that travels on water.
      equivalents: {zh: [船, 轮船], en: [ship, boat]}
      examples:
        - vi: Biển động nên tàu ra đảo không chạy.
          zh: 海上风浪大，去岛上的船停航了。
          en: The sea is rough, so the boat to the island isn't running.
  relations:
    collocation: [vé tàu, tàu hỏa]
    related: [ga, thuyền]
- headword: tàu hỏa
  frequency_level: 2
  senses:
    - sense_key: train
      pos: noun
      classifier: đoàn
      definitions:
        vi: Đoàn toa do đầu máy kéo trên đường sắt, ở miền Nam gọi là xe lửa.
        zh: 由机车牵引、在铁路上行驶的一列车厢，南方叫“xe lửa”。
        en: A line of railroad cars pulled by a locomotive, called “xe lửa” in the South.
      equivalents: {zh: [火车], en: [train]}
      examples:
        - vi: Ở khu phố này, tàu hỏa chạy sát cửa nhà dân.
          zh: 在这条街上，火车紧贴着居民的家门开过。
          en: In this neighborhood, trains run right past people's doors.
  relations:
    collocation: [đi tàu hỏa]
    synonym: [tàu]
    related: [ga]
- headword: máy bay
  frequency_level: 2
  senses:
    - sense_key: airplane
      pos: noun
      classifier: chiếc
      definitions:
        vi: Phương tiện có cánh và động cơ, di chuyển trên không.
        zh: 有机翼和发动机、在空中飞行的交通工具。
        en: A vehicle with wings and engines that travels through the air.
      equivalents: {zh: [飞机], en: [airplane, plane]}
      examples:
        - vi: Máy bay sắp cất cánh, anh cúp máy đây.
          zh: 飞机快起飞了，我先挂了。
          en: The plane is about to take off, so I'm hanging up.
  relations:
    collocation: [vé máy bay]
    related: [sân bay, bay]
- headword: thuyền
  frequency_level: 3
  senses:
    - sense_key: boat
      pos: noun
      classifier: chiếc
      definitions:
        vi: Phương tiện nhỏ đi trên mặt nước bằng mái chèo, buồm hoặc máy.
        zh: 靠桨、帆或马达在水面行驶的小型交通工具。
        en: A small craft moved over water by oars, sail or motor.
      equivalents: {zh: [船, 小船], en: [boat]}
      examples:
        - vi: Ngồi yên nào, kẻo lật thuyền!
          zh: 坐稳别动，不然船要翻了！
          en: Sit still or you'll tip the boat over!
  relations:
    collocation: [chèo thuyền]
    related: [tàu, sông]
- headword: ga
  frequency_level: 2
  senses:
    - sense_key: station
      pos: noun
      definitions:
        vi: Nơi tàu dừng cho khách lên xuống, hoặc khu đón khách ở sân bay.
        zh: 列车停靠供乘客上下的地方，也指机场的航站楼。
        en: A place where trains stop for passengers, or an airport terminal.
      equivalents: {zh: [车站, 火车站], en: [station, terminal]}
      examples:
        - vi: Ga tiếp theo là Nha Trang.
          zh: 下一站是芽庄。
          en: The next station is Nha Trang.
    - sense_key: gas
      pos: noun
      definitions:
        vi: Chất khí dùng để đun nấu, hoặc khí tạo bọt trong đồ uống.
        zh: 做饭用的可燃气体，也指饮料中产生气泡的气体。
        en: The fuel used for cooking, or the fizz in a drink.
      equivalents: {zh: [煤气, 气], en: [gas]}
      examples:
        - vi: Đang rán cá thì hết ga.
          zh: 正煎着鱼，煤气罐就没气了。
          en: The gas ran out while I was frying fish.
    - sense_key: throttle
      pos: noun
      definitions:
        vi: Bộ phận điều chỉnh lượng nhiên liệu vào máy để xe chạy nhanh hay chậm.
        zh: 调节发动机进油量、控制车速的装置。
        en: The control that feeds fuel to an engine to set a vehicle's speed.
      equivalents: {zh: [油门], en: [throttle, accelerator]}
      examples:
        - vi: Mới tập xe thì vặn ga nhẹ thôi.
          zh: 刚学骑车，油门要轻轻地拧。
          en: Go easy on the throttle while you're learning to ride.
    - sense_key: bedsheet
      pos: noun
      classifier: tấm
      definitions:
        vi: Tấm vải rộng phủ lên đệm giường.
        zh: 铺在床垫上的大块布。
        en: A large cloth spread over a mattress.
      equivalents: {zh: [床单], en: [sheet]}
      examples:
        - vi: Ga giường mới thay thơm quá.
          zh: 刚换的床单真香。
          en: The fresh sheets smell so good.
  relations:
    collocation: [nhà ga]
    related: [tàu, bến xe]
- headword: bến xe
  frequency_level: 2
  senses:
    - sense_key: bus_station
      pos: noun
      definitions:
        vi: Nơi xe khách, xe buýt đỗ để đón và trả khách.
        zh: 客车、公交车停靠上下客的场所。
        en: A place where buses pick up and drop off passengers.
      equivalents: {zh: [汽车站], en: [bus station]}
      examples:
        - vi: Giáp Tết, bến xe nào cũng chật ních người.
          zh: 临近春节，每个汽车站都挤满了人。
          en: Just before Tet, every bus station is jammed with people.
  relations:
    collocation: [bến xe khách]
    related: [xe buýt, ga]
- headword: sân bay
  frequency_level: 2
  senses:
    - sense_key: airport
      pos: noun
      definitions:
        vi: Nơi máy bay cất cánh, hạ cánh và đón trả khách.
        zh: 供飞机起降和旅客上下的场所。
        en: A place where planes take off, land and load passengers.
      equivalents: {zh: [机场], en: [airport]}
      examples:
        - vi: Ăn trước đi, đồ ăn trong sân bay đắt lắm.
          zh: 先吃了再去吧，机场里的东西很贵。
          en: Eat beforehand; food at the airport is expensive.
  relations:
    collocation: [ra sân bay]
    related: [máy bay, chuyến bay]
- headword: vé
  frequency_level: 2
  senses:
    - sense_key: ticket
      pos: noun
      classifier: tấm
      definitions:
        vi: Phiếu xác nhận đã trả tiền để đi tàu xe hoặc vào một nơi.
        zh: 证明已付钱乘车或入场的凭证。
        en: Proof that you have paid to travel or to enter a place.
      equivalents: {zh: [票], en: [ticket]}
      examples:
        - vi: Giữ vé cẩn thận, lúc ra họ còn kiểm tra đấy.
          zh: 把票收好，出去的时候还要查。
          en: Keep your ticket safe; they check it on the way out.
  relations:
    collocation: [vé tàu, vé máy bay, vé vào cửa]
    related: [đặt, chuyến]
- headword: hộ chiếu
  frequency_level: 3
  senses:
    - sense_key: passport
      pos: noun
      classifier: quyển
      definitions:
        vi: Giấy tờ do nhà nước cấp để công dân đi ra nước ngoài.
        zh: 国家发给公民用于出国的证件。
        en: A government document that lets a citizen travel abroad.
      equivalents: {zh: [护照], en: [passport]}
      examples:
        - vi: Hộ chiếu của anh chỉ còn hạn ba tháng.
          zh: 你的护照只剩三个月的有效期了。
          en: Your passport is valid for only three more months.
  relations:
    collocation: [làm hộ chiếu]
    related: [giấy tờ, nước ngoài]
- headword: hành lý
  frequency_level: 3
  senses:
    - sense_key: luggage
      pos: noun
      classifier: kiện
      definitions:
        vi: Túi, va li và đồ đạc mang theo khi đi xa.
        zh: 出远门时带的包、箱子和物品。
        en: The bags and cases you take on a journey.
      equivalents: {zh: [行李], en: [luggage, baggage]}
      examples:
        - vi: Tôi gửi hành lý ở quầy lễ tân đến chiều được không?
          zh: 我可以把行李寄存在前台，下午再取吗？
          en: Can I leave my luggage at reception until this afternoon?
  relations:
    collocation: [hành lý xách tay]
    related: [va li, túi]
- headword: va li
  frequency_level: 3
  senses:
    - sense_key: suitcase
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ hình hộp có tay cầm, dùng để đựng quần áo khi đi xa.
        zh: 出行时装衣物用的带提手的箱子。
        en: A case with a handle for carrying clothes on a trip.
      equivalents: {zh: [行李箱, 箱子], en: [suitcase]}
      examples:
        - vi: Va li gãy một bánh nên tôi phải xách.
          zh: 行李箱坏了一个轮子，我只好提着。
          en: The suitcase lost a wheel, so I had to carry it.
  relations:
    collocation: [xếp va li]
    related: [hành lý]
- headword: bản đồ
  frequency_level: 2
  senses:
    - sense_key: map
      pos: noun
      classifier: tấm
      definitions:
        vi: Hình vẽ thu nhỏ một vùng, cho thấy đường sá và các địa điểm.
        zh: 把某个地区的道路和地点缩小画出的图。
        en: A scaled-down drawing of an area showing its roads and places.
      equivalents: {zh: [地图], en: [map]}
      examples:
        - vi: Chị đánh dấu giúp tôi chỗ đó trên bản đồ nhé.
          zh: 请帮我在地图上把那个地方标出来。
          en: Could you mark that place on the map for me?
  relations:
    collocation: [xem bản đồ]
    related: [đường, hướng]
- headword: khách sạn
  frequency_level: 2
  senses:
    - sense_key: hotel
      pos: noun
      definitions:
        vi: Nơi có nhiều phòng cho khách trả tiền để nghỉ lại.
        zh: 收费供旅客住宿的场所。
        en: A building where travelers pay for rooms to stay in.
      equivalents: {zh: [酒店, 宾馆], en: [hotel]}
      examples:
        - vi: Khách sạn chỉ cách bãi biển vài bước chân.
          zh: 酒店离海滩只有几步路。
          en: The hotel is only a few steps from the beach.
  relations:
    collocation: [đặt khách sạn]
    related: [phòng, du lịch]
- headword: du lịch
  frequency_level: 2
  senses:
    - sense_key: travel
      pos: verb
      definitions:
        vi: Đi đến nơi xa để tham quan, nghỉ ngơi.
        zh: 到外地去观光、休闲。
        en: To go to other places for sightseeing or rest.
      equivalents: {zh: [旅游, 旅行], en: [travel]}
      examples:
        - vi: Bạn thích đi du lịch một mình hay theo đoàn?
          zh: 你喜欢一个人旅游还是跟团？
          en: Do you prefer to travel alone or with a group?
    - sense_key: tourism
      pos: noun
      definitions:
        vi: Ngành phục vụ những người đi tham quan, nghỉ dưỡng.
        zh: 为观光、度假的人提供服务的行业。
        en: The business of serving people on vacation.
      equivalents: {zh: [旅游业], en: [tourism]}
      examples:
        - vi: Cả thị trấn sống nhờ du lịch.
          zh: 整个小镇都靠旅游业为生。
          en: The whole town lives on tourism.
  relations:
    collocation: [khách du lịch, công ty du lịch]
    related: [chuyến đi, kỳ nghỉ]
- headword: lái
  frequency_level: 2
  senses:
    - sense_key: drive
      pos: verb
      definitions:
        vi: Điều khiển xe, tàu hoặc máy bay đi đúng hướng.
        zh: 操纵车、船或飞机行进。
        en: To control the movement of a vehicle, boat or plane.
      equivalents: {zh: [开, 驾驶], en: [drive, steer]}
      examples:
        - vi: Anh mệt thì để em lái một đoạn.
          zh: 你累了就让我开一段。
          en: If you're tired, let me drive for a while.
  relations:
    collocation: [lái xe]
    related: [tài xế, chở]
- headword: đi bộ
  frequency_level: 2
  senses:
    - sense_key: walk
      pos: verb
      definitions:
        vi: Đi bằng chân, không dùng xe.
        zh: 用脚走，不乘车。
        en: To go on foot instead of by vehicle.
      equivalents: {zh: [走路, 步行], en: [walk]}
      examples:
        - vi: Có ba trăm mét thôi, mình đi bộ cho khỏe.
          zh: 才三百米，咱们走过去，就当锻炼了。
          en: It's only three hundred meters, so let's walk for the exercise.
  relations:
    collocation: [phố đi bộ]
    related: [đi dạo, chạy]
- headword: chạy
  frequency_level: 1
  senses:
    - sense_key: run
      pos: verb
      definitions:
        vi: Di chuyển bằng những bước chân nhanh hơn đi.
        zh: 迈开腿快速前进。
        en: To move on foot faster than walking.
      equivalents: {zh: [跑], en: [run]}
      examples:
        - vi: Thấy mẹ về, bé chạy ngay ra cổng.
          zh: 看见妈妈回来，孩子马上跑到门口。
          en: Seeing her mother come home, the child ran straight to the gate.
        - vi: Các em không được chạy ngoài hành lang!
          zh: 不许在走廊里跑！
          en: No running in the hallway!
    - sense_key: vehicle_moves
      pos: verb
      definitions:
        vi: Lăn bánh hoặc hoạt động trên một tuyến, nói về xe, tàu.
        zh: 车、船行驶或在某条线路上运行。
        en: Of a vehicle, to move or operate on a route.
      equivalents: {zh: [行驶, 开], en: [run, go]}
      examples:
        - vi: Phà chạy suốt đêm, anh đừng lo.
          zh: 渡轮整夜都开，你别担心。
          en: The ferry runs all night, so don't worry.
    - sense_key: operate
      pos: verb
      definitions:
        vi: Đang hoạt động, nói về máy móc hoặc phần mềm.
        zh: 机器或软件处于工作状态。
        en: Of a machine or program, to be working.
      equivalents: {zh: [运转, 运行], en: [run, work]}
      examples:
        - vi: Cắm điện rồi mà sao máy bơm không chạy?
          zh: 都插上电了，水泵怎么不转？
          en: It's plugged in, so why isn't the pump running?
    - sense_key: ride
      pos: verb
      definitions:
        vi: (Miền Nam) Điều khiển xe đi trên đường.
        zh: （南方）驾驶车辆在路上行进。
        en: (Southern) To operate a vehicle on the road.
      equivalents: {zh: [骑, 开], en: [ride, drive]}
      examples:
        - vi: Chú chạy từ từ thôi, con không gấp.
          zh: 师傅，慢点儿开，我不着急。
          en: Drive slowly, please; I'm in no hurry.
    - sense_key: flee
      pos: verb
      definitions:
        vi: Vội rời đi để tránh một mối nguy.
        zh: 急忙离开以躲避危险。
        en: To leave in a hurry to escape a danger.
      equivalents: {zh: [逃, 躲避], en: [flee]}
      examples:
        - vi: Cả làng phải chạy lũ trong đêm.
          zh: 全村人不得不连夜躲避洪水。
          en: The whole village had to flee the flood in the night.
    - sense_key: scramble_for
      pos: verb
      definitions:
        vi: Vất vả xoay xở để có được thứ đang cần gấp.
        zh: 为急需的东西四处奔走。
        en: To rush around trying to get something urgently needed.
      equivalents: {zh: [奔走, 筹], en: [scramble for]}
      examples:
        - vi: Chị phải chạy tiền khắp nơi để mổ cho con.
          zh: 她到处筹钱给孩子做手术。
          en: She had to scramble everywhere for money for her child's operation.
  relations:
    collocation: [chạy bộ, chạy xe máy, bán chạy]
    related: [đi bộ, nhanh]
- headword: bay
  frequency_level: 2
  senses:
    - sense_key: fly
      pos: verb
      definitions:
        vi: Di chuyển trong không trung.
        zh: 在空中移动。
        en: To move through the air.
      equivalents: {zh: [飞], en: [fly]}
      examples:
        - vi: Đàn cò trắng bay ngang cánh đồng.
          zh: 一群白鹭飞过田野。
          en: A flock of white egrets flew across the fields.
    - sense_key: travel_by_air
      pos: verb
      definitions:
        vi: Đi đến một nơi bằng máy bay.
        zh: 乘飞机去某地。
        en: To go somewhere by plane.
      equivalents: {zh: [飞, 坐飞机], en: [fly]}
      examples:
        - vi: Từ đây có thể bay thẳng sang Quảng Châu.
          zh: 从这里可以直飞广州。
          en: You can fly direct to Guangzhou from here.
    - sense_key: fade
      pos: verb
      definitions:
        vi: Nhạt dần rồi mất đi, nói về màu hoặc mùi.
        zh: 颜色或气味逐渐变淡、消失。
        en: Of a color or smell, to weaken and disappear.
      equivalents: {zh: [褪, 散], en: [fade]}
      examples:
        - vi: Mở cửa sổ cho bay bớt mùi sơn.
          zh: 把窗户打开，散散油漆味。
          en: Open the window so the paint smell fades.
  relations:
    collocation: [chuyến bay, máy bay]
    related: [chim]
- headword: tới
  frequency_level: 1
  senses:
    - sense_key: arrive
      pos: verb
      definitions:
        vi: Đi đến được một nơi, hay dùng trong lời nói thường ngày.
        zh: 到达某处，常用于口语。
        en: To get to a place, common in everyday speech.
      equivalents: {zh: [到, 来], en: [arrive, come]}
      examples:
        - vi: Em tới rồi, đang đứng trước cổng nè.
          zh: 我到了，就站在大门口呢。
          en: I've arrived and I'm standing at the gate.
        - vi: Người giao hàng tới lúc tôi đang tắm.
          zh: 快递员来的时候我正在洗澡。
          en: The courier came while I was in the shower.
    - sense_key: until
      pos: preposition
      definitions:
        vi: Từ chỉ giới hạn cuối về thời gian, nơi chốn hay mức độ.
        zh: 表示时间、地点或程度所达到的界限。
        en: Marks the limit reached in time, place or degree.
      equivalents: {zh: [到], en: [to, until, up to]}
      examples:
        - vi: Nước ngập tới đầu gối.
          zh: 水淹到了膝盖。
          en: The water came up to our knees.
    - sense_key: upcoming
      pos: adjective
      definitions:
        vi: Liền sau tuần, tháng, năm hay lần hiện tại.
        zh: 紧接在当前这一周、月、年或这一次之后的。
        en: Coming right after the present week, month, year or occasion.
      equivalents: {zh: [下], en: [next, coming]}
      examples:
        - vi: Tháng tới tôi bắt đầu công việc mới.
          zh: 下个月我就开始新工作了。
          en: I start my new job next month.
  relations:
    collocation: [tới nơi, tới lượt, sắp tới]
    synonym: [đến]
- headword: ra
  frequency_level: 1
  senses:
    - sense_key: go_out
      pos: verb
      definitions:
        vi: Đi từ bên trong đến bên ngoài, hoặc đến nơi rộng hơn.
        zh: 从里面到外面，或到更开阔的地方。
        en: To move from inside to outside, or to a more open place.
      equivalents: {zh: [出, 出去], en: [go out, come out]}
      examples:
        - vi: Ra ban công mà xem, có cầu vồng kìa!
          zh: 快到阳台上来看，有彩虹！
          en: Come out on the balcony and look, there's a rainbow!
        - vi: Bác sĩ bảo thứ Hai ông được ra viện.
          zh: 医生说爷爷星期一可以出院。
          en: The doctor says Grandpa can leave the hospital on Monday.
    - sense_key: go_north
      pos: verb
      definitions:
        vi: Đi về phía bắc trong nước Việt Nam.
        zh: 在越南境内往北方去。
        en: To travel northward within Vietnam.
      equivalents: {zh: [北上], en: [go north]}
      examples:
        - vi: Lần đầu ra Hà Nội, tôi mới biết thế nào là rét.
          zh: 第一次北上河内，我才知道什么叫冷。
          en: I didn't know what cold was until I first went north to Hanoi.
    - sense_key: outward_result
      pos: adverb
      definitions:
        vi: Từ đứng sau động từ để chỉ hướng ra ngoài hoặc việc tìm thấy, nghĩ được.
        zh: 用在动词后，表示向外或有所发现。
        en: Follows a verb to show outward movement or a discovery.
      equivalents: {zh: [出, 出来], en: [out]}
      examples:
        - vi: Tôi nghĩ ra cách rồi!
          zh: 我想出办法了！
          en: I've figured out a way!
    - sense_key: release
      pos: verb
      definitions:
        vi: Tạo nên hoặc đưa đến cho mọi người một thứ mới.
        zh: 产生或向大家推出新的东西。
        en: To produce or issue something new.
      equivalents: {zh: [出, 推出], en: [release, put out]}
      examples:
        - vi: Nhóm nhạc ấy vừa ra bài mới.
          zh: 那个乐队刚出了新歌。
          en: That band has just released a new song.
    - sense_key: become_more
      pos: adverb
      definitions:
        vi: Từ đứng sau tính từ để chỉ sự thay đổi theo hướng tăng lên hoặc tốt lên.
        zh: 用在形容词后，表示程度增加或变得更好。
        en: Follows an adjective to show a change toward more or better.
      equivalents: {zh: [起来], en: [more]}
      examples:
        - vi: Về quê có một tháng mà thằng bé béo ra.
          zh: 才回老家一个月，这孩子就胖起来了。
          en: After just a month in the country, the boy has gotten chubbier.
  relations:
    collocation: [ra ngoài, lối ra, ra sân bay]
    antonym: [vào]
- headword: vào
  frequency_level: 1
  senses:
    - sense_key: enter
      pos: verb
      definitions:
        vi: Đi từ bên ngoài đến bên trong.
        zh: 从外面到里面。
        en: To move from outside to inside.
      equivalents: {zh: [进, 进入], en: [enter, go in, come in]}
      examples:
        - vi: Vào chùa thì nhớ bỏ giày.
          zh: 进寺庙记得脱鞋。
          en: Remember to take off your shoes when you enter the pagoda.
        - vi: Quên thẻ nên tôi không vào được văn phòng.
          zh: 忘了带卡，我进不了办公室。
          en: I forgot my card and couldn't get into the office.
    - sense_key: at_time
      pos: preposition
      definitions:
        vi: Từ đứng trước thời điểm một việc xảy ra.
        zh: 用在事情发生的时间前。
        en: Introduces the time at which something happens.
      equivalents: {zh: [在, 于], en: [in, on, at]}
      examples:
        - vi: Hoa sen nở vào mùa hè.
          zh: 荷花在夏天开放。
          en: Lotuses bloom in summer.
    - sense_key: into
      pos: preposition
      definitions:
        vi: Từ đứng sau động từ để chỉ nơi hay vật mà hành động hướng tới.
        zh: 用在动词后，表示动作朝向或进入的对象。
        en: Follows a verb to show what the action goes into or at.
      equivalents: {zh: [进, 到], en: [into, at]}
      examples:
        - vi: Rót nước vào bình này giúp mẹ.
          zh: 帮妈妈把水倒进这个壶里。
          en: Pour the water into this jug for me.
    - sense_key: join
      pos: verb
      definitions:
        vi: Bắt đầu học, làm việc hoặc tham gia ở một tổ chức.
        zh: 开始在某个机构学习、工作或成为其成员。
        en: To start studying, working or taking part in an organization.
      equivalents: {zh: [进, 加入], en: [join, enter]}
      examples:
        - vi: Chị Hoa vào công ty trước tôi hai năm.
          zh: 花姐比我早两年进公司。
          en: Hoa joined the company two years before I did.
    - sense_key: go_south
      pos: verb
      definitions:
        vi: Đi về phía nam trong nước Việt Nam.
        zh: 在越南境内往南方去。
        en: To travel southward within Vietnam.
      equivalents: {zh: [南下], en: [go south]}
      examples:
        - vi: Nhiều người quê tôi vào Sài Gòn lập nghiệp.
          zh: 我老家很多人南下西贡打拼。
          en: Many people from my hometown go south to Saigon to build a career.
  relations:
    collocation: [lối vào, mời vào, vé vào cửa]
    antonym: [ra]
- headword: lên
  frequency_level: 1
  senses:
    - sense_key: go_up
      pos: verb
      definitions:
        vi: Di chuyển đến chỗ cao hơn, hoặc từ quê đến thành phố.
        zh: 到更高的地方去，也指从乡下到城里。
        en: To move to a higher place, or from the country to a city.
      equivalents: {zh: [上, 上去], en: [go up, come up]}
      examples:
        - vi: Chúng tôi lên đỉnh núi để ngắm bình minh.
          zh: 我们上山顶去看日出。
          en: We went up to the summit to watch the sunrise.
        - vi: Thang máy hỏng, mình phải lên bằng cầu thang bộ thôi.
          zh: 电梯坏了，咱们只能走楼梯上去了。
          en: The elevator is broken, so we'll have to go up by the stairs.
    - sense_key: board
      pos: verb
      definitions:
        vi: Bước vào xe, tàu hay máy bay để đi.
        zh: 登上车、船或飞机。
        en: To get into or onto a vehicle.
      equivalents: {zh: [上, 登], en: [get on, board]}
      examples:
        - vi: Mặc áo phao xong mới được lên thuyền.
          zh: 穿好救生衣才能上船。
          en: You can't board the boat until your life jacket is on.
    - sense_key: rise
      pos: verb
      definitions:
        vi: Tăng đến một mức hay một bậc cao hơn.
        zh: 升到更高的程度或等级。
        en: To reach a higher level or rank.
      equivalents: {zh: [涨, 升], en: [rise, go up]}
      examples:
        - vi: Sau bão, rau lên giá từng ngày.
          zh: 台风过后，菜价一天天地涨。
          en: After the storm, vegetable prices rose by the day.
    - sense_key: upward
      pos: adverb
      definitions:
        vi: Từ đứng sau động từ, tính từ để chỉ hướng cao hơn, sự tăng thêm hoặc lời giục.
        zh: 用在动词、形容词后，表示向上、增强或催促。
        en: Follows a verb or adjective to show upward movement, increase or urging.
      equivalents: {zh: [起来, 上], en: [up]}
      examples:
        - vi: Ai đồng ý thì giơ tay lên.
          zh: 同意的请把手举起来。
          en: Put your hand up if you agree.
    - sense_key: onto
      pos: preposition
      definitions:
        vi: Từ đứng sau động từ để chỉ bề mặt mà một vật được đưa tới.
        zh: 用在动词后，引出东西所到达的表面。
        en: Follows a verb to show the surface that something is put on.
      equivalents: {zh: [上], en: [on, onto]}
      examples:
        - vi: Đừng để khăn ướt lên giường.
          zh: 别把湿毛巾放在床上。
          en: Don't put a wet towel on the bed.
    - sense_key: draw_up
      pos: verb
      definitions:
        vi: Soạn ra một kế hoạch, lịch hay danh sách.
        zh: 拟出计划、日程或清单。
        en: To prepare a plan, schedule or list.
      equivalents: {zh: [制订, 列], en: [draw up]}
      examples:
        - vi: Hai đứa đã lên danh sách khách mời chưa?
          zh: 你们俩列好宾客名单了吗？
          en: Have you two drawn up the guest list yet?
  relations:
    collocation: [lên xe, lên đường, nhanh lên]
    antonym: [xuống]
- headword: xuống
  frequency_level: 1
  senses:
    - sense_key: go_down
      pos: verb
      definitions:
        vi: Di chuyển đến chỗ thấp hơn.
        zh: 到更低的地方去。
        en: To move to a lower place.
      equivalents: {zh: [下, 下去], en: [go down, come down]}
      examples:
        - vi: Chị xuống sảnh nhận hàng giúp em nhé.
          zh: 麻烦您下来到大厅取一下货。
          en: Please come down to the lobby for your delivery.
        - vi: Con mèo trèo lên cây rồi không xuống được.
          zh: 猫爬上树就下不来了。
          en: The cat climbed the tree and couldn't get down.
    - sense_key: alight
      pos: verb
      definitions:
        vi: Ra khỏi xe, tàu hay máy bay.
        zh: 离开所乘的车、船或飞机。
        en: To leave a vehicle you have been riding in.
      equivalents: {zh: [下], en: [get off]}
      examples:
        - vi: Vừa xuống máy bay tôi đã thấy nóng hầm hập.
          zh: 一下飞机我就觉得热气扑面。
          en: The heat hit me as soon as I got off the plane.
    - sense_key: fall
      pos: verb
      definitions:
        vi: Giảm đến một mức hay một bậc thấp hơn.
        zh: 降到更低的程度或等级。
        en: To reach a lower level or rank.
      equivalents: {zh: [降, 下降], en: [drop, fall]}
      examples:
        - vi: Uống thuốc xong, huyết áp của bà đã xuống.
          zh: 吃了药，奶奶的血压降下来了。
          en: Grandma's blood pressure dropped after she took her medicine.
    - sense_key: downward
      pos: adverb
      definitions:
        vi: Từ đứng sau động từ, tính từ để chỉ hướng thấp hơn hoặc sự giảm bớt.
        zh: 用在动词、形容词后，表示向下或减弱。
        en: Follows a verb or adjective to show downward movement or decrease.
      equivalents: {zh: [下, 下来], en: [down]}
      examples:
        - vi: Bỏ điện thoại xuống và nghe mẹ nói này.
          zh: 把手机放下，听妈妈说。
          en: Put your phone down and listen to me.
  relations:
    collocation: [xuống xe, xuống dốc, ngồi xuống]
    antonym: [lên]
- headword: qua
  frequency_level: 1
  senses:
    - sense_key: cross
      pos: verb
      definitions:
        vi: Đi từ phía bên này đến phía bên kia.
        zh: 从这一边到那一边。
        en: To go from one side to the other.
      equivalents: {zh: [过], en: [cross, pass]}
      examples:
        - vi: Ngày trước muốn qua sông phải đi đò.
          zh: 以前想过河得坐渡船。
          en: In the old days you had to take a ferry to cross the river.
        - vi: Qua đèo này là đến Đà Nẵng.
          zh: 过了这个山口就到岘港了。
          en: Once we cross this pass, we're in Da Nang.
    - sense_key: come_over
      pos: verb
      definitions:
        vi: Ghé đến chỗ của người khác.
        zh: 到别人那里去一趟。
        en: To go over to where someone else is.
      equivalents: {zh: [过来, 过去], en: [come over, drop by]}
      examples:
        - vi: Lát nữa tôi qua lấy cái thang nhé.
          zh: 我一会儿过去拿梯子。
          en: I'll come over for the ladder in a bit.
    - sense_key: across
      pos: preposition
      definitions:
        vi: Từ đứng sau động từ để chỉ nơi hay vật mà hành động vượt sang phía bên kia.
        zh: 用在动词后，引出动作穿过或越过的地方。
        en: Follows a verb to show what the action goes over or through.
      equivalents: {zh: [过], en: [over, across, through]}
      examples:
        - vi: Con chó lại nhảy qua hàng rào rồi.
          zh: 狗又跳过篱笆去了。
          en: The dog has jumped over the fence again.
    - sense_key: via
      pos: preposition
      definitions:
        vi: Từ chỉ phương tiện hay người trung gian của một việc.
        zh: 表示做某事所凭借的途径或中间人。
        en: Shows the channel or go-between by which something is done.
      equivalents: {zh: [通过], en: [through, via, by]}
      examples:
        - vi: Kết quả sẽ được báo qua tin nhắn.
          zh: 结果将通过短信通知。
          en: The results will be sent by text message.
    - sense_key: elapse
      pos: verb
      definitions:
        vi: Trôi đi và trở thành quá khứ.
        zh: 流逝，成为往事。
        en: To go by and become part of the past.
      equivalents: {zh: [过去], en: [pass, be over]}
      examples:
        - vi: Chuyện qua rồi, đừng nghĩ nữa.
          zh: 事情都过去了，别再想了。
          en: It's over now, so stop thinking about it.
    - sense_key: last
      pos: adjective
      definitions:
        vi: Vừa trôi đi, ngay trước hiện tại, nói về một khoảng thời gian.
        zh: 指一段时间刚刚过去的。
        en: Of a period of time, just gone by.
      equivalents: {zh: [上, 过去], en: [last, past]}
      examples:
        - vi: Tuần qua cửa hàng đón hơn một nghìn lượt khách.
          zh: 过去一周，店里接待了一千多人次。
          en: The store had over a thousand visitors this past week.
    - sense_key: briefly
      pos: adverb
      definitions:
        vi: Từ đứng sau động từ, cho biết việc được làm nhanh và không kỹ.
        zh: 用在动词后，表示做得快而不细致。
        en: Follows a verb to show that it is done quickly and not in depth.
      equivalents: {zh: [大致, 粗略], en: [briefly]}
      examples:
        - vi: Tôi mới xem qua hợp đồng chứ chưa đọc kỹ.
          zh: 合同我只是大致看了看，还没细读。
          en: I've only looked at the contract briefly and haven't read it closely.
  relations:
    collocation: [qua đường, đi qua, qua đêm]
    synonym: [sang]
- headword: sang
  frequency_level: 2
  senses:
    - sense_key: go_over
      pos: verb
      definitions:
        vi: Đi đến phía bên kia, nhà khác hoặc nước khác.
        zh: 到另一边、别人家或别的国家去。
        en: To go to the other side, another house or another country.
      equivalents: {zh: [过去, 到], en: [go over, come over]}
      examples:
        - vi: Anh sang Việt Nam từ năm nào?
          zh: 你是哪一年来越南的？
          en: What year did you come over to Vietnam?
    - sense_key: toward_other
      pos: preposition
      definitions:
        vi: Từ chỉ hướng hoặc trạng thái mới mà một thứ chuyển tới.
        zh: 表示转向的方向或变成的状态。
        en: Shows the new direction or state that something shifts to.
      equivalents: {zh: [向, 成], en: [to, into]}
      examples:
        - vi: Lá bàng đã ngả sang màu đỏ.
          zh: 榄仁树的叶子已经变成红色了。
          en: The tropical almond leaves have turned red.
    - sense_key: luxurious
      pos: adjective
      definitions:
        vi: Trông đắt tiền và lịch sự.
        zh: 显得昂贵、有气派。
        en: Looking expensive and refined.
      equivalents: {zh: [高档, 气派], en: [fancy, luxurious]}
      examples:
        - vi: Nhà hàng sang thế này, đi dép có vào được không?
          zh: 这么高档的餐厅，穿拖鞋能进吗？
          en: Can we get into such a fancy restaurant in sandals?
  relations:
    collocation: [sang năm, dịch sang]
    synonym: [qua]
- headword: rẽ
  frequency_level: 2
  senses:
    - sense_key: turn
      pos: verb
      definitions:
        vi: Đổi hướng để đi vào một đường khác, ở miền Nam hay nói là quẹo.
        zh: 改变方向，走上另一条路，南方多说“quẹo”。
        en: To change direction onto another road; Southerners usually say “quẹo”.
      equivalents: {zh: [拐, 转弯], en: [turn]}
      examples:
        - vi: Muốn rẽ thì phải bật xi nhan trước.
          zh: 要拐弯得先打转向灯。
          en: You have to signal before you turn.
  relations:
    collocation: [rẽ trái, rẽ phải]
    related: [thẳng, ngã tư]
- headword: dừng
  frequency_level: 2
  senses:
    - sense_key: stop
      pos: verb
      definitions:
        vi: Thôi không di chuyển hoặc không làm tiếp nữa.
        zh: 不再移动或不再继续。
        en: To move no farther, or go no further with something.
      equivalents: {zh: [停, 停止], en: [stop]}
      examples:
        - vi: Xe sẽ dừng hai mươi phút cho mọi người ăn trưa.
          zh: 车会停二十分钟，让大家吃午饭。
          en: The bus will stop for twenty minutes for lunch.
  relations:
    collocation: [dừng lại]
    antonym: [tiếp tục]
- headword: đợi
  frequency_level: 1
  senses:
    - sense_key: wait
      pos: verb
      definitions:
        vi: Ở yên hoặc khoan làm cho đến khi ai đến hay việc gì xảy ra.
        zh: 暂不行动，直到某人到来或某事发生。
        en: To stay or hold off until someone comes or something happens.
      equivalents: {zh: [等], en: [wait]}
      examples:
        - vi: Mọi người ăn trước đi, đừng đợi tôi.
          zh: 大家先吃吧，别等我。
          en: Go ahead and eat; don't wait for me.
        - vi: Đợi tạnh mưa rồi hẵng về.
          zh: 等雨停了再回去吧。
          en: Wait for the rain to stop before you go home.
  relations:
    collocation: [đợi một chút, đợi lâu, chờ đợi]
    synonym: [chờ]
- headword: chờ
  frequency_level: 2
  senses:
    - sense_key: wait
      pos: verb
      definitions:
        vi: Để thời gian trôi qua trong lúc mong một người hay một việc sắp đến.
        zh: 盼着某人或某事到来而度过一段时间。
        en: To let time pass while expecting someone or something.
      equivalents: {zh: [等, 等候], en: [wait, wait for]}
      examples:
        - vi: Chiều nào con chó cũng ra cổng chờ chủ.
          zh: 那只狗每天下午都到门口等主人。
          en: Every afternoon the dog waits at the gate for its owner.
  relations:
    collocation: [chờ đợi]
    synonym: [đợi]
- headword: đón
  frequency_level: 2
  senses:
    - sense_key: pick_up
      pos: verb
      definitions:
        vi: Đến một nơi để gặp và đưa ai đi cùng mình.
        zh: 到某处迎候某人并带他一起走。
        en: To go and meet someone in order to take them with you.
      equivalents: {zh: [接], en: [pick up, meet]}
      examples:
        - vi: Gửi vị trí đi, anh qua đón.
          zh: 把位置发给我，我过去接你。
          en: Send me your location and I'll pick you up.
    - sense_key: welcome
      pos: verb
      definitions:
        vi: Vui vẻ chờ và tiếp nhận một người hay một dịp đang đến.
        zh: 高兴地迎来某人或某个时刻。
        en: To greet the arrival of a person or occasion gladly.
      equivalents: {zh: [迎接], en: [welcome]}
      examples:
        - vi: Cả nhà cùng thức để đón năm mới.
          zh: 全家人一起守夜迎接新年。
          en: The whole family stayed up to welcome the new year.
    - sense_key: catch_ride
      pos: verb
      definitions:
        vi: Đứng chờ và vẫy xe để đi.
        zh: 在路边等车并招手乘坐。
        en: To wait for a bus or taxi and get it to stop for you.
      equivalents: {zh: [拦, 搭], en: [catch, hail]}
      examples:
        - vi: Anh ra quốc lộ đón xe đi Cần Thơ cho tiện.
          zh: 你到国道上拦车去芹苴比较方便。
          en: It's easier to go out to the highway and catch a bus to Can Tho.
  relations:
    collocation: [đưa đón]
    antonym: [đưa]
- headword: đưa
  frequency_level: 2
  senses:
    - sense_key: hand_over
      pos: verb
      definitions:
        vi: Trao một vật tận tay cho người khác.
        zh: 把东西交到别人手里。
        en: To put something into another person's hand.
      equivalents: {zh: [递, 给], en: [hand, pass, give]}
      examples:
        - vi: Đưa bố cái tua vít với.
          zh: 把螺丝刀递给爸爸。
          en: Hand me the screwdriver, son.
    - sense_key: escort
      pos: verb
      definitions:
        vi: Đi cùng để dẫn ai đến một nơi.
        zh: 陪着某人到某个地方去。
        en: To go with someone to get them to a place.
      equivalents: {zh: [送, 带], en: [take, see off]}
      examples:
        - vi: Khuya rồi, để tôi đưa chị về.
          zh: 夜深了，我送你回去吧。
          en: It's late, so let me take you home.
    - sense_key: put_forward
      pos: verb
      definitions:
        vi: Nêu một tin tức hay ý kiến cho mọi người biết.
        zh: 把消息或意见公布出来。
        en: To present news or an idea for others to consider.
      equivalents: {zh: [提出, 报道], en: [put forward, report]}
      examples:
        - vi: Báo chí đều đưa tin về vụ cháy.
          zh: 各家报纸都报道了那场火灾。
          en: All the papers reported the fire.
  relations:
    collocation: [đưa đón]
    antonym: [đón, nhận]
- headword: chở
  frequency_level: 2
  senses:
    - sense_key: transport
      pos: verb
      definitions:
        vi: Dùng xe, thuyền để mang người hoặc hàng đi.
        zh: 用车、船运送人或货物。
        en: To take people or goods somewhere by vehicle or boat.
      equivalents: {zh: [载, 运], en: [carry, give a ride]}
      examples:
        - vi: Con chở bà đi chợ bằng xe máy nhé.
          zh: 你骑摩托车载奶奶去市场吧。
          en: Give Grandma a ride to the market on the motorbike.
  relations:
    collocation: [chở hàng]
    related: [lái, mang]
- headword: đặt
  frequency_level: 2
  senses:
    - sense_key: reserve
      pos: verb
      definitions:
        vi: Báo trước để được giữ chỗ hoặc được làm, giao một món hàng.
        zh: 事先约定留位或订购东西。
        en: To arrange in advance for a place to be kept or goods supplied.
      equivalents: {zh: [订, 预订], en: [book, order, reserve]}
      examples:
        - vi: Cuối tuần không đặt trước thì hết bàn đấy.
          zh: 周末不提前订就没位子了。
          en: On weekends there are no tables unless you book ahead.
    - sense_key: place
      pos: verb
      definitions:
        vi: Để một vật hay một người vào chỗ nào đó một cách cẩn thận.
        zh: 小心地把人或东西放在某处。
        en: To set something or someone down somewhere with care.
      equivalents: {zh: [放], en: [put, place]}
      examples:
        - vi: Chị nhẹ nhàng đặt con xuống nôi.
          zh: 她轻轻地把孩子放进摇篮。
          en: She gently placed the baby in the cradle.
    - sense_key: set
      pos: verb
      definitions:
        vi: Định ra một mục tiêu, quy tắc hay thời điểm.
        zh: 定下目标、规则或时间。
        en: To fix a goal, rule or time.
      equivalents: {zh: [设定, 定], en: [set]}
      examples:
        - vi: Tôi đặt báo thức lúc năm rưỡi.
          zh: 我把闹钟定在了五点半。
          en: I set the alarm for five thirty.
  relations:
    collocation: [đặt khách sạn, đặt tên, đặt câu]
    synonym: [để]
    related: [vé]
- headword: lạc
  frequency_level: 3
  senses:
    - sense_key: get_lost
      pos: verb
      definitions:
        vi: Không tìm được đường, hoặc bị tách khỏi người đi cùng.
        zh: 找不到路，或跟同行的人走散。
        en: To be unable to find your way, or be separated from your companions.
      equivalents: {zh: [迷路, 走失], en: [get lost]}
      examples:
        - vi: Đông lắm, nắm tay mẹ kẻo lạc.
          zh: 人很多，拉着妈妈的手，别走丢了。
          en: It's crowded, so hold my hand or you'll get lost.
    - sense_key: peanut
      pos: noun
      classifier: hạt
      definitions:
        vi: (Miền Bắc) Loại hạt béo, bùi, nằm trong vỏ cứng mọc dưới đất.
        zh: （北方）长在地下硬壳里、含油多的种子。
        en: (Northern) An oily seed that grows underground in a shell.
      equivalents: {zh: [花生], en: [peanut]}
      examples:
        - vi: Tôi dị ứng với lạc, đừng rắc vào nhé.
          zh: 我对花生过敏，请别撒。
          en: I'm allergic to peanuts, so please don't sprinkle any on.
  relations:
    collocation: [lạc đường]
    related: [bản đồ, hỏi đường]
- headword: phố
  frequency_level: 2
  senses:
    - sense_key: street
      pos: noun
      classifier: con
      definitions:
        vi: Đường ở thành thị, hai bên có nhà và cửa hàng.
        zh: 城镇里两旁有房屋和商店的路。
        en: A road in a town with houses and shops along it.
      equivalents: {zh: [街], en: [street]}
      examples:
        - vi: Cả con phố này chỉ bán đồ bạc.
          zh: 这一整条街只卖银器。
          en: This whole street sells nothing but silver.
  relations:
    collocation: [phố cổ, phố đi bộ, đường phố]
    synonym: [đường]
- headword: cầu
  frequency_level: 2
  senses:
    - sense_key: bridge
      pos: noun
      classifier: cây
      definitions:
        vi: Công trình bắc qua sông hay đường để người và xe đi lại.
        zh: 架在河流或道路上供通行的建筑。
        en: A structure that carries a path over a river or road.
      equivalents: {zh: [桥], en: [bridge]}
      examples:
        - vi: Đứng trên cầu ngắm hoàng hôn đẹp lắm.
          zh: 站在桥上看日落特别美。
          en: The sunset is beautiful from the bridge.
    - sense_key: pray
      pos: verb
      definitions:
        vi: Xin thần Phật ban cho điều mình mong muốn.
        zh: 请神佛赐给自己所盼望的东西。
        en: To ask a higher power for what you hope for.
      equivalents: {zh: [祈求], en: [pray]}
      examples:
        - vi: Bà thắp hương cầu cho cả nhà bình an.
          zh: 奶奶烧香祈求全家平安。
          en: Grandma lit incense and prayed for the family's safety.
    - sense_key: shuttlecock
      pos: noun
      classifier: quả
      definitions:
        vi: Vật nhỏ có gắn lông, dùng để đá hoặc đánh qua lại.
        zh: 插着羽毛、用来踢或打的小物件。
        en: A small feathered object that is kicked or hit back and forth.
      equivalents: {zh: [毽子, 羽毛球], en: [shuttlecock]}
      examples:
        - vi: Giờ ra chơi, bọn tôi hay đá cầu.
          zh: 课间我们常踢毽子。
          en: At recess we often kick a shuttlecock around.
  relations:
    collocation: [cầu vượt]
    related: [sông]
- headword: ngã tư
  frequency_level: 2
  senses:
    - sense_key: intersection
      pos: noun
      definitions:
        vi: Chỗ hai con đường cắt nhau, tỏa ra bốn hướng.
        zh: 两条路交叉、通向四个方向的地方。
        en: A place where two roads cross.
      equivalents: {zh: [十字路口], en: [intersection, crossroads]}
      examples:
        - vi: Ngã tư này hay xảy ra va chạm.
          zh: 这个十字路口经常发生撞车事故。
          en: There are often collisions at this intersection.
  relations:
    collocation: [góc ngã tư]
    related: [rẽ, đường]
- headword: giao thông
  frequency_level: 2
  senses:
    - sense_key: traffic
      pos: noun
      definitions:
        vi: Việc đi lại của người và xe cộ, nói chung.
        zh: 人和车辆往来通行的总称。
        en: The movement of people and vehicles in general.
      equivalents: {zh: [交通], en: [traffic, transportation]}
      examples:
        - vi: Có tàu điện rồi, giao thông thuận tiện hơn hẳn.
          zh: 有了轻轨，交通方便多了。
          en: With the metro open, transportation is much more convenient.
  relations:
    collocation: [đèn giao thông]
    related: [tắc đường, xe]
- headword: tắc đường
  frequency_level: 3
  senses:
    - sense_key: traffic_jam
      pos: verb
      definitions:
        vi: (Miền Bắc) Xe cộ dồn lại quá đông nên không đi được.
        zh: （北方）车辆太多，挤得走不动。
        en: (Northern) To have so many vehicles on the road that none can move.
      equivalents: {zh: [堵车], en: [traffic jam, be congested]}
      examples:
        - vi: Tắc đường quá, nửa tiếng mới nhích được một đoạn.
          zh: 车堵得厉害，半个小时才挪了一小段。
          en: The traffic jam is so bad that we've barely moved in half an hour.
  relations:
    collocation: [tránh tắc đường]
    related: [giao thông, giờ cao điểm]
- headword: xăng
  frequency_level: 3
  senses:
    - sense_key: gasoline
      pos: noun
      definitions:
        vi: Chất lỏng dễ cháy dùng làm nhiên liệu cho xe.
        zh: 用作车辆燃料的易燃液体。
        en: The flammable liquid that fuels cars and motorbikes.
      equivalents: {zh: [汽油], en: [gasoline, gas]}
      examples:
        - vi: Hết xăng, tôi phải dắt xe cả cây số.
          zh: 没油了，我只好推着车走了一公里。
          en: I ran out of gas and had to push the bike a whole kilometer.
  relations:
    collocation: [đổ xăng]
    related: [dầu, xe máy]
- headword: xa
  frequency_level: 1
  senses:
    - sense_key: far
      pos: adjective
      definitions:
        vi: Cách một khoảng lớn về không gian hoặc thời gian.
        zh: 空间或时间的距离长。
        en: At a great distance in space or time.
      equivalents: {zh: [远], en: [far, distant]}
      examples:
        - vi: Bến phà còn xa lắm, đi bộ không nổi đâu.
          zh: 渡口还远着呢，走路可走不到。
          en: The ferry is still much too far to walk to.
        - vi: Ngồi xa màn hình ra một chút, con.
          zh: 孩子，坐得离屏幕远一点儿。
          en: Sit a little farther from the screen, dear.
    - sense_key: be_apart
      pos: verb
      definitions:
        vi: Không được ở gần người hay nơi thân thuộc.
        zh: 跟亲近的人或地方分开。
        en: To be separated from a person or place dear to you.
      equivalents: {zh: [离开, 远离], en: [be away from, be apart]}
      examples:
        - vi: Đây là lần đầu bé xa mẹ.
          zh: 这是孩子第一次离开妈妈。
          en: This is the first time she has been away from her mother.
  relations:
    collocation: [bao xa, xa nhà, từ xa]
    antonym: [gần]
- headword: gần
  frequency_level: 1
  senses:
    - sense_key: near
      pos: adjective
      definitions:
        vi: Chỉ cách một khoảng ngắn.
        zh: 相隔的距离短。
        en: Only a short distance away.
      equivalents: {zh: [近], en: [near, close]}
      examples:
        - vi: Ở gần chợ thì tiện nhưng hơi ồn.
          zh: 住得离市场近很方便，就是有点儿吵。
          en: Living near the market is handy but a bit noisy.
        - vi: Đừng lại gần con khỉ, nó giật đồ đấy.
          zh: 别靠近那只猴子，它会抢东西。
          en: Don't get close to the monkey; it snatches things.
    - sense_key: almost
      pos: adverb
      definitions:
        vi: Sắp đạt tới một con số, thời điểm hay trạng thái.
        zh: 快要达到某个数目、时间或状态。
        en: Just short of a number, time or state.
      equivalents: {zh: [将近, 快], en: [almost, nearly]}
      examples:
        - vi: Báo cáo gần xong rồi ạ.
          zh: 报告快写完了。
          en: The report is almost finished.
  relations:
    collocation: [gần nhà, gần nhất, gần đây]
    antonym: [xa]
- headword: nhanh
  frequency_level: 1
  senses:
    - sense_key: fast
      pos: adjective
      definitions:
        vi: Có tốc độ cao hoặc tốn ít thời gian.
        zh: 速度高或用的时间少。
        en: Moving at high speed or taking little time.
      equivalents: {zh: [快], en: [fast, quick]}
      examples:
        - vi: Đi đường nào nhanh hơn hả anh?
          zh: 师傅，走哪条路更快？
          en: Which route is faster?
        - vi: Mới đó đã hết năm, thời gian trôi nhanh thật.
          zh: 转眼一年就完了，时间过得真快。
          en: The year is over already; time goes so fast.
    - sense_key: ahead_of_time
      pos: adjective
      definitions:
        vi: Chỉ giờ vượt trước giờ đúng, nói về đồng hồ.
        zh: 钟表显示的时间比实际的靠前。
        en: Of a clock, showing a time ahead of the true time.
      equivalents: {zh: [快], en: [fast]}
      examples:
        - vi: Đồng hồ trong bếp nhanh mười phút.
          zh: 厨房的钟快十分钟。
          en: The kitchen clock is ten minutes fast.
  relations:
    collocation: [nhanh lên, nhanh chóng, thức ăn nhanh]
    antonym: [chậm]
- headword: chậm
  frequency_level: 2
  senses:
    - sense_key: slow
      pos: adjective
      definitions:
        vi: Có tốc độ thấp hoặc tốn nhiều thời gian.
        zh: 速度低或用的时间多。
        en: Moving at low speed or taking a long time.
      equivalents: {zh: [慢], en: [slow]}
      examples:
        - vi: Bé ăn chậm lắm, một bát cháo mất cả tiếng.
          zh: 孩子吃得特别慢，一碗粥要吃一个小时。
          en: She's such a slow eater that a bowl of porridge takes a whole hour.
    - sense_key: late
      pos: adjective
      definitions:
        vi: Xảy ra sau thời điểm đã định.
        zh: 比预定的时间靠后。
        en: Happening after the appointed time.
      equivalents: {zh: [晚, 迟], en: [late, delayed]}
      examples:
        - vi: Tháng này công ty trả lương chậm ba ngày.
          zh: 这个月公司晚发了三天工资。
          en: The company paid us three days late this month.
  relations:
    collocation: [đi chậm]
    antonym: [nhanh]
    related: [muộn]
- headword: lái xe
  frequency_level: 3
  senses:
    - sense_key: drive_vehicle
      pos: phrase
      definitions:
        vi: Điều khiển ô tô hoặc xe máy chạy trên đường.
        zh: 驾驶汽车或摩托车上路。
        en: To operate a car or motorbike on the road.
      equivalents: {zh: [开车], en: [drive]}
      examples:
        - vi: Tôi không uống đâu, lát còn phải lái xe.
          zh: 我不喝了，一会儿还得开车。
          en: No drinks for me; I have to drive later.
    - sense_key: driver
      pos: phrase
      definitions:
        vi: (Miền Bắc) Người làm nghề điều khiển ô tô.
        zh: （北方）以驾驶汽车为职业的人。
        en: (Northern) A person whose job is driving.
      equivalents: {zh: [司机], en: [driver]}
      examples:
        - vi: Bác lái xe đã xếp đồ vào cốp giúp chúng tôi.
          zh: 司机帮我们把东西装进了后备箱。
          en: The driver helped us load our things into the trunk.
  relations: {related: [lái, xe]}
- headword: lên xe
  frequency_level: 3
  senses:
    - sense_key: get_in_vehicle
      pos: phrase
      definitions:
        vi: Bước vào hoặc ngồi lên xe để đi.
        zh: 进入或坐上车辆。
        en: To enter or mount a vehicle.
      equivalents: {zh: [上车], en: [get on, get in]}
      examples:
        - vi: Cả đoàn lên xe đủ chưa ạ?
          zh: 全团的人都上车了吗？
          en: Is everyone in the group on the bus?
  relations: {related: [lên, xe]}
- headword: xuống xe
  frequency_level: 3
  senses:
    - sense_key: get_off_vehicle
      pos: phrase
      definitions:
        vi: Rời khỏi chiếc xe mình đang đi.
        zh: 离开自己乘坐的车。
        en: To leave the vehicle you are riding.
      equivalents: {zh: [下车], en: [get off, get out]}
      examples:
        - vi: Nhìn phía sau rồi hãy mở cửa xuống xe.
          zh: 先看看后面再开门下车。
          en: Look behind you before opening the door to get out.
  relations: {related: [xuống, xe]}
- headword: gửi xe
  frequency_level: 3
  senses:
    - sense_key: park_with_attendant
      pos: phrase
      definitions:
        vi: Để xe ở bãi có người trông.
        zh: 把车停在有人看管的地方。
        en: To leave a vehicle in an attended lot.
      equivalents: {zh: [存车, 停车], en: [park]}
      examples:
        - vi: Em vào gọi món trước, anh đi gửi xe.
          zh: 你先进去点菜，我去停车。
          en: You go in and order while I park.
  relations: {related: [gửi, xe]}
- headword: ô tô điện
  frequency_level: 4
  senses:
    - sense_key: electric_car
      pos: phrase
      definitions:
        vi: Ô tô chạy bằng pin thay cho xăng dầu.
        zh: 用电池而不用燃油驱动的汽车。
        en: A car powered by a battery instead of fuel.
      equivalents: {zh: [电动汽车], en: [electric car]}
      examples:
        - vi: Dưới hầm có chỗ sạc ô tô điện không?
          zh: 地下车库有给电动汽车充电的地方吗？
          en: Is there somewhere to charge an electric car in the basement?
  relations: {related: [ô tô, điện]}
- headword: chạy xe máy
  frequency_level: 3
  senses:
    - sense_key: ride_motorbike
      pos: phrase
      definitions:
        vi: Tự điều khiển xe máy để đi lại.
        zh: 自己驾驶摩托车出行。
        en: To get around by operating a motorbike.
      equivalents: {zh: [骑摩托车], en: [ride a motorbike]}
      examples:
        - vi: Hai đứa chạy xe máy xuyên Việt trong một tháng.
          zh: 他们俩用一个月骑摩托车穿越了越南。
          en: The two of them rode motorbikes the length of Vietnam in a month.
  relations: {related: [chạy, xe máy]}
- headword: thuê xe máy
  frequency_level: 4
  senses:
    - sense_key: rent_motorbike
      pos: phrase
      definitions:
        vi: Trả tiền để dùng một chiếc xe máy theo ngày hoặc theo tháng.
        zh: 付钱按天或按月使用摩托车。
        en: To pay to use a motorbike by the day or month.
      equivalents: {zh: [租摩托车], en: [rent a motorbike]}
      examples:
        - vi: Thuê xe máy có phải đặt cọc không?
          zh: 租摩托车要交押金吗？
          en: Do I need to leave a deposit to rent a motorbike?
  relations: {related: [thuê, xe máy]}
- headword: xe máy điện
  frequency_level: 4
  senses:
    - sense_key: electric_scooter
      pos: phrase
      definitions:
        vi: Xe hai bánh có động cơ chạy bằng pin.
        zh: 用电池驱动的两轮机动车。
        en: A two-wheeled motor vehicle powered by a battery.
      equivalents: {zh: [电动摩托车, 电动车], en: [electric scooter]}
      examples:
        - vi: Xe máy điện êm quá, đến sát sau lưng tôi mới biết.
          zh: 电动车太安静了，到了身后我才发觉。
          en: The electric scooter was so quiet that I didn't notice it until it was right behind me.
  relations: {related: [xe máy, điện]}
- headword: đi xe đạp
  frequency_level: 3
  senses:
    - sense_key: cycle
      pos: phrase
      definitions:
        vi: Dùng xe đạp để di chuyển.
        zh: 用自行车代步。
        en: To travel by bicycle.
      equivalents: {zh: [骑自行车], en: [ride a bike, cycle]}
      examples:
        - vi: Đi xe đạp vừa khỏe người vừa đỡ tốn tiền.
          zh: 骑自行车既锻炼身体又省钱。
          en: Cycling keeps you fit and saves money too.
  relations: {related: [đi, xe đạp]}
- headword: trạm xe buýt
  frequency_level: 3
  senses:
    - sense_key: bus_stop
      pos: phrase
      definitions:
        vi: Chỗ bên đường nơi xe buýt dừng đón và trả khách.
        zh: 路边供公交车停靠上下客的地方。
        en: A roadside spot where buses pick up and drop off riders.
      equivalents: {zh: [公交车站], en: [bus stop]}
      examples:
        - vi: Mấy người đang trú mưa ở trạm xe buýt.
          zh: 几个人正在公交车站躲雨。
          en: A few people are sheltering from the rain at the bus stop.
  relations: {related: [xe buýt]}
- headword: bắt taxi
  frequency_level: 3
  senses:
    - sense_key: hail_taxi
      pos: phrase
      definitions:
        vi: Vẫy hoặc gọi một chiếc taxi để đi.
        zh: 招手或叫来出租车乘坐。
        en: To wave down or call a cab.
      equivalents: {zh: [打车], en: [catch a taxi]}
      examples:
        - vi: Hết xe buýt rồi, đành bắt taxi vậy.
          zh: 没有公交车了，只好打车了。
          en: The buses have stopped, so we'll have to catch a taxi.
  relations: {related: [bắt, taxi]}
- headword: vé tàu
  frequency_level: 3
  senses:
    - sense_key: train_ticket
      pos: phrase
      definitions:
        vi: Vé để đi tàu hỏa hoặc tàu thủy.
        zh: 乘坐火车或轮船的凭证。
        en: A ticket for a journey by train or ship.
      equivalents: {zh: [火车票, 船票], en: [train ticket, boat ticket]}
      examples:
        - vi: Vé tàu Tết vừa mở bán đã hết sạch.
          zh: 春节的火车票刚开售就卖光了。
          en: Train tickets for Tet sold out as soon as they went on sale.
  relations: {related: [vé, tàu]}
- headword: đi tàu hỏa
  frequency_level: 4
  senses:
    - sense_key: go_by_train
      pos: phrase
      definitions:
        vi: Di chuyển bằng đường sắt.
        zh: 通过铁路出行。
        en: To travel by rail.
      equivalents: {zh: [坐火车], en: [take the train]}
      examples:
        - vi: Đi tàu hỏa lâu hơn nhưng được ngắm cảnh.
          zh: 坐火车慢一些，但可以看风景。
          en: Taking the train is slower, but you get to see the scenery.
  relations: {related: [đi, tàu hỏa]}
- headword: vé máy bay
  frequency_level: 3
  senses:
    - sense_key: plane_ticket
      pos: phrase
      definitions:
        vi: Vé cho một chỗ ngồi trên chuyến bay.
        zh: 乘坐某个航班的凭证。
        en: A ticket for a seat on a flight.
      equivalents: {zh: [机票], en: [plane ticket]}
      examples:
        - vi: Cô ấy thức đến nửa đêm để săn vé máy bay giá rẻ.
          zh: 她熬到半夜抢便宜机票。
          en: She stayed up until midnight hunting for cheap plane tickets.
  relations: {related: [vé, máy bay]}
- headword: vé vào cửa
  frequency_level: 3
  senses:
    - sense_key: admission_ticket
      pos: phrase
      definitions:
        vi: Vé để được vào một khu tham quan hay một sự kiện.
        zh: 进入景点或活动场所的凭证。
        en: A ticket that lets you into an attraction or event.
      equivalents: {zh: [门票], en: [admission ticket]}
      examples:
        - vi: Vé vào cửa đã bao gồm cáp treo chưa?
          zh: 门票包含缆车吗？
          en: Does the admission ticket include the cable car?
  relations: {related: [vé, vào, cửa]}
- headword: chèo thuyền
  frequency_level: 4
  senses:
    - sense_key: row_boat
      pos: phrase
      definitions:
        vi: Dùng mái chèo gạt nước cho thuyền đi.
        zh: 用桨拨水使船前进。
        en: To move a boat with oars or a paddle.
      equivalents: {zh: [划船], en: [row a boat]}
      examples:
        - vi: Ở Tam Cốc, các cô chèo thuyền bằng chân.
          zh: 在三谷，船娘们用脚划船。
          en: In Tam Coc, the women row the boats with their feet.
  relations: {related: [thuyền]}
- headword: nhà ga
  frequency_level: 3
  senses:
    - sense_key: terminal_building
      pos: phrase
      definitions:
        vi: Tòa nhà nơi hành khách làm thủ tục và chờ tàu hoặc máy bay.
        zh: 旅客办手续、候车或候机的建筑。
        en: The building where passengers check in and wait for a train or plane.
      equivalents: {zh: [车站, 航站楼], en: [station, terminal]}
      examples:
        - vi: Anh đến nhà ga quốc tế hay quốc nội?
          zh: 您去国际航站楼还是国内航站楼？
          en: Are you going to the international or the domestic terminal?
  relations: {related: [nhà, ga]}
- headword: bến xe khách
  frequency_level: 4
  senses:
    - sense_key: coach_station
      pos: phrase
      definitions:
        vi: Bến dành cho xe chở khách đi các tỉnh.
        zh: 供跨省客车停靠的车站。
        en: A station for buses that run between provinces.
      equivalents: {zh: [长途汽车站], en: [intercity bus station]}
      examples:
        - vi: Bến xe khách mới nằm khá xa trung tâm.
          zh: 新的长途汽车站离市中心挺远。
          en: The new intercity bus station is quite far from downtown.
  relations: {related: [bến xe, khách]}
- headword: ra sân bay
  frequency_level: 3
  senses:
    - sense_key: go_to_airport
      pos: phrase
      definitions:
        vi: Đi đến sân bay để bay hoặc để đưa đón ai.
        zh: 到机场去乘机或接送人。
        en: To head to the airport to fly or to meet someone.
      equivalents: {zh: [去机场], en: [go to the airport]}
      examples:
        - vi: Bay chín giờ thì sáu giờ phải ra sân bay.
          zh: 九点的飞机，六点就得去机场。
          en: For a nine o'clock flight we have to go to the airport at six.
  relations: {related: [ra, sân bay]}
- headword: làm hộ chiếu
  frequency_level: 4
  senses:
    - sense_key: apply_for_passport
      pos: phrase
      definitions:
        vi: Nộp hồ sơ để được cấp hộ chiếu.
        zh: 提交材料申请护照。
        en: To submit the paperwork to be issued a passport.
      equivalents: {zh: [办护照], en: [get a passport]}
      examples:
        - vi: Bây giờ ngồi nhà cũng làm hộ chiếu qua mạng được.
          zh: 现在坐在家里也能在网上办护照。
          en: These days you can get a passport online from home.
  relations: {related: [làm, hộ chiếu]}
- headword: hành lý xách tay
  frequency_level: 4
  senses:
    - sense_key: carry_on
      pos: phrase
      definitions:
        vi: Túi hoặc va li nhỏ hành khách tự mang lên máy bay.
        zh: 旅客自己带上飞机的小件行李。
        en: A small bag that a passenger takes into the cabin.
      equivalents: {zh: [随身行李, 手提行李], en: [carry-on, hand luggage]}
      examples:
        - vi: Pin dự phòng phải để trong hành lý xách tay.
          zh: 充电宝必须放在随身行李里。
          en: Power banks must go in your carry-on.
  relations: {related: [hành lý, tay]}
- headword: xếp va li
  frequency_level: 4
  senses:
    - sense_key: pack_suitcase
      pos: phrase
      definitions:
        vi: Cho quần áo, đồ dùng vào va li để chuẩn bị đi.
        zh: 把衣物装进箱子，准备出行。
        en: To put clothes and other things in a case for a trip.
      equivalents: {zh: [收拾行李], en: [pack a suitcase]}
      examples:
        - vi: Sáng mai đi rồi mà cậu chưa xếp va li à?
          zh: 明天一早就走了，你还没收拾行李？
          en: You leave tomorrow morning and you haven't packed yet?
  relations: {related: [va li]}
- headword: xem bản đồ
  frequency_level: 4
  senses:
    - sense_key: read_map
      pos: phrase
      definitions:
        vi: Nhìn bản đồ để biết vị trí hoặc tìm đường.
        zh: 查看地图来确定位置或找路。
        en: To look at a map to find a location or route.
      equivalents: {zh: [看地图], en: [check the map]}
      examples:
        - vi: Xem bản đồ thì gần, đi mới thấy xa.
          zh: 看地图觉得很近，走起来才知道远。
          en: It looked close when I checked the map, but it felt far on foot.
  relations: {related: [xem, bản đồ]}
- headword: đặt khách sạn
  frequency_level: 3
  senses:
    - sense_key: book_hotel
      pos: phrase
      definitions:
        vi: Giữ trước phòng ở một khách sạn.
        zh: 事先订好酒店的房间。
        en: To reserve a hotel room in advance.
      equivalents: {zh: [订酒店], en: [book a hotel]}
      examples:
        - vi: Cậu lo vé, còn tớ đặt khách sạn.
          zh: 你负责买票，我来订酒店。
          en: You handle the tickets and I'll book the hotel.
  relations: {related: [đặt, khách sạn]}
- headword: khách du lịch
  frequency_level: 3
  senses:
    - sense_key: tourist
      pos: phrase
      definitions:
        vi: Người từ nơi khác đến để tham quan, nghỉ ngơi.
        zh: 从外地来观光、度假的人。
        en: Someone who visits a place for pleasure.
      equivalents: {zh: [游客], en: [tourist]}
      examples:
        - vi: Bãi biển này khách du lịch chưa biết đến.
          zh: 这片海滩游客还不知道。
          en: Tourists haven't discovered this beach yet.
  relations: {related: [khách, du lịch]}
- headword: phố đi bộ
  frequency_level: 4
  senses:
    - sense_key: pedestrian_street
      pos: phrase
      definitions:
        vi: Con phố cấm xe, dành riêng cho người đi dạo.
        zh: 禁止车辆通行、专供行人的街道。
        en: A street closed to vehicles so that people can stroll.
      equivalents: {zh: [步行街], en: [pedestrian street]}
      examples:
        - vi: Tối thứ Bảy, phố đi bộ có nhiều nhóm nhạc biểu diễn.
          zh: 星期六晚上，步行街上有很多乐队表演。
          en: On Saturday nights lots of bands play on the pedestrian street.
  relations: {related: [phố, đi bộ]}
- headword: phố cổ
  frequency_level: 3
  senses:
    - sense_key: old_quarter
      pos: phrase
      definitions:
        vi: Khu phố lâu đời còn giữ được nhà cửa kiểu xưa.
        zh: 保留着旧式建筑的老街区。
        en: A long-established part of a town that keeps its old buildings.
      equivalents: {zh: [老城区, 古街], en: [old quarter, old town]}
      examples:
        - vi: Nhà trong phố cổ thường hẹp và rất sâu.
          zh: 老城区的房子通常又窄又深。
          en: Houses in the old quarter tend to be narrow and very deep.
  relations: {related: [phố]}
- headword: chạy bộ
  frequency_level: 3
  senses:
    - sense_key: jog
      pos: phrase
      definitions:
        vi: Chạy đều bước để rèn luyện sức khỏe.
        zh: 为锻炼身体而匀速地跑。
        en: To run at a steady pace for exercise.
      equivalents: {zh: [跑步], en: [jog, go running]}
      examples:
        - vi: Đầu gối đau nên tôi phải bỏ chạy bộ.
          zh: 因为膝盖疼，我只好不跑步了。
          en: I had to give up jogging because of my knees.
  relations: {related: [chạy]}
- headword: tới nơi
  frequency_level: 3
  senses:
    - sense_key: reach_destination
      pos: phrase
      definitions:
        vi: Đến được chỗ cần đến.
        zh: 抵达目的地。
        en: To reach the place you are going to.
      equivalents: {zh: [到达], en: [get there, arrive]}
      examples:
        - vi: Sắp tới nơi chưa ba?
          zh: 爸爸，快到了吗？
          en: Are we almost there, Dad?
  relations: {related: [tới, nơi, đến nơi]}
- headword: tới lượt
  frequency_level: 3
  senses:
    - sense_key: turn_comes
      pos: phrase
      definitions:
        vi: Đến lúc một người được hoặc phải làm, theo thứ tự.
        zh: 按次序该某人了。
        en: To be someone's turn to do something.
      equivalents: {zh: [轮到], en: [be next]}
      examples:
        - vi: Xếp hàng mãi, tới lượt tôi thì hết bánh.
          zh: 排了半天队，轮到我时饼卖完了。
          en: I lined up for ages, and when my turn came the cakes were gone.
  relations: {related: [tới]}
- headword: lối ra
  frequency_level: 3
  senses:
    - sense_key: exit
      pos: phrase
      definitions:
        vi: Đường hoặc cửa để rời khỏi một nơi.
        zh: 离开某处的通道或门。
        en: The way or door by which you leave a place.
      equivalents: {zh: [出口], en: [exit]}
      examples:
        - vi: Cứ theo mũi tên xanh là thấy lối ra.
          zh: 跟着绿色箭头走就能看到出口。
          en: Follow the green arrows and you'll find the exit.
  relations: {related: [ra, lối vào]}
- headword: lối vào
  frequency_level: 3
  senses:
    - sense_key: entrance
      pos: phrase
      definitions:
        vi: Đường hoặc cửa dẫn đến bên trong một nơi.
        zh: 通往某处里面的通道或门。
        en: The way or door that leads into a place.
      equivalents: {zh: [入口], en: [entrance]}
      examples:
        - vi: Lối vào hang thấp lắm, mọi người cúi đầu nhé.
          zh: 山洞的入口很低，请大家低头。
          en: The cave entrance is very low, so duck your heads.
  relations: {related: [vào, lối ra]}
- headword: mời vào
  frequency_level: 3
  senses:
    - sense_key: please_come_in
      pos: phrase
      definitions:
        vi: Lời lịch sự bảo người ở ngoài bước vào.
        zh: 客气地请门外的人进来。
        en: A polite invitation to enter.
      equivalents: {zh: [请进], en: [come in]}
      examples:
        - vi: Mời vào, cửa không khóa đâu.
          zh: 请进，门没锁。
          en: Come in, the door isn't locked.
  relations: {related: [mời, vào]}
- headword: lên đường
  frequency_level: 3
  senses:
    - sense_key: set_off
      pos: phrase
      definitions:
        vi: Bắt đầu một chuyến đi xa.
        zh: 开始远行。
        en: To begin a journey.
      equivalents: {zh: [出发, 上路], en: [set off]}
      examples:
        - vi: Trời chưa sáng, cả nhóm đã lên đường.
          zh: 天还没亮，大家就出发了。
          en: The group set off before daybreak.
  relations: {related: [lên, đường]}
- headword: xuống dốc
  frequency_level: 4
  senses:
    - sense_key: go_downhill
      pos: phrase
      definitions:
        vi: Đi theo đoạn đường nghiêng từ cao đến thấp.
        zh: 沿着斜坡从高处往低处走。
        en: To move down a slope.
      equivalents: {zh: [下坡], en: [go downhill]}
      examples:
        - vi: Từ đây toàn xuống dốc, khỏi cần đạp.
          zh: 从这儿起全是下坡，不用蹬了。
          en: It's all downhill from here, so there's no need to pedal.
  relations: {related: [xuống]}
- headword: ngồi xuống
  frequency_level: 3
  senses:
    - sense_key: sit_down
      pos: phrase
      definitions:
        vi: Chuyển từ tư thế đứng sang ngồi.
        zh: 由站着变为坐着。
        en: To move from standing to sitting.
      equivalents: {zh: [坐下], en: [sit down]}
      examples:
        - vi: Bình tĩnh, ngồi xuống rồi kể tôi nghe.
          zh: 别急，坐下来慢慢跟我说。
          en: Calm down, sit down and tell me about it.
  relations: {related: [ngồi, xuống]}
- headword: qua đường
  frequency_level: 3
  senses:
    - sense_key: cross_street
      pos: phrase
      definitions:
        vi: Đi từ lề bên này sang lề bên kia của con đường.
        zh: 从路的这一边走到那一边。
        en: To go from one side of a road to the other.
      equivalents: {zh: [过马路], en: [cross the street]}
      examples:
        - vi: Xe đông quá, tôi đứng mãi không dám qua đường.
          zh: 车太多了，我站了半天不敢过马路。
          en: There was so much traffic that I stood for ages, afraid to cross the street.
  relations: {related: [qua, đường]}
- headword: đi qua
  frequency_level: 3
  senses:
    - sense_key: go_past
      pos: phrase
      definitions:
        vi: Di chuyển ngang qua hoặc xuyên qua một nơi mà không dừng.
        zh: 从某处旁边或中间通过而不停留。
        en: To move by or through a place without stopping.
      equivalents: {zh: [经过, 路过], en: [go past, pass through]}
      examples:
        - vi: Mỗi lần đi qua trường cũ, tôi lại ngoái nhìn.
          zh: 每次经过母校，我都会回头看看。
          en: Whenever I go past my old school, I turn to look.
  relations: {related: [đi, qua]}
- headword: qua đêm
  frequency_level: 3
  senses:
    - sense_key: overnight
      pos: phrase
      definitions:
        vi: Kéo dài từ tối hôm trước đến sáng hôm sau.
        zh: 从头天晚上一直到第二天早上。
        en: Lasting from one evening until the next morning.
      equivalents: {zh: [过夜], en: [overnight, spend the night]}
      examples:
        - vi: Du khách có thể ngủ qua đêm trên vịnh.
          zh: 游客可以在海湾上过夜。
          en: Visitors can stay overnight on the bay.
  relations: {related: [qua, đêm]}
- headword: sang năm
  frequency_level: 3
  senses:
    - sense_key: next_year
      pos: phrase
      definitions:
        vi: Vào năm liền sau năm nay.
        zh: 在今年的下一年。
        en: In the year after this one.
      equivalents: {zh: [明年], en: [next year]}
      examples:
        - vi: Sang năm là bố tôi nghỉ hưu.
          zh: 明年我爸爸就退休了。
          en: My father retires next year.
  relations: {related: [sang, năm]}
- headword: rẽ trái
  frequency_level: 3
  senses:
    - sense_key: turn_left
      pos: phrase
      definitions:
        vi: Đổi hướng đi về phía tay trái.
        zh: 朝左手边改变行进方向。
        en: To change direction toward your left.
      equivalents: {zh: [左转], en: [turn left]}
      examples:
        - vi: Chỗ này cấm ô tô rẽ trái.
          zh: 这里禁止汽车左转。
          en: Cars aren't allowed to turn left here.
  relations: {related: [rẽ, trái]}
- headword: rẽ phải
  frequency_level: 3
  senses:
    - sense_key: turn_right
      pos: phrase
      definitions:
        vi: Đổi hướng đi về phía tay phải.
        zh: 朝右手边改变行进方向。
        en: To change direction toward your right.
      equivalents: {zh: [右转], en: [turn right]}
      examples:
        - vi: Lẽ ra mình nên rẽ phải ở chỗ bưu điện.
          zh: 咱们本该在邮局那儿右转的。
          en: We should have turned right at the post office.
  relations: {related: [rẽ, phải]}
- headword: dừng lại
  frequency_level: 3
  senses:
    - sense_key: come_to_stop
      pos: phrase
      definitions:
        vi: Đang đi hoặc đang làm thì ngừng.
        zh: 在行进或做事当中停住。
        en: To halt in the middle of moving or doing something.
      equivalents: {zh: [停下], en: [stop]}
      examples:
        - vi: Cảnh đẹp quá, dừng lại chụp vài tấm đi!
          zh: 风景太美了，停下来拍几张吧！
          en: What a view; let's stop and take a few pictures!
  relations: {related: [dừng, lại]}
- headword: đợi một chút
  frequency_level: 3
  senses:
    - sense_key: wait_a_moment
      pos: phrase
      definitions:
        vi: Lời đề nghị ai chờ trong thời gian ngắn.
        zh: 请别人稍微等一等。
        en: A request that someone wait briefly.
      equivalents: {zh: [等一下, 稍等], en: [wait a moment]}
      examples:
        - vi: Đợi một chút, em lấy cái áo khoác đã.
          zh: 等一下，我先拿件外套。
          en: Wait a moment while I grab my jacket.
  relations: {related: [đợi, một chút]}
- headword: đợi lâu
  frequency_level: 3
  senses:
    - sense_key: wait_long
      pos: phrase
      definitions:
        vi: Phải chờ trong một thời gian dài.
        zh: 等了很长时间。
        en: To spend a long time waiting.
      equivalents: {zh: [久等], en: [wait long]}
      examples:
        - vi: Món cá hấp có phải đợi lâu không em?
          zh: 清蒸鱼要等很久吗？
          en: Will we have to wait long for the steamed fish?
  relations: {related: [đợi, lâu]}
- headword: chờ đợi
  frequency_level: 3
  senses:
    - sense_key: await
      pos: phrase
      definitions:
        vi: Chờ một điều gì, thường lâu và với nhiều mong mỏi.
        zh: 等着某事，多指时间长而心怀期盼。
        en: To wait for something, often long and hopefully.
      equivalents: {zh: [等待], en: [wait, await]}
      examples:
        - vi: Sau bao năm chờ đợi, làng tôi đã có cầu.
          zh: 等待了这么多年，我们村终于有桥了。
          en: After so many years of waiting, my village has a bridge.
  relations: {related: [chờ, đợi]}
- headword: đưa đón
  frequency_level: 4
  senses:
    - sense_key: drop_off_and_pick_up
      pos: phrase
      definitions:
        vi: Chở ai đi rồi lại chở về.
        zh: 把人送去再接回来。
        en: To take someone somewhere and bring them back.
      equivalents: {zh: [接送], en: [shuttle, pick up and drop off]}
      examples:
        - vi: Nhà máy có xe đưa đón công nhân.
          zh: 工厂有班车接送工人。
          en: The factory has buses to shuttle its workers.
  relations: {related: [đưa, đón]}
- headword: chở hàng
  frequency_level: 4
  senses:
    - sense_key: carry_goods
      pos: phrase
      definitions:
        vi: Mang hàng hóa đi bằng xe hoặc thuyền.
        zh: 用车或船运送货物。
        en: To move goods by vehicle or boat.
      equivalents: {zh: [运货], en: [haul goods]}
      examples:
        - vi: Chú tôi lái xe tải chở hàng lên biên giới.
          zh: 我叔叔开卡车往边境运货。
          en: My uncle drives a truck hauling goods to the border.
  relations: {related: [chở, hàng]}
- headword: lạc đường
  frequency_level: 3
  senses:
    - sense_key: lose_way
      pos: phrase
      definitions:
        vi: Đi sai lối và không biết mình đang ở đâu.
        zh: 走错了路，不知道自己在哪里。
        en: To take a wrong turn and not know where you are.
      equivalents: {zh: [迷路], en: [get lost]}
      examples:
        - vi: Nhờ lạc đường mà tôi tìm ra quán bún này.
          zh: 多亏迷了路，我才发现了这家米线店。
          en: I found this noodle shop thanks to getting lost.
  relations: {related: [lạc, đường]}
- headword: cầu vượt
  frequency_level: 4
  senses:
    - sense_key: overpass
      pos: phrase
      definitions:
        vi: Cầu bắc phía trên một con đường khác.
        zh: 架在另一条道路上方的桥。
        en: A bridge that passes above another road.
      equivalents: {zh: [立交桥, 天桥], en: [overpass]}
      examples:
        - vi: Anh đừng lên cầu vượt, cứ đi bên dưới nhé.
          zh: 别上立交桥，从下面走就行。
          en: Don't take the overpass; stay on the road below.
  relations: {related: [cầu]}
- headword: góc ngã tư
  frequency_level: 4
  senses:
    - sense_key: street_corner
      pos: phrase
      definitions:
        vi: Chỗ nằm sát nơi hai con đường cắt nhau.
        zh: 紧挨两条路交叉处的位置。
        en: The spot right where two streets cross.
      equivalents: {zh: [路口拐角, 街角], en: [street corner]}
      examples:
        - vi: Ở góc ngã tư có ông cụ vá xe.
          zh: 路口拐角有位补车胎的老大爷。
          en: There's an old man who patches tires on the street corner.
  relations: {related: [góc, ngã tư]}
- headword: đèn giao thông
  frequency_level: 3
  senses:
    - sense_key: traffic_light
      pos: phrase
      definitions:
        vi: Đèn xanh, vàng, đỏ báo cho xe đi hay dừng.
        zh: 用红、黄、绿三色指挥车辆行止的灯。
        en: Red, yellow and green lights that tell vehicles to stop or go.
      equivalents: {zh: [红绿灯], en: [traffic light]}
      examples:
        - vi: Đèn giao thông hỏng nên cảnh sát phải ra điều khiển.
          zh: 红绿灯坏了，警察只好出来指挥。
          en: The traffic light was out, so the police had to direct traffic.
  relations: {related: [đèn, giao thông]}
- headword: tránh tắc đường
  frequency_level: 4
  senses:
    - sense_key: avoid_traffic
      pos: phrase
      definitions:
        vi: (Miền Bắc) Chọn giờ hoặc lối đi để không bị kẹt giữa dòng xe.
        zh: （北方）选择时间或路线，免得被车流堵住。
        en: (Northern) To pick a time or route so as not to get stuck in a jam.
      equivalents: {zh: [避开堵车], en: [avoid traffic, beat the traffic]}
      examples:
        - vi: Tôi ở lại cơ quan đến bảy giờ để tránh tắc đường.
          zh: 为了避开堵车，我在单位待到七点。
          en: I stay at the office until seven to avoid traffic.
  relations: {related: [tắc đường]}
- headword: đổ xăng
  frequency_level: 3
  senses:
    - sense_key: refuel
      pos: phrase
      definitions:
        vi: Bơm xăng vào bình của xe.
        zh: 往车的油箱里加汽油。
        en: To put fuel in a vehicle's tank.
      equivalents: {zh: [加油], en: [get gas, fill up]}
      examples:
        - vi: Mượn xe xong nhớ đổ xăng cho người ta.
          zh: 借了车，记得给人家加油。
          en: When you borrow a bike, remember to fill it up for the owner.
  relations: {related: [xăng]}
- headword: bao xa
  frequency_level: 3
  senses:
    - sense_key: how_far
      pos: phrase
      definitions:
        vi: Cụm từ dùng để hỏi khoảng cách.
        zh: 用来询问距离。
        en: Asks about a distance.
      equivalents: {zh: [多远], en: [how far]}
      examples:
        - vi: Sạc đầy pin thì xe này đi được bao xa?
          zh: 这辆车充满电能跑多远？
          en: How far can this bike go on a full charge?
  relations: {related: [xa, bao lâu]}
- headword: xa nhà
  frequency_level: 3
  senses:
    - sense_key: away_from_home
      pos: phrase
      definitions:
        vi: Sống ở nơi cách xa gia đình mình.
        zh: 在远离家人的地方生活。
        en: Living a long way from your family.
      equivalents: {zh: [离家], en: [away from home]}
      examples:
        - vi: Sống xa nhà, sợ nhất là lúc ốm.
          zh: 离家在外，最怕的就是生病。
          en: The worst part of living away from home is getting sick.
  relations: {related: [xa, nhà]}
- headword: từ xa
  frequency_level: 3
  senses:
    - sense_key: from_a_distance
      pos: phrase
      definitions:
        vi: Ở cách một khoảng lớn, không có mặt tại chỗ.
        zh: 隔着很长的距离，不在现场。
        en: From far off, without being on the spot.
      equivalents: {zh: [从远处, 远程], en: [from afar, remotely]}
      examples:
        - vi: Công việc này có thể làm từ xa.
          zh: 这份工作可以远程完成。
          en: This job can be done remotely.
  relations: {related: [từ, xa]}
- headword: gần nhà
  frequency_level: 3
  senses:
    - sense_key: near_home
      pos: phrase
      definitions:
        vi: Chỉ cách chỗ mình ở một quãng ngắn.
        zh: 离自己的住处不远。
        en: A short way from where you live.
      equivalents: {zh: [家附近], en: [near home]}
      examples:
        - vi: Phòng tập ngay gần nhà mà tôi vẫn lười đi.
          zh: 健身房就在家附近，我还是懒得去。
          en: The gym is right near home, and I'm still too lazy to go.
  relations: {related: [gần, nhà]}
- headword: gần nhất
  frequency_level: 3
  senses:
    - sense_key: nearest
      pos: phrase
      definitions:
        vi: Có khoảng cách ngắn hơn tất cả những cái khác.
        zh: 距离比其他的都短。
        en: At a shorter distance than any other.
      equivalents: {zh: [最近], en: [nearest, closest]}
      examples:
        - vi: Làm ơn chở tôi đến bệnh viện gần nhất!
          zh: 请送我去最近的医院！
          en: Please take me to the nearest hospital!
    - sense_key: most_recent
      pos: phrase
      definitions:
        vi: Xảy ra sau cùng, tính đến bây giờ.
        zh: 到现在为止最后发生的。
        en: Being the last to have happened so far.
      equivalents: {zh: [最近], en: [latest, most recent]}
      examples:
        - vi: Lần gần nhất anh đi khám răng là khi nào?
          zh: 你最近一次看牙是什么时候？
          en: When was your most recent dental checkup?
  relations: {related: [gần, nhất]}
- headword: nhanh lên
  frequency_level: 3
  senses:
    - sense_key: hurry_up
      pos: phrase
      definitions:
        vi: Lời giục ai làm mau hơn.
        zh: 催人加快速度的话。
        en: Said to urge someone to be quicker.
      equivalents: {zh: [快点儿], en: [hurry up]}
      examples:
        - vi: Tắm nhanh lên, còn ba người đang đợi!
          zh: 快点儿洗，还有三个人等着呢！
          en: Hurry up in the shower; three people are waiting!
  relations: {related: [nhanh, lên]}
- headword: nhanh chóng
  frequency_level: 3
  senses:
    - sense_key: promptly
      pos: phrase
      definitions:
        vi: Diễn ra trong thời gian ngắn, không chậm trễ.
        zh: 在短时间内完成，不拖延。
        en: In a short time and without delay.
      equivalents: {zh: [迅速], en: [quickly, promptly]}
      examples:
        - vi: Đám cháy đã nhanh chóng được dập tắt.
          zh: 大火被迅速扑灭了。
          en: The fire was quickly put out.
  relations: {related: [nhanh]}
- headword: đi chậm
  frequency_level: 3
  senses:
    - sense_key: go_slowly
      pos: phrase
      definitions:
        vi: Di chuyển với tốc độ thấp.
        zh: 以较低的速度行进。
        en: To move at a low speed.
      equivalents: {zh: [慢行], en: [go slowly, slow down]}
      examples:
        - vi: Sương mù dày nên xe nào cũng phải đi chậm.
          zh: 雾很浓，所有的车都得慢行。
          en: The fog was so thick that every car had to go slowly.
  relations: {related: [đi, chậm]}
- headword: trở lại
  frequency_level: 2
  senses:
    - sense_key: return
      pos: verb
      definitions:
        vi: Về nơi đã rời đi hoặc về trạng thái trước đó.
        zh: 回到离开过的地方或原来的状态。
        en: To go back to a place or an earlier state.
      equivalents: {zh: [回到, 返回], en: [return, come back, go back]}
      examples:
        - vi: Tôi rất muốn trở lại Hội An một lần nữa.
          zh: 我很想再回会安一次。
          en: I'd love to go back to Hoi An one more time.
    - sense_key: again
      pos: adverb
      definitions:
        vi: Đứng sau động từ, cho biết việc tiếp diễn sau một thời gian ngừng.
        zh: 放在动词后面，表示停了一段时间后又开始。
        en: After a verb, says that something resumes after a pause.
      equivalents: {zh: [重新, 恢复], en: [again]}
      examples:
        - vi: Quán sẽ mở cửa trở lại vào mùng sáu Tết.
          zh: 本店正月初六恢复营业。
          en: We will open again on the sixth day of Tet.
  relations:
    collocation: [trở lại bình thường]
    related: [về, quay, lại]
- headword: vô
  frequency_level: 3
  senses:
    - sense_key: enter
      pos: verb
      definitions:
        vi: (Miền Nam, miền Trung) Đi từ ngoài đến bên trong, hoặc đi về phía nam.
        zh: （南方、中部）从外面到里面，或往南方去。
        en: (Southern, Central) To go inside, or to travel south.
      equivalents: {zh: [进, 进去], en: [enter, go in, come in]}
      examples:
        - vi: Vô nhà uống miếng nước đã con.
          zh: 孩子，先进屋喝口水吧。
          en: Come in and have a drink of water first, dear.
    - sense_key: into
      pos: preposition
      definitions:
        vi: (Miền Nam, miền Trung) Đứng sau động từ, chỉ hướng từ ngoài đến bên trong.
        zh: （南方、中部）放在动词后面，表示由外到里的方向。
        en: (Southern, Central) After a verb, shows movement toward the inside.
      equivalents: {zh: [进, 入], en: [into, in]}
      examples:
        - vi: Cất điện thoại vô túi đi, coi chừng bị giật.
          zh: 把手机收进口袋里，小心被抢。
          en: Put your phone in your pocket, or it might get snatched.
    - sense_key: without
      pos: particle
      definitions:
        vi: Đứng trước một từ Hán Việt, có nghĩa là không có.
        zh: 放在汉越词前面，表示没有。
        en: Before a word of Chinese origin, says that the thing is lacking.
      equivalents: {zh: [无], en: [without]}
      examples:
        - vi: Không có mạng thì cái máy này vô dụng.
          zh: 没有网络，这台机器就没用了。
          en: Without the internet this device is useless.
    - sense_key: cheers
      pos: interjection
      definitions:
        vi: Tiếng hô khi cùng nâng cốc, thường phát âm là "dô".
        zh: 一起举杯时喊的话。
        en: Shouted when raising glasses together.
      equivalents: {zh: [干杯], en: [cheers]}
      examples:
        - vi: Nâng ly lên nào, một, hai, ba, vô!
          zh: 大家举杯，一、二、三，干杯！
          en: Glasses up! One, two, three, cheers!
  relations:
    collocation: [vô trách nhiệm]
    synonym: [vào]
    antonym: [ra]
- headword: xe ôm
  frequency_level: 3
  senses:
    - sense_key: motorbike_taxi
      pos: noun
      definitions:
        vi: Xe máy chở khách lấy tiền, khách ngồi sau người lái.
        zh: 收费载客的摩托车，乘客坐在司机后面。
        en: A motorcycle that carries a paying passenger behind the driver.
      equivalents: {zh: [摩的], en: [motorbike taxi]}
      examples:
        - vi: Giờ này tắc đường, đi xe ôm nhanh hơn taxi.
          zh: 这个点儿堵车，坐摩的比打车快。
          en: With the traffic at this hour, a motorbike taxi is faster than a cab.
  relations:
    collocation: [xe ôm công nghệ]
    related: [xe máy, taxi]
- headword: xe hơi
  frequency_level: 3
  senses:
    - sense_key: car
      pos: noun
      classifier: chiếc
      definitions:
        vi: (Miền Nam) Xe bốn bánh có động cơ, chở được vài người.
        zh: （南方）有发动机、能坐几个人的四轮车。
        en: (Southern) A four-wheeled motor vehicle for a few people.
      equivalents: {zh: [汽车], en: [car]}
      examples:
        - vi: Hẻm nhỏ lắm, xe hơi không vô được đâu.
          zh: 巷子很窄，汽车开不进去。
          en: The alley is too narrow for a car to get in.
  relations:
    collocation: [lái xe hơi]
    synonym: [ô tô]
    related: [xe máy]
- headword: xe ôm công nghệ
  frequency_level: 4
  senses:
    - sense_key: app_motorbike_taxi
      pos: phrase
      definitions:
        vi: Xe ôm được gọi qua ứng dụng trên điện thoại.
        zh: 用手机软件叫的载客摩托车。
        en: A motorcycle ride booked through a phone app.
      equivalents: {zh: [网约摩的], en: [ride-hailing motorbike]}
      examples:
        - vi: Ngoài giờ học, cậu ấy chạy xe ôm công nghệ kiếm thêm.
          zh: 课余时间他跑网约摩的赚点儿外快。
          en: Outside class he earns extra money driving for a motorbike ride app.
  relations:
    related: [xe ôm, ứng dụng, công nghệ]
- headword: lái xe hơi
  frequency_level: 4
  senses:
    - sense_key: drive_car
      pos: phrase
      definitions:
        vi: (Miền Nam) Điều khiển ô tô chạy trên đường.
        zh: （南方）驾驶汽车上路。
        en: (Southern) To be at the wheel of a car.
      equivalents: {zh: [开汽车], en: [drive a car]}
      examples:
        - vi: Ba tôi năm mươi tuổi mới học lái xe hơi.
          zh: 我爸爸五十岁才学开汽车。
          en: My dad didn't learn to drive a car until he was fifty.
  relations:
    related: [lái, xe hơi]
- headword: tàu điện ngầm
  frequency_level: 3
  senses:
    - sense_key: subway
      pos: phrase
      definitions:
        vi: Tàu chở khách trong thành phố, chạy bằng điện dưới lòng đất.
        zh: 在城市地下行驶的电动载客列车。
        en: An electric city train that runs underground.
      equivalents: {zh: [地铁], en: [subway, metro]}
      examples:
        - vi: Ở Thượng Hải, đi đâu tôi cũng đi tàu điện ngầm.
          zh: 在上海，我去哪儿都坐地铁。
          en: In Shanghai I take the subway everywhere.
  relations:
    related: [tàu, điện, ga]
