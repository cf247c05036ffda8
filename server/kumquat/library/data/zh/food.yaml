- headword: 米饭
  traditional: 米飯
  reading: mǐ fàn
  sino_vietnamese: mễ phạn
  frequency_level: 2
  senses:
    - sense_key: cooked_rice
      pos: noun
      classifier: 碗
      definitions:
        zh: 大米加水煮熟或蒸熟后的主食。
        vi: Món ăn chính làm từ gạo nấu hoặc hấp chín.
        en: Grains of rice boiled or steamed as a staple food.
      equivalents: {vi: [cơm], en: [rice, cooked rice]}
      examples:
        - zh: 水放少了，米饭有点儿硬。
          reading: Shuǐ fàng shǎo le, mǐfàn yǒudiǎnr yìng.
          vi: Cho ít nước quá nên cơm hơi cứng.
          en: I used too little water, so the rice is a bit hard.
  relations:
    collocation: [白米饭]
    related: [饭, 米, 面条]
- headword: 面条
  traditional: 麵條
  reading: miàn tiáo
  sino_vietnamese: miến điều
  frequency_level: 2
  senses:
    - sense_key: noodles
      pos: noun
      classifier: 碗
      definitions:
        zh: 用面粉做成的细长食物，一般煮着吃。
        vi: Thức ăn dạng sợi dài làm từ bột mì, thường luộc lên để ăn.
        en: Long thin strips of wheat dough, usually boiled.
      equivalents: {vi: [mì], en: [noodles]}
      examples:
        - zh: 这家的面条是师傅用手拉的。
          reading: Zhè jiā de miàntiáo shì shīfu yòng shǒu lā de.
          vi: Mì quán này do đầu bếp kéo bằng tay.
          en: The noodles here are pulled by hand.
  relations:
    collocation: [煮面条]
    related: [米饭, 方便面]
- headword: 面包
  traditional: 麵包
  reading: miàn bāo
  sino_vietnamese: miến bao
  frequency_level: 2
  senses:
    - sense_key: bread
      pos: noun
      classifier: 个
      definitions:
        zh: 面粉发酵以后烤成的食物。
        vi: Thức ăn làm từ bột mì ủ nở rồi nướng.
        en: A food baked from risen dough.
      equivalents: {vi: [bánh mì], en: [bread]}
      examples:
        - zh: 刚出炉的面包真香。
          reading: Gāng chūlú de miànbāo zhēn xiāng.
          vi: Bánh mì mới ra lò thơm thật.
          en: Bread fresh from the oven smells so good.
  relations:
    collocation: [面包店]
    related: [蛋糕, 牛奶]
- headword: 饺子
  traditional: 餃子
  reading: jiǎo zi
  sino_vietnamese: giảo tử
  frequency_level: 2
  senses:
    - sense_key: dumpling
      pos: noun
      classifier: 个
      definitions:
        zh: 用薄面皮包着肉或菜的半圆形食物。
        vi: Món hình bán nguyệt, vỏ bột mỏng bọc nhân thịt hoặc rau.
        en: A half-moon of thin dough filled with meat or vegetables.
      equivalents: {vi: [sủi cảo], en: [dumpling]}
      examples:
        - zh: 你吃饺子蘸不蘸醋？
          reading: Nǐ chī jiǎozi zhàn bu zhàn cù?
          vi: Bạn ăn sủi cảo có chấm giấm không?
          en: Do you dip your dumplings in vinegar?
  relations:
    collocation: [包饺子]
    related: [包子]
- headword: 包子
  traditional: 包子
  reading: bāo zi
  sino_vietnamese: bao tử
  frequency_level: 2
  senses:
    - sense_key: steamed_bun
      pos: noun
      classifier: 个
      definitions:
        zh: 用发面包着馅蒸熟的圆形食物。
        vi: Bánh tròn làm bằng bột mì ủ men, có nhân, đem hấp chín.
        en: A round of soft dough with a filling, cooked by steaming.
      equivalents: {vi: [bánh bao], en: [steamed bun]}
      examples:
        - zh: 这些包子是什么馅的？
          reading: Zhèxiē bāozi shì shénme xiàn de?
          vi: Mấy cái bánh bao này nhân gì vậy?
          en: What's the filling in these steamed buns?
  relations:
    collocation: [肉包子]
    related: [饺子, 早饭]
- headword: 鸡蛋
  traditional: 雞蛋
  reading: jī dàn
  sino_vietnamese: kê đản
  frequency_level: 2
  senses:
    - sense_key: egg
      pos: noun
      classifier: 个
      definitions:
        zh: 母鸡下的蛋，是常见的食物。
        vi: Thứ gà mái đẻ ra, có vỏ, lòng trắng và lòng đỏ, dùng làm thức ăn.
        en: The oval thing with a shell that a hen lays, used as food.
      equivalents: {vi: [trứng gà, trứng], en: [egg]}
      examples:
        - zh: 轻点儿放，袋子里有鸡蛋。
          reading: Qīng diǎnr fàng, dàizi li yǒu jīdàn.
          vi: Đặt nhẹ thôi, trong túi có trứng đấy.
          en: Put it down gently; there are eggs in the bag.
  relations:
    collocation: [西红柿炒鸡蛋]
    related: [鸡]
- headword: 肉
  traditional: 肉
  reading: ròu
  sino_vietnamese: nhục
  frequency_level: 2
  senses:
    - sense_key: meat
      pos: noun
      classifier: 块
      definitions:
        zh: 动物身上可以吃的柔软部分。
        vi: Phần mềm trên cơ thể con vật, dùng làm thức ăn.
        en: The soft part of an animal that is eaten.
      equivalents: {vi: [thịt], en: [meat]}
      examples:
        - zh: 这块肉还没熟，再煮一会儿。
          reading: Zhè kuài ròu hái méi shú, zài zhǔ yīhuìr.
          vi: Miếng thịt này chưa chín, luộc thêm lát nữa.
          en: This piece of meat isn't done; cook it a bit longer.
    - sense_key: flesh
      pos: noun
      definitions:
        zh: 人的皮肤下面或水果皮里面柔软的部分。
        vi: Phần mềm dưới da người hoặc bên trong vỏ trái cây.
        en: The soft part under the skin of a person or a fruit.
      equivalents: {vi: [thịt, cùi], en: [flesh]}
      examples:
        - zh: 这种龙眼核小肉厚。
          reading: Zhè zhǒng lóngyǎn hé xiǎo ròu hòu.
          vi: Loại nhãn này hạt nhỏ cùi dày.
          en: This kind of longan has a small pit and thick flesh.
  relations:
    collocation: [烤肉, 肉包子]
    related: [牛肉, 猪肉, 蔬菜]
- headword: 牛肉
  traditional: 牛肉
  reading: niú ròu
  sino_vietnamese: ngưu nhục
  frequency_level: 2
  senses:
    - sense_key: beef
      pos: noun
      definitions:
        zh: 牛身上供人吃的肉。
        vi: Loại thịt đỏ lấy từ con bò.
        en: Meat that comes from cattle.
      equivalents: {vi: [thịt bò], en: [beef]}
      examples:
        - zh: 牛肉要切得薄一点儿。
          reading: Niúròu yào qiē de báo yīdiǎnr.
          vi: Thịt bò phải thái mỏng một chút.
          en: The beef needs to be sliced a little thinner.
  relations:
    collocation: [牛肉面]
    related: [牛, 肉]
- headword: 猪肉
  traditional: 豬肉
  reading: zhū ròu
  sino_vietnamese: trư nhục
  frequency_level: 2
  senses:
    - sense_key: pork
      pos: noun
      definitions:
        zh: 猪身上供人吃的肉。
        vi: Loại thịt lấy từ con lợn.
        en: Meat that comes from a pig.
      equivalents: {vi: [thịt lợn, thịt heo], en: [pork]}
      examples:
        - zh: 请问，这道菜里有猪肉吗？
          reading: Qǐngwèn, zhè dào cài li yǒu zhūròu ma?
          vi: Cho hỏi, món này có thịt lợn không?
          en: Excuse me, is there any pork in this dish?
  relations:
    collocation: [猪肉馅]
    related: [猪, 肉]
- headword: 鸡肉
  traditional: 雞肉
  reading: jī ròu
  sino_vietnamese: kê nhục
  frequency_level: 2
  senses:
    - sense_key: chicken_meat
      pos: noun
      definitions:
        zh: 鸡身上供人吃的肉。
        vi: Loại thịt trắng lấy từ con gà.
        en: The meat of a hen or rooster.
      equivalents: {vi: [thịt gà], en: [chicken]}
      examples:
        - zh: 妈妈把鸡肉撕碎了放进粥里。
          reading: Māma bǎ jīròu sīsuìle fàng jìn zhōu li.
          vi: Mẹ xé nhỏ thịt gà cho vào cháo.
          en: Mom shredded the chicken into the rice porridge.
  relations:
    collocation: [鸡肉沙拉]
    related: [鸡, 肉]
- headword: 羊肉
  traditional: 羊肉
  reading: yáng ròu
  sino_vietnamese: dương nhục
  frequency_level: 3
  senses:
    - sense_key: lamb
      pos: noun
      definitions:
        zh: 绵羊或山羊身上供人吃的肉。
        vi: Loại thịt lấy từ con cừu hoặc con dê.
        en: Meat that comes from a sheep or goat.
      equivalents: {vi: [thịt cừu, thịt dê], en: [lamb, mutton]}
      examples:
        - zh: 我吃不惯羊肉的味道。
          reading: Wǒ chī bu guàn yángròu de wèidao.
          vi: Tôi ăn không quen mùi thịt cừu.
          en: I can't get used to the taste of mutton.
  relations:
    collocation: [羊肉串]
    related: [羊, 肉]
- headword: 菜
  traditional: 菜
  reading: cài
  sino_vietnamese: thái
  frequency_level: 1
  senses:
    - sense_key: dish
      pos: noun
      classifier: 道
      definitions:
        zh: 用肉、鱼、蔬菜等做成的、配着主食吃的东西。
        vi: Đồ nấu từ thịt, cá, rau để ăn cùng cơm.
        en: Food prepared in a particular way as part of a meal.
      equivalents: {vi: [món ăn, món], en: [dish, food]}
      examples:
        - zh: 你们这儿什么菜最受欢迎？
          reading: Nǐmen zhèr shénme cài zuì shòu huānyíng?
          vi: Ở quán mình món nào được ưa chuộng nhất?
          en: What's your most popular dish here?
        - zh: 菜都凉了，他还没回来。
          reading: Cài dōu liáng le, tā hái méi huílai.
          vi: Thức ăn nguội cả rồi mà anh ấy vẫn chưa về.
          en: The food has gone cold and he still isn't back.
    - sense_key: vegetable
      pos: noun
      classifier: 棵
      definitions:
        zh: 种来吃的植物，多指绿叶的。
        vi: Cây trồng để ăn, thường là loại có lá xanh.
        en: A plant grown for eating, especially a leafy one.
      equivalents: {vi: [rau], en: [vegetable, greens]}
      examples:
        - zh: 地里的菜都被虫子咬了。
          reading: Dì li de cài dōu bèi chóngzi yǎo le.
          vi: Rau ngoài ruộng bị sâu ăn cả rồi.
          en: Bugs have chewed up all the vegetables in the field.
  relations:
    collocation: [点菜, 买菜, 中国菜]
    related: [蔬菜, 饭, 菜单]
- headword: 蔬菜
  traditional: 蔬菜
  reading: shū cài
  sino_vietnamese: sơ thái
  frequency_level: 2
  senses:
    - sense_key: vegetables
      pos: noun
      classifier: 种
      definitions:
        zh: 白菜、萝卜等可以做菜的植物的总称。
        vi: Tên chung của các loại cây dùng nấu ăn như cải, cà rốt.
        en: Plants such as cabbage and carrots that are used in cooking.
      equivalents: {vi: [rau, rau củ], en: [vegetable]}
      examples:
        - zh: 怎样才能让孩子爱吃蔬菜？
          reading: Zěnyàng cái néng ràng háizi ài chī shūcài?
          vi: Làm thế nào để trẻ thích ăn rau?
          en: How do you get kids to like vegetables?
  relations:
    collocation: [新鲜蔬菜]
    synonym: [菜]
    related: [水果]
