- headword: block
  reading: blɑk
  frequency_level: 2
  senses:
    - sense_key: city_section
      pos: noun
      definitions:
        en: A group of buildings with streets on all sides, or the distance from one street to the next.
        zh: 四面被街道围着的一片建筑，或两个路口之间的距离。
        vi: Cụm nhà có đường bao quanh, hoặc quãng từ ngã tư này đến ngã tư kế tiếp.
      equivalents: {zh: [街区], vi: [dãy nhà, dãy phố]}
      examples:
        - en: The bakery is two blocks north of here.
          zh: 面包店从这儿往北走两个街区就到。
          vi: Tiệm bánh cách đây hai dãy phố về phía bắc.
    - sense_key: obstruct
      pos: verb
      definitions:
        en: To be in the way so that nothing can pass or be seen.
        zh: 拦在中间，使人过不去或看不见。
        vi: Nằm ngang lối khiến không đi qua hay nhìn qua được.
      equivalents: {zh: [挡住, 堵塞], vi: [chặn, chắn]}
      examples:
        - en: A fallen tree is blocking both lanes.
          zh: 一棵倒下的树把两条车道都堵住了。
          vi: Một cái cây đổ đang chắn cả hai làn đường.
    - sense_key: solid_piece
      pos: noun
      definitions:
        en: A solid piece of hard material with flat sides.
        zh: 表面平整的一整块硬东西。
        vi: Một miếng vật liệu cứng, đặc, có các mặt phẳng.
      equivalents: {zh: [块], vi: [khối, tảng]}
      examples:
        - en: He carved a swan out of a block of ice.
          zh: 他用一大块冰雕出了一只天鹅。
          vi: Anh ấy tạc một con thiên nga từ một khối băng.
    - sense_key: stop_contact
      pos: verb
      definitions:
        en: To stop someone from calling you or reaching you online.
        zh: 设置后使某人无法给自己打电话或在网上联系自己。
        vi: Không cho ai gọi điện hay liên lạc với mình trên mạng.
      equivalents: {zh: [屏蔽, 拉黑], vi: [chặn]}
      examples:
        - en: If that number calls again, just block it.
          zh: 那个号码要是再打来，直接拉黑就行。
          vi: Số đó mà gọi nữa thì cứ chặn luôn.
    - sense_key: large_building
      pos: noun
      definitions:
        en: (British) A large building divided into apartments or offices.
        zh: （英式）分成许多套住房或办公室的大型建筑。
        vi: (Anh) Công trình lớn được chia thành nhiều căn hộ hay văn phòng.
      equivalents: {zh: [大楼], vi: [tòa nhà, chung cư]}
      examples:
        - en: They're building a block of flats where the cinema used to be.
          zh: 原来电影院的地方正在盖一栋公寓大楼。
          vi: Người ta đang xây một tòa chung cư ở chỗ rạp chiếu phim cũ.
  relations:
    collocation: [around the block]
    related: [street, neighborhood, stop]
- headword: entrance
  reading: ˈɛntrəns
  frequency_level: 3
  senses:
    - sense_key: way_in
      pos: noun
      definitions:
        en: The door, gate or opening where you go into a place.
        zh: 进入某个地方时经过的门或通道口。
        vi: Cửa, cổng hay chỗ mở để đi vào một nơi.
      equivalents: {zh: [入口], vi: [lối vào, cửa vào]}
      examples:
        - en: The entrance to the cave is hidden behind some bushes.
          zh: 山洞的入口藏在灌木丛后面。
          vi: Lối vào hang khuất sau mấy bụi cây.
    - sense_key: admission
      pos: noun
      definitions:
        en: The right to go into a place or join a school.
        zh: 进入某个场所或学校的资格。
        vi: Quyền được vào một nơi hay vào học một trường.
      equivalents: {zh: [入场, 入学], vi: [quyền vào cửa, đầu vào]}
      examples:
        - en: He was refused entrance because he was wearing shorts.
          zh: 他因为穿着短裤被拒绝入场。
          vi: Anh ấy không được vào cửa vì mặc quần soóc.
  relations:
    collocation: [main entrance, entrance exam, entrance fee]
    antonym: [exit]
    related: [enter, gate]
- headword: exit
  reading: ˈɛɡzɪt
  frequency_level: 3
  senses:
    - sense_key: way_out
      pos: noun
      definitions:
        en: A door or road by which you leave a building or highway.
        zh: 离开建筑物或高速公路时走的门或道路。
        vi: Cửa hay nhánh đường để rời một tòa nhà hoặc đường cao tốc.
      equivalents: {zh: [出口], vi: [lối ra, cửa ra]}
      examples:
        - en: This station has twelve exits, so which one are you at?
          zh: 这个车站有十二个出口，你在哪一个？
          vi: Ga này có mười hai lối ra, cậu đang ở lối nào?
    - sense_key: leave
      pos: verb
      definitions:
        en: To go out of a place or close a computer program.
        zh: 从某处出去，或关闭电脑程序。
        vi: Rời khỏi một nơi hoặc đóng một chương trình máy tính.
      equivalents: {zh: [离开, 退出], vi: [ra khỏi, thoát]}
      examples:
        - en: Please exit the bus through the rear door.
          zh: 请从后门下车。
          vi: Xin quý khách xuống xe bằng cửa sau.
  relations:
    collocation: [emergency exit]
    antonym: [entrance, enter]
    related: [leave]
- headword: platform
  reading: ˈplætˌfɔrm
  frequency_level: 3
  senses:
    - sense_key: station
      pos: noun
      definitions:
        en: The raised area beside the track where you get on and off a train.
        zh: 铁轨旁供乘客上下车的高台。
        vi: Khu nền cao cạnh đường ray để hành khách lên xuống tàu.
      equivalents: {zh: [站台, 月台], vi: [sân ga]}
      examples:
        - en: Dad stood on the platform waving until we were out of sight.
          zh: 爸爸站在站台上挥手，直到看不见我们为止。
          vi: Bố đứng trên sân ga vẫy tay cho đến khi chúng tôi đi khuất.
    - sense_key: raised_floor
      pos: noun
      definitions:
        en: A flat, raised surface that people stand on.
        zh: 高出地面、供人站立的平面。
        vi: Mặt phẳng dựng cao lên để người đứng.
      equivalents: {zh: [平台, 台子], vi: [bục, sàn]}
      examples:
        - en: Visitors feed the giraffes from a wooden platform.
          zh: 游客站在木头平台上喂长颈鹿。
          vi: Du khách đứng trên sàn gỗ cho hươu cao cổ ăn.
    - sense_key: online_service
      pos: noun
      definitions:
        en: A website or app where many people share, learn, buy or sell.
        zh: 供许多人分享、学习或买卖的网站或应用。
        vi: Trang web hay ứng dụng để nhiều người chia sẻ, học tập hoặc mua bán.
      equivalents: {zh: [平台], vi: [nền tảng]}
      examples:
        - en: She sells her pottery on three different platforms.
          zh: 她在三个不同的平台上卖自己做的陶器。
          vi: Chị ấy bán đồ gốm của mình trên ba nền tảng khác nhau.
  relations:
    collocation: [subway platform]
    related: [station, train]
- headword: parking
  reading: ˈpɑrkɪŋ
  frequency_level: 3
  senses:
    - sense_key: leaving_vehicles
      pos: noun
      definitions:
        en: The act of leaving a vehicle somewhere for a time, or space for doing this.
        zh: 把车辆暂时放在某处，也指可以放车的地方。
        vi: Việc để xe ở đâu đó một thời gian, hoặc chỗ dành cho việc ấy.
      equivalents: {zh: [停车, 停车位], vi: [việc đỗ xe, chỗ đỗ xe]}
      examples:
        - en: Parking is free for the first two hours.
          zh: 前两个小时停车免费。
          vi: Đỗ xe miễn phí trong hai giờ đầu.
  relations:
    collocation: [parking lot, parking garage]
    related: [park, car]
- headword: truck
  reading: trʌk
  frequency_level: 3
  senses:
    - sense_key: vehicle
      pos: noun
      definitions:
        en: A large road vehicle for carrying goods.
        zh: 在公路上运货的大型车辆。
        vi: Loại xe lớn chạy đường bộ, dùng để chở hàng.
      equivalents: {zh: [卡车, 货车], vi: [xe tải]}
      examples:
        - en: We were stuck behind a truck full of watermelons.
          zh: 我们被堵在一辆装满西瓜的卡车后面。
          vi: Chúng tôi bị kẹt sau một chiếc xe tải chở đầy dưa hấu.
  relations:
    collocation: [truck driver, fire truck]
    related: [car, deliver]
- headword: tire
  reading: ˈtaɪɚ
  frequency_level: 3
  senses:
    - sense_key: wheel_cover
      pos: noun
      definitions:
        en: The thick rubber ring, filled with air, that goes around a wheel.
        zh: 套在车轮外面的充气橡胶圈。
        vi: Vòng cao su dày bơm hơi, bọc quanh bánh xe.
      equivalents: {zh: [轮胎], vi: [lốp xe, vỏ xe]}
      examples:
        - en: Your back tire needs some air.
          zh: 你的后胎该打气了。
          vi: Lốp sau của cậu non hơi rồi.
    - sense_key: become_tired
      pos: verb
      definitions:
        en: To start to need rest, or to make someone need rest.
        zh: 开始觉得需要休息，或使人需要休息。
        vi: Bắt đầu thấy cần nghỉ, hoặc làm cho ai cần nghỉ.
      equivalents: {zh: [累, 使疲劳], vi: [mệt, làm mệt]}
      examples:
        - en: The runners began to tire on the last hill.
          zh: 跑到最后一个坡时，选手们开始累了。
          vi: Đến con dốc cuối, các vận động viên bắt đầu thấm mệt.
  relations:
    collocation: [flat tire]
    related: [wheel, tired]
- headword: wheel
  reading: wil
  frequency_level: 3
  senses:
    - sense_key: rolling_part
      pos: noun
      definitions:
        en: A round part that turns so that a vehicle or other object can roll.
        zh: 靠转动使车辆等物体移动的圆形部件。
        vi: Bộ phận hình tròn, quay để xe hay đồ vật lăn đi.
      equivalents: {zh: [轮子, 车轮], vi: [bánh xe]}
      examples:
        - en: I always get the shopping cart with the squeaky wheel.
          zh: 我总是拿到轮子吱吱响的那辆购物车。
          vi: Lần nào tôi cũng lấy trúng cái xe đẩy có bánh kêu cót két.
    - sense_key: steering
      pos: noun
      definitions:
        en: The round control that a driver turns to change direction.
        zh: 司机转动来改变方向的圆形装置。
        vi: Bộ phận tròn mà tài xế xoay để đổi hướng xe.
      equivalents: {zh: [方向盘], vi: [vô lăng, tay lái]}
      examples:
        - en: Keep both hands on the wheel, please!
          zh: 请用两只手握住方向盘！
          vi: Anh làm ơn cầm vô lăng bằng cả hai tay đi!
  relations:
    collocation: [steering wheel]
    related: [tire, car, round]
- headword: engine
  reading: ˈɛndʒən
  frequency_level: 3
  senses:
    - sense_key: motor
      pos: noun
      definitions:
        en: The part of a vehicle that uses fuel to make it move.
        zh: 交通工具里把燃料变成动力的机器。
        vi: Bộ phận dùng nhiên liệu để làm cho xe hay tàu chạy.
      equivalents: {zh: [发动机, 引擎], vi: [động cơ, máy]}
      examples:
        - en: The boat's engine died in the middle of the river.
          zh: 船开到河中央，发动机熄火了。
          vi: Ra đến giữa sông thì thuyền chết máy.
  relations:
    collocation: [start the engine, search engine]
    related: [machine, car, gas]
