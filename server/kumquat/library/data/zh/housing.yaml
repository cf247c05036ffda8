- headword: 房东
  traditional: 房東
  reading: fáng dōng
  sino_vietnamese: phòng đông
  frequency_level: 3
  senses:
    - sense_key: landlord
      pos: noun
      classifier: 位
      definitions:
        zh: 把自己的房子租给别人的人。
        vi: Người đem nhà của mình cho người khác thuê.
        en: A person who rents out their property to others.
      equivalents: {vi: [chủ nhà, chủ trọ], en: [landlord, landlady]}
      examples:
        - zh: 搬走一个月了，房东还没退押金。
          reading: Bānzǒu yī ge yuè le, fángdōng hái méi tuì yājīn.
          vi: Chuyển đi cả tháng rồi mà chủ nhà vẫn chưa trả tiền cọc.
          en: I moved out a month ago, and the landlord still hasn't returned my deposit.
  relations:
    collocation: [房东太太]
    related: [房租, 租]
- headword: 房租
  traditional: 房租
  reading: fáng zū
  sino_vietnamese: phòng tô
  frequency_level: 3
  senses:
    - sense_key: rent
      pos: noun
      definitions:
        zh: 住别人的房子要定期付的钱。
        vi: Khoản phải trả định kỳ để được ở nhà của người khác.
        en: Money paid regularly to live in someone else's property.
      equivalents: {vi: [tiền thuê nhà, tiền nhà], en: [rent]}
      examples:
        - zh: 房租包括水电费吗？
          reading: Fángzū bāokuò shuǐdiànfèi ma?
          vi: Tiền nhà đã gồm điện nước chưa ạ?
          en: Does the rent include water and electricity?
  relations:
    collocation: [交房租]
    related: [房东, 租]
- headword: 租
  traditional: 租
  reading: zū
  sino_vietnamese: tô
  frequency_level: 2
  senses:
    - sense_key: rent_from
      pos: verb
      definitions:
        zh: 付钱在一段时间里使用别人的东西。
        vi: Trả tiền để dùng đồ của người khác trong một thời gian.
        en: To pay to use someone else's property for a time.
      equivalents: {vi: [thuê], en: [rent]}
      examples:
        - zh: 婚纱只穿一次，租一件就行了。
          reading: Hūnshā zhǐ chuān yī cì, zū yī jiàn jiù xíng le.
          vi: Váy cưới chỉ mặc một lần, thuê một chiếc là được.
          en: You only wear a wedding dress once, so just rent one.
    - sense_key: rent_out
      pos: verb
      definitions:
        zh: 收钱让别人使用自己的东西。
        vi: Nhận tiền và để người khác dùng đồ của mình.
        en: To let someone use your property in return for money.
      equivalents: {vi: [cho thuê], en: [rent out, lease]}
      examples:
        - zh: 奶奶把二楼租给了两个学生。
          reading: Nǎinai bǎ èr lóu zū gěi le liǎng ge xuésheng.
          vi: Bà nội cho hai sinh viên thuê tầng hai.
          en: Grandma rented out the second floor to two students.
  relations:
    collocation: [合租, 租房子]
    related: [借, 房租]
- headword: 小区
  traditional: 小區
  reading: xiǎo qū
  sino_vietnamese: tiểu khu
  frequency_level: 3
  senses:
    - sense_key: residential_complex
      pos: noun
      classifier: 个
      definitions:
        zh: 城市里由几栋住宅楼组成、统一管理的地方。
        vi: Cụm nhà ở trong thành phố được quản lý chung.
        en: A group of residential buildings in a city that are managed together.
      equivalents: {vi: [khu chung cư, khu dân cư], en: [apartment complex, neighborhood]}
      examples:
        - zh: 我们小区里就有幼儿园。
          reading: Wǒmen xiǎoqū li jiù yǒu yòu'éryuán.
          vi: Ngay trong khu chung cư nhà tôi có trường mẫu giáo.
          en: There's a preschool right inside our apartment complex.
  relations:
    collocation: [小区保安]
    related: [楼, 邻居]
- headword: 楼下
  traditional: 樓下
  reading: lóu xià
  sino_vietnamese: lâu hạ
  frequency_level: 2
  senses:
    - sense_key: downstairs
      pos: noun
      definitions:
        zh: 比自己低的楼层，也指楼外的地面。
        vi: Tầng thấp hơn tầng mình ở, cũng chỉ khu vực chân tòa nhà.
        en: A lower floor, or the ground just outside a building.
      equivalents: {vi: [tầng dưới, dưới nhà], en: [downstairs]}
      examples:
        - zh: 我家楼上住人，楼下开杂货店。
          reading: Wǒ jiā lóushàng zhù rén, lóuxià kāi záhuòdiàn.
          vi: Nhà tôi tầng trên để ở, tầng dưới bán tạp hóa.
          en: We live upstairs and run a grocery store downstairs.
  relations:
    collocation: [楼下见]
    antonym: [楼上]
    related: [楼, 楼梯]
- headword: 楼梯
  traditional: 樓梯
  reading: lóu tī
  sino_vietnamese: lâu thê
  frequency_level: 3
  senses:
    - sense_key: stairs
      pos: noun
      classifier: 段
      definitions:
        zh: 连接两层楼、供人上下的台阶。
        vi: Dãy bậc nối hai tầng nhà để đi lên đi xuống.
        en: A set of steps leading from one floor to another.
      equivalents: {vi: [cầu thang], en: [stairs, staircase]}
      examples:
        - zh: 楼梯太窄，钢琴搬不上去。
          reading: Lóutī tài zhǎi, gāngqín bān bu shàngqù.
          vi: Cầu thang hẹp quá, không khiêng đàn piano lên được.
          en: The stairs are too narrow to get the piano up.
  relations:
    collocation: [爬楼梯]
    related: [电梯, 楼]
- headword: 阳台
  traditional: 陽臺
  reading: yáng tái
  sino_vietnamese: dương đài
  frequency_level: 3
  senses:
    - sense_key: balcony
      pos: noun
      classifier: 个
      definitions:
        zh: 楼房房间外面带栏杆的小平台。
        vi: Phần sàn có lan can nhô ra bên ngoài phòng ở nhà tầng.
        en: A railed platform outside an upstairs room.
      equivalents: {vi: [ban công], en: [balcony]}
      examples:
        - zh: 一对燕子在我家阳台上做了窝。
          reading: Yī duì yànzi zài wǒ jiā yángtái shang zuòle wō.
          vi: Có đôi chim én làm tổ ngoài ban công nhà tôi.
          en: A pair of swallows has built a nest on our balcony.
  relations:
    collocation: [海景阳台]
    related: [窗户, 院子]
- headword: 地板
  traditional: 地板
  reading: dì bǎn
  sino_vietnamese: địa bản
  frequency_level: 3
  senses:
    - sense_key: floor
      pos: noun
      classifier: 块
      definitions:
        zh: 房间里脚踩的那一面，多铺着木板或砖。
        vi: Bề mặt để đi lại trong phòng, thường lát gỗ hoặc gạch.
        en: The surface you walk on indoors, often of wood or tile.
      equivalents: {vi: [sàn nhà], en: [floor]}
      examples:
        - zh: 床不够，今晚我睡地板。
          reading: Chuáng bù gòu, jīnwǎn wǒ shuì dìbǎn.
          vi: Không đủ giường, tối nay tớ ngủ dưới sàn.
          en: There aren't enough beds, so I'll sleep on the floor tonight.
  relations:
    collocation: [木地板]
    related: [地, 墙]
- headword: 家具
  traditional: 家具
  reading: jiā jù
  sino_vietnamese: gia cụ
  frequency_level: 3
  senses:
    - sense_key: furniture
      pos: noun
      classifier: 件
      definitions:
        zh: 床、桌子、柜子等放在屋里的大件用具。
        vi: Những đồ dùng lớn trong nhà như giường, bàn, tủ.
        en: Large household items such as beds, tables and cabinets.
      equivalents: {vi: [đồ nội thất, đồ đạc], en: [furniture]}
      examples:
        - zh: 这些家具都是外公亲手做的。
          reading: Zhèxiē jiājù dōu shì wàigōng qīnshǒu zuò de.
          vi: Chỗ đồ nội thất này đều do ông ngoại tự tay đóng.
          en: Grandpa made all this furniture with his own hands.
  relations:
    collocation: [二手家具]
    related: [桌子, 沙发, 柜子]
- headword: 柜子
  traditional: 櫃子
  reading: guì zi
  sino_vietnamese: quỹ tử
  frequency_level: 3
  senses:
    - sense_key: cabinet
      pos: noun
      classifier: 个
      definitions:
        zh: 有门的家具，用来存放衣服、碗或文件。
        vi: Đồ dùng có cánh cửa, để cất quần áo, bát đĩa hay giấy tờ.
        en: A piece of furniture with doors for storing clothes, dishes or papers.
      equivalents: {vi: [tủ], en: [cabinet, cupboard]}
      examples:
        - zh: 这么高的柜子最好固定在墙上。
          reading: Zhème gāo de guìzi zuìhǎo gùdìng zài qiáng shang.
          vi: Tủ cao thế này thì nên bắt chặt vào tường.
          en: A cabinet this tall should be anchored to the wall.
  relations:
    collocation: [整理柜子]
    related: [抽屉, 家具]
- headword: 抽屉
  traditional: 抽屜
  reading: chōu ti
  sino_vietnamese: trừu thế
  frequency_level: 3
  senses:
    - sense_key: drawer
      pos: noun
      classifier: 个
      definitions:
        zh: 桌子或柜子上可以拉出来放东西的部分。
        vi: Hộc đựng đồ ở bàn hay tủ, kéo ra đẩy vào được.
        en: A box that slides in and out of a desk or cabinet.
      equivalents: {vi: [ngăn kéo], en: [drawer]}
      examples:
        - zh: 胶带在左边第二个抽屉里。
          reading: Jiāodài zài zuǒbian dì-èr ge chōuti li.
          vi: Băng dính ở trong ngăn kéo thứ hai bên trái.
          en: The tape is in the second drawer on the left.
  relations:
    collocation: [拉开抽屉]
    related: [柜子, 桌子]
- headword: 书架
  traditional: 書架
  reading: shū jià
  sino_vietnamese: thư giá
  frequency_level: 3
  senses:
    - sense_key: bookshelf
      pos: noun
      classifier: 个
      definitions:
        zh: 分成几层、用来放书的架子。
        vi: Đồ dùng có nhiều tầng để xếp sách.
        en: A stand with several levels for holding books.
      equivalents: {vi: [giá sách, kệ sách], en: [bookshelf, bookcase]}
      examples:
        - zh: 他的书架上一半是漫画。
          reading: Tā de shūjià shang yībàn shì mànhuà.
          vi: Giá sách của cậu ấy có đến một nửa là truyện tranh.
          en: Half his bookshelf is taken up by comics.
  relations:
    collocation: [放回书架]
    related: [书, 柜子]
- headword: 被子
  traditional: 被子
  reading: bèi zi
  sino_vietnamese: bị tử
  frequency_level: 3
  senses:
    - sense_key: quilt
      pos: noun
      classifier: 床
      definitions:
        zh: 睡觉时盖在身上保暖的东西。
        vi: Tấm đắp lên người cho ấm khi ngủ.
        en: A padded cover that keeps you warm in bed.
      equivalents: {vi: [chăn, mền], en: [quilt, comforter]}
      examples:
        - zh: 房间有点儿冷，能再送一床被子来吗？
          reading: Fángjiān yǒudiǎnr lěng, néng zài sòng yī chuáng bèizi lái ma?
          vi: Phòng hơi lạnh, mang thêm cho tôi một cái chăn được không?
          en: The room is a little cold. Could you send up another quilt?
  relations:
    collocation: [晒被子, 叠被子]
    related: [枕头, 床]
- headword: 枕头
  traditional: 枕頭
  reading: zhěn tou
  sino_vietnamese: chẩm đầu
  frequency_level: 3
  senses:
    - sense_key: pillow
      pos: noun
      classifier: 个
      definitions:
        zh: 躺着的时候垫在头下面的东西。
        vi: Vật kê dưới đầu khi nằm.
        en: A cushion that supports your head when you lie down.
      equivalents: {vi: [gối], en: [pillow]}
      examples:
        - zh: 弟弟把红包藏在枕头底下。
          reading: Dìdi bǎ hóngbāo cáng zài zhěntou dǐxia.
          vi: Em trai tôi giấu bao lì xì dưới gối.
          en: My little brother hid his red envelope under his pillow.
  relations:
    collocation: [枕头套]
    related: [被子, 床]
