- headword: up
  reading: ʌp
  frequency_level: 1
  senses:
    - sense_key: higher_position
      pos: adverb
      definitions:
        en: Toward or in a higher position.
        zh: 表示朝着或处在较高的位置。
        vi: Về phía hoặc ở vị trí cao hơn.
      equivalents: {zh: [上, 向上], vi: [lên, ở trên]}
      examples:
        - en: Is this elevator going up?
          zh: 这部电梯是往上的吗？
          vi: Thang máy này đi lên phải không ạ?
        - en: How did the cat get up there?
          zh: 猫是怎么跑到那上面去的？
          vi: Làm sao con mèo leo lên đó được nhỉ?
    - sense_key: increase
      pos: adverb
      definitions:
        en: To a greater amount, level or volume.
        zh: 表示数量、程度或音量增加。
        vi: Tới mức nhiều hơn, cao hơn hoặc to hơn.
      equivalents: {zh: [上升, 提高], vi: [tăng, lên]}
      examples:
        - en: Gas prices are up again.
          zh: 油价又涨了。
          vi: Giá xăng lại tăng rồi.
    - sense_key: awake
      pos: adjective
      definitions:
        en: Awake and out of bed.
        zh: 已经起床或还没睡的。
        vi: Đã ra khỏi giường hoặc chưa đi ngủ.
      equivalents: {zh: [起床, 醒着], vi: [dậy, thức]}
      examples:
        - en: I've been up since five.
          zh: 我五点就起床了。
          vi: Tôi dậy từ năm giờ.
    - sense_key: ascending_along
      pos: preposition
      definitions:
        en: Toward the top or the far end of something.
        zh: 表示沿着某物往高处或远处去。
        vi: Theo một vật mà tiến về phía đỉnh hoặc phía xa của nó.
      equivalents: {zh: [上, 沿着], vi: [lên, ngược]}
      examples:
        - en: We pushed our bikes up the hill.
          zh: 我们推着自行车上了坡。
          vi: Chúng tôi dắt xe đạp lên dốc.
    - sense_key: completely
      pos: adverb
      definitions:
        en: Follows a verb to show that nothing is left or the action is complete.
        zh: 用在动词后，表示没有剩余或动作彻底完成。
        vi: Đứng sau động từ để nói không còn lại gì hoặc việc đã làm trọn.
      equivalents: {zh: [完, 光], vi: [hết]}
      examples:
        - en: Who used up all the hot water?
          zh: 谁把热水都用光了？
          vi: Ai dùng hết nước nóng rồi?
  relations:
    collocation: [up and down, up to, get up]
    antonym: [down]
    related: [above, high]
- headword: down
  reading: daʊn
  frequency_level: 1
  senses:
    - sense_key: lower_position
      pos: adverb
      definitions:
        en: Toward or in a lower position.
        zh: 表示朝着或处在较低的位置。
        vi: Về phía hoặc ở vị trí thấp hơn.
      equivalents: {zh: [下, 向下], vi: [xuống, ở dưới]}
      examples:
        - en: Keep climbing and don't look down.
          zh: 继续爬，别往下看。
          vi: Cứ leo tiếp đi, đừng nhìn xuống.
        - en: Get down from that wall before you fall!
          zh: 快从墙上下来，别摔着！
          vi: Xuống khỏi bờ tường ngay, kẻo ngã!
    - sense_key: decrease
      pos: adverb
      definitions:
        en: To a smaller amount, level or volume.
        zh: 表示数量、程度或音量减少。
        vi: Tới mức ít hơn, thấp hơn hoặc nhỏ hơn.
      equivalents: {zh: [下降, 降低], vi: [giảm, xuống]}
      examples:
        - en: When it boils, turn the heat down.
          zh: 煮开以后把火调小。
          vi: Khi nào sôi thì vặn nhỏ lửa xuống.
    - sense_key: along
      pos: preposition
      definitions:
        en: Along a road or a river, or toward the bottom of something.
        zh: 表示顺着道路、河流或朝某物的低处去。
        vi: Theo chiều con đường, dòng sông hoặc về phía thấp của một vật.
      equivalents: {zh: [顺着, 沿着], vi: [dọc theo, xuôi]}
      examples:
        - en: Paper lanterns floated down the river.
          zh: 纸灯顺着河水漂了下去。
          vi: Những chiếc hoa đăng trôi xuôi dòng sông.
    - sense_key: unhappy
      pos: adjective
      definitions:
        en: Sad and without much hope or energy.
        zh: 心情不好，提不起精神的。
        vi: Có tâm trạng không vui, thiếu sức sống.
      equivalents: {zh: [低落, 沮丧], vi: [buồn, chán nản]}
      examples:
        - en: He's been down ever since his dog died.
          zh: 自从他的狗死了，他情绪一直很低落。
          vi: Từ hôm con chó chết, cậu ấy cứ buồn mãi.
    - sense_key: not_operating
      pos: adjective
      definitions:
        en: Of a computer system, not working for a time.
        zh: 指电脑系统或网络暂时不能使用。
        vi: Nói về hệ thống máy tính tạm thời không hoạt động.
      equivalents: {zh: [瘫痪, 出故障], vi: [sập, ngừng hoạt động]}
      examples:
        - en: Cash only today. Our system is down.
          zh: 今天只收现金，我们的系统出故障了。
          vi: Hôm nay chỉ nhận tiền mặt vì hệ thống bị sập ạ.
  relations:
    collocation: [up and down, upside down, sit down]
    antonym: [up]
    related: [below, low]
- headword: out
  reading: aʊt
  frequency_level: 1
  senses:
    - sense_key: from_inside
      pos: adverb
      definitions:
        en: Away from the inside of a place or a container.
        zh: 表示从里面到外面。
        vi: Chỉ hướng rời khỏi bên trong một nơi hay một vật chứa.
      equivalents: {zh: [出, 出去, 出来], vi: [ra, ra ngoài]}
      examples:
        - en: I opened the cage and the parrot flew out.
          zh: 我一打开笼子，鹦鹉就飞了出去。
          vi: Tôi vừa mở lồng là con vẹt bay ra.
        - en: Take out your notebooks, everyone.
          zh: 大家把笔记本拿出来。
          vi: Cả lớp lấy vở ra nào.
    - sense_key: not_home
      pos: adverb
      definitions:
        en: Away from your home or office for a short time.
        zh: 暂时离开了家或办公室。
        vi: Tạm thời không có ở nhà hay ở chỗ làm.
      equivalents: {zh: [外出, 不在], vi: [ra ngoài, đi vắng]}
      examples:
        - en: A package came while you were out.
          zh: 你不在的时候来了个包裹。
          vi: Lúc chị đi vắng có một gói hàng gửi đến.
    - sense_key: extinguished
      pos: adverb
      definitions:
        en: So that a fire or a light stops burning or shining.
        zh: 表示火不再燃烧或灯不再亮。
        vi: Chỉ lửa thôi cháy hoặc đèn thôi sáng.
      equivalents: {zh: [灭, 熄灭], vi: [tắt]}
      examples:
        - en: Put the campfire out before you go to sleep.
          zh: 睡觉前要把篝火熄灭。
          vi: Trước khi đi ngủ nhớ dập tắt lửa trại nhé.
    - sense_key: published
      pos: adverb
      definitions:
        en: Available for the public to see or buy.
        zh: 已经公布或可以买到。
        vi: Đã được đưa tới công chúng để xem hoặc mua.
      equivalents: {zh: [发布, 出来], vi: [ra mắt, được công bố]}
      examples:
        - en: Their new album is out next Friday.
          zh: 他们的新专辑下周五发布。
          vi: Album mới của họ ra mắt vào thứ Sáu tới.
  relations:
    collocation: [out of, go out, find out]
    antonym: [in]
    related: [outside]
- headword: over
  reading: ˈoʊvɚ
  frequency_level: 1
  senses:
    - sense_key: above_or_covering
      pos: preposition
      definitions:
        en: Directly above something, or covering it.
        zh: 表示在某物的正上方或盖在它上面。
        vi: Ở ngay phía cao hơn một vật hoặc phủ lên nó.
      equivalents: {zh: [上方, 上面], vi: [trên, phía trên]}
      examples:
        - en: Look, there's a rainbow over the lake!
          zh: 看，湖的上方有一道彩虹！
          vi: Nhìn kìa, có cầu vồng trên mặt hồ!
        - en: She laid a blanket over the sleeping child.
          zh: 她给睡着的孩子盖上了一条毯子。
          vi: Chị đắp chăn lên người đứa bé đang ngủ.
    - sense_key: across
      pos: preposition
      definitions:
        en: From one side of something to the other by going above it.
        zh: 表示从某物上面经过，到另一边。
        vi: Từ bên này sang bên kia bằng cách đi phía trên.
      equivalents: {zh: [越过, 过], vi: [qua]}
      examples:
        - en: Our ball went over the fence.
          zh: 我们的球飞过围栏去了。
          vi: Quả bóng của bọn cháu bay qua hàng rào rồi.
    - sense_key: more_than
      pos: preposition
      definitions:
        en: More than a certain number or age.
        zh: 表示多于某个数量或年龄。
        vi: Nhiều hơn một con số hay độ tuổi nào đó.
      equivalents: {zh: [超过, 以上, 多], vi: [hơn, trên]}
      examples:
        - en: This banyan tree is over three hundred years old.
          zh: 这棵榕树有三百多年了。
          vi: Cây đa này đã hơn ba trăm tuổi.
    - sense_key: finished
      pos: adjective
      definitions:
        en: Having come to an end.
        zh: 已经完了，不再继续的。
        vi: Đã hết, không còn tiếp diễn.
      equivalents: {zh: [结束], vi: [kết thúc, xong]}
      examples:
        - en: Wake me when the speeches are over.
          zh: 讲话结束了叫醒我。
          vi: Khi nào phát biểu xong thì gọi tớ dậy nhé.
    - sense_key: during
      pos: preposition
      definitions:
        en: During a period or a meal.
        zh: 表示在某段时间里或吃饭的过程中。
        vi: Trong một khoảng thời gian hoặc trong khi đang dùng bữa.
      equivalents: {zh: [期间], vi: [trong, trong lúc]}
      examples:
        - en: We can discuss the details over lunch.
          zh: 细节我们可以边吃午饭边谈。
          vi: Chi tiết thì mình bàn trong lúc ăn trưa cũng được.
    - sense_key: to_location
      pos: adverb
      definitions:
        en: Across a short distance, often to someone's home.
        zh: 表示到不远的某处，常指到别人家里。
        vi: Tới một chỗ không xa, thường là nhà của ai đó.
      equivalents: {zh: [过来, 过去], vi: [qua, sang]}
      examples:
        - en: Come over and see our new kittens.
          zh: 过来看看我们家刚出生的小猫吧。
          vi: Sang nhà mình xem lũ mèo con mới đẻ đi.
    - sense_key: onto_other_side
      pos: adverb
      definitions:
        en: Down from a standing position, or so that the other side faces up.
        zh: 表示由直立变为躺倒，或使另一面朝上。
        vi: Từ thế đứng chuyển sang nằm, hoặc sao cho mặt kia quay lên trên.
      equivalents: {zh: [倒, 翻过来], vi: [đổ, lật lại]}
      examples:
        - en: A gust of wind blew my bike over.
          zh: 一阵风把我的自行车吹倒了。
          vi: Một cơn gió thổi đổ xe đạp của tôi.
  relations:
    collocation: [all over, over there]
    synonym: [above]
    antonym: [under]
- headword: under
  reading: ˈʌndɚ
  frequency_level: 2
  senses:
    - sense_key: beneath
      pos: preposition
      definitions:
        en: Directly below something, or covered by it.
        zh: 表示在某物的正下方或被它盖住。
        vi: Ở ngay phía thấp hơn một vật hoặc bị nó che phủ.
      equivalents: {zh: [下面, 底下], vi: [dưới]}
      examples:
        - en: The remote was under the cushion all along.
          zh: 遥控器原来一直在靠垫底下。
          vi: Hóa ra cái điều khiển nằm dưới gối tựa nãy giờ.
    - sense_key: less_than
      pos: preposition
      definitions:
        en: Less than a certain number or age.
        zh: 表示少于某个数量或年龄。
        vi: Ít hơn một con số hay độ tuổi nào đó.
      equivalents: {zh: [以下, 不到], vi: [dưới, chưa đến]}
      examples:
        - en: You can eat well here for under five dollars.
          zh: 在这儿不到五美元就能吃得很好。
          vi: Ở đây chưa đến năm đô la là ăn ngon rồi.
    - sense_key: affected_by
      pos: preposition
      definitions:
        en: Affected or controlled by a situation or a force.
        zh: 表示受到某种情况或力量的影响、支配。
        vi: Bị một hoàn cảnh hay sức mạnh nào đó tác động, chi phối.
      equivalents: {zh: [处于, 之下], vi: [dưới, chịu]}
      examples:
        - en: Students are under a lot of pressure before exams.
          zh: 考试前学生们承受着很大的压力。
          vi: Học sinh chịu rất nhiều áp lực trước kỳ thi.
  relations:
    collocation: [under control]
    synonym: [below]
    antonym: [over]
- headword: above
  reading: əˈbʌv
  frequency_level: 2
  senses:
    - sense_key: higher_than
      pos: preposition
      definitions:
        en: In a higher position than something.
        zh: 表示位置比某物高。
        vi: Ở vị trí cao hơn một vật.
      equivalents: {zh: [上方, 上面], vi: [phía trên, trên]}
      examples:
        - en: They live above their noodle shop.
          zh: 他们就住在自家面馆的上面。
          vi: Họ sống ngay phía trên quán mì của mình.
    - sense_key: greater_than
      pos: preposition
      definitions:
        en: Greater than a certain level or amount.
        zh: 表示超出某个水平或数量。
        vi: Vượt một mức hay một số lượng nào đó.
      equivalents: {zh: [高于, 以上], vi: [trên, cao hơn]}
      examples:
        - en: Her grades are well above average.
          zh: 她的成绩远高于平均水平。
          vi: Điểm của em ấy cao hơn hẳn mức trung bình.
    - sense_key: higher_location
      pos: adverb
      definitions:
        en: In a higher place, or earlier on a page.
        zh: 在较高的地方，或在页面靠前的位置。
        vi: Ở chỗ cao hơn, hoặc ở phần trước của trang.
      equivalents: {zh: [上面, 上文], vi: [bên trên, ở trên]}
      examples:
        - en: Seen from above, the island looks like a turtle.
          zh: 从上面看，这个岛像一只乌龟。
          vi: Nhìn từ trên cao, hòn đảo trông như một con rùa.
  relations:
    collocation: [above all]
    synonym: [over]
    antonym: [below]
