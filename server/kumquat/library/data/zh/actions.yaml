- headword: 做
  traditional: 做
  reading: zuò
  sino_vietnamese: tố
  frequency_level: 1
  senses:
    - sense_key: do
      pos: verb
      definitions:
        zh: 进行某种工作或活动。
        vi: Tiến hành một công việc hay hoạt động.
        en: To carry out a task or activity.
      equivalents: {vi: [làm], en: [do]}
      examples:
        - zh: 我能为你做点儿什么吗？
          reading: Wǒ néng wèi nǐ zuò diǎnr shénme ma?
          vi: Mình có thể làm gì giúp bạn không?
          en: Is there anything I can do for you?
        - zh: 大家看着我，跟我一起做。
          reading: Dàjiā kàn zhe wǒ, gēn wǒ yīqǐ zuò.
          vi: Mọi người nhìn tôi rồi làm theo nhé.
          en: Everyone watch me and do it with me.
    - sense_key: make
      pos: verb
      definitions:
        zh: 用材料制成东西或饭菜。
        vi: Dùng nguyên liệu tạo ra đồ vật hay món ăn.
        en: To produce an object or a dish from materials.
      equivalents: {vi: [làm, nấu, chế tạo], en: [make, cook]}
      examples:
        - zh: 这个篮子是用竹子做的。
          reading: Zhège lánzi shì yòng zhúzi zuò de.
          vi: Cái giỏ này làm bằng tre.
          en: This basket is made of bamboo.
    - sense_key: take_role
      pos: verb
      definitions:
        zh: 担任某种角色，或者和别人结成某种关系。
        vi: Giữ một vai trò, hoặc có mối quan hệ nào đó với ai.
        en: To take on a role or a relationship.
      equivalents: {vi: [làm, trở thành], en: [be, act as]}
      examples:
        - zh: 分手以后还能做朋友吗？
          reading: Fēnshǒu yǐhòu hái néng zuò péngyou ma?
          vi: Chia tay rồi còn làm bạn được không?
          en: Can people still be friends after breaking up?
  relations:
    collocation: [做饭, 做作业, 做家务, 做生意]
    synonym: [干]
    related: [办, 当]
- headword: 用
  traditional: 用
  reading: yòng
  sino_vietnamese: dụng
  frequency_level: 1
  senses:
    - sense_key: use
      pos: verb
      definitions:
        zh: 让工具、方法等帮自己做事。
        vi: Lấy công cụ hay cách thức nào đó phục vụ việc của mình.
        en: To do something by means of a tool or method.
      equivalents: {vi: [dùng, sử dụng], en: [use]}
      examples:
        - zh: 这个插座有人用吗？
          reading: Zhège chāzuò yǒu rén yòng ma?
          vi: Ổ cắm này có ai dùng không?
          en: Is anyone using this outlet?
        - zh: 别用手揉眼睛。
          reading: Bié yòng shǒu róu yǎnjing.
          vi: Đừng dùng tay dụi mắt.
          en: Don't rub your eyes with your hands.
    - sense_key: need
      pos: verb
      definitions:
        zh: 有必要做某事，多用于否定或疑问。
        vi: Nhất thiết phải làm gì; thường gặp trong câu phủ định hay câu hỏi.
        en: To be necessary; mostly in negatives and questions.
      equivalents: {vi: [cần], en: [need]}
      examples:
        - zh: 这么小的事还用问经理吗？
          reading: Zhème xiǎo de shì hái yòng wèn jīnglǐ ma?
          vi: Chuyện nhỏ thế này mà cũng cần hỏi giám đốc à?
          en: Do we really need to ask the manager about something so small?
    - sense_key: usefulness
      pos: noun
      definitions:
        zh: 能起到的作用。
        vi: Hiệu quả mà một thứ đem lại.
        en: The good that something does.
      equivalents: {vi: [ích, tác dụng], en: [use]}
      examples:
        - zh: 现在后悔有什么用？
          reading: Xiànzài hòuhuǐ yǒu shénme yòng?
          vi: Bây giờ hối hận thì có ích gì?
          en: What's the use of regretting it now?
  relations:
    collocation: [用完, 好用, 用筷子, 够用]
    related: [有用, 不用]
- headword: 找
  traditional: 找
  reading: zhǎo
  sino_vietnamese: trảo
  frequency_level: 1
  senses:
    - sense_key: look_for
      pos: verb
      definitions:
        zh: 想办法发现需要的或丢了的人、东西。
        vi: Cố làm sao thấy được người hay vật mình cần hoặc đã mất.
        en: To try to locate someone or something needed or lost.
      equivalents: {vi: [tìm, kiếm], en: [look for, search for]}
      examples:
        - zh: 你趴在地上找什么呢？
          reading: Nǐ pā zài dì shang zhǎo shénme ne?
          vi: Anh bò ra sàn tìm gì thế?
          en: What are you looking for down there on the floor?
        - zh: 她正在找一个安静的室友。
          reading: Tā zhèngzài zhǎo yī ge ānjìng de shìyǒu.
          vi: Cô ấy đang tìm một người ở ghép ít ồn ào.
          en: She's looking for a quiet roommate.
    - sense_key: ask_for_person
      pos: verb
      definitions:
        zh: 去见某人，或者要求和他说话。
        vi: Đến gặp hoặc xin nói chuyện với ai.
        en: To go to see someone or ask to speak with them.
      equivalents: {vi: [gặp, tìm gặp], en: [ask for, call on]}
      examples:
        - zh: 校长找你，让你去一下办公室。
          reading: Xiàozhǎng zhǎo nǐ, ràng nǐ qù yīxià bàngōngshì.
          vi: Thầy hiệu trưởng muốn gặp em, bảo em lên văn phòng.
          en: The principal is asking for you and wants you in the office.
    - sense_key: give_change
      pos: verb
      definitions:
        zh: 把多收的钱退给付钱的人。
        vi: Đưa lại phần tiền dư cho người trả.
        en: To hand back the amount paid beyond the price.
      equivalents: {vi: [trả lại, thối], en: [give change]}
      examples:
        - zh: 老板，你多找了我十块。
          reading: Lǎobǎn, nǐ duō zhǎo le wǒ shí kuài.
          vi: Bác ơi, bác trả lại thừa cho cháu mười tệ rồi.
          en: Sir, you gave me ten yuan too much in change.
  relations:
    collocation: [找工作, 找不到, 找钱]
    related: [找到, 丢]
- headword: 找到
  traditional: 找到
  reading: zhǎo dào
  sino_vietnamese: trảo đáo
  frequency_level: 2
  senses:
    - sense_key: find
      pos: verb
      definitions:
        zh: 找了以后，发现了要找的人或东西。
        vi: Thấy được người hay vật mình đã cất công kiếm.
        en: To succeed in locating what you were looking for.
      equivalents: {vi: [tìm thấy, tìm được], en: [find]}
      examples:
        - zh: 耳环在枕头下面找到了。
          reading: Ěrhuán zài zhěntou xiàmiàn zhǎodào le.
          vi: Tìm thấy chiếc bông tai ở dưới gối rồi.
          en: I found the earring under the pillow.
  relations:
    collocation: [找到答案]
    antonym: [丢]
    related: [找, 发现]
- headword: 拿
  traditional: 拿
  reading: ná
  sino_vietnamese: nã
  frequency_level: 2
  senses:
    - sense_key: hold_or_take
      pos: verb
      definitions:
        zh: 用手握住东西，或者把它取来、带走。
        vi: Giữ vật trong tay, hoặc đem nó đến, đi.
        en: To have something in your hand, or fetch or carry it.
      equivalents: {vi: [cầm, lấy], en: [hold, take, get]}
      examples:
        - zh: 我系一下鞋带，你帮我拿着咖啡。
          reading: Wǒ jì yīxià xiédài, nǐ bāng wǒ ná zhe kāfēi.
          vi: Mình buộc dây giày đã, cậu cầm giúp cốc cà phê.
          en: Hold my coffee while I tie my shoe.
    - sense_key: obtain
      pos: verb
      definitions:
        zh: 得到奖、证书、工资等。
        vi: Có được giải thưởng, bằng cấp hay tiền lương.
        en: To receive a prize, certificate or pay.
      equivalents: {vi: [giành, nhận], en: [win, get]}
      examples:
        - zh: 他们队连续三年拿冠军。
          reading: Tāmen duì liánxù sān nián ná guànjūn.
          vi: Đội họ giành chức vô địch ba năm liền.
          en: Their team has won the championship three years running.
    - sense_key: using
      pos: preposition
      definitions:
        zh: 引出所用的东西或对待的对象。
        vi: Nêu vật được dùng hoặc đối tượng mà hành động nhắm tới.
        en: Introduces the thing used or the person being treated in some way.
      equivalents: {vi: [lấy, đem], en: [with]}
      examples:
        - zh: 没有枕头，他就拿外套垫着睡。
          reading: Méiyǒu zhěntou, tā jiù ná wàitào diàn zhe shuì.
          vi: Không có gối, anh ấy lấy áo khoác kê đầu mà ngủ.
          en: There was no pillow, so he propped his head up with his coat.
  relations:
    collocation: [拿出来]
    antonym: [放]
    related: [取, 带]
- headword: 放
  traditional: 放
  reading: fàng
  sino_vietnamese: phóng
  frequency_level: 2
  senses:
    - sense_key: put
      pos: verb
      definitions:
        zh: 让东西待在某个位置。
        vi: Làm cho vật nằm ở một vị trí.
        en: To set something in a position.
      equivalents: {vi: [đặt, để], en: [put, place]}
      examples:
        - zh: 鸡蛋放最上面，别压碎了。
          reading: Jīdàn fàng zuì shàngmiàn, bié yāsuì le.
          vi: Để trứng lên trên cùng kẻo bị đè vỡ.
          en: Put the eggs on top so they don't get crushed.
    - sense_key: add
      pos: verb
      definitions:
        zh: 把调料等加进食物里。
        vi: Thêm gia vị hay nguyên liệu vào món ăn.
        en: To mix an ingredient into food.
      equivalents: {vi: [cho, bỏ], en: [add, put in]}
      examples:
        - zh: 这个汤里是不是放了柠檬？
          reading: Zhège tāng li shì bu shì fàng le níngméng?
          vi: Canh này có cho chanh phải không?
          en: Did you put lemon in this soup?
    - sense_key: release
      pos: verb
      definitions:
        zh: 不再抓着或关着，让对方自由。
        vi: Thôi giữ hay nhốt, để cho tự do.
        en: To stop holding or confining.
      equivalents: {vi: [thả, buông], en: [release, let go]}
      examples:
        - zh: 这条鱼太小了，把它放了吧。
          reading: Zhè tiáo yú tài xiǎo le, bǎ tā fàng le ba.
          vi: Con cá này bé quá, thả nó đi.
          en: This fish is too small. Let it go.
    - sense_key: play_media
      pos: verb
      definitions:
        zh: 用机器播出音乐或影片。
        vi: Cho máy phát nhạc hay phim.
        en: To make a device present music or video.
      equivalents: {vi: [mở, phát, chiếu], en: [play, show]}
      examples:
        - zh: 注意听，录音只放一遍。
          reading: Zhùyì tīng, lùyīn zhǐ fàng yī biàn.
          vi: Chú ý nghe nhé, đoạn ghi âm chỉ phát một lần.
          en: Listen carefully. The recording will be played only once.
    - sense_key: send_up
      pos: verb
      definitions:
        zh: 让风筝、烟花等升到空中。
        vi: Cho diều hay pháo hoa bay lên trời.
        en: To send a kite or fireworks into the air.
      equivalents: {vi: [thả, bắn], en: [fly, set off]}
      examples:
        - zh: 今晚江边会放烟花。
          reading: Jīnwǎn jiāng biān huì fàng yānhuā.
          vi: Tối nay bên bờ sông sẽ bắn pháo hoa.
          en: They're setting off fireworks by the river tonight.
  relations:
    collocation: [放下]
    antonym: [拿]
    related: [放假, 放心]
- headword: 带
  traditional: 帶
  reading: dài
  sino_vietnamese: đới
  frequency_level: 2
  senses:
    - sense_key: bring
      pos: verb
      definitions:
        zh: 去别处时把东西拿在身边。
        vi: Cầm đồ theo người khi đi đâu.
        en: To have something with you when you go somewhere.
      equivalents: {vi: [mang, đem], en: [bring, take, carry]}
      examples:
        - zh: 我每天自己带午饭。
          reading: Wǒ měi tiān zìjǐ dài wǔfàn.
          vi: Ngày nào tôi cũng tự mang cơm trưa.
          en: I bring my own lunch every day.
    - sense_key: lead
      pos: verb
      definitions:
        zh: 领着别人到某个地方。
        vi: Đi cùng và chỉ lối cho người khác đến một nơi.
        en: To guide someone to a place.
      equivalents: {vi: [dẫn, đưa], en: [take, lead]}
      examples:
        - zh: 那里不好找，我带你去吧。
          reading: Nàlǐ bù hǎo zhǎo, wǒ dài nǐ qù ba.
          vi: Chỗ đó khó tìm lắm, để tôi dẫn bạn đi.
          en: It's hard to find, so let me take you there.
    - sense_key: raise_child
      pos: verb
      definitions:
        zh: 照看、养育小孩。
        vi: Chăm nom, nuôi nấng trẻ nhỏ.
        en: To look after or raise a child.
      equivalents: {vi: [trông, nuôi], en: [look after, bring up]}
      examples:
        - zh: 他是外婆一手带大的。
          reading: Tā shì wàipó yīshǒu dài dà de.
          vi: Anh ấy do một tay bà ngoại nuôi lớn.
          en: He was brought up entirely by his grandmother.
    - sense_key: come_with
      pos: verb
      definitions:
        zh: 本身有某个部分或某种特点。
        vi: Có sẵn một bộ phận hay đặc điểm đi cùng.
        en: To have something as a part or feature.
      equivalents: {vi: [có, kèm], en: [come with, have]}
      examples:
        - zh: 我想买一件带帽子的外套。
          reading: Wǒ xiǎng mǎi yī jiàn dài màozi de wàitào.
          vi: Tôi muốn mua một chiếc áo khoác có mũ.
          en: I'd like to buy a jacket with a hood.
  relations:
    collocation: [带走, 带孩子]
    related: [拿, 送]
- headword: 拉
  traditional: 拉
  reading: lā
  sino_vietnamese: lạp
  frequency_level: 2
  senses:
    - sense_key: pull
      pos: verb
      definitions:
        zh: 用力让人或东西朝自己这边移动。
        vi: Dùng sức làm người hay vật chuyển về phía mình.
        en: To use force to move something toward you.
      equivalents: {vi: [kéo, lôi], en: [pull]}
      examples:
        - zh: 我腿麻了，拉我一把。
          reading: Wǒ tuǐ má le, lā wǒ yī bǎ.
          vi: Mình tê chân rồi, kéo mình một cái.
          en: My leg has gone to sleep. Pull me up.
    - sense_key: play_bowed_instrument
      pos: verb
      definitions:
        zh: 演奏小提琴、二胡、手风琴等乐器。
        vi: Chơi các nhạc cụ như vi-ô-lông, nhị, phong cầm.
        en: To perform on an instrument such as the violin, erhu or accordion.
      equivalents: {vi: [kéo, chơi], en: [play]}
      examples:
        - zh: 地铁口有位老人在拉二胡。
          reading: Dìtiě kǒu yǒu wèi lǎorén zài lā èrhú.
          vi: Ở cửa ga tàu điện ngầm có một ông cụ đang kéo nhị.
          en: An old man is playing the erhu at the subway entrance.
    - sense_key: haul
      pos: verb
      definitions:
        zh: 用车运东西或人。
        vi: Dùng xe chuyển hàng hay người.
        en: To transport goods or people by vehicle.
      equivalents: {vi: [chở], en: [haul, transport]}
      examples:
        - zh: 这么多家具，一车拉不完。
          reading: Zhème duō jiājù, yī chē lā bu wán.
          vi: Nhiều đồ đạc thế này, một xe chở không hết.
          en: We can't haul this much furniture in one load.
    - sense_key: defecate
      pos: verb
      definitions:
        zh: 口语里指排出大便。
        vi: Cách nói thường ngày chỉ việc đại tiện.
        en: An everyday word for emptying the bowels.
      equivalents: {vi: [đi ngoài, ị], en: [poop]}
      examples:
        - zh: 宝宝又拉了，快给他换尿布。
          reading: Bǎobao yòu lā le, kuài gěi tā huàn niàobù.
          vi: Con lại ị rồi, mau thay bỉm cho con đi.
          en: The baby has pooped again. Quick, change his diaper.
  relations:
    collocation: [拉开, 手拉手]
    antonym: [推]
