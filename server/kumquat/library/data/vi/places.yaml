- headword: trên
  frequency_level: 1
  senses:
    - sense_key: on_top
      pos: preposition
      definitions:
        vi: Ở vị trí cao hơn hoặc ở bề mặt của một vật.
        zh: 表示位置在高处或在物体的表面。
        en: In a higher position than something, or at its surface.
      equivalents: {zh: [上, 上面], en: [on, above]}
      examples:
        - vi: Có con thạch sùng trên trần nhà kìa.
          zh: 看，天花板上有只壁虎。
          en: Look, there's a gecko on the ceiling.
        - vi: Máy bay đang bay trên những đám mây.
          zh: 飞机正在云层上面飞行。
          en: The plane is flying above the clouds.
    - sense_key: medium
      pos: preposition
      definitions:
        vi: Nêu con đường, phương tiện hoặc kênh truyền thông nơi một việc diễn ra.
        zh: 引出事情发生时所在的道路、交通工具或媒体。
        en: Introduces the road, vehicle or medium where something takes place.
      equivalents: {zh: [上], en: [on]}
      examples:
        - vi: Tối qua tớ thấy bố cậu trên ti vi.
          zh: 昨晚我在电视上看见你爸爸了。
          en: I saw your dad on TV last night.
    - sense_key: more_than
      pos: preposition
      definitions:
        vi: Đứng trước con số để chỉ mức cao hơn số đó.
        zh: 用在数字前，表示高于这个数。
        en: Placed before a number to mean higher than it.
      equivalents: {zh: [以上], en: [over, above]}
      examples:
        - vi: Người trên sáu mươi tuổi được đi xe buýt miễn phí.
          zh: 六十岁以上的人可以免费坐公交车。
          en: People over sixty ride the bus for free.
    - sense_key: senior
      pos: adjective
      definitions:
        vi: Có thứ bậc cao hơn trong gia đình, trường học hoặc tổ chức.
        zh: 在家庭、学校或组织中等级较高的。
        en: Higher in rank within a family, school or organization.
      equivalents: {zh: [上级, 高], en: [senior, upper]}
      examples:
        - vi: Các anh chị lớp trên cho chúng em sách cũ.
          zh: 高年级的学长学姐把旧书送给了我们。
          en: The students in the upper grades gave us their old books.
  relations:
    collocation: [trên đường, trên thế giới]
    antonym: [dưới]
    related: [lên]
- headword: dưới
  frequency_level: 1
  senses:
    - sense_key: under
      pos: preposition
      definitions:
        vi: Ở vị trí thấp hơn một vật hoặc bị vật đó che bên trên.
        zh: 表示位置比某物低，或被它遮在下方。
        en: In a lower position than something, or covered by it.
      equivalents: {zh: [下, 下面], en: [under, below]}
      examples:
        - vi: Dép của con ở dưới gầm giường ấy.
          zh: 你的拖鞋在床下面呢。
          en: Your slippers are under the bed.
        - vi: Mình ngồi dưới gốc cây kia cho đỡ nắng.
          zh: 我们坐到那棵树下躲躲太阳吧。
          en: Let's sit under that tree, out of the sun.
    - sense_key: down_in
      pos: preposition
      definitions:
        vi: Ở trong nước, trên mặt đất hoặc ở một nơi được coi là thấp hơn.
        zh: 表示在水里、地上或被看作较低的地方。
        en: In water, on the ground, or in a place thought of as lower.
      equivalents: {zh: [在, 里], en: [in, down in]}
      examples:
        - vi: Bọn trẻ nghịch dưới nước cả buổi, gọi mãi không lên.
          zh: 孩子们在水里玩了半天，怎么叫都不上来。
          en: The kids have been playing in the water for hours and won't come out.
    - sense_key: less_than
      pos: preposition
      definitions:
        vi: Đứng trước con số để chỉ mức thấp hơn số đó.
        zh: 用在数字前，表示低于这个数。
        en: Placed before a number to mean lower than it.
      equivalents: {zh: [以下], en: [under, less than]}
      examples:
        - vi: Có phòng nào giá dưới năm trăm nghìn không?
          zh: 有五十万越南盾以下的房间吗？
          en: Do you have any rooms under five hundred thousand dong?
    - sense_key: junior
      pos: adjective
      definitions:
        vi: Có thứ bậc thấp hơn trong gia đình, trường học hoặc tổ chức.
        zh: 在家庭、学校或组织中等级较低的。
        en: Lower in rank within a family, school or organization.
      equivalents: {zh: [下级, 低], en: [junior, lower]}
      examples:
        - vi: Một người sếp tốt phải biết lắng nghe cấp dưới.
          zh: 好上司要懂得倾听下级的意见。
          en: A good boss has to listen to junior staff.
  relations:
    collocation: [bên dưới]
    antonym: [trên]
    related: [xuống]
- headword: trước
  frequency_level: 1
  senses:
    - sense_key: in_front_of
      pos: preposition
      definitions:
        vi: Ở phía mà mặt người hoặc mặt chính của vật hướng tới.
        zh: 在人或物的正面所对的一边。
        en: On the side that a person or thing faces.
      equivalents: {zh: [前, 前面], en: [in front of]}
      examples:
        - vi: Xin đừng đỗ xe trước cổng.
          zh: 请不要把车停在大门前。
          en: Please don't park in front of the gate.
        - vi: Người ngồi trước tôi cao quá, che hết sân khấu.
          zh: 坐在我前面的人太高，把舞台全挡住了。
          en: The person in front of me is so tall that I can't see the stage.
    - sense_key: before
      pos: preposition
      definitions:
        vi: Vào lúc sớm hơn một thời điểm hoặc một sự việc.
        zh: 在某个时间或某件事还没到的时候。
        en: At an earlier time than a given moment or event.
      equivalents: {zh: [以前, 之前], en: [before]}
      examples:
        - vi: Ký túc xá bắt sinh viên về trước mười một giờ.
          zh: 宿舍要求学生十一点以前回来。
          en: The dorm requires students to be back before eleven.
    - sense_key: beforehand
      pos: adverb
      definitions:
        vi: Sớm hơn người khác hoặc sớm hơn lúc cần đến.
        zh: 比别人早，或比需要的时候早。
        en: Ahead of other people, or ahead of the time it is needed.
      equivalents: {zh: [先, 提前], en: [first, in advance]}
      examples:
        - vi: Bác có ít đồ, bác cứ thanh toán trước đi ạ.
          zh: 您东西少，您先结账吧。
          en: You only have a few things, so please go first.
    - sense_key: previous
      pos: adjective
      definitions:
        vi: Đứng sau từ chỉ thời gian hoặc lượt để nói về cái đã qua.
        zh: 用在表示时间或次数的词后面，指已经过去的。
        en: Follows a word for a time or occasion to mean an earlier one.
      equivalents: {zh: [上, 前], en: [last, previous, ago]}
      examples:
        - vi: Anh cắt giống lần trước cho em nhé.
          zh: 就照上次那样给我剪吧。
          en: Cut it the same as last time, please.
  relations:
    collocation: [phía trước, trước khi, trước đây]
    antonym: [sau]
- headword: sau
  frequency_level: 1
  senses:
    - sense_key: behind
      pos: preposition
      definitions:
        vi: Ở phía lưng của người hoặc phía ngược với mặt chính của vật.
        zh: 在人或物的背面那一边。
        en: On the side opposite the front of a person or thing.
      equivalents: {zh: [后, 后面], en: [behind]}
      examples:
        - vi: Sau nhà bà ngoại có một cái ao nhỏ.
          zh: 外婆家后面有个小池塘。
          en: There's a small pond behind Grandma's house.
        - vi: Thấy người lạ, bé nấp sau lưng mẹ.
          zh: 看见陌生人，孩子躲到了妈妈身后。
          en: Seeing a stranger, the child hid behind her mother.
    - sense_key: after
      pos: preposition
      definitions:
        vi: Vào lúc muộn hơn một thời điểm hoặc một sự việc.
        zh: 在某个时间或某件事过去的时候。
        en: At a later time than a given moment or event.
      equivalents: {zh: [以后, 之后], en: [after]}
      examples:
        - vi: Sau cơn mưa, không khí dễ chịu hẳn.
          zh: 下过雨以后，空气清爽多了。
          en: The air feels much fresher after the rain.
    - sense_key: later
      pos: adverb
      definitions:
        vi: Vào một lúc khác muộn hơn, không phải bây giờ.
        zh: 不是现在，而是晚些时候。
        en: Not now but at some time to come.
      equivalents: {zh: [以后, 回头], en: [later]}
      examples:
        - vi: Chuyện dài lắm, tớ sẽ kể sau.
          zh: 说来话长，我回头再告诉你。
          en: It's a long story. I'll tell you later.
    - sense_key: next
      pos: adjective
      definitions:
        vi: Tiếp theo cái hiện tại trong thời gian hoặc thứ tự.
        zh: 在时间或次序上紧接着当前的。
        en: Following the present one in time or order.
      equivalents: {zh: [下], en: [next, following]}
      examples:
        - vi: Chuyến này hết chỗ rồi, anh đi chuyến sau nhé.
          zh: 这班没座位了，您坐下一班吧。
          en: This one is full, so please take the next one.
  relations:
    collocation: [phía sau, sau này, sau khi]
    antonym: [trước]
- headword: trong
  frequency_level: 1
  senses:
    - sense_key: inside
      pos: preposition
      definitions:
        vi: Ở phần không gian được một vật bao quanh.
        zh: 表示处在某物所包围的空间内。
        en: Within the space that something encloses.
      equivalents: {zh: [里, 里面], en: [in, inside]}
      examples:
        - vi: Cục tẩy của con ở trong ngăn kéo ấy.
          zh: 你的橡皮在抽屉里呢。
          en: Your eraser is in the drawer.
        - vi: Anh cứ ngồi trong xe đợi, em ra ngay.
          zh: 你坐在车里等着，我马上出来。
          en: Just wait in the car. I'll be right out.
    - sense_key: during
      pos: preposition
      definitions:
        vi: Nêu khoảng thời gian mà một việc diễn ra hoặc phải xong.
        zh: 引出事情发生或必须完成的时间范围。
        en: Introduces the period in which something happens or must be done.
      equivalents: {zh: [之内, 期间], en: [during, within]}
      examples:
        - vi: Chị được đổi hàng trong bảy ngày.
          zh: 您可以在七天之内换货。
          en: You can exchange it within seven days.
    - sense_key: among
      pos: preposition
      definitions:
        vi: Nêu nhóm mà một người hoặc một vật thuộc vào.
        zh: 引出人或事物所属的群体。
        en: Introduces the group that a person or thing belongs to.
      equivalents: {zh: [当中, 之中], en: [among, of]}
      examples:
        - vi: Trong ba màu này, em thích màu nào?
          zh: 这三种颜色当中，你喜欢哪一种？
          en: Which of these three colors do you like?
    - sense_key: clear
      pos: adjective
      definitions:
        vi: Không vẩn đục, có thể nhìn xuyên qua.
        zh: 不浑浊，能看透。
        en: Not cloudy, so that you can see through it.
      equivalents: {zh: [清, 清澈], en: [clear]}
      examples:
        - vi: Muốn nước dùng trong thì phải hớt bọt.
          zh: 想让汤清，就得撇去浮沫。
          en: Skim off the foam if you want a clear broth.
  relations:
    collocation: [bên trong, trong khi]
    antonym: [ngoài]
    related: [vào]
