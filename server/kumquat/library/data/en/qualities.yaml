- headword: long
  reading: lɔŋ
  frequency_level: 1
  senses:
    - sense_key: great_length
      pos: adjective
      definitions:
        en: Measuring a lot from one end to the other.
        zh: 从一端到另一端距离大的。
        vi: Có khoảng cách lớn từ đầu này đến đầu kia.
      equivalents: {zh: [长], vi: [dài]}
      examples:
        - en: The sleeves are a bit long for me.
          zh: 袖子对我来说有点儿长。
          vi: Tay áo hơi dài so với tôi.
        - en: Do we have a longer cable?
          zh: 我们有长一点儿的线吗？
          vi: Nhà mình có sợi cáp nào dài hơn không?
    - sense_key: great_duration
      pos: adjective
      definitions:
        en: Taking a lot of time from start to finish.
        zh: 从开始到结束用的时间多的。
        vi: Mất nhiều thời gian từ lúc bắt đầu đến lúc kết thúc.
      equivalents: {zh: [长, 漫长], vi: [dài, lâu]}
      examples:
        - en: After a long silence, he finally answered.
          zh: 沉默了很长时间，他终于回答了。
          vi: Sau một hồi lâu im lặng, cuối cùng anh ấy cũng trả lời.
    - sense_key: measured_length
      pos: adjective
      definitions:
        en: Follows a number to give the length of a thing or a period.
        zh: 用在数量后，说明物体或时间的长度。
        vi: Đứng sau con số để cho biết độ dài của một vật hay khoảng thời gian.
      equivalents: {zh: [长], vi: [dài]}
      examples:
        - en: The snake was almost three meters long.
          zh: 那条蛇差不多有三米长。
          vi: Con rắn dài gần ba mét.
    - sense_key: for_much_time
      pos: adverb
      definitions:
        en: For a large amount of time.
        zh: 表示持续很多时间。
        vi: Trong một khoảng thời gian đáng kể.
      equivalents: {zh: [久], vi: [lâu]}
      examples:
        - en: I can't stay long. My mom is waiting in the car.
          zh: 我不能待太久，我妈妈在车里等着呢。
          vi: Mình không ở lâu được, mẹ đang đợi ngoài xe.
  relations:
    collocation: [a long time, how long, long weekend, as long as]
    antonym: [short]
- headword: short
  reading: ʃɔrt
  frequency_level: 2
  senses:
    - sense_key: small_length
      pos: adjective
      definitions:
        en: Small in length, distance or time.
        zh: 长度、距离或时间小的。
        vi: Có độ dài, quãng đường hoặc thời gian nhỏ.
      equivalents: {zh: [短], vi: [ngắn]}
      examples:
        - en: Just a trim, please, not too short.
          zh: 稍微修一下就好，别剪太短。
          vi: Tỉa một chút thôi nhé, đừng cắt ngắn quá.
    - sense_key: not_tall
      pos: adjective
      definitions:
        en: Of a person, less than average in height.
        zh: 指人的个子比一般人小。
        vi: Nói về người có chiều cao dưới mức trung bình.
      equivalents: {zh: [矮], vi: [thấp, lùn]}
      examples:
        - en: I was always the shortest boy in my class.
          zh: 我一直是班里最矮的男生。
          vi: Tôi luôn là đứa con trai thấp nhất lớp.
    - sense_key: lacking
      pos: adjective
      definitions:
        en: Having less of something than is needed.
        zh: 某样东西的数量不够用的。
        vi: Không có đủ lượng cần thiết của một thứ.
      equivalents: {zh: [缺, 差], vi: [thiếu]}
      examples:
        - en: We're one player short. Can you join us?
          zh: 我们还差一个人，你能来吗？
          vi: Bọn mình thiếu một người, cậu vào chơi cùng nhé?
  relations:
    collocation: [short break]
    antonym: [long, tall]
- headword: tall
  reading: tɔl
  frequency_level: 2
  senses:
    - sense_key: great_height
      pos: adjective
      definitions:
        en: Of a person, a tree or a building, measuring a lot from bottom to top.
        zh: 指人、树或建筑物从底到顶的距离大。
        vi: Nói về người, cây hay tòa nhà có khoảng cách lớn từ chân lên đỉnh.
      equivalents: {zh: [高], vi: [cao]}
      examples:
        - en: You're tall. Could you reach that jar for me?
          zh: 你个子高，能帮我拿一下那个罐子吗？
          vi: Cháu cao, lấy giúp bác cái lọ kia được không?
    - sense_key: measured_height
      pos: adjective
      definitions:
        en: Used with a number or "how" to give or ask about height.
        zh: 用来说明或询问身高、高度。
        vi: Dùng để nói hoặc hỏi về chiều cao.
      equivalents: {zh: [高], vi: [cao]}
      examples:
        - en: Riders must be at least four feet tall.
          zh: 乘坐者身高须达到四英尺。
          vi: Người chơi phải cao ít nhất bốn foot.
  relations:
    collocation: [tall building]
    synonym: [high]
    antonym: [short]
- headword: high
  reading: haɪ
  frequency_level: 2
  senses:
    - sense_key: far_above_ground
      pos: adjective
      definitions:
        en: Reaching or being far above the ground.
        zh: 顶部或所在位置离地面远的。
        vi: Vươn lên hoặc nằm ở vị trí xa mặt đất.
      equivalents: {zh: [高], vi: [cao]}
      examples:
        - en: A high wall hides the garden from the street.
          zh: 一堵高墙挡着，从街上看不见花园。
          vi: Bức tường cao che khuất khu vườn nên ngoài phố không nhìn thấy.
    - sense_key: great_amount
      pos: adjective
      definitions:
        en: Greater than usual in amount or level.
        zh: 数量或程度在一般水平之上的。
        vi: Có số lượng hoặc mức độ trên bình thường.
      equivalents: {zh: [高], vi: [cao]}
      examples:
        - en: The salary is high, but so is the stress.
          zh: 工资是高，可压力也大。
          vi: Lương thì cao, nhưng áp lực cũng lớn.
    - sense_key: high_pitch
      pos: adjective
      definitions:
        en: Of a sound, near the top of the range, like a child's voice.
        zh: 指声音的调子尖细，像小孩的嗓音。
        vi: Nói về âm thanh ở quãng trên, như giọng trẻ con.
      equivalents: {zh: [高, 尖], vi: [cao]}
      examples:
        - en: Dogs can hear sounds that are too high for us.
          zh: 有些声音太高，人听不见，狗却能听见。
          vi: Chó nghe được những âm quá cao đối với tai người.
    - sense_key: to_great_height
      pos: adverb
      definitions:
        en: At or to a position far above the ground.
        zh: 在或到离地面很远的位置。
        vi: Ở hoặc tới vị trí cách xa mặt đất.
      equivalents: {zh: [高高地], vi: [cao, lên cao]}
      examples:
        - en: Hold the sign up high so she can see it.
          zh: 把牌子举高点儿，好让她看见。
          vi: Giơ tấm biển lên cao cho chị ấy thấy.
  relations:
    collocation: [high quality, high school, high fever]
    synonym: [tall]
    antonym: [low]
- headword: low
  reading: loʊ
  frequency_level: 2
  senses:
    - sense_key: near_ground
      pos: adjective
      definitions:
        en: Not far above the ground.
        zh: 离地面近的。
        vi: Ở gần mặt đất.
      equivalents: {zh: [低, 矮], vi: [thấp]}
      examples:
        - en: We sat on cushions and ate at a low table.
          zh: 我们坐在垫子上，围着矮桌吃饭。
          vi: Chúng tôi ngồi trên đệm, ăn bên một chiếc bàn thấp.
    - sense_key: small_amount
      pos: adjective
      definitions:
        en: Less than usual in amount or level.
        zh: 数量或程度在一般水平之下的。
        vi: Có số lượng hoặc mức độ dưới bình thường.
      equivalents: {zh: [低], vi: [thấp]}
      examples:
        - en: Is that the lowest price you can offer?
          zh: 这是你能给的最低价吗？
          vi: Giá đó là thấp nhất rồi hả chị?
    - sense_key: quiet_or_deep
      pos: adjective
      definitions:
        en: Of a sound, quiet or deep.
        zh: 指声音轻或调子沉。
        vi: Nói về âm thanh khẽ hoặc ở quãng dưới.
      equivalents: {zh: [低, 低沉], vi: [nhỏ, trầm]}
      examples:
        - en: Keep the volume low. Dad's napping.
          zh: 音量调低一点儿，爸爸在午睡。
          vi: Để tiếng nhỏ thôi, bố đang ngủ trưa.
  relations:
    collocation: [low battery, in a low voice]
    antonym: [high]
- headword: large
  reading: lɑrdʒ
  frequency_level: 2
  senses:
    - sense_key: big_size
      pos: adjective
      definitions:
        en: Greater in size than most others of its kind.
        zh: 尺寸超过多数同类事物的。
        vi: Có kích thước hơn phần đông những thứ cùng loại.
      equivalents: {zh: [大, 大号], vi: [lớn, to, rộng]}
      examples:
        - en: Large bags must be left at the entrance.
          zh: 大件行李须寄存在入口处。
          vi: Túi lớn phải gửi lại ở lối vào.
    - sense_key: big_amount
      pos: adjective
      definitions:
        en: Great in number or amount.
        zh: 数目或数量多的。
        vi: Có số lượng nhiều.
      equivalents: {zh: [大量, 众多], vi: [lớn, đông]}
      examples:
        - en: A large crowd gathered to watch the lion dance.
          zh: 一大群人围过来看舞狮。
          vi: Rất đông người xúm lại xem múa lân.
  relations:
    collocation: [extra large]
    synonym: [big]
    antonym: [small]
- headword: heavy
  reading: ˈhɛvi
  frequency_level: 2
  senses:
    - sense_key: great_weight
      pos: adjective
      definitions:
        en: Weighing a lot and hard to lift.
        zh: 分量大、不容易拿起来的。
        vi: Có trọng lượng lớn, khó nhấc lên.
      equivalents: {zh: [重, 沉], vi: [nặng]}
      examples:
        - en: This bag is so heavy! Did you pack bricks?
          zh: 这个包怎么这么重，你装砖头了吗？
          vi: Túi nặng thế, em nhét gạch vào à?
    - sense_key: intense
      pos: adjective
      definitions:
        en: Much greater than usual in amount or force.
        zh: 数量或强度远超平常的。
        vi: Có lượng hoặc cường độ vượt xa bình thường.
      equivalents: {zh: [大, 严重], vi: [dày đặc, nặng, nhiều]}
      examples:
        - en: We couldn't see the road in the heavy fog.
          zh: 大雾中我们看不清路。
          vi: Sương mù dày đặc khiến chúng tôi không thấy đường.
  relations:
    collocation: [heavy rain, heavy traffic]
    antonym: [light]
    related: [carry]
- headword: wide
  reading: waɪd
  frequency_level: 2
  senses:
    - sense_key: broad
      pos: adjective
      definitions:
        en: Measuring a lot from one side to the other.
        zh: 左右两边之间距离大的。
        vi: Có bề ngang lớn.
      equivalents: {zh: [宽], vi: [rộng]}
      examples:
        - en: The sofa is wider than the door.
          zh: 沙发比门还宽。
          vi: Cái ghế sofa rộng hơn cả cửa.
    - sense_key: measured_width
      pos: adjective
      definitions:
        en: Used with a number or "how" to give or ask about the distance from side to side.
        zh: 用来说明或询问左右两边之间的距离。
        vi: Dùng để nói hoặc hỏi về bề ngang.
      equivalents: {zh: [宽], vi: [rộng]}
      examples:
        - en: How wide is the gap between the stove and the wall?
          zh: 灶台和墙之间的空隙有多宽？
          vi: Khe hở giữa bếp và tường rộng bao nhiêu?
    - sense_key: varied
      pos: adjective
      definitions:
        en: Including many different things or people.
        zh: 包括许多不同事物或人的。
        vi: Bao gồm nhiều thứ hoặc nhiều người khác nhau.
      equivalents: {zh: [广泛, 多样], vi: [đa dạng, rộng]}
      examples:
        - en: The school offers a wide choice of clubs.
          zh: 学校有多种多样的社团可供选择。
          vi: Các câu lạc bộ của trường rất đa dạng, tha hồ lựa chọn.
    - sense_key: fully
      pos: adverb
      definitions:
        en: As far open or apart as possible.
        zh: 张开或分开到最大的程度。
        vi: Mở hoặc dang ra hết mức.
      equivalents: {zh: [大大地], vi: [to, rộng]}
      examples:
        - en: Open wide so I can see your back teeth.
          zh: 嘴张大一点儿，我看看你后面的牙。
          vi: Há to ra để cô xem răng hàm nào.
  relations:
    collocation: [wide open]
    related: [long, large]
- headword: deep
  reading: dip
  frequency_level: 2
  senses:
    - sense_key: far_down
      pos: adjective
      definitions:
        en: Going a long way down or in from the surface.
        zh: 从表面到底部或里面距离大的。
        vi: Có khoảng cách lớn từ bề mặt xuống đáy hoặc vào bên trong.
      equivalents: {zh: [深], vi: [sâu]}
      examples:
        - en: Stay near me. The pool gets deep here.
          zh: 别离我太远，泳池这边水深。
          vi: Ở gần bố nhé, chỗ này bể sâu đấy.
    - sense_key: measured_depth
      pos: adjective
      definitions:
        en: Used with a number or "how" to give or ask about the distance from the surface to the bottom.
        zh: 用来说明或询问从表面到底部的距离。
        vi: Dùng để nói hoặc hỏi về khoảng cách từ bề mặt xuống đáy.
      equivalents: {zh: [深], vi: [sâu]}
      examples:
        - en: Dig a hole about half a meter deep.
          zh: 挖一个半米左右深的坑。
          vi: Đào một cái hố sâu khoảng nửa mét.
    - sense_key: intense
      pos: adjective
      definitions:
        en: Of a feeling or of sleep, very strong and not easily disturbed.
        zh: 指感情很浓或睡得很熟。
        vi: Nói về tình cảm rất mạnh hoặc giấc ngủ rất say.
      equivalents: {zh: [深厚, 深], vi: [sâu sắc, sâu]}
      examples:
        - en: She has a deep respect for her teachers.
          zh: 她对老师们怀有深深的敬意。
          vi: Cô ấy dành cho thầy cô lòng kính trọng sâu sắc.
    - sense_key: low_pitch
      pos: adjective
      definitions:
        en: Of a voice or a sound, low and full.
        zh: 指嗓音或声音调子低而浑厚。
        vi: Nói về giọng hay âm thanh thấp và dày.
      equivalents: {zh: [低沉], vi: [trầm]}
      examples:
        - en: With that deep voice, you should be on the radio.
          zh: 你嗓音这么低沉，应该去电台工作。
          vi: Giọng trầm thế này thì anh nên đi làm phát thanh viên.
  relations:
    collocation: [deep breath]
    related: [bottom, low, wide]