- headword: below
  reading: bɪˈloʊ
  frequency_level: 2
  senses:
    - sense_key: lower_than
      pos: preposition
      definitions:
        en: At a lower position or level than something.
        zh: 表示位置或水平比某物低。
        vi: Ở vị trí hoặc mức thấp hơn một thứ.
      equivalents: {zh: [下方, 以下, 低于], vi: [dưới, phía dưới]}
      examples:
        - en: At the temple, skirts should come below the knee.
          zh: 进寺庙时，裙子应长到膝盖以下。
          vi: Vào chùa thì váy nên dài quá đầu gối.
    - sense_key: lower_location
      pos: adverb
      definitions:
        en: In a lower place, or further down a page.
        zh: 在较低的地方，或在页面靠后的位置。
        vi: Ở chỗ thấp hơn, hoặc ở phần sau của trang.
      equivalents: {zh: [下面], vi: [bên dưới, dưới đây]}
      examples:
        - en: Write your answer in the box below.
          zh: 请把答案写在下面的方框里。
          vi: Hãy viết câu trả lời vào ô bên dưới.
  relations:
    collocation: [below zero]
    synonym: [under]
    antonym: [above]
- headword: behind
  reading: bɪˈhaɪnd
  frequency_level: 2
  senses:
    - sense_key: at_back
      pos: preposition
      definitions:
        en: At the back of someone or something.
        zh: 表示位于某人或某物背面的方向。
        vi: Ở phía lưng của một người hay một vật.
      equivalents: {zh: [后面, 背后], vi: [sau, đằng sau, phía sau]}
      examples:
        - en: I can see you hiding behind the curtain!
          zh: 我看见你躲在窗帘后面了！
          vi: Mẹ thấy con trốn sau rèm rồi nhé!
    - sense_key: delayed
      pos: adverb
      definitions:
        en: Making less progress than others or than planned.
        zh: 进度比别人或比计划慢。
        vi: Tiến chậm hơn người khác hoặc chậm hơn kế hoạch.
      equivalents: {zh: [落后], vi: [tụt lại, chậm]}
      examples:
        - en: At halftime we were two goals behind.
          zh: 半场结束时我们落后两球。
          vi: Hết hiệp một, đội tôi bị dẫn trước hai bàn.
    - sense_key: remaining
      pos: adverb
      definitions:
        en: In the place that others have left.
        zh: 表示别人离开后仍在原处。
        vi: Vẫn ở chỗ cũ sau khi người khác đã rời đi.
      equivalents: {zh: [留下], vi: [lại, ở lại]}
      examples:
        - en: Two of us stayed behind to stack the chairs.
          zh: 我们有两个人留下来摞椅子。
          vi: Hai người trong nhóm tôi ở lại để xếp ghế.
  relations:
    collocation: [fall behind, leave behind]
    antonym: [in front of]
    related: [back]
- headword: between
  reading: bɪˈtwin
  frequency_level: 2
  senses:
    - sense_key: in_space
      pos: preposition
      definitions:
        en: In the space that separates two people or things.
        zh: 表示处在两个人或两样东西当中。
        vi: Ở khoảng ngăn cách hai người hay hai vật.
      equivalents: {zh: [之间, 中间], vi: [giữa, ở giữa]}
      examples:
        - en: My phone slipped between the seats.
          zh: 我的手机滑到两个座位中间去了。
          vi: Điện thoại của tôi lọt vào giữa hai cái ghế.
    - sense_key: in_range
      pos: preposition
      definitions:
        en: Within the range from one time or number to another.
        zh: 表示在两个时间或数字所限定的范围内。
        vi: Trong phạm vi từ mốc thời gian hay con số này đến mốc kia.
      equivalents: {zh: [之间], vi: [trong khoảng]}
      examples:
        - en: The sofa will be delivered between two and four.
          zh: 沙发会在两点到四点之间送到。
          vi: Ghế sofa sẽ được giao trong khoảng hai đến bốn giờ.
    - sense_key: relationship
      pos: preposition
      definitions:
        en: Shows the people or things that are compared or connected.
        zh: 引出互相比较或有关系的各方。
        vi: Nêu các bên được so sánh hoặc có liên hệ với nhau.
      equivalents: {zh: [之间], vi: [giữa]}
      examples:
        - en: There are no secrets between us.
          zh: 我们之间没有秘密。
          vi: Giữa chúng tôi không có bí mật nào.
  relations:
    related: [middle, next to]
- headword: next to
  reading: ˈnɛkst tu
  frequency_level: 2
  senses:
    - sense_key: beside
      pos: preposition
      definitions:
        en: At the side of someone or something, with nothing in between.
        zh: 表示紧靠在某人或某物的一侧。
        vi: Ở sát một bên của người hay vật, không có gì xen giữa.
      equivalents: {zh: [旁边, 挨着], vi: [cạnh, bên cạnh]}
      examples:
        - en: The man next to me snored for the entire flight.
          zh: 我旁边的那个人在飞机上打了一路呼噜。
          vi: Ông ngồi cạnh tôi ngáy suốt chuyến bay.
  relations:
    synonym: [by]
    related: [near, side]
- headword: in front of
  reading: ɪn ˈfrʌnt əv
  frequency_level: 2
  senses:
    - sense_key: ahead_of
      pos: preposition
      definitions:
        en: Close to the side that someone or something faces.
        zh: 表示位于某人或某物正面所对的方向。
        vi: Ở phía mà một người hay một vật quay mặt về.
      equivalents: {zh: [前面], vi: [trước, phía trước]}
      examples:
        - en: Someone parked in front of our gate.
          zh: 有人把车停在了我们家大门前面。
          vi: Có ai đỗ xe trước cổng nhà mình.
    - sense_key: in_presence
      pos: preposition
      definitions:
        en: Where other people can see or hear you.
        zh: 表示在别人看得见、听得到的场合。
        vi: Ở nơi người khác có thể nhìn thấy hoặc nghe thấy mình.
      equivalents: {zh: [面前, 当着], vi: [trước mặt]}
      examples:
        - en: Let's not argue in front of the kids.
          zh: 我们别在孩子面前吵架。
          vi: Mình đừng cãi nhau trước mặt các con.
  relations:
    antonym: [behind]
    related: [front, opposite]
- headword: inside
  reading: ɪnˈsaɪd
  frequency_level: 2
  senses:
    - sense_key: within
      pos: preposition
      definitions:
        en: In a space that is closed or surrounded.
        zh: 表示在封闭或围起来的空间之内。
        vi: Ở trong một khoảng không kín hoặc được bao quanh.
      equivalents: {zh: [里面, 里], vi: [bên trong, trong]}
      examples:
        - en: There's lucky money inside the red envelope.
          zh: 红包里面是压岁钱。
          vi: Bên trong phong bao đỏ có tiền lì xì.
    - sense_key: indoors
      pos: adverb
      definitions:
        en: In or into a building.
        zh: 在建筑物内或到建筑物内。
        vi: Ở trong hoặc vào trong một tòa nhà.
      equivalents: {zh: [屋里, 室内], vi: [trong nhà, vào trong]}
      examples:
        - en: Let's go inside. The mosquitoes are biting.
          zh: 我们进屋里去吧，蚊子咬得厉害。
          vi: Mình vào trong nhà đi, muỗi đốt quá.
    - sense_key: inner_part
      pos: noun
      definitions:
        en: The inner part or surface of something.
        zh: 物体靠里的部分或那一面。
        vi: Phần hay mặt nằm ở phía trong của một vật.
      equivalents: {zh: [内部, 里面], vi: [bên trong, mặt trong]}
      examples:
        - en: The inside of the coat is lined with wool.
          zh: 这件大衣的里面衬着羊毛。
          vi: Mặt trong của áo khoác được lót len.
  relations:
    collocation: [inside out]
    antonym: [outside]
    related: [in, into]
- headword: outside
  reading: ˌaʊtˈsaɪd
  frequency_level: 2
  senses:
    - sense_key: outdoors
      pos: adverb
      definitions:
        en: Not in a building or a room.
        zh: 不在建筑物或房间里。
        vi: Không ở trong nhà hay trong phòng.
      equivalents: {zh: [外面, 户外], vi: [bên ngoài, ngoài trời]}
      examples:
        - en: It's a nice evening, so why don't we eat outside?
          zh: 今晚天气不错，我们坐在外面吃吧？
          vi: Tối nay trời đẹp, hay mình ăn ngoài trời nhé?
    - sense_key: beyond
      pos: preposition
      definitions:
        en: Near a place but not in it.
        zh: 表示在某处附近，但不在它的范围内。
        vi: Ở gần một nơi nhưng không nằm trong đó.
      equivalents: {zh: [外, 以外], vi: [ngoài]}
      examples:
        - en: Parents wait outside the school gate at four.
          zh: 四点钟，家长们都在校门外等着。
          vi: Cứ bốn giờ là phụ huynh đứng đợi ngoài cổng trường.
    - sense_key: outer_part
      pos: noun
      definitions:
        en: The outer part or surface of something.
        zh: 物体露在外头的部分或那一面。
        vi: Phần hay mặt lộ ra của một vật.
      equivalents: {zh: [外表, 外部], vi: [mặt ngoài, bên ngoài]}
      examples:
        - en: Fry the tofu until the outside is crisp.
          zh: 把豆腐煎到外表酥脆。
          vi: Rán đậu đến khi mặt ngoài giòn.
  relations:
    antonym: [inside]
    related: [out]
- headword: around
  reading: əˈraʊnd
  frequency_level: 2
  senses:
    - sense_key: surrounding
      pos: preposition
      definitions:
        en: On all sides of something, or moving in a circle with it in the middle.
        zh: 表示在某物的四面，或以它为中心转圈。
        vi: Ở mọi phía của một vật, hoặc đi thành vòng lấy nó làm tâm.
      equivalents: {zh: [周围, 围绕], vi: [quanh, xung quanh]}
      examples:
        - en: We sat around the fire and sang.
          zh: 我们围着火堆坐着唱歌。
          vi: Chúng tôi ngồi quanh đống lửa và hát.
    - sense_key: here_and_there
      pos: adverb
      definitions:
        en: In or to different parts of a nearby area.
        zh: 在附近一带的各个地方。
        vi: Ở hoặc tới nhiều chỗ trong khu vực gần đó.
      equivalents: {zh: [到处, 四处, 附近], vi: [loanh quanh, quanh đây]}
      examples:
        - en: It's your first day, so I'll show you around.
          zh: 今天是你第一天来，我带你四处看看。
          vi: Hôm nay là ngày đầu, để chị dẫn em đi xem một vòng.
    - sense_key: approximately
      pos: adverb
      definitions:
        en: Close to a certain number or time.
        zh: 表示接近某个数量或时间。
        vi: Gần với một con số hay một thời điểm.
      equivalents: {zh: [大约, 左右], vi: [khoảng, tầm]}
      examples:
        - en: We're expecting around eighty guests.
          zh: 我们预计会来八十位左右的客人。
          vi: Chúng tôi dự tính có khoảng tám mươi khách.
    - sense_key: opposite_direction
      pos: adverb
      definitions:
        en: So as to face the other way.
        zh: 表示改为朝着相反的方向。
        vi: Sao cho hướng mặt về phía ngược với trước.
      equivalents: {zh: [转过来], vi: [lại, ngược lại]}
      examples:
        - en: Turn around so I can see the back of the dress.
          zh: 转过来，让我看看裙子的后面。
          vi: Quay lại cho chị xem phía sau váy nào.
  relations:
    collocation: [around the corner, around the world]
    synonym: [about]
    related: [round, near]
- headword: across
  reading: əˈkrɔs
  frequency_level: 2
  senses:
    - sense_key: side_to_side
      pos: preposition
      definitions:
        en: From one side of something to the other.
        zh: 表示从某物的这一边到那一边。
        vi: Từ bên này sang bên kia của một vật.
      equivalents: {zh: [横过, 穿过], vi: [qua, ngang qua]}
      examples:
        - en: A buffalo wandered across the road.
          zh: 一头水牛慢悠悠地穿过马路。
          vi: Một con trâu thong thả đi ngang qua đường.
    - sense_key: other_side
      pos: preposition
      definitions:
        en: On the opposite side of a street, a river or a room.
        zh: 表示在街道、河流或房间的另一边。
        vi: Ở phía đối diện của con đường, dòng sông hay căn phòng.
      equivalents: {zh: [对面], vi: [bên kia]}
      examples:
        - en: There's an ATM just across the street.
          zh: 街对面就有一台取款机。
          vi: Ngay bên kia đường có một cây ATM.
    - sense_key: throughout
      pos: preposition
      definitions:
        en: In every part of a country or an area.
        zh: 表示遍及一个国家或地区的各处。
        vi: Ở mọi nơi trong một nước hay một vùng.
      equivalents: {zh: [遍及, 各地], vi: [khắp]}
      examples:
        - en: Schools across the country reopen on Monday.
          zh: 全国各地的学校星期一复课。
          vi: Thứ Hai, các trường trên khắp cả nước sẽ mở cửa trở lại.
  relations:
    collocation: [across from]
    related: [cross, through, opposite]
- headword: along
  reading: əˈlɔŋ
  frequency_level: 2
  senses:
    - sense_key: following_length
      pos: preposition
      definitions:
        en: Following the line of something long, such as a road or a coast.
        zh: 表示顺着道路、海岸等长形的东西。
        vi: Theo chiều dài của con đường, bờ biển hay một vật dài.
      equivalents: {zh: [沿着], vi: [dọc theo]}
      examples:
        - en: The railroad runs along the coast.
          zh: 铁路沿着海岸延伸。
          vi: Đường sắt chạy dọc theo bờ biển.
    - sense_key: accompanying
      pos: adverb
      definitions:
        en: Together with someone who is going somewhere.
        zh: 表示随同别人到某处去。
        vi: Đi chung với người đang đến một nơi.
      equivalents: {zh: [一起, 一道], vi: [theo, cùng]}
      examples:
        - en: We're going to the night market. Want to come along?
          zh: 我们要去夜市，想一起去吗？
          vi: Bọn mình đi chợ đêm đây, cậu đi cùng không?
  relations:
    collocation: [along the way]
    related: [across, follow]
