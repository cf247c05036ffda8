- headword: 煮
  traditional: 煮
  reading: zhǔ
  sino_vietnamese: chử
  frequency_level: 3
  senses:
    - sense_key: boil
      pos: verb
      definitions:
        zh: 把食物放在水里加热，使它变熟。
        vi: Đun thức ăn trong nước cho chín.
        en: To cook food in hot water.
      equivalents: {vi: [luộc, nấu], en: [boil, cook]}
      examples:
        - zh: 汤圆煮到浮起来就能吃了。
          reading: Tāngyuán zhǔ dào fú qǐlai jiù néng chī le.
          vi: Bánh trôi luộc đến khi nổi lên là ăn được.
          en: Boil the rice balls until they float, and they're ready to eat.
  relations:
    collocation: [煮面条, 煮熟]
    related: [蒸, 炒, 锅]
- headword: 炒
  traditional: 炒
  reading: chǎo
  sino_vietnamese: sao
  frequency_level: 3
  senses:
    - sense_key: stir_fry
      pos: verb
      definitions:
        zh: 在热锅里放少量油，不停地翻动食物使它变熟。
        vi: Đảo thức ăn liên tục trong chảo nóng với ít dầu cho chín.
        en: To cook food by tossing it in a hot pan with a little oil.
      equivalents: {vi: [xào, rang], en: [stir-fry]}
      examples:
        - zh: 空心菜要用大火炒才脆。
          reading: Kōngxīncài yào yòng dà huǒ chǎo cái cuì.
          vi: Rau muống phải xào lửa to mới giòn.
          en: Water spinach only stays crisp if you stir-fry it on high heat.
    - sense_key: fire_employee
      pos: verb
      definitions:
        zh: 口语里指不再让某人在这里工作。
        vi: (Khẩu ngữ) Không cho ai đó làm việc nữa.
        en: (Informal) To dismiss someone from a job.
      equivalents: {vi: [đuổi việc], en: [fire]}
      examples:
        - zh: 他上班老打游戏，被老板炒了。
          reading: Tā shàngbān lǎo dǎ yóuxì, bèi lǎobǎn chǎo le.
          vi: Anh ta toàn chơi game trong giờ làm nên bị sếp đuổi việc.
          en: He kept playing games at work, so the boss fired him.
  relations:
    collocation: [炒菜, 炒饭]
    related: [炸, 油]
- headword: 烤
  traditional: 烤
  reading: kǎo
  sino_vietnamese: khảo
  frequency_level: 3
  senses:
    - sense_key: roast
      pos: verb
      definitions:
        zh: 用火或烤箱的热把食物做熟。
        vi: Làm chín thức ăn bằng sức nóng của lửa hoặc lò.
        en: To cook food over a fire or in an oven.
      equivalents: {vi: [nướng, quay], en: [roast, bake, grill]}
      examples:
        - zh: 快翻一下，鸡翅要烤焦了！
          reading: Kuài fān yīxià, jīchì yào kǎojiāo le!
          vi: Trở mau đi, cánh gà nướng sắp cháy rồi!
          en: Turn the wings over before they burn on the grill!
    - sense_key: warm_by_fire
      pos: verb
      definitions:
        zh: 靠近火，使身体变暖或东西变干。
        vi: Để gần lửa cho ấm người hoặc cho khô đồ.
        en: To get something warm or dry by holding it near a fire.
      equivalents: {vi: [hơ, sưởi], en: [warm, dry]}
      examples:
        - zh: 过来烤烤手，外面冻坏了吧？
          reading: Guòlai kǎokao shǒu, wàimiàn dònghuài le ba?
          vi: Lại đây hơ tay đi, ở ngoài lạnh cóng rồi phải không?
          en: Come warm your hands by the fire. You must be frozen.
  relations:
    collocation: [烤肉, 烤玉米]
    related: [火, 炸]
- headword: 蒸
  traditional: 蒸
  reading: zhēng
  sino_vietnamese: chưng
  frequency_level: 4
  senses:
    - sense_key: steam
      pos: verb
      definitions:
        zh: 用开水的热气把食物做熟。
        vi: Làm chín thức ăn bằng hơi nước sôi.
        en: To cook food in the vapor from boiling water.
      equivalents: {vi: [hấp], en: [steam]}
      examples:
        - zh: 螃蟹蒸着吃最鲜。
          reading: Pángxiè zhēngzhe chī zuì xiān.
          vi: Cua đem hấp là ngọt nhất.
          en: Crab tastes best steamed.
  relations:
    collocation: [蒸馒头]
    related: [煮, 包子]
- headword: 炸
  traditional: 炸
  reading: zhá
  sino_vietnamese: tạc
  frequency_level: 3
  senses:
    - sense_key: deep_fry
      pos: verb
      definitions:
        zh: 把食物放进大量热油里做熟。
        vi: Làm chín thức ăn trong nhiều dầu nóng.
        en: To cook food in plenty of hot oil.
      equivalents: {vi: [chiên, rán], en: [deep-fry, fry]}
      examples:
        - zh: 春卷炸到金黄就好了。
          reading: Chūnjuǎn zhá dào jīnhuáng jiù hǎo le.
          vi: Nem rán đến khi vàng đều là được.
          en: Fry the spring rolls until they're golden.
    - sense_key: explode
      pos: verb
      reading: zhà
      definitions:
        zh: 物体突然猛烈地裂开，或用炸药破坏。
        vi: Vỡ tung ra đột ngột, hoặc phá bằng thuốc nổ.
        en: To burst violently, or to destroy with explosives.
      equivalents: {vi: [nổ], en: [explode, blow up]}
      examples:
        - zh: 打火机放在太阳下可能会炸。
          reading: Dǎhuǒjī fàng zài tàiyáng xià kěnéng huì zhà.
          vi: Bật lửa để ngoài nắng có thể bị nổ.
          en: A lighter left in the sun can explode.
  relations:
    collocation: [炸鸡]
    related: [油, 炒]
- headword: 切
  traditional: 切
  reading: qiē
  sino_vietnamese: thiết
  frequency_level: 3
  senses:
    - sense_key: cut
      pos: verb
      definitions:
        zh: 用刀把东西分成几部分。
        vi: Dùng dao chia một thứ thành nhiều phần.
        en: To divide something into pieces with a knife.
      equivalents: {vi: [thái, cắt], en: [cut, slice, chop]}
      examples:
        - zh: 我每次切洋葱都会流眼泪。
          reading: Wǒ měi cì qiē yángcōng dōu huì liú yǎnlèi.
          vi: Cứ thái hành tây là tôi chảy nước mắt.
          en: My eyes water whenever I chop onions.
  relations:
    collocation: [切成片]
    related: [刀, 剪]
- headword: 尝
  traditional: 嘗
  reading: cháng
  sino_vietnamese: thường
  frequency_level: 3
  senses:
    - sense_key: taste
      pos: verb
      definitions:
        zh: 吃或喝一点儿，看看味道怎么样。
        vi: Ăn hoặc uống một chút để biết vị.
        en: To eat or drink a little to find out the flavor.
      equivalents: {vi: [nếm, ăn thử], en: [taste, try]}
      examples:
        - zh: 你帮我尝尝这汤够不够咸。
          reading: Nǐ bāng wǒ chángchang zhè tāng gòu bu gòu xián.
          vi: Anh nếm giúp em xem canh vừa muối chưa.
          en: Taste this soup for me and see if it's salty enough.
  relations:
    collocation: [尝一口]
    related: [味道, 试]
- headword: 倒
  traditional: 倒
  reading: dào
  sino_vietnamese: đảo
  frequency_level: 2
  senses:
    - sense_key: pour
      pos: verb
      definitions:
        zh: 使容器倾斜，让里面的东西出来。
        vi: Nghiêng vật đựng cho thứ bên trong chảy hoặc rơi ra.
        en: To tip a container so that what is inside comes out.
      equivalents: {vi: [rót, đổ], en: [pour, empty]}
      examples:
        - zh: 用过的油别往水池里倒。
          reading: Yòngguo de yóu bié wǎng shuǐchí li dào.
          vi: Dầu dùng rồi thì đừng đổ vào bồn rửa.
          en: Don't pour used oil down the sink.
    - sense_key: fall_over
      pos: verb
      reading: dǎo
      definitions:
        zh: 立着的人或东西横躺下来。
        vi: Người hay vật đang đứng bị nghiêng rồi nằm xuống.
        en: To go from standing to lying on the ground.
      equivalents: {vi: [đổ, ngã], en: [fall over, topple]}
      examples:
        - zh: 台风过后，路边倒了好几棵树。
          reading: Táifēng guòhòu, lùbiān dǎole hǎojǐ kē shù.
          vi: Sau cơn bão, mấy cái cây ven đường bị đổ.
          en: Several trees along the road fell over in the typhoon.
    - sense_key: invert
      pos: verb
      definitions:
        zh: 上下或前后的位置反过来。
        vi: Ở vị trí trên thành dưới hoặc trước thành sau.
        en: To be the wrong way up or in reverse order.
      equivalents: {vi: [ngược, lộn ngược], en: [upside down, invert]}
      examples:
        - zh: 难怪看不懂，你把地图拿倒了。
          reading: Nánguài kàn bu dǒng, nǐ bǎ dìtú ná dào le.
          vi: Thảo nào xem không hiểu, cậu cầm ngược bản đồ rồi.
          en: No wonder you can't read the map. You're holding it upside down.
    - sense_key: move_backward
      pos: verb
      definitions:
        zh: 使车等向后移动。
        vi: Cho xe di chuyển về phía sau.
        en: To make a vehicle move backward.
      equivalents: {vi: [lùi], en: [back up, reverse]}
      examples:
        - zh: 再往后倒半米，好，停！
          reading: Zài wǎng hòu dào bàn mǐ, hǎo, tíng!
          vi: Lùi thêm nửa mét nữa, được rồi, dừng!
          en: Back up another half meter. OK, stop!
    - sense_key: transfer
      pos: verb
      reading: dǎo
      definitions:
        zh: 从一种换到另一种，多指换车、换班。
        vi: Chuyển từ cái này sang cái khác, thường nói về tàu xe hay ca làm.
        en: To switch from one to another, especially buses, trains or shifts.
      equivalents: {vi: [đổi, chuyển], en: [change, transfer]}
      examples:
        - zh: 去我姐家得倒两次地铁。
          reading: Qù wǒ jiě jiā děi dǎo liǎng cì dìtiě.
          vi: Đến nhà chị tôi phải đổi tàu điện ngầm hai lần.
          en: You have to change subway lines twice to get to my sister's.
    - sense_key: on_the_contrary
      pos: adverb
      definitions:
        zh: 表示跟预料的或别人说的相反。
        vi: Chỉ điều trái với dự đoán hoặc với lời người khác.
        en: Used for something opposite to what was expected or said.
      equivalents: {vi: [lại, trái lại], en: [actually, on the contrary]}
      examples:
        - zh: 别人嫌这里偏，我倒觉得挺安静。
          reading: Biéren xián zhèlǐ piān, wǒ dào juéde tǐng ānjìng.
          vi: Người ta chê chỗ này hẻo lánh, tôi lại thấy rất yên tĩnh.
          en: Others find this place too remote, but I actually like the quiet.
  relations:
    collocation: [倒茶, 倒垃圾]
    related: [杯子, 摔]