- headword: speed
  reading: spid
  frequency_level: 2
  senses:
    - sense_key: rate
      pos: noun
      definitions:
        en: How fast something moves or happens.
        zh: 事物运动或进行的快慢。
        vi: Mức nhanh chậm của một chuyển động hay một việc.
      equivalents: {zh: [速度], vi: [tốc độ]}
      examples:
        - en: I listen to Chinese podcasts at half speed.
          zh: 我用零点五倍速听中文播客。
          vi: Tôi nghe podcast tiếng Trung với tốc độ bằng một nửa bình thường.
    - sense_key: go_fast
      pos: verb
      definitions:
        en: To move very fast, or drive faster than the law allows.
        zh: 飞快地移动，或开车快过法律的规定。
        vi: Đi rất nhanh, hoặc lái xe nhanh hơn mức luật cho phép.
      equivalents: {zh: [超速, 飞驰], vi: [chạy quá tốc độ, phóng nhanh]}
      examples:
        - en: Officer, I didn't know I was speeding.
          zh: 警官，我不知道自己超速了。
          vi: Thưa anh, tôi không biết là mình chạy quá tốc độ.
  relations:
    collocation: [speed limit, speed up]
    related: [fast, slow]
- headword: passenger
  reading: ˈpæsəndʒɚ
  frequency_level: 3
  senses:
    - sense_key: traveler
      pos: noun
      definitions:
        en: A person who rides in a vehicle but is not driving it or working on it.
        zh: 搭乘交通工具的人，不包括司机和工作人员。
        vi: Người đi trên tàu xe mà không phải người lái hay nhân viên.
      equivalents: {zh: [乘客, 旅客], vi: [hành khách]}
      examples:
        - en: All the passengers got out and helped push the bus.
          zh: 乘客们全都下车帮忙推车。
          vi: Tất cả hành khách xuống phụ đẩy xe.
  relations:
    collocation: [passenger seat]
    related: [driver, ticket]
- headword: suitcase
  reading: ˈsutˌkeɪs
  frequency_level: 3
  senses:
    - sense_key: travel_case
      pos: noun
      definitions:
        en: A case with a handle for carrying your clothes when you travel.
        zh: 旅行时装衣物用的带把手的箱子。
        vi: Hòm có tay cầm để đựng quần áo khi đi xa.
      equivalents: {zh: [行李箱], vi: [va li]}
      examples:
        - en: Sit on my suitcase so I can zip it.
          zh: 你坐到我的行李箱上，我好拉上拉链。
          vi: Ngồi lên va li giúp chị để chị kéo khóa.
  relations:
    collocation: [pack a suitcase]
    related: [luggage, bag]
- headword: pack
  reading: pæk
  frequency_level: 2
  senses:
    - sense_key: fill_bags
      pos: verb
      definitions:
        en: To put things into a bag or box to take or send somewhere.
        zh: 把东西装进包或箱子里，以便带走或寄出。
        vi: Cho đồ vào túi hay thùng để mang đi hoặc gửi đi.
      equivalents: {zh: [收拾行李, 打包], vi: [xếp đồ, đóng gói]}
      examples:
        - en: We leave in an hour, and you haven't even started to pack!
          zh: 还有一个小时就出发了，你居然还没开始收拾行李！
          vi: Một tiếng nữa đi rồi mà anh còn chưa bắt đầu xếp đồ!
    - sense_key: small_package
      pos: noun
      definitions:
        en: A small box or wrapper holding several things of the same kind.
        zh: 装着几件同样东西的小盒或小袋。
        vi: Hộp hay bao nhỏ đựng nhiều thứ cùng loại.
      equivalents: {zh: [包, 盒], vi: [gói, bao]}
      examples:
        - en: I went through a whole pack of tissues during that movie.
          zh: 看那部电影我用掉了一整包纸巾。
          vi: Xem bộ phim đó tôi dùng hết cả một gói khăn giấy.
    - sense_key: crowd
      pos: verb
      definitions:
        en: To fill a place with a very large number of people.
        zh: 很多人把一个地方占得满满的。
        vi: Rất nhiều người đến làm một nơi không còn chỗ trống.
      equivalents: {zh: [挤满], vi: [chen kín, lấp kín]}
      examples:
        - en: Thousands of people packed the riverbank for the countdown.
          zh: 成千上万的人挤满河岸，等着跨年倒计时。
          vi: Hàng nghìn người chen kín bờ sông để chờ đếm ngược.
  relations:
    collocation: [pack a suitcase]
    related: [package, luggage]
- headword: visa
  reading: ˈvizə
  frequency_level: 3
  senses:
    - sense_key: entry_permit
      pos: noun
      definitions:
        en: Official permission to enter or stay in a foreign country.
        zh: 准许进入外国或在当地停留的官方证明。
        vi: Giấy phép chính thức để vào hay ở lại một nước khác.
      equivalents: {zh: [签证], vi: [thị thực, visa]}
      examples:
        - en: Am I allowed to work part-time on this visa?
          zh: 持这种签证可以做兼职吗？
          vi: Với loại visa này tôi có được làm thêm không?
  relations:
    collocation: [tourist visa]
    related: [passport, abroad]
- headword: tour
  reading: tʊr
  frequency_level: 3
  senses:
    - sense_key: journey
      pos: noun
      definitions:
        en: A trip for pleasure on which you visit several places.
        zh: 为了游玩而去好几个地方的行程。
        vi: Chuyến đi chơi qua nhiều nơi.
      equivalents: {zh: [旅游, 旅行], vi: [chuyến du lịch, tour]}
      examples:
        - en: My parents booked a ten-day tour of Yunnan.
          zh: 我父母报了一个云南十日游。
          vi: Bố mẹ tôi đặt một tour Vân Nam mười ngày.
    - sense_key: look_around
      pos: noun
      definitions:
        en: A walk around a building or place to see what is there.
        zh: 在建筑物或某个场所里到处走走看看。
        vi: Việc đi một vòng quanh tòa nhà hay địa điểm để xem.
      equivalents: {zh: [参观], vi: [chuyến tham quan]}
      examples:
        - en: Come in, and I'll give you a tour of the new house.
          zh: 进来吧，我带你参观一下新房子。
          vi: Vào đi, mình dẫn cậu tham quan nhà mới.
    - sense_key: performances
      pos: noun
      definitions:
        en: A series of shows given in one city after another.
        zh: 在一个又一个城市举行的系列演出。
        vi: Loạt buổi biểu diễn lần lượt ở nhiều thành phố.
      equivalents: {zh: [巡演], vi: [chuyến lưu diễn]}
      examples:
        - en: The orchestra is on tour in Europe until May.
          zh: 乐团五月之前都在欧洲巡演。
          vi: Dàn nhạc đi lưu diễn ở châu Âu đến tháng Năm.
    - sense_key: travel_around
      pos: verb
      definitions:
        en: To travel or walk around a place in order to see it.
        zh: 到一个地方的各处去观看。
        vi: Đi khắp một nơi để ngắm và tìm hiểu.
      equivalents: {zh: [游览], vi: [đi tham quan, du ngoạn]}
      examples:
        - en: We toured the Mekong Delta by boat.
          zh: 我们坐船游览了湄公河三角洲。
          vi: Chúng tôi đi thuyền tham quan đồng bằng sông Cửu Long.
  relations:
    collocation: [tour guide]
    synonym: [trip]
    related: [tourist, travel]
- headword: guide
  reading: ɡaɪd
  frequency_level: 3
  senses:
    - sense_key: person
      pos: noun
      definitions:
        en: A person who shows visitors the way and tells them about a place.
        zh: 为游客带路并介绍当地情况的人。
        vi: Người dẫn đường và giới thiệu về một nơi cho khách.
      equivalents: {zh: [向导, 导游], vi: [hướng dẫn viên, người dẫn đường]}
      examples:
        - en: Don't go into the jungle without a guide.
          zh: 没有向导就不要进丛林。
          vi: Đừng vào rừng rậm khi không có người dẫn đường.
    - sense_key: book
      pos: noun
      definitions:
        en: A book or web page that tells you about a place or how to do something.
        zh: 介绍某地情况或某事做法的书或网页。
        vi: Sách hay trang web nói về một nơi hoặc chỉ cách làm việc gì.
      equivalents: {zh: [指南], vi: [sách hướng dẫn, cẩm nang]}
      examples:
        - en: The nurse gave us a short guide to caring for a newborn.
          zh: 护士给了我们一本简短的新生儿护理指南。
          vi: Cô y tá đưa chúng tôi một cuốn cẩm nang ngắn về chăm sóc trẻ sơ sinh.
    - sense_key: show_way
      pos: verb
      definitions:
        en: To show someone where to go or what to do.
        zh: 告诉别人往哪儿走或该怎么做。
        vi: Chỉ cho ai biết đi đâu hay làm gì.
      equivalents: {zh: [引导, 指导], vi: [dẫn, hướng dẫn]}
      examples:
        - en: The lighthouse guides ships safely into the harbor.
          zh: 灯塔引导船只安全进港。
          vi: Ngọn hải đăng dẫn tàu thuyền vào cảng an toàn.
  relations:
    collocation: [tour guide, guide dog]
    synonym: [lead]
    related: [map]
- headword: view
  reading: vju
  frequency_level: 2
  senses:
    - sense_key: scene
      pos: noun
      definitions:
        en: What you can see from a particular place.
        zh: 从某个位置能看到的景象。
        vi: Những gì nhìn thấy được từ một chỗ.
      equivalents: {zh: [景色, 视野], vi: [quang cảnh, tầm nhìn]}
      examples:
        - en: The only view from my window is a brick wall.
          zh: 从我的窗户望出去，只能看到一堵砖墙。
          vi: Từ cửa sổ phòng tôi nhìn ra chỉ thấy một bức tường gạch.
    - sense_key: opinion
      pos: noun
      definitions:
        en: What someone thinks about a subject.
        zh: 一个人对某个问题的想法。
        vi: Điều một người nghĩ về một vấn đề.
      equivalents: {zh: [观点, 看法], vi: [quan điểm]}
      examples:
        - en: My mother and I have different views on marriage.
          zh: 我和妈妈对婚姻的看法不同。
          vi: Mẹ và tôi có quan điểm khác nhau về hôn nhân.
    - sense_key: look_at
      pos: verb
      definitions:
        en: To look at something, especially on a screen or before buying it.
        zh: 观看某物，多指在屏幕上看或在购买前看。
        vi: Nhìn kỹ thứ gì, nhất là trên màn hình hoặc trước khi mua.
      equivalents: {zh: [查看, 观看], vi: [xem]}
      examples:
        - en: Log in to view your test results.
          zh: 请登录查看您的考试成绩。
          vi: Hãy đăng nhập để xem kết quả thi.
    - sense_key: play_count
      pos: noun
      definitions:
        en: One time that a video or page is watched online.
        zh: 视频或网页在网上被看的一次。
        vi: Một lần video hay trang web được mở ra xem.
      equivalents: {zh: [播放量, 浏览量], vi: [lượt xem]}
      examples:
        - en: The clip of our duck got a million views.
          zh: 我家鸭子的视频有一百万播放量。
          vi: Đoạn clip con vịt nhà tôi được một triệu lượt xem.
  relations:
    collocation: [ocean view, point of view, beautiful view]
    synonym: [opinion]
    related: [see]
