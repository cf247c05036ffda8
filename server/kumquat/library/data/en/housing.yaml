- headword: neighborhood
  reading: ˈneɪbɚˌhʊd
  frequency_level: 3
  senses:
    - sense_key: area
      pos: noun
      definitions:
        en: A small part of a town where people live near each other.
        zh: 城镇里人们相邻居住的一片区域。
        vi: Một phần nhỏ của thành phố, nơi mọi người sống gần nhau.
      equivalents: {zh: [社区, 街区], vi: [khu phố, xóm]}
      examples:
        - en: Every kid in the neighborhood knows our dog.
          zh: 这一带的孩子都认识我家的狗。
          vi: Trẻ con trong xóm đứa nào cũng biết con chó nhà tôi.
  relations:
    collocation: [quiet neighborhood]
    related: [neighbor, area]
- headword: elevator
  reading: ˈɛləˌveɪtɚ
  frequency_level: 3
  senses:
    - sense_key: lift
      pos: noun
      definitions:
        en: A small moving room that carries people up and down in a building.
        zh: 在楼里上下运送人或货物的厢式设备。
        vi: Buồng chạy bằng điện đưa người lên xuống giữa các tầng nhà.
      equivalents: {zh: [电梯], vi: [thang máy]}
      examples:
        - en: Hold the elevator, please!
          zh: 麻烦等一下，别关电梯！
          vi: Giữ cửa thang máy giúp tôi với!
  relations:
    collocation: [take the elevator]
    related: [stairs, floor, lift]
- headword: garage
  reading: ɡəˈrɑʒ
  frequency_level: 3
  senses:
    - sense_key: car_storage
      pos: noun
      definitions:
        en: A building or room where cars are kept.
        zh: 用来停放汽车的房屋。
        vi: Gian nhà dùng để cất ô tô.
      equivalents: {zh: [车库], vi: [nhà để xe, ga ra]}
      examples:
        - en: Our garage is so full of boxes that the car stays outside.
          zh: 我家车库堆满了箱子，车只能停在外面。
          vi: Ga ra nhà tôi chất đầy thùng nên xe phải để ngoài.
    - sense_key: repair_shop
      pos: noun
      definitions:
        en: A business that fixes cars.
        zh: 修理汽车的店铺。
        vi: Cơ sở nhận sửa chữa ô tô.
      equivalents: {zh: [汽车修理厂], vi: [xưởng sửa xe, ga ra]}
      examples:
        - en: The garage says the brakes need replacing.
          zh: 修理厂说刹车得换了。
          vi: Bên ga ra bảo phải thay phanh.
  relations:
    collocation: [parking garage]
    related: [car, yard]
- headword: yard
  reading: jɑrd
  frequency_level: 3
  senses:
    - sense_key: ground_by_house
      pos: noun
      definitions:
        en: The open ground next to a house, often with grass.
        zh: 房子前后的空地，常种有草。
        vi: Khoảng đất trống cạnh nhà, thường có cỏ.
      equivalents: {zh: [院子], vi: [sân]}
      examples:
        - en: The chickens run loose in the yard all day.
          zh: 鸡整天在院子里到处跑。
          vi: Đàn gà chạy rông ngoài sân cả ngày.
    - sense_key: unit
      pos: noun
      definitions:
        en: A unit of length equal to three feet, a little less than a meter.
        zh: 长度单位，等于三英尺，略短于一米。
        vi: Đơn vị đo chiều dài bằng ba foot, ngắn hơn một mét một chút.
      equivalents: {zh: [码], vi: [thước Anh]}
      examples:
        - en: You'll need three yards of cloth for this dress.
          zh: 做这条连衣裙需要三码布。
          vi: May chiếc váy này cần ba thước Anh vải.
  relations:
    collocation: [front yard]
    related: [garden, gate]
- headword: gate
  reading: ɡeɪt
  frequency_level: 3
  senses:
    - sense_key: outside_door
      pos: noun
      definitions:
        en: A door in a fence or an outside wall.
        zh: 围墙或栅栏上的门。
        vi: Cửa ra vào ở hàng rào hay tường bao.
      equivalents: {zh: [大门], vi: [cổng]}
      examples:
        - en: Shut the gate so the goats don't get out.
          zh: 把大门关上，别让羊跑出去。
          vi: Đóng cổng lại kẻo dê chạy ra ngoài.
    - sense_key: airport
      pos: noun
      definitions:
        en: The place in an airport where you get on your plane.
        zh: 机场里乘客上飞机的出入口。
        vi: Lối trong sân bay để hành khách lên máy bay.
      equivalents: {zh: [登机口], vi: [cửa ra máy bay]}
      examples:
        - en: The flight to Taipei leaves from gate nine.
          zh: 飞往台北的航班在九号登机口登机。
          vi: Chuyến bay đi Đài Bắc khởi hành ở cửa số chín.
  relations:
    collocation: [school gate]
    related: [door, entrance]
- headword: ceiling
  reading: ˈsilɪŋ
  frequency_level: 3
  senses:
    - sense_key: room_top
      pos: noun
      definitions:
        en: The surface above your head inside a room.
        zh: 房间内部头顶上的那一面。
        vi: Mặt phía trên cùng ở bên trong căn phòng.
      equivalents: {zh: [天花板], vi: [trần nhà]}
      examples:
        - en: The balloon floated up to the ceiling.
          zh: 气球飘到天花板上去了。
          vi: Quả bóng bay lên tận trần nhà.
  relations:
    collocation: [ceiling fan]
    antonym: [floor]
    related: [roof, wall]
- headword: shelf
  reading: ʃɛlf
  frequency_level: 3
  senses:
    - sense_key: board
      pos: noun
      definitions:
        en: A flat board on a wall or in a cabinet for keeping things on.
        zh: 装在墙上或柜子里、用来放东西的平板。
        vi: Tấm phẳng gắn trên tường hay trong tủ để đặt đồ.
      equivalents: {zh: [架子, 搁板], vi: [kệ, giá]}
      examples:
        - en: The shelf is bending under all those dictionaries.
          zh: 架子都被那些词典压弯了。
          vi: Cái kệ võng xuống vì đống từ điển.
  relations:
    collocation: [top shelf]
    related: [drawer, closet, book]
- headword: drawer
  reading: drɔr
  frequency_level: 3
  senses:
    - sense_key: sliding_box
      pos: noun
      definitions:
        en: A box-shaped part of a desk or cabinet that slides in and out.
        zh: 桌子或柜子里可以拉出、推进的匣子。
        vi: Phần hình hộp của bàn hay tủ, kéo ra đẩy vào được.
      equivalents: {zh: [抽屉], vi: [ngăn kéo]}
      examples:
        - en: Something is stuck, and the drawer won't close.
          zh: 有东西卡住了，抽屉关不上。
          vi: Có cái gì kẹt nên ngăn kéo không đóng được.
  relations:
    collocation: [desk drawer]
    related: [shelf, desk]
- headword: closet
  reading: ˈklɑzət
  frequency_level: 3
  senses:
    - sense_key: storage
      pos: noun
      definitions:
        en: A space with a door, built into a wall, for storing clothes or other things.
        zh: 嵌在墙里、有门、用来放衣物等的空间。
        vi: Khoang có cửa, nằm âm trong tường, để cất quần áo hay đồ đạc.
      equivalents: {zh: [衣橱, 壁橱], vi: [tủ quần áo, tủ âm tường]}
      examples:
        - en: My closet is full, but I have nothing to wear.
          zh: 衣橱塞得满满的，可我还是没衣服穿。
          vi: Tủ quần áo chật ních mà tôi vẫn chẳng có gì để mặc.
  relations:
    collocation: [walk-in closet]
    related: [clothes, drawer]
- headword: curtain
  reading: ˈkɝtən
  frequency_level: 3
  senses:
    - sense_key: window_cloth
      pos: noun
      definitions:
        en: A hanging cloth that can be pulled across a window or other opening.
        zh: 挂在窗户等处、可以拉动遮挡的布。
        vi: Tấm vải treo, kéo qua lại được để che cửa.
      equivalents: {zh: [窗帘, 帘子], vi: [rèm, màn cửa]}
      examples:
        - en: These thick curtains keep the bedroom dark until noon.
          zh: 有这些厚窗帘，卧室到中午都是暗的。
          vi: Nhờ bộ rèm dày này mà đến trưa phòng ngủ vẫn tối.
    - sense_key: stage_cloth
      pos: noun
      definitions:
        en: The large cloth that hides a theater stage from the audience.
        zh: 剧场里把舞台和观众隔开的大块布。
        vi: Tấm vải lớn che sân khấu khỏi khán giả.
      equivalents: {zh: [幕, 幕布], vi: [màn sân khấu]}
      examples:
        - en: The audience went quiet as the curtain rose.
          zh: 大幕升起，观众安静了下来。
          vi: Màn vừa kéo lên, khán giả im phăng phắc.
  relations:
    collocation: [draw the curtains]
    related: [window, hang]
- headword: carpet
  reading: ˈkɑrpət
  frequency_level: 3
  senses:
    - sense_key: floor_covering
      pos: noun
      definitions:
        en: A thick, soft material that covers a floor.
        zh: 铺在地面上的厚而软的织物。
        vi: Tấm dệt dày và mềm dùng để trải sàn.
      equivalents: {zh: [地毯], vi: [thảm]}
      examples:
        - en: How do you get chewing gum out of a carpet?
          zh: 地毯上的口香糖怎么弄掉？
          vi: Làm sao gỡ được kẹo cao su dính trên thảm?
  relations:
    collocation: [red carpet]
    related: [floor, living room]
- headword: blanket
  reading: ˈblæŋkət
  frequency_level: 3
  senses:
    - sense_key: bed_cover
      pos: noun
      definitions:
        en: A thick cloth that you put over yourself to keep warm.
        zh: 盖在身上保暖的厚织物。
        vi: Tấm vải dày đắp lên người cho ấm.
      equivalents: {zh: [毯子], vi: [chăn, mền]}
      examples:
        - en: The baby kicks off her blanket every night.
          zh: 宝宝每天晚上都把毯子踢开。
          vi: Đêm nào em bé cũng đạp tung chăn.
  relations:
    collocation: [electric blanket]
    related: [pillow, sheet, bed]
- headword: pillow
  reading: ˈpɪloʊ
  frequency_level: 3
  senses:
    - sense_key: head_rest
      pos: noun
      definitions:
        en: A soft, filled bag that you rest your head on in bed.
        zh: 睡觉时垫在头下的柔软用品。
        vi: Vật mềm dùng để kê đầu khi nằm.
      equivalents: {zh: [枕头], vi: [gối]}
      examples:
        - en: The hotel pillow was too high for my neck.
          zh: 酒店的枕头太高了，我脖子不舒服。
          vi: Gối khách sạn cao quá làm tôi mỏi cổ.
  relations:
    collocation: [pillow fight]
    related: [blanket, bed]
- headword: sheet
  reading: ʃit
  frequency_level: 3
  senses:
    - sense_key: bed_cloth
      pos: noun
      definitions:
        en: A large, thin cloth that covers a bed.
        zh: 铺在床上的大块薄布。
        vi: Tấm vải rộng và mỏng phủ lên giường.
      equivalents: {zh: [床单], vi: [ga trải giường]}
      examples:
        - en: I love the smell of sheets dried in the sun.
          zh: 我喜欢床单晒过太阳的味道。
          vi: Tôi thích mùi ga giường vừa phơi nắng.
    - sense_key: flat_piece
      pos: noun
      definitions:
        en: A thin, flat piece of paper, metal or other material.
        zh: 纸、金属等薄而平的一片。
        vi: Một miếng mỏng và phẳng bằng giấy, kim loại hay vật liệu khác.
      equivalents: {zh: [张, 片], vi: [tờ, tấm]}
      examples:
        - en: She folded a sheet of paper into a crane.
          zh: 她把一张纸折成了纸鹤。
          vi: Cô bé gấp một tờ giấy thành con hạc.
  relations:
    collocation: [change the sheets, answer sheet]
    related: [blanket, paper]
