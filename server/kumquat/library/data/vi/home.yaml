- headword: phòng
  frequency_level: 1
  senses:
    - sense_key: room
      pos: noun
      classifier: căn
      definitions:
        vi: Một phần của ngôi nhà, được ngăn riêng bằng tường.
        zh: 房屋里用墙隔开的一部分。
        en: A part of a building set off by walls.
      equivalents: {zh: [房间], en: [room]}
      examples:
        - vi: Phòng này ồn quá, cho tôi đổi được không?
          zh: 这个房间太吵了，能给我换一间吗？
          en: This room is too noisy; could I change?
        - vi: Lên mười tuổi tôi mới có phòng riêng.
          zh: 我十岁才有了自己的房间。
          en: I didn't have my own room until I was ten.
    - sense_key: department
      pos: noun
      definitions:
        vi: Bộ phận lo một loại việc trong công ty hay cơ quan.
        zh: 公司或机关里负责某类事务的部门。
        en: A section of a company or office that handles one kind of work.
      equivalents: {zh: [部门, 科室], en: [department, office]}
      examples:
        - vi: Anh nộp hồ sơ cho phòng nhân sự nhé.
          zh: 请把材料交给人事部。
          en: Please submit your application to the human resources department.
    - sense_key: guard_against
      pos: verb
      definitions:
        vi: Lo liệu trước để tránh điều không hay.
        zh: 事先做准备，避免坏事发生。
        en: To prepare in advance against something bad.
      equivalents: {zh: [预防, 以防], en: [prevent, guard against]}
      examples:
        - vi: Ngủ trong màn giúp phòng bệnh sốt rét.
          zh: 睡觉挂蚊帐有助于预防疟疾。
          en: Sleeping under a net helps prevent malaria.
  relations:
    collocation: [phòng khách, phòng ngủ, phòng tắm, dọn phòng]
    related: [nhà, văn phòng]
- headword: căn hộ
  frequency_level: 2
  senses:
    - sense_key: apartment
      pos: noun
      definitions:
        vi: Chỗ ở riêng gồm vài phòng trong một tòa nhà lớn.
        zh: 大楼里由几个房间组成的一套住所。
        en: A self-contained home within a larger building.
      equivalents: {zh: [公寓], en: [apartment]}
      examples:
        - vi: Căn hộ của họ có ban công nhìn ra sông.
          zh: 他们的公寓有个朝河的阳台。
          en: Their apartment has a balcony overlooking the river.
  relations:
    collocation: [căn hộ chung cư]
    related: [nhà, tòa nhà]
- headword: bếp
  frequency_level: 2
  senses:
    - sense_key: kitchen
      pos: noun
      classifier: gian
      definitions:
        vi: Nơi nấu ăn trong nhà.
        zh: 家里做饭的地方。
        en: The room where food is cooked.
      equivalents: {zh: [厨房], en: [kitchen]}
      examples:
        - vi: Vào bếp phụ mẹ một tay nào!
          zh: 来厨房给妈妈搭把手！
          en: Come into the kitchen and give me a hand!
    - sense_key: stove
      pos: noun
      classifier: cái
      definitions:
        vi: Dụng cụ tạo ra lửa hoặc sức nóng để đun nấu.
        zh: 生火或发热用来烧煮的器具。
        en: A device that gives heat for cooking.
      equivalents: {zh: [炉子, 灶], en: [stove]}
      examples:
        - vi: Ấm nước trên bếp đang sôi kìa.
          zh: 炉子上的那壶水开了。
          en: The kettle on the stove is boiling.
  relations:
    collocation: [bếp điện]
    related: [nấu, nồi]
- headword: phòng khách
  frequency_level: 2
  senses:
    - sense_key: living_room
      pos: noun
      definitions:
        vi: Phòng để tiếp khách và để cả nhà ngồi chơi.
        zh: 接待客人、供家人休息的房间。
        en: The room where a family relaxes and receives visitors.
      equivalents: {zh: [客厅], en: [living room]}
      examples:
        - vi: Cậu ngủ tạm ngoài phòng khách một đêm nhé.
          zh: 你在客厅将就睡一晚吧。
          en: You can sleep in the living room for tonight.
  relations:
    collocation: [trang trí phòng khách]
    related: [phòng, phòng ngủ]
- headword: phòng ngủ
  frequency_level: 2
  senses:
    - sense_key: bedroom
      pos: noun
      definitions:
        vi: Phòng có kê giường, dùng để ngủ.
        zh: 放着床、用来睡觉的房间。
        en: A room with a bed, used for sleeping.
      equivalents: {zh: [卧室], en: [bedroom]}
      examples:
        - vi: Chúng tôi cần một căn có ba phòng ngủ.
          zh: 我们需要一套有三间卧室的房子。
          en: We need a place with three bedrooms.
  relations:
    collocation: [phòng ngủ chính]
    related: [giường, phòng khách]
- headword: nhà vệ sinh
  frequency_level: 2
  senses:
    - sense_key: restroom
      pos: noun
      definitions:
        vi: Phòng hoặc khu có bồn cầu và chỗ rửa tay.
        zh: 设有便器和洗手处的房间。
        en: A room with a toilet and a place to wash your hands.
      equivalents: {zh: [洗手间, 厕所], en: [restroom, toilet, bathroom]}
      examples:
        - vi: Em ơi, nhà vệ sinh đi lối nào?
          zh: 服务员，洗手间往哪边走？
          en: Excuse me, which way is the restroom?
  relations:
    collocation: [nhà vệ sinh công cộng]
    related: [phòng tắm]
- headword: cửa
  frequency_level: 1
  senses:
    - sense_key: door
      pos: noun
      classifier: cánh
      definitions:
        vi: Lối ra vào của nhà, phòng hay xe, có tấm chắn đóng mở được.
        zh: 房屋、车辆等可以开关的出入口。
        en: The way into a building, room or vehicle, which can be opened and shut.
      equivalents: {zh: [门], en: [door]}
      examples:
        - vi: Anh cứ để gói hàng trước cửa.
          zh: 你把包裹放在门口就行。
          en: Just leave the package at the door.
        - vi: Cửa này phải kéo chứ không phải đẩy.
          zh: 这扇门要拉，不是推。
          en: You have to pull this door, not push it.
    - sense_key: gate
      pos: noun
      definitions:
        vi: Lối đi hoặc quầy có đánh số ở sân bay, nhà ga, cơ quan.
        zh: 机场、车站或办事处编了号的通道或窗口。
        en: A numbered exit or counter in an airport, station or office.
      equivalents: {zh: [登机口, 窗口], en: [gate, counter]}
      examples:
        - vi: Mời hành khách ra máy bay tại cửa số năm.
          zh: 请旅客们到五号登机口登机。
          en: Passengers may now board at gate five.
  relations:
    collocation: [mở cửa, đóng cửa, gõ cửa]
    related: [cửa sổ, chìa khóa]
- headword: cửa sổ
  frequency_level: 2
  senses:
    - sense_key: window
      pos: noun
      classifier: cái
      definitions:
        vi: Ô mở trên tường hay thân xe để lấy ánh sáng và không khí.
        zh: 墙上或车身上用来采光、通风的开口。
        en: An opening in a wall or vehicle that lets in light and air.
      equivalents: {zh: [窗户], en: [window]}
      examples:
        - vi: Mưa hắt qua cửa sổ, ướt hết sách rồi.
          zh: 雨从窗户打进来，书全湿了。
          en: Rain blew in through the window and soaked the books.
  relations:
    collocation: [rèm cửa sổ]
    related: [cửa, kính]
- headword: tường
  frequency_level: 2
  senses:
    - sense_key: wall
      pos: noun
      classifier: bức
      definitions:
        vi: Phần xây thẳng đứng để bao quanh hoặc ngăn chia nhà cửa.
        zh: 用来围住或分隔房屋的直立部分。
        en: An upright structure that encloses or divides a building.
      equivalents: {zh: [墙], en: [wall]}
      examples:
        - vi: Tường mỏng nên bên kia nói gì cũng nghe thấy.
          zh: 墙很薄，隔壁说什么都听得见。
          en: The wall is so thin that you hear everything next door.
  relations:
    collocation: [sơn tường]
    related: [nhà, xây]
- headword: tầng
  frequency_level: 2
  senses:
    - sense_key: floor
      pos: noun
      definitions:
        vi: Toàn bộ các phòng ở cùng một độ cao trong tòa nhà.
        zh: 楼房里处在同一高度的那部分。
        en: All the rooms at one level of a building.
      equivalents: {zh: [楼, 层], en: [floor, story]}
      examples:
        - vi: Bấm giúp tôi tầng chín với.
          zh: 请帮我按一下九楼。
          en: Press the ninth floor for me, please.
    - sense_key: tier
      pos: noun
      definitions:
        vi: Mỗi lớp trong những lớp xếp chồng lên nhau.
        zh: 上下重叠的东西中的一层。
        en: One of several levels placed one above another.
      equivalents: {zh: [层], en: [tier, layer]}
      examples:
        - vi: Họ đặt một chiếc bánh cưới ba tầng.
          zh: 他们订了一个三层的婚礼蛋糕。
          en: They ordered a three-tier wedding cake.
  relations:
    collocation: [tầng trệt, giường tầng]
    related: [cầu thang, thang máy]
- headword: cầu thang
  frequency_level: 2
  senses:
    - sense_key: stairs
      pos: noun
      classifier: cái
      definitions:
        vi: Dãy bậc để đi lên xuống giữa các tầng.
        zh: 供人上下楼的一级级台阶。
        en: A set of steps leading from one floor to another.
      equivalents: {zh: [楼梯], en: [stairs, staircase]}
      examples:
        - vi: Cầu thang dốc lắm, bà vịn vào cháu này.
          zh: 楼梯很陡，奶奶您扶着我。
          en: The stairs are steep, Grandma, so hold on to me.
  relations:
    collocation: [leo cầu thang]
    related: [thang máy, tầng]
- headword: thang máy
  frequency_level: 2
  senses:
    - sense_key: elevator
      pos: noun
      classifier: cái
      definitions:
        vi: Buồng chạy điện chở người lên xuống trong tòa nhà.
        zh: 在楼里载人上下的电动设备。
        en: A powered cabin that carries people between floors.
      equivalents: {zh: [电梯], en: [elevator]}
      examples:
        - vi: Tôi bị kẹt trong thang máy gần nửa tiếng.
          zh: 我被困在电梯里将近半个小时。
          en: I was stuck in the elevator for almost half an hour.
  relations:
    collocation: [đi thang máy]
    related: [cầu thang]
