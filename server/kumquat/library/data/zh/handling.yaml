- headword: 提
  traditional: 提
  reading: tí
  sino_vietnamese: đề
  frequency_level: 2
  senses:
    - sense_key: carry
      pos: verb
      definitions:
        zh: 手臂向下，拿着有把手或带子的东西。
        vi: Cầm một vật có quai, tay buông thõng xuống.
        en: To hold something by its handle with the arm hanging down.
      equivalents: {vi: [xách], en: [carry, lift]}
      examples:
        - zh: 这桶水太重，我一只手提不动。
          reading: Zhè tǒng shuǐ tài zhòng, wǒ yī zhī shǒu tí bu dòng.
          vi: Xô nước này nặng quá, một tay tôi xách không nổi.
          en: This bucket of water is too heavy for me to carry with one hand.
    - sense_key: mention
      pos: verb
      definitions:
        zh: 说话时谈到某个人或某件事。
        vi: Nói tới một người hay một việc trong câu chuyện.
        en: To refer to a person or matter while talking.
      equivalents: {vi: [nhắc đến, đề cập], en: [mention, bring up]}
      examples:
        - zh: 他从来没提过自己有个哥哥。
          reading: Tā cónglái méi tíguo zìjǐ yǒu ge gēge.
          vi: Anh ấy chưa bao giờ nhắc đến chuyện mình có anh trai.
          en: He has never mentioned having a brother.
    - sense_key: put_forward
      pos: verb
      definitions:
        zh: 把问题、意见或要求说出来。
        vi: Nói ra một câu hỏi, ý kiến hay yêu cầu.
        en: To state a question, opinion or request.
      equivalents: {vi: [nêu, đưa ra], en: [raise, put forward]}
      examples:
        - zh: 时间有限，每人只能提一个问题。
          reading: Shíjiān yǒuxiàn, měi rén zhǐ néng tí yī ge wèntí.
          vi: Thời gian có hạn, mỗi người chỉ được nêu một câu hỏi.
          en: Time is limited, so each person may raise only one question.
  relations:
    collocation: [别提了, 提建议]
    related: [拿, 抬, 说]
- headword: 举
  traditional: 舉
  reading: jǔ
  sino_vietnamese: cử
  frequency_level: 2
  senses:
    - sense_key: raise
      pos: verb
      definitions:
        zh: 把手或手里的东西往高处伸。
        vi: Đưa tay hoặc vật đang cầm lên cao.
        en: To move your hand, or something in it, up high.
      equivalents: {vi: [giơ, nâng], en: [raise, hold up, lift]}
      examples:
        - zh: 把灯举高点儿，我看不清。
          reading: Bǎ dēng jǔ gāo diǎnr, wǒ kàn bu qīng.
          vi: Giơ đèn cao lên chút, tôi nhìn không rõ.
          en: Hold the light up a bit higher. I can't see.
    - sense_key: cite
      pos: verb
      definitions:
        zh: 说出具体的例子或事实。
        vi: Kể ra ví dụ hay sự việc cụ thể.
        en: To name particular examples or facts.
      equivalents: {vi: [nêu, kể ra], en: [cite, name]}
      examples:
        - zh: 谁能举出三种不会飞的鸟？
          reading: Shéi néng jǔchū sān zhǒng bù huì fēi de niǎo?
          vi: Ai kể ra được ba loài chim không biết bay?
          en: Who can name three birds that can't fly?
  relations:
    collocation: [举个例子, 举手]
    related: [抬, 提]
- headword: 抬
  traditional: 抬
  reading: tái
  sino_vietnamese: đài
  frequency_level: 3
  senses:
    - sense_key: lift
      pos: verb
      definitions:
        zh: 使头、手、脚等往上动。
        vi: Đưa đầu, tay hay chân lên phía trên.
        en: To move the head, a hand or a foot upward.
      equivalents: {vi: [nhấc, ngẩng], en: [lift, raise]}
      examples:
        - zh: 脚抬一下，我扫扫沙发下面。
          reading: Jiǎo tái yīxià, wǒ sǎosao shāfā xiàmiàn.
          vi: Nhấc chân lên chút để mẹ quét gầm ghế.
          en: Lift your feet so I can sweep under the couch.
    - sense_key: carry_together
      pos: verb
      definitions:
        zh: 两个或更多的人一起搬重的东西。
        vi: Hai người trở lên cùng mang một vật nặng.
        en: To move something heavy with one or more other people.
      equivalents: {vi: [khiêng], en: [carry]}
      examples:
        - zh: 受伤的球员被抬出了球场。
          reading: Shòushāng de qiúyuán bèi táichūle qiúchǎng.
          vi: Cầu thủ bị thương được khiêng ra khỏi sân.
          en: The injured player was carried off the field.
  relations:
    collocation: [抬头, 抬胳膊]
    related: [举, 搬]
- headword: 抓
  traditional: 抓
  reading: zhuā
  sino_vietnamese: trảo
  frequency_level: 2
  senses:
    - sense_key: grab
      pos: verb
      definitions:
        zh: 手指合拢，把东西握在手里。
        vi: Khép các ngón tay lại để giữ một vật.
        en: To close your fingers around something.
      equivalents: {vi: [nắm, bốc, túm], en: [grab, grasp]}
      examples:
        - zh: 猴子抓起我的帽子就上了树。
          reading: Hóuzi zhuāqǐ wǒ de màozi jiù shàngle shù.
          vi: Con khỉ túm lấy cái mũ của tôi rồi leo tót lên cây.
          en: A monkey grabbed my hat and shot up a tree.
    - sense_key: catch
      pos: verb
      definitions:
        zh: 捉住想逃走的人或动物。
        vi: Giữ được người hay con vật đang tìm cách chạy trốn.
        en: To capture a person or animal that is trying to get away.
      equivalents: {vi: [bắt], en: [catch, arrest]}
      examples:
        - zh: 偷车的人第二天就被抓了。
          reading: Tōu chē de rén dì-èr tiān jiù bèi zhuā le.
          vi: Kẻ trộm xe bị bắt ngay hôm sau.
          en: The car thief was caught the very next day.
    - sense_key: scratch
      pos: verb
      definitions:
        zh: 用指甲或爪子在表面上划。
        vi: Dùng móng tay hay móng vuốt cà lên bề mặt.
        en: To drag nails or claws across a surface.
      equivalents: {vi: [gãi, cào], en: [scratch]}
      examples:
        - zh: 再痒也别抓，会留疤的。
          reading: Zài yǎng yě bié zhuā, huì liú bā de.
          vi: Ngứa mấy cũng đừng gãi, sẽ để lại sẹo đấy.
          en: Don't scratch, however much it itches, or it'll leave a scar.
  relations:
    collocation: [抓紧时间, 抓住机会]
    antonym: [放]
    related: [拿, 追]
- headword: 摸
  traditional: 摸
  reading: mō
  sino_vietnamese: mô
  frequency_level: 3
  senses:
    - sense_key: touch
      pos: verb
      definitions:
        zh: 用手轻轻接触，或在上面来回移动。
        vi: Đặt nhẹ tay lên hoặc đưa tay qua lại trên một vật.
        en: To put your hand lightly on something or move it over the surface.
      equivalents: {vi: [sờ, vuốt], en: [touch, feel, pet]}
      examples:
        - zh: 我可以摸一下你的狗吗？
          reading: Wǒ kěyǐ mō yīxià nǐ de gǒu ma?
          vi: Tôi vuốt ve con chó của bạn một chút được không?
          en: May I pet your dog?
    - sense_key: grope_for
      pos: verb
      definitions:
        zh: 不用眼睛看，靠手去找。
        vi: Tìm bằng tay mà không nhìn.
        en: To search with the hands without looking.
      equivalents: {vi: [mò, lần], en: [feel for, fumble]}
      examples:
        - zh: 他在口袋里摸了半天，只找到一个硬币。
          reading: Tā zài kǒudai li mōle bàntiān, zhǐ zhǎodào yī ge yìngbì.
          vi: Anh ta mò mãi trong túi mà chỉ thấy một đồng xu.
          en: He fumbled in his pocket for ages and found just one coin.
  relations:
    collocation: [摸起来]
    related: [碰, 手]
- headword: 碰
  traditional: 碰
  reading: pèng
  sino_vietnamese: bính
  frequency_level: 2
  senses:
    - sense_key: touch
      pos: verb
      definitions:
        zh: 身体或东西接触到别的东西，常常是不小心的。
        vi: Người hay vật tiếp xúc với vật khác, thường do vô ý.
        en: To come into contact with something, often by accident.
      equivalents: {vi: [chạm, đụng], en: [touch, bump]}
      examples:
        - zh: 含羞草的叶子一碰就合上。
          reading: Hánxiūcǎo de yèzi yī pèng jiù héshang.
          vi: Lá cây xấu hổ hễ chạm vào là khép lại.
          en: A mimosa's leaves fold up as soon as you touch them.
    - sense_key: run_into
      pos: verb
      definitions:
        zh: 事先没想到就遇上。
        vi: Gặp phải mà không hề tính trước.
        en: To meet with someone or something by chance.
      equivalents: {vi: [gặp, gặp phải], en: [run into]}
      examples:
        - zh: 难得去一次海边，偏偏碰上了台风。
          reading: Nándé qù yī cì hǎibiān, piānpiān pèngshangle táifēng.
          vi: Mãi mới đi biển một lần thì lại gặp bão.
          en: The one time we made it to the coast, we ran into a typhoon.
  relations:
    collocation: [碰运气]
    related: [摸, 撞, 碰到]
- headword: 撞
  traditional: 撞
  reading: zhuàng
  sino_vietnamese: chàng
  frequency_level: 3
  senses:
    - sense_key: collide
      pos: verb
      definitions:
        zh: 运动着的人或东西猛地碰上别的东西。
        vi: Người hay vật đang chuyển động lao mạnh vào thứ khác.
        en: To strike something hard while moving.
      equivalents: {vi: [đâm, va, tông], en: [hit, crash into, bump into]}
      examples:
        - zh: 他光顾着看手机，一头撞在玻璃门上。
          reading: Tā guāng gùzhe kàn shǒujī, yī tóu zhuàng zài bōli mén shang.
          vi: Cậu ta mải xem điện thoại nên đâm sầm vào cửa kính.
          en: He was so busy with his phone that he crashed right into a glass door.
  relations:
    collocation: [撞倒]
    related: [碰, 摔, 交通事故]
- headword: 摔
  traditional: 摔
  reading: shuāi
  sino_vietnamese: suất
  frequency_level: 3
  senses:
    - sense_key: fall
      pos: verb
      definitions:
        zh: 身体失去平衡，倒在地上。
        vi: Mất thăng bằng và đổ người xuống đất.
        en: To lose your balance and hit the ground.
      equivalents: {vi: [ngã, té], en: [fall]}
      examples:
        - zh: 学滑冰哪有不摔的？
          reading: Xué huábīng nǎ yǒu bù shuāi de?
          vi: Học trượt băng thì ai mà chẳng ngã?
          en: Who ever learned to skate without falling?
    - sense_key: drop_and_break
      pos: verb
      definitions:
        zh: 东西掉下来，受到损坏。
        vi: Đồ vật rớt xuống và bị hư hại.
        en: Of an object, to be damaged by hitting the ground.
      equivalents: {vi: [rơi, đánh rơi], en: [drop, break]}
      examples:
        - zh: 我手一滑，盘子摔成了两半。
          reading: Wǒ shǒu yī huá, pánzi shuāichéngle liǎng bàn.
          vi: Tôi tuột tay, cái đĩa rơi vỡ làm đôi.
          en: The plate slipped from my hand and broke in two.
    - sense_key: slam
      pos: verb
      definitions:
        zh: 生气时用力扔东西或关门。
        vi: Ném đồ hay đóng cửa thật mạnh khi tức giận.
        en: To throw something down or shut it violently in anger.
      equivalents: {vi: [quăng, đóng sầm], en: [slam, hurl]}
      examples:
        - zh: 输了比赛，他气得把球拍摔在地上。
          reading: Shūle bǐsài, tā qì de bǎ qiúpāi shuāi zài dì shang.
          vi: Thua trận, anh ta tức quá quăng cả vợt xuống đất.
          en: He was so angry about losing that he slammed his racket to the ground.
  relations:
    collocation: [摔倒]
    related: [掉, 撞, 受伤]
- headword: 指
  traditional: 指
  reading: zhǐ
  sino_vietnamese: chỉ
  frequency_level: 2
  senses:
    - sense_key: point
      pos: verb
      definitions:
        zh: 用手指或尖的东西对着某个方向。
        vi: Hướng ngón tay hay đầu nhọn của một vật về phía nào đó.
        en: To aim a finger or the tip of something in a direction.
      equivalents: {vi: [chỉ, trỏ], en: [point]}
      examples:
        - zh: 不会念菜名，你就指着图片点。
          reading: Bù huì niàn càimíng, nǐ jiù zhǐzhe túpiàn diǎn.
          vi: Không biết đọc tên món thì cứ chỉ vào hình mà gọi.
          en: If you can't read the names of the dishes, just point at the pictures.
    - sense_key: refer_to
      pos: verb
      definitions:
        zh: 话里说的是某个人或某个意思。
        vi: Lời nói nhằm vào một người hay mang một nghĩa nào đó.
        en: To have a particular person or meaning in view.
      equivalents: {vi: [chỉ, ám chỉ], en: [refer to, mean]}
      examples:
        - zh: 你说的“有些人”是指我吗？
          reading: Nǐ shuō de “yǒuxiē rén” shì zhǐ wǒ ma?
          vi: Cậu nói “một số người” là ám chỉ tớ à?
          en: When you say “some people,” do you mean me?
  relations:
    collocation: [指路, 指出]
    related: [手指, 意思]