- headword: soap
  reading: soʊp
  frequency_level: 3
  senses:
    - sense_key: cleaner
      pos: noun
      definitions:
        en: A solid or liquid that makes bubbles with water and is used for washing.
        zh: 遇水起泡、用来去污的固体或液体用品。
        vi: Chất rắn hoặc lỏng tạo bọt khi gặp nước, dùng để tắm rửa, giặt giũ.
      equivalents: {zh: [肥皂, 香皂], vi: [xà phòng, xà bông]}
      examples:
        - en: Ow, I got soap in my eyes!
          zh: 哎呀，肥皂水进我眼睛里了！
          vi: Ối, xà phòng vào mắt con rồi!
  relations:
    collocation: [dish soap, bar of soap]
    related: [wash, shower]
- headword: brush
  reading: brʌʃ
  frequency_level: 3
  senses:
    - sense_key: tool
      pos: noun
      definitions:
        en: A tool with many hairs on a handle, used for cleaning, painting or making hair neat.
        zh: 柄上装有许多毛的用具，用来清洁、涂画或梳头。
        vi: Dụng cụ có nhiều sợi lông gắn vào cán, dùng để cọ rửa, sơn vẽ hay chải tóc.
      equivalents: {zh: [刷子, 画笔], vi: [bàn chải, cọ]}
      examples:
        - en: Scrub the clams with a stiff brush.
          zh: 用硬刷子把蛤蜊刷干净。
          vi: Dùng bàn chải cứng cọ sạch vỏ nghêu.
    - sense_key: use_brush
      pos: verb
      definitions:
        en: To clean or smooth something using a tool with stiff hairs.
        zh: 用带毛的用具把东西弄干净或理顺。
        vi: Dùng bàn chải hay lược làm cho sạch hoặc cho mượt.
      equivalents: {zh: [刷, 梳], vi: [chải, đánh]}
      examples:
        - en: Sit still while I brush your hair.
          zh: 坐好别动，我给你梳头。
          vi: Ngồi yên để mẹ chải tóc cho nào.
  relations:
    collocation: [brush your teeth]
    related: [toothbrush, paint]
- headword: toothbrush
  reading: ˈtuθˌbrʌʃ
  frequency_level: 3
  senses:
    - sense_key: dental_brush
      pos: noun
      definitions:
        en: A small brush with a long handle for cleaning your teeth.
        zh: 清洁牙齿用的长柄小刷子。
        vi: Loại bàn chải nhỏ cán dài dùng để làm sạch răng.
      equivalents: {zh: [牙刷], vi: [bàn chải đánh răng]}
      examples:
        - en: Wait, the green toothbrush is mine!
          zh: 等等，绿色的牙刷是我的！
          vi: Khoan, cái bàn chải xanh lá là của anh mà!
  relations:
    collocation: [electric toothbrush]
    related: [tooth, brush]
- headword: laundry
  reading: ˈlɔndri
  frequency_level: 3
  senses:
    - sense_key: clothes
      pos: noun
      definitions:
        en: Clothes and sheets that need washing or have just been washed.
        zh: 需要洗或刚洗好的衣服、床单等。
        vi: Quần áo, chăn ga cần giặt hoặc vừa giặt xong.
      equivalents: {zh: [要洗的衣物, 洗好的衣物], vi: [đồ giặt, quần áo giặt]}
      examples:
        - en: Help me bring in the laundry before it gets wet.
          zh: 快帮我把衣服收进来，别淋湿了。
          vi: Rút quần áo vào giúp mẹ kẻo ướt hết.
    - sense_key: business
      pos: noun
      definitions:
        en: A business or room where clothes are washed.
        zh: 专门洗衣服的店铺或房间。
        vi: Cửa hàng hay căn phòng chuyên để giặt quần áo.
      equivalents: {zh: [洗衣店, 洗衣房], vi: [tiệm giặt, phòng giặt]}
      examples:
        - en: The laundry next to the hostel charges by the kilo.
          zh: 旅舍旁边的洗衣店按公斤收费。
          vi: Tiệm giặt cạnh nhà trọ tính tiền theo cân.
  relations:
    collocation: [do the laundry]
    related: [wash, clothes, washing machine]
- headword: trash
  reading: træʃ
  frequency_level: 3
  senses:
    - sense_key: waste
      pos: noun
      definitions:
        en: Things that are thrown away because nobody wants them.
        zh: 没有用而被扔掉的东西。
        vi: Những thứ bị vứt đi vì không còn cần nữa.
      equivalents: {zh: [垃圾], vi: [rác]}
      examples:
        - en: Volunteers collected forty bags of trash from the riverbank.
          zh: 志愿者在河岸上捡了四十袋垃圾。
          vi: Các tình nguyện viên nhặt được bốn mươi túi rác ven sông.
    - sense_key: container
      pos: noun
      definitions:
        en: The container where you put things that you throw away.
        zh: 用来装废弃物的容器。
        vi: Đồ đựng những thứ bỏ đi.
      equivalents: {zh: [垃圾桶], vi: [thùng rác]}
      examples:
        - en: I think I threw the receipt in the trash.
          zh: 我好像把收据扔进垃圾桶了。
          vi: Hình như tôi vứt hóa đơn vào thùng rác rồi.
  relations:
    collocation: [take out the trash, trash can]
    synonym: [waste]
    related: [throw away]
- headword: mess
  reading: mɛs
  frequency_level: 3
  senses:
    - sense_key: untidy_state
      pos: noun
      definitions:
        en: A state in which things are dirty or lying everywhere.
        zh: 东西又脏又没有条理的状态。
        vi: Tình trạng đồ đạc bẩn hoặc vứt lung tung.
      equivalents: {zh: [脏乱, 乱七八糟], vi: [sự bừa bộn, mớ lộn xộn]}
      examples:
        - en: Sorry about the mess. We're still unpacking.
          zh: 不好意思，家里很乱，行李还没收拾完。
          vi: Xin lỗi vì nhà bừa bộn, bọn mình vẫn đang dỡ đồ.
    - sense_key: bad_situation
      pos: noun
      definitions:
        en: A situation that is full of problems.
        zh: 问题很多、难以收拾的局面。
        vi: Tình thế có nhiều vấn đề, khó gỡ.
      equivalents: {zh: [烂摊子, 困境], vi: [mớ rắc rối]}
      examples:
        - en: One little lie got him into this mess.
          zh: 就因为一个小小的谎言，他才陷入了这种困境。
          vi: Chỉ vì một lời nói dối nhỏ mà anh ta vướng vào mớ rắc rối này.
  relations:
    collocation: [make a mess, mess up]
    related: [dirty, tidy]
- headword: tidy
  reading: ˈtaɪdi
  frequency_level: 3
  senses:
    - sense_key: neat
      pos: adjective
      definitions:
        en: With everything in its right place.
        zh: 东西都放在该放的地方，很有条理。
        vi: Mọi thứ đều được để đúng chỗ.
      equivalents: {zh: [整洁, 整齐], vi: [gọn gàng, ngăn nắp]}
      examples:
        - en: It's hard to keep the house tidy with a toddler around.
          zh: 家里有个刚会走路的孩子，很难保持整洁。
          vi: Nhà có trẻ chập chững thì khó mà giữ cho gọn gàng.
    - sense_key: make_neat
      pos: verb
      definitions:
        en: To put things back where they belong.
        zh: 把东西放回原处，使有条理。
        vi: Xếp đồ đạc lại cho đúng chỗ.
      equivalents: {zh: [收拾, 整理], vi: [dọn, dọn dẹp]}
      examples:
        - en: I tidy my desk every Friday before going home.
          zh: 我每周五下班前都会整理办公桌。
          vi: Thứ Sáu nào tôi cũng dọn bàn làm việc rồi mới về.
  relations:
    collocation: [tidy up]
    related: [clean, mess]
- headword: sweep
  reading: swip
  frequency_level: 3
  senses:
    - sense_key: clean_with_broom
      pos: verb
      definitions:
        en: To clear dirt from the floor or ground with a broom.
        zh: 用扫帚清除地上的灰尘和脏东西。
        vi: Dùng chổi đưa bụi rác ra khỏi sàn hay mặt đất.
      equivalents: {zh: [扫, 打扫], vi: [quét]}
      examples:
        - en: A young monk was sweeping the temple steps.
          zh: 一个小和尚正在扫寺庙的台阶。
          vi: Một chú tiểu đang quét bậc thềm chùa.
    - sense_key: carry_away
      pos: verb
      definitions:
        en: To move or carry something quickly and with great force.
        zh: 迅速而猛烈地经过或把东西带走。
        vi: Tràn qua hoặc lôi vật gì đi rất nhanh và mạnh.
      equivalents: {zh: [冲走, 席卷], vi: [cuốn, quét qua]}
      examples:
        - en: The flood swept away the bamboo bridge.
          zh: 洪水把竹桥冲走了。
          vi: Nước lũ cuốn trôi cây cầu tre.
  relations:
    collocation: [sweep the floor]
    related: [wipe, clean]
- headword: wipe
  reading: waɪp
  frequency_level: 3
  senses:
    - sense_key: rub_clean
      pos: verb
      definitions:
        en: To rub a surface with a cloth or your hand to remove dirt or liquid.
        zh: 用布或手抹去表面的脏东西或水。
        vi: Dùng khăn hay tay xoa lên bề mặt cho sạch hoặc khô.
      equivalents: {zh: [擦], vi: [lau, chùi]}
      examples:
        - en: He stopped to wipe the sweat from his forehead.
          zh: 他停下来擦了擦额头上的汗。
          vi: Anh ấy dừng lại lau mồ hôi trên trán.
    - sense_key: wet_cloth
      pos: noun
      definitions:
        en: A small wet cloth that is used once for cleaning.
        zh: 用一次就扔的湿润清洁纸巾。
        vi: Miếng khăn ẩm nhỏ, dùng lau một lần rồi bỏ.
      equivalents: {zh: [湿巾], vi: [khăn ướt]}
      examples:
        - en: Do you have a wipe? My hands are sticky.
          zh: 你有湿巾吗？我的手黏糊糊的。
          vi: Cậu có khăn ướt không? Tay tớ dính quá.
  relations:
    collocation: [wipe the table]
    related: [clean, towel, sweep]
- headword: hang
  reading: hæŋ
  frequency_level: 2
  senses:
    - sense_key: attach_above
      pos: verb
      definitions:
        en: To fix something at the top so that the lower part is free, or to be fixed in this way.
        zh: 把东西的上端固定，让下面悬空，也指处于这种状态。
        vi: Mắc phần trên của vật vào đâu đó, để phần dưới buông xuống.
      equivalents: {zh: [挂, 悬挂], vi: [treo]}
      examples:
        - en: Where should we hang the wedding photo?
          zh: 结婚照挂在哪儿好呢？
          vi: Mình treo ảnh cưới ở đâu đây?
    - sense_key: spend_time
      pos: verb
      definitions:
        en: Used informally, often with "around" or "out", to mean stay somewhere without doing much.
        zh: 口语中常与 around 或 out 连用，指在某处闲待着。
        vi: Dùng trong khẩu ngữ, thường với "around" hoặc "out", nghĩa là ở đâu đó mà không làm gì mấy.
      equivalents: {zh: [闲待, 闲逛], vi: [la cà, quanh quẩn]}
      examples:
        - en: A few fans were hanging around outside the stadium.
          zh: 几个球迷在体育场外面闲逛。
          vi: Vài cổ động viên còn quanh quẩn bên ngoài sân vận động.
  relations:
    collocation: [hang up, hang out]
    related: [wall, closet]
