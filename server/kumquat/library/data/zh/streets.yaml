- headword: 路口
  traditional: 路口
  reading: lù kǒu
  sino_vietnamese: lộ khẩu
  frequency_level: 2
  senses:
    - sense_key: intersection
      pos: noun
      classifier: 个
      definitions:
        zh: 两条或几条道路相交的地方。
        vi: Chỗ hai hay nhiều con đường gặp nhau.
        en: A place where two or more roads meet.
      equivalents: {vi: [ngã tư, giao lộ, ngã rẽ], en: [intersection, junction]}
      examples:
        - zh: 师傅，我在下一个路口下车。
          reading: Shīfu, wǒ zài xià yī ge lùkǒu xià chē.
          vi: Bác tài ơi, cho tôi xuống ở ngã tư tiếp theo.
          en: Driver, I'll get out at the next intersection.
  relations:
    collocation: [十字路口]
    related: [马路, 红绿灯]
- headword: 马路
  traditional: 馬路
  reading: mǎ lù
  sino_vietnamese: mã lộ
  frequency_level: 2
  senses:
    - sense_key: road
      pos: noun
      classifier: 条
      definitions:
        zh: 城镇里供车辆行驶的宽而平的路。
        vi: Lối rộng và phẳng cho xe cộ chạy trong thành phố, thị trấn.
        en: A wide paved way for traffic in a town.
      equivalents: {vi: [đường, đường cái], en: [road, street]}
      examples:
        - zh: 这间房对着马路，晚上有点儿吵。
          reading: Zhè jiān fáng duìzhe mǎlù, wǎnshang yǒudiǎnr chǎo.
          vi: Phòng này quay ra đường nên buổi tối hơi ồn.
          en: This room faces the road, so it's a bit noisy at night.
  relations:
    collocation: [过马路, 马路对面]
    synonym: [路, 街]
- headword: 停车场
  traditional: 停車場
  reading: tíng chē chǎng
  sino_vietnamese: đình xa trường
  frequency_level: 3
  senses:
    - sense_key: parking_lot
      pos: noun
      classifier: 个
      definitions:
        zh: 专门用来停放车辆的地方。
        vi: Khu vực dành riêng để xe.
        en: An area set aside for leaving vehicles.
      equivalents: {vi: [bãi đỗ xe, bãi gửi xe], en: [parking lot]}
      examples:
        - zh: 我在停车场绕了三圈才找到车位。
          reading: Wǒ zài tíngchēchǎng ràole sān quān cái zhǎodào chēwèi.
          vi: Tôi lượn ba vòng trong bãi đỗ xe mới tìm được chỗ.
          en: I circled the parking lot three times before I found a space.
  relations:
    collocation: [地下停车场]
    related: [停车, 汽车]
- headword: 加油站
  traditional: 加油站
  reading: jiā yóu zhàn
  sino_vietnamese: gia du trạm
  frequency_level: 3
  senses:
    - sense_key: gas_station
      pos: noun
      classifier: 个
      definitions:
        zh: 给汽车、摩托车补充燃油的地方。
        vi: Nơi bán nhiên liệu cho ô tô, xe máy.
        en: A place that sells fuel for vehicles.
      equivalents: {vi: [trạm xăng, cây xăng], en: [gas station]}
      examples:
        - zh: 摩托车没油了，他一路推到了加油站。
          reading: Mótuōchē méi yóu le, tā yīlù tuīdàole jiāyóuzhàn.
          vi: Xe máy hết xăng, anh ấy phải dắt bộ đến tận cây xăng.
          en: His motorbike ran out of fuel, so he pushed it all the way to the gas station.
  relations:
    collocation: [自助加油站]
    related: [加油, 开车]
- headword: 公交车
  traditional: 公交車
  reading: gōng jiāo chē
  sino_vietnamese: công giao xa
  frequency_level: 2
  senses:
    - sense_key: city_bus
      pos: noun
      classifier: 辆
      definitions:
        zh: 在城市里按固定路线载客的大车。
        vi: Xe lớn chở khách theo tuyến cố định trong thành phố.
        en: A large vehicle that carries passengers along a fixed city route.
      equivalents: {vi: [xe buýt], en: [bus]}
      examples:
        - zh: 去动物园该坐几路公交车？
          reading: Qù dòngwùyuán gāi zuò jǐ lù gōngjiāochē?
          vi: Đi sở thú thì bắt xe buýt số mấy?
          en: Which bus should I take to the zoo?
  relations:
    collocation: [挤公交车]
    synonym: [公共汽车]
    related: [地铁, 车站]
- headword: 高铁
  traditional: 高鐵
  reading: gāo tiě
  sino_vietnamese: cao thiết
  frequency_level: 3
  senses:
    - sense_key: high_speed_rail
      pos: noun
      classifier: 趟
      definitions:
        zh: 速度很快的铁路，也指在上面行驶的列车。
        vi: Đường sắt chạy rất nhanh, hoặc đoàn tàu chạy trên đó.
        en: A very fast railroad, or a train that runs on it.
      equivalents: {vi: [tàu cao tốc, đường sắt cao tốc], en: [high-speed train, high-speed rail]}
      examples:
        - zh: 通了高铁以后，回老家只要两个小时。
          reading: Tōngle gāotiě yǐhòu, huí lǎojiā zhǐ yào liǎng ge xiǎoshí.
          vi: Từ khi có tàu cao tốc, về quê chỉ mất hai tiếng.
          en: Since the high-speed rail line opened, it only takes two hours to get to my hometown.
  relations:
    collocation: [高铁站]
    related: [火车, 地铁]
- headword: 航班
  traditional: 航班
  reading: háng bān
  sino_vietnamese: hàng ban
  frequency_level: 3
  senses:
    - sense_key: flight
      pos: noun
      classifier: 个
      definitions:
        zh: 客机按时刻表进行的一次飞行。
        vi: Một lượt máy bay chở khách theo lịch trình.
        en: A scheduled trip by a passenger plane.
      equivalents: {vi: [chuyến bay], en: [flight]}
      examples:
        - zh: 飞往河内的航班现在开始登机。
          reading: Fēiwǎng Hénèi de hángbān xiànzài kāishǐ dēngjī.
          vi: Chuyến bay đi Hà Nội bắt đầu đón khách lên máy bay.
          en: The flight to Hanoi is now boarding.
  relations:
    collocation: [航班延误]
    related: [飞机, 机场]
- headword: 签证
  traditional: 簽證
  reading: qiān zhèng
  sino_vietnamese: thiêm chứng
  frequency_level: 3
  senses:
    - sense_key: visa
      pos: noun
      classifier: 个
      definitions:
        zh: 一个国家允许外国人入境或停留的证明。
        vi: Giấy phép của một nước cho người nước ngoài nhập cảnh hay lưu trú.
        en: Official permission for a foreigner to enter or stay in a country.
      equivalents: {vi: [thị thực, visa], en: [visa]}
      examples:
        - zh: 拿旅游签证是不能打工的。
          reading: Ná lǚyóu qiānzhèng shì bù néng dǎgōng de.
          vi: Dùng visa du lịch thì không được đi làm.
          en: You aren't allowed to work on a tourist visa.
  relations:
    collocation: [办签证]
    related: [护照, 申请]
- headword: 身份证
  traditional: 身份證
  reading: shēn fèn zhèng
  sino_vietnamese: thân phận chứng
  frequency_level: 3
  senses:
    - sense_key: id_card
      pos: noun
      classifier: 张
      definitions:
        zh: 政府发的、证明一个人是谁的卡片。
        vi: Tấm thẻ do nhà nước cấp để xác nhận một người là ai.
        en: A government-issued card that shows who a person is.
      equivalents: {vi: [thẻ căn cước, chứng minh thư], en: [ID card, identity card]}
      examples:
        - zh: 身份证上的照片一点儿也不像我。
          reading: Shēnfènzhèng shang de zhàopiàn yīdiǎnr yě bù xiàng wǒ.
          vi: Ảnh trên thẻ căn cước chẳng giống tôi chút nào.
          en: The photo on my ID card looks nothing like me.
  relations:
    collocation: [出示身份证]
    related: [护照, 证明]
- headword: 座位
  traditional: 座位
  reading: zuò wèi
  sino_vietnamese: tọa vị
  frequency_level: 2
  senses:
    - sense_key: seat
      pos: noun
      classifier: 个
      definitions:
        zh: 车上或公共场所里供人坐的地方。
        vi: Nơi dành cho một người ngồi trên xe hay ở nơi công cộng.
        en: A place for one person to sit in a vehicle or public space.
      equivalents: {vi: [chỗ ngồi, ghế], en: [seat]}
      examples:
        - zh: 救生衣在您的座位下面。
          reading: Jiùshēngyī zài nín de zuòwèi xiàmiàn.
          vi: Áo phao ở dưới ghế ngồi của quý khách.
          en: Your life jacket is under your seat.
  relations:
    collocation: [换座位]
    related: [坐, 椅子, 位置]
- headword: 出口
  traditional: 出口
  reading: chū kǒu
  sino_vietnamese: xuất khẩu
  frequency_level: 2
  senses:
    - sense_key: exit
      pos: noun
      classifier: 个
      definitions:
        zh: 离开建筑物、车站或道路时经过的地方。
        vi: Chỗ để đi khỏi một tòa nhà, nhà ga hay tuyến đường.
        en: The way out of a building, station or highway.
      equivalents: {vi: [lối ra, cửa ra], en: [exit]}
      examples:
        - zh: 这个地铁站有八个出口，你在哪一个？
          reading: Zhège dìtiězhàn yǒu bā ge chūkǒu, nǐ zài nǎ yī ge?
          vi: Ga tàu điện ngầm này có tám lối ra, cậu đang ở lối nào?
          en: This subway station has eight exits. Which one are you at?
    - sense_key: export
      pos: verb
      definitions:
        zh: 把本国的货物卖到外国。
        vi: Bán hàng hóa trong nước ra nước ngoài.
        en: To sell goods to another country.
      equivalents: {vi: [xuất khẩu], en: [export]}
      examples:
        - zh: 越南每年出口大量的大米和咖啡。
          reading: Yuènán měi nián chūkǒu dàliàng de dàmǐ hé kāfēi.
          vi: Hằng năm Việt Nam xuất khẩu một lượng lớn gạo và cà phê.
          en: Vietnam exports large amounts of rice and coffee every year.
  relations:
    collocation: [安全出口]
    antonym: [入口]