- headword: 按钮
  traditional: 按鈕
  reading: àn niǔ
  sino_vietnamese: án nữu
  frequency_level: 3
  senses:
    - sense_key: button
      pos: noun
      classifier: 个
      definitions:
        zh: 机器或屏幕上一按就能起作用的小部件。
        vi: Bộ phận nhỏ trên máy hay màn hình, nhấn vào để điều khiển.
        en: A small control on a machine or screen that you press.
      equivalents: {vi: [nút, nút bấm], en: [button]}
      examples:
        - zh: 遥控器上这么多按钮，哪个是调温度的？
          reading: Yáokòngqì shang zhème duō ànniǔ, nǎge shì tiáo wēndù de?
          vi: Điều khiển nhiều nút thế này, nút nào để chỉnh nhiệt độ?
          en: There are so many buttons on this remote. Which one sets the temperature?
  relations:
    collocation: [紧急按钮]
    related: [按, 电梯]
- headword: 盖
  traditional: 蓋
  reading: gài
  sino_vietnamese: cái
  frequency_level: 3
  senses:
    - sense_key: cover
      pos: verb
      definitions:
        zh: 从上面把东西遮住或封住。
        vi: Đặt một thứ lên trên để che hoặc bịt lại.
        en: To put something over the top of another thing.
      equivalents: {vi: [đậy, đắp, phủ], en: [cover]}
      examples:
        - zh: 把菜盖上，别让苍蝇落上去。
          reading: Bǎ cài gàishang, bié ràng cāngying luò shàngqu.
          vi: Đậy thức ăn lại, đừng để ruồi đậu vào.
          en: Cover the food so that flies don't land on it.
    - sense_key: build
      pos: verb
      definitions:
        zh: 用砖、木头等造房子。
        vi: Dùng gạch, gỗ để làm nên ngôi nhà.
        en: To put up a house or other building.
      equivalents: {vi: [xây, cất], en: [build]}
      examples:
        - zh: 叔叔在老家盖了一座三层小楼。
          reading: Shūshu zài lǎojiā gàile yī zuò sān céng xiǎo lóu.
          vi: Chú tôi xây một ngôi nhà ba tầng ở quê.
          en: My uncle built a three-story house in his hometown.
    - sense_key: stamp
      pos: verb
      definitions:
        zh: 把印章按在纸上。
        vi: Ấn con dấu lên giấy.
        en: To press a seal onto paper.
      equivalents: {vi: [đóng dấu], en: [stamp]}
      examples:
        - zh: 她的护照上盖满了各国的章。
          reading: Tā de hùzhào shang gàimǎnle gè guó de zhāng.
          vi: Hộ chiếu của chị ấy đóng kín dấu các nước.
          en: Her passport is covered with stamps from all over the world.
    - sense_key: lid
      pos: noun
      classifier: 个
      definitions:
        zh: 锅、瓶子等上面用来封口的部分。
        vi: Phần dùng để bịt miệng nồi, chai, lọ.
        en: The part that closes the top of a pot or bottle.
      equivalents: {vi: [nắp, vung], en: [lid, cap]}
      examples:
        - zh: 有没有带盖的杯子？
          reading: Yǒu méiyǒu dài gài de bēizi?
          vi: Có cốc nào có nắp không?
          en: Do you have a cup with a lid?
  relations:
    collocation: [盖被子, 盖章]
    antonym: [打开]
    related: [建]
- headword: 插
  traditional: 插
  reading: chā
  sino_vietnamese: sáp
  frequency_level: 3
  senses:
    - sense_key: insert
      pos: verb
      definitions:
        zh: 把细长或薄的东西放进别的东西里。
        vi: Đưa một vật dài hay mỏng vào trong vật khác.
        en: To push something long or thin into something else.
      equivalents: {vi: [cắm, đút], en: [insert, plug in, stick]}
      examples:
        - zh: 把房卡插在这儿，灯才会亮。
          reading: Bǎ fángkǎ chā zài zhèr, dēng cái huì liàng.
          vi: Phải cắm thẻ phòng vào đây thì đèn mới sáng.
          en: The lights only come on when you insert your key card here.
    - sense_key: cut_in
      pos: verb
      definitions:
        zh: 从中间加进正在进行的谈话或事情。
        vi: Tham gia vào giữa câu chuyện hay công việc đang diễn ra.
        en: To break into a conversation or activity that is under way.
      equivalents: {vi: [xen, chen], en: [cut in, interrupt]}
      examples:
        - zh: 她们聊得太快，我一句也插不上。
          reading: Tāmen liáo de tài kuài, wǒ yī jù yě chā bu shàng.
          vi: Các chị ấy nói nhanh quá, tôi không xen vào được câu nào.
          en: They were talking so fast that I couldn't get a word in.
  relations:
    collocation: [插队]
    related: [放, 充电]
- headword: 剪
  traditional: 剪
  reading: jiǎn
  sino_vietnamese: tiễn
  frequency_level: 3
  senses:
    - sense_key: cut_with_scissors
      pos: verb
      definitions:
        zh: 用剪刀把纸、布、头发等弄断。
        vi: Dùng kéo làm đứt giấy, vải hay tóc.
        en: To divide paper, cloth or hair with scissors.
      equivalents: {vi: [cắt], en: [cut, clip]}
      examples:
        - zh: 外婆用红纸剪了一只蝴蝶。
          reading: Wàipó yòng hóng zhǐ jiǎnle yī zhī húdié.
          vi: Bà ngoại lấy giấy đỏ cắt thành một con bướm.
          en: Grandma cut a butterfly out of red paper.
  relations:
    collocation: [剪头发]
    related: [切, 撕, 刀]
- headword: 撕
  traditional: 撕
  reading: sī
  sino_vietnamese: tê
  frequency_level: 3
  senses:
    - sense_key: tear
      pos: verb
      definitions:
        zh: 用手把纸、布等拉破，或从贴着的地方拉下来。
        vi: Dùng tay kéo cho giấy, vải rách ra hoặc rời khỏi chỗ dán.
        en: To pull paper or cloth apart, or off a surface, by hand.
      equivalents: {vi: [xé, bóc], en: [tear, rip]}
      examples:
        - zh: 那封信她看都没看就撕了。
          reading: Nà fēng xìn tā kàn dōu méi kàn jiù sī le.
          vi: Lá thư ấy cô chẳng thèm đọc đã xé luôn.
          en: She tore up the letter without even reading it.
  relations:
    collocation: [撕开]
    related: [剪, 破, 纸]
- headword: 数
  traditional: 數
  reading: shǔ
  sino_vietnamese: sổ
  frequency_level: 2
  senses:
    - sense_key: count
      pos: verb
      definitions:
        zh: 一个一个地算，看一共有多少。
        vi: Tính từng cái một để biết có tất cả bao nhiêu.
        en: To go through things one by one to find how many there are.
      equivalents: {vi: [đếm], en: [count]}
      examples:
        - zh: 我数到二十，你们快藏好。
          reading: Wǒ shǔdào èrshí, nǐmen kuài cánghǎo.
          vi: Tớ đếm đến hai mươi, các cậu trốn nhanh đi.
          en: I'll count to twenty while you all hide.
    - sense_key: number
      pos: noun
      reading: shù
      sino_vietnamese: số
      classifier: 个
      definitions:
        zh: 表示多少或顺序的量。
        vi: Đại lượng cho biết nhiều ít hay thứ tự.
        en: A value that shows quantity or order.
      equivalents: {vi: [số, con số], en: [number, figure]}
      examples:
        - zh: 这两个数加起来正好是一百。
          reading: Zhè liǎng ge shù jiā qǐlai zhènghǎo shì yībǎi.
          vi: Hai số này cộng lại vừa đúng một trăm.
          en: These two numbers add up to exactly one hundred.
    - sense_key: several
      pos: numeral
      reading: shù
      definitions:
        zh: 表示不确定的几个，多用于书面语。
        vi: Chỉ một số lượng không lớn và không xác định, hay dùng trong văn viết.
        en: More than two but not many, used mostly in writing.
      equivalents: {vi: [vài, mấy], en: [several, a few]}
      examples:
        - zh: 受大雪影响，高速公路关闭了数小时。
          reading: Shòu dàxuě yǐngxiǎng, gāosù gōnglù guānbìle shù xiǎoshí.
          vi: Do tuyết rơi dày, đường cao tốc phải tạm đóng vài giờ.
          en: The highway was closed for several hours because of heavy snow.
    - sense_key: rank_first
      pos: verb
      definitions:
        zh: 跟“最”一起用，指出比较起来最突出的一个。
        vi: Đi với 最 để chỉ ra người hay vật nổi bật nhất khi so sánh.
        en: With 最, singles out the one that stands out in a comparison.
      equivalents: {vi: [phải kể đến], en: [count as, stand out as]}
      examples:
        - zh: 全家就数外婆起得最早。
          reading: Quán jiā jiù shǔ wàipó qǐ de zuì zǎo.
          vi: Dậy sớm nhất nhà phải kể đến bà ngoại.
          en: Of everyone in the family, Grandma is the earliest riser.
  relations:
    collocation: [数不清]
    related: [算, 数字]
- headword: 选
  traditional: 選
  reading: xuǎn
  sino_vietnamese: tuyển
  frequency_level: 2
  senses:
    - sense_key: choose
      pos: verb
      definitions:
        zh: 从几个里面定下自己要的。
        vi: Lấy ra cái mình muốn trong số nhiều cái.
        en: To decide which of several things you want.
      equivalents: {vi: [chọn], en: [choose, select]}
      examples:
        - zh: 套餐里的饮料可以自己选。
          reading: Tàocān li de yǐnliào kěyǐ zìjǐ xuǎn.
          vi: Đồ uống trong suất ăn có thể tự chọn.
          en: You can choose which drink comes with the set meal.
    - sense_key: elect
      pos: verb
      definitions:
        zh: 用投票等办法决定由谁担任某个职务。
        vi: Bỏ phiếu để quyết định ai giữ một chức vụ.
        en: To decide by vote who will hold a position.
      equivalents: {vi: [bầu], en: [elect, vote for]}
      examples:
        - zh: 村民们选了一个年轻人当村长。
          reading: Cūnmínmen xuǎnle yī ge niánqīngrén dāng cūnzhǎng.
          vi: Dân làng bầu một người trẻ làm trưởng thôn.
          en: The villagers elected a young person as village head.
  relations:
    collocation: [选课]
    synonym: [选择, 挑]
- headword: 挑
  traditional: 挑
  reading: tiāo
  sino_vietnamese: khiêu
  frequency_level: 3
  senses:
    - sense_key: pick
      pos: verb
      definitions:
        zh: 比较以后拿出好的或合意的。
        vi: So sánh rồi lấy ra cái tốt hoặc cái vừa ý.
        en: To compare things and take the best or most suitable.
      equivalents: {vi: [chọn, lựa], en: [pick, pick out]}
      examples:
        - zh: 她挑了半天，最后还是拿了第一件。
          reading: Tā tiāole bàntiān, zuìhòu háishi nále dì-yī jiàn.
          vi: Cô ấy lựa mãi, cuối cùng vẫn lấy cái đầu tiên.
          en: She spent ages picking and ended up taking the first one after all.
    - sense_key: find_fault
      pos: verb
      definitions:
        zh: 专门找小的错误或不足。
        vi: Cố tìm ra những lỗi hay thiếu sót nhỏ.
        en: To look on purpose for small mistakes or flaws.
      equivalents: {vi: [bới, bắt bẻ], en: [find fault, nitpick]}
      examples:
        - zh: 你自己不做饭，就别挑毛病。
          reading: Nǐ zìjǐ bù zuò fàn, jiù bié tiāo máobìng.
          vi: Anh không nấu thì đừng có bắt bẻ.
          en: If you don't do the cooking, don't find fault with it.
    - sense_key: carry_on_pole
      pos: verb
      definitions:
        zh: 把东西挂在扁担两头，用肩膀扛着走。
        vi: Mang đồ ở hai đầu chiếc đòn đặt trên vai.
        en: To bear loads hung from both ends of a pole across the shoulder.
      equivalents: {vi: [gánh], en: [carry, shoulder]}
      examples:
        - zh: 卖花的阿姨挑着两筐荷花走过。
          reading: Mài huā de āyí tiāozhe liǎng kuāng héhuā zǒuguò.
          vi: Cô bán hoa gánh hai sọt sen đi ngang qua.
          en: A flower seller went by carrying two baskets of lotuses on a pole.
  relations:
    collocation: [挑食]
    synonym: [选, 选择]
- headword: 使
  traditional: 使
  reading: shǐ
  sino_vietnamese: sử
  frequency_level: 3
  senses:
    - sense_key: cause
      pos: verb
      definitions:
        zh: 引起某种结果或状态，比“让”正式。
        vi: Gây ra một kết quả hay trạng thái, trang trọng hơn 让.
        en: To bring about a result or state; more formal than 让.
      equivalents: {vi: [khiến, làm cho], en: [make, cause]}
      examples:
        - zh: 这次失败使他变得更加谨慎。
          reading: Zhè cì shībài shǐ tā biàn de gèngjiā jǐnshèn.
          vi: Thất bại lần này khiến anh ấy thận trọng hơn.
          en: This failure has made him more cautious.
    - sense_key: use
      pos: verb
      definitions:
        zh: 口语里指用工具或力气。
        vi: Trong khẩu ngữ, chỉ việc đem công cụ hay sức lực ra làm gì đó.
        en: In speech, to put a tool or your strength to work.
      equivalents: {vi: [dùng, xài], en: [use]}
      examples:
        - zh: 你的剪刀借我使一下。
          reading: Nǐ de jiǎndāo jiè wǒ shǐ yīxià.
          vi: Cho tớ mượn cái kéo dùng một lát.
          en: Let me use your scissors for a second.
  relations:
    collocation: [使劲]
    synonym: [让]
    related: [使用]