- headword: lock
  reading: lɑk
  frequency_level: 2
  senses:
    - sense_key: secure
      pos: verb
      definitions:
        en: To close something with a key or code so that others cannot open or use it.
        zh: 用钥匙或密码关住，使别人不能打开或使用。
        vi: Đóng lại bằng chìa hay mã số để người khác không mở, không dùng được.
      equivalents: {zh: [锁, 锁上], vi: [khóa]}
      examples:
        - en: I locked my bike to the fence.
          zh: 我把自行车锁在栅栏上了。
          vi: Tôi khóa xe đạp vào hàng rào.
    - sense_key: device
      pos: noun
      definitions:
        en: A device that keeps a door or box shut until it is opened with a key or code.
        zh: 装在门、箱子等上面，要用钥匙或密码才能打开的装置。
        vi: Bộ phận giữ cửa hay hòm đóng chặt, phải có chìa hoặc mã mới mở được.
      equivalents: {zh: [锁], vi: [ổ khóa]}
      examples:
        - en: The key snapped off in the lock.
          zh: 钥匙断在锁里了。
          vi: Chìa bị gãy trong ổ khóa.
  relations:
    collocation: [lock the door, locked out]
    related: [key, close]
- headword: knock
  reading: nɑk
  frequency_level: 3
  senses:
    - sense_key: hit_door
      pos: verb
      definitions:
        en: To hit a door with your hand so that people inside know you are there.
        zh: 用手叩门，让里面的人知道有人来了。
        vi: Dùng tay đập nhẹ vào cửa để người bên trong biết mình đến.
      equivalents: {zh: [敲, 敲门], vi: [gõ, gõ cửa]}
      examples:
        - en: Please knock before you come into my room.
          zh: 进我房间之前请先敲门。
          vi: Trước khi vào phòng chị thì nhớ gõ cửa nhé.
    - sense_key: hit_and_move
      pos: verb
      definitions:
        en: To hit something, often by accident, so that it moves or falls.
        zh: 撞到某物，使它移动或掉落，多指不小心。
        vi: Va vào vật gì làm nó xê dịch hay rơi, thường do vô ý.
      equivalents: {zh: [碰, 撞], vi: [va, hất]}
      examples:
        - en: The cat knocked my phone off the table.
          zh: 猫把我的手机从桌上碰掉了。
          vi: Con mèo hất điện thoại của tôi rơi khỏi bàn.
    - sense_key: sound
      pos: noun
      definitions:
        en: The sound of someone hitting a door or other hard surface.
        zh: 叩击门或其他硬物发出的声音。
        vi: Âm thanh khi có người đập vào cửa hay mặt cứng.
      equivalents: {zh: [敲门声], vi: [tiếng gõ]}
      examples:
        - en: Was that a knock, or just the wind?
          zh: 那是敲门声，还是风声？
          vi: Tiếng gõ cửa hay chỉ là gió nhỉ?
  relations:
    collocation: [knock over]
    related: [door, hit, bell]
- headword: ring
  reading: rɪŋ
  frequency_level: 2
  senses:
    - sense_key: make_sound
      pos: verb
      definitions:
        en: To make the sound of a bell, or to cause a bell to sound.
        zh: 铃、电话等发出声音，或使铃发声。
        vi: Chuông hay điện thoại phát ra tiếng, hoặc làm cho chuông kêu.
      equivalents: {zh: [响, 按铃], vi: [reo, đổ chuông, rung chuông]}
      examples:
        - en: Someone's phone rang in the middle of the exam.
          zh: 考试考到一半，有人的手机响了。
          vi: Đang giữa giờ thi thì điện thoại của ai đó đổ chuông.
    - sense_key: jewelry
      pos: noun
      definitions:
        en: A small circle of metal worn on a finger.
        zh: 戴在手指上的环形首饰。
        vi: Vòng kim loại nhỏ đeo ở ngón tay.
      equivalents: {zh: [戒指], vi: [nhẫn]}
      examples:
        - en: This jade ring belonged to my grandmother.
          zh: 这枚玉戒指原来是我奶奶的。
          vi: Chiếc nhẫn ngọc này ngày trước là của bà tôi.
    - sense_key: circle
      pos: noun
      definitions:
        en: Something in the shape of a circle.
        zh: 形状是圆圈的东西。
        vi: Vật hay vết có hình tròn, rỗng ở giữa.
      equivalents: {zh: [圈, 环], vi: [vòng, vòng tròn]}
      examples:
        - en: The wet glass left a ring on the table.
          zh: 湿杯子在桌上留下了一圈印子。
          vi: Cái cốc ướt để lại một vòng nước trên bàn.
    - sense_key: phone
      pos: verb
      definitions:
        en: (British) To make a phone call to someone.
        zh: （英式）通过电话联系某人。
        vi: (Anh) Liên lạc với ai bằng điện thoại.
      equivalents: {zh: [打电话], vi: [gọi điện]}
      examples:
        - en: I'll ring the restaurant and tell them we're running late.
          zh: 我给餐厅打个电话，说我们会晚点儿到。
          vi: Để anh gọi điện báo nhà hàng là mình đến muộn.
  relations:
    collocation: [ring the bell, ring finger]
    related: [bell, phone]
- headword: bell
  reading: bɛl
  frequency_level: 3
  senses:
    - sense_key: metal_object
      pos: noun
      definitions:
        en: A hollow metal object that makes a clear sound when it is hit or shaken.
        zh: 敲击或摇动时发出清脆声音的中空金属器物。
        vi: Vật rỗng bằng kim loại, phát ra tiếng vang khi gõ hay lắc.
      equivalents: {zh: [铃铛, 钟], vi: [chuông]}
      examples:
        - en: Each cow wears a bell around its neck.
          zh: 每头牛的脖子上都挂着一个铃铛。
          vi: Con bò nào cũng đeo một cái chuông ở cổ.
    - sense_key: electric_signal
      pos: noun
      definitions:
        en: An electric device that rings as a signal, at a door or in a school.
        zh: 装在门口或学校里、发声作为信号的电动装置。
        vi: Thiết bị điện kêu lên để báo hiệu, gắn ở cửa hay trong trường học.
      equivalents: {zh: [铃, 门铃], vi: [chuông, chuông cửa]}
      examples:
        - en: Nobody leaves the classroom before the bell.
          zh: 下课铃响之前，谁也不许离开教室。
          vi: Chưa có chuông thì không ai được ra khỏi lớp.
  relations:
    collocation: [ring the bell]
    related: [ring, alarm]
- headword: alarm
  reading: əˈlɑrm
  frequency_level: 3
  senses:
    - sense_key: wake_signal
      pos: noun
      definitions:
        en: A sound that a clock or phone makes at a chosen time to wake or remind you.
        zh: 钟或手机在设定的时间发出的叫醒或提醒的声音。
        vi: Tiếng kêu của đồng hồ hay điện thoại vào giờ đã hẹn để đánh thức hoặc nhắc việc.
      equivalents: {zh: [闹钟, 闹铃], vi: [báo thức]}
      examples:
        - en: I slept right through my alarm this morning.
          zh: 今天早上闹钟响了我都没醒。
          vi: Sáng nay báo thức kêu mà tôi vẫn ngủ say.
    - sense_key: warning_device
      pos: noun
      definitions:
        en: A device that makes a loud noise to warn of danger.
        zh: 有危险时发出响声提醒人的装置。
        vi: Thiết bị phát tiếng kêu lớn khi có nguy hiểm.
      equivalents: {zh: [警报, 报警器], vi: [chuông báo động, còi báo động]}
      examples:
        - en: The thunder set off every car alarm on the street.
          zh: 雷声把街上所有汽车的警报都震响了。
          vi: Tiếng sấm làm còi báo động của ô tô cả phố kêu inh ỏi.
  relations:
    collocation: [set an alarm, fire alarm, alarm clock]
    related: [bell, wake up]
- headword: battery
  reading: ˈbætɚi
  frequency_level: 3
  senses:
    - sense_key: power_cell
      pos: noun
      definitions:
        en: An object that stores electricity for a phone, toy, car or other machine.
        zh: 为手机、玩具、汽车等储存和提供电力的装置。
        vi: Vật trữ điện để chạy điện thoại, đồ chơi, ô tô hay máy móc khác.
      equivalents: {zh: [电池], vi: [pin, ắc quy]}
      examples:
        - en: The remote takes two small batteries.
          zh: 这个遥控器要装两节小电池。
          vi: Cái điều khiển này dùng hai viên pin nhỏ.
  relations:
    collocation: [charge the battery, low battery]
    related: [charge, power]
- headword: charge
  reading: tʃɑrdʒ
  frequency_level: 2
  senses:
    - sense_key: ask_price
      pos: verb
      definitions:
        en: To ask an amount of money for goods or a service.
        zh: 为商品或服务向人要一定数额的钱。
        vi: Yêu cầu trả một khoản tiền cho hàng hóa hay dịch vụ.
      equivalents: {zh: [收费, 要价], vi: [tính tiền, tính phí]}
      examples:
        - en: How much do you charge to shorten pants?
          zh: 把裤子改短收多少钱？
          vi: Lên gấu quần chị lấy bao nhiêu?
    - sense_key: add_electricity
      pos: verb
      definitions:
        en: To put electricity into a battery.
        zh: 给电池补充电能。
        vi: Nạp điện vào pin.
      equivalents: {zh: [充电], vi: [sạc]}
      examples:
        - en: Is there somewhere I can charge my laptop?
          zh: 有地方可以给我的笔记本电脑充电吗？
          vi: Có chỗ nào cho tôi sạc máy tính không?
    - sense_key: fee
      pos: noun
      definitions:
        en: The money that you must pay for a service.
        zh: 使用某项服务需要付的钱。
        vi: Khoản tiền phải trả cho một dịch vụ.
      equivalents: {zh: [费用], vi: [phí, khoản phí]}
      examples:
        - en: I don't recognize this charge on my phone bill.
          zh: 话费账单上这笔费用我没印象。
          vi: Tôi không biết khoản phí này trong hóa đơn điện thoại là gì.
    - sense_key: responsibility
      pos: noun
      definitions:
        en: Control of, and responsibility for, a group or task.
        zh: 对某个团队或事务的管理权和责任。
        vi: Quyền điều hành và trách nhiệm đối với một nhóm hay công việc.
      equivalents: {zh: [负责, 掌管], vi: [phụ trách]}
      examples:
        - en: My sister took charge of the shop when Dad got sick.
          zh: 爸爸病了以后，店就由姐姐掌管了。
          vi: Khi bố ốm, chị tôi đứng ra phụ trách cửa hàng.
    - sense_key: accuse
      pos: verb
      definitions:
        en: To say officially that someone has committed a crime.
        zh: 正式指称某人犯了罪。
        vi: Chính thức cáo buộc rằng ai đó đã phạm pháp.
      equivalents: {zh: [指控], vi: [buộc tội]}
      examples:
        - en: Two men were charged with stealing the statue.
          zh: 两名男子被指控盗窃那尊雕像。
          vi: Hai người đàn ông bị buộc tội trộm bức tượng.
  relations:
    collocation: [charge the battery, in charge, extra charge]
    related: [fee, cost, battery]
