- headword: 高
  traditional: 高
  reading: gāo
  sino_vietnamese: cao
  frequency_level: 1
  senses:
    - sense_key: tall
      pos: adjective
      definitions:
        zh: 从下到上的距离大，或离地面远。
        vi: Có khoảng cách từ chân đến đỉnh lớn, hoặc ở xa mặt đất.
        en: Measuring a lot from bottom to top, or far above the ground.
      equivalents: {vi: [cao], en: [tall, high]}
      examples:
        - zh: 那座最高的楼有八十一层。
          reading: Nà zuò zuì gāo de lóu yǒu bāshíyī céng.
          vi: Tòa nhà cao nhất kia có tám mươi mốt tầng.
          en: The tallest building over there has eighty-one floors.
        - zh: 灯笼再挂高一点儿。
          reading: Dēnglong zài guà gāo yīdiǎnr.
          vi: Treo đèn lồng cao thêm chút nữa.
          en: Hang the lantern a little higher.
    - sense_key: high_level
      pos: adjective
      definitions:
        zh: 数量、程度或水平在一般以上。
        vi: Có số lượng, mức độ hay trình độ trên mức thường.
        en: Above average in amount, degree or level.
      equivalents: {vi: [cao], en: [high]}
      examples:
        - zh: 您的血压有点儿高。
          reading: Nín de xuèyā yǒudiǎnr gāo.
          vi: Huyết áp của bác hơi cao.
          en: Your blood pressure is a bit high.
  relations:
    collocation: [长高, 多高, 高楼]
    antonym: [低, 矮]
- headword: 低
  traditional: 低
  reading: dī
  sino_vietnamese: đê
  frequency_level: 2
  senses:
    - sense_key: low
      pos: adjective
      definitions:
        zh: 位置离地面近，或在别的东西下方。
        vi: Ở gần mặt đất hoặc nằm dưới những thứ khác.
        en: Close to the ground or below other things.
      equivalents: {vi: [thấp], en: [low]}
      examples:
        - zh: 这条街地势低，一下雨就积水。
          reading: Zhè tiáo jiē dìshì dī, yī xiàyǔ jiù jīshuǐ.
          vi: Phố này đất thấp, cứ mưa là ngập.
          en: This street lies low and floods whenever it rains.
    - sense_key: low_level
      pos: adjective
      definitions:
        zh: 数量、程度或声音在一般以下。
        vi: Có số lượng, mức độ hay âm lượng dưới mức thường.
        en: Below average in amount, degree or volume.
      equivalents: {vi: [thấp, nhỏ], en: [low]}
      examples:
        - zh: 这个价不能再低了。
          reading: Zhège jià bù néng zài dī le.
          vi: Giá này không thể thấp hơn được nữa.
          en: I can't go any lower on this price.
    - sense_key: lower_head
      pos: verb
      definitions:
        zh: 让头向下垂。
        vi: Hạ đầu xuống.
        en: To let the head bend downward.
      equivalents: {vi: [cúi], en: [lower, bow]}
      examples:
        - zh: 他低着头，不敢看老师。
          reading: Tā dīzhe tóu, bù gǎn kàn lǎoshī.
          vi: Cậu bé cúi đầu, không dám nhìn cô giáo.
          en: He kept his head lowered and didn't dare look at the teacher.
  relations:
    collocation: [最低气温]
    antonym: [高]
    related: [矮]
- headword: 矮
  traditional: 矮
  reading: ǎi
  sino_vietnamese: ải
  frequency_level: 2
  senses:
    - sense_key: short
      pos: adjective
      definitions:
        zh: 人或东西从下到上的长度小。
        vi: Nói về người hay vật có chiều cao nhỏ.
        en: Measuring little from bottom to top.
      equivalents: {vi: [thấp, lùn], en: [short, low]}
      examples:
        - zh: 路边摊的塑料凳子都很矮。
          reading: Lùbiāntān de sùliào dèngzi dōu hěn ǎi.
          vi: Ghế nhựa ở quán vỉa hè cái nào cũng thấp.
          en: The plastic stools at street stalls are all very low.
  relations:
    collocation: [个子矮]
    antonym: [高]
    related: [低, 短]
- headword: 重
  traditional: 重
  reading: zhòng
  sino_vietnamese: trọng
  frequency_level: 2
  senses:
    - sense_key: heavy
      pos: adjective
      definitions:
        zh: 分量大，不容易拿起来。
        vi: Có trọng lượng lớn, khó nhấc lên.
        en: Weighing a lot and hard to lift.
      equivalents: {vi: [nặng], en: [heavy]}
      examples:
        - zh: 书包这么重，里面装了砖头吗？
          reading: Shūbāo zhème zhòng, lǐmiàn zhuāngle zhuāntou ma?
          vi: Cặp nặng thế này, con đựng gạch trong đó à?
          en: Your bag is so heavy. Are there bricks in it?
    - sense_key: severe
      pos: adjective
      definitions:
        zh: 病、味道、口音等的程度深。
        vi: Nói về bệnh, mùi vị hay giọng nói ở mức độ mạnh.
        en: Of an illness, flavor or accent, strong in degree.
      equivalents: {vi: [nặng, đậm], en: [serious, strong]}
      examples:
        - zh: 司机口音很重，我只听懂了一半。
          reading: Sījī kǒuyīn hěn zhòng, wǒ zhǐ tīngdǒngle yībàn.
          vi: Giọng bác tài nặng quá, tôi chỉ hiểu được một nửa.
          en: The driver's accent was so strong that I understood only half.
    - sense_key: again
      pos: adverb
      reading: chóng
      sino_vietnamese: trùng
      definitions:
        zh: 放在动词前，表示从头再做一次。
        vi: Đứng trước động từ, cho biết làm thêm một lần từ đầu.
        en: Comes before a verb to mean doing it over from the start.
      equivalents: {vi: [lại], en: [again, over]}
      examples:
        - zh: 名字填错了，这张表得重写。
          reading: Míngzi tiáncuò le, zhè zhāng biǎo děi chóng xiě.
          vi: Điền sai tên rồi, tờ khai này phải viết lại.
          en: The name is wrong, so this form has to be done over.
  relations:
    collocation: [多重]
    antonym: [轻]
    related: [公斤, 再]
- headword: 轻
  traditional: 輕
  reading: qīng
  sino_vietnamese: khinh
  frequency_level: 2
  senses:
    - sense_key: light
      pos: adjective
      definitions:
        zh: 分量小，容易拿起来。
        vi: Có trọng lượng nhỏ, dễ nhấc lên.
        en: Weighing little and easy to lift.
      equivalents: {vi: [nhẹ], en: [light]}
      examples:
        - zh: 这辆自行车很轻，一只手就能提起来。
          reading: Zhè liàng zìxíngchē hěn qīng, yī zhī shǒu jiù néng tí qǐlai.
          vi: Chiếc xe đạp này nhẹ lắm, một tay cũng nhấc được.
          en: This bike is so light you can lift it with one hand.
    - sense_key: gentle
      pos: adjective
      definitions:
        zh: 用的力量小，或声音小。
        vi: Dùng ít sức hoặc gây ít tiếng động.
        en: Using little force or making little noise.
      equivalents: {vi: [nhẹ, khẽ], en: [gentle, soft]}
      examples:
        - zh: 按摩的时候请轻一点儿。
          reading: Ànmó de shíhou qǐng qīng yīdiǎnr.
          vi: Chị xoa bóp nhẹ tay một chút nhé.
          en: Please be a little gentler with the massage.
    - sense_key: mild
      pos: adjective
      definitions:
        zh: 病、伤等不严重。
        vi: Nói về bệnh hay vết thương không nghiêm trọng.
        en: Of an illness or injury, not serious.
      equivalents: {vi: [nhẹ], en: [mild, slight]}
      examples:
        - zh: 伤得很轻，贴个创可贴就行。
          reading: Shāng de hěn qīng, tiē ge chuāngkětiē jiù xíng.
          vi: Vết thương nhẹ thôi, dán miếng băng cá nhân là được.
          en: The injury is slight; a bandage will do.
  relations:
    collocation: [轻拿轻放]
    antonym: [重]
- headword: 深
  traditional: 深
  reading: shēn
  sino_vietnamese: thâm
  frequency_level: 2
  senses:
    - sense_key: deep
      pos: adjective
      definitions:
        zh: 从表面到底部或从外到里的距离大。
        vi: Có khoảng cách lớn từ mặt xuống đáy hoặc từ ngoài vào trong.
        en: Going a long way down or in.
      equivalents: {vi: [sâu], en: [deep]}
      examples:
        - zh: 那边水很深，别游过去。
          reading: Nàbiān shuǐ hěn shēn, bié yóu guòqu.
          vi: Bên đó nước sâu lắm, đừng bơi ra.
          en: The water is deep over there; don't swim out.
    - sense_key: dark
      pos: adjective
      definitions:
        zh: 颜色浓，比较接近黑色。
        vi: Có màu ngả nhiều về phía tối.
        en: Of a color, closer to black than to white.
      equivalents: {vi: [đậm, sẫm], en: [dark]}
      examples:
        - zh: 颜色深的衣服要分开洗。
          reading: Yánsè shēn de yīfu yào fēnkāi xǐ.
          vi: Quần áo sẫm màu phải giặt riêng.
          en: Wash dark clothes separately.
    - sense_key: profound
      pos: adjective
      definitions:
        zh: 感情、印象等很强，不容易消失。
        vi: Nói về tình cảm, ấn tượng mạnh và khó phai.
        en: Of feelings or impressions, strong and lasting.
      equivalents: {vi: [sâu sắc, sâu đậm], en: [deep, profound]}
      examples:
        - zh: 他对这所老房子感情很深。
          reading: Tā duì zhè suǒ lǎo fángzi gǎnqíng hěn shēn.
          vi: Ông ấy có tình cảm rất sâu đậm với ngôi nhà cũ này.
          en: He has a deep attachment to this old house.
  relations:
    collocation: [深呼吸]
    related: [高, 宽]
- headword: 宽
  traditional: 寬
  reading: kuān
  sino_vietnamese: khoan
  frequency_level: 3
  senses:
    - sense_key: wide
      pos: adjective
      definitions:
        zh: 从一边到另一边的距离大。
        vi: Có khoảng cách lớn từ mép này sang mép kia.
        en: Measuring a lot from side to side.
      equivalents: {vi: [rộng], en: [wide, broad]}
      examples:
        - zh: 门不够宽，沙发搬不进去。
          reading: Mén bù gòu kuān, shāfā bān bu jìnqù.
          vi: Cửa không đủ rộng, không khiêng sô-pha vào được.
          en: The door isn't wide enough for the sofa.
  relations:
    collocation: [多宽]
    related: [长, 大]
- headword: 圆
  traditional: 圓
  reading: yuán
  sino_vietnamese: viên
  frequency_level: 3
  senses:
    - sense_key: round
      pos: adjective
      definitions:
        zh: 形状像球或车轮。
        vi: Có hình như quả bóng hay bánh xe.
        en: Shaped like a ball or a wheel.
      equivalents: {vi: [tròn], en: [round]}
      examples:
        - zh: 我的脸比较圆，适合什么眼镜？
          reading: Wǒ de liǎn bǐjiào yuán, shìhé shénme yǎnjìng?
          vi: Mặt tôi khá tròn thì hợp với kính nào?
          en: My face is fairly round. What glasses would suit me?
    - sense_key: circle
      pos: noun
      classifier: 个
      definitions:
        zh: 边上每一点都离中心一样远的图形。
        vi: Hình có mọi điểm trên viền cách đều tâm.
        en: A shape whose edge is everywhere equally far from its center.
      equivalents: {vi: [hình tròn], en: [circle]}
      examples:
        - zh: 先画一个圆，再加上两只耳朵。
          reading: Xiān huà yī ge yuán, zài jiāshàng liǎng zhī ěrduo.
          vi: Vẽ một hình tròn trước rồi thêm hai cái tai.
          en: Draw a circle first, then add two ears.
  relations:
    collocation: [圆桌]
    related: [球, 月亮]
- headword: 满
  traditional: 滿
  reading: mǎn
  sino_vietnamese: mãn
  frequency_level: 2
  senses:
    - sense_key: full
      pos: adjective
      definitions:
        zh: 里面已经没有空的地方。
        vi: Bên trong không còn chỗ trống.
        en: Having no empty space left.
      equivalents: {vi: [đầy, kín], en: [full]}
      examples:
        - zh: 给客人倒茶别倒得太满。
          reading: Gěi kèrén dào chá bié dào de tài mǎn.
          vi: Rót trà cho khách đừng rót đầy quá.
          en: Don't fill the cup too full when pouring tea for a guest.
    - sense_key: reach
      pos: verb
      definitions:
        zh: 达到规定的年龄、时间或数量。
        vi: Đạt tới số tuổi, thời hạn hay số lượng quy định.
        en: To get to a required age, period or amount.
      equivalents: {vi: [đủ, tròn], en: [reach]}
      examples:
        - zh: 满十八岁才能考驾照。
          reading: Mǎn shíbā suì cái néng kǎo jiàzhào.
          vi: Đủ mười tám tuổi mới được thi bằng lái.
          en: You have to reach eighteen before taking the driving test.
    - sense_key: all_over
      pos: determiner
      definitions:
        zh: 放在名词前，表示它的每一处。
        vi: Đứng trước danh từ để chỉ mọi chỗ của nó.
        en: Comes before a noun to mean every part of it.
      equivalents: {vi: [khắp, đầy], en: [all over]}
      examples:
        - zh: 弟弟吃得满脸都是奶油。
          reading: Dìdi chī de mǎn liǎn dōu shì nǎiyóu.
          vi: Em trai tôi ăn dính kem khắp mặt.
          en: My little brother got frosting all over his face.
  relations:
    collocation: [坐满]
    antonym: [空]