- headword: 使用
  traditional: 使用
  reading: shǐ yòng
  sino_vietnamese: sử dụng
  frequency_level: 2
  senses:
    - sense_key: use
      pos: verb
      definitions:
        zh: 让工具、东西等为某个目的服务，比“用”正式。
        vi: Đem công cụ hay đồ vật phục vụ cho một mục đích, trang trọng hơn 用.
        en: To make a tool or thing serve a purpose; more formal than 用.
      equivalents: {vi: [sử dụng, dùng], en: [use]}
      examples:
        - zh: 发生火灾时，请不要使用电梯。
          reading: Fāshēng huǒzāi shí, qǐng bùyào shǐyòng diàntī.
          vi: Khi có hỏa hoạn, xin đừng sử dụng thang máy.
          en: In case of fire, do not use the elevator.
  relations:
    collocation: [使用说明]
    synonym: [用]
    related: [利用]
- headword: 利用
  traditional: 利用
  reading: lì yòng
  sino_vietnamese: lợi dụng
  frequency_level: 3
  senses:
    - sense_key: make_use_of
      pos: verb
      definitions:
        zh: 让已有的时间、条件或东西发挥作用。
        vi: Làm cho thời gian, điều kiện hay đồ vật sẵn có trở nên hữu ích.
        en: To put available time or resources to good effect.
      equivalents: {vi: [tận dụng, tranh thủ], en: [make use of, utilize]}
      examples:
        - zh: 她利用暑假考到了驾照。
          reading: Tā lìyòng shǔjià kǎodàole jiàzhào.
          vi: Cô ấy tranh thủ kỳ nghỉ hè để thi lấy bằng lái.
          en: She made use of the summer break to get her driver's license.
    - sense_key: exploit
      pos: verb
      definitions:
        zh: 用不正当的手段让别人为自己的好处服务。
        vi: Dựa vào người khác một cách không chính đáng để kiếm lợi cho mình.
        en: To treat someone unfairly as a means to your own gain.
      equivalents: {vi: [lợi dụng], en: [exploit, take advantage of]}
      examples:
        - zh: 我把他当朋友，他却一直在利用我。
          reading: Wǒ bǎ tā dàng péngyou, tā què yīzhí zài lìyòng wǒ.
          vi: Tôi coi anh ta là bạn, vậy mà anh ta toàn lợi dụng tôi.
          en: I thought of him as a friend, but he was taking advantage of me all along.
  relations:
    collocation: [回收利用]
    related: [使用, 用]
- headword: 提供
  traditional: 提供
  reading: tí gōng
  sino_vietnamese: đề cung
  frequency_level: 2
  senses:
    - sense_key: provide
      pos: verb
      definitions:
        zh: 把别人需要的东西、服务或信息给他。
        vi: Đưa cho người khác đồ vật, dịch vụ hay thông tin mà họ cần.
        en: To give people the goods, services or information they need.
      equivalents: {vi: [cung cấp], en: [provide, offer, supply]}
      examples:
        - zh: 画笔和颜料由学校提供。
          reading: Huàbǐ hé yánliào yóu xuéxiào tígōng.
          vi: Cọ và màu vẽ do nhà trường cung cấp.
          en: Brushes and paints are provided by the school.
  relations:
    collocation: [提供帮助]
    related: [给, 送]
- headword: 增加
  traditional: 增加
  reading: zēng jiā
  sino_vietnamese: tăng gia
  frequency_level: 2
  senses:
    - sense_key: increase
      pos: verb
      definitions:
        zh: 数量变得或使数量变得比原来多。
        vi: Trở nên hoặc làm cho nhiều hơn trước.
        en: To become or make greater in amount.
      equivalents: {vi: [tăng, tăng thêm], en: [increase, add]}
      examples:
        - zh: 从明年起，年假增加到十五天。
          reading: Cóng míngnián qǐ, niánjià zēngjiā dào shíwǔ tiān.
          vi: Từ năm sau, phép năm tăng lên mười lăm ngày.
          en: Starting next year, annual leave will increase to fifteen days.
  relations:
    collocation: [增加收入]
    antonym: [减少]
    related: [加, 提高]
- headword: 减少
  traditional: 減少
  reading: jiǎn shǎo
  sino_vietnamese: giảm thiểu
  frequency_level: 2
  senses:
    - sense_key: reduce
      pos: verb
      definitions:
        zh: 去掉一部分，数量比原来小。
        vi: Mất đi hoặc bỏ đi một phần, còn ít hơn trước.
        en: To become or make smaller in amount.
      equivalents: {vi: [giảm, giảm bớt], en: [reduce, decrease]}
      examples:
        - zh: 来这个湖过冬的鸟一年年在减少。
          reading: Lái zhège hú guòdōng de niǎo yī niánnián zài jiǎnshǎo.
          vi: Số chim về hồ này trú đông giảm dần qua từng năm.
          en: The number of birds wintering at this lake is decreasing year by year.
  relations:
    collocation: [减少浪费]
    antonym: [增加]
    related: [少, 降]
- headword: 超过
  traditional: 超過
  reading: chāo guò
  sino_vietnamese: siêu quá
  frequency_level: 2
  senses:
    - sense_key: exceed
      pos: verb
      definitions:
        zh: 比某个数量或标准更多、更高。
        vi: Nhiều hơn hay cao hơn một con số, một mức nào đó.
        en: To be more or higher than a given amount or limit.
      equivalents: {vi: [vượt quá, hơn], en: [exceed, be over]}
      examples:
        - zh: 每个人的发言不要超过三分钟。
          reading: Měi ge rén de fāyán bùyào chāoguò sān fēnzhōng.
          vi: Mỗi người phát biểu không quá ba phút.
          en: No one's remarks should exceed three minutes.
    - sense_key: overtake
      pos: verb
      definitions:
        zh: 从后面赶到别人的前面。
        vi: Từ phía sau tiến lên trước người khác.
        en: To come from behind and get ahead of someone.
      equivalents: {vi: [vượt, vượt qua], en: [overtake, pass]}
      examples:
        - zh: 最后一圈，她连着超过了三个人。
          reading: Zuìhòu yī quān, tā liánzhe chāoguòle sān ge rén.
          vi: Ở vòng cuối, cô ấy vượt liền ba người.
          en: On the last lap she overtook three runners in a row.
  relations:
    collocation: [远远超过]
    related: [以上, 赶上]
- headword: 包括
  traditional: 包括
  reading: bāo kuò
  sino_vietnamese: bao quát
  frequency_level: 2
  senses:
    - sense_key: include
      pos: verb
      definitions:
        zh: 整体里面含有某个部分。
        vi: Có một thứ là bộ phận nằm trong tổng thể.
        en: To have something as part of the whole.
      equivalents: {vi: [bao gồm, kể cả], en: [include]}
      examples:
        - zh: 所有人都猜错了，包括老师。
          reading: Suǒyǒu rén dōu cāicuò le, bāokuò lǎoshī.
          vi: Ai cũng đoán sai, kể cả thầy giáo.
          en: Everyone guessed wrong, including the teacher.
  relations:
    collocation: [包括在内]
    related: [其中, 除了, 内容]
- headword: 进行
  traditional: 進行
  reading: jìn xíng
  sino_vietnamese: tiến hành
  frequency_level: 2
  senses:
    - sense_key: carry_out
      pos: verb
      definitions:
        zh: 做某种正式的、要花一段时间的事。
        vi: Làm một việc có tính chính thức và kéo dài một thời gian.
        en: To do something formal that takes a period of time.
      equivalents: {vi: [tiến hành, thực hiện], en: [carry out, conduct]}
      examples:
        - zh: 今晚银行将对系统进行升级。
          reading: Jīnwǎn yínháng jiāng duì xìtǒng jìnxíng shēngjí.
          vi: Tối nay ngân hàng sẽ tiến hành nâng cấp hệ thống.
          en: The bank will carry out a system upgrade tonight.
    - sense_key: proceed
      pos: verb
      definitions:
        zh: 活动开始以后继续往下发展。
        vi: Hoạt động đã bắt đầu và đang tiếp tục.
        en: Of an activity, to move forward after it has begun.
      equivalents: {vi: [diễn ra, tiến triển], en: [proceed, go on]}
      examples:
        - zh: 你家的装修进行得怎么样了？
          reading: Nǐ jiā de zhuāngxiū jìnxíng de zěnmeyàng le?
          vi: Việc sửa nhà của anh tiến triển đến đâu rồi?
          en: How is your renovation coming along?
  relations:
    collocation: [照常进行]
    related: [做, 举行, 继续]
- headword: 举行
  traditional: 舉行
  reading: jǔ xíng
  sino_vietnamese: cử hành
  frequency_level: 3
  senses:
    - sense_key: hold_event
      pos: verb
      definitions:
        zh: 在定好的时间和地点开展会议、比赛或仪式。
        vi: Cho một cuộc họp, cuộc thi hay buổi lễ diễn ra vào giờ và nơi đã định.
        en: To have a meeting, contest or ceremony at a set time and place.
      equivalents: {vi: [tổ chức, cử hành], en: [hold, take place]}
      examples:
        - zh: 下一届世界杯在哪个国家举行？
          reading: Xià yī jiè Shìjièbēi zài nǎge guójiā jǔxíng?
          vi: Cúp bóng đá thế giới kỳ tới được tổ chức ở nước nào?
          en: Which country will the next World Cup be held in?
  relations:
    collocation: [举行婚礼]
    related: [办, 组织, 进行]
- headword: 组织
  traditional: 組織
  reading: zǔ zhī
  sino_vietnamese: tổ chức
  frequency_level: 3
  senses:
    - sense_key: organize
      pos: verb
      definitions:
        zh: 把人集中起来，安排他们一起做一件事。
        vi: Tập hợp mọi người và sắp xếp để họ cùng làm một việc.
        en: To bring people together and arrange for them to do something.
      equivalents: {vi: [tổ chức], en: [organize]}
      examples:
        - zh: 班长组织大家给山区的孩子捐书。
          reading: Bānzhǎng zǔzhī dàjiā gěi shānqū de háizi juān shū.
          vi: Lớp trưởng tổ chức cho cả lớp quyên góp sách tặng trẻ em vùng núi.
          en: The class president organized a book drive for children in the mountains.
    - sense_key: organization
      pos: noun
      classifier: 个
      definitions:
        zh: 为了共同的目的而成立的团体。
        vi: Tập thể được lập ra vì một mục đích chung.
        en: A body of people set up for a shared purpose.
      equivalents: {vi: [tổ chức], en: [organization]}
      examples:
        - zh: 这个组织专门救助流浪动物。
          reading: Zhège zǔzhī zhuānmén jiùzhù liúlàng dòngwù.
          vi: Tổ chức này chuyên cứu giúp động vật lang thang.
          en: This organization is devoted to rescuing stray animals.
  relations:
    collocation: [组织活动]
    related: [安排, 举行]
- headword: 建
  traditional: 建
  reading: jiàn
  sino_vietnamese: kiến
  frequency_level: 3
  senses:
    - sense_key: build
      pos: verb
      definitions:
        zh: 造出房屋、桥梁等。
        vi: Làm nên nhà cửa, cầu cống hay công trình khác.
        en: To put up a building, bridge or other structure.
      equivalents: {vi: [xây, xây dựng], en: [build, construct]}
      examples:
        - zh: 这座塔是一千多年前建的。
          reading: Zhè zuò tǎ shì yīqiān duō nián qián jiàn de.
          vi: Ngọn tháp này được xây từ hơn một nghìn năm trước.
          en: This pagoda was built more than a thousand years ago.
    - sense_key: set_up
      pos: verb
      definitions:
        zh: 成立新的团体，或新开群、文件等。
        vi: Mở ra một tập thể, một nhóm hay một tệp mới.
        en: To start a new organization, group or file.
      equivalents: {vi: [lập, tạo], en: [set up, create]}
      examples:
        - zh: 我建个群，把大家都拉进来。
          reading: Wǒ jiàn ge qún, bǎ dàjiā dōu lā jìnlai.
          vi: Để tớ lập một nhóm rồi thêm mọi người vào.
          en: I'll set up a group chat and add everyone.
  relations:
    collocation: [建成]
    synonym: [盖]
    related: [造, 修]
- headword: 造
  traditional: 造
  reading: zào
  sino_vietnamese: tạo
  frequency_level: 3
  senses:
    - sense_key: make
      pos: verb
      definitions:
        zh: 用材料做出船、车、纸等东西。
        vi: Dùng vật liệu làm ra những thứ như tàu, xe, giấy.
        en: To produce things such as ships, cars or paper from materials.
      equivalents: {vi: [chế tạo, đóng, làm ra], en: [make, build, manufacture]}
      examples:
        - zh: 村里的老人还会用手工造木船。
          reading: Cūn li de lǎorén hái huì yòng shǒugōng zào mùchuán.
          vi: Các cụ trong làng vẫn biết đóng thuyền gỗ bằng tay.
          en: The old people in the village still know how to build wooden boats by hand.
  relations:
    collocation: [造句, 造成]
    related: [做, 建]