- headword: sân
  frequency_level: 2
  senses:
    - sense_key: yard
      pos: noun
      classifier: cái
      definitions:
        vi: Khoảng đất trống, bằng phẳng ở cạnh nhà.
        zh: 房屋旁边平坦的空地。
        en: A flat, open space next to a building.
      equivalents: {zh: [院子], en: [yard, courtyard]}
      examples:
        - vi: Mùa gặt, thóc phơi vàng cả sân.
          zh: 收割的季节，院子里晒满了金黄的稻谷。
          en: At harvest time the whole yard is golden with drying rice.
    - sense_key: sports_ground
      pos: noun
      definitions:
        vi: Khu đất phẳng làm riêng để chơi thể thao.
        zh: 专门用来进行体育活动的平地。
        en: A level area laid out for a sport.
      equivalents: {zh: [球场], en: [field, court]}
      examples:
        - vi: Cầu thủ hai đội đang bước ra sân.
          zh: 两队球员正走进球场。
          en: The players of both teams are walking onto the field.
  relations:
    collocation: [sân thượng, sân bay]
    related: [vườn]
- headword: vườn
  frequency_level: 2
  senses:
    - sense_key: garden
      pos: noun
      classifier: khu
      definitions:
        vi: Khu đất trồng rau, hoa hoặc cây ăn quả.
        zh: 种蔬菜、花草或果树的地方。
        en: A plot where vegetables, flowers or fruit trees are grown.
      equivalents: {zh: [园子, 花园], en: [garden, orchard]}
      examples:
        - vi: Con ra vườn hái cho mẹ mấy quả ớt.
          zh: 你去园子里给妈妈摘几个辣椒。
          en: Go out to the garden and pick me a few chilies.
  relations:
    collocation: [làm vườn]
    related: [sân, cây, trồng]
- headword: giường
  frequency_level: 2
  senses:
    - sense_key: bed
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có mặt phẳng rộng để nằm ngủ.
        zh: 供人躺着睡觉的家具。
        en: A piece of furniture for sleeping on.
      equivalents: {zh: [床], en: [bed]}
      examples:
        - vi: Rét thế này chẳng ai muốn ra khỏi giường.
          zh: 这么冷，谁都不想下床。
          en: Nobody wants to get out of bed in this cold.
  relations:
    collocation: [giường tầng]
    related: [ngủ, phòng ngủ]
- headword: tủ
  frequency_level: 2
  senses:
    - sense_key: cabinet
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có ngăn và cánh cửa để cất giữ các thứ.
        zh: 有隔层和门、用来存放东西的家具。
        en: A piece of furniture with shelves and doors for storing things.
      equivalents: {zh: [柜子], en: [cabinet, cupboard]}
      examples:
        - vi: Nếu lạnh thì trong tủ còn một cái chăn nữa.
          zh: 要是冷，柜子里还有一条被子。
          en: If you're cold, there's another blanket in the cupboard.
  relations:
    collocation: [tủ quần áo, tủ lạnh]
    related: [bàn, giường]
- headword: đèn
  frequency_level: 2
  senses:
    - sense_key: lamp
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng phát ra ánh sáng để soi hoặc để báo hiệu.
        zh: 用来照明或发出信号的发光器具。
        en: A device that gives light for seeing or signaling.
      equivalents: {zh: [灯], en: [lamp, light]}
      examples:
        - vi: Đèn còn sáng, chắc họ chưa ngủ.
          zh: 灯还亮着，他们大概还没睡。
          en: The light is still on, so they're probably awake.
  relations:
    collocation: [bật đèn]
    related: [điện, sáng]
- headword: quạt
  frequency_level: 2
  senses:
    - sense_key: fan
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng tạo ra gió cho mát, chạy điện hoặc cầm tay.
        zh: 扇风取凉的用具，有电动的，也有手持的。
        en: An electric or handheld device that moves air to cool you.
      equivalents: {zh: [电扇, 扇子], en: [fan]}
      examples:
        - vi: Quay cái quạt sang bên này một tí.
          zh: 把电扇往这边转一点儿。
          en: Turn the fan this way a bit.
    - sense_key: wave_air
      pos: verb
      definitions:
        vi: Phẩy một vật qua lại để tạo ra gió.
        zh: 来回摇动东西，使空气流动。
        en: To wave something back and forth to make a breeze.
      equivalents: {zh: [扇], en: [fan]}
      examples:
        - vi: Bà ngồi quạt cho cháu ngủ.
          zh: 奶奶坐着给孙子扇风，哄他睡觉。
          en: Grandma sat fanning the child to sleep.
  relations:
    collocation: [quạt trần]
    related: [máy lạnh, gió]
- headword: tủ lạnh
  frequency_level: 2
  senses:
    - sense_key: refrigerator
      pos: noun
      classifier: cái
      definitions:
        vi: Tủ chạy điện giữ thức ăn ở nhiệt độ thấp.
        zh: 用低温保存食物的电器。
        en: An electric cabinet that keeps food cold.
      equivalents: {zh: [冰箱], en: [refrigerator, fridge]}
      examples:
        - vi: Tủ lạnh trống trơn, phải đi chợ thôi.
          zh: 冰箱空了，得去买菜了。
          en: The fridge is empty, so it's time to go shopping.
  relations:
    collocation: [để tủ lạnh]
    related: [tủ, bếp]
- headword: máy lạnh
  frequency_level: 2
  senses:
    - sense_key: air_conditioner
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Máy làm mát không khí trong phòng hoặc trong xe; miền Bắc gọi là “điều hòa”.
        zh: （南方）使室内或车内空气变凉的机器，北方叫“điều hòa”。
        en: (Southern) A machine that cools the air in a room or vehicle; called “điều hòa” in the North.
      equivalents: {zh: [空调, 冷气], en: [air conditioner]}
      examples:
        - vi: Máy lạnh hư rồi, nóng chịu không nổi.
          zh: 空调坏了，热得受不了。
          en: The air conditioner is broken and the heat is unbearable.
  relations:
    collocation: [mở máy lạnh]
    related: [quạt, mát]
- headword: ti vi
  frequency_level: 2
  senses:
    - sense_key: television
      pos: noun
      classifier: cái
      definitions:
        vi: Máy có màn hình để xem các chương trình truyền hình.
        zh: 有屏幕、用来收看节目的机器。
        en: A device with a screen for watching broadcast programs.
      equivalents: {zh: [电视, 电视机], en: [television, TV]}
      examples:
        - vi: Trường con vừa được lên ti vi đấy!
          zh: 我们学校刚刚上电视了！
          en: My school was just on TV!
  relations:
    collocation: [xem ti vi]
    related: [chương trình, phim]
- headword: máy giặt
  frequency_level: 2
  senses:
    - sense_key: washing_machine
      pos: noun
      classifier: cái
      definitions:
        vi: Máy dùng để làm sạch quần áo.
        zh: 用来洗衣服的机器。
        en: A machine that cleans clothes.
      equivalents: {zh: [洗衣机], en: [washing machine]}
      examples:
        - vi: Kiểm tra túi quần trước khi cho vào máy giặt nhé.
          zh: 放进洗衣机之前先掏掏裤兜。
          en: Check the pockets before putting pants in the washing machine.
  relations:
    collocation: [máy giặt cửa trước]
    related: [giặt, quần áo]
- headword: đĩa
  frequency_level: 2
  senses:
    - sense_key: plate
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng thức ăn có lòng nông, thường hình tròn; miền Nam gọi là “dĩa”.
        zh: 盛食物的浅底餐具，多为圆形，南方叫“dĩa”。
        en: A shallow, usually round dish for food; called “dĩa” in the South.
      equivalents: {zh: [盘子, 碟子], en: [plate, dish]}
      examples:
        - vi: Gọi thêm một đĩa rau xào nữa đi.
          zh: 再点一盘炒青菜吧。
          en: Let's order another plate of stir-fried greens.
    - sense_key: disc
      pos: noun
      classifier: cái
      definitions:
        vi: Vật tròn, mỏng dùng để ghi nhạc, phim hoặc dữ liệu.
        zh: 记录音乐、影片或数据的薄圆片。
        en: A thin, round object that stores music, film or data.
      equivalents: {zh: [光盘, 唱片], en: [disc, record]}
      examples:
        - vi: Chú tôi sưu tầm đĩa nhạc xưa.
          zh: 我叔叔收藏老唱片。
          en: My uncle collects old records.
  relations:
    collocation: [bát đĩa]
    related: [bát, thìa]
- headword: dao
  frequency_level: 2
  senses:
    - sense_key: knife
      pos: noun
      classifier: con
      definitions:
        vi: Dụng cụ có lưỡi sắc và cán cầm, dùng để cắt, thái.
        zh: 有刃有柄、用来切东西的工具。
        en: A tool with a sharp blade and a handle, used for cutting.
      equivalents: {zh: [刀], en: [knife]}
      examples:
        - vi: Con dao ấy sắc lắm, khéo đứt tay.
          zh: 那把刀很快，小心割到手。
          en: That knife is very sharp, so mind your fingers.
  relations:
    collocation: [mài dao]
    related: [cắt, kéo]
- headword: nồi
  frequency_level: 2
  senses:
    - sense_key: pot
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có lòng sâu và nắp đậy để nấu thức ăn.
        zh: 深底带盖、用来煮食物的器具。
        en: A deep container with a lid for cooking.
      equivalents: {zh: [锅], en: [pot]}
      examples:
        - vi: Nồi nước dùng này ninh từ bốn giờ sáng.
          zh: 这锅高汤从凌晨四点就开始熬了。
          en: This pot of broth has been simmering since four in the morning.
  relations:
    collocation: [nồi cơm điện]
    related: [bếp, nấu]
- headword: hộp
  frequency_level: 2
  senses:
    - sense_key: box
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng nhỏ có nắp, bằng giấy, nhựa hoặc kim loại.
        zh: 用纸、塑料或金属做的带盖小容器。
        en: A small, closed container of cardboard, plastic or metal.
      equivalents: {zh: [盒子, 盒], en: [box, carton, can]}
      examples:
        - vi: Mở hộp bánh ra thì toàn kim với chỉ.
          zh: 打开饼干盒一看，全是针线。
          en: I opened the cookie box and found nothing but needles and thread.
  relations:
    collocation: [cơm hộp]
    related: [chai, túi]
- headword: chìa khóa
  frequency_level: 2
  senses:
    - sense_key: key
      pos: noun
      classifier: chiếc
      definitions:
        vi: Vật nhỏ bằng kim loại dùng để mở và đóng ổ khóa.
        zh: 用来开锁、上锁的小金属件。
        en: A small piece of metal that works a lock.
      equivalents: {zh: [钥匙], en: [key]}
      examples:
        - vi: Anh quên rút chìa khóa xe rồi kìa.
          zh: 你忘了拔车钥匙了。
          en: You've left the key in your bike.
    - sense_key: decisive_factor
      pos: noun
      definitions:
        vi: Điều quan trọng nhất giúp đạt được một kết quả.
        zh: 取得某种结果最要紧的因素。
        en: The thing that matters most for reaching a result.
      equivalents: {zh: [关键], en: [key]}
      examples:
        - vi: Ôn đều đặn là chìa khóa để nhớ lâu.
          zh: 经常复习是记得牢的关键。
          en: Regular review is the key to remembering.
  relations:
    collocation: [chùm chìa khóa]
    related: [cửa, mở khóa]