- headword: 入口
  traditional: 入口
  reading: rù kǒu
  sino_vietnamese: nhập khẩu
  frequency_level: 3
  senses:
    - sense_key: entrance
      pos: noun
      classifier: 个
      definitions:
        zh: 进建筑物或场地时经过的地方。
        vi: Chỗ để đi vào một tòa nhà hay khu vực.
        en: The way into a building or area.
      equivalents: {vi: [lối vào, cửa vào], en: [entrance]}
      examples:
        - zh: 这是体育馆的后门，观众入口在另一边。
          reading: Zhè shì tǐyùguǎn de hòumén, guānzhòng rùkǒu zài lìng yī biān.
          vi: Đây là cửa sau nhà thi đấu, lối vào cho khán giả ở phía bên kia.
          en: This is the back of the arena. The entrance for spectators is on the other side.
  relations:
    collocation: [入口处]
    antonym: [出口]
    related: [门口]
- headword: 导游
  traditional: 導遊
  reading: dǎo yóu
  sino_vietnamese: đạo du
  frequency_level: 3
  senses:
    - sense_key: tour_guide
      pos: noun
      classifier: 位
      definitions:
        zh: 带游客参观并做介绍的人。
        vi: Người dẫn khách đi tham quan và thuyết minh.
        en: A person who shows tourists around and explains the sights.
      equivalents: {vi: [hướng dẫn viên du lịch], en: [tour guide]}
      examples:
        - zh: 导游让我们四点在大巴旁边集合。
          reading: Dǎoyóu ràng wǒmen sì diǎn zài dàbā pángbiān jíhé.
          vi: Hướng dẫn viên dặn chúng tôi bốn giờ tập trung cạnh xe.
          en: The tour guide told us to meet by the bus at four.
  relations:
    collocation: [当导游]
    related: [游客, 旅游]
- headword: 游客
  traditional: 遊客
  reading: yóu kè
  sino_vietnamese: du khách
  frequency_level: 3
  senses:
    - sense_key: tourist
      pos: noun
      classifier: 名
      definitions:
        zh: 到一个地方游玩、参观的人。
        vi: Người đến một nơi để vui chơi, ngắm cảnh.
        en: A person who visits a place for pleasure.
      equivalents: {vi: [du khách, khách du lịch], en: [tourist, visitor]}
      examples:
        - zh: 夏天岛上的游客比居民还多。
          reading: Xiàtiān dǎo shang de yóukè bǐ jūmín hái duō.
          vi: Mùa hè, du khách trên đảo còn đông hơn dân địa phương.
          en: In summer the island has more tourists than residents.
  relations:
    collocation: [游客中心]
    related: [导游, 旅游]
- headword: 风景
  traditional: 風景
  reading: fēng jǐng
  sino_vietnamese: phong cảnh
  frequency_level: 3
  senses:
    - sense_key: scenery
      pos: noun
      definitions:
        zh: 由山水、花草、建筑等组成的可以欣赏的景象。
        vi: Núi sông, cây cỏ, nhà cửa hợp thành cảnh để ngắm.
        en: The hills, water, plants and buildings that make a place worth looking at.
      equivalents: {vi: [phong cảnh, cảnh], en: [scenery, view, landscape]}
      examples:
        - zh: 下龙湾的风景跟桂林有点儿像。
          reading: Xiàlóng Wān de fēngjǐng gēn Guìlín yǒudiǎnr xiàng.
          vi: Phong cảnh vịnh Hạ Long hơi giống Quế Lâm.
          en: The scenery in Ha Long Bay is a little like Guilin's.
  relations:
    collocation: [看风景]
    related: [自然, 美丽]
- headword: 照相
  traditional: 照相
  reading: zhào xiàng
  sino_vietnamese: chiếu tướng
  frequency_level: 3
  senses:
    - sense_key: take_photo
      pos: verb
      definitions:
        zh: 用相机或手机留下人或景物的样子。
        vi: Dùng máy ảnh hay điện thoại ghi lại hình người hoặc cảnh vật.
        en: To record an image with a camera or phone.
      equivalents: {vi: [chụp ảnh, chụp hình], en: [take a picture]}
      examples:
        - zh: 我每次照相都会眨眼。
          reading: Wǒ měi cì zhàoxiàng dōu huì zhǎyǎn.
          vi: Lần nào chụp ảnh tôi cũng chớp mắt.
          en: I blink every time I have my picture taken.
  relations:
    collocation: [照相馆]
    synonym: [拍照]
    related: [相机, 照片]
- headword: 相机
  traditional: 相機
  reading: xiàng jī
  sino_vietnamese: tướng cơ
  frequency_level: 3
  senses:
    - sense_key: camera
      pos: noun
      classifier: 台
      definitions:
        zh: 用来拍照片的机器。
        vi: Thiết bị dùng để ghi lại hình ảnh.
        en: A device for taking photographs.
      equivalents: {vi: [máy ảnh], en: [camera]}
      examples:
        - zh: 等我拿出相机，鸟已经飞走了。
          reading: Děng wǒ náchū xiàngjī, niǎo yǐjīng fēizǒu le.
          vi: Đến lúc tôi lấy được máy ảnh ra thì con chim đã bay mất.
          en: By the time I got my camera out, the bird had flown away.
  relations:
    collocation: [数码相机]
    related: [照相, 照片]
- headword: 参观
  traditional: 參觀
  reading: cān guān
  sino_vietnamese: tham quan
  frequency_level: 3
  senses:
    - sense_key: tour
      pos: verb
      definitions:
        zh: 到一个地方去看，了解那里的情况。
        vi: Đến tận nơi để xem và tìm hiểu.
        en: To go and look around a place to learn about it.
      equivalents: {vi: [tham quan], en: [visit, tour, look around]}
      examples:
        - zh: 来，我带你参观一下我们的新家。
          reading: Lái, wǒ dài nǐ cānguān yīxià wǒmen de xīn jiā.
          vi: Nào, để tôi dẫn anh đi tham quan nhà mới.
          en: Come on, let me show you around our new home.
  relations:
    collocation: [参观博物馆, 参观工厂]
    related: [游客, 逛]
- headword: 拐
  traditional: 拐
  reading: guǎi
  sino_vietnamese: quải
  frequency_level: 3
  senses:
    - sense_key: turn_corner
      pos: verb
      definitions:
        zh: 走路或开车时改变方向。
        vi: Đổi hướng khi đang đi bộ hay lái xe.
        en: To change direction while walking or driving.
      equivalents: {vi: [rẽ, quẹo], en: [turn]}
      examples:
        - zh: 拐进那条小巷，第二家就是。
          reading: Guǎijìn nà tiáo xiǎoxiàng, dì-èr jiā jiùshì.
          vi: Rẽ vào con ngõ kia, nhà thứ hai là đến.
          en: Turn into that alley, and it's the second house.
    - sense_key: abduct
      pos: verb
      definitions:
        zh: 用欺骗的办法把人带走。
        vi: Lừa gạt để đưa một người đi mất.
        en: To take a person away by trickery.
      equivalents: {vi: [bắt cóc, dụ đi], en: [abduct, kidnap]}
      examples:
        - zh: 被拐走的孩子已经找回来了。
          reading: Bèi guǎizǒu de háizi yǐjīng zhǎo huílai le.
          vi: Cháu bé bị bắt cóc đã được tìm thấy.
          en: The abducted child has been found.
  relations:
    collocation: [往左拐, 拐弯]
    synonym: [转]
- headword: 转
  traditional: 轉
  reading: zhuǎn
  sino_vietnamese: chuyển
  frequency_level: 2
  senses:
    - sense_key: turn
      pos: verb
      definitions:
        zh: 改变面对或前进的方向。
        vi: Đổi hướng nhìn hay hướng đi.
        en: To face or move in a new direction.
      equivalents: {vi: [quay, rẽ], en: [turn]}
      examples:
        - zh: 请把屏幕转向我这边。
          reading: Qǐng bǎ píngmù zhuǎn xiàng wǒ zhèbiān.
          vi: Làm ơn quay màn hình về phía tôi.
          en: Please turn the screen toward me.
    - sense_key: transfer
      pos: verb
      definitions:
        zh: 把钱、东西或消息从一方传到另一方。
        vi: Đưa tiền, đồ vật hay tin tức từ bên này sang bên khác.
        en: To pass money, things or messages from one party to another.
      equivalents: {vi: [chuyển], en: [transfer, forward]}
      examples:
        - zh: 饭钱我晚上转给你。
          reading: Fànqián wǒ wǎnshang zhuǎn gěi nǐ.
          vi: Tiền ăn thì tối tớ chuyển cho cậu.
          en: I'll transfer you the money for the meal tonight.
    - sense_key: change_state
      pos: verb
      definitions:
        zh: 从一种情况变成另一种情况。
        vi: Từ trạng thái này đổi sang trạng thái khác.
        en: To shift from one condition to another.
      equivalents: {vi: [chuyển, trở], en: [turn, change]}
      examples:
        - zh: 过了中秋，天气慢慢转凉了。
          reading: Guòle Zhōngqiū, tiānqì mànmàn zhuǎn liáng le.
          vi: Qua Trung thu, trời dần chuyển lạnh.
          en: After the Mid-Autumn Festival, the weather gradually turned cool.
    - sense_key: spin
      pos: verb
      reading: zhuàn
      definitions:
        zh: 绕着一个中心运动。
        vi: Chuyển động vòng quanh một tâm.
        en: To move around a center.
      equivalents: {vi: [quay, xoay], en: [spin, rotate]}
      examples:
        - zh: 电风扇怎么不转了？
          reading: Diànfēngshàn zěnme bù zhuàn le?
          vi: Sao cái quạt không quay nữa nhỉ?
          en: Why has the fan stopped spinning?
    - sense_key: stroll
      pos: verb
      reading: zhuàn
      definitions:
        zh: 随便走走看看。
        vi: Đi chỗ này chỗ kia xem cho biết.
        en: To wander and look about with no set aim.
      equivalents: {vi: [dạo, đi loanh quanh], en: [stroll, walk around]}
      examples:
        - zh: 放下行李，咱们去老城转转。
          reading: Fàngxià xíngli, zánmen qù lǎochéng zhuànzhuan.
          vi: Cất hành lý rồi mình đi dạo phố cổ nhé.
          en: Let's drop our bags and take a stroll around the old town.
  relations:
    collocation: [向右转, 转机]
    synonym: [拐]
    related: [转账]