- headword: 窗帘
  traditional: 窗簾
  reading: chuāng lián
  sino_vietnamese: song liêm
  frequency_level: 3
  senses:
    - sense_key: curtain
      pos: noun
      classifier: 块
      definitions:
        zh: 挂在窗户上挡光或挡视线的布。
        vi: Tấm vải treo ở cửa sổ để che nắng hoặc cho kín đáo.
        en: Cloth hung at a window to block light or give privacy.
      equivalents: {vi: [rèm cửa], en: [curtain]}
      examples:
        - zh: 换上浅色的窗帘，客厅亮多了。
          reading: Huànshang qiǎnsè de chuānglián, kètīng liàng duō le.
          vi: Thay rèm màu nhạt vào, phòng khách sáng hẳn lên.
          en: The living room is much brighter with the new pale curtains.
  relations:
    collocation: [拉上窗帘]
    related: [窗户]
- headword: 牙刷
  traditional: 牙刷
  reading: yá shuā
  sino_vietnamese: nha loát
  frequency_level: 3
  senses:
    - sense_key: toothbrush
      pos: noun
      classifier: 把
      definitions:
        zh: 清洁牙齿用的带柄的小刷子。
        vi: Dụng cụ nhỏ có cán và lông để làm sạch răng.
        en: A small brush with a handle for cleaning teeth.
      equivalents: {vi: [bàn chải đánh răng], en: [toothbrush]}
      examples:
        - zh: 旧牙刷留着吧，可以用来刷鞋。
          reading: Jiù yáshuā liúzhe ba, kěyǐ yònglái shuā xié.
          vi: Bàn chải đánh răng cũ cứ giữ lại, còn dùng cọ giày được.
          en: Keep the old toothbrush. It's good for scrubbing shoes.
  relations:
    collocation: [电动牙刷]
    related: [牙膏, 刷牙]
- headword: 牙膏
  traditional: 牙膏
  reading: yá gāo
  sino_vietnamese: nha cao
  frequency_level: 3
  senses:
    - sense_key: toothpaste
      pos: noun
      classifier: 支
      definitions:
        zh: 装在软管里、刷牙时用的清洁用品。
        vi: Chất sệt đựng trong tuýp, dùng khi chải răng.
        en: A thick substance in a tube, used when brushing teeth.
      equivalents: {vi: [kem đánh răng], en: [toothpaste]}
      examples:
        - zh: 女儿只肯用草莓味的牙膏。
          reading: Nǚ'ér zhǐ kěn yòng cǎoméi wèi de yágāo.
          vi: Con gái tôi chỉ chịu dùng kem đánh răng vị dâu.
          en: My daughter will only use strawberry toothpaste.
  relations:
    collocation: [挤牙膏]
    related: [牙刷, 牙]
- headword: 肥皂
  traditional: 肥皂
  reading: féi zào
  sino_vietnamese: phì tạo
  frequency_level: 3
  senses:
    - sense_key: soap
      pos: noun
      classifier: 块
      definitions:
        zh: 遇水会起泡、用来洗手或洗衣服的东西。
        vi: Thứ gặp nước thì nổi bọt, dùng để rửa tay hay giặt đồ.
        en: A substance that lathers in water and is used for washing.
      equivalents: {vi: [xà phòng, xà bông], en: [soap]}
      examples:
        - zh: 手上的油不用肥皂洗不掉。
          reading: Shǒu shang de yóu bù yòng féizào xǐ bu diào.
          vi: Dầu mỡ trên tay không dùng xà phòng thì rửa không sạch.
          en: The grease won't come off your hands without soap.
  relations:
    collocation: [肥皂泡]
    related: [洗, 毛巾]
- headword: 纸巾
  traditional: 紙巾
  reading: zhǐ jīn
  sino_vietnamese: chỉ cân
  frequency_level: 3
  senses:
    - sense_key: tissue
      pos: noun
      classifier: 张
      definitions:
        zh: 用来擦手、擦脸的软纸，用完就扔。
        vi: Giấy mềm để lau tay, lau mặt, dùng xong thì bỏ.
        en: Soft disposable paper for wiping the hands or face.
      equivalents: {vi: [khăn giấy, giấy ăn], en: [tissue, paper napkin]}
      examples:
        - zh: 看这部电影记得多带几包纸巾。
          reading: Kàn zhè bù diànyǐng jìde duō dài jǐ bāo zhǐjīn.
          vi: Đi xem phim này nhớ mang thêm mấy gói khăn giấy.
          en: Bring a few extra packs of tissues when you see this movie.
  relations:
    collocation: [湿纸巾]
    related: [纸, 毛巾, 擦]
- headword: 袋子
  traditional: 袋子
  reading: dài zi
  sino_vietnamese: đại tử
  frequency_level: 2
  senses:
    - sense_key: bag
      pos: noun
      classifier: 个
      definitions:
        zh: 用布、纸或塑料做的，一头开口，可以装东西。
        vi: Đồ đựng bằng vải, giấy hay ni lông, hở một đầu.
        en: A cloth, paper or plastic container that is open at one end.
      equivalents: {vi: [túi, bao], en: [bag, sack]}
      examples:
        - zh: 鱼请单独用一个袋子装。
          reading: Yú qǐng dāndú yòng yī ge dàizi zhuāng.
          vi: Cá thì cho riêng vào một túi giúp tôi.
          en: Please put the fish in a separate bag.
  relations:
    collocation: [布袋子]
    related: [包, 箱子, 装]
- headword: 箱子
  traditional: 箱子
  reading: xiāng zi
  sino_vietnamese: tương tử
  frequency_level: 3
  senses:
    - sense_key: box
      pos: noun
      classifier: 个
      definitions:
        zh: 比较大的方形容器，用来存放或搬运东西。
        vi: Đồ đựng vuông vức khá to, dùng để cất hoặc chuyển đồ.
        en: A fairly large square container for storing or moving things.
      equivalents: {vi: [thùng, hòm], en: [box, chest]}
      examples:
        - zh: 这个箱子里都是碗，别压着。
          reading: Zhège xiāngzi li dōu shì wǎn, bié yāzhe.
          vi: Thùng này toàn bát đấy, đừng để gì đè lên.
          en: This box is full of bowls, so don't put anything on top of it.
    - sense_key: suitcase
      pos: noun
      classifier: 个
      definitions:
        zh: 出门旅行时装衣物的行李，多带轮子。
        vi: Đồ đựng quần áo khi đi xa, thường có bánh xe.
        en: A case for carrying clothes on a trip, often with wheels.
      equivalents: {vi: [va li], en: [suitcase]}
      examples:
        - zh: 她拖着箱子满街找旅馆。
          reading: Tā tuōzhe xiāngzi mǎn jiē zhǎo lǚguǎn.
          vi: Cô ấy kéo va li đi khắp phố tìm nhà nghỉ.
          en: She dragged her suitcase all over town looking for a hotel.
  relations:
    collocation: [纸箱子]
    related: [盒子, 行李]
- headword: 卫生间
  traditional: 衛生間
  reading: wèi shēng jiān
  sino_vietnamese: vệ sinh gian
  frequency_level: 2
  senses:
    - sense_key: bathroom
      pos: noun
      classifier: 个
      definitions:
        zh: 用来上厕所、洗脸和洗澡的房间。
        vi: Phòng có bồn cầu, thường có cả chỗ tắm rửa.
        en: A room with a toilet and often a sink and shower.
      equivalents: {vi: [nhà vệ sinh, phòng tắm], en: [bathroom, restroom]}
      examples:
        - zh: 哥哥在卫生间里待了半个小时还不出来。
          reading: Gēge zài wèishēngjiān li dāile bàn ge xiǎoshí hái bù chūlái.
          vi: Anh tôi ở trong nhà vệ sinh nửa tiếng rồi vẫn chưa chịu ra.
          en: My brother has been in the bathroom for half an hour and still won't come out.
  relations:
    collocation: [独立卫生间]
    synonym: [洗手间, 厕所]
- headword: 暖气
  traditional: 暖氣
  reading: nuǎn qì
  sino_vietnamese: noãn khí
  frequency_level: 3
  senses:
    - sense_key: heating
      pos: noun
      definitions:
        zh: 冬天使屋里变暖的设备，也指它送出的热。
        vi: Thiết bị làm ấm nhà vào mùa đông, cũng chỉ hơi ấm nó tỏa ra.
        en: The system that warms a building in winter, or the warmth it gives.
      equivalents: {vi: [hệ thống sưởi, máy sưởi], en: [heating, heat]}
      examples:
        - zh: 北方屋里有暖气，冬天也能穿短袖。
          reading: Běifāng wū li yǒu nuǎnqì, dōngtiān yě néng chuān duǎnxiù.
          vi: Nhà ở phương Bắc có hệ thống sưởi nên mùa đông vẫn mặc áo cộc tay được.
          en: Homes in the north have heating, so you can wear short sleeves even in winter.
  relations:
    collocation: [开暖气]
    related: [空调, 暖和]
- headword: 电池
  traditional: 電池
  reading: diàn chí
  sino_vietnamese: điện trì
  frequency_level: 3
  senses:
    - sense_key: battery
      pos: noun
      classifier: 节
      definitions:
        zh: 存着电、能给机器供电的东西。
        vi: Vật trữ điện để cấp cho máy móc hoạt động.
        en: An object that stores electricity to power a device.
      equivalents: {vi: [pin], en: [battery]}
      examples:
        - zh: 这个玩具车要装四节电池。
          reading: Zhège wánjùchē yào zhuāng sì jié diànchí.
          vi: Chiếc xe đồ chơi này phải lắp bốn viên pin.
          en: This toy car takes four batteries.
  relations:
    collocation: [换电池]
    related: [电, 充电]
- headword: 充电
  traditional: 充電
  reading: chōng diàn
  sino_vietnamese: sung điện
  frequency_level: 2
  senses:
    - sense_key: charge
      pos: verb
      definitions:
        zh: 接上电源，把电存进电池里。
        vi: Cắm vào nguồn để nạp điện cho pin.
        en: To put electricity into a battery.
      equivalents: {vi: [sạc, sạc pin], en: [charge, recharge]}
      examples:
        - zh: 电动车不能在楼道里充电。
          reading: Diàndòngchē bù néng zài lóudào li chōngdiàn.
          vi: Không được sạc xe điện ở hành lang.
          en: You can't charge electric scooters in the hallway.
    - sense_key: upgrade_skills
      pos: verb
      definitions:
        zh: 比喻在工作之外学习新的知识。
        vi: Nghĩa bóng, học thêm điều mới ngoài giờ làm việc.
        en: Figuratively, to learn new things alongside your job.
      equivalents: {vi: [trau dồi kiến thức], en: [brush up, upskill]}
      examples:
        - zh: 工作五年了，我想报个班给自己充电。
          reading: Gōngzuò wǔ nián le, wǒ xiǎng bào ge bān gěi zìjǐ chōngdiàn.
          vi: Đi làm năm năm rồi, tôi muốn đăng ký một khóa học để trau dồi thêm.
          en: After five years on the job, I want to take a class to brush up on my skills.
  relations:
    collocation: [充电器]
    related: [电池, 手机]
- headword: 修
  traditional: 修
  reading: xiū
  sino_vietnamese: tu
  frequency_level: 2
  senses:
    - sense_key: repair
      pos: verb
      definitions:
        zh: 使坏了的东西能够再用。
        vi: Làm cho đồ bị hỏng dùng lại được.
        en: To make something broken work again.
      equivalents: {vi: [sửa, sửa chữa], en: [repair, fix]}
      examples:
        - zh: 这块表太老了，没人会修。
          reading: Zhè kuài biǎo tài lǎo le, méi rén huì xiū.
          vi: Chiếc đồng hồ này cổ quá, không ai biết sửa.
          en: This watch is so old that no one knows how to repair it.
    - sense_key: build
      pos: verb
      definitions:
        zh: 建造路、桥等大的工程。
        vi: Làm nên công trình lớn như đường sá, cầu cống.
        en: To construct something large such as a road or bridge.
      equivalents: {vi: [xây, xây dựng], en: [build]}
      examples:
        - zh: 听说我们家门口要修地铁了。
          reading: Tīngshuō wǒmen jiā ménkǒu yào xiū dìtiě le.
          vi: Nghe nói sắp xây tuyến tàu điện ngầm ngay trước nhà mình.
          en: I hear they're going to build a subway line right by our home.
    - sense_key: trim
      pos: verb
      definitions:
        zh: 剪掉多余的部分，使样子整齐。
        vi: Cắt bớt phần thừa cho gọn gàng.
        en: To cut off small amounts to make something neat.
      equivalents: {vi: [tỉa], en: [trim]}
      examples:
        - zh: 树枝快碰到电线了，得修一下。
          reading: Shùzhī kuài pèngdào diànxiàn le, děi xiū yīxià.
          vi: Cành cây sắp chạm dây điện rồi, phải tỉa bớt thôi.
          en: The branches are almost touching the power lines and need trimming.
  relations:
    collocation: [修好, 修电脑]
    related: [坏, 建]