- headword: 加
  traditional: 加
  reading: jiā
  sino_vietnamese: gia
  frequency_level: 2
  senses:
    - sense_key: add
      pos: verb
      definitions:
        zh: 在原有的东西上再放一些。
        vi: Cho nhiều hơn vào cái đã có.
        en: To put something with what is already there.
      equivalents: {vi: [thêm], en: [add]}
      examples:
        - zh: 老板，我那碗加个蛋。
          reading: Lǎobǎn, wǒ nà wǎn jiā ge dàn.
          vi: Chủ quán ơi, bát của tôi thêm quả trứng nhé.
          en: Excuse me, could you add an egg to mine?
    - sense_key: plus
      pos: verb
      definitions:
        zh: 把几个数合在一起计算。
        vi: Gộp các số lại để tính tổng.
        en: To put numbers together to get a total.
      equivalents: {vi: [cộng], en: [plus, add]}
      examples:
        - zh: 十七加二十六等于多少？
          reading: Shíqī jiā èrshíliù děngyú duōshao?
          vi: Mười bảy cộng hai mươi sáu bằng bao nhiêu?
          en: What's seventeen plus twenty-six?
    - sense_key: add_contact
      pos: verb
      definitions:
        zh: 在聊天软件上把某人列为好友。
        vi: Đưa ai đó vào danh sách bạn bè trên ứng dụng nhắn tin.
        en: To make someone a contact in a messaging app.
      equivalents: {vi: [kết bạn], en: [add, friend]}
      examples:
        - zh: 我刚加了你，通过一下吧。
          reading: Wǒ gāng jiāle nǐ, tōngguò yīxià ba.
          vi: Mình vừa gửi kết bạn rồi, bạn đồng ý nhé.
          en: I just added you, so please accept the request.
  relations:
    collocation: [加糖, 加油, 加热]
    synonym: [增加]
    antonym: [减少]
- headword: 剩
  traditional: 剩
  reading: shèng
  sino_vietnamese: thặng
  frequency_level: 3
  senses:
    - sense_key: be_left
      pos: verb
      definitions:
        zh: 用掉或去掉一部分以后还留着。
        vi: Vẫn có sau khi đã dùng hoặc bớt đi một phần.
        en: To remain after the rest has been used or taken.
      equivalents: {vi: [còn lại, thừa], en: [be left, remain]}
      examples:
        - zh: 冰箱里只剩半个柠檬了。
          reading: Bīngxiāng li zhǐ shèng bàn ge níngméng le.
          vi: Trong tủ lạnh chỉ còn lại nửa quả chanh.
          en: There's only half a lemon left in the fridge.
  relations:
    collocation: [剩菜]
    related: [留, 够]
- headword: 锅
  traditional: 鍋
  reading: guō
  sino_vietnamese: oa
  frequency_level: 3
  senses:
    - sense_key: pot
      pos: noun
      classifier: 口
      definitions:
        zh: 放在火上煮饭、炒菜的用具。
        vi: Đồ dùng đặt lên bếp để nấu hoặc xào thức ăn.
        en: A container in which food is cooked on a stove.
      equivalents: {vi: [nồi, chảo], en: [pot, pan, wok]}
      examples:
        - zh: 锅里还有饭，不够自己盛。
          reading: Guō li hái yǒu fàn, bù gòu zìjǐ chéng.
          vi: Trong nồi còn cơm đấy, chưa no thì tự xới nhé.
          en: There's more rice in the pot, so help yourself.
  relations:
    collocation: [电饭锅]
    related: [碗, 厨房]
- headword: 味道
  traditional: 味道
  reading: wèi dào
  sino_vietnamese: vị đạo
  frequency_level: 2
  senses:
    - sense_key: flavor
      pos: noun
      classifier: 种
      definitions:
        zh: 吃东西时舌头得到的感觉。
        vi: Cảm giác lưỡi nhận được khi ăn uống.
        en: What the tongue senses in food or drink.
      equivalents: {vi: [vị, hương vị], en: [taste, flavor]}
      examples:
        - zh: 这碗粉跟我家乡的味道一模一样。
          reading: Zhè wǎn fěn gēn wǒ jiāxiāng de wèidào yīmú yīyàng.
          vi: Bát phở này có vị y hệt ở quê tôi.
          en: These rice noodles taste exactly like the ones back home.
    - sense_key: smell
      pos: noun
      classifier: 股
      definitions:
        zh: 鼻子闻到的气味。
        vi: Thứ mà mũi ngửi thấy.
        en: What the nose senses in the air.
      equivalents: {vi: [mùi], en: [smell]}
      examples:
        - zh: 车里怎么有一股汽油的味道？
          reading: Chē li zěnme yǒu yī gǔ qìyóu de wèidào?
          vi: Sao trong xe lại có mùi xăng nhỉ?
          en: Why is there a smell of gas in the car?
  relations:
    collocation: [味道不错]
    related: [尝, 香]
- headword: 辣椒
  traditional: 辣椒
  reading: là jiāo
  sino_vietnamese: lạt tiêu
  frequency_level: 3
  senses:
    - sense_key: chili
      pos: noun
      classifier: 个
      definitions:
        zh: 红色或绿色的尖长果实，吃了嘴里像火烧。
        vi: Quả thon nhọn màu đỏ hoặc xanh, có vị cay.
        en: A pointed red or green pod that makes the mouth burn.
      equivalents: {vi: [ớt], en: [chili, hot pepper]}
      examples:
        - zh: 摸过辣椒的手别揉眼睛。
          reading: Mōguo làjiāo de shǒu bié róu yǎnjing.
          vi: Tay vừa cầm ớt thì đừng dụi mắt.
          en: Don't rub your eyes after handling chilies.
  relations:
    collocation: [辣椒酱]
    related: [辣]
- headword: 酱油
  traditional: 醬油
  reading: jiàng yóu
  sino_vietnamese: tương du
  frequency_level: 3
  senses:
    - sense_key: soy_sauce
      pos: noun
      classifier: 瓶
      definitions:
        zh: 用大豆做的深色咸味调料。
        vi: Gia vị lỏng, màu sẫm, vị mặn, làm từ đậu nành.
        en: A dark, salty liquid seasoning made from fermented beans.
      equivalents: {vi: [xì dầu, nước tương], en: [soy sauce]}
      examples:
        - zh: 没有鱼露的话，可以用酱油代替。
          reading: Méiyǒu yúlù dehuà, kěyǐ yòng jiàngyóu dàitì.
          vi: Nếu không có nước mắm thì có thể thay bằng xì dầu.
          en: If you don't have fish sauce, you can use soy sauce instead.
  relations:
    collocation: [蘸酱油]
    related: [醋, 盐]
- headword: 醋
  traditional: 醋
  reading: cù
  sino_vietnamese: thố
  frequency_level: 3
  senses:
    - sense_key: vinegar
      pos: noun
      classifier: 瓶
      definitions:
        zh: 有酸味的液体调料，多用粮食做成。
        vi: Gia vị lỏng có vị chua, thường lên men từ gạo.
        en: A sour liquid seasoning, often made from grain.
      equivalents: {vi: [giấm], en: [vinegar]}
      examples:
        - zh: 凉菜里放点儿醋更开胃。
          reading: Liángcài li fàng diǎnr cù gèng kāiwèi.
          vi: Món nộm cho chút giấm vào ăn ngon miệng hơn.
          en: A little vinegar makes cold dishes more appetizing.
  relations:
    collocation: [吃醋]
    related: [酸, 酱油]
- headword: 葱
  traditional: 蔥
  reading: cōng
  sino_vietnamese: thông
  frequency_level: 4
  senses:
    - sense_key: scallion
      pos: noun
      classifier: 根
      definitions:
        zh: 叶子绿色中空、根部白色的蔬菜，常用来调味。
        vi: Cây gia vị có lá xanh hình ống và phần gốc trắng.
        en: A plant with hollow green leaves and a white base, used for flavor.
      equivalents: {vi: [hành, hành lá], en: [scallion, green onion]}
      examples:
        - zh: 弟弟把碗里的葱全挑了出来。
          reading: Dìdi bǎ wǎn li de cōng quán tiāole chūlai.
          vi: Em trai tôi nhặt hết hành trong bát ra.
          en: My little brother picked all the scallions out of his bowl.
  relations:
    collocation: [葱花]
    related: [姜, 蒜]
- headword: 蒜
  traditional: 蒜
  reading: suàn
  sino_vietnamese: toán
  frequency_level: 4
  senses:
    - sense_key: garlic
      pos: noun
      classifier: 头
      definitions:
        zh: 分成一瓣一瓣、气味很重的白色调味品。
        vi: Củ gia vị màu trắng gồm nhiều tép, mùi rất hăng.
        en: A strong-smelling white bulb made up of cloves.
      equivalents: {vi: [tỏi], en: [garlic]}
      examples:
        - zh: 下午要见客户，我就不吃蒜了。
          reading: Xiàwǔ yào jiàn kèhù, wǒ jiù bù chī suàn le.
          vi: Chiều phải gặp khách nên tôi không ăn tỏi đâu.
          en: I'm meeting a client this afternoon, so I'll skip the garlic.
  relations:
    collocation: [剥蒜]
    related: [葱, 姜]
- headword: 姜
  traditional: 薑
  reading: jiāng
  sino_vietnamese: khương
  frequency_level: 4
  senses:
    - sense_key: ginger
      pos: noun
      classifier: 块
      definitions:
        zh: 长在地下的黄色块茎，有辣味，用来调味。
        vi: Củ gia vị có nhiều nhánh, ruột vàng, vị cay ấm.
        en: A knobby yellow root with a hot taste, used in cooking.
      equivalents: {vi: [gừng], en: [ginger]}
      examples:
        - zh: 我以为是土豆，咬下去才知道是姜。
          reading: Wǒ yǐwéi shì tǔdòu, yǎo xiàqu cái zhīdào shì jiāng.
          vi: Tôi cứ tưởng khoai tây, cắn rồi mới biết là gừng.
          en: I thought it was potato until I bit into it and found it was ginger.
  relations:
    collocation: [姜茶]
    related: [葱, 蒜]
- headword: 白菜
  traditional: 白菜
  reading: bái cài
  sino_vietnamese: bạch thái
  frequency_level: 3
  senses:
    - sense_key: chinese_cabbage
      pos: noun
      classifier: 棵
      definitions:
        zh: 叶子大、一层包着一层的浅色蔬菜，冬天很常见。
        vi: Loại rau có bẹ trắng, lá to xanh nhạt cuộn nhiều lớp.
        en: A vegetable with broad white stalks and layers of pale leaves.
      equivalents: {vi: [cải thảo], en: [Chinese cabbage, napa cabbage]}
      examples:
        - zh: 这么大一棵白菜，够吃三天了。
          reading: Zhème dà yī kē báicài, gòu chī sān tiān le.
          vi: Cây cải thảo to thế này đủ ăn ba ngày.
          en: A napa cabbage this big will last us three days.
  relations:
    collocation: [辣白菜]
    related: [蔬菜]
- headword: 黄瓜
  traditional: 黃瓜
  reading: huáng guā
  sino_vietnamese: hoàng qua
  frequency_level: 3
  senses:
    - sense_key: cucumber
      pos: noun
      classifier: 根
      definitions:
        zh: 绿色长条形的瓜，水分多，可以生吃。
        vi: Quả dài vỏ xanh, giòn, nhiều nước, ăn sống được.
        en: A long, green, watery vegetable often eaten raw.
      equivalents: {vi: [dưa chuột, dưa leo], en: [cucumber]}
      examples:
        - zh: 刚摘的黄瓜，洗洗就能吃。
          reading: Gāng zhāi de huángguā, xǐxi jiù néng chī.
          vi: Dưa chuột mới hái, rửa qua là ăn được.
          en: These cucumbers were just picked and only need a rinse.
  relations:
    collocation: [拍黄瓜]
    related: [蔬菜, 西红柿]
