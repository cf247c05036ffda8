- headword: điều hòa
  frequency_level: 3
  senses:
    - sense_key: air_conditioner
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Máy làm mát hoặc làm ấm không khí trong phòng.
        zh: （北方）使室内空气变凉或变暖的机器。
        en: (Northern) A machine that cools or warms the air in a room.
      equivalents: {zh: [空调], en: [air conditioner, air conditioning]}
      examples:
        - vi: Điều hòa thổi thẳng vào chỗ tôi ngồi, lạnh buốt cả gáy.
          zh: 空调正对着我的座位吹，后脖子冰凉。
          en: The air conditioner blows right at my seat and freezes the back of my neck.
    - sense_key: regulate
      pos: verb
      definitions:
        vi: Giữ cho ở mức vừa phải, cân bằng.
        zh: 使保持适中、平衡的状态。
        en: To keep something at a moderate, balanced level.
      equivalents: {zh: [调节], en: [regulate]}
      examples:
        - vi: Ao hồ giúp điều hòa nhiệt độ trong thành phố.
          zh: 湖泊有助于调节城市的气温。
          en: Lakes help regulate the temperature in a city.
  relations:
    collocation: [lắp điều hòa]
    synonym: [máy lạnh]
    related: [quạt]
- headword: chung cư
  frequency_level: 3
  senses:
    - sense_key: apartment_building
      pos: noun
      classifier: tòa
      definitions:
        vi: Nhà nhiều tầng chia thành các căn hộ cho nhiều gia đình ở.
        zh: 分成许多套住房、供多户人家居住的楼。
        en: A multistory building divided into homes for many families.
      equivalents: {zh: [公寓楼, 公寓], en: [apartment building, condominium]}
      examples:
        - vi: Ở chung cư năm năm, tôi vẫn chưa biết tên người ở căn đối diện.
          zh: 在公寓楼住了五年，我还不知道对门叫什么。
          en: After five years in this apartment building, I still don't know the names of the people across the hall.
  relations:
    collocation: [căn hộ chung cư]
    related: [căn hộ, tòa nhà]
- headword: chủ
  frequency_level: 2
  senses:
    - sense_key: owner
      pos: noun
      definitions:
        vi: Người có một tài sản hay con vật thuộc về mình.
        zh: 拥有某样财物或动物的人。
        en: The person that a thing or an animal belongs to.
      equivalents: {zh: [主人, 物主], en: [owner]}
      examples:
        - vi: Cây vĩ cầm này đã qua tay bốn đời chủ.
          zh: 这把小提琴已经换过四个主人了。
          en: This violin has had four owners.
    - sense_key: employer
      pos: noun
      definitions:
        vi: Người thuê và trả công cho người khác làm việc.
        zh: 雇人干活并付工钱的人。
        en: A person who hires and pays others to work.
      equivalents: {zh: [老板, 雇主], en: [employer, boss]}
      examples:
        - vi: Em chỉ làm thuê thôi, giá cả phải hỏi chủ.
          zh: 我只是打工的，价钱得问老板。
          en: I just work here. You'll have to ask the boss about the price.
  relations:
    collocation: [chủ quán, ông chủ, chủ nhà]
    related: [sếp, khách]
- headword: chủ nhà
  frequency_level: 3
  senses:
    - sense_key: landlord
      pos: noun
      definitions:
        vi: Người có nhà, nhất là người cho người khác thuê.
        zh: 房屋的所有者，尤指把房子租给别人的人。
        en: The owner of a house, especially one who rents it out.
      equivalents: {zh: [房东, 房主], en: [landlord, landlady, homeowner]}
      examples:
        - vi: Muốn khoan tường thì phải hỏi chủ nhà đã.
          zh: 想在墙上打孔，得先问房东。
          en: We have to ask the landlord before drilling into the wall.
    - sense_key: host
      pos: noun
      definitions:
        vi: Người hay bên đón tiếp khách ở nơi của mình.
        zh: 在自己的地方接待客人的一方。
        en: The person or side that receives guests at their own place.
      equivalents: {zh: [主人, 东道主], en: [host]}
      examples:
        - vi: Khách đến đủ rồi mà chủ nhà vẫn còn lúi húi dưới bếp.
          zh: 客人都到齐了，主人还在厨房里忙活。
          en: All the guests have arrived, but the host is still busy in the kitchen.
  relations:
    collocation: [đội chủ nhà]
    antonym: [khách]
    related: [chủ, thuê]
- headword: ban công
  frequency_level: 3
  senses:
    - sense_key: balcony
      pos: noun
      classifier: cái
      definitions:
        vi: Phần sàn có lan can nhô ra ngoài tường ở tầng trên.
        zh: 楼上伸出墙外、带栏杆的平台。
        en: A railed platform that juts out from an upper floor.
      equivalents: {zh: [阳台], en: [balcony]}
      examples:
        - vi: Ban công bé tí mà mẹ tôi trồng được cả chục chậu rau.
          zh: 阳台那么小，我妈却种了十来盆菜。
          en: The balcony is tiny, but my mother manages to grow ten pots of vegetables on it.
  relations:
    collocation: [ra ban công]
    related: [sân thượng, cửa sổ]
- headword: sàn
  frequency_level: 3
  senses:
    - sense_key: floor
      pos: noun
      definitions:
        vi: Mặt phẳng bên dưới của căn phòng, nơi người ta đi lại.
        zh: 房间里供人行走的底面。
        en: The flat surface of a room that people walk on.
      equivalents: {zh: [地板, 地面], en: [floor]}
      examples:
        - vi: Sàn còn ướt, bà đi cẩn thận kẻo trượt.
          zh: 地板还湿着，奶奶小心别滑倒。
          en: The floor is still wet, Grandma, so be careful not to slip.
    - sense_key: marketplace
      pos: noun
      definitions:
        vi: Nơi hoặc trang mạng để nhiều người mua bán hàng hóa, cổ phiếu.
        zh: 供许多人买卖商品或股票的场所或网站。
        en: A place or a website where many people trade goods or shares.
      equivalents: {zh: [交易平台, 交易所], en: [marketplace, exchange]}
      examples:
        - vi: Sàn tăng phí nên nhiều người bán hàng trên mạng phải nâng giá.
          zh: 平台提高了手续费，不少网店卖家只好涨价。
          en: The marketplace raised its fees, so many online sellers had to raise their prices.
  relations:
    collocation: [sàn gỗ, nhà sàn]
    related: [tường, mái]
- headword: mái
  frequency_level: 3
  senses:
    - sense_key: roof
      pos: noun
      definitions:
        vi: Phần che phủ trên cùng của ngôi nhà.
        zh: 房屋最上面起遮盖作用的部分。
        en: The covering on top of a building.
      equivalents: {zh: [屋顶], en: [roof]}
      examples:
        - vi: Mưa rơi trên mái tôn to đến mức không nghe được ti vi.
          zh: 雨打在铁皮屋顶上，响得连电视都听不见。
          en: The rain on the tin roof was so loud that we couldn't hear the TV.
    - sense_key: female_bird
      pos: adjective
      definitions:
        vi: Thuộc giống cái, nói về gà và chim.
        zh: 指鸡或鸟是雌性的。
        en: Of a chicken or other bird, belonging to the sex that lays eggs.
      equivalents: {zh: [母, 雌], en: [female]}
      examples:
        - vi: Con gà mái đang ấp, đừng lại gần, nó mổ đấy.
          zh: 母鸡正在孵蛋，别靠近，它会啄人。
          en: The hen is sitting on her eggs, so stay back or she'll peck you.
    - sense_key: bangs
      pos: noun
      definitions:
        vi: Phần tóc cắt ngắn rủ xuống trán.
        zh: 垂在前额的短发。
        en: Hair cut to hang over the forehead.
      equivalents: {zh: [刘海], en: [bangs]}
      examples:
        - vi: Chị tỉa mái cho em ngang lông mày thôi nhé.
          zh: 刘海帮我修到齐眉就行。
          en: Just trim my bangs to my eyebrows, please.
  relations:
    collocation: [mái ngói, mái tóc]
    related: [nhà, sàn, trống]
- headword: cổng
  frequency_level: 2
  senses:
    - sense_key: gate
      pos: noun
      classifier: cái
      definitions:
        vi: Lối ra vào của một khu có tường hay rào bao quanh.
        zh: 有围墙或栅栏的地方的出入口。
        en: The entrance to a place enclosed by a wall or a fence.
      equivalents: {zh: [大门, 门], en: [gate]}
      examples:
        - vi: Bệnh viện có ba cổng, anh đang đứng ở cổng nào?
          zh: 医院有三个门，你在哪个门？
          en: The hospital has three gates. Which one are you at?
    - sense_key: port
      pos: noun
      definitions:
        vi: Chỗ trên thiết bị điện tử để cắm dây nối.
        zh: 电子设备上插连接线的地方。
        en: An opening on a device where a cable plugs in.
      equivalents: {zh: [接口, 端口], en: [port]}
      examples:
        - vi: Máy của tôi không có cổng để nối với máy chiếu.
          zh: 我的电脑没有连接投影仪的接口。
          en: My laptop doesn't have a port for the projector.
  relations:
    collocation: [cổng trường]
    related: [cửa, lối vào, sân]
- headword: khóa
  frequency_level: 2
  senses:
    - sense_key: lock_up
      pos: verb
      definitions:
        vi: Đóng chặt bằng bộ phận phải có chìa hay mã mới mở được.
        zh: 用需要钥匙或密码才能打开的装置关住。
        en: To fasten something so that it opens only with a key or a code.
      equivalents: {zh: [锁, 锁上], en: [lock]}
      examples:
        - vi: Vào mua có một phút cũng phải khóa xe.
          zh: 进去买东西，哪怕只要一分钟，也得把车锁上。
          en: Lock your bike even if you're only going in for a minute.
    - sense_key: lock_device
      pos: noun
      classifier: cái
      definitions:
        vi: Vật gắn ở cửa, tủ hay xe để người khác không mở được.
        zh: 装在门、柜子或车上，防止别人打开的器具。
        en: A device on a door, cabinet or vehicle that keeps others out.
      equivalents: {zh: [锁], en: [lock]}
      examples:
        - vi: Từ khi lắp khóa vân tay, tôi không lo quên chìa nữa.
          zh: 装了指纹锁以后，我再也不怕忘带钥匙了。
          en: Since we got a fingerprint lock, I no longer worry about forgetting my key.
    - sense_key: block
      pos: verb
      definitions:
        vi: Chặn lại, không cho dùng hoặc không cho chảy qua nữa.
        zh: 使不能再使用或不能再流通。
        en: To stop something from being used or from flowing.
      equivalents: {zh: [冻结, 关闭], en: [block, shut off]}
      examples:
        - vi: Bài viết gây tranh cãi nên tác giả đã khóa bình luận.
          zh: 文章引起了争议，作者就关闭了评论。
          en: The post stirred up an argument, so the author blocked comments.
    - sense_key: course
      pos: noun
      definitions:
        vi: Một đợt học có thời hạn, hoặc lứa người cùng học đợt ấy.
        zh: 有一定期限的一期学习，也指同期学习的一批人。
        en: A fixed period of study, or the group who go through it together.
      equivalents: {zh: [期, 届, 课程], en: [course, class]}
      examples:
        - vi: Hóa ra chị ấy học cùng khóa với anh trai tôi.
          zh: 原来她跟我哥哥是同一届的。
          en: It turns out she was in the same graduating class as my brother.
    - sense_key: zipper
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận có hai hàng răng để đóng mở quần áo, túi xách.
        zh: 衣服或包上靠两排齿开合的部件。
        en: A fastener with two rows of teeth on clothes or bags.
      equivalents: {zh: [拉链], en: [zipper]}
      examples:
        - vi: Bạn ơi, ba lô của bạn chưa kéo khóa kìa.
          zh: 同学，你的背包拉链没拉。
          en: Excuse me, the zipper on your backpack is open.
  relations:
    collocation: [khóa cửa, chìa khóa, mở khóa, khóa học]
    antonym: [mở]
    related: [đóng]
