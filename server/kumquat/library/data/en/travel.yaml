- headword: car
  reading: kɑr
  frequency_level: 1
  senses:
    - sense_key: automobile
      pos: noun
      definitions:
        en: A road vehicle with four wheels that carries a few people.
        zh: 有四个轮子、可以坐几个人的机动车。
        vi: Loại xe bốn bánh có động cơ, chở được vài người.
      equivalents: {zh: [汽车, 车], vi: [ô tô, xe hơi]}
      examples:
        - en: The car won't start this morning.
          zh: 今天早上车发动不起来了。
          vi: Sáng nay ô tô không nổ máy được.
        - en: You don't need a car in this city.
          zh: 在这座城市不需要汽车。
          vi: Ở thành phố này không cần đến ô tô.
    - sense_key: train_carriage
      pos: noun
      definitions:
        en: One of the joined parts of a train.
        zh: 火车上连在一起的各节之一。
        vi: Một trong các khoang nối nhau của đoàn tàu.
      equivalents: {zh: [车厢], vi: [toa]}
      examples:
        - en: The dining car is at the back of the train.
          zh: 餐车在列车尾部。
          vi: Toa ăn nằm ở cuối đoàn tàu.
  relations:
    collocation: [by car, drive a car, rental car]
    related: [taxi, driver]
- headword: bus
  reading: bʌs
  frequency_level: 2
  senses:
    - sense_key: vehicle
      pos: noun
      definitions:
        en: A large road vehicle that carries many passengers along a route.
        zh: 沿固定路线运送许多乘客的大型汽车。
        vi: Loại xe lớn chở nhiều hành khách theo tuyến.
      equivalents: {zh: [公交车, 公共汽车, 大巴], vi: [xe buýt, xe khách]}
      examples:
        - en: The bus was so crowded that we had to stand.
          zh: 公交车太挤了，我们只好站着。
          vi: Xe buýt đông quá nên chúng tôi phải đứng.
  relations:
    collocation: [bus stop, miss the bus]
    related: [subway, taxi]
- headword: taxi
  reading: ˈtæksi
  frequency_level: 2
  senses:
    - sense_key: hired_car
      pos: noun
      definitions:
        en: A car whose driver you pay to take you somewhere.
        zh: 付钱请司机送你到目的地的汽车。
        vi: Ô tô chở khách theo yêu cầu và tính tiền theo chuyến.
      equivalents: {zh: [出租车], vi: [taxi]}
      examples:
        - en: Do you want to share a taxi downtown?
          zh: 要不要一起打车去市中心？
          vi: Bạn có muốn đi chung taxi vào trung tâm không?
  relations:
    collocation: [take a taxi]
    related: [car, driver]
- headword: train
  reading: treɪn
  frequency_level: 2
  senses:
    - sense_key: rail_vehicle
      pos: noun
      definitions:
        en: A line of joined cars that runs on rails.
        zh: 由多节车厢连成、在铁轨上行驶的交通工具。
        vi: Phương tiện gồm nhiều toa nối nhau, chạy trên đường ray.
      equivalents: {zh: [火车, 列车], vi: [tàu hỏa, xe lửa]}
      examples:
        - en: We took the overnight train to Hue.
          zh: 我们坐夜班火车去了顺化。
          vi: Chúng tôi đi tàu đêm vào Huế.
    - sense_key: practice_or_teach
      pos: verb
      definitions:
        en: To teach or practice the skills needed for a job or sport.
        zh: 传授或练习工作、运动所需的技能。
        vi: Dạy hoặc rèn các kỹ năng cho một nghề hay môn thể thao.
      equivalents: {zh: [训练, 培训], vi: [tập luyện, đào tạo]}
      examples:
        - en: She's training for a marathon.
          zh: 她正在训练，准备跑马拉松。
          vi: Cô ấy đang tập luyện để chạy marathon.
  relations:
    collocation: [train station]
    related: [subway, ticket]
- headword: subway
  reading: ˈsʌbˌweɪ
  frequency_level: 2
  senses:
    - sense_key: metro
      pos: noun
      definitions:
        en: A city railroad that runs mostly under the ground.
        zh: 主要在地下运行的城市铁路。
        vi: Đường sắt đô thị chạy chủ yếu dưới lòng đất.
      equivalents: {zh: [地铁], vi: [tàu điện ngầm]}
      examples:
        - en: Does the subway go all the way to the airport?
          zh: 地铁能直达机场吗？
          vi: Tàu điện ngầm có chạy đến tận sân bay không?
  relations:
    collocation: [subway line]
    related: [train, station]
- headword: plane
  reading: pleɪn
  frequency_level: 2
  senses:
    - sense_key: aircraft
      pos: noun
      definitions:
        en: A flying vehicle with wings and engines.
        zh: 有机翼和发动机、在空中飞行的交通工具。
        vi: Phương tiện có cánh và động cơ, di chuyển trên không.
      equivalents: {zh: [飞机], vi: [máy bay]}
      examples:
        - en: Our plane landed twenty minutes early.
          zh: 我们的飞机提前二十分钟降落了。
          vi: Máy bay của chúng tôi hạ cánh sớm hai mươi phút.
  relations:
    collocation: [plane ticket]
    related: [fly, flight, airport]
- headword: bicycle
  reading: ˈbaɪsɪkəl
  frequency_level: 2
  senses:
    - sense_key: pedal_vehicle
      pos: noun
      definitions:
        en: A vehicle with two wheels that you move by pushing pedals.
        zh: 靠脚踩踏板前进的两轮车。
        vi: Loại xe hai bánh, chạy nhờ sức chân người.
      equivalents: {zh: [自行车], vi: [xe đạp]}
      examples:
        - en: My bicycle has a flat tire.
          zh: 我的自行车轮胎没气了。
          vi: Xe đạp của tôi bị xịt lốp.
  relations:
    collocation: [by bicycle]
    synonym: [bike]
    related: [ride]
- headword: bike
  reading: baɪk
  frequency_level: 2
  senses:
    - sense_key: bicycle
      pos: noun
      definitions:
        en: An everyday word for a bicycle, and sometimes a motorcycle.
        zh: 口语中指脚踏的两轮车，有时也指摩托车。
        vi: Cách gọi thường ngày của xe đạp, đôi khi chỉ cả xe máy.
      equivalents: {zh: [自行车, 单车], vi: [xe đạp]}
      examples:
        - en: Can I bring my bike on the ferry?
          zh: 我可以把自行车带上渡轮吗？
          vi: Tôi mang xe đạp lên phà được không?
  relations:
    collocation: [ride a bike]
    synonym: [bicycle]
    related: [motorcycle]
- headword: motorcycle
  reading: ˈmoʊtɚˌsaɪkəl
  frequency_level: 2
  senses:
    - sense_key: motor_vehicle
      pos: noun
      definitions:
        en: A vehicle with two wheels and an engine.
        zh: 装有发动机的两轮车。
        vi: Loại xe hai bánh chạy bằng động cơ.
      equivalents: {zh: [摩托车], vi: [xe máy, mô tô]}
      examples:
        - en: They crossed Vietnam on an old motorcycle.
          zh: 他们骑着一辆旧摩托车穿越了越南。
          vi: Họ đi xuyên Việt trên một chiếc xe máy cũ.
  relations:
    collocation: [motorcycle helmet]
    related: [bike, ride]
- headword: boat
  reading: boʊt
  frequency_level: 2
  senses:
    - sense_key: small_vessel
      pos: noun
      definitions:
        en: A small vehicle for traveling on water.
        zh: 在水上行驶的小型交通工具。
        vi: Phương tiện nhỏ để đi lại trên mặt nước.
      equivalents: {zh: [船, 小船], vi: [thuyền, ghe]}
      examples:
        - en: Sit still or the boat will tip over!
          zh: 坐着别动，不然船要翻了！
          vi: Ngồi yên kẻo lật thuyền bây giờ!
  relations:
    collocation: [fishing boat]
    related: [ship, river]
- headword: ship
  reading: ʃɪp
  frequency_level: 2
  senses:
    - sense_key: large_vessel
      pos: noun
      definitions:
        en: A large boat that carries people or goods across the sea.
        zh: 在海上运送人或货物的大型交通工具。
        vi: Phương tiện lớn chở người hay hàng hóa trên biển.
      equivalents: {zh: [轮船, 船], vi: [tàu thủy, tàu]}
      examples:
        - en: We watched the ships coming into the harbor.
          zh: 我们看着一艘艘轮船驶进港口。
          vi: Chúng tôi ngắm những con tàu đang vào cảng.
    - sense_key: send_goods
      pos: verb
      definitions:
        en: To send goods to a customer or another place.
        zh: 把货物送往顾客那里或别处。
        vi: Chuyển hàng đến cho khách hay tới nơi khác.
      equivalents: {zh: [发货, 运送], vi: [gửi hàng, vận chuyển]}
      examples:
        - en: We'll ship your order within two days.
          zh: 您的订单我们会在两天内发货。
          vi: Chúng tôi sẽ gửi hàng cho quý khách trong vòng hai ngày.
  relations:
    collocation: [cruise ship]
    related: [boat, sea]
- headword: station
  reading: ˈsteɪʃən
  frequency_level: 2
  senses:
    - sense_key: transport_stop
      pos: noun
      definitions:
        en: A place where trains or buses stop for passengers.
        zh: 火车或汽车停靠、供乘客上下的地方。
        vi: Nơi tàu xe dừng để đón và trả khách.
      equivalents: {zh: [车站, 站], vi: [ga, nhà ga, bến xe]}
      examples:
        - en: Change trains at the next station.
          zh: 在下一站换车。
          vi: Đến ga sau thì đổi tàu.
    - sense_key: service_building
      pos: noun
      definitions:
        en: A place that provides a service, such as fuel or police help.
        zh: 提供加油、警务等某种服务的场所。
        vi: Nơi cung cấp một dịch vụ, như bán xăng hay giữ an ninh.
      equivalents: {zh: [站, 局], vi: [trạm, đồn]}
      examples:
        - en: The nearest gas station is ten miles from here.
          zh: 最近的加油站离这儿十英里。
          vi: Trạm xăng gần nhất cách đây mười dặm.
    - sense_key: broadcaster
      pos: noun
      definitions:
        en: A company that sends out radio or television programs.
        zh: 播出广播或电视节目的机构。
        vi: Cơ quan phát các chương trình phát thanh hay truyền hình.
      equivalents: {zh: [电台, 电视台], vi: [đài, kênh]}
      examples:
        - en: This station plays old love songs all night.
          zh: 这个电台整晚都在放老情歌。
          vi: Đài này phát tình ca xưa suốt đêm.
  relations:
    collocation: [train station]
    related: [stop, airport]
- headword: airport
  reading: ˈɛrˌpɔrt
  frequency_level: 2
  senses:
    - sense_key: air_terminal
      pos: noun
      definitions:
        en: A place where planes take off and land with passengers.
        zh: 供飞机起降和旅客乘机的地方。
        vi: Nơi máy bay cất cánh, hạ cánh và đón khách.
      equivalents: {zh: [机场], vi: [sân bay]}
      examples:
        - en: Be at the airport two hours before your flight.
          zh: 要在起飞前两个小时到机场。
          vi: Hãy có mặt ở sân bay trước giờ bay hai tiếng.
  relations:
    collocation: [airport security]
    related: [plane, flight]