- headword: 胡萝卜
  traditional: 胡蘿蔔
  reading: hú luó bo
  sino_vietnamese: hồ la bặc
  frequency_level: 4
  senses:
    - sense_key: carrot
      pos: noun
      classifier: 根
      definitions:
        zh: 长在土里的橙色长形蔬菜，有点儿甜。
        vi: Loại củ dài màu cam, vị hơi ngọt.
        en: A long orange root eaten as a vegetable.
      equivalents: {vi: [cà rốt], en: [carrot]}
      examples:
        - zh: 我可以拿胡萝卜喂这匹马吗？
          reading: Wǒ kěyǐ ná húluóbo wèi zhè pǐ mǎ ma?
          vi: Cháu cho con ngựa này ăn cà rốt được không ạ?
          en: Can I feed this horse a carrot?
  relations:
    collocation: [胡萝卜丝]
    related: [蔬菜, 土豆]
- headword: 玉米
  traditional: 玉米
  reading: yù mǐ
  sino_vietnamese: ngọc mễ
  frequency_level: 3
  senses:
    - sense_key: corn
      pos: noun
      classifier: 根
      definitions:
        zh: 一种粮食，黄色的颗粒一排排长在棒子上。
        vi: Cây lương thực có hạt vàng xếp thành hàng quanh lõi.
        en: A crop whose yellow kernels grow in rows on a cob.
      equivalents: {vi: [ngô, bắp], en: [corn]}
      examples:
        - zh: 地里的玉米长得比人还高。
          reading: Dì li de yùmǐ zhǎng de bǐ rén hái gāo.
          vi: Ngô ngoài ruộng đã cao quá đầu người.
          en: The corn in the field has grown taller than a person.
  relations:
    collocation: [烤玉米]
    related: [米, 土豆]
- headword: 草莓
  traditional: 草莓
  reading: cǎo méi
  sino_vietnamese: thảo môi
  frequency_level: 3
  senses:
    - sense_key: strawberry
      pos: noun
      classifier: 颗
      definitions:
        zh: 红色心形的小水果，表面有很多小籽。
        vi: Quả nhỏ màu đỏ hình tim, bên ngoài có nhiều hạt li ti.
        en: A small red fruit with tiny seeds on its surface.
      equivalents: {vi: [dâu tây], en: [strawberry]}
      examples:
        - zh: 蛋糕上那颗草莓被谁偷吃了？
          reading: Dàngāo shang nà kē cǎoméi bèi shéi tōu chī le?
          vi: Ai ăn vụng quả dâu tây trên bánh kem rồi?
          en: Who sneaked the strawberry off the cake?
  relations:
    collocation: [摘草莓]
    related: [水果, 葡萄]
- headword: 梨
  traditional: 梨
  reading: lí
  sino_vietnamese: lê
  frequency_level: 3
  senses:
    - sense_key: pear
      pos: noun
      classifier: 个
      definitions:
        zh: 皮黄色或绿色、肉白色、水分很多的水果。
        vi: Quả có vỏ vàng hoặc xanh, ruột trắng, ngọt và nhiều nước.
        en: A juicy fruit with white flesh and yellow or green skin.
      equivalents: {vi: [lê], en: [pear]}
      examples:
        - zh: 嗓子干就吃个梨吧。
          reading: Sǎngzi gān jiù chī ge lí ba.
          vi: Khô họng thì ăn quả lê đi.
          en: Have a pear if your throat is dry.
  relations:
    collocation: [梨汤]
    related: [水果, 苹果]
- headword: 桃
  traditional: 桃
  reading: táo
  sino_vietnamese: đào
  frequency_level: 4
  senses:
    - sense_key: peach
      pos: noun
      classifier: 个
      definitions:
        zh: 皮上有细毛、中间有硬核的粉红色水果。
        vi: Quả màu hồng, vỏ có lông tơ, giữa có hạt cứng.
        en: A round pinkish fruit with fuzzy skin and a hard pit.
      equivalents: {vi: [đào], en: [peach]}
      examples:
        - zh: 你喜欢吃软的桃还是脆的？
          reading: Nǐ xǐhuan chī ruǎn de táo háishi cuì de?
          vi: Bạn thích ăn đào mềm hay đào giòn?
          en: Do you like your peaches soft or crisp?
  relations:
    collocation: [桃花]
    related: [水果, 梨]
- headword: 虾
  traditional: 蝦
  reading: xiā
  sino_vietnamese: hà
  frequency_level: 3
  senses:
    - sense_key: shrimp
      pos: noun
      classifier: 只
      definitions:
        zh: 生活在水里、有薄壳和长须的小动物，熟了会变红。
        vi: Con vật nhỏ sống dưới nước, vỏ mỏng, râu dài, nấu chín thì đỏ.
        en: A small water animal with a thin shell that turns pink when cooked.
      equivalents: {vi: [tôm], en: [shrimp, prawn]}
      examples:
        - zh: 这些虾买回来还在跳呢。
          reading: Zhèxiē xiā mǎi huílai hái zài tiào ne.
          vi: Mớ tôm này mua về vẫn còn nhảy tanh tách.
          en: These shrimp were still jumping when I got them home.
  relations:
    collocation: [虾仁]
    related: [海鲜, 鱼]
- headword: 海鲜
  traditional: 海鮮
  reading: hǎi xiān
  sino_vietnamese: hải tiên
  frequency_level: 3
  senses:
    - sense_key: seafood
      pos: noun
      definitions:
        zh: 海里可以吃的鱼、虾、蟹、贝等。
        vi: Cá, tôm, cua, sò ở biển dùng làm thức ăn.
        en: Fish and shellfish from the ocean that people eat.
      equivalents: {vi: [hải sản], en: [seafood]}
      examples:
        - zh: 到了岘港，怎么能不吃海鲜呢？
          reading: Dàole Xiàngǎng, zěnme néng bù chī hǎixiān ne?
          vi: Đã đến Đà Nẵng mà không ăn hải sản thì sao được?
          en: How can you come to Da Nang and not eat seafood?
  relations:
    collocation: [海鲜市场]
    related: [虾, 鱼, 海]
- headword: 粥
  traditional: 粥
  reading: zhōu
  sino_vietnamese: chúc
  frequency_level: 3
  senses:
    - sense_key: congee
      pos: noun
      classifier: 碗
      definitions:
        zh: 米加很多水煮成的稀软食物。
        vi: Món lỏng nấu từ gạo với nhiều nước cho nhừ.
        en: A soft, runny dish of grain boiled in plenty of water.
      equivalents: {vi: [cháo], en: [congee, porridge]}
      examples:
        - zh: 这锅粥用小火熬了一个小时。
          reading: Zhè guō zhōu yòng xiǎo huǒ áole yī ge xiǎoshí.
          vi: Nồi cháo này ninh nhỏ lửa cả tiếng đồng hồ rồi.
          en: This congee has been simmering for an hour.
  relations:
    collocation: [喝粥]
    related: [米饭, 汤]
- headword: 面
  traditional: 麵
  reading: miàn
  sino_vietnamese: miến
  frequency_level: 2
  senses:
    - sense_key: noodles
      pos: noun
      classifier: 碗
      definitions:
        zh: 用小麦粉做的长条形食物。
        vi: Món ăn dạng sợi làm từ bột lúa mì.
        en: Long strips of wheat dough eaten as a dish.
      equivalents: {vi: [mì], en: [noodles]}
      examples:
        - zh: 还没吃吧？我给你下碗面。
          reading: Hái méi chī ba? Wǒ gěi nǐ xià wǎn miàn.
          vi: Con chưa ăn gì phải không? Để mẹ nấu cho bát mì.
          en: You haven't eaten, have you? I'll make you a bowl of noodles.
    - sense_key: flour
      pos: noun
      definitions:
        zh: 小麦磨成的粉，也指加水揉成的团。
        vi: Lúa mì xay mịn, hoặc khối đã nhào với nước.
        en: Ground wheat, either dry or kneaded with water.
      equivalents: {vi: [bột mì, bột], en: [flour, dough]}
      examples:
        - zh: 你来揉面，我来调馅。
          reading: Nǐ lái róu miàn, wǒ lái tiáo xiàn.
          vi: Anh nhào bột đi, em trộn nhân.
          en: You knead the dough and I'll mix the filling.
    - sense_key: face
      pos: noun
      traditional: 面
      sino_vietnamese: diện
      definitions:
        zh: 人的脸，多用在“见面”“当着……的面”等说法里。
        vi: Phần trước của đầu người, thường gặp trong các cách nói như 见面, 当着……的面.
        en: The front of a person's head, mostly in expressions such as 见面 and 当着……的面.
      equivalents: {vi: [mặt], en: [face]}
      examples:
        - zh: 有意见就当着我的面说。
          reading: Yǒu yìjiàn jiù dāngzhe wǒ de miàn shuō.
          vi: Có gì không bằng lòng thì cứ nói trước mặt tôi.
          en: If you have a complaint, say it to my face.
    - sense_key: side
      pos: noun
      traditional: 面
      sino_vietnamese: diện
      definitions:
        zh: 物体的表层或其中的一侧。
        vi: Phần bên ngoài hoặc một phía của vật.
        en: The outside of a thing, or one of its faces.
      equivalents: {vi: [mặt, bề mặt], en: [side, surface]}
      examples:
        - zh: 这件外套两面都能穿。
          reading: Zhè jiàn wàitào liǎng miàn dōu néng chuān.
          vi: Cái áo khoác này mặc được cả hai mặt.
          en: You can wear this jacket with either side out.
    - sense_key: flat_object_classifier
      pos: classifier
      traditional: 面
      sino_vietnamese: diện
      definitions:
        zh: 用于镜子、旗子、墙等平的东西。
        vi: Dùng để đếm vật phẳng như gương, cờ, tường.
        en: Used to count flat things such as mirrors, flags and walls.
      equivalents: {vi: [tấm, lá, bức], en: []}
      examples:
        - zh: 导游手里举着一面小旗。
          reading: Dǎoyóu shǒu li jǔzhe yī miàn xiǎo qí.
          vi: Hướng dẫn viên giơ một lá cờ nhỏ trên tay.
          en: The guide is holding up a little flag.
  relations:
    collocation: [牛肉面, 方便面, 炒面]
    synonym: [面条]
- headword: 馒头
  traditional: 饅頭
  reading: mán tou
  sino_vietnamese: man đầu
  frequency_level: 3
  senses:
    - sense_key: plain_steamed_bun
      pos: noun
      classifier: 个
      definitions:
        zh: 用发面蒸成的没有馅的主食。
        vi: Bánh bột mì ủ men đem hấp, bên trong không có nhân.
        en: A soft roll of steamed wheat dough with no filling.
      equivalents: {vi: [màn thầu, bánh bao chay], en: [steamed bun, mantou]}
      examples:
        - zh: 我爸是山东人，顿顿离不开馒头。
          reading: Wǒ bà shì Shāndōng rén, dùndùn lí bu kāi mántou.
          vi: Bố tôi là người Sơn Đông, bữa nào cũng phải có màn thầu.
          en: My dad is from Shandong and has to have steamed buns at every meal.
  relations:
    collocation: [蒸馒头]
    related: [包子, 面包]
- headword: 火锅
  traditional: 火鍋
  reading: huǒ guō
  sino_vietnamese: hỏa oa
  frequency_level: 3
  senses:
    - sense_key: hot_pot
      pos: noun
      classifier: 顿
      definitions:
        zh: 把肉和菜放进桌上烧开的汤里，边煮边吃的饭食。
        vi: Món ăn nhúng thịt và rau vào nồi nước dùng đang sôi trên bàn.
        en: A meal where diners cook meat and vegetables in broth at the table.
      equivalents: {vi: [lẩu], en: [hot pot]}
      examples:
        - zh: 天一冷，我就想约朋友吃火锅。
          reading: Tiān yī lěng, wǒ jiù xiǎng yuē péngyou chī huǒguō.
          vi: Trời cứ lạnh là tôi lại muốn rủ bạn bè đi ăn lẩu.
          en: As soon as it turns cold, I want to get friends together for hot pot.
  relations:
    collocation: [麻辣火锅]
    related: [锅, 羊肉]
