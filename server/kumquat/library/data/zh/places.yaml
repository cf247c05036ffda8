- headword: 上
  traditional: 上
  reading: shàng
  sino_vietnamese: thượng
  frequency_level: 1
  senses:
    - sense_key: on_top
      pos: noun
      definitions:
        zh: 高的位置，或者东西的表面。
        vi: Vị trí cao hơn hoặc bề mặt của một vật.
        en: A higher position, or the surface of something.
      equivalents: {vi: [trên], en: [on, above, up]}
      examples:
        - zh: 屋顶上落着几只鸽子。
          reading: Wūdǐng shang luòzhe jǐ zhī gēzi.
          vi: Trên mái nhà có mấy con bồ câu đang đậu.
          en: A few pigeons are perched on the roof.
        - zh: 请把答案写在黑板上。
          reading: Qǐng bǎ dá'àn xiě zài hēibǎn shang.
          vi: Em hãy viết đáp án lên bảng.
          en: Please write the answer on the board.
    - sense_key: go_up
      pos: verb
      definitions:
        zh: 从低处到高处，或进入车、船等。
        vi: Đi từ thấp đến cao, hoặc bước vào xe, tàu.
        en: To move to a higher place or into a vehicle.
      equivalents: {vi: [lên], en: [go up, get on]}
      examples:
        - zh: 我们坐缆车上山吧。
          reading: Wǒmen zuò lǎnchē shàng shān ba.
          vi: Mình đi cáp treo lên núi đi.
          en: Let's go up the mountain by cable car.
    - sense_key: previous
      pos: determiner
      definitions:
        zh: 时间或顺序在前一个的。
        vi: Ở liền phía trước về thời gian hay thứ tự.
        en: Coming just before in time or order.
      equivalents: {vi: [trước], en: [last, previous]}
      examples:
        - zh: 上一集讲了什么？
          reading: Shàng yī jí jiǎngle shénme?
          vi: Tập trước kể về chuyện gì?
          en: What happened in the last episode?
    - sense_key: attend
      pos: verb
      definitions:
        zh: 到某处去，多指按时去学习或工作。
        vi: Tới một nơi, thường là để học hay làm theo lịch.
        en: To go somewhere, especially to regular study or work.
      equivalents: {vi: [đi, học], en: [go to, attend]}
      examples:
        - zh: 我儿子明年上小学。
          reading: Wǒ érzi míngnián shàng xiǎoxué.
          vi: Sang năm con trai tôi vào tiểu học.
          en: My son starts elementary school next year.
    - sense_key: attached_result
      pos: verb
      definitions:
        zh: 放在动词后，表示合拢、加在某处或开始某种状态。
        vi: Đứng sau động từ, cho biết vật đã khép lại, gắn vào đâu đó hoặc một trạng thái đã bắt đầu.
        en: Follows a verb to show closing, attaching or the start of a state.
      equivalents: {vi: [vào, lại], en: [on, shut]}
      examples:
        - zh: 出去的时候请把门关上。
          reading: Chūqu de shíhou qǐng bǎ mén guānshang.
          vi: Khi ra ngoài nhớ đóng cửa lại nhé.
          en: Please shut the door on your way out.
    - sense_key: aspect
      pos: noun
      definitions:
        zh: 放在名词后，表示某个方面。
        vi: Đứng sau danh từ để chỉ một mặt, một lĩnh vực.
        en: Follows a noun to name the area being talked about.
      equivalents: {vi: [về, về mặt], en: [in, in terms of]}
      examples:
        - zh: 时间上没问题，就是价格有点儿高。
          reading: Shíjiān shang méi wèntí, jiùshì jiàgé yǒudiǎnr gāo.
          vi: Về thời gian thì không vấn đề gì, chỉ có giá là hơi cao.
          en: It's fine in terms of timing, but the price is a bit high.
    - sense_key: serve
      pos: verb
      definitions:
        zh: 把饭菜端到桌上。
        vi: Bưng thức ăn ra bàn.
        en: To bring food to the table.
      equivalents: {vi: [dọn lên, mang ra], en: [serve]}
      examples:
        - zh: 甜点等会儿再上。
          reading: Tiándiǎn děng huìr zài shàng.
          vi: Món tráng miệng lát nữa hãy mang ra.
          en: Serve the dessert a little later.
  relations:
    collocation: [路上, 网上, 世界上, 上个月]
    antonym: [下]
    related: [上面]
- headword: 下
  traditional: 下
  reading: xià
  sino_vietnamese: hạ
  frequency_level: 1
  senses:
    - sense_key: below
      pos: noun
      definitions:
        zh: 比某个东西低的位置。
        vi: Vị trí thấp hơn một vật nào đó.
        en: A position lower than something.
      equivalents: {vi: [dưới], en: [under, below, down]}
      examples:
        - zh: 小船从桥下慢慢划过。
          reading: Xiǎo chuán cóng qiáo xià mànmàn huáguò.
          vi: Chiếc thuyền nhỏ chầm chậm lướt qua dưới cầu.
          en: The little boat glided slowly under the bridge.
        - zh: 害怕就别往下看。
          reading: Hàipà jiù bié wǎng xià kàn.
          vi: Sợ thì đừng nhìn xuống dưới.
          en: If you're scared, don't look down.
    - sense_key: go_down
      pos: verb
      definitions:
        zh: 从高处到低处，或离开车、船等。
        vi: Đi từ cao đến thấp, hoặc rời khỏi xe, tàu.
        en: To move to a lower place or out of a vehicle.
      equivalents: {vi: [xuống], en: [go down, get off]}
      examples:
        - zh: 我刚下飞机，正在等行李。
          reading: Wǒ gāng xià fēijī, zhèngzài děng xíngli.
          vi: Tôi vừa xuống máy bay, đang chờ hành lý.
          en: I just got off the plane and am waiting for my bags.
    - sense_key: next
      pos: determiner
      definitions:
        zh: 时间或顺序在后一个的。
        vi: Ở liền phía sau về thời gian hay thứ tự.
        en: Coming just after in time or order.
      equivalents: {vi: [sau, tiếp theo], en: [next]}
      examples:
        - zh: 下一位，请进。
          reading: Xià yī wèi, qǐng jìn.
          vi: Mời người tiếp theo vào.
          en: Next, please come in.
    - sense_key: fall
      pos: verb
      definitions:
        zh: 雨、雪等从天上落到地面。
        vi: Nói về mưa, tuyết từ trên trời đổ xuống.
        en: Of rain or snow, to come from the sky.
      equivalents: {vi: [rơi, đổ], en: [fall]}
      examples:
        - zh: 这场雨下了整整三天。
          reading: Zhè cháng yǔ xiàle zhěngzhěng sān tiān.
          vi: Trận mưa này kéo dài trọn ba ngày.
          en: The rain fell for three whole days.
    - sense_key: downward_result
      pos: verb
      definitions:
        zh: 放在动词后，表示动作向下，或让东西脱离、固定。
        vi: Đứng sau động từ, chỉ hướng từ cao đến thấp, hoặc việc tách ra, giữ lại.
        en: Follows a verb to show downward movement, removal or fixing in place.
      equivalents: {vi: [xuống, lại], en: [down, off]}
      examples:
        - zh: 我记下了那辆车的车牌号。
          reading: Wǒ jìxiàle nà liàng chē de chēpáihào.
          vi: Tôi đã ghi lại biển số chiếc xe đó.
          en: I wrote down that car's license plate number.
    - sense_key: have_room
      pos: verb
      definitions:
        zh: 放在动词后，表示有足够的空间。
        vi: Đứng sau động từ, cho biết có đủ chỗ chứa.
        en: Follows a verb to show that there is enough room.
      equivalents: {vi: [vừa], en: [fit]}
      examples:
        - zh: 这么多书，一个箱子装得下吗？
          reading: Zhème duō shū, yī ge xiāngzi zhuāng de xià ma?
          vi: Nhiều sách thế này, một thùng có đựng vừa không?
          en: Will all these books fit in one box?
    - sense_key: times
      pos: classifier
      definitions:
        zh: 用于很短的动作的次数。
        vi: Dùng để đếm số lần của một động tác ngắn.
        en: Counts quick actions such as knocks or taps.
      equivalents: {vi: [cái, lần], en: [time]}
      examples:
        - zh: 按两下，灯就变暗了。
          reading: Àn liǎng xià, dēng jiù biàn àn le.
          vi: Bấm hai cái là đèn mờ đi.
          en: Press twice and the light dims.
    - sense_key: under_condition
      pos: noun
      definitions:
        zh: 和“在”一起用，表示某种条件或情况。
        vi: Đi với 在 để nêu một điều kiện hay hoàn cảnh.
        en: Used with 在 to give the conditions in which something happens.
      equivalents: {vi: [dưới, trong, với], en: [under, with]}
      examples:
        - zh: 在邻居的帮助下，火很快就灭了。
          reading: Zài línjū de bāngzhù xià, huǒ hěn kuài jiù miè le.
          vi: Với sự giúp đỡ của hàng xóm, đám cháy nhanh chóng được dập tắt.
          en: With the neighbors' help, the fire was soon put out.
    - sense_key: play_board_game
      pos: verb
      definitions:
        zh: 在棋盘上走棋子，跟人比输赢。
        vi: Đi quân trên bàn cờ để phân thắng thua.
        en: To move pieces on a board against an opponent.
      equivalents: {vi: [đánh, chơi], en: [play]}
      examples:
        - zh: 这盘棋我们下了两个小时。
          reading: Zhè pán qí wǒmen xiàle liǎng ge xiǎoshí.
          vi: Ván cờ này chúng tôi đánh mất hai tiếng.
          en: We played this game of chess for two hours.
  relations:
    collocation: [下楼, 下个月, 上上下下]
    antonym: [上]
    related: [下面]
- headword: 前
  traditional: 前
  reading: qián
  sino_vietnamese: tiền
  frequency_level: 1
  senses:
    - sense_key: front
      pos: noun
      definitions:
        zh: 人的脸或东西的正面对着的方向。
        vi: Phía mà mặt người hay mặt chính của vật hướng tới.
        en: The direction that a person or thing faces.
      equivalents: {vi: [trước, phía trước], en: [front, ahead]}
      examples:
        - zh: 她在镜子前站了好久。
          reading: Tā zài jìngzi qián zhànle hǎojiǔ.
          vi: Cô ấy đứng trước gương rất lâu.
          en: She stood in front of the mirror for ages.
        - zh: 叫到名字的人向前一步。
          reading: Jiàodào míngzi de rén xiàng qián yī bù.
          vi: Ai được gọi tên thì bước lên trước một bước.
          en: Take one step forward when your name is called.
    - sense_key: ago
      pos: noun
      definitions:
        zh: 放在时间或事情后面，表示比它早。
        vi: Đứng sau một khoảng thời gian hay sự việc để chỉ lúc sớm hơn.
        en: Follows a period or event to mean earlier.
      equivalents: {vi: [trước, cách đây], en: [ago, before]}
      examples:
        - zh: 十年前这里还没有地铁。
          reading: Shí nián qián zhèlǐ hái méiyǒu dìtiě.
          vi: Mười năm trước ở đây chưa có tàu điện ngầm.
          en: Ten years ago there was no subway here.
    - sense_key: first
      pos: determiner
      definitions:
        zh: 顺序排在开头的。
        vi: Nằm ở những vị trí mở đầu của một dãy.
        en: At the start of an order or ranking.
      equivalents: {vi: [đầu], en: [first, top]}
      examples:
        - zh: 前三名都有奖品。
          reading: Qián sān míng dōu yǒu jiǎngpǐn.
          vi: Ba người đứng đầu đều có phần thưởng.
          en: The top three all get prizes.
    - sense_key: former
      pos: determiner
      definitions:
        zh: 以前是，现在已经不是的。
        vi: Trước kia từng là như vậy, nay không còn nữa.
        en: Having had a role in the past but not now.
      equivalents: {vi: [cũ, cựu], en: [former]}
      examples:
        - zh: 这份工作是前同事介绍的。
          reading: Zhè fèn gōngzuò shì qián tóngshì jièshào de.
          vi: Công việc này do một đồng nghiệp cũ giới thiệu.
          en: A former coworker referred me for this job.
  relations:
    collocation: [往前走, 前几天, 前排]
    antonym: [后]
    related: [前面, 以前]
- headword: 后
  traditional: 後
  reading: hòu
  sino_vietnamese: hậu
  frequency_level: 1
  senses:
    - sense_key: behind
      pos: noun
      definitions:
        zh: 人的背或东西的背面对着的方向。
        vi: Phía mà lưng người hay mặt sau của vật hướng tới.
        en: The direction opposite to the one faced.
      equivalents: {vi: [sau, phía sau], en: [back, behind]}
      examples:
        - zh: 弟弟躲在门后，想吓我一跳。
          reading: Dìdi duǒ zài mén hòu, xiǎng xià wǒ yī tiào.
          vi: Em trai nấp sau cửa định hù tôi.
          en: My brother hid behind the door to scare me.
        - zh: 列车进站，请大家靠后站。
          reading: Lièchē jìn zhàn, qǐng dàjiā kào hòu zhàn.
          vi: Tàu đang vào ga, xin mọi người đứng lùi ra sau.
          en: The train is arriving; please stand back.
    - sense_key: after
      pos: noun
      definitions:
        zh: 放在时间或事情后面，表示比它晚。
        vi: Đứng sau một khoảng thời gian hay sự việc để chỉ lúc muộn hơn.
        en: Follows a period or event to mean later.
      equivalents: {vi: [sau, sau khi], en: [after, later]}
      examples:
        - zh: 打开后请放进冰箱。
          reading: Dǎkāi hòu qǐng fàng jìn bīngxiāng.
          vi: Bảo quản trong tủ lạnh sau khi mở.
          en: Refrigerate after opening.
  relations:
    collocation: [往后退, 后门, 饭后]
    antonym: [前]
    related: [后面, 以后]