- headword: 靠
  traditional: 靠
  reading: kào
  sino_vietnamese: kháo
  frequency_level: 3
  senses:
    - sense_key: lean
      pos: verb
      definitions:
        zh: 身体或东西斜着，让别的物体支撑。
        vi: Để người hay vật nghiêng vào thứ khác cho có chỗ đỡ.
        en: To rest against something for support.
      equivalents: {vi: [dựa, tựa], en: [lean]}
      examples:
        - zh: 女儿靠在我肩上睡着了。
          reading: Nǚ'ér kào zài wǒ jiān shang shuìzháo le.
          vi: Con gái tựa vào vai tôi ngủ thiếp đi.
          en: My daughter fell asleep leaning on my shoulder.
    - sense_key: be_next_to
      pos: verb
      definitions:
        zh: 挨着某处，或向某处接近。
        vi: Nằm kề một nơi, hoặc tiến lại gần nơi đó.
        en: To be beside something or move close to it.
      equivalents: {vi: [sát, gần], en: [be next to, keep to]}
      examples:
        - zh: 还有靠过道的座位吗？
          reading: Hái yǒu kào guòdào de zuòwèi ma?
          vi: Còn ghế nào sát lối đi không?
          en: Are there any seats left next to the aisle?
    - sense_key: rely_on
      pos: verb
      definitions:
        zh: 需要某人或某物的帮助才能做到。
        vi: Phải có ai hay cái gì giúp thì mới làm được.
        en: To need someone or something in order to manage.
      equivalents: {vi: [dựa vào, nhờ], en: [rely on, depend on]}
      examples:
        - zh: 村里人大多靠种茶生活。
          reading: Cūn li rén dàduō kào zhòng chá shēnghuó.
          vi: Người trong làng phần lớn sống nhờ trồng chè.
          en: Most of the villagers depend on growing tea for a living.
  relations:
    collocation: [靠墙, 靠边停车]
    related: [近, 旁边]
- headword: 躲
  traditional: 躲
  reading: duǒ
  sino_vietnamese: đóa
  frequency_level: 3
  senses:
    - sense_key: hide
      pos: verb
      definitions:
        zh: 到别人看不见或安全的地方去。
        vi: Vào chỗ khuất hay chỗ an toàn.
        en: To go where one is safe or cannot be seen.
      equivalents: {vi: [trốn, nấp], en: [hide]}
      examples:
        - zh: 外面一放鞭炮，小狗就躲到床底下。
          reading: Wàimiàn yī fàng biānpào, xiǎogǒu jiù duǒ dào chuáng dǐxia.
          vi: Bên ngoài cứ đốt pháo là con cún lại trốn xuống gầm giường.
          en: The puppy hides under the bed whenever firecrackers go off.
    - sense_key: avoid
      pos: verb
      definitions:
        zh: 避开不想碰到的人或东西。
        vi: Làm sao để không phải gặp ai hay không bị vật gì trúng.
        en: To keep out of the way of someone or something.
      equivalents: {vi: [tránh, né], en: [avoid, dodge]}
      examples:
        - zh: 你最近为什么老躲着我？
          reading: Nǐ zuìjìn wèishénme lǎo duǒzhe wǒ?
          vi: Sao dạo này cậu cứ tránh mặt tớ thế?
          en: Why do you keep avoiding me lately?
  relations:
    collocation: [躲雨, 躲开]
    related: [找, 追]
- headword: 追
  traditional: 追
  reading: zhuī
  sino_vietnamese: truy
  frequency_level: 3
  senses:
    - sense_key: chase
      pos: verb
      definitions:
        zh: 在后面加快速度，想赶上前面的。
        vi: Chạy nhanh ở phía sau để bắt kịp.
        en: To hurry after someone or something in order to catch up.
      equivalents: {vi: [đuổi theo, đuổi], en: [chase, run after]}
      examples:
        - zh: 服务员追了半条街，把手机还给了我。
          reading: Fúwùyuán zhuīle bàn tiáo jiē, bǎ shǒujī huán gěile wǒ.
          vi: Anh phục vụ đuổi theo nửa con phố để trả điện thoại cho tôi.
          en: The waiter ran halfway down the street after me to return my phone.
    - sense_key: court
      pos: verb
      definitions:
        zh: 努力让喜欢的人接受自己的感情。
        vi: Cố gắng để người mình thích đáp lại tình cảm.
        en: To try to win someone's love.
      equivalents: {vi: [theo đuổi, tán], en: [pursue, court]}
      examples:
        - zh: 妈，当年是你追的爸爸吗？
          reading: Mā, dāngnián shì nǐ zhuī de bàba ma?
          vi: Mẹ ơi, ngày xưa mẹ là người theo đuổi bố ạ?
          en: Mom, were you the one who pursued Dad back then?
    - sense_key: follow_series
      pos: verb
      definitions:
        zh: 一集接一集地看电视剧等。
        vi: Xem đều đặn hết tập này đến tập khác.
        en: To keep up with each episode of a series.
      equivalents: {vi: [theo dõi, cày phim], en: [follow]}
      examples:
        - zh: 办公室里人人都在追这部剧。
          reading: Bàngōngshì li rénrén dōu zài zhuī zhè bù jù.
          vi: Cả văn phòng ai cũng đang theo dõi bộ phim này.
          en: Everyone in the office is following this show.
  relations:
    collocation: [追不上]
    related: [赶上, 跑]
- headword: 赶上
  traditional: 趕上
  reading: gǎn shàng
  sino_vietnamese: cản thượng
  frequency_level: 3
  senses:
    - sense_key: be_in_time
      pos: verb
      definitions:
        zh: 在车开走或事情开始之前到达。
        vi: Đến nơi trước khi xe chạy hay sự việc bắt đầu.
        en: To arrive before something leaves or begins.
      equivalents: {vi: [kịp], en: [catch, be in time for]}
      examples:
        - zh: 现在出发，还能赶上最后一班船。
          reading: Xiànzài chūfā, hái néng gǎnshàng zuìhòu yī bān chuán.
          vi: Đi ngay bây giờ thì vẫn kịp chuyến tàu cuối.
          en: If we leave now, we can still catch the last boat.
    - sense_key: catch_up
      pos: verb
      definitions:
        zh: 从落后变得跟别人一样。
        vi: Từ chỗ tụt lại tiến lên ngang với người khác.
        en: To reach the same place or level as those ahead.
      equivalents: {vi: [đuổi kịp, theo kịp], en: [catch up]}
      examples:
        - zh: 补了一个月课，他总算赶上了同学。
          reading: Bǔle yī ge yuè kè, tā zǒngsuàn gǎnshàngle tóngxué.
          vi: Học bù một tháng, cuối cùng em ấy cũng theo kịp các bạn.
          en: After a month of extra lessons, he finally caught up with his classmates.
    - sense_key: coincide_with
      pos: verb
      definitions:
        zh: 正好遇到某种情况或时机。
        vi: Tình cờ rơi vào một dịp hay hoàn cảnh nào đó.
        en: To happen to meet with a certain event or situation.
      equivalents: {vi: [gặp đúng lúc, đúng dịp], en: [run into, coincide with]}
      examples:
        - zh: 我们到会安那天，正赶上灯笼节。
          reading: Wǒmen dào Huì'ān nà tiān, zhèng gǎnshàng dēnglongjié.
          vi: Hôm chúng tôi đến Hội An lại đúng dịp lễ hội đèn lồng.
          en: Our arrival in Hoi An happened to coincide with the lantern festival.
  relations:
    collocation: [没赶上]
    related: [赶, 追, 来得及]
- headword: 到达
  traditional: 到達
  reading: dào dá
  sino_vietnamese: đáo đạt
  frequency_level: 3
  senses:
    - sense_key: arrive
      pos: verb
      definitions:
        zh: 到了要去的地方，比“到”正式。
        vi: Tới được nơi cần tới; trang trọng hơn 到.
        en: To get to a destination; more formal than 到.
      equivalents: {vi: [đến, tới nơi], en: [arrive, reach]}
      examples:
        - zh: 本次列车将在十分钟后到达南宁。
          reading: Běn cì lièchē jiāng zài shí fēnzhōng hòu dàodá Nánníng.
          vi: Đoàn tàu sẽ đến Nam Ninh sau mười phút nữa.
          en: This train will arrive in Nanning in ten minutes.
  relations:
    collocation: [到达目的地]
    synonym: [到]
    antonym: [出发]
- headword: 距离
  traditional: 距離
  reading: jù lí
  sino_vietnamese: cự ly
  frequency_level: 3
  senses:
    - sense_key: distance
      pos: noun
      classifier: 段
      definitions:
        zh: 两个地方或物体之间相隔的长度。
        vi: Độ xa giữa hai nơi hay hai vật.
        en: The amount of space between two places or things.
      equivalents: {vi: [khoảng cách, quãng đường], en: [distance]}
      examples:
        - zh: 两棵树苗之间的距离至少要三米。
          reading: Liǎng kē shùmiáo zhījiān de jùlí zhìshǎo yào sān mǐ.
          vi: Khoảng cách giữa hai cây con phải ít nhất ba mét.
          en: The distance between two saplings should be at least three meters.
    - sense_key: be_away_from
      pos: verb
      definitions:
        zh: 跟某个地点或时间相隔。
        vi: Ở xa một địa điểm hay thời điểm chừng nào đó.
        en: To be separated from a place or time by a certain amount.
      equivalents: {vi: [cách], en: [be away from]}
      examples:
        - zh: 新机场距离市区四十公里。
          reading: Xīn jīchǎng jùlí shìqū sìshí gōnglǐ.
          vi: Sân bay mới cách nội thành bốn mươi cây số.
          en: The new airport is forty kilometers from the city.
  relations:
    collocation: [安全距离]
    related: [离, 远, 近]
- headword: 速度
  traditional: 速度
  reading: sù dù
  sino_vietnamese: tốc độ
  frequency_level: 3
  senses:
    - sense_key: speed
      pos: noun
      definitions:
        zh: 运动或做事快慢的程度。
        vi: Mức nhanh hay chậm của chuyển động hoặc công việc.
        en: How fast something moves or is done.
      equivalents: {vi: [tốc độ], en: [speed, pace]}
      examples:
        - zh: 照这个速度，天黑前我们到不了。
          reading: Zhào zhège sùdù, tiān hēi qián wǒmen dào bu liǎo.
          vi: Cứ tốc độ này thì mình không tới nơi trước khi trời tối được đâu.
          en: At this speed, we won't get there before dark.
  relations:
    collocation: [放慢速度]
    related: [快, 慢]