- headword: ngoài
  frequency_level: 1
  senses:
    - sense_key: outside
      pos: preposition
      definitions:
        vi: Ở chỗ không bị bao quanh hoặc không thuộc một phạm vi nào đó.
        zh: 表示不在某个空间或范围之内。
        en: In the open, or beyond the limits of a place.
      equivalents: {zh: [外, 外面], en: [outside, out]}
      examples:
        - vi: Sao cháu đứng ngoài cửa thế, vào đi!
          zh: 你怎么站在门外？快进来！
          en: Why are you standing outside the door? Come in!
        - vi: Quần áo còn phơi ngoài sân đấy.
          zh: 衣服还晾在外面的院子里呢。
          en: The laundry is still out in the yard.
    - sense_key: besides
      pos: preposition
      definitions:
        vi: Nêu cái được tách riêng ra, không tính vào.
        zh: 引出不计算在内的对象。
        en: Introduces something that is set apart and not counted.
      equivalents: {zh: [除了], en: [besides, except]}
      examples:
        - vi: Ngoài tiếng Anh, bạn còn biết thứ tiếng nào?
          zh: 除了英语，你还会什么语言？
          en: What languages do you know besides English?
    - sense_key: beyond
      pos: preposition
      definitions:
        vi: Vượt quá một con số hoặc một mức đã định.
        zh: 超出某个数目或预定的程度。
        en: Past a certain number or expected level.
      equivalents: {zh: [开外, 超出], en: [over, beyond]}
      examples:
        - vi: Thầy tôi đã ngoài bảy mươi mà vẫn lên lớp.
          zh: 我的老师七十开外了，还在讲课。
          en: My teacher is over seventy and still gives classes.
  relations:
    collocation: [ngoài ra, ra ngoài, nước ngoài]
    antonym: [trong]
- headword: giữa
  frequency_level: 2
  senses:
    - sense_key: middle
      pos: preposition
      definitions:
        vi: Ở điểm cách đều các phía, hoặc cách đều lúc đầu và lúc cuối.
        zh: 处在跟四周或首尾距离相等的位置。
        en: At the point equally far from the edges, or from the start and the end.
      equivalents: {zh: [中间, 当中], en: [in the middle of]}
      examples:
        - vi: Tháp Rùa nằm giữa hồ Hoàn Kiếm.
          zh: 龟塔位于还剑湖中间。
          en: Turtle Tower stands in the middle of Hoan Kiem Lake.
    - sense_key: between
      pos: preposition
      definitions:
        vi: Nêu hai bên có vị trí hoặc quan hệ với nhau.
        zh: 引出在位置上或关系上相关的两方。
        en: Introduces two sides that are linked in position or relationship.
      equivalents: {zh: [之间], en: [between]}
      examples:
        - vi: Giữa hai chị em không có bí mật nào.
          zh: 姐妹俩之间没有任何秘密。
          en: There are no secrets between the two sisters.
  relations:
    collocation: [chính giữa]
    related: [trung tâm, trong]
- headword: bên
  frequency_level: 2
  senses:
    - sense_key: side
      pos: noun
      definitions:
        vi: Một trong hai nửa hoặc hai phía đối nhau.
        zh: 相对的两半或两侧中的一个。
        en: One of two halves or areas that lie opposite each other.
      equivalents: {zh: [边, 侧], en: [side]}
      examples:
        - vi: Hai bên đường trồng toàn cây phượng.
          zh: 路的两边种的全是凤凰木。
          en: Both sides of the road are lined with flame trees.
    - sense_key: party
      pos: noun
      definitions:
        vi: Một người hoặc một nhóm trong quan hệ với người hay nhóm khác.
        zh: 跟另一个人或群体相对的人或群体。
        en: One person or group in its dealings with another.
      equivalents: {zh: [方], en: [party, side]}
      examples:
        - vi: Phí vận chuyển do bên bán chịu.
          zh: 运费由卖方承担。
          en: The seller pays for shipping.
    - sense_key: beside
      pos: preposition
      definitions:
        vi: Ở sát gần một người hoặc một vật.
        zh: 在紧挨着某人或某物的地方。
        en: Close to a person or thing.
      equivalents: {zh: [旁, 身边], en: [beside, by]}
      examples:
        - vi: Cảm ơn em đã ở bên anh lúc khó khăn.
          zh: 谢谢你在我困难的时候陪在我身边。
          en: Thank you for standing by me when times were hard.
    - sense_key: over_in
      pos: preposition
      definitions:
        vi: Đứng trước tên một nước hoặc một nơi khác với nơi mình đang ở.
        zh: 用在别的国家或别处的名称前。
        en: Placed before the name of a country or place other than where you are.
      equivalents: {zh: [那边], en: [over in]}
      examples:
        - vi: Bên Nhật mùa này có hoa anh đào chưa anh?
          zh: 日本那边这个时候樱花开了吗？
          en: Are the cherry blossoms out yet over in Japan?
  relations:
    collocation: [bên trong, bên dưới, bên kia, bên cạnh]
    synonym: [phía]
- headword: bên cạnh
  frequency_level: 2
  senses:
    - sense_key: next_to
      pos: preposition
      definitions:
        vi: Ở sát ngay phía trái hoặc phía phải.
        zh: 紧挨在左侧或右侧。
        en: Immediately to the left or right.
      equivalents: {zh: [旁边], en: [next to, beside]}
      examples:
        - vi: Ghế bên cạnh chị có ai ngồi chưa ạ?
          zh: 请问您旁边的座位有人吗？
          en: Is anyone sitting next to you?
    - sense_key: in_addition_to
      pos: preposition
      definitions:
        vi: Nêu một điều đã có để nói thêm điều khác cùng tồn tại.
        zh: 提出已有的一项，再补充同时存在的另一项。
        en: Names one thing in order to add another that exists alongside it.
      equivalents: {zh: [除了], en: [besides, in addition to]}
      examples:
        - vi: Bên cạnh việc dạy học, thầy còn dịch sách.
          zh: 除了教书，老师还翻译图书。
          en: In addition to teaching, he translates books.
  relations:
    synonym: [bên]
    related: [gần, đối diện]
- headword: bên trái
  frequency_level: 2
  senses:
    - sense_key: left_side
      pos: noun
      definitions:
        vi: Phía của cơ thể có quả tim, hoặc hướng về phía đó.
        zh: 身体上心脏所在的那一侧，或那个方向。
        en: The side of the body where the heart is, or that direction.
      equivalents: {zh: [左边], en: [left, left side]}
      examples:
        - vi: Vòi bên trái là nước nóng đấy.
          zh: 左边的水龙头是热水。
          en: The tap on the left is the hot water.
  relations:
    collocation: [phía bên trái]
    antonym: [bên phải]
    related: [trái]
- headword: bên phải
  frequency_level: 2
  senses:
    - sense_key: right_side
      pos: noun
      definitions:
        vi: Phía của bàn tay mà đa số người dùng để viết.
        zh: 多数人写字用的那只手所在的一侧。
        en: The side of the hand that most people write with.
      equivalents: {zh: [右边], en: [right, right side]}
      examples:
        - vi: Tai nghe của tôi bị hỏng bên phải rồi.
          zh: 我的耳机右边坏了。
          en: The right side of my headphones has stopped working.
  relations:
    collocation: [đi bên phải]
    antonym: [bên trái]
    related: [phải]
- headword: đối diện
  frequency_level: 2
  senses:
    - sense_key: opposite
      pos: preposition
      definitions:
        vi: Ở phía bên kia và quay mặt về phía này.
        zh: 在正对着的另一边。
        en: On the other side and facing this way.
      equivalents: {zh: [对面], en: [opposite, across from]}
      examples:
        - vi: Tiệm giặt nằm đối diện khách sạn.
          zh: 洗衣店在酒店对面。
          en: The laundry is across from the hotel.
    - sense_key: confront
      pos: verb
      definitions:
        vi: Trực tiếp đón nhận một điều khó khăn, không né tránh.
        zh: 直接去应对困难的事，不逃避。
        en: To deal directly with something hard instead of avoiding it.
      equivalents: {zh: [面对], en: [face, confront]}
      examples:
        - vi: Anh ấy vẫn chưa dám đối diện với sự thật.
          zh: 他还是不敢面对事实。
          en: He still doesn't dare to face the truth.
  relations:
    related: [trước, bên cạnh, bên kia]
- headword: xung quanh
  frequency_level: 2
  senses:
    - sense_key: around
      pos: preposition
      definitions:
        vi: Ở khắp các phía gần một người, một vật hoặc một nơi.
        zh: 在某人、某物或某地的四面。
        en: On all sides of a person, thing or place.
      equivalents: {zh: [周围, 四周], en: [around, surrounding]}
      examples:
        - vi: Bọn trẻ ngồi xung quanh đống lửa nướng khoai.
          zh: 孩子们坐在火堆周围烤红薯。
          en: The children sat around the fire roasting sweet potatoes.
  relations:
    related: [gần, giữa, khu vực]
- headword: thẳng
  frequency_level: 2
  senses:
    - sense_key: straight
      pos: adjective
      definitions:
        vi: Theo một hướng duy nhất, không cong và không lệch.
        zh: 朝着一个方向，不弯也不歪。
        en: Running in one direction without bending or leaning.
      equivalents: {zh: [直], en: [straight]}
      examples:
        - vi: Con dùng thước mà kẻ cho thẳng.
          zh: 用尺子把线画直。
          en: Use a ruler to get the line straight.
    - sense_key: directly
      pos: adverb
      definitions:
        vi: Một mạch đến nơi, không dừng hay ghé chỗ khác.
        zh: 中途不停留，也不绕到别处。
        en: Without stopping or going anywhere else on the way.
      equivalents: {zh: [直接], en: [directly, straight]}
      examples:
        - vi: Có chuyến nào bay thẳng đến Thượng Hải không?
          zh: 有直接飞上海的航班吗？
          en: Are there any flights that go directly to Shanghai?
    - sense_key: frank
      pos: adjective
      definitions:
        vi: Nghĩ sao nói vậy, không vòng vo.
        zh: 怎么想就怎么说，不绕弯子。
        en: Saying what you think without softening it.
      equivalents: {zh: [直率], en: [frank, blunt]}
      examples:
        - vi: Tính chị ấy thẳng, em đừng để bụng.
          zh: 她性子直，你别往心里去。
          en: She's just blunt, so don't take it to heart.
  relations:
    collocation: [đi thẳng]
    related: [rẽ, hướng]
- headword: phía
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        vi: Khoảng không gian nằm theo một hướng nhất định.
        zh: 位于某个方向上的空间。
        en: The area that lies in a particular direction.
      equivalents: {zh: [方向, 边], en: [direction, side]}
      examples:
        - vi: Mây đen đang kéo về phía chúng ta.
          zh: 乌云正朝我们这边压过来。
          en: Dark clouds are moving in our direction.
    - sense_key: party
      pos: noun
      definitions:
        vi: Một bên trong cuộc tranh luận hoặc trong một mối quan hệ.
        zh: 争论或关系中的一方。
        en: One of the groups in a dispute or relationship.
      equivalents: {zh: [方, 方面], en: [side]}
      examples:
        - vi: Lần nào hai anh em cãi nhau, mẹ cũng đứng về phía em tôi.
          zh: 我们兄弟俩每次吵架，妈妈都站在弟弟那一边。
          en: Whenever my little brother and I argue, Mom takes his side.
  relations:
    collocation: [phía trước, phía sau, phía đông]
    synonym: [bên, hướng]