- headword: 里
  traditional: 裡
  reading: lǐ
  sino_vietnamese: lý
  frequency_level: 1
  senses:
    - sense_key: inside
      pos: noun
      definitions:
        zh: 放在名词后，表示在它的范围以内。
        vi: Đứng sau danh từ để chỉ vị trí thuộc phạm vi của nó.
        en: Follows a noun to mean within it.
      equivalents: {vi: [trong], en: [in, inside]}
      examples:
        - zh: 我的鞋里进了一颗小石子。
          reading: Wǒ de xié li jìnle yī kē xiǎo shízǐ.
          vi: Có viên sỏi lọt vào trong giày tôi.
          en: I've got a pebble in my shoe.
        - zh: 猜猜盒子里装的是什么。
          reading: Cāicai hézi li zhuāng de shì shénme.
          vi: Đoán xem trong hộp đựng gì nào.
          en: Guess what's inside the box.
    - sense_key: distance_unit
      pos: classifier
      traditional: 里
      definitions:
        zh: 中国传统的长度单位，等于五百米。
        vi: Đơn vị độ dài truyền thống của Trung Quốc, bằng năm trăm mét.
        en: A traditional Chinese unit of distance equal to five hundred meters.
      equivalents: {vi: [dặm, lý], en: [li]}
      examples:
        - zh: 爷爷当年上学要走十里山路。
          reading: Yéye dāngnián shàngxué yào zǒu shí lǐ shānlù.
          vi: Ngày xưa ông đi học phải cuốc bộ mười dặm đường núi.
          en: Grandpa used to walk ten li of mountain road to school.
  relations:
    collocation: [心里, 城里, 里里外外]
    antonym: [外]
    related: [里面, 中]
- headword: 外
  traditional: 外
  reading: wài
  sino_vietnamese: ngoại
  frequency_level: 2
  senses:
    - sense_key: outside
      pos: noun
      definitions:
        zh: 不在某个范围以内的地方。
        vi: Nơi không thuộc bên trong một phạm vi.
        en: The area beyond the limits of something.
      equivalents: {vi: [ngoài], en: [outside, out]}
      examples:
        - zh: 家长们都在考场外等着。
          reading: Jiāzhǎngmen dōu zài kǎochǎng wài děngzhe.
          vi: Phụ huynh đều đứng chờ ngoài điểm thi.
          en: The parents are all waiting outside the exam hall.
    - sense_key: apart_from
      pos: noun
      definitions:
        zh: 和“除”一起用，表示不把前面说的算在里面。
        vi: Đi với 除 để tách điều vừa nêu khỏi phần còn lại.
        en: Used with 除 to set one thing aside from the rest.
      equivalents: {vi: [ngoài, ngoại trừ], en: [besides, except]}
      examples:
        - zh: 除周一外，我们每天都营业。
          reading: Chú zhōuyī wài, wǒmen měi tiān dōu yíngyè.
          vi: Ngoại trừ thứ Hai, ngày nào chúng tôi cũng mở cửa.
          en: We're open every day except Monday.
  relations:
    collocation: [窗外, 里里外外]
    antonym: [里]
    related: [外面, 外国]
- headword: 中
  traditional: 中
  reading: zhōng
  sino_vietnamese: trung
  frequency_level: 2
  senses:
    - sense_key: within
      pos: noun
      definitions:
        zh: 在某个范围、群体或过程的里面。
        vi: Ở bên trong một phạm vi, một nhóm hay một quá trình.
        en: Inside an area, group or process.
      equivalents: {vi: [trong, giữa], en: [in, among]}
      examples:
        - zh: 三个孩子中，老二最像妈妈。
          reading: Sān ge háizi zhōng, lǎo'èr zuì xiàng māma.
          vi: Trong ba đứa con, đứa thứ hai giống mẹ nhất.
          en: Among the three children, the second is most like their mother.
    - sense_key: medium
      pos: adjective
      definitions:
        zh: 大小或等级在两头之间的。
        vi: Có kích cỡ hay cấp bậc nằm giữa hai đầu.
        en: Between the extremes in size or level.
      equivalents: {vi: [vừa, trung bình], en: [medium, middle]}
      examples:
        - zh: 拿铁要中杯就好。
          reading: Nátiě yào zhōng bēi jiù hǎo.
          vi: Latte cho tôi ly vừa thôi.
          en: A medium latte will be fine.
    - sense_key: china
      pos: proper_noun
      definitions:
        zh: “中国”或“中文”的简称。
        vi: Cách gọi tắt của Trung Quốc hoặc tiếng Trung.
        en: A short form for China or its language.
      equivalents: {vi: [Trung], en: [China, Chinese]}
      examples:
        - zh: 这个瀑布在中越边境上。
          reading: Zhège pùbù zài Zhōng-Yuè biānjìng shang.
          vi: Thác này nằm trên biên giới Việt – Trung.
          en: This waterfall is on the border between China and Vietnam.
    - sense_key: hit
      pos: verb
      reading: zhòng
      sino_vietnamese: trúng
      definitions:
        zh: 正好对上目标，或者得到奖。
        vi: Đạt đúng mục tiêu hoặc được giải.
        en: To strike a target or get a lucky prize.
      equivalents: {vi: [trúng], en: [hit, win]}
      examples:
        - zh: 他买彩票中了五百块。
          reading: Tā mǎi cǎipiào zhòngle wǔbǎi kuài.
          vi: Anh ấy mua xổ số trúng năm trăm tệ.
          en: He won five hundred yuan in the lottery.
  relations:
    collocation: [生活中]
    related: [里, 中间, 中国]
- headword: 左
  traditional: 左
  reading: zuǒ
  sino_vietnamese: tả
  frequency_level: 2
  senses:
    - sense_key: left
      pos: noun
      definitions:
        zh: 面向北时，西边的那一侧。
        vi: Phía nằm ở hướng tây khi ta quay mặt về bắc.
        en: The side that is to the west when one faces north.
      equivalents: {vi: [trái], en: [left]}
      examples:
        - zh: 从左数第三个就是我。
          reading: Cóng zuǒ shǔ dì-sān ge jiù shì wǒ.
          vi: Người thứ ba từ trái sang là tôi đấy.
          en: I'm the third from the left.
  relations:
    collocation: [往左拐]
    antonym: [右]
    related: [左边]
- headword: 右
  traditional: 右
  reading: yòu
  sino_vietnamese: hữu
  frequency_level: 2
  senses:
    - sense_key: right
      pos: noun
      definitions:
        zh: 面向北时，东边的那一侧。
        vi: Phía nằm ở hướng đông khi ta quay mặt về bắc.
        en: The side that is to the east when one faces north.
      equivalents: {vi: [phải], en: [right]}
      examples:
        - zh: 上下楼梯请靠右。
          reading: Shàng xià lóutī qǐng kào yòu.
          vi: Lên xuống cầu thang xin đi bên phải.
          en: Please keep to the right on the stairs.
  relations:
    collocation: [向右转]
    antonym: [左]
    related: [右边]
- headword: 东
  traditional: 東
  reading: dōng
  sino_vietnamese: đông
  frequency_level: 2
  senses:
    - sense_key: east
      pos: noun
      definitions:
        zh: 太阳升起的方向。
        vi: Hướng mặt trời mọc.
        en: The direction in which the sun rises.
      equivalents: {vi: [đông, phía đông], en: [east]}
      examples:
        - zh: 长江向东流入大海。
          reading: Chángjiāng xiàng dōng liúrù dàhǎi.
          vi: Trường Giang chảy về phía đông rồi đổ ra biển.
          en: The Yangtze flows east into the sea.
  relations:
    collocation: [东门, 东南西北]
    antonym: [西]
    related: [方向]
- headword: 南
  traditional: 南
  reading: nán
  sino_vietnamese: nam
  frequency_level: 2
  senses:
    - sense_key: south
      pos: noun
      definitions:
        zh: 面对日出时，右手的方向。
        vi: Hướng bên tay phải khi nhìn về phía mặt trời mọc.
        en: The direction on the right when one faces the sunrise.
      equivalents: {vi: [nam, phía nam], en: [south]}
      examples:
        - zh: 天一凉，大雁就往南飞。
          reading: Tiān yī liáng, dàyàn jiù wǎng nán fēi.
          vi: Trời vừa se lạnh là ngỗng trời bay về phương nam.
          en: As soon as it turns cool, the geese fly south.
  relations:
    collocation: [朝南, 东南西北]
    antonym: [北]
    related: [方向]
- headword: 西
  traditional: 西
  reading: xī
  sino_vietnamese: tây
  frequency_level: 2
  senses:
    - sense_key: west
      pos: noun
      definitions:
        zh: 太阳落下的方向。
        vi: Hướng mặt trời lặn.
        en: The direction in which the sun sets.
      equivalents: {vi: [tây, phía tây], en: [west]}
      examples:
        - zh: 再往西就是沙漠了。
          reading: Zài wǎng xī jiù shì shāmò le.
          vi: Đi tiếp về phía tây là tới sa mạc.
          en: Any farther west and you're in the desert.
  relations:
    collocation: [东南西北]
    antonym: [东]
    related: [方向]
- headword: 北
  traditional: 北
  reading: běi
  sino_vietnamese: bắc
  frequency_level: 2
  senses:
    - sense_key: north
      pos: noun
      definitions:
        zh: 面对日出时，左手的方向。
        vi: Hướng bên tay trái khi nhìn về phía mặt trời mọc.
        en: The direction on the left when one faces the sunrise.
      equivalents: {vi: [bắc, phía bắc], en: [north]}
      examples:
        - zh: 他骑摩托车从南到北游遍了越南。
          reading: Tā qí mótuōchē cóng nán dào běi yóubiànle Yuènán.
          vi: Anh ấy đi xe máy khắp Việt Nam từ nam ra bắc.
          en: He toured all of Vietnam by motorcycle from south to north.
  relations:
    collocation: [北方人, 东南西北]
    antonym: [南]
    related: [方向]
- headword: 上面
  traditional: 上面
  reading: shàng miàn
  sino_vietnamese: thượng diện
  frequency_level: 2
  senses:
    - sense_key: above
      pos: noun
      definitions:
        zh: 位置比较高的地方。
        vi: Chỗ có vị trí cao hơn.
        en: A place that is higher up.
      equivalents: {vi: [bên trên, phía trên], en: [above, on top]}
      examples:
        - zh: 箱子在衣柜上面，我够不着。
          reading: Xiāngzi zài yīguì shàngmiàn, wǒ gòu bu zháo.
          vi: Va li ở trên nóc tủ, tôi không với tới.
          en: The suitcase is on top of the wardrobe and I can't reach it.
    - sense_key: surface
      pos: noun
      definitions:
        zh: 东西的表面。
        vi: Bề mặt của một vật.
        en: The face of an object.
      equivalents: {vi: [trên], en: [on]}
      examples:
        - zh: 那个牌子上面写着什么？
          reading: Nàge páizi shàngmiàn xiězhe shénme?
          vi: Trên tấm biển kia viết gì vậy?
          en: What does it say on that sign?
    - sense_key: earlier
      pos: noun
      definitions:
        zh: 讲话或文章里刚提到过的部分。
        vi: Phần vừa được nhắc tới trong lời nói hay bài viết.
        en: The part of a talk or text that has just been covered.
      equivalents: {vi: [ở trên, vừa nêu], en: [above]}
      examples:
        - zh: 上面说的三点，大家都记住了吗？
          reading: Shàngmiàn shuō de sān diǎn, dàjiā dōu jìzhù le ma?
          vi: Ba điểm vừa nêu ở trên, mọi người nhớ cả chưa?
          en: Does everyone remember the three points above?
  relations:
    collocation: [最上面]
    antonym: [下面]
    related: [上]
- headword: 下面
  traditional: 下面
  reading: xià miàn
  sino_vietnamese: hạ diện
  frequency_level: 2
  senses:
    - sense_key: underneath
      pos: noun
      definitions:
        zh: 位置比较低或被盖住的地方。
        vi: Chỗ thấp hơn hoặc bị vật khác che lên.
        en: A place that is lower down or covered by something.
      equivalents: {vi: [bên dưới, phía dưới], en: [below, underneath]}
      examples:
        - zh: 球滚到沙发下面去了。
          reading: Qiú gǔn dào shāfā xiàmiàn qù le.
          vi: Quả bóng lăn xuống dưới ghế sô-pha rồi.
          en: The ball rolled under the sofa.
    - sense_key: next
      pos: noun
      definitions:
        zh: 讲话或文章里接下来的部分。
        vi: Phần kế tiếp của lời nói hay bài viết.
        en: The part of a talk or text that comes after this.
      equivalents: {vi: [sau đây, tiếp theo], en: [next, following]}
      examples:
        - zh: 下面请校长讲几句。
          reading: Xiàmiàn qǐng xiàozhǎng jiǎng jǐ jù.
          vi: Sau đây xin mời thầy hiệu trưởng phát biểu đôi lời.
          en: Next, the principal will say a few words.
  relations:
    collocation: [最下面]
    antonym: [上面]
    related: [下]