- headword: ticket
  reading: ˈtɪkɪt
  frequency_level: 2
  senses:
    - sense_key: proof_of_payment
      pos: noun
      definitions:
        en: A paper or code showing that you have paid to travel or go in.
        zh: 证明已付钱、可以乘坐或入场的凭证。
        vi: Giấy hay mã chứng nhận đã trả tiền để đi tàu xe hoặc vào cửa.
      equivalents: {zh: [票], vi: [vé]}
      examples:
        - en: Keep your ticket until you leave the station.
          zh: 出站前请保管好车票。
          vi: Hãy giữ vé cho đến khi ra khỏi ga.
    - sense_key: fine_notice
      pos: noun
      definitions:
        en: An official notice that you must pay for breaking a traffic law.
        zh: 因违反交通规则而收到的罚款通知。
        vi: Thông báo phải nộp tiền vì vi phạm luật giao thông.
      equivalents: {zh: [罚单], vi: [giấy phạt]}
      examples:
        - en: He got a ticket for parking on the sidewalk.
          zh: 他把车停在人行道上，吃了一张罚单。
          vi: Anh ấy nhận giấy phạt vì đỗ xe trên vỉa hè.
  relations:
    collocation: [plane ticket, one-way ticket]
    related: [seat, train]
- headword: passport
  reading: ˈpæsˌpɔrt
  frequency_level: 2
  senses:
    - sense_key: travel_document
      pos: noun
      definitions:
        en: An official document that proves who you are when you go abroad.
        zh: 出国时用来证明身份和国籍的证件。
        vi: Giấy tờ chứng minh danh tính và quốc tịch khi ra nước ngoài.
      equivalents: {zh: [护照], vi: [hộ chiếu]}
      examples:
        - en: The officer stamped my passport and smiled.
          zh: 工作人员在我的护照上盖了章，笑了笑。
          vi: Nhân viên đóng dấu vào hộ chiếu của tôi rồi mỉm cười.
  relations:
    collocation: [passport control]
    related: [abroad, travel]
- headword: luggage
  reading: ˈlʌɡɪdʒ
  frequency_level: 2
  senses:
    - sense_key: bags
      pos: noun
      definitions:
        en: The bags and suitcases you take on a trip.
        zh: 出门时带的箱子和包。
        vi: Va li và túi mang theo khi đi xa.
      equivalents: {zh: [行李], vi: [hành lý]}
      examples:
        - en: The airline sent my luggage to the wrong city.
          zh: 航空公司把我的行李运错了城市。
          vi: Hãng bay chuyển hành lý của tôi đến nhầm thành phố.
  relations:
    collocation: [carry-on luggage]
    related: [bag, trip]
- headword: map
  reading: mæp
  frequency_level: 2
  senses:
    - sense_key: area_drawing
      pos: noun
      definitions:
        en: A drawing of an area that shows where places and roads are.
        zh: 标明地点和道路位置的图。
        vi: Hình vẽ một vùng, cho biết vị trí các nơi và đường đi.
      equivalents: {zh: [地图], vi: [bản đồ]}
      examples:
        - en: Can you show me where we are on the map?
          zh: 你能在地图上指一下我们在哪儿吗？
          vi: Bạn chỉ giúp trên bản đồ xem chúng ta đang ở đâu được không?
  relations:
    collocation: [read a map]
    related: [way, road]
- headword: hotel
  reading: hoʊˈtɛl
  frequency_level: 2
  senses:
    - sense_key: lodging
      pos: noun
      definitions:
        en: A building where travelers pay for a room to sleep in.
        zh: 供旅客付费住宿的地方。
        vi: Nơi khách đi xa trả tiền thuê phòng để nghỉ.
      equivalents: {zh: [酒店, 宾馆], vi: [khách sạn]}
      examples:
        - en: Every hotel in town is full this weekend.
          zh: 这个周末城里的酒店全都住满了。
          vi: Cuối tuần này khách sạn nào trong thị trấn cũng kín phòng.
  relations:
    collocation: [hotel room]
    related: [guest, stay]
- headword: travel
  reading: ˈtrævəl
  frequency_level: 2
  senses:
    - sense_key: make_journey
      pos: verb
      definitions:
        en: To go from one place to another, often far away.
        zh: 从一个地方到另一个地方，多指去远处。
        vi: Đi từ nơi này đến nơi khác, thường là đi xa.
      equivalents: {zh: [旅行, 出行], vi: [đi du lịch, đi lại]}
      examples:
        - en: After retiring, they traveled all over Asia.
          zh: 退休以后，他们在亚洲各地旅行。
          vi: Sau khi nghỉ hưu, họ đi du lịch khắp châu Á.
    - sense_key: journeying
      pos: noun
      definitions:
        en: The activity of going to other places.
        zh: 到外地去的活动。
        vi: Hoạt động di chuyển đến những nơi khác.
      equivalents: {zh: [旅行, 出行], vi: [du lịch, việc đi lại]}
      examples:
        - en: My new job involves a lot of travel.
          zh: 我的新工作需要经常出差。
          vi: Công việc mới của tôi phải đi lại nhiều.
  relations:
    collocation: [travel light]
    related: [trip, tourist]
- headword: trip
  reading: trɪp
  frequency_level: 2
  senses:
    - sense_key: journey
      pos: noun
      definitions:
        en: A journey to a place and back again.
        zh: 到某地去再回来的一次行程。
        vi: Một lần đến nơi nào đó rồi trở về.
      equivalents: {zh: [旅行, 行程], vi: [chuyến đi]}
      examples:
        - en: We're planning a trip to the mountains.
          zh: 我们正在计划去山里旅行。
          vi: Chúng tôi đang lên kế hoạch cho chuyến đi lên núi.
    - sense_key: stumble
      pos: verb
      definitions:
        en: To catch your foot on something and lose your balance.
        zh: 脚被东西挡住而失去平衡。
        vi: Vướng chân vào vật gì và mất thăng bằng.
      equivalents: {zh: [绊, 绊倒], vi: [vấp]}
      examples:
        - en: The waiter tripped over a bag.
          zh: 服务员被一个包绊了一下。
          vi: Anh phục vụ vấp phải một cái túi.
  relations:
    collocation: [day trip]
    related: [travel, vacation]
- headword: vacation
  reading: veɪˈkeɪʃən
  frequency_level: 2
  senses:
    - sense_key: time_off
      pos: noun
      definitions:
        en: Time away from work or school for resting or traveling.
        zh: 不上班不上学、用来休息或旅行的一段时间。
        vi: Thời gian không đi làm, đi học để thư giãn hay du lịch.
      equivalents: {zh: [假期, 度假], vi: [kỳ nghỉ]}
      examples:
        - en: I haven't had a real vacation in two years.
          zh: 我已经两年没好好休过假了。
          vi: Hai năm rồi tôi chưa có một kỳ nghỉ đúng nghĩa.
  relations:
    collocation: [on vacation]
    related: [holiday, trip]
- headword: tourist
  reading: ˈtʊrɪst
  frequency_level: 2
  senses:
    - sense_key: visitor
      pos: noun
      definitions:
        en: Someone who is visiting a place for pleasure.
        zh: 到某地游玩的人。
        vi: Người đến một nơi để tham quan, vui chơi.
      equivalents: {zh: [游客], vi: [khách du lịch, du khách]}
      examples:
        - en: A tourist asked me the way to the temple.
          zh: 一位游客问我去寺庙怎么走。
          vi: Một du khách hỏi tôi đường đến ngôi chùa.
  relations:
    collocation: [tourist attraction]
    related: [travel, visit]
- headword: flight
  reading: flaɪt
  frequency_level: 2
  senses:
    - sense_key: air_journey
      pos: noun
      definitions:
        en: A journey by plane, or the plane that makes it.
        zh: 一次坐飞机的行程，也指执行这次行程的飞机。
        vi: Một lượt di chuyển bằng máy bay.
      equivalents: {zh: [航班], vi: [chuyến bay]}
      examples:
        - en: All flights are delayed because of fog.
          zh: 因为有雾，所有航班都延误了。
          vi: Mọi chuyến bay đều bị hoãn vì sương mù.
    - sense_key: stair_section
      pos: noun
      definitions:
        en: A set of stairs between two levels.
        zh: 两层之间的一段台阶。
        vi: Dãy bậc thang giữa hai tầng.
      equivalents: {zh: [一段楼梯], vi: [nhịp cầu thang]}
      examples:
        - en: We carried the fridge up three flights of stairs.
          zh: 我们抬着冰箱爬了三段楼梯。
          vi: Chúng tôi khiêng tủ lạnh lên ba nhịp cầu thang.
  relations:
    collocation: [direct flight]
    related: [fly, plane]
- headword: drive
  reading: draɪv
  frequency_level: 2
  senses:
    - sense_key: operate_vehicle
      pos: verb
      definitions:
        en: To control a car or other vehicle as it moves.
        zh: 操纵汽车等行驶。
        vi: Điều khiển cho ô tô hay xe khác chạy.
      equivalents: {zh: [开车, 驾驶], vi: [lái xe, lái]}
      examples:
        - en: I don't like driving at night.
          zh: 我不喜欢晚上开车。
          vi: Tôi không thích lái xe ban đêm.
    - sense_key: take_by_car
      pos: verb
      definitions:
        en: To take someone somewhere in a car.
        zh: 用汽车把人带到某处。
        vi: Đưa ai đến đâu bằng ô tô.
      equivalents: {zh: [开车送], vi: [chở]}
      examples:
        - en: A coworker drove me to the hospital.
          zh: 一位同事开车送我去了医院。
          vi: Một đồng nghiệp đã chở tôi đến bệnh viện.
    - sense_key: car_journey
      pos: noun
      definitions:
        en: A journey in a car.
        zh: 坐汽车走的一段路。
        vi: Một chặng đi bằng ô tô.
      equivalents: {zh: [车程], vi: [chặng lái xe]}
      examples:
        - en: The coast is a three-hour drive from here.
          zh: 从这里到海边有三个小时车程。
          vi: Từ đây ra biển mất ba tiếng lái xe.
    - sense_key: cause_state
      pos: verb
      definitions:
        en: To push someone into a bad state of mind.
        zh: 使某人陷入难以忍受的情绪。
        vi: Đẩy ai vào một tâm trạng khó chịu.
      equivalents: {zh: [逼, 使], vi: [khiến, làm cho]}
      examples:
        - en: That dripping faucet is driving me crazy.
          zh: 那个水龙头一直滴水，快把我逼疯了。
          vi: Cái vòi nước cứ nhỏ giọt làm tôi phát điên.
  relations:
    collocation: [drive a car]
    related: [driver, ride]
- headword: ride
  reading: raɪd
  frequency_level: 2
  senses:
    - sense_key: sit_and_control
      pos: verb
      definitions:
        en: To sit on a bike, motorcycle or horse and control it.
        zh: 跨坐在车或马上并控制它前进。
        vi: Ngồi trên xe hai bánh hay lưng ngựa và điều khiển nó.
      equivalents: {zh: [骑], vi: [cưỡi, đi, lái]}
      examples:
        - en: We rode horses across the grassland.
          zh: 我们骑着马穿过草原。
          vi: Chúng tôi cưỡi ngựa băng qua thảo nguyên.
    - sense_key: be_passenger
      pos: verb
      definitions:
        en: To travel in a vehicle as a passenger.
        zh: 作为乘客搭交通工具。
        vi: Di chuyển trên xe với tư cách hành khách.
      equivalents: {zh: [坐, 乘坐], vi: [đi, ngồi]}
      examples:
        - en: Small children should ride in the back seat.
          zh: 小孩子应该坐在后座。
          vi: Trẻ nhỏ nên ngồi ở ghế sau.
    - sense_key: lift
      pos: noun
      definitions:
        en: A short trip in or on a vehicle.
        zh: 坐车或骑车走的一小段路。
        vi: Một chặng ngắn đi bằng xe.
      equivalents: {zh: [搭车, 一程], vi: [chuyến xe, đi nhờ]}
      examples:
        - en: Do you need a ride home?
          zh: 你要搭车回家吗？
          vi: Bạn có cần đi nhờ xe về nhà không?
    - sense_key: amusement
      pos: noun
      definitions:
        en: A large machine at a fair or a park that moves people around for fun.
        zh: 游乐场里供人乘坐玩耍的大型设备。
        vi: Thiết bị lớn ở khu vui chơi mà người ta ngồi lên để giải trí.
      equivalents: {zh: [游乐项目], vi: [trò chơi]}
      examples:
        - en: You're not tall enough for this ride yet.
          zh: 你的个子还不够高，不能玩这个项目。
          vi: Con chưa đủ cao để chơi trò này đâu.
  relations:
    collocation: [ride a bike]
    related: [drive, horse]