- headword: opposite
  reading: ˈɑpəzɪt
  frequency_level: 2
  senses:
    - sense_key: facing
      pos: preposition
      definitions:
        en: Facing someone or something from the other side.
        zh: 表示在另一边，与某人或某物正对着。
        vi: Ở phía bên kia và quay mặt về một người hay một vật.
      equivalents: {zh: [对面], vi: [đối diện]}
      examples:
        - en: The bus stops right opposite the hospital.
          zh: 公交车就停在医院正对面。
          vi: Xe buýt dừng ngay đối diện bệnh viện.
    - sense_key: contrary
      pos: adjective
      definitions:
        en: As different as possible in direction or character.
        zh: 方向或性质完全不同、彼此对立的。
        vi: Khác hẳn nhau về hướng hoặc tính chất.
      equivalents: {zh: [相反], vi: [ngược lại, trái ngược]}
      examples:
        - en: The twins have opposite personalities.
          zh: 这对双胞胎性格完全相反。
          vi: Cặp song sinh có tính cách trái ngược nhau.
    - sense_key: antonym
      pos: noun
      definitions:
        en: A word or a thing that is completely different from another.
        zh: 与另一个正好对立的词或事物。
        vi: Từ hay sự vật đối lập hẳn với một cái khác.
      equivalents: {zh: [反义词, 反面], vi: [từ trái nghĩa, điều ngược lại]}
      examples:
        - en: Whatever I suggest, he does the opposite.
          zh: 不管我建议什么，他都反着来。
          vi: Tôi khuyên gì nó cũng làm điều ngược lại.
  relations:
    collocation: [opposite direction]
    synonym: [across from]
    related: [different, in front of]
- headword: straight
  reading: streɪt
  frequency_level: 2
  senses:
    - sense_key: without_turning
      pos: adverb
      definitions:
        en: In one direction, without turning.
        zh: 朝着一个方向，不拐弯。
        vi: Theo một hướng, không rẽ.
      equivalents: {zh: [一直, 笔直], vi: [thẳng]}
      examples:
        - en: Look straight at the camera and don't blink.
          zh: 直视镜头，别眨眼。
          vi: Nhìn thẳng vào ống kính và đừng chớp mắt.
    - sense_key: not_curved
      pos: adjective
      definitions:
        en: Having no bends or curves.
        zh: 没有弯曲的。
        vi: Không cong, không gấp khúc.
      equivalents: {zh: [直], vi: [thẳng]}
      examples:
        - en: She has long, straight hair.
          zh: 她留着一头又长又直的头发。
          vi: Cô ấy có mái tóc dài và thẳng.
    - sense_key: directly
      pos: adverb
      definitions:
        en: Without stopping or doing anything else first.
        zh: 中途不停留，也不先做别的事。
        vi: Không dừng lại hay làm việc gì khác trước.
      equivalents: {zh: [直接], vi: [thẳng, ngay]}
      examples:
        - en: She went straight from the airport to the meeting.
          zh: 她从机场直接去了会场。
          vi: Chị ấy đi thẳng từ sân bay đến cuộc họp.
  relations:
    collocation: [straight ahead]
    related: [line, turn]
- headword: top
  reading: tɑp
  frequency_level: 2
  senses:
    - sense_key: highest_part
      pos: noun
      definitions:
        en: The highest part of something.
        zh: 物体最高的部分。
        vi: Phần cao nhất của một vật.
      equivalents: {zh: [顶, 顶部], vi: [đỉnh, phần trên cùng]}
      examples:
        - en: It's five hundred steps to the top of the tower.
          zh: 到塔顶要爬五百级台阶。
          vi: Phải leo năm trăm bậc mới lên tới đỉnh tháp.
    - sense_key: best_ranked
      pos: adjective
      definitions:
        en: Highest in position or best in a group.
        zh: 位置最高或在同类中最好的。
        vi: Ở vị trí cao nhất hoặc giỏi nhất trong nhóm.
      equivalents: {zh: [顶尖, 最高], vi: [hàng đầu, cao nhất]}
      examples:
        - en: He got into one of the country's top universities.
          zh: 他考上了一所全国顶尖的大学。
          vi: Cậu ấy đỗ vào một trong những trường đại học hàng đầu cả nước.
    - sense_key: garment
      pos: noun
      definitions:
        en: A piece of clothing for the upper half of the body.
        zh: 穿在上半身的衣服。
        vi: Đồ mặc cho nửa trên của cơ thể.
      equivalents: {zh: [上衣], vi: [áo]}
      examples:
        - en: Does this top go with my jeans?
          zh: 这件上衣跟我的牛仔裤搭吗？
          vi: Cái áo này có hợp với quần jean của mình không?
    - sense_key: lid
      pos: noun
      definitions:
        en: The cover that closes a bottle, a jar or a pen.
        zh: 用来封住瓶子、罐子或笔的东西。
        vi: Vật dùng để đậy chai, lọ hay bút.
      equivalents: {zh: [盖子], vi: [nắp]}
      examples:
        - en: I can't get the top off this jar.
          zh: 这个罐子的盖子我拧不开。
          vi: Em không mở được nắp cái lọ này.
  relations:
    collocation: [on top of]
    antonym: [bottom]
    related: [high, best]
- headword: bottom
  reading: ˈbɑtəm
  frequency_level: 2
  senses:
    - sense_key: lowest_part
      pos: noun
      definitions:
        en: The lowest or deepest part of something.
        zh: 物体最低或最深的部分。
        vi: Phần thấp nhất hoặc sâu nhất của một vật.
      equivalents: {zh: [底, 底部], vi: [đáy, phần dưới cùng]}
      examples:
        - en: The rice stuck to the bottom of the pot.
          zh: 米饭粘在锅底了。
          vi: Cơm bị dính vào đáy nồi.
    - sense_key: lowest
      pos: adjective
      definitions:
        en: In the lowest position of several.
        zh: 在几个当中位置最低的。
        vi: Ở vị trí thấp nhất trong số nhiều cái.
      equivalents: {zh: [最下面], vi: [dưới cùng]}
      examples:
        - en: Batteries are in the bottom drawer.
          zh: 电池在最下面的抽屉里。
          vi: Pin để ở ngăn kéo dưới cùng.
    - sense_key: buttocks
      pos: noun
      definitions:
        en: The part of your body that you sit on.
        zh: 人坐下时接触座位的身体部位。
        vi: Phần cơ thể chạm vào ghế khi ngồi.
      equivalents: {zh: [屁股], vi: [mông]}
      examples:
        - en: I slipped on the ice and landed on my bottom.
          zh: 我在冰上滑了一下，一屁股坐在了地上。
          vi: Tôi trượt chân trên băng, ngã dập mông.
  relations:
    collocation: [from top to bottom]
    antonym: [top]
    related: [low, foot]
- headword: front
  reading: frʌnt
  frequency_level: 2
  senses:
    - sense_key: forward_part
      pos: noun
      definitions:
        en: The part of something that faces forward or comes first.
        zh: 物体朝前或排在最先的部分。
        vi: Phần của một vật hướng ra trước hoặc đứng đầu.
      equivalents: {zh: [前面, 正面], vi: [phía trước, mặt trước]}
      examples:
        - en: If you get carsick, sit in the front.
          zh: 你要是晕车就坐前面。
          vi: Nếu say xe thì ngồi phía trước nhé.
    - sense_key: forward
      pos: adjective
      definitions:
        en: Located at the forward part of something.
        zh: 位于物体前部的。
        vi: Nằm ở phần đầu của một vật.
      equivalents: {zh: [前], vi: [trước]}
      examples:
        - en: Your front tire needs air.
          zh: 你的前轮该打气了。
          vi: Bánh trước xe cậu cần bơm rồi.
  relations:
    collocation: [front row, front door]
    antonym: [back]
    related: [in front of]
- headword: side
  reading: saɪd
  frequency_level: 2
  senses:
    - sense_key: left_or_right_part
      pos: noun
      definitions:
        en: The left or right part of something, or the area along its edge.
        zh: 事物的左部、右部或靠近边缘的地方。
        vi: Phần trái, phần phải hoặc chỗ sát mép của một vật.
      equivalents: {zh: [边, 侧], vi: [bên, phía]}
      examples:
        - en: Which side of the road do they drive on in Thailand?
          zh: 在泰国开车靠路的哪一边？
          vi: Ở Thái Lan xe chạy bên trái hay bên phải đường?
    - sense_key: surface
      pos: noun
      definitions:
        en: One of the flat surfaces of an object.
        zh: 物体的某一个表面。
        vi: Một trong các bề mặt phẳng của đồ vật.
      equivalents: {zh: [面], vi: [mặt]}
      examples:
        - en: Cook the fish for three minutes on each side.
          zh: 鱼每面煎三分钟。
          vi: Rán cá mỗi mặt ba phút.
    - sense_key: party
      pos: noun
      definitions:
        en: One of the groups in an argument, a game or a war.
        zh: 争论、比赛或战争中的某一群人。
        vi: Một trong các nhóm tham gia tranh cãi, thi đấu hay chiến tranh.
      equivalents: {zh: [一方, 边], vi: [phe, bên]}
      examples:
        - en: Mom always takes my little brother's side.
          zh: 妈妈总是站在弟弟那一边。
          vi: Mẹ lúc nào cũng đứng về phe em trai tôi.
    - sense_key: aspect
      pos: noun
      definitions:
        en: One part of a situation or of someone's character.
        zh: 事情或性格的某一部分。
        vi: Một phần của sự việc hay của tính cách một người.
      equivalents: {zh: [方面, 一面], vi: [khía cạnh, mặt]}
      examples:
        - en: I'd never seen his gentle side before.
          zh: 我以前从没见过他温柔的一面。
          vi: Trước giờ tôi chưa từng thấy khía cạnh dịu dàng của anh ấy.
  relations:
    collocation: [side by side, side dish]
    related: [left, right, next to]
- headword: middle
  reading: ˈmɪdəl
  frequency_level: 2
  senses:
    - sense_key: central_part
      pos: noun
      definitions:
        en: The part that is farthest from the edges, or from the start and the end.
        zh: 离四周或两端距离相等的部分。
        vi: Phần cách đều các mép, hoặc cách đều lúc đầu và lúc cuối.
      equivalents: {zh: [中间, 中央], vi: [giữa, chính giữa]}
      examples:
        - en: There's a tiny tower in the middle of the lake.
          zh: 湖中央有一座小塔。
          vi: Giữa hồ có một ngọn tháp nhỏ.
    - sense_key: central
      pos: adjective
      definitions:
        en: Having the same number of others on each side.
        zh: 位置在两边的事物当中的。
        vi: Nằm kẹp giữa những cái ở hai bên.
      equivalents: {zh: [中间], vi: [giữa, ở giữa]}
      examples:
        - en: Nobody wants the middle seat.
          zh: 谁都不想坐中间的座位。
          vi: Chẳng ai muốn ngồi ghế giữa.
  relations:
    collocation: [in the middle of the night]
    synonym: [center]
    related: [between]
- headword: corner
  reading: ˈkɔrnɚ
  frequency_level: 2
  senses:
    - sense_key: street_junction
      pos: noun
      definitions:
        en: The place where two streets meet.
        zh: 两条街道相交的地方。
        vi: Chỗ hai con đường gặp nhau.
      equivalents: {zh: [街角, 拐角, 路口], vi: [góc phố, góc đường]}
      examples:
        - en: There seems to be a cafe on every corner.
          zh: 好像每个街角都有一家咖啡馆。
          vi: Dường như góc phố nào cũng có quán cà phê.
    - sense_key: angle
      pos: noun
      definitions:
        en: The point or area where two walls or edges meet.
        zh: 两面墙或两条边相接的地方。
        vi: Chỗ hai bức tường hay hai cạnh giáp nhau.
      equivalents: {zh: [角, 角落], vi: [góc]}
      examples:
        - en: I bumped my hip on the corner of the table.
          zh: 我的胯撞到桌角上了。
          vi: Tôi bị va hông vào góc bàn.
  relations:
    collocation: [around the corner]
    related: [street, side, turn]
- headword: north
  reading: nɔrθ
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        en: The direction on your left as you face the sunrise, or the region that lies that way.
        zh: 面向日出时左手边的方向，也指那个方向的地区。
        vi: Hướng bên tay trái khi nhìn về phía mặt trời mọc, hoặc vùng ở hướng đó.
      equivalents: {zh: [北, 北方], vi: [phía bắc, miền Bắc]}
      examples:
        - en: From your accent, I guess you're from the north.
          zh: 听口音，我猜你是北方人。
          vi: Nghe giọng thì tôi đoán anh là người miền Bắc.
    - sense_key: northward
      pos: adverb
      definitions:
        en: In the direction shown at the top of most maps.
        zh: 朝着一般地图上方所指的方向。
        vi: Theo hướng nằm ở phía trên của hầu hết bản đồ.
      equivalents: {zh: [向北, 往北], vi: [về phía bắc]}
      examples:
        - en: Drive north until you reach the border.
          zh: 一直往北开，开到边境为止。
          vi: Cứ lái về phía bắc cho tới biên giới.
    - sense_key: northern
      pos: adjective
      definitions:
        en: In or facing the north, or, of a wind, coming from there.
        zh: 位于或朝向北边的，也指风从北边来的。
        vi: Nằm ở hoặc quay về hướng bắc; với gió thì là thổi từ hướng đó tới.
      equivalents: {zh: [北, 北部], vi: [bắc, phía bắc]}
      examples:
        - en: A cold north wind blew all night.
          zh: 寒冷的北风刮了一整夜。
          vi: Gió bắc lạnh buốt thổi suốt đêm.
  relations:
    collocation: [North Pole]
    antonym: [south]
    related: [east, west, map]