- headword: electricity
  reading: ɪˌlɛkˈtrɪsəti
  frequency_level: 3
  senses:
    - sense_key: energy
      pos: noun
      definitions:
        en: The energy that travels through wires and makes lights and machines work.
        zh: 通过电线输送、使灯和机器工作的能量。
        vi: Dạng năng lượng truyền qua dây dẫn, làm đèn sáng và máy chạy.
      equivalents: {zh: [电, 电力], vi: [điện]}
      examples:
        - en: That old air conditioner uses a lot of electricity.
          zh: 那台旧空调很费电。
          vi: Cái điều hòa cũ đó tốn điện lắm.
  relations:
    collocation: [electricity bill]
    synonym: [power]
    related: [gas, energy]
- headword: gas
  reading: ɡæs
  frequency_level: 2
  senses:
    - sense_key: car_fuel
      pos: noun
      definitions:
        en: The liquid fuel for cars and motorcycles, short for "gasoline".
        zh: 汽车和摩托车用的液体燃料，是 gasoline 的简称。
        vi: Nhiên liệu lỏng cho ô tô, xe máy, là cách nói tắt của "gasoline".
      equivalents: {zh: [汽油], vi: [xăng]}
      examples:
        - en: Do we have enough gas to get over the pass?
          zh: 我们的油够翻过这个山口吗？
          vi: Mình còn đủ xăng để qua đèo không?
    - sense_key: cooking_fuel
      pos: noun
      definitions:
        en: An invisible fuel, supplied in pipes or tanks, that is burned for cooking and heating.
        zh: 做饭、取暖用的气体燃料。
        vi: Chất đốt ở thể khí dùng để đun nấu và sưởi ấm.
      equivalents: {zh: [燃气, 煤气], vi: [ga, khí đốt]}
      examples:
        - en: If you smell gas, don't light a match.
          zh: 闻到煤气味儿千万别划火柴。
          vi: Ngửi thấy mùi ga thì đừng quẹt diêm.
    - sense_key: state_of_matter
      pos: noun
      definitions:
        en: Any substance like air that is neither solid nor liquid.
        zh: 像空气那样，既不是固体也不是液体的物质。
        vi: Chất giống không khí, không ở thể rắn hay thể lỏng.
      equivalents: {zh: [气体], vi: [khí, chất khí]}
      examples:
        - en: These balloons are filled with a gas lighter than air.
          zh: 这些气球里充的是一种比空气轻的气体。
          vi: Những quả bóng này được bơm một loại khí nhẹ hơn không khí.
  relations:
    collocation: [gas station, gas stove]
    related: [oil, electricity]
- headword: power
  reading: ˈpaʊɚ
  frequency_level: 2
  senses:
    - sense_key: control
      pos: noun
      definitions:
        en: The ability or right to control people and events.
        zh: 支配他人或决定事情的能力或资格。
        vi: Khả năng hay tư cách điều khiển người khác và quyết định sự việc.
      equivalents: {zh: [权力], vi: [quyền lực, quyền]}
      examples:
        - en: The young king had very little real power.
          zh: 年轻的国王几乎没有实权。
          vi: Vị vua trẻ hầu như không có thực quyền.
    - sense_key: electricity
      pos: noun
      definitions:
        en: Energy, especially electricity, that makes machines work.
        zh: 使机器运转的能源，尤指电。
        vi: Năng lượng làm máy móc hoạt động, nhất là điện.
      equivalents: {zh: [电, 电力], vi: [điện, năng lượng]}
      examples:
        - en: The whole street cheered when the power came back on.
          zh: 来电的时候，整条街都欢呼起来。
          vi: Có điện lại, cả phố reo lên.
    - sense_key: strength
      pos: noun
      definitions:
        en: Great force, or the ability to have a strong effect.
        zh: 强大的力，或产生很大作用的能力。
        vi: Lực lớn, hoặc khả năng gây tác động mạnh.
      equivalents: {zh: [力量, 威力], vi: [sức mạnh]}
      examples:
        - en: You can feel the power of the waves from up here.
          zh: 站在这上面都能感受到海浪的力量。
          vi: Đứng trên này cũng cảm nhận được sức mạnh của sóng.
  relations:
    collocation: [power outage]
    synonym: [energy, electricity]
    related: [strong]
- headword: repair
  reading: rɪˈpɛr
  frequency_level: 3
  senses:
    - sense_key: fix
      pos: verb
      definitions:
        en: To make something that is damaged work or look right again.
        zh: 使损坏的东西恢复正常。
        vi: Làm cho vật bị hỏng dùng lại được.
      equivalents: {zh: [修理, 修], vi: [sửa, sửa chữa]}
      examples:
        - en: The fishermen repair their nets in the afternoon.
          zh: 渔民们下午修补渔网。
          vi: Buổi chiều ngư dân ngồi vá lưới.
    - sense_key: fixing_work
      pos: noun
      definitions:
        en: Work done to fix something that is damaged.
        zh: 把损坏的东西修好的工作。
        vi: Công việc khắc phục chỗ hư hỏng.
      equivalents: {zh: [维修], vi: [việc sửa chữa]}
      examples:
        - en: The pool is closed for repairs until June.
          zh: 游泳池因维修关闭，六月才开放。
          vi: Bể bơi đóng cửa để sửa chữa đến tháng Sáu.
  relations:
    collocation: [repair shop]
    synonym: [fix]
    antonym: [break]
- headword: broken
  reading: ˈbroʊkən
  frequency_level: 2
  senses:
    - sense_key: not_working
      pos: adjective
      definitions:
        en: No longer working as it should.
        zh: 出了毛病，不能正常使用。
        vi: Không còn hoạt động bình thường nữa.
      equivalents: {zh: [坏了, 坏的], vi: [hỏng, hư]}
      examples:
        - en: The doorbell is broken, so call me when you arrive.
          zh: 门铃坏了，你到了就给我打电话。
          vi: Chuông cửa hỏng rồi, đến nơi thì gọi mình nhé.
    - sense_key: in_pieces
      pos: adjective
      definitions:
        en: Cracked or separated into pieces.
        zh: 裂开了，或分成了几块。
        vi: Bị nứt hoặc tách thành nhiều mảnh.
      equivalents: {zh: [碎的, 断的], vi: [vỡ, gãy]}
      examples:
        - en: Three of the eggs in this box are broken.
          zh: 这盒鸡蛋里有三个是碎的。
          vi: Trong hộp này có ba quả trứng bị vỡ.
    - sense_key: not_fluent
      pos: adjective
      definitions:
        en: Spoken slowly and with many mistakes.
        zh: 形容外语说得不流利，错误很多。
        vi: Nói ngoại ngữ không trôi chảy và sai nhiều.
      equivalents: {zh: [蹩脚], vi: [bập bõm]}
      examples:
        - en: I asked for directions in broken Chinese.
          zh: 我用蹩脚的中文问了路。
          vi: Tôi hỏi đường bằng vốn tiếng Trung bập bõm.
  relations:
    collocation: [broken glass, broken arm]
    related: [break, repair, out of order]
- headword: leak
  reading: lik
  frequency_level: 4
  senses:
    - sense_key: let_through
      pos: verb
      definitions:
        en: To let liquid or gas escape through a hole or crack.
        zh: 液体或气体从孔洞、缝隙里跑出来。
        vi: Để chất lỏng hay khí thoát ra qua lỗ thủng hoặc khe nứt.
      equivalents: {zh: [漏], vi: [rò rỉ, dột]}
      examples:
        - en: My water bottle leaked all over my notebooks.
          zh: 我的水壶漏了，把笔记本全弄湿了。
          vi: Bình nước của tôi bị rò, ướt hết cả vở.
    - sense_key: hole
      pos: noun
      definitions:
        en: A hole or crack that liquid or gas escapes through.
        zh: 液体或气体跑出来的孔洞或缝隙。
        vi: Lỗ thủng hay khe nứt làm chất lỏng, khí thoát ra.
      equivalents: {zh: [漏水处, 漏气处], vi: [chỗ rò, chỗ dột]}
      examples:
        - en: The plumber found a leak behind the toilet.
          zh: 水管工发现马桶后面有一处漏水。
          vi: Thợ ống nước tìm ra một chỗ rò phía sau bồn cầu.
    - sense_key: reveal
      pos: verb
      definitions:
        en: To let secret information become known.
        zh: 把应该保密的消息传出去。
        vi: Để thông tin bí mật lọt ra ngoài.
      equivalents: {zh: [泄露], vi: [làm lộ, rò rỉ]}
      examples:
        - en: Someone leaked the ending of the show online.
          zh: 有人在网上泄露了这部剧的结局。
          vi: Có người làm lộ đoạn kết của bộ phim trên mạng.
  relations:
    collocation: [gas leak]
    related: [water, roof, repair]
- headword: tool
  reading: tul
  frequency_level: 3
  senses:
    - sense_key: hand_equipment
      pos: noun
      definitions:
        en: An object such as a hammer that you hold and use to make or fix things.
        zh: 锤子等拿在手里制作或修理东西的器具。
        vi: Vật cầm tay như cái búa, dùng để làm hay sửa đồ.
      equivalents: {zh: [工具], vi: [dụng cụ, đồ nghề]}
      examples:
        - en: You don't need any tools to put this bed together.
          zh: 组装这张床不需要任何工具。
          vi: Lắp cái giường này không cần dụng cụ gì cả.
    - sense_key: aid
      pos: noun
      definitions:
        en: Anything that helps you do a job or reach a goal.
        zh: 帮助人完成工作或达到目的的事物。
        vi: Bất cứ thứ gì giúp làm việc hay đạt mục đích.
      equivalents: {zh: [工具, 手段], vi: [công cụ]}
      examples:
        - en: Songs are a great tool for learning pronunciation.
          zh: 歌曲是学发音的好工具。
          vi: Bài hát là công cụ rất tốt để học phát âm.
  relations:
    collocation: [power tool]
    related: [repair, machine]
- headword: scissors
  reading: ˈsɪzɚz
  frequency_level: 3
  senses:
    - sense_key: cutting_tool
      pos: noun
      definitions:
        en: A cutting tool with two blades joined in the middle, always used in the plural.
        zh: 两片刀刃在中间相连的剪东西的工具，只用复数形式。
        vi: Dụng cụ cắt có hai lưỡi bắt chéo nhau, luôn dùng ở số nhiều.
      equivalents: {zh: [剪刀], vi: [kéo]}
      examples:
        - en: The vendor cut up the spring rolls with scissors.
          zh: 摊主用剪刀把春卷剪成小段。
          vi: Cô bán hàng dùng kéo cắt nhỏ nem.
  relations:
    collocation: [pair of scissors]
    related: [cut, knife]
- headword: toy
  reading: tɔɪ
  frequency_level: 3
  senses:
    - sense_key: plaything
      pos: noun
      definitions:
        en: An object made for children or pets to play with.
        zh: 供孩子或宠物玩的东西。
        vi: Vật làm ra cho trẻ em hay thú cưng chơi.
      equivalents: {zh: [玩具], vi: [đồ chơi]}
      examples:
        - en: He ignored the new toy and played with the box.
          zh: 他对新玩具看都不看，倒玩起了盒子。
          vi: Thằng bé chẳng ngó đến đồ chơi mới mà chỉ nghịch cái hộp.
  relations:
    collocation: [stuffed toy]
    related: [play, child, game]
- headword: sweater
  reading: ˈswɛtɚ
  frequency_level: 3
  senses:
    - sense_key: knitted_top
      pos: noun
      definitions:
        en: A warm knitted top with long sleeves.
        zh: 用毛线织成的保暖长袖上衣。
        vi: Áo ấm dài tay, đan hoặc dệt bằng len.
      equivalents: {zh: [毛衣], vi: [áo len]}
      examples:
        - en: Evenings in Sa Pa are cold enough for a sweater.
          zh: 沙坝的晚上冷得要穿毛衣。
          vi: Buổi tối ở Sa Pa lạnh đến mức phải mặc áo len.
  relations:
    collocation: [knit a sweater]
    related: [jacket, coat]