- headword: 产生
  traditional: 產生
  reading: chǎn shēng
  sino_vietnamese: sản sinh
  frequency_level: 3
  senses:
    - sense_key: give_rise_to
      pos: verb
      definitions:
        zh: 从已有的事物中出现新的东西或感觉。
        vi: Từ cái đã có mà xuất hiện một thứ hay một cảm giác mới.
        en: To bring a new thing or feeling into being, or to come into being.
      equivalents: {vi: [sinh ra, nảy sinh, tạo ra], en: [produce, generate, arise]}
      examples:
        - zh: 这个城市每天产生上万吨垃圾。
          reading: Zhège chéngshì měi tiān chǎnshēng shàng wàn dūn lājī.
          vi: Mỗi ngày thành phố này thải ra cả chục nghìn tấn rác.
          en: This city generates over ten thousand tons of trash a day.
  relations:
    collocation: [产生兴趣]
    related: [出现, 发生, 引起]
- headword: 引起
  traditional: 引起
  reading: yǐn qǐ
  sino_vietnamese: dẫn khởi
  frequency_level: 3
  senses:
    - sense_key: cause
      pos: verb
      definitions:
        zh: 一件事使另一件事或某种反应出现。
        vi: Một việc làm cho việc khác hay một phản ứng xuất hiện.
        en: To make another event or a reaction happen.
      equivalents: {vi: [gây ra, dẫn đến], en: [cause, trigger, arouse]}
      examples:
        - zh: 你的头疼可能是缺水引起的。
          reading: Nǐ de tóuténg kěnéng shì quē shuǐ yǐnqǐ de.
          vi: Chứng đau đầu của chị có thể do thiếu nước gây ra.
          en: Your headache may be caused by dehydration.
  relations:
    collocation: [引起注意]
    related: [产生, 原因, 使]
- headword: 获得
  traditional: 獲得
  reading: huò dé
  sino_vietnamese: hoạch đắc
  frequency_level: 3
  senses:
    - sense_key: obtain
      pos: verb
      definitions:
        zh: 经过努力得到奖励、经验、机会等。
        vi: Nhờ cố gắng mà có được phần thưởng, kinh nghiệm hay cơ hội.
        en: To get a prize, experience or opportunity through effort.
      equivalents: {vi: [giành được, đạt được, nhận được], en: [obtain, win, gain]}
      examples:
        - zh: 他五十岁那年获得了博士学位。
          reading: Tā wǔshí suì nà nián huòdéle bóshì xuéwèi.
          vi: Ông ấy nhận được bằng tiến sĩ ở tuổi năm mươi.
          en: He obtained his doctorate at the age of fifty.
  relations:
    collocation: [获得冠军]
    synonym: [得到]
    antonym: [失去]
- headword: 失去
  traditional: 失去
  reading: shī qù
  sino_vietnamese: thất khứ
  frequency_level: 3
  senses:
    - sense_key: lose
      pos: verb
      definitions:
        zh: 不再有原来有的重要的人或东西。
        vi: Không còn người hay điều quan trọng mà mình từng có.
        en: To no longer have someone or something that mattered.
      equivalents: {vi: [mất, đánh mất], en: [lose]}
      examples:
        - zh: 我不想为了这点儿钱失去一个朋友。
          reading: Wǒ bù xiǎng wèile zhè diǎnr qián shīqù yī ge péngyou.
          vi: Tôi không muốn vì chút tiền này mà mất một người bạn.
          en: I don't want to lose a friend over so little money.
  relations:
    collocation: [失去信心, 失去耐心]
    antonym: [获得, 得到]
    related: [丢]
- headword: 保持
  traditional: 保持
  reading: bǎo chí
  sino_vietnamese: bảo trì
  frequency_level: 3
  senses:
    - sense_key: maintain
      pos: verb
      definitions:
        zh: 使某种状态一直不变。
        vi: Làm cho một trạng thái cứ như vậy, không thay đổi.
        en: To make a state continue without changing.
      equivalents: {vi: [giữ, duy trì], en: [keep, maintain]}
      examples:
        - zh: 很好，保持这个姿势，我再拍一张。
          reading: Hěn hǎo, bǎochí zhège zīshì, wǒ zài pāi yī zhāng.
          vi: Tốt lắm, giữ nguyên tư thế này, tôi chụp thêm một tấm.
          en: Great. Keep that pose while I take one more.
  relations:
    collocation: [保持平衡, 保持联系, 保持安静]
    antonym: [改变]
    related: [坚持]
- headword: 适合
  traditional: 適合
  reading: shì hé
  sino_vietnamese: thích hợp
  frequency_level: 2
  senses:
    - sense_key: suit
      pos: verb
      definitions:
        zh: 跟某人或某种需要相配，后面常带宾语。
        vi: Đúng với một người hay một nhu cầu, phía sau thường có tân ngữ.
        en: To be right for a person or purpose; it usually takes an object.
      equivalents: {vi: [hợp, phù hợp, thích hợp], en: [suit, be suitable for]}
      examples:
        - zh: 这里的气候很适合种咖啡。
          reading: Zhèlǐ de qìhòu hěn shìhé zhòng kāfēi.
          vi: Khí hậu ở đây rất thích hợp để trồng cà phê.
          en: The climate here is well suited to growing coffee.
  relations:
    collocation: [适合自己]
    related: [合适, 适应]
- headword: 适应
  traditional: 適應
  reading: shì yìng
  sino_vietnamese: thích ứng
  frequency_level: 3
  senses:
    - sense_key: adapt
      pos: verb
      definitions:
        zh: 慢慢改变自己，习惯新的环境或情况。
        vi: Dần thay đổi bản thân cho hợp với hoàn cảnh mới.
        en: To change gradually until new conditions feel normal.
      equivalents: {vi: [thích nghi, làm quen], en: [adapt, adjust, get used to]}
      examples:
        - zh: 过了一会儿，我的眼睛才适应了黑暗。
          reading: Guòle yīhuìr, wǒ de yǎnjing cái shìyìngle hēi'àn.
          vi: Một lúc sau mắt tôi mới quen với bóng tối.
          en: It took a while for my eyes to adjust to the dark.
  relations:
    collocation: [适应环境, 适应能力]
    related: [习惯, 适合]
- headword: 遇到
  traditional: 遇到
  reading: yù dào
  sino_vietnamese: ngộ đáo
  frequency_level: 2
  senses:
    - sense_key: meet_by_chance
      pos: verb
      definitions:
        zh: 没有约好而见到某个人。
        vi: Thấy một người mà không hẹn trước.
        en: To come across a person without planning to.
      equivalents: {vi: [gặp, gặp được], en: [meet, run into]}
      examples:
        - zh: 这一路上，我遇到了很多好心人。
          reading: Zhè yīlù shang, wǒ yùdàole hěn duō hǎoxīnrén.
          vi: Suốt chặng đường này, tôi đã gặp rất nhiều người tốt bụng.
          en: I've met a lot of kind people along the way.
    - sense_key: encounter
      pos: verb
      definitions:
        zh: 面前出现某种情况或问题。
        vi: Thấy mình đứng trước một tình huống hay vấn đề.
        en: To find yourself facing a situation or problem.
      equivalents: {vi: [gặp, gặp phải], en: [encounter, come across]}
      examples:
        - zh: 飞机遇到了气流，请系好安全带。
          reading: Fēijī yùdàole qìliú, qǐng jìhǎo ānquándài.
          vi: Máy bay đang gặp nhiễu động, xin quý khách thắt dây an toàn.
          en: We have encountered some turbulence, so please fasten your seat belts.
  relations:
    collocation: [遇到困难]
    synonym: [碰到]
    related: [见面]
- headword: 碰到
  traditional: 碰到
  reading: pèng dào
  sino_vietnamese: bính đáo
  frequency_level: 2
  senses:
    - sense_key: run_into
      pos: verb
      definitions:
        zh: 偶然遇见某人或某种情况，多用于口语。
        vi: Ngẫu nhiên gặp một người hay một tình huống, hay dùng khi nói.
        en: To meet a person or situation by chance, mostly in speech.
      equivalents: {vi: [tình cờ gặp, gặp phải], en: [run into, come across]}
      examples:
        - zh: 这种怪事我还是头一回碰到。
          reading: Zhè zhǒng guàishì wǒ háishi tóu yī huí pèngdào.
          vi: Chuyện lạ thế này tôi mới gặp lần đầu.
          en: This is the first time I've run into anything so strange.
    - sense_key: make_contact
      pos: verb
      definitions:
        zh: 身体或东西挨上了别的东西。
        vi: Cơ thể hay đồ vật tiếp xúc với một thứ khác.
        en: To reach and make contact with something.
      equivalents: {vi: [chạm tới, đụng phải], en: [touch, bump]}
      examples:
        - zh: 你腿不弯，手能碰到脚尖吗？
          reading: Nǐ tuǐ bù wān, shǒu néng pèngdào jiǎojiān ma?
          vi: Không gập gối thì tay cậu có chạm tới mũi chân không?
          en: Can you touch your toes without bending your knees?
  relations:
    collocation: [碰到熟人]
    synonym: [遇到]
    related: [碰]
- headword: 留下
  traditional: 留下
  reading: liú xià
  sino_vietnamese: lưu hạ
  frequency_level: 2
  senses:
    - sense_key: leave_behind
      pos: verb
      definitions:
        zh: 人走了或事过了，东西或痕迹还在。
        vi: Người đã đi hay việc đã qua mà đồ vật, dấu vết vẫn còn.
        en: To cause something to remain after you or an event have gone.
      equivalents: {vi: [để lại], en: [leave, leave behind]}
      examples:
        - zh: 兔子在雪地上留下了一串脚印。
          reading: Tùzi zài xuědì shang liúxiàle yī chuàn jiǎoyìn.
          vi: Con thỏ để lại một hàng dấu chân trên tuyết.
          en: The rabbit left a line of tracks in the snow.
    - sense_key: stay
      pos: verb
      definitions:
        zh: 别人离开时，自己不走。
        vi: Không đi trong khi người khác rời khỏi.
        en: To not go when others do.
      equivalents: {vi: [ở lại], en: [stay, stay behind]}
      examples:
        - zh: 你们去买票，我留下看行李。
          reading: Nǐmen qù mǎi piào, wǒ liúxià kān xíngli.
          vi: Các cậu đi mua vé đi, tớ ở lại trông hành lý.
          en: You go buy the tickets, and I'll stay and watch the bags.
    - sense_key: keep
      pos: verb
      definitions:
        zh: 不扔掉也不送走，自己保存。
        vi: Không vứt, không cho đi mà cất cho mình.
        en: To hold on to something instead of parting with it.
      equivalents: {vi: [giữ lại], en: [keep]}
      examples:
        - zh: 旧书我都卖了，只留下这一本。
          reading: Jiù shū wǒ dōu mài le, zhǐ liúxià zhè yī běn.
          vi: Sách cũ tôi bán hết rồi, chỉ giữ lại cuốn này.
          en: I sold all my old books and kept only this one.
  relations:
    collocation: [留下好印象]
    antonym: [离开]
    related: [留, 剩]
- headword: 停止
  traditional: 停止
  reading: tíng zhǐ
  sino_vietnamese: đình chỉ
  frequency_level: 3
  senses:
    - sense_key: cease
      pos: verb
      definitions:
        zh: 正在做的事不再继续，比“停”正式。
        vi: Không tiếp tục việc đang làm nữa, trang trọng hơn 停.
        en: To no longer continue an activity; more formal than 停.
      equivalents: {vi: [ngừng, dừng], en: [stop, cease]}
      examples:
        - zh: 这种型号五年前就停止生产了。
          reading: Zhè zhǒng xínghào wǔ nián qián jiù tíngzhǐ shēngchǎn le.
          vi: Mẫu này đã ngừng sản xuất từ năm năm trước.
          en: They stopped making this model five years ago.
  relations:
    collocation: [停止营业]
    synonym: [停]
    antonym: [继续, 开始]
- headword: 存在
  traditional: 存在
  reading: cún zài
  sino_vietnamese: tồn tại
  frequency_level: 3
  senses:
    - sense_key: exist
      pos: verb
      definitions:
        zh: 实际上有，不是想象的，也没有消失。
        vi: Có thật, không phải tưởng tượng và chưa mất đi.
        en: To be real and present rather than imagined or gone.
      equivalents: {vi: [tồn tại, có], en: [exist]}
      examples:
        - zh: 他给我的地址根本不存在。
          reading: Tā gěi wǒ de dìzhǐ gēnběn bù cúnzài.
          vi: Địa chỉ anh ta đưa cho tôi không hề tồn tại.
          en: The address he gave me doesn't even exist.
  relations:
    collocation: [存在问题]
    related: [有, 出现]
- headword: 属于
  traditional: 屬於
  reading: shǔ yú
  sino_vietnamese: thuộc vu
  frequency_level: 3
  senses:
    - sense_key: belong_to
      pos: verb
      definitions:
        zh: 是某个人或某一方所有的。
        vi: Là của một người hay một bên nào đó.
        en: To be owned by a person or group.
      equivalents: {vi: [thuộc về], en: [belong to]}
      examples:
        - zh: 这个奖属于我们整个团队。
          reading: Zhège jiǎng shǔyú wǒmen zhěnggè tuánduì.
          vi: Giải thưởng này thuộc về cả đội chúng tôi.
          en: This award belongs to our whole team.
    - sense_key: be_classed_as
      pos: verb
      definitions:
        zh: 是某一类里面的一个。
        vi: Được xếp vào một loại nào đó.
        en: To be one of a particular kind.
      equivalents: {vi: [thuộc, thuộc loại], en: [count as, fall under]}
      examples:
        - zh: 西红柿到底属于水果还是蔬菜？
          reading: Xīhóngshì dàodǐ shǔyú shuǐguǒ háishi shūcài?
          vi: Rốt cuộc cà chua thuộc loại trái cây hay rau?
          en: Does a tomato count as a fruit or a vegetable?
  relations:
    collocation: [属于自己]
    related: [是, 包括]
