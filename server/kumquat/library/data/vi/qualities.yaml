- headword: to
  frequency_level: 2
  senses:
    - sense_key: big
      pos: adjective
      definitions:
        vi: Có kích thước hơn hẳn mức bình thường.
        zh: 体积或尺寸明显超过一般。
        en: Well above the usual size.
      equivalents: {zh: [大], en: [big, large]}
      examples:
        - vi: Quả mít to đến mức phải hai người khiêng.
          zh: 这个菠萝蜜大得要两个人抬。
          en: The jackfruit is so big that it takes two people to carry it.
    - sense_key: loud
      pos: adjective
      definitions:
        vi: Có âm thanh mạnh, nghe được từ xa.
        zh: 声音强，远处也听得到。
        en: Making a strong sound that carries far.
      equivalents: {zh: [大声, 响], en: [loud]}
      examples:
        - vi: Bố ngáy to quá, phòng bên cũng nghe thấy.
          zh: 爸爸的呼噜声太响，隔壁房间都听得见。
          en: Dad snores so loud that you can hear him in the next room.
    - sense_key: intense
      pos: adjective
      definitions:
        vi: Có mức độ mạnh, thường nói về mưa, gió, sóng hoặc lửa.
        zh: 程度猛烈，多用于雨、风、浪或火。
        en: Great in force, usually said of rain, wind, waves or fire.
      equivalents: {zh: [大, 猛], en: [heavy, strong]}
      examples:
        - vi: Gió to thế này thì không chơi cầu lông được rồi.
          zh: 风这么大，没法打羽毛球了。
          en: We can't play badminton in wind this strong.
  relations:
    collocation: [phóng to]
    synonym: [lớn]
    antonym: [bé, nhỏ]
- headword: bé
  frequency_level: 2
  senses:
    - sense_key: small
      pos: adjective
      definitions:
        vi: Có kích thước kém hẳn mức bình thường.
        zh: 体积或尺寸明显小于一般。
        en: Well below the usual size.
      equivalents: {zh: [小], en: [small, little]}
      examples:
        - vi: Cái nồi này bé quá, không luộc vừa con gà.
          zh: 这口锅太小，煮不下一只鸡。
          en: This pot is too small to boil a whole chicken.
    - sense_key: young
      pos: adjective
      definitions:
        vi: Còn ít tuổi, chưa lớn.
        zh: 年纪不大，还没长大。
        en: Not yet grown up.
      equivalents: {zh: [年幼, 小], en: [young, little]}
      examples:
        - vi: Em còn bé, con nhường em một chút nhé.
          zh: 弟弟还小，你让着他一点儿。
          en: Your brother is still little, so go easy on him.
    - sense_key: child
      pos: noun
      definitions:
        vi: Từ thân mật để gọi hoặc nói về một đứa trẻ.
        zh: 对小孩子的亲昵称呼。
        en: An affectionate word for addressing or referring to a child.
      equivalents: {zh: [宝宝, 小朋友], en: [little one, baby, kid]}
      examples:
        - vi: Bé nhà chị đã đi mẫu giáo chưa?
          zh: 你家宝宝上幼儿园了吗？
          en: Has your little one started preschool yet?
  relations:
    collocation: [bé tí, em bé]
    synonym: [nhỏ]
    antonym: [to, lớn]
- headword: cao
  frequency_level: 1
  senses:
    - sense_key: tall
      pos: adjective
      definitions:
        vi: Có khoảng cách lớn từ chân đến đỉnh, hoặc ở xa mặt đất.
        zh: 从底到顶的距离大，或离地面远。
        en: Measuring a lot from bottom to top, or far above the ground.
      equivalents: {zh: [高], en: [tall, high]}
      examples:
        - vi: Cậu cao nhất, thay giúp tớ cái bóng đèn với.
          zh: 你个子最高，帮我换一下灯泡吧。
          en: You're the tallest, so change this light bulb for me.
        - vi: Cây dừa cao thế kia thì ai dám trèo?
          zh: 椰子树那么高，谁敢爬呀？
          en: Who would dare climb a coconut palm that tall?
    - sense_key: high_level
      pos: adjective
      definitions:
        vi: Ở trên mức trung bình về số lượng, giá cả hoặc chất lượng.
        zh: 数量、价格或质量在一般水平之上。
        en: Above average in amount, price or quality.
      equivalents: {zh: [高], en: [high]}
      examples:
        - vi: Huyết áp của bác hôm nay hơi cao.
          zh: 您今天的血压有点儿高。
          en: Your blood pressure is a little high today.
    - sense_key: high_pitched
      pos: adjective
      definitions:
        vi: Nói về âm thanh trong và mảnh, trái với trầm.
        zh: 指声音尖细，跟低沉相对。
        en: Describes a sound near the top of the range, the opposite of deep.
      equivalents: {zh: [高], en: [high, high-pitched]}
      examples:
        - vi: Đoạn điệp khúc cao quá, tôi hát không nổi.
          zh: 副歌太高了，我唱不上去。
          en: The chorus is too high for me to sing.
  relations:
    collocation: [chiều cao, nâng cao, cao cấp, sốt cao]
    antonym: [thấp]
- headword: thấp
  frequency_level: 2
  senses:
    - sense_key: short
      pos: adjective
      definitions:
        vi: Có khoảng cách nhỏ từ chân đến đỉnh, hoặc ở gần mặt đất.
        zh: 从底到顶的距离小，或离地面近。
        en: Measuring little from bottom to top, or close to the ground.
      equivalents: {zh: [矮, 低], en: [short, low]}
      examples:
        - vi: Ghế ở quán vỉa hè thấp quá, tôi không biết để chân vào đâu.
          zh: 路边摊的凳子太矮了，我的腿都不知道往哪儿放。
          en: The stools at the street stall are so low that I don't know where to put my legs.
    - sense_key: low_level
      pos: adjective
      definitions:
        vi: Ở dưới mức trung bình về số lượng, giá cả hoặc chất lượng.
        zh: 数量、价格或质量在一般水平之下。
        en: Below average in amount, price or quality.
      equivalents: {zh: [低], en: [low]}
      examples:
        - vi: Lãi suất thấp nên ít người muốn gửi tiết kiệm.
          zh: 利率低，所以想存钱的人不多。
          en: Interest rates are low, so few people want to put money in savings.
  relations:
    collocation: [thu nhập thấp]
    antonym: [cao]
- headword: dài
  frequency_level: 1
  senses:
    - sense_key: long
      pos: adjective
      definitions:
        vi: Có khoảng cách lớn từ đầu này đến đầu kia.
        zh: 从一端到另一端的距离大。
        en: Measuring a lot from one end to the other.
      equivalents: {zh: [长], en: [long]}
      examples:
        - vi: Móng tay con dài rồi, lại đây mẹ cắt cho.
          zh: 你的指甲长了，过来妈妈给你剪。
          en: Your nails have gotten long. Come here and I'll cut them.
        - vi: Tôi cần một sợi dây sạc dài hai mét.
          zh: 我需要一根两米长的充电线。
          en: I need a charging cable two meters long.
    - sense_key: lengthy
      pos: adjective
      definitions:
        vi: Chiếm nhiều thời gian hoặc có nhiều câu chữ.
        zh: 占用的时间多，或篇幅大。
        en: Taking a lot of time or using many words.
      equivalents: {zh: [长, 漫长], en: [long, lengthy]}
      examples:
        - vi: Bài phát biểu dài đến nỗi thức ăn nguội hết.
          zh: 致辞长得连菜都凉了。
          en: The speech was so long that all the food went cold.
  relations:
    collocation: [kéo dài, chiều dài, dài dòng, lâu dài]
    antonym: [ngắn]
    related: [lâu]
- headword: ngắn
  frequency_level: 2
  senses:
    - sense_key: short
      pos: adjective
      definitions:
        vi: Có khoảng cách nhỏ từ đầu này đến đầu kia.
        zh: 从一端到另一端的距离小。
        en: Measuring little from one end to the other.
      equivalents: {zh: [短], en: [short]}
      examples:
        - vi: Lối qua chợ ngắn hơn nhưng khó đi.
          zh: 穿过市场的那条路比较短，但不好走。
          en: The way through the market is shorter but harder going.
    - sense_key: brief
      pos: adjective
      definitions:
        vi: Chiếm ít thời gian hoặc có ít câu chữ.
        zh: 占用的时间少，或篇幅小。
        en: Taking little time or using few words.
      equivalents: {zh: [短, 短暂], en: [short, brief]}
      examples:
        - vi: Kỳ nghỉ ngắn quá, chưa kịp làm gì đã hết.
          zh: 假期太短了，还没做什么就结束了。
          en: The break was so short that it was over before I'd done anything.
  relations:
    collocation: [ngắn gọn]
    antonym: [dài]
- headword: rộng
  frequency_level: 2
  senses:
    - sense_key: wide
      pos: adjective
      definitions:
        vi: Có bề ngang hoặc diện tích lớn.
        zh: 横向的距离或面积大。
        en: Large from side to side or in area.
      equivalents: {zh: [宽, 宽敞], en: [wide, spacious]}
      examples:
        - vi: Tôi ưng căn này vì bếp rộng.
          zh: 我看中这套房子是因为厨房宽敞。
          en: I like this apartment because the kitchen is spacious.
    - sense_key: loose
      pos: adjective
      definitions:
        vi: Nói về quần áo hoặc đồ đeo có cỡ lớn hơn người dùng.
        zh: 指衣服或佩戴的东西尺寸偏大。
        en: Describes something worn that is too big for the wearer.
      equivalents: {zh: [宽松, 肥大], en: [loose, baggy]}
      examples:
        - vi: Chiếc nhẫn hơi rộng nên cứ tuột ra.
          zh: 戒指有点儿松，老是滑下来。
          en: The ring is a bit loose and keeps slipping off.
    - sense_key: extensive
      pos: adjective
      definitions:
        vi: Bao gồm nhiều người, nhiều nơi hoặc nhiều lĩnh vực.
        zh: 涉及的人、地方或领域多。
        en: Covering many people, places or subjects.
      equivalents: {zh: [广, 广泛], en: [broad, extensive]}
      examples:
        - vi: Làm nhà báo cần có hiểu biết rộng.
          zh: 当记者需要有广泛的知识。
          en: A journalist needs broad knowledge.
  relations:
    collocation: [mở rộng]
    antonym: [hẹp]
- headword: hẹp
  frequency_level: 3
  senses:
    - sense_key: narrow
      pos: adjective
      definitions:
        vi: Có bề ngang hoặc phạm vi nhỏ.
        zh: 横向的距离或范围小。
        en: Small from side to side or in scope.
      equivalents: {zh: [窄, 狭窄], en: [narrow]}
      examples:
        - vi: Cầu thang hẹp thế này thì khiêng đàn lên kiểu gì?
          zh: 楼梯这么窄，钢琴怎么抬上去？
          en: How will we get the piano up stairs this narrow?
  relations:
    collocation: [chật hẹp]
    antonym: [rộng]
- headword: nặng
  frequency_level: 2
  senses:
    - sense_key: heavy
      pos: adjective
      definitions:
        vi: Có trọng lượng lớn, khó nhấc lên; cũng dùng khi nói số cân.
        zh: 分量大，不容易提起来，也用于说出具体重量。
        en: Weighing a lot and hard to lift; also used to state a weight.
      equivalents: {zh: [重, 沉], en: [heavy, weigh]}
      examples:
        - vi: Cặp của học sinh lớp ba mà nặng tới năm cân.
          zh: 三年级学生的书包竟然有五公斤重。
          en: A third grader's schoolbag weighs as much as five kilos.
    - sense_key: severe
      pos: adjective
      definitions:
        vi: Ở mức nghiêm trọng, gây hậu quả lớn.
        zh: 程度深，后果大。
        en: Serious in degree or in its effects.
      equivalents: {zh: [严重, 重], en: [serious, severe]}
      examples:
        - vi: Không chữa sớm thì bệnh sẽ nặng thêm.
          zh: 不及早治疗，病会更严重。
          en: Without early treatment, the illness will get more serious.
    - sense_key: strong
      pos: adjective
      definitions:
        vi: Nói về mùi, rượu hoặc giọng nói đậm và tác động mạnh.
        zh: 指气味、酒或口音浓烈。
        en: Describes a smell, a drink or an accent that is very marked.
      equivalents: {zh: [浓, 烈], en: [strong, thick]}
      examples:
        - vi: Rượu ngô nặng lắm, anh nhấp môi thôi.
          zh: 玉米酒很烈，你抿一口就好。
          en: Corn liquor is very strong, so just take a sip.
    - sense_key: tone_name
      pos: noun
      definitions:
        vi: Tên thanh điệu thấp và ngắn của tiếng Việt, ghi bằng dấu chấm dưới nguyên âm.
        zh: 越南语中低而短促的声调，用元音下面的一个点表示。
        en: The low, short tone of Vietnamese, written as a dot under the vowel.
      equivalents: {zh: [重声], en: [heavy tone]}
      examples:
        - vi: Tên em là Hạnh, có dấu nặng ạ.
          zh: 我叫阿杏，名字带重声符号。
          en: My name is Hạnh, with the heavy tone mark.
  relations:
    collocation: [việc nặng, cân nặng, bị thương nặng]
    antonym: [nhẹ]