- headword: đông
  frequency_level: 2
  senses:
    - sense_key: crowded
      pos: adjective
      definitions:
        vi: Có nhiều người tập trung ở một chỗ.
        zh: 有很多人聚集在一个地方。
        en: Having many people together in one place.
      equivalents: {zh: [人多, 拥挤], en: [crowded, numerous]}
      examples:
        - vi: Thang máy đông quá, mình đợi lượt sau đi.
          zh: 电梯里人太多了，我们等下一趟吧。
          en: The elevator is too crowded. Let's wait for the next one.
    - sense_key: east
      pos: noun
      definitions:
        vi: Hướng mặt trời mọc.
        zh: 太阳升起的方向。
        en: The direction in which the sun rises.
      equivalents: {zh: [东], en: [east]}
      examples:
        - vi: Con sông này chảy từ tây sang đông.
          zh: 这条河由西向东流。
          en: This river flows from west to east.
    - sense_key: winter
      pos: noun
      definitions:
        vi: Mùa lạnh nhất trong năm.
        zh: 一年中最冷的季节。
        en: The coldest season of the year.
      equivalents: {zh: [冬, 冬天], en: [winter]}
      examples:
        - vi: Mới đầu đông mà hàng ngô nướng đã đầy phố.
          zh: 才刚入冬，街上就到处是烤玉米摊了。
          en: It's only early winter, and the streets are already full of grilled corn stalls.
    - sense_key: solidify
      pos: verb
      definitions:
        vi: Chuyển từ thể lỏng sang thể đặc hoặc rắn.
        zh: 由液体变成固体。
        en: To turn from a liquid into a solid.
      equivalents: {zh: [凝固, 冻结], en: [freeze, set]}
      examples:
        - vi: Thạch chưa đông đâu, con đừng lấy ra vội.
          zh: 果冻还没凝固，先别拿出来。
          en: The jelly hasn't set, so don't take it out yet.
  relations:
    collocation: [đông người, phía đông, mùa đông]
    antonym: [vắng, tây]
- headword: tây
  frequency_level: 2
  senses:
    - sense_key: west
      pos: noun
      definitions:
        vi: Hướng mặt trời lặn.
        zh: 太阳落下的方向。
        en: The direction in which the sun sets.
      equivalents: {zh: [西], en: [west]}
      examples:
        - vi: Nhà quay về hướng tây nên buổi chiều rất nóng.
          zh: 房子朝西，所以下午很热。
          en: The house faces west, so it gets very hot in the afternoon.
    - sense_key: western
      pos: adjective
      definitions:
        vi: Thuộc về hoặc theo kiểu của châu Âu và Bắc Mỹ.
        zh: 属于欧美的，或欧美式样的。
        en: From Europe and North America, or in their style.
      equivalents: {zh: [西式, 西方], en: [Western]}
      examples:
        - vi: Ông tôi không quen ăn đồ tây.
          zh: 我爷爷吃不惯西餐。
          en: My grandfather isn't used to Western food.
  relations:
    collocation: [miền Tây]
    antonym: [đông]
    related: [bắc, nam]
- headword: bắc
  frequency_level: 2
  senses:
    - sense_key: north
      pos: noun
      definitions:
        vi: Hướng ở bên tay trái khi ta nhìn về phía mặt trời mọc.
        zh: 面朝日出时左手所在的方向。
        en: The direction on your left as you face the rising sun.
      equivalents: {zh: [北], en: [north]}
      examples:
        - vi: Càng đi lên phía bắc, núi càng cao.
          zh: 越往北走，山越高。
          en: The farther north you go, the higher the mountains get.
    - sense_key: lay_across
      pos: verb
      definitions:
        vi: Đặt cầu hoặc thang nối hai chỗ để đi qua hay trèo lên.
        zh: 把桥或梯子搭在两处之间，供人通过或攀爬。
        en: To set a bridge or ladder between two points for crossing or climbing.
      equivalents: {zh: [架, 搭], en: [put up, lay across]}
      examples:
        - vi: Dân làng bắc một cây cầu tre qua suối.
          zh: 村民在小溪上架了一座竹桥。
          en: The villagers put up a bamboo bridge across the stream.
  relations:
    collocation: [miền Bắc]
    antonym: [nam]
    related: [đông, tây]
- headword: miền
  frequency_level: 2
  senses:
    - sense_key: region
      pos: noun
      definitions:
        vi: Vùng đất rộng có chung đặc điểm về vị trí hoặc địa hình.
        zh: 位置或地形上有共同特点的大片区域。
        en: A large area of land that shares a location or landscape.
      equivalents: {zh: [地区, 区域], en: [region]}
      examples:
        - vi: Cùng một loại quả mà mỗi miền gọi một tên.
          zh: 同一种水果，每个地区的叫法都不一样。
          en: The same fruit has a different name in each region.
  relations:
    collocation: [miền Bắc, miền Trung, miền Nam, miền Tây]
    synonym: [khu vực]
- headword: nơi
  frequency_level: 2
  senses:
    - sense_key: place
      pos: noun
      definitions:
        vi: Vị trí hoặc vùng mà ở đó có người, có vật hay có việc xảy ra.
        zh: 人或物所在的、或事情发生的处所。
        en: A location where someone or something is, or where something happens.
      equivalents: {zh: [地方], en: [place, where]}
      examples:
        - vi: Đây là nơi bố mẹ tôi gặp nhau lần đầu.
          zh: 这里是我父母初次见面的地方。
          en: This is the place where my parents first met.
  relations:
    collocation: [khắp nơi, đến nơi]
    synonym: [chỗ]
- headword: chỗ
  frequency_level: 1
  senses:
    - sense_key: spot
      pos: noun
      definitions:
        vi: Vị trí cụ thể của một người hoặc một vật.
        zh: 人或物所在的具体位置。
        en: The particular location of a person or thing.
      equivalents: {zh: [地方, 位置], en: [place, spot]}
      examples:
        - vi: Anh đang đứng chỗ nào, em không thấy?
          zh: 你站在什么地方？我没看见你。
          en: Where are you standing? I can't see you.
        - vi: Dùng kéo xong thì cất vào chỗ cũ nhé.
          zh: 剪刀用完放回原来的地方。
          en: Put the scissors back in their place when you're done.
    - sense_key: room
      pos: noun
      definitions:
        vi: Khoảng trống đủ để ngồi, đứng hoặc đặt đồ.
        zh: 可以坐、站或放东西的空间。
        en: Empty space for sitting, standing or putting things.
      equivalents: {zh: [位子, 空间], en: [seat, room, space]}
      examples:
        - vi: Va li của em còn chỗ cho đôi giày này không?
          zh: 你的箱子还有空间放这双鞋吗？
          en: Is there room in your suitcase for these shoes?
    - sense_key: point
      pos: noun
      definitions:
        vi: Một phần hoặc một điểm trong bài, câu chuyện hay vấn đề.
        zh: 文章、故事或问题中的某一部分。
        en: A particular part of a text, story or problem.
      equivalents: {zh: [地方, 之处], en: [part, point]}
      examples:
        - vi: Phim đang đến chỗ hay thì mất điện.
          zh: 电影正演到精彩的地方就停电了。
          en: The power went out just as the movie got to the good part.
  relations:
    collocation: [chỗ ngồi, chỗ ở, nhường chỗ]
    synonym: [nơi]
- headword: địa chỉ
  frequency_level: 2
  senses:
    - sense_key: address
      pos: noun
      definitions:
        vi: Thông tin cho biết nơi tìm đến hoặc gửi thư cho một người.
        zh: 说明到哪里找某人或把信寄到哪里的信息。
        en: The details that tell you where to find someone or send them mail.
      equivalents: {zh: [地址], en: [address]}
      examples:
        - vi: Gói hàng bị trả lại vì ghi sai địa chỉ.
          zh: 包裹因为地址写错被退了回来。
          en: The package came back because the address was wrong.
  relations:
    collocation: [địa chỉ nhà]
    related: [phố, quận, thư]
- headword: thế giới
  frequency_level: 2
  senses:
    - sense_key: world
      pos: noun
      definitions:
        vi: Trái đất cùng tất cả các nước và con người trên đó.
        zh: 地球以及上面所有的国家和人。
        en: The earth with all its countries and people.
      equivalents: {zh: [世界], en: [world]}
      examples:
        - vi: Ước mơ của tôi là đi vòng quanh thế giới.
          zh: 我的梦想是环游世界。
          en: My dream is to travel around the world.
    - sense_key: realm
      pos: noun
      definitions:
        vi: Toàn bộ những gì thuộc về một lĩnh vực hoặc một nhóm riêng.
        zh: 属于某个领域或某个群体的一切。
        en: Everything that belongs to one field or group.
      equivalents: {zh: [世界, 领域], en: [world, realm]}
      examples:
        - vi: Cuốn sách đưa trẻ vào thế giới của côn trùng.
          zh: 这本书带孩子走进昆虫的世界。
          en: The book takes children into the world of insects.
  relations:
    collocation: [trên thế giới]
    related: [đất nước, nước ngoài]
- headword: đất nước
  frequency_level: 2
  senses:
    - sense_key: country
      pos: noun
      definitions:
        vi: Lãnh thổ của một dân tộc, thường được nói đến với tình cảm gắn bó.
        zh: 一个民族生活的国土，说时常带有感情色彩。
        en: The land of a nation, often spoken of with affection.
      equivalents: {zh: [国家, 祖国], en: [country, nation]}
      examples:
        - vi: Đi tàu Bắc Nam là dịp ngắm đất nước qua ô cửa sổ.
          zh: 坐南北线火车，可以透过车窗看看这个国家。
          en: The north-south train is a chance to see the country through the window.
  relations:
    collocation: [xây dựng đất nước]
    synonym: [nước]
    related: [thủ đô, quê]
- headword: nước ngoài
  frequency_level: 2
  senses:
    - sense_key: foreign_country
      pos: noun
      definitions:
        vi: Nước khác, không phải nước của mình.
        zh: 本国以外的国家。
        en: Any country other than your own.
      equivalents: {zh: [外国, 国外], en: [foreign country, abroad]}
      examples:
        - vi: Thẻ này có dùng được ở nước ngoài không?
          zh: 这张卡在国外能用吗？
          en: Can I use this card abroad?
  relations:
    collocation: [người nước ngoài, công ty nước ngoài]
    related: [hộ chiếu, đất nước]
- headword: Việt Nam
  frequency_level: 1
  senses:
    - sense_key: vietnam
      pos: proper_noun
      definitions:
        vi: Nước ở Đông Nam Á, có thủ đô là Hà Nội.
        zh: 东南亚国家，首都是河内。
        en: A country in Southeast Asia whose capital is Hanoi.
      equivalents: {zh: [越南], en: [Vietnam]}
      examples:
        - vi: Chào mừng các bạn đến với Việt Nam!
          zh: 欢迎大家来到越南！
          en: Welcome to Vietnam!
        - vi: Bờ biển Việt Nam dài hơn ba nghìn cây số.
          zh: 越南的海岸线有三千多公里长。
          en: Vietnam's coastline is more than three thousand kilometers long.
  relations:
    collocation: [người Việt Nam]
    related: [Hà Nội, Sài Gòn, tiếng Việt]
- headword: Trung Quốc
  frequency_level: 2
  senses:
    - sense_key: china
      pos: proper_noun
      definitions:
        vi: Nước lớn ở Đông Á, nằm phía bắc Việt Nam, có thủ đô là Bắc Kinh.
        zh: 东亚大国，位于越南以北，首都是北京。
        en: A large country in East Asia, north of Vietnam, whose capital is Beijing.
      equivalents: {zh: [中国], en: [China]}
      examples:
        - vi: Từ Lào Cai, qua một cây cầu là sang Trung Quốc.
          zh: 从老街过一座桥就到中国了。
          en: From Lao Cai, you cross one bridge and you're in China.
  relations:
    related: [tiếng Trung, châu Á]
- headword: Mỹ
  frequency_level: 2
  senses:
    - sense_key: united_states
      pos: proper_noun
      definitions:
        vi: Nước lớn ở Bắc Mỹ, gồm năm mươi bang, còn gọi là Hoa Kỳ.
        zh: 由五十个州组成的北美洲国家。
        en: A large North American country made up of fifty states.
      equivalents: {zh: [美国], en: [United States, America]}
      examples:
        - vi: Giờ này bên Mỹ đang là nửa đêm, đừng gọi cho dì.
          zh: 这会儿美国正是半夜，别给姨妈打电话。
          en: It's the middle of the night in America, so don't call your aunt.
  relations:
    related: [tiếng Anh, nước ngoài]
