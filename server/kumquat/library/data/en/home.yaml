- headword: room
  reading: rum
  frequency_level: 1
  senses:
    - sense_key: part_of_building
      pos: noun
      definitions:
        en: A part of a building with its own walls and door.
        zh: 房子里用墙隔开的一部分。
        vi: Phần không gian trong nhà có tường và cửa riêng.
      equivalents: {zh: [房间], vi: [phòng, căn phòng]}
      examples:
        - en: My room gets the morning sun.
          zh: 我的房间早上能晒到太阳。
          vi: Phòng tôi đón nắng buổi sáng.
        - en: Do you have a quieter room at the back?
          zh: 你们后面有安静一点儿的房间吗？
          vi: Có phòng nào yên tĩnh hơn ở phía sau không?
    - sense_key: space
      pos: noun
      definitions:
        en: Enough empty space for someone or something.
        zh: 容得下人或东西的空处。
        vi: Khoảng trống đủ cho người hay vật.
      equivalents: {zh: [空间, 地方], vi: [chỗ]}
      examples:
        - en: Is there room for one more in the car?
          zh: 车里还有地方再坐一个人吗？
          vi: Trên xe còn chỗ cho một người nữa không?
  relations:
    collocation: [dining room, make room, guest room, living room]
    related: [house, bedroom]
- headword: apartment
  reading: əˈpɑrtmənt
  frequency_level: 2
  senses:
    - sense_key: dwelling
      pos: noun
      definitions:
        en: A set of rooms to live in, inside a larger building.
        zh: 楼房里供一户人家住的一套房间。
        vi: Chỗ ở riêng gồm vài phòng trong một tòa nhà lớn.
      equivalents: {zh: [公寓], vi: [căn hộ]}
      examples:
        - en: Their apartment has a small balcony.
          zh: 他们的公寓有一个小阳台。
          vi: Căn hộ của họ có một ban công nhỏ.
  relations:
    collocation: [apartment building, rent an apartment]
    related: [house, home]
- headword: kitchen
  reading: ˈkɪtʃən
  frequency_level: 2
  senses:
    - sense_key: cooking_room
      pos: noun
      definitions:
        en: The room where food is cooked.
        zh: 做饭的房间。
        vi: Căn phòng dùng để nấu ăn.
      equivalents: {zh: [厨房], vi: [bếp, nhà bếp]}
      examples:
        - en: Something smells good in the kitchen.
          zh: 厨房里好香啊。
          vi: Trong bếp có mùi gì thơm quá.
  relations:
    collocation: [kitchen table]
    related: [cook, fridge]
- headword: bedroom
  reading: ˈbɛdˌrum
  frequency_level: 2
  senses:
    - sense_key: sleeping_room
      pos: noun
      definitions:
        en: A room for sleeping in.
        zh: 睡觉用的房间。
        vi: Căn phòng kê giường để nghỉ ban đêm.
      equivalents: {zh: [卧室], vi: [phòng ngủ]}
      examples:
        - en: We need a place with three bedrooms.
          zh: 我们需要一套有三间卧室的房子。
          vi: Chúng tôi cần một căn có ba phòng ngủ.
  relations:
    collocation: [spare bedroom]
    related: [bed, room]
- headword: bathroom
  reading: ˈbæθˌrum
  frequency_level: 2
  senses:
    - sense_key: washing_room
      pos: noun
      definitions:
        en: A room with a toilet, a sink and often a shower.
        zh: 有马桶、洗手池，常常还能洗澡的房间。
        vi: Căn phòng có bồn cầu, bồn rửa và thường có chỗ tắm.
      equivalents: {zh: [浴室, 卫生间, 洗手间], vi: [phòng tắm, nhà vệ sinh]}
      examples:
        - en: Five of us share one bathroom.
          zh: 我们五个人共用一个卫生间。
          vi: Năm người chúng tôi dùng chung một phòng tắm.
  relations:
    collocation: [go to the bathroom]
    related: [toilet, shower]
- headword: living room
  reading: ˈlɪvɪŋ rum
  frequency_level: 2
  senses:
    - sense_key: sitting_room
      pos: noun
      definitions:
        en: The room where a family sits, relaxes and receives visitors.
        zh: 家人休息和接待客人的房间。
        vi: Căn phòng để cả nhà ngồi chơi và tiếp khách.
      equivalents: {zh: [客厅], vi: [phòng khách]}
      examples:
        - en: Toys were all over the living room.
          zh: 客厅里到处都是玩具。
          vi: Đồ chơi vứt khắp phòng khách.
  relations:
    collocation: [living room furniture]
    related: [sofa, television]
- headword: toilet
  reading: ˈtɔɪlət
  frequency_level: 2
  senses:
    - sense_key: fixture
      pos: noun
      definitions:
        en: A bowl with a seat that carries away body waste with water.
        zh: 供人大小便、用水冲洗的设备。
        vi: Thiết bị để đi vệ sinh, xả sạch bằng nước.
      equivalents: {zh: [马桶], vi: [bồn cầu]}
      examples:
        - en: The toilet in our room won't flush.
          zh: 我们房间的马桶冲不了水。
          vi: Bồn cầu phòng chúng tôi không xả nước được.
    - sense_key: restroom
      pos: noun
      definitions:
        en: A room or small building with a toilet in it, especially in British English.
        zh: 供人大小便的房间，多用于英式英语。
        vi: Nơi để đi vệ sinh, thường dùng trong tiếng Anh của người Anh.
      equivalents: {zh: [厕所], vi: [nhà vệ sinh]}
      examples:
        - en: There are public toilets behind the station.
          zh: 车站后面有公共厕所。
          vi: Sau nhà ga có nhà vệ sinh công cộng.
  relations:
    collocation: [toilet paper]
    related: [bathroom]
- headword: door
  reading: dɔr
  frequency_level: 1
  senses:
    - sense_key: entrance
      pos: noun
      definitions:
        en: The part you open to enter a room, building or car.
        zh: 房屋或车辆出入口上可以开关的部分。
        vi: Bộ phận đóng mở được ở lối ra vào nhà, phòng hay xe.
      equivalents: {zh: [门], vi: [cửa]}
      examples:
        - en: He held the door for the people behind him.
          zh: 他为后面的人扶着门。
          vi: Anh ấy giữ cửa cho những người đi sau.
        - en: Stand back, the doors are closing.
          zh: 请往后站，车门要关了。
          vi: Xin lùi lại, cửa đang đóng.
  relations:
    collocation: [front door, lock the door, open the door, close the door]
    related: [window, key]
- headword: window
  reading: ˈwɪndoʊ
  frequency_level: 2
  senses:
    - sense_key: wall_opening
      pos: noun
      definitions:
        en: An opening with glass that lets in light and air.
        zh: 墙上或车上用来透光、通风的部分。
        vi: Ô mở trên tường hay xe để lấy ánh sáng và không khí.
      equivalents: {zh: [窗户], vi: [cửa sổ]}
      examples:
        - en: Rain is coming in through the window.
          zh: 雨从窗户飘进来了。
          vi: Mưa đang hắt vào qua cửa sổ.
    - sense_key: screen_area
      pos: noun
      definitions:
        en: An area on a computer screen that shows one program.
        zh: 电脑屏幕上显示某个程序的区域。
        vi: Vùng trên màn hình máy tính hiển thị một chương trình.
      equivalents: {zh: [窗口], vi: [cửa sổ]}
      examples:
        - en: The link opens in a new window.
          zh: 链接会在新窗口中打开。
          vi: Liên kết sẽ mở trong một cửa sổ mới.
  relations:
    collocation: [window seat]
    related: [door, glass]
- headword: wall
  reading: wɔl
  frequency_level: 2
  senses:
    - sense_key: upright_structure
      pos: noun
      definitions:
        en: An upright side of a room, or a brick or stone barrier around land.
        zh: 房间的侧面，或围住一块地的砖石屏障。
        vi: Phần xây thẳng đứng để ngăn phòng hay bao quanh khu đất.
      equivalents: {zh: [墙], vi: [tường]}
      examples:
        - en: There's a crack in the bedroom wall.
          zh: 卧室的墙上有一道裂缝。
          vi: Tường phòng ngủ có một vết nứt.
  relations:
    collocation: [brick wall]
    related: [floor, roof]
- headword: floor
  reading: flɔr
  frequency_level: 2
  senses:
    - sense_key: walking_surface
      pos: noun
      definitions:
        en: The flat surface you walk on indoors.
        zh: 室内供人行走的平面。
        vi: Mặt phẳng để đi lại trong nhà.
      equivalents: {zh: [地板, 地面], vi: [sàn, sàn nhà]}
      examples:
        - en: Careful, the floor is wet.
          zh: 小心，地板是湿的。
          vi: Cẩn thận, sàn đang ướt.
    - sense_key: building_level
      pos: noun
      definitions:
        en: One level of a building.
        zh: 楼房中处在同一高度的部分。
        vi: Phần của tòa nhà gồm các phòng ở cùng một độ cao.
      equivalents: {zh: [层, 楼], vi: [tầng, lầu]}
      examples:
        - en: Take the elevator to the ninth floor.
          zh: 坐电梯到九楼。
          vi: Đi thang máy lên tầng chín.
  relations:
    collocation: [sweep the floor]
    related: [wall, ground, stairs]
- headword: roof
  reading: ruf
  frequency_level: 2
  senses:
    - sense_key: top_cover
      pos: noun
      definitions:
        en: The covering on top of a building or vehicle.
        zh: 房屋或车辆最上面的遮盖部分。
        vi: Phần che phía trên cùng của nhà hay xe.
      equivalents: {zh: [屋顶], vi: [mái nhà, nóc]}
      examples:
        - en: A tree fell on our roof during the storm.
          zh: 暴风雨中，一棵树倒在了我们的屋顶上。
          vi: Trong cơn bão, một cái cây đổ lên mái nhà tôi.
  relations:
    collocation: [leaky roof]
    related: [wall, house]
- headword: stairs
  reading: stɛrz
  frequency_level: 2
  senses:
    - sense_key: steps
      pos: noun
      definitions:
        en: A set of steps from one level of a building to another.
        zh: 连接上下楼层的一级级台阶。
        vi: Dãy bậc nối tầng này với tầng khác.
      equivalents: {zh: [楼梯], vi: [cầu thang]}
      examples:
        - en: Don't run on the stairs!
          zh: 别在楼梯上跑！
          vi: Đừng chạy trên cầu thang!
  relations:
    collocation: [take the stairs]
    related: [floor, climb]
- headword: garden
  reading: ˈɡɑrdən
  frequency_level: 2
  senses:
    - sense_key: planted_land
      pos: noun
      definitions:
        en: A piece of land where flowers or vegetables are grown.
        zh: 种花或种菜的一块地。
        vi: Khoảnh đất trồng hoa hay rau.
      equivalents: {zh: [花园, 菜园], vi: [vườn]}
      examples:
        - en: These roses are from my mother's garden.
          zh: 这些玫瑰是我妈妈花园里的。
          vi: Những bông hồng này hái ở vườn của mẹ tôi.
  relations:
    collocation: [vegetable garden]
    related: [flower, plant]
- headword: table
  reading: ˈteɪbəl
  frequency_level: 1
  senses:
    - sense_key: furniture
      pos: noun
      definitions:
        en: A piece of furniture with a flat top on legs.
        zh: 有腿、上面是平面的家具。
        vi: Đồ dùng có mặt phẳng và chân đỡ.
      equivalents: {zh: [桌子], vi: [bàn]}
      examples:
        - en: Ten people can sit around this table.
          zh: 这张桌子能围坐十个人。
          vi: Cái bàn này ngồi được mười người.
        - en: Could we have the table by the window?
          zh: 我们可以坐靠窗的那张桌子吗？
          vi: Cho chúng tôi ngồi bàn cạnh cửa sổ được không?
    - sense_key: data_grid
      pos: noun
      definitions:
        en: Facts or numbers arranged in rows and columns.
        zh: 按行和列排好的资料或数字。
        vi: Số liệu được xếp theo hàng và cột.
      equivalents: {zh: [表格, 表], vi: [bảng]}
      examples:
        - en: The table below compares the prices.
          zh: 下面的表格对价格作了比较。
          vi: Bảng dưới đây so sánh các mức giá.
  relations:
    collocation: [kitchen table, set the table, book a table]
    related: [chair, desk]