- headword: nhẹ
  frequency_level: 2
  senses:
    - sense_key: light
      pos: adjective
      definitions:
        vi: Có trọng lượng nhỏ, dễ nhấc lên.
        zh: 分量小，容易提起来。
        en: Weighing little and easy to lift.
      equivalents: {zh: [轻], en: [light]}
      examples:
        - vi: Chiếc xe đạp này nhẹ đến mức xách được bằng một tay.
          zh: 这辆自行车轻得一只手就能提起来。
          en: This bike is light enough to carry with one hand.
    - sense_key: gentle
      pos: adjective
      definitions:
        vi: Dùng ít lực, không gây tiếng động hay làm đau.
        zh: 用力小，不发出响声，也不会弄疼。
        en: Done with little force, causing no noise or pain.
      equivalents: {zh: [轻轻, 轻柔], en: [gentle, soft]}
      examples:
        - vi: Em bé vừa ngủ, anh đóng cửa nhẹ thôi.
          zh: 宝宝刚睡着，你轻轻地关门。
          en: The baby has just fallen asleep, so close the door gently.
    - sense_key: mild
      pos: adjective
      definitions:
        vi: Ở mức thấp, không nghiêm trọng.
        zh: 程度浅，不要紧。
        en: Slight in degree and not serious.
      equivalents: {zh: [轻微], en: [mild, slight]}
      examples:
        - vi: Chỉ bong gân nhẹ, vài hôm là đi lại được.
          zh: 只是轻微扭伤，过几天就能走路了。
          en: It's only a mild sprain. You'll be walking in a few days.
  relations:
    collocation: [ăn nhẹ]
    antonym: [nặng, mạnh]
- headword: sâu
  frequency_level: 2
  senses:
    - sense_key: deep
      pos: adjective
      definitions:
        vi: Có khoảng cách lớn từ mặt xuống đáy, hoặc từ ngoài vào trong.
        zh: 从表面到底部或从外到里的距离大。
        en: Going far down from the surface or far in from the outside.
      equivalents: {zh: [深], en: [deep]}
      examples:
        - vi: Đầu bể bên kia sâu lắm, con đừng bơi sang.
          zh: 泳池那头很深，你别游过去。
          en: The other end of the pool is very deep, so don't swim over there.
    - sense_key: profound
      pos: adjective
      definitions:
        vi: Ở mức kỹ và thấm, không chỉ dừng ở bề ngoài.
        zh: 程度透彻，不停留在表面。
        en: Thorough or intense, going beyond the surface.
      equivalents: {zh: [深入, 深刻], en: [deep, in depth]}
      examples:
        - vi: Tôi muốn tìm hiểu sâu hơn về chữ Nôm.
          zh: 我想更深入地了解喃字。
          en: I'd like to study the Nom script in more depth.
    - sense_key: caterpillar
      pos: noun
      classifier: con
      definitions:
        vi: Dạng non của côn trùng, thân mềm và dài, hay ăn lá hoặc quả.
        zh: 昆虫的幼体，身体软而长，常吃叶子或果实。
        en: The long, soft young form of an insect that eats leaves or fruit.
      equivalents: {zh: [虫子, 毛毛虫], en: [caterpillar, worm]}
      examples:
        - vi: Cắn quả ổi ra mới thấy có con sâu bên trong.
          zh: 咬开番石榴才发现里面有条虫子。
          en: I bit into the guava and found a worm inside.
    - sense_key: decayed
      pos: adjective
      definitions:
        vi: Bị đục hỏng từ bên trong, nói về răng hoặc quả.
        zh: 指牙齿或果实被蛀坏。
        en: Of a tooth or fruit, eaten away inside.
      equivalents: {zh: [蛀], en: [decayed]}
      examples:
        - vi: Cái răng này bị sâu rồi, phải trám lại.
          zh: 这颗牙蛀了，得补一下。
          en: This tooth is decayed and needs a filling.
  relations:
    collocation: [sâu sắc, sâu răng]
    related: [rộng, cao]
- headword: dày
  frequency_level: 2
  senses:
    - sense_key: thick
      pos: adjective
      definitions:
        vi: Có khoảng cách lớn giữa hai mặt.
        zh: 上下两面之间的距离大。
        en: Measuring a lot between its two surfaces.
      equivalents: {zh: [厚], en: [thick]}
      examples:
        - vi: Cuốn tiểu thuyết dày thế mà nó đọc có hai ngày.
          zh: 那么厚的小说，他两天就看完了。
          en: He got through that thick novel in just two days.
    - sense_key: dense
      pos: adjective
      definitions:
        vi: Gồm nhiều thứ nằm sát nhau, ít chỗ hở.
        zh: 许多东西挨得很近，空隙少。
        en: Made of many things packed closely together.
      equivalents: {zh: [密, 浓密], en: [dense, thick]}
      examples:
        - vi: Tóc em dày quá, sấy mãi không khô.
          zh: 我的头发太密了，怎么吹都不干。
          en: My hair is so thick that it takes forever to dry.
  relations:
    collocation: [dày đặc]
    antonym: [mỏng]
- headword: mỏng
  frequency_level: 2
  senses:
    - sense_key: thin
      pos: adjective
      definitions:
        vi: Có khoảng cách rất nhỏ giữa hai mặt.
        zh: 上下两面之间的距离很小。
        en: Measuring very little between its two surfaces.
      equivalents: {zh: [薄], en: [thin]}
      examples:
        - vi: Tường mỏng đến mức tôi nghe được hàng xóm hắt hơi.
          zh: 墙薄得连邻居打喷嚏我都听得见。
          en: The walls are so thin that I can hear my neighbor sneeze.
  relations:
    collocation: [thái mỏng]
    antonym: [dày]
- headword: tròn
  frequency_level: 2
  senses:
    - sense_key: round
      pos: adjective
      definitions:
        vi: Có hình như bánh xe hoặc quả bóng.
        zh: 形状像车轮或球。
        en: Shaped like a wheel or a ball.
      equivalents: {zh: [圆], en: [round]}
      examples:
        - vi: Ngồi bàn tròn thì ai cũng dễ gắp thức ăn.
          zh: 坐圆桌，每个人夹菜都方便。
          en: At a round table everyone can reach the food easily.
    - sense_key: exact
      pos: adjective
      definitions:
        vi: Vừa đủ một số, không thiếu và không lẻ.
        zh: 正好达到某个数，不少也没有零头。
        en: Coming to a whole number, with nothing over or under.
      equivalents: {zh: [整, 满], en: [exactly, full]}
      examples:
        - vi: Hôm nay là tròn một năm tôi sang Việt Nam.
          zh: 到今天，我来越南整整一年了。
          en: Today it's exactly a year since I came to Vietnam.
  relations:
    collocation: [vòng tròn]
    related: [hình, đầy]
- headword: đầy
  frequency_level: 2
  senses:
    - sense_key: full
      pos: adjective
      definitions:
        vi: Chứa đến mức không thể thêm được nữa.
        zh: 装到不能再装的程度。
        en: Holding so much that nothing more fits.
      equivalents: {zh: [满], en: [full]}
      examples:
        - vi: Bộ nhớ đầy rồi, phải xóa bớt ảnh thôi.
          zh: 内存满了，得删掉一些照片。
          en: My storage is full, so I have to delete some photos.
    - sense_key: covered_with
      pos: adjective
      definitions:
        vi: Có rất nhiều ở khắp một chỗ.
        zh: 某个地方到处都是，数量很多。
        en: Having a great deal of something all over.
      equivalents: {zh: [满是, 充满], en: [full of, covered with]}
      examples:
        - vi: Con đi đâu về mà giày đầy bùn thế?
          zh: 你去哪儿了？鞋上满是泥。
          en: Where have you been? Your shoes are covered with mud.
    - sense_key: complete_amount
      pos: adjective
      definitions:
        vi: Đủ một khoảng thời gian hoặc số lượng, thường đi sau “chưa” hay “không”.
        zh: 够某段时间或某个数量，常用在否定词后面。
        en: Reaching a whole period or amount, usually after a negative.
      equivalents: {zh: [满, 到], en: [full, whole]}
      examples:
        - vi: Vé bán hết trong chưa đầy mười phút.
          zh: 不到十分钟，票就卖光了。
          en: The tickets sold out in less than ten minutes.
  relations:
    collocation: [đầy đủ]
    antonym: [trống]
    related: [no, nhiều]
- headword: trống
  frequency_level: 2
  senses:
    - sense_key: empty
      pos: adjective
      definitions:
        vi: Không có gì bên trong, hoặc chưa có ai dùng.
        zh: 里面没有东西，或还没有人占用。
        en: Having nothing inside, or not being used by anyone.
      equivalents: {zh: [空], en: [empty, vacant]}
      examples:
        - vi: Trên gác còn một bàn trống, mời anh chị lên.
          zh: 楼上还有一张空桌，两位请上楼。
          en: There's one empty table upstairs. Please go on up.
    - sense_key: drum
      pos: noun
      classifier: cái
      definitions:
        vi: Nhạc cụ rỗng ruột, mặt bịt da, gõ vào thì kêu.
        zh: 中间空、表面蒙皮、敲打发声的乐器。
        en: A hollow instrument with a stretched skin that sounds when struck.
      equivalents: {zh: [鼓], en: [drum]}
      examples:
        - vi: Bác bảo vệ đánh trống báo giờ ra chơi.
          zh: 门卫敲鼓，通知课间休息。
          en: The school guard beats the drum to signal recess.
    - sense_key: male_bird
      pos: adjective
      definitions:
        vi: Thuộc giống đực, chỉ dùng cho gà và chim.
        zh: 雄性的，只用于鸡和鸟类。
        en: Of the male sex, used only for poultry and birds.
      equivalents: {zh: [公, 雄], en: [male]}
      examples:
        - vi: Chỉ công trống mới có bộ đuôi rực rỡ.
          zh: 只有雄孔雀才有艳丽的尾羽。
          en: Only the male peacock has the brilliant tail.
  relations:
    collocation: [chỗ trống, gà trống]
    antonym: [đầy]
    related: [vắng]
- headword: đơn giản
  frequency_level: 2
  senses:
    - sense_key: simple
      pos: adjective
      definitions:
        vi: Có ít phần hoặc ít bước nên dễ hiểu, dễ làm.
        zh: 部分或步骤少，容易懂，容易做。
        en: Having few parts or steps, and so easy to understand or do.
      equivalents: {zh: [简单], en: [simple]}
      examples:
        - vi: Luật chơi rất đơn giản, ai hết bài trước thì thắng.
          zh: 规则很简单，谁先出完牌谁就赢。
          en: The rules are simple. Whoever runs out of cards first wins.
    - sense_key: plain
      pos: adjective
      definitions:
        vi: Không cầu kỳ, không trang trí hay bày vẽ nhiều.
        zh: 不讲究排场，没有过多装饰。
        en: Without fuss or much decoration.
      equivalents: {zh: [简朴, 朴素], en: [plain, modest]}
      examples:
        - vi: Chúng tôi chỉ muốn một đám cưới đơn giản với người thân.
          zh: 我们只想和亲人办一场简朴的婚礼。
          en: We just want a modest wedding with close family.
  relations:
    collocation: [đơn giản là]
    antonym: [phức tạp]
    related: [dễ]
- headword: phức tạp
  frequency_level: 2
  senses:
    - sense_key: complicated
      pos: adjective
      definitions:
        vi: Có nhiều phần rắc rối nên khó hiểu hoặc khó giải quyết.
        zh: 头绪多，不容易理解或处理。
        en: Having many tangled parts, and so hard to understand or handle.
      equivalents: {zh: [复杂], en: [complicated, complex]}
      examples:
        - vi: Cách xưng hô trong họ hàng nhà vợ tôi phức tạp thật.
          zh: 我妻子家亲戚之间的称呼真复杂。
          en: The forms of address among my wife's relatives are really complicated.
  relations:
    collocation: [thủ tục phức tạp]
    antonym: [đơn giản]
    related: [khó]
- headword: quan trọng
  frequency_level: 2
  senses:
    - sense_key: important
      pos: adjective
      definitions:
        vi: Có ý nghĩa hoặc ảnh hưởng lớn, cần được chú ý.
        zh: 意义或影响大，需要重视。
        en: Having great meaning or effect and deserving attention.
      equivalents: {zh: [重要], en: [important]}
      examples:
        - vi: Giấy tờ quan trọng thì nên chụp lại một bản.
          zh: 重要的证件最好拍照留个底。
          en: It's a good idea to take a photo of important documents.
  relations:
    collocation: [tầm quan trọng]
    related: [chính, cần thiết]