- headword: 前面
  traditional: 前面
  reading: qián miàn
  sino_vietnamese: tiền diện
  frequency_level: 2
  senses:
    - sense_key: ahead
      pos: noun
      definitions:
        zh: 面对着的或靠前的位置。
        vi: Vị trí ở trước mặt hoặc gần đầu hàng.
        en: The position that one faces or that is nearer the front.
      equivalents: {vi: [phía trước, đằng trước], en: [ahead, in front]}
      examples:
        - zh: 前面在修路，咱们绕一下。
          reading: Qiánmiàn zài xiū lù, zánmen rào yīxià.
          vi: Phía trước đang sửa đường, mình đi vòng một chút.
          en: There's roadwork ahead; let's go around.
    - sense_key: earlier
      pos: noun
      definitions:
        zh: 讲话或文章里已经出现过的部分。
        vi: Phần đã xuất hiện rồi của lời nói hay bài viết.
        en: The part of a talk or text that came before.
      equivalents: {vi: [phần trước, ở trên], en: [earlier, above]}
      examples:
        - zh: 这个词前面已经讲过了。
          reading: Zhège cí qiánmiàn yǐjīng jiǎngguo le.
          vi: Từ này phần trước đã giảng rồi.
          en: We covered this word earlier.
  relations:
    collocation: [走在前面]
    antonym: [后面]
    related: [前]
- headword: 后面
  traditional: 後面
  reading: hòu miàn
  sino_vietnamese: hậu diện
  frequency_level: 2
  senses:
    - sense_key: behind
      pos: noun
      definitions:
        zh: 背对着的或靠后的位置。
        vi: Vị trí ở sau lưng hoặc gần cuối hàng.
        en: The position at one's back or nearer the rear.
      equivalents: {vi: [phía sau, đằng sau], en: [behind, at the back]}
      examples:
        - zh: 学校后面有一片竹林。
          reading: Xuéxiào hòumiàn yǒu yī piàn zhúlín.
          vi: Phía sau trường có một rừng tre.
          en: There's a bamboo grove behind the school.
    - sense_key: later
      pos: noun
      definitions:
        zh: 故事或过程里还没到的部分。
        vi: Phần chưa tới của câu chuyện hay quá trình.
        en: The part of a story or process still to come.
      equivalents: {vi: [phần sau, về sau], en: [later]}
      examples:
        - zh: 别告诉我后面的剧情！
          reading: Bié gàosu wǒ hòumiàn de jùqíng!
          vi: Đừng kể cho tôi diễn biến phần sau!
          en: Don't tell me what happens later in the story!
  relations:
    collocation: [跟在后面]
    antonym: [前面]
    related: [后]
- headword: 里面
  traditional: 裡面
  reading: lǐ miàn
  sino_vietnamese: lý diện
  frequency_level: 2
  senses:
    - sense_key: inside
      pos: noun
      definitions:
        zh: 房子、容器等的内部。
        vi: Phần không gian được căn nhà hay vật chứa bao quanh.
        en: The inner part of a building or container.
      equivalents: {vi: [bên trong], en: [inside]}
      examples:
        - zh: 这家店门很小，里面却很宽敞。
          reading: Zhè jiā diàn mén hěn xiǎo, lǐmiàn què hěn kuānchang.
          vi: Quán này cửa nhỏ mà bên trong lại rất rộng.
          en: The shop has a tiny door but is roomy inside.
  relations:
    collocation: [里面请]
    antonym: [外面]
    related: [里]
- headword: 外面
  traditional: 外面
  reading: wài miàn
  sino_vietnamese: ngoại diện
  frequency_level: 2
  senses:
    - sense_key: outside
      pos: noun
      definitions:
        zh: 房子等以外的地方，也指东西的外层。
        vi: Nơi không ở trong nhà; cũng chỉ lớp ngoài của một vật.
        en: The area beyond a building, or the outer side of a thing.
      equivalents: {vi: [bên ngoài], en: [outside]}
      examples:
        - zh: 衣服还晾在外面呢。
          reading: Yīfu hái liàng zài wàimiàn ne.
          vi: Quần áo vẫn còn phơi bên ngoài đấy.
          en: The laundry is still hanging outside.
  relations:
    collocation: [外面的世界]
    antonym: [里面]
    related: [外]
- headword: 左边
  traditional: 左邊
  reading: zuǒ bian
  sino_vietnamese: tả biên
  frequency_level: 2
  senses:
    - sense_key: left_side
      pos: noun
      definitions:
        zh: 靠左手的那一侧。
        vi: Phía cùng bên với tay trái.
        en: The side where the left hand is.
      equivalents: {vi: [bên trái], en: [left side, left]}
      examples:
        - zh: 左边的水龙头是热水。
          reading: Zuǒbian de shuǐlóngtóu shì rè shuǐ.
          vi: Vòi bên trái là nước nóng.
          en: The faucet on the left is the hot water.
  relations:
    collocation: [最左边]
    antonym: [右边]
    related: [左]
- headword: 右边
  traditional: 右邊
  reading: yòu bian
  sino_vietnamese: hữu biên
  frequency_level: 2
  senses:
    - sense_key: right_side
      pos: noun
      definitions:
        zh: 靠右手的那一侧。
        vi: Phía cùng bên với tay phải.
        en: The side where the right hand is.
      equivalents: {vi: [bên phải], en: [right side, right]}
      examples:
        - zh: 坐在右边能看到大海。
          reading: Zuò zài yòubian néng kàndào dàhǎi.
          vi: Ngồi bên phải sẽ nhìn thấy biển.
          en: Sit on the right and you can see the ocean.
  relations:
    collocation: [靠右边]
    antonym: [左边]
    related: [右]
- headword: 旁边
  traditional: 旁邊
  reading: páng biān
  sino_vietnamese: bàng biên
  frequency_level: 2
  senses:
    - sense_key: beside
      pos: noun
      definitions:
        zh: 左右两侧很近的位置。
        vi: Vị trí sát ngay phía trái hoặc phải.
        en: The position close at one side.
      equivalents: {vi: [bên cạnh], en: [beside, next to]}
      examples:
        - zh: 床旁边有插座吗？
          reading: Chuáng pángbiān yǒu chāzuò ma?
          vi: Bên cạnh giường có ổ cắm không?
          en: Is there an outlet next to the bed?
  relations:
    collocation: [坐在旁边]
    related: [附近, 对面]
- headword: 中间
  traditional: 中間
  reading: zhōng jiān
  sino_vietnamese: trung gian
  frequency_level: 2
  senses:
    - sense_key: middle
      pos: noun
      definitions:
        zh: 离两边一样远的位置，或两者之间。
        vi: Vị trí cách đều hai bên, hoặc khoảng nằm giữa hai thứ.
        en: The point equally far from both sides, or the space separating two things.
      equivalents: {vi: [ở giữa, giữa], en: [middle, between]}
      examples:
        - zh: 拍全家福，奶奶坐中间。
          reading: Pāi quánjiāfú, nǎinai zuò zhōngjiān.
          vi: Chụp ảnh cả nhà, bà ngồi ở giữa nhé.
          en: For the family photo, Grandma sits in the middle.
  relations:
    collocation: [正中间]
    related: [中, 中心, 旁边]
- headword: 对面
  traditional: 對面
  reading: duì miàn
  sino_vietnamese: đối diện
  frequency_level: 2
  senses:
    - sense_key: opposite
      pos: noun
      definitions:
        zh: 隔着路、河或桌子，正对着的那一边。
        vi: Phía nằm ngay trước mặt, cách một con đường, dòng sông hay cái bàn.
        en: The side facing one across a street, river or table.
      equivalents: {vi: [đối diện, bên kia], en: [opposite, across]}
      examples:
        - zh: 对面那个人一直在向你招手。
          reading: Duìmiàn nàge rén yīzhí zài xiàng nǐ zhāoshǒu.
          vi: Người ở phía đối diện cứ vẫy tay với cậu kìa.
          en: That person across from us keeps waving at you.
  relations:
    collocation: [马路对面]
    related: [旁边, 前面]
- headword: 附近
  traditional: 附近
  reading: fù jìn
  sino_vietnamese: phụ cận
  frequency_level: 2
  senses:
    - sense_key: nearby
      pos: noun
      definitions:
        zh: 离某处不远的地方。
        vi: Khu vực không xa một nơi nào đó.
        en: The area not far from a place.
      equivalents: {vi: [gần, lân cận], en: [nearby, near]}
      examples:
        - zh: 火车站附近的旅馆都住满了。
          reading: Huǒchēzhàn fùjìn de lǚguǎn dōu zhùmǎn le.
          vi: Các nhà nghỉ gần ga đều kín phòng.
          en: The hotels near the train station are all full.
  relations:
    collocation: [这附近]
    related: [旁边, 近]
- headword: 地方
  traditional: 地方
  reading: dì fang
  sino_vietnamese: địa phương
  frequency_level: 1
  senses:
    - sense_key: place
      pos: noun
      classifier: 个
      definitions:
        zh: 某个区域或位置。
        vi: Một khu vực hay vị trí nào đó.
        en: A particular area or spot.
      equivalents: {vi: [nơi, chỗ], en: [place]}
      examples:
        - zh: 这个地方我好像来过。
          reading: Zhège dìfang wǒ hǎoxiàng láiguo.
          vi: Nơi này hình như tôi từng đến rồi.
          en: I feel I've been to this place before.
        - zh: 把药放在孩子拿不到的地方。
          reading: Bǎ yào fàng zài háizi ná bu dào de dìfang.
          vi: Hãy để thuốc ở chỗ trẻ không với tới.
          en: Keep medicine in a place children can't reach.
    - sense_key: room
      pos: noun
      definitions:
        zh: 可以放东西或坐人的空间。
        vi: Khoảng trống để đặt đồ hoặc ngồi.
        en: Space available for people or things.
      equivalents: {vi: [chỗ], en: [room, space]}
      examples:
        - zh: 钢琴太占地方了。
          reading: Gāngqín tài zhàn dìfang le.
          vi: Cây đàn piano chiếm chỗ quá.
          en: The piano takes up too much room.
    - sense_key: part
      pos: noun
      definitions:
        zh: 事情或内容里的某个部分。
        vi: Một phần nào đó của sự việc hay nội dung.
        en: One bit or aspect of something.
      equivalents: {vi: [chỗ, điểm], en: [part, aspect]}
      examples:
        - zh: 合同里有两个地方要改。
          reading: Hétong li yǒu liǎng ge dìfang yào gǎi.
          vi: Trong hợp đồng có hai chỗ cần sửa.
          en: Two parts of the contract need changing.
    - sense_key: local_area
      pos: noun
      reading: dì fāng
      definitions:
        zh: 一个国家里的各个地区，跟中央或全国相对。
        vi: Từng vùng trong một nước, phân biệt với trung ương hay cả nước.
        en: A region of a country, as opposed to its central government or the whole nation.
      equivalents: {vi: [địa phương], en: [local, region]}
      examples:
        - zh: 这座桥是地方政府出钱修的。
          reading: Zhè zuò qiáo shì dìfāng zhèngfǔ chū qián xiū de.
          vi: Cây cầu này do chính quyền địa phương bỏ tiền xây.
          en: The local government paid to build this bridge.
  relations:
    collocation: [什么地方, 老地方, 好地方]
    related: [地址, 哪儿]
- headword: 门口
  traditional: 門口
  reading: mén kǒu
  sino_vietnamese: môn khẩu
  frequency_level: 2
  senses:
    - sense_key: doorway
      pos: noun
      definitions:
        zh: 门前或门旁边的地方。
        vi: Chỗ ngay trước hoặc sát lối ra vào.
        en: The spot at or just outside a door or gate.
      equivalents: {vi: [cửa, cổng], en: [doorway, entrance]}
      examples:
        - zh: 湿雨伞请放在门口。
          reading: Shī yǔsǎn qǐng fàng zài ménkǒu.
          vi: Ô ướt xin để ở cửa.
          en: Please leave wet umbrellas at the entrance.
  relations:
    collocation: [家门口]
    related: [门, 口]
- headword: 地址
  traditional: 地址
  reading: dì zhǐ
  sino_vietnamese: địa chỉ
  frequency_level: 2
  senses:
    - sense_key: address
      pos: noun
      classifier: 个
      definitions:
        zh: 说明住处或单位在哪里的街道名和门牌号。
        vi: Tên đường và số nhà cho biết một nơi nằm ở đâu.
        en: The street and number that tell where a place is.
      equivalents: {vi: [địa chỉ], en: [address]}
      examples:
        - zh: 地址写错了，包裹被退了回来。
          reading: Dìzhǐ xiěcuò le, bāoguǒ bèi tuìle huílai.
          vi: Ghi sai địa chỉ nên bưu kiện bị trả về.
          en: The address was wrong, so the parcel was sent back.
  relations:
    collocation: [收货地址]
    related: [地方, 寄]
- headword: 世界
  traditional: 世界
  reading: shì jiè
  sino_vietnamese: thế giới
  frequency_level: 2
  senses:
    - sense_key: world
      pos: noun
      classifier: 个
      definitions:
        zh: 地球上所有的地方和人。
        vi: Tất cả các nơi và mọi người trên trái đất.
        en: The earth with all its places and people.
      equivalents: {vi: [thế giới], en: [world]}
      examples:
        - zh: 你也认识她？世界真小！
          reading: Nǐ yě rènshi tā? Shìjiè zhēn xiǎo!
          vi: Cậu cũng quen cô ấy à? Thế giới nhỏ thật!
          en: You know her too? What a small world!
  relations:
    collocation: [世界上, 外面的世界]
    related: [国家]
