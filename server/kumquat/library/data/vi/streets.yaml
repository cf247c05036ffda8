- headword: lốp
  frequency_level: 3
  senses:
    - sense_key: tire
      pos: noun
      classifier: cái
      definitions:
        vi: Vòng cao su dày bọc ngoài bánh xe.
        zh: 套在车轮外面的厚橡胶圈。
        en: The thick rubber ring around a wheel.
      equivalents: {zh: [轮胎], en: [tire]}
      examples:
        - vi: Lốp mòn nhẵn thế này, đi trời mưa trơn lắm.
          zh: 轮胎都磨平了，下雨天骑很容易打滑。
          en: With tires this bald, you'll skid badly in the rain.
  relations:
    collocation: [thủng lốp]
    related: [bánh xe, bơm, vá]
- headword: bánh xe
  frequency_level: 3
  senses:
    - sense_key: wheel
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận hình tròn lăn trên mặt đất để xe hay đồ vật di chuyển.
        zh: 在地面滚动、使车或物体移动的圆形部件。
        en: A round part that rolls along the ground so that a vehicle or an object can move.
      equivalents: {zh: [车轮, 轮子], en: [wheel]}
      examples:
        - vi: Chị ơi, tà áo sắp cuốn vào bánh xe kìa!
          zh: 大姐，你的衣摆快卷进车轮里了！
          en: Miss, your dress is about to get caught in the wheel!
  relations:
    collocation: [vết bánh xe]
    synonym: [bánh]
    related: [lốp, xe]
- headword: vá
  frequency_level: 3
  senses:
    - sense_key: patch
      pos: verb
      definitions:
        vi: Làm kín chỗ rách hay thủng bằng cách đắp một miếng khác lên.
        zh: 加上一块材料，把破的地方补好。
        en: To close a tear or a hole by fixing a piece over it.
      equivalents: {zh: [补, 修补], en: [patch, mend]}
      examples:
        - vi: Ngày biển động, ngư dân ở nhà vá lưới.
          zh: 海上风浪大的日子，渔民在家补网。
          en: On days when the sea is rough, the fishermen stay home and mend their nets.
    - sense_key: ladle
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Thìa to, cán dài, dùng để múc canh.
        zh: （南方）舀汤用的长柄大勺。
        en: (Southern) A big long-handled spoon for serving soup.
      equivalents: {zh: [汤勺], en: [ladle]}
      examples:
        - vi: Cái vá tuột vô nồi lẩu mất tiêu rồi.
          zh: 汤勺滑进火锅里不见了。
          en: The ladle has slipped into the hot pot and vanished.
  relations:
    collocation: [vá xe]
    related: [thủng, rách, sửa]
- headword: bơm
  frequency_level: 3
  senses:
    - sense_key: pump
      pos: verb
      definitions:
        vi: Dùng dụng cụ đẩy không khí hay chất lỏng vào hoặc ra khỏi một nơi.
        zh: 用工具把气体或液体压进去或抽出来。
        en: To force air or liquid into or out of something with a device.
      equivalents: {zh: [打气, 抽], en: [pump, inflate]}
      examples:
        - vi: Bố bơm phao cho con rồi mình xuống biển.
          zh: 爸爸给你的游泳圈打好气，我们就下海。
          en: Let me pump up your swim ring, and then we'll go in the sea.
    - sense_key: pump_device
      pos: noun
      classifier: cái
      definitions:
        vi: Dụng cụ để đẩy không khí hay chất lỏng đi.
        zh: 用来输送气体或液体的工具。
        en: A device for moving air or liquid.
      equivalents: {zh: [打气筒, 泵], en: [pump]}
      examples:
        - vi: Quả bóng xẹp rồi, nhà ai có bơm không?
          zh: 球瘪了，谁家有打气筒？
          en: The ball's gone flat. Does anyone have a pump at home?
  relations:
    collocation: [bơm xe, máy bơm]
    related: [lốp, hơi]
- headword: phanh
  frequency_level: 3
  senses:
    - sense_key: brake_device
      pos: noun
      definitions:
        vi: (Miền Bắc) Bộ phận làm cho xe chậm lại hoặc dừng hẳn.
        zh: （北方）使车减速或停下的装置。
        en: (Northern) The part that slows or stops a vehicle.
      equivalents: {zh: [刹车, 车闸], en: [brake]}
      examples:
        - vi: Chiếc xe đạp cũ không có phanh, muốn dừng phải quệt chân xuống đất.
          zh: 那辆旧自行车没有刹车，想停就得用脚蹭地。
          en: That old bicycle has no brakes, so you have to drag your feet to stop.
    - sense_key: apply_brakes
      pos: verb
      definitions:
        vi: (Miền Bắc) Làm cho xe đang chạy chậm lại hoặc dừng lại.
        zh: （北方）让行驶中的车减速或停下。
        en: (Northern) To make a moving vehicle slow down or stop.
      equivalents: {zh: [刹车], en: [brake]}
      examples:
        - vi: Tàu hỏa nặng lắm, phanh rồi vẫn còn trôi cả trăm mét.
          zh: 火车很重，刹车以后还会滑行上百米。
          en: A train is so heavy that it rolls on for a good hundred meters after it brakes.
  relations:
    collocation: [phanh gấp]
    related: [dừng, xe, bánh xe]
- headword: đỗ
  frequency_level: 3
  senses:
    - sense_key: park
      pos: verb
      definitions:
        vi: (Miền Bắc) Nói về tàu xe, dừng lại và ở yên một chỗ.
        zh: （北方）车辆停下并留在某处。
        en: (Northern) Of a vehicle, to stop and stay in one place.
      equivalents: {zh: [停, 停放], en: [park, stop]}
      examples:
        - vi: Xe hoa đỗ ngoài cổng rồi, cô dâu xong chưa?
          zh: 婚车已经停在门外了，新娘好了吗？
          en: The wedding car is parked at the gate. Is the bride ready?
    - sense_key: pass_exam
      pos: verb
      definitions:
        vi: (Miền Bắc) Đạt yêu cầu trong một kỳ thi.
        zh: （北方）考试合格或被录取。
        en: (Northern) To meet the standard in an exam.
      equivalents: {zh: [考上, 及格], en: [pass]}
      examples:
        - vi: Ông tôi là người đầu tiên trong làng đỗ vào trường sư phạm.
          zh: 我爷爷是村里第一个考上师范学校的人。
          en: My grandfather was the first in his village to pass the teachers' college exam.
    - sense_key: bean
      pos: noun
      classifier: hạt
      definitions:
        vi: (Miền Bắc) Hạt hoặc quả ăn được của các cây họ đậu.
        zh: （北方）豆类植物可以吃的种子或荚。
        en: (Northern) The edible seed or pod of a legume.
      equivalents: {zh: [豆, 豆子], en: [bean]}
      examples:
        - vi: Mẹ rang đỗ đen nấu nước uống cho mát.
          zh: 妈妈把黑豆炒了煮水喝，用来解暑。
          en: Mom roasts black beans to brew a cooling drink.
  relations:
    collocation: [đỗ xe, bãi đỗ xe, thi đỗ]
    synonym: [đậu]
    related: [dừng, gửi xe]