- headword: 锁
  traditional: 鎖
  reading: suǒ
  sino_vietnamese: tỏa
  frequency_level: 3
  senses:
    - sense_key: to_lock
      pos: verb
      definitions:
        zh: 把门、箱子等关住，没有钥匙就打不开。
        vi: Đóng chặt cửa hay hòm, không có chìa thì không mở được.
        en: To fasten something so that it cannot be opened without a key.
      equivalents: {vi: [khóa], en: [lock]}
      examples:
        - zh: 糟了，我把钥匙锁在车里了。
          reading: Zāo le, wǒ bǎ yàoshi suǒ zài chē li le.
          vi: Chết rồi, tôi khóa xe mà chìa vẫn ở bên trong.
          en: Oh no, I've locked the keys in the car.
    - sense_key: a_lock
      pos: noun
      classifier: 把
      definitions:
        zh: 装在门或箱子上，要用钥匙或密码才能打开的东西。
        vi: Vật gắn ở cửa hay hòm, phải có chìa hoặc mã mới mở được.
        en: A fastening that opens only with a key or code.
      equivalents: {vi: [ổ khóa], en: [lock]}
      examples:
        - zh: 大门上的锁生锈了，怎么也打不开。
          reading: Dàmén shang de suǒ shēngxiù le, zěnme yě dǎ bu kāi.
          vi: Ổ khóa cổng bị gỉ, mở mãi không được.
          en: The lock on the gate has rusted and just won't open.
  relations:
    collocation: [锁门]
    related: [钥匙, 关]
- headword: 挂
  traditional: 掛
  reading: guà
  sino_vietnamese: quải
  frequency_level: 2
  senses:
    - sense_key: hang
      pos: verb
      definitions:
        zh: 用钩子、钉子等使东西悬在高处。
        vi: Móc một vật lên cao bằng đinh hay móc.
        en: To put something up on a hook or nail.
      equivalents: {vi: [treo], en: [hang]}
      examples:
        - zh: 屋檐下挂着一串串腊肠。
          reading: Wūyán xià guàzhe yī chuànchuàn làcháng.
          vi: Dưới mái hiên treo từng xâu lạp xưởng.
          en: Strings of cured sausages were hanging under the eaves.
    - sense_key: hang_up
      pos: verb
      definitions:
        zh: 结束正在打的电话。
        vi: Kết thúc cuộc gọi điện thoại.
        en: To end a phone call.
      equivalents: {vi: [cúp máy], en: [hang up]}
      examples:
        - zh: 我还没问他是谁，对方就挂了。
          reading: Wǒ hái méi wèn tā shì shéi, duìfāng jiù guà le.
          vi: Tôi chưa kịp hỏi là ai thì bên kia đã cúp máy.
          en: The caller hung up before I could ask who it was.
    - sense_key: register
      pos: verb
      definitions:
        zh: 在医院登记，拿到看某个科或医生的号。
        vi: Ghi tên ở bệnh viện để lấy số vào một khoa hay gặp một bác sĩ.
        en: To sign in at a hospital for a particular department or doctor.
      equivalents: {vi: [đăng ký khám], en: [register]}
      examples:
        - zh: 头晕应该挂哪个科？
          reading: Tóuyūn yīnggāi guà nǎge kē?
          vi: Bị chóng mặt thì nên đăng ký khám khoa nào?
          en: Which department should I register with for dizziness?
  relations:
    collocation: [挂起来, 挂电话]
    related: [摆, 放]
- headword: 擦
  traditional: 擦
  reading: cā
  sino_vietnamese: sát
  frequency_level: 2
  senses:
    - sense_key: wipe
      pos: verb
      definitions:
        zh: 用布、纸等来回抹，去掉水、灰或字。
        vi: Đưa khăn hay giấy qua lại để làm hết nước, bụi hoặc chữ.
        en: To rub with a cloth or paper to remove water, dirt or writing.
      equivalents: {vi: [lau, chùi, xóa], en: [wipe, erase]}
      examples:
        - zh: 先别擦黑板，我还没抄完。
          reading: Xiān bié cā hēibǎn, wǒ hái méi chāowán.
          vi: Đừng lau bảng vội, tớ chưa chép xong.
          en: Don't wipe the board yet. I haven't finished copying.
    - sense_key: apply
      pos: verb
      definitions:
        zh: 把药、油等涂在皮肤上。
        vi: Xoa thuốc hay kem lên da.
        en: To spread ointment or cream on the skin.
      equivalents: {vi: [bôi, thoa], en: [apply, put on]}
      examples:
        - zh: 被蚊子咬了？擦点儿药就不痒了。
          reading: Bèi wénzi yǎo le? Cā diǎnr yào jiù bù yǎng le.
          vi: Bị muỗi đốt à? Bôi tí thuốc là hết ngứa.
          en: Got a mosquito bite? Put on some ointment and it'll stop itching.
    - sense_key: graze
      pos: verb
      definitions:
        zh: 贴着别的东西的表面磨过去。
        vi: Quệt sát qua bề mặt của một vật.
        en: To rub roughly against a surface in passing.
      equivalents: {vi: [quệt, làm trầy], en: [scrape, graze]}
      examples:
        - zh: 不要紧，膝盖只擦破了一点儿皮。
          reading: Bù yàojǐn, xīgài zhǐ cāpòle yīdiǎnr pí.
          vi: Không sao, đầu gối chỉ trầy da một chút thôi.
          en: It's nothing serious. I just scraped my knee a little.
  relations:
    collocation: [擦汗, 擦桌子, 擦干]
    related: [洗, 打扫]
- headword: 扔
  traditional: 扔
  reading: rēng
  sino_vietnamese: nhưng
  frequency_level: 2
  senses:
    - sense_key: throw_away
      pos: verb
      definitions:
        zh: 把不要的东西丢掉。
        vi: Bỏ đi thứ mình không cần nữa.
        en: To get rid of something you no longer want.
      equivalents: {vi: [vứt, bỏ], en: [throw away]}
      examples:
        - zh: 妈，你怎么把我的漫画书扔了？
          reading: Mā, nǐ zěnme bǎ wǒ de mànhuàshū rēng le?
          vi: Mẹ ơi, sao mẹ lại vứt truyện tranh của con đi?
          en: Mom, why did you throw away my comic books?
    - sense_key: throw
      pos: verb
      definitions:
        zh: 挥动胳膊，使手里的东西飞出去。
        vi: Vung tay cho vật đang cầm bay đi.
        en: To send something through the air with a swing of the arm.
      equivalents: {vi: [ném, quăng], en: [throw, toss]}
      examples:
        - zh: 咱们比比谁把石头扔得远。
          reading: Zánmen bǐbi shéi bǎ shítou rēng de yuǎn.
          vi: Mình thi xem ai ném đá xa hơn nhé.
          en: Let's see who can throw a stone farther.
  relations:
    collocation: [乱扔, 扔掉]
    synonym: [丢]
    related: [垃圾]
- headword: 收拾
  traditional: 收拾
  reading: shōu shi
  sino_vietnamese: thu thập
  frequency_level: 2
  senses:
    - sense_key: tidy_up
      pos: verb
      definitions:
        zh: 把乱放的东西归好，使地方变干净。
        vi: Cất đồ bừa bãi về chỗ cho sạch sẽ, gọn gàng.
        en: To put scattered things away and make a place neat.
      equivalents: {vi: [dọn dẹp, thu dọn], en: [tidy up, clean up]}
      examples:
        - zh: 饭是你做的，厨房我来收拾。
          reading: Fàn shì nǐ zuò de, chúfáng wǒ lái shōushi.
          vi: Em nấu cơm rồi, bếp để anh dọn.
          en: You did the cooking, so I'll clean up the kitchen.
    - sense_key: pack
      pos: verb
      definitions:
        zh: 把要带走的东西集中起来装好。
        vi: Gom và xếp những thứ cần mang đi.
        en: To gather the things you are taking with you.
      equivalents: {vi: [soạn đồ, thu xếp], en: [pack]}
      examples:
        - zh: 你收拾一下东西，车十分钟后到。
          reading: Nǐ shōushi yīxià dōngxi, chē shí fēnzhōng hòu dào.
          vi: Con soạn đồ đi, mười phút nữa xe đến.
          en: Pack your things. The car will be here in ten minutes.
  relations:
    collocation: [收拾屋子, 收拾桌子]
    synonym: [整理]
    related: [打扫]
- headword: 整理
  traditional: 整理
  reading: zhěng lǐ
  sino_vietnamese: chỉnh lý
  frequency_level: 3
  senses:
    - sense_key: put_in_order
      pos: verb
      definitions:
        zh: 把东西或资料分类排好，使它有条理。
        vi: Phân loại đồ đạc hay tài liệu rồi đặt cho có thứ tự.
        en: To sort things or information into a clear order.
      equivalents: {vi: [sắp xếp, sắp xếp lại], en: [organize, sort out]}
      examples:
        - zh: 旅行拍了两千张照片，还没空整理。
          reading: Lǚxíng pāile liǎngqiān zhāng zhàopiàn, hái méi kòng zhěnglǐ.
          vi: Đi du lịch chụp hai nghìn tấm ảnh mà tôi chưa rảnh để sắp xếp.
          en: I took two thousand photos on the trip and haven't had time to organize them.
  relations:
    collocation: [整理柜子]
    synonym: [收拾]
    related: [整齐]
- headword: 装
  traditional: 裝
  reading: zhuāng
  sino_vietnamese: trang
  frequency_level: 2
  senses:
    - sense_key: hold
      pos: verb
      definitions:
        zh: 把东西放进袋子、箱子或车里，也指里面放着东西。
        vi: Cho đồ vào túi, thùng hay xe, cũng chỉ việc có đồ ở bên trong.
        en: To put things into a container or vehicle, or to have them inside.
      equivalents: {vi: [đựng, chứa, cho vào], en: [pack, hold, load]}
      examples:
        - zh: 这个瓶子不能装开水。
          reading: Zhège píngzi bù néng zhuāng kāishuǐ.
          vi: Cái chai này không đựng nước sôi được.
          en: This bottle can't hold boiling water.
    - sense_key: install
      pos: verb
      definitions:
        zh: 把设备或软件放到合适的位置，使它能用。
        vi: Đưa thiết bị hay phần mềm vào đúng chỗ để dùng được.
        en: To set up equipment or software so that it can be used.
      equivalents: {vi: [lắp, cài đặt], en: [install, fit]}
      examples:
        - zh: 师傅下午来装热水器。
          reading: Shīfu xiàwǔ lái zhuāng rèshuǐqì.
          vi: Chiều nay thợ đến lắp bình nóng lạnh.
          en: A technician is coming this afternoon to install the water heater.
    - sense_key: pretend
      pos: verb
      definitions:
        zh: 故意做出某种样子，让人以为是真的。
        vi: Cố tỏ ra một vẻ nào đó để người ta tưởng thật.
        en: To act in a way that makes something false seem true.
      equivalents: {vi: [giả vờ], en: [pretend]}
      examples:
        - zh: 别装睡了，我看见你笑了。
          reading: Bié zhuāng shuì le, wǒ kànjiàn nǐ xiào le.
          vi: Đừng giả vờ ngủ nữa, mẹ thấy con cười rồi.
          en: Stop pretending to be asleep. I saw you smile.
  relations:
    collocation: [装不下]
    related: [放, 袋子, 假]
- headword: 摆
  traditional: 擺
  reading: bǎi
  sino_vietnamese: bãi
  frequency_level: 3
  senses:
    - sense_key: set_out
      pos: verb
      definitions:
        zh: 把东西按一定的位置放好。
        vi: Đặt đồ vật vào những vị trí nhất định.
        en: To put things in chosen positions.
      equivalents: {vi: [bày, đặt], en: [place, set out, arrange]}
      examples:
        - zh: 这盆花摆在哪儿好看？
          reading: Zhè pén huā bǎi zài nǎr hǎokàn?
          vi: Chậu hoa này bày ở đâu thì đẹp nhỉ?
          en: Where's the best spot to place this plant?
    - sense_key: wave
      pos: verb
      definitions:
        zh: 向两边来回地动。
        vi: Đưa qua đưa lại sang hai bên.
        en: To move from side to side.
      equivalents: {vi: [xua, vẫy, đung đưa], en: [wave, sway]}
      examples:
        - zh: 我要给钱，老人摆了摆手。
          reading: Wǒ yào gěi qián, lǎorén bǎile bǎi shǒu.
          vi: Tôi định trả tiền nhưng ông cụ xua tay.
          en: I tried to pay, but the old man waved it away.
  relations:
    collocation: [摆碗筷]
    synonym: [放]
    related: [挂]