- headword: crowded
  reading: ˈkraʊdɪd
  frequency_level: 3
  senses:
    - sense_key: full_of_people
      pos: adjective
      definitions:
        en: So full of people that there is little room to move.
        zh: 人多得几乎没有活动的空间。
        vi: Nhiều người đến mức khó di chuyển.
      equivalents: {zh: [拥挤, 挤], vi: [đông, đông đúc]}
      examples:
        - en: This bus is too crowded, so let's wait for the next one.
          zh: 这辆车太挤了，等下一辆吧。
          vi: Xe này đông quá, mình đợi chuyến sau đi.
  relations:
    collocation: [get crowded]
    synonym: [busy]
    antonym: [empty]
- headword: downtown
  reading: ˌdaʊnˈtaʊn
  frequency_level: 3
  senses:
    - sense_key: in_center
      pos: adverb
      definitions:
        en: In or to the main business area of a city.
        zh: 在或到城市的主要商业区。
        vi: Ở hoặc đến khu buôn bán chính của thành phố.
      equivalents: {zh: [在市中心, 去市中心], vi: [ở trung tâm, vào trung tâm]}
      examples:
        - en: I work downtown but live across the river.
          zh: 我在市中心上班，不过住在河对岸。
          vi: Tôi làm ở trung tâm nhưng sống bên kia sông.
    - sense_key: central
      pos: adjective
      definitions:
        en: Belonging to the main business area of a city.
        zh: 属于城市主要商业区的。
        vi: Thuộc khu buôn bán chính của thành phố.
      equivalents: {zh: [市中心的, 市中心], vi: [trung tâm thành phố]}
      examples:
        - en: Several downtown streets are closed to cars on weekends.
          zh: 市中心有几条街周末禁止汽车通行。
          vi: Cuối tuần, một số tuyến phố trung tâm cấm ô tô.
    - sense_key: city_center
      pos: noun
      definitions:
        en: The part of a city where most of the stores and offices are.
        zh: 城市里商店和写字楼最集中的区域。
        vi: Khu vực tập trung nhiều cửa hàng và văn phòng nhất của thành phố.
      equivalents: {zh: [市中心, 闹市区], vi: [trung tâm thành phố, khu trung tâm]}
      examples:
        - en: The city has a small downtown with lots of old brick buildings.
          zh: 这座城市的中心区不大，有很多老砖楼。
          vi: Thành phố có một khu trung tâm nhỏ với nhiều tòa nhà gạch cổ.
  relations:
    collocation: [go downtown]
    synonym: [city center]
    related: [city]
- headword: distance
  reading: ˈdɪstəns
  frequency_level: 2
  senses:
    - sense_key: space_between
      pos: noun
      definitions:
        en: The amount of space between two places or things.
        zh: 两个地点或物体之间相隔的长度。
        vi: Độ dài giữa hai nơi hay hai vật.
      equivalents: {zh: [距离], vi: [khoảng cách, quãng đường]}
      examples:
        - en: Keep a safe distance from the car in front.
          zh: 要和前车保持安全距离。
          vi: Hãy giữ khoảng cách an toàn với xe phía trước.
    - sense_key: far_point
      pos: noun
      definitions:
        en: A place that is far away but can still be seen or heard.
        zh: 离得很远但还看得见或听得到的地方。
        vi: Nơi cách xa nhưng vẫn nhìn hay nghe thấy được.
      equivalents: {zh: [远处], vi: [đằng xa, xa]}
      examples:
        - en: From a distance, the rock looks like a turtle.
          zh: 从远处看，那块石头像一只乌龟。
          vi: Nhìn từ xa, tảng đá trông như con rùa.
  relations:
    collocation: [within walking distance]
    related: [far, mile, how far]
- headword: reach
  reading: ritʃ
  frequency_level: 2
  senses:
    - sense_key: arrive
      pos: verb
      definitions:
        en: To get to a place after traveling.
        zh: 经过一段路程来到某地。
        vi: Tới một nơi sau một chặng đường.
      equivalents: {zh: [到达], vi: [đến, tới]}
      examples:
        - en: We should reach the border before dark.
          zh: 我们天黑前应该能到达边境。
          vi: Chắc mình sẽ tới biên giới trước khi trời tối.
    - sense_key: stretch
      pos: verb
      definitions:
        en: To stretch out your arm far enough to touch something.
        zh: 伸出手臂去碰到某物。
        vi: Vươn tay ra đủ xa để chạm vào vật gì.
      equivalents: {zh: [够到, 伸手], vi: [với, với tới]}
      examples:
        - en: She's finally tall enough to reach the light switch.
          zh: 她长高了，终于够得着电灯开关了。
          vi: Cuối cùng con bé cũng đủ cao để với tới công tắc đèn.
    - sense_key: get_to_level
      pos: verb
      definitions:
        en: To get to a certain level, amount or goal.
        zh: 上升或进展到某个水平、数量或目标。
        vi: Lên tới một mức, một con số hay một mục tiêu.
      equivalents: {zh: [达到], vi: [đạt, lên tới]}
      examples:
        - en: This kind of bamboo can reach twenty meters.
          zh: 这种竹子能长到二十米高。
          vi: Loại tre này có thể cao tới hai mươi mét.
    - sense_key: contact
      pos: verb
      definitions:
        en: To succeed in speaking to someone, usually by phone.
        zh: 找到某人并说上话，多指通过电话。
        vi: Nói chuyện được với ai, thường qua điện thoại.
      equivalents: {zh: [联系上], vi: [liên lạc được]}
      examples:
        - en: The school has been trying to reach you all morning.
          zh: 学校一上午都在设法联系你。
          vi: Nhà trường tìm cách liên lạc với anh suốt cả buổi sáng.
  relations:
    collocation: [reach an agreement, out of reach, within reach]
    synonym: [arrive]
    related: [contact]
- headword: lead
  reading: lid
  frequency_level: 2
  senses:
    - sense_key: show_way
      pos: verb
      definitions:
        en: To take someone somewhere by going in front.
        zh: 走在前面，把别人带到某处。
        vi: Đi trước để đưa ai đến một nơi.
      equivalents: {zh: [带领, 带], vi: [dẫn, dắt]}
      examples:
        - en: A little girl led us through the alleys to the main road.
          zh: 一个小女孩带我们穿过小巷，走到了大路上。
          vi: Một bé gái dẫn chúng tôi qua mấy con hẻm ra đường lớn.
    - sense_key: go_to
      pos: verb
      definitions:
        en: To be the way to a place, said of a road or door.
        zh: 指道路或门连着某个地方。
        vi: Nói về con đường hay cánh cửa là lối đi tới một nơi.
      equivalents: {zh: [通向, 通往], vi: [dẫn đến, thông ra]}
      examples:
        - en: Where does this staircase lead?
          zh: 这道楼梯通向哪儿？
          vi: Cầu thang này dẫn đến đâu?
    - sense_key: be_in_charge
      pos: verb
      definitions:
        en: To be the person who directs a group or activity.
        zh: 负责指挥一个团体或一项活动。
        vi: Là người chỉ huy một nhóm hay một hoạt động.
      equivalents: {zh: [领导, 主持], vi: [lãnh đạo, dẫn dắt]}
      examples:
        - en: My former classmate now leads a team of twelve researchers.
          zh: 我的老同学现在领导着一个十二人的研究团队。
          vi: Bạn học cũ của tôi giờ dẫn dắt một nhóm mười hai nhà nghiên cứu.
    - sense_key: be_winning
      pos: verb
      definitions:
        en: To be ahead of the others in a game or race.
        zh: 在比赛中成绩暂时排在对手前面。
        vi: Đang hơn các đối thủ trong trận đấu hay cuộc đua.
      equivalents: {zh: [领先], vi: [dẫn trước, dẫn đầu]}
      examples:
        - en: Japan is leading by one goal with ten minutes left.
          zh: 比赛还剩十分钟，日本队领先一球。
          vi: Còn mười phút nữa, Nhật Bản đang dẫn trước một bàn.
    - sense_key: first_position
      pos: noun
      definitions:
        en: The position ahead of everyone else in a race or game.
        zh: 比赛中排在其他人前面的位置。
        vi: Vị trí đứng trước mọi đối thủ trong cuộc đua hay trận đấu.
      equivalents: {zh: [领先], vi: [vị trí dẫn đầu]}
      examples:
        - en: The youngest swimmer took the lead in the last lap.
          zh: 年纪最小的游泳选手在最后一圈取得了领先。
          vi: Vận động viên bơi trẻ nhất vươn lên dẫn đầu ở vòng cuối.
    - sense_key: metal
      pos: noun
      reading: lɛd
      definitions:
        en: A soft, heavy gray metal that is poisonous.
        zh: 一种质软、很重、有毒的灰色金属。
        vi: Kim loại màu xám, mềm, nặng và độc.
      equivalents: {zh: [铅], vi: [chì]}
      examples:
        - en: The paint in old houses may contain lead.
          zh: 老房子的油漆里可能含铅。
          vi: Sơn ở những ngôi nhà cũ có thể chứa chì.
  relations:
    collocation: [lead to, lead the way]
    synonym: [guide]
    antonym: [follow]
- headword: enter
  reading: ˈɛntɚ
  frequency_level: 2
  senses:
    - sense_key: go_in
      pos: verb
      definitions:
        en: To go or come into a place.
        zh: 从外面到某个地方的里面。
        vi: Từ bên ngoài đi tới bên trong một nơi.
      equivalents: {zh: [进入, 进], vi: [vào, đi vào]}
      examples:
        - en: Everyone stood when the judge entered the room.
          zh: 法官进来时，全体起立。
          vi: Mọi người đứng dậy khi thẩm phán bước vào phòng.
    - sense_key: type_in
      pos: verb
      definitions:
        en: To put information into a computer, phone or form.
        zh: 把信息打进电脑、手机或填进表格。
        vi: Đưa thông tin vào máy tính, điện thoại hay biểu mẫu.
      equivalents: {zh: [输入], vi: [nhập]}
      examples:
        - en: Enter the six-digit code we just sent you.
          zh: 请输入我们刚发给您的六位验证码。
          vi: Hãy nhập mã sáu số chúng tôi vừa gửi cho bạn.
    - sense_key: join_contest
      pos: verb
      definitions:
        en: To put your name down to take part in a competition.
        zh: 登记自己的名字，加入某项比赛。
        vi: Ghi tên để tham gia một cuộc thi.
      equivalents: {zh: [报名参加], vi: [dự thi, đăng ký thi]}
      examples:
        - en: You should enter the photo contest with this picture.
          zh: 你应该拿这张照片去参加摄影比赛。
          vi: Cậu nên gửi tấm này đi dự thi ảnh.
    - sense_key: start_stage
      pos: verb
      definitions:
        en: To start at a school, or begin a new kind of work or a new period.
        zh: 开始在某所学校学习，或开始从事某个行业、处于某个新阶段。
        vi: Bắt đầu học ở một trường, theo một nghề hay sang một giai đoạn mới.
      equivalents: {zh: [进入, 步入], vi: [vào, bước vào]}
      examples:
        - en: Our youngest enters high school this fall.
          zh: 我们家老幺今年秋天就要上高中了。
          vi: Mùa thu này đứa út nhà tôi vào cấp ba.
  relations:
    collocation: [do not enter]
    synonym: [come in]
    antonym: [exit, leave]
    related: [entrance]