- headword: boot
  reading: but
  frequency_level: 3
  senses:
    - sense_key: footwear
      pos: noun
      definitions:
        en: A strong shoe that covers the ankle or part of the leg.
        zh: 鞋帮高过脚踝的鞋。
        vi: Loại giày có cổ cao quá mắt cá chân.
      equivalents: {zh: [靴子], vi: [ủng, giày bốt]}
      examples:
        - en: Leave your muddy boots on the porch.
          zh: 把沾满泥的靴子放在门廊上。
          vi: Để đôi ủng dính bùn ở ngoài hiên nhé.
    - sense_key: car_trunk
      pos: noun
      definitions:
        en: (British) The covered space at the back of a car for carrying bags.
        zh: （英式）汽车后部用来放行李的带盖空间。
        vi: (Anh) Khoang có nắp ở phía sau ô tô, dùng để chở hành lý.
      equivalents: {zh: [后备箱], vi: [cốp xe]}
      examples:
        - en: The tent is still in the boot of the car.
          zh: 帐篷还在汽车后备箱里。
          vi: Cái lều vẫn còn ở trong cốp xe.
  relations:
    collocation: [hiking boots]
    related: [shoe, sock]
- headword: jeans
  reading: dʒinz
  frequency_level: 3
  senses:
    - sense_key: denim_pants
      pos: noun
      definitions:
        en: Casual pants made of strong cotton cloth, usually blue.
        zh: 用结实的棉布做的休闲裤，多为蓝色。
        vi: Loại quần mặc thường ngày may bằng vải bông dày, hay có màu xanh.
      equivalents: {zh: [牛仔裤], vi: [quần jean, quần bò]}
      examples:
        - en: Are we allowed to wear jeans to the office?
          zh: 我们可以穿牛仔裤上班吗？
          vi: Mình có được mặc quần jean đi làm không?
  relations:
    collocation: [blue jeans]
    related: [pants, clothes]
- headword: suit
  reading: sut
  frequency_level: 3
  senses:
    - sense_key: formal_clothes
      pos: noun
      definitions:
        en: A jacket with pants or a skirt of the same cloth, worn on formal occasions.
        zh: 同一种布料做的上衣配裤子或裙子，多在正式场合穿。
        vi: Áo khoác cùng quần hoặc váy may chung một loại vải, mặc vào dịp trang trọng.
      equivalents: {zh: [西装, 套装], vi: [bộ vest, com lê]}
      examples:
        - en: The tailor can make you a suit in two days.
          zh: 那位裁缝两天就能给你做好一套西装。
          vi: Thợ may có thể may xong cho anh bộ vest trong hai ngày.
    - sense_key: look_good
      pos: verb
      definitions:
        en: To look good on someone.
        zh: 衣服、颜色、发型等与某人相配。
        vi: Quần áo, màu sắc hay kiểu tóc làm ai đó trông đẹp.
      equivalents: {zh: [适合, 相配], vi: [hợp]}
      examples:
        - en: Short hair really suits you.
          zh: 短发真的很适合你。
          vi: Cậu để tóc ngắn hợp lắm.
    - sense_key: be_convenient
      pos: verb
      definitions:
        en: To be convenient or right for someone.
        zh: 对某人来说方便或合意。
        vi: Thuận lợi hoặc vừa ý đối với ai.
      equivalents: {zh: [合适, 方便], vi: [phù hợp, tiện]}
      examples:
        - en: Would Thursday at three suit you?
          zh: 星期四三点您方便吗？
          vi: Ba giờ chiều thứ Năm có tiện cho chị không?
  relations:
    collocation: [suit and tie]
    related: [jacket, pants]
- headword: glove
  reading: ɡlʌv
  frequency_level: 3
  senses:
    - sense_key: hand_covering
      pos: noun
      definitions:
        en: A covering for the hand with a separate part for each finger.
        zh: 戴在手上、五指分开的保暖或防护用品。
        vi: Đồ đeo vào bàn tay, có ngăn riêng cho từng ngón.
      equivalents: {zh: [手套], vi: [găng tay, bao tay]}
      examples:
        - en: I can't use my phone with these gloves on.
          zh: 戴着这副手套我没法用手机。
          vi: Đeo đôi găng tay này thì tôi không bấm điện thoại được.
  relations:
    collocation: [rubber gloves]
    related: [hand, hat]
- headword: button
  reading: ˈbʌtən
  frequency_level: 3
  senses:
    - sense_key: on_clothes
      pos: noun
      definitions:
        en: A small round piece that goes through a hole to fasten clothes.
        zh: 穿过扣眼把衣服合起来的小圆片。
        vi: Vật nhỏ hình tròn, luồn qua khuyết để cài quần áo.
      equivalents: {zh: [纽扣, 扣子], vi: [cúc, khuy, nút áo]}
      examples:
        - en: A button has come off your sleeve.
          zh: 你袖子上掉了一颗扣子。
          vi: Tay áo anh bị đứt một cái cúc rồi.
    - sense_key: control
      pos: noun
      definitions:
        en: A part of a machine or screen that you press to make something happen.
        zh: 机器或屏幕上按一下就能进行操作的部分。
        vi: Chỗ trên máy hay màn hình để bấm khi muốn thực hiện thao tác.
      equivalents: {zh: [按钮], vi: [nút, nút bấm]}
      examples:
        - en: Which button starts the rice cooker?
          zh: 电饭锅按哪个按钮开始煮？
          vi: Bấm nút nào để bật nồi cơm điện?
  relations:
    collocation: [press the button]
    related: [shirt, press]
- headword: plastic
  reading: ˈplæstɪk
  frequency_level: 3
  senses:
    - sense_key: material
      pos: noun
      definitions:
        en: A light material made from chemicals that can be formed into any shape.
        zh: 用化学方法制成、可以做成各种形状的轻质材料。
        vi: Vật liệu nhẹ làm từ hóa chất, có thể tạo thành đủ hình dạng.
      equivalents: {zh: [塑料], vi: [nhựa]}
      examples:
        - en: I watered that plant for a month before I saw it was made of plastic.
          zh: 那盆植物我浇了一个月，才发现是塑料做的。
          vi: Tôi tưới cái cây đó cả tháng mới biết nó làm bằng nhựa.
    - sense_key: made_of_plastic
      pos: adjective
      definitions:
        en: Made of a light material that is produced from chemicals.
        zh: 用化学合成的轻质材料做成的。
        vi: Được làm từ loại vật liệu nhẹ tổng hợp bằng hóa chất.
      equivalents: {zh: [塑料的], vi: [bằng nhựa, nhựa]}
      examples:
        - en: We ate our noodles sitting on little plastic stools.
          zh: 我们坐在小塑料凳上吃面。
          vi: Chúng tôi ngồi ăn mì trên mấy chiếc ghế nhựa con.
  relations:
    collocation: [plastic bag, plastic wrap]
    related: [metal, wood, glass]
- headword: wood
  reading: wʊd
  frequency_level: 2
  senses:
    - sense_key: material
      pos: noun
      definitions:
        en: The hard material of trees, used for building things or burned as fuel.
        zh: 树木的坚硬部分，可用来制作东西或当燃料。
        vi: Phần cứng của cây, dùng để đóng đồ, làm nhà hoặc đốt.
      equivalents: {zh: [木头, 木材], vi: [gỗ, củi]}
      examples:
        - en: What kind of wood is this guitar made from?
          zh: 这把吉他是用什么木头做的？
          vi: Cây ghi ta này làm bằng gỗ gì vậy?
    - sense_key: small_forest
      pos: noun
      definitions:
        en: An area covered with trees, usually used in the plural.
        zh: 长满树木的一片地方，常用复数。
        vi: Vùng đất có nhiều cây mọc, thường dùng ở số nhiều.
      equivalents: {zh: [树林], vi: [khu rừng, rừng]}
      examples:
        - en: We heard an owl in the woods behind the farm.
          zh: 我们听到农场后面的树林里有猫头鹰在叫。
          vi: Chúng tôi nghe tiếng cú kêu trong khu rừng sau trang trại.
  relations:
    collocation: [solid wood]
    related: [tree, forest, metal]
- headword: metal
  reading: ˈmɛtəl
  frequency_level: 3
  senses:
    - sense_key: material
      pos: noun
      definitions:
        en: A hard, usually shiny material such as iron, gold or copper.
        zh: 铁、金、铜等坚硬而多有光泽的材料。
        vi: Vật liệu cứng, thường sáng bóng, như sắt, vàng hay đồng.
      equivalents: {zh: [金属], vi: [kim loại]}
      examples:
        - en: The slide is made of metal and gets very hot in summer.
          zh: 滑梯是金属的，夏天会晒得很烫。
          vi: Cầu trượt làm bằng kim loại nên mùa hè nóng rẫy.
  relations:
    collocation: [metal detector]
    related: [wood, plastic]
- headword: pet
  reading: pɛt
  frequency_level: 3
  senses:
    - sense_key: animal
      pos: noun
      definitions:
        en: An animal that you keep at home for company.
        zh: 养在家里作伴的动物。
        vi: Con vật nuôi trong nhà để làm bạn.
      equivalents: {zh: [宠物], vi: [thú cưng]}
      examples:
        - en: My first pet was a turtle named Rocket.
          zh: 我的第一只宠物是一只叫“火箭”的乌龟。
          vi: Thú cưng đầu tiên của tôi là một chú rùa tên là Hỏa Tiễn.
    - sense_key: stroke
      pos: verb
      definitions:
        en: To move your hand gently over an animal's fur.
        zh: 用手轻轻地顺着动物的毛摸。
        vi: Đưa tay nhẹ nhàng trên lông con vật.
      equivalents: {zh: [抚摸, 摸], vi: [vuốt ve]}
      examples:
        - en: Ask the owner before you pet a strange dog.
          zh: 摸不认识的狗之前要先问问主人。
          vi: Muốn vuốt ve chó lạ thì phải hỏi chủ trước.
  relations:
    collocation: [pet store]
    related: [dog, cat, animal]
- headword: quiet neighborhood
  reading: ˈkwaɪət ˈneɪbɚˌhʊd
  frequency_level: 4
  senses:
    - sense_key: peaceful_area
      pos: phrase
      definitions:
        en: An area of homes with little noise or traffic.
        zh: 噪声和车辆都很少的居住区。
        vi: Khu dân cư ít tiếng ồn và ít xe cộ.
      equivalents: {zh: [安静的社区], vi: [khu phố yên tĩnh]}
      examples:
        - en: This was a quiet neighborhood until the karaoke bar opened.
          zh: 那家歌厅开业之前，这一带本来很安静。
          vi: Trước khi quán karaoke mở, đây vốn là khu phố yên tĩnh.
  relations:
    related: [quiet, neighborhood]
- headword: take the elevator
  reading: ˈteɪk ði ˈɛləˌveɪtɚ
  frequency_level: 3
  senses:
    - sense_key: ride_elevator
      pos: phrase
      definitions:
        en: To go to another floor by elevator and not by the stairs.
        zh: 不走楼梯，乘电梯去别的楼层。
        vi: Lên xuống tầng bằng thang máy chứ không đi bộ.
      equivalents: {zh: [坐电梯], vi: [đi thang máy]}
      examples:
        - en: For the eye clinic, take the elevator to the sixth floor.
          zh: 去眼科请坐电梯到六楼。
          vi: Muốn đến khoa mắt thì bác đi thang máy lên tầng sáu.
  relations:
    related: [take, elevator, take the stairs]
