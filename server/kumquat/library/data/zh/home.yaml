- headword: 房子
  traditional: 房子
  reading: fáng zi
  sino_vietnamese: phòng tử
  frequency_level: 2
  senses:
    - sense_key: house
      pos: noun
      classifier: 套
      definitions:
        zh: 供人居住的建筑，也指楼里的一套住处。
        vi: Công trình để ở; cũng chỉ một căn hộ.
        en: A building or apartment for people to live in.
      equivalents: {vi: [nhà, căn nhà], en: [house, apartment]}
      examples:
        - zh: 这套房子朝南，冬天很暖和。
          reading: Zhè tào fángzi cháo nán, dōngtiān hěn nuǎnhuo.
          vi: Căn nhà này hướng nam, mùa đông rất ấm.
          en: This apartment faces south, so it's warm in winter.
  relations:
    collocation: [租房子]
    related: [房间, 家]
- headword: 房间
  traditional: 房間
  reading: fáng jiān
  sino_vietnamese: phòng gian
  frequency_level: 1
  senses:
    - sense_key: room
      pos: noun
      classifier: 个
      definitions:
        zh: 房子里用墙隔开的一个部分。
        vi: Một phần của ngôi nhà được ngăn bằng tường.
        en: A part of a building enclosed by its own walls.
      equivalents: {vi: [phòng, căn phòng], en: [room]}
      examples:
        - zh: 你的房间怎么这么乱？
          reading: Nǐ de fángjiān zěnme zhème luàn?
          vi: Sao phòng con bừa bộn thế này?
          en: Why is your room such a mess?
        - zh: 我想要一个能看到海的房间。
          reading: Wǒ xiǎng yào yī ge néng kàndào hǎi de fángjiān.
          vi: Tôi muốn một phòng nhìn ra biển.
          en: I'd like a room with an ocean view.
  relations:
    collocation: [打扫房间, 订房间, 房间号]
    related: [房子, 卧室]
- headword: 厨房
  traditional: 廚房
  reading: chú fáng
  sino_vietnamese: trù phòng
  frequency_level: 2
  senses:
    - sense_key: kitchen
      pos: noun
      classifier: 间
      definitions:
        zh: 做饭用的房间。
        vi: Gian nhà dùng để nấu ăn.
        en: The room where food is cooked.
      equivalents: {vi: [bếp, nhà bếp], en: [kitchen]}
      examples:
        - zh: 厨房里在煮什么？好香！
          reading: Chúfáng li zài zhǔ shénme? Hǎo xiāng!
          vi: Trong bếp đang nấu gì mà thơm thế!
          en: What's cooking in the kitchen? It smells great!
  relations:
    collocation: [下厨房]
    related: [做饭, 冰箱]
- headword: 客厅
  traditional: 客廳
  reading: kè tīng
  sino_vietnamese: khách sảnh
  frequency_level: 2
  senses:
    - sense_key: living_room
      pos: noun
      classifier: 间
      definitions:
        zh: 家里用来休息和接待客人的房间。
        vi: Căn phòng để cả nhà nghỉ ngơi và tiếp khách.
        en: The room in a home for relaxing and receiving guests.
      equivalents: {vi: [phòng khách], en: [living room]}
      examples:
        - zh: 客厅放不下这架钢琴。
          reading: Kètīng fàng bu xià zhè jià gāngqín.
          vi: Phòng khách không đủ chỗ kê cây piano này.
          en: This piano won't fit in the living room.
  relations:
    collocation: [布置客厅]
    related: [沙发, 卧室]
- headword: 卧室
  traditional: 臥室
  reading: wò shì
  sino_vietnamese: ngọa thất
  frequency_level: 3
  senses:
    - sense_key: bedroom
      pos: noun
      classifier: 间
      definitions:
        zh: 睡觉用的房间。
        vi: Căn phòng có giường, dùng để ngủ.
        en: A room for sleeping in.
      equivalents: {vi: [phòng ngủ], en: [bedroom]}
      examples:
        - zh: 我从来不让猫进卧室。
          reading: Wǒ cónglái bù ràng māo jìn wòshì.
          vi: Tôi không bao giờ cho mèo vào phòng ngủ.
          en: I never let the cat into the bedroom.
  relations:
    collocation: [主卧室]
    related: [床, 客厅]
- headword: 洗手间
  traditional: 洗手間
  reading: xǐ shǒu jiān
  sino_vietnamese: tẩy thủ gian
  frequency_level: 2
  senses:
    - sense_key: restroom
      pos: noun
      classifier: 个
      definitions:
        zh: 厕所的比较礼貌的说法。
        vi: Cách gọi lịch sự nơi đi vệ sinh và rửa tay.
        en: A polite word for a room with a toilet and sink.
      equivalents: {vi: [nhà vệ sinh, phòng vệ sinh], en: [restroom, bathroom]}
      examples:
        - zh: 洗手间在走廊的尽头。
          reading: Xǐshǒujiān zài zǒuláng de jìntóu.
          vi: Nhà vệ sinh ở cuối hành lang.
          en: The restroom is at the end of the hall.
  relations:
    collocation: [去洗手间]
    synonym: [厕所]
- headword: 厕所
  traditional: 廁所
  reading: cè suǒ
  sino_vietnamese: xí sở
  frequency_level: 2
  senses:
    - sense_key: toilet
      pos: noun
      classifier: 个
      definitions:
        zh: 供人大小便的地方。
        vi: Nơi để đại tiện, tiểu tiện.
        en: A place where people relieve themselves.
      equivalents: {vi: [nhà vệ sinh], en: [toilet, bathroom]}
      examples:
        - zh: 长途汽车上没有厕所。
          reading: Chángtú qìchē shang méiyǒu cèsuǒ.
          vi: Trên xe khách đường dài không có nhà vệ sinh.
          en: There's no toilet on the long-distance bus.
  relations:
    collocation: [上厕所]
    synonym: [洗手间]
- headword: 门
  traditional: 門
  reading: mén
  sino_vietnamese: môn
  frequency_level: 1
  senses:
    - sense_key: door
      pos: noun
      classifier: 扇
      definitions:
        zh: 房子、院子或车上供人进出、可以开关的地方。
        vi: Chỗ ra vào có thể đóng mở của nhà, sân hay xe.
        en: The part of a building, yard or vehicle that opens to let people through.
      equivalents: {vi: [cửa, cổng], en: [door, gate]}
      examples:
        - zh: 门没锁，直接进来吧。
          reading: Mén méi suǒ, zhíjiē jìnlai ba.
          vi: Cửa không khóa, cứ vào đi.
          en: The door isn't locked, so come right in.
        - zh: 我在学校的东门等你。
          reading: Wǒ zài xuéxiào de dōng mén děng nǐ.
          vi: Mình đợi bạn ở cổng phía đông của trường.
          en: I'll wait for you at the school's east gate.
    - sense_key: subject_classifier
      pos: classifier
      definitions:
        zh: 用于课程、语言和技术。
        vi: Lượng từ dùng cho môn học, ngôn ngữ, nghề.
        en: Used to count courses, languages and skills.
      equivalents: {vi: [môn], en: []}
      examples:
        - zh: 这个学期我选了六门课。
          reading: Zhège xuéqī wǒ xuǎn le liù mén kè.
          vi: Học kỳ này tôi đăng ký sáu môn.
          en: I'm taking six courses this semester.
  relations:
    collocation: [开门, 关门, 敲门, 出门]
    related: [门口, 窗户]
- headword: 窗户
  traditional: 窗戶
  reading: chuāng hu
  sino_vietnamese: song hộ
  frequency_level: 2
  senses:
    - sense_key: window
      pos: noun
      classifier: 扇
      definitions:
        zh: 墙上让光和空气进来的口，一般装有玻璃。
        vi: Ô mở trên tường để lấy sáng và gió, thường lắp kính.
        en: An opening in a wall, usually with glass, that lets in light and air.
      equivalents: {vi: [cửa sổ], en: [window]}
      examples:
        - zh: 要下雨了，窗户关好了吗？
          reading: Yào xiàyǔ le, chuānghu guānhǎo le ma?
          vi: Sắp mưa rồi, đóng kỹ cửa sổ chưa?
          en: It's about to rain. Are the windows shut?
  relations:
    collocation: [擦窗户]
    related: [门, 墙]
- headword: 墙
  traditional: 牆
  reading: qiáng
  sino_vietnamese: tường
  frequency_level: 2
  senses:
    - sense_key: wall
      pos: noun
      classifier: 面
      definitions:
        zh: 用砖、石头等建成，把地方围住或隔开的东西。
        vi: Phần xây bằng gạch, đá để bao quanh hoặc ngăn một khoảng không gian.
        en: An upright structure of brick or stone that encloses or divides a space.
      equivalents: {vi: [tường, bức tường], en: [wall]}
      examples:
        - zh: 我想把这面墙刷成浅蓝色。
          reading: Wǒ xiǎng bǎ zhè miàn qiáng shuāchéng qiǎn lánsè.
          vi: Tôi muốn sơn bức tường này màu xanh nhạt.
          en: I want to paint this wall light blue.
  relations:
    collocation: [靠墙]
    related: [窗户, 房子]
- headword: 楼
  traditional: 樓
  reading: lóu
  sino_vietnamese: lâu
  frequency_level: 2
  senses:
    - sense_key: building
      pos: noun
      classifier: 栋
      definitions:
        zh: 有两层或更多层的房子。
        vi: Ngôi nhà có từ hai tầng trở lên.
        en: A structure with two or more stories.
      equivalents: {vi: [tòa nhà, nhà lầu], en: [building]}
      examples:
        - zh: 对面那栋楼挡住了阳光。
          reading: Duìmiàn nà dòng lóu dǎngzhù le yángguāng.
          vi: Tòa nhà đối diện che mất ánh nắng.
          en: The building across the street blocks the sunlight.
    - sense_key: floor
      pos: noun
      classifier: 层
      definitions:
        zh: 楼房里的某一层。
        vi: Một mặt sàn trong tòa nhà nhiều tầng.
        en: One level of a building.
      equivalents: {vi: [tầng, lầu], en: [floor, story]}
      examples:
        - zh: 验血请上三楼。
          reading: Yàn xiě qǐng shàng sān lóu.
          vi: Xét nghiệm máu xin mời lên tầng ba.
          en: For blood tests, please go up to the third floor.
  relations:
    collocation: [楼上, 下楼]
    related: [层, 电梯]
- headword: 电梯
  traditional: 電梯
  reading: diàn tī
  sino_vietnamese: điện thê
  frequency_level: 2
  senses:
    - sense_key: elevator
      pos: noun
      classifier: 部
      definitions:
        zh: 在楼里用电把人送上送下的设备。
        vi: Thiết bị chạy điện đưa người lên xuống giữa các tầng.
        en: A machine that carries people between the floors of a building.
      equivalents: {vi: [thang máy], en: [elevator]}
      examples:
        - zh: 电梯满了，我们等下一趟吧。
          reading: Diàntī mǎn le, wǒmen děng xià yī tàng ba.
          vi: Thang máy chật rồi, mình đợi lượt sau vậy.
          en: The elevator is full. Let's wait for the next one.
  relations:
    collocation: [坐电梯]
    related: [楼]
- headword: 桌子
  traditional: 桌子
  reading: zhuō zi
  sino_vietnamese: trác tử
  frequency_level: 1
  senses:
    - sense_key: table
      pos: noun
      classifier: 张
      definitions:
        zh: 上面是平的、下面有腿，用来吃饭或写字的家具。
        vi: Đồ nội thất có mặt phẳng và chân, dùng để ăn uống hay làm việc.
        en: A piece of furniture with a flat top and legs, for eating or working at.
      equivalents: {vi: [bàn, cái bàn], en: [table, desk]}
      examples:
        - zh: 人太多，把两张桌子拼在一起吧。
          reading: Rén tài duō, bǎ liǎng zhāng zhuōzi pīn zài yīqǐ ba.
          vi: Đông người quá, ghép hai cái bàn lại đi.
          en: There are a lot of us, so let's push two tables together.
        - zh: 硬币滚到桌子下面去了。
          reading: Yìngbì gǔndào zhuōzi xiàmiàn qù le.
          vi: Đồng xu lăn vào gầm bàn mất rồi.
          en: The coin rolled under the table.
  relations:
    collocation: [擦桌子, 收拾桌子, 拍桌子]
    related: [椅子]
- headword: 椅子
  traditional: 椅子
  reading: yǐ zi
  sino_vietnamese: ỷ tử
  frequency_level: 1
  senses:
    - sense_key: chair
      pos: noun
      classifier: 把
      definitions:
        zh: 有靠背、供一个人坐的家具。
        vi: Đồ nội thất có lưng tựa, dành cho một người ngồi.
        en: A seat with a back, for one person.
      equivalents: {vi: [ghế, ghế tựa], en: [chair]}
      examples:
        - zh: 别坐那把椅子，有条腿松了。
          reading: Bié zuò nà bǎ yǐzi, yǒu tiáo tuǐ sōng le.
          vi: Đừng ngồi cái ghế đó, có một chân bị lỏng.
          en: Don't sit on that chair. One leg is loose.
        - zh: 他站在椅子上换灯泡。
          reading: Tā zhàn zài yǐzi shang huàn dēngpào.
          vi: Anh ấy đứng lên ghế thay bóng đèn.
          en: He stood on a chair to change the light bulb.
  relations:
    collocation: [搬椅子, 空椅子, 木头椅子]
    related: [桌子, 沙发, 坐]