- headword: 周围
  traditional: 周圍
  reading: zhōu wéi
  sino_vietnamese: chu vi
  frequency_level: 3
  senses:
    - sense_key: surroundings
      pos: noun
      definitions:
        zh: 围着某人或某处的四面的地方。
        vi: Khoảng không gian ở bốn phía của một người hay một nơi.
        en: The area on all sides of a person or place.
      equivalents: {vi: [xung quanh], en: [surroundings, around]}
      examples:
        - zh: 小声点儿，周围的人都在看我们。
          reading: Xiǎoshēng diǎnr, zhōuwéi de rén dōu zài kàn wǒmen.
          vi: Nói nhỏ thôi, mọi người xung quanh đang nhìn mình kìa.
          en: Keep your voice down. Everyone around us is staring.
  relations:
    collocation: [周围环境]
    synonym: [附近]
- headword: 当地
  traditional: 當地
  reading: dāng dì
  sino_vietnamese: đương địa
  frequency_level: 3
  senses:
    - sense_key: local_area
      pos: noun
      definitions:
        zh: 正在说到的或事情发生的那个地方。
        vi: Chính nơi đang được nói tới hay nơi sự việc xảy ra.
        en: The place being talked about or where something happens.
      equivalents: {vi: [địa phương, bản địa], en: [local, local area]}
      examples:
        - zh: 我们降落时，当地时间是凌晨三点。
          reading: Wǒmen jiàngluò shí, dāngdì shíjiān shì língchén sān diǎn.
          vi: Chúng tôi hạ cánh lúc ba giờ sáng theo giờ địa phương.
          en: We landed at three in the morning local time.
  relations:
    collocation: [当地人]
    related: [地方, 那里]
- headword: 位置
  traditional: 位置
  reading: wèi zhi
  sino_vietnamese: vị trí
  frequency_level: 3
  senses:
    - sense_key: location
      pos: noun
      classifier: 个
      definitions:
        zh: 人或东西所在的地方。
        vi: Nơi một người hay một vật đang ở.
        en: The place where someone or something is.
      equivalents: {vi: [vị trí], en: [location, position]}
      examples:
        - zh: 这家旅馆位置很好，出门就是海滩。
          reading: Zhè jiā lǚguǎn wèizhi hěn hǎo, chūmén jiùshì hǎitān.
          vi: Nhà nghỉ này có vị trí rất đẹp, ra cửa là tới bãi biển.
          en: This hotel has a great location, right on the beach.
    - sense_key: seat
      pos: noun
      classifier: 个
      definitions:
        zh: 可以坐或站的地方。
        vi: Nơi có thể ngồi hay đứng.
        en: A place where one can sit or stand.
      equivalents: {vi: [chỗ, chỗ ngồi], en: [seat, spot]}
      examples:
        - zh: 你先进去，帮我占个位置。
          reading: Nǐ xiān jìnqu, bāng wǒ zhàn ge wèizhi.
          vi: Cậu vào trước đi, giữ cho tớ một chỗ.
          en: Go on in and save me a seat.
    - sense_key: role
      pos: noun
      classifier: 个
      definitions:
        zh: 一个人在团体里担任的职务或角色。
        vi: Chức vụ hay vai trò của một người trong tập thể.
        en: The job or role someone holds in a group.
      equivalents: {vi: [vị trí], en: [position, post]}
      examples:
        - zh: 你在球队里踢什么位置？
          reading: Nǐ zài qiúduì li tī shénme wèizhi?
          vi: Cậu đá vị trí nào trong đội?
          en: What position do you play on the team?
  relations:
    collocation: [发位置]
    related: [地方, 地址, 座位]
- headword: 边
  traditional: 邊
  reading: biān
  sino_vietnamese: biên
  frequency_level: 2
  senses:
    - sense_key: edge
      pos: noun
      definitions:
        zh: 物体最靠外的部分，或紧挨着它的地方。
        vi: Phần ngoài cùng của một vật, hoặc chỗ kề sát nó.
        en: The outer part of something, or the place right beside it.
      equivalents: {vi: [mép, rìa, cạnh], en: [edge, side]}
      examples:
        - zh: 杯子别放在桌子边上，容易碰掉。
          reading: Bēizi bié fàng zài zhuōzi biān shang, róngyì pèngdiào.
          vi: Đừng để cốc ở mép bàn, dễ quệt rơi lắm.
          en: Don't leave the glass on the edge of the table where it can get knocked off.
    - sense_key: side
      pos: noun
      definitions:
        zh: 相对的几个方向或几方中的一个。
        vi: Một trong các hướng hay các phe đối nhau.
        en: One of two or more opposite directions or parties.
      equivalents: {vi: [bên, phía], en: [side]}
      examples:
        - zh: 他们吵他们的，我哪一边都不帮。
          reading: Tāmen chǎo tāmen de, wǒ nǎ yī biān dōu bù bāng.
          vi: Họ cãi nhau mặc họ, tôi chẳng bênh bên nào.
          en: Let them argue. I'm not taking either side.
    - sense_key: while
      pos: adverb
      definitions:
        zh: 分别用在两个动词前，表示两个动作同时进行。
        vi: Đặt trước mỗi động từ để chỉ hai hành động diễn ra cùng lúc.
        en: Put before each of two verbs for actions done at the same time.
      equivalents: {vi: [vừa], en: [while]}
      examples:
        - zh: 时间不多了，咱们边走边说。
          reading: Shíjiān bù duō le, zánmen biān zǒu biān shuō.
          vi: Không còn nhiều thời gian, mình vừa đi vừa nói nhé.
          en: We're short of time, so let's talk while we walk.
  relations:
    collocation: [路边, 海边]
    related: [旁边, 一边]
- headword: 里边
  traditional: 裡邊
  reading: lǐ bian
  sino_vietnamese: lý biên
  frequency_level: 2
  senses:
    - sense_key: inside
      pos: noun
      definitions:
        zh: 一定的空间或范围以内。
        vi: Phần nằm trong một không gian hay phạm vi.
        en: The space within something.
      equivalents: {vi: [bên trong, trong], en: [inside]}
      examples:
        - zh: 这个包真沉，里边装了什么？
          reading: Zhège bāo zhēn chén, lǐbian zhuāngle shénme?
          vi: Cái túi này nặng thật, bên trong đựng gì thế?
          en: This bag is really heavy. What's inside?
  relations:
    collocation: [往里边走]
    synonym: [里面]
    antonym: [外边]
- headword: 外边
  traditional: 外邊
  reading: wài bian
  sino_vietnamese: ngoại biên
  frequency_level: 2
  senses:
    - sense_key: outside
      pos: noun
      definitions:
        zh: 屋子或一定范围以外的地方。
        vi: Nơi không nằm trong nhà hay trong một phạm vi.
        en: The space beyond a building or boundary.
      equivalents: {vi: [bên ngoài, ngoài], en: [outside]}
      examples:
        - zh: 屋里太闷，我去外边透透气。
          reading: Wū li tài mēn, wǒ qù wàibian tòutou qì.
          vi: Trong phòng ngột ngạt quá, tôi ra ngoài hít thở một chút.
          en: It's stuffy in here, so I'm going outside for some air.
    - sense_key: outer_surface
      pos: noun
      definitions:
        zh: 物体的表面那一层。
        vi: Phần bề mặt bao quanh một vật.
        en: The surface layer of a thing.
      equivalents: {vi: [mặt ngoài, lớp ngoài], en: [outside, exterior]}
      examples:
        - zh: 粽子外边包着一层竹叶。
          reading: Zòngzi wàibian bāozhe yī céng zhúyè.
          vi: Bánh ú được gói một lớp lá tre bên ngoài.
          en: Sticky rice dumplings have bamboo leaves wrapped around the outside.
  relations:
    collocation: [在外边吃]
    synonym: [外面]
    antonym: [里边]
- headword: 上边
  traditional: 上邊
  reading: shàng bian
  sino_vietnamese: thượng biên
  frequency_level: 2
  senses:
    - sense_key: above
      pos: noun
      definitions:
        zh: 位置比较高的地方。
        vi: Nơi ở vị trí cao hơn.
        en: A higher place or the top of something.
      equivalents: {vi: [phía trên, bên trên], en: [above, on top]}
      examples:
        - zh: 衣柜上边那个盒子你够得着吗？
          reading: Yīguì shàngbian nàge hézi nǐ gòu de zháo ma?
          vi: Anh có với tới cái hộp trên nóc tủ không?
          en: Can you reach that box on top of the wardrobe?
    - sense_key: on_surface
      pos: noun
      definitions:
        zh: 物体的表面。
        vi: Bề mặt của một vật.
        en: The face or surface of something.
      equivalents: {vi: [trên, trên đó], en: [on]}
      examples:
        - zh: 那儿有块牌子，上边写着“小心地滑”。
          reading: Nàr yǒu kuài páizi, shàngbian xiězhe “xiǎoxīn dì huá”.
          vi: Đằng kia có tấm biển, trên đó ghi “Cẩn thận sàn trơn”.
          en: There's a sign over there with “Wet floor” written on it.
  relations:
    collocation: [放在上边]
    synonym: [上面]
    antonym: [下边]
- headword: 下边
  traditional: 下邊
  reading: xià bian
  sino_vietnamese: hạ biên
  frequency_level: 2
  senses:
    - sense_key: below
      pos: noun
      definitions:
        zh: 位置比较低的地方。
        vi: Nơi ở vị trí thấp hơn.
        en: A lower place or the space beneath something.
      equivalents: {vi: [phía dưới, bên dưới], en: [below, under]}
      examples:
        - zh: 桥下边停着几条小船。
          reading: Qiáo xiàbian tíngzhe jǐ tiáo xiǎochuán.
          vi: Dưới cầu có mấy chiếc thuyền nhỏ đang đậu.
          en: A few small boats are moored under the bridge.
    - sense_key: next
      pos: noun
      definitions:
        zh: 讲话或文章里接着要说的部分。
        vi: Phần ngay sau đây trong lời nói hay bài viết.
        en: The part of a talk or text that comes after this.
      equivalents: {vi: [tiếp theo, sau đây], en: [next, following]}
      examples:
        - zh: 下边请新郎说几句。
          reading: Xiàbian qǐng xīnláng shuō jǐ jù.
          vi: Sau đây xin mời chú rể có đôi lời.
          en: Next, let's have a few words from the groom.
  relations:
    collocation: [压在下边]
    synonym: [下面]
    antonym: [上边]