- headword: chính
  frequency_level: 2
  senses:
    - sense_key: main
      pos: adjective
      definitions:
        vi: Quan trọng hơn cả so với những cái cùng loại.
        zh: 在同类事物中最重要的。
        en: More important than the others of its kind.
      equivalents: {zh: [主要, 正], en: [main, principal]}
      examples:
        - vi: Cổng chính đang sửa, mời đi lối bên hông.
          zh: 正门在维修，请走侧门。
          en: The main gate is being repaired. Please use the side entrance.
    - sense_key: emphasis
      pos: particle
      definitions:
        vi: Nhấn mạnh rằng đúng là người hoặc vật đó, không phải ai hay cái gì khác.
        zh: 强调就是这个人或事物，而不是别的。
        en: Stresses that it is this very person or thing and no other.
      equivalents: {zh: [正是, 就是], en: [precisely, the very]}
      examples:
        - vi: Chính anh đã dặn em không được đến muộn mà.
          zh: 明明就是你叮嘱我不许迟到的。
          en: You were the very one who told me not to be late.
  relations:
    collocation: [nhân vật chính, chính giữa]
    related: [quan trọng]
- headword: rõ
  frequency_level: 2
  senses:
    - sense_key: clear
      pos: adjective
      definitions:
        vi: Dễ nhìn, dễ nghe hoặc dễ hiểu, không lẫn vào đâu.
        zh: 容易看见、听见或理解，不模糊。
        en: Easy to see, hear or understand.
      equivalents: {zh: [清楚], en: [clear, clearly]}
      examples:
        - vi: Đeo kính mới, tôi nhìn rõ từng chiếc lá.
          zh: 戴上新眼镜，每片叶子我都看得很清楚。
          en: With my new glasses I can see every leaf clearly.
    - sense_key: know_well
      pos: verb
      definitions:
        vi: Biết chắc và biết đầy đủ về một việc.
        zh: 对某件事知道得确切而全面。
        en: To have sure and full knowledge of something.
      equivalents: {zh: [清楚, 了解], en: [know, be sure]}
      examples:
        - vi: Việc này em không rõ, để em hỏi quản lý.
          zh: 这件事我不清楚，我去问问经理。
          en: I'm not sure about that. Let me ask the manager.
  relations:
    collocation: [rõ ràng]
    related: [hiểu, sáng]
- headword: giả
  frequency_level: 2
  senses:
    - sense_key: fake
      pos: adjective
      definitions:
        vi: Được làm cho giống thứ thật nhưng không phải thật.
        zh: 做得像真的，其实不是。
        en: Made to look like the real thing without being it.
      equivalents: {zh: [假], en: [fake, artificial, false]}
      examples:
        - vi: Tôi tưới chậu cây cả tháng mới biết nó là cây giả.
          zh: 我给那盆植物浇了一个月的水，才发现它是假的。
          en: I watered that plant for a month before I realized it was fake.
    - sense_key: pretend
      pos: verb
      definitions:
        vi: Làm ra vẻ như thế để người khác tưởng là thật.
        zh: 故意做出某种样子，让别人信以为真。
        en: To act a certain way so that others think it is real.
      equivalents: {zh: [假装, 冒充], en: [pretend, pose as]}
      examples:
        - vi: Tên trộm giả làm thợ điện để vào nhà.
          zh: 小偷冒充电工进了屋。
          en: The thief posed as an electrician to get into the house.
  relations:
    collocation: [hàng giả]
    antonym: [thật]
- headword: giống
  frequency_level: 2
  senses:
    - sense_key: similar
      pos: adjective
      definitions:
        vi: Có nhiều nét chung với người hoặc vật khác.
        zh: 跟别的人或事物有很多共同点。
        en: Sharing many features with another person or thing.
      equivalents: {zh: [像, 相似], en: [like, similar, resemble]}
      examples:
        - vi: Mọi người bảo con giống bố hay giống mẹ?
          zh: 大家说你像爸爸还是像妈妈？
          en: Do people say you look like your father or your mother?
    - sense_key: breed
      pos: noun
      definitions:
        vi: Nhóm cây trồng hoặc vật nuôi có chung đặc điểm di truyền.
        zh: 具有相同遗传特点的一类作物或家畜。
        en: A group of plants or animals with the same inherited features.
      equivalents: {zh: [品种], en: [breed, variety]}
      examples:
        - vi: Con chó nhà anh là giống gì mà lông xù thế?
          zh: 你家的狗是什么品种？毛这么蓬松。
          en: What breed is your dog? It's so fluffy.
    - sense_key: seed_stock
      pos: noun
      definitions:
        vi: Hạt, cây non hay con vật dùng để gieo trồng hoặc gây nuôi lứa mới.
        zh: 用来播种或繁殖的种子、幼苗或动物。
        en: Seeds, young plants or animals used to start a new crop or herd.
      equivalents: {zh: [种子, 种苗, 种畜], en: [seed, breeding stock]}
      examples:
        - vi: Bà chọn mấy bắp ngô to nhất để làm giống cho vụ sau.
          zh: 奶奶挑了几个最大的玉米，留作下一季的种子。
          en: Grandma picked out the biggest ears of corn to keep as seed for next season.
    - sense_key: gender
      pos: noun
      definitions:
        vi: Loại đực hay cái của động vật, hoặc của từ trong một số ngôn ngữ.
        zh: 动物的雌雄之分，也指某些语言里词的阴性、阳性等类别。
        en: The sex of an animal, or a class such as masculine or feminine in grammar.
      equivalents: {zh: [性别, 性], en: [gender, sex]}
      examples:
        - vi: Học tiếng Pháp, tôi cứ nhầm danh từ giống đực với giống cái.
          zh: 学法语时，我总把阳性名词和阴性名词弄混。
          en: I keep mixing up masculine and feminine nouns in French.
  relations:
    collocation: [giống nhau]
    antonym: [khác]
    related: [như, loại]
- headword: yên tĩnh
  frequency_level: 2
  senses:
    - sense_key: quiet
      pos: adjective
      definitions:
        vi: Không có tiếng ồn, không bị quấy rầy.
        zh: 没有噪声，不受打扰。
        en: Free from noise and disturbance.
      equivalents: {zh: [安静], en: [quiet, peaceful]}
      examples:
        - vi: Cho tôi đổi sang phòng nào yên tĩnh hơn được không?
          zh: 能给我换一间安静点儿的房间吗？
          en: Could I change to a quieter room?
  relations:
    collocation: [giữ yên tĩnh]
    antonym: [ồn ào]
    related: [vắng]
- headword: ồn ào
  frequency_level: 2
  senses:
    - sense_key: noisy
      pos: adjective
      definitions:
        vi: Có nhiều âm thanh to và lẫn lộn, gây khó chịu.
        zh: 声音又大又杂，让人心烦。
        en: Full of loud, jumbled sounds that bother people.
      equivalents: {zh: [吵闹, 嘈杂], en: [noisy]}
      examples:
        - vi: Nhà mặt phố tiện buôn bán nhưng ồn ào suốt ngày.
          zh: 临街的房子做生意方便，可是整天都很吵闹。
          en: A house on the street is good for business but noisy all day.
  relations:
    collocation: [phố xá ồn ào]
    antonym: [yên tĩnh]
- headword: vắng
  frequency_level: 2
  senses:
    - sense_key: deserted
      pos: adjective
      definitions:
        vi: Có rất ít hoặc không có người qua lại.
        zh: 来往的人很少或没有人。
        en: Having few or no people around.
      equivalents: {zh: [冷清, 人少], en: [deserted, quiet, empty]}
      examples:
        - vi: Từ khi có siêu thị, khu chợ vắng hẳn.
          zh: 自从开了超市，这个市场就冷清多了。
          en: The market has been deserted since the supermarket opened.
    - sense_key: absent
      pos: adjective
      definitions:
        vi: Không có mặt ở nơi thường ở hoặc cần đến.
        zh: 不在平时所在的或应该到的地方。
        en: Not in the place where you usually are or ought to be.
      equivalents: {zh: [缺席, 不在], en: [absent, away]}
      examples:
        - vi: Sinh viên vắng quá ba buổi sẽ không được thi.
          zh: 缺席超过三次的学生不能参加考试。
          en: Students who are absent more than three times can't take the exam.
  relations:
    collocation: [đi vắng]
    antonym: [đông, có mặt]
- headword: xinh
  frequency_level: 2
  senses:
    - sense_key: pretty
      pos: adjective
      definitions:
        vi: Có nét đẹp ưa nhìn, thường nói về cô gái, trẻ em hoặc đồ vật nhỏ.
        zh: 样子好看，多用于女孩、小孩或小巧的东西。
        en: Pleasing to look at, usually said of girls, children or small things.
      equivalents: {zh: [漂亮, 好看], en: [pretty, lovely]}
      examples:
        - vi: Cậu để tóc ngắn trông xinh hơn đấy.
          zh: 你留短发更漂亮。
          en: You look prettier with short hair.
  relations:
    collocation: [xinh đẹp]
    synonym: [đẹp]
    antonym: [xấu]
    related: [dễ thương]
- headword: đẹp trai
  frequency_level: 2
  senses:
    - sense_key: handsome
      pos: adjective
      definitions:
        vi: Có gương mặt và dáng người ưa nhìn, dùng cho nam giới.
        zh: 相貌和身材好看，用于男性。
        en: Having an attractive face and build, said of men and boys.
      equivalents: {zh: [帅, 英俊], en: [handsome, good-looking]}
      examples:
        - vi: Xem ảnh cũ mới biết hồi trẻ ông đẹp trai thật.
          zh: 看了老照片才知道，爷爷年轻时真帅。
          en: The old photos show how handsome Grandpa was when he was young.
  relations:
    collocation: [cao ráo đẹp trai]
    antonym: [xấu]
    related: [đẹp, xinh]
- headword: tươi
  frequency_level: 2
  senses:
    - sense_key: fresh
      pos: adjective
      definitions:
        vi: Mới hái, mới bắt hoặc mới làm, chưa héo hay ôi.
        zh: 刚采、刚捕或刚做的，没有枯萎或变质。
        en: Recently picked, caught or made, and not wilted or spoiled.
      equivalents: {zh: [新鲜], en: [fresh]}
      examples:
        - vi: Cá tươi thì mắt trong và mang đỏ.
          zh: 新鲜的鱼眼睛清亮，鳃是红的。
          en: A fresh fish has clear eyes and red gills.
    - sense_key: vivid
      pos: adjective
      definitions:
        vi: Nói về màu sáng và rực, nhìn thích mắt.
        zh: 指颜色明亮，看着悦目。
        en: Describes a color that is bright and lively.
      equivalents: {zh: [鲜艳], en: [bright, vivid]}
      examples:
        - vi: Nhà tôi là căn có cửa sơn đỏ tươi.
          zh: 门漆成鲜红色的那家就是我家。
          en: Mine is the house with the bright red door.
    - sense_key: cheerful
      pos: adjective
      definitions:
        vi: Có nét mặt vui và đầy sức sống.
        zh: 神情愉快，很有精神。
        en: Looking happy and full of life.
      equivalents: {zh: [灿烂, 精神], en: [cheerful, radiant]}
      examples:
        - vi: Nghe nói được đi chơi, mặt nó tươi hẳn lên.
          zh: 一听说能出去玩，他马上就精神了。
          en: His face lit up when he heard we were going out.
  relations:
    collocation: [cười tươi, hoa quả tươi]
    antonym: [khô]
    related: [mới]
- headword: cứng
  frequency_level: 2
  senses:
    - sense_key: hard
      pos: adjective
      definitions:
        vi: Khó bị lõm, cong hoặc vỡ khi có lực tác động.
        zh: 受力时不容易变形或破碎。
        en: Not easily dented, bent or broken.
      equivalents: {zh: [硬], en: [hard]}
      examples:
        - vi: Kẹo lạc cứng quá, bà không cắn được.
          zh: 花生糖太硬了，奶奶咬不动。
          en: The peanut candy is too hard for Grandma to bite.
    - sense_key: stiff
      pos: adjective
      definitions:
        vi: Khó cử động, hoặc thiếu vẻ tự nhiên và uyển chuyển.
        zh: 活动不灵便，或不够自然灵活。
        en: Hard to move, or lacking natural ease.
      equivalents: {zh: [僵硬, 生硬], en: [stiff, rigid]}
      examples:
        - vi: Động tác của em còn cứng, thả lỏng vai ra.
          zh: 你的动作还有点儿僵硬，肩膀放松。
          en: Your movements are still stiff. Relax your shoulders.
  relations:
    collocation: [cứng đầu]
    antonym: [mềm]