- headword: 床
  traditional: 床
  reading: chuáng
  sino_vietnamese: sàng
  frequency_level: 2
  senses:
    - sense_key: bed
      pos: noun
      classifier: 张
      definitions:
        zh: 供人躺着睡觉的家具。
        vi: Đồ nội thất để nằm ngủ.
        en: A piece of furniture for sleeping on.
      equivalents: {vi: [giường], en: [bed]}
      examples:
        - zh: 酒店的床太软，我睡不惯。
          reading: Jiǔdiàn de chuáng tài ruǎn, wǒ shuì bu guàn.
          vi: Giường khách sạn mềm quá, tôi nằm không quen.
          en: The hotel bed is softer than I'm used to.
  relations:
    collocation: [双人床, 起床]
    related: [卧室, 躺]
- headword: 沙发
  traditional: 沙發
  reading: shā fā
  sino_vietnamese: sa phát
  frequency_level: 2
  senses:
    - sense_key: sofa
      pos: noun
      classifier: 张
      definitions:
        zh: 有厚垫子和靠背、坐着很软的家具。
        vi: Loại ghế có đệm dày và lưng tựa êm.
        en: A soft, padded seat with a back, often for several people.
      equivalents: {vi: [ghế sô pha], en: [sofa, couch]}
      examples:
        - zh: 遥控器掉进沙发缝里了。
          reading: Yáokòngqì diàojìn shāfā fèng li le.
          vi: Cái điều khiển lọt vào khe ghế sô pha rồi.
          en: The remote fell between the sofa cushions.
  relations:
    collocation: [睡沙发]
    related: [椅子, 客厅]
- headword: 灯
  traditional: 燈
  reading: dēng
  sino_vietnamese: đăng
  frequency_level: 2
  senses:
    - sense_key: lamp
      pos: noun
      classifier: 盏
      definitions:
        zh: 能发光、用来照亮或发信号的东西。
        vi: Vật phát ra ánh sáng để soi hoặc báo hiệu.
        en: A device that shines to brighten a place or give a signal.
      equivalents: {vi: [đèn], en: [light, lamp]}
      examples:
        - zh: 都半夜了，他屋里的灯还亮着。
          reading: Dōu bànyè le, tā wū li de dēng hái liàng zhe.
          vi: Nửa đêm rồi mà đèn phòng anh ấy vẫn sáng.
          en: It's midnight, and the light in his room is still on.
  relations:
    collocation: [开灯, 关灯]
    related: [亮, 电]
- headword: 冰箱
  traditional: 冰箱
  reading: bīng xiāng
  sino_vietnamese: băng tương
  frequency_level: 2
  senses:
    - sense_key: refrigerator
      pos: noun
      classifier: 台
      definitions:
        zh: 用低温保存食物的电器。
        vi: Đồ điện giữ thực phẩm ở nhiệt độ thấp.
        en: An appliance that keeps food cold.
      equivalents: {vi: [tủ lạnh], en: [refrigerator, fridge]}
      examples:
        - zh: 剩菜记得放进冰箱。
          reading: Shèngcài jìde fàngjìn bīngxiāng.
          vi: Nhớ cất thức ăn thừa vào tủ lạnh.
          en: Remember to put the leftovers in the fridge.
  relations:
    collocation: [打开冰箱]
    related: [厨房, 冰]
- headword: 空调
  traditional: 空調
  reading: kōng tiáo
  sino_vietnamese: không điều
  frequency_level: 2
  senses:
    - sense_key: air_conditioner
      pos: noun
      classifier: 台
      definitions:
        zh: 让房间变凉或变暖的电器。
        vi: Máy làm mát hoặc sưởi ấm không khí trong phòng.
        en: A machine that cools or warms the air in a room.
      equivalents: {vi: [điều hòa, máy lạnh], en: [air conditioner]}
      examples:
        - zh: 这么热的天，空调偏偏坏了。
          reading: Zhème rè de tiān, kōngtiáo piānpiān huài le.
          vi: Trời nóng thế này mà điều hòa lại hỏng.
          en: The air conditioner had to break on a day this hot.
  relations:
    collocation: [吹空调]
    related: [凉快, 电]
- headword: 电视
  traditional: 電視
  reading: diàn shì
  sino_vietnamese: điện thị
  frequency_level: 1
  senses:
    - sense_key: television
      pos: noun
      classifier: 台
      definitions:
        zh: 用屏幕播放节目的电器，也指它播放的节目。
        vi: Máy có màn hình để xem chương trình phát sóng; cũng chỉ các chương trình ấy.
        en: A device with a screen for watching broadcasts, or the programs on it.
      equivalents: {vi: [ti vi, truyền hình], en: [television, TV]}
      examples:
        - zh: 电视声音能小一点儿吗？
          reading: Diànshì shēngyīn néng xiǎo yīdiǎnr ma?
          vi: Vặn nhỏ ti vi một chút được không?
          en: Could you turn the TV down a little?
        - zh: 电视上说台风明晚登陆。
          reading: Diànshì shang shuō táifēng míngwǎn dēnglù.
          vi: Ti vi báo tối mai bão sẽ đổ bộ.
          en: They said on TV that the typhoon will hit land tomorrow night.
  relations:
    collocation: [看电视, 电视剧, 电视节目]
    related: [电影, 节目]
- headword: 洗衣机
  traditional: 洗衣機
  reading: xǐ yī jī
  sino_vietnamese: tẩy y cơ
  frequency_level: 3
  senses:
    - sense_key: washing_machine
      pos: noun
      classifier: 台
      definitions:
        zh: 自动把衣服洗干净的电器。
        vi: Đồ điện tự động làm sạch quần áo.
        en: An appliance that cleans clothes.
      equivalents: {vi: [máy giặt], en: [washing machine]}
      examples:
        - zh: 这件毛衣不能用洗衣机洗。
          reading: Zhè jiàn máoyī bù néng yòng xǐyījī xǐ.
          vi: Áo len này không giặt bằng máy giặt được.
          en: This sweater can't go in the washing machine.
  relations:
    collocation: [滚筒洗衣机]
    related: [洗, 衣服]
- headword: 杯子
  traditional: 杯子
  reading: bēi zi
  sino_vietnamese: bôi tử
  frequency_level: 2
  senses:
    - sense_key: cup
      pos: noun
      classifier: 个
      definitions:
        zh: 喝水、喝茶等用的小容器。
        vi: Đồ đựng nhỏ dùng để uống nước, uống trà.
        en: A small container for drinking from.
      equivalents: {vi: [cốc, ly, tách], en: [cup, glass, mug]}
      examples:
        - zh: 你拿错了，那是我的杯子。
          reading: Nǐ nácuò le, nà shì wǒ de bēizi.
          vi: Bạn cầm nhầm rồi, đó là cốc của mình.
          en: You took the wrong one. That's my cup.
  relations:
    collocation: [一次性杯子]
    related: [杯, 瓶子]
- headword: 盘子
  traditional: 盤子
  reading: pán zi
  sino_vietnamese: bàn tử
  frequency_level: 2
  senses:
    - sense_key: plate
      pos: noun
      classifier: 个
      definitions:
        zh: 用来放菜的又浅又平的餐具。
        vi: Đồ đựng thức ăn có lòng nông và phẳng.
        en: A flat, shallow dish for serving food.
      equivalents: {vi: [đĩa, dĩa], en: [plate, dish]}
      examples:
        - zh: 鱼太大了，得换个长盘子。
          reading: Yú tài dà le, děi huàn ge cháng pánzi.
          vi: Con cá to quá, phải đổi sang cái đĩa dài.
          en: The fish is too big, so we need a longer plate.
  relations:
    collocation: [端盘子]
    related: [碗, 勺子]
- headword: 勺子
  traditional: 勺子
  reading: sháo zi
  sino_vietnamese: thược tử
  frequency_level: 3
  senses:
    - sense_key: spoon
      pos: noun
      classifier: 把
      definitions:
        zh: 一头有柄、用来舀汤或饭的用具。
        vi: Dụng cụ có cán dùng để múc canh, xúc cơm.
        en: A utensil with a handle for scooping soup or other food.
      equivalents: {vi: [thìa, muỗng], en: [spoon, ladle]}
      examples:
        - zh: 豆腐夹不起来，用勺子吧。
          reading: Dòufu jiā bu qǐlái, yòng sháozi ba.
          vi: Đậu phụ khó gắp lắm, dùng thìa đi.
          en: You can't pick up the tofu with chopsticks, so use a spoon.
  relations:
    collocation: [塑料勺子]
    related: [筷子, 碗]
- headword: 刀
  traditional: 刀
  reading: dāo
  sino_vietnamese: đao
  frequency_level: 2
  senses:
    - sense_key: knife
      pos: noun
      classifier: 把
      definitions:
        zh: 用来切或削东西的锋利工具。
        vi: Dụng cụ có lưỡi sắc để cắt, thái, gọt.
        en: A tool with a sharp blade for cutting.
      equivalents: {vi: [dao], en: [knife]}
      examples:
        - zh: 这把刀刚磨过，小心别切到手。
          reading: Zhè bǎ dāo gāng mó guo, xiǎoxīn bié qiēdào shǒu.
          vi: Con dao này vừa mài, cẩn thận kẻo đứt tay.
          en: This knife was just sharpened, so be careful not to cut yourself.
  relations:
    collocation: [水果刀]
    related: [勺子, 厨房]
- headword: 瓶子
  traditional: 瓶子
  reading: píng zi
  sino_vietnamese: bình tử
  frequency_level: 2
  senses:
    - sense_key: bottle
      pos: noun
      classifier: 个
      definitions:
        zh: 口比较小、多用来装液体的容器。
        vi: Đồ đựng miệng hẹp, thường để chứa chất lỏng.
        en: A narrow-mouthed container, usually for liquids.
      equivalents: {vi: [chai, lọ, bình], en: [bottle, jar]}
      examples:
        - zh: 这个瓶子我拧不开，你试试。
          reading: Zhège píngzi wǒ nǐng bu kāi, nǐ shìshi.
          vi: Cái chai này em vặn mãi không ra, anh thử xem.
          en: I can't get this bottle open. You try.
  relations:
    collocation: [空瓶子]
    related: [瓶, 杯子]
- headword: 盒子
  traditional: 盒子
  reading: hé zi
  sino_vietnamese: hạp tử
  frequency_level: 3
  senses:
    - sense_key: box
      pos: noun
      classifier: 个
      definitions:
        zh: 比较小、一般有盖的装东西的用具。
        vi: Đồ đựng cỡ nhỏ, thường có nắp.
        en: A small container, usually with a lid.
      equivalents: {vi: [hộp], en: [box, case]}
      examples:
        - zh: 她把旧信都收在一个铁盒子里。
          reading: Tā bǎ jiù xìn dōu shōu zài yī ge tiě hézi li.
          vi: Bà cất hết thư cũ trong một chiếc hộp sắt.
          en: She keeps all her old letters in a tin box.
  relations:
    collocation: [纸盒子]
    related: [包, 瓶子]
- headword: 钥匙
  traditional: 鑰匙
  reading: yào shi
  sino_vietnamese: thược thi
  frequency_level: 2
  senses:
    - sense_key: key
      pos: noun
      classifier: 把
      definitions:
        zh: 用来开锁的小工具。
        vi: Vật nhỏ dùng để mở ổ khóa.
        en: A small piece of metal that opens a lock.
      equivalents: {vi: [chìa khóa], en: [key]}
      examples:
        - zh: 我想再配一把钥匙给室友。
          reading: Wǒ xiǎng zài pèi yī bǎ yàoshi gěi shìyǒu.
          vi: Tôi muốn đánh thêm một chiếc chìa khóa cho bạn cùng phòng.
          en: I'd like to get another key made for my roommate.
  relations:
    collocation: [车钥匙]
    related: [门]
- headword: 镜子
  traditional: 鏡子
  reading: jìng zi
  sino_vietnamese: kính tử
  frequency_level: 3
  senses:
    - sense_key: mirror
      pos: noun
      classifier: 面
      definitions:
        zh: 能照出人或东西样子的玻璃用具。
        vi: Tấm kính phản chiếu hình ảnh, dùng để soi.
        en: A piece of glass that shows your reflection.
      equivalents: {vi: [gương], en: [mirror]}
      examples:
        - zh: 他对着镜子练习演讲。
          reading: Tā duì zhe jìngzi liànxí yǎnjiǎng.
          vi: Cậu ấy đứng trước gương tập thuyết trình.
          en: He practices his speech in front of the mirror.
  relations:
    collocation: [照镜子]
    related: [脸, 眼镜]
- headword: 毛巾
  traditional: 毛巾
  reading: máo jīn
  sino_vietnamese: mao cân
  frequency_level: 3
  senses:
    - sense_key: towel
      pos: noun
      classifier: 条
      definitions:
        zh: 用来擦脸或身体的软布。
        vi: Tấm vải mềm, thấm nước, dùng lau mặt hay lau người.
        en: A soft cloth for drying the face or body.
      equivalents: {vi: [khăn, khăn mặt], en: [towel]}
      examples:
        - zh: 你都淋湿了，快拿毛巾擦擦。
          reading: Nǐ dōu línshī le, kuài ná máojīn cāca.
          vi: Con ướt hết rồi, mau lấy khăn lau đi.
          en: You're soaked. Grab a towel and dry off.
  relations:
    collocation: [热毛巾]
    related: [洗澡]