- headword: chair
  reading: tʃɛr
  frequency_level: 2
  senses:
    - sense_key: seat
      pos: noun
      definitions:
        en: A seat for one person, with legs and a back.
        zh: 有腿和靠背、供一个人坐的家具。
        vi: Đồ để một người ngồi, có chân và lưng tựa.
      equivalents: {zh: [椅子], vi: [ghế]}
      examples:
        - en: She stood on a chair to reach the shelf.
          zh: 她站在椅子上去够架子。
          vi: Cô ấy đứng lên ghế để với tới cái kệ.
  relations:
    collocation: [pull up a chair]
    related: [table, seat, sit]
- headword: desk
  reading: dɛsk
  frequency_level: 2
  senses:
    - sense_key: work_table
      pos: noun
      definitions:
        en: A table where you write, study or work.
        zh: 写字、学习或办公用的桌子。
        vi: Loại bàn để viết, học hay làm việc.
      equivalents: {zh: [书桌, 办公桌], vi: [bàn học, bàn làm việc]}
      examples:
        - en: He often eats lunch at his desk.
          zh: 他常常在办公桌前吃午饭。
          vi: Anh ấy hay ăn trưa ngay tại bàn làm việc.
    - sense_key: service_counter
      pos: noun
      definitions:
        en: A counter where visitors can get help.
        zh: 为来访的人提供帮助的柜台。
        vi: Nơi có nhân viên trực để giúp khách.
      equivalents: {zh: [服务台], vi: [quầy]}
      examples:
        - en: You can get a free map at the information desk.
          zh: 在服务台可以领免费地图。
          vi: Bạn có thể lấy bản đồ miễn phí ở quầy thông tin.
  relations:
    collocation: [front desk]
    related: [table, office]
- headword: bed
  reading: bɛd
  frequency_level: 1
  senses:
    - sense_key: furniture
      pos: noun
      definitions:
        en: A piece of furniture that you sleep on.
        zh: 供人躺着睡觉的家具。
        vi: Đồ dùng để nằm ngủ.
      equivalents: {zh: [床], vi: [giường]}
      examples:
        - en: This bed is too soft for my back.
          zh: 这张床太软，对我的腰不好。
          vi: Cái giường này mềm quá, tôi nằm bị đau lưng.
        - en: Your slippers are under the bed.
          zh: 你的拖鞋在床底下。
          vi: Dép của con ở dưới gầm giường.
  relations:
    collocation: [go to bed, make the bed, double bed]
    related: [sleep, bedroom]
- headword: sofa
  reading: ˈsoʊfə
  frequency_level: 2
  senses:
    - sense_key: couch
      pos: noun
      definitions:
        en: A long soft seat for two or more people.
        zh: 可以坐几个人的软座家具。
        vi: Ghế dài có đệm êm cho vài người ngồi.
      equivalents: {zh: [沙发], vi: [ghế sofa]}
      examples:
        - en: Dad fell asleep on the sofa after lunch.
          zh: 午饭后爸爸在沙发上睡着了。
          vi: Ăn trưa xong bố ngủ quên trên ghế sofa.
  relations:
    collocation: [sofa bed]
    related: [chair, living room]
- headword: lamp
  reading: læmp
  frequency_level: 2
  senses:
    - sense_key: light_device
      pos: noun
      definitions:
        en: An object that gives light and usually stands on a table or the floor.
        zh: 照明用具，多放在桌上或地上。
        vi: Đồ dùng để chiếu sáng, thường đặt trên bàn hay sàn.
      equivalents: {zh: [灯, 台灯], vi: [đèn]}
      examples:
        - en: The lamp by my bed needs a new bulb.
          zh: 我床边的灯该换灯泡了。
          vi: Cái đèn cạnh giường tôi cần thay bóng.
  relations:
    collocation: [desk lamp]
    related: [light]
- headword: light
  reading: laɪt
  frequency_level: 2
  senses:
    - sense_key: brightness
      pos: noun
      definitions:
        en: The brightness from the sun or a lamp that lets you see.
        zh: 太阳或灯发出的、使人能看见东西的亮光。
        vi: Thứ phát ra từ mặt trời hay đèn, giúp ta nhìn thấy mọi vật.
      equivalents: {zh: [光, 光线], vi: [ánh sáng]}
      examples:
        - en: There isn't enough light to read here.
          zh: 这里光线不够，没法看书。
          vi: Ở đây không đủ ánh sáng để đọc.
    - sense_key: electric_lamp
      pos: noun
      definitions:
        en: An electric device that makes a place bright.
        zh: 用电照明的装置。
        vi: Thiết bị điện dùng để chiếu sáng.
      equivalents: {zh: [灯], vi: [đèn]}
      examples:
        - en: Her light was still on at midnight.
          zh: 半夜她的灯还亮着。
          vi: Nửa đêm đèn phòng cô ấy vẫn sáng.
    - sense_key: not_heavy
      pos: adjective
      definitions:
        en: Not weighing much.
        zh: 重量小的。
        vi: Có trọng lượng nhỏ.
      equivalents: {zh: [轻], vi: [nhẹ]}
      examples:
        - en: This bike is light enough to carry upstairs.
          zh: 这辆自行车很轻，可以扛上楼。
          vi: Chiếc xe đạp này nhẹ, vác lên gác được.
    - sense_key: pale
      pos: adjective
      definitions:
        en: Pale in color.
        zh: 颜色不深的。
        vi: Có màu không đậm.
      equivalents: {zh: [浅, 淡], vi: [nhạt]}
      examples:
        - en: We painted the hall light green.
          zh: 我们把走廊刷成了浅绿色。
          vi: Chúng tôi sơn hành lang màu xanh lá nhạt.
    - sense_key: slight
      pos: adjective
      definitions:
        en: Small in amount or force.
        zh: 数量少或力度小的。
        vi: Có lượng ít hoặc cường độ thấp.
      equivalents: {zh: [轻微, 少量], vi: [nhẹ, nhỏ]}
      examples:
        - en: It's only light rain, so let's keep walking.
          zh: 只是小雨，我们接着走吧。
          vi: Mưa nhỏ thôi, mình đi tiếp đi.
    - sense_key: daylit
      pos: adjective
      definitions:
        en: Bright because the sun is up or shining in.
        zh: 因为有阳光而不暗的。
        vi: Không tối vì có ánh mặt trời.
      equivalents: {zh: [亮, 明亮], vi: [sáng]}
      examples:
        - en: In June it stays light until nine.
          zh: 六月里，天到九点还亮着。
          vi: Vào tháng Sáu, chín giờ tối trời vẫn còn sáng.
    - sense_key: ignite
      pos: verb
      definitions:
        en: To make something start burning.
        zh: 使东西烧起来。
        vi: Làm cho vật gì bắt đầu cháy.
      equivalents: {zh: [点, 点燃], vi: [thắp, đốt]}
      examples:
        - en: Who wants to light the candles?
          zh: 谁想来点蜡烛？
          vi: Ai muốn thắp nến nào?
  relations:
    collocation: [turn on the light, light switch]
    antonym: [dark, heavy]
    related: [lamp, bright]
- headword: fridge
  reading: frɪdʒ
  frequency_level: 2
  senses:
    - sense_key: refrigerator
      pos: noun
      definitions:
        en: An electric cabinet that keeps food cold.
        zh: 用低温保存食物的电器。
        vi: Đồ điện dùng để giữ thức ăn ở nhiệt độ thấp.
      equivalents: {zh: [冰箱], vi: [tủ lạnh]}
      examples:
        - en: Put the leftovers in the fridge.
          zh: 把剩菜放进冰箱。
          vi: Cất đồ ăn thừa vào tủ lạnh đi.
  relations:
    collocation: [fridge magnet]
    related: [kitchen, cold]
- headword: television
  reading: ˈtɛləˌvɪʒən
  frequency_level: 2
  senses:
    - sense_key: device
      pos: noun
      definitions:
        en: A device with a screen for watching programs, or the programs themselves.
        zh: 用来收看节目的带屏幕的电器，也指播出的节目。
        vi: Máy có màn hình để xem chương trình, cũng chỉ các chương trình đó.
      equivalents: {zh: [电视, 电视机], vi: [ti vi, truyền hình]}
      examples:
        - en: Could you turn the television down a bit?
          zh: 你能把电视声音调小一点儿吗？
          vi: Anh vặn nhỏ ti vi một chút được không?
  relations:
    collocation: [on television]
    related: [watch, radio, screen]
- headword: cup
  reading: kʌp
  frequency_level: 2
  senses:
    - sense_key: drinking_container
      pos: noun
      definitions:
        en: A small container for drinks, often with a handle.
        zh: 盛饮料的小容器，多带把手。
        vi: Đồ đựng nhỏ để uống nước, thường có quai.
      equivalents: {zh: [杯子, 杯], vi: [cốc, tách]}
      examples:
        - en: The handle came off my favorite cup.
          zh: 我最喜欢的那个杯子，把手掉了。
          vi: Cái cốc tôi thích nhất bị gãy quai.
    - sense_key: trophy
      pos: noun
      definitions:
        en: A metal prize given to the winner of a competition.
        zh: 发给比赛获胜者的金属奖品。
        vi: Phần thưởng bằng kim loại trao cho bên thắng giải.
      equivalents: {zh: [奖杯], vi: [cúp]}
      examples:
        - en: The captain lifted the cup above his head.
          zh: 队长把奖杯举过了头顶。
          vi: Đội trưởng giơ cao chiếc cúp.
  relations:
    collocation: [paper cup]
    related: [glass, tea]
- headword: glass
  reading: ɡlæs
  frequency_level: 2
  senses:
    - sense_key: drinking_container
      pos: noun
      definitions:
        en: A clear container that you drink from, usually without a handle.
        zh: 喝东西用的透明容器，一般没有把手。
        vi: Đồ đựng trong suốt để uống nước, thường không có quai.
      equivalents: {zh: [玻璃杯, 杯], vi: [ly, cốc]}
      examples:
        - en: Your glass is empty. Shall I fill it?
          zh: 你的杯子空了，我给你倒满吧？
          vi: Ly của anh cạn rồi, tôi rót thêm nhé?
    - sense_key: material
      pos: noun
      definitions:
        en: The hard clear material used for windows and bottles.
        zh: 用来做窗户、瓶子的坚硬透明材料。
        vi: Vật liệu cứng, trong suốt, dùng làm cửa sổ và chai lọ.
      equivalents: {zh: [玻璃], vi: [thủy tinh, kính]}
      examples:
        - en: The floor of the bridge is made of glass.
          zh: 这座桥的桥面是玻璃做的。
          vi: Mặt cầu được làm bằng kính.
  relations:
    collocation: [broken glass]
    related: [cup, window, glasses]
- headword: plate
  reading: pleɪt
  frequency_level: 2
  senses:
    - sense_key: flat_dish
      pos: noun
      definitions:
        en: A flat dish that food is served on.
        zh: 盛食物的浅而平的餐具。
        vi: Đồ đựng thức ăn, lòng nông và phẳng.
      equivalents: {zh: [盘子], vi: [đĩa, dĩa]}
      examples:
        - en: He piled his plate with shrimp.
          zh: 他在盘子里堆满了虾。
          vi: Anh ấy chất đầy tôm lên đĩa.
  relations:
    collocation: [paper plate]
    related: [bowl, dish]