- headword: kệ
  frequency_level: 3
  senses:
    - sense_key: shelf
      pos: noun
      classifier: cái
      definitions:
        vi: Giá có một hay nhiều tấm ngang để đặt đồ.
        zh: 有一层或几层横板、用来放东西的家具。
        en: A board or a set of boards for keeping things on.
      equivalents: {zh: [架子, 货架], en: [shelf, rack]}
      examples:
        - vi: Cháu cao, lấy giúp bà chai dầu ở kệ trên cùng với.
          zh: 你个子高，帮奶奶拿一下最上层架子上的油。
          en: You're tall, dear. Could you get me the oil from the top shelf?
    - sense_key: ignore
      pos: verb
      definitions:
        vi: Để mặc, không quan tâm hay can thiệp.
        zh: 任由其发展，不理会也不干涉。
        en: To let someone or something be and pay no attention.
      equivalents: {zh: [不管, 别理], en: [ignore, never mind]}
      examples:
        - vi: Ai nói gì thì kệ họ, mình thấy vui là được.
          zh: 别人说什么都别理，自己开心就好。
          en: Never mind what people say, as long as you're happy.
  relations:
    collocation: [kệ sách, mặc kệ]
    related: [tủ, giá]
- headword: chăn
  frequency_level: 3
  senses:
    - sense_key: blanket
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Tấm vải dày, len hay bông dùng để đắp cho ấm khi ngủ.
        zh: （北方）睡觉时盖在身上保暖的东西。
        en: (Northern) A thick cover that keeps you warm in bed.
      equivalents: {zh: [被子, 毯子], en: [blanket, quilt]}
      examples:
        - vi: Đêm qua anh lại kéo hết chăn của em.
          zh: 昨晚你又把被子全卷走了。
          en: You hogged the whole blanket again last night.
    - sense_key: herd
      pos: verb
      definitions:
        vi: Đưa vật nuôi đi ăn và trông coi chúng.
        zh: 带家畜或家禽出去觅食并看管它们。
        en: To take farm animals out to feed and watch over them.
      equivalents: {zh: [放, 放牧], en: [herd, tend]}
      examples:
        - vi: Chú tôi chăn hơn trăm con dê trên núi.
          zh: 我叔叔在山上放一百多只山羊。
          en: My uncle herds over a hundred goats in the hills.
  relations:
    collocation: [đắp chăn, chăn trâu]
    related: [gối, giường]
- headword: gối
  frequency_level: 3
  senses:
    - sense_key: pillow
      pos: noun
      classifier: cái
      definitions:
        vi: Vật mềm để kê đầu khi nằm.
        zh: 躺着时垫在头下的软东西。
        en: A soft support for the head when lying down.
      equivalents: {zh: [枕头], en: [pillow]}
      examples:
        - vi: Bé để chiếc răng sữa dưới gối, chờ cô tiên đến lấy.
          zh: 孩子把乳牙放在枕头下，等仙女来拿。
          en: She put her baby tooth under her pillow for the tooth fairy.
    - sense_key: rest_head
      pos: verb
      definitions:
        vi: Kê đầu lên một vật khi nằm.
        zh: 躺着时把头靠在某物上。
        en: To lay your head on something.
      equivalents: {zh: [枕], en: [rest]}
      examples:
        - vi: Anh ấy gối lên ba lô, ngủ luôn ở sân ga.
          zh: 他枕着背包，就在站台上睡着了。
          en: He rested his head on his backpack and slept right on the platform.
    - sense_key: knee
      pos: noun
      definitions:
        vi: Cách nói gọn của "đầu gối", chỗ khớp nối đùi với cẳng chân.
        zh: “đầu gối”的简称，指大腿和小腿相连的关节。
        en: Short for "đầu gối", the joint in the middle of the leg.
      equivalents: {zh: [膝盖], en: [knee]}
      examples:
        - vi: Vào chùa nên mặc váy dài quá gối.
          zh: 进寺庙最好穿过膝的裙子。
          en: Wear a skirt that falls below the knee when you visit a temple.
  relations:
    collocation: [gối ôm]
    related: [chăn, giường, đầu gối]
- headword: chiếu
  frequency_level: 3
  senses:
    - sense_key: screen
      pos: verb
      definitions:
        vi: Cho phim hay hình ảnh hiện lên màn hình để mọi người xem.
        zh: 把影片或图像显示在屏幕上给人看。
        en: To put a movie or pictures on a screen for people to watch.
      equivalents: {zh: [放映, 播放], en: [show, screen, project]}
      examples:
        - vi: Hè nào ti vi cũng chiếu lại bộ phim này.
          zh: 每年暑假电视上都重播这部剧。
          en: They show this series on TV again every summer.
    - sense_key: shine
      pos: verb
      definitions:
        vi: Rọi ánh sáng vào một nơi.
        zh: 光线射到某处。
        en: To cast light onto a place.
      equivalents: {zh: [照, 照射], en: [shine]}
      examples:
        - vi: Đừng chiếu đèn pin vào mắt người ta!
          zh: 别拿手电筒照人家的眼睛！
          en: Don't shine the flashlight in people's eyes!
    - sense_key: mat
      pos: noun
      classifier: chiếc
      definitions:
        vi: Tấm đan bằng cói, tre hay nhựa, trải ra để nằm hoặc ngồi.
        zh: 用草、竹或塑料编成、铺开供人坐卧的东西。
        en: A sheet woven of sedge, bamboo or plastic for lying or sitting on.
      equivalents: {zh: [席子, 凉席], en: [mat]}
      examples:
        - vi: Mùa hè nằm chiếu trúc mát hơn nằm đệm.
          zh: 夏天睡竹席比睡床垫凉快。
          en: In summer a bamboo mat is cooler to sleep on than a mattress.
  relations:
    collocation: [trải chiếu, máy chiếu, rạp chiếu phim]
    related: [phim, ánh sáng, giường]
- headword: rèm
  frequency_level: 3
  senses:
    - sense_key: curtain
      pos: noun
      classifier: tấm
      definitions:
        vi: Tấm vải hay tre treo ở cửa để che nắng và che tầm nhìn.
        zh: 挂在门窗上遮光、挡视线的布或竹片。
        en: A hanging cover for a window or a doorway that blocks light and view.
      equivalents: {zh: [窗帘, 帘子], en: [curtain, blind]}
      examples:
        - vi: Bố thấy chân con thò ra dưới tấm rèm rồi nhé!
          zh: 爸爸看见你的脚从窗帘底下露出来啦！
          en: I can see your feet sticking out under the curtain!
  relations:
    collocation: [kéo rèm, rèm cửa sổ]
    related: [cửa sổ]
- headword: bàn chải
  frequency_level: 3
  senses:
    - sense_key: brush
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có nhiều sợi lông cứng để chải, cọ cho sạch.
        zh: 带有许多硬毛、用来清洁的用具。
        en: A tool with stiff bristles for scrubbing things clean.
      equivalents: {zh: [刷子], en: [brush]}
      examples:
        - vi: Bùn khô rồi, phải lấy bàn chải cọ mới ra.
          zh: 泥已经干了，得用刷子才刷得掉。
          en: The mud has dried, so it'll take a brush to get it off.
  relations:
    collocation: [bàn chải đánh răng]
    related: [xà phòng, đánh răng]
- headword: xà phòng
  frequency_level: 3
  senses:
    - sense_key: soap
      pos: noun
      classifier: bánh
      definitions:
        vi: Chất tạo bọt khi gặp nước, dùng để tắm rửa, giặt giũ.
        zh: 遇水起泡、用来洗身体或衣物的用品。
        en: A substance that foams in water and is used for washing.
      equivalents: {zh: [肥皂, 香皂], en: [soap]}
      examples:
        - vi: Mẹ ơi, xà phòng vào mắt con, cay quá!
          zh: 妈妈，肥皂进我眼睛里了，好疼！
          en: Mom, I got soap in my eyes and it stings!
  relations:
    collocation: [bong bóng xà phòng]
    related: [rửa, tắm, giặt]
- headword: thùng
  frequency_level: 3
  senses:
    - sense_key: large_container
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng lớn, sâu lòng, làm bằng giấy cứng, nhựa, gỗ hay kim loại.
        zh: 用纸板、塑料、木头或金属做的又大又深的容器。
        en: A large, deep container of cardboard, plastic, wood or metal.
      equivalents: {zh: [箱子, 桶], en: [box, bin, barrel]}
      examples:
        - vi: Bọn trẻ khoét cái thùng đựng tủ lạnh làm lâu đài.
          zh: 孩子们把装冰箱的箱子挖了几个洞当城堡。
          en: The kids cut holes in the refrigerator box to make a castle.
  relations:
    collocation: [thùng rác, thùng bia]
    related: [hộp, bao]
- headword: bình
  frequency_level: 3
  senses:
    - sense_key: vessel
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng chất lỏng hoặc khí, thường có thân phình và miệng nhỏ.
        zh: 装液体或气体的容器，多为肚大口小。
        en: A container for liquid or gas, usually with a wide body and a narrow opening.
      equivalents: {zh: [瓶, 壶, 罐], en: [bottle, jug, tank]}
      examples:
        - vi: Cái bình này giữ nóng được từ sáng đến tối.
          zh: 这个壶能从早上一直保温到晚上。
          en: This bottle keeps drinks hot from morning to night.
  relations:
    collocation: [bình hoa, bình nóng lạnh]
    related: [chai, thùng]
- headword: vòi
  frequency_level: 3
  senses:
    - sense_key: faucet
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận hình ống để nước chảy ra.
        zh: 让水流出来的管状部件。
        en: A tube-shaped fitting that water comes out of.
      equivalents: {zh: [水龙头, 喷嘴], en: [faucet, tap, spout]}
      examples:
        - vi: Đừng uống nước thẳng từ vòi, phải đun sôi đã.
          zh: 别直接喝水龙头里的水，要先烧开。
          en: Don't drink straight from the tap. Boil the water first.
    - sense_key: trunk
      pos: noun
      classifier: cái
      definitions:
        vi: Mũi rất dài của con voi, có thể cuốn lấy đồ vật.
        zh: 大象能卷起东西的长鼻子。
        en: The very long nose with which an elephant picks things up.
      equivalents: {zh: [象鼻], en: [trunk]}
      examples:
        - vi: Voi con lấy vòi quấn chặt đuôi mẹ.
          zh: 小象用鼻子紧紧卷着妈妈的尾巴。
          en: The baby elephant curled its trunk around its mother's tail.
    - sense_key: pester
      pos: verb
      definitions:
        vi: Nài nỉ đòi cho bằng được, thường nói về trẻ con.
        zh: 缠着别人要东西，多指小孩。
        en: To keep begging for something, as children do.
      equivalents: {zh: [缠着要], en: [pester, beg]}
      examples:
        - vi: Cứ vào siêu thị là thằng bé lại vòi mẹ mua đồ chơi.
          zh: 一进超市，小家伙就缠着妈妈要买玩具。
          en: The boy pesters his mom for a toy every time they go to the supermarket.
  relations:
    collocation: [vòi sen]
    related: [nước, voi]
- headword: ổ cắm
  frequency_level: 3
  senses:
    - sense_key: power_outlet
      pos: noun
      classifier: cái
      definitions:
        vi: Chỗ có lỗ để nối đồ điện với nguồn điện.
        zh: 带孔的装置，用来把电器接到电源上。
        en: A fitting with holes where appliances connect to the power supply.
      equivalents: {zh: [插座], en: [outlet, socket]}
      examples:
        - vi: Phích ba chân của tôi không vừa ổ cắm ở đây.
          zh: 我的三脚插头插不进这里的插座。
          en: My three-prong plug doesn't fit the outlets here.
  relations:
    collocation: [ổ cắm điện]
    related: [cắm, điện, sạc]