- headword: 住
  traditional: 住
  reading: zhù
  sino_vietnamese: trú
  frequency_level: 1
  senses:
    - sense_key: reside
      pos: verb
      definitions:
        zh: 长期或暂时在某个地方生活、过夜。
        vi: Sinh sống lâu dài hoặc nghỉ lại tạm thời tại một nơi.
        en: To have your home in a place or spend nights there.
      equivalents: {vi: [ở, sống], en: [live, stay]}
      examples:
        - zh: 你住得离公司远吗？
          reading: Nǐ zhù de lí gōngsī yuǎn ma?
          vi: Bạn ở có xa công ty không?
          en: Do you live far from the office?
        - zh: 太晚了，今晚就住我家吧。
          reading: Tài wǎn le, jīnwǎn jiù zhù wǒ jiā ba.
          vi: Muộn quá rồi, tối nay ở lại nhà mình đi.
          en: It's so late. Just stay at my place tonight.
    - sense_key: firmly
      pos: verb
      definitions:
        zh: 用在动词后，表示牢固或停下不动。
        vi: Đứng sau động từ, chỉ kết quả chắc chắn hoặc dừng hẳn.
        en: Used after a verb to show that something is held fast or stopped.
      equivalents: {vi: [chặt, lại], en: [firmly, tight]}
      examples:
        - zh: 抓住绳子，千万别松手！
          reading: Zhuā zhù shéngzi, qiānwàn bié sōngshǒu!
          vi: Nắm chặt sợi dây, tuyệt đối đừng buông tay!
          en: Hold the rope tight and don't let go!
  relations:
    collocation: [住在, 住酒店, 住宿舍]
    related: [生活, 搬]
- headword: 回家
  traditional: 回家
  reading: huí jiā
  sino_vietnamese: hồi gia
  frequency_level: 2
  senses:
    - sense_key: go_home
      pos: verb
      definitions:
        zh: 从外面回到自己住的地方或家乡。
        vi: Trở lại nơi mình ở hoặc quê mình.
        en: To return to where you live or come from.
      equivalents: {vi: [về nhà], en: [go home, come home]}
      examples:
        - zh: 天快黑了，孩子们该回家了。
          reading: Tiān kuài hēi le, háizimen gāi huí jiā le.
          vi: Trời sắp tối, bọn trẻ phải về nhà thôi.
          en: It's getting dark, and the kids should go home.
  relations:
    collocation: [回家过年]
    antonym: [出门]
    related: [回, 家]
- headword: 起床
  traditional: 起床
  reading: qǐ chuáng
  sino_vietnamese: khởi sàng
  frequency_level: 2
  senses:
    - sense_key: get_up
      pos: verb
      definitions:
        zh: 睡醒以后从床上下来。
        vi: Rời khỏi giường sau khi ngủ.
        en: To leave your bed after sleeping.
      equivalents: {vi: [dậy, thức dậy], en: [get up]}
      examples:
        - zh: 天这么冷，真不想起床。
          reading: Tiān zhème lěng, zhēn bù xiǎng qǐchuáng.
          vi: Trời lạnh thế này, chẳng muốn dậy chút nào.
          en: It's so cold that I really don't want to get up.
  relations:
    collocation: [按时起床]
    antonym: [睡觉]
    related: [醒]
- headword: 睡觉
  traditional: 睡覺
  reading: shuì jiào
  sino_vietnamese: thụy giác
  frequency_level: 1
  senses:
    - sense_key: sleep
      pos: verb
      definitions:
        zh: 闭上眼睛，让身体和大脑进入休息状态。
        vi: Nhắm mắt để cơ thể và trí óc chìm vào trạng thái nghỉ.
        en: To rest with your eyes closed and your mind no longer aware.
      equivalents: {vi: [ngủ, đi ngủ], en: [sleep, go to bed]}
      examples:
        - zh: 轻一点儿，爷爷在睡觉。
          reading: Qīng yīdiǎnr, yéye zài shuìjiào.
          vi: Khẽ thôi, ông đang ngủ.
          en: Keep it down. Grandpa is sleeping.
        - zh: 你平时几点睡觉？
          reading: Nǐ píngshí jǐ diǎn shuìjiào?
          vi: Bình thường mấy giờ bạn đi ngủ?
          en: What time do you usually go to bed?
  relations:
    collocation: [上床睡觉, 睡觉前, 好好睡觉]
    synonym: [睡]
    antonym: [起床]
- headword: 睡
  traditional: 睡
  reading: shuì
  sino_vietnamese: thụy
  frequency_level: 2
  senses:
    - sense_key: sleep
      pos: verb
      definitions:
        zh: 睡觉，后面常跟时间、地点或结果。
        vi: Ở trạng thái ngủ; phía sau thường nêu thời gian, nơi chốn hay kết quả.
        en: To be asleep; often followed by how long, where or how well.
      equivalents: {vi: [ngủ], en: [sleep]}
      examples:
        - zh: 我在飞机上睡了一路。
          reading: Wǒ zài fēijī shang shuì le yīlù.
          vi: Tôi ngủ suốt cả chuyến bay.
          en: I slept through the whole flight.
  relations:
    collocation: [睡不着, 睡懒觉, 睡沙发]
    synonym: [睡觉]
    antonym: [醒]
- headword: 醒
  traditional: 醒
  reading: xǐng
  sino_vietnamese: tỉnh
  frequency_level: 2
  senses:
    - sense_key: wake
      pos: verb
      definitions:
        zh: 睡眠结束，或者还没有睡着。
        vi: Ra khỏi giấc ngủ, hoặc vẫn chưa ngủ.
        en: To stop sleeping, or not to be asleep.
      equivalents: {vi: [tỉnh, thức giấc], en: [wake up, be awake]}
      examples:
        - zh: 闹钟还没响，我就醒了。
          reading: Nàozhōng hái méi xiǎng, wǒ jiù xǐng le.
          vi: Chuông báo thức chưa kêu tôi đã tỉnh rồi.
          en: I woke up before the alarm went off.
    - sense_key: regain_awareness
      pos: verb
      definitions:
        zh: 昏迷或喝醉以后，头脑恢复正常。
        vi: Lấy lại ý thức sau khi mê hoặc say.
        en: To become clear-headed again after being unconscious or drunk.
      equivalents: {vi: [tỉnh lại], en: [come to, sober up]}
      examples:
        - zh: 手术很顺利，病人已经醒过来了。
          reading: Shǒushù hěn shùnlì, bìngrén yǐjīng xǐng guòlai le.
          vi: Ca mổ rất suôn sẻ, bệnh nhân đã tỉnh lại.
          en: The operation went well, and the patient has come to.
  relations:
    collocation: [吵醒, 叫醒]
    antonym: [睡]
- headword: 洗
  traditional: 洗
  reading: xǐ
  sino_vietnamese: tẩy
  frequency_level: 2
  senses:
    - sense_key: wash
      pos: verb
      definitions:
        zh: 用水去掉脏东西。
        vi: Dùng nước làm sạch chất bẩn.
        en: To remove dirt with water.
      equivalents: {vi: [rửa, giặt, gội], en: [wash]}
      examples:
        - zh: 葡萄洗过了，可以直接吃。
          reading: Pútao xǐ guo le, kěyǐ zhíjiē chī.
          vi: Nho rửa rồi, ăn luôn được đấy.
          en: The grapes have been washed, so you can eat them as they are.
    - sense_key: print_photos
      pos: verb
      definitions:
        zh: 把拍好的照片印在相纸上。
        vi: In ảnh đã chụp ra giấy ảnh.
        en: To turn photographs into paper prints.
      equivalents: {vi: [rửa, tráng], en: [develop, print]}
      examples:
        - zh: 这张全家福我想多洗几张。
          reading: Zhè zhāng quánjiāfú wǒ xiǎng duō xǐ jǐ zhāng.
          vi: Tấm ảnh cả nhà này tôi muốn rửa thêm vài tấm.
          en: I'd like to get a few more prints of this family photo.
  relations:
    collocation: [洗衣服, 洗碗, 洗干净]
    related: [洗澡, 干净]
- headword: 洗澡
  traditional: 洗澡
  reading: xǐ zǎo
  sino_vietnamese: tẩy tảo
  frequency_level: 2
  senses:
    - sense_key: bathe
      pos: verb
      definitions:
        zh: 用水把全身洗干净。
        vi: Dùng nước làm sạch toàn thân.
        en: To wash the whole body.
      equivalents: {vi: [tắm], en: [take a shower, take a bath, bathe]}
      examples:
        - zh: 刚才我在洗澡，没听见门铃。
          reading: Gāngcái wǒ zài xǐzǎo, méi tīngjiàn ménlíng.
          vi: Lúc nãy tôi đang tắm nên không nghe thấy chuông cửa.
          en: I was in the shower and didn't hear the doorbell.
  relations:
    collocation: [洗澡水]
    related: [洗, 毛巾]
- headword: 刷牙
  traditional: 刷牙
  reading: shuā yá
  sino_vietnamese: loát nha
  frequency_level: 2
  senses:
    - sense_key: brush_teeth
      pos: verb
      definitions:
        zh: 用牙刷和牙膏把牙弄干净。
        vi: Làm sạch răng bằng bàn chải và kem đánh răng.
        en: To clean your teeth with a toothbrush.
      equivalents: {vi: [đánh răng], en: [brush teeth]}
      examples:
        - zh: 刷牙的时候别让水一直流。
          reading: Shuāyá de shíhou bié ràng shuǐ yīzhí liú.
          vi: Lúc đánh răng đừng để nước chảy mãi.
          en: Don't leave the water running while you brush your teeth.
  relations:
    collocation: [刷牙洗脸]
    related: [牙, 洗澡]
- headword: 打扫
  traditional: 打掃
  reading: dǎ sǎo
  sino_vietnamese: đả tảo
  frequency_level: 2
  senses:
    - sense_key: clean
      pos: verb
      definitions:
        zh: 扫掉灰尘和垃圾，让一个地方变干净。
        vi: Quét bụi, gom rác cho một nơi sạch sẽ.
        en: To clear a place of dust and trash.
      equivalents: {vi: [quét dọn, dọn dẹp], en: [clean, sweep]}
      examples:
        - zh: 院子好久没打扫了，全是落叶。
          reading: Yuànzi hǎojiǔ méi dǎsǎo le, quán shì luòyè.
          vi: Sân lâu rồi không quét dọn, toàn là lá rụng.
          en: The yard hasn't been swept in ages and is full of fallen leaves.
  relations:
    collocation: [打扫房间]
    related: [干净, 垃圾]
- headword: 休息
  traditional: 休息
  reading: xiū xi
  sino_vietnamese: hưu tức
  frequency_level: 2
  senses:
    - sense_key: rest
      pos: verb
      definitions:
        zh: 暂时停下工作或活动，让自己不那么累。
        vi: Tạm ngừng làm việc hay vận động cho đỡ mệt.
        en: To stop working or moving for a while to recover energy.
      equivalents: {vi: [nghỉ, nghỉ ngơi], en: [rest, take a break]}
      examples:
        - zh: 医生说他需要在家休息一周。
          reading: Yīshēng shuō tā xūyào zài jiā xiūxi yī zhōu.
          vi: Bác sĩ bảo anh ấy cần nghỉ ngơi ở nhà một tuần.
          en: The doctor says he needs to rest at home for a week.
    - sense_key: be_off
      pos: verb
      definitions:
        zh: 某一天不上班或不营业。
        vi: Không đi làm hoặc không mở cửa vào một ngày nào đó.
        en: Not to work or open for business on a given day.
      equivalents: {vi: [nghỉ, đóng cửa], en: [be off, be closed]}
      examples:
        - zh: 这家理发店每周二休息。
          reading: Zhè jiā lǐfàdiàn měi zhōu'èr xiūxi.
          vi: Tiệm cắt tóc này nghỉ thứ Ba hằng tuần.
          en: This barbershop is closed on Tuesdays.
    - sense_key: go_to_bed
      pos: verb
      definitions:
        zh: 晚上睡觉的比较客气的说法。
        vi: Cách nói lịch sự về việc đi ngủ buổi tối.
        en: A polite way to speak of sleeping at night.
      equivalents: {vi: [đi nghỉ, đi ngủ], en: [go to bed, turn in]}
      examples:
        - zh: 不早了，您快去休息吧。
          reading: Bù zǎo le, nín kuài qù xiūxi ba.
          vi: Muộn rồi, bác đi nghỉ đi ạ.
          en: It's getting late. You should turn in.
  relations:
    collocation: [休息一下]
    antonym: [工作]
    related: [累]