- headword: round
  reading: raʊnd
  frequency_level: 2
  senses:
    - sense_key: circular
      pos: adjective
      definitions:
        en: Shaped like a circle or a ball.
        zh: 形状像圈或球的。
        vi: Có hình như cái vòng hoặc quả bóng.
      equivalents: {zh: [圆], vi: [tròn]}
      examples:
        - en: At a round table, everyone can reach the food.
          zh: 坐圆桌的话，大家都够得着菜。
          vi: Ngồi bàn tròn thì ai cũng với tới đồ ăn.
    - sense_key: competition_stage
      pos: noun
      definitions:
        en: One stage in a competition or in a series of events.
        zh: 比赛或一系列活动中的一个阶段。
        vi: Một chặng trong cuộc thi hay trong một chuỗi sự việc.
      equivalents: {zh: [轮, 回合], vi: [vòng, hiệp]}
      examples:
        - en: Only eight singers will go on to the next round.
          zh: 只有八名歌手能进入下一轮。
          vi: Chỉ tám ca sĩ được vào vòng tiếp theo.
    - sense_key: surrounding
      pos: preposition
      definitions:
        en: (British) On all sides of something, or in a circle with it in the middle.
        zh: （英式）表示在某物四周，或以它为中心转圈。
        vi: (Anh) Ở mọi phía của một vật, hoặc đi thành vòng lấy nó làm tâm.
      equivalents: {zh: [围绕, 绕], vi: [quanh, vòng quanh]}
      examples:
        - en: Shall we walk round the lake?
          zh: 我们绕着湖走一圈好吗？
          vi: Mình đi dạo quanh hồ nhé?
  relations:
    collocation: [round trip]
    related: [ball, around]
- headword: full
  reading: fʊl
  frequency_level: 2
  senses:
    - sense_key: no_space_left
      pos: adjective
      definitions:
        en: Holding as much or as many as possible.
        zh: 已经装到极限，没有空余的。
        vi: Đã chứa hết mức, không còn chỗ trống.
      equivalents: {zh: [满], vi: [đầy]}
      examples:
        - en: The elevator's full. Let's wait for the next one.
          zh: 电梯满了，我们等下一趟吧。
          vi: Thang máy đầy rồi, mình đợi lượt sau đi.
    - sense_key: satisfied
      pos: adjective
      definitions:
        en: Having eaten as much as you want.
        zh: 已经吃够了的。
        vi: Đã ăn đủ, không muốn ăn thêm.
      equivalents: {zh: [饱], vi: [no]}
      examples:
        - en: Thank you, Auntie, but I'm really full.
          zh: 谢谢阿姨，我真的吃饱了。
          vi: Cháu cảm ơn cô, cháu no lắm rồi ạ.
    - sense_key: complete
      pos: adjective
      definitions:
        en: Complete, with no part missing.
        zh: 各部分都有，没有缺少的。
        vi: Trọn vẹn, không thiếu phần nào.
      equivalents: {zh: [全部, 完整], vi: [đầy đủ, toàn bộ]}
      examples:
        - en: Cancel by Friday to get a full refund.
          zh: 周五前取消可获全额退款。
          vi: Hủy chậm nhất vào thứ Sáu thì được hoàn lại toàn bộ tiền.
  relations:
    collocation: [full of, full moon, full name]
    antonym: [empty, hungry]
    related: [fill]
- headword: empty
  reading: ˈɛmpti
  frequency_level: 2
  senses:
    - sense_key: containing_nothing
      pos: adjective
      definitions:
        en: Having nothing or nobody inside.
        zh: 里面没有东西或没有人的。
        vi: Không có gì hoặc không có ai ở bên trong.
      equivalents: {zh: [空], vi: [trống, rỗng, vắng]}
      examples:
        - en: Who put an empty carton back in the fridge?
          zh: 谁把空盒子又放回冰箱了？
          vi: Ai lại cất cái hộp rỗng vào tủ lạnh thế này?
    - sense_key: remove_contents
      pos: verb
      definitions:
        en: To take everything out of a container.
        zh: 把容器里的东西全部弄出来。
        vi: Lấy hết mọi thứ ra khỏi một vật chứa.
      equivalents: {zh: [倒空, 清空], vi: [đổ hết, lấy hết ra]}
      examples:
        - en: The janitor empties the trash cans every evening.
          zh: 保洁员每天傍晚把垃圾桶倒空。
          vi: Tối nào bác lao công cũng đổ hết các thùng rác.
  relations:
    collocation: [on an empty stomach]
    antonym: [full, fill]
    related: [nothing]
- headword: simple
  reading: ˈsɪmpəl
  frequency_level: 2
  senses:
    - sense_key: not_complicated
      pos: adjective
      definitions:
        en: Having few parts or steps, and so easy to understand or do.
        zh: 内容或步骤少，容易理解或操作的。
        vi: Có ít phần, ít bước nên dễ hiểu, dễ làm.
      equivalents: {zh: [简单], vi: [đơn giản]}
      examples:
        - en: The rules are simple, so you'll learn as we play.
          zh: 规则很简单，边玩边学就会了。
          vi: Luật đơn giản lắm, cứ chơi là cậu hiểu.
    - sense_key: plain
      pos: adjective
      definitions:
        en: Having only what is needed, with nothing fancy.
        zh: 只有必需的部分，不花哨的。
        vi: Chỉ có những gì cần thiết, không cầu kỳ.
      equivalents: {zh: [简朴, 朴素], vi: [giản dị]}
      examples:
        - en: They want a simple wedding with just close friends.
          zh: 他们想办一场简朴的婚礼，只请好朋友。
          vi: Họ muốn một đám cưới giản dị, chỉ mời bạn thân.
  relations:
    collocation: [keep it simple]
    synonym: [easy]
    antonym: [difficult]
- headword: important
  reading: ɪmˈpɔrtənt
  frequency_level: 1
  senses:
    - sense_key: significant
      pos: adjective
      definitions:
        en: Having a big effect or great value, and so deserving attention.
        zh: 影响或价值很大，值得重视的。
        vi: Có ảnh hưởng hoặc giá trị lớn nên cần được coi trọng.
      equivalents: {zh: [重要], vi: [quan trọng]}
      examples:
        - en: Tones are very important in Vietnamese.
          zh: 声调在越南语里非常重要。
          vi: Thanh điệu rất quan trọng trong tiếng Việt.
        - en: Put down your phone. This is important.
          zh: 把手机放下，这件事很重要。
          vi: Bỏ điện thoại xuống đi, chuyện này quan trọng đấy.
    - sense_key: influential
      pos: adjective
      definitions:
        en: Of a person, having a lot of power or influence.
        zh: 指人有很大的权力或影响力。
        vi: Nói về người có nhiều quyền lực hoặc tầm ảnh hưởng.
      equivalents: {zh: [重要, 有地位], vi: [quan trọng, có địa vị]}
      examples:
        - en: They closed the road, so someone important must be coming.
          zh: 路都封了，肯定是有重要人物要来。
          vi: Họ cấm đường thế này, chắc có nhân vật quan trọng sắp đến.
  relations:
    collocation: [important decision, important role, the most important thing]
    related: [main, matter]
- headword: main
  reading: meɪn
  frequency_level: 2
  senses:
    - sense_key: principal
      pos: adjective
      definitions:
        en: Larger or more important than all the others of its kind.
        zh: 在同类事物中最大或最重要的。
        vi: Lớn nhất hoặc quan trọng nhất trong những thứ cùng loại.
      equivalents: {zh: [主要], vi: [chính, chủ yếu]}
      examples:
        - en: The main character is a girl who can talk to birds.
          zh: 主角是一个能和鸟说话的女孩。
          vi: Nhân vật chính là một cô bé biết nói chuyện với chim.
  relations:
    collocation: [main reason, main road]
    related: [important, center]
- headword: clear
  reading: klɪr
  frequency_level: 2
  senses:
    - sense_key: easy_to_understand
      pos: adjective
      definitions:
        en: Easy to understand, see or hear, leaving no doubt.
        zh: 容易理解、看见或听见，不会让人疑惑的。
        vi: Dễ hiểu, dễ thấy hoặc dễ nghe, không gây nhầm lẫn.
      equivalents: {zh: [清楚, 明确], vi: [rõ, rõ ràng]}
      examples:
        - en: Thanks, your directions were very clear.
          zh: 谢谢，你把路线说得很清楚。
          vi: Cảm ơn nhé, bạn chỉ đường rất rõ ràng.
    - sense_key: transparent
      pos: adjective
      definitions:
        en: Letting light through so that you can see what is on the other side.
        zh: 能透光、可以看到另一边的。
        vi: Cho ánh sáng đi qua nên nhìn thấu được phía bên kia.
      equivalents: {zh: [清澈, 透明], vi: [trong, trong suốt]}
      examples:
        - en: The stream is so clear that you can count the pebbles.
          zh: 溪水清澈得连鹅卵石都数得清。
          vi: Nước suối trong đến mức đếm được từng viên sỏi.
    - sense_key: unobstructed
      pos: adjective
      definitions:
        en: Not blocked by clouds, traffic or anything else.
        zh: 没有云、车辆或其他东西阻挡的。
        vi: Không bị mây, xe cộ hay vật gì khác che chắn.
      equivalents: {zh: [畅通, 晴朗], vi: [thông thoáng, quang đãng]}
      examples:
        - en: Please keep the emergency exit clear.
          zh: 请保持紧急出口畅通。
          vi: Xin giữ lối thoát hiểm luôn thông thoáng.
    - sense_key: remove_things
      pos: verb
      definitions:
        en: To take unwanted things away from a place.
        zh: 把不需要的东西从某处拿走。
        vi: Mang những thứ không cần ra khỏi một chỗ.
      equivalents: {zh: [清理, 收拾], vi: [dọn, dọn sạch]}
      examples:
        - en: May I clear your plates?
          zh: 可以帮您把盘子收走吗？
          vi: Em xin phép dọn đĩa được không ạ?
  relations:
    collocation: [clear sky, make it clear]
    antonym: [cloudy]
    related: [understand, clean]
- headword: real
  reading: ril
  frequency_level: 2
  senses:
    - sense_key: genuine
      pos: adjective
      definitions:
        en: Being what it seems to be, and not a copy.
        zh: 确实是那种东西，不是仿造的。
        vi: Đúng là thứ đó chứ không phải đồ giả.
      equivalents: {zh: [真, 真正], vi: [thật]}
      examples:
        - en: Are these roses real or plastic?
          zh: 这些玫瑰是真的还是塑料的？
          vi: Mấy bông hồng này là hoa thật hay hoa nhựa?
    - sense_key: existing
      pos: adjective
      definitions:
        en: Existing in fact and not only in someone's imagination.
        zh: 实际存在，不是想象出来的。
        vi: Tồn tại trên thực tế chứ không chỉ trong tưởng tượng.
      equivalents: {zh: [真实], vi: [có thật]}
      examples:
        - en: Go back to sleep. Monsters aren't real.
          zh: 接着睡吧，怪物都不是真的。
          vi: Ngủ tiếp đi con, quái vật không có thật đâu.
    - sense_key: emphatic
      pos: adjective
      definitions:
        en: Comes before a noun to stress how true the description is.
        zh: 用在名词前，强调确实如此。
        vi: Đứng trước danh từ để nhấn mạnh lời nhận xét.
      equivalents: {zh: [十足, 真正], vi: [thực sự]}
      examples:
        - en: You've been a real help today.
          zh: 你今天真是帮了大忙。
          vi: Hôm nay em thực sự đã giúp chị rất nhiều.
  relations:
    collocation: [real life]
    synonym: [true]
    antonym: [false]
    related: [really]
- headword: same
  reading: seɪm
  frequency_level: 1
  senses:
    - sense_key: identical
      pos: adjective
      definitions:
        en: Exactly like another, with no difference.
        zh: 和另一个没有差别的。
        vi: Y như một cái khác, không có gì khác biệt.
      equivalents: {zh: [一样, 相同], vi: [giống nhau, giống hệt]}
      examples:
        - en: Oh no, we're wearing the same dress!
          zh: 哎呀，我们穿了一样的裙子！
          vi: Thôi chết, hai đứa mình mặc váy giống hệt nhau!
        - en: These two words have the same pronunciation.
          zh: 这两个词的发音相同。
          vi: Hai từ này phát âm giống nhau.
    - sense_key: one_not_another
      pos: adjective
      definitions:
        en: Being one particular person or thing and not a second one.
        zh: 指的是那一个，而不是另外一个。
        vi: Là chính một người hay một vật đó chứ không phải cái thứ hai.
      equivalents: {zh: [同, 同一], vi: [cùng, cùng một]}
      examples:
        - en: Dad has gone to the same barber for thirty years.
          zh: 爸爸三十年来都找同一个理发师。
          vi: Ba mươi năm nay bố chỉ cắt tóc ở cùng một ông thợ.
    - sense_key: identical_thing
      pos: pronoun
      definitions:
        en: Something exactly like the thing just mentioned.
        zh: 跟刚提到的没有差别的东西。
        vi: Thứ y như thứ vừa được nhắc tới.
      equivalents: {zh: [一样的], vi: [như vậy, giống thế]}
      examples:
        - en: That looks good. I'll have the same.
          zh: 那个看着不错，我也要一样的。
          vi: Món đó trông ngon đấy, cho tôi một phần giống thế.
  relations:
    collocation: [the same as, at the same time, same here]
    antonym: [different]
    related: [like]
- headword: different
  reading: ˈdɪfrənt
  frequency_level: 1
  senses:
    - sense_key: not_alike
      pos: adjective
      definitions:
        en: Not like another, or not like before.
        zh: 跟别的或跟以前有差别的。
        vi: Không giống cái kia hoặc không giống trước đây.
      equivalents: {zh: [不同, 不一样], vi: [khác, khác nhau]}
      examples:
        - en: You look different without your beard.
          zh: 你刮了胡子看起来不一样了。
          vi: Cạo râu đi trông anh khác hẳn.
        - en: Let's take a different road this time.
          zh: 这次我们换条不一样的路走吧。
          vi: Lần này mình đi đường khác đi.
    - sense_key: various
      pos: adjective
      definitions:
        en: Separate and of several kinds.
        zh: 各自独立、不止一种的。
        vi: Riêng rẽ và thuộc nhiều loại.
      equivalents: {zh: [不同, 各种], vi: [khác nhau]}
      examples:
        - en: I asked three different people and got three answers.
          zh: 我问了三个不同的人，得到了三种答案。
          vi: Tôi hỏi ba người khác nhau và nhận được ba câu trả lời.
  relations:
    collocation: [different from, completely different, something different]
    antonym: [same]
    related: [other, change]
- headword: quiet
  reading: ˈkwaɪət
  frequency_level: 2
  senses:
    - sense_key: little_noise
      pos: adjective
      definitions:
        en: Making or having very little noise.
        zh: 几乎没有声音的。
        vi: Có hoặc gây ra rất ít tiếng động.
      equivalents: {zh: [安静], vi: [yên tĩnh, im lặng]}
      examples:
        - en: The house is so quiet without the kids.
          zh: 孩子们不在，家里真安静。
          vi: Vắng bọn trẻ, nhà yên tĩnh quá.
    - sense_key: reserved
      pos: adjective
      definitions:
        en: Of a person, not talking very much.
        zh: 指人不太爱说话。
        vi: Nói về người không hay trò chuyện.
      equivalents: {zh: [文静, 话少], vi: [ít nói, trầm tính]}
      examples:
        - en: He's a quiet man, but he notices everything.
          zh: 他话很少，但什么都看在眼里。
          vi: Ông ấy ít nói nhưng chuyện gì cũng để ý.
    - sense_key: not_busy
      pos: adjective
      definitions:
        en: Having few people or little activity.
        zh: 人少，没有多少活动的。
        vi: Có ít người hoặc ít hoạt động.
      equivalents: {zh: [清静, 冷清], vi: [vắng, vắng vẻ]}
      examples:
        - en: Come on a weekday, when the salon is quiet.
          zh: 工作日来吧，那时店里比较清静。
          vi: Chị đến vào ngày thường nhé, lúc đó tiệm vắng.
  relations:
    collocation: [keep quiet]
    antonym: [loud, busy]
    related: [noise, shy]