- headword: pin
  frequency_level: 3
  senses:
    - sense_key: battery
      pos: noun
      classifier: cục
      definitions:
        vi: Vật trữ điện để chạy điện thoại, đồng hồ và các thiết bị khác.
        zh: 储存电能、给手机或钟表等供电的东西。
        en: An object that stores power to run a phone, a clock or another device.
      equivalents: {zh: [电池], en: [battery]}
      examples:
        - vi: Đồng hồ chạy chậm, chắc phải thay pin rồi.
          zh: 钟走慢了，大概该换电池了。
          en: The clock is running slow, so it probably needs a new battery.
    - sense_key: charge_level
      pos: noun
      definitions:
        vi: Lượng điện còn lại trong một thiết bị.
        zh: 设备里还剩下的电。
        en: The amount of power left in a device.
      equivalents: {zh: [电量, 电], en: [charge, battery life]}
      examples:
        - vi: Nói nhanh nhé, máy tớ chỉ còn hai phần trăm pin.
          zh: 快点儿说，我手机只剩百分之二的电了。
          en: Make it quick. My phone has only two percent charge left.
  relations:
    collocation: [hết pin, sạc pin, đèn pin]
    related: [điện, sạc]
- headword: sạc
  frequency_level: 3
  senses:
    - sense_key: charge
      pos: verb
      definitions:
        vi: Nạp điện vào pin của một thiết bị.
        zh: 给设备的电池补充电能。
        en: To put electricity into the battery of a device.
      equivalents: {zh: [充电], en: [charge, recharge]}
      examples:
        - vi: Xe này sạc một lần đi được tám mươi cây số.
          zh: 这辆车充一次电能跑八十公里。
          en: Charge this scooter once and it'll go eighty kilometers.
    - sense_key: charger
      pos: noun
      classifier: cái
      definitions:
        vi: Thiết bị nối với nguồn điện để nạp điện cho pin.
        zh: 接上电源给电池补充电能的装置。
        en: A device that plugs in to refill a battery.
      equivalents: {zh: [充电器], en: [charger]}
      examples:
        - vi: Chết, tớ để quên sạc ở khách sạn rồi.
          zh: 糟了，我把充电器落在酒店了。
          en: Oh no, I left my charger at the hotel.
  relations:
    collocation: [sạc pin, sạc điện thoại, sạc dự phòng]
    related: [pin, ổ cắm]
- headword: cắm
  frequency_level: 3
  senses:
    - sense_key: plug_in
      pos: verb
      definitions:
        vi: Đưa đầu dây vào ổ để thiết bị có điện hay được kết nối.
        zh: 把插头放进插孔，使设备通电或连接。
        en: To connect a device by pushing its plug into a socket.
      equivalents: {zh: [插, 插上], en: [plug in]}
      examples:
        - vi: Quạt có hỏng đâu, anh chưa cắm dây mà.
          zh: 风扇没坏，是你还没插电源呢。
          en: The fan isn't broken. You just haven't plugged it in.
    - sense_key: stick_upright
      pos: verb
      definitions:
        vi: Ấn một đầu của vật vào chỗ nào đó cho nó đứng vững.
        zh: 把东西的一端按进某处，使它立住。
        en: To push one end of something into a surface so that it stands up.
      equivalents: {zh: [插], en: [stick, plant]}
      examples:
        - vi: Người Việt kiêng cắm đũa vào bát cơm.
          zh: 越南人忌讳把筷子插在饭碗里。
          en: In Vietnam it's taboo to stick your chopsticks upright in a bowl of rice.
  relations:
    collocation: [cắm hoa, cắm cơm, ổ cắm]
    antonym: [rút]
- headword: lau
  frequency_level: 3
  senses:
    - sense_key: wipe
      pos: verb
      definitions:
        vi: Đưa khăn hay giẻ trên bề mặt cho sạch hoặc khô.
        zh: 用布在表面来回抹，使它干净或变干。
        en: To pass a cloth over a surface to clean or dry it.
      equivalents: {zh: [擦], en: [wipe, mop]}
      examples:
        - vi: Bàn này còn dính mỡ, em lau lại giúp chị.
          zh: 这张桌子还有油，麻烦你再擦一下。
          en: This table is still greasy. Could you wipe it again?
  relations:
    collocation: [lau nhà, lau khô, lau bảng]
    related: [quét, khăn, rửa]
- headword: phơi
  frequency_level: 3
  senses:
    - sense_key: air_dry
      pos: verb
      definitions:
        vi: Để ra chỗ nắng hay thoáng gió cho khô.
        zh: 放在有阳光或通风的地方使变干。
        en: To put something out in the sun or the air to dry.
      equivalents: {zh: [晒, 晾], en: [dry, hang out, sun-dry]}
      examples:
        - vi: Vỏ quýt phơi ba nắng là dùng làm thuốc được.
          zh: 橘子皮晒上三天就能入药。
          en: Dry tangerine peel in the sun for three days and it can be used as medicine.
  relations:
    collocation: [phơi quần áo]
    related: [giặt, khô, nắng]
- headword: ủi
  frequency_level: 3
  senses:
    - sense_key: iron
      pos: verb
      definitions:
        vi: (Miền Nam) Làm phẳng quần áo bằng dụng cụ nóng.
        zh: （南方）用热的器具把衣服压平。
        en: (Southern) To smooth clothes with a hot appliance.
      equivalents: {zh: [熨, 烫], en: [iron, press]}
      examples:
        - vi: Vải này không nhăn, giặt xong khỏi cần ủi.
          zh: 这种布料不起皱，洗完不用熨。
          en: This fabric doesn't wrinkle, so there's no need to iron it.
  relations:
    collocation: [bàn ủi]
    synonym: [là]
    related: [giặt, quần áo]
- headword: vứt
  frequency_level: 3
  senses:
    - sense_key: throw_away
      pos: verb
      definitions:
        vi: Bỏ đi thứ không cần nữa.
        zh: 把不再需要的东西丢掉。
        en: To get rid of something you no longer need.
      equivalents: {zh: [扔, 扔掉], en: [throw away, discard]}
      examples:
        - vi: Bà giữ lại từng cái túi ni lông, chẳng chịu vứt thứ gì.
          zh: 奶奶连塑料袋都一个个留着，什么都不肯扔。
          en: Grandma saves every plastic bag and won't throw anything away.
    - sense_key: leave_lying
      pos: verb
      definitions:
        vi: Để đồ một cách bừa bãi, không đúng chỗ.
        zh: 把东西随手乱放。
        en: To drop something carelessly where it does not belong.
      equivalents: {zh: [乱扔, 乱放], en: [toss, dump]}
      examples:
        - vi: Về đến nhà là nó vứt cặp lên ghế rồi chạy đi chơi.
          zh: 他一到家就把书包往椅子上一扔，跑出去玩了。
          en: As soon as he gets home, he tosses his bag on a chair and runs out to play.
  relations:
    collocation: [vứt rác]
    synonym: [bỏ]
    antonym: [giữ, nhặt]
    related: [ném]
- headword: cất
  frequency_level: 3
  senses:
    - sense_key: put_away
      pos: verb
      definitions:
        vi: Để vào chỗ kín hay chỗ quy định khi chưa dùng tới.
        zh: 把暂时不用的东西放到妥当的地方。
        en: To place something where it is kept when not in use.
      equivalents: {zh: [收, 收起来, 存放], en: [put away, store]}
      examples:
        - vi: Tôi cất hộ chiếu kỹ quá, giờ chính mình cũng tìm không ra.
          zh: 我把护照收得太好了，现在连自己都找不到。
          en: I put my passport away so carefully that now even I can't find it.
    - sense_key: raise_voice
      pos: verb
      definitions:
        vi: Đi với "tiếng" hay "giọng", chỉ việc bắt đầu nói hoặc hát.
        zh: 与“tiếng”或“giọng”连用，表示开始说或唱。
        en: Used with "tiếng" or "giọng" for starting to speak or sing.
      equivalents: {zh: [开口, 放声], en: [raise, lift]}
      examples:
        - vi: Cô bé vừa cất tiếng hát, ban giám khảo đã ngẩng lên.
          zh: 小姑娘一开口唱，评委们就抬起了头。
          en: The moment the girl lifted her voice in song, the judges looked up.
    - sense_key: build
      pos: verb
      definitions:
        vi: (Miền Nam) Dựng lên một ngôi nhà.
        zh: （南方）把房子建起来。
        en: (Southern) To put up a house.
      equivalents: {zh: [盖, 建], en: [build]}
      examples:
        - vi: Ba má tính cất căn nhà nhỏ sát mé sông.
          zh: 爸妈打算在河边盖一座小房子。
          en: Mom and Dad plan to build a little house right by the river.
  relations:
    collocation: [cất đồ, cất cánh]
    antonym: [lấy ra]
    related: [giữ, giấu]
- headword: dọn dẹp
  frequency_level: 3
  senses:
    - sense_key: tidy_up
      pos: verb
      definitions:
        vi: Làm cho một nơi gọn gàng, sạch sẽ.
        zh: 使一个地方变得整齐干净。
        en: To make a place neat and clean.
      equivalents: {zh: [收拾, 打扫], en: [tidy up, clean up]}
      examples:
        - vi: Tiệc tan, chỉ còn hai đứa ở lại dọn dẹp.
          zh: 聚会散了，只剩两个人留下来收拾。
          en: When the party ended, only two of us stayed to clean up.
  relations:
    collocation: [dọn dẹp nhà cửa]
    synonym: [dọn]
    related: [lau, quét, sắp xếp]
- headword: lắp
  frequency_level: 3
  senses:
    - sense_key: install
      pos: verb
      definitions:
        vi: Gắn một thiết bị hay bộ phận vào đúng chỗ để dùng được.
        zh: 把设备或零件固定到位，使它能用。
        en: To fix a device or a part in place so that it works.
      equivalents: {zh: [安装, 装], en: [install, fit]}
      examples:
        - vi: Tôi muốn lắp tay vịn trong phòng tắm cho bố.
          zh: 我想在浴室里给爸爸装个扶手。
          en: I want to install a grab bar in the bathroom for my father.
    - sense_key: assemble
      pos: verb
      definitions:
        vi: Ghép các phần rời lại thành một vật hoàn chỉnh.
        zh: 把分散的部件组合成完整的东西。
        en: To join separate pieces into a whole.
      equivalents: {zh: [组装, 拼], en: [assemble, put together]}
      examples:
        - vi: Hai bố con ngồi lắp mô hình con tàu cả buổi chiều.
          zh: 父子俩拼了一下午轮船模型。
          en: Father and son spent the whole afternoon putting a model ship together.
  relations:
    collocation: [lắp điều hòa]
    antonym: [tháo]
    related: [sửa, thợ]
- headword: tháo
  frequency_level: 3
  senses:
    - sense_key: take_off
      pos: verb
      definitions:
        vi: Lấy ra thứ đang được đeo, gắn hay buộc vào.
        zh: 把戴着、装着或系着的东西取下来。
        en: To remove something that is worn, attached or tied on.
      equivalents: {zh: [摘, 取下], en: [remove, take off]}
      examples:
        - vi: Chị vui lòng tháo khẩu trang và nhìn vào máy ảnh.
          zh: 请您摘下口罩，看镜头。
          en: Please remove your mask and look at the camera.
    - sense_key: take_apart
      pos: verb
      definitions:
        vi: Làm cho các bộ phận của một vật rời ra.
        zh: 把一件东西的各个部件分开。
        en: To separate something into its parts.
      equivalents: {zh: [拆, 拆卸], en: [take apart, dismantle]}
      examples:
        - vi: Nó tháo tung cái đài của ông để xem ai nói bên trong.
          zh: 他把爷爷的收音机拆了，想看看是谁在里面说话。
          en: He took Grandpa's radio apart to see who was talking inside.
  relations:
    collocation: [tháo rời]
    antonym: [lắp, đeo, buộc]
    related: [cởi]