- headword: land
  reading: lænd
  frequency_level: 2
  senses:
    - sense_key: ground
      pos: noun
      definitions:
        en: An area of ground that is owned or used for farming or building.
        zh: 归人所有或用来耕种、建房的地面。
        vi: Khoảng mặt đất có chủ hoặc dùng để trồng trọt, xây dựng.
      equivalents: {zh: [土地, 地], vi: [đất, đất đai]}
      examples:
        - en: The land here is too salty for growing rice.
          zh: 这里的土地盐分太高，种不了水稻。
          vi: Đất ở đây mặn quá, không trồng lúa được.
    - sense_key: come_down
      pos: verb
      definitions:
        en: To come down from the air onto the ground or another surface.
        zh: 从空中下到地面或其他表面上。
        vi: Từ trên không xuống mặt đất hay một bề mặt khác.
      equivalents: {zh: [降落, 落], vi: [hạ cánh, đậu]}
      examples:
        - en: Our plane circled for half an hour before it could land.
          zh: 我们的飞机盘旋了半个小时才降落。
          vi: Máy bay của chúng tôi lượn vòng nửa tiếng mới hạ cánh được.
    - sense_key: not_sea
      pos: noun
      definitions:
        en: The part of the earth that is not covered by water.
        zh: 地球表面没有被水覆盖的部分。
        vi: Phần bề mặt trái đất không bị nước phủ.
      equivalents: {zh: [陆地], vi: [đất liền]}
      examples:
        - en: After nine days at sea, the sailors saw land.
          zh: 在海上漂了九天后，水手们看到了陆地。
          vi: Sau chín ngày lênh đênh, các thủy thủ đã thấy đất liền.
  relations:
    collocation: [piece of land]
    antonym: [take off]
    related: [ground, field, sea]
- headword: lift
  reading: lɪft
  frequency_level: 3
  senses:
    - sense_key: raise
      pos: verb
      definitions:
        en: To move something to a higher position.
        zh: 把东西移到更高的位置。
        vi: Đưa vật gì lên vị trí cao hơn.
      equivalents: {zh: [举起, 抬起], vi: [nâng, nhấc]}
      examples:
        - en: Lift your feet so I can mop under them.
          zh: 抬一下脚，我拖拖下面。
          vi: Nhấc chân lên cho mẹ lau bên dưới nào.
    - sense_key: free_ride
      pos: noun
      definitions:
        en: A free ride in someone's car or on their motorcycle.
        zh: 免费搭乘别人的汽车或摩托车。
        vi: Việc được ai chở đi mà không mất tiền.
      equivalents: {zh: [搭便车, 顺风车], vi: [đi nhờ xe, quá giang]}
      examples:
        - en: Hop on, and I'll give you a lift to the market.
          zh: 上车吧，我顺路带你去市场。
          vi: Lên xe đi, tôi cho đi nhờ ra chợ.
    - sense_key: elevator
      pos: noun
      definitions:
        en: (British) A machine that carries people between the floors of a building.
        zh: （英式）在楼层之间运送人的设备。
        vi: (Anh) Thiết bị đưa người lên xuống giữa các tầng nhà.
      equivalents: {zh: [电梯], vi: [thang máy]}
      examples:
        - en: Our London hotel had a tiny lift for two people.
          zh: 我们在伦敦住的酒店有一部只能站两个人的小电梯。
          vi: Khách sạn chúng tôi ở tại Luân Đôn có cái thang máy bé xíu vừa hai người.
  relations:
    collocation: [lift weights]
    synonym: [pick up]
    antonym: [drop]
    related: [elevator]
- headword: press
  reading: prɛs
  frequency_level: 2
  senses:
    - sense_key: push
      pos: verb
      definitions:
        en: To push something firmly, often with a finger or hand.
        zh: 用手指或手等对某物用力。
        vi: Dùng ngón tay hay bàn tay đẩy mạnh vào vật gì.
      equivalents: {zh: [按, 压], vi: [ấn, nhấn, bấm]}
      examples:
        - en: To hear this message in English, press two.
          zh: 英语服务请按二。
          vi: Để nghe bằng tiếng Anh, xin nhấn phím hai.
    - sense_key: news_media
      pos: noun
      definitions:
        en: Newspapers, news programs and their reporters, used with "the".
        zh: 报刊、新闻节目及其记者的总称，前面加 the。
        vi: Cách gọi chung các tờ báo, chương trình tin tức và phóng viên, dùng với "the".
      equivalents: {zh: [媒体, 新闻界], vi: [báo chí, báo giới]}
      examples:
        - en: The mayor will speak to the press at noon.
          zh: 市长将在中午向媒体发表讲话。
          vi: Thị trưởng sẽ phát biểu trước báo giới vào buổi trưa.
    - sense_key: iron
      pos: verb
      definitions:
        en: To make clothes smooth with a hot iron.
        zh: 用热熨斗把衣服弄平整。
        vi: Làm phẳng quần áo bằng bàn là nóng.
      equivalents: {zh: [熨], vi: [là, ủi]}
      examples:
        - en: Can you clean and press this jacket by Friday?
          zh: 这件外套星期五之前能洗好熨好吗？
          vi: Cái áo khoác này giặt và ủi xong trước thứ Sáu được không?
  relations:
    collocation: [press the button, press conference]
    synonym: [push]
    related: [button, news]
- headword: shake
  reading: ʃeɪk
  frequency_level: 3
  senses:
    - sense_key: move_quickly
      pos: verb
      definitions:
        en: To move something quickly up and down or from side to side.
        zh: 使东西快速地上下或左右来回动。
        vi: Đưa vật gì lên xuống hay qua lại thật nhanh.
      equivalents: {zh: [摇, 摇晃], vi: [lắc, rung]}
      examples:
        - en: The boys shook the branch until the plums fell.
          zh: 男孩们不停地摇树枝，把李子摇了下来。
          vi: Bọn con trai rung cành cây cho đến khi mận rụng.
    - sense_key: tremble
      pos: verb
      definitions:
        en: To make small, quick movements that you cannot control.
        zh: 不由自主地轻微而快速地动。
        vi: Cử động nhẹ và nhanh mà không kiểm soát được.
      equivalents: {zh: [发抖, 颤抖], vi: [run]}
      examples:
        - en: The wet puppy was shaking with cold.
          zh: 湿漉漉的小狗冻得直发抖。
          vi: Con cún ướt sũng đang run lên vì lạnh.
    - sense_key: drink
      pos: noun
      definitions:
        en: A cold, thick drink made by mixing milk with ice cream or fruit.
        zh: 牛奶加冰淇淋或水果搅打成的浓稠冷饮。
        vi: Đồ uống lạnh và sánh, xay từ sữa với kem hoặc trái cây.
      equivalents: {zh: [奶昔], vi: [sữa lắc]}
      examples:
        - en: This vanilla shake is too thick for the straw.
          zh: 这杯香草奶昔太稠了，吸管都吸不动。
          vi: Ly sữa lắc va ni này đặc quá, hút không lên.
  relations:
    collocation: [shake hands, shake well]
    related: [move, mix]
- headword: steal
  reading: stil
  frequency_level: 3
  senses:
    - sense_key: take_illegally
      pos: verb
      definitions:
        en: To take something that is not yours without permission and keep it.
        zh: 未经允许把别人的东西拿走据为己有。
        vi: Lén lấy đồ của người khác làm của mình.
      equivalents: {zh: [偷], vi: [ăn cắp, trộm]}
      examples:
        - en: Someone stole my sandals from outside the temple.
          zh: 有人把我放在寺庙外面的凉鞋偷走了。
          vi: Có người lấy trộm đôi dép tôi để ngoài cửa chùa.
  relations:
    collocation: [steal the show]
    related: [take, police]
- headword: cover
  reading: ˈkʌvɚ
  frequency_level: 2
  senses:
    - sense_key: put_over
      pos: verb
      definitions:
        en: To put something over a thing, or lie over it, so that it is hidden or protected.
        zh: 把东西放在或铺在某物上面，起遮挡或保护作用。
        vi: Đặt hay trải lên trên một vật để giấu hoặc bảo vệ nó.
      equivalents: {zh: [盖, 遮住, 覆盖], vi: [che, đậy, phủ]}
      examples:
        - en: Cover your mouth when you sneeze.
          zh: 打喷嚏时要捂住嘴。
          vi: Hắt hơi thì phải che miệng lại.
    - sense_key: book_front
      pos: noun
      definitions:
        en: The outside of a book or magazine.
        zh: 书或杂志最外面的一层。
        vi: Lớp ngoài cùng của sách hay tạp chí.
      equivalents: {zh: [封面], vi: [bìa]}
      examples:
        - en: I forget the title, but there's a whale on the cover.
          zh: 书名我忘了，只记得封面上有一头鲸。
          vi: Tôi quên tên sách rồi, chỉ nhớ trên bìa có con cá voi.
    - sense_key: protective_layer
      pos: noun
      definitions:
        en: Something that is put over or around an object to protect it.
        zh: 套在或罩在物体外面起保护作用的东西。
        vi: Thứ trùm hay bao ngoài một vật để bảo vệ nó.
      equivalents: {zh: [套子, 罩子], vi: [vỏ bọc, tấm phủ]}
      examples:
        - en: The sofa covers come off for washing.
          zh: 沙发套可以拆下来洗。
          vi: Vỏ bọc ghế sofa tháo ra giặt được.
    - sense_key: include
      pos: verb
      definitions:
        en: To include or deal with a subject.
        zh: 把某项内容包括在内或讲到它。
        vi: Có hoặc nói đến một nội dung nào đó.
      equivalents: {zh: [涵盖, 涉及], vi: [bao gồm, đề cập]}
      examples:
        - en: Friday's quiz covers chapters one to four.
          zh: 星期五的小测验涵盖第一到第四章。
          vi: Bài kiểm tra thứ Sáu bao gồm từ chương một đến chương bốn.
    - sense_key: pay_for
      pos: verb
      definitions:
        en: To be enough money to pay for something.
        zh: 钱的数额足以支付某项开销。
        vi: Đủ tiền để trả cho một khoản nào đó.
      equivalents: {zh: [够付, 支付], vi: [đủ trả, trang trải]}
      examples:
        - en: Twenty dollars should cover the taxi.
          zh: 二十美元应该够付车费了。
          vi: Hai mươi đô chắc là đủ trả tiền taxi.
  relations:
    collocation: [cover up, covered in snow]
    related: [hide, protect, include]
- headword: scratch
  reading: skrætʃ
  frequency_level: 3
  senses:
    - sense_key: rub_itch
      pos: verb
      definitions:
        en: To rub your skin with your nails because it itches.
        zh: 因为痒而用指甲在皮肤上来回划。
        vi: Dùng móng tay cọ lên da cho đỡ ngứa.
      equivalents: {zh: [挠, 抓], vi: [gãi]}
      examples:
        - en: Try not to scratch those mosquito bites.
          zh: 尽量别挠那些蚊子包。
          vi: Cố đừng gãi mấy nốt muỗi đốt nhé.
    - sense_key: damage_surface
      pos: verb
      definitions:
        en: To make a thin cut or mark with something sharp.
        zh: 尖锐的东西在表面留下细小的伤口或痕迹。
        vi: Tạo vết mảnh trên bề mặt bằng vật sắc nhọn.
      equivalents: {zh: [划伤, 刮花], vi: [làm xước, cào]}
      examples:
        - en: A metal spoon will scratch that pan.
          zh: 金属勺子会把那口锅刮花的。
          vi: Thìa kim loại sẽ làm xước cái chảo đó.
    - sense_key: mark
      pos: noun
      definitions:
        en: A thin cut or mark on skin or another surface.
        zh: 皮肤或物体表面上的细小伤痕。
        vi: Đường rách hay dấu mảnh trên da hoặc bề mặt đồ vật.
      equivalents: {zh: [划痕, 抓痕], vi: [vết xước]}
      examples:
        - en: Take photos of any scratches before you rent the scooter.
          zh: 租摩托车之前，先把车上的划痕都拍下来。
          vi: Trước khi thuê xe máy, hãy chụp lại hết các vết xước.
  relations:
    collocation: [from scratch]
    related: [cut, skin]