- headword: 东边
  traditional: 東邊
  reading: dōng bian
  sino_vietnamese: đông biên
  frequency_level: 3
  senses:
    - sense_key: east_side
      pos: noun
      definitions:
        zh: 太阳升起的那一侧。
        vi: Phía mặt trời mọc.
        en: The side on which the sun rises.
      equivalents: {vi: [phía đông], en: [east, east side]}
      examples:
        - zh: 才五点，东边的天就发白了。
          reading: Cái wǔ diǎn, dōngbian de tiān jiù fābái le.
          vi: Mới năm giờ mà trời phía đông đã hửng sáng.
          en: It's only five, and the sky in the east is already getting light.
  relations:
    collocation: [最东边]
    antonym: [西边]
    related: [东]
- headword: 西边
  traditional: 西邊
  reading: xī bian
  sino_vietnamese: tây biên
  frequency_level: 3
  senses:
    - sense_key: west_side
      pos: noun
      definitions:
        zh: 太阳落下的那一侧。
        vi: Phía mặt trời lặn.
        en: The side on which the sun sets.
      equivalents: {vi: [phía tây], en: [west, west side]}
      examples:
        - zh: 西边那间卧室下午特别晒。
          reading: Xībian nà jiān wòshì xiàwǔ tèbié shài.
          vi: Phòng ngủ phía tây buổi chiều nắng gắt lắm.
          en: The bedroom on the west side gets a lot of afternoon sun.
  relations:
    collocation: [太阳从西边出来]
    antonym: [东边]
    related: [西]
- headword: 南边
  traditional: 南邊
  reading: nán bian
  sino_vietnamese: nam biên
  frequency_level: 3
  senses:
    - sense_key: south_side
      pos: noun
      definitions:
        zh: 面对日出时右手的那一侧。
        vi: Phía tay phải khi nhìn về hướng mặt trời mọc.
        en: The side to your right when you face the sunrise.
      equivalents: {vi: [phía nam], en: [south, south side]}
      examples:
        - zh: 河的南边以前全是稻田。
          reading: Hé de nánbian yǐqián quán shì dàotián.
          vi: Phía nam con sông trước kia toàn là ruộng lúa.
          en: The south side of the river used to be all rice fields.
  relations:
    collocation: [往南边]
    antonym: [北边]
    related: [南]
- headword: 北边
  traditional: 北邊
  reading: běi bian
  sino_vietnamese: bắc biên
  frequency_level: 3
  senses:
    - sense_key: north_side
      pos: noun
      definitions:
        zh: 面对日出时左手的那一侧。
        vi: Phía tay trái khi nhìn về hướng mặt trời mọc.
        en: The side to your left when you face the sunrise.
      equivalents: {vi: [phía bắc], en: [north, north side]}
      examples:
        - zh: 都四月了，山北边的雪还没化。
          reading: Dōu sìyuè le, shān běibian de xuě hái méi huà.
          vi: Đã tháng Tư rồi mà tuyết ở phía bắc ngọn núi vẫn chưa tan.
          en: It's already April, and the snow on the north side of the mountain hasn't melted.
  relations:
    collocation: [从北边来]
    antonym: [南边]
    related: [北]
- headword: 挤
  traditional: 擠
  reading: jǐ
  sino_vietnamese: tễ
  frequency_level: 3
  senses:
    - sense_key: crowded
      pos: adjective
      definitions:
        zh: 地方小，人或东西太多。
        vi: Chỗ thì nhỏ mà người hay đồ lại quá nhiều.
        en: Having too many people or things for the space.
      equivalents: {vi: [chật, đông đúc], en: [crowded, cramped]}
      examples:
        - zh: 后排坐四个人太挤了。
          reading: Hòupái zuò sì ge rén tài jǐ le.
          vi: Ghế sau ngồi bốn người thì chật quá.
          en: It's too cramped with four people in the back seat.
    - sense_key: push_through
      pos: verb
      definitions:
        zh: 在人群里用身体推着往前走。
        vi: Dùng thân mình lách, đẩy để đi qua đám đông.
        en: To force one's way through a crowd.
      equivalents: {vi: [chen, chen lấn], en: [push, jostle]}
      examples:
        - zh: 大家别挤，一个一个上！
          reading: Dàjiā bié jǐ, yī ge yī ge shàng!
          vi: Mọi người đừng chen, lên từng người một!
          en: No pushing, please! Get on one at a time.
    - sense_key: squeeze_out
      pos: verb
      definitions:
        zh: 用力压，使里面的东西出来。
        vi: Ép mạnh cho thứ bên trong chảy ra.
        en: To press something so that its contents come out.
      equivalents: {vi: [vắt, nặn, bóp], en: [squeeze]}
      examples:
        - zh: 吃河粉前先挤几滴青柠汁。
          reading: Chī héfěn qián xiān jǐ jǐ dī qīngníngzhī.
          vi: Trước khi ăn phở thì vắt vài giọt chanh.
          en: Squeeze a little lime into your pho before you eat it.
  relations:
    collocation: [挤公交车]
    antonym: [空]
    related: [满, 推]
- headword: 顺路
  traditional: 順路
  reading: shùn lù
  sino_vietnamese: thuận lộ
  frequency_level: 3
  senses:
    - sense_key: along_the_way
      pos: adverb
      definitions:
        zh: 沿着本来要走的路，到另一个地方或做另一件事。
        vi: Nhân đang đi qua mà ghé một nơi hay làm thêm một việc.
        en: While following the route one was taking anyway.
      equivalents: {vi: [tiện đường], en: [on the way]}
      examples:
        - zh: 下班后我顺路去看了看外公。
          reading: Xiàbān hòu wǒ shùnlù qù kànle kàn wàigōng.
          vi: Tan làm tôi tiện đường ghé thăm ông ngoại.
          en: I dropped in on Grandpa on my way home from work.
    - sense_key: same_route
      pos: adjective
      definitions:
        zh: 在同一条路线上，不用绕远。
        vi: Nằm trên cùng một lộ trình, không phải đi vòng.
        en: Lying on the same route, with no detour needed.
      equivalents: {vi: [cùng đường, thuận đường], en: [on the way]}
      examples:
        - zh: 你往东，我往西，咱俩不顺路。
          reading: Nǐ wǎng dōng, wǒ wǎng xī, zán liǎ bù shùnlù.
          vi: Cậu đi hướng đông, tớ đi hướng tây, hai đứa không cùng đường.
          en: You're heading east and I'm heading west, so we aren't going the same way.
  relations:
    collocation: [顺路送]
    related: [顺便, 路]
- headword: 十字路口
  traditional: 十字路口
  reading: shí zì lù kǒu
  sino_vietnamese: thập tự lộ khẩu
  frequency_level: 3
  senses:
    - sense_key: crossroads
      pos: phrase
      definitions:
        zh: 两条路交叉成“十”字形的地方。
        vi: Nơi hai con đường cắt nhau thành hình chữ thập.
        en: A place where two roads cross each other.
      equivalents: {vi: [ngã tư], en: [crossroads, intersection]}
      examples:
        - zh: 这个十字路口没有红绿灯，常出事故。
          reading: Zhège shízì lùkǒu méiyǒu hónglǜdēng, cháng chū shìgù.
          vi: Ngã tư này không có đèn giao thông nên hay xảy ra tai nạn.
          en: This crossroads has no traffic lights, and accidents are common.
  relations: {related: [十, 字, 路口]}
- headword: 过马路
  traditional: 過馬路
  reading: guò mǎ lù
  sino_vietnamese: quá mã lộ
  frequency_level: 3
  senses:
    - sense_key: cross_street
      pos: phrase
      definitions:
        zh: 从路的一边走到另一边。
        vi: Đi từ lề bên này tới lề bên kia.
        en: To walk from one side of a road to the other.
      equivalents: {vi: [qua đường, sang đường], en: [cross the street]}
      examples:
        - zh: 过马路要拉着妈妈的手，记住了吗？
          reading: Guò mǎlù yào lāzhe māma de shǒu, jìzhù le ma?
          vi: Sang đường là phải nắm tay mẹ, con nhớ chưa?
          en: Hold Mommy's hand when we cross the street, OK?
  relations: {related: [过, 马路]}
- headword: 地下停车场
  traditional: 地下停車場
  reading: dì xià tíng chē chǎng
  sino_vietnamese: địa hạ đình xa trường
  frequency_level: 4
  senses:
    - sense_key: underground_garage
      pos: phrase
      definitions:
        zh: 建在地面以下的停放车辆的地方。
        vi: Khu để xe xây bên dưới mặt đất.
        en: A place for leaving vehicles below ground level.
      equivalents: {vi: [hầm gửi xe, bãi đỗ xe ngầm], en: [underground parking garage]}
      examples:
        - zh: 我在地下停车场，信号不太好。
          reading: Wǒ zài dìxià tíngchēchǎng, xìnhào bù tài hǎo.
          vi: Tôi đang ở hầm gửi xe nên sóng hơi yếu.
          en: I'm in the underground garage, so the signal isn't great.
  relations: {related: [停车场]}
- headword: 自助加油站
  traditional: 自助加油站
  reading: zì zhù jiā yóu zhàn
  sino_vietnamese: tự trợ gia du trạm
  frequency_level: 4
  senses:
    - sense_key: self_service_gas_station
      pos: phrase
      definitions:
        zh: 由司机自己动手加油的加油站。
        vi: Trạm xăng mà người lái xe tự bơm lấy.
        en: A gas station where drivers pump their own fuel.
      equivalents: {vi: [trạm xăng tự phục vụ], en: [self-service gas station]}
      examples:
        - zh: 这是自助加油站，要先在机器上付钱。
          reading: Zhè shì zìzhù jiāyóuzhàn, yào xiān zài jīqì shang fù qián.
          vi: Đây là trạm xăng tự phục vụ, phải trả tiền ở máy trước.
          en: This is a self-service gas station, so you pay at the machine first.
  relations: {related: [加油站]}