- headword: cởi
  frequency_level: 3
  senses:
    - sense_key: take_off_clothes
      pos: verb
      definitions:
        vi: Bỏ quần áo hay giày đang mang ra khỏi người.
        zh: 把穿着的衣服或鞋从身上取下来。
        en: To remove clothes or shoes from the body.
      equivalents: {zh: [脱], en: [take off]}
      examples:
        - vi: Trong này ấm mà, cậu cởi áo khoác ra đi.
          zh: 屋里挺暖和的，把外套脱了吧。
          en: It's warm in here, so take off your coat.
    - sense_key: untie
      pos: verb
      definitions:
        vi: Gỡ nút buộc hay mở cúc ra.
        zh: 把结或扣子打开。
        en: To loosen a knot or a button.
      equivalents: {zh: [解开], en: [untie, undo]}
      examples:
        - vi: Ai buộc cái túi chặt thế, tôi cởi mãi không ra.
          zh: 谁把袋子系得这么紧，我怎么也解不开。
          en: Who knotted this bag so tight? I can't untie it.
  relations:
    collocation: [cởi giày]
    antonym: [mặc, buộc]
    related: [tháo]
- headword: gội
  frequency_level: 3
  senses:
    - sense_key: wash_hair
      pos: verb
      definitions:
        vi: Làm sạch tóc và da đầu bằng nước.
        zh: 用水把头发和头皮弄干净。
        en: To clean the hair and scalp with water.
      equivalents: {zh: [洗头, 洗], en: [shampoo, wash]}
      examples:
        - vi: Anh cắt xong có gội luôn không ạ?
          zh: 您剪完要洗头吗？
          en: Would you like a shampoo after your cut?
  relations:
    collocation: [gội đầu, dầu gội]
    related: [tắm, tóc, rửa]
- headword: vỡ
  frequency_level: 3
  senses:
    - sense_key: shatter
      pos: verb
      definitions:
        vi: Nói về vật cứng và giòn, rời ra thành nhiều mảnh.
        zh: 硬而脆的东西裂成碎片。
        en: Of something hard and brittle, to come apart in pieces.
      equivalents: {zh: [碎, 破], en: [break, shatter]}
      examples:
        - vi: Chục trứng mang về đến nhà thì vỡ mất ba quả.
          zh: 十个鸡蛋拿到家，碎了三个。
          en: Three of the ten eggs broke on the way home.
    - sense_key: burst
      pos: verb
      definitions:
        vi: Bị bục ra vì không chịu nổi sức ép của nước.
        zh: 承受不住水的压力而裂开。
        en: To give way under the pressure of water.
      equivalents: {zh: [爆裂, 决口], en: [burst]}
      examples:
        - vi: Đường ống bị vỡ nên cả khu mất nước hai ngày.
          zh: 水管爆裂，整个小区停了两天水。
          en: A pipe burst and left the whole area without water for two days.
  relations:
    collocation: [dễ vỡ]
    related: [gãy, rách, hỏng]
- headword: rách
  frequency_level: 3
  senses:
    - sense_key: torn
      pos: adjective
      definitions:
        vi: Nói về vải hay giấy, bị toạc ra, không còn nguyên.
        zh: 布或纸裂开了口子，不再完整。
        en: Of cloth or paper, split open and no longer whole.
      equivalents: {zh: [破, 撕破], en: [torn, ripped]}
      examples:
        - vi: Bà không hiểu sao cháu lại bỏ tiền mua quần bò rách.
          zh: 奶奶不明白孙女为什么花钱买破的牛仔裤。
          en: Grandma can't understand why her granddaughter would pay for ripped jeans.
  relations:
    collocation: [xé rách]
    related: [thủng, vá]
- headword: gãy
  frequency_level: 3
  senses:
    - sense_key: snap
      pos: verb
      definitions:
        vi: Nói về vật dài và cứng, bị đứt thành đoạn do lực mạnh.
        zh: 长而硬的东西受力后分成几截。
        en: Of something long and hard, to come apart under force.
      equivalents: {zh: [断, 折断], en: [break, snap]}
      examples:
        - vi: Tôi vặn mạnh quá, chìa gãy luôn trong ổ khóa.
          zh: 我拧得太用力，钥匙断在锁里了。
          en: I turned the key so hard that it snapped in the lock.
  relations:
    collocation: [gãy tay]
    related: [vỡ, xương]
- headword: thủng
  frequency_level: 3
  senses:
    - sense_key: punctured
      pos: adjective
      definitions:
        vi: Bị một lỗ xuyên qua.
        zh: 被穿出了洞。
        en: Having a hole right through.
      equivalents: {zh: [破洞, 穿孔], en: [punctured, have a hole]}
      examples:
        - vi: Cởi giày ra tôi mới biết tất mình bị thủng.
          zh: 脱了鞋我才发现袜子破了个洞。
          en: Only when I took off my shoes did I notice the hole in my sock.
  relations:
    collocation: [lỗ thủng]
    related: [rách, vá, lốp]
- headword: kẹt
  frequency_level: 3
  senses:
    - sense_key: stuck
      pos: verb
      definitions:
        vi: Bị giữ chặt ở một chỗ, không di chuyển hay thoát ra được.
        zh: 被夹住或困住，不能移动或出来。
        en: To be held in one place and unable to move or get out.
      equivalents: {zh: [卡住, 困住], en: [get stuck, jam]}
      examples:
        - vi: Chiếc nhẫn kẹt ở ngón tay, bôi xà phòng mới tuột ra.
          zh: 戒指卡在手指上，抹了肥皂才滑下来。
          en: The ring got stuck on my finger and only came off with soap.
    - sense_key: tied_up
      pos: verb
      definitions:
        vi: (Miền Nam) Vướng việc hay gặp khó nên không làm được điều mình muốn.
        zh: （南方）因为有事或有难处而做不了想做的事。
        en: (Southern) To be held back by other business or by a difficulty.
      equivalents: {zh: [走不开, 有难处], en: [be tied up]}
      examples:
        - vi: Bữa nay anh kẹt công chuyện, hẹn em bữa khác nha.
          zh: 今天我有事走不开，改天再约吧。
          en: I'm tied up today, so let's make it another day.
  relations:
    collocation: [kẹt xe, kẹt tiền, kẹt giấy]
    related: [mắc, bận]
- headword: cháy
  frequency_level: 3
  senses:
    - sense_key: be_on_fire
      pos: verb
      definitions:
        vi: Bắt lửa và bị lửa thiêu.
        zh: 起火并被火烧。
        en: To catch fire and be consumed by flames.
      equivalents: {zh: [着火, 燃烧], en: [burn, be on fire]}
      examples:
        - vi: Chợ đang cháy, gọi cứu hỏa mau!
          zh: 市场着火了，快叫消防队！
          en: The market is on fire! Call the fire department!
    - sense_key: burnt
      pos: adjective
      definitions:
        vi: Bị đen và khét vì nóng quá mức.
        zh: 因为过热而变黑、发出煳味。
        en: Blackened by too much heat.
      equivalents: {zh: [焦, 煳], en: [burnt, scorched]}
      examples:
        - vi: Lát bánh nào cháy thì để bố ăn cho.
          zh: 哪片面包烤焦了就给爸爸吃吧。
          en: Give any burnt slices of toast to me, kids.
    - sense_key: burn_out
      pos: verb
      definitions:
        vi: Nói về đồ điện, bị hỏng do dòng điện hay sức nóng.
        zh: 电器因电流或高温而损坏。
        en: Of an electrical item, to stop working because of current or heat.
      equivalents: {zh: [烧坏], en: [burn out, blow]}
      examples:
        - vi: Xay đá liên tục như thế thì cháy mô tơ mất.
          zh: 那样不停地打冰块，电机会烧坏的。
          en: If you keep crushing ice like that, you'll burn out the motor.
    - sense_key: sell_out
      pos: verb
      definitions:
        vi: Đi với "hàng", "vé" hay "phòng", chỉ việc hết sạch vì có quá nhiều người mua.
        zh: 与“hàng”“vé”或“phòng”连用，表示因为买的人太多而一点儿不剩。
        en: Used with "hàng", "vé" or "phòng" when demand is so high that none are left.
      equivalents: {zh: [脱销, 售罄], en: [sell out]}
      examples:
        - vi: Đêm nhạc mở bán mười phút đã cháy vé.
          zh: 演唱会开售十分钟，票就被抢光了。
          en: The concert sold out ten minutes after tickets went on sale.
  relations:
    collocation: [cháy rừng, cháy nắng, chữa cháy]
    related: [lửa, khói]
- headword: khói
  frequency_level: 3
  senses:
    - sense_key: smoke
      pos: noun
      definitions:
        vi: Chất khí màu trắng, xám hay đen bốc lên từ vật đang cháy.
        zh: 东西燃烧时冒出的白色、灰色或黑色气体。
        en: The white, gray or black cloud that rises from something burning.
      equivalents: {zh: [烟], en: [smoke]}
      examples:
        - vi: Củi còn ướt nên chỉ thấy khói mà không thấy lửa.
          zh: 柴还是湿的，所以只冒烟不起火。
          en: The wood is still wet, so there's only smoke and no flame.
  relations:
    collocation: [khói thuốc, khói bụi]
    related: [cháy, lửa]
- headword: bụi
  frequency_level: 3
  senses:
    - sense_key: dust
      pos: noun
      definitions:
        vi: Những hạt rất nhỏ bay trong không khí hoặc bám trên đồ vật.
        zh: 飘在空中或落在东西上的细小颗粒。
        en: Tiny specks that float in the air or settle on things.
      equivalents: {zh: [灰尘], en: [dust]}
      examples:
        - vi: Ai đó vẽ mặt cười lên lớp bụi trên kính xe tôi.
          zh: 有人在我车窗的灰尘上画了个笑脸。
          en: Someone drew a smiley face in the dust on my car window.
    - sense_key: dusty
      pos: adjective
      definitions:
        vi: Có nhiều hạt bẩn nhỏ bay trong không khí hoặc bám trên bề mặt.
        zh: 空气中或表面上有很多尘土。
        en: Full of or covered with fine dirt.
      equivalents: {zh: [灰尘多, 灰大], en: [dusty]}
      examples:
        - vi: Đường đang sửa nên bụi lắm, em đeo khẩu trang vào.
          zh: 路在施工，灰尘很多，你把口罩戴上。
          en: The road is under repair and very dusty, so put your mask on.
    - sense_key: bush
      pos: noun
      definitions:
        vi: Đám cây cỏ mọc sát nhau, cành lá đan vào nhau.
        zh: 挤在一起生长、枝叶交错的草木。
        en: A group of plants growing thickly together.
      equivalents: {zh: [丛, 灌木丛], en: [bush, clump]}
      examples:
        - vi: Quả bóng lăn vào bụi hồng, chẳng đứa nào dám lấy.
          zh: 球滚进了玫瑰丛，哪个孩子都不敢去捡。
          en: The ball rolled into a rose bush, and none of the kids dared to get it.
  relations:
    collocation: [máy hút bụi, khói bụi]
    related: [bẩn, lau, ô nhiễm]
- headword: muỗi
  frequency_level: 3
  senses:
    - sense_key: mosquito
      pos: noun
      classifier: con
      definitions:
        vi: Côn trùng nhỏ biết bay, hút máu và có thể truyền bệnh.
        zh: 会飞、吸血并可能传播疾病的小昆虫。
        en: A small flying insect that sucks blood and can spread disease.
      equivalents: {zh: [蚊子], en: [mosquito]}
      examples:
        - vi: Úp hết xô chậu xuống để muỗi không có chỗ đẻ trứng.
          zh: 把桶和盆都倒扣过来，让蚊子没地方产卵。
          en: Turn all the buckets upside down so mosquitoes have nowhere to lay eggs.
  relations:
    collocation: [muỗi đốt]
    related: [kiến, ngứa]
- headword: kiến
  frequency_level: 3
  senses:
    - sense_key: ant
      pos: noun
      classifier: con
      definitions:
        vi: Côn trùng rất nhỏ, sống thành đàn, thường bò nối đuôi nhau.
        zh: 成群生活、常排着队爬行的小昆虫。
        en: A tiny insect that lives in colonies and often crawls in lines.
      equivalents: {zh: [蚂蚁], en: [ant]}
      examples:
        - vi: Đậy lọ đường lại, không thì kiến vào đấy.
          zh: 把糖罐盖上，不然蚂蚁会爬进去。
          en: Put the lid on the sugar or the ants will get in.
  relations:
    collocation: [tổ kiến]
    related: [muỗi]