- headword: 国家
  traditional: 國家
  reading: guó jiā
  sino_vietnamese: quốc gia
  frequency_level: 2
  senses:
    - sense_key: country
      pos: noun
      classifier: 个
      definitions:
        zh: 有自己的土地、人民和政府的地区。
        vi: Vùng có lãnh thổ, dân cư và chính quyền riêng.
        en: A land with its own people and government.
      equivalents: {vi: [quốc gia, nước], en: [country, nation]}
      examples:
        - zh: 我们班的同学来自八个国家。
          reading: Wǒmen bān de tóngxué láizì bā ge guójiā.
          vi: Học viên lớp tôi đến từ tám quốc gia.
          en: The students in our class come from eight countries.
  relations:
    collocation: [国家公园, 亚洲国家]
    related: [世界, 外国]
- headword: 外国
  traditional: 外國
  reading: wài guó
  sino_vietnamese: ngoại quốc
  frequency_level: 2
  senses:
    - sense_key: foreign_country
      pos: noun
      definitions:
        zh: 自己国家以外的国家。
        vi: Quốc gia khác với nước của mình.
        en: Any country other than one's own.
      equivalents: {vi: [nước ngoài], en: [foreign country, foreign]}
      examples:
        - zh: 他收集了很多外国硬币。
          reading: Tā shōujíle hěn duō wàiguó yìngbì.
          vi: Anh ấy sưu tầm được nhiều tiền xu nước ngoài.
          en: He has collected many foreign coins.
  relations:
    collocation: [外国人]
    related: [国家, 护照]
- headword: 中国
  traditional: 中國
  reading: Zhōng guó
  sino_vietnamese: Trung Quốc
  frequency_level: 1
  senses:
    - sense_key: china
      pos: proper_noun
      definitions:
        zh: 亚洲东部的国家，首都是北京。
        vi: Quốc gia ở Đông Á, thủ đô là Bắc Kinh.
        en: A country in East Asia whose capital is Beijing.
      equivalents: {vi: [Trung Quốc], en: [China]}
      examples:
        - zh: 中国太大了，南北的口味差很多。
          reading: Zhōngguó tài dà le, nán běi de kǒuwèi chà hěn duō.
          vi: Trung Quốc rộng quá, khẩu vị hai miền nam bắc khác nhau nhiều.
          en: China is so big that tastes differ a lot from north to south.
        - zh: 你来中国多长时间了？
          reading: Nǐ lái Zhōngguó duō cháng shíjiān le?
          vi: Bạn sang Trung Quốc được bao lâu rồi?
          en: How long have you been in China?
  relations:
    collocation: [中国菜]
    related: [中国人, 北京, 汉语]
- headword: 越南
  traditional: 越南
  reading: Yuè nán
  sino_vietnamese: Việt Nam
  frequency_level: 2
  senses:
    - sense_key: vietnam
      pos: proper_noun
      definitions:
        zh: 东南亚的国家，首都是河内。
        vi: Quốc gia ở Đông Nam Á, thủ đô là Hà Nội.
        en: A country in Southeast Asia whose capital is Hanoi.
      equivalents: {vi: [Việt Nam], en: [Vietnam]}
      examples:
        - zh: 越南的十二生肖里有猫，没有兔子。
          reading: Yuènán de shí'èr shēngxiào li yǒu māo, méiyǒu tùzi.
          vi: Mười hai con giáp của Việt Nam có mèo, không có thỏ.
          en: Vietnam's zodiac has a cat instead of a rabbit.
  relations:
    related: [河内, 越南语, 亚洲]
- headword: 美国
  traditional: 美國
  reading: Měi guó
  sino_vietnamese: Mỹ Quốc
  frequency_level: 2
  senses:
    - sense_key: united_states
      pos: proper_noun
      definitions:
        zh: 北美洲的国家，首都是华盛顿。
        vi: Quốc gia ở Bắc Mỹ, thủ đô là Washington.
        en: A country in North America whose capital is Washington.
      equivalents: {vi: [Mỹ, Hoa Kỳ], en: [United States, America]}
      examples:
        - zh: 在美国下馆子一般要给小费。
          reading: Zài Měiguó xià guǎnzi yībān yào gěi xiǎofèi.
          vi: Ở Mỹ đi ăn nhà hàng thường phải cho tiền boa.
          en: In the United States you usually tip at restaurants.
  relations:
    related: [英语, 国家]
- headword: 英国
  traditional: 英國
  reading: Yīng guó
  sino_vietnamese: Anh Quốc
  frequency_level: 2
  senses:
    - sense_key: united_kingdom
      pos: proper_noun
      definitions:
        zh: 欧洲西部的岛国，首都是伦敦。
        vi: Đảo quốc ở Tây Âu, thủ đô là Luân Đôn.
        en: An island country in western Europe whose capital is London.
      equivalents: {vi: [nước Anh, Vương quốc Anh], en: [United Kingdom, Britain]}
      examples:
        - zh: 别忘了，英国的车是靠左开的。
          reading: Bié wàng le, Yīngguó de chē shì kào zuǒ kāi de.
          vi: Đừng quên là ở Anh xe chạy bên trái.
          en: Don't forget that they drive on the left in Britain.
  relations:
    related: [英语, 欧洲]
- headword: 亚洲
  traditional: 亞洲
  reading: Yà zhōu
  sino_vietnamese: Á Châu
  frequency_level: 3
  senses:
    - sense_key: asia
      pos: proper_noun
      definitions:
        zh: 世界上最大的洲，中国和越南都在这里。
        vi: Châu lục lớn nhất thế giới, nơi có Trung Quốc và Việt Nam.
        en: The largest continent, home to China and Vietnam.
      equivalents: {vi: [châu Á], en: [Asia]}
      examples:
        - zh: 大米是亚洲很多地方的主食。
          reading: Dàmǐ shì Yàzhōu hěn duō dìfang de zhǔshí.
          vi: Gạo là lương thực chính ở nhiều nơi của châu Á.
          en: Rice is the staple in much of Asia.
  relations:
    collocation: [亚洲国家]
    related: [欧洲, 中国, 越南]
- headword: 北京
  traditional: 北京
  reading: Běi jīng
  sino_vietnamese: Bắc Kinh
  frequency_level: 2
  senses:
    - sense_key: beijing
      pos: proper_noun
      definitions:
        zh: 中国的首都，在中国北方。
        vi: Thủ đô của Trung Quốc, nằm ở miền bắc nước này.
        en: The capital of China, in the north of the country.
      equivalents: {vi: [Bắc Kinh], en: [Beijing]}
      examples:
        - zh: 我最喜欢骑车逛北京的胡同。
          reading: Wǒ zuì xǐhuan qí chē guàng Běijīng de hútòng.
          vi: Tôi thích nhất là đạp xe dạo các ngõ cổ ở Bắc Kinh.
          en: I love cycling through Beijing's old alleys.
  relations:
    collocation: [北京烤鸭]
    related: [中国, 上海]
- headword: 上海
  traditional: 上海
  reading: Shàng hǎi
  sino_vietnamese: Thượng Hải
  frequency_level: 2
  senses:
    - sense_key: shanghai
      pos: proper_noun
      definitions:
        zh: 中国东部的大城市和重要港口。
        vi: Thành phố lớn và hải cảng quan trọng ở miền đông Trung Quốc.
        en: A large city and major port in eastern China.
      equivalents: {vi: [Thượng Hải], en: [Shanghai]}
      examples:
        - zh: 我们要在上海转一次机。
          reading: Wǒmen yào zài Shànghǎi zhuǎn yī cì jī.
          vi: Chúng ta phải nối chuyến một lần ở Thượng Hải.
          en: We have to change planes once in Shanghai.
  relations:
    related: [中国, 北京, 城市]
- headword: 河内
  traditional: 河內
  reading: Hé nèi
  sino_vietnamese: Hà Nội
  frequency_level: 3
  senses:
    - sense_key: hanoi
      pos: proper_noun
      definitions:
        zh: 越南的首都，在红河边上。
        vi: Thủ đô của Việt Nam, nằm bên sông Hồng.
        en: The capital of Vietnam, on the Red River.
      equivalents: {vi: [Hà Nội], en: [Hanoi]}
      examples:
        - zh: 河内的早晨是从一碗河粉开始的。
          reading: Hénèi de zǎochen shì cóng yī wǎn héfěn kāishǐ de.
          vi: Buổi sáng Hà Nội bắt đầu bằng một bát phở.
          en: Mornings in Hanoi begin with a bowl of pho.
  relations:
    related: [越南, 城市]
- headword: 中国人
  traditional: 中國人
  reading: Zhōng guó rén
  sino_vietnamese: Trung Quốc nhân
  frequency_level: 2
  senses:
    - sense_key: chinese_person
      pos: noun
      classifier: 个
      definitions:
        zh: 来自中国或有中国国籍的人。
        vi: Người đến từ Trung Quốc hoặc mang quốc tịch nước này.
        en: Someone from China or a citizen of it.
      equivalents: {vi: [người Trung Quốc], en: [Chinese person, Chinese people]}
      examples:
        - zh: 听你的口音，我还以为你是中国人。
          reading: Tīng nǐ de kǒuyīn, wǒ hái yǐwéi nǐ shì Zhōngguórén.
          vi: Nghe giọng bạn, tôi cứ tưởng bạn là người Trung Quốc.
          en: From your accent, I thought you were Chinese.
  relations:
    collocation: [半个中国人]
    related: [中国, 人, 外国人]
- headword: 城市
  traditional: 城市
  reading: chéng shì
  sino_vietnamese: thành thị
  frequency_level: 2
  senses:
    - sense_key: city
      pos: noun
      classifier: 座
      definitions:
        zh: 人口多、楼房多、商业发达的地方。
        vi: Nơi đông dân, nhiều nhà cao tầng và buôn bán phát triển.
        en: A place with many people, buildings and businesses.
      equivalents: {vi: [thành phố], en: [city]}
      examples:
        - zh: 从塔顶可以看到整座城市。
          reading: Cóng tǎ dǐng kěyǐ kàndào zhěng zuò chéngshì.
          vi: Từ đỉnh tháp có thể nhìn thấy cả thành phố.
          en: You can see the whole city from the top of the tower.
  relations:
    collocation: [大城市]
    antonym: [农村]
- headword: 农村
  traditional: 農村
  reading: nóng cūn
  sino_vietnamese: nông thôn
  frequency_level: 3
  senses:
    - sense_key: countryside
      pos: noun
      definitions:
        zh: 城市以外、人们主要靠种地生活的地方。
        vi: Vùng ngoài đô thị, nơi người dân chủ yếu sống bằng nghề nông.
        en: Areas outside cities where people live mainly by farming.
      equivalents: {vi: [nông thôn], en: [countryside, rural area]}
      examples:
        - zh: 我在农村长大，小时候放过牛。
          reading: Wǒ zài nóngcūn zhǎngdà, xiǎoshíhou fàngguo niú.
          vi: Tôi lớn lên ở nông thôn, hồi nhỏ từng đi chăn bò.
          en: I grew up in the countryside and herded cattle as a kid.
  relations:
    collocation: [农村生活]
    antonym: [城市]
- headword: 公园
  traditional: 公園
  reading: gōng yuán
  sino_vietnamese: công viên
  frequency_level: 2
  senses:
    - sense_key: park
      pos: noun
      classifier: 个
      definitions:
        zh: 有树木花草、供大家休息和游玩的地方。
        vi: Nơi có cây cỏ để mọi người nghỉ ngơi, vui chơi.
        en: A green area where the public can rest and play.
      equivalents: {vi: [công viên], en: [park]}
      examples:
        - zh: 这个公园可以带狗进去吗？
          reading: Zhège gōngyuán kěyǐ dài gǒu jìnqu ma?
          vi: Công viên này có được dắt chó vào không?
          en: Are dogs allowed in this park?
  relations:
    collocation: [逛公园, 国家公园]
    related: [花园, 广场]
- headword: 广场
  traditional: 廣場
  reading: guǎng chǎng
  sino_vietnamese: quảng trường
  frequency_level: 3
  senses:
    - sense_key: square
      pos: noun
      classifier: 个
      definitions:
        zh: 城市里供人们聚集的大片空地。
        vi: Khoảng đất rộng trong thành phố để mọi người tụ họp.
        en: A large open space in a city where people gather.
      equivalents: {vi: [quảng trường], en: [square, plaza]}
      examples:
        - zh: 几万人在广场上等着看烟花。
          reading: Jǐ wàn rén zài guǎngchǎng shang děngzhe kàn yānhuā.
          vi: Mấy chục nghìn người chờ xem pháo hoa trên quảng trường.
          en: Tens of thousands waited in the square for the fireworks.
  relations:
    collocation: [广场舞]
    related: [公园, 中心]
- headword: 邮局
  traditional: 郵局
  reading: yóu jú
  sino_vietnamese: bưu cục
  frequency_level: 3
  senses:
    - sense_key: post_office
      pos: noun
      classifier: 家
      definitions:
        zh: 寄信、寄包裹和卖邮票的地方。
        vi: Nơi nhận gửi thư, bưu kiện và bán tem.
        en: A place for mailing letters and parcels and buying stamps.
      equivalents: {vi: [bưu điện], en: [post office]}
      examples:
        - zh: 那家老邮局已经有一百多年历史了。
          reading: Nà jiā lǎo yóujú yǐjīng yǒu yībǎi duō nián lìshǐ le.
          vi: Bưu điện cổ đó đã hơn một trăm năm tuổi.
          en: That old post office is over a hundred years old.
  relations:
    collocation: [去邮局]
    related: [寄, 地址]