- headword: bowl
  reading: boʊl
  frequency_level: 2
  senses:
    - sense_key: deep_dish
      pos: noun
      definitions:
        en: A deep round dish for soup, rice or other food.
        zh: 盛汤或饭的圆而深的餐具。
        vi: Đồ đựng tròn, lòng sâu, dùng cho cơm hay canh.
      equivalents: {zh: [碗], vi: [bát, tô, chén]}
      examples:
        - en: Beat the eggs in a large bowl.
          zh: 在大碗里把鸡蛋打散。
          vi: Đánh trứng trong một cái bát to.
  relations:
    collocation: [soup bowl]
    related: [plate, spoon]
- headword: spoon
  reading: spun
  frequency_level: 2
  senses:
    - sense_key: utensil
      pos: noun
      definitions:
        en: A tool with a small hollow end for eating soup or stirring.
        zh: 用来舀汤或搅拌的带柄餐具。
        vi: Dụng cụ có cán, đầu trũng, dùng để múc hay khuấy.
      equivalents: {zh: [勺子], vi: [thìa, muỗng]}
      examples:
        - en: The baby is learning to use a spoon.
          zh: 宝宝正在学用勺子。
          vi: Em bé đang tập dùng thìa.
  relations:
    collocation: [wooden spoon]
    related: [fork, knife]
- headword: fork
  reading: fɔrk
  frequency_level: 2
  senses:
    - sense_key: utensil
      pos: noun
      definitions:
        en: A tool with several points for picking up food.
        zh: 一头有几个尖齿、用来取食物的餐具。
        vi: Dụng cụ có mấy răng nhọn để xiên thức ăn.
      equivalents: {zh: [叉子], vi: [nĩa, dĩa]}
      examples:
        - en: I dropped my fork. Could I have another?
          zh: 我的叉子掉了，能再给我一把吗？
          vi: Tôi làm rơi nĩa, cho tôi xin cái khác được không?
    - sense_key: road_split
      pos: noun
      definitions:
        en: A place where a road divides in two.
        zh: 一条路分成两条的地方。
        vi: Chỗ con đường tách làm hai.
      equivalents: {zh: [岔路口], vi: [ngã ba, ngã rẽ]}
      examples:
        - en: Keep left when you reach the fork.
          zh: 到了岔路口靠左走。
          vi: Đến ngã ba thì đi bên trái.
  relations:
    collocation: [knife and fork]
    related: [spoon, knife]
- headword: knife
  reading: naɪf
  frequency_level: 2
  senses:
    - sense_key: cutting_tool
      pos: noun
      definitions:
        en: A sharp blade with a handle, used for cutting.
        zh: 有柄和利刃、用来切东西的工具。
        vi: Dụng cụ có cán và lưỡi sắc để cắt.
      equivalents: {zh: [刀], vi: [dao]}
      examples:
        - en: This knife isn't sharp enough for tomatoes.
          zh: 这把刀不够快，切不了西红柿。
          vi: Con dao này không đủ sắc để thái cà chua.
  relations:
    collocation: [knife and fork]
    related: [cut, fork]
- headword: bottle
  reading: ˈbɑtəl
  frequency_level: 2
  senses:
    - sense_key: container
      pos: noun
      definitions:
        en: A container with a narrow neck for holding liquid.
        zh: 口小、用来装液体的容器。
        vi: Đồ đựng chất lỏng có cổ hẹp.
      equivalents: {zh: [瓶子, 瓶], vi: [chai]}
      examples:
        - en: Empty bottles go in the blue bin.
          zh: 空瓶子要扔进蓝色的垃圾桶。
          vi: Chai rỗng thì bỏ vào thùng màu xanh.
  relations:
    collocation: [water bottle]
    related: [glass, cup]
- headword: box
  reading: bɑks
  frequency_level: 2
  senses:
    - sense_key: container
      pos: noun
      definitions:
        en: A container with flat sides and usually a lid.
        zh: 四面平直、通常有盖的容器。
        vi: Đồ đựng có các mặt phẳng, thường có nắp.
      equivalents: {zh: [盒子, 箱子], vi: [hộp, thùng]}
      examples:
        - en: She keeps old photos in a tin box.
          zh: 她把旧照片放在一个铁盒子里。
          vi: Bà cất ảnh cũ trong một cái hộp thiếc.
    - sense_key: form_square
      pos: noun
      definitions:
        en: A small square on a form where you write or make a mark.
        zh: 表格上供填写或打钩的小格子。
        vi: Hình vuông nhỏ trên mẫu đơn để điền hay đánh dấu.
      equivalents: {zh: [方框], vi: [ô]}
      examples:
        - en: Check this box if you agree.
          zh: 如果同意，请在这个方框里打钩。
          vi: Nếu đồng ý, hãy đánh dấu vào ô này.
  relations:
    collocation: [cardboard box]
    related: [bag]
- headword: key
  reading: ki
  frequency_level: 2
  senses:
    - sense_key: lock_opener
      pos: noun
      definitions:
        en: A shaped piece of metal that opens a lock.
        zh: 用来开锁的金属小工具。
        vi: Vật nhỏ bằng kim loại dùng để mở ổ khóa.
      equivalents: {zh: [钥匙], vi: [chìa khóa]}
      examples:
        - en: I've locked my keys in the car!
          zh: 我把钥匙锁在车里了！
          vi: Tôi khóa xe mà để quên chìa khóa bên trong rồi!
    - sense_key: button
      pos: noun
      definitions:
        en: A part you press on a keyboard or piano.
        zh: 键盘或钢琴上用手指按的部分。
        vi: Bộ phận để bấm trên máy tính hay đàn piano.
      equivalents: {zh: [键], vi: [phím]}
      examples:
        - en: One of the keys on my laptop is stuck.
          zh: 我笔记本电脑上有个键卡住了。
          vi: Một phím trên máy tính của tôi bị kẹt.
    - sense_key: crucial_factor
      pos: noun
      definitions:
        en: The most important thing for getting a result.
        zh: 对结果起决定作用的因素。
        vi: Điều quan trọng nhất để đạt kết quả.
      equivalents: {zh: [关键], vi: [mấu chốt, bí quyết]}
      examples:
        - en: The key to good soup is time.
          zh: 煲好汤的关键是时间。
          vi: Bí quyết để có nồi canh ngon là thời gian.
    - sense_key: essential
      pos: adjective
      definitions:
        en: More important than the others to a result.
        zh: 对结果最重要的。
        vi: Quan trọng hơn cả đối với kết quả.
      equivalents: {zh: [关键, 主要], vi: [chủ chốt, then chốt]}
      examples:
        - en: Two of our key players are injured.
          zh: 我们有两名关键球员受伤了。
          vi: Hai cầu thủ chủ chốt của đội tôi bị chấn thương.
    - sense_key: answer_list
      pos: noun
      definitions:
        en: A list of the correct answers to exercises or a test.
        zh: 列出练习或试题正确解答的部分。
        vi: Phần ghi lời giải đúng của bài tập hay bài thi.
      equivalents: {zh: [答案], vi: [đáp án]}
      examples:
        - en: Don't look at the answer key until you finish.
          zh: 做完之前别看答案。
          vi: Làm xong rồi hãy xem đáp án.
  relations:
    collocation: [spare key]
    related: [door, open]
- headword: mirror
  reading: ˈmɪrɚ
  frequency_level: 2
  senses:
    - sense_key: reflecting_glass
      pos: noun
      definitions:
        en: A piece of special glass in which you can see yourself.
        zh: 能照出人和物的样子的用具。
        vi: Tấm kính phản chiếu, dùng để soi.
      equivalents: {zh: [镜子], vi: [gương]}
      examples:
        - en: A big mirror makes the room look larger.
          zh: 一面大镜子能让房间显得更宽敞。
          vi: Một tấm gương lớn làm căn phòng trông rộng hơn.
  relations:
    collocation: [look in the mirror]
    related: [glass, face]
- headword: towel
  reading: ˈtaʊəl
  frequency_level: 2
  senses:
    - sense_key: drying_cloth
      pos: noun
      definitions:
        en: A piece of thick cloth for drying yourself.
        zh: 用来擦干身体的厚布。
        vi: Tấm vải dày dùng để lau khô người.
      equivalents: {zh: [毛巾], vi: [khăn, khăn tắm]}
      examples:
        - en: Could you send up two clean towels?
          zh: 能送两条干净的毛巾上来吗？
          vi: Mang lên cho tôi hai chiếc khăn sạch được không?
  relations:
    collocation: [paper towel]
    related: [shower, dry]
- headword: sleep
  reading: slip
  frequency_level: 1
  senses:
    - sense_key: be_asleep
      pos: verb
      definitions:
        en: To rest with your eyes closed and your mind not awake.
        zh: 闭上眼睛，让身体和大脑进入休息状态。
        vi: Nhắm mắt nghỉ, tạm không còn biết gì xung quanh.
      equivalents: {zh: [睡觉, 睡], vi: [ngủ]}
      examples:
        - en: I can never sleep on planes.
          zh: 我在飞机上从来都睡不着。
          vi: Tôi chẳng bao giờ ngủ được trên máy bay.
        - en: We slept in a tent by the lake.
          zh: 我们在湖边的帐篷里睡觉。
          vi: Chúng tôi ngủ trong lều bên hồ.
    - sense_key: state_of_rest
      pos: noun
      definitions:
        en: The state or time of not being awake.
        zh: 睡着的状态或时间。
        vi: Trạng thái hay khoảng thời gian không thức.
      equivalents: {zh: [睡眠, 觉], vi: [giấc ngủ]}
      examples:
        - en: Teenagers need more sleep than adults.
          zh: 青少年比成年人需要更多睡眠。
          vi: Thiếu niên cần ngủ nhiều hơn người lớn.
  relations:
    collocation: [go to sleep, sleep well, sleep in]
    antonym: [wake up]
    related: [bed, dream]
- headword: wake up
  reading: weɪk ˈʌp
  frequency_level: 2
  senses:
    - sense_key: stop_sleeping
      pos: verb
      definitions:
        en: To stop sleeping.
        zh: 结束睡眠状态。
        vi: Ra khỏi giấc ngủ.
      equivalents: {zh: [醒, 醒来], vi: [thức dậy, tỉnh dậy]}
      examples:
        - en: She woke up with a sore throat.
          zh: 她醒来时觉得嗓子疼。
          vi: Cô ấy thức dậy thấy đau họng.
    - sense_key: rouse
      pos: verb
      definitions:
        en: To make someone stop sleeping.
        zh: 使别人不再睡。
        vi: Làm cho người khác thôi ngủ.
      equivalents: {zh: [叫醒], vi: [đánh thức]}
      examples:
        - en: Wake me up when we get there.
          zh: 到了就叫醒我。
          vi: Đến nơi thì đánh thức tôi nhé.
  relations:
    collocation: [wake up late]
    antonym: [sleep]
    related: [get up]
- headword: get up
  reading: ɡɛt ˈʌp
  frequency_level: 2
  senses:
    - sense_key: leave_bed
      pos: verb
      definitions:
        en: To leave your bed after sleeping.
        zh: 睡醒后下床。
        vi: Rời giường sau khi ngủ.
      equivalents: {zh: [起床], vi: [dậy, ngủ dậy]}
      examples:
        - en: Come on, get up, or you'll be late for school!
          zh: 快起床，不然上学要迟到了！
          vi: Dậy đi nào, kẻo muộn học bây giờ!
    - sense_key: stand_up
      pos: verb
      definitions:
        en: To rise to your feet.
        zh: 从坐着或倒着变成站立。
        vi: Chuyển từ ngồi hay nằm sang đứng.
      equivalents: {zh: [站起来], vi: [đứng dậy]}
      examples:
        - en: He got up to answer the door.
          zh: 他站起来去开门。
          vi: Anh ấy đứng dậy ra mở cửa.
  relations:
    collocation: [get up early]
    related: [wake up, stand]