- headword: 水果
  traditional: 水果
  reading: shuǐ guǒ
  sino_vietnamese: thủy quả
  frequency_level: 1
  senses:
    - sense_key: fruit
      pos: noun
      classifier: 种
      definitions:
        zh: 水分多、可以生吃的果实，大多是甜的。
        vi: Các loại quả nhiều nước, ăn tươi được, phần lớn có vị ngọt.
        en: The juicy, usually sweet part of a plant that is eaten raw.
      equivalents: {vi: [trái cây, hoa quả], en: [fruit]}
      examples:
        - zh: 这种水果叫什么？怎么吃？
          reading: Zhè zhǒng shuǐguǒ jiào shénme? Zěnme chī?
          vi: Loại trái cây này tên là gì? Ăn thế nào?
          en: What's this fruit called, and how do you eat it?
        - zh: 去看病人，带点儿水果吧。
          reading: Qù kàn bìngrén, dài diǎnr shuǐguǒ ba.
          vi: Đi thăm người ốm thì mang ít hoa quả nhé.
          en: Let's take some fruit when we visit the patient.
  relations:
    collocation: [水果店, 热带水果, 水果刀]
    related: [苹果, 蔬菜, 果汁]
- headword: 苹果
  traditional: 蘋果
  reading: píng guǒ
  sino_vietnamese: bình quả
  frequency_level: 2
  senses:
    - sense_key: apple
      pos: noun
      classifier: 个
      definitions:
        zh: 一种圆形的水果，皮红色或绿色，吃起来很脆。
        vi: Loại quả tròn, vỏ đỏ hoặc xanh, ăn giòn.
        en: A round, crisp fruit with red or green skin.
      equivalents: {vi: [táo], en: [apple]}
      examples:
        - zh: 苹果切开一会儿就变色了。
          reading: Píngguǒ qiēkāi yīhuìr jiù biànsè le.
          vi: Táo bổ ra một lúc là thâm.
          en: Apples turn brown soon after you cut them.
  relations:
    collocation: [削苹果]
    related: [水果]
- headword: 香蕉
  traditional: 香蕉
  reading: xiāng jiāo
  sino_vietnamese: hương tiêu
  frequency_level: 2
  senses:
    - sense_key: banana
      pos: noun
      classifier: 根
      definitions:
        zh: 一种长而弯的水果，皮黄色，肉软而甜。
        vi: Loại quả dài và cong, vỏ vàng, ruột mềm ngọt.
        en: A long curved fruit with yellow skin and soft sweet flesh.
      equivalents: {vi: [chuối], en: [banana]}
      examples:
        - zh: 跑步前吃根香蕉就够了。
          reading: Pǎobù qián chī gēn xiāngjiāo jiù gòu le.
          vi: Trước khi chạy ăn một quả chuối là đủ.
          en: One banana is enough before a run.
  relations:
    collocation: [香蕉皮]
    related: [水果]
- headword: 西瓜
  traditional: 西瓜
  reading: xī guā
  sino_vietnamese: tây qua
  frequency_level: 2
  senses:
    - sense_key: watermelon
      pos: noun
      classifier: 个
      definitions:
        zh: 一种很大的水果，外面绿，里面红，水分很多。
        vi: Loại quả to, vỏ xanh, ruột đỏ, rất nhiều nước.
        en: A large fruit that is green outside and red and juicy inside.
      equivalents: {vi: [dưa hấu], en: [watermelon]}
      examples:
        - zh: 老板，帮我挑个熟一点儿的西瓜。
          reading: Lǎobǎn, bāng wǒ tiāo ge shú yīdiǎnr de xīguā.
          vi: Anh ơi, chọn giúp tôi quả dưa hấu nào chín chín nhé.
          en: Could you pick out a nice ripe watermelon for me?
  relations:
    collocation: [西瓜汁]
    related: [水果, 夏天]
- headword: 葡萄
  traditional: 葡萄
  reading: pú tao
  sino_vietnamese: bồ đào
  frequency_level: 3
  senses:
    - sense_key: grape
      pos: noun
      classifier: 串
      definitions:
        zh: 一种成串生长的小水果，紫色或绿色，可以酿酒。
        vi: Loại quả nhỏ mọc thành chùm, màu tím hoặc xanh, làm được rượu.
        en: A small purple or green fruit that grows in bunches.
      equivalents: {vi: [nho], en: [grape]}
      examples:
        - zh: 这串葡萄没有籽，你尝一颗。
          reading: Zhè chuàn pútao méiyǒu zǐ, nǐ cháng yī kē.
          vi: Chùm nho này không hạt, chị nếm thử một quả đi.
          en: These grapes are seedless; try one.
  relations:
    collocation: [葡萄酒]
    related: [水果]
- headword: 橘子
  traditional: 橘子
  reading: jú zi
  sino_vietnamese: quất tử
  frequency_level: 3
  senses:
    - sense_key: tangerine
      pos: noun
      classifier: 个
      definitions:
        zh: 一种橙色的水果，皮容易剥，里面分成小瓣。
        vi: Loại quả màu cam, vỏ dễ bóc, bên trong có nhiều múi.
        en: A small orange fruit with loose skin and segments.
      equivalents: {vi: [quýt], en: [tangerine, mandarin orange]}
      examples:
        - zh: 树上的橘子已经黄了，可以摘了。
          reading: Shù shang de júzi yǐjīng huáng le, kěyǐ zhāi le.
          vi: Quýt trên cây đã vàng, hái được rồi.
          en: The tangerines on the tree have ripened and can be picked.
  relations:
    collocation: [剥橘子]
    related: [水果]
- headword: 西红柿
  traditional: 西紅柿
  reading: xī hóng shì
  sino_vietnamese: tây hồng thị
  frequency_level: 3
  senses:
    - sense_key: tomato
      pos: noun
      classifier: 个
      definitions:
        zh: 一种红色多汁、有点儿酸的果实，常用来做菜。
        vi: Loại quả đỏ, mọng nước, hơi chua, thường dùng nấu ăn.
        en: A red, juicy, slightly sour fruit used as a vegetable.
      equivalents: {vi: [cà chua], en: [tomato]}
      examples:
        - zh: 西红柿用开水烫一下就好去皮。
          reading: Xīhóngshì yòng kāishuǐ tàng yīxià jiù hǎo qù pí.
          vi: Cà chua chần qua nước sôi là dễ bóc vỏ.
          en: Tomatoes peel easily after a dip in boiling water.
  relations:
    collocation: [西红柿炒鸡蛋]
    related: [蔬菜]
- headword: 土豆
  traditional: 土豆
  reading: tǔ dòu
  sino_vietnamese: thổ đậu
  frequency_level: 3
  senses:
    - sense_key: potato
      pos: noun
      classifier: 个
      definitions:
        zh: 一种长在土里的块状蔬菜，可以煮、炒或炸。
        vi: Loại củ tròn nhiều bột, đem luộc, xào hay chiên đều được.
        en: A starchy round vegetable that grows underground.
      equivalents: {vi: [khoai tây], en: [potato]}
      examples:
        - zh: 发芽的土豆不能吃。
          reading: Fāyá de tǔdòu bù néng chī.
          vi: Khoai tây mọc mầm thì không ăn được.
          en: You shouldn't eat potatoes that have sprouted.
  relations:
    collocation: [土豆丝]
    related: [蔬菜]
- headword: 豆腐
  traditional: 豆腐
  reading: dòu fu
  sino_vietnamese: đậu hủ
  frequency_level: 3
  senses:
    - sense_key: tofu
      pos: noun
      classifier: 块
      definitions:
        zh: 用黄豆做成的又白又软的食物。
        vi: Thức ăn trắng và mềm làm từ đậu nành.
        en: A soft white food made from soybeans.
      equivalents: {vi: [đậu phụ, đậu hũ], en: [tofu]}
      examples:
        - zh: 豆腐太嫩了，一夹就碎。
          reading: Dòufu tài nèn le, yī jiā jiù suì.
          vi: Đậu phụ mềm quá, gắp cái là nát.
          en: The tofu is so soft that it breaks when I pick it up.
  relations:
    collocation: [麻婆豆腐]
    related: [菜]
- headword: 汤
  traditional: 湯
  reading: tāng
  sino_vietnamese: thang
  frequency_level: 2
  senses:
    - sense_key: soup
      pos: noun
      classifier: 碗
      definitions:
        zh: 把肉或菜放在很多水里煮成的食物。
        vi: Món nấu từ thịt hoặc rau với nhiều nước.
        en: A liquid dish made by boiling meat or vegetables.
      equivalents: {vi: [canh, súp, nước dùng], en: [soup, broth]}
      examples:
        - zh: 这锅汤炖了三个小时。
          reading: Zhè guō tāng dùnle sān ge xiǎoshí.
          vi: Nồi canh này hầm ba tiếng rồi.
          en: This pot of soup has simmered for three hours.
  relations:
    collocation: [喝汤, 酸辣汤]
    related: [菜, 勺子]
- headword: 糖
  traditional: 糖
  reading: táng
  sino_vietnamese: đường
  frequency_level: 2
  senses:
    - sense_key: sugar
      pos: noun
      definitions:
        zh: 用甘蔗等做成的、使食物变甜的东西。
        vi: Chất làm từ mía hay củ cải đường, dùng để tạo vị ngọt.
        en: A substance from cane or beets that makes food sweet.
      equivalents: {vi: [đường], en: [sugar]}
      examples:
        - zh: 我的奶茶要少糖少冰。
          reading: Wǒ de nǎichá yào shǎo táng shǎo bīng.
          vi: Trà sữa của tôi ít đường ít đá nhé.
          en: I'd like my milk tea with less sugar and less ice.
    - sense_key: candy
      pos: noun
      classifier: 颗
      definitions:
        zh: 做成小块的甜味零食。
        vi: Đồ ăn vặt vị ngọt, làm thành viên nhỏ.
        en: A small sweet treat.
      equivalents: {vi: [kẹo], en: [candy]}
      examples:
        - zh: 刷完牙就不能吃糖了。
          reading: Shuāwán yá jiù bù néng chī táng le.
          vi: Đánh răng xong là không được ăn kẹo nữa.
          en: No candy after you've brushed your teeth.
  relations:
    collocation: [加糖]
    related: [甜, 盐]
- headword: 盐
  traditional: 鹽
  reading: yán
  sino_vietnamese: diêm
  frequency_level: 2
  senses:
    - sense_key: salt
      pos: noun
      definitions:
        zh: 使食物有咸味的白色小颗粒。
        vi: Những hạt trắng nhỏ dùng để tạo vị mặn.
        en: White grains from the sea or the ground, used to season food.
      equivalents: {vi: [muối], en: [salt]}
      examples:
        - zh: 糟糕，我把盐当成糖了。
          reading: Zāogāo, wǒ bǎ yán dàngchéng táng le.
          vi: Chết rồi, tôi nhầm muối với đường.
          en: Oh no, I mistook the salt for sugar.
  relations:
    collocation: [放盐]
    related: [咸, 糖]
- headword: 油
  traditional: 油
  reading: yóu
  sino_vietnamese: du
  frequency_level: 2
  senses:
    - sense_key: cooking_oil
      pos: noun
      definitions:
        zh: 从植物或动物中得到的、炒菜用的液体。
        vi: Chất béo lấy từ thực vật hay động vật, dùng để xào rán.
        en: Liquid fat from plants or animals, used in cooking.
      equivalents: {vi: [dầu, dầu ăn], en: [oil]}
      examples:
        - zh: 炸鸡翅要用不少油。
          reading: Zhá jīchì yào yòng bù shǎo yóu.
          vi: Rán cánh gà tốn khá nhiều dầu.
          en: Frying chicken wings takes a lot of oil.
    - sense_key: fuel
      pos: noun
      definitions:
        zh: 汽车、摩托车等用的液体燃料。
        vi: Nhiên liệu lỏng dùng cho ô tô, xe máy.
        en: Liquid fuel for cars and motorcycles.
      equivalents: {vi: [xăng, dầu], en: [gas, fuel]}
      examples:
        - zh: 摩托车快没油了。
          reading: Mótuōchē kuài méi yóu le.
          vi: Xe máy sắp hết xăng rồi.
          en: The motorcycle is almost out of gas.
    - sense_key: greasy
      pos: adjective
      definitions:
        zh: 含有或沾着很多油脂。
        vi: Chứa hoặc dính nhiều chất béo.
        en: Containing or covered with a lot of fat.
      equivalents: {vi: [nhiều dầu mỡ, ngấy], en: [oily, greasy]}
      examples:
        - zh: 外卖太油，我还是自己做吧。
          reading: Wàimài tài yóu, wǒ háishi zìjǐ zuò ba.
          vi: Đồ đặt ngoài nhiều dầu mỡ quá, tôi tự nấu thì hơn.
          en: Takeout is too greasy; I'd rather cook.
  relations:
    collocation: [花生油, 加油]
    related: [盐]