- headword: 博物馆
  traditional: 博物館
  reading: bó wù guǎn
  sino_vietnamese: bác vật quán
  frequency_level: 3
  senses:
    - sense_key: museum
      pos: noun
      classifier: 座
      definitions:
        zh: 保存并展出历史、艺术或科学物品的地方。
        vi: Nơi lưu giữ và trưng bày hiện vật lịch sử, nghệ thuật hay khoa học.
        en: A place that keeps and shows objects of history, art or science.
      equivalents: {vi: [bảo tàng], en: [museum]}
      examples:
        - zh: 儿子在博物馆里盯着恐龙不肯走。
          reading: Érzi zài bówùguǎn li dīngzhe kǒnglóng bù kěn zǒu.
          vi: Vào bảo tàng, con trai tôi cứ dán mắt vào khủng long không chịu đi.
          en: At the museum my son stared at the dinosaur and refused to leave.
  relations:
    collocation: [参观博物馆]
    related: [历史, 文化]
- headword: 动物园
  traditional: 動物園
  reading: dòng wù yuán
  sino_vietnamese: động vật viên
  frequency_level: 3
  senses:
    - sense_key: zoo
      pos: noun
      classifier: 个
      definitions:
        zh: 养着各种动物供人观看的地方。
        vi: Nơi nuôi nhiều loài vật cho mọi người đến xem.
        en: A place where many kinds of animals are kept for people to see.
      equivalents: {vi: [sở thú, vườn thú], en: [zoo]}
      examples:
        - zh: 动物园的长颈鹿生宝宝了。
          reading: Dòngwùyuán de chángjǐnglù shēng bǎobao le.
          vi: Hươu cao cổ ở sở thú sinh con rồi.
          en: The giraffe at the zoo has had a baby.
  relations:
    collocation: [野生动物园]
    related: [动物, 公园]
- headword: 中心
  traditional: 中心
  reading: zhōng xīn
  sino_vietnamese: trung tâm
  frequency_level: 2
  senses:
    - sense_key: center
      pos: noun
      definitions:
        zh: 一个区域正中的位置，也指最主要的部分。
        vi: Vị trí chính giữa một khu vực; cũng chỉ phần quan trọng nhất.
        en: The middle of an area, or its most important part.
      equivalents: {vi: [trung tâm, chính giữa], en: [center]}
      examples:
        - zh: 湖的中心有一座小塔。
          reading: Hú de zhōngxīn yǒu yī zuò xiǎo tǎ.
          vi: Chính giữa hồ có một ngọn tháp nhỏ.
          en: A small tower stands in the center of the lake.
    - sense_key: facility
      pos: noun
      classifier: 个
      definitions:
        zh: 专门提供某种服务的机构或场所。
        vi: Cơ sở chuyên cung cấp một loại dịch vụ.
        en: A place or organization that offers a particular service.
      equivalents: {vi: [trung tâm], en: [center]}
      examples:
        - zh: 游客中心有免费的地图。
          reading: Yóukè zhōngxīn yǒu miǎnfèi de dìtú.
          vi: Trung tâm hỗ trợ du khách có bản đồ miễn phí.
          en: The visitor center has free maps.
  relations:
    collocation: [市中心]
    related: [中间]
- headword: 方向
  traditional: 方向
  reading: fāng xiàng
  sino_vietnamese: phương hướng
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: noun
      classifier: 个
      definitions:
        zh: 面对或前进时朝着的一方，也比喻目标。
        vi: Phía mà ta quay mặt hay đi tới; cũng chỉ mục tiêu.
        en: The way that something faces or moves, or a goal.
      equivalents: {vi: [hướng, phương hướng], en: [direction]}
      examples:
        - zh: 糟了，地铁坐反方向了。
          reading: Zāo le, dìtiě zuòfǎn fāngxiàng le.
          vi: Thôi chết, đi tàu điện ngầm ngược hướng rồi.
          en: Oh no, we took the subway in the wrong direction.
  relations:
    collocation: [方向感]
    related: [向, 东, 西]
- headword: 环境
  traditional: 環境
  reading: huán jìng
  sino_vietnamese: hoàn cảnh
  frequency_level: 2
  senses:
    - sense_key: surroundings
      pos: noun
      definitions:
        zh: 生活、学习或工作的地方周围的情况。
        vi: Những điều kiện xung quanh nơi sống, học hay làm việc.
        en: The conditions around where one lives, studies or works.
      equivalents: {vi: [môi trường, không gian], en: [surroundings, environment]}
      examples:
        - zh: 孩子很快就适应了新环境。
          reading: Háizi hěn kuài jiù shìyìngle xīn huánjìng.
          vi: Bọn trẻ nhanh chóng thích nghi với môi trường mới.
          en: The kids quickly adapted to their new surroundings.
    - sense_key: natural_world
      pos: noun
      definitions:
        zh: 空气、水、土地等自然条件。
        vi: Các điều kiện tự nhiên như không khí, nước và đất.
        en: The air, water and land of the natural world.
      equivalents: {vi: [môi trường], en: [environment]}
      examples:
        - zh: 那家工厂因为污染环境被关了。
          reading: Nà jiā gōngchǎng yīnwèi wūrǎn huánjìng bèi guān le.
          vi: Nhà máy đó bị đóng cửa vì gây ô nhiễm môi trường.
          en: That factory was shut down for polluting the environment.
  relations:
    collocation: [保护环境]
    related: [自然, 空气]
- headword: 路上
  traditional: 路上
  reading: lù shang
  sino_vietnamese: lộ thượng
  frequency_level: 3
  senses:
    - sense_key: on_the_way
      pos: phrase
      definitions:
        zh: 在道路上，或在去某处的途中。
        vi: Ở ngoài đường hoặc đang trong chuyến đi tới đâu đó.
        en: On the road, or partway through a journey.
      equivalents: {vi: [trên đường], en: [on the way, on the road]}
      examples:
        - zh: 这些橘子你带着路上吃。
          reading: Zhèxiē júzi nǐ dàizhe lù shang chī.
          vi: Cháu cầm mấy quả quýt này ăn dọc đường.
          en: Take these tangerines to eat on the way.
  relations: {related: [路, 上]}
- headword: 网上
  traditional: 網上
  reading: wǎng shàng
  sino_vietnamese: võng thượng
  frequency_level: 3
  senses:
    - sense_key: online
      pos: phrase
      definitions:
        zh: 在互联网的范围里。
        vi: Trong không gian Internet.
        en: On or through the internet.
      equivalents: {vi: [trên mạng], en: [online]}
      examples:
        - zh: 我和我的语伴是在网上认识的。
          reading: Wǒ hé wǒ de yǔbàn shì zài wǎng shàng rènshi de.
          vi: Tôi quen người bạn cùng luyện ngoại ngữ ở trên mạng.
          en: I met my language partner online.
  relations: {related: [上, 上网]}
- headword: 世界上
  traditional: 世界上
  reading: shì jiè shang
  sino_vietnamese: thế giới thượng
  frequency_level: 3
  senses:
    - sense_key: in_the_world
      pos: phrase
      definitions:
        zh: 在整个地球的范围里。
        vi: Trong phạm vi toàn trái đất.
        en: Anywhere on earth.
      equivalents: {vi: [trên thế giới, trên đời], en: [in the world]}
      examples:
        - zh: 世界上到底有多少种语言？
          reading: Shìjiè shang dàodǐ yǒu duōshao zhǒng yǔyán?
          vi: Rốt cuộc trên thế giới có bao nhiêu ngôn ngữ?
          en: Just how many languages are there in the world?
  relations: {related: [世界, 上]}
- headword: 上上下下
  traditional: 上上下下
  reading: shàng shàng xià xià
  sino_vietnamese: thượng thượng hạ hạ
  frequency_level: 4
  senses:
    - sense_key: up_and_down
      pos: phrase
      definitions:
        zh: 一次又一次地上去再下来。
        vi: Hết đi lên lại đi xuống nhiều lần.
        en: Going higher and lower again and again.
      equivalents: {vi: [lên lên xuống xuống], en: [up and down]}
      examples:
        - zh: 住六楼没电梯，每天上上下下真累。
          reading: Zhù liù lóu méi diàntī, měi tiān shàngshàng-xiàxià zhēn lèi.
          vi: Ở tầng sáu không có thang máy, ngày nào cũng lên lên xuống xuống mệt thật.
          en: On the sixth floor with no elevator, going up and down every day is tiring.
  relations: {related: [上, 下]}
- headword: 前几天
  traditional: 前幾天
  reading: qián jǐ tiān
  sino_vietnamese: tiền kỷ thiên
  frequency_level: 3
  senses:
    - sense_key: the_other_day
      pos: phrase
      definitions:
        zh: 今天以前不久的某一天或某几天。
        vi: Một hay vài ngày cách hôm nay không lâu.
        en: On a day or days not long before today.
      equivalents: {vi: [mấy hôm trước], en: [a few days ago, the other day]}
      examples:
        - zh: 前几天我在超市碰到你妈妈了。
          reading: Qián jǐ tiān wǒ zài chāoshì pèngdào nǐ māma le.
          vi: Mấy hôm trước tớ gặp mẹ cậu ở siêu thị.
          en: I ran into your mom at the supermarket the other day.
  relations: {related: [前, 几, 天]}
- headword: 前排
  traditional: 前排
  reading: qián pái
  sino_vietnamese: tiền bài
  frequency_level: 4
  senses:
    - sense_key: front_row
      pos: phrase
      definitions:
        zh: 靠前的一行座位或人。
        vi: Dãy ghế hay dãy người ở phía trên cùng.
        en: The line of seats or people nearest the front.
      equivalents: {vi: [hàng trước, hàng đầu], en: [front row]}
      examples:
        - zh: 我晕车，能让我坐前排吗？
          reading: Wǒ yùnchē, néng ràng wǒ zuò qiánpái ma?
          vi: Tôi say xe, cho tôi ngồi hàng trước được không?
          en: I get carsick. Could I sit in the front row?
  relations: {related: [前]}
- headword: 往后退
  traditional: 往後退
  reading: wǎng hòu tuì
  sino_vietnamese: vãng hậu thoái
  frequency_level: 4
  senses:
    - sense_key: move_back
      pos: phrase
      definitions:
        zh: 朝着背后的方向移动。
        vi: Di chuyển về phía sau lưng.
        en: To go in the direction behind one.
      equivalents: {vi: [lùi lại], en: [step back, back up]}
      examples:
        - zh: 再往后退两步，我拍不到你的脚。
          reading: Zài wǎng hòu tuì liǎng bù, wǒ pāi bu dào nǐ de jiǎo.
          vi: Lùi lại hai bước nữa, anh không chụp được chân em.
          en: Take two more steps back; I can't get your feet in the shot.
  relations: {related: [往, 后]}
- headword: 后门
  traditional: 後門
  reading: hòu mén
  sino_vietnamese: hậu môn
  frequency_level: 4
  senses:
    - sense_key: back_door
      pos: phrase
      definitions:
        zh: 房子或车靠后的那个门。
        vi: Lối ra vào ở phía cuối ngôi nhà hay chiếc xe.
        en: The entrance at the rear of a building or vehicle.
      equivalents: {vi: [cửa sau], en: [back door]}
      examples:
        - zh: 到站的乘客请从后门下车。
          reading: Dào zhàn de chéngkè qǐng cóng hòumén xiàchē.
          vi: Hành khách xuống trạm này vui lòng đi cửa sau.
          en: Passengers for this stop, please exit by the back door.
  relations: {related: [后, 门]}
- headword: 饭后
  traditional: 飯後
  reading: fàn hòu
  sino_vietnamese: phạn hậu
  frequency_level: 3
  senses:
    - sense_key: after_meal
      pos: phrase
      definitions:
        zh: 刚吃完一顿饭的时候。
        vi: Lúc vừa dùng bữa xong.
        en: The time just after eating.
      equivalents: {vi: [sau bữa ăn], en: [after a meal]}
      examples:
        - zh: 白色的药片要饭后吃。
          reading: Báisè de yàopiàn yào fàn hòu chī.
          vi: Viên màu trắng phải uống sau bữa ăn.
          en: Take the white tablets after meals.
  relations: {related: [饭, 后]}
- headword: 心里
  traditional: 心裡
  reading: xīn li
  sino_vietnamese: tâm lý
  frequency_level: 3
  senses:
    - sense_key: in_the_heart
      pos: phrase
      definitions:
        zh: 在自己的想法和感情中，别人看不到。
        vi: Ở trong suy nghĩ và tình cảm riêng, người khác không thấy.
        en: In one's private thoughts and feelings.
      equivalents: {vi: [trong lòng], en: [at heart, deep down]}
      examples:
        - zh: 爸爸嘴上不说，心里可高兴了。
          reading: Bàba zuǐ shang bù shuō, xīnli kě gāoxìng le.
          vi: Bố không nói ra nhưng trong lòng vui lắm.
          en: Dad won't say so, but deep down he's delighted.
  relations: {related: [心, 里]}
- headword: 城里
  traditional: 城裡
  reading: chéng lǐ
  sino_vietnamese: thành lý
  frequency_level: 3
  senses:
    - sense_key: in_town
      pos: phrase
      definitions:
        zh: 市区以内，跟乡下相对。
        vi: Khu vực đô thị, đối lại với miền quê.
        en: Within a city, as opposed to the country.
      equivalents: {vi: [trong thành phố], en: [in town, in the city]}
      examples:
        - zh: 奶奶在城里住了一周就想回老家。
          reading: Nǎinai zài chénglǐ zhùle yī zhōu jiù xiǎng huí lǎojiā.
          vi: Bà ở thành phố được một tuần đã muốn về quê.
          en: After a week in the city, Grandma wanted to go back home.
  relations: {related: [城市, 里]}