- headword: ồn
  frequency_level: 3
  senses:
    - sense_key: noisy
      pos: adjective
      definitions:
        vi: Có nhiều tiếng động to gây khó chịu.
        zh: 声音又大又杂，让人不舒服。
        en: Full of loud, annoying sounds.
      equivalents: {zh: [吵, 吵闹], en: [noisy, loud]}
      examples:
        - vi: Nuôi vẹt vui thì vui, nhưng ồn không tả nổi.
          zh: 养鹦鹉好玩是好玩，就是吵得没法形容。
          en: Parrots are fun to keep, but they're unbelievably noisy.
  relations:
    collocation: [tiếng ồn, làm ồn]
    synonym: [ồn ào]
    antonym: [yên tĩnh]
- headword: chật
  frequency_level: 3
  senses:
    - sense_key: tight
      pos: adjective
      definitions:
        vi: Nói về quần áo, giày dép, nhỏ hơn so với người dùng.
        zh: 衣服或鞋比身体需要的小。
        en: Of clothes or shoes, too small for the wearer.
      equivalents: {zh: [紧, 小], en: [tight]}
      examples:
        - vi: Sau Tết, cái quần nào của tôi cũng chật.
          zh: 过完年，我的裤子条条都紧了。
          en: After Tet, every pair of pants I own is tight.
    - sense_key: cramped
      pos: adjective
      definitions:
        vi: Không đủ chỗ so với số người hay đồ đạc.
        zh: 人或东西多，地方不够用。
        en: Having too little room for the people or things in it.
      equivalents: {zh: [挤, 狭小], en: [cramped, crowded]}
      examples:
        - vi: Bếp chật đến mức hai người không đứng cùng lúc được.
          zh: 厨房挤得站不下两个人。
          en: The kitchen is so cramped that two people can't stand in it at once.
  relations:
    collocation: [chật hẹp, chật kín]
    antonym: [rộng]
    related: [hẹp, đông]
- headword: ngõ
  frequency_level: 3
  senses:
    - sense_key: lane
      pos: noun
      classifier: con
      definitions:
        vi: (Miền Bắc) Đường nhỏ, hẹp rẽ từ phố vào khu nhà ở.
        zh: （北方）从大街通向住户的窄路。
        en: (Northern) A narrow way that leads off a street to people's homes.
      equivalents: {zh: [巷子, 胡同], en: [lane, alley]}
      examples:
        - vi: Ô tô không vào ngõ được, anh cho tôi xuống đây.
          zh: 汽车进不了巷子，就让我在这儿下吧。
          en: Cars can't get into the lane, so just let me out here.
  relations:
    collocation: [ngõ cụt]
    synonym: [hẻm]
    related: [phố, địa chỉ]
- headword: hẻm
  frequency_level: 3
  senses:
    - sense_key: alley
      pos: noun
      classifier: con
      definitions:
        vi: (Miền Nam) Lối đi hẹp giữa các dãy nhà trong thành phố.
        zh: （南方）城市里两排房屋之间的窄道。
        en: (Southern) A narrow passage between rows of city houses.
      equivalents: {zh: [小巷, 巷子], en: [alley]}
      examples:
        - vi: Ở Sài Gòn, quán ngon thường nằm tuốt trong hẻm.
          zh: 在西贡，好吃的店往往藏在小巷深处。
          en: In Saigon, the best places to eat are often deep in the alleys.
  relations:
    collocation: [đầu hẻm]
    synonym: [ngõ]
    related: [đường]
- headword: nội
  frequency_level: 3
  senses:
    - sense_key: paternal
      pos: adjective
      definitions:
        vi: Thuộc về phía gia đình của người cha.
        zh: 属于父亲那一边的家族的。
        en: Belonging to the father's side of the family.
      equivalents: {zh: [父系, 父方], en: [paternal]}
      examples:
        - vi: Họ hàng bên nội của tôi ai cũng cao.
          zh: 我爸爸那边的亲戚个个都很高。
          en: All my relatives on my father's side are tall.
    - sense_key: paternal_grandparent
      pos: noun
      definitions:
        vi: (Miền Nam) Cách gọi thân mật cha hoặc mẹ của cha mình.
        zh: （南方）对父亲的父母的亲切称呼。
        en: (Southern) A familiar name for either parent of your father.
      equivalents: {zh: [奶奶, 爷爷], en: [grandma, grandpa]}
      examples:
        - vi: Nội ơi, để con xỏ kim cho.
          zh: 奶奶，我来帮您穿针。
          en: Grandma, let me thread the needle for you.
    - sense_key: domestic
      pos: adjective
      definitions:
        vi: Được làm ra ở trong nước hoặc thuộc về nước mình.
        zh: 本国生产的或属于本国的。
        en: Made in or belonging to your own country.
      equivalents: {zh: [国产, 国内], en: [domestic]}
      examples:
        - vi: Sữa nội bây giờ cũng tốt mà giá chỉ bằng một nửa.
          zh: 现在国产奶也不错，价格却只有一半。
          en: Domestic milk is good these days and costs only half as much.
  relations:
    collocation: [ông nội, bà nội, nội thành]
    antonym: [ngoại]
    related: [bố, họ hàng]
- headword: ngoại
  frequency_level: 3
  senses:
    - sense_key: maternal
      pos: adjective
      definitions:
        vi: Thuộc về phía gia đình của người mẹ.
        zh: 属于母亲那一边的家族的。
        en: Belonging to the mother's side of the family.
      equivalents: {zh: [母系, 娘家], en: [maternal]}
      examples:
        - vi: Mái tóc xoăn này tôi thừa hưởng từ bên ngoại.
          zh: 我的卷发是从妈妈那边遗传的。
          en: I get my curly hair from my mother's side.
    - sense_key: maternal_grandparent
      pos: noun
      definitions:
        vi: (Miền Nam) Cách gọi thân mật cha hoặc mẹ của mẹ mình.
        zh: （南方）对母亲的父母的亲切称呼。
        en: (Southern) A familiar name for either parent of your mother.
      equivalents: {zh: [外婆, 外公], en: [grandma, grandpa]}
      examples:
        - vi: Không ai đổ bánh xèo ngon bằng ngoại.
          zh: 谁做的煎饼都没有外婆做的好吃。
          en: Nobody makes banh xeo as well as Grandma.
    - sense_key: foreign
      pos: adjective
      definitions:
        vi: Đến từ nước khác.
        zh: 来自别的国家的。
        en: Coming from another country.
      equivalents: {zh: [外国, 进口], en: [foreign, imported]}
      examples:
        - vi: Mỗi đội chỉ được dùng ba cầu thủ ngoại.
          zh: 每队只能用三名外国球员。
          en: Each team may field only three foreign players.
  relations:
    collocation: [ông ngoại, bà ngoại, ngoại ngữ, ngoại thành]
    antonym: [nội]
    related: [mẹ, nước ngoài]
- headword: lắp điều hòa
  frequency_level: 4
  senses:
    - sense_key: install_air_conditioner
      pos: phrase
      definitions:
        vi: (Miền Bắc) Gắn và nối máy làm mát cho một căn phòng.
        zh: （北方）给房间装上调节温度的机器。
        en: (Northern) To fit a room with a cooling unit.
      equivalents: {zh: [装空调], en: [install air conditioning]}
      examples:
        - vi: Phụ huynh góp tiền lắp điều hòa cho lớp.
          zh: 家长们凑钱给教室装空调。
          en: The parents chipped in to install air conditioning in the classroom.
  relations:
    related: [lắp, điều hòa]
- headword: chủ quán
  frequency_level: 3
  senses:
    - sense_key: proprietor
      pos: phrase
      definitions:
        vi: Người mở và trông coi một hàng ăn uống nhỏ.
        zh: 开小饭馆或饮品店的人。
        en: The person who runs a small eatery or café.
      equivalents: {zh: [店主, 老板], en: [owner, proprietor]}
      examples:
        - vi: Tôi chưa kịp gọi, chủ quán đã bưng ra đúng món mọi khi.
          zh: 我还没开口，老板就端来了我常点的那份。
          en: Before I could order, the owner brought out my usual.
  relations:
    related: [chủ, quán]
- headword: ông chủ
  frequency_level: 3
  senses:
    - sense_key: male_owner
      pos: phrase
      definitions:
        vi: Người đàn ông sở hữu một cơ sở làm ăn.
        zh: 拥有商店或企业的男子。
        en: A man who owns a business.
      equivalents: {zh: [老板], en: [boss, owner]}
      examples:
        - vi: Người đang quét sân kia chính là ông chủ khách sạn đấy.
          zh: 那个正在扫院子的人就是酒店老板。
          en: That man sweeping the yard is actually the owner of the hotel.
  relations:
    related: [ông, chủ]
- headword: đội chủ nhà
  frequency_level: 4
  senses:
    - sense_key: home_team
      pos: phrase
      definitions:
        vi: Đội thi đấu trên sân của mình.
        zh: 在自己的场地比赛的队伍。
        en: The side that plays on its own ground.
      equivalents: {zh: [主队], en: [home team]}
      examples:
        - vi: Hết hiệp một, đội chủ nhà đang dẫn hai bàn.
          zh: 上半场结束，主队领先两球。
          en: The home team is two goals ahead at halftime.
  relations:
    related: [đội, chủ nhà]
- headword: ra ban công
  frequency_level: 4
  senses:
    - sense_key: go_onto_balcony
      pos: phrase
      definitions:
        vi: Bước từ trong phòng ra phần sàn ngoài trời của tầng trên.
        zh: 从房间里走到楼上的室外平台。
        en: To step from a room onto the outdoor platform beside it.
      equivalents: {zh: [去阳台], en: [go out on the balcony]}
      examples:
        - vi: Ra ban công mà xem, pháo hoa bắt đầu rồi!
          zh: 快到阳台上来看，烟花开始了！
          en: Come out on the balcony! The fireworks have started!
  relations:
    related: [ra, ban công]
- headword: sàn gỗ
  frequency_level: 4
  senses:
    - sense_key: wooden_floor
      pos: phrase
      definitions:
        vi: Mặt sàn được lát bằng các tấm ván.
        zh: 用木板铺成的地面。
        en: Flooring laid with boards.
      equivalents: {zh: [木地板], en: [wooden floor]}
      examples:
        - vi: Nhấc ghế lên chứ đừng kéo, xước hết sàn gỗ bây giờ.
          zh: 把椅子抬起来，别拖，会把木地板刮花的。
          en: Lift the chair instead of dragging it, or you'll scratch the wooden floor.
  relations:
    related: [sàn, gỗ]
- headword: nhà sàn
  frequency_level: 4
  senses:
    - sense_key: stilt_house
      pos: phrase
      definitions:
        vi: Kiểu nhà dựng trên cột, có sàn cách xa mặt đất.
        zh: 用柱子架起、地板高出地面的房屋。
        en: A home raised on posts well above the ground.
      equivalents: {zh: [高脚屋], en: [stilt house]}
      examples:
        - vi: Lên Mai Châu, chúng tôi ngủ trong nhà sàn của người Thái.
          zh: 在枚州，我们住在泰族人的高脚屋里。
          en: In Mai Chau we slept in an ethnic Thai family's stilt house.
  relations:
    related: [nhà, sàn]
- headword: mái ngói
  frequency_level: 4
  senses:
    - sense_key: tiled_roof
      pos: phrase
      definitions:
        vi: Mái nhà lợp bằng các miếng đất nung.
        zh: 用瓦片铺成的房顶。
        en: A house covering made of baked clay pieces.
      equivalents: {zh: [瓦屋顶], en: [tiled roof]}
      examples:
        - vi: Từ quán này nhìn xuống thấy hết những mái ngói của Hội An.
          zh: 从这家店往下看，会安的瓦屋顶尽收眼底。
          en: From this café you can look down on all the tiled roofs of Hoi An.
  relations:
    related: [mái]