- headword: gương
  frequency_level: 3
  senses:
    - sense_key: mirror
      pos: noun
      classifier: cái
      definitions:
        vi: Tấm kính phản chiếu hình ảnh, dùng để soi.
        zh: 能照出形象的玻璃。
        en: A sheet of glass that reflects an image.
      equivalents: {zh: [镜子], en: [mirror]}
      examples:
        - vi: Hơi nước làm gương mờ hết cả.
          zh: 水汽把镜子全弄模糊了。
          en: The steam has fogged up the mirror.
    - sense_key: role_model
      pos: noun
      classifier: tấm
      definitions:
        vi: Người hay việc tốt để người khác noi theo.
        zh: 值得别人学习的人或事。
        en: A person or deed for others to imitate.
      equivalents: {zh: [榜样], en: [example, role model]}
      examples:
        - vi: Làm anh thì phải làm gương cho em.
          zh: 当哥哥的要给弟弟做榜样。
          en: As the older brother, you should set an example.
  relations:
    collocation: [soi gương]
    related: [kính]
- headword: khăn
  frequency_level: 2
  senses:
    - sense_key: towel
      pos: noun
      classifier: cái
      definitions:
        vi: Mảnh vải dùng để lau cho khô hoặc cho sạch.
        zh: 用来擦干或擦净的布。
        en: A piece of cloth for drying or wiping.
      equivalents: {zh: [毛巾, 抹布], en: [towel, cloth]}
      examples:
        - vi: Lấy khăn lau tóc đi kẻo cảm.
          zh: 拿毛巾擦擦头发，别感冒了。
          en: Dry your hair with a towel or you'll catch cold.
    - sense_key: scarf
      pos: noun
      classifier: chiếc
      definitions:
        vi: Mảnh vải hoặc len để quàng cổ, trùm đầu.
        zh: 围在脖子上或包在头上的织物。
        en: A length of fabric worn around the neck or head.
      equivalents: {zh: [围巾, 头巾], en: [scarf]}
      examples:
        - vi: Chị quàng chiếc khăn lụa này hợp lắm.
          zh: 你围这条丝巾很好看。
          en: This silk scarf really suits you.
  relations:
    collocation: [khăn tắm, khăn giấy]
    related: [tắm, rửa]
- headword: ngủ
  frequency_level: 1
  senses:
    - sense_key: sleep
      pos: verb
      definitions:
        vi: Nhắm mắt và tạm ngừng ý thức để cơ thể nghỉ ngơi.
        zh: 闭上眼睛，让身体和大脑进入休息状态。
        en: To rest with your eyes closed and your mind unaware.
      equivalents: {zh: [睡, 睡觉], en: [sleep]}
      examples:
        - vi: Uống trà buổi tối là tôi không ngủ được.
          zh: 晚上一喝茶我就睡不着。
          en: I can't sleep if I drink tea in the evening.
        - vi: Thằng bé ngủ một mạch đến sáng.
          zh: 孩子一觉睡到了天亮。
          en: The boy slept straight through until morning.
  relations:
    collocation: [đi ngủ, ngủ quên, ngủ ngon, ngủ dậy]
    antonym: [thức]
    related: [buồn ngủ, giường]
- headword: dậy
  frequency_level: 2
  senses:
    - sense_key: get_up
      pos: verb
      definitions:
        vi: Thôi ngủ và ra khỏi giường.
        zh: 睡醒后离开床。
        en: To stop sleeping and leave your bed.
      equivalents: {zh: [起床], en: [get up, wake up]}
      examples:
        - vi: Dậy đi, bảy giờ rồi!
          zh: 快起床，七点了！
          en: Get up, it's seven already!
    - sense_key: rise
      pos: verb
      definitions:
        vi: Chuyển từ nằm sang ngồi, hoặc từ ngồi sang đứng.
        zh: 由躺变坐，或由坐变站。
        en: To move from lying to sitting, or from sitting to standing.
      equivalents: {zh: [起来], en: [rise, get up]}
      examples:
        - vi: Bệnh nhân đã tự ngồi dậy được.
          zh: 病人已经能自己坐起来了。
          en: The patient can now sit up unaided.
  relations:
    collocation: [ngủ dậy]
    related: [thức, ngủ]
- headword: thức
  frequency_level: 2
  senses:
    - sense_key: stay_awake
      pos: verb
      definitions:
        vi: Chưa ngủ hoặc không ngủ vào giờ thường ngủ.
        zh: 到了该睡的时候还没睡或不睡。
        en: To remain awake when people usually sleep.
      equivalents: {zh: [醒着, 熬夜], en: [stay up, be awake]}
      examples:
        - vi: Mẹ vẫn thức đợi tôi về.
          zh: 妈妈还没睡，在等我回家。
          en: Mom stayed up waiting for me to come home.
    - sense_key: wake
      pos: verb
      definitions:
        vi: Tỉnh lại sau giấc ngủ.
        zh: 从睡眠中醒来。
        en: To come out of sleep.
      equivalents: {zh: [醒], en: [wake, wake up]}
      examples:
        - vi: Em bé thức rồi, anh vào bế con đi.
          zh: 宝宝醒了，你进去抱抱吧。
          en: The baby has woken up; go in and pick her up.
  relations:
    collocation: [thức khuya]
    antonym: [ngủ]
    related: [dậy]
- headword: tắm
  frequency_level: 2
  senses:
    - sense_key: bathe
      pos: verb
      definitions:
        vi: Dùng nước làm sạch toàn bộ cơ thể.
        zh: 用水把全身洗干净。
        en: To wash the whole body with water.
      equivalents: {zh: [洗澡], en: [bathe, shower]}
      examples:
        - vi: Người đầy mồ hôi, để anh tắm cái đã.
          zh: 一身是汗，让我先洗个澡。
          en: I'm covered in sweat; let me shower first.
    - sense_key: take_a_dip
      pos: verb
      definitions:
        vi: Ngâm mình, bơi lội ở biển, sông cho vui hoặc cho mát.
        zh: 在海里或河里泡水、游玩。
        en: To go into the sea or a river for pleasure.
      equivalents: {zh: [游泳, 戏水], en: [swim, take a dip]}
      examples:
        - vi: Sóng to quá, hôm nay không tắm biển được.
          zh: 浪太大了，今天不能下海游泳。
          en: The waves are too big to swim in the sea today.
  relations:
    collocation: [phòng tắm, khăn tắm]
    related: [rửa]
- headword: rửa
  frequency_level: 2
  senses:
    - sense_key: wash
      pos: verb
      definitions:
        vi: Dùng nước làm sạch tay, mặt, đồ vật hay thức ăn, không dùng cho quần áo.
        zh: 用水把手、脸、器物或食物弄干净，不用于衣服。
        en: To clean hands, face, objects or food with water; not used of clothes.
      equivalents: {zh: [洗], en: [wash]}
      examples:
        - vi: Nho này rửa chưa mà con đã ăn?
          zh: 这葡萄洗了没有，你就吃？
          en: Did you wash those grapes before eating them?
    - sense_key: print_photo
      pos: verb
      definitions:
        vi: Làm ra ảnh trên giấy từ phim hoặc tệp ảnh.
        zh: 把胶卷或图片文件制成纸质照片。
        en: To turn film or image files into paper photographs.
      equivalents: {zh: [冲洗], en: [develop, print]}
      examples:
        - vi: Tôi muốn rửa tấm ảnh này để gửi cho bà.
          zh: 我想把这张照片洗出来寄给奶奶。
          en: I want to print this photo to send to Grandma.
  relations:
    collocation: [rửa tay, rửa bát]
    related: [giặt, tắm, sạch]
- headword: giặt
  frequency_level: 2
  senses:
    - sense_key: launder
      pos: verb
      definitions:
        vi: Làm sạch quần áo, đồ vải bằng nước và xà phòng.
        zh: 用水和洗涤剂把衣物弄干净。
        en: To clean clothes or fabric with water and soap.
      equivalents: {zh: [洗], en: [wash, launder]}
      examples:
        - vi: Áo len này chỉ nên giặt bằng tay.
          zh: 这件毛衣最好只用手洗。
          en: This sweater should only be washed by hand.
  relations:
    collocation: [giặt đồ, máy giặt]
    related: [rửa]
- headword: dọn
  frequency_level: 2
  senses:
    - sense_key: tidy
      pos: verb
      definitions:
        vi: Xếp lại hoặc cất bớt đồ đạc cho gọn và sạch.
        zh: 把东西归整好，使地方整洁。
        en: To put things in order and make a place neat.
      equivalents: {zh: [收拾, 整理], en: [tidy, clear]}
      examples:
        - vi: Chơi xong thì phải dọn đồ chơi chứ.
          zh: 玩完了就得收拾玩具呀。
          en: You have to tidy your toys when you finish playing.
    - sense_key: serve_meal
      pos: verb
      definitions:
        vi: Bày thức ăn và bát đũa ra để ăn.
        zh: 把饭菜和碗筷摆出来。
        en: To set out food and dishes for a meal.
      equivalents: {zh: [摆, 端上], en: [serve, set out]}
      examples:
        - vi: Bố về rồi, dọn cơm thôi.
          zh: 爸爸回来了，把饭菜端上来吧。
          en: Dad's home, so let's serve dinner.
    - sense_key: relocate
      pos: verb
      definitions:
        vi: Mang đồ đạc đến ở chỗ khác.
        zh: 带着家当换地方住。
        en: To take your belongings and live somewhere else.
      equivalents: {zh: [搬], en: [move]}
      examples:
        - vi: Đầu tháng là anh có thể dọn vào ở.
          zh: 月初你就可以搬进来住了。
          en: You can move in at the start of the month.
  relations:
    collocation: [dọn phòng]
    related: [quét, sạch]
- headword: quét
  frequency_level: 2
  senses:
    - sense_key: sweep
      pos: verb
      definitions:
        vi: Dùng chổi gom bụi và rác lại cho sạch.
        zh: 用扫帚清除灰尘和垃圾。
        en: To clear away dust and litter with a broom.
      equivalents: {zh: [扫], en: [sweep]}
      examples:
        - vi: Vừa quét xong, lá lại rụng đầy sân.
          zh: 刚扫完，树叶又落了一院子。
          en: I had just swept when leaves covered the yard again.
    - sense_key: scan
      pos: verb
      definitions:
        vi: Dùng máy đọc một mã hoặc chụp lại một tài liệu.
        zh: 用机器读取条码或录入文件。
        en: To read a code or copy a document with a device.
      equivalents: {zh: [扫, 扫描], en: [scan]}
      examples:
        - vi: Chị quét mã này để thanh toán ạ.
          zh: 请扫这个码付款。
          en: Please scan this code to pay.
  relations:
    collocation: [quét nhà]
    related: [dọn, rác]