- headword: 推
  traditional: 推
  reading: tuī
  sino_vietnamese: thôi
  frequency_level: 2
  senses:
    - sense_key: push
      pos: verb
      definitions:
        zh: 用力让人或东西往离开自己的方向移动。
        vi: Dùng sức làm người hay vật chuyển ra xa mình.
        en: To use force to move something away from you.
      equivalents: {vi: [đẩy, xô], en: [push]}
      examples:
        - zh: 车陷进泥里了，大家下来推吧。
          reading: Chē xiànjìn ní li le, dàjiā xiàlai tuī ba.
          vi: Xe sa lầy rồi, mọi người xuống đẩy thôi.
          en: The car is stuck in the mud, so everyone get out and push.
    - sense_key: postpone
      pos: verb
      definitions:
        zh: 把定好的时间往后改。
        vi: Chuyển thời điểm đã định về sau.
        en: To move something to a later time.
      equivalents: {vi: [lùi, hoãn], en: [put off, postpone]}
      examples:
        - zh: 今天能做的事别推到明天。
          reading: Jīntiān néng zuò de shì bié tuī dào míngtiān.
          vi: Việc hôm nay làm được thì đừng lùi sang ngày mai.
          en: Don't put off until tomorrow what you can do today.
    - sense_key: shift_responsibility
      pos: verb
      definitions:
        zh: 把自己的责任或工作转给别人。
        vi: Chuyển trách nhiệm hay phần việc của mình cho người khác.
        en: To pass your own blame or work to someone else.
      equivalents: {vi: [đùn đẩy, đổ], en: [shift, pass on]}
      examples:
        - zh: 一出错，他就把责任推给同事。
          reading: Yī chū cuò, tā jiù bǎ zérèn tuī gěi tóngshì.
          vi: Hễ có sai sót là anh ta đổ trách nhiệm cho đồng nghiệp.
          en: Whenever something goes wrong, he shifts the blame to a coworker.
  relations:
    collocation: [推开]
    antonym: [拉]
- headword: 进
  traditional: 進
  reading: jìn
  sino_vietnamese: tiến
  frequency_level: 1
  senses:
    - sense_key: enter
      pos: verb
      definitions:
        zh: 从外面到里面。
        vi: Di chuyển từ ngoài đến bên trong.
        en: To move from outside to inside.
      equivalents: {vi: [vào], en: [enter, go in]}
      examples:
        - zh: 别在外面站着，进屋说吧。
          reading: Bié zài wàimiàn zhàn zhe, jìn wū shuō ba.
          vi: Đừng đứng ngoài nữa, vào nhà rồi nói.
          en: Don't stand out there. Come inside and we'll talk.
        - zh: 我的手机进水了，开不了机。
          reading: Wǒ de shǒujī jìn shuǐ le, kāi bu liǎo jī.
          vi: Điện thoại của tôi bị vào nước, không bật lên được.
          en: Water got into my phone, and it won't turn on.
    - sense_key: into
      pos: verb
      definitions:
        zh: 用在动词后，表示动作朝着里面。
        vi: Đứng sau động từ, chỉ hướng tới bên trong.
        en: Used after a verb to show inward movement.
      equivalents: {vi: [vào], en: [into, in]}
      examples:
        - zh: 把面粉慢慢倒进碗里。
          reading: Bǎ miànfěn mànmàn dào jìn wǎn li.
          vi: Đổ từ từ bột mì vào bát.
          en: Slowly pour the flour into the bowl.
    - sense_key: join
      pos: verb
      definitions:
        zh: 成为学校、公司或队伍里的一员。
        vi: Trở thành thành viên của trường, công ty hay đội.
        en: To become a member of a school, company or team.
      equivalents: {vi: [vào, gia nhập], en: [join, get into]}
      examples:
        - zh: 她十六岁就进了国家队。
          reading: Tā shíliù suì jiù jìn le guójiāduì.
          vi: Mười sáu tuổi cô ấy đã vào đội tuyển quốc gia.
          en: She got into the national team at sixteen.
  relations:
    collocation: [请进, 进门, 进球]
    antonym: [出]
    related: [进来, 进去]
- headword: 出
  traditional: 出
  reading: chū
  sino_vietnamese: xuất
  frequency_level: 1
  senses:
    - sense_key: exit
      pos: verb
      definitions:
        zh: 从里面到外面，也可以用在动词后表示向外。
        vi: Di chuyển từ trong đến bên ngoài; cũng đứng sau động từ để chỉ hướng ấy.
        en: To move from inside to outside; also used after a verb for outward movement.
      equivalents: {vi: [ra, ra khỏi], en: [go out, exit]}
      examples:
        - zh: 出了电梯往左就是我家。
          reading: Chū le diàntī wǎng zuǒ jiù shì wǒ jiā.
          vi: Ra khỏi thang máy, rẽ trái là nhà tôi.
          en: My place is to the left as you come out of the elevator.
        - zh: 不要把手伸出窗外。
          reading: Bùyào bǎ shǒu shēn chū chuāng wài.
          vi: Không thò tay ra ngoài cửa sổ.
          en: Don't stick your hand out the window.
    - sense_key: arise
      pos: verb
      definitions:
        zh: 产生或发生，多指问题、事故。
        vi: Nảy sinh, thường nói về trục trặc hay sự cố.
        en: To come about, usually said of problems or accidents.
      equivalents: {vi: [xảy ra, phát sinh], en: [happen, arise]}
      examples:
        - zh: 那边围了好多人，出什么事了？
          reading: Nàbiān wéi le hǎo duō rén, chū shénme shì le?
          vi: Đằng kia người xúm đông quá, xảy ra chuyện gì thế?
          en: There's a big crowd over there. What happened?
    - sense_key: contribute
      pos: verb
      definitions:
        zh: 拿来钱、力气或主意给别人用。
        vi: Đưa tiền, sức hay ý kiến vào việc chung.
        en: To provide money, effort or ideas.
      equivalents: {vi: [bỏ ra, góp], en: [contribute, put up]}
      examples:
        - zh: 修这条路，每家都出了钱。
          reading: Xiū zhè tiáo lù, měi jiā dōu chū le qián.
          vi: Làm con đường này, nhà nào cũng góp tiền.
          en: Every household contributed money to build this road.
    - sense_key: issue
      pos: verb
      definitions:
        zh: 做好书、产品等并让大家得到。
        vi: Hoàn thành và đưa sách, sản phẩm đến công chúng.
        en: To bring out a book or product.
      equivalents: {vi: [ra mắt, xuất bản], en: [release, publish]}
      examples:
        - zh: 我喜欢的作家又出新书了。
          reading: Wǒ xǐhuan de zuòjiā yòu chū xīn shū le.
          vi: Nhà văn tôi thích lại ra sách mới rồi.
          en: My favorite author has published another book.
  relations:
    collocation: [出门, 出国, 出汗]
    antonym: [进]
    related: [出来, 出去]
- headword: 进来
  traditional: 進來
  reading: jìn lai
  sino_vietnamese: tiến lai
  frequency_level: 2
  senses:
    - sense_key: come_in
      pos: verb
      definitions:
        zh: 从外面到说话人所在的里面，也可以用在动词后。
        vi: Từ ngoài vào chỗ người nói đang ở; cũng dùng sau động từ.
        en: To enter the place where the speaker is; also used after a verb.
      equivalents: {vi: [vào, vào đây], en: [come in]}
      examples:
        - zh: 门窗都关着，蚊子是怎么进来的？
          reading: Mén chuāng dōu guān zhe, wénzi shì zěnme jìnlai de?
          vi: Cửa nẻo đóng hết rồi, muỗi vào bằng cách nào nhỉ?
          en: The doors and windows are all shut, so how did the mosquito get in?
  relations:
    collocation: [进来坐坐]
    antonym: [出去]
    related: [进, 进去]
- headword: 进去
  traditional: 進去
  reading: jìn qu
  sino_vietnamese: tiến khứ
  frequency_level: 2
  senses:
    - sense_key: go_in
      pos: verb
      definitions:
        zh: 从外面到里面去（说话人在外面），也可以用在动词后。
        vi: Vào bên trong khi người nói đang ở ngoài; cũng dùng sau động từ.
        en: To enter a place while the speaker is outside it; also used after a verb.
      equivalents: {vi: [vào, vào trong], en: [go in]}
      examples:
        - zh: 你们先进去，我去停车。
          reading: Nǐmen xiān jìnqu, wǒ qù tíngchē.
          vi: Mọi người vào trước đi, tôi đi đỗ xe.
          en: You go in first while I park.
  relations:
    collocation: [放进去]
    antonym: [出来]
    related: [进, 进来]
- headword: 出来
  traditional: 出來
  reading: chū lai
  sino_vietnamese: xuất lai
  frequency_level: 2
  senses:
    - sense_key: come_out
      pos: verb
      definitions:
        zh: 从里面到说话人所在的外面。
        vi: Từ trong ra phía ngoài, nơi người nói đang ở.
        en: To leave a place and move toward the speaker outside.
      equivalents: {vi: [ra, ra đây], en: [come out]}
      examples:
        - zh: 别藏了，快出来，我看见你了！
          reading: Bié cáng le, kuài chūlai, wǒ kànjiàn nǐ le!
          vi: Đừng trốn nữa, ra đây mau, tớ thấy cậu rồi!
          en: Stop hiding and come out. I can see you!
    - sense_key: revealed_result
      pos: verb
      definitions:
        zh: 用在动词后，表示认出了什么或做成了什么。
        vi: Đứng sau động từ, cho biết đã nhận biết hoặc tạo được điều gì.
        en: Used after a verb to show that something is recognized or produced.
      equivalents: {vi: [ra], en: [out]}
      examples:
        - zh: 你听出来我是谁了吗？
          reading: Nǐ tīng chūlai wǒ shì shéi le ma?
          vi: Cậu nhận ra giọng tớ chưa?
          en: Can you tell who I am from my voice?
  relations:
    collocation: [拿出来, 看出来]
    antonym: [进去]
    related: [出, 出去]
- headword: 出去
  traditional: 出去
  reading: chū qu
  sino_vietnamese: xuất khứ
  frequency_level: 2
  senses:
    - sense_key: go_out
      pos: verb
      definitions:
        zh: 从说话人所在的里面到外面。
        vi: Rời chỗ người nói đang ở để ra bên ngoài.
        en: To leave the place where the speaker is.
      equivalents: {vi: [ra ngoài, đi ra], en: [go out]}
      examples:
        - zh: 我出去透透气。
          reading: Wǒ chūqu tòutou qì.
          vi: Tôi ra ngoài hít thở một chút.
          en: I'm going out for some air.
    - sense_key: outward
      pos: verb
      definitions:
        zh: 用在动词后，表示东西或消息到了别人那里。
        vi: Đứng sau động từ, cho biết vật hay tin đã chuyển sang người khác.
        en: Used after a verb to show that something passes on to others.
      equivalents: {vi: [ra, đi], en: [out, away]}
      examples:
        - zh: 这是秘密，千万别说出去。
          reading: Zhè shì mìmì, qiānwàn bié shuō chūqu.
          vi: Đây là bí mật, tuyệt đối đừng nói ra ngoài.
          en: This is a secret, so don't let it get out.
  relations:
    collocation: [出去玩, 出去吃饭]
    antonym: [进来]
    related: [出, 出来]
- headword: 起来
  traditional: 起來
  reading: qǐ lai
  sino_vietnamese: khởi lai
  frequency_level: 2
  senses:
    - sense_key: get_up
      pos: verb
      definitions:
        zh: 从躺着或坐着变成坐着或站着。
        vi: Chuyển từ nằm hay ngồi sang tư thế cao hơn.
        en: To rise from lying or sitting.
      equivalents: {vi: [dậy, đứng dậy], en: [get up]}
      examples:
        - zh: 地上凉，快起来。
          reading: Dì shang liáng, kuài qǐlai.
          vi: Dưới đất lạnh lắm, dậy mau.
          en: The floor is cold. Get up.
    - sense_key: upward
      pos: verb
      definitions:
        zh: 用在动词后，表示动作向上。
        vi: Đứng sau động từ, chỉ hướng từ thấp lên cao.
        en: Used after a verb to show upward movement.
      equivalents: {vi: [lên], en: [up]}
      examples:
        - zh: 爸爸把孩子举起来看表演。
          reading: Bàba bǎ háizi jǔ qǐlai kàn biǎoyǎn.
          vi: Bố nhấc con lên để xem biểu diễn.
          en: The father lifted his child up to see the show.
    - sense_key: begin_state
      pos: verb
      definitions:
        zh: 用在动词或形容词后，表示开始并继续下去。
        vi: Đứng sau động từ hay tính từ, cho biết trạng thái bắt đầu và tiếp diễn.
        en: Used after a verb or adjective to show that something begins and goes on.
      equivalents: {vi: [lên, bắt đầu], en: [start, become]}
      examples:
        - zh: 过了六点，夜市就热闹起来了。
          reading: Guò le liù diǎn, yèshì jiù rènao qǐlai le.
          vi: Qua sáu giờ là chợ đêm bắt đầu nhộn nhịp.
          en: After six, the night market starts to get lively.
    - sense_key: impression
      pos: verb
      definitions:
        zh: 用在动词后，引出做这件事时的感觉或评价。
        vi: Đứng sau động từ, dẫn ra cảm nhận khi làm việc đó.
        en: Used after a verb to introduce how something seems when you do it.
      equivalents: {vi: [có vẻ, thấy], en: [seem]}
      examples:
        - zh: 榴莲闻起来臭，吃起来香。
          reading: Liúlián wén qǐlai chòu, chī qǐlai xiāng.
          vi: Sầu riêng ngửi thì thấy hôi mà ăn lại thấy thơm.
          en: Durian smells bad but tastes wonderful.
    - sense_key: gathered_result
      pos: verb
      definitions:
        zh: 用在动词后，表示东西聚到一起或被收好。
        vi: Đứng sau động từ, cho biết vật được gom lại hoặc cất đi.
        en: Used after a verb to show that things are brought together or put away.
      equivalents: {vi: [lại, đi], en: [up, away]}
      examples:
        - zh: 客人快到了，把玩具收起来。
          reading: Kèrén kuài dào le, bǎ wánjù shōu qǐlai.
          vi: Khách sắp đến rồi, cất đồ chơi đi con.
          en: The guests are almost here, so put your toys away.
  relations:
    collocation: [站起来, 看起来, 想起来]
    related: [起床]
- headword: 过来
  traditional: 過來
  reading: guò lai
  sino_vietnamese: quá lai
  frequency_level: 2
  senses:
    - sense_key: come_over
      pos: verb
      definitions:
        zh: 从另一个地方朝说话人这边来。
        vi: Từ chỗ khác di chuyển về phía người nói.
        en: To move from somewhere else toward the speaker.
      equivalents: {vi: [qua đây, lại đây], en: [come over, come here]}
      examples:
        - zh: 修空调的师傅说三点过来。
          reading: Xiū kōngtiáo de shīfu shuō sān diǎn guòlai.
          vi: Thợ sửa điều hòa bảo ba giờ sẽ qua.
          en: The air conditioner repairman said he'd come over at three.
    - sense_key: back_to_normal
      pos: verb
      definitions:
        zh: 用在动词后，表示回到正常或正确的状态。
        vi: Đứng sau động từ, chỉ sự trở về trạng thái bình thường hay đúng đắn.
        en: Used after a verb to show a return to the normal or correct state.
      equivalents: {vi: [lại], en: [back]}
      examples:
        - zh: 回国三天了，时差还没倒过来。
          reading: Huí guó sān tiān le, shíchā hái méi dǎo guòlai.
          vi: Về nước ba ngày rồi mà tôi vẫn chưa quen lại múi giờ.
          en: I've been home three days and still haven't gotten over the jet lag.
  relations:
    collocation: [走过来, 忙不过来]
    antonym: [过去]
    related: [来]