- headword: mềm
  frequency_level: 2
  senses:
    - sense_key: soft
      pos: adjective
      definitions:
        vi: Dễ lún hoặc dễ uốn khi chạm vào, không cứng.
        zh: 一碰就容易凹陷或弯曲，不硬。
        en: Giving way or bending easily when touched.
      equivalents: {zh: [软, 柔软], en: [soft]}
      examples:
        - vi: Chị sờ thử xem, lụa này mềm lắm.
          zh: 您摸摸看，这种丝绸很柔软。
          en: Feel it. This silk is very soft.
    - sense_key: tender
      pos: adjective
      definitions:
        vi: Nói về thức ăn dễ nhai, không dai.
        zh: 指食物容易嚼，不老。
        en: Describes food that is easy to chew.
      equivalents: {zh: [嫩, 烂], en: [tender]}
      examples:
        - vi: Hầm thêm nửa tiếng nữa cho sườn mềm.
          zh: 再炖半个小时，把排骨炖烂。
          en: Simmer for another half hour until the ribs are tender.
    - sense_key: affordable
      pos: adjective
      definitions:
        vi: Trong khẩu ngữ, nói về giá phải chăng, dễ chấp nhận.
        zh: 口语中指价钱公道，容易接受。
        en: In casual speech, describes a price that is easy to accept.
      equivalents: {zh: [实惠], en: [reasonable, affordable]}
      examples:
        - vi: Mua ở chợ đầu mối thì giá mềm hơn.
          zh: 在批发市场买，价钱更实惠。
          en: Prices are more reasonable at the wholesale market.
  relations:
    collocation: [mềm lòng]
    antonym: [cứng]
- headword: khô
  frequency_level: 2
  senses:
    - sense_key: dry
      pos: adjective
      definitions:
        vi: Không có hoặc không còn nước và hơi ẩm.
        zh: 没有水分或水分已经消失。
        en: Having no water or moisture left.
      equivalents: {zh: [干, 干燥], en: [dry, dried]}
      examples:
        - vi: Sơn chưa khô, đừng ngồi lên ghế đó!
          zh: 油漆还没干，别坐那把椅子！
          en: The paint isn't dry yet. Don't sit on that chair!
    - sense_key: dull
      pos: adjective
      definitions:
        vi: Thiếu cảm xúc hoặc thiếu sức hấp dẫn.
        zh: 缺少感情或趣味。
        en: Lacking feeling or interest.
      equivalents: {zh: [枯燥], en: [dry, dull]}
      examples:
        - vi: Bài viết toàn số liệu nên hơi khô.
          zh: 这篇文章全是数据，有点儿枯燥。
          en: The article is all figures, so it's rather dry.
  relations:
    collocation: [lau khô]
    antonym: [ướt, tươi]
- headword: ướt
  frequency_level: 2
  senses:
    - sense_key: wet
      pos: adjective
      definitions:
        vi: Bị thấm hoặc bị dính nước.
        zh: 沾了水或被水浸过。
        en: Soaked or covered with water.
      equivalents: {zh: [湿], en: [wet]}
      examples:
        - vi: Tay đang ướt thì đừng cắm điện.
          zh: 手湿的时候别插电源。
          en: Don't plug anything in with wet hands.
  relations:
    collocation: [ướt sũng]
    antonym: [khô]
    related: [mưa]
- headword: giàu
  frequency_level: 2
  senses:
    - sense_key: wealthy
      pos: adjective
      definitions:
        vi: Có nhiều tiền và tài sản.
        zh: 拥有很多钱和财产。
        en: Having a lot of money and property.
      equivalents: {zh: [富, 有钱], en: [rich, wealthy]}
      examples:
        - vi: Ông ấy giàu nhất vùng mà vẫn đi chiếc xe đạp cũ.
          zh: 他是这一带最有钱的人，却还骑着一辆旧自行车。
          en: He's the richest man around, yet he still rides an old bicycle.
    - sense_key: abundant_in
      pos: adjective
      definitions:
        vi: Có nhiều một chất hoặc một phẩm chất đáng quý.
        zh: 含有很多某种有益的成分或品质。
        en: Having plenty of a valuable substance or quality.
      equivalents: {zh: [富含, 丰富], en: [rich in]}
      examples:
        - vi: Người thiếu máu nên ăn thực phẩm giàu chất sắt.
          zh: 贫血的人应该多吃富含铁的食物。
          en: People with anemia should eat foods rich in iron.
  relations:
    collocation: [làm giàu]
    antonym: [nghèo]
    related: [tiền]
- headword: nghèo
  frequency_level: 2
  senses:
    - sense_key: poor
      pos: adjective
      definitions:
        vi: Có rất ít tiền, không đủ cho những nhu cầu cơ bản.
        zh: 钱很少，不够维持基本的生活。
        en: Having too little money for basic needs.
      equivalents: {zh: [穷, 贫困], en: [poor]}
      examples:
        - vi: Nhà nghèo nên mẹ tôi chỉ được học hết lớp năm.
          zh: 因为家里穷，我妈妈只读完了五年级。
          en: Her family was poor, so my mother only finished fifth grade.
    - sense_key: lacking_in
      pos: adjective
      definitions:
        vi: Có quá ít một thứ cần thiết.
        zh: 某种必要的成分太少。
        en: Having too little of something that is needed.
      equivalents: {zh: [缺乏, 贫乏], en: [poor in, lacking]}
      examples:
        - vi: Đất ở đây nghèo dinh dưỡng, chỉ trồng được sắn.
          zh: 这里的土壤缺乏养分，只能种木薯。
          en: The soil here is poor in nutrients and will only grow cassava.
  relations:
    collocation: [thoát nghèo]
    antonym: [giàu]
    related: [khó khăn]
- headword: bình thường
  frequency_level: 2
  senses:
    - sense_key: normal
      pos: adjective
      definitions:
        vi: Đúng như vẫn thấy, không có gì lạ hay đáng lo.
        zh: 跟平时一样，没有异样。
        en: As it usually is, with nothing odd or worrying.
      equivalents: {zh: [正常], en: [normal]}
      examples:
        - vi: Hồi hộp trước khi phỏng vấn là chuyện bình thường.
          zh: 面试前紧张是很正常的事。
          en: It's normal to be nervous before an interview.
    - sense_key: so_so
      pos: adjective
      definitions:
        vi: Ở mức vừa phải, không hay cũng không dở.
        zh: 水平中等，不好也不坏。
        en: Neither especially good nor bad.
      equivalents: {zh: [一般, 普通], en: [ordinary, so-so]}
      examples:
        - vi: Quán nổi tiếng thế mà tôi ăn thấy cũng bình thường.
          zh: 这家店那么有名，我吃着却觉得很一般。
          en: For such a famous place, I found the food just so-so.
    - sense_key: normally
      pos: adverb
      definitions:
        vi: Vào những lúc không có gì đặc biệt xảy ra.
        zh: 在没有特殊情况的时候。
        en: At times when nothing special is going on.
      equivalents: {zh: [平时, 平常], en: [normally, usually]}
      examples:
        - vi: Bình thường nó nói nhiều lắm, sao hôm nay im thế?
          zh: 他平时话很多，今天怎么这么安静？
          en: He normally talks a lot. Why is he so quiet today?
  relations:
    collocation: [trở lại bình thường]
    antonym: [đặc biệt, lạ]
    related: [thường]