- headword: wash
  reading: wɑʃ
  frequency_level: 2
  senses:
    - sense_key: clean_with_water
      pos: verb
      definitions:
        en: To clean something with water and often soap.
        zh: 用水去掉脏东西。
        vi: Làm sạch bằng nước, thường có xà phòng.
      equivalents: {zh: [洗], vi: [rửa, giặt, gội]}
      examples:
        - en: Did you wash these grapes?
          zh: 这些葡萄你洗了吗？
          vi: Con rửa chỗ nho này chưa?
    - sense_key: wash_oneself
      pos: verb
      definitions:
        en: To clean your own body, or your hands and face, with water.
        zh: 用水把自己的身体或手、脸弄干净。
        vi: Tự làm sạch thân mình hoặc mặt mũi, tay chân bằng nước.
      equivalents: {zh: [洗漱, 洗澡], vi: [tắm rửa, rửa ráy]}
      examples:
        - en: He washed and changed as soon as he got back from the fields.
          zh: 他一从地里回来就洗了澡，换了衣服。
          vi: Vừa ở ngoài đồng về là anh ấy tắm rửa, thay quần áo ngay.
  relations:
    collocation: [wash clothes]
    related: [clean, water]
- headword: shower
  reading: ˈʃaʊɚ
  frequency_level: 2
  senses:
    - sense_key: spray_wash
      pos: noun
      definitions:
        en: A device that sprays water for washing your body, or a wash under it.
        zh: 喷水供人洗澡的设备，也指这样洗的澡。
        vi: Thiết bị phun nước để tắm, cũng chỉ lần tắm như thế.
      equivalents: {zh: [淋浴], vi: [vòi sen, tắm vòi sen]}
      examples:
        - en: My roommate sings in the shower.
          zh: 我室友洗澡的时候爱唱歌。
          vi: Bạn cùng phòng của tôi hay hát trong lúc tắm.
    - sense_key: wash_body
      pos: verb
      definitions:
        en: To wash yourself under a spray of water.
        zh: 站在喷头下清洗身体。
        vi: Làm sạch người dưới vòi nước phun.
      equivalents: {zh: [洗澡, 冲澡], vi: [tắm]}
      examples:
        - en: Please shower before you get in the pool.
          zh: 进泳池前请先冲澡。
          vi: Vui lòng tắm trước khi xuống bể bơi.
    - sense_key: brief_rain
      pos: noun
      definitions:
        en: A short period of rain.
        zh: 下的时间不长的雨。
        vi: Trận mưa ngắn, mau tạnh.
      equivalents: {zh: [阵雨], vi: [mưa rào]}
      examples:
        - en: Expect a few showers this afternoon.
          zh: 预计今天下午有几场阵雨。
          vi: Chiều nay dự báo có vài cơn mưa rào.
  relations:
    collocation: [take a shower]
    related: [bath, rain]
- headword: bath
  reading: bæθ
  frequency_level: 2
  senses:
    - sense_key: tub_wash
      pos: noun
      definitions:
        en: A wash of your whole body while sitting in water.
        zh: 坐在水里清洗全身。
        vi: Lần làm sạch cả người khi ngâm mình trong nước.
      equivalents: {zh: [泡澡, 洗澡], vi: [tắm bồn, tắm]}
      examples:
        - en: That dog really needs a bath.
          zh: 那条狗真该洗澡了。
          vi: Con chó đó cần được tắm lắm rồi.
  relations:
    collocation: [hot bath]
    related: [shower, bathroom]
- headword: clean
  reading: klin
  frequency_level: 2
  senses:
    - sense_key: not_dirty
      pos: adjective
      definitions:
        en: Free from dirt or marks.
        zh: 没有灰尘或污迹的。
        vi: Không có bụi hay vết bẩn.
      equivalents: {zh: [干净], vi: [sạch, sạch sẽ]}
      examples:
        - en: I don't have a clean shirt for tomorrow.
          zh: 我明天没有干净的衬衫穿了。
          vi: Tôi không còn cái áo sạch nào để mai mặc.
    - sense_key: remove_dirt
      pos: verb
      definitions:
        en: To remove dirt from something.
        zh: 去掉灰尘和脏东西。
        vi: Làm cho hết bụi bẩn.
      equivalents: {zh: [打扫, 清洁], vi: [lau chùi, dọn dẹp]}
      examples:
        - en: It took us all morning to clean the garage.
          zh: 我们花了一上午打扫车库。
          vi: Chúng tôi mất cả buổi sáng để dọn nhà xe.
  relations:
    collocation: [clean up, clean the house]
    antonym: [dirty]
    related: [wash]
- headword: dirty
  reading: ˈdɝti
  frequency_level: 2
  senses:
    - sense_key: not_clean
      pos: adjective
      definitions:
        en: Covered with dust, mud or marks.
        zh: 沾有灰尘、泥或污迹的。
        vi: Dính bụi, bùn hay vết ố.
      equivalents: {zh: [脏], vi: [bẩn, dơ]}
      examples:
        - en: How did your hands get so dirty?
          zh: 你的手怎么弄得这么脏？
          vi: Sao tay con bẩn thế này?
  relations:
    collocation: [dirty clothes]
    antonym: [clean]
- headword: open
  reading: ˈoʊpən
  frequency_level: 1
  senses:
    - sense_key: unclose
      pos: verb
      definitions:
        en: To move a door, lid or cover so that something is no longer shut.
        zh: 使关着或合着的东西不再关闭。
        vi: Làm cho vật đang đóng không còn đóng nữa.
      equivalents: {zh: [开, 打开], vi: [mở]}
      examples:
        - en: Can I open my presents now?
          zh: 我现在可以打开礼物了吗？
          vi: Con mở quà bây giờ được chưa ạ?
        - en: She opened the curtains to let the sun in.
          zh: 她拉开窗帘，让阳光照进来。
          vi: Cô ấy mở rèm cho nắng vào.
    - sense_key: in_business
      pos: adjective
      definitions:
        en: Ready to receive customers or visitors.
        zh: 正在接待顾客或来访者的。
        vi: Đang đón khách.
      equivalents: {zh: [营业, 开放], vi: [mở cửa]}
      examples:
        - en: The night market stays open until two.
          zh: 夜市一直营业到两点。
          vi: Chợ đêm mở cửa đến tận hai giờ.
    - sense_key: not_shut
      pos: adjective
      definitions:
        en: Not shut or covered.
        zh: 没有关上或盖上的。
        vi: Không bị đóng hay đậy lại.
      equivalents: {zh: [开着], vi: [đang mở]}
      examples:
        - en: Hey, your backpack is open.
          zh: 哎，你的背包开着呢。
          vi: Này, ba lô của bạn đang mở kìa.
    - sense_key: start_business
      pos: verb
      definitions:
        en: To start serving customers, for the day or for the first time.
        zh: 开始一天的营业，或第一次开始营业。
        vi: Bắt đầu đón khách trong ngày, hoặc lần đầu đi vào hoạt động.
      equivalents: {zh: [开门, 开业], vi: [mở cửa, khai trương]}
      examples:
        - en: A new bakery opened on our street.
          zh: 我们这条街上有家新面包店开业了。
          vi: Một tiệm bánh mới vừa khai trương trên phố nhà tôi.
  relations:
    collocation: [open the door, wide open, open an account]
    antonym: [close]
- headword: close
  reading: kloʊz
  frequency_level: 1
  senses:
    - sense_key: shut
      pos: verb
      definitions:
        en: To move something so that it is no longer open.
        zh: 使开着的东西合拢。
        vi: Làm cho vật đang mở khép lại.
      equivalents: {zh: [关, 闭], vi: [đóng, nhắm]}
      examples:
        - en: Do you mind if I close the window?
          zh: 你介意我关上窗户吗？
          vi: Tôi đóng cửa sổ lại, bạn có phiền không?
        - en: Close your eyes and make a wish.
          zh: 闭上眼睛，许个愿吧。
          vi: Nhắm mắt lại và ước đi.
    - sense_key: stop_business
      pos: verb
      definitions:
        en: To stop serving customers, for the day or forever.
        zh: 暂时或永久停止营业。
        vi: Ngừng đón khách, tạm thời hoặc mãi mãi.
      equivalents: {zh: [关门], vi: [đóng cửa]}
      examples:
        - en: The post office closes early on Saturdays.
          zh: 邮局星期六关门早。
          vi: Thứ Bảy bưu điện đóng cửa sớm.
    - sense_key: near
      pos: adjective
      reading: kloʊs
      definitions:
        en: Not far away in distance or time.
        zh: 距离或时间相隔不远的。
        vi: Cách không xa về khoảng cách hay thời gian.
      equivalents: {zh: [近], vi: [gần]}
      examples:
        - en: We can walk, the hotel is very close.
          zh: 我们可以走过去，酒店很近。
          vi: Mình đi bộ được, khách sạn gần lắm.
    - sense_key: intimate
      pos: adjective
      reading: kloʊs
      definitions:
        en: Knowing and liking each other very much.
        zh: 彼此很了解、感情很好的。
        vi: Rất hiểu và quý mến nhau.
      equivalents: {zh: [亲密, 亲近], vi: [thân, thân thiết]}
      examples:
        - en: My cousin and I have always been close.
          zh: 我和表姐一直很亲近。
          vi: Tôi và chị họ lúc nào cũng thân nhau.
    - sense_key: nearly_equal
      pos: adjective
      reading: kloʊs
      definitions:
        en: Won or lost by only a small difference.
        zh: 比赛双方差距很小的。
        vi: Có kết quả chênh nhau rất ít, nói về cuộc thi đấu.
      equivalents: {zh: [势均力敌, 接近], vi: [sít sao]}
      examples:
        - en: It was a close race right to the end.
          zh: 这场比赛直到最后都势均力敌。
          vi: Cuộc đua sít sao đến tận phút cuối.
  relations:
    collocation: [close the door, close down, close to]
    synonym: [near]
    antonym: [open, far]
- headword: turn on
  reading: tɝn ˈɑn
  frequency_level: 2
  senses:
    - sense_key: start_device
      pos: verb
      definitions:
        en: To make a light, machine or faucet start working.
        zh: 使灯、机器或水龙头开始工作。
        vi: Làm cho đèn, máy hay vòi nước bắt đầu hoạt động.
      equivalents: {zh: [打开, 开], vi: [bật, mở]}
      examples:
        - en: How do you turn on this oven?
          zh: 这个烤箱怎么开？
          vi: Cái lò nướng này bật thế nào?
  relations:
    collocation: [turn on the light]
    antonym: [turn off]
- headword: turn off
  reading: tɝn ˈɔf
  frequency_level: 2
  senses:
    - sense_key: stop_device
      pos: verb
      definitions:
        en: To make a light, machine or faucet stop working.
        zh: 使灯、机器或水龙头停止工作。
        vi: Làm cho đèn, máy hay vòi nước ngừng hoạt động.
      equivalents: {zh: [关掉, 关], vi: [tắt]}
      examples:
        - en: Did I turn off the stove?
          zh: 我关火了吗？
          vi: Mình tắt bếp chưa nhỉ?
  relations:
    collocation: [turn off the water]
    antonym: [turn on]