- headword: 空
  traditional: 空
  reading: kōng
  sino_vietnamese: không
  frequency_level: 2
  senses:
    - sense_key: empty
      pos: adjective
      definitions:
        zh: 里面什么也没有。
        vi: Bên trong chẳng có gì.
        en: Having nothing inside.
      equivalents: {vi: [trống, rỗng], en: [empty]}
      examples:
        - zh: 饼干盒怎么是空的？
          reading: Bǐnggān hé zěnme shì kōng de?
          vi: Sao hộp bánh quy lại rỗng thế này?
          en: Why is the cookie tin empty?
    - sense_key: free_time
      pos: noun
      reading: kòng
      definitions:
        zh: 没有安排事情的时间。
        vi: Thì giờ chưa bị xếp việc gì.
        en: Time with nothing planned.
      equivalents: {vi: [thời gian rảnh], en: [free time]}
      examples:
        - zh: 这周实在没空，下周行吗？
          reading: Zhè zhōu shízài méi kòng, xià zhōu xíng ma?
          vi: Tuần này thật sự không rảnh, tuần sau được không?
          en: I really have no free time this week. Would next week work?
    - sense_key: vacant
      pos: adjective
      reading: kòng
      definitions:
        zh: 座位、房间等还没有人用。
        vi: Nói về ghế hay phòng chưa có ai dùng.
        en: Of a seat or room, not being used.
      equivalents: {vi: [trống], en: [vacant, available]}
      examples:
        - zh: 最后一排还有两个空位子。
          reading: Zuìhòu yī pái hái yǒu liǎng ge kòng wèizi.
          vi: Hàng cuối vẫn còn hai chỗ trống.
          en: There are two vacant seats in the last row.
  relations:
    collocation: [空手, 有空]
    antonym: [满]
- headword: 难
  traditional: 難
  reading: nán
  sino_vietnamese: nan
  frequency_level: 1
  senses:
    - sense_key: difficult
      pos: adjective
      definitions:
        zh: 要花很多力气才能做到或弄懂。
        vi: Phải tốn nhiều công sức mới làm được hay hiểu được.
        en: Taking much effort to do or understand.
      equivalents: {vi: [khó], en: [difficult, hard]}
      examples:
        - zh: 这次的听力比上次难多了。
          reading: Zhè cì de tīnglì bǐ shàng cì nán duō le.
          vi: Phần nghe lần này khó hơn lần trước nhiều.
          en: The listening test was much harder than last time.
        - zh: 说一句对不起有那么难吗？
          reading: Shuō yī jù duìbuqǐ yǒu nàme nán ma?
          vi: Nói một câu xin lỗi khó đến thế sao?
          en: Is it that difficult to say sorry?
    - sense_key: unpleasant
      pos: adjective
      definitions:
        zh: 放在“吃”“听”“看”等前，表示让人感觉不好。
        vi: Đứng trước các động từ như 吃, 喝, 听, 看 để chỉ thứ gây cảm giác tệ.
        en: Comes before verbs such as 吃, 喝, 听 and 看 to mean bad to taste, hear or see.
      equivalents: {vi: [dở, khó], en: [unpleasant, bad]}
      examples:
        - zh: 中药虽然难喝，我还是喝完了。
          reading: Zhōngyào suīrán nán hē, wǒ háishi hēwán le.
          vi: Thuốc bắc tuy khó uống nhưng tôi vẫn uống hết.
          en: The herbal medicine tasted bad, but I drank it all.
    - sense_key: disaster
      pos: noun
      reading: nàn
      sino_vietnamese: nạn
      definitions:
        zh: 遇到的很大的不幸或危险。
        vi: Điều bất hạnh hay nguy hiểm lớn gặp phải.
        en: A great misfortune or danger that someone meets.
      equivalents: {vi: [nạn, hoạn nạn], en: [disaster, trouble]}
      examples:
        - zh: 朋友有难，我怎么能不帮？
          reading: Péngyou yǒu nàn, wǒ zěnme néng bù bāng?
          vi: Bạn gặp nạn, tôi không giúp sao được?
          en: How could I not help when a friend is in trouble?
  relations:
    collocation: [难学, 很难说, 难懂]
    antonym: [容易, 简单]
- headword: 容易
  traditional: 容易
  reading: róng yì
  sino_vietnamese: dung dị
  frequency_level: 2
  senses:
    - sense_key: easy
      pos: adjective
      definitions:
        zh: 不用花多少力气就能做到。
        vi: Không tốn mấy công sức cũng làm được.
        en: Taking little effort to do.
      equivalents: {vi: [dễ, dễ dàng], en: [easy]}
      examples:
        - zh: 拆开容易，装回去就难了。
          reading: Chāikāi róngyì, zhuāng huíqu jiù nán le.
          vi: Tháo ra thì dễ, lắp lại mới khó.
          en: Taking it apart is easy; putting it back is the hard part.
    - sense_key: likely
      pos: adjective
      definitions:
        zh: 发生某种情况的可能性大。
        vi: Có nhiều khả năng xảy ra một tình trạng nào đó.
        en: Having a high chance of something happening.
      equivalents: {vi: [dễ], en: [likely, prone]}
      examples:
        - zh: 这两个词发音很像，容易听混。
          reading: Zhè liǎng ge cí fāyīn hěn xiàng, róngyì tīnghùn.
          vi: Hai từ này phát âm rất giống nhau, dễ nghe nhầm.
          en: These two words sound so alike that you're likely to mix them up.
  relations:
    collocation: [好不容易, 容易生病]
    synonym: [简单]
    antonym: [难]
- headword: 简单
  traditional: 簡單
  reading: jiǎn dān
  sino_vietnamese: giản đơn
  frequency_level: 2
  senses:
    - sense_key: simple
      pos: adjective
      definitions:
        zh: 内容或步骤少，好懂也好做。
        vi: Có ít nội dung hay ít bước, dễ hiểu và dễ làm.
        en: Having few parts or steps and easy to follow.
      equivalents: {vi: [đơn giản], en: [simple]}
      examples:
        - zh: 规则很简单，玩一局你就会了。
          reading: Guīzé hěn jiǎndān, wán yī jú nǐ jiù huì le.
          vi: Luật chơi đơn giản lắm, chơi một ván là bạn biết.
          en: The rules are simple; you'll have them after one round.
    - sense_key: ordinary
      pos: adjective
      definitions:
        zh: 能力很平常，多用“不简单”来称赞人。
        vi: Có năng lực bình thường; hay dùng dạng 不简单 để khen ai.
        en: Of common ability, mostly in 不简单 as praise.
      equivalents: {vi: [tầm thường], en: [ordinary]}
      examples:
        - zh: 一个人养大三个孩子，她真不简单。
          reading: Yī ge rén yǎngdà sān ge háizi, tā zhēn bù jiǎndān.
          vi: Một mình nuôi ba con khôn lớn, bà ấy thật không tầm thường.
          en: She raised three children alone; she's no ordinary woman.
  relations:
    collocation: [简单地说]
    synonym: [容易]
    antonym: [复杂]
- headword: 复杂
  traditional: 複雜
  reading: fù zá
  sino_vietnamese: phức tạp
  frequency_level: 3
  senses:
    - sense_key: complicated
      pos: adjective
      definitions:
        zh: 有很多互相关联的部分，不好理解。
        vi: Có nhiều phần liên quan chằng chịt, khó nắm bắt.
        en: Having many connected parts and hard to grasp.
      equivalents: {vi: [phức tạp], en: [complicated, complex]}
      examples:
        - zh: 亲戚的称呼太复杂，我总叫错。
          reading: Qīnqi de chēnghu tài fùzá, wǒ zǒng jiàocuò.
          vi: Cách xưng hô họ hàng phức tạp quá, tôi toàn gọi nhầm.
          en: The terms for relatives are so complicated that I always get them wrong.
  relations:
    collocation: [情况复杂]
    antonym: [简单]
    related: [难]
- headword: 重要
  traditional: 重要
  reading: zhòng yào
  sino_vietnamese: trọng yếu
  frequency_level: 2
  senses:
    - sense_key: important
      pos: adjective
      definitions:
        zh: 有很大的意义或影响。
        vi: Có ý nghĩa hay ảnh hưởng lớn.
        en: Having great meaning or effect.
      equivalents: {vi: [quan trọng], en: [important]}
      examples:
        - zh: 重要的证件要随身带着。
          reading: Zhòngyào de zhèngjiàn yào suíshēn dàizhe.
          vi: Giấy tờ quan trọng phải mang theo người.
          en: Keep important documents with you.
  relations:
    collocation: [最重要的是]
    related: [主要]
- headword: 主要
  traditional: 主要
  reading: zhǔ yào
  sino_vietnamese: chủ yếu
  frequency_level: 2
  senses:
    - sense_key: main
      pos: adjective
      definitions:
        zh: 在几个里面作用最大的。
        vi: Có vai trò lớn nhất trong số nhiều thứ.
        en: Playing the biggest part among several.
      equivalents: {vi: [chính, chủ yếu], en: [main, major]}
      examples:
        - zh: 摩托车是这里的主要交通工具。
          reading: Mótuōchē shì zhèlǐ de zhǔyào jiāotōng gōngjù.
          vi: Xe máy là phương tiện đi lại chính ở đây.
          en: Motorcycles are the main form of transportation here.
    - sense_key: mainly
      pos: adverb
      definitions:
        zh: 表示大部分是这样。
        vi: Cho biết phần lớn là như vậy.
        en: For the most part.
      equivalents: {vi: [chủ yếu], en: [mainly]}
      examples:
        - zh: 我们的产品主要卖到欧洲。
          reading: Wǒmen de chǎnpǐn zhǔyào mài dào Ōuzhōu.
          vi: Sản phẩm của chúng tôi chủ yếu bán sang châu Âu.
          en: Our products are sold mainly to Europe.
  relations:
    collocation: [主要原因]
    related: [重要]
- headword: 清楚
  traditional: 清楚
  reading: qīng chu
  sino_vietnamese: thanh sở
  frequency_level: 2
  senses:
    - sense_key: clear
      pos: adjective
      definitions:
        zh: 容易看见、听见或明白。
        vi: Dễ nhìn thấy, nghe thấy hoặc hiểu được.
        en: Easy to see, hear or understand.
      equivalents: {vi: [rõ, rõ ràng], en: [clear]}
      examples:
        - zh: 换了新眼镜，看什么都很清楚。
          reading: Huànle xīn yǎnjìng, kàn shénme dōu hěn qīngchu.
          vi: Thay kính mới, nhìn gì cũng rõ.
          en: With my new glasses, everything looks clear.
    - sense_key: be_aware
      pos: verb
      definitions:
        zh: 对情况很了解。
        vi: Nắm chắc tình hình.
        en: To know the facts of a matter well.
      equivalents: {vi: [rõ, biết rõ], en: [know, be sure]}
      examples:
        - zh: 这个我不太清楚，您问问服务台。
          reading: Zhège wǒ bù tài qīngchu, nín wènwen fúwùtái.
          vi: Việc này tôi không rõ lắm, anh hỏi quầy dịch vụ xem.
          en: I'm not sure about that; try the information desk.
  relations:
    collocation: [说清楚]
    related: [明白, 了解]
- headword: 错
  traditional: 錯
  reading: cuò
  sino_vietnamese: thác
  frequency_level: 1
  senses:
    - sense_key: wrong
      pos: adjective
      definitions:
        zh: 不符合事实或要求，常放在动词后。
        vi: Không đúng với thực tế hay yêu cầu, thường đứng sau động từ.
        en: Not correct, often placed after a verb.
      equivalents: {vi: [sai, nhầm], en: [wrong, mistaken]}
      examples:
        - zh: 书后面的答案是错的。
          reading: Shū hòumiàn de dá'àn shì cuò de.
          vi: Đáp án ở cuối sách bị sai.
          en: The answer at the back of the book is wrong.
        - zh: 先生，您拿错箱子了。
          reading: Xiānsheng, nín nácuò xiāngzi le.
          vi: Anh ơi, anh lấy nhầm va li rồi.
          en: Sir, you've taken the wrong suitcase.
    - sense_key: fault
      pos: noun
      classifier: 个
      definitions:
        zh: 做得不对的事，或应该负的责任。
        vi: Việc làm không đúng, hoặc trách nhiệm về việc đó.
        en: Something done incorrectly, or the blame for it.
      equivalents: {vi: [lỗi], en: [fault, mistake]}
      examples:
        - zh: 别怪自己，这不是你的错。
          reading: Bié guài zìjǐ, zhè bù shì nǐ de cuò.
          vi: Đừng tự trách mình, đây không phải lỗi của em.
          en: Don't blame yourself; it isn't your fault.
  relations:
    collocation: [没错, 弄错, 认错]
    antonym: [对, 正确]
    related: [不错]
- headword: 正确
  traditional: 正確
  reading: zhèng què
  sino_vietnamese: chính xác
  frequency_level: 2
  senses:
    - sense_key: correct
      pos: adjective
      definitions:
        zh: 符合事实、道理或标准。
        vi: Hợp với sự thật, lẽ phải hay chuẩn mực.
        en: In line with the facts, reason or a standard.
      equivalents: {vi: [đúng, chính xác], en: [correct, right]}
      examples:
        - zh: 拿毛笔的正确姿势是这样的。
          reading: Ná máobǐ de zhèngquè zīshì shì zhèyàng de.
          vi: Cầm bút lông thế này mới đúng tư thế.
          en: This is the correct way to hold a writing brush.
  relations:
    collocation: [正确答案]
    synonym: [对]
    antonym: [错]
- headword: 假
  traditional: 假
  reading: jiǎ
  sino_vietnamese: giả
  frequency_level: 2
  senses:
    - sense_key: fake
      pos: adjective
      definitions:
        zh: 不是真的，是编出来或仿造的。
        vi: Không có thật, do bịa ra hoặc làm nhái.
        en: Not real but made up or imitated.
      equivalents: {vi: [giả], en: [fake, false]}
      examples:
        - zh: 名牌包卖这么便宜，肯定是假的。
          reading: Míngpái bāo mài zhème piányi, kěndìng shì jiǎ de.
          vi: Túi hàng hiệu mà bán rẻ thế này chắc chắn là giả.
          en: A designer bag this cheap has to be fake.
    - sense_key: time_off
      pos: noun
      reading: jià
      sino_vietnamese: giá
      definitions:
        zh: 按规定或经过同意不用上班、上学的时间。
        vi: Thời gian không phải đi làm, đi học theo quy định hay được cho phép.
        en: Time when one is allowed to be away from work or school.
      equivalents: {vi: [ngày nghỉ, phép], en: [leave, vacation]}
      examples:
        - zh: 我今年还剩五天假。
          reading: Wǒ jīnnián hái shèng wǔ tiān jià.
          vi: Năm nay tôi còn năm ngày phép.
          en: I have five days of leave left this year.
  relations:
    collocation: [假新闻, 请假, 放假]
    antonym: [真]