- headword: 蛋糕
  traditional: 蛋糕
  reading: dàn gāo
  sino_vietnamese: đản cao
  frequency_level: 2
  senses:
    - sense_key: cake
      pos: noun
      classifier: 块
      definitions:
        zh: 用鸡蛋、面粉和糖烤成的松软甜点。
        vi: Món ngọt mềm xốp nướng từ trứng, bột mì và đường.
        en: A soft dessert baked from eggs, flour and sugar.
      equivalents: {vi: [bánh ngọt, bánh kem], en: [cake]}
      examples:
        - zh: 我给你留了一块巧克力蛋糕。
          reading: Wǒ gěi nǐ liúle yī kuài qiǎokèlì dàngāo.
          vi: Chị để phần em một miếng bánh sô-cô-la đấy.
          en: I saved you a piece of chocolate cake.
  relations:
    collocation: [生日蛋糕]
    related: [面包, 甜]
- headword: 牛奶
  traditional: 牛奶
  reading: niú nǎi
  sino_vietnamese: ngưu nãi
  frequency_level: 2
  senses:
    - sense_key: milk
      pos: noun
      classifier: 杯
      definitions:
        zh: 母牛产的白色液体，可以喝。
        vi: Chất lỏng màu trắng vắt từ bò cái, dùng để uống.
        en: The white liquid from cows that people drink.
      equivalents: {vi: [sữa, sữa bò], en: [milk]}
      examples:
        - zh: 弟弟把牛奶洒了一桌子。
          reading: Dìdi bǎ niúnǎi sǎle yī zhuōzi.
          vi: Em trai làm đổ sữa ra khắp bàn.
          en: My little brother spilled milk all over the table.
  relations:
    collocation: [热牛奶]
    related: [牛, 咖啡]
- headword: 咖啡
  traditional: 咖啡
  reading: kā fēi
  sino_vietnamese: ca phê
  frequency_level: 2
  senses:
    - sense_key: coffee
      pos: noun
      classifier: 杯
      definitions:
        zh: 一种深褐色、带苦味、能提神的饮料。
        vi: Đồ uống màu nâu sẫm, vị đắng, giúp tỉnh táo.
        en: A dark, bitter drink made from roasted beans.
      equivalents: {vi: [cà phê], en: [coffee]}
      examples:
        - zh: 越南咖啡比我想的浓多了。
          reading: Yuènán kāfēi bǐ wǒ xiǎng de nóng duō le.
          vi: Cà phê Việt Nam đậm hơn tôi tưởng nhiều.
          en: Vietnamese coffee is much stronger than I expected.
  relations:
    collocation: [咖啡馆]
    related: [茶, 饮料, 苦]
- headword: 果汁
  traditional: 果汁
  reading: guǒ zhī
  sino_vietnamese: quả trấp
  frequency_level: 3
  senses:
    - sense_key: juice
      pos: noun
      classifier: 杯
      definitions:
        zh: 从水果里挤出来的饮料。
        vi: Đồ uống vắt hoặc ép ra từ hoa quả.
        en: A drink pressed from fruit.
      equivalents: {vi: [nước ép, nước trái cây], en: [juice]}
      examples:
        - zh: 我开车，给我来杯果汁吧。
          reading: Wǒ kāichē, gěi wǒ lái bēi guǒzhī ba.
          vi: Tôi lái xe, cho tôi ly nước ép thôi.
          en: I'm driving, so I'll have a juice.
  relations:
    collocation: [鲜榨果汁]
    related: [水果, 饮料]
- headword: 啤酒
  traditional: 啤酒
  reading: pí jiǔ
  sino_vietnamese: ti tửu
  frequency_level: 2
  senses:
    - sense_key: beer
      pos: noun
      classifier: 瓶
      definitions:
        zh: 用大麦酿的、有泡沫的酒。
        vi: Đồ uống có cồn, có bọt, ủ từ lúa mạch.
        en: A foamy alcoholic drink brewed from barley.
      equivalents: {vi: [bia], en: [beer]}
      examples:
        - zh: 啤酒倒得太快，杯子里全是泡沫。
          reading: Píjiǔ dào de tài kuài, bēizi li quán shì pàomò.
          vi: Rót bia nhanh quá nên cốc toàn là bọt.
          en: The beer was poured so fast that the glass is all foam.
  relations:
    collocation: [冰啤酒]
    related: [酒]
- headword: 酒
  traditional: 酒
  reading: jiǔ
  sino_vietnamese: tửu
  frequency_level: 2
  senses:
    - sense_key: alcohol
      pos: noun
      classifier: 杯
      definitions:
        zh: 用粮食或水果酿成的、喝多了会醉的饮料。
        vi: Đồ uống lên men từ ngũ cốc hay trái cây, uống nhiều sẽ say.
        en: Any drink made from grain or fruit that can make one drunk.
      equivalents: {vi: [rượu], en: [alcohol, wine, liquor]}
      examples:
        - zh: 这瓶酒是舅舅自己酿的。
          reading: Zhè píng jiǔ shì jiùjiu zìjǐ niàng de.
          vi: Chai rượu này do cậu tôi tự nấu.
          en: My uncle made this bottle of wine himself.
  relations:
    collocation: [喝酒, 葡萄酒]
    related: [啤酒]
- headword: 饮料
  traditional: 飲料
  reading: yǐn liào
  sino_vietnamese: ẩm liệu
  frequency_level: 2
  senses:
    - sense_key: beverage
      pos: noun
      classifier: 瓶
      definitions:
        zh: 加工后供人喝的东西，多指汽水、果汁等。
        vi: Thứ được pha chế để uống, thường là nước ngọt, nước ép.
        en: Something made for drinking, usually soda or juice.
      equivalents: {vi: [đồ uống, nước giải khát], en: [drink, beverage]}
      examples:
        - zh: 这个套餐包括饮料吗？
          reading: Zhège tàocān bāokuò yǐnliào ma?
          vi: Suất này có kèm đồ uống không?
          en: Does this set meal include a drink?
  relations:
    collocation: [运动饮料]
    related: [果汁, 喝, 水]
- headword: 早饭
  traditional: 早飯
  reading: zǎo fàn
  sino_vietnamese: tảo phạn
  frequency_level: 2
  senses:
    - sense_key: breakfast
      pos: noun
      classifier: 顿
      definitions:
        zh: 一天中的第一顿饭。
        vi: Bữa ăn đầu tiên trong ngày.
        en: The first meal of the day.
      equivalents: {vi: [bữa sáng], en: [breakfast]}
      examples:
        - zh: 早饭在锅里，起来自己拿。
          reading: Zǎofàn zài guō li, qǐlai zìjǐ ná.
          vi: Đồ ăn sáng ở trong nồi, dậy thì tự lấy nhé.
          en: Breakfast is in the pot; help yourself when you get up.
  relations:
    collocation: [吃早饭]
    related: [午饭, 晚饭, 早上]
- headword: 午饭
  traditional: 午飯
  reading: wǔ fàn
  sino_vietnamese: ngọ phạn
  frequency_level: 2
  senses:
    - sense_key: lunch
      pos: noun
      classifier: 顿
      definitions:
        zh: 中午吃的那顿饭。
        vi: Bữa ăn vào giữa ngày.
        en: The meal eaten in the middle of the day.
      equivalents: {vi: [bữa trưa, cơm trưa], en: [lunch]}
      examples:
        - zh: 幼儿园的午饭有两菜一汤。
          reading: Yòu'éryuán de wǔfàn yǒu liǎng cài yī tāng.
          vi: Bữa trưa ở trường mẫu giáo có hai món và một bát canh.
          en: Lunch at the kindergarten is two dishes and a soup.
  relations:
    collocation: [吃午饭]
    related: [早饭, 晚饭, 中午]
- headword: 晚饭
  traditional: 晚飯
  reading: wǎn fàn
  sino_vietnamese: vãn phạn
  frequency_level: 2
  senses:
    - sense_key: dinner
      pos: noun
      classifier: 顿
      definitions:
        zh: 傍晚或晚上吃的那顿饭。
        vi: Bữa ăn vào cuối ngày.
        en: The meal eaten in the evening.
      equivalents: {vi: [bữa tối, cơm tối], en: [dinner, supper]}
      examples:
        - zh: 晚饭后，爸妈总去湖边散步。
          reading: Wǎnfàn hòu, bà mā zǒng qù hú biān sànbù.
          vi: Sau bữa tối, bố mẹ luôn ra bờ hồ đi dạo.
          en: After dinner my parents always stroll by the lake.
  relations:
    collocation: [做晚饭]
    related: [早饭, 午饭, 晚上]
- headword: 吃饭
  traditional: 吃飯
  reading: chī fàn
  sino_vietnamese: ngật phạn
  frequency_level: 1
  senses:
    - sense_key: have_meal
      pos: verb
      definitions:
        zh: 吃一顿正餐，不一定是米饭。
        vi: Dùng một bữa chính, không nhất thiết phải có cơm.
        en: To have a meal, whether or not it includes rice.
      equivalents: {vi: [ăn cơm, ăn], en: [eat, have a meal]}
      examples:
        - zh: 别玩了，过来吃饭！
          reading: Bié wán le, guòlai chīfàn!
          vi: Đừng chơi nữa, lại đây ăn cơm!
          en: Stop playing and come eat!
        - zh: 我们家吃饭的时候不看电视。
          reading: Wǒmen jiā chīfàn de shíhou bù kàn diànshì.
          vi: Nhà tôi không xem ti vi trong lúc ăn cơm.
          en: In our family we don't watch TV during meals.
    - sense_key: make_living
      pos: verb
      definitions:
        zh: 靠某种工作或本领生活。
        vi: Dựa vào một nghề hay tài năng để nuôi thân.
        en: To support oneself by some work or skill.
      equivalents: {vi: [kiếm sống], en: [make a living]}
      examples:
        - zh: 岛上的人都靠打鱼吃饭。
          reading: Dǎo shang de rén dōu kào dǎ yú chīfàn.
          vi: Người trên đảo đều kiếm sống bằng nghề đánh cá.
          en: The islanders all make their living by fishing.
  relations:
    collocation: [出去吃饭, 请客吃饭, 按时吃饭]
    related: [吃, 饭, 做饭]
- headword: 做饭
  traditional: 做飯
  reading: zuò fàn
  sino_vietnamese: tố phạn
  frequency_level: 2
  senses:
    - sense_key: cook
      pos: verb
      definitions:
        zh: 把生的食物做熟，准备一顿饭。
        vi: Làm chín thức ăn để chuẩn bị một bữa.
        en: To prepare food for a meal.
      equivalents: {vi: [nấu ăn, nấu cơm], en: [cook]}
      examples:
        - zh: 你做饭，我洗碗，怎么样？
          reading: Nǐ zuòfàn, wǒ xǐ wǎn, zěnmeyàng?
          vi: Anh nấu cơm, em rửa bát, được không?
          en: You cook and I'll do the dishes. How's that?
  relations:
    collocation: [学做饭]
    related: [吃饭, 厨房]
- headword: 饭馆
  traditional: 飯館
  reading: fàn guǎn
  sino_vietnamese: phạn quán
  frequency_level: 2
  senses:
    - sense_key: restaurant
      pos: noun
      classifier: 家
      definitions:
        zh: 卖饭菜、让客人坐下来吃的店。
        vi: Nơi bán cơm và thức ăn cho khách ngồi ăn tại chỗ.
        en: A place where people pay to sit and eat a meal.
      equivalents: {vi: [quán ăn, nhà hàng], en: [restaurant]}
      examples:
        - zh: 本地人多的饭馆一般不会差。
          reading: Běndì rén duō de fànguǎn yībān bù huì chà.
          vi: Quán ăn nào đông dân địa phương thì thường không dở.
          en: A restaurant full of locals is usually a safe bet.
  relations:
    collocation: [开饭馆]
    synonym: [饭店]
    related: [菜单, 服务员]