- headword: rest
  reading: rɛst
  frequency_level: 2
  senses:
    - sense_key: relax
      pos: verb
      definitions:
        en: To stop being active for a while to get your strength back.
        zh: 暂时停止活动，恢复体力。
        vi: Tạm ngừng hoạt động để lấy lại sức.
      equivalents: {zh: [休息], vi: [nghỉ, nghỉ ngơi]}
      examples:
        - en: The farmers rested in the shade.
          zh: 农民们在树荫下休息。
          vi: Những người nông dân ngồi nghỉ dưới bóng râm.
    - sense_key: break
      pos: noun
      definitions:
        en: A period of relaxing or sleeping.
        zh: 放松或睡觉的一段时间。
        vi: Khoảng thời gian thư giãn hay ngủ.
      equivalents: {zh: [休息], vi: [sự nghỉ ngơi]}
      examples:
        - en: After a short rest, we kept climbing.
          zh: 短暂休息之后，我们继续往上爬。
          vi: Nghỉ một lát rồi chúng tôi leo tiếp.
    - sense_key: remainder
      pos: noun
      definitions:
        en: The part that is left, or the other people or things.
        zh: 除去一部分以后留下的。
        vi: Những gì còn sau khi đã trừ đi một phần.
      equivalents: {zh: [其余, 剩下的], vi: [phần còn lại]}
      examples:
        - en: Pay half now and the rest next month.
          zh: 现在付一半，剩下的下个月付。
          vi: Trả trước một nửa, phần còn lại tháng sau trả.
  relations:
    collocation: [get some rest]
    synonym: [relax]
    related: [sleep, tired]
- headword: rent
  reading: rɛnt
  frequency_level: 2
  senses:
    - sense_key: pay_to_use
      pos: verb
      definitions:
        en: To pay to use something that belongs to someone else.
        zh: 付钱使用别人的东西。
        vi: Trả tiền để dùng đồ của người khác một thời gian.
      equivalents: {zh: [租], vi: [thuê]}
      examples:
        - en: We rented bikes for the afternoon.
          zh: 我们租了一下午的自行车。
          vi: Chúng tôi thuê xe đạp đi cả buổi chiều.
    - sense_key: regular_payment
      pos: noun
      definitions:
        en: The money you pay regularly to live in someone else's property.
        zh: 住别人的房子而按期付的钱。
        vi: Khoản phải trả định kỳ để ở nhà của người khác.
      equivalents: {zh: [房租, 租金], vi: [tiền thuê nhà]}
      examples:
        - en: Does the rent include electricity?
          zh: 房租包括电费吗？
          vi: Tiền thuê nhà đã gồm tiền điện chưa?
    - sense_key: let_for_money
      pos: verb
      definitions:
        en: To let someone use your property in return for money.
        zh: 收钱让别人使用自己的东西。
        vi: Để người khác dùng đồ của mình và thu tiền.
      equivalents: {zh: [出租], vi: [cho thuê]}
      examples:
        - en: They rent their beach house to tourists.
          zh: 他们把海边的房子出租给游客。
          vi: Họ cho du khách thuê ngôi nhà ven biển.
  relations:
    collocation: [rent an apartment]
    related: [borrow, pay]
- headword: building
  reading: ˈbɪldɪŋ
  frequency_level: 2
  senses:
    - sense_key: structure
      pos: noun
      definitions:
        en: A structure with walls and a roof, such as a house or school.
        zh: 有墙和屋顶的房屋，如住宅、学校。
        vi: Công trình có tường và mái, như nhà ở hay trường học.
      equivalents: {zh: [建筑, 楼], vi: [tòa nhà]}
      examples:
        - en: What's that tall building across the river?
          zh: 河对面那座高楼是什么？
          vi: Tòa nhà cao bên kia sông là gì thế?
  relations:
    collocation: [apartment building]
    related: [build, house]
- headword: dining room
  reading: ˈdaɪnɪŋ rum
  frequency_level: 3
  senses:
    - sense_key: eating_room
      pos: phrase
      definitions:
        en: The room where meals are eaten.
        zh: 吃饭用的房间。
        vi: Căn phòng để dùng bữa.
      equivalents: {zh: [饭厅, 餐厅], vi: [phòng ăn]}
      examples:
        - en: We only use the dining room when guests come.
          zh: 我们只有来客人时才用饭厅。
          vi: Chỉ khi có khách nhà tôi mới dùng phòng ăn.
  relations: {related: [room, dinner]}
- headword: make room
  reading: meɪk ˈrum
  frequency_level: 4
  senses:
    - sense_key: clear_space
      pos: phrase
      definitions:
        en: To move people or things so that there is space.
        zh: 挪动人或东西，留出空处。
        vi: Dịch người hay đồ đi để có khoảng trống.
      equivalents: {zh: [腾地方], vi: [dọn chỗ, nhường chỗ]}
      examples:
        - en: We sold the piano to make room for a crib.
          zh: 为了给婴儿床腾地方，我们把钢琴卖了。
          vi: Chúng tôi bán cây đàn piano để lấy chỗ kê cũi.
  relations: {related: [make, room]}
- headword: apartment building
  reading: əˈpɑrtmənt ˌbɪldɪŋ
  frequency_level: 3
  senses:
    - sense_key: residential_block
      pos: phrase
      definitions:
        en: A large building divided into many homes.
        zh: 分成许多套住房的大楼。
        vi: Tòa nhà lớn chia thành nhiều căn hộ.
      equivalents: {zh: [公寓楼], vi: [chung cư]}
      examples:
        - en: Pets aren't allowed in this apartment building.
          zh: 这栋公寓楼不准养宠物。
          vi: Chung cư này không cho nuôi thú cưng.
  relations: {related: [apartment, building]}
- headword: rent an apartment
  reading: rɛnt ən əˈpɑrtmənt
  frequency_level: 3
  senses:
    - sense_key: lease_home
      pos: phrase
      definitions:
        en: To pay an owner each month for a home in a larger building.
        zh: 按月付钱住别人的一套房。
        vi: Trả tiền hằng tháng để ở một căn trong tòa nhà.
      equivalents: {zh: [租公寓, 租房], vi: [thuê căn hộ]}
      examples:
        - en: How much does it cost to rent an apartment downtown?
          zh: 在市中心租公寓要多少钱？
          vi: Thuê căn hộ ở trung tâm hết bao nhiêu tiền?
  relations: {related: [rent, apartment]}
- headword: kitchen table
  reading: ˈkɪtʃən ˈteɪbəl
  frequency_level: 4
  senses:
    - sense_key: table_in_kitchen
      pos: phrase
      definitions:
        en: A table in the kitchen, used for everyday meals.
        zh: 放在厨房里、平时吃饭用的桌子。
        vi: Chiếc bàn kê trong bếp, dùng cho bữa ăn hằng ngày.
      equivalents: {zh: [厨房餐桌], vi: [bàn ăn trong bếp]}
      examples:
        - en: I left you a note on the kitchen table.
          zh: 我在厨房的桌上给你留了张字条。
          vi: Mẹ để mẩu giấy nhắn cho con trên bàn trong bếp.
  relations: {related: [kitchen, table]}
- headword: spare bedroom
  reading: spɛr ˈbɛdˌrum
  frequency_level: 4
  senses:
    - sense_key: unused_bedroom
      pos: phrase
      definitions:
        en: A bedroom that nobody in the home normally sleeps in.
        zh: 家里平时没有人住的卧室。
        vi: Phòng ngủ thường ngày không ai dùng.
      equivalents: {zh: [空卧室], vi: [phòng ngủ trống]}
      examples:
        - en: She turned the spare bedroom into an office.
          zh: 她把空卧室改成了办公室。
          vi: Cô ấy biến phòng ngủ trống thành chỗ làm việc.
  relations: {related: [bedroom, guest room]}
- headword: go to the bathroom
  reading: ɡoʊ tə ðə ˈbæθˌrum
  frequency_level: 3
  senses:
    - sense_key: use_toilet
      pos: phrase
      definitions:
        en: A polite way to speak of using the toilet.
        zh: 大小便的委婉说法。
        vi: Cách nói lịch sự về việc đại tiện, tiểu tiện.
      equivalents: {zh: [上厕所, 去洗手间], vi: [đi vệ sinh]}
      examples:
        - en: Does anyone need to go to the bathroom before we leave?
          zh: 出发前有人要上厕所吗？
          vi: Có ai cần đi vệ sinh trước khi mình đi không?
  relations: {related: [go, bathroom]}
- headword: living room furniture
  reading: ˈlɪvɪŋ rum ˌfɝnɪtʃɚ
  frequency_level: 4
  senses:
    - sense_key: lounge_furnishings
      pos: phrase
      definitions:
        en: The sofa, chairs and tables in a home's main sitting area.
        zh: 摆在客厅里的沙发、椅子和桌子等。
        vi: Bàn, ghế, tủ kê ở nơi tiếp khách trong nhà.
      equivalents: {zh: [客厅家具], vi: [nội thất phòng khách]}
      examples:
        - en: All our living room furniture is secondhand.
          zh: 我们的客厅家具全是二手的。
          vi: Nội thất phòng khách nhà tôi toàn là đồ cũ mua lại.
  relations: {related: [living room, sofa, furniture]}
- headword: toilet paper
  reading: ˈtɔɪlət ˌpeɪpɚ
  frequency_level: 3
  senses:
    - sense_key: bathroom_tissue
      pos: phrase
      definitions:
        en: Soft paper on a roll, used after going to the toilet.
        zh: 上厕所时用的成卷的软纸。
        vi: Loại giấy mềm dạng cuộn, dùng khi đi vệ sinh.
      equivalents: {zh: [卫生纸], vi: [giấy vệ sinh]}
      examples:
        - en: Add toilet paper to the shopping list.
          zh: 在购物单上加上卫生纸。
          vi: Ghi thêm giấy vệ sinh vào danh sách cần mua nhé.
  relations: {related: [toilet, paper]}
- headword: front door
  reading: frʌnt ˈdɔr
  frequency_level: 3
  senses:
    - sense_key: main_entrance
      pos: phrase
      definitions:
        en: The main way into a house.
        zh: 房子的主要入口。
        vi: Lối vào chủ yếu của ngôi nhà.
      equivalents: {zh: [前门, 大门], vi: [cửa chính, cửa trước]}
      examples:
        - en: The package was left by the front door.
          zh: 包裹放在了大门口。
          vi: Gói hàng được để cạnh cửa chính.
  relations: {related: [front, door]}
- headword: lock the door
  reading: lɑk ðə ˈdɔr
  frequency_level: 3
  senses:
    - sense_key: secure_door
      pos: phrase
      definitions:
        en: To fasten a door so that it cannot be opened without a key.
        zh: 把门关牢，没有钥匙就打不开。
        vi: Chốt cửa lại để không có chìa thì không mở được.
      equivalents: {zh: [锁门], vi: [khóa cửa]}
      examples:
        - en: The last person to leave should lock the door.
          zh: 最后走的人要锁门。
          vi: Ai về sau cùng thì khóa cửa nhé.
  relations: {related: [door, key]}
- headword: open the door
  reading: ˈoʊpən ðə ˈdɔr
  frequency_level: 3
  senses:
    - sense_key: allow_entry
      pos: phrase
      definitions:
        en: To move a door so that someone can go in or out.
        zh: 推或拉门，让人可以进出。
        vi: Đẩy hay kéo cánh cửa để có lối ra vào.
      equivalents: {zh: [开门], vi: [mở cửa]}
      examples:
        - en: My hands are full, can you open the door?
          zh: 我两手都拿着东西，你能开一下门吗？
          vi: Tôi đang bận cả hai tay, bạn mở cửa giúp được không?
  relations: {related: [open, door]}
- headword: close the door
  reading: kloʊz ðə ˈdɔr
  frequency_level: 3
  senses:
    - sense_key: shut_door
      pos: phrase
      definitions:
        en: To move a door so that it covers the way in.
        zh: 把门合上。
        vi: Khép cánh cửa cho kín lối ra vào.
      equivalents: {zh: [关门], vi: [đóng cửa]}
      examples:
        - en: Close the door or the mosquitoes will get in.
          zh: 把门关上，不然蚊子要进来了。
          vi: Đóng cửa lại kẻo muỗi bay vào.
  relations: {related: [close, door]}