- headword: bằng lái
  frequency_level: 3
  senses:
    - sense_key: drivers_license
      pos: noun
      definitions:
        vi: Giấy tờ cho phép một người điều khiển xe.
        zh: 准许一个人驾驶车辆的证件。
        en: The document that allows a person to operate a vehicle.
      equivalents: {zh: [驾照, 驾驶证], en: [driver's license]}
      examples:
        - vi: Anh cho tôi xem bằng lái và giấy tờ xe.
          zh: 请出示您的驾照和行驶证。
          en: Your driver's license and registration, please.
  relations:
    collocation: [thi bằng lái]
    related: [lái, giấy phép, giấy tờ]
- headword: phạt
  frequency_level: 3
  senses:
    - sense_key: fine
      pos: verb
      definitions:
        vi: Bắt người vi phạm phải nộp một khoản tiền.
        zh: 让违反规定的人交一笔钱。
        en: To make someone pay money for breaking a rule.
      equivalents: {zh: [罚款, 罚], en: [fine]}
      examples:
        - vi: Xưởng nhuộm bị phạt hai trăm triệu vì xả nước bẩn ra sông.
          zh: 染坊因为往河里排污水被罚款两亿盾。
          en: The dye works was fined two hundred million dong for dumping dirty water in the river.
    - sense_key: punish
      pos: verb
      definitions:
        vi: Bắt người có lỗi phải chịu một điều không muốn.
        zh: 让犯错的人承受不愿意的事。
        en: To make someone suffer something unwelcome for a fault.
      equivalents: {zh: [罚, 惩罚], en: [punish, penalize]}
      examples:
        - vi: Huấn luyện viên phạt cả đội chạy mười vòng sân.
          zh: 教练罚全队绕场跑十圈。
          en: The coach punished the whole team with ten laps of the field.
  relations:
    collocation: [nộp phạt]
    antonym: [thưởng]
    related: [luật, công an, mắng]
- headword: vỉa hè
  frequency_level: 3
  senses:
    - sense_key: sidewalk
      pos: noun
      definitions:
        vi: Phần lát gạch dọc hai bên đường phố, dành cho người đi bộ.
        zh: 街道两旁供行人走的部分。
        en: The paved strip along a street for people on foot.
      equivalents: {zh: [人行道], en: [sidewalk]}
      examples:
        - vi: Rễ cây làm bật cả gạch lát vỉa hè.
          zh: 树根把人行道的地砖都顶起来了。
          en: Tree roots have pushed up the paving on the sidewalk.
  relations:
    collocation: [quán vỉa hè]
    related: [phố, đường, đi bộ]
- headword: đèn đỏ
  frequency_level: 3
  senses:
    - sense_key: red_light
      pos: noun
      definitions:
        vi: Tín hiệu giao thông báo phải dừng lại.
        zh: 表示必须停下的交通信号。
        en: The traffic signal that means stop.
      equivalents: {zh: [红灯], en: [red light]}
      examples:
        - vi: Hôm nào vội là y như rằng ngã tư nào cũng gặp đèn đỏ.
          zh: 越是赶时间，越是每个路口都碰上红灯。
          en: Whenever I'm in a hurry, I hit a red light at every intersection.
  relations:
    collocation: [vượt đèn đỏ]
    related: [đèn giao thông, ngã tư, dừng]
- headword: ngã ba
  frequency_level: 3
  senses:
    - sense_key: three_way_junction
      pos: noun
      definitions:
        vi: Chỗ con đường tỏa ra ba hướng.
        zh: 道路通向三个方向的地方。
        en: A place where roads lead off in three directions.
      equivalents: {zh: [三岔路口, 丁字路口], en: [fork, T-junction]}
      examples:
        - vi: Xe khách thả tôi ở ngã ba, từ đó phải bắt xe ôm vào bản.
          zh: 长途车把我放在三岔路口，从那儿得坐摩的进村。
          en: The bus dropped me at the fork, and I took a motorbike taxi from there to the village.
  relations:
    collocation: [ngã ba sông]
    related: [ngã tư, rẽ]
- headword: kẹt xe
  frequency_level: 3
  senses:
    - sense_key: traffic_jam
      pos: verb
      definitions:
        vi: (Miền Nam) Có quá nhiều xe trên đường nên không đi được hoặc đi rất chậm.
        zh: （南方）路上车太多，走不动或走得很慢。
        en: (Southern) To be at or near a standstill because the road is too full of vehicles.
      equivalents: {zh: [堵车, 塞车], en: [traffic jam, be stuck in traffic]}
      examples:
        - vi: Mọi người ăn trước đi, em còn kẹt xe trên cầu Sài Gòn.
          zh: 大家先吃吧，我还堵在西贡大桥上。
          en: Go ahead and eat. I'm still stuck in traffic on Saigon Bridge.
  relations:
    collocation: [kẹt xe kéo dài]
    synonym: [tắc đường]
    related: [kẹt, giờ cao điểm]
- headword: ngập
  frequency_level: 3
  senses:
    - sense_key: flooded
      pos: verb
      definitions:
        vi: Bị nước dâng lên phủ kín.
        zh: 被涨起来的水盖住。
        en: To be covered by rising water.
      equivalents: {zh: [淹, 积水], en: [flood, be flooded]}
      examples:
        - vi: Phố này cứ mưa nửa tiếng là ngập đến đầu gối.
          zh: 这条街只要下半个小时雨，水就淹到膝盖。
          en: Half an hour of rain and this street floods up to your knees.
    - sense_key: swamped
      pos: verb
      definitions:
        vi: Có thứ gì nhiều đến mức như phủ kín tất cả.
        zh: 某种东西多得好像把一切都盖住了。
        en: To have so much of something that it seems to cover everything.
      equivalents: {zh: [充满, 淹没], en: [be swamped, be filled]}
      examples:
        - vi: Nghỉ có ba hôm mà quay lại tôi đã ngập trong công việc.
          zh: 才休了三天，回来我就被工作淹没了。
          en: I was away for just three days and came back swamped with work.
  relations:
    collocation: [ngập nước]
    related: [mưa, bão, đầy]
- headword: trạm
  frequency_level: 3
  senses:
    - sense_key: stop
      pos: noun
      definitions:
        vi: Chỗ trên tuyến đường để xe dừng đón trả khách hay nghỉ.
        zh: 线路上供车辆停靠、上下客或休息的地方。
        en: A place on a route where vehicles halt for passengers or a rest.
      equivalents: {zh: [站, 车站], en: [stop, station]}
      examples:
        - vi: Còn mấy trạm nữa thì tới chợ Bến Thành vậy anh?
          zh: 请问还有几站到滨城市场？
          en: How many more stops to Ben Thanh Market?
    - sense_key: service_post
      pos: noun
      definitions:
        vi: Cơ sở nhỏ đặt ở một nơi để làm một nhiệm vụ nhất định.
        zh: 为某种业务而设立的小型机构或设施。
        en: A small facility set up in one place for a particular service.
      equivalents: {zh: [站, 所], en: [station, post]}
      examples:
        - vi: Pin xe còn mười phần trăm, phải tìm trạm sạc thôi.
          zh: 车只剩百分之十的电了，得找个充电站。
          en: The car's battery is at ten percent, so we need to find a charging station.
  relations:
    collocation: [trạm xe buýt, trạm thu phí, trạm y tế]
    related: [ga, bến xe]
- headword: lối
  frequency_level: 3
  senses:
    - sense_key: way
      pos: noun
      definitions:
        vi: Khoảng hẹp dùng để đi từ chỗ này sang chỗ khác.
        zh: 供人从一处走到另一处的通道。
        en: A narrow route for getting from one place to another.
      equivalents: {zh: [路, 通道], en: [way, path]}
      examples:
        - vi: Mời anh chị đi lối này ạ.
          zh: 二位请走这边。
          en: Right this way, please.
    - sense_key: manner
      pos: noun
      definitions:
        vi: Cách làm, cách nghĩ hay cách nói đã thành thói quen.
        zh: 已经成为习惯的做法、想法或说法。
        en: A habitual way of doing, thinking or speaking.
      equivalents: {zh: [方式, 风格], en: [style, manner, way]}
      examples:
        - vi: Tôi thích lối kể chuyện hóm hỉnh của nhà văn này.
          zh: 我喜欢这位作家风趣的叙事方式。
          en: I like this writer's witty style of storytelling.
  relations:
    collocation: [lối ra, lối vào, lối thoát hiểm, lối sống]
    synonym: [đường, cách]
- headword: đoạn
  frequency_level: 3
  senses:
    - sense_key: stretch
      pos: noun
      definitions:
        vi: Một phần của con đường, dòng sông hay vật dài.
        zh: 道路、河流或长条物体的一部分。
        en: One part of a road, a river or another long thing.
      equivalents: {zh: [段, 路段], en: [stretch, section, length]}
      examples:
        - vi: Bám chắc nhé, đoạn này nhiều ổ gà lắm.
          zh: 抓紧了，这一段坑特别多。
          en: Hold on tight. This stretch is full of potholes.
    - sense_key: passage
      pos: noun
      definitions:
        vi: Một phần của bài viết, bản nhạc hay bộ phim.
        zh: 文章、乐曲或影片的一部分。
        en: One part of a text, a piece of music or a movie.
      equivalents: {zh: [段, 片段], en: [passage, part, clip]}
      examples:
        - vi: Tua lại đoạn vừa rồi đi, tớ chưa nghe rõ.
          zh: 把刚才那段倒回去，我没听清。
          en: Rewind that last part. I didn't catch it.
  relations:
    collocation: [đoạn đường, đoạn văn]
    related: [phần, câu]
- headword: ghé
  frequency_level: 3
  senses:
    - sense_key: stop_by
      pos: verb
      definitions:
        vi: Dừng lại ở một nơi trong chốc lát khi đang trên đường.
        zh: 在途中到某处短暂停留。
        en: To make a short visit somewhere on your way.
      equivalents: {zh: [顺路去, 顺便去], en: [stop by, drop in]}
      examples:
        - vi: Cô chỉ ghé một lát thôi, cháu đừng pha nước làm gì.
          zh: 我只是顺路来坐一下，你别泡茶了。
          en: I'm only stopping by for a minute, so don't bother making tea.
    - sense_key: lean_close
      pos: verb
      definitions:
        vi: Nghiêng đầu đưa tai, mắt hay miệng lại gần.
        zh: 侧过头，把耳朵、眼睛或嘴靠近。
        en: To tilt your head so that your ear, eye or mouth is near something.
      equivalents: {zh: [凑近], en: [lean close]}
      examples:
        - vi: Con bé ghé sát tai mẹ thì thầm gì đó.
          zh: 小姑娘凑近妈妈的耳朵，小声说了些什么。
          en: The girl leaned close to her mother's ear and whispered something.
  relations:
    collocation: [ghé thăm]
    related: [thăm, qua, tiện đường]
- headword: tiễn
  frequency_level: 3
  senses:
    - sense_key: see_off
      pos: verb
      definitions:
        vi: Đi cùng người sắp rời đi một đoạn để chào tạm biệt.
        zh: 陪要离开的人走一段，跟他告别。
        en: To go part of the way with someone who is leaving, to say goodbye.
      equivalents: {zh: [送, 送行], en: [see off]}
      examples:
        - vi: Tôi đi du học, cả họ thuê xe ra sân bay tiễn.
          zh: 我出国留学时，一大家子人包车去机场送行。
          en: When I left to study abroad, my whole extended family hired a van to see me off at the airport.
  relations:
    collocation: [tiễn khách]
    antonym: [đón]
    related: [tạm biệt, đưa]
- headword: dẫn
  frequency_level: 2
  senses:
    - sense_key: take_along
      pos: verb
      definitions:
        vi: Đi cùng và đưa ai tới một nơi.
        zh: 陪着某人，把他领到某处。
        en: To go with someone and bring them to a place.
      equivalents: {zh: [带, 带领], en: [take, lead]}
      examples:
        - vi: Bao giờ con mới dẫn bạn gái về ra mắt?
          zh: 你什么时候才带女朋友回来见见我们？
          en: When are you going to bring your girlfriend home to meet us?
    - sense_key: lead_to_place
      pos: verb
      definitions:
        vi: Nói về đường hay ống, đưa người hoặc nước tới một nơi.
        zh: 道路或管道通向某处。
        en: Of a path or a pipe, to run to a certain place.
      equivalents: {zh: [通, 通向], en: [lead]}
      examples:
        - vi: Con đường mòn này dẫn xuống một bãi tắm rất vắng.
          zh: 这条小路通向一片很清静的海滩。
          en: This trail leads down to a very quiet beach.
    - sense_key: be_ahead
      pos: verb
      definitions:
        vi: Đang hơn đối thủ về điểm trong một cuộc thi đấu.
        zh: 比赛中得分暂时比对手高。
        en: To have more points than the other side during a contest.
      equivalents: {zh: [领先], en: [lead, be ahead]}
      examples:
        - vi: Dẫn trước ba bàn mà cuối cùng họ vẫn thua.
          zh: 领先三个球，他们最后还是输了。
          en: They led by three goals and still lost in the end.
    - sense_key: host
      pos: verb
      definitions:
        vi: Giới thiệu và điều khiển các phần của một chương trình.
        zh: 串联并掌控节目的各个环节。
        en: To introduce and run the parts of a show or an event.
      equivalents: {zh: [主持], en: [host, present]}
      examples:
        - vi: Cậu ăn nói có duyên, dẫn chương trình đám cưới giúp tớ nhé.
          zh: 你口才好，帮我主持婚礼吧。
          en: You have a way with words. Will you host my wedding for me?
  relations:
    collocation: [dẫn đường, dẫn đến]
    synonym: [đưa]
    antonym: [theo]
    related: [hướng dẫn]
- headword: đuổi
  frequency_level: 3
  senses:
    - sense_key: chase
      pos: verb
      definitions:
        vi: Chạy theo để bắt hay theo kịp người, vật ở phía trước.
        zh: 在后面跑，想抓住或赶上前面的人或物。
        en: To run after someone or something in order to catch up.
      equivalents: {zh: [追, 追赶], en: [chase]}
      examples:
        - vi: Hồi bé tôi từng bị ngỗng đuổi khắp sân.
          zh: 小时候我被鹅追得满院子跑。
          en: As a kid I once got chased around the yard by a goose.
    - sense_key: drive_away
      pos: verb
      definitions:
        vi: Bắt người hay con vật phải rời khỏi một nơi.
        zh: 迫使人或动物离开某处。
        en: To force a person or an animal to leave a place.
      equivalents: {zh: [赶, 赶走], en: [drive away, kick out]}
      examples:
        - vi: Trồng sả quanh nhà có đuổi được muỗi thật không?
          zh: 在房子周围种香茅真的能赶走蚊子吗？
          en: Does planting lemongrass around the house really drive mosquitoes away?
    - sense_key: expel
      pos: verb
      definitions:
        vi: Không cho ai tiếp tục làm việc hay học nữa vì họ có lỗi.
        zh: 因为某人有过错而不让他继续工作或上学。
        en: To make someone leave a job or a school for doing wrong.
      equivalents: {zh: [开除], en: [fire, expel]}
      examples:
        - vi: Còn ngủ gật trong ca trực nữa là cậu bị đuổi đấy.
          zh: 再在值班时打瞌睡，你就要被开除了。
          en: Doze off on duty one more time and you'll be fired.
  relations:
    collocation: [đuổi theo, đuổi việc]
    related: [chạy, bắt, trốn]
- headword: tránh
  frequency_level: 2
  senses:
    - sense_key: avoid
      pos: verb
      definitions:
        vi: Cố không gặp, không làm hay không để xảy ra điều gì.
        zh: 设法不遇到、不去做或不让某事发生。
        en: To try not to meet, do or cause something.
      equivalents: {zh: [避免, 避开], en: [avoid]}
      examples:
        - vi: Tuần đầu bác nên tránh mang vác đồ nặng.
          zh: 第一周您要避免搬重物。
          en: You should avoid lifting heavy things for the first week.
    - sense_key: move_aside
      pos: verb
      definitions:
        vi: Dịch sang một bên để khỏi va vào hay khỏi cản đường.
        zh: 移到一边，以免相撞或挡路。
        en: To move to one side so as not to hit or block something.
      equivalents: {zh: [让开, 躲开], en: [move aside, dodge]}
      examples:
        - vi: Nước sôi đây, mọi người tránh ra nào!
          zh: 开水来了，大家让开！
          en: Hot water coming through! Move aside, everyone!
    - sense_key: shelter
      pos: verb
      definitions:
        vi: Tìm chỗ an toàn để khỏi bị mưa, nắng hay bão.
        zh: 找安全的地方，使自己不受雨淋、日晒或风暴侵袭。
        en: To go somewhere safe from rain, sun or a storm.
      equivalents: {zh: [躲, 避], en: [take shelter]}
      examples:
        - vi: Hàng trăm tàu cá đã vào cảng tránh bão.
          zh: 几百艘渔船已经进港躲避台风。
          en: Hundreds of fishing boats have come into port to take shelter from the storm.
  relations:
    collocation: [tránh xa, tránh mặt, tránh tắc đường]
    related: [trốn, cẩn thận]
- headword: vượt
  frequency_level: 3
  senses:
    - sense_key: overtake
      pos: verb
      definitions:
        vi: Đi nhanh hơn để từ phía sau lên phía trước.
        zh: 加快速度，从后面赶到前面。
        en: To go faster and move from behind to in front.
      equivalents: {zh: [超车, 超过], en: [pass, overtake]}
      examples:
        - vi: Đường cong khuất tầm nhìn, anh đừng vượt.
          zh: 弯道看不清前面，你别超车。
          en: Don't pass here. You can't see around the bend.
    - sense_key: cross
      pos: verb
      definitions:
        vi: Đi qua một nơi khó đi hay một trở ngại.
        zh: 通过难走的地方或障碍。
        en: To get over a difficult place or an obstacle.
      equivalents: {zh: [越过, 翻越], en: [cross, get over]}
      examples:
        - vi: Đàn chim vượt biển bay về phương nam tránh rét.
          zh: 鸟群越过大海，飞到南方过冬。
          en: The birds cross the sea to spend the winter in the south.
    - sense_key: overcome
      pos: verb
      definitions:
        vi: Thường đi với "qua", chỉ việc thắng được khó khăn hay nỗi sợ.
        zh: 常与“qua”连用，表示战胜困难或恐惧。
        en: Usually followed by "qua" for getting the better of a hardship or a fear.
      equivalents: {zh: [克服, 战胜], en: [overcome]}
      examples:
        - vi: Tập mãi tôi mới vượt qua được nỗi sợ nói trước đám đông.
          zh: 练了很久，我才克服了当众讲话的恐惧。
          en: It took a lot of practice to overcome my fear of public speaking.
    - sense_key: exceed
      pos: verb
      definitions:
        vi: Cao hơn hay nhiều hơn một mức đã định.
        zh: 比定好的标准更高或更多。
        en: To go beyond a set level or limit.
      equivalents: {zh: [超出, 超过], en: [exceed]}
      examples:
        - vi: Tiền sửa bếp đã vượt dự tính gần hai mươi triệu.
          zh: 厨房装修费已经超出预算将近两千万盾。
          en: The kitchen renovation has exceeded our estimate by nearly twenty million dong.
  relations:
    collocation: [vượt đèn đỏ, cầu vượt, vượt qua khó khăn]
    related: [qua, hơn]
- headword: lùi
  frequency_level: 3
  senses:
    - sense_key: move_back
      pos: verb
      definitions:
        vi: Di chuyển về phía sau mà không quay đầu lại.
        zh: 不转身，向后移动。
        en: To move backward without turning around.
      equivalents: {zh: [后退, 倒], en: [step back, back up, reverse]}
      examples:
        - vi: Tàu sắp vào ga, xin hành khách lùi lại sau vạch vàng.
          zh: 列车即将进站，请乘客退到黄线以后。
          en: The train is arriving. Please step back behind the yellow line.
    - sense_key: push_back
      pos: verb
      definitions:
        vi: Chuyển một việc sang ngày giờ muộn hơn.
        zh: 把事情改到较晚的时间。
        en: To move something to a later time.
      equivalents: {zh: [推后, 推迟], en: [push back, postpone]}
      examples:
        - vi: Mình lùi giờ hẹn lại nửa tiếng được không?
          zh: 我们把见面时间推后半个小时好吗？
          en: Can we push our meeting back half an hour?
  relations:
    collocation: [lùi xe]
    synonym: [hoãn]
    related: [sau, quay lại]
- headword: đâm
  frequency_level: 3
  senses:
    - sense_key: crash_into
      pos: verb
      definitions:
        vi: Đang di chuyển thì va mạnh vào người hay vật khác.
        zh: 在移动中猛地碰上别的人或物。
        en: To hit someone or something hard while moving.
      equivalents: {zh: [撞], en: [crash into, hit]}
      examples:
        - vi: Vừa đi vừa xem điện thoại, nó đâm thẳng vào cột điện.
          zh: 他边走边看手机，一头撞到了电线杆上。
          en: He was looking at his phone as he walked and crashed straight into a pole.
    - sense_key: pierce
      pos: verb
      definitions:
        vi: Nói về vật nhọn, xuyên vào một thứ khác.
        zh: 尖的东西扎进别的东西里。
        en: Of something pointed, to be driven into something else.
      equivalents: {zh: [刺, 扎], en: [stab, prick, pierce]}
      examples:
        - vi: Bổ sầu riêng phải đeo găng, không thì gai đâm vào tay.
          zh: 开榴莲要戴手套，不然刺会扎手。
          en: Wear gloves to open a durian, or the spikes will prick your hands.
  relations:
    collocation: [đâm xe]
    related: [tai nạn, tránh, dao]
- headword: bước
  frequency_level: 2
  senses:
    - sense_key: step
      pos: verb
      definitions:
        vi: Nhấc chân đặt sang chỗ khác để di chuyển.
        zh: 抬脚放到别处，使身体移动。
        en: To lift a foot and set it down somewhere else.
      equivalents: {zh: [迈, 走, 跨], en: [step, walk]}
      examples:
        - vi: Bà bám vào tay cháu rồi bước xuống thuyền nhé.
          zh: 奶奶，您扶着我的手再迈上船。
          en: Hold my hand, Grandma, and step down into the boat.
    - sense_key: pace
      pos: noun
      definitions:
        vi: Một lần chuyển chân khi đi, hoặc khoảng cách của lần ấy.
        zh: 走路时脚移动一次，也指这一次的距离。
        en: One movement of the foot in walking, or the distance it covers.
      equivalents: {zh: [步], en: [step, pace]}
      examples:
        - vi: Hôm nay bé tự đi được ba bước rồi!
          zh: 今天宝宝自己走了三步！
          en: The baby took three steps on her own today!
    - sense_key: stage
      pos: noun
      definitions:
        vi: Một phần trong chuỗi việc phải làm theo thứ tự.
        zh: 按顺序进行的一系列事情中的一个环节。
        en: One part of a series of things done in order.
      equivalents: {zh: [步骤, 步], en: [step, stage]}
      examples:
        - vi: Mẹ nhập số điện thoại rồi, bước tiếp theo là gì?
          zh: 妈妈输好手机号了，下一步是什么？
          en: I've entered my phone number. What's the next step?
  relations:
    collocation: [từng bước, bước chân]
    related: [đi bộ, chân]
- headword: trốn
  frequency_level: 3
  senses:
    - sense_key: hide
      pos: verb
      definitions:
        vi: Giấu mình vào chỗ kín để không bị thấy.
        zh: 把自己藏起来，不让人看见。
        en: To put yourself where you cannot be seen.
      equivalents: {zh: [躲, 躲藏], en: [hide]}
      examples:
        - vi: Nhà cứ có khách là con mèo trốn dưới gầm giường.
          zh: 家里一来客人，猫就躲到床底下。
          en: The cat hides under the bed whenever we have visitors.
    - sense_key: escape
      pos: verb
      definitions:
        vi: Lén bỏ đi để khỏi bị giữ hay bị bắt.
        zh: 偷偷离开，以免被关住或抓到。
        en: To slip away so as not to be held or caught.
      equivalents: {zh: [逃, 逃跑], en: [escape, run away]}
      examples:
        - vi: Một con khỉ vừa trốn khỏi sở thú sáng nay.
          zh: 今天早上有只猴子从动物园逃跑了。
          en: A monkey escaped from the zoo this morning.
    - sense_key: shirk
      pos: verb
      definitions:
        vi: Tìm cách không làm việc mình có bổn phận phải làm.
        zh: 设法不做自己应该做的事。
        en: To find a way out of something that you ought to do.
      equivalents: {zh: [逃避], en: [dodge, evade, skip]}
      examples:
        - vi: Nó giả vờ đau bụng để trốn việc nhà.
          zh: 他假装肚子疼来逃避家务。
          en: He faked a stomachache to dodge his chores.
  relations:
    collocation: [trốn học, trốn tìm]
    related: [giấu, tránh, chạy]
- headword: khởi hành
  frequency_level: 3
  senses:
    - sense_key: depart
      pos: verb
      definitions:
        vi: Bắt đầu một chuyến đi.
        zh: 开始一段行程。
        en: To begin a journey.
      equivalents: {zh: [出发, 启程], en: [depart, set off]}
      examples:
        - vi: Tàu ra Côn Đảo khởi hành từ bến nào?
          zh: 去昆岛的船从哪个码头出发？
          en: Which pier does the boat to Con Dao depart from?
  relations:
    collocation: [giờ khởi hành]
    synonym: [lên đường]
    antonym: [đến nơi]
    related: [chuyến]
- headword: tham quan
  frequency_level: 3
  senses:
    - sense_key: tour
      pos: verb
      definitions:
        vi: Đến xem một nơi để ngắm cảnh hay mở mang hiểu biết.
        zh: 到某处观看，欣赏景物或增长见识。
        en: To go and look around a place for pleasure or to learn.
      equivalents: {zh: [参观, 游览], en: [visit, tour, go sightseeing]}
      examples:
        - vi: Mai lớp con đi tham quan một trang trại bò sữa.
          zh: 明天我们班去参观奶牛场。
          en: Tomorrow my class is going to tour a dairy farm.
  relations:
    collocation: [điểm tham quan, tham quan bảo tàng]
    related: [du lịch, thăm, cảnh]
- headword: cảnh
  frequency_level: 3
  senses:
    - sense_key: scenery
      pos: noun
      definitions:
        vi: Những gì bày ra trước mắt ở một nơi, nhất là thiên nhiên.
        zh: 某处呈现在眼前的景象，多指自然风光。
        en: What can be seen in a place, especially in nature.
      equivalents: {zh: [风景, 景色], en: [scenery, view]}
      examples:
        - vi: Qua đèo Hải Vân, cảnh hai bên đẹp như tranh.
          zh: 过海云岭时，两边的风景美得像画一样。
          en: The scenery on both sides of the Hai Van Pass is as pretty as a picture.
    - sense_key: scene
      pos: noun
      definitions:
        vi: Một đoạn phim hay kịch diễn ra ở cùng một chỗ.
        zh: 电影或戏剧中发生在同一地点的一段。
        en: A part of a movie or a play set in one place.
      equivalents: {zh: [场景, 镜头, 场], en: [scene]}
      examples:
        - vi: Cảnh chia tay dưới mưa phải quay lại mười hai lần.
          zh: 雨中分手那场戏重拍了十二遍。
          en: The breakup scene in the rain took twelve retakes.
    - sense_key: plight
      pos: noun
      definitions:
        vi: Tình trạng sống của một người, thường là khó khăn.
        zh: 一个人的生活处境，多指困难的。
        en: The situation that someone lives in, usually a hard one.
      equivalents: {zh: [处境, 境况], en: [situation, plight]}
      examples:
        - vi: Cùng cảnh xa quê nên chúng tôi rất thương nhau.
          zh: 我们都远离家乡，处境相同，所以格外心疼彼此。
          en: We're in the same situation, all far from home, so we look out for each other.
  relations:
    collocation: [ngắm cảnh, cảnh đẹp, cây cảnh]
    related: [tham quan, phim]
- headword: thị thực
  frequency_level: 4
  senses:
    - sense_key: visa
      pos: noun
      definitions:
        vi: Giấy hoặc dấu cho phép người nước ngoài vào một nước.
        zh: 准许外国人进入某个国家的证明。
        en: A paper or a stamp that allows a foreigner to enter a country.
      equivalents: {zh: [签证], en: [visa]}
      examples:
        - vi: Thị thực của ông chỉ có giá trị cho một lần nhập cảnh.
          zh: 您的签证只能入境一次。
          en: Your visa is valid for a single entry only.
  relations:
    collocation: [xin thị thực, miễn thị thực]
    related: [hộ chiếu, gia hạn]
- headword: quốc tế
  frequency_level: 3
  senses:
    - sense_key: international
      pos: adjective
      definitions:
        vi: Có liên quan đến nhiều nước trên thế giới.
        zh: 跟世界上多个国家有关的。
        en: Involving more than one country.
      equivalents: {zh: [国际], en: [international]}
      examples:
        - vi: Lễ hội pháo hoa quốc tế năm nay có mười nước tham gia.
          zh: 今年的国际烟花节有十个国家参加。
          en: Ten countries are taking part in this year's international fireworks festival.
  relations:
    collocation: [trường quốc tế]
    related: [thế giới, nước ngoài, địa phương]
- headword: địa phương
  frequency_level: 3
  senses:
    - sense_key: locality
      pos: noun
      definitions:
        vi: Một vùng cụ thể, xét trong quan hệ với cả nước.
        zh: 相对于全国而言的某个具体地区。
        en: A particular area, as opposed to the whole country.
      equivalents: {zh: [地方, 地区], en: [locality, region]}
      examples:
        - vi: Hội chợ có gian hàng của hơn hai mươi địa phương.
          zh: 展销会上有二十多个地方的摊位。
          en: More than twenty localities have stalls at the fair.
    - sense_key: local
      pos: adjective
      definitions:
        vi: Thuộc về chính vùng đang được nói tới.
        zh: 属于所说的那个地区的。
        en: Belonging to the area in question.
      equivalents: {zh: [当地, 本地], en: [local]}
      examples:
        - vi: Chúng ta sẽ hạ cánh lúc tám giờ tối theo giờ địa phương.
          zh: 我们将于当地时间晚上八点降落。
          en: We will be landing at eight in the evening, local time.
  relations:
    collocation: [người địa phương, tiếng địa phương]
    related: [khu vực, tỉnh, quê]
- headword: huyện
  frequency_level: 3
  senses:
    - sense_key: rural_district
      pos: noun
      definitions:
        vi: Đơn vị hành chính ở nông thôn, dưới tỉnh và trên xã, được dùng ở Việt Nam đến năm 2025.
        zh: 省以下、乡以上的农村行政区，越南沿用到2025年。
        en: A rural administrative unit between a province and a commune, used in Vietnam until 2025.
      equivalents: {zh: [县], en: [district, county]}
      examples:
        - vi: Ngày trước cả huyện chỉ có một trường cấp ba.
          zh: 以前全县只有一所高中。
          en: There used to be only one high school in the whole district.
  relations:
    collocation: [chợ huyện]
    related: [tỉnh, quận, xã]
- headword: phường
  frequency_level: 3
  senses:
    - sense_key: ward
      pos: noun
      definitions:
        vi: Đơn vị hành chính cấp cơ sở ở thành thị.
        zh: 城市里的基层行政区。
        en: The basic administrative unit in a Vietnamese city.
      equivalents: {zh: [坊, 街道], en: [ward]}
      examples:
        - vi: Hai nhà chỉ cách nhau con đường mà thuộc hai phường khác nhau.
          zh: 两家只隔一条马路，却分属两个不同的坊。
          en: The two houses are just across the street from each other but are in different wards.
    - sense_key: ward_office
      pos: noun
      definitions:
        vi: Trong lời nói, chỉ trụ sở hay chính quyền cấp cơ sở ở thành thị.
        zh: 口语中指城市基层政府或它的办公地点。
        en: In speech, the lowest level of city government or its office.
      equivalents: {zh: [街道办], en: [ward office]}
      examples:
        - vi: Giấy này anh phải ra phường xin xác nhận.
          zh: 这份材料您得去街道办盖章确认。
          en: You'll need to get this paper certified at the ward office.
  relations:
    collocation: [công an phường]
    related: [xã, quận, thành phố]
- headword: xã
  frequency_level: 3
  senses:
    - sense_key: commune
      pos: noun
      definitions:
        vi: Đơn vị hành chính cấp cơ sở ở nông thôn, gồm nhiều thôn.
        zh: 农村的基层行政区，由若干村组成。
        en: The basic rural administrative unit in Vietnam, made up of several villages.
      equivalents: {zh: [乡], en: [commune]}
      examples:
        - vi: Đội đua thuyền của xã tôi vô địch ba năm liền.
          zh: 我们乡的龙舟队连续三年夺冠。
          en: Our commune's boat racing team has won three years running.
  relations:
    collocation: [ủy ban xã]
    related: [phường, làng, nông thôn]
- headword: ô nhiễm
  frequency_level: 3
  senses:
    - sense_key: polluted
      pos: adjective
      definitions:
        vi: Bị chất bẩn hay chất độc làm hại, nói về nước, không khí, đất.
        zh: 水、空气或土壤受到脏东西、有毒物质的损害。
        en: Of water, air or soil, spoiled by dirty or poisonous substances.
      equivalents: {zh: [受污染, 污染], en: [polluted]}
      examples:
        - vi: Con kênh này từng ô nhiễm đến mức cá không sống nổi.
          zh: 这条水渠曾经污染得连鱼都活不了。
          en: This canal was once so polluted that fish couldn't survive in it.
    - sense_key: pollution
      pos: noun
      definitions:
        vi: Tình trạng môi trường bị chất bẩn hay chất độc làm hại.
        zh: 环境被脏东西或有毒物质损害的状况。
        en: Harm done to the environment by dirty or poisonous substances.
      equivalents: {zh: [污染], en: [pollution]}
      examples:
        - vi: Thành phố chuyển sang xe buýt điện để giảm ô nhiễm.
          zh: 为了减少污染，市里改用了电动公交车。
          en: The city has switched to electric buses to cut pollution.
  relations:
    collocation: [ô nhiễm không khí]
    antonym: [sạch]
    related: [môi trường, rác, khói bụi]
- headword: cứu
  frequency_level: 3
  senses:
    - sense_key: rescue
      pos: verb
      definitions:
        vi: Làm cho thoát khỏi nguy hiểm hay cái chết.
        zh: 使脱离危险或免于死亡。
        en: To get someone or something out of danger.
      equivalents: {zh: [救, 拯救], en: [save, rescue]}
      examples:
        - vi: Cả làng hợp sức cứu con cá voi mắc cạn.
          zh: 全村人合力救那头搁浅的鲸鱼。
          en: The whole village worked together to rescue the stranded whale.
  relations:
    collocation: [cứu tôi với, cấp cứu, xe cứu thương, kêu cứu]
    related: [giúp, nguy hiểm, bảo vệ]
- headword: trộm
  frequency_level: 3
  senses:
    - sense_key: steal
      pos: verb
      definitions:
        vi: Lén lấy đồ của người khác.
        zh: 偷偷拿走别人的东西。
        en: To take someone else's property in secret.
      equivalents: {zh: [偷], en: [steal]}
      examples:
        - vi: Ai đó đã trộm mất cặp gương xe của tôi.
          zh: 有人把我车上的两个后视镜偷走了。
          en: Someone stole both mirrors off my car.
    - sense_key: thief
      pos: noun
      classifier: tên
      definitions:
        vi: Kẻ lén lấy đồ của người khác.
        zh: 偷别人东西的人。
        en: A person who takes other people's things in secret.
      equivalents: {zh: [小偷, 贼], en: [thief, burglar]}
      examples:
        - vi: Nửa đêm nghe lục đục, tôi tưởng có trộm, hóa ra chồng tìm đồ ăn.
          zh: 半夜听到响动，我以为进了小偷，原来是老公在找吃的。
          en: I heard noises at midnight and thought it was a burglar, but it was my husband looking for food.
    - sense_key: secretly
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc làm lén, không cho người khác biết.
        zh: 用在动词后，表示背着别人去做。
        en: Used after a verb for something done without others knowing.
      equivalents: {zh: [偷偷], en: [secretly]}
      examples:
        - vi: Em gái đọc trộm nhật ký của tôi rồi đi mách mẹ.
          zh: 妹妹偷偷看了我的日记，还去跟妈妈告状。
          en: My little sister secretly read my diary and then told Mom.
  relations:
    collocation: [ăn trộm, mất trộm]
    related: [công an, khóa, lừa]
- headword: xách
  frequency_level: 3
  senses:
    - sense_key: carry_by_handle
      pos: verb
      definitions:
        vi: Cầm ở quai và mang đi bằng một tay buông xuống.
        zh: 垂着手抓住提手把东西带走。
        en: To carry something hanging from one hand.
      equivalents: {zh: [提, 拎], en: [carry]}
      examples:
        - vi: Sáng nào ông cũng xách lồng chim ra công viên.
          zh: 爷爷每天早上都提着鸟笼去公园。
          en: Every morning Grandpa carries his birdcage to the park.
  relations:
    collocation: [xách đồ, túi xách, hành lý xách tay]
    related: [cầm, mang, đeo]
- headword: nhặt
  frequency_level: 3
  senses:
    - sense_key: pick_up
      pos: verb
      definitions:
        vi: Cầm lên một vật đang nằm dưới đất.
        zh: 把地上的东西拿起来。
        en: To lift something that is lying on the ground.
      equivalents: {zh: [捡, 拾], en: [pick up]}
      examples:
        - vi: Hai mẹ con đi dọc bãi biển nhặt vỏ sò.
          zh: 母女俩沿着海滩捡贝壳。
          en: Mother and daughter walked along the beach picking up shells.
    - sense_key: trim_greens
      pos: verb
      definitions:
        vi: Bỏ phần già, úa của rau và giữ lại phần ăn được.
        zh: 去掉蔬菜老的、坏的部分，留下能吃的。
        en: To remove the tough or wilted parts of vegetables before cooking.
      equivalents: {zh: [择], en: [trim, pick over]}
      examples:
        - vi: Anh nhặt rau kiểu gì mà bỏ hết ngọn, giữ lại cuống thế?
          zh: 你这是怎么择菜的，嫩尖全扔了，梗倒留着？
          en: Is that how you trim greens, throwing out the tips and keeping the stalks?
  relations:
    collocation: [nhặt được]
    antonym: [vứt, đánh rơi]
    related: [cầm]
- headword: đập
  frequency_level: 3
  senses:
    - sense_key: strike
      pos: verb
      definitions:
        vi: Đánh hoặc va mạnh vào một vật.
        zh: 用力打或重重地碰到某物。
        en: To hit or knock against something hard.
      equivalents: {zh: [拍, 撞], en: [hit, bang, slam]}
      examples:
        - vi: Cánh cửa sổ quên cài cứ đập vào tường suốt đêm.
          zh: 窗户忘了插上插销，整夜不停地撞墙。
          en: The unlatched window banged against the wall all night.
    - sense_key: smash
      pos: verb
      definitions:
        vi: Đánh mạnh cho vỡ ra hay đổ xuống.
        zh: 用力敲击，使破碎或倒塌。
        en: To hit something so that it breaks or falls.
      equivalents: {zh: [砸, 打碎], en: [smash, crack, knock down]}
      examples:
        - vi: Đập bức tường này đi thì bếp sẽ thông với phòng khách.
          zh: 把这面墙砸掉，厨房就和客厅连通了。
          en: If we knock down this wall, the kitchen will open onto the living room.
    - sense_key: beat
      pos: verb
      definitions:
        vi: Nói về tim, co bóp thành từng nhịp.
        zh: 心脏有节奏地收缩。
        en: Of the heart, to pump in a regular rhythm.
      equivalents: {zh: [跳, 跳动], en: [beat, pound]}
      examples:
        - vi: Lần đầu nghe tim con đập qua máy siêu âm, tôi đã khóc.
          zh: 第一次通过超声波听到孩子的心在跳，我哭了。
          en: I cried the first time I heard my baby's heart beating on the ultrasound.
    - sense_key: dam
      pos: noun
      classifier: con
      definitions:
        vi: Công trình chắn ngang sông để giữ nước.
        zh: 横在河上用来拦水的建筑。
        en: A wall built across a river to hold back water.
      equivalents: {zh: [水坝], en: [dam]}
      examples:
        - vi: Khi đập xả nước, không ai được xuống sông.
          zh: 水坝放水时，任何人都不能下河。
          en: No one may go into the river when the dam releases water.
  relations:
    collocation: [đập vỡ]
    related: [đánh, gõ, tim]
- headword: gõ
  frequency_level: 3
  senses:
    - sense_key: knock
      pos: verb
      definitions:
        vi: Đánh nhẹ vào vật cứng cho phát ra tiếng.
        zh: 轻轻击打硬物，使它发出声音。
        en: To strike something hard lightly so that it makes a sound.
      equivalents: {zh: [敲], en: [knock, tap]}
      examples:
        - vi: Thầy gõ thước xuống bàn để cả lớp trật tự.
          zh: 老师用尺子敲了敲桌子，让全班安静。
          en: The teacher tapped his ruler on the desk to quiet the class.
    - sense_key: type
      pos: verb
      definitions:
        vi: Nhấn các phím để viết chữ trên máy.
        zh: 按键盘在设备上输入文字。
        en: To press keys to write on a device.
      equivalents: {zh: [打字, 输入], en: [type]}
      examples:
        - vi: Làm sao để gõ tiếng Việt có dấu trên máy này?
          zh: 这台电脑怎么输入带声调的越南语？
          en: How do I type Vietnamese with accent marks on this computer?
  relations:
    collocation: [gõ cửa, gõ phím]
    related: [bấm, đập, viết]
- headword: buộc
  frequency_level: 3
  senses:
    - sense_key: tie
      pos: verb
      definitions:
        vi: Dùng dây quấn và thắt lại để giữ chặt.
        zh: 用绳子缠住并打结，使它固定。
        en: To fasten something by winding and knotting a cord.
      equivalents: {zh: [绑, 系, 扎], en: [tie, fasten]}
      examples:
        - vi: Để mẹ buộc quả bóng bay vào cổ tay con cho khỏi tuột.
          zh: 妈妈把气球系在你手腕上，免得飞走。
          en: Let me tie the balloon to your wrist so it doesn't get away.
    - sense_key: force
      pos: verb
      definitions:
        vi: Khiến ai không còn cách nào khác ngoài làm một việc.
        zh: 使某人除了做某事以外别无选择。
        en: To leave someone no choice but to do something.
      equivalents: {zh: [迫使], en: [force, compel]}
      examples:
        - vi: Thời tiết xấu buộc máy bay phải hạ cánh ở Vinh.
          zh: 恶劣天气迫使飞机在荣市降落。
          en: Bad weather forced the plane to land in Vinh.
  relations:
    collocation: [buộc tóc, bắt buộc]
    antonym: [cởi, tháo]
    related: [bắt]
- headword: dán
  frequency_level: 3
  senses:
    - sense_key: stick
      pos: verb
      definitions:
        vi: Làm cho dính vào bằng keo hay băng dính.
        zh: 用胶水或胶带使东西粘上去。
        en: To attach something with glue or tape.
      equivalents: {zh: [贴, 粘], en: [stick, glue]}
      examples:
        - vi: Tôi dán từ mới khắp nhà để đi đâu cũng nhìn thấy.
          zh: 我把生词贴得满屋都是，走到哪儿都能看见。
          en: I stick new words all over the house so I see them wherever I go.
    - sense_key: paste
      pos: verb
      definitions:
        vi: Đưa phần vừa sao chép vào một chỗ trên máy.
        zh: 在设备上把刚复制的内容放到某处。
        en: To insert what you have just copied on a device.
      equivalents: {zh: [粘贴], en: [paste]}
      examples:
        - vi: Chị chép đường dẫn rồi dán vào ô tìm kiếm là được.
          zh: 你复制链接，再粘贴到搜索框里就行了。
          en: Just copy the link and paste it into the search box.
  relations:
    collocation: [keo dán]
    related: [treo, giấy]
- headword: đo
  frequency_level: 3
  senses:
    - sense_key: measure
      pos: verb
      definitions:
        vi: Dùng dụng cụ để biết kích thước hay mức độ của một thứ.
        zh: 用工具确定东西的大小或程度。
        en: To find the size or level of something with an instrument.
      equivalents: {zh: [量, 测量], en: [measure]}
      examples:
        - vi: Mua tủ lạnh mà quên đo cửa bếp, giờ không khiêng vào được.
          zh: 买冰箱时忘了量厨房门，现在搬不进去了。
          en: We forgot to measure the kitchen door before buying the fridge, and now it won't go in.
  relations:
    collocation: [đo huyết áp]
    related: [cân, mét, đếm]
- headword: tưới
  frequency_level: 3
  senses:
    - sense_key: water
      pos: verb
      definitions:
        vi: Đổ hoặc phun nước cho cây hay cho đất ẩm.
        zh: 给植物或土地洒水。
        en: To pour or spray water on plants or soil.
      equivalents: {zh: [浇, 灌溉], en: [water, irrigate]}
      examples:
        - vi: Xương rồng mà ngày nào cũng tưới thì úng rễ mất.
          zh: 仙人掌要是天天浇水，根会烂的。
          en: If you water a cactus every day, its roots will rot.
  relations:
    collocation: [tưới cây, tưới rau]
    related: [trồng, vườn, nước]
- headword: thủng lốp
  frequency_level: 4
  senses:
    - sense_key: flat_tire
      pos: phrase
      definitions:
        vi: Bị vật nhọn đâm vào bánh xe làm hết hơi.
        zh: 车轮被尖东西扎破而漏气。
        en: To have a wheel lose its air through a puncture.
      equivalents: {zh: [扎胎, 爆胎], en: [have a flat tire]}
      examples:
        - vi: Xe thủng lốp giữa cánh đồng, tôi phải dắt bộ hai cây số.
          zh: 车在田野中间扎胎了，我只好推着走了两公里。
          en: I got a flat tire out among the fields and had to push the bike two kilometers.
  relations:
    related: [thủng, lốp]
- headword: vết bánh xe
  frequency_level: 4
  senses:
    - sense_key: tire_track
      pos: phrase
      definitions:
        vi: Dấu mà xe để lại trên mặt đất khi chạy qua.
        zh: 车开过后在地面留下的痕迹。
        en: The mark that a vehicle leaves on the ground.
      equivalents: {zh: [车辙, 轮胎印], en: [tire track]}
      examples:
        - vi: Sân vừa đổ xi măng đã có vết bánh xe của ai rồi.
          zh: 院子刚铺好水泥，就不知被谁轧出了轮胎印。
          en: We'd only just poured the cement, and someone has already left a tire track in it.
  relations:
    related: [bánh xe]
- headword: vá xe
  frequency_level: 4
  senses:
    - sense_key: fix_flat
      pos: phrase
      definitions:
        vi: Bịt lỗ thủng ở săm hay lốp xe.
        zh: 把车胎上的破洞补好。
        en: To seal a puncture in a tube or a tire.
      equivalents: {zh: [补胎], en: [fix a flat, patch a tire]}
      examples:
        - vi: Chú ơi, vá xe hết bao nhiêu tiền một lỗ?
          zh: 师傅，补胎一个洞多少钱？
          en: How much do you charge per hole to patch a tire?
  relations:
    related: [vá, xe]
- headword: bơm xe
  frequency_level: 4
  senses:
    - sense_key: pump_tires
      pos: phrase
      definitions:
        vi: Cho thêm hơi vào bánh xe.
        zh: 往车胎里加气。
        en: To add air to a vehicle's wheels.
      equivalents: {zh: [给车打气], en: [pump up the tires]}
      examples:
        - vi: Bơm xe xong, đạp nhẹ hẳn.
          zh: 给车打完气，蹬起来轻松多了。
          en: Pedaling is much easier now that I've pumped up the tires.
  relations:
    related: [bơm, xe]
- headword: máy bơm
  frequency_level: 4
  senses:
    - sense_key: water_pump
      pos: phrase
      definitions:
        vi: Máy hút và đẩy nước từ nơi này sang nơi khác.
        zh: 把水从一处抽到另一处的机器。
        en: A machine that moves water from one place to another.
      equivalents: {zh: [水泵, 抽水机], en: [water pump]}
      examples:
        - vi: Bể trên mái tràn rồi, tắt máy bơm đi!
          zh: 楼顶的水箱满出来了，快关水泵！
          en: The roof tank is overflowing! Turn off the water pump!
  relations:
    related: [máy, bơm]
- headword: phanh gấp
  frequency_level: 4
  senses:
    - sense_key: brake_hard
      pos: phrase
      definitions:
        vi: (Miền Bắc) Làm xe dừng lại thật nhanh và bất ngờ.
        zh: （北方）让车猛地停下来。
        en: (Northern) To stop a vehicle very suddenly.
      equivalents: {zh: [急刹车], en: [brake hard, slam on the brakes]}
      examples:
        - vi: Giữ khoảng cách để xe trước có phanh gấp mình còn kịp xử lý.
          zh: 保持车距，前车急刹车时才来得及反应。
          en: Keep your distance so you can react if the car ahead brakes hard.
  relations:
    related: [phanh, gấp]
- headword: đỗ xe
  frequency_level: 3
  senses:
    - sense_key: park_vehicle
      pos: phrase
      definitions:
        vi: (Miền Bắc) Dừng xe và để nó ở một chỗ.
        zh: （北方）把车停下并留在某处。
        en: (Northern) To stop a vehicle and leave it somewhere.
      equivalents: {zh: [停车], en: [park]}
      examples:
        - vi: Đỗ xe dưới gốc cây một đêm, sáng ra kính đầy phân chim.
          zh: 把车在树下停了一夜，早上玻璃上全是鸟粪。
          en: I parked under a tree overnight and found the windshield covered in bird droppings.
  relations:
    related: [đỗ, xe]
- headword: bãi đỗ xe
  frequency_level: 3
  senses:
    - sense_key: parking_lot
      pos: phrase
      definitions:
        vi: Khu đất dành để nhiều xe dừng và ở lại.
        zh: 供许多车辆停放的场地。
        en: An area where many vehicles can be left.
      equivalents: {zh: [停车场], en: [parking lot]}
      examples:
        - vi: Sân bóng ngày xưa của chúng tôi giờ thành bãi đỗ xe.
          zh: 我们从前的球场现在成了停车场。
          en: Our old soccer field is now a parking lot.
  relations:
    related: [đỗ, xe, gửi xe]
- headword: thi đỗ
  frequency_level: 3
  senses:
    - sense_key: pass_exam
      pos: phrase
      definitions:
        vi: (Miền Bắc) Dự một kỳ thi và đạt kết quả cần có.
        zh: （北方）参加考试并取得所需的成绩。
        en: (Northern) To take an exam and get the result required.
      equivalents: {zh: [考上, 考过], en: [pass an exam]}
      examples:
        - vi: Nhiều học sinh đến Văn Miếu cầu thi đỗ.
          zh: 很多学生到文庙祈求自己能考上。
          en: Many students visit the Temple of Literature to pray that they'll pass their exams.
  relations:
    related: [thi, đỗ]
- headword: thi bằng lái
  frequency_level: 4
  senses:
    - sense_key: take_driving_test
      pos: phrase
      definitions:
        vi: Làm bài lý thuyết và thực hành để được phép lái xe.
        zh: 参加理论和操作考试，以取得驾驶资格。
        en: To take the written and road exams needed to drive legally.
      equivalents: {zh: [考驾照], en: [take a driving test]}
      examples:
        - vi: Thi bằng lái xe máy, khó nhất là chạy vòng số tám.
          zh: 考摩托车驾照，最难的是绕八字。
          en: The hardest part of the motorbike driving test is the figure eight.
  relations:
    related: [thi, bằng lái]
- headword: nộp phạt
  frequency_level: 4
  senses:
    - sense_key: pay_fine
      pos: phrase
      definitions:
        vi: Trả khoản tiền bị buộc phải trả vì vi phạm.
        zh: 交纳因违规而被要求付的钱。
        en: To hand over the money demanded for breaking a rule.
      equivalents: {zh: [交罚款], en: [pay a fine]}
      examples:
        - vi: Nộp phạt xong anh mới được lấy xe về.
          zh: 交完罚款您才能把车取走。
          en: You can't get your vehicle back until you pay the fine.
  relations:
    related: [nộp, phạt]
- headword: quán vỉa hè
  frequency_level: 4
  senses:
    - sense_key: street_stall
      pos: phrase
      definitions:
        vi: Hàng ăn uống bày bàn ghế ngay bên lề phố.
        zh: 把桌椅摆在街边的小吃摊或饮料摊。
        en: An eatery with its tables and stools set out beside the street.
      equivalents: {zh: [路边摊], en: [street stall, sidewalk eatery]}
      examples:
        - vi: Anh ấy cao mét chín, ngồi ghế nhựa quán vỉa hè trông rất buồn cười.
          zh: 他一米九的个子，坐在路边摊的塑料凳上很滑稽。
          en: At six foot three, he looks comical on a street stall's plastic stool.
  relations:
    related: [quán, vỉa hè]
- headword: vượt đèn đỏ
  frequency_level: 3
  senses:
    - sense_key: run_red_light
      pos: phrase
      definitions:
        vi: Vẫn đi tiếp khi tín hiệu báo phải dừng.
        zh: 信号灯要求停下时仍然往前走。
        en: To keep going when the signal says stop.
      equivalents: {zh: [闯红灯], en: [run a red light]}
      examples:
        - vi: Bố ơi, cô giáo bảo không được vượt đèn đỏ.
          zh: 爸爸，老师说不能闯红灯。
          en: Daddy, my teacher says you mustn't run a red light.
  relations:
    related: [vượt, đèn đỏ]
- headword: ngã ba sông
  frequency_level: 4
  senses:
    - sense_key: river_fork
      pos: phrase
      definitions:
        vi: Nơi hai dòng sông nhập vào nhau hoặc một dòng tách làm đôi.
        zh: 两条河汇合或一条河分岔的地方。
        en: The place where two rivers join or one divides.
      equivalents: {zh: [河流交汇处], en: [river fork, confluence]}
      examples:
        - vi: Chợ nổi thường họp ở ngã ba sông từ lúc tờ mờ sáng.
          zh: 水上市场通常天刚亮就在河流交汇处开市。
          en: Floating markets usually gather at a river fork at first light.
  relations:
    related: [ngã ba, sông]
- headword: kẹt xe kéo dài
  frequency_level: 4
  senses:
    - sense_key: prolonged_jam
      pos: phrase
      definitions:
        vi: (Miền Nam) Tình trạng xe ùn lại rất lâu hoặc trên một quãng rất xa.
        zh: （南方）车辆长时间或长距离堵在路上的情况。
        en: (Southern) A backup of vehicles that lasts a long time or stretches far.
      equivalents: {zh: [长时间堵车], en: [long traffic jam]}
      examples:
        - vi: Một chiếc xe tải chết máy đã gây kẹt xe kéo dài trước hầm.
          zh: 一辆货车抛锚，造成隧道前长时间堵车。
          en: A stalled truck caused a long traffic jam in front of the tunnel.
  relations:
    related: [kẹt xe, kéo dài]
- headword: ngập nước
  frequency_level: 4
  senses:
    - sense_key: underwater
      pos: phrase
      definitions:
        vi: Bị chìm một phần hay toàn bộ trong nước.
        zh: 部分或全部泡在水里。
        en: Partly or wholly covered by water.
      equivalents: {zh: [被水淹, 积水], en: [flooded, waterlogged]}
      examples:
        - vi: Sân ngập nước, bọn trẻ gấp thuyền giấy ra thả.
          zh: 院子积水了，孩子们折了纸船去放。
          en: The yard was flooded, so the kids folded paper boats to float in it.
  relations:
    related: [ngập, nước]
- headword: trạm thu phí
  frequency_level: 4
  senses:
    - sense_key: toll_booth
      pos: phrase
      definitions:
        vi: Nơi xe phải trả tiền để đi qua một con đường hay cây cầu.
        zh: 车辆交钱才能通过道路或桥梁的地方。
        en: A place where vehicles pay to use a road or a bridge.
      equivalents: {zh: [收费站], en: [tollbooth, toll plaza]}
      examples:
        - vi: Từ đây về quê phải qua bốn trạm thu phí.
          zh: 从这里回老家要过四个收费站。
          en: There are four toll plazas between here and my hometown.
  relations:
    related: [trạm, phí]
- headword: trạm y tế
  frequency_level: 4
  senses:
    - sense_key: health_station
      pos: phrase
      definitions:
        vi: Cơ sở nhỏ khám chữa bệnh ban đầu ở xã, phường.
        zh: 乡或街道里提供基本医疗服务的小机构。
        en: A small local facility that gives basic medical care.
      equivalents: {zh: [卫生站, 卫生所], en: [health station, clinic]}
      examples:
        - vi: Vết này nhỏ thôi, ra trạm y tế băng lại là được.
          zh: 伤口不大，去卫生站包扎一下就行。
          en: It's a small cut, so the local clinic can bandage it.
  relations:
    related: [trạm, bệnh viện]
- headword: lối thoát hiểm
  frequency_level: 4
  senses:
    - sense_key: emergency_exit
      pos: phrase
      definitions:
        vi: Đường để chạy ra ngoài khi có cháy hay sự cố.
        zh: 发生火灾等事故时用来逃生的通道。
        en: A way out for use in a fire or another danger.
      equivalents: {zh: [安全出口, 紧急出口], en: [emergency exit]}
      examples:
        - vi: Mấy thùng hàng này đang chắn lối thoát hiểm, dọn đi ngay.
          zh: 这几箱货堵住了安全出口，马上搬走。
          en: These boxes are blocking the emergency exit. Move them right now.
  relations:
    related: [lối, lối ra]
- headword: lối sống
  frequency_level: 3
  senses:
    - sense_key: lifestyle
      pos: phrase
      definitions:
        vi: Các thói quen ăn ở, làm việc và cư xử của một người hay một nhóm.
        zh: 一个人或一群人在起居、工作和处世上的习惯。
        en: The habits by which a person or a group lives.
      equivalents: {zh: [生活方式], en: [lifestyle]}
      examples:
        - vi: Sau lần nằm viện ấy, chú tôi thay đổi hẳn lối sống.
          zh: 那次住院以后，我叔叔彻底改变了生活方式。
          en: After that hospital stay, my uncle completely changed his lifestyle.
  relations:
    related: [lối, sống]
- headword: đoạn đường
  frequency_level: 3
  senses:
    - sense_key: stretch_of_road
      pos: phrase
      definitions:
        vi: Phần đường nằm giữa hai điểm.
        zh: 两个地点之间的那部分路。
        en: The part of a route between two points.
      equivalents: {zh: [路段, 一段路], en: [stretch of road]}
      examples:
        - vi: Có bạn đi cùng, đoạn đường về nhà như ngắn lại.
          zh: 有朋友同行，回家的那段路好像变短了。
          en: With a friend along, the road home seems shorter.
  relations:
    related: [đoạn, đường]
- headword: đoạn văn
  frequency_level: 3
  senses:
    - sense_key: paragraph
      pos: phrase
      definitions:
        vi: Nhóm câu viết liền nhau, cùng nói về một ý.
        zh: 围绕一个意思连在一起写的几句话。
        en: A group of written sentences on one idea.
      equivalents: {zh: [段落, 短文], en: [paragraph, passage]}
      examples:
        - vi: Hãy viết một đoạn văn tả người hàng xóm của em.
          zh: 请写一段短文，描写你的邻居。
          en: Write a paragraph describing your neighbor.
  relations:
    related: [đoạn, câu]
- headword: ghé thăm
  frequency_level: 3
  senses:
    - sense_key: pay_short_visit
      pos: phrase
      definitions:
        vi: Tiện đường vào gặp ai hay xem một nơi trong thời gian ngắn.
        zh: 顺路去看望某人或看看某地。
        en: To call briefly on a person or at a place while passing.
      equivalents: {zh: [顺道看望], en: [drop in on, visit]}
      examples:
        - vi: Lần nào về trường cũ tôi cũng ghé thăm cô chủ nhiệm.
          zh: 每次回母校，我都顺道看望班主任。
          en: Whenever I'm back at my old school, I drop in on my homeroom teacher.
  relations:
    related: [ghé, thăm]
- headword: tiễn khách
  frequency_level: 4
  senses:
    - sense_key: see_guests_out
      pos: phrase
      definitions:
        vi: Đưa người đến chơi ra cửa khi họ về.
        zh: 客人离开时陪他们走到门口。
        en: To walk visitors to the door as they leave.
      equivalents: {zh: [送客], en: [see guests out]}
      examples:
        - vi: Mẹ ra cổng tiễn khách rồi đứng nói chuyện thêm nửa tiếng.
          zh: 妈妈到门口送客，又站着聊了半个小时。
          en: Mom went to see the guests out and stood chatting at the gate for another half hour.
  relations:
    related: [tiễn, khách]
- headword: dẫn đường
  frequency_level: 4
  senses:
    - sense_key: lead_the_way
      pos: phrase
      definitions:
        vi: Đi trước để người khác biết lối mà theo.
        zh: 走在前面，让别人跟着走。
        en: To go first so that others know where to go.
      equivalents: {zh: [带路], en: [lead the way]}
      examples:
        - vi: Cậu rành khu này thì dẫn đường đi, bọn tớ theo sau.
          zh: 你熟悉这一带，你带路吧，我们跟着。
          en: You know this area, so lead the way and we'll follow.
  relations:
    related: [dẫn, đường]
- headword: dẫn đến
  frequency_level: 3
  senses:
    - sense_key: result_in
      pos: phrase
      definitions:
        vi: Là nguyên nhân làm xảy ra một kết quả.
        zh: 成为某种结果的原因。
        en: To be the cause of a certain result.
      equivalents: {zh: [导致], en: [lead to, result in]}
      examples:
        - vi: Sai một dấu thanh cũng có thể dẫn đến hiểu lầm.
          zh: 错一个声调也可能导致误会。
          en: Even one wrong tone can lead to a misunderstanding.
  relations:
    related: [dẫn, đến, kết quả]
- headword: đuổi theo
  frequency_level: 3
  senses:
    - sense_key: run_after
      pos: phrase
      definitions:
        vi: Chạy phía sau để bắt kịp người hay vật đang đi xa.
        zh: 跟在后面跑，想赶上正在离开的人或物。
        en: To hurry behind someone or something that is moving away.
      equivalents: {zh: [追, 追赶], en: [run after]}
      examples:
        - vi: Chị bán hàng đuổi theo tôi để trả tiền thừa.
          zh: 卖东西的大姐追上来把找的钱还给我。
          en: The vendor ran after me to give me my change.
  relations:
    related: [đuổi, theo]
- headword: đuổi việc
  frequency_level: 4
  senses:
    - sense_key: dismiss
      pos: phrase
      definitions:
        vi: Không cho một người làm nữa, thường vì họ có lỗi.
        zh: 不让某人继续工作，多因为他有过错。
        en: To end someone's employment, usually for a fault.
      equivalents: {zh: [开除, 解雇], en: [fire, dismiss]}
      examples:
        - vi: Anh ta bị đuổi việc vì làm giả hóa đơn.
          zh: 他因为伪造发票被开除了。
          en: He was fired for faking receipts.
  relations:
    antonym: [tuyển]
    related: [đuổi, việc]
- headword: tránh xa
  frequency_level: 4
  senses:
    - sense_key: stay_away
      pos: phrase
      definitions:
        vi: Giữ khoảng cách với người hay thứ có hại.
        zh: 跟有害的人或事物保持距离。
        en: To keep your distance from someone or something harmful.
      equivalents: {zh: [远离], en: [stay away from]}
      examples:
        - vi: Thấy dây điện đứt thì tránh xa và gọi người lớn.
          zh: 看到断了的电线要远离，并去叫大人。
          en: If you see a downed power line, stay away and call an adult.
  relations:
    related: [tránh, xa]
- headword: tránh mặt
  frequency_level: 4
  senses:
    - sense_key: avoid_meeting
      pos: phrase
      definitions:
        vi: Cố ý không để gặp một người.
        zh: 故意不跟某人见面。
        en: To keep from meeting someone on purpose.
      equivalents: {zh: [躲着, 避而不见], en: [avoid]}
      examples:
        - vi: Tớ làm gì sai mà cả tuần nay cậu tránh mặt tớ?
          zh: 我做错什么了，你这一个星期都躲着我？
          en: What did I do to make you avoid me all week?
  relations:
    antonym: [gặp mặt]
    related: [tránh, mặt]
- headword: lùi xe
  frequency_level: 4
  senses:
    - sense_key: reverse_vehicle
      pos: phrase
      definitions:
        vi: Cho xe chạy về phía sau.
        zh: 让车向后行驶。
        en: To drive a vehicle backward.
      equivalents: {zh: [倒车], en: [back up, reverse]}
      examples:
        - vi: Em xuống xem giúp phía sau để anh lùi xe nhé.
          zh: 你下去帮我看着后面，我来倒车。
          en: Get out and watch behind me while I back up.
  relations:
    related: [lùi, xe]
- headword: đâm xe
  frequency_level: 4
  senses:
    - sense_key: crash
      pos: phrase
      definitions:
        vi: Để xe va mạnh vào xe khác hay vật khác.
        zh: 车猛地碰上别的车或物体。
        en: To have a vehicle collide with another or with an object.
      equivalents: {zh: [撞车], en: [crash]}
      examples:
        - vi: Đầu phố vừa có vụ đâm xe, may không ai bị thương.
          zh: 街口刚才撞车了，幸好没人受伤。
          en: There was just a crash at the end of the street, but luckily no one was hurt.
  relations:
    related: [đâm, xe, tai nạn]
- headword: từng bước
  frequency_level: 3
  senses:
    - sense_key: step_by_step
      pos: phrase
      definitions:
        vi: Theo thứ tự, xong phần này mới sang phần khác.
        zh: 按顺序，做完一部分再做下一部分。
        en: In order, finishing one part before the next.
      equivalents: {zh: [一步一步, 逐步], en: [step by step]}
      examples:
        - vi: Em phải giải từng bước chứ không được ghi mỗi đáp số.
          zh: 你得一步一步解，不能只写答案。
          en: You have to solve it step by step instead of just writing the answer.
  relations:
    related: [từng, bước]
- headword: bước chân
  frequency_level: 4
  senses:
    - sense_key: footstep
      pos: phrase
      definitions:
        vi: Mỗi lần bàn chân đặt xuống khi đi.
        zh: 走路时脚的每一次落地。
        en: Each fall of the foot in walking.
      equivalents: {zh: [脚步], en: [footstep]}
      examples:
        - vi: Chỉ nghe tiếng bước chân là tôi biết mẹ về.
          zh: 光听脚步声，我就知道是妈妈回来了。
          en: I can tell Mom is home just from her footsteps.
  relations:
    related: [bước, chân]
- headword: trốn học
  frequency_level: 4
  senses:
    - sense_key: skip_class
      pos: phrase
      definitions:
        vi: Tự ý không đến lớp mà không xin phép.
        zh: 不请假就不去上课。
        en: To stay away from lessons without permission.
      equivalents: {zh: [逃课, 逃学], en: [skip class]}
      examples:
        - vi: Lần duy nhất trốn học, tôi gặp ngay thầy ở quán phở.
          zh: 我唯一一次逃课，就在河粉店碰上了老师。
          en: The one time I skipped class, I ran into my teacher at a pho shop.
  relations:
    related: [trốn, học]
- headword: trốn tìm
  frequency_level: 4
  senses:
    - sense_key: hide_and_seek
      pos: phrase
      definitions:
        vi: Trò chơi trong đó một người đi tìm những người khác đang nấp.
        zh: 一个人去找其他藏起来的人的游戏。
        en: A game in which one player looks for the others, who are hidden.
      equivalents: {zh: [捉迷藏], en: [hide-and-seek]}
      examples:
        - vi: Chơi trốn tìm, thằng bé ngủ quên luôn trong tủ áo.
          zh: 玩捉迷藏时，小家伙在衣柜里睡着了。
          en: While playing hide-and-seek, the boy fell asleep in the closet.
  relations:
    related: [trốn, tìm]
- headword: giờ khởi hành
  frequency_level: 4
  senses:
    - sense_key: departure_time
      pos: phrase
      definitions:
        vi: Thời điểm tàu, xe hay máy bay bắt đầu đi.
        zh: 车、船或飞机开始行程的时刻。
        en: The moment when a train, bus or plane sets off.
      equivalents: {zh: [出发时间], en: [departure time]}
      examples:
        - vi: Quý khách vui lòng có mặt ba mươi phút trước giờ khởi hành.
          zh: 请旅客在出发时间前三十分钟到达。
          en: Please arrive thirty minutes before the departure time.
  relations:
    related: [giờ, khởi hành]
- headword: điểm tham quan
  frequency_level: 4
  senses:
    - sense_key: attraction
      pos: phrase
      definitions:
        vi: Nơi du khách đến xem vì đẹp hay có ý nghĩa.
        zh: 因为好看或有意义而吸引游客的地方。
        en: A place that tourists go to see.
      equivalents: {zh: [景点], en: [attraction, sight]}
      examples:
        - vi: Một ngày chạy bảy điểm tham quan thì còn xem được gì.
          zh: 一天跑七个景点，还能看到什么呀。
          en: What can you really see if you rush through seven sights in a day?
  relations:
    related: [điểm, tham quan]
- headword: ngắm cảnh
  frequency_level: 3
  senses:
    - sense_key: enjoy_view
      pos: phrase
      definitions:
        vi: Nhìn kỹ và thưởng thức vẻ đẹp của một nơi.
        zh: 细细观赏一个地方的美景。
        en: To look at the beauty of a place with pleasure.
      equivalents: {zh: [看风景, 赏景], en: [enjoy the view]}
      examples:
        - vi: Ngồi cáp treo mà nhắm tịt mắt thì ngắm cảnh kiểu gì?
          zh: 坐缆车却紧闭着眼，还怎么看风景？
          en: How can you enjoy the view from the cable car with your eyes shut tight?
  relations:
    related: [cảnh, nhìn]
- headword: cây cảnh
  frequency_level: 4
  senses:
    - sense_key: ornamental_plant
      pos: phrase
      definitions:
        vi: Cây trồng để trang trí, thường trong chậu.
        zh: 为了观赏而种的植物，多栽在盆里。
        en: A plant grown for decoration, usually in a pot.
      equivalents: {zh: [盆景, 观赏植物], en: [ornamental plant, bonsai]}
      examples:
        - vi: Chậu cây cảnh này của ông còn đắt hơn cái xe máy.
          zh: 爷爷的这盆盆景比摩托车还贵。
          en: This bonsai of Grandpa's is worth more than a motorbike.
  relations:
    related: [cây, cảnh]
- headword: xin thị thực
  frequency_level: 4
  senses:
    - sense_key: apply_for_visa
      pos: phrase
      definitions:
        vi: Làm thủ tục để được phép vào một nước khác.
        zh: 办理进入别国所需的许可。
        en: To ask officially for permission to enter another country.
      equivalents: {zh: [申请签证], en: [apply for a visa]}
      examples:
        - vi: Muốn xin thị thực, hộ chiếu phải còn hạn ít nhất sáu tháng.
          zh: 申请签证时，护照有效期至少要有六个月。
          en: To apply for a visa, you need at least six months left on your passport.
  relations:
    related: [xin, thị thực]
- headword: miễn thị thực
  frequency_level: 4
  senses:
    - sense_key: visa_exempt
      pos: phrase
      definitions:
        vi: Cho vào một nước mà không cần xin phép trước.
        zh: 不用事先办理许可就能入境。
        en: Allowed to enter a country without applying first.
      equivalents: {zh: [免签], en: [visa-free, visa exemption]}
      examples:
        - vi: Mình chọn nước nào miễn thị thực mà đi cho tiện.
          zh: 我们挑个免签的国家去吧，比较方便。
          en: Let's pick a visa-free country to keep things simple.
  relations:
    related: [thị thực]
- headword: trường quốc tế
  frequency_level: 4
  senses:
    - sense_key: international_school
      pos: phrase
      definitions:
        vi: Trường dạy theo chương trình nước ngoài, thường bằng tiếng Anh.
        zh: 采用外国课程、多用英语授课的学校。
        en: A school that follows a foreign curriculum, usually in English.
      equivalents: {zh: [国际学校], en: [international school]}
      examples:
        - vi: Học trường quốc tế từ bé, nó viết tiếng Anh thạo hơn tiếng Việt.
          zh: 他从小上国际学校，英文写得比越南文还好。
          en: Having always gone to an international school, he writes English better than Vietnamese.
  relations:
    related: [trường, quốc tế]
- headword: người địa phương
  frequency_level: 3
  senses:
    - sense_key: local_person
      pos: phrase
      definitions:
        vi: Người sinh sống lâu năm ở chính nơi đang nói tới.
        zh: 长期住在所说的那个地方的人。
        en: Someone who has long lived in the place in question.
      equivalents: {zh: [当地人, 本地人], en: [local]}
      examples:
        - vi: Quán nào đông người địa phương thì cứ vào, chắc chắn ngon.
          zh: 哪家店当地人多就进哪家，肯定好吃。
          en: Go wherever the locals are eating, and it's sure to be good.
  relations:
    related: [người, địa phương]
- headword: tiếng địa phương
  frequency_level: 4
  senses:
    - sense_key: dialect
      pos: phrase
      definitions:
        vi: Cách nói và từ ngữ riêng của một vùng.
        zh: 某个地区特有的说法和词语。
        en: The speech and words special to one region.
      equivalents: {zh: [方言], en: [dialect]}
      examples:
        - vi: Hễ gọi về Nghệ An là vợ tôi chuyển sang nói tiếng địa phương.
          zh: 我妻子一给乂安老家打电话，就改说方言。
          en: As soon as my wife calls home to Nghe An, she switches to her dialect.
  relations:
    related: [tiếng, địa phương, giọng]
- headword: chợ huyện
  frequency_level: 4
  senses:
    - sense_key: district_market
      pos: phrase
      definitions:
        vi: Chợ lớn ở thị trấn, nơi dân các xã quanh đó đến mua bán.
        zh: 设在县城、供周围各乡的人买卖的大集市。
        en: The big market in a country town that serves the villages around it.
      equivalents: {zh: [县城集市], en: [district market]}
      examples:
        - vi: Bà dậy từ bốn giờ gánh rau lên chợ huyện bán.
          zh: 奶奶四点就起床，挑着菜去县城集市卖。
          en: Grandma got up at four to carry her vegetables to the district market.
  relations:
    related: [chợ, huyện]
- headword: công an phường
  frequency_level: 4
  senses:
    - sense_key: ward_police
      pos: phrase
      definitions:
        vi: Cơ quan giữ trật tự và quản lý cư trú ở một phường.
        zh: 负责一个街道治安和居住登记的机构。
        en: The office that keeps order and residence records in an urban ward.
      equivalents: {zh: [派出所], en: [ward police, local police station]}
      examples:
        - vi: Cháu bé đi lạc đang ngồi chờ mẹ ở công an phường.
          zh: 走失的孩子正在派出所等妈妈。
          en: The lost child is waiting for his mother at the local police station.
  relations:
    related: [công an, phường]
- headword: ủy ban xã
  frequency_level: 4
  senses:
    - sense_key: commune_office
      pos: phrase
      definitions:
        vi: Cơ quan lo việc hành chính của một xã.
        zh: 管理一个乡行政事务的机关。
        en: The body that handles the administration of a rural commune.
      equivalents: {zh: [乡政府], en: [commune office]}
      examples:
        - vi: Sáng nay anh ấy lên ủy ban xã làm giấy khai sinh cho con.
          zh: 今天上午他去乡政府给孩子办出生证。
          en: This morning he went to the commune office to register his baby's birth.
  relations:
    related: [xã, chính phủ]
- headword: ô nhiễm không khí
  frequency_level: 3
  senses:
    - sense_key: air_pollution
      pos: phrase
      definitions:
        vi: Tình trạng không khí có nhiều bụi và khí độc.
        zh: 空气中灰尘和有害气体过多的状况。
        en: The presence of much dust and harmful gas in the air.
      equivalents: {zh: [空气污染], en: [air pollution]}
      examples:
        - vi: Trời mờ thế kia không phải sương đâu, là ô nhiễm không khí đấy.
          zh: 天那么灰可不是雾，是空气污染。
          en: That haze isn't fog. It's air pollution.
  relations:
    related: [ô nhiễm, không khí]
- headword: cứu tôi với
  frequency_level: 3
  senses:
    - sense_key: help_me
      pos: phrase
      definitions:
        vi: Tiếng kêu xin người khác giúp khi mình đang gặp nguy.
        zh: 自己遇到危险时向别人求助的喊声。
        en: A cry for aid when you are in danger.
      equivalents: {zh: [救命], en: [help, help me]}
      examples:
        - vi: Cứu tôi với, tôi không biết bơi!
          zh: 救命啊，我不会游泳！
          en: Help! I can't swim!
  relations:
    related: [cứu, kêu cứu]
- headword: cấp cứu
  frequency_level: 3
  senses:
    - sense_key: emergency_care
      pos: phrase
      definitions:
        vi: Chữa ngay cho người đang nguy hiểm đến tính mạng.
        zh: 对有生命危险的人马上进行救治。
        en: To give immediate treatment to someone whose life is at risk.
      equivalents: {zh: [急救, 急诊], en: [emergency care]}
      examples:
        - vi: Ông bị đột quỵ nhưng được cấp cứu kịp thời.
          zh: 爷爷中风了，好在得到了及时急救。
          en: Grandpa had a stroke but received emergency care in time.
  relations:
    related: [cứu, bệnh viện]
- headword: xe cứu thương
  frequency_level: 3
  senses:
    - sense_key: ambulance
      pos: phrase
      definitions:
        vi: Xe chuyên chở người bệnh hay người bị nạn tới bệnh viện.
        zh: 专门把病人或伤员送往医院的车。
        en: A vehicle that takes sick or injured people to the hospital.
      equivalents: {zh: [救护车], en: [ambulance]}
      examples:
        - vi: Đừng di chuyển anh ấy, xe cứu thương sắp tới rồi.
          zh: 别挪动他，救护车马上就到。
          en: Don't move him. The ambulance is almost here.
  relations:
    related: [xe, cứu, cấp cứu]
- headword: ăn trộm
  frequency_level: 3
  senses:
    - sense_key: steal
      pos: phrase
      definitions:
        vi: Lấy của người khác lúc họ vắng mặt hay không để ý.
        zh: 趁别人不在或不注意时拿走他的东西。
        en: To take what belongs to others while they are away or not looking.
      equivalents: {zh: [偷, 偷窃], en: [steal]}
      examples:
        - vi: Ngày bé, đứa nào trong xóm chẳng từng ăn trộm ổi nhà ông Tư.
          zh: 小时候，村里哪个孩子没偷过四爷家的番石榴。
          en: As kids, every one of us stole guavas from old Mr. Tu's tree.
  relations:
    related: [trộm]
- headword: mất trộm
  frequency_level: 4
  senses:
    - sense_key: be_robbed
      pos: phrase
      definitions:
        vi: Bị kẻ gian lén lấy đi tài sản.
        zh: 财物被人偷走。
        en: To lose property to a thief.
      equivalents: {zh: [被盗, 失窃], en: [have something stolen, be burglarized]}
      examples:
        - vi: Sau lần mất trộm, cả dãy trọ góp tiền lắp camera.
          zh: 那次失窃以后，整排出租屋的人凑钱装了摄像头。
          en: After the burglary, all the tenants chipped in for a security camera.
  relations:
    related: [mất, trộm]
- headword: xách đồ
  frequency_level: 4
  senses:
    - sense_key: carry_bags
      pos: phrase
      definitions:
        vi: Mang túi hay hành lý bằng tay.
        zh: 用手提着袋子或行李。
        en: To hold and bring along shopping or luggage.
      equivalents: {zh: [拎东西], en: [carry the bags]}
      examples:
        - vi: Chị rủ em đi mua sắm chỉ để có người xách đồ chứ gì?
          zh: 你叫我去逛街，就是想找人拎东西吧？
          en: You only asked me to come shopping so I'd carry the bags, didn't you?
  relations:
    related: [xách, đồ]
- headword: nhặt được
  frequency_level: 3
  senses:
    - sense_key: find_by_chance
      pos: phrase
      definitions:
        vi: Tình cờ thấy và cầm lên thứ người khác làm rơi.
        zh: 偶然看到并拾起别人掉的东西。
        en: To come across and pick up something that was dropped.
      equivalents: {zh: [捡到], en: [find]}
      examples:
        - vi: Ai nhặt được chiếc ví màu nâu xin liên hệ quầy lễ tân.
          zh: 捡到棕色钱包的人请与前台联系。
          en: Anyone who has found a brown wallet, please contact the front desk.
  relations:
    antonym: [đánh rơi]
    related: [nhặt, được]
- headword: đập vỡ
  frequency_level: 4
  senses:
    - sense_key: smash
      pos: phrase
      definitions:
        vi: Đánh mạnh làm một vật tan thành mảnh.
        zh: 用力敲击，使东西成为碎片。
        en: To hit something so hard that it breaks into pieces.
      equivalents: {zh: [砸碎], en: [smash]}
      examples:
        - vi: Món gốm nào bị lỗi, bác thợ đều đập vỡ chứ không bán.
          zh: 有瑕疵的陶器，老师傅全都砸碎，绝不出售。
          en: The potter smashes any flawed pieces rather than sell them.
  relations:
    related: [đập, vỡ]
- headword: gõ phím
  frequency_level: 4
  senses:
    - sense_key: type
      pos: phrase
      definitions:
        vi: Nhấn các nút trên bàn phím để nhập chữ.
        zh: 按键盘上的键来输入文字。
        en: To press the keys of a keyboard to enter text.
      equivalents: {zh: [敲键盘, 打字], en: [type]}
      examples:
        - vi: Bố tôi vẫn gõ phím bằng hai ngón trỏ.
          zh: 我爸到现在还用两根食指打字。
          en: My father still types with two index fingers.
  relations:
    related: [gõ, máy tính]
- headword: buộc tóc
  frequency_level: 4
  senses:
    - sense_key: tie_hair
      pos: phrase
      definitions:
        vi: Gom tóc lại và giữ bằng dây.
        zh: 把头发拢在一起用发绳固定。
        en: To gather hair and hold it with a band.
      equivalents: {zh: [扎头发], en: [tie hair back]}
      examples:
        - vi: Mẹ đi vắng, bố lóng ngóng buộc tóc cho con gái.
          zh: 妈妈不在家，爸爸笨手笨脚地给女儿扎头发。
          en: With Mom away, Dad fumbled to tie his daughter's hair back.
  relations:
    related: [buộc, tóc]
- headword: bắt buộc
  frequency_level: 3
  senses:
    - sense_key: compulsory
      pos: phrase
      definitions:
        vi: Nhất định phải làm, không được tự chọn.
        zh: 一定要做，不能自己选择。
        en: Having to be done, with no choice allowed.
      equivalents: {zh: [必须, 强制], en: [compulsory, required]}
      examples:
        - vi: Môn này là bắt buộc hay tự chọn ạ?
          zh: 这门课是必修还是选修？
          en: Is this course required or optional?
    - sense_key: compel
      pos: phrase
      definitions:
        vi: Khiến ai phải làm một việc dù họ có muốn hay không.
        zh: 不管某人愿不愿意，都要他做某事。
        en: To make someone do something whether they want to or not.
      equivalents: {zh: [强迫, 逼], en: [force, compel]}
      examples:
        - vi: Không ai bắt buộc em phải uống, không thích thì cứ nói.
          zh: 没有人强迫你喝，不想喝就直说。
          en: Nobody is forcing you to drink. Just say so if you'd rather not.
  relations:
    related: [bắt, buộc, phải]
- headword: keo dán
  frequency_level: 4
  senses:
    - sense_key: glue
      pos: phrase
      definitions:
        vi: Chất dính dùng để gắn các vật vào nhau.
        zh: 用来把东西粘在一起的黏性物质。
        en: A sticky substance for joining things together.
      equivalents: {zh: [胶水], en: [glue]}
      examples:
        - vi: Đế giày bong rồi, nhà còn lọ keo dán nào không?
          zh: 鞋底开胶了，家里还有胶水吗？
          en: The sole of my shoe is coming off. Do we have any glue?
  relations:
    related: [dán]
- headword: đo huyết áp
  frequency_level: 4
  senses:
    - sense_key: take_blood_pressure
      pos: phrase
      definitions:
        vi: Dùng máy kiểm tra sức ép của máu trong mạch.
        zh: 用仪器检查血液对血管的压力。
        en: To check with a device how hard the blood pushes on the vessels.
      equivalents: {zh: [量血压], en: [take blood pressure]}
      examples:
        - vi: Bác xắn tay áo lên để cháu đo huyết áp ạ.
          zh: 请您把袖子卷起来，我给您量血压。
          en: Please roll up your sleeve so I can take your blood pressure.
  relations:
    related: [đo, máu]
- headword: tưới rau
  frequency_level: 4
  senses:
    - sense_key: water_vegetables
      pos: phrase
      definitions:
        vi: Cho nước vào luống hay chậu trồng rau.
        zh: 给菜地或菜盆加水。
        en: To give water to a bed or pots of greens.
      equivalents: {zh: [浇菜], en: [water the vegetables]}
      examples:
        - vi: Nhà vườn giờ tưới rau bằng vòi phun hẹn giờ.
          zh: 菜农现在用定时喷头浇菜。
          en: Growers now water their vegetables with timed sprinklers.
  relations:
    related: [tưới, rau]