- headword: 晒
  traditional: 曬
  reading: shài
  sino_vietnamese: sái
  frequency_level: 3
  senses:
    - sense_key: dry_in_sun
      pos: verb
      definitions:
        zh: 放在阳光下，使它变干或变暖。
        vi: Để ngoài nắng cho khô hoặc cho ấm.
        en: To put or stay in sunlight to get dry or warm.
      equivalents: {vi: [phơi, phơi nắng], en: [dry in the sun, bask]}
      examples:
        - zh: 路边晒满了刚收的稻子。
          reading: Lù biān shàimǎnle gāng shōu de dàozi.
          vi: Ven đường phơi đầy lúa mới gặt.
          en: The roadside is covered with freshly harvested rice drying in the sun.
    - sense_key: scorching
      pos: adjective
      definitions:
        zh: 阳光很强，照得人不舒服。
        vi: Có ánh mặt trời chiếu mạnh đến khó chịu.
        en: With sunlight strong enough to be uncomfortable.
      equivalents: {vi: [nắng, nắng gắt], en: [sunny, scorching]}
      examples:
        - zh: 这儿太晒了，去树下坐吧。
          reading: Zhèr tài shài le, qù shù xià zuò ba.
          vi: Chỗ này nắng quá, ra gốc cây ngồi đi.
          en: It's too sunny here. Let's go sit under the tree.
    - sense_key: share_online
      pos: verb
      definitions:
        zh: 把自己的照片、生活发到网上给别人看。
        vi: Đăng ảnh hay chuyện của mình lên mạng cho mọi người xem.
        en: To post your photos or life online for others to see.
      equivalents: {vi: [khoe], en: [show off, post]}
      examples:
        - zh: 她天天在网上晒自己做的菜。
          reading: Tā tiāntiān zài wǎngshàng shài zìjǐ zuò de cài.
          vi: Ngày nào chị ấy cũng lên mạng khoe món mình nấu.
          en: She shows off her cooking online every day.
  relations:
    collocation: [晒被子, 晒太阳]
    related: [太阳, 干]
- headword: 脱
  traditional: 脫
  reading: tuō
  sino_vietnamese: thoát
  frequency_level: 2
  senses:
    - sense_key: take_off
      pos: verb
      definitions:
        zh: 把穿着的衣服、鞋袜从身上拿下来。
        vi: Bỏ quần áo, giày tất ra khỏi người.
        en: To remove clothes or shoes from the body.
      equivalents: {vi: [cởi], en: [take off]}
      examples:
        - zh: 过安检要把大衣脱了吗？
          reading: Guò ānjiǎn yào bǎ dàyī tuō le ma?
          vi: Qua cửa an ninh có phải cởi áo khoác không?
          en: Do I have to take off my coat to go through security?
    - sense_key: shed
      pos: verb
      definitions:
        zh: 皮肤或毛发从身上掉下来。
        vi: Da hay lông tóc rời khỏi cơ thể.
        en: To lose skin or hair.
      equivalents: {vi: [bong, rụng], en: [peel, shed]}
      examples:
        - zh: 从海边回来，我的鼻子脱了一层皮。
          reading: Cóng hǎibiān huílái, wǒ de bízi tuōle yī céng pí.
          vi: Đi biển về, mũi tôi bong cả một lớp da.
          en: My nose peeled after I got back from the beach.
  relations:
    collocation: [脱下来, 脱鞋]
    antonym: [穿]
- headword: 敲
  traditional: 敲
  reading: qiāo
  sino_vietnamese: xao
  frequency_level: 3
  senses:
    - sense_key: knock
      pos: verb
      definitions:
        zh: 用手或工具打在东西上，使它发出声音。
        vi: Dùng tay hay dụng cụ đập vào một vật cho phát ra tiếng.
        en: To hit something with the hand or a tool so that it makes a sound.
      equivalents: {vi: [gõ], en: [knock, tap]}
      examples:
        - zh: 吃饭时用筷子敲碗很不礼貌。
          reading: Chīfàn shí yòng kuàizi qiāo wǎn hěn bù lǐmào.
          vi: Khi ăn mà lấy đũa gõ bát là rất bất lịch sự.
          en: It's very rude to tap your bowl with your chopsticks at the table.
  relations:
    collocation: [敲键盘, 敲门]
    related: [打, 拍]
- headword: 弄
  traditional: 弄
  reading: nòng
  sino_vietnamese: lộng
  frequency_level: 2
  senses:
    - sense_key: do
      pos: verb
      definitions:
        zh: 口语里代替具体的动词，表示做或处理。
        vi: Dùng trong khẩu ngữ thay cho động từ cụ thể, chỉ việc thực hiện hay xử lý.
        en: Stands in for a more exact verb in speech to mean dealing with something.
      equivalents: {vi: [làm], en: [do, handle]}
      examples:
        - zh: 这个表格我不会弄，你教教我。
          reading: Zhège biǎogé wǒ bù huì nòng, nǐ jiāojiao wǒ.
          vi: Cái bảng này tớ không biết làm, cậu chỉ tớ với.
          en: I don't know how to do this spreadsheet. Can you show me?
    - sense_key: cause_result
      pos: verb
      definitions:
        zh: 后面加结果，表示使人或东西变成那样。
        vi: Đi với từ chỉ kết quả, cho biết gây ra trạng thái đó.
        en: Followed by a result, means to bring about that state.
      equivalents: {vi: [làm, làm cho], en: [make, cause]}
      examples:
        - zh: 是谁把妹妹弄哭了？
          reading: Shì shéi bǎ mèimei nòngkū le?
          vi: Ai làm em khóc thế?
          en: Who made your little sister cry?
    - sense_key: get_hold_of
      pos: verb
      definitions:
        zh: 想办法得到不容易得到的东西。
        vi: Tìm cách có được thứ khó có.
        en: To manage to obtain something hard to come by.
      equivalents: {vi: [kiếm, xoay], en: [get hold of]}
      examples:
        - zh: 决赛的票你是从哪儿弄来的？
          reading: Juésài de piào nǐ shì cóng nǎr nònglái de?
          vi: Cậu kiếm đâu ra vé trận chung kết thế?
          en: Where did you get hold of tickets to the final?
  relations:
    collocation: [弄坏, 弄丢, 弄脏]
    synonym: [做]
    related: [办]
- headword: 漏
  traditional: 漏
  reading: lòu
  sino_vietnamese: lậu
  frequency_level: 3
  senses:
    - sense_key: leak
      pos: verb
      definitions:
        zh: 水、气等从小洞或缝里跑出来。
        vi: Nước hay khí thoát qua lỗ nhỏ hoặc khe hở.
        en: To let liquid or gas escape through a hole or crack.
      equivalents: {vi: [rò, rỉ, dột], en: [leak]}
      examples:
        - zh: 饭盒没盖紧，汤都漏出来了。
          reading: Fànhé méi gàijǐn, tāng dōu lòu chūlái le.
          vi: Hộp cơm đậy không chặt, canh rỉ hết ra ngoài.
          en: The lunch box wasn't shut tight, and all the soup leaked out.
    - sense_key: leave_out
      pos: verb
      definitions:
        zh: 因为不小心而少了该有的部分。
        vi: Vô ý để thiếu một phần đáng lẽ phải có.
        en: To miss something by accident that should be included.
      equivalents: {vi: [sót, bỏ sót], en: [leave out, miss]}
      examples:
        - zh: 名单上漏了我的名字。
          reading: Míngdān shang lòule wǒ de míngzi.
          vi: Danh sách bị sót tên tôi.
          en: My name was left off the list.
  relations:
    collocation: [漏水]
    related: [破, 堵]
- headword: 破
  traditional: 破
  reading: pò
  sino_vietnamese: phá
  frequency_level: 2
  senses:
    - sense_key: break_open
      pos: verb
      definitions:
        zh: 完整的东西裂开或出现了洞。
        vi: Vật đang lành bị nứt ra hoặc có lỗ.
        en: To split or get a hole and no longer be whole.
      equivalents: {vi: [rách, vỡ, thủng], en: [break, tear]}
      examples:
        - zh: 袋子破了，橘子滚了一地。
          reading: Dàizi pò le, júzi gǔnle yī dì.
          vi: Túi bị rách, quýt lăn khắp sàn.
          en: The bag tore, and tangerines rolled all over the floor.
    - sense_key: lousy
      pos: adjective
      definitions:
        zh: 又旧又差，常带有讨厌的语气。
        vi: Vừa cũ vừa tệ, thường nói với ý bực bội.
        en: Worn out or of poor quality, often said in annoyance.
      equivalents: {vi: [tồi tàn, cà tàng], en: [shabby, lousy]}
      examples:
        - zh: 这辆破车又发动不了了！
          reading: Zhè liàng pò chē yòu fādòng bu liǎo le!
          vi: Cái xe cà tàng này lại không nổ máy được rồi!
          en: This lousy car won't start again!
    - sense_key: break_record
      pos: verb
      definitions:
        zh: 超过原来的纪录或某个数目。
        vi: Vượt qua kỷ lục cũ hoặc một cột mốc.
        en: To go beyond a record or a particular figure.
      equivalents: {vi: [phá, vượt], en: [break, surpass]}
      examples:
        - zh: 她十六岁就破了全国纪录。
          reading: Tā shíliù suì jiù pòle quánguó jìlù.
          vi: Mới mười sáu tuổi cô ấy đã phá kỷ lục quốc gia.
          en: She broke the national record at just sixteen.
  relations:
    collocation: [打破]
    related: [坏, 断, 旧]
- headword: 断
  traditional: 斷
  reading: duàn
  sino_vietnamese: đoạn
  frequency_level: 3
  senses:
    - sense_key: snap
      pos: verb
      definitions:
        zh: 长的东西分成了两段或几段。
        vi: Vật dài bị lìa thành hai hay nhiều khúc.
        en: Of something long, to separate into pieces.
      equivalents: {vi: [đứt, gãy], en: [snap, break]}
      examples:
        - zh: 线一断，风筝就飞走了。
          reading: Xiàn yī duàn, fēngzheng jiù fēizǒu le.
          vi: Dây vừa đứt là con diều bay mất.
          en: The string snapped, and the kite flew away.
    - sense_key: cut_off
      pos: verb
      definitions:
        zh: 供应或联系中途停止。
        vi: Nguồn cung cấp hay liên lạc bị ngừng giữa chừng.
        en: Of a supply or connection, to stop partway.
      equivalents: {vi: [ngắt, mất, gián đoạn], en: [cut off, cut out]}
      examples:
        - zh: 课上到一半，网突然断了。
          reading: Kè shàngdào yībàn, wǎng tūrán duàn le.
          vi: Đang học dở thì bỗng mất mạng.
          en: The internet suddenly cut out halfway through the class.
  relations:
    collocation: [断电]
    related: [破, 停, 连]
- headword: 堵
  traditional: 堵
  reading: dǔ
  sino_vietnamese: đổ
  frequency_level: 3
  senses:
    - sense_key: block
      pos: verb
      definitions:
        zh: 通道被东西挡住，水或人过不去。
        vi: Lối thông bị chặn khiến nước hay người không qua được.
        en: To fill a passage so that nothing can get through.
      equivalents: {vi: [tắc, chặn, bịt], en: [block, clog]}
      examples:
        - zh: 马桶堵了，得找人来通一下。
          reading: Mǎtǒng dǔ le, děi zhǎo rén lái tōng yīxià.
          vi: Bồn cầu bị tắc, phải gọi người đến thông thôi.
          en: The toilet is clogged, so we need to get someone to clear it.
    - sense_key: congested
      pos: adjective
      definitions:
        zh: 路上车太多，走得很慢。
        vi: Đường quá đông xe nên đi rất chậm.
        en: So full of traffic that vehicles barely move.
      equivalents: {vi: [tắc, kẹt], en: [congested, jammed]}
      examples:
        - zh: 学校门口一放学就特别堵。
          reading: Xuéxiào ménkǒu yī fàngxué jiù tèbié dǔ.
          vi: Cứ tan học là cổng trường tắc cứng.
          en: The street outside the school gets jammed as soon as classes let out.
    - sense_key: wall_classifier
      pos: classifier
      definitions:
        zh: 数墙的时候用的量词。
        vi: Lượng từ dùng để đếm tường.
        en: The measure word used for walls.
      equivalents: {vi: [bức], en: []}
      examples:
        - zh: 我们两家只隔着一堵墙。
          reading: Wǒmen liǎng jiā zhǐ gézhe yī dǔ qiáng.
          vi: Hai nhà chúng tôi chỉ cách nhau một bức tường.
          en: Only a wall separates our two homes.
  relations:
    collocation: [堵住, 堵车]
    related: [挤, 漏]