- headword: window seat
  reading: ˈwɪndoʊ sit
  frequency_level: 3
  senses:
    - sense_key: seat_by_window
      pos: phrase
      definitions:
        en: A place to sit beside the window on a plane, train or bus.
        zh: 飞机或车上紧挨着窗户的位子。
        vi: Chỗ ngồi sát ô cửa trên máy bay hay tàu xe.
      equivalents: {zh: [靠窗座位], vi: [ghế cạnh cửa sổ]}
      examples:
        - en: The kids are fighting over the window seat.
          zh: 孩子们在抢靠窗的座位。
          vi: Bọn trẻ đang tranh nhau ghế cạnh cửa sổ.
  relations: {related: [window, seat]}
- headword: brick wall
  reading: brɪk ˈwɔl
  frequency_level: 4
  senses:
    - sense_key: wall_of_bricks
      pos: phrase
      definitions:
        en: A wall built from blocks of baked clay.
        zh: 用砖砌成的墙。
        vi: Bức tường xây bằng các viên đất nung.
      equivalents: {zh: [砖墙], vi: [tường gạch]}
      examples:
        - en: A high brick wall surrounds the school.
          zh: 学校四周围着一道高高的砖墙。
          vi: Một bức tường gạch cao bao quanh trường.
  relations: {related: [wall]}
- headword: sweep the floor
  reading: swip ðə ˈflɔr
  frequency_level: 3
  senses:
    - sense_key: use_broom
      pos: phrase
      definitions:
        en: To clear dust from the floor with a broom.
        zh: 用扫帚清除地上的灰尘。
        vi: Dùng chổi làm sạch bụi trên sàn.
      equivalents: {zh: [扫地], vi: [quét nhà]}
      examples:
        - en: Sweep the floor first, then mop it.
          zh: 先扫地，再拖地。
          vi: Quét nhà trước rồi hãy lau.
  relations: {related: [floor, clean]}
- headword: leaky roof
  reading: ˈliki ˈruf
  frequency_level: 4
  senses:
    - sense_key: damaged_roof
      pos: phrase
      definitions:
        en: A roof that lets rain come through.
        zh: 雨水能渗进来的屋顶。
        vi: Mái nhà bị nước mưa lọt qua.
      equivalents: {zh: [漏雨的屋顶], vi: [mái dột]}
      examples:
        - en: The landlord still hasn't fixed the leaky roof.
          zh: 房东还没修漏雨的屋顶。
          vi: Chủ nhà vẫn chưa sửa cái mái dột.
  relations: {related: [roof]}
- headword: take the stairs
  reading: teɪk ðə ˈstɛrz
  frequency_level: 3
  senses:
    - sense_key: use_stairs
      pos: phrase
      definitions:
        en: To walk up or down instead of using an elevator.
        zh: 不坐电梯，步行上下楼。
        vi: Đi bộ lên xuống các tầng thay vì dùng thang máy.
      equivalents: {zh: [走楼梯], vi: [đi cầu thang bộ]}
      examples:
        - en: In a fire, always take the stairs.
          zh: 发生火灾时一定要走楼梯。
          vi: Khi có cháy, luôn phải đi cầu thang bộ.
  relations: {related: [take, stairs]}
- headword: vegetable garden
  reading: ˈvɛdʒtəbəl ˌɡɑrdən
  frequency_level: 4
  senses:
    - sense_key: vegetable_plot
      pos: phrase
      definitions:
        en: A small piece of land for growing plants to eat.
        zh: 种蔬菜的一小块地。
        vi: Khoảnh đất nhỏ trồng rau để ăn.
      equivalents: {zh: [菜园], vi: [vườn rau]}
      examples:
        - en: Everything in this salad came from our vegetable garden.
          zh: 这份沙拉里的菜都是我们家菜园种的。
          vi: Rau trong đĩa này đều hái từ vườn rau nhà tôi.
  relations: {related: [vegetable, garden]}
- headword: set the table
  reading: sɛt ðə ˈteɪbəl
  frequency_level: 3
  senses:
    - sense_key: prepare_table
      pos: phrase
      definitions:
        en: To put out plates and utensils before a meal.
        zh: 饭前把餐具放到桌上。
        vi: Bày bát đĩa ra trước bữa ăn.
      equivalents: {zh: [摆餐具, 摆碗筷], vi: [dọn bàn ăn]}
      examples:
        - en: Dinner's almost ready, so please set the table.
          zh: 晚饭快好了，去摆碗筷吧。
          vi: Cơm sắp xong rồi, con dọn bàn ăn đi.
  relations: {related: [set, table]}
- headword: pull up a chair
  reading: pʊl ʌp ə ˈtʃɛr
  frequency_level: 4
  senses:
    - sense_key: join_seated
      pos: phrase
      definitions:
        en: To bring a chair closer and sit with others.
        zh: 搬一把椅子过来跟别人一起坐。
        vi: Mang ghế lại gần để ngồi cùng người khác.
      equivalents: {zh: [拉把椅子坐], vi: [kéo ghế ngồi]}
      examples:
        - en: Pull up a chair and tell us about your trip.
          zh: 拉把椅子坐，给我们讲讲你的旅行。
          vi: Kéo ghế ngồi đi, kể cho mọi người nghe về chuyến đi nào.
  relations: {related: [pull, chair]}
- headword: front desk
  reading: frʌnt ˈdɛsk
  frequency_level: 3
  senses:
    - sense_key: reception
      pos: phrase
      definitions:
        en: The counter where a hotel or office receives visitors.
        zh: 酒店或公司接待来客的柜台。
        vi: Nơi tiếp đón khách ở khách sạn hay văn phòng.
      equivalents: {zh: [前台], vi: [quầy lễ tân]}
      examples:
        - en: Dial zero to reach the front desk.
          zh: 拨零可以接通前台。
          vi: Bấm số không để gọi quầy lễ tân.
  relations: {related: [desk, hotel]}
- headword: go to bed
  reading: ɡoʊ tə ˈbɛd
  frequency_level: 3
  senses:
    - sense_key: retire_for_night
      pos: phrase
      definitions:
        en: To lie down for the night.
        zh: 晚上躺下准备睡。
        vi: Lên giường nằm nghỉ qua đêm.
      equivalents: {zh: [上床睡觉], vi: [đi ngủ]}
      examples:
        - en: On school nights the children go to bed at nine.
          zh: 第二天要上学的话，孩子们九点就上床睡觉。
          vi: Nếu hôm sau phải đi học thì bọn trẻ đi ngủ lúc chín giờ.
  relations: {related: [go, bed]}
- headword: make the bed
  reading: meɪk ðə ˈbɛd
  frequency_level: 3
  senses:
    - sense_key: tidy_bed
      pos: phrase
      definitions:
        en: To arrange the sheets and blankets neatly.
        zh: 把床单和被子整理好。
        vi: Xếp chăn ga cho ngay ngắn.
      equivalents: {zh: [铺床, 整理床铺], vi: [dọn giường]}
      examples:
        - en: I was in such a hurry that I didn't make the bed.
          zh: 我走得太急，没整理床铺。
          vi: Tôi vội quá nên chưa dọn giường.
  relations: {related: [make, bed]}
- headword: double bed
  reading: ˈdʌbəl ˈbɛd
  frequency_level: 3
  senses:
    - sense_key: bed_for_two
      pos: phrase
      definitions:
        en: A bed wide enough for two people.
        zh: 能睡两个人的床。
        vi: Loại giường đủ rộng cho hai người.
      equivalents: {zh: [双人床], vi: [giường đôi]}
      examples:
        - en: Will a double bed fit through this door?
          zh: 双人床能从这个门搬进去吗？
          vi: Giường đôi có lọt qua cửa này không?
  relations: {related: [bed]}
- headword: sofa bed
  reading: ˈsoʊfə bɛd
  frequency_level: 4
  senses:
    - sense_key: convertible_sofa
      pos: phrase
      definitions:
        en: A sofa that opens out so you can sleep on it.
        zh: 打开后可以当床用的沙发。
        vi: Ghế sofa có thể mở ra để nằm ngủ.
      equivalents: {zh: [沙发床], vi: [sofa giường]}
      examples:
        - en: You take my room and I'll use the sofa bed.
          zh: 你睡我的房间，我睡沙发床。
          vi: Bạn ngủ phòng tôi, còn tôi nằm sofa giường.
  relations: {related: [sofa, bed]}
- headword: desk lamp
  reading: ˈdɛsk læmp
  frequency_level: 4
  senses:
    - sense_key: work_light
      pos: phrase
      definitions:
        en: A small lamp that lights the place where you read or write.
        zh: 放在桌上供看书写字用的灯。
        vi: Chiếc đèn nhỏ chiếu sáng chỗ ngồi đọc, viết.
      equivalents: {zh: [台灯], vi: [đèn bàn]}
      examples:
        - en: Move the desk lamp closer to your book.
          zh: 把台灯往书那边挪近一点儿。
          vi: Kéo đèn bàn lại gần quyển sách hơn đi.
  relations: {related: [desk, lamp]}
- headword: turn on the light
  reading: tɝn ɑn ðə ˈlaɪt
  frequency_level: 3
  senses:
    - sense_key: illuminate
      pos: phrase
      definitions:
        en: To press a switch so that a room becomes bright.
        zh: 按下开关，让屋里亮起来。
        vi: Bấm công tắc cho phòng sáng lên.
      equivalents: {zh: [开灯], vi: [bật đèn]}
      examples:
        - en: Turn on the light, I can't see a thing.
          zh: 开灯吧，我什么都看不见。
          vi: Bật đèn lên đi, tôi chẳng thấy gì cả.
  relations: {related: [turn on, light]}
- headword: light switch
  reading: ˈlaɪt swɪtʃ
  frequency_level: 4
  senses:
    - sense_key: wall_control
      pos: phrase
      definitions:
        en: The control on a wall that turns a light on and off.
        zh: 墙上控制灯亮灭的装置。
        vi: Nút trên tường để bật và tắt đèn.
      equivalents: {zh: [电灯开关], vi: [công tắc đèn]}
      examples:
        - en: He felt along the wall for the light switch.
          zh: 他顺着墙摸电灯开关。
          vi: Anh ấy lần theo tường tìm công tắc đèn.
  relations: {related: [light]}
- headword: fridge magnet
  reading: ˈfrɪdʒ ˌmæɡnət
  frequency_level: 4
  senses:
    - sense_key: decoration
      pos: phrase
      definitions:
        en: A small decoration that sticks to a refrigerator door.
        zh: 吸在冰箱门上的小装饰品。
        vi: Vật trang trí nhỏ hút dính vào cửa tủ lạnh.
      equivalents: {zh: [冰箱贴], vi: [nam châm tủ lạnh]}
      examples:
        - en: She buys a fridge magnet in every city she visits.
          zh: 她每到一个城市都买一个冰箱贴。
          vi: Đến thành phố nào cô ấy cũng mua một cái nam châm tủ lạnh.
  relations: {related: [fridge]}
- headword: on television
  reading: ɑn ˈtɛləˌvɪʒən
  frequency_level: 3
  senses:
    - sense_key: broadcast
      pos: phrase
      definitions:
        en: Shown in a television program.
        zh: 在电视节目里播出或出现。
        vi: Được phát trong chương trình truyền hình.
      equivalents: {zh: [电视上], vi: [trên ti vi, trên truyền hình]}
      examples:
        - en: Our village was on television last night!
          zh: 昨晚我们村上电视了！
          vi: Tối qua làng mình được lên ti vi đấy!
  relations: {related: [on, television]}