- headword: châu Á
  frequency_level: 2
  senses:
    - sense_key: asia
      pos: proper_noun
      definitions:
        vi: Châu lục rộng và đông dân nhất, có Việt Nam, Trung Quốc và Ấn Độ.
        zh: 面积最大、人口最多的大洲，越南、中国和印度都在其中。
        en: The largest and most populous continent, which includes Vietnam, China and India.
      equivalents: {zh: [亚洲], en: [Asia]}
      examples:
        - vi: Gạo là lương thực chính ở nhiều nước châu Á.
          zh: 大米是亚洲许多国家的主食。
          en: Rice is the staple food in many countries of Asia.
  relations:
    related: [châu Âu, Việt Nam, Trung Quốc]
- headword: châu Âu
  frequency_level: 2
  senses:
    - sense_key: europe
      pos: proper_noun
      definitions:
        vi: Châu lục ở phía tây châu Á, có Pháp, Đức và Ý.
        zh: 位于亚洲以西的大洲，包括法国、德国和意大利等国。
        en: The continent west of Asia that includes France, Germany and Italy.
      equivalents: {zh: [欧洲], en: [Europe]}
      examples:
        - vi: Hai vợ chồng định đi châu Âu hưởng tuần trăng mật.
          zh: 小两口打算去欧洲度蜜月。
          en: The couple plan to spend their honeymoon in Europe.
  relations:
    related: [châu Á, tây]
- headword: Hà Nội
  frequency_level: 2
  senses:
    - sense_key: hanoi
      pos: proper_noun
      definitions:
        vi: Thủ đô của Việt Nam, nằm bên sông Hồng ở miền Bắc.
        zh: 越南的首都，位于北方的红河岸边。
        en: The capital of Vietnam, on the Red River in the North.
      equivalents: {zh: [河内], en: [Hanoi]}
      examples:
        - vi: Tôi không ngờ mùa đông Hà Nội lại rét đến thế.
          zh: 我没想到河内的冬天这么冷。
          en: I never expected winter in Hanoi to be so cold.
  relations:
    related: [thủ đô, Việt Nam, Sài Gòn]
- headword: Sài Gòn
  frequency_level: 2
  senses:
    - sense_key: saigon
      pos: proper_noun
      definitions:
        vi: Tên cũ và tên thường gọi của Thành phố Hồ Chí Minh, đô thị lớn nhất Việt Nam.
        zh: 越南最大城市胡志明市的旧称和俗称。
        en: The former and everyday name of Ho Chi Minh City, Vietnam's largest city.
      equivalents: {zh: [西贡, 胡志明市], en: [Saigon, Ho Chi Minh City]}
      examples:
        - vi: Ở Sài Gòn, hai giờ sáng vẫn tìm được chỗ ăn.
          zh: 在西贡，凌晨两点也能找到吃东西的地方。
          en: In Saigon you can still find somewhere to eat at two in the morning.
  relations:
    related: [Hà Nội, thành phố, miền Nam]
- headword: thành phố
  frequency_level: 1
  senses:
    - sense_key: city
      pos: noun
      definitions:
        vi: Nơi đông dân, có nhiều nhà cửa, đường sá và hoạt động buôn bán.
        zh: 人口密集、房屋道路众多、工商业发达的地方。
        en: A large, densely populated place with many buildings, streets and businesses.
      equivalents: {zh: [城市, 市], en: [city]}
      examples:
        - vi: Từ sân thượng có thể ngắm cả thành phố.
          zh: 从楼顶可以看到整座城市。
          en: You can see the whole city from the roof.
        - vi: Theo bạn, thành phố nào đáng sống nhất?
          zh: 你觉得哪个城市最适合居住？
          en: Which city do you think is the best to live in?
  relations:
    collocation: [trung tâm thành phố, thành phố lớn, thành phố biển]
    antonym: [nông thôn]
    related: [tỉnh, thủ đô]
- headword: thủ đô
  frequency_level: 2
  senses:
    - sense_key: capital
      pos: noun
      definitions:
        vi: Thành phố nơi đặt chính phủ của một nước.
        zh: 一个国家中央政府所在的城市。
        en: The city where a country's government is based.
      equivalents: {zh: [首都], en: [capital]}
      examples:
        - vi: Nhiều người tưởng Sydney là thủ đô của Úc.
          zh: 很多人以为悉尼是澳大利亚的首都。
          en: Many people wrongly think Sydney is the capital of Australia.
  relations:
    collocation: [thủ đô Hà Nội]
    related: [thành phố, đất nước]
- headword: tỉnh
  frequency_level: 2
  senses:
    - sense_key: province
      pos: noun
      definitions:
        vi: Đơn vị hành chính lớn, ngay dưới cấp quốc gia.
        zh: 国家之下最大一级的行政区域。
        en: A large administrative area directly below the national level.
      equivalents: {zh: [省], en: [province]}
      examples:
        - vi: Nhìn biển số là biết xe này từ tỉnh nào đến.
          zh: 一看车牌就知道这辆车是哪个省来的。
          en: You can tell from the license plate which province this car is from.
    - sense_key: wake
      pos: verb
      definitions:
        vi: Biết lại mọi thứ quanh mình sau khi ngủ, ngất hoặc say.
        zh: 睡眠、昏迷或醉酒之后恢复知觉。
        en: To become aware again after sleeping, fainting or being drunk.
      equivalents: {zh: [醒, 苏醒], en: [wake up, come to]}
      examples:
        - vi: Bệnh nhân đã tỉnh và đang đòi gặp người nhà.
          zh: 病人已经醒了，说要见家人。
          en: The patient has come to and is asking for his family.
    - sense_key: alert
      pos: adjective
      definitions:
        vi: Có đầu óc sáng suốt, không buồn ngủ hay say.
        zh: 头脑清楚，不困也没醉。
        en: Clear in the head, neither sleepy nor drunk.
      equivalents: {zh: [清醒], en: [alert, sober]}
      examples:
        - vi: Ra rửa mặt bằng nước lạnh cho tỉnh đi.
          zh: 去用冷水洗把脸，清醒一下。
          en: Go splash cold water on your face so you're more alert.
  relations:
    collocation: [tỉnh thành]
    related: [thành phố, miền, thức]
- headword: quận
  frequency_level: 2
  senses:
    - sense_key: urban_district
      pos: noun
      definitions:
        vi: Khu vực hành chính trong một thành phố lớn; Việt Nam bỏ cấp này năm 2025 nhưng tên cũ vẫn quen dùng.
        zh: 大城市里的行政区域；越南在2025年取消了这一级，但旧名仍然常用。
        en: An administrative part of a large city; Vietnam abolished this level in 2025, but the names are still used.
      equivalents: {zh: [区, 郡], en: [district]}
      examples:
        - vi: Tôi lớn lên ở quận Năm, nơi có nhiều người Hoa sinh sống.
          zh: 我在第五郡长大，那里住着很多华人。
          en: I grew up in District Five, where many ethnic Chinese live.
  relations:
    collocation: [quận nội thành]
    related: [thành phố, địa chỉ]
- headword: làng
  frequency_level: 2
  senses:
    - sense_key: village
      pos: noun
      classifier: ngôi
      definitions:
        vi: Cụm nhà ở nông thôn, nơi nhiều gia đình sống gắn bó lâu đời.
        zh: 农村里许多人家世代聚居的地方。
        en: A group of homes in the countryside where families have long lived together.
      equivalents: {zh: [村, 村庄], en: [village]}
      examples:
        - vi: Nhà nào có đám cưới là cả làng đến giúp.
          zh: 谁家办喜事，全村都来帮忙。
          en: When a family has a wedding, the whole village comes to help.
  relations:
    collocation: [làng nghề]
    related: [nông thôn, quê]
- headword: nông thôn
  frequency_level: 2
  senses:
    - sense_key: countryside
      pos: noun
      definitions:
        vi: Vùng ngoài thành thị, nơi người dân chủ yếu làm nghề nông.
        zh: 城市以外、居民主要从事农业的地区。
        en: The areas outside towns where people mostly farm.
      equivalents: {zh: [农村], en: [countryside, rural area]}
      examples:
        - vi: Chi phí sinh hoạt ở nông thôn thấp hơn nhiều.
          zh: 农村的生活成本低得多。
          en: The cost of living is much lower in the countryside.
  relations:
    collocation: [vùng nông thôn]
    antonym: [thành phố]
    related: [làng, nông dân]
- headword: công viên
  frequency_level: 2
  senses:
    - sense_key: park
      pos: noun
      definitions:
        vi: Khu đất công cộng có nhiều cây xanh để mọi người dạo chơi.
        zh: 种有花草树木、供大家散步游玩的公共场所。
        en: A public green space where people walk and relax.
      equivalents: {zh: [公园], en: [park]}
      examples:
        - vi: Công viên này có cho dắt chó vào không?
          zh: 这个公园可以带狗进去吗？
          en: Are dogs allowed in this park?
  relations:
    collocation: [công viên nước]
    related: [vườn, đi dạo]
- headword: bưu điện
  frequency_level: 2
  senses:
    - sense_key: post_office
      pos: noun
      definitions:
        vi: Nơi nhận và chuyển thư từ, gói hàng.
        zh: 收寄信件和包裹的地方。
        en: A place that accepts and delivers letters and packages.
      equivalents: {zh: [邮局], en: [post office]}
      examples:
        - vi: Tôi ghé bưu điện mua mấy tấm bưu thiếp.
          zh: 我顺路去邮局买了几张明信片。
          en: I stopped at the post office for a few postcards.
  relations:
    collocation: [gửi qua bưu điện]
    related: [thư, gửi]
- headword: bảo tàng
  frequency_level: 2
  senses:
    - sense_key: museum
      pos: noun
      definitions:
        vi: Nơi giữ và trưng bày các hiện vật về lịch sử, nghệ thuật hoặc khoa học.
        zh: 收藏并展出历史、艺术或科学物品的场所。
        en: A place that keeps and displays objects of history, art or science.
      equivalents: {zh: [博物馆], en: [museum]}
      examples:
        - vi: Gia đình đã tặng chiếc trống đồng cho bảo tàng.
          zh: 这家人把铜鼓捐给了博物馆。
          en: The family donated the bronze drum to a museum.
  relations:
    collocation: [tham quan bảo tàng]
    related: [lịch sử, nghệ thuật]
- headword: chùa
  frequency_level: 2
  senses:
    - sense_key: pagoda
      pos: noun
      classifier: ngôi
      definitions:
        vi: Nơi thờ Phật, thường có các nhà sư ở.
        zh: 供奉佛像、通常有僧人居住的地方。
        en: A place of Buddhist worship where monks or nuns usually live.
      equivalents: {zh: [寺庙, 佛寺], en: [pagoda, temple]}
      examples:
        - vi: Sáng sớm, tiếng chuông chùa vang khắp thung lũng.
          zh: 清晨，寺庙的钟声传遍了山谷。
          en: At dawn the pagoda bell echoes through the valley.
    - sense_key: free_of_charge
      pos: adjective
      definitions:
        vi: Trong khẩu ngữ, được dùng của người khác mà không phải trả tiền.
        zh: 口语中指用别人的东西而不付钱。
        en: In slang, enjoyed at someone else's expense.
      equivalents: {zh: [白, 蹭], en: [free]}
      examples:
        - vi: Nó toàn dùng wifi chùa của nhà hàng xóm.
          zh: 他总是蹭邻居家的网。
          en: He's always using the neighbors' Wi-Fi for free.
  relations:
    collocation: [đi chùa]
    related: [nhà thờ, lễ hội]