- headword: 见
  traditional: 見
  reading: jiàn
  sino_vietnamese: kiến
  frequency_level: 2
  senses:
    - sense_key: meet
      pos: verb
      definitions:
        zh: 和某人会面。
        vi: Đến và tiếp xúc trực tiếp với ai.
        en: To get together with someone in person.
      equivalents: {vi: [gặp], en: [meet, see]}
      examples:
        - zh: 下午我要去见一个重要的客户。
          reading: Xiàwǔ wǒ yào qù jiàn yī ge zhòngyào de kèhù.
          vi: Chiều nay tôi phải đi gặp một khách hàng quan trọng.
          en: I'm meeting an important client this afternoon.
    - sense_key: see
      pos: verb
      definitions:
        zh: 眼睛看到。
        vi: Nhận biết được bằng mắt.
        en: To perceive with the eyes.
      equivalents: {vi: [thấy], en: [see]}
      examples:
        - zh: 我从没见他生过气。
          reading: Wǒ cóng méi jiàn tā shēng guo qì.
          vi: Tôi chưa từng thấy anh ấy nổi giận.
          en: I've never seen him get angry.
    - sense_key: perceived_result
      pos: verb
      definitions:
        zh: 用在“看”“听”“闻”等动词后，表示感觉到了。
        vi: Đứng sau các động từ như 看, 听, 闻 để cho biết đã cảm nhận được.
        en: Used after verbs such as 看, 听 and 闻 to show that something was perceived.
      equivalents: {vi: [thấy], en: [perceive]}
      examples:
        - zh: 一进楼道我就闻见了饭香。
          reading: Yī jìn lóudào wǒ jiù wénjiàn le fàn xiāng.
          vi: Vừa vào hành lang tôi đã ngửi thấy mùi cơm thơm.
          en: I smelled dinner as soon as I stepped into the hallway.
  relations:
    collocation: [明天见, 好久不见]
    related: [见面, 看见]
- headword: 看见
  traditional: 看見
  reading: kàn jiàn
  sino_vietnamese: khán kiến
  frequency_level: 1
  senses:
    - sense_key: see
      pos: verb
      definitions:
        zh: 眼睛感觉到某个人或东西。
        vi: Nhận ra người hay vật bằng mắt.
        en: To become aware of something with your eyes.
      equivalents: {vi: [nhìn thấy, trông thấy], en: [see, catch sight of]}
      examples:
        - zh: 我刚才看见一颗流星！
          reading: Wǒ gāngcái kànjiàn yī kē liúxīng!
          vi: Mình vừa nhìn thấy một ngôi sao băng!
          en: I just saw a shooting star!
        - zh: 小狗一看见主人就摇尾巴。
          reading: Xiǎo gǒu yī kànjiàn zhǔrén jiù yáo wěiba.
          vi: Chú cún vừa trông thấy chủ là vẫy đuôi.
          en: The puppy wags its tail as soon as it sees its owner.
  relations:
    collocation: [亲眼看见, 没看见, 远远看见]
    synonym: [看到]
    related: [听见, 看]
- headword: 看到
  traditional: 看到
  reading: kàn dào
  sino_vietnamese: khán đáo
  frequency_level: 2
  senses:
    - sense_key: see
      pos: verb
      definitions:
        zh: 通过看或读，注意到某个事物或情况。
        vi: Nhờ nhìn hay đọc mà nhận biết sự vật, tình hình.
        en: To notice something by looking or reading.
      equivalents: {vi: [thấy, nhìn thấy], en: [see, notice]}
      examples:
        - zh: 我在电梯里看到了停水的通知。
          reading: Wǒ zài diàntī li kàndào le tíng shuǐ de tōngzhī.
          vi: Tôi thấy thông báo cắt nước trong thang máy.
          en: I saw a notice in the elevator about the water being shut off.
  relations:
    collocation: [看到希望]
    synonym: [看见]
    related: [发现]
- headword: 听见
  traditional: 聽見
  reading: tīng jiàn
  sino_vietnamese: thính kiến
  frequency_level: 2
  senses:
    - sense_key: hear
      pos: verb
      definitions:
        zh: 耳朵感觉到声音。
        vi: Nhận ra âm thanh bằng tai.
        en: To become aware of a sound.
      equivalents: {vi: [nghe thấy], en: [hear]}
      examples:
        - zh: 躺在床上就能听见海浪的声音。
          reading: Tǎng zài chuáng shang jiù néng tīngjiàn hǎilàng de shēngyīn.
          vi: Nằm trên giường cũng nghe thấy tiếng sóng biển.
          en: You can hear the waves just lying in bed.
  relations:
    collocation: [没听见]
    related: [听, 看见]
- headword: 听说
  traditional: 聽說
  reading: tīng shuō
  sino_vietnamese: thính thuyết
  frequency_level: 2
  senses:
    - sense_key: hear_of
      pos: verb
      definitions:
        zh: 从别人的话里知道某件事。
        vi: Biết một việc qua lời người khác.
        en: To learn something from what others say.
      equivalents: {vi: [nghe nói], en: [hear, hear of]}
      examples:
        - zh: 你听说了吗？小陈要结婚了。
          reading: Nǐ tīngshuō le ma? Xiǎo Chén yào jiéhūn le.
          vi: Cậu nghe tin gì chưa? Anh Trần sắp cưới đấy.
          en: Have you heard? Xiao Chen is getting married.
  relations:
    collocation: [听说过]
    related: [消息, 知道]
- headword: 说话
  traditional: 說話
  reading: shuō huà
  sino_vietnamese: thuyết thoại
  frequency_level: 1
  senses:
    - sense_key: talk
      pos: verb
      definitions:
        zh: 开口用语言表达意思。
        vi: Cất tiếng để diễn đạt ý bằng ngôn ngữ.
        en: To use your voice to express things in words.
      equivalents: {vi: [nói, nói chuyện], en: [speak, talk]}
      examples:
        - zh: 新来的医生说话很温柔。
          reading: Xīn lái de yīshēng shuōhuà hěn wēnróu.
          vi: Bác sĩ mới đến nói chuyện rất nhẹ nhàng.
          en: The new doctor speaks very gently.
        - zh: 他们俩吵架以后，三天没说话。
          reading: Tāmen liǎ chǎojià yǐhòu, sān tiān méi shuōhuà.
          vi: Cãi nhau xong, hai người ba ngày không nói chuyện.
          en: After their fight, the two of them didn't speak for three days.
  relations:
    collocation: [说话算数, 会说话, 大声说话]
    related: [说, 聊天, 讲]
- headword: 讲
  traditional: 講
  reading: jiǎng
  sino_vietnamese: giảng
  frequency_level: 2
  senses:
    - sense_key: tell
      pos: verb
      definitions:
        zh: 把事情说给别人听，也指说某种语言。
        vi: Thuật lại cho người khác nghe; cũng chỉ việc dùng một thứ tiếng.
        en: To relate something aloud, or to use a language.
      equivalents: {vi: [kể, nói], en: [tell, speak]}
      examples:
        - zh: 这个笑话你已经讲过三次了。
          reading: Zhège xiàohua nǐ yǐjīng jiǎng guo sān cì le.
          vi: Chuyện cười này anh kể ba lần rồi.
          en: You've already told that joke three times.
    - sense_key: explain
      pos: verb
      definitions:
        zh: 说明道理或知识，让人明白。
        vi: Trình bày lý lẽ hay kiến thức cho người khác hiểu.
        en: To make an idea or lesson clear to someone.
      equivalents: {vi: [giảng, giải thích], en: [explain]}
      examples:
        - zh: 这个语法点老师讲得很清楚。
          reading: Zhège yǔfǎ diǎn lǎoshī jiǎng de hěn qīngchu.
          vi: Điểm ngữ pháp này cô giảng rất rõ.
          en: The teacher explained this grammar point very clearly.
    - sense_key: value
      pos: verb
      definitions:
        zh: 重视某个方面，并努力做到。
        vi: Xem một điều là quan trọng và cố giữ.
        en: To treat something as important and live up to it.
      equivalents: {vi: [coi trọng, giữ], en: [value, care about]}
      examples:
        - zh: 饭前要洗手，从小就得讲卫生。
          reading: Fàn qián yào xǐ shǒu, cóngxiǎo jiù děi jiǎng wèishēng.
          vi: Trước khi ăn phải rửa tay, từ nhỏ đã phải biết giữ vệ sinh.
          en: Wash your hands before meals. You have to care about hygiene from an early age.
  relations:
    collocation: [讲故事, 讲道理]
    synonym: [说]
    related: [告诉]
- headword: 告诉
  traditional: 告訴
  reading: gào su
  sino_vietnamese: cáo tố
  frequency_level: 1
  senses:
    - sense_key: tell
      pos: verb
      definitions:
        zh: 把事情说给某人，让他知道。
        vi: Nói với ai để họ biết một việc.
        en: To give someone a piece of information.
      equivalents: {vi: [nói cho biết, bảo, báo], en: [tell, let know]}
      examples:
        - zh: 是谁告诉你我住这儿的？
          reading: Shì shéi gàosu nǐ wǒ zhù zhèr de?
          vi: Ai bảo cho cậu biết tớ ở đây thế?
          en: Who told you I live here?
        - zh: 来不了的话，请提前告诉我们。
          reading: Lái bu liǎo dehuà, qǐng tíqián gàosu wǒmen.
          vi: Nếu không đến được, xin báo trước cho chúng tôi.
          en: If you can't come, please let us know in advance.
  relations:
    collocation: [告诉我, 告诉别人, 实话告诉你]
    related: [说, 讲, 知道]
- headword: 话
  traditional: 話
  reading: huà
  sino_vietnamese: thoại
  frequency_level: 2
  senses:
    - sense_key: spoken_words
      pos: noun
      classifier: 句
      definitions:
        zh: 一个人说出来的内容。
        vi: Những gì một người nói ra.
        en: What a person says.
      equivalents: {vi: [lời, lời nói], en: [words, remark]}
      examples:
        - zh: 你先让我把话说完。
          reading: Nǐ xiān ràng wǒ bǎ huà shuōwán.
          vi: Anh để tôi nói hết lời đã.
          en: Let me finish what I'm saying first.
    - sense_key: dialect
      pos: noun
      classifier: 种
      definitions:
        zh: 某个地方的人说的语言。
        vi: Thứ tiếng mà người một vùng sử dụng.
        en: The speech of a particular place.
      equivalents: {vi: [tiếng], en: [dialect, language]}
      examples:
        - zh: 他在家跟父母说上海话。
          reading: Tā zài jiā gēn fùmǔ shuō Shànghǎi huà.
          vi: Ở nhà anh ấy nói tiếng Thượng Hải với bố mẹ.
          en: At home he speaks Shanghainese with his parents.
  relations:
    collocation: [心里话]
    related: [说话, 句, 语言]
- headword: 帮
  traditional: 幫
  reading: bāng
  sino_vietnamese: bang
  frequency_level: 2
  senses:
    - sense_key: help
      pos: verb
      definitions:
        zh: 替别人出力，或者替他做某件事。
        vi: Góp sức với ai, hoặc làm thay họ một việc.
        en: To assist someone or do something on their behalf.
      equivalents: {vi: [giúp, giùm, hộ], en: [help]}
      examples:
        - zh: 上次你帮了我，这次该我帮你了。
          reading: Shàng cì nǐ bāng le wǒ, zhè cì gāi wǒ bāng nǐ le.
          vi: Lần trước cậu giúp tớ, lần này đến lượt tớ giúp cậu.
          en: You helped me last time, so now it's my turn to help you.
  relations:
    collocation: [帮个忙]
    synonym: [帮助, 帮忙]
- headword: 帮助
  traditional: 幫助
  reading: bāng zhù
  sino_vietnamese: bang trợ
  frequency_level: 1
  senses:
    - sense_key: help
      pos: verb
      definitions:
        zh: 用力气、钱或主意让别人的事变得容易。
        vi: Dùng sức, tiền hay lời khuyên để việc của người khác dễ dàng hơn.
        en: To make things easier for someone with effort, money or advice.
      equivalents: {vi: [giúp đỡ, giúp], en: [help, assist]}
      examples:
        - zh: 这笔捐款将用来帮助山区的孩子。
          reading: Zhè bǐ juānkuǎn jiāng yònglái bāngzhù shānqū de háizi.
          vi: Khoản quyên góp này sẽ dùng để giúp đỡ trẻ em vùng núi.
          en: These donations will be used to help children in mountain areas.
        - zh: 图片能帮助我们记住生词。
          reading: Túpiàn néng bāngzhù wǒmen jìzhù shēngcí.
          vi: Hình ảnh có thể giúp chúng ta nhớ từ mới.
          en: Pictures can help us remember new words.
    - sense_key: assistance
      pos: noun
      definitions:
        zh: 别人给的支持，或者某事带来的好处。
        vi: Sự hỗ trợ nhận được, hoặc lợi ích một việc đem lại.
        en: Support that is given, or the benefit something brings.
      equivalents: {vi: [sự giúp đỡ, ích lợi], en: [help, assistance]}
      examples:
        - zh: 您的建议对我帮助很大。
          reading: Nín de jiànyì duì wǒ bāngzhù hěn dà.
          vi: Lời khuyên của thầy giúp ích cho em rất nhiều.
          en: Your advice has been a great help to me.
  relations:
    collocation: [互相帮助, 帮助别人, 有帮助]
    synonym: [帮, 帮忙]
- headword: 帮忙
  traditional: 幫忙
  reading: bāng máng
  sino_vietnamese: bang mang
  frequency_level: 2
  senses:
    - sense_key: lend_hand
      pos: verb
      definitions:
        zh: 在别人需要时替他做一些事，后面不直接跟人。
        vi: Làm đỡ khi người khác cần; không đặt tên người ngay phía sau.
        en: To pitch in when needed; the person helped does not directly follow it.
      equivalents: {vi: [giúp, giúp một tay], en: [help, help out]}
      examples:
        - zh: 放假时她常在父母的店里帮忙。
          reading: Fàngjià shí tā cháng zài fùmǔ de diàn li bāngmáng.
          vi: Ngày nghỉ cô ấy thường phụ giúp ở cửa hàng của bố mẹ.
          en: During vacations she often helps out in her parents' shop.
  relations:
    collocation: [需要帮忙]
    synonym: [帮, 帮助]
    related: [帮个忙]
- headword: 开始
  traditional: 開始
  reading: kāi shǐ
  sino_vietnamese: khai thủy
  frequency_level: 1
  senses:
    - sense_key: begin
      pos: verb
      definitions:
        zh: 从某个时候起发生或做起来。
        vi: Bước vào việc gì kể từ một thời điểm.
        en: To go into the first part of an action or event.
      equivalents: {vi: [bắt đầu], en: [start, begin]}
      examples:
        - zh: 准备好了就点一下头，我们马上开始。
          reading: Zhǔnbèi hǎo le jiù diǎn yīxià tóu, wǒmen mǎshàng kāishǐ.
          vi: Sẵn sàng rồi thì gật đầu nhé, chúng ta bắt đầu ngay.
          en: Nod when you're ready, and we'll start right away.
        - zh: 孩子是从昨天夜里开始发烧的。
          reading: Háizi shì cóng zuótiān yè li kāishǐ fāshāo de.
          vi: Cháu bắt đầu sốt từ đêm qua.
          en: The child started running a fever last night.
    - sense_key: beginning
      pos: noun
      classifier: 个
      definitions:
        zh: 一件事最早的阶段。
        vi: Giai đoạn sớm nhất của một việc.
        en: The earliest stage of something.
      equivalents: {vi: [khởi đầu, ban đầu], en: [beginning, start]}
      examples:
        - zh: 第一天就有十个客人，这是个好的开始。
          reading: Dì-yī tiān jiù yǒu shí ge kèrén, zhè shì ge hǎo de kāishǐ.
          vi: Ngày đầu đã có mười khách, đây là một khởi đầu tốt.
          en: Ten customers on the first day is a good start.
  relations:
    collocation: [刚开始, 重新开始, 从零开始]
    antonym: [结束]
- headword: 结束
  traditional: 結束
  reading: jié shù
  sino_vietnamese: kết thúc
  frequency_level: 2
  senses:
    - sense_key: end
      pos: verb
      definitions:
        zh: 进行到最后，不再继续。
        vi: Đi đến điểm cuối và không tiếp tục nữa.
        en: To reach the last point and go no further.
      equivalents: {vi: [kết thúc, chấm dứt], en: [end, finish]}
      examples:
        - zh: 这里的雨季一般十月结束。
          reading: Zhèlǐ de yǔjì yībān shíyuè jiéshù.
          vi: Mùa mưa ở đây thường kết thúc vào tháng Mười.
          en: The rainy season here usually ends in October.
  relations:
    collocation: [提前结束]
    antonym: [开始]
    related: [完, 完成]