- headword: nghỉ
  frequency_level: 1
  senses:
    - sense_key: rest
      pos: verb
      definitions:
        vi: Tạm ngừng hoạt động để đỡ mệt.
        zh: 暂时停止活动，消除疲劳。
        en: To stop for a while to recover your strength.
      equivalents: {zh: [休息], en: [rest, take a break]}
      examples:
        - vi: Đến gốc cây kia mình nghỉ một lát.
          zh: 到那棵树下咱们歇一会儿。
          en: Let's rest for a bit when we reach that tree.
        - vi: Họ làm liền sáu tiếng không nghỉ.
          zh: 他们连续干了六个小时没休息。
          en: They worked six hours straight without a break.
    - sense_key: be_off
      pos: verb
      definitions:
        vi: Không đi làm, đi học hoặc không mở hàng trong một thời gian.
        zh: 一段时间不上班、不上学或不营业。
        en: To be away from work or school, or closed, for a time.
      equivalents: {zh: [放假, 请假], en: [be off, take time off]}
      examples:
        - vi: Tết này công ty anh nghỉ mấy ngày?
          zh: 今年春节你们公司放几天假？
          en: How many days does your company get off for Tet this year?
    - sense_key: quit
      pos: verb
      definitions:
        vi: Thôi hẳn, không làm hay học ở một nơi nữa.
        zh: 不再在某处工作或学习。
        en: To leave a job or school for good.
      equivalents: {zh: [辞职, 退学], en: [quit, leave]}
      examples:
        - vi: Anh ấy nghỉ ở công ty cũ để ra làm riêng.
          zh: 他从原来的公司辞职，自己单干了。
          en: He quit his old job to work for himself.
  relations:
    collocation: [nghỉ trưa, ngày nghỉ, xin nghỉ]
    synonym: [nghỉ ngơi]
    antonym: [làm việc]
- headword: mở
  frequency_level: 1
  senses:
    - sense_key: open
      pos: verb
      definitions:
        vi: Làm cho một vật không còn đóng kín hay gấp lại.
        zh: 使关着或合着的东西不再闭合。
        en: To make something no longer shut or folded.
      equivalents: {zh: [开, 打开], en: [open]}
      examples:
        - vi: Em mở quà luôn bây giờ được không?
          zh: 我现在就能打开礼物吗？
          en: Can I open the present right now?
        - vi: Nắng chói quá, tôi không mở nổi mắt.
          zh: 阳光太刺眼了，我睁不开眼睛。
          en: The sun is so bright that I can't open my eyes.
    - sense_key: turn_on
      pos: verb
      definitions:
        vi: Cho máy móc, thiết bị bắt đầu chạy.
        zh: 让机器、设备开始运转。
        en: To start a machine or device.
      equivalents: {zh: [开, 放], en: [turn on]}
      examples:
        - vi: Mở chút nhạc cho vui đi.
          zh: 放点儿音乐热闹一下吧。
          en: Turn on some music to liven things up.
    - sense_key: set_up
      pos: verb
      definitions:
        vi: Lập ra một cơ sở hay hoạt động mới.
        zh: 创办新的店铺、机构或活动。
        en: To start a new business or activity.
      equivalents: {zh: [开, 开办], en: [open, set up]}
      examples:
        - vi: Ước mơ của chị ấy là mở một tiệm hoa.
          zh: 她的梦想是开一家花店。
          en: Her dream is to open a flower shop.
  relations:
    collocation: [mở cửa, mở khóa, mở máy lạnh]
    synonym: [bật]
    antonym: [đóng, tắt]
- headword: đóng
  frequency_level: 2
  senses:
    - sense_key: close
      pos: verb
      definitions:
        vi: Khép cửa hoặc nắp lại cho kín.
        zh: 把门、盖子等合上。
        en: To shut a door or lid.
      equivalents: {zh: [关], en: [close, shut]}
      examples:
        - vi: Cốp xe chưa đóng chặt đâu anh.
          zh: 后备箱还没关紧呢。
          en: The trunk isn't closed properly.
    - sense_key: pay_dues
      pos: verb
      definitions:
        vi: Nộp một khoản tiền theo quy định.
        zh: 按规定交钱。
        en: To hand over a required sum.
      equivalents: {zh: [交, 缴纳], en: [pay]}
      examples:
        - vi: Thứ Sáu là hạn cuối đóng học phí.
          zh: 星期五是交学费的最后期限。
          en: Friday is the deadline for paying tuition.
    - sense_key: act_role
      pos: verb
      definitions:
        vi: Thể hiện một nhân vật trong phim hay kịch.
        zh: 在影片或戏剧中担任角色。
        en: To perform a character in a film or play.
      equivalents: {zh: [扮演], en: [play, act]}
      examples:
        - vi: Diễn viên nào đóng ông vua trong phim này?
          zh: 这部电影里的国王是哪个演员扮演的？
          en: Which actor plays the king in this movie?
    - sense_key: hammer
      pos: verb
      definitions:
        vi: Nện cho đinh, cọc cắm sâu vào, hoặc ghép gỗ thành đồ dùng.
        zh: 把钉子、桩子敲进去，也指打制木器。
        en: To drive in a nail or stake, or build something of wood.
      equivalents: {zh: [钉], en: [hammer, build]}
      examples:
        - vi: Chủ nhà không cho đóng đinh lên tường.
          zh: 房东不让往墙上钉钉子。
          en: The landlord won't let us hammer nails into the walls.
    - sense_key: pack
      pos: verb
      definitions:
        vi: Cho hàng vào thùng, hộp hoặc chai rồi bịt kín.
        zh: 把东西装进箱、盒或瓶里封好。
        en: To put goods in a box or bottle and seal it.
      equivalents: {zh: [装, 包装], en: [pack]}
      examples:
        - vi: Sách thì anh đóng vào thùng này nhé.
          zh: 书就装进这个箱子里吧。
          en: Pack the books in this box, please.
  relations:
    collocation: [đóng cửa]
    antonym: [mở]
- headword: bật
  frequency_level: 2
  senses:
    - sense_key: switch_on
      pos: verb
      definitions:
        vi: Ấn hoặc gạt công tắc cho đèn sáng, máy chạy.
        zh: 按动开关，使灯亮或机器运转。
        en: To work a switch so that a light or machine starts.
      equivalents: {zh: [打开, 开], en: [turn on, switch on]}
      examples:
        - vi: Anh chưa bật micrô nên mọi người không nghe thấy.
          zh: 你还没开麦克风，所以大家听不见。
          en: You haven't turned on your microphone, so nobody can hear you.
    - sense_key: burst_out
      pos: verb
      definitions:
        vi: Đột ngột phát ra tiếng cười hay tiếng khóc.
        zh: 突然笑出来或哭出来。
        en: To start laughing or crying suddenly.
      equivalents: {zh: [迸发], en: [burst out]}
      examples:
        - vi: Câu trả lời của bé làm cô giáo bật cười.
          zh: 孩子的回答让老师笑出了声。
          en: The child's answer made the teacher burst out laughing.
    - sense_key: bounce
      pos: verb
      definitions:
        vi: Nảy mạnh lên hoặc văng ra.
        zh: 猛地弹起或弹开。
        en: To spring up or away with force.
      equivalents: {zh: [弹], en: [bounce, spring]}
      examples:
        - vi: Bóng đập cột dọc rồi bật ra ngoài.
          zh: 球打在门柱上弹了出去。
          en: The ball hit the post and bounced out.
  relations:
    collocation: [bật đèn]
    synonym: [mở]
    antonym: [tắt]
- headword: tắt
  frequency_level: 2
  senses:
    - sense_key: switch_off
      pos: verb
      definitions:
        vi: Làm cho đèn thôi sáng hoặc máy thôi chạy.
        zh: 使灯熄灭或机器停止运转。
        en: To stop a light or machine from working.
      equivalents: {zh: [关, 关掉], en: [turn off, switch off]}
      examples:
        - vi: Ai ra sau cùng thì tắt quạt nhé.
          zh: 谁最后走，谁就把电扇关了。
          en: Whoever leaves last, turn off the fan.
    - sense_key: go_out
      pos: verb
      definitions:
        vi: Thôi cháy hoặc thôi phát sáng.
        zh: 不再燃烧或发光。
        en: To stop burning or shining.
      equivalents: {zh: [熄灭], en: [go out]}
      examples:
        - vi: Gió lùa vào, ngọn nến vụt tắt.
          zh: 风一吹进来，蜡烛就灭了。
          en: A draft came in and the candle went out.
    - sense_key: by_shortcut
      pos: adverb
      definitions:
        vi: Theo lối ngắn hơn bình thường.
        zh: 采用比平常更短的路线或方式。
        en: By a shorter way than usual.
      equivalents: {zh: [抄近路], en: [by a shortcut]}
      examples:
        - vi: Đi tắt qua chợ sẽ nhanh hơn năm phút.
          zh: 从市场抄近路能快五分钟。
          en: Cutting through the market saves five minutes.
  relations:
    collocation: [tắt máy, viết tắt]
    antonym: [bật, mở]
- headword: sạch
  frequency_level: 2
  senses:
    - sense_key: clean
      pos: adjective
      definitions:
        vi: Không có bụi, vết bẩn hay chất có hại.
        zh: 没有灰尘、污迹或有害物质。
        en: Free of dirt, stains or harmful matter.
      equivalents: {zh: [干净], en: [clean]}
      examples:
        - vi: Tôi chẳng còn cái áo nào sạch để mặc.
          zh: 我一件干净的衣服都没有了。
          en: I don't have a single clean shirt left to wear.
    - sense_key: completely
      pos: adverb
      definitions:
        vi: Hết hẳn, không còn lại chút nào.
        zh: 完全没有剩余。
        en: So that nothing at all is left.
      equivalents: {zh: [光, 精光], en: [completely]}
      examples:
        - vi: Vào phòng thi là tớ quên sạch.
          zh: 一进考场我就忘光了。
          en: The moment I entered the exam room, I completely forgot it all.
  relations:
    collocation: [nước sạch]
    antonym: [bẩn]
- headword: bẩn
  frequency_level: 2
  senses:
    - sense_key: dirty
      pos: adjective
      definitions:
        vi: Bị dính bụi, bùn hoặc những thứ mất vệ sinh; miền Nam thường nói “dơ”.
        zh: 沾有灰尘、泥土或不卫生的东西，南方多说“dơ”。
        en: Marked with dust, mud or other unclean matter; usually “dơ” in the South.
      equivalents: {zh: [脏], en: [dirty]}
      examples:
        - vi: Kẹo rơi xuống đất bẩn rồi, đừng nhặt.
          zh: 糖掉到地上脏了，别捡了。
          en: The candy fell on the ground and is dirty, so leave it.
  relations:
    collocation: [vết bẩn]
    antonym: [sạch]