- headword: 小吃
  traditional: 小吃
  reading: xiǎo chī
  sino_vietnamese: tiểu ngật
  frequency_level: 3
  senses:
    - sense_key: street_food
      pos: noun
      classifier: 种
      definitions:
        zh: 分量小、价钱便宜、常有地方特色的食物。
        vi: Món ăn nhỏ, rẻ tiền, thường mang nét riêng của địa phương.
        en: A small, cheap dish, often a local specialty.
      equivalents: {vi: [món ăn vặt, món ăn đường phố], en: [street food, snack]}
      examples:
        - zh: 你们老家有什么特色小吃？
          reading: Nǐmen lǎojiā yǒu shénme tèsè xiǎochī?
          vi: Quê bạn có món ăn vặt nào đặc trưng không?
          en: What street food is your hometown known for?
  relations:
    collocation: [小吃街]
    related: [零食]
- headword: 零食
  traditional: 零食
  reading: líng shí
  sino_vietnamese: linh thực
  frequency_level: 3
  senses:
    - sense_key: snack
      pos: noun
      classifier: 包
      definitions:
        zh: 正餐以外随便吃的糖果、薯片等。
        vi: Bánh kẹo và những thứ ăn chơi ngoài bữa chính.
        en: Candy, chips and other things eaten between meals.
      equivalents: {vi: [đồ ăn vặt, quà vặt], en: [snack]}
      examples:
        - zh: 她的抽屉里藏满了零食。
          reading: Tā de chōuti li cángmǎnle língshí.
          vi: Cô ấy giấu đầy đồ ăn vặt trong ngăn kéo.
          en: She has a drawer stuffed with hidden snacks.
  relations:
    collocation: [吃零食]
    related: [小吃, 饼干]
- headword: 饼干
  traditional: 餅乾
  reading: bǐng gān
  sino_vietnamese: bính can
  frequency_level: 3
  senses:
    - sense_key: cookie
      pos: noun
      classifier: 块
      definitions:
        zh: 用面粉烤成的又薄又脆的小点心。
        vi: Bánh nhỏ, mỏng và giòn, nướng từ bột mì.
        en: A small, flat, crisp baked snack.
      equivalents: {vi: [bánh quy], en: [cookie, cracker]}
      examples:
        - zh: 袋子没封好，饼干都软了。
          reading: Dàizi méi fēnghǎo, bǐnggān dōu ruǎn le.
          vi: Túi không buộc kín nên bánh quy ỉu hết rồi.
          en: The bag wasn't sealed, so the cookies have all gone soft.
  relations:
    collocation: [夹心饼干]
    related: [零食, 蛋糕]
- headword: 巧克力
  traditional: 巧克力
  reading: qiǎo kè lì
  sino_vietnamese: xảo khắc lực
  frequency_level: 3
  senses:
    - sense_key: chocolate
      pos: noun
      classifier: 块
      definitions:
        zh: 用可可和糖做的棕色甜食。
        vi: Đồ ngọt màu nâu làm từ ca cao và đường.
        en: A sweet brown food made from cocoa and sugar.
      equivalents: {vi: [sô cô la], en: [chocolate]}
      examples:
        - zh: 巧克力不能给狗吃。
          reading: Qiǎokèlì bù néng gěi gǒu chī.
          vi: Không được cho chó ăn sô cô la.
          en: You must never give chocolate to a dog.
  relations:
    collocation: [黑巧克力]
    related: [糖, 甜]
- headword: 冰淇淋
  traditional: 冰淇淋
  reading: bīng qí lín
  sino_vietnamese: băng kỳ lâm
  frequency_level: 3
  senses:
    - sense_key: ice_cream
      pos: noun
      classifier: 个
      definitions:
        zh: 用牛奶和糖冻成的又软又凉的甜食。
        vi: Món ngọt lạnh và mềm, làm từ sữa và đường.
        en: A soft frozen dessert made with milk and sugar.
      equivalents: {vi: [kem], en: [ice cream]}
      examples:
        - zh: 别光顾着拍照，冰淇淋都化了。
          reading: Bié guāng gùzhe pāizhào, bīngqílín dōu huà le.
          vi: Đừng mải chụp ảnh nữa, kem chảy hết rồi kìa.
          en: Stop taking pictures. Your ice cream is melting.
  relations:
    collocation: [香草冰淇淋]
    related: [冰, 牛奶]
- headword: 酸奶
  traditional: 酸奶
  reading: suān nǎi
  sino_vietnamese: toan nãi
  frequency_level: 3
  senses:
    - sense_key: yogurt
      pos: noun
      classifier: 杯
      definitions:
        zh: 牛奶发酵后做成的浓稠食品。
        vi: Món sánh đặc làm từ sữa lên men.
        en: A thick, slightly sour food made from fermented milk.
      equivalents: {vi: [sữa chua], en: [yogurt]}
      examples:
        - zh: 我喜欢把芒果拌在酸奶里吃。
          reading: Wǒ xǐhuan bǎ mángguǒ bàn zài suānnǎi li chī.
          vi: Tôi thích ăn xoài trộn sữa chua.
          en: I like mango mixed into my yogurt.
  relations:
    collocation: [原味酸奶]
    related: [牛奶, 酸]
- headword: 奶茶
  traditional: 奶茶
  reading: nǎi chá
  sino_vietnamese: nãi trà
  frequency_level: 3
  senses:
    - sense_key: milk_tea
      pos: noun
      classifier: 杯
      definitions:
        zh: 茶里加奶做成的饮料，多是甜的。
        vi: Thức uống pha từ trà với sữa, thường có vị ngọt.
        en: A usually sweet drink of tea mixed with milk.
      equivalents: {vi: [trà sữa], en: [milk tea]}
      examples:
        - zh: 没想到内蒙古的奶茶是咸的。
          reading: Méi xiǎngdào Nèiměnggǔ de nǎichá shì xián de.
          vi: Không ngờ trà sữa Nội Mông lại có vị mặn.
          en: I had no idea that milk tea in Inner Mongolia is salty.
  relations:
    collocation: [珍珠奶茶]
    related: [茶, 饮料]
- headword: 可乐
  traditional: 可樂
  reading: kě lè
  sino_vietnamese: khả lạc
  frequency_level: 3
  senses:
    - sense_key: cola
      pos: noun
      classifier: 瓶
      definitions:
        zh: 一种深褐色、有气泡的甜饮料。
        vi: Loại nước ngọt có ga màu nâu sẫm.
        en: A sweet, dark brown fizzy drink.
      equivalents: {vi: [cô ca], en: [cola]}
      examples:
        - zh: 这瓶可乐刚摇过，先别开。
          reading: Zhè píng kělè gāng yáoguo, xiān bié kāi.
          vi: Chai cô ca này vừa bị lắc, đừng mở vội.
          en: This cola has just been shaken, so don't open it yet.
  relations:
    collocation: [无糖可乐]
    related: [饮料, 果汁]
- headword: 早餐
  traditional: 早餐
  reading: zǎo cān
  sino_vietnamese: tảo xan
  frequency_level: 2
  senses:
    - sense_key: breakfast
      pos: noun
      classifier: 份
      definitions:
        zh: 一天中的第一顿饭，比“早饭”稍正式。
        vi: Bữa ăn đầu tiên trong ngày; hơi trang trọng hơn 早饭.
        en: The first meal of the day; slightly more formal than 早饭.
      equivalents: {vi: [bữa sáng], en: [breakfast]}
      examples:
        - zh: 豆浆加油条是我最爱的早餐。
          reading: Dòujiāng jiā yóutiáo shì wǒ zuì ài de zǎocān.
          vi: Sữa đậu nành với quẩy là bữa sáng tôi thích nhất.
          en: Soy milk and fried dough sticks are my favorite breakfast.
  relations:
    collocation: [自助早餐]
    synonym: [早饭]
    related: [午餐, 晚餐]
- headword: 午餐
  traditional: 午餐
  reading: wǔ cān
  sino_vietnamese: ngọ xan
  frequency_level: 3
  senses:
    - sense_key: lunch
      pos: noun
      classifier: 份
      definitions:
        zh: 中午的一顿饭，比“午饭”稍正式。
        vi: Bữa ăn giữa ngày; hơi trang trọng hơn 午饭.
        en: The midday meal; slightly more formal than 午饭.
      equivalents: {vi: [bữa trưa], en: [lunch]}
      examples:
        - zh: 明天春游，请同学们自带午餐。
          reading: Míngtiān chūnyóu, qǐng tóngxuémen zì dài wǔcān.
          vi: Mai đi dã ngoại, các em tự mang theo bữa trưa nhé.
          en: Please bring your own lunch for tomorrow's spring outing.
  relations:
    collocation: [午餐时间]
    synonym: [午饭]
    related: [早餐, 晚餐]
- headword: 晚餐
  traditional: 晚餐
  reading: wǎn cān
  sino_vietnamese: vãn xan
  frequency_level: 3
  senses:
    - sense_key: dinner
      pos: noun
      classifier: 顿
      definitions:
        zh: 晚上的一顿饭，比“晚饭”稍正式。
        vi: Bữa ăn cuối ngày; hơi trang trọng hơn 晚饭.
        en: The evening meal; slightly more formal than 晚饭.
      equivalents: {vi: [bữa tối], en: [dinner, supper]}
      examples:
        - zh: 谢谢你们准备了这么丰盛的晚餐。
          reading: Xièxie nǐmen zhǔnbèile zhème fēngshèng de wǎncān.
          vi: Cảm ơn anh chị đã chuẩn bị bữa tối thịnh soạn thế này.
          en: Thank you for preparing such a wonderful dinner.
  relations:
    collocation: [烛光晚餐]
    synonym: [晚饭]
    related: [早餐, 午餐]
- headword: 餐厅
  traditional: 餐廳
  reading: cān tīng
  sino_vietnamese: xan sảnh
  frequency_level: 2
  senses:
    - sense_key: restaurant
      pos: noun
      classifier: 家
      definitions:
        zh: 供顾客点菜吃饭的店。
        vi: Nơi khách đến gọi món và dùng bữa.
        en: A business where customers order and eat meals.
      equivalents: {vi: [nhà hàng], en: [restaurant]}
      examples:
        - zh: 顶楼那家餐厅能看到整条江。
          reading: Dǐnglóu nà jiā cāntīng néng kàndào zhěng tiáo jiāng.
          vi: Từ nhà hàng trên tầng thượng có thể ngắm cả dòng sông.
          en: The restaurant on the top floor looks out over the whole river.
    - sense_key: dining_room
      pos: noun
      classifier: 间
      definitions:
        zh: 住宅或酒店里用来吃饭的房间。
        vi: Căn phòng dành cho các bữa ăn trong nhà hoặc khách sạn.
        en: The room in a home or hotel where meals are eaten.
      equivalents: {vi: [phòng ăn], en: [dining room]}
      examples:
        - zh: 我家的餐厅只放得下一张小桌子。
          reading: Wǒ jiā de cāntīng zhǐ fàng de xià yī zhāng xiǎo zhuōzi.
          vi: Phòng ăn nhà tôi chỉ kê vừa một cái bàn nhỏ.
          en: Our dining room only has space for a small table.
  relations:
    collocation: [素食餐厅]
    synonym: [饭馆, 饭店]
- headword: 食堂
  traditional: 食堂
  reading: shí táng
  sino_vietnamese: thực đường
  frequency_level: 3
  senses:
    - sense_key: cafeteria
      pos: noun
      classifier: 个
      definitions:
        zh: 学校或单位里供学生、员工吃饭的地方。
        vi: Nơi phục vụ bữa ăn cho học sinh, nhân viên trong trường hay cơ quan.
        en: The place in a school or workplace where meals are served.
      equivalents: {vi: [nhà ăn, căng tin], en: [cafeteria, canteen]}
      examples:
        - zh: 去晚了，食堂就没什么菜了。
          reading: Qù wǎn le, shítáng jiù méi shénme cài le.
          vi: Đến muộn là nhà ăn chẳng còn món gì đâu.
          en: If you go late, there's hardly anything left in the cafeteria.
  relations:
    collocation: [员工食堂]
    related: [餐厅, 学校]