- headword: 完
  traditional: 完
  reading: wán
  sino_vietnamese: hoàn
  frequency_level: 2
  senses:
    - sense_key: finish
      pos: verb
      definitions:
        zh: 事情做到了最后，常用在动词后。
        vi: Việc đã làm đến cuối; thường đứng sau động từ.
        en: To be brought to an end; often used after a verb.
      equivalents: {vi: [xong], en: [finish, be over]}
      examples:
        - zh: 这份报纸你看完了吗？
          reading: Zhè fèn bàozhǐ nǐ kàn wán le ma?
          vi: Tờ báo này anh đọc xong chưa?
          en: Have you finished reading this newspaper?
    - sense_key: run_out
      pos: verb
      definitions:
        zh: 用在动词后，表示一点儿也不剩。
        vi: Đứng sau động từ, cho biết không còn lại chút nào.
        en: Used after a verb to show that none is left.
      equivalents: {vi: [hết], en: [run out, use up]}
      examples:
        - zh: 您来晚了，包子都卖完了。
          reading: Nín lái wǎn le, bāozi dōu mài wán le.
          vi: Bác đến muộn rồi, bánh bao bán hết cả rồi ạ.
          en: You're too late. The buns are all sold out.
    - sense_key: be_doomed
      pos: verb
      definitions:
        zh: 和“了”一起用，表示情况坏到没有办法。
        vi: Đi với 了 để than rằng tình thế hết đường cứu.
        en: Used with 了 to say that a situation is hopeless.
      equivalents: {vi: [tiêu, hỏng], en: [be done for]}
      examples:
        - zh: 完了，文件忘了保存！
          reading: Wán le, wénjiàn wàng le bǎocún!
          vi: Tiêu rồi, quên lưu tệp!
          en: I'm done for. I forgot to save the file!
  relations:
    collocation: [用完]
    related: [结束, 完成]
- headword: 继续
  traditional: 繼續
  reading: jì xù
  sino_vietnamese: kế tục
  frequency_level: 2
  senses:
    - sense_key: continue
      pos: verb
      definitions:
        zh: 不停下，或者停了以后接着做。
        vi: Không dừng, hoặc làm nữa sau khi tạm dừng.
        en: To keep going, or start again after a pause.
      equivalents: {vi: [tiếp tục], en: [continue, go on]}
      examples:
        - zh: 你继续说，我听着呢。
          reading: Nǐ jìxù shuō, wǒ tīng zhe ne.
          vi: Em nói tiếp đi, anh vẫn đang nghe.
          en: Go on, I'm listening.
  relations:
    collocation: [继续努力]
    antonym: [停]
    related: [一直]
- headword: 变
  traditional: 變
  reading: biàn
  sino_vietnamese: biến
  frequency_level: 2
  senses:
    - sense_key: change
      pos: verb
      definitions:
        zh: 和原来不一样了。
        vi: Trở nên khác trước.
        en: To become different from before.
      equivalents: {vi: [thay đổi, trở nên], en: [change, become, turn]}
      examples:
        - zh: 二十年了，这家面馆的味道一直没变。
          reading: Èrshí nián le, zhè jiā miànguǎn de wèidào yīzhí méi biàn.
          vi: Hai mươi năm rồi mà hương vị của quán mì này vẫn không thay đổi.
          en: In twenty years, the taste of this shop's noodles hasn't changed.
  relations:
    collocation: [变成, 变漂亮]
    synonym: [变化]
    related: [换]
- headword: 变化
  traditional: 變化
  reading: biàn huà
  sino_vietnamese: biến hóa
  frequency_level: 2
  senses:
    - sense_key: difference
      pos: noun
      classifier: 个
      definitions:
        zh: 事物出现的和以前不同的情况。
        vi: Điểm khác trước xuất hiện ở sự vật.
        en: A way in which something has become different.
      equivalents: {vi: [sự thay đổi, biến đổi], en: [change]}
      examples:
        - zh: 你没发现我今天有什么变化吗？
          reading: Nǐ méi fāxiàn wǒ jīntiān yǒu shénme biànhuà ma?
          vi: Anh không thấy hôm nay em có gì thay đổi à?
          en: Haven't you noticed any change in me today?
    - sense_key: vary
      pos: verb
      definitions:
        zh: 样子或情况不断地变得不同。
        vi: Liên tục chuyển sang hình dạng hay tình trạng khác.
        en: To keep taking on a different form or state.
      equivalents: {vi: [biến đổi, biến động], en: [change, vary]}
      examples:
        - zh: 海鲜的价格每天都在变化。
          reading: Hǎixiān de jiàgé měi tiān dōu zài biànhuà.
          vi: Giá hải sản biến động từng ngày.
          en: Seafood prices change from day to day.
  relations:
    collocation: [发生变化, 天气变化]
    synonym: [变]
- headword: 发生
  traditional: 發生
  reading: fā shēng
  sino_vietnamese: phát sinh
  frequency_level: 2
  senses:
    - sense_key: happen
      pos: verb
      definitions:
        zh: 原来没有的事情出现了。
        vi: Có một sự việc vốn chưa có nay diễn ra.
        en: To take place as an event.
      equivalents: {vi: [xảy ra], en: [happen, occur]}
      examples:
        - zh: 地震发生的时候，我正在上课。
          reading: Dìzhèn fāshēng de shíhou, wǒ zhèngzài shàngkè.
          vi: Lúc động đất xảy ra, tôi đang trong giờ học.
          en: I was in class when the earthquake happened.
  relations:
    collocation: [发生变化]
    related: [出现, 事情]
- headword: 出现
  traditional: 出現
  reading: chū xiàn
  sino_vietnamese: xuất hiện
  frequency_level: 2
  senses:
    - sense_key: appear
      pos: verb
      definitions:
        zh: 显露出来，开始能被看到或注意到。
        vi: Lộ ra, bắt đầu có thể thấy hay nhận biết.
        en: To come into view or begin to be noticed.
      equivalents: {vi: [xuất hiện, hiện ra], en: [appear, show up]}
      examples:
        - zh: 转过这个弯，大海就出现在眼前。
          reading: Zhuǎnguò zhège wān, dàhǎi jiù chūxiàn zài yǎnqián.
          vi: Qua khúc quanh này, biển hiện ra ngay trước mắt.
          en: Round this bend, and the ocean appears right before you.
  relations:
    collocation: [突然出现]
    related: [发生, 发现]
- headword: 得到
  traditional: 得到
  reading: dé dào
  sino_vietnamese: đắc đáo
  frequency_level: 2
  senses:
    - sense_key: obtain
      pos: verb
      definitions:
        zh: 原来没有的东西成为自己的。
        vi: Có được thứ mà trước đó mình chưa có.
        en: To come to have something.
      equivalents: {vi: [được, nhận được, đạt được], en: [get, obtain, receive]}
      examples:
        - zh: 答对的人可以得到一份小礼物。
          reading: Dáduì de rén kěyǐ dédào yī fèn xiǎo lǐwù.
          vi: Ai trả lời đúng sẽ nhận được một món quà nhỏ.
          en: Anyone who answers correctly gets a small gift.
  relations:
    collocation: [得到支持]
    related: [得, 收]
- headword: 丢
  traditional: 丟
  reading: diū
  sino_vietnamese: đâu
  frequency_level: 2
  senses:
    - sense_key: lose
      pos: verb
      definitions:
        zh: 东西不见了，不再属于自己。
        vi: Không còn giữ được hay tìm thấy thứ của mình.
        en: To no longer have or be able to find something.
      equivalents: {vi: [mất, đánh mất], en: [lose]}
      examples:
        - zh: 这是我今年丢的第三把伞了。
          reading: Zhè shì wǒ jīnnián diū de dì-sān bǎ sǎn le.
          vi: Đây là cái ô thứ ba tôi đánh mất trong năm nay.
          en: That's the third umbrella I've lost this year.
    - sense_key: throw
      pos: verb
      definitions:
        zh: 随手扔出去或扔掉。
        vi: Tiện tay quăng ra hoặc bỏ đi.
        en: To toss something aside or away.
      equivalents: {vi: [vứt, ném], en: [throw, toss]}
      examples:
        - zh: 不要往湖里丢东西。
          reading: Bùyào wǎng hú li diū dōngxi.
          vi: Đừng vứt đồ xuống hồ.
          en: Don't throw things into the lake.
  relations:
    collocation: [弄丢]
    antonym: [找到]
    related: [掉]
- headword: 掉
  traditional: 掉
  reading: diào
  sino_vietnamese: điệu
  frequency_level: 2
  senses:
    - sense_key: fall
      pos: verb
      definitions:
        zh: 从高处落下，或者从原来的地方脱落。
        vi: Từ trên cao xuống thấp, hoặc lìa khỏi chỗ vốn gắn vào.
        en: To drop from a height or come loose.
      equivalents: {vi: [rơi, rớt, rụng], en: [fall, drop, come off]}
      examples:
        - zh: 一个椰子从树上掉了下来。
          reading: Yī ge yēzi cóng shù shang diào le xiàlai.
          vi: Một quả dừa từ trên cây rơi xuống.
          en: A coconut fell from the tree.
    - sense_key: removal
      pos: verb
      definitions:
        zh: 用在动词后，表示去除或不再存在。
        vi: Đứng sau động từ, cho biết vật bị loại bỏ hoặc không còn nữa.
        en: Used after a verb to show that something is removed or gone.
      equivalents: {vi: [đi, mất], en: [off, away]}
      examples:
        - zh: 送人以前，记得把价签撕掉。
          reading: Sòng rén yǐqián, jìde bǎ jiàqiān sī diào.
          vi: Trước khi đem tặng, nhớ bóc mác giá đi.
          en: Remember to peel off the price tag before you give it away.
  relations:
    collocation: [掉头发, 扔掉]
    related: [丢]
- headword: 收
  traditional: 收
  reading: shōu
  sino_vietnamese: thu
  frequency_level: 2
  senses:
    - sense_key: receive
      pos: verb
      definitions:
        zh: 接受别人给的或寄来的东西。
        vi: Đón lấy thứ người khác đưa hay gửi đến.
        en: To take what someone gives or sends.
      equivalents: {vi: [nhận], en: [receive, accept]}
      examples:
        - zh: 这个礼物太贵重了，我不能收。
          reading: Zhège lǐwù tài guìzhòng le, wǒ bù néng shōu.
          vi: Món quà này quý giá quá, tôi không nhận được.
          en: This gift is too valuable for me to accept.
    - sense_key: put_away
      pos: verb
      definitions:
        zh: 把放在外面或分散的东西拿回来放好。
        vi: Gom đồ đang để ngoài hay rải rác về đúng chỗ.
        en: To gather things up and store them.
      equivalents: {vi: [cất, thu dọn], en: [put away, collect]}
      examples:
        - zh: 天阴了，快把被子收进来。
          reading: Tiān yīn le, kuài bǎ bèizi shōu jìnlai.
          vi: Trời kéo mây rồi, mau cất chăn vào.
          en: It's clouding over, so bring the quilts in quickly.
    - sense_key: charge
      pos: verb
      definitions:
        zh: 向别人要应付的钱。
        vi: Yêu cầu người khác trả khoản tiền phải trả.
        en: To ask for payment.
      equivalents: {vi: [thu, lấy], en: [charge]}
      examples:
        - zh: 加一张床要另外收八十块。
          reading: Jiā yī zhāng chuáng yào lìngwài shōu bāshí kuài.
          vi: Kê thêm một giường sẽ thu thêm tám mươi tệ.
          en: We charge an extra eighty yuan for an additional bed.
  relations:
    collocation: [收到]
    antonym: [寄, 发]
- headword: 寄
  traditional: 寄
  reading: jì
  sino_vietnamese: ký
  frequency_level: 2
  senses:
    - sense_key: mail
      pos: verb
      definitions:
        zh: 通过邮局或快递把东西送给别人。
        vi: Chuyển đồ cho người khác qua bưu điện hay dịch vụ chuyển phát.
        en: To have something carried to someone by post or courier.
      equivalents: {vi: [gửi], en: [mail, send]}
      examples:
        - zh: 每到一个城市，她都给自己寄一张明信片。
          reading: Měi dào yī ge chéngshì, tā dōu gěi zìjǐ jì yī zhāng míngxìnpiàn.
          vi: Đến thành phố nào cô ấy cũng gửi cho mình một tấm bưu thiếp.
          en: She mails herself a postcard from every city she visits.
  relations:
    collocation: [寄快递]
    antonym: [收]
    related: [邮局, 送]
- headword: 留
  traditional: 留
  reading: liú
  sino_vietnamese: lưu
  frequency_level: 2
  senses:
    - sense_key: stay
      pos: verb
      definitions:
        zh: 待在原来的地方，不离开。
        vi: Vẫn ở chỗ cũ, không rời đi.
        en: To remain where you are.
      equivalents: {vi: [ở lại], en: [stay, remain]}
      examples:
        - zh: 毕业后她决定留在北京。
          reading: Bìyè hòu tā juédìng liú zài Běijīng.
          vi: Tốt nghiệp xong, cô ấy quyết định ở lại Bắc Kinh.
          en: She decided to stay in Beijing after graduating.
    - sense_key: keep
      pos: verb
      definitions:
        zh: 不用掉也不扔掉，放着以后用或给别人。
        vi: Không dùng hết, không bỏ đi mà dành cho sau này hay cho ai.
        en: To hold something back for later or for someone.
      equivalents: {vi: [giữ, để dành], en: [keep, save]}
      examples:
        - zh: 小票要留着，退货的时候用。
          reading: Xiǎopiào yào liú zhe, tuìhuò de shíhou yòng.
          vi: Phải giữ hóa đơn để dùng khi trả hàng.
          en: Keep the receipt in case you return it.
    - sense_key: leave_behind
      pos: verb
      definitions:
        zh: 走的时候把东西或信息放在那里。
        vi: Khi đi thì đặt lại đồ vật hay thông tin.
        en: To let an object or message remain when you go.
      equivalents: {vi: [để lại], en: [leave]}
      examples:
        - zh: 妈妈在桌上留了张纸条。
          reading: Māma zài zhuō shang liú le zhāng zhǐtiáo.
          vi: Mẹ để lại một mẩu giấy trên bàn.
          en: Mom left a note on the table.
    - sense_key: grow_hair
      pos: verb
      definitions:
        zh: 不剪头发或胡子，让它长。
        vi: Không cắt tóc hay cạo râu để nó mọc dài.
        en: To let hair or a beard grow.
      equivalents: {vi: [để, nuôi], en: [grow]}
      examples:
        - zh: 你什么时候开始留胡子了？
          reading: Nǐ shénme shíhou kāishǐ liú húzi le?
          vi: Cậu để râu từ bao giờ thế?
          en: When did you start growing a beard?
  relations:
    collocation: [留下来]
    antonym: [离开]
- headword: 躺
  traditional: 躺
  reading: tǎng
  sino_vietnamese: thảng
  frequency_level: 2
  senses:
    - sense_key: lie
      pos: verb
      definitions:
        zh: 身体平放在床、地面等上面。
        vi: Ngả cả thân mình trên giường hay một mặt phẳng.
        en: To have your body flat on a bed or other surface.
      equivalents: {vi: [nằm], en: [lie, lie down]}
      examples:
        - zh: 外公躺在吊床上听收音机。
          reading: Wàigōng tǎng zài diàochuáng shang tīng shōuyīnjī.
          vi: Ông ngoại nằm võng nghe đài.
          en: Grandpa is lying in the hammock listening to the radio.
  relations:
    collocation: [躺下]
    related: [坐, 站, 床]
- headword: 像
  traditional: 像
  reading: xiàng
  sino_vietnamese: tượng
  frequency_level: 2
  senses:
    - sense_key: resemble
      pos: verb
      definitions:
        zh: 样子或特点和另一个差不多。
        vi: Có hình dáng hay đặc điểm gần như cái khác.
        en: To be similar to another in looks or nature.
      equivalents: {vi: [giống], en: [resemble, look like, be like]}
      examples:
        - zh: 你的声音真像你姐姐。
          reading: Nǐ de shēngyīn zhēn xiàng nǐ jiějie.
          vi: Giọng em giống chị gái em quá.
          en: You sound just like your sister.
    - sense_key: seem
      pos: verb
      definitions:
        zh: 根据看到的情况，觉得可能是这样。
        vi: Dựa vào điều thấy được mà đoán có lẽ là vậy.
        en: To give the impression of being so.
      equivalents: {vi: [có vẻ, dường như], en: [seem, look as if]}
      examples:
        - zh: 他不像在开玩笑。
          reading: Tā bù xiàng zài kāi wánxiào.
          vi: Anh ấy không có vẻ đang đùa.
          en: He doesn't seem to be joking.
    - sense_key: such_as
      pos: preposition
      definitions:
        zh: 用来举出例子。
        vi: Dùng để nêu ví dụ.
        en: Introduces an example.
      equivalents: {vi: [như, chẳng hạn], en: [like, such as]}
      examples:
        - zh: 像虾、螃蟹这些海鲜，我都不能吃。
          reading: Xiàng xiā, pángxiè zhèxiē hǎixiān, wǒ dōu bù néng chī.
          vi: Những hải sản như tôm, cua tôi đều không ăn được.
          en: I can't eat seafood such as shrimp and crab.
    - sense_key: likeness
      pos: noun
      classifier: 张
      definitions:
        zh: 照着人的样子画成或做成的作品。
        vi: Hình một người được vẽ hoặc tạc lại.
        en: A picture or sculpture made to look like a person.
      equivalents: {vi: [chân dung, tượng], en: [portrait, statue]}
      examples:
        - zh: 街头画家给我画了一张像。
          reading: Jiētóu huàjiā gěi wǒ huà le yī zhāng xiàng.
          vi: Họa sĩ đường phố vẽ cho tôi một bức chân dung.
          en: A street artist drew my portrait.
  relations:
    collocation: [长得像]
    related: [一样, 样子]