- headword: south
  reading: saʊθ
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        en: The direction opposite north, or the part of a country in that direction.
        zh: 与北相反的方向，也指一个国家位于那边的部分。
        vi: Hướng ngược với hướng bắc, hoặc phần đất nước ở hướng ấy.
      equivalents: {zh: [南, 南方], vi: [phía nam, miền Nam]}
      examples:
        - en: You won't need a coat in the south.
          zh: 在南方你用不着穿大衣。
          vi: Vào miền Nam thì bạn không cần áo rét đâu.
    - sense_key: southward
      pos: adverb
      definitions:
        en: Moving or facing away from the north.
        zh: 朝着背离北边的方向。
        vi: Di chuyển hoặc quay theo chiều xa dần phía bắc.
      equivalents: {zh: [向南, 往南], vi: [về phía nam]}
      examples:
        - en: Wild geese fly south for the winter.
          zh: 大雁往南飞去过冬。
          vi: Ngỗng trời bay về phía nam tránh rét.
    - sense_key: southern
      pos: adjective
      definitions:
        en: On the side of a place that is toward the south.
        zh: 位于某处靠南那一侧的。
        vi: Nằm ở mạn nam của một nơi.
      equivalents: {zh: [南, 南部], vi: [nam, phía nam]}
      examples:
        - en: I'm waiting for you at the south gate.
          zh: 我在南门等你。
          vi: Mình đang đợi cậu ở cổng phía nam.
  relations:
    collocation: [south coast]
    antonym: [north]
    related: [east, west]
- headword: east
  reading: ist
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        en: The direction where the sun rises, or the area on that side.
        zh: 太阳升起的方向，也指那一侧的地区。
        vi: Hướng mặt trời mọc, hoặc khu vực ở phía đó.
      equivalents: {zh: [东, 东方, 东部], vi: [phía đông, miền Đông]}
      examples:
        - en: The sky was turning pink in the east.
          zh: 东方的天空渐渐泛起粉红色。
          vi: Bầu trời phía đông đang ửng hồng.
    - sense_key: eastward
      pos: adverb
      definitions:
        en: Toward the side where the sun comes up.
        zh: 朝着日出的那一边。
        vi: Theo hướng mặt trời mọc.
      equivalents: {zh: [向东, 往东], vi: [về phía đông]}
      examples:
        - en: The Yangtze flows east into the sea.
          zh: 长江向东流入大海。
          vi: Sông Trường Giang chảy về phía đông rồi đổ ra biển.
    - sense_key: eastern
      pos: adjective
      definitions:
        en: On the side of a place that is toward the sunrise.
        zh: 位于某处靠日出那一侧的。
        vi: Nằm ở mạn mặt trời mọc của một nơi.
      equivalents: {zh: [东, 东部], vi: [đông, phía đông]}
      examples:
        - en: Take the east exit for the bus station.
          zh: 去汽车站请走东出口。
          vi: Muốn ra bến xe thì đi lối ra phía đông.
  relations:
    collocation: [East Asia]
    antonym: [west]
    related: [north, south]
- headword: west
  reading: wɛst
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      definitions:
        en: The direction where the sun sets, or the region toward it.
        zh: 太阳落下的方向，也指靠那边的地区。
        vi: Hướng mặt trời lặn, hoặc vùng nằm về hướng ấy.
      equivalents: {zh: [西, 西边, 西部], vi: [phía tây, miền Tây]}
      examples:
        - en: Dark clouds are rolling in from the west.
          zh: 乌云正从西边涌过来。
          vi: Mây đen đang kéo đến từ phía tây.
    - sense_key: westward
      pos: adverb
      definitions:
        en: Toward the side where the sun goes down.
        zh: 朝着日落的那一边。
        vi: Theo hướng mặt trời lặn.
      equivalents: {zh: [向西, 朝西], vi: [về phía tây]}
      examples:
        - en: My room faces west, so it's hot in the afternoon.
          zh: 我的房间朝西，所以下午很热。
          vi: Phòng tôi quay về phía tây nên buổi chiều rất nóng.
    - sense_key: western
      pos: adjective
      definitions:
        en: On the side of a place that is toward the sunset.
        zh: 位于某处靠日落那一侧的。
        vi: Nằm ở mạn mặt trời lặn của một nơi.
      equivalents: {zh: [西, 西部], vi: [tây, phía tây]}
      examples:
        - en: Rents are lower on the west side of town.
          zh: 城西的房租比较便宜。
          vi: Giá thuê nhà ở khu phía tây thành phố rẻ hơn.
    - sense_key: western_countries
      pos: noun
      definitions:
        en: With a capital letter, the countries of Europe and North America.
        zh: 首字母大写时，指欧洲和北美各国。
        vi: Khi viết hoa, chỉ các nước châu Âu và Bắc Mỹ.
      equivalents: {zh: [西方], vi: [phương Tây]}
      examples:
        - en: In the West, the family name usually comes last.
          zh: 在西方，姓通常放在最后。
          vi: Ở phương Tây, phần họ thường được đặt sau tên.
  relations:
    collocation: [West Coast]
    antonym: [east]
    related: [north, south]
- headword: place
  reading: pleɪs
  frequency_level: 1
  senses:
    - sense_key: location
      pos: noun
      definitions:
        en: A particular area, building or point.
        zh: 某个具体的区域、建筑或位置。
        vi: Một khu vực, tòa nhà hay vị trí cụ thể.
      equivalents: {zh: [地方, 地点], vi: [nơi, chỗ, địa điểm]}
      examples:
        - en: This is a perfect place for a picnic.
          zh: 这真是个野餐的好地方。
          vi: Chỗ này mà dã ngoại thì tuyệt.
        - en: Which places did you visit in Yunnan?
          zh: 你在云南去了哪些地方？
          vi: Ở Vân Nam bạn đã đi những nơi nào?
    - sense_key: home
      pos: noun
      definitions:
        en: (Informal) The house or apartment where someone lives.
        zh: （口语）某人住的房子或公寓。
        vi: (Khẩu ngữ) Ngôi nhà hay căn hộ mà ai đó đang ở.
      equivalents: {zh: [家, 住处], vi: [nhà, chỗ ở]}
      examples:
        - en: Let's watch the game at my place.
          zh: 到我家看比赛吧。
          vi: Qua nhà mình xem trận đấu đi.
    - sense_key: reserved_position
      pos: noun
      definitions:
        en: A seat or a position for one person in a line, a class or a team.
        zh: 队伍、班级或团队中属于一个人的位置。
        vi: Vị trí dành cho một người trong hàng, trong lớp hay trong đội.
      equivalents: {zh: [位子, 名额], vi: [chỗ, suất]}
      examples:
        - en: Could you hold my place in line?
          zh: 我在排队，能帮我占一下位子吗？
          vi: Chị giữ chỗ trong hàng giúp em được không?
    - sense_key: rank
      pos: noun
      definitions:
        en: Someone's position at the end of a race or a contest.
        zh: 比赛结束时排在第几。
        vi: Thứ bậc của một người khi cuộc đua hay cuộc thi kết thúc.
      equivalents: {zh: [名, 名次], vi: [hạng, vị trí]}
      examples:
        - en: Our choir finished in third place.
          zh: 我们合唱团得了第三名。
          vi: Đội hợp xướng của chúng tôi đứng hạng ba.
    - sense_key: put
      pos: verb
      definitions:
        en: To put something somewhere with care.
        zh: 小心地使东西处于某个位置。
        vi: Để một vật vào đâu đó một cách cẩn thận.
      equivalents: {zh: [放, 放置], vi: [đặt]}
      examples:
        - en: Please place your laptop in the tray.
          zh: 请把笔记本电脑放在托盘里。
          vi: Xin đặt máy tính xách tay vào khay.
  relations:
    collocation: [take place, public place, place to stay]
    synonym: [area]
    related: [where, somewhere]
- headword: address
  reading: ˈædrɛs
  frequency_level: 2
  senses:
    - sense_key: location_details
      pos: noun
      definitions:
        en: The number, street and city that tell where a home or a business is.
        zh: 说明住处或单位所在位置的门牌、街道和城市。
        vi: Số nhà, tên đường và thành phố cho biết nơi ở hay nơi làm việc.
      equivalents: {zh: [地址], vi: [địa chỉ]}
      examples:
        - en: Just show this address to the taxi driver.
          zh: 把这个地址给出租车司机看就行。
          vi: Cứ đưa địa chỉ này cho tài xế taxi xem.
    - sense_key: use_title
      pos: verb
      reading: əˈdrɛs
      definitions:
        en: To use a certain name or title when you speak to someone.
        zh: 跟某人说话时使用某个名字或头衔。
        vi: Dùng một tên gọi hay danh xưng khi nói với ai.
      equivalents: {zh: [称呼], vi: [xưng hô, gọi]}
      examples:
        - en: How should I address your parents?
          zh: 我该怎么称呼你的父母？
          vi: Anh nên xưng hô với bố mẹ em thế nào?
  relations:
    collocation: [home address, email address]
    related: [street, letter]
- headword: world
  reading: wɝld
  frequency_level: 1
  senses:
    - sense_key: earth
      pos: noun
      definitions:
        en: The earth with all its countries and people.
        zh: 地球以及上面所有的国家和人。
        vi: Trái đất cùng mọi quốc gia và con người trên đó.
      equivalents: {zh: [世界], vi: [thế giới]}
      examples:
        - en: The largest cave in the world is in Vietnam.
          zh: 世界上最大的洞穴在越南。
          vi: Hang động lớn nhất thế giới nằm ở Việt Nam.
        - en: You know my cousin? What a small world!
          zh: 你认识我表哥？世界真小！
          vi: Cậu quen anh họ tớ à? Thế giới nhỏ thật!
    - sense_key: sphere
      pos: noun
      definitions:
        en: One area of activity and the people who belong to it.
        zh: 某个活动领域以及其中的人。
        vi: Một lĩnh vực hoạt động và những người thuộc lĩnh vực đó.
      equivalents: {zh: [界, 圈], vi: [giới]}
      examples:
        - en: Everyone in the fashion world knows her name.
          zh: 时尚界人人都知道她的名字。
          vi: Trong giới thời trang, ai cũng biết tên bà.
  relations:
    collocation: [around the world, World Cup, world map]
    synonym: [earth]
    related: [country]
- headword: country
  reading: ˈkʌntri
  frequency_level: 1
  senses:
    - sense_key: nation
      pos: noun
      definitions:
        en: An area of land with its own government and borders.
        zh: 有自己的政府和边界的一片领土。
        vi: Vùng lãnh thổ có chính phủ và biên giới riêng.
      equivalents: {zh: [国家], vi: [nước, đất nước, quốc gia]}
      examples:
        - en: The Mekong flows through six countries.
          zh: 湄公河流经六个国家。
          vi: Sông Mê Kông chảy qua sáu quốc gia.
        - en: How do people greet each other in your country?
          zh: 在你们国家，人们怎么打招呼？
          vi: Ở nước bạn, mọi người chào nhau thế nào?
    - sense_key: countryside
      pos: noun
      definitions:
        en: Land with fields and farms, away from towns and cities.
        zh: 远离城镇、有田地和农庄的地方。
        vi: Vùng có ruộng đồng, trang trại, ở xa thành thị.
      equivalents: {zh: [乡下, 农村], vi: [nông thôn, miền quê]}
      examples:
        - en: My parents retired to a cottage in the country.
          zh: 我父母退休后搬到了乡下的一座小屋。
          vi: Nghỉ hưu rồi, bố mẹ tôi về sống trong một căn nhà nhỏ ở miền quê.
  relations:
    collocation: [foreign country, home country, country road]
    related: [world, city, village]
- headword: city
  reading: ˈsɪti
  frequency_level: 1
  senses:
    - sense_key: large_town
      pos: noun
      definitions:
        en: A large, important place where many people live and work.
        zh: 人口众多、工商业集中的大型居住地。
        vi: Nơi đông dân, rộng lớn, tập trung nhiều hoạt động kinh tế.
      equivalents: {zh: [城市], vi: [thành phố]}
      examples:
        - en: From up here you can see the whole city.
          zh: 从这上面可以看到整座城市。
          vi: Từ trên này có thể nhìn thấy toàn thành phố.
        - en: Which city has better food, Chengdu or Guangzhou?
          zh: 成都和广州，哪个城市的东西更好吃？
          vi: Thành Đô và Quảng Châu, thành phố nào có đồ ăn ngon hơn?
  relations:
    collocation: [city center, capital city, big city]
    related: [town, village, country]
- headword: town
  reading: taʊn
  frequency_level: 2
  senses:
    - sense_key: settlement
      pos: noun
      definitions:
        en: A place with homes and stores that is bigger than a village and smaller than a city.
        zh: 比村庄大、比城市小的居民区。
        vi: Khu dân cư lớn hơn làng nhưng nhỏ hơn thành phố.
      equivalents: {zh: [镇, 城镇], vi: [thị trấn, thị xã]}
      examples:
        - en: Our town has just one traffic light.
          zh: 我们镇上只有一个红绿灯。
          vi: Thị trấn chúng tôi chỉ có mỗi một cột đèn giao thông.
    - sense_key: local_area
      pos: noun
      definitions:
        en: The town or city where you are, or its main shopping area.
        zh: 说话人所在的城镇，或它的商业中心。
        vi: Thị trấn hay thành phố nơi mình đang ở, hoặc khu mua bán chính ở đó.
      equivalents: {zh: [城里, 本地], vi: [phố, thành phố]}
      examples:
        - en: An old classmate is in town this week.
          zh: 有个老同学这周到城里来了。
          vi: Tuần này có người bạn học cũ ghé thành phố.
  relations:
    collocation: [old town, small town]
    related: [city, village]
- headword: village
  reading: ˈvɪlɪdʒ
  frequency_level: 2
  senses:
    - sense_key: rural_settlement
      pos: noun
      definitions:
        en: A small group of homes in the countryside.
        zh: 乡下人家聚居的小地方。
        vi: Cụm dân cư nhỏ ở nông thôn.
      equivalents: {zh: [村子, 村庄], vi: [làng, ngôi làng]}
      examples:
        - en: Nearly every family in this village makes pottery.
          zh: 这个村子几乎家家都做陶器。
          vi: Ở làng này gần như nhà nào cũng làm gốm.
  relations:
    collocation: [fishing village]
    related: [town, farm, country]