- headword: swear
  reading: swɛr
  frequency_level: 3
  senses:
    - sense_key: promise
      pos: verb
      definitions:
        en: To say very seriously that something is true or that you will do it.
        zh: 郑重地表示某事属实或自己一定会做到。
        vi: Nói một cách nghiêm túc rằng điều gì là thật hoặc mình nhất định sẽ làm.
      equivalents: {zh: [发誓], vi: [thề]}
      examples:
        - en: I swear I didn't read your diary!
          zh: 我发誓我没看你的日记！
          vi: Em thề là em không đọc nhật ký của chị!
    - sense_key: curse
      pos: verb
      definitions:
        en: To use very rude words, often because you are angry.
        zh: 说很粗俗的话，多因为生气。
        vi: Dùng lời lẽ rất thô tục, thường vì tức giận.
      equivalents: {zh: [说脏话, 骂人], vi: [chửi thề, nói tục]}
      examples:
        - en: Please don't swear in front of the children.
          zh: 请不要在孩子面前说脏话。
          vi: Xin đừng chửi thề trước mặt trẻ con.
  relations:
    collocation: [swear word]
    synonym: [promise]
    related: [rude]
- headword: kick
  reading: kɪk
  frequency_level: 3
  senses:
    - sense_key: hit_with_foot
      pos: verb
      definitions:
        en: To hit someone or something with your foot.
        zh: 用脚撞击人或物。
        vi: Dùng chân hất mạnh vào người hay vật.
      equivalents: {zh: [踢], vi: [đá, đạp]}
      examples:
        - en: The boy behind me kicked my seat for the whole flight.
          zh: 后排的男孩一路上都在踢我的座椅。
          vi: Cậu bé ngồi sau đạp vào ghế tôi suốt chuyến bay.
    - sense_key: foot_strike
      pos: noun
      definitions:
        en: A hit or quick movement made with the foot.
        zh: 用脚击打或猛地一蹬的动作。
        vi: Một lần hất hay đẩy mạnh bằng chân.
      equivalents: {zh: [踢, 一脚], vi: [cú đá]}
      examples:
        - en: One good kick and the rusty gate swung open.
          zh: 用力踢了一脚，生锈的大门就开了。
          vi: Chỉ một cú đá mạnh là cánh cổng gỉ bật mở.
  relations:
    collocation: [kick out]
    related: [foot, hit, ball]
- headword: fight
  reading: faɪt
  frequency_level: 2
  senses:
    - sense_key: use_force
      pos: verb
      definitions:
        en: To use your body or weapons to try to hurt or defeat someone.
        zh: 用身体或武器去伤害或打败对方。
        vi: Dùng sức hay vũ khí để làm đau hoặc hạ đối phương.
      equivalents: {zh: [打架, 战斗], vi: [đánh nhau, chiến đấu]}
      examples:
        - en: Two cats were fighting on the roof all night.
          zh: 两只猫在屋顶上打了一夜的架。
          vi: Hai con mèo đánh nhau trên mái nhà suốt đêm.
    - sense_key: quarrel
      pos: verb
      definitions:
        en: To disagree with someone angrily.
        zh: 生气地和别人争执。
        vi: Bất đồng và to tiếng với ai.
      equivalents: {zh: [吵架], vi: [cãi nhau]}
      examples:
        - en: My sisters fight about the bathroom every morning.
          zh: 我的两个姐姐每天早上都为抢卫生间吵架。
          vi: Sáng nào hai chị tôi cũng cãi nhau vì tranh nhà tắm.
    - sense_key: struggle
      pos: verb
      definitions:
        en: To try very hard to stop something bad or to win something good.
        zh: 尽全力阻止坏事或争取好的结果。
        vi: Cố hết sức để ngăn điều xấu hoặc giành điều tốt.
      equivalents: {zh: [斗争, 争取], vi: [đấu tranh, chống lại]}
      examples:
        - en: Residents are fighting to save the old trees.
          zh: 居民们正在极力争取保住那些老树。
          vi: Người dân đang đấu tranh để giữ lại hàng cây cổ thụ.
    - sense_key: conflict
      pos: noun
      definitions:
        en: A time when people hit each other or argue angrily.
        zh: 人们互相殴打或激烈争吵的事。
        vi: Lần người ta xô xát hoặc to tiếng với nhau.
      equivalents: {zh: [打斗, 争吵], vi: [vụ ẩu đả, trận cãi nhau]}
      examples:
        - en: A teacher broke up the fight in the hallway.
          zh: 一位老师制止了走廊里的打斗。
          vi: Một thầy giáo đã can vụ ẩu đả ngoài hành lang.
  relations:
    collocation: [have a fight]
    synonym: [argue]
    related: [hit]
- headword: kill
  reading: kɪl
  frequency_level: 2
  senses:
    - sense_key: cause_death
      pos: verb
      definitions:
        en: To make a person, animal or plant die.
        zh: 使人、动物或植物失去生命。
        vi: Làm cho người, con vật hay cây cối chết.
      equivalents: {zh: [杀死, 弄死], vi: [giết, làm chết]}
      examples:
        - en: The frost killed all our tomato plants.
          zh: 霜把我们的西红柿苗全冻死了。
          vi: Sương giá làm chết hết cà chua nhà tôi.
    - sense_key: hurt_badly
      pos: verb
      definitions:
        en: Used informally to say that something hurts a lot.
        zh: 口语中表示某处疼得厉害。
        vi: Dùng trong khẩu ngữ để nói chỗ nào đó rất đau.
      equivalents: {zh: [疼死], vi: [đau chết đi được]}
      examples:
        - en: These high heels are killing me.
          zh: 这双高跟鞋快把我疼死了。
          vi: Đôi giày cao gót này làm tôi đau chết đi được.
    - sense_key: be_furious
      pos: verb
      definitions:
        en: Used informally to exaggerate how angry someone will be with you.
        zh: 口语中夸张地表示某人会非常生气。
        vi: Dùng trong khẩu ngữ để nói quá rằng ai đó sẽ rất giận mình.
      equivalents: {zh: [饶不了], vi: [cho một trận, giết]}
      examples:
        - en: My sister will kill me if I stain her dress.
          zh: 我要是弄脏了姐姐的裙子，她饶不了我。
          vi: Tớ mà làm bẩn váy của chị thì chị ấy giết tớ mất.
  relations:
    collocation: [kill time]
    related: [die, dead]
- headword: hide
  reading: haɪd
  frequency_level: 2
  senses:
    - sense_key: put_out_of_sight
      pos: verb
      definitions:
        en: To put something where others cannot see or find it.
        zh: 把东西放到别人看不见或找不到的地方。
        vi: Để vật gì ở chỗ người khác không thấy hay không tìm ra.
      equivalents: {zh: [藏], vi: [giấu]}
      examples:
        - en: Grandpa used to hide his savings in a cookie tin.
          zh: 爷爷以前把积蓄藏在饼干盒里。
          vi: Ngày trước ông hay giấu tiền tiết kiệm trong hộp bánh quy.
    - sense_key: stay_out_of_sight
      pos: verb
      definitions:
        en: To go or stay where you cannot be seen or found.
        zh: 待在别人看不见或找不到自己的地方。
        vi: Ở chỗ người khác không thấy hay không tìm ra mình.
      equivalents: {zh: [躲, 躲藏], vi: [trốn, nấp]}
      examples:
        - en: Quick, everybody hide! She's coming up the stairs.
          zh: 快，大家躲起来！她上楼了。
          vi: Nhanh, mọi người trốn đi! Cô ấy đang lên cầu thang.
    - sense_key: keep_secret
      pos: verb
      definitions:
        en: To keep a feeling or fact from being known.
        zh: 不让别人知道自己的感受或某个事实。
        vi: Không để người khác biết một cảm xúc hay sự thật.
      equivalents: {zh: [隐瞒, 掩饰], vi: [che giấu, giấu]}
      examples:
        - en: He hid his illness from his family for a year.
          zh: 他向家人隐瞒病情，一瞒就是一年。
          vi: Ông ấy giấu gia đình chuyện mình bị bệnh suốt một năm.
  relations:
    collocation: [hide-and-seek]
    antonym: [show]
    related: [find, secret]
- headword: protect
  reading: prəˈtɛkt
  frequency_level: 2
  senses:
    - sense_key: keep_safe
      pos: verb
      definitions:
        en: To keep someone or something safe from harm.
        zh: 使人或事物不受伤害或损坏。
        vi: Giữ cho người hay vật không bị hại.
      equivalents: {zh: [保护], vi: [bảo vệ]}
      examples:
        - en: Mangrove forests protect the coast from big waves.
          zh: 红树林保护海岸不受大浪侵袭。
          vi: Rừng ngập mặn bảo vệ bờ biển trước sóng lớn.
  relations:
    collocation: [protect the environment]
    related: [safe, save, cover]
- headword: avoid
  reading: əˈvɔɪd
  frequency_level: 2
  senses:
    - sense_key: prevent
      pos: verb
      definitions:
        en: To act so that something bad does not happen, or to choose not to do something.
        zh: 设法不让坏事发生，或有意不做某事。
        vi: Làm sao để điều xấu không xảy ra, hoặc chủ ý không làm việc gì.
      equivalents: {zh: [避免], vi: [tránh]}
      examples:
        - en: Pay by the tenth to avoid a late fee.
          zh: 请在十号前缴费，以免产生滞纳金。
          vi: Hãy thanh toán trước ngày mười để tránh phí trễ hạn.
    - sense_key: stay_away
      pos: verb
      definitions:
        en: To stay away from a person, place or thing.
        zh: 有意不接近某人、某地或某物。
        vi: Cố ý không lại gần một người, một nơi hay một vật.
      equivalents: {zh: [避开, 躲], vi: [tránh mặt, né]}
      examples:
        - en: He's been avoiding me since he borrowed that money.
          zh: 自从借了那笔钱，他就一直躲着我。
          vi: Từ hồi vay tiền đến giờ anh ta cứ tránh mặt tôi.
  relations:
    collocation: [avoid the crowds]
    related: [miss, away, careful]
- headword: sound
  reading: saʊnd
  frequency_level: 2
  senses:
    - sense_key: something_heard
      pos: noun
      definitions:
        en: Anything that you can hear.
        zh: 耳朵能听到的东西。
        vi: Bất cứ thứ gì tai nghe được.
      equivalents: {zh: [声音], vi: [âm thanh, tiếng]}
      examples:
        - en: We woke to the sound of roosters.
          zh: 我们在公鸡的叫声中醒来。
          vi: Chúng tôi thức giấc trong tiếng gà gáy.
    - sense_key: seem
      pos: verb
      definitions:
        en: To seem a certain way from what you hear or read.
        zh: 根据听到或读到的内容给人某种印象。
        vi: Gây ấn tượng thế nào đó qua những gì mình nghe hay đọc.
      equivalents: {zh: [听起来], vi: [nghe có vẻ, nghe]}
      examples:
        - en: You sounded tired on the phone last night.
          zh: 昨晚在电话里你听起来很累。
          vi: Tối qua nói chuyện điện thoại, nghe giọng con có vẻ mệt.
    - sense_key: speech_unit
      pos: noun
      definitions:
        en: One of the small units that spoken words are made of.
        zh: 构成词语读音的最小单位之一。
        vi: Một trong những đơn vị nhỏ tạo nên cách đọc của từ.
      equivalents: {zh: [音, 语音], vi: [âm]}
      examples:
        - en: Don't drop the last sound of the word.
          zh: 别把这个词的最后一个音吞掉。
          vi: Đừng bỏ mất âm cuối của từ.
  relations:
    collocation: [sound like, sounds great, safe and sound]
    synonym: [noise]
    related: [hear, voice]