- headword: 挤公交车
  traditional: 擠公交車
  reading: jǐ gōng jiāo chē
  sino_vietnamese: tễ công giao xa
  frequency_level: 4
  senses:
    - sense_key: ride_packed_bus
      pos: phrase
      definitions:
        zh: 乘坐人非常多的公共汽车。
        vi: Đi trên chuyến xe buýt chật ních người.
        en: To ride a bus that is full of people.
      equivalents: {vi: [chen chúc trên xe buýt], en: [squeeze onto a bus]}
      examples:
        - zh: 搬到公司附近，就再也不用挤公交车了。
          reading: Bān dào gōngsī fùjìn, jiù zài yě bùyòng jǐ gōngjiāochē le.
          vi: Chuyển đến gần công ty là khỏi phải chen chúc trên xe buýt nữa.
          en: Once I move near the office, I'll never have to squeeze onto a bus again.
  relations: {related: [挤, 公交车]}
- headword: 高铁站
  traditional: 高鐵站
  reading: gāo tiě zhàn
  sino_vietnamese: cao thiết trạm
  frequency_level: 3
  senses:
    - sense_key: high_speed_rail_station
      pos: phrase
      definitions:
        zh: 高速列车停靠、乘客上下车的地方。
        vi: Nơi tàu cao tốc dừng để đón trả khách.
        en: A place where high-speed trains stop for passengers.
      equivalents: {vi: [ga tàu cao tốc], en: [high-speed rail station]}
      examples:
        - zh: 这个高铁站大得像机场一样。
          reading: Zhège gāotiězhàn dà de xiàng jīchǎng yīyàng.
          vi: Ga tàu cao tốc này rộng chẳng khác gì sân bay.
          en: This high-speed rail station is as big as an airport.
  relations: {related: [高铁, 站]}
- headword: 航班延误
  traditional: 航班延誤
  reading: háng bān yán wù
  sino_vietnamese: hàng ban diên ngộ
  frequency_level: 4
  senses:
    - sense_key: flight_delay
      pos: phrase
      definitions:
        zh: 飞机比计划的时间晚起飞或晚到。
        vi: Máy bay cất cánh hoặc đến nơi muộn hơn lịch.
        en: A plane's leaving or arriving later than scheduled.
      equivalents: {vi: [chậm chuyến bay, hoãn chuyến bay], en: [flight delay]}
      examples:
        - zh: 由于航班延误，我们在机场过了一夜。
          reading: Yóuyú hángbān yánwù, wǒmen zài jīchǎng guòle yī yè.
          vi: Do chuyến bay bị hoãn, chúng tôi phải qua đêm ở sân bay.
          en: We spent the night at the airport because of a flight delay.
  relations: {related: [航班, 推迟]}
- headword: 办签证
  traditional: 辦簽證
  reading: bàn qiān zhèng
  sino_vietnamese: biện thiêm chứng
  frequency_level: 3
  senses:
    - sense_key: get_visa
      pos: phrase
      definitions:
        zh: 交材料，申请进入某个国家的许可。
        vi: Nộp hồ sơ để được phép nhập cảnh một nước.
        en: To go through the steps for permission to enter a country.
      equivalents: {vi: [làm visa, xin thị thực], en: [get a visa, apply for a visa]}
      examples:
        - zh: 只待三天也需要办签证吗？
          reading: Zhǐ dāi sān tiān yě xūyào bàn qiānzhèng ma?
          vi: Chỉ ở ba ngày thì có cần làm visa không?
          en: Do I need to get a visa if I'm only staying three days?
  relations: {related: [办, 签证]}
- headword: 出示身份证
  traditional: 出示身份證
  reading: chū shì shēn fèn zhèng
  sino_vietnamese: xuất thị thân phận chứng
  frequency_level: 4
  senses:
    - sense_key: show_id
      pos: phrase
      definitions:
        zh: 把身份证拿出来给人检查。
        vi: Đưa thẻ căn cước ra cho người ta kiểm tra.
        en: To present one's identity card for checking.
      equivalents: {vi: [xuất trình thẻ căn cước], en: [show ID]}
      examples:
        - zh: 办理入住时，每位客人都要出示身份证。
          reading: Bànlǐ rùzhù shí, měi wèi kèrén dōu yào chūshì shēnfènzhèng.
          vi: Khi nhận phòng, khách nào cũng phải xuất trình thẻ căn cước.
          en: Every guest must show ID when checking in.
  relations: {related: [身份证]}
- headword: 换座位
  traditional: 換座位
  reading: huàn zuò wèi
  sino_vietnamese: hoán tọa vị
  frequency_level: 4
  senses:
    - sense_key: change_seats
      pos: phrase
      definitions:
        zh: 改坐到别处，或跟别人交换坐的地方。
        vi: Chuyển sang ghế khác, hoặc tráo ghế với ai đó.
        en: To move to another seat or trade places with someone.
      equivalents: {vi: [đổi chỗ], en: [change seats, switch seats]}
      examples:
        - zh: 我想跟孩子坐一起，能和您换座位吗？
          reading: Wǒ xiǎng gēn háizi zuò yīqǐ, néng hé nín huàn zuòwèi ma?
          vi: Tôi muốn ngồi cạnh con, anh đổi chỗ cho tôi được không?
          en: I'd like to sit with my child. Would you mind switching seats?
  relations: {related: [换, 座位]}
- headword: 安全出口
  traditional: 安全出口
  reading: ān quán chū kǒu
  sino_vietnamese: an toàn xuất khẩu
  frequency_level: 4
  senses:
    - sense_key: emergency_exit
      pos: phrase
      definitions:
        zh: 发生火灾等危险时用来逃生的门。
        vi: Cửa để chạy ra ngoài khi có cháy hay nguy hiểm khác.
        en: A door for escaping from a fire or other danger.
      equivalents: {vi: [lối thoát hiểm], en: [emergency exit]}
      examples:
        - zh: 这些纸箱挡住了安全出口，必须搬走。
          reading: Zhèxiē zhǐxiāng dǎngzhùle ānquán chūkǒu, bìxū bānzǒu.
          vi: Mấy thùng các tông này chắn lối thoát hiểm, phải dọn đi.
          en: These boxes are blocking the emergency exit and have to be moved.
  relations: {related: [安全, 出口]}
- headword: 入口处
  traditional: 入口處
  reading: rù kǒu chù
  sino_vietnamese: nhập khẩu xứ
  frequency_level: 4
  senses:
    - sense_key: entrance_area
      pos: phrase
      definitions:
        zh: 入口所在的那一块地方。
        vi: Khoảng không gian ngay chỗ đi vào.
        en: The spot where people go into a place.
      equivalents: {vi: [khu vực lối vào, cổng vào], en: [entrance, entryway]}
      examples:
        - zh: 入口处可以免费领一张地图。
          reading: Rùkǒuchù kěyǐ miǎnfèi lǐng yī zhāng dìtú.
          vi: Ở cổng vào có phát bản đồ miễn phí.
          en: You can pick up a free map at the entrance.
  relations: {related: [入口]}
- headword: 当导游
  traditional: 當導遊
  reading: dāng dǎo yóu
  sino_vietnamese: đương đạo du
  frequency_level: 4
  senses:
    - sense_key: act_as_guide
      pos: phrase
      definitions:
        zh: 做带人游览的工作，或临时带朋友游览。
        vi: Nhận việc dẫn người khác đi tham quan.
        en: To show people around, as a job or as a favor.
      equivalents: {vi: [làm hướng dẫn viên], en: [be a tour guide]}
      examples:
        - zh: 你来成都玩吧，我给你当导游。
          reading: Nǐ lái Chéngdū wán ba, wǒ gěi nǐ dāng dǎoyóu.
          vi: Cậu đến Thành Đô chơi đi, tớ làm hướng dẫn viên cho.
          en: Come visit Chengdu, and I'll be your tour guide.
  relations: {related: [当, 导游]}
- headword: 游客中心
  traditional: 遊客中心
  reading: yóu kè zhōng xīn
  sino_vietnamese: du khách trung tâm
  frequency_level: 4
  senses:
    - sense_key: visitor_center
      pos: phrase
      definitions:
        zh: 景区里为游人提供信息和帮助的地方。
        vi: Nơi cung cấp thông tin và giúp đỡ khách trong khu du lịch.
        en: The place at an attraction that offers information and help.
      equivalents: {vi: [trung tâm hỗ trợ du khách], en: [visitor center]}
      examples:
        - zh: 要是走散了，就到游客中心等我。
          reading: Yàoshi zǒusàn le, jiù dào yóukè zhōngxīn děng wǒ.
          vi: Nếu bị lạc nhau thì đến trung tâm hỗ trợ du khách đợi tôi.
          en: If we get separated, wait for me at the visitor center.
  relations: {related: [游客, 中心]}
- headword: 看风景
  traditional: 看風景
  reading: kàn fēng jǐng
  sino_vietnamese: khán phong cảnh
  frequency_level: 3
  senses:
    - sense_key: enjoy_view
      pos: phrase
      definitions:
        zh: 欣赏眼前的景色。
        vi: Thưởng thức vẻ đẹp của cảnh vật trước mắt.
        en: To look at the landscape for pleasure.
      equivalents: {vi: [ngắm cảnh], en: [enjoy the view]}
      examples:
        - zh: 我宁愿坐慢车，可以一路看风景。
          reading: Wǒ nìngyuàn zuò mànchē, kěyǐ yīlù kàn fēngjǐng.
          vi: Tôi thà đi tàu chậm để được ngắm cảnh dọc đường.
          en: I'd rather take the slow train and enjoy the view along the way.
  relations: {related: [看, 风景]}
- headword: 照相馆
  traditional: 照相館
  reading: zhào xiàng guǎn
  sino_vietnamese: chiếu tướng quán
  frequency_level: 4
  senses:
    - sense_key: photo_studio
      pos: phrase
      definitions:
        zh: 专门给顾客拍照片的店。
        vi: Cửa hàng chuyên chụp hình cho khách.
        en: A shop where customers have their portraits taken.
      equivalents: {vi: [tiệm chụp ảnh, hiệu ảnh], en: [photo studio]}
      examples:
        - zh: 附近哪家照相馆能拍护照照片？
          reading: Fùjìn nǎ jiā zhàoxiàngguǎn néng pāi hùzhào zhàopiàn?
          vi: Gần đây có hiệu ảnh nào chụp ảnh hộ chiếu không?
          en: Is there a photo studio nearby that takes passport pictures?
  relations: {related: [照相]}