- headword: mái tóc
  frequency_level: 3
  senses:
    - sense_key: head_of_hair
      pos: phrase
      definitions:
        vi: Toàn bộ tóc trên đầu một người.
        zh: 一个人头上的全部头发。
        en: All the hair on a person's head.
      equivalents: {zh: [头发], en: [hair]}
      examples:
        - vi: Nhờ mái tóc nhuộm xanh mà đứng đâu nó cũng dễ tìm.
          zh: 他染了一头蓝头发，站在哪儿都好找。
          en: With his hair dyed blue, he's easy to spot anywhere.
  relations:
    related: [mái, tóc]
- headword: cổng trường
  frequency_level: 3
  senses:
    - sense_key: school_gate
      pos: phrase
      definitions:
        vi: Lối ra vào chính của một trường học.
        zh: 学校的主要出入口。
        en: The main way into a school's grounds.
      equivalents: {zh: [校门], en: [school gate]}
      examples:
        - vi: Con thi trong kia, bố mẹ đội nắng chờ ngoài cổng trường.
          zh: 孩子在里面考试，父母顶着太阳在校门外等。
          en: While the students take the exam, their parents wait in the sun outside the school gate.
  relations:
    related: [cổng, trường]
- headword: khóa cửa
  frequency_level: 3
  senses:
    - sense_key: lock_door
      pos: phrase
      definitions:
        vi: Đóng cửa bằng khóa để người ngoài không vào được.
        zh: 给门上锁，不让外人进入。
        en: To secure a door so that no one can come in.
      equivalents: {zh: [锁门], en: [lock the door]}
      examples:
        - vi: Ra đến sân bay tôi vẫn không nhớ mình đã khóa cửa chưa.
          zh: 到了机场，我还是想不起来自己锁门了没有。
          en: Even at the airport I still couldn't remember whether I'd locked the door.
  relations:
    related: [khóa, cửa]
- headword: khóa học
  frequency_level: 3
  senses:
    - sense_key: course
      pos: phrase
      definitions:
        vi: Một loạt buổi học về một môn trong thời gian nhất định.
        zh: 在一定时间内学习某一内容的一系列课。
        en: A series of lessons on one subject over a set period.
      equivalents: {zh: [课程], en: [course]}
      examples:
        - vi: Khóa học làm bánh gồm mười hai buổi tối.
          zh: 烘焙课程一共十二节，都在晚上。
          en: The baking course consists of twelve evening classes.
    - sense_key: cohort
      pos: phrase
      definitions:
        vi: Lứa học sinh, sinh viên cùng vào trường và ra trường một đợt.
        zh: 同一年入学、同一年毕业的一批学生。
        en: The students who enter a school and graduate at the same time.
      equivalents: {zh: [届], en: [cohort, class]}
      examples:
        - vi: Khóa học của chúng tôi ra trường đúng năm có dịch.
          zh: 我们这一届毕业那年正赶上疫情。
          en: Our class graduated the very year the pandemic hit.
  relations:
    related: [khóa, học]
- headword: kệ sách
  frequency_level: 4
  senses:
    - sense_key: bookshelf
      pos: phrase
      definitions:
        vi: Giá nhiều tầng dùng để xếp sách.
        zh: 用来摆书的多层架子。
        en: A set of boards on which books stand.
      equivalents: {zh: [书架], en: [bookshelf]}
      examples:
        - vi: Nửa số cuốn trên kệ sách này tôi còn chưa đọc.
          zh: 这个书架上有一半的书我还没读过。
          en: I still haven't read half of what's on this bookshelf.
  relations:
    related: [kệ, sách]
- headword: mặc kệ
  frequency_level: 3
  senses:
    - sense_key: leave_alone
      pos: phrase
      definitions:
        vi: Cố ý không để ý tới, muốn ra sao thì ra.
        zh: 故意不理会，任其怎样。
        en: To take no notice on purpose, whatever happens.
      equivalents: {zh: [不理, 不管], en: [ignore, leave alone]}
      examples:
        - vi: Chuông reo mấy lần, nó vẫn mặc kệ và ngủ tiếp.
          zh: 铃响了好几遍，他理都不理，接着睡。
          en: The bell rang several times, but he ignored it and slept on.
  relations:
    related: [kệ]
- headword: đắp chăn
  frequency_level: 4
  senses:
    - sense_key: cover_with_blanket
      pos: phrase
      definitions:
        vi: (Miền Bắc) Phủ chăn lên người cho ấm.
        zh: （北方）把被子铺在身上保暖。
        en: (Northern) To spread bedding over someone for warmth.
      equivalents: {zh: [盖被子], en: [cover with a blanket, tuck in]}
      examples:
        - vi: Trước khi ngủ, bé còn đắp chăn cho cả búp bê.
          zh: 睡觉前，她还给洋娃娃盖被子。
          en: Before going to sleep, she even tucks in her doll.
  relations:
    related: [chăn, ngủ]
- headword: gối ôm
  frequency_level: 4
  senses:
    - sense_key: bolster
      pos: phrase
      definitions:
        vi: Loại gối dài để ôm khi ngủ.
        zh: 睡觉时抱着的长枕头。
        en: A long pillow to hold while sleeping.
      equivalents: {zh: [抱枕], en: [bolster, body pillow]}
      examples:
        - vi: Ba mươi tuổi rồi mà thiếu gối ôm là tôi không ngủ được.
          zh: 都三十岁了，没有抱枕我还是睡不着。
          en: I'm thirty and still can't sleep without a body pillow.
  relations:
    related: [gối, ôm]
- headword: trải chiếu
  frequency_level: 4
  senses:
    - sense_key: spread_mat
      pos: phrase
      definitions:
        vi: Mở rộng tấm chiếu ra trên sàn hay giường.
        zh: 把席子在地上或床上摊开。
        en: To unroll a mat on the floor or a bed.
      equivalents: {zh: [铺席子], en: [spread a mat]}
      examples:
        - vi: Tối mát trời, cả nhà trải chiếu ăn cơm ngoài hiên.
          zh: 晚上凉快，全家在屋檐下铺席子吃饭。
          en: On cool evenings we spread a mat and eat on the porch.
  relations:
    related: [chiếu]
- headword: máy chiếu
  frequency_level: 4
  senses:
    - sense_key: projector
      pos: phrase
      definitions:
        vi: Thiết bị phóng hình ảnh lên tường hay màn lớn.
        zh: 把图像放大投到墙上或幕布上的设备。
        en: A device that throws images onto a wall or a large screen.
      equivalents: {zh: [投影仪], en: [projector]}
      examples:
        - vi: Máy chiếu hỏng, thầy đành vẽ sơ đồ lên bảng.
          zh: 投影仪坏了，老师只好在黑板上画图。
          en: The projector was broken, so the teacher drew the diagram on the board.
  relations:
    related: [máy, chiếu]
- headword: kéo rèm
  frequency_level: 4
  senses:
    - sense_key: draw_curtains
      pos: phrase
      definitions:
        vi: Đưa tấm rèm sang ngang để che lại hoặc mở ra.
        zh: 把窗帘合上或打开。
        en: To pull a window covering open or shut.
      equivalents: {zh: [拉窗帘], en: [draw the curtains]}
      examples:
        - vi: Chói quá, ai ngồi gần cửa sổ kéo rèm lại giúp tôi.
          zh: 太刺眼了，靠窗的人帮忙把窗帘拉上吧。
          en: The glare is awful. Could someone by the window draw the curtains?
  relations:
    related: [kéo, rèm]
- headword: bàn chải đánh răng
  frequency_level: 3
  senses:
    - sense_key: toothbrush
      pos: phrase
      definitions:
        vi: Bàn chải nhỏ, cán dài, dùng để làm sạch răng.
        zh: 清洁牙齿用的长柄小刷子。
        en: A small long-handled brush for cleaning the teeth.
      equivalents: {zh: [牙刷], en: [toothbrush]}
      examples:
        - vi: Khoan, cái màu xanh là bàn chải đánh răng của anh mà!
          zh: 等等，蓝色那把是我的牙刷！
          en: Wait, the blue one is my toothbrush!
  relations:
    related: [bàn chải, đánh răng]
- headword: bong bóng xà phòng
  frequency_level: 4
  senses:
    - sense_key: soap_bubble
      pos: phrase
      definitions:
        vi: Quả cầu mỏng, trong suốt, thổi ra từ nước xà phòng.
        zh: 用肥皂水吹出的透明薄球。
        en: A thin, clear ball of air blown from soapy water.
      equivalents: {zh: [肥皂泡], en: [soap bubble]}
      examples:
        - vi: Lũ trẻ chạy khắp sân đuổi theo bong bóng xà phòng.
          zh: 孩子们满院子追着肥皂泡跑。
          en: The children ran all over the yard chasing soap bubbles.
  relations:
    related: [xà phòng, bóng]
- headword: thùng bia
  frequency_level: 4
  senses:
    - sense_key: case_of_beer
      pos: phrase
      definitions:
        vi: Hộp giấy lớn đựng nhiều lon hay chai bia.
        zh: 装着许多罐或瓶啤酒的纸箱。
        en: A carton holding many cans or bottles of beer.
      equivalents: {zh: [一箱啤酒], en: [case of beer]}
      examples:
        - vi: Đội nào thua thì mất một thùng bia nhé.
          zh: 哪队输了就出一箱啤酒。
          en: The losing team buys a case of beer.
  relations:
    related: [thùng, bia]
- headword: bình hoa
  frequency_level: 4
  senses:
    - sense_key: vase
      pos: phrase
      definitions:
        vi: Đồ đựng nước để cắm hoa trang trí.
        zh: 盛水插花用的容器。
        en: A container for displaying cut flowers.
      equivalents: {zh: [花瓶], en: [vase]}
      examples:
        - vi: Dịch bình hoa sang bên đi, che hết mặt khách rồi.
          zh: 把花瓶往旁边挪挪，都挡住客人的脸了。
          en: Move the vase aside. It's hiding our guest's face.
  relations:
    related: [bình, hoa]
- headword: bình nóng lạnh
  frequency_level: 4
  senses:
    - sense_key: water_heater
      pos: phrase
      definitions:
        vi: (Miền Bắc) Thiết bị đun và trữ nước nóng để tắm.
        zh: （北方）烧热并储存洗澡水的设备。
        en: (Northern) An appliance that heats and stores water for bathing.
      equivalents: {zh: [热水器], en: [water heater]}
      examples:
        - vi: Nhớ tắt bình nóng lạnh trước khi vào tắm.
          zh: 洗澡前记得把热水器关掉。
          en: Remember to switch off the water heater before you get in the shower.
  relations:
    related: [bình, nước nóng]
- headword: vòi sen
  frequency_level: 4
  senses:
    - sense_key: showerhead
      pos: phrase
      definitions:
        vi: Vòi có nhiều lỗ nhỏ phun nước để tắm.
        zh: 有许多小孔、喷水供人洗澡的喷头。
        en: A nozzle with many small holes that sprays water for washing.
      equivalents: {zh: [花洒, 淋浴喷头], en: [shower, showerhead]}
      examples:
        - vi: Trên tầng năm nước yếu, vòi sen chỉ chảy nhỏ giọt.
          zh: 五楼水压低，花洒只能滴水。
          en: The pressure is so low on the fifth floor that the shower only drips.
  relations:
    related: [vòi, tắm]
- headword: ổ cắm điện
  frequency_level: 4
  senses:
    - sense_key: electrical_outlet
      pos: phrase
      definitions:
        vi: Ổ nối với đường điện trong nhà, thường gắn trên tường.
        zh: 接着室内电路、多装在墙上的插口。
        en: A point, usually on a wall, that supplies household power.
      equivalents: {zh: [电源插座], en: [electrical outlet]}
      examples:
        - vi: Con biết bò rồi, mình phải bịt hết ổ cắm điện lại.
          zh: 孩子会爬了，我们得把电源插座都盖上。
          en: Now that the baby can crawl, we need to cover all the electrical outlets.
  relations:
    related: [ổ cắm, điện]