- headword: 外卖
  traditional: 外賣
  reading: wài mài
  sino_vietnamese: ngoại mại
  frequency_level: 3
  senses:
    - sense_key: food_delivery
      pos: noun
      classifier: 份
      definitions:
        zh: 饭馆做好以后送上门或让顾客带走的饭菜。
        vi: Món do quán làm rồi giao tới nơi hoặc cho khách cầm đi.
        en: Restaurant food that is brought to you or taken away.
      equivalents: {vi: [đồ ăn giao tận nơi, đồ ăn mang về], en: [takeout, food delivery]}
      examples:
        - zh: 您的外卖放在前台了。
          reading: Nín de wàimài fàng zài qiántái le.
          vi: Đồ ăn chị đặt em để ở quầy lễ tân rồi ạ.
          en: I've left your food delivery at the front desk.
  relations:
    collocation: [点外卖, 送外卖]
    related: [打包, 快递]
- headword: 打包
  traditional: 打包
  reading: dǎ bāo
  sino_vietnamese: đả bao
  frequency_level: 3
  senses:
    - sense_key: pack_food
      pos: verb
      definitions:
        zh: 把饭馆的食物装起来带走。
        vi: Cho đồ ăn ở quán vào hộp để cầm đi.
        en: To put restaurant food in a container to take away.
      equivalents: {vi: [gói mang về], en: [box up, get to go]}
      examples:
        - zh: 这半只鸭子麻烦帮我打包。
          reading: Zhè bàn zhī yāzi máfan bāng wǒ dǎbāo.
          vi: Làm ơn gói giúp tôi nửa con vịt này mang về.
          en: Could you box up this half of the duck for me?
    - sense_key: pack_belongings
      pos: verb
      definitions:
        zh: 把东西装好、包好，方便搬运。
        vi: Xếp và bọc đồ đạc lại cho dễ vận chuyển.
        en: To put things into boxes or bags for moving.
      equivalents: {vi: [đóng gói], en: [pack]}
      examples:
        - zh: 搬家公司快到了，书还没打包呢。
          reading: Bānjiā gōngsī kuài dào le, shū hái méi dǎbāo ne.
          vi: Bên chuyển nhà sắp đến rồi mà sách vẫn chưa đóng gói.
          en: The movers are almost here and the books still aren't packed.
  relations:
    collocation: [打包带走]
    related: [外卖, 剩]
- headword: 买单
  traditional: 買單
  reading: mǎi dān
  sino_vietnamese: mãi đơn
  frequency_level: 3
  senses:
    - sense_key: pay_bill
      pos: verb
      definitions:
        zh: 在饭馆等地方消费以后付钱。
        vi: Trả tiền sau khi ăn uống ở hàng quán.
        en: To pay for what one has had at a restaurant or bar.
      equivalents: {vi: [tính tiền, thanh toán], en: [pay the bill]}
      examples:
        - zh: 服务员，六号桌买单！
          reading: Fúwùyuán, liù hào zhuō mǎidān!
          vi: Em ơi, tính tiền bàn số sáu!
          en: Excuse me, can we have the bill for table six?
  relations:
    collocation: [抢着买单]
    related: [付, 菜单]
- headword: 熟
  traditional: 熟
  reading: shú
  sino_vietnamese: thục
  frequency_level: 3
  senses:
    - sense_key: cooked
      pos: adjective
      definitions:
        zh: 食物已经加热到可以吃的程度。
        vi: Thức ăn đã được nấu tới mức ăn được.
        en: Heated long enough to be ready to eat.
      equivalents: {vi: [chín], en: [cooked, done]}
      examples:
        - zh: 筷子能插进去，土豆就熟了。
          reading: Kuàizi néng chā jìnqu, tǔdòu jiù shú le.
          vi: Xiên đũa qua được là khoai tây chín rồi.
          en: The potatoes are done when a chopstick goes right in.
    - sense_key: ripe
      pos: adjective
      definitions:
        zh: 果实或粮食完全长好了。
        vi: Quả hay lúa đã đến độ thu hoạch, ăn được.
        en: Fully grown and ready to pick or eat.
      equivalents: {vi: [chín], en: [ripe]}
      examples:
        - zh: 院子里的木瓜再过几天就熟了。
          reading: Yuànzi li de mùguā zài guò jǐ tiān jiù shú le.
          vi: Đu đủ ngoài sân vài hôm nữa là chín.
          en: The papayas in the yard will be ripe in a few days.
    - sense_key: familiar
      pos: adjective
      definitions:
        zh: 因为常见或常做而很了解。
        vi: Biết rõ vì hay gặp hoặc hay làm.
        en: Knowing someone or something well through frequent contact.
      equivalents: {vi: [quen, thân, thạo], en: [familiar]}
      examples:
        - zh: 我跟他不太熟，只见过两次。
          reading: Wǒ gēn tā bù tài shú, zhǐ jiànguo liǎng cì.
          vi: Tôi không thân với anh ấy lắm, mới gặp có hai lần.
          en: I don't know him well. We've only met twice.
    - sense_key: sound_asleep
      pos: adjective
      definitions:
        zh: 睡得很深，不容易醒。
        vi: Ngủ rất sâu, khó bị đánh thức.
        en: Sleeping deeply and hard to wake.
      equivalents: {vi: [say], en: [sound, fast asleep]}
      examples:
        - zh: 宝宝睡得正熟，打雷都没醒。
          reading: Bǎobao shuì de zhèng shú, dǎléi dōu méi xǐng.
          vi: Em bé đang ngủ say, sấm nổ cũng không thức.
          en: The baby is so sound asleep that even the thunder didn't wake her.
  relations:
    collocation: [煮熟, 熟人]
    related: [熟悉, 陌生]
- headword: 煮熟
  traditional: 煮熟
  reading: zhǔ shú
  sino_vietnamese: chử thục
  frequency_level: 4
  senses:
    - sense_key: cook_through
      pos: phrase
      definitions:
        zh: 在水里加热到完全可以吃。
        vi: Đun trong nước tới khi không còn sống.
        en: To boil food until no part is raw.
      equivalents: {vi: [nấu chín, luộc chín], en: [cook through]}
      examples:
        - zh: 豆角没煮熟，吃了会中毒。
          reading: Dòujiǎo méi zhǔshú, chīle huì zhòngdú.
          vi: Đậu cô ve chưa nấu chín ăn vào sẽ bị ngộ độc.
          en: Green beans can make you sick if they aren't cooked through.
  relations: {related: [煮, 熟]}
- headword: 炒菜
  traditional: 炒菜
  reading: chǎo cài
  sino_vietnamese: sao thái
  frequency_level: 3
  senses:
    - sense_key: stir_fry_dishes
      pos: phrase
      definitions:
        zh: 用油锅翻炒的方法做菜。
        vi: Làm món ăn bằng cách đảo trong chảo dầu.
        en: To make dishes in a hot wok.
      equivalents: {vi: [xào nấu], en: [stir-fry, cook]}
      examples:
        - zh: 爸爸正在炒菜，没听见门铃。
          reading: Bàba zhèngzài chǎocài, méi tīngjiàn ménlíng.
          vi: Bố đang xào nấu nên không nghe thấy chuông cửa.
          en: Dad was busy stir-frying and didn't hear the doorbell.
  relations: {related: [炒, 菜]}
- headword: 炒面
  traditional: 炒麵
  reading: chǎo miàn
  sino_vietnamese: sao miến
  frequency_level: 4
  senses:
    - sense_key: fried_noodles
      pos: phrase
      definitions:
        zh: 面条加肉和菜用油炒成的食物。
        vi: Món mì đảo trong chảo dầu cùng thịt và rau.
        en: A dish of noodles tossed in a wok with meat and vegetables.
      equivalents: {vi: [mì xào], en: [fried noodles, chow mein]}
      examples:
        - zh: 这盘炒面太油了，得配杯茶。
          reading: Zhè pán chǎomiàn tài yóu le, děi pèi bēi chá.
          vi: Đĩa mì xào này nhiều dầu quá, phải uống kèm cốc trà.
          en: These fried noodles are so oily that I need tea with them.
  relations: {related: [炒, 面]}
- headword: 烤玉米
  traditional: 烤玉米
  reading: kǎo yù mǐ
  sino_vietnamese: khảo ngọc mễ
  frequency_level: 4
  senses:
    - sense_key: grilled_corn
      pos: phrase
      definitions:
        zh: 放在炭火上做熟的整根玉米。
        vi: Bắp ngô để nguyên, làm chín trên than hồng.
        en: A whole ear of corn cooked over coals.
      equivalents: {vi: [ngô nướng, bắp nướng], en: [grilled corn]}
      examples:
        - zh: 桥头有位老太太在卖烤玉米。
          reading: Qiáotóu yǒu wèi lǎotàitai zài mài kǎo yùmǐ.
          vi: Ở đầu cầu có bà cụ bán ngô nướng.
          en: An old woman sells grilled corn at the end of the bridge.
  relations: {related: [烤, 玉米]}
- headword: 蒸馒头
  traditional: 蒸饅頭
  reading: zhēng mán tou
  sino_vietnamese: chưng man đầu
  frequency_level: 4
  senses:
    - sense_key: steam_buns
      pos: phrase
      definitions:
        zh: 把发好的面团放进蒸笼里做熟。
        vi: Cho những viên bột đã ủ nở vào xửng để làm chín.
        en: To cook rolls of risen dough in a steamer.
      equivalents: {vi: [hấp màn thầu], en: [steam buns]}
      examples:
        - zh: 蒸馒头的时候别老掀锅盖。
          reading: Zhēng mántou de shíhou bié lǎo xiān guōgài.
          vi: Lúc hấp màn thầu đừng mở vung liên tục.
          en: Don't keep lifting the lid while you're steaming buns.
  relations: {related: [蒸, 馒头]}
- headword: 炸鸡
  traditional: 炸雞
  reading: zhá jī
  sino_vietnamese: tạc kê
  frequency_level: 3
  senses:
    - sense_key: fried_chicken
      pos: phrase
      definitions:
        zh: 裹上面粉用热油做熟的鸡块。
        vi: Miếng gà tẩm bột làm chín trong dầu nóng.
        en: Pieces of chicken coated in flour and cooked in hot oil.
      equivalents: {vi: [gà rán], en: [fried chicken]}
      examples:
        - zh: 看球赛怎么能少了炸鸡和啤酒！
          reading: Kàn qiúsài zěnme néng shǎole zhájī hé píjiǔ!
          vi: Xem bóng đá sao thiếu được gà rán với bia!
          en: You can't watch the game without fried chicken and beer!
  relations: {related: [炸, 鸡]}
- headword: 切成片
  traditional: 切成片
  reading: qiē chéng piàn
  sino_vietnamese: thiết thành phiến
  frequency_level: 4
  senses:
    - sense_key: cut_into_slices
      pos: phrase
      definitions:
        zh: 用刀分成又平又薄的小块。
        vi: Dùng dao chia thành những miếng dẹt và mỏng.
        en: To cut something into thin, flat pieces.
      equivalents: {vi: [thái lát], en: [slice]}
      examples:
        - zh: 牛肉冻一会儿更容易切成片。
          reading: Niúròu dòng yīhuìr gèng róngyì qiēchéng piàn.
          vi: Thịt bò để ngăn đá một lúc sẽ dễ thái lát hơn.
          en: Beef is easier to slice if you freeze it briefly.
  relations: {related: [切, 片]}