- headword: 代表
  traditional: 代表
  reading: dài biǎo
  sino_vietnamese: đại biểu
  frequency_level: 3
  senses:
    - sense_key: act_for
      pos: verb
      definitions:
        zh: 替某个人或集体说话、办事。
        vi: Nói hoặc làm thay cho một người hay một tập thể.
        en: To speak or act for a person or group.
      equivalents: {vi: [đại diện, thay mặt], en: [represent, on behalf of]}
      examples:
        - zh: 我代表全家敬您一杯。
          reading: Wǒ dàibiǎo quán jiā jìng nín yī bēi.
          vi: Cháu xin thay mặt cả nhà mời bác một ly.
          en: On behalf of the whole family, I'd like to toast you.
    - sense_key: stand_for
      pos: verb
      definitions:
        zh: 表示某种意思或某样事物。
        vi: Mang một ý nghĩa hoặc là dấu hiệu của một thứ.
        en: To be a sign or symbol of something.
      equivalents: {vi: [tượng trưng, biểu thị, có nghĩa là], en: [stand for, mean]}
      examples:
        - zh: 我不说话，不代表我同意。
          reading: Wǒ bù shuōhuà, bù dàibiǎo wǒ tóngyì.
          vi: Tôi im lặng không có nghĩa là tôi đồng ý.
          en: Just because I'm silent doesn't mean I agree.
    - sense_key: representative
      pos: noun
      classifier: 位
      definitions:
        zh: 被选出或派出来替大家说话、办事的人。
        vi: Người được bầu hay cử ra để nói và làm thay mọi người.
        en: A person chosen or sent to act for others.
      equivalents: {vi: [đại biểu, người đại diện], en: [representative, delegate]}
      examples:
        - zh: 每个小组派一位代表上来抽签。
          reading: Měi ge xiǎozǔ pài yī wèi dàibiǎo shànglai chōuqiān.
          vi: Mỗi nhóm cử một người đại diện lên bốc thăm.
          en: Each group should send up one representative to draw lots.
  relations:
    collocation: [代表队]
    related: [表示, 意思]
- headword: 值得
  traditional: 值得
  reading: zhí de
  sino_vietnamese: trị đắc
  frequency_level: 2
  senses:
    - sense_key: be_worth
      pos: verb
      definitions:
        zh: 有足够的好处或意义，花时间、力气也不亏。
        vi: Có đủ lợi ích hay ý nghĩa để bỏ thời gian, công sức ra.
        en: To be good or important enough to justify the time or effort.
      equivalents: {vi: [đáng, xứng đáng], en: [be worth, deserve]}
      examples:
        - zh: 为一个停车位吵架，不值得。
          reading: Wèi yī ge tíngchēwèi chǎojià, bù zhíde.
          vi: Cãi nhau vì một chỗ đỗ xe thì không đáng.
          en: A parking space isn't worth fighting over.
  relations:
    collocation: [值得一看]
    related: [应该, 有用]
- headword: 受
  traditional: 受
  reading: shòu
  sino_vietnamese: thụ
  frequency_level: 2
  senses:
    - sense_key: receive
      pos: verb
      definitions:
        zh: 得到别人给的对待、教育或影响。
        vi: Nhận sự đối xử, dạy dỗ hay tác động từ người khác.
        en: To be given a certain treatment, training or influence.
      equivalents: {vi: [được, chịu, nhận], en: [receive, get]}
      examples:
        - zh: 导盲犬都受过专门的训练。
          reading: Dǎomángquǎn dōu shòuguo zhuānmén de xùnliàn.
          vi: Chó dẫn đường đều đã được huấn luyện đặc biệt.
          en: All guide dogs have received special training.
    - sense_key: suffer
      pos: verb
      definitions:
        zh: 遇上不好的事，吃了苦。
        vi: Gặp phải điều không hay và khổ vì nó.
        en: To go through something bad.
      equivalents: {vi: [bị, chịu], en: [suffer]}
      examples:
        - zh: 他在外面受了委屈，从不跟家里讲。
          reading: Tā zài wàimiàn shòule wěiqu, cóng bù gēn jiā li jiǎng.
          vi: Ở ngoài có phải chịu ấm ức, anh ấy cũng chẳng bao giờ kể với gia đình.
          en: He never tells his family when he has suffered unfair treatment.
    - sense_key: endure
      pos: verb
      definitions:
        zh: 忍着让人不舒服的事。
        vi: Cố nhịn một điều khó chịu.
        en: To put up with something unpleasant.
      equivalents: {vi: [chịu đựng], en: [endure, bear]}
      examples:
        - zh: 天天加班的日子我受够了。
          reading: Tiāntiān jiābān de rìzi wǒ shòugòu le.
          vi: Tôi hết chịu nổi cảnh ngày nào cũng tăng ca rồi.
          en: I've had all I can take of working late every day.
  relations:
    collocation: [受凉, 受欢迎]
    related: [受到, 受不了, 接受]
- headword: 受到
  traditional: 受到
  reading: shòu dào
  sino_vietnamese: thụ đáo
  frequency_level: 3
  senses:
    - sense_key: be_subjected_to
      pos: verb
      definitions:
        zh: 成为表扬、批评、影响等的对象。
        vi: Trở thành đối tượng của lời khen, lời chê hay một tác động.
        en: To be the object of praise, criticism, influence or other treatment.
      equivalents: {vi: [được, bị, nhận được], en: [receive, be subjected to]}
      examples:
        - zh: 我们在村里受到了热情的招待。
          reading: Wǒmen zài cūn li shòudàole rèqíng de zhāodài.
          vi: Chúng tôi được dân làng tiếp đãi rất nồng hậu.
          en: We received a warm welcome in the village.
  relations:
    collocation: [受到表扬, 受到影响]
    related: [受, 得到, 被]
- headword: 待
  traditional: 待
  reading: dāi
  sino_vietnamese: đãi
  frequency_level: 2
  senses:
    - sense_key: stay
      pos: verb
      definitions:
        zh: 在一个地方停留，不离开。
        vi: Lưu lại một nơi, không đi đâu.
        en: To remain in a place for a time.
      equivalents: {vi: [ở, ở lại], en: [stay]}
      examples:
        - zh: 海龟能在水下待好几个小时。
          reading: Hǎiguī néng zài shuǐ xià dāi hǎojǐ ge xiǎoshí.
          vi: Rùa biển có thể ở dưới nước mấy tiếng liền.
          en: Sea turtles can stay underwater for several hours.
    - sense_key: treat
      pos: verb
      reading: dài
      definitions:
        zh: 用某种态度对别人。
        vi: Cư xử với người khác theo một cách nào đó.
        en: To behave toward someone in a certain way.
      equivalents: {vi: [đối xử, đối đãi], en: [treat]}
      examples:
        - zh: 婆婆待我像亲女儿一样。
          reading: Pópo dài wǒ xiàng qīn nǚ'ér yīyàng.
          vi: Mẹ chồng đối xử với tôi như con gái ruột.
          en: My mother-in-law treats me like her own daughter.
  relations:
    collocation: [待在家里]
    related: [留, 住, 等待]
- headword: 管
  traditional: 管
  reading: guǎn
  sino_vietnamese: quản
  frequency_level: 2
  senses:
    - sense_key: be_in_charge
      pos: verb
      definitions:
        zh: 负责某方面的事。
        vi: Chịu trách nhiệm về một mảng công việc.
        en: To have responsibility for something.
      equivalents: {vi: [quản lý, phụ trách, lo], en: [manage, be in charge of]}
      examples:
        - zh: 退款的事归哪个部门管？
          reading: Tuìkuǎn de shì guī nǎge bùmén guǎn?
          vi: Việc hoàn tiền do bộ phận nào phụ trách?
          en: Which department is in charge of refunds?
    - sense_key: discipline
      pos: verb
      definitions:
        zh: 看着并约束别人的行为。
        vi: Để mắt và giữ người khác trong khuôn phép.
        en: To watch over and restrict how someone behaves.
      equivalents: {vi: [quản, dạy bảo], en: [discipline, control]}
      examples:
        - zh: 小时候爸妈管得很严，不许我看漫画。
          reading: Xiǎoshíhou bà mā guǎn de hěn yán, bù xǔ wǒ kàn mànhuà.
          vi: Hồi nhỏ bố mẹ quản rất chặt, không cho tôi đọc truyện tranh.
          en: My parents were very strict when I was little and didn't let me read comics.
    - sense_key: concern_oneself
      pos: verb
      definitions:
        zh: 过问或在意某个人、某件事。
        vi: Để ý hoặc xen vào chuyện của ai đó.
        en: To pay attention to or get involved in something.
      equivalents: {vi: [bận tâm, can thiệp], en: [mind, care about]}
      examples:
        - zh: 你喜欢就穿，管别人怎么看呢！
          reading: Nǐ xǐhuan jiù chuān, guǎn biéren zěnme kàn ne!
          vi: Cậu thích thì cứ mặc, bận tâm người ta nghĩ gì làm chi!
          en: Wear it if you like it. Who cares what other people think?
    - sense_key: tube
      pos: noun
      classifier: 根
      definitions:
        zh: 中间是空的、又圆又长的东西。
        vi: Vật tròn, dài và rỗng ở giữa.
        en: A long, round, hollow object.
      equivalents: {vi: [ống], en: [pipe, tube]}
      examples:
        - zh: 这根管是进水的，那根是排水的。
          reading: Zhè gēn guǎn shì jìn shuǐ de, nà gēn shì pái shuǐ de.
          vi: Ống này dẫn nước vào, còn ống kia để xả nước.
          en: This pipe brings the water in, and that one drains it.
  relations:
    collocation: [多管闲事]
    related: [管理, 负责, 不管]