- headword: sạc pin
  frequency_level: 3
  senses:
    - sense_key: charge_battery
      pos: phrase
      definitions:
        vi: Nối thiết bị với nguồn điện để pin đầy lại.
        zh: 把设备接上电源，让电池重新有电。
        en: To connect a device to power until it is full again.
      equivalents: {zh: [充电], en: [charge the battery]}
      examples:
        - vi: Mang máy ảnh lên tận đỉnh núi mới biết quên sạc pin.
          zh: 把相机背到了山顶，才发现忘了充电。
          en: I carried the camera all the way to the summit before realizing I hadn't charged the battery.
  relations:
    related: [sạc, pin]
- headword: đèn pin
  frequency_level: 4
  senses:
    - sense_key: flashlight
      pos: phrase
      definitions:
        vi: Đèn nhỏ cầm tay chạy bằng pin.
        zh: 用电池供电的手持小灯。
        en: A small handheld lamp that runs on batteries.
      equivalents: {zh: [手电筒], en: [flashlight]}
      examples:
        - vi: Vào hang, mỗi người được phát một cái đèn pin.
          zh: 进洞时，每人发一个手电筒。
          en: Everyone is given a flashlight before entering the cave.
  relations:
    related: [đèn, pin]
- headword: sạc dự phòng
  frequency_level: 4
  senses:
    - sense_key: power_bank
      pos: phrase
      definitions:
        vi: Cục pin mang theo để nạp điện cho điện thoại khi không có ổ cắm.
        zh: 随身携带、没有插座时给手机供电的电池。
        en: A portable battery for topping up a phone away from an outlet.
      equivalents: {zh: [充电宝], en: [power bank]}
      examples:
        - vi: Trong hành lý ký gửi của anh có sạc dự phòng không?
          zh: 您的托运行李里有充电宝吗？
          en: Is there a power bank in your checked luggage?
  relations:
    related: [sạc, pin]
- headword: cắm hoa
  frequency_level: 4
  senses:
    - sense_key: arrange_flowers
      pos: phrase
      definitions:
        vi: Xếp các cành hoa vào bình cho đẹp.
        zh: 把花枝好看地摆进瓶里。
        en: To set cut stems attractively in a vase.
      equivalents: {zh: [插花], en: [arrange flowers]}
      examples:
        - vi: Về hưu, mẹ tôi mới có thời gian đi học cắm hoa.
          zh: 退休以后，我妈才有时间去学插花。
          en: Only after retiring did my mother have time to learn to arrange flowers.
  relations:
    related: [cắm, hoa]
- headword: cắm cơm
  frequency_level: 4
  senses:
    - sense_key: start_rice_cooker
      pos: phrase
      definitions:
        vi: Cho gạo và nước vào nồi điện rồi bật lên nấu.
        zh: 把米和水放进电饭锅，通电开始煮。
        en: To load an electric rice cooker and switch it on.
      equivalents: {zh: [煮饭], en: [put the rice on]}
      examples:
        - vi: Tối có thêm hai bác sang ăn, con cắm cơm nhiều lên nhé.
          zh: 晚上伯父伯母过来吃，你多煮点儿饭。
          en: Your aunt and uncle are joining us tonight, so put extra rice on.
  relations:
    related: [cắm, cơm, nồi cơm điện]
- headword: lau nhà
  frequency_level: 3
  senses:
    - sense_key: mop_floor
      pos: phrase
      definitions:
        vi: Làm sạch sàn bằng giẻ hay cây lau ướt.
        zh: 用湿布或拖把把地面弄干净。
        en: To clean the floor with a wet cloth or a mop.
      equivalents: {zh: [拖地], en: [mop the floor]}
      examples:
        - vi: Trời nồm thế này càng lau nhà càng ướt.
          zh: 这种回南天，越拖地越湿。
          en: In this clammy weather, mopping the floor only makes it wetter.
  relations:
    related: [lau, nhà]
- headword: phơi quần áo
  frequency_level: 3
  senses:
    - sense_key: hang_laundry
      pos: phrase
      definitions:
        vi: Treo đồ vừa giặt lên cho khô.
        zh: 把刚洗好的衣物挂起来晾干。
        en: To put washed clothes up to dry.
      equivalents: {zh: [晾衣服], en: [hang out the laundry]}
      examples:
        - vi: Vừa phơi quần áo xong thì mây đen kéo đến.
          zh: 刚晾完衣服，乌云就来了。
          en: I had just hung out the laundry when dark clouds rolled in.
  relations:
    related: [phơi, quần áo]
- headword: bàn ủi
  frequency_level: 4
  senses:
    - sense_key: clothes_iron
      pos: phrase
      definitions:
        vi: (Miền Nam) Dụng cụ có mặt phẳng nóng để làm hết nếp nhăn trên vải.
        zh: （南方）底面发热、用来去掉衣服皱褶的器具。
        en: (Southern) An appliance with a hot, flat base for removing wrinkles.
      equivalents: {zh: [熨斗], en: [iron]}
      examples:
        - vi: Coi chừng, bàn ủi còn nóng đó!
          zh: 小心，熨斗还烫着呢！
          en: Watch out! The iron is still hot.
  relations:
    related: [ủi]
- headword: vứt rác
  frequency_level: 3
  senses:
    - sense_key: throw_trash
      pos: phrase
      definitions:
        vi: Bỏ đồ thải đi, vào thùng hoặc ra ngoài.
        zh: 把废弃物丢掉。
        en: To get rid of waste, in a bin or elsewhere.
      equivalents: {zh: [扔垃圾], en: [throw out trash, litter]}
      examples:
        - vi: Bãi biển đẹp thế này mà người ta nỡ vứt rác bừa bãi.
          zh: 这么美的海滩，竟有人忍心乱扔垃圾。
          en: How can people litter on a beach this beautiful?
  relations:
    related: [vứt, rác]
- headword: cất đồ
  frequency_level: 4
  senses:
    - sense_key: stow_belongings
      pos: phrase
      definitions:
        vi: Để các thứ của mình vào nơi gọn và an toàn.
        zh: 把自己的东西放到妥当的地方。
        en: To leave your belongings somewhere tidy and safe.
      equivalents: {zh: [放东西, 收东西], en: [put things away]}
      examples:
        - vi: Mình lên phòng cất đồ rồi xuống đi ăn nhé.
          zh: 我们先上楼把东西放到房间里，再下来去吃饭吧。
          en: Let's put our things away in the room and then come down to eat.
  relations:
    related: [cất, đồ]
- headword: cất cánh
  frequency_level: 3
  senses:
    - sense_key: take_off
      pos: phrase
      definitions:
        vi: Nói về máy bay, rời mặt đất để bay lên.
        zh: 飞机离开地面升空。
        en: Of an aircraft, to leave the ground.
      equivalents: {zh: [起飞], en: [take off]}
      examples:
        - vi: Lúc máy bay cất cánh, tai tôi ù hết cả.
          zh: 飞机起飞时，我的耳朵嗡嗡直响。
          en: My ears got blocked when the plane took off.
  relations:
    related: [cất, máy bay]
- headword: dọn dẹp nhà cửa
  frequency_level: 3
  senses:
    - sense_key: clean_house
      pos: phrase
      definitions:
        vi: Quét, lau và xếp lại mọi thứ trong nhà.
        zh: 把家里各处清扫、整理一遍。
        en: To sweep, wipe and straighten a whole home.
      equivalents: {zh: [打扫屋子, 大扫除], en: [clean the house]}
      examples:
        - vi: Nghe tin mẹ sắp lên chơi, tôi cuống cuồng dọn dẹp nhà cửa.
          zh: 听说妈妈要来，我手忙脚乱地打扫屋子。
          en: When I heard Mom was coming to visit, I scrambled to clean the house.
  relations:
    related: [dọn dẹp, nhà]
- headword: tháo rời
  frequency_level: 4
  senses:
    - sense_key: detach
      pos: phrase
      definitions:
        vi: Tách hẳn một hay nhiều bộ phận ra khỏi nhau.
        zh: 把部件完全拆开。
        en: To separate parts completely from one another.
      equivalents: {zh: [拆开, 拆卸], en: [detach, disassemble]}
      examples:
        - vi: Lưỡi dao của máy xay có thể tháo rời để rửa.
          zh: 搅拌机的刀片可以拆下来清洗。
          en: The blender's blade can be detached for washing.
  relations:
    related: [tháo, rời]
- headword: cởi giày
  frequency_level: 3
  senses:
    - sense_key: take_off_shoes
      pos: phrase
      definitions:
        vi: Bỏ giày ra khỏi chân.
        zh: 把穿着的鞋从脚上取下来。
        en: To remove your footwear.
      equivalents: {zh: [脱鞋], en: [take off shoes]}
      examples:
        - vi: Cô dâu cởi giày cao gót, nhảy chân trần đến cuối tiệc.
          zh: 新娘脱掉高跟鞋，光着脚一直跳到宴会结束。
          en: The bride took off her high heels and danced barefoot until the party ended.
  relations:
    related: [cởi, giày]
- headword: dầu gội
  frequency_level: 3
  senses:
    - sense_key: shampoo
      pos: phrase
      definitions:
        vi: Chất lỏng tạo bọt dùng để làm sạch tóc.
        zh: 用来洗头发的起泡液体。
        en: A foaming liquid for washing hair.
      equivalents: {zh: [洗发水], en: [shampoo]}
      examples:
        - vi: Chai nào là dầu gội, chai nào là sữa tắm thế?
          zh: 哪瓶是洗发水，哪瓶是沐浴露？
          en: Which bottle is shampoo and which is body wash?
  relations:
    related: [dầu, gội]
- headword: dễ vỡ
  frequency_level: 4
  senses:
    - sense_key: fragile
      pos: phrase
      definitions:
        vi: Chỉ va chạm nhẹ cũng có thể tan thành mảnh.
        zh: 轻轻一碰就可能破碎。
        en: Likely to break at a slight knock.
      equivalents: {zh: [易碎], en: [fragile]}
      examples:
        - vi: Thùng này toàn đồ dễ vỡ, các anh nhẹ tay cho.
          zh: 这箱全是易碎品，请各位轻拿轻放。
          en: Everything in this box is fragile, so please handle it gently.
  relations:
    related: [dễ, vỡ]
- headword: xé rách
  frequency_level: 4
  senses:
    - sense_key: rip
      pos: phrase
      definitions:
        vi: Kéo mạnh làm giấy hay vải toạc ra.
        zh: 用力扯，使纸或布裂开。
        en: To pull paper or cloth until it splits.
      equivalents: {zh: [撕破], en: [rip, tear]}
      examples:
        - vi: Em bé xé rách mất trang cuối của cuốn truyện.
          zh: 宝宝把故事书的最后一页撕破了。
          en: The baby ripped the last page of the storybook.
  relations:
    related: [rách]
- headword: gãy tay
  frequency_level: 4
  senses:
    - sense_key: break_arm
      pos: phrase
      definitions:
        vi: Bị thương làm xương tay nứt hoặc đứt rời.
        zh: 手臂的骨头因受伤而折断。
        en: To fracture a bone in the arm.
      equivalents: {zh: [手臂骨折], en: [break an arm]}
      examples:
        - vi: Năm lớp ba tôi trèo cây ổi, ngã gãy tay.
          zh: 三年级时我爬番石榴树，摔断了胳膊。
          en: In third grade I fell out of a guava tree and broke my arm.
  relations:
    related: [gãy, tay]
- headword: lỗ thủng
  frequency_level: 4
  senses:
    - sense_key: hole
      pos: phrase
      definitions:
        vi: Chỗ hở xuyên qua một vật do bị hỏng.
        zh: 东西损坏后穿透的口子。
        en: An opening made through something by damage.
      equivalents: {zh: [破洞, 窟窿], en: [hole, puncture]}
      examples:
        - vi: Nước tràn vào qua một lỗ thủng ở đáy thuyền.
          zh: 水从船底的一个窟窿涌了进来。
          en: Water was pouring in through a hole in the bottom of the boat.
  relations:
    related: [thủng]