- headword: 里里外外
  traditional: 裡裡外外
  reading: lǐ lǐ wài wài
  sino_vietnamese: lý lý ngoại ngoại
  frequency_level: 4
  senses:
    - sense_key: inside_and_out
      pos: phrase
      definitions:
        zh: 从内到外的每一处。
        vi: Mọi chỗ, không sót phía nào.
        en: In every part, inner and outer.
      equivalents: {vi: [từ trong ra ngoài], en: [inside and out]}
      examples:
        - zh: 他把车里里外外擦了一遍。
          reading: Tā bǎ chē lǐlǐ-wàiwài cāle yī biàn.
          vi: Anh ấy lau chiếc xe một lượt từ trong ra ngoài.
          en: He wiped the car down inside and out.
  relations: {related: [里, 外]}
- headword: 窗外
  traditional: 窗外
  reading: chuāng wài
  sino_vietnamese: song ngoại
  frequency_level: 4
  senses:
    - sense_key: outside_window
      pos: phrase
      definitions:
        zh: 从窗户看出去的地方。
        vi: Khoảng không gian nhìn thấy qua khung cửa sổ.
        en: The area seen when looking through a window.
      equivalents: {vi: [ngoài cửa sổ], en: [outside the window]}
      examples:
        - zh: 一觉醒来，窗外全白了。
          reading: Yī jiào xǐnglái, chuāng wài quán bái le.
          vi: Ngủ một giấc dậy, ngoài cửa sổ đã trắng xóa.
          en: I woke up to find everything outside the window white.
  relations: {related: [窗户, 外]}
- headword: 生活中
  traditional: 生活中
  reading: shēng huó zhōng
  sino_vietnamese: sinh hoạt trung
  frequency_level: 4
  senses:
    - sense_key: in_daily_life
      pos: phrase
      definitions:
        zh: 在平常过日子的时候。
        vi: Trong những ngày sống thường nhật.
        en: In the course of ordinary living.
      equivalents: {vi: [trong cuộc sống], en: [in daily life]}
      examples:
        - zh: 课本上的这个词，生活中很少用。
          reading: Kèběn shang de zhège cí, shēnghuó zhōng hěn shǎo yòng.
          vi: Từ này có trong sách nhưng ngoài đời ít dùng.
          en: This textbook word is rarely used in daily life.
  relations: {related: [生活, 中]}
- headword: 往左拐
  traditional: 往左拐
  reading: wǎng zuǒ guǎi
  sino_vietnamese: vãng tả quải
  frequency_level: 3
  senses:
    - sense_key: turn_left
      pos: phrase
      definitions:
        zh: 走路或开车时改朝左边走。
        vi: Đổi hướng đi sang phía tay trái.
        en: To change course toward the left-hand side.
      equivalents: {vi: [rẽ trái], en: [turn left]}
      examples:
        - zh: 看到一棵大榕树就往左拐。
          reading: Kàndào yī kē dà róngshù jiù wǎng zuǒ guǎi.
          vi: Thấy cây đa to thì rẽ trái.
          en: Turn left when you see a big banyan tree.
  relations: {related: [往, 左]}
- headword: 向右转
  traditional: 向右轉
  reading: xiàng yòu zhuǎn
  sino_vietnamese: hướng hữu chuyển
  frequency_level: 3
  senses:
    - sense_key: turn_right
      pos: phrase
      definitions:
        zh: 把前进或面对的方向改到右边。
        vi: Đổi hướng đi hay hướng nhìn sang phía tay phải.
        en: To change course or face toward the right-hand side.
      equivalents: {vi: [rẽ phải, quay phải], en: [turn right]}
      examples:
        - zh: 导航说两百米后向右转。
          reading: Dǎoháng shuō liǎngbǎi mǐ hòu xiàng yòu zhuǎn.
          vi: Ứng dụng chỉ đường bảo hai trăm mét nữa rẽ phải.
          en: The GPS says to turn right in two hundred meters.
  relations: {related: [向, 右]}
- headword: 东门
  traditional: 東門
  reading: dōng mén
  sino_vietnamese: đông môn
  frequency_level: 4
  senses:
    - sense_key: east_gate
      pos: phrase
      definitions:
        zh: 学校、公园等开在东边的大门。
        vi: Lối vào nằm ở mạn đông của trường học, công viên.
        en: The entrance on the eastern side of a campus or park.
      equivalents: {vi: [cổng phía đông], en: [east gate]}
      examples:
        - zh: 留学生宿舍离东门最近。
          reading: Liúxuéshēng sùshè lí dōngmén zuì jìn.
          vi: Ký túc xá du học sinh gần cổng phía đông nhất.
          en: The international dorm is closest to the east gate.
  relations: {related: [东, 门]}
- headword: 东南西北
  traditional: 東南西北
  reading: dōng nán xī běi
  sino_vietnamese: đông nam tây bắc
  frequency_level: 4
  senses:
    - sense_key: four_directions
      pos: phrase
      definitions:
        zh: 四个主要的方向。
        vi: Bốn hướng chính trên la bàn.
        en: The four main points of the compass.
      equivalents: {vi: [đông tây nam bắc], en: [points of the compass]}
      examples:
        - zh: 一出地铁站，我就分不清东南西北了。
          reading: Yī chū dìtiězhàn, wǒ jiù fēn bu qīng dōng nán xī běi le.
          vi: Vừa ra khỏi ga tàu điện là tôi chẳng biết đâu là đông tây nam bắc.
          en: The moment I leave the subway, I lose all sense of direction.
  relations: {related: [东, 南, 西, 北]}
- headword: 朝南
  traditional: 朝南
  reading: cháo nán
  sino_vietnamese: triều nam
  frequency_level: 4
  senses:
    - sense_key: south_facing
      pos: phrase
      definitions:
        zh: 门窗或正面对着南方。
        vi: Có cửa hay mặt chính quay về phía nam.
        en: With the windows or front toward the south.
      equivalents: {vi: [hướng nam], en: [south-facing]}
      examples:
        - zh: 朝南的那间每月贵两百块。
          reading: Cháo nán de nà jiān měi yuè guì liǎngbǎi kuài.
          vi: Căn hướng nam mỗi tháng đắt hơn hai trăm tệ.
          en: The south-facing room costs two hundred yuan more a month.
  relations: {related: [南]}
- headword: 北方人
  traditional: 北方人
  reading: běi fāng rén
  sino_vietnamese: bắc phương nhân
  frequency_level: 4
  senses:
    - sense_key: northerner
      pos: phrase
      definitions:
        zh: 在一个国家的北部出生长大的人。
        vi: Người sinh ra và lớn lên ở phần phía bắc của một nước.
        en: Someone born and raised in the north of a country.
      equivalents: {vi: [người miền Bắc], en: [northerner]}
      examples:
        - zh: 我丈夫是北方人，顿顿都想吃馒头。
          reading: Wǒ zhàngfu shì běifāng rén, dùndùn dōu xiǎng chī mántou.
          vi: Chồng tôi là người miền Bắc, bữa nào cũng muốn ăn màn thầu.
          en: My husband is a northerner and wants steamed bread at every meal.
  relations: {related: [北, 人, 北方]}
- headword: 最上面
  traditional: 最上面
  reading: zuì shàng miàn
  sino_vietnamese: tối thượng diện
  frequency_level: 4
  senses:
    - sense_key: very_top
      pos: phrase
      definitions:
        zh: 比其他位置都高的地方。
        vi: Chỗ cao hơn mọi vị trí khác.
        en: The position higher than all others.
      equivalents: {vi: [trên cùng], en: [at the very top]}
      examples:
        - zh: 草莓怕压，放在最上面。
          reading: Cǎoméi pà yā, fàng zài zuì shàngmiàn.
          vi: Dâu tây dễ dập, để lên trên cùng nhé.
          en: Strawberries bruise, so put them at the very top.
  relations: {related: [最, 上面]}
- headword: 最下面
  traditional: 最下面
  reading: zuì xià miàn
  sino_vietnamese: tối hạ diện
  frequency_level: 4
  senses:
    - sense_key: very_bottom
      pos: phrase
      definitions:
        zh: 比其他位置都低的地方。
        vi: Chỗ thấp hơn mọi vị trí khác.
        en: The position lower than all others.
      equivalents: {vi: [dưới cùng], en: [at the very bottom]}
      examples:
        - zh: 表格最下面还要填日期。
          reading: Biǎogé zuì xiàmiàn hái yào tián rìqī.
          vi: Dưới cùng tờ khai còn phải điền ngày tháng.
          en: You also need to fill in the date at the very bottom of the form.
  relations: {related: [最, 下面]}
- headword: 走在前面
  traditional: 走在前面
  reading: zǒu zài qián miàn
  sino_vietnamese: tẩu tại tiền diện
  frequency_level: 4
  senses:
    - sense_key: walk_ahead
      pos: phrase
      definitions:
        zh: 在别人之前走，带着大家。
        vi: Bước ở vị trí dẫn đầu những người khác.
        en: To go before the others and lead them.
      equivalents: {vi: [đi trước], en: [walk ahead, lead the way]}
      examples:
        - zh: 你有手电筒，你走在前面。
          reading: Nǐ yǒu shǒudiàntǒng, nǐ zǒu zài qiánmiàn.
          vi: Cậu có đèn pin, cậu đi trước đi.
          en: You have the flashlight, so you lead the way.
  relations: {related: [走, 在, 前面]}
- headword: 跟在后面
  traditional: 跟在後面
  reading: gēn zài hòu miàn
  sino_vietnamese: cân tại hậu diện
  frequency_level: 4
  senses:
    - sense_key: follow_behind
      pos: phrase
      definitions:
        zh: 随着前边的人或车走。
        vi: Di chuyển bám theo người hay xe đi trước.
        en: To go along after the person or vehicle in front.
      equivalents: {vi: [theo sau], en: [follow behind]}
      examples:
        - zh: 母鸭下了水，小鸭子都跟在后面。
          reading: Mǔ yā xiàle shuǐ, xiǎo yāzi dōu gēn zài hòumiàn.
          vi: Vịt mẹ xuống nước, đàn vịt con theo sau.
          en: The mother duck took to the water with her ducklings following behind.
  relations: {related: [跟, 在, 后面]}
- headword: 里面请
  traditional: 裡面請
  reading: lǐ miàn qǐng
  sino_vietnamese: lý diện thỉnh
  frequency_level: 4
  senses:
    - sense_key: come_in
      pos: phrase
      definitions:
        zh: 在门口迎接客人时说的客气话。
        vi: Lời lịch sự khi đón khách ở cửa.
        en: A polite invitation to guests at the door.
      equivalents: {vi: [mời vào trong], en: [please come in]}
      examples:
        - zh: 欢迎光临，两位里面请！
          reading: Huānyíng guānglín, liǎng wèi lǐmiàn qǐng!
          vi: Kính chào quý khách, mời hai anh chị vào trong!
          en: Welcome! Please come in, both of you.
  relations: {related: [里面, 请]}
- headword: 外面的世界
  traditional: 外面的世界
  reading: wài miàn de shì jiè
  sino_vietnamese: ngoại diện đích thế giới
  frequency_level: 4
  senses:
    - sense_key: outside_world
      pos: phrase
      definitions:
        zh: 家乡或熟悉的生活以外的地方。
        vi: Những nơi nằm ngoài quê nhà hay cuộc sống quen thuộc.
        en: Life beyond one's home and familiar surroundings.
      equivalents: {vi: [thế giới bên ngoài], en: [the outside world]}
      examples:
        - zh: 十八岁那年，她离开小镇去看外面的世界。
          reading: Shíbā suì nà nián, tā líkāi xiǎo zhèn qù kàn wàimiàn de shìjiè.
          vi: Năm mười tám tuổi, cô rời thị trấn nhỏ để khám phá thế giới bên ngoài.
          en: At eighteen she left her small town to see the outside world.
  relations: {related: [外面, 世界]}
- headword: 最左边
  traditional: 最左邊
  reading: zuì zuǒ bian
  sino_vietnamese: tối tả biên
  frequency_level: 4
  senses:
    - sense_key: far_left
      pos: phrase
      definitions:
        zh: 一排里靠左的尽头。
        vi: Vị trí tận cùng về phía trái của một hàng.
        en: The end of a row on the left-hand side.
      equivalents: {vi: [ngoài cùng bên trái], en: [far left]}
      examples:
        - zh: 掉头要走最左边的车道。
          reading: Diàotóu yào zǒu zuì zuǒbian de chēdào.
          vi: Muốn quay đầu phải đi làn ngoài cùng bên trái.
          en: Use the far left lane for a U-turn.
  relations: {related: [最, 左边]}
- headword: 靠右边
  traditional: 靠右邊
  reading: kào yòu bian
  sino_vietnamese: kháo hữu biên
  frequency_level: 4
  senses:
    - sense_key: keep_right
      pos: phrase
      definitions:
        zh: 贴近右手的一侧。
        vi: Nép về phía tay phải.
        en: Close to the right-hand side.
      equivalents: {vi: [sát bên phải], en: [on the right, keep right]}
      examples:
        - zh: 师傅，过了路口靠右边停。
          reading: Shīfu, guòle lùkǒu kào yòubian tíng.
          vi: Bác tài, qua ngã tư thì tấp vào bên phải nhé.
          en: Driver, pull over on the right after the intersection.
  relations: {related: [右边]}
- headword: 坐在旁边
  traditional: 坐在旁邊
  reading: zuò zài páng biān
  sino_vietnamese: tọa tại bàng biên
  frequency_level: 4
  senses:
    - sense_key: sit_beside
      pos: phrase
      definitions:
        zh: 在紧挨着某人的位置坐着。
        vi: Ngồi ở chỗ sát ngay một người.
        en: To be seated right by someone.
      equivalents: {vi: [ngồi bên cạnh], en: [sit beside]}
      examples:
        - zh: 有教练坐在旁边，你不用紧张。
          reading: Yǒu jiàoliàn zuò zài pángbiān, nǐ bùyòng jǐnzhāng.
          vi: Có thầy dạy lái ngồi bên cạnh, em không phải lo.
          en: With the instructor sitting beside you, there's no need to be nervous.
  relations: {related: [坐, 在, 旁边]}