- headword: 菜单
  traditional: 菜單
  reading: cài dān
  sino_vietnamese: thái đơn
  frequency_level: 2
  senses:
    - sense_key: menu
      pos: noun
      classifier: 份
      definitions:
        zh: 写着饭馆里的菜名和价格的单子。
        vi: Bảng ghi tên và giá các món của quán ăn.
        en: A list of a restaurant's dishes and prices.
      equivalents: {vi: [thực đơn], en: [menu]}
      examples:
        - zh: 有没有带图片的菜单？
          reading: Yǒu méiyǒu dài túpiàn de càidān?
          vi: Có thực đơn nào kèm hình không?
          en: Do you have a menu with pictures?
    - sense_key: software_menu
      pos: noun
      classifier: 个
      definitions:
        zh: 电脑或手机屏幕上列出的一组选项。
        vi: Danh sách lựa chọn trên màn hình máy tính hay điện thoại.
        en: A list of options on a computer or phone screen.
      equivalents: {vi: [trình đơn, menu], en: [menu]}
      examples:
        - zh: 在设置菜单里可以换语言。
          reading: Zài shèzhì càidān li kěyǐ huàn yǔyán.
          vi: Có thể đổi ngôn ngữ trong menu cài đặt.
          en: You can change the language in the settings menu.
  relations:
    collocation: [看菜单]
    related: [菜, 饭馆]
- headword: 筷子
  traditional: 筷子
  reading: kuài zi
  sino_vietnamese: khoái tử
  frequency_level: 2
  senses:
    - sense_key: chopsticks
      pos: noun
      classifier: 双
      definitions:
        zh: 吃饭时用来夹食物的两根细棍。
        vi: Hai que nhỏ dùng để gắp thức ăn.
        en: A pair of thin sticks for picking up food.
      equivalents: {vi: [đũa], en: [chopsticks]}
      examples:
        - zh: 别把筷子插在米饭上。
          reading: Bié bǎ kuàizi chā zài mǐfàn shang.
          vi: Đừng cắm đũa vào bát cơm.
          en: Don't stick your chopsticks upright in the rice.
  relations:
    collocation: [用筷子]
    related: [勺子, 碗]
- headword: 好吃
  traditional: 好吃
  reading: hǎo chī
  sino_vietnamese: hảo ngật
  frequency_level: 2
  senses:
    - sense_key: delicious
      pos: adjective
      definitions:
        zh: 食物的味道让人喜欢。
        vi: Nói về thức ăn có vị khiến người ta thích.
        en: Pleasant to eat.
      equivalents: {vi: [ngon], en: [delicious, tasty]}
      examples:
        - zh: 榴莲闻着臭，可是很好吃。
          reading: Liúlián wénzhe chòu, kěshì hěn hǎochī.
          vi: Sầu riêng ngửi thì nặng mùi nhưng ăn rất ngon.
          en: Durian smells bad, but it's delicious.
  relations:
    collocation: [好吃的]
    related: [好喝, 香]
- headword: 好喝
  traditional: 好喝
  reading: hǎo hē
  sino_vietnamese: hảo hát
  frequency_level: 2
  senses:
    - sense_key: good_to_drink
      pos: adjective
      definitions:
        zh: 饮料或汤的味道让人喜欢。
        vi: Nói về đồ uống hay canh có vị khiến người ta thích.
        en: Pleasant to drink, said of drinks and soups.
      equivalents: {vi: [ngon], en: [tasty, delicious]}
      examples:
        - zh: 椰子水冰一下更好喝。
          reading: Yēzi shuǐ bīng yīxià gèng hǎohē.
          vi: Nước dừa ướp lạnh uống ngon hơn.
          en: Coconut water tastes better chilled.
  relations:
    collocation: [好喝极了]
    related: [好吃, 喝]
- headword: 甜
  traditional: 甜
  reading: tián
  sino_vietnamese: điềm
  frequency_level: 2
  senses:
    - sense_key: sweet
      pos: adjective
      definitions:
        zh: 味道像糖或蜂蜜。
        vi: Có vị như đường hay mật ong.
        en: Tasting like sugar or honey.
      equivalents: {vi: [ngọt], en: [sweet]}
      examples:
        - zh: 先尝后买，不甜不要钱！
          reading: Xiān cháng hòu mǎi, bù tián bù yào qián!
          vi: Nếm trước mua sau, không ngọt không lấy tiền!
          en: Try before you buy; if it's not sweet, it's free!
    - sense_key: pleasant
      pos: adjective
      definitions:
        zh: 笑容、声音等让人觉得舒服愉快。
        vi: Nói về nụ cười, giọng nói khiến người ta thấy dễ chịu.
        en: Of a smile or voice, charming and pleasant.
      equivalents: {vi: [ngọt ngào], en: [sweet]}
      examples:
        - zh: 新娘笑得真甜。
          reading: Xīnniáng xiào de zhēn tián.
          vi: Cô dâu cười thật ngọt ngào.
          en: The bride has such a sweet smile.
  relations:
    collocation: [甜食]
    antonym: [苦]
    related: [糖]
- headword: 酸
  traditional: 酸
  reading: suān
  sino_vietnamese: toan
  frequency_level: 2
  senses:
    - sense_key: sour
      pos: adjective
      definitions:
        zh: 味道像醋或柠檬。
        vi: Có vị như giấm hay chanh.
        en: Tasting like vinegar or lemon.
      equivalents: {vi: [chua], en: [sour]}
      examples:
        - zh: 青芒果酸得我直流口水。
          reading: Qīng mángguǒ suān de wǒ zhí liú kǒushuǐ.
          vi: Xoài xanh chua đến mức tôi ứa nước miếng.
          en: The green mango is so sour it makes my mouth water.
    - sense_key: sore
      pos: adjective
      traditional: 痠
      definitions:
        zh: 肌肉因为累而有点儿疼、没力气。
        vi: Cơ bắp hơi đau và yếu đi vì mệt.
        en: Of muscles, aching from tiredness.
      equivalents: {vi: [mỏi], en: [sore, aching]}
      examples:
        - zh: 抱了一路孩子，胳膊都酸了。
          reading: Bàole yīlù háizi, gēbo dōu suān le.
          vi: Bế con suốt dọc đường, mỏi hết cả tay.
          en: My arms are sore from carrying the baby all the way.
  relations:
    collocation: [酸辣汤]
    related: [甜, 辣]
- headword: 辣
  traditional: 辣
  reading: là
  sino_vietnamese: lạt
  frequency_level: 2
  senses:
    - sense_key: spicy
      pos: adjective
      definitions:
        zh: 像辣椒那样让嘴里发热发疼。
        vi: Có vị làm miệng nóng rát như ớt.
        en: Making the mouth burn as chili does.
      equivalents: {vi: [cay], en: [spicy, hot]}
      examples:
        - zh: 有没有一点儿都不辣的菜？
          reading: Yǒu méiyǒu yīdiǎnr dōu bù là de cài?
          vi: Có món nào không cay chút nào không?
          en: Is there a dish that isn't spicy at all?
  relations:
    collocation: [吃辣, 酸辣汤]
    related: [酸, 咸]
- headword: 咸
  traditional: 鹹
  reading: xián
  sino_vietnamese: hàm
  frequency_level: 3
  senses:
    - sense_key: salty
      pos: adjective
      definitions:
        zh: 味道像盐或海水。
        vi: Có vị như muối hay nước biển.
        en: Tasting of salt, like seawater.
      equivalents: {vi: [mặn], en: [salty]}
      examples:
        - zh: 鱼露很咸，蘸一点儿就行。
          reading: Yúlù hěn xián, zhàn yīdiǎnr jiù xíng.
          vi: Nước mắm mặn lắm, chấm một chút là được.
          en: Fish sauce is very salty; a little dip is enough.
  relations:
    collocation: [咸鸭蛋]
    related: [盐, 甜]
- headword: 饿
  traditional: 餓
  reading: è
  sino_vietnamese: ngạ
  frequency_level: 2
  senses:
    - sense_key: hungry
      pos: adjective
      definitions:
        zh: 肚子空了，想吃东西。
        vi: Bụng rỗng và muốn ăn.
        en: Feeling the need to eat.
      equivalents: {vi: [đói], en: [hungry]}
      examples:
        - zh: 宝宝一直哭，是不是饿了？
          reading: Bǎobao yīzhí kū, shì bu shì è le?
          vi: Em bé cứ khóc mãi, hay là đói rồi?
          en: The baby keeps crying. Could she be hungry?
  relations:
    collocation: [饿死了]
    antonym: [饱]
    related: [渴]
- headword: 渴
  traditional: 渴
  reading: kě
  sino_vietnamese: khát
  frequency_level: 2
  senses:
    - sense_key: thirsty
      pos: adjective
      definitions:
        zh: 嘴里干，想喝水。
        vi: Miệng khô và muốn uống nước.
        en: Feeling the need to drink.
      equivalents: {vi: [khát], en: [thirsty]}
      examples:
        - zh: 别等渴了才喝水。
          reading: Bié děng kěle cái hē shuǐ.
          vi: Đừng đợi khát mới uống nước.
          en: Don't wait until you're thirsty to drink water.
  relations:
    collocation: [口渴]
    related: [饿, 喝, 水]
- headword: 饱
  traditional: 飽
  reading: bǎo
  sino_vietnamese: bão
  frequency_level: 2
  senses:
    - sense_key: full
      pos: adjective
      definitions:
        zh: 吃够了，不想再吃。
        vi: Đã ăn đủ, không muốn ăn thêm.
        en: Having eaten enough.
      equivalents: {vi: [no], en: [full]}
      examples:
        - zh: 我太饱了，甜点就不要了。
          reading: Wǒ tài bǎo le, tiándiǎn jiù bù yào le.
          vi: Tôi no quá rồi, thôi không ăn tráng miệng nữa.
          en: I'm too full for dessert.
  relations:
    collocation: [吃饱]
    antonym: [饿]
- headword: 白米饭
  traditional: 白米飯
  reading: bái mǐ fàn
  sino_vietnamese: bạch mễ phạn
  frequency_level: 4
  senses:
    - sense_key: plain_rice
      pos: phrase
      definitions:
        zh: 只用大米和水做的、不加别的东西的饭。
        vi: Cơm chỉ nấu bằng gạo và nước, không thêm gì khác.
        en: Rice cooked with nothing but water.
      equivalents: {vi: [cơm trắng], en: [plain rice, white rice]}
      examples:
        - zh: 红烧肉配白米饭最香。
          reading: Hóngshāoròu pèi bái mǐfàn zuì xiāng.
          vi: Thịt kho ăn với cơm trắng là ngon nhất.
          en: Braised pork is best with plain rice.
  relations: {related: [白, 米饭]}
- headword: 煮面条
  traditional: 煮麵條
  reading: zhǔ miàn tiáo
  sino_vietnamese: chử miến điều
  frequency_level: 4
  senses:
    - sense_key: cook_noodles
      pos: phrase
      definitions:
        zh: 把面条放在开水里做熟。
        vi: Làm chín sợi mì trong nước sôi.
        en: To prepare noodles in boiling water.
      equivalents: {vi: [nấu mì, luộc mì], en: [cook noodles]}
      examples:
        - zh: 我爸只会煮面条。
          reading: Wǒ bà zhǐ huì zhǔ miàntiáo.
          vi: Bố tôi chỉ biết nấu mì.
          en: Noodles are the only thing my dad can cook.
  relations: {related: [面条]}