- headword: 别提了
  traditional: 別提了
  reading: bié tí le
  sino_vietnamese: biệt đề liễu
  frequency_level: 3
  senses:
    - sense_key: do_not_ask
      pos: phrase
      definitions:
        zh: 被问到不顺利的事时说的话，表示情况很糟。
        vi: Câu đáp khi được hỏi về một việc không suôn sẻ, ý nói tệ lắm.
        en: A reply showing that the thing asked about went very badly.
      equivalents: {vi: [đừng nhắc nữa], en: [don't even ask]}
      examples:
        - zh: 露营？别提了，帐篷都被风吹跑了。
          reading: Lùyíng? Bié tí le, zhàngpeng dōu bèi fēng chuīpǎo le.
          vi: Cắm trại á? Đừng nhắc nữa, gió thổi bay cả lều.
          en: The camping trip? Don't even ask. The tent blew away.
  relations: {related: [别, 提]}
- headword: 举个例子
  traditional: 舉個例子
  reading: jǔ ge lì zi
  sino_vietnamese: cử cá lệ tử
  frequency_level: 3
  senses:
    - sense_key: give_example
      pos: phrase
      definitions:
        zh: 说一件具体的事来帮助别人理解。
        vi: Nêu một trường hợp cụ thể cho người khác dễ hiểu.
        en: To describe one particular case to make a point clear.
      equivalents: {vi: [cho ví dụ, lấy ví dụ], en: [give an example]}
      examples:
        - zh: 你说我总是忘事，那你举个例子。
          reading: Nǐ shuō wǒ zǒngshì wàng shì, nà nǐ jǔ ge lìzi.
          vi: Em bảo anh hay quên, vậy em cho ví dụ xem nào.
          en: You say I'm always forgetting things, so give me an example.
  relations: {related: [举, 比如, 例子]}
- headword: 抬头
  traditional: 抬頭
  reading: tái tóu
  sino_vietnamese: đài đầu
  frequency_level: 3
  senses:
    - sense_key: look_up
      pos: phrase
      definitions:
        zh: 把头仰起来，朝前或朝上看。
        vi: Đưa mặt lên để nhìn về phía trước hay lên cao.
        en: To tilt the head back to see ahead or above.
      equivalents: {vi: [ngẩng đầu, ngước lên], en: [look up, raise your head]}
      examples:
        - zh: 在草原上，一抬头就能看见银河。
          reading: Zài cǎoyuán shang, yī táitóu jiù néng kànjiàn yínhé.
          vi: Trên thảo nguyên, chỉ cần ngẩng đầu là thấy dải Ngân Hà.
          en: Out on the grasslands, you only have to look up to see the Milky Way.
  relations: {related: [抬, 头]}
- headword: 抓紧时间
  traditional: 抓緊時間
  reading: zhuā jǐn shí jiān
  sino_vietnamese: trảo khẩn thời gian
  frequency_level: 3
  senses:
    - sense_key: lose_no_time
      pos: phrase
      definitions:
        zh: 趁还来得及赶快做，一点儿也不拖。
        vi: Làm ngay khi còn kịp, không chần chừ.
        en: To act quickly while there is still a chance.
      equivalents: {vi: [tranh thủ thời gian, khẩn trương], en: [lose no time, hurry]}
      examples:
        - zh: 宝宝睡着了，你也抓紧时间歇会儿。
          reading: Bǎobao shuìzháo le, nǐ yě zhuājǐn shíjiān xiē huìr.
          vi: Con ngủ rồi, em cũng tranh thủ nghỉ một lát đi.
          en: The baby's asleep, so get some rest while you can.
  relations: {related: [抓, 紧, 时间]}
- headword: 摸起来
  traditional: 摸起來
  reading: mō qǐ lai
  sino_vietnamese: mô khởi lai
  frequency_level: 4
  senses:
    - sense_key: feel_to_touch
      pos: phrase
      definitions:
        zh: 引出用手接触某物时的感觉。
        vi: Dẫn ra cảm giác có được khi chạm tay vào một vật.
        en: Introduces the impression something gives when handled.
      equivalents: {vi: [sờ vào thấy], en: [feel, to the touch]}
      examples:
        - zh: 这些假花摸起来跟真的一样。
          reading: Zhèxiē jiǎ huā mō qǐlai gēn zhēn de yīyàng.
          vi: Mấy bông hoa giả này sờ vào y như thật.
          en: These artificial flowers feel just like real ones.
  relations: {related: [摸, 起来]}
- headword: 碰运气
  traditional: 碰運氣
  reading: pèng yùn qi
  sino_vietnamese: bính vận khí
  frequency_level: 4
  senses:
    - sense_key: try_luck
      pos: phrase
      definitions:
        zh: 没有把握，只是试试看能不能成。
        vi: Không chắc chắn gì, chỉ làm thử xem có được không.
        en: To attempt something with no assurance that it will work.
      equivalents: {vi: [thử vận may], en: [try your luck]}
      examples:
        - zh: 网上没票了，我们只能去现场碰运气。
          reading: Wǎngshàng méi piào le, wǒmen zhǐ néng qù xiànchǎng pèng yùnqi.
          vi: Trên mạng hết vé rồi, mình đành đến tận nơi thử vận may.
          en: It's sold out online, so we'll have to try our luck at the door.
  relations: {related: [碰, 幸运]}
- headword: 撞倒
  traditional: 撞倒
  reading: zhuàng dǎo
  sino_vietnamese: chàng đảo
  frequency_level: 4
  senses:
    - sense_key: knock_over
      pos: phrase
      definitions:
        zh: 猛地碰上人或东西，使其倒下。
        vi: Va mạnh khiến người hay vật không đứng được nữa.
        en: To hit someone or something hard enough to make it fall.
      equivalents: {vi: [xô ngã, đâm đổ], en: [knock over, knock down]}
      examples:
        - zh: 我倒车时撞倒了邻居的垃圾桶。
          reading: Wǒ dàochē shí zhuàngdǎole línjū de lājītǒng.
          vi: Lúc lùi xe tôi đâm đổ thùng rác nhà hàng xóm.
          en: I knocked over the neighbor's trash can while backing up.
  relations: {related: [撞, 倒]}
- headword: 摔倒
  traditional: 摔倒
  reading: shuāi dǎo
  sino_vietnamese: suất đảo
  frequency_level: 3
  senses:
    - sense_key: fall_down
      pos: phrase
      definitions:
        zh: 因为滑了或绊了一下而跌在地上。
        vi: Bị trượt hay vấp nên đổ người xuống.
        en: To end up on the ground after slipping or tripping.
      equivalents: {vi: [ngã, té ngã], en: [fall down, fall over]}
      examples:
        - zh: 浴室里铺块垫子，免得老人摔倒。
          reading: Yùshì li pū kuài diànzi, miǎnde lǎorén shuāidǎo.
          vi: Trải tấm thảm trong phòng tắm để ông bà khỏi bị ngã.
          en: Put a mat in the bathroom so that the grandparents don't fall.
  relations: {related: [摔, 倒]}
- headword: 指路
  traditional: 指路
  reading: zhǐ lù
  sino_vietnamese: chỉ lộ
  frequency_level: 4
  senses:
    - sense_key: give_directions
      pos: phrase
      definitions:
        zh: 告诉别人去某个地方该怎么走。
        vi: Cho người khác biết phải đi lối nào để đến một nơi.
        en: To tell someone which way to go.
      equivalents: {vi: [chỉ đường], en: [give directions]}
      examples:
        - zh: 你来开车，我给你指路。
          reading: Nǐ lái kāichē, wǒ gěi nǐ zhǐlù.
          vi: Cậu lái xe đi, tớ chỉ đường cho.
          en: You drive, and I'll give you directions.
  relations: {related: [指, 路]}
- headword: 指出
  traditional: 指出
  reading: zhǐ chū
  sino_vietnamese: chỉ xuất
  frequency_level: 3
  senses:
    - sense_key: point_out
      pos: phrase
      definitions:
        zh: 把错误或事实明白地说出来，让人注意。
        vi: Nói rõ một lỗi hay một sự thật để người khác chú ý.
        en: To draw attention to a mistake or fact.
      equivalents: {vi: [chỉ ra], en: [point out]}
      examples:
        - zh: 一位小读者指出了书里的两个错字。
          reading: Yī wèi xiǎo dúzhě zhǐchūle shū li de liǎng ge cuòzì.
          vi: Một bạn đọc nhỏ tuổi đã chỉ ra hai lỗi chính tả trong sách.
          en: A young reader pointed out two typos in the book.
  relations: {related: [指, 出]}
- headword: 紧急按钮
  traditional: 緊急按鈕
  reading: jǐn jí àn niǔ
  sino_vietnamese: khẩn cấp án nữu
  frequency_level: 4
  senses:
    - sense_key: emergency_button
      pos: phrase
      definitions:
        zh: 有危险时用来求救或让机器停下的按钮。
        vi: Nút dùng để gọi cứu giúp hoặc dừng máy khi có nguy hiểm.
        en: A control for calling help or stopping a machine when there is danger.
      equivalents: {vi: [nút khẩn cấp], en: [emergency button]}
      examples:
        - zh: 夜里不舒服，就按床头的紧急按钮。
          reading: Yèli bù shūfu, jiù àn chuángtóu de jǐnjí ànniǔ.
          vi: Ban đêm thấy khó chịu thì bác bấm nút khẩn cấp ở đầu giường nhé.
          en: If you feel unwell during the night, press the emergency button by the bed.
  relations: {related: [按钮, 危险]}
- headword: 盖被子
  traditional: 蓋被子
  reading: gài bèi zi
  sino_vietnamese: cái bị tử
  frequency_level: 4
  senses:
    - sense_key: cover_with_quilt
      pos: phrase
      definitions:
        zh: 睡觉时把被子放在身上。
        vi: Phủ chăn lên người khi ngủ.
        en: To put bedding over someone who is lying down.
      equivalents: {vi: [đắp chăn], en: [cover with a quilt, tuck in]}
      examples:
        - zh: 山里很凉快，夏天睡觉也要盖被子。
          reading: Shān li hěn liángkuai, xiàtiān shuìjiào yě yào gài bèizi.
          vi: Trên núi mát lắm, mùa hè ngủ cũng phải đắp chăn.
          en: It's so cool in the mountains that you sleep under a quilt even in summer.
  relations: {related: [盖, 被子]}
- headword: 盖章
  traditional: 蓋章
  reading: gài zhāng
  sino_vietnamese: cái chương
  frequency_level: 4
  senses:
    - sense_key: affix_seal
      pos: phrase
      definitions:
        zh: 在文件上印上图章，表示正式有效。
        vi: In con dấu lên giấy tờ để xác nhận có hiệu lực.
        en: To mark a document with an official seal to make it valid.
      equivalents: {vi: [đóng dấu], en: [stamp, affix a seal]}
      examples:
        - zh: 成绩单要学校盖章才有效。
          reading: Chéngjìdān yào xuéxiào gàizhāng cái yǒuxiào.
          vi: Bảng điểm phải được trường đóng dấu mới có giá trị.
          en: The transcript is only valid if the school stamps it.
  relations: {related: [盖, 文件]}
- headword: 插队
  traditional: 插隊
  reading: chā duì
  sino_vietnamese: sáp đội
  frequency_level: 3
  senses:
    - sense_key: cut_in_line
      pos: phrase
      definitions:
        zh: 不按顺序，挤到排队的人前面。
        vi: Không theo thứ tự mà len lên trước những người đang xếp hàng.
        en: To push in ahead of people who are waiting their turn.
      equivalents: {vi: [chen hàng, chen ngang], en: [cut in line]}
      examples:
        - zh: 我没插队，我刚才就站在这儿。
          reading: Wǒ méi chāduì, wǒ gāngcái jiù zhàn zài zhèr.
          vi: Tôi không chen ngang, tôi đứng đây từ nãy mà.
          en: I didn't cut in line. I was standing here all along.
  relations: {related: [插, 排队, 队]}
- headword: 剪头发
  traditional: 剪頭髮
  reading: jiǎn tóu fa
  sino_vietnamese: tiễn đầu phát
  frequency_level: 3
  senses:
    - sense_key: get_haircut
      pos: phrase
      definitions:
        zh: 用剪刀把头发弄短或修出样子。
        vi: Dùng kéo làm tóc ngắn đi hoặc tạo kiểu.
        en: To shorten or shape hair with scissors, or have this done.
      equivalents: {vi: [cắt tóc], en: [get a haircut, cut hair]}
      examples:
        - zh: 你剪头发了？看起来真精神！
          reading: Nǐ jiǎn tóufa le? Kàn qǐlai zhēn jīngshen!
          vi: Cậu mới cắt tóc à? Trông sáng sủa hẳn!
          en: Did you get a haircut? You look really sharp!
  relations: {related: [剪, 头发]}
- headword: 撕开
  traditional: 撕開
  reading: sī kāi
  sino_vietnamese: tê khai
  frequency_level: 4
  senses:
    - sense_key: tear_open
      pos: phrase
      definitions:
        zh: 用手把包装拉破，露出里面的东西。
        vi: Dùng tay làm rách lớp bọc để lấy thứ bên trong.
        en: To pull a wrapper apart to get at what is inside.
      equivalents: {vi: [xé ra, xé], en: [tear open]}
      examples:
        - zh: 一撕开薯片袋，弟弟就跑过来了。
          reading: Yī sīkāi shǔpiàn dài, dìdi jiù pǎo guòlai le.
          vi: Tôi vừa xé gói khoai tây chiên là thằng em đã chạy tới.
          en: My little brother came running as soon as I tore open the bag of chips.
  relations: {related: [撕, 开]}
- headword: 数不清
  traditional: 數不清
  reading: shǔ bu qīng
  sino_vietnamese: sổ bất thanh
  frequency_level: 4
  senses:
    - sense_key: countless
      pos: phrase
      definitions:
        zh: 多得没办法算出有多少。
        vi: Nhiều đến mức không thể tính được là bao nhiêu.
        en: So many that the number cannot be worked out.
      equivalents: {vi: [đếm không xuể, vô số], en: [countless, too many to count]}
      examples:
        - zh: 下龙湾里有数不清的小岛。
          reading: Xiàlóng Wān li yǒu shǔ bu qīng de xiǎo dǎo.
          vi: Vịnh Hạ Long có vô số đảo nhỏ.
          en: There are countless little islands in Ha Long Bay.
  relations: {related: [数, 许多]}
- headword: 选课
  traditional: 選課
  reading: xuǎn kè
  sino_vietnamese: tuyển khóa
  frequency_level: 4
  senses:
    - sense_key: register_for_courses
      pos: phrase
      definitions:
        zh: 学生决定并登记这个学期要上的课。
        vi: Sinh viên quyết định và ghi danh các môn sẽ học trong kỳ.
        en: To decide on and sign up for the classes of a semester.
      equivalents: {vi: [đăng ký môn học], en: [choose courses, register for classes]}
      examples:
        - zh: 每到选课那天，学校的网站就打不开。
          reading: Měi dào xuǎnkè nà tiān, xuéxiào de wǎngzhàn jiù dǎ bu kāi.
          vi: Cứ đến ngày đăng ký môn học là trang web của trường lại không vào được.
          en: The school website goes down every time we register for classes.
  relations: {related: [选, 课]}
- headword: 挑食
  traditional: 挑食
  reading: tiāo shí
  sino_vietnamese: khiêu thực
  frequency_level: 4
  senses:
    - sense_key: picky_eating
      pos: phrase
      definitions:
        zh: 只吃自己喜欢的几样，别的不肯吃。
        vi: Chỉ ăn vài món mình thích, món khác thì không chịu.
        en: To eat only a few favorite foods and refuse the rest.
      equivalents: {vi: [kén ăn], en: [be a picky eater]}
      examples:
        - zh: 您随便做，我不挑食。
          reading: Nín suíbiàn zuò, wǒ bù tiāoshí.
          vi: Bác nấu gì cũng được, cháu không kén ăn đâu ạ.
          en: Make whatever you like. I'm not a picky eater.
  relations: {related: [挑, 吃]}
- headword: 使劲
  traditional: 使勁
  reading: shǐ jìn
  sino_vietnamese: sử kình
  frequency_level: 3
  senses:
    - sense_key: exert_strength
      pos: phrase
      definitions:
        zh: 做动作时用很大的力气。
        vi: Dồn nhiều lực vào một động tác.
        en: To put a lot of force into an action.
      equivalents: {vi: [ra sức, gắng sức], en: [exert yourself, hard]}
      examples:
        - zh: 写字别那么使劲，纸都划破了。
          reading: Xiě zì bié nàme shǐjìn, zhǐ dōu huápò le.
          vi: Viết đừng ấn mạnh thế, rách cả giấy rồi.
          en: Don't press so hard when you write. You've torn the paper.
  relations: {related: [使, 力气]}
- headword: 使用说明
  traditional: 使用說明
  reading: shǐ yòng shuō míng
  sino_vietnamese: sử dụng thuyết minh
  frequency_level: 4
  senses:
    - sense_key: instructions
      pos: phrase
      definitions:
        zh: 告诉人们一件产品该怎么用的文字。
        vi: Phần chữ cho biết phải dùng một sản phẩm như thế nào.
        en: Text that tells you how to operate a product.
      equivalents: {vi: [hướng dẫn sử dụng], en: [instructions, directions for use]}
      examples:
        - zh: 使用说明全是德文，我只好看图。
          reading: Shǐyòng shuōmíng quán shì Déwén, wǒ zhǐhǎo kàn tú.
          vi: Hướng dẫn sử dụng toàn tiếng Đức, tôi đành xem hình.
          en: The instructions are all in German, so I have to go by the pictures.
  relations: {related: [使用, 方法]}
- headword: 回收利用
  traditional: 回收利用
  reading: huí shōu lì yòng
  sino_vietnamese: hồi thu lợi dụng
  frequency_level: 4
  senses:
    - sense_key: recycle
      pos: phrase
      definitions:
        zh: 把用过的东西收集起来，加工以后再用。
        vi: Thu gom đồ đã dùng rồi xử lý để dùng lại.
        en: To collect used materials and process them for further use.
      equivalents: {vi: [tái chế], en: [recycle]}
      examples:
        - zh: 沾了油的纸盒不能回收利用。
          reading: Zhānle yóu de zhǐhé bù néng huíshōu lìyòng.
          vi: Hộp giấy dính dầu mỡ thì không tái chế được.
          en: Greasy cardboard boxes can't be recycled.
  relations: {related: [利用, 垃圾]}
- headword: 提供帮助
  traditional: 提供幫助
  reading: tí gōng bāng zhù
  sino_vietnamese: đề cung bang trợ
  frequency_level: 4
  senses:
    - sense_key: offer_help
      pos: phrase
      definitions:
        zh: 给有需要的人出力或给予支持，说法比较正式。
        vi: Góp sức cho người đang cần, cách nói khá trang trọng.
        en: A rather formal way to speak of aiding those in need.
      equivalents: {vi: [hỗ trợ, giúp đỡ], en: [offer help, provide assistance]}
      examples:
        - zh: 车站可以为坐轮椅的乘客提供帮助。
          reading: Chēzhàn kěyǐ wèi zuò lúnyǐ de chéngkè tígōng bāngzhù.
          vi: Nhà ga có thể hỗ trợ hành khách đi xe lăn.
          en: The station can provide assistance to passengers in wheelchairs.
  relations: {related: [提供, 帮助]}
- headword: 增加收入
  traditional: 增加收入
  reading: zēng jiā shōu rù
  sino_vietnamese: tăng gia thu nhập
  frequency_level: 4
  senses:
    - sense_key: increase_income
      pos: phrase
      definitions:
        zh: 使挣到的钱比以前多。
        vi: Làm cho số tiền kiếm được nhiều hơn trước.
        en: To bring in more money than before.
      equivalents: {vi: [tăng thu nhập], en: [increase income]}
      examples:
        - zh: 不少农民靠在稻田里养鱼来增加收入。
          reading: Bù shǎo nóngmín kào zài dàotián li yǎng yú lái zēngjiā shōurù.
          vi: Nhiều nông dân nuôi cá trong ruộng lúa để tăng thu nhập.
          en: Many farmers increase their income by raising fish in their rice fields.
  relations: {related: [增加, 收入]}
- headword: 减少浪费
  traditional: 減少浪費
  reading: jiǎn shǎo làng fèi
  sino_vietnamese: giảm thiểu lãng phí
  frequency_level: 4
  senses:
    - sense_key: reduce_waste
      pos: phrase
      definitions:
        zh: 让白白用掉或扔掉的东西变少。
        vi: Làm cho số thứ bị tiêu tốn hay vứt đi vô ích ít lại.
        en: To cut down on what is needlessly used up or thrown out.
      equivalents: {vi: [giảm lãng phí], en: [reduce waste]}
      examples:
        - zh: 为了减少浪费，食堂开始卖半份菜。
          reading: Wèile jiǎnshǎo làngfèi, shítáng kāishǐ mài bàn fèn cài.
          vi: Để giảm lãng phí, nhà ăn bắt đầu bán nửa suất.
          en: The cafeteria has started selling half portions to reduce waste.
  relations: {related: [减少, 浪费]}
- headword: 远远超过
  traditional: 遠遠超過
  reading: yuǎn yuǎn chāo guò
  sino_vietnamese: viễn viễn siêu quá
  frequency_level: 4
  senses:
    - sense_key: far_exceed
      pos: phrase
      definitions:
        zh: 比某个数量或水平高出很多。
        vi: Cao hơn rất nhiều so với một con số hay một mức.
        en: To be a great deal more than an amount or level.
      equivalents: {vi: [vượt xa], en: [far exceed]}
      examples:
        - zh: 修屋顶的费用远远超过了我们的预算。
          reading: Xiū wūdǐng de fèiyòng yuǎnyuǎn chāoguòle wǒmen de yùsuàn.
          vi: Chi phí sửa mái nhà vượt xa dự trù của chúng tôi.
          en: The cost of fixing the roof far exceeded our budget.
  relations: {related: [远, 超过]}
- headword: 包括在内
  traditional: 包括在內
  reading: bāo kuò zài nèi
  sino_vietnamese: bao quát tại nội
  frequency_level: 4
  senses:
    - sense_key: be_included
      pos: phrase
      definitions:
        zh: 已经算在总数或范围里面。
        vi: Đã nằm trong tổng số hay phạm vi đang nói.
        en: To be already counted in a total or range.
      equivalents: {vi: [tính cả vào, đã bao gồm], en: [be included]}
      examples:
        - zh: 一日游三百块，午饭和门票都包括在内。
          reading: Yī rì yóu sānbǎi kuài, wǔfàn hé ménpiào dōu bāokuò zài nèi.
          vi: Chuyến đi một ngày giá ba trăm tệ, đã bao gồm bữa trưa và vé vào cửa.
          en: The day trip is three hundred yuan, with lunch and admission included.
  relations: {related: [包括, 一共]}
- headword: 照常进行
  traditional: 照常進行
  reading: zhào cháng jìn xíng
  sino_vietnamese: chiếu thường tiến hành
  frequency_level: 4
  senses:
    - sense_key: go_ahead
      pos: phrase
      definitions:
        zh: 活动不受影响，还按原来的安排做。
        vi: Hoạt động không bị ảnh hưởng, vẫn theo kế hoạch cũ.
        en: Of an event, to be unaffected and keep to the original plan.
      equivalents: {vi: [diễn ra bình thường], en: [go ahead as planned]}
      examples:
        - zh: 如果只是小雨，马拉松照常进行。
          reading: Rúguǒ zhǐshì xiǎoyǔ, mǎlāsōng zhàocháng jìnxíng.
          vi: Nếu chỉ mưa nhỏ, giải chạy marathon vẫn diễn ra bình thường.
          en: If the rain is light, the marathon will go ahead as planned.
  relations: {related: [进行, 正常]}
- headword: 举行婚礼
  traditional: 舉行婚禮
  reading: jǔ xíng hūn lǐ
  sino_vietnamese: cử hành hôn lễ
  frequency_level: 4
  senses:
    - sense_key: hold_wedding
      pos: phrase
      definitions:
        zh: 请亲友来参加结婚的仪式。
        vi: Làm lễ thành hôn trước họ hàng và bạn bè.
        en: To have a marriage ceremony with family and friends present.
      equivalents: {vi: [tổ chức đám cưới, cử hành hôn lễ], en: [hold a wedding]}
      examples:
        - zh: 他们要在两个人的家乡分别举行婚礼。
          reading: Tāmen yào zài liǎng ge rén de jiāxiāng fēnbié jǔxíng hūnlǐ.
          vi: Họ sẽ tổ chức đám cưới ở cả hai quê.
          en: They're going to hold a wedding in each of their hometowns.
  relations: {related: [举行, 结婚, 婚礼]}
- headword: 组织活动
  traditional: 組織活動
  reading: zǔ zhī huó dòng
  sino_vietnamese: tổ chức hoạt động
  frequency_level: 4
  senses:
    - sense_key: organize_event
      pos: phrase
      definitions:
        zh: 计划并安排很多人一起参加的事。
        vi: Lên kế hoạch và lo liệu một dịp để nhiều người cùng tham gia.
        en: To plan and run something for many people to take part in.
      equivalents: {vi: [tổ chức hoạt động, tổ chức sự kiện], en: [organize an event]}
      examples:
        - zh: 组织活动最难的是找一个大家都有空的日子。
          reading: Zǔzhī huódòng zuì nán de shì zhǎo yī ge dàjiā dōu yǒu kòng de rìzi.
          vi: Khi tổ chức hoạt động, khó nhất là tìm được ngày mà ai cũng rảnh.
          en: The hardest part of organizing an event is finding a day when everyone is free.
  relations: {related: [组织, 活动]}
- headword: 建成
  traditional: 建成
  reading: jiàn chéng
  sino_vietnamese: kiến thành
  frequency_level: 4
  senses:
    - sense_key: finish_building
      pos: phrase
      definitions:
        zh: 工程全部做完，可以使用。
        vi: Công trình đã làm xong hết và dùng được.
        en: To bring a construction project to the point where it can be used.
      equivalents: {vi: [xây xong, hoàn thành], en: [finish building, complete]}
      examples:
        - zh: 大桥建成后，孩子们上学不用再坐船了。
          reading: Dàqiáo jiànchéng hòu, háizimen shàngxué bùyòng zài zuò chuán le.
          vi: Cầu xây xong, bọn trẻ đi học không phải qua đò nữa.
          en: Once the bridge was completed, the children no longer had to take a boat to school.
  relations: {related: [建, 完成]}
- headword: 造句
  traditional: 造句
  reading: zào jù
  sino_vietnamese: tạo cú
  frequency_level: 3
  senses:
    - sense_key: make_sentence
      pos: phrase
      definitions:
        zh: 用指定的词说出或写出一句话。
        vi: Dùng từ cho sẵn để nói hay viết thành một câu.
        en: To say or write something that uses a given word.
      equivalents: {vi: [đặt câu], en: [make a sentence]}
      examples:
        - zh: 每学一个新词，我都试着用它造句。
          reading: Měi xué yī ge xīn cí, wǒ dōu shìzhe yòng tā zàojù.
          vi: Học được từ mới nào tôi cũng thử đặt câu với từ đó.
          en: Whenever I learn a new word, I try to make a sentence with it.
  relations: {related: [造, 句子]}
- headword: 造成
  traditional: 造成
  reading: zào chéng
  sino_vietnamese: tạo thành
  frequency_level: 3
  senses:
    - sense_key: result_in
      pos: phrase
      definitions:
        zh: 带来某种结果，多指不好的。
        vi: Đưa tới một kết quả, thường là xấu.
        en: To lead to an outcome, usually a bad one.
      equivalents: {vi: [gây ra, gây nên], en: [cause, result in]}
      examples:
        - zh: 这场冰雹给果农造成了很大的损失。
          reading: Zhè cháng bīngbáo gěi guǒnóng zàochéngle hěn dà de sǔnshī.
          vi: Trận mưa đá này gây thiệt hại lớn cho các nhà vườn.
          en: The hailstorm caused heavy losses for fruit growers.
  relations: {related: [造, 引起]}
- headword: 产生兴趣
  traditional: 產生興趣
  reading: chǎn shēng xìng qù
  sino_vietnamese: sản sinh hứng thú
  frequency_level: 4
  senses:
    - sense_key: become_interested
      pos: phrase
      definitions:
        zh: 开始喜欢某件事，想多了解。
        vi: Bắt đầu thấy thích một việc và muốn tìm hiểu thêm.
        en: To begin to like something and want to know more.
      equivalents: {vi: [nảy sinh hứng thú, bắt đầu thích], en: [become interested]}
      examples:
        - zh: 自己动手做实验，学生才容易产生兴趣。
          reading: Zìjǐ dòngshǒu zuò shíyàn, xuésheng cái róngyì chǎnshēng xìngqù.
          vi: Được tự tay làm thí nghiệm thì học sinh mới dễ thấy hứng thú.
          en: Students become interested more easily when they do the experiments themselves.
  relations: {related: [产生, 兴趣]}
- headword: 引起注意
  traditional: 引起注意
  reading: yǐn qǐ zhù yì
  sino_vietnamese: dẫn khởi chú ý
  frequency_level: 4
  senses:
    - sense_key: attract_attention
      pos: phrase
      definitions:
        zh: 使别人发现并关心某个人或某件事。
        vi: Làm cho người khác nhận thấy và để tâm đến.
        en: To make others notice someone or something.
      equivalents: {vi: [gây chú ý], en: [attract attention]}
      examples:
        - zh: 孩子捣乱，有时只是想引起注意。
          reading: Háizi dǎoluàn, yǒushí zhǐshì xiǎng yǐnqǐ zhùyì.
          vi: Trẻ con nghịch phá đôi khi chỉ là để gây chú ý.
          en: Sometimes children act up just to attract attention.
  relations: {related: [引起, 注意]}
- headword: 获得冠军
  traditional: 獲得冠軍
  reading: huò dé guàn jūn
  sino_vietnamese: hoạch đắc quán quân
  frequency_level: 4
  senses:
    - sense_key: win_championship
      pos: phrase
      definitions:
        zh: 在比赛中得到第一名。
        vi: Đứng đầu trong một giải đấu.
        en: To take first place in a competition.
      equivalents: {vi: [giành chức vô địch], en: [win the championship]}
      examples:
        - zh: 国家队获得冠军的那一夜，满街都是人。
          reading: Guójiāduì huòdé guànjūn de nà yī yè, mǎn jiē dōu shì rén.
          vi: Đêm đội tuyển quốc gia giành chức vô địch, đường phố chật kín người.
          en: The streets were packed the night the national team won the championship.
  relations: {related: [获得, 赢]}
- headword: 失去信心
  traditional: 失去信心
  reading: shī qù xìn xīn
  sino_vietnamese: thất khứ tín tâm
  frequency_level: 4
  senses:
    - sense_key: lose_confidence
      pos: phrase
      definitions:
        zh: 不再相信自己或别人能把事做好。
        vi: Không còn tin rằng mình hay người khác có thể làm tốt.
        en: To stop believing that you or someone else can succeed.
      equivalents: {vi: [mất niềm tin, mất tự tin], en: [lose confidence, lose faith]}
      examples:
        - zh: 一年坏了三次，我对这个牌子失去信心了。
          reading: Yī nián huàile sān cì, wǒ duì zhège páizi shīqù xìnxīn le.
          vi: Một năm hỏng ba lần, tôi mất niềm tin vào hãng này rồi.
          en: After three breakdowns in a year, I've lost faith in this brand.
  relations: {related: [失去, 相信]}
- headword: 保持平衡
  traditional: 保持平衡
  reading: bǎo chí píng héng
  sino_vietnamese: bảo trì bình hành
  frequency_level: 4
  senses:
    - sense_key: keep_balance
      pos: phrase
      definitions:
        zh: 一直稳稳的，不偏向任何一边。
        vi: Luôn ở thế vững, không nghiêng về bên nào.
        en: To stay steady without tipping to either side.
      equivalents: {vi: [giữ thăng bằng, giữ cân bằng], en: [keep your balance]}
      examples:
        - zh: 闭着眼单脚站，很难保持平衡。
          reading: Bìzhe yǎn dān jiǎo zhàn, hěn nán bǎochí pínghéng.
          vi: Nhắm mắt đứng một chân thì rất khó giữ thăng bằng.
          en: It's hard to keep your balance on one foot with your eyes closed.
  relations: {related: [保持]}
- headword: 适合自己
  traditional: 適合自己
  reading: shì hé zì jǐ
  sino_vietnamese: thích hợp tự kỷ
  frequency_level: 4
  senses:
    - sense_key: right_for_oneself
      pos: phrase
      definitions:
        zh: 跟本人的情况和需要相配。
        vi: Đúng với hoàn cảnh và nhu cầu của bản thân.
        en: To match your own situation and needs.
      equivalents: {vi: [hợp với mình], en: [suit you, be right for you]}
      examples:
        - zh: 跑鞋不用买最贵的，适合自己就好。
          reading: Pǎoxié bùyòng mǎi zuì guì de, shìhé zìjǐ jiù hǎo.
          vi: Giày chạy không cần mua loại đắt nhất, hợp với mình là được.
          en: You don't need the priciest running shoes, just ones that suit you.
  relations: {related: [适合, 自己]}
- headword: 适应环境
  traditional: 適應環境
  reading: shì yìng huán jìng
  sino_vietnamese: thích ứng hoàn cảnh
  frequency_level: 4
  senses:
    - sense_key: settle_in
      pos: phrase
      definitions:
        zh: 渐渐习惯所在地方的条件和生活。
        vi: Dần quen với điều kiện và nếp sống ở nơi mình đến.
        en: To grow used to the conditions of the place you are in.
      equivalents: {vi: [thích nghi với môi trường], en: [adapt to the surroundings, settle in]}
      examples:
        - zh: 新来的熊猫还在适应环境，暂时不见游客。
          reading: Xīn lái de xióngmāo hái zài shìyìng huánjìng, zànshí bù jiàn yóukè.
          vi: Chú gấu trúc mới đến còn đang thích nghi với môi trường nên tạm thời chưa ra mắt khách.
          en: The new panda is still settling in and isn't on view yet.
  relations: {related: [适应, 环境]}
- headword: 遇到困难
  traditional: 遇到困難
  reading: yù dào kùn nan
  sino_vietnamese: ngộ đáo khốn nan
  frequency_level: 3
  senses:
    - sense_key: meet_difficulty
      pos: phrase
      definitions:
        zh: 碰上不容易解决的问题。
        vi: Vấp phải vấn đề không dễ giải quyết.
        en: To be faced with a problem that is hard to solve.
      equivalents: {vi: [gặp khó khăn], en: [run into difficulty]}
      examples:
        - zh: 在国外遇到困难，可以找大使馆。
          reading: Zài guówài yùdào kùnnan, kěyǐ zhǎo dàshǐguǎn.
          vi: Gặp khó khăn ở nước ngoài thì có thể tìm đến đại sứ quán.
          en: If you run into difficulty abroad, you can turn to the embassy.
  relations: {related: [遇到, 难, 困难]}
- headword: 碰到熟人
  traditional: 碰到熟人
  reading: pèng dào shú rén
  sino_vietnamese: bính đáo thục nhân
  frequency_level: 4
  senses:
    - sense_key: run_into_acquaintance
      pos: phrase
      definitions:
        zh: 偶然遇见自己认识的人。
        vi: Tình cờ thấy một người mình biết.
        en: To meet an acquaintance by chance.
      equivalents: {vi: [gặp người quen], en: [run into someone you know]}
      examples:
        - zh: 我每次穿着睡衣下楼，都会碰到熟人。
          reading: Wǒ měi cì chuānzhe shuìyī xià lóu, dōu huì pèngdào shúrén.
          vi: Lần nào mặc đồ ngủ xuống nhà tôi cũng gặp người quen.
          en: Every time I go downstairs in my pajamas, I run into someone I know.
  relations: {related: [碰到, 熟]}
- headword: 留下好印象
  traditional: 留下好印象
  reading: liú xià hǎo yìn xiàng
  sino_vietnamese: lưu hạ hảo ấn tượng
  frequency_level: 4
  senses:
    - sense_key: make_good_impression
      pos: phrase
      definitions:
        zh: 让别人见过以后觉得不错。
        vi: Khiến người khác có thiện cảm sau khi gặp.
        en: To make people think well of you after meeting you.
      equivalents: {vi: [để lại ấn tượng tốt], en: [make a good impression]}
      examples:
        - zh: 他抢着洗碗，想给女朋友的父母留下好印象。
          reading: Tā qiǎngzhe xǐ wǎn, xiǎng gěi nǚpéngyou de fùmǔ liúxià hǎo yìnxiàng.
          vi: Anh ấy giành rửa bát, mong để lại ấn tượng tốt với bố mẹ bạn gái.
          en: He rushed to do the dishes, hoping to make a good impression on his girlfriend's parents.
  relations: {related: [留下, 好]}
- headword: 停止营业
  traditional: 停止營業
  reading: tíng zhǐ yíng yè
  sino_vietnamese: đình chỉ doanh nghiệp
  frequency_level: 4
  senses:
    - sense_key: close_for_business
      pos: phrase
      definitions:
        zh: 商店等关门，不再接待顾客。
        vi: Cửa hàng đóng cửa, không đón khách nữa.
        en: Of a store or similar place, to stop serving customers.
      equivalents: {vi: [ngừng kinh doanh, đóng cửa], en: [close, close for business]}
      examples:
        - zh: 开了三十年的老书店月底就要停止营业了。
          reading: Kāile sānshí nián de lǎo shūdiàn yuèdǐ jiù yào tíngzhǐ yíngyè le.
          vi: Hiệu sách đã mở ba mươi năm sẽ ngừng kinh doanh vào cuối tháng.
          en: After thirty years, the old bookstore is closing at the end of the month.
  relations: {related: [停止, 商店]}
- headword: 存在问题
  traditional: 存在問題
  reading: cún zài wèn tí
  sino_vietnamese: tồn tại vấn đề
  frequency_level: 4
  senses:
    - sense_key: have_problems
      pos: phrase
      definitions:
        zh: 有还没解决的毛病或不足，说法比较正式。
        vi: Còn lỗi hay thiếu sót chưa được xử lý, cách nói khá trang trọng.
        en: A rather formal way to say that faults remain unresolved.
      equivalents: {vi: [có vấn đề], en: [have problems, be flawed]}
      examples:
        - zh: 厂家承认这款车的刹车存在问题。
          reading: Chǎngjiā chéngrèn zhè kuǎn chē de shāchē cúnzài wèntí.
          vi: Nhà sản xuất thừa nhận phanh của mẫu xe này có vấn đề.
          en: The manufacturer admitted that this model has problems with its brakes.
  relations: {related: [存在, 问题]}
- headword: 属于自己
  traditional: 屬於自己
  reading: shǔ yú zì jǐ
  sino_vietnamese: thuộc vu tự kỷ
  frequency_level: 4
  senses:
    - sense_key: of_ones_own
      pos: phrase
      definitions:
        zh: 归本人所有，不用跟别人分。
        vi: Là của bản thân, không phải chia với ai.
        en: Yours alone and not shared with anyone.
      equivalents: {vi: [của riêng mình], en: [of your own]}
      examples:
        - zh: 孩子睡了以后，才是属于自己的时间。
          reading: Háizi shuìle yǐhòu, cái shì shǔyú zìjǐ de shíjiān.
          vi: Con ngủ rồi mới có thời gian của riêng mình.
          en: You only get time of your own once the kids are asleep.
  relations: {related: [属于, 自己]}
- headword: 代表队
  traditional: 代表隊
  reading: dài biǎo duì
  sino_vietnamese: đại biểu đội
  frequency_level: 4
  senses:
    - sense_key: representative_team
      pos: phrase
      definitions:
        zh: 被派去替国家、地区或学校参加比赛的队伍。
        vi: Đội được cử đi thi đấu cho một nước, một địa phương hay một trường.
        en: A group sent to compete for a country, region or school.
      equivalents: {vi: [đội tuyển], en: [team, delegation]}
      examples:
        - zh: 现在入场的是越南代表队。
          reading: Xiànzài rùchǎng de shì Yuènán dàibiǎoduì.
          vi: Đang tiến vào sân là đội tuyển Việt Nam.
          en: Now entering the stadium is the team from Vietnam.
  relations: {related: [代表, 比赛, 队]}
- headword: 值得一看
  traditional: 值得一看
  reading: zhí de yī kàn
  sino_vietnamese: trị đắc nhất khán
  frequency_level: 4
  senses:
    - sense_key: worth_seeing
      pos: phrase
      definitions:
        zh: 好到应该花时间去看看，用来推荐。
        vi: Hay hoặc đẹp đến mức nên dành thời gian thưởng thức, dùng khi giới thiệu.
        en: Good enough to spend time viewing, said as a recommendation.
      equivalents: {vi: [đáng xem], en: [worth seeing]}
      examples:
        - zh: 到了河内，水上木偶戏值得一看。
          reading: Dàole Hénèi, shuǐshàng mù'ǒuxì zhíde yī kàn.
          vi: Đến Hà Nội thì múa rối nước rất đáng xem.
          en: When you're in Hanoi, the water puppet show is worth seeing.
  relations: {related: [值得, 看]}
- headword: 受凉
  traditional: 受涼
  reading: shòu liáng
  sino_vietnamese: thụ lương
  frequency_level: 4
  senses:
    - sense_key: catch_chill
      pos: phrase
      definitions:
        zh: 身体被冷到，因而不舒服。
        vi: Cơ thể gặp lạnh nên sinh ra khó chịu.
        en: To become unwell from being exposed to cold.
      equivalents: {vi: [nhiễm lạnh, bị lạnh], en: [catch a chill]}
      examples:
        - zh: 孩子夜里踢被子，有点儿受凉。
          reading: Háizi yèli tī bèizi, yǒudiǎnr shòuliáng.
          vi: Đêm con đạp chăn ra nên hơi bị nhiễm lạnh.
          en: The child kicked off the covers in the night and caught a bit of a chill.
  relations: {related: [受, 凉, 感冒]}
- headword: 受到表扬
  traditional: 受到表揚
  reading: shòu dào biǎo yáng
  sino_vietnamese: thụ đáo biểu dương
  frequency_level: 4
  senses:
    - sense_key: be_praised
      pos: phrase
      definitions:
        zh: 因为做得好而被公开称赞。
        vi: Được công khai ghi nhận vì đã làm tốt.
        en: To be openly commended for doing well.
      equivalents: {vi: [được khen, được tuyên dương], en: [be praised]}
      examples:
        - zh: 活儿是大家干的，受到表扬的却只有他。
          reading: Huór shì dàjiā gàn de, shòudào biǎoyáng de què zhǐyǒu tā.
          vi: Việc thì mọi người cùng làm, mà chỉ mình anh ta được khen.
          en: We all did the work, but he was the only one who was praised.
  relations: {related: [受到, 表扬]}
- headword: 待在家里
  traditional: 待在家裡
  reading: dāi zài jiā li
  sino_vietnamese: đãi tại gia lý
  frequency_level: 3
  senses:
    - sense_key: stay_home
      pos: phrase
      definitions:
        zh: 留在自己住的地方，不出门。
        vi: Ở yên nơi mình sống, không ra ngoài.
        en: To remain where you live and not go out.
      equivalents: {vi: [ở nhà], en: [stay home]}
      examples:
        - zh: 假期到处是人，我宁愿待在家里。
          reading: Jiàqī dàochù shì rén, wǒ nìngyuàn dāi zài jiā li.
          vi: Ngày lễ chỗ nào cũng đông, tôi thà ở nhà còn hơn.
          en: Everywhere is crowded during the holidays, so I'd rather stay home.
  relations: {related: [待, 家里]}
- headword: 多管闲事
  traditional: 多管閒事
  reading: duō guǎn xián shì
  sino_vietnamese: đa quản nhàn sự
  frequency_level: 4
  senses:
    - sense_key: meddle
      pos: phrase
      definitions:
        zh: 过问跟自己没有关系的事。
        vi: Xen vào việc không liên quan đến mình.
        en: To get involved in matters that are not your concern.
      equivalents: {vi: [lo chuyện bao đồng, nhiều chuyện], en: [meddle, be nosy]}
      examples:
        - zh: 我好心劝架，他们倒嫌我多管闲事。
          reading: Wǒ hǎoxīn quànjià, tāmen dào xián wǒ duō guǎn xiánshì.
          vi: Tôi có lòng can ngăn mà họ lại bảo tôi lo chuyện bao đồng.
          en: I only tried to stop the argument, and they accused me of meddling.
  relations: {related: [管, 事]}