- headword: 数码相机
  traditional: 數碼相機
  reading: shù mǎ xiàng jī
  sino_vietnamese: số mã tướng cơ
  frequency_level: 4
  senses:
    - sense_key: digital_camera
      pos: phrase
      definitions:
        zh: 不用胶卷、把照片存在卡里的相机。
        vi: Loại máy ảnh lưu hình vào thẻ nhớ thay vì dùng phim.
        en: A camera that stores pictures on a card instead of film.
      equivalents: {vi: [máy ảnh kỹ thuật số], en: [digital camera]}
      examples:
        - zh: 这台旧数码相机里还有我小学时的照片。
          reading: Zhè tái jiù shùmǎ xiàngjī li hái yǒu wǒ xiǎoxué shí de zhàopiàn.
          vi: Chiếc máy ảnh kỹ thuật số cũ này vẫn còn ảnh tôi hồi tiểu học.
          en: This old digital camera still has photos from my elementary school days.
  relations: {related: [相机]}
- headword: 参观工厂
  traditional: 參觀工廠
  reading: cān guān gōng chǎng
  sino_vietnamese: tham quan công xưởng
  frequency_level: 4
  senses:
    - sense_key: tour_factory
      pos: phrase
      definitions:
        zh: 到生产的地方去看产品是怎么做的。
        vi: Đến nơi sản xuất để xem hàng được làm ra thế nào.
        en: To go and see how goods are made at a plant.
      equivalents: {vi: [tham quan nhà máy], en: [tour a factory]}
      examples:
        - zh: 客户想先参观工厂，再决定下不下单。
          reading: Kèhù xiǎng xiān cānguān gōngchǎng, zài juédìng xià bu xià dān.
          vi: Khách muốn tham quan nhà máy trước rồi mới quyết định có đặt hàng không.
          en: The client wants to tour the factory before deciding whether to order.
  relations: {related: [参观, 工人, 工厂]}
- headword: 拐弯
  traditional: 拐彎
  reading: guǎi wān
  sino_vietnamese: quải loan
  frequency_level: 3
  senses:
    - sense_key: make_turn
      pos: phrase
      definitions:
        zh: 在路口或弯道改变前进的方向。
        vi: Đổi hướng đi ở ngã rẽ hay khúc quanh.
        en: To change direction at a corner or bend.
      equivalents: {vi: [rẽ, vào cua], en: [turn, turn a corner]}
      examples:
        - zh: 前面那辆车拐弯居然不打灯！
          reading: Qiánmiàn nà liàng chē guǎiwān jūrán bù dǎ dēng!
          vi: Cái xe đằng trước rẽ mà chẳng thèm xi nhan!
          en: That car in front turned without even signaling!
  relations: {related: [拐, 弯]}
- headword: 转机
  traditional: 轉機
  reading: zhuǎn jī
  sino_vietnamese: chuyển cơ
  frequency_level: 4
  senses:
    - sense_key: change_planes
      pos: phrase
      definitions:
        zh: 在途中的机场换乘另一架飞机。
        vi: Sang máy bay khác ở một sân bay giữa chặng.
        en: To board another flight at an airport along the way.
      equivalents: {vi: [nối chuyến, quá cảnh], en: [change planes]}
      examples:
        - zh: 在香港转机，一个小时够吗？
          reading: Zài Xiānggǎng zhuǎnjī, yī ge xiǎoshí gòu ma?
          vi: Nối chuyến ở Hồng Kông mà có một tiếng thì có kịp không?
          en: Is an hour enough to change planes in Hong Kong?
  relations: {related: [转, 飞机, 航班]}
- headword: 靠边停车
  traditional: 靠邊停車
  reading: kào biān tíng chē
  sino_vietnamese: kháo biên đình xa
  frequency_level: 4
  senses:
    - sense_key: pull_over
      pos: phrase
      definitions:
        zh: 把车开到路的一侧停下。
        vi: Lái xe sát vào một bên đường rồi dừng lại.
        en: To drive to the side of the road and stop.
      equivalents: {vi: [tấp vào lề], en: [pull over]}
      examples:
        - zh: 我有点儿想吐，能靠边停车吗？
          reading: Wǒ yǒudiǎnr xiǎng tù, néng kàobiān tíngchē ma?
          vi: Em hơi buồn nôn, anh tấp vào lề được không?
          en: I feel a bit sick. Could you pull over?
  relations: {related: [靠, 边, 停]}
- headword: 躲开
  traditional: 躲開
  reading: duǒ kāi
  sino_vietnamese: đóa khai
  frequency_level: 4
  senses:
    - sense_key: dodge
      pos: phrase
      definitions:
        zh: 移到一旁，不让人或东西碰到自己。
        vi: Dịch sang một bên để không bị va phải.
        en: To move aside so as not to be hit.
      equivalents: {vi: [né, tránh ra], en: [dodge, get out of the way]}
      examples:
        - zh: 球朝我飞过来，还好我躲开了。
          reading: Qiú cháo wǒ fēi guòlai, hái hǎo wǒ duǒkāi le.
          vi: Quả bóng bay thẳng về phía tôi, may mà tôi né được.
          en: The ball came flying at me, but luckily I dodged it.
  relations: {related: [躲, 开]}
- headword: 追不上
  traditional: 追不上
  reading: zhuī bu shàng
  sino_vietnamese: truy bất thượng
  frequency_level: 4
  senses:
    - sense_key: cannot_catch_up
      pos: phrase
      definitions:
        zh: 速度不够，赶不到前面的人或车旁边。
        vi: Không đủ nhanh để tới được chỗ người hay xe phía trước.
        en: To be too slow to reach someone or something ahead.
      equivalents: {vi: [không đuổi kịp], en: ["can't catch up"]}
      examples:
        - zh: 孙子跑得太快，我这个当爷爷的追不上了。
          reading: Sūnzi pǎo de tài kuài, wǒ zhège dāng yéye de zhuī bu shàng le.
          vi: Thằng cháu chạy nhanh quá, ông già này không đuổi kịp nữa rồi.
          en: My grandson runs so fast that his old grandpa can't catch him anymore.
  relations: {related: [追, 赶上]}
- headword: 没赶上
  traditional: 沒趕上
  reading: méi gǎn shàng
  sino_vietnamese: một cản thượng
  frequency_level: 3
  senses:
    - sense_key: miss
      pos: phrase
      definitions:
        zh: 因为到得晚而错过了车或活动。
        vi: Vì đến muộn nên để vuột chuyến xe hay sự kiện.
        en: To have been too late for a ride or an event.
      equivalents: {vi: [lỡ, không kịp], en: [miss]}
      examples:
        - zh: 电影开头我没赶上，前面讲了什么？
          reading: Diànyǐng kāitóu wǒ méi gǎnshàng, qiánmiàn jiǎngle shénme?
          vi: Tớ lỡ mất đoạn đầu phim, lúc nãy có chuyện gì thế?
          en: I missed the start of the movie. What's happened so far?
  relations: {related: [没, 赶上]}
- headword: 到达目的地
  traditional: 到達目的地
  reading: dào dá mù dì dì
  sino_vietnamese: đáo đạt mục đích địa
  frequency_level: 4
  senses:
    - sense_key: reach_destination
      pos: phrase
      definitions:
        zh: 走完全程，来到要去的地方。
        vi: Đi hết hành trình và có mặt ở chỗ định tới.
        en: To finish a journey at the place one set out for.
      equivalents: {vi: [đến nơi, tới đích], en: [reach the destination]}
      examples:
        - zh: 导航说已经到达目的地，可这里只有一片田。
          reading: Dǎoháng shuō yǐjīng dàodá mùdìdì, kě zhèlǐ zhǐ yǒu yī piàn tián.
          vi: Bản đồ báo đã đến nơi, mà ở đây chỉ có một cánh đồng.
          en: The GPS says we've reached our destination, but there's nothing here except a field.
  relations: {related: [到达, 目的]}
- headword: 安全距离
  traditional: 安全距離
  reading: ān quán jù lí
  sino_vietnamese: an toàn cự ly
  frequency_level: 4
  senses:
    - sense_key: safe_distance
      pos: phrase
      definitions:
        zh: 为了不发生危险而留出的间隔。
        vi: Khoảng trống cần chừa ra để tránh nguy hiểm.
        en: A gap wide enough to prevent an accident.
      equivalents: {vi: [khoảng cách an toàn], en: [safe distance]}
      examples:
        - zh: 跟在大货车后面，要留出安全距离。
          reading: Gēn zài dà huòchē hòumiàn, yào liúchū ānquán jùlí.
          vi: Đi sau xe tải lớn thì phải giữ khoảng cách an toàn.
          en: Keep a safe distance when you're behind a big truck.
  relations: {related: [安全, 距离]}
- headword: 放慢速度
  traditional: 放慢速度
  reading: fàng màn sù dù
  sino_vietnamese: phóng mạn tốc độ
  frequency_level: 4
  senses:
    - sense_key: slow_down
      pos: phrase
      definitions:
        zh: 让行动变得没有原来那么快。
        vi: Làm cho chuyển động bớt nhanh đi.
        en: To go less fast than before.
      equivalents: {vi: [giảm tốc độ, chậm lại], en: [slow down]}
      examples:
        - zh: 前方是学校，请放慢速度。
          reading: Qiánfāng shì xuéxiào, qǐng fàngmàn sùdù.
          vi: Phía trước là trường học, xin giảm tốc độ.
          en: There's a school ahead, so please slow down.
  relations: {related: [慢, 速度]}
- headword: 周围环境
  traditional: 周圍環境
  reading: zhōu wéi huán jìng
  sino_vietnamese: chu vi hoàn cảnh
  frequency_level: 4
  senses:
    - sense_key: surrounding_area
      pos: phrase
      definitions:
        zh: 一个地方附近的情况和条件。
        vi: Cảnh quan và điều kiện ở gần một nơi.
        en: What the area near a place is like.
      equivalents: {vi: [môi trường xung quanh], en: [surroundings]}
      examples:
        - zh: 小猫刚到家，还不熟悉周围环境。
          reading: Xiǎomāo gāng dào jiā, hái bù shúxī zhōuwéi huánjìng.
          vi: Mèo con mới về nhà, còn chưa quen môi trường xung quanh.
          en: The kitten has just come home and isn't used to its surroundings yet.
  relations: {related: [周围, 环境]}