- headword: 尝一口
  traditional: 嘗一口
  reading: cháng yī kǒu
  sino_vietnamese: thường nhất khẩu
  frequency_level: 4
  senses:
    - sense_key: try_a_bite
      pos: phrase
      definitions:
        zh: 吃或喝一小点儿试试味道。
        vi: Ăn một miếng hoặc uống một ngụm cho biết vị.
        en: To take one mouthful to see what something is like.
      equivalents: {vi: [nếm một miếng], en: [try a bite, have a taste]}
      examples:
        - zh: 你那份看着真香，让我尝一口。
          reading: Nǐ nà fèn kànzhe zhēn xiāng, ràng wǒ cháng yī kǒu.
          vi: Suất của cậu trông ngon thế, cho tớ nếm một miếng.
          en: Yours looks delicious. Let me try a bite.
  relations: {related: [尝, 口]}
- headword: 倒茶
  traditional: 倒茶
  reading: dào chá
  sino_vietnamese: đảo trà
  frequency_level: 4
  senses:
    - sense_key: pour_tea
      pos: phrase
      definitions:
        zh: 让茶水从壶里流进杯子。
        vi: Nghiêng ấm cho nước trà chảy vào chén.
        en: To fill a cup from a teapot.
      equivalents: {vi: [rót trà], en: [pour tea]}
      examples:
        - zh: 倒茶要从年纪最大的客人开始。
          reading: Dào chá yào cóng niánjì zuì dà de kèrén kāishǐ.
          vi: Rót trà thì phải mời vị khách lớn tuổi nhất trước.
          en: When you pour tea, start with the oldest guest.
  relations: {related: [倒, 茶]}
- headword: 加热
  traditional: 加熱
  reading: jiā rè
  sino_vietnamese: gia nhiệt
  frequency_level: 3
  senses:
    - sense_key: heat_up
      pos: phrase
      definitions:
        zh: 使食物等的温度升高。
        vi: Làm cho thức ăn hay vật gì tăng nhiệt độ.
        en: To raise the temperature of food or something else.
      equivalents: {vi: [hâm nóng, làm nóng], en: [heat up]}
      examples:
        - zh: 您的饭团需要加热吗？
          reading: Nín de fàntuán xūyào jiārè ma?
          vi: Cơm nắm của anh có cần hâm nóng không ạ?
          en: Would you like your rice ball heated up?
  relations: {related: [加, 热]}
- headword: 剩菜
  traditional: 剩菜
  reading: shèng cài
  sino_vietnamese: thặng thái
  frequency_level: 4
  senses:
    - sense_key: leftovers
      pos: phrase
      definitions:
        zh: 上一顿没吃完的菜。
        vi: Món bữa trước ăn chưa hết.
        en: Food that was not finished at an earlier meal.
      equivalents: {vi: [thức ăn thừa], en: [leftovers]}
      examples:
        - zh: 过完年，我们吃了三天剩菜。
          reading: Guòwán nián, wǒmen chīle sān tiān shèngcài.
          vi: Hết Tết, nhà tôi ăn đồ thừa suốt ba ngày.
          en: We lived on leftovers for three days after New Year's.
  relations: {related: [剩, 菜]}
- headword: 电饭锅
  traditional: 電飯鍋
  reading: diàn fàn guō
  sino_vietnamese: điện phạn oa
  frequency_level: 4
  senses:
    - sense_key: rice_cooker
      pos: phrase
      definitions:
        zh: 通电以后自动煮饭的厨房用具。
        vi: Đồ dùng nhà bếp cắm điện để tự nấu cơm.
        en: An electric pot that cooks rice by itself.
      equivalents: {vi: [nồi cơm điện], en: [rice cooker]}
      examples:
        - zh: 菜都做好了，才发现电饭锅没插电。
          reading: Cài dōu zuòhǎo le, cái fāxiàn diànfànguō méi chā diàn.
          vi: Nấu xong hết thức ăn mới thấy nồi cơm điện chưa cắm.
          en: The dishes were all ready when I noticed the rice cooker wasn't plugged in.
  relations: {related: [电, 饭, 锅]}
- headword: 味道不错
  traditional: 味道不錯
  reading: wèi dào bù cuò
  sino_vietnamese: vị đạo bất thác
  frequency_level: 3
  senses:
    - sense_key: taste_good
      pos: phrase
      definitions:
        zh: 称赞食物或饮料可口。
        vi: Lời khen đồ ăn, thức uống vừa miệng.
        en: Said to praise food or drink.
      equivalents: {vi: [khá ngon], en: [taste good]}
      examples:
        - zh: 样子是难看了点儿，不过味道不错。
          reading: Yàngzi shì nánkànle diǎnr, bùguò wèidào bùcuò.
          vi: Trông thì hơi xấu, nhưng ăn khá ngon.
          en: It doesn't look like much, but it tastes good.
  relations: {related: [味道, 不错]}
- headword: 辣椒酱
  traditional: 辣椒醬
  reading: là jiāo jiàng
  sino_vietnamese: lạt tiêu tương
  frequency_level: 4
  senses:
    - sense_key: chili_sauce
      pos: phrase
      definitions:
        zh: 把辣椒磨碎做成的浓稠调料。
        vi: Gia vị sệt làm từ ớt xay.
        en: A thick seasoning made from ground hot peppers.
      equivalents: {vi: [tương ớt], en: [chili sauce]}
      examples:
        - zh: 出国前，外婆塞给我两瓶辣椒酱。
          reading: Chūguó qián, wàipó sāi gěi wǒ liǎng píng làjiāojiàng.
          vi: Trước khi tôi ra nước ngoài, bà ngoại dúi cho hai lọ tương ớt.
          en: Before I went abroad, Grandma pressed two jars of chili sauce on me.
  relations: {related: [辣椒]}
- headword: 蘸酱油
  traditional: 蘸醬油
  reading: zhàn jiàng yóu
  sino_vietnamese: trám tương du
  frequency_level: 4
  senses:
    - sense_key: dip_in_soy_sauce
      pos: phrase
      definitions:
        zh: 吃之前把食物在酱油里沾一下。
        vi: Nhúng nhẹ thức ăn vào xì dầu trước khi ăn.
        en: To touch food to soy sauce before eating it.
      equivalents: {vi: [chấm xì dầu], en: [dip in soy sauce]}
      examples:
        - zh: 豆腐没放盐，要蘸酱油吃。
          reading: Dòufu méi fàng yán, yào zhàn jiàngyóu chī.
          vi: Đậu phụ không nêm muối đâu, phải chấm xì dầu.
          en: The tofu isn't salted, so dip it in soy sauce.
  relations: {related: [酱油]}
- headword: 吃醋
  traditional: 吃醋
  reading: chī cù
  sino_vietnamese: ngật thố
  frequency_level: 4
  senses:
    - sense_key: be_jealous
      pos: phrase
      definitions:
        zh: 因为喜欢的人对别人好而心里不舒服。
        vi: Khó chịu vì người mình yêu quan tâm đến người khác.
        en: To feel upset when someone one loves pays attention to another.
      equivalents: {vi: [ghen], en: [be jealous]}
      examples:
        - zh: 我夸了别人一句，你就吃醋啦？
          reading: Wǒ kuāle biéren yī jù, nǐ jiù chīcù la?
          vi: Em mới khen người ta một câu mà anh đã ghen rồi à?
          en: I pay someone one compliment and you get jealous?
  relations: {related: [吃, 醋]}
- headword: 葱花
  traditional: 蔥花
  reading: cōng huā
  sino_vietnamese: thông hoa
  frequency_level: 4
  senses:
    - sense_key: chopped_scallions
      pos: phrase
      definitions:
        zh: 切得很碎、用来增加香味的葱。
        vi: Hành lá cắt vụn để món ăn thêm thơm.
        en: Green onion cut into tiny pieces as a garnish.
      equivalents: {vi: [hành thái nhỏ], en: [chopped scallions]}
      examples:
        - zh: 最后撒上一把葱花就可以上桌了。
          reading: Zuìhòu sǎshàng yī bǎ cōnghuā jiù kěyǐ shàng zhuō le.
          vi: Cuối cùng rắc một nhúm hành thái nhỏ là dọn lên được.
          en: Finish with a handful of chopped scallions and serve.
  relations: {related: [葱]}
- headword: 剥蒜
  traditional: 剝蒜
  reading: bāo suàn
  sino_vietnamese: bác toán
  frequency_level: 4
  senses:
    - sense_key: peel_garlic
      pos: phrase
      definitions:
        zh: 用手去掉蒜瓣外面的皮。
        vi: Dùng tay bỏ lớp vỏ ngoài của tép tỏi.
        en: To take the skin off cloves of garlic.
      equivalents: {vi: [bóc tỏi], en: [peel garlic]}
      examples:
        - zh: 你闲着也是闲着，过来剥蒜吧。
          reading: Nǐ xiánzhe yě shì xiánzhe, guòlai bāo suàn ba.
          vi: Đằng nào con cũng đang rảnh, lại đây bóc tỏi đi.
          en: Since you've got nothing to do, come and peel some garlic.
  relations: {related: [蒜]}
- headword: 姜茶
  traditional: 薑茶
  reading: jiāng chá
  sino_vietnamese: khương trà
  frequency_level: 4
  senses:
    - sense_key: ginger_tea
      pos: phrase
      definitions:
        zh: 用姜煮或泡成的热饮。
        vi: Thức uống nóng nấu hoặc hãm từ gừng.
        en: A hot drink made by steeping ginger.
      equivalents: {vi: [trà gừng], en: [ginger tea]}
      examples:
        - zh: 淋了雨，喝杯姜茶暖暖身子。
          reading: Línle yǔ, hē bēi jiāngchá nuǎnnuan shēnzi.
          vi: Dính mưa rồi, uống cốc trà gừng cho ấm người.
          en: You got caught in the rain, so have some ginger tea to warm up.
  relations: {related: [姜, 茶]}
- headword: 辣白菜
  traditional: 辣白菜
  reading: là bái cài
  sino_vietnamese: lạt bạch thái
  frequency_level: 4
  senses:
    - sense_key: kimchi
      pos: phrase
      definitions:
        zh: 用辣椒和蒜等腌成的白菜。
        vi: Cải thảo muối với ớt và tỏi.
        en: Cabbage pickled with chili and garlic.
      equivalents: {vi: [kim chi], en: [kimchi]}
      examples:
        - zh: 韩国室友教我腌辣白菜。
          reading: Hánguó shìyǒu jiāo wǒ yān làbáicài.
          vi: Bạn cùng phòng người Hàn dạy tôi muối kim chi.
          en: My Korean roommate taught me to make kimchi.
  relations: {related: [辣, 白菜]}
- headword: 拍黄瓜
  traditional: 拍黃瓜
  reading: pāi huáng guā
  sino_vietnamese: phách hoàng qua
  frequency_level: 4
  senses:
    - sense_key: smashed_cucumber
      pos: phrase
      definitions:
        zh: 把黄瓜拍碎，加蒜和醋拌成的凉菜。
        vi: Món nguội làm từ dưa chuột đập dập trộn tỏi và giấm.
        en: A cold dish of crushed cucumber dressed with garlic and vinegar.
      equivalents: {vi: [dưa chuột đập dập], en: [smashed cucumber salad]}
      examples:
        - zh: 热菜还得等，先来盘拍黄瓜吧。
          reading: Rècài hái děi děng, xiān lái pán pāi huángguā ba.
          vi: Món nóng còn phải đợi, gọi trước đĩa dưa chuột đập dập đi.
          en: The hot dishes will take a while, so let's start with smashed cucumber salad.
  relations: {related: [拍, 黄瓜]}