- headword: 面包店
  traditional: 麵包店
  reading: miàn bāo diàn
  sino_vietnamese: miến bao điếm
  frequency_level: 3
  senses:
    - sense_key: bakery
      pos: phrase
      definitions:
        zh: 做面包和点心来卖的店。
        vi: Cửa hàng làm và bán bánh mì, bánh ngọt.
        en: A store that makes and sells bread and pastries.
      equivalents: {vi: [tiệm bánh], en: [bakery]}
      examples:
        - zh: 那家面包店晚上八点以后打折。
          reading: Nà jiā miànbāodiàn wǎnshang bā diǎn yǐhòu dǎzhé.
          vi: Tiệm bánh đó giảm giá sau tám giờ tối.
          en: That bakery cuts its prices after eight in the evening.
  relations: {related: [面包, 店]}
- headword: 包饺子
  traditional: 包餃子
  reading: bāo jiǎo zi
  sino_vietnamese: bao giảo tử
  frequency_level: 3
  senses:
    - sense_key: make_dumplings
      pos: phrase
      definitions:
        zh: 把馅放在面皮里，再把边捏紧。
        vi: Cho nhân vào vỏ bột rồi bóp kín mép.
        en: To put filling in a wrapper and pinch it shut.
      equivalents: {vi: [gói sủi cảo], en: [make dumplings]}
      examples:
        - zh: 除夕夜，全家围着桌子包饺子。
          reading: Chúxī yè, quán jiā wéizhe zhuōzi bāo jiǎozi.
          vi: Đêm giao thừa, cả nhà quây quanh bàn gói sủi cảo.
          en: On Lunar New Year's Eve the family makes dumplings around the table.
  relations: {related: [包, 饺子]}
- headword: 肉包子
  traditional: 肉包子
  reading: ròu bāo zi
  sino_vietnamese: nhục bao tử
  frequency_level: 4
  senses:
    - sense_key: meat_bun
      pos: phrase
      definitions:
        zh: 里面是肉馅的包子。
        vi: Loại bánh hấp bên trong có thịt băm.
        en: A steamed bun filled with ground meat.
      equivalents: {vi: [bánh bao nhân thịt], en: [meat bun]}
      examples:
        - zh: 两个肉包子，一杯豆浆，带走。
          reading: Liǎng ge ròu bāozi, yī bēi dòujiāng, dàizǒu.
          vi: Hai bánh bao nhân thịt, một cốc sữa đậu nành, mang đi.
          en: Two meat buns and a soy milk, to go.
  relations: {related: [肉, 包子]}
- headword: 西红柿炒鸡蛋
  traditional: 西紅柿炒雞蛋
  reading: xī hóng shì chǎo jī dàn
  sino_vietnamese: tây hồng thị sao kê đản
  frequency_level: 4
  senses:
    - sense_key: tomato_and_egg
      pos: phrase
      definitions:
        zh: 把西红柿和鸡蛋一起炒的家常菜。
        vi: Món ăn gia đình gồm trứng đảo chung với cà chua trên chảo.
        en: A home-style dish of eggs stir-fried with tomatoes.
      equivalents: {vi: [trứng xào cà chua], en: [scrambled eggs with tomato]}
      examples:
        - zh: 我学会的第一道菜是西红柿炒鸡蛋。
          reading: Wǒ xuéhuì de dì-yī dào cài shì xīhóngshì chǎo jīdàn.
          vi: Món đầu tiên tôi biết nấu là trứng xào cà chua.
          en: The first dish I learned was scrambled eggs with tomato.
  relations: {related: [西红柿, 鸡蛋]}
- headword: 烤肉
  traditional: 烤肉
  reading: kǎo ròu
  sino_vietnamese: khảo nhục
  frequency_level: 3
  senses:
    - sense_key: barbecue
      pos: phrase
      definitions:
        zh: 放在火上做熟的肉，也指这样做肉。
        vi: Thịt làm chín trên lửa; cũng chỉ việc làm món đó.
        en: Meat cooked over a fire, or cooking it that way.
      equivalents: {vi: [thịt nướng, nướng thịt], en: [barbecue, grilled meat]}
      examples:
        - zh: 吃完烤肉，衣服上全是烟味。
          reading: Chīwán kǎoròu, yīfu shang quán shì yān wèi.
          vi: Ăn thịt nướng xong, quần áo toàn mùi khói.
          en: After the barbecue, my clothes smelled of smoke.
  relations: {related: [肉]}
- headword: 牛肉面
  traditional: 牛肉麵
  reading: niú ròu miàn
  sino_vietnamese: ngưu nhục miến
  frequency_level: 3
  senses:
    - sense_key: beef_noodles
      pos: phrase
      definitions:
        zh: 加了牛肉和汤的面条。
        vi: Món mì chan nước dùng, ăn với thịt bò.
        en: Wheat noodles served in broth with beef.
      equivalents: {vi: [mì bò], en: [beef noodle soup]}
      examples:
        - zh: 牛肉面要大碗还是小碗？
          reading: Niúròumiàn yào dà wǎn háishi xiǎo wǎn?
          vi: Mì bò anh lấy tô lớn hay tô nhỏ?
          en: Large or small for the beef noodle soup?
  relations: {related: [牛肉, 面条]}
- headword: 猪肉馅
  traditional: 豬肉餡
  reading: zhū ròu xiàn
  sino_vietnamese: trư nhục hãm
  frequency_level: 4
  senses:
    - sense_key: pork_filling
      pos: phrase
      definitions:
        zh: 剁碎的猪肉，常包在饺子或包子里。
        vi: Thịt lợn băm nhỏ, thường gói trong sủi cảo hay bánh bao.
        en: Finely chopped pork, often put in dumplings or buns.
      equivalents: {vi: [nhân thịt lợn, thịt lợn xay], en: [pork filling, ground pork]}
      examples:
        - zh: 猪肉馅里再加点儿葱和姜。
          reading: Zhūròu xiàn li zài jiā diǎnr cōng hé jiāng.
          vi: Cho thêm ít hành và gừng vào nhân thịt lợn.
          en: Add some more scallion and ginger to the pork filling.
  relations: {related: [猪肉, 饺子]}
- headword: 鸡肉沙拉
  traditional: 雞肉沙拉
  reading: jī ròu shā lā
  sino_vietnamese: kê nhục sa lạp
  frequency_level: 4
  senses:
    - sense_key: chicken_salad
      pos: phrase
      definitions:
        zh: 用熟鸡肉和生菜等拌成的凉菜。
        vi: Món nguội trộn từ thịt gà chín và rau sống.
        en: A cold dish of cooked chicken and raw vegetables.
      equivalents: {vi: [salad gà], en: [chicken salad]}
      examples:
        - zh: 她在减肥，只要了一份鸡肉沙拉。
          reading: Tā zài jiǎnféi, zhǐ yàole yī fèn jīròu shālā.
          vi: Cô ấy đang giảm cân nên chỉ gọi một phần salad gà.
          en: She's on a diet and ordered just a chicken salad.
  relations: {related: [鸡肉]}
- headword: 羊肉串
  traditional: 羊肉串
  reading: yáng ròu chuàn
  sino_vietnamese: dương nhục xuyến
  frequency_level: 4
  senses:
    - sense_key: lamb_skewer
      pos: phrase
      definitions:
        zh: 穿在细棍上烤熟的小块羊肉。
        vi: Những miếng thịt cừu nhỏ xâu vào que rồi nướng.
        en: Small pieces of lamb grilled on a stick.
      equivalents: {vi: [thịt cừu xiên nướng], en: [lamb skewer]}
      examples:
        - zh: 夜市的羊肉串五块钱一串。
          reading: Yèshì de yángròuchuàn wǔ kuài qián yī chuàn.
          vi: Thịt cừu nướng ở chợ đêm năm tệ một xiên.
          en: Lamb skewers at the night market are five yuan each.
  relations: {related: [羊肉]}
- headword: 点菜
  traditional: 點菜
  reading: diǎn cài
  sino_vietnamese: điểm thái
  frequency_level: 3
  senses:
    - sense_key: order_food
      pos: phrase
      definitions:
        zh: 在饭馆里告诉服务员要吃什么。
        vi: Nói với người phục vụ mình muốn ăn gì.
        en: To tell a server what one wants to eat.
      equivalents: {vi: [gọi món], en: [order food]}
      examples:
        - zh: 人到齐了，可以点菜了。
          reading: Rén dàoqí le, kěyǐ diǎn cài le.
          vi: Đủ người rồi, gọi món được rồi.
          en: Everyone's here, so we can order.
  relations: {related: [点, 菜]}
- headword: 买菜
  traditional: 買菜
  reading: mǎi cài
  sino_vietnamese: mãi thái
  frequency_level: 3
  senses:
    - sense_key: buy_groceries
      pos: phrase
      definitions:
        zh: 买做饭用的蔬菜、肉等。
        vi: Mua rau, thịt và các thứ để nấu ăn.
        en: To shop for the vegetables and meat needed for cooking.
      equivalents: {vi: [đi chợ], en: [buy groceries]}
      examples:
        - zh: 奶奶买菜总要讲讲价。
          reading: Nǎinai mǎi cài zǒng yào jiǎngjiang jià.
          vi: Bà nội đi chợ bao giờ cũng mặc cả.
          en: Grandma always haggles when she buys groceries.
  relations: {related: [买, 菜]}
- headword: 中国菜
  traditional: 中國菜
  reading: Zhōng guó cài
  sino_vietnamese: Trung Quốc thái
  frequency_level: 3
  senses:
    - sense_key: chinese_food
      pos: phrase
      definitions:
        zh: 按中国各地的做法做的饭菜。
        vi: Các món nấu theo cách của các vùng ở Trung Quốc.
        en: Dishes cooked in the styles of China.
      equivalents: {vi: [món Trung Quốc, món Hoa], en: [Chinese food]}
      examples:
        - zh: 国外的中国菜跟国内的不太一样。
          reading: Guówài de Zhōngguó cài gēn guónèi de bù tài yīyàng.
          vi: Món Trung Quốc ở nước ngoài không giống trong nước lắm.
          en: Chinese food abroad isn't quite the same as in China.
  relations: {related: [中国, 菜]}
- headword: 新鲜蔬菜
  traditional: 新鮮蔬菜
  reading: xīn xiān shū cài
  sino_vietnamese: tân tiên sơ thái
  frequency_level: 4
  senses:
    - sense_key: fresh_vegetables
      pos: phrase
      definitions:
        zh: 刚摘下来不久的菜。
        vi: Rau củ mới thu hoạch chưa lâu.
        en: Vegetables that were picked only a short time ago.
      equivalents: {vi: [rau tươi], en: [fresh vegetables]}
      examples:
        - zh: 台风过后很难买到新鲜蔬菜。
          reading: Táifēng guòhòu hěn nán mǎidào xīnxiān shūcài.
          vi: Sau bão rất khó mua được rau tươi.
          en: Fresh vegetables are hard to find after a typhoon.
  relations: {related: [新鲜, 蔬菜]}
- headword: 水果店
  traditional: 水果店
  reading: shuǐ guǒ diàn
  sino_vietnamese: thủy quả điếm
  frequency_level: 4
  senses:
    - sense_key: fruit_store
      pos: phrase
      definitions:
        zh: 专门卖水果的商店。
        vi: Nơi chuyên bán các loại hoa quả.
        en: A shop that sells mainly fruit.
      equivalents: {vi: [cửa hàng trái cây], en: [fruit store]}
      examples:
        - zh: 路口的水果店新到了草莓。
          reading: Lùkǒu de shuǐguǒdiàn xīn dàole cǎoméi.
          vi: Cửa hàng trái cây đầu đường mới về dâu tây.
          en: The fruit store on the corner just got strawberries in.
  relations: {related: [水果, 店]}
- headword: 热带水果
  traditional: 熱帶水果
  reading: rè dài shuǐ guǒ
  sino_vietnamese: nhiệt đới thủy quả
  frequency_level: 4
  senses:
    - sense_key: tropical_fruit
      pos: phrase
      definitions:
        zh: 芒果、菠萝等长在炎热地区的水果。
        vi: Các loại quả của xứ nóng như xoài, dứa.
        en: Fruit from hot regions, such as mango and pineapple.
      equivalents: {vi: [trái cây nhiệt đới], en: [tropical fruit]}
      examples:
        - zh: 水上市场的小船装满了热带水果。
          reading: Shuǐshàng shìchǎng de xiǎo chuán zhuāngmǎnle rèdài shuǐguǒ.
          vi: Những chiếc ghe ở chợ nổi chở đầy trái cây nhiệt đới.
          en: The boats at the floating market are loaded with tropical fruit.
  relations: {related: [热, 水果]}