- headword: loud
  reading: laʊd
  frequency_level: 2
  senses:
    - sense_key: high_volume
      pos: adjective
      definitions:
        en: Making a lot of sound.
        zh: 发出的声音很大的。
        vi: Phát ra âm thanh mạnh.
      equivalents: {zh: [响, 大声, 吵], vi: [to, ồn]}
      examples:
        - en: A loud bang woke the whole street.
          zh: 一声巨响把整条街的人都惊醒了。
          vi: Một tiếng nổ to làm cả phố thức giấc.
    - sense_key: at_high_volume
      pos: adverb
      definitions:
        en: In a way that makes a lot of sound.
        zh: 用很大的音量。
        vi: Với âm lượng lớn.
      equivalents: {zh: [大声], vi: [to, lớn tiếng]}
      examples:
        - en: Sing louder! The back row can't hear you!
          zh: 唱大声点儿，后排听不见！
          vi: Hát to lên, hàng ghế sau không nghe thấy!
  relations:
    collocation: [out loud]
    antonym: [quiet, soft]
    related: [noise, voice]
- headword: noise
  reading: nɔɪz
  frequency_level: 2
  senses:
    - sense_key: unwanted_sound
      pos: noun
      definitions:
        en: A sound, especially one that is loud or unpleasant.
        zh: 声响，尤指又大又让人不舒服的。
        vi: Âm thanh, nhất là loại to và gây khó chịu.
      equivalents: {zh: [噪音, 响声], vi: [tiếng ồn, tiếng động]}
      examples:
        - en: How do you sleep with all this noise?
          zh: 噪音这么大，你怎么睡得着？
          vi: Tiếng ồn thế này sao cậu ngủ được?
  relations:
    collocation: [make noise, strange noise]
    related: [loud, quiet, hear]
- headword: dark
  reading: dɑrk
  frequency_level: 2
  senses:
    - sense_key: without_light
      pos: adjective
      definitions:
        en: Having little or no light.
        zh: 光线很少或没有光的。
        vi: Có rất ít hoặc không có ánh sáng.
      equivalents: {zh: [黑, 暗, 黑暗], vi: [tối]}
      examples:
        - en: The stairs are dark, so use your phone's light.
          zh: 楼梯很黑，用手机照一下吧。
          vi: Cầu thang tối lắm, bật đèn điện thoại lên đi.
    - sense_key: deep_color
      pos: adjective
      definitions:
        en: Of a color, closer to black than to white.
        zh: 指颜色更接近黑色而不是白色。
        vi: Nói về màu gần với đen hơn là trắng.
      equivalents: {zh: [深, 深色], vi: [sẫm, đậm]}
      examples:
        - en: Our school uniform is dark blue.
          zh: 我们的校服是深蓝色的。
          vi: Đồng phục trường em màu xanh sẫm.
    - sense_key: darkness
      pos: noun
      definitions:
        en: A place or a time with no light.
        zh: 没有光的地方或时候。
        vi: Nơi hoặc lúc không có ánh sáng.
      equivalents: {zh: [黑暗, 暗处], vi: [bóng tối]}
      examples:
        - en: These stickers glow in the dark.
          zh: 这些贴纸在黑暗中会发光。
          vi: Mấy miếng dán này phát sáng trong bóng tối.
  relations:
    collocation: [get dark, dark cloud]
    antonym: [bright, light]
    related: [night]
- headword: bright
  reading: braɪt
  frequency_level: 2
  senses:
    - sense_key: full_of_light
      pos: adjective
      definitions:
        en: Giving out or filled with a lot of light.
        zh: 发出强光或光线充足的。
        vi: Phát ra hoặc có nhiều ánh sáng.
      equivalents: {zh: [亮, 明亮], vi: [sáng, sáng sủa]}
      examples:
        - en: Big windows make the classroom bright.
          zh: 大窗户让教室很明亮。
          vi: Những ô cửa sổ lớn làm lớp học sáng sủa.
    - sense_key: vivid
      pos: adjective
      definitions:
        en: Of a color, strong and easy to notice.
        zh: 指颜色浓烈、显眼。
        vi: Nói về màu sắc mạnh, dễ gây chú ý.
      equivalents: {zh: [鲜艳], vi: [tươi, rực rỡ]}
      examples:
        - en: You can't miss our house. It's bright yellow.
          zh: 我们家是鲜黄色的，你一眼就能看到。
          vi: Nhà mình sơn màu vàng tươi, bạn nhìn là thấy ngay.
    - sense_key: intelligent
      pos: adjective
      definitions:
        en: Able to learn and understand things quickly.
        zh: 学习和理解得很快的。
        vi: Có khả năng học và hiểu nhanh.
      equivalents: {zh: [聪明], vi: [sáng dạ, thông minh]}
      examples:
        - en: Your son is bright, but he daydreams in class.
          zh: 您儿子很聪明，就是上课爱走神。
          vi: Cháu nhà chị sáng dạ nhưng hay mơ màng trong lớp.
  relations:
    collocation: [bright future]
    synonym: [smart]
    antonym: [dark]
    related: [light]
- headword: soft
  reading: sɔft
  frequency_level: 2
  senses:
    - sense_key: not_hard
      pos: adjective
      definitions:
        en: Easy to press or bend, or smooth and pleasant to touch.
        zh: 容易按压或弯曲的，或摸起来细滑舒服的。
        vi: Dễ ấn, dễ uốn, hoặc sờ vào thấy mịn và dễ chịu.
      equivalents: {zh: [软, 柔软], vi: [mềm, mềm mại]}
      examples:
        - en: Feel how soft this rabbit's ears are.
          zh: 你摸摸，这只兔子的耳朵多软。
          vi: Sờ thử xem tai con thỏ này mềm chưa này.
    - sense_key: gentle
      pos: adjective
      definitions:
        en: Of a sound or a light, gentle and not strong.
        zh: 指声音或光线不强烈、不刺激。
        vi: Nói về âm thanh hay ánh sáng không mạnh, không gắt.
      equivalents: {zh: [柔和, 轻柔], vi: [êm dịu, nhẹ]}
      examples:
        - en: Soft music was playing in the lobby.
          zh: 大堂里放着轻柔的音乐。
          vi: Trong sảnh đang mở nhạc êm dịu.
  relations:
    collocation: [soft drink]
    antonym: [hard, loud]
    related: [comfortable]
- headword: rich
  reading: rɪtʃ
  frequency_level: 2
  senses:
    - sense_key: wealthy
      pos: adjective
      definitions:
        en: Having a lot of money or property.
        zh: 拥有很多钱或财产的。
        vi: Có nhiều tiền bạc, của cải.
      equivalents: {zh: [有钱, 富有], vi: [giàu, giàu có]}
      examples:
        - en: You don't have to be rich to travel.
          zh: 不是有钱才能去旅行。
          vi: Không cần phải giàu mới đi du lịch được.
    - sense_key: abundant
      pos: adjective
      definitions:
        en: Containing a lot of something good or interesting.
        zh: 含有很多好的或有趣的东西的。
        vi: Chứa nhiều điều tốt hoặc thú vị.
      equivalents: {zh: [丰富], vi: [phong phú]}
      examples:
        - en: Reading gave her a rich vocabulary.
          zh: 阅读让她积累了丰富的词汇。
          vi: Nhờ đọc sách mà cô ấy có vốn từ phong phú.
    - sense_key: heavy_flavor
      pos: adjective
      definitions:
        en: Of food, having a strong flavor or a lot of fat or sugar.
        zh: 指食物味道厚重，或油脂、糖分多。
        vi: Nói về món ăn có vị mạnh hoặc nhiều chất béo, nhiều đường.
      equivalents: {zh: [浓郁, 油腻], vi: [đậm đà, béo ngậy]}
      examples:
        - en: Coconut milk makes the curry rich.
          zh: 椰浆让咖喱的味道很浓郁。
          vi: Nước cốt dừa làm món cà ri béo ngậy.
  relations:
    collocation: [rich in]
    antonym: [poor]
    related: [money]
- headword: poor
  reading: pʊr
  frequency_level: 2
  senses:
    - sense_key: lacking_money
      pos: adjective
      definitions:
        en: Having too little money for the things that life requires.
        zh: 钱很少，不够维持生活的。
        vi: Có quá ít tiền, không đủ cho nhu cầu cuộc sống.
      equivalents: {zh: [穷, 贫穷], vi: [nghèo]}
      examples:
        - en: Grandma's family was too poor to send her to school.
          zh: 奶奶家里太穷，供不起她上学。
          vi: Nhà bà hồi đó nghèo quá, không cho bà đi học được.
    - sense_key: low_quality
      pos: adjective
      definitions:
        en: Not as good as it should be.
        zh: 没有达到应有水平的。
        vi: Không đạt mức lẽ ra phải có.
      equivalents: {zh: [差, 不好], vi: [kém]}
      examples:
        - en: He stopped driving because of his poor eyesight.
          zh: 他因为视力不好，不再开车了。
          vi: Ông ấy thôi lái xe vì mắt kém.
    - sense_key: pitiable
      pos: adjective
      definitions:
        en: Shows that you feel sorry for someone.
        zh: 用来表示对某人的同情。
        vi: Dùng để tỏ lòng thương cảm với ai đó.
      equivalents: {zh: [可怜], vi: [tội nghiệp]}
      examples:
        - en: Poor Tuan has to work on his birthday.
          zh: 可怜的阿俊，过生日还得上班。
          vi: Tội nghiệp Tuấn, sinh nhật mà vẫn phải đi làm.
  relations:
    collocation: [poor thing]
    synonym: [bad]
    antonym: [rich]
- headword: famous
  reading: ˈfeɪməs
  frequency_level: 2
  senses:
    - sense_key: well_known
      pos: adjective
      definitions:
        en: Known by a great many people.
        zh: 被很多人知道的。
        vi: Được rất nhiều người biết đến.
      equivalents: {zh: [有名, 著名], vi: [nổi tiếng]}
      examples:
        - en: This little restaurant became famous after a president ate here.
          zh: 一位总统来吃过以后，这家小饭馆就出名了。
          vi: Quán ăn nhỏ này trở nên nổi tiếng sau khi một tổng thống ghé ăn.
  relations:
    collocation: [famous for]
    related: [popular, star]
- headword: popular
  reading: ˈpɑpjəlɚ
  frequency_level: 2
  senses:
    - sense_key: widely_liked
      pos: adjective
      definitions:
        en: Liked or chosen by a lot of people.
        zh: 被很多人喜欢或选择的。
        vi: Được nhiều người thích hoặc lựa chọn.
      equivalents: {zh: [受欢迎, 流行], vi: [được ưa chuộng, phổ biến]}
      examples:
        - en: Coconut is our most popular flavor.
          zh: 椰子味是我们最受欢迎的口味。
          vi: Vị dừa là vị được ưa chuộng nhất ở quán em.
  relations:
    collocation: [popular with]
    related: [famous, favorite]
- headword: special
  reading: ˈspɛʃəl
  frequency_level: 2
  senses:
    - sense_key: not_ordinary
      pos: adjective
      definitions:
        en: Different from the usual, and often better or more important.
        zh: 跟一般的不同，往往更好或更重要的。
        vi: Khác với bình thường, thường là tốt hơn hoặc quan trọng hơn.
      equivalents: {zh: [特别, 特殊], vi: [đặc biệt]}
      examples:
        - en: This watch is special because it was my father's.
          zh: 这块表很特别，因为是我父亲留下的。
          vi: Chiếc đồng hồ này đặc biệt vì là của bố tôi để lại.
    - sense_key: for_one_purpose
      pos: adjective
      definitions:
        en: Made or meant for one particular use.
        zh: 为某一种用途而准备的。
        vi: Được làm ra cho một mục đích nhất định.
      equivalents: {zh: [专门, 专用], vi: [chuyên dụng, riêng]}
      examples:
        - en: You need a special tool to open this laptop.
          zh: 拆这台笔记本电脑需要专用工具。
          vi: Phải có dụng cụ chuyên dụng mới tháo được cái máy tính này.
    - sense_key: featured_dish
      pos: noun
      definitions:
        en: A dish that a restaurant offers only on a certain day or at a lower price.
        zh: 餐厅只在某天供应或降价推出的菜。
        vi: Món mà nhà hàng chỉ bán vào một ngày nhất định hoặc với giá ưu đãi.
      equivalents: {zh: [特色菜, 特价菜], vi: [món đặc biệt]}
      examples:
        - en: Today's special is grilled squid.
          zh: 今天的特色菜是烤鱿鱼。
          vi: Món đặc biệt hôm nay là mực nướng.
  relations:
    collocation: [special offer]
    antonym: [normal]
    related: [especially]
- headword: normal
  reading: ˈnɔrməl
  frequency_level: 2
  senses:
    - sense_key: usual
      pos: adjective
      definitions:
        en: As things usually are, with nothing strange or wrong.
        zh: 符合一般情况，没有奇怪或不对的地方。
        vi: Giống như lệ thường, không có gì lạ hay bất ổn.
      equivalents: {zh: [正常, 平常], vi: [bình thường]}
      examples:
        - en: It's normal to feel homesick at first.
          zh: 刚开始想家是很正常的。
          vi: Thời gian đầu thấy nhớ nhà là chuyện bình thường.
  relations:
    collocation: [back to normal]
    antonym: [strange, special]
    related: [usually]
- headword: possible
  reading: ˈpɑsəbəl
  frequency_level: 2
  senses:
    - sense_key: achievable
      pos: adjective
      definitions:
        en: Able to be done.
        zh: 能够做到的。
        vi: Nằm trong khả năng thực hiện.
      equivalents: {zh: [可能, 可行], vi: [có thể, khả thi]}
      examples:
        - en: Is it possible to change my flight?
          zh: 我的航班有可能改签吗？
          vi: Tôi có thể đổi chuyến bay được không?
    - sense_key: conceivable
      pos: adjective
      definitions:
        en: Having a chance of happening or of being true.
        zh: 有机会发生或属实的。
        vi: Có cơ hội xảy ra hoặc là sự thật.
      equivalents: {zh: [可能], vi: [có khả năng]}
      examples:
        - en: Stress is one possible cause of your headaches.
          zh: 压力可能是你头疼的原因之一。
          vi: Căng thẳng có khả năng là một nguyên nhân khiến anh đau đầu.
  relations:
    collocation: [as soon as possible]
    related: [can, maybe, chance]
- headword: useful
  reading: ˈjusfəl
  frequency_level: 2
  senses:
    - sense_key: helpful
      pos: adjective
      definitions:
        en: Helping you to do or get what you want.
        zh: 能帮人做成事情或达到目的的。
        vi: Giúp ta làm được hoặc đạt được điều mình cần.
      equivalents: {zh: [有用, 实用], vi: [hữu ích, có ích]}
      examples:
        - en: A rice cooker was our most useful wedding gift.
          zh: 电饭锅是我们收到的最实用的结婚礼物。
          vi: Nồi cơm điện là món quà cưới hữu ích nhất của chúng tôi.
  relations:
    collocation: [useful tip]
    related: [use, help]