- headword: 胡萝卜丝
  traditional: 胡蘿蔔絲
  reading: hú luó bo sī
  sino_vietnamese: hồ la bặc ti
  frequency_level: 4
  senses:
    - sense_key: shredded_carrot
      pos: phrase
      definitions:
        zh: 切成细条的胡萝卜。
        vi: Cà rốt được thái hoặc nạo thành sợi nhỏ.
        en: Carrot cut into very thin strips.
      equivalents: {vi: [cà rốt bào sợi], en: [shredded carrot]}
      examples:
        - zh: 越南法棍里夹着酸甜的胡萝卜丝。
          reading: Yuènán fǎgùn li jiāzhe suāntián de húluóbo sī.
          vi: Bánh mì Việt Nam có kẹp cà rốt bào sợi chua ngọt.
          en: A Vietnamese banh mi comes with sweet and sour shredded carrot inside.
  relations: {related: [胡萝卜]}
- headword: 摘草莓
  traditional: 摘草莓
  reading: zhāi cǎo méi
  sino_vietnamese: trích thảo môi
  frequency_level: 4
  senses:
    - sense_key: pick_strawberries
      pos: phrase
      definitions:
        zh: 用手把熟了的草莓从植株上取下来。
        vi: Dùng tay ngắt những quả dâu chín khỏi cây.
        en: To gather ripe strawberries from the plant.
      equivalents: {vi: [hái dâu tây], en: [pick strawberries]}
      examples:
        - zh: 大叻有不少农场可以自己摘草莓。
          reading: Dàlè yǒu bùshǎo nóngchǎng kěyǐ zìjǐ zhāi cǎoméi.
          vi: Đà Lạt có nhiều nông trại cho khách tự hái dâu tây.
          en: Da Lat has plenty of farms where you can pick your own strawberries.
  relations: {related: [草莓]}
- headword: 梨汤
  traditional: 梨湯
  reading: lí tāng
  sino_vietnamese: lê thang
  frequency_level: 4
  senses:
    - sense_key: pear_soup
      pos: phrase
      definitions:
        zh: 梨加冰糖煮成的甜汤。
        vi: Thức uống ngọt nấu từ quả lê với đường phèn.
        en: A sweet drink of pears simmered with rock sugar.
      equivalents: {vi: [nước lê đường phèn], en: [pear soup]}
      examples:
        - zh: 小时候我一咳嗽，妈妈就给我熬梨汤。
          reading: Xiǎoshíhou wǒ yī késou, māma jiù gěi wǒ áo lítāng.
          vi: Hồi nhỏ hễ tôi ho là mẹ lại nấu nước lê đường phèn cho uống.
          en: When I was little, Mom made me pear soup whenever I had a cough.
  relations: {related: [梨, 汤]}
- headword: 桃花
  traditional: 桃花
  reading: táo huā
  sino_vietnamese: đào hoa
  frequency_level: 4
  senses:
    - sense_key: peach_blossom
      pos: phrase
      definitions:
        zh: 桃树春天开的粉红色的花。
        vi: Hoa màu hồng của cây đào, nở vào mùa xuân.
        en: The pink spring flower of the peach tree.
      equivalents: {vi: [hoa đào], en: [peach blossom]}
      examples:
        - zh: 春节前，河内满街都在卖桃花。
          reading: Chūnjié qián, Hénèi mǎn jiē dōu zài mài táohuā.
          vi: Giáp Tết, khắp phố phường Hà Nội đều bán hoa đào.
          en: Before Lunar New Year, peach blossoms are sold on every street in Hanoi.
  relations: {related: [桃, 花]}
- headword: 虾仁
  traditional: 蝦仁
  reading: xiā rén
  sino_vietnamese: hà nhân
  frequency_level: 4
  senses:
    - sense_key: peeled_shrimp
      pos: phrase
      definitions:
        zh: 去掉头和壳的虾肉。
        vi: Thịt tôm đã bỏ đầu và vỏ.
        en: Shrimp meat with the head and shell removed.
      equivalents: {vi: [tôm nõn], en: [peeled shrimp]}
      examples:
        - zh: 每个馄饨里都有一整个虾仁。
          reading: Měi ge húntun li dōu yǒu yī zhěng ge xiārén.
          vi: Viên hoành thánh nào cũng có nguyên một con tôm nõn.
          en: There's a whole peeled shrimp in every wonton.
  relations: {related: [虾]}
- headword: 海鲜市场
  traditional: 海鮮市場
  reading: hǎi xiān shì chǎng
  sino_vietnamese: hải tiên thị trường
  frequency_level: 4
  senses:
    - sense_key: seafood_market
      pos: phrase
      definitions:
        zh: 集中卖鱼、虾、蟹、贝的地方。
        vi: Nơi tập trung bán cá, tôm, cua, sò.
        en: A place with many stalls selling fish and shellfish.
      equivalents: {vi: [chợ hải sản], en: [seafood market]}
      examples:
        - zh: 渔船一靠岸，海鲜市场就热闹起来了。
          reading: Yúchuán yī kào àn, hǎixiān shìchǎng jiù rènao qǐlai le.
          vi: Tàu cá vừa cập bến là chợ hải sản nhộn nhịp hẳn lên.
          en: The seafood market comes to life as soon as the fishing boats dock.
  relations: {related: [海鲜, 市场]}
- headword: 喝粥
  traditional: 喝粥
  reading: hē zhōu
  sino_vietnamese: hát chúc
  frequency_level: 4
  senses:
    - sense_key: eat_congee
      pos: phrase
      definitions:
        zh: 吃稀饭；因为很稀，所以说“喝”。
        vi: Dùng món cháo; vì cháo lỏng nên tiếng Trung nói là “uống”.
        en: To have rice porridge, which in Chinese is drunk rather than eaten.
      equivalents: {vi: [ăn cháo], en: [eat congee]}
      examples:
        - zh: 爷爷喝粥总要配一个咸鸭蛋。
          reading: Yéye hē zhōu zǒng yào pèi yī ge xián yādàn.
          vi: Ông nội ăn cháo bao giờ cũng phải có quả trứng vịt muối.
          en: Grandpa always eats his congee with a salted duck egg.
  relations: {related: [喝, 粥]}
- headword: 麻辣火锅
  traditional: 麻辣火鍋
  reading: má là huǒ guō
  sino_vietnamese: ma lạt hỏa oa
  frequency_level: 4
  senses:
    - sense_key: spicy_hot_pot
      pos: phrase
      definitions:
        zh: 汤里放了很多花椒和辣椒的火锅。
        vi: Món lẩu có nước dùng nấu với nhiều hoa tiêu và ớt.
        en: Hot pot with a broth full of chilies and numbing Sichuan pepper.
      equivalents: {vi: [lẩu cay Tứ Xuyên], en: [spicy hot pot]}
      examples:
        - zh: 重庆人连夏天都要吃麻辣火锅。
          reading: Chóngqìng rén lián xiàtiān dōu yào chī málà huǒguō.
          vi: Người Trùng Khánh đến mùa hè cũng phải ăn lẩu cay.
          en: People in Chongqing eat spicy hot pot even in summer.
  relations: {related: [辣, 火锅]}
- headword: 小吃街
  traditional: 小吃街
  reading: xiǎo chī jiē
  sino_vietnamese: tiểu ngật nhai
  frequency_level: 4
  senses:
    - sense_key: food_street
      pos: phrase
      definitions:
        zh: 两边都是小吃摊的街道。
        vi: Con phố hai bên toàn hàng quán ăn vặt.
        en: A street lined with snack stalls.
      equivalents: {vi: [phố ẩm thực, phố ăn vặt], en: [food street]}
      examples:
        - zh: 学校后面的小吃街一直开到半夜。
          reading: Xuéxiào hòumiàn de xiǎochījiē yīzhí kāi dào bànyè.
          vi: Phố ăn vặt sau trường bán tới tận nửa đêm.
          en: The food street behind the school stays open until midnight.
  relations: {related: [小吃, 街]}
- headword: 吃零食
  traditional: 吃零食
  reading: chī líng shí
  sino_vietnamese: ngật linh thực
  frequency_level: 3
  senses:
    - sense_key: eat_snacks
      pos: phrase
      definitions:
        zh: 在两顿饭之间吃些小东西。
        vi: Ăn lặt vặt giữa các bữa chính.
        en: To eat small things between meals.
      equivalents: {vi: [ăn vặt], en: [snack]}
      examples:
        - zh: 马上开饭了，不许再吃零食。
          reading: Mǎshàng kāifàn le, bù xǔ zài chī língshí.
          vi: Sắp ăn cơm rồi, không được ăn vặt nữa.
          en: Dinner's almost ready, so no more snacking.
  relations: {related: [吃, 零食]}
- headword: 夹心饼干
  traditional: 夾心餅乾
  reading: jiā xīn bǐng gān
  sino_vietnamese: giáp tâm bính can
  frequency_level: 4
  senses:
    - sense_key: sandwich_cookie
      pos: phrase
      definitions:
        zh: 两片中间有奶油或果酱的饼干。
        vi: Hai lớp bánh quy có kem hoặc mứt ở giữa.
        en: Two cookies with cream or jam between them.
      equivalents: {vi: [bánh quy kẹp kem], en: [sandwich cookie]}
      examples:
        - zh: 女儿吃夹心饼干，总是先舔奶油。
          reading: Nǚ'ér chī jiāxīn bǐnggān, zǒngshì xiān tiǎn nǎiyóu.
          vi: Con gái tôi ăn bánh quy kẹp kem bao giờ cũng liếm kem trước.
          en: My daughter always licks the cream out of a sandwich cookie first.
  relations: {related: [饼干]}
- headword: 黑巧克力
  traditional: 黑巧克力
  reading: hēi qiǎo kè lì
  sino_vietnamese: hắc xảo khắc lực
  frequency_level: 4
  senses:
    - sense_key: dark_chocolate
      pos: phrase
      definitions:
        zh: 可可多、糖少，带苦味的巧克力。
        vi: Loại sô cô la nhiều ca cao, ít đường, vị đắng.
        en: Bitter chocolate with a lot of cocoa and little sugar.
      equivalents: {vi: [sô cô la đen], en: [dark chocolate]}
      examples:
        - zh: 他不爱吃甜的，送黑巧克力比较合适。
          reading: Tā bù ài chī tián de, sòng hēi qiǎokèlì bǐjiào héshì.
          vi: Anh ấy không thích đồ ngọt, tặng sô cô la đen thì hợp hơn.
          en: He doesn't have a sweet tooth, so dark chocolate is a better gift.
  relations: {related: [黑, 巧克力]}
- headword: 香草冰淇淋
  traditional: 香草冰淇淋
  reading: xiāng cǎo bīng qí lín
  sino_vietnamese: hương thảo băng kỳ lâm
  frequency_level: 4
  senses:
    - sense_key: vanilla_ice_cream
      pos: phrase
      definitions:
        zh: 用香草调味的奶白色冰淇淋。
        vi: Loại kem màu trắng sữa có hương va ni.
        en: Cream-colored ice cream flavored with vanilla.
      equivalents: {vi: [kem va ni], en: [vanilla ice cream]}
      examples:
        - zh: 热苹果派配香草冰淇淋，好吃极了。
          reading: Rè píngguǒpài pèi xiāngcǎo bīngqílín, hǎochī jí le.
          vi: Bánh táo nóng ăn kèm kem va ni thì ngon tuyệt.
          en: Warm apple pie with vanilla ice cream is heavenly.
  relations: {related: [冰淇淋]}
- headword: 原味酸奶
  traditional: 原味酸奶
  reading: yuán wèi suān nǎi
  sino_vietnamese: nguyên vị toan nãi
  frequency_level: 4
  senses:
    - sense_key: plain_yogurt
      pos: phrase
      definitions:
        zh: 没有加水果或其他口味的酸奶。
        vi: Sữa chua không thêm trái cây hay hương vị khác.
        en: Yogurt with no fruit or flavoring added.
      equivalents: {vi: [sữa chua trắng, sữa chua nguyên vị], en: [plain yogurt]}
      examples:
        - zh: 蓝莓的卖完了，原味酸奶行吗？
          reading: Lánméi de màiwán le, yuánwèi suānnǎi xíng ma?
          vi: Vị việt quất hết rồi, lấy sữa chua trắng được không?
          en: They're out of blueberry. Is plain yogurt OK?
  relations: {related: [酸奶]}