- headword: square
  reading: skwɛr
  frequency_level: 3
  senses:
    - sense_key: shape
      pos: noun
      definitions:
        en: A shape with four equal sides and four right angles.
        zh: 四条边相等、四个角都是直角的图形。
        vi: Hình có bốn cạnh bằng nhau và bốn góc vuông.
      equivalents: {zh: [正方形, 方块], vi: [hình vuông]}
      examples:
        - en: Cut the banana leaves into squares.
          zh: 把芭蕉叶剪成正方形。
          vi: Cắt lá chuối thành từng miếng hình vuông.
    - sense_key: town_space
      pos: noun
      definitions:
        en: An open public area in a town, with buildings around it.
        zh: 城镇里四周有建筑的开阔公共场地。
        vi: Khoảng đất công cộng rộng trong thành phố, có nhà cửa bao quanh.
      equivalents: {zh: [广场], vi: [quảng trường]}
      examples:
        - en: My grandmother dances in the square every evening.
          zh: 我奶奶每天傍晚都在广场上跳舞。
          vi: Tối nào bà tôi cũng ra quảng trường khiêu vũ.
    - sense_key: square_shaped
      pos: adjective
      definitions:
        en: Having four equal sides and four right angles.
        zh: 四边一样长、四角都是直角的。
        vi: Có bốn cạnh dài như nhau và bốn góc đều nhau.
      equivalents: {zh: [方形的, 方], vi: [vuông]}
      examples:
        - en: In northern Vietnam, New Year rice cakes are square.
          zh: 在越南北方，过年的粽子是方形的。
          vi: Ở miền Bắc Việt Nam, bánh chưng ngày Tết có hình vuông.
    - sense_key: area_unit
      pos: adjective
      definitions:
        en: Used before a unit of length to make a unit of area.
        zh: 用在长度单位前，构成面积单位。
        vi: Đi với đơn vị chiều dài để tạo thành đơn vị diện tích.
      equivalents: {zh: [平方], vi: [vuông]}
      examples:
        - en: The lake covers five square kilometers.
          zh: 这个湖的面积是五平方公里。
          vi: Hồ rộng năm ki lô mét vuông.
  relations:
    collocation: [town square, square meter]
    related: [round, corner]
- headword: around the block
  reading: əˈraʊnd ðə ˈblɑk
  frequency_level: 4
  senses:
    - sense_key: circuit
      pos: phrase
      definitions:
        en: Along the streets that surround one group of buildings.
        zh: 沿着围住一片建筑的几条街走。
        vi: Theo các con đường bao quanh một cụm nhà.
      equivalents: {zh: [绕街区一圈], vi: [vòng quanh dãy phố]}
      examples:
        - en: On opening day, the line went all the way around the block.
          zh: 开业那天，队伍绕了街区整整一圈。
          vi: Hôm khai trương, hàng người xếp vòng quanh cả dãy phố.
  relations:
    related: [around, block]
- headword: main entrance
  reading: ˈmeɪn ˈɛntrəns
  frequency_level: 4
  senses:
    - sense_key: front_way_in
      pos: phrase
      definitions:
        en: The biggest way into a building, which most people use.
        zh: 建筑物最大的、多数人进出的门。
        vi: Lối vào lớn nhất của tòa nhà, nơi phần đông mọi người đi qua.
      equivalents: {zh: [正门], vi: [cửa chính, cổng chính]}
      examples:
        - en: Two stone lions guard the main entrance.
          zh: 正门口守着两只石狮子。
          vi: Hai con sư tử đá đứng canh ở cổng chính.
  relations:
    related: [main, entrance]
- headword: entrance exam
  reading: ˈɛntrəns ɪɡˌzæm
  frequency_level: 4
  senses:
    - sense_key: admission_test
      pos: phrase
      definitions:
        en: A test that you must pass to get into a school or college.
        zh: 进入某所学校必须通过的考试。
        vi: Kỳ thi phải vượt qua để được vào học một trường.
      equivalents: {zh: [入学考试], vi: [kỳ thi tuyển sinh, thi đầu vào]}
      examples:
        - en: Drivers are asked not to honk during the entrance exam.
          zh: 入学考试期间，请司机不要鸣笛。
          vi: Đề nghị các tài xế không bấm còi trong giờ thi tuyển sinh.
  relations:
    related: [entrance, exam]
- headword: emergency exit
  reading: ɪˈmɝdʒənsi ˈɛɡzɪt
  frequency_level: 4
  senses:
    - sense_key: escape_door
      pos: phrase
      definitions:
        en: A special door for getting out quickly when there is danger.
        zh: 发生危险时供人迅速离开的专用门。
        vi: Cửa dành riêng để ra ngoài thật nhanh khi có nguy hiểm.
      equivalents: {zh: [紧急出口, 安全出口], vi: [lối thoát hiểm, cửa thoát hiểm]}
      examples:
        - en: The seats by the emergency exit have more legroom.
          zh: 紧急出口旁边的座位伸腿的空间更大。
          vi: Ghế cạnh cửa thoát hiểm có chỗ để chân rộng hơn.
  relations:
    related: [emergency, exit]
- headword: subway platform
  reading: ˈsʌbˌweɪ ˌplætfɔrm
  frequency_level: 4
  senses:
    - sense_key: waiting_area
      pos: phrase
      definitions:
        en: The area where people wait for an underground train.
        zh: 乘客等候地铁列车的地方。
        vi: Nơi hành khách đứng chờ tàu chạy dưới lòng đất.
      equivalents: {zh: [地铁站台], vi: [sân ga tàu điện ngầm]}
      examples:
        - en: A man was playing the violin on the subway platform.
          zh: 有个人在地铁站台上拉小提琴。
          vi: Có một người đang kéo vĩ cầm trên sân ga tàu điện ngầm.
  relations:
    related: [subway, platform]
- headword: parking lot
  reading: ˈpɑrkɪŋ lɑt
  frequency_level: 3
  senses:
    - sense_key: parking_area
      pos: phrase
      definitions:
        en: An outdoor area where people can leave their vehicles.
        zh: 供人停放车辆的露天场地。
        vi: Khu đất ngoài trời để mọi người để xe.
      equivalents: {zh: [停车场], vi: [bãi đỗ xe, bãi giữ xe]}
      examples:
        - en: Mom taught me to drive in an empty parking lot.
          zh: 妈妈是在一个空停车场里教我开车的。
          vi: Mẹ dạy tôi lái xe ở một bãi đỗ xe vắng.
  relations:
    related: [parking, car]
- headword: fire truck
  reading: ˈfaɪɚ trʌk
  frequency_level: 4
  senses:
    - sense_key: rescue_vehicle
      pos: phrase
      definitions:
        en: A large vehicle that carries firefighters, water and ladders.
        zh: 运载消防员、水和云梯的大型车辆。
        vi: Loại xe lớn chở lính chữa cháy, nước và thang.
      equivalents: {zh: [消防车], vi: [xe cứu hỏa]}
      examples:
        - en: This alley is too narrow for a fire truck.
          zh: 这条巷子太窄，消防车进不来。
          vi: Con hẻm này hẹp quá, xe cứu hỏa không vào được.
  relations:
    related: [fire, truck]
- headword: flat tire
  reading: ˈflæt ˈtaɪɚ
  frequency_level: 4
  senses:
    - sense_key: puncture
      pos: phrase
      definitions:
        en: A tire that has lost its air.
        zh: 漏光了气的轮胎。
        vi: Lốp xe đã bị xì hết hơi.
      equivalents: {zh: [爆胎, 瘪胎], vi: [lốp xẹp, thủng lốp]}
      examples:
        - en: I rode over a nail and got a flat tire.
          zh: 我骑车轧到钉子，车胎瘪了。
          vi: Tôi cán phải đinh nên bị thủng lốp.
  relations:
    related: [tire, repair]
- headword: steering wheel
  reading: ˈstɪrɪŋ wil
  frequency_level: 4
  senses:
    - sense_key: direction_control
      pos: phrase
      definitions:
        en: The ring that a driver holds and turns to guide a car.
        zh: 司机握着转动、用来控制汽车方向的圆盘。
        vi: Vòng tròn mà tài xế cầm và xoay để điều khiển hướng ô tô.
      equivalents: {zh: [方向盘], vi: [vô lăng]}
      examples:
        - en: In Thailand, the steering wheel is on the right.
          zh: 在泰国，方向盘在右边。
          vi: Ở Thái Lan, vô lăng nằm bên phải.
  relations:
    related: [wheel, drive]
- headword: start the engine
  reading: ˈstɑrt ði ˈɛndʒən
  frequency_level: 4
  senses:
    - sense_key: turn_on_motor
      pos: phrase
      definitions:
        en: To make the motor of a vehicle begin to run.
        zh: 使车辆的发动机开始运转。
        vi: Làm cho động cơ của xe bắt đầu chạy.
      equivalents: {zh: [发动, 启动发动机], vi: [nổ máy, khởi động máy]}
      examples:
        - en: Keep your foot on the brake while you start the engine.
          zh: 发动车子时要踩住刹车。
          vi: Khi nổ máy, nhớ đạp giữ chân phanh.
  relations:
    related: [start, engine]
- headword: search engine
  reading: ˈsɝtʃ ˌɛndʒən
  frequency_level: 4
  senses:
    - sense_key: web_finder
      pos: phrase
      definitions:
        en: A website that finds pages containing the words you type.
        zh: 根据输入的词语查找网页的网站。
        vi: Trang web giúp tìm những trang có chứa từ mình gõ vào.
      equivalents: {zh: [搜索引擎], vi: [công cụ tìm kiếm]}
      examples:
        - en: Have you ever typed your own name into a search engine?
          zh: 你在搜索引擎上搜过自己的名字吗？
          vi: Cậu đã bao giờ gõ tên mình vào công cụ tìm kiếm chưa?
  relations:
    related: [engine, internet]
- headword: speed limit
  reading: ˈspid ˌlɪmət
  frequency_level: 3
  senses:
    - sense_key: maximum_speed
      pos: phrase
      definitions:
        en: The fastest that you are allowed to drive on a road.
        zh: 某条道路上允许的最高行驶速度。
        vi: Mức nhanh nhất được phép chạy trên một con đường.
      equivalents: {zh: [限速], vi: [giới hạn tốc độ, tốc độ tối đa]}
      examples:
        - en: The speed limit drops to thirty near the school.
          zh: 学校附近限速降到三十。
          vi: Gần trường học, tốc độ tối đa giảm còn ba mươi.
  relations:
    related: [speed, drive]