- headword: 搬
  traditional: 搬
  reading: bān
  sino_vietnamese: ban
  frequency_level: 2
  senses:
    - sense_key: carry
      pos: verb
      definitions:
        zh: 把比较大或重的东西移到别处。
        vi: Đưa vật to hoặc nặng sang chỗ khác.
        en: To take something large or heavy to another spot.
      equivalents: {vi: [khiêng, bê, khuân], en: [move, carry]}
      examples:
        - zh: 这个柜子我一个人搬不动。
          reading: Zhège guìzi wǒ yī ge rén bān bu dòng.
          vi: Cái tủ này một mình tôi không khiêng nổi.
          en: I can't move this cabinet by myself.
    - sense_key: relocate
      pos: verb
      definitions:
        zh: 换一个地方住或办公。
        vi: Đổi nơi ở hoặc nơi làm việc.
        en: To change where you live or do business.
      equivalents: {vi: [chuyển, dọn], en: [move, relocate]}
      examples:
        - zh: 原来那家书店搬到哪儿去了？
          reading: Yuánlái nà jiā shūdiàn bān dào nǎr qù le?
          vi: Hiệu sách ngày trước chuyển đi đâu rồi?
          en: Where did that old bookstore move to?
  relations:
    collocation: [搬家, 搬椅子]
    related: [拿, 住]
- headword: 开
  traditional: 開
  reading: kāi
  sino_vietnamese: khai
  frequency_level: 1
  senses:
    - sense_key: open
      pos: verb
      definitions:
        zh: 让关着的东西不再关着。
        vi: Làm cho vật đang đóng không còn đóng nữa.
        en: To make something no longer closed.
      equivalents: {vi: [mở], en: [open]}
      examples:
        - zh: 屋里太闷了，开一下窗户吧。
          reading: Wū li tài mēn le, kāi yīxià chuānghu ba.
          vi: Trong phòng bí quá, mở cửa sổ ra đi.
          en: It's stuffy in here. Let's open a window.
        - zh: 今天高兴，再开一瓶酒！
          reading: Jīntiān gāoxìng, zài kāi yī píng jiǔ!
          vi: Hôm nay vui, mở thêm chai rượu nữa!
          en: It's a happy day, so let's open another bottle!
    - sense_key: turn_on
      pos: verb
      definitions:
        zh: 让电器或机器开始工作。
        vi: Làm cho đồ điện hay máy móc chạy.
        en: To make a device start working.
      equivalents: {vi: [bật, mở], en: [turn on]}
      examples:
        - zh: 你没开麦克风，我们听不到。
          reading: Nǐ méi kāi màikèfēng, wǒmen tīng bu dào.
          vi: Bạn chưa bật mic, chúng tôi không nghe thấy.
          en: You haven't turned on your microphone, so we can't hear you.
    - sense_key: drive
      pos: verb
      definitions:
        zh: 驾驶车、船等，也指车、船出发。
        vi: Điều khiển xe, tàu; cũng chỉ việc xe, tàu rời bến.
        en: To operate a vehicle or, of a vehicle, to set off.
      equivalents: {vi: [lái, chạy], en: [drive, depart]}
      examples:
        - zh: 你累了，下一段路我来开。
          reading: Nǐ lèi le, xià yī duàn lù wǒ lái kāi.
          vi: Anh mệt rồi, đoạn tiếp theo để em lái.
          en: You're tired. I'll drive the next stretch.
    - sense_key: run_business
      pos: verb
      definitions:
        zh: 建立并经营商店或公司。
        vi: Lập ra và điều hành cửa hàng hay công ty.
        en: To set up and operate a store or company.
      equivalents: {vi: [mở], en: [open, run, start]}
      examples:
        - zh: 这家公司是两个大学生开的。
          reading: Zhè jiā gōngsī shì liǎng ge dàxuéshēng kāi de.
          vi: Công ty này do hai sinh viên mở.
          en: This company was started by two college students.
    - sense_key: hold_event
      pos: verb
      definitions:
        zh: 举行会议、晚会等。
        vi: Tiến hành cuộc họp, bữa tiệc hay buổi diễn.
        en: To have a meeting, party or similar event.
      equivalents: {vi: [tổ chức], en: [hold]}
      examples:
        - zh: 这位歌手要来河内开演唱会。
          reading: Zhè wèi gēshǒu yào lái Hénèi kāi yǎnchànghuì.
          vi: Ca sĩ này sắp đến Hà Nội tổ chức đêm nhạc.
          en: This singer is coming to Hanoi to hold a concert.
    - sense_key: bloom
      pos: verb
      definitions:
        zh: 花瓣展开。
        vi: Xòe cánh ra, nói về hoa.
        en: To unfold its petals, said of a flower.
      equivalents: {vi: [nở], en: [bloom]}
      examples:
        - zh: 今年的桃花开得特别早。
          reading: Jīnnián de táohuā kāi de tèbié zǎo.
          vi: Năm nay hoa đào nở rất sớm.
          en: The peach blossoms bloomed very early this year.
    - sense_key: boil
      pos: verb
      definitions:
        zh: 水等热到不停地冒泡。
        vi: Nóng đến mức sủi bọt liên tục, nói về chất lỏng.
        en: To get hot enough to bubble, said of a liquid.
      equivalents: {vi: [sôi], en: [boil]}
      examples:
        - zh: 等汤开了再放青菜。
          reading: Děng tāng kāi le zài fàng qīngcài.
          vi: Đợi canh sôi rồi mới cho rau vào.
          en: Wait until the soup boils before adding the greens.
    - sense_key: write_out
      pos: verb
      definitions:
        zh: 写出药方、发票或证明。
        vi: Lập đơn thuốc, hóa đơn hay giấy chứng nhận.
        en: To prepare a prescription, receipt or certificate.
      equivalents: {vi: [kê, xuất], en: [write out, issue]}
      examples:
        - zh: 麻烦给我开一张发票。
          reading: Máfan gěi wǒ kāi yī zhāng fāpiào.
          vi: Làm ơn xuất cho tôi một tờ hóa đơn.
          en: Please write me out a receipt.
    - sense_key: apart
      pos: verb
      definitions:
        zh: 用在动词后，表示分开或离开原来的位置。
        vi: Đứng sau động từ, chỉ sự tách rời hoặc rời khỏi chỗ cũ.
        en: Used after a verb to show separating or moving out of the way.
      equivalents: {vi: [ra], en: [apart, away]}
      examples:
        - zh: 把沙发挪开，我要扫下面。
          reading: Bǎ shāfā nuó kāi, wǒ yào sǎo xiàmiàn.
          vi: Dịch ghế sô pha ra để mẹ quét bên dưới.
          en: Move the sofa away so I can sweep under it.
  relations:
    collocation: [开门, 开灯, 开车, 开会]
    synonym: [打开]
    antonym: [关]
- headword: 关
  traditional: 關
  reading: guān
  sino_vietnamese: quan
  frequency_level: 2
  senses:
    - sense_key: close
      pos: verb
      definitions:
        zh: 把开着的东西合上。
        vi: Khép vật đang mở lại.
        en: To make something no longer open.
      equivalents: {vi: [đóng], en: [close, shut]}
      examples:
        - zh: 抽屉太满，关不上了。
          reading: Chōuti tài mǎn, guān bu shàng le.
          vi: Ngăn kéo đầy quá, không đóng lại được.
          en: The drawer is too full to close.
    - sense_key: turn_off
      pos: verb
      definitions:
        zh: 让电器、火或水停下来。
        vi: Làm cho đồ điện, bếp hay vòi nước ngừng hoạt động.
        en: To stop a device, a flame or a flow of water.
      equivalents: {vi: [tắt], en: [turn off]}
      examples:
        - zh: 糟了，我忘了关火！
          reading: Zāo le, wǒ wàng le guān huǒ!
          vi: Thôi chết, tôi quên tắt bếp!
          en: Oh no, I forgot to turn off the stove!
    - sense_key: confine
      pos: verb
      definitions:
        zh: 把人或动物留在里面，不让出来。
        vi: Giữ người hay con vật ở bên trong, không cho ra.
        en: To keep a person or animal inside a place.
      equivalents: {vi: [nhốt, giam], en: [shut in, lock up]}
      examples:
        - zh: 别整天把自己关在屋里。
          reading: Bié zhěng tiān bǎ zìjǐ guān zài wū li.
          vi: Đừng suốt ngày nhốt mình trong phòng.
          en: Don't shut yourself in your room all day.
    - sense_key: concern
      pos: verb
      definitions:
        zh: 和某人有关系，多用于否定或反问。
        vi: Dính dáng đến ai; thường dùng trong câu phủ định hay hỏi vặn.
        en: To be someone's business; mostly in negatives and rhetorical questions.
      equivalents: {vi: [liên quan], en: [concern]}
      examples:
        - zh: 这不关他的事，是我的主意。
          reading: Zhè bù guān tā de shì, shì wǒ de zhǔyi.
          vi: Việc này không liên quan đến cậu ấy, là ý của tôi.
          en: This doesn't concern him. It was my idea.
  relations:
    collocation: [关门, 关灯]
    antonym: [开, 打开]
- headword: 打开
  traditional: 打開
  reading: dǎ kāi
  sino_vietnamese: đả khai
  frequency_level: 2
  senses:
    - sense_key: open
      pos: verb
      definitions:
        zh: 把合着或包着的东西弄开。
        vi: Làm cho vật đang gấp, đậy hay gói lộ bên trong ra.
        en: To unfold, unwrap or uncover something.
      equivalents: {vi: [mở, mở ra], en: [open]}
      examples:
        - zh: 这是送你的，快打开看看！
          reading: Zhè shì sòng nǐ de, kuài dǎkāi kànkan!
          vi: Cái này tặng em, mau mở ra xem đi!
          en: This is for you. Go on, open it!
    - sense_key: turn_on
      pos: verb
      definitions:
        zh: 让电器或软件开始运行。
        vi: Cho thiết bị hay phần mềm bắt đầu chạy.
        en: To start a device or program.
      equivalents: {vi: [bật], en: [turn on, switch on]}
      examples:
        - zh: 连耳机以前要先打开蓝牙。
          reading: Lián ěrjī yǐqián yào xiān dǎkāi lányá.
          vi: Phải bật Bluetooth trước khi kết nối tai nghe.
          en: Turn on Bluetooth before connecting the headphones.
  relations:
    collocation: [打开冰箱]
    synonym: [开]
    antonym: [关]
- headword: 干净
  traditional: 乾淨
  reading: gān jìng
  sino_vietnamese: can tịnh
  frequency_level: 2
  senses:
    - sense_key: clean
      pos: adjective
      definitions:
        zh: 没有灰尘或脏东西。
        vi: Không có bụi hay vết bẩn.
        en: Free of dust and dirt.
      equivalents: {vi: [sạch, sạch sẽ], en: [clean]}
      examples:
        - zh: 柜子里有干净的床单。
          reading: Guìzi li yǒu gānjìng de chuángdān.
          vi: Trong tủ có ga giường sạch.
          en: There are clean sheets in the closet.
    - sense_key: nothing_left
      pos: adjective
      definitions:
        zh: 用在动词后，表示一点儿也不剩。
        vi: Đứng sau động từ, cho biết không còn sót lại gì.
        en: Used after a verb to show that nothing remains.
      equivalents: {vi: [hết sạch], en: [completely]}
      examples:
        - zh: 中学学的法语我早就忘干净了。
          reading: Zhōngxué xué de Fǎyǔ wǒ zǎo jiù wàng gānjìng le.
          vi: Tiếng Pháp học hồi trung học tôi quên sạch từ lâu rồi.
          en: I've completely forgotten the French I learned in high school.
  relations:
    collocation: [洗干净]
    antonym: [脏]
- headword: 脏
  traditional: 髒
  reading: zāng
  sino_vietnamese: tảng
  frequency_level: 2
  senses:
    - sense_key: dirty
      pos: adjective
      definitions:
        zh: 上面有灰尘、泥或油等。
        vi: Bị dính bụi, bùn hay dầu mỡ.
        en: Marked with dust, mud or grease.
      equivalents: {vi: [bẩn, dơ], en: [dirty]}
      examples:
        - zh: 手这么脏，别揉眼睛。
          reading: Shǒu zhème zāng, bié róu yǎnjing.
          vi: Tay bẩn thế, đừng dụi mắt.
          en: Your hands are so dirty. Don't rub your eyes.
  relations:
    collocation: [弄脏]
    antonym: [干净]
- headword: 垃圾
  traditional: 垃圾
  reading: lā jī
  sino_vietnamese: lạp ngập
  frequency_level: 2
  senses:
    - sense_key: trash
      pos: noun
      classifier: 袋
      definitions:
        zh: 没有用、要扔掉的东西。
        vi: Những thứ không dùng nữa, phải vứt đi.
        en: Useless things that are thrown away.
      equivalents: {vi: [rác, rác thải], en: [trash, garbage]}
      examples:
        - zh: 志愿者在海滩上捡了二十袋垃圾。
          reading: Zhìyuànzhě zài hǎitān shang jiǎn le èrshí dài lājī.
          vi: Các tình nguyện viên nhặt được hai mươi túi rác trên bãi biển.
          en: Volunteers picked up twenty bags of trash on the beach.
  relations:
    collocation: [垃圾桶, 倒垃圾]
    related: [脏, 打扫]