- headword: nhà thờ
  frequency_level: 2
  senses:
    - sense_key: church
      pos: noun
      classifier: ngôi
      definitions:
        vi: Nơi người theo đạo Thiên Chúa đến cầu nguyện và dự lễ.
        zh: 基督徒祈祷和举行仪式的建筑。
        en: A building where Christians pray and hold services.
      equivalents: {zh: [教堂], en: [church]}
      examples:
        - vi: Đêm Giáng sinh, quanh nhà thờ chật kín người.
          zh: 圣诞夜，教堂周围挤满了人。
          en: On Christmas Eve the streets around the church are packed.
    - sense_key: ancestral_hall
      pos: noun
      definitions:
        vi: Ngôi nhà dành riêng để cúng tổ tiên của một dòng họ.
        zh: 一个家族专门用来祭祀祖先的房屋。
        en: A building where a clan honors its ancestors.
      equivalents: {zh: [祠堂], en: [ancestral hall]}
      examples:
        - vi: Con cháu góp tiền sửa lại nhà thờ họ.
          zh: 子孙们凑钱重修了家族的祠堂。
          en: The descendants chipped in to restore the family's ancestral hall.
  relations:
    collocation: [đi lễ nhà thờ]
    related: [chùa]
- headword: trung tâm
  frequency_level: 2
  senses:
    - sense_key: center
      pos: noun
      definitions:
        vi: Phần ở giữa hoặc phần quan trọng, nhộn nhịp nhất của một vùng.
        zh: 一个地区正中的或最重要、最热闹的部分。
        en: The middle of an area, or its busiest and most important part.
      equivalents: {zh: [中心], en: [center]}
      examples:
        - vi: Càng gần trung tâm, tiền thuê nhà càng đắt.
          zh: 离市中心越近，房租越贵。
          en: The closer you get to the center, the higher the rent.
    - sense_key: institution
      pos: noun
      definitions:
        vi: Cơ sở chuyên về một hoạt động hoặc một dịch vụ.
        zh: 专门从事某种活动或服务的机构。
        en: An organization devoted to one activity or service.
      equivalents: {zh: [中心], en: [center]}
      examples:
        - vi: Buổi tối chị ấy dạy ở một trung tâm ngoại ngữ.
          zh: 她晚上在一家外语培训中心教课。
          en: In the evenings she teaches at a language center.
  relations:
    collocation: [trung tâm thành phố, trung tâm thương mại]
    related: [giữa]
- headword: tòa nhà
  frequency_level: 2
  senses:
    - sense_key: building
      pos: noun
      definitions:
        vi: Ngôi nhà lớn, thường có nhiều tầng.
        zh: 通常有很多层的大型房屋。
        en: A large structure, usually with many floors.
      equivalents: {zh: [大楼, 建筑], en: [building]}
      examples:
        - vi: Muốn vào tòa nhà, khách phải đăng ký ở quầy bảo vệ.
          zh: 访客要进大楼，必须在保安处登记。
          en: Visitors must sign in at the security desk to enter the building.
  relations:
    collocation: [tòa nhà cao tầng]
    related: [tầng, nhà, thang máy]
- headword: khu vực
  frequency_level: 2
  senses:
    - sense_key: area
      pos: noun
      definitions:
        vi: Phần không gian có ranh giới và có mục đích hoặc đặc điểm riêng.
        zh: 有一定界限、有特定用途或特点的范围。
        en: A bounded space with its own purpose or character.
      equivalents: {zh: [区域, 地区], en: [area, zone, region]}
      examples:
        - vi: Khu vực này chỉ dành cho nhân viên.
          zh: 这个区域仅限员工进入。
          en: This area is for staff only.
  relations:
    collocation: [khu vực chờ]
    synonym: [miền]
    related: [nơi]
- headword: góc
  frequency_level: 2
  senses:
    - sense_key: corner
      pos: noun
      definitions:
        vi: Chỗ hai cạnh, hai bức tường hoặc hai con đường gặp nhau.
        zh: 两条边、两面墙或两条路相交的地方。
        en: The place where two edges, walls or streets meet.
      equivalents: {zh: [角, 角落], en: [corner]}
      examples:
        - vi: Cây đàn nằm phủ bụi trong góc phòng.
          zh: 那把琴放在房间的角落里，落满了灰。
          en: The guitar sits gathering dust in a corner of the room.
    - sense_key: angle
      pos: noun
      definitions:
        vi: Độ mở giữa hai đường thẳng, hoặc hướng từ đó ta nhìn một vật.
        zh: 两条直线张开的程度，或观察事物的方向。
        en: The opening between two lines, or the direction from which a thing is seen.
      equivalents: {zh: [角度, 角], en: [angle]}
      examples:
        - vi: Chụp từ góc này trông cậu cao hơn.
          zh: 从这个角度拍，你显得更高。
          en: You look taller from this angle.
  relations:
    collocation: [góc phố]
    related: [ngã tư, tường]
- headword: hướng
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        vi: Phía mà một người hoặc một vật quay về hay đi tới.
        zh: 人或物面对的或前往的一方。
        en: The way that a person or thing faces or moves.
      equivalents: {zh: [方向], en: [direction]}
      examples:
        - vi: Ra bến tàu thì đi hướng nào hả bác?
          zh: 请问去码头往哪个方向走？
          en: Which direction is the pier, please?
    - sense_key: approach
      pos: noun
      definitions:
        vi: Cách nghĩ hoặc cách làm để tiến tới một kết quả.
        zh: 为达到某个结果而采取的思路。
        en: A line of thought or action that leads toward a result.
      equivalents: {zh: [思路, 方向], en: [approach, direction]}
      examples:
        - vi: Bài toán này em thử giải theo hướng khác xem.
          zh: 这道题你换个思路试试。
          en: Try a different approach to this problem.
    - sense_key: aim_at
      pos: verb
      definitions:
        vi: Quay hoặc nhắm về một phía hay một mục tiêu.
        zh: 朝着某一方或某个目标。
        en: To point toward a place or a goal.
      equivalents: {zh: [面向, 朝向], en: [aim, face]}
      examples:
        - vi: Chương trình này hướng tới khán giả nhỏ tuổi.
          zh: 这个节目面向小观众。
          en: This show is aimed at young viewers.
  relations:
    collocation: [đổi hướng]
    synonym: [phía, chiều]
- headword: môi trường
  frequency_level: 2
  senses:
    - sense_key: natural_environment
      pos: noun
      definitions:
        vi: Đất, nước, không khí và thiên nhiên nơi con người và sinh vật sống.
        zh: 人和生物赖以生存的土地、水、空气等自然条件。
        en: The land, water and air in which people, animals and plants live.
      equivalents: {zh: [环境], en: [environment]}
      examples:
        - vi: Nhà máy bị phạt vì gây ô nhiễm môi trường.
          zh: 工厂因为污染环境被罚款。
          en: The factory was fined for polluting the environment.
    - sense_key: surroundings
      pos: noun
      definitions:
        vi: Những điều kiện và con người xung quanh nơi ta học, làm hoặc sống.
        zh: 学习、工作或生活时周围的条件和人。
        en: The conditions and people around you where you study, work or live.
      equivalents: {zh: [环境], en: [environment, setting]}
      examples:
        - vi: Trẻ con thích nghi với môi trường mới rất nhanh.
          zh: 小孩子适应新环境很快。
          en: Children adapt to a new environment very quickly.
  relations:
    collocation: [bảo vệ môi trường]
    related: [không khí, rác, rừng]
- headword: xã hội
  frequency_level: 2
  senses:
    - sense_key: society
      pos: noun
      definitions:
        vi: Toàn thể những người sống chung với nhau theo các luật lệ và tập quán.
        zh: 按照共同的法律和习俗生活在一起的人群整体。
        en: All the people who live together under shared laws and customs.
      equivalents: {zh: [社会], en: [society]}
      examples:
        - vi: Nghề nào cũng có ích cho xã hội.
          zh: 每种职业都对社会有用。
          en: Every occupation is useful to society.
  relations:
    collocation: [mạng xã hội]
    related: [văn hóa, cuộc sống]
- headword: trên đường
  frequency_level: 3
  senses:
    - sense_key: on_the_way
      pos: phrase
      definitions:
        vi: Trong lúc đang đi từ nơi này đến nơi khác.
        zh: 在从一个地方去另一个地方的途中。
        en: In the course of going from one place to another.
      equivalents: {zh: [在路上], en: [on the way]}
      examples:
        - vi: Trên đường về, anh ghé mua giúp em chục trứng.
          zh: 回来的路上，你顺便帮我买十个鸡蛋。
          en: Pick up ten eggs for me on the way home.
    - sense_key: on_the_road
      pos: phrase
      definitions:
        vi: Ở chỗ người và xe cộ đi lại.
        zh: 在行人和车辆通行的地方。
        en: In the place where people and vehicles travel.
      equivalents: {zh: [路上], en: [on the road, in the street]}
      examples:
        - vi: Sáng mùng một Tết, trên đường hầu như không có xe.
          zh: 大年初一早上，路上几乎没有车。
          en: On the first morning of Tet there's hardly any traffic on the road.
  relations:
    related: [trên, đường]
- headword: trên thế giới
  frequency_level: 3
  senses:
    - sense_key: in_the_world
      pos: phrase
      definitions:
        vi: Xét trong phạm vi tất cả các nước.
        zh: 在所有国家的范围之内。
        en: Taking all countries into account.
      equivalents: {zh: [世界上], en: [in the world]}
      examples:
        - vi: Trên thế giới có khoảng bảy nghìn ngôn ngữ.
          zh: 世界上大约有七千种语言。
          en: There are about seven thousand languages in the world.
  relations:
    related: [trên, thế giới]
- headword: bên dưới
  frequency_level: 3
  senses:
    - sense_key: below
      pos: phrase
      definitions:
        vi: Ở phía thấp hơn cái đang được nói đến.
        zh: 在比所说的东西低的位置。
        en: In a lower position than the thing being talked about.
      equivalents: {zh: [下面, 下方], en: [below, underneath]}
      examples:
        - vi: Nhà tôi ở tầng hai, bên dưới là tiệm bánh.
          zh: 我家在二楼，下面是一家面包店。
          en: I live on the second floor, with a bakery below.
  relations:
    related: [bên, dưới]
- headword: phía trước
  frequency_level: 3
  senses:
    - sense_key: ahead
      pos: phrase
      definitions:
        vi: Khoảng không gian ở hướng mình đang nhìn hoặc đang đi tới.
        zh: 自己面对的或正要去的那个方向。
        en: The space in the direction that you are facing or moving.
      equivalents: {zh: [前面, 前方], en: [ahead, in front]}
      examples:
        - vi: Đi chậm lại, phía trước có công trường.
          zh: 开慢点儿，前方在施工。
          en: Slow down, there's construction ahead.
  relations:
    related: [phía, trước]
- headword: phía sau
  frequency_level: 3
  senses:
    - sense_key: at_the_back
      pos: phrase
      definitions:
        vi: Khoảng không gian ở đằng lưng hoặc ở phần cuối.
        zh: 背对着的那个方向或靠后的部分。
        en: The space to the rear of someone or something.
      equivalents: {zh: [后面, 后方], en: [behind, at the back]}
      examples:
        - vi: Các bạn ngồi phía sau có nghe rõ không?
          zh: 坐在后面的同学听得清吗？
          en: Can those of you at the back hear me?
  relations:
    related: [phía, sau]
- headword: sau này
  frequency_level: 3
  senses:
    - sense_key: later_on
      pos: phrase
      definitions:
        vi: Vào một thời gian khá lâu về sau.
        zh: 在往后比较久的某个时候。
        en: At some time well after the present or the time mentioned.
      equivalents: {zh: [以后, 将来], en: [later on, in the future]}
      examples:
        - vi: Sau này có con, con sẽ hiểu lòng mẹ.
          zh: 以后你有了孩子，就会明白妈妈的心。
          en: Later on, when you have children, you'll understand how I feel.
  relations:
    related: [sau, này]