- headword: modern
  reading: ˈmɑdɚn
  frequency_level: 2
  senses:
    - sense_key: newest_style
      pos: adjective
      definitions:
        en: Using the newest designs, methods or technology.
        zh: 采用最新的设计、方法或技术的。
        vi: Dùng kiểu dáng, phương pháp hoặc công nghệ mới nhất.
      equivalents: {zh: [现代化, 新式], vi: [hiện đại]}
      examples:
        - en: The building is old, but the kitchen is very modern.
          zh: 楼虽然旧，厨房却很现代化。
          vi: Tòa nhà thì cũ nhưng gian bếp rất hiện đại.
    - sense_key: present_era
      pos: adjective
      definitions:
        en: Belonging to the present or to recent times.
        zh: 属于当今或不久以前的时代的。
        vi: Thuộc về thời nay hoặc thời gian gần đây.
      equivalents: {zh: [现代, 当代], vi: [hiện đại, ngày nay]}
      examples:
        - en: Modern Vietnamese is written with Latin letters.
          zh: 现代越南语用拉丁字母书写。
          vi: Tiếng Việt hiện đại được viết bằng chữ cái Latinh.
  relations:
    collocation: [modern life]
    synonym: [new]
    antonym: [old]
- headword: quick
  reading: kwɪk
  frequency_level: 2
  senses:
    - sense_key: brief
      pos: adjective
      definitions:
        en: Done or finished in a short time.
        zh: 用很短的时间就完成的。
        vi: Được làm xong trong thời gian ngắn.
      equivalents: {zh: [快, 迅速, 简短], vi: [nhanh, nhanh chóng]}
      examples:
        - en: Thanks for the quick reply.
          zh: 谢谢你这么快就回复。
          vi: Cảm ơn anh đã trả lời nhanh.
    - sense_key: fast_acting
      pos: adjective
      definitions:
        en: Able to move, think or learn fast.
        zh: 动作、思维或学习速度高的。
        vi: Có khả năng cử động, suy nghĩ hay tiếp thu mau lẹ.
      equivalents: {zh: [敏捷, 快], vi: [nhanh, nhanh nhẹn]}
      examples:
        - en: I tried to catch the lizard, but it was too quick.
          zh: 我想抓住那只壁虎，可它太敏捷了。
          vi: Tôi định bắt con thằn lằn nhưng nó nhanh quá.
  relations:
    collocation: [quick question, quick fix]
    synonym: [fast]
    antonym: [slow]
    related: [quickly]
- headword: better
  reading: ˈbɛtɚ
  frequency_level: 1
  senses:
    - sense_key: higher_quality
      pos: adjective
      definitions:
        en: Of higher quality or more suitable than another; the comparative of "good".
        zh: 比另一个质量高或更合适的。
        vi: Có chất lượng cao hơn hoặc phù hợp hơn cái khác.
      equivalents: {zh: [更好], vi: [tốt hơn, hay hơn]}
      examples:
        - en: Wait, I have a better idea.
          zh: 等等，我有个更好的主意。
          vi: Khoan, tớ có ý này hay hơn.
        - en: They moved so their kids could go to a better school.
          zh: 他们搬家是为了让孩子上更好的学校。
          vi: Họ chuyển nhà để các con được học trường tốt hơn.
    - sense_key: recovered
      pos: adjective
      definitions:
        en: Less sick than before, or well again.
        zh: 病情减轻或已经康复的。
        vi: Bớt bệnh so với trước hoặc đã bình phục.
      equivalents: {zh: [好转, 好些], vi: [đỡ hơn, khỏe hơn]}
      examples:
        - en: Is your back any better today?
          zh: 你的腰今天好些了吗？
          vi: Hôm nay lưng bác đỡ hơn chưa ạ?
    - sense_key: more_skillfully
      pos: adverb
      definitions:
        en: In a more successful way; the comparative of "well".
        zh: 表示做得比别人或比以前出色。
        vi: Theo cách hiệu quả hơn người khác hoặc hơn trước.
      equivalents: {zh: [更好], vi: [tốt hơn, giỏi hơn]}
      examples:
        - en: My little sister swims better than I do.
          zh: 我妹妹游泳游得比我好。
          vi: Em gái tôi bơi giỏi hơn tôi.
  relations:
    collocation: [get better, had better, feel better]
    antonym: [worse]
    related: [good, best]
- headword: best
  reading: bɛst
  frequency_level: 1
  senses:
    - sense_key: highest_quality
      pos: adjective
      definitions:
        en: Better than all the others; the superlative of "good".
        zh: 比其他所有的都好的。
        vi: Hơn tất cả những cái còn lại về chất lượng.
      equivalents: {zh: [最好], vi: [tốt nhất, hay nhất]}
      examples:
        - en: What's the best way to get to the old quarter?
          zh: 去老城区怎么走最好？
          vi: Đi cách nào đến khu phố cổ là tốt nhất?
        - en: Mom only uses her best cups for guests.
          zh: 妈妈只有来客人时才用她最好的杯子。
          vi: Chỉ khi có khách mẹ mới dùng bộ tách đẹp nhất.
    - sense_key: to_highest_degree
      pos: adverb
      definitions:
        en: More, or more successfully, than all the others.
        zh: 表示程度或效果超过其他一切。
        vi: Ở mức độ hoặc hiệu quả cao hơn tất cả.
      equivalents: {zh: [最, 最好], vi: [nhất, tốt nhất]}
      examples:
        - en: I think best when I'm walking.
          zh: 我走路的时候思路最清楚。
          vi: Đầu óc tôi sáng suốt nhất là lúc đang đi bộ.
    - sense_key: greatest_effort
      pos: noun
      definitions:
        en: The greatest effort or highest standard that someone can reach.
        zh: 某人所能付出的最大努力或达到的最高水平。
        vi: Nỗ lực lớn nhất hoặc mức cao nhất mà một người có thể đạt.
      equivalents: {zh: [全力, 最大努力], vi: [hết sức]}
      examples:
        - en: You did your best, and that's enough.
          zh: 你已经尽了全力，这就够了。
          vi: Con đã cố hết sức, thế là đủ rồi.
  relations:
    collocation: [best friend, best wishes, best seller]
    antonym: [worst]
    related: [good, better]
- headword: worse
  reading: wɝs
  frequency_level: 2
  senses:
    - sense_key: lower_quality
      pos: adjective
      definitions:
        en: Less good or more serious than another; the comparative of "bad".
        zh: 比另一个或比以前更不好、更严重的。
        vi: Kém hơn hoặc nghiêm trọng hơn so với cái khác hay so với trước.
      equivalents: {zh: [更差, 更糟], vi: [tệ hơn, nặng hơn]}
      examples:
        - en: We changed rooms, but the second one was worse.
          zh: 我们换了房间，可第二间更差。
          vi: Chúng tôi đổi phòng, nhưng phòng thứ hai còn tệ hơn.
    - sense_key: less_skillfully
      pos: adverb
      definitions:
        en: In a less successful way.
        zh: 表示做得不如别人或不如以前。
        vi: Theo cách không bằng người khác hoặc không bằng trước.
      equivalents: {zh: [更差], vi: [dở hơn, kém hơn]}
      examples:
        - en: Relax, nobody dances worse than I do.
          zh: 放心，没有人跳得比我更差。
          vi: Yên tâm đi, không ai nhảy dở hơn tớ đâu.
  relations:
    collocation: [get worse]
    antonym: [better]
    related: [bad, worst]
- headword: worst
  reading: wɝst
  frequency_level: 2
  senses:
    - sense_key: lowest_quality
      pos: adjective
      definitions:
        en: Worse than all the others; the superlative of "bad".
        zh: 比其他所有的都不好的。
        vi: Kém hơn tất cả những cái còn lại.
      equivalents: {zh: [最差, 最糟], vi: [tệ nhất, tồi tệ nhất]}
      examples:
        - en: Five o'clock is the worst time to cross the city.
          zh: 要横穿市区，五点是最糟糕的时候。
          vi: Năm giờ chiều là lúc tệ nhất để đi xuyên thành phố.
    - sense_key: most_serious_part
      pos: noun
      definitions:
        en: The most serious or unpleasant thing that has happened or could happen.
        zh: 已经或可能出现的最严重、最难受的情况。
        vi: Tình huống nghiêm trọng hay khó chịu nhất đã hoặc có thể xảy ra.
      equivalents: {zh: [最坏的情况], vi: [điều tồi tệ nhất]}
      examples:
        - en: The wind is dropping, so the worst is over.
          zh: 风小了，最坏的情况已经过去了。
          vi: Gió đang yếu dần, điều tồi tệ nhất đã qua rồi.
  relations:
    collocation: [worst case]
    antonym: [best]
    related: [bad, worse]
- headword: own
  reading: oʊn
  frequency_level: 2
  senses:
    - sense_key: belonging_to_oneself
      pos: adjective
      definitions:
        en: Stresses that something belongs to or is done by one person and nobody else.
        zh: 强调某物属于本人或由本人做，与别人无关。
        vi: Nhấn mạnh một thứ thuộc về hoặc do chính người đó làm, không phải ai khác.
      equivalents: {zh: [自己的], vi: [riêng, của chính mình]}
      examples:
        - en: Stop eating my fries and order your own lunch!
          zh: 别吃我的薯条了，自己点一份午饭去！
          vi: Đừng ăn khoai của tớ nữa, tự gọi suất riêng đi!
    - sense_key: possess
      pos: verb
      definitions:
        en: To have something as your legal property.
        zh: 某物在法律上归自己所有。
        vi: Có một thứ làm tài sản hợp pháp của mình.
      equivalents: {zh: [拥有], vi: [sở hữu, làm chủ]}
      examples:
        - en: Who owns the land behind the school?
          zh: 学校后面那块地是谁的？
          vi: Ai sở hữu mảnh đất sau trường vậy?
  relations:
    collocation: [on my own]
    synonym: [have]
    related: [myself, mine]
- headword: whole
  reading: hoʊl
  frequency_level: 2
  senses:
    - sense_key: entire
      pos: adjective
      definitions:
        en: Including every part of something.
        zh: 包括某物所有部分的。
        vi: Gồm tất cả các phần của một thứ.
      equivalents: {zh: [整个, 全], vi: [cả, toàn bộ]}
      examples:
        - en: Did you eat the whole watermelon by yourself?
          zh: 整个西瓜都是你一个人吃的？
          vi: Một mình cậu ăn hết cả quả dưa hấu à?
    - sense_key: uncut
      pos: adjective
      definitions:
        en: In one piece, not cut or broken.
        zh: 没有切开或破损的。
        vi: Còn liền một khối, không bị cắt hay vỡ.
      equivalents: {zh: [完整, 整], vi: [nguyên, nguyên vẹn]}
      examples:
        - en: For the New Year dinner, the fish is served whole.
          zh: 年夜饭上的鱼要整条端上桌。
          vi: Trong bữa tất niên, cá được dọn nguyên con.
  relations:
    collocation: [the whole time]
    synonym: [all]
    antonym: [part]
    related: [full]
- headword: thing
  reading: θɪŋ
  frequency_level: 1
  senses:
    - sense_key: object
      pos: noun
      definitions:
        en: An object that you do not name exactly.
        zh: 泛指没有具体说出名称的物品。
        vi: Từ chỉ chung một đồ vật khi không gọi tên cụ thể.
      equivalents: {zh: [东西], vi: [cái, thứ, đồ vật]}
      examples:
        - en: How do you turn this thing off?
          zh: 这东西怎么关？
          vi: Tắt cái này thế nào nhỉ?
        - en: I need a few things from the pharmacy.
          zh: 我要去药店买几样东西。
          vi: Tôi cần mua vài thứ ở hiệu thuốc.
    - sense_key: matter
      pos: noun
      definitions:
        en: An action, an event, an idea or something that is said.
        zh: 泛指行为、事件、想法或说的话。
        vi: Từ chỉ chung một hành động, sự kiện, ý nghĩ hay lời nói.
      equivalents: {zh: [事, 事情], vi: [việc, điều, chuyện]}
      examples:
        - en: A funny thing happened at the market today.
          zh: 今天在市场发生了一件好笑的事。
          vi: Hôm nay ngoài chợ có một chuyện buồn cười lắm.
    - sense_key: belongings
      pos: noun
      definitions:
        en: In the plural, the clothes and other objects that someone owns.
        zh: 用复数形式，指某人的衣物和随身物品。
        vi: Ở dạng số nhiều, chỉ quần áo và vật dụng của một người.
      equivalents: {zh: [东西, 物品], vi: [đồ đạc]}
      examples:
        - en: Pack your things. The taxi's almost here.
          zh: 收拾好你的东西，出租车快到了。
          vi: Thu dọn đồ đạc đi, taxi sắp tới rồi.
    - sense_key: situation
      pos: noun
      definitions:
        en: In the plural, life or the situation in general.
        zh: 用复数形式，指生活或总的状况。
        vi: Ở dạng số nhiều, chỉ cuộc sống hay hoàn cảnh nói chung.
      equivalents: {zh: [情况, 一切], vi: [mọi việc, tình hình]}
      examples:
        - en: How are things at home?
          zh: 家里情况怎么样？
          vi: Mọi việc ở nhà thế nào?
  relations:
    collocation: [the most important thing, first thing, poor thing]
    related: [something, matter]
- headword: part
  reading: pɑrt
  frequency_level: 2
  senses:
    - sense_key: portion
      pos: noun
      definitions:
        en: Some but not all of a thing.
        zh: 整体中的一些，不是全部。
        vi: Một lượng nằm trong tổng thể, không phải tất cả.
      equivalents: {zh: [部分], vi: [phần]}
      examples:
        - en: The crispy rice at the bottom is my favorite part.
          zh: 锅底的锅巴是我最爱吃的部分。
          vi: Lớp cơm cháy dưới đáy là phần tôi thích nhất.
    - sense_key: region
      pos: noun
      definitions:
        en: An area of a town, a country or the world.
        zh: 城镇、国家或世界上的某一片地方。
        vi: Một khu vực của thành phố, đất nước hay thế giới.
      equivalents: {zh: [地方, 地区], vi: [vùng, miền]}
      examples:
        - en: Which part of Canada are you from?
          zh: 你来自加拿大的哪个地方？
          vi: Anh đến từ vùng nào của Canada?
    - sense_key: component
      pos: noun
      definitions:
        en: One of the pieces that a machine is made of.
        zh: 组成机器的单个构件。
        vi: Một trong các chi tiết tạo nên cỗ máy.
      equivalents: {zh: [零件], vi: [phụ tùng, linh kiện]}
      examples:
        - en: They no longer make parts for this scooter.
          zh: 这款踏板车的零件已经停产了。
          vi: Người ta không còn sản xuất phụ tùng cho chiếc xe ga này nữa.
    - sense_key: role
      pos: noun
      definitions:
        en: A character that an actor plays.
        zh: 演员所扮演的人物。
        vi: Nhân vật mà diễn viên đóng.
      equivalents: {zh: [角色], vi: [vai, vai diễn]}
      examples:
        - en: My nephew got the part of the Monkey King.
          zh: 我侄子得到了孙悟空这个角色。
          vi: Cháu tôi được giao vai Tôn Ngộ Không.
  relations:
    collocation: [take part, part-time job]
    synonym: [piece]
    antonym: [whole]