- headword: 花园
  traditional: 花園
  reading: huā yuán
  sino_vietnamese: hoa viên
  frequency_level: 3
  senses:
    - sense_key: garden
      pos: noun
      classifier: 个
      definitions:
        zh: 种着花草树木、供人休息的地方。
        vi: Khu đất trồng hoa và cây cảnh để dạo chơi, nghỉ ngơi.
        en: A piece of land planted with flowers and trees for enjoyment.
      equivalents: {vi: [vườn hoa, vườn], en: [garden]}
      examples:
        - zh: 花园里飞来了好多蝴蝶。
          reading: Huāyuán li fēilái le hǎo duō húdié.
          vi: Rất nhiều bướm bay đến vườn hoa.
          en: Lots of butterflies have come to the garden.
  relations:
    collocation: [屋顶花园]
    related: [花, 公园]
- headword: 电
  traditional: 電
  reading: diàn
  sino_vietnamese: điện
  frequency_level: 2
  senses:
    - sense_key: electricity
      pos: noun
      definitions:
        zh: 能让灯发光、让机器工作的一种能量。
        vi: Dạng năng lượng làm sáng đèn và chạy máy.
        en: The form of energy that runs lights and machines.
      equivalents: {vi: [điện], en: [electricity, power]}
      examples:
        - zh: 旧冰箱太费电了。
          reading: Jiù bīngxiāng tài fèi diàn le.
          vi: Cái tủ lạnh cũ tốn điện quá.
          en: The old fridge uses too much electricity.
    - sense_key: battery_charge
      pos: noun
      definitions:
        zh: 电池里存着的能量。
        vi: Phần năng lượng còn trữ trong pin.
        en: The energy stored in a battery.
      equivalents: {vi: [pin], en: [charge, battery]}
      examples:
        - zh: 相机的电只够再拍几张了。
          reading: Xiàngjī de diàn zhǐ gòu zài pāi jǐ zhāng le.
          vi: Pin máy ảnh chỉ đủ chụp thêm vài tấm nữa.
          en: The camera has only enough charge for a few more shots.
    - sense_key: shock
      pos: verb
      definitions:
        zh: 电流通过身体，让人发麻或受伤。
        vi: Có dòng điện chạy qua người gây tê hoặc bị thương.
        en: To send a painful current through someone's body.
      equivalents: {vi: [giật, điện giật], en: [shock]}
      examples:
        - zh: 我一碰门把手就被电了一下。
          reading: Wǒ yī pèng mén bǎshou jiù bèi diàn le yīxià.
          vi: Tôi vừa chạm vào tay nắm cửa thì bị giật một cái.
          en: I got a shock the moment I touched the doorknob.
  relations:
    collocation: [停电, 电费]
    related: [灯, 空调]
- headword: 租房子
  traditional: 租房子
  reading: zū fáng zi
  sino_vietnamese: tô phòng tử
  frequency_level: 3
  senses:
    - sense_key: rent_home
      pos: phrase
      definitions:
        zh: 按时付钱，住别人的房子。
        vi: Trả tiền định kỳ để ở nhà của người khác.
        en: To pay regularly to live in a place that someone else owns.
      equivalents: {vi: [thuê nhà], en: [rent an apartment, rent a house]}
      examples:
        - zh: 在这儿租房子要先交押金。
          reading: Zài zhèr zū fángzi yào xiān jiāo yājīn.
          vi: Thuê nhà ở đây phải đặt cọc trước.
          en: To rent an apartment here, you have to pay a deposit first.
  relations:
    related: [房子]
- headword: 打扫房间
  traditional: 打掃房間
  reading: dǎ sǎo fáng jiān
  sino_vietnamese: đả tảo phòng gian
  frequency_level: 3
  senses:
    - sense_key: clean_room
      pos: phrase
      definitions:
        zh: 把屋子扫干净、收拾整齐。
        vi: Quét và sắp xếp cho căn phòng sạch gọn.
        en: To sweep and tidy a room.
      equivalents: {vi: [dọn phòng], en: [clean the room]}
      examples:
        - zh: 您现在需要打扫房间吗？
          reading: Nín xiànzài xūyào dǎsǎo fángjiān ma?
          vi: Bây giờ quý khách có cần dọn phòng không ạ?
          en: Would you like your room cleaned now?
  relations:
    related: [打扫, 房间]
- headword: 订房间
  traditional: 訂房間
  reading: dìng fáng jiān
  sino_vietnamese: đính phòng gian
  frequency_level: 3
  senses:
    - sense_key: book_room
      pos: phrase
      definitions:
        zh: 提前请酒店把房间留给自己。
        vi: Báo trước để khách sạn giữ phòng cho mình.
        en: To ask a hotel in advance to hold a room for you.
      equivalents: {vi: [đặt phòng], en: [book a room]}
      examples:
        - zh: 旺季最好提前一个月订房间。
          reading: Wàngjì zuìhǎo tíqián yī ge yuè dìng fángjiān.
          vi: Mùa cao điểm nên đặt phòng trước một tháng.
          en: In high season it's best to book a room a month ahead.
  relations:
    related: [房间, 酒店]
- headword: 下厨房
  traditional: 下廚房
  reading: xià chú fáng
  sino_vietnamese: hạ trù phòng
  frequency_level: 4
  senses:
    - sense_key: do_cooking
      pos: phrase
      definitions:
        zh: 到厨房里亲手做饭。
        vi: Đích thân đi nấu nướng.
        en: To go into the kitchen and make a meal yourself.
      equivalents: {vi: [vào bếp, xuống bếp], en: [do the cooking]}
      examples:
        - zh: 妈妈过生日，爸爸亲自下厨房。
          reading: Māma guò shēngrì, bàba qīnzì xià chúfáng.
          vi: Sinh nhật mẹ, bố đích thân vào bếp.
          en: For Mom's birthday, Dad did the cooking himself.
  relations:
    related: [下, 厨房]
- headword: 布置客厅
  traditional: 布置客廳
  reading: bù zhì kè tīng
  sino_vietnamese: bố trí khách sảnh
  frequency_level: 4
  senses:
    - sense_key: decorate_living_room
      pos: phrase
      definitions:
        zh: 在客厅里摆放东西，让它更好看。
        vi: Sắp đặt đồ đạc cho phòng khách đẹp hơn.
        en: To arrange things in the living room so that it looks nice.
      equivalents: {vi: [trang trí phòng khách], en: [decorate the living room]}
      examples:
        - zh: 孩子们正用气球布置客厅。
          reading: Háizimen zhèng yòng qìqiú bùzhì kètīng.
          vi: Bọn trẻ đang trang trí phòng khách bằng bóng bay.
          en: The kids are decorating the living room with balloons.
  relations:
    related: [客厅]
- headword: 主卧室
  traditional: 主臥室
  reading: zhǔ wò shì
  sino_vietnamese: chủ ngọa thất
  frequency_level: 4
  senses:
    - sense_key: main_bedroom
      pos: phrase
      definitions:
        zh: 一套房子里最大的那间卧室。
        vi: Phòng ngủ lớn nhất trong một căn nhà.
        en: The largest bedroom in a home.
      equivalents: {vi: [phòng ngủ chính], en: [master bedroom]}
      examples:
        - zh: 主卧室还带一个小阳台。
          reading: Zhǔ wòshì hái dài yī ge xiǎo yángtái.
          vi: Phòng ngủ chính còn có một ban công nhỏ.
          en: The master bedroom also has a small balcony.
  relations:
    related: [卧室]
- headword: 去洗手间
  traditional: 去洗手間
  reading: qù xǐ shǒu jiān
  sino_vietnamese: khứ tẩy thủ gian
  frequency_level: 3
  senses:
    - sense_key: go_to_restroom
      pos: phrase
      definitions:
        zh: 上厕所的礼貌说法。
        vi: Cách nói lịch sự của việc đi vệ sinh.
        en: A polite way to say that someone is going to use the toilet.
      equivalents: {vi: [đi vệ sinh], en: [go to the restroom]}
      examples:
        - zh: 她去洗手间了，马上回来。
          reading: Tā qù xǐshǒujiān le, mǎshàng huílai.
          vi: Chị ấy đi vệ sinh, sẽ quay lại ngay.
          en: She's gone to the restroom and will be right back.
  relations:
    related: [去, 洗手间]
- headword: 上厕所
  traditional: 上廁所
  reading: shàng cè suǒ
  sino_vietnamese: thượng xí sở
  frequency_level: 3
  senses:
    - sense_key: use_toilet
      pos: phrase
      definitions:
        zh: 到厕所去大便或小便。
        vi: Đi đại tiện hoặc tiểu tiện.
        en: To go and relieve yourself.
      equivalents: {vi: [đi vệ sinh], en: [use the toilet]}
      examples:
        - zh: 出发前还有谁要上厕所？
          reading: Chūfā qián hái yǒu shéi yào shàng cèsuǒ?
          vi: Trước khi xuất phát còn ai cần đi vệ sinh không?
          en: Does anyone else need to use the toilet before we leave?
  relations:
    related: [上, 厕所]
- headword: 开门
  traditional: 開門
  reading: kāi mén
  sino_vietnamese: khai môn
  frequency_level: 3
  senses:
    - sense_key: open_door
      pos: phrase
      definitions:
        zh: 把门打开，也指商店开始营业。
        vi: Làm cho cửa không còn đóng; cũng chỉ việc cửa hàng bắt đầu bán.
        en: To open a door, or to start business for the day.
      equivalents: {vi: [mở cửa], en: [open the door, open]}
      examples:
        - zh: 不要给陌生人开门。
          reading: Bùyào gěi mòshēngrén kāi mén.
          vi: Đừng mở cửa cho người lạ.
          en: Don't open the door to strangers.
  relations:
    related: [开, 门]
- headword: 关门
  traditional: 關門
  reading: guān mén
  sino_vietnamese: quan môn
  frequency_level: 3
  senses:
    - sense_key: close_door
      pos: phrase
      definitions:
        zh: 把门合上，也指商店停止营业。
        vi: Khép cửa lại; cũng chỉ việc cửa hàng ngừng bán.
        en: To shut a door, or to stop doing business.
      equivalents: {vi: [đóng cửa], en: [close the door, close]}
      examples:
        - zh: 我们赶到的时候，邮局刚关门。
          reading: Wǒmen gǎndào de shíhou, yóujú gāng guānmén.
          vi: Lúc chúng tôi chạy tới thì bưu điện vừa đóng cửa.
          en: The post office had just closed when we got there.
  relations:
    related: [关, 门]
- headword: 敲门
  traditional: 敲門
  reading: qiāo mén
  sino_vietnamese: xao môn
  frequency_level: 3
  senses:
    - sense_key: knock
      pos: phrase
      definitions:
        zh: 用手轻轻打门，让里面的人知道。
        vi: Dùng tay đập nhẹ vào cửa để báo cho người bên trong.
        en: To tap on a door to let those inside know you are there.
      equivalents: {vi: [gõ cửa], en: [knock]}
      examples:
        - zh: 你怎么不敲门就进来了？
          reading: Nǐ zěnme bù qiāo mén jiù jìnlai le?
          vi: Sao em không gõ cửa mà đã vào thế?
          en: Why did you come in without knocking?
  relations:
    related: [门]
- headword: 出门
  traditional: 出門
  reading: chū mén
  sino_vietnamese: xuất môn
  frequency_level: 3
  senses:
    - sense_key: leave_home
      pos: phrase
      definitions:
        zh: 离开家到外面去。
        vi: Rời nhà để đi đâu đó.
        en: To leave your home to go somewhere.
      equivalents: {vi: [ra ngoài, ra khỏi nhà], en: [go out, leave home]}
      examples:
        - zh: 妈妈出门前总要看天气预报。
          reading: Māma chūmén qián zǒng yào kàn tiānqì yùbào.
          vi: Trước khi ra ngoài mẹ luôn xem dự báo thời tiết.
          en: Mom always checks the forecast before going out.
  relations:
    related: [出, 门]
- headword: 擦窗户
  traditional: 擦窗戶
  reading: cā chuāng hu
  sino_vietnamese: sát song hộ
  frequency_level: 4
  senses:
    - sense_key: clean_windows
      pos: phrase
      definitions:
        zh: 用布把窗玻璃弄干净。
        vi: Dùng khăn làm sạch kính cửa sổ.
        en: To wipe window glass clean.
      equivalents: {vi: [lau cửa sổ], en: [clean the windows]}
      examples:
        - zh: 你扫地，我来擦窗户。
          reading: Nǐ sǎo dì, wǒ lái cā chuānghu.
          vi: Em quét nhà, để anh lau cửa sổ.
          en: You sweep the floor, and I'll clean the windows.
  relations:
    related: [窗户]
- headword: 靠墙
  traditional: 靠牆
  reading: kào qiáng
  sino_vietnamese: kháo tường
  frequency_level: 4
  senses:
    - sense_key: against_wall
      pos: phrase
      definitions:
        zh: 紧挨着墙。
        vi: Ở vị trí áp vào tường.
        en: Touching or right next to a wall.
      equivalents: {vi: [sát tường, dựa tường], en: [against the wall]}
      examples:
        - zh: 书架靠墙放比较稳。
          reading: Shūjià kào qiáng fàng bǐjiào wěn.
          vi: Giá sách kê sát tường sẽ vững hơn.
          en: The bookcase is steadier against the wall.
  relations:
    related: [墙]