- headword: 家务
  traditional: 家務
  reading: jiā wù
  sino_vietnamese: gia vụ
  frequency_level: 3
  senses:
    - sense_key: housework
      pos: noun
      definitions:
        zh: 做饭、洗衣、打扫等家里的日常劳动。
        vi: Những việc hằng ngày trong gia đình như nấu ăn, giặt giũ, quét dọn.
        en: Everyday tasks at home such as cooking, laundry and cleaning.
      equivalents: {vi: [việc nhà], en: [housework, chores]}
      examples:
        - zh: 你们家的家务是怎么分的？
          reading: Nǐmen jiā de jiāwù shì zěnme fēn de?
          vi: Nhà anh chị chia việc nhà thế nào?
          en: How do you divide up the housework in your family?
  relations:
    collocation: [家务活, 做家务]
    related: [打扫, 收拾]
- headword: 家里
  traditional: 家裡
  reading: jiā li
  sino_vietnamese: gia lý
  frequency_level: 2
  senses:
    - sense_key: at_home
      pos: noun
      definitions:
        zh: 自己住的房子里面。
        vi: Bên trong nơi mình sống.
        en: Inside the place where one lives.
      equivalents: {vi: [ở nhà, trong nhà], en: [home, at home]}
      examples:
        - zh: 酒店再好，也没有家里舒服。
          reading: Jiǔdiàn zài hǎo, yě méiyǒu jiā li shūfu.
          vi: Khách sạn tốt đến mấy cũng không thoải mái bằng ở nhà.
          en: However nice a hotel is, it's never as comfortable as home.
    - sense_key: family
      pos: noun
      definitions:
        zh: 指自己的父母等家人。
        vi: Chỉ bố mẹ và những người thân của mình.
        en: One's parents and other close relatives.
      equivalents: {vi: [gia đình, người nhà], en: [family]}
      examples:
        - zh: 辞职的事我还没跟家里说。
          reading: Cízhí de shì wǒ hái méi gēn jiā li shuō.
          vi: Chuyện nghỉ việc tôi vẫn chưa nói với gia đình.
          en: I haven't told my family about quitting my job yet.
  relations:
    collocation: [家里人]
    related: [家, 家人]
- headword: 屋子
  traditional: 屋子
  reading: wū zi
  sino_vietnamese: ốc tử
  frequency_level: 3
  senses:
    - sense_key: room
      pos: noun
      classifier: 间
      definitions:
        zh: 房子里用墙隔开的一间，多用于口语。
        vi: Một gian có tường ngăn trong nhà, hay dùng trong khẩu ngữ.
        en: A walled space inside a house, mostly a spoken word.
      equivalents: {vi: [phòng, căn phòng], en: [room]}
      examples:
        - zh: 吃完火锅，满屋子都是味儿。
          reading: Chīwán huǒguō, mǎn wūzi dōu shì wèir.
          vi: Ăn lẩu xong, cả căn phòng ám mùi.
          en: The whole room smells after we've had hot pot.
  relations:
    collocation: [收拾屋子]
    synonym: [房间]
    related: [房子]
- headword: 院子
  traditional: 院子
  reading: yuàn zi
  sino_vietnamese: viện tử
  frequency_level: 3
  senses:
    - sense_key: yard
      pos: noun
      classifier: 个
      definitions:
        zh: 房子前后用墙或篱笆围起来的空地。
        vi: Khoảng đất trống có tường hay rào bao quanh, ở trước hoặc sau nhà.
        en: Open ground next to a house, enclosed by a wall or fence.
      equivalents: {vi: [sân], en: [yard, courtyard]}
      examples:
        - zh: 夏天我们常把桌子搬到院子里吃饭。
          reading: Xiàtiān wǒmen cháng bǎ zhuōzi bāndào yuànzi li chīfàn.
          vi: Mùa hè nhà tôi hay khiêng bàn ra sân ăn cơm.
          en: In summer we often carry the table out to the yard and eat there.
  relations:
    collocation: [扫院子]
    related: [花园, 阳台]
- headword: 宿舍
  traditional: 宿舍
  reading: sù shè
  sino_vietnamese: túc xá
  frequency_level: 2
  senses:
    - sense_key: dormitory
      pos: noun
      classifier: 间
      definitions:
        zh: 学校或单位给学生、员工住的房子。
        vi: Chỗ ở mà trường học hay cơ quan dành cho sinh viên, nhân viên.
        en: Housing that a school or employer provides for students or staff.
      equivalents: {vi: [ký túc xá], en: [dormitory, dorm]}
      examples:
        - zh: 我们宿舍四个人来自四个国家。
          reading: Wǒmen sùshè sì ge rén láizì sì ge guójiā.
          vi: Phòng ký túc xá của tôi có bốn người đến từ bốn nước.
          en: The four of us in my dorm room come from four different countries.
  relations:
    collocation: [员工宿舍, 住宿舍]
    related: [学校, 房间]
- headword: 套
  traditional: 套
  reading: tào
  sino_vietnamese: sáo
  frequency_level: 2
  senses:
    - sense_key: set
      pos: classifier
      definitions:
        zh: 用来数配成一组的东西，如衣服、书、家具。
        vi: Dùng để đếm những thứ đi liền thành nhóm như quần áo, sách, bàn ghế.
        en: Counts things that belong together, such as clothes, books or furniture.
      equivalents: {vi: [bộ], en: [set, suit]}
      examples:
        - zh: 这套茶具少了一个杯子。
          reading: Zhè tào chájù shǎole yī ge bēizi.
          vi: Bộ ấm chén này thiếu mất một cái chén.
          en: This tea set is missing a cup.
    - sense_key: apartment_classifier
      pos: classifier
      definitions:
        zh: 用来数由几个房间组成的住房。
        vi: Dùng để đếm chỗ ở gồm nhiều phòng.
        en: Counts homes made up of several rooms.
      equivalents: {vi: [căn], en: []}
      examples:
        - zh: 他们攒了十年钱，才买下这套房子。
          reading: Tāmen zǎnle shí nián qián, cái mǎixià zhè tào fángzi.
          vi: Họ dành dụm mười năm mới mua được căn hộ này.
          en: They saved for ten years to buy this apartment.
    - sense_key: slip_over
      pos: verb
      definitions:
        zh: 把一样东西罩在另一样的外面。
        vi: Trùm một thứ ra bên ngoài thứ khác.
        en: To pull one thing on over the outside of another.
      equivalents: {vi: [khoác, lồng, bọc], en: [slip on, cover]}
      examples:
        - zh: 外面凉，套件毛衣再出去。
          reading: Wàimiàn liáng, tào jiàn máoyī zài chūqù.
          vi: Ngoài trời lạnh đấy, khoác thêm cái áo len rồi hãy đi.
          en: It's chilly out, so slip on a sweater before you go.
  relations:
    collocation: [枕头套]
    related: [件, 双, 外套]
- headword: 房东太太
  traditional: 房東太太
  reading: fáng dōng tài tai
  sino_vietnamese: phòng đông thái thái
  frequency_level: 4
  senses:
    - sense_key: landlady
      pos: phrase
      definitions:
        zh: 对女房东或房东妻子的称呼。
        vi: Cách gọi người phụ nữ cho thuê nhà hoặc vợ của chủ nhà.
        en: A woman who rents out a home, or the owner's wife.
      equivalents: {vi: [bà chủ nhà], en: [landlady]}
      examples:
        - zh: 中秋节那天，房东太太给我送来了月饼。
          reading: Zhōngqiū Jié nà tiān, fángdōng tàitai gěi wǒ sòngláile yuèbing.
          vi: Hôm Trung thu, bà chủ nhà mang bánh nướng sang cho tôi.
          en: My landlady brought me mooncakes for the Mid-Autumn Festival.
  relations: {related: [房东, 太太]}
- headword: 交房租
  traditional: 交房租
  reading: jiāo fáng zū
  sino_vietnamese: giao phòng tô
  frequency_level: 3
  senses:
    - sense_key: pay_rent
      pos: phrase
      definitions:
        zh: 把租房的钱付给房东。
        vi: Đưa cho chủ nhà khoản tiền thuê đã thỏa thuận.
        en: To give the landlord the money owed for a home.
      equivalents: {vi: [đóng tiền nhà, trả tiền nhà], en: [pay rent]}
      examples:
        - zh: 工资还没发，又该交房租了。
          reading: Gōngzī hái méi fā, yòu gāi jiāo fángzū le.
          vi: Lương chưa về mà lại đến hạn đóng tiền nhà rồi.
          en: My paycheck hasn't come, and it's already time to pay rent again.
  relations: {related: [交, 房租]}
- headword: 合租
  traditional: 合租
  reading: hé zū
  sino_vietnamese: hợp tô
  frequency_level: 4
  senses:
    - sense_key: share_rental
      pos: phrase
      definitions:
        zh: 几个人一起租一套房子，分担房租。
        vi: Vài người cùng ở một căn nhà thuê và chia nhau tiền nhà.
        en: To rent a home with others and split the cost.
      equivalents: {vi: [thuê chung, ở ghép], en: [share an apartment]}
      examples:
        - zh: 刚到上海时，我跟三个陌生人合租。
          reading: Gāng dào Shànghǎi shí, wǒ gēn sān ge mòshēngrén hézū.
          vi: Hồi mới đến Thượng Hải, tôi ở ghép với ba người lạ.
          en: When I first came to Shanghai, I shared an apartment with three strangers.
  relations: {related: [租, 房租]}
- headword: 小区保安
  traditional: 小區保安
  reading: xiǎo qū bǎo ān
  sino_vietnamese: tiểu khu bảo an
  frequency_level: 4
  senses:
    - sense_key: residential_guard
      pos: phrase
      definitions:
        zh: 在住宅区看门、负责安全的人。
        vi: Người gác cổng và giữ an ninh cho một khu nhà ở.
        en: A person who watches the gate and keeps a residential complex safe.
      equivalents: {vi: [bảo vệ chung cư], en: [security guard]}
      examples:
        - zh: 小区保安不让外面的车开进去。
          reading: Xiǎoqū bǎo'ān bù ràng wàimiàn de chē kāi jìnqù.
          vi: Bảo vệ chung cư không cho xe bên ngoài chạy vào.
          en: The security guard won't let outside cars into the complex.
  relations: {related: [小区, 安全]}
- headword: 楼下见
  traditional: 樓下見
  reading: lóu xià jiàn
  sino_vietnamese: lâu hạ kiến
  frequency_level: 4
  senses:
    - sense_key: see_you_downstairs
      pos: phrase
      definitions:
        zh: 约对方在一楼或楼门口碰面时说的话。
        vi: Lời hẹn gặp nhau ở tầng trệt hay trước cửa tòa nhà.
        en: Said when agreeing to meet on the ground floor or at the entrance.
      equivalents: {vi: [gặp nhau dưới nhà], en: [see you downstairs]}
      examples:
        - zh: 我去换双鞋，咱们楼下见。
          reading: Wǒ qù huàn shuāng xié, zánmen lóuxià jiàn.
          vi: Tớ đi thay đôi giày, mình gặp nhau dưới nhà nhé.
          en: I'll go change my shoes and see you downstairs.
  relations: {related: [楼下, 见]}
- headword: 爬楼梯
  traditional: 爬樓梯
  reading: pá lóu tī
  sino_vietnamese: ba lâu thê
  frequency_level: 3
  senses:
    - sense_key: climb_stairs
      pos: phrase
      definitions:
        zh: 不坐电梯，一级一级走上楼。
        vi: Đi bộ từng bậc lên tầng trên thay vì đi thang máy.
        en: To walk up step by step instead of using an elevator.
      equivalents: {vi: [leo cầu thang], en: [climb stairs, take the stairs]}
      examples:
        - zh: 才三层，爬楼梯比等电梯还快。
          reading: Cái sān céng, pá lóutī bǐ děng diàntī hái kuài.
          vi: Có ba tầng thôi, leo cầu thang còn nhanh hơn đợi thang máy.
          en: It's only three floors, so taking the stairs is faster than waiting for the elevator.
  relations: {related: [楼梯, 爬]}
- headword: 海景阳台
  traditional: 海景陽臺
  reading: hǎi jǐng yáng tái
  sino_vietnamese: hải cảnh dương đài
  frequency_level: 4
  senses:
    - sense_key: ocean_view_balcony
      pos: phrase
      definitions:
        zh: 站在上面能看到大海的阳台。
        vi: Ban công mà đứng ở đó có thể ngắm biển.
        en: A balcony from which you can look out at the sea.
      equivalents: {vi: [ban công hướng biển], en: [ocean-view balcony]}
      examples:
        - zh: 带海景阳台的房间每晚贵两百块。
          reading: Dài hǎijǐng yángtái de fángjiān měi wǎn guì liǎngbǎi kuài.
          vi: Phòng có ban công hướng biển đắt hơn hai trăm tệ một đêm.
          en: Rooms with an ocean-view balcony cost two hundred yuan more a night.
  relations: {related: [海, 阳台]}