- headword: type
  reading: taɪp
  frequency_level: 2
  senses:
    - sense_key: category
      pos: noun
      definitions:
        en: A group of things or people that share certain features.
        zh: 具有某些共同特征的一类事物或人。
        vi: Nhóm sự vật hay người có chung những đặc điểm nhất định.
      equivalents: {zh: [类型, 种类], vi: [loại, kiểu]}
      examples:
        - en: What type of plug do they use in Singapore?
          zh: 新加坡用哪种类型的插头？
          vi: Ở Singapore người ta dùng loại phích cắm nào?
    - sense_key: use_keyboard
      pos: verb
      definitions:
        en: To write by pressing keys on a computer or a phone.
        zh: 在电脑或手机上按键写出文字。
        vi: Viết bằng cách bấm phím trên máy tính hay điện thoại.
      equivalents: {zh: [打字, 输入], vi: [gõ, đánh máy]}
      examples:
        - en: I can type Chinese much faster than I can write it.
          zh: 我打中文比手写快多了。
          vi: Tôi gõ tiếng Trung nhanh hơn viết tay nhiều.
  relations:
    collocation: [blood type]
    synonym: [kind]
    related: [computer, write]
- headword: reason
  reading: ˈrizən
  frequency_level: 2
  senses:
    - sense_key: cause
      pos: noun
      definitions:
        en: A fact that explains why something happens or why someone does it.
        zh: 说明某事为什么发生或某人为什么这样做的情况。
        vi: Điều giải thích vì sao một việc xảy ra hoặc vì sao ai đó làm vậy.
      equivalents: {zh: [原因, 理由], vi: [lý do, nguyên nhân]}
      examples:
        - en: Did she give a reason for quitting?
          zh: 她说辞职的理由了吗？
          vi: Cô ấy có nói lý do nghỉ việc không?
  relations:
    collocation: [main reason]
    related: [why, because, result]
- headword: result
  reading: rɪˈzʌlt
  frequency_level: 2
  senses:
    - sense_key: outcome
      pos: noun
      definitions:
        en: Something that happens or exists because of something else.
        zh: 由别的事情引起或带来的情况。
        vi: Điều xảy ra hoặc có được do một việc khác.
      equivalents: {zh: [结果, 成果], vi: [kết quả, thành quả]}
      examples:
        - en: This garden is the result of ten years of work.
          zh: 这座花园是十年辛劳的成果。
          vi: Khu vườn này là thành quả của mười năm lao động.
    - sense_key: score
      pos: noun
      definitions:
        en: The score or information that you get from a test, a game or a search.
        zh: 考试、比赛、检查或搜索后得到的分数或信息。
        vi: Điểm số hay thông tin nhận được sau kỳ thi, trận đấu, xét nghiệm hoặc tìm kiếm.
      equivalents: {zh: [成绩, 结果], vi: [kết quả]}
      examples:
        - en: Don't tell me the result. I'm watching the game tonight.
          zh: 别告诉我结果，我今晚要看这场比赛。
          vi: Đừng nói kết quả nhé, tối nay tôi mới xem trận đó.
  relations:
    collocation: [as a result]
    related: [reason, test, success]
- headword: fact
  reading: fækt
  frequency_level: 2
  senses:
    - sense_key: true_information
      pos: noun
      definitions:
        en: A piece of information that is known to be true.
        zh: 已经确知为真的情况。
        vi: Điều đã được biết chắc là đúng.
      equivalents: {zh: [事实], vi: [sự thật, thực tế]}
      examples:
        - en: Is that a fact or just your opinion?
          zh: 这是事实，还是只是你的看法？
          vi: Đó là sự thật hay chỉ là ý kiến của anh?
  relations:
    collocation: [in fact]
    related: [true, information]
- headword: point
  reading: pɔɪnt
  frequency_level: 2
  senses:
    - sense_key: idea
      pos: noun
      definitions:
        en: An idea that someone expresses, especially the main one.
        zh: 某人表达的看法，尤指最主要的那个。
        vi: Điều mà ai đó muốn nói, nhất là điều cốt yếu.
      equivalents: {zh: [观点, 重点], vi: [ý, ý chính]}
      examples:
        - en: We only have five minutes, so get to the point.
          zh: 我们只有五分钟，说重点吧。
          vi: Mình chỉ có năm phút thôi, nói thẳng vào ý chính đi.
    - sense_key: purpose
      pos: noun
      definitions:
        en: The purpose that makes something worth doing.
        zh: 使某事值得去做的目的。
        vi: Mục đích khiến một việc đáng làm.
      equivalents: {zh: [意义, 用处], vi: [ích gì, ý nghĩa]}
      examples:
        - en: What's the point of a pool if nobody swims?
          zh: 没人游泳，要泳池有什么意义？
          vi: Chẳng ai bơi thì bể bơi có ích gì?
    - sense_key: indicate
      pos: verb
      definitions:
        en: To hold your finger toward something so that others notice it.
        zh: 用手指对着某物，让别人注意。
        vi: Hướng ngón tay về một vật để người khác chú ý.
      equivalents: {zh: [指], vi: [chỉ, trỏ]}
      examples:
        - en: I couldn't read the menu, so I just pointed.
          zh: 我看不懂菜单，就只好指给他们看。
          vi: Tôi không đọc được thực đơn nên cứ thế chỉ tay.
    - sense_key: score_unit
      pos: noun
      definitions:
        en: A unit for counting the score in a game or a test.
        zh: 比赛或考试中计算成绩的单位。
        vi: Đơn vị tính thành tích trong trò chơi hay bài thi.
      equivalents: {zh: [分], vi: [điểm]}
      examples:
        - en: Each correct answer is worth two points.
          zh: 每答对一题得两分。
          vi: Mỗi câu trả lời đúng được hai điểm.
    - sense_key: moment_or_location
      pos: noun
      definitions:
        en: A particular moment or an exact place.
        zh: 某个特定的时刻或确切的位置。
        vi: Một thời khắc nhất định hoặc một vị trí chính xác.
      equivalents: {zh: [时候, 地点], vi: [thời điểm, điểm]}
      examples:
        - en: At one point, I was working three jobs.
          zh: 有一段时间，我同时打三份工。
          vi: Có thời điểm tôi làm tới ba công việc.
    - sense_key: decimal
      pos: noun
      definitions:
        en: The dot that separates a whole number from its decimal part.
        zh: 把整数和小数部分隔开的符号。
        vi: Dấu ngăn phần nguyên với phần thập phân của một số.
      equivalents: {zh: [点, 小数点], vi: [phẩy]}
      examples:
        - en: The baby weighed three point four kilograms.
          zh: 宝宝重三点四公斤。
          vi: Em bé nặng ba phẩy tư ki lô gam.
    - sense_key: sharp_end
      pos: noun
      definitions:
        en: The thin, sharp end of something.
        zh: 物体细小锐利的一端。
        vi: Phần cuối nhỏ và sắc của một vật.
      equivalents: {zh: [尖, 尖端], vi: [mũi, đầu nhọn]}
      examples:
        - en: Make a small hole with the point of a knife.
          zh: 用刀尖扎一个小孔。
          vi: Dùng mũi dao chọc một lỗ nhỏ.
  relations:
    collocation: [point of view, weak point]
    related: [idea, reason, finger]
- headword: line
  reading: laɪn
  frequency_level: 2
  senses:
    - sense_key: mark
      pos: noun
      definitions:
        en: A long, thin mark on a surface.
        zh: 物体表面上细长的痕迹。
        vi: Vệt dài và mảnh trên một bề mặt.
      equivalents: {zh: [线, 线条], vi: [đường, đường kẻ, vạch]}
      examples:
        - en: Fold the paper along the dotted line.
          zh: 沿着虚线把纸折起来。
          vi: Gấp tờ giấy theo đường nét đứt.
    - sense_key: queue
      pos: noun
      definitions:
        en: A row of people waiting one behind another.
        zh: 一个接一个站着等候的一列人。
        vi: Dãy người đứng nối nhau để chờ đến lượt.
      equivalents: {zh: [队, 队伍], vi: [hàng]}
      examples:
        - en: Excuse me, is this the end of the line?
          zh: 请问，这里是队尾吗？
          vi: Cho hỏi đây có phải cuối hàng không ạ?
    - sense_key: text_row
      pos: noun
      definitions:
        en: One row of words on a page, or in a song or a poem.
        zh: 书页、歌词或诗里的一排文字。
        vi: Một hàng chữ trên trang giấy, trong bài hát hay bài thơ.
      equivalents: {zh: [行, 句], vi: [dòng, câu]}
      examples:
        - en: There's a spelling mistake in the third line.
          zh: 第三行有一个拼写错误。
          vi: Dòng thứ ba có một lỗi chính tả.
    - sense_key: transit_route
      pos: noun
      definitions:
        en: A route that trains or buses follow.
        zh: 列车或公交车固定行驶的路径。
        vi: Lộ trình cố định của tàu hoặc xe buýt.
      equivalents: {zh: [线, 线路], vi: [tuyến]}
      examples:
        - en: Change to the green line at the next station.
          zh: 在下一站换乘绿线。
          vi: Đến ga sau thì đổi sang tuyến xanh lá.
    - sense_key: phone_connection
      pos: noun
      definitions:
        en: A telephone connection.
        zh: 电话之间的连接。
        vi: Kết nối giữa các máy điện thoại.
      equivalents: {zh: [电话线, 线路], vi: [đường dây]}
      examples:
        - en: Please stay on the line while I find your order.
          zh: 请不要挂断，我查一下您的订单。
          vi: Xin quý khách giữ máy để em tìm đơn hàng.
  relations:
    collocation: [wait in line, subway line]
    related: [straight, draw]