- headword: paper cup
  reading: ˈpeɪpɚ ˈkʌp
  frequency_level: 4
  senses:
    - sense_key: disposable_cup
      pos: phrase
      definitions:
        en: A cup made of stiff paper and used only once.
        zh: 用硬纸做的一次性杯子。
        vi: Loại cốc bằng giấy cứng, dùng một lần.
      equivalents: {zh: [纸杯], vi: [cốc giấy, ly giấy]}
      examples:
        - en: I brought a mug, so I don't need a paper cup.
          zh: 我带了杯子，不需要纸杯。
          vi: Tôi có mang cốc riêng nên không cần cốc giấy.
  relations: {related: [paper, cup]}
- headword: broken glass
  reading: ˈbroʊkən ˈɡlæs
  frequency_level: 4
  senses:
    - sense_key: shards
      pos: phrase
      definitions:
        en: Sharp pieces from a smashed window, bottle or similar thing.
        zh: 窗户、瓶子等打破后留下的锋利碎片。
        vi: Những mảnh sắc từ cửa kính hay chai lọ bị vỡ.
      equivalents: {zh: [碎玻璃], vi: [mảnh thủy tinh, kính vỡ]}
      examples:
        - en: Watch your step, there's broken glass on the path.
          zh: 小心脚下，路上有碎玻璃。
          vi: Đi cẩn thận, trên đường có mảnh thủy tinh.
  relations: {related: [break, glass]}
- headword: paper plate
  reading: ˈpeɪpɚ ˈpleɪt
  frequency_level: 4
  senses:
    - sense_key: disposable_plate
      pos: phrase
      definitions:
        en: A light plate that is thrown away after one use.
        zh: 用纸做的一次性盘子。
        vi: Loại đĩa nhẹ bằng giấy, dùng xong thì bỏ.
      equivalents: {zh: [纸盘], vi: [đĩa giấy]}
      examples:
        - en: The wind blew my paper plate off the picnic blanket.
          zh: 风把我的纸盘从野餐垫上吹走了。
          vi: Gió thổi bay cái đĩa giấy của tôi khỏi tấm thảm dã ngoại.
  relations: {related: [paper, plate]}
- headword: soup bowl
  reading: ˈsup boʊl
  frequency_level: 4
  senses:
    - sense_key: bowl_for_soup
      pos: phrase
      definitions:
        en: A deep dish that soup is served in.
        zh: 专门用来盛汤的碗。
        vi: Loại bát sâu lòng để đựng canh hay súp.
      equivalents: {zh: [汤碗], vi: [bát đựng canh, tô canh]}
      examples:
        - en: Give each guest a soup bowl and a spoon.
          zh: 给每位客人一个汤碗和一把勺子。
          vi: Đưa cho mỗi khách một cái bát đựng canh và một cái thìa.
  relations: {related: [soup, bowl]}
- headword: wooden spoon
  reading: ˈwʊdən ˈspun
  frequency_level: 4
  senses:
    - sense_key: cooking_spoon
      pos: phrase
      definitions:
        en: A long spoon made of wood, used in cooking.
        zh: 做饭用的木制长柄勺。
        vi: Chiếc thìa cán dài bằng gỗ, dùng khi nấu ăn.
      equivalents: {zh: [木勺], vi: [thìa gỗ, muỗng gỗ]}
      examples:
        - en: A wooden spoon won't scratch the pan.
          zh: 木勺不会刮坏锅。
          vi: Thìa gỗ sẽ không làm xước chảo.
  relations: {related: [spoon]}
- headword: knife and fork
  reading: ˈnaɪf ənd ˈfɔrk
  frequency_level: 3
  senses:
    - sense_key: cutlery
      pos: phrase
      definitions:
        en: The pair of tools used for eating a Western meal.
        zh: 吃西餐时配套使用的两种餐具。
        vi: Cặp dụng cụ dùng khi ăn món Tây.
      equivalents: {zh: [刀叉], vi: [dao nĩa]}
      examples:
        - en: He even eats pizza with a knife and fork.
          zh: 他连吃比萨都用刀叉。
          vi: Đến pizza anh ấy cũng ăn bằng dao nĩa.
  relations: {related: [knife, fork]}
- headword: water bottle
  reading: ˈwɔtɚ ˌbɑtəl
  frequency_level: 3
  senses:
    - sense_key: drinking_bottle
      pos: phrase
      definitions:
        en: A container for carrying drinking water with you.
        zh: 随身装饮用水的容器。
        vi: Đồ đựng nước uống để mang theo người.
      equivalents: {zh: [水瓶, 水壶], vi: [bình nước, chai nước]}
      examples:
        - en: Where can I refill my water bottle?
          zh: 哪里可以给水瓶加水？
          vi: Tôi có thể lấy thêm nước vào bình ở đâu?
  relations: {related: [water, bottle]}
- headword: cardboard box
  reading: ˈkɑrdˌbɔrd ˈbɑks
  frequency_level: 4
  senses:
    - sense_key: carton
      pos: phrase
      definitions:
        en: A box of thick stiff paper, used for packing.
        zh: 用厚纸板做的包装箱。
        vi: Thùng bằng bìa cứng dùng để đóng đồ.
      equivalents: {zh: [纸箱], vi: [thùng các-tông, thùng giấy]}
      examples:
        - en: The kids made a spaceship out of a cardboard box.
          zh: 孩子们用纸箱做了一艘飞船。
          vi: Bọn trẻ lấy thùng giấy làm tàu vũ trụ.
  relations: {related: [box]}
- headword: spare key
  reading: spɛr ˈki
  frequency_level: 4
  senses:
    - sense_key: backup_key
      pos: phrase
      definitions:
        en: An extra key kept in case the usual one is lost.
        zh: 为防丢失而多准备的一把钥匙。
        vi: Chiếc chìa làm thêm phòng khi mất chìa chính.
      equivalents: {zh: [备用钥匙], vi: [chìa khóa dự phòng]}
      examples:
        - en: Luckily, the lady downstairs has a spare key.
          zh: 幸好楼下的阿姨有一把备用钥匙。
          vi: May là bác tầng dưới có giữ chìa khóa dự phòng.
  relations: {related: [key]}
- headword: look in the mirror
  reading: lʊk ɪn ðə ˈmɪrɚ
  frequency_level: 4
  senses:
    - sense_key: view_reflection
      pos: phrase
      definitions:
        en: To check your own appearance in a mirror.
        zh: 对着镜子看自己的样子。
        vi: Nhìn hình mình trong gương.
      equivalents: {zh: [照镜子], vi: [soi gương]}
      examples:
        - en: Go look in the mirror, you have paint on your nose.
          zh: 去照照镜子，你鼻子上有颜料。
          vi: Đi soi gương đi, mũi bạn dính sơn kìa.
  relations: {related: [look, mirror]}
- headword: paper towel
  reading: ˈpeɪpɚ ˈtaʊəl
  frequency_level: 4
  senses:
    - sense_key: absorbent_paper
      pos: phrase
      definitions:
        en: A sheet of thick soft paper for drying hands or wiping spills.
        zh: 用来擦手或吸干水渍的厚软纸。
        vi: Tờ giấy dày, mềm để lau tay hay thấm nước đổ.
      equivalents: {zh: [厨房纸, 擦手纸], vi: [khăn giấy]}
      examples:
        - en: Dry the fish with a paper towel before frying it.
          zh: 煎鱼之前先用厨房纸把鱼擦干。
          vi: Thấm khô cá bằng khăn giấy trước khi rán.
  relations: {related: [paper, towel]}
- headword: go to sleep
  reading: ɡoʊ tə ˈslip
  frequency_level: 3
  senses:
    - sense_key: fall_asleep
      pos: phrase
      definitions:
        en: To begin sleeping.
        zh: 开始进入睡眠。
        vi: Bắt đầu chìm vào giấc ngủ.
      equivalents: {zh: [入睡, 睡觉], vi: [ngủ, đi ngủ]}
      examples:
        - en: She won't go to sleep without her teddy bear.
          zh: 没有玩具熊，她就不肯睡觉。
          vi: Không có gấu bông là con bé không chịu ngủ.
  relations: {related: [go, sleep]}
- headword: sleep well
  reading: slip ˈwɛl
  frequency_level: 3
  senses:
    - sense_key: sleep_soundly
      pos: phrase
      definitions:
        en: To have a deep, restful sleep.
        zh: 睡得又沉又舒服。
        vi: Có giấc ngủ sâu và dễ chịu.
      equivalents: {zh: [睡得好], vi: [ngủ ngon]}
      examples:
        - en: Good morning, did you sleep well?
          zh: 早上好，睡得好吗？
          vi: Chào buổi sáng, bạn ngủ ngon không?
  relations: {related: [sleep, well]}
- headword: sleep in
  reading: slip ˈɪn
  frequency_level: 4
  senses:
    - sense_key: sleep_late
      pos: phrase
      definitions:
        en: To choose to sleep later than usual in the morning.
        zh: 早上有意比平时起得晚。
        vi: Cố ý dậy muộn hơn mọi ngày.
      equivalents: {zh: [睡懒觉], vi: [ngủ nướng]}
      examples:
        - en: Sunday is the only day I can sleep in.
          zh: 我只有星期天能睡懒觉。
          vi: Chỉ Chủ nhật tôi mới được ngủ nướng.
  relations: {related: [sleep]}
- headword: wake up late
  reading: weɪk ʌp ˈleɪt
  frequency_level: 4
  senses:
    - sense_key: oversleep
      pos: phrase
      definitions:
        en: To stop sleeping after the time you meant to.
        zh: 过了该起的时间才醒。
        vi: Tỉnh giấc sau giờ đã định.
      equivalents: {zh: [起晚, 睡过头], vi: [dậy muộn]}
      examples:
        - en: If I wake up late, I skip breakfast.
          zh: 要是起晚了，我就不吃早饭。
          vi: Hôm nào dậy muộn là tôi bỏ bữa sáng.
  relations: {related: [wake up, late]}
- headword: get up early
  reading: ɡɛt ʌp ˈɝli
  frequency_level: 3
  senses:
    - sense_key: rise_early
      pos: phrase
      definitions:
        en: To leave your bed near the start of the day.
        zh: 一大早就起床。
        vi: Rời giường từ lúc sáng tinh mơ.
      equivalents: {zh: [早起], vi: [dậy sớm]}
      examples:
        - en: Let's get up early and watch the sunrise.
          zh: 我们早起去看日出吧。
          vi: Mình dậy sớm ngắm bình minh đi.
  relations: {related: [get up, early]}
- headword: wash clothes
  reading: wɑʃ ˈkloʊz
  frequency_level: 3
  senses:
    - sense_key: do_laundry
      pos: phrase
      definitions:
        en: To clean the things you wear with soap and water.
        zh: 用水和洗涤剂把衣物弄干净。
        vi: Làm sạch đồ mặc bằng nước và xà phòng.
      equivalents: {zh: [洗衣服], vi: [giặt quần áo, giặt đồ]}
      examples:
        - en: People used to wash clothes in this river.
          zh: 人们以前在这条河里洗衣服。
          vi: Ngày xưa người ta giặt quần áo ở con sông này.
  relations: {related: [wash, clothes]}
- headword: take a shower
  reading: teɪk ə ˈʃaʊɚ
  frequency_level: 3
  senses:
    - sense_key: wash_under_spray
      pos: phrase
      definitions:
        en: To wash yourself while standing under running water.
        zh: 站在喷头下冲洗身体。
        vi: Đứng dưới vòi nước để làm sạch người.
      equivalents: {zh: [洗澡, 冲澡], vi: [tắm]}
      examples:
        - en: I always take a shower after the gym.
          zh: 我健身以后总要冲个澡。
          vi: Tập thể dục xong tôi luôn đi tắm.
  relations: {related: [take, shower]}