- headword: fly
  reading: flaɪ
  frequency_level: 2
  senses:
    - sense_key: move_through_air
      pos: verb
      definitions:
        en: To move through the air on wings.
        zh: 靠翅膀在空中移动。
        vi: Di chuyển trên không nhờ đôi cánh.
      equivalents: {zh: [飞], vi: [bay]}
      examples:
        - en: A butterfly flew into the kitchen.
          zh: 一只蝴蝶飞进了厨房。
          vi: Một con bướm bay vào bếp.
    - sense_key: travel_by_plane
      pos: verb
      definitions:
        en: To go somewhere in a plane.
        zh: 乘航班去某地。
        vi: Đến nơi nào đó bằng đường hàng không.
      equivalents: {zh: [坐飞机], vi: [đi máy bay, bay]}
      examples:
        - en: Are you flying or taking the train?
          zh: 你坐飞机还是坐火车？
          vi: Bạn đi máy bay hay đi tàu?
    - sense_key: insect
      pos: noun
      definitions:
        en: A small insect with two wings that often lands on food.
        zh: 有两只翅膀、常落在食物上的小昆虫。
        vi: Côn trùng nhỏ có hai cánh, hay đậu vào thức ăn.
      equivalents: {zh: [苍蝇], vi: [ruồi]}
      examples:
        - en: Cover the food to keep the flies off.
          zh: 把饭菜盖上，别招苍蝇。
          vi: Đậy thức ăn lại cho ruồi khỏi đậu.
  relations:
    collocation: [fly away]
    related: [flight, bird]
- headword: arrive
  reading: əˈraɪv
  frequency_level: 2
  senses:
    - sense_key: reach_place
      pos: verb
      definitions:
        en: To reach a place at the end of a journey.
        zh: 走完路程，来到某个地方。
        vi: Có mặt ở một nơi khi kết thúc hành trình.
      equivalents: {zh: [到, 到达], vi: [đến, tới nơi]}
      examples:
        - en: It was already dark when we arrived.
          zh: 我们到的时候天已经黑了。
          vi: Lúc chúng tôi đến nơi thì trời đã tối.
  relations:
    collocation: [arrive safely]
    antonym: [leave]
    related: [come]
- headword: return
  reading: rɪˈtɝn
  frequency_level: 2
  senses:
    - sense_key: go_back
      pos: verb
      definitions:
        en: To go or come to a place where you were before.
        zh: 再到原来待过的地方。
        vi: Lại đến nơi mình đã ở trước đó.
      equivalents: {zh: [回, 返回], vi: [trở về, quay lại]}
      examples:
        - en: She returned to her hometown after ten years abroad.
          zh: 在国外待了十年后，她回到了家乡。
          vi: Sau mười năm ở nước ngoài, chị ấy trở về quê.
    - sense_key: give_back
      pos: verb
      definitions:
        en: To give or send something back.
        zh: 把东西交回原处或原主。
        vi: Đưa hay gửi vật gì về chỗ cũ, chủ cũ.
      equivalents: {zh: [还, 退], vi: [trả lại]}
      examples:
        - en: Please return the car with a full tank.
          zh: 还车时请加满油。
          vi: Vui lòng đổ đầy xăng khi trả xe.
    - sense_key: arrival_back
      pos: noun
      definitions:
        en: The act of going or coming back to a place.
        zh: 回到原来的地方这件事。
        vi: Việc đến lại nơi mình đã rời đi.
      equivalents: {zh: [返回, 归来], vi: [sự trở về, lượt về]}
      examples:
        - en: The storm delayed our return by two days.
          zh: 因为暴风雨，我们晚了两天才返回。
          vi: Cơn bão làm chuyến về của chúng tôi chậm mất hai ngày.
  relations:
    collocation: [return home]
    synonym: [come back, give back]
    antonym: [leave]
- headword: stop
  reading: stɑp
  frequency_level: 1
  senses:
    - sense_key: cease_moving
      pos: verb
      definitions:
        en: To no longer move or continue.
        zh: 不再移动或不再进行。
        vi: Không di chuyển hay tiếp diễn nữa.
      equivalents: {zh: [停, 停止], vi: [dừng, ngừng]}
      examples:
        - en: Could you stop at the next corner?
          zh: 能在下一个路口停一下吗？
          vi: Anh dừng ở góc phố phía trước được không?
        - en: My watch has stopped again.
          zh: 我的手表又停了。
          vi: Đồng hồ của tôi lại ngừng chạy rồi.
    - sense_key: quit_activity
      pos: verb
      definitions:
        en: To no longer do something that you were doing.
        zh: 不再继续做原来在做的事。
        vi: Không tiếp tục làm việc mình đang làm nữa.
      equivalents: {zh: [停止, 不再], vi: [ngừng, thôi]}
      examples:
        - en: The baby stopped crying as soon as I picked her up.
          zh: 我一抱起宝宝，她就不哭了。
          vi: Tôi vừa bế lên là con bé thôi khóc.
    - sense_key: prevent
      pos: verb
      definitions:
        en: To keep someone from doing something.
        zh: 不让别人做某事。
        vi: Không để ai làm việc gì.
      equivalents: {zh: [阻止, 拦], vi: [ngăn, cản]}
      examples:
        - en: A guard stopped us from going in.
          zh: 保安拦住我们，不让进去。
          vi: Bảo vệ ngăn không cho chúng tôi vào.
    - sense_key: stopping_place
      pos: noun
      definitions:
        en: A place where a bus or train lets people on and off.
        zh: 公交车或火车让人上下的地点。
        vi: Điểm tàu xe đỗ cho khách lên xuống.
      equivalents: {zh: [站], vi: [trạm, điểm dừng]}
      examples:
        - en: The museum is three stops from here.
          zh: 博物馆离这儿有三站。
          vi: Bảo tàng cách đây ba trạm.
  relations:
    collocation: [bus stop, stop by, next stop]
    antonym: [start, continue]