- headword: 当
  traditional: 當
  reading: dāng
  sino_vietnamese: đương
  frequency_level: 2
  senses:
    - sense_key: serve_as
      pos: verb
      definitions:
        zh: 做某种工作，或者担任某个角色。
        vi: Theo một nghề hoặc giữ một vai trò.
        en: To hold a job or fill a role.
      equivalents: {vi: [làm, đảm nhiệm], en: [be, work as, serve as]}
      examples:
        - zh: 你愿意给我当伴娘吗？
          reading: Nǐ yuànyì gěi wǒ dāng bànniáng ma?
          vi: Cậu làm phù dâu cho tớ nhé?
          en: Would you be my bridesmaid?
    - sense_key: when
      pos: preposition
      definitions:
        zh: 引出事情发生的时间，常和“的时候”一起用。
        vi: Nêu thời điểm xảy ra sự việc, thường đi với 的时候.
        en: Introduces the time of an event, often with 的时候.
      equivalents: {vi: [khi, lúc], en: [when]}
      examples:
        - zh: 当我回头的时候，她已经不见了。
          reading: Dāng wǒ huítóu de shíhou, tā yǐjīng bù jiàn le.
          vi: Khi tôi ngoảnh lại thì cô ấy đã đi mất.
          en: When I looked back, she was already gone.
    - sense_key: treat_as
      pos: verb
      reading: dàng
      sino_vietnamese: đáng
      definitions:
        zh: 把一个人或东西看成、用作另一个。
        vi: Xem hoặc dùng người hay vật này như thể là cái khác.
        en: To regard or use one thing as another.
      equivalents: {vi: [coi như, xem là], en: [treat as, regard as]}
      examples:
        - zh: 水果再好，也不能当饭吃。
          reading: Shuǐguǒ zài hǎo, yě bù néng dàng fàn chī.
          vi: Hoa quả tốt đến mấy cũng không ăn thay cơm được.
          en: However good fruit is, you can't treat it as a meal.
  relations:
    collocation: [当老师, 当医生]
    synonym: [做]
    related: [成为]
- headword: 成为
  traditional: 成為
  reading: chéng wéi
  sino_vietnamese: thành vi
  frequency_level: 2
  senses:
    - sense_key: become
      pos: verb
      definitions:
        zh: 经过变化，有了新的身份或地位。
        vi: Qua thay đổi mà có tư cách hay vị thế mới.
        en: To come to have a new identity or status.
      equivalents: {vi: [trở thành], en: [become]}
      examples:
        - zh: 当年的小渔村已经成为一座大城市。
          reading: Dāngnián de xiǎo yúcūn yǐjīng chéngwéi yī zuò dà chéngshì.
          vi: Làng chài nhỏ năm xưa đã trở thành một thành phố lớn.
          en: The little fishing village of those days has become a big city.
  relations:
    collocation: [成为现实]
    synonym: [变成]
    related: [当]
- headword: 提高
  traditional: 提高
  reading: tí gāo
  sino_vietnamese: đề cao
  frequency_level: 2
  senses:
    - sense_key: raise
      pos: verb
      definitions:
        zh: 让水平、质量或数量比原来高。
        vi: Làm cho trình độ, chất lượng hay số lượng hơn trước.
        en: To bring a level, quality or amount higher than before.
      equivalents: {vi: [nâng cao, tăng], en: [improve, raise, increase]}
      examples:
        - zh: 怎样才能提高阅读速度？
          reading: Zěnyàng cái néng tígāo yuèdú sùdù?
          vi: Làm thế nào để tăng tốc độ đọc?
          en: How can I improve my reading speed?
  relations:
    collocation: [提高效率]
    related: [水平, 高]
- headword: 算
  traditional: 算
  reading: suàn
  sino_vietnamese: toán
  frequency_level: 2
  senses:
    - sense_key: calculate
      pos: verb
      definitions:
        zh: 用加、减、乘、除得出数目。
        vi: Dùng cộng, trừ, nhân, chia để ra con số.
        en: To find an amount using arithmetic.
      equivalents: {vi: [tính, tính toán], en: [calculate, work out]}
      examples:
        - zh: 账单好像算错了，我们没点啤酒。
          reading: Zhàngdān hǎoxiàng suàn cuò le, wǒmen méi diǎn píjiǔ.
          vi: Hóa đơn hình như tính nhầm, chúng tôi không gọi bia.
          en: The bill seems to be added up wrong. We didn't order beer.
    - sense_key: count_as
      pos: verb
      definitions:
        zh: 可以被看作某一类或某种程度。
        vi: Có thể được xếp vào một loại hay một mức.
        en: To be fairly described as something.
      equivalents: {vi: [coi là, kể là], en: [count as, be considered]}
      examples:
        - zh: 在我们那儿，三十度不算热。
          reading: Zài wǒmen nàr, sānshí dù bù suàn rè.
          vi: Ở chỗ chúng tôi, ba mươi độ chưa gọi là nóng.
          en: Where I'm from, thirty degrees doesn't count as hot.
    - sense_key: include
      pos: verb
      definitions:
        zh: 把某人或某物加在总数里。
        vi: Gộp ai hay cái gì vào tổng số.
        en: To put someone or something in the total.
      equivalents: {vi: [tính cả, kể cả], en: [count in, include]}
      examples:
        - zh: 你们去露营？算我一个！
          reading: Nǐmen qù lùyíng? Suàn wǒ yī ge!
          vi: Các cậu đi cắm trại à? Tính cả tớ nữa!
          en: You're going camping? Count me in!
  relations:
    collocation: [算了, 说话算数]
    related: [数学, 数字]
- headword: 行
  traditional: 行
  reading: xíng
  sino_vietnamese: hành
  frequency_level: 2
  senses:
    - sense_key: acceptable
      pos: verb
      definitions:
        zh: 表示可以或同意。
        vi: Cho biết có thể chấp nhận hoặc đồng ý.
        en: To be acceptable; also said to agree.
      equivalents: {vi: [được, ổn], en: [okay, all right, will do]}
      examples:
        - zh: 没有牛奶的话，豆浆也行。
          reading: Méiyǒu niúnǎi dehuà, dòujiāng yě xíng.
          vi: Không có sữa bò thì sữa đậu nành cũng được.
          en: If there's no milk, soy milk will do.
    - sense_key: capable
      pos: adjective
      definitions:
        zh: 有本事，做得好。
        vi: Có tài, làm được việc.
        en: Having real ability.
      equivalents: {vi: [giỏi, cừ], en: [capable, good]}
      examples:
        - zh: 连冰箱都会修，你真行！
          reading: Lián bīngxiāng dōu huì xiū, nǐ zhēn xíng!
          vi: Đến tủ lạnh cũng sửa được, cậu giỏi thật!
          en: You can even fix a fridge. You're really good!
    - sense_key: line
      pos: classifier
      reading: háng
      sino_vietnamese: hàng
      definitions:
        zh: 用于排成一排的字、树等。
        vi: Lượng từ dùng cho chữ, cây xếp thành dãy.
        en: Used to count rows of text, trees and the like.
      equivalents: {vi: [dòng, hàng], en: [line, row]}
      examples:
        - zh: 第三行有一个错别字。
          reading: Dì-sān háng yǒu yī ge cuòbiézì.
          vi: Dòng thứ ba có một chữ viết sai.
          en: There's a wrong character in the third line.
    - sense_key: profession
      pos: noun
      reading: háng
      sino_vietnamese: hàng
      definitions:
        zh: 某一类工作或生意。
        vi: Một lĩnh vực công việc hay làm ăn.
        en: A particular kind of work or business.
      equivalents: {vi: [nghề, ngành], en: [profession, trade]}
      examples:
        - zh: 师傅，您干这一行多少年了？
          reading: Shīfu, nín gàn zhè yī háng duōshao nián le?
          vi: Bác làm nghề này bao nhiêu năm rồi ạ?
          en: How many years have you been in this trade, sir?
  relations:
    collocation: [不行]
    synonym: [可以, 好]
- headword: 做家务
  traditional: 做家務
  reading: zuò jiā wù
  sino_vietnamese: tố gia vụ
  frequency_level: 3
  senses:
    - sense_key: do_housework
      pos: phrase
      definitions:
        zh: 在家里打扫、洗衣、做饭等。
        vi: Lo việc quét dọn, giặt giũ, nấu nướng trong nhà.
        en: To clean, wash and cook at home.
      equivalents: {vi: [làm việc nhà], en: [do housework]}
      examples:
        - zh: 我们家是夫妻俩轮流做家务。
          reading: Wǒmen jiā shì fūqī liǎ lúnliú zuò jiāwù.
          vi: Nhà tôi hai vợ chồng thay nhau làm việc nhà.
          en: In our home, my spouse and I take turns doing the housework.
  relations:
    related: [做, 家]
- headword: 做生意
  traditional: 做生意
  reading: zuò shēng yi
  sino_vietnamese: tố sinh ý
  frequency_level: 3
  senses:
    - sense_key: do_business
      pos: phrase
      definitions:
        zh: 靠买卖东西或提供服务挣钱。
        vi: Kiếm tiền bằng việc mua bán hay làm dịch vụ.
        en: To earn money by trading goods or services.
      equivalents: {vi: [buôn bán, làm ăn, kinh doanh], en: [do business]}
      examples:
        - zh: 跟熟人做生意，也要签合同。
          reading: Gēn shúrén zuò shēngyi, yě yào qiān hétong.
          vi: Làm ăn với người quen cũng phải ký hợp đồng.
          en: Sign a contract even when doing business with people you know.
  relations:
    related: [做]
- headword: 用完
  traditional: 用完
  reading: yòng wán
  sino_vietnamese: dụng hoàn
  frequency_level: 3
  senses:
    - sense_key: use_up
      pos: phrase
      definitions:
        zh: 用到一点儿不剩，也指使用结束。
        vi: Dùng đến khi không còn gì; cũng chỉ việc đã dùng xong.
        en: To use until nothing is left, or to finish using.
      equivalents: {vi: [dùng hết, dùng xong], en: [use up, run out of]}
      examples:
        - zh: 才月中，我的流量就用完了。
          reading: Cái yuèzhōng, wǒ de liúliàng jiù yòngwán le.
          vi: Mới giữa tháng mà tôi đã dùng hết dung lượng mạng.
          en: It's only the middle of the month, and I've used up my data.
  relations:
    related: [用, 完]
- headword: 好用
  traditional: 好用
  reading: hǎo yòng
  sino_vietnamese: hảo dụng
  frequency_level: 3
  senses:
    - sense_key: works_well
      pos: phrase
      definitions:
        zh: 使用起来方便，效果好。
        vi: Tiện và hiệu quả khi sử dụng.
        en: Convenient and effective in use.
      equivalents: {vi: [dễ dùng, dùng tốt], en: [easy to use, handy]}
      examples:
        - zh: 你买的那个扫地机器人好用吗？
          reading: Nǐ mǎi de nàge sǎodì jīqìrén hǎoyòng ma?
          vi: Con rô bốt hút bụi chị mua dùng có tốt không?
          en: Does that robot vacuum you bought work well?
  relations:
    related: [好, 用]
- headword: 找不到
  traditional: 找不到
  reading: zhǎo bu dào
  sino_vietnamese: trảo bất đáo
  frequency_level: 3
  senses:
    - sense_key: cannot_find
      pos: phrase
      definitions:
        zh: 找了，但是没有结果。
        vi: Đã tìm nhưng không có kết quả.
        en: To search without success.
      equivalents: {vi: [không tìm thấy], en: [cannot find]}
      examples:
        - zh: 商场太大了，我找不到出口。
          reading: Shāngchǎng tài dà le, wǒ zhǎo bu dào chūkǒu.
          vi: Trung tâm thương mại rộng quá, tôi không tìm thấy lối ra.
          en: The mall is so big that I can't find the exit.
  relations:
    related: [找, 找到]
- headword: 找钱
  traditional: 找錢
  reading: zhǎo qián
  sino_vietnamese: trảo tiền
  frequency_level: 4
  senses:
    - sense_key: give_change
      pos: phrase
      definitions:
        zh: 把顾客多付的那部分钱退给他。
        vi: Đưa lại cho khách phần tiền họ trả dư.
        en: To return the extra money that a customer handed over.
      equivalents: {vi: [trả tiền thừa, thối tiền], en: [give change]}
      examples:
        - zh: 先生别走，还没给您找钱呢！
          reading: Xiānsheng bié zǒu, hái méi gěi nín zhǎo qián ne!
          vi: Anh ơi khoan đi, em chưa trả tiền thừa cho anh!
          en: Sir, wait, I haven't given you your change!
  relations:
    related: [找, 钱]
- headword: 找到答案
  traditional: 找到答案
  reading: zhǎo dào dá àn
  sino_vietnamese: trảo đáo đáp án
  frequency_level: 4
  senses:
    - sense_key: find_answer
      pos: phrase
      definitions:
        zh: 经过查找或思考，知道了问题该怎么回答。
        vi: Biết được lời giải sau khi tra cứu hay suy nghĩ.
        en: To arrive at the solution to a question by searching or thinking.
      equivalents: {vi: [tìm ra câu trả lời], en: [find the answer]}
      examples:
        - zh: 再读一遍第二段，你就能找到答案。
          reading: Zài dú yī biàn dì-èr duàn, nǐ jiù néng zhǎodào dá'àn.
          vi: Đọc lại đoạn hai một lượt là em sẽ tìm ra câu trả lời.
          en: Read the second paragraph again and you'll find the answer.
  relations:
    related: [找到, 答案]
- headword: 拿出来
  traditional: 拿出來
  reading: ná chū lai
  sino_vietnamese: nã xuất lai
  frequency_level: 3
  senses:
    - sense_key: take_out
      pos: phrase
      definitions:
        zh: 用手把东西从里面取到外面。
        vi: Dùng tay đưa vật từ trong ra ngoài.
        en: To remove something from inside by hand.
      equivalents: {vi: [lấy ra], en: [take out]}
      examples:
        - zh: 蛋糕烤好了，戴上手套再拿出来。
          reading: Dàngāo kǎohǎo le, dàishang shǒutào zài ná chūlai.
          vi: Bánh nướng xong rồi, đeo găng vào rồi hãy lấy ra.
          en: The cake is done. Put on oven mitts before you take it out.
  relations:
    related: [拿, 出来]
- headword: 放下
  traditional: 放下
  reading: fàng xià
  sino_vietnamese: phóng hạ
  frequency_level: 3
  senses:
    - sense_key: put_down
      pos: phrase
      definitions:
        zh: 不再拿着，把东西搁在某处。
        vi: Thôi cầm và để vật xuống đâu đó.
        en: To stop holding something and set it somewhere.
      equivalents: {vi: [đặt xuống, bỏ xuống], en: [put down]}
      examples:
        - zh: 时间到，请大家放下笔。
          reading: Shíjiān dào, qǐng dàjiā fàngxià bǐ.
          vi: Hết giờ, các em bỏ bút xuống.
          en: Time's up. Everyone put down your pens.
  relations:
    related: [放, 下]
- headword: 带走
  traditional: 帶走
  reading: dài zǒu
  sino_vietnamese: đới tẩu
  frequency_level: 3
  senses:
    - sense_key: take_away
      pos: phrase
      definitions:
        zh: 离开时让东西或人跟自己一起走。
        vi: Đem vật hay người theo khi rời đi.
        en: To have something go with you when you leave.
      equivalents: {vi: [mang đi], en: [take away, to go]}
      examples:
        - zh: 您的咖啡在这儿喝还是带走？
          reading: Nín de kāfēi zài zhèr hē háishi dàizǒu?
          vi: Cà phê của chị uống tại đây hay mang đi ạ?
          en: Is your coffee for here or to go?
  relations:
    related: [带, 走]