- headword: 正中间
  traditional: 正中間
  reading: zhèng zhōng jiān
  sino_vietnamese: chính trung gian
  frequency_level: 4
  senses:
    - sense_key: exact_middle
      pos: phrase
      definitions:
        zh: 一点儿也不偏的中心位置。
        vi: Vị trí trung tâm, không lệch chút nào.
        en: The exact center, not to either side.
      equivalents: {vi: [chính giữa], en: [right in the middle]}
      examples:
        - zh: 一头牛站在路的正中间不动。
          reading: Yī tóu niú zhàn zài lù de zhèng zhōngjiān bù dòng.
          vi: Một con bò đứng ì ngay chính giữa đường.
          en: A cow stood right in the middle of the road and wouldn't move.
  relations: {related: [正, 中间]}
- headword: 马路对面
  traditional: 馬路對面
  reading: mǎ lù duì miàn
  sino_vietnamese: mã lộ đối diện
  frequency_level: 4
  senses:
    - sense_key: across_street
      pos: phrase
      definitions:
        zh: 街道的另一边。
        vi: Phía còn lại của con phố.
        en: The other side of the road.
      equivalents: {vi: [bên kia đường], en: [across the street]}
      examples:
        - zh: 去机场的车要到马路对面坐。
          reading: Qù jīchǎng de chē yào dào mǎlù duìmiàn zuò.
          vi: Xe đi sân bay phải sang bên kia đường mới đón được.
          en: You catch the airport bus across the street.
  relations: {related: [路, 对面]}
- headword: 这附近
  traditional: 這附近
  reading: zhè fù jìn
  sino_vietnamese: giá phụ cận
  frequency_level: 3
  senses:
    - sense_key: around_here
      pos: phrase
      definitions:
        zh: 离说话的人不远的一带。
        vi: Khu vực không xa chỗ người nói.
        en: In the area close to the speaker.
      equivalents: {vi: [gần đây, quanh đây], en: [around here]}
      examples:
        - zh: 这附近哪儿能换钱？
          reading: Zhè fùjìn nǎr néng huàn qián?
          vi: Quanh đây chỗ nào đổi được tiền?
          en: Where can I change money around here?
  relations: {related: [这, 附近]}
- headword: 什么地方
  traditional: 什麼地方
  reading: shén me dì fang
  sino_vietnamese: thập ma địa phương
  frequency_level: 3
  senses:
    - sense_key: where
      pos: phrase
      definitions:
        zh: 用来问地点或位置。
        vi: Dùng để hỏi địa điểm hay vị trí.
        en: Asks about a location.
      equivalents: {vi: [nơi nào, ở đâu], en: [where, what place]}
      examples:
        - zh: 这张风景照是在什么地方拍的？
          reading: Zhè zhāng fēngjǐngzhào shì zài shénme dìfang pāi de?
          vi: Tấm ảnh phong cảnh này chụp ở đâu thế?
          en: Where was this landscape photo taken?
  relations: {related: [什么, 地方]}
- headword: 老地方
  traditional: 老地方
  reading: lǎo dì fang
  sino_vietnamese: lão địa phương
  frequency_level: 4
  senses:
    - sense_key: usual_place
      pos: phrase
      definitions:
        zh: 以前常去、大家都知道的地点。
        vi: Nơi vẫn hay lui tới mà ai cũng biết.
        en: The spot that people habitually use.
      equivalents: {vi: [chỗ cũ], en: [the usual place]}
      examples:
        - zh: 六点，老地方见，不见不散。
          reading: Liù diǎn, lǎo dìfang jiàn, bù jiàn bù sàn.
          vi: Sáu giờ gặp ở chỗ cũ, không gặp không về.
          en: Six o'clock at the usual place. Be there.
  relations: {related: [老, 地方]}
- headword: 好地方
  traditional: 好地方
  reading: hǎo dì fang
  sino_vietnamese: hảo địa phương
  frequency_level: 4
  senses:
    - sense_key: good_place
      pos: phrase
      definitions:
        zh: 值得去或很适合做某事的地点。
        vi: Địa điểm đáng đến hoặc rất hợp để làm việc gì.
        en: Somewhere worth visiting or well suited to an activity.
      equivalents: {vi: [nơi lý tưởng, chỗ hay], en: [great place]}
      examples:
        - zh: 大叻是个避暑的好地方。
          reading: Dàlè shì ge bìshǔ de hǎo dìfang.
          vi: Đà Lạt là nơi lý tưởng để tránh nóng.
          en: Da Lat is a great place to escape the heat.
  relations: {related: [好, 地方]}
- headword: 家门口
  traditional: 家門口
  reading: jiā mén kǒu
  sino_vietnamese: gia môn khẩu
  frequency_level: 4
  senses:
    - sense_key: doorstep
      pos: phrase
      definitions:
        zh: 自己家的门前，也指离家很近的地方。
        vi: Chỗ ngay trước nhà mình; cũng chỉ nơi rất gần nhà.
        en: The spot just outside one's home, or very near it.
      equivalents: {vi: [trước cửa nhà], en: [doorstep]}
      examples:
        - zh: 走到家门口，才发现没带钥匙。
          reading: Zǒu dào jiā ménkǒu, cái fāxiàn méi dài yàoshi.
          vi: Về tới cửa nhà mới biết không mang chìa khóa.
          en: I got to my doorstep before realizing I had no key.
  relations: {related: [家, 门口]}
- headword: 收货地址
  traditional: 收貨地址
  reading: shōu huò dì zhǐ
  sino_vietnamese: thu hóa địa chỉ
  frequency_level: 4
  senses:
    - sense_key: shipping_address
      pos: phrase
      definitions:
        zh: 买的东西要送到的地方。
        vi: Nơi món hàng đã mua sẽ được giao tới.
        en: The place where a purchase is to be delivered.
      equivalents: {vi: [địa chỉ nhận hàng], en: [shipping address]}
      examples:
        - zh: 下单以后还能改收货地址吗？
          reading: Xiàdān yǐhòu hái néng gǎi shōuhuò dìzhǐ ma?
          vi: Đặt hàng rồi còn đổi được địa chỉ nhận hàng không?
          en: Can I change the shipping address after ordering?
  relations: {related: [收, 地址]}
- headword: 国家公园
  traditional: 國家公園
  reading: guó jiā gōng yuán
  sino_vietnamese: quốc gia công viên
  frequency_level: 4
  senses:
    - sense_key: national_park
      pos: phrase
      definitions:
        zh: 由政府保护的大片自然区域。
        vi: Vùng thiên nhiên rộng lớn do nhà nước bảo vệ.
        en: A large natural area protected by the government.
      equivalents: {vi: [vườn quốc gia], en: [national park]}
      examples:
        - zh: 在国家公园里露营要先申请。
          reading: Zài guójiā gōngyuán li lùyíng yào xiān shēnqǐng.
          vi: Cắm trại trong vườn quốc gia phải xin phép trước.
          en: You need to apply before camping in the national park.
  relations: {related: [国家, 公园]}
- headword: 亚洲国家
  traditional: 亞洲國家
  reading: Yà zhōu guó jiā
  sino_vietnamese: Á Châu quốc gia
  frequency_level: 4
  senses:
    - sense_key: asian_country
      pos: phrase
      definitions:
        zh: 位于亚洲的国家，如日本、泰国。
        vi: Quốc gia nằm ở châu Á, như Nhật Bản, Thái Lan.
        en: A nation in Asia, such as Japan or Thailand.
      equivalents: {vi: [nước châu Á], en: [Asian country]}
      examples:
        - zh: 好几个亚洲国家都过中秋节。
          reading: Hǎojǐ ge Yàzhōu guójiā dōu guò Zhōngqiūjié.
          vi: Khá nhiều nước châu Á đón Tết Trung thu.
          en: Several Asian countries celebrate the Mid-Autumn Festival.
  relations: {related: [亚洲, 国家]}
- headword: 外国人
  traditional: 外國人
  reading: wài guó rén
  sino_vietnamese: ngoại quốc nhân
  frequency_level: 3
  senses:
    - sense_key: foreigner
      pos: phrase
      definitions:
        zh: 从别的国家来的人。
        vi: Người đến từ một quốc gia khác.
        en: A person from another country.
      equivalents: {vi: [người nước ngoài], en: [foreigner]}
      examples:
        - zh: 外国人入境请排这一队。
          reading: Wàiguórén rùjìng qǐng pái zhè yī duì.
          vi: Người nước ngoài nhập cảnh vui lòng xếp vào hàng này.
          en: Foreigners entering the country, please use this line.
  relations: {related: [外国, 人]}
- headword: 北京烤鸭
  traditional: 北京烤鴨
  reading: Běi jīng kǎo yā
  sino_vietnamese: Bắc Kinh khảo áp
  frequency_level: 4
  senses:
    - sense_key: peking_duck
      pos: phrase
      definitions:
        zh: 把鸭子烤得皮脆，切片后用薄饼卷着吃的名菜。
        vi: Món vịt nướng giòn da, thái lát rồi cuốn với bánh tráng mỏng.
        en: Crisp-skinned roast duck, sliced and rolled in thin pancakes.
      equivalents: {vi: [vịt quay Bắc Kinh], en: [Peking duck]}
      examples:
        - zh: 两个人点半只北京烤鸭就够了。
          reading: Liǎng ge rén diǎn bàn zhī Běijīng kǎoyā jiù gòu le.
          vi: Hai người gọi nửa con vịt quay Bắc Kinh là đủ.
          en: Half a Peking duck is enough for two.
  relations: {related: [北京]}
- headword: 半个中国人
  traditional: 半個中國人
  reading: bàn ge Zhōng guó rén
  sino_vietnamese: bán cá Trung Quốc nhân
  frequency_level: 4
  senses:
    - sense_key: practically_chinese
      pos: phrase
      definitions:
        zh: 称赞外国人很熟悉中国的语言和生活。
        vi: Lời khen người nước ngoài rất thạo tiếng nói và nếp sống Trung Quốc.
        en: A compliment for a foreigner who knows Chinese life and language well.
      equivalents: {vi: [nửa người Trung Quốc], en: [practically Chinese]}
      examples:
        - zh: 连麻将都会打，你算半个中国人了。
          reading: Lián májiàng dōu huì dǎ, nǐ suàn bàn ge Zhōngguórén le.
          vi: Đến mạt chược cũng biết chơi, cậu coi như nửa người Trung Quốc rồi.
          en: You even play mahjong; you're practically Chinese.
  relations: {related: [半, 中国人]}
- headword: 大城市
  traditional: 大城市
  reading: dà chéng shì
  sino_vietnamese: đại thành thị
  frequency_level: 3
  senses:
    - sense_key: big_city
      pos: phrase
      definitions:
        zh: 人口特别多的城市。
        vi: Đô thị có dân số rất đông.
        en: A city with a very large population.
      equivalents: {vi: [thành phố lớn], en: [big city]}
      examples:
        - zh: 大城市机会多，压力也大。
          reading: Dà chéngshì jīhuì duō, yālì yě dà.
          vi: Thành phố lớn nhiều cơ hội mà áp lực cũng nhiều.
          en: Big cities offer more chances, and more pressure too.
  relations: {related: [大, 城市]}
- headword: 农村生活
  traditional: 農村生活
  reading: nóng cūn shēng huó
  sino_vietnamese: nông thôn sinh hoạt
  frequency_level: 4
  senses:
    - sense_key: rural_life
      pos: phrase
      definitions:
        zh: 在乡下过日子的方式。
        vi: Nếp sống hằng ngày ở miền quê.
        en: The way people live in farming villages.
      equivalents: {vi: [cuộc sống nông thôn], en: [rural life]}
      examples:
        - zh: 暑假我想让孩子体验一下农村生活。
          reading: Shǔjià wǒ xiǎng ràng háizi tǐyàn yīxià nóngcūn shēnghuó.
          vi: Nghỉ hè tôi muốn cho con trải nghiệm cuộc sống nông thôn.
          en: I want the kids to get a taste of rural life this summer.
  relations: {related: [农村, 生活]}
- headword: 逛公园
  traditional: 逛公園
  reading: guàng gōng yuán
  sino_vietnamese: cuống công viên
  frequency_level: 4
  senses:
    - sense_key: stroll_in_park
      pos: phrase
      definitions:
        zh: 在公园里随便走走看看。
        vi: Thong thả đi và ngắm cảnh trong công viên.
        en: To walk around a park for pleasure.
      equivalents: {vi: [dạo công viên], en: [stroll in the park]}
      examples:
        - zh: 他推着轮椅陪母亲逛公园。
          reading: Tā tuīzhe lúnyǐ péi mǔqīn guàng gōngyuán.
          vi: Anh ấy đẩy xe lăn đưa mẹ dạo công viên.
          en: He pushed his mother's wheelchair around the park.
  relations: {related: [公园]}