- headword: 楼上
  traditional: 樓上
  reading: lóu shàng
  sino_vietnamese: lâu thượng
  frequency_level: 3
  senses:
    - sense_key: upstairs
      pos: phrase
      definitions:
        zh: 比自己所在的这一层更高的楼层。
        vi: Tầng cao hơn tầng mình đang ở.
        en: A floor above the one you are on.
      equivalents: {vi: [tầng trên, trên lầu], en: [upstairs]}
      examples:
        - zh: 楼上在装修，吵了一整天。
          reading: Lóu shàng zài zhuāngxiū, chǎo le yī zhěng tiān.
          vi: Tầng trên đang sửa nhà, ồn cả ngày.
          en: They're remodeling upstairs, and it's been noisy all day.
  relations:
    related: [楼, 上]
- headword: 下楼
  traditional: 下樓
  reading: xià lóu
  sino_vietnamese: hạ lâu
  frequency_level: 3
  senses:
    - sense_key: go_downstairs
      pos: phrase
      definitions:
        zh: 从高的楼层到低的楼层去。
        vi: Đi từ tầng cao xuống tầng thấp.
        en: To move to a lower floor.
      equivalents: {vi: [xuống nhà, xuống lầu], en: [go downstairs]}
      examples:
        - zh: 奶奶膝盖不好，下楼很慢。
          reading: Nǎinai xīgài bù hǎo, xià lóu hěn màn.
          vi: Bà đau đầu gối nên xuống cầu thang rất chậm.
          en: Grandma has bad knees and goes downstairs very slowly.
  relations:
    related: [下, 楼]
- headword: 坐电梯
  traditional: 坐電梯
  reading: zuò diàn tī
  sino_vietnamese: tọa điện thê
  frequency_level: 3
  senses:
    - sense_key: take_elevator
      pos: phrase
      definitions:
        zh: 用电梯上楼或下楼。
        vi: Lên xuống các tầng bằng thang máy.
        en: To ride an elevator up or down.
      equivalents: {vi: [đi thang máy], en: [take the elevator]}
      examples:
        - zh: 着火的时候千万不能坐电梯。
          reading: Zháohuǒ de shíhou qiānwàn bù néng zuò diàntī.
          vi: Khi có cháy tuyệt đối không được đi thang máy.
          en: Never take the elevator during a fire.
  relations:
    related: [坐, 电梯]
- headword: 擦桌子
  traditional: 擦桌子
  reading: cā zhuō zi
  sino_vietnamese: sát trác tử
  frequency_level: 4
  senses:
    - sense_key: wipe_table
      pos: phrase
      definitions:
        zh: 用布把桌面弄干净。
        vi: Dùng khăn làm sạch mặt bàn.
        en: To clean a tabletop with a cloth.
      equivalents: {vi: [lau bàn], en: [wipe the table]}
      examples:
        - zh: 这块布是擦桌子用的，别拿来擦手。
          reading: Zhè kuài bù shì cā zhuōzi yòng de, bié nálái cā shǒu.
          vi: Khăn này để lau bàn, đừng lấy lau tay.
          en: This cloth is for wiping the table, so don't dry your hands on it.
  relations:
    related: [桌子]
- headword: 收拾桌子
  traditional: 收拾桌子
  reading: shōu shi zhuō zi
  sino_vietnamese: thu thập trác tử
  frequency_level: 4
  senses:
    - sense_key: clear_table
      pos: phrase
      definitions:
        zh: 把桌上的东西拿走或放整齐。
        vi: Cất hoặc xếp gọn những thứ trên bàn.
        en: To remove or tidy the things on a table.
      equivalents: {vi: [dọn bàn], en: [clear the table]}
      examples:
        - zh: 请稍等，服务员正在收拾桌子。
          reading: Qǐng shāo děng, fúwùyuán zhèngzài shōushi zhuōzi.
          vi: Xin đợi một chút, nhân viên đang dọn bàn.
          en: One moment, please. The server is clearing the table.
  relations:
    related: [桌子]
- headword: 拍桌子
  traditional: 拍桌子
  reading: pāi zhuō zi
  sino_vietnamese: phách trác tử
  frequency_level: 4
  senses:
    - sense_key: pound_table
      pos: phrase
      definitions:
        zh: 因为生气用手掌打桌面。
        vi: Vỗ mạnh tay xuống bàn vì tức giận.
        en: To slap a table in anger.
      equivalents: {vi: [đập bàn], en: [pound the table]}
      examples:
        - zh: 有话好好说，别拍桌子。
          reading: Yǒu huà hǎohǎo shuō, bié pāi zhuōzi.
          vi: Có gì từ từ nói, đừng đập bàn.
          en: Say it calmly, and don't pound the table.
  relations:
    related: [拍, 桌子]
- headword: 搬椅子
  traditional: 搬椅子
  reading: bān yǐ zi
  sino_vietnamese: ban ỷ tử
  frequency_level: 4
  senses:
    - sense_key: carry_chair
      pos: phrase
      definitions:
        zh: 把椅子拿到别的地方。
        vi: Mang ghế sang chỗ khác.
        en: To take a chair from one spot to another.
      equivalents: {vi: [bê ghế], en: [move a chair]}
      examples:
        - zh: 座位不够，我去隔壁搬椅子。
          reading: Zuòwèi bù gòu, wǒ qù gébì bān yǐzi.
          vi: Không đủ chỗ ngồi, để tôi sang phòng bên bê ghế.
          en: There aren't enough seats. I'll get some chairs from next door.
  relations:
    related: [搬, 椅子]
- headword: 空椅子
  traditional: 空椅子
  reading: kōng yǐ zi
  sino_vietnamese: không ỷ tử
  frequency_level: 4
  senses:
    - sense_key: empty_chair
      pos: phrase
      definitions:
        zh: 没有人坐的椅子。
        vi: Chiếc ghế chưa có người ngồi.
        en: A chair that nobody is sitting in.
      equivalents: {vi: [ghế trống], en: [empty chair]}
      examples:
        - zh: 包可以放在旁边的空椅子上。
          reading: Bāo kěyǐ fàng zài pángbiān de kōng yǐzi shang.
          vi: Chị có thể để túi lên chiếc ghế trống bên cạnh.
          en: You can put your bag on the empty chair next to you.
  relations:
    related: [空, 椅子]
- headword: 木头椅子
  traditional: 木頭椅子
  reading: mù tou yǐ zi
  sino_vietnamese: mộc đầu ỷ tử
  frequency_level: 4
  senses:
    - sense_key: wooden_chair
      pos: phrase
      definitions:
        zh: 用木材做的椅子。
        vi: Chiếc ghế đóng bằng gỗ.
        en: A chair made of wood.
      equivalents: {vi: [ghế gỗ], en: [wooden chair]}
      examples:
        - zh: 木头椅子太硬，加个垫子吧。
          reading: Mùtou yǐzi tài yìng, jiā ge diànzi ba.
          vi: Ghế gỗ cứng quá, lót thêm cái đệm đi.
          en: The wooden chair is too hard, so add a cushion.
  relations:
    related: [椅子]
- headword: 双人床
  traditional: 雙人床
  reading: shuāng rén chuáng
  sino_vietnamese: song nhân sàng
  frequency_level: 4
  senses:
    - sense_key: double_bed
      pos: phrase
      definitions:
        zh: 可以睡两个人的床。
        vi: Chiếc giường đủ rộng cho hai người.
        en: A bed wide enough for two people.
      equivalents: {vi: [giường đôi], en: [double bed]}
      examples:
        - zh: 您要一张双人床还是两张单人床？
          reading: Nín yào yī zhāng shuāngrénchuáng háishi liǎng zhāng dānrénchuáng?
          vi: Anh muốn một giường đôi hay hai giường đơn ạ?
          en: Would you like one double bed or two singles?
  relations:
    related: [双, 床]
- headword: 睡沙发
  traditional: 睡沙發
  reading: shuì shā fā
  sino_vietnamese: thụy sa phát
  frequency_level: 4
  senses:
    - sense_key: sleep_on_sofa
      pos: phrase
      definitions:
        zh: 把沙发当床过夜。
        vi: Qua đêm trên ghế sô pha thay vì giường.
        en: To use a sofa as a bed for the night.
      equivalents: {vi: [ngủ ghế sô pha], en: [sleep on the couch]}
      examples:
        - zh: 床让给你，我睡沙发就行。
          reading: Chuáng ràng gěi nǐ, wǒ shuì shāfā jiù xíng.
          vi: Nhường cậu cái giường, tớ ngủ sô pha là được.
          en: You take the bed. I'm fine sleeping on the couch.
  relations:
    related: [睡, 沙发]
- headword: 开灯
  traditional: 開燈
  reading: kāi dēng
  sino_vietnamese: khai đăng
  frequency_level: 3
  senses:
    - sense_key: turn_on_light
      pos: phrase
      definitions:
        zh: 按开关让灯亮起来。
        vi: Ấn công tắc cho đèn sáng.
        en: To make a light start shining.
      equivalents: {vi: [bật đèn, mở đèn], en: [turn on the light]}
      examples:
        - zh: 这么暗，你看书怎么不开灯？
          reading: Zhème àn, nǐ kàn shū zěnme bù kāi dēng?
          vi: Tối thế này, sao con đọc sách mà không bật đèn?
          en: It's so dark. Why are you reading without the light on?
  relations:
    related: [开, 灯]
- headword: 关灯
  traditional: 關燈
  reading: guān dēng
  sino_vietnamese: quan đăng
  frequency_level: 3
  senses:
    - sense_key: turn_off_light
      pos: phrase
      definitions:
        zh: 按开关让灯不再亮。
        vi: Ấn công tắc cho đèn thôi sáng.
        en: To make a light stop shining.
      equivalents: {vi: [tắt đèn], en: [turn off the light]}
      examples:
        - zh: 最后走的人记得关灯。
          reading: Zuìhòu zǒu de rén jìde guān dēng.
          vi: Ai về sau cùng nhớ tắt đèn.
          en: Whoever leaves last, remember to turn off the lights.
  relations:
    related: [关, 灯]
- headword: 打开冰箱
  traditional: 打開冰箱
  reading: dǎ kāi bīng xiāng
  sino_vietnamese: đả khai băng tương
  frequency_level: 4
  senses:
    - sense_key: open_refrigerator
      pos: phrase
      definitions:
        zh: 把冰箱的门拉开。
        vi: Kéo cánh cửa tủ lạnh ra.
        en: To pull the refrigerator door open.
      equivalents: {vi: [mở tủ lạnh], en: [open the fridge]}
      examples:
        - zh: 我打开冰箱一看，只剩一根黄瓜。
          reading: Wǒ dǎkāi bīngxiāng yī kàn, zhǐ shèng yī gēn huángguā.
          vi: Tôi mở tủ lạnh ra xem thì chỉ còn một quả dưa chuột.
          en: I opened the fridge and found just one cucumber left.
  relations:
    related: [打开, 冰箱]
- headword: 吹空调
  traditional: 吹空調
  reading: chuī kōng tiáo
  sino_vietnamese: xuy không điều
  frequency_level: 4
  senses:
    - sense_key: use_air_conditioning
      pos: phrase
      definitions:
        zh: 待在开着空调的地方让自己凉快。
        vi: Ở nơi đang bật máy lạnh cho mát.
        en: To stay in the cool air from an air conditioner.
      equivalents: {vi: [ngồi điều hòa, nằm máy lạnh], en: [use air conditioning]}
      examples:
        - zh: 外面四十度，我只想在家吹空调。
          reading: Wàimiàn sìshí dù, wǒ zhǐ xiǎng zài jiā chuī kōngtiáo.
          vi: Ngoài trời bốn mươi độ, tôi chỉ muốn ở nhà ngồi điều hòa.
          en: It's forty degrees out, and I just want to stay home in the air conditioning.
  relations:
    related: [空调]
- headword: 看电视
  traditional: 看電視
  reading: kàn diàn shì
  sino_vietnamese: khán điện thị
  frequency_level: 3
  senses:
    - sense_key: watch_television
      pos: phrase
      definitions:
        zh: 观看电视里播放的节目。
        vi: Theo dõi chương trình phát trên ti vi.
        en: To follow programs on a television.
      equivalents: {vi: [xem ti vi], en: [watch TV]}
      examples:
        - zh: 写完作业才能看电视。
          reading: Xiěwán zuòyè cái néng kàn diànshì.
          vi: Làm xong bài tập mới được xem ti vi.
          en: You can't watch TV until your homework is done.
  relations:
    related: [看, 电视]
- headword: 电视剧
  traditional: 電視劇
  reading: diàn shì jù
  sino_vietnamese: điện thị kịch
  frequency_level: 3
  senses:
    - sense_key: television_series
      pos: phrase
      definitions:
        zh: 分成很多集播放的故事节目。
        vi: Bộ phim chia thành nhiều tập để phát sóng.
        en: A story broadcast in many episodes.
      equivalents: {vi: [phim truyền hình, phim bộ], en: [TV series, drama]}
      examples:
        - zh: 这部电视剧竟然有七十多集。
          reading: Zhè bù diànshìjù jìngrán yǒu qīshí duō jí.
          vi: Bộ phim truyền hình này dài tận hơn bảy mươi tập.
          en: Believe it or not, this TV series has over seventy episodes.
  relations:
    related: [电视]