- headword: speed up
  reading: spid ˈʌp
  frequency_level: 3
  senses:
    - sense_key: go_faster
      pos: phrase
      definitions:
        en: To go faster, or to make something happen faster.
        zh: 变得更快，或使事情进行得更快。
        vi: Đi nhanh hơn, hoặc làm việc gì diễn ra nhanh hơn.
      equivalents: {zh: [加速, 加快], vi: [tăng tốc, đẩy nhanh]}
      examples:
        - en: The drums speed up as the dragon boats near the finish.
          zh: 龙舟快到终点时，鼓点越来越快。
          vi: Thuyền rồng càng gần đích, nhịp trống càng nhanh.
  relations:
    antonym: [slow down]
    related: [speed]
- headword: passenger seat
  reading: ˈpæsəndʒɚ sit
  frequency_level: 4
  senses:
    - sense_key: front_seat
      pos: phrase
      definitions:
        en: The front seat of a car next to the driver.
        zh: 汽车前排司机旁边的座位。
        vi: Chỗ ngồi phía trước của ô tô, cạnh người lái.
      equivalents: {zh: [副驾驶座], vi: [ghế phụ]}
      examples:
        - en: I get carsick, so may I take the passenger seat?
          zh: 我晕车，能让我坐副驾驶座吗？
          vi: Em bị say xe, cho em ngồi ghế phụ được không?
  relations:
    related: [passenger, seat]
- headword: pack a suitcase
  reading: ˈpæk ə ˈsutˌkeɪs
  frequency_level: 4
  senses:
    - sense_key: prepare_luggage
      pos: phrase
      definitions:
        en: To put the things that you need for a trip into a travel case.
        zh: 把旅行要用的东西装进箱子。
        vi: Cho những thứ cần cho chuyến đi vào va li.
      equivalents: {zh: [收拾行李箱], vi: [xếp va li]}
      examples:
        - en: A flight attendant can pack a suitcase in five minutes.
          zh: 空乘五分钟就能收拾好一个行李箱。
          vi: Tiếp viên hàng không có thể xếp xong va li trong năm phút.
  relations:
    related: [pack, suitcase]
- headword: tourist visa
  reading: ˈtʊrɪst ˌvizə
  frequency_level: 4
  senses:
    - sense_key: visitor_permit
      pos: phrase
      definitions:
        en: Permission to visit a country for a short time for pleasure, not for work.
        zh: 准许短期到某国游玩但不能工作的许可。
        vi: Giấy phép vào một nước trong thời gian ngắn để đi chơi, không phải để làm việc.
      equivalents: {zh: [旅游签证], vi: [visa du lịch, thị thực du lịch]}
      examples:
        - en: My tourist visa runs out on the fifteenth.
          zh: 我的旅游签证十五号到期。
          vi: Visa du lịch của tôi hết hạn vào ngày mười lăm.
  relations:
    related: [tourist, visa]
- headword: tour guide
  reading: ˈtʊr ɡaɪd
  frequency_level: 3
  senses:
    - sense_key: group_leader
      pos: phrase
      definitions:
        en: A person whose job is to take groups of tourists around.
        zh: 以带领游客参观游览为职业的人。
        vi: Người làm nghề dẫn các đoàn khách đi tham quan.
      equivalents: {zh: [导游], vi: [hướng dẫn viên du lịch]}
      examples:
        - en: Our tour guide is the one holding the orange umbrella.
          zh: 举着橙色雨伞的那位就是我们的导游。
          vi: Hướng dẫn viên đoàn mình là người đang cầm chiếc ô màu cam.
  relations:
    related: [tour, guide]
- headword: guide dog
  reading: ˈɡaɪd dɔɡ
  frequency_level: 4
  senses:
    - sense_key: helper_dog
      pos: phrase
      definitions:
        en: A dog trained to help a blind person get around safely.
        zh: 经过训练、帮助盲人安全出行的狗。
        vi: Chó được huấn luyện để giúp người khiếm thị đi lại an toàn.
      equivalents: {zh: [导盲犬], vi: [chó dẫn đường]}
      examples:
        - en: Her guide dog stops at every curb.
          zh: 她的导盲犬每到路沿都会停下来。
          vi: Con chó dẫn đường của cô ấy cứ đến mép vỉa hè là dừng lại.
  relations:
    related: [guide, dog]
- headword: ocean view
  reading: ˈoʊʃən ˈvju
  frequency_level: 4
  senses:
    - sense_key: sea_scene
      pos: phrase
      definitions:
        en: The sight of the sea from a room or building.
        zh: 从房间或建筑里能看到的大海的景色。
        vi: Cảnh biển nhìn thấy từ một căn phòng hay tòa nhà.
      equivalents: {zh: [海景], vi: [hướng biển, cảnh biển]}
      examples:
        - en: Only the rooms from the fifth floor up have an ocean view.
          zh: 只有五楼以上的房间才有海景。
          vi: Chỉ các phòng từ tầng năm trở lên mới nhìn ra biển.
  relations:
    related: [view, sea, ocean]
- headword: get crowded
  reading: ɡɛt ˈkraʊdɪd
  frequency_level: 4
  senses:
    - sense_key: fill_with_people
      pos: phrase
      definitions:
        en: To become full of people.
        zh: 人渐渐多到把地方占满。
        vi: Trở nên có rất nhiều người.
      equivalents: {zh: [变得拥挤], vi: [đông lên]}
      examples:
        - en: The floating market gets crowded by seven.
          zh: 水上市场到七点就挤满人了。
          vi: Đến bảy giờ là chợ nổi đã đông rồi.
  relations:
    related: [get, crowded]
- headword: go downtown
  reading: ɡoʊ ˌdaʊnˈtaʊn
  frequency_level: 4
  senses:
    - sense_key: visit_center
      pos: phrase
      definitions:
        en: To travel to the central part of a city.
        zh: 前往城市的中心地带。
        vi: Đi đến khu chính giữa của thành phố.
      equivalents: {zh: [去市中心, 进城], vi: [vào trung tâm, lên phố]}
      examples:
        - en: Let's go downtown and see the Christmas lights.
          zh: 我们去市中心看圣诞灯饰吧。
          vi: Mình lên phố ngắm đèn Giáng sinh đi.
  relations:
    related: [go, downtown]
- headword: within walking distance
  reading: wɪˈðɪn ˈwɔkɪŋ ˌdɪstəns
  frequency_level: 4
  senses:
    - sense_key: near_on_foot
      pos: phrase
      definitions:
        en: Close enough to get to easily on foot.
        zh: 近得不用坐车就能轻松到达。
        vi: Gần đến mức không cần đi xe cũng tới dễ dàng.
      equivalents: {zh: [步行可达, 走路就能到], vi: [đi bộ tới được]}
      examples:
        - en: We chose this apartment because the kindergarten is within walking distance.
          zh: 我们选这套房子，是因为走路就能到幼儿园。
          vi: Chúng tôi chọn căn hộ này vì có thể đi bộ tới trường mẫu giáo.
  relations:
    related: [within, walk, distance]
- headword: reach an agreement
  reading: ˈritʃ ən əˈɡrimənt
  frequency_level: 4
  senses:
    - sense_key: settle
      pos: phrase
      definitions:
        en: To find a decision that both sides accept after talking.
        zh: 经过商谈得出双方都接受的结果。
        vi: Bàn bạc và đi đến quyết định mà hai bên đều chấp nhận.
      equivalents: {zh: [达成协议, 达成一致], vi: [đạt được thỏa thuận]}
      examples:
        - en: The strike ended when the two sides reached an agreement on pay.
          zh: 双方就工资达成协议后，罢工结束了。
          vi: Cuộc đình công chấm dứt khi hai bên đạt được thỏa thuận về tiền lương.
  relations:
    related: [reach, agree]
- headword: out of reach
  reading: ˈaʊt əv ˈritʃ
  frequency_level: 4
  senses:
    - sense_key: too_far
      pos: phrase
      definitions:
        en: Too far away to touch, or too hard to get.
        zh: 远得伸手碰不到，或难以得到。
        vi: Quá xa để chạm tới, hoặc quá khó để có được.
      equivalents: {zh: [够不着, 遥不可及], vi: [ngoài tầm với]}
      examples:
        - en: The ripest mangoes are always just out of reach.
          zh: 最熟的芒果总是差一点儿够不着。
          vi: Những quả xoài chín nhất lúc nào cũng nằm ngoài tầm với.
  relations:
    antonym: [within reach]
    related: [reach]
- headword: lead to
  reading: ˈlid tu
  frequency_level: 3
  senses:
    - sense_key: cause
      pos: phrase
      definitions:
        en: To have something as a result.
        zh: 引起某种结果。
        vi: Gây ra một kết quả nào đó.
      equivalents: {zh: [导致], vi: [dẫn đến]}
      examples:
        - en: Too much salt can lead to heart problems.
          zh: 吃盐太多可能导致心脏问题。
          vi: Ăn quá mặn có thể dẫn đến bệnh tim.
  relations:
    related: [lead, result]
- headword: lead the way
  reading: ˈlid ðə ˈweɪ
  frequency_level: 4
  senses:
    - sense_key: go_first
      pos: phrase
      definitions:
        en: To go first so that others can follow.
        zh: 走在最前面，让别人跟着。
        vi: Đi trước để những người khác theo sau.
      equivalents: {zh: [带路], vi: [dẫn đường]}
      examples:
        - en: You have the flashlight, so you lead the way.
          zh: 手电筒在你那儿，你来带路吧。
          vi: Cậu cầm đèn pin thì cậu dẫn đường đi.
  relations:
    related: [lead, way]
- headword: do not enter
  reading: du nɑt ˈɛntɚ
  frequency_level: 4
  senses:
    - sense_key: no_entry
      pos: phrase
      definitions:
        en: Used on signs to say that people or vehicles must not go in.
        zh: 标牌用语，表示人或车辆不得进去。
        vi: Dòng chữ trên biển báo cho biết người hay xe không được đi vào.
      equivalents: {zh: [禁止入内, 请勿进入], vi: [cấm vào]}
      examples:
        - en: Do not enter while the red light is on.
          zh: 红灯亮时请勿进入。
          vi: Cấm vào khi đèn đỏ đang sáng.
  relations:
    related: [enter, not allowed]
- headword: piece of land
  reading: ˈpis əv ˈlænd
  frequency_level: 4
  senses:
    - sense_key: plot
      pos: phrase
      definitions:
        en: One area of ground with clear limits, usually owned by someone.
        zh: 有明确边界的一片土地，通常有主人。
        vi: Một khoảng đất có ranh giới rõ, thường là có chủ.
      equivalents: {zh: [一块地], vi: [mảnh đất]}
      examples:
        - en: They bought a small piece of land to grow coffee on.
          zh: 他们买了一小块地种咖啡。
          vi: Họ mua một mảnh đất nhỏ để trồng cà phê.
  relations:
    related: [piece, land]
- headword: lift weights
  reading: ˈlɪft ˈweɪts
  frequency_level: 4
  senses:
    - sense_key: strength_training
      pos: phrase
      definitions:
        en: To raise heavy objects again and again to build muscle.
        zh: 反复举起重物来锻炼肌肉。
        vi: Nâng vật nặng nhiều lần để luyện cơ bắp.
      equivalents: {zh: [举铁, 练力量, 举重], vi: [tập tạ, nâng tạ]}
      examples:
        - en: My mother started to lift weights at sixty.
          zh: 我妈妈六十岁开始举铁练力量。
          vi: Mẹ tôi bắt đầu tập tạ ở tuổi sáu mươi.
  relations:
    related: [lift, weight, gym]