- headword: 广场舞
  traditional: 廣場舞
  reading: guǎng chǎng wǔ
  sino_vietnamese: quảng trường vũ
  frequency_level: 4
  senses:
    - sense_key: plaza_dancing
      pos: phrase
      definitions:
        zh: 很多人在空地上跟着音乐一起跳的健身舞。
        vi: Điệu nhảy rèn sức khỏe mà nhiều người cùng tập theo nhạc ở nơi công cộng.
        en: Group dancing to music in public spaces, done for exercise.
      equivalents: {vi: [nhảy quảng trường, dân vũ], en: [plaza dancing]}
      examples:
        - zh: 我妈跳广场舞交了不少朋友。
          reading: Wǒ mā tiào guǎngchǎngwǔ jiāole bù shǎo péngyou.
          vi: Mẹ tôi đi nhảy dân vũ mà quen được nhiều bạn.
          en: My mom has made lots of friends through plaza dancing.
  relations: {related: [广场, 跳舞]}
- headword: 去邮局
  traditional: 去郵局
  reading: qù yóu jú
  sino_vietnamese: khứ bưu cục
  frequency_level: 4
  senses:
    - sense_key: go_to_post_office
      pos: phrase
      definitions:
        zh: 到邮局寄东西或取东西。
        vi: Tới nơi làm dịch vụ thư tín để gửi hoặc nhận đồ.
        en: To go and send or collect mail.
      equivalents: {vi: [ra bưu điện], en: [go to the post office]}
      examples:
        - zh: 明信片写好了，陪我去邮局吧。
          reading: Míngxìnpiàn xiěhǎo le, péi wǒ qù yóujú ba.
          vi: Bưu thiếp viết xong rồi, ra bưu điện với mình nhé.
          en: The postcards are written; come to the post office with me.
  relations: {related: [去, 邮局]}
- headword: 参观博物馆
  traditional: 參觀博物館
  reading: cān guān bó wù guǎn
  sino_vietnamese: tham quan bác vật quán
  frequency_level: 4
  senses:
    - sense_key: visit_museum
      pos: phrase
      definitions:
        zh: 到博物馆里看展出的东西。
        vi: Vào xem các hiện vật được trưng bày.
        en: To go and look at a museum's exhibits.
      equivalents: {vi: [tham quan bảo tàng], en: [visit a museum]}
      examples:
        - zh: 参观博物馆时不能开闪光灯。
          reading: Cānguān bówùguǎn shí bù néng kāi shǎnguāngdēng.
          vi: Khi tham quan bảo tàng không được bật đèn flash.
          en: You can't use a flash when visiting the museum.
  relations: {related: [博物馆]}
- headword: 野生动物园
  traditional: 野生動物園
  reading: yě shēng dòng wù yuán
  sino_vietnamese: dã sinh động vật viên
  frequency_level: 4
  senses:
    - sense_key: safari_park
      pos: phrase
      definitions:
        zh: 动物不关在笼子里、可以自由走动的大动物园。
        vi: Vườn thú rộng, nơi con vật được đi lại tự do chứ không nhốt chuồng.
        en: A large zoo where animals roam instead of living in cages.
      equivalents: {vi: [vườn thú hoang dã], en: [safari park]}
      examples:
        - zh: 在野生动物园里千万别下车。
          reading: Zài yěshēng dòngwùyuán li qiānwàn bié xiàchē.
          vi: Trong vườn thú hoang dã tuyệt đối đừng xuống xe.
          en: Never get out of the car in a safari park.
  relations: {related: [动物园]}
- headword: 市中心
  traditional: 市中心
  reading: shì zhōng xīn
  sino_vietnamese: thị trung tâm
  frequency_level: 3
  senses:
    - sense_key: downtown
      pos: phrase
      definitions:
        zh: 城市里最热闹、商店最多的区域。
        vi: Khu sầm uất và nhiều cửa hàng nhất của một đô thị.
        en: The busiest part of a city, with the most stores.
      equivalents: {vi: [trung tâm thành phố], en: [downtown, city center]}
      examples:
        - zh: 市中心很难找到停车位。
          reading: Shì zhōngxīn hěn nán zhǎodào tíngchēwèi.
          vi: Ở trung tâm thành phố rất khó tìm chỗ đỗ xe.
          en: It's hard to find parking downtown.
  relations: {related: [城市, 中心]}
- headword: 方向感
  traditional: 方向感
  reading: fāng xiàng gǎn
  sino_vietnamese: phương hướng cảm
  frequency_level: 4
  senses:
    - sense_key: sense_of_direction
      pos: phrase
      definitions:
        zh: 知道自己在哪里、该往哪儿走的能力。
        vi: Khả năng biết mình ở đâu và nên đi lối nào.
        en: The ability to know where one is and which way to go.
      equivalents: {vi: [khả năng định hướng], en: [sense of direction]}
      examples:
        - zh: 我方向感很差，在商场里都会迷路。
          reading: Wǒ fāngxiànggǎn hěn chà, zài shāngchǎng li dōu huì mílù.
          vi: Tôi định hướng kém lắm, vào trung tâm thương mại cũng lạc.
          en: My sense of direction is so bad that I get lost in malls.
  relations: {related: [方向, 感觉]}
- headword: 保护环境
  traditional: 保護環境
  reading: bǎo hù huán jìng
  sino_vietnamese: bảo hộ hoàn cảnh
  frequency_level: 3
  senses:
    - sense_key: protect_environment
      pos: phrase
      definitions:
        zh: 不让空气、水和土地受到污染和破坏。
        vi: Giữ cho không khí, nước và đất không bị ô nhiễm, tàn phá.
        en: To keep air, water and land from being polluted or damaged.
      equivalents: {vi: [bảo vệ môi trường], en: [protect the environment]}
      examples:
        - zh: 少用一个塑料袋也是在保护环境。
          reading: Shǎo yòng yī ge sùliàodài yě shì zài bǎohù huánjìng.
          vi: Bớt dùng một túi ni lông cũng là bảo vệ môi trường.
          en: Even one less plastic bag helps protect the environment.
  relations: {related: [环境]}
- headword: 首都
  traditional: 首都
  reading: shǒu dū
  sino_vietnamese: thủ đô
  frequency_level: 3
  senses:
    - sense_key: capital
      pos: noun
      definitions:
        zh: 一个国家的中央政府所在的城市。
        vi: Thành phố nơi đặt chính phủ trung ương của một nước.
        en: The city where a country's central government is based.
      equivalents: {vi: [thủ đô], en: [capital]}
      examples:
        - zh: 很多人以为悉尼是澳大利亚的首都。
          reading: Hěn duō rén yǐwéi Xīní shì Àodàlìyà de shǒudū.
          vi: Nhiều người tưởng Sydney là thủ đô của Úc.
          en: Many people think Sydney is the capital of Australia.
  relations:
    collocation: [首都机场]
    related: [国家, 北京, 河内]
- headword: 老家
  traditional: 老家
  reading: lǎo jiā
  sino_vietnamese: lão gia
  frequency_level: 3
  senses:
    - sense_key: hometown
      pos: noun
      definitions:
        zh: 自己出生长大或家里上一辈住的地方。
        vi: Nơi mình sinh ra, lớn lên hoặc nơi ông bà, cha mẹ từng sống.
        en: The place where one grew up or where one's family comes from.
      equivalents: {vi: [quê, quê nhà], en: [hometown]}
      examples:
        - zh: 听你的口音，老家是四川的吧？
          reading: Tīng nǐ de kǒuyīn, lǎojiā shì Sìchuān de ba?
          vi: Nghe giọng anh thì chắc quê ở Tứ Xuyên nhỉ?
          en: From your accent, I'd guess you're from Sichuan.
  relations:
    collocation: [回老家]
    related: [家, 农村]
- headword: 北方
  traditional: 北方
  reading: běi fāng
  sino_vietnamese: bắc phương
  frequency_level: 3
  senses:
    - sense_key: north
      pos: noun
      definitions:
        zh: 一个国家靠北的地区，也指北这个方向。
        vi: Vùng nằm ở phần bắc của một nước; cũng chỉ hướng bắc.
        en: The northern part of a country; also the direction itself.
      equivalents: {vi: [miền Bắc, phương bắc], en: [north]}
      examples:
        - zh: 北方的冬天虽然冷，可是屋里有暖气。
          reading: Běifāng de dōngtiān suīrán lěng, kěshì wū li yǒu nuǎnqì.
          vi: Mùa đông ở miền Bắc tuy lạnh nhưng trong nhà có hệ thống sưởi.
          en: Winters in the north are cold, but the homes are heated.
  relations:
    collocation: [北方人]
    antonym: [南方]
    related: [北, 北边]
- headword: 南方
  traditional: 南方
  reading: nán fāng
  sino_vietnamese: nam phương
  frequency_level: 3
  senses:
    - sense_key: south
      pos: noun
      definitions:
        zh: 南这个方向，或靠南的地区；在中国多指长江一带和更南的地方。
        vi: Hướng nam hoặc vùng ở hướng đó; ở Trung Quốc thường tính từ lưu vực Trường Giang trở xuống.
        en: The southern direction or region; in China, usually the Yangtze valley and beyond.
      equivalents: {vi: [miền Nam, phương nam], en: [south]}
      examples:
        - zh: 搬到南方以后，我最不习惯的是衣服总晾不干。
          reading: Bāndào nánfāng yǐhòu, wǒ zuì bù xíguàn de shì yīfu zǒng liàng bu gān.
          vi: Chuyển vào miền Nam, điều tôi khó quen nhất là quần áo phơi mãi không khô.
          en: Since moving south, the hardest thing to get used to is that laundry never dries.
  relations:
    collocation: [南方口音]
    antonym: [北方]
    related: [南, 南边]
- headword: 日本
  traditional: 日本
  reading: Rì běn
  sino_vietnamese: Nhật Bản
  frequency_level: 2
  senses:
    - sense_key: japan
      pos: proper_noun
      definitions:
        zh: 亚洲东部的岛国，首都是东京。
        vi: Đảo quốc ở Đông Á, có thủ đô là Tokyo.
        en: An island country in East Asia whose capital is Tokyo.
      equivalents: {vi: [Nhật Bản, Nhật], en: [Japan]}
      examples:
        - zh: 我们打算明年春天去日本看樱花。
          reading: Wǒmen dǎsuàn míngnián chūntiān qù Rìběn kàn yīnghuā.
          vi: Chúng tôi định mùa xuân năm sau đi Nhật ngắm hoa anh đào.
          en: We're planning to go to Japan next spring to see the cherry blossoms.
  relations:
    related: [亚洲, 国家]
- headword: 首都机场
  traditional: 首都機場
  reading: Shǒu dū Jī chǎng
  sino_vietnamese: thủ đô cơ trường
  frequency_level: 4
  senses:
    - sense_key: capital_airport
      pos: phrase
      definitions:
        zh: 北京东北部的国际机场。
        vi: Sân bay quốc tế ở phía đông bắc Bắc Kinh.
        en: The international airport in the northeast of Beijing.
      equivalents: {vi: [sân bay Thủ đô Bắc Kinh], en: [Beijing Capital Airport]}
      examples:
        - zh: 师傅，去首都机场三号航站楼。
          reading: Shīfu, qù Shǒudū Jīchǎng sān hào hángzhànlóu.
          vi: Bác tài, cho tôi ra nhà ga số ba sân bay Thủ đô.
          en: Capital Airport, Terminal 3, please.
  relations:
    related: [首都, 机场, 北京]
- headword: 南方口音
  traditional: 南方口音
  reading: nán fāng kǒu yīn
  sino_vietnamese: nam phương khẩu âm
  frequency_level: 4
  senses:
    - sense_key: southern_accent
      pos: phrase
      definitions:
        zh: 南方人说话时特有的发音。
        vi: Cách phát âm riêng của người miền Nam.
        en: The way that people from the south pronounce words.
      equivalents: {vi: [giọng miền Nam], en: [southern accent]}
      examples:
        - zh: 他在北京住了十年，说话还带着南方口音。
          reading: Tā zài Běijīng zhùle shí nián, shuōhuà hái dàizhe nánfāng kǒuyīn.
          vi: Anh ấy sống ở Bắc Kinh mười năm mà vẫn nói giọng miền Nam.
          en: He's lived in Beijing for ten years and still has a southern accent.
  relations:
    related: [南方, 发音]
- headword: 韩国
  traditional: 韓國
  reading: Hán guó
  sino_vietnamese: Hàn Quốc
  frequency_level: 3
  senses:
    - sense_key: south_korea
      pos: proper_noun
      definitions:
        zh: 朝鲜半岛南部的国家，首都是首尔。
        vi: Quốc gia ở phía nam bán đảo Triều Tiên, thủ đô là Seoul.
        en: The country in the south of the Korean Peninsula, whose capital is Seoul.
      equivalents: {vi: [Hàn Quốc], en: [South Korea]}
      examples:
        - zh: 我室友是韩国人，顿顿都离不开泡菜。
          reading: Wǒ shìyǒu shì Hánguórén, dùndùn dōu lí bu kāi pàocài.
          vi: Bạn cùng phòng của tôi là người Hàn Quốc, bữa nào cũng phải có kim chi.
          en: My roommate is from South Korea and has to have kimchi with every meal.
  relations:
    related: [亚洲, 日本, 国家]
- headword: 法国
  traditional: 法國
  reading: Fǎ guó
  sino_vietnamese: Pháp Quốc
  frequency_level: 3
  senses:
    - sense_key: france
      pos: proper_noun
      definitions:
        zh: 欧洲西部的国家，首都是巴黎。
        vi: Quốc gia ở Tây Âu, thủ đô là Paris.
        en: A country in western Europe whose capital is Paris.
      equivalents: {vi: [Pháp, nước Pháp], en: [France]}
      examples:
        - zh: 她的甜点手艺是在法国学的。
          reading: Tā de tiándiǎn shǒuyì shì zài Fǎguó xué de.
          vi: Cô ấy học nghề làm bánh ngọt ở Pháp.
          en: She learned to make desserts in France.
  relations:
    related: [欧洲, 英国, 国家]