- headword: bên trong
  frequency_level: 3
  senses:
    - sense_key: inside
      pos: phrase
      definitions:
        vi: Phần nằm sau lớp vỏ hoặc bức tường bao quanh.
        zh: 被外壳或围墙包着的部分。
        en: The part enclosed by an outer shell or wall.
      equivalents: {zh: [里面, 内部], en: [inside]}
      examples:
        - vi: Cửa hang rất hẹp nhưng bên trong rộng mênh mông.
          zh: 洞口很窄，里面却大得很。
          en: The mouth of the cave is narrow, but inside it's vast.
  relations:
    related: [bên, trong]
- headword: ngoài ra
  frequency_level: 3
  senses:
    - sense_key: in_addition
      pos: phrase
      definitions:
        vi: Dùng để nêu thêm điều chưa được kể đến.
        zh: 用来补充前面没有提到的内容。
        en: Introduces something more that has not been mentioned yet.
      equivalents: {zh: [此外, 另外], en: [in addition, besides]}
      examples:
        - vi: Tiền phòng là ba triệu, ngoài ra còn tiền điện nước.
          zh: 房租是三百万盾，另外还有水电费。
          en: The rent is three million dong, and in addition there are utilities.
  relations:
    related: [ngoài, ra]
- headword: ra ngoài
  frequency_level: 3
  senses:
    - sense_key: go_out
      pos: phrase
      definitions:
        vi: Rời khỏi căn phòng hoặc ngôi nhà mình đang ở.
        zh: 离开所在的房间或房子。
        en: To leave the room or building that you are in.
      equivalents: {zh: [出去, 外出], en: [go out]}
      examples:
        - vi: Thưa cô, em xin phép ra ngoài ạ.
          zh: 老师，我可以出去一下吗？
          en: Excuse me, may I go out for a moment?
  relations:
    related: [ra, ngoài]
- headword: chính giữa
  frequency_level: 4
  senses:
    - sense_key: very_center
      pos: phrase
      definitions:
        vi: Đúng vào điểm cách đều mọi phía.
        zh: 恰好跟各边距离相等的位置。
        en: Exactly at the point equally far from every side.
      equivalents: {zh: [正中间], en: [right in the middle]}
      examples:
        - vi: Mời cô dâu chú rể đứng vào chính giữa.
          zh: 请新郎新娘站到正中间。
          en: Would the bride and groom please stand right in the middle?
  relations:
    related: [chính, giữa]
- headword: bên kia
  frequency_level: 3
  senses:
    - sense_key: other_side
      pos: phrase
      definitions:
        vi: Phía ở xa, đối lại với phía người nói đang đứng.
        zh: 跟说话人所在位置相对的那一侧。
        en: The side away from where the speaker is.
      equivalents: {zh: [那边, 对面], en: [the other side, over there]}
      examples:
        - vi: Trường của bọn trẻ ở tận bên kia sông.
          zh: 孩子们的学校远在河那边。
          en: The children's school is all the way on the other side of the river.
  relations:
    related: [bên, kia]
- headword: phía bên trái
  frequency_level: 3
  senses:
    - sense_key: on_the_left
      pos: phrase
      definitions:
        vi: Khoảng không gian nằm về tay trái của người nói hoặc người nghe.
        zh: 在说话人或听话人左手那一侧的空间。
        en: The area toward the left hand of the speaker or listener.
      equivalents: {zh: [左侧, 左手边], en: [on the left, left-hand side]}
      examples:
        - vi: Phía bên trái quý khách là Nhà hát Lớn.
          zh: 各位的左手边就是大剧院。
          en: On your left is the Opera House.
  relations:
    related: [phía, bên trái]
- headword: đi bên phải
  frequency_level: 4
  senses:
    - sense_key: keep_right
      pos: phrase
      definitions:
        vi: Di chuyển trên nửa đường ở phía tay phải của mình.
        zh: 在道路靠自己右手的一侧行进。
        en: To travel on the right-hand half of a road or path.
      equivalents: {zh: [靠右走], en: [keep right]}
      examples:
        - vi: Mới từ Anh sang, tôi chưa quen đi bên phải.
          zh: 我刚从英国来，还不习惯靠右走。
          en: I've just come from Britain and I'm not used to keeping right.
  relations:
    related: [đi, bên phải]
- headword: đi thẳng
  frequency_level: 3
  senses:
    - sense_key: go_straight
      pos: phrase
      definitions:
        vi: Tiếp tục tiến về phía trước, không rẽ.
        zh: 继续往前，不转弯。
        en: To keep moving ahead without turning.
      equivalents: {zh: [直走], en: [go straight]}
      examples:
        - vi: Cháu cứ đi thẳng qua hai cái đèn đỏ là tới.
          zh: 你直走，过两个红绿灯就到了。
          en: Go straight through two traffic lights and you're there.
  relations:
    related: [đi, thẳng]
- headword: phía đông
  frequency_level: 3
  senses:
    - sense_key: east_side
      pos: phrase
      definitions:
        vi: Phần nằm về hướng mặt trời mọc.
        zh: 靠近日出方向的部分。
        en: The part that lies toward the sunrise.
      equivalents: {zh: [东边], en: [east, east side]}
      examples:
        - vi: Bãi tắm ở phía đông hòn đảo vắng người hơn.
          zh: 岛东边的海滩人比较少。
          en: The beach on the east side of the island is quieter.
  relations:
    related: [phía, đông]
- headword: đông người
  frequency_level: 3
  senses:
    - sense_key: crowded
      pos: phrase
      definitions:
        vi: Có rất nhiều người cùng có mặt.
        zh: 在场的人非常多。
        en: With a great many people present.
      equivalents: {zh: [人多], en: [crowded]}
      examples:
        - vi: Ở chỗ đông người nhớ nắm chặt tay mẹ.
          zh: 在人多的地方，记得抓紧妈妈的手。
          en: Hold my hand tight in crowded places.
  relations:
    related: [đông, người]
- headword: miền Tây
  frequency_level: 3
  senses:
    - sense_key: mekong_delta
      pos: phrase
      definitions:
        vi: Tên thường gọi vùng đồng bằng sông Cửu Long ở tây nam Việt Nam.
        zh: 越南西南部九龙江平原的俗称。
        en: The everyday name for the river delta in the southwest of Vietnam.
      equivalents: {zh: [湄公河三角洲], en: [Mekong Delta]}
      examples:
        - vi: Nhiều trẻ em miền Tây đi học bằng xuồng.
          zh: 湄公河三角洲的很多孩子坐小船上学。
          en: Many children in the Mekong Delta go to school by boat.
  relations:
    related: [miền, tây]
- headword: miền Bắc
  frequency_level: 3
  senses:
    - sense_key: the_north
      pos: phrase
      definitions:
        vi: Phần phía bắc của một nước; ở Việt Nam là vùng có Hà Nội.
        zh: 一个国家的北部，在越南指河内所在的地区。
        en: The northern part of a country; in Vietnam, the region that includes Hanoi.
      equivalents: {zh: [北方, 北部], en: [the North]}
      examples:
        - vi: Đêm nay không khí lạnh sẽ tràn xuống miền Bắc.
          zh: 今天夜里冷空气将影响北部地区。
          en: Cold air will move into the North tonight.
  relations:
    related: [miền, bắc]
- headword: miền Trung
  frequency_level: 3
  senses:
    - sense_key: central_region
      pos: phrase
      definitions:
        vi: Phần ở giữa của một nước; ở Việt Nam là vùng có Huế và Đà Nẵng.
        zh: 一个国家的中间部分，在越南指顺化和岘港所在的地区。
        en: The middle part of a country; in Vietnam, the region that includes Hue and Da Nang.
      equivalents: {zh: [中部], en: [central region]}
      examples:
        - vi: Cả nước quyên góp giúp miền Trung sau trận lũ.
          zh: 洪灾过后，全国都为中部捐款。
          en: After the flood, the whole country donated to help the central region.
  relations:
    related: [miền]
- headword: miền Nam
  frequency_level: 3
  senses:
    - sense_key: the_south
      pos: phrase
      definitions:
        vi: Phần phía nam của một nước; ở Việt Nam là vùng có Thành phố Hồ Chí Minh.
        zh: 一个国家的南部，在越南指胡志明市所在的地区。
        en: The southern part of a country; in Vietnam, the region that includes Ho Chi Minh City.
      equivalents: {zh: [南方, 南部], en: [the South]}
      examples:
        - vi: Người miền Nam nấu ăn hay cho thêm đường.
          zh: 南方人做菜爱放糖。
          en: People in the South tend to add sugar when they cook.
  relations:
    related: [miền, nam]
- headword: khắp nơi
  frequency_level: 3
  senses:
    - sense_key: everywhere
      pos: phrase
      definitions:
        vi: Ở tất cả mọi chỗ, không trừ chỗ nào.
        zh: 在每一个地方，没有例外。
        en: In all places without exception.
      equivalents: {zh: [到处], en: [everywhere]}
      examples:
        - vi: Sao con vứt đồ chơi khắp nơi thế này?
          zh: 你怎么把玩具扔得到处都是？
          en: Why have you left your toys everywhere?
  relations:
    related: [nơi]
- headword: chỗ ngồi
  frequency_level: 3
  senses:
    - sense_key: seat
      pos: phrase
      definitions:
        vi: Vị trí có ghế dành cho một người.
        zh: 供一个人坐的位置。
        en: A place for one person to sit.
      equivalents: {zh: [座位], en: [seat]}
      examples:
        - vi: Cho tôi một chỗ ngồi cạnh cửa sổ nhé.
          zh: 请给我一个靠窗的座位。
          en: I'd like a seat by the window, please.
  relations:
    related: [chỗ, ngồi]
- headword: chỗ ở
  frequency_level: 3
  senses:
    - sense_key: accommodation
      pos: phrase
      definitions:
        vi: Nhà hoặc phòng để sống hay ngủ lại.
        zh: 供人居住或过夜的房屋。
        en: A house or room to live or sleep in.
      equivalents: {zh: [住处], en: [accommodation, place to stay]}
      examples:
        - vi: Chưa tìm được chỗ ở thì cứ đến nhà tớ vài hôm.
          zh: 还没找到住处的话，就先来我家住几天。
          en: If you haven't found a place to stay, come to my place for a few days.
  relations:
    related: [chỗ, ở]
- headword: nhường chỗ
  frequency_level: 4
  senses:
    - sense_key: give_up_seat
      pos: phrase
      definitions:
        vi: Đứng dậy để người khác được ngồi vào ghế của mình.
        zh: 站起来把自己的座位给别人。
        en: To stand so that someone else can sit where you were.
      equivalents: {zh: [让座], en: [give up a seat]}
      examples:
        - vi: Cậu học sinh nhường chỗ cho một phụ nữ mang thai.
          zh: 那个学生给一位孕妇让了座。
          en: The schoolboy gave up his seat to a pregnant woman.
  relations:
    related: [chỗ]
- headword: địa chỉ nhà
  frequency_level: 3
  senses:
    - sense_key: home_address
      pos: phrase
      definitions:
        vi: Số nhà, tên đường và khu vực nơi một người sống.
        zh: 一个人住处的门牌号、街道和地区。
        en: The number, street and area where a person lives.
      equivalents: {zh: [家庭住址], en: [home address]}
      examples:
        - vi: Bé mới bốn tuổi mà đã thuộc địa chỉ nhà.
          zh: 孩子才四岁就记住了家庭住址。
          en: She's only four and already knows her home address by heart.
  relations:
    related: [địa chỉ, nhà]