- headword: 木地板
  traditional: 木地板
  reading: mù dì bǎn
  sino_vietnamese: mộc địa bản
  frequency_level: 4
  senses:
    - sense_key: wooden_floor
      pos: phrase
      definitions:
        zh: 用一块块木板铺成的地面。
        vi: Nền nhà được lát bằng các tấm gỗ.
        en: Indoor flooring laid with boards of timber.
      equivalents: {vi: [sàn gỗ], en: [wooden floor]}
      examples:
        - zh: 老房子的木地板一踩就响。
          reading: Lǎo fángzi de mù dìbǎn yī cǎi jiù xiǎng.
          vi: Sàn gỗ của ngôi nhà cũ hễ giẫm lên là kêu cót két.
          en: The wooden floor in the old house creaks with every step.
  relations: {related: [地板]}
- headword: 二手家具
  traditional: 二手家具
  reading: èr shǒu jiā jù
  sino_vietnamese: nhị thủ gia cụ
  frequency_level: 4
  senses:
    - sense_key: used_furniture
      pos: phrase
      definitions:
        zh: 别人用过以后再卖的床、桌椅等。
        vi: Giường tủ, bàn ghế người khác dùng rồi đem bán lại.
        en: Beds, tables and the like that are sold after being used.
      equivalents: {vi: [nội thất cũ], en: [secondhand furniture]}
      examples:
        - zh: 只住一年，买二手家具更划算。
          reading: Zhǐ zhù yī nián, mǎi èrshǒu jiājù gèng huásuàn.
          vi: Chỉ ở một năm thì mua nội thất cũ lợi hơn.
          en: If you're only staying a year, secondhand furniture is a better deal.
  relations: {related: [家具, 旧]}
- headword: 整理柜子
  traditional: 整理櫃子
  reading: zhěng lǐ guì zi
  sino_vietnamese: chỉnh lý quỹ tử
  frequency_level: 4
  senses:
    - sense_key: sort_cabinet
      pos: phrase
      definitions:
        zh: 把柜子里的东西拿出来，分类再放好。
        vi: Lấy đồ trong tủ ra, phân loại rồi xếp lại.
        en: To take things out of a cupboard and put them back in order.
      equivalents: {vi: [dọn tủ], en: [clean out a cabinet]}
      examples:
        - zh: 整理柜子的时候，我翻出了小学的日记。
          reading: Zhěnglǐ guìzi de shíhou, wǒ fānchūle xiǎoxué de rìjì.
          vi: Lúc dọn tủ, tôi lục ra được cuốn nhật ký hồi tiểu học.
          en: While cleaning out the cabinet, I came across my grade school diary.
  relations: {related: [整理, 柜子]}
- headword: 拉开抽屉
  traditional: 拉開抽屜
  reading: lā kāi chōu ti
  sino_vietnamese: lạp khai trừu thế
  frequency_level: 4
  senses:
    - sense_key: open_drawer
      pos: phrase
      definitions:
        zh: 把抽屉朝自己的方向拉出来。
        vi: Kéo hộc bàn hay hộc tủ về phía mình.
        en: To slide a drawer out toward yourself.
      equivalents: {vi: [mở ngăn kéo], en: [open a drawer]}
      examples:
        - zh: 我一拉开抽屉，就跑出来一只蟑螂。
          reading: Wǒ yī lākāi chōuti, jiù pǎo chūlái yī zhī zhāngláng.
          vi: Tôi vừa mở ngăn kéo thì một con gián chạy ra.
          en: A cockroach ran out the moment I opened the drawer.
  relations: {related: [拉, 抽屉]}
- headword: 放回书架
  traditional: 放回書架
  reading: fàng huí shū jià
  sino_vietnamese: phóng hồi thư giá
  frequency_level: 4
  senses:
    - sense_key: reshelve
      pos: phrase
      definitions:
        zh: 把拿下来的书放到架子上原来的位置。
        vi: Đặt cuốn sách đã lấy xuống vào chỗ cũ trên kệ.
        en: To return a book to the spot it was taken from.
      equivalents: {vi: [cất lại lên giá sách], en: [put back on the shelf, reshelve]}
      examples:
        - zh: 她看了看价钱，又把小说放回书架。
          reading: Tā kànle kàn jiàqian, yòu bǎ xiǎoshuō fànghuí shūjià.
          vi: Cô ấy xem giá tiền rồi cất cuốn tiểu thuyết lại lên kệ.
          en: She glanced at the price and put the novel back on the shelf.
  relations: {related: [放, 书架]}
- headword: 晒被子
  traditional: 曬被子
  reading: shài bèi zi
  sino_vietnamese: sái bị tử
  frequency_level: 4
  senses:
    - sense_key: air_quilt
      pos: phrase
      definitions:
        zh: 把被子拿到太阳下，去掉潮气。
        vi: Đem chăn ra nắng cho hết ẩm.
        en: To hang bedding in the sun to get rid of dampness.
      equivalents: {vi: [phơi chăn], en: [air a quilt]}
      examples:
        - zh: 难得出太阳，家家都在晒被子。
          reading: Nándé chū tàiyáng, jiājiā dōu zài shài bèizi.
          vi: Mãi mới có hôm nắng, nhà nào cũng đem chăn ra phơi.
          en: The sun is out for once, and everyone is airing their quilts.
  relations: {related: [晒, 被子]}
- headword: 叠被子
  traditional: 疊被子
  reading: dié bèi zi
  sino_vietnamese: điệp bị tử
  frequency_level: 4
  senses:
    - sense_key: fold_quilt
      pos: phrase
      definitions:
        zh: 起床后把被子折整齐。
        vi: Xếp chăn cho gọn sau khi ngủ dậy.
        en: To fold the bedding neatly after getting up.
      equivalents: {vi: [gấp chăn], en: [make the bed, fold a quilt]}
      examples:
        - zh: 晚上还要睡，为什么非得叠被子？
          reading: Wǎnshang hái yào shuì, wèi shénme fēiděi dié bèizi?
          vi: Tối lại ngủ tiếp, sao cứ phải gấp chăn làm gì?
          en: Why do I have to make the bed when I'll be sleeping in it again tonight?
  relations: {related: [被子, 起床]}
- headword: 枕头套
  traditional: 枕頭套
  reading: zhěn tou tào
  sino_vietnamese: chẩm đầu sáo
  frequency_level: 4
  senses:
    - sense_key: pillowcase
      pos: phrase
      definitions:
        zh: 包在枕头外面、可以拆下来洗的布袋。
        vi: Lớp vải bọc ngoài gối, tháo ra giặt được.
        en: A removable, washable cloth cover for a pillow.
      equivalents: {vi: [vỏ gối, áo gối], en: [pillowcase]}
      examples:
        - zh: 床单和枕头套都是今天新换的。
          reading: Chuángdān hé zhěntoutào dōu shì jīntiān xīn huàn de.
          vi: Ga giường và vỏ gối đều mới thay hôm nay.
          en: The sheets and pillowcases were all changed today.
  relations: {related: [枕头, 套]}
- headword: 拉上窗帘
  traditional: 拉上窗簾
  reading: lā shang chuāng lián
  sino_vietnamese: lạp thượng song liêm
  frequency_level: 4
  senses:
    - sense_key: close_curtains
      pos: phrase
      definitions:
        zh: 把窗帘合起来，遮住窗户。
        vi: Khép rèm lại để che kín cửa sổ.
        en: To pull the drapes together so that they cover the window.
      equivalents: {vi: [kéo rèm lại], en: [close the curtains]}
      examples:
        - zh: 请拉上窗帘，后排看不清屏幕。
          reading: Qǐng lāshang chuānglián, hòupái kàn bu qīng píngmù.
          vi: Kéo rèm lại giúp tôi, hàng sau không nhìn rõ màn hình.
          en: Please close the curtains. The back row can't see the screen.
  relations: {related: [拉, 窗帘]}
- headword: 电动牙刷
  traditional: 電動牙刷
  reading: diàn dòng yá shuā
  sino_vietnamese: điện động nha loát
  frequency_level: 4
  senses:
    - sense_key: electric_toothbrush
      pos: phrase
      definitions:
        zh: 靠电力使刷头自己转动或振动的牙刷。
        vi: Loại bàn chải có đầu tự xoay hoặc rung nhờ pin.
        en: A powered brush for teeth whose head spins or vibrates.
      equivalents: {vi: [bàn chải điện], en: [electric toothbrush]}
      examples:
        - zh: 电动牙刷真的刷得更干净吗？
          reading: Diàndòng yáshuā zhēn de shuā de gèng gānjìng ma?
          vi: Bàn chải điện có thật là chải sạch hơn không?
          en: Does an electric toothbrush really clean better?
  relations: {related: [电, 牙刷]}
- headword: 挤牙膏
  traditional: 擠牙膏
  reading: jǐ yá gāo
  sino_vietnamese: tễ nha cao
  frequency_level: 4
  senses:
    - sense_key: squeeze_toothpaste
      pos: phrase
      definitions:
        zh: 用手捏软管，让牙膏出来。
        vi: Bóp tuýp cho kem đánh răng trồi ra.
        en: To press the tube so that the paste comes out.
      equivalents: {vi: [nặn kem đánh răng], en: [squeeze toothpaste]}
      examples:
        - zh: 你能不能别从中间挤牙膏？
          reading: Nǐ néng bu néng bié cóng zhōngjiān jǐ yágāo?
          vi: Anh đừng nặn kem đánh răng từ giữa tuýp có được không?
          en: Could you please not squeeze the toothpaste from the middle?
  relations: {related: [挤, 牙膏]}
- headword: 肥皂泡
  traditional: 肥皂泡
  reading: féi zào pào
  sino_vietnamese: phì tạo bào
  frequency_level: 4
  senses:
    - sense_key: soap_bubble
      pos: phrase
      definitions:
        zh: 肥皂水包着空气形成的透明小球。
        vi: Quả cầu trong suốt do màng nước xà phòng bọc không khí tạo thành.
        en: A clear ball of air inside a thin film of soapy water.
      equivalents: {vi: [bong bóng xà phòng], en: [soap bubble]}
      examples:
        - zh: 小狗追着肥皂泡满院子跑。
          reading: Xiǎo gǒu zhuīzhe féizàopào mǎn yuànzi pǎo.
          vi: Chú cún đuổi theo bong bóng xà phòng khắp sân.
          en: The puppy chased soap bubbles all around the yard.
  relations: {related: [肥皂]}
- headword: 湿纸巾
  traditional: 濕紙巾
  reading: shī zhǐ jīn
  sino_vietnamese: thấp chỉ cân
  frequency_level: 4
  senses:
    - sense_key: wet_wipe
      pos: phrase
      definitions:
        zh: 带着水分、密封包装的一次性擦洗用品。
        vi: Khăn dùng một lần đã tẩm ẩm sẵn, đựng trong gói kín.
        en: A moist disposable cloth that comes in a sealed pack.
      equivalents: {vi: [khăn ướt, giấy ướt], en: [wet wipe]}
      examples:
        - zh: 这儿没地方洗手，先用湿纸巾吧。
          reading: Zhèr méi dìfang xǐ shǒu, xiān yòng shī zhǐjīn ba.
          vi: Ở đây không có chỗ rửa tay, dùng tạm khăn ướt vậy.
          en: There's nowhere to wash your hands here, so use a wet wipe for now.
  relations: {related: [湿, 纸巾]}
- headword: 布袋子
  traditional: 布袋子
  reading: bù dài zi
  sino_vietnamese: bố đại tử
  frequency_level: 4
  senses:
    - sense_key: cloth_bag
      pos: phrase
      definitions:
        zh: 用布缝成的、可以反复使用的袋子。
        vi: Loại túi may bằng vải, dùng lại được nhiều lần.
        en: A reusable bag sewn from fabric.
      equivalents: {vi: [túi vải], en: [cloth bag, tote bag]}
      examples:
        - zh: 在这家书店买满一百块，就送一个布袋子。
          reading: Zài zhè jiā shūdiàn mǎimǎn yībǎi kuài, jiù sòng yī ge bù dàizi.
          vi: Mua đủ một trăm tệ ở hiệu sách này là được tặng một chiếc túi vải.
          en: Spend a hundred yuan at this bookstore and you get a free tote bag.
  relations: {related: [袋子]}