- headword: matter
  reading: ˈmætɚ
  frequency_level: 2
  senses:
    - sense_key: be_important
      pos: verb
      definitions:
        en: To be important or make a difference.
        zh: 具有重要性，或会产生影响。
        vi: Có ý nghĩa đáng kể hoặc tạo ra khác biệt.
      equivalents: {zh: [要紧, 重要, 有关系], vi: [quan trọng, có ý nghĩa]}
      examples:
        - en: You're safe, and that's all that matters.
          zh: 你平安就好，别的都不要紧。
          vi: Con bình an là được, chỉ điều đó mới quan trọng.
    - sense_key: problem
      pos: noun
      definitions:
        en: After "the", the thing that is causing trouble or worry.
        zh: 指造成麻烦或让人不安的原因。
        vi: Điều đang gây rắc rối hoặc lo lắng.
      equivalents: {zh: [问题, 毛病], vi: [chuyện, vấn đề]}
      examples:
        - en: What's the matter? Why aren't you eating?
          zh: 怎么了，你为什么不吃？
          vi: Có chuyện gì thế, sao con không ăn?
    - sense_key: subject
      pos: noun
      definitions:
        en: A subject or a situation that has to be considered or handled.
        zh: 需要考虑或处理的话题或情况。
        vi: Chủ đề hay tình huống cần được xem xét hoặc xử lý.
      equivalents: {zh: [事, 事情], vi: [việc, vấn đề]}
      examples:
        - en: He took the afternoon off for a family matter.
          zh: 他因为家里有事，下午请了假。
          vi: Anh ấy xin nghỉ buổi chiều vì có việc gia đình.
  relations:
    collocation: [it doesn't matter, no matter]
    related: [important, problem, thing]
- headword: a long time
  reading: ə lɔŋ ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: extended_period
      pos: phrase
      definitions:
        en: A period that lasts many hours, days or years.
        zh: 持续许多小时、许多天或许多年的一段时间。
        vi: Quãng thời gian kéo dài nhiều giờ, nhiều ngày hay nhiều năm.
      equivalents: {zh: [很久, 很长时间], vi: [lâu, một thời gian dài]}
      examples:
        - en: Good leather boots last a long time.
          zh: 好皮靴能穿很久。
          vi: Bốt da tốt thì đi được lâu.
  relations:
    related: [long, time]
- headword: how long
  reading: haʊ ˈlɔŋ
  frequency_level: 3
  senses:
    - sense_key: duration_question
      pos: phrase
      definitions:
        en: Asks about the amount of time that something takes.
        zh: 用来询问某事需要或持续的时间。
        vi: Dùng để hỏi về lượng thời gian của một việc.
      equivalents: {zh: [多久, 多长时间], vi: [bao lâu]}
      examples:
        - en: How long will the power be out?
          zh: 要停电多久？
          vi: Sẽ mất điện bao lâu vậy?
    - sense_key: length_question
      pos: phrase
      definitions:
        en: Asks about the distance from one end of something to the other.
        zh: 用来询问物体从一端到另一端的距离。
        vi: Dùng để hỏi khoảng cách từ đầu này đến đầu kia của một vật.
      equivalents: {zh: [多长], vi: [dài bao nhiêu]}
      examples:
        - en: How long do you want the curtains to be?
          zh: 窗帘您想做多长？
          vi: Chị muốn may rèm dài bao nhiêu ạ?
  relations:
    related: [how, long]
- headword: short break
  reading: ʃɔrt ˈbreɪk
  frequency_level: 4
  senses:
    - sense_key: brief_rest
      pos: phrase
      definitions:
        en: A few minutes of rest in the middle of an activity.
        zh: 活动中间停下来歇的几分钟。
        vi: Vài phút tạm dừng giữa lúc đang làm một việc.
      equivalents: {zh: [短暂休息], vi: [giải lao ngắn]}
      examples:
        - en: The band will be back after a short break.
          zh: 乐队短暂休息后就回来。
          vi: Ban nhạc sẽ trở lại sau ít phút giải lao.
  relations:
    related: [short, break]
- headword: tall building
  reading: tɔl ˈbɪldɪŋ
  frequency_level: 4
  senses:
    - sense_key: high_rise
      pos: phrase
      definitions:
        en: A building with many floors.
        zh: 有很多层的建筑物。
        vi: Công trình có nhiều tầng.
      equivalents: {zh: [高楼], vi: [nhà cao tầng]}
      examples:
        - en: A tall building now blocks our view of the river.
          zh: 现在一座高楼挡住了我们的河景。
          vi: Giờ một tòa nhà cao tầng đã che mất tầm nhìn ra sông của nhà tôi.
  relations:
    related: [tall, building]
- headword: high quality
  reading: haɪ ˈkwɑləti
  frequency_level: 3
  senses:
    - sense_key: excellent_standard
      pos: phrase
      definitions:
        en: A very good standard of materials or work.
        zh: 材料或做工达到很好的水平。
        vi: Mức rất tốt về nguyên liệu hoặc tay nghề.
      equivalents: {zh: [高质量, 优质], vi: [chất lượng cao]}
      examples:
        - en: Customers will pay more for high quality.
          zh: 顾客愿意为高质量多花钱。
          vi: Khách hàng sẵn sàng trả thêm tiền cho hàng chất lượng cao.
  relations:
    related: [high, good]
- headword: low battery
  reading: loʊ ˈbætəri
  frequency_level: 4
  senses:
    - sense_key: little_charge
      pos: phrase
      definitions:
        en: The state of a device that has almost no power left.
        zh: 设备的电快要用完的状态。
        vi: Tình trạng thiết bị sắp cạn điện.
      equivalents: {zh: [电量低], vi: [pin yếu]}
      examples:
        - en: A blinking red light means low battery.
          zh: 红灯闪烁表示电量低。
          vi: Đèn đỏ nhấp nháy nghĩa là pin yếu.
  relations:
    related: [low, phone]
- headword: extra large
  reading: ˌɛkstrə ˈlɑrdʒ
  frequency_level: 4
  senses:
    - sense_key: size_label
      pos: phrase
      definitions:
        en: Of the size that is one step bigger than large.
        zh: 比大号再大一级的尺码。
        vi: Thuộc cỡ trên cỡ lớn một bậc.
      equivalents: {zh: [加大号, 特大号], vi: [cỡ rất lớn, cỡ đại]}
      examples:
        - en: Back home I'm a medium, but here I need an extra large.
          zh: 我在国内穿中号，在这儿却得穿加大号。
          vi: Ở nước tôi, tôi mặc cỡ vừa, còn ở đây thì phải mặc cỡ đại.
  relations:
    related: [large, size]
- headword: heavy traffic
  reading: ˌhɛvi ˈtræfɪk
  frequency_level: 3
  senses:
    - sense_key: congestion
      pos: phrase
      definitions:
        en: So many vehicles on a road that they move slowly.
        zh: 路上车辆多得只能缓慢行驶的状况。
        vi: Tình trạng đường có quá nhiều xe nên phải đi chậm.
      equivalents: {zh: [交通拥堵], vi: [giao thông đông đúc]}
      examples:
        - en: Expect heavy traffic near the stadium tonight.
          zh: 今晚体育场附近预计会出现交通拥堵。
          vi: Tối nay quanh sân vận động dự kiến giao thông sẽ đông đúc.
  relations:
    related: [heavy, traffic]
- headword: deep breath
  reading: dip ˈbrɛθ
  frequency_level: 3
  senses:
    - sense_key: full_inhalation
      pos: phrase
      definitions:
        en: A slow breath that fills your lungs with air.
        zh: 慢慢地让肺里充满空气的一次呼吸。
        vi: Một lần hít chậm cho không khí vào đầy phổi.
      equivalents: {zh: [深呼吸], vi: [hơi thở sâu]}
      examples:
        - en: She took a deep breath and dived in.
          zh: 她深吸一口气，跳进了水里。
          vi: Cô ấy hít một hơi thật sâu rồi lao xuống nước.
  relations:
    related: [deep, air]
- headword: round trip
  reading: raʊnd ˈtrɪp
  frequency_level: 3
  senses:
    - sense_key: return_journey
      pos: phrase
      definitions:
        en: A journey to a place and back again.
        zh: 去某地再回来的整个行程。
        vi: Hành trình gồm cả lượt đi và lượt về.
      equivalents: {zh: [往返], vi: [khứ hồi]}
      examples:
        - en: The round trip to the cave takes four hours.
          zh: 去山洞往返要四个小时。
          vi: Chuyến thăm hang cả đi lẫn về mất bốn tiếng.
  relations:
    related: [round, trip]
- headword: full of
  reading: ˈfʊl əv
  frequency_level: 3
  senses:
    - sense_key: containing_much
      pos: phrase
      definitions:
        en: Containing a very large amount of something.
        zh: 里面有非常多的某种东西。
        vi: Chứa rất nhiều một thứ gì đó.
      equivalents: {zh: [充满, 满是], vi: [đầy, tràn đầy]}
      examples:
        - en: How are you so full of energy at six in the morning?
          zh: 早上六点你怎么就这么精力充沛？
          vi: Mới sáu giờ sáng mà sao cậu tràn đầy năng lượng thế?
  relations:
    related: [full, of]
- headword: on an empty stomach
  reading: ɑn ən ˌɛmpti ˈstʌmək
  frequency_level: 4
  senses:
    - sense_key: without_eating
      pos: phrase
      definitions:
        en: When you have not eaten for several hours.
        zh: 在好几个小时没吃东西的情况下。
        vi: Vào lúc đã nhiều giờ chưa ăn gì.
      equivalents: {zh: [空腹], vi: [khi bụng đói]}
      examples:
        - en: Strong tea on an empty stomach makes me dizzy.
          zh: 空腹喝浓茶会让我头晕。
          vi: Uống trà đặc khi bụng đói làm tôi chóng mặt.
  relations:
    related: [empty, stomach]
- headword: keep it simple
  reading: kip ɪt ˈsɪmpəl
  frequency_level: 4
  senses:
    - sense_key: avoid_complexity
      pos: phrase
      definitions:
        en: To avoid making something more complicated than it has to be.
        zh: 不把事情弄得过于复杂。
        vi: Không làm cho một việc phức tạp hơn mức cần thiết.
      equivalents: {zh: [从简, 简单一点], vi: [làm đơn giản thôi]}
      examples:
        - en: Let's keep it simple and meet at the usual place.
          zh: 简单一点，就在老地方见吧。
          vi: Đơn giản thôi, cứ gặp nhau ở chỗ cũ nhé.
  relations:
    related: [keep, simple]
- headword: important decision
  reading: ɪmˌpɔrtənt dɪˈsɪʒən
  frequency_level: 4
  senses:
    - sense_key: major_choice
      pos: phrase
      definitions:
        en: A choice that will have a big effect on the future.
        zh: 会对今后产生很大影响的选择。
        vi: Lựa chọn sẽ ảnh hưởng lớn đến sau này.
      equivalents: {zh: [重要决定], vi: [quyết định quan trọng]}
      examples:
        - en: Never make an important decision when you're angry.
          zh: 千万别在生气的时候做重要决定。
          vi: Đừng bao giờ đưa ra quyết định quan trọng lúc đang giận.
  relations:
    related: [important, decide]
- headword: important role
  reading: ɪmˌpɔrtənt ˈroʊl
  frequency_level: 4
  senses:
    - sense_key: major_influence
      pos: phrase
      definitions:
        en: A large share in making something happen or work.
        zh: 在促成某事或使其运转中所占的很大分量。
        vi: Phần đóng góp lớn giúp một việc diễn ra hay vận hành.
      equivalents: {zh: [重要作用, 重要角色], vi: [vai trò quan trọng]}
      examples:
        - en: Grandparents play an important role in raising children here.
          zh: 在这里，祖辈在养育孩子方面起着重要作用。
          vi: Ở đây, ông bà đóng vai trò quan trọng trong việc nuôi dạy cháu.
  relations:
    related: [important, part]
- headword: the most important thing
  reading: ðə moʊst ɪmˈpɔrtənt θɪŋ
  frequency_level: 3
  senses:
    - sense_key: top_priority
      pos: phrase
      definitions:
        en: The one point that matters more than any other.
        zh: 比其他任何一点都要紧的那一点。
        vi: Điểm đáng coi trọng hơn mọi điểm khác.
      equivalents: {zh: [最重要的事], vi: [điều quan trọng nhất]}
      examples:
        - en: With pho, the most important thing is the broth.
          zh: 做越南河粉，最重要的是汤底。
          vi: Với phở, điều quan trọng nhất là nước dùng.
  relations:
    related: [most, important, thing]
- headword: main reason
  reading: meɪn ˈrizən
  frequency_level: 3
  senses:
    - sense_key: primary_cause
      pos: phrase
      definitions:
        en: The strongest of several reasons.
        zh: 几个原因中分量最重的一个。
        vi: Lý do có sức nặng nhất trong số nhiều lý do.
      equivalents: {zh: [主要原因], vi: [lý do chính]}
      examples:
        - en: The main reason I study Chinese is to talk to my in-laws.
          zh: 我学中文的主要原因是想跟岳父岳母交流。
          vi: Lý do chính tôi học tiếng Trung là để nói chuyện với bố mẹ vợ.
  relations:
    related: [main, reason]
- headword: main road
  reading: meɪn ˈroʊd
  frequency_level: 4
  senses:
    - sense_key: major_route
      pos: phrase
      definitions:
        en: A large road that carries most of the traffic in an area.
        zh: 一个地区大部分车辆通行的宽阔道路。
        vi: Con đường rộng mà phần lớn xe cộ trong vùng đi qua.
      equivalents: {zh: [大路, 主干道], vi: [đường chính, đường lớn]}
      examples:
        - en: Cars can't enter our alley, so wait on the main road.
          zh: 汽车进不了我们的巷子，请在大路上等。
          vi: Ô tô không vào được ngõ nhà em, anh đợi ngoài đường lớn nhé.
  relations:
    related: [main, road]
- headword: make it clear
  reading: meɪk ɪt ˈklɪr
  frequency_level: 4
  senses:
    - sense_key: state_plainly
      pos: phrase
      definitions:
        en: To say something so directly that nobody can misunderstand.
        zh: 把话说得很直接，让人不会误解。
        vi: Nói thẳng một điều để không ai hiểu lầm.
      equivalents: {zh: [说清楚, 表明], vi: [nói rõ]}
      examples:
        - en: The owner made it clear that pets aren't allowed.
          zh: 房东说得很清楚，不准养宠物。
          vi: Chủ nhà đã nói rõ là không được nuôi thú cưng.
  relations:
    related: [make, clear]
- headword: real life
  reading: ril ˈlaɪf
  frequency_level: 3
  senses:
    - sense_key: reality
      pos: phrase
      definitions:
        en: The world as it actually is, not as it appears in stories or online.
        zh: 实际存在的世界，与故事或网络里的相对。
        vi: Thế giới như nó vốn có, khác với trong truyện hay trên mạng.
      equivalents: {zh: [现实生活], vi: [đời thực, ngoài đời]}
      examples:
        - en: Nobody talks like a textbook in real life.
          zh: 现实生活中没有人像课本那样说话。
          vi: Ngoài đời chẳng ai nói chuyện như sách giáo khoa cả.
  relations:
    related: [real, life]
- headword: the same as
  reading: ðə ˈseɪm æz
  frequency_level: 3
  senses:
    - sense_key: equal_to
      pos: phrase
      definitions:
        en: Not different in any way from another person or thing.
        zh: 与另一个人或事物没有任何差别。
        vi: Không khác chút nào so với một người hay một vật khác.
      equivalents: {zh: [一样, 相同], vi: [giống như, giống với]}
      examples:
        - en: Hey, your birthday is the same as mine!
          zh: 嘿，你的生日跟我的一样！
          vi: Ơ, ngày sinh của cậu trùng với tớ này!
  relations:
    related: [same, as]
- headword: at the same time
  reading: ət ðə seɪm ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: simultaneously
      pos: phrase
      definitions:
        en: Happening together, with neither one first.
        zh: 几件事一起发生，不分先后。
        vi: Xảy ra đồng thời, không có việc nào trước việc nào.
      equivalents: {zh: [同时], vi: [cùng lúc]}
      examples:
        - en: We both reached for the last shrimp at the same time.
          zh: 我们俩同时去夹最后一只虾。
          vi: Hai chúng tôi cùng lúc đưa đũa gắp con tôm cuối cùng.
  relations:
    related: [same, time]
- headword: same here
  reading: seɪm ˈhɪr
  frequency_level: 4
  senses:
    - sense_key: shared_situation
      pos: phrase
      definitions:
        en: (Informal) Says that what someone just said is true for you too.
        zh: （口语）表示对方说的情况自己也有。
        vi: (Khẩu ngữ) Cho biết điều người kia vừa nói cũng đúng với mình.
      equivalents: {zh: [我也是], vi: [tôi cũng vậy]}
      examples:
        - en: You didn't understand the lecture? Same here.
          zh: 你没听懂那堂课？我也是。
          vi: Cậu không hiểu bài giảng à? Tớ cũng vậy.
  relations:
    related: [same, here]
- headword: different from
  reading: ˈdɪfrənt frəm
  frequency_level: 3
  senses:
    - sense_key: unlike
      pos: phrase
      definitions:
        en: Not like the person or thing that is named next.
        zh: 与后面提到的人或事物有差别。
        vi: Không giống người hay vật được nêu ngay sau đó.
      equivalents: {zh: [不同于], vi: [khác với]}
      examples:
        - en: The jacket they sent is different from the one in the photo.
          zh: 他们寄来的夹克跟照片上的不一样。
          vi: Cái áo khoác họ gửi khác với cái trong ảnh.
  relations:
    related: [different, from]
- headword: completely different
  reading: kəmˌplitli ˈdɪfrənt
  frequency_level: 4
  senses:
    - sense_key: totally_unlike
      pos: phrase
      definitions:
        en: Not alike in any way.
        zh: 没有任何相似的地方。
        vi: Không giống nhau ở bất cứ điểm nào.
      equivalents: {zh: [完全不同], vi: [khác hẳn, hoàn toàn khác]}
      examples:
        - en: The town looks completely different in the snow.
          zh: 一下雪，小镇看起来就完全不同了。
          vi: Có tuyết phủ, thị trấn trông khác hẳn.
  relations:
    related: [different]
- headword: something different
  reading: ˌsʌmθɪŋ ˈdɪfrənt
  frequency_level: 4
  senses:
    - sense_key: novelty
      pos: phrase
      definitions:
        en: A thing or an activity that is not the usual one.
        zh: 跟平时不一样的东西或活动。
        vi: Một thứ hay một hoạt động không như mọi khi.
      equivalents: {zh: [不一样的东西], vi: [cái gì đó khác]}
      examples:
        - en: We always order noodles, so let's try something different.
          zh: 我们每次都点面条，今天试试不一样的吧。
          vi: Lần nào mình cũng gọi mì, hôm nay thử cái gì đó khác đi.
  relations:
    related: [something, different]
- headword: keep quiet
  reading: kip ˈkwaɪət
  frequency_level: 3
  senses:
    - sense_key: stay_silent
      pos: phrase
      definitions:
        en: To not speak or make any noise.
        zh: 不说话，也不弄出声响。
        vi: Không nói và không gây ra tiếng động.
      equivalents: {zh: [保持安静, 不出声], vi: [giữ im lặng]}
      examples:
        - en: If we keep quiet, the deer might come closer.
          zh: 我们不出声的话，鹿也许会走近一些。
          vi: Nếu mình giữ im lặng, có khi con nai sẽ lại gần hơn.
  relations:
    related: [keep, quiet]
- headword: out loud
  reading: aʊt ˈlaʊd
  frequency_level: 3
  senses:
    - sense_key: audibly
      pos: phrase
      definitions:
        en: With your voice, so that others can hear.
        zh: 发出声音，让别人听得见。
        vi: Phát ra tiếng để người khác nghe được.
      equivalents: {zh: [出声, 大声], vi: [thành tiếng]}
      examples:
        - en: Oops, did I say that out loud?
          zh: 哎呀，我把这话说出声了吗？
          vi: Ối, mình vừa nói thành tiếng đấy à?
  relations:
    related: [out, loud]
- headword: make noise
  reading: meɪk ˈnɔɪz
  frequency_level: 3
  senses:
    - sense_key: be_noisy
      pos: phrase
      definitions:
        en: To produce sounds that may disturb people.
        zh: 弄出可能打扰别人的声响。
        vi: Tạo ra âm thanh có thể làm phiền người khác.
      equivalents: {zh: [吵闹, 制造噪音], vi: [làm ồn]}
      examples:
        - en: The people upstairs make noise until two in the morning.
          zh: 楼上的人一直吵到凌晨两点。
          vi: Nhà tầng trên làm ồn đến tận hai giờ sáng.
  relations:
    related: [make, noise]
- headword: get dark
  reading: ɡɛt ˈdɑrk
  frequency_level: 3
  senses:
    - sense_key: night_falls
      pos: phrase
      definitions:
        en: To lose daylight as evening comes.
        zh: 随着夜晚来临，天色暗下来。
        vi: Mất dần ánh sáng ban ngày khi đêm xuống.
      equivalents: {zh: [天黑], vi: [trời tối]}
      examples:
        - en: We should set up the tent before it gets dark.
          zh: 我们应该在天黑前把帐篷搭好。
          vi: Mình nên dựng lều xong trước khi trời tối.
  relations:
    related: [get, dark]
- headword: bright future
  reading: braɪt ˈfjutʃɚ
  frequency_level: 4
  senses:
    - sense_key: good_prospects
      pos: phrase
      definitions:
        en: A strong chance of success in the years ahead.
        zh: 今后很有可能取得成功的前景。
        vi: Triển vọng thành công lớn trong những năm tới.
      equivalents: {zh: [光明的前途], vi: [tương lai tươi sáng]}
      examples:
        - en: That young goalkeeper has a bright future.
          zh: 那个年轻的守门员前途一片光明。
          vi: Cậu thủ môn trẻ đó có một tương lai tươi sáng.
  relations:
    related: [bright, future]
- headword: rich in
  reading: ˈrɪtʃ ɪn
  frequency_level: 4
  senses:
    - sense_key: containing_plenty
      pos: phrase
      definitions:
        en: Containing a lot of a useful substance or quality.
        zh: 含有大量某种有益的成分或特点。
        vi: Chứa nhiều một chất hay một đặc điểm có ích.
      equivalents: {zh: [富含], vi: [giàu]}
      examples:
        - en: Spinach and beef are both rich in iron.
          zh: 菠菜和牛肉都富含铁。
          vi: Rau chân vịt và thịt bò đều giàu chất sắt.
  relations:
    related: [rich, in]
- headword: poor thing
  reading: pʊr ˈθɪŋ
  frequency_level: 4
  senses:
    - sense_key: sympathy
      pos: phrase
      definitions:
        en: Said of a person or an animal that you feel sorry for.
        zh: 对让人同情的人或动物的称呼。
        vi: Cách gọi một người hay con vật mà mình thấy thương.
      equivalents: {zh: [小可怜, 真可怜], vi: [tội nghiệp]}
      examples:
        - en: Bring the kitten inside. The poor thing is shaking.
          zh: 把小猫抱进来吧，这个小可怜在发抖呢。
          vi: Mang con mèo con vào đi, tội nghiệp nó đang run kìa.
  relations:
    related: [poor, thing]
- headword: famous for
  reading: ˈfeɪməs fɔr
  frequency_level: 3
  senses:
    - sense_key: known_because_of
      pos: phrase
      definitions:
        en: Widely known because of a certain thing.
        zh: 因为某样东西而广为人知。
        vi: Được nhiều người biết đến nhờ một điều nào đó.
      equivalents: {zh: [闻名, 著称], vi: [nổi tiếng về, nổi tiếng với]}
      examples:
        - en: In our family, Uncle Ba is famous for getting lost.
          zh: 在我们家，三叔是出了名的爱迷路。
          vi: Trong nhà tôi, chú Ba nổi tiếng về khoản hay lạc đường.
  relations:
    related: [famous, for]
- headword: popular with
  reading: ˈpɑpjəlɚ wɪð
  frequency_level: 4
  senses:
    - sense_key: liked_by
      pos: phrase
      definitions:
        en: Liked by many people in a certain group.
        zh: 被某个群体中的很多人喜欢。
        vi: Được nhiều người trong một nhóm nào đó thích.
      equivalents: {zh: [受欢迎], vi: [được yêu thích]}
      examples:
        - en: The new uniform isn't popular with the students.
          zh: 新校服不太受学生欢迎。
          vi: Bộ đồng phục mới không được học sinh yêu thích.
  relations:
    related: [popular, with]
- headword: special offer
  reading: ˌspɛʃəl ˈɔfɚ
  frequency_level: 4
  senses:
    - sense_key: promotion
      pos: phrase
      definitions:
        en: A lower price or a free extra that a seller gives for a short time.
        zh: 商家在短期内给出的低价或赠品。
        vi: Mức giá thấp hoặc quà tặng mà người bán đưa ra trong thời gian ngắn.
      equivalents: {zh: [特价优惠], vi: [ưu đãi đặc biệt, khuyến mãi]}
      examples:
        - en: The gym has a special offer for new members.
          zh: 健身房对新会员有特价优惠。
          vi: Phòng tập đang có ưu đãi đặc biệt cho hội viên mới.
  relations:
    related: [special, price]
- headword: back to normal
  reading: bæk tə ˈnɔrməl
  frequency_level: 4
  senses:
    - sense_key: restored
      pos: phrase
      definitions:
        en: In the usual state again after a problem or a change.
        zh: 经过问题或变化后又回到平时的状态。
        vi: Lại ở trạng thái như mọi khi sau một sự cố hay thay đổi.
      equivalents: {zh: [恢复正常], vi: [trở lại bình thường]}
      examples:
        - en: Train service should be back to normal by evening.
          zh: 列车运行预计傍晚前恢复正常。
          vi: Dự kiến đến tối tàu sẽ chạy trở lại bình thường.
  relations:
    related: [back, normal]
- headword: as soon as possible
  reading: əz sun əz ˈpɑsəbəl
  frequency_level: 3
  senses:
    - sense_key: urgently
      pos: phrase
      definitions:
        en: At the earliest time that you can manage.
        zh: 在能做到的最早的时间。
        vi: Vào lúc sớm nhất mà mình có thể thu xếp.
      equivalents: {zh: [尽快], vi: [càng sớm càng tốt]}
      examples:
        - en: That tooth should come out as soon as possible.
          zh: 那颗牙应该尽快拔掉。
          vi: Cái răng đó nên nhổ càng sớm càng tốt.
  relations:
    related: [soon, possible]
- headword: useful tip
  reading: ˌjusfəl ˈtɪp
  frequency_level: 4
  senses:
    - sense_key: practical_advice
      pos: phrase
      definitions:
        en: A small piece of advice that makes a task easier.
        zh: 能让事情变得更容易的小建议。
        vi: Lời khuyên nhỏ giúp làm một việc dễ dàng hơn.
      equivalents: {zh: [实用窍门], vi: [mẹo hữu ích]}
      examples:
        - en: A farmer gave me a useful tip for choosing melons.
          zh: 一位农民教了我一个挑瓜的实用窍门。
          vi: Một bác nông dân chỉ cho tôi một mẹo hữu ích để chọn dưa.
  relations:
    related: [useful]
- headword: modern life
  reading: ˌmɑdɚn ˈlaɪf
  frequency_level: 4
  senses:
    - sense_key: present_lifestyle
      pos: phrase
      definitions:
        en: The way people live today, with all its speed and technology.
        zh: 当今节奏快、离不开科技的生活方式。
        vi: Lối sống ngày nay với nhịp độ nhanh và nhiều công nghệ.
      equivalents: {zh: [现代生活], vi: [cuộc sống hiện đại]}
      examples:
        - en: Modern life leaves little time for long family meals.
          zh: 现代生活让一家人很少有时间慢慢吃顿饭。
          vi: Cuộc sống hiện đại khiến gia đình ít có thời gian thong thả ăn cùng nhau.
  relations:
    related: [modern, life]
- headword: quick question
  reading: kwɪk ˈkwɛstʃən
  frequency_level: 4
  senses:
    - sense_key: brief_query
      pos: phrase
      definitions:
        en: A question that will take very little time to answer.
        zh: 用不了多少时间就能回答的问题。
        vi: Câu hỏi chỉ mất rất ít thời gian để trả lời.
      equivalents: {zh: [小问题], vi: [câu hỏi nhanh]}
      examples:
        - en: Before you go, I have a quick question about the homework.
          zh: 您走之前，我有个关于作业的小问题。
          vi: Trước khi cô về, cho em hỏi nhanh một câu về bài tập ạ.
  relations:
    related: [quick, question]
- headword: get better
  reading: ɡɛt ˈbɛtɚ
  frequency_level: 3
  senses:
    - sense_key: improve
      pos: phrase
      definitions:
        en: To improve in skill, quality or health.
        zh: 水平、质量或健康状况有所提高。
        vi: Khá lên về trình độ, chất lượng hoặc sức khỏe.
      equivalents: {zh: [变好, 进步, 好转], vi: [tiến bộ, khá hơn]}
      examples:
        - en: Your pronunciation gets better every week.
          zh: 你的发音每周都在进步。
          vi: Phát âm của em tuần nào cũng tiến bộ.
  relations:
    related: [get, better]
- headword: had better
  reading: hæd ˈbɛtɚ
  frequency_level: 3
  senses:
    - sense_key: strong_advice
      pos: phrase
      definitions:
        en: Gives strong advice and suggests trouble if it is not followed.
        zh: 表示强烈的建议，暗示不照做会有麻烦。
        vi: Dùng để khuyên một cách dứt khoát, ngụ ý không làm theo sẽ gặp rắc rối.
      equivalents: {zh: [最好], vi: [tốt nhất là, nên]}
      examples:
        - en: You had better tell Mom before she sees the window.
          zh: 你最好在妈妈看到窗户之前告诉她。
          vi: Tốt nhất là em nên nói với mẹ trước khi mẹ thấy cái cửa sổ.
  relations:
    related: [better, should]
- headword: best wishes
  reading: bɛst ˈwɪʃɪz
  frequency_level: 3
  senses:
    - sense_key: goodwill
      pos: phrase
      definitions:
        en: Friendly words wishing someone happiness, often used to end a letter.
        zh: 希望对方幸福的友好话语，常用在信的结尾。
        vi: Lời thân ái mong ai đó hạnh phúc, thường dùng ở cuối thư.
      equivalents: {zh: [美好的祝愿, 祝好], vi: [lời chúc tốt đẹp nhất]}
      examples:
        - en: Please give my best wishes to the bride and groom.
          zh: 请代我向新郎新娘送上美好的祝愿。
          vi: Cho tôi gửi lời chúc tốt đẹp nhất tới cô dâu chú rể.
  relations:
    related: [best, wish]
- headword: best seller
  reading: bɛst ˈsɛlɚ
  frequency_level: 4
  senses:
    - sense_key: popular_product
      pos: phrase
      definitions:
        en: A book or another product that very many people buy.
        zh: 购买的人非常多的书或其他商品。
        vi: Cuốn sách hay sản phẩm được rất nhiều người mua.
      equivalents: {zh: [畅销书, 畅销品], vi: [sách bán chạy, hàng bán chạy]}
      examples:
        - en: Ten publishers rejected the book before it became a best seller.
          zh: 这本书成为畅销书之前，被十家出版社拒绝过。
          vi: Cuốn đó từng bị mười nhà xuất bản từ chối trước khi thành sách bán chạy.
  relations:
    related: [best, sell]
- headword: get worse
  reading: ɡɛt ˈwɝs
  frequency_level: 3
  senses:
    - sense_key: deteriorate
      pos: phrase
      definitions:
        en: To become more serious or more unpleasant.
        zh: 变得更严重或更让人难受。
        vi: Trở nên nghiêm trọng hơn hoặc khó chịu hơn.
      equivalents: {zh: [恶化, 变糟], vi: [tệ đi, nặng thêm]}
      examples:
        - en: That leak will only get worse if we ignore it.
          zh: 要是不管，漏水只会越来越严重。
          vi: Cứ mặc kệ thì chỗ rò đó chỉ nặng thêm thôi.
  relations:
    related: [get, worse]
- headword: worst case
  reading: wɝst ˈkeɪs
  frequency_level: 4
  senses:
    - sense_key: least_favorable_outcome
      pos: phrase
      definitions:
        en: The most unwelcome way that things could turn out.
        zh: 各种可能的结果中最不希望看到的一种。
        vi: Kết cục ít mong muốn nhất trong các khả năng.
      equivalents: {zh: [最坏的情况], vi: [trường hợp xấu nhất]}
      examples:
        - en: In the worst case, we'll sleep at the airport.
          zh: 最坏的情况也就是在机场过夜。
          vi: Trường hợp xấu nhất thì mình ngủ ở sân bay.
  relations:
    related: [worst]
- headword: on my own
  reading: ɑn maɪ ˈoʊn
  frequency_level: 3
  senses:
    - sense_key: without_others
      pos: phrase
      definitions:
        en: Without anyone with me or helping me.
        zh: 没有别人陪着我或帮助我。
        vi: Không có ai ở cùng hay giúp đỡ mình.
      equivalents: {zh: [靠自己, 独自], vi: [tự mình, một mình]}
      examples:
        - en: Let go, Dad, I can ride on my own now!
          zh: 爸爸，松手吧，我自己会骑了！
          vi: Bố buông ra đi, con tự đạp được rồi!
  relations:
    related: [own, alone]
- headword: the whole time
  reading: ðə hoʊl ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: throughout
      pos: phrase
      definitions:
        en: From the start of a period to its end, without a break.
        zh: 在一段时间里从头到尾没有间断。
        vi: Liên tục từ đầu đến cuối một khoảng thời gian.
      equivalents: {zh: [一直, 全程], vi: [suốt, từ đầu đến cuối]}
      examples:
        - en: My microphone was off the whole time.
          zh: 我的麦克风全程都没开。
          vi: Hóa ra micro của tôi tắt từ đầu đến cuối.
  relations:
    related: [whole, time]
- headword: first thing
  reading: fɝst ˈθɪŋ
  frequency_level: 4
  senses:
    - sense_key: start_of_day
      pos: phrase
      definitions:
        en: At the very start of the day, before doing anything else.
        zh: 在一天刚开始、还没做别的事的时候。
        vi: Ngay khi ngày mới bắt đầu, trước mọi việc khác.
      equivalents: {zh: [一早], vi: [ngay đầu giờ sáng]}
      examples:
        - en: I'll call the bank first thing tomorrow.
          zh: 我明天一早就给银行打电话。
          vi: Ngay đầu giờ sáng mai tôi sẽ gọi cho ngân hàng.
  relations:
    related: [first, thing]
- headword: take part
  reading: teɪk ˈpɑrt
  frequency_level: 3
  senses:
    - sense_key: participate
      pos: phrase
      definitions:
        en: To be one of the people who do an activity.
        zh: 成为进行某项活动的人之一。
        vi: Là một trong những người góp mặt vào một hoạt động.
      equivalents: {zh: [参加], vi: [tham gia]}
      examples:
        - en: Twenty schools took part in the beach cleanup.
          zh: 二十所学校参加了海滩清洁活动。
          vi: Hai mươi trường đã tham gia dọn rác bãi biển.
  relations:
    related: [take, part, join]
- headword: blood type
  reading: ˈblʌd taɪp
  frequency_level: 4
  senses:
    - sense_key: blood_group
      pos: phrase
      definitions:
        en: One of the groups that human blood is divided into.
        zh: 人的血液所分成的类别之一。
        vi: Một trong các loại mà máu người được phân ra.
      equivalents: {zh: [血型], vi: [nhóm máu]}
      examples:
        - en: The hospital is looking for donors with a rare blood type.
          zh: 医院正在寻找稀有血型的献血者。
          vi: Bệnh viện đang tìm người hiến có nhóm máu hiếm.
  relations:
    related: [blood, type]
- headword: as a result
  reading: æz ə rɪˈzʌlt
  frequency_level: 3
  senses:
    - sense_key: consequently
      pos: phrase
      definitions:
        en: Introduces what happened because of the thing just mentioned.
        zh: 引出前面所说的事造成的情况。
        vi: Dùng để nêu điều xảy ra do việc vừa nhắc tới.
      equivalents: {zh: [结果, 因此], vi: [kết quả là, do đó]}
      examples:
        - en: The rains came late, and as a result the harvest was small.
          zh: 雨来得晚，结果收成不好。
          vi: Mưa đến muộn, kết quả là vụ mùa thất thu.
  relations:
    related: [result, so]
- headword: in fact
  reading: ɪn ˈfækt
  frequency_level: 3
  senses:
    - sense_key: actually
      pos: phrase
      definitions:
        en: Adds a stronger or more exact statement to what was just said.
        zh: 在前面的话之后补充更进一步或更准确的说法。
        vi: Dùng để thêm một ý mạnh hơn hoặc chính xác hơn điều vừa nói.
      equivalents: {zh: [事实上, 其实], vi: [thực ra, thực tế là]}
      examples:
        - en: I know her well, and in fact we were roommates.
          zh: 我跟她很熟，事实上我们还做过室友。
          vi: Tôi biết rõ cô ấy, thực ra chúng tôi từng ở chung phòng.
  relations:
    related: [fact, actually]
- headword: point of view
  reading: pɔɪnt əv ˈvju
  frequency_level: 3
  senses:
    - sense_key: perspective
      pos: phrase
      definitions:
        en: One person's way of seeing and judging a situation.
        zh: 某个人看待和判断事情的立场。
        vi: Cách một người nhìn nhận và đánh giá sự việc.
      equivalents: {zh: [观点, 角度], vi: [quan điểm, góc nhìn]}
      examples:
        - en: The story is told from a cricket's point of view.
          zh: 这个故事是从一只蟋蟀的角度讲的。
          vi: Câu chuyện được kể từ góc nhìn của một chú dế.
  relations:
    related: [point, think]
- headword: it doesn't matter
  reading: ɪt ˌdʌzənt ˈmætɚ
  frequency_level: 3
  senses:
    - sense_key: unimportant
      pos: phrase
      definitions:
        en: Says that something is not a problem or makes no difference.
        zh: 表示某事不成问题或没有影响。
        vi: Cho biết một điều không đáng ngại hoặc không tạo ra khác biệt.
      equivalents: {zh: [没关系, 无所谓], vi: [không sao, không quan trọng]}
      examples:
        - en: It doesn't matter if your drawing isn't perfect.
          zh: 画得不完美也没关系。
          vi: Em vẽ chưa hoàn hảo cũng không sao.
  relations:
    related: [matter]
- headword: no matter
  reading: noʊ ˈmætɚ
  frequency_level: 3
  senses:
    - sense_key: regardless
      pos: phrase
      definitions:
        en: Comes before a question word to say that the result is the same in every case.
        zh: 用在疑问词前，表示在任何情况下结果都一样。
        vi: Đứng trước từ để hỏi, cho biết trường hợp nào thì kết quả cũng vậy.
      equivalents: {zh: [无论, 不管], vi: [dù, bất kể]}
      examples:
        - en: No matter where I live, Hue will always be home.
          zh: 无论住在哪里，顺化永远是我的家。
          vi: Dù sống ở đâu, Huế vẫn mãi là nhà của tôi.
  relations:
    related: [no, matter]
- headword: noisy
  reading: ˈnɔɪzi
  frequency_level: 3
  senses:
    - sense_key: full_of_noise
      pos: adjective
      definitions:
        en: Making or filled with loud, unpleasant sound.
        zh: 发出或充满又大又烦人的声音的。
        vi: Gây ra hoặc đầy những tiếng động lớn, khó chịu.
      equivalents: {zh: [吵, 吵闹], vi: [ồn, ồn ào]}
      examples:
        - en: It's too noisy in here. I'll call you back from outside.
          zh: 这里太吵了，我出去再给你回电话。
          vi: Trong này ồn quá, để tôi ra ngoài rồi gọi lại.
  relations:
    collocation: [noisy neighbor]
    synonym: [loud]
    antonym: [quiet]
    related: [noise]
- headword: thick
  reading: θɪk
  frequency_level: 3
  senses:
    - sense_key: not_thin
      pos: adjective
      definitions:
        en: Measuring a lot from one side through to the other.
        zh: 从一面到另一面的距离大的。
        vi: Có khoảng cách lớn từ mặt này sang mặt kia.
      equivalents: {zh: [厚, 粗], vi: [dày]}
      examples:
        - en: Bring a thick coat, because it gets cold at night.
          zh: 带件厚外套，晚上会很冷。
          vi: Mang áo khoác dày nhé, ban đêm trời lạnh đấy.
    - sense_key: not_watery
      pos: adjective
      definitions:
        en: Containing little water and flowing slowly.
        zh: 水分少、流动慢的。
        vi: Ít nước và chảy chậm.
      equivalents: {zh: [稠, 浓], vi: [đặc, sánh]}
      examples:
        - en: Keep stirring until the sauce is thick.
          zh: 不停地搅，直到酱汁变稠。
          vi: Khuấy đều tay cho đến khi nước xốt đặc lại.
    - sense_key: dense
      pos: adjective
      definitions:
        en: Packed closely together, or hard to see through.
        zh: 排得很密，或很难看透的。
        vi: Mọc sít nhau, hoặc khó nhìn xuyên qua.
      equivalents: {zh: [浓, 浓密], vi: [dày đặc, rậm]}
      examples:
        - en: The fog was so thick that our flight was delayed.
          zh: 雾太浓，我们的航班延误了。
          vi: Sương mù dày đặc đến mức chuyến bay của chúng tôi bị hoãn.
  relations:
    collocation: [thick hair]
    antonym: [thin]
    related: [wide]
- headword: common
  reading: ˈkɑmən
  frequency_level: 2
  senses:
    - sense_key: frequent
      pos: adjective
      definitions:
        en: Happening often or found in many places.
        zh: 经常发生或到处都有的。
        vi: Hay xảy ra hoặc có ở nhiều nơi.
      equivalents: {zh: [常见, 普遍], vi: [phổ biến, thường gặp]}
      examples:
        - en: Nguyen is the most common family name in Vietnam.
          zh: 阮是越南最常见的姓。
          vi: Nguyễn là họ phổ biến nhất ở Việt Nam.
    - sense_key: shared
      pos: adjective
      definitions:
        en: Belonging to or used by two or more people.
        zh: 属于两个或更多人的，或大家一起用的。
        vi: Thuộc về hoặc được dùng bởi hai người trở lên.
      equivalents: {zh: [共同], vi: [chung]}
      examples:
        - en: English is our only common language.
          zh: 英语是我们唯一都会说的语言。
          vi: Tiếng Anh là ngôn ngữ chung duy nhất của chúng tôi.
  relations:
    collocation: [in common]
    related: [normal, popular, share]
- headword: able
  reading: ˈeɪbəl
  frequency_level: 2
  senses:
    - sense_key: having_ability
      pos: adjective
      definitions:
        en: Having the skill, strength or chance to do something; followed by "to".
        zh: 有本领、力气或机会做某事的，后面接 to。
        vi: Có khả năng, sức lực hoặc cơ hội làm việc gì; theo sau là "to".
      equivalents: {zh: [能, 能够], vi: [có thể, có khả năng]}
      examples:
        - en: Were you able to get any sleep on the plane?
          zh: 你在飞机上睡着了吗？
          vi: Trên máy bay anh có ngủ được chút nào không?
  relations:
    collocation: [be able to]
    related: [can, possible]
- headword: noisy neighbor
  reading: ˈnɔɪzi ˈneɪbɚ
  frequency_level: 4
  senses:
    - sense_key: loud_neighbor
      pos: phrase
      definitions:
        en: Someone living nearby who disturbs you with loud sounds.
        zh: 住在附近、声音大得打扰别人的人。
        vi: Người sống gần nhà hay gây tiếng động làm phiền mình.
      equivalents: {zh: [吵闹的邻居], vi: [hàng xóm ồn ào]}
      examples:
        - en: Our noisy neighbors sing karaoke until two in the morning.
          zh: 我们的邻居很吵，唱卡拉OK能唱到凌晨两点。
          vi: Hàng xóm nhà tôi ồn lắm, hát karaoke đến tận hai giờ sáng.
  relations:
    related: [noisy, neighbor]
- headword: thick hair
  reading: ˈθɪk ˈhɛr
  frequency_level: 4
  senses:
    - sense_key: dense_hair
      pos: phrase
      definitions:
        en: Hair that grows closely and in large amounts.
        zh: 长得又多又密的头发。
        vi: Tóc mọc nhiều và sít nhau.
      equivalents: {zh: [浓密的头发], vi: [tóc dày]}
      examples:
        - en: Thick hair like mine takes forever to dry.
          zh: 像我这么浓密的头发，半天都干不了。
          vi: Tóc dày như tóc tôi thì mãi mới khô.
  relations:
    related: [thick, hair]
- headword: in common
  reading: ɪn ˈkɑmən
  frequency_level: 3
  senses:
    - sense_key: shared_traits
      pos: phrase
      definitions:
        en: Shared as an interest, an experience or a quality.
        zh: 在兴趣、经历或特点上相同。
        vi: Giống nhau về sở thích, trải nghiệm hoặc đặc điểm.
      equivalents: {zh: [有共同点], vi: [có điểm chung]}
      examples:
        - en: You'll like my cousin. You two have a lot in common.
          zh: 你会喜欢我表姐的，你们俩有很多共同点。
          vi: Cậu sẽ quý chị họ tớ cho xem, hai người có nhiều điểm chung lắm.
  relations:
    related: [in, common]
- headword: narrow
  reading: ˈnɛroʊ
  frequency_level: 3
  senses:
    - sense_key: not_wide
      pos: adjective
      definitions:
        en: Measuring only a short distance from side to side.
        zh: 两边之间的距离小。
        vi: Có bề ngang nhỏ.
      equivalents: {zh: [窄, 狭窄], vi: [hẹp]}
      examples:
        - en: The alley is too narrow for a taxi, so we'll walk from here.
          zh: 巷子太窄，出租车进不去，我们从这儿走过去吧。
          vi: Ngõ hẹp quá, taxi không vào được nên mình đi bộ từ đây nhé.
    - sense_key: barely_achieved
      pos: adjective
      definitions:
        en: Achieved or decided by only a small amount.
        zh: 差距很小，勉强做到的。
        vi: Chỉ hơn kém nhau rất ít.
      equivalents: {zh: [微弱, 勉强], vi: [sít sao]}
      examples:
        - en: It was a narrow win, by just one point.
          zh: 这是一场险胜，只赢了一分。
          vi: Đó là một chiến thắng sít sao, chỉ hơn đúng một điểm.
    - sense_key: become_narrower
      pos: verb
      definitions:
        en: To become or make smaller in width or range.
        zh: 宽度或范围变小，或使它变小。
        vi: Trở nên hoặc làm cho nhỏ lại về bề ngang hay phạm vi.
      equivalents: {zh: [变窄, 缩小], vi: [hẹp lại, thu hẹp]}
      examples:
        - en: Slow down, the road narrows after the bridge.
          zh: 开慢点儿，过了桥路就变窄了。
          vi: Đi chậm thôi, qua cầu là đường hẹp lại đấy.
  relations:
    collocation: [narrow down]
    antonym: [wide]
    related: [thin]
- headword: convenient
  reading: kənˈvinjənt
  frequency_level: 3
  senses:
    - sense_key: easy_to_use_or_reach
      pos: adjective
      definitions:
        en: Saving time or effort because it is easy to use or get to.
        zh: 容易使用或到达，省时省力。
        vi: Dễ dùng hoặc dễ đến, đỡ tốn công sức và thời gian.
      equivalents: {zh: [方便, 便利], vi: [tiện, tiện lợi, thuận tiện]}
      examples:
        - en: It's so convenient having a supermarket downstairs.
          zh: 楼下就有超市，真是太方便了。
          vi: Có siêu thị ngay dưới nhà tiện thật.
    - sense_key: fitting_plans
      pos: adjective
      definitions:
        en: Fitting well with someone's plans; said of a time or arrangement, never of the person.
        zh: 时间或安排对某人合适；主语不能是人。
        vi: Hợp với kế hoạch của ai; dùng cho thời gian hay cách sắp xếp, không dùng cho người.
      equivalents: {zh: [方便, 合适], vi: [tiện]}
      examples:
        - en: Would Thursday morning be convenient for you?
          zh: 星期四上午您方便吗？
          vi: Sáng thứ Năm có tiện cho anh không?
  relations:
    collocation: [convenient time]
    related: [easy, useful, convenience store]
- headword: wild
  reading: waɪld
  frequency_level: 3
  senses:
    - sense_key: living_in_nature
      pos: adjective
      definitions:
        en: Living or growing in nature, not kept by people.
        zh: 在自然界生长、不是人养或人种的。
        vi: Sống hoặc mọc trong tự nhiên, không do người nuôi trồng.
      equivalents: {zh: [野生], vi: [hoang dã, dại]}
      examples:
        - en: We found wild strawberries growing by the trail.
          zh: 我们在小路边发现了野草莓。
          vi: Chúng tôi thấy dâu dại mọc bên đường mòn.
    - sense_key: uncontrolled
      pos: adjective
      definitions:
        en: Very excited and out of control.
        zh: 非常兴奋，控制不住。
        vi: Phấn khích đến mức không kiềm chế được.
      equivalents: {zh: [疯狂], vi: [cuồng nhiệt]}
      examples:
        - en: The fans went wild when she scored.
          zh: 她一进球，球迷都疯狂了。
          vi: Cổ động viên reo hò cuồng nhiệt khi cô ấy ghi bàn.
    - sense_key: natural_habitat
      pos: noun
      definitions:
        en: After “the”, natural places where animals live free of people.
        zh: 前面加“the”，指动物不受人控制、自由生活的自然环境。
        vi: Đi sau “the”, chỉ môi trường nơi muông thú sống tự do, không do người nuôi.
      equivalents: {zh: [野外], vi: [tự nhiên, nơi hoang dã]}
      examples:
        - en: Have you ever seen an elephant in the wild?
          zh: 你在野外见过大象吗？
          vi: Bạn đã bao giờ thấy voi ngoài tự nhiên chưa?
  relations:
    collocation: [wild animal, wild mushroom]
    related: [nature, crazy]
- headword: narrow down
  reading: ˈnɛroʊ ˈdaʊn
  frequency_level: 4
  senses:
    - sense_key: reduce_choices
      pos: phrase
      definitions:
        en: To cut the number of choices or possibilities.
        zh: 减少可供选择的数目。
        vi: Giảm bớt số lựa chọn hoặc khả năng.
      equivalents: {zh: [缩小范围], vi: [thu hẹp, rút gọn]}
      examples:
        - en: We need to narrow down the list to three names.
          zh: 我们得把名单缩减到三个人。
          vi: Chúng ta cần rút danh sách xuống còn ba cái tên.
  relations:
    related: [narrow, down, choose]
- headword: convenient time
  reading: kənˈvinjənt ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: suitable_moment
      pos: phrase
      definitions:
        en: A moment that does not get in the way of someone's plans.
        zh: 不影响某人其他安排的时间。
        vi: Thời điểm không vướng vào việc khác của ai.
      equivalents: {zh: [方便的时间], vi: [lúc thuận tiện]}
      examples:
        - en: If you're driving, I can call back at a more convenient time.
          zh: 您要是在开车，我可以等您方便的时候再打。
          vi: Nếu anh đang lái xe, tôi sẽ gọi lại vào lúc thuận tiện hơn.
  relations:
    related: [convenient, time]