- headword: xây dựng đất nước
  frequency_level: 4
  senses:
    - sense_key: build_nation
      pos: phrase
      definitions:
        vi: Góp sức làm cho nước mình phát triển.
        zh: 出力使自己的国家发展起来。
        en: To work for the development of your nation.
      equivalents: {zh: [建设国家], en: [build the country]}
      examples:
        - vi: Thế hệ ông bà tôi bắt tay xây dựng đất nước sau chiến tranh.
          zh: 我祖父母那一代人在战后着手建设国家。
          en: My grandparents' generation set about building the country after the war.
  relations:
    related: [xây, đất nước]
- headword: người nước ngoài
  frequency_level: 3
  senses:
    - sense_key: foreigner
      pos: phrase
      definitions:
        vi: Người mang quốc tịch của một nước khác.
        zh: 拥有别国国籍的人。
        en: A person who is a citizen of another country.
      equivalents: {zh: [外国人], en: [foreigner]}
      examples:
        - vi: Người nước ngoài có được mở tài khoản ở đây không?
          zh: 外国人可以在这里开户吗？
          en: Can foreigners open an account here?
  relations:
    related: [người, nước ngoài]
- headword: người Việt Nam
  frequency_level: 3
  senses:
    - sense_key: vietnamese_person
      pos: phrase
      definitions:
        vi: Người có quốc tịch hoặc gốc gác Việt Nam.
        zh: 拥有越南国籍或祖籍在越南的人。
        en: A person who is a citizen of Vietnam or has roots there.
      equivalents: {zh: [越南人], en: [Vietnamese, Vietnamese person]}
      examples:
        - vi: Người Việt Nam hay hỏi tuổi để biết cách xưng hô.
          zh: 越南人常问年龄，是为了知道该怎么称呼对方。
          en: Vietnamese people often ask your age so they know how to address you.
  relations:
    related: [người, Việt Nam]
- headword: trung tâm thành phố
  frequency_level: 3
  senses:
    - sense_key: city_center
      pos: phrase
      definitions:
        vi: Khu chính của đô thị, nơi tập trung cửa hàng và công sở.
        zh: 城市里商店和办公楼集中的主要地段。
        en: The main part of a city, where shops and offices are concentrated.
      equivalents: {zh: [市中心], en: [city center, downtown]}
      examples:
        - vi: Ban ngày, xe tải không được vào trung tâm thành phố.
          zh: 白天卡车不能进市中心。
          en: Trucks aren't allowed downtown during the day.
  relations:
    related: [trung tâm, thành phố]
- headword: thành phố lớn
  frequency_level: 3
  senses:
    - sense_key: big_city
      pos: phrase
      definitions:
        vi: Đô thị rộng, có hàng triệu dân.
        zh: 面积大、有数百万人口的都市。
        en: A large urban area with millions of people.
      equivalents: {zh: [大城市], en: [big city]}
      examples:
        - vi: Sống ở thành phố lớn, có khi cả năm không biết tên hàng xóm.
          zh: 住在大城市，有时一整年都不知道邻居叫什么。
          en: In a big city you can go a year without learning your neighbor's name.
  relations:
    related: [thành phố, lớn]
- headword: thành phố biển
  frequency_level: 4
  senses:
    - sense_key: coastal_city
      pos: phrase
      definitions:
        vi: Đô thị nằm sát bờ biển.
        zh: 紧靠海岸的都市。
        en: A city that lies on the seashore.
      equivalents: {zh: [海滨城市], en: [coastal city]}
      examples:
        - vi: Hè nào khách sạn ở thành phố biển Nha Trang cũng kín phòng.
          zh: 每年夏天，海滨城市芽庄的酒店都会客满。
          en: Hotels in the coastal city of Nha Trang fill up every summer.
  relations:
    related: [thành phố, biển]
- headword: thủ đô Hà Nội
  frequency_level: 3
  senses:
    - sense_key: capital_hanoi
      pos: phrase
      definitions:
        vi: Cách gọi trang trọng Hà Nội với tư cách nơi đặt chính phủ Việt Nam.
        zh: 对越南政府所在地河内的正式称呼。
        en: A formal way to name Hanoi as the seat of Vietnam's government.
      equivalents: {zh: [首都河内], en: [the capital Hanoi]}
      examples:
        - vi: Lễ diễu hành được truyền trực tiếp từ thủ đô Hà Nội.
          zh: 游行活动从首都河内现场直播。
          en: The parade is being broadcast live from the capital, Hanoi.
  relations:
    related: [thủ đô, Hà Nội]
- headword: tỉnh thành
  frequency_level: 4
  senses:
    - sense_key: provinces_and_cities
      pos: phrase
      definitions:
        vi: Cách gọi chung các tỉnh và các thành phố ngang cấp tỉnh.
        zh: 省和省级城市的合称。
        en: Provinces and province-level cities taken together.
      equivalents: {zh: [省市], en: [provinces and cities]}
      examples:
        - vi: Cửa hàng nhận giao đến mọi tỉnh thành trong nước.
          zh: 本店可以配送到全国各省市。
          en: The shop delivers to all provinces and cities in the country.
  relations:
    related: [tỉnh, thành phố]
- headword: quận nội thành
  frequency_level: 4
  senses:
    - sense_key: inner_city_district
      pos: phrase
      definitions:
        vi: Quận nằm ở phần lõi đông dân của một thành phố.
        zh: 位于城市人口密集的核心地带的区。
        en: A district in the densely built core of a city.
      equivalents: {zh: [中心城区], en: [urban district, central district]}
      examples:
        - vi: Hồi mẹ tôi còn nhỏ, Hà Nội chỉ có bốn quận nội thành.
          zh: 我妈妈小时候，河内只有四个中心城区。
          en: When my mother was little, Hanoi had only four urban districts.
  relations:
    related: [quận, thành phố]
- headword: làng nghề
  frequency_level: 4
  senses:
    - sense_key: craft_village
      pos: phrase
      definitions:
        vi: Làng mà phần lớn các hộ cùng làm một nghề thủ công truyền thống.
        zh: 多数人家从事同一种传统手工业的村子。
        en: A village where most households practice the same traditional craft.
      equivalents: {zh: [手工艺村], en: [craft village]}
      examples:
        - vi: Đến làng nghề Bát Tràng, bạn có thể tự nặn một cái bát.
          zh: 到了钵场手工艺村，你可以亲手捏一只碗。
          en: At Bat Trang craft village you can shape a bowl yourself.
  relations:
    related: [làng, nghề]
- headword: vùng nông thôn
  frequency_level: 4
  senses:
    - sense_key: rural_area
      pos: phrase
      definitions:
        vi: Khu vực gồm làng xóm và đồng ruộng, ở xa đô thị.
        zh: 远离城市、由村庄和田地组成的区域。
        en: A stretch of villages and fields away from the cities.
      equivalents: {zh: [农村地区], en: [rural area]}
      examples:
        - vi: Nhiều vùng nông thôn vẫn còn thiếu bác sĩ.
          zh: 很多农村地区仍然缺少医生。
          en: Many rural areas are still short of doctors.
  relations:
    related: [nông thôn]
- headword: công viên nước
  frequency_level: 4
  senses:
    - sense_key: water_park
      pos: phrase
      definitions:
        vi: Khu vui chơi có bể bơi và các đường trượt nước.
        zh: 设有泳池和水滑梯的游乐场所。
        en: An amusement area with pools and water slides.
      equivalents: {zh: [水上乐园], en: [water park]}
      examples:
        - vi: Chơi ở công viên nước một ngày, đứa nào cũng cháy nắng.
          zh: 在水上乐园玩了一天，孩子们个个都晒伤了。
          en: After a day at the water park, all the kids were sunburned.
  relations:
    related: [công viên, nước]
- headword: gửi qua bưu điện
  frequency_level: 4
  senses:
    - sense_key: send_by_mail
      pos: phrase
      definitions:
        vi: Nhờ dịch vụ bưu chính chuyển thư hoặc hàng đi.
        zh: 通过邮政服务把信件或物品送出去。
        en: To have the postal service carry a letter or package.
      equivalents: {zh: [邮寄], en: [send by mail, mail]}
      examples:
        - vi: Bằng lái mới sẽ được gửi qua bưu điện về tận nhà.
          zh: 新驾照会直接邮寄到家。
          en: Your new license will be mailed to your home.
  relations:
    related: [gửi, bưu điện]
- headword: tham quan bảo tàng
  frequency_level: 4
  senses:
    - sense_key: visit_museum
      pos: phrase
      definitions:
        vi: Đến xem các hiện vật được trưng bày để hiểu biết thêm.
        zh: 去看展出的文物或作品，增长见识。
        en: To go and look at exhibits in order to learn about them.
      equivalents: {zh: [参观博物馆], en: [visit a museum]}
      examples:
        - vi: Nếu trời mưa, đoàn sẽ chuyển sang tham quan bảo tàng.
          zh: 如果下雨，旅行团就改去参观博物馆。
          en: If it rains, the group will visit a museum instead.
  relations:
    related: [bảo tàng, thăm]
- headword: đi chùa
  frequency_level: 3
  senses:
    - sense_key: go_to_pagoda
      pos: phrase
      definitions:
        vi: Đến chùa để thắp hương và lễ Phật.
        zh: 到寺庙里烧香拜佛。
        en: To visit a Buddhist temple to burn incense and pray.
      equivalents: {zh: [去寺庙, 拜佛], en: [go to the pagoda]}
      examples:
        - vi: Đầu năm, mẹ tôi đi chùa cầu bình an cho cả nhà.
          zh: 年初，妈妈去寺庙为全家祈求平安。
          en: At the start of the year my mother goes to the pagoda to pray for the family.
  relations:
    related: [đi, chùa]
- headword: đi lễ nhà thờ
  frequency_level: 4
  senses:
    - sense_key: go_to_church
      pos: phrase
      definitions:
        vi: Đến dự buổi cầu nguyện chung của người theo đạo Thiên Chúa.
        zh: 去参加基督徒的集体祈祷仪式。
        en: To attend a Christian service of worship.
      equivalents: {zh: [去教堂, 做礼拜], en: [go to church]}
      examples:
        - vi: Bà luôn mặc chiếc áo đẹp nhất khi đi lễ nhà thờ.
          zh: 奶奶去教堂时总穿最好看的衣服。
          en: Grandma always wears her best when she goes to church.
  relations:
    related: [đi, nhà thờ]
- headword: trung tâm thương mại
  frequency_level: 3
  senses:
    - sense_key: shopping_mall
      pos: phrase
      definitions:
        vi: Tòa nhà lớn có nhiều cửa hàng, quán ăn và chỗ giải trí.
        zh: 集中了许多商店、餐馆和娱乐场所的大楼。
        en: A large building with many shops, restaurants and places of entertainment.
      equivalents: {zh: [购物中心, 商场], en: [shopping mall]}
      examples:
        - vi: Nóng quá nên cả nhà vào trung tâm thương mại cho mát.
          zh: 天太热，全家人就去商场凉快凉快。
          en: It was so hot that we all went to the mall to cool off.
  relations:
    related: [trung tâm, mua sắm]
- headword: tòa nhà cao tầng
  frequency_level: 4
  senses:
    - sense_key: high_rise
      pos: phrase
      definitions:
        vi: Công trình có rất nhiều tầng, phải dùng thang máy.
        zh: 楼层很多、需要乘电梯的建筑。
        en: A structure with so many floors that it needs elevators.
      equivalents: {zh: [高楼, 高层建筑], en: [high-rise]}
      examples:
        - vi: Tòa nhà cao tầng mới xây che hết nắng của khu vườn.
          zh: 新盖的高楼把园子里的阳光全挡住了。
          en: The new high-rise blocks all the sun from the garden.
  relations:
    related: [tòa nhà, cao, tầng]