- headword: 差
  traditional: 差
  reading: chà
  sino_vietnamese: sai
  frequency_level: 2
  senses:
    - sense_key: poor
      pos: adjective
      definitions:
        zh: 质量或水平低，不够标准。
        vi: Có chất lượng hay trình độ thấp, dưới chuẩn.
        en: Below standard in quality or level.
      equivalents: {vi: [kém, tệ], en: [poor, bad]}
      examples:
        - zh: 这家酒店的隔音太差了。
          reading: Zhè jiā jiǔdiàn de géyīn tài chà le.
          vi: Khách sạn này cách âm kém quá.
          en: The soundproofing in this hotel is really poor.
    - sense_key: be_short_of
      pos: verb
      definitions:
        zh: 离需要的数量或某个整点还少一些。
        vi: Còn hụt một ít so với số cần có hay so với giờ chẵn.
        en: To fall below a needed amount or the full hour.
      equivalents: {vi: [thiếu, kém], en: [be short of, lack]}
      examples:
        - zh: 现在差五分八点。
          reading: Xiànzài chà wǔ fēn bā diǎn.
          vi: Bây giờ là tám giờ kém năm.
          en: It's five to eight.
    - sense_key: differ
      pos: verb
      definitions:
        zh: 两者之间有距离或不同。
        vi: Có khoảng cách hay khác biệt giữa hai bên.
        en: To be apart by some amount.
      equivalents: {vi: [chênh, khác], en: [differ]}
      examples:
        - zh: 北京和河内的时间差一个小时。
          reading: Běijīng hé Hénèi de shíjiān chà yī ge xiǎoshí.
          vi: Giờ Bắc Kinh và giờ Hà Nội chênh nhau một tiếng.
          en: Beijing and Hanoi time differ by one hour.
    - sense_key: difference
      pos: noun
      reading: chā
      definitions:
        zh: 两个数量相比，多出或少了的部分。
        vi: Phần hơn kém khi so hai số lượng với nhau.
        en: The amount by which one quantity is more or less than another.
      equivalents: {vi: [mức chênh lệch, hiệu], en: [difference, gap]}
      examples:
        - zh: 他们俩的年龄差是十二岁。
          reading: Tāmen liǎ de niánlíng chā shì shí'èr suì.
          vi: Hai người họ chênh nhau mười hai tuổi.
          en: The age gap between them is twelve years.
    - sense_key: work_trip
      pos: noun
      reading: chāi
      classifier: 趟
      definitions:
        zh: 被派到外地去办的公事，常和“出”一起用。
        vi: Việc được cơ quan cử đi nơi khác làm; thường đi với 出.
        en: Work that one is sent elsewhere to do, usually used with 出.
      equivalents: {vi: [chuyến công tác], en: [business trip]}
      examples:
        - zh: 下周我得去深圳出一趟差。
          reading: Xià zhōu wǒ děi qù Shēnzhèn chū yī tàng chāi.
          vi: Tuần sau tôi phải đi công tác Thâm Quyến một chuyến.
          en: I have to take a business trip to Shenzhen next week.
  relations:
    collocation: [差点儿, 差得远]
    antonym: [好, 棒]
    related: [差不多]
- headword: 不同
  traditional: 不同
  reading: bù tóng
  sino_vietnamese: bất đồng
  frequency_level: 2
  senses:
    - sense_key: different
      pos: adjective
      definitions:
        zh: 跟别的有区别。
        vi: Không giống với cái khác.
        en: Not the same as another.
      equivalents: {vi: [khác, khác nhau], en: [different]}
      examples:
        - zh: 这对双胞胎的性格完全不同。
          reading: Zhè duì shuāngbāotāi de xìnggé wánquán bùtóng.
          vi: Cặp sinh đôi này tính cách hoàn toàn khác nhau.
          en: These twins have completely different personalities.
    - sense_key: difference
      pos: noun
      definitions:
        zh: 两样东西不一样的地方。
        vi: Chỗ không giống nhau giữa hai thứ.
        en: A way in which two things are not alike.
      equivalents: {vi: [điểm khác, sự khác biệt], en: [difference]}
      examples:
        - zh: 你能找出这两幅图的不同吗？
          reading: Nǐ néng zhǎochū zhè liǎng fú tú de bùtóng ma?
          vi: Con có tìm ra điểm khác giữa hai bức tranh này không?
          en: Can you spot the differences between these two pictures?
  relations:
    collocation: [不同意见]
    antonym: [一样]
- headword: 安静
  traditional: 安靜
  reading: ān jìng
  sino_vietnamese: an tĩnh
  frequency_level: 2
  senses:
    - sense_key: quiet
      pos: adjective
      definitions:
        zh: 没有声音，或声音很小。
        vi: Không có hoặc có rất ít tiếng động.
        en: With little or no noise.
      equivalents: {vi: [yên tĩnh, im lặng], en: [quiet]}
      examples:
        - zh: 孩子们一走，家里一下子安静了。
          reading: Háizimen yī zǒu, jiā li yīxiàzi ānjìng le.
          vi: Bọn trẻ vừa đi, trong nhà bỗng yên tĩnh hẳn.
          en: The house went quiet the moment the kids left.
    - sense_key: calm
      pos: adjective
      definitions:
        zh: 性格不爱说话，也不爱闹。
        vi: Có tính ít nói và không ưa ồn ào.
        en: By nature not talkative or boisterous.
      equivalents: {vi: [trầm tính], en: [quiet, calm]}
      examples:
        - zh: 姐姐爱说爱笑，妹妹却很安静。
          reading: Jiějie ài shuō ài xiào, mèimei què hěn ānjìng.
          vi: Cô chị hay nói hay cười, cô em lại rất trầm tính.
          en: The older sister is chatty and cheerful, while the younger is quiet.
  relations:
    collocation: [保持安静]
    antonym: [吵, 热闹]
- headword: 热闹
  traditional: 熱鬧
  reading: rè nao
  sino_vietnamese: nhiệt náo
  frequency_level: 2
  senses:
    - sense_key: lively
      pos: adjective
      definitions:
        zh: 人多，声音多，气氛很愉快。
        vi: Đông người, nhiều âm thanh và có không khí vui.
        en: Full of people, sound and cheerful activity.
      equivalents: {vi: [nhộn nhịp, náo nhiệt], en: [lively, bustling]}
      examples:
        - zh: 春节前的花市最热闹。
          reading: Chūnjié qián de huāshì zuì rènao.
          vi: Chợ hoa trước Tết là nhộn nhịp nhất.
          en: The flower market is liveliest just before Lunar New Year.
  relations:
    collocation: [看热闹]
    antonym: [安静]
- headword: 吵
  traditional: 吵
  reading: chǎo
  sino_vietnamese: sảo
  frequency_level: 2
  senses:
    - sense_key: noisy
      pos: adjective
      definitions:
        zh: 声音又大又乱，让人不舒服。
        vi: Có tiếng to và hỗn độn, gây khó chịu.
        en: Full of loud, unpleasant sound.
      equivalents: {vi: [ồn, ồn ào], en: [noisy]}
      examples:
        - zh: 这里太吵，我出去再打给你。
          reading: Zhèlǐ tài chǎo, wǒ chūqu zài dǎ gěi nǐ.
          vi: Ở đây ồn quá, mình ra ngoài rồi gọi lại cho bạn.
          en: It's too noisy here; I'll step out and call you back.
    - sense_key: quarrel
      pos: verb
      definitions:
        zh: 因为意见不同而生气地争论。
        vi: To tiếng với nhau vì bất đồng ý kiến.
        en: To disagree in an angry way.
      equivalents: {vi: [cãi nhau], en: [argue, quarrel]}
      examples:
        - zh: 兄弟俩为了遥控器吵起来了。
          reading: Xiōngdì liǎ wèile yáokòngqì chǎo qǐlai le.
          vi: Hai anh em cãi nhau vì cái điều khiển.
          en: The two brothers started arguing over the remote.
    - sense_key: disturb
      pos: verb
      definitions:
        zh: 发出声音，影响别人。
        vi: Gây tiếng động làm ảnh hưởng tới người khác.
        en: To bother someone by making noise.
      equivalents: {vi: [làm ồn, quấy rầy], en: [disturb]}
      examples:
        - zh: 姐姐在复习，别去吵她。
          reading: Jiějie zài fùxí, bié qù chǎo tā.
          vi: Chị đang ôn bài, đừng vào quấy rầy chị.
          en: Your sister is studying; don't disturb her.
  relations:
    collocation: [吵架, 吵醒]
    antonym: [安静]
- headword: 亮
  traditional: 亮
  reading: liàng
  sino_vietnamese: lượng
  frequency_level: 2
  senses:
    - sense_key: bright
      pos: adjective
      definitions:
        zh: 光很强，或表面能反光。
        vi: Có nhiều ánh sáng hoặc có bề mặt phản chiếu ánh sáng.
        en: Giving off or reflecting a lot of light.
      equivalents: {vi: [sáng, bóng], en: [bright, shiny]}
      examples:
        - zh: 屏幕太亮，对眼睛不好。
          reading: Píngmù tài liàng, duì yǎnjing bù hǎo.
          vi: Màn hình sáng quá không tốt cho mắt.
          en: A screen that's too bright is bad for your eyes.
    - sense_key: light_up
      pos: verb
      definitions:
        zh: 开始发出光。
        vi: Bắt đầu phát ra ánh sáng.
        en: To begin to give off light.
      equivalents: {vi: [sáng lên], en: [light up]}
      examples:
        - zh: 绿灯亮了就说明电充满了。
          reading: Lǜdēng liàngle jiù shuōmíng diàn chōngmǎn le.
          vi: Đèn xanh sáng lên tức là đã sạc đầy.
          en: When the green light comes on, it's fully charged.
  relations:
    collocation: [天亮]
    antonym: [黑]
    related: [光, 灯]
- headword: 美
  traditional: 美
  reading: měi
  sino_vietnamese: mỹ
  frequency_level: 2
  senses:
    - sense_key: beautiful
      pos: adjective
      definitions:
        zh: 看起来或听起来让人非常喜欢。
        vi: Khiến người ta say mê khi ngắm hay khi nghe.
        en: Giving great pleasure to the eye or ear.
      equivalents: {vi: [đẹp], en: [beautiful]}
      examples:
        - zh: 雨后的西湖美得像一幅画。
          reading: Yǔ hòu de Xī Hú měi de xiàng yī fú huà.
          vi: Hồ Tây sau mưa đẹp như một bức tranh.
          en: West Lake after rain is as beautiful as a painting.
    - sense_key: america
      pos: proper_noun
      definitions:
        zh: “美国”或“美洲”的简称。
        vi: Cách gọi tắt của Hoa Kỳ hoặc châu Mỹ.
        en: A short form for the United States or the Americas.
      equivalents: {vi: [Mỹ], en: [America]}
      examples:
        - zh: 中美之间的航班又增加了。
          reading: Zhōng-Měi zhījiān de hángbān yòu zēngjiā le.
          vi: Các chuyến bay giữa Trung Quốc và Mỹ lại tăng thêm.
          en: Flights between China and America have increased again.
  relations:
    collocation: [爱美]
    synonym: [漂亮, 好看]
    related: [美国]
- headword: 帅
  traditional: 帥
  reading: shuài
  sino_vietnamese: soái
  frequency_level: 3
  senses:
    - sense_key: handsome
      pos: adjective
      definitions:
        zh: 长得好看，多形容男性。
        vi: Có ngoại hình ưa nhìn, thường nói về nam giới.
        en: Good-looking, usually said of a man.
      equivalents: {vi: [đẹp trai], en: [handsome]}
      examples:
        - zh: 没想到爷爷年轻时这么帅。
          reading: Méi xiǎngdào yéye niánqīng shí zhème shuài.
          vi: Không ngờ hồi trẻ ông nội đẹp trai thế.
          en: I had no idea Grandpa was so handsome when he was young.
    - sense_key: cool
      pos: adjective
      definitions:
        zh: 动作或样子很精彩，让人佩服。
        vi: Có động tác hay dáng vẻ ấn tượng, khiến người ta nể.
        en: Impressively stylish in action or look.
      equivalents: {vi: [ngầu], en: [cool]}
      examples:
        - zh: 刚才那个球进得太帅了！
          reading: Gāngcái nàge qiú jìn de tài shuài le!
          vi: Pha ghi bàn vừa rồi ngầu quá!
          en: That goal just now was so cool!
  relations:
    collocation: [帅哥]
    related: [漂亮, 好看]
- headword: 有名
  traditional: 有名
  reading: yǒu míng
  sino_vietnamese: hữu danh
  frequency_level: 2
  senses:
    - sense_key: famous
      pos: adjective
      definitions:
        zh: 名字被很多人知道。
        vi: Có tên tuổi được nhiều người biết tới.
        en: Known by name to many people.
      equivalents: {vi: [nổi tiếng], en: [famous, well-known]}
      examples:
        - zh: 这位画家活着的时候并不有名。
          reading: Zhè wèi huàjiā huózhe de shíhou bìng bù yǒumíng.
          vi: Họa sĩ này lúc còn sống không hề nổi tiếng.
          en: This painter wasn't famous in his lifetime.
  relations:
    collocation: [最有名]
    related: [火, 名字]
- headword: 有用
  traditional: 有用
  reading: yǒu yòng
  sino_vietnamese: hữu dụng
  frequency_level: 2
  senses:
    - sense_key: useful
      pos: adjective
      definitions:
        zh: 能起作用，能帮上忙。
        vi: Có tác dụng và giúp được việc.
        en: Able to serve a purpose or help.
      equivalents: {vi: [có ích, hữu ích], en: [useful]}
      examples:
        - zh: 纸箱先留着，以后也许有用。
          reading: Zhǐxiāng xiān liúzhe, yǐhòu yěxǔ yǒuyòng.
          vi: Thùng giấy cứ giữ lại, biết đâu sau này có ích.
          en: Keep the boxes for now; they may be useful later.
  relations:
    collocation: [有用的信息]
    related: [用, 帮助]
- headword: 新鲜
  traditional: 新鮮
  reading: xīn xiān
  sino_vietnamese: tân tiên
  frequency_level: 2
  senses:
    - sense_key: fresh
      pos: adjective
      definitions:
        zh: 食物刚得到不久，没有变坏；也指空气干净。
        vi: Nói về thức ăn mới có, chưa hỏng; cũng chỉ không khí sạch.
        en: Of food, recently obtained and unspoiled; of air, clean.
      equivalents: {vi: [tươi, trong lành], en: [fresh]}
      examples:
        - zh: 虾还在跳呢，绝对新鲜。
          reading: Xiā hái zài tiào ne, juéduì xīnxiān.
          vi: Tôm còn nhảy tanh tách đây này, đảm bảo tươi.
          en: The shrimp are still jumping; they're definitely fresh.
    - sense_key: novel
      pos: adjective
      definitions:
        zh: 以前没见过，让人觉得有意思。
        vi: Chưa từng gặp nên khiến người ta thấy thú vị.
        en: Interesting because it has not been seen before.
      equivalents: {vi: [mới lạ], en: [new, novel]}
      examples:
        - zh: 刚到国外，看什么都觉得新鲜。
          reading: Gāng dào guówài, kàn shénme dōu juéde xīnxiān.
          vi: Mới ra nước ngoài, nhìn gì cũng thấy mới lạ.
          en: When you first go abroad, everything seems new.
  relations:
    collocation: [新鲜空气, 新鲜蔬菜]
    related: [新]