- headword: 纸箱子
  traditional: 紙箱子
  reading: zhǐ xiāng zi
  sino_vietnamese: chỉ tương tử
  frequency_level: 4
  senses:
    - sense_key: cardboard_box
      pos: phrase
      definitions:
        zh: 用厚纸板做的箱子，常用来寄东西或搬家。
        vi: Thùng làm bằng bìa cứng, hay dùng khi gửi hàng, chuyển nhà.
        en: A container of thick paperboard used for shipping or moving.
      equivalents: {vi: [thùng giấy, thùng các tông], en: [cardboard box]}
      examples:
        - zh: 猫不睡新买的窝，偏要睡纸箱子。
          reading: Māo bù shuì xīn mǎi de wō, piān yào shuì zhǐ xiāngzi.
          vi: Con mèo chê cái ổ mới mua, cứ đòi ngủ trong thùng giấy.
          en: The cat ignores its new bed and insists on sleeping in the cardboard box.
  relations: {related: [纸, 箱子]}
- headword: 独立卫生间
  traditional: 獨立衛生間
  reading: dú lì wèi shēng jiān
  sino_vietnamese: độc lập vệ sinh gian
  frequency_level: 4
  senses:
    - sense_key: private_bathroom
      pos: phrase
      definitions:
        zh: 房间自带的、不用跟别人合用的卫生间。
        vi: Nhà vệ sinh đi liền với phòng, không phải dùng chung với ai.
        en: A bathroom that belongs to one room and is not shared.
      equivalents: {vi: [nhà vệ sinh riêng], en: [private bathroom]}
      examples:
        - zh: 房间小没关系，但一定要有独立卫生间。
          reading: Fángjiān xiǎo méi guānxi, dàn yīdìng yào yǒu dúlì wèishēngjiān.
          vi: Phòng nhỏ cũng được, nhưng nhất định phải có nhà vệ sinh riêng.
          en: I don't mind a small room, but it must have a private bathroom.
  relations: {related: [卫生间]}
- headword: 开暖气
  traditional: 開暖氣
  reading: kāi nuǎn qì
  sino_vietnamese: khai noãn khí
  frequency_level: 4
  senses:
    - sense_key: turn_on_heat
      pos: phrase
      definitions:
        zh: 让取暖的设备开始工作。
        vi: Cho thiết bị làm ấm bắt đầu chạy.
        en: To start the equipment that warms a room or car.
      equivalents: {vi: [bật sưởi], en: [turn on the heat]}
      examples:
        - zh: 你的手这么冰，车里要不要开暖气？
          reading: Nǐ de shǒu zhème bīng, chē li yào bu yào kāi nuǎnqì?
          vi: Tay em lạnh thế, có cần bật sưởi trong xe không?
          en: Your hands are freezing. Should I turn on the heat in the car?
  relations: {related: [开, 暖气]}
- headword: 换电池
  traditional: 換電池
  reading: huàn diàn chí
  sino_vietnamese: hoán điện trì
  frequency_level: 4
  senses:
    - sense_key: replace_battery
      pos: phrase
      definitions:
        zh: 取出旧电池，装上新的。
        vi: Tháo pin cũ ra và lắp pin mới vào.
        en: To take out an old battery and put in a new one.
      equivalents: {vi: [thay pin], en: [change the battery]}
      examples:
        - zh: 烟雾报警器老是叫，是在提醒你换电池。
          reading: Yānwù bàojǐngqì lǎoshì jiào, shì zài tíxǐng nǐ huàn diànchí.
          vi: Máy báo khói cứ kêu là để nhắc anh thay pin đấy.
          en: The smoke alarm keeps beeping to tell you to change the battery.
  relations: {related: [换, 电池]}
- headword: 充电器
  traditional: 充電器
  reading: chōng diàn qì
  sino_vietnamese: sung điện khí
  frequency_level: 3
  senses:
    - sense_key: charger
      pos: phrase
      definitions:
        zh: 插在电源上给手机等补充电的设备。
        vi: Thiết bị cắm vào ổ điện để nạp pin cho điện thoại, máy móc.
        en: A device that plugs in to refill the battery of a phone or other gadget.
      equivalents: {vi: [bộ sạc, cục sạc], en: [charger]}
      examples:
        - zh: 退房时我把充电器落在床头了。
          reading: Tuìfáng shí wǒ bǎ chōngdiànqì là zài chuángtóu le.
          vi: Lúc trả phòng tôi bỏ quên cục sạc ở đầu giường.
          en: I left my charger by the bed when I checked out.
  relations: {related: [充电, 手机]}
- headword: 修好
  traditional: 修好
  reading: xiū hǎo
  sino_vietnamese: tu hảo
  frequency_level: 3
  senses:
    - sense_key: get_fixed
      pos: phrase
      definitions:
        zh: 修理完，东西又能正常使用。
        vi: Chữa xong chỗ hỏng, đồ lại dùng được bình thường.
        en: To finish a repair so that something works again.
      equivalents: {vi: [sửa xong], en: [fix]}
      examples:
        - zh: 电梯到底哪天才能修好？
          reading: Diàntī dàodǐ nǎ tiān cái néng xiūhǎo?
          vi: Rốt cuộc đến hôm nào thang máy mới sửa xong?
          en: When on earth will the elevator be fixed?
  relations: {related: [修, 好]}
- headword: 锁门
  traditional: 鎖門
  reading: suǒ mén
  sino_vietnamese: tỏa môn
  frequency_level: 3
  senses:
    - sense_key: lock_door
      pos: phrase
      definitions:
        zh: 把门关好并上锁，不让别人进来。
        vi: Đóng cửa và vặn khóa để người ngoài không vào được.
        en: To secure a door so that no one can come in.
      equivalents: {vi: [khóa cửa], en: [lock the door, lock up]}
      examples:
        - zh: 走到车站，我才想起来没锁门。
          reading: Zǒudào chēzhàn, wǒ cái xiǎng qǐlái méi suǒ mén.
          vi: Ra đến bến xe tôi mới nhớ là chưa khóa cửa.
          en: I got all the way to the bus stop before I remembered I hadn't locked the door.
  relations: {related: [锁, 门]}
- headword: 挂起来
  traditional: 掛起來
  reading: guà qǐ lai
  sino_vietnamese: quải khởi lai
  frequency_level: 4
  senses:
    - sense_key: hang_up_item
      pos: phrase
      definitions:
        zh: 把东西放到钩子或衣架上，使它悬着。
        vi: Đưa một vật lên móc hay mắc áo.
        en: To put something on a hook or hanger.
      equivalents: {vi: [treo lên], en: [hang up]}
      examples:
        - zh: 衬衫要挂起来，不然会皱。
          reading: Chènshān yào guà qǐlai, bùrán huì zhòu.
          vi: Áo sơ mi phải treo lên, không thì nhăn mất.
          en: Hang up your shirts, or they'll get wrinkled.
  relations: {related: [挂, 起来]}
- headword: 擦汗
  traditional: 擦汗
  reading: cā hàn
  sino_vietnamese: sát hãn
  frequency_level: 4
  senses:
    - sense_key: wipe_sweat
      pos: phrase
      definitions:
        zh: 把脸上或身上的汗抹掉。
        vi: Thấm cho khô mồ hôi trên mặt hay trên người.
        en: To dry the perspiration from your face or body.
      equivalents: {vi: [lau mồ hôi], en: [wipe off sweat]}
      examples:
        - zh: 别用袖子擦汗，这儿有毛巾。
          reading: Bié yòng xiùzi cā hàn, zhèr yǒu máojīn.
          vi: Đừng lấy tay áo lau mồ hôi, có khăn đây này.
          en: Don't wipe off your sweat with your sleeve. Here's a towel.
  relations: {related: [擦, 毛巾]}
- headword: 乱扔
  traditional: 亂扔
  reading: luàn rēng
  sino_vietnamese: loạn nhưng
  frequency_level: 3
  senses:
    - sense_key: toss_carelessly
      pos: phrase
      definitions:
        zh: 把东西随便丢在不该放的地方。
        vi: Quăng đồ tùy tiện vào chỗ không nên để.
        en: To drop things carelessly where they do not belong.
      equivalents: {vi: [vứt bừa, vứt lung tung], en: [litter, leave lying around]}
      examples:
        - zh: 在山里乱扔烟头会引起火灾。
          reading: Zài shān li luàn rēng yāntóu huì yǐnqǐ huǒzāi.
          vi: Vứt bừa đầu thuốc lá trên núi có thể gây cháy.
          en: Tossing cigarette butts carelessly in the mountains can start a fire.
  relations: {related: [乱, 扔]}
- headword: 收拾屋子
  traditional: 收拾屋子
  reading: shōu shi wū zi
  sino_vietnamese: thu thập ốc tử
  frequency_level: 3
  senses:
    - sense_key: tidy_room
      pos: phrase
      definitions:
        zh: 把房间里的东西放好并打扫干净。
        vi: Xếp gọn đồ đạc và quét tước chỗ ở.
        en: To put things away and clean the place where you live.
      equivalents: {vi: [dọn nhà, dọn phòng], en: [tidy the room, clean the house]}
      examples:
        - zh: 只有妈妈要来的时候，他才收拾屋子。
          reading: Zhǐyǒu māma yào lái de shíhou, tā cái shōushi wūzi.
          vi: Chỉ khi nào mẹ sắp đến cậu ta mới dọn phòng.
          en: He only tidies his room when his mother is coming over.
  relations: {related: [收拾, 屋子]}
- headword: 装不下
  traditional: 裝不下
  reading: zhuāng bu xià
  sino_vietnamese: trang bất hạ
  frequency_level: 4
  senses:
    - sense_key: not_fit
      pos: phrase
      definitions:
        zh: 里面的地方不够，东西放不进去。
        vi: Bên trong không đủ chỗ để cho đồ vào.
        en: To have too little space inside for something.
      equivalents: {vi: [không đựng vừa, không chứa hết], en: [not fit]}
      examples:
        - zh: 西瓜太大，冰箱装不下。
          reading: Xīguā tài dà, bīngxiāng zhuāng bu xià.
          vi: Quả dưa hấu to quá, không cho vừa tủ lạnh.
          en: The watermelon is too big to fit in the fridge.
  relations: {related: [装, 满]}
- headword: 摆碗筷
  traditional: 擺碗筷
  reading: bǎi wǎn kuài
  sino_vietnamese: bãi oản khoái
  frequency_level: 4
  senses:
    - sense_key: set_table
      pos: phrase
      definitions:
        zh: 吃饭前把每个人的碗和筷子放到桌上。
        vi: Đặt bát và đũa cho từng người lên bàn trước bữa ăn.
        en: To lay out bowls and chopsticks for everyone before a meal.
      equivalents: {vi: [dọn bát đũa], en: [set the table]}
      examples:
        - zh: 菜快好了，谁来帮忙摆碗筷？
          reading: Cài kuài hǎo le, shéi lái bāngmáng bǎi wǎnkuài?
          vi: Thức ăn sắp xong rồi, ai ra dọn bát đũa giúp mẹ nào?
          en: Dinner is almost ready. Who's going to help set the table?
  relations: {related: [摆, 碗, 筷子]}
- headword: 脱下来
  traditional: 脫下來
  reading: tuō xià lai
  sino_vietnamese: thoát hạ lai
  frequency_level: 4
  senses:
    - sense_key: remove_clothing
      pos: phrase
      definitions:
        zh: 使穿着的衣物离开身体。
        vi: Tháo món đồ đang mặc khỏi người.
        en: To get something you are wearing off your body.
      equivalents: {vi: [cởi ra], en: [take off]}
      examples:
        - zh: 他把外套脱下来，披在孩子身上。
          reading: Tā bǎ wàitào tuō xiàlai, pī zài háizi shēnshang.
          vi: Anh cởi áo khoác ra, choàng lên người đứa bé.
          en: He took off his coat and draped it over the child.
  relations: {related: [脱, 衣服]}
- headword: 敲键盘
  traditional: 敲鍵盤
  reading: qiāo jiàn pán
  sino_vietnamese: xao kiện bàn
  frequency_level: 4
  senses:
    - sense_key: tap_keyboard
      pos: phrase
      definitions:
        zh: 用手指按电脑的按键来打字。
        vi: Dùng ngón tay nhấn các phím máy tính để nhập chữ.
        en: To hit the keys of a computer with your fingers.
      equivalents: {vi: [gõ bàn phím], en: [type]}
      examples:
        - zh: 办公室里只听得见敲键盘的声音。
          reading: Bàngōngshì li zhǐ tīng de jiàn qiāo jiànpán de shēngyīn.
          vi: Trong văn phòng chỉ nghe thấy tiếng gõ bàn phím.
          en: The only thing you could hear in the office was the sound of typing.
  relations: {related: [敲, 电脑]}