- headword: China
  reading: ˈtʃaɪnə
  frequency_level: 2
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: A very large country in East Asia whose capital is Beijing.
        zh: 位于东亚的大国，首都是北京。
        vi: Quốc gia rộng lớn ở Đông Á, có thủ đô là Bắc Kinh.
      equivalents: {zh: [中国], vi: [Trung Quốc]}
      examples:
        - en: We crossed China by high-speed train.
          zh: 我们坐高铁穿越了中国。
          vi: Chúng tôi đi xuyên Trung Quốc bằng tàu cao tốc.
  relations:
    collocation: [Great Wall of China]
    related: [Chinese, country]
- headword: Vietnam
  reading: ˌviɛtˈnɑm
  frequency_level: 2
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: A country in Southeast Asia with a long coast; its capital is Hanoi.
        zh: 东南亚国家，海岸线很长，首都是河内。
        vi: Quốc gia ở Đông Nam Á có bờ biển dài, thủ đô là Hà Nội.
      equivalents: {zh: [越南], vi: [Việt Nam]}
      examples:
        - en: He came to Vietnam for a month and never left.
          zh: 他本来只打算来越南一个月，结果再也没走。
          vi: Anh ấy vốn chỉ tính sang Việt Nam một tháng, thế mà ở lại luôn.
  relations:
    related: [Vietnamese, country]
- headword: America
  reading: əˈmɛrɪkə
  frequency_level: 2
  senses:
    - sense_key: united_states
      pos: proper_noun
      definitions:
        en: The everyday name for the United States.
        zh: 美利坚合众国的通称。
        vi: Tên thường gọi của Hợp chúng quốc Hoa Kỳ.
      equivalents: {zh: [美国], vi: [Mỹ, Hoa Kỳ]}
      examples:
        - en: My aunt in America sends us vitamins every year.
          zh: 我在美国的姑姑每年都给我们寄维生素。
          vi: Cô tôi ở Mỹ năm nào cũng gửi vitamin về.
    - sense_key: continents
      pos: proper_noun
      definitions:
        en: The land between the Atlantic and the Pacific, divided into North and South.
        zh: 大西洋和太平洋之间的大陆，分南北两部分。
        vi: Vùng lục địa nằm giữa Đại Tây Dương và Thái Bình Dương, chia thành Bắc và Nam.
      equivalents: {zh: [美洲], vi: [châu Mỹ]}
      examples:
        - en: Potatoes originally came from South America.
          zh: 土豆原产于南美洲。
          vi: Khoai tây có nguồn gốc từ Nam Mỹ.
  relations:
    related: [English, country, dollar]
- headword: park
  reading: pɑrk
  frequency_level: 2
  senses:
    - sense_key: public_garden
      pos: noun
      definitions:
        en: A public area with grass and trees where people walk and relax.
        zh: 有草地和树木、供大家散步休息的地方。
        vi: Khu công cộng có cây cỏ để mọi người dạo chơi, nghỉ ngơi.
      equivalents: {zh: [公园], vi: [công viên]}
      examples:
        - en: Children were flying kites in the park.
          zh: 孩子们在公园里放风筝。
          vi: Trẻ con đang thả diều trong công viên.
    - sense_key: leave_vehicle
      pos: verb
      definitions:
        en: To stop a vehicle and leave it somewhere for a time.
        zh: 把车辆暂时放在某处。
        vi: Dừng và để xe ở một chỗ trong một thời gian.
      equivalents: {zh: [停车, 停], vi: [đỗ xe, đậu xe]}
      examples:
        - en: You can park here for free after six.
          zh: 六点以后可以在这儿免费停车。
          vi: Sau sáu giờ thì đỗ xe ở đây không mất tiền.
  relations:
    collocation: [national park]
    related: [garden, tree, car]
- headword: museum
  reading: mjuˈziəm
  frequency_level: 2
  senses:
    - sense_key: exhibition_building
      pos: noun
      definitions:
        en: A building where objects of history, art or science are kept and shown.
        zh: 收藏并展出历史、艺术或科学物品的场所。
        vi: Nơi lưu giữ và trưng bày hiện vật lịch sử, nghệ thuật hay khoa học.
      equivalents: {zh: [博物馆], vi: [bảo tàng]}
      examples:
        - en: The museum has a bronze drum that is two thousand years old.
          zh: 这家博物馆有一面两千年前的铜鼓。
          vi: Bảo tàng có một chiếc trống đồng hai nghìn năm tuổi.
  relations:
    collocation: [art museum]
    related: [history, art, visit]
- headword: post office
  reading: ˈpoʊst ˌɔfɪs
  frequency_level: 3
  senses:
    - sense_key: mail_building
      pos: noun
      definitions:
        en: A place where you buy stamps and send letters and packages.
        zh: 可以买邮票、寄信和包裹的地方。
        vi: Nơi bán tem và nhận gửi thư từ, bưu kiện.
      equivalents: {zh: [邮局], vi: [bưu điện]}
      examples:
        - en: They'll weigh the box for you at the post office.
          zh: 邮局的人会帮你给箱子称重。
          vi: Ra bưu điện người ta sẽ cân thùng hàng cho bạn.
  relations:
    collocation: [post office box]
    related: [letter, send, address]
- headword: church
  reading: tʃɝtʃ
  frequency_level: 3
  senses:
    - sense_key: religious_building
      pos: noun
      definitions:
        en: A building where Christians meet to pray.
        zh: 基督徒聚在一起祈祷的建筑。
        vi: Nơi các tín đồ Kitô giáo tụ họp để cầu nguyện.
      equivalents: {zh: [教堂], vi: [nhà thờ]}
      examples:
        - en: They were married in a little stone church.
          zh: 他们在一座石头小教堂里结了婚。
          vi: Họ làm lễ cưới trong một nhà thờ đá nhỏ.
  relations:
    collocation: [go to church]
    related: [building, Sunday]
- headword: farm
  reading: fɑrm
  frequency_level: 2
  senses:
    - sense_key: agricultural_land
      pos: noun
      definitions:
        en: Land and buildings used for growing crops or raising animals.
        zh: 用来种庄稼或养牲畜的土地和房屋。
        vi: Khu đất và nhà cửa dùng để trồng trọt hoặc chăn nuôi.
      equivalents: {zh: [农场], vi: [nông trại, trang trại]}
      examples:
        - en: At this farm you can pick your own strawberries.
          zh: 在这个农场可以自己摘草莓。
          vi: Ở nông trại này, khách được tự tay hái dâu.
    - sense_key: cultivate
      pos: verb
      definitions:
        en: To use land to produce food.
        zh: 利用土地生产粮食等。
        vi: Dùng đất để làm ra nông sản.
      equivalents: {zh: [耕种, 务农], vi: [canh tác, làm ruộng]}
      examples:
        - en: Her family has farmed this valley for generations.
          zh: 她家世世代代在这片山谷里耕种。
          vi: Gia đình cô đã canh tác ở thung lũng này qua nhiều đời.
  relations:
    collocation: [dairy farm]
    related: [farmer, field, village]
- headword: zoo
  reading: zu
  frequency_level: 3
  senses:
    - sense_key: animal_park
      pos: noun
      definitions:
        en: A place where wild animals are kept so that people can see them.
        zh: 饲养各种野生动物供人参观的场所。
        vi: Nơi nuôi các loài động vật hoang dã cho mọi người đến xem.
      equivalents: {zh: [动物园], vi: [sở thú, vườn thú]}
      examples:
        - en: A baby panda was born at the zoo last night.
          zh: 昨晚动物园里出生了一只熊猫宝宝。
          vi: Đêm qua ở sở thú có một chú gấu trúc con chào đời.
  relations:
    collocation: [petting zoo]
    related: [animal, park, elephant]
- headword: center
  reading: ˈsɛntɚ
  frequency_level: 2
  senses:
    - sense_key: middle_point
      pos: noun
      definitions:
        en: The exact middle of a space or an object.
        zh: 一个空间或物体正中间的位置。
        vi: Điểm ở đúng giữa một không gian hay một vật.
      equivalents: {zh: [中心, 中央], vi: [trung tâm, chính giữa]}
      examples:
        - en: Put the filling in the center of the wrapper.
          zh: 把馅儿放在面皮的中央。
          vi: Đặt nhân vào chính giữa miếng vỏ bánh.
    - sense_key: facility
      pos: noun
      definitions:
        en: A building or a place used for a particular activity.
        zh: 专门进行某种活动的建筑或机构。
        vi: Tòa nhà hay cơ sở dành cho một hoạt động nhất định.
      equivalents: {zh: [中心], vi: [trung tâm]}
      examples:
        - en: He teaches at a language center on weekends.
          zh: 他周末在一家语言中心教课。
          vi: Cuối tuần anh ấy dạy ở một trung tâm ngoại ngữ.
  relations:
    collocation: [city center]
    synonym: [middle]
    related: [heart]
- headword: area
  reading: ˈɛriə
  frequency_level: 2
  senses:
    - sense_key: region
      pos: noun
      definitions:
        en: A part of a country, a town or a building.
        zh: 国家、城镇或建筑物中的一片地方。
        vi: Một phần của đất nước, thành phố hay tòa nhà.
      equivalents: {zh: [地区, 区域, 一带], vi: [khu vực, vùng, khu]}
      examples:
        - en: Sorry, I don't know this area very well.
          zh: 不好意思，我对这一带不太熟。
          vi: Xin lỗi, tôi không rành khu này lắm.
    - sense_key: subject
      pos: noun
      definitions:
        en: A particular subject or type of activity.
        zh: 某一类学问或活动的范围。
        vi: Phạm vi của một ngành hay một loại hoạt động.
      equivalents: {zh: [领域, 方面], vi: [lĩnh vực]}
      examples:
        - en: Tax law isn't really my area.
          zh: 税法其实不是我擅长的领域。
          vi: Luật thuế không hẳn là lĩnh vực của tôi.
    - sense_key: surface_size
      pos: noun
      definitions:
        en: The size of a flat surface.
        zh: 平面的大小。
        vi: Độ lớn của một bề mặt.
      equivalents: {zh: [面积], vi: [diện tích]}
      examples:
        - en: The apartment has an area of sixty square meters.
          zh: 这套公寓的面积是六十平方米。
          vi: Căn hộ có diện tích sáu mươi mét vuông.
  relations:
    collocation: [rural area]
    synonym: [place]
    related: [part, size]
- headword: somewhere
  reading: ˈsʌmˌwɛr
  frequency_level: 2
  senses:
    - sense_key: unspecified_location
      pos: adverb
      definitions:
        en: In or to a place that is not known or not named.
        zh: 在或到一个不确定、没有说明的地方。
        vi: Ở hoặc tới một nơi không rõ hay không được nêu tên.
      equivalents: {zh: [某处, 某个地方], vi: [đâu đó, nơi nào đó]}
      examples:
        - en: I've seen that actor somewhere before.
          zh: 我以前在某个地方见过那个演员。
          vi: Mình từng thấy diễn viên đó ở đâu đó rồi.
  relations:
    collocation: [somewhere else]
    related: [everywhere, where, place]
- headword: everywhere
  reading: ˈɛvriˌwɛr
  frequency_level: 2
  senses:
    - sense_key: all_locations
      pos: adverb
      definitions:
        en: In or to all places.
        zh: 在或到所有的地方。
        vi: Ở hoặc tới tất cả các chỗ.
      equivalents: {zh: [到处, 处处], vi: [khắp nơi, mọi nơi]}
      examples:
        - en: The bag split and oranges rolled everywhere.
          zh: 袋子破了，橙子滚得到处都是。
          vi: Cái túi bục ra, cam lăn khắp nơi.
  relations:
    synonym: [all over]
    related: [somewhere, every]
- headword: abroad
  reading: əˈbrɔd
  frequency_level: 3
  senses:
    - sense_key: in_other_country
      pos: adverb
      definitions:
        en: In or to a country that is not your own.
        zh: 在或到本国以外的国家。
        vi: Ở hoặc tới một nước không phải nước mình.
      equivalents: {zh: [国外, 出国], vi: [ở nước ngoài, ra nước ngoài]}
      examples:
        - en: Will my bank card work abroad?
          zh: 我的银行卡在国外能用吗？
          vi: Thẻ ngân hàng của tôi có dùng được ở nước ngoài không?
  relations:
    collocation: [go abroad, study abroad]
    related: [foreign, country, passport]
- headword: foreign
  reading: ˈfɔrən
  frequency_level: 2
  senses:
    - sense_key: from_other_country
      pos: adjective
      definitions:
        en: Belonging to or coming from another country.
        zh: 属于别的国家或从别的国家来的。
        vi: Thuộc về hoặc đến từ một nước khác.
      equivalents: {zh: [外国], vi: [nước ngoài, ngoại quốc]}
      examples:
        - en: Students come here to practice English with foreign tourists.
          zh: 学生们来这儿跟外国游客练英语。
          vi: Sinh viên ra đây luyện tiếng Anh với du khách nước ngoài.
  relations:
    collocation: [foreign country]
    related: [abroad, language]
- headword: up and down
  reading: ʌp ən ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: vertical_motion
      pos: phrase
      definitions:
        en: Moving higher and lower many times.
        zh: 一会儿高一会儿低地反复移动。
        vi: Chuyển động lúc cao lúc thấp nhiều lần.
      equivalents: {zh: [上上下下, 上下], vi: [lên xuống]}
      examples:
        - en: Our little boat bobbed up and down on the waves.
          zh: 我们的小船随着波浪上下起伏。
          vi: Chiếc thuyền nhỏ của chúng tôi dập dềnh lên xuống theo sóng.
  relations:
    related: [up, down]
- headword: up to
  reading: ˈʌp tu
  frequency_level: 3
  senses:
    - sense_key: maximum
      pos: phrase
      definitions:
        en: As much as a certain amount, but no more.
        zh: 可以达到某个数量，但不超过它。
        vi: Có thể đạt một mức nào đó nhưng không hơn.
      equivalents: {zh: [多达, 最多], vi: [lên đến, tối đa]}
      examples:
        - en: Members can borrow up to five books.
          zh: 会员最多可以借五本书。
          vi: Thành viên được mượn tối đa năm cuốn sách.
    - sense_key: decided_by
      pos: phrase
      definitions:
        en: For a certain person to decide.
        zh: 由某人来做决定。
        vi: Do một người nào đó quyết định.
      equivalents: {zh: [取决于, 由], vi: [tùy]}
      examples:
        - en: Beach or mountains, it's up to you.
          zh: 去海边还是去山里，由你决定。
          vi: Đi biển hay lên núi là tùy em.
    - sense_key: occupied_with
      pos: phrase
      definitions:
        en: (Informal) Doing or secretly planning something.
        zh: （口语）正在做或暗中打算做某事。
        vi: (Khẩu ngữ) Đang làm hoặc đang ngấm ngầm tính làm việc gì.
      equivalents: {zh: [在做, 在忙], vi: [đang làm, bày trò]}
      examples:
        - en: The kids are too quiet. What are they up to?
          zh: 孩子们太安静了，他们在搞什么鬼？
          vi: Bọn trẻ im ắng quá, không biết đang bày trò gì đây?
  relations:
    related: [up, to]