- headword: 拉开
  traditional: 拉開
  reading: lā kāi
  sino_vietnamese: lạp khai
  frequency_level: 4
  senses:
    - sense_key: pull_open
      pos: phrase
      definitions:
        zh: 用拉的动作把东西打开或分开。
        vi: Kéo để một vật mở hoặc tách ra.
        en: To open or separate something by pulling.
      equivalents: {vi: [kéo ra, kéo mở], en: [pull open]}
      examples:
        - zh: 拉开窗帘，屋里一下子就亮了。
          reading: Lākāi chuānglián, wū li yīxiàzi jiù liàng le.
          vi: Kéo rèm ra, căn phòng sáng bừng lên.
          en: The room brightened at once when I pulled the curtains open.
  relations:
    related: [拉, 开]
- headword: 推开
  traditional: 推開
  reading: tuī kāi
  sino_vietnamese: thôi khai
  frequency_level: 4
  senses:
    - sense_key: push_open
      pos: phrase
      definitions:
        zh: 用推的动作把东西打开或移到一边。
        vi: Đẩy để một vật mở ra hoặc dịch sang bên.
        en: To open something or move it aside by pushing.
      equivalents: {vi: [đẩy ra, đẩy mở], en: [push open, push away]}
      examples:
        - zh: 猫用头把门推开了。
          reading: Māo yòng tóu bǎ mén tuīkāi le.
          vi: Con mèo lấy đầu đẩy cửa ra.
          en: The cat pushed the door open with its head.
  relations:
    related: [推, 开]
- headword: 进门
  traditional: 進門
  reading: jìn mén
  sino_vietnamese: tiến môn
  frequency_level: 4
  senses:
    - sense_key: enter_door
      pos: phrase
      definitions:
        zh: 从门口走到屋里。
        vi: Bước qua cửa để vào trong.
        en: To step inside through a doorway.
      equivalents: {vi: [vào cửa, vào nhà], en: [walk in, come in]}
      examples:
        - zh: 儿子一进门就喊饿。
          reading: Érzi yī jìn mén jiù hǎn è.
          vi: Con trai vừa vào nhà đã kêu đói.
          en: My son says he's hungry the moment he walks in.
  relations:
    related: [进, 门]
- headword: 进球
  traditional: 進球
  reading: jìn qiú
  sino_vietnamese: tiến cầu
  frequency_level: 4
  senses:
    - sense_key: score_goal
      pos: phrase
      definitions:
        zh: 比赛中把球送进球门或篮筐。
        vi: Đưa bóng vào lưới hay rổ trong trận đấu.
        en: To put the ball in the goal or basket during a game.
      equivalents: {vi: [ghi bàn], en: [score a goal]}
      examples:
        - zh: 整条街都在欢呼，肯定是进球了。
          reading: Zhěng tiáo jiē dōu zài huānhū, kěndìng shì jìn qiú le.
          vi: Cả phố đang hò reo, chắc chắn là ghi bàn rồi.
          en: The whole street is cheering, so someone must have scored.
  relations:
    related: [进, 球]
- headword: 出国
  traditional: 出國
  reading: chū guó
  sino_vietnamese: xuất quốc
  frequency_level: 3
  senses:
    - sense_key: go_abroad
      pos: phrase
      definitions:
        zh: 离开自己的国家到外国去。
        vi: Rời nước mình để sang nước khác.
        en: To leave your own country for another.
      equivalents: {vi: [ra nước ngoài], en: [go abroad]}
      examples:
        - zh: 我想带父母出国看看。
          reading: Wǒ xiǎng dài fùmǔ chūguó kànkan.
          vi: Tôi muốn đưa bố mẹ ra nước ngoài cho biết đó biết đây.
          en: I'd like to take my parents abroad to see a bit of the world.
  relations:
    related: [出, 国家]
- headword: 出汗
  traditional: 出汗
  reading: chū hàn
  sino_vietnamese: xuất hãn
  frequency_level: 3
  senses:
    - sense_key: sweat
      pos: phrase
      definitions:
        zh: 因为热或紧张，皮肤上冒出水分。
        vi: Da tiết ra nước vì nóng hay căng thẳng.
        en: To give off moisture through the skin from heat or nerves.
      equivalents: {vi: [ra mồ hôi, đổ mồ hôi], en: [sweat]}
      examples:
        - zh: 这碗面辣得我直出汗。
          reading: Zhè wǎn miàn là de wǒ zhí chū hàn.
          vi: Bát mì này cay làm tôi toát cả mồ hôi.
          en: These noodles are so spicy that I can't stop sweating.
  relations:
    related: [出]
- headword: 进来坐坐
  traditional: 進來坐坐
  reading: jìn lai zuò zuo
  sino_vietnamese: tiến lai tọa tọa
  frequency_level: 4
  senses:
    - sense_key: casual_invitation
      pos: phrase
      definitions:
        zh: 随口请人到屋里待一会儿。
        vi: Lời mời thân tình ai đó ghé vào nhà một lát.
        en: A casual invitation to step inside for a short visit.
      equivalents: {vi: [vào ngồi chơi], en: [come in for a while]}
      examples:
        - zh: 都到门口了，进来坐坐吧。
          reading: Dōu dào ménkǒu le, jìnlai zuòzuo ba.
          vi: Đến tận cửa rồi, vào ngồi chơi một lát đã.
          en: You're already at the door, so come in for a while.
  relations:
    related: [进来, 坐]
- headword: 放进去
  traditional: 放進去
  reading: fàng jìn qu
  sino_vietnamese: phóng tiến khứ
  frequency_level: 4
  senses:
    - sense_key: put_in
      pos: phrase
      definitions:
        zh: 把东西搁到容器或某个空间里面。
        vi: Đặt vật vào trong đồ đựng hay một khoảng trống.
        en: To place something inside a container or space.
      equivalents: {vi: [cho vào, bỏ vào], en: [put in]}
      examples:
        - zh: 油热了再把鱼放进去。
          reading: Yóu rè le zài bǎ yú fàng jìnqu.
          vi: Dầu nóng rồi hãy cho cá vào.
          en: Put the fish in once the oil is hot.
  relations:
    related: [放, 进去]
- headword: 看出来
  traditional: 看出來
  reading: kàn chū lai
  sino_vietnamese: khán xuất lai
  frequency_level: 3
  senses:
    - sense_key: tell_by_looking
      pos: phrase
      definitions:
        zh: 通过观察发现或分辨。
        vi: Phát hiện hay phân biệt được nhờ quan sát.
        en: To detect something by observing.
      equivalents: {vi: [nhìn ra, nhận ra], en: [tell, make out]}
      examples:
        - zh: 这双鞋补过，你能看出来吗？
          reading: Zhè shuāng xié bǔ guo, nǐ néng kàn chūlai ma?
          vi: Đôi giày này vá rồi đấy, cậu có nhận ra không?
          en: These shoes have been mended. Can you tell?
  relations:
    related: [看, 出来]
- headword: 站起来
  traditional: 站起來
  reading: zhàn qǐ lai
  sino_vietnamese: trạm khởi lai
  frequency_level: 3
  senses:
    - sense_key: stand_up
      pos: phrase
      definitions:
        zh: 从坐、蹲或躺的姿势变成直立。
        vi: Chuyển từ ngồi hay nằm sang tư thế đứng.
        en: To rise to your feet.
      equivalents: {vi: [đứng dậy, đứng lên], en: [stand up]}
      examples:
        - zh: 蹲久了突然站起来会头晕。
          reading: Dūn jiǔ le tūrán zhàn qǐlai huì tóuyūn.
          vi: Ngồi xổm lâu mà đứng dậy đột ngột sẽ bị chóng mặt.
          en: Standing up suddenly after squatting a long time makes you dizzy.
  relations:
    related: [站, 起来]
- headword: 看起来
  traditional: 看起來
  reading: kàn qǐ lai
  sino_vietnamese: khán khởi lai
  frequency_level: 3
  senses:
    - sense_key: appear_to_be
      pos: phrase
      definitions:
        zh: 引出根据外表得到的印象。
        vi: Dẫn ra ấn tượng có được từ vẻ ngoài.
        en: Introduces an impression based on appearance.
      equivalents: {vi: [trông có vẻ, xem ra], en: [look, seem]}
      examples:
        - zh: 这个动作看起来简单，其实很难。
          reading: Zhège dòngzuò kàn qǐlai jiǎndān, qíshí hěn nán.
          vi: Động tác này trông có vẻ đơn giản nhưng thật ra rất khó.
          en: This move looks simple, but it's actually very hard.
  relations:
    related: [看, 起来]
- headword: 走过来
  traditional: 走過來
  reading: zǒu guò lai
  sino_vietnamese: tẩu quá lai
  frequency_level: 4
  senses:
    - sense_key: walk_over
      pos: phrase
      definitions:
        zh: 步行到说话人这边。
        vi: Bước về phía người nói.
        en: To come toward the speaker on foot.
      equivalents: {vi: [đi tới, bước lại], en: [walk over]}
      examples:
        - zh: 别说了，老板正朝我们走过来。
          reading: Bié shuō le, lǎobǎn zhèng cháo wǒmen zǒu guòlai.
          vi: Đừng nói nữa, sếp đang đi tới chỗ mình kìa.
          en: Stop talking. The boss is walking over.
  relations:
    related: [走, 过来]
- headword: 亲眼看见
  traditional: 親眼看見
  reading: qīn yǎn kàn jiàn
  sino_vietnamese: thân nhãn khán kiến
  frequency_level: 4
  senses:
    - sense_key: witness
      pos: phrase
      definitions:
        zh: 用自己的眼睛看到，不是听别人说的。
        vi: Chính mình nhìn thấy chứ không phải nghe kể.
        en: To see something yourself rather than hear of it.
      equivalents: {vi: [tận mắt thấy], en: [see firsthand, witness]}
      examples:
        - zh: 要不是亲眼看见，我真不敢相信。
          reading: Yàobùshì qīnyǎn kànjiàn, wǒ zhēn bù gǎn xiāngxìn.
          vi: Nếu không tận mắt thấy, tôi thật không dám tin.
          en: I wouldn't have believed it if I hadn't seen it with my own eyes.
  relations:
    related: [看见]
- headword: 没看见
  traditional: 沒看見
  reading: méi kàn jiàn
  sino_vietnamese: một khán kiến
  frequency_level: 3
  senses:
    - sense_key: did_not_see
      pos: phrase
      definitions:
        zh: 眼睛没有注意到。
        vi: Không để ý thấy người hay vật nào đó.
        en: To have failed to notice by sight.
      equivalents: {vi: [không nhìn thấy], en: [did not see]}
      examples:
        - zh: 我没看见那个台阶，差点儿摔倒。
          reading: Wǒ méi kànjiàn nàge táijiē, chàdiǎnr shuāidǎo.
          vi: Tôi không nhìn thấy bậc thềm nên suýt ngã.
          en: I didn't see the step and nearly fell.
  relations:
    related: [没, 看见]
- headword: 远远看见
  traditional: 遠遠看見
  reading: yuǎn yuǎn kàn jiàn
  sino_vietnamese: viễn viễn khán kiến
  frequency_level: 4
  senses:
    - sense_key: see_from_afar
      pos: phrase
      definitions:
        zh: 还隔着很长的距离就看到了。
        vi: Trông thấy khi còn cách một quãng dài.
        en: To catch sight of something while still a long way off.
      equivalents: {vi: [thấy từ xa], en: [see from afar]}
      examples:
        - zh: 我远远看见妈妈在村口招手。
          reading: Wǒ yuǎnyuǎn kànjiàn māma zài cūnkǒu zhāoshǒu.
          vi: Từ xa tôi đã thấy mẹ đứng vẫy tay ở đầu làng.
          en: From far off I saw Mom waving at the edge of the village.
  relations:
    related: [远, 看见]
- headword: 看到希望
  traditional: 看到希望
  reading: kàn dào xī wàng
  sino_vietnamese: khán đáo hy vọng
  frequency_level: 4
  senses:
    - sense_key: see_hope
      pos: phrase
      definitions:
        zh: 觉得事情有可能变好。
        vi: Cảm thấy sự việc có thể tốt lên.
        en: To feel that things may turn out well.
      equivalents: {vi: [thấy hy vọng], en: [see hope]}
      examples:
        - zh: 接到第一个订单，我们才看到希望。
          reading: Jiēdào dì-yī ge dìngdān, wǒmen cái kàndào xīwàng.
          vi: Nhận được đơn hàng đầu tiên, chúng tôi mới thấy có hy vọng.
          en: We didn't see any hope until our first order came in.
  relations:
    related: [看到, 希望]
- headword: 没听见
  traditional: 沒聽見
  reading: méi tīng jiàn
  sino_vietnamese: một thính kiến
  frequency_level: 3
  senses:
    - sense_key: did_not_hear
      pos: phrase
      definitions:
        zh: 耳朵没有注意到声音。
        vi: Không nhận ra là có tiếng động hay lời nói.
        en: To have failed to notice a sound.
      equivalents: {vi: [không nghe thấy], en: [did not hear]}
      examples:
        - zh: 一叫他干活，他就假装没听见。
          reading: Yī jiào tā gànhuó, tā jiù jiǎzhuāng méi tīngjiàn.
          vi: Cứ gọi làm việc là nó giả vờ không nghe thấy.
          en: Whenever you ask him to do chores, he pretends not to hear.
  relations:
    related: [没, 听见]
- headword: 听说过
  traditional: 聽說過
  reading: tīng shuō guo
  sino_vietnamese: thính thuyết quá
  frequency_level: 3
  senses:
    - sense_key: have_heard_of
      pos: phrase
      definitions:
        zh: 以前听别人提起过。
        vi: Trước đây đã nghe người khác nhắc đến.
        en: To know of something from having heard it mentioned.
      equivalents: {vi: [từng nghe nói], en: [have heard of]}
      examples:
        - zh: 臭豆腐我只听说过，还没吃过。
          reading: Chòudòufu wǒ zhǐ tīngshuō guo, hái méi chī guo.
          vi: Đậu phụ thối tôi mới chỉ nghe nói chứ chưa ăn bao giờ.
          en: I've only heard of stinky tofu and never tried it.
  relations:
    related: [听说, 过]
- headword: 说话算数
  traditional: 說話算數
  reading: shuō huà suàn shù
  sino_vietnamese: thuyết thoại toán số
  frequency_level: 4
  senses:
    - sense_key: keep_word
      pos: phrase
      definitions:
        zh: 答应了的事就一定做到。
        vi: Đã hứa điều gì thì nhất định làm.
        en: To do what you promised.
      equivalents: {vi: [giữ lời], en: [keep a promise]}
      examples:
        - zh: 你答应带我去动物园的，要说话算数！
          reading: Nǐ dāying dài wǒ qù dòngwùyuán de, yào shuōhuà suànshù!
          vi: Bố hứa đưa con đi sở thú rồi, phải giữ lời đấy!
          en: You promised to take me to the zoo, so keep your word!
  relations:
    related: [说话, 算]
- headword: 会说话
  traditional: 會說話
  reading: huì shuō huà
  sino_vietnamese: hội thuyết thoại
  frequency_level: 4
  senses:
    - sense_key: able_or_tactful_speaker
      pos: phrase
      definitions:
        zh: 有说话的能力，也指话说得让人爱听。
        vi: Có khả năng nói; cũng chỉ việc nói năng làm người ta vui lòng.
        en: To be able to talk, or to be good at saying what pleases people.
      equivalents: {vi: [biết nói, khéo nói], en: [can talk, have a way with words]}
      examples:
        - zh: 说我像三十岁？你可真会说话。
          reading: Shuō wǒ xiàng sānshí suì? Nǐ kě zhēn huì shuōhuà.
          vi: Bảo cô trông như ba mươi á? Cháu khéo nói thật.
          en: I look thirty, you say? You certainly have a way with words.
  relations:
    related: [会, 说话]
- headword: 大声说话
  traditional: 大聲說話
  reading: dà shēng shuō huà
  sino_vietnamese: đại thanh thuyết thoại
  frequency_level: 4
  senses:
    - sense_key: talk_loudly
      pos: phrase
      definitions:
        zh: 交谈时声音很响。
        vi: Trò chuyện với âm lượng lớn.
        en: To converse at high volume.
      equivalents: {vi: [nói to, nói lớn tiếng], en: [talk loudly]}
      examples:
        - zh: 车间里太吵，工人们只能大声说话。
          reading: Chējiān li tài chǎo, gōngrénmen zhǐ néng dàshēng shuōhuà.
          vi: Trong xưởng ồn quá, công nhân đành phải nói to.
          en: The workshop is so noisy that the workers have to talk loudly.
  relations:
    related: [大, 说话]