- headword: parking garage
  reading: ˈpɑrkɪŋ ɡəˌrɑʒ
  frequency_level: 4
  senses:
    - sense_key: parking_building
      pos: phrase
      definitions:
        en: A building or underground space where many cars can be left.
        zh: 可以停放很多汽车的楼房或地下空间。
        vi: Tòa nhà hay tầng hầm có chỗ đỗ cho nhiều ô tô.
      equivalents: {zh: [停车楼, 停车库], vi: [nhà đỗ xe, hầm gửi xe]}
      examples:
        - en: We wandered around the parking garage looking for our car.
          zh: 我们在停车库里转来转去找自己的车。
          vi: Chúng tôi đi lòng vòng trong hầm gửi xe để tìm xe mình.
  relations:
    related: [parking, garage]
- headword: front yard
  reading: ˈfrʌnt ˈjɑrd
  frequency_level: 4
  senses:
    - sense_key: ground_in_front
      pos: phrase
      definitions:
        en: The ground between a house and the street.
        zh: 房子和街道之间的那块空地。
        vi: Khoảng đất nằm giữa ngôi nhà và đường.
      equivalents: {zh: [前院], vi: [sân trước]}
      examples:
        - en: Look for the house with a peach tree in the front yard.
          zh: 找前院有棵桃树的那栋房子。
          vi: Cứ tìm nhà nào có cây đào ở sân trước.
  relations:
    related: [front, yard]
- headword: school gate
  reading: ˈskul ˈɡeɪt
  frequency_level: 4
  senses:
    - sense_key: school_entrance
      pos: phrase
      definitions:
        en: The entrance in the wall or fence around a school.
        zh: 学校围墙上供人进出的门。
        vi: Lối ra vào ở tường rào của trường học.
      equivalents: {zh: [校门, 校门口], vi: [cổng trường]}
      examples:
        - en: By four, parents on scooters are crowding the school gate.
          zh: 一到四点，校门口就挤满了骑电动车的家长。
          vi: Cứ đến bốn giờ là phụ huynh đi xe máy đứng chật cổng trường.
  relations:
    related: [school, gate]
- headword: ceiling fan
  reading: ˈsilɪŋ fæn
  frequency_level: 4
  senses:
    - sense_key: overhead_fan
      pos: phrase
      definitions:
        en: A machine with turning blades that hangs overhead and moves the air.
        zh: 装在天花板上、靠叶片转动送风的电器。
        vi: Loại quạt điện treo trên trần nhà.
      equivalents: {zh: [吊扇], vi: [quạt trần]}
      examples:
        - en: The ceiling fan blew my papers all over the room.
          zh: 吊扇把我的文件吹得满屋都是。
          vi: Quạt trần thổi giấy tờ của tôi bay khắp phòng.
  relations:
    related: [ceiling, fan]
- headword: top shelf
  reading: ˈtɑp ˈʃɛlf
  frequency_level: 4
  senses:
    - sense_key: highest_shelf
      pos: phrase
      definitions:
        en: The highest of a set of shelves.
        zh: 架子上位置最高的一层。
        vi: Ngăn cao nhất của một cái kệ.
      equivalents: {zh: [架子最上层], vi: [kệ trên cùng]}
      examples:
        - en: Mom hides the good chocolate on the top shelf.
          zh: 妈妈把好吃的巧克力藏在架子最上层。
          vi: Mẹ giấu sô cô la ngon ở kệ trên cùng.
  relations:
    related: [top, shelf]
- headword: desk drawer
  reading: ˈdɛsk ˈdrɔr
  frequency_level: 4
  senses:
    - sense_key: drawer_in_desk
      pos: phrase
      definitions:
        en: The sliding part of a desk where small things are kept.
        zh: 书桌上可以拉开放小东西的部分。
        vi: Phần kéo ra được của bàn làm việc, dùng để cất đồ lặt vặt.
      equivalents: {zh: [书桌抽屉], vi: [ngăn kéo bàn]}
      examples:
        - en: The letter lay in his desk drawer for ten years, never mailed.
          zh: 那封信在他的书桌抽屉里放了十年，一直没寄出去。
          vi: Lá thư nằm trong ngăn kéo bàn của ông suốt mười năm mà không được gửi đi.
  relations:
    related: [desk, drawer]
- headword: walk-in closet
  reading: ˈwɔk ɪn ˈklɑzət
  frequency_level: 4
  senses:
    - sense_key: clothes_room
      pos: phrase
      definitions:
        en: A space for clothes that is big enough to step into.
        zh: 大到人可以走进去的存放衣物的空间。
        vi: Chỗ cất quần áo rộng đến mức bước vào được.
      equivalents: {zh: [衣帽间], vi: [phòng để quần áo]}
      examples:
        - en: Her walk-in closet is bigger than my bedroom.
          zh: 她的衣帽间比我的卧室还大。
          vi: Phòng để quần áo của chị ấy còn rộng hơn phòng ngủ của tôi.
  relations:
    related: [closet, clothes]
- headword: draw the curtains
  reading: ˈdrɔ ðə ˈkɝtənz
  frequency_level: 4
  senses:
    - sense_key: pull_curtains
      pos: phrase
      definitions:
        en: To pull the curtains across a window, usually to close them.
        zh: 拉动窗帘，通常指把它合上。
        vi: Kéo tấm che cửa sổ, thường là để đóng lại.
      equivalents: {zh: [拉上窗帘], vi: [kéo rèm]}
      examples:
        - en: Draw the curtains so we can see the slides.
          zh: 把窗帘拉上，好看清幻灯片。
          vi: Kéo rèm lại cho dễ nhìn màn chiếu.
  relations:
    related: [draw, curtain]
- headword: red carpet
  reading: ˈrɛd ˈkɑrpət
  frequency_level: 4
  senses:
    - sense_key: guest_walkway
      pos: phrase
      definitions:
        en: A long red floor covering laid out for important guests to walk on.
        zh: 为迎接贵宾而铺的红色长条地毯。
        vi: Tấm thảm dài màu đỏ trải ra để đón khách quan trọng.
      equivalents: {zh: [红毯], vi: [thảm đỏ]}
      examples:
        - en: The actor walked the red carpet with his mother.
          zh: 那位演员带着母亲一起走红毯。
          vi: Nam diễn viên bước trên thảm đỏ cùng mẹ.
  relations:
    related: [red, carpet]
- headword: electric blanket
  reading: ɪˈlɛktrɪk ˈblæŋkət
  frequency_level: 4
  senses:
    - sense_key: heated_blanket
      pos: phrase
      definitions:
        en: A blanket with wires inside that warm the bed.
        zh: 里面有电热丝、通电后能暖床的毯子。
        vi: Loại chăn có dây điện bên trong để sưởi ấm giường.
      equivalents: {zh: [电热毯], vi: [chăn điện]}
      examples:
        - en: An electric blanket got me through my first Shanghai winter.
          zh: 我在上海的第一个冬天全靠电热毯熬过来。
          vi: Nhờ cái chăn điện mà tôi qua được mùa đông đầu tiên ở Thượng Hải.
  relations:
    related: [blanket, electricity]
- headword: pillow fight
  reading: ˈpɪloʊ faɪt
  frequency_level: 4
  senses:
    - sense_key: game
      pos: phrase
      definitions:
        en: A game in which people hit each other with pillows.
        zh: 拿枕头互相打闹的游戏。
        vi: Trò đùa dùng gối đập nhau.
      equivalents: {zh: [枕头大战], vi: [trò đánh gối]}
      examples:
        - en: There were feathers everywhere after the pillow fight.
          zh: 枕头大战过后，到处都是羽毛。
          vi: Sau trận đánh gối, lông vũ vương vãi khắp nơi.
  relations:
    related: [pillow, fight]
- headword: change the sheets
  reading: ˈtʃeɪndʒ ðə ˈʃits
  frequency_level: 4
  senses:
    - sense_key: replace_bedding
      pos: phrase
      definitions:
        en: To take the used sheets off a bed and put on clean ones.
        zh: 撤下用过的床单，铺上干净的。
        vi: Tháo ga đã dùng ra và trải ga sạch lên giường.
      equivalents: {zh: [换床单], vi: [thay ga giường]}
      examples:
        - en: Your cousin is staying over, so help me change the sheets.
          zh: 你表姐要来过夜，帮我换一下床单。
          vi: Chị họ con sẽ ngủ lại, phụ mẹ thay ga giường nào.
  relations:
    related: [change, sheet]
- headword: dish soap
  reading: ˈdɪʃ soʊp
  frequency_level: 4
  senses:
    - sense_key: washing_liquid
      pos: phrase
      definitions:
        en: A liquid that removes grease from plates and pans.
        zh: 用来去除餐具油污的液体。
        vi: Chất lỏng dùng để tẩy dầu mỡ trên bát đĩa, xoong chảo.
      equivalents: {zh: [洗洁精], vi: [nước rửa bát, nước rửa chén]}
      examples:
        - en: The kids are blowing bubbles with dish soap and a straw.
          zh: 孩子们在用洗洁精和吸管吹泡泡。
          vi: Bọn trẻ đang lấy nước rửa bát và ống hút thổi bong bóng.
  relations:
    related: [dish, soap]
- headword: brush your teeth
  reading: ˈbrʌʃ jɚ ˈtiθ
  frequency_level: 3
  senses:
    - sense_key: clean_teeth
      pos: phrase
      definitions:
        en: To clean your teeth with a toothbrush and toothpaste.
        zh: 用牙刷和牙膏清洁牙齿。
        vi: Làm sạch răng bằng bàn chải và kem.
      equivalents: {zh: [刷牙], vi: [đánh răng]}
      examples:
        - en: No bedtime story until you brush your teeth.
          zh: 不刷牙就不给你讲睡前故事。
          vi: Chưa đánh răng thì chưa được nghe kể chuyện đâu.
  relations:
    related: [brush, tooth, toothbrush]
- headword: electric toothbrush
  reading: ɪˈlɛktrɪk ˈtuθˌbrʌʃ
  frequency_level: 4
  senses:
    - sense_key: powered_brush
      pos: phrase
      definitions:
        en: A toothbrush with a small motor that moves its head.
        zh: 靠小马达带动刷头的牙刷。
        vi: Bàn chải đánh răng có mô tơ nhỏ làm đầu chải chuyển động.
      equivalents: {zh: [电动牙刷], vi: [bàn chải điện]}
      examples:
        - en: The buzzing in my suitcase was just my electric toothbrush.
          zh: 行李箱里嗡嗡响的原来只是我的电动牙刷。
          vi: Tiếng rè rè trong va li hóa ra chỉ là cái bàn chải điện của tôi.
  relations:
    related: [toothbrush, battery]
- headword: do the laundry
  reading: ˈdu ðə ˈlɔndri
  frequency_level: 3
  senses:
    - sense_key: wash_clothes
      pos: phrase
      definitions:
        en: To wash and dry dirty clothes.
        zh: 把脏衣服洗净弄干。
        vi: Làm sạch rồi phơi hay sấy quần áo bẩn.
      equivalents: {zh: [洗衣服], vi: [giặt đồ, giặt quần áo]}
      examples:
        - en: He only does the laundry when he runs out of socks.
          zh: 他只有没袜子穿了才洗衣服。
          vi: Chỉ khi nào hết tất để đi cậu ta mới giặt đồ.
  relations:
    synonym: [wash clothes]
    related: [do, laundry]