- headword: tiện
  frequency_level: 2
  senses:
    - sense_key: convenient
      pos: adjective
      definitions:
        vi: Giúp làm việc gì dễ dàng, không tốn công sức hay thời gian.
        zh: 做起事来容易，不费力也不费时。
        en: Making something easy and saving time or effort.
      equivalents: {zh: [方便], en: [convenient, handy]}
      examples:
        - vi: Quét mã trả tiền tiện thật, khỏi lo tiền lẻ.
          zh: 扫码付款真方便，不用操心零钱。
          en: Paying by scanning a code is so convenient. No need to worry about change.
    - sense_key: appropriate
      pos: adjective
      definitions:
        vi: Hợp với hoàn cảnh, không gây khó xử; thường đi với “không”.
        zh: 合乎场合，不让人为难，多用于否定。
        en: Suited to the situation and not awkward; often used with a negative.
      equivalents: {zh: [合适, 方便], en: [appropriate]}
      examples:
        - vi: Ở đây đông người, chuyện đó không tiện nói.
          zh: 这里人多，那件事不方便说。
          en: With so many people here, it's not appropriate to talk about that.
    - sense_key: while_at_it
      pos: adverb
      definitions:
        vi: Nhân lúc đang làm việc này mà làm luôn việc khác.
        zh: 趁着做一件事的机会做另一件事。
        en: Using the occasion of one task to do another.
      equivalents: {zh: [顺便], en: [while you're at it]}
      examples:
        - vi: Tiện xuống nhà, anh mang túi rác đi nhé.
          zh: 你下楼时顺便把垃圾带走吧。
          en: Since you're going downstairs, take the trash with you.
  relations:
    collocation: [tiện đường]
    related: [dễ, phiền]
- headword: hỏng
  frequency_level: 2
  senses:
    - sense_key: broken
      pos: adjective
      definitions:
        vi: Không còn dùng được như bình thường; miền Nam thường nói “hư”.
        zh: 不能再正常使用，南方多说“hư”。
        en: No longer working as it should; usually “hư” in the South.
      equivalents: {zh: [坏], en: [broken, out of order]}
      examples:
        - vi: Chuông cửa hỏng rồi, đến nơi thì gọi cho tớ.
          zh: 门铃坏了，到了就给我打电话。
          en: The doorbell is broken, so call me when you get here.
    - sense_key: spoiled
      pos: adjective
      definitions:
        vi: Nói về thức ăn đã ôi thiu, không ăn được nữa.
        zh: 指食物变质，不能再吃。
        en: Describes food that has gone bad.
      equivalents: {zh: [变质, 坏], en: [spoiled]}
      examples:
        - vi: Trời này để thịt ở ngoài một buổi là hỏng.
          zh: 这种天气，肉在外面放半天就会变质。
          en: In this weather, meat left out for half a day will be spoiled.
    - sense_key: fail
      pos: verb
      definitions:
        vi: Không đạt được kết quả như đã định.
        zh: 没有取得预定的结果。
        en: To come to nothing instead of turning out as planned.
      equivalents: {zh: [失败, 搞砸], en: [fail, fall through]}
      examples:
        - vi: Cậu mà để lộ ra là hỏng hết bữa tiệc bất ngờ đấy.
          zh: 你要是说漏了嘴，惊喜派对就全搞砸了。
          en: If you let it slip, the whole surprise party will be ruined.
  relations:
    collocation: [làm hỏng]
    related: [sửa, cũ]
- headword: ổn
  frequency_level: 2
  senses:
    - sense_key: fine
      pos: adjective
      definitions:
        vi: Ở tình trạng yên, không có vấn đề gì phải lo.
        zh: 状况平稳，没有需要担心的问题。
        en: In a settled state, with nothing to worry about.
      equivalents: {zh: [没事, 还好], en: [fine, okay, all right]}
      examples:
        - vi: Mặt chị tái quá, chị có ổn không?
          zh: 你脸色好苍白，没事吧？
          en: You look very pale. Are you okay?
    - sense_key: acceptable
      pos: adjective
      definitions:
        vi: Đủ tốt hoặc đủ hợp lý để chấp nhận.
        zh: 足够好或足够合理，可以接受。
        en: Good or sensible enough to accept.
      equivalents: {zh: [妥当, 不错], en: [decent, acceptable]}
      examples:
        - vi: Bản dịch khá ổn, chỉ cần sửa vài từ.
          zh: 译文挺不错，只要改几个词。
          en: The translation is pretty decent and needs only a few words changed.
  relations:
    collocation: [tạm ổn]
    synonym: [được]
    antonym: [tệ]
- headword: tệ
  frequency_level: 2
  senses:
    - sense_key: bad
      pos: adjective
      definitions:
        vi: Rất kém về chất lượng hoặc tình trạng.
        zh: 质量或状况很差。
        en: Very poor in quality or condition.
      equivalents: {zh: [糟糕, 差], en: [bad, terrible]}
      examples:
        - vi: Lần đầu làm bánh mà thế này thì không tệ đâu.
          zh: 第一次做蛋糕就做成这样，不算差了。
          en: For your first cake, this isn't bad at all.
    - sense_key: unkind
      pos: adjective
      definitions:
        vi: Đối xử không tốt, thiếu tình nghĩa với người khác.
        zh: 待人不好，不讲情义。
        en: Treating other people without kindness or loyalty.
      equivalents: {zh: [刻薄, 无情], en: [mean, unkind]}
      examples:
        - vi: Anh ta tệ với cậu như thế, sao cậu còn bênh?
          zh: 他对你那么无情，你怎么还护着他？
          en: He's so mean to you. Why do you still defend him?
    - sense_key: yuan
      pos: noun
      definitions:
        vi: Cách gọi tắt nhân dân tệ, đơn vị tiền của Trung Quốc.
        zh: 中国货币人民币的单位的简称。
        en: A short name for the unit of China's currency.
      equivalents: {zh: [元, 人民币], en: [yuan]}
      examples:
        - vi: Ở Nam Ninh, một bát mì giá khoảng mười tệ.
          zh: 在南宁，一碗面大约十元。
          en: In Nanning a bowl of noodles costs about ten yuan.
  relations:
    collocation: [tồi tệ]
    synonym: [xấu]
    antonym: [tốt, tuyệt vời]
- headword: chung
  frequency_level: 2
  senses:
    - sense_key: shared
      pos: adjective
      definitions:
        vi: Thuộc về nhiều người, hoặc có ở tất cả mọi người trong nhóm.
        zh: 属于大家的，或大家都有的。
        en: Belonging to several people, or found in all of them.
      equivalents: {zh: [共同, 公用], en: [shared, common]}
      examples:
        - vi: Đây là bếp chung, nấu xong nhớ dọn nhé.
          zh: 这是公用厨房，做完饭记得收拾。
          en: This is a shared kitchen, so clean up after you cook.
    - sense_key: together
      pos: adverb
      definitions:
        vi: Cùng với người khác làm một việc hoặc dùng một thứ.
        zh: 跟别人一同做某事或使用某物。
        en: Doing or using something along with others.
      equivalents: {zh: [一起, 合], en: [together, jointly]}
      examples:
        - vi: Hồi nhỏ, hai anh em tôi ngủ chung một giường.
          zh: 小时候，我们兄弟俩一起睡一张床。
          en: As kids, my brother and I shared a bed.
    - sense_key: general
      pos: adjective
      definitions:
        vi: Bao quát toàn bộ, không đi vào chi tiết.
        zh: 概括整体，不涉及细节。
        en: Covering the whole without going into detail.
      equivalents: {zh: [总体, 一般], en: [general, overall]}
      examples:
        - vi: Ấn tượng chung của anh về ứng viên này thế nào?
          zh: 你对这位应聘者的总体印象如何？
          en: What's your overall impression of this candidate?
  relations:
    collocation: [nói chung]
    antonym: [riêng]
    related: [cùng]
- headword: riêng
  frequency_level: 2
  senses:
    - sense_key: own
      pos: adjective
      definitions:
        vi: Chỉ thuộc về một người hoặc một vật, không dùng chung.
        zh: 只属于某个人或某样东西，不跟别的共用。
        en: Belonging to just one person or thing and not shared.
      equivalents: {zh: [自己的, 私人], en: [own, private]}
      examples:
        - vi: Lên lớp sáu, con sẽ có phòng riêng.
          zh: 上了六年级，你就会有自己的房间。
          en: When you start sixth grade, you'll have your own room.
    - sense_key: separately
      pos: adverb
      definitions:
        vi: Tách ra khỏi những người hoặc những thứ khác.
        zh: 跟别的人或东西分开。
        en: Apart from other people or things.
      equivalents: {zh: [单独, 分开], en: [separately, privately]}
      examples:
        - vi: Áo đỏ phải giặt riêng kẻo phai màu sang áo khác.
          zh: 红衣服要单独洗，免得把别的衣服染了。
          en: Wash the red shirt separately in case the color runs.
    - sense_key: singling_out
      pos: particle
      definitions:
        vi: Đứng trước một đối tượng để tách nó ra khỏi số còn lại.
        zh: 用在某个对象前面，把它跟其余的区别开。
        en: Placed before one item to single it out from the rest.
      equivalents: {zh: [唯独, 光是], en: [alone, only]}
      examples:
        - vi: Riêng tiền nhà đã hết nửa tháng lương.
          zh: 光是房租就花掉半个月的工资。
          en: Rent alone takes half my monthly pay.
  relations:
    collocation: [riêng tư]
    antonym: [chung]
    related: [một mình]
- headword: phần
  frequency_level: 2
  senses:
    - sense_key: part
      pos: noun
      definitions:
        vi: Một trong những bộ phận hợp lại thành toàn thể.
        zh: 构成整体的若干块之一。
        en: One of the pieces that together make a whole.
      equivalents: {zh: [部分], en: [part, section]}
      examples:
        - vi: Đề thi có bốn phần, khó nhất là phần viết.
          zh: 试卷有四个部分，最难的是写作部分。
          en: The exam has four parts, and writing is the hardest.
    - sense_key: portion
      pos: noun
      definitions:
        vi: Lượng được chia hoặc được dọn cho một người.
        zh: 分给或供应给一个人的量。
        en: The amount given or served to one person.
      equivalents: {zh: [份], en: [portion, share, serving]}
      examples:
        - vi: Một phần lẩu có đủ cho ba người không em?
          zh: 一份火锅够三个人吃吗？
          en: Is one portion of hot pot enough for three?
    - sense_key: fraction
      pos: noun
      definitions:
        vi: Từ đứng giữa hai con số để đọc phân số, tử số nói trước.
        zh: 用在两个数字之间读出分数，分子在前。
        en: Goes between two numbers to read a fraction, with the numerator first.
      equivalents: {zh: [分之], en: [over]}
      examples:
        - vi: Mình đi được hai phần ba quãng đường rồi.
          zh: 我们已经走了三分之二的路程。
          en: We've covered two-thirds of the distance.
    - sense_key: save_for
      pos: verb
      definitions:
        vi: Để riêng đồ ăn lại cho người chưa có mặt.
        zh: 给不在场的人单独留下食物。
        en: To keep some food aside for someone who is not there.
      equivalents: {zh: [留], en: [save, set aside]}
      examples:
        - vi: Con ăn ở ngoài rồi, mẹ không phải phần cơm đâu.
          zh: 我在外面吃过了，妈不用给我留饭。
          en: I've eaten out, Mom, so there's no need to save me dinner.
  relations:
    collocation: [phần lớn, phần trăm]
    related: [chia, miếng, tất cả]
- headword: điều
  frequency_level: 2
  senses:
    - sense_key: thing
      pos: noun
      definitions:
        vi: Một ý, một lời hoặc một sự việc được nói đến.
        zh: 所说到的某个想法、某句话或某种情况。
        en: An idea, remark or fact that is being referred to.
      equivalents: {zh: [事, 事情], en: [thing, matter]}
      examples:
        - vi: Chuyến đi đã dạy tôi nhiều điều.
          zh: 这趟旅行让我懂得了很多事情。
          en: The trip taught me many things.
    - sense_key: article
      pos: noun
      definitions:
        vi: Một mục được đánh số trong luật, hợp đồng hoặc nội quy.
        zh: 法律、合同或规章中编了号的一项。
        en: A numbered item in a law, contract or set of rules.
      equivalents: {zh: [条, 条款], en: [article, clause]}
      examples:
        - vi: Tiền đặt cọc được quy định ở điều năm của hợp đồng.
          zh: 押金在合同第五条里有规定。
          en: The deposit is covered in article five of the contract.
    - sense_key: cashew
      pos: noun
      classifier: cây
      definitions:
        vi: Cây nhiệt đới cho loại hạt cong, ăn béo và bùi.
        zh: 一种热带树，果仁弯曲，吃起来很香。
        en: A tropical tree grown for its rich, curved nuts.
      equivalents: {zh: [腰果], en: [cashew]}
      examples:
        - vi: Mời bác ăn thử hạt điều rang muối quê cháu.
          zh: 请您尝尝我老家的盐焗腰果。
          en: Please try these salted roasted cashews from my hometown.
    - sense_key: dispatch
      pos: verb
      definitions:
        vi: Ra lệnh đưa người hoặc phương tiện đến nơi cần.
        zh: 下令把人员或车辆派到需要的地方。
        en: To order people or vehicles to where they are needed.
      equivalents: {zh: [调, 调派], en: [dispatch, transfer]}
      examples:
        - vi: Anh ấy vừa được điều vào chi nhánh Cần Thơ.
          zh: 他刚被调到芹苴分公司。
          en: He has just been transferred to the Can Tho branch.
  relations:
    collocation: [điều ước]
    synonym: [việc, chuyện]
- headword: sự
  frequency_level: 2
  senses:
    - sense_key: nominalizer
      pos: classifier
      definitions:
        vi: Đứng trước động từ hoặc tính từ để tạo thành danh từ trừu tượng.
        zh: 用在动词或形容词前，构成抽象名词。
        en: Placed before a verb or adjective to make an abstract noun.
      equivalents: {zh: [], en: []}
      examples:
        - vi: Chúng tôi thành thật xin lỗi vì sự chậm trễ này.
          zh: 对于这次延误，我们深表歉意。
          en: We sincerely apologize for this delay.
    - sense_key: matter
      pos: noun
      definitions:
        vi: Việc hoặc chuyện xảy ra, dùng trong một số cách nói cố định.
        zh: 发生的事，用于某些固定说法。
        en: An event or affair, used in certain set expressions.
      equivalents: {zh: [事], en: [matter, affair]}
      examples:
        - vi: Năm mới, chúc hai bác mọi sự tốt lành.
          zh: 新的一年，祝伯父伯母万事如意。
          en: May all things go well for you both in the new year.
  relations:
    collocation: [sự thật, thật sự]
    related: [việc, điều, cuộc]
- headword: cuộc
  frequency_level: 2
  senses:
    - sense_key: event
      pos: classifier
      definitions:
        vi: Dùng cho sự việc diễn ra trong một thời gian và thường có nhiều người tham gia.
        zh: 用于持续一段时间、通常有多人参与的事情。
        en: Used for an event that runs for some time and usually involves several people.
      equivalents: {zh: [场, 次], en: []}
      examples:
        - vi: Cuộc trò chuyện hôm ấy đã làm tôi đổi ý.
          zh: 那天的那场谈话让我改变了主意。
          en: That day's conversation changed my mind.
    - sense_key: contest
      pos: noun
      definitions:
        vi: Trận đấu, trò chơi hoặc sự việc mà người ta đang dự vào.
        zh: 人们正在参与的比赛、游戏或事件。
        en: A match, game or affair that people are involved in.
      equivalents: {zh: [局, 比赛], en: [contest, game]}
      examples:
        - vi: Ai thua cuộc thì phải rửa bát.
          zh: 谁输了这一局，谁就洗碗。
          en: Whoever loses the game does the dishes.
  relations:
    collocation: [cuộc thi, bỏ cuộc, cuộc họp, cuộc sống]
    related: [buổi, trận, sự]
- headword: kết quả
  frequency_level: 2
  senses:
    - sense_key: result
      pos: noun
      definitions:
        vi: Điều có được sau một việc làm, một kỳ thi hoặc một quá trình.
        zh: 经过某个行动、考试或过程之后得到的东西。
        en: What comes out of an action, a test or a process.
      equivalents: {zh: [结果, 成绩], en: [result, outcome]}
      examples:
        - vi: Bao giờ thì có kết quả xét nghiệm máu ạ?
          zh: 请问验血结果什么时候出来？
          en: When will the blood test results be ready?
  relations:
    collocation: [kết quả là]
    related: [lý do, thành công, điểm]
- headword: khó khăn
  frequency_level: 2
  senses:
    - sense_key: difficulty
      pos: noun
      definitions:
        vi: Điều gây trở ngại, phải cố gắng nhiều mới vượt qua được.
        zh: 造成阻碍、要很努力才能克服的情况。
        en: Something that stands in the way and takes great effort to overcome.
      equivalents: {zh: [困难], en: [difficulty, hardship]}
      examples:
        - vi: Khó khăn lớn nhất khi mở quán là tìm mặt bằng.
          zh: 开店最大的困难是找铺面。
          en: The biggest difficulty in opening a shop is finding a location.
    - sense_key: hard
      pos: adjective
      definitions:
        vi: Có nhiều trở ngại hoặc thiếu thốn.
        zh: 阻碍多，或生活不宽裕。
        en: Full of obstacles, or short of what is needed.
      equivalents: {zh: [困难, 艰难], en: [difficult, hard]}
      examples:
        - vi: Học bổng này dành cho các em có hoàn cảnh khó khăn.
          zh: 这项奖学金是给家境困难的学生的。
          en: This scholarship is for students in difficult circumstances.
  relations:
    collocation: [vượt qua khó khăn]
    synonym: [khó]
    related: [vấn đề]
- headword: tự do
  frequency_level: 2
  senses:
    - sense_key: free
      pos: adjective
      definitions:
        vi: Được làm theo ý mình, không bị ép buộc hay ngăn cấm.
        zh: 能按自己的意愿行动，不受强迫或限制。
        en: Able to do as you wish without being forced or held back.
      equivalents: {zh: [自由], en: [free]}
      examples:
        - vi: Bố mẹ để chúng tôi tự do chọn nghề.
          zh: 父母让我们自由选择职业。
          en: Our parents left us free to choose our own careers.
    - sense_key: freedom
      pos: noun
      definitions:
        vi: Quyền hoặc trạng thái được tự quyết định việc của mình.
        zh: 能自己决定自己事情的权利或状态。
        en: The right or state of deciding things for yourself.
      equivalents: {zh: [自由], en: [freedom, liberty]}
      examples:
        - vi: Cậu bé mở lồng, trả tự do cho con chim.
          zh: 男孩打开笼子，还小鸟自由。
          en: The boy opened the cage and gave the bird its freedom.
  relations:
    collocation: [làm nghề tự do]
    related: [thoải mái, hòa bình]
- headword: hiện đại
  frequency_level: 2
  senses:
    - sense_key: modern
      pos: adjective
      definitions:
        vi: Thuộc về thời nay, hoặc theo lối của thời nay.
        zh: 属于当今时代的，或具有当今风格的。
        en: Belonging to the present age or following its style.
      equivalents: {zh: [现代], en: [modern, contemporary]}
      examples:
        - vi: Điệu múa kết hợp nhạc dân gian với động tác hiện đại.
          zh: 这支舞把民间音乐和现代动作结合在一起。
          en: The dance combines folk music with modern moves.
    - sense_key: advanced
      pos: adjective
      definitions:
        vi: Dùng kỹ thuật và thiết bị mới nhất.
        zh: 采用最新的技术和设备。
        en: Using the newest technology and equipment.
      equivalents: {zh: [先进, 现代化], en: [advanced, state-of-the-art]}
      examples:
        - vi: Cái máy giặt hiện đại quá, mẹ chẳng biết bấm nút nào.
          zh: 这台洗衣机太先进了，妈妈都不知道该按哪个键。
          en: The washing machine is so advanced that Mom doesn't know which button to press.
  relations:
    collocation: [cuộc sống hiện đại]
    antonym: [cổ]
    related: [mới, hiện nay]
- headword: phóng to
  frequency_level: 3
  senses:
    - sense_key: enlarge
      pos: phrase
      definitions:
        vi: Làm cho hình hoặc chữ hiện ra lớn hơn.
        zh: 使图像或文字显得更大。
        en: To make a picture or text appear bigger.
      equivalents: {zh: [放大], en: [enlarge, zoom in]}
      examples:
        - vi: Em phóng to bản đồ lên xem tên ngõ là gì.
          zh: 你把地图放大，看看那条巷子叫什么。
          en: Zoom in on the map to see what the alley is called.
  relations:
    related: [to]
- headword: bé tí
  frequency_level: 4
  senses:
    - sense_key: tiny
      pos: phrase
      definitions:
        vi: Cách nói thân mật về thứ có kích thước rất nhỏ.
        zh: 口语中形容东西非常小。
        en: An informal way to say that something is very small.
      equivalents: {zh: [一点点大, 极小], en: [tiny]}
      examples:
        - vi: Quả ớt bé tí mà cay chảy nước mắt.
          zh: 这辣椒只有一点点大，却辣得人直流眼泪。
          en: That chili is tiny, but it's hot enough to make you cry.
  relations:
    related: [bé]
- headword: nâng cao
  frequency_level: 3
  senses:
    - sense_key: improve
      pos: phrase
      definitions:
        vi: Đưa trình độ hoặc chất lượng lên mức tốt hơn.
        zh: 使水平或质量达到更好的程度。
        en: To bring a skill or standard to a better level.
      equivalents: {zh: [提高], en: [improve, raise]}
      examples:
        - vi: Chú ấy sang Nhật một năm để nâng cao tay nghề.
          zh: 他去日本待了一年，为的是提高手艺。
          en: He spent a year in Japan to improve his skills.
    - sense_key: advanced
      pos: phrase
      definitions:
        vi: Ở mức khó hơn mức cơ bản, nói về lớp học hay bài tập.
        zh: 指课程或练习的难度高于基础水平。
        en: Of a course or exercise, harder than the basic level.
      equivalents: {zh: [高级, 进阶], en: [advanced]}
      examples:
        - vi: Học hết lớp này, em có thể đăng ký lớp nâng cao.
          zh: 上完这个班，你可以报高级班。
          en: After this class you can sign up for the advanced one.
  relations:
    related: [cao]
- headword: cao cấp
  frequency_level: 3
  senses:
    - sense_key: high_end
      pos: phrase
      definitions:
        vi: Thuộc hạng trên về chất lượng hoặc thứ bậc.
        zh: 质量或等级属于上等的。
        en: In the top class for quality or rank.
      equivalents: {zh: [高级, 高档], en: [high-end, premium]}
      examples:
        - vi: Làng chài cũ giờ đã thành khu nghỉ dưỡng cao cấp.
          zh: 从前的渔村如今成了高档度假区。
          en: The old fishing village is now a high-end resort.
  relations:
    related: [cao]
- headword: thu nhập thấp
  frequency_level: 4
  senses:
    - sense_key: low_income
      pos: phrase
      definitions:
        vi: Kiếm được ít tiền hơn mức trung bình.
        zh: 挣的钱少于一般水平。
        en: Earning less money than the average.
      equivalents: {zh: [低收入], en: [low income]}
      examples:
        - vi: Thành phố đang xây thêm nhà cho người thu nhập thấp.
          zh: 市里正在为低收入者建更多住房。
          en: The city is building more housing for people on low incomes.
  relations:
    related: [thấp, lương]
- headword: chiều dài
  frequency_level: 3
  senses:
    - sense_key: length
      pos: phrase
      definitions:
        vi: Số đo từ đầu này đến đầu kia của một vật.
        zh: 物体从一端到另一端的尺寸。
        en: The measurement of something from end to end.
      equivalents: {zh: [长度], en: [length]}
      examples:
        - vi: Anh đo chiều dài bức tường rồi hãy đặt tủ.
          zh: 你先量好墙的长度再订柜子。
          en: Measure the length of the wall before you order the cabinet.
  relations:
    related: [chiều, dài]
- headword: dài dòng
  frequency_level: 4
  senses:
    - sense_key: wordy
      pos: phrase
      definitions:
        vi: Dùng nhiều lời hơn mức cần thiết.
        zh: 用的话比需要的多。
        en: Using more words than necessary.
      equivalents: {zh: [啰唆, 冗长], en: [wordy, long-winded]}
      examples:
        - vi: Thôi đừng dài dòng nữa, cậu cần vay bao nhiêu?
          zh: 别啰唆了，你要借多少？
          en: Stop being so long-winded. How much do you need to borrow?
  relations:
    related: [dài]
- headword: ngắn gọn
  frequency_level: 3
  senses:
    - sense_key: concise
      pos: phrase
      definitions:
        vi: Dùng ít lời mà vẫn đủ ý.
        zh: 话不多，意思却完整。
        en: Using few words while saying all that is needed.
      equivalents: {zh: [简短, 简洁], en: [brief, concise]}
      examples:
        - vi: Mời bạn giới thiệu ngắn gọn về bản thân.
          zh: 请你简短地介绍一下自己。
          en: Please introduce yourself briefly.
  relations:
    related: [ngắn]
- headword: mở rộng
  frequency_level: 3
  senses:
    - sense_key: expand
      pos: phrase
      definitions:
        vi: Làm cho diện tích hoặc phạm vi lớn hơn.
        zh: 使面积或范围变大。
        en: To make something larger in area or scope.
      equivalents: {zh: [扩大, 扩展], en: [expand, widen]}
      examples:
        - vi: Đọc truyện là cách hay để mở rộng vốn từ.
          zh: 读故事是扩大词汇量的好办法。
          en: Reading stories is a good way to expand your vocabulary.
  relations:
    related: [mở, rộng]
- headword: chật hẹp
  frequency_level: 4
  senses:
    - sense_key: cramped
      pos: phrase
      definitions:
        vi: Có quá ít không gian, gây cảm giác tù túng.
        zh: 空间太小，让人觉得憋闷。
        en: Having so little space that it feels confining.
      equivalents: {zh: [狭小], en: [cramped]}
      examples:
        - vi: Bốn sinh viên ở chung một căn gác chật hẹp.
          zh: 四个大学生合住一间狭小的阁楼。
          en: Four students share one cramped attic.
  relations:
    related: [hẹp]
- headword: việc nặng
  frequency_level: 4
  senses:
    - sense_key: heavy_work
      pos: phrase
      definitions:
        vi: Việc cần dùng nhiều sức, như khuân vác.
        zh: 搬运等很费体力的活儿。
        en: A task that takes a lot of strength, such as lifting and carrying.
      equivalents: {zh: [重活], en: [heavy work]}
      examples:
        - vi: Sau khi mổ, bác phải tránh việc nặng trong sáu tuần.
          zh: 手术后六周内，您不能干重活。
          en: You must avoid heavy work for six weeks after the operation.
  relations:
    related: [việc, nặng]
- headword: ăn nhẹ
  frequency_level: 3
  senses:
    - sense_key: have_snack
      pos: phrase
      definitions:
        vi: Dùng một ít đồ ăn cho đỡ đói, không thành bữa chính.
        zh: 吃少量东西垫垫肚子，不算正餐。
        en: To eat a small amount that is less than a full meal.
      equivalents: {zh: [吃点心], en: [have a snack, eat something light]}
      examples:
        - vi: Tám giờ tiệc mới bắt đầu, mình ăn nhẹ trước đi.
          zh: 宴会八点才开始，我们先吃点儿点心吧。
          en: The party doesn't start until eight, so let's have a snack first.
  relations:
    related: [ăn, nhẹ]
- headword: sâu sắc
  frequency_level: 3
  senses:
    - sense_key: profound
      pos: phrase
      definitions:
        vi: Chạm tới bản chất của sự việc, hoặc in đậm trong lòng.
        zh: 触及事物的本质，或在心里留下很深的痕迹。
        en: Reaching the heart of a matter, or strongly felt.
      equivalents: {zh: [深刻], en: [profound, deep]}
      examples:
        - vi: Truyện viết cho trẻ con nhưng ý nghĩa rất sâu sắc.
          zh: 这个故事是写给孩子的，含义却很深刻。
          en: The story was written for children, but its meaning is profound.
  relations:
    related: [sâu]
- headword: dày đặc
  frequency_level: 4
  senses:
    - sense_key: dense
      pos: phrase
      definitions:
        vi: Nhiều và sát nhau đến mức gần như không có chỗ hở.
        zh: 又多又紧，几乎没有空隙。
        en: So closely packed that there is hardly a gap.
      equivalents: {zh: [浓密, 密集], en: [dense, thick]}
      examples:
        - vi: Sương mù dày đặc khiến máy bay không thể hạ cánh.
          zh: 浓雾使飞机无法降落。
          en: Dense fog kept the plane from landing.
  relations:
    related: [dày]
- headword: thái mỏng
  frequency_level: 4
  senses:
    - sense_key: slice_thinly
      pos: phrase
      definitions:
        vi: Dùng dao cắt thức ăn thành những lát không dày.
        zh: 用刀把食物切成不厚的片。
        en: To cut food into fine, flat pieces.
      equivalents: {zh: [切薄片], en: [slice thinly]}
      examples:
        - vi: Để thịt trong ngăn đá một lúc sẽ dễ thái mỏng hơn.
          zh: 把肉冷冻一会儿，更容易切薄片。
          en: Meat is easier to slice thinly after a little time in the freezer.
  relations:
    related: [mỏng, cắt]
- headword: vòng tròn
  frequency_level: 3
  senses:
    - sense_key: circle
      pos: phrase
      definitions:
        vi: Đường cong khép kín, mọi điểm cách đều tâm.
        zh: 每一点到中心距离都相等的封闭曲线。
        en: A closed curve that is the same distance from its center all the way around.
      equivalents: {zh: [圆圈], en: [circle]}
      examples:
        - vi: Các con nắm tay nhau đứng thành vòng tròn nào.
          zh: 小朋友们，手拉手站成一个圆圈。
          en: Hold hands and stand in a circle, children.
  relations:
    related: [tròn]
- headword: đầy đủ
  frequency_level: 3
  senses:
    - sense_key: complete
      pos: phrase
      definitions:
        vi: Có tất cả những gì cần, không thiếu thứ nào.
        zh: 需要的都有，一样不缺。
        en: Having everything that is needed, with nothing missing.
      equivalents: {zh: [齐全, 完整], en: [complete, full]}
      examples:
        - vi: Căn hộ có đầy đủ nội thất, chỉ việc dọn vào ở.
          zh: 公寓家具齐全，可以直接入住。
          en: The apartment is fully furnished and ready to move into.
  relations:
    related: [đầy, đủ]
- headword: chỗ trống
  frequency_level: 3
  senses:
    - sense_key: blank
      pos: phrase
      definitions:
        vi: Khoảng chưa có chữ, chưa có đồ hoặc chưa có người.
        zh: 还没有写字、放东西或被人占用的位置。
        en: A space that has no writing, object or person in it yet.
      equivalents: {zh: [空格, 空位], en: [blank, empty space]}
      examples:
        - vi: Điền từ thích hợp vào chỗ trống.
          zh: 在空格里填上合适的词。
          en: Fill in the blank with a suitable word.
  relations:
    related: [chỗ, trống]
- headword: đơn giản là
  frequency_level: 3
  senses:
    - sense_key: simply
      pos: phrase
      definitions:
        vi: Dùng để nói rằng sự việc chỉ có thế, không có gì rắc rối.
        zh: 表示事情只是这样，没有别的缘故。
        en: Used to say that there is nothing more to it than this.
      equivalents: {zh: [只是, 只不过是], en: [simply]}
      examples:
        - vi: Em không giận đâu, đơn giản là em mệt thôi.
          zh: 我没生气，只是累了。
          en: I'm not angry. I'm simply tired.
  relations:
    related: [đơn giản, là]
- headword: thủ tục phức tạp
  frequency_level: 4
  senses:
    - sense_key: complicated_procedure
      pos: phrase
      definitions:
        vi: Các bước giấy tờ nhiều và rắc rối.
        zh: 又多又麻烦的办事步骤。
        en: Official steps and paperwork that are many and confusing.
      equivalents: {zh: [手续复杂], en: [complicated procedures, red tape]}
      examples:
        - vi: Nhiều người ngại xin hoàn thuế vì thủ tục phức tạp.
          zh: 很多人因为手续复杂而不愿申请退税。
          en: Many people don't bother claiming tax refunds because of the red tape.
  relations:
    related: [phức tạp]
- headword: tầm quan trọng
  frequency_level: 4
  senses:
    - sense_key: importance
      pos: phrase
      definitions:
        vi: Mức ý nghĩa hoặc ảnh hưởng của một việc.
        zh: 一件事的意义或影响的大小。
        en: How much something matters.
      equivalents: {zh: [重要性], en: [importance]}
      examples:
        - vi: Ốm một trận tôi mới hiểu tầm quan trọng của giấc ngủ.
          zh: 病了一场，我才明白睡眠的重要性。
          en: It took an illness for me to understand the importance of sleep.
  relations:
    related: [quan trọng]
- headword: nhân vật chính
  frequency_level: 3
  senses:
    - sense_key: main_character
      pos: phrase
      definitions:
        vi: Người mà câu chuyện hoặc bộ phim xoay quanh.
        zh: 故事或电影围绕着展开的那个人。
        en: The person that a story or film is mostly about.
      equivalents: {zh: [主角, 主人公], en: [main character, protagonist]}
      examples:
        - vi: Nhân vật chính của truyện là một chú dế thích phiêu lưu.
          zh: 故事的主人公是一只爱冒险的蟋蟀。
          en: The story's main character is a cricket who loves adventure.
  relations:
    related: [chính, truyện]
- headword: rõ ràng
  frequency_level: 3
  senses:
    - sense_key: clear
      pos: phrase
      definitions:
        vi: Rất dễ thấy hoặc dễ hiểu, không thể nhầm được.
        zh: 很容易看出或理解，不会弄错。
        en: So easy to see or understand that there can be no mistake.
      equivalents: {zh: [清楚, 明显], en: [clear, obvious]}
      examples:
        - vi: Dù là bạn thân, chuyện tiền nong vẫn phải rõ ràng.
          zh: 就算是好朋友，钱的事也要算清楚。
          en: Even between close friends, money matters have to be clear.
    - sense_key: obviously
      pos: phrase
      definitions:
        vi: Dùng để khẳng định một điều là chắc chắn, không thể chối cãi.
        zh: 用来肯定某事确实如此，无可否认。
        en: Used to insist that something is certain and cannot be denied.
      equivalents: {zh: [明明, 显然], en: [obviously, definitely]}
      examples:
        - vi: Rõ ràng tôi đã khóa cửa, sao giờ lại mở?
          zh: 我明明锁了门，现在怎么开着？
          en: I definitely locked the door, so why is it open now?
  relations:
    related: [rõ]
- headword: hàng giả
  frequency_level: 3
  senses:
    - sense_key: counterfeit_goods
      pos: phrase
      definitions:
        vi: Đồ làm nhái một nhãn hiệu để lừa người mua.
        zh: 仿冒某个品牌来欺骗顾客的商品。
        en: Products that copy a brand in order to fool buyers.
      equivalents: {zh: [假货], en: [counterfeit goods, fake]}
      examples:
        - vi: Túi hiệu mà rẻ thế này thì chắc là hàng giả.
          zh: 名牌包这么便宜，多半是假货。
          en: A designer bag this cheap is probably a fake.
  relations:
    related: [hàng, giả]
- headword: giống nhau
  frequency_level: 3
  senses:
    - sense_key: alike
      pos: phrase
      definitions:
        vi: Có cùng đặc điểm, khó phân biệt cái này với cái kia.
        zh: 彼此特点一致，不容易区分。
        en: Having the same features and hard to tell apart.
      equivalents: {zh: [一样, 相同], en: [alike, the same]}
      examples:
        - vi: Hai cái va li giống nhau nên tôi cầm nhầm.
          zh: 两个行李箱长得一样，所以我拿错了。
          en: The two suitcases looked alike, so I took the wrong one.
  relations:
    related: [giống, nhau]
- headword: giữ yên tĩnh
  frequency_level: 4
  senses:
    - sense_key: keep_quiet
      pos: phrase
      definitions:
        vi: Tránh gây tiếng ồn để không làm phiền người khác.
        zh: 不发出噪声，以免打扰别人。
        en: To avoid making noise so that others are not disturbed.
      equivalents: {zh: [保持安静], en: [keep quiet]}
      examples:
        - vi: Xin giữ yên tĩnh để người bệnh nghỉ ngơi.
          zh: 请保持安静，让病人好好休息。
          en: Please keep quiet so that the patients can rest.
  relations:
    related: [giữ, yên tĩnh]
- headword: phố xá ồn ào
  frequency_level: 4
  senses:
    - sense_key: noisy_streets
      pos: phrase
      definitions:
        vi: Cảnh đường sá đô thị đầy tiếng xe và tiếng người.
        zh: 城里街道上充满车声和人声的景象。
        en: City roads filled with the sound of traffic and crowds.
      equivalents: {zh: [喧闹的街市], en: [noisy streets]}
      examples:
        - vi: Bước qua cổng chùa là bỏ lại phố xá ồn ào sau lưng.
          zh: 一跨进寺门，喧闹的街市就被抛在了身后。
          en: Step through the pagoda gate and you leave the noisy streets behind.
  relations:
    related: [phố, ồn ào]
- headword: đi vắng
  frequency_level: 3
  senses:
    - sense_key: be_away
      pos: phrase
      definitions:
        vi: Không có ở nhà vì đã đến nơi khác.
        zh: 到别处去了，不在家。
        en: To be somewhere other than at home.
      equivalents: {zh: [不在家, 外出], en: [be away, be out]}
      examples:
        - vi: Bố mẹ cháu đi vắng, tối bác quay lại nhé.
          zh: 我爸妈不在家，您晚上再来吧。
          en: My parents are out. Could you come back this evening?
  relations:
    related: [đi, vắng]
- headword: xinh đẹp
  frequency_level: 3
  senses:
    - sense_key: beautiful
      pos: phrase
      definitions:
        vi: Có vẻ ngoài rất ưa nhìn, thường nói về phụ nữ hoặc cảnh vật.
        zh: 外表非常好看，多用于女性或景色。
        en: Very lovely to look at, usually said of women or places.
      equivalents: {zh: [美丽, 漂亮], en: [beautiful]}
      examples:
        - vi: Vua Hùng có một người con gái xinh đẹp tên là Mị Nương.
          zh: 雄王有一个美丽的女儿，名叫媚娘。
          en: King Hung had a beautiful daughter named Mi Nuong.
  relations:
    related: [xinh, đẹp]
- headword: cao ráo đẹp trai
  frequency_level: 4
  senses:
    - sense_key: tall_and_handsome
      pos: phrase
      definitions:
        vi: Lời khen một người đàn ông có cả vóc dáng lẫn gương mặt ưa nhìn.
        zh: 称赞男子身材和相貌都好。
        en: Praise for a man who has both a fine build and a fine face.
      equivalents: {zh: [又高又帅], en: [tall and handsome]}
      examples:
        - vi: Mấy năm không gặp, thằng Tí giờ cao ráo đẹp trai quá!
          zh: 几年不见，这小子现在又高又帅！
          en: I haven't seen little Ti in years, and now he's so tall and handsome!
  relations:
    related: [cao, đẹp trai]
- headword: cười tươi
  frequency_level: 3
  senses:
    - sense_key: beam
      pos: phrase
      definitions:
        vi: Nở nụ cười rạng rỡ, lộ rõ niềm vui.
        zh: 露出明显带着喜悦的笑容。
        en: To give a wide smile that clearly shows joy.
      equivalents: {zh: [笑容灿烂], en: [beam, smile brightly]}
      examples:
        - vi: Dù về đích cuối cùng, cô bé vẫn cười tươi.
          zh: 虽然最后一个到终点，小姑娘还是笑容灿烂。
          en: Even though she finished last, the girl was beaming.
  relations:
    related: [cười, tươi]
- headword: cứng đầu
  frequency_level: 3
  senses:
    - sense_key: stubborn
      pos: phrase
      definitions:
        vi: Khăng khăng theo ý mình, không chịu nghe ai.
        zh: 坚持自己的想法，谁的话也不听。
        en: Insisting on your own way and refusing to listen.
      equivalents: {zh: [固执, 倔], en: [stubborn]}
      examples:
        - vi: Hai bố con đều cứng đầu, chẳng ai chịu xin lỗi trước.
          zh: 父子俩都很固执，谁也不肯先道歉。
          en: Father and son are both stubborn, and neither will apologize first.
  relations:
    related: [cứng, đầu]
- headword: mềm lòng
  frequency_level: 4
  senses:
    - sense_key: relent
      pos: phrase
      definitions:
        vi: Vì thương mà không giữ được thái độ cứng rắn nữa.
        zh: 因为怜惜而不再坚持强硬的态度。
        en: To stop being firm because you feel pity or affection.
      equivalents: {zh: [心软], en: [relent, soften]}
      examples:
        - vi: Định không cho mèo lên giường, nhưng nghe nó kêu tôi lại mềm lòng.
          zh: 本来不想让猫上床，可一听它叫我又心软了。
          en: I meant to keep the cat off the bed, but I relented when it cried.
  relations:
    related: [mềm, lòng]
- headword: lau khô
  frequency_level: 3
  senses:
    - sense_key: wipe_dry
      pos: phrase
      definitions:
        vi: Dùng khăn thấm cho hết nước.
        zh: 用布或毛巾把水吸掉。
        en: To remove water with a cloth or towel.
      equivalents: {zh: [擦干], en: [wipe dry, dry off]}
      examples:
        - vi: Chảo gang rửa xong phải lau khô kẻo bị gỉ.
          zh: 铸铁锅洗完要擦干，免得生锈。
          en: Wipe the cast-iron pan dry after washing or it will rust.
  relations:
    related: [khô, khăn]
- headword: ướt sũng
  frequency_level: 4
  senses:
    - sense_key: soaked
      pos: phrase
      definitions:
        vi: Thấm nhiều nước đến mức nhỏ giọt.
        zh: 吸了很多水，直往下滴。
        en: So full of water that it drips.
      equivalents: {zh: [湿透], en: [soaked, drenched]}
      examples:
        - vi: Chiếc xe tải chạy qua vũng nước làm tôi ướt sũng.
          zh: 卡车从水坑里开过去，溅得我浑身湿透。
          en: A truck drove through a puddle and left me soaked.
  relations:
    related: [ướt]
- headword: làm giàu
  frequency_level: 3
  senses:
    - sense_key: get_rich
      pos: phrase
      definitions:
        vi: Tạo ra nhiều tiền của cho mình.
        zh: 为自己创造很多财富。
        en: To build up a lot of money for yourself.
      equivalents: {zh: [致富], en: [get rich]}
      examples:
        - vi: Nhiều hộ trong xã làm giàu nhờ nuôi tôm.
          zh: 乡里很多人家靠养虾致富。
          en: Many families in the commune got rich by farming shrimp.
  relations:
    related: [làm, giàu]
- headword: thoát nghèo
  frequency_level: 4
  senses:
    - sense_key: escape_poverty
      pos: phrase
      definitions:
        vi: Vươn lên để không còn phải sống thiếu thốn.
        zh: 改善处境，不再过缺衣少食的生活。
        en: To rise out of a life of want.
      equivalents: {zh: [脱贫], en: [escape poverty]}
      examples:
        - vi: Bố luôn bảo học là con đường để thoát nghèo.
          zh: 爸爸总说读书是脱贫的出路。
          en: Dad always said education was the way to escape poverty.
  relations:
    related: [nghèo]
- headword: trở lại bình thường
  frequency_level: 3
  senses:
    - sense_key: return_to_normal
      pos: phrase
      definitions:
        vi: Về đúng tình trạng vốn có sau một thời gian bị xáo trộn.
        zh: 经过一段混乱之后，回到原来的状态。
        en: To be as usual again after a disruption.
      equivalents: {zh: [恢复正常], en: [return to normal]}
      examples:
        - vi: Nước đã rút, giao thông đang trở lại bình thường.
          zh: 积水退了，交通正在恢复正常。
          en: The water has gone down and traffic is returning to normal.
  relations:
    related: [bình thường, lại, trở lại]
- headword: tiện đường
  frequency_level: 3
  senses:
    - sense_key: on_the_way
      pos: phrase
      definitions:
        vi: Nằm trên lối mình vốn phải đi, không cần đi vòng.
        zh: 正好在本来要走的路线上，不用绕远。
        en: Along the route that you are taking anyway.
      equivalents: {zh: [顺路], en: [on the way]}
      examples:
        - vi: Lên xe anh chở về, đằng nào cũng tiện đường.
          zh: 上车吧，我送你回去，反正顺路。
          en: Hop on and I'll take you home. It's on my way anyway.
  relations:
    related: [tiện, đường]
- headword: làm hỏng
  frequency_level: 3
  senses:
    - sense_key: damage
      pos: phrase
      definitions:
        vi: Khiến một vật không dùng được hoặc một việc không thành.
        zh: 使东西不能用，或使事情办不成。
        en: To cause a thing to stop working or a plan to fail.
      equivalents: {zh: [弄坏, 搞砸], en: [break, ruin]}
      examples:
        - vi: Tớ lỡ làm hỏng cái ô của cậu, để tớ đền.
          zh: 我不小心弄坏了你的伞，我赔给你。
          en: I accidentally broke your umbrella. Let me replace it.
  relations:
    related: [làm, hỏng]
- headword: tạm ổn
  frequency_level: 3
  senses:
    - sense_key: okay_for_now
      pos: phrase
      definitions:
        vi: Chưa thật tốt nhưng trước mắt chấp nhận được.
        zh: 不算很好，但眼下过得去。
        en: Not really good, but acceptable for the moment.
      equivalents: {zh: [还行, 还过得去], en: [okay for now, not too bad]}
      examples:
        - vi: Quán mới mở chưa có lãi, nhưng lượng khách cũng tạm ổn.
          zh: 店刚开，还没盈利，不过客流量还行。
          en: The new shop isn't making a profit yet, but business is okay for now.
  relations:
    related: [ổn]
- headword: tồi tệ
  frequency_level: 3
  senses:
    - sense_key: awful
      pos: phrase
      definitions:
        vi: Xấu đến mức khó chịu đựng nổi.
        zh: 坏到让人难以忍受。
        en: So bad that it is hard to bear.
      equivalents: {zh: [糟糕, 恶劣], en: [awful, terrible]}
      examples:
        - vi: Mất ví rồi lại lỡ tàu, đúng là một ngày tồi tệ.
          zh: 丢了钱包又误了火车，真是糟糕的一天。
          en: I lost my wallet and then missed the train. What an awful day.
  relations:
    related: [tệ]
- headword: nói chung
  frequency_level: 3
  senses:
    - sense_key: in_general
      pos: phrase
      definitions:
        vi: Dùng để đưa ra nhận xét bao quát, bỏ qua chi tiết.
        zh: 用来引出不计细节的整体评价。
        en: Introduces a broad judgment that leaves out the details.
      equivalents: {zh: [总的来说], en: [in general, overall]}
      examples:
        - vi: Có vài trục trặc nhỏ, nhưng nói chung buổi diễn rất tốt.
          zh: 虽然有些小状况，但总的来说演出很好。
          en: There were a few hiccups, but overall the show went very well.
  relations:
    related: [nói, chung]
- headword: riêng tư
  frequency_level: 3
  senses:
    - sense_key: private
      pos: phrase
      definitions:
        vi: Thuộc về đời sống cá nhân, không muốn người ngoài biết.
        zh: 属于个人生活、不想让外人知道的。
        en: Part of your personal life and not for outsiders to know.
      equivalents: {zh: [私人, 私密], en: [private, personal]}
      examples:
        - vi: Tôi hỏi một câu hơi riêng tư có được không?
          zh: 我可以问一个比较私人的问题吗？
          en: May I ask a rather personal question?
  relations:
    related: [riêng]
- headword: phần lớn
  frequency_level: 3
  senses:
    - sense_key: majority
      pos: phrase
      definitions:
        vi: Số lượng chiếm hơn hẳn một nửa của toàn thể.
        zh: 在整体中明显超过一半的数量。
        en: An amount that is well over half of the whole.
      equivalents: {zh: [大部分], en: [most, the majority]}
      examples:
        - vi: Phần lớn tiền lương anh ấy gửi về cho gia đình.
          zh: 他把大部分工资寄回家里。
          en: He sends most of his pay home to his family.
  relations:
    related: [phần, lớn, hầu hết]
- headword: điều ước
  frequency_level: 4
  senses:
    - sense_key: wish
      pos: phrase
      definitions:
        vi: Điều một người cầu mong sẽ thành sự thật.
        zh: 一个人祈求能够成真的事。
        en: Something that a person hopes will come true.
      equivalents: {zh: [愿望, 心愿], en: [wish]}
      examples:
        - vi: Ông Bụt hiện ra và cho cô gái ba điều ước.
          zh: 神仙出现了，答应满足姑娘三个愿望。
          en: A kind spirit appeared and granted the girl three wishes.
  relations:
    related: [điều, mong]
- headword: sự thật
  frequency_level: 3
  senses:
    - sense_key: truth
      pos: phrase
      definitions:
        vi: Điều đúng như đã xảy ra, không bị bịa đặt.
        zh: 实际发生的、没有被编造的情况。
        en: What actually happened, with nothing made up.
      equivalents: {zh: [事实, 真相], en: [truth, fact]}
      examples:
        - vi: Nhiều năm sau, tôi mới biết sự thật về bức thư ấy.
          zh: 很多年以后，我才知道那封信的真相。
          en: It was years before I learned the truth about that letter.
  relations:
    related: [sự, thật]
- headword: cuộc thi
  frequency_level: 3
  senses:
    - sense_key: competition
      pos: phrase
      definitions:
        vi: Dịp nhiều người so tài để chọn ra người giỏi nhất.
        zh: 许多人比本领、选出最优秀者的活动。
        en: An event in which people test their skills to see who is best.
      equivalents: {zh: [比赛, 竞赛], en: [competition, contest]}
      examples:
        - vi: Khu phố tổ chức cuộc thi làm đèn lồng cho thiếu nhi.
          zh: 社区为孩子们举办了做灯笼比赛。
          en: The neighborhood held a lantern-making contest for children.
  relations:
    related: [cuộc, thi]
- headword: kết quả là
  frequency_level: 3
  senses:
    - sense_key: as_a_result
      pos: phrase
      definitions:
        vi: Dẫn ra điều xảy đến sau cùng do việc vừa kể.
        zh: 引出前面所说的事最终导致的情况。
        en: Introduces what finally happened because of the events just described.
      equivalents: {zh: [结果], en: [as a result]}
      examples:
        - vi: Anh ấy tự sửa vòi nước, kết quả là ngập cả bếp.
          zh: 他自己修水龙头，结果把厨房都淹了。
          en: He tried to fix the faucet himself, and as a result the whole kitchen flooded.
  relations:
    related: [kết quả, là]
- headword: vượt qua khó khăn
  frequency_level: 3
  senses:
    - sense_key: overcome_difficulty
      pos: phrase
      definitions:
        vi: Cố gắng để thoát khỏi một giai đoạn nhiều trở ngại.
        zh: 通过努力走出阻碍重重的处境。
        en: To get through a time of trouble by effort.
      equivalents: {zh: [克服困难], en: [overcome difficulties]}
      examples:
        - vi: Sau vụ cháy, hàng xóm đã giúp gia đình họ vượt qua khó khăn.
          zh: 火灾之后，邻居们帮他们一家克服了困难。
          en: After the fire, the neighbors helped the family get through the hard times.
  relations:
    related: [khó khăn, qua]
- headword: làm nghề tự do
  frequency_level: 4
  senses:
    - sense_key: freelance
      pos: phrase
      definitions:
        vi: Tự nhận việc để kiếm sống, không thuộc công ty nào.
        zh: 不受雇于固定的单位，自己接活儿谋生。
        en: To earn a living from separate jobs without belonging to a company.
      equivalents: {zh: [做自由职业], en: [freelance, be self-employed]}
      examples:
        - vi: Làm nghề tự do thì tháng nhiều tiền, tháng chẳng có đồng nào.
          zh: 做自由职业，有的月份挣得多，有的月份一分没有。
          en: When you freelance, some months pay well and others bring in nothing.
  relations:
    related: [nghề, tự do]
- headword: cuộc sống hiện đại
  frequency_level: 4
  senses:
    - sense_key: modern_life
      pos: phrase
      definitions:
        vi: Lối sinh hoạt thời nay, với nhịp nhanh và nhiều công nghệ.
        zh: 当今节奏快、科技多的生活方式。
        en: The way people live today, with its fast pace and technology.
      equivalents: {zh: [现代生活], en: [modern life]}
      examples:
        - vi: Cuộc sống hiện đại khiến các gia đình ít ăn cơm cùng nhau.
          zh: 现代生活让一家人很少一起吃饭。
          en: Modern life means families eat together less often.
  relations:
    related: [cuộc sống, hiện đại]
- headword: kỹ
  frequency_level: 3
  senses:
    - sense_key: thorough
      pos: adjective
      definitions:
        vi: Cẩn thận đến từng chi tiết, không bỏ sót.
        zh: 细心到每个细节，没有遗漏。
        en: Attentive to every detail and missing nothing.
      equivalents: {zh: [仔细], en: [careful, thorough]}
      examples:
        - vi: Anh đọc kỹ hợp đồng rồi hãy ký.
          zh: 你仔细看完合同再签。
          en: Read the contract carefully before you sign.
  relations:
    collocation: [tính toán kỹ]
    synonym: [cẩn thận]
- headword: đáng
  frequency_level: 2
  senses:
    - sense_key: worth
      pos: verb
      definitions:
        vi: Có giá trị hoặc lý do đủ để nhận một việc, một thái độ nào đó.
        zh: 有足够的价值或理由得到某种对待。
        en: To have enough value or cause to merit something.
      equivalents: {zh: [值得, 值], en: [be worth, deserve]}
      examples:
        - vi: Phim hơi dài nhưng rất đáng xem.
          zh: 电影有点儿长，但很值得看。
          en: The movie is a bit long but well worth seeing.
  relations:
    collocation: [đáng sợ, đáng ngạc nhiên, đáng ghét]
    related: [nên, giá]
- headword: chính xác
  frequency_level: 3
  senses:
    - sense_key: exact
      pos: adjective
      definitions:
        vi: Đúng hoàn toàn, không sai lệch chút nào.
        zh: 完全正确，没有一点儿偏差。
        en: Completely right, with no error at all.
      equivalents: {zh: [准确, 正确], en: [exact, accurate, correct]}
      examples:
        - vi: Anh cho em địa chỉ chính xác để em giao hàng ạ.
          zh: 请给我准确的地址，我好送货。
          en: Could you give me the exact address for the delivery?
  relations:
    collocation: [độ chính xác]
    synonym: [đúng]
    antonym: [sai]
- headword: độ chính xác
  frequency_level: 4
  senses:
    - sense_key: accuracy
      pos: phrase
      definitions:
        vi: Mức đúng của một phép đo hay một kết quả.
        zh: 测量或结果正确的程度。
        en: How close a measurement or a result is to the truth.
      equivalents: {zh: [准确度], en: [accuracy]}
      examples:
        - vi: Cân điện tử có độ chính xác cao hơn cân lò xo.
          zh: 电子秤的准确度比弹簧秤高。
          en: A digital scale is more accurate than a spring scale.
  relations:
    related: [độ, chính xác]
- headword: cơ bản
  frequency_level: 3
  senses:
    - sense_key: basic
      pos: adjective
      definitions:
        vi: Làm nền cho những cái khác, cần có trước tiên.
        zh: 作为基础、最先需要具备的。
        en: Needed first, as the foundation for the rest.
      equivalents: {zh: [基本, 基础], en: [basic, fundamental]}
      examples:
        - vi: Tôi mới học được vài câu chào hỏi cơ bản.
          zh: 我才学会几句基本的问候语。
          en: I've only learned a few basic greetings so far.
    - sense_key: basically
      pos: adverb
      definitions:
        vi: Xét ở những phần chính.
        zh: 从主要的方面来看。
        en: As far as the main parts go.
      equivalents: {zh: [基本上], en: [basically]}
      examples:
        - vi: Nhà đã cơ bản xong, chỉ còn sơn cổng nữa thôi.
          zh: 房子基本上完工了，就差给大门刷漆了。
          en: The house is basically finished. There's just the gate left to paint.
  relations:
    collocation: [kiến thức cơ bản]
    related: [đơn giản, chính]