- headword: khu vực chờ
  frequency_level: 4
  senses:
    - sense_key: waiting_area
      pos: phrase
      definitions:
        vi: Chỗ có ghế cho khách ngồi đợi đến lượt.
        zh: 设有座位、供人等待的地方。
        en: A space with seats where people stay until their turn.
      equivalents: {zh: [等候区], en: [waiting area]}
      examples:
        - vi: Anh lấy số rồi ra khu vực chờ ngồi giúp em.
          zh: 请您取号后到等候区就座。
          en: Please take a number and have a seat in the waiting area.
  relations:
    related: [khu vực, chờ]
- headword: góc phố
  frequency_level: 3
  senses:
    - sense_key: street_corner
      pos: phrase
      definitions:
        vi: Chỗ vỉa hè nơi hai con phố giao nhau.
        zh: 两条街道相交处的路边。
        en: The part of the sidewalk where two streets meet.
      equivalents: {zh: [街角], en: [street corner]}
      examples:
        - vi: Ông cụ sửa khóa ở góc phố này đã mấy chục năm.
          zh: 老人在这个街角修锁已经几十年了。
          en: The old man has been fixing locks on this street corner for decades.
  relations:
    related: [góc, phố]
- headword: đổi hướng
  frequency_level: 4
  senses:
    - sense_key: change_direction
      pos: phrase
      definitions:
        vi: Chuyển sang đi về một phía khác.
        zh: 转而朝另一边行进。
        en: To start moving a different way.
      equivalents: {zh: [改变方向, 转向], en: [change direction]}
      examples:
        - vi: May quá, cơn bão đã đổi hướng ra biển.
          zh: 幸好台风转向海上去了。
          en: Luckily the storm has changed direction and headed out to sea.
  relations:
    related: [đổi, hướng]
- headword: bảo vệ môi trường
  frequency_level: 3
  senses:
    - sense_key: protect_environment
      pos: phrase
      definitions:
        vi: Giữ cho thiên nhiên không bị ô nhiễm hoặc tàn phá.
        zh: 使大自然不受污染或破坏。
        en: To keep nature from being polluted or destroyed.
      equivalents: {zh: [保护环境, 环保], en: [protect the environment]}
      examples:
        - vi: Quán dùng ống hút tre để bảo vệ môi trường.
          zh: 为了保护环境，这家店使用竹吸管。
          en: The cafe uses bamboo straws to protect the environment.
  relations:
    related: [môi trường]
- headword: bên ngoài
  frequency_level: 2
  senses:
    - sense_key: outside
      pos: noun
      definitions:
        vi: Phía không nằm trong một nơi hay một vật.
        zh: 不在某个地方或东西里面的那一边。
        en: The space that is not within a place or thing.
      equivalents: {zh: [外面, 外边], en: [outside]}
      examples:
        - vi: Bên ngoài đang mưa to, anh ngồi thêm lát nữa đi.
          zh: 外面正下大雨，你再坐一会儿吧。
          en: It's pouring outside. Stay a little longer.
  relations:
    collocation: [vẻ bên ngoài]
    antonym: [bên trong]
    related: [ngoài, bên]
- headword: cạnh
  frequency_level: 2
  senses:
    - sense_key: next_to
      pos: preposition
      definitions:
        vi: Ở sát một bên của người hay vật nào đó.
        zh: 紧挨在某人或某物的一边。
        en: Right at the side of someone or something.
      equivalents: {zh: [旁边, 挨着], en: [next to, beside]}
      examples:
        - vi: Cho tôi một chỗ cạnh cửa sổ nhé.
          zh: 请给我一个靠窗的位子。
          en: I'd like a seat next to the window, please.
    - sense_key: edge
      pos: noun
      definitions:
        vi: Đường rìa của một vật hoặc một hình.
        zh: 物体或图形的边缘线。
        en: The line where an object or a shape ends.
      equivalents: {zh: [边, 棱], en: [edge, side]}
      examples:
        - vi: Cạnh bàn này sắc lắm, coi chừng em bé va vào.
          zh: 这张桌子的边很锋利，小心别让宝宝撞到。
          en: The edge of this table is sharp. Don't let the baby bump into it.
  relations:
    synonym: [bên cạnh]
    related: [gần, góc]
- headword: quốc gia
  frequency_level: 3
  senses:
    - sense_key: nation
      pos: noun
      definitions:
        vi: Một nước có lãnh thổ và chính quyền riêng; đứng sau danh từ khác thì chỉ cấp cả nước.
        zh: 有自己领土和政府的国家；放在别的名词后面表示全国一级的。
        en: A state with its own land and government; after another noun, it means national.
      equivalents: {zh: [国家], en: [country, nation, national]}
      examples:
        - vi: Sinh viên trường tôi đến từ hơn ba mươi quốc gia.
          zh: 我们学校的学生来自三十多个国家。
          en: The students at my university come from more than thirty countries.
  relations:
    collocation: [vườn quốc gia]
    synonym: [đất nước, nước]
    related: [quốc tế, quốc tịch]
- headword: quốc tịch
  frequency_level: 3
  senses:
    - sense_key: nationality
      pos: noun
      definitions:
        vi: Tư cách là công dân của một nước.
        zh: 作为某个国家公民的身份。
        en: The status of being a citizen of a country.
      equivalents: {zh: [国籍], en: [nationality, citizenship]}
      examples:
        - vi: Anh ghi họ tên và quốc tịch vào đây giúp em.
          zh: 请在这里写上姓名和国籍。
          en: Please write your full name and nationality here.
  relations:
    collocation: [nhập quốc tịch]
    related: [hộ chiếu, quốc gia]
- headword: Pháp
  frequency_level: 3
  senses:
    - sense_key: france
      pos: proper_noun
      definitions:
        vi: Nước ở Tây Âu, có thủ đô là Paris.
        zh: 西欧的国家，首都是巴黎。
        en: A country in western Europe whose capital is Paris.
      equivalents: {zh: [法国], en: [France]}
      examples:
        - vi: Nhà hát này do người Pháp xây từ hơn một trăm năm trước.
          zh: 这座剧院是法国人一百多年前建的。
          en: The French built this theater more than a hundred years ago.
  relations:
    related: [châu Âu, nước Anh]
- headword: Nhật Bản
  frequency_level: 3
  senses:
    - sense_key: japan
      pos: proper_noun
      definitions:
        vi: Nước gồm nhiều đảo ở Đông Á, thường gọi tắt là Nhật.
        zh: 东亚由许多岛组成的国家。
        en: A country made up of many islands in East Asia.
      equivalents: {zh: [日本], en: [Japan]}
      examples:
        - vi: Em trai tôi sang Nhật Bản làm việc được ba năm rồi.
          zh: 我弟弟去日本工作三年了。
          en: My younger brother has been working in Japan for three years.
  relations:
    related: [châu Á, Hàn Quốc]
- headword: Hàn Quốc
  frequency_level: 3
  senses:
    - sense_key: south_korea
      pos: proper_noun
      definitions:
        vi: Nước ở nửa phía nam bán đảo Triều Tiên.
        zh: 位于朝鲜半岛南半部的国家。
        en: The country on the southern half of the Korean Peninsula.
      equivalents: {zh: [韩国], en: [South Korea, Korea]}
      examples:
        - vi: Chị đi Hàn Quốc thì mua giúp em ít mỹ phẩm nhé.
          zh: 你去韩国的话，帮我买点儿化妆品吧。
          en: If you go to Korea, could you pick up some cosmetics for me?
  relations:
    related: [châu Á, Nhật Bản]
- headword: vẻ bên ngoài
  frequency_level: 4
  senses:
    - sense_key: appearance
      pos: phrase
      definitions:
        vi: Dáng dấp mà người khác nhìn thấy được.
        zh: 别人能看到的样子。
        en: The way that someone or something looks to others.
      equivalents: {zh: [外表], en: [appearance]}
      examples:
        - vi: Đừng đánh giá người khác qua vẻ bên ngoài.
          zh: 不要凭外表评价别人。
          en: Don't judge people by their appearance.
  relations:
    related: [bên ngoài]
- headword: vườn quốc gia
  frequency_level: 4
  senses:
    - sense_key: national_park
      pos: phrase
      definitions:
        vi: Vùng thiên nhiên rộng được nhà nước bảo vệ.
        zh: 由国家保护的大片自然区域。
        en: A large natural area protected by the state.
      equivalents: {zh: [国家公园], en: [national park]}
      examples:
        - vi: Tháng tư đi vườn quốc gia Cúc Phương sẽ thấy rất nhiều bướm.
          zh: 四月去菊芳国家公园能看到很多蝴蝶。
          en: Go to Cuc Phuong National Park in April and you'll see lots of butterflies.
  relations:
    related: [vườn, quốc gia]
- headword: nhập quốc tịch
  frequency_level: 5
  senses:
    - sense_key: naturalize
      pos: phrase
      definitions:
        vi: Chính thức trở thành công dân của một nước khác.
        zh: 正式成为另一个国家的公民。
        en: To officially become a citizen of another country.
      equivalents: {zh: [入籍], en: [become a citizen]}
      examples:
        - vi: Sống ở Úc mười năm, chú tôi mới nhập quốc tịch.
          zh: 我叔叔在澳大利亚住了十年才入籍。
          en: My uncle lived in Australia for ten years before he became a citizen.
  relations:
    related: [quốc tịch]
- headword: nước Anh
  frequency_level: 3
  senses:
    - sense_key: britain
      pos: phrase
      definitions:
        vi: Đảo quốc ở tây bắc châu Âu, có thủ đô là Luân Đôn.
        zh: 欧洲西北部的岛国，首都是伦敦。
        en: The island country in northwestern Europe whose capital is London.
      equivalents: {zh: [英国], en: [Britain, United Kingdom, England]}
      examples:
        - vi: Nghe nói nước Anh mưa quanh năm, có đúng không?
          zh: 听说英国一年到头都下雨，是真的吗？
          en: I hear it rains all year in Britain. Is that true?
  relations:
    related: [nước, tiếng Anh, châu Âu]
- headword: thị trấn
  frequency_level: 3
  senses:
    - sense_key: town
      pos: noun
      definitions:
        vi: Nơi dân cư tập trung, có chợ và phố xá, lớn hơn làng nhưng nhỏ hơn thành phố.
        zh: 有集市和街道、比村子大而比城市小的居民区。
        en: A settlement with shops and streets, larger than a village and smaller than a city.
      equivalents: {zh: [镇, 小镇], en: [town]}
      examples:
        - vi: Muốn rút tiền thì phải ra thị trấn, cách đây năm cây số.
          zh: 想取钱得去镇上，离这儿五公里。
          en: To get cash you have to go into town, five kilometers from here.
  relations:
    collocation: [thị trấn ven biển]
    related: [thành phố, làng, huyện]
- headword: công cộng
  frequency_level: 3
  senses:
    - sense_key: public
      pos: adjective
      definitions:
        vi: Dành cho mọi người cùng sử dụng.
        zh: 供大家共同使用的。
        en: Open for everyone to use.
      equivalents: {zh: [公共], en: [public]}
      examples:
        - vi: Ở nơi công cộng thì nói nhỏ thôi con.
          zh: 孩子，在公共场所说话要小声点儿。
          en: Keep your voice down in public places, sweetie.
  relations:
    collocation: [nhà vệ sinh công cộng]
    antonym: [riêng]
    related: [chung]
- headword: thị trấn ven biển
  frequency_level: 5
  senses:
    - sense_key: seaside_town
      pos: phrase
      definitions:
        vi: Thị trấn nằm sát bờ biển.
        zh: 紧挨着海岸的小城镇。
        en: A small town on the coast.
      equivalents: {zh: [海滨小镇], en: [seaside town]}
      examples:
        - vi: Về hưu, ông bà tôi dọn đến một thị trấn ven biển.
          zh: 退休后，我爷爷奶奶搬到了一个海滨小镇。
          en: When they retired, my grandparents moved to a seaside town.
  relations:
    related: [thị trấn, biển]