- headword: 水果刀
  traditional: 水果刀
  reading: shuǐ guǒ dāo
  sino_vietnamese: thủy quả đao
  frequency_level: 4
  senses:
    - sense_key: paring_knife
      pos: phrase
      definitions:
        zh: 用来削皮、切水果的小刀。
        vi: Con dao nhỏ dùng để gọt và bổ hoa quả.
        en: A small knife for peeling and cutting fruit.
      equivalents: {vi: [dao gọt hoa quả], en: [paring knife]}
      examples:
        - zh: 水果刀不能带上飞机。
          reading: Shuǐguǒdāo bù néng dài shàng fēijī.
          vi: Dao gọt hoa quả không được mang lên máy bay.
          en: You can't take a paring knife on the plane.
  relations: {related: [水果, 刀]}
- headword: 削苹果
  traditional: 削蘋果
  reading: xiāo píng guǒ
  sino_vietnamese: tước bình quả
  frequency_level: 4
  senses:
    - sense_key: peel_apple
      pos: phrase
      definitions:
        zh: 用刀去掉苹果的皮。
        vi: Dùng dao bỏ lớp vỏ của quả táo.
        en: To cut the skin off an apple.
      equivalents: {vi: [gọt táo], en: [peel an apple]}
      examples:
        - zh: 他坐在病床边给妻子削苹果。
          reading: Tā zuò zài bìngchuáng biān gěi qīzi xiāo píngguǒ.
          vi: Anh ấy ngồi bên giường bệnh gọt táo cho vợ.
          en: He sat by the hospital bed peeling an apple for his wife.
  relations: {related: [苹果]}
- headword: 香蕉皮
  traditional: 香蕉皮
  reading: xiāng jiāo pí
  sino_vietnamese: hương tiêu bì
  frequency_level: 4
  senses:
    - sense_key: banana_peel
      pos: phrase
      definitions:
        zh: 香蕉外面不吃的那一层。
        vi: Lớp bên ngoài không ăn của quả chuối.
        en: The outer skin of a banana.
      equivalents: {vi: [vỏ chuối], en: [banana peel]}
      examples:
        - zh: 谁把香蕉皮扔在楼梯上了？
          reading: Shéi bǎ xiāngjiāo pí rēng zài lóutī shang le?
          vi: Ai vứt vỏ chuối ra cầu thang thế này?
          en: Who dropped a banana peel on the stairs?
  relations: {related: [香蕉]}
- headword: 西瓜汁
  traditional: 西瓜汁
  reading: xī guā zhī
  sino_vietnamese: tây qua trấp
  frequency_level: 4
  senses:
    - sense_key: watermelon_juice
      pos: phrase
      definitions:
        zh: 用西瓜榨成的红色饮料。
        vi: Đồ uống màu đỏ làm từ ruột dưa hấu.
        en: A red drink pressed from watermelon.
      equivalents: {vi: [nước ép dưa hấu], en: [watermelon juice]}
      examples:
        - zh: 这么热的天，真想喝杯西瓜汁。
          reading: Zhème rè de tiān, zhēn xiǎng hē bēi xīguāzhī.
          vi: Trời nóng thế này, thèm một ly nước ép dưa hấu quá.
          en: In this heat I'd love a glass of watermelon juice.
  relations: {related: [西瓜, 果汁]}
- headword: 葡萄酒
  traditional: 葡萄酒
  reading: pú tao jiǔ
  sino_vietnamese: bồ đào tửu
  frequency_level: 3
  senses:
    - sense_key: wine
      pos: phrase
      definitions:
        zh: 用葡萄酿成的酒。
        vi: Đồ uống có cồn lên men từ nho.
        en: An alcoholic drink made from grapes.
      equivalents: {vi: [rượu vang], en: [wine]}
      examples:
        - zh: 吃鱼配哪种葡萄酒好？
          reading: Chī yú pèi nǎ zhǒng pútaojiǔ hǎo?
          vi: Ăn cá thì hợp với loại rượu vang nào?
          en: Which wine goes well with fish?
  relations: {related: [葡萄, 酒]}
- headword: 剥橘子
  traditional: 剝橘子
  reading: bāo jú zi
  sino_vietnamese: bác quất tử
  frequency_level: 4
  senses:
    - sense_key: peel_tangerine
      pos: phrase
      definitions:
        zh: 用手去掉橘子的皮。
        vi: Dùng tay lột bỏ vỏ quả quýt.
        en: To pull the skin off a tangerine by hand.
      equivalents: {vi: [bóc quýt], en: [peel a tangerine]}
      examples:
        - zh: 有人在车厢里剥橘子，好香啊。
          reading: Yǒu rén zài chēxiāng li bāo júzi, hǎo xiāng a.
          vi: Có ai bóc quýt trong toa, thơm quá.
          en: Someone on the train is peeling a tangerine; it smells lovely.
  relations: {related: [橘子]}
- headword: 土豆丝
  traditional: 土豆絲
  reading: tǔ dòu sī
  sino_vietnamese: thổ đậu ti
  frequency_level: 4
  senses:
    - sense_key: shredded_potato
      pos: phrase
      definitions:
        zh: 切成细条的土豆，常炒着吃。
        vi: Khoai tây cắt thành sợi mảnh, thường đem xào.
        en: Potato cut into fine strips, usually stir-fried.
      equivalents: {vi: [khoai tây thái sợi], en: [shredded potato]}
      examples:
        - zh: 你切的土豆丝比薯条还粗。
          reading: Nǐ qiē de tǔdòusī bǐ shǔtiáo hái cū.
          vi: Sợi khoai anh thái còn to hơn khoai tây chiên.
          en: Your shredded potato is thicker than french fries.
  relations: {related: [土豆]}
- headword: 麻婆豆腐
  traditional: 麻婆豆腐
  reading: má pó dòu fu
  sino_vietnamese: ma bà đậu hủ
  frequency_level: 4
  senses:
    - sense_key: mapo_tofu
      pos: phrase
      definitions:
        zh: 用豆腐、肉末、辣椒和花椒做的四川菜。
        vi: Món Tứ Xuyên nấu từ đậu phụ, thịt băm, ớt và xuyên tiêu.
        en: A Sichuan dish of tofu and ground meat in a hot, numbing sauce.
      equivalents: {vi: [đậu phụ Tứ Xuyên], en: [mapo tofu]}
      examples:
        - zh: 一盘麻婆豆腐吃得我满头大汗。
          reading: Yī pán mápó dòufu chī de wǒ mǎn tóu dà hàn.
          vi: Ăn một đĩa đậu phụ Tứ Xuyên mà tôi vã mồ hôi.
          en: One plate of mapo tofu had me dripping with sweat.
  relations: {related: [豆腐, 辣]}
- headword: 喝汤
  traditional: 喝湯
  reading: hē tāng
  sino_vietnamese: hát thang
  frequency_level: 3
  senses:
    - sense_key: eat_soup
      pos: phrase
      definitions:
        zh: 用勺子或端着碗把汤喝下去。
        vi: Dùng món canh bằng thìa hoặc bưng bát lên húp.
        en: To have soup, which in Chinese is drunk rather than eaten.
      equivalents: {vi: [ăn canh, húp canh], en: [have soup]}
      examples:
        - zh: 广东人习惯饭前先喝汤。
          reading: Guǎngdōng rén xíguàn fàn qián xiān hē tāng.
          vi: Người Quảng Đông quen ăn canh trước bữa cơm.
          en: Cantonese people usually have soup before the meal.
  relations: {related: [喝, 汤]}
- headword: 酸辣汤
  traditional: 酸辣湯
  reading: suān là tāng
  sino_vietnamese: toan lạt thang
  frequency_level: 4
  senses:
    - sense_key: hot_and_sour_soup
      pos: phrase
      definitions:
        zh: 用醋和胡椒调味的浓汤。
        vi: Món canh sánh nêm bằng giấm và hạt tiêu.
        en: A thick soup flavored with vinegar and pepper.
      equivalents: {vi: [canh chua cay], en: [hot and sour soup]}
      examples:
        - zh: 一碗酸辣汤下肚，全身都暖和了。
          reading: Yī wǎn suānlàtāng xià dù, quánshēn dōu nuǎnhuo le.
          vi: Húp xong bát canh chua cay là ấm cả người.
          en: A bowl of hot and sour soup warmed me right up.
  relations: {related: [酸, 辣, 汤]}
- headword: 加糖
  traditional: 加糖
  reading: jiā táng
  sino_vietnamese: gia đường
  frequency_level: 3
  senses:
    - sense_key: add_sugar
      pos: phrase
      definitions:
        zh: 往饮料或食物里放糖。
        vi: Bỏ đường vào đồ uống hay thức ăn cho ngọt.
        en: To sweeten a drink or food.
      equivalents: {vi: [thêm đường], en: [add sugar]}
      examples:
        - zh: 您的红茶需要加糖吗？
          reading: Nín de hóngchá xūyào jiā táng ma?
          vi: Chị có muốn thêm đường vào hồng trà không ạ?
          en: Would you like sugar in your tea?
  relations: {related: [糖]}
- headword: 放盐
  traditional: 放鹽
  reading: fàng yán
  sino_vietnamese: phóng diêm
  frequency_level: 4
  senses:
    - sense_key: add_salt
      pos: phrase
      definitions:
        zh: 做菜时加盐调味。
        vi: Nêm cho món ăn có vị mặn khi nấu.
        en: To season food with salt while cooking.
      equivalents: {vi: [cho muối, nêm muối], en: [add salt]}
      examples:
        - zh: 青菜快出锅时再放盐。
          reading: Qīngcài kuài chū guō shí zài fàng yán.
          vi: Rau sắp bắc ra mới cho muối.
          en: Add salt just before the greens leave the pan.
  relations: {related: [放, 盐]}
- headword: 花生油
  traditional: 花生油
  reading: huā shēng yóu
  sino_vietnamese: hoa sinh du
  frequency_level: 4
  senses:
    - sense_key: peanut_oil
      pos: phrase
      definitions:
        zh: 从花生里榨出来的食用油。
        vi: Loại dầu ăn ép từ hạt lạc.
        en: Cooking oil pressed from peanuts.
      equivalents: {vi: [dầu lạc, dầu đậu phộng], en: [peanut oil]}
      examples:
        - zh: 我儿子过敏，请别用花生油。
          reading: Wǒ érzi guòmǐn, qǐng bié yòng huāshēngyóu.
          vi: Con trai tôi bị dị ứng, xin đừng dùng dầu lạc.
          en: My son is allergic, so please don't use peanut oil.
  relations: {related: [油]}
- headword: 加油
  traditional: 加油
  reading: jiā yóu
  sino_vietnamese: gia du
  frequency_level: 3
  senses:
    - sense_key: encouragement
      pos: phrase
      definitions:
        zh: 鼓励别人继续努力时说的话。
        vi: Lời động viên người khác tiếp tục nỗ lực.
        en: Said to cheer someone on.
      equivalents: {vi: [cố lên], en: [come on, keep it up]}
      examples:
        - zh: 只剩最后一圈了，加油！
          reading: Zhǐ shèng zuìhòu yī quān le, jiāyóu!
          vi: Chỉ còn vòng cuối thôi, cố lên!
          en: Just one lap left. Come on!
    - sense_key: refuel
      pos: phrase
      definitions:
        zh: 给车或飞机补充燃料。
        vi: Nạp thêm nhiên liệu cho xe hay máy bay.
        en: To put fuel in a vehicle.
      equivalents: {vi: [đổ xăng], en: [refuel, get gas]}
      examples:
        - zh: 上高速之前先去加油。
          reading: Shàng gāosù zhīqián xiān qù jiāyóu.
          vi: Trước khi lên cao tốc thì đi đổ xăng đã.
          en: Let's get gas before we hit the highway.
  relations: {related: [油, 努力]}