- headword: upside down
  reading: ˌʌpsaɪd ˈdaʊn
  frequency_level: 4
  senses:
    - sense_key: inverted
      pos: phrase
      definitions:
        en: With the top where the bottom should be.
        zh: 上下的位置反了。
        vi: Có phần trên quay xuống dưới.
      equivalents: {zh: [颠倒, 倒], vi: [ngược, lộn ngược]}
      examples:
        - en: No wonder we're lost. You're holding the map upside down!
          zh: 难怪我们迷路了，你把地图拿倒了！
          vi: Thảo nào lạc đường, anh cầm ngược bản đồ rồi!
  relations:
    related: [down, top, bottom]
- headword: out of
  reading: ˈaʊt əv
  frequency_level: 3
  senses:
    - sense_key: from_inside
      pos: phrase
      definitions:
        en: From the inside of a place or a container.
        zh: 表示离开某个地方或容器的内部。
        vi: Rời bên trong một nơi hay một vật chứa.
      equivalents: {zh: [从, 出], vi: [ra khỏi]}
      examples:
        - en: A frog jumped out of my boot.
          zh: 一只青蛙从我的靴子里跳了出来。
          vi: Một con ếch nhảy ra khỏi chiếc ủng của tôi.
    - sense_key: none_left
      pos: phrase
      definitions:
        en: Having no more of something.
        zh: 某样东西已经一点儿不剩。
        vi: Không còn chút nào của một thứ.
      equivalents: {zh: [用完, 没有], vi: [hết]}
      examples:
        - en: The printer is out of ink.
          zh: 打印机的墨用完了。
          vi: Máy in hết mực rồi.
    - sense_key: proportion
      pos: phrase
      definitions:
        en: From among a total number.
        zh: 表示在某个总数里面占多少。
        vi: Tính trên một tổng số.
      equivalents: {zh: [之中], vi: [trong số, trên]}
      examples:
        - en: I got nine out of ten on the quiz.
          zh: 小测验满分十分，我得了九分。
          vi: Bài kiểm tra con được chín trên mười.
  relations:
    related: [out, of]
- headword: all over
  reading: ɔl ˈoʊvɚ
  frequency_level: 3
  senses:
    - sense_key: throughout
      pos: phrase
      definitions:
        en: In or on every part of something.
        zh: 遍布某物的各个部分。
        vi: Có ở mọi phần của một vật hay một nơi.
      equivalents: {zh: [到处, 满], vi: [khắp]}
      examples:
        - en: You've got flour all over your face.
          zh: 你满脸都是面粉。
          vi: Bột dính khắp mặt em rồi kìa.
  relations:
    related: [all, over]
- headword: under control
  reading: ˌʌndɚ kənˈtroʊl
  frequency_level: 4
  senses:
    - sense_key: managed
      pos: phrase
      definitions:
        en: Being handled so that it will not get worse.
        zh: 局面已被掌握，不会变得更糟。
        vi: Đang được xử lý tốt nên sẽ không xấu đi.
      equivalents: {zh: [得到控制], vi: [trong tầm kiểm soát]}
      examples:
        - en: The forest fire is now under control.
          zh: 森林大火现已得到控制。
          vi: Đám cháy rừng hiện đã trong tầm kiểm soát.
  relations:
    related: [under]
- headword: above all
  reading: əˌbʌv ˈɔl
  frequency_level: 4
  senses:
    - sense_key: most_importantly
      pos: phrase
      definitions:
        en: Introduces the point that matters more than the rest.
        zh: 引出比其他各点都要紧的一点。
        vi: Nêu điều đáng kể hơn mọi điều còn lại.
      equivalents: {zh: [最重要的是], vi: [trên hết]}
      examples:
        - en: A nurse must be quick, calm and, above all, kind.
          zh: 护士要利落、冷静，最重要的是要有爱心。
          vi: Y tá phải nhanh nhẹn, bình tĩnh và trên hết là nhân hậu.
  relations:
    related: [above, all]
- headword: below zero
  reading: bɪˌloʊ ˈzɪroʊ
  frequency_level: 4
  senses:
    - sense_key: negative_temperature
      pos: phrase
      definitions:
        en: Colder than zero degrees.
        zh: 温度比零度还低。
        vi: Có nhiệt độ thấp hơn không độ.
      equivalents: {zh: [零下], vi: [dưới không độ, âm]}
      examples:
        - en: It was twenty below zero when we reached Harbin.
          zh: 我们到哈尔滨的时候是零下二十度。
          vi: Lúc chúng tôi tới Cáp Nhĩ Tân, trời âm hai mươi độ.
  relations:
    related: [below, zero]
- headword: fall behind
  reading: fɔl bɪˈhaɪnd
  frequency_level: 4
  senses:
    - sense_key: lose_pace
      pos: phrase
      definitions:
        en: To fail to move or progress as fast as others.
        zh: 跟不上别人的速度或进度。
        vi: Không theo kịp tốc độ hay tiến độ của người khác.
      equivalents: {zh: [落后, 掉队], vi: [tụt lại]}
      examples:
        - en: If you miss two classes, you'll fall behind.
          zh: 缺两次课你就会落后。
          vi: Nghỉ hai buổi học là em sẽ bị tụt lại đấy.
  relations:
    related: [fall, behind]
- headword: inside out
  reading: ˌɪnsaɪd ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: reversed
      pos: phrase
      definitions:
        en: With the inner surface turned to the outside.
        zh: 里面的那一面翻到了外面。
        vi: Có mặt trong bị lộn ra ngoài.
      equivalents: {zh: [里朝外, 反], vi: [lộn trái, trái]}
      examples:
        - en: Nobody told me my T-shirt was inside out.
          zh: 没人告诉我T恤穿反了。
          vi: Chẳng ai bảo tôi là tôi mặc áo trái.
  relations:
    related: [inside, out]
- headword: around the corner
  reading: əˌraʊnd ðə ˈkɔrnɚ
  frequency_level: 3
  senses:
    - sense_key: nearby
      pos: phrase
      definitions:
        en: Very near, just past the next turn.
        zh: 离得很近，拐个弯就到。
        vi: Rất gần, chỉ qua chỗ rẽ là tới.
      equivalents: {zh: [就在附近, 拐角处], vi: [ngay góc đường, gần đây]}
      examples:
        - en: No need to drive, the bakery is around the corner.
          zh: 不用开车，面包店拐个弯就到。
          vi: Không cần đi xe đâu, tiệm bánh ở ngay góc đường.
    - sense_key: imminent
      pos: phrase
      definitions:
        en: Going to happen very soon.
        zh: 过不了多久就会到来。
        vi: Chẳng còn bao lâu nữa sẽ diễn ra.
      equivalents: {zh: [即将到来], vi: [sắp đến]}
      examples:
        - en: With Tet around the corner, everyone is cleaning.
          zh: 春节即将到来，家家都在大扫除。
          vi: Tết sắp đến nên nhà nào cũng dọn dẹp.
  relations:
    related: [around, corner]
- headword: around the world
  reading: əˌraʊnd ðə ˈwɝld
  frequency_level: 3
  senses:
    - sense_key: worldwide
      pos: phrase
      definitions:
        en: In or through many countries across the earth.
        zh: 遍及地球上的许多国家。
        vi: Ở hoặc qua nhiều nước trên trái đất.
      equivalents: {zh: [世界各地, 环球], vi: [khắp thế giới, vòng quanh thế giới]}
      examples:
        - en: Pho is now loved around the world.
          zh: 如今越南河粉在世界各地都很受欢迎。
          vi: Giờ đây phở được yêu thích khắp thế giới.
  relations:
    related: [around, world]
- headword: across from
  reading: əˈkrɔs frəm
  frequency_level: 3
  senses:
    - sense_key: facing
      pos: phrase
      definitions:
        en: On the other side of a street or a table, facing something.
        zh: 隔着街道或桌子与某物相对。
        vi: Ở bên kia đường hay bên kia bàn và quay mặt lại.
      equivalents: {zh: [对面], vi: [đối diện]}
      examples:
        - en: Who was the woman sitting across from you?
          zh: 坐在你对面的那位女士是谁？
          vi: Người phụ nữ ngồi đối diện anh là ai vậy?
  relations:
    related: [across, from]
- headword: along the way
  reading: əˌlɔŋ ðə ˈweɪ
  frequency_level: 4
  senses:
    - sense_key: during_journey
      pos: phrase
      definitions:
        en: At points during a trip or a long process.
        zh: 在旅途或较长的过程当中。
        vi: Vào những lúc trong chuyến đi hay một quá trình dài.
      equivalents: {zh: [一路上, 沿途, 途中], vi: [dọc đường]}
      examples:
        - en: We stopped for sugarcane juice along the way.
          zh: 我们途中停下来喝了甘蔗汁。
          vi: Dọc đường chúng tôi dừng lại uống nước mía.
  relations:
    related: [along, way]
- headword: opposite direction
  reading: ˌɑpəzɪt dəˈrɛkʃən
  frequency_level: 4
  senses:
    - sense_key: reverse_way
      pos: phrase
      definitions:
        en: The way that leads directly away from another way.
        zh: 与某个方向正好背离的方向。
        vi: Chiều đi trái hẳn với một chiều khác.
      equivalents: {zh: [相反方向, 反方向], vi: [hướng ngược lại]}
      examples:
        - en: The station? It's in the opposite direction.
          zh: 车站？在反方向呢。
          vi: Nhà ga à? Ở hướng ngược lại cơ.
  relations:
    related: [opposite, way, direction]
- headword: straight ahead
  reading: ˌstreɪt əˈhɛd
  frequency_level: 3
  senses:
    - sense_key: directly_forward
      pos: phrase
      definitions:
        en: Directly in front of you, with no turns.
        zh: 在面对的方向上，不用拐弯。
        vi: Ở đúng hướng trước mặt, không phải rẽ.
      equivalents: {zh: [正前方, 一直往前], vi: [thẳng phía trước]}
      examples:
        - en: The exit is straight ahead, past the gift shop.
          zh: 出口在正前方，过了礼品店就是。
          vi: Lối ra ở thẳng phía trước, qua quầy lưu niệm là tới.
  relations:
    related: [straight, front]
- headword: on top of
  reading: ɑn ˈtɑp əv
  frequency_level: 3
  senses:
    - sense_key: on_upper_surface
      pos: phrase
      definitions:
        en: On the highest surface of something.
        zh: 在某物最高的那一面上。
        vi: Ở mặt cao nhất của một vật.
      equivalents: {zh: [顶上, 上面], vi: [trên nóc, bên trên]}
      examples:
        - en: Mom hides the cookies on top of the fridge.
          zh: 妈妈把饼干藏在冰箱顶上。
          vi: Mẹ giấu bánh quy trên nóc tủ lạnh.
  relations:
    related: [on, top]
- headword: from top to bottom
  reading: frəm tɑp tə ˈbɑtəm
  frequency_level: 4
  senses:
    - sense_key: thoroughly
      pos: phrase
      definitions:
        en: In every part, with nothing left out.
        zh: 各个部分都包括，没有遗漏。
        vi: Ở mọi chỗ, không bỏ sót phần nào.
      equivalents: {zh: [从上到下, 彻底], vi: [từ trên xuống dưới]}
      examples:
        - en: We searched the house from top to bottom for that ring.
          zh: 为了找那枚戒指，我们把房子从上到下翻了个遍。
          vi: Chúng tôi lục khắp nhà từ trên xuống dưới để tìm chiếc nhẫn đó.
  relations:
    related: [top, bottom]
- headword: front row
  reading: frʌnt ˈroʊ
  frequency_level: 4
  senses:
    - sense_key: first_seats
      pos: phrase
      definitions:
        en: The line of seats nearest the stage, the screen or the teacher.
        zh: 离舞台、银幕或讲台最近的一排座位。
        vi: Dãy ghế gần sân khấu, màn ảnh hay bục giảng nhất.
      equivalents: {zh: [前排, 第一排], vi: [hàng ghế đầu]}
      examples:
        - en: Her proud parents were clapping in the front row.
          zh: 她的父母在前排自豪地鼓着掌。
          vi: Bố mẹ cô ngồi hàng ghế đầu, vỗ tay đầy tự hào.
  relations:
    related: [front, seat]
- headword: side by side
  reading: saɪd baɪ ˈsaɪd
  frequency_level: 4
  senses:
    - sense_key: adjacent
      pos: phrase
      definitions:
        en: Next to each other and facing the same way.
        zh: 互相挨着，朝着同一个方向。
        vi: Ở sát nhau và cùng quay về một hướng.
      equivalents: {zh: [并排, 肩并肩], vi: [cạnh nhau, sóng đôi]}
      examples:
        - en: The path is too narrow to walk side by side.
          zh: 小路太窄，没法并排走。
          vi: Lối đi hẹp quá, không đi cạnh nhau được.
  relations:
    related: [side, together]
- headword: in the middle of the night
  reading: ɪn ðə ˌmɪdəl əv ðə ˈnaɪt
  frequency_level: 4
  senses:
    - sense_key: late_night
      pos: phrase
      definitions:
        en: At a very late hour when most people are asleep.
        zh: 在夜很深、多数人都在睡觉的时候。
        vi: Vào lúc rất khuya, khi phần lớn mọi người đang ngủ.
      equivalents: {zh: [半夜], vi: [nửa đêm, giữa đêm]}
      examples:
        - en: The fire alarm went off in the middle of the night.
          zh: 半夜里火灾警报响了起来。
          vi: Chuông báo cháy reo lên giữa đêm.
  relations:
    related: [middle, night]