- headword: 弄坏
  traditional: 弄壞
  reading: nòng huài
  sino_vietnamese: lộng hoại
  frequency_level: 3
  senses:
    - sense_key: damage
      pos: phrase
      definitions:
        zh: 使好好的东西不能再用。
        vi: Khiến một vật đang tốt không dùng được nữa.
        en: To cause something to stop working.
      equivalents: {vi: [làm hỏng, làm hư], en: [break, damage]}
      examples:
        - zh: 相机是我弄坏的，我来赔。
          reading: Xiàngjī shì wǒ nònghuài de, wǒ lái péi.
          vi: Máy ảnh là do tôi làm hỏng, để tôi đền.
          en: I'm the one who broke the camera, so I'll pay for it.
  relations: {related: [弄, 坏]}
- headword: 漏水
  traditional: 漏水
  reading: lòu shuǐ
  sino_vietnamese: lậu thủy
  frequency_level: 3
  senses:
    - sense_key: leak_water
      pos: phrase
      definitions:
        zh: 水从管子、屋顶等坏了的地方流出来。
        vi: Nước chảy ra từ chỗ hỏng của đường ống hay mái nhà.
        en: To let water through a damaged pipe, roof or container.
      equivalents: {vi: [rò nước, dột], en: [leak]}
      examples:
        - zh: 这个月水费这么高，是不是哪儿漏水了？
          reading: Zhège yuè shuǐfèi zhème gāo, shì bu shì nǎr lòushuǐ le?
          vi: Tháng này tiền nước cao thế, hay là bị rò nước ở đâu?
          en: The water bill is so high this month. Is something leaking?
  relations: {related: [漏, 水]}
- headword: 打破
  traditional: 打破
  reading: dǎ pò
  sino_vietnamese: đả phá
  frequency_level: 3
  senses:
    - sense_key: smash
      pos: phrase
      definitions:
        zh: 因为碰、摔或敲而使东西碎掉。
        vi: Va, đập hay đánh rơi khiến một vật tan ra.
        en: To make something shatter by hitting or dropping it.
      equivalents: {vi: [làm vỡ, đập vỡ], en: [break, smash]}
      examples:
        - zh: 消防员打破车窗，救出了司机。
          reading: Xiāofángyuán dǎpò chēchuāng, jiùchūle sījī.
          vi: Lính cứu hỏa đập vỡ kính xe, cứu được tài xế ra ngoài.
          en: The firefighters smashed the car window and got the driver out.
    - sense_key: end_state
      pos: phrase
      definitions:
        zh: 使原有的纪录或状态不再保持。
        vi: Làm cho một kỷ lục hay trạng thái không còn được giữ nữa.
        en: To put an end to a record or an existing state.
      equivalents: {vi: [phá, phá vỡ], en: [break]}
      examples:
        - zh: 孩子的笑声打破了沉默。
          reading: Háizi de xiàoshēng dǎpòle chénmò.
          vi: Tiếng cười của đứa trẻ phá vỡ sự im lặng.
          en: The child's laughter broke the silence.
  relations: {related: [打, 破]}
- headword: 断电
  traditional: 斷電
  reading: duàn diàn
  sino_vietnamese: đoạn điện
  frequency_level: 4
  senses:
    - sense_key: cut_power
      pos: phrase
      definitions:
        zh: 电的供应被切断。
        vi: Dòng điện cấp vào bị cắt đi.
        en: To have the supply of electricity stopped.
      equivalents: {vi: [ngắt điện, mất điện], en: [cut the power, shut off]}
      examples:
        - zh: 水烧开以后，水壶会自动断电。
          reading: Shuǐ shāokāi yǐhòu, shuǐhú huì zìdòng duàndiàn.
          vi: Nước sôi xong, ấm sẽ tự ngắt điện.
          en: The kettle shuts off automatically once the water boils.
  relations: {related: [断, 电]}
- headword: 堵住
  traditional: 堵住
  reading: dǔ zhù
  sino_vietnamese: đổ trú
  frequency_level: 4
  senses:
    - sense_key: block_off
      pos: phrase
      definitions:
        zh: 把洞口或通道完全挡上。
        vi: Che kín hẳn một cái lỗ hay một lối đi.
        en: To close an opening or passage completely.
      equivalents: {vi: [chặn, bịt kín], en: [block, plug]}
      examples:
        - zh: 谁的车把大门堵住了？
          reading: Shéi de chē bǎ dàmén dǔzhù le?
          vi: Xe của ai chặn mất cổng thế này?
          en: Whose car is blocking the gate?
  relations: {related: [堵]}
- headword: 家务活
  traditional: 家務活
  reading: jiā wù huó
  sino_vietnamese: gia vụ hoạt
  frequency_level: 4
  senses:
    - sense_key: household_chore
      pos: phrase
      definitions:
        zh: 口语里指家里一件件要动手干的事。
        vi: Cách nói khẩu ngữ chỉ từng việc chân tay phải làm trong nhà.
        en: A spoken word for the individual jobs that need doing at home.
      equivalents: {vi: [việc nhà, việc vặt trong nhà], en: [household chore]}
      examples:
        - zh: 所有家务活里，我最怕熨衣服。
          reading: Suǒyǒu jiāwùhuó li, wǒ zuì pà yùn yīfu.
          vi: Trong mọi việc nhà, tôi ngại nhất là ủi quần áo.
          en: Of all the household chores, I dread ironing the most.
  relations: {related: [家务, 活]}
- headword: 家里人
  traditional: 家裡人
  reading: jiā li rén
  sino_vietnamese: gia lý nhân
  frequency_level: 3
  senses:
    - sense_key: family_members
      pos: phrase
      definitions:
        zh: 口语里指同一个家庭的成员。
        vi: Cách nói thường ngày chỉ các thành viên trong một gia đình.
        en: An everyday way to refer to the members of one household.
      equivalents: {vi: [người nhà], en: [family, folks]}
      examples:
        - zh: 我跟家里人说方言，在外面说普通话。
          reading: Wǒ gēn jiālirén shuō fāngyán, zài wàimiàn shuō pǔtōnghuà.
          vi: Với người nhà tôi nói tiếng địa phương, ra ngoài thì nói tiếng phổ thông.
          en: I speak dialect with my family and Mandarin everywhere else.
  relations: {related: [家里, 人, 家人]}
- headword: 扫院子
  traditional: 掃院子
  reading: sǎo yuàn zi
  sino_vietnamese: tảo viện tử
  frequency_level: 4
  senses:
    - sense_key: sweep_yard
      pos: phrase
      definitions:
        zh: 用扫帚清除院子里的落叶和灰土。
        vi: Dùng chổi dọn lá rụng và bụi đất ngoài sân.
        en: To clear leaves and dirt from around a house with a broom.
      equivalents: {vi: [quét sân], en: [sweep the yard]}
      examples:
        - zh: 秋天落叶多，天天都得扫院子。
          reading: Qiūtiān luòyè duō, tiāntiān dōu děi sǎo yuànzi.
          vi: Mùa thu lá rụng nhiều, ngày nào cũng phải quét sân.
          en: So many leaves fall in autumn that we have to sweep the yard every day.
  relations: {related: [院子, 打扫]}
- headword: 员工宿舍
  traditional: 員工宿舍
  reading: yuán gōng sù shè
  sino_vietnamese: viên công túc xá
  frequency_level: 4
  senses:
    - sense_key: staff_housing
      pos: phrase
      definitions:
        zh: 公司或工厂给自己的员工准备的住处。
        vi: Chỗ ở do công ty hay nhà máy bố trí cho người lao động.
        en: Living quarters that a company or factory provides for its workers.
      equivalents: {vi: [ký túc xá nhân viên], en: [staff dormitory, employee housing]}
      examples:
        - zh: 从员工宿舍走到车间只要五分钟。
          reading: Cóng yuángōng sùshè zǒudào chējiān zhǐ yào wǔ fēnzhōng.
          vi: Từ ký túc xá nhân viên đi bộ đến xưởng chỉ mất năm phút.
          en: It's only a five-minute walk from the staff dormitory to the factory floor.
  relations: {related: [员工, 宿舍]}
- headword: 响
  traditional: 響
  reading: xiǎng
  sino_vietnamese: hưởng
  frequency_level: 3
  senses:
    - sense_key: make_sound
      pos: verb
      definitions:
        zh: 发出声音。
        vi: Phát ra tiếng.
        en: To give out a sound.
      equivalents: {vi: [reo, kêu, vang], en: [ring, sound]}
      examples:
        - zh: 你的手机响了半天了，怎么不接？
          reading: Nǐ de shǒujī xiǎngle bàntiān le, zěnme bù jiē?
          vi: Điện thoại của cậu reo nãy giờ, sao không nghe?
          en: Your phone has been ringing for ages. Why don't you answer it?
    - sense_key: loud
      pos: adjective
      definitions:
        zh: 声音很大。
        vi: Có âm thanh lớn.
        en: Making a lot of sound.
      equivalents: {vi: [to, vang], en: [loud]}
      examples:
        - zh: 电视开得太响，邻居都来敲门了。
          reading: Diànshì kāi de tài xiǎng, línjū dōu lái qiāo mén le.
          vi: Ti vi mở to quá, hàng xóm phải sang gõ cửa.
          en: The TV was so loud that the neighbors came knocking.
  relations:
    collocation: [闹钟响了]
    related: [声音, 吵]
- headword: 公寓
  traditional: 公寓
  reading: gōng yù
  sino_vietnamese: công ngụ
  frequency_level: 3
  senses:
    - sense_key: apartment
      pos: noun
      classifier: 套
      definitions:
        zh: 分成许多套住房的楼，也指其中的一套。
        vi: Tòa nhà chia thành nhiều nơi ở riêng, cũng chỉ một nơi ở trong đó.
        en: A building divided into separate homes, or one of those homes.
      equivalents: {vi: [căn hộ, chung cư], en: [apartment, apartment building]}
      examples:
        - zh: 她在公司附近租了一套小公寓。
          reading: Tā zài gōngsī fùjìn zūle yī tào xiǎo gōngyù.
          vi: Cô ấy thuê một căn hộ nhỏ gần công ty.
          en: She rented a small apartment near her office.
  relations:
    collocation: [学生公寓]
    related: [房子, 宿舍, 租]
- headword: 闹钟响了
  traditional: 鬧鐘響了
  reading: nào zhōng xiǎng le
  sino_vietnamese: náo chung hưởng liễu
  frequency_level: 4
  senses:
    - sense_key: alarm_went_off
      pos: phrase
      definitions:
        zh: 到了定好的时间，闹钟发出声音。
        vi: Đồng hồ đổ chuông khi đến giờ đã hẹn.
        en: The clock sounded at the time it was set for.
      equivalents: {vi: [chuông báo thức reo], en: [the alarm went off]}
      examples:
        - zh: 闹钟响了三遍，他还在睡。
          reading: Nàozhōng xiǎngle sān biàn, tā hái zài shuì.
          vi: Chuông báo thức reo ba lần rồi mà nó vẫn ngủ.
          en: The alarm has gone off three times and he's still asleep.
  relations:
    related: [响, 钟, 闹钟]
- headword: 学生公寓
  traditional: 學生公寓
  reading: xué sheng gōng yù
  sino_vietnamese: học sinh công ngụ
  frequency_level: 4
  senses:
    - sense_key: student_housing
      pos: phrase
      definitions:
        zh: 专门给学生住的楼。
        vi: Tòa nhà dành riêng cho sinh viên ở.
        en: A building set aside for students to live in.
      equivalents: {vi: [ký túc xá], en: [student housing]}
      examples:
        - zh: 学生公寓两人一间，带卫生间。
          reading: Xuésheng gōngyù liǎng rén yī jiān, dài wèishēngjiān.
          vi: Ký túc xá hai người một phòng, có nhà vệ sinh riêng.
          en: Student housing is two to a room, with a private bathroom.
  relations:
    related: [学生, 公寓]
- headword: 闹钟
  traditional: 鬧鐘
  reading: nào zhōng
  sino_vietnamese: náo chung
  frequency_level: 3
  senses:
    - sense_key: alarm_clock
      pos: noun
      classifier: 个
      definitions:
        zh: 到了定好的时间就会响的钟，也指手机上的这种功能。
        vi: Đồng hồ reo vào giờ đã hẹn; cũng chỉ chức năng ấy trên điện thoại.
        en: A clock that rings at a set time, or the same feature on a phone.
      equivalents: {vi: [đồng hồ báo thức, báo thức], en: [alarm clock, alarm]}
      examples:
        - zh: 明天要赶飞机，我定了三个闹钟。
          reading: Míngtiān yào gǎn fēijī, wǒ dìngle sān ge nàozhōng.
          vi: Mai phải kịp chuyến bay nên tôi đặt ba cái báo thức.
          en: I have a flight to catch tomorrow, so I've set three alarms.
  relations:
    collocation: [闹钟响了]
    related: [钟, 起床]