- headword: 生日蛋糕
  traditional: 生日蛋糕
  reading: shēng rì dàn gāo
  sino_vietnamese: sinh nhật đản cao
  frequency_level: 3
  senses:
    - sense_key: birthday_cake
      pos: phrase
      definitions:
        zh: 过生日时吃的、常插着蜡烛的蛋糕。
        vi: Chiếc bánh thường cắm nến, ăn vào dịp mừng tuổi mới.
        en: A cake, often with candles, for someone's birthday.
      equivalents: {vi: [bánh sinh nhật], en: [birthday cake]}
      examples:
        - zh: 生日蛋糕上要写什么字？
          reading: Shēngrì dàngāo shang yào xiě shénme zì?
          vi: Trên bánh sinh nhật cần viết chữ gì ạ?
          en: What would you like written on the birthday cake?
  relations: {related: [生日, 蛋糕]}
- headword: 热牛奶
  traditional: 熱牛奶
  reading: rè niú nǎi
  sino_vietnamese: nhiệt ngưu nãi
  frequency_level: 4
  senses:
    - sense_key: warm_milk
      pos: phrase
      definitions:
        zh: 加热过的牛奶。
        vi: Sữa đã được hâm lên.
        en: Milk that has been heated.
      equivalents: {vi: [sữa nóng], en: [warm milk, hot milk]}
      examples:
        - zh: 睡不着的话，试试喝杯热牛奶。
          reading: Shuì bu zháo dehuà, shìshi hē bēi rè niúnǎi.
          vi: Nếu không ngủ được thì thử uống cốc sữa nóng xem.
          en: If you can't sleep, try a glass of warm milk.
  relations: {related: [热, 牛奶]}
- headword: 咖啡馆
  traditional: 咖啡館
  reading: kā fēi guǎn
  sino_vietnamese: ca phê quán
  frequency_level: 3
  senses:
    - sense_key: cafe
      pos: phrase
      definitions:
        zh: 可以坐下来喝咖啡、聊天的店。
        vi: Nơi khách ngồi uống cà phê và trò chuyện.
        en: A place to sit, drink coffee and talk.
      equivalents: {vi: [quán cà phê], en: [cafe, coffee shop]}
      examples:
        - zh: 她的论文是在咖啡馆里写完的。
          reading: Tā de lùnwén shì zài kāfēiguǎn li xiěwán de.
          vi: Cô ấy viết xong luận văn ở quán cà phê.
          en: She finished her thesis in a coffee shop.
  relations: {related: [咖啡]}
- headword: 鲜榨果汁
  traditional: 鮮榨果汁
  reading: xiān zhà guǒ zhī
  sino_vietnamese: tiên trá quả trấp
  frequency_level: 4
  senses:
    - sense_key: fresh_juice
      pos: phrase
      definitions:
        zh: 用新鲜水果当场做的果汁。
        vi: Đồ uống làm ngay tại chỗ từ trái cây tươi.
        en: Juice made on the spot from fresh fruit.
      equivalents: {vi: [nước ép tươi], en: [freshly squeezed juice]}
      examples:
        - zh: 鲜榨果汁最好马上喝完。
          reading: Xiānzhà guǒzhī zuìhǎo mǎshàng hēwán.
          vi: Nước ép tươi tốt nhất là uống hết ngay.
          en: Freshly squeezed juice is best drunk right away.
  relations: {related: [果汁, 新鲜]}
- headword: 冰啤酒
  traditional: 冰啤酒
  reading: bīng pí jiǔ
  sino_vietnamese: băng ti tửu
  frequency_level: 4
  senses:
    - sense_key: cold_beer
      pos: phrase
      definitions:
        zh: 在冰箱里冰过的啤酒。
        vi: Bia đã được ướp trong tủ lạnh hay nước đá.
        en: Beer that has been chilled.
      equivalents: {vi: [bia lạnh], en: [cold beer]}
      examples:
        - zh: 先上两瓶冰啤酒，菜不着急。
          reading: Xiān shàng liǎng píng bīng píjiǔ, cài bù zháojí.
          vi: Cho hai chai bia lạnh trước, đồ ăn từ từ cũng được.
          en: Two cold beers first; there's no rush on the food.
  relations: {related: [冰, 啤酒]}
- headword: 喝酒
  traditional: 喝酒
  reading: hē jiǔ
  sino_vietnamese: hát tửu
  frequency_level: 3
  senses:
    - sense_key: drink_alcohol
      pos: phrase
      definitions:
        zh: 喝含有酒精的饮料。
        vi: Dùng đồ uống có cồn.
        en: To have beer, wine or liquor.
      equivalents: {vi: [uống rượu], en: [drink alcohol, drink]}
      examples:
        - zh: 他一喝酒脸就红。
          reading: Tā yī hē jiǔ liǎn jiù hóng.
          vi: Anh ấy cứ uống rượu là đỏ mặt.
          en: His face turns red whenever he drinks.
  relations: {related: [喝, 酒]}
- headword: 运动饮料
  traditional: 運動飲料
  reading: yùn dòng yǐn liào
  sino_vietnamese: vận động ẩm liệu
  frequency_level: 4
  senses:
    - sense_key: sports_drink
      pos: phrase
      definitions:
        zh: 出汗以后用来补充水分和盐的饮料。
        vi: Đồ uống bù nước và muối sau khi ra mồ hôi.
        en: A drink that replaces water and salts lost in sweat.
      equivalents: {vi: [nước uống thể thao], en: [sports drink]}
      examples:
        - zh: 教练给每个队员发了一瓶运动饮料。
          reading: Jiàoliàn gěi měi ge duìyuán fāle yī píng yùndòng yǐnliào.
          vi: Huấn luyện viên phát cho mỗi cầu thủ một chai nước uống thể thao.
          en: The coach handed each player a sports drink.
  relations: {related: [运动, 饮料]}
- headword: 吃午饭
  traditional: 吃午飯
  reading: chī wǔ fàn
  sino_vietnamese: ngật ngọ phạn
  frequency_level: 3
  senses:
    - sense_key: have_lunch
      pos: phrase
      definitions:
        zh: 在中午用餐。
        vi: Dùng bữa vào giữa ngày.
        en: To eat the midday meal.
      equivalents: {vi: [ăn trưa], en: [have lunch]}
      examples:
        - zh: 我们到了山顶再吃午饭。
          reading: Wǒmen dàole shāndǐng zài chī wǔfàn.
          vi: Lên tới đỉnh núi rồi chúng ta mới ăn trưa.
          en: We'll have lunch once we reach the summit.
  relations: {related: [吃, 午饭]}
- headword: 做晚饭
  traditional: 做晚飯
  reading: zuò wǎn fàn
  sino_vietnamese: tố vãn phạn
  frequency_level: 3
  senses:
    - sense_key: make_dinner
      pos: phrase
      definitions:
        zh: 准备晚上吃的饭菜。
        vi: Chuẩn bị thức ăn cho bữa cuối ngày.
        en: To cook the evening meal.
      equivalents: {vi: [nấu bữa tối], en: [make dinner]}
      examples:
        - zh: 不聊了，我得回去做晚饭。
          reading: Bù liáo le, wǒ děi huíqu zuò wǎnfàn.
          vi: Thôi không nói chuyện nữa, tôi phải về nấu bữa tối.
          en: I can't chat; I have to go home and make dinner.
  relations: {related: [做, 晚饭]}
- headword: 出去吃饭
  traditional: 出去吃飯
  reading: chū qu chī fàn
  sino_vietnamese: xuất khứ ngật phạn
  frequency_level: 3
  senses:
    - sense_key: eat_out
      pos: phrase
      definitions:
        zh: 不在家里吃，到饭馆去吃。
        vi: Không dùng bữa ở nhà mà tới hàng quán.
        en: To have a meal at a restaurant instead of at home.
      equivalents: {vi: [đi ăn ngoài], en: [eat out]}
      examples:
        - zh: 冰箱空了，咱们出去吃饭吧。
          reading: Bīngxiāng kōng le, zánmen chūqu chīfàn ba.
          vi: Tủ lạnh trống trơn rồi, mình đi ăn ngoài đi.
          en: The fridge is empty; let's eat out.
  relations: {related: [出去, 吃饭]}
- headword: 请客吃饭
  traditional: 請客吃飯
  reading: qǐng kè chī fàn
  sino_vietnamese: thỉnh khách ngật phạn
  frequency_level: 4
  senses:
    - sense_key: treat_to_meal
      pos: phrase
      definitions:
        zh: 邀请别人用餐，由自己付钱。
        vi: Mời người khác dùng bữa và tự mình trả tiền.
        en: To invite others to a meal and pay for it.
      equivalents: {vi: [mời cơm, khao], en: [treat to a meal]}
      examples:
        - zh: 你升职了，得请客吃饭啊！
          reading: Nǐ shēngzhí le, děi qǐngkè chīfàn a!
          vi: Cậu được thăng chức thì phải khao một bữa chứ!
          en: You got promoted, so dinner's on you!
  relations: {related: [请, 吃饭]}
- headword: 按时吃饭
  traditional: 按時吃飯
  reading: àn shí chī fàn
  sino_vietnamese: án thời ngật phạn
  frequency_level: 4
  senses:
    - sense_key: eat_regularly
      pos: phrase
      definitions:
        zh: 每顿饭都在该吃的时间吃。
        vi: Bữa nào cũng ăn vào giờ đã định.
        en: To have each meal at its proper time.
      equivalents: {vi: [ăn đúng bữa], en: [eat regular meals]}
      examples:
        - zh: 你胃不好，再忙也要按时吃饭。
          reading: Nǐ wèi bù hǎo, zài máng yě yào ànshí chīfàn.
          vi: Dạ dày con yếu, bận mấy cũng phải ăn đúng bữa.
          en: With your stomach, you need regular meals however busy you are.
  relations: {related: [吃饭]}
- headword: 学做饭
  traditional: 學做飯
  reading: xué zuò fàn
  sino_vietnamese: học tố phạn
  frequency_level: 4
  senses:
    - sense_key: learn_to_cook
      pos: phrase
      definitions:
        zh: 学习怎样准备饭菜。
        vi: Tập cách làm các món ăn.
        en: To gain the skill of preparing meals.
      equivalents: {vi: [học nấu ăn], en: [learn to cook]}
      examples:
        - zh: 出国留学前，她开始跟妈妈学做饭。
          reading: Chūguó liúxué qián, tā kāishǐ gēn māma xué zuòfàn.
          vi: Trước khi đi du học, cô ấy bắt đầu theo mẹ học nấu ăn.
          en: Before studying abroad, she started learning to cook from her mom.
  relations: {related: [学, 做饭]}
- headword: 开饭馆
  traditional: 開飯館
  reading: kāi fàn guǎn
  sino_vietnamese: khai phạn quán
  frequency_level: 4
  senses:
    - sense_key: run_restaurant
      pos: phrase
      definitions:
        zh: 自己经营一家卖饭菜的店。
        vi: Tự đứng ra kinh doanh một hàng ăn.
        en: To start or own a place that serves meals.
      equivalents: {vi: [mở quán ăn], en: [run a restaurant]}
      examples:
        - zh: 你手艺这么好，可以开饭馆了。
          reading: Nǐ shǒuyì zhème hǎo, kěyǐ kāi fànguǎn le.
          vi: Tay nghề chị giỏi thế này, mở quán ăn được rồi.
          en: You cook so well you could open a restaurant.
  relations: {related: [开, 饭馆]}
- headword: 看菜单
  traditional: 看菜單
  reading: kàn cài dān
  sino_vietnamese: khán thái đơn
  frequency_level: 4
  senses:
    - sense_key: read_menu
      pos: phrase
      definitions:
        zh: 点菜以前看看饭馆有什么菜。
        vi: Xem quán có những món gì trước khi gọi.
        en: To see what a restaurant offers before ordering.
      equivalents: {vi: [xem thực đơn], en: [look at the menu]}
      examples:
        - zh: 扫桌上的码就能看菜单。
          reading: Sǎo zhuō shang de mǎ jiù néng kàn càidān.
          vi: Quét mã trên bàn là xem được thực đơn.
          en: Scan the code on the table to see the menu.
  relations: {related: [看, 菜单]}