- headword: hot bath
  reading: hɑt ˈbæθ
  frequency_level: 4
  senses:
    - sense_key: warm_soak
      pos: phrase
      definitions:
        en: A soak in a tub of hot water.
        zh: 在一缸热水里泡身体。
        vi: Lần ngâm mình trong bồn nước nóng.
      equivalents: {zh: [热水澡], vi: [tắm nước nóng]}
      examples:
        - en: A hot bath will help your sore legs.
          zh: 泡个热水澡，腿就没那么酸了。
          vi: Ngâm nước nóng sẽ đỡ mỏi chân đấy.
  relations: {related: [hot, bath]}
- headword: clean up
  reading: klin ˈʌp
  frequency_level: 3
  senses:
    - sense_key: remove_mess
      pos: phrase
      definitions:
        en: To remove a mess and make a place neat again.
        zh: 把脏乱的地方整理干净。
        vi: Làm cho chỗ bừa bộn gọn sạch trở lại.
      equivalents: {zh: [收拾, 清理], vi: [dọn dẹp, dọn sạch]}
      examples:
        - en: Volunteers came to clean up the beach.
          zh: 志愿者们来清理海滩。
          vi: Các tình nguyện viên đến dọn sạch bãi biển.
  relations: {related: [clean]}
- headword: dirty clothes
  reading: ˈdɝti ˈkloʊz
  frequency_level: 3
  senses:
    - sense_key: laundry
      pos: phrase
      definitions:
        en: Things you have worn that need washing.
        zh: 穿过以后需要洗的衣物。
        vi: Đồ đã mặc, cần đem giặt.
      equivalents: {zh: [脏衣服], vi: [quần áo bẩn]}
      examples:
        - en: Dirty clothes go in the basket, not on the floor.
          zh: 脏衣服要放进篮子，别扔在地上。
          vi: Quần áo bẩn thì bỏ vào giỏ, đừng vứt ra sàn.
  relations: {related: [dirty, clothes]}
- headword: wide open
  reading: waɪd ˈoʊpən
  frequency_level: 4
  senses:
    - sense_key: fully_open
      pos: phrase
      definitions:
        en: Open as far as possible.
        zh: 开到最大程度。
        vi: Được mở ra hết cỡ.
      equivalents: {zh: [敞开, 大开], vi: [mở toang]}
      examples:
        - en: We came back and found the gate wide open.
          zh: 我们回来时发现大门敞开着。
          vi: Chúng tôi về thì thấy cổng mở toang.
  relations: {related: [wide, open]}
- headword: open an account
  reading: ˈoʊpən ən əˈkaʊnt
  frequency_level: 4
  senses:
    - sense_key: register_account
      pos: phrase
      definitions:
        en: To become a customer of a bank or similar service.
        zh: 在银行等机构办理自己的户头。
        vi: Đăng ký làm khách hàng của ngân hàng hay dịch vụ tương tự.
      equivalents: {zh: [开户], vi: [mở tài khoản]}
      examples:
        - en: Can foreigners open an account at this branch?
          zh: 外国人可以在这家分行开户吗？
          vi: Người nước ngoài có mở tài khoản ở chi nhánh này được không?
  relations: {related: [open, bank account]}
- headword: close down
  reading: kloʊz ˈdaʊn
  frequency_level: 4
  senses:
    - sense_key: end_business
      pos: phrase
      definitions:
        en: To stop doing business forever.
        zh: 永久停止经营。
        vi: Ngừng kinh doanh vĩnh viễn.
      equivalents: {zh: [倒闭, 停业], vi: [đóng cửa hẳn, dẹp tiệm]}
      examples:
        - en: Without more customers, the bookstore will close down.
          zh: 顾客再不多起来，这家书店就要倒闭了。
          vi: Không có thêm khách thì hiệu sách sẽ phải đóng cửa hẳn.
  relations: {related: [close]}
- headword: close to
  reading: ˈkloʊs tu
  frequency_level: 3
  senses:
    - sense_key: near
      pos: phrase
      definitions:
        en: Only a short distance from something.
        zh: 跟某处只隔很短的距离。
        vi: Chỉ cách cái gì một quãng ngắn.
      equivalents: {zh: [靠近, 接近], vi: [gần, sát]}
      examples:
        - en: Don't sit so close to the screen.
          zh: 别坐得离屏幕那么近。
          vi: Đừng ngồi sát màn hình thế.
  relations: {related: [close, near]}
- headword: turn off the water
  reading: tɝn ɔf ðə ˈwɔtɚ
  frequency_level: 4
  senses:
    - sense_key: stop_flow
      pos: phrase
      definitions:
        en: To close a faucet or valve so that nothing flows out.
        zh: 拧紧水龙头或阀门，不让水流出来。
        vi: Vặn vòi hay van lại cho nước ngừng chảy.
      equivalents: {zh: [关水], vi: [khóa nước, tắt nước]}
      examples:
        - en: Turn off the water while you brush your teeth.
          zh: 刷牙的时候把水关上。
          vi: Trong lúc đánh răng thì tắt nước đi nhé.
  relations: {related: [turn off, water]}
- headword: get some rest
  reading: ɡɛt səm ˈrɛst
  frequency_level: 3
  senses:
    - sense_key: recover_energy
      pos: phrase
      definitions:
        en: To relax or sleep for a while because you need to.
        zh: 因为累了而放松或睡一阵。
        vi: Thư giãn hay chợp mắt một lúc vì đã mệt.
      equivalents: {zh: [休息一下], vi: [nghỉ ngơi một chút]}
      examples:
        - en: I'll drive for a while so you can get some rest.
          zh: 我来开一会儿，你休息一下。
          vi: Để tôi lái một lúc cho anh nghỉ ngơi chút.
  relations: {related: [get, rest]}
- headword: TV
  reading: ˌtiˈvi
  frequency_level: 2
  senses:
    - sense_key: device
      pos: noun
      definitions:
        en: The usual short name for a television set.
        zh: 电视机的常用简称。
        vi: Tên gọi tắt thông dụng của máy thu hình.
      equivalents: {zh: [电视, 电视机], vi: [ti vi]}
      examples:
        - en: Dad fell asleep in front of the TV again.
          zh: 爸爸又在电视机前睡着了。
          vi: Bố lại ngủ quên trước ti vi rồi.
    - sense_key: programs
      pos: noun
      definitions:
        en: The programs that are broadcast for people to watch.
        zh: 播出来供人收看的节目。
        vi: Các chương trình được phát cho mọi người xem.
      equivalents: {zh: [电视, 电视节目], vi: [truyền hình, ti vi]}
      examples:
        - en: Come quick, our school is on TV!
          zh: 快来，我们学校上电视了！
          vi: Ra đây nhanh lên, trường mình lên ti vi kìa!
  relations:
    collocation: [watch TV]
    synonym: [television]
    related: [program, screen]
- headword: refrigerator
  reading: rɪˈfrɪdʒəˌreɪtɚ
  frequency_level: 3
  senses:
    - sense_key: appliance
      pos: noun
      definitions:
        en: An electric cabinet that keeps food cold and fresh.
        zh: 用电使食物保持低温、新鲜的柜子。
        vi: Tủ chạy điện giữ cho thức ăn lạnh và tươi.
      equivalents: {zh: [冰箱], vi: [tủ lạnh]}
      examples:
        - en: Keep this medicine in the refrigerator after opening.
          zh: 这种药开封后要放在冰箱里。
          vi: Sau khi mở, hãy bảo quản thuốc này trong tủ lạnh.
  relations:
    collocation: [refrigerator magnet]
    synonym: [fridge]
    related: [kitchen, freeze]
- headword: restroom
  reading: ˈrɛstˌrum
  frequency_level: 3
  senses:
    - sense_key: public_toilet
      pos: noun
      definitions:
        en: In American English, a room with toilets in a public building.
        zh: 美式英语中指公共场所里的厕所。
        vi: Trong tiếng Anh Mỹ, phòng vệ sinh ở nơi công cộng.
      equivalents: {zh: [洗手间, 卫生间], vi: [nhà vệ sinh]}
      examples:
        - en: The restroom is down the hall, past the elevators.
          zh: 洗手间在走廊那头，过了电梯就是。
          vi: Nhà vệ sinh ở cuối hành lang, qua chỗ thang máy.
  relations:
    collocation: [use the restroom]
    synonym: [bathroom, toilet]
- headword: fan
  reading: fæn
  frequency_level: 3
  senses:
    - sense_key: air_mover
      pos: noun
      definitions:
        en: A machine or a handheld object that moves air to cool you.
        zh: 使空气流动、让人凉快的机器或手持用具。
        vi: Máy hoặc vật cầm tay tạo ra gió cho mát.
      equivalents: {zh: [风扇, 扇子], vi: [quạt]}
      examples:
        - en: I can't sleep in summer without the fan on.
          zh: 夏天不开风扇我就睡不着。
          vi: Mùa hè không bật quạt là tôi không ngủ được.
    - sense_key: admirer
      pos: noun
      definitions:
        en: Someone who greatly likes a team, a performer or an activity.
        zh: 非常喜欢某个队、某位表演者或某项活动的人。
        vi: Người rất yêu thích một đội, một nghệ sĩ hoặc một hoạt động.
      equivalents: {zh: [粉丝, 迷], vi: [người hâm mộ]}
      examples:
        - en: Hundreds of fans waited for the band at the airport.
          zh: 几百名粉丝在机场等这支乐队。
          vi: Hàng trăm người hâm mộ chờ ban nhạc ở sân bay.
  relations:
    collocation: [ceiling fan, football fan]
    related: [air conditioner, cool]
- headword: refrigerator magnet
  reading: rɪˈfrɪdʒəˌreɪtɚ ˌmæɡnət
  frequency_level: 5
  senses:
    - sense_key: door_magnet
      pos: phrase
      definitions:
        en: A small decoration that sticks to the door of a refrigerator.
        zh: 能吸在冰箱门上的小装饰品。
        vi: Vật trang trí nhỏ có nam châm để gắn lên cửa tủ lạnh.
      equivalents: {zh: [冰箱贴], vi: [nam châm tủ lạnh]}
      examples:
        - en: She brings back a refrigerator magnet from every trip.
          zh: 她每次旅行都带一个冰箱贴回来。
          vi: Chuyến đi nào cô ấy cũng mang về một cái nam châm tủ lạnh.
  relations:
    related: [refrigerator]
- headword: use the restroom
  reading: ˈjuz ðə ˈrɛstˌrum
  frequency_level: 4
  senses:
    - sense_key: go_to_toilet
      pos: phrase
      definitions:
        en: A polite way to speak of going to the toilet.
        zh: 上厕所的礼貌说法。
        vi: Cách nói lịch sự về việc vào nhà vệ sinh.
      equivalents: {zh: [上洗手间], vi: [đi vệ sinh]}
      examples:
        - en: Does anyone need to use the restroom before we board?
          zh: 登机前有人要上洗手间吗？
          vi: Có ai cần đi vệ sinh trước khi lên máy bay không?
  relations:
    related: [use, restroom]
- headword: air conditioner
  reading: ˈɛr kənˌdɪʃənɚ
  frequency_level: 3
  senses:
    - sense_key: cooling_machine
      pos: phrase
      definitions:
        en: A machine that cools and dries the air in a room.
        zh: 使房间里的空气变凉、变干的机器。
        vi: Máy làm mát và làm khô không khí trong phòng.
      equivalents: {zh: [空调], vi: [máy lạnh, điều hòa]}
      examples:
        - en: Please shut the window while the air conditioner is running.
          zh: 开着空调的时候请关上窗户。
          vi: Khi đang bật điều hòa thì đóng cửa sổ lại nhé.
  relations:
    related: [air, fan, cool]