- headword: take out the trash
  reading: ˈteɪk aʊt ðə ˈtræʃ
  frequency_level: 3
  senses:
    - sense_key: remove_waste
      pos: phrase
      definitions:
        en: To carry household waste outside to be collected.
        zh: 把家里的垃圾拿到外面去扔。
        vi: Mang rác trong nhà ra ngoài để người ta thu gom.
      equivalents: {zh: [倒垃圾], vi: [đổ rác]}
      examples:
        - en: Whoever loses this round has to take out the trash.
          zh: 这局谁输了谁去倒垃圾。
          vi: Ai thua ván này thì phải đi đổ rác.
  relations:
    related: [take, trash]
- headword: trash can
  reading: ˈtræʃ kæn
  frequency_level: 3
  senses:
    - sense_key: waste_container
      pos: phrase
      definitions:
        en: A container for things that people throw away.
        zh: 供人丢弃废物的容器。
        vi: Đồ đựng để mọi người bỏ những thứ vứt đi.
      equivalents: {zh: [垃圾桶], vi: [thùng rác]}
      examples:
        - en: I carried that empty cup for six blocks looking for a trash can.
          zh: 为了找垃圾桶，我拿着那个空杯子走了六条街。
          vi: Tôi cầm cái ly rỗng đi qua sáu dãy phố để tìm thùng rác.
  relations:
    related: [trash, can]
- headword: make a mess
  reading: ˈmeɪk ə ˈmɛs
  frequency_level: 3
  senses:
    - sense_key: cause_disorder
      pos: phrase
      definitions:
        en: To leave a place dirty or untidy.
        zh: 把一个地方弄得又脏又乱。
        vi: Làm cho một chỗ trở nên bẩn hoặc lộn xộn.
      equivalents: {zh: [弄乱, 弄得一团糟], vi: [bày bừa]}
      examples:
        - en: You can use the paints if you promise not to make a mess.
          zh: 你要是保证不弄得到处都是，就可以玩颜料。
          vi: Con hứa không bày bừa thì mẹ cho dùng màu vẽ.
  relations:
    related: [make, mess]
- headword: mess up
  reading: mɛs ˈʌp
  frequency_level: 3
  senses:
    - sense_key: do_badly
      pos: phrase
      definitions:
        en: An informal way to say that you spoil something or do it badly.
        zh: 口语中指把事情做坏或做错。
        vi: Dùng trong khẩu ngữ, chỉ việc làm sai hoặc làm không ra sao.
      equivalents: {zh: [搞砸], vi: [làm hỏng]}
      examples:
        - en: I was so nervous that I messed up the first song.
          zh: 我太紧张了，把第一首歌搞砸了。
          vi: Tôi run quá nên hát hỏng mất bài đầu.
  relations:
    related: [mess, mistake]
- headword: tidy up
  reading: ˈtaɪdi ˈʌp
  frequency_level: 3
  senses:
    - sense_key: put_in_order
      pos: phrase
      definitions:
        en: To make a place neat by putting things away.
        zh: 把东西收好，使地方变得整齐。
        vi: Cất đồ đạc đi cho chỗ ở gọn gàng.
      equivalents: {zh: [收拾], vi: [dọn dẹp]}
      examples:
        - en: We have ten minutes to tidy up before the landlord arrives.
          zh: 房东来之前，我们还有十分钟收拾屋子。
          vi: Mình có mười phút để dọn dẹp trước khi chủ nhà đến.
  relations:
    synonym: [clean up]
    related: [tidy]
- headword: wipe the table
  reading: ˈwaɪp ðə ˈteɪbəl
  frequency_level: 4
  senses:
    - sense_key: clean_table
      pos: phrase
      definitions:
        en: To clean the top of a table with a cloth.
        zh: 用抹布把桌面弄干净。
        vi: Dùng khăn làm sạch mặt bàn.
      equivalents: {zh: [擦桌子], vi: [lau bàn]}
      examples:
        - en: One moment, let me wipe the table for you.
          zh: 请稍等，我给您擦一下桌子。
          vi: Anh chị đợi chút, để em lau bàn đã ạ.
  relations:
    related: [wipe, table]
- headword: hang up
  reading: hæŋ ˈʌp
  frequency_level: 3
  senses:
    - sense_key: end_call
      pos: phrase
      definitions:
        en: To end a phone call.
        zh: 结束电话通话。
        vi: Kết thúc cuộc gọi điện thoại.
      equivalents: {zh: [挂电话, 挂断], vi: [cúp máy]}
      examples:
        - en: Don't hang up yet! Grandma wants to say hello.
          zh: 先别挂！奶奶想跟你说两句。
          vi: Đừng cúp máy vội! Bà muốn nói chuyện với con.
    - sense_key: put_on_hook
      pos: phrase
      definitions:
        en: To put clothes or other things on a hook or hanger.
        zh: 把衣物等放到挂钩或衣架上。
        vi: Mắc quần áo hay đồ vật lên móc.
      equivalents: {zh: [挂起来], vi: [treo lên]}
      examples:
        - en: Hang up your raincoat in the bathroom to dry.
          zh: 把雨衣挂到浴室里晾干。
          vi: Treo áo mưa trong nhà tắm cho khô.
  relations:
    related: [hang, phone]
- headword: hang out
  reading: hæŋ ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: spend_free_time
      pos: phrase
      definitions:
        en: To spend relaxed time in a place or with friends.
        zh: 在某处或和朋友一起轻松地消磨时间。
        vi: Dành thời gian thoải mái ở đâu đó hoặc cùng bạn bè.
      equivalents: {zh: [一起玩, 闲逛], vi: [đi chơi, tụ tập]}
      examples:
        - en: Teenagers hang out by the lake after school.
          zh: 放学后，少年们常在湖边一起玩。
          vi: Tan học, đám thanh thiếu niên hay tụ tập bên hồ.
  relations:
    related: [hang, friend]
- headword: locked out
  reading: lɑkt ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: unable_to_enter
      pos: phrase
      definitions:
        en: Unable to get in because you do not have the key or password.
        zh: 因为没有钥匙或密码而进不去。
        vi: Không vào được vì không có chìa khóa hay mật khẩu.
      equivalents: {zh: [被锁在外面], vi: [bị nhốt ở ngoài]}
      examples:
        - en: The door blew shut, and I was locked out in my pajamas.
          zh: 门被风吹上了，我穿着睡衣被锁在了外面。
          vi: Gió thổi sập cửa, thế là tôi mặc nguyên đồ ngủ mà bị nhốt ở ngoài.
  relations:
    related: [lock, key]
- headword: knock over
  reading: nɑk ˈoʊvɚ
  frequency_level: 4
  senses:
    - sense_key: make_fall
      pos: phrase
      definitions:
        en: To hit something so that it falls on its side.
        zh: 碰到某物，使它倒下。
        vi: Va vào vật gì khiến nó ngã xuống.
      equivalents: {zh: [碰倒, 打翻], vi: [làm đổ]}
      examples:
        - en: Careful not to knock over the candle!
          zh: 小心别把蜡烛碰倒了！
          vi: Cẩn thận kẻo làm đổ cây nến!
  relations:
    related: [knock, fall]
- headword: ring the bell
  reading: ˈrɪŋ ðə ˈbɛl
  frequency_level: 4
  senses:
    - sense_key: sound_bell
      pos: phrase
      definitions:
        en: To make a bell sound in order to get attention.
        zh: 使铃发出声音来引起注意。
        vi: Làm chuông kêu để gọi hay báo hiệu.
      equivalents: {zh: [按铃, 摇铃], vi: [bấm chuông, rung chuông]}
      examples:
        - en: If no one is at the desk, please ring the bell.
          zh: 如果前台没人，请按铃。
          vi: Nếu quầy không có người, xin vui lòng bấm chuông.
  relations:
    related: [ring, bell]
- headword: set an alarm
  reading: ˈsɛt ən əˈlɑrm
  frequency_level: 4
  senses:
    - sense_key: choose_wake_time
      pos: phrase
      definitions:
        en: To choose a time for a clock or phone to ring.
        zh: 设定钟或手机响铃的时间。
        vi: Hẹn giờ cho đồng hồ hay điện thoại kêu.
      equivalents: {zh: [定闹钟], vi: [đặt báo thức]}
      examples:
        - en: If you want to see the sunrise, set an alarm for five.
          zh: 想看日出的话，就定个五点的闹钟。
          vi: Muốn ngắm bình minh thì đặt báo thức lúc năm giờ.
  relations:
    related: [set, alarm]
- headword: fire alarm
  reading: ˈfaɪɚ əˌlɑrm
  frequency_level: 4
  senses:
    - sense_key: fire_warning
      pos: phrase
      definitions:
        en: A device that makes a loud noise when there is a fire in a building.
        zh: 楼里着火时发出响声的装置。
        vi: Thiết bị kêu to khi trong tòa nhà có cháy.
      equivalents: {zh: [火警警报, 火灾报警器], vi: [chuông báo cháy]}
      examples:
        - en: They're testing the fire alarm at noon, so don't panic.
          zh: 中午要测试火警警报，大家不要惊慌。
          vi: Trưa nay người ta thử chuông báo cháy, mọi người đừng hoảng.
  relations:
    related: [fire, alarm]
- headword: charge the battery
  reading: ˈtʃɑrdʒ ðə ˈbætɚi
  frequency_level: 4
  senses:
    - sense_key: refill_power
      pos: phrase
      definitions:
        en: To store power in a battery by connecting it to an electricity supply.
        zh: 接上电源，给电池补充电量。
        vi: Nạp thêm điện vào pin để dùng tiếp.
      equivalents: {zh: [给电池充电], vi: [sạc pin]}
      examples:
        - en: It takes six hours to charge the battery on this scooter.
          zh: 这辆电动车的电池充满要六个小时。
          vi: Chiếc xe điện này sạc pin mất sáu tiếng.
  relations:
    related: [charge, battery]
- headword: in charge
  reading: ɪn ˈtʃɑrdʒ
  frequency_level: 3
  senses:
    - sense_key: responsible
      pos: phrase
      definitions:
        en: Having control of something and being responsible for it.
        zh: 管理某事并对它承担责任。
        vi: Có quyền điều hành và chịu trách nhiệm về việc gì.
      equivalents: {zh: [负责, 主管], vi: [phụ trách]}
      examples:
        - en: Who's in charge of the music for the party?
          zh: 聚会的音乐由谁负责？
          vi: Ai phụ trách phần nhạc cho buổi tiệc?
  relations:
    related: [charge, manage]
- headword: electricity bill
  reading: ɪˌlɛkˈtrɪsəti bɪl
  frequency_level: 4
  senses:
    - sense_key: power_cost
      pos: phrase
      definitions:
        en: A statement of how much you must pay for the power you used.
        zh: 写明用了多少电、该付多少钱的单子。
        vi: Giấy báo số tiền phải trả cho lượng điện đã dùng.
      equivalents: {zh: [电费, 电费账单], vi: [hóa đơn tiền điện, tiền điện]}
      examples:
        - en: Our electricity bill doubled in July.
          zh: 我们家七月的电费翻了一倍。
          vi: Tiền điện tháng Bảy nhà tôi tăng gấp đôi.
  relations:
    related: [electricity, bill]
- headword: gas station
  reading: ˈɡæs ˌsteɪʃən
  frequency_level: 3
  senses:
    - sense_key: fuel_seller
      pos: phrase
      definitions:
        en: A place beside the road that sells fuel for vehicles.
        zh: 路边给车辆供应燃油的场所。
        vi: Nơi ven đường bán nhiên liệu cho xe.
      equivalents: {zh: [加油站], vi: [cây xăng, trạm xăng]}
      examples:
        - en: Can we stop at the next gas station to use the restroom?
          zh: 能在下一个加油站停一下，上个厕所吗？
          vi: Mình ghé cây xăng tiếp theo để đi vệ sinh được không?
  relations:
    related: [gas, station]