- headword: 苦
  traditional: 苦
  reading: kǔ
  sino_vietnamese: khổ
  frequency_level: 2
  senses:
    - sense_key: bitter
      pos: adjective
      definitions:
        zh: 味道像中药或不加糖的咖啡。
        vi: Có vị như thuốc bắc hay cà phê không đường.
        en: Tasting like herbal medicine or black coffee.
      equivalents: {vi: [đắng], en: [bitter]}
      examples:
        - zh: 茶泡得太久会变苦。
          reading: Chá pào de tài jiǔ huì biàn kǔ.
          vi: Trà hãm lâu quá sẽ bị đắng.
          en: Tea turns bitter if it steeps too long.
    - sense_key: hard
      pos: adjective
      definitions:
        zh: 生活或工作很难，让人受很多罪。
        vi: Nói về cuộc sống hay công việc nhiều gian nan.
        en: Of life or work, full of suffering.
      equivalents: {vi: [khổ, vất vả], en: [hard, tough]}
      examples:
        - zh: 那时候日子很苦，一年吃不上几次肉。
          reading: Nà shíhou rìzi hěn kǔ, yī nián chī bu shàng jǐ cì ròu.
          vi: Hồi đó sống khổ lắm, cả năm chẳng được mấy bữa thịt.
          en: Life was hard then; we ate meat only a few times a year.
  relations:
    collocation: [吃苦]
    antonym: [甜]
- headword: 香
  traditional: 香
  reading: xiāng
  sino_vietnamese: hương
  frequency_level: 2
  senses:
    - sense_key: fragrant
      pos: adjective
      definitions:
        zh: 气味好闻，也指食物味道好。
        vi: Có mùi dễ chịu; cũng chỉ thức ăn ngon miệng.
        en: Having a pleasant smell or a rich, appetizing taste.
      equivalents: {vi: [thơm], en: [fragrant, aromatic]}
      examples:
        - zh: 桂花开了，整条街都是香的。
          reading: Guìhuā kāi le, zhěng tiáo jiē dōu shì xiāng de.
          vi: Hoa mộc nở rồi, cả con phố thơm lừng.
          en: The osmanthus is in bloom and the whole street is fragrant.
    - sense_key: soundly
      pos: adjective
      definitions:
        zh: 睡得很熟，或吃得很有胃口。
        vi: Ngủ rất say hoặc ăn rất vừa miệng.
        en: Of sleep, deep; of eating, hearty.
      equivalents: {vi: [ngon], en: [sound, hearty]}
      examples:
        - zh: 他睡得正香，别叫他了。
          reading: Tā shuì de zhèng xiāng, bié jiào tā le.
          vi: Nó đang ngủ ngon, đừng gọi nữa.
          en: He's sound asleep; don't wake him.
    - sense_key: incense
      pos: noun
      classifier: 支
      definitions:
        zh: 拜佛或纪念祖先时点燃的细条。
        vi: Que nhỏ được đốt khi lễ Phật hay cúng tổ tiên.
        en: A thin stick burned in worship or to honor ancestors.
      equivalents: {vi: [hương, nhang], en: [incense]}
      examples:
        - zh: 奶奶在佛像前点了三支香。
          reading: Nǎinai zài fóxiàng qián diǎnle sān zhī xiāng.
          vi: Bà thắp ba nén hương trước tượng Phật.
          en: Grandma lit three sticks of incense before the Buddha.
  relations:
    collocation: [香味]
    related: [好吃, 花]
- headword: 硬
  traditional: 硬
  reading: yìng
  sino_vietnamese: ngạnh
  frequency_level: 3
  senses:
    - sense_key: hard
      pos: adjective
      definitions:
        zh: 用力压也不容易改变形状。
        vi: Ấn mạnh cũng khó biến dạng.
        en: Not easily changed in shape when pressed.
      equivalents: {vi: [cứng], en: [hard, firm]}
      examples:
        - zh: 牛油果还很硬，再放两天。
          reading: Niúyóuguǒ hái hěn yìng, zài fàng liǎng tiān.
          vi: Quả bơ còn cứng lắm, để thêm hai hôm nữa.
          en: The avocado is still hard; give it two more days.
    - sense_key: by_force
      pos: adverb
      definitions:
        zh: 不管行不行或别人愿不愿意，一定要做。
        vi: Nhất quyết làm, bất kể có được hay người khác có muốn không.
        en: Insisting despite difficulty or another's wishes.
      equivalents: {vi: [cố, khăng khăng], en: [by force, stubbornly]}
      examples:
        - zh: 拉链卡住了，别硬拉。
          reading: Lāliàn qiǎzhù le, bié yìng lā.
          vi: Khóa kéo bị kẹt rồi, đừng cố kéo.
          en: The zipper is stuck; don't force it.
  relations:
    collocation: [嘴硬]
    antonym: [软]
- headword: 软
  traditional: 軟
  reading: ruǎn
  sino_vietnamese: nhuyễn
  frequency_level: 3
  senses:
    - sense_key: soft
      pos: adjective
      definitions:
        zh: 轻轻一压就会改变形状。
        vi: Ấn nhẹ đã biến dạng.
        en: Giving way easily when pressed.
      equivalents: {vi: [mềm], en: [soft]}
      examples:
        - zh: 奶奶牙不好，饭要煮软一些。
          reading: Nǎinai yá bù hǎo, fàn yào zhǔ ruǎn yīxiē.
          vi: Răng bà yếu, cơm phải nấu mềm một chút.
          en: Grandma has bad teeth, so cook the rice softer.
    - sense_key: weak
      pos: adjective
      definitions:
        zh: 身体没有力气。
        vi: Nói về cơ thể không còn sức.
        en: Of the body, lacking strength.
      equivalents: {vi: [bủn rủn, yếu], en: [weak]}
      examples:
        - zh: 走上玻璃桥，我的腿都软了。
          reading: Zǒu shàng bōli qiáo, wǒ de tuǐ dōu ruǎn le.
          vi: Bước lên cầu kính, chân tôi bủn rủn cả ra.
          en: My legs went weak when I stepped onto the glass bridge.
  relations:
    collocation: [心软]
    antonym: [硬]
- headword: 干
  traditional: 乾
  reading: gān
  sino_vietnamese: can
  frequency_level: 2
  senses:
    - sense_key: dry
      pos: adjective
      definitions:
        zh: 没有水分，或水分很少。
        vi: Không có hoặc có rất ít nước.
        en: Having little or no moisture.
      equivalents: {vi: [khô], en: [dry]}
      examples:
        - zh: 油漆还没干，别靠在墙上。
          reading: Yóuqī hái méi gān, bié kào zài qiáng shang.
          vi: Sơn chưa khô, đừng dựa vào tường.
          en: The paint isn't dry yet; don't lean on the wall.
    - sense_key: do
      pos: verb
      reading: gàn
      traditional: 幹
      sino_vietnamese: cán
      definitions:
        zh: 口语里指做事或做某种工作。
        vi: Cách nói thường ngày chỉ việc thực hiện công việc hay theo một nghề.
        en: An everyday word for carrying out a task or job.
      equivalents: {vi: [làm], en: [do, work]}
      examples:
        - zh: 这一行我已经干了二十年。
          reading: Zhè yī háng wǒ yǐjīng gànle èrshí nián.
          vi: Nghề này tôi đã làm hai mươi năm.
          en: I've worked in this trade for twenty years.
  relations:
    collocation: [擦干, 干杯, 干什么]
    antonym: [湿]
    related: [做]
- headword: 湿
  traditional: 濕
  reading: shī
  sino_vietnamese: thấp
  frequency_level: 3
  senses:
    - sense_key: wet
      pos: adjective
      definitions:
        zh: 沾了水，或含有很多水分。
        vi: Bị dính nước hoặc chứa nhiều hơi nước.
        en: Covered with or containing a lot of water.
      equivalents: {vi: [ướt, ẩm], en: [wet, damp]}
      examples:
        - zh: 手湿的时候不要碰插头。
          reading: Shǒu shī de shíhou bùyào pèng chātóu.
          vi: Tay ướt thì đừng chạm vào phích cắm.
          en: Don't touch the plug when your hands are wet.
  relations:
    collocation: [淋湿]
    antonym: [干]
    related: [水]
- headword: 乱
  traditional: 亂
  reading: luàn
  sino_vietnamese: loạn
  frequency_level: 2
  senses:
    - sense_key: messy
      pos: adjective
      definitions:
        zh: 没有顺序，不整齐。
        vi: Không có trật tự, không gọn gàng.
        en: Lacking order or neatness.
      equivalents: {vi: [bừa bộn, lộn xộn], en: [messy]}
      examples:
        - zh: 屋里有点儿乱，你别介意。
          reading: Wū li yǒudiǎnr luàn, nǐ bié jièyì.
          vi: Nhà hơi bừa bộn, bạn đừng để ý nhé.
          en: The place is a bit messy; I hope you don't mind.
    - sense_key: carelessly
      pos: adverb
      definitions:
        zh: 不按规矩或不经考虑，随便去做。
        vi: Làm tùy tiện, không theo phép tắc hay suy nghĩ.
        en: Without rules or thought.
      equivalents: {vi: [bừa, lung tung], en: [carelessly, at random]}
      examples:
        - zh: 野蘑菇可不能乱吃。
          reading: Yě mógu kě bù néng luàn chī.
          vi: Nấm dại thì không được ăn bừa đâu.
          en: You can't go eating wild mushrooms at random.
    - sense_key: confused
      pos: adjective
      definitions:
        zh: 心里不平静，想法理不清。
        vi: Lòng không yên, ý nghĩ không gỡ ra được.
        en: Too unsettled to think clearly.
      equivalents: {vi: [rối, rối bời], en: [confused]}
      examples:
        - zh: 我脑子很乱，让我静一静。
          reading: Wǒ nǎozi hěn luàn, ràng wǒ jìng yi jìng.
          vi: Đầu óc tôi rối quá, để tôi yên một lát.
          en: I'm really confused; give me a moment to calm down.
  relations:
    collocation: [乱七八糟]
    related: [脏, 打扫]
- headword: 强
  traditional: 強
  reading: qiáng
  sino_vietnamese: cường
  frequency_level: 2
  senses:
    - sense_key: strong
      pos: adjective
      definitions:
        zh: 力量大，或能力、程度高。
        vi: Có sức lớn, hoặc có năng lực, mức độ cao.
        en: Great in power, ability or degree.
      equivalents: {vi: [mạnh, giỏi], en: [strong, powerful]}
      examples:
        - zh: 明天的对手很强，不能大意。
          reading: Míngtiān de duìshǒu hěn qiáng, bù néng dàyi.
          vi: Đối thủ ngày mai rất mạnh, không được chủ quan.
          en: Tomorrow's opponent is strong, so we can't be careless.
    - sense_key: better
      pos: adjective
      definitions:
        zh: 用在比较句里，表示更好。
        vi: Dùng trong câu so sánh để chỉ cái trội hơn.
        en: Used in comparisons to mean superior.
      equivalents: {vi: [hơn, tốt hơn], en: [better]}
      examples:
        - zh: 晚到总比不到强。
          reading: Wǎn dào zǒng bǐ bù dào qiáng.
          vi: Đến muộn vẫn hơn là không đến.
          en: Arriving late is better than not arriving at all.
  relations:
    collocation: [能力强]
    antonym: [差]
    related: [力气]
- headword: 棒
  traditional: 棒
  reading: bàng
  sino_vietnamese: bổng
  frequency_level: 2
  senses:
    - sense_key: great
      pos: adjective
      definitions:
        zh: 口语里称赞人或事物非常好。
        vi: Lời khen thân mật cho người hay việc rất tốt.
        en: Informal praise for someone or something excellent.
      equivalents: {vi: [tuyệt, giỏi], en: [great, awesome]}
      examples:
        - zh: 会自己系鞋带了，真棒！
          reading: Huì zìjǐ jì xiédài le, zhēn bàng!
          vi: Biết tự buộc dây giày rồi, giỏi quá!
          en: You can tie your own shoes now. That's great!
    - sense_key: stick
      pos: noun
      classifier: 根
      definitions:
        zh: 可以拿在手里的又长又硬的东西。
        vi: Vật dài và cứng, cầm được trong tay.
        en: A long, stiff object that can be held in the hand.
      equivalents: {vi: [gậy, que], en: [stick, club]}
      examples:
        - zh: 他用一根木棒把枣打了下来。
          reading: Tā yòng yī gēn mù bàng bǎ zǎo dǎle xiàlai.
          vi: Cậu ấy dùng cây gậy gỗ đập cho táo tàu rụng xuống.
          en: He knocked the jujubes down with a wooden stick.
  relations:
    collocation: [太棒了]
    synonym: [好]
    antonym: [差]
- headword: 穷
  traditional: 窮
  reading: qióng
  sino_vietnamese: cùng
  frequency_level: 3
  senses:
    - sense_key: poor
      pos: adjective
      definitions:
        zh: 钱很少，生活困难。
        vi: Có rất ít tiền, đời sống khó khăn.
        en: Having too little money to live well.
      equivalents: {vi: [nghèo], en: [poor]}
      examples:
        - zh: 当年家里穷，爸爸只读到初中。
          reading: Dāngnián jiā li qióng, bàba zhǐ dú dào chūzhōng.
          vi: Ngày ấy nhà nghèo, bố chỉ học đến cấp hai.
          en: The family was poor then, so Dad only got as far as middle school.
  relations:
    collocation: [穷学生]
    antonym: [有钱]
    related: [钱, 苦]
- headword: 普通
  traditional: 普通
  reading: pǔ tōng
  sino_vietnamese: phổ thông
  frequency_level: 2
  senses:
    - sense_key: ordinary
      pos: adjective
      definitions:
        zh: 跟大多数一样，没有特别的地方。
        vi: Giống như số đông, không có gì đặc biệt.
        en: Like most others, with nothing special.
      equivalents: {vi: [bình thường, thông thường], en: [ordinary, common]}
      examples:
        - zh: 别误会，我们只是普通朋友。
          reading: Bié wùhuì, wǒmen zhǐshì pǔtōng péngyou.
          vi: Đừng hiểu lầm, chúng tôi chỉ là bạn bình thường.
          en: Don't get the wrong idea; we're just friends.
  relations:
    collocation: [普通话]
    synonym: [一般]
    antonym: [特别]