- headword: 讲道理
  traditional: 講道理
  reading: jiǎng dào lǐ
  sino_vietnamese: giảng đạo lý
  frequency_level: 4
  senses:
    - sense_key: reason
      pos: phrase
      definitions:
        zh: 用理由说服别人，也指做事合情合理。
        vi: Dùng lý lẽ để thuyết phục; cũng chỉ việc cư xử biết phải trái.
        en: To persuade with reasons, or to behave fairly.
      equivalents: {vi: [nói lý, biết điều], en: [reason, be reasonable]}
      examples:
        - zh: 跟两岁的孩子讲道理太难了。
          reading: Gēn liǎng suì de háizi jiǎng dàolǐ tài nán le.
          vi: Nói lý với đứa trẻ hai tuổi khó quá.
          en: It's so hard to reason with a two-year-old.
  relations:
    related: [讲]
- headword: 告诉我
  traditional: 告訴我
  reading: gào su wǒ
  sino_vietnamese: cáo tố ngã
  frequency_level: 3
  senses:
    - sense_key: tell_me
      pos: phrase
      definitions:
        zh: 把事情说给说话的人知道。
        vi: Nói để người đang nói được biết.
        en: To give information to the speaker.
      equivalents: {vi: [cho tôi biết], en: [tell me, let me know]}
      examples:
        - zh: 这么大的事，你怎么不早点儿告诉我？
          reading: Zhème dà de shì, nǐ zěnme bù zǎo diǎnr gàosu wǒ?
          vi: Chuyện lớn thế này sao anh không cho em biết sớm?
          en: Why didn't you tell me sooner about something this big?
  relations:
    related: [告诉, 我]
- headword: 告诉别人
  traditional: 告訴別人
  reading: gào su bié rén
  sino_vietnamese: cáo tố biệt nhân
  frequency_level: 4
  senses:
    - sense_key: tell_others
      pos: phrase
      definitions:
        zh: 让其他人也知道某件事。
        vi: Để người ngoài cũng biết một việc.
        en: To let other people know something.
      equivalents: {vi: [nói với người khác], en: [tell others]}
      examples:
        - zh: 生日愿望告诉别人就不灵了。
          reading: Shēngrì yuànwàng gàosu biérén jiù bù líng le.
          vi: Điều ước sinh nhật mà nói với người khác là mất thiêng.
          en: A birthday wish won't come true if you tell anyone.
  relations:
    related: [告诉, 别人]
- headword: 实话告诉你
  traditional: 實話告訴你
  reading: shí huà gào su nǐ
  sino_vietnamese: thực thoại cáo tố nhĩ
  frequency_level: 4
  senses:
    - sense_key: frankly
      pos: phrase
      definitions:
        zh: 表示下面要说出真实的情况。
        vi: Báo rằng điều sắp nói là sự thật.
        en: Signals that the speaker is about to reveal the truth.
      equivalents: {vi: [nói thật với bạn], en: [to tell you the truth]}
      examples:
        - zh: 实话告诉你，这桌菜都是外卖。
          reading: Shíhuà gàosu nǐ, zhè zhuō cài dōu shì wàimài.
          vi: Nói thật với cậu, cả bàn này toàn là đồ đặt ngoài.
          en: To tell you the truth, everything on this table is takeout.
  relations:
    related: [告诉, 话, 你]
- headword: 心里话
  traditional: 心裡話
  reading: xīn li huà
  sino_vietnamese: tâm lý thoại
  frequency_level: 4
  senses:
    - sense_key: heartfelt_words
      pos: phrase
      definitions:
        zh: 平时不常说出来的真实想法。
        vi: Suy nghĩ thật mà ngày thường ít nói ra.
        en: True thoughts that a person seldom voices.
      equivalents: {vi: [lời thật lòng, lời tâm sự], en: [heartfelt words, true feelings]}
      examples:
        - zh: 那天晚上，父子俩说了很多心里话。
          reading: Nà tiān wǎnshang, fùzǐ liǎ shuō le hěn duō xīnlihuà.
          vi: Tối hôm ấy, hai cha con nói với nhau nhiều lời thật lòng.
          en: That night, father and son shared many of their true feelings.
  relations:
    related: [心, 话]
- headword: 帮个忙
  traditional: 幫個忙
  reading: bāng ge máng
  sino_vietnamese: bang cá mang
  frequency_level: 3
  senses:
    - sense_key: do_favor
      pos: phrase
      definitions:
        zh: 口语里请别人替自己做一件小事。
        vi: Cách nói khẩu ngữ để nhờ ai làm một việc nhỏ.
        en: An informal way to ask for a small piece of help.
      equivalents: {vi: [giúp một tay], en: [do a favor, give a hand]}
      examples:
        - zh: 小伙子，帮个忙，把箱子放上去好吗？
          reading: Xiǎohuǒzi, bāng ge máng, bǎ xiāngzi fàng shàngqu hǎo ma?
          vi: Cháu ơi, giúp bác một tay, đặt cái va li lên trên được không?
          en: Young man, could you give me a hand and put this suitcase up there?
  relations:
    related: [帮, 帮忙]
- headword: 互相帮助
  traditional: 互相幫助
  reading: hù xiāng bāng zhù
  sino_vietnamese: hỗ tương bang trợ
  frequency_level: 3
  senses:
    - sense_key: help_each_other
      pos: phrase
      definitions:
        zh: 你帮我，我也帮你。
        vi: Bên này đỡ bên kia và ngược lại.
        en: To give and receive help in turn.
      equivalents: {vi: [giúp đỡ lẫn nhau], en: [help each other]}
      examples:
        - zh: 洪水过后，村民们互相帮助，修好了房子。
          reading: Hóngshuǐ guò hòu, cūnmínmen hùxiāng bāngzhù, xiūhǎo le fángzi.
          vi: Sau trận lũ, dân làng giúp đỡ lẫn nhau sửa lại nhà cửa.
          en: After the flood, the villagers helped each other repair their homes.
  relations:
    related: [帮助]
- headword: 帮助别人
  traditional: 幫助別人
  reading: bāng zhù bié rén
  sino_vietnamese: bang trợ biệt nhân
  frequency_level: 4
  senses:
    - sense_key: help_others
      pos: phrase
      definitions:
        zh: 为有需要的人出力。
        vi: Góp sức cho người đang cần.
        en: To do things for people in need.
      equivalents: {vi: [giúp đỡ người khác], en: [help others]}
      examples:
        - zh: 他自己并不富裕，却总在帮助别人。
          reading: Tā zìjǐ bìng bù fùyù, què zǒng zài bāngzhù biérén.
          vi: Bản thân ông chẳng dư dả gì nhưng luôn giúp đỡ người khác.
          en: He isn't well off himself, yet he's always helping others.
  relations:
    related: [帮助, 别人]
- headword: 有帮助
  traditional: 有幫助
  reading: yǒu bāng zhù
  sino_vietnamese: hữu bang trợ
  frequency_level: 3
  senses:
    - sense_key: helpful
      pos: phrase
      definitions:
        zh: 能带来好处或起作用。
        vi: Đem lại lợi ích hoặc có tác dụng.
        en: Doing some good.
      equivalents: {vi: [có ích, hữu ích], en: [helpful]}
      examples:
        - zh: 会越南语对记汉语词很有帮助。
          reading: Huì Yuènányǔ duì jì Hànyǔ cí hěn yǒu bāngzhù.
          vi: Biết tiếng Việt rất có ích cho việc nhớ từ tiếng Trung.
          en: Knowing Vietnamese is very helpful for remembering Chinese words.
  relations:
    related: [有, 帮助]
- headword: 刚开始
  traditional: 剛開始
  reading: gāng kāi shǐ
  sino_vietnamese: cương khai thủy
  frequency_level: 3
  senses:
    - sense_key: at_first
      pos: phrase
      definitions:
        zh: 在事情最早的那段时间。
        vi: Trong khoảng thời gian sớm nhất của sự việc.
        en: In the earliest period of something.
      equivalents: {vi: [lúc đầu, mới đầu], en: [at first]}
      examples:
        - zh: 刚开始我不爱吃香菜，现在却离不开了。
          reading: Gāng kāishǐ wǒ bù ài chī xiāngcài, xiànzài què lí bu kāi le.
          vi: Lúc đầu tôi không thích rau mùi, giờ thì lại không thể thiếu.
          en: At first I didn't like cilantro, but now I can't do without it.
  relations:
    related: [刚, 开始]
- headword: 重新开始
  traditional: 重新開始
  reading: chóng xīn kāi shǐ
  sino_vietnamese: trùng tân khai thủy
  frequency_level: 3
  senses:
    - sense_key: start_over
      pos: phrase
      definitions:
        zh: 从头再做一次。
        vi: Làm một lần nữa từ đầu.
        en: To begin again from the start.
      equivalents: {vi: [bắt đầu lại, làm lại], en: [start over]}
      examples:
        - zh: 她想换个城市，重新开始。
          reading: Tā xiǎng huàn ge chéngshì, chóngxīn kāishǐ.
          vi: Cô ấy muốn đến một thành phố khác để bắt đầu lại.
          en: She wants to move to another city and start over.
  relations:
    related: [开始]
- headword: 提前结束
  traditional: 提前結束
  reading: tí qián jié shù
  sino_vietnamese: đề tiền kết thúc
  frequency_level: 4
  senses:
    - sense_key: end_early
      pos: phrase
      definitions:
        zh: 比原来定的时间更早停止。
        vi: Dừng lại trước thời điểm đã định.
        en: To stop sooner than planned.
      equivalents: {vi: [kết thúc sớm], en: [end early, cut short]}
      examples:
        - zh: 钱花光了，旅行只好提前结束。
          reading: Qián huāguāng le, lǚxíng zhǐhǎo tíqián jiéshù.
          vi: Tiêu sạch tiền rồi, chuyến đi đành kết thúc sớm.
          en: The money ran out, so the trip had to end early.
  relations:
    related: [结束]
- headword: 继续努力
  traditional: 繼續努力
  reading: jì xù nǔ lì
  sino_vietnamese: kế tục nỗ lực
  frequency_level: 4
  senses:
    - sense_key: keep_trying
      pos: phrase
      definitions:
        zh: 不放松，接着用心去做，常用来鼓励人。
        vi: Vẫn gắng sức làm, không lơi lỏng; hay dùng để động viên.
        en: To go on working hard; often said as encouragement.
      equivalents: {vi: [tiếp tục cố gắng], en: [keep it up]}
      examples:
        - zh: 这次只错了两个字，继续努力！
          reading: Zhè cì zhǐ cuò le liǎng ge zì, jìxù nǔlì!
          vi: Lần này chỉ sai hai chữ, tiếp tục cố gắng nhé!
          en: Only two characters wrong this time. Keep it up!
  relations:
    related: [继续, 努力]
- headword: 变成
  traditional: 變成
  reading: biàn chéng
  sino_vietnamese: biến thành
  frequency_level: 3
  senses:
    - sense_key: turn_into
      pos: phrase
      definitions:
        zh: 从一种东西或样子转为另一种。
        vi: Chuyển từ vật hay dạng này sang vật hay dạng khác.
        en: To change from one thing or form to another.
      equivalents: {vi: [biến thành, trở thành], en: [turn into, become]}
      examples:
        - zh: 我们养的蝌蚪都变成青蛙了。
          reading: Wǒmen yǎng de kēdǒu dōu biànchéng qīngwā le.
          vi: Đám nòng nọc chúng tôi nuôi đã biến thành ếch cả rồi.
          en: The tadpoles we raised have all turned into frogs.
  relations:
    related: [变, 成]
- headword: 发生变化
  traditional: 發生變化
  reading: fā shēng biàn huà
  sino_vietnamese: phát sinh biến hóa
  frequency_level: 4
  senses:
    - sense_key: undergo_change
      pos: phrase
      definitions:
        zh: 出现和原来不同的情况。
        vi: Có điều khác trước xảy ra.
        en: To become different in some way.
      equivalents: {vi: [có thay đổi], en: [change, undergo change]}
      examples:
        - zh: 如果行程发生变化，导游会通知大家。
          reading: Rúguǒ xíngchéng fāshēng biànhuà, dǎoyóu huì tōngzhī dàjiā.
          vi: Nếu lịch trình có thay đổi, hướng dẫn viên sẽ báo cho mọi người.
          en: If the itinerary changes, the guide will let everyone know.
  relations:
    related: [发生, 变化]
- headword: 突然出现
  traditional: 突然出現
  reading: tū rán chū xiàn
  sino_vietnamese: đột nhiên xuất hiện
  frequency_level: 4
  senses:
    - sense_key: appear_suddenly
      pos: phrase
      definitions:
        zh: 在别人没想到的时候一下子来到眼前。
        vi: Hiện ra vào lúc không ai ngờ.
        en: To come into view without warning.
      equivalents: {vi: [bất ngờ xuất hiện], en: [appear suddenly]}
      examples:
        - zh: 路中间突然出现一头水牛。
          reading: Lù zhōngjiān tūrán chūxiàn yī tóu shuǐniú.
          vi: Giữa đường bất ngờ xuất hiện một con trâu.
          en: A water buffalo suddenly appeared in the middle of the road.
  relations:
    related: [突然, 出现]
- headword: 得到支持
  traditional: 得到支持
  reading: dé dào zhī chí
  sino_vietnamese: đắc đáo chi trì
  frequency_level: 4
  senses:
    - sense_key: win_support
      pos: phrase
      definitions:
        zh: 想法或做法被别人同意并给予帮助。
        vi: Được người khác tán thành và tiếp sức.
        en: To have others approve of and back what you do.
      equivalents: {vi: [được ủng hộ], en: [win support]}
      examples:
        - zh: 在家办公的建议很快就得到支持了。
          reading: Zài jiā bàngōng de jiànyì hěn kuài jiù dédào zhīchí le.
          vi: Đề xuất làm việc tại nhà nhanh chóng được ủng hộ.
          en: The proposal to work from home quickly won support.
  relations:
    related: [得到]
- headword: 弄丢
  traditional: 弄丟
  reading: nòng diū
  sino_vietnamese: lộng đâu
  frequency_level: 3
  senses:
    - sense_key: lose_carelessly
      pos: phrase
      definitions:
        zh: 因为不小心，让东西找不到了。
        vi: Vì sơ ý mà để đồ thất lạc.
        en: To let something go missing through carelessness.
      equivalents: {vi: [làm mất], en: [lose, misplace]}
      examples:
        - zh: 这是原件，千万别弄丢了。
          reading: Zhè shì yuánjiàn, qiānwàn bié nòngdiū le.
          vi: Đây là bản gốc, tuyệt đối đừng làm mất.
          en: This is the original, so whatever you do, don't lose it.
  relations:
    related: [丢]
- headword: 掉头发
  traditional: 掉頭髮
  reading: diào tóu fa
  sino_vietnamese: điệu đầu phát
  frequency_level: 4
  senses:
    - sense_key: lose_hair
      pos: phrase
      definitions:
        zh: 头发从头上脱落。
        vi: Tóc lìa khỏi da đầu.
        en: To have hair fall from the head.
      equivalents: {vi: [rụng tóc], en: [lose hair]}
      examples:
        - zh: 压力一大，我就容易掉头发。
          reading: Yālì yī dà, wǒ jiù róngyì diào tóufa.
          vi: Cứ căng thẳng là tôi dễ rụng tóc.
          en: I tend to lose hair when I'm under stress.
  relations:
    related: [掉, 头发]
- headword: 扔掉
  traditional: 扔掉
  reading: rēng diào
  sino_vietnamese: nhưng điệu
  frequency_level: 3
  senses:
    - sense_key: throw_away
      pos: phrase
      definitions:
        zh: 把不要的东西当垃圾处理。
        vi: Bỏ thứ không cần như bỏ rác.
        en: To get rid of something as trash.
      equivalents: {vi: [vứt đi, vứt bỏ], en: [throw away]}
      examples:
        - zh: 这盒酸奶过期了，扔掉吧。
          reading: Zhè hé suānnǎi guòqī le, rēngdiào ba.
          vi: Hộp sữa chua này hết hạn rồi, vứt đi thôi.
          en: This yogurt has expired, so throw it away.
  relations:
    related: [掉, 垃圾]