- headword: wait
  reading: weɪt
  frequency_level: 1
  senses:
    - sense_key: stay_until
      pos: verb
      definitions:
        en: To stay or delay until someone comes or something happens.
        zh: 待着不行动，直到某人到来或某事发生。
        vi: Ở yên hay hoãn lại cho đến khi ai tới hoặc việc gì xảy ra.
      equivalents: {zh: [等, 等待], vi: [đợi, chờ]}
      examples:
        - en: Wait here while I get the tickets.
          zh: 你在这儿等着，我去买票。
          vi: Đợi ở đây nhé, tôi đi mua vé.
        - en: Have you been waiting long?
          zh: 你等了很久吗？
          vi: Bạn chờ lâu chưa?
    - sense_key: waiting_period
      pos: noun
      definitions:
        en: The time you spend before something can happen.
        zh: 事情开始以前要耗去的那段时间。
        vi: Khoảng thời gian phải bỏ ra trước khi việc gì diễn ra.
      equivalents: {zh: [等待时间], vi: [thời gian chờ]}
      examples:
        - en: There's a forty-minute wait for a table.
          zh: 等位要四十分钟。
          vi: Phải chờ bốn mươi phút mới có bàn.
  relations:
    collocation: [wait for, wait in line, can't wait]
    related: [stay, late]
- headword: stay
  reading: steɪ
  frequency_level: 2
  senses:
    - sense_key: remain_in_place
      pos: verb
      definitions:
        en: To remain in a place instead of leaving.
        zh: 继续在某处，不离开。
        vi: Vẫn ở một chỗ, không rời đi.
      equivalents: {zh: [留下, 待], vi: [ở lại]}
      examples:
        - en: Can you stay for dinner?
          zh: 你能留下来吃晚饭吗？
          vi: Bạn ở lại ăn tối được không?
    - sense_key: lodge
      pos: verb
      definitions:
        en: To live somewhere for a short time as a guest.
        zh: 作为客人在某处短期生活。
        vi: Sống tạm ở đâu một thời gian ngắn với tư cách khách.
      equivalents: {zh: [住, 暂住], vi: [ở, trọ]}
      examples:
        - en: How many nights will you be staying?
          zh: 您要住几晚？
          vi: Anh sẽ ở mấy đêm ạ?
    - sense_key: remain_in_state
      pos: verb
      definitions:
        en: To continue to be in the same state.
        zh: 使某种状态不改变。
        vi: Tiếp tục ở nguyên một trạng thái.
      equivalents: {zh: [保持], vi: [giữ]}
      examples:
        - en: I drank coffee to stay awake.
          zh: 我喝咖啡来保持清醒。
          vi: Tôi uống cà phê để giữ tỉnh táo.
    - sense_key: visit_period
      pos: noun
      definitions:
        en: A period of time that you spend somewhere as a guest or a visitor.
        zh: 作为客人或游客在某处度过的一段时间。
        vi: Quãng thời gian một người ở đâu đó với tư cách khách.
      equivalents: {zh: [停留, 逗留], vi: [thời gian lưu trú, kỳ nghỉ]}
      examples:
        - en: We'd like to extend our stay by one night.
          zh: 我们想再多住一晚。
          vi: Chúng tôi muốn ở thêm một đêm nữa.
  relations:
    collocation: [stay overnight]
    antonym: [leave]
    related: [live, hotel]
- headword: turn
  reading: tɝn
  frequency_level: 2
  senses:
    - sense_key: change_direction
      pos: verb
      definitions:
        en: To start moving or facing in a different direction.
        zh: 改变行进或面对的方向。
        vi: Đổi hướng đi hay hướng nhìn.
      equivalents: {zh: [转, 拐], vi: [rẽ, quay]}
      examples:
        - en: The truck turned into a narrow lane.
          zh: 卡车拐进了一条窄巷。
          vi: Chiếc xe tải rẽ vào một ngõ hẹp.
    - sense_key: rotate
      pos: verb
      definitions:
        en: To move something around its center.
        zh: 使东西绕着中心运动。
        vi: Làm vật chuyển động quanh tâm của nó.
      equivalents: {zh: [转动, 拧], vi: [xoay, vặn]}
      examples:
        - en: Turn the key twice to lock it.
          zh: 把钥匙转两圈就锁上了。
          vi: Xoay chìa hai vòng là khóa được.
    - sense_key: become
      pos: verb
      definitions:
        en: To change to a new color, state or age.
        zh: 成为新的颜色、状态或到某个年龄。
        vi: Đổi sang màu, trạng thái hay tuổi mới.
      equivalents: {zh: [变, 变成], vi: [chuyển sang, trở nên]}
      examples:
        - en: His face turned red when she smiled at him.
          zh: 她冲他一笑，他的脸就红了。
          vi: Thấy cô ấy cười với mình, cậu ấy đỏ bừng mặt.
    - sense_key: opportunity
      pos: noun
      definitions:
        en: The time when you get to do something that people do one after another.
        zh: 按次序该某人做事的机会。
        vi: Lần một người được làm việc gì theo thứ tự.
      equivalents: {zh: [轮到], vi: [lượt]}
      examples:
        - en: Roll the dice. It's your turn.
          zh: 掷骰子吧，轮到你了。
          vi: Đổ xúc xắc đi, đến lượt bạn rồi.
    - sense_key: road_turn
      pos: noun
      definitions:
        en: A change of direction, or a place where you can go left or right.
        zh: 方向的改变，也指可以向左或向右走的地方。
        vi: Sự đổi hướng đi, hoặc nơi có thể đi sang trái hay sang phải.
      equivalents: {zh: [转弯, 路口], vi: [chỗ rẽ, khúc cua]}
      examples:
        - en: I think we just missed our turn.
          zh: 我们好像刚错过了该拐弯的路口。
          vi: Hình như mình vừa đi quá chỗ rẽ rồi.
  relations:
    collocation: [turn around, turn left, turn right]
    related: [corner, change]
- headword: cross
  reading: krɔs
  frequency_level: 2
  senses:
    - sense_key: go_across
      pos: verb
      definitions:
        en: To go from one side of something to the other.
        zh: 从一边到另一边。
        vi: Đi từ bên này sang bên kia.
      equivalents: {zh: [穿过, 过], vi: [băng qua, qua]}
      examples:
        - en: We crossed the border at dawn.
          zh: 我们在黎明时过了边境。
          vi: Chúng tôi qua biên giới lúc rạng sáng.
    - sense_key: shape
      pos: noun
      definitions:
        en: A shape made of two lines that pass through each other.
        zh: 两条线相交形成的图形。
        vi: Hình gồm hai đường cắt nhau.
      equivalents: {zh: [十字, 叉], vi: [chữ thập, dấu chéo]}
      examples:
        - en: The pharmacy has a green cross above the door.
          zh: 药店门上有一个绿色的十字。
          vi: Hiệu thuốc có hình chữ thập xanh lá phía trên cửa.
  relations:
    collocation: [cross the street]
    related: [across, bridge]
- headword: follow
  reading: ˈfɑloʊ
  frequency_level: 2
  senses:
    - sense_key: go_behind
      pos: verb
      definitions:
        en: To go behind someone or along a path.
        zh: 在别人后面走，或顺着路走。
        vi: Đi sau ai hoặc đi dọc một lối.
      equivalents: {zh: [跟着, 沿着], vi: [đi theo]}
      examples:
        - en: Follow me. I know a shortcut.
          zh: 跟我来，我知道一条近路。
          vi: Đi theo tôi, tôi biết đường tắt.
    - sense_key: obey
      pos: verb
      definitions:
        en: To do what advice or instructions tell you.
        zh: 照着建议或说明去做。
        vi: Thực hiện đúng lời khuyên hay hướng dẫn.
      equivalents: {zh: [按照, 遵守], vi: [làm theo]}
      examples:
        - en: I followed the recipe exactly.
          zh: 我完全是按照菜谱做的。
          vi: Tôi đã làm theo đúng công thức.
    - sense_key: come_after
      pos: verb
      definitions:
        en: To happen or come after something else.
        zh: 在另一件事之后发生或出现。
        vi: Xảy ra hoặc xuất hiện sau một việc khác.
      equivalents: {zh: [接着, 随后], vi: [tiếp theo, theo sau]}
      examples:
        - en: The ceremony will be followed by lunch.
          zh: 仪式结束后接着吃午饭。
          vi: Tiếp theo buổi lễ sẽ là bữa trưa.
    - sense_key: understand
      pos: verb
      definitions:
        en: To understand something as it is being told.
        zh: 随着讲述理解内容。
        vi: Hiểu được nội dung trong lúc nó đang diễn ra.
      equivalents: {zh: [听懂, 跟上], vi: [theo kịp]}
      examples:
        - en: I couldn't follow the movie without subtitles.
          zh: 没有字幕，我跟不上电影的情节。
          vi: Không có phụ đề thì tôi không theo kịp bộ phim.
    - sense_key: subscribe
      pos: verb
      definitions:
        en: To keep up with someone's news or online posts.
        zh: 持续留意某人的消息或网上动态。
        vi: Thường xuyên xem tin tức hay bài đăng của ai.
      equivalents: {zh: [关注], vi: [theo dõi]}
      examples:
        - en: Thousands of people follow her cooking channel.
          zh: 好几千人关注她的美食频道。
          vi: Hàng nghìn người theo dõi kênh nấu ăn của cô ấy.
  relations:
    collocation: [follow the signs, follow the rules]
    related: [behind]
- headword: miss
  reading: mɪs
  frequency_level: 2
  senses:
    - sense_key: be_too_late
      pos: verb
      definitions:
        en: To be too late for something, or fail to be there for it.
        zh: 因为迟到或不在场而没赶上。
        vi: Không kịp hoặc không có mặt khi việc gì diễn ra.
      equivalents: {zh: [错过, 没赶上], vi: [lỡ, bỏ lỡ]}
      examples:
        - en: We missed the start of the concert.
          zh: 我们错过了音乐会的开头。
          vi: Chúng tôi bỏ lỡ phần đầu buổi hòa nhạc.
    - sense_key: long_for
      pos: verb
      definitions:
        en: To feel sad because someone or something is not with you.
        zh: 因某人或某物不在身边而挂念。
        vi: Thấy buồn và nghĩ đến ai hay cái gì đang ở xa.
      equivalents: {zh: [想念, 想], vi: [nhớ]}
      examples:
        - en: I really miss my mother's cooking.
          zh: 我很想念妈妈做的菜。
          vi: Tôi nhớ cơm mẹ nấu lắm.
    - sense_key: fail_to_hit
      pos: verb
      definitions:
        en: To fail to hit or catch what you aimed at.
        zh: 没有击中或接住目标。
        vi: Không trúng hay không bắt được thứ mình nhắm.
      equivalents: {zh: [没打中], vi: [trượt, hụt]}
      examples:
        - en: He swung at the ball and missed.
          zh: 他挥棒击球，可是没打中。
          vi: Cậu ấy vung gậy đánh bóng nhưng bị hụt.
    - sense_key: fail_to_notice
      pos: verb
      definitions:
        en: To fail to see, hear or notice something.
        zh: 没有看见、听见或留意到某事物。
        vi: Không nhìn thấy, nghe thấy hay để ý đến điều gì.
      equivalents: {zh: [漏掉, 没注意到], vi: [bỏ sót, không thấy]}
      examples:
        - en: You missed a question on the back of the page.
          zh: 你漏掉了背面的一道题。
          vi: Em bỏ sót một câu ở mặt sau rồi.
    - sense_key: title
      pos: noun
      definitions:
        en: A polite word for a girl or an unmarried woman, with a capital letter before a name.
        zh: 对女孩或未婚女子的礼貌称呼，用在姓名前时首字母大写。
        vi: Từ lịch sự để gọi cô gái hay phụ nữ chưa chồng, viết hoa khi đứng trước họ tên.
      equivalents: {zh: [小姐], vi: [cô]}
      examples:
        - en: Miss Chen, the doctor will see you now.
          zh: 陈小姐，医生请您现在进去。
          vi: Cô Trần, mời cô vào gặp bác sĩ.
  relations:
    collocation: [miss the bus]
    antonym: [catch]
    related: [late]
- headword: road
  reading: roʊd
  frequency_level: 2
  senses:
    - sense_key: route_for_vehicles
      pos: noun
      definitions:
        en: A long hard surface built for vehicles to travel on.
        zh: 修来供车辆通行的地面。
        vi: Lối được làm cho xe cộ đi lại.
      equivalents: {zh: [路, 公路], vi: [đường, con đường]}
      examples:
        - en: The road to the village is steep and narrow.
          zh: 去村里的路又陡又窄。
          vi: Đường vào làng vừa dốc vừa hẹp.
  relations:
    collocation: [road trip]
    related: [street, way]
- headword: street
  reading: strit
  frequency_level: 2
  senses:
    - sense_key: town_road
      pos: noun
      definitions:
        en: A road in a town with buildings along it.
        zh: 城镇里两边有房屋的道路。
        vi: Con đường trong đô thị, hai bên có nhà cửa.
      equivalents: {zh: [街, 街道], vi: [phố, đường phố]}
      examples:
        - en: This street is closed to cars on weekends.
          zh: 这条街周末禁止汽车通行。
          vi: Cuối tuần phố này cấm ô tô.
  relations:
    collocation: [cross the street, street food]
    related: [road, address]
- headword: bridge
  reading: brɪdʒ
  frequency_level: 2
  senses:
    - sense_key: crossing_structure
      pos: noun
      definitions:
        en: A structure that carries a road or path over a river or gap.
        zh: 架在河面或空中供通行的建筑。
        vi: Công trình bắc qua sông hay chỗ trũng để đi lại.
      equivalents: {zh: [桥], vi: [cầu]}
      examples:
        - en: The new bridge saves us half an hour.
          zh: 新桥让我们少走半个小时。
          vi: Cây cầu mới giúp chúng tôi đỡ được nửa tiếng.
  relations:
    collocation: [pedestrian bridge]
    related: [river, cross]
- headword: traffic
  reading: ˈtræfɪk
  frequency_level: 2
  senses:
    - sense_key: vehicles
      pos: noun
      definitions:
        en: All the vehicles moving along the roads in an area.
        zh: 道路上来往的车辆。
        vi: Toàn bộ phương tiện đang đi lại trên đường.
      equivalents: {zh: [交通, 车流], vi: [giao thông, xe cộ]}
      examples:
        - en: There's hardly any traffic before six.
          zh: 六点以前路上几乎没有车。
          vi: Trước sáu giờ hầu như không có xe cộ.
  relations:
    collocation: [traffic jam, traffic light]
    related: [road, car]
- headword: way
  reading: weɪ
  frequency_level: 1
  senses:
    - sense_key: method
      pos: noun
      definitions:
        en: How something is done.
        zh: 做某件事所用的办法。
        vi: Lối làm một việc gì.
      equivalents: {zh: [方法, 方式], vi: [cách]}
      examples:
        - en: What's the best way to learn new words?
          zh: 记生词最好的方法是什么？
          vi: Cách học từ mới tốt nhất là gì?
        - en: I like the way she tells stories.
          zh: 我喜欢她讲故事的方式。
          vi: Tôi thích cách cô ấy kể chuyện.
    - sense_key: route
      pos: noun
      definitions:
        en: The route or direction that leads to a place.
        zh: 通往某处的路线或方向。
        vi: Lối hay phía dẫn đến một nơi.
      equivalents: {zh: [路, 方向], vi: [đường, hướng]}
      examples:
        - en: Is this the way to the beach?
          zh: 这是去海滩的路吗？
          vi: Đây có phải đường ra bãi biển không?
    - sense_key: distance
      pos: noun
      definitions:
        en: The distance from one place to another.
        zh: 两地之间的远近。
        vi: Khoảng cách từ nơi này đến nơi khác.
      equivalents: {zh: [路程], vi: [quãng đường]}
      examples:
        - en: We still have a long way to go.
          zh: 我们还有很长的路要走。
          vi: Chúng ta còn một quãng đường dài phải đi.
    - sense_key: respect
      pos: noun
      definitions:
        en: One part or view of a situation that you are thinking about.
        zh: 看待一件事的某个角度。
        vi: Một góc độ để nhìn nhận sự việc.
      equivalents: {zh: [方面], vi: [mặt, phương diện]}
      examples:
        - en: In many ways, she's just like her father.
          zh: 她在很多方面都跟她爸爸一模一样。
          vi: Về nhiều mặt, cô ấy giống hệt bố.
  relations:
    collocation: [on the way, in the way, all the way, this way]
    related: [road, how]
- headword: far
  reading: fɑr
  frequency_level: 2
  senses:
    - sense_key: distant
      pos: adverb
      definitions:
        en: At or to a long distance.
        zh: 距离长。
        vi: Ở hoặc tới một khoảng cách lớn.
      equivalents: {zh: [远], vi: [xa]}
      examples:
        - en: Don't swim too far from the shore.
          zh: 别游得离岸太远。
          vi: Đừng bơi xa bờ quá.
    - sense_key: more_distant
      pos: adjective
      definitions:
        en: At the greatest distance from you, or a long way off.
        zh: 离自己最远或距离很长的。
        vi: Nằm cách mình nhiều nhất hoặc cách một quãng dài.
      equivalents: {zh: [远, 远处], vi: [xa, đằng kia]}
      examples:
        - en: A light was flashing on the far side of the bay.
          zh: 海湾远处的那一头有灯光在闪。
          vi: Có ánh đèn nhấp nháy ở phía xa bên kia vịnh.
    - sense_key: by_much
      pos: adverb
      definitions:
        en: Used in comparisons to mean by a large amount.
        zh: 用于比较，表示差别很大。
        vi: Dùng khi so sánh để chỉ mức chênh lệch lớn.
      equivalents: {zh: [远远, 得多], vi: [hơn nhiều]}
      examples:
        - en: The train is far more comfortable than the bus.
          zh: 火车比大巴舒服得多。
          vi: Đi tàu thoải mái hơn xe khách nhiều.
  relations:
    collocation: [how far, so far]
    antonym: [near, close]
- headword: near
  reading: nɪr
  frequency_level: 2
  senses:
    - sense_key: close_to
      pos: preposition
      definitions:
        en: Only a short distance from.
        zh: 表示离某处不远。
        vi: Chỉ vị trí cách nơi nào đó không xa.
      equivalents: {zh: [附近, 靠近], vi: [gần]}
      examples:
        - en: Try to park near the exit.
          zh: 尽量把车停在出口附近。
          vi: Cố đỗ xe gần lối ra nhé.
    - sense_key: not_distant
      pos: adjective
      definitions:
        en: Not far away in space or time.
        zh: 空间或时间上相隔很短的。
        vi: Không còn cách bao xa hay bao lâu.
      equivalents: {zh: [近, 临近], vi: [gần]}
      examples:
        - en: The shops get busy when the holidays are near.
          zh: 假期临近时，商店就忙起来了。
          vi: Gần đến ngày lễ là các cửa hàng đông khách.
  relations:
    collocation: [near here]
    synonym: [close]
    antonym: [far]
- headword: fast
  reading: fæst
  frequency_level: 2
  senses:
    - sense_key: high_speed
      pos: adjective
      definitions:
        en: Moving or working at high speed.
        zh: 速度高的。
        vi: Có tốc độ cao.
      equivalents: {zh: [快], vi: [nhanh]}
      examples:
        - en: The internet here is really fast.
          zh: 这里的网速真快。
          vi: Mạng ở đây nhanh thật.
    - sense_key: quickly
      pos: adverb
      definitions:
        en: At high speed, or in a short time.
        zh: 以很高的速度，或在很短的时间内。
        vi: Với tốc độ cao, hoặc trong thời gian ngắn.
      equivalents: {zh: [快, 迅速], vi: [nhanh, mau]}
      examples:
        - en: You'll get hiccups if you eat so fast.
          zh: 吃这么快会打嗝的。
          vi: Ăn nhanh thế là bị nấc đấy.
    - sense_key: ahead_of_time
      pos: adjective
      definitions:
        en: Of a clock, showing a time later than the real time.
        zh: 指钟表走在实际时间的前面。
        vi: Nói về đồng hồ chạy trước giờ thực.
      equivalents: {zh: [快], vi: [nhanh]}
      examples:
        - en: Don't panic. The kitchen clock is ten minutes fast.
          zh: 别慌，厨房的钟快了十分钟。
          vi: Đừng cuống, đồng hồ trong bếp nhanh mười phút đấy.
  relations:
    collocation: [fast lane, fast food]
    synonym: [quick]
    antonym: [slow]
- headword: slow
  reading: sloʊ
  frequency_level: 2
  senses:
    - sense_key: low_speed
      pos: adjective
      definitions:
        en: Moving at low speed or taking a long time.
        zh: 速度低或花的时间长。
        vi: Có tốc độ thấp hoặc mất nhiều thời gian.
      equivalents: {zh: [慢], vi: [chậm]}
      examples:
        - en: The food is good, but the service is slow.
          zh: 菜不错，就是上得慢。
          vi: Đồ ăn ngon nhưng phục vụ chậm.
    - sense_key: behind_time
      pos: adjective
      definitions:
        en: Of a clock, showing a time earlier than the real time.
        zh: 指钟表落在实际时间的后面。
        vi: Nói về đồng hồ chạy sau giờ thực.
      equivalents: {zh: [慢], vi: [chậm]}
      examples:
        - en: Is it noon already? My watch must be slow.
          zh: 已经中午了？我的表肯定慢了。
          vi: Đã mười hai giờ rồi à? Chắc đồng hồ của tôi bị chậm.
    - sense_key: reduce_speed
      pos: verb
      definitions:
        en: To begin to move less quickly, or to make something do this.
        zh: 速度降下来，或使速度降下来。
        vi: Giảm tốc độ, hoặc làm cho thứ gì giảm tốc độ.
      equivalents: {zh: [放慢, 减速], vi: [chậm lại, làm chậm]}
      examples:
        - en: The train slowed as it neared the bridge.
          zh: 火车快到大桥时放慢了速度。
          vi: Gần đến cầu, đoàn tàu chạy chậm lại.
  relations:
    collocation: [slow down]
    antonym: [fast, quick]
    related: [slowly]
- headword: seat
  reading: sit
  frequency_level: 2
  senses:
    - sense_key: place_to_sit
      pos: noun
      definitions:
        en: A place where one person can sit.
        zh: 供一个人坐的位子。
        vi: Nơi dành cho một người ngồi.
      equivalents: {zh: [座位], vi: [chỗ ngồi, ghế]}
      examples:
        - en: Would you mind changing seats with me?
          zh: 您介意跟我换一下座位吗？
          vi: Anh đổi chỗ ngồi với tôi được không?
  relations:
    collocation: [seat belt, window seat]
    related: [chair, sit]
- headword: get on
  reading: ɡɛt ˈɑn
  frequency_level: 2
  senses:
    - sense_key: board
      pos: verb
      definitions:
        en: To go onto a bus, train, plane or bike.
        zh: 登上交通工具。
        vi: Bước hay ngồi lên một phương tiện.
      equivalents: {zh: [上车, 上], vi: [lên xe, lên]}
      examples:
        - en: Have your fare ready before you get on.
          zh: 上车前请准备好车费。
          vi: Hãy chuẩn bị sẵn tiền vé trước khi lên xe.
  relations:
    collocation: [get on the bus]
    antonym: [get off]
- headword: get off
  reading: ɡɛt ˈɔf
  frequency_level: 2
  senses:
    - sense_key: alight
      pos: verb
      definitions:
        en: To leave a bus, train, plane or bike.
        zh: 从交通工具上下来。
        vi: Rời khỏi một phương tiện.
      equivalents: {zh: [下车, 下], vi: [xuống xe, xuống]}
      examples:
        - en: Where do I get off for the night market?
          zh: 去夜市要在哪儿下车？
          vi: Đi chợ đêm thì tôi xuống ở đâu?
    - sense_key: finish_work
      pos: verb
      definitions:
        en: To finish work for the day.
        zh: 结束一天的工作。
        vi: Kết thúc ngày làm việc.
      equivalents: {zh: [下班], vi: [tan làm]}
      examples:
        - en: I get off at five on Fridays.
          zh: 我星期五五点下班。
          vi: Thứ Sáu tôi tan làm lúc năm giờ.
  relations:
    collocation: [get off the train]
    antonym: [get on]
- headword: pick up
  reading: pɪk ˈʌp
  frequency_level: 2
  senses:
    - sense_key: lift
      pos: verb
      definitions:
        en: To lift something from the ground or a surface.
        zh: 把东西从地上或台面上取起来。
        vi: Lấy vật gì lên khỏi mặt đất hay mặt bàn.
      equivalents: {zh: [捡起, 拿起], vi: [nhặt, cầm lên]}
      examples:
        - en: She bent down to pick up a coin.
          zh: 她弯腰捡起一枚硬币。
          vi: Cô bé cúi xuống nhặt một đồng xu.
    - sense_key: collect
      pos: verb
      definitions:
        en: To go and get someone or something that is waiting for you.
        zh: 去把等着的人或东西带走。
        vi: Đến chỗ người hay vật đang chờ để đưa đi.
      equivalents: {zh: [接, 取], vi: [đón, lấy]}
      examples:
        - en: Who's picking up the kids today?
          zh: 今天谁去接孩子？
          vi: Hôm nay ai đi đón con?
    - sense_key: learn_informally
      pos: verb
      definitions:
        en: To learn something naturally, without lessons.
        zh: 没有专门上课就自然学会。
        vi: Biết được một cách tự nhiên, không qua trường lớp.
      equivalents: {zh: [学会], vi: [học lỏm, học được]}
      examples:
        - en: He picked up some Thai while working in Bangkok.
          zh: 他在曼谷工作时学会了一些泰语。
          vi: Anh ấy học được ít tiếng Thái khi làm việc ở Băng Cốc.
  relations:
    collocation: [pick up a package]
    antonym: [drop]
    related: [pick]
- headword: come back
  reading: kʌm ˈbæk
  frequency_level: 2
  senses:
    - sense_key: return
      pos: verb
      definitions:
        en: To come again to the place where the speaker is.
        zh: 再到说话人所在的地方。
        vi: Lại đến nơi người nói đang ở.
      equivalents: {zh: [回来], vi: [quay lại, trở về]}
      examples:
        - en: Our cat came back after three days.
          zh: 我们家的猫三天后回来了。
          vi: Ba ngày sau con mèo nhà tôi mới trở về.
  relations:
    collocation: [come back later]
    synonym: [return]
    antonym: [leave]
- headword: hurry
  reading: ˈhɝi
  frequency_level: 2
  senses:
    - sense_key: act_quickly
      pos: verb
      definitions:
        en: To move or act quickly because time is short.
        zh: 因为时间紧而加快行动。
        vi: Đi hay làm nhanh vì còn ít thời gian.
      equivalents: {zh: [赶快, 赶紧], vi: [vội, nhanh lên]}
      examples:
        - en: If we hurry, we can still catch the ferry.
          zh: 我们赶快走，还能赶上渡轮。
          vi: Nhanh lên thì mình vẫn kịp chuyến phà.
    - sense_key: urgency
      pos: noun
      definitions:
        en: A need to do something quickly.
        zh: 必须很快做某事的状态。
        vi: Tình trạng phải làm gấp việc gì.
      equivalents: {zh: [匆忙, 着急], vi: [sự vội vàng]}
      examples:
        - en: Finish your tea, there's no hurry.
          zh: 把茶喝完吧，不着急。
          vi: Cứ uống hết trà đi, không vội đâu.
  relations:
    collocation: [hurry up, in a hurry]
    related: [fast, late]
- headword: by car
  reading: baɪ ˈkɑr
  frequency_level: 3
  senses:
    - sense_key: using_car
      pos: phrase
      definitions:
        en: Using a car to get somewhere.
        zh: 以汽车为交通工具。
        vi: Dùng ô tô làm phương tiện đi lại.
      equivalents: {zh: [开车, 坐车], vi: [bằng ô tô]}
      examples:
        - en: You can't reach the waterfall by car.
          zh: 开车到不了那个瀑布。
          vi: Không thể đến thác nước đó bằng ô tô.
  relations: {related: [by, car]}
- headword: drive a car
  reading: draɪv ə ˈkɑr
  frequency_level: 3
  senses:
    - sense_key: operate_car
      pos: phrase
      definitions:
        en: To be the person who controls a moving car.
        zh: 操纵汽车在路上行驶。
        vi: Cầm vô lăng điều khiển ô tô.
      equivalents: {zh: [开车], vi: [lái ô tô]}
      examples:
        - en: My mother learned to drive a car at fifty.
          zh: 我妈妈五十岁学会了开车。
          vi: Mẹ tôi học lái ô tô ở tuổi năm mươi.
  relations: {related: [drive, car]}
- headword: rental car
  reading: ˈrɛntəl kɑr
  frequency_level: 4
  senses:
    - sense_key: hired_vehicle
      pos: phrase
      definitions:
        en: A car that you pay to use for a short time.
        zh: 付钱短期使用的汽车。
        vi: Chiếc ô tô mình trả tiền để dùng trong thời gian ngắn.
      equivalents: {zh: [租来的车], vi: [xe thuê]}
      examples:
        - en: Check the rental car for scratches.
          zh: 检查一下租来的车有没有划痕。
          vi: Kiểm tra xem chiếc xe thuê có vết xước nào không.
  relations: {related: [rent, car]}
- headword: bus stop
  reading: ˈbʌs stɑp
  frequency_level: 3
  senses:
    - sense_key: boarding_point
      pos: phrase
      definitions:
        en: A marked place beside the road where buses pick up passengers.
        zh: 路边供公交车上下客的地方。
        vi: Điểm ven đường nơi xe buýt đón và trả khách.
      equivalents: {zh: [公交车站], vi: [trạm xe buýt]}
      examples:
        - en: I'll walk you to the bus stop.
          zh: 我陪你走到公交车站。
          vi: Để tôi đưa bạn ra trạm xe buýt.
  relations: {related: [bus, stop]}
- headword: miss the bus
  reading: mɪs ðə ˈbʌs
  frequency_level: 3
  senses:
    - sense_key: arrive_too_late
      pos: phrase
      definitions:
        en: To reach the stop after your bus has left.
        zh: 到站时车已经开走了。
        vi: Ra đến trạm thì xe đã chạy.
      equivalents: {zh: [没赶上公交车], vi: [lỡ xe buýt]}
      examples:
        - en: Put your shoes on or you'll miss the bus!
          zh: 快穿鞋，不然就赶不上公交车了！
          vi: Đi giày vào mau kẻo lỡ xe buýt!
  relations: {related: [miss, bus]}
- headword: take a taxi
  reading: teɪk ə ˈtæksi
  frequency_level: 3
  senses:
    - sense_key: travel_by_taxi
      pos: phrase
      definitions:
        en: To pay a driver to carry you somewhere by car.
        zh: 乘出租车去某地。
        vi: Thuê tài xế chở mình đến một nơi bằng ô tô.
      equivalents: {zh: [打车], vi: [đi taxi, bắt taxi]}
      examples:
        - en: With all these bags, we'd better take a taxi.
          zh: 这么多包，我们最好打车。
          vi: Nhiều túi thế này, mình nên đi taxi.
  relations: {related: [take, taxi]}
- headword: train station
  reading: ˈtreɪn ˌsteɪʃən
  frequency_level: 3
  senses:
    - sense_key: rail_station
      pos: phrase
      definitions:
        en: The building and platforms where rail passengers get on and off.
        zh: 供旅客上下火车的场所。
        vi: Nơi hành khách lên xuống tàu hỏa.
      equivalents: {zh: [火车站], vi: [ga tàu, nhà ga]}
      examples:
        - en: Are there lockers at the train station?
          zh: 火车站有储物柜吗？
          vi: Ở ga tàu có tủ gửi đồ không?
  relations: {related: [train, station]}
- headword: subway line
  reading: ˈsʌbˌweɪ laɪn
  frequency_level: 4
  senses:
    - sense_key: metro_route
      pos: phrase
      definitions:
        en: One route in a city's underground train system.
        zh: 城市地铁系统中的一条路线。
        vi: Một lộ trình trong hệ thống tàu điện ngầm.
      equivalents: {zh: [地铁线], vi: [tuyến tàu điện ngầm]}
      examples:
        - en: Rents went up when the new subway line opened.
          zh: 新地铁线一开通，房租就涨了。
          vi: Tuyến tàu điện ngầm mới vừa mở là giá thuê nhà tăng.
  relations: {related: [subway, line]}
- headword: plane ticket
  reading: ˈpleɪn ˌtɪkɪt
  frequency_level: 3
  senses:
    - sense_key: air_ticket
      pos: phrase
      definitions:
        en: Proof that you have paid for a seat on a flight.
        zh: 乘坐某个航班的凭证。
        vi: Chứng nhận đã mua chỗ trên một chuyến bay.
      equivalents: {zh: [机票], vi: [vé máy bay]}
      examples:
        - en: The company paid for my plane ticket.
          zh: 我的机票是公司出的钱。
          vi: Công ty trả tiền vé máy bay cho tôi.
  relations: {related: [plane, ticket]}
- headword: by bicycle
  reading: baɪ ˈbaɪsɪkəl
  frequency_level: 4
  senses:
    - sense_key: cycling
      pos: phrase
      definitions:
        en: Using a bicycle to get somewhere.
        zh: 以自行车为交通工具。
        vi: Dùng xe đạp làm phương tiện đi lại.
      equivalents: {zh: [骑自行车], vi: [bằng xe đạp]}
      examples:
        - en: The old town is best explored by bicycle.
          zh: 逛老城最好是骑自行车。
          vi: Khám phá phố cổ bằng xe đạp là thích nhất.
  relations: {related: [by, bicycle]}
- headword: ride a bike
  reading: raɪd ə ˈbaɪk
  frequency_level: 3
  senses:
    - sense_key: cycle
      pos: phrase
      definitions:
        en: To sit on a bicycle and pedal it along.
        zh: 坐在自行车上蹬着前进。
        vi: Ngồi lên xe đạp và đạp cho xe chạy.
      equivalents: {zh: [骑自行车, 骑车], vi: [đạp xe, đi xe đạp]}
      examples:
        - en: It's too windy to ride a bike today.
          zh: 今天风太大，没法骑车。
          vi: Hôm nay gió to quá, không đạp xe được.
  relations: {related: [ride, bike]}
- headword: motorcycle helmet
  reading: ˈmoʊtɚˌsaɪkəl ˌhɛlmət
  frequency_level: 4
  senses:
    - sense_key: head_protection
      pos: phrase
      definitions:
        en: A hard hat that protects a motorcycle rider's head.
        zh: 骑摩托车时保护头部的硬帽子。
        vi: Loại mũ cứng che chắn đầu khi đi xe máy.
      equivalents: {zh: [摩托车头盔], vi: [mũ bảo hiểm]}
      examples:
        - en: Replace your motorcycle helmet after any crash.
          zh: 摩托车头盔只要撞过就要换。
          vi: Hễ bị va đập là phải thay mũ bảo hiểm.
  relations: {related: [motorcycle]}
- headword: fishing boat
  reading: ˈfɪʃɪŋ boʊt
  frequency_level: 4
  senses:
    - sense_key: fishing_vessel
      pos: phrase
      definitions:
        en: A boat that is used for catching fish.
        zh: 用来捕鱼的船。
        vi: Loại thuyền dùng để bắt cá.
      equivalents: {zh: [渔船], vi: [thuyền đánh cá]}
      examples:
        - en: We bought squid straight from a fishing boat.
          zh: 我们直接从渔船上买了鱿鱼。
          vi: Chúng tôi mua mực ngay tại thuyền đánh cá.
  relations: {related: [fish, boat]}
- headword: cruise ship
  reading: ˈkruz ʃɪp
  frequency_level: 4
  senses:
    - sense_key: vacation_ship
      pos: phrase
      definitions:
        en: A large ship on which people spend a vacation.
        zh: 供人在海上度假的大型客船。
        vi: Tàu lớn chở khách nghỉ dưỡng trên biển.
      equivalents: {zh: [邮轮], vi: [tàu du lịch, du thuyền]}
      examples:
        - en: My cousin works as a cook on a cruise ship.
          zh: 我表哥在邮轮上当厨师。
          vi: Anh họ tôi làm đầu bếp trên tàu du lịch.
  relations: {related: [ship]}
- headword: airport security
  reading: ˈɛrˌpɔrt sɪˈkjʊrəti
  frequency_level: 4
  senses:
    - sense_key: screening
      pos: phrase
      definitions:
        en: The checks made on passengers and bags before a flight.
        zh: 登机前对旅客和行李进行的检查。
        vi: Khâu kiểm tra hành khách và hành lý trước chuyến bay.
      equivalents: {zh: [机场安检], vi: [an ninh sân bay]}
      examples:
        - en: They took my scissors at airport security.
          zh: 我的剪刀在机场安检时被收走了。
          vi: Tôi bị an ninh sân bay thu mất cái kéo.
  relations: {related: [airport]}
- headword: one-way ticket
  reading: ˈwʌn weɪ ˈtɪkɪt
  frequency_level: 4
  senses:
    - sense_key: single_journey
      pos: phrase
      definitions:
        en: A ticket for going to a place but not for coming back.
        zh: 只管去、不包括回程的票。
        vi: Vé chỉ có lượt đi, không có lượt về.
      equivalents: {zh: [单程票], vi: [vé một chiều]}
      examples:
        - en: She quit her job and bought a one-way ticket to Paris.
          zh: 她辞了职，买了一张去巴黎的单程票。
          vi: Cô ấy nghỉ việc và mua vé một chiều đi Paris.
  relations: {related: [way, ticket]}
- headword: passport control
  reading: ˈpæsˌpɔrt kənˌtroʊl
  frequency_level: 4
  senses:
    - sense_key: border_check
      pos: phrase
      definitions:
        en: The place where officers check your documents as you enter or leave a country.
        zh: 出入境时查验证件的地方。
        vi: Nơi kiểm tra giấy tờ khi xuất nhập cảnh.
      equivalents: {zh: [边检, 护照检查处], vi: [quầy kiểm tra hộ chiếu]}
      examples:
        - en: The line at passport control moved quickly.
          zh: 边检的队伍走得很快。
          vi: Hàng người ở quầy kiểm tra hộ chiếu di chuyển khá nhanh.
  relations: {related: [passport]}
- headword: carry-on luggage
  reading: ˈkɛri ɑn ˈlʌɡɪdʒ
  frequency_level: 4
  senses:
    - sense_key: cabin_bags
      pos: phrase
      definitions:
        en: Small bags that you keep with you on a plane.
        zh: 可以自己带进机舱的小件箱包。
        vi: Túi, va li nhỏ được mang theo người lên máy bay.
      equivalents: {zh: [随身行李], vi: [hành lý xách tay]}
      examples:
        - en: Keep your medicine in your carry-on luggage.
          zh: 把药放在随身行李里。
          vi: Hãy để thuốc trong hành lý xách tay.
  relations: {related: [carry, luggage]}
- headword: read a map
  reading: rid ə ˈmæp
  frequency_level: 4
  senses:
    - sense_key: navigate
      pos: phrase
      definitions:
        en: To use a map to work out where you are and where to go.
        zh: 借助地图弄清位置和路线。
        vi: Dựa vào bản đồ để biết vị trí và đường đi.
      equivalents: {zh: [看地图], vi: [xem bản đồ]}
      examples:
        - en: Every hiker should know how to read a map.
          zh: 徒步的人都应该会看地图。
          vi: Ai đi bộ đường dài cũng nên biết xem bản đồ.
  relations: {related: [read, map]}
- headword: hotel room
  reading: hoʊˈtɛl rum
  frequency_level: 3
  senses:
    - sense_key: guest_accommodation
      pos: phrase
      definitions:
        en: A bedroom that a traveler pays for by the night.
        zh: 旅客按晚付费住的房间。
        vi: Căn phòng khách thuê theo đêm.
      equivalents: {zh: [酒店房间], vi: [phòng khách sạn]}
      examples:
        - en: Our hotel room looked nothing like the photos.
          zh: 我们的酒店房间跟照片完全不一样。
          vi: Phòng khách sạn của chúng tôi chẳng giống ảnh chút nào.
  relations: {related: [hotel, room]}
- headword: travel light
  reading: ˈtrævəl ˈlaɪt
  frequency_level: 4
  senses:
    - sense_key: pack_little
      pos: phrase
      definitions:
        en: To take very few things on a trip.
        zh: 出门只带很少的东西。
        vi: Chỉ đem rất ít đồ khi đi xa.
      equivalents: {zh: [轻装出行], vi: [mang ít hành lý]}
      examples:
        - en: I travel light, with just one backpack.
          zh: 我轻装出行，只带一个背包。
          vi: Tôi mang ít hành lý lắm, chỉ một cái ba lô.
  relations: {related: [travel, light]}
- headword: day trip
  reading: ˈdeɪ trɪp
  frequency_level: 4
  senses:
    - sense_key: one_day_outing
      pos: phrase
      definitions:
        en: A visit for pleasure in which you go and return on the same day.
        zh: 当天去、当天回的游玩。
        vi: Chuyến đi chơi sáng đi tối về.
      equivalents: {zh: [一日游], vi: [chuyến đi trong ngày]}
      examples:
        - en: The island is close enough for a day trip.
          zh: 那个岛很近，适合一日游。
          vi: Hòn đảo khá gần, có thể đi về trong ngày.
  relations: {related: [day, trip]}
- headword: on vacation
  reading: ɑn veɪˈkeɪʃən
  frequency_level: 3
  senses:
    - sense_key: away_for_leisure
      pos: phrase
      definitions:
        en: Spending time away from work or school to rest or travel.
        zh: 正在放假休息或旅行。
        vi: Đang trong thời gian không làm việc để thư giãn hay du lịch.
      equivalents: {zh: [在度假, 在休假], vi: [đang đi nghỉ]}
      examples:
        - en: I never check my email on vacation.
          zh: 我休假时从不看邮件。
          vi: Khi đi nghỉ tôi không bao giờ xem email.
  relations: {related: [vacation]}
- headword: tourist attraction
  reading: ˈtʊrɪst əˌtrækʃən
  frequency_level: 4
  senses:
    - sense_key: sight
      pos: phrase
      definitions:
        en: An interesting place that many visitors come to see.
        zh: 吸引很多人来游览的地方。
        vi: Nơi thu hút nhiều người đến tham quan.
      equivalents: {zh: [旅游景点], vi: [điểm du lịch]}
      examples:
        - en: The old prison is now a tourist attraction.
          zh: 这座旧监狱现在成了旅游景点。
          vi: Nhà tù cũ giờ đã thành điểm du lịch.
  relations: {related: [tourist]}
- headword: direct flight
  reading: dəˈrɛkt ˈflaɪt
  frequency_level: 4
  senses:
    - sense_key: no_transfer
      pos: phrase
      definitions:
        en: An air journey on which you do not change planes.
        zh: 中途不用换飞机的航班。
        vi: Chuyến bay không phải đổi máy bay giữa chừng.
      equivalents: {zh: [直飞航班], vi: [chuyến bay thẳng]}
      examples:
        - en: Is there a direct flight from Hanoi to Shanghai?
          zh: 从河内到上海有直飞航班吗？
          vi: Có chuyến bay thẳng từ Hà Nội đi Thượng Hải không?
  relations: {related: [flight]}
- headword: fly away
  reading: flaɪ əˈweɪ
  frequency_level: 4
  senses:
    - sense_key: depart_by_air
      pos: phrase
      definitions:
        en: To leave a place by moving through the air.
        zh: 从空中离开。
        vi: Rời khỏi một chỗ bằng cách cất cánh.
      equivalents: {zh: [飞走], vi: [bay đi]}
      examples:
        - en: The pigeons fly away whenever a child runs at them.
          zh: 一有孩子跑过来，鸽子就飞走了。
          vi: Hễ có đứa trẻ chạy tới là đàn bồ câu bay đi.
  relations: {related: [fly, away]}
- headword: arrive safely
  reading: əˈraɪv ˈseɪfli
  frequency_level: 4
  senses:
    - sense_key: reach_unharmed
      pos: phrase
      definitions:
        en: To finish a journey without harm.
        zh: 一路没有出事，来到目的地。
        vi: Kết thúc hành trình mà không gặp chuyện gì.
      equivalents: {zh: [平安到达], vi: [đến nơi an toàn]}
      examples:
        - en: I don't care if you're late, as long as you arrive safely.
          zh: 晚点儿没关系，平安到达就好。
          vi: Muộn cũng không sao, miễn là con đến nơi an toàn.
  relations: {related: [arrive, safe]}
- headword: return home
  reading: rɪˈtɝn ˈhoʊm
  frequency_level: 4
  senses:
    - sense_key: go_back_home
      pos: phrase
      definitions:
        en: To go back to your own house, town or country.
        zh: 回到自己的家、家乡或国家。
        vi: Quay lại nhà, quê hay đất nước của mình.
      equivalents: {zh: [回家, 回国], vi: [trở về nhà, về quê]}
      examples:
        - en: Millions of workers return home for the Lunar New Year.
          zh: 数百万打工的人回家过年。
          vi: Hàng triệu người lao động về quê ăn Tết.
  relations: {related: [return, home]}
- headword: stop by
  reading: stɑp ˈbaɪ
  frequency_level: 3
  senses:
    - sense_key: visit_briefly
      pos: phrase
      definitions:
        en: To make a short visit while going somewhere else.
        zh: 去别处的路上短暂地拜访。
        vi: Vào thăm một lát khi đang trên đường đi nơi khác.
      equivalents: {zh: [顺路去, 顺便来], vi: [ghé qua]}
      examples:
        - en: Stop by for tea if you're in the area.
          zh: 要是到了这附近，就顺便来喝杯茶。
          vi: Nếu đi ngang đây thì ghé qua uống trà nhé.
  relations: {related: [stop, visit]}
- headword: wait for
  reading: ˈweɪt fɔr
  frequency_level: 3
  senses:
    - sense_key: await
      pos: phrase
      definitions:
        en: To stay until a certain person or thing comes.
        zh: 待到某人或某事物到来。
        vi: Ở yên cho tới khi một người hay một việc đến.
      equivalents: {zh: [等, 等候], vi: [đợi, chờ]}
      examples:
        - en: Start eating. Don't wait for me.
          zh: 你们先吃，别等我。
          vi: Mọi người ăn trước đi, đừng đợi tôi.
  relations: {related: [wait]}
- headword: wait in line
  reading: weɪt ɪn ˈlaɪn
  frequency_level: 3
  senses:
    - sense_key: queue
      pos: phrase
      definitions:
        en: To stand behind other people until your turn comes.
        zh: 依次站在别人后面，直到轮到自己。
        vi: Đứng sau người khác cho đến lượt mình.
      equivalents: {zh: [排队], vi: [xếp hàng]}
      examples:
        - en: People wait in line for hours to eat here.
          zh: 人们为了在这儿吃饭排好几个小时的队。
          vi: Người ta xếp hàng mấy tiếng để được ăn ở đây.
  relations: {related: [wait, line]}
- headword: can't wait
  reading: kænt ˈweɪt
  frequency_level: 3
  senses:
    - sense_key: eager
      pos: phrase
      definitions:
        en: Used to say that you are very excited about something coming.
        zh: 表示非常盼望某件事快点儿到来。
        vi: Dùng để nói mình rất háo hức về việc sắp tới.
      equivalents: {zh: [等不及, 迫不及待], vi: [nóng lòng]}
      examples:
        - en: I can't wait to see your new apartment!
          zh: 我等不及要看你的新公寓了！
          vi: Mình nóng lòng muốn xem căn hộ mới của bạn quá!
  relations: {related: [wait, excited]}
- headword: stay overnight
  reading: steɪ ˌoʊvɚˈnaɪt
  frequency_level: 4
  senses:
    - sense_key: spend_night
      pos: phrase
      definitions:
        en: To sleep somewhere away from home for one night.
        zh: 在家以外的地方住一晚。
        vi: Ngủ một đêm ở nơi không phải nhà mình.
      equivalents: {zh: [过夜], vi: [ở lại qua đêm]}
      examples:
        - en: Visitors can stay overnight with a local family.
          zh: 游客可以在当地人家里过夜。
          vi: Du khách có thể ở lại qua đêm tại nhà dân.
  relations: {related: [stay, night]}
- headword: turn around
  reading: tɝn əˈraʊnd
  frequency_level: 3
  senses:
    - sense_key: reverse_direction
      pos: phrase
      definitions:
        en: To face or go in the opposite direction.
        zh: 改为朝着相反的方向。
        vi: Đổi sang hướng ngược lại.
      equivalents: {zh: [转身, 掉头], vi: [quay lại, quay đầu]}
      examples:
        - en: The road is flooded, so we'll have to turn around.
          zh: 路被淹了，我们得掉头。
          vi: Đường ngập rồi, mình phải quay đầu thôi.
  relations: {related: [turn, around]}
- headword: cross the street
  reading: krɔs ðə ˈstrit
  frequency_level: 3
  senses:
    - sense_key: traverse_street
      pos: phrase
      definitions:
        en: To walk from one side of a road to the other.
        zh: 从路的一边走到另一边。
        vi: Đi từ bên này đường sang bên kia.
      equivalents: {zh: [过马路], vi: [qua đường, sang đường]}
      examples:
        - en: Look both ways before you cross the street.
          zh: 过马路之前要左右看看。
          vi: Nhìn cả hai phía trước khi qua đường.
  relations: {related: [cross, street]}
- headword: follow the signs
  reading: ˈfɑloʊ ðə ˈsaɪnz
  frequency_level: 4
  senses:
    - sense_key: use_signposts
      pos: phrase
      definitions:
        en: To go the way that posted arrows and notices point.
        zh: 朝路牌所指的方向走。
        vi: Đi về hướng mà các tấm biển chỉ.
      equivalents: {zh: [按指示牌走], vi: [đi theo biển chỉ dẫn]}
      examples:
        - en: Go downstairs and follow the signs to the exit.
          zh: 下楼以后按指示牌走到出口。
          vi: Xuống tầng dưới rồi đi theo biển chỉ dẫn đến lối ra.
  relations: {related: [follow, sign]}
- headword: road trip
  reading: ˈroʊd trɪp
  frequency_level: 4
  senses:
    - sense_key: driving_vacation
      pos: phrase
      definitions:
        en: A long journey by car, made for pleasure.
        zh: 自己开车去远处游玩。
        vi: Chuyến đi chơi xa bằng xe tự lái.
      equivalents: {zh: [自驾游], vi: [chuyến du lịch tự lái, đi phượt]}
      examples:
        - en: I made a playlist for our road trip.
          zh: 我为我们的自驾游做了一个歌单。
          vi: Mình đã chọn sẵn danh sách nhạc cho chuyến đi phượt.
  relations: {related: [road, trip]}
- headword: pedestrian bridge
  reading: pəˈdɛstriən brɪdʒ
  frequency_level: 4
  senses:
    - sense_key: footbridge
      pos: phrase
      definitions:
        en: A bridge that is only for people on foot.
        zh: 只供行人通过的桥。
        vi: Cây cầu chỉ dành cho người đi bộ.
      equivalents: {zh: [人行天桥], vi: [cầu đi bộ]}
      examples:
        - en: It's safer to use the pedestrian bridge over the highway.
          zh: 走公路上的人行天桥更安全。
          vi: Qua đường lớn bằng cầu đi bộ thì an toàn hơn.
  relations: {related: [bridge, walk]}
- headword: traffic jam
  reading: ˈtræfɪk dʒæm
  frequency_level: 3
  senses:
    - sense_key: congestion
      pos: phrase
      definitions:
        en: A long line of vehicles that can hardly move.
        zh: 车辆排成长队、几乎开不动的状况。
        vi: Tình trạng xe cộ dồn lại, gần như không nhích được.
      equivalents: {zh: [堵车], vi: [tắc đường, kẹt xe]}
      examples:
        - en: We sat in a traffic jam for two hours.
          zh: 我们堵车堵了两个小时。
          vi: Chúng tôi bị kẹt xe suốt hai tiếng.
  relations: {related: [traffic]}
- headword: traffic light
  reading: ˈtræfɪk laɪt
  frequency_level: 3
  senses:
    - sense_key: signal
      pos: phrase
      definitions:
        en: A set of red, yellow and green lights that tells drivers when to stop and go.
        zh: 用红、黄、绿三色指挥车辆停行的信号灯。
        vi: Bộ đèn đỏ, vàng, xanh báo cho xe dừng hay đi.
      equivalents: {zh: [红绿灯], vi: [đèn giao thông]}
      examples:
        - en: This traffic light takes forever to turn green.
          zh: 这个红绿灯半天都不变绿。
          vi: Cái đèn giao thông này mãi chẳng chuyển xanh.
  relations: {related: [traffic, light]}
- headword: on the way
  reading: ɑn ðə ˈweɪ
  frequency_level: 3
  senses:
    - sense_key: en_route
      pos: phrase
      definitions:
        en: In the course of going to a place.
        zh: 在前往某地的途中。
        vi: Trong lúc đang đi đến một nơi.
      equivalents: {zh: [在路上], vi: [trên đường]}
      examples:
        - en: Stay calm, an ambulance is on the way.
          zh: 别慌，救护车已经在路上了。
          vi: Bình tĩnh, xe cấp cứu đang trên đường tới.
  relations: {related: [way]}
- headword: in the way
  reading: ɪn ðə ˈweɪ
  frequency_level: 4
  senses:
    - sense_key: obstructing
      pos: phrase
      definitions:
        en: Blocking someone's path or view.
        zh: 妨碍别人通过或观看。
        vi: Cản lối đi hay tầm nhìn của người khác.
      equivalents: {zh: [挡路, 碍事], vi: [vướng, chắn đường]}
      examples:
        - en: I'll move my suitcase if it's in the way.
          zh: 我的箱子要是挡路，我就挪开。
          vi: Nếu va li của tôi vướng thì để tôi dịch đi.
  relations: {related: [way]}
- headword: all the way
  reading: ˈɔl ðə ˈweɪ
  frequency_level: 3
  senses:
    - sense_key: entire_distance
      pos: phrase
      definitions:
        en: For the whole distance.
        zh: 从起点一直到终点。
        vi: Từ đầu đến cuối quãng đường.
      equivalents: {zh: [一路], vi: [suốt chặng đường]}
      examples:
        - en: The children sang all the way to the zoo.
          zh: 孩子们一路唱着歌到了动物园。
          vi: Bọn trẻ hát suốt chặng đường đến sở thú.
    - sense_key: completely
      pos: phrase
      definitions:
        en: As fully or as much as possible.
        zh: 表示达到最大的程度，毫无保留。
        vi: Ở mức trọn vẹn nhất, không nửa vời.
      equivalents: {zh: [完全, 彻底], vi: [hoàn toàn, hẳn, hết cỡ]}
      examples:
        - en: The ice cream melted because the freezer wasn't closed all the way.
          zh: 冰柜没完全关上，冰淇淋都化了。
          vi: Tủ đông chưa đóng kín hẳn nên kem chảy hết.
  relations: {related: [all, way]}
- headword: how far
  reading: haʊ ˈfɑr
  frequency_level: 3
  senses:
    - sense_key: distance_question
      pos: phrase
      definitions:
        en: Used to ask about distance.
        zh: 用来询问距离。
        vi: Dùng để hỏi khoảng cách.
      equivalents: {zh: [多远], vi: [bao xa]}
      examples:
        - en: How far can this scooter go on one charge?
          zh: 这辆电动车充一次电能跑多远？
          vi: Chiếc xe điện này sạc một lần đi được bao xa?
  relations: {related: [how, far]}
- headword: near here
  reading: nɪr ˈhɪr
  frequency_level: 3
  senses:
    - sense_key: nearby
      pos: phrase
      definitions:
        en: Not far from where the speaker is.
        zh: 离说话人所在处不远。
        vi: Không xa chỗ người nói đang ở.
      equivalents: {zh: [这附近], vi: [gần đây]}
      examples:
        - en: I used to work in a factory near here.
          zh: 我以前在这附近的一家工厂上班。
          vi: Trước kia tôi làm ở một nhà máy gần đây.
  relations: {related: [near, here]}
- headword: fast lane
  reading: ˈfæst leɪn
  frequency_level: 4
  senses:
    - sense_key: passing_lane
      pos: phrase
      definitions:
        en: The part of a highway used by the quickest vehicles.
        zh: 公路上供速度较快的车辆行驶的部分。
        vi: Phần đường cao tốc dành cho xe chạy tốc độ cao.
      equivalents: {zh: [快车道], vi: [làn xe chạy nhanh]}
      examples:
        - en: Trucks should keep out of the fast lane.
          zh: 卡车不应该占用快车道。
          vi: Xe tải không nên đi vào làn xe chạy nhanh.
  relations: {related: [fast, road]}
- headword: slow down
  reading: sloʊ ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: decelerate
      pos: phrase
      definitions:
        en: To start going or doing something less quickly.
        zh: 把速度降下来。
        vi: Giảm bớt tốc độ.
      equivalents: {zh: [减速, 慢下来], vi: [chậm lại]}
      examples:
        - en: Drivers must slow down near schools.
          zh: 司机在学校附近必须减速。
          vi: Tài xế phải đi chậm lại khi đến gần trường học.
  relations: {related: [slow, down]}
- headword: seat belt
  reading: ˈsit bɛlt
  frequency_level: 3
  senses:
    - sense_key: safety_strap
      pos: phrase
      definitions:
        en: A strap that holds you safely in a car or plane.
        zh: 在汽车或飞机上把人固定在座位上的带子。
        vi: Đai giữ người vào ghế trên ô tô hay máy bay.
      equivalents: {zh: [安全带], vi: [dây an toàn]}
      examples:
        - en: Please fasten your seat belt for landing.
          zh: 飞机即将降落，请系好安全带。
          vi: Máy bay sắp hạ cánh, xin thắt dây an toàn.
  relations: {related: [seat, belt]}
- headword: get on the bus
  reading: ɡɛt ɑn ðə ˈbʌs
  frequency_level: 3
  senses:
    - sense_key: board_bus
      pos: phrase
      definitions:
        en: To step into a bus as a passenger.
        zh: 作为乘客登上公共汽车。
        vi: Bước vào xe buýt để đi.
      equivalents: {zh: [上公交车], vi: [lên xe buýt]}
      examples:
        - en: The driver helped an old lady get on the bus.
          zh: 司机扶一位老太太上了公交车。
          vi: Bác tài đỡ một bà cụ lên xe buýt.
  relations: {related: [get on, bus]}
- headword: get off the train
  reading: ɡɛt ɔf ðə ˈtreɪn
  frequency_level: 3
  senses:
    - sense_key: leave_train
      pos: phrase
      definitions:
        en: To step out of a train at a station.
        zh: 到站后走出车厢。
        vi: Bước ra khỏi toa khi đến ga.
      equivalents: {zh: [下火车], vi: [xuống tàu]}
      examples:
        - en: You'll see the clock tower as you get off the train.
          zh: 你一下火车就能看到钟楼。
          vi: Vừa xuống tàu là bạn sẽ thấy tháp đồng hồ.
  relations: {related: [get off, train]}
- headword: pick up a package
  reading: pɪk ʌp ə ˈpækɪdʒ
  frequency_level: 4
  senses:
    - sense_key: collect_parcel
      pos: phrase
      definitions:
        en: To go and collect something that was mailed to you.
        zh: 去拿别人寄给自己的东西。
        vi: Đến nhận món đồ được gửi cho mình.
      equivalents: {zh: [取包裹, 取快递], vi: [lấy bưu kiện, lấy hàng]}
      examples:
        - en: I'm going downstairs to pick up a package.
          zh: 我下楼去取个快递。
          vi: Tôi xuống dưới nhà lấy gói hàng đây.
  relations: {related: [pick up]}
- headword: come back later
  reading: kʌm bæk ˈleɪtɚ
  frequency_level: 4
  senses:
    - sense_key: return_afterward
      pos: phrase
      definitions:
        en: To leave now and return after some time.
        zh: 现在先离开，过一阵再到这里。
        vi: Giờ rời đi, một lúc nữa mới trở lại.
      equivalents: {zh: [待会儿再来], vi: [quay lại sau]}
      examples:
        - en: You look busy, so I'll come back later.
          zh: 你好像很忙，我待会儿再来。
          vi: Anh có vẻ đang bận, để tôi quay lại sau.
  relations: {related: [come back, later]}
- headword: hurry up
  reading: ˈhɝi ˈʌp
  frequency_level: 3
  senses:
    - sense_key: urge_speed
      pos: phrase
      definitions:
        en: Said to make someone move or act more quickly.
        zh: 催别人加快动作的话。
        vi: Lời giục ai làm gấp hơn.
      equivalents: {zh: [快点儿], vi: [nhanh lên]}
      examples:
        - en: Hurry up, the taxi is here!
          zh: 快点儿，出租车到了！
          vi: Nhanh lên, taxi đến rồi!
  relations: {related: [hurry]}
- headword: in a hurry
  reading: ɪn ə ˈhɝi
  frequency_level: 3
  senses:
    - sense_key: rushed
      pos: phrase
      definitions:
        en: Needing to act quickly because there is little time.
        zh: 因为时间不多而急着行动。
        vi: Phải làm nhanh vì không còn nhiều thời gian.
      equivalents: {zh: [赶时间, 匆忙], vi: [đang vội, vội vàng]}
      examples:
        - en: You go first. I'm not in a hurry.
          zh: 您先请，我不赶时间。
          vi: Chị cứ đi trước, tôi không vội.
  relations: {related: [hurry]}
- headword: airplane
  reading: ˈɛrˌpleɪn
  frequency_level: 3
  senses:
    - sense_key: aircraft
      pos: noun
      definitions:
        en: A vehicle with wings and engines that flies.
        zh: 有机翼和发动机、能在空中飞的交通工具。
        vi: Phương tiện có cánh và động cơ, bay được trên trời.
      equivalents: {zh: [飞机], vi: [máy bay]}
      examples:
        - en: My grandmother has never been on an airplane.
          zh: 我奶奶从来没坐过飞机。
          vi: Bà tôi chưa đi máy bay bao giờ.
  relations:
    collocation: [airplane mode]
    synonym: [plane]
    related: [airport, flight]
- headword: airplane mode
  reading: ˈɛrˌpleɪn ˌmoʊd
  frequency_level: 4
  senses:
    - sense_key: phone_setting
      pos: phrase
      definitions:
        en: A setting that turns off a phone's wireless signals.
        zh: 关闭手机无线信号的设置。
        vi: Cài đặt tắt các kết nối không dây của điện thoại.
      equivalents: {zh: [飞行模式], vi: [chế độ máy bay]}
      examples:
        - en: Sorry I missed your call. My phone was still in airplane mode.
          zh: 抱歉没接到你的电话，我的手机还开着飞行模式。
          vi: Xin lỗi đã lỡ cuộc gọi của anh. Điện thoại tôi vẫn để chế độ máy bay.
  relations:
    related: [airplane, phone]