- headword: North Pole
  reading: nɔrθ ˈpoʊl
  frequency_level: 4
  senses:
    - sense_key: northernmost_point
      pos: phrase
      definitions:
        en: The point on the earth that is farthest north.
        zh: 地球上最靠北的那一点。
        vi: Điểm xa nhất về phía bắc của trái đất.
      equivalents: {zh: [北极], vi: [Bắc Cực]}
      examples:
        - en: There are no penguins at the North Pole.
          zh: 北极没有企鹅。
          vi: Ở Bắc Cực không có chim cánh cụt.
  relations:
    related: [north, ice]
- headword: south coast
  reading: saʊθ ˈkoʊst
  frequency_level: 4
  senses:
    - sense_key: southern_shore
      pos: phrase
      definitions:
        en: The land by the sea on the southern side of a country or an island.
        zh: 国家或岛屿南侧靠海的地带。
        vi: Dải đất giáp biển ở mạn nam của một nước hay một hòn đảo.
      equivalents: {zh: [南海岸], vi: [bờ biển phía nam]}
      examples:
        - en: The island's best beaches are on the south coast.
          zh: 岛上最好的海滩都在南海岸。
          vi: Những bãi tắm đẹp nhất đảo nằm ở bờ biển phía nam.
  relations:
    related: [south, sea]
- headword: East Asia
  reading: ist ˈeɪʒə
  frequency_level: 4
  senses:
    - sense_key: region
      pos: phrase
      definitions:
        en: The part of Asia that includes China, Japan and Korea.
        zh: 亚洲包括中国、日本和朝鲜半岛在内的部分。
        vi: Khu vực của châu Á gồm Trung Quốc, Nhật Bản và bán đảo Triều Tiên.
      equivalents: {zh: [东亚], vi: [Đông Á]}
      examples:
        - en: Soy sauce is used throughout East Asia.
          zh: 整个东亚都用酱油。
          vi: Nước tương được dùng ở khắp Đông Á.
  relations:
    related: [east, China, Asia]
- headword: West Coast
  reading: wɛst ˈkoʊst
  frequency_level: 4
  senses:
    - sense_key: us_region
      pos: phrase
      definitions:
        en: The part of the United States along the Pacific Ocean.
        zh: 美国濒临太平洋的地区。
        vi: Vùng của nước Mỹ nằm ven Thái Bình Dương.
      equivalents: {zh: [西海岸], vi: [Bờ Tây]}
      examples:
        - en: It's only six in the morning on the West Coast.
          zh: 西海岸现在才早上六点。
          vi: Ở Bờ Tây bây giờ mới sáu giờ sáng.
  relations:
    related: [west, America]
- headword: take place
  reading: teɪk ˈpleɪs
  frequency_level: 3
  senses:
    - sense_key: occur
      pos: phrase
      definitions:
        en: To happen, especially after being planned.
        zh: 事情出现或进行，多指事先安排好的。
        vi: Xảy ra, thường là theo kế hoạch định trước.
      equivalents: {zh: [举行, 发生], vi: [diễn ra]}
      examples:
        - en: The boat race takes place after the harvest.
          zh: 赛船在秋收之后举行。
          vi: Hội đua thuyền diễn ra sau vụ gặt.
  relations:
    related: [take, place, happen]
- headword: public place
  reading: ˌpʌblɪk ˈpleɪs
  frequency_level: 4
  senses:
    - sense_key: shared_space
      pos: phrase
      definitions:
        en: An area that anyone may enter, such as a park or a station.
        zh: 公园、车站等任何人都可以进入的地方。
        vi: Chỗ mà ai cũng được vào, như công viên hay nhà ga.
      equivalents: {zh: [公共场所], vi: [nơi công cộng]}
      examples:
        - en: Always meet online sellers in a public place.
          zh: 跟网上的卖家见面一定要选公共场所。
          vi: Hãy luôn hẹn người bán trên mạng ở nơi công cộng.
  relations:
    related: [place, park]
- headword: place to stay
  reading: pleɪs tə ˈsteɪ
  frequency_level: 4
  senses:
    - sense_key: lodging
      pos: phrase
      definitions:
        en: A room or a home where you can sleep for a while.
        zh: 可以暂时住下的房间或房子。
        vi: Căn phòng hay ngôi nhà có thể nghỉ lại một thời gian.
      equivalents: {zh: [住处], vi: [chỗ ở, chỗ nghỉ]}
      examples:
        - en: If you need a place to stay, we have a sofa.
          zh: 你要是没有住处，我们家有张沙发。
          vi: Nếu cậu cần chỗ nghỉ thì nhà tớ có ghế sofa đấy.
  relations:
    related: [place, stay]
- headword: home address
  reading: hoʊm ˈædrɛs
  frequency_level: 4
  senses:
    - sense_key: residence_details
      pos: phrase
      definitions:
        en: The address of the place where you live.
        zh: 一个人居住地的详细位置。
        vi: Thông tin cụ thể về nơi một người đang sống.
      equivalents: {zh: [家庭住址], vi: [địa chỉ nhà]}
      examples:
        - en: Should we deliver it to your office or your home address?
          zh: 是送到您的办公室还是家庭住址？
          vi: Bên em giao đến văn phòng hay địa chỉ nhà của chị ạ?
  relations:
    related: [home, address]
- headword: World Cup
  reading: wɝld ˈkʌp
  frequency_level: 4
  senses:
    - sense_key: tournament
      pos: phrase
      definitions:
        en: A soccer competition between countries, held every four years.
        zh: 每四年举行一次的国家队之间的足球大赛。
        vi: Giải bóng đá giữa các đội tuyển quốc gia, bốn năm tổ chức một lần.
      equivalents: {zh: [世界杯], vi: [Cúp thế giới, World Cup]}
      examples:
        - en: Dad bought a bigger TV just for the World Cup.
          zh: 爸爸专门为世界杯买了一台更大的电视。
          vi: Bố mua cái ti vi to hơn chỉ để xem World Cup.
  relations:
    related: [world, cup, soccer]
- headword: world map
  reading: wɝld ˈmæp
  frequency_level: 4
  senses:
    - sense_key: global_map
      pos: phrase
      definitions:
        en: A map that shows all the continents and oceans.
        zh: 画出所有大洲和大洋的地图。
        vi: Bản đồ thể hiện tất cả các châu lục và đại dương.
      equivalents: {zh: [世界地图], vi: [bản đồ thế giới]}
      examples:
        - en: Who can find Brazil on the world map?
          zh: 谁能在世界地图上找到巴西？
          vi: Em nào tìm được Brazil trên bản đồ thế giới?
  relations:
    related: [world, map]
- headword: foreign country
  reading: ˌfɔrən ˈkʌntri
  frequency_level: 3
  senses:
    - sense_key: other_nation
      pos: phrase
      definitions:
        en: Any country other than your own.
        zh: 自己国家以外的任何国家。
        vi: Bất kỳ nước nào không phải nước mình.
      equivalents: {zh: [外国, 异国], vi: [nước ngoài, xứ người]}
      examples:
        - en: Getting sick in a foreign country is scary.
          zh: 在异国生病挺让人害怕的。
          vi: Bị ốm ở xứ người thì đáng sợ lắm.
  relations:
    related: [foreign, country]
- headword: home country
  reading: hoʊm ˈkʌntri
  frequency_level: 4
  senses:
    - sense_key: native_land
      pos: phrase
      definitions:
        en: The country where someone was born or grew up.
        zh: 一个人出生或长大的国家。
        vi: Đất nước nơi một người sinh ra hoặc lớn lên.
      equivalents: {zh: [祖国, 本国], vi: [quê hương, nước nhà]}
      examples:
        - en: Each student cooked a dish from their home country.
          zh: 每个学生都做了一道自己国家的菜。
          vi: Mỗi sinh viên nấu một món của quê hương mình.
  relations:
    related: [home, country]
- headword: country road
  reading: ˌkʌntri ˈroʊd
  frequency_level: 4
  senses:
    - sense_key: rural_road
      pos: phrase
      definitions:
        en: A small, quiet road through fields or villages.
        zh: 穿过田野或村庄的安静小路。
        vi: Con đường nhỏ, vắng, chạy qua đồng ruộng hay làng xóm.
      equivalents: {zh: [乡间小路], vi: [đường quê]}
      examples:
        - en: I learned to ride a motorcycle on a quiet country road.
          zh: 我是在一条安静的乡间小路上学会骑摩托车的。
          vi: Tôi tập đi xe máy trên một con đường quê vắng vẻ.
  relations:
    related: [country, road]
- headword: city center
  reading: ˌsɪti ˈsɛntɚ
  frequency_level: 3
  senses:
    - sense_key: downtown
      pos: phrase
      definitions:
        en: The main part of a city, with most of its stores and offices.
        zh: 城市里商店和办公楼最集中的地段。
        vi: Khu chính của thành phố, nơi tập trung cửa hàng và văn phòng.
      equivalents: {zh: [市中心], vi: [trung tâm thành phố]}
      examples:
        - en: Trucks can't enter the city center during the day.
          zh: 卡车白天不能进入市中心。
          vi: Ban ngày xe tải không được vào trung tâm thành phố.
  relations:
    related: [city, center]
- headword: capital city
  reading: ˌkæpətəl ˈsɪti
  frequency_level: 4
  senses:
    - sense_key: government_seat
      pos: phrase
      definitions:
        en: The city where a country's government is based.
        zh: 一个国家中央政府所在的城市。
        vi: Thành phố nơi đặt chính phủ của một nước.
      equivalents: {zh: [首都], vi: [thủ đô]}
      examples:
        - en: Many people wrongly think Sydney is Australia's capital city.
          zh: 很多人误以为悉尼是澳大利亚的首都。
          vi: Nhiều người tưởng nhầm Sydney là thủ đô của Úc.
  relations:
    related: [city, country, capital]
- headword: old town
  reading: ˈoʊld taʊn
  frequency_level: 4
  senses:
    - sense_key: historic_district
      pos: phrase
      definitions:
        en: The part of a city where the oldest buildings still stand.
        zh: 城市里仍保留着古老建筑的那一片。
        vi: Khu vực của thành phố còn giữ những ngôi nhà lâu đời nhất.
      equivalents: {zh: [老城区, 古城], vi: [phố cổ]}
      examples:
        - en: Lanterns light up the old town after sunset.
          zh: 日落之后，灯笼照亮了古城。
          vi: Khi mặt trời lặn, đèn lồng thắp sáng phố cổ.
  relations:
    related: [old, town]
- headword: fishing village
  reading: ˈfɪʃɪŋ ˌvɪlɪdʒ
  frequency_level: 4
  senses:
    - sense_key: coastal_settlement
      pos: phrase
      definitions:
        en: A village by the water where most people catch fish for a living.
        zh: 靠近水边、居民大多以捕鱼为生的村子。
        vi: Làng ven sông, ven biển mà dân chủ yếu sống bằng nghề đánh cá.
      equivalents: {zh: [渔村], vi: [làng chài]}
      examples:
        - en: By five in the morning, the fishing village is wide awake.
          zh: 早上五点，渔村就已经热闹起来了。
          vi: Mới năm giờ sáng, làng chài đã nhộn nhịp.
  relations:
    related: [fish, village]
- headword: Great Wall of China
  reading: ɡreɪt wɔl əv ˈtʃaɪnə
  frequency_level: 4
  senses:
    - sense_key: landmark
      pos: phrase
      definitions:
        en: A very long ancient wall built to defend northern China.
        zh: 中国古代为防守北方而修筑的极长的城墙。
        vi: Bức tường thành cổ rất dài, được xây để bảo vệ miền bắc Trung Quốc.
      equivalents: {zh: [长城], vi: [Vạn Lý Trường Thành]}
      examples:
        - en: Parts of the Great Wall of China are incredibly steep.
          zh: 长城有些路段陡得惊人。
          vi: Có những đoạn Vạn Lý Trường Thành dốc kinh khủng.
  relations:
    related: [great, wall, China]
- headword: national park
  reading: ˌnæʃənəl ˈpɑrk
  frequency_level: 4
  senses:
    - sense_key: protected_area
      pos: phrase
      definitions:
        en: A large natural area that a government protects for wildlife and visitors.
        zh: 由政府保护、可供游览的大片自然区域。
        vi: Vùng thiên nhiên rộng lớn được nhà nước bảo vệ và cho tham quan.
      equivalents: {zh: [国家公园], vi: [vườn quốc gia]}
      examples:
        - en: Hunting is banned inside the national park.
          zh: 国家公园内禁止打猎。
          vi: Trong vườn quốc gia cấm săn bắn.
  relations:
    related: [park, nature]
- headword: art museum
  reading: ˈɑrt mjuˌziəm
  frequency_level: 4
  senses:
    - sense_key: gallery
      pos: phrase
      definitions:
        en: A museum that shows paintings and sculptures.
        zh: 展出绘画和雕塑等作品的场馆。
        vi: Nơi trưng bày các tác phẩm hội họa và điêu khắc.
      equivalents: {zh: [美术馆], vi: [bảo tàng mỹ thuật]}
      examples:
        - en: She takes her sketchbook to the art museum.
          zh: 她去美术馆都会带上速写本。
          vi: Cô ấy mang sổ ký họa theo mỗi khi đến bảo tàng mỹ thuật.
  relations:
    related: [art, museum]
- headword: post office box
  reading: ˈpoʊst ˌɔfɪs bɑks
  frequency_level: 4
  senses:
    - sense_key: rented_mailbox
      pos: phrase
      definitions:
        en: A numbered box at a post office that you rent to receive mail.
        zh: 在邮局租用的、带编号的收信箱。
        vi: Ngăn có đánh số ở bưu điện, được thuê để nhận thư.
      equivalents: {zh: [邮政信箱], vi: [hộp thư bưu điện]}
      examples:
        - en: I move a lot, so I rent a post office box.
          zh: 我经常搬家，所以租了一个邮政信箱。
          vi: Tôi hay chuyển nhà nên thuê một hộp thư bưu điện.
  relations:
    related: [post office, box]
- headword: go to church
  reading: ɡoʊ tə ˈtʃɝtʃ
  frequency_level: 4
  senses:
    - sense_key: attend_service
      pos: phrase
      definitions:
        en: To attend a Christian religious service.
        zh: 参加基督教的宗教仪式。
        vi: Tham dự buổi lễ của Kitô giáo.
      equivalents: {zh: [去教堂, 做礼拜], vi: [đi lễ, đi nhà thờ]}
      examples:
        - en: On Christmas Eve, they all dress up and go to church.
          zh: 平安夜，他们都会穿戴整齐去教堂。
          vi: Đêm Giáng sinh, cả nhà họ mặc đẹp và đi lễ.
  relations:
    related: [go, church]