- headword: 收到
  traditional: 收到
  reading: shōu dào
  sino_vietnamese: thu đáo
  frequency_level: 3
  senses:
    - sense_key: receive
      pos: phrase
      definitions:
        zh: 别人寄或发的东西到了自己手里。
        vi: Đã có trong tay thứ người khác gửi.
        en: To get something that was sent to you.
      equivalents: {vi: [nhận được], en: [receive, get]}
      examples:
        - zh: 收到录取通知那天，全家都高兴坏了。
          reading: Shōudào lùqǔ tōngzhī nà tiān, quán jiā dōu gāoxìng huài le.
          vi: Hôm nhận được giấy báo trúng tuyển, cả nhà mừng khôn xiết.
          en: The whole family was overjoyed the day the acceptance letter came.
  relations:
    related: [收, 到]
- headword: 寄快递
  traditional: 寄快遞
  reading: jì kuài dì
  sino_vietnamese: ký khoái đệ
  frequency_level: 3
  senses:
    - sense_key: send_by_courier
      pos: phrase
      definitions:
        zh: 请快递公司把东西送到别处。
        vi: Nhờ công ty chuyển phát đưa đồ đến nơi khác.
        en: To have a delivery company take a package somewhere.
      equivalents: {vi: [gửi chuyển phát nhanh], en: [send by courier]}
      examples:
        - zh: 这么近，寄快递还不如自己送过去。
          reading: Zhème jìn, jì kuàidì hái bùrú zìjǐ sòng guòqu.
          vi: Gần thế này, gửi chuyển phát nhanh chẳng bằng tự mang qua.
          en: It's so close that you might as well take it over yourself instead of using a courier.
  relations:
    related: [寄]
- headword: 留下来
  traditional: 留下來
  reading: liú xià lai
  sino_vietnamese: lưu hạ lai
  frequency_level: 3
  senses:
    - sense_key: stay_behind
      pos: phrase
      definitions:
        zh: 不走，继续待在这里。
        vi: Không đi mà vẫn ở đây.
        en: To remain instead of leaving.
      equivalents: {vi: [ở lại], en: [stay, stay behind]}
      examples:
        - zh: 饭马上就好，留下来一起吃吧。
          reading: Fàn mǎshàng jiù hǎo, liú xiàlai yīqǐ chī ba.
          vi: Cơm sắp xong rồi, ở lại ăn cùng luôn nhé.
          en: Dinner's almost ready, so stay and eat with us.
  relations:
    related: [留]
- headword: 躺下
  traditional: 躺下
  reading: tǎng xià
  sino_vietnamese: thảng hạ
  frequency_level: 3
  senses:
    - sense_key: lie_down
      pos: phrase
      definitions:
        zh: 从站着或坐着变成身体平放。
        vi: Chuyển từ đứng hay ngồi sang tư thế nằm.
        en: To lower yourself into a flat position.
      equivalents: {vi: [nằm xuống], en: [lie down]}
      examples:
        - zh: 我刚躺下，孩子又哭了。
          reading: Wǒ gāng tǎngxià, háizi yòu kū le.
          vi: Tôi vừa nằm xuống thì con lại khóc.
          en: I had just lain down when the baby started crying again.
  relations:
    related: [躺, 下]
- headword: 长得像
  traditional: 長得像
  reading: zhǎng de xiàng
  sino_vietnamese: trưởng đắc tượng
  frequency_level: 3
  senses:
    - sense_key: look_like
      pos: phrase
      definitions:
        zh: 外貌和另一个人或东西差不多。
        vi: Có vẻ ngoài gần như người hay vật khác.
        en: To have an appearance similar to another's.
      equivalents: {vi: [trông giống], en: [look like]}
      examples:
        - zh: 有人说过你长得像一个明星吗？
          reading: Yǒu rén shuō guo nǐ zhǎng de xiàng yī ge míngxīng ma?
          vi: Đã có ai bảo bạn trông giống một người nổi tiếng chưa?
          en: Has anyone ever told you that you look like a celebrity?
  relations:
    related: [长, 像]
- headword: 成为现实
  traditional: 成為現實
  reading: chéng wéi xiàn shí
  sino_vietnamese: thành vi hiện thực
  frequency_level: 4
  senses:
    - sense_key: come_true
      pos: phrase
      definitions:
        zh: 想象或希望的事真的实现了。
        vi: Điều tưởng tượng hay mong ước đã thật sự xảy ra.
        en: To actually happen after being imagined or hoped for.
      equivalents: {vi: [trở thành hiện thực], en: [come true, become reality]}
      examples:
        - zh: 去太空旅行正在成为现实。
          reading: Qù tàikōng lǚxíng zhèngzài chéngwéi xiànshí.
          vi: Du lịch vũ trụ đang trở thành hiện thực.
          en: Space travel is becoming a reality.
  relations:
    related: [成为]
- headword: 提高效率
  traditional: 提高效率
  reading: tí gāo xiào lǜ
  sino_vietnamese: đề cao hiệu suất
  frequency_level: 4
  senses:
    - sense_key: improve_efficiency
      pos: phrase
      definitions:
        zh: 用同样的时间做成更多的事。
        vi: Làm được nhiều việc hơn trong cùng một thời gian.
        en: To get more done in the same amount of time.
      equivalents: {vi: [nâng cao hiệu suất], en: [improve efficiency]}
      examples:
        - zh: 少开几个会，也许更能提高效率。
          reading: Shǎo kāi jǐ ge huì, yěxǔ gèng néng tígāo xiàolǜ.
          vi: Bớt đi vài cuộc họp có khi lại nâng cao hiệu suất hơn.
          en: Having fewer meetings might do more to improve efficiency.
  relations:
    related: [提高]
- headword: 不行
  traditional: 不行
  reading: bù xíng
  sino_vietnamese: bất hành
  frequency_level: 3
  senses:
    - sense_key: not_allowed
      pos: phrase
      definitions:
        zh: 表示不可以或不同意。
        vi: Cho biết không thể hoặc không đồng ý.
        en: Says that something is not permitted or will not work.
      equivalents: {vi: [không được], en: [no way, not allowed]}
      examples:
        - zh: 不行，你今天已经吃过冰淇淋了。
          reading: Bù xíng, nǐ jīntiān yǐjīng chī guo bīngqílín le.
          vi: Không được, hôm nay con ăn kem rồi.
          en: No way. You've already had ice cream today.
    - sense_key: poor_at
      pos: phrase
      definitions:
        zh: 能力或质量差。
        vi: Có năng lực hay chất lượng thấp.
        en: Weak in ability or quality.
      equivalents: {vi: [kém, dở], en: [no good, poor]}
      examples:
        - zh: 我阅读还可以，听力不行。
          reading: Wǒ yuèdú hái kěyǐ, tīnglì bù xíng.
          vi: Tôi đọc thì tạm được, còn nghe thì kém.
          en: My reading is okay, but my listening is poor.
  relations:
    related: [不, 行]
- headword: 爬
  traditional: 爬
  reading: pá
  sino_vietnamese: ba
  frequency_level: 3
  senses:
    - sense_key: climb
      pos: verb
      definitions:
        zh: 用脚或手脚一起往高处去。
        vi: Dùng chân hoặc cả tay chân để lên chỗ cao.
        en: To go up something on foot or with hands and feet.
      equivalents: {vi: [leo, trèo], en: [climb]}
      examples:
        - zh: 小猫爬到树上，下不来了。
          reading: Xiǎo māo pádào shù shang, xià bu lái le.
          vi: Con mèo con leo lên cây rồi không xuống được.
          en: The kitten climbed the tree and can't get down.
    - sense_key: crawl
      pos: verb
      definitions:
        zh: 身体贴近地面向前移动。
        vi: Di chuyển với thân mình sát mặt đất.
        en: To move along with the body close to the ground.
      equivalents: {vi: [bò], en: [crawl]}
      examples:
        - zh: 我女儿八个月大，刚学会爬。
          reading: Wǒ nǚ'ér bā ge yuè dà, gāng xuéhuì pá.
          vi: Con gái tôi tám tháng tuổi, vừa mới biết bò.
          en: My daughter is eight months old and has just learned to crawl.
  relations:
    collocation: [爬楼梯]
    related: [爬山, 走]
- headword: 动
  traditional: 動
  reading: dòng
  sino_vietnamese: động
  frequency_level: 2
  senses:
    - sense_key: move
      pos: verb
      definitions:
        zh: 改变原来的位置或姿势。
        vi: Thay đổi vị trí hoặc tư thế đang có.
        en: To change position or posture.
      equivalents: {vi: [cử động, động đậy], en: [move]}
      examples:
        - zh: 别动，你头上有只蚊子。
          reading: Bié dòng, nǐ tóu shang yǒu zhī wénzi.
          vi: Đừng động đậy, trên đầu cậu có con muỗi.
          en: Don't move. There's a mosquito on your head.
    - sense_key: touch
      pos: verb
      definitions:
        zh: 碰、拿或改变某样东西。
        vi: Chạm vào, lấy hoặc làm xê dịch một vật.
        en: To handle or disturb something.
      equivalents: {vi: [động vào, đụng], en: [touch]}
      examples:
        - zh: 谁动过我桌上的文件？
          reading: Shéi dòngguo wǒ zhuō shang de wénjiàn?
          vi: Ai động vào tài liệu trên bàn tôi thế?
          en: Who touched the papers on my desk?
    - sense_key: put_to_use
      pos: verb
      definitions:
        zh: 使用手、脑子或工具，开始做事。
        vi: Dùng đến tay, đầu óc hoặc dụng cụ để bắt đầu làm việc gì.
        en: To put the hands, the mind or a tool to work.
      equivalents: {vi: [dùng, động], en: [use]}
      examples:
        - zh: 客人还没到，先别动筷子。
          reading: Kèrén hái méi dào, xiān bié dòng kuàizi.
          vi: Khách chưa đến, khoan hãy động đũa.
          en: The guests aren't here yet, so don't pick up your chopsticks.
    - sense_key: have_strength
      pos: verb
      definitions:
        zh: 跟在动词和“得”或“不”的后面，表示有没有力气做到。
        vi: Đứng sau động từ và 得 hoặc 不, cho biết có đủ sức làm hay không.
        en: After a verb and 得 or 不, says whether one has the strength to do it.
      equivalents: {vi: [nổi], en: [manage to]}
      examples:
        - zh: 歇一会儿吧，我实在走不动了。
          reading: Xiē yīhuìr ba, wǒ shízài zǒu bu dòng le.
          vi: Nghỉ một lát đi, tôi thật sự không đi nổi nữa.
          en: Let's rest a while. I really can't walk any farther.
  relations:
    collocation: [动脑筋]
    antonym: [停]
    related: [运动, 碰]
- headword: 成
  traditional: 成
  reading: chéng
  sino_vietnamese: thành
  frequency_level: 2
  senses:
    - sense_key: become
      pos: verb
      definitions:
        zh: 变为另一种样子或身份，常放在别的动词后面。
        vi: Chuyển sang dạng hoặc vai trò khác; hay đứng sau một động từ khác.
        en: To turn into something else; often follows another verb.
      equivalents: {vi: [thành, trở thành], en: [become, turn into]}
      examples:
        - zh: 后来，我们俩成了好朋友。
          reading: Hòulái, wǒmen liǎ chéngle hǎo péngyou.
          vi: Về sau hai chúng tôi trở thành bạn thân.
          en: Later the two of us became good friends.
        - zh: 请把这句话翻译成越南语。
          reading: Qǐng bǎ zhè jù huà fānyì chéng Yuènányǔ.
          vi: Hãy dịch câu này sang tiếng Việt.
          en: Please translate this sentence into Vietnamese.
    - sense_key: succeed
      pos: verb
      definitions:
        zh: 事情办到了，有了想要的结果。
        vi: Việc làm được, có kết quả như ý.
        en: To come off as planned.
      equivalents: {vi: [được, thành công], en: [succeed, work out]}
      examples:
        - zh: 昨天下大雨，长城没去成。
          reading: Zuótiān xià dàyǔ, Chángchéng méi qùchéng.
          vi: Hôm qua mưa to nên không đi Trường Thành được.
          en: It poured yesterday, so we never made it to the Great Wall.
    - sense_key: tenth
      pos: classifier
      definitions:
        zh: 十分之一，用来说比例。
        vi: Một trong mười phần bằng nhau, dùng để nói tỷ lệ.
        en: One part in ten, used to state a proportion.
      equivalents: {vi: [phần mười], en: [tenth, ten percent]}
      examples:
        - zh: 今年的房租比去年涨了两成。
          reading: Jīnnián de fángzū bǐ qùnián zhǎngle liǎng chéng.
          vi: Tiền thuê nhà năm nay tăng hai mươi phần trăm so với năm ngoái.
          en: The rent is twenty percent higher than last year.
    - sense_key: all_right
      pos: interjection
      definitions:
        zh: 北方口语里表示同意。
        vi: Lời đồng ý trong khẩu ngữ miền Bắc Trung Quốc.
        en: Shows agreement in northern speech.
      equivalents: {vi: [được], en: [okay, all right]}
      examples:
        - zh: 成，就按你说的办。
          reading: Chéng, jiù àn nǐ shuō de bàn.
          vi: Được, cứ làm như anh nói.
          en: All right, we'll do it your way.
  relations:
    collocation: [变成]
    related: [成为, 成功, 完成]
- headword: 养
  traditional: 養
  reading: yǎng
  sino_vietnamese: dưỡng
  frequency_level: 3
  senses:
    - sense_key: keep_animals
      pos: verb
      definitions:
        zh: 照顾动物或花草，让它们生长。
        vi: Chăm cho con vật hoặc cây cảnh sống và lớn lên.
        en: To look after animals or plants so that they grow.
      equivalents: {vi: [nuôi, trồng], en: [keep, raise, grow]}
      examples:
        - zh: 房东不让我们养狗。
          reading: Fángdōng bù ràng wǒmen yǎng gǒu.
          vi: Chủ nhà không cho chúng tôi nuôi chó.
          en: The landlord won't let us keep a dog.
    - sense_key: support
      pos: verb
      definitions:
        zh: 给家人提供生活需要的钱和东西。
        vi: Lo tiền bạc, cái ăn cái mặc cho người thân.
        en: To provide what one's family needs to live.
      equivalents: {vi: [nuôi], en: [support, bring up]}
      examples:
        - zh: 妈妈一个人把我们三个养大。
          reading: Māma yī ge rén bǎ wǒmen sān ge yǎngdà.
          vi: Một mình mẹ nuôi ba chị em tôi khôn lớn.
          en: Mom brought up the three of us on her own.
    - sense_key: form_habit
      pos: verb
      definitions:
        zh: 慢慢形成某种习惯，常说“养成”。
        vi: Dần dần tạo được một thói quen; thường nói 养成.
        en: To build up a habit over time, usually as 养成.
      equivalents: {vi: [hình thành, rèn], en: [form, develop]}
      examples:
        - zh: 这个爱熬夜的毛病是上大学时养成的。
          reading: Zhège ài áoyè de máobìng shì shàng dàxué shí yǎngchéng de.
          vi: Cái tật thức khuya này hình thành từ hồi tôi học đại học.
          en: I developed this bad habit of staying up late in college.
    - sense_key: recuperate
      pos: verb
      definitions:
        zh: 通过休息让身体恢复。
        vi: Nghỉ ngơi cho cơ thể hồi phục.
        en: To rest so that the body recovers.
      equivalents: {vi: [dưỡng, tĩnh dưỡng], en: [recuperate]}
      examples:
        - zh: 工作的事别想了，先把身体养好。
          reading: Gōngzuò de shì bié xiǎng le, xiān bǎ shēntǐ yǎnghǎo.
          vi: Đừng nghĩ đến công việc nữa, cứ tĩnh dưỡng cho khỏe đã.
          en: Forget about work and get your health back first.
  relations:
    collocation: [养猫, 养猪, 养成习惯]
    related: [照顾, 动物]
- headword: 动脑筋
  traditional: 動腦筋
  reading: dòng nǎo jīn
  sino_vietnamese: động não cân
  frequency_level: 4
  senses:
    - sense_key: think_hard
      pos: phrase
      definitions:
        zh: 认真想办法。
        vi: Chịu khó suy nghĩ để tìm cách.
        en: To think hard in order to work something out.
      equivalents: {vi: [động não], en: [use one's head]}
      examples:
        - zh: 别急着看答案，先自己动脑筋。
          reading: Bié jízhe kàn dá'àn, xiān zìjǐ dòng nǎojīn.
          vi: Đừng vội xem đáp án, tự động não trước đã.
          en: Don't rush to look at the answer. Use your head first.
  relations:
    related: [动, 想]