- headword: 全
  traditional: 全
  reading: quán
  sino_vietnamese: toàn
  frequency_level: 2
  senses:
    - sense_key: whole
      pos: determiner
      definitions:
        zh: 放在名词前，表示整个范围。
        vi: Đứng trước danh từ để chỉ trọn một phạm vi.
        en: Comes before a noun to include all of it.
      equivalents: {vi: [cả, toàn], en: [whole, entire]}
      examples:
        - zh: 全校只有他一个人得了满分。
          reading: Quán xiào zhǐyǒu tā yī ge rén déle mǎnfēn.
          vi: Cả trường chỉ mình cậu ấy đạt điểm tuyệt đối.
          en: He was the only one in the whole school with a perfect score.
    - sense_key: entirely
      pos: adverb
      definitions:
        zh: 表示没有一个例外。
        vi: Cho biết không có ngoại lệ nào.
        en: With no exception at all.
      equivalents: {vi: [toàn, hết], en: [all, entirely]}
      examples:
        - zh: 她手机里全是猫的照片。
          reading: Tā shǒujī li quán shì māo de zhàopiàn.
          vi: Trong điện thoại cô ấy toàn ảnh mèo.
          en: The photos on her phone are all of cats.
    - sense_key: complete
      pos: adjective
      definitions:
        zh: 该有的都有，什么也不缺。
        vi: Có mọi thứ cần có, không thiếu gì.
        en: Having everything that it should.
      equivalents: {vi: [đầy đủ], en: [complete]}
      examples:
        - zh: 您的材料不全，还少一张照片。
          reading: Nín de cáiliào bù quán, hái shǎo yī zhāng zhàopiàn.
          vi: Hồ sơ của anh chưa đầy đủ, còn thiếu một tấm ảnh.
          en: Your application isn't complete; a photo is missing.
  relations:
    collocation: [全世界]
    related: [全部, 都]
- headword: 全部
  traditional: 全部
  reading: quán bù
  sino_vietnamese: toàn bộ
  frequency_level: 2
  senses:
    - sense_key: all
      pos: determiner
      definitions:
        zh: 包括每一个部分的。
        vi: Bao gồm mọi phần, không sót phần nào.
        en: Including every part.
      equivalents: {vi: [toàn bộ, tất cả], en: [all, entire]}
      examples:
        - zh: 开这家店花了她的全部存款。
          reading: Kāi zhè jiā diàn huāle tā de quánbù cúnkuǎn.
          vi: Mở cửa hàng này tốn toàn bộ tiền tiết kiệm của cô ấy.
          en: Opening this shop took all her savings.
    - sense_key: completely
      pos: adverb
      definitions:
        zh: 表示动作涉及所有的对象。
        vi: Cho biết hành động áp dụng cho mọi đối tượng.
        en: Shows that an action applies to every item.
      equivalents: {vi: [hết, toàn bộ], en: [all, completely]}
      examples:
        - zh: 因为大雾，上午的航班全部取消。
          reading: Yīnwèi dà wù, shàngwǔ de hángbān quánbù qǔxiāo.
          vi: Do sương mù dày, các chuyến bay buổi sáng bị hủy hết.
          en: All the morning flights are canceled because of heavy fog.
  relations:
    synonym: [所有, 全]
    antonym: [部分]
- headword: 部分
  traditional: 部分
  reading: bù fen
  sino_vietnamese: bộ phận
  frequency_level: 2
  senses:
    - sense_key: part
      pos: noun
      classifier: 个
      definitions:
        zh: 整体里的一块或一些。
        vi: Một mảng hay một số nằm trong tổng thể.
        en: A piece or portion of a whole.
      equivalents: {vi: [phần, bộ phận], en: [part, section]}
      examples:
        - zh: 考试有听力、阅读和写作三个部分。
          reading: Kǎoshì yǒu tīnglì, yuèdú hé xiězuò sān ge bùfen.
          vi: Bài thi có ba phần là nghe, đọc và viết.
          en: The exam has three parts, covering listening, reading and writing.
  relations:
    collocation: [大部分]
    antonym: [全部]
- headword: 很多
  traditional: 很多
  reading: hěn duō
  sino_vietnamese: ngận đa
  frequency_level: 1
  senses:
    - sense_key: many
      pos: determiner
      definitions:
        zh: 放在名词前，表示数量大。
        vi: Đứng trước danh từ để chỉ số lượng lớn.
        en: Comes before a noun to show a large number or amount.
      equivalents: {vi: [nhiều, rất nhiều], en: [many, a lot of]}
      examples:
        - zh: 周末有很多人来这里放风筝。
          reading: Zhōumò yǒu hěn duō rén lái zhèlǐ fàng fēngzheng.
          vi: Cuối tuần có rất nhiều người đến đây thả diều.
          en: Many people come here to fly kites on weekends.
        - zh: 为了这个家，她吃了很多苦。
          reading: Wèile zhège jiā, tā chīle hěn duō kǔ.
          vi: Vì gia đình này, bà đã chịu nhiều vất vả.
          en: She has been through a lot of hardship for this family.
    - sense_key: much
      pos: adverb
      definitions:
        zh: 放在形容词或动词后，表示差别大。
        vi: Đứng sau tính từ hay động từ để chỉ mức chênh lệch lớn.
        en: Follows an adjective or verb to show a big difference.
      equivalents: {vi: [nhiều], en: [much, a lot]}
      examples:
        - zh: 你的发音进步了很多。
          reading: Nǐ de fāyīn jìnbùle hěn duō.
          vi: Phát âm của em đã tiến bộ nhiều.
          en: Your pronunciation has improved a lot.
  relations:
    antonym: [很少]
    related: [多, 不少]
- headword: 情况
  traditional: 情況
  reading: qíng kuàng
  sino_vietnamese: tình huống
  frequency_level: 2
  senses:
    - sense_key: situation
      pos: noun
      classifier: 种
      definitions:
        zh: 事情在某个时候的状态和变化。
        vi: Trạng thái và diễn biến của sự việc tại một thời điểm.
        en: How things stand at a given time.
      equivalents: {vi: [tình hình, trường hợp], en: [situation, circumstances]}
      examples:
        - zh: 这种情况我还是第一次遇到。
          reading: Zhè zhǒng qíngkuàng wǒ háishi dì-yī cì yùdào.
          vi: Trường hợp thế này tôi mới gặp lần đầu.
          en: This is the first time I've run into a situation like this.
  relations:
    collocation: [看情况, 情况复杂, 了解情况]
    related: [事情]
- headword: 原因
  traditional: 原因
  reading: yuán yīn
  sino_vietnamese: nguyên nhân
  frequency_level: 2
  senses:
    - sense_key: cause
      pos: noun
      classifier: 个
      definitions:
        zh: 使一件事情发生的条件。
        vi: Điều làm cho một việc xảy ra.
        en: What makes something happen.
      equivalents: {vi: [nguyên nhân, lý do], en: [reason, cause]}
      examples:
        - zh: 起火的原因还在调查。
          reading: Qǐhuǒ de yuányīn hái zài diàochá.
          vi: Nguyên nhân vụ cháy vẫn đang được điều tra.
          en: The cause of the fire is still being investigated.
  relations:
    collocation: [主要原因]
    antonym: [结果]
    related: [因为, 为什么]
- headword: 结果
  traditional: 結果
  reading: jié guǒ
  sino_vietnamese: kết quả
  frequency_level: 2
  senses:
    - sense_key: result
      pos: noun
      classifier: 个
      definitions:
        zh: 事情发展到最后出现的情况。
        vi: Điều có được khi sự việc đi đến cuối.
        en: What comes out at the end of a process.
      equivalents: {vi: [kết quả], en: [result, outcome]}
      examples:
        - zh: 验血的结果下午就能出来。
          reading: Yànxuè de jiéguǒ xiàwǔ jiù néng chūlai.
          vi: Chiều nay là có kết quả xét nghiệm máu.
          en: The blood test results will be ready this afternoon.
    - sense_key: in_the_end
      pos: conjunction
      definitions:
        zh: 引出最后发生的事，常常是没想到的。
        vi: Nêu điều xảy ra sau cùng, thường là ngoài dự tính.
        en: Introduces what finally happened, often unexpectedly.
      equivalents: {vi: [rốt cuộc, kết quả là], en: [in the end, as a result]}
      examples:
        - zh: 我只想买瓶水，结果花了两百块。
          reading: Wǒ zhǐ xiǎng mǎi píng shuǐ, jiéguǒ huāle liǎngbǎi kuài.
          vi: Tôi chỉ định mua chai nước, rốt cuộc tiêu hết hai trăm tệ.
          en: I only wanted a bottle of water and ended up spending two hundred yuan.
    - sense_key: bear_fruit
      pos: verb
      reading: jiē guǒ
      definitions:
        zh: 植物开花以后长出果实。
        vi: Nói về cây sinh ra trái sau khi nở hoa.
        en: Of a plant, to produce fruit after flowering.
      equivalents: {vi: [ra quả, kết trái], en: [bear fruit]}
      examples:
        - zh: 院子里的芒果树今年终于结果了。
          reading: Yuànzi li de mángguǒshù jīnnián zhōngyú jiēguǒ le.
          vi: Cây xoài trong sân năm nay cuối cùng cũng ra quả.
          en: The mango tree in the yard finally bore fruit this year.
  relations:
    collocation: [比赛结果]
    antonym: [原因]
    related: [最后, 所以]
- headword: 样子
  traditional: 樣子
  reading: yàng zi
  sino_vietnamese: dạng tử
  frequency_level: 2
  senses:
    - sense_key: appearance
      pos: noun
      definitions:
        zh: 人或东西看起来的形状和状态。
        vi: Hình dạng và vẻ bên ngoài của người hay vật.
        en: The way that someone or something looks.
      equivalents: {vi: [dáng vẻ, hình dáng], en: [look, appearance]}
      examples:
        - zh: 这种水果样子不好看，吃起来却很甜。
          reading: Zhè zhǒng shuǐguǒ yàngzi bù hǎokàn, chī qǐlai què hěn tián.
          vi: Loại quả này hình dáng không đẹp nhưng ăn lại rất ngọt.
          en: This fruit isn't much to look at, but it tastes very sweet.
    - sense_key: manner
      pos: noun
      definitions:
        zh: 从表情和动作里表现出来的神情。
        vi: Thần thái lộ ra qua nét mặt và cử chỉ.
        en: The impression given by someone's face and movements.
      equivalents: {vi: [vẻ, bộ dạng], en: [air, manner]}
      examples:
        - zh: 他装出一副不在乎的样子。
          reading: Tā zhuāngchū yī fù bù zàihu de yàngzi.
          vi: Cậu ta làm ra vẻ không bận tâm.
          en: He put on an air of not caring.
  relations:
    collocation: [看样子, 老样子]
    related: [像]
- headword: 长高
  traditional: 長高
  reading: zhǎng gāo
  sino_vietnamese: trưởng cao
  frequency_level: 3
  senses:
    - sense_key: grow_taller
      pos: phrase
      definitions:
        zh: 人或植物的高度增加。
        vi: Nói về người hay cây tăng chiều cao.
        en: Of a person or plant, to gain height.
      equivalents: {vi: [cao lên], en: [grow taller]}
      examples:
        - zh: 一个暑假，他就长高了三厘米。
          reading: Yī ge shǔjià, tā jiù zhǎnggāole sān límǐ.
          vi: Qua một kỳ nghỉ hè mà nó đã cao lên ba phân.
          en: He grew three centimeters taller in one summer.
  relations: {related: [长, 高]}
- headword: 多高
  traditional: 多高
  reading: duō gāo
  sino_vietnamese: đa cao
  frequency_level: 3
  senses:
    - sense_key: how_tall
      pos: phrase
      definitions:
        zh: 用来问人或东西的高度。
        vi: Dùng để hỏi chiều cao của người hay vật.
        en: Asks about the height of a person or thing.
      equivalents: {vi: [cao bao nhiêu], en: [how tall, how high]}
      examples:
        - zh: 孩子多高才能坐过山车？
          reading: Háizi duō gāo cái néng zuò guòshānchē?
          vi: Trẻ cao bao nhiêu mới được đi tàu lượn?
          en: How tall do kids have to be to ride the roller coaster?
  relations: {related: [多, 高]}
- headword: 高楼
  traditional: 高樓
  reading: gāo lóu
  sino_vietnamese: cao lâu
  frequency_level: 3
  senses:
    - sense_key: high_rise
      pos: phrase
      definitions:
        zh: 有很多层的楼房。
        vi: Tòa nhà có rất nhiều tầng.
        en: A building with many floors.
      equivalents: {vi: [nhà cao tầng], en: [high-rise, tall building]}
      examples:
        - zh: 新盖的高楼挡住了我家的阳光。
          reading: Xīn gài de gāolóu dǎngzhùle wǒ jiā de yángguāng.
          vi: Tòa nhà cao tầng mới xây che mất nắng nhà tôi.
          en: The new high-rise blocks our sunlight.
  relations: {related: [高, 楼]}
- headword: 最低气温
  traditional: 最低氣溫
  reading: zuì dī qì wēn
  sino_vietnamese: tối đê khí ôn
  frequency_level: 4
  senses:
    - sense_key: lowest_temperature
      pos: phrase
      definitions:
        zh: 一段时间里最冷时的空气温度。
        vi: Nhiệt độ không khí vào lúc lạnh nhất của một khoảng thời gian.
        en: The air temperature at the coldest point of a period.
      equivalents: {vi: [nhiệt độ thấp nhất], en: [lowest temperature, low]}
      examples:
        - zh: 今天夜里最低气温只有三度。
          reading: Jīntiān yèli zuì dī qìwēn zhǐ yǒu sān dù.
          vi: Đêm nay nhiệt độ thấp nhất chỉ ba độ.
          en: Tonight's low will be just three degrees.
  relations: {related: [最, 低, 度, 气温]}
- headword: 个子矮
  traditional: 個子矮
  reading: gè zi ǎi
  sino_vietnamese: cá tử ải
  frequency_level: 4
  senses:
    - sense_key: short_in_height
      pos: phrase
      definitions:
        zh: 身高比一般人低。
        vi: Có chiều cao kém hơn phần đông mọi người.
        en: Below average height.
      equivalents: {vi: [thấp người], en: [short]}
      examples:
        - zh: 我个子矮，买的裤子总是太长。
          reading: Wǒ gèzi ǎi, mǎi de kùzi zǒngshì tài cháng.
          vi: Tôi thấp người nên mua quần lúc nào cũng bị dài.
          en: I'm short, so the pants I buy are always too long.
  relations: {related: [矮, 个子]}