- headword: 电视节目
  traditional: 電視節目
  reading: diàn shì jié mù
  sino_vietnamese: điện thị tiết mục
  frequency_level: 3
  senses:
    - sense_key: television_program
      pos: phrase
      definitions:
        zh: 电视台播出的新闻、表演等内容。
        vi: Nội dung do đài truyền hình phát như tin tức, giải trí.
        en: Something broadcast on television, such as news or entertainment.
      equivalents: {vi: [chương trình truyền hình], en: [TV show]}
      examples:
        - zh: 有没有适合孩子的电视节目？
          reading: Yǒu méiyǒu shìhé háizi de diànshì jiémù?
          vi: Có chương trình truyền hình nào hợp với trẻ em không?
          en: Are there any TV shows suitable for children?
  relations:
    related: [电视, 节目]
- headword: 滚筒洗衣机
  traditional: 滾筒洗衣機
  reading: gǔn tǒng xǐ yī jī
  sino_vietnamese: cổn đồng tẩy y cơ
  frequency_level: 4
  senses:
    - sense_key: front_loader
      pos: phrase
      definitions:
        zh: 门在前面、靠横着的圆筒转动来洗衣服的机器。
        vi: Loại máy giặt có lồng quay nằm ngang, cửa ở phía trước.
        en: A washer with a horizontal drum and a door at the front.
      equivalents: {vi: [máy giặt cửa ngang], en: [front-loading washer]}
      examples:
        - zh: 滚筒洗衣机贵一些，不过更省水。
          reading: Gǔntǒng xǐyījī guì yīxiē, bùguò gèng shěng shuǐ.
          vi: Máy giặt cửa ngang đắt hơn nhưng tiết kiệm nước hơn.
          en: Front-loading washers cost more but use less water.
  relations:
    related: [洗衣机]
- headword: 一次性杯子
  traditional: 一次性杯子
  reading: yī cì xìng bēi zi
  sino_vietnamese: nhất thứ tính bôi tử
  frequency_level: 4
  senses:
    - sense_key: disposable_cup
      pos: phrase
      definitions:
        zh: 用一回就扔掉的纸杯或塑料杯。
        vi: Cốc giấy hoặc nhựa dùng xong là bỏ.
        en: A paper or plastic cup thrown away after one use.
      equivalents: {vi: [cốc dùng một lần], en: [disposable cup]}
      examples:
        - zh: 为了环保，公司不再提供一次性杯子。
          reading: Wèile huánbǎo, gōngsī bù zài tígōng yīcìxìng bēizi.
          vi: Để bảo vệ môi trường, công ty không phát cốc dùng một lần nữa.
          en: To protect the environment, the company no longer provides disposable cups.
  relations:
    related: [杯子]
- headword: 端盘子
  traditional: 端盤子
  reading: duān pán zi
  sino_vietnamese: đoan bàn tử
  frequency_level: 4
  senses:
    - sense_key: wait_tables
      pos: phrase
      definitions:
        zh: 在饭馆当服务员，给客人上菜。
        vi: Làm phục vụ ở quán ăn, mang món ra cho khách.
        en: To work in a restaurant bringing food to customers.
      equivalents: {vi: [bưng bê, chạy bàn], en: [wait tables]}
      examples:
        - zh: 成名以前，他在餐厅端盘子。
          reading: Chéngmíng yǐqián, tā zài cāntīng duān pánzi.
          vi: Trước khi nổi tiếng, anh ấy chạy bàn ở nhà hàng.
          en: Before he became famous, he waited tables.
  relations:
    related: [盘子, 服务员]
- headword: 塑料勺子
  traditional: 塑料勺子
  reading: sù liào sháo zi
  sino_vietnamese: tố liệu thược tử
  frequency_level: 4
  senses:
    - sense_key: plastic_spoon
      pos: phrase
      definitions:
        zh: 用塑料做的轻便勺子。
        vi: Chiếc thìa nhẹ làm bằng nhựa.
        en: A light spoon made of plastic.
      equivalents: {vi: [thìa nhựa, muỗng nhựa], en: [plastic spoon]}
      examples:
        - zh: 酸奶的盖子里有把塑料勺子。
          reading: Suānnǎi de gàizi li yǒu bǎ sùliào sháozi.
          vi: Trong nắp hộp sữa chua có cái thìa nhựa.
          en: There's a plastic spoon inside the yogurt lid.
  relations:
    related: [勺子]
- headword: 空瓶子
  traditional: 空瓶子
  reading: kōng píng zi
  sino_vietnamese: không bình tử
  frequency_level: 4
  senses:
    - sense_key: empty_bottle
      pos: phrase
      definitions:
        zh: 里面没有东西的瓶子。
        vi: Cái chai không còn gì bên trong.
        en: A bottle with nothing in it.
      equivalents: {vi: [chai rỗng, vỏ chai], en: [empty bottle]}
      examples:
        - zh: 空瓶子别扔，可以用来插花。
          reading: Kōng píngzi bié rēng, kěyǐ yònglái chā huā.
          vi: Đừng vứt vỏ chai, để cắm hoa được đấy.
          en: Don't throw out the empty bottle. We can put flowers in it.
  relations:
    related: [空, 瓶子]
- headword: 纸盒子
  traditional: 紙盒子
  reading: zhǐ hé zi
  sino_vietnamese: chỉ hạp tử
  frequency_level: 4
  senses:
    - sense_key: cardboard_box
      pos: phrase
      definitions:
        zh: 用硬纸做的盒子。
        vi: Chiếc hộp làm bằng bìa cứng.
        en: A box made of stiff paper.
      equivalents: {vi: [hộp giấy], en: [cardboard box]}
      examples:
        - zh: 小猫最喜欢钻进纸盒子里。
          reading: Xiǎo māo zuì xǐhuan zuānjìn zhǐ hézi li.
          vi: Mèo con thích nhất là chui vào hộp giấy.
          en: The kitten loves crawling into cardboard boxes.
  relations:
    related: [纸, 盒子]
- headword: 车钥匙
  traditional: 車鑰匙
  reading: chē yào shi
  sino_vietnamese: xa thược thi
  frequency_level: 4
  senses:
    - sense_key: vehicle_key
      pos: phrase
      definitions:
        zh: 用来开车锁、发动车的钥匙。
        vi: Chiếc chìa dùng để mở khóa và nổ máy xe.
        en: The key that unlocks and starts a vehicle.
      equivalents: {vi: [chìa khóa xe], en: [car key]}
      examples:
        - zh: 你喝酒了，把车钥匙给我。
          reading: Nǐ hē jiǔ le, bǎ chē yàoshi gěi wǒ.
          vi: Anh uống rượu rồi, đưa chìa khóa xe cho em.
          en: You've been drinking. Give me the car keys.
  relations:
    related: [车, 钥匙]
- headword: 照镜子
  traditional: 照鏡子
  reading: zhào jìng zi
  sino_vietnamese: chiếu kính tử
  frequency_level: 4
  senses:
    - sense_key: look_in_mirror
      pos: phrase
      definitions:
        zh: 在镜子里看自己的样子。
        vi: Nhìn hình mình trong gương.
        en: To check your own reflection.
      equivalents: {vi: [soi gương], en: [look in the mirror]}
      examples:
        - zh: 早上照镜子，我发现了一根白头发。
          reading: Zǎoshang zhào jìngzi, wǒ fāxiàn le yī gēn bái tóufa.
          vi: Sáng nay soi gương, tôi phát hiện một sợi tóc bạc.
          en: Looking in the mirror this morning, I found a gray hair.
  relations:
    related: [镜子]
- headword: 热毛巾
  traditional: 熱毛巾
  reading: rè máo jīn
  sino_vietnamese: nhiệt mao cân
  frequency_level: 4
  senses:
    - sense_key: hot_towel
      pos: phrase
      definitions:
        zh: 用热水泡过或蒸过的毛巾。
        vi: Chiếc khăn đã nhúng nước nóng hoặc hấp nóng.
        en: A towel warmed with hot water or steam.
      equivalents: {vi: [khăn nóng], en: [hot towel]}
      examples:
        - zh: 我们刚坐下，服务员就送来了热毛巾。
          reading: Wǒmen gāng zuòxia, fúwùyuán jiù sònglái le rè máojīn.
          vi: Chúng tôi vừa ngồi xuống, nhân viên đã mang khăn nóng tới.
          en: The server brought hot towels as soon as we sat down.
  relations:
    related: [热, 毛巾]
- headword: 住在
  traditional: 住在
  reading: zhù zài
  sino_vietnamese: trú tại
  frequency_level: 3
  senses:
    - sense_key: live_at
      pos: phrase
      definitions:
        zh: 后面跟地点，说明在哪里居住。
        vi: Đứng trước địa điểm để cho biết nơi ở.
        en: Followed by a place to say where someone's home is.
      equivalents: {vi: [sống ở], en: [live in]}
      examples:
        - zh: 他们一家住在湖边的小镇上。
          reading: Tāmen yī jiā zhù zài hú biān de xiǎo zhèn shang.
          vi: Gia đình họ sống ở một thị trấn nhỏ ven hồ.
          en: Their family lives in a small town by the lake.
  relations:
    related: [住, 在]
- headword: 住酒店
  traditional: 住酒店
  reading: zhù jiǔ diàn
  sino_vietnamese: trú tửu điếm
  frequency_level: 4
  senses:
    - sense_key: stay_at_hotel
      pos: phrase
      definitions:
        zh: 花钱在酒店过夜。
        vi: Trả tiền để nghỉ đêm tại khách sạn.
        en: To pay to spend the night in a hotel.
      equivalents: {vi: [ở khách sạn], en: [stay at a hotel]}
      examples:
        - zh: 出差住酒店的钱由公司出。
          reading: Chūchāi zhù jiǔdiàn de qián yóu gōngsī chū.
          vi: Tiền ở khách sạn khi đi công tác do công ty trả.
          en: The company pays for hotel stays on business trips.
  relations:
    related: [住, 酒店]
- headword: 住宿舍
  traditional: 住宿舍
  reading: zhù sù shè
  sino_vietnamese: trú túc xá
  frequency_level: 4
  senses:
    - sense_key: live_in_dormitory
      pos: phrase
      definitions:
        zh: 在学校或单位提供的集体住处生活。
        vi: Sống trong khu ở tập thể của trường hay cơ quan.
        en: To live in shared housing provided by a school or employer.
      equivalents: {vi: [ở ký túc xá], en: [live in a dorm]}
      examples:
        - zh: 学校规定新生必须住宿舍。
          reading: Xuéxiào guīdìng xīnshēng bìxū zhù sùshè.
          vi: Trường quy định sinh viên mới phải ở ký túc xá.
          en: The school requires new students to live in the dorms.
  relations:
    related: [住]
- headword: 回家过年
  traditional: 回家過年
  reading: huí jiā guò nián
  sino_vietnamese: hồi gia quá niên
  frequency_level: 3
  senses:
    - sense_key: go_home_for_new_year
      pos: phrase
      definitions:
        zh: 回到家乡和亲人一起过春节。
        vi: Trở về nhà đón năm mới âm lịch cùng người thân.
        en: To return to your family for the Lunar New Year.
      equivalents: {vi: [về quê ăn Tết], en: [go home for New Year]}
      examples:
        - zh: 票再难买，我也要回家过年。
          reading: Piào zài nán mǎi, wǒ yě yào huí jiā guònián.
          vi: Vé có khó mua đến đâu tôi cũng phải về quê ăn Tết.
          en: However hard it is to get a ticket, I'm going home for New Year.
  relations:
    related: [回家, 春节]
- headword: 按时起床
  traditional: 按時起床
  reading: àn shí qǐ chuáng
  sino_vietnamese: án thời khởi sàng
  frequency_level: 4
  senses:
    - sense_key: get_up_on_time
      pos: phrase
      definitions:
        zh: 在定好的时间从床上起来。
        vi: Ra khỏi giường vào giờ đã định.
        en: To leave your bed at the planned hour.
      equivalents: {vi: [dậy đúng giờ], en: [get up on time]}
      examples:
        - zh: 为了按时起床，他定了三个闹钟。
          reading: Wèile ànshí qǐchuáng, tā dìng le sān ge nàozhōng.
          vi: Để dậy đúng giờ, cậu ấy đặt ba cái báo thức.
          en: He set three alarms so he would get up on time.
  relations:
    related: [起床]
- headword: 上床睡觉
  traditional: 上床睡覺
  reading: shàng chuáng shuì jiào
  sino_vietnamese: thượng sàng thụy giác
  frequency_level: 4
  senses:
    - sense_key: go_to_bed
      pos: phrase
      definitions:
        zh: 躺到床上准备睡。
        vi: Nằm lên giường để bắt đầu giấc ngủ.
        en: To get into bed for the night.
      equivalents: {vi: [lên giường đi ngủ], en: [go to bed]}
      examples:
        - zh: 故事讲完了，快上床睡觉！
          reading: Gùshi jiǎngwán le, kuài shàng chuáng shuìjiào!
          vi: Kể xong chuyện rồi, mau lên giường đi ngủ nào!
          en: The story's over, so off to bed!
  relations:
    related: [床, 睡觉]