- headword: rác
  frequency_level: 2
  senses:
    - sense_key: trash
      pos: noun
      definitions:
        vi: Những thứ không dùng nữa và bị vứt đi.
        zh: 不再使用而被扔掉的东西。
        en: Things that are no longer needed and are thrown away.
      equivalents: {zh: [垃圾], en: [trash, garbage]}
      examples:
        - vi: Sau lễ hội, quảng trường ngập rác.
          zh: 节庆过后，广场上到处是垃圾。
          en: After the festival the square was covered in trash.
  relations:
    collocation: [đổ rác, thùng rác]
    related: [bẩn, môi trường]
- headword: điện
  frequency_level: 2
  senses:
    - sense_key: electricity
      pos: noun
      definitions:
        vi: Dạng năng lượng truyền qua dây, làm đèn sáng và máy chạy.
        zh: 通过电线传送、使灯亮和机器运转的能量。
        en: The energy carried by wires that runs lights and machines.
      equivalents: {zh: [电], en: [electricity, power]}
      examples:
        - vi: Loại bóng đèn này ít tốn điện.
          zh: 这种灯泡很省电。
          en: This kind of bulb uses little electricity.
    - sense_key: phone_call
      pos: noun
      definitions:
        vi: Cách nói gọn của “điện thoại” khi nói về việc gọi.
        zh: 说到打电话时“điện thoại”的简略说法。
        en: Short for “điện thoại” when speaking of making a call.
      equivalents: {zh: [电话], en: [phone call]}
      examples:
        - vi: Nhắn tin không rõ thì gọi điện cho nhanh.
          zh: 发消息说不清，不如打电话来得快。
          en: If texting isn't clear, a phone call is quicker.
  relations:
    collocation: [mất điện, bếp điện]
    related: [đèn, điện thoại]
- headword: thuê
  frequency_level: 2
  senses:
    - sense_key: rent
      pos: verb
      definitions:
        vi: Trả tiền để dùng nhà, xe hay đồ của người khác trong một thời gian.
        zh: 付钱在一段时间内使用别人的房屋或物品。
        en: To pay to use someone else's property for a time.
      equivalents: {zh: [租], en: [rent]}
      examples:
        - vi: Mình thuê hai chiếc xe đạp dạo quanh phố cổ đi.
          zh: 咱们租两辆自行车逛逛老城吧。
          en: Let's rent two bicycles and ride around the old town.
    - sense_key: hire
      pos: verb
      definitions:
        vi: Trả công để người khác làm việc cho mình.
        zh: 出钱请人替自己做事。
        en: To pay someone to do work for you.
      equivalents: {zh: [雇], en: [hire]}
      examples:
        - vi: Đến mùa hái cà phê, nhà tôi phải thuê thêm người.
          zh: 到了采咖啡的季节，我家得多雇些人。
          en: At coffee harvest my family has to hire extra hands.
  relations:
    collocation: [cho thuê]
    related: [mượn, tiền nhà]
- headword: chuyển
  frequency_level: 2
  senses:
    - sense_key: move
      pos: verb
      definitions:
        vi: Đổi sang chỗ khác, hoặc đưa một vật sang chỗ khác.
        zh: 换到别的地方，或把东西移到别处。
        en: To go, or take something, to a different place.
      equivalents: {zh: [搬, 转移], en: [move, transfer]}
      examples:
        - vi: Văn phòng đã chuyển sang tòa nhà bên cạnh.
          zh: 办公室已经搬到旁边那栋楼了。
          en: The office has moved to the building next door.
    - sense_key: pass_on
      pos: verb
      definitions:
        vi: Đưa tiền, thư hoặc lời nhắn đến người nhận.
        zh: 把钱、信件或口信交到对方那里。
        en: To send money, mail or a message on to its recipient.
      equivalents: {zh: [转, 转交], en: [transfer, forward, pass on]}
      examples:
        - vi: Nhờ chị chuyển phong bì này cho anh Long.
          zh: 麻烦你把这个信封转交给龙哥。
          en: Please pass this envelope on to Long.
    - sense_key: change_state
      pos: verb
      definitions:
        vi: Đổi từ trạng thái này sang trạng thái khác.
        zh: 从一种状态变成另一种状态。
        en: To change from one state to another.
      equivalents: {zh: [转, 转变], en: [turn, switch]}
      examples:
        - vi: Từ đêm nay trời chuyển lạnh.
          zh: 从今晚起天气转冷。
          en: The weather will turn cold from tonight.
  relations:
    collocation: [chuyển nhà]
    related: [đổi, gửi]
- headword: đồ
  frequency_level: 2
  senses:
    - sense_key: things
      pos: noun
      classifier: món
      definitions:
        vi: Các vật người ta dùng hoặc mang theo, nói chung.
        zh: 泛指人们使用或携带的物品。
        en: Objects that people use or carry, in general.
      equivalents: {zh: [东西, 物品], en: [things, stuff]}
      examples:
        - vi: Cậu trông đồ giúp tớ một lát nhé.
          zh: 你帮我看一会儿东西吧。
          en: Watch my things for a minute, will you?
    - sense_key: clothes
      pos: noun
      classifier: bộ
      definitions:
        vi: Quần áo, theo cách nói thường ngày.
        zh: 日常口语中指衣服。
        en: What you wear, in everyday speech.
      equivalents: {zh: [衣服], en: [clothes, outfit]}
      examples:
        - vi: Mưa rồi, ra lấy đồ vô mau!
          zh: 下雨了，快去收衣服！
          en: It's raining; bring the clothes in, quick!
    - sense_key: insult_marker
      pos: noun
      definitions:
        vi: Từ đặt trước một từ chê để mắng hoặc trêu ai.
        zh: 用在贬义词前，用来骂人或取笑人。
        en: Goes before an unflattering word to scold or tease someone.
      equivalents: {zh: [家伙], en: [you]}
      examples:
        - vi: Đồ ngốc, sao không nói sớm?
          zh: 你这个傻家伙，怎么不早说？
          en: You silly thing, why didn't you say so sooner?
  relations:
    collocation: [đồ đạc, giặt đồ, đồ uống]
    related: [thứ, quần áo]
- headword: sửa
  frequency_level: 2
  senses:
    - sense_key: repair
      pos: verb
      definitions:
        vi: Làm cho vật bị hỏng dùng lại được.
        zh: 使坏了的东西重新能用。
        en: To make something broken work again.
      equivalents: {zh: [修, 修理], en: [repair, fix]}
      examples:
        - vi: Vòi nước bị rò, phải gọi thợ đến sửa.
          zh: 水龙头漏水，得叫师傅来修。
          en: The faucet is leaking, so we need someone to come and fix it.
    - sense_key: correct
      pos: verb
      definitions:
        vi: Thay đổi chỗ sai hoặc chưa vừa cho đúng, cho hợp.
        zh: 把错的或不合适的地方改好。
        en: To change what is wrong or does not fit.
      equivalents: {zh: [改, 修改, 纠正], en: [correct, alter]}
      examples:
        - vi: Tôi nói sai thì bạn cứ sửa nhé.
          zh: 我说错了，你尽管纠正。
          en: Feel free to correct me if I say it wrong.
  relations:
    collocation: [sửa chữa]
    related: [hỏng, lỗi]
- headword: phòng tắm
  frequency_level: 3
  senses:
    - sense_key: bathroom
      pos: phrase
      definitions:
        vi: Phòng có vòi sen hoặc bồn để tắm.
        zh: 装有淋浴或浴缸的房间。
        en: A room with a shower or a tub.
      equivalents: {zh: [浴室], en: [bathroom]}
      examples:
        - vi: Anh tôi hay hát ầm ĩ trong phòng tắm.
          zh: 我哥哥常在浴室里大声唱歌。
          en: My brother often sings at the top of his voice in the bathroom.
  relations: {related: [phòng, tắm]}
- headword: dọn phòng
  frequency_level: 3
  senses:
    - sense_key: clean_room
      pos: phrase
      definitions:
        vi: Làm cho một căn phòng gọn gàng, sạch sẽ.
        zh: 把房间整理打扫干净。
        en: To make a room neat and clean.
      equivalents: {zh: [打扫房间, 收拾房间], en: [clean the room]}
      examples:
        - vi: Hôm nay không cần dọn phòng đâu, cảm ơn chị.
          zh: 今天不用打扫房间了，谢谢。
          en: There's no need to clean the room today, thank you.
  relations: {related: [dọn, phòng]}
- headword: căn hộ chung cư
  frequency_level: 4
  senses:
    - sense_key: condominium
      pos: phrase
      definitions:
        vi: Căn hộ trong tòa nhà có nhiều gia đình cùng sống.
        zh: 多户人家合住的大楼里的一套住房。
        en: A unit in a building shared by many households.
      equivalents: {zh: [公寓房, 单元房], en: [condominium, apartment]}
      examples:
        - vi: Giá căn hộ chung cư ở ngoại thành dễ chịu hơn.
          zh: 郊区的公寓房价格更容易接受。
          en: Condominium prices are more reasonable in the suburbs.
  relations: {related: [căn hộ]}
- headword: bếp điện
  frequency_level: 4
  senses:
    - sense_key: electric_stove
      pos: phrase
      definitions:
        vi: Loại bếp dùng điện để đun nấu.
        zh: 用电来加热的炉具。
        en: A stove that cooks with electricity.
      equivalents: {zh: [电炉], en: [electric stove]}
      examples:
        - vi: Ký túc xá không cho dùng bếp điện.
          zh: 宿舍不允许使用电炉。
          en: Electric stoves aren't allowed in the dorm.
  relations: {related: [bếp, điện]}
- headword: trang trí phòng khách
  frequency_level: 4
  senses:
    - sense_key: decorate_living_room
      pos: phrase
      definitions:
        vi: Bày biện cho phòng khách đẹp hơn.
        zh: 布置客厅，使它更好看。
        en: To arrange things so that the living room looks nicer.
      equivalents: {zh: [装饰客厅], en: [decorate the living room]}
      examples:
        - vi: Bố mua cành đào về trang trí phòng khách.
          zh: 爸爸买了一枝桃花回来装饰客厅。
          en: Dad bought a branch of peach blossom to decorate the living room.
  relations: {related: [phòng khách]}
- headword: phòng ngủ chính
  frequency_level: 4
  senses:
    - sense_key: main_bedroom
      pos: phrase
      definitions:
        vi: Phòng ngủ rộng nhất trong nhà, thường dành cho chủ nhà.
        zh: 家里最大的卧室，一般由主人住。
        en: The largest bedroom in a home.
      equivalents: {zh: [主卧], en: [main bedroom]}
      examples:
        - vi: Chỉ phòng ngủ chính mới có ban công.
          zh: 只有主卧才带阳台。
          en: Only the main bedroom has a balcony.
  relations: {related: [phòng ngủ, chính]}