- headword: gas leak
  reading: ˈɡæs lik
  frequency_level: 4
  senses:
    - sense_key: escaping_gas
      pos: phrase
      definitions:
        en: A dangerous escape of gas from a pipe or tank.
        zh: 燃气从管道或气罐里跑出来的危险情况。
        vi: Tình trạng nguy hiểm khi khí đốt thoát ra khỏi ống dẫn hay bình chứa.
      equivalents: {zh: [燃气泄漏], vi: [rò rỉ khí ga]}
      examples:
        - en: Everyone had to leave the restaurant because of a gas leak.
          zh: 因为燃气泄漏，所有人都得撤出餐厅。
          vi: Mọi người phải rời khỏi nhà hàng vì bị rò rỉ khí ga.
  relations:
    related: [gas, leak]
- headword: power outage
  reading: ˈpaʊɚ ˌaʊtɪdʒ
  frequency_level: 4
  senses:
    - sense_key: no_electricity
      pos: phrase
      definitions:
        en: A period when the supply of electricity stops.
        zh: 电力供应中断的一段时间。
        vi: Khoảng thời gian nguồn điện bị ngắt.
      equivalents: {zh: [停电], vi: [mất điện, cúp điện]}
      examples:
        - en: During the power outage, we played cards by candlelight.
          zh: 停电的时候，我们点着蜡烛打牌。
          vi: Lúc mất điện, chúng tôi thắp nến chơi bài.
  relations:
    related: [power, electricity]
- headword: repair shop
  reading: rɪˈpɛr ʃɑp
  frequency_level: 4
  senses:
    - sense_key: fixing_business
      pos: phrase
      definitions:
        en: A small business that fixes vehicles or devices.
        zh: 修理车辆或电器等的店铺。
        vi: Cửa hàng nhận sửa xe hay máy móc.
      equivalents: {zh: [修理店, 维修店], vi: [tiệm sửa chữa]}
      examples:
        - en: I pushed my motorcycle a mile to the nearest repair shop.
          zh: 我推着摩托车走了一英里，才到最近的修理店。
          vi: Tôi dắt xe máy cả dặm mới tới tiệm sửa gần nhất.
  relations:
    related: [repair, shop]
- headword: power tool
  reading: ˈpaʊɚ tul
  frequency_level: 4
  senses:
    - sense_key: electric_tool
      pos: phrase
      definitions:
        en: A tool with an electric motor, such as a drill.
        zh: 电钻等由电动机带动的工具。
        vi: Đồ nghề chạy bằng mô tơ điện, như máy khoan.
      equivalents: {zh: [电动工具], vi: [dụng cụ điện cầm tay]}
      examples:
        - en: Always protect your eyes when using a power tool.
          zh: 使用电动工具时一定要保护好眼睛。
          vi: Khi dùng dụng cụ điện cầm tay, luôn phải bảo vệ mắt.
  relations:
    related: [power, tool]
- headword: pair of scissors
  reading: ˈpɛr əv ˈsɪzɚz
  frequency_level: 4
  senses:
    - sense_key: one_tool
      pos: phrase
      definitions:
        en: A single cutting tool with two blades; scissors are counted in pairs.
        zh: 给剪刀计数时的说法，指一把而不是两把。
        vi: Cách đếm kéo, chỉ một cái chứ không phải hai.
      equivalents: {zh: [一把剪刀], vi: [cái kéo]}
      examples:
        - en: Airport security took a pair of scissors out of my bag.
          zh: 机场安检从我包里拿走了一把剪刀。
          vi: An ninh sân bay thu mất cái kéo trong túi tôi.
  relations:
    related: [pair, scissors]
- headword: stuffed toy
  reading: ˈstʌft ˈtɔɪ
  frequency_level: 4
  senses:
    - sense_key: soft_toy
      pos: phrase
      definitions:
        en: A cloth toy with a soft filling, often shaped like an animal.
        zh: 里面塞着柔软材料的布玩具，多做成动物的样子。
        vi: Đồ chơi bằng vải có ruột mềm, thường mang hình con vật.
      equivalents: {zh: [毛绒玩具], vi: [thú nhồi bông]}
      examples:
        - en: Each child may bring one stuffed toy for nap time.
          zh: 每个孩子可以带一个毛绒玩具陪着午睡。
          vi: Mỗi bé được mang một con thú nhồi bông để ôm ngủ trưa.
  relations:
    related: [toy, soft]
- headword: knit a sweater
  reading: ˈnɪt ə ˈswɛtɚ
  frequency_level: 4
  senses:
    - sense_key: make_from_yarn
      pos: phrase
      definitions:
        en: To make a warm top from yarn with long needles.
        zh: 用长针把毛线编成上衣。
        vi: Dùng que dài kết sợi len thành áo ấm.
      equivalents: {zh: [织毛衣], vi: [đan áo len]}
      examples:
        - en: How many balls of yarn does it take to knit a sweater?
          zh: 织一件毛衣要用几团毛线？
          vi: Đan một cái áo len thì hết mấy cuộn len?
  relations:
    related: [sweater]
- headword: hiking boots
  reading: ˈhaɪkɪŋ buts
  frequency_level: 4
  senses:
    - sense_key: trail_footwear
      pos: phrase
      definitions:
        en: Strong shoes for long walks over rough ground.
        zh: 适合在崎岖路面上长途行走的结实鞋子。
        vi: Loại giày chắc chắn để đi bộ đường dài trên địa hình gồ ghề.
      equivalents: {zh: [登山靴, 徒步鞋], vi: [giày leo núi]}
      examples:
        - en: My new hiking boots gave me blisters.
          zh: 新登山靴把我的脚磨出了水泡。
          vi: Đôi giày leo núi mới làm tôi phồng cả chân.
  relations:
    related: [boot, mountain]
- headword: suit and tie
  reading: ˈsut ən ˈtaɪ
  frequency_level: 4
  senses:
    - sense_key: formal_dress
      pos: phrase
      definitions:
        en: The formal clothes that men wear for business or ceremonies.
        zh: 男士在商务或典礼场合穿的正式服装。
        vi: Trang phục trang trọng nam giới mặc khi làm việc hay dự lễ.
      equivalents: {zh: [西装领带], vi: [com lê cà vạt]}
      examples:
        - en: I barely recognized our coach in a suit and tie.
          zh: 教练穿上西装打上领带，我差点儿没认出来。
          vi: Huấn luyện viên mặc com lê cà vạt làm tôi suýt không nhận ra.
  relations:
    related: [suit]
- headword: rubber gloves
  reading: ˈrʌbɚ ˈɡlʌvz
  frequency_level: 4
  senses:
    - sense_key: waterproof_gloves
      pos: phrase
      definitions:
        en: Gloves that keep water and chemicals off your hands.
        zh: 防止手接触水和化学品的手套。
        vi: Loại găng giữ cho tay khỏi dính nước và hóa chất.
      equivalents: {zh: [橡胶手套], vi: [găng tay cao su]}
      examples:
        - en: Put on rubber gloves before you use the bleach.
          zh: 用漂白剂之前先戴上橡胶手套。
          vi: Đeo găng tay cao su vào rồi hãy dùng thuốc tẩy.
  relations:
    related: [glove]
- headword: press the button
  reading: ˈprɛs ðə ˈbʌtən
  frequency_level: 3
  senses:
    - sense_key: operate_control
      pos: phrase
      definitions:
        en: To push a control with your finger to make a machine do something.
        zh: 用手指按下开关，让机器执行操作。
        vi: Dùng ngón tay ấn vào bộ phận điều khiển để máy hoạt động.
      equivalents: {zh: [按按钮], vi: [bấm nút, nhấn nút]}
      examples:
        - en: The walk light won't change unless you press the button.
          zh: 不按按钮，人行横道的信号灯是不会变的。
          vi: Không bấm nút thì đèn qua đường không đổi đâu.
  relations:
    related: [press, button]
- headword: plastic wrap
  reading: ˈplæstɪk ræp
  frequency_level: 4
  senses:
    - sense_key: food_film
      pos: phrase
      definitions:
        en: Thin, clear plastic used to cover food and keep it fresh.
        zh: 包住食物使其保持新鲜的透明薄膜。
        vi: Lớp nhựa mỏng, trong suốt, dùng bọc thức ăn cho tươi lâu.
      equivalents: {zh: [保鲜膜], vi: [màng bọc thực phẩm]}
      examples:
        - en: Cover the other half of the watermelon with plastic wrap.
          zh: 用保鲜膜把另外半个西瓜包起来。
          vi: Lấy màng bọc thực phẩm bọc nửa quả dưa hấu còn lại.
  relations:
    related: [plastic, fresh]
- headword: solid wood
  reading: ˈsɑləd ˈwʊd
  frequency_level: 4
  senses:
    - sense_key: natural_timber
      pos: phrase
      definitions:
        en: Natural wood all the way through, not pressed boards.
        zh: 里外都是天然木材，而不是人造板。
        vi: Gỗ tự nhiên từ trong ra ngoài, không phải ván ép.
      equivalents: {zh: [实木], vi: [gỗ nguyên khối, gỗ thịt]}
      examples:
        - en: This table is solid wood, so it takes four people to move it.
          zh: 这张桌子是实木的，得四个人才搬得动。
          vi: Cái bàn này bằng gỗ nguyên khối nên phải bốn người mới khiêng nổi.
  relations:
    related: [wood]
- headword: metal detector
  reading: ˈmɛtəl dɪˌtɛktɚ
  frequency_level: 4
  senses:
    - sense_key: scanner
      pos: phrase
      definitions:
        en: A device that gives a signal when metal is near it.
        zh: 靠近金属时会发出信号的仪器。
        vi: Thiết bị phát tín hiệu khi có kim loại ở gần.
      equivalents: {zh: [金属探测器], vi: [máy dò kim loại]}
      examples:
        - en: A man with a metal detector found my ring in the sand.
          zh: 一个拿着金属探测器的人在沙子里找到了我的戒指。
          vi: Một ông cầm máy dò kim loại đã tìm thấy chiếc nhẫn của tôi trong cát.
  relations:
    related: [metal]
- headword: pet store
  reading: ˈpɛt stɔr
  frequency_level: 4
  senses:
    - sense_key: animal_shop
      pos: phrase
      definitions:
        en: A store that sells small animals and the things they need.
        zh: 出售小动物及其用品的商店。
        vi: Nơi bán các con vật nuôi làm cảnh và đồ dùng cho chúng.
      equivalents: {zh: [宠物店], vi: [cửa hàng thú cưng]}
      examples:
        - en: We went to the pet store for fish food and came home with a rabbit.
          zh: 我们去宠物店买鱼食，结果带了只兔子回家。
          vi: Nhà tôi ra cửa hàng thú cưng mua thức ăn cho cá, thế mà lại ôm về một con thỏ.
  relations:
    related: [pet, store]
- headword: furniture
  reading: ˈfɝnɪtʃɚ
  frequency_level: 3
  senses:
    - sense_key: household_items
      pos: noun
      definitions:
        en: Large movable things in a room, such as tables and beds; the word has no plural.
        zh: 房间里桌子、床等可以搬动的大件用具；这个词没有复数。
        vi: Những đồ lớn di chuyển được trong phòng như bàn, giường; từ này không có số nhiều.
      equivalents: {zh: [家具], vi: [đồ nội thất, đồ đạc]}
      examples:
        - en: Does the apartment come with furniture?
          zh: 这套公寓带家具吗？
          vi: Căn hộ này có sẵn đồ nội thất không?
  relations:
    collocation: [living room furniture]
    related: [table, sofa, bed]