- headword: dairy farm
  reading: ˈdɛri fɑrm
  frequency_level: 4
  senses:
    - sense_key: milk_farm
      pos: phrase
      definitions:
        en: A farm where cows are kept for their milk.
        zh: 为产奶而养牛的农场。
        vi: Trang trại nuôi bò để lấy sữa.
      equivalents: {zh: [奶牛场], vi: [trang trại bò sữa]}
      examples:
        - en: This yogurt comes from a dairy farm in Moc Chau.
          zh: 这种酸奶产自木州的一家奶牛场。
          vi: Sữa chua này là của một trang trại bò sữa ở Mộc Châu.
  relations:
    related: [farm, milk, cow]
- headword: petting zoo
  reading: ˈpɛtɪŋ zu
  frequency_level: 4
  senses:
    - sense_key: contact_zoo
      pos: phrase
      definitions:
        en: A small zoo where children may touch and feed gentle animals.
        zh: 孩子可以抚摸和喂养温顺动物的小型动物园。
        vi: Vườn thú nhỏ, nơi trẻ em được vuốt ve và cho các con vật hiền ăn.
      equivalents: {zh: [亲子动物园], vi: [vườn thú thân thiện]}
      examples:
        - en: A goat at the petting zoo tried to eat my ticket.
          zh: 亲子动物园里有只山羊想吃我的门票。
          vi: Một con dê ở vườn thú thân thiện định ăn vé của tôi.
  relations:
    related: [zoo, animal]
- headword: rural area
  reading: ˌrʊrəl ˈɛriə
  frequency_level: 4
  senses:
    - sense_key: countryside_region
      pos: phrase
      definitions:
        en: A region of farms and villages with no large towns.
        zh: 以农田和村庄为主、没有大城镇的地方。
        vi: Khu vực chủ yếu có ruộng đồng, làng xóm, không có đô thị lớn.
      equivalents: {zh: [农村地区], vi: [vùng nông thôn]}
      examples:
        - en: There aren't enough doctors in rural areas.
          zh: 农村地区的医生不够。
          vi: Các vùng nông thôn đang thiếu bác sĩ.
  relations:
    related: [area, village]
- headword: somewhere else
  reading: ˌsʌmwɛr ˈɛls
  frequency_level: 3
  senses:
    - sense_key: other_location
      pos: phrase
      definitions:
        en: In or to a different place.
        zh: 在或到另外的地方。
        vi: Ở hoặc tới một nơi không phải nơi này.
      equivalents: {zh: [别处, 别的地方], vi: [chỗ khác, nơi khác]}
      examples:
        - en: The line is too long. Let's eat somewhere else.
          zh: 队太长了，我们去别的地方吃吧。
          vi: Xếp hàng dài quá, mình đi chỗ khác ăn đi.
  relations:
    related: [somewhere, else]
- headword: go abroad
  reading: ɡoʊ əˈbrɔd
  frequency_level: 3
  senses:
    - sense_key: leave_country
      pos: phrase
      definitions:
        en: To travel to another country.
        zh: 离开本国到别的国家去。
        vi: Rời nước mình để đến một nước khác.
      equivalents: {zh: [出国], vi: [đi nước ngoài]}
      examples:
        - en: At seventy, Grandma is going abroad for the first time.
          zh: 奶奶七十岁了，这是她第一次出国。
          vi: Bảy mươi tuổi, bà mới đi nước ngoài lần đầu.
  relations:
    related: [go, abroad]
- headword: capital
  reading: ˈkæpətəl
  frequency_level: 3
  senses:
    - sense_key: seat_of_government
      pos: noun
      definitions:
        en: The city where the government of a country or state is based.
        zh: 国家或州的政府所在的城市。
        vi: Thành phố nơi đặt chính quyền của một nước hoặc một bang.
      equivalents: {zh: [首都, 首府], vi: [thủ đô, thủ phủ]}
      examples:
        - en: Hue was once the capital of Vietnam.
          zh: 顺化曾经是越南的首都。
          vi: Huế từng là kinh đô của Việt Nam.
    - sense_key: uppercase_letter
      pos: noun
      definitions:
        en: The large form of a letter, used to begin a name or a sentence.
        zh: 字母的大的写法，用在名字或句子的开头。
        vi: Dạng lớn của chữ cái, dùng ở đầu tên riêng hoặc đầu câu.
      equivalents: {zh: [大写字母], vi: [chữ hoa, chữ in hoa]}
      examples:
        - en: Please write your name in capitals.
          zh: 请用大写字母写您的姓名。
          vi: Vui lòng viết tên bằng chữ in hoa.
    - sense_key: business_money
      pos: noun
      definitions:
        en: Money used to start or grow a business.
        zh: 用来开办或扩大生意的钱。
        vi: Tiền dùng để mở hoặc phát triển việc kinh doanh.
      equivalents: {zh: [资金, 资本], vi: [vốn]}
      examples:
        - en: They don't have enough capital to open a second shop.
          zh: 他们没有足够的资金开第二家店。
          vi: Họ không đủ vốn để mở cửa hàng thứ hai.
  relations:
    collocation: [capital city, capital letter]
    related: [city, government]
- headword: countryside
  reading: ˈkʌntriˌsaɪd
  frequency_level: 3
  senses:
    - sense_key: rural_land
      pos: noun
      definitions:
        en: Land outside towns and cities, with farms, fields and woods.
        zh: 城镇以外有农场、田野和树林的地方。
        vi: Vùng ngoài thành thị, có nông trại, đồng ruộng và rừng cây.
      equivalents: {zh: [乡下, 农村], vi: [nông thôn, miền quê]}
      examples:
        - en: Take the day train if you want to see the countryside.
          zh: 想看乡村风景，就坐白天的火车。
          vi: Muốn ngắm cảnh miền quê thì nên đi chuyến tàu ban ngày.
  relations:
    collocation: [in the countryside]
    antonym: [city]
    related: [village, farm]
- headword: Europe
  reading: ˈjʊrəp
  frequency_level: 3
  senses:
    - sense_key: continent
      pos: proper_noun
      definitions:
        en: The continent west of Asia and north of Africa.
        zh: 位于亚洲以西、非洲以北的大洲。
        vi: Châu lục nằm ở phía tây châu Á và phía bắc châu Phi.
      equivalents: {zh: [欧洲], vi: [châu Âu]}
      examples:
        - en: They spent the summer traveling around Europe by train.
          zh: 他们整个夏天都在坐火车游欧洲。
          vi: Họ dành cả mùa hè đi tàu vòng quanh châu Âu.
  relations:
    related: [Asia, England, world]
- headword: Asia
  reading: ˈeɪʒə
  frequency_level: 3
  senses:
    - sense_key: continent
      pos: proper_noun
      definitions:
        en: The largest continent, which includes China, India and Vietnam.
        zh: 最大的洲，包括中国、印度和越南等国。
        vi: Châu lục lớn nhất, trong đó có Trung Quốc, Ấn Độ và Việt Nam.
      equivalents: {zh: [亚洲], vi: [châu Á]}
      examples:
        - en: In many parts of Asia, people take off their shoes at the door.
          zh: 在亚洲很多地方，人们进门要脱鞋。
          vi: Ở nhiều nơi tại châu Á, người ta cởi giày trước khi vào nhà.
  relations:
    collocation: [East Asia]
    related: [Europe, China, Vietnam]
- headword: England
  reading: ˈɪŋɡlənd
  frequency_level: 3
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: The largest of the four countries of the United Kingdom, where London is.
        zh: 英国四个组成部分中最大的一个，伦敦就在那里。
        vi: Xứ lớn nhất trong bốn xứ của Vương quốc Anh, nơi có Luân Đôn.
      equivalents: {zh: [英格兰], vi: [nước Anh]}
      examples:
        - en: My teacher comes from a small town in the north of England.
          zh: 我的老师来自英格兰北部的一个小镇。
          vi: Thầy tôi đến từ một thị trấn nhỏ ở miền bắc nước Anh.
  relations:
    related: [English, Europe]
- headword: United States
  reading: juˌnaɪtɪd ˈsteɪts
  frequency_level: 2
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: The country of fifty states in North America; the name takes "the".
        zh: 北美洲由五十个州组成的国家，名称前要加 the。
        vi: Quốc gia gồm năm mươi bang ở Bắc Mỹ; tên này đi với "the".
      equivalents: {zh: [美国], vi: [Mỹ, Hoa Kỳ]}
      examples:
        - en: Do I need a visa to change planes in the United States?
          zh: 在美国转机需要签证吗？
          vi: Quá cảnh ở Mỹ thì tôi có cần thị thực không?
  relations:
    synonym: [America]
    related: [American, country]
- headword: American
  reading: əˈmɛrɪkən
  frequency_level: 2
  senses:
    - sense_key: of_united_states
      pos: adjective
      definitions:
        en: From the United States or connected with it.
        zh: 来自美国或与美国有关的。
        vi: Đến từ nước Mỹ hoặc liên quan đến nước này.
      equivalents: {zh: [美国的], vi: [Mỹ]}
      examples:
        - en: I learned most of my English from American movies.
          zh: 我的英语大多是看美国电影学的。
          vi: Tôi học tiếng Anh chủ yếu qua phim Mỹ.
    - sense_key: person
      pos: noun
      definitions:
        en: A person from the United States.
        zh: 来自美国的人。
        vi: Người đến từ nước Mỹ.
      equivalents: {zh: [美国人], vi: [người Mỹ]}
      examples:
        - en: There were two Americans on our tour.
          zh: 我们团里有两个美国人。
          vi: Trong đoàn chúng tôi có hai người Mỹ.
  relations:
    collocation: [American accent]
    related: [America, United States]
- headword: in the countryside
  reading: ɪn ðə ˈkʌntriˌsaɪd
  frequency_level: 3
  senses:
    - sense_key: in_rural_area
      pos: phrase
      definitions:
        en: In an area of farms and villages, away from cities.
        zh: 在远离城市、有田地和村庄的地方。
        vi: Ở vùng có ruộng vườn và làng mạc, xa thành phố.
      equivalents: {zh: [在乡下], vi: [ở quê, ở nông thôn]}
      examples:
        - en: You can see so many more stars in the countryside.
          zh: 在乡下能看到的星星多多了。
          vi: Ở quê nhìn thấy nhiều sao hơn hẳn.
  relations:
    related: [in, countryside]
- headword: American accent
  reading: əˈmɛrɪkən ˈækˌsɛnt
  frequency_level: 4
  senses:
    - sense_key: us_pronunciation
      pos: phrase
      definitions:
        en: The way that people from the United States pronounce English.
        zh: 美国人说英语时的发音特点。
        vi: Cách người Mỹ phát âm tiếng Anh.
      equivalents: {zh: [美国口音], vi: [giọng Mỹ]}
      examples:
        - en: She came back from Texas with an American accent.
          zh: 她从得克萨斯回来后，说话带上了美国口音。
          vi: Từ Texas về, cô ấy nói đặc giọng Mỹ.
  relations:
    related: [American, pronounce]
- headword: British
  reading: ˈbrɪtɪʃ
  frequency_level: 3
  senses:
    - sense_key: of_britain
      pos: adjective
      definitions:
        en: From or connected with the United Kingdom.
        zh: 来自英国或与英国有关的。
        vi: Đến từ hoặc liên quan đến Vương quốc Anh.
      equivalents: {zh: [英国的], vi: [Anh]}
      examples:
        - en: She was born in Scotland and has a British passport.
          zh: 她出生在苏格兰，持英国护照。
          vi: Cô ấy sinh ra ở Scotland và mang hộ chiếu Anh.
    - sense_key: people
      pos: noun
      definitions:
        en: After “the”, the people of the United Kingdom as a group.
        zh: 前面加“the”，指英国的全体人民。
        vi: Đi sau “the”, chỉ chung người dân Vương quốc Anh.
      equivalents: {zh: [英国人], vi: [người Anh]}
      examples:
        - en: Is it true that the British always talk about the weather?
          zh: 英国人真的总是聊天气吗？
          vi: Có đúng là người Anh lúc nào cũng nói chuyện thời tiết không?
  relations:
    collocation: [British English]
    related: [England, English, American]
- headword: Japan
  reading: dʒəˈpæn
  frequency_level: 3
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: A country of islands in East Asia, with Tokyo as its capital.
        zh: 东亚的岛国，首都是东京。
        vi: Đảo quốc ở Đông Á, thủ đô là Tokyo.
      equivalents: {zh: [日本], vi: [Nhật Bản, Nhật]}
      examples:
        - en: Not one train was late the whole time we were in Japan.
          zh: 我们在日本期间，没有一趟火车晚点。
          vi: Suốt thời gian chúng tôi ở Nhật, không có chuyến tàu nào trễ.
  relations:
    related: [Asia, China, country]
- headword: France
  reading: fræns
  frequency_level: 3
  senses:
    - sense_key: country
      pos: proper_noun
      definitions:
        en: A country in western Europe, with Paris as its capital.
        zh: 西欧的国家，首都是巴黎。
        vi: Quốc gia ở Tây Âu, có thủ đô là Paris.
      equivalents: {zh: [法国], vi: [Pháp, nước Pháp]}
      examples:
        - en: We rented a car and drove around the south of France.
          zh: 我们租了辆车，在法国南部转了一圈。
          vi: Chúng tôi thuê xe rồi lái đi khắp miền nam nước Pháp.
  relations:
    related: [Europe, England, country]
- headword: British English
  reading: ˈbrɪtɪʃ ˈɪŋɡlɪʃ
  frequency_level: 4
  senses:
    - sense_key: uk_english
      pos: phrase
      definitions:
        en: English as it is spoken and written in the United Kingdom.
        zh: 英国人说的和写的那种英语。
        vi: Tiếng Anh theo cách nói và viết ở Vương quốc Anh.
      equivalents: {zh: [英式英语], vi: [tiếng Anh Anh]}
      examples:
        - en: Did you learn American or British English at school?
          zh: 你在学校学的是美式英语还是英式英语？
          vi: Ở trường bạn học tiếng Anh Mỹ hay tiếng Anh Anh?
  relations:
    related: [British, English]