- headword: press conference
  reading: ˈprɛs ˌkɑnfərəns
  frequency_level: 4
  senses:
    - sense_key: media_meeting
      pos: phrase
      definitions:
        en: A meeting at which someone gives news to reporters and answers their questions.
        zh: 向记者发布消息并回答提问的会议。
        vi: Buổi gặp để công bố tin tức và trả lời câu hỏi của phóng viên.
      equivalents: {zh: [新闻发布会, 记者会], vi: [họp báo]}
      examples:
        - en: The coach walked out of the press conference after one question.
          zh: 教练只回答了一个问题就离开了新闻发布会。
          vi: Huấn luyện viên bỏ buổi họp báo chỉ sau một câu hỏi.
  relations:
    related: [press, news]
- headword: shake well
  reading: ˈʃeɪk ˈwɛl
  frequency_level: 4
  senses:
    - sense_key: mix_by_shaking
      pos: phrase
      definitions:
        en: To shake a container until what is inside is fully mixed.
        zh: 晃动容器，使里面的东西充分混合。
        vi: Lắc đồ đựng cho đến khi thứ bên trong hòa hẳn vào nhau.
      equivalents: {zh: [摇匀], vi: [lắc đều, lắc kỹ]}
      examples:
        - en: Put the oil and vinegar in a jar and shake well.
          zh: 把油和醋倒进罐子里摇匀。
          vi: Cho dầu và giấm vào lọ rồi lắc đều.
  relations:
    related: [shake, well]
- headword: steal the show
  reading: ˈstil ðə ˈʃoʊ
  frequency_level: 4
  senses:
    - sense_key: get_most_attention
      pos: phrase
      definitions:
        en: To get more attention and praise than anyone else at an event.
        zh: 在活动中得到比其他人都多的关注和称赞。
        vi: Được chú ý và khen ngợi hơn tất cả những người khác trong một sự kiện.
      equivalents: {zh: [抢尽风头], vi: [chiếm hết sự chú ý]}
      examples:
        - en: A five-year-old drummer stole the show.
          zh: 一个五岁的小鼓手抢尽了风头。
          vi: Một tay trống năm tuổi đã chiếm hết sự chú ý.
  relations:
    related: [steal, show]
- headword: cover up
  reading: ˈkʌvɚ ˈʌp
  frequency_level: 4
  senses:
    - sense_key: conceal_wrong
      pos: phrase
      definitions:
        en: To stop people from finding out about a mistake or crime.
        zh: 不让别人发现错误或罪行。
        vi: Không để người khác phát hiện ra sai lầm hay tội lỗi.
      equivalents: {zh: [掩盖], vi: [che đậy, bưng bít]}
      examples:
        - en: The company tried to cover up the oil spill.
          zh: 这家公司试图掩盖漏油事故。
          vi: Công ty đó đã tìm cách che đậy vụ tràn dầu.
  relations:
    synonym: [hide]
    related: [cover]
- headword: from scratch
  reading: frəm ˈskrætʃ
  frequency_level: 4
  senses:
    - sense_key: from_nothing
      pos: phrase
      definitions:
        en: From the very beginning, without using anything already made.
        zh: 不借助现成的东西，从最初一步做起。
        vi: Bắt đầu từ bước đầu tiên, không dùng thứ gì có sẵn.
      equivalents: {zh: [从零开始, 从头], vi: [từ đầu, từ con số không]}
      examples:
        - en: I lost the file and had to rewrite my essay from scratch.
          zh: 文件丢了，我只好把作文从头重写。
          vi: Tôi làm mất tệp nên phải viết lại bài luận từ đầu.
  relations:
    related: [scratch, start over]
- headword: swear word
  reading: ˈswɛr wɝd
  frequency_level: 4
  senses:
    - sense_key: curse
      pos: phrase
      definitions:
        en: A very rude word that may shock or offend people.
        zh: 可能冒犯别人的粗俗词语。
        vi: Từ rất thô, có thể làm người nghe khó chịu.
      equivalents: {zh: [脏话], vi: [từ tục, tiếng chửi thề]}
      examples:
        - en: With the wrong tone, that becomes a swear word.
          zh: 那个词声调一错就成脏话了。
          vi: Từ đó mà sai dấu là thành từ tục đấy.
  relations:
    related: [swear, word]
- headword: kick out
  reading: kɪk ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: expel
      pos: phrase
      definitions:
        en: An informal way to say that you force someone to leave a place or group.
        zh: 口语中指强迫某人离开某处或某个团体。
        vi: Cách nói thân mật khi bắt ai rời khỏi một nơi hay một nhóm.
      equivalents: {zh: [赶出去, 开除], vi: [đuổi ra, tống ra]}
      examples:
        - en: We got kicked out of the library for laughing.
          zh: 我们因为大笑被赶出了图书馆。
          vi: Bọn tôi bị đuổi ra khỏi thư viện vì cười to.
  relations:
    related: [kick, out]
- headword: have a fight
  reading: ˈhæv ə ˈfaɪt
  frequency_level: 3
  senses:
    - sense_key: quarrel
      pos: phrase
      definitions:
        en: To argue angrily with someone, or sometimes to hit each other.
        zh: 和某人激烈争吵，有时也指动手。
        vi: To tiếng gay gắt với ai, đôi khi là xô xát.
      equivalents: {zh: [吵架, 打架], vi: [cãi nhau, đánh nhau]}
      examples:
        - en: You two aren't speaking. Did you have a fight?
          zh: 你们俩怎么不说话，吵架了吗？
          vi: Hai đứa chẳng nói gì với nhau. Cãi nhau à?
  relations:
    related: [fight, argue]
- headword: kill time
  reading: ˈkɪl ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: pass_time
      pos: phrase
      definitions:
        en: To do something unimportant while you wait.
        zh: 等待时做些无关紧要的事。
        vi: Làm việc gì đó không quan trọng trong lúc chờ đợi.
      equivalents: {zh: [消磨时间, 打发时间], vi: [giết thời gian]}
      examples:
        - en: I tried on sunglasses to kill time before boarding.
          zh: 登机前我试戴墨镜打发时间。
          vi: Tôi thử kính râm để giết thời gian trước giờ lên máy bay.
  relations:
    related: [kill, time]
- headword: hide-and-seek
  reading: ˌhaɪd ən ˈsik
  frequency_level: 4
  senses:
    - sense_key: game
      pos: phrase
      definitions:
        en: A children's game in which one player looks for the others, who are hiding.
        zh: 一个人去找其他藏起来的人的儿童游戏。
        vi: Trò chơi trẻ em trong đó một người đi tìm những người đang nấp.
      equivalents: {zh: [捉迷藏], vi: [trốn tìm]}
      examples:
        - en: He fell asleep in the closet during hide-and-seek.
          zh: 玩捉迷藏的时候，他在衣橱里睡着了。
          vi: Đang chơi trốn tìm thì thằng bé ngủ quên trong tủ quần áo.
  relations:
    related: [hide, game]
- headword: protect the environment
  reading: prəˈtɛkt ði ɪnˈvaɪrənmənt
  frequency_level: 3
  senses:
    - sense_key: care_for_nature
      pos: phrase
      definitions:
        en: To keep the air, water, land and living things from being harmed.
        zh: 使空气、水、土地和生物不受破坏。
        vi: Giữ cho không khí, nước, đất và sinh vật không bị hủy hoại.
      equivalents: {zh: [保护环境], vi: [bảo vệ môi trường]}
      examples:
        - en: To protect the environment, the market wraps vegetables in banana leaves.
          zh: 为了保护环境，这个市场用芭蕉叶包蔬菜。
          vi: Để bảo vệ môi trường, khu chợ này gói rau bằng lá chuối.
  relations:
    related: [protect, nature, environment]
- headword: avoid the crowds
  reading: əˈvɔɪd ðə ˈkraʊdz
  frequency_level: 4
  senses:
    - sense_key: go_when_quiet
      pos: phrase
      definitions:
        en: To choose a time or place where there are few people.
        zh: 挑人少的时间或地点去。
        vi: Chọn lúc hay nơi có ít người.
      equivalents: {zh: [避开人群], vi: [tránh đông người]}
      examples:
        - en: Visit the Great Wall on a weekday to avoid the crowds.
          zh: 想避开人群，就选工作日去长城。
          vi: Muốn tránh đông người thì nên đi Vạn Lý Trường Thành vào ngày thường.
  relations:
    related: [avoid, crowded]
- headword: sound like
  reading: ˈsaʊnd laɪk
  frequency_level: 3
  senses:
    - sense_key: seem_from_hearing
      pos: phrase
      definitions:
        en: To seem to be a certain person or thing, judging by what you hear.
        zh: 根据听到的判断，好像是某人或某事物。
        vi: Có vẻ là một người hay một thứ nào đó, xét theo những gì nghe được.
      equivalents: {zh: [听起来像], vi: [nghe như, nghe giống]}
      examples:
        - en: Our washing machine sounds like a helicopter.
          zh: 我家洗衣机的声音听起来像直升机。
          vi: Máy giặt nhà tôi kêu nghe như trực thăng.
  relations:
    related: [sound, like, look like]
- headword: town square
  reading: ˈtaʊn ˈskwɛr
  frequency_level: 4
  senses:
    - sense_key: central_space
      pos: phrase
      definitions:
        en: The open area in the middle of a town where people gather.
        zh: 城镇中心供人们聚集的开阔场地。
        vi: Khoảng đất rộng giữa thị trấn, nơi mọi người tụ họp.
      equivalents: {zh: [镇中心广场], vi: [quảng trường thị trấn]}
      examples:
        - en: On Saturdays, farmers set up stalls in the town square.
          zh: 每到星期六，农民们就在镇中心广场上摆摊。
          vi: Cứ thứ Bảy là nông dân dựng sạp ở quảng trường thị trấn.
  relations:
    related: [town, square]
- headword: direction
  reading: dəˈrɛkʃən
  frequency_level: 2
  senses:
    - sense_key: way_facing
      pos: noun
      definitions:
        en: The way that someone or something is moving or facing.
        zh: 人或物移动或面对的那一边。
        vi: Phía mà người hay vật đang đi tới hoặc quay về.
      equivalents: {zh: [方向], vi: [hướng, phía]}
      examples:
        - en: Are you sure we're walking in the right direction?
          zh: 你确定我们走的方向对吗？
          vi: Cậu có chắc mình đang đi đúng hướng không?
    - sense_key: instructions
      pos: noun
      definitions:
        en: In the plural, words that tell you how to get somewhere or do something.
        zh: 用复数时，指告诉人怎么走或怎么做的话。
        vi: Ở số nhiều, lời chỉ cách đi đến một nơi hoặc cách làm một việc.
      equivalents: {zh: [路线, 说明], vi: [chỉ dẫn, hướng dẫn]}
      examples:
        - en: Read the directions on the box before you start.
          zh: 开始之前先看看盒子上的说明。
          vi: Hãy đọc hướng dẫn trên hộp trước khi bắt đầu.
  relations:
    collocation: [opposite direction, ask for directions]
    synonym: [way]
    related: [map]
- headword: ask for directions
  reading: ˈæsk fɚ dəˈrɛkʃənz
  frequency_level: 3
  senses:
    - sense_key: ask_the_way
      pos: phrase
      definitions:
        en: To get someone to tell you the way to a place.
        zh: 请别人告诉自己去某地怎么走。
        vi: Nhờ người khác chỉ lối đến một nơi.
      equivalents: {zh: [问路], vi: [hỏi đường]}
      examples:
        - en: We're lost. Let's ask for directions at that gas station.
          zh: 我们迷路了，去那个加油站问问路吧。
          vi: Mình lạc rồi, ghé cây xăng kia hỏi đường đi.
  relations:
    related: [ask, direction]