- headword: 珍珠奶茶
  traditional: 珍珠奶茶
  reading: zhēn zhū nǎi chá
  sino_vietnamese: trân châu nãi trà
  frequency_level: 4
  senses:
    - sense_key: bubble_tea
      pos: phrase
      definitions:
        zh: 加了木薯粉小圆球的奶茶。
        vi: Trà sữa có thêm những viên bột năng dai dai.
        en: Milk tea with chewy tapioca balls in it.
      equivalents: {vi: [trà sữa trân châu], en: [bubble tea, boba]}
      examples:
        - zh: 喝珍珠奶茶得用粗吸管。
          reading: Hē zhēnzhū nǎichá děi yòng cū xīguǎn.
          vi: Uống trà sữa trân châu phải dùng ống hút to.
          en: You need a wide straw for bubble tea.
  relations: {related: [奶茶]}
- headword: 无糖可乐
  traditional: 無糖可樂
  reading: wú táng kě lè
  sino_vietnamese: vô đường khả lạc
  frequency_level: 4
  senses:
    - sense_key: diet_cola
      pos: phrase
      definitions:
        zh: 用甜味剂代替糖的可乐。
        vi: Loại cô ca dùng chất tạo ngọt thay cho đường.
        en: Cola made with sweetener instead of sugar.
      equivalents: {vi: [cô ca không đường], en: [diet cola]}
      examples:
        - zh: 套餐里的饮料能换成无糖可乐吗？
          reading: Tàocān li de yǐnliào néng huànchéng wútáng kělè ma?
          vi: Đồ uống trong suất này đổi sang cô ca không đường được không?
          en: Can I switch the drink in the combo to a diet cola?
  relations: {related: [糖, 可乐]}
- headword: 自助早餐
  traditional: 自助早餐
  reading: zì zhù zǎo cān
  sino_vietnamese: tự trợ tảo xan
  frequency_level: 4
  senses:
    - sense_key: breakfast_buffet
      pos: phrase
      definitions:
        zh: 由客人自己随意取用的早饭。
        vi: Bữa sáng mà khách tự lấy món mình thích.
        en: A morning meal at which guests serve themselves.
      equivalents: {vi: [bữa sáng tự chọn], en: [breakfast buffet]}
      examples:
        - zh: 自助早餐在二楼，供应到九点半。
          reading: Zìzhù zǎocān zài èr lóu, gōngyìng dào jiǔ diǎn bàn.
          vi: Bữa sáng tự chọn ở tầng hai, phục vụ đến chín rưỡi.
          en: The breakfast buffet is on the second floor until nine thirty.
  relations: {related: [早餐]}
- headword: 午餐时间
  traditional: 午餐時間
  reading: wǔ cān shí jiān
  sino_vietnamese: ngọ xan thời gian
  frequency_level: 4
  senses:
    - sense_key: lunchtime
      pos: phrase
      definitions:
        zh: 中午用来吃饭的那段时间。
        vi: Khoảng thời gian giữa ngày dành cho bữa ăn.
        en: The period set aside for the midday meal.
      equivalents: {vi: [giờ ăn trưa], en: [lunchtime]}
      examples:
        - zh: 午餐时间就别谈工作了。
          reading: Wǔcān shíjiān jiù bié tán gōngzuò le.
          vi: Giờ ăn trưa thì đừng bàn công việc nữa.
          en: Let's not talk about work at lunchtime.
  relations: {related: [午餐, 时间]}
- headword: 烛光晚餐
  traditional: 燭光晚餐
  reading: zhú guāng wǎn cān
  sino_vietnamese: chúc quang vãn xan
  frequency_level: 4
  senses:
    - sense_key: candlelit_dinner
      pos: phrase
      definitions:
        zh: 点着蜡烛吃的浪漫晚饭。
        vi: Bữa ăn tối lãng mạn có thắp nến.
        en: A romantic evening meal lit by candles.
      equivalents: {vi: [bữa tối dưới ánh nến], en: [candlelit dinner]}
      examples:
        - zh: 停电了也好，就当吃烛光晚餐吧。
          reading: Tíngdiàn le yě hǎo, jiù dàng chī zhúguāng wǎncān ba.
          vi: Mất điện cũng hay, coi như mình ăn tối dưới ánh nến vậy.
          en: Never mind the power outage. Let's call it a candlelit dinner.
  relations: {related: [晚餐, 光]}
- headword: 素食餐厅
  traditional: 素食餐廳
  reading: sù shí cān tīng
  sino_vietnamese: tố thực xan sảnh
  frequency_level: 4
  senses:
    - sense_key: vegetarian_restaurant
      pos: phrase
      definitions:
        zh: 菜里不用肉和鱼的饭馆。
        vi: Quán ăn chỉ bán các món không có thịt cá.
        en: A place to eat that serves no meat or fish.
      equivalents: {vi: [nhà hàng chay], en: [vegetarian restaurant]}
      examples:
        - zh: 每逢初一十五，这家素食餐厅都坐满了人。
          reading: Měi féng chūyī shíwǔ, zhè jiā sùshí cāntīng dōu zuòmǎnle rén.
          vi: Cứ mùng một và ngày rằm là nhà hàng chay này kín chỗ.
          en: This vegetarian restaurant is packed on the first and fifteenth of each lunar month.
  relations: {related: [餐厅]}
- headword: 员工食堂
  traditional: 員工食堂
  reading: yuán gōng shí táng
  sino_vietnamese: viên công thực đường
  frequency_level: 4
  senses:
    - sense_key: staff_cafeteria
      pos: phrase
      definitions:
        zh: 单位里专供工作人员吃饭的地方。
        vi: Nơi ăn uống dành riêng cho người làm trong cơ quan.
        en: A dining hall only for people who work at a place.
      equivalents: {vi: [nhà ăn nhân viên], en: [staff cafeteria]}
      examples:
        - zh: 在员工食堂吃一顿只要八块钱。
          reading: Zài yuángōng shítáng chī yī dùn zhǐ yào bā kuài qián.
          vi: Một bữa ở nhà ăn nhân viên chỉ mất tám tệ.
          en: A meal in the staff cafeteria costs only eight yuan.
  relations: {related: [员工, 食堂]}
- headword: 点外卖
  traditional: 點外賣
  reading: diǎn wài mài
  sino_vietnamese: điểm ngoại mại
  frequency_level: 3
  senses:
    - sense_key: order_delivery
      pos: phrase
      definitions:
        zh: 用手机订饭菜，让人送上门。
        vi: Gọi món qua điện thoại để người ta mang tới tận nơi.
        en: To ask a restaurant, usually by app, to bring food to you.
      equivalents: {vi: [đặt đồ ăn], en: [order takeout, order in]}
      examples:
        - zh: 今天懒得做饭，咱们点外卖吧。
          reading: Jīntiān lǎnde zuòfàn, zánmen diǎn wàimài ba.
          vi: Hôm nay lười nấu quá, mình đặt đồ ăn đi.
          en: I don't feel like cooking today. Let's order in.
  relations: {related: [点, 外卖]}
- headword: 打包带走
  traditional: 打包帶走
  reading: dǎ bāo dài zǒu
  sino_vietnamese: đả bao đới tẩu
  frequency_level: 4
  senses:
    - sense_key: take_to_go
      pos: phrase
      definitions:
        zh: 不在店里吃，把食物装好拿走。
        vi: Không ăn tại quán mà cho vào hộp cầm đi.
        en: To have food packed instead of eating it where it is sold.
      equivalents: {vi: [mang về], en: [to go]}
      examples:
        - zh: 没位子了？那两碗馄饨就打包带走吧。
          reading: Méi wèizi le? Nà liǎng wǎn húntun jiù dǎbāo dàizǒu ba.
          vi: Hết chỗ rồi à? Thế thì cho tôi hai suất hoành thánh mang về.
          en: No seats left? Then I'll take the two bowls of wontons to go.
  relations: {related: [打包, 带, 走]}
- headword: 抢着买单
  traditional: 搶著買單
  reading: qiǎng zhe mǎi dān
  sino_vietnamese: thưởng trước mãi đơn
  frequency_level: 4
  senses:
    - sense_key: fight_over_bill
      pos: phrase
      definitions:
        zh: 吃完饭，争着替大家付钱。
        vi: Ăn xong, ai cũng muốn là người thanh toán cho cả bàn.
        en: To compete to be the one who pays for everyone's meal.
      equivalents: {vi: [tranh trả tiền], en: [fight over the bill]}
      examples:
        - zh: 每次聚餐，两个舅舅都抢着买单。
          reading: Měi cì jùcān, liǎng ge jiùjiu dōu qiǎngzhe mǎidān.
          vi: Lần nào cả nhà đi ăn, hai ông cậu cũng tranh nhau trả tiền.
          en: My two uncles fight over the bill at every family meal.
  relations: {related: [买单]}
- headword: 熟人
  traditional: 熟人
  reading: shú rén
  sino_vietnamese: thục nhân
  frequency_level: 3
  senses:
    - sense_key: acquaintance
      pos: phrase
      definitions:
        zh: 以前就认识、比较了解的人。
        vi: Người mình đã biết và từng qua lại.
        en: A person one already knows.
      equivalents: {vi: [người quen], en: [acquaintance]}
      examples:
        - zh: 镇子很小，一出门就能碰到熟人。
          reading: Zhènzi hěn xiǎo, yī chūmén jiù néng pèngdào shúrén.
          vi: Thị trấn nhỏ lắm, cứ ra khỏi nhà là gặp người quen.
          en: The town is so small that you can't go out without meeting someone you know.
  relations: {related: [熟, 人]}
- headword: 叉子
  traditional: 叉子
  reading: chā zi
  sino_vietnamese: xoa tử
  frequency_level: 3
  senses:
    - sense_key: fork
      pos: noun
      classifier: 把
      definitions:
        zh: 一头有几个尖齿、用来扎起食物的餐具。
        vi: Dụng cụ ăn có mấy răng nhọn ở đầu để xiên thức ăn; miền Bắc gọi là “dĩa”, miền Nam gọi là “nĩa”.
        en: An eating utensil with prongs for picking up food.
      equivalents: {vi: [nĩa, dĩa], en: [fork]}
      examples:
        - zh: 我不太会用筷子，能给我一把叉子吗？
          reading: Wǒ bù tài huì yòng kuàizi, néng gěi wǒ yī bǎ chāzi ma?
          vi: Tôi dùng đũa không thạo, cho tôi xin cái nĩa được không?
          en: I'm not very good with chopsticks. Could I have a fork?
  relations:
    collocation: [塑料叉子]
    related: [刀, 勺子, 筷子]
- headword: 塑料叉子
  traditional: 塑料叉子
  reading: sù liào chā zi
  sino_vietnamese: tố liệu xoa tử
  frequency_level: 5
  senses:
    - sense_key: plastic_fork
      pos: phrase
      definitions:
        zh: 用塑料做的叉子，多半用一次就扔。
        vi: Loại nĩa làm bằng nhựa, thường dùng một lần rồi bỏ.
        en: A fork made of plastic, usually thrown away after one use.
      equivalents: {vi: [nĩa nhựa], en: [plastic fork]}
      examples:
        - zh: 方便面桶里有塑料叉子，不用带筷子。
          reading: Fāngbiànmiàn tǒng li yǒu sùliào chāzi, bùyòng dài kuàizi.
          vi: Trong hộp mì ăn liền có sẵn nĩa nhựa, không cần mang đũa đâu.
          en: There's a plastic fork in the instant noodle cup, so you don't need to bring chopsticks.
  relations:
    related: [叉子, 塑料勺子]