- headword: 多重
  traditional: 多重
  reading: duō zhòng
  sino_vietnamese: đa trọng
  frequency_level: 3
  senses:
    - sense_key: how_heavy
      pos: phrase
      definitions:
        zh: 用来问人或东西的重量。
        vi: Dùng để hỏi trọng lượng của người hay vật.
        en: Asks about the weight of a person or thing.
      equivalents: {vi: [nặng bao nhiêu], en: [how heavy]}
      examples:
        - zh: 帮我称称这条鱼有多重。
          reading: Bāng wǒ chēngcheng zhè tiáo yú yǒu duō zhòng.
          vi: Cân giúp tôi xem con cá này nặng bao nhiêu.
          en: Weigh this fish for me and see how heavy it is.
  relations: {related: [多, 重]}
- headword: 轻拿轻放
  traditional: 輕拿輕放
  reading: qīng ná qīng fàng
  sino_vietnamese: khinh nã khinh phóng
  frequency_level: 4
  senses:
    - sense_key: handle_with_care
      pos: phrase
      definitions:
        zh: 搬东西时动作要小心，免得弄坏。
        vi: Cầm và đặt đồ cẩn thận để khỏi làm hỏng.
        en: To pick up and set down gently so as not to cause damage.
      equivalents: {vi: [nhẹ tay], en: [handle with care]}
      examples:
        - zh: 箱子里是瓷器，请轻拿轻放。
          reading: Xiāngzi li shì cíqì, qǐng qīng ná qīng fàng.
          vi: Trong thùng là đồ sứ, xin nhẹ tay.
          en: There's porcelain in the box; please handle with care.
  relations: {related: [轻, 拿, 放]}
- headword: 深呼吸
  traditional: 深呼吸
  reading: shēn hū xī
  sino_vietnamese: thâm hô hấp
  frequency_level: 4
  senses:
    - sense_key: deep_breath
      pos: phrase
      definitions:
        zh: 慢慢地吸进很多空气，再吐出来。
        vi: Từ từ lấy thật nhiều hơi vào rồi thở ra.
        en: To draw in a lot of air slowly and let it out.
      equivalents: {vi: [hít thở sâu], en: [take a deep breath]}
      examples:
        - zh: 深呼吸，我听听你的肺。
          reading: Shēn hūxī, wǒ tīngting nǐ de fèi.
          vi: Hít thở sâu nào, tôi nghe phổi cho anh.
          en: Take a deep breath while I listen to your lungs.
  relations: {related: [深, 空气]}
- headword: 多宽
  traditional: 多寬
  reading: duō kuān
  sino_vietnamese: đa khoan
  frequency_level: 4
  senses:
    - sense_key: how_wide
      pos: phrase
      definitions:
        zh: 用来问东西两边之间的距离。
        vi: Dùng để hỏi bề ngang của một vật.
        en: Asks about the distance from one side of a thing to the other.
      equivalents: {vi: [rộng bao nhiêu], en: [how wide]}
      examples:
        - zh: 买窗帘前先量量窗户有多宽。
          reading: Mǎi chuānglián qián xiān liángliang chuānghu yǒu duō kuān.
          vi: Trước khi mua rèm hãy đo xem cửa sổ rộng bao nhiêu.
          en: Measure how wide the window is before buying curtains.
  relations: {related: [多, 宽]}
- headword: 圆桌
  traditional: 圓桌
  reading: yuán zhuō
  sino_vietnamese: viên trác
  frequency_level: 4
  senses:
    - sense_key: round_table
      pos: phrase
      definitions:
        zh: 桌面是圆形的桌子。
        vi: Loại bàn có mặt hình tròn.
        en: A table with a circular top.
      equivalents: {vi: [bàn tròn], en: [round table]}
      examples:
        - zh: 包间里的圆桌能坐十二个人。
          reading: Bāojiān li de yuánzhuō néng zuò shí'èr ge rén.
          vi: Bàn tròn trong phòng riêng ngồi được mười hai người.
          en: The round table in the private room seats twelve.
  relations: {related: [圆, 桌子]}
- headword: 坐满
  traditional: 坐滿
  reading: zuò mǎn
  sino_vietnamese: tọa mãn
  frequency_level: 4
  senses:
    - sense_key: all_seats_taken
      pos: phrase
      definitions:
        zh: 每个座位上都有了人。
        vi: Ghế nào cũng đã có người.
        en: To have someone in every seat.
      equivalents: {vi: [ngồi kín chỗ], en: [fill every seat]}
      examples:
        - zh: 这种小巴坐满了才发车。
          reading: Zhè zhǒng xiǎobā zuòmǎnle cái fāchē.
          vi: Loại xe khách nhỏ này kín chỗ mới chạy.
          en: These minibuses leave only when every seat is filled.
  relations: {related: [坐, 满]}
- headword: 空手
  traditional: 空手
  reading: kōng shǒu
  sino_vietnamese: không thủ
  frequency_level: 4
  senses:
    - sense_key: empty_handed
      pos: phrase
      definitions:
        zh: 手里什么也没带。
        vi: Không cầm theo thứ gì.
        en: Carrying nothing.
      equivalents: {vi: [tay không], en: [empty-handed]}
      examples:
        - zh: 去别人家做客，不好意思空手去。
          reading: Qù biérén jiā zuòkè, bù hǎoyìsi kōngshǒu qù.
          vi: Đến chơi nhà người ta mà đi tay không thì ngại lắm.
          en: It's awkward to visit someone's home empty-handed.
  relations: {related: [空, 手]}
- headword: 有空
  traditional: 有空
  reading: yǒu kòng
  sino_vietnamese: hữu không
  frequency_level: 3
  senses:
    - sense_key: be_free
      pos: phrase
      definitions:
        zh: 有一段没有安排事情的时间。
        vi: Có một khoảng thì giờ chưa vướng việc gì.
        en: To have some time with nothing planned.
      equivalents: {vi: [rảnh], en: [be free]}
      examples:
        - zh: 慢走，有空常来玩啊！
          reading: Màn zǒu, yǒu kòng cháng lái wán a!
          vi: Về cẩn thận nhé, rảnh thì năng ghé chơi!
          en: Take care, and come by whenever you're free!
  relations: {related: [有, 空]}
- headword: 难学
  traditional: 難學
  reading: nán xué
  sino_vietnamese: nan học
  frequency_level: 4
  senses:
    - sense_key: hard_to_learn
      pos: phrase
      definitions:
        zh: 要花很多工夫才能掌握。
        vi: Phải tốn nhiều công mới thành thạo được.
        en: Taking a lot of work to master.
      equivalents: {vi: [khó học], en: [hard to learn]}
      examples:
        - zh: 二胡只有两根弦，却很难学。
          reading: Èrhú zhǐ yǒu liǎng gēn xián, què hěn nán xué.
          vi: Đàn nhị chỉ có hai dây mà rất khó học.
          en: The erhu has only two strings, yet it's hard to learn.
  relations: {related: [难, 学]}
- headword: 很难说
  traditional: 很難說
  reading: hěn nán shuō
  sino_vietnamese: ngận nan thuyết
  frequency_level: 4
  senses:
    - sense_key: hard_to_say
      pos: phrase
      definitions:
        zh: 现在还不能确定。
        vi: Hiện chưa thể khẳng định được.
        en: Not possible to judge yet.
      equivalents: {vi: [khó nói lắm], en: [hard to say]}
      examples:
        - zh: 明年房租涨不涨，现在还很难说。
          reading: Míngnián fángzū zhǎng bu zhǎng, xiànzài hái hěn nán shuō.
          vi: Sang năm tiền nhà có tăng không thì giờ còn khó nói lắm.
          en: It's still hard to say whether the rent will go up next year.
  relations: {related: [很, 难, 说]}
- headword: 难懂
  traditional: 難懂
  reading: nán dǒng
  sino_vietnamese: nan đổng
  frequency_level: 4
  senses:
    - sense_key: hard_to_understand
      pos: phrase
      definitions:
        zh: 意思不容易弄明白。
        vi: Có nghĩa không dễ nắm được.
        en: Having a meaning that is not easy to grasp.
      equivalents: {vi: [khó hiểu], en: [hard to understand]}
      examples:
        - zh: 这份说明书翻译得太难懂了。
          reading: Zhè fèn shuōmíngshū fānyì de tài nán dǒng le.
          vi: Bản hướng dẫn này dịch khó hiểu quá.
          en: The translation of this manual is really hard to understand.
  relations: {related: [难, 懂]}
- headword: 好不容易
  traditional: 好不容易
  reading: hǎo bù róng yì
  sino_vietnamese: hảo bất dung dị
  frequency_level: 3
  senses:
    - sense_key: with_great_effort
      pos: phrase
      definitions:
        zh: 表示费了很大的力气才做到。
        vi: Cho biết phải tốn rất nhiều công sức mới đạt được.
        en: Shows that something was achieved only after much trouble.
      equivalents: {vi: [khó khăn lắm, mãi mới], en: [with great difficulty]}
      examples:
        - zh: 我好不容易才把孩子哄睡着。
          reading: Wǒ hǎo bù róngyì cái bǎ háizi hǒng shuìzháo.
          vi: Khó khăn lắm tôi mới dỗ được con ngủ.
          en: It took me forever to get the baby to sleep.
  relations: {related: [好, 不, 容易]}
- headword: 简单地说
  traditional: 簡單地說
  reading: jiǎn dān de shuō
  sino_vietnamese: giản đơn địa thuyết
  frequency_level: 4
  senses:
    - sense_key: simply_put
      pos: phrase
      definitions:
        zh: 表示下面用很少的话讲出重点。
        vi: Báo trước rằng ý chính sẽ được nêu bằng ít lời.
        en: Introduces the main point in few words.
      equivalents: {vi: [nói đơn giản], en: [simply put]}
      examples:
        - zh: 简单地说，我们的钱不够了。
          reading: Jiǎndān de shuō, wǒmen de qián bù gòu le.
          vi: Nói đơn giản là chúng ta không còn đủ tiền.
          en: Simply put, we don't have enough money.
  relations: {related: [简单, 地, 说]}