- headword: kẹt tiền
  frequency_level: 4
  senses:
    - sense_key: short_of_cash
      pos: phrase
      definitions:
        vi: (Miền Nam) Tạm thời không có đủ tiền để chi.
        zh: （南方）一时没有足够的钱用。
        en: (Southern) Without enough money for the moment.
      equivalents: {zh: [手头紧], en: [short of cash]}
      examples:
        - vi: Kẹt tiền quá chú mới phải bán chiếc ghe.
          zh: 实在是手头紧，叔叔才把小船卖了。
          en: My uncle sold his boat only because he was so short of cash.
  relations:
    related: [kẹt, tiền]
- headword: kẹt giấy
  frequency_level: 4
  senses:
    - sense_key: paper_jam
      pos: phrase
      definitions:
        vi: Nói về máy in, bị giấy mắc bên trong nên ngừng chạy.
        zh: 打印机因纸张夹在里面而停止工作。
        en: Of a printer, to stop because a sheet is caught inside.
      equivalents: {zh: [卡纸], en: [paper jam]}
      examples:
        - vi: Máy báo kẹt giấy mà mở ra chẳng thấy tờ nào.
          zh: 机器提示卡纸，打开却一张也没看到。
          en: The machine says there's a paper jam, but I can't see a single sheet inside.
  relations:
    related: [kẹt, giấy, máy in]
- headword: cháy nắng
  frequency_level: 4
  senses:
    - sense_key: sunburned
      pos: phrase
      definitions:
        vi: Có da bị đỏ rát hay sạm đi vì ở ngoài nắng lâu.
        zh: 皮肤因久晒而发红疼痛或变黑。
        en: Having skin made sore or dark by too much sun.
      equivalents: {zh: [晒伤], en: [sunburned]}
      examples:
        - vi: Chèo thuyền có một buổi mà hai vai tôi cháy nắng đỏ ửng.
          zh: 才划了半天船，我的两个肩膀就晒伤了，通红通红的。
          en: Just one morning of paddling left my shoulders sunburned and bright red.
  relations:
    related: [cháy, nắng]
- headword: chữa cháy
  frequency_level: 4
  senses:
    - sense_key: fight_fire
      pos: phrase
      definitions:
        vi: Dập tắt một đám lửa đang gây hại.
        zh: 把造成危害的火扑灭。
        en: To put out a dangerous blaze.
      equivalents: {zh: [救火, 灭火], en: [fight a fire]}
      examples:
        - vi: Hàng xóm chuyền tay nhau từng xô nước để chữa cháy.
          zh: 邻居们一桶接一桶地传水救火。
          en: The neighbors passed buckets of water along to fight the fire.
  relations:
    related: [chữa, cháy]
- headword: khói thuốc
  frequency_level: 4
  senses:
    - sense_key: cigarette_smoke
      pos: phrase
      definitions:
        vi: Khói tỏa ra khi có người hút thuốc lá.
        zh: 有人吸烟时散发出的烟雾。
        en: The fumes given off when someone smokes tobacco.
      equivalents: {zh: [二手烟, 香烟烟雾], en: [cigarette smoke]}
      examples:
        - vi: Vợ tôi đang mang bầu, không chịu được khói thuốc.
          zh: 我妻子怀孕了，受不了二手烟。
          en: My wife is pregnant and can't stand cigarette smoke.
  relations:
    related: [khói, hút thuốc]
- headword: khói bụi
  frequency_level: 4
  senses:
    - sense_key: fumes_and_dust
      pos: phrase
      definitions:
        vi: Khí thải và hạt bẩn trong không khí, nhất là ngoài đường.
        zh: 空气中的废气和灰尘，多指马路上的。
        en: Exhaust and dirt in the air, especially on the roads.
      equivalents: {zh: [烟尘], en: [fumes and dust, smog]}
      examples:
        - vi: Chán cảnh khói bụi, anh chị ấy bỏ phố về quê.
          zh: 受够了满城烟尘，他们夫妻俩搬回了乡下。
          en: Tired of the fumes and dust, the couple left the city for the countryside.
  relations:
    related: [khói, bụi]
- headword: máy hút bụi
  frequency_level: 4
  senses:
    - sense_key: vacuum_cleaner
      pos: phrase
      definitions:
        vi: Máy làm sạch sàn và thảm bằng cách hút chất bẩn vào trong.
        zh: 靠吸力清除地面和地毯上脏物的机器。
        en: A machine that cleans floors by sucking up dirt.
      equivalents: {zh: [吸尘器], en: [vacuum cleaner]}
      examples:
        - vi: Chiếc khuyên tai bị mất hóa ra nằm trong máy hút bụi.
          zh: 丢了的耳环原来在吸尘器里。
          en: The missing earring turned out to be in the vacuum cleaner.
  relations:
    related: [máy, bụi]
- headword: muỗi đốt
  frequency_level: 4
  senses:
    - sense_key: mosquito_bite
      pos: phrase
      definitions:
        vi: Muỗi chích vào da để hút máu, gây nốt ngứa.
        zh: 蚊子刺破皮肤吸血，留下发痒的包。
        en: A mosquito's piercing of the skin, which leaves an itchy bump.
      equivalents: {zh: [蚊子咬, 蚊子叮], en: [mosquito bite]}
      examples:
        - vi: Cả nhóm ngồi ngoài vườn mà chỉ mình tôi bị muỗi đốt.
          zh: 大家都坐在院子里，却只有我被蚊子咬。
          en: We all sat in the garden, but I was the only one who got mosquito bites.
  relations:
    related: [muỗi, ngứa]
- headword: tổ kiến
  frequency_level: 4
  senses:
    - sense_key: ant_nest
      pos: phrase
      definitions:
        vi: Nơi cả đàn kiến làm ra để ở.
        zh: 一群蚂蚁筑成的住处。
        en: The home that a colony of ants builds.
      equivalents: {zh: [蚂蚁窝], en: [ant nest, anthill]}
      examples:
        - vi: Chúng tôi dựng lều đúng ngay trên một tổ kiến.
          zh: 我们把帐篷正好搭在了蚂蚁窝上。
          en: We pitched our tent right on top of an ant nest.
  relations:
    related: [kiến]
- headword: tiếng ồn
  frequency_level: 3
  senses:
    - sense_key: noise
      pos: phrase
      definitions:
        vi: Âm thanh to, hỗn độn, gây khó chịu.
        zh: 又响又杂、令人不快的声音。
        en: Loud, jumbled, unpleasant sound.
      equivalents: {zh: [噪音], en: [noise]}
      examples:
        - vi: Sống cạnh đường tàu lâu rồi nên tôi quen với tiếng ồn.
          zh: 在铁路边住久了，我已经习惯了噪音。
          en: I've lived by the tracks so long that I'm used to the noise.
  relations:
    related: [tiếng, ồn]
- headword: làm ồn
  frequency_level: 4
  senses:
    - sense_key: make_noise
      pos: phrase
      definitions:
        vi: Gây tiếng động lớn khiến người khác bị phiền.
        zh: 发出很大的声音，打扰别人。
        en: To disturb others by being loud.
      equivalents: {zh: [吵闹, 喧哗], en: [make noise]}
      examples:
        - vi: Lớp bên đang thi, các em đừng làm ồn.
          zh: 隔壁班在考试，同学们不要喧哗。
          en: The class next door is taking a test, so don't make noise.
  relations:
    related: [làm, ồn]
- headword: chật kín
  frequency_level: 4
  senses:
    - sense_key: packed
      pos: phrase
      definitions:
        vi: Đông đến mức không còn chỗ trống.
        zh: 多得没有一点儿空位。
        en: So full that no space is left.
      equivalents: {zh: [挤满, 爆满], en: [packed]}
      examples:
        - vi: Còn một tiếng nữa mới đá mà khán đài đã chật kín.
          zh: 离开球还有一个小时，看台就已经挤满了。
          en: The stands were packed a full hour before kickoff.
  relations:
    related: [chật, đông]
- headword: ngõ cụt
  frequency_level: 4
  senses:
    - sense_key: dead_end
      pos: phrase
      definitions:
        vi: Ngõ bị chặn ở cuối, không thông ra đường khác.
        zh: 尽头不通的小巷。
        en: A lane that is closed at the far end.
      equivalents: {zh: [死胡同], en: [dead end]}
      examples:
        - vi: Bản đồ chỉ đi lối này, ai ngờ lại là ngõ cụt.
          zh: 地图让走这条路，谁知是个死胡同。
          en: The map sent us this way, but it turned out to be a dead end.
  relations:
    related: [ngõ]
- headword: đầu hẻm
  frequency_level: 4
  senses:
    - sense_key: alley_entrance
      pos: phrase
      definitions:
        vi: (Miền Nam) Chỗ con hẻm nối ra đường lớn.
        zh: （南方）小巷和大街相接的地方。
        en: (Southern) The point where an alley meets the main street.
      equivalents: {zh: [巷口], en: [alley entrance]}
      examples:
        - vi: Nhà em khó kiếm lắm, để em ra đầu hẻm đón anh.
          zh: 我家很难找，我去巷口接你吧。
          en: My house is hard to find, so I'll meet you at the alley entrance.
  relations:
    related: [đầu, hẻm]
- headword: nội thành
  frequency_level: 4
  senses:
    - sense_key: inner_city
      pos: phrase
      definitions:
        vi: Khu vực đông đúc ở bên trong một thành phố.
        zh: 城市里人口密集的中心区域。
        en: The built-up central part of a city.
      equivalents: {zh: [市区], en: [city proper, urban area]}
      examples:
        - vi: Đơn trong nội thành bên em giao trong vòng hai tiếng.
          zh: 市区的订单我们两小时送到。
          en: We deliver orders in the city proper within two hours.
  relations:
    antonym: [ngoại thành]
    related: [nội, thành phố]
- headword: ngoại thành
  frequency_level: 4
  senses:
    - sense_key: outskirts
      pos: phrase
      definitions:
        vi: Vùng thuộc một thành phố nhưng nằm ngoài khu nội thành.
        zh: 市区以外、仍归这座城市管辖的地区。
        en: The districts that belong to a city but lie outside its main built-up area.
      equivalents: {zh: [郊区], en: [outskirts, suburbs]}
      examples:
        - vi: Với số tiền này, ra ngoại thành mua được nhà có vườn.
          zh: 这笔钱在郊区能买带院子的房子。
          en: For this much money you could buy a house with a garden on the outskirts.
  relations:
    antonym: [nội thành]
    related: [ngoại, thành phố]
- headword: ngoại ngữ
  frequency_level: 3
  senses:
    - sense_key: foreign_language
      pos: phrase
      definitions:
        vi: Tiếng của nước khác mà một người học thêm.
        zh: 母语以外的别国语言。
        en: A language of another country that someone learns.
      equivalents: {zh: [外语], en: [foreign language]}
      examples:
        - vi: Bác xích lô học ngoại ngữ từ chính khách của mình.
          zh: 三轮车夫的外语是跟自己的乘客学的。
          en: The pedicab driver picked up foreign languages from his passengers.
  relations:
    related: [ngoại, ngôn ngữ]
- headword: gỗ
  frequency_level: 3
  senses:
    - sense_key: wood
      pos: noun
      definitions:
        vi: Phần cứng của thân cây, dùng để làm nhà và đồ đạc.
        zh: 树干坚硬的部分，用来盖房子、做家具。
        en: The hard material of a tree trunk, used for building and furniture.
      equivalents: {zh: [木头, 木材], en: [wood, timber]}
      examples:
        - vi: Cái tủ này bằng gỗ thật nên nặng lắm.
          zh: 这个柜子是实木的，所以很重。
          en: This cabinet is real wood, so it's very heavy.
  relations:
    collocation: [sàn gỗ]
    related: [cây, bàn]