- headword: nhà vệ sinh công cộng
  frequency_level: 4
  senses:
    - sense_key: public_restroom
      pos: phrase
      definitions:
        vi: Nhà vệ sinh ở nơi đông người, ai cũng dùng được.
        zh: 设在公共场所、人人可用的厕所。
        en: A toilet in a public place that anyone may use.
      equivalents: {zh: [公共厕所], en: [public restroom]}
      examples:
        - vi: Quanh hồ mới xây thêm ba nhà vệ sinh công cộng.
          zh: 湖边新建了三座公共厕所。
          en: Three more public restrooms have been built around the lake.
  relations: {related: [nhà vệ sinh, công cộng]}
- headword: mở cửa
  frequency_level: 3
  senses:
    - sense_key: open_door
      pos: phrase
      definitions:
        vi: Làm cho cửa không còn đóng để ra vào được.
        zh: 把门打开，让人进出。
        en: To move a door so that people can pass.
      equivalents: {zh: [开门], en: [open the door]}
      examples:
        - vi: Em xuống mở cửa cho anh với, anh quên chìa khóa.
          zh: 你下来给我开一下门吧，我忘带钥匙了。
          en: Come down and open the door for me; I forgot my key.
    - sense_key: open_for_business
      pos: phrase
      definitions:
        vi: Bắt đầu hoặc đang trong giờ đón khách.
        zh: 开始或正在接待顾客。
        en: To start receiving customers, or be doing so.
      equivalents: {zh: [营业, 开门], en: [open, be open]}
      examples:
        - vi: Giờ này còn hiệu thuốc nào mở cửa không?
          zh: 这个时候还有药店营业吗？
          en: Is any pharmacy still open at this hour?
  relations: {related: [mở, cửa]}
- headword: đóng cửa
  frequency_level: 3
  senses:
    - sense_key: shut_door
      pos: phrase
      definitions:
        vi: Khép cánh cửa lại cho kín.
        zh: 把门合上。
        en: To move a door so that it covers the opening.
      equivalents: {zh: [关门], en: [close the door]}
      examples:
        - vi: Đóng cửa lại kẻo muỗi bay vào.
          zh: 把门关上，免得蚊子飞进来。
          en: Close the door or the mosquitoes will get in.
    - sense_key: close_business
      pos: phrase
      definitions:
        vi: Ngừng đón khách khi hết giờ, hoặc thôi kinh doanh hẳn.
        zh: 到时间停止营业，或彻底停业。
        en: To stop serving customers for the day or for good.
      equivalents: {zh: [打烊, 停业], en: [close, close down]}
      examples:
        - vi: Tiệm bánh tôi thích nhất đã đóng cửa hẳn rồi.
          zh: 我最喜欢的那家面包店彻底停业了。
          en: My favorite bakery has closed down for good.
  relations: {related: [đóng, cửa]}
- headword: gõ cửa
  frequency_level: 3
  senses:
    - sense_key: knock
      pos: phrase
      definitions:
        vi: Đập nhẹ vào cửa để báo có người muốn vào.
        zh: 轻轻打门，表示想进去。
        en: To tap on a door to show that you want to come in.
      equivalents: {zh: [敲门], en: [knock]}
      examples:
        - vi: Sao em vào phòng chị mà không gõ cửa?
          zh: 你进我房间怎么不敲门？
          en: Why did you come into my room without knocking?
  relations: {related: [cửa]}
- headword: rèm cửa sổ
  frequency_level: 4
  senses:
    - sense_key: curtain
      pos: phrase
      definitions:
        vi: Tấm vải treo ở cửa sổ để che nắng hoặc cho kín đáo.
        zh: 挂在窗前遮光或遮挡视线的布。
        en: Cloth hung at a window for shade or privacy.
      equivalents: {zh: [窗帘], en: [curtain]}
      examples:
        - vi: Kéo rèm cửa sổ ra là thấy ngay núi.
          zh: 一拉开窗帘就能看见山。
          en: Open the curtains and the mountains are right there.
  relations: {related: [cửa sổ]}
- headword: sơn tường
  frequency_level: 4
  senses:
    - sense_key: paint_wall
      pos: phrase
      definitions:
        vi: Phủ một lớp màu lên mặt tường.
        zh: 往墙面上涂颜色。
        en: To cover a wall with a coat of color.
      equivalents: {zh: [刷墙], en: [paint a wall]}
      examples:
        - vi: Người Hội An thường sơn tường màu vàng.
          zh: 会安人常把墙刷成黄色。
          en: People in Hoi An often paint their walls yellow.
  relations: {related: [tường]}
- headword: tầng trệt
  frequency_level: 4
  senses:
    - sense_key: ground_floor
      pos: phrase
      definitions:
        vi: (Miền Nam) Tầng nằm ngang với mặt đất.
        zh: （南方）与地面齐平的那一层。
        en: (Southern) The floor at street level.
      equivalents: {zh: [一楼, 底层], en: [ground floor]}
      examples:
        - vi: Ngoại yếu chân nên ở dưới tầng trệt.
          zh: 外婆腿脚不好，所以住在一楼。
          en: Grandma's legs are weak, so she lives on the ground floor.
  relations: {related: [tầng]}
- headword: giường tầng
  frequency_level: 4
  senses:
    - sense_key: bunk_bed
      pos: phrase
      definitions:
        vi: Loại giường có hai chỗ nằm chồng lên nhau.
        zh: 分上下两个铺位的床。
        en: Two beds built one above the other.
      equivalents: {zh: [双层床, 上下铺], en: [bunk bed]}
      examples:
        - vi: Kê giường tầng thì hai đứa còn chỗ mà chơi.
          zh: 放一张双层床，两个孩子就还有地方玩。
          en: With a bunk bed, the two kids will still have room to play.
  relations: {related: [giường, tầng]}
- headword: leo cầu thang
  frequency_level: 4
  senses:
    - sense_key: climb_stairs
      pos: phrase
      definitions:
        vi: Đi bộ lên từng bậc để tới tầng trên.
        zh: 一级一级走上楼。
        en: To walk up the steps to a higher floor.
      equivalents: {zh: [爬楼梯], en: [climb the stairs]}
      examples:
        - vi: Mới leo cầu thang một tí mà tôi đã thở dốc.
          zh: 才爬了一会儿楼梯，我就喘不过气了。
          en: I'm out of breath after climbing just a few stairs.
  relations: {related: [leo, cầu thang]}
- headword: đi thang máy
  frequency_level: 4
  senses:
    - sense_key: take_elevator
      pos: phrase
      definitions:
        vi: Dùng thang máy để lên hoặc xuống.
        zh: 乘电梯上楼或下楼。
        en: To use an elevator to go up or down.
      equivalents: {zh: [坐电梯], en: [take the elevator]}
      examples:
        - vi: Khi có cháy, tuyệt đối không đi thang máy.
          zh: 发生火灾时，绝对不要坐电梯。
          en: Never take the elevator in a fire.
  relations: {related: [đi, thang máy]}
- headword: sân thượng
  frequency_level: 4
  senses:
    - sense_key: roof_terrace
      pos: phrase
      definitions:
        vi: Khoảng sân bằng phẳng trên nóc nhà.
        zh: 屋顶上平坦的露天场地。
        en: A flat, open area on top of a building.
      equivalents: {zh: [天台], en: [rooftop, roof terrace]}
      examples:
        - vi: Lên sân thượng hóng gió không?
          zh: 要不要上天台吹吹风？
          en: Want to go up to the rooftop for some air?
  relations: {related: [sân]}
- headword: làm vườn
  frequency_level: 3
  senses:
    - sense_key: gardening
      pos: phrase
      definitions:
        vi: Trồng và chăm sóc cây cối trong vườn.
        zh: 在园子里栽种、照料植物。
        en: To plant and tend a garden.
      equivalents: {zh: [打理园子, 园艺], en: [garden, gardening]}
      examples:
        - vi: Làm vườn giúp tôi quên hết căng thẳng.
          zh: 打理园子让我忘掉所有压力。
          en: Gardening makes me forget all my stress.
  relations: {related: [làm, vườn]}
- headword: tủ quần áo
  frequency_level: 3
  senses:
    - sense_key: wardrobe
      pos: phrase
      definitions:
        vi: Tủ dùng để treo và cất đồ mặc.
        zh: 挂放衣服的柜子。
        en: A cabinet for hanging and storing clothes.
      equivalents: {zh: [衣柜], en: [wardrobe, closet]}
      examples:
        - vi: Tủ quần áo chật cứng mà vẫn chẳng biết mặc gì.
          zh: 衣柜塞得满满的，还是不知道穿什么。
          en: My closet is crammed, yet I still don't know what to wear.
  relations: {related: [tủ, quần áo]}
- headword: bật đèn
  frequency_level: 3
  senses:
    - sense_key: turn_on_light
      pos: phrase
      definitions:
        vi: Ấn công tắc cho đèn sáng lên.
        zh: 按开关让灯亮起来。
        en: To work a switch so that a light shines.
      equivalents: {zh: [开灯], en: [turn on the light]}
      examples:
        - vi: Xe đi qua hầm phải bật đèn.
          zh: 车辆过隧道必须开灯。
          en: Vehicles must turn on their lights in the tunnel.
  relations: {related: [bật, đèn]}
- headword: quạt trần
  frequency_level: 4
  senses:
    - sense_key: ceiling_fan
      pos: phrase
      definitions:
        vi: Quạt điện gắn trên trần nhà.
        zh: 装在天花板上的电扇。
        en: An electric fan fixed to the ceiling.
      equivalents: {zh: [吊扇], en: [ceiling fan]}
      examples:
        - vi: Chiếc quạt trần trong lớp cứ kêu cót két.
          zh: 教室里的吊扇一直嘎吱作响。
          en: The ceiling fan in the classroom keeps creaking.
  relations: {related: [quạt]}
- headword: để tủ lạnh
  frequency_level: 4
  senses:
    - sense_key: refrigerate
      pos: phrase
      definitions:
        vi: Cất thức ăn vào tủ lạnh cho mát hoặc cho lâu hỏng.
        zh: 把食物放进冰箱保存。
        en: To keep food in the fridge.
      equivalents: {zh: [冷藏, 放冰箱], en: [refrigerate]}
      examples:
        - vi: Bánh này để tủ lạnh được ba ngày.
          zh: 这个蛋糕冷藏可以放三天。
          en: This cake keeps for three days if refrigerated.
  relations: {related: [để, tủ lạnh]}