- headword: 睡觉前
  traditional: 睡覺前
  reading: shuì jiào qián
  sino_vietnamese: thụy giác tiền
  frequency_level: 4
  senses:
    - sense_key: before_bed
      pos: phrase
      definitions:
        zh: 快要去睡的那段时间。
        vi: Khoảng thời gian ngay trước giờ đi ngủ.
        en: In the time just before going to sleep.
      equivalents: {vi: [trước khi ngủ], en: [before bed]}
      examples:
        - zh: 她习惯在睡觉前写日记。
          reading: Tā xíguàn zài shuìjiào qián xiě rìjì.
          vi: Cô ấy có thói quen viết nhật ký trước khi ngủ.
          en: She has a habit of writing in her diary before bed.
  relations:
    related: [睡觉, 前]
- headword: 好好睡觉
  traditional: 好好睡覺
  reading: hǎo hǎo shuì jiào
  sino_vietnamese: hảo hảo thụy giác
  frequency_level: 4
  senses:
    - sense_key: sleep_properly
      pos: phrase
      definitions:
        zh: 安心地睡，睡够时间。
        vi: Yên tâm ngủ cho đủ giấc.
        en: To settle down and get enough rest.
      equivalents: {vi: [ngủ cho ngon], en: [get a good sleep]}
      examples:
        - zh: 别想工作了，今晚好好睡觉。
          reading: Bié xiǎng gōngzuò le, jīnwǎn hǎohǎo shuìjiào.
          vi: Đừng nghĩ đến công việc nữa, tối nay ngủ cho ngon.
          en: Stop thinking about work and get a good sleep tonight.
  relations:
    related: [好, 睡觉]
- headword: 睡不着
  traditional: 睡不著
  reading: shuì bu zháo
  sino_vietnamese: thụy bất trước
  frequency_level: 3
  senses:
    - sense_key: cannot_sleep
      pos: phrase
      definitions:
        zh: 想睡却不能入睡。
        vi: Muốn ngủ mà cứ trằn trọc.
        en: To lie awake although you want to sleep.
      equivalents: {vi: [không ngủ được], en: [cannot sleep]}
      examples:
        - zh: 想到明天要去海边，孩子兴奋得睡不着。
          reading: Xiǎngdào míngtiān yào qù hǎibiān, háizi xīngfèn de shuì bu zháo.
          vi: Nghĩ đến mai được đi biển, thằng bé háo hức không ngủ được.
          en: The child was too excited about tomorrow's beach trip to sleep.
  relations:
    related: [睡, 着]
- headword: 睡懒觉
  traditional: 睡懶覺
  reading: shuì lǎn jiào
  sino_vietnamese: thụy lãn giác
  frequency_level: 3
  senses:
    - sense_key: sleep_in
      pos: phrase
      definitions:
        zh: 早上很晚还不起床。
        vi: Sáng muộn rồi vẫn chưa chịu dậy.
        en: To stay in bed until late in the morning.
      equivalents: {vi: [ngủ nướng], en: [sleep in]}
      examples:
        - zh: 自从养了狗，我就不能睡懒觉了。
          reading: Zìcóng yǎng le gǒu, wǒ jiù bù néng shuì lǎnjiào le.
          vi: Từ khi nuôi chó, tôi hết được ngủ nướng.
          en: I haven't been able to sleep in since I got a dog.
  relations:
    related: [睡, 睡觉]
- headword: 吵醒
  traditional: 吵醒
  reading: chǎo xǐng
  sino_vietnamese: sảo tỉnh
  frequency_level: 4
  senses:
    - sense_key: wake_with_noise
      pos: phrase
      definitions:
        zh: 声音太大，把睡着的人弄醒。
        vi: Gây tiếng ồn khiến người đang ngủ tỉnh dậy.
        en: To end someone's sleep by being noisy.
      equivalents: {vi: [làm thức giấc], en: [wake]}
      examples:
        - zh: 抱歉，是我的电话把你吵醒了吗？
          reading: Bàoqiàn, shì wǒ de diànhuà bǎ nǐ chǎoxǐng le ma?
          vi: Xin lỗi, mình gọi điện làm bạn thức giấc à?
          en: Sorry, did my call wake you?
  relations:
    related: [吵, 醒]
- headword: 洗衣服
  traditional: 洗衣服
  reading: xǐ yī fu
  sino_vietnamese: tẩy y phục
  frequency_level: 3
  senses:
    - sense_key: do_laundry
      pos: phrase
      definitions:
        zh: 用水把穿过的衣服弄干净。
        vi: Dùng nước làm sạch quần áo đã mặc.
        en: To wash clothes that have been worn.
      equivalents: {vi: [giặt quần áo, giặt đồ], en: [do laundry]}
      examples:
        - zh: 洗衣服以前先看看口袋里有没有东西。
          reading: Xǐ yīfu yǐqián xiān kànkan kǒudai li yǒu méiyǒu dōngxi.
          vi: Trước khi giặt đồ, xem trong túi còn gì không đã.
          en: Check the pockets before you do the laundry.
  relations:
    related: [洗, 衣服]
- headword: 洗干净
  traditional: 洗乾淨
  reading: xǐ gān jìng
  sino_vietnamese: tẩy can tịnh
  frequency_level: 4
  senses:
    - sense_key: wash_clean
      pos: phrase
      definitions:
        zh: 洗到没有脏东西为止。
        vi: Rửa hoặc giặt đến khi hết bẩn.
        en: To wash until no dirt remains.
      equivalents: {vi: [rửa sạch, giặt sạch], en: [wash clean]}
      examples:
        - zh: 衬衫上的咖啡能洗干净吗？
          reading: Chènshān shang de kāfēi néng xǐ gānjìng ma?
          vi: Vết cà phê trên áo sơ mi có giặt sạch được không?
          en: Will the coffee on this shirt wash out?
  relations:
    related: [洗, 干净]
- headword: 洗澡水
  traditional: 洗澡水
  reading: xǐ zǎo shuǐ
  sino_vietnamese: tẩy tảo thủy
  frequency_level: 4
  senses:
    - sense_key: bathwater
      pos: phrase
      definitions:
        zh: 用来洗身体的水。
        vi: Nước dùng để làm sạch cơ thể.
        en: Water for washing the body.
      equivalents: {vi: [nước tắm], en: [bathwater]}
      examples:
        - zh: 宝宝的洗澡水不能太烫。
          reading: Bǎobao de xǐzǎoshuǐ bù néng tài tàng.
          vi: Nước tắm của em bé không được nóng quá.
          en: The baby's bathwater mustn't be too hot.
  relations:
    related: [洗澡, 水]
- headword: 刷牙洗脸
  traditional: 刷牙洗臉
  reading: shuā yá xǐ liǎn
  sino_vietnamese: loát nha tẩy kiểm
  frequency_level: 4
  senses:
    - sense_key: wash_up
      pos: phrase
      definitions:
        zh: 早晚清洁牙齿和脸。
        vi: Việc vệ sinh răng và mặt mỗi sáng, tối.
        en: To clean your teeth and face in the morning or at night.
      equivalents: {vi: [đánh răng rửa mặt], en: [wash up]}
      examples:
        - zh: 他刷牙洗脸只用三分钟。
          reading: Tā shuāyá xǐ liǎn zhǐ yòng sān fēnzhōng.
          vi: Cậu ấy đánh răng rửa mặt chỉ mất ba phút.
          en: He takes just three minutes to brush his teeth and wash his face.
  relations:
    related: [刷牙, 洗, 脸]
- headword: 休息一下
  traditional: 休息一下
  reading: xiū xi yī xià
  sino_vietnamese: hưu tức nhất hạ
  frequency_level: 3
  senses:
    - sense_key: take_short_break
      pos: phrase
      definitions:
        zh: 停下来歇一小会儿。
        vi: Dừng việc trong chốc lát cho lại sức.
        en: To pause briefly to recover.
      equivalents: {vi: [nghỉ một lát], en: [take a break]}
      examples:
        - zh: 我走不动了，在树下休息一下吧。
          reading: Wǒ zǒu bu dòng le, zài shù xià xiūxi yīxià ba.
          vi: Mình không đi nổi nữa, nghỉ một lát dưới gốc cây đi.
          en: I can't walk any farther. Let's take a break under the tree.
  relations:
    related: [休息, 一下]
- headword: 搬家
  traditional: 搬家
  reading: bān jiā
  sino_vietnamese: ban gia
  frequency_level: 3
  senses:
    - sense_key: move_home
      pos: phrase
      definitions:
        zh: 带着自己的东西换到别处去住。
        vi: Mang đồ đạc đến nơi ở mới.
        en: To take your belongings to a new home.
      equivalents: {vi: [chuyển nhà], en: [move]}
      examples:
        - zh: 搬家的时候才知道自己东西这么多。
          reading: Bānjiā de shíhou cái zhīdào zìjǐ dōngxi zhème duō.
          vi: Đến lúc chuyển nhà mới biết mình nhiều đồ đến thế.
          en: You don't realize how much stuff you have until you move.
  relations:
    related: [搬, 家]
- headword: 弄脏
  traditional: 弄髒
  reading: nòng zāng
  sino_vietnamese: lộng tảng
  frequency_level: 4
  senses:
    - sense_key: make_dirty
      pos: phrase
      definitions:
        zh: 让原来干净的东西变脏。
        vi: Khiến vật đang sạch bị dính bẩn.
        en: To put dirt or stains on something clean.
      equivalents: {vi: [làm bẩn], en: [get dirty, soil]}
      examples:
        - zh: 穿上围裙，别把衣服弄脏了。
          reading: Chuānshang wéiqún, bié bǎ yīfu nòngzāng le.
          vi: Đeo tạp dề vào, đừng làm bẩn quần áo.
          en: Put on an apron so you don't get your clothes dirty.
  relations:
    related: [脏]
- headword: 垃圾桶
  traditional: 垃圾桶
  reading: lā jī tǒng
  sino_vietnamese: lạp ngập dũng
  frequency_level: 3
  senses:
    - sense_key: trash_can
      pos: phrase
      definitions:
        zh: 用来装垃圾的容器。
        vi: Đồ đựng những thứ bỏ đi.
        en: A container for things that are thrown away.
      equivalents: {vi: [thùng rác], en: [trash can]}
      examples:
        - zh: 走了两条街才找到一个垃圾桶。
          reading: Zǒu le liǎng tiáo jiē cái zhǎodào yī ge lājītǒng.
          vi: Đi hết hai con phố mới tìm thấy một cái thùng rác.
          en: I walked two blocks before I found a trash can.
  relations:
    related: [垃圾]
- headword: 倒垃圾
  traditional: 倒垃圾
  reading: dào lā jī
  sino_vietnamese: đảo lạp ngập
  frequency_level: 4
  senses:
    - sense_key: take_out_trash
      pos: phrase
      definitions:
        zh: 把家里的垃圾拿出去扔掉。
        vi: Mang rác trong nhà ra nơi thu gom.
        en: To carry household waste outside for collection.
      equivalents: {vi: [đổ rác], en: [take out the trash]}
      examples:
        - zh: 他穿着拖鞋出去倒垃圾了。
          reading: Tā chuān zhe tuōxié chūqu dào lājī le.
          vi: Anh ấy xỏ dép lê đi đổ rác rồi.
          en: He went out in his slippers to take out the trash.
  relations:
    related: [垃圾]
- headword: 屋顶花园
  traditional: 屋頂花園
  reading: wū dǐng huā yuán
  sino_vietnamese: ốc đỉnh hoa viên
  frequency_level: 4
  senses:
    - sense_key: roof_garden
      pos: phrase
      definitions:
        zh: 建在楼顶上的花园。
        vi: Khu vườn làm trên nóc tòa nhà.
        en: A garden made on top of a building.
      equivalents: {vi: [vườn sân thượng], en: [roof garden]}
      examples:
        - zh: 从屋顶花园可以看到整个老城。
          reading: Cóng wūdǐng huāyuán kěyǐ kàndào zhěnggè lǎochéng.
          vi: Từ vườn sân thượng có thể ngắm toàn bộ khu phố cổ.
          en: You can see the whole old town from the roof garden.
  relations:
    related: [花园]
- headword: 停电
  traditional: 停電
  reading: tíng diàn
  sino_vietnamese: đình điện
  frequency_level: 3
  senses:
    - sense_key: power_outage
      pos: phrase
      definitions:
        zh: 电的供应暂时中断。
        vi: Nguồn điện tạm thời bị ngắt.
        en: To have the supply of electricity cut off for a time.
      equivalents: {vi: [mất điện, cúp điện], en: [power outage]}
      examples:
        - zh: 停电了，家里还有蜡烛吗？
          reading: Tíngdiàn le, jiā li hái yǒu làzhú ma?
          vi: Mất điện rồi, nhà còn nến không?
          en: The power's out. Do we have any candles?
  relations:
    related: [停, 电]
- headword: 电费
  traditional: 電費
  reading: diàn fèi
  sino_vietnamese: điện phí
  frequency_level: 4
  senses:
    - sense_key: electricity_bill
      pos: phrase
      definitions:
        zh: 用电要交的钱。
        vi: Khoản phải trả cho lượng điện đã dùng.
        en: The money owed for electricity used.
      equivalents: {vi: [tiền điện], en: [electric bill]}
      examples:
        - zh: 一到夏天，电费就多一倍。
          reading: Yī dào xiàtiān, diànfèi jiù duō yī bèi.
          vi: Cứ đến hè là tiền điện tăng gấp đôi.
          en: The electric bill doubles every summer.
  relations:
    related: [电]