- headword: 情况复杂
  traditional: 情況複雜
  reading: qíng kuàng fù zá
  sino_vietnamese: tình huống phức tạp
  frequency_level: 4
  senses:
    - sense_key: complicated_situation
      pos: phrase
      definitions:
        zh: 事情涉及很多方面，不好处理。
        vi: Sự việc dính tới nhiều mặt, khó xử lý.
        en: Says that a matter has many sides and is hard to handle.
      equivalents: {vi: [tình hình phức tạp], en: [it's complicated]}
      examples:
        - zh: 情况复杂，电话里讲不明白。
          reading: Qíngkuàng fùzá, diànhuà li jiǎng bu míngbai.
          vi: Tình hình phức tạp, nói qua điện thoại không rõ được.
          en: It's complicated; I can't explain over the phone.
  relations: {related: [情况, 复杂]}
- headword: 最重要的是
  traditional: 最重要的是
  reading: zuì zhòng yào de shì
  sino_vietnamese: tối trọng yếu đích thị
  frequency_level: 3
  senses:
    - sense_key: most_importantly
      pos: phrase
      definitions:
        zh: 引出几点里最关键的一点。
        vi: Nêu điều then chốt trong số nhiều điều.
        en: Introduces the point that matters more than the rest.
      equivalents: {vi: [quan trọng nhất là], en: [most importantly]}
      examples:
        - zh: 学语言，最重要的是坚持。
          reading: Xué yǔyán, zuì zhòngyào de shì jiānchí.
          vi: Học ngôn ngữ, quan trọng nhất là kiên trì.
          en: In learning a language, the most important thing is to keep at it.
  relations: {related: [最, 重要]}
- headword: 主要原因
  traditional: 主要原因
  reading: zhǔ yào yuán yīn
  sino_vietnamese: chủ yếu nguyên nhân
  frequency_level: 3
  senses:
    - sense_key: main_reason
      pos: phrase
      definitions:
        zh: 在几个原因里影响最大的那个。
        vi: Yếu tố có ảnh hưởng lớn nhất dẫn tới một việc.
        en: The cause that counts most among several.
      equivalents: {vi: [nguyên nhân chính, lý do chính], en: [main reason]}
      examples:
        - zh: 离家太远是他换工作的主要原因。
          reading: Lí jiā tài yuǎn shì tā huàn gōngzuò de zhǔyào yuányīn.
          vi: Chỗ làm quá xa nhà là lý do chính khiến anh ấy đổi việc.
          en: The distance from home was his main reason for changing jobs.
  relations: {related: [主要, 原因]}
- headword: 说清楚
  traditional: 說清楚
  reading: shuō qīng chu
  sino_vietnamese: thuyết thanh sở
  frequency_level: 3
  senses:
    - sense_key: make_clear
      pos: phrase
      definitions:
        zh: 把意思讲明白，不让人误会。
        vi: Trình bày rành mạch để không ai hiểu lầm.
        en: To state something so that it cannot be misunderstood.
      equivalents: {vi: [nói rõ], en: [make clear]}
      examples:
        - zh: 上车以前先把价钱说清楚。
          reading: Shàngchē yǐqián xiān bǎ jiàqian shuō qīngchu.
          vi: Trước khi lên xe hãy nói rõ giá cả.
          en: Make the price clear before you get in.
  relations: {related: [说, 清楚]}
- headword: 没错
  traditional: 沒錯
  reading: méi cuò
  sino_vietnamese: một thác
  frequency_level: 3
  senses:
    - sense_key: that_is_right
      pos: phrase
      definitions:
        zh: 肯定事情正是这样。
        vi: Khẳng định sự việc chính là như thế.
        en: Confirms that something is exactly so.
      equivalents: {vi: [đúng vậy, không sai], en: [that's right, exactly]}
      examples:
        - zh: 没错，就是这个味道！
          reading: Méi cuò, jiù shì zhège wèidao!
          vi: Đúng vậy, chính là hương vị này!
          en: That's right, this is the very taste!
  relations: {related: [没, 错]}
- headword: 弄错
  traditional: 弄錯
  reading: nòng cuò
  sino_vietnamese: lộng thác
  frequency_level: 3
  senses:
    - sense_key: get_wrong
      pos: phrase
      definitions:
        zh: 把事情理解得或做得不对。
        vi: Hiểu hoặc làm một việc không đúng.
        en: To understand or do something incorrectly.
      equivalents: {vi: [nhầm, làm sai], en: [get wrong, mix up]}
      examples:
        - zh: 我把日期弄错了，早来了一天。
          reading: Wǒ bǎ rìqī nòngcuò le, zǎo láile yī tiān.
          vi: Tôi nhầm ngày nên đến sớm một hôm.
          en: I got the date wrong and came a day early.
  relations: {related: [错]}
- headword: 认错
  traditional: 認錯
  reading: rèn cuò
  sino_vietnamese: nhận thác
  frequency_level: 4
  senses:
    - sense_key: admit_mistake
      pos: phrase
      definitions:
        zh: 承认自己做得不对。
        vi: Thừa nhận mình đã làm không đúng.
        en: To say that one was in the wrong.
      equivalents: {vi: [nhận lỗi], en: [admit a mistake]}
      examples:
        - zh: 孩子已经认错了，就别再说他了。
          reading: Háizi yǐjīng rèncuò le, jiù bié zài shuō tā le.
          vi: Con nó nhận lỗi rồi thì đừng mắng nữa.
          en: He's admitted his mistake, so stop scolding him.
    - sense_key: misidentify
      pos: phrase
      definitions:
        zh: 把一个人或东西当成了另一个。
        vi: Tưởng người hay vật này là người hay vật khác.
        en: To take one person or thing for another.
      equivalents: {vi: [nhận nhầm], en: [mistake]}
      examples:
        - zh: 不好意思，我认错人了。
          reading: Bù hǎoyìsi, wǒ rèncuò rén le.
          vi: Xin lỗi, tôi nhận nhầm người.
          en: Sorry, I mistook you for someone else.
  relations: {related: [错, 对不起]}
- headword: 正确答案
  traditional: 正確答案
  reading: zhèng què dá àn
  sino_vietnamese: chính xác đáp án
  frequency_level: 3
  senses:
    - sense_key: correct_answer
      pos: phrase
      definitions:
        zh: 对一道题没有错误的回答。
        vi: Lời giải không có sai sót cho một câu hỏi.
        en: The response to a question that has no error.
      equivalents: {vi: [đáp án đúng], en: [correct answer]}
      examples:
        - zh: 把卡片翻过来就能看到正确答案。
          reading: Bǎ kǎpiàn fān guòlai jiù néng kàndào zhèngquè dá'àn.
          vi: Lật thẻ lại là thấy đáp án đúng.
          en: Flip the card over to see the correct answer.
  relations: {related: [正确, 回答, 答案]}
- headword: 假新闻
  traditional: 假新聞
  reading: jiǎ xīn wén
  sino_vietnamese: giả tân văn
  frequency_level: 4
  senses:
    - sense_key: fake_news
      pos: phrase
      definitions:
        zh: 编造出来、当作事实传播的报道。
        vi: Bản tin bịa đặt được lan truyền như sự thật.
        en: An invented report that is spread as fact.
      equivalents: {vi: [tin giả], en: [fake news]}
      examples:
        - zh: 爸，这是假新闻，别再转发了。
          reading: Bà, zhè shì jiǎ xīnwén, bié zài zhuǎnfā le.
          vi: Bố ơi, đây là tin giả, đừng chia sẻ nữa.
          en: Dad, that's fake news; stop forwarding it.
  relations: {related: [假, 新闻]}
- headword: 差点儿
  traditional: 差點兒
  reading: chà diǎnr
  sino_vietnamese: sai điểm nhi
  frequency_level: 3
  senses:
    - sense_key: nearly
      pos: phrase
      definitions:
        zh: 表示事情几乎发生，但最后没有发生。
        vi: Cho biết sự việc gần xảy ra nhưng rốt cuộc đã không.
        en: Shows that something came close to happening but did not.
      equivalents: {vi: [suýt, suýt nữa], en: [almost, nearly]}
      examples:
        - zh: 地太滑，我差点儿摔倒。
          reading: Dì tài huá, wǒ chàdiǎnr shuāidǎo.
          vi: Sàn trơn quá, tôi suýt ngã.
          en: The floor was so slippery that I almost fell.
  relations: {related: [差, 一点儿]}
- headword: 差得远
  traditional: 差得遠
  reading: chà de yuǎn
  sino_vietnamese: sai đắc viễn
  frequency_level: 4
  senses:
    - sense_key: far_from_it
      pos: phrase
      definitions:
        zh: 离某个水平还有很大距离，常用来表示谦虚。
        vi: Còn cách một trình độ nào đó rất nhiều, thường nói để khiêm tốn.
        en: Well below a certain level, often said modestly.
      equivalents: {vi: [còn kém xa], en: [have a long way to go]}
      examples:
        - zh: 跟师傅比，我还差得远呢。
          reading: Gēn shīfu bǐ, wǒ hái chà de yuǎn ne.
          vi: So với thầy, tôi còn kém xa.
          en: Compared with my mentor, I still have a long way to go.
  relations: {related: [差, 得, 远]}
- headword: 不同意见
  traditional: 不同意見
  reading: bù tóng yì jiàn
  sino_vietnamese: bất đồng ý kiến
  frequency_level: 4
  senses:
    - sense_key: differing_view
      pos: phrase
      definitions:
        zh: 跟别人不一样的看法。
        vi: Quan điểm không giống với người khác.
        en: A view that is not the same as other people's.
      equivalents: {vi: [ý kiến khác], en: [different opinion]}
      examples:
        - zh: 好的领导愿意听不同意见。
          reading: Hǎo de lǐngdǎo yuànyì tīng bùtóng yìjiàn.
          vi: Người lãnh đạo giỏi sẵn lòng nghe ý kiến khác.
          en: A good leader is willing to hear different opinions.
  relations: {related: [不同]}
- headword: 保持安静
  traditional: 保持安靜
  reading: bǎo chí ān jìng
  sino_vietnamese: bảo trì an tĩnh
  frequency_level: 3
  senses:
    - sense_key: keep_quiet
      pos: phrase
      definitions:
        zh: 一直不发出大的声音。
        vi: Không gây tiếng động lớn trong suốt một khoảng thời gian.
        en: To go on making no noise.
      equivalents: {vi: [giữ yên lặng], en: [keep quiet]}
      examples:
        - zh: 隔壁正在考试，请保持安静。
          reading: Gébì zhèngzài kǎoshì, qǐng bǎochí ānjìng.
          vi: Phòng bên đang thi, xin giữ yên lặng.
          en: There's an exam next door; please keep quiet.
  relations: {related: [安静]}
- headword: 看热闹
  traditional: 看熱鬧
  reading: kàn rè nao
  sino_vietnamese: khán nhiệt náo
  frequency_level: 4
  senses:
    - sense_key: look_on
      pos: phrase
      definitions:
        zh: 因为好奇在旁边看，自己不参加。
        vi: Đứng ngoài xem vì tò mò chứ không tham gia.
        en: To watch a scene out of curiosity without joining in.
      equivalents: {vi: [đứng xem, hóng chuyện], en: [look on, gawk]}
      examples:
        - zh: 别站着看热闹，快来搭把手！
          reading: Bié zhànzhe kàn rènao, kuài lái dā bǎ shǒu!
          vi: Đừng đứng xem nữa, mau lại giúp một tay!
          en: Don't just stand there gawking; give us a hand!
  relations: {related: [看, 热闹]}
- headword: 吵架
  traditional: 吵架
  reading: chǎo jià
  sino_vietnamese: sảo giá
  frequency_level: 3
  senses:
    - sense_key: have_argument
      pos: phrase
      definitions:
        zh: 两个人生着气大声争论。
        vi: Hai bên giận dữ to tiếng với nhau.
        en: To exchange loud, angry words.
      equivalents: {vi: [cãi nhau], en: [argue, have a fight]}
      examples:
        - zh: 他们上午吵架，下午就和好了。
          reading: Tāmen shàngwǔ chǎojià, xiàwǔ jiù héhǎo le.
          vi: Sáng họ cãi nhau, chiều đã làm lành.
          en: They had a fight in the morning and made up by afternoon.
  relations: {related: [吵, 生气]}
- headword: 天亮
  traditional: 天亮
  reading: tiān liàng
  sino_vietnamese: thiên lượng
  frequency_level: 3
  senses:
    - sense_key: daybreak
      pos: phrase
      definitions:
        zh: 黑夜过去，天空开始有光。
        vi: Đêm qua đi và bầu trời bắt đầu có ánh sáng.
        en: The time when night ends and light appears in the sky.
      equivalents: {vi: [trời sáng, rạng sáng], en: [daybreak, dawn]}
      examples:
        - zh: 渔船天亮以前就出海了。
          reading: Yúchuán tiānliàng yǐqián jiù chūhǎi le.
          vi: Thuyền cá ra khơi từ trước khi trời sáng.
          en: The fishing boats put out to sea before dawn.
  relations: {related: [天, 亮]}
- headword: 爱美
  traditional: 愛美
  reading: ài měi
  sino_vietnamese: ái mỹ
  frequency_level: 4
  senses:
    - sense_key: like_looking_good
      pos: phrase
      definitions:
        zh: 很注意自己的外表，喜欢打扮。
        vi: Chú ý tới vẻ ngoài và thích sửa soạn.
        en: To care about one's appearance and enjoy dressing up.
      equivalents: {vi: [thích làm đẹp, điệu], en: [like to look good]}
      examples:
        - zh: 奶奶很爱美，出门一定要涂口红。
          reading: Nǎinai hěn ài měi, chūmén yīdìng yào tú kǒuhóng.
          vi: Bà nội điệu lắm, ra đường là phải tô son.
          en: Grandma likes to look good and never goes out without lipstick.
  relations: {related: [爱, 美]}
- headword: 帅哥
  traditional: 帥哥
  reading: shuài gē
  sino_vietnamese: soái ca
  frequency_level: 3
  senses:
    - sense_key: handsome_guy
      pos: phrase
      definitions:
        zh: 长得好看的年轻男子，也用来随意地称呼男性。
        vi: Chàng trai ưa nhìn; cũng là cách gọi thân mật một người nam.
        en: A good-looking young man, also a casual way to address any man.
      equivalents: {vi: [anh đẹp trai, soái ca], en: [handsome guy]}
      examples:
        - zh: 照片里站在你旁边的帅哥是谁？
          reading: Zhàopiàn li zhàn zài nǐ pángbiān de shuàigē shì shéi?
          vi: Anh đẹp trai đứng cạnh cậu trong ảnh là ai thế?
          en: Who's the handsome guy next to you in the photo?
  relations: {related: [帅, 哥哥]}
- headword: 最有名
  traditional: 最有名
  reading: zuì yǒu míng
  sino_vietnamese: tối hữu danh
  frequency_level: 4
  senses:
    - sense_key: best_known
      pos: phrase
      definitions:
        zh: 在同类里知道的人最多。
        vi: Được nhiều người biết hơn cả trong cùng một loại.
        en: Known to more people than any other of its kind.
      equivalents: {vi: [nổi tiếng nhất], en: [most famous, best known]}
      examples:
        - zh: 你们老家最有名的小吃是什么？
          reading: Nǐmen lǎojiā zuì yǒumíng de xiǎochī shì shénme?
          vi: Món ăn vặt nổi tiếng nhất ở quê bạn là gì?
          en: What's the most famous snack in your hometown?
  relations: {related: [最, 有名]}
- headword: 有用的信息
  traditional: 有用的信息
  reading: yǒu yòng de xìn xī
  sino_vietnamese: hữu dụng đích tín tức
  frequency_level: 4
  senses:
    - sense_key: useful_information
      pos: phrase
      definitions:
        zh: 对做事或做决定有帮助的内容。
        vi: Nội dung giúp ích cho việc làm hay việc quyết định.
        en: Facts that help with a task or decision.
      equivalents: {vi: [thông tin hữu ích], en: [useful information]}
      examples:
        - zh: 买家的评论里常有一些有用的信息。
          reading: Mǎijiā de pínglùn li cháng yǒu yīxiē yǒuyòng de xìnxī.
          vi: Trong đánh giá của người mua thường có thông tin hữu ích.
          en: Buyers' reviews often contain useful information.
  relations: {related: [有用, 消息]}
- headword: 新鲜空气
  traditional: 新鮮空氣
  reading: xīn xiān kōng qì
  sino_vietnamese: tân tiên không khí
  frequency_level: 3
  senses:
    - sense_key: fresh_air
      pos: phrase
      definitions:
        zh: 室外干净、让人舒服的空气。
        vi: Khí trời sạch sẽ và dễ chịu bên ngoài.
        en: Clean, pleasant outdoor air.
      equivalents: {vi: [không khí trong lành], en: [fresh air]}
      examples:
        - zh: 晕车的话，下去呼吸点儿新鲜空气。
          reading: Yùnchē dehuà, xiàqu hūxī diǎnr xīnxiān kōngqì.
          vi: Nếu say xe thì xuống hít chút không khí trong lành.
          en: If you're carsick, get out for some fresh air.
  relations: {related: [新鲜, 空气]}
- headword: 吃苦
  traditional: 吃苦
  reading: chī kǔ
  sino_vietnamese: ngật khổ
  frequency_level: 4
  senses:
    - sense_key: endure_hardship
      pos: phrase
      definitions:
        zh: 经历并忍受艰难的生活或工作。
        vi: Trải qua và chịu đựng cuộc sống hay công việc gian nan.
        en: To go through and put up with hard conditions.
      equivalents: {vi: [chịu khổ], en: [endure hardship]}
      examples:
        - zh: 想学武术就不能怕吃苦。
          reading: Xiǎng xué wǔshù jiù bù néng pà chīkǔ.
          vi: Muốn học võ thì không được ngại khổ.
          en: If you want to learn martial arts, you can't be afraid of hardship.
  relations: {related: [吃, 苦]}
- headword: 香味
  traditional: 香味
  reading: xiāng wèi
  sino_vietnamese: hương vị
  frequency_level: 3
  senses:
    - sense_key: aroma
      pos: phrase
      definitions:
        zh: 好闻的气味。
        vi: Thứ mùi ngửi thấy dễ chịu.
        en: A pleasant smell.
      equivalents: {vi: [mùi thơm], en: [scent, aroma]}
      examples:
        - zh: 这种茶带着荷花的香味。
          reading: Zhè zhǒng chá dàizhe héhuā de xiāngwèi.
          vi: Loại trà này có mùi thơm của hoa sen.
          en: This tea carries the scent of lotus flowers.
  relations: {related: [香]}
- headword: 嘴硬
  traditional: 嘴硬
  reading: zuǐ yìng
  sino_vietnamese: chủy ngạnh
  frequency_level: 4
  senses:
    - sense_key: refuse_to_admit
      pos: phrase
      definitions:
        zh: 心里知道是这样，嘴上却不肯承认。
        vi: Trong lòng biết là vậy nhưng ngoài miệng không chịu nhận.
        en: To deny aloud what one knows to be true.
      equivalents: {vi: [cứng miệng, cãi bướng], en: [refuse to admit]}
      examples:
        - zh: 冻得直发抖还说不冷，真嘴硬。
          reading: Dòng de zhí fādǒu hái shuō bù lěng, zhēn zuǐyìng.
          vi: Rét run cầm cập còn bảo không lạnh, đúng là cãi bướng.
          en: You're shivering and still refuse to admit you're cold.
  relations: {related: [嘴, 硬]}
- headword: 心软
  traditional: 心軟
  reading: xīn ruǎn
  sino_vietnamese: tâm nhuyễn
  frequency_level: 4
  senses:
    - sense_key: softhearted
      pos: phrase
      definitions:
        zh: 容易同情别人，不忍心拒绝。
        vi: Dễ thương cảm nên không nỡ từ chối.
        en: Easily moved to pity and unable to say no.
      equivalents: {vi: [mềm lòng], en: [softhearted]}
      examples:
        - zh: 女儿一哭，爸爸就心软了。
          reading: Nǚ'ér yī kū, bàba jiù xīnruǎn le.
          vi: Con gái vừa khóc là bố mềm lòng ngay.
          en: As soon as his daughter cried, Dad's heart melted.
  relations: {related: [心, 软]}
- headword: 擦干
  traditional: 擦乾
  reading: cā gān
  sino_vietnamese: sát can
  frequency_level: 4
  senses:
    - sense_key: wipe_dry
      pos: phrase
      definitions:
        zh: 用布或纸把水去掉。
        vi: Dùng khăn hay giấy thấm hết nước.
        en: To remove water with a cloth or paper.
      equivalents: {vi: [lau khô], en: [wipe dry]}
      examples:
        - zh: 铁锅洗完要擦干，不然会生锈。
          reading: Tiěguō xǐwán yào cāgān, bùrán huì shēngxiù.
          vi: Chảo sắt rửa xong phải lau khô, không thì sẽ gỉ.
          en: Wipe the iron wok dry after washing, or it will rust.
  relations: {related: [干, 毛巾]}
- headword: 淋湿
  traditional: 淋濕
  reading: lín shī
  sino_vietnamese: lâm thấp
  frequency_level: 4
  senses:
    - sense_key: get_rained_on
      pos: phrase
      definitions:
        zh: 被雨或从上面落下的水弄湿。
        vi: Bị mưa hay nước từ trên dội xuống làm ướt.
        en: To be made wet by rain or falling water.
      equivalents: {vi: [ướt mưa], en: [get soaked, get wet]}
      examples:
        - zh: 作业本被雨淋湿了，字都看不清。
          reading: Zuòyèběn bèi yǔ línshī le, zì dōu kàn bu qīng.
          vi: Vở bài tập bị ướt mưa, chữ nhòe hết.
          en: My workbook got soaked in the rain and the writing is unreadable.
  relations: {related: [湿, 雨]}
- headword: 乱七八糟
  traditional: 亂七八糟
  reading: luàn qī bā zāo
  sino_vietnamese: loạn thất bát tao
  frequency_level: 4
  senses:
    - sense_key: total_mess
      pos: phrase
      definitions:
        zh: 形容非常乱，一点儿条理也没有。
        vi: Chỉ tình trạng hết sức lộn xộn, chẳng có thứ tự gì.
        en: In complete disorder.
      equivalents: {vi: [lung tung, bừa bãi], en: [in a mess]}
      examples:
        - zh: 小狗把客厅弄得乱七八糟。
          reading: Xiǎo gǒu bǎ kètīng nòng de luànqībāzāo.
          vi: Con cún làm phòng khách lung tung hết cả.
          en: The puppy made a total mess of the living room.
  relations: {related: [乱, 七, 八]}
- headword: 能力强
  traditional: 能力強
  reading: néng lì qiáng
  sino_vietnamese: năng lực cường
  frequency_level: 4
  senses:
    - sense_key: highly_capable
      pos: phrase
      definitions:
        zh: 很有本领，能把事情做好。
        vi: Có tài và làm được việc.
        en: Having the skill to do things well.
      equivalents: {vi: [có năng lực], en: [highly capable]}
      examples:
        - zh: 她能力强，两年就当上了主管。
          reading: Tā nénglì qiáng, liǎng nián jiù dāngshangle zhǔguǎn.
          vi: Cô ấy có năng lực, mới hai năm đã lên trưởng bộ phận.
          en: She's highly capable and became a supervisor within two years.
  relations: {related: [能, 强]}
- headword: 太棒了
  traditional: 太棒了
  reading: tài bàng le
  sino_vietnamese: thái bổng liễu
  frequency_level: 3
  senses:
    - sense_key: fantastic
      pos: phrase
      definitions:
        zh: 兴奋地称赞时说的话。
        vi: Lời khen đầy phấn khích.
        en: An excited exclamation of praise.
      equivalents: {vi: [tuyệt quá, tuyệt vời], en: [fantastic, awesome]}
      examples:
        - zh: 水上木偶戏太棒了，我还想再看一遍！
          reading: Shuǐshàng mù'ǒuxì tài bàng le, wǒ hái xiǎng zài kàn yī biàn!
          vi: Múa rối nước tuyệt quá, tôi còn muốn xem lại lần nữa!
          en: The water puppet show was fantastic; I want to see it again!
  relations: {related: [太, 棒]}
- headword: 穷学生
  traditional: 窮學生
  reading: qióng xué sheng
  sino_vietnamese: cùng học sinh
  frequency_level: 4
  senses:
    - sense_key: poor_student
      pos: phrase
      definitions:
        zh: 还在上学、手里没什么钱的人。
        vi: Người còn đi học và chẳng có mấy tiền.
        en: Someone still in school who has little money.
      equivalents: {vi: [sinh viên nghèo], en: [poor student]}
      examples:
        - zh: 我一个穷学生，哪住得起这种酒店？
          reading: Wǒ yī ge qióng xuésheng, nǎ zhù de qǐ zhè zhǒng jiǔdiàn?
          vi: Sinh viên nghèo như tôi thì ở sao nổi khách sạn kiểu này?
          en: How could a poor student like me afford a hotel like this?
  relations: {related: [穷, 学生]}
- headword: 普通话
  traditional: 普通話
  reading: pǔ tōng huà
  sino_vietnamese: phổ thông thoại
  frequency_level: 3
  senses:
    - sense_key: mandarin
      pos: phrase
      definitions:
        zh: 以北京语音为标准、全中国通用的汉语。
        vi: Tiếng Hán chuẩn dùng chung ở Trung Quốc, lấy ngữ âm Bắc Kinh làm gốc.
        en: The standard Chinese of China, based on Beijing pronunciation.
      equivalents: {vi: [tiếng phổ thông], en: [Mandarin]}
      examples:
        - zh: 我听不懂广东话，您能说普通话吗？
          reading: Wǒ tīng bu dǒng Guǎngdōnghuà, nín néng shuō pǔtōnghuà ma?
          vi: Cháu không hiểu tiếng Quảng Đông, bác nói tiếng phổ thông được không?
          en: I don't understand Cantonese. Could you speak Mandarin?
  relations: {related: [普通, 话, 汉语]}
- headword: 全世界
  traditional: 全世界
  reading: quán shì jiè
  sino_vietnamese: toàn thế giới
  frequency_level: 3
  senses:
    - sense_key: whole_world
      pos: phrase
      definitions:
        zh: 地球上所有的国家和地区。
        vi: Mọi quốc gia và vùng đất trên trái đất.
        en: Every country and region on earth.
      equivalents: {vi: [toàn thế giới], en: [the whole world]}
      examples:
        - zh: 全世界的球迷都在等这场比赛。
          reading: Quán shìjiè de qiúmí dōu zài děng zhè chǎng bǐsài.
          vi: Người hâm mộ toàn thế giới đều chờ trận đấu này.
          en: Fans all over the world are waiting for this match.
  relations: {related: [全, 世界]}
- headword: 大部分
  traditional: 大部分
  reading: dà bù fen
  sino_vietnamese: đại bộ phận
  frequency_level: 3
  senses:
    - sense_key: most
      pos: phrase
      definitions:
        zh: 整体里超过一半的那些。
        vi: Số chiếm hơn một nửa của tổng thể.
        en: More than half of a whole.
      equivalents: {vi: [phần lớn, đa số], en: [most, the majority]}
      examples:
        - zh: 这篇文章里大部分字我都认识。
          reading: Zhè piān wénzhāng li dà bùfen zì wǒ dōu rènshi.
          vi: Phần lớn chữ trong bài này tôi đều biết.
          en: I know most of the characters in this article.
  relations: {related: [大, 部分]}
- headword: 看情况
  traditional: 看情況
  reading: kàn qíng kuàng
  sino_vietnamese: khán tình huống
  frequency_level: 3
  senses:
    - sense_key: it_depends
      pos: phrase
      definitions:
        zh: 先不决定，到时根据实际条件再定。
        vi: Chưa quyết vội mà đợi xem thực tế ra sao.
        en: To leave a decision until one sees how things are.
      equivalents: {vi: [tùy tình hình, còn tùy], en: [it depends]}
      examples:
        - zh: 先订两晚，后面看情况再说。
          reading: Xiān dìng liǎng wǎn, hòumiàn kàn qíngkuàng zàishuō.
          vi: Cứ đặt hai đêm trước, sau đó tùy tình hình rồi tính.
          en: Book two nights for now, and we'll see how things go.
  relations: {related: [看, 情况]}
- headword: 比赛结果
  traditional: 比賽結果
  reading: bǐ sài jié guǒ
  sino_vietnamese: tỷ tái kết quả
  frequency_level: 4
  senses:
    - sense_key: match_result
      pos: phrase
      definitions:
        zh: 比赛结束时的输赢和分数。
        vi: Việc thắng thua và tỉ số khi cuộc đấu kết thúc.
        en: Who won a contest and by what score.
      equivalents: {vi: [kết quả trận đấu], en: [match result]}
      examples:
        - zh: 比赛结果让所有人都很意外。
          reading: Bǐsài jiéguǒ ràng suǒyǒu rén dōu hěn yìwài.
          vi: Kết quả trận đấu khiến ai cũng bất ngờ.
          en: The result of the match surprised everyone.
  relations: {related: [比赛, 结果]}
- headword: 看样子
  traditional: 看樣子
  reading: kàn yàng zi
  sino_vietnamese: khán dạng tử
  frequency_level: 3
  senses:
    - sense_key: it_looks_like
      pos: phrase
      definitions:
        zh: 根据眼前的情况做出估计。
        vi: Đưa ra phỏng đoán dựa trên những gì đang thấy.
        en: Introduces a guess based on what can be seen.
      equivalents: {vi: [xem ra, có vẻ], en: [it looks like]}
      examples:
        - zh: 灯都关着，看样子家里没人。
          reading: Dēng dōu guānzhe, kàn yàngzi jiā li méi rén.
          vi: Đèn tắt hết, xem ra không có ai ở nhà.
          en: The lights are all off; it looks like nobody's home.
  relations: {related: [看, 样子]}
- headword: 老样子
  traditional: 老樣子
  reading: lǎo yàng zi
  sino_vietnamese: lão dạng tử
  frequency_level: 4
  senses:
    - sense_key: same_as_ever
      pos: phrase
      definitions:
        zh: 跟以前一样，没有变化。
        vi: Vẫn như trước, không có gì thay đổi.
        en: Unchanged from before.
      equivalents: {vi: [như cũ], en: [same as ever]}
      examples:
        - zh: 我还是老样子，上班、下班、带孩子。
          reading: Wǒ háishi lǎo yàngzi, shàngbān, xiàbān, dài háizi.
          vi: Tớ vẫn như cũ, đi làm, về nhà, chăm con.
          en: I'm the same as ever, just work, home and the kids.
  relations: {related: [老, 样子]}
- headword: 困难
  traditional: 困難
  reading: kùn nan
  sino_vietnamese: khốn nan
  frequency_level: 3
  senses:
    - sense_key: difficulty
      pos: noun
      classifier: 个
      definitions:
        zh: 不容易解决的问题。
        vi: Vấn đề không dễ vượt qua.
        en: A problem that is hard to overcome.
      equivalents: {vi: [khó khăn], en: [difficulty, trouble]}
      examples:
        - zh: 刚来这儿，有什么困难就跟我说。
          reading: Gāng lái zhèr, yǒu shénme kùnnan jiù gēn wǒ shuō.
          vi: Em mới đến, có khó khăn gì cứ nói với anh.
          en: You're new here, so tell me if you have any trouble.
    - sense_key: difficult
      pos: adjective
      definitions:
        zh: 做起来很不容易，也指生活缺钱。
        vi: Không dễ làm; cũng chỉ cảnh sống thiếu thốn.
        en: Hard to do; also, short of money to live on.
      equivalents: {vi: [khó khăn, khó], en: [difficult, hard]}
      examples:
        - zh: 爷爷腿不好，上下楼很困难。
          reading: Yéye tuǐ bù hǎo, shàng xià lóu hěn kùnnan.
          vi: Chân ông yếu nên lên xuống cầu thang rất khó khăn.
          en: Grandpa has bad legs, so stairs are difficult for him.
  relations:
    collocation: [遇到困难]
    antonym: [容易]
    related: [难, 问题]
- headword: 好听
  traditional: 好聽
  reading: hǎo tīng
  sino_vietnamese: hảo thính
  frequency_level: 2
  senses:
    - sense_key: pleasant_to_hear
      pos: adjective
      definitions:
        zh: 声音或话让人听着舒服。
        vi: Nói về âm thanh hoặc lời nói khiến người nghe thấy thích.
        en: Pleasing to the ear, as music, a voice or words can be.
      equivalents: {vi: [hay, dễ nghe], en: [nice-sounding, beautiful]}
      examples:
        - zh: 你的名字真好听，是谁起的？
          reading: Nǐ de míngzi zhēn hǎotīng, shì shéi qǐ de?
          vi: Tên bạn hay quá, ai đặt cho vậy?
          en: What a lovely name! Who chose it?
  relations:
    collocation: [说得好听]
    related: [听, 好看, 声音]
- headword: 说得好听
  traditional: 說得好聽
  reading: shuō de hǎo tīng
  sino_vietnamese: thuyết đắc hảo thính
  frequency_level: 4
  senses:
    - sense_key: talk_without_acting
      pos: phrase
      definitions:
        zh: 话说得很漂亮，却不一定做得到。
        vi: Lời lẽ rất đẹp nhưng chưa chắc đã làm.
        en: To say fine things that may never be acted on.
      equivalents: {vi: [nói thì hay], en: [talk a good game]}
      examples:
        - zh: 你就是说得好听，哪次真帮过忙？
          reading: Nǐ jiùshì shuō de hǎotīng, nǎ cì zhēn bāngguo máng?
          vi: Anh chỉ nói thì hay, có lần nào giúp thật đâu?
          en: You talk a good game, but when have you ever actually helped?
  relations:
    related: [说, 好听]