- headword: mở máy lạnh
  frequency_level: 4
  senses:
    - sense_key: turn_on_air_conditioning
      pos: phrase
      definitions:
        vi: (Miền Nam) Cho máy làm mát không khí chạy.
        zh: （南方）让空调运转起来。
        en: (Southern) To start the machine that cools the air.
      equivalents: {zh: [开空调], en: [turn on the air conditioner]}
      examples:
        - vi: Bác tài ơi, mở máy lạnh giùm con với.
          zh: 师傅，麻烦开一下空调。
          en: Driver, could you turn on the air conditioner, please?
  relations: {related: [mở, máy lạnh]}
- headword: xem ti vi
  frequency_level: 3
  senses:
    - sense_key: watch_television
      pos: phrase
      definitions:
        vi: Theo dõi các chương trình truyền hình.
        zh: 收看电视节目。
        en: To look at television programs.
      equivalents: {zh: [看电视], en: [watch TV]}
      examples:
        - vi: Ông đang xem ti vi thì ngủ gật.
          zh: 爷爷看着电视就打起盹儿来了。
          en: Grandpa dozed off while watching TV.
  relations: {related: [xem, ti vi]}
- headword: máy giặt cửa trước
  frequency_level: 4
  senses:
    - sense_key: front_loader
      pos: phrase
      definitions:
        vi: Loại máy giặt có cửa cho quần áo vào ở mặt trước.
        zh: 从正面开门放衣服的洗衣机。
        en: A washing machine that is loaded through a door at the front.
      equivalents: {zh: [滚筒洗衣机], en: [front-loading washer]}
      examples:
        - vi: Máy giặt cửa trước đắt hơn nhưng tiết kiệm nước.
          zh: 滚筒洗衣机贵一些，但是省水。
          en: A front-loading washer costs more but saves water.
  relations: {related: [máy giặt, cửa, trước]}
- headword: bát đĩa
  frequency_level: 3
  senses:
    - sense_key: tableware
      pos: phrase
      definitions:
        vi: (Miền Bắc) Các đồ đựng thức ăn như bát và đĩa, nói chung.
        zh: （北方）碗、盘等餐具的总称。
        en: (Northern) Bowls and plates taken together.
      equivalents: {zh: [碗盘, 餐具], en: [dishes, tableware]}
      examples:
        - vi: Thùng này đựng bát đĩa, các anh nhẹ tay nhé.
          zh: 这箱装的是碗盘，请轻拿轻放。
          en: This box has dishes in it, so please be gentle.
  relations: {related: [bát, đĩa]}
- headword: mài dao
  frequency_level: 4
  senses:
    - sense_key: sharpen_knife
      pos: phrase
      definitions:
        vi: Cọ lưỡi dao vào đá cho sắc.
        zh: 在石头上磨刀刃，使它锋利。
        en: To grind a blade so that it cuts well.
      equivalents: {zh: [磨刀], en: [sharpen a knife]}
      examples:
        - vi: Muốn thái thịt mỏng thì phải mài dao đã.
          zh: 想把肉切薄，得先磨刀。
          en: To slice the meat thin, sharpen the knife first.
  relations: {related: [dao]}
- headword: nồi cơm điện
  frequency_level: 3
  senses:
    - sense_key: rice_cooker
      pos: phrase
      definitions:
        vi: Nồi chạy điện, tự nấu gạo thành cơm.
        zh: 能自动把米煮成饭的电器。
        en: An electric pot that cooks rice by itself.
      equivalents: {zh: [电饭锅], en: [rice cooker]}
      examples:
        - vi: Thôi xong, tôi quên bấm nút nồi cơm điện!
          zh: 完了，我忘了按电饭锅的开关！
          en: Oh no, I forgot to press the button on the rice cooker!
  relations: {related: [nồi, cơm, điện]}
- headword: cơm hộp
  frequency_level: 4
  senses:
    - sense_key: boxed_meal
      pos: phrase
      definitions:
        vi: Suất cơm có thức ăn, đựng sẵn trong hộp để mang đi.
        zh: 装在盒子里、方便带走的一份饭菜。
        en: A serving of rice and sides packed in a box to go.
      equivalents: {zh: [盒饭], en: [boxed lunch]}
      examples:
        - vi: Trưa nào cũng cơm hộp, ngán quá rồi.
          zh: 每天中午都是盒饭，吃腻了。
          en: I'm sick of having a boxed lunch every day.
  relations: {related: [cơm, hộp]}
- headword: chùm chìa khóa
  frequency_level: 4
  senses:
    - sense_key: bunch_of_keys
      pos: phrase
      definitions:
        vi: Nhiều chiếc chìa khóa móc chung vào một vòng.
        zh: 穿在同一个环上的几把钥匙。
        en: Several keys held on one ring.
      equivalents: {zh: [钥匙串], en: [bunch of keys]}
      examples:
        - vi: Bác bảo vệ lúc nào cũng đeo chùm chìa khóa bên hông.
          zh: 门卫的腰上总挂着一串钥匙。
          en: The guard always wears a bunch of keys on his hip.
  relations: {related: [chìa khóa]}
- headword: soi gương
  frequency_level: 3
  senses:
    - sense_key: look_in_mirror
      pos: phrase
      definitions:
        vi: Nhìn hình của mình trong gương.
        zh: 在镜子里看自己的样子。
        en: To look at your own reflection.
      equivalents: {zh: [照镜子], en: [look in the mirror]}
      examples:
        - vi: Sáng nay soi gương, tôi thấy một sợi tóc bạc.
          zh: 今天早上照镜子，我发现了一根白头发。
          en: I looked in the mirror this morning and found a gray hair.
  relations: {related: [gương]}
- headword: khăn tắm
  frequency_level: 3
  senses:
    - sense_key: bath_towel
      pos: phrase
      definitions:
        vi: Khăn to dùng để lau khô người.
        zh: 洗澡后擦身体用的大毛巾。
        en: A large towel for drying your body.
      equivalents: {zh: [浴巾], en: [bath towel]}
      examples:
        - vi: Nhà nghỉ có sẵn khăn tắm hay phải tự mang?
          zh: 旅馆提供浴巾，还是得自己带？
          en: Does the guesthouse provide bath towels, or do we bring our own?
  relations: {related: [khăn, tắm]}
- headword: khăn giấy
  frequency_level: 3
  senses:
    - sense_key: tissue
      pos: phrase
      definitions:
        vi: Tờ giấy mềm để lau tay, lau miệng rồi bỏ đi.
        zh: 擦手、擦嘴用的一次性软纸。
        en: Soft paper used once to wipe your hands or mouth.
      equivalents: {zh: [纸巾], en: [tissue, napkin]}
      examples:
        - vi: Phim buồn lắm, nhớ mang khăn giấy theo.
          zh: 这部电影很催泪，记得带纸巾。
          en: It's a very sad movie, so bring tissues.
  relations: {related: [khăn, giấy]}
- headword: đi ngủ
  frequency_level: 3
  senses:
    - sense_key: go_to_bed
      pos: phrase
      definitions:
        vi: Lên giường để bắt đầu ngủ.
        zh: 上床准备入睡。
        en: To get into bed in order to sleep.
      equivalents: {zh: [去睡觉], en: [go to bed]}
      examples:
        - vi: Nghe hết truyện này là con phải đi ngủ đấy.
          zh: 听完这个故事，你就得去睡觉了。
          en: After this story you have to go to bed.
  relations: {related: [đi, ngủ]}
- headword: ngủ quên
  frequency_level: 3
  senses:
    - sense_key: oversleep
      pos: phrase
      definitions:
        vi: Ngủ quá giờ hoặc thiếp đi khi không định ngủ.
        zh: 睡过了时间，或不知不觉睡着了。
        en: To sleep too long, or fall asleep without meaning to.
      equivalents: {zh: [睡过头, 睡着], en: [oversleep, doze off]}
      examples:
        - vi: Tôi ngủ quên trên xe buýt, đi quá mất ba bến.
          zh: 我在公交车上睡着了，坐过了三站。
          en: I dozed off on the bus and went three stops too far.
  relations: {related: [ngủ, quên]}
- headword: ngủ dậy
  frequency_level: 3
  senses:
    - sense_key: wake_up
      pos: phrase
      definitions:
        vi: Tỉnh lại sau một giấc ngủ.
        zh: 睡了一觉后醒来。
        en: To come awake after sleeping.
      equivalents: {zh: [睡醒], en: [wake up]}
      examples:
        - vi: Mới ngủ dậy à? Tóc rối hết kìa.
          zh: 刚睡醒吗？头发全乱了。
          en: Did you just wake up? Your hair's a mess.
  relations: {related: [ngủ, dậy]}
- headword: thức khuya
  frequency_level: 3
  senses:
    - sense_key: stay_up_late
      pos: phrase
      definitions:
        vi: Đến đêm muộn vẫn chưa đi ngủ.
        zh: 到深夜还不睡觉。
        en: To remain awake far into the night.
      equivalents: {zh: [熬夜], en: [stay up late]}
      examples:
        - vi: Thức khuya nhiều nên mắt em thâm quầng.
          zh: 熬夜太多，我都有黑眼圈了。
          en: I have dark circles from staying up late so often.
  relations: {related: [thức]}
- headword: rửa tay
  frequency_level: 3
  senses:
    - sense_key: wash_hands
      pos: phrase
      definitions:
        vi: Làm sạch hai bàn tay bằng nước.
        zh: 用水把双手洗干净。
        en: To clean your hands with water.
      equivalents: {zh: [洗手], en: [wash hands]}
      examples:
        - vi: Cô giáo dạy các bé rửa tay bằng xà phòng.
          zh: 老师教小朋友们用肥皂洗手。
          en: The teacher shows the children how to wash their hands with soap.
  relations: {related: [rửa, tay]}
- headword: giặt đồ
  frequency_level: 3
  senses:
    - sense_key: do_laundry
      pos: phrase
      definitions:
        vi: Làm sạch quần áo đã mặc.
        zh: 把穿过的衣服洗干净。
        en: To wash clothes that have been worn.
      equivalents: {zh: [洗衣服], en: [do laundry]}
      examples:
        - vi: Khách sạn mình có nhận giặt đồ không?
          zh: 你们酒店可以帮忙洗衣服吗？
          en: Does the hotel do laundry?
  relations: {related: [giặt, đồ]}
- headword: quét nhà
  frequency_level: 3
  senses:
    - sense_key: sweep_floor
      pos: phrase
      definitions:
        vi: Dùng chổi làm sạch sàn nhà.
        zh: 用扫帚把屋里的地面弄干净。
        en: To clean the floor of a home with a broom.
      equivalents: {zh: [扫地], en: [sweep the floor]}
      examples:
        - vi: Nhấc chân lên cho chị quét nhà nào.
          zh: 抬一下脚，让我扫地。
          en: Lift your feet so I can sweep the floor.
  relations: {related: [quét, nhà]}