- headword: 当地人
  traditional: 當地人
  reading: dāng dì rén
  sino_vietnamese: đương địa nhân
  frequency_level: 3
  senses:
    - sense_key: local_resident
      pos: phrase
      definitions:
        zh: 一直生活在那个地方的人。
        vi: Người sinh sống lâu nay ở chính nơi đó.
        en: Someone who lives in the place in question.
      equivalents: {vi: [người địa phương, người bản xứ], en: [local]}
      examples:
        - zh: 想吃得地道，就去当地人排队的店。
          reading: Xiǎng chī de dìdao, jiù qù dāngdìrén páiduì de diàn.
          vi: Muốn ăn đúng vị thì cứ đến quán nào người địa phương xếp hàng.
          en: If you want authentic food, go where the locals line up.
  relations: {related: [当地, 人]}
- headword: 发位置
  traditional: 發位置
  reading: fā wèi zhi
  sino_vietnamese: phát vị trí
  frequency_level: 4
  senses:
    - sense_key: send_location
      pos: phrase
      definitions:
        zh: 用手机把自己在地图上的地点传给别人。
        vi: Dùng điện thoại cho người khác biết mình ở đâu trên bản đồ.
        en: To share a point on the map with someone by phone.
      equivalents: {vi: [gửi vị trí, gửi định vị], en: [send a location]}
      examples:
        - zh: 说不清在哪儿，就直接给我发位置。
          reading: Shuō bu qīng zài nǎr, jiù zhíjiē gěi wǒ fā wèizhi.
          vi: Không tả được đang ở đâu thì cứ gửi định vị cho tớ.
          en: If you can't explain where you are, just send me your location.
  relations: {related: [发, 位置]}
- headword: 路边
  traditional: 路邊
  reading: lù biān
  sino_vietnamese: lộ biên
  frequency_level: 3
  senses:
    - sense_key: roadside
      pos: phrase
      definitions:
        zh: 道路两旁的地方。
        vi: Phần đất ở hai bên con đường.
        en: The ground along either side of a road.
      equivalents: {vi: [ven đường, lề đường], en: [roadside]}
      examples:
        - zh: 路边开满了不知名的野花。
          reading: Lùbiān kāimǎnle bù zhīmíng de yěhuā.
          vi: Ven đường nở đầy những bông hoa dại không tên.
          en: The roadside was covered in wildflowers I couldn't name.
  relations: {related: [路, 边]}
- headword: 往里边走
  traditional: 往裡邊走
  reading: wǎng lǐ bian zǒu
  sino_vietnamese: vãng lý biên tẩu
  frequency_level: 4
  senses:
    - sense_key: move_farther_in
      pos: phrase
      definitions:
        zh: 离开门口，向更深的地方移动。
        vi: Rời chỗ cửa và tiến sâu hơn.
        en: To go deeper into a space, away from the door.
      equivalents: {vi: [đi vào trong], en: [move farther in]}
      examples:
        - zh: 刚上车的乘客请往里边走。
          reading: Gāng shàng chē de chéngkè qǐng wǎng lǐbian zǒu.
          vi: Hành khách vừa lên xe vui lòng đi vào trong.
          en: Passengers who have just boarded, please move farther in.
  relations: {related: [往, 里边, 走]}
- headword: 在外边吃
  traditional: 在外邊吃
  reading: zài wài bian chī
  sino_vietnamese: tại ngoại biên ngật
  frequency_level: 4
  senses:
    - sense_key: eat_out
      pos: phrase
      definitions:
        zh: 不在家，到饭馆等地方吃饭。
        vi: Dùng bữa ở hàng quán chứ không ở nhà.
        en: To have a meal at a restaurant instead of at home.
      equivalents: {vi: [ăn ngoài], en: [eat out]}
      examples:
        - zh: 天天在外边吃，又贵又油腻。
          reading: Tiāntiān zài wàibian chī, yòu guì yòu yóunì.
          vi: Ngày nào cũng ăn ngoài thì vừa tốn vừa nhiều dầu mỡ.
          en: Eating out every day is expensive, and the food is greasy.
  relations: {related: [外边, 吃]}
- headword: 放在上边
  traditional: 放在上邊
  reading: fàng zài shàng bian
  sino_vietnamese: phóng tại thượng biên
  frequency_level: 4
  senses:
    - sense_key: put_on_top
      pos: phrase
      definitions:
        zh: 把东西摆到别的东西之上。
        vi: Đặt một vật ở vị trí cao hơn các vật khác.
        en: To place something above other things.
      equivalents: {vi: [để lên trên], en: [put on top]}
      examples:
        - zh: 葡萄怕压，装袋的时候放在上边。
          reading: Pútao pà yā, zhuāng dài de shíhou fàng zài shàngbian.
          vi: Nho dễ dập, lúc cho vào túi nhớ để lên trên.
          en: Grapes bruise easily, so put them on top when you pack the bag.
  relations: {related: [放, 上边]}
- headword: 压在下边
  traditional: 壓在下邊
  reading: yā zài xià bian
  sino_vietnamese: áp tại hạ biên
  frequency_level: 4
  senses:
    - sense_key: pinned_underneath
      pos: phrase
      definitions:
        zh: 在底下，上面有重的东西。
        vi: Nằm dưới cùng, có vật nặng ở trên.
        en: To be held down by things lying on top.
      equivalents: {vi: [đè ở dưới], en: [buried underneath]}
      examples:
        - zh: 把这堆书挪开，我的本子被压在下边了。
          reading: Bǎ zhè duī shū nuókāi, wǒ de běnzi bèi yā zài xiàbian le.
          vi: Dịch chồng sách này ra đi, vở của tớ bị đè ở dưới rồi.
          en: Move this pile of books. My notebook is buried underneath.
  relations: {related: [下边]}
- headword: 最东边
  traditional: 最東邊
  reading: zuì dōng bian
  sino_vietnamese: tối đông biên
  frequency_level: 4
  senses:
    - sense_key: far_east_end
      pos: phrase
      definitions:
        zh: 一个范围里往东最远的地方。
        vi: Chỗ xa nhất về hướng đông trong một khu vực.
        en: The part of an area that lies farthest east.
      equivalents: {vi: [tận cùng phía đông, cực đông], en: [far east end, easternmost]}
      examples:
        - zh: 灯塔在岛的最东边，是看日出的好地方。
          reading: Dēngtǎ zài dǎo de zuì dōngbian, shì kàn rìchū de hǎo dìfang.
          vi: Ngọn hải đăng ở tận cùng phía đông đảo, ngắm bình minh rất đẹp.
          en: The lighthouse at the far east end of the island is a great place to watch the sunrise.
  relations: {related: [最, 东边]}
- headword: 太阳从西边出来
  traditional: 太陽從西邊出來
  reading: tài yáng cóng xī bian chū lai
  sino_vietnamese: thái dương tòng tây biên xuất lai
  frequency_level: 4
  senses:
    - sense_key: wonders_never_cease
      pos: phrase
      definitions:
        zh: 比喻发生了几乎不可能的事，常用来开玩笑。
        vi: Ví chuyện gần như không thể mà lại xảy ra; hay dùng để trêu.
        en: Said, often teasingly, of something almost unheard of.
      equivalents: {vi: [mặt trời mọc đằng tây], en: [wonders never cease]}
      examples:
        - zh: 你六点就起床了？真是太阳从西边出来了！
          reading: Nǐ liù diǎn jiù qǐchuáng le? Zhēn shì tàiyáng cóng xībian chūlai le!
          vi: Sáu giờ con đã dậy rồi á? Đúng là mặt trời mọc đằng tây!
          en: You were up at six? Wonders never cease!
  relations: {related: [太阳, 西边, 出来]}
- headword: 往南边
  traditional: 往南邊
  reading: wǎng nán bian
  sino_vietnamese: vãng nam biên
  frequency_level: 4
  senses:
    - sense_key: southward
      pos: phrase
      definitions:
        zh: 用在动词前，表示朝着南的方向。
        vi: Đứng trước động từ, chỉ chuyển động theo hướng nam.
        en: Used before a verb for movement toward the south.
      equivalents: {vi: [về phía nam], en: [southward, south]}
      examples:
        - zh: 你看，一群大雁正往南边飞呢。
          reading: Nǐ kàn, yī qún dàyàn zhèng wǎng nánbian fēi ne.
          vi: Nhìn kìa, một đàn ngỗng trời đang bay về phía nam.
          en: Look, a flock of wild geese is flying south.
  relations: {related: [往, 南边]}
- headword: 从北边来
  traditional: 從北邊來
  reading: cóng běi bian lái
  sino_vietnamese: tòng bắc biên lai
  frequency_level: 4
  senses:
    - sense_key: come_from_north
      pos: phrase
      definitions:
        zh: 由北面朝说话人这里移动。
        vi: Di chuyển từ hướng bắc về chỗ người nói.
        en: To approach the speaker from a northerly direction.
      equivalents: {vi: [từ phía bắc đến], en: [come from the north]}
      examples:
        - zh: 从北边来的车都堵在桥上了。
          reading: Cóng běibian lái de chē dōu dǔ zài qiáo shang le.
          vi: Xe từ phía bắc đến đều bị kẹt trên cầu.
          en: All the traffic coming from the north is stuck on the bridge.
  relations: {related: [从, 北边, 来]}
- headword: 顺路送
  traditional: 順路送
  reading: shùn lù sòng
  sino_vietnamese: thuận lộ tống
  frequency_level: 4
  senses:
    - sense_key: drop_off_on_way
      pos: phrase
      definitions:
        zh: 因为正好经过，把人或东西带到某处。
        vi: Nhân đi ngang qua mà chở người hay mang đồ tới một nơi.
        en: To take someone or something to a place one is passing anyway.
      equivalents: {vi: [tiện đường đưa], en: [drop off on the way]}
      examples:
        - zh: 上车吧，我顺路送你去学校。
          reading: Shàng chē ba, wǒ shùnlù sòng nǐ qù xuéxiào.
          vi: Lên xe đi, chú tiện đường đưa cháu đến trường.
          en: Hop in, and I'll drop you off at school on my way.
  relations: {related: [顺路, 送]}