- headword: 用筷子
  traditional: 用筷子
  reading: yòng kuài zi
  sino_vietnamese: dụng khoái tử
  frequency_level: 3
  senses:
    - sense_key: use_chopsticks
      pos: phrase
      definitions:
        zh: 拿筷子夹东西吃。
        vi: Cầm đũa để gắp thức ăn.
        en: To pick up food with chopsticks.
      equivalents: {vi: [dùng đũa], en: [use chopsticks]}
      examples:
        - zh: 用筷子夹花生可不容易。
          reading: Yòng kuàizi jiā huāshēng kě bù róngyì.
          vi: Dùng đũa gắp lạc chẳng dễ chút nào.
          en: Picking up peanuts with chopsticks is no easy task.
  relations: {related: [用, 筷子]}
- headword: 好吃的
  traditional: 好吃的
  reading: hǎo chī de
  sino_vietnamese: hảo ngật đích
  frequency_level: 3
  senses:
    - sense_key: tasty_food
      pos: phrase
      definitions:
        zh: 口语里指味道好的食物。
        vi: Cách nói thường ngày chỉ những thứ ăn hợp miệng.
        en: An everyday way to refer to good things to eat.
      equivalents: {vi: [đồ ăn ngon, món ngon], en: [something tasty, treats]}
      examples:
        - zh: 妈，今天做了什么好吃的？
          reading: Mā, jīntiān zuòle shénme hǎochī de?
          vi: Mẹ ơi, hôm nay mẹ nấu món gì ngon thế?
          en: Mom, did you make anything tasty today?
  relations: {related: [好吃, 的]}
- headword: 好喝极了
  traditional: 好喝極了
  reading: hǎo hē jí le
  sino_vietnamese: hảo hát cực liễu
  frequency_level: 4
  senses:
    - sense_key: absolutely_delicious
      pos: phrase
      definitions:
        zh: 称赞饮料或汤的味道非常好。
        vi: Lời khen đồ uống hay món canh hết sức vừa miệng.
        en: High praise for a drink or soup.
      equivalents: {vi: [ngon tuyệt], en: [absolutely delicious]}
      examples:
        - zh: 阿姨，您炖的鸡汤好喝极了！
          reading: Āyí, nín dùn de jītāng hǎohē jí le!
          vi: Cô ơi, canh gà cô hầm ngon tuyệt!
          en: Auntie, your chicken soup is absolutely delicious!
  relations: {related: [好喝, 极]}
- headword: 甜食
  traditional: 甜食
  reading: tián shí
  sino_vietnamese: điềm thực
  frequency_level: 4
  senses:
    - sense_key: sweets
      pos: phrase
      definitions:
        zh: 蛋糕、糖果等含糖多的食物。
        vi: Các thứ nhiều đường như bánh, kẹo.
        en: Sugary foods such as cake and candy.
      equivalents: {vi: [đồ ngọt], en: [sweets]}
      examples:
        - zh: 心情不好时，我就想吃甜食。
          reading: Xīnqíng bù hǎo shí, wǒ jiù xiǎng chī tiánshí.
          vi: Hễ buồn là tôi lại thèm đồ ngọt.
          en: When I'm down, I crave sweets.
  relations: {related: [甜]}
- headword: 吃辣
  traditional: 吃辣
  reading: chī là
  sino_vietnamese: ngật lạt
  frequency_level: 3
  senses:
    - sense_key: eat_spicy_food
      pos: phrase
      definitions:
        zh: 吃放了辣椒的食物。
        vi: Dùng những món có ớt.
        en: To eat dishes made with chili.
      equivalents: {vi: [ăn cay], en: [eat spicy food]}
      examples:
        - zh: 在湖南住了一年，我也能吃辣了。
          reading: Zài Húnán zhùle yī nián, wǒ yě néng chī là le.
          vi: Ở Hồ Nam một năm, tôi cũng ăn cay được rồi.
          en: After a year in Hunan, I can handle spicy food too.
  relations: {related: [吃, 辣]}
- headword: 咸鸭蛋
  traditional: 鹹鴨蛋
  reading: xián yā dàn
  sino_vietnamese: hàm áp đản
  frequency_level: 4
  senses:
    - sense_key: salted_duck_egg
      pos: phrase
      definitions:
        zh: 用盐腌过的鸭蛋。
        vi: Trứng vịt được ngâm hoặc ủ lâu ngày trong muối.
        en: A duck egg preserved in brine.
      equivalents: {vi: [trứng vịt muối], en: [salted duck egg]}
      examples:
        - zh: 外公喝粥少不了咸鸭蛋。
          reading: Wàigōng hē zhōu shǎo bu liǎo xián yādàn.
          vi: Ông ngoại ăn cháo là không thể thiếu trứng vịt muối.
          en: Grandpa never has his porridge without a salted duck egg.
  relations: {related: [咸, 鸡蛋]}
- headword: 饿死了
  traditional: 餓死了
  reading: è sǐ le
  sino_vietnamese: ngạ tử liễu
  frequency_level: 3
  senses:
    - sense_key: starving
      pos: phrase
      definitions:
        zh: 夸张地说自己非常饿。
        vi: Cách nói phóng đại rằng mình rất muốn ăn.
        en: An exaggerated way to say that one is very hungry.
      equivalents: {vi: [đói chết đi được], en: [starving]}
      examples:
        - zh: 外卖怎么还不来？我快饿死了。
          reading: Wàimài zěnme hái bù lái? Wǒ kuài èsǐ le.
          vi: Sao đồ ăn chưa giao tới nhỉ? Tôi đói chết đi được.
          en: Where's the delivery? I'm starving.
  relations: {related: [饿, 死]}
- headword: 口渴
  traditional: 口渴
  reading: kǒu kě
  sino_vietnamese: khẩu khát
  frequency_level: 3
  senses:
    - sense_key: feel_thirsty
      pos: phrase
      definitions:
        zh: 觉得嘴和嗓子很干，需要喝水。
        vi: Thấy miệng và họng khô, cần uống.
        en: To have a dry mouth and need a drink.
      equivalents: {vi: [khát nước], en: [thirsty]}
      examples:
        - zh: 吃完火锅，半夜总觉得口渴。
          reading: Chīwán huǒguō, bànyè zǒng juéde kǒukě.
          vi: Ăn lẩu xong, nửa đêm cứ thấy khát nước.
          en: After hot pot I always get thirsty in the night.
  relations: {related: [口, 渴]}
- headword: 吃饱
  traditional: 吃飽
  reading: chī bǎo
  sino_vietnamese: ngật bão
  frequency_level: 3
  senses:
    - sense_key: eat_enough
      pos: phrase
      definitions:
        zh: 吃到不再觉得饿。
        vi: Ăn đến khi không còn thấy đói.
        en: To eat until one is no longer hungry.
      equivalents: {vi: [ăn no], en: [eat enough, be full]}
      examples:
        - zh: 吃饱了才有力气干活。
          reading: Chībǎole cái yǒu lìqi gànhuó.
          vi: Ăn no mới có sức làm việc.
          en: You need a full stomach to have the strength to work.
  relations: {related: [吃, 饱]}
- headword: 食物
  traditional: 食物
  reading: shí wù
  sino_vietnamese: thực vật
  frequency_level: 3
  senses:
    - sense_key: food
      pos: noun
      classifier: 种
      definitions:
        zh: 人或动物可以吃的东西。
        vi: Những thứ người hoặc động vật ăn được.
        en: Things that people or animals eat.
      equivalents: {vi: [thức ăn, đồ ăn], en: [food]}
      examples:
        - zh: 您对什么食物过敏吗？
          reading: Nín duì shénme shíwù guòmǐn ma?
          vi: Anh có dị ứng với loại thức ăn nào không ạ?
          en: Are you allergic to any foods?
  relations:
    collocation: [食物中毒]
    related: [吃, 菜, 饮料]
- headword: 橙子
  traditional: 橙子
  reading: chéng zi
  sino_vietnamese: tranh tử
  frequency_level: 3
  senses:
    - sense_key: orange
      pos: noun
      classifier: 个
      definitions:
        zh: 圆形的水果，皮比橘子厚，汁多，味道酸甜。
        vi: Quả tròn, vỏ dày hơn vỏ quýt, nhiều nước, vị chua ngọt.
        en: A round, juicy citrus fruit with a thicker peel than a tangerine.
      equivalents: {vi: [cam], en: [orange]}
      examples:
        - zh: 橙子不好剥，还是用刀切吧。
          reading: Chéngzi bù hǎo bāo, háishi yòng dāo qiē ba.
          vi: Cam khó bóc lắm, lấy dao bổ đi.
          en: Oranges are hard to peel. Just cut them with a knife.
  relations:
    collocation: [橙子皮]
    related: [橘子, 水果]
- headword: 食物中毒
  traditional: 食物中毒
  reading: shí wù zhòng dú
  sino_vietnamese: thực vật trúng độc
  frequency_level: 4
  senses:
    - sense_key: food_poisoning
      pos: phrase
      definitions:
        zh: 吃了不干净或有毒的东西而生病。
        vi: Bị bệnh do ăn phải đồ bẩn hoặc có độc.
        en: Illness caused by eating something spoiled or toxic.
      equivalents: {vi: [ngộ độc thực phẩm], en: [food poisoning]}
      examples:
        - zh: 他吃完海鲜就一直吐，可能是食物中毒。
          reading: Tā chīwán hǎixiān jiù yīzhí tù, kěnéng shì shíwù zhòngdú.
          vi: Anh ấy ăn hải sản xong cứ nôn mãi, có thể là ngộ độc thực phẩm.
          en: He's been throwing up since he ate the seafood. It may be food poisoning.
  relations:
    related: [食物]
- headword: 橙子皮
  traditional: 橙子皮
  reading: chéng zi pí
  sino_vietnamese: tranh tử bì
  frequency_level: 5
  senses:
    - sense_key: orange_peel
      pos: phrase
      definitions:
        zh: 橙子外面有香味的那一层。
        vi: Lớp ngoài có mùi thơm của quả cam.
        en: The fragrant outer layer of an orange.
      equivalents: {vi: [vỏ cam], en: [orange peel]}
      examples:
        - zh: 橙子皮别扔，放冰箱里可以去味儿。
          reading: Chéngzi pí bié rēng, fàng bīngxiāng li kěyǐ qù wèir.
          vi: Đừng vứt vỏ cam, để vào tủ lạnh khử mùi được đấy.
          en: Don't throw out the orange peel. It gets rid of smells in the fridge.
  relations:
    related: [橙子]
- headword: 金橘
  traditional: 金橘
  reading: jīn jú
  sino_vietnamese: kim quất
  frequency_level: 4
  senses:
    - sense_key: kumquat
      pos: noun
      classifier: 个
      definitions:
        zh: 一种橙黄色的小柑橘，皮甜肉酸，可以连皮吃；也写作“金桔”。
        vi: Quả nhỏ màu vàng cam thuộc họ cam, vỏ ngọt ruột chua, ăn được cả vỏ; cũng viết là 金桔.
        en: A small orange citrus fruit with sweet, edible peel and sour flesh; also written 金桔.
      equivalents: {vi: [quất, tắc], en: [kumquat]}
      examples:
        - zh: 金橘不用剥皮，洗一洗就能吃。
          reading: Jīnjú bùyòng bāo pí, xǐ yi xǐ jiù néng chī.
          vi: Quất không cần bóc vỏ, rửa qua là ăn được.
          en: You don't need to peel kumquats. Just rinse them and eat them.
  relations:
    collocation: [金橘树]
    related: [橘子, 橙子, 水果]
- headword: 金橘树
  traditional: 金橘樹
  reading: jīn jú shù
  sino_vietnamese: kim quất thụ
  frequency_level: 5
  senses:
    - sense_key: kumquat_tree
      pos: phrase
      definitions:
        zh: 结金橘的小树，常种在盆里，过年时摆着图吉利。
        vi: Cây nhỏ cho quả quất, hay trồng trong chậu để bày ngày Tết lấy may.
        en: The small tree that bears kumquats, often potted and displayed for luck at New Year.
      equivalents: {vi: [cây quất], en: [kumquat tree]}
      examples:
        - zh: 广东人过年喜欢在门口摆两盆金橘树。
          reading: Guǎngdōngrén guònián xǐhuan zài ménkǒu bǎi liǎng pén jīnjúshù.
          vi: Người Quảng Đông thích bày hai chậu quất trước cửa vào dịp Tết.
          en: People in Guangdong like to put two potted kumquat trees by the door at New Year.
  relations:
    related: [金橘, 树, 春节]