- headword: ngày nghỉ
  frequency_level: 3
  senses:
    - sense_key: day_off
      pos: phrase
      definitions:
        vi: Ngày không phải đi làm hay đi học.
        zh: 不用上班或上学的日子。
        en: A day without work or school.
      equivalents: {zh: [休息日, 假日], en: [day off]}
      examples:
        - vi: Ngày nghỉ mà sếp vẫn gọi liên tục.
          zh: 都休息日了，领导还不停地打电话。
          en: It's my day off, and the boss still keeps calling.
  relations: {related: [ngày, nghỉ]}
- headword: xin nghỉ
  frequency_level: 3
  senses:
    - sense_key: request_leave
      pos: phrase
      definitions:
        vi: Đề nghị được vắng mặt ở chỗ làm hoặc ở lớp.
        zh: 请求准许不去上班或上课。
        en: To ask to be excused from work or class.
      equivalents: {zh: [请假], en: [ask for time off]}
      examples:
        - vi: Muốn xin nghỉ thì phải báo trước ba ngày.
          zh: 想请假得提前三天说。
          en: You have to give three days' notice to ask for time off.
    - sense_key: resign
      pos: phrase
      definitions:
        vi: Đề nghị được thôi hẳn công việc đang làm.
        zh: 提出不再担任现在的工作。
        en: To ask to leave your job for good.
      equivalents: {zh: [辞职], en: [resign]}
      examples:
        - vi: Lương thấp quá nên chị ấy xin nghỉ, tìm việc khác.
          zh: 工资太低，她就辞职另找工作了。
          en: The pay was so low that she resigned to look for another job.
  relations: {related: [xin, nghỉ]}
- headword: mở khóa
  frequency_level: 3
  senses:
    - sense_key: unlock
      pos: phrase
      definitions:
        vi: Dùng chìa hoặc mã làm cho một thứ không còn bị khóa.
        zh: 用钥匙或密码解除锁定。
        en: To undo a lock with a key or code.
      equivalents: {zh: [开锁, 解锁], en: [unlock]}
      examples:
        - vi: Tay ướt nên tôi không mở khóa điện thoại được.
          zh: 我的手是湿的，手机没法解锁。
          en: My hands are wet, so I can't unlock my phone.
  relations: {related: [mở, chìa khóa]}
- headword: tắt máy
  frequency_level: 3
  senses:
    - sense_key: power_off
      pos: phrase
      definitions:
        vi: Cho động cơ, máy tính hoặc điện thoại ngừng hoạt động.
        zh: 让发动机、电脑或手机停止工作。
        en: To stop an engine, computer or phone.
      equivalents: {zh: [关机, 熄火], en: [shut down, turn off]}
      examples:
        - vi: Đề nghị tắt máy khi đổ xăng.
          zh: 加油时请熄火。
          en: Please turn off your engine while refueling.
  relations: {related: [tắt, máy]}
- headword: nước sạch
  frequency_level: 3
  senses:
    - sense_key: clean_water
      pos: phrase
      definitions:
        vi: Nước đủ an toàn để nấu ăn và sinh hoạt.
        zh: 可以放心用来做饭和生活的水。
        en: Water that is safe for cooking and daily use.
      equivalents: {zh: [净水, 清水], en: [clean water]}
      examples:
        - vi: Sau trận lũ, bà con cần nhất là nước sạch.
          zh: 洪水过后，乡亲们最需要的是干净的水。
          en: After the flood, what people need most is clean water.
  relations: {related: [nước, sạch]}
- headword: vết bẩn
  frequency_level: 4
  senses:
    - sense_key: stain
      pos: phrase
      definitions:
        vi: Dấu do chất bẩn để lại trên một bề mặt.
        zh: 脏东西在表面留下的痕迹。
        en: A dirty mark left on a surface.
      equivalents: {zh: [污渍], en: [stain]}
      examples:
        - vi: Vết bẩn trên cổ áo giặt mãi không ra.
          zh: 衣领上的污渍怎么也洗不掉。
          en: The stain on the collar just won't wash out.
  relations: {related: [bẩn]}
- headword: đổ rác
  frequency_level: 3
  senses:
    - sense_key: take_out_trash
      pos: phrase
      definitions:
        vi: Mang rác trong nhà ra nơi thu gom.
        zh: 把家里的垃圾拿到收集的地方。
        en: To carry household waste to where it is collected.
      equivalents: {zh: [倒垃圾], en: [take out the trash]}
      examples:
        - vi: Nghe tiếng kẻng là cả xóm ra đổ rác.
          zh: 一听到铃声，街坊们就都出来倒垃圾。
          en: When the bell clangs, the whole lane takes out the trash.
  relations: {related: [rác]}
- headword: thùng rác
  frequency_level: 3
  senses:
    - sense_key: trash_can
      pos: phrase
      definitions:
        vi: Thùng để bỏ những thứ vứt đi.
        zh: 装废弃物的容器。
        en: A container for things being thrown away.
      equivalents: {zh: [垃圾桶], en: [trash can]}
      examples:
        - vi: Tôi cầm vỏ chuối đi mãi mà không thấy thùng rác.
          zh: 我拿着香蕉皮走了半天，也没看见垃圾桶。
          en: I carried the banana peel for ages without seeing a trash can.
  relations: {related: [rác]}
- headword: mất điện
  frequency_level: 3
  senses:
    - sense_key: power_outage
      pos: phrase
      definitions:
        vi: Bị ngừng cấp điện trong một thời gian.
        zh: 电力供应暂时中断。
        en: To lose the supply of electricity for a time.
      equivalents: {zh: [停电], en: [power outage, lose power]}
      examples:
        - vi: Lại mất điện rồi, nến để đâu nhỉ?
          zh: 又停电了，蜡烛放哪儿了？
          en: The power's out again; where did we put the candles?
  relations: {related: [mất, điện]}
- headword: cho thuê
  frequency_level: 3
  senses:
    - sense_key: rent_out
      pos: phrase
      definitions:
        vi: Để người khác dùng nhà hay đồ của mình và thu tiền.
        zh: 收钱让别人使用自己的房屋或物品。
        en: To let others use your property for a fee.
      equivalents: {zh: [出租], en: [rent out, for rent]}
      examples:
        - vi: Họ ở tầng trên, còn tầng dưới thì cho thuê.
          zh: 他们住楼上，楼下用来出租。
          en: They live upstairs and rent out the lower floor.
  relations: {related: [cho, thuê]}
- headword: chuyển nhà
  frequency_level: 3
  senses:
    - sense_key: move_house
      pos: phrase
      definitions:
        vi: Rời chỗ ở cũ để đến sống ở chỗ mới.
        zh: 离开原来的住处，住到新的地方。
        en: To leave one home for another.
      equivalents: {zh: [搬家], en: [move, move house]}
      examples:
        - vi: Chúng tôi chuyển nhà để con đi học cho gần.
          zh: 我们搬家是为了让孩子上学近一点儿。
          en: We moved so that our child would be closer to school.
  relations: {related: [chuyển, nhà]}
- headword: đồ đạc
  frequency_level: 3
  senses:
    - sense_key: belongings
      pos: phrase
      definitions:
        vi: Các vật dùng trong nhà hoặc của riêng một người, nói chung.
        zh: 泛指家里的器物或个人的物品。
        en: Household or personal possessions in general.
      equivalents: {zh: [家当, 物品], en: [belongings, furniture]}
      examples:
        - vi: Đồ đạc của tôi chỉ gói gọn trong hai cái va li.
          zh: 我的全部家当两个箱子就装下了。
          en: All my belongings fit in just two suitcases.
  relations: {related: [đồ]}
- headword: sửa chữa
  frequency_level: 3
  senses:
    - sense_key: carry_out_repairs
      pos: phrase
      definitions:
        vi: Làm lại những chỗ hư hỏng của máy móc hay công trình.
        zh: 把机器或建筑损坏的地方修好。
        en: To put right the damage to a machine or structure.
      equivalents: {zh: [维修, 修理], en: [repair]}
      examples:
        - vi: Bể bơi tạm ngừng hoạt động để sửa chữa.
          zh: 游泳池暂停开放，进行维修。
          en: The pool is temporarily closed for repairs.
  relations: {related: [sửa]}
- headword: thức dậy
  frequency_level: 2
  senses:
    - sense_key: wake_up
      pos: verb
      definitions:
        vi: Thôi ngủ và tỉnh lại.
        zh: 从睡眠中醒过来。
        en: To stop sleeping.
      equivalents: {zh: [醒来, 起床], en: [wake up, get up]}
      examples:
        - vi: Sáng nay thức dậy, tôi thấy đau họng.
          zh: 今天早上醒来，我觉得嗓子疼。
          en: I woke up with a sore throat this morning.
  relations:
    collocation: [thức dậy sớm]
    synonym: [dậy]
    antonym: [ngủ]
    related: [thức]
- headword: thức dậy sớm
  frequency_level: 4
  senses:
    - sense_key: wake_early
      pos: phrase
      definitions:
        vi: Tỉnh giấc khi trời vừa sáng hoặc trước giờ thường lệ.
        zh: 天刚亮或比平时早的时候醒来。
        en: To stop sleeping at dawn or before the usual time.
      equivalents: {zh: [早起], en: [wake up early]}
      examples:
        - vi: Muốn đi chợ nổi thì phải thức dậy sớm.
          zh: 想逛水上市场就得早起。
          en: You have to wake up early to see the floating market.
  relations:
    related: [thức dậy, sớm]
- headword: dơ
  frequency_level: 3
  senses:
    - sense_key: dirty
      pos: adjective
      definitions:
        vi: (Miền Nam) Dính bụi đất, không sạch; miền Bắc nói “bẩn”.
        zh: （南方）沾了灰尘或污垢，不干净，北方说“bẩn”。
        en: (Southern) Marked with dust or grime, not clean; the North says “bẩn”.
      equivalents: {zh: [脏], en: [dirty]}
      examples:
        - vi: Tay con dơ quá, đi rửa rồi mới được ăn.
          zh: 你的手太脏了，洗了才能吃。
          en: Your hands are so dirty. Go wash them before you eat.
  relations:
    collocation: [đồ dơ]
    synonym: [bẩn]
    antonym: [sạch]
- headword: đồ dơ
  frequency_level: 4
  senses:
    - sense_key: dirty_clothes
      pos: phrase
      definitions:
        vi: (Miền Nam) Quần áo đã mặc, cần đem giặt.
        zh: （南方）穿过以后需要洗的衣物。
        en: (Southern) Things that have been worn and need washing.
      equivalents: {zh: [脏衣服], en: [dirty clothes, laundry]}
      examples:
        - vi: Đồ dơ thì bỏ vô máy giặt, đừng quăng lên giường.
          zh: 脏衣服放进洗衣机，别往床上扔。
          en: Put your dirty clothes in the washer instead of throwing them on the bed.
  relations:
    related: [đồ, dơ, giặt]
